/** A holding is shared for as long as the household has a live copy of it under the same id. */
import { scopeSchema } from '@evcek/core';
import { findLive, heldCopies, selectRaw } from '../database/records';
import type { RecordWriter } from '../database/recordWriter';

/** Makes, updates or removes the copy after a write. Leaving `shared` out keeps it as it is. */
export async function updateCopy(writer: RecordWriter, id: string, shared?: boolean) {
  const own = await findLive(writer, 'holding', id, 'personal');
  const copy = await findLive(writer, 'holding', id, 'household');
  if (!own || !(shared ?? copy)) return writer.remove('holding', { id, scope: 'household' });
  if (!copy) return writer.put('holding', { ...own, scope: 'household' });
  const cleared = Object.fromEntries(Object.keys(copy).map(field => [field, undefined]));
  return writer.patch('holding', copy, { ...cleared, ...own, scope: 'household' });
}

export const removeWithCopy = (writer: RecordWriter, id: string) =>
  writer.removeMany(
    'holding',
    scopeSchema.options.map(scope => ({ id, scope }))
  );

const OUT_OF_STEP = `kind = 'holding' AND scope = 'household' AND createdBy = ? AND data IS NOT NULL
  AND EXISTS (SELECT 1 FROM records AS own WHERE own.data IS NOT records.data
    AND (own.kind, own.id, own.scope) = (records.kind, records.id, 'personal'))`;

/**
 * Mends copies left behind by a phone that edited or deleted a holding before it knew of the
 * sharing. They take the lowest stamp that they can, so an unsharing made elsewhere still wins.
 */
export async function alignCopies(writer: RecordWriter, userId: string) {
  const copies = await selectRaw<'holding'>(writer, OUT_OF_STEP, [userId]);
  const held = await heldCopies(
    writer,
    'holding',
    copies.map(copy => copy.id)
  );
  await writer.saveRaw(
    copies.map(copy => ({
      ...copy,
      stamp: copy.stamp + 1,
      queued: true,
      data: held(copy.id, 'personal')?.data ?? null,
    }))
  );
}
