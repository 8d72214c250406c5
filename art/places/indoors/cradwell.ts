import type { Brush } from '../../medium/brush';
import { nth, PI, times } from '../../medium/maths';
import { rect, shape } from '../../medium/shapes';
import { pot } from '../../motifs/crockery';
import { flower, leaf } from '../../motifs/foliage';
import { flame } from '../../motifs/lamps';
import { METALS } from '../../motifs/tones';
import type { Camera, Face, Spot, View } from '../view';
import { rushChair, windsorChair } from './chairs';
import { stationClock } from './clocks';
import { curtain } from './drapes';
import { dresser } from './dresser';
import { bed, chestOfDrawers, CORNERS, ragRug, roundTable, shelf, table } from './furniture';
import { block, onFace, shadowOn, slab, WOODS } from './joinery';
import { anchor, assemble, standing, type Anchor, type Part } from './parts';
import { dropShadow, placed, type Lie } from './placing';
import { deepWindow, door, room, type Outlook } from './room';
import { gearWheel, GOLD } from './station-things';
import { stove } from './stove';
import { BLUE_TILES, boards, chequer, stone, WILLOW_PAPER } from './surfaces';
import { rod, turned } from './turnery';

export const CRADWELL_VIEWS = {
  ahead: { eye: [0, -9, 6], target: [0, 6, 3.2], scale: 68 },
  left: { eye: [5.5, -8, 6.2], target: [-2, 3.5, 3], scale: 68 },
  right: { eye: [-5, -8, 6.2], target: [2.6, 3.5, 3], scale: 68 },
} satisfies Record<string, Camera>;

export const BRICK = stone(['#a84c3c', '#c86c40', '#843c48', '#b85838'], [0.95, 0.4]);

export interface HomeOptions {
  readonly outlook?: Outlook;
  readonly among?: readonly Part[];
  readonly cutaway?: boolean;
}

/** The black japanned tray with roses, on which Abel does the jigsaws. */
export function japannedTray(b: Brush, x: number, y: number, size: number, lie: Lie = {}) {
  return placed(b, x, y, size, lie, () => {
    const rim = shape('-42 -38,0 -40,42 -38,50 -28,50 28,42 38,0 40,-42 38,-50 28,-50 -28');
    dropShadow(b, rim, 2, lie);
    b.solid(rim, '#241c34', { depth: 5 });
    for (const share of [0.96, 0.72]) b.at(0, 0, share, 0, () => b.key(rim, 0.8, GOLD));
    for (const [across, down] of [...CORNERS, [0, -1.08], [0, 1.08]]) {
      for (const angle of [0, PI, 0.5, PI + 0.5]) leaf(b, across * 39, down * 30, angle, 11, '#58945c');
      flower(b, across * 39, down * 30, 6, ['#d83850', '#f08890', '#b02040']);
    }
    return rim;
  });
}

function potPlant(b: Brush, { x, y, foot }: Anchor): void {
  b.at(x, y, foot / 100, 0, () => {
    const bloom = b.pick(['#e03830', '#f080a0', '#f8c848']);
    pot(b, '16 0,23 36!,26 37!,26 45', '#c86438', { within: '#48282c' });
    times(11, (_, t) => leaf(b, 0, -46, -PI * t, b.random(34, 52), b.pick(['#2c7048', '#58a050']), { edge: 1 }));
    times(6, () => flower(b, b.jitter(24), -b.random(72, 104), 11, [bloom, GOLD], { petals: 5, edge: 0.8 }));
  });
}

function tiledFireplace(b: Brush, wall: View): void {
  const face = wall.face([0, -0.05, 0]);
  slab(b, face, rect(-2.2, 0, 4.4, 4), WOODS.mahogany);
  BLUE_TILES(b, face, { x: -1.8, y: 0, width: 3.6, height: 3.6 });
  slab(b, face, '-1.1 0!,1.1 0!,1.1 2,0 2.9,-1.1 2', '#241c34');
  onFace(b, face, 0, 0.6, () => {
    times(5, (_, t) => flame(b, t * 110 - 55, 0, b.random(70, 120)));
    times(3, (i) =>
      b.line(
        [
          [-90, i * 20 - 10],
          [0, i * 20],
          [90, i * 20 - 10],
        ],
        8,
        METALS.iron(0.55),
      ),
    );
  });
  shelf(b, wall, { width: 4.8, height: 4.1, colour: WOODS.mahogany });
  onFace(b, face, 0, 5.4, () => stationClock(b, 0, 0, 120, { metal: METALS.copper }));
}

