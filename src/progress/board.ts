import type { Group } from '../jigsaw/layout';
import type { BoardShape } from './history';

export const BOARD_MODES = ['daily', 'replay', 'readAhead'] as const;
export type BoardMode = (typeof BOARD_MODES)[number];

export interface BoardState extends BoardShape {
  readonly chapterId: string;
  readonly placed: readonly number[];
  /** Pieces discarded by resets and replays. They keep a new board ahead of the one it replaced when devices merge. */
  readonly placedBefore: number;
  readonly hintsUsed: number;
  readonly startedAt: number;
  readonly completedAt: number | null;
  readonly mode: BoardMode;
}

/** The table stays on the device. */
export interface SavedBoard extends BoardState {
  readonly table: readonly Group[];
}

export const isFinished = (board: BoardState): boolean => board.completedAt !== null;

export function newBoard(
  chapterId: string,
  { pieceCount, cutId }: BoardShape,
  mode: BoardMode,
  now: number,
  replaced?: BoardState,
): SavedBoard {
  return {
    chapterId,
    pieceCount,
    cutId,
    placed: [],
    placedBefore: replaced ? replaced.placedBefore + replaced.placed.length : 0,
    hintsUsed: 0,
    // Later than the board it replaces whatever the clock says, since that decides a merge of two empty boards.
    startedAt: replaced ? Math.max(now, replaced.startedAt + 1) : now,
    completedAt: null,
    mode,
    table: [],
  };
}

export const hasSameShape = (a: BoardShape, b: BoardShape): boolean =>
  a.pieceCount === b.pieceCount && a.cutId === b.cutId;

export function tableWithout(table: readonly Group[], placed: readonly number[]): readonly Group[] {
  const gone = new Set(placed);
  if (!table.some(({ pieces }) => pieces.some((piece) => gone.has(piece)))) return table;
  return table
    .map((group) => ({ ...group, pieces: group.pieces.filter((piece) => !gone.has(piece)) }))
    .filter(({ pieces }) => pieces.length > 0);
}

/** Lays a board from another device on this device's table. */
export const adoptBoard = (board: BoardState, local?: SavedBoard): SavedBoard => ({
  ...board,
  table: local && hasSameShape(board, local) ? tableWithout(local.table, board.placed) : [],
});
