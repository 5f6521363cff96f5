import { FREE_TEMPLATE_LIMIT, type User } from '@evcek/core';
import { type RawRecord, selectLive } from '../../database/records';
import type { Sql } from '../../database/sqlDriver';

const isTemplate = (record: RawRecord): record is RawRecord<'template'> =>
  record.kind === 'template';

/** Templates beyond the free limit come back paused: none is lost, and the limit holds. */
export async function templateGate(sql: Sql, { isPremium }: User) {
  const active = await selectLive(sql, 'template', "data ->> 'active'");
  let room = isPremium ? Infinity : FREE_TEMPLATE_LIMIT - active.length;
  let paused = 0;
  return {
    pass(record: RawRecord): RawRecord {
      if (!isTemplate(record) || !record.data?.active) return record;
      room -= 1;
      if (room >= 0) return record;
      paused += 1;
      return { ...record, data: { ...record.data, active: false } };
    },
    paused: () => paused,
  };
}
