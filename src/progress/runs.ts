import { addDays, daysBetween, earlierOf, laterOf } from './dates';

/** Consecutive dates on which the player showed up, both ends included. */
export interface Run {
  readonly from: string;
  readonly to: string;
}

/** In order, with at least one missed date between any two. */
export type Runs = readonly Run[];

const lengthOf = (from: string, to: string): number => (from > to ? 0 : daysBetween(from, to) + 1);

const lastRunBy = (runs: Runs, date: string): Run | undefined => runs.findLast(({ from }) => from <= date);

export const wasActive = (runs: Runs, date: string): boolean => (lastRunBy(runs, date)?.to ?? '') >= date;

/** `more` may be in any order. Returns `runs` itself when it adds nothing, and reuses every run left as it was. */
export function unionOfRuns(runs: Runs, more: readonly Run[]): Runs {
  const union: Run[] = [];
  for (const run of [...runs, ...more].sort((a, b) => Number(a.from > b.from) - Number(a.from < b.from))) {
    const last = union.at(-1);
    if (!last || (run.from > last.to && daysBetween(last.to, run.from) > 1)) union.push(run);
    else if (run.to > last.to) union[union.length - 1] = { from: last.from, to: run.to };
  }
  return union.length === runs.length && union.every((run, i) => run === runs[i]) ? runs : union;
}

export const withActiveDay = (runs: Runs, date: string): Runs =>
  wasActive(runs, date) ? runs : unionOfRuns(runs, [{ from: date, to: date }]);

/** Today counts towards either streak only once it is `solved`, and a run in the future never hides the real one. */
export function streaksOn(runs: Runs, today: string, solved: boolean) {
  const yesterday = addDays(today, -1);
  const counted = solved ? today : yesterday;
  const last = lastRunBy(runs, today);
  return {
    streak: last && last.to >= yesterday ? lengthOf(last.from, earlierOf(last.to, counted)) : 0,
    bestStreak: runs.reduce((best, { from, to }) => Math.max(best, lengthOf(from, to === today ? counted : to)), 0),
    daysAway: last ? Math.max(0, daysBetween(last.to, today)) : 0,
  };
}

/**
 * Credits the days played during the `wrong` dates after the last real run, if they reach yesterday.
 * A `spent` today cannot be played again, so it counts too: otherwise the correction itself would end the streak.
 */
export function creditWrongDays(runs: Runs, wrong: Run, today: string, spent: boolean): Runs {
  const played = runs.reduce(
    (sum, run) => sum + lengthOf(laterOf(run.from, wrong.from), earlierOf(run.to, wrong.to)),
    0,
  );
  const yesterday = addDays(today, -1);
  const real = lastRunBy(runs, earlierOf(addDays(wrong.from, -1), today));

  if (!real) {
    // The player has known no other dates. Joining the credit to its own source would count those days twice.
    const to = spent ? today : yesterday;
    if (played === 0 || wasActive(runs, addDays(to, 1)) || lastRunBy(runs, to)) return runs;
    return unionOfRuns(runs, [{ from: addDays(to, 1 - played), to }]);
  }
  const to = earlierOf(addDays(real.to, played), today);
  const credited = to >= yesterday ? unionOfRuns(runs, [{ from: real.from, to }]) : runs;
  return spent ? withActiveDay(credited, today) : credited;
}
