import { HEIGHT, WIDTH } from './format';
import { noise } from './chance';
import { atan2, clamp, cos, lerp, max, min, nth, sin, sqrt, TAU, times } from './maths';

export type Point = readonly [x: number, y: number];
/** An outline or an open path, as points close enough to be joined by straight lines. */
export type Shape = readonly Point[];
/** Points, or the text "x y, x y!, ...": a spline in which "!" marks a corner. */
export type ShapeLike = string | readonly (readonly number[])[];
/** Maps u and v, each in 0..1, to a point. */
export type Surface = (u: number, v: number) => Point;

export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

interface Knot {
  readonly at: Point;
  readonly corner: boolean;
}

function knots(source: ShapeLike): Knot[] {
  if (typeof source !== 'string') {
    return source.map(([x = NaN, y = NaN, corner]) => {
      if (!Number.isFinite(x + y)) throw new Error(`A shape has the point [${x}, ${y}].`);
      return { at: [x, y], corner: Boolean(corner) };
    });
  }
  return source
    .replace(/,\s*$/, '')
    .split(',')
    .map((text) => {
      const [x = NaN, y = NaN, extra] = text.replaceAll('!', '').trim().split(/\s+/).map(Number);
      if (!Number.isFinite(x + y) || extra !== undefined) {
        throw new Error(`"${text.trim()}" is not "x y" or "x y!" in the shape "${source}".`);
      }
      return { at: [x, y], corner: text.includes('!') };
    });
}

/** The Bézier handle that leaves `knot` for `next`. */
function handle(previous: Point, knot: Knot, next: Point): Point {
  if (knot.corner) return between(knot.at, next, 1 / 3);
  const length = distance(knot.at, next);
  const reach = (1.1 / 3) * (length / (length + distance(previous, knot.at) || 1));
  return [knot.at[0] + (next[0] - previous[0]) * reach, knot.at[1] + (next[1] - previous[1]) * reach];
}

function spline(through: readonly Knot[], closed: boolean): Point[] {
  const count = through.length;
  const traced: Point[] = [];
  for (let i = 0; i < (closed ? count : count - 1); i++) {
    const start = nth(through, i);
    const end = nth(through, i + 1);
    const leave = handle(nth(through, closed ? i - 1 : max(0, i - 1)).at, start, end.at);
    const arrive = handle(nth(through, closed ? i + 2 : min(count - 1, i + 2)).at, end, start.at);
    const steps = clamp((distance(start.at, end.at) / 3) | 0, start.corner && end.corner ? 4 : 7, 60);
    for (let j = 0; j < steps; j++) {
      const t = j / steps;
      const u = 1 - t;
      traced.push([
        u * u * (u * start.at[0] + 3 * t * leave[0]) + t * t * (3 * u * arrive[0] + t * end.at[0]),
        u * u * (u * start.at[1] + 3 * t * leave[1]) + t * t * (3 * u * arrive[1] + t * end.at[1]),
      ]);
    }
  }
  if (!closed && count > 0) traced.push(nth(through, -1).at);
  return traced;
}

/** Just the points written, for lists of places. */
export const points = (source: ShapeLike): Point[] => knots(source).map((knot) => knot.at);
/** A closed spline. In a list of points, a third number of 1 marks a corner. */
export const shape = (source: ShapeLike): Point[] => spline(knots(source), true);
/** An open spline. */
export const curve = (source: ShapeLike): Point[] => spline(knots(source), false);
/** A closed shape with straight sides. */
export const poly = (source: ShapeLike): Point[] =>
  spline(
    knots(source).map(({ at }) => ({ at, corner: true })),
    true,
  );

/** How every call reads an outline: text is a closed spline, and points stand as they are. */
export const asShape = (source: ShapeLike): Shape => (typeof source === 'string' ? shape(source) : (source as Shape));
/** How every call reads a path: text or up to four points is an open spline, and more points stand as they are. */
export const asPath = (source: ShapeLike): Shape =>
  typeof source === 'string' || source.length < 5 ? curve(source) : (source as Shape);

