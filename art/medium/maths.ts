export const { sin, cos, abs, min, max, hypot, atan2, sqrt, exp, floor, round, PI } = Math;
export const TAU = 2 * PI;

export const clamp = (value: number, low = 0, high = 1): number => (value < low ? low : value > high ? high : value);

export const lerp = (from: number, to: number, t: number): number => from + (to - from) * t;

/** Eases from 0 where `value` is `from` to 1 where it is `to`. `from` may be the greater. */
export function step(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from || 1e-9));
  return t * t * (3 - 2 * t);
}

/** The fractional part, in 0..1 for negative numbers too. */
export const fract = (value: number): number => value - floor(value);

/** A tone in `count` flat steps, as if mixed on a palette. Each eases into the next between `from` and `to`. */
export const banded = (tone: number, count: number, from = 0.3, to = 0.7): number =>
  (floor(tone * count) + step(from, to, fract(tone * count))) / count;

/** Calls `make` with each index and with `t` running from 0 to 1 inclusive. */
export function times<T>(count: number, make: (index: number, t: number) => T): T[] {
  const whole = floor(count);
  const made: T[] = [];
  for (let index = 0; index < whole; index++) made.push(make(index, whole > 1 ? index / (whole - 1) : 0.5));
  return made;
}

/** The item at `index`, wrapping round at both ends. */
export function nth<T>(items: readonly T[], index: number): T {
  const count = items.length;
  if (count === 0 || !Number.isFinite(index)) throw new Error(`There is no item ${index} in a list of ${count}.`);
  return items[((floor(index) % count) + count) % count] as T;
}
