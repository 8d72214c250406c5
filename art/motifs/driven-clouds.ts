import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour, type ColourField } from '../medium/colour';
import type { Field } from '../medium/fields';
import { abs, banded, cos, sin, step } from '../medium/maths';
import { rect } from '../medium/shapes';

interface Weather {
  readonly horizon: number;
  readonly clear: ColourField;
  /** Tone runs from 0 in a cloud's shade to 1 on its sunlit rim. */
  readonly cloud: (tone: number, x: number, y: number) => Colour;
  /** From about -0.6, no cloud, to 0.6, overcast. */
  readonly cover: Field;
  /** The direction of the sun, and the slope at which the wind draws the clouds out. */
  readonly from: number;
  readonly slant: number;
  /** A cloud's length over its height. */
  readonly stretch: number;
}

/** A whole sky of broken cloud, which shrinks and flattens towards the horizon. */
export function drivenClouds(b: Brush, { horizon, clear, cloud, cover, from, slant, stretch }: Weather): void {
  const area = rect(-8, -8, 784, horizon + 20);
  const offset = b.random(99);
  const slope = (y: number) => slant * (1 - y / horizon);
  const density: Field = (x, y) => {
    const height = Math.max(0.05, 1.3 - (y - (x - 384) * slope(y)) / horizon);
    const [u, v] = [(x - 384) / (130 * stretch * (0.45 + height * 0.55)) + offset, (Math.log(height) * horizon) / 125];
    const billows =
      0.4 * abs(noise(u * 2.6, v * 2.1)) + 0.2 * abs(noise(u * 6.5, v * 4.6)) + 0.09 * abs(noise(u * 15, v * 10));
    return 0.55 * noise(u, v) + billows - 0.28 + cover(x, y);
  };
  const colour: ColourField = (x, y) => {
    const thickness = density(x, y);
    const veiled = mix(clear(x, y), cloud(0.7, x, y), 0.22 * step(-0.4, 0.05, thickness));
    if (thickness < 0) return veiled;
    const facing = thickness - density(x + cos(from) * 13, y + sin(from) * 13);
    const tone = banded(0.62 + facing * 1.05 - thickness * 0.5, 7, 0.25, 0.75);
    return mix(veiled, cloud(tone, x, y), step(0, 0.06, thickness));
  };
  b.wash(area, colour, 1);
  const washed = b.snapshot();
  b.carve(area, {
    flow: (x, y) => slope(y) + 0.16 * noise(x, y, 70, 40),
    gap: 3,
    length: 20,
    width: 0.6,
    colour: (x, y) => b.lit(washed(x, y), b.jitter(0.09)),
  });
}
