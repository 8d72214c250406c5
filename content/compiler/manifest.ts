import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { z } from 'zod';
import { actSchema, characterSchema, seasonSchema } from '../../src/catalogue/schema';
import { prose } from './front-matter';
import { parseYaml, readText, validate } from './source-file';

/** 1/6/2027 is left out: it is June to some editors and January to others. */
const DATE_SPELLINGS = ['yyyy-M-d', 'yyyy/M/d', 'do MMMM yyyy', 'MMMM do, yyyy', 'MMMM do yyyy'];

const date = z.string().transform((text, context) => {
  const day = DATE_SPELLINGS.map((spelling) => parse(text.trim(), spelling, 0)).find(
    (candidate) => isValid(candidate) && candidate.getFullYear() >= 2000,
  );
  if (day) return format(day, 'yyyy-MM-dd');
  context.addIssue(`"${text}" is not a clear date; write it as 2027-06-01 or 1 June 2027`);
  return z.NEVER;
});

const manifestSchema = z.strictObject({
  ...seasonSchema.pick({ id: true, order: true }).shape,
  name: prose,
  title: prose,
  releaseDate: date,
  premise: prose.nullable().default(null),
  humanReview: z.strictObject({ reviewer: prose, date }).nullable().default(null),
  acts: z
    .array(
      z.strictObject({
        title: prose,
        month: prose,
        chapters: z.int().positive(),
        question: prose,
        askedIn: actSchema.shape.askedIn,
      }),
    )
    .default([]),
  cast: z
    .array(z.strictObject({ name: prose, introduction: prose, firstIn: characterSchema.shape.firstIn }))
    .default([]),
});

export const readManifest = (file: string) => validate(file, manifestSchema, parseYaml(file, readText(file)));
