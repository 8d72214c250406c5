import type { Brush } from '../medium/brush';
import { atan2, lerp, times } from '../medium/maths';
import { distance, ribbon, segment, type Point, type Shape } from '../medium/shapes';

const LENGTH = 300;
const ASH = '#f0bc68';

/** Half the width between the stiles, which flare towards the foot. */
const flare = (t: number) => lerp(5, 36, (1 - t) ** 1.35);

/** Crake's tapering orchard ladder. Its third leg is hinged at the top, and swung out by `splay` radians. */
export function fruitLadder(b: Brush, foot: Point, top: Point, splay: number): void {
  const timber = (path: Shape, width: number, tone: number) =>
    b.solid(ribbon(path, width), b.lit(ASH, tone), { edge: 1.1 });
  b.at(...foot, distance(foot, top) / LENGTH, atan2(top[1] - foot[1], top[0] - foot[0]), () => {
    b.at(LENGTH - 8, 0, 1, splay, () => timber(segment(0, 0, 14 - LENGTH, 0), 7, -0.12));
    times(8, (i) => {
      const t = 0.08 + i * 0.108;
      timber(segment(t * LENGTH, -flare(t), t * LENGTH, flare(t)), 5.6, 0);
    });
    for (const side of [-1, 1])
      timber(
        times(24, (_, t) => [t * LENGTH, side * flare(t)]),
        7.4,
        0.15,
      );
    b.line(segment(LENGTH - 9, -12, LENGTH - 9, 12), 4, '#404058');
  });
}
