import type { parseWorkbook } from './workbook';

type Result = ReturnType<typeof parseWorkbook>;

/** `null` if its script cannot be fetched. */
const startWorker = () =>
  new Promise<Worker | null>(resolve => {
    const worker = new Worker(new URL('./workbookWorker', window.location.href));
    worker.onmessage = () => resolve(worker);
    worker.onerror = () => resolve(null);
  });

/** It starts with the other readers and stays, so that it works once the connection has gone. */
let started = startWorker();

/** SheetJS cannot pause, and a page draws on the thread that runs it, so it runs in a worker. */
export async function openWorkbook(bytes: Uint8Array) {
  const worker = (await started) ?? (await (started = startWorker()));
  if (!worker) throw new Error('The spreadsheet reader did not load.');
  const { port1, port2 } = new MessageChannel();
  return new Promise<Result>(resolve => {
    port1.onmessage = ({ data }: MessageEvent<Result>) => resolve(data);
    worker.postMessage(bytes, [port2]);
  }).finally(() => port1.close());
}
