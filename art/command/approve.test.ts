import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { approve } from './approve';

const BANDS = { '#27477c': 640, '#fcf4dc': 480, '#c4402c': 340, '#e8ac3c': 260, '#16182e': 200 };
const details = { key: { x: 10, y: 20, width: 150, height: 160 } };
const weakPiece = { x: 26, y: 30, faults: ['flat'] };
let folder = '';

function banded() {
  let top = 0;
  const bands = Object.entries(BANDS).map(
    ([fill, height]) => `<rect y="${(top += height) - height}" width="1536" height="${height}" fill="${fill}"/>`,
  );
  return sharp(Buffer.from(`<svg width="1536" height="1920">${bands.join('')}</svg>`))
    .webp({ lossless: true, effort: 0 })
    .toBuffer();
}

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'season-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

test('files the picture with its thumbnail, palette and details', async () => {
  const webp = await banded();
  await approve(folder, '017', { webp, details, weak: [weakPiece, weakPiece] });
  const read = (file: string) => readFileSync(path.join(folder, file));
  const json = JSON.parse(read('pictures/017.json').toString());
  const channels = (colours: string[]) => [...Buffer.from(colours.join('').replaceAll('#', ''), 'hex')];
  expect(read('pictures/017.webp').equals(webp)).toBe(true);
  expect(await sharp(read('thumbnails/017.webp')).metadata()).toMatchObject({ width: 240, height: 300 });
  expect(json.details).toEqual(details);
  expect(channels(json.palette)).toEqual(channels(Object.keys(BANDS)).map((value) => expect.closeTo(value, -1.3)));
});

test.each([
  ['three weak pieces', { webp: Buffer.alloc(9), weak: [weakPiece, weakPiece, weakPiece] }],
  ['a file over 620 KB', { webp: Buffer.alloc(620 * 1024 + 1), weak: [] }],
])('refuses %s and writes nothing', async (_, picture) => {
  expect(await approve(folder, '017', { ...picture, details })).toMatchObject({ kind: 'refused' });
  expect(readdirSync(folder)).toEqual([]);
});
