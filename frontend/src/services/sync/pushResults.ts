import { type PushResult, withClockCorrected } from '@evcek/core';
import { heldCopiesOf, otherScope, type RawRecord } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';
import { mergeRows } from './merge';
import { confirm, noteNotTaken } from './queue';
import { listAsUnsent } from './unsent';

export interface Answered {
  sent: RawRecord;
  status: PushResult['status'];
  winner?: RawRecord;
}

/** Acts on the server's result for each row, and says whether that moved the queue on. */
export async function applyResults(writer: RecordWriter, answers: Answered[], serverTime: number) {
  const taken = answers.filter(({ status }) => status === 'ok').map(({ sent }) => sent);
  await confirm(writer, taken);

  const others = answers.filter(({ status }) => status !== 'ok');
  const notTaken = others.map(({ sent }) => sent);
  await noteNotTaken(writer, notTaken);
  const held = await heldCopiesOf(writer, notTaken);
  const [replacements, newer]: [RawRecord[], RawRecord[]] = [[], []];
  const refused: Answered[] = [];

  for (const answer of others) {
    const { sent, status, winner } = answer;
    const mine = held(sent, sent.scope);
    // A row edited while in flight stays queued, and is sent again as it now is.
    if (mine?.stamp !== sent.stamp) continue;
    // The user is out of the household. The next pull says so, and deals with all its rows.
    if (status === 'forbidden' && sent.scope === 'household' && !winner) continue;

    if (status === 'clock') {
      const confirmed = [mine, held(sent, otherScope(sent.scope))].map(
        row => row?.confirmedStamp ?? 0
      );
      const corrected = withClockCorrected(mine, serverTime, confirmed);
      if (corrected !== mine) replacements.push(corrected);
    } else if (status !== 'stale') refused.push(answer);
    // Half of a move is stale with the other, and may have no copy on the server.
    else if (winner) newer.push(winner);
  }
  await listAsUnsent(
    writer,
    refused.map(({ sent }) => sent),
    'refused'
  );
  await writer.deleteRaw(refused.filter(({ winner }) => !winner).map(({ sent }) => sent));
  await writer.saveRaw([...replacements, ...refused.flatMap(({ winner }) => winner ?? [])]);
  await mergeRows(writer, newer);

  const movedOn = taken.length + replacements.length + newer.length + refused.length > 0;
  if (movedOn) writer.touch('queue');
  return movedOn;
}
