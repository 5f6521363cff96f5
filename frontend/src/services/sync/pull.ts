import { type ChangeRange, FORMAT, MAX_WAIT_SECONDS, syncRoutes, writeRanges } from '@evcek/core';
import { shallow } from 'zustand/vanilla/shallow';
import { TIMEOUT_MS } from '../api/api';
import { clockOffset } from '../database/facts';
import type { Sql } from '../database/sqlDriver';
import { Problem } from '../problem';
import { savePage } from './savePage';
import type { Round } from './syncContext';
import { pullCursor } from './syncFacts';

const DRIFT_ALLOWED_MS = 250;
/** It differs between phones, which spreads out those that came back together after an outage. */
const WAIT_SECONDS = MAX_WAIT_SECONDS - Math.round(Math.random() * 100) / 10;

/** The server read its clock between `sent` and `received`. An offset that agrees with that stays. */
async function correctClock(sql: Sql, serverTime: number, sent: number, received: number) {
  const byPhone = serverTime - (await clockOffset.read(sql));
  if (byPhone < sent - DRIFT_ALLOWED_MS || byPhone > received + DRIFT_ALLOWED_MS) {
    await clockOffset.write(sql, serverTime - received);
  }
}

async function pullPage(round: Round, { wait, skip }: { wait?: number; skip?: string } = {}) {
  const { api, clock, database, user, signal, onProgress } = round;
  const since = (await database.read(pullCursor.read)) ?? undefined;
  if (!since) onProgress(0);
  const asker = user.getState();
  const sent = clock.now();
  const timeoutMs = TIMEOUT_MS + (wait ?? 0) * 1000;
  const page = await api.call(syncRoutes.pull, { query: { since, skip, wait }, timeoutMs, signal });
  const received = clock.now();

  await database.write(async writer => {
    await correctClock(writer, Date.parse(page.serverTime), sent, received);
    await savePage(writer, page, user.getState());
  });
  // A record that arrived meanwhile, as after a purchase, may be newer than the page's. So it is
  // kept, and the next page decides.
  const overtaken = user.getState() !== asker;
  if (!overtaken && !shallow(asker, page.user)) user.setState(page.user);
  return { ...page, more: page.more || overtaken, news: page.cursor !== since };
}

type Page = Awaited<ReturnType<typeof pullPage>>;

/**
 * The next page, once the server has news or the wait is over. A wait that is cut gives none: a
 * proxy may have done that, so only an ordinary pull can tell whether the server is out of reach.
 */
export const awaitPage = (round: Round) =>
  pullPage(round, { wait: WAIT_SECONDS }).catch(() => undefined);

/** Reads every change since the last pull. Each page is saved with its cursor in one transaction. */
export async function pull(round: Round, first?: Page) {
  let page = first ?? (await pullPage(round));
  for (let read = 0; page.more; page = await pullPage(round)) {
    read += page.rows.length;
    if (page.remaining > 0) round.onProgress(read / (read + page.remaining));
  }
  // A format 1 server would answer a push with `ok`, and drop the newer fields.
  if ((page.format ?? 1) < FORMAT) throw new Problem('serverOutdated');
}

/** A pull that leaves out the changes which this phone has just pushed. */
export const pullPast = async (round: Round, own: ChangeRange[]) =>
  pull(round, await pullPage(round, { skip: writeRanges(own) || undefined }));
