import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, type Colour } from '../medium/colour';
import { contours, rays, type Field } from '../medium/fields';
import { abs, atan2, cos, fract, hypot, PI, sin, step, times } from '../medium/maths';
import { along, arc, asPath, lengthOf, move, polar, ribbon, type ShapeLike } from '../medium/shapes';
import { SNOW } from './tones';

/** Rain in gusts. `slant` is in radians from the vertical. */
export function rain(
  b: Brush,
  area: ShapeLike,
  { slant = 0.25, gap = 13, length = 34, colour = '#dce8ec' as Colour, alpha = 0.6 } = {},
) {
  const angle = PI / 2 + slant;
  const gust: Field = (x, y) => 0.55 + 0.45 * noise(x + y * Math.tan(slant), y, 90, 500);
  b.clip(area, () => {
    b.wash(area, (x, y) => fade(colour, step(0.5, 1, gust(x, y)) * alpha * 0.25));
    for (const [x, y] of b.scatter(area, gap, gap * 1.6, 0.8)) {
      if (b.chance(gust(x, y)))
        b.flick(
          ...polar(x, y, angle, -length / 2),
          angle + b.jitter(0.03),
          length * b.random(0.5, 1.4),
          b.random(0.5, 1.3),
          colour,
          0,
          alpha * b.random(0.5, 1.2),
        );
    }
  });
}

/** Falling snow: many far flakes and a few near ones, drawn out by the `wind`. */
export function snowfall(b: Brush, area: ShapeLike, { gap = 17, size = 3, wind = 0.3 } = {}) {
  for (const [x, y] of b.scatter(area, gap, gap, 0.9)) {
    const radius = size * (0.22 + 0.78 * b.random() ** 4);
    b.at(x, y, 1, PI / 2 - wind + 0.4 * noise(x, y, 180), () =>
      b.fill(b.blob(0, 0, radius * (1 + abs(wind)), radius, 0.25, 6), SNOW(b.random(0.85, 1)), b.random(0.7, 1)),
    );
  }
}

/** Lying snow, blown into drifts about `size` apart. */
export function snowfield(b: Brush, area: ShapeLike, tones = SNOW, { size = 54 } = {}) {
  const drift: Field = (x, y) => (y + x * 0.08 + size * 0.6 * noise(x, y, size * 5, size * 3.4)) / size;
  const tone: Field = (x, y) =>
    0.88 -
    0.55 * (1 - fract(drift(x, y))) ** 1.5 * step(-0.9, 0.3, noise(x, y, size * 3, size)) +
    0.08 * noise(x, y, 200, 90);
  const flow = contours(drift);
  b.wash(area, (x, y) => tones(tone(x, y)), 1);
  b.carve(area, {
    flow,
    gap: 3.2,
    length: 40,
    colour: (x, y) => tones(tone(x, y) - 0.14),
    width: (x, y) => (0.95 - tone(x, y)) * 1.1,
  });
  for (const at of b.scatter(area, 12, 9, 0.9)) b.dot(...at, b.random(0.3, 0.9), tones(1));
}

/** Snow resting along a path: a sill, a rail or a ridge. */
export function snowCap(b: Brush, ledge: ShapeLike, depth: number, tones = SNOW) {
  const path = asPath(ledge);
  const fine = times(lengthOf(path) / 2 + 6, (_, t) => along(path, t));
  const cap = ribbon(
    move(fine, 0, -depth * 0.35),
    (t, x, y) => depth * abs(sin(PI * t)) ** 0.25 * (1 + 0.3 * noise(x, y, depth * 3)),
  );
  b.shadow(move(cap, 0, depth * 0.35), 0.3);
  b.fill(move(cap, 0, depth * 0.18), tones(0.55));
  b.fill(cap, tones(0.95));
}

/** A shaft of light from x, y: a lighthouse's beam, or sun through cloud. `spread` is its half-angle. */
export function beam(
  b: Brush,
  x: number,
  y: number,
  angle: number,
  length: number,
  { spread = 0.12, colour = '#ffe282' as Colour, alpha = 1 } = {},
) {
  const fan = [[x, y], ...arc(x, y, length, length, angle - spread * 1.2, angle + spread * 1.2)];
  const strength: Field = (u, v) => {
    const turned = atan2(v - y, u - x) - angle;
    const off = atan2(sin(turned), cos(turned)) / spread;
    return (
      alpha * step(1.15, 0.7, abs(off)) * step(length, 0, hypot(u - x, v - y)) * (0.88 + 0.16 * noise(off * 2.5, angle))
    );
  };
  // Where it is thin the beam pales, since thin yellow over a blue night is grey.
  b.blend('screen', () =>
    b.wash(fan, (u, v) => fade(mix('#48a8d8', colour, strength(u, v) * 2.4 - 0.5), strength(u, v) * 1.2), 1.5),
  );
  b.wash(fan, (u, v) => fade(colour, step(0.3, 0.85, strength(u, v))), 1.5);
  b.carve(fan, {
    flow: rays(x, y),
    gap: 3.2,
    length: 110,
    colour: mix(colour, '#fffdf0', 0.5),
    alpha: 0.85,
    width: (u, v) => strength(u, v) * 0.65,
  });
}
