import { anyDatabase } from '@evcek/backend/__tests__/support/databases';
import { EXPENSE } from '@evcek/backend/__tests__/support/rows';
import { startTestServer, type TestServer } from '@evcek/backend/__tests__/support/testServer';
import type { Kind } from '@evcek/core';
import type { Draft } from '../../../src/services/database/recordWriter';
import { openSyncPhone, type SyncPhone } from './syncPhone';

export const put = <K extends Kind>(phone: SyncPhone, kind: K, ...drafts: Draft<K>[]) =>
  phone.database.write(writer => writer.putMany(kind, drafts));

export const expense = (changes: Partial<Draft<'transaction'>> = {}): Draft<'transaction'> => ({
  ...EXPENSE,
  id: 'market',
  scope: 'household',
  ...changes,
});

export const expenses = (count: number, changes?: Partial<Draft<'transaction'>>) =>
  Array.from({ length: count }, (_, index) => expense({ id: `row-${index}`, ...changes }));

export async function syncInTurn(...phones: SyncPhone[]) {
  for (const phone of phones) await phone.sync.now();
}

/** Runs a server for the test file, and returns the way to put a synced household on it. */
export function partnersOnAServer() {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(await anyDatabase());
  });
  afterEach(() => server.faults.clear());
  afterAll(() => server.close());

  return async () => {
    const people = await server.household();
    const owner = await openSyncPhone(server, people.owner);
    const member = await openSyncPhone(server, people.member);
    await syncInTurn(owner, member);
    return { server, people, owner, member };
  };
}
