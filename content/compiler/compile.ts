import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { catalogueSchema, type Catalogue } from '../../src/catalogue/schema';
import { ContentError } from './content-error';
import { compileSeason, type PictureFiles } from './season';
import { validate } from './source-file';

export interface Compiled {
  readonly catalogue: Catalogue;
  readonly files: readonly PictureFiles[];
}

/** Compiles every `season-N` folder. */
export function compileContent(folder: string): Compiled {
  const compiled = readdirSync(folder)
    .filter((name) => /^season-\d+$/.test(name))
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .map((name, i) => {
      const { season, files } = compileSeason(join(folder, name));
      // Saves name chapters by their season's order, so a copied manifest must not pass.
      if (season.id !== name || season.order !== i + 1) {
        throw new ContentError(join(folder, name, 'season.yaml'), `id must be ${name} and order must be ${i + 1}`);
      }
      return { season, files };
    });
  if (!compiled[0]?.files.length) throw new ContentError(join(folder, 'season-1', 'letters'), 'there are no letters');
  return {
    catalogue: validate(folder, catalogueSchema, { seasons: compiled.map(({ season }) => season) }),
    files: compiled.flatMap(({ files }) => files),
  };
}
