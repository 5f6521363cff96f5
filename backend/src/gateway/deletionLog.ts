import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { z } from 'zod';

const entrySchema = z.union([
  z.object({
    userId: z.string(),
    at: z.coerce.date(),
    householdId: z.string().nullable(),
    heirId: z.string().nullable(),
  }),
  z.object({ closedHousehold: z.string() }),
  // Names a database whose deletions the log holds, and counts the times that it was claimed.
  z.object({ epoch: z.string(), claims: z.int() }),
]);
export type LogEntry = z.infer<typeof entrySchema>;

/** What has ended for good, by id alone. It is kept outside the database, so no restore undoes it. */
export interface DeletionLog {
  read(): Promise<LogEntry[]>;
  /** An entry may be added more than once. */
  add(entries: readonly LogEntry[]): Promise<void>;
}

/** A line that a crash cut short is skipped. The next start writes its entry again. */
function entriesOn(line: string) {
  try {
    return [entrySchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

/** A file of JSON lines, which several processes may share. */
export async function openDeletionLog(path: string): Promise<DeletionLog> {
  const readLines = async () => (await readFile(path, 'utf8')).split('\n');
  const append = (text: string) => appendFile(path, text, { flush: true, mode: 0o600 });
  try {
    await mkdir(dirname(path), { recursive: true });
    await append('');
  } catch (cause) {
    throw new Error(`DELETIONS_FILE must name a file that the server can write.`, { cause });
  }
  const written = new Set(await readLines());

  return {
    read: async () => (await readLines()).flatMap(entriesOn),

    async add(entries) {
      const lines = entries.map(entry => JSON.stringify(entry)).filter(line => !written.has(line));
      if (lines.length > 0) await append(`\n${lines.join('\n')}`);
      for (const line of lines) written.add(line);
    },
  };
}
