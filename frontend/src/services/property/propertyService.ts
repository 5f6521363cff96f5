import {
  addDays,
  compareTurkish,
  type Day,
  isGone,
  isRunning,
  MAX_LEAD_DAYS,
  netYieldOf,
  nextTaxDay,
} from '@evcek/core';
import { selectBills } from '../bills/billQueries';
import { addReminder } from '../bills/billWrites';
import { selectExpected } from '../bills/expected';
import type { ServiceContext } from '../context';
import type { Sql } from '../database/sqlDriver';
import type { LedgerRow } from '../ledger/ledgerQueries';
import { selectOwnHoldings, selectProperties } from '../portfolio/portfolioQueries';
import { linkRows } from './links';
import { selectEarnings } from './propertyQueries';

/** Of the user's own properties that earned or cost anything in the last year, best first. */
async function readYields(sql: Sql, today: Day) {
  const yields = [];
  for (const holding of await selectOwnHoldings(sql)) {
    if (holding.assetClass !== 'property' || isGone(holding)) continue;
    const { id, name } = holding;
    const figures = netYieldOf(holding, await selectEarnings(sql, id), today);
    if (figures.rentMinor === 0 && figures.costsMinor === 0) continue;
    yields.push({
      ...figures,
      id,
      name,
      ratio: figures.netMinor / Math.max(1, figures.valueMinor),
    });
  }
  return yields.sort((a, b) => b.ratio - a.ratio);
}

/** What the ledger and the bills hold on one property. */
const readBooks = async (sql: Sql, propertyId: string, today: Day) => ({
  months: await selectEarnings(sql, propertyId),
  bills: (await selectBills(sql)).filter(
    bill => bill.propertyId === propertyId && isRunning(bill, today)
  ),
  overdue: await selectExpected(sql, {
    today,
    through: addDays(today, -1),
    type: 'income',
    propertyId,
  }),
});

export type PropertyBooks = Awaited<ReturnType<typeof readBooks>>;

export function createPropertyService(context: ServiceContext) {
  const { database, user, clock, i18n, newId } = context;
  return {
    list: () =>
      database.read(async sql =>
        (await selectProperties(sql, user.getState().id)).sort((a, b) =>
          compareTurkish(a.name, b.name)
        )
      ),
    books: (id: string, today: Day) => database.read(sql => readBooks(sql, id, today)),
    yields: (today: Day) => database.read(sql => readYields(sql, today)),

    link: (id: string, rows: readonly LedgerRow[]) =>
      database.writeUndoable(writer => linkRows(writer, rows, id, context)),

    /** Its title leaves out the property's name, which sharing the bill would reveal. */
    addTaxReminder: (propertyId: string) =>
      database.writeUndoable(writer =>
        addReminder(
          writer,
          {
            id: newId(),
            scope: 'personal',
            title: i18n.t('propertyTax.title'),
            categoryId: 'tax',
            dueDate: nextTaxDay(clock.today()),
            anchorDay: 31,
            repeat: 'halfYearly',
            leadDays: MAX_LEAD_DAYS,
            propertyId,
          },
          context
        )
      ),
  };
}
