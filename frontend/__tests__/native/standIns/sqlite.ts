/** expo-sqlite over real SQLite files, in an app that can be killed. */
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeDriver } from '@evcek/dev/phone/nodeDriver';
import Sqlite from 'better-sqlite3';

const root = mkdtempSync(join(tmpdir(), 'evcek-'));
const newFolder = () => mkdtempSync(join(root, 'SQLite-'));
let folder = newFolder();
let beforeStatement: (() => void) | undefined;

export const disk = {
  pathOf: (name: string) => join(folder, name),
  wipe: () => void (folder = newFolder()),
  remove: () => rmSync(root, { recursive: true }),

  /** The next launch finds the files as they are now, and this one gets no more answers. */
  kill() {
    const left = newFolder();
    cpSync(folder, left, { recursive: true });
    [folder, beforeStatement] = [left, undefined];
  },

  killAfter: (statements: number) =>
    new Promise<void>(resolve => {
      beforeStatement = () => statements-- === 0 && resolve(disk.kill());
    }),
};

export async function openDatabaseAsync(name: string) {
  const openedIn = folder;
  const { query, exec, close } = nodeDriver(new Sqlite(disk.pathOf(name)));
  const untilKilled =
    (run: (statement: string, values?: []) => unknown) => (statement: string, values?: []) => {
      if (folder === openedIn) beforeStatement?.();
      return folder === openedIn ? run(statement, values) : new Promise(() => undefined);
    };
  return { getAllAsync: untilKilled(query), execAsync: untilKilled(exec), closeAsync: close };
}

export const deleteDatabaseAsync = async (name: string) => rmSync(disk.pathOf(name));
