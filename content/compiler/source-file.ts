import { readFileSync, statSync } from 'node:fs';
import { parseDocument, visit } from 'yaml';
import type { z } from 'zod';
import { ContentError } from './content-error';

const MOST_KILOBYTES = 64;

/** A file's text with plain line ends, and no spaces before them. */
export function readText(file: string): string {
  const size = statSync(file, { throwIfNoEntry: false })?.size;
  if (size === undefined) throw new ContentError(file, 'the file is missing');
  if (size > MOST_KILOBYTES * 1024) throw new ContentError(file, `the file is over the limit of ${MOST_KILOBYTES} KB`);
  const bytes = readFileSync(file);
  try {
    return new TextDecoder('utf-8', { fatal: true })
      .decode(bytes)
      .normalize()
      .split(/\r\n?|\n/)
      .map((line) => line.trimEnd())
      .join('\n');
  } catch {
    throw new ContentError(file, 'the file is not UTF-8; save it again with that encoding');
  }
}

export function validate<T>(file: string, schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value, { error: ({ input }) => (input === undefined ? 'is missing' : undefined) });
  if (result.success) return result.data;
  const causes = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`.trim());
  throw new ContentError(file, causes.join('; '));
}

/** With the `failsafe` schema every value stays text, so that a title such as `1066` or `No` is kept as typed. */
export function parseYaml(file: string, text: string, schema: 'core' | 'failsafe' = 'core'): unknown {
  const document = parseDocument(text, { schema });
  const [error] = document.errors;
  if (error) throw new ContentError(file, `${error.message.trim()}\nA value that holds ": " needs quotes around it.`);
  visit(document, {
    Scalar(_, { type, value, comment }) {
      if (type !== 'PLAIN' || typeof value !== 'string' || !comment) return;
      throw new ContentError(file, `the "#" after "${value}" would cut the text short; put quotes around the value`);
    },
  });
  return document.toJS();
}
