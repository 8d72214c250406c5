import { around, distance, minus, nearestIn, ORIGIN, plus, type Point, type Rect } from './geometry';
import { cellSize, type Grid, neighboursOf, PICTURE, piecesOf, slotOf } from './grid';
import type { Group, Layout } from './layout';

/** How near a piece must come to snap, in screen points at any zoom. */
export const SNAP_POINTS = 12;

/** The frame and the sorting room around it, in picture pixels. No piece lies outside it. */
export const TABLE: Rect = { x: -920, y: -580, width: PICTURE.width + 1840, height: PICTURE.height + 1160 };

export type Move =
  /** Lets go of a piece, and whatever is joined to it, with its centre `at`. Both that and `reach` are in picture pixels. */
  | { readonly kind: 'drop'; readonly piece: number; readonly at: Point; readonly reach: number }
  /** Places one piece, taking it out of its group. */
  | { readonly kind: 'hint'; readonly piece: number }
  /** Returns a piece, and whatever is joined to it, to the tray. */
  | { readonly kind: 'stow'; readonly piece: number }
  /** Returns every single piece to the tray. */
  | { readonly kind: 'sweep' };

export const groupOf = ({ table }: Layout, piece: number): Group | undefined =>
  table.find(({ pieces }) => pieces.includes(piece));

export const isSingle = ({ pieces }: Group): boolean => pieces.length === 1;

/** A piece's centre in picture pixels, or null in the tray. */
export function positionOf(grid: Grid, layout: Layout, piece: number): Point | null {
  const offset = layout.placed.includes(piece) ? ORIGIN : groupOf(layout, piece);
  return offset ? plus(slotOf(grid, piece), offset) : null;
}

const touches = (grid: Grid, pieces: readonly number[], other: Group): boolean =>
  pieces.some((piece) => neighboursOf(grid, piece).some((neighbour) => other.pieces.includes(neighbour)));

function drop(grid: Grid, layout: Layout, piece: number, at: Point, reach: number): Layout {
  const held = groupOf(layout, piece);
  const carried = held?.pieces ?? [piece];
  const offset = minus(at, slotOf(grid, piece));
  const others = layout.table.filter((group) => group !== held);
  const joining = others.filter((group) => distance(group, offset) <= reach && touches(grid, carried, group));
  const pieces = [...joining.flatMap((group) => group.pieces), ...carried];
  const table = others.filter((group) => !joining.includes(group));
  if (distance(offset, ORIGIN) <= reach) return { placed: [...layout.placed, ...pieces], table };

  const { x, y } = pieces
    .map((member) => slotOf(grid, member))
    .reduce((kept, slot) => minus(nearestIn(TABLE, plus(slot, kept)), slot), joining[0] ?? offset);
  return { placed: layout.placed, table: [...table, { pieces, x, y }] };
}

/** The parts that a group falls into without one of its pieces. */
function partsWithout(grid: Grid, group: Group, removed: number): Group[] {
  const left = new Set(group.pieces);
  if (!left.delete(removed)) return [group];
  const parts: Group[] = [];
  for (const first of left) {
    const part = new Set([first]);
    for (const piece of part) {
      left.delete(piece);
      for (const neighbour of neighboursOf(grid, piece)) if (left.has(neighbour)) part.add(neighbour);
    }
    parts.push({ ...group, pieces: [...part] });
  }
  return parts;
}

/** A placed piece never moves again. */
export function applyMove(grid: Grid, layout: Layout, move: Move): Layout {
  const { placed, table } = layout;
  if (move.kind === 'sweep') return { placed, table: table.filter((group) => !isSingle(group)) };
  const { piece } = move;
  if (placed.includes(piece)) return layout;
  switch (move.kind) {
    case 'drop':
      return drop(grid, layout, piece, move.at, move.reach);
    case 'hint':
      return { placed: [...placed, piece], table: table.flatMap((group) => partsWithout(grid, group, piece)) };
    case 'stow':
      return { placed, table: table.filter(({ pieces }) => !pieces.includes(piece)) };
  }
}

/** An unplaced piece, by a `chance` from 0 up to 1. A hint breaks up the player's groups only if nothing else is left. */
export function chooseHint(grid: Grid, layout: Layout, chance: number): number | undefined {
  const unplaced = piecesOf(grid).filter((piece) => !layout.placed.includes(piece));
  const joined = layout.table.filter((group) => !isSingle(group)).flatMap(({ pieces }) => pieces);
  const single = unplaced.filter((piece) => !joined.includes(piece));
  const choices = single.length > 0 ? single : unplaced;
  return choices[Math.floor(chance * choices.length)];
}

/** The topmost loose piece under a point or, failing that, the nearest within `slack` picture pixels. */
export function pieceAt(grid: Grid, table: readonly Group[], point: Point, slack: number) {
  'worklet';
  const size = cellSize(grid);
  let found: { piece: number; centre: Point } | null = null;
  let nearest = slack;
  for (const group of table) {
    for (const piece of group.pieces) {
      const centre = plus(slotOf(grid, piece), group);
      const gap = distance(nearestIn(around(centre, size), point), point);
      if (gap > nearest) continue;
      found = { piece, centre };
      nearest = gap;
    }
  }
  return found;
}
