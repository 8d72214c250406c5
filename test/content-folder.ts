import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export const LETTER = `---
title: Boat Day
dateline: Ullasay, 9 April
recap: Ida meets the boat.
picture: A pier, with a boy's flag.
---

Dear Father,

The whole island came down, and _not one_ was **expecting** anything.
'It's the herring,' they said.

1. Wicks
2. Dusters

> Trim at ten,
> wind at two.

---

Later, at the café.

Your square peg, Ida

P.S. Look at [the flag](#flag).
`;

export const manifestOf = (order, releaseDate = '2027-06-01') => `id: season-${order}
order: ${order}
name: Season ${order}
title: Letters
releaseDate: ${releaseDate}
acts:
  - { title: The Stove, month: April, chapters: 2, question: Who?, askedIn: 1 }
  - { title: The Clock, month: May, chapters: 1, question: Why?, askedIn: 3 }
`;

export const chapterFiles = (number, { season = 1, letter = LETTER, picture = 'pixels' } = {}) => ({
  [`season-${season}/letters/${number}.md`]: letter,
  [`season-${season}/pictures/${number}.webp`]: picture,
  [`season-${season}/thumbnails/${number}.webp`]: picture,
  [`season-${season}/pictures/${number}.json`]: JSON.stringify({
    palette: ['#336699'],
    details: { flag: { x: Number(number), y: 0, width: 200, height: 200 } },
  }),
});

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** A content folder with one chapter, and then `files`. A file given as null is left out. */
export function contentFolder(files = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'content-'));
  folders.push(folder);
  const all = { 'season-1/season.yaml': manifestOf(1), ...chapterFiles('001'), ...files };
  for (const [name, contents] of Object.entries(all)) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    if (contents !== null) writeFileSync(join(folder, name), contents);
  }
  return folder;
}
