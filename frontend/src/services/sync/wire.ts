import { type PushedRow, type SyncRow, upgraded } from '@evcek/core';
import { instantOf } from '../clock';
import type { RawRecord } from '../database/records';

export const toWire = (row: RawRecord, space: string): PushedRow => ({
  space,
  kind: row.kind,
  id: row.id,
  updatedAt: instantOf(row.stamp),
  stamps: row.stamps ?? undefined,
  confirmedAt: row.confirmedStamp === null ? undefined : instantOf(row.confirmedStamp),
  // Only a phone can list a clash, so the server is not to merge over what this one has not seen.
  ifUnchanged: true,
  deleted: !row.data,
  data: row.data,
  createdBy: row.createdBy,
});

export type Pulled = RawRecord & Pick<SyncRow, 'inBackup'>;

export function fromWire(row: SyncRow, userId: string): Pulled {
  const stamp = Date.parse(row.updatedAt);
  return upgraded({
    kind: row.kind,
    id: row.id,
    scope: row.space === userId ? 'personal' : 'household',
    stamp,
    stamps: row.stamps ?? null,
    confirmedStamp: stamp,
    queued: false,
    inBackup: row.inBackup,
    createdBy: row.createdBy,
    // The server has checked it against the kind's schema.
    data: row.deleted ? null : (row.data as RawRecord['data']),
  });
}
