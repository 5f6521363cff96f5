import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { selectRaw } from '../../src/services/database/records';

/** Written by version 1.0. It never changes: every later version must restore it. */
export const KEPT_BACKUP = readFileSync(join(__dirname, 'fixtures/backup-1.0.json'), 'utf8');

export const lastShared = (phone: Phone) => phone.hardware.device.documents.lastShared();

export async function backupOf(phone: Phone) {
  await phone.backups.share();
  return lastShared(phone).text;
}

export const opened = async (phone: Phone, text: string) =>
  (await phone.backups.open(new Blob([text]))).value!;

export const previewOf = async (phone: Phone, text: string) =>
  phone.backups.preview(await opened(phone, text));

export const restore = async (phone: Phone, text: string, withDeleted = false) =>
  phone.backups.restore(await opened(phone, text), { withDeleted });

interface FileRow {
  kind: string;
  id: string;
  updatedAt: string;
}

/** The same file with other rows. */
export function withRows(text: string, change: (rows: FileRow[]) => FileRow[]) {
  const file = JSON.parse(text);
  return JSON.stringify({ ...file, rows: change(file.rows) });
}

export const recordsOf = (phone: Phone) =>
  phone.database.read(sql => selectRaw(sql, 'TRUE ORDER BY kind, id, scope'));
