import { type ChangeRange, MAX_PUSH_ROWS, syncRoutes } from '@evcek/core';
import { TIMEOUT_MS } from '../api/api';
import type { RawRecord } from '../database/records';
import { isProblem, Problem } from '../problem';
import { applyResults } from './pushResults';
import { type Batch, countWaiting, nextBatch, noteOffered } from './queue';
import { repair } from './repair';
import type { Round } from './syncContext';
import { fromWire, toWire } from './wire';

/** A full batch needs time on a weak signal. */
const timeoutFor = (rows: number) => TIMEOUT_MS + rows * 100;

const takeBatch = ({ database }: Round, size: number, inFlight: readonly RawRecord[]) =>
  database.write(async writer => {
    const batch = await nextBatch(writer, size, inFlight);
    await noteOffered(writer, batch.rows);
    return batch;
  });

async function sendBatch({ api, database, user, signal }: Round, { rows, householdId }: Batch) {
  const spaces = { personal: user.getState().id, household: householdId };
  const {
    results,
    unaltered = [],
    serverTime,
  } = await api.call(syncRoutes.push, {
    body: { rows: rows.map(row => toWire(row, spaces[row.scope])) },
    timeoutMs: timeoutFor(rows.length),
    signal,
  });
  const answers = rows.map((sent, index) => {
    const { status, winner } = results[index] ?? {};
    if (!status) throw new Problem('badAnswer');
    return { sent, status, winner: winner && fromWire(winner, spaces.personal) };
  });
  const movedOn = await database.write(async writer => {
    // No pull may bring these rows back, so what they leave at odds is noted here.
    await repair(writer, { rows, complete: false });
    return applyResults(writer, answers, Date.parse(serverTime));
  });
  return { movedOn, unaltered };
}

/** Each space's first unbroken run. A pull can pass over that, and must read what follows a gap. */
function firstRuns(ranges: ChangeRange[]) {
  const runs = new Map<string, ChangeRange>();
  for (const range of ranges.sort((a, b) => a.after - b.after)) {
    const run = runs.get(range.space);
    if (!run) runs.set(range.space, range);
    else if (run.upTo === range.after) run.upTo = range.upTo;
  }
  return [...runs.values()];
}

/**
 * Sends what is queued, two batches at a time, so that the phone and the server work side by side.
 * If anything came of it, gives the changes that the next pull need not bring back.
 */
export async function push(round: Round, size = MAX_PUSH_ROWS): Promise<ChangeRange[] | undefined> {
  const waiting = await round.database.read(countWaiting);
  const own: ChangeRange[] = [];
  const count = { sent: 0, stuck: 0 };

  async function send(batch: Batch) {
    const { movedOn, unaltered } = await sendBatch(round, batch);
    own.push(...unaltered);
    count[movedOn ? 'sent' : 'stuck'] += batch.rows.length;
    if (movedOn && count.sent < waiting) round.onProgress(count.sent / waiting);
  }

  const requests: Promise<void>[] = [];
  try {
    let inFlight: RawRecord[] = [];
    while (count.sent + inFlight.length < waiting && count.stuck === 0) {
      const batch = await takeBatch(round, size, inFlight);
      if (batch.rows.length + inFlight.length === 0) break;
      const previous = requests.at(-1);
      if (batch.rows.length > 0) requests.push(handled(send(batch)));
      await previous;
      inFlight = batch.rows;
    }
    await requests.at(-1);
  } catch (error) {
    // A page must not be saved while a request is still out.
    await Promise.allSettled(requests);
    if (!isProblem(error, 'tooLarge') || size === 1) throw error;
    return push(round, Math.ceil(size / 2));
  }
  return count.sent > 0 ? firstRuns(own) : undefined;
}

/** For a promise that may fail before it is awaited, which would count as an unhandled rejection. */
function handled(promise: Promise<void>) {
  promise.catch(() => undefined);
  return promise;
}
