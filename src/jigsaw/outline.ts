import type { Cut } from './cut';
import { boundsOf, type Point, type Rect } from './geometry';
import { neighbourOf, type Side, SIDES } from './grid';
import { itemAt } from './item-at';
import type { Curve } from './tabs';

/** A side as SVG path data, walked clockwise around its piece. */
interface Stroke {
  readonly from: string;
  readonly to: string;
  readonly curves: string;
}

/** Printing numbers is the slow part of a path, so each curve is printed once in each direction. */
const printed = { forwards: new WeakMap<Curve, Stroke>(), backwards: new WeakMap<Curve, Stroke>() };

function strokeOf(cut: Cut, piece: number, side: Side): Stroke {
  const { curve } = itemAt(cut.pieces, piece)[side];
  const direction = side === 'top' || side === 'right' ? 'forwards' : 'backwards';
  const known = printed[direction].get(curve);
  if (known) return known;
  const pairs = curve.map(({ x, y }: Point) => `${x} ${y}`);
  if (direction === 'backwards') pairs.reverse();
  const stroke = {
    from: itemAt(pairs, 0),
    to: itemAt(pairs, pairs.length - 1),
    curves: `C${pairs.slice(1).join(' ')}`,
  };
  printed[direction].set(curve, stroke);
  return stroke;
}

/** SVG path data for one side of a piece. */
export function sidePath(cut: Cut, piece: number, side: Side): string {
  const { from, curves } = strokeOf(cut, piece, side);
  return `M${from}${curves}`;
}

/** SVG path data for the area that some pieces cover: clockwise around them, anticlockwise around their holes. */
export function outlinePath(cut: Cut, pieces: readonly number[]): string {
  const inside = new Set<number | null>(pieces);
  const leaving = new Map<string, Stroke[]>();
  for (const piece of pieces) {
    for (const side of SIDES) {
      if (inside.has(neighbourOf(cut.grid, piece, side))) continue;
      const stroke = strokeOf(cut, piece, side);
      leaving.set(stroke.from, [...(leaving.get(stroke.from) ?? []), stroke]);
    }
  }
  // As many strokes leave each corner as reach it, so a walk can only run out where it began.
  let path = '';
  for (const [corner, strokes] of leaving) {
    if (strokes.length === 0) continue;
    path += `M${corner}`;
    for (let stroke = strokes.pop(); stroke; stroke = leaving.get(stroke.to)?.pop()) path += stroke.curves;
    path += 'Z';
  }
  return path;
}

/** SVG path data for what an outline leaves of a rectangle around it, which is wound the other way. */
export const outsidePath = (outline: string, { x, y, width, height }: Rect): string =>
  `M${x} ${y}v${height}h${width}v${-height}Z${outline}`;

/** Holds the whole of each piece, tabs included. */
export const pieceBounds = (cut: Cut, ...pieces: readonly number[]): Rect =>
  boundsOf(pieces.flatMap((piece) => SIDES.flatMap((side) => itemAt(cut.pieces, piece)[side].curve)));
