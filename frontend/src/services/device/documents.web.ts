import { loadPrintAssets, MIME_TYPES, pickDocument } from './documentKit';
import type { Documents } from './documents.types';

/** A browser does not always say when it is done with a page or a file, so each waits for the next. */
let releaseLast: (() => void) | undefined;

function eraseCopies() {
  releaseLast?.();
  releaseLast = undefined;
}

const asDataAddress = (blob: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = reject;
    reader.readAsDataURL(blob);
  });

async function openInFrame(html: string) {
  eraseCopies();
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  releaseLast = () => frame.remove();
  await new Promise(resolve => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  return frame.contentWindow;
}

function download(blob: Blob, fileName: string) {
  eraseCopies();
  const href = URL.createObjectURL(blob);
  releaseLast = () => URL.revokeObjectURL(href);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const documents: Documents = {
  eraseCopies,

  printAssets: () =>
    loadPrintAssets(async ({ uri }, type) => {
      // The app has loaded these already, so the browser's cache serves them offline too.
      const answer = await fetch(uri, { cache: 'force-cache' });
      return asDataAddress(new Blob([await answer.blob()], { type }));
    }),

  async sharePdf(name, html) {
    const page = await openInFrame(html);
    // The dialog suggests the tab's title as the file's name.
    const { title } = document;
    document.title = name;
    page?.print();
    document.title = title;
  },

  createFile(name, format) {
    const pieces: Blob[] = [];
    return {
      append: text => void pieces.push(new Blob([text])),
      share() {
        download(new Blob(pieces, { type: MIME_TYPES[format] }), `${name}.${format}`);
        return Promise.resolve();
      },
    };
  },

  pickFile: async () => (await pickDocument())?.file ?? null,
};
