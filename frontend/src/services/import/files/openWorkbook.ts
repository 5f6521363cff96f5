import { parseWorkbook } from './workbook';

/** SheetJS cannot pause. A phone draws on another thread, so its spinner keeps turning. */
export const openWorkbook = (bytes: Uint8Array) => Promise.resolve(parseWorkbook(bytes));
