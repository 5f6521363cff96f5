import { type Kind, KINDS, type Transaction, type User } from '@evcek/core';
import { batchesOf } from '../../database/batches';
import { clockOffset } from '../../database/facts';
import { groupedByKind, heldCopiesOf, type RawRecord } from '../../database/records';
import type { Sql } from '../../database/sqlDriver';
import { selectSeries } from '../../ledger/ledgerQueries';
import { type OnProgress, pace, ROWS_PER_STEP } from '../steps';
import type { BackupRow } from './backupFormat';

/** Loses to whatever any phone has done to the row. */
const LOWEST_STAMP = 1;

/**
 * How a row of the file stands on this phone.
 * - `missing`: the phone has never had it.
 * - `present`: the phone has it, and keeps its own copy.
 * - `shared`: it is now the household's, so a personal copy would count twice.
 * - `deleted`: it comes back only if the user asks.
 */
export type Standing = 'missing' | 'present' | 'shared' | 'deleted';

export interface Verdict {
  standing: Standing;
  /** The row as it would be stored. */
  record: RawRecord;
}

function standingOf(own?: RawRecord, shared?: RawRecord): Standing {
  if (own?.data) return 'present';
  if (shared?.data) return 'shared';
  return own || shared ? 'deleted' : 'missing';
}

const keyOf = (kind: string, id: string | null) => `${kind} ${id ?? ''}`;

const parentsOf = <K extends Kind>({ kind, data }: BackupRow<K>) =>
  Object.entries(KINDS[kind].parents?.(data) ?? {}).map(parent => keyOf(...parent));

const isTransaction = (row: BackupRow): row is BackupRow<'transaction'> =>
  row.kind === 'transaction';

/** A transaction that became a template lives on under a new id, though its old one is deleted. */
async function livesOnRule(sql: Sql) {
  const gist = ({ date, categoryId, amountMinor }: Transaction) =>
    `${date} ${categoryId} ${amountMinor}`;
  const made = await selectSeries(sql, 'template:');
  const gists = new Set(made.map(gist));
  return (row: BackupRow) => isTransaction(row) && gists.has(gist(row.data));
}

/** Judges the file's rows a step at a time, parents first. */
export async function judgeRows(
  sql: Sql,
  rows: readonly BackupRow[],
  { user, now, onProgress }: { user: User; now: number; onProgress?: OnProgress },
  take: (verdicts: Verdict[]) => unknown
) {
  const serverNow = now + (await clockOffset.read(sql));
  const livesOn = await livesOnRule(sql);
  const stepDone = pace(rows.length, onProgress);
  /** Rows that have left the personal space. Whatever belongs to one of them goes with it. */
  const gone = new Map<string, Standing>();

  function judge(row: BackupRow, own?: RawRecord, shared?: RawRecord): Verdict {
    let standing = standingOf(own, shared);
    if (standing === 'deleted' && livesOn(row)) standing = 'present';
    if (standing === 'missing' || standing === 'deleted') {
      for (const parent of parentsOf(row)) standing = gone.get(parent) ?? standing;
    }
    if (standing === 'shared' || standing === 'deleted')
      gone.set(keyOf(row.kind, row.id), standing);

    // A stamp from the future would win over edits that this phone has not pulled yet.
    const trusted = row.stamp <= serverNow ? row.stamp : LOWEST_STAMP;
    const stamp = Math.max(trusted, (own?.stamp ?? 0) + 1, (shared?.stamp ?? 0) + 1);
    const confirmedStamp = own?.confirmedStamp ?? null;
    return {
      standing,
      record: {
        ...row,
        scope: 'personal',
        stamp,
        confirmedStamp,
        queued: true,
        createdBy: user.id,
      },
    };
  }

  for (const [kind, ofKind] of groupedByKind(rows)) {
    const spacesApart = KINDS[kind].sharing === 'perSpace';
    for (const step of batchesOf(ofKind, ROWS_PER_STEP)) {
      const held = await heldCopiesOf(sql, step);
      await take(
        step.map(row =>
          judge(row, held(row, 'personal'), spacesApart ? undefined : held(row, 'household'))
        )
      );
      await stepDone(step.length);
    }
  }
}
