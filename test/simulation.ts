import assert from 'node:assert/strict';
import { isDeviceKey } from '../src/progress/cloud-format';
import { DAY_MS, daysBetween } from '../src/progress/dates';
import { catalogueOf } from './catalogue';
import { settle } from './manual-clock';
import { createMemoryBacking } from './memory-backing';
import { createPhone } from './phone';
import { createCloudLink } from './simulated-cloud';

const STEPS = 30;
const MOST_ROUNDS_TO_SETTLE = 8;
const catalogue = catalogueOf({ chapters: 5 }, { chapters: 3, releaseDate: '2027-03-06' });
const CHAPTER_IDS = catalogue.seasons.flatMap(({ chapters }) => chapters.map(({ id }) => id));

type Phone = ReturnType<typeof createPhone>;

/** What a player has been shown, and so must never lose. */
interface Earned {
  readonly opened: readonly string[];
  readonly bestStreak: number;
}

function earnedOn(phone: Phone): Earned {
  const lengths = phone.state().history.progress.activeRuns.map(({ from, to }) => daysBetween(from, to) + 1);
  return { opened: phone.opened(), bestStreak: Math.max(0, ...lengths) };
}

function assertKept(now: Earned, before: Earned) {
  for (const id of before.opened) assert(now.opened.includes(id), `${id} was lost`);
  assert(now.bestStreak >= before.bestStreak, 'the best streak fell');
}

/** Whole numbers below `limit`, from a linear congruential generator's high bits. */
function diceFrom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);
  return (limit: number) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** Plays one history of three devices on one account. Throws at the first loss, and counts what happened in `tally`. */
export async function simulate(seed: number, tally: Record<string, number>) {
  const roll = diceFrom(seed);
  const pick = <T>(choices: readonly T[]) => choices[roll(choices.length)] as T;
  const count = (name: string) => (tally[name] = (tally[name] ?? 0) + 1);
  const account = new Map<string, string>();
  /** What has reached the account under a device's own key. A reinstall takes only what has not. */
  const delivered: Earned[] = [];
  let realNow = Date.parse('2027-03-01T09:00Z');
  let ids = 0;

  function install() {
    const disk = createMemoryBacking();
    const life = { writesLeft: Infinity };
    const survivesWrite = () => life.writesLeft-- > 0;
    disk.beforeWrite = survivesWrite;
    const link = createCloudLink(
      account,
      () => `id-${++ids}`,
      (): Earned | undefined => (survivesWrite() ? earnedOn(phone) : undefined),
    );
    const phone: Phone = createPhone({ catalogue, disk, cloud: link.store, at: new Date(realNow).toISOString() });
    return { phone, link, life, earned: earnedOn(phone) };
  }
  type Device = ReturnType<typeof install>;
  const devices = [install(), install(), install()];

  function send({ link }: Device, fates: readonly ('arrives' | 'late' | 'lost')[]) {
    const arrived = link.send(() => {
      const fate = pick(fates);
      count(`cloud write ${fate}`);
      return fate;
    });
    delivered.push(...arrived.filter(({ key }) => isDeviceKey(key)).map(({ note }) => note));
    return arrived.length > 0;
  }

  function passTime(ms: number) {
    realNow += ms;
    for (const { phone } of devices) phone.clock.pass(ms);
  }

  const deeds: [weight: number, name: string, deed: (device: Device) => unknown][] = [
    [6, 'solve', ({ phone }) => phone.solve()],
    [3, 'place', ({ phone }) => phone.open() && phone.place(1 + roll(12), { hint: roll(3) === 0 })],
    [1, 'recut', ({ phone }) => phone.open() && phone.choose(pick([25, 48]), pick(['A', 'B']))],
    [1, 'purchase', ({ phone }) => pick([phone.subscribe, phone.buySeason, phone.refund])()],
    [1, 'other board', ({ phone }) => phone.solve(phone.today().readAheadChapterId ?? pick(CHAPTER_IDS))],
    [1, 'read', ({ phone }) => phone.actions.markRead(pick(CHAPTER_IDS))],
    [4, 'leave and return', ({ phone }) => phone.returnInDays(0)],
    [4, 'send', (device) => send(device, ['arrives', 'arrives', 'late', 'lost'])],
    [3, 'fetch', ({ link }) => link.fetch()],
    [4, 'time', () => passTime(pick([0.3, 1, 1, 1, 2]) * DAY_MS)],
    [
      2,
      'clock change',
      ({ phone }) => {
        phone.clock.set(realNow + pick([0, 0, 0, 1, -1, 2, -2, 5, -5, 3653, -3653]) * DAY_MS, pick([0, 0, -480, 660]));
        phone.returnInDays(0);
      },
    ],
    [
      1,
      'reinstall',
      (device) => {
        device.phone.quit();
        Object.assign(device, install());
      },
    ],
  ];
  const weighted = deeds.flatMap((deed) => Array<typeof deed>(deed[0]).fill(deed));

  for (let step = 0; step < STEPS; step++) {
    const device = pick(devices);
    const [, name, deed] = pick(weighted);
    if (roll(4) === 0) device.life.writesLeft = roll(7);
    count(name);
    deed(device);
    await settle();

    const killed = device.life.writesLeft < 0;
    device.life.writesLeft = Infinity;
    if (killed) {
      count('kill');
      device.phone.relaunch();
      for (const id of CHAPTER_IDS) {
        assert(
          !device.phone.board(id)?.completedAt || device.phone.access(id).opened,
          `${id} is solved but not opened`,
        );
      }
    }
    for (const each of devices) {
      const earned = earnedOn(each.phone);
      assertKept(earned, each.earned);
      each.earned = earned;
    }
    if (killed) await settle();
  }

  // The clocks are put right and the network heals. The devices must then agree, and stop writing.
  for (const { phone } of devices) {
    phone.clock.set(realNow, 0);
    phone.leaveBoard();
    phone.returnInDays(0);
  }
  // A device whose clock was up to two days fast stays on that day until the real one catches up.
  passTime(3 * DAY_MS);
  for (let round = 0, busy = true; busy; round++) {
    assert(round < MOST_ROUNDS_TO_SETTLE, 'the devices never stop writing');
    await settle();
    passTime(5000);
    await settle();
    busy = [...devices.map((device) => send(device, ['arrives'])), ...devices.map(({ link }) => link.fetch())].includes(
      true,
    );
  }

  const [first, ...rest] = devices.map(({ phone }) => {
    const { streak, bestStreak, daily, hintsLeft } = phone.today();
    const boards = phone.opened().map((id) => ({ ...phone.board(id), table: [] }));
    const earned = earnedOn(phone);
    for (const before of [...delivered, ...devices.map((device) => device.earned)]) assertKept(earned, before);
    // A player who has only chosen a piece count has published nothing.
    const history = earned.bestStreak > 0 ? phone.state().history : null;
    return { streak, bestStreak, daily, hintsLeft, boards, history };
  });
  for (const other of rest) assert.deepEqual(other, first);
}
