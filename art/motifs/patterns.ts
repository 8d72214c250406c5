import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { abs, nth, PI, sin, TAU, times } from '../medium/maths';
import { oval, polar, rect, ribbon, type Point, type Shape } from '../medium/shapes';

/** Lays a flat shape on the cloth, wherever the cloth then carries it. */
type Dye = (flat: Shape, colour: Colour, alpha?: number) => void;

export interface Pattern {
  readonly ground: Colour;
  /** Covers a flat piece from 0, 0 to `width`, `height`. */
  readonly print: (b: Brush, dye: Dye, width: number, height: number) => void;
}

type Sett = readonly (readonly [colour: Colour, width: number])[];

function repeatSett(sett: Sett, extent: number, band: (start: number, width: number, colour: Colour) => void) {
  if (!sett.every(([, width]) => width > 0)) throw new Error('Every stripe needs a width greater than 0.');
  for (let start = 0, i = 0; start < extent; i++) {
    const [colour, width] = nth(sett, i);
    band(start, width, colour);
    start += width;
  }
}

/** Stripes that run down the cloth, as [colour, width] pairs. */
export const stripes = (sett: Sett): Pattern => ({
  ground: nth(sett, 0)[0],
  print: (_, dye, width, height) => repeatSett(sett, width, (x, band, colour) => dye(rect(x, 0, band, height), colour)),
});

/** The same stripes woven both ways. */
export const tartan = (sett: Sett): Pattern => ({
  ground: nth(sett, 0)[0],
  print(b, dye, width, height) {
    stripes(sett).print(b, dye, width, height);
    repeatSett(sett, height, (y, band, colour) => dye(rect(0, y, width, band), colour, 0.5));
  },
});

export const gingham = (colour: Colour, check = 10, ground: Colour = '#fcf4dc'): Pattern =>
  tartan([
    [ground, check],
    [colour, check],
  ]);

const FAIR_ISLE = [
  '00000000',
  '11111111',
  '00000000',
  '00010000',
  '00121000',
  '01222100',
  '12202210',
  '01222100',
  '00121000',
  '00010000',
  '00000000',
  '11111111',
  '00000000',
  '20002000',
  '02020202',
  '00200020',
];

const lens = (from: Point, angle: number, length: number, width: number): Shape =>
  ribbon(
    times(6, (_, t) => polar(...from, angle, length * t)),
    (t) => width * abs(sin(PI * t)) ** 0.6,
  );

/** Knitting, stitch by stitch. `chart` gives each stitch's yarn: rows of digits that repeat, or a function. */
export function knit(
  yarns: readonly Colour[],
  stitch = 6,
  chart: readonly string[] | ((column: number, row: number) => number) = FAIR_ISLE,
): Pattern {
  const yarnAt =
    typeof chart === 'function' ? chart : (column: number, row: number) => Number(nth([...nth(chart, row)], column));
  const rise = stitch * 0.8;
  return {
    ground: nth(yarns, 0),
    print: (b, dye, width, height) =>
      times(height / rise + 1, (row) =>
        times(width / stitch + 1, (column) => {
          const [x, y] = [column * stitch, row * rise];
          const yarn = nth(yarns, yarnAt(column, row));
          dye(
            [
              [x, y],
              [x + stitch, y],
              [x + stitch, y + rise],
              [x, y + rise],
            ],
            b.lit(yarn, -0.45),
          );
          for (const side of [-1, 1]) {
            dye(
              lens(
                [x + stitch * (0.5 + side * 0.06), y + rise * 1.1],
                side * 0.36 - PI / 2,
                stitch * 1.2,
                stitch * 0.44,
              ),
              b.lit(yarn, b.jitter(0.08) + 0.04 - side * 0.05),
            );
          }
        }),
      ),
  };
}

/** Sprigs of flowers about `size` apart, for dresses, quilts and wallpaper. */
export const floral = (ground: Colour, blooms: readonly Colour[], size = 34, green: Colour = '#5c9470'): Pattern => ({
  ground,
  print(b, dye, width, height) {
    const piece = rect(-size / 2, -size / 2, width + size, height + size);
    for (const at of b.scatter(piece, size / 3.2)) dye(oval(...at, size * 0.022), nth(blooms, 0), 0.6);
    for (const [x, y] of b.scatter(piece, size, size * 0.87, 0.14)) {
      const [start, petals, colour] = [b.random(TAU), b.pick([5, 6, 8]), b.pick(blooms)];
      const radius = size * b.random(0.17, 0.28);
      const stem = times(16, (_, t) => polar(x, y, start + t * 3.6, size * (0.2 + t * 0.3)));
      const rosette = (reach: number) =>
        times(petals * 7, (i) =>
          polar(x, y, start + (i / petals / 7) * TAU, reach * (0.6 + 0.4 * abs(sin((i * PI) / 7)) ** 0.6)),
        );
      dye(ribbon(stem, size * 0.025), green);
      times(6, (i) =>
        dye(
          lens(nth(stem, 2 + i * 2), start + i * 0.48 + (i % 2 ? 2.6 : 1), size * 0.22, size * 0.09),
          b.lit(green, b.jitter(0.3)),
        ),
      );
      dye(oval(...nth(stem, -1), size * 0.055), b.pick(blooms));
      dye(rosette(radius * 1.1), b.lit(colour, -0.45));
      dye(rosette(radius), colour);
      dye(rosette(radius * 0.58), b.lit(colour, 0.55));
      dye(oval(x, y, radius * 0.22), b.lit(b.pick(blooms), -0.4));
    }
  },
});
