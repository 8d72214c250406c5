import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { sundries } from '../cast/sundries';
import { figure } from '../figure/figure';
import { type Person } from '../figure/person';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { contours, fromEdge, near, rays, type Field } from '../medium/fields';
import { HEIGHT, WIDTH } from '../medium/format';
import { abs, atan2, cos, floor, hypot, lerp, max, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  bounds,
  curve,
  distance,
  heading,
  inside,
  lengthOf,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { landform } from '../modelling/landform';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { kettle, teapot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { basket, cask, creel } from '../motifs/gear';
import { lantern } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { crag } from '../motifs/rock';
import { coil, rope } from '../motifs/rope';
import { dulse, kelp, wrack } from '../motifs/seaweed';
import { sheep } from '../motifs/sheep';
import { fish, shell } from '../motifs/shore-life';
import { surf } from '../motifs/surf';
import { bloom } from '../motifs/wild-flowers';
import { boatyard } from '../places/outdoors/boatyard';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { pier } from '../places/outdoors/pier';
import { cottage } from '../places/outdoors/station';
import { steamer } from '../places/outdoors/steamer';
import { tower } from '../places/outdoors/tower';
import { peatStack } from '../places/outdoors/yards';
import { view } from '../places/view';
import { eiderDuck } from '../props/eider-duck';
import { GUNN_PAINT } from '../props/gunn-boats';
import { perchedMigrant } from '../props/migrant-perched';
import { rhubarbLeaf } from '../props/rhubarb';
import { roostingBird } from '../props/roosting-birds';
import { theLoaf } from '../props/the-loaf';
import { woolBall } from '../props/wool-ball';

const PARCHMENT = '#f8e8bc';
const SEPIA = '#40202c';
const RED = '#c83028';
const NAVY = '#1c3468';
const GOLD = '#f0b838';
const SEA = ramp('#d0f4d8 #70d8c8 #30b0b8 #1880b0 #18549c');
const PASTURE = ramp('#185450 #3c9044 #90c444 #e8e878');
const HEATHER = ramp('#34185c #782c80 #c05098 #f098b8 #ffd8c8');
const BRACKEN = ramp('#40243c #884830 #cc8430 #f0c050 #fcec9c');
const VIOLET = ramp('#241c60 #4c3498 #8860c4 #c8a0e4 #ffe0d8');
const SANDSTONE = ramp('#38204c #84385c #c86458 #f4b078');
const BORDER = 48;

const ULLASAY = rough(
  shape(
    '206 690,228 716,244 756,272 768,288 740,304 708,346 684,400 676,454 684,496 706,518 738,530 768,558 758,576 720,596 686,602 650,578 610,590 562,640 526,652 478,598 440,566 404,616 366,626 302,592 270,590 208,524 186,490 148,478 104,420 94,370 126,360 184,324 208,268 200,230 256,232 322,194 380,230 436,208 502,250 560,242 606,208 636',
  ),
  5,
  20,
);
const HEAD = rough(shape('164 700,150 676,112 666,76 680,72 712,64 742,88 746,112 730,146 724'), 3, 14);
const [offUllasay, offHead] = [fromEdge(ULLASAY), fromEdge(HEAD)];
const offshore: Field = (x, y) => min(offUllasay(x, y - 10), offHead(x, y - 10), hypot(x - 300, (y - 846) * 1.6) - 36);

const SHORE_STREET = curve('276 730,296 696,342 674,400 666,458 674,504 697,530 730');
const SHEPHERD: Person = {
  ...islander('shepherd', 'man'),
  face: { whiskers: 'fringe', lined: true },
  hair: { colour: '#e8e4dc', style: 'short' },
  hat: undefined,
  top: { cloth: '#f4e8d0', neck: 'collar' },
  coat: { cloth: '#208078', cut: 'waistcoat' },
};

const offMoor = fromEdge(shape('290 250,390 200,480 200,516 290,590 310,548 390,556 450,440 470,280 484,244 390'));
const moorland: Field = (x, y) => step(16, -26, offMoor(x, y));
const SHOULDERS = [
  [near(306, 330, 40, 44), 34],
  [near(474, 372, 42, 36), 36],
  [near(340, 410, 50, 28), 22],
  [near(440, 236, 40, 26), 30],
  [near(572, 340, 30, 26), 18],
] as const;
const [summit, massif] = [near(392, 356, 52, 34), near(392, 350, 96, 76)];

/** How far up the sheet the ground is lifted at a place on the plan. */
const rise: Field = (x, y) => {
  const bulk =
    50 * summit(x, y) + 44 * massif(x, y) + SHOULDERS.reduce((sum, [hill, height]) => sum + height * hill(x, y), 0);
  const bearing = atan2(y - 340, x - 392) + 0.3 * noise(x, y, 50);
  const spurs = 0.6 - abs(sin(bearing * 4.5));
  return bulk + spurs * min(bulk, 40) * 0.2 * step(14, 70, hypot(x - 392, y - 340)) + 3.5 * noise(x, y, 56, 40);
};

function label(b: Brush, text: string, x: number, y: number, angle = 0) {
  const half = text.length * 3.5 + 6;
  b.at(x, y, 1, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => b.flat(move(poly('-4 -4,10 -4,5 3,10 11,-4 11'), half, 0), '#dc9c60'));
    b.flat(
      ribbon(
        [
          [-half, 1],
          [0, -1],
          [half, 1],
        ],
        16,
      ),
      PARCHMENT,
    );
    write(b, text, 0, 4, 12, { font: 'italic', align: 'centre', colour: SEPIA, fit: half * 2 - 6 });
  });
}

