import { catalogueOf } from '../../test/catalogue';
import { longHistory } from '../../test/long-history';
import { createMemoryBacking } from '../../test/memory-backing';
import { createAccount, createPhone } from '../../test/phone';
import { encodeCloudValue } from '../progress/cloud-format';

async function sync(...phones) {
  for (const phone of [...phones, ...phones]) await phone.wait(5000);
}

const statusOf = (phone) => phone.state().syncStatus.kind;

async function accountAfter(days, options = {}) {
  const account = createAccount();
  const phone = account.addPhone(options);
  phone.playDays(days);
  await sync(phone);
  const addTablet = (switches = {}) => account.addPhone({ at: new Date(phone.clock.now()).toISOString() }, switches);
  return { account, phone, addTablet };
}

describe('a new device', () => {
  test('gets the chapters, the streak and the spent day at launch', async () => {
    const { phone, addTablet } = await accountAfter(3);
    const tablet = addTablet();
    await tablet.wait(0);
    expect([tablet.opened(), tablet.today()]).toEqual([phone.opened(), phone.today()]);
  });

  test('that solves before a streak of 100 arrives has 101', async () => {
    const { phone, addTablet } = await accountAfter(100);
    phone.returnInDays(1);
    const tablet = addTablet({ late: true });
    tablet.solve();
    await sync(tablet);
    expect(tablet.today().streak).toBe(1);
    tablet.cloud.flip({ late: false });
    await sync(tablet, phone);
    expect([tablet.today().streak, phone.today().streak]).toEqual([101, 101]);
  });

  test('that writes before its first sync loses no chapter of a phone that is gone', async () => {
    const { account, phone, addTablet } = await accountAfter(7);
    phone.quit();
    const tablet = addTablet({ late: true });
    tablet.solve();
    await sync(tablet);
    tablet.cloud.flip({ late: false });
    expect((await account.cloud.readAll()).progress_v1).not.toContain('s1-007');
    await sync(tablet);
    expect(tablet.opened()).toHaveLength(7);
  });

  test('publishes nothing until it has been played', async () => {
    const { account, phone } = await accountAfter(0);
    phone.open();
    phone.choose(96);
    await sync(phone);
    expect([await account.cloud.readAll(), statusOf(phone)]).toEqual([{}, 'on']);
  });

  test("cloned from another, id and all, keeps both devices' chapters", async () => {
    const { account, phone } = await accountAfter(1);
    phone.buySeason();
    const clone = account.addPhone({ disk: createMemoryBacking(Object.fromEntries(phone.disk.items)) }, { late: true });
    phone.actions.markRead('s1-020');
    clone.actions.markRead('s1-030');
    await sync(phone, clone);
    clone.cloud.flip({ late: false });
    await sync(phone, clone);
    for (const each of [phone, clone]) expect(each.opened()).toEqual(['s1-001', 's1-020', 's1-030']);
  });
});

