import type { CutId, PieceCount } from '../jigsaw/grid';
import type { Runs } from './runs';

export interface BoardShape {
  readonly pieceCount: PieceCount;
  readonly cutId: CutId;
}

/** What must never be lost. Times are milliseconds since 1970. Streaks derive from `activeRuns`. */
export interface Progress {
  /** Its keys are the opened chapters, including any that this version of the app does not bundle. */
  readonly firstOpenedAt: Readonly<Record<string, number>>;
  readonly highestChapterIndexBySeason: Readonly<Record<string, number>>;
  readonly activeRuns: Runs;
  /** Dailies solved while no chapter was left. It picks the picture that the next such day offers. */
  readonly encoresSolved: number;
  readonly preferred: BoardShape & { readonly chosenAt: number };
}

export interface Solve {
  readonly chapterId: string;
  readonly at: number;
  readonly encore: boolean;
}

export interface DayLog {
  /** A day with a solve is spent. */
  readonly solve: Solve | null;
  readonly hintsUsed: number;
  /** Minutes east of UTC where the daily was played, which tells a date lost to travel from a missed one. */
  readonly utcOffset: number | null;
}

export interface History {
  readonly progress: Progress;
  /** By date. */
  readonly days: Readonly<Record<string, DayLog>>;
}

export const HINTS_PER_DAY = 3;
const DAYS_KEPT = 60;

const BLANK_DAY: DayLog = { solve: null, hintsUsed: 0, utcOffset: null };

export const NO_HISTORY: History = {
  progress: {
    firstOpenedAt: {},
    highestChapterIndexBySeason: {},
    activeRuns: [],
    encoresSolved: 0,
    preferred: { pieceCount: 25, cutId: 'A', chosenAt: 0 },
  },
  days: {},
};

export const isOpened = (progress: Progress, chapterId: string): boolean =>
  typeof progress.firstOpenedAt[chapterId] === 'number';

export const logOf = ({ days }: History, date: string): DayLog => days[date] ?? BLANK_DAY;

/** Returns `value` itself when nothing changes, which is how saving and rendering know to do nothing. */
export function changed<T extends object>(value: T, change: Partial<T>): T {
  return (Object.keys(change) as (keyof T)[]).every((key) => change[key] === value[key])
    ? value
    : { ...value, ...change };
}

export const withProgress = (history: History, change: Partial<Progress>): History =>
  changed(history, { progress: changed(history.progress, change) });

export function withLog(history: History, date: string, change: Partial<DayLog>): History {
  const log = changed(logOf(history, date), change);
  return log === logOf(history, date) ? history : { ...history, days: { ...history.days, [date]: log } };
}

/**
 * Keeps sixty logs on each side of `today`, or the last sixty. They are counted rather than aged, so that one launch
 * with a wrong clock cannot discard the real today.
 */
export function withRecentDays(history: History, today = '9999-12-31'): History {
  const logs = Object.entries(history.days).sort(([a], [b]) => (a < b ? -1 : 1));
  const past = logs.filter(([date]) => date <= today).length;
  const kept = logs.slice(Math.max(0, past - DAYS_KEPT), past + DAYS_KEPT);
  return kept.length === logs.length ? history : { ...history, days: Object.fromEntries(kept) };
}
