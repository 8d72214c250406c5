import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { abs, clamp, cos, lerp, PI, sin, times } from '../medium/maths';
import { arc, loft, move, oval, patch, plane, poly, type Surface } from '../medium/shapes';
import { write } from './lettering';
import { net, rope } from './rope';
import { METALS } from './tones';
import { PINE, planks, wood } from './wood';

/** How much the part `u` (0..1, left to right) of an upright round thing faces the light, in -1..1. */
const roundness = (b: Brush, u: number): number => cos((1 - u) * PI - PI / 2 + cos(b.lightAngle()) * 1.1) * 1.3 - 0.5;

/** A cask standing on x, y. `contents` draws into its open top, an oval of radius 31 about 0, 0. */
export function cask(
  b: Brush,
  x: number,
  y: number,
  height: number,
  {
    colour = PINE as Colour,
    hoops = METALS.iron,
    tilt = 0.3,
    label = '',
    contents = undefined as (() => unknown) | undefined,
  } = {},
) {
  b.at(x, y, height / 100, 0, () => {
    const side: Surface = (u, v) => {
      const radius = 34 + 8 * sin(v * PI);
      return [-cos(u * PI) * radius, v * 100 - 100 + sin(u * PI) * radius * tilt];
    };
    b.shadow(oval(-cos(b.lightAngle()) * 14, 3, 48, 44 * tilt), 0.5);
    times(9, (i, t) =>
      wood(b, patch(side, i / 9, 0, 1 / 9, 1), b.lit(colour, roundness(b, t) * 0.45 + b.jitter(0.1)), {
        angle: PI / 2,
        knots: 0,
        edge: b.hairline * 0.7,
      }),
    );
    for (const v of [0.03, 0.24, 0.69, 0.9]) {
      b.shadow(patch(side, 0, v + 0.02, 1, 0.07), 0.4);
      b.flat(
        patch(side, 0, v, 1, 0.07),
        (u) => hoops(0.55 + roundness(b, clamp(0.5 + u / 84)) * 0.35),
        b.hairline * 0.6,
      );
      for (const u of [0.56, 0.61]) b.dot(...side(u, v + 0.035), 1.1, hoops(0.95));
    }
    if (label)
      write(b, label, 0, 42 * tilt - 44, 17, { font: 'sign', align: 'centre', fit: 62, colour: b.lit(colour, -0.95) });
    b.flat(oval(0, -100, 34, 34 * tilt), b.lit(colour, 0.45));
    b.flat(oval(0, -100, 31, 30 * tilt), b.lit(colour, -0.85));
    if (contents) b.at(0, -100, 1, 0, contents);
    else
      b.clip(oval(0, -100, 31, 30 * tilt), () =>
        b.clip(oval(0, -97, 31, 30 * tilt), () =>
          planks(b, (u, v) => [u * 70 - 35, (v * 70 - 35) * tilt - 98], 4, colour, { nails: false }),
        ),
      );
  });
}

/** A lobster creel standing on x, y. A negative length mirrors it. */
export function creel(b: Brush, x: number, y: number, length: number, twine: Colour = '#e0c088') {
  b.at(x, y, length / 100, 0, () => {
    const end = arc(-28, 0, 22, -44, PI, 0);
    const cover = loft(end, move(end, 56, -9));
    const bow = (v: number, from: number, tone: number) => {
      const cane = times(24, (_, t) => cover(lerp(from, 1, t), v));
      b.line(cane, 4.4);
      b.line(cane, 2.8, b.lit('#d89c54', tone));
    };
    const mesh = { colour: twine, width: clamp(b.hairline * 0.8, 0.6, 1.6) };
    b.shadow(oval(4, 2, 60, 11), 0.5);
    for (const part of [end, move(end, 56, -9), patch(cover, 0.45, 0, 0.55, 1)])
      b.fill(part, b.lit('#3c3448', -0.3), 0.8);
    wood(b, poly('-50 0,6 -9,50 -9,-6 0'), b.lit(PINE, -0.5), { knots: 0 });
    b.solid(b.blob(8, -11, 13, 7), '#8c8ca0');
    for (const v of [0.5, 1]) bow(v, 0, -0.6);
    net(b, (u, v) => cover(0.42 + v * 0.58, u), 8, 6, mesh);
    net(b, loft(end, arc(-28, -17, 8, -9, PI + 1.2, -1.2)), 9, 2, mesh);
    b.key(oval(-28, -17, 8, 9), 2.2, '#d89c54');
    for (const v of [1, 0.5, 0]) bow(v, v ? 0.42 : 0, 0.1);
    wood(b, poly('-52 -1,-6 0,52 -10,52 -4,-6 6,-52 5'), '#a86c3c', { knots: 0 });
  });
}

