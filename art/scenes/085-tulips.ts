import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { contours, fromEdge, near } from '../medium/fields';
import { abs, floor, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
} from '../medium/shapes';
import { teacup } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { basket, crate } from '../motifs/gear';
import { candle } from '../motifs/lamps';
import { scribble, write } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { glint } from '../motifs/sky';
import { smoke, steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import {
  BODY,
  door,
  enamel,
  fireWindow,
  loop,
  mirrored,
  NICKEL,
  PEACOCK,
  scroll,
  stud,
  tile,
  TULIP,
} from '../props/stove-fittings';

const COPPER = ramp('#300c20 #842818 #d0602c #f8a860 #fff0c8');
const PEAT = ramp('#180c1c #40241c #7c4c2c #b88048');
const KETTLE = shape('-118 0!,-142 -40,-140 -104,-106 -160,-58 -182!,58 -182!,106 -160,140 -104,142 -40,118 0!,0 10');

function flue(b: Brush, height: number) {
  b.at(412, 392, 1, 0, () => {
    turnedMetal(
      b,
      [
        [50, 0],
        [40, 20, 1],
        [40, height],
      ],
      METALS.iron,
      { tilt: 0.1 },
    );
    for (const y of [-24, -170, -340].filter((level) => -level < height))
      metalRod(b, arc(0, y, 42, 5, 0, PI), 11, NICKEL);
    flower(b, 0, -250, 32, [NICKEL(0.8), PEACOCK(0.5), NICKEL(0.9)], { petals: 10, edge: 0.9 });
  });
}

/** The stove from its hob down, at its place on the sheet. The catalogue prints the same drawing small. */
function greenStove(b: Brush) {
  mirrored(b, 384, 844, 1, () => {
    b.solid('246 0!,322 0!,330 26,314 56,332 76,326 88!,284 88!,286 58,272 28', NICKEL, { from: -1.6 });
    times(4, (i) =>
      b.cut(
        [
          [266 + i * 15, 8],
          [286 + i * 9, 36],
          [294 + i * 5, 60],
          [292 + i * 10, 86],
        ],
        2.4,
        NICKEL(0.15),
      ),
    );
    b.at(14, 24, 1.2, 0, () => scroll(b));
    b.at(262, 22, -1.15, 0, () => scroll(b));
  });
  enamel(b, BODY, -0.08);
  times(8, (_, t) => b.at(lerp(125, 643, t), 490, 0.69, 0, () => tile(b)));
  metalRod(b, segment(70, 532, 698, 532), 6, NICKEL);

  door(b, rect(104, 550, 244, 196));
  b.at(226, 666, 1, 0, () => fireWindow(b));
  mirrored(b, 226, 578, 1, () => scroll(b));
  flower(b, 226, 578, 15, [NICKEL(0.85), TULIP(0.5)], { petals: 8, edge: 0.8 });
  door(b, rect(104, 764, 244, 62));
  mirrored(b, 226, 796, 1, () => scroll(b));
  stud(b, 226, 796, 13);

  door(b, rect(378, 550, 286, 276));
  for (const [u, v] of points('-1 -1,1 -1,-1 1,1 1')) b.at(521 + u * 53, 688 + v * 53, 1.04, 0, () => tile(b));
  metalRod(b, loop(rect(413, 580, 216, 216)), 5, NICKEL);
  for (const y of [566, 811])
    for (const x of [467, 575]) {
      mirrored(b, x, y, 0.48, () => scroll(b));
      stud(b, x, y, 5);
    }
  times(9, (_, t) => stud(b, 397, lerp(590, 786, t), 3.6));
  for (const [x, y] of points('102 590,102 706,378 600,378 776'))
    metalRod(b, segment(x, y - 17, x, y + 17), 13, NICKEL);
  for (const [x, y] of points('330 660,647 680')) {
    times(8, (i, t) =>
      metalRod(
        b,
        segment(x - 4 - 4 * sin(t * PI), y + 14 + i * 5.5, x + 4 + 4 * sin(t * PI), y + 16 + i * 5.5),
        4,
        NICKEL,
      ),
    );
    stud(b, x, y, 11);
  }

  for (const x of [74, 694])
    times(36, (i) =>
      metalRod(
        b,
        curve([
          [x - 8, 452 + i * 11],
          [x, 448 + i * 11],
          [x + 8, 440 + i * 11],
        ]),
        8,
        NICKEL,
      ),
    );
  metalRod(b, segment(56, 844, 712, 844), 14, NICKEL);
  flower(b, 384, 864, 24, [NICKEL(0.85), NICKEL(0.45), NICKEL(1)], { petals: 8, edge: 0.9 });
  metalPlate(b, poly('92 366,676 366,722 416,46 416'), ramp('#10102c #282848 #585878'));
  for (const x of [220, 570])
    for (const radius of [112, 70]) b.key(oval(x, 392, radius, radius * 0.16), 2, NICKEL(0.4));
  b.shadow(rect(68, 432, 632, 22), 0.6);
  metalRod(b, segment(42, 422, 726, 422), 14, NICKEL);
  metalRod(b, curve('60 426,58 440,84 444!,684 444!,710 440,708 426'), 7, NICKEL);
}

/** The kitchen behind us, flat, about the kettle's foot: a table's length lies between the two of them. */
function reflectedRoom(b: Brush) {
  const candlelitWall = near(66, -112, 56, 84);
  b.wash(KETTLE, (x, y) => COPPER(0.26 + 0.74 * candlelitWall(abs(x), y) + 0.07 * noise(x, y, 12, 200)));
  flagstones(b, plane('-150 -48,150 -48,260 14,-260 14'), 9, 3, (tone) => COPPER(0.2 + tone * 0.5));
  times(7, (_, t) =>
    b.line(
      [
        [lerp(-110, 110, t), -152],
        [lerp(-170, 170, t), -190],
      ],
      6,
      COPPER(0.15),
    ),
  );
  b.line(segment(-150, -152, 150, -152), 5, COPPER(0.2));
  b.flat(rect(-17, -136, 34, 36), '#243878');
  b.dot(8, -127, 5, COPPER(1));
  b.line(segment(0, -136, 0, -100), 2, COPPER(0.9));
  b.line(segment(-17, -118, 17, -118), 2, COPPER(0.9));
  crate(b, -3, -38, 52, 28, { depth: 8 });
  candle(b, 0, -68, 24);
  figure(b, CAST.ida, { at: [-76, -24], size: 118, pose: 'arms-folded', facing: 55, expression: 'cross' });
  figure(b, CAST.jess, {
    at: [78, -24],
    size: 118,
    pose: 'hands-clasped',
    facing: -40,
    expression: 'sad',
    head: { nod: 12 },
  });
}

function copperKettle(b: Brush) {
  b.shadow(oval(-6, 6, 140, 15), 0.7);
  metalRod(b, '-84 -168,-100 -236,-56 -290,56 -290,100 -236,84 -168', 12, COPPER);
  b.solid(ribbon('-52 -291,0 -299,52 -291', 24), PEAT);
  b.solid('-132 -40!,-172 -72,-184 -136,-212 -176!,-184 -180!,-160 -146,-150 -112,-128 -104!', COPPER, { vary: 0.05 });
  b.cut('-150 -74,-166 -110,-176 -150,-190 -172', 5, COPPER(1));
  b.clip(KETTLE, () => reflectedRoom(b));
  const room = b.snapshot();
  const toEdge = fromEdge(KETTLE);
  b.wash(
    KETTLE,
    (x, y) => {
      const rim = step(-30, 0, toEdge(x, y));
      const bowed = room(x * (0.86 + ((y + 76) / 125) ** 2), -84 + (y + 84) * (0.86 + (x / 215) ** 2));
      return mix(bowed, COPPER(0.5 + x / 900 + 0.26 * sin(rim * 7)), 0.14 + step(0, 0.6, rim));
    },
    0.5,
  );
  b.carve(KETTLE, {
    flow: contours(toEdge),
    width: (x, y) => 0.4 * step(-36, -6, toEdge(x, y)),
    colour: COPPER(0.85),
    alpha: 0.5,
  });
  b.cut('76 -166,108 -140,127 -100', 8, '#fffce8');
  b.cut('24 -178,48 -100,36 -2', 22, COPPER(1), 0.3);
  b.cut('-34 -178,-54 -100,-44 -2', 7, COPPER(1), 0.35);
  b.key(KETTLE, 1.6);
  metalRod(b, '-120 -1,0 9,120 -1', 6, COPPER);
  b.at(0, -180, 1, 0, () => turnedMetal(b, '62 0,48 14,12 24,8 30,17 42,5 52', COPPER, { tilt: 0.1 }));
  for (const x of [-85, 85]) b.solid(oval(x, -168, 9), METALS.brass);
}

/** What else the catalogue offers, each about 60 high on the origin. */
const WANTS: readonly (readonly [heading: string, draw: (b: Brush) => unknown])[] = [
  [
    'HATS',
    (b) => {
      leaf(b, 6, -30, -0.9, 40, '#d84868', { edge: 0.7, bend: 0.5 });
      b.solid(oval(0, -16, 36, 10), '#485ca8');
      b.solid('-18 -18!,-15 -40,15 -40,18 -18!,0 -14', '#485ca8');
      for (const x of [-11, 0, 11]) flower(b, x, -21, 7, ['#f8a0a8', '#c82838']);
    },
  ],
  [
    'IRONS',
    (b) => {
      metalRod(b, '-20 -22,-20 -44,8 -44,10 -22', 6, PEAT);
      b.solid('-30 -4!,-27 -26!,10 -25,34 -4!', METALS.iron);
    },
  ],
  [
    'UMBRELLAS',
    (b) => {
      b.line('0 -58,0 -8!,-4 0,-10 -6', 2.6);
      b.solid('-34 -26!,-22 -46,0 -54,22 -46,34 -26!,22 -30,11 -25!,0 -30,-11 -25!,-22 -30', '#883878');
      for (const x of [-11, 11])
        b.line(
          [
            [0, -54],
            [x * 0.8, -42],
            [x, -26],
          ],
          0.9,
        );
    },
  ],
  [
    'FIDDLES',
    (b) =>
      b.at(-16, -4, 1, 0.6, () => {
        b.solid('0 2,-15 -6,-13 -19!,-8 -24,-12 -30!,-10 -39,0 -42,10 -39,12 -30!,8 -24,13 -19!,15 -6', COPPER);
        b.line(segment(0, -10, 0, -62), 3.6);
        b.dot(0, -63, 4, COPPER(0.3));
      }),
  ],
  [
    'SOFAS',
    (b) => {
      for (const x of [-26, 26]) b.line(segment(x, -14, x, -2), 4, PEAT(0.5));
      b.solid('-30 -18!,-28 -42,0 -48,28 -42,30 -18!', '#b83040');
      b.solid('-32 -10!,-38 -32,-26 -32,-24 -22!,24 -22!,26 -32,38 -32,32 -10!', '#d04850');
      for (const x of [-14, 0, 14]) b.dot(x, -35, 1.5);
    },
  ],
];

function pastedPage(b: Brush, width: number, height: number, colour: Colour) {
  const leafOfPaper = rough(rect(-width / 2, -height / 2, width, height), 1.6, 14);
  b.shadow(move(leafOfPaper, -2, 3), 0.6);
  b.solid(leafOfPaper, colour, { depth: 6, vary: 0.05, flow: 0, edge: 0.7 });
}

/** One of Mossie's, hung over the rail at the origin and darned in whatever wool there was. */
function stocking(b: Brush, darn: Colour) {
  const leg = shape('-16 0!,15 0!,16 50,12 100,15 128,0 144,-28 158,-38 146,-15 120,-14 60');
  b.shadow(move(leg, -6, 8), 0.6);
  b.solid(leg, (_, y) => (sin(y / 3.2) > 0 ? '#e85884' : '#f8dcc8'), { flow: PI / 2, length: 5 });
  b.clip(leg, () => {
    for (const at of points('12 132,-34 154')) b.paint(oval(...at, 14), darn, { vary: 0.4, flow: 0.8 });
  });
}

function sleepingHen(b: Brush) {
  const speckled = ramp('#481420 #a0341c #e07428 #fcc868');
  b.shadow(oval(0, 0, 76, 12), 0.7);
  times(6, (i, t) =>
    leaf(b, 38, -34, lerp(-1.3, -0.3, t), 60, speckled(0.1 + (i % 2) * 0.25), { edge: 0.8, width: 0.22 }),
  );
  const body = shape('-62 -30,-44 -62,0 -62,50 -56,60 -22,30 2,-36 2');
  const { tone } = b.solid(body, speckled);
  for (const [x, y] of b.scatter(grow(body, 0.88), 11, 9).sort((p, q) => q[0] - p[0]))
    leaf(b, x - 8, y, 0.1, 24, speckled(0.55 + tone(x, y) * 0.4 + b.jitter(0.15)), { edge: 0.6, width: 0.3 });
  b.solid('-58 -80,-62 -94,-52 -92!,-48 -103,-42 -93!,-32 -98,-30 -82', TULIP);
  b.coat('-62 -72,-48 -87,-28 -80,-18 -52,-40 -38,-60 -48', (_, __, light) => speckled(0.8 + light * 0.3), {
    flow: 1.2,
    edge: 0,
  });
  times(30, (_, t) =>
    b.flick(lerp(-58, -26, t), b.random(-56, -44) - t * 18, 1.6 - t * 0.9, 26, 3, speckled(b.random(0.55, 1))),
  );
  b.flat('-60 -74!,-75 -64!,-59 -64!', '#f8c048');
  b.solid(oval(-58, -56, 5, 8), TULIP);
  b.cut('-54 -73,-49 -69,-43 -73', 2.2);
}

export default scene(
  { colour: '#ffdca0', shade: '#2c2058', ink: '#140e24', from: -1.1 },
  {
    wall(b) {
      stonework(b, plane('-8 -8,776 -8,776 860,-8 860'), 10, 19, ramp('#20142c #48283c #744438 #a87448'));
      times(6, (row) =>
        times(8, (column) => {
          if (row > 2 && column > 0 && column < 7) return;
          const [title, ware] = nth(WANTS, column + row * 2);
          b.at(34 + column * 100 + b.jitter(5), 52 + row * 126 + b.jitter(8), 1, b.jitter(0.08), () => {
            pastedPage(b, 92, 116, b.pick(['#f4dca8', '#e8c488', '#f0c0a0', '#d0d0a8']));
            write(b, title, 0, -38, 14, {
              font: 'sign',
              align: 'centre',
              fit: 76,
              colour: b.pick(['#a82828', '#24487c']),
            });
            b.at(0, 30, 1, 0, () => ware(b));
            for (const y of [41, 49]) scribble(b, -36, y, 72, 6, '#584048');
          });
        }),
      );
      const lamplit = near(600, 250, 330, 260);
      const gloom = ramp('#5870d0 #9870b0 #e89060 #fcc880');
      b.blend('multiply', () => b.wash(SHEET, (x, y) => gloom(0.1 + 0.8 * lamplit(x, y) + 0.5 * step(480, 860, y))));
    },
    hearth(b) {
      flagstones(b, plane('-8 820,776 820,900 970,-130 970'), 8, 3, ramp('#30244c #6c4460 #b06c58 #e0a068'));
      b.shade(rect(40, 820, 690, 110), (_, y) => step(930, 880, y));
      b.shine(rect(-8, 880, 784, 90), near(260, 950, 240, 50), '#fc8020');
    },
    rug(b) {
      b.flat(oval(350, 1010, 336, 97), '#401c28');
      times(9, (ring) =>
        times(90, (_, t) => {
          const course = arc(350, 1010, 330 - ring * 16, 92 - ring * 7, PI, TAU);
          b.flick(
            ...along(course, t),
            heading(course, t) + (ring % 2 ? 0.7 : -0.7),
            18,
            8,
            b.lit(nth(['#d8402c', '#f0c078', '#3868b0', '#e88828', '#58984c'], ring + floor(t * 5)), b.jitter(0.35)),
          );
        }),
      );
    },
    cataloguePage(b) {
      b.at(604, 160, 1, 0.04, () => {
        pastedPage(b, 204, 264, '#fcecc4');
        b.key(rect(-92, -122, 184, 244), 2, '#b82828');
        write(b, 'THE “TULIP”', 0, -95, 23, { font: 'sign', align: 'centre', colour: '#b82828', fit: 166 });
        times(28, (i) => b.flick(...polar(0, 6, (i / 28) * TAU, 56), (i / 28) * TAU, 36, 5, '#f4c060'));
        b.at(-84, -126, 0.22, 0, () => {
          greenStove(b);
          b.clip(rect(300, 190, 220, 220), () => flue(b, 200));
        });
        write(b, 'Best enamel. Packed in straw.', 0, 97, 12, { font: 'italic', align: 'centre', fit: 168 });
        write(b, 'CARRIAGE PAID', 0, 114, 12, { font: 'sign', align: 'centre', colour: '#24487c' });
        b.detail('catalogue-page', rect(-104, -134, 208, 268));
      });
    },
    stove(b) {
      greenStove(b);
      flue(b, 410);
    },
    kettle: (b) => b.at(222, 392, 1, 0, () => copperKettle(b)),
    cups(b) {
      teacup(b, 520, 396, -46, { pattern: 'flowers', accent: '#d84868', tilt: 0.22 });
      teacup(b, 646, 398, 46, { pattern: 'bands', tilt: 0.22 });
    },
    peats(b) {
      basket(b, 56, 984, 150, {
        depth: 0.5,
        contents() {
          for (const [x, y, angle] of [
            [-8, -24, -0.2],
            [-24, -6, 0.3],
            [20, -8, -0.5],
            [-2, 4, 0.1],
          ] as const)
            b.at(x, y, 1, angle, () => {
              for (const [side, tone] of [
                ['-20 -4,16 -4,16 12,-20 12', 0.4],
                ['-20 -4,-12 -12,24 -12,16 -4', 0.95],
                ['16 -4,24 -12,24 4,16 12', 0.7],
              ] as const)
                b.paint(rough(poly(side), 1, 6), PEAT(tone), { vary: 0.4, length: 4 });
            });
        },
      });
    },
    stockings(b) {
      for (const [x, angle, heel] of [
        [668, 0.03, '#5878c0'],
        [704, -0.05, '#f0a040'],
      ] as const)
        b.at(x, 438, 1, angle, () => stocking(b, heel));
    },
    mittens(b) {
      for (const [x, y, angle] of [
        [450, 934, 1.1],
        [516, 938, 1.9],
      ] as const)
        b.at(x, y, [1, 0.9], angle, () => {
          const mitten = shape('-13 22!,-15 6,-27 -8,-22 -14,-14 -7!,-12 -26,0 -33,13 -24,14 22!');
          b.shadow(move(mitten, 4, 2), 0.7);
          b.solid(mitten, '#3fa49c');
          for (const [u, v] of b.scatter(oval(0, -6, 10, 20), 7, 7, 0))
            b.line(
              [
                [u - 2, v - 2],
                [u, v + 1, 1],
                [u + 2, v - 2],
              ],
              1.2,
              '#f0e3c2',
            );
          b.paint(rect(-14, 14, 29, 14), '#f0e3c2', { flow: PI / 2, vary: 0.35 });
        });
    },
    hen: (b) => b.withLight({ from: -2.6 }, () => b.at(676, 956, 1.08, 0, () => sleepingHen(b))),
    night(b) {
      const pools = [
        near(226, 660, 300, 260),
        near(600, 190, 190, 260),
        near(222, 290, 190, 170),
        near(480, 620, 150, 130),
        near(640, 900, 90, 60),
        near(120, 920, 240, 70),
      ];
      const fire = near(226, 680, 210, 170);
      b.relight((x, y) => 0.4 + 0.66 * max(...pools.map((pool) => pool(x, y))), { dark: '#302880' });
      b.shine(BODY, (x, y) => 0.55 * fire(x, y), '#fc9838');
      b.glow(226, 680, 200, '#f84008', 0.5);
      b.glow(260, 950, 220, '#f85810', 0.45);
    },
    steam(b) {
      smoke(b, '24 212,22 160,58 110,50 56,110 -10', 84);
      for (const x of [520, 646]) steam(b, x, 346, 50);
      for (const [x, y, radius] of [
        [330, 252, 16],
        [660, 420, 14],
        [300, 622, 12],
        [414, 582, 11],
      ] as const)
        glint(b, x, y, radius, '#fffce8');
    },
  },
);
