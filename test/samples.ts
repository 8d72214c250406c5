import { SAMPLES_PER_SIDE } from '../src/jigsaw/tones';

/** `paint` gives red, green and blue for a position measured in cells. */
export function samplesOf(grid, paint) {
  const width = grid.columns * SAMPLES_PER_SIDE;
  const pixels = Array.from({ length: width * grid.rows * SAMPLES_PER_SIDE }, (_, i) => [
    ...paint((i % width) / SAMPLES_PER_SIDE, Math.floor(i / width) / SAMPLES_PER_SIDE).map(Math.round),
    255,
  ]);
  return { grid, rgba: Uint8Array.from(pixels.flat()) };
}
