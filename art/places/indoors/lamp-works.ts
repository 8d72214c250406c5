import type { Brush } from '../../medium/brush';
import { nth, PI, times } from '../../medium/maths';
import { curve, grow, rect, shape, type Point } from '../../medium/shapes';
import { METALS } from '../../motifs/tones';
import type { Face, View } from '../view';
import { block, onFace, shadowOn, slab } from './joinery';
import { anchor, assemble } from './parts';
import { gearWheel, GOLD } from './station-things';
import { around, nearSide, rod, turned } from './turnery';

const BOTTLE_GREEN = '#1c6444';
const FLAME = shape('-21 0!,-24 -14,-17 -30,-13 -42!,-7 -33,0 -56!,7 -34,14 -44!,18 -29,24 -14,21 0!');
const CHIMNEY = curve('0.33 1.12!,0.36 1.4,0.3 1.7,0.2 1.95,0.19 2.9!');

/** The brass paraffin lamp with three ring wicks: 2.9 feet to the top of its chimney. */
export function burner(b: Brush, v: View, { lit = true, chimney = true } = {}) {
  const flame = anchor(v, [0, 0, 1.5]);
  const front = nearSide(v);
  assemble(v, [
    turned(b, v, [0, 0, 0], '0.5 0,0.5 0.06,0.3 0.12,0.15 0.26', METALS.brass),
    turned(b, v, [0, 0, 0], '0.15 0.26,0.5 0.4,0.56 0.56,0.42 0.72,0.2 0.8', METALS.brass, { smooth: true }),
    turned(b, v, [0, 0, 0], '0.2 0.8,0.22 0.88,0.34 0.94,0.34 1.08,0.38 1.12', METALS.brass),
  ]);
  times(9, (_, t) =>
    b.dot(...v.point(...around(0.34, front + (t - 0.5) * 2.6, 1.01)), flame.foot * 0.022, lit ? '#fff0a0' : b.ink),
  );
  for (const side of [-1.35, 1.35]) {
    rod(b, v, [around(0.22, front + side, 0.86), around(0.55, front + side, 0.86)], 0.04, METALS.brass).draw();
    gearWheel(b, ...v.point(...around(0.58, front + side, 0.86)), flame.foot * 0.09, { teeth: 14 });
  }
  times(3, (i) => {
    const radius = 0.25 - i * 0.075;
    turned(
      b,
      v,
      [0, 0, 1.12 + i * 0.04],
      [
        [radius, 0],
        [radius, 0.05],
      ],
      '#f0e0b8',
    ).draw();
    turned(
      b,
      v,
      [0, 0, 1.17 + i * 0.04],
      [
        [radius, 0],
        [radius, 0.012],
      ],
      lit ? '#f08030' : '#382830',
    ).draw();
  });
  if (lit) {
    b.glow(flame.x, flame.y, flame.foot * 1.5, '#ffa838', 0.9);
    b.at(...v.point(0, 0, 1.2), flame.foot / 100, 0, () =>
      ['#f89828', '#ffdc68', '#fffdf0'].forEach((colour, i) => b.fill(grow(FLAME, 1.08 - i * 0.15, [0, 0]), colour)),
    );
  }
  if (chimney) {
    const wall = (side: number) => CHIMNEY.map(([radius, z]): Point => v.point(...around(radius, front + side, z)));
    const glass = [...wall(-PI / 2), ...wall(PI / 2).reverse()];
    b.fill(glass, lit ? '#fff4c0' : '#c8f0e8', 0.26);
    b.key(glass, b.hairline, lit ? '#b87028' : '#285c68');
    for (const side of [-0.85, 1]) b.cut(wall(side), flame.foot * (0.035 - side * 0.015), '#fffdf0', 0.85);
  }
  return { flame };
}

/** The black and brass drum on its guides, in the burner's view. `dropped` runs from 0, lifted, to 1, over the flame. */
export function shutter(b: Brush, v: View, dropped = 0) {
  const foot = 2.35 - 1.35 * dropped;
  for (const side of [-PI / 2, PI / 2])
    rod(
      b,
      v,
      [0, 3.6].map((z) => around(0.66, nearSide(v) + side, z)),
      0.05,
      METALS.brass,
    ).draw();
  assemble(v, [
    turned(b, v, [0, 0, foot], '0.62 0,0.62 0.13', METALS.brass),
    turned(b, v, [0, 0, foot], '0.58 0.13,0.58 0.87', METALS.iron),
    turned(b, v, [0, 0, foot], '0.62 0.87,0.62 1', METALS.brass),
  ]);
}

const TRAIN = [
  [-52, 18, 50],
  [16, -30, 42],
  [70, 22, 36],
  [10, 46, 24],
  [-68, -48, 24],
  [76, -46, 20],
  [-22, -8, 17],
] as const;

/** The shutter's clockwork in its glazed case, 3.2 feet each way, with the crank on its right. */
export function clockwork(b: Brush, v: View) {
  const glazed = (face: Face) => {
    const pane = slab(b, face, rect(0.32, 0.3, 2.36, 1.9), '#14303c');
    if (pane.length === 0) return;
    b.clip(pane, () =>
      onFace(b, face, 1.5, 1.25, () => {
        for (const level of [-34, 16]) b.solid(rect(-130, level, 260, 8), METALS.tin);
        TRAIN.forEach(([x, y, radius], i) =>
          gearWheel(b, x, y, radius, {
            teeth: Math.round(radius * 0.6),
            tones: nth([METALS.brass, METALS.brass, METALS.copper], i),
          }),
        );
        for (const x of [-90, -66, 50]) b.flick(x, 70, -1.05, 170, x === -66 ? 6 : 15, '#d8f8f0', 0, 0.3);
      }),
    );
    b.key(pane, v.scaleAt() * 0.05, METALS.brass(0.65));
    b.key(face.rect(0.15, 0.13, 2.7, 2.24), v.scaleAt() * 0.018, GOLD);
  };
  shadowOn(b, v.floor(), -1.8, -1.8, 3.6, 3.6);
  assemble(v, [
    block(
      b,
      v,
      [
        [-1.65, 1.65],
        [-1.65, 1.65],
        [0, 0.4],
      ],
      BOTTLE_GREEN,
    ),
    block(
      b,
      v,
      [
        [-1.5, 1.5],
        [-1.5, 1.5],
        [0.4, 2.9],
      ],
      BOTTLE_GREEN,
      { front: glazed, back: glazed, ends: glazed },
    ),
    block(
      b,
      v,
      [
        [-1.65, 1.65],
        [-1.65, 1.65],
        [2.9, 3.1],
      ],
      BOTTLE_GREEN,
    ),
    rod(
      b,
      v,
      [
        [1.5, 0, 1.9],
        [1.95, 0, 1.9],
      ],
      0.14,
      METALS.brass,
    ),
    rod(
      b,
      v,
      [
        [1.95, 0, 1.95],
        [1.95, -0.4, 1.1],
      ],
      0.13,
      METALS.brass,
    ),
    rod(
      b,
      v,
      [
        [1.95, -0.4, 1.15],
        [2.6, -0.4, 1.15],
      ],
      [0.1, 0.16, 0.22, 0.14],
      '#c04830',
    ),
  ]);
  return { crank: anchor(v, [2.3, -0.4, 1.15]) };
}
