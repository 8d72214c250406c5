import sharp from 'sharp';
import { Chance } from '../medium/chance';
import { weakPieces } from './weak-pieces';

const SIDE = 48;

/** A picture of 15 x 16 pieces in random blocks of colour, which `retouch` may overrule. */
function patchwork(retouch: (column: number, row: number, x: number, y: number) => number | undefined) {
  const [width, height] = [15 * SIDE, 16 * SIDE];
  const chance = new Chance('patchwork');
  const blocks = Array.from({ length: 60 * 64 * 3 }, () => chance.random(255));
  const pixels = new Uint8Array(width * height * 3).map((_, i) => {
    const [x, y] = [((i / 3) | 0) % width, (i / 3 / width) | 0];
    const block = blocks[(((y / 12) | 0) * 60 + ((x / 12) | 0)) * 3 + (i % 3)];
    return retouch(x / SIDE, y / SIDE, x, y) ?? block ?? 0;
  });
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
}

/** Covers a piece and a margin round it, since resampling reads a little beyond its edge. */
const covers = (column: number, row: number, pieceColumn: number, pieceRow: number) =>
  column > pieceColumn - 0.3 && column < pieceColumn + 1.3 && row > pieceRow - 0.3 && row < pieceRow + 1.3;

test('varied pieces are all fair', async () => {
  expect(await weakPieces(await patchwork(() => undefined))).toEqual([]);
});

test('a piece with only fine grain is flat, and is named by its place on the sheet', async () => {
  const picture = await patchwork((column, row, x, y) =>
    covers(column, row, 2, 3) ? 90 + ((x + y) % 2) * 80 : undefined,
  );
  expect(await weakPieces(picture)).toEqual([{ x: 128, y: 210, faults: [expect.stringMatching(/^flat/)] }]);
});

test('two bold pieces that match are twins of each other', async () => {
  const picture = await patchwork((column, row) =>
    covers(column, row, 2, 3) || covers(column, row, 7, 10) ? (column % 1 < 0.5 ? 20 : 230) : undefined,
  );
  expect(await weakPieces(picture)).toEqual([
    { x: 128, y: 210, faults: [expect.stringMatching(/^twin of 384,630/)] },
    { x: 384, y: 630, faults: [expect.stringMatching(/^twin of 128,210/)] },
  ]);
});
