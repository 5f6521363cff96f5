import {
  compareTurkish,
  fallsIn,
  type Occurrence,
  occurrenceIn,
  type Period,
  periodOf,
} from '@evcek/core';
import type { ServiceContext } from '../context';
import { findLive, type Stored } from '../database/records';
import type { Draft, RecordKey } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { findBill, selectBills } from './billQueries';
import { addTemplate, changeTemplate, mayBeActive, type TemplateValues } from './billWrites';
import { leaveTemplate } from './links';
import { newRows } from './payments';
import { unskip } from './skips';

export interface MonthTemplate extends Stored<'template'> {
  occurrence: Occurrence;
  canBeAdded: boolean;
}

/** The month could take a row from the template, and has none. It may have been skipped. */
export const lacksRow = ({ bill, period, row, state, paidMinor }: Occurrence) =>
  bill.active && fallsIn(bill, period) && !row && state !== 'paid' && paidMinor === 0;

async function selectMonthTemplates(sql: Sql, period: Period): Promise<MonthTemplate[]> {
  return (await selectBills(sql, period))
    .sort((a, b) => a.dayOfMonth - b.dayOfMonth || compareTurkish(a.title, b.title))
    .flatMap(bill => {
      const occurrence = occurrenceIn(bill, period);
      return bill.template
        ? { ...bill.template, occurrence, canBeAdded: lacksRow(occurrence) }
        : [];
    });
}

/** A row of a bill or a plan already stands for something, and another member's row is theirs. */
export const canBecomeTemplate = (row: LedgerRow, userId: string) =>
  !row.billPeriod &&
  !row.instalment &&
  row.type !== 'refund' &&
  (row.scope === 'personal' || row.createdBy === userId);

export function createTemplateService(context: ServiceContext) {
  const { database } = context;
  return {
    list: (period: Period) => database.read(sql => selectMonthTemplates(sql, period)),
    find: (id: string) => database.read(sql => findLive(sql, 'template', id)),
    hasRoom: () => database.read(sql => mayBeActive(sql, context)),

    /** Adds a template. A transaction that it was drawn from becomes its row for that month. */
    save: (draft: Draft<'template'>, drawnFrom?: LedgerRow) =>
      database.write(async writer => {
        await addTemplate(writer, draft, context);
        if (!drawnFrom) return;
        await writer.patch('transaction', drawnFrom, {
          templateId: draft.id,
          billPeriod: periodOf(drawnFrom.date),
          scope: draft.scope,
        });
      }),

    update: (opened: Stored<'template'>, values: TemplateValues, from?: Period) =>
      database.write(writer => changeTemplate(writer, opened, values, context, from)),

    remove: (key: RecordKey) =>
      database.writeUndoable(async writer => {
        const bill = await findBill(writer, { templateId: key.id });
        if (bill) await leaveTemplate(writer, bill);
        await writer.remove('template', bill?.template ?? key);
      }),

    /** Adds the templates that the month lacks, and counts them. Naming one takes its skip back. */
    addToMonth: (period: Period, ids?: readonly string[]) =>
      database.write(async writer => {
        const lacking = (await selectMonthTemplates(writer, period))
          .filter(({ id, occurrence }) => (ids ? ids.includes(id) : occurrence.state === 'due'))
          .map(({ occurrence }) => occurrence)
          .filter(lacksRow);
        for (const { bill, state } of lacking)
          if (state === 'skipped') await unskip(writer, bill, period);
        const rows = await newRows(writer, lacking, context);
        await writer.putMany('transaction', rows, { automatic: true });
        return rows.length;
      }),
  };
}
