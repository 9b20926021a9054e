/** Returns a number from `min` up to `max`. */
export type Random = (min?: number, max?: number) => number;

/** A seeded Lehmer generator, so that generated map data is the same on every run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min = 0, max = 1) => {
    state = (state * 48_271) % modulus;
    return min + (state / modulus) * (max - min);
  };
}

export function shuffleItems<Item>(items: Item[], random: Random): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}

export function pickItem<Item>(items: Item[], random: Random): Item {
  return items[Math.floor(random(0, items.length))]!;
}
