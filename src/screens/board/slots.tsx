import { memo } from 'react';
import { describeSlot } from '../../jigsaw/describe';
import { around, scaled } from '../../jigsaw/geometry';
import { cellSize, piecesOf, slotOf } from '../../jigsaw/grid';
import { box } from '../../pieces/box';
import { usePlay } from './play';
import { focusOn, Target } from './target';
import { useLayout } from './use-layout';

/** The empty places that a selected piece can be tried in without seeing the board. */
export const Slots = memo(function Slots() {
  const { puzzle, camera, trySlot } = usePlay();
  const { cut, samples } = puzzle;
  const placed = useLayout((board) => board.placed);
  return piecesOf(cut.grid)
    .filter((slot) => !placed.includes(slot))
    .map((slot, index) => (
      <Target
        key={slot}
        ref={index === 0 ? focusOn : undefined}
        aria-label={describeSlot(cut, samples, placed, slot)}
        onActivate={() => trySlot(slot)}
        style={box(scaled(around(slotOf(cut.grid, slot), cellSize(cut.grid)), camera.viewport.home.scale))}
      />
    ));
});
