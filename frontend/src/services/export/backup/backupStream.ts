import type { PickedFile } from '../../device/documents.types';
import { letScreenDraw, type OnProgress } from '../steps';

export type BackupFile = Pick<PickedFile, 'size' | 'stream'>;

/** About 1,000 rows. */
const STEP_LENGTH = 300_000;
/** Far more than any row. Text this long that yields none is not a backup's. */
const MAX_HELD_LENGTH = 4_000_000;

const ROWS_START = /"rows"\s*:\s*\[/;
const BETWEEN_ROWS = /,(?=\s*\{\s*"(?:kind|id|updatedAt|data)")/g;

/** Gives the file's text a step at a time. */
export function openText(file: BackupFile) {
  const reader = file.stream().getReader();
  const decoder = new TextDecoder();
  let unread = '';
  let ended = false;
  return {
    /** The next step's text, which is empty at the end of the file. */
    async next() {
      while (!ended && unread.length < STEP_LENGTH) {
        const { value, done } = await reader.read();
        ended = done;
        unread += decoder.decode(value, { stream: !done });
      }
      const text = unread.slice(0, STEP_LENGTH);
      unread = unread.slice(STEP_LENGTH);
      return text;
    },
    close: () => reader.cancel(),
  };
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Parses a backup of any size in little memory. Rows go to `take` as they arrive, and the result is
 * the document with only its last rows, or `undefined` if the file is not JSON.
 *
 * The text is cut where a row seems to start. A cut inside a row leaves a bracket or a quote open,
 * so a piece that parses was cut rightly. A streaming parser in JavaScript takes 30 times as long
 * on an engine with no JIT, such as Hermes.
 */
export async function streamBackup(
  file: BackupFile,
  take: (rows: unknown[]) => Promise<void>,
  onProgress?: OnProgress
) {
  const source = openText(file);
  try {
    let held = await source.next();
    let read = held.length;
    const start = ROWS_START.exec(held);
    const head = held.slice(0, start ? start.index + start[0].length : 0);
    held = held.slice(head.length);

    for (let text = await source.next(); text; text = await source.next()) {
      const cut = [...held.matchAll(BETWEEN_ROWS)].at(-1)?.index;
      const rows = start && cut ? parsed(`[${held.slice(0, cut)}]`) : undefined;
      if (cut && Array.isArray(rows)) {
        await take(rows);
        held = held.slice(cut + 1);
      }
      if (held.length > MAX_HELD_LENGTH) return undefined;
      held += text;
      onProgress?.(read / file.size);
      read += text.length;
      await letScreenDraw();
    }
    return parsed(head + held);
  } finally {
    await source.close();
  }
}
