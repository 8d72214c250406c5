import { samplesOf } from '../../test/samples';
import { cellOf, GRIDS, neighboursOf, piecesOf } from './grid';
import { meanColour, TONES, tonesOf } from './tones';
import { inTray, passes, restocked, trayOrder } from './tray';

const grid = GRIDS[240];
const night = tonesOf(samplesOf(grid, (x, y) => [5 + x, 10 + y * 2, 60 + y * 2]));
const matching = (filter) => piecesOf(grid).filter((piece) => passes(grid, night, filter, piece));

test('colours are measured in CIELAB', () => {
  const red = meanColour(
    samplesOf(GRIDS[25], () => [255, 0, 0]),
    7,
  );
  expect(red).toEqual({ lightness: expect.closeTo(53.2, 0), a: expect.closeTo(80.1, 0), b: expect.closeTo(67.2, 0) });
});

test('a night picture fills six bins of 40', () => {
  expect(TONES.map((tone) => matching({ kind: 'all', tone }).length)).toEqual([40, 40, 40, 40, 40, 40]);
});

test('bins go by warmth, then by lightness', () => {
  const paint = (x, y) => (x < 3 ? [250, 160, 60] : [70, 150, 250]).map((value) => value * (1 - y / 10));
  const tones = tonesOf(samplesOf(GRIDS[48], paint));
  expect([0, 18, 42, 5, 23, 47].map((piece) => tones[piece])).toEqual(TONES);
});

test('edges and inner pieces divide each bin between them', () => {
  expect(matching({ kind: 'edges', tone: null })).toHaveLength(58);
  for (const tone of TONES) {
    const both = [...matching({ kind: 'edges', tone }), ...matching({ kind: 'inner', tone })];
    expect(both.sort((a, b) => a - b)).toEqual(matching({ kind: 'all', tone }));
  }
});

test('the tray keeps its order as pieces leave it', () => {
  const order = trayOrder('s1-001', 25, 'A');
  const layout = { placed: [order[0]], table: [{ pieces: [order[1]], x: 0, y: 0 }] };
  expect(inTray(trayOrder('s1-001', 25, 'A'), layout)).toEqual(order.slice(2));
  expect([...order].sort((a, b) => a - b)).toEqual(piecesOf(GRIDS[25]));
});

test('taking a piece moves only the last one, into its gap', () => {
  expect(restocked([5, 3, 8, 1, 9], [5, 8, 1, 9])).toEqual([5, 9, 8, 1]);
  expect(restocked([5, 3, 8, 1, 9], [8, 1])).toEqual([1, 8]);
  expect(restocked([5, 9, 8], [5, 3, 8, 9])).toEqual([3, 5, 9, 8]);
});

test('the order tells no more than chance about places or neighbours', () => {
  const orders = Array.from({ length: 130 }, (_, chapter) => trayOrder(`s1-${chapter}`, 240, 'A'));
  const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
  const firstCells = orders.flatMap((order) => order.slice(0, 20)).map((piece) => cellOf(grid, piece));
  expect(mean(firstCells.map(({ row }) => row))).toBeCloseTo(7.5, 0);
  expect(mean(firstCells.map(({ column }) => column))).toBeCloseTo(7, 0);
  const pairs = orders.map(
    (order) => order.filter((piece, i) => neighboursOf(grid, piece).includes(order[i + 1])).length,
  );
  expect(mean(pairs)).toBeCloseTo((2 * 449) / 240, 0);
});
