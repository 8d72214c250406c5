import { clamp, cos, floor, min, nth, PI, sin, sqrt } from '../medium/maths';

/** In hundredths of a figure's height: x to its own left, y up, z ahead of it. */
export type Vec = readonly [x: number, y: number, z: number];

export interface Frame {
  readonly origin: Vec;
  readonly left: Vec;
  readonly up: Vec;
  readonly ahead: Vec;
}

export const DEGREE = PI / 180;
export const UPRIGHT: Frame = { origin: [0, 0, 0], left: [1, 0, 0], up: [0, 1, 0], ahead: [0, 0, 1] };

export const plus = (a: Vec, b: Vec, by = 1): Vec => [a[0] + b[0] * by, a[1] + b[1] * by, a[2] + b[2] * by];
export const minus = (a: Vec, b: Vec): Vec => plus(a, b, -1);
export const scaled = (a: Vec, by: number): Vec => [a[0] * by, a[1] * by, a[2] * by];
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const magnitude = (a: Vec): number => sqrt(dot(a, a));
export const unit = (a: Vec): Vec => scaled(a, 1 / (magnitude(a) || 1));
export const towards = (a: Vec, b: Vec, t: number): Vec => plus(a, minus(b, a), t);
export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
/** The direction nearest to `hint` that is square to the unit vector `axis`. */
export const squareTo = (axis: Vec, hint: Vec): Vec => unit(plus(hint, axis, -dot(hint, axis)));

export const aim = ({ left, up, ahead }: Frame, [x, y, z]: Vec): Vec => plus(plus(scaled(left, x), up, y), ahead, z);
export const place = (frame: Frame, local: Vec): Vec => plus(frame.origin, aim(frame, local));

/** Turns a frame to its left, nods it forward and tilts it to its left, in degrees. */
export function turned(frame: Frame, turn: number, nod = 0, tilt = 0): Frame {
  const swing = (from: Vec, to: Vec, degrees: number): [Vec, Vec] => {
    const [cosine, sine] = [cos(degrees * DEGREE), sin(degrees * DEGREE)];
    return [plus(scaled(from, cosine), to, sine), plus(scaled(to, cosine), from, -sine)];
  };
  const [level, side] = swing(frame.ahead, frame.left, turn);
  const [crown, ahead] = swing(frame.up, level, nod);
  const [up, left] = swing(crown, side, tilt);
  return { origin: frame.origin, left, up, ahead };
}

/** The frame moved to one of its own points, and enlarged. */
export const shifted = (frame: Frame, local: Vec, size = 1): Frame => ({
  origin: place(frame, local),
  left: scaled(frame.left, size),
  up: scaled(frame.up, size),
  ahead: scaled(frame.ahead, size),
});

export type Knot = readonly [number, number, number, number];

/** A Catmull-Rom spline through evenly spaced knots, with `t` in 0..1. */
export function through(knots: readonly Knot[], t: number): Knot {
  const last = knots.length - 1;
  const index = min(last - 1, floor(clamp(t) * last));
  const f = clamp(t) * last - index;
  const knot = (offset: number) => nth(knots, clamp(index + offset, 0, last));
  const [a, b, c, d] = [knot(-1), knot(0), knot(1), knot(2)];
  const channel = (k: 0 | 1 | 2 | 3) =>
    b[k] +
    0.5 * f * (c[k] - a[k] + f * (2 * a[k] - 5 * b[k] + 4 * c[k] - d[k] + f * (3 * (b[k] - c[k]) + d[k] - a[k])));
  return [channel(0), channel(1), channel(2), channel(3)];
}

/** The same spline, looked up by the knots' first number, which must rise. */
export function atLevel(knots: readonly Knot[], level: number): Knot {
  const index = clamp(
    knots.findLastIndex((knot) => knot[0] <= level),
    0,
    knots.length - 2,
  );
  const [low, high] = [nth(knots, index)[0], nth(knots, index + 1)[0]];
  return through(knots, (index + clamp((level - low) / (high - low))) / (knots.length - 1));
}
