import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expo, ROOT, scratchFolder } from './expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
const COMPILED = join(ROOT, 'content/compiled');
const readJson = (...path) => JSON.parse(readFileSync(join(...path), 'utf8'));
const digestOf = (...path) =>
  createHash('sha256')
    .update(readFileSync(join(...path)))
    .digest('hex');

const chapters = readJson(COMPILED, 'catalogue.json').seasons.flatMap((season) => season.chapters);
const output = scratchFolder();

beforeAll(
  () => void expo(['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', output]),
  1_200_000,
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bytecode, modules, assets;

  beforeAll(() => {
    const files = readJson(output, 'metadata.json').fileMetadata[platform];
    bytecode = readFileSync(join(output, files.bundle));
    modules = readJson(output, `${files.bundle}.map`).sources.map((source) => source.replace(ROOT, ''));
    assets = new Set(files.assets.map(({ path }) => digestOf(output, path)));
  });

  test('is Hermes bytecode', () => {
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('holds the words of every letter', () => {
    // Hermes stores a string as UTF-16 unless all of it is ASCII.
    const holds = (text) => bytecode.includes(text) || bytecode.includes(Buffer.from(text, 'utf16le'));
    const wordsOf = ({ title, letter }) => [
      title,
      ...letter.body.flatMap(({ line = [] }) => line.map(({ text }) => text)),
    ];
    expect(chapters.length).toBeGreaterThanOrEqual(130);
    expect(chapters.filter((chapter) => !wordsOf(chapter).every(holds)).map(({ id }) => id)).toEqual([]);
  });

  test('holds the picture and the thumbnail of every chapter', () => {
    const files = readFileSync(join(COMPILED, 'library.ts'), 'utf8').match(/[^"]+\.webp/g) ?? [];
    expect(files).toHaveLength(2 * chapters.length);
    expect(files.filter((file) => !assets.has(digestOf(COMPILED, file)))).toEqual([]);
  });

  test('holds the real adapters, and no stand-in, test or tool', () => {
    expect(modules).toEqual(expect.arrayContaining(['/phone/index.tsx', '/phone/purchases.ts', '/phone/storage.ts']));
    expect(modules.filter((path) => /^\/(dev|art|test|e2e|bench|content\/(compiler|proof))\//.test(path))).toEqual([]);
    expect(modules.filter((path) => /^\/(src|phone)\/.*\.test\./.test(path))).toEqual([]);
  });
});
