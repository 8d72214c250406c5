import { AlphaType, ColorType, FilterMode, loadData, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { FRAME, type Grid } from '../jigsaw/grid';
import { type Samples, SAMPLES_PER_SIDE } from '../jigsaw/tones';
import { offscreen } from './offscreen';

interface Holding {
  readonly image: Promise<SkImage | null>;
  readonly holders: Set<unknown>;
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

/**
 * Hands over a picture for Skia to cut pieces from, or null if it cannot be read, and returns a function that lets go.
 * Its 12 MB are shared by all who hold it, and freed with the last.
 */
export function holdPicture(picture: number, receive: (image: SkImage | null) => void): () => void {
  const holding: Holding = held.get(picture) ?? { image: decode(picture).catch(() => null), holders: new Set() };
  const forget = () => held.get(picture) === holding && held.delete(picture);
  held.set(picture, holding);
  holding.holders.add(receive);
  void holding.image.then((image) => {
    if (!image) forget();
    if (holding.holders.has(receive)) receive(image);
  });
  return () => {
    holding.holders.delete(receive);
    if (holding.holders.size > 0) return;
    forget();
    void holding.image.then((image) => image?.dispose());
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
