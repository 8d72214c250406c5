import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Person } from '../figure/person';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { cos, lerp, nth, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  curve,
  grow,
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
  type Point,
} from '../medium/shapes';
import { flock } from '../motifs/birds';
import { streak } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { cobbles } from '../motifs/masonry';
import { sky, sun } from '../motifs/sky';
import { fields } from '../motifs/turf';
import { glassCone } from '../places/outdoors/cradwell';
import { view } from '../places/view';

const LEAVES = ramp('#0c3038 #18603c #4c9438 #a8c840 #f0e878');
const PEAR = ramp('#6c5420 #c89420 #f8c838 #fff4a0');
const BARK = ramp('#241830 #543438 #946040 #f0b060');
const SUN: Point = [650, 150];
const YOUNG_DOT: Person = {
  ...VARIANTS.dotUnladen,
  build: { height: 0.7, frame: 'child', girth: 1.1 },
  hair: { ...CAST.dot.hair, style: 'plaits' },
  legs: { ...CAST.dot.legs, hem: 0.62, stockings: '#f8ecd8' },
  apron: undefined,
};

/** A pear that hangs by its stalk from x, y. */
function pear(b: Brush, x: number, y: number, length: number): void {
  const [ripeness, blush] = [b.random(0.45, 1.3), b.random(0.2, 0.8)];
  b.at(x, y, [(length / 120) * b.random(0.9, 1.1), length / 120], b.jitter(0.28), () => {
    const outline = '0 18,13 24,20 50,37 78,36 106,16 121,0 119,-18 121,-37 104,-36 78,-19 50,-12 24';
    const cheek = near(-14, 90, 28, 34);
    b.line('3 -4,-2 8,0 22', 4, BARK(0.4));
    b.solid(outline, (tone: number) => mix(LEAVES(0.3 + tone * 0.7), PEAR(tone), step(0.2, 1, ripeness)), {
      from: -0.7,
    });
    b.wash(outline, (u, v) => fade('#e85028', blush * cheek(u, v)));
    for (const at of b.scatter(grow(outline, 0.9), 8)) b.dot(...at, 0.7, '#986020');
    b.cut('17 62,26 80,27 96', 5, '#fffce0', 0.85);
    b.dot(0, 118, 2.6, BARK(0.2));
  });
}

function leafSpray(b: Brush, x: number, y: number, length: number, tone: number): void {
  times(5, (i) => {
    const angle = i * 1.26 + x + b.jitter(0.4);
    const foot = polar(x, y, angle, length * 0.22);
    b.line([[x, y], foot], 1.3, LEAVES(0.6));
    leaf(b, ...foot, angle, length * b.random(0.75, 1.1), LEAVES(tone + b.jitter(0.16) + 0.12 * cos(angle + 0.7)), {
      width: 0.56,
      edge: 0.7,
    });
  });
}

function bough(b: Brush, course: string, thick: number, thin: number): void {
  const outline = rough(
    ribbon(course, (t) => lerp(thick, thin, t)),
    2,
    20,
  );
  const { flow } = b.solid(outline, BARK, { from: -0.5, vary: 0.3 });
  b.carve(outline, { flow, gap: 7, length: 26, colour: BARK(0.05), width: (x, y) => 0.2 + 0.25 * noise(x, y, 16) });
}

function wasp(b: Brush, x: number, y: number, angle: number): void {
  b.at(x, y, 1.15, angle, () => {
    const abdomen = '-2 0,-8 -5.5,-17 -4,-24 0!,-17 4,-8 5.5';
    for (const side of [-1, 1])
      b.at(0, 0, [1, side], 0, () => {
        for (const limb of ['4 2,8 8,12 9', '2 2,0 9,-4 12', '11 1,16 3,19 7']) b.line(limb, 0.9);
        b.flat('3 -2!,-4 -14,-15 -19,-12 -10', fade('#f0f8ff', 0.8), 0.5);
      });
    b.flat(abdomen, '#ffd020');
    b.clip(abdomen, () => times(4, (i) => b.line(segment(-5 - i * 5, -7, -5 - i * 5, 7), 2.3)));
    b.dot(3, 0, 4.6);
    b.flat(oval(10, 0, 3, 4), '#e8a818');
  });
}

