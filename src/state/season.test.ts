import * as fc from 'fast-check';
import { catalogueOf } from '../../test/catalogue';
import { createPhone } from '../../test/phone';
import { seasonStatus } from '../progress/seasons';

const HOUR = 3_600_000;

test('a free player who misses days and changes zones reads all 130 in order, never two on one day', () => {
  const everyChapter = catalogueOf({}).seasons[0].chapters.map(({ id }) => id);
  const visit = fc.record({
    hoursLater: fc.oneof(fc.integer({ min: 2, max: 30 }), fc.integer({ min: 30, max: 200 })),
    utcOffset: fc.constantFrom(-720, -480, -210, 0, 60, 345, 660, 840),
    pieces: fc.constantFrom(9, 25, 25),
    relaunch: fc.nat(15).map((n) => n === 0),
  });
  const property = fc.property(fc.array(visit, { minLength: 40, maxLength: 80 }), (visits) => {
    const phone = createPhone();
    const solved = [];
    for (let i = 0; solved.length < 130; i++) {
      expect(i).toBeLessThan(5000);
      const { hoursLater, utcOffset, pieces, relaunch } = visits[i % visits.length];
      phone.clock.set(phone.clock.now() + hoursLater * HOUR, utcOffset);
      if (relaunch) phone.relaunch();
      else phone.returnInDays(0);

      // The player is greedy, and tries the next chapter's board whether or not it is offered.
      const next = everyChapter[solved.length];
      phone.open(next);
      phone.place(pieces);
      phone.leaveBoard();
      if (phone.access(next).canRead) solved.push(phone.today());
    }
    expect(solved.map(({ daily }) => daily.chapterId)).toEqual(everyChapter);
    expect(new Set(solved.map(({ date }) => date)).size).toBe(130);
  });
  fc.assert(property, { seed: 6, numRuns: 6 });
});

describe('a second season, added as data alone', () => {
  test('waits for the first to finish, and then comes one chapter a day', () => {
    const phone = createPhone({ catalogue: catalogueOf({ chapters: 3 }, { chapters: 3, releaseDate: '2027-03-02' }) });
    phone.playDays(3);
    expect(phone.access('s2-001').canPlay).toBe(false);
    phone.returnInDays(1);
    phone.solve();
    expect(phone.opened()).toEqual(['s1-001', 's1-002', 's1-003', 's2-001']);
    expect(phone.access('s2-002').canPlay).toBe(false);
  });

  test('is closed even to a subscriber until its date', () => {
    const phone = createPhone({ catalogue: catalogueOf({ chapters: 1 }, { chapters: 3, releaseDate: '2027-03-03' }) });
    phone.subscribe();
    phone.solve();
    expect(phone.today()).toMatchObject({ nextChapterId: null, readAheadChapterId: null });
    phone.returnInDays(1);
    phone.solve();
    expect(phone.today().nextChapterId).toBe('s2-001');
    expect(phone.access('s2-001')).toMatchObject({ canPlay: false, canRead: false });
    phone.returnInDays(1);
    expect(phone.today()).toMatchObject({ streak: 2, daily: { chapterId: 's2-001' }, readAheadChapterId: 's2-002' });
    expect(phone.access('s2-003').canRead).toBe(true);
  });

  test('needs an update once its date has passed with no chapters bundled', () => {
    const [, second] = catalogueOf({ chapters: 1 }, { chapters: 0, releaseDate: '2027-06-01' }).seasons;
    expect(seasonStatus(second, '2027-05-31')).toBe('announced');
    expect(seasonStatus(second, '2027-06-01')).toBe('needs-update');
  });
});

test('the first season is released whatever the clock says', () => {
  const phone = createPhone({ at: '2001-01-01T00:00Z' });
  phone.solve();
  expect(phone.opened()).toEqual(['s1-001']);
});

test('with no chapter left, an opened picture is the daily until it is solved, and the streak goes on', () => {
  const phone = createPhone({ catalogue: catalogueOf({ chapters: 3 }) });
  phone.playDays(3);
  phone.returnInDays(1);
  expect(phone.today()).toMatchObject({
    nextChapterId: null,
    daily: { chapterId: 's1-001', encore: true, solved: false },
  });
  expect(phone.open().placed).toEqual([]);
  phone.place(5);
  phone.returnInDays(1);
  expect(phone.today().daily.chapterId).toBe('s1-001');
  phone.finish();
  expect(phone.today()).toMatchObject({ streak: 5, daily: { chapterId: 's1-001', encore: true, solved: true } });
  phone.returnInDays(1);
  expect(phone.today().daily).toEqual({ chapterId: 's1-002', encore: true, solved: false });
});

test.each(['s1-004', 's9-001', 'constructor', ''])('on day 3, "%s" can be neither played nor read', (chapterId) => {
  const phone = createPhone();
  phone.playDays(3);
  phone.open(chapterId);
  expect(phone.finish()).toBe(false);
  phone.actions.markRead(chapterId);
  expect(phone.access(chapterId)).toEqual({ canPlay: false, canRead: false, opened: false, unread: false });
  expect(phone.board()).toBeUndefined();
  expect(phone.opened()).toHaveLength(3);
});