export function distance(a: Point, b: Point): number {
  const dx = a[0] - b[0];
  const dy = a[1] - b[1];
  return sqrt(dx * dx + dy * dy);
}

export function between(a: Point, b: Point, t: number): Point {
  return [lerp(a[0], b[0], t), lerp(a[1], b[1], t)];
}

/** The point `length` away from x, y in the direction `angle`. */
export const polar = (x: number, y: number, angle: number, length: number): Point => [
  x + cos(angle) * length,
  y + sin(angle) * length,
];

export const rect = (x: number, y: number, width: number, height: number): Point[] =>
  poly([
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);

/** A straight path. */
export const segment = (x0: number, y0: number, x1: number, y1: number): Point[] =>
  curve([
    [x0, y0],
    [x1, y1],
  ]);

/** The whole sheet, with a margin. */
export const SHEET: Shape = rect(-8, -8, WIDTH + 16, HEIGHT + 16);

export const arc = (x: number, y: number, rx: number, ry: number, from: number, to: number, count = 32): Point[] =>
  times(count, (_, t) => [x + rx * cos(lerp(from, to, t)), y + ry * sin(lerp(from, to, t))]);

export function oval(x: number, y: number, rx: number, ry = rx): Point[] {
  const count = Math.floor(clamp(max(rx, ry) * 3, 24, 120)) || 24;
  return arc(x, y, rx, ry, 0, TAU - TAU / count, count);
}

export const move = (source: ShapeLike, dx: number, dy: number): Point[] =>
  asShape(source).map((point) => [point[0] + dx, point[1] + dy]);

/** Scales a shape about a point, by default its own centre. */
export function grow(source: ShapeLike, factor: number, about = centre(source)): Point[] {
  return asShape(source).map((point) => between(about, point, factor));
}

/** Rotates a shape about a point, by default its own centre. */
export function rotate(source: ShapeLike, angle: number, [cx, cy] = centre(source)): Point[] {
  return asShape(source).map(([x, y]) => [
    cx + (x - cx) * cos(angle) - (y - cy) * sin(angle),
    cy + (x - cx) * sin(angle) + (y - cy) * cos(angle),
  ]);
}

/** Wobbles an outline by up to `amount`, in bumps about `size` long. */
export const rough = (source: ShapeLike, amount: number, size: number): Point[] =>
  asShape(source).map(([x, y]) => [x + amount * noise(x, y, size), y + amount * noise(y + 99, x, size)]);

export function bounds(source: ShapeLike): Box {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const point of asShape(source)) {
    left = min(left, point[0]);
    top = min(top, point[1]);
    right = max(right, point[0]);
    bottom = max(bottom, point[1]);
  }
  if (Number.isNaN(left + top)) throw new Error('A shape has a point that is NaN.');
  return left > right
    ? { x: 0, y: 0, width: 0, height: 0 }
    : { x: left, y: top, width: right - left, height: bottom - top };
}

export function centre(source: ShapeLike): Point {
  const { x, y, width, height } = bounds(source);
  return [x + width / 2, y + height / 2];
}

/** Where an outline crosses the level `y`, from left to right. */
export function crossings(outline: Shape, y: number): number[] {
  const found: number[] = [];
  let a = outline.at(-1);
  for (const b of outline) {
    if (a && a[1] > y !== b[1] > y) found.push(a[0] + ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1]));
    a = b;
  }
  return found.sort((left, right) => left - right);
}

export const inside = (source: ShapeLike, x: number, y: number): boolean =>
  crossings(asShape(source), y).filter((crossing) => crossing > x).length % 2 === 1;

const measured = new WeakMap<Shape, readonly number[]>();

/** The distance travelled on reaching each point of a path. */
function mileposts(path: Shape): readonly number[] {
  const known = measured.get(path);
  if (known?.length === path.length) return known;
  let travelled = 0;
  const posts = path.map((point, i) => (travelled += i > 0 ? distance(nth(path, i - 1), point) : 0));
  measured.set(path, posts);
  return posts;
}