function backYard(b: Brush, index: number): void {
  const ground = poly('-56 0,56 0,62 120,-62 120');
  b.paint(ground, nth(['#d8a070', '#88a848', '#c08878'], index), { vary: 0.25 });
  b.shadow(poly('-56 0,56 0,30 34,-58 34'), 0.35);
  b.flat(rect(-56, -70, 112, 70), '#884848');
  for (const [x, y] of b.scatter(rect(-52, -68, 100, 64), 10, 5))
    b.fill(rect(x, y, 8, 3), b.pick(['#e88448', '#a03c40', '#c85838']));
  b.paint(poly('-58 -68,-54 -104,58 -104,58 -68'), '#605c9c');
  times(5, (row) =>
    times(11, (i) =>
      b.flick(-54 + i * 10 + (row % 2) * 3, -99 + row * 7, 0, 9, 3, b.pick(['#9084b8', '#484884', '#d8a0a0'])),
    ),
  );
  b.solid(rect(30, -124, 20, 26), '#c85838');
  for (const x of [32, 42]) b.flat(rect(x, -133, 6, 9), '#f8b868');
  for (const [x, y] of points('-40 -62,16 -62,16 -30')) {
    b.flat(rect(x, y, 22, 23), '#fff0d0');
    times(4, (i) => b.fill(rect(x + 2 + (i % 2) * 10, y + (i > 1 ? 12 : 2), 8, 9), index % 2 ? '#f8a838' : '#385488'));
  }
  b.flat(rect(-38, -32, 18, 32), nth(['#187058', '#3058a0', '#a82838'], index));
  b.paint(poly('-60 -6,-53 -6,-58 120,-67 120'), '#b85040');
  if (index % 2) {
    b.line('-54 30,0 38,56 28', 0.9);
    times(4, (i) =>
      b.paint(
        rough(rect(-42 + i * 23, 35, 18, b.random(18, 30)), 1.4, 9),
        b.pick(['#fff8e8', '#fff8e8', '#f08898', '#78a8e8']),
      ),
    );
    for (const at of b.scatter(rect(-46, 76, 92, 36), 17))
      flower(b, ...at, 8, ['#287860', '#78b878', '#c8e098'], { petals: 5, edge: 0.4 });
    return;
  }
  b.shadow(poly('-34 84,40 84,20 104,-54 104'), 0.4);
  times(10, (i) => b.flat(rect(-34 + i * 7.4, 44, 7.4, 42), i % 2 ? '#fff4dc' : '#209088', 0.4));
  b.paint(poly('-40 46,-34 28,42 28,46 46'), '#c03830');
  times(4, (i) => b.at(-23 + i * 17, 68, 1, 0, () => b.fill('-5 0!,-5 -9,0 -14,5 -9,5 0!', b.ink)));
  for (const [x, y] of points('-22 30,4 28,28 32,-10 72,16 106,-24 108'))
    b.at(x, y, [b.pick([-1, 1]), 1], 0, () =>
      b.flat('-11 -4!,0 -8,3 -13,7 -12,9 -10!,6 -8,4 -1,-3 -1', b.pick(['#fff8f0', '#b0b8e0']), 0.6),
    );
}

