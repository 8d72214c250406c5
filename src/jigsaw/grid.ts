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
