import { unit } from '../../figure/space';
import type { Brush } from '../../medium/brush';
import { noise } from '../../medium/chance';
import type { Colour } from '../../medium/colour';
import { atan2, clamp, cos, hypot, max, min, nth, sin, times } from '../../medium/maths';
import {
  between,
  bounds,
  centre,
  oval,
  rect,
  rough,
  SHEET,
  type Point,
  type Shape,
  type ShapeLike,
} from '../../medium/shapes';
import { METALS } from '../../motifs/tones';
import type { Face, Spot, View } from '../view';
import type { Extent, Part } from './parts';

export const WOODS = { pine: '#d49c54', honey: '#d8943c', elm: '#a8602c', oak: '#7c4828', mahogany: '#742c24' };

/** Cuts an outline down to the sheet, since a wall that passes the viewer is too vast to carve. */
export function trimmed(b: Brush, outline: Shape): Shape {
  const { x, y, width, height } = bounds(SHEET.map((corner) => b.toLocal(...corner)));
  const limits = [
    [0, x, 1],
    [0, x + width, -1],
    [1, y, 1],
    [1, y + height, -1],
  ] as const;
  return limits.reduce<Shape>(
    (kept, [axis, limit, inwards]) =>
      kept.flatMap((here, i) => {
        const next = nth(kept, i + 1);
        const [from, to] = [(here[axis] - limit) * inwards, (next[axis] - limit) * inwards];
        return [...(from >= 0 ? [here] : []), ...(from * to < 0 ? [between(here, next, from / (from - to))] : [])];
      }),
    outline,
  );
}

/** How far a surface turned towards `normal` is moved into the scene's light or shade. */
export function toneOf(b: Brush, v: View, spot: Spot, normal: Spot): number {
  const [right, up] = unit(v.direction(normal));
  const from = b.lightAngle(...v.point(...spot));
  return 0.34 * right * cos(from) - 0.1 * up * sin(from) + 0.14 * normal[2] - 0.12 * right * right;
}

interface SlabOptions {
  readonly tone?: number;
  readonly edge?: number;
  /** Draws the figure of wood over the brush marks. */
  readonly grain?: boolean;
}

/** Paints a shape that lies on a face, with marks along its length. Returns what shows of it, which may be nothing. */
export function slab(
  b: Brush,
  face: Face,
  area: ShapeLike,
  colour: Colour,
  { tone = 0, edge = 0.8 * b.hairline, grain = true }: SlabOptions = {},
) {
  const outline = rough(trimmed(b, face.map(area)), 0.8 / b.scale, 34 / b.scale);
  if (outline.length < 3) return [];
  const [u, v] = centre(area);
  const size = bounds(area);
  const lengthwise = size.width >= size.height;
  const [from, to] = [face.point(u, v), face.point(u + (lengthwise ? 0.1 : 0), v + (lengthwise ? 0 : 0.1))];
  const angle = atan2(to[1] - from[1], to[0] - from[0]);
  const seen = bounds(outline);
  const [cx, cy] = centre(outline);
  const light = b.lightAngle(cx, cy);
  const reach = hypot(seen.width, seen.height) + 1;
  const base = tone + toneOf(b, face.view, face.spot(u, v), face.normal);
  const [c, s, lightX, lightY] = [cos(angle), sin(angle), cos(light) / reach, sin(light) / reach];
  const figure = (x: number, y: number) => noise(x * c + y * s + cx, y * c - x * s, 110, 9);
  const wash = (x: number, y: number) =>
    b.lit(colour, base + 0.08 * figure(x, y) + 0.3 * ((x - cx) * lightX + (y - cy) * lightY));
  const flow = (x: number, y: number) => angle + 0.09 * noise(x, y, 44);
  if (min(seen.width, seen.height) * b.scale < 4) b.fill(outline, b.lit(colour, base));
  else {
    b.paint(outline, wash, { flow, length: (grain ? 44 : 18) / b.scale, vary: 0.15, edge: 0 });
    if (grain)
      b.carve(outline, {
        flow,
        gap: 5 / b.scale,
        length: 60 / b.scale,
        width: (x, y) => 0.14 - 0.16 * figure(x, y),
        colour: b.lit(colour, base - 0.55),
        alpha: 0.7,
      });
  }
  b.key(outline, edge);
  return outline;
}

