import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import type { Biometrics, Hashing, Presence } from '../device/types';
import type { Credentials, CredentialStore } from './credentials';

const PIN_TRIES = 5;
const LOCK_AFTER_MS = 60_000;

interface LockNeeds {
  credentials: CredentialStore;
  biometrics: Biometrics;
  hashing: Hashing;
  presence: StoreApi<Presence>;
  clock: Clock;
  onTriesSpent: () => Promise<void>;
}

export function createLockService({
  credentials,
  biometrics,
  hashing,
  presence,
  clock,
  onTriesSpent,
}: LockNeeds) {
  /** The app is locked while a PIN is set and this is false, as it is on a cold start. */
  const state = createStore(() => ({ unlocked: false }));
  const unlock = () => state.setState({ unlocked: true });
  const currentLock = () => credentials.current()?.lock;

  let leftAt = clock.now();
  presence.subscribe((now, before) => {
    if (now.inFront === before.inFront) return;
    const away = clock.now() - leftAt;
    // A clock that was turned back counts as a long absence.
    if (now.inFront && (away >= LOCK_AFTER_MS || away < 0)) state.setState({ unlocked: false });
    leftAt = clock.now();
  });

  async function change(changes: Partial<Credentials['lock']>) {
    const lock = currentLock();
    if (lock) await credentials.change({ lock: { ...lock, ...changes } });
  }

  return {
    state,
    enrolledBiometrics: () => biometrics.enrolled(),
    setBiometric: (biometric: boolean) => change({ biometric }),
    turnOff: () => credentials.change({ lock: null, lockOffered: true }),

    async setPin(pin: string, biometric: boolean) {
      const salt = hashing.newId();
      const pinHash = await hashing.sha256(salt + pin);
      unlock();
      await credentials.change({
        lock: { salt, pinHash, wrongTries: 0, biometric },
        lockOffered: true,
      });
    },

    async tryPin(pin: string): Promise<{ right: boolean; triesLeft: number }> {
      const lock = currentLock();
      if (!lock) return { right: false, triesLeft: 0 };
      // Counted before the comparison, so that closing the app at the right moment gains nothing.
      await change({ wrongTries: lock.wrongTries + 1 });
      const triesLeft = PIN_TRIES - lock.wrongTries - 1;
      const right = triesLeft >= 0 && (await hashing.sha256(lock.salt + pin)) === lock.pinHash;
      if (right) {
        await change({ wrongTries: 0 });
        unlock();
      } else if (triesLeft <= 0) {
        await onTriesSpent();
      }
      return { right, triesLeft };
    },

    async tryBiometrics(words: Parameters<Biometrics['prompt']>[0]) {
      const outcome = currentLock()?.biometric ? await biometrics.prompt(words) : 'failed';
      if (outcome === 'passed') {
        await change({ wrongTries: 0 });
        unlock();
      }
      return outcome;
    },
  };
}
