import type { Colour } from '../../medium/colour';
import { PI, times } from '../../medium/maths';
import { arc, oval } from '../../medium/shapes';
import type { Spot } from '../view';
import { pennant } from './airs';
import { building } from './building';
import {
  GOLD,
  GREEN,
  IRON,
  limewash,
  masonry,
  pantiles,
  plain,
  RED,
  ropedTurf,
  SKY_BLUE,
  slates,
  WHITE,
} from './materials';
import { door, sash, signboard, type WindowStyle } from './openings';
import type { Panel } from './panel';
import { place, type Guests, type Part, type Site } from './site';
import { block, pole, turned } from './solids';
import { washingLine, type Garment } from './washing';
import { anvil, barrels, bench, creels, dryingFish, hangingNet, lifebelt, peatStack } from './yards';

const [CREAM, PINK, BLUE, TAR] = ['#f8dc9c', '#f4a8a0', '#a8d0e8', '#383444'];
const ROOFS = { slate: slates(), tile: pantiles(), turf: ropedTurf() };

interface Home {
  readonly wall: Colour;
  readonly roof: keyof typeof ROOFS;
  readonly door: Colour;
  readonly size?: Spot;
  readonly sag?: number;
  readonly windows?: WindowStyle;
  readonly washing?: readonly Garment[];
  /** What hangs on the front wall, what stands before it, and what stands on the ridge. */
  readonly front?: (wall: Panel) => unknown;
  readonly yard?: (s: Site) => unknown;
  readonly top?: (s: Site) => unknown;
}

function bellcote(s: Site) {
  for (const x of [-1.3, 1.3]) block(s, [x, 0, -0.6], [0.6, 1.2, 4.2], plain(WHITE));
  turned(
    s,
    [
      [0.95, 1.2],
      [0.6, 1.8],
      [0.5, 2.7],
      [0.1, 3.1],
    ],
    GOLD,
  );
  turned(
    s,
    [
      [2.2, 3.5],
      [0.1, 6],
    ],
    '#48a898',
  );
}

function shopFront(wall: Panel) {
  signboard(wall, 'POST OFFICE', 0, 7.6, [20, 2], '#5c3488');
  wall.moved(0, 0, 0.2).board(2.5, 2.4, 1.6, 2.8, '#e02c24');
  wall.moved(0, 0, 0.2).line(
    [
      [2.8, 4.5],
      [3.8, 4.5],
    ],
    0.2,
    IRON,
  );
  wall.moved(0, 0, 0.2).board(2.95, 3.1, 0.7, 0.8, WHITE);
  for (const u of [-8.4, 8.4])
    [RED, GOLD, GREEN, PINK, SKY_BLUE].forEach((jar, i) => wall.board(u - 2.3 + i * 0.95, 3.1, 0.7, 1, jar));
}

