export function roundTo(value: number, decimals: number): number {
  const factor = 10 ** decimals;
  // Adding 0 turns -0 into 0.
  return Math.round(value * factor) / factor + 0;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** A repeatable value in [0, 1) for each pair of integers. */
export function hashToFraction(seed: number, index: number): number {
  let bits = Math.imul(seed, 0x9e3779b1) + Math.imul(index, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

export interface Random {
  getBetween(min: number, max: number): number;
  pickWeighted<Item extends { weight: number }>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  let index = 0;
  const getBetween = (min: number, max: number) =>
    min + hashToFraction(seed, ++index) * (max - min);

  return {
    getBetween,
    pickWeighted(items) {
      const totalWeight = items.reduce((sum, item) => sum + item.weight, 0);
      let remainingWeight = getBetween(0, totalWeight);
      for (const item of items) {
        remainingWeight -= item.weight;
        if (remainingWeight < 0) return item;
      }
      throw new Error(`pickWeighted needs a positive total weight, got ${totalWeight}`);
    },
  };
}
