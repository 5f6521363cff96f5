import {
  FORMAT as VERSION,
  idSchema,
  isSoundId,
  type Kind,
  KIND_NAMES,
  type KindData,
  KINDS,
  type Reading,
} from '@evcek/core';
import { z } from 'zod';
import { instantOf } from '../../clock';
import type { OnProgress } from '../steps';
import { type BackupFile, openText, streamBackup } from './backupStream';

const FORMAT = 'evcek-backup';
/** These change along with the user's own words when a file is saved in another encoding. */
const LETTERS = 'çğıİöşü₺';

export interface BackupRow<K extends Kind = Kind> {
  kind: K;
  id: string;
  stamp: number;
  data: KindData[K];
}

/** What a file says of itself. */
export interface Backup {
  /** The format of its rows. */
  version: number;
  /** The e-mail address of the account that it was taken from. */
  account: string;
  /** That account's id, which format 1 did not give. */
  userId?: string;
  createdAt: number;
}

type Refusal = 'foreign' | 'newer' | 'damaged' | 'encoding' | 'badRow';

/** `row` counts from 1, and comes with `badRow`. */
export type BackupReading = Reading<Backup, Refusal> & { row?: number };

/** Some tools write a time again in their own zone. */
const timeSchema = z.iso.datetime({ offset: true });

const labelSchema = z.object({ format: z.literal(FORMAT), version: z.number().catch(0) });

const fileSchema = z.object({
  version: z.int().min(1),
  letters: z.string().normalize(),
  account: z.string().max(320),
  userId: idSchema.optional(),
  createdAt: timeSchema.transform(time => Date.parse(time)),
  rows: z.array(z.unknown()),
});

const rowSchema = z.object({
  kind: z.enum(KIND_NAMES),
  id: idSchema,
  updatedAt: timeSchema,
  data: z.unknown(),
});

/** Writes one JSON document a piece at a time, with a row on each line. */
export function backupWriter(append: (text: string) => void, label: Omit<Backup, 'version'>) {
  const head = {
    format: FORMAT,
    version: VERSION,
    letters: LETTERS,
    ...label,
    createdAt: instantOf(label.createdAt),
  };
  const lineOf = ({ kind, id, stamp, data }: BackupRow) =>
    `\n${JSON.stringify({ kind, id, updatedAt: instantOf(stamp), data })}`;
  let comma = '';

  append(JSON.stringify(head).replace(/}$/, ',"rows":['));
  return {
    add(rows: readonly BackupRow[]) {
      append(comma + rows.map(lineOf).join());
      comma = ',';
    },
    finish: () => append('\n]}\n'),
  };
}

/** The same checks as the server's, so that sync takes whatever is restored. */
function checkedRow(candidate: unknown): BackupRow | undefined {
  const row = rowSchema.safeParse(candidate).data;
  const data = row && KINDS[row.kind].schema.safeParse(row.data).data;
  if (!data || !isSoundId(row.kind, row.id, data)) return undefined;
  return { kind: row.kind, id: row.id, stamp: Date.parse(row.updatedAt), data };
}

/** Whether the start of the file names our format, sound or not. */
export async function looksLikeBackup(file: BackupFile) {
  const source = openText(file);
  return (await source.next().finally(source.close)).includes(`"${FORMAT}"`);
}

/** Checks a whole file, and gives `keep` its rows as they are read. One bad row refuses all of it. */
export async function readBackup(
  file: BackupFile,
  keep: (rows: BackupRow[], earlier: number) => Promise<unknown>,
  onProgress?: OnProgress
): Promise<BackupReading> {
  let kept = 0;
  let badRow: number | undefined;
  async function take(candidates: unknown[]) {
    if (badRow) return;
    const rows = candidates.map(checkedRow);
    if (rows.every(row => row !== undefined)) await keep(rows, kept);
    else badRow = kept + rows.indexOf(undefined) + 1;
    kept += rows.length;
  }
  const json = await streamBackup(file, take, onProgress);

  const label = labelSchema.safeParse(json).data;
  if (!label) return { problem: (await looksLikeBackup(file)) ? 'damaged' : 'foreign' };
  if (label.version > VERSION) return { problem: 'newer' };

  const content = fileSchema.safeParse(json).data;
  if (!content) return { problem: 'damaged' };
  const { letters, rows, ...backup } = content;
  if (letters !== LETTERS) return { problem: 'encoding' };

  await take(rows);
  return badRow ? { problem: 'badRow', row: badRow } : { value: backup };
}
