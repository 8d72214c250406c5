import { GRIDS, isEdgePiece } from '../src/jigsaw/grid';
import { expect } from './support/app';
import { firstPieces, near, test } from './support/board';

/** The outline of the placed pieces, as it is drawn. */
const outline = (app) => app.id('board-frame').locator('clipPath path').getAttribute('d');

test('acceptance 2: a new piece count empties the board and keeps the story', async ({ app, board }) => {
  await board.seed({ chapterId: 's1-002', pieceCount: 96, placed: firstPieces(40) });
  await board.open({ placed: firstPieces(24) });
  await board.solve();
  await app.tap('board-back');
  await app.nextDay();
  await app.tap('today-play');
  await app.tap('board-options');
  await app.tap('count-240');
  await expect(app.page.getByText('Board resets; story progress and streak stay')).toBeVisible();
  await app.press('Keep this board');
  await expect(app.id('board-progress')).toHaveText('40 of 96');

  await board.choose(240);
  await expect(app.id('board-progress')).toHaveText('0 of 240');
  await app.tap('board-back');
  await app.expectStreak(1);
  await app.expectChapter(2);
});

test('acceptance 3: a relaunch finds the same 30 pieces in place', async ({ app, board }) => {
  await board.open({ pieceCount: 48, placed: firstPieces(27) });
  await board.place(3);
  const before = await outline(app);
  await app.relaunch();
  await app.tap('today-play');
  await board.expectPlaced(30);
  expect(await outline(app)).toBe(before);
});

test('acceptance 4: a cut gives the same outlines each time, and another differs', async ({ app, board }) => {
  await board.seedOpened(3);
  await app.launch({ display: { seasons: 1 } });
  async function replay(cutId) {
    await app.goTo('Archive');
    await app.tap('archive-replay-3');
    await board.choose(48, cutId);
    await app.tap('filter-edges');
    await board.openDrawer();
    await board.drop(0);
    await board.expectPlaced(1);
    return outline(app).finally(app.relaunch);
  }
  const first = await replay('B');
  expect(await replay('B')).toBe(first);
  expect(await replay('C')).not.toBe(first);
});

test('acceptance 5: three hints place three pieces, and come back the next day', async ({ app, board }) => {
  await board.open();
  for (const placed of [1, 2, 3]) {
    await app.tap('board-hint');
    await board.expectPlaced(placed);
  }
  await board.settled();
  await expect(app.id('board-hint')).toHaveText('Hint 0/3');
  await expect(app.id('board-hint')).toBeDisabled();
  await app.tap('board-back');
  await app.nextDay();
  await app.tap('today-play');
  await expect(app.id('board-hint')).toHaveText('Hint 3/3');
});

test('acceptance 6: the edge filter shows just the flat-sided pieces, and a bin narrows it', async ({ app, board }) => {
  await board.open({ pieceCount: 150 });
  const edges = firstPieces(150).filter((piece) => isEdgePiece(GRIDS[150], piece));
  await app.tap('filter-edges');
  await expect.poll(board.trayPieces).toEqual(edges);

  const bin = app.page.getByRole('checkbox', { name: /^[1-9]/ }).first();
  await bin.tap();
  await expect.poll(board.trayPieces).toHaveLength(Number(await bin.innerText()));
  expect(edges).toEqual(expect.arrayContaining(await board.trayPieces()));
});

test('a piece snaps from 12 points at any zoom, under a notch', async ({ app, board }) => {
  const table = [127, 112].map((piece, i) => ({ pieces: [piece], x: 170 - 340 * i, y: 60 }));
  await board.open({ pieceCount: 240, table }, { notch: true });
  for (const [placed, piece] of [127, 112].entries()) {
    await board.drop(piece, { x: 13, y: 0 });
    await board.expectPlaced(placed);
    await board.drop(piece, { x: 0, y: -11 });
    await board.expectPlaced(placed + 1);
    await board.fingers.pinch(await board.slot(112), 60, 150);
    await expect(app.id('board-fit')).toBeVisible();
  }
});

test('missed pieces stay on the table, until they are dragged or swept to the tray', async ({ app, board }) => {
  await board.open({ placed: firstPieces(20), table: [{ pieces: [20, 21], x: 100, y: -900 }] });
  await board.dragTo(23, { x: 300, y: 200 });
  await board.dragTo(24, { x: 300, y: 380 });
  expect(await board.whereIs(23)).toEqual(near({ x: 300, y: 200 }));
  await board.dragTo(24, { x: 200, y: 700 });
  expect(await board.trayPieces()).toEqual([22, 24]);
  await app.tap('board-sweep');
  await expect.poll(board.trayPieces).toEqual([22, 23, 24]);
});

test('a double tap zooms, the view follows a piece to the far corner, and a hint lands in view', async ({
  app,
  board,
}) => {
  await board.open({ pieceCount: 96, placed: firstPieces(94).slice(1) });
  const home = await board.frame();
  await board.fingers.tap({ x: 330, y: 500 }, 2);
  await expect(app.id('board-fit')).toBeVisible();
  expect((await board.slot(0)).x).toBeLessThan(0);

  const carry = await board.lift(0);
  await carry({ x: 2, y: 74 });
  await expect.poll(board.frame).toMatchObject(near({ x: 44, y: 116 }));
  await carry(await board.slot(0));
  await board.fingers.up();
  await board.expectPlaced(94);

  await app.tap('board-hint');
  await expect.poll(async () => (await board.slot(94)).y).toBeLessThan(590);
  await board.settled();
  await app.tap('board-fit');
  await expect.poll(board.frame).toEqual(home);
});

