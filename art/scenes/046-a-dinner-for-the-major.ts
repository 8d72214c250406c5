import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure, type Anchors } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
  heading,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { bowl, jug, kettle, plate, pot, teapot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { basket, crate } from '../motifs/gear';
import { oilLamp } from '../motifs/lamps';
import { scribble, write } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { paper } from '../motifs/papers';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { smoke, steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { stationClock } from '../places/indoors/clocks';
import { ragRug } from '../places/indoors/furniture';
import { knob, onFace, panel } from '../places/indoors/joinery';
import { stove, tulipTile } from '../places/indoors/stove';
import { view, type Face } from '../places/view';

const ENAMEL = '#04887c';
const NICKEL = ramp('#243450 #6c88a0 #c8dce0 #fffcf0');
const CRACKLING = ramp('#40101c #8c2c18 #cc641c #f4a838 #ffe8a0');
const SOOTY_STONE = ramp('#20142c #48283c #744438 #a87448');
const RUSSET = ramp('#481420 #a0341c #e07428 #fcc868');
const SNOWY = ramp('#786c94 #c8b8b8 #fcf0dc #fffdf4');
const SPECKLED = ramp('#14142c #30345c #687098 #d8dcec');
const PEAT_REEK = ramp('#585090 #9888b8 #d8b8c0 #f8dcc0');
const STRAW = ramp('#8c5420 #d8a038 #fce488');
const STOVE_VIEW = view({ at: [182, 772], scale: 104, yaw: -20, pitch: 15, distance: 22 });
const OVEN: Point = [410, 680];
const DOORWAY = poly('586 176,742 160,742 560,586 540');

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

/** A pair of nickel scrolls about the origin, 100 across. */
function scrollwork(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      metalRod(b, curve('2 4,14 -8,30 2,44 6,51 -3,44 -10,39 -4'), 4.6, NICKEL);
      leaf(b, 18, -7, -0.5, 16, NICKEL(0.8), { edge: 0.7 });
    });
  flower(b, 0, 0, 10, [NICKEL(0.85), NICKEL(0.45)], { petals: 8, edge: 0.7 });
}

function gleam(b: Brush, outline: Shape) {
  b.shine(outline, (x, y) => 0.62 * step(0.55, 0.95, sin((x + y * 0.55) / 17)), '#d0fff0');
}

function tiledPanel(b: Brush, face: Face, width: number) {
  panel(b, face, 0, 0, width, 1.68, ENAMEL);
  gleam(b, face.rect(0, 0, width, 1.68));
  b.key(face.rect(0, 0, width, 1.68), 6);
  b.key(face.rect(0, 0, width, 1.68), 4, (x, y) => NICKEL(0.72 + 0.3 * sin((x + y) / 14)));
  for (const [u, v] of points('-1 -1,1 -1,-1 1,1 1'))
    onFace(b, face, width / 2 + u * 0.28, 0.84 + v * 0.28, () => b.at(0, 0, 1.45, 0, () => tulipTile(b)));
}

