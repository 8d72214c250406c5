import { type ActorRefFrom, assign, enqueueActions, fromCallback, raise, setup } from 'xstate';
import type { Point } from '../jigsaw/geometry';
import { GRIDS } from '../jigsaw/grid';
import { applyMove, chooseHint, groupOf, type Move } from '../jigsaw/moves';
import { isFinished, type SavedBoard } from '../progress/board';
import type { BoardShape } from '../progress/history';
import type { Player } from './player';

/** Longer than the gap in a double tap, so that one cannot spend two hints. */
const HINT_REST_MS = 600;

/** A piece, with those joined to it, that is in the air. Where it is going is already saved, unless it is `held`. */
export interface Carried {
  readonly key: number;
  readonly piece: number;
  readonly pieces: readonly number[];
  readonly fromTray: boolean;
  /** On screen. */
  readonly from: Point;
  readonly manner: 'held' | 'dropped' | 'tapped' | 'hinted';
}

type Outcome =
  | { readonly kind: 'placed' | 'joined' | 'laid' | 'stowed'; readonly piece: number }
  | { readonly kind: 'missed'; readonly piece: number; readonly slot: number }
  | { readonly kind: 'swept' };

interface Input {
  readonly player: Player;
  readonly chapterId: string;
  readonly onSnap: () => void;
}

interface Context extends Input {
  readonly carried: readonly Carried[];
  readonly lifts: number;
  readonly resets: number;
  readonly selected: Grab | null;
  readonly outcome: Outcome | null;
  readonly hintResting: boolean;
}

type Grab = Pick<Carried, 'piece' | 'from'>;
type Landing = Pick<Extract<Move, { kind: 'drop' }>, 'at' | 'reach'>;

type BoardEvent =
  | { type: 'ready' | 'failed' | 'retry' | 'finished' | 'hintRested' }
  | { type: 'stow' | 'cancel' | 'sweep' | 'askReset' }
  | ({ type: 'lift' } & Grab)
  | ({ type: 'select' } & Grab)
  | ({ type: 'drop' } & Landing)
  | { type: 'miss'; slot: number }
  | { type: 'hint'; chance: number; whereIs: (piece: number) => Point }
  | { type: 'landed'; key: number }
  | ({ type: 'reset' } & BoardShape);

export function boardOf({ player, chapterId }: Input): SavedBoard {
  const board = player.boardOf(chapterId);
  if (!board) throw new Error(`No board is open for ${chapterId}.`);
  return board;
}

const EMPTY_HANDED = { carried: [], selected: null, outcome: null };

/** The selected piece, or else the one last lifted. */
function pieceInPlay({ carried, selected }: Context): Grab {
  const grab = selected ?? carried.at(-1);
  if (!grab) throw new Error('No piece is held or selected.');
  return grab;
}

