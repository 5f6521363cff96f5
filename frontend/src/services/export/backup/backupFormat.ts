import { idSchema, type Kind, KIND_NAMES, type KindData, KINDS, type Reading } from '@evcek/core';
import { instantOf } from '../../clock';
import { z } from 'zod';
import { batchesOf } from '../../database/batches';
import type { PickedFile } from '../../device/documents.types';
import { type OnProgress, pace, ROWS_PER_STEP } from '../steps';

export const MAX_BACKUP_MB = 100;
const MEGABYTE = 1_000_000;

const FORMAT = 'evcek-backup';
/** Raise it whenever an older app would lose something in reading a new file. */
const VERSION = 1;
/** These change along with the user's own words when a file is saved in another encoding. */
const LETTERS = 'çğıİöşü₺';

export interface BackupRow<K extends Kind = Kind> {
  kind: K;
  id: string;
  stamp: number;
  data: KindData[K];
}

export interface Backup {
  /** The e-mail address of the account that it was taken from. */
  account: string;
  createdAt: number;
  rows: BackupRow[];
}

type Refusal = 'tooLarge' | 'foreign' | 'newer' | 'damaged' | 'encoding' | 'badRow';

/** `row` counts from 1, and comes with `badRow`. */
export type BackupReading = Reading<Backup, Refusal> & { row?: number };

/** Some tools write a time again in their own zone. */
const timeSchema = z.iso.datetime({ offset: true });

const labelSchema = z.object({ format: z.literal(FORMAT), version: z.number().catch(0) });

const fileSchema = z.object({
  version: z.literal(VERSION),
  letters: z.string().normalize(),
  account: z.string().max(320),
  createdAt: timeSchema,
  rows: z.array(z.unknown()),
});

const rowSchema = z.object({
  kind: z.enum(KIND_NAMES),
  id: idSchema,
  updatedAt: timeSchema,
  data: z.unknown(),
});

/** Writes one JSON document a piece at a time, with a row on each line. */
export function backupWriter(append: (text: string) => void, label: Omit<Backup, 'rows'>) {
  const head = {
    format: FORMAT,
    version: VERSION,
    letters: LETTERS,
    account: label.account,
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

/** Apart from the rest, so that the text can be freed as soon as it is parsed. */
async function parse(file: PickedFile): Promise<{ json?: unknown; namesFormat: boolean }> {
  const text = await file.text();
  const namesFormat = text.includes(FORMAT);
  try {
    // Trimming also takes off a byte order mark.
    return { json: JSON.parse(text.trimStart()), namesFormat };
  } catch {
    return { namesFormat };
  }
}

/** The same checks as the server's, so that sync takes whatever is restored. */
function checkedRow<K extends Kind>(row: z.infer<typeof rowSchema> & { kind: K }) {
  const { kind, id, updatedAt } = row;
  const { schema, derivedId }: (typeof KINDS)[K] = KINDS[kind];
  const { data } = schema.safeParse(row.data);
  if (!data || (derivedId?.(data) ?? id) !== id) return undefined;
  return { kind, id, stamp: Date.parse(updatedAt), data };
}

/** The rows up to the first one that is invalid or repeated. */
async function soundRows(candidates: unknown[], onProgress?: OnProgress) {
  const rows = new Map<string, BackupRow>();
  function take(candidate: unknown) {
    const shaped = rowSchema.safeParse(candidate).data;
    const row = shaped && checkedRow(shaped);
    if (!row) return false;
    const key = `${row.kind} ${row.id}`;
    if (rows.has(key)) return false;
    rows.set(key, row);
    return true;
  }
  const stepDone = pace(candidates.length, onProgress);
  for (const step of batchesOf(candidates, ROWS_PER_STEP)) {
    if (!step.every(take)) break;
    await stepDone(step.length);
  }
  return [...rows.values()];
}

/** Checks a whole file. One bad row refuses all of it. */
export async function readBackup(
  file: PickedFile,
  onProgress?: OnProgress
): Promise<BackupReading> {
  if (file.size > MAX_BACKUP_MB * MEGABYTE) return { problem: 'tooLarge' };
  if (file.size > MEGABYTE) onProgress?.(0);
  const { json, namesFormat } = await parse(file);

  const label = labelSchema.safeParse(json).data;
  if (!label) return { problem: namesFormat ? 'damaged' : 'foreign' };
  if (label.version > VERSION) return { problem: 'newer' };

  const content = fileSchema.safeParse(json).data;
  if (!content) return { problem: 'damaged' };
  if (content.letters !== LETTERS) return { problem: 'encoding' };

  const rows = await soundRows(content.rows, onProgress);
  if (rows.length < content.rows.length) return { problem: 'badRow', row: rows.length + 1 };
  return { value: { account: content.account, createdAt: Date.parse(content.createdAt), rows } };
}
