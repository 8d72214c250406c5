import type { SkImage } from '@shopify/react-native-skia';
import { PixelRatio } from 'react-native';
import type { Cut } from '../jigsaw/cut';
import { tonesOf } from '../jigsaw/tones';
import { bakePiece } from './bake';
import { samplePicture } from './picture-pixels';
import { createSprites } from './sprites';

/** A picture once it has been cut up. It is good for as long as the picture is held. */
export function makePuzzle(picture: SkImage, cut: Cut) {
  const samples = samplePicture(picture, cut.grid);
  const sprites = createSprites((recipe) => bakePiece(picture, cut, recipe, PixelRatio.get()));
  return { cut, samples, tones: tonesOf(samples), sprites };
}

export type Puzzle = ReturnType<typeof makePuzzle>;
