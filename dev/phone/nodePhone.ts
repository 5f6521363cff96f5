import { randomUUID } from 'node:crypto';
import { accountRoutes, type User } from '@evcek/core';
import { type Api, createApi } from '@evcek/frontend/src/services/api/api';
import type { SqlDriver } from '@evcek/frontend/src/services/database/sqlDriver';
import { Problem } from '@evcek/frontend/src/services/problem';
import { openAccount } from '@evcek/frontend/src/services/session/openAccount';
import Sqlite from 'better-sqlite3';
import { memoryHardware } from './memoryDevice';
import { nodeDriver } from './nodeDriver';

const NO_NETWORK: Api = { call: () => Promise.reject(new Problem('offline')) };

const OFFLINE_USER: User = {
  id: 'offline-user',
  email: 'offline@example.com',
  displayName: '',
  householdId: null,
  isPremium: false,
  createdAt: '2020-01-01T00:00:00.000Z',
};

export interface PhoneOptions {
  /** An SQLite file. The default is in memory. */
  file?: string;
  driver?: SqlDriver;
  user?: Partial<User>;
  api?: Api;
  now?: () => number;
  /** An earlier phone's, to open the app again on the same device. */
  hardware?: ReturnType<typeof memoryHardware>;
}

/** The app's real services on real SQLite, with no screen. Background jobs wait for `start`. */
export async function openPhone({
  file = ':memory:',
  driver,
  user,
  api = NO_NETWORK,
  now,
  hardware = memoryHardware(now),
}: PhoneOptions = {}) {
  const needs = { ...hardware, api, newId: randomUUID };
  const account = await openAccount(
    driver ?? nodeDriver(new Sqlite(file)),
    { ...OFFLINE_USER, ...user },
    needs
  );
  return { ...account.services, database: account.database, hardware, api };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export interface MailingServer {
  url: string;
  outbox: { lastCode(email: string): string };
}

/** Signs in with a mailed code, as anyone does. */
export async function signInPhone(server: MailingServer, email: string, options?: PhoneOptions) {
  const anonymous = createApi({ baseUrl: server.url });
  await anonymous.call(accountRoutes.requestCode, { body: { email } });
  const code = server.outbox.lastCode(email);
  const body = await anonymous.call(accountRoutes.verifyCode, { body: { email, code } });
  const { token, user } = await anonymous.call(accountRoutes.openSession, { body });
  return openPhone({ ...options, user, api: createApi({ baseUrl: server.url, token }) });
}
