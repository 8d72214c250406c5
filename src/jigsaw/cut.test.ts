import { createHash } from 'node:crypto';
import * as fc from 'fast-check';
import { areaOf, clearanceOf, crossesItself, polygonOf } from '../../test/cut-geometry';
import { makeCut } from './cut';
import { contains } from './geometry';
import { CUT_IDS, FRAME, isEdgePiece, neighbourOf, PICTURE, PIECE_COUNTS, piecesOf } from './grid';
import { outlinePath } from './outline';
import { FIGURES } from './tabs';

const SHAPES = PIECE_COUNTS.flatMap((count) => CUT_IDS.map((cutId) => [count, cutId] as const));
const outlinesOf = (cut) => piecesOf(cut.grid).map((piece) => outlinePath(cut, [piece]));

test.each(SHAPES)('%i pieces of cut %s tile the picture, for any chapter', (count, cutId) => {
  const tiles = fc.property(fc.string(), (chapterId) => {
    const cut = makeCut(chapterId, count, cutId);
    const polygons = cut.pieces.map(polygonOf);
    const faultsOf = (piece) => ({
      crossed: crossesItself(polygons[piece]),
      outside: !polygons[piece].every((point) => contains({ ...FRAME, width: 1536.001, height: 1920.001 }, point)),
      tiny: areaOf(polygons[piece]) < (0.45 * PICTURE.width * PICTURE.height) / count,
      crowded: clearanceOf(cut, piece) < 0.1,
      unshared: Object.entries({ right: 'left', bottom: 'top' }).some(([side, facing]) => {
        const neighbour = neighbourOf(cut.grid, piece, side);
        return neighbour !== null && cut.pieces[neighbour][facing] !== cut.pieces[piece][side];
      }),
      wronglyFlat: Object.values(cut.pieces[piece]).some(({ tab }) => !tab) !== isEdgePiece(cut.grid, piece),
    });
    expect(polygons).toHaveLength(count);
    expect(
      piecesOf(cut.grid)
        .map(faultsOf)
        .filter((faults) => Object.values(faults).includes(true)),
    ).toEqual([]);
    // Simple outlines that share their edges and add up to the whole can leave no gap and no overlap.
    expect(polygons.reduce((sum, polygon) => sum + areaOf(polygon), 0)).toBeCloseTo(PICTURE.width * PICTURE.height, 2);
  });
  fc.assert(tiles, { numRuns: Math.ceil(500 / count), seed: count });
});

// Saved tables and the promise that a cut is always the same both rest on these.
const GOLDEN = {
  25: { A: '605faff159489876', B: 'a81b016f6024bbef', C: 'e4c1632816cfa84b' },
  48: { A: 'ae5d171dec3ff178', B: 'a021cc2d1b394814', C: 'b77f78080e0881e0' },
  96: { A: 'f65222a9dde95738', B: '4d2dc42c460235ef', C: '88cd877294f69885' },
  150: { A: '959a43008aadda89', B: '1e6b61c31fcb7fcb', C: '72d0dbe38a2501fc' },
  240: { A: 'faa36300cac28819', B: '4344391bc4ac30c6', C: 'facec69ce8bda0b9' },
};

test.each(SHAPES)('the outlines of %i pieces of cut %s never change', (count, cutId) => {
  const digest = createHash('sha256').update(outlinesOf(makeCut('s1-003', count, cutId)).join());
  expect(digest.digest('hex').slice(0, 16)).toBe(GOLDEN[count][cutId]);
});

test('another chapter or cut shares no outline', () => {
  const outlines = [makeCut('s1-003', 48, 'B'), makeCut('s1-004', 48, 'B'), makeCut('s1-003', 48, 'C')].flatMap(
    outlinesOf,
  );
  expect(new Set(outlines).size).toBe(3 * 48);
});

test('one fretsaw piece in ten carries an upright figure', () => {
  const { pieces, grid } = makeCut('s1-001', 150, 'C');
  const bearers = piecesOf(grid).filter((piece) => FIGURES.includes(pieces[piece].top.tab?.shape));
  expect(bearers).toHaveLength(15);
  expect(bearers.map((piece) => pieces[piece].top.tab.into)).toEqual(bearers.map((piece) => piece - grid.columns));
});

test('joined pieces have one outline, and one more for each hole', () => {
  const cut = makeCut('s1-001', 25, 'A');
  const loops = (pieces) => outlinePath(cut, pieces).split('Z').length - 1;
  expect(loops([])).toBe(0);
  expect(loops([0, 1, 6])).toBe(1);
  expect(loops([0, 2])).toBe(2);
  expect(loops(piecesOf(cut.grid).filter((piece) => piece !== 12))).toBe(2);
});
