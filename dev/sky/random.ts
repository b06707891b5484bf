import { randomLcg } from 'd3-random';

/** Uniform in [0, 1). */
export type Random = () => number;

export function seededRandom(seed: number): Random {
  // Neighbouring seeds would start almost alike, so they are spread out first.
  return randomLcg(Math.imul(seed, 0x9e3779b1) >>> 0);
}

export function between(random: Random, least: number, most: number): number {
  return least + random() * (most - least);
}

export function pick<T>(random: Random, items: readonly T[]): T {
  return items[Math.floor(random() * items.length)]!;
}

/** Goes round the list for ever, backwards too. */
export function inTurn<T>(items: readonly T[], turn: number): T {
  return items.at(turn % items.length)!;
}
