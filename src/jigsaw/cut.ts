import { CUT_STYLES, type CutStyle } from './cut-styles';
import { between, clamp, mix, type Point } from './geometry';
import {
  cellOf,
  cellSize,
  type CutId,
  type Grid,
  GRIDS,
  meanSide,
  neighbourOf,
  type PieceCount,
  piecesOf,
  type Side,
} from './grid';
import { itemAt } from './item-at';
import { type Random, seededRandom } from './random';
import { type Curve, FIGURES, mirrored, TABS, type TabShape } from './tabs';

/** One side of a piece. Its neighbour has the same curve, which runs rightwards or downwards. */
export interface Edge {
  readonly curve: Curve;
  /** Null on the picture's border. */
  readonly tab: Tab | null;
}

interface Tab {
  readonly shape: TabShape;
  /** The piece with the blank. */
  readonly into: number;
}

export interface Cut {
  readonly grid: Grid;
  readonly pieces: readonly Readonly<Record<Side, Edge>>[];
}

/** A piece owns the tabs on its top and left; those below it and to its right are its neighbours'. */
type OwnSide = 'top' | 'left';
type Plan = readonly Record<OwnSide, Tab | null>[];

function tabOn(grid: Grid, plan: Plan, piece: number, side: Side): Tab | null {
  if (side === 'top' || side === 'left') return itemAt(plan, piece)[side];
  const neighbour = neighbourOf(grid, piece, side);
  return neighbour === null ? null : itemAt(plan, neighbour)[side === 'bottom' ? 'top' : 'left'];
}

/** Pieces below the top row, no two of them touching, even at a corner. */
function chooseFigureBearers(grid: Grid, style: CutStyle, random: Random): number[] {
  const wanted = Math.round(grid.columns * grid.rows * style.figures);
  const bearers: number[] = [];
  for (const piece of random.shuffled(piecesOf(grid).slice(grid.columns))) {
    if (bearers.length === wanted) break;
    const { column, row } = cellOf(grid, piece);
    const cells = bearers.map((bearer) => cellOf(grid, bearer));
    if (cells.every((cell) => Math.abs(cell.column - column) > 1 || Math.abs(cell.row - row) > 1)) bearers.push(piece);
  }
  return bearers;
}

function planTabs(grid: Grid, style: CutStyle, random: Random): Plan {
  const plan = piecesOf(grid).map((piece) => {
    const { column, row } = cellOf(grid, piece);
    const tab = (side: OwnSide, parity: number): Tab | null => {
      const neighbour = neighbourOf(grid, piece, side);
      if (neighbour === null) return null;
      const enters = ((column + row) % 2 === parity) !== random.chance(style.flipped);
      return { shape: random.pick(style.shapes), into: enters ? piece : neighbour };
    };
    return { top: tab('top', 0), left: tab('left', 1) };
  });

  // A figure stands upright in the piece above its bearer, whose side tabs turn outwards to leave it room.
  const figures = random.shuffled(FIGURES);
  chooseFigureBearers(grid, style, random).forEach((bearer, index) => {
    const host = bearer - grid.columns;
    itemAt(plan, bearer).top = { shape: itemAt(figures, index % figures.length), into: host };
    for (const side of ['top', 'left', 'right'] as const) {
      const into = neighbourOf(grid, host, side);
      if (into === null) continue;
      const tab = { shape: random.pick(style.shapes), into };
      if (side === 'right') itemAt(plan, into).left = tab;
      else itemAt(plan, host)[side] = tab;
    }
  });
  return plan;
}

/** A corner as one of its lines sees it: x runs along that line, and y across it. */
interface End extends Point {
  readonly slope: number;
  /** How far the other line moves along this one per step across. */
  readonly crossSlope: number;
}

interface Seat {
  readonly start: End;
  readonly end: End;
  /** 1 if the tab points towards greater y. */
  readonly direction: 1 | -1;
  /** Which of the other sides also send a tab into the same piece. */
  readonly rivals: { readonly atStart: boolean; readonly atEnd: boolean; readonly opposite: boolean };
}

