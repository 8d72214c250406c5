import sharp from 'sharp';
import { HEIGHT, WIDTH } from '../medium/format';
import { printScene } from '../medium/scene';
import { emblem, PIECE } from './emblem';

const SIDE = 1024;
const TOWER =
  'M384 272l23 20v30h11v13h-12l16 165h-76l16-165h-12v-13h11v-30z M373 296h22v21h-22z M366 372h36l3 30h-42z M360 436h48l3 30h-54z';

const { pixels } = printScene(emblem);
const outline = `M${PIECE.join(' ')}z`;

/** The square of the sheet that is `side` units wide about the piece, as a picture and as a frame for paths. */
function square(side: number) {
  const [left, top] = [384 - side / 2, 394 - side / 2];
  return {
    picture: sharp(pixels, { raw: { width: 2 * WIDTH, height: 2 * HEIGHT, channels: 3 } })
      .extract({ left: 2 * left, top: 2 * top, width: 2 * side, height: 2 * side })
      .resize(SIDE),
    path: (attributes: string) =>
      Buffer.from(
        `<svg width="${SIDE}" height="${SIDE}" viewBox="${left} ${top} ${side} ${side}"><path ${attributes}/></svg>`,
      ),
  };
}

const close = square(500);
// Android shows only the middle two thirds of an adaptive icon or a splash image.
const wide = square(720);
const images = {
  'phone/assets/icon.png': close.picture,
  'dev/favicon.png': close.picture.clone().resize(48),
  'phone/assets/adaptive-icon.png': wide.picture,
  'phone/assets/monochrome-icon.png': sharp(wide.path(`d="${outline}${TOWER}" fill-rule="evenodd"`)),
  'phone/assets/splash.png': wide.picture
    .clone()
    .composite([{ input: wide.path(`d="${outline}" stroke="#000" stroke-width="2"`), blend: 'dest-in' }]),
};
for (const [file, image] of Object.entries(images)) await image.png().toFile(file);
