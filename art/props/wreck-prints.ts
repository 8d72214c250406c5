import type { Cloth } from '../figure/model';
import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { abs, clamp, floor, fract, nth, PI, sin, TAU, times } from '../medium/maths';
import {
  along,
  arc,
  bounds,
  grow,
  inside,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rotate,
  shape,
  type Box,
  type Point,
  type Shape,
} from '../medium/shapes';
import type { Pattern } from '../motifs/patterns';

type Mark = readonly [outline: Shape, colour: Colour];
type Dyes = readonly [dark: Colour, middle: Colour, light: Colour];

/** The side of one repeat. Marks may run over into the next. */
const REPEAT = 100;
const CREAM = '#fdf1dc';
const TURKEY_RED = '#cc2430';
const INDIGO = '#28307c';
const PINK = '#f690a4';

const stamped = (marks: readonly Mark[], [x, y]: Point, size: number, angle: number): Mark[] =>
  marks.map(([outline, colour]) => [move(rotate(grow(outline, size, [0, 0]), angle, [0, 0]), x, y), colour]);

const tapered = (path: Shape, width: number): Shape => ribbon(path, (t) => width * abs(sin(PI * t)) ** 0.7);

const spoke = (angle: number, from: number, to: number, width: number): Shape =>
  tapered(
    times(9, (_, t) => polar(0, 0, angle, from + (to - from) * t)),
    width,
  );

const rosette = (radius: number, petals: number, depth: number): Shape =>
  times(petals * 7, (i) =>
    polar(0, 0, (i / petals / 7) * TAU, radius * (1 - depth + depth * abs(sin((i * PI) / 7)) ** 0.7)),
  );

function roses([dark, middle, light]: Dyes, green: Colour, vein: Colour): Mark[] {
  const petals = (count: number, radius: number, start: number): Mark[] =>
    times(count, (i): Mark[] => {
      const [from, to] = [start + (i / count) * TAU, start + ((i + 1.05) / count) * TAU];
      return [
        [tapered(arc(0, 0, radius - 2.2, radius - 2.2, from, to, 9), 3), dark],
        [tapered(arc(0, 0, radius, radius, from, to, 9), 2.6), light],
      ];
    }).flat();
  const rose: Mark[] = [
    ...[0.2, 1, 2.9, 4.4].flatMap((angle): Mark[] => [
      [spoke(angle, 12, 37, 14), green],
      [spoke(angle, 14, 34, 1.6), vein],
    ]),
    [rosette(23, 6, 0.2), dark],
    [rosette(21.4, 6, 0.2), middle],
    ...petals(5, 16, 0.4),
    ...petals(3, 9.5, 1.2),
    [oval(0, 0, 3.2), dark],
  ];
  const bud: Mark[] = [
    [spoke(0.9, 0, 13, 5), green],
    [spoke(2.2, 0, 13, 5), green],
    [oval(0, -1, 4.2, 5.6), middle],
  ];
  return [
    ...stamped(rose, [25, 25], 1, 0),
    ...stamped(rose, [75, 75], 0.94, 2.9),
    ...stamped(bud, [77, 22], 1, 0.7),
    ...stamped(bud, [22, 76], 1, 3.6),
  ];
}

function paisley(rim: Colour, body: Colour, heart: Colour): Mark[] {
  const drop = shape('0 30,-18 21,-20 0,-9 -19,8 -31,22 -29,25 -19!,17 -22,11 -15,18 2,17 21');
  const boteh: Mark[] = [
    ...times(24, (i): Mark => [oval(...along(grow(drop, 1.12, [0, 2]), i / 24), 2), rim]),
    [drop, CREAM],
    [grow(drop, 0.86, [0, 4]), body],
    [grow(drop, 0.56, [-2, 12]), CREAM],
    [grow(drop, 0.46, [-2, 12]), heart],
    [move(rosette(6, 6, 0.5), -1, 11), rim],
  ];
  const star: Mark[] = [
    [rosette(8, 6, 0.6), PINK],
    [oval(0, 0, 2.4), CREAM],
  ];
  return [
    ...stamped(boteh, [25, 25], 0.98, -0.25),
    ...stamped(boteh, [75, 75], 0.98, PI - 0.25),
    ...stamped(star, [76, 24], 1, 0),
    ...stamped(star, [24, 79], 1, 0.5),
  ];
}

const spots = (colour: Colour): Mark[] =>
  points('12 12,62 12,37 37,87 37,12 62,62 62,37 87,87 87').map((at) => [oval(...at, 10), colour]);

