import type { Brush } from '../../medium/brush';
import { mix } from '../../medium/colour';
import { hypot, nth, PI, TAU, times } from '../../medium/maths';
import { arc, move, oval, points, shape, type Shape } from '../../medium/shapes';
import { jug, teapot } from '../../motifs/crockery';
import { candle, oilLamp } from '../../motifs/lamps';
import { floral } from '../../motifs/patterns';
import { fish } from '../../motifs/shore-life';
import { METALS } from '../../motifs/tones';
import type { Camera, Spot, View } from '../view';
import { rushChair, wingChair } from './chairs';
import { stationClock, type Time } from './clocks';
import { dresser } from './dresser';
import { ragRug, shelf, table } from './furniture';
import { block, onFace, shadowOn, WOODS } from './joinery';
import { anchor, assemble, standing, type Anchor, type Part } from './parts';
import { dropShadow } from './placing';
import { luggageLabel, notebookShelf } from './records';
import { deepWindow, door, room, type Outlook } from './room';
import { duster, fretsaw, HANGING } from './station-things';
import { stove } from './stove';
import { BLUE_TILES, limewash, OCHRE_STENCIL, SLATE_FLAGS } from './surfaces';

export const INDIGO_CLOTH = floral('#24347c', ['#f8e4b8', '#f0a060', '#e8c050', '#e88878'], 27, '#6c9ca0');

export const KITCHEN_VIEWS = {
  stove: { eye: [2.2, -8, 7], target: [1.2, 6, 2.6], scale: 82 },
  window: { eye: [-7, -2.2, 5.6], target: [7, -0.4, 3.1], scale: 88 },
  dresser: { eye: [-1.5, 7, 5.8], target: [1.2, -6, 3.2], scale: 86 },
  towerDoor: { eye: [8, -2, 5.8], target: [-6, 1, 3.2], scale: 84 },
  stoveAndWindow: { eye: [-6.5, -8, 6.4], target: [4, 3.4, 2.8], scale: 66 },
  stoveAndShelf: { eye: [6, -7.5, 6.4], target: [-3.2, 4, 3], scale: 72 },
  windowAndDresser: { eye: [-6.8, 3, 6.4], target: [4.6, -3, 3], scale: 66 },
  tableTop: { eye: [-3.8, -2, 5], target: [1.4, -1.1, 3], scale: 190 },
  above: { eye: [0, -5, 19], target: [0, 0.4, 0], scale: 52 },
} satisfies Record<string, Camera>;

const HOOKS = points('-2.5 4.8,2.5 4.4,5 2.6,-2.5 2,0 -1.2,5 -2.4,-2.5 -3.6,2.5 -0.4');
const ONION = shape('0 -16!,5 -9,12 0,8 10,0 12,-8 10,-12 0,-5 -9');
const TABLE: Spot = [1, -1.2, 0];
const LAMP: Spot = [2.5, -0.5, 2.5];

export const kitchenTable = (b: Brush, v: View) => table(b, v, { cloth: INDIGO_CLOTH });

interface KitchenOptions {
  readonly time?: Time;
  readonly redHand?: boolean;
  readonly notebooks?: number;
  /** The Wade and the distant village, never the tower. */
  readonly outlook?: Outlook;
  readonly lamp?: 'lit' | 'unlit' | 'none';
  /** What to leave out, because it is elsewhere in the picture or in the way. */
  readonly without?: readonly ('table' | 'chairs' | 'wingChair' | 'teapot' | 'clock' | 'fretsaw' | 'fire')[];
  readonly cutaway?: boolean;
  readonly among?: readonly Part[];
  readonly inWingChair?: (seat: Anchor) => unknown;
}

function label(b: Brush, wall: View, spot: Spot): void {
  if (wall.eye[2] - spot[2] < -2 * wall.eye[1])
    standing(wall, spot, ({ x, y, foot }) => luggageLabel(b, x, y, foot * 0.72)).draw();
}

