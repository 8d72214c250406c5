import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, rgb, type Colour, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rays, rings } from '../medium/fields';
import { atan2, cos, exp, hypot, PI, sin, step, TAU, times } from '../medium/maths';
import { along, arc, asPath, bounds, lengthOf, oval, polar, type Point, type ShapeLike } from '../medium/shapes';
import { SKIES } from './tones';

interface SkyOptions {
  /** The sun or moon: marks circle it, and the sky pales towards it. */
  readonly sun?: Point;
  /** The slope of the marks. */
  readonly wind?: number;
  /** 0 for still air, 1 for a breeze, 3 for a gale. */
  readonly swirl?: number;
  /** The strength of high, thin cloud: 0 for a clear sky. */
  readonly wisps?: number;
}

export function sky(
  b: Brush,
  area: ShapeLike,
  tones = SKIES.day,
  { sun, wind = -0.08, swirl = 1, wisps = 1 }: SkyOptions = {},
) {
  const box = bounds(area);
  const offset = b.random(9000);
  const air = (x: number, y: number) => y - x * wind + 22 * swirl * noise(x, y, 280, 140 + 110 * swirl);
  const halo = sun ? near(...sun, 260, 170) : () => 0;
  const breeze = contours(air);
  const circling = sun ? rings(...sun) : breeze;
  const flow = (x: number, y: number) => (halo(x, y) > 0.72 ? circling : breeze)(x, y);
  const tone = (x: number, y: number) =>
    ((y - box.y) / box.height) * (sun ? 0.82 : 1) + 0.34 * halo(x, y) + 0.06 * noise(x, air(x, y), 240, 30);
  // A sky that changes only with height cuts into rows of twins, so its hue drifts and it carries mares' tails.
  const colour = (x: number, y: number, lift = 0) => {
    const own = rgb(tones(tone(x, y) + lift));
    const drift = noise(x + offset, y, 330, 190) * (6 + own[1] * 0.03);
    return [own[0] + drift, own[1] - drift, own[2] + drift * 0.5] as const;
  };
  const wisp = (x: number, y: number) =>
    wisps * (1 - halo(x, y)) * step(0.05, 0.75, noise(x + offset, air(x, y) + x * 0.1, 170, 62));
  b.paint(area, (x, y) => colour(x, y, wisp(x, y) * 0.13), {
    flow,
    gap: 3.6,
    length: 70,
    vary: 0.05,
    drift: 16,
    edge: 0,
  });
  b.carve(area, {
    flow,
    gap: 4,
    length: 70,
    colour: (x, y) => b.lit(colour(x, y, 0.26), lightness(colour(x, y)) * 0.45),
    width: (x, y) => 0.75 * wisp(x, y),
  });
}

export function sun(b: Brush, x: number, y: number, radius: number, { colour = '#fff6cc' as Colour, reach = 8 } = {}) {
  const strength = (u: number, v: number) => step(radius * reach, radius, hypot(u - x, v - y));
  b.glow(x, y, radius * 4, '#ffb850', 0.75);
  b.carve(oval(x, y, radius * reach), {
    flow: rays(x, y),
    gap: 4.4,
    length: radius * 2.4,
    colour,
    alpha: 0.6,
    width: (u, v) => strength(u, v) * 0.55 * step(-0.3, 0.6, sin(atan2(v - y, u - x) * 15)),
  });
  b.carve(oval(x, y, radius * 1.4), { flow: rings(x, y), gap: 3, length: radius, colour, width: 0.4, loose: true });
  b.dot(x, y, radius, (u, v) => mix('#fffef0', colour, hypot(u - x, v - y) / radius));
}

/** `phase` is the lit share: 0.2 is a crescent and 1 is full. The lit side faces the direction `facing`. */
export function moon(b: Brush, x: number, y: number, radius: number, { phase = 1, facing = 0.5 } = {}) {
  b.glow(x, y, radius * 5, '#6c9cd0', 0.4 + phase * 0.5);
  b.carve(oval(x, y, radius * 3.4), {
    flow: rings(x, y),
    length: 30,
    colour: '#c4e0e8',
    alpha: 0.55,
    width: (u, v) => 0.45 * phase * step(radius * 3.4, radius, hypot(u - x, v - y)),
  });
  b.at(x, y, radius / 30, facing, () => {
    const face = [...arc(0, 0, 30, 30, -PI / 2, PI / 2), ...arc(0, 0, 30 - 60 * phase, 30, PI / 2, -PI / 2)];
    b.dot(0, 0, 30, '#2c4888', 0.45);
    b.paint(face, '#fff6d4', { flow: rings(0, 0), vary: 0.05, edge: 0 });
    b.clip(face, () => {
      for (const [u, v, size] of [
        [-13, -7, 10],
        [-2, -14, 7],
        [9, -8, 6],
        [15, 1, 5],
        [-13, 9, 6],
      ] as const) {
        const sea = b.blob(u, v, size, size * 0.85, 0.3);
        b.fill(sea, '#c4ccc4', 0.5);
        b.carve(sea, { flow: 0.6, gap: 2, length: 8, colour: '#a4b4c0', alpha: 0.5, loose: true });
      }
      for (const at of b.scatter(face, 11)) b.dot(...at, b.random(0.6, 2), '#c4ccc4', 0.5);
    });
  });
}

