import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { actIdOf, chapterIdOf } from '../../src/catalogue/ids';
import { paletteSchema, rectangleSchema, type Chapter, type Season } from '../../src/catalogue/schema';
import { ContentError } from './content-error';
import { splitFrontMatter } from './front-matter';
import { parseLetter, type FindDetail } from './letter';
import { readManifest } from './manifest';
import { parseYaml, readText, validate } from './source-file';

export interface PictureFiles {
  readonly chapterId: string;
  readonly picture: string;
  readonly thumbnail: string;
}

const notesSchema = z.object({ palette: paletteSchema, details: z.record(z.string(), rectangleSchema) });

const numbered = (index: number) => String(index).padStart(3, '0');

/** The letters in order, checked to run from 1 with no gap and no number used twice. */
function letterFiles(folder: string): string[] {
  const names = existsSync(folder) ? readdirSync(folder).filter((name) => /^[^.~].*\.md$/i.test(name)) : [];
  const unnumbered = names.find((name) => !(parseInt(name, 10) > 0));
  if (unnumbered) throw new ContentError(join(folder, unnumbered), 'the name must start with a number, as in 001.md');
  return names
    .sort((a, b) => parseInt(a, 10) - parseInt(b, 10))
    .map((name, i) => {
      const file = join(folder, name);
      const index = parseInt(name, 10);
      if (index <= i) throw new ContentError(file, `${names[i - 1]} has the same number`);
      if (index > i + 1) throw new ContentError(file, `gap in the numbering: letter ${numbered(i + 1)} is missing`);
      return file;
    });
}

function readPicture(folder: string, index: number, letter: string) {
  const existing = (kind: string, extension: string) => {
    const file = join(folder, kind, `${numbered(index)}.${extension}`);
    if (!existsSync(file)) throw new ContentError(letter, `missing picture: there is no ${file}`);
    return file;
  };
  const picture = existing('pictures', 'webp');
  const thumbnail = existing('thumbnails', 'webp');
  const notes = existing('pictures', 'json');
  const { palette, details } = validate(notes, notesSchema, parseYaml(notes, readText(notes)));
  return { letter, picture, thumbnail, palette, details: new Map(Object.entries(details)) };
}

export function compileSeason(folder: string): { season: Season; files: PictureFiles[] } {
  const { acts: plannedActs, ...manifest } = readManifest(join(folder, 'season.yaml'));
  const { id: seasonId, order } = manifest;
  const acts = plannedActs.map(({ chapters: _, ...act }, i) => ({
    id: actIdOf(order, i + 1),
    seasonId,
    number: i + 1,
    ...act,
  }));
  const actIds = plannedActs.flatMap(({ chapters }, i) => Array<string>(chapters).fill(actIdOf(order, i + 1)));
  const sources = letterFiles(join(folder, 'letters')).map((letter, i) => readPicture(folder, i + 1, letter));

  const detailsSeenFrom =
    (index: number): FindDetail =>
    (address) => {
      const [, number, name] = /^(\d*)#(.+)$/.exec(address.toLowerCase()) ?? [];
      if (!name) return { fault: `the link "${address}" must look like #gull or 003#gull` };
      const target = number ? Number(number) : index;
      const details = target <= index ? sources[target - 1]?.details : undefined;
      if (!details) return { fault: `the link "${address}" must point to this picture or an earlier one` };
      const rectangle = details.get(name);
      return rectangle
        ? { chapterId: chapterIdOf(order, target), rectangle }
        : { fault: `picture ${numbered(target)} has no detail "${name}"; it has ${[...details.keys()].join(', ')}` };
    };

  const chapters = sources.map(({ letter, palette }, i): Chapter => {
    const actId = actIds[i];
    if (!actId) throw new ContentError(letter, `the acts in season.yaml hold only ${actIds.length} chapters`);
    const { fields, markdown } = splitFrontMatter(letter, readText(letter));
    const { picture: pictureDescription, ...headings } = fields;
    return {
      id: chapterIdOf(order, i + 1),
      seasonId,
      actId,
      index: i + 1,
      ...headings,
      pictureDescription,
      letter: parseLetter(letter, markdown, detailsSeenFrom(i + 1)),
      dominantPalette: palette,
    };
  });

  return {
    season: { ...manifest, acts, chapters },
    files: sources.map(({ picture, thumbnail }, i) => ({ chapterId: chapterIdOf(order, i + 1), picture, thumbnail })),
  };
}
