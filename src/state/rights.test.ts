import * as fc from 'fast-check';
import { catalogueOf } from '../../test/catalogue';
import { createPhone } from '../../test/phone';

describe('a season owner', () => {
  test('on chapter 12 is offered 13 tomorrow, whatever they read or solve in the Archive', () => {
    const phone = createPhone();
    phone.playDays(12);
    phone.buySeason();
    phone.actions.markRead('s1-130');
    phone.actions.markRead('s1-013');
    phone.solve('s1-050');
    expect(phone.opened().slice(12)).toEqual(['s1-013', 's1-050', 's1-130']);
    phone.returnInDays(1);
    expect(phone.today()).toMatchObject({ daily: { chapterId: 's1-013', encore: false }, readAheadChapterId: null });
  });

  test('is still the owner after 30 days offline, and later seasons stay daily', () => {
    const phone = createPhone({ catalogue: catalogueOf({}, { chapters: 2 }) });
    phone.buySeason();
    phone.returnInDays(30);
    phone.relaunch();
    expect(phone.access('s1-130').canRead).toBe(true);
    expect(phone.access('s2-001').canRead).toBe(false);
  });
});

describe('a subscriber', () => {
  test('reads ahead three times with the streak unchanged, and the daily goes on from there', () => {
    const phone = createPhone();
    phone.solve();
    phone.subscribe();
    for (let i = 0; i < 3; i++) phone.readAhead();
    expect(phone.opened()).toHaveLength(4);
    expect(phone.today()).toMatchObject({ streak: 1, daily: { chapterId: 's1-001' }, nextChapterId: 's1-005' });
  });

  test('who reads past an unsolved daily and lapses is offered the skipped chapter next', () => {
    const phone = createPhone();
    phone.subscribe();
    phone.readAhead();
    phone.readAhead();
    expect(phone.opened()).toEqual(['s1-002', 's1-003']);
    phone.refund();
    phone.returnInDays(1);
    expect(phone.today().daily.chapterId).toBe('s1-001');
    phone.playDays(2);
    expect(phone.today().daily.chapterId).toBe('s1-004');
  });

  test('refunded on day 2 keeps what they opened and no more', () => {
    const phone = createPhone();
    phone.subscribe();
    phone.readAhead();
    phone.actions.markRead('s1-100');
    phone.returnInDays(1);
    phone.open('s1-003');
    phone.refund();
    expect(phone.finish()).toBe(false);
    expect(['s1-002', 's1-100', 's1-003'].map((id) => phone.access(id).canRead)).toEqual([true, true, false]);
  });

  test('with no word from the store reads ahead until seven days after expiry', () => {
    const phone = createPhone();
    phone.subscribe(30);
    phone.returnInDays(37);
    expect(phone.today().readAheadChapterId).toBe('s1-002');
    phone.clock.pass(60_000);
    expect(phone.today().readAheadChapterId).toBeNull();
  });
});

test('a paying player and a free twin with the same attendance have the same active runs', () => {
  const catalogue = catalogueOf({ chapters: 8 }, { chapters: 4, releaseDate: '2027-03-10' });
  const ids = catalogue.seasons.flatMap(({ chapters }) => chapters.map(({ id }) => id));
  const extras = {
    subscribe: (phone) => phone.subscribe(3),
    buySeason: (phone) => phone.buySeason(),
    refund: (phone) => phone.refund(),
    readAhead: (phone) => phone.readAhead(),
    binge: (phone) => ids.forEach(phone.readAhead),
    read: (phone, id) => phone.actions.markRead(id),
    playInArchive: (phone, id) => id !== phone.today().daily.chapterId && phone.solve(id),
  };
  const visit = fc.record({
    hoursLater: fc.integer({ min: 1, max: 60 }),
    utcOffset: fc.constantFrom(0, 0, -480, 660),
    pieces: fc.constantFrom(0, 7, 25),
    paid: fc.array(fc.tuple(fc.constantFrom(...Object.keys(extras)), fc.constantFrom(...ids)), { maxLength: 4 }),
  });
  const property = fc.property(fc.array(visit, { minLength: 10, maxLength: 25 }), (visits) => {
    const [payer, twin] = [createPhone({ catalogue }), createPhone({ catalogue })];
    for (const { hoursLater, utcOffset, pieces, paid } of visits) {
      for (const phone of [payer, twin]) {
        phone.clock.set(phone.clock.now() + hoursLater * 3_600_000, utcOffset);
        phone.returnInDays(0);
        if (phone === payer) for (const [extra, id] of paid) extras[extra](payer, id);
        phone.open();
        phone.place(pieces);
        phone.leaveBoard();
      }
      expect(payer.state().history.progress.activeRuns).toEqual(twin.state().history.progress.activeRuns);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});
