import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { contours, near, type Field } from '../medium/fields';
import { atan2, cos, min, sin, times } from '../medium/maths';
import { asShape, between, centre, distance, oval, patch, type ShapeLike, type Surface } from '../medium/shapes';

export const PINE = '#c8904c';

/** One piece of timber with its grain running at `angle`. `worn` (0..1) rubs a painted colour through to the wood. */
export function wood(
  b: Brush,
  piece: ShapeLike,
  colour: Colour = PINE,
  { angle = 0, knots = 1, worn = 0, edge = b.hairline } = {},
) {
  const outline = asShape(piece);
  const offset = b.random(900);
  const [cosine, sine] = [cos(angle), sin(angle)];
  const eyes = times(knots, () => between(centre(outline), b.pick(outline), b.random(0.2, 0.7)));
  const bulges = eyes.map(([x, y]) => near(x * cosine + y * sine, y * cosine - x * sine, 20, 7));
  const ring: Field = (x, y) => {
    const run = x * cosine + y * sine;
    const across = y * cosine - x * sine;
    return bulges.reduce(
      (sum, bulge) => sum + 8 * bulge(run, across),
      across + 5 * noise(run + offset, across, 170, 36),
    );
  };
  const figured = (x: number, y: number) =>
    b.lit(colour, 0.24 * noise(ring(x, y), offset, 11) + 0.14 * noise(x + offset, y, 110));
  const flow = contours(ring);
  b.wash(outline, figured, 1.5);
  b.carve(outline, {
    flow,
    gap: 3 / b.scale,
    length: 80 / b.scale,
    width: 0.32,
    colour: (x, y) => b.lit(figured(x, y), b.random(-0.42, 0.24)),
  });
  if (worn)
    b.carve(outline, {
      flow,
      gap: 3 / b.scale,
      colour: '#d0b490',
      width: (x, y) => (noise(x + offset, y, 46) - 0.9 + worn) * 1.6,
    });
  b.clip(outline, () => {
    for (const eye of eyes)
      b.at(...eye, b.random(0.6, 1.1), angle, () =>
        times(3, (i) => b.fill(oval(0, 0, 7 - i * 2.2, 3.2 - i), b.lit(colour, i === 1 ? -0.15 : -0.55))),
      );
  });
  b.key(outline, edge, b.lit(colour, -0.95));
}

/** `count` boards, each running along the surface's u: a floor, a table, a door or a deck. */
export function planks(
  b: Brush,
  surface: Surface,
  count: number,
  colour: Colour = PINE,
  { joints = false, nails = true, worn = 0 } = {},
) {
  times(count, (i) => {
    const joint = b.random(0.2, 0.8);
    for (const [from, to] of joints
      ? ([
          [0, joint],
          [joint, 1],
        ] as const)
      : ([[0, 1]] as const)) {
      const board: Surface = (u, v) => surface(from + u * (to - from), (i + v) / count);
      const [start, end] = [board(0, 0.5), board(1, 0.5)];
      const breadth = distance(board(0.5, 0), board(0.5, 1));
      const own = b.lit(mix(colour, b.pick(['#a85838', '#8c8478']), b.random(0.16)), b.jitter(0.24));
      wood(b, patch(board), own, {
        angle: atan2(end[1] - start[1], end[0] - start[0]),
        knots: breadth > 12 ? b.random(2.2) : 0,
        worn,
      });
      b.cut(
        times(16, (_, u) => board(u, min(0.2, 1.6 / breadth))),
        1.1,
        b.lit(own, 0.45),
        0.8,
      );
      const inset = min(0.1, 7 / distance(start, end));
      if (nails && breadth > 7)
        for (const u of [inset, 1 - inset])
          for (const v of [0.28, 0.72]) b.dot(...board(u, v), min(1.6, breadth * 0.07), b.ink, 0.8);
    }
  });
}
