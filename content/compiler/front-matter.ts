import { z } from 'zod';
import { ContentError } from './content-error';
import { curlQuotes } from './quotes';
import { parseYaml, validate } from './source-file';

export const prose = z
  .string()
  .trim()
  .min(1, 'is empty')
  .transform((text) => curlQuotes(text));

const frontMatterSchema = z
  .record(z.string(), z.unknown(), 'the front matter must be lines such as "title: Boat Day"')
  .transform((fields): unknown =>
    Object.fromEntries(Object.entries(fields).map(([name, value]) => [name.toLowerCase(), value])),
  )
  .pipe(z.strictObject({ title: prose, dateline: prose, recap: prose, picture: prose }));

const FENCED = /^(\s*)---[ \t]*(\n[\s\S]*?\n)---[ \t]*(?=\n|$)/;

/** Each part keeps the blank lines of the other, so that line numbers in messages are the file's own. */
export function splitFrontMatter(file: string, text: string) {
  const match = FENCED.exec(text);
  if (!match) throw new ContentError(file, 'the letter must start with front matter between two "---" lines');
  const [fenced, before = '', yaml = ''] = match;
  return {
    fields: validate(file, frontMatterSchema, parseYaml(file, before + yaml, 'failsafe')),
    markdown: fenced.replace(/[^\n]/g, '') + text.slice(fenced.length),
  };
}
