// Gestures call these on a phone's UI thread, which is what the 'worklet' directive allows.

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export type Rect = Point & Size;

export const ORIGIN: Point = { x: 0, y: 0 };

export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export function mix(from: number, to: number, share: number): number {
  'worklet';
  return from + (to - from) * share;
}

export function plus(a: Point, b: Point): Point {
  'worklet';
  return { x: a.x + b.x, y: a.y + b.y };
}

export function minus(a: Point, b: Point): Point {
  'worklet';
  return { x: a.x - b.x, y: a.y - b.y };
}

export function times(point: Point, factor: number): Point {
  'worklet';
  return { x: point.x * factor, y: point.y * factor };
}

export function between(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share) };
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function centreOf(rect: Rect): Point {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function around(centre: Point, { width, height }: Size): Rect {
  'worklet';
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function grown(rect: Rect, margin: number): Rect {
  'worklet';
  return { x: rect.x - margin, y: rect.y - margin, width: rect.width + 2 * margin, height: rect.height + 2 * margin };
}

export function scaled(rect: Rect, factor: number): Rect {
  'worklet';
  return { x: rect.x * factor, y: rect.y * factor, width: rect.width * factor, height: rect.height * factor };
}

export function nearestIn(rect: Rect, point: Point): Point {
  'worklet';
  return { x: clamp(point.x, rect.x, rect.x + rect.width), y: clamp(point.y, rect.y, rect.y + rect.height) };
}

export function contains(rect: Rect, point: Point): boolean {
  'worklet';
  return distance(nearestIn(rect, point), point) === 0;
}

/** Null if they share no area. */
export function overlapOf(a: Rect, b: Rect): Rect | null {
  const { x, y } = nearestIn(a, b);
  const end = nearestIn(a, { x: b.x + b.width, y: b.y + b.height });
  return end.x > x && end.y > y ? { x, y, width: end.x - x, height: end.y - y } : null;
}

export function boundsOf(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}
