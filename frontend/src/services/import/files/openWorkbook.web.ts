import type { parseWorkbook } from './workbook';

type Result = ReturnType<typeof parseWorkbook>;

/** SheetJS cannot pause, and a page draws on the thread that runs it, so it runs in a worker. */
export function openWorkbook(bytes: Uint8Array) {
  const worker = new Worker(new URL('./workbookWorker', window.location.href));
  return new Promise<Result>((resolve, reject) => {
    worker.onmessage = ({ data }: MessageEvent<Result>) => resolve(data);
    worker.onerror = () => reject(new Error('The spreadsheet reader did not load.'));
    worker.postMessage(bytes);
  }).finally(() => worker.terminate());
}