function silhouetteOfOrde(b: Brush): void {
  b.line('-30 -44,0 -86!,30 -44', 2, '#e8c890');
  dropShadow(b, oval(0, 0, 50, 62), 6);
  b.solid(oval(0, 0, 50, 62), METALS.brass);
  for (const bead of arc(0, 0, 44, 56, 0, TAU, 36)) b.dot(...bead, 2.4, METALS.brass(0.95));
  b.flat(oval(0, 0, 38, 50), '#f4e4c0');
  b.fill(
    '-26 38!,-14 20,-12 10,-18 -4,-18 -18!,-22 -30,-4 -35,16 -32!,14 -22!,27 -17!,14 -15!,15 -10,22 -1!,16 2!,20 12,17 26!,8 23!,20 39!,0 45',
    b.ink,
  );
}

function hearth(b: Brush, wall: View, { time, redHand, without = [] }: KitchenOptions): void {
  const face = wall.face([0, 0, 0]);
  BLUE_TILES(b, face, { x: -2.4, y: 0, width: 4.8, height: 5 });
  shadowOn(b, face, -1.9, 0.3, 3.8, 2.6);
  for (const x of [-2.6, 2.25])
    block(
      b,
      wall,
      [
        [x, x + 0.35],
        [-0.2, 0],
        [0, 5],
      ],
      WOODS.oak,
    ).draw();
  const { rail } = stove(b, wall, { flue: 5, lit: !without.includes('fire') });
  if (wall.ahead([0.9, -2.3, 2.55]))
    duster(b, rail.x + rail.foot * 0.4, rail.y + rail.foot * 0.55, rail.foot, { as: 'hung' });
  shelf(b, wall, { width: 5.6, height: 5.13, colour: WOODS.elm });
  if (!without.includes('clock')) onFace(b, face, 0, 6.5, () => stationClock(b, 0, 0, 175, { time, redHand }));
  onFace(b, face, 4.1, 5.7, () => silhouetteOfOrde(b));
  standing(wall, [-2, -0.35, 5.13], ({ x, y, foot }) =>
    jug(b, x, y, foot * 0.85, { colour: '#f0c050', accent: '#c0402e' }),
  ).draw();
  standing(wall, [2, -0.35, 5.13], ({ x, y, foot }) => candle(b, x, y, foot * 0.9, { lit: false })).draw();
  label(b, wall, [1.3, -0.7, 5.05]);
  label(b, wall, [-1.6, -2.3, 2.55]);
}

/** Salt herring and strings of onions, hung from the beams. */
function provisions(b: Brush, v: View): void {
  const onions = () =>
    times(9, (i) =>
      b.solid(move(ONION, (i % 2 ? 9 : -9) + b.jitter(3), 112 - i * 10), b.pick(['#e8a848', '#d88038', '#f0c878'])),
    );
  const herring = () => [-1, 0, 1].forEach((side) => fish(b, side * 17, 66, 86, PI / 2 - side * 0.26));
  HOOKS.forEach(([east, north], i) => {
    if (hypot(east - v.eye[0], north - v.eye[1]) < 7) return;
    standing(v, [east, north, 8.45], ({ x, y, foot }) =>
      b.at(x, y, foot / 100, 0, () => {
        b.line('0 0,0 34', 2.5, '#f0d8a0');
        nth([onions, herring], i)();
      }),
    ).draw();
  });
}

