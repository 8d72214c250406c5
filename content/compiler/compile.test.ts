import { chapterFiles, contentFolder, LETTER, manifestOf } from '../../test/content-folder';
import { compileContent } from './compile';
import { curlQuotes } from './quotes';

const FIRST = 'season-1/letters/001.md';
const compile = (files?) => compileContent(contentFolder(files)).catalogue;

test('a letter becomes its parts', () => {
  expect(compile().seasons[0].chapters).toEqual([
    {
      id: 's1-001',
      seasonId: 'season-1',
      actId: 's1-act-1',
      index: 1,
      title: 'Boat Day',
      dateline: 'Ullasay, 9 April',
      recap: 'Ida meets the boat.',
      pictureDescription: 'A pier, with a boy’s flag.',
      dominantPalette: ['#336699'],
      letter: {
        greeting: [{ text: 'Dear Father,' }],
        body: [
          {
            kind: 'paragraph',
            line: [
              { text: 'The whole island came down, and ' },
              { text: 'not one', emphasis: true },
              { text: ' was ' },
              { text: 'expecting', strong: true },
              { text: ' anything. ‘It’s the herring,’ they said.' },
            ],
          },
          { kind: 'list', start: 1, items: [[{ text: 'Wicks' }], [{ text: 'Dusters' }]] },
          { kind: 'verse', stanzas: [[{ text: 'Trim at ten,\nwind at two.' }]] },
          { kind: 'pause' },
          { kind: 'paragraph', line: [{ text: 'Later, at the café.' }] },
        ],
        signOff: [{ text: 'Your square peg, Ida' }],
        postscript: [
          [
            { text: 'P.S. Look at ' },
            { text: 'the flag', detail: { chapterId: 's1-001', rectangle: { x: 1, y: 0, width: 200, height: 200 } } },
            { text: '.' },
          ],
        ],
      },
    },
  ]);
});

test.each([
  ['Windows line ends and a byte-order mark', { [FIRST]: `\uFEFF${LETTER.replaceAll('\n', '\r\n')}` }],
  ['spare blank lines', { [FIRST]: `\n\n${LETTER.replaceAll('\n\n', '\n\n\n')}\n\n` }],
  ['spaces at the ends of lines', { [FIRST]: LETTER.replaceAll('\n', '  \n') }],
  ['decomposed accents', { [FIRST]: LETTER.normalize('NFD') }],
  ['capitals in its fields and links', { [FIRST]: LETTER.replace('title:', 'Title:').replace('#flag', '#Flag') }],
  ['another spelling of its name', { [FIRST]: null, 'season-1/letters/1 Boat Day.MD': LETTER }],
  ['an editor’s litter beside it', { 'season-1/letters/~$001.md': '', 'season-1/letters/.DS_Store': '' }],
  ...['1 June 2027', '1st june 2027', 'Jun 1, 2027', '2027/6/1'].map((date) => [
    `its season dated ${date}`,
    { 'season-1/season.yaml': manifestOf(1, date) },
  ]),
])('a letter with %s compiles the same', (_, files) => {
  expect(compile(files)).toEqual(compile());
});

test.each(['1066', 'No', 'null'])('the title %s stays text', (title) => {
  expect(compile({ [FIRST]: LETTER.replace('Boat Day', title) }).seasons[0].chapters[0].title).toBe(title);
});

test('a postscript can point into an earlier picture', () => {
  const { seasons } = compile(chapterFiles('002', { letter: LETTER.replace('#flag', '001#flag') }));
  expect(seasons[0].chapters[1].letter.postscript[0][1].detail).toMatchObject({
    chapterId: 's1-001',
    rectangle: { x: 1 },
  });
});

test('a second season needs only its folder, and is announced until it has letters', () => {
  const announced = { 'season-2/season.yaml': manifestOf(2) };
  expect(compile(announced).seasons[1]).toMatchObject({ releaseDate: '2027-06-01', chapters: [] });
  expect(compile({ ...announced, ...chapterFiles('001', { season: 2 }) }).seasons[1].chapters[0].id).toBe('s2-001');
});

const edited = (from, to) => ({ [FIRST]: LETTER.replace(from, to) });

test.each([
  [{ 'season-1/pictures/001.webp': null }, /001\.md: missing picture: there is no .*001\.webp/],
  [chapterFiles('003'), /003\.md: gap in the numbering: letter 002 is missing/],
  [{ 'season-1/letters/001 copy.md': LETTER }, /has the same number/],
  [{ ...chapterFiles('002'), ...chapterFiles('003'), ...chapterFiles('004') }, /004\.md: .* hold only 3 chapters/],
  [{ [FIRST]: 'Dear Father,' }, /001\.md: the letter must start with front matter/],
  [edited('title: Boat Day\n', ''), /001\.md: title is missing/],
  [edited('recap:', 'recapp:'), /001\.md: recap is missing; .*"recapp"/],
  [edited('Boat Day', 'Boat: Day'), /001\.md: .* at line 2/],
  [edited('Boat Day', 'Cask #2'), /001\.md: .*"#".* quotes/],
  [edited('#flag', '#gull'), /001\.md:25: picture 001 has no detail "gull"; it has flag/],
  [{ ...chapterFiles('002'), ...edited('#flag', '002#flag') }, /this picture or an earlier one/],
  [edited('[the flag](#flag)', 'the flag'), /the postscript needs a link/],
  [edited('Later,', '# Later,'), /001\.md:21: .*"heading"/],
  [{ [FIRST]: Buffer.from(LETTER, 'latin1') }, /001\.md: the file is not UTF-8/],
  [{ [FIRST]: LETTER.repeat(300) }, /001\.md: the file is over the limit of 64 KB/],
  [{ 'season-1/season.yaml': manifestOf(1, '01/06/2027') }, /season\.yaml: releaseDate "01\/06\/2027" is not a clear/],
  [{ 'season-2/season.yaml': manifestOf(1) }, /id must be season-2 and order must be 2/],
])('fault %# names the file and the cause', (files, message) => {
  expect(() => compile(files)).toThrow(message);
});

test.each([
  [`'He said "no",' she said.`, '‘He said “no”,’ she said.'],
  [`'"No," he said, "never."'`, '‘“No,” he said, “never.”’'],
  [`the keepers' dusters, let 'em dry`, 'the keepers’ dusters, let ’em dry'],
  [`'But I—' I began.`, '‘But I—’ I began.'],
])('quotes curl in %s', (typed, set) => {
  expect(curlQuotes(typed)).toBe(set);
});
