import { memo } from 'react';
import { Path } from 'react-native-svg';
import type { Cut } from '../jigsaw/cut';
import { contains, grown, overlapOf, type Rect } from '../jigsaw/geometry';
import { cellSize, FRAME, meanSide, neighbourOf, slotOf } from '../jigsaw/grid';
import { sidePath } from '../jigsaw/outline';
import { Drawing } from './drawing';
import { CUT_LINE_WIDTH, type Layer, LAYERS, layerUnit, unblurred } from './layers';

/** How far a row's top and left sides stray above and below it, in mean cell sides. */
const OVERHANG = { above: 0.65, below: 0.18 };

const Band = memo(function Band({ path, unit, ...place }: Rect & { path: string; unit: number; scale: number }) {
  // Half of a bevel's offset, with a stroke as wide as the offset, covers the same sliver beside the cut.
  const stroke = ({ colour, opacity, x, y }: Layer, width: number) => (
    <Path
      d={path}
      fill="none"
      stroke={colour}
      strokeOpacity={opacity}
      strokeWidth={width * unit}
      transform={`translate(${x * unit * 0.6} ${y * unit * 0.6})`}
    />
  );
  return (
    <Drawing {...place}>
      {stroke(unblurred(LAYERS.light), 1)}
      {stroke(unblurred(LAYERS.shade), 0.9)}
      {stroke(LAYERS.cutLine, CUT_LINE_WIDTH)}
    </Drawing>
  );
});

interface Props {
  readonly cut: Cut;
  readonly placed: readonly number[];
  readonly window: Rect;
  readonly scale: number;
}

/** The bevelled cuts around placed pieces. Each row is a drawing of its own, so that a snap repaints only two. */
export function Seams({ cut, placed, window, scale }: Props) {
  const { grid } = cut;
  const isPlaced = new Set(placed);
  const side = meanSide(grid);
  const { height } = cellSize(grid);
  const near = grown(window, 1.3 * side);
  return Array.from({ length: grid.rows }, (_, row) => {
    let path = '';
    for (let piece = row * grid.columns; piece < (row + 1) * grid.columns; piece++) {
      if (!contains(near, slotOf(grid, piece))) continue;
      for (const own of ['top', 'left'] as const) {
        const neighbour = neighbourOf(grid, piece, own);
        if (neighbour !== null && (isPlaced.has(piece) || isPlaced.has(neighbour))) path += sidePath(cut, piece, own);
      }
    }
    const place = overlapOf(window, {
      ...FRAME,
      y: row * height - OVERHANG.above * side,
      height: height + (OVERHANG.above + OVERHANG.below) * side,
    });
    return path && place ? <Band key={row} {...place} path={path} scale={scale} unit={layerUnit(grid, scale)} /> : null;
  });
}
