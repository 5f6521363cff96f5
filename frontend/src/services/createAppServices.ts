import type { Biometrics, KeyValueStorage } from './device/types';
import { createAccountGateway } from './session/accountGateway';
import { createCredentialStore } from './session/credentials';
import { createLockService } from './session/lockService';
import { createSessionService, type SessionNeeds } from './session/sessionService';

export interface AppNeeds extends SessionNeeds {
  apiUrl: string;
  secrets: KeyValueStorage;
  biometrics: Biometrics;
}

/** What exists whether or not anyone is signed in. */
export function createAppServices({ apiUrl, secrets, biometrics, ...needs }: AppNeeds) {
  const { hashing, clock, device } = needs;
  const { presence } = device;
  const credentials = createCredentialStore(secrets);
  const gateway = createAccountGateway(apiUrl, needs.i18n);
  const session = createSessionService(needs, credentials, gateway);
  const onTriesSpent = () => session.signOut('wrongPins');
  const lock = createLockService({
    credentials,
    biometrics,
    hashing,
    presence,
    clock,
    onTriesSpent,
  });
  return { session, gateway, lock, presence, credentials: credentials.state };
}

export type AppServices = ReturnType<typeof createAppServices>;