const HOMES = {
  yules: {
    wall: WHITE,
    roof: 'turf',
    door: '#303c94',
    washing: ['jersey', 'duster', 'jersey', 'sock'],
    yard: (s) => washingLine.on(s.moved([0, 0, 0], 0, 0.85), { washing: times(6, () => 'hank') }),
  },
  rendall: {
    wall: CREAM,
    roof: 'slate',
    door: '#8048b8',
    size: [28, 18, 17],
    windows: { size: [5.4, 3.8], panes: [4, 2], surround: '#8048b8' },
    front: shopFront,
  },
  umphray: {
    wall: WHITE,
    roof: 'slate',
    door: '#d02c88',
    size: [34, 17, 11],
    windows: { size: [5, 5.6], panes: [4, 4] },
    top: bellcote,
  },
  crake: {
    wall: '#dcd8dc',
    roof: 'slate',
    door: '#201c2c',
    size: [20, 14, 8.5],
    front: (wall) => [
      wall.line(
        [
          [2.8, 1],
          [3.2, 4.6],
        ],
        0.18,
        '#b07c48',
      ),
      wall.board(2.3, 0, 0.9, 1.3, '#78849c'),
    ],
  },
  cooper: { wall: PINK, roof: 'slate', door: '#208c84', yard: barrels },
  pilot: {
    wall: WHITE,
    roof: 'tile',
    door: '#204c94',
    windows: { shutters: '#204c94' },
    front: (wall) => lifebelt(wall.moved(0, 0, 0.2), 0, 8.2),
    size: [25, 16, 10.5],
    top: (s) => [pole(s, [0, 0, -0.4], [0, 0, 9], 0.25, WHITE), pennant(s, [0, 0, 9], 5, RED)],
  },
  baker: {
    wall: CREAM,
    roof: 'tile',
    door: '#a84828',
    size: [25, 16, 10.5],
    windows: { size: [4, 3.4], panes: [3, 2] },
    front: (wall) => [
      signboard(wall, 'BAKER', 0, 7.3, [8, 1.7], '#7c3024'),
      times(3, (i) => wall.paint(oval(-8.2 + i * 1.2, 3.5, 0.55, 0.4), '#e09c48')),
    ],
  },
  sisters: {
    wall: BLUE,
    roof: 'slate',
    door: '#e8708c',
    windows: { flowers: '#e83c48', curtains: WHITE },
    washing: ['drawers', 'drawers', 'duster', 'sheet'],
  },
  smith: {
    wall: WHITE,
    roof: 'tile',
    door: '#2c6c40',
    yard: anvil,
    front: (wall) => wall.line(arc(0, 5.2, 0.42, 0.5, PI - 0.6, 2 * PI + 0.6, 12), 0.18, '#c0c8d0'),
  },
  sevenBoys: {
    wall: PINK,
    roof: 'tile',
    door: '#78b038',
    size: [27, 16, 9.5],
    washing: ['shirt', 'shirt', 'shirt', 'duster', 'shirt', 'shirt', 'shirt', 'shirt'],
    front: (wall) => times(7, (i) => wall.moved(0, 0, 0.6).board(3 + i * 1.1, 0, 0.7, 1.6 - i * 0.14, TAR)),
  },
  oldestMan: { wall: BLUE, roof: 'turf', door: WHITE, size: [21, 14, 8], yard: (s) => bench(s, RED) },
  weaver: {
    wall: CREAM,
    roof: 'slate',
    door: '#8c2848',
    size: [28, 15, 9],
    windows: { size: [4.6, 3.2], panes: [4, 2], curtains: '#c84860' },
  },
  newlyWeds: {
    wall: PINK,
    roof: 'tile',
    door: '#38c0b0',
    size: [22, 15, 9],
    windows: { shutters: '#38c0b0', flowers: WHITE },
  },
  lobsterman: { wall: BLUE, roof: 'turf', door: '#7c5c30', yard: creels },
  shepherd: {
    wall: CREAM,
    roof: 'turf',
    door: TAR,
    front: (wall) => wall.line([[2.8, 0], [3, 3], ...arc(3.6, 5.4, 0.45, 0.55, PI, -0.8, 8)], 0.16, '#a06c38'),
    yard: (s) => peatStack.on(s, {}),
  },
  northEnd: {
    wall: WHITE,
    roof: 'turf',
    door: TAR,
    size: [36, 15, 8],
    washing: ['jersey', 'jersey', 'duster', 'sock', 'sock'],
    yard: (s) => peatStack.on(s, {}),
  },
  halcrows: {
    wall: '#f0e4cc',
    roof: 'turf',
    door: '#f47c20',
    size: [25, 15, 8.4],
    sag: 1.7,
    windows: { size: [2, 2.3], panes: [2, 2] },
    front: (wall) => dryingFish(wall, -6.5, 7.2),
    yard: (s) => peatStack.on(s, {}),
  },
} satisfies Record<string, Home>;

/** The Gunn brothers share one house, which makes nineteen households. */
export type Household = keyof typeof HOMES | 'gunns';

interface HouseOptions extends Guests {
  readonly of?: Household;
  readonly open?: boolean;
  readonly smoke?: boolean;
}

