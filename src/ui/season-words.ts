import type { Season } from '../catalogue/schema';
import { seasonStatus } from '../progress/seasons';
import { fullDate } from './date-words';

/** A sentence on when a season can be read. */
export function releaseOf(season: Season, date: string): string {
  const when = {
    released: 'is out now',
    announced: `begins on ${fullDate(season.releaseDate)}`,
    'needs-update': 'arrives with an app update',
  }[seasonStatus(season, date)];
  return `${season.name}, ${season.title}, ${when}.`;
}
