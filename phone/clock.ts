import { getCalendars } from 'expo-localization';
import { afterTimeout, type Clock } from '../src/services/clock';

const MINUTE_MS = 60_000;

const wallClockIn = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });

function offsetBy(wallClock: Intl.DateTimeFormat, now: number): number {
  const parts = wallClock.formatToParts(now);
  const read = (type: Intl.DateTimeFormatPartTypes) => Number(parts.find((part) => part.type === type)?.value);
  // Some systems call the first hour of the day 24.
  const wall = Date.UTC(read('year'), read('month') - 1, read('day'), read('hour') % 24, read('minute'));
  const offset = wall / MINUTE_MS - Math.floor(now / MINUTE_MS);
  if (!(Math.abs(offset) < 24 * 60)) throw new RangeError('Intl gave no Gregorian date and time.');
  return offset;
}

/** Hermes keeps the zone that it started in, so the system is asked for its zone at every reading. */
export function createPhoneClock(): Clock {
  // Making a formatter takes milliseconds on a phone, and the clock is read at every snap.
  let last: { zone: string; wallClock: Intl.DateTimeFormat } | undefined;
  return {
    now: () => Date.now(),
    after: afterTimeout,
    utcOffset() {
      try {
        const zone = getCalendars()[0].timeZone ?? '';
        if (last?.zone !== zone) last = { zone, wallClock: wallClockIn(zone) };
        return offsetBy(last.wallClock, Date.now());
      } catch {
        // eslint-disable-next-line no-restricted-properties -- For a zone that Intl lacks, the one at launch is the best left.
        return 0 - new Date().getTimezoneOffset();
      }
    },
  };
}
