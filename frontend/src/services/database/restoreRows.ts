import { type Kind, type KindData, rulesOf, stampFromBackup } from '@evcek/core';
import { applyEdits, idsOf } from './edits';
import { clockOffset } from './facts';
import { groupedByKind, heldCopies } from './records';
import type { WriteSession } from './writeSession';

export interface RestoredRow {
  kind: Kind;
  id: string;
  stamp: number;
  data: KindData[Kind];
}

/**
 * Stores a backup's rows as personal ones. One that the phone never had is offered as the old
 * version that it is, so whatever was done to it since wins. Any other is written anew.
 */
export async function restoreRows(session: WriteSession, rows: readonly RestoredRow[]) {
  const clock = session.now + (await clockOffset.read(session));
  const own = { scope: 'personal', queued: true, createdBy: session.user.id } as const;

  for (const [kind, ofKind] of groupedByKind(rows)) {
    const held = await heldCopies(session, kind, idsOf(ofKind));
    const wasHeld = ({ id }: RestoredRow) =>
      !!held(id, 'personal') || (rulesOf(kind).sharing === 'moved' && !!held(id, 'household'));

    const missing = ofKind.filter(row => !wasHeld(row));
    await session.saveRaw(
      missing.map(({ id, data, stamp: dated }) => {
        const stamp = stampFromBackup(dated, clock);
        return { ...own, kind, id, data, stamp, confirmedStamp: stamp };
      })
    );
    const returning = ofKind
      .filter(wasHeld)
      .map(({ id, data }) => ({ id, data, scope: own.scope }));
    await applyEdits(session, kind, returning, { by: 'person', exact: true });
  }
}
