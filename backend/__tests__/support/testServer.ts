import { type LocalServerOptions, startLocalServer } from '@evcek/dev/server/localServer';
import { memoryDeletionLog } from '@evcek/dev/server/memoryDeletionLog';
import { openStore } from '../../src/repository/store';
import { createOperatorService } from '../../src/service/operatorService';
import { clientOf, newAddress, type Person, signInAt } from './client';
import type { TestDatabase } from './databases';

/** Parents first. */
const TABLES = [
  'users',
  'sessions',
  'spaces',
  'records',
  'households',
  'memberships',
  'epoch',
  'receipts',
  'deletions',
  'erasures',
];

/** The local server on a database of the test's own, with a clock that the test can move on. */
export async function startTestServer(
  database: TestDatabase,
  clock = Date.now,
  options: LocalServerOptions = {}
) {
  let skipped = 0;
  const now = () => new Date(clock() + skipped);
  const store = await openStore(database.dialect());
  const context = { store, now, deletionLog: memoryDeletionLog() };
  const local = await startLocalServer({ ...context, quiet: true, ...options });
  const operator = createOperatorService(context);
  const signIn = (email = newAddress('kisi')) => signInAt(local.url, email, local.outbox.lastCode);

  async function invite(owner: Person, guest: Person) {
    const { inviteCode } = (await owner.call('POST /household/invite')).body;
    return guest.call('POST /household/join', { code: inviteCode });
  }

  return {
    ...local,
    database,
    store,
    operator,
    now,
    signIn,
    invite,
    call: clientOf(local.url),

    skipMinutes(minutes: number) {
      skipped += minutes * 60_000;
    },

    async household() {
      const owner = await signIn(newAddress('yonetici'));
      const member = await signIn(newAddress('uye'));
      await owner.call('POST /dev/premium', { active: true });
      const id: string = (await owner.call('POST /household')).body.id;
      await invite(owner, member);
      return { id, owner, member };
    },

    /** Returns the way to restore the backup, as an operator would. */
    async backUp() {
      const forTables = (statement: (table: string) => string) => TABLES.map(statement).join(';');
      await database.run(`DROP SCHEMA IF EXISTS backup CASCADE; CREATE SCHEMA backup;
        ${forTables(table => `CREATE TABLE backup.${table} AS TABLE ${table}`)}`);
      return async ({ runCommand = true } = {}) => {
        await database.run(`TRUNCATE ${TABLES.join()};
          ${forTables(table => `INSERT INTO ${table} TABLE backup.${table}`)}`);
        if (runCommand) await operator.afterRestore();
      };
    },

    close: () => local.close().then(database.drop),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
