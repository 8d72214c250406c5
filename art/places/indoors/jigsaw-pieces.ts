import type { Brush } from '../../medium/brush';
import type { Colour } from '../../medium/colour';
import { PI, times } from '../../medium/maths';
import { curve, move, rect, rotate, rough, type Shape } from '../../medium/shapes';
import { dropShadow, placed, type Lie } from './placing';

const PAINTS = ['#2c6ca8', '#38a0a4', '#f0b040', '#d05038', '#58984c', '#f4e4c0', '#8c5c9c'];
const KNOB = [
  [-32, 0],
  [-9, -1],
  [-6, 4],
  [-10, 12],
  [0, 18],
  [10, 12],
  [6, 4],
  [9, -1],
  [32, 0],
] as const;

/** One side, 64 long and centred on the origin. `knob` is 1 for a knob, -1 for a socket and 0 for a straight edge. */
const side = (knob: number): Shape => curve(KNOB.map(([x, y]) => [x, -y * knob]));

interface PieceOptions extends Lie {
  /** Top, right, bottom and left: 1 is a knob, -1 a socket and 0 a straight edge. */
  readonly sides?: readonly number[];
  readonly colour?: Colour;
  /** Cut left-handed by Abel: thicker, and wandering off the line. */
  readonly clumsy?: boolean;
  /** Paints the face, which lies within -50..50 each way. */
  readonly picture?: () => unknown;
}

/** One piece of painted tea-chest board. */
export function jigsawPiece(b: Brush, x: number, y: number, size: number, options: PieceOptions = {}) {
  const {
    sides = b.shuffle([1, -1, 1, b.pick([1, -1, -1])]),
    colour = b.pick(PAINTS),
    clumsy = false,
    picture,
  } = options;
  return placed(b, x, y, size, options, () => {
    const cut = sides.flatMap((knob, i) => rotate(move(side(knob), 0, -32), (i * PI) / 2, [0, 0]));
    const outline = clumsy ? rough(rough(cut, 2.8, 30), 0.7, 6) : cut;
    const ply = (layer: number) => {
      const [offset = [0, 0]] = rotate([[0.3 * layer, layer * (clumsy ? 1.9 : 1.3)]], -(options.angle ?? 0), [0, 0]);
      return move(outline, offset[0], offset[1]);
    };
    dropShadow(b, ply(3), 2.5, options);
    b.flat(ply(3), '#d8ac6c');
    b.fill(ply(2), '#8c5c34');
    b.fill(ply(1), '#ecc888');
    b.paint(outline, colour, { edge: 0 });
    const dabs = () => times(3, () => b.paint(b.blob(b.jitter(40), b.jitter(40), 34, 12), b.pick(PAINTS), { edge: 0 }));
    b.clip(outline, picture ?? dabs);
    b.key(outline);
    return outline;
  });
}

/** A made-up jigsaw, `size` wide and a quarter taller. `picture` paints within x -50..50 and y -62.5..62.5. */
export function jigsaw(b: Brush, x: number, y: number, size: number, picture: () => unknown, lie: Lie = {}) {
  return placed(b, x, y, size, lie, () => {
    const board = rect(-50, -62.5, 100, 125);
    const kerf = (across: number, down: number, angle: number) =>
      b.at(across, down, 25 / 64, angle, () => {
        const cut = side(b.pick([1, -1]));
        b.line(move(cut, 0.9, 0.9), 1, b.light.colour, 0.5);
        b.line(cut, 1.3, b.ink, 0.85);
      });
    dropShadow(b, board, 2.5, lie);
    b.flat(move(board, 0.4, 1.6), '#d8ac6c');
    b.clip(board, picture);
    times(4, (column) =>
      times(5, (row) => {
        if (row > 0) kerf(column * 25 - 37.5, row * 25 - 62.5, 0);
        if (column > 0) kerf(column * 25 - 50, row * 25 - 50, PI / 2);
      }),
    );
    b.key(board);
    return board;
  });
}
