import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { HEIGHT, PRINT_HEIGHT, PRINT_WIDTH, WIDTH } from '../medium/format';
import { printScene, type Print, type Scene } from '../medium/scene';
import { writeContactSheet } from './contact-sheet';
import type { Subject } from './subjects';
import { MOST_WEAK_PIECES, PIECE_ON_SHEET, weakPieces, type WeakPiece } from './weak-pieces';

const WEBP_QUALITY = 70;
const PROOF_WIDTH = 960;
const MOST_LISTED = 30;
const QUICK_PNG = { compressionLevel: 1 };
const QUARTERS = { 'top-left': [0, 0], 'top-right': [1, 0], 'bottom-left': [0, 1], 'bottom-right': [1, 1] } as const;

export interface Picture extends Print {
  readonly webp: Buffer;
  readonly weak: readonly WeakPiece[];
}

const imageOf = ({ pixels }: Print) =>
  sharp(pixels, { raw: { width: PRINT_WIDTH, height: PRINT_HEIGHT, channels: 3 } });

function cpuSeconds(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1e6;
}

async function loadScene({ name, sceneFile }: Subject): Promise<Scene> {
  if (!sceneFile) throw new Error(`There is no scene file named ${name}-some-title.ts.`);
  // A CommonJS module's default export arrives wrapped in a second one.
  const loaded: { default?: Scene & { default?: Scene } } = await import(pathToFileURL(sceneFile).href);
  const found = loaded.default?.default ?? loaded.default;
  if (!found?.passages) throw new Error(`${sceneFile} must "export default scene(light, passages)".`);
  return found;
}

async function writeDetails(file: string, print: Print): Promise<void> {
  const crops = Object.entries(print.details).map(async ([label, { x, y, width, height }]) => ({
    label,
    image: await imageOf(print).extract({ left: x, top: y, width, height }).png(QUICK_PNG).toBuffer(),
  }));
  if (crops.length === 0) return rm(file, { force: true });
  return writeContactSheet(file, await Promise.all(crops), { columns: 3, width: 440, height: 440 });
}

/** The picture at the sheet's size, so that a pixel is a sheet unit, with each weak piece boxed. */
async function writeWeakMap(file: string, picture: Picture): Promise<unknown> {
  if (picture.weak.length === 0) return rm(file, { force: true });
  const { width, height } = PIECE_ON_SHEET;
  const boxes = picture.weak.map(({ x, y }) => `M${x - width / 2} ${y - height / 2}h${width}v${height}h${-width}z`);
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}"><path d="${boxes.join('')}" fill="none" stroke="#f0f" stroke-width="2"/></svg>`;
  return imageOf(picture)
    .resize(WIDTH)
    .composite([{ input: Buffer.from(svg) }])
    .png(QUICK_PNG)
    .toFile(file);
}

async function writeProofs(stem: string, picture: Picture): Promise<void> {
  const [width, height] = [PRINT_WIDTH / 2, PRINT_HEIGHT / 2];
  await mkdir(path.dirname(stem), { recursive: true });
  await Promise.all([
    writeFile(`${stem}.webp`, picture.webp),
    imageOf(picture).resize(PROOF_WIDTH).png(QUICK_PNG).toFile(`${stem}.png`),
    writeWeakMap(`${stem}-weak.png`, picture),
    writeDetails(`${stem}-details.png`, picture),
    ...Object.entries(QUARTERS).map(([quarter, [column, row]]) =>
      imageOf(picture)
        .extract({ left: column * width, top: row * height, width, height })
        .png(QUICK_PNG)
        .toFile(`${stem}-${quarter}.png`),
    ),
  ]);
}

function report(stem: string, { webp, weak, details }: Picture): string[] {
  const crops = Object.entries(details);
  return [
    `size: ${Math.ceil(webp.length / 1024)} KB (a season must average under 520)`,
    `weak pieces: ${weak.length} (at most ${MOST_WEAK_PIECES})${weak.length > 0 ? `, boxed in ${stem}-weak.png` : ''}`,
    ...weak.slice(0, MOST_LISTED).map(({ x, y, faults }) => `  at ${x},${y}: ${faults.join(', ')}`),
    ...(weak.length > MOST_LISTED ? [`  and ${weak.length - MOST_LISTED} more below these`] : []),
    ...crops.map(([name, box]) => `detail ${name}: ${box.width} x ${box.height} at ${box.x},${box.y} (printed pixels)`),
    `proofs: ${stem}.png, ${stem}-{${[...Object.keys(QUARTERS), ...(crops.length > 0 ? ['details'] : [])].join()}}.png`,
  ];
}

/** Draws a scene, writes its proofs and says how it measures up. */
export async function draw(subject: Subject, say: (line: string) => void): Promise<Picture> {
  const scene = await loadScene(subject);
  const started = cpuSeconds();
  let lap = started;
  const print = printScene(scene, (passage) => {
    const taken = cpuSeconds() - lap;
    if (taken > 1.5) say(`slow passage: ${passage} took ${taken.toFixed(1)} CPU seconds`);
    lap += taken;
  });
  const webp = await imageOf(print).webp({ quality: WEBP_QUALITY }).toBuffer();
  const picture = { ...print, webp, weak: await weakPieces(webp) };
  await writeProofs(subject.proofStem, picture);
  for (const line of report(subject.proofStem, picture)) say(line);
  say(`time: ${(cpuSeconds() - started).toFixed(1)} CPU seconds`);
  return picture;
}
