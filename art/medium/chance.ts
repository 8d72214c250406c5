import { createNoise2D } from 'simplex-noise';
import { nth } from './maths';

/** A random stream seeded by a name: FNV-1a for the seed, Mulberry32 for the stream. */
export class Chance {
  protected state = 0;

  constructor(name: string) {
    this.reseed(name);
  }

  protected reseed(name: string): void {
    this.state = 0x811c9dc5 | 0;
    for (let i = 0; i < name.length; i++) this.state = Math.imul(this.state ^ name.charCodeAt(i), 0x01000193);
  }

  /** `random()` is in 0..1, `random(5)` in 0..5 and `random(2, 5)` in 2..5. */
  random(from = 1, to = 0): number {
    let bits = (this.state = (this.state + 0x6d2b79f5) | 0);
    bits = Math.imul(bits ^ (bits >>> 15), bits | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return to + (((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32) * (from - to);
  }

  jitter(reach: number): number {
    return this.random(-reach, reach);
  }

  chance(probability: number): boolean {
    return this.random() < probability;
  }

  pick<const T>(items: readonly T[]): T {
    return nth(items, this.random(items.length));
  }

  shuffle<T>(items: readonly T[]): T[] {
    const shuffled = [...items];
    for (let i = shuffled.length - 1; i > 0; i--) {
      const other = Math.floor(this.random(i + 1));
      const held = shuffled[i] as T;
      shuffled[i] = shuffled[other] as T;
      shuffled[other] = held;
    }
    return shuffled;
  }

  /** Runs `draw` on a stream of its own, so that it and its neighbours cannot reshuffle each other. */
  seeded<T>(name: string | number, draw: () => T): T {
    const before = this.state;
    this.reseed(String(name));
    const result = draw();
    this.state = before;
    return result;
  }
}

const noiseChance = new Chance('noise');
const simplex = createNoise2D(() => noiseChance.random());

/** Smooth noise in -1..1 with features about `sizeX` by `sizeY`. It is the same in every passage. */
export const noise = (x: number, y: number, sizeX = 1, sizeY = sizeX): number => simplex(x / sizeX, y / sizeY);