/** A slatted box with the middle of its front foot at x, y. */
export function crate(
  b: Brush,
  x: number,
  y: number,
  width: number,
  height: number,
  { colour = PINE as Colour, depth = width * 0.25, label = '' } = {},
) {
  const [left, right, top, rise] = [x - width / 2, x + width / 2, y - height, abs(depth) * 0.6];
  const corner = depth > 0 ? right : left;
  const boards = Math.round(clamp(height / 20, 2, 5));
  b.shadow(
    poly([
      [left - 3, y + 4],
      [right + 6, y + 5],
      [corner + depth * 1.5, y - rise],
      [x, top],
    ]),
    0.5,
  );
  planks(
    b,
    plane([
      [corner, top],
      [corner + depth, top - rise],
      [corner + depth, y - rise],
      [corner, y],
    ]),
    boards,
    b.lit(colour, -0.45),
  );
  planks(
    b,
    plane([
      [left + depth, top - rise],
      [right + depth, top - rise],
      [right, top],
      [left, top],
    ]),
    3,
    b.lit(colour, 0.35),
  );
  planks(
    b,
    plane([
      [left, top],
      [right, top],
      [right, y],
      [left, y],
    ]),
    boards,
    colour,
  );
  if (label)
    write(b, label, x, y - height * 0.38, height * 0.32, {
      font: 'sign',
      align: 'centre',
      fit: width * 0.76,
      colour: b.lit(colour, -0.95),
    });
}

/** A wicker basket standing on x, y. `contents` draws about the middle of its mouth, where it is 100 wide. */
export function basket(
  b: Brush,
  x: number,
  y: number,
  width: number,
  {
    colour = '#d8a458' as Colour,
    depth = 0.55,
    handle = false,
    contents = undefined as (() => unknown) | undefined,
  } = {},
) {
  b.at(x, y, width / 100, 0, () => {
    const top = -depth * 100;
    const side: Surface = (u, v) => {
      const radius = 50 - 13 * v * v;
      return [-cos(clamp(u) * PI) * radius, top * (1 - v) + sin(clamp(u) * PI) * radius * 0.3];
    };
    const rows = Math.round(depth * clamp(b.scale * 18, 10, 28));
    b.shadow(oval(-cos(b.lightAngle()) * 12, 4, 50, 13), 0.5);
    b.paint(oval(0, top, 50, 15), b.lit(colour, -0.65), { vary: 0.35 });
    rope(b, arc(0, top, 50, -15, 0, PI), 5, colour);
    if (handle) rope(b, arc(0, top, 48, -58, 0, PI), 5.5, colour);
    if (contents) b.at(0, top, 1, 0, contents);
    b.flat(patch(side), b.lit(colour, -0.8));
    times(12, (i) =>
      b.line(
        times(8, (_, v) => side(i / 12, v)),
        1.8,
        b.lit(colour, -0.25),
      ),
    );
    times(rows, (row) =>
      times(7, (i) => {
        const u = (i * 2 + (row % 2)) / 12;
        b.cut(
          times(9, (_, t) => side(u + (t - 0.5) / 6, (row + 0.7) / rows)),
          (-top / rows) * 1.25,
          b.lit(colour, roundness(b, clamp(u)) * 0.4 + b.jitter(0.14)),
        );
      }),
    );
    rope(b, arc(0, top, 50, 15, 0, PI), 6, colour);
  });
}
