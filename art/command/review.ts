import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { HEIGHT, WIDTH } from '../medium/format';
import { nth } from '../medium/maths';
import { writeContactSheet, type Exhibit } from './contact-sheet';
import { PROOFS, type Subject } from './subjects';

const SHEET_WIDTH = 1900;

async function exhibit({ name, sceneFile, proofStem, contentFolder }: Subject, width: number): Promise<Exhibit> {
  const title = sceneFile ? path.parse(sceneFile).name : name;
  const approved = contentFolder && path.join(contentFolder, 'pictures', `${name}.webp`);
  const file = [approved, `${proofStem}.webp`].find((candidate) => candidate && existsSync(candidate));
  if (!file) return { label: `${title} (not drawn)`, image: undefined };
  return {
    label: file === approved ? title : `${title} (proof)`,
    image: await sharp(file).resize(width).png().toBuffer(),
  };
}

/** Lays out each subject's approved picture, or failing that its latest proof, and returns the sheet's path. */
export async function writeReviewSheet(subjects: readonly Subject[]): Promise<string> {
  const columns = Math.ceil(Math.sqrt(subjects.length * 1.5));
  const width = Math.floor(SHEET_WIDTH / columns);
  const file = path.join(PROOFS, `sheet-${nth(subjects, 0).name}-${nth(subjects, -1).name}.png`);
  const exhibits = await Promise.all(subjects.map((subject) => exhibit(subject, width)));
  await mkdir(PROOFS, { recursive: true });
  await writeContactSheet(file, exhibits, { columns, width, height: Math.ceil((width * HEIGHT) / WIDTH) });
  return file;
}
