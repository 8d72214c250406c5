import { expect, type Locator } from '@playwright/test';
import { chapterIdOf } from '../../src/catalogue/ids';
import { centreOf, minus, ORIGIN, plus, type Point, type Rect, times } from '../../src/jigsaw/geometry';
import { type CutId, GRIDS, PICTURE, type PieceCount, slotOf } from '../../src/jigsaw/grid';
import { newBoard, type SavedBoard } from '../../src/progress/board';
import { packBoard } from '../../src/progress/formats';
import { NO_HISTORY } from '../../src/progress/history';
import { type App, test as appTest } from './app';
import { fingersOn } from './touch';

/** An element's rectangle, once it has kept still for a frame. */
const restingBox = (locator: Locator): Promise<Rect> =>
  locator.evaluate(async (element) => {
    for (let last = '', stillFor = 0; ; await new Promise(requestAnimationFrame)) {
      const { x, y, width, height } = element.getBoundingClientRect();
      const now = [x, y, width].join();
      stillFor = now === last ? stillFor + 1 : 0;
      if (stillFor === 2) return { x, y, width, height };
      last = now;
    }
  });

const idsOf = (pieces: Locator): Promise<number[]> =>
  pieces.evaluateAll((all) => all.map(({ dataset }) => Number(dataset.testid?.replace('piece-', ''))));

/** The Board, played by touch. */
export function boardIn(app: App) {
  const { page, id } = app;
  const fingers = fingersOn(page);
  const tray = id('board-tray');
  const loose = page.getByTestId(/^piece-\d+$/);

  const saveOnce = (key: string, record: object) =>
    page.addInitScript((item) => localStorage.getItem(item.key) ?? localStorage.setItem(item.key, item.text), {
      key,
      text: JSON.stringify(record),
    });

  async function progress() {
    const [placed = 0, total] = (await id('board-progress').innerText()).split(' of ').map(Number);
    return { placed, total: total as PieceCount };
  }

  const board = {
    fingers,
    progress,
    piece: (piece: number) => id(`piece-${piece}`),
    frame: () => restingBox(id('board-frame')),
    whereIs: async (piece: number) => centreOf(await restingBox(board.piece(piece))),
    expectPlaced: (count: number) => expect(id('board-progress')).toHaveText(new RegExp(`^${count} of`)),
    /** Waits for every piece in the air to come down. */
    settled: () => expect(page.getByTestId('board-air').locator('> *')).toHaveCount(0),

    /** Has the first launch find this board saved. */
    async seed({ chapterId = 's1-001', ...given }: Partial<SavedBoard>, device = 'phone') {
      const saved = { ...newBoard(chapterId, { pieceCount: 25, cutId: 'A' }, 'daily', 1), ...given };
      await saveOnce(`${device}/progress/board.v1.${chapterId}`, { board: packBoard(saved), table: saved.table });
    },

    /** Has the first launch find this many chapters opened, long ago. */
    async seedOpened(count: number) {
      const firstOpenedAt = Object.fromEntries(Array.from({ length: count }, (_, i) => [chapterIdOf(1, i + 1), 1]));
      const progress = { ...NO_HISTORY.progress, firstOpenedAt, highestChapterIndexBySeason: { 'season-1': count } };
      if (count > 0) await saveOnce('phone/progress/progress.v1', { history: { progress, days: {} }, unread: [] });
    },

    /** Launches straight into the first chapter's board. */
    async open(saved: Partial<SavedBoard> = {}, display = {}) {
      await board.seed(saved);
      await app.launch({ path: '/board/s1-001', display });
      await id('board-frame').waitFor();
    },

    async choose(pieceCount: PieceCount, cutId: CutId = 'A') {
      for (const testID of ['board-options', `count-${pieceCount}`, `cut-${cutId}`, 'board-reset-confirm']) {
        await app.tap(testID);
      }
      await expect(page.getByRole('dialog')).toBeHidden();
    },

    /** Returns once the drawer has finished rising. */
    async openDrawer() {
      const level = async () => (await restingBox(id('board-drawer'))).y;
      const shut = await level();
      await app.tap('board-drawer');
      await expect.poll(level).toBeLessThan(shut / 2);
    },

    /** On screen. */
    async slot(piece: number): Promise<Point> {
      const [frame, { total }] = await Promise.all([board.frame(), progress()]);
      return plus(frame, times(slotOf(GRIDS[total], piece), frame.width / PICTURE.width));
    },

    /** The first piece in the tray, or on the table once the tray is empty. */
    async next(): Promise<number> {
      await board.settled();
      await loose.first().waitFor();
      const [piece = 0] = [...(await idsOf(tray.locator(loose))), ...(await idsOf(loose))];
      return piece;
    },

    /** Every piece that the tray shows, found by scrolling through it. */
    async trayPieces(): Promise<number[]> {
      const seen = await tray.evaluate(async (element) => {
        const list = [...element.querySelectorAll('div')].find((div) =>
          getComputedStyle(div).overflow.includes('auto'),
        );
        const found = new Set<number>();
        for (let last = -1; list && last !== list.scrollLeft + list.scrollTop; list.scrollBy(240, 240)) {
          last = list.scrollLeft + list.scrollTop;
          for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
          for (const { dataset } of element.querySelectorAll('button')) found.add(Number(dataset.testid?.slice(6)));
        }
        list?.scrollTo(0, 0);
        return [...found];
      });
      return seen.sort((a, b) => a - b);
    },

    /** Takes a piece in hand. The function returned carries its centre to a point. */
    async lift(piece: number) {
      const start = await board.piece(piece).evaluate((element) => {
        element.scrollIntoView({ block: 'nearest', inline: 'nearest' });
        const { x, y, width, height } = element.getBoundingClientRect();
        return { x: x + width / 2, y: y + height / 2, inGrid: element.style.touchAction === 'pan-y' };
      });
      const finger = plus(start, start.inGrid ? { x: -40, y: 0 } : { x: 0, y: -40 });
      await fingers.down(start);
      await fingers.move([finger]);
      const ride = minus(
        centreOf(await restingBox(page.getByTestId('board-air').getByTestId(`piece-${piece}`))),
        finger,
      );
      return (to: Point) => fingers.move([minus(to, ride)], 1);
    },

    async dragTo(piece: number, to: Point) {
      const carry = await board.lift(piece);
      await carry(to);
      await fingers.up();
      await board.settled();
    },

    /** Lets go of a piece at its slot, or this many points from it. */
    drop: async (piece: number, off = ORIGIN) => board.dragTo(piece, plus(await board.slot(piece), off)),

    async tapIntoPlace(piece: number) {
      const [slot] = await Promise.all([board.slot(piece), board.piece(piece).tap()]);
      await expect(page.getByRole('main').getByRole('status')).toContainText('Piece selected');
      await fingers.tap(slot);
    },

    async place(count: number) {
      const { placed } = await progress();
      for (let done = 1; done <= count; done++) {
        await board.drop(await board.next());
        await board.expectPlaced(placed + done);
      }
    },

    /** Drags every loose piece home, and waits for the way on to the letter. */
    async solve() {
      const { placed, total } = await progress();
      await board.place(total - placed);
      await expect(id('board-read')).toBeVisible();
    },
  };
  return board;
}

export const test = appTest.extend<{ board: ReturnType<typeof boardIn> }>({
  board: ({ app }, provide) => provide(boardIn(app)),
});

/** The pieces from 0 up to `count`. */
export const firstPieces = (count: number): number[] => [...Array(count).keys()];

/** Matches a point to within half a point. */
export const near = ({ x, y }: Point) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
