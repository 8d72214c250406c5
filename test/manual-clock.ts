/** A clock that moves only when told. Times are local, with their offset: `2027-03-01T09:00-08:00`. */
export function createManualClock(start: string) {
  const timers = new Set<{ due: number; task: () => void }>();
  let now = 0;
  let offset = 0;
  /** Timers follow the time that has passed, whatever the clock is set to. */
  let elapsed = 0;

  function set(ms: number, utcOffset = offset) {
    now = ms;
    offset = utcOffset;
  }

  function setLocal(time: string) {
    const wall = time.replace(/(Z|[+-]\d\d:\d\d)$/, 'Z');
    set(Date.parse(time), (Date.parse(wall) - Date.parse(time)) / 60_000);
  }
  setLocal(start);

  return {
    now: () => now,
    utcOffset: () => offset,
    after(delay: number, task: () => void) {
      const timer = { due: elapsed + delay, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    set,
    setLocal,
    /** Each timer that falls due fires once, at the end, as on a phone that has slept. */
    pass(ms: number) {
      now += ms;
      elapsed += ms;
      for (const timer of [...timers]) if (timer.due <= elapsed && timers.delete(timer)) timer.task();
    },
  };
}

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
