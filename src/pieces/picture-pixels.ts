import { AlphaType, ColorType, FilterMode, loadData, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { FRAME, type Grid } from '../jigsaw/grid';
import { type Samples, SAMPLES_PER_SIDE } from '../jigsaw/tones';
import { offscreen } from './offscreen';

interface Holding {
  readonly image: Promise<SkImage>;
  holders: number;
}

const held = new Map<number, Holding>();

async function decode(picture: number): Promise<SkImage> {
  const image = await loadData(picture, (data) => Skia.Image.MakeImageFromEncoded(data));
  if (!image) throw new Error('The picture is not an image that can be read.');
  // Skia decodes on the first draw, and keeps the pixels for the next.
  offscreen(
    { width: 1, height: 1 },
    (canvas) => canvas.drawImage(image, 0, 0),
    () => null,
  );
  return image;
}

/** A picture for Skia to cut pieces from. Its 12 MB are shared by all who hold it, and freed when the last lets go. */
export function holdPicture(picture: number): { image: Promise<SkImage>; release(): void } {
  const holding = held.get(picture) ?? { image: decode(picture), holders: 0 };
  const forget = () => held.get(picture) === holding && held.delete(picture);
  held.set(picture, holding);
  holding.holders++;
  holding.image.catch(forget);
  return {
    image: holding.image,
    release() {
      if (--holding.holders > 0) return;
      forget();
      holding.image.then((image) => image.dispose(), forget);
    },
  };
}

export function samplePicture(image: SkImage, grid: Grid): Samples {
  const size = { width: grid.columns * SAMPLES_PER_SIDE, height: grid.rows * SAMPLES_PER_SIDE };
  const rgba = offscreen(
    size,
    (canvas) => canvas.drawImageRectOptions(image, FRAME, { x: 0, y: 0, ...size }, FilterMode.Linear, MipmapMode.None),
    // Left to itself, Skia answers in each platform's own byte order.
    (small) => small.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }),
  );
  if (!rgba) throw new Error('The picture’s pixels could not be read.');
  return { grid, rgba };
}
