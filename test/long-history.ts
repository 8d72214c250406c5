import type { Catalogue } from '../src/catalogue/schema';
import type { BoardState } from '../src/progress/board';
import { addDays, DAY_MS } from '../src/progress/dates';
import { NO_HISTORY } from '../src/progress/history';
import type { Snapshot } from '../src/progress/merge';

/** A player who solved all but the last chapter at 240 pieces, six days a week, up to the day before `today`. */
export function longHistory(catalogue: Catalogue, today: string, { finished = true } = {}): Snapshot {
  const chapters = catalogue.seasons.flatMap((season) => season.chapters).slice(0, -1);
  const solves = chapters.map((chapter, i) => {
    const daysAgo = chapters.length - i;
    const date = addDays(today, -daysAgo - Math.floor((daysAgo - 1) / 6));
    return { chapter, date, at: Date.parse(date) + DAY_MS / 2, endsRun: (daysAgo - 1) % 6 === 0 };
  });
  const placed = [...Array(240).keys()].filter((piece) => finished || piece % 3 > 0);
  const boards = solves.map(({ chapter, at }): BoardState => ({
    chapterId: chapter.id,
    pieceCount: 240,
    cutId: 'A',
    placed,
    placedBefore: finished ? 0 : 240,
    hintsUsed: 0,
    startedAt: at,
    completedAt: finished ? at : null,
    mode: finished ? 'daily' : 'replay',
  }));
  const logs = solves
    .slice(-60)
    .map(
      ({ chapter, date, at }) =>
        [date, { solve: { chapterId: chapter.id, at, encore: false }, hintsUsed: 1, utcOffset: 0 }] as const,
    );
  return {
    history: {
      progress: {
        ...NO_HISTORY.progress,
        firstOpenedAt: Object.fromEntries(solves.map(({ chapter, at }) => [chapter.id, at])),
        highestChapterIndexBySeason: Object.fromEntries(chapters.map(({ seasonId, index }) => [seasonId, index])),
        activeRuns: solves.filter(({ endsRun }) => endsRun).map(({ date }) => ({ from: addDays(date, -5), to: date })),
      },
      days: Object.fromEntries(logs),
    },
    boards: Object.fromEntries(boards.map((board) => [board.chapterId, board])),
  };
}
