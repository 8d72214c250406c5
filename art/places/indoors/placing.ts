import type { Brush } from '../../medium/brush';
import { cos, sin } from '../../medium/maths';
import { asShape, move, type Point, type Shape, type ShapeLike } from '../../medium/shapes';

export interface Lie {
  /** Radians, clockwise. */
  readonly angle?: number;
  /** Under 1, the thing lies on a surface seen aslant. */
  readonly tilt?: number;
  readonly shadow?: boolean;
}

/** Draws a thing designed 100 across about the origin, and returns the outline that `draw` gives, as placed. */
export function placed(
  b: Brush,
  x: number,
  y: number,
  size: number,
  { angle = 0, tilt = 1 }: Lie,
  draw: () => ShapeLike,
): Shape {
  const onSheet = b.at(x, y, [size / 100, (Math.abs(size) * tilt) / 100], 0, () =>
    b.at(0, 0, 1, angle, () => asShape(draw()).map((point) => b.toSheet(...point))),
  );
  return onSheet.map((point): Point => b.toLocal(...point));
}

/** The shadow of a thing that stands `height` off whatever is behind it. */
export function dropShadow(b: Brush, outline: ShapeLike, height: number, { shadow = true }: Lie = {}): void {
  const from = b.lightAngle();
  if (shadow) b.shadow(move(outline, -cos(from) * height, height * (0.4 - sin(from) * 0.7)), 0.45);
}
