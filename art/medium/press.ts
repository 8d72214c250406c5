import { mixPixels } from './canvas';
import { noise } from './chance';
import { mix, rgb } from './colour';
import { PRINT_HEIGHT, PRINT_WIDTH } from './format';
import { clamp, floor, round } from './maths';

/** One box of pigments for the whole series. Every printed colour is drawn towards its nearest few. */
const PIGMENTS = `
  #16182e #232c50 #27477c #3c6c9c #7898bc #b4c4d4 #173c48 #1f6070 #3c8c90 #7cb8ac #c0dcc8 #2c5440 #5c7c44 #98a050
  #ccc878 #fcf4dc #f0dcb0 #f8d478 #e8ac3c #c88438 #94542c #5c3028 #38202c #8c2c2c #c4402c #e47438 #f4ac78 #ecb4b4
  #dc7c90 #a84868 #4c3c60 #7c6484 #b0949c #c8ac88 #747478 #f4cc40 #74a468 #7c6cb4 #d0dce8`
  .trim()
  .split(/\s+/)
  .map(rgb);
const PIGMENT_PULL = 0.62;

/** The paper's tooth is too fine for a repeat to show, so one tile of it serves. */
const TILE = 256;
/** The paper's slow variations are worked out once for each square of this many pixels. */
const PATCH = 4;

/** The printed colour, as 0xRRGGBB, of a colour given as three six-bit channels. */
function inkFor(index: number): number {
  const wanted = [(index >> 12) * 4 + 2, ((index >> 6) & 63) * 4 + 2, (index & 63) * 4 + 2] as const;
  let nearest = rgb(wanted);
  let total = 0;
  for (const pigment of PIGMENTS) {
    const gap =
      (wanted[0] - pigment[0]) ** 2 + 2 * (wanted[1] - pigment[1]) ** 2 + 0.7 * (wanted[2] - pigment[2]) ** 2 + 160;
    const weight = 1 / (gap * gap * gap);
    total += weight;
    nearest = mix(nearest, pigment, weight / total);
  }
  const [red, green, blue] = mix(wanted, nearest, PIGMENT_PULL);
  return (red << 16) | (green << 8) | blue;
}

const tile = (sizeX: number, sizeY: number) =>
  new Float32Array(TILE * TILE).map((_, i) => noise(i % TILE, floor(i / TILE), sizeX, sizeY));

const sixBits = (value: number): number => (value < 0 ? 0 : value > 255 ? 63 : value >> 2);

function sample(pixels: Int32Array, x: number, y: number): number {
  const u = (clamp(x, 0, PRINT_WIDTH - 1.01) * 256) | 0;
  const v = (clamp(y, 0, PRINT_HEIGHT - 1.01) * 256) | 0;
  const at = (v >> 8) * PRINT_WIDTH + (u >> 8);
  const upper = mixPixels(pixels[at] ?? 0, pixels[at + 1] ?? 0, u & 255);
  const lower = mixPixels(pixels[at + PRINT_WIDTH] ?? 0, pixels[at + PRINT_WIDTH + 1] ?? 0, u & 255);
  return mixPixels(upper, lower, v & 255);
}

/**
 * Pulls the print, as RGB bytes. Edges wobble, and the paper's tooth is added before the pigments are looked up,
 * so that gradients break like litho crayon.
 */
export function press(pixels: Int32Array): Uint8Array {
  const print = new Uint8Array(pixels.length * 3);
  const inks = new Int32Array(64 ** 3);
  const teeth = tile(3.4, 3.8);
  const fibres = tile(6, 6);
  for (let top = 0; top < PRINT_HEIGHT; top += PATCH) {
    for (let left = 0; left < PRINT_WIDTH; left += PATCH) {
      const slipX = 1.2 * noise(left, top, 43, 37);
      const slipY = 1.2 * noise(top + 369, left, 41, 47);
      const roughness = 5.5 + 2.5 * noise(left, top, 130, 90);
      const laid = 2.2 * noise(left, top, 26, 7);
      for (let y = top; y < top + PATCH; y++) {
        for (let x = left; x < left + PATCH; x++) {
          const onTile = (y % TILE) * TILE + (x % TILE);
          const tooth = teeth[onTile] ?? 0;
          const pixel = sample(pixels, x + slipX + 0.55 * (fibres[onTile] ?? 0), y + slipY + 0.45 * tooth);
          const grain = round(tooth * roughness + laid) | 0;
          const index =
            (sixBits((pixel >> 16) + grain) << 12) |
            (sixBits(((pixel >> 8) & 255) + grain) << 6) |
            sixBits((pixel & 255) + grain);
          const ink = (inks[index] ||= inkFor(index));
          const at = (y * PRINT_WIDTH + x) * 3;
          print[at] = ink >> 16;
          print[at + 1] = ink >> 8;
          print[at + 2] = ink;
        }
      }
    }
  }
  return print;
}