function spout(b: Brush, x: number, y: number) {
  times(11, (_, t) => {
    const splay = t * 2 - 1;
    b.flick(x, y, -PI / 2 + splay * 0.15, 54 - abs(splay) * 12, 3.4, '#f8fff4', splay * 0.6);
    b.dot(...polar(x, y, -PI / 2 + splay * 0.9, 60 - abs(splay) * 14), 2.2, '#f8fff4');
  });
}

const WHALE_HIDE = ramp('#0c1030 #202c5c #48608c #a0c0d8');
const WHALE_BELLY = ramp('#6878a8 #c8d4e0 #fffae8');

function splash(b: Brush, x: number, y: number, reach: number) {
  for (const ring of [1.1, 1.4]) b.cut(arc(x, y, reach * ring, reach * ring * 0.3, -0.5, PI + 0.5), 2, '#e0fcf0');
  times(reach * 1.4, (_, t) => {
    const [splay, height] = [t * 2 - 1, reach * b.random(0.15, 0.6)];
    const root: Point = [x + splay * reach * 0.8, y + 5 * sin(t * PI)];
    b.flick(...root, -PI / 2 + splay * 0.8, height, 2.6, b.pick(['#f8fff4', '#b0ece4']), splay * 0.5);
    b.dot(...polar(...root, -PI / 2 + splay, height * 1.6), b.random(0.5, 1.3), '#f8fff4');
  });
  surf(b, arc(x, y, reach * 0.9, 6, 0, PI), 3.4);
}

/** The fore part of a humpback, engraved as on an old chart. It points right, with its snout at 150. */
function humpback(b: Brush) {
  const body = shape(
    '-30 -14!,4 -22,12 -31!,22 -25,62 -28,104 -21,136 -11,151 -3!,150 5,132 20,98 32,56 32,10 22,-30 12!',
  );
  const flipper = (spine: string) => {
    const blade = ribbon(spine, (t) => 3 + 14 * sin(PI * lerp(0.25, 1, t)));
    times(7, (_, t) =>
      b.flat(
        oval(...polar(...along(spine, 0.2 + t * 0.7), heading(spine, t) - PI / 2, 7 - t * 4.5), 2.4),
        WHALE_BELLY(0.8),
        0.6,
      ),
    );
    b.solid(blade, WHALE_BELLY);
    b.cut(move(curve(spine), -3, -1), 6, WHALE_HIDE(0.45));
  };
  flipper('84 -14,76 -44,52 -70');
  const { tone, flow } = b.solid(body, WHALE_HIDE, { from: -1.4 });
  b.carve(body, { flow, gap: 3, length: 20, width: (x, y) => 0.3 * tone(x, y), colour: WHALE_HIDE(1) });
  b.clip(body, () => {
    const throat = shape('153 1!,126 5,102 9,80 13,44 16,6 26!,60 42,130 32');
    b.paint(throat, (x, y) => WHALE_BELLY(1.2 - (y + x * 0.12) / 52), { edge: 0 });
    times(6, (i) =>
      b.cut(
        [
          [151, 2],
          [120, 8 + i * 3.4],
          [78, 16 + i * 3.4],
          [24, 22 + i * 2],
        ],
        1.2,
        WHALE_HIDE(0.4),
      ),
    );
  });
  b.line('151 -2,128 -5,108 -3,98 4,92 5', 1.6);
  for (const knob of points('142 -7,134 -10,126 -12,118 -14,110 -17,122 -8,112 -10,140 0,131 0'))
    b.flat(oval(...knob, 1.6), WHALE_HIDE(0.9), 0.5);
  b.cut(arc(93, -1, 4, 3, PI, TAU), 1, WHALE_HIDE(1));
  b.dot(93, -1, 1.8);
  b.key(body, 1.2);
  flipper('80 12,68 44,40 76');
}

/** The flukes of a sounding whale, standing on 0, 0. */
function flukes(b: Brush) {
  const tail = shape(
    '-12 2!,-7 -20,-9 -32,-30 -38,-46 -52,-50 -66!,-34 -58,-14 -58,0 -50!,14 -60,34 -62,52 -72!,46 -54,30 -39,9 -31,9 -18,16 2!',
  );
  b.solid(tail, WHALE_HIDE);
  for (const blaze of ['-44 -58,-16 -53,-8 -42,-28 -43', '45 -63,16 -55,9 -43,29 -45'])
    b.paint(rough(blaze, 1.5, 5), WHALE_BELLY(0.8), { edge: 0, flow: rays(0, -20) });
  times(12, (_, t) => b.flick(t * 80 - 40, -32 - 56 * (t - 0.5) ** 2, PI / 2, b.random(8, 26), 1.3, '#f8fff4'));
  splash(b, 2, 2, 24);
}

