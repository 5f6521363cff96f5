import { MAX_PUSH_ROWS, syncRoutes } from '@evcek/core';
import { isProblem, Problem } from '../problem';
import { applyResults } from './pushResults';
import { countWaiting, nextBatch, noteOffered } from './queue';
import type { Round } from './syncContext';
import { fromWire, toWire } from './wire';

/** A full batch needs time on a weak signal. */
const timeoutFor = (rows: number) => 15_000 + rows * 100;

/** Returns how many rows it sent, or 0 if that did not move the queue on. */
async function pushBatch({ api, database, user, signal }: Round, size: number) {
  const { rows, householdId } = await database.write(async writer => {
    const batch = await nextBatch(writer, size);
    await noteOffered(writer, batch.rows);
    return batch;
  });
  if (rows.length === 0) return 0;

  const spaces = { personal: user.getState().id, household: householdId };
  const { results, serverTime } = await api.call(syncRoutes.push, {
    body: { rows: rows.map(row => toWire(row, spaces[row.scope])) },
    timeoutMs: timeoutFor(rows.length),
    signal,
  });
  const answers = rows.map((sent, index) => {
    const { status, winner } = results[index] ?? {};
    if (!status) throw new Problem('badAnswer');
    return { sent, status, winner: winner && fromWire(winner, spaces.personal) };
  });
  const movedOn = await database.write(writer =>
    applyResults(writer, answers, Date.parse(serverTime))
  );
  return movedOn ? rows.length : 0;
}

/** Sends what is queued, and says whether anything came of it. */
export async function push(round: Round): Promise<boolean> {
  const waiting = await round.database.read(countWaiting);
  let size = MAX_PUSH_ROWS / 2;
  let sent = 0;

  while (sent < waiting) {
    if (sent > 0) round.onProgress(sent / waiting);
    try {
      const count = await pushBatch(round, size);
      if (count === 0) break;
      sent += count;
    } catch (error) {
      if (!isProblem(error, 'tooLarge') || size === 1) throw error;
      size = Math.ceil(size / 2);
    }
  }
  return sent > 0;
}
