import type { Brush } from '../../medium/brush';
import type { Colour } from '../../medium/colour';
import { cos, nth, PI, TAU, times } from '../../medium/maths';
import { oval, polar, rect, type Point } from '../../medium/shapes';
import type { Pattern } from '../../motifs/patterns';
import { METALS } from '../../motifs/tones';
import type { Spot, View } from '../view';
import { block, knob, panel, shadowOn, slab, trimmed, WOODS } from './joinery';
import { anchor, assemble, type Part } from './parts';
import { covered } from './surfaces';
import { around, bent, rod, turned } from './turnery';

export const TURNED_LEG = [
  0.5, 0.75, 0.5, 0.58, 0.64, 0.7, 0.77, 0.84, 0.92, 1, 1.1, 1.18, 1.15, 0.95, 0.6, 1.15, 0.6, 1, 1, 1, 1, 1,
];
export const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;
const RAGS = ['#c8402c', '#e8a838', '#2c5898', '#f0dcb0', '#2c8078', '#8c3050', '#e07848'];

/** Cloth spread over a level top and hanging `drop` down each side in folds. */
function spread(b: Brush, v: View, [width, depth, height]: Spot, drop: number, pattern: Pattern): void {
  CORNERS.forEach(([x, y], i) => {
    const [nextX, nextY] = nth(CORNERS, i + 1);
    const face = v.wall([(x * width) / 2, (y * depth) / 2], [(nextX * width) / 2, (nextY * depth) / 2], height);
    if (!face.visible) return;
    const length = i % 2 ? depth : width;
    const folds = Math.round(length * 1.5);
    const hem = times(70, (_, t): Point => [
      t * (length + 0.2) - 0.1,
      -drop - 0.05 * cos(t * folds * TAU) - 0.3 * (2 * t - 1) ** 8,
    ]);
    const fall = [...hem, [length, 0], [0, 0]];
    covered(b, face, fall, pattern);
    b.shadow(face.map(fall), 0.2);
    b.fill(face.map([...hem, ...hem.map(([u, z]) => [u, z + 0.06]).reverse()]), '#f0dcb0');
    times(folds, (fold) => {
      const u = ((fold + 0.5) / folds) * length;
      for (const reach of [0.17, 0.07])
        b.shadow(
          face.map([
            [u, -0.05],
            [u - reach, 0.04 - drop],
            [u + reach, 0.04 - drop],
          ]),
          0.3,
        );
    });
  });
  if (v.floor(height).visible) covered(b, v.floor(height), rect(-width / 2, -depth / 2, width, depth), pattern);
}

/** A four-legged table. `top` takes feet from its middle. */
export function table(
  b: Brush,
  v: View,
  { size = [5, 3.2, 2.5] as Spot, colour = WOODS.pine as Colour, cloth = undefined as Pattern | undefined } = {},
) {
  const [x, y, height] = [size[0] / 2, size[1] / 2, size[2]];
  shadowOn(b, v.floor(), -x, -y, 2 * x, 2 * y);
  assemble(v, [
    ...CORNERS.map(([i, j]) =>
      rod(
        b,
        v,
        [0, height - 0.5].map((z): Spot => [i * (x - 0.35), j * (y - 0.35), z]),
        TURNED_LEG.map((girth) => girth * 0.26),
        colour,
      ),
    ),
    block(
      b,
      v,
      [
        [0.2 - x, x - 0.2],
        [0.2 - y, y - 0.2],
        [height - 0.5, height - 0.14],
      ],
      colour,
    ),
    block(
      b,
      v,
      [
        [-x, x],
        [-y, y],
        [height - 0.14, height],
      ],
      colour,
      {
        top: (face) =>
          cloth ?? times(4, (i) => slab(b, face, rect(0, (i * y) / 2, 2 * x, y / 2), colour, { tone: b.jitter(0.1) })),
      },
    ),
  ]);
  if (cloth) spread(b, v, [size[0] + 0.06, size[1] + 0.06, height], 0.8, cloth);
  return { top: (across = 0, away = 0) => anchor(v, [across, away, height]) };
}

export function roundTable(b: Brush, v: View, { radius = 1.8, colour = WOODS.mahogany as Colour } = {}) {
  shadowOn(b, v.floor(), -radius * 0.6, -radius * 0.6, radius * 1.2, radius * 1.2);
  const claw = (angle: number) =>
    rod(
      b,
      v,
      bent([around(0.15, angle, 0.9), around(0.7, angle, 0.85), around(0.85, angle, 0.1), around(1.25, angle, 0.05)]),
      [0.24, 0.14],
      colour,
    );
  assemble(v, [
    ...times(3, (i) => claw((i * TAU) / 3 + 1.4)),
    rod(
      b,
      v,
      [
        [0, 0, 0.6],
        [0, 0, 2.3],
      ],
      TURNED_LEG.map((girth) => girth * 0.4).reverse(),
      colour,
    ),
    turned(
      b,
      v,
      [0, 0, 2.3],
      [
        [radius, 0],
        [radius, 0.12],
      ],
      colour,
    ),
  ]);
  if (v.eye[2] > 2.42)
    slab(
      b,
      v.floor(2.42),
      times(60, (i) => polar(0, 0, (i / 60) * TAU, radius - 0.04)),
      colour,
      { edge: 0 },
    );
  return { top: (across = 0, away = 0) => anchor(v, [across, away, 2.42]) };
}

