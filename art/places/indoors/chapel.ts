import type { Brush } from '../../medium/brush';
import { times } from '../../medium/maths';
import { move, poly, rect, shape, type Shape } from '../../medium/shapes';
import { boat } from '../../motifs/boats';
import { flower } from '../../motifs/foliage';
import { stripes, type Pattern } from '../../motifs/patterns';
import { METALS } from '../../motifs/tones';
import type { Camera, Face, View } from '../view';
import { block, knob, onFace, panel, shadowOn, slab, WOODS } from './joinery';
import { star } from './lantern-room';
import { organ } from './organ';
import { assemble, standing, type Part } from './parts';
import { door, room } from './room';
import { GOLD } from './station-things';
import { boards, covered, limewash, papered, stone, type Finish } from './surfaces';
import { rod } from './turnery';

export const CHAPEL_VIEWS = {
  aisle: { eye: [0, -5, 6.5], target: [0, 16, 6.5], scale: 28 },
  floor: { eye: [0.3, -5, 1.6], target: [0, 16, 5], scale: 28 },
  organ: { eye: [0.6, 2.5, 6.2], target: [0, 14, 7.1], scale: 58 },
  gallery: { eye: [7, -14, 12], target: [-2, 8, 5], scale: 36 },
} satisfies Record<string, Camera>;

const HEIGHT = 16;
const STARRED: Pattern = {
  ground: '#2450a8',
  print: (b, dye, width, height) =>
    b
      .scatter(rect(0, 0, width, height), 80, 80, 0.15)
      .forEach((at) => dye(move(star(b.random(15, 26), 8), ...at), GOLD)),
};

const dadoed: Finish = (b, face, area) => {
  limewash('#f4d0a4')(b, face, area);
  boards('#2c8088', [0.8, 5])(b, face, { ...area, height: 4.2 });
  slab(b, face, rect(area.x, HEIGHT - 1.3, area.width, 1.3), '#b83830');
  times(area.width / 1.2, (i) =>
    onFace(b, face, area.x + 0.6 + i * 1.2, HEIGHT - 0.65, () => flower(b, 0, 0, 44, [GOLD, '#146c8c'], { petals: 4 })),
  );
};

function lancet(b: Brush, face: Face): void {
  const arch = (half: number, foot: number) =>
    shape([
      [-half, foot, 1],
      [half, foot, 1],
      [half, 10.5, 1],
      [half * 0.7, 10.5 + half],
      [0, 10.5 + half * 1.8, 1],
      [-half * 0.7, 10.5 + half],
      [-half, 10.5, 1],
    ]);
  slab(b, face, arch(2, 4.6), '#cc9088', { grain: false });
  const glass = slab(b, face, arch(1.5, 5), '#c8e8e0');
  const quarry = poly('0 -0.6,0.38 0,0 0.6,-0.38 0');
  if (glass.length > 0)
    b.clip(glass, () =>
      times(15, (row) =>
        times(5, (column) =>
          b.flat(
            face.map(move(quarry, (column + (row % 2) / 2) * 0.76 - 1.52, 5 + row * 0.6)),
            b.pick(['#fff0b8', '#d0ecd8', '#a8dce8', '#fff8dc', '#f8c040', '#e05848', '#48a0d0']),
          ),
        ),
      ),
    );
}

/** One box pew, from the aisle at `x` to the wall, with its back at `y`. */
function boxPew(b: Brush, v: View, side: number, y: number): Part[] {
  const span = side < 0 ? ([-10, -2.4] as const) : ([2.4, 10] as const);
  const panels = (face: Face) => times(5, (i) => panel(b, face, 0.2 + i * 1.48, 0.4, 1.28, 2.3, WOODS.honey));
  const pewDoor = (face: Face) => {
    panel(b, face, 0.4, 0.4, 2.4, 2.3, WOODS.honey);
    knob(b, face, 0.25, 2.2);
  };
  shadowOn(b, v.floor(), side * 2.3 - 0.2, y, 0.4, 3.2);
  return [
    block(b, v, [span, [y, y + 0.2], [0, 3.1]], WOODS.honey, { front: panels, back: panels }),
    block(b, v, [span, [y + 0.2, y + 1.4], [1.25, 1.5]], '#b03430'),
    block(
      b,
      v,
      [
        [side * 2.3 - 0.1, side * 2.3 + 0.1],
        [y, y + 3.2],
        [0, 3.1],
      ],
      WOODS.honey,
      { ends: pewDoor },
    ),
  ];
}

/** The chapel: 20 feet by 32, with the organ at positive y and six rows of pews whose backs are at y = -12 + 3.2 n. */
export function chapelInterior(b: Brush, v: View, { gap = true, among = [] as readonly Part[], cutaway = false } = {}) {
  let organGap: Shape = [];
  const windows = (wall: View) => [-12, 0, 12].forEach((x) => lancet(b, wall.face([x, 0, 0])));
  room(b, v, {
    size: [20, 32, HEIGHT],
    cutaway,
    beams: false,
    walls: dadoed,
    ceiling: papered(STARRED),
    floor: stone(['#d08868', '#b87468', '#dca878'], [2.2, 1.8]),
    underfoot: () =>
      covered(
        b,
        v.floor(),
        rect(-1.3, -16, 2.6, 27),
        stripes([
          ['#b02c2c', 6],
          [GOLD, 4],
          ['#146c8c', 10],
          [GOLD, 3],
          ['#b02c2c', 84],
          [GOLD, 3],
          ['#146c8c', 10],
          [GOLD, 4],
        ]),
      ),
    north: (wall) => (organGap = organ(b, wall, { gap }).gap),
    south: (wall) => door(b, wall.moved([0, 0, 0], 0, 1.4), { arched: true, colour: WOODS.oak }),
    east: windows,
    west: windows,
  });
  assemble(v, [...times(6, (row) => [-1, 1].flatMap((side) => boxPew(b, v, side, row * 3.2 - 12))).flat(), ...among]);
  for (const x of [-6.4, -4])
    rod(
      b,
      v,
      [
        [x, 8, 12.2],
        [-5.2, 8, HEIGHT],
      ],
      0.04,
      METALS.iron,
    ).draw();
  standing(v, [-5.2, 8, 11.8], ({ x, y, foot }) =>
    boat(b, x, y, foot * 3, { sail: '#b85830', beached: true, tilt: 0.05 }),
  ).draw();
  return { gap: organGap };
}
