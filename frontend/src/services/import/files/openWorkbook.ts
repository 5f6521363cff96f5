/** SheetJS cannot pause. A phone draws on another thread, so its spinner keeps turning. */
export const openWorkbook = async (bytes: Uint8Array) =>
  (await import('./workbook')).parseWorkbook(bytes);
