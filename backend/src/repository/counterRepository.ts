import { sql } from 'kysely';
import type { Db } from './tables';

interface Allowance {
  key: string;
  limit: number;
  now: Date;
  /** When a count that starts with this use runs out. */
  expiresAt: Date;
}

/** Counts of uses. They live in the database, so that a limit holds across processes. */
export function createCounterRepository(db: Db) {
  return {
    /** Takes one use in a single statement, and says whether there was one left. */
    async take({ key, limit, now, expiresAt }: Allowance): Promise<boolean> {
      const lapsed = sql<boolean>`counters.expires_at <= ${now}`;
      const taken = await db
        .insertInto('counters')
        .values({ key, used: 1, expiresAt })
        .onConflict(conflict =>
          conflict
            .column('key')
            .doUpdateSet({
              used: sql`CASE WHEN ${lapsed} THEN 1 ELSE counters.used + 1 END`,
              expiresAt: sql`CASE WHEN ${lapsed} THEN excluded.expires_at ELSE counters.expires_at END`,
            })
            .where(eb => eb.or([lapsed, eb('counters.used', '<', limit)]))
        )
        .returning('used')
        .executeTakeFirst();
      return taken !== undefined;
    },

    async giveBack(key: string): Promise<void> {
      await db
        .updateTable('counters')
        .set(eb => ({ used: eb('used', '-', 1) }))
        .where('key', '=', key)
        .where('used', '>', 0)
        .execute();
    },

    async dropExpired(before: Date): Promise<void> {
      await db.deleteFrom('counters').where('expiresAt', '<', before).execute();
    },
  };
}
