import { cross, DEGREE, minus, plus, squareTo, through, towards, unit, type Knot } from '../figure/space';
import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { abs, cos, PI, sin, TAU, times } from '../medium/maths';
import { points, type Point } from '../medium/shapes';
import type { Spot, View } from '../places/view';

/** Maps u and v, each in 0..1, to feet. Gouge marks run along v. */
export type Mould = (u: number, v: number) => Spot;
export type Dye = (u: number, v: number, b: Brush) => Colour;

/** One curved surface of a thing modelled in the round. */
export interface Form {
  readonly mould: Mould;
  readonly dye: Colour | Dye;
  /** Facets along u and along v. */
  readonly facets?: Point;
  /** The strength of its highlight, from 0 to 1. */
  readonly gloss?: number;
  /** The share of light that comes through from behind. */
  readonly sheer?: number;
}

export const meshOf = ({ mould, facets: [columns, rows] = [24, 24] }: Form): Spot[][] =>
  times(rows + 1, (_, v) => times(columns + 1, (__, u) => mould(u, v)));

/** Carries spots to a thing's place, turned anticlockwise by degrees. */
export function placing(origin: Spot, turn = 0, size = 1): (spot: Spot) => Spot {
  const [c, s] = [cos(turn * DEGREE), sin(turn * DEGREE)];
  return ([x, y, z]) => plus(origin, [x * c - y * s, x * s + y * c, z], size);
}

export const carried = (place: (spot: Spot) => Spot, forms: readonly Form[]): Form[] =>
  forms.map((form) => ({ ...form, mould: (u, v) => place(form.mould(u, v)) }));

/** The spot that is seen at a sheet point, where a foot measures `foot` sheet units. */
export function spotSeenAt(view: View, [x, y]: Point, foot: number): Spot {
  const ahead = plus(view.eye, view.inFeet([0, 0, 10]));
  const [[middleX, middleY], scale] = [view.point(...ahead), view.scaleAt(ahead)];
  return towards(view.eye, plus(ahead, view.inFeet([x - middleX, middleY - y, 0]), 1 / scale), scale / foot);
}

/** Turned about an upright axis, through "radius height, ...". u runs round it from the back. */
export function lathed(profile: string, foot: Spot = [0, 0, 0]): Mould {
  const knots = points(profile).map(([radius, height]): Knot => [radius, height, 0, 0]);
  return (u, v) => {
    const [radius, height] = through(knots, v);
    return plus(foot, [-radius * sin(u * TAU), radius * cos(u * TAU), height]);
  };
}

/** A pipe through knots of place and radius. */
export function piped(...knots: readonly Knot[]): Mould {
  const middle = (v: number): Spot => {
    const [x, y, z] = through(knots, v);
    return [x, y, z];
  };
  return (u, v) => {
    const axis = unit(minus(middle(v + 0.01), middle(v - 0.01)));
    const back = squareTo(axis, [0.03, 1, 0.05]);
    const radius = through(knots, v)[3];
    return plus(plus(middle(v), back, radius * cos(u * TAU)), cross(axis, back), radius * sin(u * TAU));
  };
}

/** A stuffed box, from its centre and half its size. A `roundness` of 1 makes an egg. */
export function stuffed(centre: Spot, [wide, deep, tall]: Spot, roundness = 0.45): Mould {
  const squared = (value: number) => value / (abs(value) + 0.02) ** (1 - roundness);
  return (u, v) => {
    const girth = squared(sin(v * PI));
    return plus(centre, [
      -wide * girth * squared(sin(u * TAU)),
      deep * girth * squared(cos(u * TAU)),
      tall * squared(cos(v * PI)),
    ]);
  };
}
