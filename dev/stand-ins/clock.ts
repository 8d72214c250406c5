import { DAY_MS } from '../../src/progress/dates';
import { afterTimeout, type Clock } from '../../src/services/clock';
import type { KeyValueStore } from '../../src/services/storage';
import { createListeners } from './listeners';

const SHIFT_KEY = 'dev.clock-shift';

interface DevClock extends Clock {
  onMoved(listener: () => void): () => void;
  shiftDays(days: number): void;
  shiftedDays(): number;
}

/** The browser's clock and zone, moved by a number of calendar days that `store` remembers. */
export function createDevClock(store: KeyValueStore): DevClock {
  const moved = createListeners<void>();
  let shift = Number(store.get(SHIFT_KEY) ?? 0);

  function now(): number {
    const real = new Date();
    const shifted = new Date(real.getTime() + shift * DAY_MS);
    // The same time of day, even across a daylight-saving change.
    return shifted.getTime() + (shifted.getTimezoneOffset() - real.getTimezoneOffset()) * 60_000;
  }

  return {
    now,
    utcOffset: () => 0 - new Date(now()).getTimezoneOffset(),
    after: afterTimeout,
    onMoved: moved.subscribe,
    shiftedDays: () => shift,
    shiftDays(days) {
      shift += days;
      moved.emit();
      store.set(SHIFT_KEY, String(shift));
    },
  };
}