/** A killer whale's back and fin, breaking the water to the left. */
function killerWhale(b: Brush, fin: number) {
  const back = shape('-48 2!,-42 -11,-20 -20,8 -19,32 -10,48 2!,0 6');
  b.solid(
    [
      ...curve([
        [-10, -18],
        [0, -18 - fin * 0.6],
        [12, -18 - fin],
      ]),
      ...curve([
        [12, -18 - fin],
        [12, -18 - fin * 0.4],
        [19, -14],
      ]),
    ],
    WHALE_HIDE(0.08),
  );
  b.solid(back, (tone: number) => WHALE_HIDE(tone * 0.45));
  b.fill('-34 -8,-26 -13,-15 -12,-22 -7', WHALE_BELLY(1));
  b.fill('12 -17,26 -12,20 -7,6 -7,14 -11', WHALE_BELLY(0.3));
  b.cut('-40 -11,-22 -18,-6 -18', 1.6, WHALE_HIDE(1));
  surf(b, curve('-54 0,-30 6,10 7,58 2'), 3.4);
}

function baskingSeal(b: Brush, colour: Colour) {
  b.solid('26 -16!,20 -24,10 -22,2 -13,-14 -9,-24 -12,-32 -19!,-29 -10!,-35 -6!,-22 -2,-6 4,12 2,19 -10', colour);
  for (const at of b.scatter(oval(-2, -5, 13, 4), 5)) b.dot(...at, 0.9, b.lit(colour, -0.7));
  b.dot(18, -19, 1.4);
  b.dot(25.5, -16.5, 1.3);
  b.flick(8, -3, 2.3, 11, 4, b.lit(colour, -0.6));
}

/** One subject of the border, about 40 across and centred on 0, 0. */
type Emblem = (b: Brush) => unknown;

const puffin: Emblem = (b) => {
  for (const x of [-4, 3]) b.flat(move(poly('0 13,2 13,2 18,7 20,-1 20'), x, 0), '#f86820', 0.5);
  b.solid('-15 14!,-9 -2,-6 -16,2 -20,9 -14,8 -4,9 6,2 15', '#242440');
  b.solid('7 -4,10 5,3 15,-5 13,0 2', '#fffaf0', { edge: 0.5 });
  b.fill(oval(3, -12.5, 5.4, 5), '#fffaf0');
  b.flat('8 -18!,14 -15,18 -10!,8 -7!', '#f05020', 0.6);
  b.dot(4, -14, 1.1);
};

const crab: Emblem = (b) => {
  for (const side of [-1, 1])
    b.at(0, 2, [side, 1], 0, () => {
      times(4, (i) => b.flick(8, i * 2, i * 0.3 - 0.1, 14, 2.6, '#f8a060', 0.6));
      b.line('9 -4,16 -8,14 -13', 3, '#f8a060');
      b.solid('16 -11,13 -19,4 -19!,9 -15!,4 -13!', '#f88040');
    });
  b.solid(oval(0, 2, 13, 9), '#e86830');
  for (const x of [-3, 3]) b.dot(x, -7, 1.3, PARCHMENT);
};

const jellyfish: Emblem = (b) => {
  times(7, (i) => b.flick(i * 3.6 - 11, -2, 1.5, b.random(15, 23), 1.8, '#f8c0d8', b.jitter(0.7)));
  b.solid('-16 0!,-11 -14,0 -18,11 -14,16 0!,0 2', '#c8c8fc');
  for (const x of [-7, 0, 7]) b.key(oval(x, -7, 2.6), 1.2, '#c04898');
};

const urchin: Emblem = (b) => {
  times(40, (i) => b.flick(0, 0, (i * TAU) / 40, 20, 2, '#fcd8e0'));
  b.solid(oval(0, 0, 13), '#e87890');
  times(30, (i) => b.dot(...polar(0, 0, (i * TAU) / 10, 4 + floor(i / 10) * 3.4), 0.9, PARCHMENT));
};

const anchor: Emblem = (b) => {
  for (const bar of ['0 -13,0 18', '-9 -9,9 -9', '-15 6,-10 15,0 18,10 15,15 6']) b.line(bar, 3.2, GOLD);
  for (const x of [-15, 15]) b.fill(move(poly('-4 9,0 0,4 9'), x, 0), GOLD);
  b.key(oval(0, -16, 3.6), 2, GOLD);
};

const posy =
  (kind: Parameters<typeof bloom>[1]): Emblem =>
  (b) => {
    for (const angle of [-2.6, -0.6]) leaf(b, 0, 20, angle, 19, PASTURE(0.6));
    for (const [x, y, radius] of [
      [10, 1, 8],
      [-6, -7, 12],
    ] as const) {
      b.line(
        [
          [0, 21],
          [x * 0.6, 10],
          [x, y],
        ],
        1.5,
        PASTURE(0.7),
      );
      bloom(b, kind, x, y, radius);
    }
  };
const perched =
  (kind: Parameters<typeof perchedMigrant>[1], way = 1): Emblem =>
  (b) =>
    perchedMigrant(b, kind, [way * 3, 16], way * 45);
const flying =
  (kind: Parameters<typeof flyingBird>[1], pose: 'up' | 'soar' | 'down', way = 1): Emblem =>
  (b) =>
    flyingBird(b, kind, 0, pose === 'up' ? 9 : 0, way * (pose === 'soar' ? 43 : 56), { pose });
const seashell =
  (kind: Parameters<typeof shell>[1], colour: Colour): Emblem =>
  (b) =>
    shell(b, kind, 0, 0, 18, colour);