/** The tower bulges into the room as three facets: the door is in the middle one and the shelf on its right. */
function towerFlank(b: Brush, wall: View, { notebooks = 1, without = [] }: KitchenOptions): Shape {
  const [left, middle, right] = [
    wall.moved([-3.25, -0.5, 0], -18),
    wall.moved([0, -1, 0]),
    wall.moved([3.25, -0.5, 0], 18),
  ];
  const inView = [left, right, middle].filter((facet) => facet.eye[1] < 0);
  // White in a red room takes a warm shade.
  b.withLight({ shade: mix(b.light.shade, '#e09860', 0.6) }, () =>
    inView.forEach((facet) => limewash()(b, facet.face([0, 0, 0]), { x: -1.7, y: 0, width: 3.4, height: 8.5 })),
  );
  if (inView.includes(middle)) {
    door(b, middle, { arched: true });
    label(b, middle, [1.05, -0.1, 2.85]);
  }
  if (inView.includes(left) && !without.includes('fretsaw'))
    onFace(b, left.face([0, 0, 0]), 0.4, 4.9, () => fretsaw(b, 0, 0, 150, { angle: HANGING }));
  return inView.includes(right) ? notebookShelf(b, right, notebooks) : [];
}

/** The keeper's kitchen: 14 feet from west to east and 12 from south to north. */
export function keepersKitchen(b: Brush, v: View, options: KitchenOptions = {}) {
  const { lamp = 'unlit', without = [], among = [], outlook, cutaway } = options;
  const tableTop = (east = 0, north = 0) => anchor(v, [TABLE[0] + east, TABLE[1] + north, 2.5]);
  let notebooks: Shape = [];
  room(b, v, {
    cutaway,
    walls: OCHRE_STENCIL,
    floor: SLATE_FLAGS,
    underfoot: () => ragRug(b, v.moved([-0.8, 1.7, 0])),
    north: (wall) => hearth(b, wall, options),
    east: (wall) => deepWindow(b, wall, { outlook, curtains: '#6c98d8' }),
    south(wall) {
      door(b, wall.moved([3.2, 0, 0]));
      dresser(b, wall.moved([-2.4, 0, 0]));
      label(b, wall, [-2.4, -1.65, 2.37]);
      label(b, wall, [-0.1, -0.72, 5.5]);
    },
    west: (wall) => (notebooks = towerFlank(b, wall, options)),
  });
  if (v.eye[2] < 8) b.seeded('provisions', () => provisions(b, v));
  const laidTable = () => {
    kitchenTable(b, v.moved(TABLE));
    assemble(v, [
      standing(v, LAMP, ({ x, y, foot }) => lamp !== 'none' && oilLamp(b, x, y, foot * 1.9, { lit: lamp === 'lit' })),
      standing(v, [2.2, -2, 2.5], ({ x, y, foot }) => without.includes('teapot') || teapot(b, x, y, foot * 0.75)),
    ]);
  };
  const chair = (spot: Spot, turn: number) => standing(v, spot, () => rushChair(b, v.moved(spot, turn)));
  const movable: Record<'table' | 'chairs' | 'wingChair', Part[]> = {
    table: [
      {
        extent: [
          [-1.5, 3.5],
          [-2.8, 0.4],
          [0, 2.5],
        ],
        draw: () => b.seeded('table', laidTable),
      },
    ],
    chairs: [chair([4.3, -1.4, 0], -80), chair([-1.3, -3.6, 0], 170)],
    wingChair: [
      standing(v, [4.3, 3.9, 0], () => wingChair(b, v.moved([4.3, 3.9, 0], -32), { sitter: options.inWingChair })),
    ],
  };
  assemble(v, [
    ...(['table', 'chairs', 'wingChair'] as const).flatMap((name) => (without.includes(name) ? [] : movable[name])),
    ...among,
  ]);
  const font = anchor(v, LAMP);
  return {
    table: tableTop,
    sill: (along: number) => anchor(v, [7.2, (0.5 - along) * 3.8, 3]),
    mantel: (along: number) => anchor(v, [(along - 0.5) * 5.6, 5.65, 5.13]),
    flame: { ...font, y: font.y - font.foot * 1.9 * 0.68 },
    fire: anchor(v, [-0.9, 4.1, 1.65]),
    clock: anchor(v, [0, 6, 6.5]),
    rug: anchor(v, [-0.8, 1.7, 0]),
    notebooks,
  };
}
