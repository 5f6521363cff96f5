import { seededRandom } from '@evcek/dev/seededRandom';

export function createDice(seed: number) {
  const { below } = seededRandom(seed);
  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}
