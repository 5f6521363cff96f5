/** A holding is shared for as long as the household has a live copy of it under the same id. */
import { scopeSchema } from '@evcek/core';
import { findLive } from '../database/records';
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
