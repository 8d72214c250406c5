import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, type Colour } from '../medium/colour';
import type { Field } from '../medium/fields';
import { abs, clamp, cos, exp, lerp, max, min, nth, PI, sin, sqrt, times } from '../medium/maths';
import {
  along,
  arc,
  asPath,
  curve,
  move,
  oval,
  patch,
  polar,
  ribbon,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { METALS } from './tones';

/** A thing turned on a wheel or lathe, standing on 0, 0. `profile` is "radius height, ..." from the foot up. */
export function lathe(profile: ShapeLike, tilt: number) {
  const side = curve(profile);
  const rings = times(160, (_, t) => along(side, t));
  const [rim, height] = nth(side, -1);
  const squash = max(tilt, 0.03);
  const foot = max(...rings.map(([radius, up]) => radius * squash - up));
  const crown = min(...rings.map(([radius, up]) => -radius * squash - up));
  const half = times(120, (_, t): Point => {
    const y = lerp(foot, crown, (1 - cos(t * PI)) / 2);
    return [sqrt(rings.reduce((widest, ring) => max(widest, ring[0] ** 2 - ((y + ring[1]) / squash) ** 2), 0)), y];
  }).map(([x, y]): Point => [
    max(x, ...rings.filter((ring) => abs(ring[1] + y) < height / 200).map((ring) => ring[0])),
    y,
  ]);
  /** The near side: u from left to right, v from the foot up. */
  const surface: Surface = (u, v) => {
    const [radius, up] = along(side, v);
    return [-cos(u * PI) * radius, sin(u * PI) * radius * tilt - up];
  };
  /** From -1 on the left edge to 1 on the right. */
  const across: Field = (x, y) => {
    const place = (Math.acos(1 - 2 * clamp((y - foot) / (crown - foot))) / PI) * 118.999;
    return clamp(x / (lerp(nth(half, place)[0], nth(half, place + 1)[0], place % 1) + 0.01), -1, 1);
  };
  const outline = [...half, ...half.map(([x, y]): Point => [-x, y]).reverse()];
  return { outline, surface, across, rim, height, mouth: oval(0, -height, rim, rim * tilt) };
}

/** Polished turned metal, in the bands of light and dark that make it shine. */
export function turnedMetal(b: Brush, profile: ShapeLike, tones = METALS.brass, { tilt = 0.25, open = false } = {}) {
  const { outline, surface, across, mouth } = lathe(profile, tilt);
  const side = cos(b.lightAngle()) < 0 ? -1 : 1;
  const sheen = (x: number, y: number) => {
    const u = across(x, y) * side + 0.04 * noise(x, y, 14);
    const band = (middle: number, width: number) => exp(-(((u - middle) / width) ** 4));
    return tones(
      0.5 +
        0.12 * u +
        0.46 * band(0.45, 0.17) -
        0.28 * band(-0.38, 0.24) +
        0.24 * band(-0.82, 0.09) -
        0.3 * band(0.95, 0.1),
    );
  };
  b.wash(outline, sheen, 0.5);
  b.carve(outline, {
    gap: 2.4 / b.scale,
    length: 9 / b.scale,
    width: 0.4,
    alpha: 0.6,
    colour: (x, y) => b.lit(sheen(x, y), b.jitter(0.2)),
  });
  for (const v of [0.06, 0.93]) {
    const bead = times(24, (_, u) => surface(u, v));
    b.cut(bead, b.hairline * 1.2, tones(0.1));
    b.cut(move(bead, 0, -b.hairline * 1.2), b.hairline, tones(0.95));
  }
  b.key(outline, b.hairline, tones(0));
  b.fill(mouth, (x) => tones(open ? 0.15 : 0.7 + 0.2 * sin(x / 5)));
  b.key(mouth, b.hairline, tones(open ? 0.85 : 0.15));
}

/** A bent rod or pipe of polished metal: a rail, a handle, a key or a ring. */
export function metalRod(b: Brush, course: ShapeLike, width: number, tones = METALS.brass) {
  const path = asPath(course);
  const towardsLight = (share: number) => move(path, ...polar(0, 0, b.lightAngle(...nth(path, 0)), width * share));
  b.fill(ribbon(path, width + b.hairline * 1.4), tones(0));
  b.fill(ribbon(path, width), tones(0.34));
  b.fill(ribbon(towardsLight(0.13), width * 0.64), tones(0.64));
  b.fill(
    ribbon(towardsLight(0.22), (_, x, y) => width * (0.18 + 0.16 * noise(x, y, width * 6))),
    tones(1),
  );
}

/** A flat piece of polished metal with a bevelled edge. */
export function metalPlate(b: Brush, piece: ShapeLike, tones = METALS.brass) {
  const offset = b.random(99);
  b.paint(piece, (x, y) => tones(0.62 + 0.26 * noise(x + y * 0.8, offset, 60)), { flow: -0.9, vary: 0.07, edge: 0 });
  b.clip(piece, () => {
    for (const side of [1, -1])
      b.key(
        move(piece, ...polar(0, 0, b.lightAngle(), side * b.hairline * 1.4)),
        b.hairline * 2,
        tones(0.6 - side * 0.38),
      );
  });
  b.key(piece, b.hairline, tones(0));
}

/** Turned glass, which bends what is already painted behind it. `level` (0..1) is how far `liquid` fills it. */
export function glass(
  b: Brush,
  profile: ShapeLike,
  {
    tint = '#a8d8d0' as Colour,
    density = 0.3,
    tilt = 0.25,
    liquid = undefined as Colour | undefined,
    level = 0.5,
  } = {},
) {
  const { outline, surface, across, mouth } = lathe(profile, tilt);
  const behind = b.snapshot();
  const lit = cos(b.lightAngle()) < 0 ? 0.27 : 0.73;
  b.wash(outline, (x, y) => behind(x * (0.7 + 0.55 * across(x, y) ** 4), y), 0.5);
  if (liquid) {
    const [radius, y] = surface(1, level);
    b.clip(outline, () =>
      b.fill(
        [...arc(0, y, radius, radius * tilt, 0, PI), [-999, y], [0, 9999], [999, y]],
        (u, v) => b.lit(liquid, 0.2 - abs(across(u, v)) * 0.6),
        0.82,
      ),
    );
    b.fill(oval(0, y, radius, radius * tilt), b.lit(liquid, 0.4), 0.85);
  }
  b.wash(outline, (x, y) => fade(b.lit(tint, -0.4 * across(x, y) ** 4), density + 0.45 * across(x, y) ** 4), 1);
  b.fill(patch(surface, lit - 0.04, 0.16, 0.1, 0.68, 30), '#fffdf0', 0.25);
  for (const [u, from, to, width] of [
    [lit, 0.14, 0.55, 2.6],
    [lit, 0.62, 0.92, 1.8],
    [1.06 - lit * 1.12, 0.1, 0.5, 1],
  ] as const) {
    b.cut(
      times(20, (_, t) => surface(u, lerp(from, to, t))),
      width * b.hairline,
      '#fffdf0',
      0.9,
    );
  }
  b.cut(
    times(20, (_, u) => surface(lerp(0.15, 0.85, u), 0.02)),
    b.hairline * 1.8,
    b.lit(tint, 0.8),
    0.8,
  );
  b.key(outline, b.hairline * 0.8, b.lit(tint, -0.8));
  b.key(mouth, b.hairline, b.lit(tint, 0.7));
}

export function bottle(b: Brush, x: number, y: number, height: number, options: Parameters<typeof glass>[2] = {}) {
  b.at(x, y, height / 100, 0, () => {
    b.shadow(oval(-cos(b.lightAngle()) * 8, 1, 22, 6), 0.3);
    b.solid('-4 -88!,-5 -102!,5 -102!,4 -88!', '#c8945c', { edge: b.hairline * 0.6 });
    glass(b, '16 0,17 4!,17 52,13 64,6 74,5.5 90!,7 91,7 95', { tint: '#3c9468', density: 0.5, ...options });
  });
}