/** Draws on a face at u, v, in hundredths of a foot and with y downwards. Skips what is off the sheet. */
export function onFace(b: Brush, face: Face, u: number, v: number, draw: () => unknown, reach = 1.5): void {
  if (trimmed(b, face.rect(u - reach, v - reach, 2 * reach, 2 * reach)).length > 2)
    face.on(b, u, v, () => b.at(0, 0, 0.01, 0, draw));
}

/** A sunk panel with a raised field. */
export function panel(b: Brush, face: Face, u: number, v: number, width: number, height: number, colour: Colour): void {
  const bevel = min(0.11, min(width, height) * 0.18);
  slab(b, face, rect(u, v, width, height), colour, { tone: -0.42 });
  b.fill(
    face.map([
      [u, v],
      [u + width, v],
      [u + width, v + height],
      [u + width - bevel, v + height - bevel],
      [u + bevel, v + bevel],
    ]),
    b.lit(colour, 0.3),
  );
  slab(b, face, rect(u + bevel, v + bevel, width - 2 * bevel, height - 2 * bevel), colour, { edge: 0.5 * b.hairline });
}

export function knob(b: Brush, face: Face, u: number, v: number, tones = METALS.brass): void {
  onFace(b, face, u, v, () => {
    b.shadow(oval(2, 4, 8));
    b.solid(oval(0, 0, 7), tones);
  });
}

/** Each is given a face whose origin is its bottom left corner. */
type Trim = Partial<Record<'front' | 'back' | 'ends' | 'top', (face: Face) => unknown>>;

/** A squared piece of wood, iron or stone. Its front is towards negative y. */
export function block(b: Brush, v: View, extent: Extent, colour: Colour, trim: Trim = {}): Part {
  const [[x0, x1], [y0, y1], [z0, z1]] = extent;
  const [width, depth, height] = [x1 - x0, y1 - y0, z1 - z0];
  const sides = [
    [v.wall([x1, y0], [x1, y1], z0), depth, height, trim.ends],
    [v.wall([x0, y1], [x0, y0], z0), depth, height, trim.ends],
    [v.face([x0, y1, z0], [1, 0, 0], [0, -1, 0]), width, depth, undefined],
    [v.face([x0, y0, z1], [1, 0, 0], [0, 1, 0]), width, depth, trim.top],
    [v.wall([x1, y1], [x0, y1], z0), width, height, trim.back],
    [v.wall([x0, y0], [x1, y0], z0), width, height, trim.front],
  ] as const;
  const draw = () => {
    for (const [face, across, up, decorate] of sides) {
      if (!face.visible || slab(b, face, rect(0, 0, across, up), colour).length === 0) continue;
      const wornEdge = v.path(times(8, (_, t) => face.spot(t * across, up - min(0.03, up / 4))));
      if (wornEdge.length > 4) b.cut(wornEdge, clamp(v.scaleAt(face.origin) * 0.025, 0.5, 3), b.lit(colour, 0.6), 0.75);
      decorate?.(face);
    }
  };
  return { extent, draw };
}

/** A soft, hatched shadow round a rectangle of a face, thrown a little away from the light. */
export function shadowOn(b: Brush, face: Face, u: number, v: number, width: number, height: number): void {
  if (!face.visible) return;
  const middle = face.spot(u + width / 2, v + height / 2);
  const from = b.lightAngle(...face.view.point(...middle));
  const fall = min(30, face.view.scaleAt(middle) * 0.24);
  for (const spread of [0.3, 0.13, -0.02]) {
    const squared = (wave: number) => Math.sign(wave) * Math.abs(wave) ** 0.35;
    const rounded = oval(0, 0, 1).map(([x, y]): Point => [
      u + width / 2 + squared(x) * (width / 2 + spread),
      v + height / 2 + squared(y) * (height / 2 + spread),
    ]);
    const outline = trimmed(
      b,
      face.map(rounded).map(([x, y]): Point => [x - cos(from) * fall, y + max(0, -sin(from)) * fall * 0.4]),
    );
    if (outline.length > 2) b.shade(outline, 0.27, { flow: -0.15 });
  }
}
