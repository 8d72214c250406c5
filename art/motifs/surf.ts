import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, type Colour, type Ramp } from '../medium/colour';
import { fromPath, rings, type Field } from '../medium/fields';
import { abs, clamp, exp, lerp, min, PI, sin, sqrt, step, times } from '../medium/maths';
import {
  along,
  asPath,
  curve,
  lengthOf,
  loft,
  move,
  patch,
  polar,
  rect,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { FOAM, SEAS } from './tones';

/** Broken white water along a path: the foot of a rock, a waterline or a wake. */
export function surf(
  b: Brush,
  line: ShapeLike,
  size: number,
  { under = '#88c4c0' as Colour, over = FOAM as Colour } = {},
) {
  const path = asPath(line);
  for (const [colour, drop, spread] of [
    [under, size * 0.5, 1.25],
    [over, 0, 1],
  ] as const) {
    times(lengthOf(path) / (size * 0.7) + 2, (_, t) => {
      const [x, y] = along(path, t);
      const radius = size * spread * clamp(0.45 + 0.6 * noise(x, y, size * 6), 0.12);
      b.fill(b.blob(x + b.jitter(size * 0.6), y + drop + b.jitter(size * 0.5), radius * 2, radius * 0.6, 0.35), colour);
      b.dot(x + b.jitter(size), y + b.jitter(size * 1.6), b.random(0.3, 0.9), over);
      if (b.chance(0.3))
        b.flick(x, y + size * b.random(0.8, 2.2), PI + b.jitter(0.06), size * b.random(3, 7), 1.1, colour);
    });
  }
}

/** Foam on `area`: solid along the path `shore`, and opening into lace up to `reach` away. */
export function foam(
  b: Brush,
  area: ShapeLike,
  shore: ShapeLike,
  { reach = 60, tilt = 0.45, colour = FOAM as Colour } = {},
) {
  const away = fromPath(asPath(shore).map(([x, y]) => [x, y / sqrt(tilt)]));
  const mesh = 8 + reach * 0.3;
  const clear = fade(colour, 0);
  const lace = (x: number, y: number) => {
    const exact = away(x, y / sqrt(tilt)) / reach;
    if (exact > 1.3) return clear;
    const out = exact + 0.16 * noise(x, y, mesh * 3, mesh * 1.4);
    const strand = abs(noise(x + 3 * noise(x, y, 8), y, mesh, mesh * tilt));
    const front = abs(sin(out * 9 + noise(x, y, mesh / 2, mesh / 4) * 0.5)) * 0.8;
    return fade(colour, step(0, 0.06, 0.85 * exp(-out * 2.6) - 0.07 - min(strand, front)));
  };
  b.wash(area, lace, 0.5);
}

/** A clot of foam: shaded beneath, with droplets flying off it. */
function froth(b: Brush, [x, y]: Point, radius: number, tones: Ramp, angle: number, tone = 1) {
  const clot = b.blob(x, y, radius, radius * 0.85, 0.35, 12);
  b.fill(move(clot, 0, radius * 0.3), tones(tone - 0.2));
  b.fill(clot, tones(tone));
  times(2, () =>
    b.flick(x, y, angle + b.jitter(0.7), radius * b.random(1.5, 2.6), radius * 0.4, tones(tone), b.random(0.7)),
  );
  times(3, () =>
    b.dot(...polar(x, y, angle + b.jitter(1.2), radius * b.random(1.5, 4)), b.random(0.4, 1.3) / b.scale, tones(1)),
  );
}

/** A wave curling over to the right, or to the left if `height` is negative. It is about 3.6 times as long as high. */
export function breaker(b: Brush, x: number, y: number, height: number, tones = SEAS.day) {
  b.at(x, y, height / 100, 0, () => {
    const throwOut = b.jitter(10);
    const back = curve([
      [-220, 10],
      [-130, -22],
      [-60, -76],
      [0, -100],
      [52 + throwOut, -88],
      [80 + throwOut, -52],
    ]);
    const hollow = curve([
      [150, 16],
      [70, 8],
      [22, -14],
      [12, -46],
      [36, -64],
      [72 + throwOut, -48],
    ]);
    const body = loft(back, hollow);
    const tone: Field = (u, v) => 0.32 + 0.52 * step(-10, -100, v) - 0.2 * exp(-((u - 16) ** 2 + (v + 34) ** 2) / 1400);
    const barrel = '6 -50,40 -70,76 -54,86 -20,110 12,20 10';
    b.wash(barrel, (u, v) => fade(tones(0.06 + u / 260), step(14, -4, v)));
    b.carve(barrel, {
      flow: rings(74, -26),
      length: 40,
      width: 0.3,
      colour: (u) => tones(0.16 + u / 200 + b.jitter(0.12)),
    });
    b.wash(patch(body, 0, 0, 1, 1, 50), (u, v) => fade(tones(tone(u, v)), step(12, -10, v)));
    times(110 * clamp(b.scale, 0.4, 3), () => {
      const [across, from] = [b.random(), b.random(0.02, 0.7)];
      const run = times(24, (_, t) => body(from + t * 0.3, across));
      const lift = b.chance(0.14) ? 0.5 : b.random(-0.16, 0.22);
      b.cut(run, b.random(1, 2.8) / sqrt(b.scale), tones(tone(...along(run, 0.5)) + lift));
    });
    times(26, (_, t) =>
      b.flick(
        ...body(0.86 + t * 0.14, b.random()),
        0.9 + b.jitter(0.2),
        b.random(24, 62),
        b.random(0.8, 2.4),
        tones(b.random(0.7, 1)),
        0.45,
      ),
    );
    const fineness = clamp(b.scale, 0.5, 2.5);
    times(130 * fineness, () => {
      const u = 1 - b.random() ** 1.4 * 0.48;
      const depth = b.random() ** 2;
      froth(
        b,
        body(u, depth * step(0.4, 1.1, u)),
        (b.random(1.4, 5) * u) / sqrt(fineness),
        tones,
        lerp(-3.2, 1.1, u),
        1.04 - depth * 0.16,
      );
    });
    times(90 * fineness, (_, t) => {
      const across = b.jitter(1);
      froth(
        b,
        [104 + throwOut + across * 52, 8 - (1 - t) * 34 * (1 - across * across)],
        b.random(2, 5.5) / sqrt(fineness),
        tones,
        -PI / 2 + across * 1.3,
        1.05 - t * 0.18,
      );
    });
    surf(b, '30 12,100 14,180 12', 4, { under: tones(0.7), over: tones(1) });
  });
}

/** A sea bursting upwards from x, y: against a rock, a pier or a bow. */
export function spray(
  b: Brush,
  x: number,
  y: number,
  height: number,
  { tones = SEAS.day, lean = 0, spread = 0.7 } = {},
) {
  const grain = sqrt(height) * 0.3;
  const offset = b.random(99);
  const bearing: Field = (u, v) => Math.atan2(u - x - (lean * (y - v) ** 2) / height, y + height * 0.25 - v);
  const density: Field = (u, v) => {
    const fan = bearing(u, v);
    const reach = height * exp(-((fan / spread) ** 2) * 0.9) * (1.05 + 0.16 * noise(fan * 4, offset));
    const billows = 0.07 * noise(u, v, height * 0.2) + 0.035 * noise(u, v, height * 0.06);
    return ((reach - Math.hypot(u - x, y + height * 0.1 - v)) / height + billows) * step(y + 3, y - 6, v);
  };
  const area = rect(x - height, y - height * 1.3, height * 2, height * 1.3 + 4);
  const tone: Field = (u, v) =>
    0.97 - 0.2 * step(0.25, 0.9, density(u, v)) - 0.12 * step(0.1, 0.3, noise(u, v, height * 0.17, height * 0.3));
  b.wash(
    area,
    (u, v) =>
      density(u, v) < 0
        ? fade(tones(1), 0)
        : fade(tones(tone(u, v)), step(0, 0.2, density(u, v)) * 0.4 + step(0.19, 0.22, density(u, v)) * 0.55),
    1.5,
  );
  b.carve(area, {
    flow: (u, v) => bearing(u, v) * 1.35 + lean - PI / 2,
    gap: 3.4,
    length: grain * 6,
    colour: (u, v) => tones(tone(u, v) + b.random(-0.08, 0.2)),
    width: (u, v) => step(0.02, 0.25, density(u, v)) * 0.55,
  });
  for (const at of b.scatter(area, grain * 1.3)) {
    const thickness = density(...at);
    if (thickness > 0.08 && b.chance(thickness < 0.24 ? 0.45 : 0.06))
      froth(b, at, grain * b.random(0.25, 0.8), tones, bearing(...at) * 1.5 - PI / 2, 1.08);
    else if (thickness > -0.14 && at[1] < y - 6 && b.chance(0.45 + thickness * 3))
      b.dot(...at, b.random(0.4, 1.3), tones(1));
  }
}

/** A line of breaking water rolling towards the viewer, with its foot along `line`. */
export function roller(b: Brush, line: ShapeLike, height: number, tones = SEAS.day) {
  const path = asPath(line);
  const length = lengthOf(path);
  const offset = b.random(99);
  const broken = (t: number) => step(-0.25, 0.35, noise((t * length) / (height * 6), offset));
  const face = (t: number, down: number): Point => {
    const [x, y] = along(path, t);
    const rise =
      height * step(0, 0.12, t) * step(1, 0.88, t) * (0.85 + 0.2 * noise((t * length) / (height * 3), offset + 9));
    return [x + height * 0.7 * down * down, y - rise * (1 - down) ** 1.5];
  };
  times(8, (i, down) =>
    b.fill(
      patch(face, 0, i / 8, 1, min(0.2, 1 - i / 8), 70),
      mix(tones(0.66), tones(0.2), down * 1.4),
      1.2 - down * 0.7,
    ),
  );
  times(length / 2.2, (_, t) => {
    const from = b.random(0.4);
    b.cut(
      times(8, (_, down) => face(t, from + down * 0.6)),
      b.random(0.6, 1.5),
      tones(b.random(0.3, 0.8)),
      0.8,
    );
  });
  b.cut(
    times(90, (_, t) => face(t, 0)),
    1 + height * 0.06,
    tones(1),
  );
  times(length * 1.6, (i, down) => {
    const t = b.random(0.03, 0.97);
    if (down >= broken(t)) return;
    const fall = times(8, (_, share) => face(t, down * 0.4 + share * 0.5 * broken(t)));
    b.cut(fall, sqrt(height) * b.random(0.2, 0.7), tones(b.random(0.8, 1.1)));
    if (i % 2) froth(b, face(t, down < 0.4 ? down * 0.2 : down), sqrt(height) * b.random(0.2, 0.6), tones, -1.8);
  });
}
