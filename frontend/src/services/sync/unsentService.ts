import { KINDS, parentsOf } from '@evcek/core';
import { applyEdits } from '../database/edits';
import { groupedByKind, heldCopiesOf } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import type { SyncContext } from './syncContext';
import { selectUnsent, type Unsent } from './unsent';

export type UnsentEntry = Unsent & { canKeep: boolean; leavesHousehold: boolean };

const CHOSEN = 'WHERE seq IN (SELECT value FROM json_each(?))';

/**
 * A row counts once, so keeping one that the household also holds takes it out of there, which only
 * its creator may do. A row that lives with its parent can be personal only if the parent is.
 */
async function withKeepable(sql: Sql, entries: Unsent[], userId: string): Promise<UnsentEntry[]> {
  const ownersOf = ({ kind, data }: Unsent) => parentsOf(kind, data, 'owner');
  const held = await heldCopiesOf(sql, [...entries, ...entries.flatMap(ownersOf)]);
  return entries.map(entry => {
    const shared = KINDS[entry.kind].sharing === 'moved' ? held(entry, 'household') : undefined;
    const leavesHousehold = !!shared?.data;
    const canKeep =
      (!leavesHousehold || shared.createdBy === userId) &&
      ownersOf(entry).every(owner => held(owner, 'personal')?.data);
    return { ...entry, canKeep, leavesHousehold };
  });
}

async function strikeOff(writer: RecordWriter, seqs: readonly number[]) {
  await writer.query(`DELETE FROM unsent ${CHOSEN}`, [JSON.stringify(seqs)]);
  writer.touch('unsent');
}

/** The "not sent" list. Its entries are named by their `seq`. */
export function createUnsentService({ database, user }: SyncContext) {
  return {
    count: () =>
      database.read(async sql => {
        const [row] = await sql.query<{ count: number }>('SELECT count(*) AS count FROM unsent');
        return row?.count ?? 0;
      }),

    list: () =>
      database.read(async sql =>
        withKeepable(sql, await selectUnsent(sql, 'ORDER BY seq DESC', []), user.getState().id)
      ),

    /** What cannot be kept stays on the list. */
    keepAsPersonal: (seqs: readonly number[]) =>
      database.write(async writer => {
        const chosen = await selectUnsent(writer, `${CHOSEN} ORDER BY seq`, [JSON.stringify(seqs)]);
        for (const [kind, ofKind] of groupedByKind(chosen)) {
          const entries = await withKeepable(writer, ofKind, writer.user.id);
          const kept = entries.filter(entry => entry.canKeep);
          const edits = kept.map(({ id, data }) => ({ id, data, scope: 'personal' as const }));
          await applyEdits(writer, kind, edits, { by: 'person', exact: true });
          await strikeOff(
            writer,
            kept.map(entry => entry.seq)
          );
        }
      }),

    discard: (seqs: readonly number[]) => database.write(writer => strikeOff(writer, seqs)),
  };
}