describe('two devices', () => {
  /** Both have five pieces of today's board. Then the tablet loses touch until `meet`. */
  async function apart() {
    const { phone, addTablet } = await accountAfter(0);
    phone.open();
    phone.choose(96);
    phone.place(5);
    const tablet = addTablet();
    await sync(phone, tablet);
    tablet.cloud.flip({ late: true });
    tablet.open();
    const meet = async () => {
      await sync(phone, tablet);
      tablet.cloud.flip({ late: false });
      await sync(phone, tablet);
    };
    return { phone, tablet, meet };
  }
  const TABLE = [
    { pieces: [9, 10], x: 1, y: 2 },
    { pieces: [6], x: 3, y: 4 },
  ];
  const layTable = (phone) =>
    phone.actions.saveMove('s1-001', { placed: phone.board().placed, table: TABLE }, { hint: false });

  test('keep 0 of 240 over the 40 of 96 that it replaced, clear the table, and take the later choice', async () => {
    const { phone, tablet, meet } = await apart();
    tablet.place(35);
    tablet.actions.saveMove('s1-001', { ...tablet.board(), table: [{ pieces: [90], x: 1, y: 1 }] }, { hint: false });
    tablet.leaveBoard();
    await meet();
    phone.choose(240, 'B');
    await meet();
    for (const each of [phone, tablet]) {
      expect(each.board()).toMatchObject({ pieceCount: 240, placed: [], table: [] });
      expect(each.state().history.progress.preferred).toMatchObject({ pieceCount: 240, cutId: 'B' });
    }
  });

  test("never let a stale tablet's reset wipe more work", async () => {
    const { phone, tablet, meet } = await apart();
    phone.place(80);
    phone.leaveBoard();
    tablet.clock.pass(60_000);
    tablet.choose(25);
    await meet();
    expect(phone.board().placed).toHaveLength(85);
  });

  test('take pieces placed elsewhere off the table, which never leaves its device', async () => {
    const { phone, tablet, meet } = await apart();
    layTable(phone);
    tablet.place(5);
    await meet();
    expect(phone.board().table).toEqual([{ pieces: [10], x: 1, y: 2 }]);
    expect(tablet.board().table).toEqual([]);
  });

  test('keep both the merged pieces and a move that began before the merge', async () => {
    const { phone, tablet, meet } = await apart();
    const { placed } = phone.board();
    tablet.place(5);
    await meet();
    phone.actions.saveMove('s1-001', { placed: [...placed, 50], table: TABLE }, { hint: false });
    expect(phone.board()).toMatchObject({ placed: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 50], table: [{ pieces: [10] }] });
  });

  test.each([
    ['recut', (tablet) => tablet.choose(48), { pieceCount: 48 }],
    ['finish', (tablet) => tablet.finish(), { completedAt: expect.any(Number) }],
  ])('do not %s a board until its player has left it', async (_, play, outcome) => {
    const { phone, tablet, meet } = await apart();
    const before = phone.board();
    play(tablet);
    await meet();
    expect(phone.board()).toBe(before);
    phone.leaveBoard();
    await phone.wait(0);
    expect(phone.board()).toMatchObject(outcome);
  });

  test('that each use two hints have used two', async () => {
    const { phone, tablet, meet } = await apart();
    for (const each of [phone, phone, tablet, tablet]) each.hint();
    await meet();
    expect([phone.today().hintsLeft, tablet.today().hintsLeft]).toEqual([1, 1]);
  });

  test('let a daily in hand be finished after the other has spent the day', async () => {
    const { phone, addTablet } = await accountAfter(3);
    phone.returnInDays(1);
    phone.open();
    const tablet = addTablet({ late: true });
    tablet.solve();
    tablet.cloud.flip({ late: false });
    await sync(tablet, phone);
    expect(phone.today().daily).toMatchObject({ chapterId: 's1-001', solved: true });
    expect(phone.finish()).toBe(true);
    expect(phone.today().nextChapterId).toBe('s1-005');
  });

  test('do not share a wrong clock', async () => {
    const { phone, addTablet } = await accountAfter(3);
    const tablet = addTablet();
    await sync(tablet);
    tablet.returnAt('2037-01-01T09:00Z');
    tablet.solve();
    await sync(tablet, phone);
    phone.returnInDays(1);
    expect(phone.today()).toMatchObject({
      date: '2027-03-04',
      streak: 3,
      daily: { chapterId: 's1-005', solved: false },
    });
  });

  test('of different versions strip nothing', async () => {
    const account = createAccount();
    const newer = account.addPhone({ catalogue: catalogueOf({ chapters: 1 }, { chapters: 5 }) });
    newer.playDays(2);
    await sync(newer);
    const older = account.addPhone({ catalogue: catalogueOf({ chapters: 1 }), at: '2027-03-02T10:00Z' });
    await sync(older);
    expect(older.today()).toMatchObject({ streak: 2, daily: { chapterId: 's1-001', solved: true } });
    older.solve();
    await sync(older);
    const { history, boards } = JSON.parse((await account.cloud.readAll()).progress_v1);
    expect(boards['s1-001'].mode).toBe('replay');
    for (const kept of [boards, history.progress.firstOpenedAt])
      expect(Object.keys(kept)).toEqual(['s1-001', 's2-001']);
  });
});

describe('uploading', () => {
  async function watched() {
    const { phone } = await accountAfter(0);
    const write = jest.spyOn(phone.cloud, 'write');
    phone.open();
    phone.place(1);
    return { phone, write };
  }

  test('waits for five quiet seconds, and then writes only what has changed', async () => {
    const { phone, write } = await watched();
    await phone.wait(4999);
    phone.place(1);
    await phone.wait(4999);
    expect(write).not.toHaveBeenCalled();
    await phone.wait(1);
    expect(phone.state().syncStatus).toEqual({ kind: 'synced', at: phone.clock.now() });
    phone.relaunch();
    await sync(phone);
    expect(write).toHaveBeenCalledTimes(2);
  });

  test('happens at once on going to the background', async () => {
    const { phone, write } = await watched();
    phone.leaveApp();
    await phone.wait(0);
    expect(write).toHaveBeenCalledWith('progress_v1', expect.stringContaining('s1-001'));
  });

  test.each(['at once', 'late'])('refused %s never shows as synced until a write is accepted', async (when) => {
    const { phone } = await watched();
    if (when === 'late') await sync(phone);
    phone.cloud.flip({ overQuota: true });
    if (when === 'at once') phone.relaunch();
    phone.returnInDays(0);
    await sync(phone);
    expect(statusOf(phone)).toBe('refused');
    phone.cloud.flip({ overQuota: false });
    await sync(phone);
    expect(statusOf(phone)).toBe('synced');
  });
});

