import { type SyncPage, syncRoutes, type User } from '@evcek/core';
import { shallow } from 'zustand/vanilla/shallow';
import { clockOffset } from '../database/facts';
import type { RecordWriter } from '../database/recordWriter';
import type { Sql } from '../database/sqlDriver';
import { followHousehold } from './membership';
import { mergeRows } from './merge';
import { requeueAll } from './queue';
import type { Round } from './syncContext';
import { settle } from './settle';
import { caughtUp, pullCursor, writeIfChanged } from './syncFacts';
import { fromWire } from './wire';

const DRIFT_ALLOWED_MS = 250;

/** The server read its clock between `sent` and `received`. An offset that agrees with that stays. */
async function correctClock(sql: Sql, serverTime: number, sent: number, received: number) {
  const byPhone = serverTime - (await clockOffset.read(sql));
  if (byPhone < sent - DRIFT_ALLOWED_MS || byPhone > received + DRIFT_ALLOWED_MS) {
    await clockOffset.write(sql, serverTime - received);
  }
}

async function savePage(writer: RecordWriter, page: SyncPage, user: User) {
  const rows = page.rows.map(row => fromWire(row, user.id));
  if (page.reset) await requeueAll(writer, user.id);
  await followHousehold(writer, page, user);
  await mergeRows(writer, rows);
  // Settling writes as the user, whose record learns of a new household only after this page.
  const complete = !page.more && user.householdId === page.user.householdId;
  await settle(writer, { rows, complete }, user.id);
  await writeIfChanged(writer, pullCursor, page.cursor);
  if (!page.more && (await writeIfChanged(writer, caughtUp, true))) writer.touch('facts');
}

async function pullPage({ api, clock, database, user, signal, onProgress }: Round) {
  const since = (await database.read(pullCursor.read)) ?? undefined;
  if (!since) onProgress(0);
  const asker = user.getState();
  const sent = clock.now();
  const page = await api.call(syncRoutes.pull, { query: { since }, signal });
  const received = clock.now();

  await database.write(async writer => {
    await correctClock(writer, Date.parse(page.serverTime), sent, received);
    await savePage(writer, page, user.getState());
  });
  // A record that arrived meanwhile, as after a purchase, may be newer than the page's.
  if (user.getState() === asker && !shallow(asker, page.user)) user.setState(page.user);
  return page;
}

/** Reads every change since the last pull. Each page is saved with its cursor in one transaction. */
export async function pull(round: Round) {
  for (let read = 0; ;) {
    const { rows, more, remaining } = await pullPage(round);
    if (!more) return;
    read += rows.length;
    round.onProgress(read / (read + remaining));
  }
}
