import type { PushResult } from '@evcek/core';
import { heldCopiesOf, type RawRecord } from '../database/records';
import { otherScope, type RecordWriter } from '../database/recordWriter';
import { merged, replaceHeld } from './merge';
import { confirm } from './queue';
import { listAsUnsent } from './unsent';

export interface Answered {
  sent: RawRecord;
  status: PushResult['status'];
  winner?: RawRecord;
}

async function forget(writer: RecordWriter, { kind, id, scope }: RawRecord) {
  await writer.query('DELETE FROM records WHERE (kind, id, scope) = (?, ?, ?)', [kind, id, scope]);
  writer.touch(kind);
}

/** Acts on the server's result for each row, and says whether that moved the queue on. */
export async function applyResults(writer: RecordWriter, answers: Answered[], serverTime: number) {
  const taken = answers.filter(({ status }) => status === 'ok').map(({ sent }) => sent);
  await confirm(writer, taken);

  const others = answers.filter(({ status }) => status !== 'ok');
  const held = await heldCopiesOf(
    writer,
    others.map(({ sent }) => sent)
  );
  const replacements: RawRecord[] = [];
  const refused: RawRecord[] = [];

  for (const { sent, status, winner } of others) {
    // A row edited while in flight stays queued, and adopts no winner.
    if (held(sent, sent.scope)?.stamp !== sent.stamp) continue;
    // The user is out of the household. The next pull says so, and deals with all its rows.
    if (status === 'forbidden' && sent.scope === 'household' && !winner) continue;

    if (status === 'clock') {
      const copies = [sent, held(sent, otherScope(sent.scope))];
      const stamp = Math.max(serverTime, ...copies.map(copy => (copy?.confirmedStamp ?? 0) + 1));
      if (stamp < sent.stamp) replacements.push({ ...sent, stamp });
      continue;
    }
    if (status === 'stale' && winner) {
      replacements.push(...merged(winner, sent));
      continue;
    }
    refused.push(sent);
    if (winner) replacements.push(winner);
    else await forget(writer, sent);
  }
  await listAsUnsent(writer, refused, 'refused');
  await replaceHeld(writer, replacements, held);

  const movedOn = taken.length + replacements.length + refused.length > 0;
  if (movedOn) writer.touch('queue');
  return movedOn;
}
