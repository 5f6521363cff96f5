import { type BillLink, isUnpaid, occurrenceIn, type Period } from '@evcek/core';
import type { ServiceContext } from '../context';
import type { RecordWriter } from '../database/recordWriter';
import { Problem } from '../problem';
import { findBill } from './billQueries';
import { findExpected, type Payable, payExpected, type Payment } from './payments';
import { skipOccurrences, unskip } from './skips';

async function requireBill(writer: RecordWriter, link: BillLink) {
  const bill = await findBill(writer, link);
  if (!bill) throw new Problem('recordGone');
  return bill;
}

/** What a person does to one month of a bill, or to any planned row. */
export function createBillService(context: ServiceContext) {
  const { database } = context;
  return {
    find: (link: BillLink) => database.read(sql => findBill(sql, link)),
    findExpected: (item: Payable) => database.read(sql => findExpected(sql, item)),

    /** Returns the payment's id, and the way to take it back. */
    async pay(item: Payable, payment: Payment = {}) {
      let id = item.id;
      const undo = await database.writeUndoable(async writer => {
        id = await payExpected(writer, item, payment, context);
      });
      return { id, undo };
    },

    /** Takes months that follow one another, and skips those that are unpaid. */
    skip: (link: BillLink, periods: readonly Period[]) =>
      database.writeUndoable(async writer => {
        const bill = await requireBill(writer, link);
        const unpaid = periods.map(period => occurrenceIn(bill, period)).filter(isUnpaid);
        await skipOccurrences(writer, unpaid);
      }),

    unskip: (link: BillLink, period: Period) =>
      database.writeUndoable(async writer =>
        unskip(writer, await requireBill(writer, link), period)
      ),
  };
}