/** A four-pointed glint: a bright star, or the sparkle on glass, brass or frost. */
export function glint(b: Brush, x: number, y: number, radius: number, colour: Colour = '#fffbe4') {
  for (const angle of [0, PI / 2]) b.flick(...polar(x, y, angle, -radius), angle, radius * 2, radius * 0.2, colour);
  b.dot(x, y, radius * 0.24, colour);
}

export function stars(b: Brush, area: ShapeLike, { gap = 20, milkyWay }: { gap?: number; milkyWay?: ShapeLike } = {}) {
  b.clip(area, () => {
    if (milkyWay) {
      const away = fromPath(milkyWay);
      const dust = (x: number, y: number) => exp(-((away(x, y) / 56) ** 2)) * (0.65 + 0.35 * noise(x, y, 44));
      b.wash(area, (x, y) => fade(mix('#7c6cb4', '#b4d4e4', dust(x, y)), dust(x, y) * 0.55));
      for (const at of b.scatter(area, 4)) if (b.chance(dust(...at) * 0.6)) b.dot(...at, b.random(0.3, 0.8), '#f0f0dc');
    }
    for (const [x, y] of b.scatter(area, gap, gap, 0.7)) {
      const size = 0.5 + b.random() ** 5 * 1.8;
      const colour = b.pick(['#fff8d8', '#fff8d8', '#c4e0f4', '#fcd49c']);
      if (size > 1.8) b.glow(x, y, size * 7, '#78a8d8', 0.7);
      if (size > 1.8) glint(b, x, y, size * 3.2, colour);
      else b.dot(x, y, size, colour);
    }
  });
}

const AURORA = ramp('#88e050 #38c058 #188860 #78388c #c83070');

/** One curtain of northern lights, rising `height` from the path of its hem. `tones` run upwards. */
export function aurora(b: Brush, hem: ShapeLike, height: number, tones: Ramp = AURORA) {
  const path = asPath(hem);
  const length = lengthOf(path);
  const offset = b.random(99);
  b.blend('screen', () =>
    times(length / 1.5, (i, t) => {
      const [x, foot] = along(path, t);
      const y = foot + b.jitter(3);
      const pleat = noise(t * length, offset, 22, 1);
      const reach = height * (0.75 + 0.3 * pleat + b.jitter(0.2));
      const isVeil = i % 3 === 0;
      const strength = step(0, 0.12, t) * step(1, 0.88, t) * (isVeil ? 0.14 : 0.55 + 0.35 * pleat);
      const ray = (_: number, v: number) => fade(tones((y - v) / reach), strength * (1.05 - (y - v) / reach));
      const width = isVeil ? 9 : 1.3;
      b.fill(
        [
          [x, y],
          [x - width, y - 8],
          [x + (384 - x) * reach * 0.0006, y - reach],
          [x + width, y - 8],
        ],
        ray,
      );
    }),
  );
}

const SPECTRUM = ramp('#8c64b4 #4c90d0 #68c088 #f8e070 #f49848 #e45858');

/** The upper half of a bow about x, y. */
export function rainbow(b: Brush, x: number, y: number, radius: number, { width = radius / 9, alpha = 0.6 } = {}) {
  const band = [...arc(x, y, radius, radius, PI, TAU, 90), ...arc(x, y, radius - width, radius - width, TAU, PI, 90)];
  const colour = (u: number, v: number) => {
    const across = 1 + (hypot(u - x, v - y) - radius) / width;
    return fade(SPECTRUM(across), alpha * (0.65 - 0.35 * cos(across * TAU)) * (0.85 + 0.25 * noise(u, v, 200)));
  };
  b.wash(band, colour);
  b.carve(band, { flow: rings(x, y), gap: 2.6, length: 70, colour, loose: true });
}
