import type { Catalogue, Chapter, Season } from '../catalogue/schema';

/** The first season is released whatever the clock says, so that a wrong clock never leaves nothing to play. */
export function seasonStatus(season: Season, date: string): 'released' | 'announced' | 'needs-update' {
  if (season.order === 1) return 'released';
  if (date < season.releaseDate) return 'announced';
  return season.chapters.length > 0 ? 'released' : 'needs-update';
}

/** In reading order. */
export const releasedChapters = (catalogue: Catalogue, date: string): readonly Chapter[] =>
  catalogue.seasons.flatMap((season) => (seasonStatus(season, date) === 'released' ? season.chapters : []));
