import { useSelector } from '@xstate/react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { SavedBoard } from '../../progress/board';
import { boardOf } from '../../state/board-machine';
import { usePlay } from './play';

/** Part of the open board. The caller renders again only when that part changes. */
export function useLayout<T>(select: (board: SavedBoard) => T): T {
  const { context } = usePlay().actor.getSnapshot();
  return useStore(
    context.player.store,
    useShallow(() => select(boardOf(context))),
  );
}

/** The pieces that are drawn in the air, and so not where the board has them. */
export function useAirborne(): readonly number[] {
  return useSelector(
    usePlay().actor,
    ({ context }) => context.carried.flatMap(({ pieces }) => pieces),
    (a, b) => a.join() === b.join(),
  );
}

export function usePieceState(piece: number): 'airborne' | 'selected' | 'resting' {
  return useSelector(usePlay().actor, ({ context }) => {
    if (context.carried.some(({ pieces }) => pieces.includes(piece))) return 'airborne';
    return context.selected?.piece === piece ? 'selected' : 'resting';
  });
}
