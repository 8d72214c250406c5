import { createCanvas, GlobalFonts, loadImage } from '@napi-rs/canvas';
import { writeFile } from 'node:fs/promises';
import { fontFile } from '../medium/fonts';

const MARGIN = 10;
const CAPTION = 26;

export interface Exhibit {
  readonly label: string;
  /** An encoded image, or nothing for an empty frame. */
  readonly image: Buffer | undefined;
}

/** Writes a PNG of labelled images, each fitted into a frame `width` by `height`. */
export async function writeContactSheet(
  file: string,
  exhibits: readonly Exhibit[],
  { columns, width, height }: Readonly<Record<'columns' | 'width' | 'height', number>>,
): Promise<void> {
  GlobalFonts.registerFromPath(fontFile('print'), 'Caption');
  const canvas = createCanvas(
    Math.min(columns, exhibits.length) * (width + MARGIN) + MARGIN,
    Math.ceil(exhibits.length / columns) * (height + CAPTION + MARGIN) + MARGIN,
  );
  const context = canvas.getContext('2d');
  context.fillStyle = '#f4f0e8';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#16182e';
  context.font = '18px Caption';
  for (const [index, { label, image }] of exhibits.entries()) {
    const x = MARGIN + (index % columns) * (width + MARGIN);
    const y = MARGIN + CAPTION + Math.floor(index / columns) * (height + CAPTION + MARGIN);
    context.fillText(label, x, y - 7, width);
    if (!image) continue;
    const picture = await loadImage(image);
    const fit = Math.min(width / picture.width, height / picture.height, 1);
    context.drawImage(picture, x, y, picture.width * fit, picture.height * fit);
  }
  await writeFile(file, await canvas.encode('png'));
}
