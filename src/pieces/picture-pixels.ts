import { AlphaType, ColorType, FilterMode, loadData, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Pictures } from '../catalogue/schema';
import type { Grid } from '../jigsaw/grid';
import { type Samples, SAMPLES_PER_SIDE } from '../jigsaw/tones';
import { offscreen } from './offscreen';

export interface Pixels {
  /** Enough for the tones, and so for laying out a board. */
  readonly thumbnail: SkImage;
  /** What pieces are cut from, or null if it cannot be read. */
  readonly picture: Promise<SkImage | null>;
}

interface Holding {
  readonly pixels: Promise<Pixels | null>;
  readonly holders: Set<unknown>;
}

const held = new Map<number, Holding>();

/** Decoding the picture holds up the thread, so the board and its plain image get this many frames first. */
const FRAMES_FIRST = 3;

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

async function decodeLater(picture: number): Promise<SkImage> {
  for (let frame = 0; frame < FRAMES_FIRST; frame++) await new Promise((resolve) => requestAnimationFrame(resolve));
  return decode(picture);
}

const pixelsOf = async ({ thumbnail, picture }: Pictures[string]): Promise<Pixels> => ({
  thumbnail: await decode(thumbnail),
  picture: decodeLater(picture).catch(() => null),
});

/**
 * Hands over a picture's pixels, or null if they cannot be read, and returns a function that lets go. Their 12 MB are
 * shared by all who hold them, and freed with the last.
 */
export function holdPixels(files: Pictures[string], receive: (pixels: Pixels | null) => void): () => void {
  const { picture } = files;
  const holding: Holding = held.get(picture) ?? { pixels: pixelsOf(files).catch(() => null), holders: new Set() };
  const forget = () => held.get(picture) === holding && held.delete(picture);
  held.set(picture, holding);
  holding.holders.add(receive);
  void holding.pixels.then(async (pixels) => {
    if (holding.holders.has(receive)) receive(pixels);
    if (!(await pixels?.picture)) forget();
  });
  return () => {
    holding.holders.delete(receive);
    if (holding.holders.size > 0) return;
    forget();
    void holding.pixels.then(async (pixels) => {
      pixels?.thumbnail.dispose();
      (await pixels?.picture)?.dispose();
    });
  };
}

export function samplePicture(image: SkImage, grid: Grid): Samples {
  const size = { width: grid.columns * SAMPLES_PER_SIDE, height: grid.rows * SAMPLES_PER_SIDE };
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  const rgba = offscreen(
    size,
    (canvas) => canvas.drawImageRectOptions(image, whole, { x: 0, y: 0, ...size }, FilterMode.Linear, MipmapMode.None),
    // Left to itself, Skia answers in each platform's own byte order.
    (small) => small.readPixels(0, 0, { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }),
  );
  if (!rgba) throw new Error('The picture’s pixels could not be read.');
  return { grid, rgba };
}