/** A shoulder, the tab and a shoulder. A tab slides away from a rival and shrinks for it, so none is ever tried twice. */
function tabbedCurve(shape: TabShape, seat: Seat, side: number, style: CutStyle, random: Random): Curve {
  const { start, end, direction, rivals } = seat;
  const length = end.x - start.x;
  const chordSlope = (end.y - start.y) / length;
  const isFigure = FIGURES.includes(shape);
  const crowding = Number(rivals.atStart) + Number(rivals.atEnd);
  const away = Number(rivals.atStart) - Number(rivals.atEnd);
  const freedom = isFigure ? 0 : 1;
  // Where the piece's flanks both bulge one way, its middle moves with them.
  const middle = 0.5 + 0.13 * style.arch * direction * (start.crossSlope + end.crossSlope);
  const share = middle + freedom * style.slide * (crowding > 0 ? away * random.between(0.6, 1) : random.within(1));
  const lean = style.lean * (crowding > 0 ? -away * direction * random.between(0, 0.6) : random.within(1));

  // The edge follows a parabola with its ends' slopes. A tab on the outside of that arch sits lower on it.
  const bend = (style.arch * (start.slope - end.slope)) / 2;
  const rise = bend * length * share * (1 - share) * (bend * direction > 0 ? 0.85 : 1);
  const chord = between(start, end, share);
  const foot = { x: chord.x, y: chord.y + rise - direction * side * random.between(...style.dip) };
  const slope = freedom * (chordSlope / 2 + bend * (0.5 - share) + lean);

  const room = clamp(mix(1, length / side, 0.8), 0, 1) - style.yielding * (crowding + Number(rivals.opposite) / 3);
  const size = isFigure ? Math.min(1, (1.45 * length) / side - 0.56) : room * random.between(...style.size);
  // Turning by a slope also stretches, by about this divisor.
  const unit = (size * side) / 100 / (1 + (slope * slope) / 2);
  const facesStart = away === 0 ? random.chance(0.5) : away < 0;
  const tab = (facesStart ? mirrored(TABS[shape]) : TABS[shape]).map(({ x, y }) => ({
    x: foot.x + (x - y * direction * slope) * unit,
    y: foot.y + (x * slope + y * direction) * unit,
  }));

  const handles = (from: Point, fromSlope: number, to: Point, toSlope: number): Point[] => {
    const reach = (to.x - from.x) * 0.4;
    return [
      { x: from.x + reach, y: from.y + reach * fromSlope },
      { x: to.x - reach, y: to.y - reach * toSlope },
    ];
  };
  const shoulder = direction * style.shoulderSlope;
  return [
    start,
    ...handles(start, start.slope - shoulder, itemAt(tab, 0), slope),
    ...tab,
    ...handles(itemAt(tab, tab.length - 1), slope, end, end.slope + shoulder),
    end,
  ];
}

/** Tenths of a picture pixel keep paths short. */
const rounded = (x: number, y: number): Point => ({ x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 });

/** The same shapes for the same arguments on every engine: it uses only integer randomness and `+ - * /`. */
export function makeCut(chapterId: string, pieceCount: PieceCount, cutId: CutId): Cut {
  const grid = GRIDS[pieceCount];
  const style = CUT_STYLES[cutId];
  const random = seededRandom(chapterId, pieceCount, cutId);
  const cell = cellSize(grid);
  const side = meanSide(grid);

  const crossingAt = style.lattice(random);
  const corners = Array.from({ length: grid.rows + 1 }, (_, row) =>
    Array.from({ length: grid.columns + 1 }, (_, column): Record<OwnSide, End> => {
      const { shift, rowSlope, columnSlope } = crossingAt(column, row);
      const x = column * cell.width + (column % grid.columns === 0 ? 0 : shift.x * side);
      const y = row * cell.height + (row % grid.rows === 0 ? 0 : shift.y * side);
      return {
        top: { x, y, slope: rowSlope, crossSlope: columnSlope },
        left: { x: y, y: x, slope: columnSlope, crossSlope: rowSlope },
      };
    }),
  );
  const plan = planTabs(grid, style, random);

  /** The edge that leaves a corner rightwards (`top`) or downwards (`left`). */
  function edgeFrom(column: number, row: number, own: OwnSide, tab: Tab | null): Edge {
    const level = own === 'top';
    const start = itemAt(itemAt(corners, row), column)[own];
    const end = itemAt(itemAt(corners, level ? row : row + 1), level ? column + 1 : column)[own];
    let curve: Curve = [start, start, end, end];
    if (tab) {
      const direction = tab.into === row * grid.columns + column ? 1 : -1;
      const enters = (from: Side) => tabOn(grid, plan, tab.into, from)?.into === tab.into;
      const rivals = level
        ? { atStart: enters('left'), atEnd: enters('right'), opposite: enters('top') && enters('bottom') }
        : { atStart: enters('top'), atEnd: enters('bottom'), opposite: enters('left') && enters('right') };
      curve = tabbedCurve(tab.shape, { start, end, direction, rivals }, side, style, random);
    }
    return { tab, curve: curve.map(({ x, y }) => (level ? rounded(x, y) : rounded(y, x))) };
  }

  const owned = plan.map(({ top, left }, piece) => {
    const { column, row } = cellOf(grid, piece);
    return { column, row, top: edgeFrom(column, row, 'top', top), left: edgeFrom(column, row, 'left', left) };
  });
  const pieces = owned.map(({ column, row, top, left }, piece) => ({
    top,
    right: column + 1 < grid.columns ? itemAt(owned, piece + 1).left : edgeFrom(column + 1, row, 'left', null),
    bottom: owned[piece + grid.columns]?.top ?? edgeFrom(column, row + 1, 'top', null),
    left,
  }));
  return { grid, pieces };
}