export const washingOf = (of: Household) => (of === 'gunns' ? undefined : (HOMES[of] as Home).washing);

function yardHouse(s: Site, { open, smoke }: HouseOptions) {
  const halves = [
    [-1, RED],
    [1, SKY_BLUE],
  ] as const;
  const halving = (p: Panel) =>
    p.line(
      [
        [0, -0.6],
        [0, 10.6],
      ],
      0.45,
      '#ffffff',
      0.3,
    );
  const front = (wall: Panel) => {
    for (const [side, colour] of halves) {
      door(wall, side * 3.4, colour, { open });
      sash(wall, side * 10, 3.2, { shutters: colour, flowers: side < 0 ? RED : '#f89028' });
      hangingNet(wall, side * 15.6, colour);
    }
    halving(wall);
  };
  building(s, {
    size: [36, 16, 10],
    rise: 7,
    walls: limewash('#f0cc90'),
    roof: ROOFS.slate,
    coping: CREAM,
    chimneys: [-1, 1],
    smoke,
    south: front,
    north: halving,
    slope: halving,
  });
  for (const [side, colour] of halves) {
    pole(s, [side * 8, 0, 16.8], [side * 8, 0, 22], 0.14, IRON);
    pennant(s, [side * 8, 0, 22], 3, colour);
  }
}

function dwelling(s: Site, home: Home, { open, smoke }: HouseOptions) {
  const { size = [24, 15, 9], roof, windows } = home;
  const [length, depth, eaves] = size;
  const rise = depth * (roof === 'turf' ? 0.42 : 0.52);
  const style = { curtains: s.b.lit(home.door, 0.5), surround: home.wall === WHITE ? undefined : WHITE };
  const attic = (wall: Panel) => sash(wall, 0, eaves - 1.5, { ...style, size: [1.8, 2.4], panes: [2, 2] });
  const front = (wall: Panel) => {
    door(wall, 0, home.door, { open });
    for (const side of [-1, 1]) sash(wall, side * length * 0.3, 3, { ...style, ...windows });
    if (eaves > 15) for (const side of [-1, 0, 1]) sash(wall, side * length * 0.3, 11.2, style);
    home.front?.(wall);
  };
  const skylight = (slope: Panel) =>
    roof !== 'turf' && sash(slope, length * 0.16, 3.6, { size: [1.7, 2.2], panes: [2, 1], surround: '#9ca4b8' });
  building(s, {
    size,
    rise,
    smoke,
    sag: home.sag,
    walls: limewash(home.wall),
    roof: ROOFS[roof],
    coping: roof === 'turf' ? undefined : home.wall,
    chimneys: roof === 'turf' ? [-1] : [-1, 1],
    stack: roof === 'turf' ? masonry() : undefined,
    south: front,
    east: attic,
    west: attic,
    slope: skylight,
    north: (wall) => [-1, 1].map((side) => sash(wall, side * length * 0.22, 3.2, style)),
  });
  home.top?.(s.moved([0, 0, eaves + rise]));
}

/** One household's house, about the middle of its floor, with its door to the south. */
export const house = place((s, { of = 'cooper', guests = [], ...options }: HouseOptions) => {
  const home: Home | undefined = of === 'gunns' ? undefined : HOMES[of];
  const [length, depth, eaves] = home ? (home.size ?? [24, 15, 9]) : [36, 16, 10];
  const yard: Spot = [length * 0.36, -depth / 2 - 3, 0];
  const walls: Part = {
    at: [0, 0, 0],
    reach: [length / 2, depth / 2],
    draw: () => s.b.seeded(of, () => (home ? dwelling(s, home, options) : yardHouse(s, options))),
  };
  s.inOrder([walls, { at: yard, draw: () => s.size() > 1 && home?.yard?.(s.moved(yard)) }, ...guests]);
  return {
    door: s.anchor([0, -depth / 2 - 1, 0]),
    window: s.anchor([-length * 0.3, -depth / 2, 4.7]),
    ridge: s.anchor([0, 0, eaves + depth * 0.45]),
  };
});
