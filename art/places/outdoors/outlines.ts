import type { Brush } from '../../medium/brush';
import { HEIGHT, WIDTH } from '../../medium/format';
import { nth } from '../../medium/maths';
import { between, type Point, type Shape } from '../../medium/shapes';

const MARGIN = 24;
const EDGES = [
  [0, 1, -MARGIN],
  [0, -1, WIDTH + MARGIN],
  [1, 1, -MARGIN],
  [1, -1, HEIGHT + MARGIN],
] as const;

export function onSheet(b: Brush, point: Point, reach = 0): boolean {
  const [x, y] = b.toSheet(...point);
  return x > -reach && x < WIDTH + reach && y > -reach && y < HEIGHT + reach;
}

/** Cuts an outline off just outside the sheet, so that no time goes on marks that cannot show. */
export function cropped(b: Brush, outline: Shape): Shape {
  if (outline.every((point) => onSheet(b, point, MARGIN))) return outline;
  let kept = outline.map((point) => b.toSheet(...point));
  for (const [axis, side, limit] of EDGES) {
    kept = kept.flatMap((here, i, all) => {
      const next = nth(all, i + 1);
      const [from, to] = [(here[axis] - limit) * side, (next[axis] - limit) * side];
      return [...(from > 0 ? [here] : []), ...(from > 0 !== to > 0 ? [between(here, next, from / (from - to))] : [])];
    });
  }
  return kept.map((point) => b.toLocal(...point));
}

export function convexHull(points: Shape): Point[] {
  const sorted = [...points].sort((a, c) => a[0] - c[0] || a[1] - c[1]);
  const turnsBack = (a: Point, c: Point, d: Point) => (c[0] - a[0]) * (d[1] - a[1]) <= (c[1] - a[1]) * (d[0] - a[0]);
  const half = (run: Shape) => {
    const chain: Point[] = [];
    for (const point of run) {
      while (chain.length > 1 && turnsBack(nth(chain, -2), nth(chain, -1), point)) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  };
  return [...half(sorted), ...half(sorted.reverse())];
}

/** Just the four corners of a rectangle. */
export const corners = (x: number, y: number, width: number, height: number): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];
