import {
  addDays,
  comparePlain,
  type Day,
  netWorthOf,
  propertyEvents,
  type Snapshot,
  snapshotOf,
  spreadDays,
  worthPoints,
} from '@evcek/core';
import { shallow } from 'zustand/vanilla/shallow';
import { selectLive, selectRaw } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { caughtUp } from '../sync/syncFacts';
import { rateCache } from './rateService';

export async function readOwnWorth(sql: Sql) {
  const holdings = await selectLive(sql, 'holding', "scope = 'personal'");
  return { holdings, worth: netWorthOf(holdings, (await rateCache.read(sql)).latest) };
}

async function holdingsChangedSince(sql: Sql, stamp: number) {
  const condition = "kind = 'holding' AND scope = 'personal' AND stamp >= ? LIMIT 1";
  return (await selectRaw(sql, condition, [stamp])).length > 0;
}

/** Keeps today's snapshot current, and never touches another day's. */
export async function recordSnapshot(writer: RecordWriter, today: Day) {
  // Until then a new phone holds only some of the holdings.
  if (!(await caughtUp.read(writer))) return;
  const { worth } = await readOwnWorth(writer);
  const snapshot = snapshotOf(worth, today);
  const [last] = await selectRaw<'snapshot'>(
    writer,
    "kind = 'snapshot' AND data IS NOT NULL AND id <= ? ORDER BY id DESC LIMIT 1",
    [today]
  );

  const staysEmpty = worth.classes.length === 0 && (last?.data?.totalMinor ?? '0') === '0';
  if (staysEmpty || shallow(last?.data, snapshot)) return;
  // Another phone had more prices for the same holdings. One still queued is this phone's own.
  const isPoorer = last?.data?.date === today && snapshot.unpriced > last.data.unpriced;
  if (isPoorer && !last.queued && !(await holdingsChangedSince(writer, last.stamp))) return;
  await writer.put('snapshot', { ...snapshot, id: today, scope: 'personal' });
}

/** The last snapshot up to each day. One index seek a day, so ten years cost what two months do. */
const snapshotsAsOf = (sql: Sql, days: readonly Day[]): Promise<Snapshot[]> =>
  selectLive(
    sql,
    'snapshot',
    `id IN (SELECT (
       SELECT id FROM records WHERE kind = 'snapshot' AND data IS NOT NULL AND id <= day.value
       ORDER BY id DESC LIMIT 1
     ) FROM json_each(?) AS day) ORDER BY id`,
    [JSON.stringify(days)]
  );

export interface HistoryRange {
  from: Day;
  today: Day;
  withProperty: boolean;
}

/** The chart's points. The last is worked out now, so it always equals the total on show. */
export async function readHistory(sql: Sql, { from, today, withProperty }: HistoryRange) {
  const { holdings, worth } = await readOwnWorth(sql);
  const properties = withProperty ? holdings.filter(one => one.assetClass === 'property') : null;
  const [oldest] = await selectLive(sql, 'snapshot', 'id BETWEEN ? AND ? ORDER BY id LIMIT 1', [
    from,
    today,
  ]);
  const first = oldest?.date ?? today;

  const events = propertyEvents(properties ?? [], first, today);
  // A point on the eve too makes the step upright, even if the app was not opened on either day.
  const eventDays = events.flatMap(({ date }) => [addDays(date, -1), date]);
  const found = await snapshotsAsOf(sql, [...spreadDays(first, today), ...eventDays]);
  const byDay = new Map(found.map(snapshot => [snapshot.date, snapshot]));
  for (const date of eventDays) {
    const carried = found.filter(snapshot => snapshot.date <= date).at(-1);
    if (carried) byDay.set(date, { ...carried, date });
  }
  byDay.set(today, snapshotOf(worth, today));

  const snapshots = [...byDay.values()].sort((a, b) => comparePlain(a.date, b.date));
  return worthPoints({ snapshots, properties, events });
}
