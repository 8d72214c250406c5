import { samplesOf } from '../../test/samples';
import { makeCut } from './cut';
import { describeMiss, describePiece, describeSlot } from './describe';

const cut = makeCut('s1-001', 25, 'A');
const samples = samplesOf(cut.grid, (_, y) => (y < 0.6 ? [170, 205, 245] : y < 3 ? [20, 70, 140] : [255, 255, 255]));

test('a piece is told by its kind, colours and sides', () => {
  expect(describePiece(cut, samples, 0)).toBe(
    'Corner piece: blue, pale blue at the top, dark blue at the bottom. Shape: top flat, right tab, bottom socket, left flat.',
  );
  expect(describePiece(cut, samples, 17)).toMatch(/^Inner piece: white\. Shape: \D+$/);
});

test('a slot tells only the sides that the frame and placed neighbours show', () => {
  expect(describeSlot(cut, samples, [], 6)).toBe('Row 2, column 2: dark blue.');
  expect(describeSlot(cut, samples, [0], 5)).toBe('Row 2, column 1: dark blue. Needs: top tab, left flat.');
});

test('a wrong slot says which way to try', () => {
  expect(describeMiss(cut.grid, 4, 12)).toBe('It does not fit row 3, column 3. Try higher and further right.');
  expect(describeMiss(cut.grid, 22, 12)).toBe('It does not fit row 3, column 3. Try lower.');
});
