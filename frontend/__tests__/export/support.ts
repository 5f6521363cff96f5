import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Phone } from '@evcek/dev/phone/nodePhone';
import { selectRaw } from '../../src/services/database/records';
import { readBackup } from '../../src/services/export/backup/backupFormat';

/** Written by version 1.0. It never changes: every later version must restore it. */
export const KEPT_BACKUP = readFileSync(join(__dirname, 'fixtures/backup-1.0.json'), 'utf8');

export const lastShared = (phone: Phone) => phone.hardware.device.documents.lastShared();

/** The text reaches the reader untouched, as on Android, which keeps a byte order mark. */
export const read = (text: string) =>
  readBackup({ size: Buffer.byteLength(text), text: async () => text });

export const opened = async (text: string) => (await read(text)).value!;

export async function backupOf(phone: Phone) {
  await phone.backups.share();
  return opened(lastShared(phone).text);
}

export const recordsOf = (phone: Phone) =>
  phone.database.read(sql => selectRaw(sql, 'TRUE ORDER BY kind, id, scope'));
