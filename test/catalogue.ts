import { actIdOf, chapterIdOf } from '../src/catalogue/ids';
import type { Catalogue, Season } from '../src/catalogue/schema';

const CHAPTERS_PER_ACT = 10;

/** A season of numbered letters. With no chapters it is only announced. */
function seasonOf(order: number, { chapters = 130, releaseDate = '2027-01-01' }): Season {
  const seasonId = `season-${order}`;
  return {
    id: seasonId,
    order,
    name: `Season ${order}`,
    title: `Title of season ${order}`,
    releaseDate,
    premise: chapters > 0 ? `Premise of season ${order}.` : null,
    humanReview: null,
    cast: [],
    acts: Array.from({ length: Math.ceil(chapters / CHAPTERS_PER_ACT) }, (_, i) => ({
      id: actIdOf(order, i + 1),
      seasonId,
      number: i + 1,
      title: `Title of act ${i + 1}`,
      month: 'April',
      question: `Question of act ${i + 1}?`,
      askedIn: i * CHAPTERS_PER_ACT + 2,
    })),
    chapters: Array.from({ length: chapters }, (_, i) => ({
      id: chapterIdOf(order, i + 1),
      seasonId,
      actId: actIdOf(order, Math.floor(i / CHAPTERS_PER_ACT) + 1),
      index: i + 1,
      title: `Title of letter ${order}.${i + 1}`,
      dateline: 'The light, 1 April',
      recap: `Recap of letter ${order}.${i + 1}.`,
      pictureDescription: `Picture of letter ${order}.${i + 1}.`,
      dominantPalette: ['#336699'],
      letter: {
        greeting: [{ text: 'Dear Father,' }],
        body: [{ kind: 'paragraph', line: [{ text: `Body of letter ${order}.${i + 1}.` }] }],
        signOff: [{ text: 'Ida' }],
        postscript: [
          [
            { text: 'P.S. Look at ' },
            {
              text: 'the corner',
              detail: { chapterId: chapterIdOf(order, i + 1), rectangle: { x: 0, y: 0, width: 200, height: 200 } },
            },
          ],
        ],
      },
    })),
  };
}

export const catalogueOf = (...seasons: { chapters?: number; releaseDate?: string }[]): Catalogue => ({
  seasons: seasons.map((season, i) => seasonOf(i + 1, season)),
});
