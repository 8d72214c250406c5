import type { Brush } from '../medium/brush';
import { nth, times } from '../medium/maths';
import { patch, type Surface } from '../medium/shapes';
import { calicoPiece, type PrintName } from './wreck-prints';

/** Padded squares of the wreck's calico, sewn together over a surface. */
export function calicoQuilt(b: Brush, surface: Surface, columns: number, rows: number, prints: readonly PrintName[]) {
  times(rows, (row) =>
    times(columns, (column) => {
      const piece = { x: b.random(), y: b.random(), width: 1.3, height: 1.3 };
      const square = calicoPiece(b, nth(prints, column + row * 3), piece, (x, y) =>
        surface((column + (x - piece.x) / piece.width) / columns, (row + (y - piece.y) / piece.height) / rows),
      );
      const { tone } = b.form(square);
      b.shade(square, (x, y) => 0.1 - 0.6 * tone(x, y));
      b.shine(square, (x, y) => 0.4 * tone(x, y));
      b.key(square, b.hairline * 0.8);
      const seam = patch(surface, (column + 0.07) / columns, (row + 0.07) / rows, 0.86 / columns, 0.86 / rows);
      times(seam.length / 2, (i) => b.line(seam.slice(i * 2, i * 2 + 2), b.hairline * 0.8, '#fff0d8', 0.8));
    }),
  );
}
