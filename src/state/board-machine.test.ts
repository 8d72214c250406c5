import { createActor, SimulatedClock } from 'xstate';
import { createAccount, createPhone } from '../../test/phone';
import { GRIDS, slotOf } from '../jigsaw/grid';
import { boardMachine } from './board-machine';

const from = { x: 0, y: 0 };
const HINT = { type: 'hint', chance: 0, whereIs: () => from };

function sitAt(phone = createPhone()) {
  const clock = new SimulatedClock();
  /** How many pieces were saved at each snap that was felt. */
  const felt = [];
  const onSnap = () => felt.push(board().placed.length);
  const board = () => phone.board('s1-001');
  const actor = createActor(boardMachine, { input: { player: phone.running(), chapterId: 's1-001', onSnap }, clock });
  const send = (...events) => events.forEach(actor.send);
  actor.start();
  send({ type: 'ready' });
  return { phone, clock, felt, board, send, actor, now: () => actor.getSnapshot() };
}

const lift = (piece) => ({ type: 'lift', piece, from });
const dropOn = (slot) => ({ type: 'drop', at: slotOf(GRIDS[25], slot), reach: 50 });

test('a snap is saved before it is felt, and a miss is saved and not felt', () => {
  const { send, felt, phone, board } = sitAt();
  send(lift(3), dropOn(3), lift(9), dropOn(20));
  phone.relaunch();
  expect(felt).toEqual([1]);
  expect(board()).toMatchObject({ placed: [3], table: [{ pieces: [9] }] });
});

test('a second finger changes nothing while a piece is held', () => {
  const { send, board } = sitAt();
  send(lift(3), lift(4), { type: 'select', piece: 5, from }, HINT, dropOn(3));
  expect(board()).toMatchObject({ placed: [3], table: [], hintsUsed: 0 });
});

test('a cancelled drag moves nothing, even if a drop follows', () => {
  const { send, board, now } = sitAt();
  send(lift(3), { type: 'cancel' }, dropOn(3), { type: 'landed', key: 0 });
  expect(board()).toMatchObject({ placed: [], table: [] });
  expect(now().context.carried).toEqual([]);
});

test('a selected piece survives a wrong slot, and is felt when it lands', () => {
  const { send, board, felt } = sitAt();
  send({ type: 'select', piece: 3, from }, { type: 'miss', slot: 4 }, dropOn(3));
  expect([board().placed, felt]).toEqual([[3], []]);
  send({ type: 'landed', key: 0 });
  expect(felt).toEqual([1]);
});

test('hints come one at a time, and stop at three', () => {
  const { send, board, clock } = sitAt();
  const counts = [1, 2, 3, 4].map(() => {
    send(HINT, HINT);
    clock.increment(600);
    return board().placed.length;
  });
  expect(counts).toEqual([1, 2, 3, 3]);
});

test('a reset needs its confirmation to be open', () => {
  const { send, board } = sitAt();
  const reset = { type: 'reset', pieceCount: 48, cutId: 'B' };
  send(lift(3), dropOn(3), reset, { type: 'askReset' }, { type: 'cancel' }, reset);
  expect(board()).toMatchObject({ pieceCount: 25, placed: [3] });
  send({ type: 'askReset' }, reset);
  expect(board()).toMatchObject({ pieceCount: 48, cutId: 'B', placed: [] });
});

test('the last piece solves the board, and stopping ends the sitting', () => {
  const { send, now, phone, actor } = sitAt();
  for (let piece = 0; piece < 25; piece++) send(lift(piece), dropOn(piece));
  expect([now().value, phone.opened()]).toEqual(['solved', ['s1-001']]);
  actor.stop();
  expect(phone.state().sitting).toBeNull();
});

test('a held piece that another device places stays placed', async () => {
  const account = createAccount();
  const tablet = account.addPhone();
  const { send, board, phone } = sitAt(account.addPhone());
  send(lift(1));
  tablet.open();
  tablet.place(3);
  await tablet.wait(5000);
  await phone.wait(5000);
  send(dropOn(20));
  expect(board()).toMatchObject({ placed: [0, 1, 2], table: [] });
});
