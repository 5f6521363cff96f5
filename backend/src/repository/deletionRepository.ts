import { sql, type Updateable } from 'kysely';
import type { Db, Tables } from './tables';

export type Deletion = Tables['deletions'];
export type ErasureKey = Pick<Tables['erasures'], 'space' | 'userId'>;

/** Deleted accounts, and the work of erasing their rows. */
export function createDeletionRepository(db: Db) {
  const deletions = db.selectFrom('deletions').selectAll();
  const unfinished = db
    .selectFrom('erasures')
    .selectAll()
    .where('doneSeq', 'is not', null)
    .$narrowType<{ doneSeq: number }>();

  return {
    of: (userId: string) => deletions.where('userId', '=', userId).executeTakeFirst(),

    since: (start: Date) => deletions.where('at', '>=', start).orderBy('at').execute(),

    async add(deletion: Deletion) {
      await db
        .insertInto('deletions')
        .values(deletion)
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },

    /** Queues the space's changes after `doneSeq`. Work that is already queued stays so. */
    async queueErasure(erasure: ErasureKey & { at: Date; doneSeq: number }) {
      await db
        .insertInto('erasures')
        .values(erasure)
        .onConflict(conflict =>
          conflict.columns(['space', 'userId']).doUpdateSet({
            doneSeq: sql`least(erasures.done_seq, excluded.done_seq)`,
          })
        )
        .execute();
    },

    /** One user's, or else everyone's. */
    unfinishedErasures: (userId?: string) =>
      (userId ? unfinished.where('userId', '=', userId) : unfinished).execute(),

    unfinishedErasure: ({ space, userId }: ErasureKey) =>
      unfinished.where(eb => eb.and({ space, userId })).executeTakeFirst(),

    async updateErasure({ space, userId }: ErasureKey, changes: Updateable<Tables['erasures']>) {
      await db
        .updateTable('erasures')
        .set(changes)
        .where(eb => eb.and({ space, userId }))
        .execute();
    },
  };
}
