import { type CutId, type Grid, GRIDS, isEdgePiece, type PieceCount, piecesOf } from './grid';
import type { Layout } from './layout';
import { seededRandom } from './random';
import type { Tone } from './tones';

export const KINDS = ['all', 'edges', 'inner'] as const;

export interface Filter {
  readonly kind: (typeof KINDS)[number];
  readonly tone: Tone | null;
}

export const NO_FILTER: Filter = { kind: 'all', tone: null };

/** A plain shuffle, which tells nothing of where a piece goes. */
export const trayOrder = (chapterId: string, pieceCount: PieceCount, cutId: CutId): number[] =>
  seededRandom('tray', chapterId, pieceCount, cutId).shuffled(piecesOf(GRIDS[pieceCount]));

export function inTray(order: readonly number[], { placed, table }: Layout): number[] {
  const out = new Set([...placed, ...table.flatMap(({ pieces }) => pieces)]);
  return order.filter((piece) => !out.has(piece));
}

export const passes = (grid: Grid, tones: readonly Tone[], { kind, tone }: Filter, piece: number): boolean =>
  (tone === null || tones[piece] === tone) && (kind === 'all' || isEdgePiece(grid, piece) === (kind === 'edges'));

/**
 * Lays out `pieces` with as little change from `before` as can be, since a player remembers where pieces lay. A gap is
 * filled from the far end, and returned pieces come first.
 */
export function restocked(before: readonly number[], pieces: readonly number[]): number[] {
  const present = new Set(pieces);
  const staying = before.filter((piece) => present.has(piece));
  const returned = pieces.filter((piece) => !before.includes(piece));
  const laid = before.slice(0, staying.length).map((piece) => (present.has(piece) ? piece : (staying.pop() ?? piece)));
  return [...returned, ...laid];
}
