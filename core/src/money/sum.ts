export const sumOf = <Item>(items: readonly Item[], minorOf: (item: Item) => number) =>
  items.reduce((total, item) => total + minorOf(item), 0);
