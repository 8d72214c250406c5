import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { max, min, times } from '../medium/maths';
import { inside, patch, rough, SHEET, type Point, type Surface } from '../medium/shapes';

/** `column` counts in bricks from the left, and so ends in a half on every other row. */
type BrickColour = (brick: { readonly column: number; readonly row: number; readonly at: Point }) => Colour;

/** Lays bricks one by one over whatever is there, which shows between them as mortar. */
export function brickCourses(b: Brush, wall: Surface, [columns, rows]: Point, colourOf: BrickColour): void {
  times(rows, (row) =>
    times(columns + 1, (i) => {
      const column = i - (row % 2) / 2;
      const [left, right] = [max(0, (column + 0.035) / columns), min(1, (column + 0.965) / columns)];
      if (right <= left) return;
      const outline = patch(wall, left, (row + 0.08) / rows, right - left, 0.84 / rows, 3);
      if (!outline.some((corner) => inside(SHEET, ...corner))) return;
      const across = (share: number, down: number) => wall(left + (right - left) * share, (row + down) / rows);
      const colour = b.lit(colourOf({ column, row, at: across(0.5, 0.5) }), b.jitter(0.15));
      b.fill(rough(outline, 0.6, 7), colour);
      b.cut([across(0.04, 0.22), across(b.random(0.5, 1), 0.22)], 1.3, b.lit(colour, 0.28));
      b.cut([across(b.random(0.5), 0.8), across(1, 0.8)], 1.4, b.lit(colour, -0.35));
    }),
  );
}
