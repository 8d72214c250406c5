import { memo, useEffect, useId, useMemo, useRef } from 'react';
import { Pressable, StyleSheet, type View } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';
import { describePiece } from '../../jigsaw/describe';
import { centreOf } from '../../jigsaw/geometry';
import { positionOf } from '../../jigsaw/moves';
import { PieceImage } from '../../pieces/piece-image';
import { trayScale } from '../../pieces/tray-size';
import { useTheme } from '../../ui/theme';
import { SIZE } from '../../ui/tokens';
import { type ScrollAxis, trayGesture } from './gestures';
import { usePlay } from './play';
import { focusOn } from './target';
import { useBrowserEvent } from './use-browser-event';
import { useLayout, usePieceState } from './use-layout';

const TOUCH_ACTIONS = { x: 'pan-x', y: 'pan-y', none: 'none' } as const;

export const TrayCell = memo(function TrayCell({ piece, scrolls }: { piece: number; scrolls: ScrollAxis }) {
  const play = usePlay();
  const { actor, puzzle, holder, putBack, select } = play;
  const { trayCell } = play.arrangement;
  const { ink, sheet } = useTheme();
  const state = usePieceState(piece);
  // The list drops a piece a little after the board does, and the cell must not offer it meanwhile.
  const taken = useLayout((board) => positionOf(puzzle.cut.grid, board, piece) !== null) || state === 'airborne';
  const view = useRef<View>(null);
  const cell = useId();
  const { gesture, follow } = useMemo(() => trayGesture(play, cell, piece, scrolls), [play, cell, piece, scrolls]);
  const label = useMemo(() => describePiece(puzzle.cut, puzzle.samples, piece), [puzzle, piece]);

  // In a browser the pan skips the one move that leaves its view, and the grid would scroll under a piece lifted by
  // holding. Nothing above the cell has a use for a drag's moves.
  useBrowserEvent(view, 'pointermove', (event) => {
    if (holder.get() !== cell) return;
    event.stopPropagation();
    const pointerType = event.pointerType === 'mouse' ? PointerType.MOUSE : PointerType.TOUCH;
    follow({ absoluteX: event.clientX, absoluteY: event.clientY, pointerType });
  });
  const keepTouch = (event: TouchEvent) => {
    if (holder.get() !== cell) return;
    event.stopPropagation();
    if (scrolls === 'y' && event.cancelable) event.preventDefault();
  };
  useBrowserEvent(view, 'touchmove', keepTouch, { passive: scrolls !== 'y' });

  // A gesture whose view goes, as when the phone is turned, never reports its end.
  useEffect(
    () => () => {
      if (actor.getSnapshot().matches({ playing: 'holding' }) && holder.get() === cell) putBack();
    },
    [actor, cell, holder, putBack],
  );

  // Selecting sends a screen reader to the slots, so it is brought back here afterwards, to the next piece.
  useEffect(() => {
    const button = view.current;
    if (state === 'selected') return () => void (actor.getSnapshot().context.selected || focusOn(button));
  }, [actor, state]);

  return (
    <GestureDetector gesture={gesture} touchAction={TOUCH_ACTIONS[scrolls]}>
      <Pressable
        ref={view}
        role="button"
        testID={taken ? undefined : `piece-${piece}`}
        aria-label={label}
        onPress={() => select(piece, view.current ? centreOf(view.current.getBoundingClientRect()) : undefined)}
        style={[
          styles.cell,
          trayCell,
          taken && styles.taken,
          state === 'selected' && { borderColor: ink, backgroundColor: sheet },
        ]}
      >
        <PieceImage puzzle={puzzle} piece={piece} lies="tray" scale={trayScale(puzzle.cut, piece, trayCell)} />
      </Pressable>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  cell: { borderRadius: SIZE.radius, borderWidth: 2, borderColor: 'transparent' },
  taken: { opacity: 0.2 },
});
