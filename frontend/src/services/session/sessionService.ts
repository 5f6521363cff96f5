import { accountRoutes, localeSchema } from '@evcek/core';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../api/api';
import type { Services } from '../createServices';
import type { SqlFiles } from '../database/sqlDriver';
import type { Hashing } from '../device/types';
import { createQueue } from '../taskQueue';
import type { Credentials, CredentialStore } from './credentials';
import { type AccountNeeds, type OpenAccount, openAccount } from './openAccount';

export type SignOutCause = 'expired' | 'wrongPins' | 'forgotPin' | 'deleted';

export type SessionState =
  | { phase: 'opening' }
  | { phase: 'signedOut'; cause?: SignOutCause; email?: string }
  | { phase: 'failed'; error: unknown }
  | { phase: 'inherited' }
  | { phase: 'open'; services: Services };

export interface SessionNeeds extends Omit<AccountNeeds, 'api' | 'newId'> {
  apiUrl: string;
  files: SqlFiles;
  hashing: Hashing;
}

/** Signs in and out, and opens and closes the account's file. Signing out never drops its rows. */
export function createSessionService(
  { apiUrl, files, hashing, ...needs }: SessionNeeds,
  credentials: CredentialStore
) {
  const state = createStore<SessionState>(() => ({ phase: 'opening' }));
  const show = (next: SessionState) => state.setState(next, true);
  const apiFor = (token?: string, onUnauthorised?: () => void) =>
    createApi({ baseUrl: apiUrl, token, onUnauthorised });
  const enqueue = createQueue();
  let account: OpenAccount | undefined;
  let stopJobs: (() => void) | undefined;

  const fileOf = async ({ user }: Credentials) =>
    `evcek-${(await hashing.sha256(user.email)).slice(0, 24)}.db`;

  function run({ services }: OpenAccount) {
    const stopCaching = services.user.subscribe(user => void credentials.change({ user }));
    const stop = services.start();
    stopJobs = () => {
      stop();
      stopCaching();
    };
    show({ phase: 'open', services });
  }

  async function open() {
    try {
      await credentials.load();
      const current = credentials.current();
      if (!current) {
        show({ phase: 'signedOut' });
        return;
      }
      const api = apiFor(current.token, () => void enqueue(() => end('expired', current.token)));
      const driver = await files.open(await fileOf(current));
      account = await openAccount(driver, current.user, { ...needs, api, newId: hashing.newId });
      if (account.inherited) show({ phase: 'inherited' });
      else run(account);
    } catch (error) {
      show({ phase: 'failed', error });
    }
  }

  async function close() {
    show({ phase: 'opening' });
    stopJobs?.();
    await account?.services.notices.cancelAll().catch(console.warn);
    await account?.database.close().catch(console.warn);
    account = stopJobs = undefined;
  }

  /** With a `token`, only if that is still the session: a late 401 must not end a newer one. */
  async function end(cause?: SignOutCause, token?: string) {
    const current = credentials.current();
    if (token && token !== current?.token) return;
    await close();
    try {
      await credentials.replace(null);
      if (current && cause === 'deleted') await files.erase(await fileOf(current));
    } finally {
      const returning = cause && cause !== 'deleted';
      show({ phase: 'signedOut', cause, email: returning ? current?.user.email : undefined });
    }
  }

  return {
    state,
    open: () => enqueue(open),

    requestCode: (email: string) =>
      apiFor().call(accountRoutes.requestCode, {
        body: { email, locale: localeSchema.parse(needs.i18n.language) },
      }),

    async signIn(email: string, code: string) {
      const body = await apiFor().call(accountRoutes.verifyCode, { body: { email, code } });
      const session = await apiFor().call(accountRoutes.openSession, { body });
      await credentials.replace({ ...session, lock: null, lockOffered: false });
      await enqueue(open);
    },

    signOut: (cause?: SignOutCause) =>
      enqueue(async () => {
        const api = apiFor(credentials.current()?.token);
        await end(cause);
        // The server is told if it can be reached. The phone has forgotten the token either way.
        api.call(accountRoutes.closeSession, {}).catch(() => undefined);
      }),

    /** One turn, so that the 401 which a running sync then meets cannot leave the file behind. */
    deleteAccount: () =>
      enqueue(async () => {
        await apiFor(credentials.current()?.token).call(accountRoutes.deleteMe, {});
        await end('deleted');
      }),

    /** Answers whether the rows that an earlier account left on this phone are to be kept. */
    settleInheritance: (keep: boolean) =>
      enqueue(async () => {
        const current = credentials.current();
        if (!account || !current) return;
        if (keep) {
          await account.services.sync.adoptFile();
          run(account);
          return;
        }
        await close();
        try {
          await files.erase(await fileOf(current));
        } finally {
          await open();
        }
      }),
  };
}
