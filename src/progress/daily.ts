import type { Catalogue, Chapter } from '../catalogue/schema';
import type { Rights } from './entitlement';
import { HINTS_PER_DAY, type History, isOpened, logOf, type Progress } from './history';
import { streaksOn } from './runs';
import { addDays } from './dates';
import { releasedChapters } from './seasons';

export interface Daily {
  readonly chapterId: string;
  /** An opened picture, offered because no chapter is left. */
  readonly encore: boolean;
  readonly solved: boolean;
}

const isAboveHighest = (progress: Progress, { seasonId, index }: Chapter): boolean =>
  index > (progress.highestChapterIndexBySeason[seasonId] ?? 0);

const nextFreeChapter = (chapters: readonly Chapter[], progress: Progress): Chapter | undefined =>
  chapters.find((chapter) => !isOpened(progress, chapter.id) || isAboveHighest(progress, chapter));

/** The day's puzzle is derived and never stored, so that it stays right after any merge. */
export function dailyOn(catalogue: Catalogue, history: History, date: string): Daily {
  const { progress } = history;
  const { solve } = logOf(history, date);
  const chapters = releasedChapters(catalogue, date);
  const encore = chapters[progress.encoresSolved % chapters.length];
  if (!encore) throw new Error('The first season has no chapters.');

  if (solve) {
    // A newer app on another device may have spent the day on a chapter that this one does not bundle.
    const shown =
      chapters.findLast(({ id }) => id === solve.chapterId) ?? chapters.findLast(({ id }) => isOpened(progress, id));
    return { chapterId: (shown ?? encore).id, encore: solve.encore, solved: true };
  }
  const next = nextFreeChapter(chapters, progress);
  return { chapterId: (next ?? encore).id, encore: !next, solved: false };
}

/** The chapter that a subscriber's "Read ahead" opens: the next above the highest, skipping the day's own. */
export function readAheadOn(catalogue: Catalogue, history: History, date: string, rights: Rights): string | null {
  if (!rights.premium) return null;
  const { chapterId } = dailyOn(catalogue, history, date);
  const isAhead = (chapter: Chapter) => chapter.id !== chapterId && isAboveHighest(history.progress, chapter);
  return releasedChapters(catalogue, date).find(isAhead)?.id ?? null;
}

export const hintsLeftOn = (history: History, date: string): number => HINTS_PER_DAY - logOf(history, date).hintsUsed;

export function todayOn(catalogue: Catalogue, history: History, date: string, rights: Rights) {
  const daily = dailyOn(catalogue, history, date);
  const nextFreeDay = daily.solved ? addDays(date, 1) : date;
  return {
    date,
    ...streaksOn(history.progress.activeRuns, date, daily.solved),
    hintsLeft: hintsLeftOn(history, date),
    daily,
    nextChapterId: nextFreeChapter(releasedChapters(catalogue, nextFreeDay), history.progress)?.id ?? null,
    readAheadChapterId: readAheadOn(catalogue, history, date, rights),
  };
}
