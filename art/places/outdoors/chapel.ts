import { mix } from '../../medium/colour';
import { cos, hypot, nth, PI, sin, TAU, times } from '../../medium/maths';
import { arc, grow, oval, polar, type Point, type Shape } from '../../medium/shapes';
import type { Spot } from '../view';
import { building, footing } from './building';
import { GOLD, IRON, masonry, plain, planks, slates, SNOW_WHITE, WHITE } from './materials';
import { glass, lancet, recess } from './openings';
import { corners } from './outlines';
import { Panel, upright } from './panel';
import { place, type Guests, type Part, type Site } from './site';
import { block, blockShadow, pole, wallParts } from './solids';
import { gate } from './station';

const STONE = masonry('#d0a8a4', [2.2, 1.1], 0.14);
const DRESSED = '#f0d4b4';
const TOWER_TOP = 44;
const HOURS = ['XII', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];

type Time = readonly [hours: number, minutes: number];

export interface ChapelOptions extends Guests {
  /** The true time, which the sundial shows. */
  readonly time?: Time;
  /** Minutes by which the clock is ahead. */
  readonly fast?: number;
  readonly graveyard?: boolean;
}

function pointedWindow(wall: Panel, u: number, v: number, width: number, height: number) {
  const { s } = wall;
  const shape = lancet(u, v, width, height);
  wall.paint(lancet(u, v - 0.5, width + 1.3, height + 1.4), DRESSED);
  recess(wall, shape, (back) => {
    glass(back, shape);
    back.within(shape, () => {
      for (const [x, y] of wall.size() > 2.5 ? s.b.scatter(grow(shape, 1.3), 0.9, 1.3, 0) : []) {
        const quarry = back.outline([
          [x - 0.45, y],
          [x, y - 0.65],
          [x + 0.45, y],
          [x, y + 0.65],
        ]);
        s.shining(() =>
          s.b.flat(
            quarry,
            mix(s.b.pick(['#48a8b8', '#3c68b8', '#d85048', GOLD]), s.weather.night ? '#ffe080' : '#28386c', 0.35),
            0.4,
          ),
        );
      }
      back.line(
        [
          [u, v],
          [u, v + height],
        ],
        0.3,
        DRESSED,
      );
    });
  });
  if (s.weather.night) s.glow(wall.face.spot(u, v + height / 2), height);
}

function clockFace(p: Panel, minutes: number) {
  const towards = (turns: number, reach: number) => polar(0, 0, PI / 2 - turns * TAU, reach);
  p.shadow(oval(0, 0, 4.4), 0.4);
  p.paint(oval(0, 0, 4.4), GOLD);
  p.paint(oval(0, 0, 4), '#204ca8');
  HOURS.forEach((numeral, hour) => {
    const [u, v] = towards(hour / 12, 3.15);
    if (p.size() > 8) p.write(numeral, u, v - 0.3, 0.78, '#ffdc70');
    else p.line([towards(hour / 12, 2.9), towards(hour / 12, 3.7)], 0.26, GOLD, 0.3);
  });
  for (const [turns, reach] of [
    [minutes / 720, 2.2],
    [minutes / 60, 3.5],
  ] as const) {
    p.paint(
      [towards(turns + 0.5, 0.8), towards(turns - 0.07, 0.8), towards(turns, reach), towards(turns + 0.07, 0.8)],
      '#ffd858',
      [1, 0],
      0.4,
    );
  }
  p.dot(0, 0, 0.22, IRON);
}

/** Hours fan evenly below the pointer's root, with noon straight down and the morning to the left. */
function sundial(p: Panel, minutes: number) {
  const towards = (hour: number, reach: number) => polar(0, 2.4, -PI / 2 + (hour - 12) * 0.36, reach);
  p.shadow(corners(-5, -3, 10, 6.4), 0.4);
  p.board(-5, -3, 10, 6.4, '#fcecc0');
  times(9, (i) => {
    const [u, v] = towards(8 + i, 4.3 + 0.3 * sin((i * PI) / 8));
    p.line([towards(8 + i, 0.9), towards(8 + i, 3.3)], 0.07, '#7c4830');
    p.write(String(((7 + i) % 12) + 1), u, v - 0.45, 1.08, '#40242c');
  });
  const hour = minutes / 60;
  if (!p.s.weather.night && hour > 7.5 && hour < 16.5)
    p.fill(
      [towards(hour - 3, 0.3), towards(hour - 0.06, 3.7), towards(hour + 0.06, 3.7), towards(hour + 3, 0.3)],
      '#302858',
    );
  pole(p.s, p.face.spot(0, 2.4), p.face.spot(0, 1.1, 1.3), 0.2, '#b87830');
  p.dot(0, 2.4, 0.42, '#c88c34');
}

