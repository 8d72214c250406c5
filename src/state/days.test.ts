import { createPhone } from '../../test/phone';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

describe('the streak', () => {
  test('starts at 1 with the first solve, which opens chapter 1 and no other', () => {
    const phone = createPhone();
    expect(phone.today()).toMatchObject({ streak: 0, daysAway: 0, hintsLeft: 3, nextChapterId: 's1-001' });
    expect(phone.access('s1-001')).toMatchObject({ canPlay: true, canRead: false });
    phone.solve();
    expect(phone.today()).toMatchObject({
      streak: 1,
      daily: { chapterId: 's1-001', solved: true },
      nextChapterId: 's1-002',
    });
    expect(phone.access('s1-001')).toEqual({ canPlay: true, canRead: true, opened: true, unread: true });
    expect(phone.access('s1-002')).toMatchObject({ canPlay: false, canRead: false });
  });

  test('counts each day of a 240-piece daily that takes three', () => {
    const phone = createPhone();
    phone.playDays(10);
    phone.returnInDays(1);
    phone.open();
    phone.choose(240);
    phone.place(80);
    expect(phone.today()).toMatchObject({ streak: 10, bestStreak: 10 });
    phone.returnInDays(1);
    phone.place(80);
    phone.relaunch();
    phone.returnInDays(1);
    phone.solve();
    expect(phone.today().streak).toBe(13);
  });

  test('keeps a day whose pieces a reset discarded', () => {
    const phone = createPhone();
    phone.open();
    phone.place(1);
    phone.choose(48);
    phone.returnInDays(1);
    phone.finish();
    expect(phone.today().streak).toBe(2);
  });

  test('counts neither replays, nor reading ahead, nor a daily only looked at', () => {
    const phone = createPhone();
    phone.subscribe();
    phone.playDays(2);
    phone.returnInDays(1);
    phone.solve('s1-001');
    phone.readAhead();
    phone.open();
    phone.actions.saveMove('s1-003', { placed: [], table: [{ pieces: [1], x: 9, y: 9 }] }, { hint: false });
    phone.returnInDays(1);
    expect(phone.today().streak).toBe(0);
  });

  test('shows 0 after a missed day and restarts at 1, while the best stays', () => {
    const phone = createPhone();
    phone.playDays(5);
    phone.returnInDays(1);
    expect(phone.today().streak).toBe(5);
    phone.returnInDays(1);
    expect(phone.today()).toMatchObject({ streak: 0, bestStreak: 5, daysAway: 2 });
    phone.solve();
    expect(phone.today()).toMatchObject({ streak: 1, bestStreak: 5, daily: { chapterId: 's1-006' } });
    expect(phone.access('s1-007').canPlay).toBe(false);
  });

  test.each([
    ['continues from Monday in Los Angeles to Wednesday in Sydney', '2027-03-03T08:00+11:00', 3],
    ['ends by Wednesday in London', '2027-03-03T08:00Z', 1],
    ['ends by Thursday in Sydney', '2027-03-04T08:00+11:00', 1],
  ])('%s', (_, arrival, streak) => {
    const phone = createPhone({ at: '2027-03-01T20:00-08:00' });
    phone.solve();
    phone.returnAt(arrival);
    phone.solve();
    expect(phone.today().streak).toBe(streak);
  });
});

describe('midnight', () => {
  function startAtTenToMidnight() {
    const phone = createPhone({ at: '2027-02-24T23:50Z' });
    phone.playDays(5);
    phone.returnInDays(1);
    phone.open();
    return phone;
  }

  test('charges a solve to the day its sitting began, and pieces and hints to their own date', () => {
    const phone = startAtTenToMidnight();
    phone.hint();
    phone.hint();
    phone.clock.pass(20 * MINUTE);
    phone.hint();
    phone.finish();
    expect(phone.today()).toMatchObject({
      date: '2027-03-02',
      streak: 6,
      hintsLeft: 2,
      daily: { chapterId: 's1-007', solved: false },
    });
    phone.returnInDays(1);
    expect(phone.today().streak).toBe(7);
  });

  test.each([
    ['the Board', (phone) => [phone.leaveBoard(), phone.open()]],
    ['the app', (phone) => phone.returnInDays(0)],
  ])('charges the new day after the player has left %s', (_, leaveAndReturn) => {
    const phone = startAtTenToMidnight();
    phone.place(1);
    phone.clock.pass(20 * MINUTE);
    leaveAndReturn(phone);
    phone.finish();
    expect(phone.today()).toMatchObject({ streak: 7, daily: { chapterId: 's1-006', solved: true } });
  });

  test('spends the new day on a read-ahead board that has become its daily', () => {
    const phone = startAtTenToMidnight();
    phone.subscribe();
    phone.finish();
    phone.open('s1-007');
    phone.clock.pass(20 * MINUTE);
    phone.finish();
    expect(phone.today()).toMatchObject({ streak: 7, daily: { chapterId: 's1-007', solved: true } });
  });

  test('brings the new board and three hints on the stroke, without a relaunch', () => {
    const phone = createPhone({ at: '2027-03-01T23:59:45-05:00' });
    phone.open();
    expect([phone.hint(), phone.hint(), phone.hint(), phone.hint()]).toEqual([true, true, true, false]);
    expect(phone.board().placed).toHaveLength(3);
    phone.finish();
    phone.clock.pass(14_999);
    expect(phone.today()).toMatchObject({ hintsLeft: 0, daily: { solved: true } });
    phone.clock.pass(1);
    expect(phone.today()).toMatchObject({ hintsLeft: 3, daily: { chapterId: 's1-002', solved: false } });
  });

  test.each([
    ['23', '2027-03-14T00:00-05:00', '2027-03-14T23:00-04:00'],
    ['25', '2027-11-07T00:00-04:00', '2027-11-07T23:00-05:00'],
  ])('comes after %s hours when daylight saving changes', (_, start, lateEvening) => {
    const phone = createPhone({ at: start });
    phone.solve();
    phone.clock.setLocal(lateEvening);
    phone.clock.pass(HOUR - MINUTE);
    expect(phone.today().daily.solved).toBe(true);
    phone.clock.pass(MINUTE);
    expect(phone.today()).toMatchObject({ streak: 1, daily: { chapterId: 's1-002', solved: false } });
  });
});

