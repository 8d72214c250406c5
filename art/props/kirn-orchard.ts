import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, clamp, cos, lerp, PI, sin, sqrt, times } from '../medium/maths';
import {
  along,
  arc,
  asPath,
  heading,
  lengthOf,
  oval,
  polar,
  ribbon,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { kirnApple } from './kirn-apple';

export const KIRN_ROCK = ramp('#201438 #4c1c48 #8c2c40 #c8503c #ec8848 #ffc878');
export const APPLE_LEAVES = ramp('#0c2034 #10443c #24743c #64a838 #b8d848 #fcf494');
const BARK = ramp('#1c1428 #3c2838 #6c4840 #ac7c50 #f4cc84');

/** An apple from the sunny side of a tree. `blush` (0..1) is how much of its gold has gone crimson. */
export function ripeApple(b: Brush, x: number, y: number, radius: number, rotation = 0, blush = b.random(0.35, 1)) {
  const cheek = near(...polar(x, y, b.lightAngle(x, y) + b.jitter(1), -radius * 0.35), radius * 1.05);
  kirnApple(b, x, y, radius, rotation);
  b.blend('multiply', () =>
    b.wash(oval(x, y, radius * 0.98, radius * 0.95), (u, v) => fade('#e01c3c', blush * cheek(u, v))),
  );
  const from = b.lightAngle(x, y);
  b.cut(arc(x, y, radius * 0.64, radius * 0.6, from - 0.4, from + 0.4), radius * 0.13, '#fff8dc', 0.75);
}

/** A knobbly trunk or limb of an apple tree, whose girth runs from `girths[0]` at its root to `girths[1]`. */
export function appleLimb(b: Brush, course: ShapeLike, [root, tip]: Point): void {
  const path = asPath(course);
  const girth = (t: number) => lerp(root, tip, t ** 0.75);
  const outline = ribbon(path, (t, x, y) => girth(t) * (1 + 0.2 * noise(x, y, root * 0.9)));
  const { flow, tone } = b.solid(outline, BARK, { edge: 0, vary: 0.2 });
  // Only the sides are keyed, so that one limb grows out of another without a seam.
  for (const side of [outline.slice(0, path.length), outline.slice(path.length)])
    b.cut(side, clamp(root / 9, 0.6, 2.6));
  if (root < 12) return;
  b.carve(outline, { flow, gap: 4.6, length: 26, colour: BARK(0.05), width: (x, y) => 0.26 - 0.2 * tone(x, y) });
  times(lengthOf(path) / 34, () => {
    const t = b.random(0.05, 0.85);
    const [x, y] = polar(...along(path, t), heading(path, t) + PI / 2, b.jitter(girth(t) * 0.22));
    const crust = b.pick(['#9cbc94', '#6c9c80', '#d8a038']);
    times(7, () => b.dot(x + b.jitter(girth(t) * 0.16), y + b.jitter(girth(t) * 0.2), b.random(0.7, 1.9), crust));
  });
}

function frond(b: Brush, root: Point, angle: number, length: number, tones: Ramp, tone: number) {
  const droop = cos(angle) * 0.5 + b.jitter(0.25);
  const rib = times(20, (_, t) => polar(...root, angle + droop * t * t, length * t));
  const pairs = clamp(length / 6, 7, 15);
  times(pairs, (_, share) => {
    const t = lerp(0.14, 0.98, share);
    const reach = length * 0.2 * sin(PI * lerp(0.22, 0.97, share));
    for (const side of [-1, 1]) {
      const vein = times(length > 70 ? 30 : 6, (__, out) =>
        polar(...along(rib, t), heading(rib, t) + side * (1.3 - out * 0.3), reach * out),
      );
      const toothed = (out: number) => (length / pairs) * sqrt(1 - out) * (0.42 + 0.5 * abs(sin(out * 19)));
      b.fill(ribbon(vein, toothed), tones(tone + side * 0.07 + share * 0.16));
    }
  });
  b.cut(rib, sqrt(length) * 0.16, tones(tone + 0.3));
}

/** A shuttlecock of fern fronds, opening upwards unless `angle` says otherwise. */
export function fern(
  b: Brush,
  root: Point,
  length: number,
  tone: number,
  { angle = -PI / 2, tones = APPLE_LEAVES } = {},
) {
  [-0.2, 0.3, -0.75, 0.8, -1.25, 1.3, -0.45, 0.55].forEach((spread, i) =>
    frond(b, root, angle + spread + b.jitter(0.12), length * b.random(0.65, 1.1), tones, tone - 0.18 + i * 0.04),
  );
}
