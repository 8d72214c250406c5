import { times } from '../../medium/maths';
import { arc } from '../../medium/shapes';
import { steam } from '../../motifs/smoke';
import type { Spot } from '../view';
import { building } from './building';
import { IRON, masonry, pantiles, plain, planks, RED, SKY_BLUE, WHITE, WOOD } from './materials';
import { sash, signboard } from './openings';
import { corners } from './outlines';
import { level, Panel, upright } from './panel';
import { place, type Guests, type Site } from './site';
import { block, pole, turned } from './solids';

const LARCH = '#e8b468';

function doors(wall: Panel) {
  for (const [left, colour] of [
    [-13.5, RED],
    [2, SKY_BLUE],
  ] as const) {
    planks(colour)(wall, corners(left, 0, 11.5, 10.5));
    for (const u of [left, left + 5.75]) {
      wall.line([...corners(u + 0.3, 0.4, 5.15, 9.8), [u + 0.3, 0.4]], 0.45, colour, 0.25);
      wall.line(
        [
          [u + 0.3, u > left ? 10 : 0.4],
          [u + 5.4, u > left ? 0.4 : 10],
        ],
        0.45,
        colour,
        0.25,
      );
    }
    wall.line(
      [
        [left + 5.75, 0],
        [left + 5.75, 10.5],
      ],
      0.14,
      IRON,
    );
  }
  signboard(wall, 'GUNN & SON', 0, 11.6, [19, 3], '#20584c');
  wall.moved(0, 0, 0.25).line(
    [
      [0, 0],
      [0, 22],
    ],
    0.5,
    WHITE,
    0.3,
  );
}

function slips(s: Site) {
  const down = (x: number, t: number): Spot => [x, -22 - t * 42, -Math.max(0, t - 0.25) * 14];
  for (const x of [-7.7, 7.7]) {
    const side = s.eye[0] > x ? 1 : -1;
    masonry()(upright(s, [x + side * 5, 0], [x + side * 5, side]), [
      [-32.5 * side, 0],
      [-64 * side, -10.5],
      [-32.5 * side, -10.5],
    ]);
    masonry('#c8a890', [2.5, 1.6])(
      new Panel(s, s.view.face(down(x, 1), [1, 0, 0], [0, 3, 1])),
      corners(-5, 0, 10, 33.2),
    );
    for (const rail of [-2.4, 2.4])
      for (const [from, to] of [
        [0, 0.25],
        [0.25, 1],
      ] as const)
        pole(s, down(x + rail, from), down(x + rail, to), 0.6, WOOD);
  }
  s.line([down(0, -0.04), down(0, 0.25)], 0.5, WHITE);
  times(s.size() > 3 ? 90 : 0, () =>
    level(s).cut(arc(s.b.jitter(20), s.b.random(-31, -21), 0.4, 0.4, s.b.random(3), 7, 8), 0.14, LARCH, 0.3),
  );
}

function steamBox(s: Site) {
  turned(
    s,
    [
      [1.3, 0],
      [1.3, 2.6],
    ],
    '#c86838',
    IRON,
  );
  for (const y of [-5, 5]) for (const x of [-1, 1]) pole(s, [x * 1.3, y, 0], [0, y, 3.2], 0.3);
  block(s, [0, 0, 3], [1.8, 14, 1.6], planks(WOOD, 0.8, true));
  const { x, y, scale } = s.anchor([0, -7, 4]);
  if (s.size() > 2) steam(s.b, x, y, scale * 9);
}

/** The Gunns' shed, about the middle of its floor, with its doors and slips to the south. */
export const boatyard = place((s, { guests = [] }: Guests) => {
  const side = (wall: Panel) =>
    [-11, 0, 11].map((u) =>
      sash(wall, u, 5, { size: [4.4, 3.4], panes: [4, 2], surround: wall.face.normal[1] > 0 ? RED : SKY_BLUE }),
    );
  const shed = () => {
    building(s.moved([0, 0, 0], 90), {
      size: [40, 31, 12.5],
      rise: 10,
      sag: 0,
      walls: planks('#443c54', 0.9, true),
      roof: pantiles('#a85440'),
      paved: true,
      west: doors,
      south: side,
      north: side,
    });
    if (s.eye[2] > 22)
      s.line(
        [
          [0, -20, 22.6],
          [0, 20, 22.6],
        ],
        0.6,
        WHITE,
      );
  };
  slips(s);
  s.inOrder([
    { at: [0, 0, 0], reach: [15.5, 20], draw: shed },
    { at: [-20, -14, 0], reach: [2, 7], draw: () => steamBox(s.moved([-20, -14, 0])) },
    {
      at: [20, -14, 0],
      reach: [2, 8],
      draw: () => times(5, (i) => block(s, [20, -14 + s.b.jitter(1), i * 0.6], [4 - i * 0.4, 16, 0.45], plain(LARCH))),
    },
    ...guests,
  ]);
  return {
    redDoor: s.anchor([-7.7, -21, 0]),
    blueDoor: s.anchor([7.7, -21, 0]),
    redSlip: s.anchor([-7.7, -32, 0]),
    blueSlip: s.anchor([7.7, -32, 0]),
    sign: s.anchor([0, -20, 13]),
  };
});
