import { createStore } from 'zustand/vanilla';
import type { SessionEnd } from '../api/api';
import type { Services } from '../createServices';
import type { SqlFiles } from '../database/sqlDriver';
import type { Hashing } from '../device/types';
import { isProblem, Problem } from '../problem';
import { createQueue } from '../taskQueue';
import type { AccountGateway } from './accountGateway';
import type { Credentials, CredentialStore } from './credentials';
import { keepTrying } from './keepTrying';
import { type AccountNeeds, isNewFile, type OpenAccount, openAccount } from './openAccount';

/** `deleted` is by this device's own request. */
export type SignOutCause = SessionEnd | 'deleted' | 'wrongPins' | 'forgotPin' | 'reinstalled';

/** After these the device keeps neither the account's file nor its address. */
const ERASING: readonly SignOutCause[] = ['accountDeleted', 'deleted', 'reinstalled'];

export type SessionState =
  | { phase: 'opening' }
  | { phase: 'signedOut'; cause?: SignOutCause; email?: string }
  | { phase: 'failed'; error: unknown }
  | { phase: 'inherited' }
  /** The file of a deleted account with the same address has just been erased. */
  | { phase: 'erased' }
  /** `stalled` once a try has gone unanswered. `stop` returns to the account, if it is still there. */
  | { phase: 'deleting'; stalled: boolean; stop: () => void }
  | { phase: 'open'; services: Services };

export interface SessionNeeds extends Omit<AccountNeeds, 'api' | 'newId'> {
  files: SqlFiles;
  hashing: Hashing;
}

/** Signs in and out, and opens and closes the account's file. Signing out never drops its rows. */
export function createSessionService(
  { files, hashing, ...needs }: SessionNeeds,
  credentials: CredentialStore,
  gateway: AccountGateway
) {
  const state = createStore<SessionState>(() => ({ phase: 'opening' }));
  const show = (next: SessionState) => state.setState(next, true);
  const enqueue = createQueue();
  const { presence } = needs.device;
  let account: OpenAccount | undefined;
  let stopJobs: (() => void) | undefined;
  /** Whether this launch has a reason to make a file: it signed in, or erased the one there was. */
  let expectsNewFile = false;

  const fileOf = async ({ user }: Credentials) =>
    `evcek-${(await hashing.sha256(user.email)).slice(0, 24)}.db`;

  async function run({ services }: OpenAccount) {
    await services.firstDownload.check();
    const stopCaching = services.user.subscribe(user => void credentials.change({ user }));
    const stop = services.start();
    stopJobs = () => {
      stop();
      stopCaching();
    };
    show({ phase: 'open', services });
  }

  async function openFile(current: Credentials) {
    const driver = await files.open(await fileOf(current));
    // The iOS keychain outlives the app, so a session without its file is an earlier install's.
    if (!expectsNewFile && (await isNewFile(driver))) {
      await driver.close();
      return signOut('reinstalled');
    }
    const api = gateway.apiFor(current, cause => {
      // A late refusal must not end a newer session.
      void enqueue(async () => current.token === credentials.current()?.token && end(cause));
    });
    account = await openAccount(driver, current.user, { ...needs, api, newId: hashing.newId });
    if (!account.formerOwner) return run(account);
    const deleted = await gateway.wasDeleted(account.formerOwner);
    if (deleted) await eraseFile(current);
    show({ phase: deleted ? 'erased' : 'inherited' });
  }

  async function open() {
    try {
      await credentials.load();
      const current = credentials.current();
      if (current) await openFile(current);
      else show({ phase: 'signedOut' });
    } catch (error) {
      await close();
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

  async function eraseFile(current: Credentials) {
    await close();
    expectsNewFile = true;
    await files.erase(await fileOf(current));
  }

  async function end(cause?: SignOutCause) {
    const current = credentials.current();
    const erasing = cause !== undefined && ERASING.includes(cause);
    try {
      // The file goes first: while the session is kept, the next launch finishes what a kill left.
      await (current && erasing ? eraseFile(current) : close());
      await credentials.replace(null);
    } finally {
      const email = cause && !erasing ? current?.user.email : undefined;
      show({ phase: 'signedOut', cause, email });
    }
  }

  async function signOut(cause?: SignOutCause) {
    const current = credentials.current();
    await end(cause);
    if (current) gateway.closeSession(current);
  }

  /** With no answer the account may be gone or not, so the request is repeated until there is one. */
  async function deleteAccount() {
    const current = credentials.current();
    if (!current) return;
    if (!presence.getState().connected) throw new Problem('offline');
    const stopper = new AbortController();
    const stop = () => stopper.abort();
    let cause: SignOutCause | undefined;

    async function attempt(session: Credentials) {
      try {
        await gateway.deleteAccount(session, stopper.signal);
        cause = 'deleted';
      } catch (error) {
        if (isProblem(error, 'unauthorised', 'sessionLapsed')) cause = 'unauthorised';
        else show({ phase: 'deleting', stalled: true, stop });
      }
      return cause !== undefined;
    }

    await close();
    show({ phase: 'deleting', stalled: false, stop });
    await keepTrying(() => attempt(current), presence, stopper.signal);
    await (cause ? end(cause) : open());
  }

  return {
    state,
    open: () => enqueue(open),
    requestCode: gateway.requestCode,

    async signIn(email: string, code: string) {
      const session = await gateway.openSession(email, code);
      expectsNewFile = true;
      await credentials.replace({ ...session, lock: null, lockOffered: false });
      await enqueue(open);
    },

    signOut: (cause?: SignOutCause) => enqueue(() => signOut(cause)),
    deleteAccount: () => enqueue(deleteAccount),

    /** Answers whether the rows that an earlier account left on this phone are to be kept. */
    keepInherited: (keep: boolean) =>
      enqueue(async () => {
        const current = credentials.current();
        if (!account || !current) return;
        if (keep) {
          await account.services.sync.adoptFile();
          return run(account);
        }
        try {
          await eraseFile(current);
        } finally {
          await open();
        }
      }),
  };
}