test('taps alone finish a board, with a buzz for each piece and one for the seal', async ({ app, board }) => {
  const buzzes: number[] = [];
  await app.page.exposeFunction('buzz', (ms) => buzzes.push(ms));
  await app.page.addInitScript('navigator.vibrate = (ms) => buzz(ms)');
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await board.open({ placed: firstPieces(22), table: [{ pieces: [23, 24], x: -500, y: -900 }] });
  await board.tapIntoPlace(22);
  await board.settled();
  await board.tapIntoPlace(24);
  await expect.poll(() => buzzes).toEqual([8, 8, 30]);
  await app.tap('board-read');
  await expect(app.id('reader-body')).toBeVisible();
});

test('a screen reader finishes a board from the words alone', async ({ app, board }) => {
  await board.open({ placed: firstPieces(21) });
  const status = app.page.getByRole('main').getByRole('status');
  const slots = app.page.getByRole('button', { name: /^Row \d+, column \d+/ });
  for (let left = 4; left > 0; left--) {
    const piece = app.page.getByRole('button', { name: /^(Corner|Edge) piece/ }).first();
    const [, colours] = (await piece.getAttribute('aria-label')).match(/: (.+?\.)/);
    await piece.press('Enter');
    await expect(slots.first()).toBeFocused();
    for (const slot of await slots.and(app.page.getByLabel(`: ${colours}`)).all()) {
      const heard = await status.innerText();
      await slot.press('Enter');
      await expect(status).not.toHaveText(heard);
      if (!(await status.innerText()).includes('does not fit')) break;
    }
    await board.expectPlaced(26 - left);
  }
  await expect(status).toContainText('finished');
  await expect(app.id('board-read')).toBeVisible();
});

test('the drawer pulls up into a grid, and shuts when a piece is taken', async ({ app, board }) => {
  await board.open({ pieceCount: 96 });
  await board.fingers.swipe({ x: 195, y: 604 }, { x: 195, y: 250 });
  const cell = app.id('board-tray').getByRole('button').nth(29);
  await expect(cell).toBeInViewport();
  const piece = Number((await cell.getAttribute('data-testid')).slice(6));
  await cell.tap();
  await expect(app.id('board-drawer')).toHaveAccessibleName('Open the tray');
  await expect(board.piece(piece)).toBeInViewport();
  await board.fingers.tap(await board.slot(piece));
  await board.expectPlaced(1);
});

test('each tip is shown once, and the table keeps its colour and ghost', async ({ app, board }) => {
  await board.open({ pieceCount: 240 });
  for (const words of ['tap it', 'coloured bin', 'Pinch']) {
    await expect(app.id('board-tip')).toContainText(words);
    await board.place(1);
  }
  await app.tap('board-options');
  await app.page.getByRole('radio', { name: 'Walnut' }).tap();
  await app.page.getByRole('switch', { name: 'Ghost picture' }).tap();
  await app.relaunch();
  await app.tap('today-play');
  await expect(app.id('board-frame').locator('[fill="#533E2F"]')).toHaveAttribute('fill-opacity', '0.78');
  await expect(app.id('board-tip')).toBeHidden();
  await app.tap('board-lid');
  await expect(app.id('whole-picture')).toBeVisible();
});

test('a piece can be played before the picture has been decoded', async ({ app, board }) => {
  await app.page.route('**/pictures/*.webp', () => {});
  await board.seed({});
  await app.page.goto('/board/s1-001?device=phone', { waitUntil: 'commit' });
  await board.place(1);
});

for (const folder of ['pictures', 'thumbnails'])
  test(`a board whose file in ${folder} will not load can be tried again`, async ({ app, board }) => {
    await app.page.route(`**/${folder}/*.webp`, (route) => route.abort());
    await app.launch({ path: '/board/s1-001' });
    await expect(app.page.getByText('The picture would not open')).toBeVisible();
    await app.page.unrouteAll();
    await app.press('Try again');
    await expect(board.piece(await board.next()).locator('img')).toBeVisible();
    await board.place(1);
  });

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false, viewport: { width: 500, height: 900 } });

  test('a piece stays under the pointer, and the wheel scrolls the tray and zooms', async ({ app, board }) => {
    await board.open({ pieceCount: 96 });
    const { mouse } = app.page;
    const piece = await board.next();
    for (const { x, y } of [{ x: 20, y: 90 }, await board.slot(piece)]) {
      await board.piece(piece).hover();
      await mouse.down();
      await mouse.move(x, y, { steps: 4 });
      await mouse.up();
      await board.settled();
    }
    await board.expectPlaced(1);
    await expect(app.page.getByRole('main').getByRole('status')).toContainText('Placed');

    const first = board.piece(await board.next());
    await first.hover();
    await mouse.wheel(0, 300);
    await expect(first).not.toBeInViewport();

    const { width } = await board.frame();
    await mouse.move(250, 300);
    await mouse.wheel(0, -300);
    await expect.poll(async () => (await board.frame()).width).toBeGreaterThan(1.5 * width);
  });
});
