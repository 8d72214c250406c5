import type { Catalogue, Chapter } from '../catalogue/schema';
import type { BoardMode } from './board';
import { type Daily, dailyOn, readAheadOn } from './daily';
import type { Rights } from './entitlement';
import { type History, isOpened, logOf, withLog, withProgress } from './history';
import { withActiveDay } from './runs';

/** An unbroken stay on one Board. */
export interface Sitting {
  readonly chapterId: string;
  readonly beganOn: string;
  readonly mode: BoardMode;
}

export interface Moment {
  /** The day in force. */
  readonly date: string;
  readonly at: number;
  readonly utcOffset: number;
}

const awaits = (daily: Daily, chapterId: string): boolean => !daily.solved && daily.chapterId === chapterId;

export function beginSitting(
  catalogue: Catalogue,
  history: History,
  date: string,
  rights: Rights,
  chapterId: string,
): Sitting {
  const sitting = { chapterId, beganOn: date };
  if (awaits(dailyOn(catalogue, history, date), chapterId)) return { ...sitting, mode: 'daily' };
  return { ...sitting, mode: readAheadOn(catalogue, history, date, rights) === chapterId ? 'readAhead' : 'replay' };
}

function attend(history: History, date: string, utcOffset: number): History {
  const attended = withProgress(history, { activeRuns: withActiveDay(history.progress.activeRuns, date) });
  return withLog(attended, date, { utcOffset: Math.min(utcOffset, logOf(history, date).utcOffset ?? utcOffset) });
}

/** A piece placed on the daily is the player showing up. */
export function afterPiece(
  catalogue: Catalogue,
  history: History,
  chapterId: string,
  { date, utcOffset }: Moment,
): History {
  const attended = attend(history, date, utcOffset);
  return attended !== history && awaits(dailyOn(catalogue, history, date), chapterId) ? attended : history;
}

export const afterHint = (history: History, date: string): History =>
  withLog(history, date, { hintsUsed: logOf(history, date).hintsUsed + 1 });

export function withOpened(history: History, chapterId: string, at: number): History {
  if (isOpened(history.progress, chapterId)) return history;
  return withProgress(history, { firstOpenedAt: { ...history.progress.firstOpenedAt, [chapterId]: at } });
}

function withHighest(history: History, { seasonId, index }: Chapter): History {
  const highest = history.progress.highestChapterIndexBySeason;
  if (index <= (highest[seasonId] ?? 0)) return history;
  return withProgress(history, { highestChapterIndexBySeason: { ...highest, [seasonId]: index } });
}

/** The daily is charged to the day its sitting began or, if it was not that day's puzzle, to the day it ended. */
export function afterSolve(
  catalogue: Catalogue,
  history: History,
  chapter: Chapter,
  sitting: Sitting,
  moment: Moment,
): History {
  const opened = withOpened(history, chapter.id, moment.at);
  for (const date of [sitting.beganOn, moment.date]) {
    const daily = dailyOn(catalogue, history, date);
    // A sitting that began after today began under a clock that has since been corrected.
    if (date > moment.date || !awaits(daily, chapter.id)) continue;
    const solve = { chapterId: chapter.id, at: moment.at, encore: daily.encore };
    const spent = withLog(attend(opened, date, moment.utcOffset), date, { solve });
    return daily.encore
      ? withProgress(spent, { encoresSolved: spent.progress.encoresSolved + 1 })
      : withHighest(spent, chapter);
  }
  return sitting.mode === 'replay' ? opened : withHighest(opened, chapter);
}
