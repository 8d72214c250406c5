import type { Point, Rect, Size } from './geometry';

/** Every picture has this size in pixels. Boards, tables and details use the same coordinates. */
export const PICTURE = { width: 1536, height: 1920 } as const;
export const FRAME: Rect = { x: 0, y: 0, ...PICTURE };

export const PIECE_COUNTS = [25, 48, 96, 150, 240] as const;
export const CUT_IDS = ['A', 'B', 'C'] as const;

export type PieceCount = (typeof PIECE_COUNTS)[number];
export type CutId = (typeof CUT_IDS)[number];

export interface Grid {
  readonly columns: number;
  readonly rows: number;
}

/** The grids whose cells are nearest to square on a 4:5 picture. A piece's id is row × columns + column. */
export const GRIDS: Readonly<Record<PieceCount, Grid>> = {
  25: { columns: 5, rows: 5 },
  48: { columns: 6, rows: 8 },
  96: { columns: 8, rows: 12 },
  150: { columns: 10, rows: 15 },
  240: { columns: 15, rows: 16 },
};

/** Clockwise from the top. */
export const SIDES = ['top', 'right', 'bottom', 'left'] as const;
export type Side = (typeof SIDES)[number];

export const piecesOf = (grid: Grid): number[] => Array.from({ length: grid.columns * grid.rows }, (_, piece) => piece);

export function cellOf(grid: Grid, piece: number): { column: number; row: number } {
  'worklet';
  return { column: piece % grid.columns, row: Math.floor(piece / grid.columns) };
}

export function cellSize(grid: Grid): Size {
  'worklet';
  return { width: PICTURE.width / grid.columns, height: PICTURE.height / grid.rows };
}

/** The unit of tabs and bevels, in picture pixels. */
export function meanSide(grid: Grid): number {
  const { width, height } = cellSize(grid);
  return (width + height) / 2;
}

/** The centre of a piece's cell. Wherever a piece is said to be, this is the point meant. */
export function slotOf(grid: Grid, piece: number): Point {
  'worklet';
  const { column, row } = cellOf(grid, piece);
  const { width, height } = cellSize(grid);
  return { x: (column + 0.5) * width, y: (row + 0.5) * height };
}

/** The piece whose cell holds a point, or null outside the picture. */
export function slotAt(grid: Grid, { x, y }: Point): number | null {
  if (x < 0 || y < 0 || x >= PICTURE.width || y >= PICTURE.height) return null;
  const { width, height } = cellSize(grid);
  return Math.floor(y / height) * grid.columns + Math.floor(x / width);
}

/** Null beyond the picture's border. */
export function neighbourOf(grid: Grid, piece: number, side: Side): number | null {
  const { column, row } = cellOf(grid, piece);
  switch (side) {
    case 'top':
      return row > 0 ? piece - grid.columns : null;
    case 'right':
      return column < grid.columns - 1 ? piece + 1 : null;
    case 'bottom':
      return row < grid.rows - 1 ? piece + grid.columns : null;
    case 'left':
      return column > 0 ? piece - 1 : null;
  }
}

export const neighboursOf = (grid: Grid, piece: number): number[] =>
  SIDES.map((side) => neighbourOf(grid, piece, side)).filter((neighbour) => neighbour !== null);

export const isEdgePiece = (grid: Grid, piece: number): boolean => neighboursOf(grid, piece).length < SIDES.length;
