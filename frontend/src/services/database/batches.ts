export const BATCH_SIZE = 1000;

export function* batchesOf<Item>(items: readonly Item[], size = BATCH_SIZE) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
