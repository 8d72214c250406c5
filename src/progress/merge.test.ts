import * as fc from 'fast-check';
import { decodeCloudValue, encodeCloudValue, SHARED_KEY } from './cloud-format';
import { addDays } from './dates';
import { NO_HISTORY, withLog } from './history';
import { mergeHistories, mergeSnapshots } from './merge';
import { unionOfRuns, wasActive } from './runs';

// Few values of everything, so that ties and overlaps are the usual case.
const record = (model) => fc.record(model, { noNullPrototype: true });
const dictionary = (key, value) => fc.dictionary(key, value, { noNullPrototype: true });
const few = fc.nat(1);
const chapterId = fc.constantFrom('s1-001', 's2-001', 's10-001');
const date = (days) => fc.nat(days).map((n) => addDays('2027-02-20', n));
const run = fc.tuple(date(20), fc.nat(3)).map(([from, more]) => ({ from, to: addDays(from, more) }));
const shape = { pieceCount: fc.constantFrom(25, 150), cutId: fc.constantFrom('A', 'B') };

const board = record({
  ...shape,
  placed: fc.subarray([0, 7, 24]),
  placedBefore: fc.constantFrom(0, 0, 1, 25),
  hintsUsed: few,
  startedAt: few,
  completedAt: fc.constantFrom(null, null, null, 1, 2),
  mode: fc.constantFrom('daily', 'replay'),
}).map((board) => (board.completedAt ? { ...board, placed: [...Array(board.pieceCount).keys()] } : board));

const snapshot = record({
  history: record({
    progress: record({
      firstOpenedAt: dictionary(chapterId, few),
      highestChapterIndexBySeason: dictionary(fc.constantFrom('season-1', 'season-2'), fc.nat(3)),
      activeRuns: fc.array(run, { maxLength: 4 }).map((runs) => unionOfRuns([], runs)),
      encoresSolved: few,
      preferred: record({ ...shape, chosenAt: few }),
    }),
    days: dictionary(
      date(2),
      record({
        solve: fc.option(record({ chapterId, at: few, encore: fc.boolean() })),
        hintsUsed: fc.nat(3),
        utcOffset: fc.constantFrom(null, -480, 60),
      }),
    ),
  }),
  boards: dictionary(chapterId, board).map((boards) =>
    Object.fromEntries(Object.entries(boards).map(([id, board]) => [id, { ...board, chapterId: id }])),
  ),
});

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 8, numRuns: 300 });
const textOf = ({ history, boards }) => encodeCloudValue(history, Object.values(boards));

test('merging is commutative, down to the text that is uploaded', () => {
  check(snapshot, snapshot, (a, b) => expect(textOf(mergeSnapshots(a, b))).toBe(textOf(mergeSnapshots(b, a))));
});

test('merging is associative', () => {
  check(snapshot, snapshot, snapshot, (a, b, c) =>
    expect(mergeSnapshots(mergeSnapshots(a, b), c)).toEqual(mergeSnapshots(a, mergeSnapshots(b, c))),
  );
});

test('merging is idempotent, and old news gives back the very same value', () => {
  check(snapshot, snapshot, (a, b) => {
    const merged = mergeSnapshots(a, b);
    for (const old of [a, b, merged]) expect(mergeSnapshots(merged, JSON.parse(JSON.stringify(old)))).toBe(merged);
  });
});

test('a snapshot comes back from the cloud as it went', () => {
  check(snapshot, (a) => expect(decodeCloudValue(SHARED_KEY, textOf(a)).snapshot).toEqual(a));
});

test('a union of runs holds exactly their dates, with a gap between any two', () => {
  check(fc.array(run), date(25), (runs, day) => {
    const union = unionOfRuns([], runs);
    expect(wasActive(union, day)).toBe(runs.some(({ from, to }) => from <= day && day <= to));
    expect(union.filter(({ to }) => wasActive(union, addDays(to, 1)))).toEqual([]);
  });
});

test("a day's solve merges to the later chapter, then the earlier time", () => {
  const solved = (chapterId, at) => withLog(NO_HISTORY, '2027-03-01', { solve: { chapterId, at, encore: false } });
  const merged = [solved('s9-130', 1), solved('s10-001', 3), solved('s10-001', 2)].reduce(mergeHistories);
  expect(merged).toEqual(solved('s10-001', 2));
});
