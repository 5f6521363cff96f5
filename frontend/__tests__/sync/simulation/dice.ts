import { createHash } from 'node:crypto';

/** Chance that repeats itself for one seed. */
export function createDice(seed: number) {
  let throws = 0;
  const below = (limit: number) =>
    createHash('sha256').update(`${seed} ${throws++}`).digest().readUInt32BE() % limit;

  return {
    below,
    oneIn: (odds: number) => below(odds) === 0,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}

export type Dice = ReturnType<typeof createDice>;