export const lengthOf = (source: ShapeLike): number => mileposts(asPath(source)).at(-1) ?? 0;

/** The point a share `t` of the way along a path, by distance. */
export function along(source: ShapeLike, t: number): Point {
  const path = asPath(source);
  const posts = mileposts(path);
  const goal = clamp(t) * nth(posts, -1);
  let low = 0;
  let high = path.length - 1;
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if ((posts[middle] ?? 0) > goal) high = middle;
    else low = middle;
  }
  const start = nth(posts, low);
  return between(nth(path, low), nth(path, high), (goal - start) / (nth(posts, high) - start || 1));
}

/** The direction of a path a share `t` of the way along it. */
export function heading(source: ShapeLike, t: number): number {
  const behind = along(source, t - 0.01);
  const ahead = along(source, t + 0.01);
  return atan2(ahead[1] - behind[1], ahead[0] - behind[0]);
}

/** The outline of a band along a path. Its width may vary with `t` (0..1) and with place. */
export function ribbon(source: ShapeLike, width: number | ((t: number, x: number, y: number) => number)): Point[] {
  const path = asPath(source);
  const last = path.length - 1;
  const outline = new Array<Point>(path.length * 2);
  path.forEach((point, i) => {
    const behind = path[max(i - 1, 0)] ?? point;
    const ahead = path[min(i + 1, last)] ?? point;
    const full = typeof width === 'number' ? width : width(i / (last || 1), point[0], point[1]);
    const reach = max(0, full) / 2 / (distance(behind, ahead) || 1);
    const dx = (ahead[0] - behind[0]) * reach;
    const dy = (ahead[1] - behind[1]) * reach;
    outline[i] = [point[0] - dy, point[1] + dx];
    outline[2 * last + 1 - i] = [point[0] + dy, point[1] - dx];
  });
  return outline;
}

/** The surface stretched between two paths: u runs along them, v from the first to the second. */
export function loft(first: ShapeLike, second: ShapeLike): Surface {
  const a = asPath(first);
  const b = asPath(second);
  return (u, v) => between(along(a, u), along(b, u), v);
}

/** A rectangle in true perspective, from its corners: top left, top right, bottom right, bottom left. */
export function plane(corners: ShapeLike): Surface {
  const [a, b, c, d, extra] = points(corners);
  if (!a || !b || !c || !d || extra) throw new Error('A plane needs exactly four corners.');
  const skewX = a[0] - b[0] + c[0] - d[0];
  const skewY = a[1] - b[1] + c[1] - d[1];
  const area = (b[0] - c[0]) * (d[1] - c[1]) - (d[0] - c[0]) * (b[1] - c[1]);
  const recedeU = (skewX * (d[1] - c[1]) - (d[0] - c[0]) * skewY) / area;
  const recedeV = ((b[0] - c[0]) * skewY - skewX * (b[1] - c[1])) / area;
  const project = (axis: 0 | 1, u: number, v: number) =>
    ((b[axis] * (1 + recedeU) - a[axis]) * u + (d[axis] * (1 + recedeV) - a[axis]) * v + a[axis]) /
    max(0.02, recedeU * u + recedeV * v + 1);
  return (u, v) => [project(0, u, v), project(1, u, v)];
}

/** The outline of a rectangle on a surface; by default, of the whole surface. */
export const patch = (surface: Surface, u = 0, v = 0, du = 1, dv = 1, perSide = 16): Point[] => [
  ...times(perSide, (i) => surface(u + (du * i) / perSide, v)),
  ...times(perSide, (i) => surface(u + du, v + (dv * i) / perSide)),
  ...times(perSide, (i) => surface(u + du - (du * i) / perSide, v + dv)),
  ...times(perSide, (i) => surface(u, v + dv - (dv * i) / perSide)),
];
