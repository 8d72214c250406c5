import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { times } from '../medium/maths';

const CHAPTERS_IN_AN_ACT = 10;

/** Something to draw: a chapter, or a trial scene named by its path. Paths are from the project's root. */
export interface Subject {
  /** "017" for a chapter; for a trial, its file's name. */
  readonly name: string;
  readonly sceneFile: string | undefined;
  /** The start of the name of each of its proofs. */
  readonly proofStem: string;
  /** Where its season's approved work goes. A trial has none. */
  readonly contentFolder: string | undefined;
}

export const PROOFS = 'art/out';

function chapter(number: number, season: number): Subject {
  const name = String(number).padStart(3, '0');
  const subfolder = season === 1 ? '' : `season-${season}`;
  const folder = path.join('art/scenes', subfolder);
  const pattern = new RegExp(`^${name}-[^.]+\\.ts$`);
  const [file, rival] = (existsSync(folder) ? readdirSync(folder) : []).filter((entry) => pattern.test(entry));
  if (rival) throw new Error(`Chapter ${number} has two scenes: ${file} and ${rival}.`);
  return {
    name,
    sceneFile: file && path.join(folder, file),
    proofStem: path.join(PROOFS, subfolder, name),
    contentFolder: `content/season-${season}`,
  };
}

function trial(file: string): Subject {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const name = path.parse(file).name;
  return { name, sceneFile: file, proofStem: path.join(PROOFS, name), contentFolder: undefined };
}

export const rangeOfAct = (act: number): string => `${(act - 1) * CHAPTERS_IN_AN_ACT + 1}-${act * CHAPTERS_IN_AN_ACT}`;

/** Reads "17", "11-20" or the path of a scene file. */
export function subjectsOf(word: string, season: number): Subject[] {
  if (/\.m?ts$/.test(word)) return [trial(word)];
  const [, from, to = from] = /^(\d{1,3})(?:-(\d{1,3}))?$/.exec(word) ?? [];
  const [first, last] = [Number(from), Number(to)];
  if (!(first >= 1 && last >= first))
    throw new Error(`"${word}" is not a chapter, a range such as 11-20, or a .ts file.`);
  return times(last - first + 1, (i) => chapter(first + i, season));
}
