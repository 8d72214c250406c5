import type { Act, Season } from './schema';

type IsOpened = (chapterId: string) => boolean;

function hasOpened(season: Season, index: number, isOpened: IsOpened): boolean {
  const chapter = season.chapters[index - 1];
  return chapter !== undefined && isOpened(chapter.id);
}

/** An act's question, once a letter has asked it. */
export const askedQuestion = (season: Season, act: Act, isOpened: IsOpened): string | null =>
  hasOpened(season, act.askedIn, isOpened) ? act.question : null;

/** What the opened letters of a season have told, and nothing more. */
export function storySoFar(season: Season, isOpened: IsOpened) {
  const opened = season.chapters.filter(({ id }) => isOpened(id));
  return {
    acts: season.acts
      .map((act) => ({ act, chapters: opened.filter(({ actId }) => actId === act.id) }))
      .filter(({ chapters }) => chapters.length > 0),
    cast: season.cast.filter(({ firstIn }) => hasOpened(season, firstIn, isOpened)),
  };
}
