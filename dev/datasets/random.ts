/** A seeded generator of numbers in [0, 1) (Park–Miller), so that datasets are reproducible. */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return (state - 1) / (modulus - 1);
  };
}

export function pickRandomItem<Item>(
  random: () => number,
  items: readonly [Item, ...Item[]],
): Item {
  return items[Math.floor(random() * items.length)] ?? items[0];
}
