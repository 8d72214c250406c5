// Every merge here is commutative, associative and idempotent, so devices agree whatever order news reaches them in.
// Each returns its first argument itself when the second adds nothing.
import type { BoardState } from './board';
import { changed, type DayLog, type History, type Progress, type Solve } from './history';
import { unionOfRuns } from './runs';

/** All that devices share. */
export interface Snapshot {
  readonly history: History;
  /** By chapter id. */
  readonly boards: Readonly<Record<string, BoardState>>;
}

type Merge<T> = (a: T, b: T) => T;

/** Takes the value that is greater by the first measure on which the two differ. */
const greaterBy =
  <T>(...measures: ((value: T) => number | string)[]): Merge<T> =>
  (a, b) => {
    const deciding = a === b ? undefined : measures.find((measure) => measure(a) !== measure(b));
    return deciding && deciding(b) > deciding(a) ? b : a;
  };

const mergeNullable = <T>(a: T | null, b: T | null, merge: Merge<T>): T | null =>
  a === null || b === null ? (a ?? b) : merge(a, b);

function mergeByKey<T>(a: Readonly<Record<string, T>>, b: Readonly<Record<string, T>>, merge: Merge<T>) {
  if (a === b) return a;
  const changes: Record<string, T> = {};
  for (const [key, theirs] of Object.entries(b)) {
    const ours = a[key];
    const merged = ours === undefined ? theirs : merge(ours, theirs);
    if (merged !== ours) changes[key] = merged;
  }
  return Object.keys(changes).length === 0 ? a : { ...a, ...changes };
}

const laterChoice = greaterBy<Progress['preferred']>(
  ({ chosenAt }) => chosenAt,
  ({ pieceCount }) => pieceCount,
  ({ cutId }) => cutId,
);

// Ids of one length sort in reading order, and a longer one belongs to a later season.
const laterChapter = greaterBy<Solve>(
  ({ chapterId }) => chapterId.length,
  ({ chapterId }) => chapterId,
  ({ at }) => -at,
  ({ encore }) => Number(!encore),
);

/** The most work wins, and not the newest write, which would let a stale tablet wipe two hundred pieces. */
export const mergeBoards = greaterBy<BoardState>(
  ({ placedBefore, placed }) => placedBefore + placed.length,
  ({ placedBefore }) => placedBefore,
  ({ startedAt }) => startedAt,
  ({ completedAt }) => completedAt ?? -Infinity,
  ({ pieceCount, cutId, mode, hintsUsed }) => `${pieceCount} ${cutId} ${mode} ${hintsUsed}`,
  ({ placed, pieceCount }) => (placed.length === pieceCount ? '' : placed.join()),
);

const mergeLogs: Merge<DayLog> = (a, b) =>
  changed(a, {
    solve: mergeNullable(a.solve, b.solve, laterChapter),
    hintsUsed: Math.max(a.hintsUsed, b.hintsUsed),
    utcOffset: mergeNullable(a.utcOffset, b.utcOffset, Math.min),
  });

const mergeProgress: Merge<Progress> = (a, b) =>
  changed(a, {
    firstOpenedAt: mergeByKey(a.firstOpenedAt, b.firstOpenedAt, Math.min),
    highestChapterIndexBySeason: mergeByKey(a.highestChapterIndexBySeason, b.highestChapterIndexBySeason, Math.max),
    activeRuns: unionOfRuns(a.activeRuns, b.activeRuns),
    encoresSolved: Math.max(a.encoresSolved, b.encoresSolved),
    preferred: laterChoice(a.preferred, b.preferred),
  });

export const mergeHistories: Merge<History> = (a, b) =>
  changed(a, { progress: mergeProgress(a.progress, b.progress), days: mergeByKey(a.days, b.days, mergeLogs) });

export const mergeSnapshots: Merge<Snapshot> = (a, b) =>
  changed(a, { history: mergeHistories(a.history, b.history), boards: mergeByKey(a.boards, b.boards, mergeBoards) });