/** Abel's room at 9 Foundry Terrace: the bay at positive y, the bed on the left and the fire on the right. */
export function frontRoom(
  b: Brush,
  v: View,
  options: HomeOptions & { plants?: number; abel?: (seat: Anchor) => unknown; onTray?: () => unknown } = {},
) {
  const { outlook, among = [], cutaway, plants = 3 } = options;
  room(b, v, {
    cutaway,
    walls: WILLOW_PAPER,
    floor: boards(WOODS.elm),
    beams: false,
    underfoot: () => ragRug(b, v.moved([1.5, 0.6, 0]), 3.2),
    north(wall) {
      const { sill } = deepWindow(b, wall.moved([1.6, 0, 0]), {
        outlook,
        width: 6,
        height: 4.6,
        sill: 2.8,
        panes: [3, 2],
        curtains: '#d88070',
      });
      if (wall.ahead([1.6, 0, 3])) times(plants, (_, t) => potPlant(b, sill(0.15 + t * 0.7)));
    },
    east: (wall) => tiledFireplace(b, wall.moved([-1.5, 0, 0])),
    south(wall) {
      door(b, wall.moved([-3.5, 0, 0]), { colour: WOODS.oak });
      chestOfDrawers(b, wall.moved([2, 0, 0]));
    },
  });
  const tableAndTray = () => {
    roundTable(b, v.moved([1.6, 1.6, 0]));
    onFace(b, v.floor(2.44), 1.6, 1.6, () => {
      japannedTray(b, 0, 0, 250);
      options.onTray?.();
    });
  };
  assemble(v, [
    {
      extent: [
        [-6.8, -2.8],
        [-0.6, 5.8],
        [0, 4.5],
      ],
      draw: () => bed(b, v.moved([-4.8, 2.6, 0])),
    },
    standing(v, [-1.7, 3.6, 0], () => rushChair(b, v.moved([-1.7, 3.6, 0], -25))),
    standing(v, [2.4, 4, 0], () => windsorChair(b, v.moved([2.4, 4, 0], -15), { sitter: options.abel })),
    standing(v, [1.6, 1.6, 0], tableAndTray),
    ...among,
  ]);
  return { tray: anchor(v, [1.6, 1.6, 2.44]), visitorsChair: v.face([-1.7, 3.6, 0]).rect(-1.1, -0.3, 2.2, 4) };
}

function mangle(b: Brush, v: View): void {
  const green = '#2c6c50';
  shadowOn(b, v.floor(), -1.2, -0.6, 2.4, 1.2);
  assemble(v, [
    ...CORNERS.map(([x, y]) =>
      rod(
        b,
        v,
        [
          [x * 1.1, y * 0.7, 0],
          [x * 1.1, 0, 2.4],
        ],
        0.16,
        green,
      ),
    ),
    ...[-1.2, 1].map((x) =>
      block(
        b,
        v,
        [
          [x, x + 0.2],
          [-0.3, 0.3],
          [2.4, 4],
        ],
        green,
      ),
    ),
    ...[2.85, 3.4].map((z) =>
      rod(
        b,
        v,
        [
          [-1, 0, z],
          [1, 0, z],
        ],
        0.52,
        '#ecc888',
      ),
    ),
    block(
      b,
      v,
      [
        [-1, 1],
        [-1, -0.3],
        [2.4, 2.52],
      ],
      WOODS.pine,
    ),
    block(
      b,
      v,
      [
        [-1.25, 1.25],
        [-0.2, 0.2],
        [4, 4.25],
      ],
      '#b83428',
    ),
    {
      extent: [
        [1.3, 1.4],
        [-1, 1],
        [2, 4],
      ],
      draw: () =>
        onFace(b, v.face([1.35, 0, 3], [1, -0.6, 0]), 0, 0, () =>
          gearWheel(b, 0, 0, 95, { tones: METALS.copper, teeth: 40 }),
        ),
    },
  ]);
}

/** The kitchen and scullery: the range, copper and mangle at positive y, under a rack of sheets. */
export function cradwellKitchen(b: Brush, v: View, { outlook, among = [], cutaway }: HomeOptions = {}) {
  room(b, v, {
    cutaway,
    walls: BLUE_TILES,
    floor: chequer(),
    beams: false,
    north(wall) {
      BRICK(b, wall.face([0, 0, 0]), { x: -2.4, y: 0, width: 4.8, height: 8.5 });
      const bricked = (face: Face) => BRICK(b, face, { x: 0, y: 0, width: 2.4, height: 2.5 });
      assemble(wall, [
        standing(wall, [0, -1, 0], () => stove(b, wall)),
        block(
          b,
          wall,
          [
            [-5.2, -2.8],
            [-2.4, 0],
            [0, 2.5],
          ],
          '#d8b898',
          { front: bricked, ends: bricked },
        ),
        turned(b, wall, [-4, -1.2, 2.5], '0.95 0,1 0.35,1.08 0.42,0.6 0.65,0.12 0.72,0.16 0.9', METALS.copper),
        standing(wall, [4, -1.2, 0], () => mangle(b, wall.moved([3.9, -1.2, 0]))),
      ]);
    },
    east: (wall) => deepWindow(b, wall, { outlook, panes: [3, 3] }),
    west: (wall) => dresser(b, wall, { colour: WOODS.elm }),
    south: (wall) => door(b, wall, { colour: '#1c5c40' }),
  });
  assemble(v, [
    {
      extent: [
        [-2.5, 2.5],
        [-2.6, 0.6],
        [0, 2.5],
      ],
      draw: () => table(b, v.moved([0, -1, 0])),
    },
    ...among,
  ]);
  for (const x of [-5, 5])
    rod(
      b,
      v,
      [7.5, 8.5].map((z): Spot => [x, 2.5, z]),
      0.04,
      '#e0c088',
    ).draw();
  rod(
    b,
    v,
    [
      [-5.4, 2.5, 7.5],
      [5.4, 2.5, 7.5],
    ],
    0.14,
    WOODS.pine,
  ).draw();
  [-4.7, -2.3, 2.2].forEach((x, i) =>
    curtain(b, v.face([0, 2.6, 0]), [x, 7.58], 2.1, nth([2.4, 1.6, 2], i), {
      loose: true,
      colours: ['#fcf4e0', '#fcf4e0', nth(['#f0e0c8', '#d85040', '#88b0d8'], i)],
    }),
  );
  return { table: (across = 0, away = 0) => anchor(v, [across, away - 1, 2.5]) };
}
