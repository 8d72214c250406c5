import type { Brush } from '../../medium/brush';
import { ramp } from '../../medium/colour';
import { PI, times } from '../../medium/maths';
import { oval, rect, shape } from '../../medium/shapes';
import { kettle } from '../../motifs/crockery';
import { flower, leaf } from '../../motifs/foliage';
import { CHINA, METALS } from '../../motifs/tones';
import type { Face, View } from '../view';
import { CORNERS } from './furniture';
import { block, knob, onFace, panel, shadowOn } from './joinery';
import { anchor, assemble, standing } from './parts';
import { bent, rod, turned } from './turnery';

const EMBERS = ramp('#7c1c1c #e04818 #fc9828 #ffe890');
const MAKES = {
  station: { body: '#2c2c44', trim: METALS.brass },
  enamel: { body: '#089484', trim: METALS.tin },
};

function firebox(b: Brush, lit: boolean): void {
  const mouth = shape('-44 36!,-44 -18,-26 -36,26 -36,44 -18,44 36!');
  b.flat(mouth, lit ? (_, y) => EMBERS(0.4 + y / 80) : '#18142c');
  b.clip(mouth, () => {
    if (lit)
      times(12, () =>
        b.flick(
          b.jitter(38),
          30,
          -PI / 2 + b.jitter(0.2),
          b.random(35, 65),
          12,
          EMBERS(b.random(0.6, 1)),
          b.jitter(0.4),
        ),
      );
    times(7, (_, t) => b.flat(b.blob(t * 76 - 38, 30 + b.jitter(5), 11, 8), lit ? EMBERS(b.random(0.3)) : '#585060'));
    times(6, (_, t) =>
      b.line(
        [
          [t * 66 - 33, -40],
          [t * 66 - 33, 40],
        ],
        4.5,
        METALS.iron(0.2),
      ),
    );
  });
}

export function tulipTile(b: Brush): void {
  b.flat(rect(-19, -19, 38, 38), CHINA);
  for (const angle of [-0.7, 0.7 - PI]) leaf(b, 0, 17, angle, 19, '#3c8c50');
  b.line('0 17,0 0', 2, '#3c8c50');
  b.fill('0 4,-8 -2,-9 -15!,-4 -9!,0 -17!,4 -9!,9 -15!,8 -2', '#e04028');
}

/** A stove 3.6 feet wide in a wall's view: the station's black iron one, or Jess's in peacock-green `enamel`. */
export function stove(
  b: Brush,
  wall: View,
  { make = 'station' as keyof typeof MAKES, lit = true, withKettle = true, flue = 8.5 } = {},
) {
  const { body, trim } = MAKES[make];
  const [fire, hob] = [anchor(wall, [-0.9, -1.9, 1.65]), anchor(wall, [0.9, -1.1, 2.75])];
  const front = (face: Face) => {
    for (const [u, z, width, height] of [
      [0.18, 0.7, 1.3, 1.1],
      [0.18, 0.12, 1.3, 0.46],
      [1.68, 0.12, 1.54, 1.68],
    ] as const) {
      panel(b, face, u, z, width, height, body);
      b.key(face.rect(u, z, width, height), fire.foot * 0.03, trim(0.7));
      knob(b, face, u + (height < 1 ? width / 2 : width - 0.1), z + height / 2, trim);
    }
    onFace(b, face, 0.8, 1.25, () => firebox(b, lit));
    onFace(b, face, 2.42, 0.96, () => {
      if (make === 'enamel') return CORNERS.forEach(([x, y]) => b.at(x * 27, y * 27, 1.4, 0, () => tulipTile(b)));
      b.key(oval(0, 0, 48), 3, METALS.iron(0.8));
      flower(b, 0, 0, 42, [METALS.iron(0.72), METALS.iron(0.45), trim(0.7)], { petals: 12, edge: 1 });
    });
    times(8, (_, t) =>
      onFace(b, face, 0.3 + t * 2.8, 2.02, () =>
        make === 'enamel' ? b.at(0, 0, 0.9, 0, () => tulipTile(b)) : flower(b, 0, 0, 11, [METALS.iron(0.75), body]),
      ),
    );
  };
  const hotplates = (face: Face) =>
    [0.9, 2.7].forEach((u) =>
      [0.5, 0.3].forEach((radius) => b.flat(face.map(oval(u, 0.85, radius)), METALS.iron(0.3 + radius * 0.7))),
    );
  shadowOn(b, wall.floor(), -1.8, -2, 3.6, 1.7);
  assemble(wall, [
    ...CORNERS.map(([x, y]) =>
      rod(
        b,
        wall,
        [
          [x * 1.65, y * 0.8 - 1.05, 0],
          [x * 1.5, y * 0.7 - 1.05, 0.4],
        ],
        [0.26, 0.14, 0.34],
        make === 'enamel' ? trim : METALS.iron,
      ),
    ),
    block(
      b,
      wall,
      [
        [-1.7, 1.7],
        [-1.9, -0.1],
        [0.4, 2.6],
      ],
      body,
      { front, ends: (face) => panel(b, face, 0.2, 0.2, 1.4, 1.8, body) },
    ),
    block(
      b,
      wall,
      [
        [-1.8, 1.8],
        [-2, 0],
        [2.6, 2.75],
      ],
      '#34344c',
      { top: hotplates },
    ),
    turned(
      b,
      wall,
      [0, -0.4, 2.75],
      [
        [0.34, 0],
        [0.26, 0.15],
        [0.26, 1.2],
        [0.3, 1.25],
        [0.26, 1.35],
        [0.26, flue - 2.75],
      ],
      METALS.iron,
    ),
    rod(
      b,
      wall,
      bent([
        [-1.7, -2, 2.55],
        [-1.7, -2.3, 2.55],
        [-1.4, -2.3, 2.55],
        [1.4, -2.3, 2.55],
        [1.7, -2.3, 2.55],
        [1.7, -2, 2.55],
      ]),
      0.09,
      trim,
    ),
    standing(wall, [-0.9, -1.15, 2.75], ({ x, y, foot }) => withKettle && kettle(b, x, y, foot * 1.25)),
  ]);
  if (lit && wall.eye[1] < -1.9) b.glow(fire.x, fire.y, fire.foot * 1.9, '#f87820', 0.6);
  return { fire, hob, rail: anchor(wall, [0.9, -2.3, 2.55]) };
}
