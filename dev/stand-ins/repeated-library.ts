import { actIdOf, chapterIdOf } from '../../src/catalogue/ids';
import type { Library, Pictures, Season } from '../../src/catalogue/schema';

const ACTS = 13;
const CHAPTERS_PER_ACT = 10;

const cycled = <T>(items: readonly T[], length: number): T[] =>
  Array<readonly T[]>(Math.ceil(length / items.length))
    .fill(items)
    .flat()
    .slice(0, length);

/** Stands in for years of releases: `count` full, released seasons that repeat the first one's chapters. */
export function repeatedLibrary(library: Library, count: number): Library {
  const pictures: Record<string, Pictures[string]> = {};
  const seasons = cycled(library.catalogue.seasons.slice(0, 1), count).map((first, s): Season => {
    const order = s + 1;
    const seasonId = `season-${order}`;
    const acts = cycled(first.acts, ACTS).map((act, a) => ({
      ...act,
      id: actIdOf(order, a + 1),
      seasonId,
      number: a + 1,
    }));
    const chapters = cycled(first.chapters, ACTS * CHAPTERS_PER_ACT).map((chapter, c) => {
      const id = chapterIdOf(order, c + 1);
      const images = library.pictures[chapter.id];
      if (images) pictures[id] = images;
      return { ...chapter, id, seasonId, actId: actIdOf(order, Math.floor(c / CHAPTERS_PER_ACT) + 1), index: c + 1 };
    });
    return { ...first, id: seasonId, order, name: order === 1 ? first.name : `Season ${order}`, acts, chapters };
  });
  return { ...library, catalogue: { seasons }, pictures };
}
