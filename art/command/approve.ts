import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Picture } from './draw';
import { paletteOf } from './palette';
import { MOST_WEAK_PIECES } from './weak-pieces';

const MOST_KILOBYTES = 620;
const THUMBNAIL = { width: 240, height: 300 };

type Verdict =
  | { readonly kind: 'approved'; readonly files: readonly string[] }
  | { readonly kind: 'refused'; readonly reason: string };

/** Files a fair picture in a season's folder with its thumbnail, palette and details. */
export async function approve(folder: string, name: string, picture: Omit<Picture, 'pixels'>): Promise<Verdict> {
  const { webp, weak, details } = picture;
  if (weak.length > MOST_WEAK_PIECES) {
    return { kind: 'refused', reason: `${weak.length} pieces are weak, and at most ${MOST_WEAK_PIECES} may be.` };
  }
  if (webp.length > MOST_KILOBYTES * 1024) {
    return { kind: 'refused', reason: `The file is over ${MOST_KILOBYTES} KB: calm or widen the finest marks.` };
  }

  const outputs = Object.entries({
    [path.join(folder, 'pictures', `${name}.webp`)]: webp,
    [path.join(folder, 'pictures', `${name}.json`)]: pictureJson(await paletteOf(webp), details),
    [path.join(folder, 'thumbnails', `${name}.webp`)]: await sharp(webp)
      .resize(THUMBNAIL)
      .webp({ quality: 70 })
      .toBuffer(),
  });
  for (const [file, contents] of outputs) {
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, contents);
  }
  return { kind: 'approved', files: outputs.map(([file]) => file) };
}

/** Laid out as Prettier would, with the palette on one line. */
function pictureJson(palette: readonly string[], details: Picture['details']): string {
  const colours = palette.map((colour) => `"${colour}"`).join(', ');
  return `${JSON.stringify({ palette: [], details }, undefined, 2).replace('[]', `[${colours}]`)}\n`;
}