export default scene(
  { colour: '#ffe090', shade: '#383070', ink: '#1c1828', from: SUN },
  {
    evening(b) {
      sky(b, rect(-8, -8, 784, 250), ramp('#58a8b8 #f0d8a0 #ffb858 #f88050'), { sun: SUN });
      sun(b, ...SUN, 32);
      for (const [x, y] of points('250 34,460 150,400 64,520 40,700 70,540 120,180 150,730 24,744 156,300 186'))
        streak(b, x, y, 170, 14, '#e8808c', '#fff0b8');
      flock(b, oval(560, 80, 90, 40), { gap: 38, span: 16, colour: '#684068' });
    },
    country(b) {
      b.paint('-8 230!,120 200,300 222,480 196,640 212,776 196!,776 280!,-8 280!', '#9870a8', { edge: 0 });
      b.haze('#ffc078', 0.22, () =>
        fields(b, plane('-60 232,830 226,1100 520,-300 520'), 10, 7, [
          '#78a840',
          '#e8b848',
          '#489058',
          '#c87848',
          '#b0c050',
        ]),
      );
      const road = curve('470 500,600 420,690 366,570 316,560 282,640 252,636 228');
      b.paint(
        ribbon(road, (t) => lerp(50, 5, t ** 0.7)),
        '#fff0cc',
        { edge: 0.7 },
      );
      for (const [x, y] of points('700 268,716 272,660 300,740 330,756 336,590 384,510 350,730 420,570 250')) {
        b.shadow(oval(x - 12, y + 4, 18, 4), 0.4);
        const crown = (y - 170) / 20;
        b.line(segment(x, y + 3, x, y - crown), 2.4, BARK(0.3));
        times(6, (i) =>
          b.solid(b.blob(...polar(x, y - crown * 1.7, i * 2.4, crown * 0.7), crown), LEAVES, { edge: 0.2 }),
        );
      }
      b.haze('#f8b080', 0.2, () => {
        for (const [x, y] of points('170 440,260 430')) glassCone(b, view({ at: [x, y], scale: 1.7, pitch: 15 }), {});
      });
    },
    farYards: (b) =>
      b.haze('#f8b080', 0.14, () => times(11, (i) => b.at(i * 78, 490 + i * 2, 0.7, 0.025, () => backYard(b, i + 1)))),
    nearYards(b) {
      cobbles(b, plane('-8 570,776 590,776 968,-8 968'), 34, 26, ramp('#403868 #886888 #d8a088'));
      times(6, (i) => b.at(i * 150 + 10, 716 + i * 4, 1.34, 0.025, () => backYard(b, i + 1)));
    },
    eveningHaze(b) {
      b.wash(rect(-8, 380, 784, 590), (_x, y) =>
        fade(mix('#ffd098', '#8878c0', step(480, 760, y)), 0.19 * step(380, 450, y)),
      );
    },
    homingPigeons(b) {
      for (const [x, y] of points('450 640,496 618,530 652,486 676'))
        b.at(x, y, b.random(0.8, 1), b.jitter(0.4), () => {
          b.flat('-2 -2!,4 -14,12 -20!,8 -2!', '#b0b8e0', 0.6);
          b.flat('-20 -2!,-6 -2!,-10 -12,-10 -22!,2 -12,6 -3!,13 -6,19 -3!,12 1,2 6,-18 5!', '#fff8f0', 0.6);
          b.dot(13, -3.4, 0.8);
        });
    },
    innerLeaves(b) {
      for (const mass of [
        '-30 120,70 170,110 380,70 560,190 760,260 980,-30 980',
        '790 500,720 560,730 760,600 900,300 950,400 990,790 990',
        '250 330,340 290,440 320,400 390,290 420',
      ])
        for (const [x, y] of b.scatter(mass, 36)) leafSpray(b, x, y, 22 + y / 34, 0.3 + 0.22 * noise(x, y, 90));
    },
    boughs(b) {
      bough(b, '170 720,110 520,60 330,90 150,170 40', 44, 9);
      bough(b, '200 680,360 610,540 540,780 500', 46, 16);
      bough(b, '130 900,340 880,560 800,790 730', 50, 18);
      bough(b, '318 290,380 262,450 258,510 236', 20, 6);
      bough(b, '90 1000,170 760,260 540,320 340,322 200,300 90', 124, 8);
      for (const [x, y] of points('196 690,270 500,140 800'))
        times(4, (i) => b.key(b.blob(x, y, 3 + i * 3.6, 6 + i * 6), 2, BARK(i % 2 ? 0.8 : 0.05)));
      for (const [x, y] of points('220 600,170 730,290 420,240 640'))
        times(22, () => b.dot(x + b.jitter(12), y + b.jitter(18), b.random(1, 3.4), b.pick(['#88a878', '#b8c080'])));
    },
    outerLeaves(b) {
      for (const [x, y] of points(
        '300 84,330 60,262 70,240 130,286 150,236 290,220 470,310 480,270 240,500 240,340 340,410 340,250 380,456 300',
      ))
        leafSpray(b, x, y, 30, 0.72);
      for (const [x, y] of points(
        '20 30,100 20,180 40,90 130,20 200,130 240,50 330,120 470,20 520,380 610,640 500,740 480,700 560,30 730,400 920,580 790,740 720,280 900,720 930,520 950,20 920',
      ))
        leafSpray(b, x, y, 42 + y / 36, 0.62);
    },
    pears(b) {
      for (const [x, y] of points('272 156,262 250,480 256,420 350,370 356')) pear(b, x, y, 46);
      for (const [x, y] of points('176 50,56 70,126 250,40 350,130 480,730 510,640 520,50 560'))
        pear(b, x, y, 84 + y / 10);
      for (const [x, y] of points('700 745,90 750,560 770')) pear(b, x, y, 178);
    },
    blackbird(b) {
      const plumage = ramp('#0c0c1c #1c1c38 #404878 #c09068');
      b.at(484, 548, 1.2, -0.08, () => {
        for (const leg of ['-8 -26,-12 -14,-6 2,4 3,-6 2,-14 6', '10 -26,6 -14,14 -2,25 -2,14 -2,7 2'])
          b.line(poly(leg), 3.2, '#302028');
        b.solid('-26 -60!,-88 -102!,-100 -92,-104 -78!,-34 -32!', plumage);
        times(3, (i) => b.cut(segment(-36, -56 + i * 6, -90 - i * 5, -98 + i * 8), 1.2, plumage(0.7)));
        b.coat(
          '-48 -50,-10 -74,18 -84,32 -102,52 -100,60 -84,50 -62,36 -34,4 -22,-26 -30',
          (_x, _y, tone) => plumage(0.32 + tone * 0.4),
          { flow: -0.5 },
        );
        times(7, (i) => b.cut(move(curve('20 -66,-10 -56,-50 -54'), -i, i * 3.6), 1.4, plumage(0.72)));
        b.flat(poly('56 -95,80 -94,60 -87,77 -82,56 -82'), '#ffa018');
        b.dot(45, -91, 4.4, '#ffc030');
        b.dot(45, -91, 3);
        b.dot(46, -92, 0.9, '#ffffff');
      });
    },
    wasps(b) {
      b.fill(b.blob(566, 896, 22, 17, 0.3), '#985820');
      b.paint(rough(oval(566, 897, 17, 12), 3, 5), '#fce8b0', { edge: 0, vary: 0.3 });
      for (const [x, y] of points('540 890,600 868,650 620,206 130,104 880,700 860')) wasp(b, x, y, b.random(TAU));
    },
    girl(b) {
      figure(b, YOUNG_DOT, {
        at: [378, 254],
        on: 'seat',
        size: 310,
        pose: 'sit',
        facing: 82,
        head: { turn: 22, nod: -6 },
        wind: -0.5,
        shadow: false,
        rightHand: [328, 200],
      });
      b.detail('girl-at-top', rect(316, 116, 152, 204));
    },
  },
);
