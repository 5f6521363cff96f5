import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../context/services';
import { coverInSwitcher } from '../../services/device/switcherCover';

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

/** True inside the lock screen, which the lock does not cover. */
export const PartOfLock = createContext(false);

/** Also while the app is away, so that nothing shows for an instant before the lock on return. */
export function useCovered() {
  const away = useStore(useAppServices().presence, ({ inFront }) => !inFront);
  const { on } = useLockSettings();
  const locked = useLocked();
  return !use(PartOfLock) && (locked || (on && away));
}

export function useForgottenPin() {
  const { session, presence } = useAppServices();
  return {
    connected: useStore(presence, ({ connected }) => connected),
    signOut: () => void session.signOut('forgotPin'),
  };
}

/** An effect, since Android forgets the cover whenever it makes the app's window anew. */
export function useSwitcherCover() {
  const { on } = useLockSettings();
  useEffect(() => {
    if (!on) return;
    coverInSwitcher(true).catch(console.warn);
    return () => void coverInSwitcher(false).catch(console.warn);
  }, [on]);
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
