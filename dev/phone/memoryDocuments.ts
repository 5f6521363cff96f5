import type { Documents } from '@evcek/frontend/src/services/device/documents.types';

/** Keeps what the app shares. A report stays HTML, without its fonts. */
export function createMemoryDocuments() {
  const shared: { name: string; pieces: Buffer[] }[] = [];
  const share = (name: string, pieces: Buffer[]) =>
    Promise.resolve(void shared.push({ name, pieces }));

  const documents: Documents = {
    printAssets: () => Promise.resolve({ medium: 'data:,', bold: 'data:,' }),
    sharePdf: (name, html) => share(`${name}.pdf`, [Buffer.from(html)]),
    createFile(name, format) {
      const pieces: Buffer[] = [];
      return {
        append: text => void pieces.push(Buffer.from(text)),
        share: () => share(`${name}.${format}`, pieces),
      };
    },
    pickFile: () => Promise.resolve(null),
    eraseCopies: () => void shared.splice(0),
  };

  return {
    ...documents,
    lastShared() {
      const last = shared.at(-1);
      if (!last) throw new Error('Nothing has been shared.');
      return { name: last.name, text: Buffer.concat(last.pieces).toString() };
    },
  };
}
