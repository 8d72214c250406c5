import { mkdirSync, writeFileSync } from 'node:fs';
import { join, posix, relative, sep } from 'node:path';
import type { Compiled } from './compile';
import { gatherLicences } from './licences';

/** Writes the catalogue, and a module that names each picture in a literal `require`, as the bundler needs. */
export function writeCompiled({ catalogue, files }: Compiled, folder: string): void {
  const required = (file: string) => `require(${JSON.stringify(relative(folder, file).replaceAll(sep, posix.sep))})`;
  const rows = files.map(
    ({ chapterId, picture, thumbnail }) =>
      `  '${chapterId}': { picture: ${required(picture)}, thumbnail: ${required(thumbnail)} },`,
  );
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'catalogue.json'), JSON.stringify(catalogue));
  writeFileSync(join(folder, 'licences.json'), JSON.stringify(gatherLicences()));
  writeFileSync(
    join(folder, 'library.ts'),
    `// Written by \`npm run content\`.
import type { Catalogue, Licence, Pictures } from '../../src/catalogue/schema';

export const catalogue: Catalogue = require('./catalogue.json');

export const licences = (): Licence[] => require('./licences.json');

export const pictures: Pictures = {
${rows.join('\n')}
};
`,
  );
}