/** The border takes from these two lists by turns, and repeats nothing. */
const ON_DARK_TILES: readonly Emblem[] = [
  seashell('scallop', '#fcc0a0'),
  posy('daisy'),
  crab,
  flying('gannet', 'soar'),
  posy('thrift'),
  seashell('winkle', '#f8cc50'),
  (b) => fish(b, 0, 0, 48, -0.7),
  posy('primrose'),
  anchor,
  posy('campion'),
  jellyfish,
  (b) => standingGull(b, 0, 18, -32),
  posy('marigold'),
  seashell('mussel', '#88a8e0'),
  (b) => sheep(b, 0, 15, -36),
  posy('iris'),
  urchin,
  seashell('starfish', '#f89838'),
  posy('clover'),
  flying('tern', 'up'),
  (b) => lantern(b, 0, 20, 40, { lit: true }),
  posy('squill'),
  seashell('limpet', '#f4e4c0'),
  posy('buttercup'),
  (b) => coil(b, 0, 0, 18, { tilt: 0.9 }),
  flying('fulmar', 'soar', -1),
  posy('redCampion'),
  (b) => teapot(b, 0, 13, 25),
  posy('cottonGrass'),
  (b) => fish(b, 0, 0, 48, 0.7, ramp('#a82828 #f08038 #ffe0a0')),
  posy('harebell'),
  flying('gull', 'up'),
  (b) => basket(b, 0, 18, 32),
  posy('orchid'),
];
const ON_PALE_TILES: readonly Emblem[] = [
  puffin,
  (b) => wrack(b, 0, 21, 40, -PI / 2),
  perched('robin', -1),
  (b) => boat(b, 0, 14, 34, { sail: '#c86030', colour: NAVY, beached: true }),
  flying('oystercatcher', 'up'),
  posy('poppy'),
  perched('starling'),
  (b) => b.at(0, 19, 0.08, 0, () => eiderDuck(b)),
  (b) => creel(b, 0, 13, 34),
  perched('goldcrest', -1),
  (b) => dulse(b, 0, 20, 36, -PI / 2),
  flying('raven', 'up', -1),
  (b) => woolBall(b, 0, 0, 16, RED),
  perched('fieldfare', -1),
  (b) => kettle(b, 0, 17, 32),
  flying('goose', 'up', -1),
  posy('heather'),
  perched('blackbird', -1),
  (b) => cask(b, 0, 17, 34, { colour: '#2c60b8' }),
  (b) => b.at(0, 17, 0.35, 0, () => roostingBird(b, 'siskin', 'upright')),
  (b) => rhubarbLeaf(b, [-14, 20], [-3, 4], 24, 0.5),
  perched('brambling'),
  (b) => sundries(b, { at: [0, 19], size: 130, pose: 'sit', facing: 20 }),
  flying('thrush', 'up'),
  (b) => kelp(b, 0, 21, 42, -PI / 2),
  perched('redwing'),
  (b) => sheep(b, 0, 15, 35, { fleece: '#684030', horns: true, pose: 'looking' }),
  (b) => b.at(0, 17, 0.35, 0, () => roostingBird(b, 'chaffinch', 'upright')),
  (b) => b.at(3, 8, 0.68, 0, () => baskingSeal(b, '#787898')),
  perched('snowBunting'),
  (b) => peatStack(b, view({ at: [0, 12], scale: 4.6, yaw: 24, pitch: 16 })),
  (b) => b.at(0, 17, 0.35, 0, () => roostingBird(b, 'thrush', 'upright')),
  (b) => boat(b, 0, 6, 40, { colour: RED, tilt: 0.7, turn: 0.5, beached: true }),
  (b) => presently(b, { at: [-2, 17], size: 36, pose: 'stand', facing: 80 }),
];

function borderTile(b: Brush, x: number, y: number, index: number) {
  const tile = rect(x - 24, y - 24, 48, 48);
  const [grounds, emblems] =
    index % 2
      ? [[PARCHMENT, '#f8d088', '#d8e8c8', '#f8d0c0', '#c8e4ec'], ON_PALE_TILES]
      : [[NAVY, '#a82c34', '#14686c', '#583070'], ON_DARK_TILES];
  b.paint(tile, nth(grounds, index / 2), { vary: 0.08 });
  b.clip(tile, () => b.at(x, y, 1, 0, () => nth(emblems, index / 2)(b)));
}

function pointingHand(b: Brush) {
  const skin = ramp('#b86858 #f0b088 #ffe4c0');
  b.solid('-28 -14,-8 -22,14 -19,56 -18,64 -13,56 -8,24 -7!,20 18,-4 20,-28 12', skin);
  times(3, (i) => b.solid(move('2 -4,22 -5,28 0,22 5,4 5', 4 - i * 3, i * 8.5 - 2), skin));
  b.solid('-16 -10,2 -12,18 -6,19 1,6 0,-10 4', skin);
  b.flat(oval(56, -14.5, 4, 2.2), '#fff0e0', 0.5);
  b.solid(poly('-66 -21,-34 -18,-34 18,-66 23'), '#e04028');
  b.flat(poly('-36 -19,-26 -17,-26 16,-36 19'), '#fffaf0');
  for (const x of [-56, -45]) b.flat(oval(x, 11, 3), GOLD);
}

