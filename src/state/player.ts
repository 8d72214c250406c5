import type { Catalogue } from '../catalogue/schema';
import { todayOn } from '../progress/daily';
import { msUntilMidnight } from '../progress/dates';
import type { Clock } from '../services/clock';
import type { Cloud } from '../services/cloud';
import type { Lifecycle } from '../services/lifecycle';
import type { Storage } from '../services/storage';
import type { Telemetry } from '../services/telemetry';
import { createActions } from './player-actions';
import { createPlayerStore, type PlayerState, type PlayerStore } from './player-store';
import { startSync } from './sync';

/** Phones do not tell JavaScript when the clock or the zone is changed. */
const LOOK_AT_CLOCK_MS = 60_000;

interface PlayerServices {
  readonly clock: Clock;
  readonly storage: Storage;
  readonly lifecycle: Lifecycle;
  readonly cloud: Cloud;
  readonly telemetry: Pick<Telemetry, 'record'>;
}

type TodayState = Pick<PlayerState, 'history' | 'calendar' | 'rights' | 'clockSetBack'>;

function keepTime({ store, commit, readClock }: PlayerStore, { clock, lifecycle }: PlayerServices): () => void {
  let cancelTick: (() => void) | undefined;
  function tick(): void {
    cancelTick?.();
    const { at, utcOffset } = readClock();
    cancelTick = clock.after(Math.min(LOOK_AT_CLOCK_MS, msUntilMidnight(at, utcOffset)), tick);
  }
  tick();

  const stopWatchingClock = clock.onMoved?.(tick);
  const stopWatchingPhase = lifecycle.subscribe(() => {
    tick();
    // Leaving the app ends a sitting, and coming back to the Board begins another.
    const { sitting, calendar } = store.getState();
    if (sitting) commit({ sitting: { ...sitting, beganOn: calendar.maxSeenDate } });
  });
  return () => {
    cancelTick?.();
    stopWatchingClock?.();
    stopWatchingPhase();
  };
}

/** Reads storage synchronously, so the first frame is already right. Nothing is scheduled until `start`. */
export function createPlayer(services: PlayerServices, catalogue: Catalogue) {
  const playerStore = createPlayerStore(services, catalogue);
  const { store } = playerStore;
  return {
    store,
    actions: createActions(playerStore, catalogue, services.telemetry),
    boardOf: playerStore.saves.board,
    accessIn: playerStore.accessIn,

    today: ({ history, calendar, rights, clockSetBack }: TodayState = store.getState()) => ({
      ...todayOn(catalogue, history, calendar.maxSeenDate, rights),
      clockSetBack,
    }),

    /** Follows the clock and the cloud until the returned function is called. */
    start(): () => void {
      const { cloud, clock, lifecycle } = services;
      const stopClock = keepTime(playerStore, services);
      const stopSync = cloud.kind === 'key-value' ? startSync(playerStore, cloud, clock, lifecycle) : undefined;
      return () => {
        stopClock();
        stopSync?.();
      };
    },
  };
}

export type Player = ReturnType<typeof createPlayer>;
