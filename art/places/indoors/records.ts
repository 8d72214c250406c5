import type { Brush } from '../../medium/brush';
import { floor, nth, times } from '../../medium/maths';
import { move, oval, poly, rect, ribbon } from '../../medium/shapes';
import { openBook } from '../../motifs/books';
import { scribble, write } from '../../motifs/lettering';
import { paper, PAPER, type Writing } from '../../motifs/papers';
import type { View } from '../view';
import { shelf } from './furniture';
import { block, onFace } from './joinery';
import { assemble } from './parts';
import { dropShadow, placed, type Lie } from './placing';
import { crest, GOLD } from './station-things';

const NAVY = '#1c2c64';
const NOTEBOOK_GREENS = ['#2c8c50', '#3c9c58', '#247848'];
const CENTRED = { font: 'sign', align: 'centre' } as const;

/** One of Orde's buff labels, hanging by its string from x, y. */
export function luggageLabel(
  b: Brush,
  x: number,
  y: number,
  size: number,
  lines: readonly string[] = [],
  lie: Lie = {},
) {
  return placed(b, x, y, size, { angle: b.jitter(0.25), ...lie }, () => {
    const card = poly('-12 26,12 26,24 38,24 100,-24 100,-24 38');
    dropShadow(b, card, 4, lie);
    b.paint(card, '#f0cc88', { vary: 0.06, edge: 0.7 * b.hairline });
    b.flat(oval(0, 35, 5), '#b85830');
    b.line('0 35,-4 16,0 0!,4 18,0 35', 1.8, PAPER);
    if (lines.length === 0) times(3, (i) => scribble(b, -18, 58 + i * 15, 36, 12));
    lines.forEach((line, i) =>
      write(b, line, 0, 57 + i * 13, 12, { font: 'hand', align: 'centre', fit: 42, colour: b.ink }),
    );
    return card;
  });
}

function closedBook(b: Brush, colour: string, binding: string, lie: Lie) {
  const cover = rect(-36, -50, 72, 96);
  dropShadow(b, move(cover, 2, 4), 3, lie);
  b.flat(move(cover, 2, 5), binding);
  b.paint(rect(-35, -46, 71.5, 95), PAPER);
  b.solid(cover, colour, { depth: 6 });
  for (const part of [rect(-36, -50, 10, 96), poly('22 -50,36 -50,36 -36'), poly('22 46,36 46,36 32')])
    b.paint(part, binding);
  return cover;
}

/** The big navy log: shut, or open at `left` and `right`. */
export function logbook(
  b: Brush,
  x: number,
  y: number,
  size: number,
  options: Lie & { open?: boolean; left?: Writing['lines']; right?: Writing['lines'] } = {},
) {
  const { open = true, left = 11, right = 7 } = options;
  return placed(b, x, y, size, options, () => {
    if (!open) {
      const cover = closedBook(b, NAVY, '#8c2c28', options);
      crest(b, 5, -15, 36);
      write(b, 'ULLASAY', 5, 17, 9, { ...CENTRED, fit: 48, colour: GOLD });
      write(b, 'LOG', 5, 30, 11, { ...CENTRED, colour: GOLD });
      return cover;
    }
    b.at(0, 0, 0.3, 0, () => {
      openBook(b, 314, 220, { colour: NAVY, left: { lines: left, ruled: true }, right: { lines: right, ruled: true } });
      write(b, 'ULLASAY LIGHT', -80, -98, 8, { ...CENTRED, colour: '#a83028' });
      write(b, 'REMARKS', 80, -98, 8, { ...CENTRED, colour: '#a83028' });
      b.flat(ribbon('0 -104,3 0,2 100,12 134', 6), '#c83028');
    });
    return rect(-50, -35, 100, 72);
  });
}

/** One of Ida's green notebooks, shut. */
export function notebook(b: Brush, x: number, y: number, size: number, title = 'Tides', lie: Lie = {}) {
  return placed(b, x, y, size, lie, () => {
    const cover = closedBook(b, b.pick(NOTEBOOK_GREENS), '#18503c', lie);
    b.flat(rect(-17, -30, 44, 22), PAPER);
    write(b, title, 5, -15, 13, { font: 'hand', align: 'centre', fit: 38, colour: b.ink });
    return cover;
  });
}

/** The plank shelf in a wall's view. It holds 24 notebooks. Returns an outline round them for `b.detail`. */
export function notebookShelf(b: Brush, wall: View, count: number) {
  const [left, thickness, height] = [-1.38, 0.115, 4.5];
  shelf(b, wall, { width: 3, height });
  const book = (i: number) =>
    block(
      b,
      wall,
      [
        [left + i * thickness, left + (i + 1) * thickness],
        [-0.6, 0],
        [height, height + 0.85 + b.jitter(0.025)],
      ],
      nth(NOTEBOOK_GREENS, i),
      {
        front: (spine) =>
          onFace(b, spine, thickness / 2, 0.55, () => {
            b.fill(rect(-4, -9, 8, 16), PAPER);
            write(b, String(i + 1), 0, 2, 8, { ...CENTRED, fit: 7, colour: b.ink });
            for (const level of [-20, 42]) b.fill(rect(-5, level, 10, 2), GOLD);
          }),
      },
    );
  assemble(wall, times(count, book));
  return wall.face([0, -0.6, height]).rect(left - 0.2, -0.3, Math.max(1.4, count * thickness + 0.4), 1.4);
}

/** The Commissioners' printed table. High water comes fifty minutes later each day. */
export function tideTable(b: Brush, x: number, y: number, size: number, lie: Lie = {}) {
  const clockTime = (minutes: number) => `${floor(minutes / 60) % 12 || 12}.${String(minutes % 60).padStart(2, '0')}`;
  return placed(b, x, y, size, lie, () => {
    b.at(0, 0, 0.4, 0, () => {
      paper(b, 180, 250);
      b.key(rect(-82, -117, 164, 234), 1.6, NAVY);
      b.recolour(
        () => NAVY,
        () => crest(b, 0, -96, 32),
      );
      write(b, 'TIDE TABLE', 0, -60, 20, { ...CENTRED, fit: 150, colour: '#a83028' });
      const rows = [
        ['DAY', 'HIGH', 'SAFE TO'],
        ...times(9, (day) => [String(day + 1), clockTime(160 + day * 50), clockTime(700 + day * 50)]),
      ];
      rows.forEach((cells, row) => {
        b.line(
          [
            [-78, row * 16.5 - 52],
            [78, row * 16.5 - 52],
          ],
          0.6,
          NAVY,
        );
        cells.forEach((cell, column) =>
          write(b, cell, column * 52 - 56, row * 16.5 - 40, 11, {
            font: row ? 'print' : 'sign',
            align: 'centre',
            fit: 48,
            colour: NAVY,
          }),
        );
      });
    });
    return rect(-36, -50, 72, 100);
  });
}
