import { compileContent } from './compile';
import { reportingContentErrors } from './content-error';
import { writeCompiled } from './write';

void reportingContentErrors(() => {
  const compiled = compileContent('content');
  writeCompiled(compiled, 'content/compiled');
  console.log(`Compiled ${compiled.files.length} chapters.`);
});
