import type { Biometrics, KeyValueStorage } from './device/types';
import { createCredentialStore } from './session/credentials';
import { createLockService } from './session/lockService';
import { createSessionService, type SessionNeeds } from './session/sessionService';

export interface AppNeeds extends SessionNeeds {
  secrets: KeyValueStorage;
  biometrics: Biometrics;
}

/** What exists whether or not anyone is signed in. */
export function createAppServices({ secrets, biometrics, ...needs }: AppNeeds) {
  const { hashing, clock, device } = needs;
  const { presence } = device;
  const credentials = createCredentialStore(secrets);
  const session = createSessionService(needs, credentials);
  const onTriesSpent = () => session.signOut('wrongPins');
  const lock = createLockService({
    credentials,
    biometrics,
    hashing,
    presence,
    clock,
    onTriesSpent,
  });
  return { session, lock, presence, credentials: credentials.state };
}

export type AppServices = ReturnType<typeof createAppServices>;
