export interface Random {
  /** Returns an integer from `min` to `max`, both included. */
  nextInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park–Miller generator: the same positive `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function nextInteger(min: number, max: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return min + Math.floor((state / MODULUS) * (max - min + 1));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[nextInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  return { nextInteger, pickItem };
}