/** A plank on two brackets, in a wall's view, with its top at `height`. `along` runs from 0 to 1. */
export function shelf(b: Brush, wall: View, { width = 3, height = 4.6, colour = WOODS.pine as Colour } = {}) {
  const half = width / 2;
  shadowOn(b, wall.face([0, 0, height]), -half + 0.1, -0.45, width - 0.2, 0.2);
  for (const x of [0.35 - half, half - 0.35])
    rod(
      b,
      wall,
      bent([
        [x, 0, height - 0.8],
        [x, -0.1, height - 0.3],
        [x, -0.6, height - 0.14],
      ]),
      0.09,
      METALS.iron,
    ).draw();
  block(
    b,
    wall,
    [
      [-half, half],
      [-0.7, 0],
      [height - 0.13, height],
    ],
    colour,
  ).draw();
  return { top: (along: number) => anchor(wall, [(along - 0.5) * width, -0.35, height]) };
}

/** A chest of drawers in a wall's view. Long and with one row, it is a counter or a desk. */
export function chestOfDrawers(
  b: Brush,
  wall: View,
  { size = [3.2, 1.6, 3.2] as Spot, rows = 3, columns = 2, colour = WOODS.mahogany as Colour } = {},
) {
  const [width, depth, height] = size;
  const [across, up] = [(width - 0.15) / columns, (height - 0.5) / rows];
  shadowOn(b, wall.floor(), -width / 2, -depth, width, depth - 0.3);
  assemble(wall, [
    block(
      b,
      wall,
      [
        [-width / 2, width / 2],
        [-depth, 0],
        [0, height - 0.12],
      ],
      colour,
      {
        front: (face) =>
          times(rows, (row) =>
            times(columns, (column) => {
              panel(b, face, 0.15 + column * across, 0.35 + row * up, across - 0.15, up - 0.12, colour);
              knob(b, face, 0.075 + (column + 0.5) * across, 0.3 + (row + 0.5) * up);
            }),
          ),
      },
    ),
    block(
      b,
      wall,
      [
        [-width / 2 - 0.1, width / 2 + 0.1],
        [-depth - 0.1, 0],
        [height - 0.12, height],
      ],
      colour,
    ),
  ]);
  return { top: (along: number) => anchor(wall, [(along - 0.5) * width, -depth / 2, height]) };
}

export function ragRug(b: Brush, v: View, radius = 2.4): void {
  const floor = v.floor();
  slab(
    b,
    floor,
    times(60, (i) => polar(0, 0, (i / 60) * TAU, radius + 0.06)),
    '#44243c',
    { grain: false },
  );
  times(radius / 0.15, (ring) => {
    const reach = radius - ring * 0.15 - 0.05;
    const count = Math.ceil(reach * 34);
    times(count, (i) => {
      const angle = (i / count) * TAU;
      const plait = oval(0, 0, 1).map(([x, y]) =>
        polar(0, 0, angle + (x * 0.1 + y * 0.06 * (ring % 2 ? 1 : -1)) / reach, reach + y * 0.075),
      );
      b.fill(floor.map(plait), b.lit(nth(RAGS, ring / 2 + (b.chance(0.18) ? 1 : 0)), b.jitter(0.25)));
    });
  });
}

const HEXAGON_QUILT: Pattern = {
  ground: '#f0dcb0',
  print: (b, dye, width, height) =>
    times(height / 18 + 2, (row) =>
      times(width / 21 + 2, (column) => {
        const [x, y, colour] = [(column + (row % 2) / 2) * 21, row * 18, b.pick(RAGS)];
        dye(
          times(6, (i) => polar(x, y, (i * PI) / 3 + PI / 6, 11.4)),
          b.lit(colour, b.random(0.25)),
        );
        times(6, (i) => dye(oval(...polar(x, y, (i * PI) / 3, 5.5), 1.4), b.lit(colour, 0.8)));
      }),
    ),
};

/** A bed 4 feet by 6.4, with its head towards positive y. The default is Abel's: brass, with a hexagon quilt. */
export function bed(b: Brush, v: View, { quilt = HEXAGON_QUILT, frame = METALS.brass } = {}) {
  const end = (y: number, height: number): Part[] => [
    ...times(7, (_, t) =>
      rod(
        b,
        v,
        [1.2, height - 0.4].map((z): Spot => [t * 3 - 1.5, y, z]),
        [0.06, 0.06, 0.06, 0.13, 0.06, 0.06, 0.06],
        frame,
      ),
    ),
    ...[1.2, height - 0.4].map((z) =>
      rod(
        b,
        v,
        [
          [-2, y, z],
          [2, y, z],
        ],
        0.1,
        frame,
      ),
    ),
    ...[-2, 2].flatMap((x) => [
      rod(
        b,
        v,
        [
          [x, y, 0],
          [x, y, height],
        ],
        0.16,
        frame,
      ),
      turned(b, v, [x, y, height], '0.06 0,0.16 0.14,0.12 0.26,0.02 0.32', frame, { smooth: true }),
    ]),
  ];
  const bedding = () => {
    spread(b, v, [4, 6.2, 2.1], 1.2, quilt);
    const pillow = trimmed(
      b,
      v
        .face([0, 2.5, 2.5], [1, 0, 0], [0, 1, 0.8])
        .map('-1.5 -0.65!,0 -0.75,1.5 -0.65!,1.45 0,1.5 0.65!,0 0.7,-1.5 0.65!,-1.45 0'),
    );
    if (pillow.length > 2) b.solid(pillow, '#f8f0dc');
  };
  shadowOn(b, v.floor(), -2, -3.2, 4, 6.4);
  assemble(v, [
    ...end(3.2, 4.5),
    ...end(-3.2, 3.4),
    {
      extent: [
        [-2, 2],
        [-3.1, 3.1],
        [0, 2.1],
      ],
      draw: bedding,
    },
  ]);
  return { top: (across = 0, away = 0) => anchor(v, [across, away, 2.1]) };
}