describe('a wrong clock', () => {
  function afterFiveDays() {
    const phone = createPhone();
    phone.playDays(5);
    return phone;
  }

  test.each([1, 2])('set back by %i offers nothing new, keeps the streak and says why', (days) => {
    const phone = afterFiveDays();
    const before = phone.today();
    phone.returnInDays(-days);
    phone.relaunch();
    expect(phone.today()).toEqual({ ...before, clockSetBack: true });
    phone.returnInDays(days);
    expect(phone.today()).toEqual(before);
  });

  test('opened once in 2037 leaves today spent, and chapters resume the next day', () => {
    const phone = afterFiveDays();
    const before = phone.today();
    phone.returnAt('2037-03-05T09:00Z');
    phone.relaunch();
    phone.returnAt('2027-03-05T10:00Z');
    expect(phone.today()).toEqual(before);
    phone.returnInDays(1);
    phone.solve();
    expect(phone.today()).toMatchObject({ streak: 6, daily: { chapterId: 's1-006' } });
  });

  test('opened in 2037 and not played leaves an unspent day unspent', () => {
    const phone = afterFiveDays();
    phone.returnAt('2037-03-06T09:00Z');
    phone.returnAt('2027-03-06T10:00Z');
    expect(phone.today()).toMatchObject({ streak: 5, daily: { chapterId: 's1-006', solved: false } });
  });

  test.each([
    [1, '2027-03-06', 6],
    [3, '2027-03-08', 8],
    [3, '2027-03-09', 9],
    [3, '2027-03-10', 1],
  ])('played for %i days in 2037 and corrected on %s spends that day, with a streak of %i', (days, date, streak) => {
    const phone = afterFiveDays();
    phone.returnAt('2037-03-06T09:00Z');
    phone.playDays(days);
    phone.returnAt(`${date}T10:00Z`);
    expect(phone.today()).toMatchObject({ date, streak, clockSetBack: false, daily: { solved: true } });
    phone.returnInDays(1);
    phone.solve();
    expect(phone.today().streak).toBe(streak + 1);
    expect(phone.opened()).toHaveLength(5 + days + 1);
  });

  test('that ran four days fast for ten keeps the whole streak', () => {
    const phone = afterFiveDays();
    phone.returnInDays(5);
    phone.playDays(10);
    phone.returnInDays(-4);
    expect(phone.today().streak).toBe(15);
  });

  test('that was wrong from the first day keeps the streak', () => {
    const phone = createPhone({ at: '2037-03-01T09:00Z' });
    phone.playDays(3);
    phone.returnAt('2027-03-03T10:00Z');
    expect(phone.today()).toMatchObject({ streak: 3, bestStreak: 3 });
  });

  test('that fell back to 2001 for a while costs nothing and gives nothing', () => {
    const phone = afterFiveDays();
    const before = phone.today();
    phone.returnAt('2001-01-01T00:00Z');
    expect(phone.today().daily.solved).toBe(true);
    phone.returnAt('2027-03-05T10:00Z');
    expect(phone.today()).toEqual(before);
  });

  test('corrected in the middle of a sitting charges the real day', () => {
    const phone = afterFiveDays();
    phone.returnAt('2037-03-06T09:00Z');
    phone.open();
    phone.clock.setLocal('2027-03-06T09:00Z');
    phone.finish();
    expect(phone.today()).toMatchObject({ streak: 6, daily: { chapterId: 's1-006', solved: true } });
  });
});
