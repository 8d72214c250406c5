import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { mix, ramp, type Colour } from '../medium/colour';
import { rays } from '../medium/fields';
import { nth, PI, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  grow,
  heading,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  SHEET,
  type Point,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { dahlia, ORANGE_DAHLIA, sweetPea } from '../props/garden-flowers';
import { redBicycle } from '../props/red-bicycle';

const [CREAM, RED, GOLD] = ['#fff4d8', '#d83030', '#f8c840'];
const GREENS = ramp('#14483c #2c8440 #80bc48 #d8ec88');
const ROAD = curve(
  '-20 150,120 190,290 150,440 200,620 150,710 240,620 312,420 268,220 310,120 420,230 540,400 622,560 690,660 780,560 868,400 820,240 850,110 790,-20 850',
);

/** Each crop is drawn about 0, 0, to fill a packet's picture 90 across. */
const CROPS = {
  'SWEET PEAS'(b: Brush) {
    for (const [x, y] of points('-22 -26,14 -30,28 -2,-4 -6,-26 10,10 20')) {
      b.line(
        [
          [0, 48],
          [x * 0.6, y + 26],
          [x, y],
        ],
        1.8,
        GREENS(0.4),
      );
      sweetPea(b, x, y, 16, b.pick(['#f05890', '#b068d8', '#ffa8c0', '#e02858']));
    }
  },
  CARROTS(b: Brush) {
    for (const side of [-1, 1, 0])
      b.at(side * 17, -12, 1, -side * 0.2, () => {
        times(7, (_, t) => leaf(b, 0, 0, -2.3 + t * 1.5, 34, GREENS(b.random(0.2, 0.8)), { width: 0.22 }));
        b.solid('-10 0,0 -4,10 0,8 26,0 60!,-8 26', ORANGE_DAHLIA);
        times(5, (i) => b.flick(-7 + i, 6 + i * 8, 0.1, 9, 1, '#a03818'));
      });
  },
  BEANS(b: Brush) {
    times(4, (i) => leaf(b, 0, -28, -3.4 + i * 1.2, 36, GREENS(0.3), { width: 0.7 }));
    times(4, (i, t) =>
      b.at(-12 + t * 24, -30, 1, 0.4 - t * 0.8, () => {
        b.solid('0 0!,8 20,8 54,-2 78!,-7 50,-6 20', GREENS);
        if (i % 2) times(5, (k) => b.solid(oval(1, 18 + k * 10, 4, 5), '#f0b0b8'));
      }),
    );
    for (const [x, y] of points('-28 -26,26 -30,4 -36')) sweetPea(b, x, y, 8, RED);
  },
  PANSIES(b: Brush) {
    times(8, (i) => leaf(b, 0, 4, i * 0.8, 48, GREENS(0.4)));
    for (const [x, y] of points('-19 -18,21 -10,-4 22')) {
      const face = b.pick([GOLD, CREAM, '#c8a0f0']);
      for (const side of [-8, 8]) b.solid(oval(x + side, y - 9, 13), '#6830a8');
      for (const [u, v] of points('-10 2,10 2,0 11')) b.flat(oval(x + u, y + v, 12, 10), face, 0.5);
      for (const [u, v] of points('-5 1,5 1,0 7')) b.dot(x + u, y + v, 5, '#381858');
      b.dot(x, y + 2, 2.4, GOLD);
    }
  },
  DAHLIAS(b: Brush) {
    times(7, (i) => leaf(b, 0, 0, i * 0.9, 54, GREENS(0.35)));
    dahlia(b, 0, 0, 38, ORANGE_DAHLIA);
  },
  RADISHES(b: Brush) {
    for (const [x, y] of points('-24 8,24 8,0 18')) {
      times(3, (i) => leaf(b, x, y - 10, -2 + i * 0.45, 42, GREENS(b.random(0.3, 0.7)), { edge: 0.5 }));
      b.flick(x, y + 6, 1.5, 28, 5, CREAM);
      b.solid(oval(x, y, 15), '#e02858');
    }
  },
  ONIONS(b: Brush) {
    for (const [x, y] of points('-18 4,17 16'))
      b.at(x, y, 1, x / 90, () => {
        times(4, (i) => b.flick(0, -18, -1.9 + i * 0.22, 42, 4, GREENS(0.2 + i * 0.12)));
        b.solid('0 -28!,8 -16,23 0,16 20,0 25,-16 20,-23 0,-8 -16', '#e09838');
        for (const bulge of [-14, -5, 6, 15])
          b.cut(
            [
              [0, -22],
              [bulge, 2],
              [0, 24],
            ],
            1,
            '#984820',
          );
      });
  },
  POPPIES(b: Brush) {
    for (const [x, y] of points('-18 -16,22 -6,-4 22')) {
      b.line(
        [
          [0, 50],
          [x, y],
        ],
        2,
        GREENS(0.4),
      );
      flower(b, x, y, 24, ['#e83028', '#f86848', '#281838'], { petals: 5, edge: 0.6 });
    }
  },
  LETTUCE(b: Brush) {
    times(4, (ring, inward) =>
      times(7 - ring, (i) =>
        b.solid(
          rough(oval(...polar(0, 0, (i / (7 - ring)) * 2 * PI + ring, 28 - inward * 24), 18 - inward * 7), 2, 5),
          GREENS(0.35 + inward * 0.6),
        ),
      ),
    );
  },
  SUNFLOWERS(b: Brush) {
    for (const angle of [0.8, 2.3]) leaf(b, 0, 14, angle, 48, GREENS(0.35), { width: 0.7 });
    flower(b, 0, -4, 42, ['#f8a818', GOLD, '#683020'], { petals: 17, edge: 0.6 });
    b.dot(0, -4, 17, '#582820');
    times(60, (i, t) => b.dot(...polar(0, -4, i * 2.4, sqrt(t) * 15), 1, '#e09838'));
  },
  BEETROOT(b: Brush) {
    times(5, (_, t) => {
      leaf(b, 0, 4, -2.5 + t * 1.86, 54, GREENS(0.3), { edge: 0.5 });
      b.flick(0, 4, -2.5 + t * 1.86, 46, 3, '#c02858', 0);
    });
    b.solid('0 -4,22 6,20 28,5 40,2 54!,-5 40,-21 26,-21 5', '#981c58');
  },
  CORNFLOWERS(b: Brush) {
    for (const [x, y] of points('-20 -22,20 -20,0 2,-24 22,24 22')) {
      b.line(
        [
          [0, 48],
          [x, y],
        ],
        2,
        GREENS(0.4),
      );
      flower(b, x, y, 19, ['#3060d8', '#70a0f8', '#402880'], { petals: 10, notched: true, edge: 0.5 });
    }
  },
};
type Crop = keyof typeof CROPS;

const COUNTIES: readonly { at: Point; colour: Colour; crops: readonly Crop[] }[] = [
  { at: [0, 0], colour: '#d83870', crops: ['SWEET PEAS', 'RADISHES', 'POPPIES'] },
  { at: [384, 0], colour: '#20885c', crops: ['BEANS', 'ONIONS', 'LETTUCE'] },
  { at: [0, 480], colour: '#e86818', crops: ['CARROTS', 'DAHLIAS', 'SUNFLOWERS'] },
  { at: [384, 480], colour: '#6040b0', crops: ['CORNFLOWERS', 'BEETROOT', 'PANSIES'] },
];

function seedPacket(b: Brush, crop: Crop, colour: Colour): void {
  const pale = b.chance(0.35);
  const vignette = b.pick([oval(0, 10, 50, 56), rect(-48, -44, 96, 108), '-48 64!,-48 -20,0 -46,48 -20,48 64!']);
  b.shadow(rect(-56, -72, 122, 154), 0.55);
  b.paint(rect(-60, -77, 120, 154), b.lit(colour, b.jitter(0.3)));
  b.key(rect(-56, -73, 112, 146), 1.2, CREAM);
  b.fill(vignette, mix(colour, b.pick([CREAM, '#d8f4f0', '#ffe898']), 0.8));
  b.carve(vignette, { flow: rays(0, 10), gap: 7, width: 0.35, colour: CREAM });
  b.key(vignette, 2, GOLD);
  if (pale) b.flat(poly('-58 -69,58 -69,53 -59,58 -49,-58 -49,-53 -59'), CREAM);
  write(b, crop, 0, -53, 16, { font: 'sign', colour: pale ? b.lit(colour, -0.5) : CREAM, align: 'centre', fit: 98 });
  b.at(0, 11, [b.pick([-1, 1]), 1], b.jitter(0.25), () => CROPS[crop](b));
}

function roundTree(b: Brush, x: number, y: number): void {
  b.line(segment(x, y, x, y - 10), 3, '#583028');
  b.solid(b.blob(x, y - 17, 11, 12), GREENS);
}

function marketTown(b: Brush, spired: boolean): void {
  b.shadow(oval(4, 6, 68, 30), 0.5);
  b.paint(b.blob(0, 0, 68, 30, 0.1), GREENS(0.7));
  b.solid(rect(-9, -56, 20, 48), '#e8d0a8');
  b.flat(poly(spired ? '-12 -56,1 -92,14 -56' : '-11 -54,-11 -66,-5 -66,-5 -61,7 -61,7 -66,13 -66,13 -54'), '#5868a8');
  b.flat(oval(1, -45, 5), CREAM);
  roundTree(b, -56, -2);
  roundTree(b, 58, 0);
  for (const [x, y] of points('-32 -8,30 -8,-44 14,44 16,-15 20,15 22'))
    b.at(x, y, [1, b.random(0.9, 1.25)], 0, () => {
      b.flat(rect(-13, -19, 26, 19), b.pick([CREAM, '#f8b8a0', CREAM, '#a8d8e0']));
      b.paint(poly('-16 -18,-9 -31,9 -31,16 -18'), b.pick([RED, '#b85030', '#505898']));
      for (const left of [-10, 5]) b.fill(rect(left, -14, 5, 6), '#304070');
      b.fill(rect(-2.5, -10, 5, 10), '#883028');
    });
}

export default scene(
  { colour: '#fff4c8', shade: '#30306c', ink: '#201830', from: -2.3 },
  {
    hedgerows(b) {
      b.fill(SHEET, GREENS(0.05));
      for (const [x, y] of b.scatter(SHEET, 14)) b.flick(x, y, b.random(TAU), 16, 7, GREENS(b.random(0.15, 0.7)));
    },
    counties(b) {
      for (const { at, colour, crops } of COUNTIES)
        times(3, (row) =>
          times(3, (column) =>
            b.at(
              at[0] + 66 + column * 126,
              at[1] + 80 + row * 160 + b.jitter(8),
              b.random(0.94, 1.04),
              b.jitter(0.17),
              () => seedPacket(b, nth(crops, row + column), colour),
            ),
          ),
        );
    },
    river(b) {
      const course = curve('380 -10,392 100,372 260,390 480,376 700,394 860,380 970');
      b.paint(
        ribbon(course, (t) => 18 + t * 16),
        '#38a8dc',
        { flow: PI / 2, vary: 0.35 },
      );
    },
    hill(b) {
      const meadow = '150 400,250 320,420 284,570 340,610 520,600 680,520 716,380 680,220 600,140 500';
      b.shadow(move(meadow, 5, 7), 0.5);
      b.paint(meadow, (x, y) => mix('#fcf0a0', '#88c858', step(40, 260, distance([x, y], [400, 470]))), {
        flow: 0.42,
        vary: 0.2,
      });
      b.carve(meadow, { flow: 0.42, gap: 13, length: 70, width: 0.2, colour: GREENS(0.6) });
      for (const [x, y] of b.scatter(grow(meadow, 0.92), 34))
        if (distance([x, y], [400, 500]) > 130)
          flower(b, x, y, 7, [b.pick([CREAM, RED]), GOLD], { petals: 6, edge: 0.4 });
      for (const [x, y] of points('548 372,572 392,538 402,586 470,594 500,570 492,584 640,500 340'))
        roundTree(b, x, y);
    },
    road(b) {
      const width = (_: number, x: number, y: number) => 22 + 26 * step(280, 60, distance([x, y], [380, 610]));
      b.shadow(move(ribbon(ROAD, width), 4, 6), 0.55);
      b.paint(ribbon(ROAD, width), '#fffaec', { edge: 1.6, vary: 0.08 });
      times(130, (_, t) => b.flick(...along(ROAD, t), heading(ROAD, t), 11, 2.4, '#d87860'));
    },
    towns(b) {
      points('130 180,610 160,112 410,664 770,236 850').forEach(([x, y], i) =>
        b.at(x, y, 1.05, 0, () => marketTown(b, i % 2 === 0)),
      );
    },
    flyingSeeds(b) {
      for (const trail of ['330 440,300 396,262 366', '346 436,336 380,304 340', '366 430,378 370,356 318'])
        times(6, (i, t) =>
          flower(b, ...along(curve(trail), t), 3 + t * 9, [nth(['#f05890', '#f88020', '#8858d0'], i), GOLD], {
            petals: 7,
            edge: 0.5,
          }),
        );
    },
    signpost(b) {
      b.solid(rect(222, 400, 7, 100), CREAM);
      times(3, (i) =>
        b.at(225, 410 + i * 17, [i % 2 ? -1 : 1, 1], b.jitter(0.15), () => {
          b.flat(poly('0 -6,36 -6,45 0,36 6,0 6'), CREAM);
          times(5, (letter) => b.fill(rect(6 + letter * 6, -2, 4, 4), b.ink));
        }),
      );
    },
    compass(b) {
      b.shadow(oval(388, 906, 46), 0.5);
      b.flat(oval(384, 900, 46), '#204888');
      flower(b, 384, 900, 42, [GOLD, '#f89020', '#683020'], { petals: 16, edge: 0.5 });
      times(4, (i) => b.at(384, 900, 1, (i * PI) / 2, () => b.flat(poly('-7 -7,0 -54,7 -7,0 0'), i ? CREAM : RED)));
    },
    dotOnTheBicycle(b) {
      b.at(396, 558, 1.6, 0.4, () => {
        b.shadow(oval(2, 38, 96, 6), 0.4);
        for (const hub of [-55, 55])
          for (const radius of [16, 22, 27]) b.cut(arc(hub, 0, radius, radius, radius, radius + 3.4), 1.2, GREENS(0.2));
        for (const y of [-18, -2, 14, 28]) b.flick(-100, y, PI, b.random(30, 50), 2.6, CREAM, 0);
        redBicycle(b);
        b.line(poly('-55 0,-86 -41,-26 -43,-56 -41,-55 0'), 1.6);
        wood(b, rect(-92, -72, 44, 30), '#985028');
        times(6, (i) => {
          const [x, y] = [-89 + (i % 3) * 13, i > 2 ? -56 : -69];
          b.flat(rect(x, y, 12, 11), '#e0a058', 0.5);
          b.dot(x + 6, y + 5.5, 1.4);
        });
        figure(
          b,
          { ...VARIANTS.dotUnladen, apron: undefined, legs: { ...CAST.dot.legs, hem: 0.72, stockings: CREAM } },
          {
            at: [-24, -64],
            on: 'seat',
            size: 185,
            pose: 'sit',
            facing: 76,
            expression: 'laugh',
            wind: -0.9,
            shadow: false,
            head: { turn: -38, nod: -14 },
            leftHand: [26, -92],
            rightHand: { to: [17, -88], nearer: 10 },
            between: () => metalRod(b, '35 -56,34 -80,28 -90,12 -88', 3.4, METALS.tin),
            adjust: { lean: -6, leftFoot: { at: [9, 16, 47], heel: -40 }, rightFoot: { at: [-12, 6, 44], heel: -40 } },
          },
        );
      });
      b.detail('bicycle', rect(250, 302, 304, 354));
    },
  },
);
