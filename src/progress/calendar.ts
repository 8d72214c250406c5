import { addDays, daysBetween } from './dates';
import { changed, type History, logOf, withLog, withProgress, withRecentDays } from './history';
import { creditWrongDays, withActiveDay } from './runs';

/** Travel can turn the date back by two days at most. A larger step is a wrong clock, or its correction. */
const LARGEST_SET_BACK_DAYS = 2;
const DATE_LINE_RISE_MINUTES = 12 * 60;

/** What this device has seen of its own clock. It is never synced, so one wrong clock cannot hold up another device. */
export interface Calendar {
  /** The day in force. */
  readonly maxSeenDate: string;
  /** The first date seen after the last large step: where the wrong dates began, should they prove wrong. */
  readonly steadySince: string;
}

interface Dated {
  readonly calendar: Calendar;
  readonly history: History;
}

export const calendarFrom = (date: string): Calendar => ({ maxSeenDate: date, steadySince: date });

function correctClock({ calendar, history }: Dated, date: string): Dated {
  const solve = logOf(history, date).solve ?? logOf(history, calendar.maxSeenDate).solve;
  const wrong = { from: calendar.steadySince, to: calendar.maxSeenDate };
  const activeRuns = creditWrongDays(history.progress.activeRuns, wrong, date, solve !== null);
  return { calendar: calendarFrom(date), history: withProgress(withLog(history, date, { solve }), { activeRuns }) };
}

/** Flying west over the date line skips a date that the player never had. */
function creditSkippedDate(history: History, date: string, utcOffset: number): History {
  const offsetBefore = logOf(history, addDays(date, -2)).utcOffset;
  if (offsetBefore === null || utcOffset - offsetBefore < DATE_LINE_RISE_MINUTES) return history;
  return withProgress(history, { activeRuns: withActiveDay(history.progress.activeRuns, addDays(date, -1)) });
}

/** Brings the day in force up to the device's `date`. */
export function observeDate({ calendar, history }: Dated, date: string, utcOffset: number): Dated {
  const step = daysBetween(calendar.maxSeenDate, date);
  if (step < -LARGEST_SET_BACK_DAYS) return correctClock({ calendar, history }, date);
  if (step < 0) return { calendar, history };
  return {
    calendar: step > LARGEST_SET_BACK_DAYS ? calendarFrom(date) : changed(calendar, { maxSeenDate: date }),
    history: creditSkippedDate(step > 0 ? withRecentDays(history, date) : history, date, utcOffset),
  };
}
