import { PixelRatio } from 'react-native';
import { type Cut, makeCut } from '../jigsaw/cut';
import { type Samples, type Tone, tonesOf } from '../jigsaw/tones';
import { trayOrder } from '../jigsaw/tray';
import { bakePiece, sketchPiece } from './bake';
import { type Pixels, samplePicture } from './picture-pixels';
import { createSprites, type Sprites } from './sprites';

/** A picture once it has been cut up. */
export interface Puzzle {
  readonly cut: Cut;
  readonly samples: Samples;
  readonly tones: readonly Tone[];
  /** Of the tray. */
  readonly order: readonly number[];
  readonly sprites: Sprites;
}

const latest = new WeakMap<Pixels, { readonly key: string; readonly puzzle: Puzzle }>();

/** A picture keeps its latest puzzle for as long as it is held, so the Board takes over what Today prepared. */
export function puzzleOf(pixels: Pixels, ...seed: Parameters<typeof makeCut>): Puzzle {
  const known = latest.get(pixels);
  if (known?.key === seed.join()) return known.puzzle;
  const cut = makeCut(...seed);
  const samples = samplePicture(pixels.thumbnail, cut.grid);
  const sprites = createSprites();
  void pixels.picture.then(
    (picture) =>
      picture &&
      sprites.start({
        bake: (recipe) => bakePiece(picture, cut, recipe, PixelRatio.get()),
        sketch: (wanted) => sketchPiece(picture, cut, wanted),
      }),
  );
  const puzzle = { cut, samples, tones: tonesOf(samples), order: trayOrder(...seed), sprites };
  latest.set(pixels, { key: seed.join(), puzzle });
  return puzzle;
}
