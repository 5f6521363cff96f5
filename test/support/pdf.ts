import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist';

const ZOOM = 16;
const FACES = ['500Medium', '700Bold'] as const;

for (const face of FACES) {
  const file = require.resolve(`@expo-google-fonts/manrope/${face}/Manrope_${face}.ttf`);
  GlobalFonts.registerFromPath(file, `Manrope${face}`);
}

async function wordsOn(page: PDFPageProxy) {
  const { items } = await page.getTextContent();
  return items.filter(item => 'str' in item);
}

/** The page's text, with what stands on one baseline as one line. */
async function linesOn(page: PDFPageProxy) {
  const lines = new Map<number, string>();
  for (const { str, transform } of await wordsOn(page)) {
    const baseline = Math.round(transform[5]);
    lines.set(baseline, (lines.get(baseline) ?? '') + str);
  }
  return [...lines.values()].map(line => line.replace(/\s+/g, ' ').trim());
}

/**
 * Draws the page, and compares the ink where `text` stands with `drawnAs` set in Manrope.
 * The answer is the overlap of the worst letter, from 0 to 1.
 */
async function likeness(
  page: PDFPageProxy,
  text: string,
  face: (typeof FACES)[number],
  drawnAs = text
) {
  const word = (await wordsOn(page)).find(({ str }) => str === text)!;
  const size = word.height * ZOOM;
  const whole = page.getViewport({ scale: ZOOM });
  const [left, baseline] = whole.convertToViewportPoint(word.transform[4], word.transform[5]);
  const viewport = whole.clone({ offsetX: -left, offsetY: size - baseline });
  const blank = () => createCanvas(word.width * ZOOM, size * 1.3).getContext('2d');
  const [printed, model] = [blank(), blank()];

  await page.render({ canvas: printed.canvas as never, viewport }).promise;
  model.font = `${size}px Manrope${face}`;
  model.fillText(drawnAs, 0, size);

  const edge = (letters: number) => model.measureText(drawnAs.slice(0, letters)).width;
  const overlaps = [...drawnAs].map((_, letter) => {
    const box = [edge(letter), 0, edge(letter + 1) - edge(letter), model.canvas.height] as const;
    const [onPage, inModel] = [printed.getImageData(...box).data, model.getImageData(...box).data];
    let [both, either] = [0, 0];
    for (let pixel = 0; pixel < onPage.length; pixel += 4) {
      const inked = [onPage[pixel + 1] < 160, inModel[pixel + 3] > 128];
      both += Number(inked.every(Boolean));
      either += Number(inked.some(Boolean));
    }
    return both / either;
  });
  return Math.min(...overlaps);
}

export async function openPdf(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = await Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1))
  );
  const linesByPage = await Promise.all(pages.map(linesOn));
  return {
    bytes,
    pages: linesByPage,
    lines: linesByPage.flat(),
    likeness: likeness.bind(null, pages[0]),
  };
}
