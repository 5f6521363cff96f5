import type { PushedRow, SyncRow } from '@evcek/core';
import { instantOf } from '../clock';
import type { RawRecord } from '../database/records';

export const toWire = (row: RawRecord, space: string): PushedRow => ({
  space,
  kind: row.kind,
  id: row.id,
  updatedAt: instantOf(row.stamp),
  confirmedAt: row.confirmedStamp === null ? undefined : instantOf(row.confirmedStamp),
  deleted: !row.data,
  data: row.data,
  createdBy: row.createdBy,
});

export function fromWire(row: SyncRow, userId: string): RawRecord {
  const stamp = Date.parse(row.updatedAt);
  return {
    kind: row.kind,
    id: row.id,
    scope: row.space === userId ? 'personal' : 'household',
    stamp,
    confirmedStamp: stamp,
    queued: false,
    createdBy: row.createdBy,
    // The server has checked it against the kind's schema.
    data: row.deleted ? null : (row.data as RawRecord['data']),
  };
}
