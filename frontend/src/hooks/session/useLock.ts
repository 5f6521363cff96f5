import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../context/services';

export function useLockSettings() {
  const { credentials, lock } = useAppServices();
  return {
    offered: useStore(credentials, ({ current }) => current?.lockOffered ?? false),
    on: useStore(credentials, ({ current }) => Boolean(current?.lock)),
    biometric: useStore(credentials, ({ current }) => current?.lock?.biometric ?? false),
    setBiometric: lock.setBiometric,
    turnOff: lock.turnOff,
  };
}

export function useLocked() {
  const { unlocked } = useStore(useAppServices().lock.state);
  return useLockSettings().on && !unlocked;
}

/** Which kind of biometrics this phone has enrolled, if any. */
export function useEnrolledBiometrics() {
  const { lock } = useAppServices();
  const [enrolled, setEnrolled] = useState<'face' | 'fingerprint' | null>(null);
  useEffect(() => {
    lock.enrolledBiometrics().then(setEnrolled, console.warn);
  }, [lock]);
  return enrolled;
}
