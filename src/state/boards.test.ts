import { createPhone } from '../../test/phone';

test('after a force-quit, placed pieces, a group and loose pieces all return where they lay', () => {
  const phone = createPhone();
  phone.open();
  phone.choose(96);
  const placed = Array.from({ length: 30 }, (_, i) => i * 2);
  const loose = [61, 63, 65, 67, 95].map((piece) => ({ pieces: [piece], x: piece * 1.25, y: -piece }));
  const table = [{ pieces: [80, 81, 88, 89], x: -310.5, y: 42 }, ...loose];
  phone.actions.saveMove('s1-001', { placed, table }, { hint: false });
  phone.relaunch();
  expect(phone.open()).toMatchObject({ pieceCount: 96, placed, table });
});

test('a change of count empties the board and touches nothing else', () => {
  const phone = createPhone();
  phone.playDays(2);
  phone.returnInDays(1);
  phone.open();
  phone.choose(96);
  phone.place(39);
  phone.hint();
  const before = [phone.today(), phone.opened()];
  expect(phone.choose(240)).toMatchObject({ pieceCount: 240, placed: [], table: [] });
  expect([phone.today(), phone.opened()]).toEqual(before);
});

test('a new board starts at the count and cut last chosen', () => {
  const phone = createPhone();
  expect(phone.open()).toMatchObject({ pieceCount: 25, cutId: 'A', mode: 'daily' });
  phone.choose(96, 'B');
  phone.finish();
  phone.returnInDays(1);
  phone.relaunch();
  expect(phone.open()).toMatchObject({ chapterId: 's1-002', pieceCount: 96, cutId: 'B' });
  expect(phone.open('s1-001')).toMatchObject({ placed: [], pieceCount: 96, cutId: 'B', mode: 'replay' });
});

test('the three hints are shared by every board, and outlast a relaunch', () => {
  const phone = createPhone();
  phone.solve();
  phone.returnInDays(1);
  phone.open('s1-001');
  phone.hint();
  phone.hint();
  phone.relaunch();
  phone.open();
  expect([phone.hint(), phone.hint()]).toEqual([true, false]);
});

test('a letter is unread from its first solve until it is looked at', () => {
  const phone = createPhone();
  phone.solve();
  phone.relaunch();
  expect(phone.access('s1-001').unread).toBe(true);
  phone.actions.markRead('s1-001');
  phone.solve('s1-001');
  phone.relaunch();
  expect(phone.access('s1-001').unread).toBe(false);
});

test('every solve is reported with its hints, and each chapter once', () => {
  const phone = createPhone();
  phone.open();
  phone.hint();
  phone.finish();
  phone.finish();
  phone.actions.markRead('s1-001');
  phone.solve('s1-001');
  phone.buySeason();
  phone.actions.markRead('s1-009');
  const solved = { name: 'puzzle_solved', chapterId: 's1-001', pieceCount: 25, cutId: 'A' };
  expect(phone.events).toEqual([
    { ...solved, hintsUsed: 1 },
    { name: 'chapter_opened', chapterId: 's1-001' },
    { ...solved, hintsUsed: 0 },
    { name: 'chapter_opened', chapterId: 's1-009' },
  ]);
});
