import { lerp, PI, sin, times } from '../medium/maths';
import { polar, ribbon, type Point, type Shape } from '../medium/shapes';

/** The shaft and outline of one round-tipped feather growing from `root`, curling by `bend` radians. */
export function featherOutline(
  root: Point,
  angle: number,
  length: number,
  width: number,
  bend = 0,
): { shaft: Shape; vane: Shape } {
  const reached = (t: number) => sin((t * PI) / 2);
  const shaft = times(16, (_, t) => polar(...root, angle + bend * reached(t), length * reached(t)));
  return { shaft, vane: ribbon(shaft, (t) => width * sin(PI * lerp(0.14, 0.9999, reached(t))) ** 0.5) };
}
