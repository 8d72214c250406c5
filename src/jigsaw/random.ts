import { itemAt } from './item-at';

export interface Random {
  between(least: number, most: number): number;
  /** From `-reach` to `reach`. */
  within(reach: number): number;
  chance(probability: number): boolean;
  pick<T>(items: readonly T[]): T;
  shuffled<T>(items: readonly T[]): T[];
}

/** MurmurHash3's finaliser: every bit of the result depends on every bit of the word. */
function scramble(word: number): number {
  const once = Math.imul(word ^ (word >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/** The same sequence for the same seed on every engine. Saved boards depend on it, so it never changes. */
export function seededRandom(...seed: readonly (string | number)[]): Random {
  let state = [...seed.join('/')].reduce((hash, letter) => scramble(hash + letter.charCodeAt(0)), 1);
  function next(): number {
    state = (state + 0x9e3779b9) >>> 0;
    return scramble(state) / 0x1_0000_0000;
  }
  return {
    between: (least, most) => least + (most - least) * next(),
    within: (reach) => (2 * next() - 1) * reach,
    chance: (probability) => next() < probability,
    pick: (items) => itemAt(items, Math.floor(next() * items.length)),
    shuffled: (items) =>
      items
        .map((item) => ({ item, rank: next() }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ item }) => item),
  };
}
