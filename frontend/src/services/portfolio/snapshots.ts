import {
  addDays,
  comparePlain,
  compareSnapshots,
  type Day,
  propertyEvents,
  type Snapshot,
  snapshotOf,
  spreadDays,
  withoutOutdated,
  worthPoints,
} from '@evcek/core';
import { lastChangedAt } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { caughtUp } from '../sync/syncFacts';
import {
  firstSnapshot,
  lastSnapshot,
  lastSnapshotWithLots,
  selectOwnHoldings,
  snapshotsAsOf,
  syncedSnapshot,
} from './portfolioQueries';
import { rateCache } from './rateService';

async function readToday(sql: Sql, today: Day) {
  const holdings = await selectOwnHoldings(sql);
  const { latest } = await rateCache.read(sql);
  const earlier = await lastSnapshotWithLots(sql, today);
  return { holdings, latest, earlier, figures: snapshotOf(holdings, latest, today, earlier) };
}

const figuresOf = ({ date, totalMinor, unpriced, lots, addedMinor }: Snapshot) =>
  JSON.stringify([date, totalMinor, unpriced, lots, addedMinor]);

/** Keeps today's snapshot current, and never touches another day's. */
export async function recordSnapshot(writer: RecordWriter, today: Day) {
  // Until then a new phone holds only some of the holdings.
  if (!(await caughtUp.read(writer))) return;
  const { latest, earlier, figures } = await readToday(writer, today);
  const last = await lastSnapshot(writer, today);
  const isEmpty = (one?: Snapshot) => !one || (one.totalMinor === '0' && one.unpriced === 0);
  if (isEmpty(figures) && isEmpty(last)) return;
  if (last && figuresOf(last) === figuresOf(figures)) return;

  const changedAt = await lastChangedAt(writer, 'holding', 'personal');
  const snapshot = {
    ...figures,
    holdingsAt: Math.max(changedAt, earlier?.holdingsAt ?? 0),
    pricesAt: Math.max(0, ...Object.values(latest).map(rate => Date.parse(rate.fetchedAt))),
  };
  const synced = await syncedSnapshot(writer, today);
  if (synced && compareSnapshots(snapshot, synced) < 0) return;
  await writer.put('snapshot', { ...snapshot, id: today, scope: 'personal' });
}

export interface HistoryRange {
  from: Day;
  today: Day;
  withProperty: boolean;
}

/** The chart's points. The last is worked out now, so it always equals the total on show. */
export async function readHistory(sql: Sql, { from, today, withProperty }: HistoryRange) {
  const { holdings, figures } = await readToday(sql, today);
  const properties = withProperty ? holdings.filter(one => one.assetClass === 'property') : null;
  const oldest = await firstSnapshot(sql, from);
  const first = oldest && oldest.date < today ? oldest.date : today;

  const events = propertyEvents(properties ?? [], first, today);
  // A point on the eve too makes the step upright, even if the app was not opened on either day.
  const eventDays = events.flatMap(({ date }) => [addDays(date, -1), date]);
  const found = withoutOutdated(
    await snapshotsAsOf(sql, [...spreadDays(first, today), ...eventDays])
  );
  const byDay = new Map(found.map(snapshot => [snapshot.date, snapshot]));
  for (const date of eventDays) {
    const carried = found.filter(snapshot => snapshot.date <= date).at(-1);
    if (carried) byDay.set(date, { ...carried, date });
  }
  byDay.set(today, figures);

  const snapshots = [...byDay.values()].sort((a, b) => comparePlain(a.date, b.date));
  return worthPoints({ snapshots, properties, events });
}
