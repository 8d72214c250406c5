import { createDevCloud } from '../dev/stand-ins/cloud';
import { createListeners } from '../dev/stand-ins/listeners';
import { createDevStorage } from '../dev/stand-ins/storage';
import { DAY_MS } from '../src/progress/dates';
import { NO_ENTITLEMENT } from '../src/progress/entitlement';
import type { Cloud } from '../src/services/cloud';
import type { AppPhase } from '../src/services/lifecycle';
import type { TelemetryEvent } from '../src/services/telemetry';
import { createPlayer, type Player } from '../src/state/player';
import { catalogueOf } from './catalogue';
import { createManualClock, settle } from './manual-clock';
import { createMemoryBacking } from './memory-backing';
import type { CutId, PieceCount } from '../src/jigsaw/grid';

const ONE_SEASON = catalogueOf({});
const MONDAY_MORNING = '2027-03-01T09:00Z';

/** The real state on a make-believe phone, driven in a player's words. */
export function createPhone({
  catalogue = ONE_SEASON,
  at = MONDAY_MORNING,
  cloud = { kind: 'backup' } as Cloud,
  disk = createMemoryBacking(),
} = {}) {
  const clock = createManualClock(at);
  const lifecycle = createListeners<AppPhase>();
  const storage = createDevStorage(disk, 'phone');
  const events: TelemetryEvent[] = [];
  const telemetry = { record: (event: TelemetryEvent) => void events.push(event) };
  let player: Player;
  let stop = () => {};
  let onBoard = '';

  const phone = {
    clock,
    disk,
    storage,
    events,
    running: () => player,
    get actions() {
      return player.actions;
    },

    /** A force-quit, which gives the app no warning, and a fresh launch. */
    relaunch() {
      stop();
      player = createPlayer({ clock, storage, lifecycle, cloud, telemetry }, catalogue);
      stop = player.start();
    },
    quit: () => stop(),
    leaveApp: () => lifecycle.emit('background'),
    returnToApp: () => lifecycle.emit('foreground'),
    /** Puts the phone down, and picks it up when its clock shows `time`. */
    returnAt(time: string) {
      phone.leaveApp();
      clock.setLocal(time);
      phone.returnToApp();
    },
    returnInDays(days: number) {
      phone.leaveApp();
      clock.set(clock.now() + days * DAY_MS);
      phone.returnToApp();
    },
    async wait(ms: number) {
      await settle();
      clock.pass(ms);
      await settle();
    },

    player: () => player,
    state: () => player.store.getState(),
    today: () => player.today(),
    access: (chapterId: string) => player.accessIn()(chapterId),
    opened: () => Object.keys(phone.state().history.progress.firstOpenedAt).sort(),
    board: (chapterId = onBoard) => player.boardOf(chapterId),
    trouble() {
      clock.pass(0);
      return phone.state().storageTrouble;
    },

    open(chapterId = player.today().daily.chapterId) {
      onBoard = chapterId;
      return player.actions.openBoard(chapterId);
    },
    choose: (pieceCount: PieceCount, cutId: CutId = 'A') => player.actions.resetBoard(onBoard, pieceCount, cutId),
    /** Places the lowest loose pieces in one move, as a joined group does. */
    place(count: number, { hint = false } = {}) {
      const { placed = [], table = [], pieceCount = 0 } = player.boardOf(onBoard) ?? {};
      const isPlaced = new Set(placed);
      const loose = [...Array(pieceCount).keys()].filter((piece) => !isPlaced.has(piece));
      return player.actions.saveMove(onBoard, { placed: [...placed, ...loose.slice(0, count)], table }, { hint });
    },
    hint: () => phone.place(1, { hint: true }),
    finish: () => phone.place(Infinity),
    leaveBoard: () => player.actions.leaveBoard(),
    solve(chapterId?: string) {
      phone.open(chapterId);
      phone.finish();
      phone.leaveBoard();
    },
    readAhead: () => phone.solve(player.today().readAheadChapterId ?? 'no-chapter'),
    /** Solves today and the days that follow, and stays on the last of them. */
    playDays(days: number) {
      for (let day = 0; day < days; day++) {
        if (day > 0) phone.returnInDays(1);
        phone.solve();
      }
    },

    subscribe: (days = 365) =>
      player.actions.setEntitlement({
        ...NO_ENTITLEMENT,
        subscriptionActive: true,
        subscriptionExpiresAt: new Date(clock.now() + days * DAY_MS).toISOString(),
      }),
    buySeason: () => player.actions.setEntitlement({ ...NO_ENTITLEMENT, seasonOneOwned: true }),
    refund: () => player.actions.setEntitlement(NO_ENTITLEMENT),
  };
  phone.relaunch();
  return phone;
}

/** One cloud account on the dev stand-in, which tells each device of the others' writes as a browser would. */
export function createAccount() {
  const backing = createMemoryBacking();
  const writes = createListeners<{ key: string; by: string }>();
  let devices = 0;

  function connect() {
    const device = `device-${++devices}`;
    const setItem = (key: string, value: string) => {
      backing.setItem(key, value);
      writes.emit({ key, by: device });
    };
    return createDevCloud(Object.assign(Object.create(backing) as typeof backing, { setItem }), device, {
      addEventListener: (_, listener) => writes.subscribe((write) => write.by !== device && listener(write)),
    });
  }

  return {
    /** The account as seen from outside any phone. */
    cloud: connect(),
    connect,
    addPhone(options: Parameters<typeof createPhone>[0] = {}, switches = {}) {
      const cloud = connect();
      cloud.flip(switches);
      return Object.assign(createPhone({ ...options, cloud }), { cloud });
    },
  };
}
