import { type Day, FREE_TEMPLATE_LIMIT, type User } from '@evcek/core';
import { selectActiveTemplates } from '../../bills/billQueries';
import type { Sql } from '../../database/sqlDriver';
import type { BackupRow } from './backupFormat';

const isTemplate = (row: BackupRow): row is BackupRow<'template'> => row.kind === 'template';

/** Templates beyond the free limit come back paused: none is lost, and the limit holds. */
export async function templateGate(sql: Sql, { isPremium }: User, today: Day) {
  const active = await selectActiveTemplates(sql);
  let room = isPremium ? Infinity : FREE_TEMPLATE_LIMIT - active.length;
  let paused = 0;
  return {
    pass(row: BackupRow): BackupRow {
      if (!isTemplate(row) || !row.data.active) return row;
      room -= 1;
      if (room >= 0) return row;
      paused += 1;
      return { ...row, data: { ...row.data, active: false, pausedOn: today } };
    },
    paused: () => paused,
  };
}
