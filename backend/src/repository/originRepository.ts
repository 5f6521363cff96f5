import { type RawBuilder, sql } from 'kysely';
import type { Db } from './tables';

/**
 * Names the cluster, its timeline, the database, and the transaction that wrote the `origin` row.
 * Loading a dump changes the last, even into the same database. A recovery changes the timeline.
 */
const fingerprint = (transactionId: RawBuilder<unknown>) => sql<string>`concat_ws(' ',
  (pg_control_system()).system_identifier,
  left(pg_walfile_name(pg_current_wal_lsn()), 8),
  (SELECT oid FROM pg_database WHERE datname = current_database()),
  ${transactionId})`;

/** Tells the database that the server was serving from a copy of it. */
export function createOriginRepository(db: Db) {
  return {
    async read(): Promise<'unclaimed' | 'original' | 'copy'> {
      const row = await db
        .selectFrom('origin')
        .select(sql<boolean | null>`fingerprint = ${fingerprint(sql`origin.xmin`)}`.as('same'))
        .executeTakeFirst();
      if (row?.same === null) return 'unclaimed';
      return row?.same ? 'original' : 'copy';
    },

    /** Makes this database the original. */
    async claim() {
      const present = fingerprint(sql`pg_current_xact_id()::xid`);
      await db.updateTable('origin').set({ fingerprint: present }).execute();
    },
  };
}
