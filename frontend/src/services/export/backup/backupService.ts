import type { Kind } from '@evcek/core';
import type { ServiceContext } from '../../context';
import type { OnProgress } from '../steps';
import { fileName } from '../wording';
import {
  type Backup,
  type BackupReading,
  type BackupRow,
  backupWriter,
  looksLikeBackup,
  readBackup,
} from './backupFormat';
import {
  createStaged,
  dropStaged,
  findRepeatedRow,
  personalRowsInSteps,
  stageRows,
} from './backupQueries';
import type { BackupFile } from './backupStream';
import { judgeRows, type Standing } from './standings';
import { templateGate } from './templateGate';

const MAX_NAMED = 100;

/** What the app keeps for itself, which the user would not recognise by name. */
const UNNAMED: readonly Kind[] = ['snapshot', 'importLine'];

interface Tally {
  counts: Partial<Record<Kind, number>>;
  /** The first rows, for the preview to name. */
  named: BackupRow[];
}

export type RestorePreview = Record<Standing, Tally>;

const noRows = (): Tally => ({ counts: {}, named: [] });

export function createBackupService({ database, device, clock, i18n, user }: ServiceContext) {
  const discard = () => database.write(dropStaged);

  /** What the file's owner paid or received becomes this user's, or "Benim" would leave it out. */
  const asOwn = (row: BackupRow, { userId }: Backup): BackupRow =>
    'realisedBy' in row.data && row.data.realisedBy === userId
      ? { ...row, data: { ...row.data, realisedBy: user.getState().id } }
      : row;

  return {
    /** Hands over every personal row as one file. */
    async share(onProgress?: OnProgress) {
      const { id: userId, email: account } = user.getState();
      const name = fileName(i18n.t('backup.title'), clock.today());
      const file = device.documents.createFile(name, 'json');
      const writer = backupWriter(file.append, { account, userId, createdAt: clock.now() });
      await database.read(sql => personalRowsInSteps(sql, onProgress, writer.add));
      writer.finish();
      await file.share();
    },

    pick: () => device.documents.pickFile(),
    recognises: looksLikeBackup,

    /** Checks a file, and keeps its rows for `preview` and `restore` in place of the last file's. */
    async open(file: BackupFile, onProgress?: OnProgress): Promise<BackupReading> {
      await database.write(createStaged);
      const reading = await readBackup(
        file,
        (rows, earlier) => database.write(sql => stageRows(sql, rows, earlier)),
        onProgress
      );
      const row = !reading.problem && (await database.read(findRepeatedRow));
      return row ? { problem: 'badRow', row } : reading;
    },

    preview: (backup: Backup, onProgress?: OnProgress) =>
      database.read(async sql => {
        const preview: RestorePreview = {
          missing: noRows(),
          present: noRows(),
          shared: noRows(),
          deleted: noRows(),
        };
        await judgeRows(sql, backup, onProgress, verdicts => {
          for (const { standing, row } of verdicts) {
            const { counts, named } = preview[standing];
            counts[row.kind] = (counts[row.kind] ?? 0) + 1;
            if (named.length < MAX_NAMED && !UNNAMED.includes(row.kind)) named.push(row);
          }
        });
        return preview;
      }),

    /** One transaction. It judges the rows afresh, since sync may have run after the preview. */
    restore: (backup: Backup, { withDeleted = false } = {}, onProgress?: OnProgress) =>
      database.write(async writer => {
        const templates = await templateGate(writer, user.getState(), clock.today());
        const wanted: Standing[] = withDeleted ? ['missing', 'deleted'] : ['missing'];
        let added = 0;
        await judgeRows(writer, backup, onProgress, async verdicts => {
          const rows = verdicts
            .filter(({ standing }) => wanted.includes(standing))
            .map(({ row }) => templates.pass(asOwn(row, backup)));
          await writer.restore(rows);
          added += rows.length;
        });
        return { added, pausedTemplates: templates.paused() };
      }),

    /** Lets go of the opened file's rows. */
    discard,

    /** A kill may have left them behind. */
    start() {
      discard().catch(console.warn);
      return () => undefined;
    },
  };
}
