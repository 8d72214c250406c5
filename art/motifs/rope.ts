import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import type { Colour } from '../medium/colour';
import { cos, lerp, max, min, sin, TAU, times } from '../medium/maths';
import {
  along,
  arc,
  asPath,
  bounds,
  heading,
  lengthOf,
  move,
  oval,
  patch,
  rough,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';

const HEMP = '#dcb474';

/** Laid rope. From a width of about 2.5 it shows its strands. */
export function rope(b: Brush, course: ShapeLike, width: number, colour: Colour = HEMP) {
  const path = asPath(course);
  b.line(path, width + b.hairline * 0.9, b.lit(colour, -0.9));
  b.line(path, width * 0.85, b.lit(colour, width * b.scale < 2.5 ? 0 : -0.45));
  if (width * b.scale < 2.5) return;
  times(lengthOf(path) / (width * 0.72), (_, t) =>
    b.at(...along(path, t), width / 10, heading(path, t), () => {
      b.cut(
        [
          [-7, 4.8],
          [-2, 2.2],
          [2, -2.2],
          [7, -4.8],
        ],
        4.6,
        b.lit(colour, b.jitter(0.12)),
      );
      if (b.scale > 0.45) b.flick(-2, 1.2 + sin(b.lightAngle()) * 1.4, -0.75, 6, 1.3, b.lit(colour, 0.6));
    }),
  );
}

/** A coil of rope lying on x, y. */
export function coil(
  b: Brush,
  x: number,
  y: number,
  radius: number,
  { tilt = 0.42, turns = 5, colour = HEMP as Colour } = {},
) {
  const width = radius * 0.15;
  b.shadow(oval(x, y + width * 0.6, radius * 1.14, radius * tilt * 1.2), 0.6);
  rope(
    b,
    [
      [x, y + radius * tilt],
      [x + radius, y + radius * tilt * 1.1],
      [x + radius * 1.6, y + radius * tilt * 1.6],
    ],
    width,
    colour,
  );
  times(turns, (turn) => {
    const [reach, shift] = [radius * (1 - turn * 0.04 + b.jitter(0.04)), b.jitter(width * 0.5)];
    const loop = times(50, (_, t): Point => [
      x + shift + cos(t * TAU - 1.6) * reach,
      y + sin(t * TAU - 1.6) * reach * tilt - (turn + t) * width * 0.7,
    ]);
    rope(b, loop, width, b.lit(colour, (turn / turns - 0.7) * 0.4));
  });
}

function corkLine(b: Brush, course: ShapeLike, size: number) {
  rope(b, course, size * 0.4);
  times(lengthOf(course) / (size * 5), (_, t) => {
    const share = lerp(0.05, 0.95, t);
    b.at(...along(course, share), size / 5, heading(course, share), () =>
      b.solid('-5 -3.4!,0 -4.2,5 -3.4!,5 3.4!,0 4.2,-5 3.4!', b.pick(['#e8a848', '#d87838']), {
        edge: b.hairline * 0.6,
      }),
    );
  });
}

/** An open diamond mesh over a surface, with corks along its top edge if `corks` gives their size. */
export function net(
  b: Brush,
  surface: Surface,
  columns: number,
  rows: number,
  { colour = '#7c4830' as Colour, width = 0.9, corks = 0 } = {},
) {
  const slack: Surface = (u, v) =>
    surface(u + (0.35 * noise(u * 2.5, v)) / columns, v + (0.3 * v * noise(u * 2 + 9, v * 1.5)) / rows);
  b.fill(patch(slack), colour, 0.16);
  times(rows * 2, (row) =>
    times(columns + 1 - (row % 2), (column) => {
      const u = (column + (row % 2) / 2) / columns;
      const knot = slack(u, row / rows / 2);
      for (const side of [-0.5, 0.5])
        b.line(
          [knot, slack(max(0, min(1, u + side / columns)), (row + 1) / rows / 2)],
          width,
          b.lit(colour, side * 0.4),
        );
      b.dot(...knot, width * 1.05, colour);
    }),
  );
  if (corks)
    corkLine(
      b,
      times(40, (_, u) => surface(u, 0)),
      corks,
    );
}

/** A heap of herring net with its corks. */
export function netHeap(b: Brush, heap: ShapeLike, colour: Colour = '#94542c') {
  const outline = rough(heap, 2, 14);
  const { x, y, width, height } = bounds(outline);
  const fold = (u: number, v: number) => noise(u + v, v, width * 0.5, height * 0.3);
  b.shadow(move(outline, 4, 5), 0.5);
  b.solid(outline, (u, v) => b.lit(colour, fold(u, v) * 0.35 - 0.3), { edge: 0 });
  for (const lay of [0.6, 2.4]) {
    b.carve(outline, {
      flow: (u, v) => lay + 0.45 * fold(u, v),
      gap: 4,
      length: 90,
      width: 0.28,
      colour: (u, v) => b.lit(colour, 0.3 + fold(u, v) * 0.3),
    });
  }
  b.clip(outline, () =>
    b.scatter(outline, width / 3.5, height / 3.5).forEach(([u, v]) => {
      const sag = rough(arc(u, v - height * 0.1, width * b.random(0.14, 0.26), height * 0.18, 0.2, 2.9), 2, 20);
      b.cut(sag, height * 0.06, b.lit(colour, -1), 0.7);
      b.cut(move(sag, 0, -height * 0.05), height * 0.03, b.lit(colour, 0.6), 0.5);
    }),
  );
  corkLine(
    b,
    times(40, (_, t) => [x + width * lerp(0.12, 0.88, t), y + height * (0.6 + 0.2 * sin(t * 10))]),
    Math.sqrt(width) * 0.4,
  );
}
