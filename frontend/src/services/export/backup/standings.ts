import { KINDS, parentsOf, upgraded } from '@evcek/core';
import { heldCopiesOf, type HeldCopies } from '../../database/records';
import type { Sql } from '../../database/sqlDriver';
import type { OnProgress } from '../steps';
import type { Backup, BackupRow } from './backupFormat';
import { stagedRowsInSteps } from './backupQueries';
import { selectReplacedRule } from './replacements';

/**
 * How a row of the file stands on this phone.
 * - `missing`: the phone has never had it.
 * - `present`: the phone has it, or what took its place, and keeps that.
 * - `shared`: it is now the household's, so a personal copy would count twice.
 * - `deleted`: it comes back only if the user asks.
 */
export type Standing = 'missing' | 'present' | 'shared' | 'deleted';

export interface Verdict {
  standing: Standing;
  row: BackupRow;
}

function ownStanding(row: BackupRow, held: HeldCopies): Standing {
  const own = held(row, 'personal');
  const shared = KINDS[row.kind].sharing === 'perSpace' ? undefined : held(row, 'household');
  if (own?.data) return 'present';
  if (shared?.data) return 'shared';
  return own || shared ? 'deleted' : 'missing';
}

const keyOf = ({ kind, id }: Pick<BackupRow, 'kind' | 'id'>) => `${kind} ${id}`;

const isTransaction = (row: BackupRow): row is BackupRow<'transaction'> =>
  row.kind === 'transaction';

/** Judges the staged rows a step at a time, parents first. */
export async function judgeRows(
  sql: Sql,
  { version }: Backup,
  onProgress: OnProgress | undefined,
  take: (verdicts: Verdict[]) => unknown
) {
  const isReplaced = await selectReplacedRule(sql);
  /** Rows that have left the personal space. Whatever cannot be without one of them goes with it. */
  const gone = new Map<string, Standing>();

  function judge(row: BackupRow, held: HeldCopies): Standing {
    let standing = ownStanding(row, held);
    if (standing === 'deleted' && isTransaction(row) && isReplaced(row.data)) return 'present';
    if (gone.size > 0 && (standing === 'missing' || standing === 'deleted')) {
      for (const parent of parentsOf(row.kind, row.data))
        if (parent.tie !== 'link') standing = gone.get(keyOf(parent)) ?? standing;
    }
    if (!isTransaction(row) && (standing === 'shared' || standing === 'deleted'))
      gone.set(keyOf(row), standing);
    return standing;
  }

  await stagedRowsInSteps(sql, onProgress, async step => {
    const held = await heldCopiesOf(sql, step);
    const rows = version === 1 ? step.map(upgraded) : step;
    await take(rows.map(row => ({ row, standing: judge(row, held) })));
  });
}
