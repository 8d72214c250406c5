/** One loose piece, or several joined ones. `x` and `y` are its offset from its slot, in picture pixels. */
export interface Group {
  readonly pieces: readonly number[];
  readonly x: number;
  readonly y: number;
}

/** Where every piece is. A piece that is neither placed nor on the table is in the tray. */
export interface Layout {
  readonly placed: readonly number[];
  /** From bottom to top. */
  readonly table: readonly Group[];
}
