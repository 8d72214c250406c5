import type { Point } from './geometry';
import type { CutId } from './grid';
import type { Random } from './random';
import type { TabShape } from './tabs';

/** Where a row's line crosses a column's. Lengths in this file are fractions of the mean cell side. */
export interface Crossing {
  readonly shift: Point;
  /** How far the row's line falls per step right, and how far the column's moves right per step down. */
  readonly rowSlope: number;
  readonly columnSlope: number;
}

/** The ranges keep every tab clear of every other edge. The cut's property test says when one is too wide. */
export interface CutStyle {
  readonly name: string;
  readonly lattice: (random: Random) => (column: number, row: number) => Crossing;
  readonly shapes: readonly TabShape[];
  /** The share of tabs that break the chequerboard. */
  readonly flipped: number;
  readonly size: readonly [least: number, most: number];
  /** What a tab loses in size for each other tab that enters the same piece beside it. */
  readonly yielding: number;
  /** How far a tab may sit from the middle of its edge. */
  readonly slide: number;
  readonly lean: number;
  /** How far the shoulders dip away from the tab, and how steeply they leave the corners to do so. */
  readonly dip: readonly [least: number, most: number];
  readonly shoulderSlope: number;
  /** How fully an edge follows the arch that the slopes at its ends begin. */
  readonly arch: number;
  /** The share of pieces that carry a figure. */
  readonly figures: number;
}

/** Like a sine with a period of 2, but made of parabolas: engines disagree on the last digits of `Math.sin`. */
function wave(position: number): number {
  const halves = Math.floor(position);
  const share = position - halves;
  return 4 * share * (1 - share) * (halves & 1 ? -1 : 1);
}

export const CUT_STYLES: Readonly<Record<CutId, CutStyle>> = {
  A: {
    name: 'Classic',
    lattice: (random) => () => ({
      shift: { x: random.within(0.012), y: random.within(0.012) },
      rowSlope: 0,
      columnSlope: 0,
    }),
    shapes: ['round'],
    flipped: 0.1,
    size: [0.97, 1.04],
    yielding: 0,
    slide: 0.03,
    lean: 0.05,
    dip: [0.045, 0.045],
    shoulderSlope: 0.1,
    arch: 0,
    figures: 0,
  },
  B: {
    name: 'Wavy',
    lattice(random) {
      const across = random.between(0, 2);
      const down = random.between(0, 2);
      return (column, row) => {
        const rowSlope = 0.52 * wave(column + 0.5);
        const columnSlope = 0.33 * wave(row + 0.5);
        // Each line's wave runs a little ahead of its neighbour's, and a slow swell passes under them all.
        const x = 0.2 * columnSlope * wave(0.3 * column + across) + 0.045 * wave(0.38 * row + 0.3 * column + down);
        const y = 0.17 * rowSlope * wave(0.25 * row + down) + 0.045 * wave(0.41 * column + 0.28 * row + across);
        return { shift: { x, y }, rowSlope, columnSlope };
      };
    },
    shapes: ['round', 'oval', 'drop', 'leaning'],
    flipped: 0.22,
    size: [0.9, 1.06],
    yielding: 0.09,
    slide: 0.045,
    lean: 0.06,
    dip: [0.01, 0.04],
    shoulderSlope: 0,
    arch: 1.05,
    figures: 0,
  },
  C: {
    name: 'Fretsaw',
    lattice: (random) => () => {
      // Both lines turn together, so that they still cross squarely.
      const turn = random.within(0.45);
      return {
        shift: { x: random.within(0.04), y: random.within(0.055) },
        rowSlope: turn + random.within(0.12),
        columnSlope: random.within(0.12) - turn,
      };
    },
    shapes: ['hook', 'hook', 'hook', 'mushroom', 'club', 'ear', 'leaning'],
    flipped: 0.22,
    size: [0.9, 1.02],
    yielding: 0.09,
    slide: 0.07,
    lean: 0.16,
    dip: [0.04, 0.08],
    shoulderSlope: 0,
    arch: 0,
    figures: 0.1,
  },
};
