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

/** `null` until a server has claimed the database. */
export const IS_ORIGINAL = sql<boolean | null>`(
  SELECT fingerprint = ${fingerprint(sql`origin.xmin`)} FROM origin LIMIT 1
)`;

/** Tells the database that the server was serving from a copy of it. */
export function createOriginRepository(db: Db) {
  return {
    async read(): Promise<'unclaimed' | 'original' | 'copy'> {
      const { same } = await db.selectNoFrom(IS_ORIGINAL.as('same')).executeTakeFirstOrThrow();
      if (same === null) return 'unclaimed';
      return same ? 'original' : 'copy';
    },

    countClaims: () => db.selectFrom('origin').select('claims').executeTakeFirstOrThrow(),

    /** Makes this database the original. Its count of claims then passes the `logged` one. */
    claim: (logged: number) =>
      db
        .updateTable('origin')
        .set({
          fingerprint: fingerprint(sql`pg_current_xact_id()::xid`),
          claims: sql`greatest(claims, ${logged}) + 1`,
        })
        .returning('claims')
        .executeTakeFirstOrThrow(),
  };
}
