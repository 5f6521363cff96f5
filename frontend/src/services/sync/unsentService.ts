import { KINDS } from '@evcek/core';
import { groupedByKind, heldCopiesOf, selectLive } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import type { SyncContext } from './syncContext';
import { selectUnsent, type Unsent } from './unsent';

export type UnsentEntry = Unsent & { canKeep: boolean };

const CHOSEN = 'WHERE seq IN (SELECT value FROM json_each(?))';

/** A contribution can be personal only in a personal goal. */
async function keepableRule(sql: Sql) {
  const goals = await selectLive(sql, 'goal', "scope = 'personal'");
  return (entry: Unsent) =>
    entry.kind !== 'contribution' || goals.some(goal => goal.id === entry.data.goalId);
}

async function strikeOff(writer: RecordWriter, seqs: readonly number[]) {
  await writer.query(`DELETE FROM unsent ${CHOSEN}`, [JSON.stringify(seqs)]);
  writer.touch('unsent');
}

/** The "not sent" list. Its entries are named by their `seq`. */
export function createUnsentService({ database, newId }: SyncContext) {
  return {
    count: () =>
      database.read(async sql => {
        const [row] = await sql.query<{ count: number }>('SELECT count(*) AS count FROM unsent');
        return row?.count ?? 0;
      }),

    list: (): Promise<UnsentEntry[]> =>
      database.read(async sql => {
        const canKeep = await keepableRule(sql);
        const entries = await selectUnsent(sql, 'ORDER BY seq DESC', []);
        return entries.map(entry => ({ ...entry, canKeep: canKeep(entry) }));
      }),

    /** What cannot be kept stays on the list. */
    keepAsPersonal: (seqs: readonly number[]) =>
      database.write(async writer => {
        const chosen = await selectUnsent(writer, `${CHOSEN} ORDER BY seq`, [JSON.stringify(seqs)]);
        const held = await heldCopiesOf(writer, chosen);
        // Under its old id, the row would take the household's copy away from the others.
        const idOf = (entry: Unsent) =>
          KINDS[entry.kind].sharing === 'moved' && held(entry, 'household')?.data
            ? newId()
            : entry.id;

        for (const [kind, entries] of groupedByKind(chosen)) {
          const kept = entries.filter(await keepableRule(writer));
          await writer.putMany(
            kind,
            kept.map(entry => ({ ...entry.data, id: idOf(entry), scope: 'personal' as const }))
          );
          await strikeOff(
            writer,
            kept.map(entry => entry.seq)
          );
        }
      }),

    discard: (seqs: readonly number[]) => database.write(writer => strikeOff(writer, seqs)),
  };
}
