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

const catmullRom = (a: number, b: number, c: number, d: number, f: number): number =>
  b + 0.5 * f * (c - a + f * (2 * a - 5 * b + 4 * c - d + f * (3 * (b - c) + d - a)));

export type Knot = readonly [number, number, number, number];

/** A Catmull-Rom spline through evenly spaced knots, with `t` in 0..1. */
export function through(knots: readonly Knot[], t: number): Knot {
  const last = knots.length - 1;
  const index = min(last - 1, floor(clamp(t) * last));
  const f = clamp(t) * last - index;
  const a = nth(knots, Math.max(0, index - 1));
  const b = nth(knots, index);
  const c = nth(knots, index + 1);
  const d = nth(knots, min(last, index + 2));
  return [
    catmullRom(a[0], b[0], c[0], d[0], f),
    catmullRom(a[1], b[1], c[1], d[1], f),
    catmullRom(a[2], b[2], c[2], d[2], f),
    catmullRom(a[3], b[3], c[3], d[3], f),
  ];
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