function spire(s: Site) {
  const feet = corners(-6, -6, 12, 12);
  feet.forEach((left, i) => {
    const right = nth(feet, i + 1);
    const side = new Panel(
      s,
      s.view.face(
        [...left, TOWER_TOP + 1],
        [right[0] - left[0], right[1] - left[1], 0],
        [-(left[0] + right[0]) / 2, -(left[1] + right[1]) / 2, 17],
      ),
    );
    if (side.face.visible)
      slates(s.weather.snow ? '#88ccc8' : '#28a09c')(side, [
        [0, 0],
        [12, 0],
        [6, hypot(6, 17)],
      ]);
  });
  pole(s, [0, 0, 61.5], [0, 0, 66.5], 0.25, GOLD);
  pole(s, [-1.2, 0, 65], [1.2, 0, 65], 0.25, GOLD);
  s.dot([0, 0, 62.4], 0.6, GOLD);
}

function steeple(s: Site, minutes: number, fast: number) {
  const feet = corners(-7, -7, 14, 14);
  const sides = () =>
    feet.forEach((left, i) => {
      const wall = upright(s, left, nth(feet, i + 1));
      if (!wall.face.visible) return;
      STONE(wall, corners(0, 0, 14, TOWER_TOP));
      if (wall.size() > 1.5)
        times(27, (row) =>
          [0, 14 - 1.2 - (row % 2)].map((u) =>
            wall.paint(
              corners(u, row * 1.63, 1.2 + (row % 2), 1.6),
              mix(DRESSED, '#d89478', s.b.random(0.5)),
              [1, 0],
              0.5,
            ),
          ),
        );
      footing(wall, 14);
      for (const u of [5, 9]) {
        wall.paint(lancet(u, 36.1, 3.4, 6.8), DRESSED);
        planks('#384c68', 0.7, true)(wall, lancet(u, 36.5, 2.4, 5.7));
      }
      if (i > 0) return pointedWindow(wall, 7, 20, 1.8, 6);
      clockFace(wall.moved(7, 30.4, 0.2), minutes + fast);
      sundial(wall.moved(7, 21.6, 0.2), minutes);
    });
  const cornice = () => block(s, [0, 0, TOWER_TOP], [15, 15, 1.1], plain(DRESSED));
  s.shadow([
    ...feet.flatMap((at): Spot[] => [
      [...at, 0],
      [...at, TOWER_TOP],
    ]),
    [0, 0, 62],
  ]);
  for (const draw of s.eye[2] > TOWER_TOP ? [sides, cornice, spire] : [spire, cornice, sides]) draw(s);
}

function porch(s: Site) {
  const doorway = (wall: Panel) => {
    wall.paint(lancet(0, 0, 7, 10.4), DRESSED);
    recess(wall, lancet(0, 0, 5.2, 9), (back) => {
      planks('#a05430')(back, lancet(0, 0, 5.2, 9));
      for (const v of [1.6, 4.8])
        back.cut(
          [
            [-2.8, v],
            [2.8, v],
          ],
          0.25,
          IRON,
        );
      back.line(
        [
          [0, 0],
          [0, 9],
        ],
        0.12,
        IRON,
      );
      back.dot(0.6, 3.4, 0.24, GOLD);
    });
  };
  building(s.moved([0, 0, 0], 90), {
    size: [6, 11, 9],
    rise: 6,
    walls: STONE,
    roof: slates(),
    coping: DRESSED,
    sag: 0,
    paved: true,
    west: doorway,
  });
}

const ROUND_HEADED: Shape = [[-1.1, 0], [1.1, 0], ...arc(0, 2.6, 1.1, 1, 0, PI, 9)];
const CROSS: Shape = [
  [-0.7, 0],
  [0.7, 0],
  [0.36, 2.6],
  [1.25, 2.5],
  [1.25, 3.4],
  [0.36, 3.3],
  [0.45, 4.3],
  [-0.45, 4.3],
  [-0.36, 3.3],
  [-1.25, 3.4],
  [-1.25, 2.5],
  [-0.36, 2.6],
];
const HEADSTONES = {
  round: ROUND_HEADED,
  pointed: lancet(0, 0, 2.2, 4),
  cross: CROSS,
  amalia: grow(ROUND_HEADED, 0.8, [0, 0]),
};

