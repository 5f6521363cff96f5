export function countOf<Item>(items: readonly Item[], test: (item: Item) => unknown) {
  let count = 0;
  for (const item of items) if (test(item)) count++;
  return count;
}

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item) {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Returns a function that says how many times it has been given a text before. */
export function twinCounter() {
  const seen = new Map<string, number>();
  return (text: string) => {
    const place = seen.get(text) ?? 0;
    seen.set(text, place + 1);
    return place;
  };
}
