import type { Kind } from '@evcek/core';
import type { ServiceContext } from '../../context';
import type { Sql } from '../../database/sqlDriver';
import { type OnProgress, pace, ROWS_PER_STEP } from '../steps';
import { fileName } from '../wording';
import { type Backup, type BackupRow, backupWriter, readBackup } from './backupFormat';
import { judgeRows, type Standing } from './standings';
import { templateGate } from './templateGate';

const PERSONAL = "FROM records WHERE scope = 'personal' AND data IS NOT NULL";

/** How many of a file's rows stand each way, by kind. */
export type RestorePreview = Record<Standing, Partial<Record<Kind, number>>>;

/** In the order they were entered, which is the order of a day's rows after a restore. */
async function personalRowsInSteps(
  sql: Sql,
  onProgress: OnProgress | undefined,
  work: (step: BackupRow[]) => void
) {
  const [all] = await sql.query<{ count: number }>(`SELECT count(*) AS count ${PERSONAL}`);
  const stepDone = pace(all?.count ?? 0, onProgress);
  for (let after = 0; ;) {
    const found = await sql.query<Omit<BackupRow, 'data'> & { seq: number; data: string }>(
      `SELECT seq, kind, id, stamp, data ${PERSONAL} AND seq > ? ORDER BY seq LIMIT ?`,
      [after, ROWS_PER_STEP]
    );
    const last = found.at(-1);
    if (!last) return;
    work(found.map(row => ({ ...row, data: JSON.parse(row.data) as BackupRow['data'] })));
    await stepDone(found.length);
    after = last.seq;
  }
}

export function createBackupService({ database, device, clock, i18n, user }: ServiceContext) {
  const setting = (onProgress?: OnProgress) => ({
    user: user.getState(),
    now: clock.now(),
    onProgress,
  });

  return {
    /** Hands over every personal row as one file. */
    async share(onProgress?: OnProgress) {
      const name = fileName(i18n.t('backup.title'), clock.today());
      const file = device.documents.createFile(name, 'json');
      const label = { account: user.getState().email, createdAt: clock.now() };
      const writer = backupWriter(file.append, label);
      await database.read(sql => personalRowsInSteps(sql, onProgress, writer.add));
      writer.finish();
      await file.share();
    },

    pick: () => device.documents.pickFile(),
    read: readBackup,

    preview: ({ rows }: Backup, onProgress?: OnProgress) =>
      database.read(async sql => {
        const counts: RestorePreview = { missing: {}, present: {}, shared: {}, deleted: {} };
        await judgeRows(sql, rows, setting(onProgress), verdicts => {
          for (const { standing, record } of verdicts)
            counts[standing][record.kind] = (counts[standing][record.kind] ?? 0) + 1;
        });
        return counts;
      }),

    /** One transaction. It judges the rows afresh, since sync may have run after the preview. */
    restore: ({ rows }: Backup, { withDeleted = false } = {}, onProgress?: OnProgress) =>
      database.write(async writer => {
        const templates = await templateGate(writer, user.getState());
        let added = 0;
        await judgeRows(writer, rows, setting(onProgress), async verdicts => {
          const records = verdicts
            .filter(
              ({ standing }) => standing === 'missing' || (withDeleted && standing === 'deleted')
            )
            .map(({ record }) => templates.pass(record));
          await writer.saveRaw(records);
          added += records.length;
        });
        return { added, pausedTemplates: templates.paused() };
      }),
  };
}
