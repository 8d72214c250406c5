import type { Rgb } from './colour';
import { Coverage, type Window } from './coverage';
import { PRINT_HEIGHT, PRINT_WIDTH } from './format';
import type { Shape } from './shapes';
import type { Transform } from './transform';

export type Blend = 'normal' | 'multiply' | 'screen' | 'overlay';

/** How much paint may reach each pixel of a window, in 0..256. With no `cover`, all of it may. */
export interface Mask extends Window {
  readonly cover: Uint16Array | undefined;
}

// Jest's sandbox makes every lookup of a global slow, so loops over pixels keep their own references.
const { imul, min } = Math;

const PAPER = 0xfcf4dc;
const UNMASKED: Mask = { left: 0, top: 0, right: PRINT_WIDTH, bottom: PRINT_HEIGHT, cover: undefined };

const byte = (value: number): number => (value < 0 ? 0 : value > 255 ? 255 : (value + 0.5) | 0);
const pack = (red: number, green: number, blue: number): number => (byte(red) << 16) | (byte(green) << 8) | byte(blue);

/** Mixes two 0xRRGGBB pixels, with `share` in 0..256. Red and blue travel together in one multiplication. */
export function mixPixels(under: number, over: number, share: number): number {
  const rest = 256 - share;
  const redBlue = (imul(under & 0xff00ff, rest) + imul(over & 0xff00ff, share) + 0x800080) >> 8;
  const green = (imul(under & 0xff00, rest) + imul(over & 0xff00, share) + 0x8000) >> 8;
  return (redBlue & 0xff00ff) | (green & 0xff00);
}

function blendChannel(blend: Blend, under: number, over: number): number {
  const product = (under * over * 257 + 0x8080) >> 16;
  if (blend === 'multiply') return product;
  if (blend === 'screen') return under + over - product;
  return byte(under < 128 ? 2 * product : 2 * (under + over - product) - 255);
}

const blendPixels = (blend: Blend, under: number, over: number): number =>
  (blendChannel(blend, under >> 16, over >> 16) << 16) |
  (blendChannel(blend, (under >> 8) & 255, (over >> 8) & 255) << 8) |
  blendChannel(blend, under & 255, over & 255);

/** The printed pixels, and the three things that can be done to them: a flat fill, a graded fill and a mask. */
export class Canvas {
  /** 0xRRGGBB, row by row. */
  readonly pixels = new Int32Array(PRINT_WIDTH * PRINT_HEIGHT).fill(PAPER);
  mask = UNMASKED;
  blend: Blend = 'normal';

  private readonly coverage = new Coverage();
  /** While set, paint is recorded here and the pixels are left alone. */
  private stencil: Uint16Array | undefined;

  /** Whether drawing is only being traced for its silhouette. */
  get rehearsing(): boolean {
    return this.stencil !== undefined;
  }

  fill(outlines: readonly Shape[], transform: Transform, colour: Rgb, alpha: number): void {
    const { coverage } = this;
    const pixel = pack(colour[0], colour[1], colour[2]);
    const strength = (alpha * 256 + 0.5) | 0;
    coverage.trace(outlines, transform, this.mask);
    for (let y = coverage.top; y < coverage.bottom; y++) {
      const row = this.scan(y);
      for (let x = coverage.start, end = coverage.end; x < end; x++) {
        const share = ((row[x] ?? 0) * strength) >> 8;
        if (share > 0) this.put(y * PRINT_WIDTH + x, pixel, share);
      }
    }
  }

