import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, type Colour, type Ramp } from '../medium/colour';
import { asField, type Amount } from '../medium/fields';
import { atan2, clamp, cos, fract, max, min, nth, sin, sqrt, step, TAU, times } from '../medium/maths';
import {
  arc,
  asShape,
  between,
  bounds,
  centre,
  curve,
  grow,
  move,
  polar,
  poly,
  rough,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';
import { ROCKS } from './tones';

const STAINS = ['#b87848', '#5c8c84', '#8c6c94', '#c8b070'];

/** A stone's own cast of colour, so that no two neighbours match. */
export function stained(b: Brush, tones: Ramp): Ramp {
  const stain = b.pick(STAINS);
  const share = b.random() ** 2 * 0.4;
  return (tone) => mix(tones(tone), stain, share * clamp(tone * 1.6));
}

/** One block: a face, bevels turned to the light or from it, hatching, and cracks on the shaded side. */
function block(b: Brush, corners: Shape, tones: Ramp, tone: number, grain: number) {
  const { width, height } = bounds(corners);
  const size = min(width, height) + 1;
  const middle = centre(corners);
  const from = b.lightAngle(...middle);
  const jagged = (outline: Shape) => rough(poly(outline), size * 0.04, size * 0.4);
  const summit = polar(...middle, from, size * 0.2);
  const face = corners.map((corner) => between(corner, summit, b.random(0.2, 0.6)));
  b.fill(grow(corners, 1.04), tones(tone));
  corners.forEach((corner, i) => {
    const next = nth(corners, i + 1);
    const facing = cos(atan2(corner[0] - next[0], next[1] - corner[1]) - from);
    b.fill(jagged([corner, next, nth(face, i + 1), nth(face, i)]), tones(tone + facing * (facing > 0 ? 0.2 : 0.34)));
    if (facing < 0.1)
      b.cut(rough(curve([corner, next]), size * 0.04, size * 0.4), sqrt(size) * b.random(0.2, 0.55), tones(0));
    else if (size > 14) b.cut([nth(face, i), nth(face, i + 1)], 1.2, tones(tone + 0.36));
  });
  b.carve(corners, {
    flow: grain + b.jitter(0.4),
    gap: 2.6 / b.scale,
    length: 15 / b.scale,
    width: 0.36,
    alpha: 0.7,
    colour: () => tones(tone + b.jitter(0.28)),
  });
}

/** The given tone, or else that of the whole mass as a rounded form. */
function massTone(b: Brush, outline: Shape, tone: Amount | undefined) {
  if (tone !== undefined) return asField(tone);
  const form = b.form(outline);
  return (x: number, y: number) => 0.56 + 0.3 * form.tone(x, y) + 0.16 * noise(x, y, 60, 260);
}

interface CragOptions {
  /** The width and height of one block. */
  readonly block?: Point;
  readonly shear?: number;
  readonly tone?: Amount;
}

/** Faceted rock. */
export function crag(
  b: Brush,
  area: ShapeLike,
  tones = ROCKS.granite,
  { block: size = [20, 46], shear = 0.15, tone }: CragOptions = {},
) {
  const outline = rough(area, min(...size) * 0.14, min(...size) * 0.7);
  const toneAt = massTone(b, outline, tone);
  b.fill(outline, tones(0.1));
  b.clip(outline, () => {
    for (const { at, corners } of b.cells(outline, ...size, shear)) {
      block(b, corners, stained(b, tones), toneAt(...at) + b.jitter(0.13), size[1] > size[0] ? 1.45 : -0.3);
    }
  });
  b.key(outline, b.hairline, tones(0));
}

/** A cliff of bedded rock: ledges about `bed` thick, sloping by `dip`. */
export function strata(
  b: Brush,
  area: ShapeLike,
  tones = ROCKS.sandstone,
  { bed = 16, dip = 0.12, tone }: { bed?: number; dip?: number; tone?: Amount } = {},
) {
  const outline = asShape(area).map(([x, y]): Point => [
    x + bed * 0.3 * clamp(3 * noise(x / 200, (y - x * dip) / (bed * 1.6)), -1, 1),
    y,
  ]);
  const box = bounds(outline);
  const toneAt = massTone(b, outline, tone);
  const slack = (Math.abs(dip) * box.width) / 2 + bed * 2;
  const on = (x: number, level: number): Point => [
    x,
    level + (x - box.x - box.width / 2) * dip + bed * 0.4 * noise(x, level, bed * 9, bed * 7),
  ];
  b.fill(outline, tones(0.12));
  b.clip(outline, () => {
    for (let foot = box.y + box.height + slack; foot > box.y - slack;) {
      const thickness = bed * b.pick([0.25, 0.3, 0.45, 0.6, 0.9, 1.5]);
      const bedTones = stained(b, tones);
      const lift = b.jitter(0.13);
      for (let left = box.x - b.random(bed * 3); left < box.x + box.width;) {
        const right = left + bed * (thickness > bed ? b.random(0.5, 2) : b.random(3, 14));
        const top = foot - thickness + b.jitter(bed * 0.08);
        const corners = [
          on(left, top),
          on(right, top),
          on(right + b.jitter(bed * 0.2), foot),
          on(left + b.jitter(bed * 0.2), foot),
        ];
        block(b, corners, bedTones, toneAt(...centre(corners)) + lift + b.jitter(0.06), dip);
        left = right;
      }
      foot -= thickness;
    }
    // Buttresses: each darkens towards a ragged gully on the side away from the light.
    const away = cos(b.lightAngle(box.x, box.y)) < 0 ? 1 : -1;
    const across = (x: number, y: number) =>
      fract(
        (away * x) / (bed * 5) + 0.45 * noise(x, y, bed * 12, bed * 22) + 0.07 * noise(x / 300, (y - x * dip) / bed),
      );
    b.blend('multiply', () =>
      b.wash(outline, (x, y) => fade(b.light.shade, step(0.56, 0.6, across(x, y)) * across(x, y) * 0.72), 1),
    );
    b.shine(outline, (x, y) => step(0.4, 0, across(x, y)) * 0.4);
  });
  b.key(outline, b.hairline, tones(0));
}

/** A crust of lichen, growing outwards in lobes. */
export function lichen(b: Brush, x: number, y: number, radius: number, colour: Colour = '#f0a828') {
  const rim = (angle: number, share: number): Point => {
    const reach = radius * share * (1 + 0.3 * noise(x + cos(angle), y + sin(angle)));
    return [x + cos(angle) * reach, y + sin(angle) * reach * 0.74];
  };
  const lobe = min(radius * 0.3, 1.4 + radius * 0.03);
  b.fill(
    times(30, (_, t) => rim(t * TAU, 0.96)),
    b.lit(colour, -0.35),
  );
  for (const ring of [1, 0.74, 0.48]) {
    times((radius * 2.4 * ring) / lobe + 3, (_, t) => {
      const tip = rim(t * TAU, ring + b.jitter(0.08));
      const tint = b.lit(colour, (ring - 0.72) * 0.9 + b.jitter(0.12));
      b.cut([rim(t * TAU + b.jitter(0.1), ring - 0.36), tip], lobe * 1.7, tint);
      b.dot(...tip, lobe * b.random(0.7, 1.15), tint);
    });
  }
  times(radius * 0.5, () => b.dot(...rim(b.random(TAU), b.random(0.45)), lobe * 0.7, mix(colour, '#902818', 0.5)));
}

/** A weathered boulder resting on x, y. `crust` is how much lichen it carries, from 0 to 1. */
export function boulder(
  b: Brush,
  x: number,
  y: number,
  width: number,
  height: number,
  { tones = ROCKS.granite, crust = 0.4 } = {},
) {
  const own = stained(b, tones);
  const corners = times(8, (i): Point => {
    const angle = ((i + b.jitter(0.35)) / 8) * TAU;
    return [
      x + cos(angle) * width * b.random(0.46, 0.58),
      min(y + b.jitter(height * 0.05), y - height * (0.36 - sin(angle) * b.random(0.56, 0.7))),
    ];
  });
  const outline = rough(
    poly(corners.flatMap((corner, i) => [0.12, 0.88].map((t) => between(corner, nth(corners, i + 1), t)))),
    width * 0.012,
    width * 0.14,
  );
  const form = b.form(outline);
  b.shadow(b.blob(x - cos(b.lightAngle(x, y)) * width * 0.14, y, width * 0.56, height * 0.14, 0.1), 0.55);
  b.clip(outline, () => {
    for (const facet of b.cells(outline, width * 0.42, height * 0.42, -0.4))
      block(b, facet.corners, own, 0.7 + form.tone(...facet.at) * 0.3, -0.4);
    for (const at of b.scatter(outline, 6 / b.scale)) b.dot(...at, b.random(0.3, 1) / b.scale, own(b.random()), 0.6);
    for (const [u, v] of b.scatter(outline, max(6, width / 14))) {
      const growth = noise(u, v, width * 0.5, height * 0.45);
      if (b.chance(crust * growth * growth * 2))
        lichen(
          b,
          u,
          v,
          sqrt(width) * b.random(0.25, 1),
          growth > 0 ? b.pick(['#f4a820', '#e88420']) : b.pick(['#a4c4a8', '#d4e0c4']),
        );
    }
    b.shade(outline, (u, v) => -form.tone(u, v) * 0.6 + clamp((v - y) / height + 0.3));
  });
  b.key(outline, b.hairline * 1.2, tones(0));
}

/** One sea-worn stone. */
export function pebble(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  b.at(x, y, 1, b.jitter(0.5), () => {
    const depth = radius * b.random(0.55, 0.8);
    const outline = b.blob(0, 0, radius, depth, 0.12, 6);
    const from = b.lightAngle();
    b.shadow(move(outline, -cos(from) * radius * 0.2, radius * 0.24), 0.55);
    if (radius * b.scale < 9) {
      b.fill(outline, b.lit(colour, -0.35));
      b.fill(grow(outline, 0.8, polar(0, 0, from, depth)), colour);
    } else {
      b.solid(outline, colour, { edge: b.hairline * 0.6, vary: 0.09 });
      if (b.chance(0.2))
        b.clip(outline, () =>
          b.line(arc(b.jitter(radius * 0.5), 0, radius * 0.3, radius, -1.5, 1.5), radius * 0.09, '#f8ecd4', 0.85),
        );
    }
    b.cut(arc(0, 0, radius * 0.66, depth * 0.62, from - 0.5, from + 0.6, 8), radius * 0.14, b.lit(colour, 0.55), 0.8);
  });
}

const SHINGLE = ['#8c8ca0', '#b4a49c', '#e8d8bc', '#5c6880', '#c08c68', '#7c9494', '#a06c60', '#d0c0b0'];

/** A bank of pebbles whose radius runs from `size[0]` at the top of the area to `size[1]` at its foot. */
export function shingle(
  b: Brush,
  area: ShapeLike,
  { size = [3, 12] as Point, colours = SHINGLE as readonly Colour[] } = {},
) {
  b.paint(area, b.lit(nth(colours, 1), -0.45), { edge: 0, length: 6 });
  for (const [x, y, radius] of b.recede(area, size, [1.6, 0.95])) {
    pebble(
      b,
      x,
      y,
      radius * (b.chance(0.05) ? 1.7 : b.random(0.6, 1.2)),
      b.lit(
        b.chance(0.45) ? nth(colours, 3 * noise(x, y, 300, 70)) : b.pick(colours),
        0.38 * noise(x, y + 50, 170, 56),
      ),
    );
  }
}
