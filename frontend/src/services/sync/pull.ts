import { syncRoutes } from '@evcek/core';
import { shallow } from 'zustand/vanilla/shallow';
import { clockOffset } from '../database/facts';
import type { Sql } from '../database/sqlDriver';
import { savePage } from './savePage';
import type { Round } from './syncContext';
import { pullCursor } from './syncFacts';

const DRIFT_ALLOWED_MS = 250;

/** The server read its clock between `sent` and `received`. An offset that agrees with that stays. */
async function correctClock(sql: Sql, serverTime: number, sent: number, received: number) {
  const byPhone = serverTime - (await clockOffset.read(sql));
  if (byPhone < sent - DRIFT_ALLOWED_MS || byPhone > received + DRIFT_ALLOWED_MS) {
    await clockOffset.write(sql, serverTime - received);
  }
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
