import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import type { Anchors } from '../figure/figure';
import type { Person } from '../figure/person';
import { dot, minus, plus, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp, type Rgb } from '../medium/colour';
import { abs, atan2, cos, floor, fract, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  loft,
  move,
  oval,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { grained } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { bodyShadow, coursed, enter, transfer, under, type Player, type Transfer } from '../modelling/dressing';
import { lump, lumpsIn, posed, sculpture, seenAt, within } from '../modelling/sculpture';
import { cloth } from '../motifs/cloth';
import { bowl, jug, kettle, plate, pot, teapot } from '../motifs/crockery';
import { leaf } from '../motifs/foliage';
import { halo, lantern, oilLamp } from '../motifs/lamps';
import { scribble, write } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { gingham } from '../motifs/patterns';
import { net, rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { turf } from '../motifs/turf';
import { stationClock } from '../places/indoors/clocks';
import { view, type Spot } from '../places/view';
import { flueRosette, tulipStove } from '../props/tulip-stove';

const CRACKLING = ramp('#40101c #8c2c18 #cc641c #f4a838 #ffe8a0');

const SOOTY_STONE = ramp('#20142c #48283c #744438 #a87448');

const RUSSET = ramp('#481420 #a0341c #e07428 #fcc868');

const SNOWY = ramp('#786c94 #c8b8b8 #fcf0dc #fffdf4');

const SPECKLED = ramp('#14142c #30345c #687098 #d8dcec');

const STRAW = ramp('#8c5420 #d8a038 #fce488');

const FLAGS = ramp('#201830 #484060 #786070 #b08868 #d8b080');
const [DRIFTWOOD, SOOT, CHINA] = ['#a07858', '#20142c', '#fcf0d8'];

/** In feet from the viewer. */
const BACK_WALL = 17;
const DOOR = { left: 1.5, right: 5, head: 6.7 };
const KITCHEN = view({ eye: [0, 0, 6.6], target: [0, 10, 6.6], at: [384, 270], scale: 80 });
const FLOOR = stance([0, 0, 0]);
const STOVE = stance([-2.4, 10, 0], 16, 1.12);
const BED = stance([5.55, 13.6, 0], -42);
const TABLE = stance([1.36, 6.45, 2.15], -6);
const [FIRE, LAMP, THRESHOLD] = [STOVE(-0.9, -0.7, 1.3), [0.2, 9.6, 7], [3.3, 18, 4]] as const;

/** The fire, the hanging lamp and the dusk at the door, each with its colour and its reach in feet. */
const LIGHTS = [
  [FIRE, [1.9, 1, 0.25], 2.6],
  [LAMP, [1.35, 1.1, 0.62], 5],
  [THRESHOLD, [0.3, 0.65, 1.5], 4.6],
] as const;

function firelit(colour: Rgb, { spot, normal }: Touch): Colour {
  let light: Spot = [0.28, 0.29, 0.46];
  for (const [source, hue, reach] of LIGHTS) {
    const towardsIt = minus(source, spot);
    light = plus(
      light,
      hue,
      (0.2 + 0.8 * max(0, dot(normal, unit(towardsIt)))) / (1 + (dot(towardsIt, towardsIt) / reach ** 2) ** 1.4),
    );
  }
  return under(colour, light, 255);
}

const set = new Diorama(KITCHEN, {
  sun: [-0.35, -0.3, 1],
  skylight: '#b8b0d0',
  bounce: '#e0c0b0',
  sunlight: '#686040',
  focus: [0, 11, 3],
  reach: 13,
  air: firelit,
});

const JESS: Player = {
  person: CAST.jess,
  spot: KITCHEN.ground(426, 732),
  size: 372,
  pose: 'hands-on-hips',
  facing: -42,
  above: 8,
  expression: 'smile',
  head: { tilt: 8, turn: -10, nod: 8 },
  adjust: { lean: 12 },
  rightHand: { to: [330, 524], grip: 'flat', palm: 'down', elbow: [0.4, -1, 0] },
};

/** The ironmonger's goods, each about 44 high and standing on the origin. */
const WARES: readonly (readonly [heading: string, draw: (b: Brush) => unknown])[] = [
  ['LAMPS', (b) => oilLamp(b, 0, 0, 46, { lit: false })],
  [
    'BOOTS',
    (b) => {
      b.solid('-16 -40!,2 -40!,4 -20,20 -12,23 -2!,-4 -2!,-7 -5!,-8 0!,-18 0!,-18 -16', '#8c3828');
      times(5, (i) => b.dot(i * 0.8 - 2, i * 4.5 - 36, 1.1, '#fce8b0'));
    },
  ],
  ['TEAPOTS', (b) => teapot(b, 1, -3, 32, { accent: '#c83028' })],
  [
    'CYCLES',
    (b) => {
      for (const x of [-14, 14]) {
        b.key(oval(x, -12, 11), 1.6);
        times(10, (i) => b.flick(x, -12, i * 0.63, 11, 0.6));
      }
      b.line(points('-14 -12,-6 -29,10 -29,-1 -12,-14 -12,-1 -12,-7 -34,-12 -34'), 1.8, '#c82828');
      b.line(points('14 -12,9 -36,3 -37'), 1.8, '#c82828');
    },
  ],
  ['CLOCKS', (b) => stationClock(b, 0, -21, 40, { shadow: false })],
  [
    'MANGLES',
    (b) => {
      for (const x of [-16, 12])
        b.line(
          [
            [x * 1.3, 0],
            [x, -14],
            [x, -40],
          ],
          3,
          '#205c48',
        );
      for (const y of [-34, -25]) b.flat(rect(-15, y, 26, 8), '#e0a050');
      b.line('-16 -39,-2 -44,12 -39', 3, '#205c48');
      b.key(oval(18, -27, 6, 12), 2, '#c02c28');
    },
  ],
  ['EWERS', (b) => jug(b, -2, -2, 38, { pattern: 'bands' })],
  [
    'SHEARS',
    (b) => {
      for (const side of [-1, 1]) {
        b.flat(
          [
            [side * 8, -14],
            [-side * 15, -45],
            [side * 2, -13],
          ],
          '#88a4c0',
        );
        b.key(oval(side * 9, -7, 6, 7), 2.4, '#283058');
      }
    },
  ],
  ['KETTLES', (b) => kettle(b, 0, -2, 40)],
  [
    'CAGES',
    (b) => {
      b.flat('-10 -12!,-2 -24,5 -27,10 -23!,6 -20,2 -14', '#f0a818');
      times(4, (i) => b.line(arc(0, -4, 18 - i * 5, -38, 0, PI), 0.8));
      b.flat(rect(-20, -6, 40, 6), '#2c68a8');
    },
  ],
  [
    'BATHS',
    (b) => {
      for (const x of [-13, 13]) b.flat(oval(x, -4, 3, 4), '#d8a030');
      b.solid('-24 -36!,-8 -26,24 -25!,17 -8,-14 -8', '#4884c0');
    },
  ],
];

function cataloguePage(b: Brush, title: string, draw: (b: Brush) => unknown) {
  const page = rough(rect(-31, -41, 62, 82), 1.2, 16);
  const accent = b.pick(['#a82828', '#24487c', '#402830']);
  b.shadow(move(page, 1, 2), 0.5);
  b.paint(page, b.pick(['#f4dca8', '#e8c488', '#f0c0a0', '#d0d0a8', '#f8e8c4']), { vary: 0.05, edge: 0.6 });
  write(b, title, 0, -28, 9.5, { font: 'sign', align: 'centre', colour: accent, fit: 52 });
  b.at(0, 22, 1, 0, () => draw(b));
  times(2, (i) => scribble(b, -25, 30 + i * 6, 52, 5, accent));
  if (b.chance(0.4)) b.flat(poly('31 28,19 30,18 41'), '#b88850', 0.6);
}

/** A hen's head and hackles, facing right, with her eye near the origin. */
function henHead(b: Brush, tones: Ramp) {
  b.solid('-9 -7,-13 -17,-6 -15!,-4 -24,1 -17!,7 -23,8 -14!,14 -15,10 -4', '#e82c28');
  b.coat('-10 -6,0 -11,11 -5,12 12,19 34,0 42,-24 32,-15 12', (_, __, tone) => tones(0.7 + tone * 0.35), {
    flow: 1.7,
    edge: 0,
  });
  times(16, () => b.flick(b.random(-14, 12), b.random(12, 26), 1.7 + b.jitter(0.3), 22, 2.6, tones(b.random(0.5, 1))));
  b.solid('6 3,13 4,14 15,8 17,4 10', '#e82c28');
  b.flat('10 -5!,22 1!,10 4!', '#f8b838');
  b.flat(oval(3, -2, 3.8), '#fcd868');
  b.dot(3.6, -2, 2);
}

function hen(b: Brush, [x, y]: Point, scale: number, tones: Ramp, stoop = 0) {
  b.at(x, y, scale, 0, () => {
    b.shadow(oval(-4, 1, 40, 7), 0.5);
    for (const foot of [-9, 9]) {
      b.line(segment(foot * 0.5, -28, foot, 0), 3, '#e8a030');
      for (const toe of [-0.1, 0.5, 2.9]) b.flick(foot, -1, toe, 14, 2.8, '#e8a030');
    }
    b.at(0, -30, 1, stoop, () => {
      times(7, (i, t) =>
        leaf(b, -26, -20, lerp(-2.9, -1.9, t), 42 + 12 * t, tones(0.15 + (i % 2) * 0.3), { width: 0.2, edge: 0.7 }),
      );
      const body = shape('-42 -34,-12 -32,16 -42,38 -26,32 -2,4 10,-28 -2');
      const { tone } = b.solid(body, tones);
      for (const at of b.scatter(grow(body, 0.9), 7, 6))
        b.flick(...at, 2.4, 6, 2.4, tones(0.9 + tone(...at) * 0.3), 0.6);
      times(3, (row) =>
        times(4, (i) =>
          leaf(b, row * 9 - 4, i * 5 - 24, 3.15 - i * 0.08, 32 - row * 6, tones(0.25 + row * 0.22), { edge: 0.6 }),
        ),
      );
      b.at(27, -62, 0.9, 0.1, () => henHead(b, tones));
    });
  });
}

function chick(b: Brush) {
  b.shadow(oval(0, 1, 15, 4), 0.5);
  for (const x of [-4, 3])
    b.line(
      points([
        [x, -9],
        [x, 0],
        [x + 5, 1],
      ]),
      1.5,
      '#e87820',
    );
  b.flat('14 -31!,22 -27!,14 -25!', '#f08020');
  b.coat('-18 -24!,-4 -25,1 -36,12 -36,15 -26,12 -13,0 -7,-12 -12', (_, __, tone) => STRAW(0.8 + tone * 0.4), {
    length: 5,
  });
  b.cut('-10 -19,-3 -14,4 -19', 1.6, STRAW(0.1));
  b.dot(9, -30, 1.6);
}

/** Smoke-blackened stone, papered with pages as far as the catalogue went. It is painted at 80 units to the foot. */
function paperedWall(b: Brush): Transfer {
  return transfer(b, [560, 880], (wall) => {
    wall.wash(SHEET, (x, y) => coursed(x, -y, [84, 46], SOOTY_STONE), 1);
    times(5, (row) =>
      times(9, (column) => {
        if (wall.chance(row === 0 ? 0.5 : 0.1)) return;
        wall.at(30 + column * 62 + (row % 2) * 12, 262 + row * 80 + wall.jitter(6), 1, wall.jitter(0.1), () =>
          cataloguePage(wall, ...nth(WARES, column + row * 6)),
        );
      }),
    );
    wall.shade(SHEET, (x, y) => 0.3 + 0.5 * step(380, 160, y) + 0.3 * noise(x, y, 70, 190), {
      colour: '#683820',
      flow: PI / 2,
    });
  });
}

/** An upturned fish box, about the middle of its top. */
function fishBox(at: Stance, [length, depth]: Point, colour: Colour) {
  times(2, (i) =>
    set.box(at, [-length, -depth, -0.48 - i * 0.5], [length, depth, -0.08 - i * 0.5], grained(colour, i)),
  );
  times(4, (i) =>
    set.box(
      at,
      [-length - 0.04, depth * (i / 2 - 1), -0.07],
      [length + 0.04, depth * (i / 2 - 0.54), 0],
      grained(colour, i + 3),
    ),
  );
  for (const [x, y] of points('-1 -1,1 -1,-1 1,1 1'))
    set.box(at, [x * length - 0.08, y * depth - 0.05, -1], [x * length + 0.08, y * depth + 0.05, -0.07], DRIFTWOOD);
}

/** A full-grown pig, couched, with z towards his snout. */
const PIG = [
  lump([0, 50, -84, 54], [0, 52, 36, 57]),
  lump([0, 48, 92, 44], [0, 32, 132, 27], 16),
  lump([0, 34, 132, 21], [0, 34, 168, 15], 10),
  lump([0, 14, 110, 18], [0, 7, 152, 8], 6),
  ...[-1, 1].flatMap((side) => [
    lump([side * 34, 42, -92, 40], [side * 54, 18, -56, 19], 7),
    lump([side * 56, 13, -58, 14], [side * 62, 8, -14, 8], 5),
    lump([side * 38, 42, 42, 31], [side * 54, 15, 46, 16], 7),
    lump([side * 54, 13, 50, 13], [side * 50, 8, 112, 8], 5),
  ]),
];

function roastPig(b: Brush, at: Point, scale: number) {
  const frame = posed(at, scale, { facing: -72, above: 24 });
  const lamp = unit([-0.45, -0.75, 0.5]);
  const crackling = ({ at: touched, normal, open }: { at: Spot; normal: Spot; open: number }, lift: number) => {
    const [x, y, z] = within(frame, touched);
    const round = atan2(x, y - 45) * 34;
    const score = min(abs(fract((z + round) / 27) - 0.5), abs(fract((z - round) / 27) - 0.5));
    const scored = step(66, 54, z) * step(48, 66, y);
    const tone =
      0.3 +
      0.36 * dot(normal, lamp) +
      0.06 * noise(z, y + x, 16) +
      lift * 0.05 -
      0.4 * (1 - open) +
      scored * (0.5 * step(0.07, 0.03, score) - 0.24 * step(0.2, 0.07, score) + 0.08);
    const glaze = step(0.93, 0.99, dot(normal, unit([-0.25, -0.45, 0.86])) + 0.03 * noise(z, x + y, 4));
    return mix(mix(CRACKLING(tone), '#fff4d0', glaze * 0.6), '#e89068', step(176, 179, z));
  };
  const ear = (side: number) =>
    b.at(...seenAt(frame, [side * 27, 78, 98]), scale, -0.5 + side * 0.25, () => {
      b.solid('-15 6,-19 -16,-6 -44!,14 -22,15 4,0 10', CRACKLING, { from: -2.2 });
      b.fill('-8 2,-10 -14,-5 -32!,7 -16,7 2', CRACKLING(0.16));
    });
  ear(-1);
  b.at(...seenAt(frame, [0, 78, -126]), scale, 0, () =>
    b.solid(
      ribbon('-4 4,12 -6,18 -22,8 -28,3 -18,16 -12,28 -20', (t) => 8 - t * 5),
      CRACKLING,
    ),
  );
  sculpture(b, lumpsIn(frame, PIG), { colour: crackling, grain: () => [1, 6, 0] });
  ear(1);
  const drawnOn = (...places: Spot[]) => curve(places.map((local) => seenAt(frame, local)));
  b.cut(drawnOn([30, 58, 110], [29, 52, 118], [24, 54, 127]), 3.4);
  b.cut(drawnOn([34, 30, 112], [28, 22, 126], [16, 20, 156]), 2.6, CRACKLING(0));
  for (const z of [146, 154, 162]) b.cut(drawnOn([0, 52, z], [13, 47, z], [18, 36, z - 2]), 1.6, CRACKLING(0.15));
  for (const x of [-1, 9]) b.fill(oval(...seenAt(frame, [x, 35, 180]), 1.8, 4), CRACKLING(0));
  for (const [x, z] of points('56 108,68 -18'))
    b.cut(drawnOn([x, 10, z - 4], [x, 10, z + 3], [x - 2, 9, z + 11]), 2.2, CRACKLING(0));
}

function trimmings(b: Brush, [x, y]: Point) {
  times(5, () => leaf(b, x + b.jitter(12), y + 2, b.random(TAU), 20, b.pick(['#246830', '#58a038']), { edge: 0.5 }));
  if (b.chance(0.3))
    return b.at(x, y, 1, b.jitter(0.6), () => b.solid('-18 -6,4 -5,22 0!,4 5,-18 6', ramp('#882010 #f06818 #ffb050')));
  const potato = b.blob(x, y, b.random(11, 15), 10, 0.25, 6);
  b.solid(potato, ramp('#502018 #a86030 #e0a860 #f8e0b0'), { vary: 0.3, from: -2 });
  for (const at of b.scatter(potato, 8)) b.dot(...at, b.random(0.6, 1.8), CRACKLING(0.2), 0.7);
}

function onionString(b: Brush, x: number, y: number, count: number) {
  rope(b, segment(x, y - 20, x, y + count * 10), 3.4, STRAW(0.3));
  times(count, (i) =>
    b.at(x, y + (count - i) * 10, b.random(0.8, 1), nth([0.8, -0.8, 0], i), () => {
      b.solid('0 -2!,4 8,12 15,10 26,0 30,-10 26,-12 15,-4 8', ramp('#381420 #984820 #e8a858'), { flow: PI / 2 });
      for (const side of [-6, 0, 6])
        b.cut(
          [
            [0, 5],
            [side, 18],
            [0, 30],
          ],
          0.9,
          '#602818',
        );
    }),
  );
}

/** Someone in the queue, with both hands on a dish. */
function helper(person: Person, spot: Spot, dish: (x: number, y: number) => unknown): Player {
  const grasp = (side: number) => ({ at: [side * 9, 60, 16], grip: 'grip', palm: 'in' }) as const;
  return {
    person,
    spot,
    pose: 'stand',
    facing: -22,
    carry: false,
    expression: 'smile',
    head: { turn: -18, nod: 4 },
    leftHand: grasp(1),
    rightHand: grasp(-1),
    inFront: 'hands',
    between: ({ leftHand, rightHand }) => dish(...between(leftHand, rightHand, 0.5)),
  };
}

export default scene(
  { colour: '#ffd890', shade: '#3c2450', ink: '#1c1020', from: [200, 420] },
  {
    dusk(b) {
      b.fill(SHEET, SOOT);
      sky(b, rect(440, 250, 200, 130), ramp('#2848b0 #6888e0 #e8a8c8 #ffd8a0'));
      calm(b, rect(440, 372, 200, 70), ramp('#24489c #4888cc #f8c8c0'));
      turf(b, rect(440, 430, 200, 170), ramp('#204868 #388878 #90c090'));
      glint(b, 520, 284, 6, CHINA);
    },
    walls(b) {
      const stone = ({ spot: [x, y, z] }: Touch) => coursed(x + y, z, [1.2, 0.65], (tone) => SOOTY_STONE(tone + 0.25));
      set.surface(
        (u, w) => [lerp(-9, 10, u), lerp(5, BACK_WALL + 0.8, w), 0],
        [6, 6],
        ({ spot: [x, y] }) => coursed(x + y * 0.28, y - x * 0.28, [1.5, 1], FLAGS),
      );
      for (const [left, right, foot] of [
        [-4, DOOR.left, 0],
        [DOOR.left, DOOR.right, DOOR.head],
        [DOOR.right, 10, 0],
      ] as const)
        set.panel([left, BACK_WALL, foot], [right, BACK_WALL, foot], [left, BACK_WALL, 8.4], stone, { edge: 0 });
      for (const x of [DOOR.left - 0.3, DOOR.right])
        set.box(FLOOR, [x, BACK_WALL - 0.2, 0], [x + 0.3, BACK_WALL + 0.3, DOOR.head], '#f08028');
      set.box(
        FLOOR,
        [DOOR.left - 0.7, BACK_WALL - 0.3, DOOR.head],
        [DOOR.right + 0.7, BACK_WALL, DOOR.head + 0.45],
        grained('#f08028'),
      );
      set.panel(STOVE(-4.2, 1.9, 0), STOVE(2.3, 1.9, 0), STOVE(-4.2, 1.9, 10), paperedWall(b));
    },
    roof() {
      const slope = (x: number, t: number): Spot => [x, BACK_WALL - t * 6, 8.3 + t * 3.4];
      const thatch = ({ spot: [x, y] }: Touch) => mix(SOOT, STRAW(0.4), 0.5 + 0.4 * noise(x * 9, y * 1.2));
      set.panel(slope(-1, 0), slope(-1, 1), slope(10, 0), thatch);
      times(7, (i) =>
        set.tube((t) => plus(slope(i * 1.4 + 0.08 * sin(t * 6 + i), t), [0, 0, -0.2]), 0.3, grained('#c08850', i)),
      );
      set.tube((t) => [lerp(-7, 8, t), 11.2, 9.05 + 0.1 * sin(t * 5) + t * 0.4], 0.45, grained(DRIFTWOOD));
    },
    stove: (b) => tulipStove(b, set, STOVE),
    boxBed() {
      const board = (x: number, y: number, foot: number, top: number) =>
        set.box(
          (up, across, out) => BED(x + across, y + out, up),
          [foot, 0, 0],
          [top, 0.47, 0.1],
          grained(nth(['#d0a070', '#78a8b8', '#b88860', '#c8b090'], x * 2 + 9), x),
        );
      times(10, (i) => {
        board(i * 0.5 - 1.5, 0, 0, i === 0 ? 6 : 2.1);
        board(i * 0.5 - 1.5, 2, 2, 6);
        if (i < 4)
          set.box(
            (up, across, out) => BED(out - 1.5, i * 0.5 + across, up),
            [0, 0, 0],
            [6, 0.47, 0.1],
            grained('#587898', i),
          );
      });
      set.box(BED, [-1.6, -0.1, 5.5], [3.5, 2.1, 6.1], grained('#c09060'));
      const patches = ({ u, w }: Touch) =>
        nth(['#e84830', CHINA, '#4880d0', '#f098a8', '#68a858', CHINA, '#f09030'], floor(u * 11) + floor(w * 7) * 3);
      const quilt = (u: number, w: number) =>
        BED(
          lerp(-1, 3.4, u),
          max(-0.16, lerp(-1.3, 2, w)) + 0.05 * sin(u * 34),
          2.4 - max(0, 0.36 - w) * 3.2 + 0.3 * step(0.3, 0.7, w),
        );
      set.surface(quilt, [50, 24], patches);
    },
    table() {
      for (const z of [0, -1]) fishBox(stance(TABLE(0, 0, z), -6 + z * 5), [1.75, 0.85], z ? '#d8a868' : '#68b0e0');
      const checked = ({ u, w }: Touch) =>
        mix('#fff8e8', '#e03028', 0.48 * ((floor(u * 26) % 2) + (floor(w * 16) % 2)));
      const draped = (u: number, w: number) => {
        const hang = max(0, 0.26 - w) * 2.2;
        return TABLE(
          lerp(-1.84, 1.84, u),
          max(-0.9, lerp(-1.52, 0.86, w)) - hang * (0.3 + 0.16 * sin(u * 44)),
          0.02 - hang * (0.9 + 0.2 * sin(u * 7)),
        );
      };
      set.surface(draped, [90, 50], checked);
      const tin = (turn: number, reach: number, z: number) => {
        const squared = (side: number) => Math.sign(side) * abs(side) ** 0.5 * reach;
        return TABLE(1.58 * squared(cos(turn * TAU)), 0.66 * squared(sin(turn * TAU)), z);
      };
      set.surface((u, w) => tin(u, w * 0.95, 0.04), [60, 2], '#782810');
      set.surface((u, w) => tin(u, 0.94 + w * 0.06, w * 0.2), [60, 1], '#6878a8', { gloss: 0.6 });
      set.tube((t) => tin(t, 1, 0.2), 0.06, '#f0f8ff', { gloss: 0.9 });
      fishBox(stance(KITCHEN.ground(716, 640, 1), -20), [0.85, 0.55], '#d8a868');
    },
    kitchen(b) {
      bodyShadow(set, JESS.spot);
      set.paint(b);
      flueRosette(b, set, STOVE);
      b.shine(poly('456 572,618 572,660 760,400 760'), (_, y) => 0.7 * step(770, 560, y), '#88a8ff');
    },
    queue(b) {
      for (const player of [
        helper(CAST.lowrie, [4.75, 18.3, 0], (x, y) =>
          times(6, (i) => plate(b, x + b.jitter(1.5), y - i * 4, 21, { tilt: 0.25 })),
        ),
        helper(CAST.umphray, [2.4, 17.2, 0], (x, y) => bowl(b, x, y + 12, 48, { pattern: 'bands' })),
        helper(VARIANTS.idaInApron, [3, 14.4, 0], (x, y) => {
          bowl(b, x, y + 14, 58, { colour: '#b86030' });
          b.solid(oval(x, y - 12, 28, 12), CRACKLING(0.8));
          for (const slit of [-9, 0, 9]) b.flick(x + slit, y - 18, 1.9, 9, 2, CRACKLING(0.2));
        }),
      ])
        enter(b, set, player, { rim: '#ffb860', tint: mix('#f8e0d8', '#a8a8e8', step(13, 19, player.spot[1])) });
    },
    keptPaper(b) {
      times(4, (i) =>
        b.at(718 + b.jitter(3), 640 - i * 3, [1, 0.4], 0, () =>
          b.at(0, 0, 1, 0.2 + b.jitter(0.1), () => paper(b, 70, 48, { colour: '#c89860', creases: 2 })),
        ),
      );
      for (const twine of ['684 628,718 631,752 634', '722 621,718 631,713 650']) b.line(twine, 1.6, CHINA);
    },
    netFloats(b) {
      b.haze(SOOT, 0.25, () =>
        net(b, loft('640 196,710 214,780 196', '664 232,730 280,780 286'), 9, 5, { colour: '#58a8a0', width: 1.2 }),
      );
      for (const [x, y] of points('668 226,752 232,756 274')) b.solid(oval(x, y, 11), ramp('#102838 #207870 #88e0b8'));
    },
    henInBed(b) {
      b.at(708, 512, 1, 0.1, () => {
        b.solid('-40 -56!,0 -60,40 -52!,38 -24,44 6!,0 8,-42 2!,-36 -26', SNOWY, { depth: 16 });
        times(8, (i) => b.cut(segment(i * 9 - 31, -56, i * 10 - 35, 2), 1.6, '#5880c0', 0.7));
        b.solid(oval(2, -4, 26, 16), RUSSET);
        b.at(-2, -32, -0.82, 0.1, () => henHead(b, RUSSET));
        cloth(b, loft('-54 2,-22 -2,2 -6,30 -1,72 4', '-54 18,-20 20,4 15,32 19,72 22'), '#e8dcd0', {
          folds: 4,
          depth: 0.4,
        });
        for (const side of [-1, 1])
          times(4, (i) =>
            leaf(b, side * (17 + i * 2), -5, PI / 2 - side * (i * 0.2 - 0.2), 18, RUSSET(0.4 + i * 0.12), {
              width: 0.2,
              edge: 0.6,
            }),
          );
        b.detail('hen-in-bed', rect(-50, -66, 102, 110));
      });
    },
    hob(b) {
      const [kettleAt, panAt] = [KITCHEN.point(...STOVE(-1, 0.7, 2.85)), KITCHEN.point(...STOVE(0.75, 0.6, 2.85))];
      for (const at of [kettleAt, panAt]) b.shadow(oval(...at, 46, 11), 0.6);
      b.withLight({ from: -1 }, () => kettle(b, ...kettleAt, 112));
      b.at(...panAt, 0.72, 0, () =>
        pot(b, '38 0,46 10,47 52', '#d83828', {
          within: '#e0b050',
          tilt: 0.28,
          decorate: ({ band }) => band(0.9, 0.1, CHINA),
        }),
      );
      steam(b, panAt[0], panAt[1] - 40, 70);
    },
    driedFish(b) {
      const string = curve('440 76,540 112,660 116,776 80');
      rope(b, string, 2.4, '#c8a068');
      times(9, (i, t) => {
        const [[x, y], length] = [along(string, 0.1 + t * 0.84 + b.jitter(0.02)), b.random(70, 104)];
        fish(
          b,
          x,
          y + length * 0.42,
          length,
          PI / 2 + b.jitter(0.12),
          i % 3 ? ramp('#401c1c #b06828 #f8cc78') : ramp('#202c50 #6888a0 #e8d8b8'),
        );
      });
      hen(b, [62, 70], 0.64, RUSSET, 0.4);
      hen(b, [704, 302], -0.72, SPECKLED, 0.3);
      b.haze('#683020', 0.25, () => [150, 290].forEach((x) => b.at(x, 65, x < 200 ? 0.75 : -0.8, 0, () => chick(b))));
      onionString(b, 26, 84, 9);
      onionString(b, 318, 84, 6);
    },
    lamp(b) {
      const [x, y] = KITCHEN.point(...LAMP);
      b.line(segment(x, 66, x, y - 60), 2.4, '#c8a068');
      b.glow(x, y - 10, 230, '#f88828', 0.55);
      halo(b, x, y - 10, 56);
      lantern(b, x, y + 22, 88, { lit: true });
    },
    jess(b) {
      const dishcloth = ({ rightHand: [x, y] }: Anchors) =>
        b.at(x, y, 1, 0, () =>
          cloth(b, loft('-26 -2,-4 -8,18 -4', '-20 34,0 42,22 28'), gingham('#d83828', 5, CHINA), { folds: 3 }),
        );
      enter(b, set, { ...JESS, behind: dishcloth }, { rim: '#ffd080', tint: '#fff0dc' });
    },
    straw(b) {
      for (const side of [-1, 1]) {
        const [x, y] = KITCHEN.point(...STOVE(side * 1.6, -0.1, 0));
        const wisp = () =>
          b.flick(
            x + b.jitter(34),
            y + b.jitter(10),
            b.pick([0, PI]) + b.jitter(0.8),
            b.random(16, 38),
            1.8,
            STRAW(b.random()),
            b.jitter(0.5),
          );
        set.inset(b, [0, 8, 0], oval(x, y, 90, 60), () => times(70, wisp));
      }
    },
    hens(b) {
      b.withLight({ from: [130, 700] }, () => {
        b.cast(934, [0.5, 0.3], () => hen(b, [84, 934], 1.05, SNOWY, 0.7));
        for (const [x, y, way] of [
          [196, 880, -0.9],
          [226, 936, -1],
          [272, 868, 0.85],
        ] as const)
          b.cast(y, [0.7, 0.4], () => b.at(x, y, way, 0, () => chick(b)));
      });
      times(26, () => b.dot(166 + b.jitter(30), 936 + b.jitter(12), 1.4, STRAW(0.9)));
    },
    pig(b) {
      const inTin = (x: number, y: number) => KITCHEN.point(...TABLE(x, y, 0.16));
      times(10, (_, t) => trimmings(b, inTin(lerp(-1.35, 1.35, t), 0.42)));
      roastPig(b, inTin(0.16, -0.06), 1.13);
      times(13, (_, t) => trimmings(b, inTin(lerp(-1.32, 1.32, t), b.jitter(0.05) - 0.5 + 0.6 * (t - 0.5) ** 2)));
    },
    gleams(b) {
      b.glow(...KITCHEN.point(...STOVE(-0.9, 0, 1.35)), 130, '#f86010', 0.6);
      for (const [x, z] of points('-1.5 2.8,1.1 2.8,1.78 0.9'))
        glint(b, ...KITCHEN.point(...STOVE(x, -0.1, z)), 12, '#fffce8');
      b.detail('new-stove', rect(0, 470, 380, 370));
    },
  },
);
