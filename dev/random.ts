export interface Random {
  between(low: number, high: number): number;
  /** Both ends included. */
  whole(low: number, high: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  sample<Item>(items: readonly Item[], count: number): Item[];
}

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

const scatter = (x: number, y: number): number =>
  Math.abs(Math.sin(x * 127.1 + y * 311.7) * 43_758.5453) % 1;

/** The same seed gives the same town and the same pictures on every run. */
export const seededRandom = (seed: number): Random => {
  let state = 1 + Math.floor(scatter(seed, 1) * (MODULUS - 1));
  const next = (): number => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  const whole = (low: number, high: number): number => low + Math.floor(next() * (high - low + 1));
  return {
    whole,
    between: (low, high) => low + next() * (high - low),
    chance: probability => next() < probability,
    pick: items => items[whole(0, items.length - 1)],
    sample: (items, count) =>
      items
        .map(item => ({ item, rank: next() }))
        .sort((a, b) => a.rank - b.rank)
        .slice(0, count)
        .map(({ item }) => item),
  };
};

const blend = (from: number, to: number, part: number): number =>
  from + (to - from) * part * part * (3 - 2 * part);

/** From 0 to 1, changing smoothly over about one unit. */
export const noise = (x: number, y: number): number => {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const row = (at: number): number => blend(scatter(left, at), scatter(left + 1, at), x - left);
  return blend(row(top), row(top + 1), y - top);
};