export default scene(
  { colour: '#fff0b8', shade: '#383878', ink: '#241830', from: -2.6 },
  {
    sea(b) {
      const depth: Field = (x, y) => floor(sqrt(max(0, offshore(x, y))) * 0.5) / 5.2 + 0.08 * noise(x, y, 90);
      b.paint(SHEET, (x, y) => SEA(depth(x, y)), { flow: contours(offshore), edge: 0, vary: 0.06, drift: 1 });
      b.carve(SHEET, {
        flow: contours(offshore),
        gap: 6,
        length: 50,
        width: (x, y) => 0.26 * step(60, 0, offshore(x, y)),
        colour: '#f4fff0',
      });
      times(32, (i) =>
        b.line([[636, 138], polar(636, 138, (i * TAU) / 32, 1000)], 0.7, i % 2 ? PARCHMENT : NAVY, 0.45),
      );
      for (const [x, y] of b.scatter(SHEET, 40, 24))
        if (offshore(x, y) > 36)
          times(3, (i) => {
            b.cut(arc(x + i * 10 - 10, y + 2, 5.5, 5, 0, PI), 2.2, NAVY, 0.5);
            b.cut(arc(x + i * 10 - 10, y, 5.5, 5, 0, PI), 1.8, '#e0fcf0');
          });
    },
    wade(b) {
      const road = curve('154 704,174 698,194 706,216 696');
      b.paint(ribbon(road, 30), '#e8c060', { edge: 0, loose: true, length: 6 });
      b.paint(ribbon(road, 10), '#c85840', { length: 4, vary: 0.4 });
    },
    land(b) {
      for (const coast of [ULLASAY, HEAD]) {
        const foot = coast.map(([x, y]): Point => [
          x - 7 * step(330, 220, x) * step(640, 560, y),
          y + (x > 180 ? lerp(24, 9, step(520, 640, y)) : 22),
        ]);
        b.key(rough(foot, 2, 5), 6, '#fffff0');
        crag(b, foot, SANDSTONE, { block: [7, 20] });
        b.paint(coast, (x, y) => PASTURE(0.55 + floor(3 * noise(x, y, 60, 26)) * 0.13), {
          flow: -1.4,
          length: 7,
          vary: 0.18,
          drift: 1,
          edge: 1.3,
        });
      }
      times(12, (_, t) => {
        b.flat(rect(160 + t * 48, 708 + 3 * sin(t * TAU + 2.6), 2, 8), '#fffaf0', 0.4);
        b.dot(161 + t * 48, 708 + 3 * sin(t * TAU + 2.6), 1.3);
      });
    },
    hills(b) {
      // Seen from half way up the sky, both depths and heights shrink by this much.
      const slant = sqrt(0.5);
      const [northSlope, peatMoss] = [near(396, 250, 70, 56), near(310, 456, 56, 26)];
      b.clip(ULLASAY, () =>
        landform(
          b,
          ULLASAY,
          view({ at: [0, 0], scale: 1, yaw: 0, pitch: 45 }),
          {
            mesh: [250, 340],
            place(u, v) {
              const [x, y] = [lerp(180, 670, u), lerp(790, 80, v)];
              return [x, -y / slant, rise(x, y) / slant, 0];
            },
          },
          {
            colour({ at: [x, north, up], normal }) {
              const y = -north * slant;
              const ragged = 0.14 * noise(x, y, 12, 5) + 0.1 * noise(x, y, 3, 2);
              const tone = 0.2 + 0.34 * normal[2] - 0.44 * normal[0] - 0.08 * normal[1] + ragged * 0.14;
              const heath = mix(
                HEATHER(tone),
                BRACKEN(tone),
                step(-0.08, 0.08, 0.5 * noise(x, y, 70, 30) - 0.16 + northSlope(x, y) + peatMoss(x, y) + ragged),
              );
              const hill = mix(heath, VIOLET(tone), step(44, 76, up + ragged * 40) * step(290, 330, y));
              return mix(
                PASTURE(tone + 0.06 + 0.1 * noise(x, y, 60, 26)),
                hill,
                step(0.4, 0.52, moorland(x, y) + ragged * 0.7),
              );
            },
          },
        ),
      );
      b.key(ULLASAY, 1.3);
    },
    hachures(b) {
      const ground = b.snapshot();
      const lifted = ([x, y]: Point): Point => [x, y - rise(x, y)];
      for (const [x, y] of b.scatter(rect(240, 200, 360, 280), 4.4)) {
        const [east, south] = [rise(x, y) - rise(x + 1, y), rise(x, y) - rise(x, y + 1)];
        if (south < -0.4 || moorland(x, y) < 0.5 || !b.chance(hypot(east, south))) continue;
        const [top, foot] = [lifted([x, y]), lifted(polar(x, y, atan2(south, east), 6))];
        b.flick(
          ...top,
          heading([top, foot], 0.5),
          distance(top, foot),
          1.2,
          b.lit(ground(...top), east < 0 && b.chance(0.5) ? 0.4 : -0.5),
        );
      }
    },
    herbage(b) {
      const ground = b.snapshot();
      for (const [x, level] of b.scatter(ULLASAY, 12, 10).filter((at) => offUllasay(...at) < -12)) {
        const y = level - rise(x, level);
        const isMoor = moorland(x, level) > 0.5;
        if (b.chance(0.5)) times(3, (i) => b.flick(x, y, i * 0.5 - 2.07, 6, 1.3, b.lit(ground(x, y), -0.6)));
        else if (isMoor) times(6, () => b.dot(x + b.jitter(4), y + b.jitter(2.4), 0.9, b.lit(ground(x, y), 0.55)));
        else if (b.chance(0.5))
          flower(b, x, y, 2.6, [b.pick(['#fffaf0', '#f8a0c0', '#fce040']), '#e08020'], { edge: 0 });
      }
      const burn = rough(curve('412 340,424 380,412 412,430 450,436 488'), 4, 14);
      b.cut(burn, 4.4, SEA(0.9));
      b.cut(burn, 1.8, SEA(0.1));
    },
    fields(b) {
      const infield = shape('268 540,330 506,400 540,500 520,556 540,552 620,510 626,400 590,290 626,270 600');
      for (const { at, corners } of b.cells(infield, 40, 27, 0.2)) {
        if (!inside(infield, ...at)) continue;
        const crop = b.pick(['#f0c040', '#e09838', '#88b838', '#3c8c48', '#a86038', '#f4dc80']);
        b.paint(corners, crop, { edge: 0 });
        b.carve(corners, {
          flow: b.pick([0.2, 1.2, -0.7]),
          gap: 4.5,
          length: 70,
          width: 0.36,
          colour: b.lit(crop, -0.45),
        });
        const wall = [...corners, nth(corners, 0), nth(corners, 0)];
        times(lengthOf(wall) / 3.6, (_, t) =>
          b.flat(oval(...along(wall, t), 2.2, 1.8), b.pick(['#d8c8c8', '#a090a8']), 0.5),
        );
      }
    },
    longSand(b) {
      b.paint(
        rough('600 676,574 644,560 604,574 560,626 534,630 548,608 576,604 616,612 650', 2, 9),
        (x, y) => mix('#fffae4', '#ecc878', step(-8, 8, offUllasay(x, y))),
        { flow: contours(offUllasay), edge: 0.7, drift: 1 },
      );
      surf(b, curve('632 550,610 578,606 616,614 650,602 680'), 3);
      for (const [x, y, scale, colour] of [
        [590, 580, 0.75, '#8888a8'],
        [590, 622, -0.7, '#c09870'],
      ] as const)
        b.at(x, y, scale, 0, () => baskingSeal(b, colour));
    },
    tracks(b) {
      for (const track of [
        curve('212 694,250 700,284 712'),
        SHORE_STREET,
        rough(curve('510 700,540 656,490 596,400 560,378 510,420 466,510 440,536 370,506 290,486 216,430 150'), 3, 22),
      ]) {
        b.line(track, 5.6, '#7c4838');
        b.line(track, 4, '#f8dca0');
      }
    },
    cairn(b) {
      b.shadow(oval(404, 280, 46, 8), 0.45);
      times(5, (row) =>
        times(5 - row, (i) =>
          b.solid(b.blob(378 + row * 3.6 + i * 7.4, 264 - row * 6, 5, 3.8), b.pick(['#d8c8c0', '#a898b0'])),
        ),
      );
      const {
        leftHand: [x, y],
      } = figure(b, SHEPHERD, {
        at: [416, 280],
        size: 100,
        pose: 'sit-on-ground',
        facing: 35,
        head: { turn: -50 },
        leftHand: [442, 250],
      });
      for (const [width, colour] of [
        [3, SEPIA],
        [1.6, GOLD],
      ] as const)
        b.line(move(curve('-1 36,0 0,1 -24,6 -30,10 -25,8 -18'), x, y), width, colour);
      figure(b, CAST.ida, {
        at: [374, 282],
        size: 102,
        pose: 'sit-on-ground',
        facing: -45,
        leftHand: [364, 262],
        rightHand: [352, 258],
        between: () => b.flat(poly('346 250,361 252,366 265,351 264'), '#fffaf0', 0.6),
      });
    },
    peatBanks(b) {
      for (const bank of ['262 452,290 440,322 436', '292 474,330 458,372 454']) {
        b.paint(ribbon(move(curve(bank), 0, -8), 13), '#c8b050', { edge: 0, loose: true, length: 6 });
        b.paint(rough(ribbon(bank, 9), 1.5, 6), '#58301c', { flow: PI / 2, vary: 0.4 });
      }
      for (const at of points('282 436,306 430,336 450,360 446'))
        peatStack(b, view({ at, scale: 2.9, yaw: 24, pitch: 16 }));
      presently(b, {
        at: [486, 458],
        size: 54,
        pose: 'walk',
        facing: 80,
        inCart: ({ seat }) => b.solid(b.blob(seat[0] + 4, seat[1] + 2, 15, 8), '#58301c'),
      });
    },
    millLoch(b) {
      const loch = rough('404 502,424 484,456 486,486 474,520 484,506 500,482 504,462 516,432 510', 2, 10);
      b.line('510 488,530 500,548 512,572 504,590 520,604 522,616 538', 4, SEA(0.75));
      b.key(loch, 4, PASTURE(0));
      b.paint(loch, (_, y) => SEA(1 - (y - 478) / 60), { vary: 0.25 });
      for (const [x, y] of points('446 496,476 502')) standingGull(b, x, y, 15, { afloat: true });
    },
    kirn(b) {
      const hole = b.blob(542, 244, 31, 21, 0.1);
      crag(b, hole, SANDSTONE, { block: [6, 16] });
      b.clip(hole, () => b.paint(oval(542, 254, 31, 20), '#140c28'));
      b.key(oval(542, 241, 38, 27), 0.9);
      times(18, (_, t) => b.flat(rect(541 + cos(t * TAU) * 38, 238 + sin(t * TAU) * 27, 2.2, 8), '#f0d8a8', 0.5));
      b.at(556, 286, 1, -0.08, () => {
        b.flat(rect(-2, 0, 4, 22), '#784428');
        b.flat(rect(-31, -9, 62, 18), '#fffaf0', 1.2);
        write(b, 'DANGER', 0, 5, 13, { font: 'sign', align: 'centre', colour: RED, fit: 56 });
      });
    },
    pews(b) {
      const brink = curve('300 206,284 226,264 250,262 296,256 330,226 352');
      const cliff = rough([...brink, ...curve('208 362,216 322,212 262,234 220,264 198')], 3, 10);
      b.key(cliff, 3, '#fffff0');
      crag(b, cliff, SANDSTONE, { block: [10, 34] });
      b.paint(ribbon(brink, 9), PASTURE(0.5), { edge: 0, loose: true, length: 7, flow: 2.4 });
      for (const [x, y] of points('262 224,240 254,236 284,238 314,230 342')) {
        b.cut(segment(x - 22, y + 2, x + 20, y - 1), 3.5, SANDSTONE(0));
        for (const aside of [-10, 8]) standingGull(b, x + aside + b.jitter(2), y, b.pick([-17, -17, 17]));
      }
      for (const [x, y] of points('200 214,84 214,140 196'))
        flyingBird(b, 'gannet', x, y, 48, { pose: b.pick(['up', 'glide', 'down']) });
    },
    stacksAndReef(b) {
      for (const stack of [
        '96 510!,100 460,108 424,118 428,124 470,128 510!',
        '128 526!,130 494,146 478,162 492,168 526!',
        '166 500!,172 470,186 442,195 448,190 476,190 502!',
      ]) {
        const { x, y, width, height } = bounds(stack);
        crag(b, rough(stack, 2, 8), SANDSTONE, { block: [9, 18] });
        surf(b, segment(x - 4, y + height, x + width + 2, y + height), 4);
      }
      standingGull(b, 112, 424, 18);
      times(3, (row) => {
        const teeth = times(15, (i, t): Point => [
          66 + row * 9 + t * 98 + b.jitter(2),
          832 + row * 21 + t * 12 - (i % 2 ? b.random(10, 27) : 7 * sin(t * PI)),
        ]);
        crag(b, teeth, ramp('#14142c #383858 #9088a8'), { block: [7, 14] });
        surf(b, segment(62 + row * 9, 832 + row * 21, 168 + row * 9, 845 + row * 21), 3.4);
      });
      theLoaf(b, 300, 852, 88);
    },
    flocks(b) {
      for (const [x, y] of points(
        '250 392,250 512,560 470,596 492,616 478,578 340,560 372,330 240,400 200,458 128,300 822,570 676,548 738,262 748',
      ))
        sheep(b, x, y, b.pick([-21, 21]), { pose: b.pick(['grazing', 'standing']) });
    },
    buildings(b) {
      for (const [of, x, y] of [
        ['northEnd', 414, 148],
        ['shepherd', 352, 504],
        ['halcrows', 252, 660],
      ] as const)
        house(b, view({ at: [x, y], scale: 1.3, yaw: 14, pitch: 14, stretch: 1.15 }), { of, smoke: true });
      const plot = (at: Point) => view({ at, scale: 1, yaw: (at[0] - 370) / 5, pitch: 16, stretch: 1.15 });
      const aboveTheShore = (t: number, back: number) =>
        plot(polar(...along(SHORE_STREET, t), lerp(-2.2, -0.94, t), back));
      chapel(b, view({ at: [424, 606], scale: 1, yaw: 14, pitch: 14 }), { graveyard: false, shadows: 0.5 });
      house(b, plot([376, 604]), { of: 'crake', shadows: 0.5 });
      (['yules', 'weaver', 'newlyWeds', 'umphray', 'lobsterman'] as const).forEach((of, i) =>
        house(b, aboveTheShore(0.24 + i * 0.13, 34), { of, shadows: 0.5 }),
      );
      (['gunns', 'cooper', 'pilot', 'baker', 'sisters', 'smith', 'sevenBoys', 'oldestMan', 'rendall'] as const).forEach(
        (of, i) => house(b, aboveTheShore(0.16 + i * 0.09, 6), { of, shadows: 0.5 }),
      );
      boatyard(b, view({ at: [278, 716], scale: 0.9, yaw: -35, pitch: 20 }), { shadows: 0.5 });
      pier(b, view({ at: [494, 704], scale: 0.72, pitch: 36 }), { tide: 0.7 });
      times(24, (i) =>
        b.flick(...polar(102, 590, (i * TAU) / 24, 12), (i * TAU) / 24, i % 2 ? 26 : 42, 4.5, '#ffe878'),
      );
      cottage(b, view({ at: [130, 708], scale: 1.3, yaw: 10, pitch: 12 }));
      tower(b, view({ at: [102, 708], scale: 2, yaw: 10, pitch: 8 }), { lantern: 'lit', beam: 0 });
      b.flat(b.blob(82, 736, 13, 7), SANDSTONE(0.7));
      b.flat(oval(82, 736, 7, 4), b.ink);
      b.at(81, 736, 0.62, -0.2, () => spout(b, 0, 0));
    },
    shipping(b) {
      steamer(b, view({ at: [646, 792], scale: 1.05, yaw: 172, pitch: 8, stretch: 1.15 }), { smoke: true });
      boat(b, 340, 752, 38, { colour: GUNN_PAINT.erland, trim: PARCHMENT, sail: '#c86030' });
      boat(b, 396, 782, -40, { colour: GUNN_PAINT.fergus, sail: '#c86030' });
    },
    seaLife(b) {
      b.clip(rect(48, 200, 180, 184), () => b.at(104, 372, 0.92, -1.12, () => humpback(b)));
      splash(b, 102, 382, 36);
      b.at(672, 636, 0.8, 0, () => killerWhale(b, 40));
      b.at(654, 690, 0.66, 0, () => killerWhale(b, 22));
      for (const [x, y] of b.scatter(oval(672, 400, 38, 52), 27, 15)) fish(b, x, y, 27, -0.5 + b.jitter(0.15));
      b.at(526, 122, 0.72, 0.08, () => flukes(b));
      boat(b, 676, 304, -46, { colour: '#f0e0b0', sail: '#b83828' });
      for (const [x, y] of b.scatter(oval(410, 866, 40, 28), 28, 15))
        fish(b, x, y, 28, 0.2, ramp('#a82828 #f08038 #ffe0a0'));
    },
    names(b) {
      b.line('78 776,76 758,80 742', 1.6, PARCHMENT);
      for (const [name, x, y, angle] of [
        ['North End', 428, 170, 0],
        ['The Kirn', 540, 204, 0.1],
        ['The Pews', 276, 184, -0.05],
        ['The Ward', 366, 396, 0],
        ['Mill Loch', 466, 528, 0],
        ['Peat Banks', 286, 482, 0],
        ['The Aunts', 178, 544, 0],
        ['Long Sand', 660, 560, -0.2],
        ['The Haven', 412, 714, 0],
        ['The Wade', 186, 678, 0],
        ['The Head', 152, 746, 0],
        ['The Kettle', 104, 782, 0],
        ['The Harrows', 132, 896, 0],
        ['The Loaf', 298, 878, 0],
      ] as const)
        label(b, name, x, y, angle);
    },
    compassRose(b) {
      b.at(636, 138, 1, 0, () => {
        b.paint(oval(0, 0, 56), PARCHMENT, { vary: 0.05 });
        times(32, (i) =>
          b.flat(ribbon(arc(0, 0, 52, 52, (i * TAU) / 32, ((i + 1) * TAU) / 32, 5), 7), i % 2 ? RED : PARCHMENT, 0.6),
        );
        for (const [count, turn, reach, dark, light] of [
          [8, PI / 8, 42, '#188070', '#a8e0c0'],
          [4, PI / 4, 58, RED, '#fcb090'],
          [4, 0, 72, NAVY, GOLD],
        ] as const)
          times(count, (i) => {
            const bearing = turn + (i * TAU) / count;
            for (const side of [-1, 1])
              b.flat(
                [[0, 0], polar(0, 0, bearing, reach), polar(0, 0, bearing + side * 0.75, 17)],
                side > 0 ? dark : light,
              );
          });
        b.flat(oval(0, 0, 6), RED);
        b.flat(oval(0, -73, 11), PARCHMENT);
        write(b, 'N', 0, -68, 15, { font: 'sign', align: 'centre', colour: RED });
      });
    },
    cartouche(b) {
      const banner = ribbon('78 124,140 106,260 106,326 122', 62);
      for (const tail of ['100 104,56 112,70 140,58 170,112 158', '304 102,348 110,334 138,346 168,292 156'])
        b.paint(poly(tail), RED);
      b.shadow(move(banner, 3, 6), 0.5);
      b.paint(banner, (x) => mix(PARCHMENT, '#e0a860', (abs(x - 202) / 150) ** 3), { vary: 0.04, edge: 1.4 });
      for (const drop of [-25, 25]) b.line(move(curve('84 122,140 106,260 106,320 120'), 0, drop), 1.4, RED);
      writeAlong(b, 'ULLASAY', '86 136,144 120,258 120,318 134', 40, { font: 'sign', colour: NAVY, shadow: GOLD });
    },
    cradwell(b) {
      b.at(604, 858, 1, 0, () => {
        paper(b, 216, 94, { colour: PARCHMENT });
        b.key(rect(-103, -42, 206, 84), 1.4, RED);
        write(b, 'CRADWELL', -97, 14, 18, { font: 'sign', colour: NAVY, fit: 108 });
        write(b, '412 MILES', -97, 34, 18, { font: 'sign', colour: RED, fit: 108 });
        b.at(44, -10, 0.95, 0.5, () => pointingHand(b));
        for (const [x, height] of points('-80 24,-60 31,-40 22')) {
          b.solid(
            [
              [x - 10, -6],
              [x - 3, -6 - height],
              [x + 3, -6 - height],
              [x + 10, -6],
            ],
            '#c86038',
          );
          b.flick(x, -7 - height, -0.5, 16, 4, '#9888a8', 0.5);
        }
        b.detail('cradwell-arrow', rect(-110, -62, 222, 112));
      });
    },
    border(b) {
      const [across, down] = [WIDTH / BORDER - 1, HEIGHT / BORDER - 1];
      const tiles = [
        ...times(across, (i): Point => [i, 0]),
        ...times(down, (i): Point => [across, i]),
        ...times(across, (i): Point => [across - i, down]),
        ...times(down, (i): Point => [0, down - i]),
      ];
      tiles.forEach(([column, row], i) => borderTile(b, (column + 0.5) * BORDER, (row + 0.5) * BORDER, i));
      const frame = points('48 48,720 48,720 912,48 912');
      frame.forEach((corner, i) => rope(b, segment(...corner, ...nth(frame, i + 1)), 5, GOLD));
    },
  },
);
