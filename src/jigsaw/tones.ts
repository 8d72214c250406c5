import type { Rect } from './geometry';
import { cellOf, type Grid, piecesOf } from './grid';
import { itemAt } from './item-at';

export const SAMPLES_PER_SIDE = 6;

/** The picture shrunk to `SAMPLES_PER_SIDE` pixels each way for every cell, four bytes to a pixel. */
export interface Samples {
  readonly grid: Grid;
  readonly rgba: ArrayLike<number>;
}

/** CIELAB: `a` runs from green to red, and `b` from blue to yellow. */
export interface Lab {
  readonly lightness: number;
  readonly a: number;
  readonly b: number;
}

export const TONES = ['warm light', 'warm middle', 'warm dark', 'cool light', 'cool middle', 'cool dark'] as const;
export type Tone = (typeof TONES)[number];

const WHOLE_CELL: Rect = { x: 0, y: 0, width: SAMPLES_PER_SIDE, height: SAMPLES_PER_SIDE };

const LINEAR = Array.from({ length: 256 }, (_, byte) =>
  byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
);

const perceived = (light: number): number => (light > 0.008856 ? Math.cbrt(light) : 7.787 * light + 16 / 116);

/** `part` is in samples from the cell's top left. */
export function meanColour({ grid, rgba }: Samples, piece: number, part = WHOLE_CELL): Lab {
  const { column, row } = cellOf(grid, piece);
  let [x, y, z] = [0, 0, 0];
  for (let down = part.y; down < part.y + part.height; down++) {
    const first = ((row * SAMPLES_PER_SIDE + down) * grid.columns + column) * SAMPLES_PER_SIDE + part.x;
    for (let at = 4 * first; at < 4 * (first + part.width); at += 4) {
      const red = itemAt(LINEAR, itemAt(rgba, at));
      const green = itemAt(LINEAR, itemAt(rgba, at + 1));
      const blue = itemAt(LINEAR, itemAt(rgba, at + 2));
      x += perceived(0.434 * red + 0.3762 * green + 0.1898 * blue);
      y += perceived(0.2126 * red + 0.7152 * green + 0.0722 * blue);
      z += perceived(0.0177 * red + 0.1095 * green + 0.8728 * blue);
    }
  }
  const count = part.width * part.height;
  return { lightness: (116 * y) / count - 16, a: (500 * (x - y)) / count, b: (200 * (y - z)) / count };
}

/** Each piece's bin. The splits are the picture's own medians and thirds, so that a night scene fills all six too. */
export function tonesOf(samples: Samples): Tone[] {
  const byWarmth = piecesOf(samples.grid)
    .map((piece) => ({ piece, ...meanColour(samples, piece) }))
    .sort((one, other) => other.a + other.b - (one.a + one.b));
  const half = Math.ceil(byWarmth.length / 2);
  const tones: Tone[] = [];
  [byWarmth.slice(0, half), byWarmth.slice(half)].forEach((pieces, warmth) => {
    pieces.sort((one, other) => other.lightness - one.lightness);
    pieces.forEach(({ piece }, rank) => {
      tones[piece] = itemAt(TONES, 3 * warmth + Math.floor((3 * rank) / pieces.length));
    });
  });
  return tones;
}
