import type { Act, Catalogue, Chapter, Season } from './schema';

export interface Place {
  readonly season: Season;
  readonly act: Act;
  readonly chapter: Chapter;
}

/** A chapter with its act and season, or nothing for an id that this app does not bundle. */
export function findPlace(catalogue: Catalogue, chapterId: string): Place | undefined {
  for (const season of catalogue.seasons) {
    const chapter = season.chapters.find(({ id }) => id === chapterId);
    const act = chapter && season.acts.find(({ id }) => id === chapter.actId);
    if (chapter && act) return { season, act, chapter };
  }
  return undefined;
}

/** For an id that came from the catalogue itself. */
export function placeOf(catalogue: Catalogue, chapterId: string): Place {
  const place = findPlace(catalogue, chapterId);
  if (!place) throw new Error(`The catalogue has no chapter ${chapterId}.`);
  return place;
}
