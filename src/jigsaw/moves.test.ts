import * as fc from 'fast-check';
import { contains, grown, plus } from './geometry';
import { GRIDS, slotOf } from './grid';
import { applyMove, chooseHint, pieceAt, positionOf, TABLE } from './moves';

const grid = GRIDS[25];
const EMPTY = { placed: [], table: [] };
const drop = (piece, x, y) => ({ kind: 'drop', piece, at: plus(slotOf(grid, piece), { x, y }), reach: 50 });
const play = (...moves) => moves.reduce((layout, move) => applyMove(grid, layout, move), EMPTY);
const groups = ({ table }) => table.map(({ pieces }) => [...pieces].sort((a, b) => a - b));

test('a piece snaps within reach of its own slot, and otherwise stays where it fell', () => {
  expect(play(drop(7, 30, 39))).toEqual({ placed: [7], table: [] });
  expect(play(drop(7, 30, 41))).toEqual({ placed: [], table: [{ pieces: [7], x: 30, y: 41 }] });
  expect(play({ ...drop(7, 0, 0), at: slotOf(grid, 8) }).placed).toEqual([]);
});

test('neighbours join where the first one lay, then move and snap as one', () => {
  const joined = [drop(7, 300, 100), drop(12, 320, 110)];
  expect(play(...joined).table).toEqual([{ pieces: [7, 12], x: 300, y: 100 }]);
  expect(play(...joined, drop(7, -200, 0)).table).toEqual([{ pieces: [7, 12], x: -200, y: 0 }]);
  expect(play(...joined, drop(12, 5, 5))).toEqual({ placed: [7, 12], table: [] });
});

test('one piece bridges two groups', () => {
  expect(groups(play(drop(0, 300, 0), drop(2, 310, 0), drop(1, 305, 0)))).toEqual([[0, 1, 2]]);
});

test('pieces that only meet at a corner, or at the ends of two rows, do not join', () => {
  expect(groups(play(drop(0, 300, 0), drop(6, 300, 0)))).toEqual([[0], [6]]);
  expect(groups(play(drop(4, 300, 0), drop(5, 300, 0)))).toEqual([[4], [5]]);
});

test('a sweep takes single pieces and leaves groups', () => {
  expect(groups(play(drop(0, 300, 0), drop(1, 300, 0), drop(20, 300, 0), { kind: 'sweep' }))).toEqual([[0, 1]]);
});

test('a hint spares groups while it can, and splits the one that it takes from', () => {
  const layout = play(drop(0, 300, 0), drop(1, 300, 0), drop(2, 300, 0));
  expect([chooseHint(grid, layout, 0), chooseHint(grid, layout, 0.999)]).toEqual([3, 24]);
  const placed = Array.from({ length: 22 }, (_, i) => i + 3);
  expect(chooseHint(grid, { ...layout, placed }, 0.5)).toBe(1);
  expect(groups(applyMove(grid, layout, { kind: 'hint', piece: 1 }))).toEqual([[0], [2]]);
});

test('a touch finds the topmost piece, or a near one', () => {
  const at = { x: -400, y: 500 };
  const { table } = play({ ...drop(3, 0, 0), at }, { ...drop(20, 0, 0), at });
  expect(pieceAt(grid, table, at, 0).piece).toBe(20);
  expect(pieceAt(grid, table, { x: -400, y: 720 }, 40).piece).toBe(20);
  expect(pieceAt(grid, table, { x: -400, y: 740 }, 40)).toBeNull();
});

test('no moves double a piece, unplace one or put one out of reach', () => {
  const piece = fc.nat(24);
  const offset = fc.constantFrom(0, 300, 310, -900, 5000, -5000);
  const move = fc.oneof(
    { weight: 6, arbitrary: fc.tuple(piece, offset, offset).map((args) => drop(...args)) },
    { weight: 1, arbitrary: fc.record({ kind: fc.constantFrom('hint', 'stow', 'sweep'), piece }) },
  );
  const holds = fc.property(fc.array(move, { minLength: 40, maxLength: 80 }), (moves) => {
    moves.reduce((before, next) => {
      const after = applyMove(grid, before, next);
      const out = [...after.placed, ...groups(after).flat()];
      expect(new Set(out).size).toBe(out.length);
      expect(after.placed.slice(0, before.placed.length)).toEqual(before.placed);
      expect(out.every((id) => contains(grown(TABLE, 0.001), positionOf(grid, after, id)))).toBe(true);
      return after;
    }, EMPTY);
  });
  fc.assert(holds, { seed: 1 });
});
