import type { Brush } from '../../medium/brush';
import type { Colour } from '../../medium/colour';
import { abs, nth, PI, sin, times } from '../../medium/maths';
import { bowl, jug, mug, plate } from '../../motifs/crockery';
import type { Face, View } from '../view';
import { block, knob, onFace, panel, shadowOn, slab, WOODS } from './joinery';
import { anchor, assemble, standing, type Part } from './parts';
import { boards } from './surfaces';

const SHELVES = [4.25, 5.6];

/** The teal dresser with its blue and white crockery, in a wall's view: 5 feet wide and 7.4 high. */
export function dresser(b: Brush, wall: View, { colour = '#248488' as Colour, bare = false } = {}) {
  const cupboards = (face: Face) =>
    times(3, (i) => {
      panel(b, face, 0.18 + i * 1.6, 0.3, 1.44, 1.65, colour);
      panel(b, face, 0.18 + i * 1.6, 2.1, 1.44, 0.55, colour);
      knob(b, face, 0.9 + i * 1.6, 2.37);
      knob(b, face, 1.42 + i * 1.6, 1.2);
    });
  const plates = (z: number, row: number): Part => ({
    extent: [
      [-2.3, 2.3],
      [-0.4, -0.2],
      [z, z + 1.1],
    ],
    draw: () =>
      times(4, (i, t) =>
        onFace(b, wall.face([0, -0.35, z]), t * 3.4 - 1.7, 0.53, () =>
          plate(b, 0, 0, 53, {
            border: nth(['sprigs', 'lattice', 'band'] as const, i + row),
            middle: (i + row) % 3 === 1 ? 'ship' : 'flower',
          }),
        ),
      ),
  });
  const backboards = () => {
    const face = wall.face([0, -0.05, 0]);
    boards(b.lit(colour, -0.4), [0.5, 8])(b, face, { x: -2.4, y: 2.9, width: 4.8, height: 4.3 });
    for (const z of [...SHELVES, 7.1]) b.shadow(face.rect(-2.4, z - 0.5, 4.8, 0.5), 0.4);
  };
  const frieze = [
    [2.4, 7.15],
    [-2.4, 7.15],
    ...times(80, (_, t) => [t * 4.8 - 2.4, 6.95 - 0.15 * abs(sin(t * 9 * PI))]),
  ];
  shadowOn(b, wall.face([0, 0, 0]), -2.5, 0.3, 5, 7);
  shadowOn(b, wall.floor(), -2.5, -1.7, 5, 1.4);
  assemble(wall, [
    block(
      b,
      wall,
      [
        [-2.5, 2.5],
        [-1.6, 0],
        [0, 2.78],
      ],
      colour,
      { front: cupboards, ends: (face) => panel(b, face, 0.2, 0.3, 1.2, 2.3, colour) },
    ),
    block(
      b,
      wall,
      [
        [-2.6, 2.6],
        [-1.72, 0],
        [2.78, 2.92],
      ],
      WOODS.pine,
    ),
    {
      extent: [
        [-2.36, 2.36],
        [-0.05, 0],
        [2.92, 7.15],
      ],
      draw: backboards,
    },
    ...[-2.5, 2.36].map((x) =>
      block(
        b,
        wall,
        [
          [x, x + 0.14],
          [-0.7, 0],
          [2.92, 7.15],
        ],
        colour,
      ),
    ),
    ...SHELVES.map((z) =>
      block(
        b,
        wall,
        [
          [-2.36, 2.36],
          [-0.66, -0.05],
          [z - 0.12, z],
        ],
        b.lit(colour, 0.2),
      ),
    ),
    {
      extent: [
        [-2.4, 2.4],
        [-0.72, -0.7],
        [6.8, 7.15],
      ],
      draw: () => slab(b, wall.face([0, -0.7, 0]), frieze, colour),
    },
    block(
      b,
      wall,
      [
        [-2.68, 2.68],
        [-0.9, 0],
        [7.15, 7.4],
      ],
      colour,
    ),
    ...(bare
      ? []
      : [
          ...SHELVES.map(plates),
          standing(wall, [-1.7, -0.95, 2.92], ({ x, y, foot }) => jug(b, x, y, foot, { pattern: 'bands' }), 1),
          standing(wall, [1.55, -1, 2.92], ({ x, y, foot }) => bowl(b, x, y, foot * 1.1), 1),
          ...times(3, (i) =>
            standing(
              wall,
              [i * 0.6 - 0.75, -0.8, 2.92],
              ({ x, y, foot }) =>
                mug(b, x, y, foot * 0.42, { pattern: nth(['spots', 'flowers', 'bands'] as const, i) }),
              1,
            ),
          ),
        ]),
  ]);
  /** `level` 0 is the worktop, and 1 and 2 are the shelves. */
  return {
    shelf: (level: number, along: number) =>
      anchor(wall, [along * 4.4 - 2.2, level ? -0.4 : -1.3, nth([2.92, ...SHELVES], level)]),
  };
}
