import { createContext, type ReactNode, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { BoardShape } from '../progress/history';
import type { Player } from './player';
import type { PlayerActions } from './player-actions';
import type { PlayerState } from './player-store';

const PlayerContext = createContext<Player | null>(null);

export function PlayerProvider({ player, children }: { player: Player; children: ReactNode }) {
  return <PlayerContext value={player}>{children}</PlayerContext>;
}

export function usePlayer(): Player {
  const player = useContext(PlayerContext);
  if (!player) throw new Error('The player is available only inside a PlayerProvider.');
  return player;
}

function usePlayerState<T>(select: (state: PlayerState) => T): T {
  return useStore(usePlayer().store, useShallow(select));
}

export const useActions = (): PlayerActions => usePlayer().actions;

export function useToday() {
  const player = usePlayer();
  const state = usePlayerState(({ history, calendar, rights, clockSetBack }) => ({
    history,
    calendar,
    rights,
    clockSetBack,
  }));
  return useMemo(() => player.today(state), [player, state]);
}

export function useAccess() {
  const player = usePlayer();
  const state = usePlayerState(({ history, unread, calendar, rights, sitting }) => ({
    history,
    unread,
    calendar,
    rights,
    sitting,
  }));
  return useMemo(() => player.accessIn(state), [player, state]);
}

export function useBoard(chapterId: string) {
  const player = usePlayer();
  return usePlayerState(() => player.boardOf(chapterId));
}

export const usePreferredBoard = (): BoardShape => usePlayerState(({ history }) => history.progress.preferred);

export const useSettings = () => usePlayerState(({ settings }) => settings);

export const useRights = () => usePlayerState(({ rights }) => rights);

export const useSyncStatus = () => usePlayerState(({ syncStatus }) => syncStatus);

export const useStorageTrouble = () => usePlayerState(({ storageTrouble }) => storageTrouble);
