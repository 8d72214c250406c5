// Faults that players report in other jigsaws.
import { expect } from './support/app';
import { firstPieces, near, test } from './support/board';

const ONE_LOOSE = { table: [{ pieces: [12], x: -307.2, y: 0 }] };

test('a pinch that starts on a piece does not move it', async ({ board }) => {
  await board.open(ONE_LOOSE);
  const { width } = await board.frame();
  const { x, y } = await board.whereIs(12);
  // The first finger has slid far enough to lift the piece before the second lands.
  await board.lift(12);
  await board.fingers.down({ x: x + 80, y });
  await board.fingers.move(
    [
      { x: x - 40, y: y - 60 },
      { x: x + 140, y: y + 40 },
    ],
    4,
  );
  await board.fingers.up();
  await board.settled();
  expect((await board.frame()).width).toBeGreaterThan(2 * width);
  expect(await board.whereIs(12)).toEqual(near(await board.slot(11)));
});

test('a swipe along the edge of the tray does not pan the board', async ({ app, board }) => {
  await board.open({ pieceCount: 96 });
  await board.fingers.pinch({ x: 195, y: 300 }, 60, 150);
  const frame = await board.frame();
  const first = board.piece(await board.next());
  const { y } = await app.id('board-tray').boundingBox();
  await board.fingers.swipe({ x: 370, y: y + 3 }, { x: 20, y: y - 130 }, 8);
  await expect(first).not.toBeInViewport();
  await board.fingers.swipe({ x: 340, y: y - 104 }, { x: 20, y: y - 112 });
  expect(await board.frame()).toEqual(frame);
  await expect(app.id('board-sweep')).toBeHidden();
});

test('a group holds together after a relaunch, and snaps as one', async ({ app, board }) => {
  await board.open({ placed: firstPieces(19) });
  await board.drop(20, { x: 60, y: -200 });
  await board.drop(21, { x: 66, y: -194 });
  await board.drop(24, { x: -20, y: -300 });
  const lying = () => Promise.all([20, 21, 24].map(board.whereIs));
  const before = await lying();
  await app.relaunch();
  await app.tap('today-play');
  expect(await lying()).toEqual(before.map(near));
  await board.drop(21);
  await board.expectPlaced(21);
});

test('pieces at the far corners of the table can be picked up after any resize', async ({ app, board }) => {
  const table = [
    { pieces: [0], x: -1070, y: -770 },
    { pieces: [4], x: 1070, y: -770 },
    { pieces: [20], x: -1070, y: 770 },
  ];
  await board.open({ table });
  await board.fingers.pinch({ x: 300, y: 450 }, 40, 120);
  for (const [turn, [width, height]] of [
    [1180, 820],
    [844, 390],
    [320, 568],
  ].entries()) {
    const before = await board.frame();
    await app.page.setViewportSize({ width, height });
    await expect.poll(board.frame).not.toEqual(before);
    await expect(app.id('board-frame')).toBeInViewport({ ratio: 0.99 });
    await board.place(1);
    const { pieces, x, y } = table[turn];
    const middle = await board.slot(12);
    await board.fingers.pinch(middle, 160, 30);
    await board.fingers.swipe(middle, { x: middle.x - x / 12, y: middle.y - y / 12 });
    await board.frame();
    await board.drop(pieces[0]);
    await board.expectPlaced(2 * turn + 2);
  }
});

test('a drag that the system cuts off puts its piece back', async ({ app, board }) => {
  await board.open(ONE_LOOSE);
  for (const piece of [12, await board.next()]) {
    const [before, slot] = [await board.whereIs(piece), await board.slot(piece)];
    const carry = await board.lift(piece);
    await carry(slot);
    await board.fingers.cancel();
    await board.settled();
    expect(await board.whereIs(piece)).toEqual(near(before));
  }

  await board.lift(await board.next());
  await app.page.setViewportSize({ width: 844, height: 390 });
  await board.settled();
  await board.fingers.up();
  await board.expectPlaced(0);
  await board.place(1);
});

test('a double tap spends one hint', async ({ app, board }) => {
  await board.open();
  const { x, y } = await app.id('board-hint').boundingBox();
  await board.fingers.tap({ x: x + 30, y: y + 20 }, 2);
  await board.expectPlaced(1);
  await expect(app.id('board-hint')).toBeEnabled();
  await expect(app.id('board-hint')).toHaveText('Hint 2/3');
});