/** One sitting at a board. The pieces themselves live in the player's store, where each move is saved at once. */
export const boardMachine = setup({
  types: {} as { input: Input; context: Context; events: BoardEvent },
  actors: {
    sitting: fromCallback<BoardEvent, Input>(({ input, sendBack }) => {
      const { actions, store } = input.player;
      actions.openBoard(input.chapterId);
      const unsubscribe = store.subscribe(() => isFinished(boardOf(input)) && sendBack({ type: 'finished' }));
      return () => {
        unsubscribe();
        actions.leaveBoard();
      };
    }),
  },
  actions: {
    pickUp: assign(({ context }, { piece, from, manner }: Grab & Pick<Carried, 'manner'>) => {
      const group = groupOf(boardOf(context), piece);
      const pieces = group && manner !== 'hinted' ? group.pieces : [piece];
      const flying = context.carried.filter(
        (other) => other.manner !== 'dropped' && !group?.pieces.includes(other.piece),
      );
      const lifted = { key: context.lifts, piece, pieces, from, fromTray: !group, manner };
      return { carried: [...flying, lifted], lifts: context.lifts + 1 };
    }),
    move: enqueueActions(({ context, enqueue }, move: Move) => {
      const before = boardOf(context);
      const after = applyMove(GRIDS[before.pieceCount], before, move);
      enqueue(() => context.player.actions.saveMove(context.chapterId, after, { hint: move.kind === 'hint' }));
      if (move.kind === 'sweep') return enqueue.assign({ outcome: { kind: 'swept' } });

      const { piece } = move;
      const sizeBefore = groupOf(before, piece)?.pieces.length ?? 1;
      const sizeAfter = groupOf(after, piece)?.pieces.length ?? 0;
      const loose = sizeAfter > sizeBefore ? 'joined' : sizeAfter > 0 ? 'laid' : 'stowed';
      enqueue.assign({ outcome: { kind: after.placed.includes(piece) ? 'placed' : loose, piece } });
    }),
    feelSnap({ context: { outcome, onSnap } }) {
      if (outcome?.kind === 'placed' || outcome?.kind === 'joined') onSnap();
    },
  },
}).createMachine({
  context: ({ input }) => ({ ...input, ...EMPTY_HANDED, lifts: 0, resets: 0, hintResting: false }),
  invoke: { src: 'sitting', input: ({ context }) => context },
  on: {
    // Play begins on the thumbnail, so the picture itself can fail later.
    failed: { target: '.unreadable', actions: assign(EMPTY_HANDED) },
    hintRested: { actions: assign({ hintResting: false }) },
    landed: {
      actions: enqueueActions(({ context, event, enqueue }) => {
        const landed = context.carried.find(({ key }) => key === event.key);
        // A dropped piece has been felt already, as it left the finger.
        if (landed && landed.manner !== 'dropped') enqueue('feelSnap');
        enqueue.assign({ carried: context.carried.filter((other) => other !== landed) });
      }),
    },
  },
  initial: 'loading',
  states: {
    loading: { on: { ready: 'playing' } },
    unreadable: { on: { retry: 'loading' } },
    playing: {
      initial: 'idle',
      on: {
        lift: {
          target: '.holding',
          actions: { type: 'pickUp', params: ({ event }) => ({ ...event, manner: 'held' }) },
        },
        select: {
          // A browser follows a drag with a click on the piece that it began on.
          guard: ({ context, event }) =>
            !context.carried.some(({ manner, piece }) => manner === 'dropped' || piece === event.piece),
          target: '.selected',
          actions: assign(({ event }) => ({ selected: event, outcome: null })),
        },
        hint: {
          guard: ({ context }) => !context.hintResting && context.player.today().hintsLeft > 0,
          target: '.idle',
          actions: [
            enqueueActions(({ context, event, enqueue }) => {
              const board = boardOf(context);
              const piece = chooseHint(GRIDS[board.pieceCount], board, event.chance);
              if (piece === undefined) return;
              enqueue({ type: 'pickUp', params: { piece, from: event.whereIs(piece), manner: 'hinted' } });
              enqueue({ type: 'move', params: { kind: 'hint', piece } });
            }),
            assign({ hintResting: true }),
            raise({ type: 'hintRested' }, { delay: HINT_REST_MS }),
          ],
        },
        sweep: { target: '.idle', actions: { type: 'move', params: { kind: 'sweep' } } },
        cancel: '.idle',
        askReset: 'resetting',
        finished: 'solved',
      },
      exit: assign({ selected: null }),
      states: {
        idle: { entry: assign({ selected: null }) },
        holding: {
          entry: assign({ selected: null }),
          // However the hold ends, the piece flies to wherever the saved board has it.
          exit: assign({
            carried: ({ context }) =>
              context.carried.map((one): Carried => (one.manner === 'held' ? { ...one, manner: 'dropped' } : one)),
          }),
          on: {
            drop: {
              target: 'idle',
              actions: [
                {
                  type: 'move',
                  params: ({ context, event }) => ({ ...event, kind: 'drop', piece: pieceInPlay(context).piece }),
                },
                'feelSnap',
              ],
            },
            stow: {
              target: 'idle',
              actions: { type: 'move', params: ({ context }) => ({ kind: 'stow', piece: pieceInPlay(context).piece }) },
            },
            // A second finger starts nothing.
            lift: {},
            select: {},
            hint: {},
            sweep: {},
          },
        },
        selected: {
          on: {
            drop: {
              target: 'idle',
              actions: [
                { type: 'pickUp', params: ({ context }) => ({ ...pieceInPlay(context), manner: 'tapped' }) },
                {
                  type: 'move',
                  params: ({ context, event }) => ({ ...event, kind: 'drop', piece: pieceInPlay(context).piece }),
                },
              ],
            },
            miss: {
              actions: assign({
                outcome: ({ context, event }) => ({
                  kind: 'missed',
                  piece: pieceInPlay(context).piece,
                  slot: event.slot,
                }),
              }),
            },
          },
        },
      },
    },
    resetting: {
      on: {
        cancel: 'playing',
        finished: 'solved',
        reset: {
          target: 'playing',
          actions: [
            assign(({ context }) => ({ ...EMPTY_HANDED, resets: context.resets + 1 })),
            ({ context, event }) => context.player.actions.resetBoard(context.chapterId, event.pieceCount, event.cutId),
          ],
        },
      },
    },
    solved: {},
  },
});

export type BoardActor = ActorRefFrom<typeof boardMachine>;
