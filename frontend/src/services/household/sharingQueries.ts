import type { BillLink, Period } from '@evcek/core';
import { selectLive } from '../database/records';
import type { Sql } from '../database/sqlDriver';
import { allOf, anyOf, type Condition, where } from '../ledger/ledgerFilter';

interface Switch {
  id: string;
  on: boolean;
}

interface Offer {
  from: Period;
  /** `start` is the first month whose rows go with the bill. */
  bills: (Switch & { bill: BillLink; start: Period })[];
  plans: Switch[];
  properties: Switch[];
}

/** True or false even where the column is NULL, so that it can be negated. */
const among = (column: string, ids: readonly unknown[]) =>
  where(`ifnull(${column} IN (SELECT value FROM json_each(?)), FALSE)`, JSON.stringify(ids));

const not = ({ sql, values }: Condition) => where(`NOT ${sql}`, ...values);

const idsOf = (switches: Switch[], on: boolean) =>
  switches.filter(one => one.on === on).map(({ id }) => id);

const ofBills = (bills: Offer['bills']) =>
  anyOf(
    ...(['templateId', 'reminderId'] as const).map(link =>
      among(
        link,
        bills.map(({ bill }) => bill[link])
      )
    )
  );

/** Personal rows from the month on that go with no bill or plan. A statement's stay with its card. */
const looseRows = ({ from, bills }: Pick<Offer, 'from' | 'bills'>) =>
  allOf(
    where("scope = 'personal' AND date >= ? AND planId IS NULL", from),
    not(ofBills(bills)),
    where(`(cardId IS NULL OR (
      SELECT data ->> 'statementPeriod' FROM records WHERE records.seq = ledger.seq) IS NULL)`)
  );

/** The transactions that move, as a condition on `ledger`. A plan moves whole or not at all. */
export function sharedRowsCondition(offer: Offer) {
  const bills = offer.bills.filter(({ on }) => on);
  const billRows = [...new Set(bills.map(({ start }) => start))].map(start =>
    allOf(
      where('(billPeriod >= ? OR date >= ?)', start, offer.from),
      ofBills(bills.filter(bill => bill.start === start))
    )
  );
  return allOf(
    where("scope = 'personal'"),
    anyOf(
      allOf(looseRows(offer), not(among('propertyId', idsOf(offer.properties, false)))),
      among('planId', idsOf(offer.plans, true)),
      ...billRows
    )
  );
}

export async function countRows(sql: Sql, rows: Condition) {
  const [found] = await sql.query<{ count: number }>(
    `SELECT count(*) AS count FROM ledger WHERE ${rows.sql}`,
    rows.values
  );
  return found?.count ?? 0;
}

export async function countRowsByProperty(sql: Sql, offer: Pick<Offer, 'from' | 'bills'>) {
  const rows = looseRows(offer);
  const found = await sql.query<{ propertyId: string; count: number }>(
    `SELECT propertyId, count(*) AS count FROM ledger
     WHERE propertyId IS NOT NULL AND ${rows.sql} GROUP BY propertyId`,
    rows.values
  );
  return new Map(found.map(({ propertyId, count }) => [propertyId, count]));
}

/** A limit that the household has already set is never replaced. */
export const selectShareableBudgets = (sql: Sql, from: Period) =>
  selectLive(
    sql,
    'budget',
    `scope = 'personal' AND data ->> 'period' >= ? AND id NOT IN (
       SELECT id FROM records WHERE kind = 'budget' AND scope = 'household' AND data IS NOT NULL)`,
    [from]
  );
