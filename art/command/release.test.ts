import { readdirSync, readFileSync } from 'node:fs';
import { contentFolder, LETTER } from '../../test/content-folder';
import { releaseDrafts } from './release';

test('releases drafts in order, and stops before a gap', () => {
  const season = `${contentFolder({
    'season-1/drafts/002.md': 'Two',
    'season-1/drafts/003.md': 'Three',
    'season-1/drafts/004.md': 'Four',
    'season-1/pictures/002.webp': '',
    'season-1/pictures/004.webp': '',
  })}/season-1`;
  expect(releaseDrafts(season)).toBe(1);
  expect(readdirSync(`${season}/letters`)).toEqual(['001.md', '002.md']);
  expect(readdirSync(`${season}/drafts`)).toEqual(['003.md', '004.md']);
});

test('never moves a draft over a released letter', () => {
  const season = `${contentFolder({ 'season-1/drafts/001.md': 'An old draft' })}/season-1`;
  expect(() => releaseDrafts(season)).toThrow(/keep one/);
  expect(readFileSync(`${season}/letters/001.md`, 'utf8')).toBe(LETTER);
});
