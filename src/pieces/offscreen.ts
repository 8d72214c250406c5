import { type SkCanvas, Skia, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '../jigsaw/geometry';

/** Frees a Skia object when the drawing is done: in a browser nothing collects them. */
export type Own = <T extends { dispose(): void }>(made: T | null) => T;

/** Draws in main memory, since Skia's GPU context belongs to another thread, and reads the result. */
export function offscreen<T>(size: Size, draw: (canvas: SkCanvas, own: Own) => void, read: (image: SkImage) => T): T {
  const owned: { dispose(): void }[] = [];
  const own: Own = (made) => {
    if (!made) throw new Error('Skia could not make part of a drawing.');
    owned.push(made);
    return made;
  };
  try {
    const surface = own(Skia.Surface.Make(size.width, size.height));
    draw(surface.getCanvas(), own);
    return read(own(surface.makeImageSnapshot()));
  } finally {
    for (const made of owned.reverse()) made.dispose();
  }
}