/** The pig in his tin, facing right, 280 long. */
function roastPig(b: Brush) {
  for (const side of [-1, 1])
    metalRod(
      b,
      curve([
        [side * 126, -6],
        [side * 146, -12],
        [side * 148, 4],
        [side * 130, 12],
      ]),
      5,
      NICKEL,
    );
  b.solid('-134 4!,134 4!,122 38,60 52,-60 52,-122 38', ramp('#10142c #283058 #5870a0 #b8d0e0'));
  b.flat(oval(0, 4, 135, 31), NICKEL(0.85));
  b.flat(oval(0, 4, 128, 26), '#58200c');
  times(26, (_, t) =>
    leaf(b, cos(t * TAU) * 108, 2 + sin(t * TAU) * 18, t * TAU + b.jitter(0.6), 25, b.pick(['#2c7c34', '#68ac38']), {
      edge: 0.6,
    }),
  );
  b.solid(
    ribbon('-106 -44,-122 -52,-128 -66,-118 -72,-113 -62,-126 -57,-138 -64', (t) => 7 - t * 4),
    CRACKLING,
  );
  b.solid('62 -66,72 -92,90 -104!,92 -82,84 -58', CRACKLING);
  const body = shape(
    '-112 -20,-102 -58,-60 -78,0 -80,48 -72,80 -62,102 -42,126 -36!,130 -14!,104 -12,92 -8!,112 6!,84 14,44 12,-20 16,-90 12',
  );
  b.solid(oval(114, -5, 15, 13), ramp('#8c6030 #ecc878 #fff4c8'));
  const { tone } = b.solid(body, CRACKLING, { from: -2.1, depth: 46 });
  b.clip(body, () =>
    times(9, (i) => {
      const score = curve([
        [i * 14 - 74, -82],
        [i * 15 - 88, -56],
        [i * 15 - 86, -22],
      ]);
      b.cut(score, 3.6, CRACKLING(0.12));
      b.cut(move(score, 3, 0), 2.4, (x, y) => CRACKLING(0.9 + tone(x, y) * 0.3));
      b.flick(i * 14.5 - 76, -68 + abs(i - 4), 1.9, 11, 3.2, '#fffbe0');
    }),
  );
  for (const leg of [
    '-104 -22,-84 -40,-58 -28,-54 -2,-26 6,-18 18!,-60 21,-96 10',
    '6 -22,26 -32,42 -16,44 4,72 12,78 24!,36 24,14 10',
  ])
    b.solid(leg, CRACKLING, { from: -2.1 });
  for (const [x, y] of points('-30 13,66 19')) b.flick(x, y, 0.3, 12, 2, CRACKLING(0));
  b.line('130 -14,106 -12,90 -9,82 -18', 1.6);
  b.solid(oval(128, -26, 7, 12.5), '#e08050');
  for (const x of [126, 131]) b.fill(oval(x, -26, 1.4, 3.4), CRACKLING(0));
  b.solid('44 -52,36 -78,42 -102!,62 -86,70 -60,58 -50', CRACKLING, { from: -2.1 });
  b.fill('50 -56,44 -74,45 -92!,57 -78,61 -60', CRACKLING(0.18));
  b.cut('76 -42,84 -35,94 -39', 3.2);
  for (const [x, y] of points('-112 14,-92 22,-8 25,12 27,96 21')) {
    b.solid(b.blob(x, y, 12, 8.5, 0.12), ramp('#984818 #f0b848 #fff4b8'));
    times(7, () => b.dot(x + 13 + b.jitter(5), y + 3 + b.jitter(4), 2.4, b.pick(['#2c7c34', '#88c444'])));
  }
}

