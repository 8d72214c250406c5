import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MOST_WEAK_PIECES, weakPieces } from './command/weak-pieces';
import type { Box } from './medium/shapes';

const listing = (folder: string) =>
  existsSync(folder) ? readdirSync(folder).map((entry) => path.join(folder, entry)) : [];
const seasons = listing('content').filter((folder) => /season-\d+$/.test(folder));
const pictures = seasons
  .flatMap((season) => listing(path.join(season, 'pictures')))
  .filter((file) => file.endsWith('.webp'));
const thumbnailOf = (picture: string) => picture.replace('pictures', 'thumbnails');

test('season one has 130 pictures', () => {
  expect(pictures.filter((file) => file.includes(`season-1${path.sep}`))).toHaveLength(130);
});

for (const picture of pictures) {
  test.concurrent(`${picture} is full size and fair, with its thumbnail, palette and details`, async () => {
    expect(await sharp(picture).metadata()).toMatchObject({ format: 'webp', width: 1536, height: 1920 });
    expect(await sharp(thumbnailOf(picture)).metadata()).toMatchObject({ format: 'webp', width: 240, height: 300 });
    expect((await weakPieces(picture)).length).toBeLessThanOrEqual(MOST_WEAK_PIECES);

    const { palette, details } = JSON.parse(readFileSync(picture.replace('.webp', '.json'), 'utf8'));
    expect(palette).toEqual(Array(5).fill(expect.stringMatching(/^#[\da-f]{6}$/)));
    expect(details).not.toEqual({});
    for (const { x, y, width, height } of Object.values<Box>(details)) {
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(150);
      expect(Math.min(x, y, 1536 - x - width, 1920 - y - height)).toBeGreaterThanOrEqual(0);
    }
  });
}

test('no picture repeats another, even recoloured', async () => {
  // A difference hash: whether each of 256 places is lighter than the next. Unrelated pictures disagree on about half.
  const hashes = await Promise.all(
    pictures.map(async (picture) => {
      const greys = await sharp(thumbnailOf(picture)).resize(16, 16, { fit: 'fill' }).greyscale().raw().toBuffer();
      return { picture, bits: [...greys].map((grey, i) => grey > (greys[i + 1] ?? 0)) };
    }),
  );
  const repeats = hashes.flatMap((one, index) =>
    hashes
      .slice(0, index)
      .filter((other) => one.bits.filter((bit, i) => bit !== other.bits[i]).length < 32)
      .map((other) => [other.picture, one.picture]),
  );
  expect(repeats).toEqual([]);
});

test('each season is under 70 MB', () => {
  const bytesOf = (season: string) =>
    ['pictures', 'thumbnails']
      .flatMap((kind) => listing(path.join(season, kind)))
      .reduce((sum, file) => sum + statSync(file).size, 0);
  expect(seasons.filter((season) => bytesOf(season) >= 70e6)).toEqual([]);
});
