import { type Bill, type Day, periodOf } from '@evcek/core';
import type { ServiceContext } from '../context';
import type { Patch, RecordWriter } from '../database/recordWriter';
import { payDueInstalments } from '../instalments/instalmentWrites';
import { removeReplacedRows } from '../sync/replacedRows';
import type { SyncService } from '../sync/syncService';
import { BILL_TABLES, selectBills } from './billQueries';
import { billsOutlook } from './expected';
import { type BillContext, newRows } from './payments';
import { type CachedBills, keepRunning } from './watchBills';

function workOn(bills: readonly Bill[], today: Day) {
  const { unpaid, replaced } = billsOutlook(bills, today, periodOf(today));
  const due = unpaid.filter(one => one.paysItself && one.date <= today && one.owedMinor !== null);
  return { due, replaced };
}

async function payDueBills(writer: RecordWriter, context: BillContext) {
  const { due, replaced } = workOn(await selectBills(writer), context.clock.today());
  const withNoRow = due.filter(({ row }) => !row);
  const added = await newRows(writer, withNoRow, context);
  await writer.putMany('transaction', added, { automatic: true });

  const payments = due.flatMap((occurrence): Patch<'transaction'>[] => {
    const { bill, date, paidMinor, row = added[withNoRow.indexOf(occurrence)] } = occurrence;
    if (!row) return [];
    const partOf = paidMinor > 0 ? paidMinor + row.amountMinor : undefined;
    const realisedBy = bill.createdBy ?? undefined;
    return [[row, { status: 'realised', autoPay: true, realisedAt: date, realisedBy, partOf }]];
  });
  await writer.patchMany('transaction', payments, { automatic: true });
  await removeReplacedRows(writer, replaced);
}

/** Pays what pays itself, and clears planned rows that another phone's payment has replaced. */
export function createAutoPayService(
  context: ServiceContext,
  bills: CachedBills,
  sync: Pick<SyncService, 'now'>
) {
  const { database, clock } = context;

  async function run(beforePaying?: () => Promise<unknown>) {
    await database.write(writer => payDueInstalments(writer, clock.today()));
    const { due, replaced } = workOn(await database.read(bills), clock.today());
    if (due.length + replaced.length === 0) return;
    await beforePaying?.();
    await database.write(writer => payDueBills(writer, context));
  }

  /** Another phone may have paused or changed the bill. Offline, it is paid as this phone knows it. */
  const trySync = () => sync.now().catch(() => undefined);

  return { run: () => run(), start: () => keepRunning(context, BILL_TABLES, () => run(trySync)) };
}
