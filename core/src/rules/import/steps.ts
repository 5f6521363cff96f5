/** Work that pauses now and then, so that whoever runs it can let the screen draw. */
export type Steps<Result> = Generator<undefined, Result, undefined>;

const ITEMS_PER_STEP = 100;

export function* forEachInSteps<Item>(
  items: Iterable<Item>,
  work: (item: Item, index: number) => void
): Steps<void> {
  let index = 0;
  for (const item of items) {
    work(item, index++);
    if (index % ITEMS_PER_STEP === 0) yield;
  }
}

export function* mapInSteps<Item, Result>(
  items: Iterable<Item>,
  work: (item: Item, index: number) => Result
): Steps<Result[]> {
  const results: Result[] = [];
  yield* forEachInSteps(items, (item, index) => results.push(work(item, index)));
  return results;
}