/** A fish box with a back of its own slats nailed on. */
function fishBoxChair(b: Brush, [x, y]: Point, scale: number, colour: Colour, port: string) {
  b.at(x, y, scale, 0, () => {
    for (const post of [-36, 66]) wood(b, rect(post, -186, 13, 104), '#a87444', { angle: PI / 2 });
    wood(b, poly('-46 -182,88 -176,87 -148,-46 -153'), colour, { worn: 0.5 });
    wood(b, poly('-44 -136,86 -139,87 -116,-45 -114'), '#d8a868');
    fish(b, 20, -165, 78, 0.04);
    for (const nail of points('-30 -167,73 -162,-30 -125,73 -127')) b.dot(...nail, 1.8);
    crate(b, 0, 0, 124, 70, { colour, depth: 28, label: port });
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

export default scene(
  { colour: '#ffd890', shade: '#3c2450', ink: '#1c1020', from: [400, 560] },
  {
    walls(b) {
      stonework(b, plane('-8 -8,776 -8,776 620,-8 620'), 13, 18, SOOTY_STONE);
      times(6, (row) =>
        times(13, (column) => {
          const [x, y] = [18 + column * 61 + (row % 2) * 12, 150 + row * 79];
          const hidden = (row > 0 && x > 280 && x < 490) || (row > 0 && x > 610 && x < 720);
          if (!hidden)
            b.at(x, y + b.jitter(5), 1, b.jitter(0.08), () => cataloguePage(b, ...nth(WARES, column + row * 4)));
        }),
      );
      b.shade(rect(-8, -8, 784, 600), (x, y) => 0.14 + 0.5 * step(220, 60, y) + 0.2 * noise(x, y, 90, 150), {
        colour: '#7c4020',
      });
    },
    floor(b) {
      const floor = poly('-8 600,240 540,586 540,776 564,776 968,-8 968');
      b.clip(floor, () =>
        flagstones(b, plane('-120 530,800 530,1160 980,-260 980'), 9, 8, ramp('#30244c #5c4468 #94686c #c8986c')),
      );
    },
    rug(b) {
      b.haze('#785060', 0.25, () => ragRug(b, view({ at: [510, 872], scale: 80, pitch: 22 }), 2.3));
    },
    doorway(b) {
      b.clip(DOORWAY, () => {
        sky(b, rect(580, 150, 170, 190), ramp('#2c4ca8 #6c84d4 #e8a0c0 #ffd098'));
        streak(b, 670, 222, 150, 8, '#f08ca0');
        calm(b, rect(580, 318, 170, 90), ramp('#24489c #4888cc #f8c8c0'));
        turf(b, shape('570 380!,660 366,750 384!,750 570!,570 570!'), ramp('#1c4858 #388868 #a0c878'));
        flyingBird(b, 'gull', 704, 196, 34);
      });
      wood(b, poly('572 170,588 170,588 544,572 542'), '#6c4028', { angle: PI / 2 });
      wood(b, poly('740 156,776 152,776 568,740 562'), '#e06c20', { angle: PI / 2 });
      wood(b, poly('560 156,776 134,776 162,560 182'), '#6c4028', { angle: -0.1 });
      b.line(arc(664, 153, 10, 12, -0.7, PI + 0.7), 4.5, NICKEL(0.6));
    },
    boxBed(b) {
      const opening = shape('262 420!,262 232,286 204,374 192,462 204,486 232,486 420!');
      b.shadow(rect(228, 160, 300, 396), 0.6);
      planks(b, plane('238 548,238 160,510 160,510 548'), 9, '#8c3428', { worn: 0.4 });
      b.clip(opening, () => {
        planks(b, plane('250 180,500 180,500 430,250 430'), 8, '#28305c');
        b.solid('312 262!,372 254,446 262!,442 300,452 346!,380 346,304 346!,314 300', SNOWY, { depth: 24, from: -2 });
        times(11, (i) =>
          b.cut(
            [
              [321 + i * 11.5, 260],
              [319 + i * 12, 300],
              [316 + i * 12.6, 346],
            ],
            2.4,
            '#5880c0',
            0.7,
          ),
        );
        b.at(376, 284, 1.55, 0.12, () => henHead(b, RUSSET));
        const quilt = loft('250 350,310 340,378 330,440 338,500 352', '236 430,380 436,514 430');
        times(4, (row) =>
          times(10, (column) => {
            const colour = nth(
              ['#d8402c', '#f0d8a8', '#3868b0', '#e88ca0', '#58984c', '#f0d8a8', '#e88828'],
              column + row * 3,
            );
            b.paint(patch(quilt, column / 10, row / 4, 0.1, 0.25), colour, { edge: 0.6 });
            flower(b, ...quilt((column + 0.5) / 10, (row + 0.5) / 4), 6, [
              b.lit(colour, column % 2 ? 0.7 : -0.5),
              colour,
            ]);
          }),
        );
        b.shade(patch(quilt), (x, y) => 0.55 - 0.7 * near(378, 360, 80, 60)(x, y));
        b.solid(ribbon('250 352,310 342,378 333,440 340,500 354', 17), SNOWY, { from: -1.6 });
        for (const side of [-1, 1])
          times(5, (i) =>
            leaf(b, 374 + side * (30 + i * 2), 322, PI / 2 - side * (i * 0.2 - 0.25), 32 - i, RUSSET(0.4 + i * 0.1), {
              width: 0.18,
              edge: 0.8,
            }),
          );
      });
      for (const [outer, inner] of [
        ['256 196,254 320,254 424', '318 192,272 318,284 420'],
        ['492 196,494 320,494 424', '436 192,478 318,466 420'],
      ] as const) {
        const drape = loft(outer, inner);
        cloth(b, (u, v) => drape(v, u), gingham('#d85820', 6, '#f8e0b0'), { folds: 4 });
      }
      times(11, (i) => b.solid(oval(250 + i * 24.8, 194, 13, 14), '#a8442c'));
      wood(b, rect(230, 160, 288, 34), '#a8442c');
      times(9, (i) => flower(b, 250 + i * 31, 177, 10, [i % 2 ? '#f0d8a0' : '#78b0c8', '#e89028'], { petals: 6 }));
      wood(b, rect(238, 420, 272, 22), '#a8442c');
    },
    rafters(b) {
      b.paint(poly('-8 -8,776 -8,776 70,-8 104'), (x, y) => SOOTY_STONE(0.4 + 0.4 * noise(x, y, 40, 20)), {
        flow: 1.4,
        vary: 0.4,
      });
      times(9, (i) =>
        wood(
          b,
          ribbon(segment(i * 112 - 70, -12, i * 92 + 10, 100 - i * 4), 22),
          b.pick(['#a06838', '#885030', '#b88048']),
          { angle: 1.5 },
        ),
      );
      wood(b, ribbon('-12 104,300 92,780 70', 28), '#8c5430', { angle: -0.04, knots: 4 });
    },
    driedFish(b) {
      const string = curve('250 62,400 76,560 64,776 30');
      rope(b, string, 2.6, '#e8c888');
      times(13, (i, t) => {
        const [x, y] = along(string, 0.03 + t * 0.93);
        const length = b.random(72, 96);
        fish(
          b,
          x,
          y + length * 0.4,
          length,
          PI / 2 + b.jitter(0.13),
          i % 3 ? ramp('#58301c #c88430 #fce4a0') : ramp('#28405c #88a8b0 #fcf0d0'),
        );
      });
    },
    roostingHen: (b) => hen(b, [74, 92], 0.74, RUSSET, 0.45),
    queue(b) {
      const waiting = { pose: 'carry', facing: -50, above: 12, inFront: 'hands' } as const;
      const held = ({ leftHand, rightHand }: Anchors) => between(leftHand, rightHand, 0.5);
      figure(b, CAST.lowrie, {
        ...waiting,
        at: [628, 552],
        size: 270,
        expression: 'surprised',
        between: (anchors) =>
          times(7, (i) => plate(b, held(anchors)[0] + b.jitter(2.5), held(anchors)[1] - i * 6, 28, { tilt: 0.25 })),
      });
      figure(b, CAST.umphray, {
        ...waiting,
        at: [694, 596],
        size: 295,
        expression: 'surprised',
        head: { nod: 8 },
        between: (anchors) => bowl(b, ...held(anchors), 62, { pattern: 'bands' }),
      });
      figure(b, VARIANTS.idaInApron, {
        ...waiting,
        at: [746, 706],
        size: 335,
        expression: 'smile',
        head: { nod: 8 },
        between: (anchors) => jug(b, ...held(anchors), 52, { within: '#78381c' }),
      });
    },
    stove(b) {
      b.shade(oval(210, 812, 270, 70), (x, y) => 1.2 * near(200, 806, 220, 46)(x, y));
      b.withLight({ from: -0.9, colour: '#d8ffe0', shade: '#0c3060' }, () => {
        const front = STOVE_VIEW.wall([-1.7, -1.9], [1.7, -1.9], 0.4);
        const end = STOVE_VIEW.wall([-1.7, -0.1], [-1.7, -1.9], 0.4);
        stove(b, STOVE_VIEW, { make: 'enamel', flue: 7.6 });
        b.clipOut(front.rect(0.36, 0.89, 0.88, 0.72), () =>
          b.shade(front.rect(0, 0, 3.4, 1.84), (x, y) => 0.7 + 0.3 * sin((x + y * 0.55) / 30), {
            colour: '#087890',
            flow: 2.07,
          }),
        );
        times(8, (_, t) => onFace(b, front, 0.3 + t * 2.8, 2.02, () => b.at(0, 0, 0.98, 0, () => tulipTile(b))));
        metalRod(b, [front.point(-0.1, 2.27, 0.12), front.point(3.5, 2.27, 0.12)], 10, NICKEL);
        metalRod(b, [end.point(-0.1, 2.27, 0.1), front.point(-0.1, 2.27, 0.12)], 9, NICKEL);
        b.shade(front.rect(0.4, 0.89, 0.8, 0.66), (_, y) => 0.9 * step(660, 604, y), {
          colour: '#a01820',
          flow: PI / 2,
        });
        onFace(b, front, 0.8, 1.25, () =>
          metalRod(b, curve('0 38,-46 38!,-46 -20,-28 -38,28 -38,46 -20,46 38!,0 38'), 8, NICKEL),
        );
        gleam(b, front.rect(0, 0, 1.6, 0.66));
        for (const at of points('1.38 1.25,0.83 0.35')) knob(b, front, ...at, NICKEL);
        gleam(b, end.rect(0, 0, 1.8, 2.1));
        tiledPanel(b, end.moved(0.2, 0.2), 1.4);
        for (const u of [0, 3.4]) metalRod(b, [front.point(u, 0), front.point(u, 2.05)], 8, NICKEL);
        metalRod(b, [end.point(0, 0), front.point(0, 0)], 8, NICKEL);
        metalRod(b, [front.point(0, 0), front.point(3.4, 0)], 8, NICKEL);
        for (const u of [0.65, 1.7, 2.75]) onFace(b, front, u, -0.13, () => scrollwork(b));
        b.paint(front.rect(1.68, 0.12, 1.54, 1.68), (x, y) => CRACKLING(0.15 + 0.9 * near(...OVEN, 70, 76)(x, y)), {
          flow: PI / 2,
        });
        for (const v of [0.55, 1.15]) b.line([front.point(1.7, v), front.point(3.2, v)], 3, '#7c1c14');
        const door = STOVE_VIEW.wall([-0.02, -1.92], [0.42, -3.4], 0.52);
        b.flat(door.rect(0, 0, 1.54, 1.68, -0.1), '#fcb050');
        tiledPanel(b, door, 1.54);
        knob(b, door, 1.43, 0.84, NICKEL);
      });
    },
    flueBands(b) {
      for (const y of [118, 346]) metalRod(b, arc(198, y, 30, 6, 0, PI), 9, NICKEL);
      b.at(198, 236, 1, 0, () => {
        b.shadow(oval(2, 4, 22), 0.6);
        flower(b, 0, 0, 22, [NICKEL(0.8), ENAMEL, NICKEL(0.9)], { petals: 10, edge: 0.8 });
      });
    },
    broth(b) {
      b.at(318, 504, 1, 0, () => {
        b.shadow(oval(4, 2, 54, 12), 0.6);
        metalRod(b, segment(44, -44, 112, -62), 7, METALS.iron);
        pot(b, '38 0,46 10,47 52', '#d83828', {
          within: '#e0b050',
          tilt: 0.24,
          decorate: ({ around, band }) => {
            band(0.9, 0.1, '#fcf0d8');
            for (const v of [0.35, 0.66]) around(v < 0.5 ? 6 : 7, v, () => b.dot(0, 0, 3.6, '#fcf0d8'));
          },
        });
        for (const at of b.scatter(oval(0, -49, 34, 6), 9, 4))
          b.dot(...at, 1.8, b.pick(['#e86018', '#58983c', '#fff4d0']));
      });
    },
    wrappingPaper(b) {
      b.at(318, 866, [1, 0.5], 0, () =>
        b.at(0, 0, 1, -0.3, () => {
          for (const turn of [0.2, 0])
            b.at(0, turn * 50, 1, turn, () => paper(b, 124, 84, { colour: '#d8a868', creases: 2 }));
          write(b, 'THIS SIDE', 0, -6, 22, { font: 'sign', align: 'centre', colour: '#a82820', fit: 104 });
          write(b, 'UP', 0, 26, 28, { font: 'sign', align: 'centre', colour: '#a82820' });
        }),
      );
    },
    straw(b) {
      for (const [x, y, reach] of [
        [30, 800, 50],
        [100, 858, 70],
        [420, 812, 56],
        [190, 856, 50],
      ] as const)
        times(70, () =>
          b.flick(
            x + b.jitter(reach),
            y + b.jitter(reach * 0.24),
            b.pick([0, PI]) + b.jitter(0.7),
            b.random(20, 46),
            2.2,
            STRAW(b.random()),
            b.jitter(0.5),
          ),
        );
    },
    peats(b) {
      b.shadow(oval(712, 764, 62, 14), 0.5);
      for (const [x, y] of points('684 756,730 760,756 744,704 742,730 728'))
        b.at(x, y, 1, b.jitter(0.3), () =>
          b.solid(rough(rect(-23, -9, 46, 18), 2, 9), ramp('#201018 #58301c #b87438'), { vary: 0.3, depth: 6 }),
        );
    },
    jess(b) {
      b.shadow('500 882,600 856,776 890,776 968,640 950', 0.5);
      b.withLight({ from: -2.7 }, () =>
        figure(b, CAST.jess, {
          at: [556, 900],
          size: 480,
          pose: 'hands-on-hips',
          facing: -12,
          above: 10,
          expression: 'laugh',
          head: { tilt: 9, turn: -8, nod: -10 },
          adjust: { lean: -4 },
          rightHand: { to: [430, 658], grip: 'grip', nearer: 8 },
          leftHand: { to: [688, 642], grip: 'grip', nearer: 8 },
          inFront: 'hands',
          between: ({ leftHand, rightHand }) =>
            b.at(
              ...between(leftHand, rightHand, 0.5),
              distance(leftHand, rightHand) / 284,
              heading([rightHand, leftHand], 0.5),
              () => roastPig(b),
            ),
        }),
      );
    },
    furniture(b) {
      fishBoxChair(b, [690, 972], 1.08, '#3874a8', 'AVERIL');
      basket(b, 60, 984, 150, {
        depth: 0.42,
        contents: () =>
          b
            .scatter(oval(0, -4, 42, 16), 17, 9)
            .forEach((at) => b.solid(b.blob(...at, 11, 8, 0.12), b.pick(['#e0b070', '#c88858', '#f0cc90']))),
      });
    },
    hens(b) {
      hen(b, [214, 952], 1.1, SNOWY, 0.85);
      hen(b, [690, 884], -0.95, SPECKLED, -0.1);
      for (const [x, y, way] of [
        [330, 930, -1],
        [372, 950, 1],
        [418, 924, -1],
      ] as const)
        b.at(x, y, way, 0, () => chick(b));
      times(26, () => b.dot(300 + b.jitter(40), 946 + b.jitter(10), 1.5, STRAW(0.9)));
    },
    firelight(b) {
      const pools = [
        near(340, 660, 380, 280),
        near(378, 310, 110, 90),
        near(660, 320, 120, 190),
        near(560, 520, 120, 130),
        near(70, 240, 130, 260),
        near(560, 90, 260, 70),
      ];
      const blaze = near(440, 720, 120, 150);
      b.relight((x, y) => 0.34 + 0.72 * max(...pools.map((pool) => pool(x, y))) + 0.4 * blaze(x, y), {
        dark: '#40285c',
      });
      b.shine(
        poly('400 800,440 780,640 900,600 968,350 968'),
        (x, y) => 0.7 * near(430, 810, 170, 130)(x, y),
        '#ff9830',
      );
      b.glow(...OVEN, 110, '#f87018', 0.6);
    },
    steam(b) {
      smoke(b, '226 110,262 56,340 40,420 22,520 30,640 0', 56, PEAT_REEK);
      for (const [x, y, height] of [
        [300, 446, 56],
        [34, 416, 90],
      ] as const)
        steam(b, x, y, height);
      for (const [x, y, radius] of [
        [72, 546, 15],
        [436, 520, 13],
        [258, 582, 11],
        [70, 770, 12],
        [196, 780, 9],
      ] as const)
        glint(b, x, y, radius, '#ffffff');
    },
    details(b) {
      b.detail('hen-in-bed', rect(300, 236, 156, 150));
      b.detail('new-stove', rect(4, 460, 440, 410));
    },
  },
);