const stripes = (broad: Colour, fine: Colour): Mark[] =>
  [0, 50].flatMap((x): Mark[] => [
    [rect(x + 2, -1, 22, REPEAT + 2), broad],
    [rect(x + 34.5, -1, 7, REPEAT + 2), fine],
  ]);

const sprigs = (petal: Colour, eye: Colour, green: Colour): Mark[] =>
  points('16 16,66 16,41 66,91 66').flatMap((at, i) =>
    stamped(
      [
        [spoke(0.9, 8, 28, 8), green],
        [spoke(2, 8, 26, 8), green],
        [rosette(14, 5, 0.6), petal],
        [oval(0, 0, 4), eye],
      ],
      at,
      1,
      i * 1.9,
    ),
  );

/** The cottons that come ashore from the Estrel in chapter 71, and that the island wears from then on. */
const PRINTS = {
  roses: { ground: '#fde6d8', marks: roses(['#84142c', '#dc2c3c', '#fa9498'], '#2c8460', '#a4d498') },
  rosesOnRed: { ground: TURKEY_RED, marks: roses(['#c44068', '#faa8b4', CREAM], '#185c50', '#74bc88') },
  paisley: { ground: INDIGO, marks: paisley('#f4a850', '#e03440', '#18948c') },
  paisleyOnRed: { ground: TURKEY_RED, marks: paisley('#fcc880', INDIGO, '#28a080') },
  spots: { ground: CREAM, marks: spots('#2450b4') },
  spotsOnBlue: { ground: '#2850b0', marks: spots(CREAM) },
  stripes: { ground: CREAM, marks: stripes('#ec4c7c', INDIGO) },
  sprigsOnGreen: { ground: '#1c8860', marks: sprigs(CREAM, TURKEY_RED, '#a0d47c') },
  sprigsOnPink: { ground: PINK, marks: sprigs(CREAM, INDIGO, '#b42c58') },
};

export type PrintName = keyof typeof PRINTS;

/** Every mark that touches a piece of cloth, in repeats. */
function marksWithin(name: PrintName, piece: Box): Mark[] {
  const [left, top] = [floor(piece.x) - 1, floor(piece.y) - 1];
  return PRINTS[name].marks.flatMap(([outline, colour]) => {
    const unit = grow(outline, 1 / REPEAT, [0, 0]);
    const box = bounds(unit);
    const columns = times(piece.width + 4, (i) => left + i).filter(
      (x) => x + box.x < piece.x + piece.width && x + box.x + box.width > piece.x,
    );
    const rows = times(piece.height + 4, (i) => top + i).filter(
      (y) => y + box.y < piece.y + piece.height && y + box.y + box.height > piece.y,
    );
    return rows.flatMap((y) => columns.map((x): Mark => [move(unit, x, y), colour]));
  });
}

/** A print for `cloth` and `patterned`, repeating every `size`. Stripes run down it. */
export const calico = (name: PrintName, size: number): Pattern => ({
  ground: PRINTS[name].ground,
  print(_, dye, width, height) {
    for (const [outline, colour] of marksWithin(name, { x: 0, y: 0, width: width / size, height: height / size }))
      dye(grow(outline, size, [0, 0]), colour);
  },
});

/** A print for a figure's clothes, repeating every `size` hundredths of the wearer's height. */
export function calicoCloth(name: PrintName, size: number): Cloth {
  const fineness = 64;
  const topFirst = marksWithin(name, { x: 0, y: 0, width: 1, height: 1 }).reverse();
  const swatch = times(fineness, (row) =>
    times(
      fineness,
      (column) =>
        topFirst.find(([outline]) => inside(outline, column / fineness, row / fineness))?.[1] ?? PRINTS[name].ground,
    ),
  );
  return (across, up) => nth(nth(swatch, fract(-up / size) * fineness), fract(across / size) * fineness);
}

/** Paints a `piece` of cloth, measured in repeats, wherever `lay` carries it. It is unshaded. Returns its outline. */
export function calicoPiece(b: Brush, name: PrintName, piece: Box, lay: (x: number, y: number) => Point): Shape {
  const { x, y, width, height } = piece;
  const outline = rect(x * REPEAT, y * REPEAT, width * REPEAT, height * REPEAT).flatMap(([u, v], i, all) => {
    const [nextU, nextV] = nth(all, i + 1);
    return times(3, (part) => lay((u + ((nextU - u) * part) / 3) / REPEAT, (v + ((nextV - v) * part) / 3) / REPEAT));
  });
  b.fill(outline, PRINTS[name].ground);
  for (const [mark, colour] of marksWithin(name, piece))
    b.fill(
      mark.map(([u, v]) => lay(clamp(u, x, x + width), clamp(v, y, y + height))),
      colour,
    );
  return outline;
}
