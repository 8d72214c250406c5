import { mkdirSync, writeFileSync } from 'node:fs';
import { compileContent } from '../compiler/compile';
import { reportingContentErrors } from '../compiler/content-error';
import { proofOf } from './proof';

void reportingContentErrors(async () => {
  const { catalogue, files } = compileContent('content');
  mkdirSync('proof', { recursive: true });
  for (const season of catalogue.seasons.filter(({ chapters }) => chapters.length > 0)) {
    const file = `proof/${season.id}.html`;
    writeFileSync(file, await proofOf(season, files));
    console.log(`Wrote ${file}: ${season.chapters.length} chapters.`);
  }
});
