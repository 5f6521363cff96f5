/** Shared rows stay with a household that their card's owner has left, and the bank still bills them. */
import { cardSchema, comparePlain, type SyncPage } from '@evcek/core';
import type { RecordWriter } from '../database/recordWriter';
import { selectCards, selectHeldIds, selectSharedCharges } from './cardQueries';

/** Runs before the rows go. The user's other phone may have done it already, from newer rows. */
export async function keepSharedCharges(writer: RecordWriter, arriving: SyncPage['rows']) {
  for (const card of await selectCards(writer)) {
    const shared = card.scope === 'personal' ? await selectSharedCharges(writer, card.id) : [];
    if (shared.length === 0) continue;
    const newer = arriving.find(({ kind, id, data }) => kind === 'card' && id === card.id && data);
    const kept = (cardSchema.safeParse(newer?.data).data ?? card).leftCharges ?? [];
    const days = new Set(kept.map(({ date }) => date));
    const leftCharges = [...kept, ...shared.filter(({ date }) => !days.has(date))];
    leftCharges.sort((a, b) => comparePlain(a.date, b.date));
    await writer.patch('card', card, { leftCharges }, { automatic: true });
  }
}

/** The rows come back when the household is closed or joined again, and then count for themselves. */
export async function dropReturnedCharges(writer: RecordWriter) {
  for (const card of await selectCards(writer)) {
    if (!card.leftCharges) continue;
    const back = await selectHeldIds(
      writer,
      card.leftCharges.map(({ rowId }) => rowId)
    );
    if (back.size === 0) continue;
    const left = card.leftCharges.filter(({ rowId }) => !back.has(rowId));
    const leftCharges = left.length > 0 ? left : undefined;
    await writer.patch('card', card, { leftCharges }, { automatic: true });
  }
}
