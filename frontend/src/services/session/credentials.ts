import { userSchema } from '@evcek/core';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/types';
import { storedValue } from '../storedValue';
import { createQueue } from '../taskQueue';

/** One record, so that a damaged PIN takes the session with it and can never open the app. */
const credentialsSchema = z.object({
  token: z.string(),
  user: userSchema,
  lockOffered: z.boolean(),
  lock: z
    .object({ salt: z.string(), pinHash: z.string(), wrongTries: z.int(), biometric: z.boolean() })
    .nullable(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** The session and the lock, in the phone's secure store. State changes only once it is saved. */
export function createCredentialStore(secrets: KeyValueStorage) {
  const stored = storedValue(secrets, 'credentials', credentialsSchema);
  const state = createStore<{ current: Credentials | null }>(() => ({ current: null }));
  const enqueue = createQueue();

  async function save(current: Credentials | null) {
    await (current ? stored.write(current) : stored.remove());
    state.setState({ current });
  }

  return {
    state,
    current: () => state.getState().current,
    load: () => enqueue(async () => state.setState({ current: await stored.read() })),
    replace: (credentials: Credentials | null) => enqueue(() => save(credentials)),
    change: (changes: Partial<Credentials>) =>
      enqueue(async () => {
        const { current } = state.getState();
        if (current) await save({ ...current, ...changes });
      }),
  };
}

export type CredentialStore = ReturnType<typeof createCredentialStore>;