/** One stone, facing south. Amalia Crake's is small and white, with a ship. */
export const gravestone = place((s, { kind = 'round' }: { kind?: keyof typeof HEADSTONES }) => {
  const { b } = s;
  const front = s.eye[1] < 0;
  const p = new Panel(
    s,
    s.view.face([0, 0, 0], [front ? 1 : -1, 0, 0], [kind === 'amalia' ? 0 : b.jitter(0.1), b.jitter(0.08), 1]),
  );
  const shape = HEADSTONES[kind];
  const colour = kind === 'amalia' ? WHITE : b.pick(['#a8a0b8', '#c89488', '#8c9ca4', '#d0bca4']);
  blockShadow(s, [0, 0, 0], [2, 0.5, 3.2]);
  for (const out of [-0.5, -0.25]) p.moved(0, 0, out).paint(shape, b.lit(colour, -0.3), [0, 1], out < -0.3 ? 1 : 0);
  p.paint(shape, colour);
  if (s.weather.snow)
    p.line(
      shape.filter(([, v]) => v > 2.7),
      0.35,
      SNOW_WHITE,
    );
  if (p.size() < 4) return;
  if (front && kind === 'amalia') {
    const ship: Shape[] = [
      [
        [-0.55, 1.7],
        [-0.35, 1.45],
        [0.4, 1.45],
        [0.6, 1.75],
      ],
      [
        [-0.04, 1.78],
        [-0.04, 2.6],
        [-0.5, 1.8],
      ],
      [
        [0.04, 1.78],
        [0.5, 1.82],
        [0.04, 2.5],
      ],
    ];
    for (const piece of ship) p.paint(piece, '#b0b0c8', [1, 0], 0.5);
    ['AMALIA', 'CRAKE'].forEach((word, i) => p.write(word, 0, 1 - i * 0.4, 0.3, '#585078'));
  } else {
    if (front && kind !== 'cross')
      times(4, (row) =>
        times(4, (i) =>
          p.cut(
            [
              [-0.75 + i * 0.4, 2.5 - row * 0.42],
              [-0.75 + i * 0.4 + b.random(0.2, 0.4), 2.5 - row * 0.42],
            ],
            0.13,
            colour,
            -0.6,
          ),
        ),
      );
    p.within(shape, () =>
      times(3, () => {
        const [u, v] = b.pick(shape);
        times(12, () =>
          p.dot(u + b.jitter(0.5), v + b.jitter(0.5), b.random(0.04, 0.14), b.pick(['#f0a828', '#e88420', '#d0dca8'])),
        );
      }),
    );
  }
  footing(p.moved(-1.3, 0), 2.6);
});

function graves(s: Site): Part[] {
  const plots = times(24, (i): Point => [
    (i % 2 ? 1 : -1) * (22 + ((i >> 1) % 2) * 9 + sin(i * 5) * 2),
    -17 + (i >> 2) * 12 + cos(i * 3) * 3,
  ]);
  const stones = [...plots, [-12, -18] as const, [12, -17] as const].map(([x, y], i): Part => ({
    at: [x, y, 0],
    draw: () =>
      gravestone.on(s.moved([x, y, 0]), {
        kind: i === 25 ? 'amalia' : nth(['round', 'pointed', 'round', 'cross', 'pointed'] as const, i),
      }),
  }));
  return [
    ...(s.size() > 0.8 ? stones : []),
    ...wallParts(
      s,
      [
        [4, -27],
        [39, -27],
        [39, 66],
        [-39, 66],
        [-39, -27],
        [-4, -27],
      ],
      3,
      masonry('#b89090'),
      '#d0b098',
    ),
    { at: [0, -27, 0], reach: [3, 0.7], draw: () => gate(s.moved([0, -27, 0]), 6.4, IRON) },
  ];
}

/** The chapel, about the foot of its tower, with the porch to the south and the nave behind. */
export const chapel = place((s, { time = [11, 0], fast = 20, graveyard = true, guests = [] }: ChapelOptions) => {
  const side = (wall: Panel) => [-16, 0, 16].map((u) => pointedWindow(wall, u, 5.5, 4.6, 12));
  const front = (wall: Panel) => [-11.5, 11.5].map((u) => pointedWindow(wall, u, 7, 2.4, 9));
  const nave = () =>
    building(s.moved([0, 33, 0], 90), {
      size: [52, 32, 21],
      rise: 15,
      walls: STONE,
      roof: slates('#686498'),
      coping: DRESSED,
      south: side,
      north: side,
      west: front,
      east: (wall) => pointedWindow(wall, 0, 9, 8, 17),
    });
  s.inOrder([
    { at: [0, 33, 0], reach: [16, 26], draw: nave },
    { at: [0, 0, 0], reach: [7, 7], draw: () => steeple(s, time[0] * 60 + time[1], fast) },
    { at: [0, -10, 0], reach: [5.5, 3], draw: () => porch(s.moved([0, -10, 0])) },
    ...(graveyard ? graves(s) : []),
    ...guests,
  ]);
  return {
    door: s.anchor([0, -14, 0]),
    clock: s.anchor([0, -7.2, 30.4]),
    sundial: s.anchor([0, -7.2, 21.8]),
    belfry: s.anchor([2, -7, 36.5]),
    gate: s.anchor([0, -27, 0]),
    amalia: s.anchor([12, -17, 0]),
  };
});
