import { z } from 'zod';
import { PICTURE } from '../jigsaw/grid';

const text = z.string().trim().min(1);
const ordinal = z.int().positive();

export const rectangleSchema = z
  .object({ x: z.number().min(0), y: z.number().min(0), width: z.number().positive(), height: z.number().positive() })
  .refine(
    ({ x, y, width, height }) => x + width <= PICTURE.width && y + height <= PICTURE.height,
    'must lie inside the picture',
  );

export const paletteSchema = z.array(z.string().regex(/^#[0-9a-f]{6}$/i)).min(1);

/** The part of a picture that words in a postscript point to. */
const detailSchema = z.object({ chapterId: text, rectangle: rectangleSchema });

const spanSchema = z.object({
  text: z.string(),
  emphasis: z.literal(true).optional(),
  strong: z.literal(true).optional(),
  detail: detailSchema.optional(),
});

const lineSchema = z.array(spanSchema);

const blockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('paragraph'), line: lineSchema }),
  z.object({ kind: z.literal('verse'), stanzas: z.array(lineSchema) }),
  /** `start` is the first item's number, or null for bullets. */
  z.object({ kind: z.literal('list'), start: z.int().nullable(), items: z.array(lineSchema) }),
  z.object({ kind: z.literal('pause') }),
]);

const letterSchema = z.object({
  greeting: lineSchema.nullable(),
  body: z.array(blockSchema).min(1),
  signOff: lineSchema,
  postscript: z.array(lineSchema).min(1),
});

const chapterSchema = z.object({
  id: text,
  seasonId: text,
  actId: text,
  index: ordinal,
  title: text,
  dateline: text,
  recap: text,
  pictureDescription: text,
  letter: letterSchema,
  dominantPalette: paletteSchema,
});

export const actSchema = z.object({
  id: text,
  seasonId: text,
  number: ordinal,
  title: text,
  month: text,
  question: text,
  /** The index of the chapter that asks the question. Before it is opened the question is a spoiler. */
  askedIn: ordinal,
});

export const characterSchema = z.object({ name: text, introduction: text, firstIn: ordinal });

export const seasonSchema = z.object({
  id: text,
  order: ordinal,
  name: text,
  title: text,
  releaseDate: z.iso.date(),
  premise: text.nullable(),
  /** Filled in by the publisher alone. The disclosure claims a human review only when it is. */
  humanReview: z.object({ reviewer: text, date: z.iso.date() }).nullable(),
  acts: z.array(actSchema),
  cast: z.array(characterSchema),
  /** In index order from 1. Empty for a season that is announced and not yet bundled. */
  chapters: z.array(chapterSchema),
});

/** Seasons stand in release order. */
export const catalogueSchema = z.object({ seasons: z.array(seasonSchema).min(1) });

export type Rectangle = z.infer<typeof rectangleSchema>;
export type Detail = z.infer<typeof detailSchema>;
export type Span = z.infer<typeof spanSchema>;
export type Block = z.infer<typeof blockSchema>;
export type Letter = z.infer<typeof letterSchema>;
export type Chapter = z.infer<typeof chapterSchema>;
export type Act = z.infer<typeof actSchema>;
export type Season = z.infer<typeof seasonSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;

/** Bundled image modules, by chapter id. A thumbnail is 240 × 300. */
export type Pictures = Readonly<Record<string, { readonly picture: number; readonly thumbnail: number }>>;

/** One set of terms, and the packages that come under it, each with its copyright lines. */
export interface Licence {
  readonly name: string;
  readonly users: readonly string[];
  readonly terms: string;
}

/** Everything that the content compiler bundles. */
export interface Library {
  readonly catalogue: Catalogue;
  readonly pictures: Pictures;
  /** A function, so that launch does not load them. */
  readonly licences: () => readonly Licence[];
}
