import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { asField, near, type Amount, type Field } from '../medium/fields';
import { abs, clamp, lerp, max, min, PI, sin, step, TAU, times } from '../medium/maths';
import { arc, bounds, ribbon, type Point, type ShapeLike } from '../medium/shapes';
import { FOAM, SEAS } from './tones';

interface WaterOptions {
  /** The level at which waves shrink to nothing: the top of the area, or far above it for a view downwards. */
  readonly horizon?: number;
  /** Added to the tone, for sun paths, cloud shadows and shoals. */
  readonly tone?: Amount;
}

/** The water's colour at a place, lightened by `lift`. Drifts of violet and green tell its pieces apart. */
function waterColour(area: ShapeLike, tones: Ramp, tone: Amount) {
  const box = bounds(area);
  const extra = asField(tone);
  return (x: number, y: number, lift = 0) => {
    const drift = noise(x + 300, y, 280, 70);
    const level =
      0.56 -
      (0.22 * (y - box.y)) / box.height +
      0.1 * noise(x, y, 330, 90) +
      0.08 * noise(x, y + 77, 130, 30) +
      extra(x, y) +
      lift;
    return mix(tones(level), drift > 0 ? '#54488c' : '#2c8468', abs(drift) * 0.5 * clamp(1 - level));
  };
}

/** Still water with long, level ripples. */
export function calm(
  b: Brush,
  area: ShapeLike,
  tones = SEAS.day,
  { horizon = bounds(area).y, tone = 0 }: WaterOptions = {},
) {
  const colour = waterColour(area, tones, tone);
  const ripple: Field = (x, y) => noise(x / (50 + abs(y - horizon) * 0.2), 22 * Math.log(40 + abs(y - horizon)));
  const flow: Field = (x, y) => 0.1 * noise(x, y, 70, 26) * step(0, 300, y - horizon);
  b.paint(area, (x, y) => colour(x, y, 0.06 + 0.09 * ripple(x, y)), { flow, length: 44, vary: 0.06, edge: 0 });
  b.carve(area, {
    flow,
    gap: 5,
    length: 54,
    colour: (x, y) => colour(x, y, 0.32),
    width: (x, y) => 0.5 * ripple(x, y),
  });
}

interface SwellOptions extends WaterOptions {
  /** The length of the nearest waves. */
  readonly size?: number;
  /** 0.5 for a lazy swell, 1 for a breeze, 2 for a gale. */
  readonly steep?: number;
  /** The share of waves that break. */
  readonly whitecaps?: number;
}

/** Open sea: long crests, row behind row, kept inside the area. */
export function swell(b: Brush, area: ShapeLike, tones = SEAS.day, options: SwellOptions = {}) {
  const box = bounds(area);
  const foot = box.y + box.height;
  const { horizon = box.y, tone = 0, size = 130, steep = 1, whitecaps = 0.15 } = options;
  const colour = waterColour(area, tones, tone);

  function wave(x: number, y: number, length: number) {
    const height = length * 0.055 * steep * b.random(0.5, 1.3) * (1 + 0.4 * noise(x, y, 240, 90));
    const [peaks, phase, slope, lift] = [b.random(1.6, 3.4), b.random(PI), b.jitter(0.025 * steep), b.jitter(0.08)];
    const hump = (t: number, depth: number) =>
      abs(sin(PI * t)) ** 1.3 * (1 - 0.5 * (1 - depth) * abs(sin(t * peaks * PI + phase)));
    const on = (t: number, depth: number): Point => {
      const rise = hump(t, depth) * (1 - depth) - depth * 0.55 * sin(PI * t);
      return [
        x + (t - 0.5) * length + height * (1.1 * rise * abs(rise) - depth),
        y - height * rise + (t - 0.5) * length * slope,
      ];
    };
    const run = (from: number, to: number, depth: number, endDepth = depth) =>
      times(clamp((length * (to - from)) / 3, 8, 70), (_, t) =>
        on(clamp(lerp(from, to, t)), lerp(depth, endDepth, t * t)),
      );
    const face = [...run(0, 1, 0), ...run(0, 1, 1).reverse()];
    if (height < 3) b.fill(face, colour(x, y, lift - 0.12), 0.7);
    else
      b.wash(
        face,
        (u, v) =>
          fade(colour(u, v, lift - 0.22 + 0.26 * step(0.3, 1, (y - v) / height)), step(y + height * 0.55, y, v)),
        2,
      );
    times(min(46, height * 1.5), () => {
      const [from, depth] = [b.random(0.02, 0.8), b.random(0.3, 1)];
      const tint = colour(...on(from, depth), lift + (b.chance(0.3) ? b.random(0.1, 0.3) : b.random(-0.3, 0.05)));
      b.cut(run(from, from + b.random(0.08, 0.2), depth, depth - 0.3), b.random(0.7, 1.5 + height * 0.04), tint);
    });
    const sparkle = (t: number, u: number) => (0.9 + height * 0.1) * hump(t, 0) * (0.8 + noise(u, y, length * 0.3));
    b.fill(ribbon(run(0, 1, 0), sparkle), colour(x, y, b.random(0.2, 0.45)));
    if (!b.chance(whitecaps * (1 + noise(x, y, 200, 80)))) return;
    const [from, to] = [b.random(0.15, 0.4), b.random(0.55, 0.85)];
    b.fill(
      ribbon(run(from, to, 0.06), (t, u, v) => height * 0.24 * sin(PI * t) * (1 + 0.8 * noise(u, v, 3 + height * 0.5))),
      tones(1),
    );
    times(height * 1.4, () => {
      const t = b.random(from, to);
      b.cut(
        run(t - b.random(0.03, 0.14), t, b.random(0.2, 0.8), 0.02),
        b.random(0.6, 1.2 + height * 0.04),
        tones(b.random(0.78, 1)),
      );
      times(3, () =>
        b.dot(...on(t + b.jitter(0.03), b.random(-0.25, 0.4)), b.random(0.3, 0.7 + height * 0.025), tones(1)),
      );
    });
  }

  b.paint(area, (x, y) => colour(x, y, 0.04), {
    flow: (x, y) => 0.14 * noise(x, y, 60, 30),
    length: 36,
    vary: 0.1,
    edge: 0,
  });
  b.clip(area, () => {
    for (let y = box.y + 1; y < foot + size * 0.15 * steep;) {
      const length = lerp(12, size, clamp((y - horizon) / (foot - horizon)));
      for (let x = box.x - b.random(length); x < box.x + box.width + length; x += length * b.random(1.3, 2.3)) {
        wave(x, y + length * (0.1 * noise(x, y, length * 3, length) + b.jitter(0.03)), length * b.random(1.4, 3.2));
      }
      y += max(2, length * (0.07 + 0.045 * steep));
    }
  });
}