  /** Asks `colourAt` for a colour every `cell` pixels, only where paint lands, and grades between the answers. */
  grade(outlines: readonly Shape[], transform: Transform, colourAt: (x: number, y: number) => Rgb, cell: number): void {
    const { coverage } = this;
    coverage.trace(outlines, transform, this.mask);
    const { left, top } = coverage;
    const columns = Math.ceil((coverage.right - left) / cell) + 2;
    const stride = (65536 / cell) | 0;
    // Two rows of samples are kept, each in the half given by its parity: the row's number, a pixel and its opacity.
    const samples = new Int32Array(columns * 6).fill(-1);
    for (let y = top; y < coverage.bottom; y++) {
      const row = this.scan(y);
      const band = ((y - top) / cell) | 0;
      const down = (((y - top - band * cell) << 8) / cell) | 0;
      for (let x = coverage.start, end = coverage.end; x < end;) {
        if (row[x] === 0) {
          x++;
          continue;
        }
        const column = ((x - left) / cell) | 0;
        const cellStart = left + column * cell;
        const cellEnd = min(end, cellStart + cell);
        const upper = ((band & 1) * columns + column) * 3;
        const lower = ((~band & 1) * columns + column) * 3;
        for (let corner = 0; corner < 4; corner++) {
          const j = band + (corner >> 1);
          const slot = (corner < 2 ? upper : lower) + (corner & 1) * 3;
          if (samples[slot] === j) continue;
          const colour = colourAt(cellStart + (corner & 1) * cell + 0.5, top + j * cell + 0.5);
          samples[slot] = j;
          samples[slot + 1] = pack(colour[0], colour[1], colour[2]);
          samples[slot + 2] = (colour[3] ?? 1) * 256 + 0.5;
        }
        const leftAlpha = ((samples[upper + 2] ?? 0) * (256 - down) + (samples[lower + 2] ?? 0) * down) >> 8;
        const rightAlpha = ((samples[upper + 5] ?? 0) * (256 - down) + (samples[lower + 5] ?? 0) * down) >> 8;
        if (leftAlpha + rightAlpha === 0) x = cellEnd;
        const leftPixel = mixPixels(samples[upper + 1] ?? 0, samples[lower + 1] ?? 0, down);
        const rightPixel = mixPixels(samples[upper + 4] ?? 0, samples[lower + 4] ?? 0, down);
        for (; x < cellEnd; x++) {
          const across = ((x - cellStart) * stride) >> 8;
          const share = ((row[x] ?? 0) * (leftAlpha * (256 - across) + rightAlpha * across)) >> 16;
          if (share > 0) this.put(y * PRINT_WIDTH + x, mixPixels(leftPixel, rightPixel, across), share);
        }
      }
    }
  }

  /** The present mask, narrowed to the inside of the outlines. */
  maskInside(outlines: readonly Shape[], transform: Transform): Mask {
    const { coverage } = this;
    coverage.trace(outlines, transform, this.mask);
    const { left, top, right, bottom } = coverage;
    const cover = new Uint16Array((right - left) * (bottom - top));
    for (let y = top; y < bottom; y++) {
      const row = this.scan(y);
      const offset = (y - top) * (right - left) - left;
      for (let x = coverage.start; x < coverage.end; x++) cover[offset + x] = row[x] ?? 0;
    }
    return { left, top, right, bottom, cover };
  }

  /** The present mask, narrowed to the outside of the outlines. */
  maskOutside(outlines: readonly Shape[], transform: Transform): Mask {
    const { coverage } = this;
    const { left, top, right, bottom } = this.mask;
    const cover = this.mask.cover?.slice() ?? new Uint16Array((right - left) * (bottom - top)).fill(256);
    coverage.trace(outlines, transform, this.mask);
    for (let y = coverage.top; y < coverage.bottom; y++) {
      const row = this.scan(y);
      const offset = (y - top) * (right - left) - left;
      for (let x = coverage.start; x < coverage.end; x++) cover[offset + x] = (cover[offset + x] ?? 0) - (row[x] ?? 0);
    }
    return { left, top, right, bottom, cover };
  }

  /** The silhouette of what `draw` would paint, leaving out its shadows and glows. */
  maskOf(draw: () => void): Mask {
    const before = this.stencil;
    const cover = (this.stencil = new Uint16Array(this.pixels.length));
    draw();
    this.stencil = before;
    return { ...UNMASKED, cover };
  }

  private scan(y: number): Int32Array {
    const { coverage, mask } = this;
    const { row } = coverage;
    const { cover } = mask;
    coverage.scan(y);
    if (cover) {
      const offset = (y - mask.top) * (mask.right - mask.left) - mask.left;
      for (let x = coverage.start, end = coverage.end; x < end; x++)
        row[x] = ((row[x] ?? 0) * (cover[offset + x] ?? 0)) >> 8;
    }
    return row;
  }

  private put(index: number, pixel: number, share: number): void {
    const { pixels, stencil, blend } = this;
    if (stencil) {
      if (blend === 'normal') stencil[index] = min(256, (stencil[index] ?? 0) + share);
    } else if (blend === 'normal') {
      pixels[index] = share >= 256 ? pixel : mixPixels(pixels[index] ?? 0, pixel, share);
    } else {
      const under = pixels[index] ?? 0;
      pixels[index] = mixPixels(under, blendPixels(blend, under, pixel), share);
    }
  }
}
