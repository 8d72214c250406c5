import type { Cut } from '../jigsaw/cut';
import type { Size } from '../jigsaw/geometry';
import { cellSize, meanSide, slotOf } from '../jigsaw/grid';
import { pieceBounds } from '../jigsaw/outline';

/** In points. */
const TRAY_CELLS = { phone: { width: 82, height: 68 }, tablet: { width: 110, height: 94 } };
const LEAST_TRAY_PIECE = 56;

export const trayCellOn = (screen: Size): Size =>
  TRAY_CELLS[Math.min(screen.width, screen.height) >= 600 ? 'tablet' : 'phone'];

/** Points per picture pixel in the tray: alike for all pieces, unless that is too small or overflows the cell. */
export function trayScale(cut: Cut, piece: number, trayCell: Size): number {
  const { x, y, width, height } = pieceBounds(cut, piece);
  const centre = slotOf(cut.grid, piece);
  const usual = (trayCell.height - 4) / (cellSize(cut.grid).height + 0.56 * meanSide(cut.grid));
  const fitting = Math.min(
    trayCell.width / 2 / Math.max(centre.x - x, x + width - centre.x),
    (trayCell.height / 2 - 1) / Math.max(centre.y - y, y + height - centre.y),
  );
  return Math.max(Math.min(usual, fitting), LEAST_TRAY_PIECE / Math.max(width, height));
}