test('news that came with no notice is read on returning to the app', async () => {
  const { phone, account } = await accountAfter(0);
  const tablet = createPhone({ cloud: { ...account.connect(), subscribe: () => () => {} } });
  await sync(tablet);
  phone.solve();
  await sync(phone, tablet);
  expect(tablet.opened()).toEqual([]);
  tablet.returnToApp();
  await tablet.wait(0);
  expect(tablet.opened()).toEqual(['s1-001']);
});

test('signed out, play is local, and signing in to an account with other progress keeps both', async () => {
  const { phone, addTablet } = await accountAfter(2);
  const tablet = addTablet({ signedOut: true });
  tablet.buySeason();
  tablet.solve('s1-040');
  await sync(tablet);
  expect([statusOf(tablet), tablet.opened()]).toEqual(['signed-out', ['s1-040']]);
  tablet.cloud.flip({ signedOut: false });
  await sync(tablet, phone);
  for (const each of [phone, tablet]) expect(each.opened()).toEqual(['s1-001', 's1-002', 's1-040']);
});

test("Android's status says that it uses the system's backup", () => {
  expect(statusOf(createPhone())).toBe('backup');
});

describe('a cloud value', () => {
  const withChapter99 = (text) => text.replaceAll('s1-002', 's1-099');

  test.each([
    ['cut short', (text) => text.slice(0, 200)],
    ['of another shape', () => 'null'],
    ['with an impossible date', (text) => text.replaceAll('2027-03-02', '2027-02-30')],
    ['with an id that is none', (text) => text.replace('s1-001', 'constructor')],
    ['with too many hints', (text) => text.replace('"hintsUsed":0', '"hintsUsed":9')],
    ['oversized', (text) => text + ' '.repeat(1_000_000)],
  ])('%s is ignored, and replaced by good data', async (_, spoil) => {
    const { account, phone } = await accountAfter(2);
    const good = await account.cloud.readAll();
    await account.cloud.remove('progress_v1');
    await account.cloud.write('progress_v1', spoil(withChapter99(good.progress_v1)));
    await sync(phone);
    expect(phone.opened()).toEqual(['s1-001', 's1-002']);
    expect(await account.cloud.readAll()).toEqual(good);
  });

  test.each(['progress_v1', 'progress_v2'])(
    'from a newer app under %s is left alone, and sync goes on',
    async (key) => {
      const { account, phone, addTablet } = await accountAfter(0);
      await account.cloud.write(key, '{"version":2}');
      phone.solve();
      const tablet = addTablet();
      await sync(phone, tablet);
      expect([(await account.cloud.readAll())[key], tablet.opened()]).toEqual(['{"version":2}', ['s1-001']]);
    },
  );
});

describe('the quota', () => {
  const catalogue = catalogueOf(...Array(10).fill({}));
  const sizeOf = (items) => Object.entries(items).flat().join('').length;

  /** Ten seasons, a replay in progress, and the keys of `gone` earlier installations. */
  async function cloudAfterTenSeasons(gone, finished) {
    const account = createAccount();
    const { history, boards } = longHistory(catalogue, '2027-03-01', { finished });
    await account.cloud.write('progress_v1', encodeCloudValue(history, Object.values(boards)));
    const phone = account.addPhone({ catalogue });
    await phone.wait(0);
    await account.cloud.remove('progress_v1');
    const core = encodeCloudValue(history, []);
    for (let i = 0; i < gone; i++)
      await account.cloud.write(`progress_v1.gone-${i}`, core.replace('s1-001', `s11-${i}`));
    phone.open('s1-001');
    phone.place(1);
    await sync(phone);
    const items = await account.cloud.readAll();
    const shared = JSON.parse(items.progress_v1);
    expect(sizeOf(items)).toBeLessThan(1_000_000);
    expect(statusOf(phone)).toBe('synced');
    expect(Object.keys(shared.history.progress.firstOpenedAt)).toHaveLength(1299 + gone);
    expect(shared.boards['s1-001'].completedAt).toBeNull();
    return { keys: Object.keys(items).length, boards: Object.keys(shared.boards).length };
  }

  test('holds ten seasons of unfinished 240-piece boards and three devices', async () => {
    expect(await cloudAfterTenSeasons(2, false)).toEqual({ keys: 4, boards: 1299 });
  });

  test('is met by shedding finished boards first', async () => {
    const { keys, boards } = await cloudAfterTenSeasons(16, true);
    expect(keys).toBe(18);
    expect(boards).toBeLessThan(1299);
  });

  test("and then by removing other devices' keys, once they are merged", async () => {
    expect(await cloudAfterTenSeasons(22, true)).toEqual({ keys: 2, boards: 1299 });
  });
});
