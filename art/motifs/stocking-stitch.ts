import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { times } from '../medium/maths';
import { patch, type Point, type Surface } from '../medium/shapes';

/** Knitting that follows a surface, with a given count of stitches across and rows down. `yarn` colours each stitch. */
export function stockingStitch(
  b: Brush,
  surface: Surface,
  [stitches, rows]: Point,
  yarn: (column: number, row: number, at: Point) => Colour,
): void {
  times(rows, (fromFoot) =>
    times(stitches, (column) => {
      const row = rows - 1 - fromFoot;
      const stitch: Surface = (u, v) => surface((column + u) / stitches, (row + v) / rows);
      const colour = yarn(column, row, stitch(0.5, 0.5));
      b.fill(patch(stitch, -0.04, -0.04, 1.08, 1.04, 1), b.lit(colour, -0.36));
      for (const side of [-1, 1]) {
        const leg = [
          [0.02, 1.3],
          [0.34, 0.85],
          [0.5, 0.3],
          [0.42, -0.1],
          [0.16, 0.25],
          [0.03, 0.75],
        ] as const;
        b.fill(
          leg.map(([out, down]) => stitch(0.5 + side * out, down)),
          b.lit(colour, 0.05 - side * 0.05 + b.jitter(0.06)),
        );
      }
    }),
  );
}
