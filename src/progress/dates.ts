// Dates are YYYY-MM-DD, which sorts as text. All arithmetic is in UTC, where every day has 24 hours.
const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The calendar date at `ms` in a zone `utcOffset` minutes east of UTC. */
export const dateAt = (ms: number, utcOffset: number): string =>
  new Date(ms + utcOffset * MINUTE_MS).toISOString().slice(0, 10);

export const addDays = (date: string, days: number): string => dateAt(Date.parse(date) + days * DAY_MS, 0);

export const daysBetween = (from: string, to: string): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const msUntilMidnight = (ms: number, utcOffset: number): number =>
  DAY_MS - ((ms + utcOffset * MINUTE_MS) % DAY_MS);

export const earlierOf = (a: string, b: string): string => (a < b ? a : b);

export const laterOf = (a: string, b: string): string => (a > b ? a : b);
