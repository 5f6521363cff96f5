import { type BillLink, foldText, periodOf, type Transaction } from '@evcek/core';
import type { Sql } from '../../database/sqlDriver';
import { type LiveBillRow, selectLiveBillRows, selectPlanLengths } from './backupQueries';

const occurrenceKeys = ({ templateId, reminderId, billPeriod }: BillLink & Partial<LiveBillRow>) =>
  [templateId, reminderId].flatMap(id => (id && billPeriod ? `${id} ${billPeriod}` : []));

const placeOf = ({ categoryId, date }: Pick<Transaction, 'categoryId' | 'date'>) =>
  `${categoryId} ${periodOf(date)}`;

/**
 * In 1.0, a row that became a template's was deleted, and written again under a new id. Nothing
 * links the two, so a row of a template that the file lacks stands for one deleted row of its
 * category and month, with which it still shares the day, the amount or the note.
 */
function becameTemplateRule(live: readonly LiveBillRow[]) {
  const unclaimed = new Map<string, Set<LiveBillRow>>();
  for (const row of live.filter(({ isNew }) => isNew)) {
    const place = placeOf({ ...row, date: row.billPeriod ?? row.date });
    unclaimed.set(place, (unclaimed.get(place) ?? new Set<LiveBillRow>()).add(row));
  }
  return (row: Transaction) => {
    const candidates = unclaimed.get(placeOf(row));
    for (const other of candidates ?? []) {
      const sameNote = row.note !== '' && foldText(row.note) === other.folded;
      if (sameNote || other.date === row.date || other.amountMinor === row.amountMinor)
        return Boolean(candidates?.delete(other));
    }
    return false;
  };
}

/** Tells a deleted transaction whose money other rows now hold, and which would count twice. */
export async function selectReplacedRule(sql: Sql) {
  const live = await selectLiveBillRows(sql);
  const planLengths = await selectPlanLengths(sql);
  const entered = new Set(live.flatMap(occurrenceKeys));
  const paid = new Set(
    live.filter(({ status, partOf }) => status === 'realised' && !partOf).flatMap(occurrenceKeys)
  );
  const becameTemplate = becameTemplateRule(live);

  return (row: Transaction) => {
    const { instalment, status } = row;
    // The app works a statement's unentered spending out again by itself.
    if (row.statementPeriod) return true;
    if (instalment) return instalment.number > (planLengths.get(instalment.planId) ?? Infinity);
    if (!row.billPeriod) return becameTemplate(row);
    return occurrenceKeys(row).some(key => (status === 'planned' ? entered : paid).has(key));
  };
}