/** Mirrors what is already painted above `waterline` into `area`, breaking into ripples over `depth`. */
export function reflect(
  b: Brush,
  area: ShapeLike,
  waterline: Amount,
  { depth = 160, ripple = 1, alpha = 0.8, tint = '#1f6070' as Colour } = {},
) {
  const above = b.snapshot();
  const levelAt = asField(waterline);
  const box = bounds(area);
  const mirrored = (x: number, y: number) => {
    const level = levelAt(x, y);
    const below = y - level;
    const wavelet = noise(x, y + 3 * noise(x, y, 40, 30), 60, 6);
    const sides = step(0, 7, min(x - box.x, box.x + box.width - x));
    const seen = step(0, 0.1, step(depth * 1.25, depth * 0.2, below) * sides * 1.75 - 1 + wavelet) * step(-1, 1, below);
    const source = above(x + ripple * (1 + below / 36) * noise(x, y, 90, 7), level - abs(below) + ripple * wavelet - 1);
    return fade(b.lit(mix(source, tint, 0.16), -0.16), alpha * seen);
  };
  b.wash(area, mirrored, 0.5);
}

/** The path of the sun, the moon or a lamp on water, running down `area` below `x`. */
export function glitter(b: Brush, area: ShapeLike, x: number, { width = 44, colour = '#fff4c8' as Colour } = {}) {
  const box = bounds(area);
  const profile = near(0, 0, 1);
  const strength: Field = (u, v) => {
    const down = clamp((v - box.y) / box.height);
    return profile((u - x) / (width * (0.6 + down * 1.2)), down * 1.05);
  };
  b.shine(area, (u, v) => strength(u, v) * 0.6, colour);
  b.carve(area, { gap: 3.6, length: 18, colour, width: (u, v) => strength(u, v) * (0.55 + 0.6 * noise(u, v, 26, 5)) });
}

const SHALLOWS = ramp('#f0dca4 #b8d8ac #64bcac #2c8c98 #1c5480');

/** Clear water over sand and stones, netted with light. `depth` is 0 at the shore and 1 where the bed is lost. */
export function shallows(b: Brush, area: ShapeLike, depth: Field, { tones = SHALLOWS, size = 34 } = {}) {
  const weed: Field = (x, y) =>
    step(0.25, 0.5, noise(x, y, size * 4, size * 2) + 0.2 * noise(x, y, size * 0.7, size * 0.3));
  const colour = (x: number, y: number) =>
    mix(
      tones(depth(x, y) + 0.15 * noise(x, y, size * 3, size * 1.2)),
      '#28585c',
      weed(x, y) * clamp(depth(x, y) * 1.6) * 0.55,
    );
  b.paint(area, colour, { flow: (x, y) => 0.25 * noise(x, y, 90, 50), length: 30, vary: 0.07, edge: 0 });
  b.clip(area, () => {
    for (const [x, y] of b.scatter(area, size * 0.42, size * 0.28)) {
      if (noise(x, y, size * 4, size * 2) < b.random(0, 0.9)) continue;
      const radius = size * b.random(0.08, 0.26);
      const stone = mix(b.pick(['#5c4c58', '#a8643c', '#f0e4c8', '#3c5c40']), colour(x, y), 0.22 + depth(x, y) * 0.7);
      b.shadow(b.blob(x + 1, y + radius * 0.3, radius, radius * 0.6), 0.2);
      b.fill(b.blob(x, y, radius, radius * 0.6), stone);
    }
  });
  const net = (x: number, y: number) => {
    const bent = y + size * 0.1 * noise(x, y, size * 0.5);
    const thread = min(
      abs(noise(x, bent, size * 1.5, size * 0.7)),
      abs(noise(x + 500, bent, size * 1.2, size * 0.6)) * 1.5,
    );
    return fade('#fcfcdc', step(0.11, 0.04, thread) * clamp(0.8 - depth(x, y) * 0.7 + 0.2 * noise(x, y, size * 3)));
  };
  b.wash(area, net, 0.5);
}

/** Broken rings spreading from something afloat. `tilt` is 1 when seen from straight above. */
export function ripples(b: Brush, x: number, y: number, radius: number, { tilt = 0.26, colour = FOAM as Colour } = {}) {
  times(14, (_, t) => {
    const reach = radius * lerp(0.45, 1, t);
    const start = b.random(TAU);
    b.cut(
      arc(x, y, reach, reach * tilt, start, start + b.random(0.9, 2.2)),
      lerp(1.2, 0.6, t) * (1 + radius / 90),
      colour,
      0.9 - t * 0.4,
    );
  });
}
