import { hypot, max, min } from '../../medium/maths';
import type { Point } from '../../medium/shapes';
import type { Spot, View } from '../view';

/** The least and the greatest x, y and z. */
export type Extent = readonly [x: Point, y: Point, z: Point];

/** Something that takes up room, and so can be painted in its turn. */
export interface Part {
  readonly extent: Extent;
  readonly draw: () => unknown;
}

/** A place on the sheet, and the sheet units to a foot there. */
export interface Anchor {
  readonly x: number;
  readonly y: number;
  readonly foot: number;
}

const AXES = [0, 1, 2] as const;
/** In feet: parts may overlap by this much and still count as side by side. */
const JOINT = 0.011;

export function anchor(v: View, spot: Spot): Anchor {
  const [x, y] = v.point(...spot);
  return { x, y, foot: v.scaleAt(spot) };
}

export function extentOf(spots: readonly Spot[]): Extent {
  const span = (axis: 0 | 1 | 2): Point => [
    min(...spots.map((spot) => spot[axis])),
    max(...spots.map((spot) => spot[axis])),
  ];
  return [span(0), span(1), span(2)];
}

/** A flat motif, a person or a piece of furniture that stands at `spot`. */
export function standing(v: View, spot: Spot, draw: (at: Anchor) => unknown, height = 3): Part {
  return {
    extent: extentOf([spot, [spot[0], spot[1], spot[2] + height]]),
    draw: () => v.ahead(spot) && draw(anchor(v, spot)),
  };
}

/** Paints parts from back to front. Sorting by middles alone would put a far leg over its own table top. */
export function assemble(v: View, parts: readonly Part[]): void {
  const { eye } = v;
  const isBehind = (a: Part, b: Part) =>
    AXES.some((axis) => {
      const [own, other] = [a.extent[axis], b.extent[axis]];
      if (own[1] <= other[0] + JOINT && other[1] <= own[0] + JOINT) return false;
      return (own[1] <= other[0] + JOINT && eye[axis] > own[1]) || (other[1] <= own[0] + JOINT && eye[axis] < own[0]);
    });
  const remoteness = ({ extent }: Part) =>
    hypot(...AXES.map((axis) => (extent[axis][0] + extent[axis][1]) / 2 - eye[axis]));
  const farFirst = [...parts].sort((a, b) => remoteness(b) - remoteness(a));
  const begun = new Set<Part>();
  const paint = (part: Part) => {
    if (begun.has(part)) return;
    begun.add(part);
    for (const other of farFirst) if (isBehind(other, part) && !isBehind(part, other)) paint(other);
    part.draw();
  };
  farFirst.forEach(paint);
}
