import { catalogueOf } from '../../test/catalogue';
import { createMemoryBacking } from '../../test/memory-backing';
import { createPhone } from '../../test/phone';

/** Three chapters opened, and five pieces of the fourth placed. */
function midWeek() {
  const phone = createPhone();
  phone.actions.changeSettings({ textSize: 24 });
  phone.buySeason();
  phone.playDays(3);
  phone.returnInDays(1);
  phone.open();
  phone.place(5);
  return phone;
}

const noRoom = () => {
  throw new Error('No room');
};

test('a kill between any two writes leaves the last piece to place again, or the chapter open and the day spent', () => {
  const outcomes = new Set();
  for (let writes = 0; writes < 5; writes++) {
    const phone = midWeek();
    let left = writes;
    phone.disk.beforeWrite = () => left-- > 0;
    phone.finish();
    left = Infinity;
    phone.relaunch();
    const { daily, streak } = phone.today();
    outcomes.add([phone.board().placed.length, phone.access('s1-004').opened, daily.solved, streak].join());
  }
  expect([...outcomes]).toEqual(['5,false,false,3', '5,true,true,4', '25,true,true,4']);
});

test("a snap writes no more after a long history, even the day's first or a hint", () => {
  const bytesAfter = (days) => {
    const phone = createPhone({ catalogue: catalogueOf({}, {}) });
    for (let day = 0; day < days; day++) {
      phone.solve();
      phone.returnInDays(2);
    }
    phone.open();
    let bytes = 0;
    phone.disk.beforeWrite = (_, value) => void (bytes += value.length);
    phone.place(1);
    phone.hint();
    phone.place(1);
    return bytes;
  };
  expect(bytesAfter(200)).toBe(bytesAfter(1));
});

describe('a damaged record', () => {
  const seenOn = (phone) => ({
    opened: phone.opened().length,
    streak: phone.today().streak,
    placed: phone.board('s1-004')?.placed.length,
    textSize: phone.state().settings.textSize,
    owner: phone.state().rights.seasonOne,
  });

  test.each([
    ['progress', 'progress.v1', {}],
    ['progress', 'progress.v1.copy', {}],
    ['progress', 'recent.v1', {}],
    ['progress', 'board.v1.s1-004', { placed: undefined }],
    ['device', 'calendar.v1', {}],
    ['device', 'settings.v1', { textSize: 18 }],
    ['device', 'entitlement.v1', { owner: false }],
  ])('in %s, %s, is set aside and costs nothing but itself', (store, key, cost) => {
    for (const damage of [(text) => text.slice(0, -9), () => '[]', () => '']) {
      const phone = midWeek();
      const before = seenOn(phone);
      const damaged = damage(phone.storage[store].get(key));
      phone.storage[store].set(key, damaged);
      phone.relaunch();
      expect(seenOn(phone)).toEqual({ ...before, ...cost });
      expect(phone.trouble()).toBe('damaged');

      phone.relaunch();
      expect(seenOn(phone)).toEqual({ ...before, ...cost });
      phone.solve();
      expect(phone.trouble()).toBeNull();
      expect(phone.storage[store].get(`damaged.${key}.1`)).toBe(damaged);
    }
  });

  test('is mended at once, so that the other copy can fail next, and no later damage replaces it', () => {
    const phone = midWeek();
    for (const [key, text] of [
      ['progress.v1', 'first'],
      ['progress.v1.copy', 'second'],
      ['progress.v1', 'third'],
    ]) {
      phone.storage.progress.set(key, text);
      phone.relaunch();
    }
    expect(phone.opened()).toHaveLength(3);
    expect([...phone.disk.items.values()]).toEqual(expect.arrayContaining(['first', 'second', 'third']));
  });

  test('is not overwritten while there is no room to set it aside', () => {
    const phone = midWeek();
    phone.storage.progress.set('progress.v1', 'damaged');
    phone.disk.beforeWrite = (key) => !key.includes('damaged.') || noRoom();
    phone.relaunch();
    phone.solve();
    expect(phone.opened()).toHaveLength(4);
    expect(phone.storage.progress.get('progress.v1')).toBe('damaged');
  });
});

describe('full storage', () => {
  test('is told once while play goes on, and all is saved when there is room again', () => {
    const phone = midWeek();
    phone.disk.beforeWrite = noRoom;
    phone.place(1);
    expect(phone.trouble()).toBe('full');
    phone.actions.dismissStorageTrouble();
    phone.finish();
    expect([phone.trouble(), phone.access('s1-004').canRead]).toEqual([null, true]);

    phone.disk.beforeWrite = () => true;
    phone.leaveApp();
    phone.relaunch();
    expect([phone.today().streak, phone.board().placed.length]).toEqual([4, 25]);
  });

  test('with room for a board and none for progress saves no solved board without its chapter', () => {
    const phone = midWeek();
    phone.disk.beforeWrite = (key) => key.includes('board.') || noRoom();
    phone.finish();
    phone.relaunch();
    expect([phone.access('s1-004').opened, phone.board().placed.length]).toEqual([false, 5]);
  });

  test('at the very first launch still gives a game, and the notice goes when there is room', () => {
    const phone = createPhone({ disk: Object.assign(createMemoryBacking(), { beforeWrite: noRoom }) });
    phone.solve();
    expect([phone.trouble(), phone.today().streak]).toEqual(['full', 1]);
    phone.disk.beforeWrite = () => true;
    phone.clock.pass(60_000);
    expect(phone.trouble()).toBeNull();
  });
});

test("Android's backup of progress alone brings the story, the streak and the boards to a new phone", () => {
  const backup = [...midWeek().disk.items].filter(([key]) => key.includes('/progress/'));
  const phone = createPhone({ at: '2027-03-05T09:00Z', disk: createMemoryBacking(Object.fromEntries(backup)) });
  expect([phone.opened().length, phone.today().streak, phone.open().placed.length]).toEqual([3, 4, 5]);
  expect(phone.state().rights.seasonOne).toBe(false);
});
