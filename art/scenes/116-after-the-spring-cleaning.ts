import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { cos, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  loft,
  move,
  oval,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cloth, patterned } from '../motifs/cloth';
import { cumulus, streak } from '../motifs/clouds';
import { jug, plate, teapot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { cobbles, flagstones } from '../motifs/masonry';
import { calm, glitter, ripples } from '../motifs/sea';
import { sky, sun } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { windsorChair } from '../places/indoors/chairs';
import { dresser } from '../places/indoors/dresser';
import { ragRug } from '../places/indoors/furniture';
import { anchor } from '../places/indoors/parts';
import { luggageLabel } from '../places/indoors/records';
import { rod } from '../places/indoors/turnery';
import { house } from '../places/outdoors/households';
import { view, type Spot } from '../places/view';
import { calicoQuilt } from '../props/calico-quilt';
import { longcaseClock, mantelClock } from '../props/house-clocks';
import { roostingBird } from '../props/roosting-birds';
import { calico, type PrintName } from '../props/wreck-prints';
import { OLDEST_MAN } from './008-minutes-of-a-meeting';

const HORIZON = 330;
const QUAY = view({ eye: [0, -14, 5.6], target: [0, 0, 5.6], at: [384, HORIZON], scale: 76 });
const PEARL = ramp('#4878b8 #68a4d0 #98ccd4 #ecccd0 #ffe0b0');
const GLAZE = ramp('#6868a8 #b4b8d8 #f0e8e4 #fffaec #ffffff');
const RUSSET = ramp('#481828 #90301c #cc5c24 #f09848');
const [CREAM, GILT, RIBBON] = ['#fff4dc', '#f0b838', '#f06890'];

function oldSister(seed: number, shawl: Colour): Person {
  return {
    ...islander(seed, 'woman'),
    face: { lined: true, spectacles: '#584030' },
    hair: { colour: '#f2eee8', style: 'bun' },
    hat: { kind: 'mutch', cloth: '#fff8ec' },
    shawl: { cloth: shawl },
  };
}

/** Something soft in a calico cover. */
function padded(b: Brush, outline: string, print: PrintName, repeat = 34) {
  const cover = shape(outline);
  patterned(b, cover, calico(print, repeat), b.jitter(0.3));
  const { tone } = b.form(cover);
  b.shade(cover, (x, y) => 0.12 - 0.75 * tone(x, y));
  b.key(cover);
}

/** A chimneypiece spaniel, 100 tall, sitting on 0, 0 with its chest to the right. */
function chinaDog(b: Brush) {
  const body = shape('-42 0!,-45 -16,-36 -34,-17 -47,-5 -66,26 -66,32 -46,29 -24,28 -9,35 -5,34 1!,0 3');
  b.shadow(oval(-2, 1, 46, 6), 0.55);
  b.solid(body, GLAZE, { vary: 0.03 });
  b.clip(body, () => {
    for (const [x, y, radius] of [
      [-17, -39, 11],
      [-24, -15, 8],
      [29, -30, 5],
    ] as const)
      b.solid(rough(b.blob(x, y, radius), 1.4, 4), RUSSET, { edge: 0 });
  });
  for (const mould of ['-22 -28,-8 -25,-3 -14,-7 -7', '7 -34,9 -18,8 -6', '19 -30,19 -16,20 -4'])
    b.cut(mould, 1.8, GLAZE(0.05));
  for (const x of [-6, 14, 28]) {
    b.solid(oval(x, -2.5, 8, 4.6), GLAZE, { edge: 0.4 });
    for (const toe of [0, 3.4]) b.flick(x + toe, -3, 1.4, 5, 0.8, '#a06820');
  }
  const tail = shape('-36 -3,-50 -10,-56 -26,-50 -40,-37 -46!,-41 -34,-40 -24,-33 -14');
  b.solid(tail, RUSSET);
  b.carve(tail, { flow: (_, y) => 1.3 + 0.6 * sin(y / 2), gap: 2.6, length: 14, width: 0.25, colour: RUSSET(1) });
  for (const [x, y] of b.scatter(oval(17, -44, 11, 11), 5.5)) b.flick(x, y, 1.1, 6, 0.8, GLAZE(0.2), 1);
  times(13, (_, t) => b.key(oval(...along('12 -57,3 -42,-10 -34,-27 -40', t), 1.7), 0.9, '#c88818'));
  b.flat(ribbon('-4 -64,12 -58,28 -63', 4.4), GILT);
  b.solid('13 -57,17 -53,13 -47!,9 -53', METALS.brass, { edge: 0.4 });
  b.at(12, -80, 1, 0.1, () => {
    b.solid('0 -20,13 -16,18 -2,14 13,0 19,-14 13,-18 -2,-13 -16', (tone: number) => GLAZE(tone + 0.16), {
      vary: 0.02,
    });
    for (const side of [-1, 1])
      b.at(0, 0, [side, 1], 0, () => {
        const ear = shape('9 -18,19 -16,24 -5,27 5,28 16,22 24,15 19,14 6,14 -7');
        b.solid(ear, RUSSET);
        b.carve(ear, { flow: (_, y) => 1.45 + 0.6 * sin(y / 2), gap: 2.6, length: 14, width: 0.25, colour: RUSSET(1) });
        b.fill('3 -6,8 -11,14 -8,14 2,8 3,4 0', RUSSET(0.85));
        b.flat(oval(7.4, -3.4, 3.5, 3), '#ffe8a0', 0.6);
        b.dot(7.2, -3.5, 2.3);
        b.dot(7.2 - side * 0.8, -4.4, 0.7, '#ffffff');
        b.cut('3 -11,7 -12.6,12 -10', 0.9);
        b.flat('0 4!,6 3.6,9 8,6 12,0 10!', '#fffcf4', 0.4);
        for (const [x, y] of points('4 8,6.4 7,5.6 9.8')) b.dot(x, y, 0.45);
      });
    b.fill('-3 11.4!,0 10!,3 11.4!,0 14', '#e05860');
    b.fill('-3.6 2,0 1,3.6 2,0 6.6', b.ink);
    b.dot(-1, 2.4, 0.7, '#ffffff');
  });
  b.cut('-38 -22,-33 -31,-26 -36', 2.2, '#ffffff');
}

/** Standing on 0, 0 and facing right, with a glass eye. */
function stuffedGannet(b: Brush) {
  b.solid('-38 0!,-30 -13,-6 -18,24 -15,36 0!', '#887898');
  for (const x of [-6, 7]) {
    b.line(segment(x - 2, -32, x, -16), 4, '#303848');
    b.flat(move(poly('-3 -18,13 -15,9 -11,-3 -12'), x, 0), '#38585c');
  }
  const body = shape(
    '-48 -16!,-28 -44,-12 -70,-6 -88,-9 -104,-1 -116,13 -115,21 -109!,19 -99!,12 -92,18 -74,21 -54,10 -32,-14 -24',
  );
  b.solid(body, (_, y) => mix('#fffcf0', '#f4b840', step(-76, -108, y)));
  const wing = shape('4 -72,8 -56,-10 -34,-52 -21!,-28 -48,-10 -69');
  b.solid(wing, GLAZE);
  b.clip(wing, () => b.fill(poly('-34 -48,-27 -38,-24 -39,-16 -26,-60 -10'), '#24203c'));
  times(5, (i) => b.flick(2 - i * 3, -54 - i * 2, 2.3, 22, 0.9, GLAZE(0.1)));
  b.flat('15 -112!,32 -110,50 -104!,32 -101,13 -99!,8 -106!', '#b8ccdc');
  b.line('6 -102,28 -105,49 -104', 0.9);
  b.flat(oval(11, -108, 3), '#e8f8ff', 1.2);
  b.dot(11.4, -108, 1.3);
}

function paintedPosy(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  for (const angle of [-0.3, 0.35, PI - 0.35, PI + 0.3]) leaf(b, x, y, angle, radius * 2.4, '#78b868', { edge: 0 });
  for (const side of [-1, 1]) flower(b, x + side * radius * 2.5, y, radius * 0.45, [CREAM, GILT], { edge: 0 });
  flower(b, x, y, radius, [colour, CREAM, GILT], { petals: 8, edge: 0 });
}

function hoodedCradle(b: Brush) {
  const paint = '#58a8a0';
  b.shade(oval(660, 946, 160, 28), 0.7);
  b.solid(ribbon('680 900,716 930,776 924', 14), '#884028');
  b.paint('640 850!,640 790,664 750,700 746,716 790,716 872!', '#284858');
  padded(b, '628 846,646 812,690 810,716 846,690 872', 'spots', 26);
  wood(b, '672 746!,730 738,770 760,784 810,780 916!,714 936!,714 810,702 766', paint, { knots: 0, angle: 1.4 });
  b.solid(ribbon('640 836,640 790,660 752,690 752,712 796,715 870', 9), '#f0c070');
  wood(b, poly('552 888,716 862,714 936,562 968'), paint, { knots: 0, angle: -0.16 });
  calicoQuilt(b, loft('494 846,560 826,640 826', '566 880,630 860,704 856'), 4, 2, [
    'sprigsOnPink',
    'spots',
    'rosesOnRed',
    'spotsOnBlue',
    'roses',
  ]);
  calicoQuilt(b, loft('566 880,630 860,704 856', '576 936,640 926,702 904'), 4, 1, [
    'spotsOnBlue',
    'roses',
    'sprigsOnGreen',
    'sprigsOnPink',
  ]);
  b.solid('456 912!,500 934,560 956,600 956!,566 976,494 954', '#a85830');
  wood(b, '482 846!,500 834,524 836,546 858,560 884!,562 956!,492 928!', b.lit(paint, 0.25), { knots: 0, angle: 0.4 });
  b.at(524, 890, [0.62, 1], 0.3, () => paintedPosy(b, 0, 0, 17, '#e04858'));
  for (const [x, y] of points('484 838,560 876')) {
    b.solid(ribbon(segment(x, y, x + 5, y + 88), 9), '#f0c070');
    b.solid(oval(x, y - 4, 8), '#f0c070');
  }
  b.at(750, 850, [0.55, 1], -0.15, () => paintedPosy(b, 0, 0, 18, '#e04858'));
}

export default scene(
  { colour: '#fff2d4', shade: '#50488c', ink: '#241c38', from: -2.1 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 350), PEARL);
      sun(b, 96, 70, 26, { colour: '#fffbe8', reach: 4 });
      const nacre = ramp('#6068a8 #9498c8 #d4cce0 #fcecdc #fffdf0');
      for (const [x, y, width, height] of [
        [520, 116, 270, 96],
        [730, 132, 220, 120],
        [214, 168, 190, 62],
        [70, 290, 230, 64],
      ] as const)
        cumulus(b, x, y, width, height, nacre);
      for (const [x, y, width] of [
        [20, 36, 150],
        [70, 112, 210],
        [30, 176, 180],
        [400, 26, 200],
        [170, 212, 170],
      ] as const)
        streak(b, x, y, width, 14, '#9490c8', '#fffae4');
      flyingBird(b, 'gull', 200, 58, 70, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 622, 44, 76, { pose: 'up', rotation: -0.2 });
    },
    bay(b) {
      const water = rect(-8, HORIZON - 6, 500, 300);
      calm(b, water, ramp('#204c84 #28809c #50b0b0 #a8d8cc #fce8dc'), { horizon: HORIZON - 6 });
      glitter(b, water, 90, { width: 60, colour: '#fffbe8' });
      b.solid('-40 332!,-16 308,16 302,42 314,56 332!', '#68a088', { edge: 0 });
      ripples(b, 68, 386, 34, { tilt: 0.14 });
      boat(b, 68, 386, 58, { colour: '#d84838', tilt: 0.2, sail: '#c87040' });
    },
    hill(b) {
      b.solid('420 340!,480 200,590 150,690 126,790 140!,790 340!', '#9884b8', { edge: 0 });
      b.haze('#e8e0e8', 0.25, () =>
        fields(b, loft('440 250,600 190,790 176', '400 380,600 380,790 380'), 6, 5, [
          '#78a858',
          '#a8c068',
          '#987060',
          '#58946c',
        ]),
      );
    },
    quay(b) {
      const ground = poly('-8 606,330 520,480 372,776 372,776 968,-8 968');
      b.paint(ground, '#c8a8a0');
      b.clip(ground, () => {
        cobbles(b, plane('100 372,800 372,1500 980,-700 980'), 40, 48, ramp('#605080 #9c7c90 #d0a498 #ecd0b0 #fcf0d4'));
        b.shade(ground, (x, y) => 0.1 + 0.2 * noise(x, y, 170, 50) + 0.3 * step(700, 960, y));
      });
      flagstones(b, plane('-30 600,330 512,346 528,-30 636'), 10, 1, ramp('#783c48 #b86858 #e09870 #f8c898'));
    },
    shoreStreet(b) {
      const street = view({ eye: [0, -14, 5.6], target: [0, 0, 5.6], at: [384, HORIZON], scale: 76 });
      b.haze('#f0e4e4', 0.15, () => house(b, street.moved([26, 84, 0], -38), { of: 'sisters' }));
      house(b, street.moved([27, 54, 0], -38), { of: 'oldestMan', open: true });
    },
    porters(b) {
      figure(b, islander('cooper', 'man'), {
        at: [640, 444],
        size: 118,
        pose: 'carry-on-back',
        facing: -55,
        behind: ({ back: [x, y] }) =>
          b.at(x + 10, y - 10, 1, 0.35, () => padded(b, '-18 -34,0 -38,20 -32,22 30,0 36,-18 32', 'stripes', 20)),
      });
      figure(b, islander('fifth boy', 'boy'), {
        at: [602, 448],
        size: 122,
        pose: 'carry',
        facing: -35,
        between: ({ hand: [x, y] }) => mantelClock(b, x + 5, y + 6, 38, 'steeple', '#b85830', [12, 20]),
      });
    },
    lampPost(b) {
      const green = ramp('#102830 #185040 #2c8058 #a0d8a0');
      b.shadow(oval(18, 618, 22, 5), 0.4);
      metalRod(b, segment(14, 616, 16, 196), 9, green);
      metalRod(b, segment(14, 618, 14, 540), 17, green);
      metalRod(b, segment(-8, 216, 84, 216), 4.4, green);
      b.flat(poly('2 196,30 196,39 150,-7 150'), '#e0f4e8');
      for (const bar of ['2 196,-7 150', '30 196,39 150', '17 196,18 150', '0 196,32 196'])
        metalRod(b, poly(bar), 2.6, green);
      b.solid('-12 151!,6 132,16 118!,26 132,44 151!', green);
      b.line(segment(74, 214, 74, 234), 1.6);
      b.line(segment(52, 282, 96, 282), 1.6);
      b.at(75, 282, 0.3, 0, () => roostingBird(b, 'siskin', 'upright'));
      times(8, (_, t) =>
        metalRod(
          b,
          [
            [74, 234],
            [54 + t * 40, 246],
            [49 + t * 50, 268],
            [49 + t * 50, 298],
          ],
          0.9,
        ),
      );
      b.solid(rect(46, 294, 56, 11), METALS.brass);
    },
    sisters(b) {
      figure(b, oldSister(6, '#e05880'), {
        at: [94, 622],
        size: 200,
        pose: 'hands-clasped',
        facing: -100,
        head: { nod: 14 },
        expression: 'sad',
        wind: 0.2,
      });
      figure(b, oldSister(3, '#8c48a8'), {
        at: [54, 632],
        size: 206,
        pose: 'hands-clasped',
        facing: 125,
        head: { nod: 12 },
        expression: 'sad',
        wind: 0.2,
      });
    },
    dresser(b) {
      b.shade(poly('200 700,540 670,640 700,600 752,250 760'), 0.5);
      const stance = QUAY.moved([0.05, 2.7, 0], -9);
      const front = poly('200 200,564 200,562 229,549 229,549 500,556 510,552 736,200 736');
      // The clip drops the shadow that a dresser indoors throws on its wall.
      b.clip(front, () => dresser(b, stance, { colour: '#e09c48', bare: true }));
      const shelf = (level: number, share: number) =>
        anchor(stance, [share * 4.4 - 2.2, level ? -0.4 : -1.3, nth([2.92, 4.25, 5.6], level)]);
      const glazes = ['#2450a8', '#c83838', '#20846c', '#2450a8', '#884098'];
      for (const level of [2, 1])
        times(level + 3, (i, t) => {
          const { x, y, foot } = shelf(level, 0.1 + t * 0.8);
          const radius = foot * (level === 2 ? 0.45 : 0.54);
          if (level === 2 && i === 3)
            return jug(b, x, y, foot * 0.85, { colour: '#f090a8', pattern: 'spots', accent: CREAM });
          plate(b, x, y - radius, radius, {
            accent: nth(glazes, i + level * 2),
            border: nth(['sprigs', 'lattice', 'band'] as const, i + level),
            middle: (i + level) % 2 ? 'flower' : 'ship',
          });
        });
      const top = (share: number) => [shelf(0, share).x, shelf(0, share).y] as const;
      const [x, y] = top(0.52);
      cloth(
        b,
        plane([
          [x - 46, y - 8],
          [x + 50, y - 6],
          [x + 46, y + 96],
          [x - 52, y + 84],
        ]),
        calico('sprigsOnGreen', 40),
        { folds: 3, fringe: 9 },
      );
      teapot(b, ...top(0.16), 58, { pattern: 'flowers' });
      mantelClock(b, x, y, 84, 'humped', '#30385c', [12, 20]);
      jug(b, ...top(0.8), 62, { pattern: 'bands' });
      b.shade(front, (u, v) => 0.3 * step(380, 560, u) * step(240, 420, v) + 0.36 * step(560, 730, v), {
        colour: '#884860',
        flow: PI / 2,
      });
    },
    gannet(b) {
      b.at(340, 209, 1.25, 0, () => {
        const dome = shape('-58 -8!,-58 -80,-48 -122,0 -146,48 -122,58 -80,58 -8!');
        b.wash(dome, (_, y) => mix('#286c94', '#78c4c4', step(-150, 0, y)));
        b.at(0, -8, 1, 0, () => stuffedGannet(b));
        b.key(dome, 1.2);
        b.cut('-50 -24,-51 -80,-41 -117,-16 -136', 5, '#ffffff', 0.8);
        b.cut('52 -20,53 -56,51 -90', 2.4, '#ffffff', 0.6);
        b.solid('-64 2!,-64 -6,-58 -10!,58 -10!,64 -6,64 2!', '#582830');
        luggageLabel(b, -58, -6, 40, [], { angle: 0.2 });
      });
      standingGull(b, 478, 207, -88);
    },
    longcase(b) {
      b.shade(oval(196, 722, 76, 16), 0.6);
      longcaseClock(b, 166, 724, 480, [12, 20], -0.015);
    },
    spinningWheel(b) {
      const v = QUAY.moved([5, 3.2, 0], -8, 1.08);
      const teal = '#208c94';
      const turning = [0.08, 0.15, 0.08, 0.17, 0.12, 0.07, 0.14];
      const onRim = (turn: number): Spot => [cos(turn * TAU) * 1.05, 0, 2.7 + sin(turn * TAU) * 1.05];
      b.shade(v.floor().map(oval(0.3, -0.1, 1.5, 0.8)), 0.5);
      for (const [x, y] of points('0.5 0.6,-0.9 -0.3,1.3 -0.5'))
        rod(
          b,
          v,
          [
            [x, y, 0],
            [x * 0.7, 0, 1.35 + x * 0.15],
          ],
          turning,
          teal,
        ).draw();
      rod(
        b,
        v,
        [
          [-0.9, 0, 1.25],
          [1.6, 0, 1.65],
        ],
        0.24,
        teal,
      ).draw();
      times(12, (i) => rod(b, v, [[0, 0, 2.7], onRim(i / 12)], [0.05, 0.1, 0.04, 0.08, 0.04], '#f0c070').draw());
      rod(
        b,
        v,
        times(60, (_, t) => onRim(t)),
        0.17,
        teal,
      ).draw();
      rod(
        b,
        v,
        [
          [0.1, -0.15, 1.4],
          [0, -0.15, 2.8],
        ],
        turning,
        teal,
      ).draw();
      b.solid(oval(...v.point(0, -0.2, 2.7), 7), METALS.brass);
      times(9, (i) =>
        b.key(oval(742 + b.jitter(3), 606, 7 + i * 0.6, 32 + b.jitter(3)), 2, b.lit('#d83848', b.jitter(0.5))),
      );
    },
    bedding(b) {
      b.shade(oval(690, 744, 80, 16), 0.6);
      (['paisley', 'roses', 'sprigsOnGreen', 'paisleyOnRed', 'spots'] as const).forEach((print, i) =>
        b.at(690 + b.jitter(7), 742 - i * 24, 0.85, b.jitter(0.05), () => {
          padded(b, '-62 -2,-72 -18,-60 -36,0 -42,66 -36,70 -4,0 3', print, 44);
          b.cut('-58 -16,-10 -14,60 -18', 2.4);
        }),
      );
    },
    oldestMan(b) {
      ragRug(b, QUAY.moved([1.7, -1, 0]), 1.65);
      b.shade(oval(520, 782, 90, 17), 0.55);
      const { seat } = windsorChair(b, QUAY.moved([2.2, -0.4, 0], -26), { colour: '#884028' });
      const { chest } = figure(b, OLDEST_MAN, {
        at: [seat.x, seat.y],
        on: 'seat',
        size: 440,
        pose: 'sit',
        facing: -36,
        above: 14,
        expression: 'asleep',
        head: { nod: 2, tilt: 8, turn: -10 },
        holds: BELONGINGS.cup,
        shadow: false,
      });
      luggageLabel(b, chest[0] + 24, chest[1] - 22, 78, ['This', 'way', 'up'], { angle: -0.22 });
    },
    bundle(b) {
      padded(b, '-30 800!,-30 700,20 674,70 678,122 716,140 800!', 'paisley', 50);
      padded(b, '30 682!,2 664,-2 646!,24 654,36 668!,48 652,70 648!,62 670', 'paisley', 50);
    },
    crockeryBasket(b) {
      b.shade(poly('330 820,460 850,450 968,330 968'), 0.6);
      basket(b, 404, 856, 96, {
        handle: false,
        contents: () => {
          plate(b, -16, -12, 26, { accent: '#c83838' });
          plate(b, 16, -6, 24, { accent: '#2450a8', border: 'sprigs' });
        },
      });
    },
    kist(b) {
      wood(b, poly('-8 880,372 872,368 968,-8 968'), '#b02c34', { knots: 0 });
      b.shade(rect(-8, 880, 380, 24), 0.5);
      wood(b, poly('-8 782,340 776,380 868,-8 876'), '#204c94', { knots: 0 });
      wood(b, poly('-8 876,380 868,380 884,-8 893'), '#3874b8', { knots: 0 });
      for (const x of [14, 196]) {
        b.key(rect(x, 908 - x / 50, 156, 70), 2.4, GILT);
        paintedPosy(b, x + 78, 938, 21, x < 100 ? '#f8a8b8' : '#68a8e0');
      }
      times(46, (i) => {
        const [x, y] = [180 + 162 * cos((i / 46) * TAU), 830 + 31 * sin((i / 46) * TAU)];
        b.fill(oval(x, y, 12, 6), CREAM);
        b.fill(oval(x, y + 1, 4, 2), '#204c94');
      });
      b.paint(oval(180, 830, 152, 26), '#f0d8d0', { edge: 0 });
    },
    chinaDogs(b) {
      b.at(106, 834, 1.78, 0, () => chinaDog(b));
      b.at(254, 832, [-1.78, 1.78], 0, () => chinaDog(b));
      b.flat(ribbon('150 726,166 738,181 740,196 737,210 724', 7), RIBBON);
      b.line('181 742,178 800,157 848', 1.4, '#a06820');
      for (const side of [-1, 1])
        b.at(181, 742, [side, 1], 0, () => {
          b.solid(ribbon('0 0,9 18,8 34,17 50', 9), RIBBON);
          b.solid('0 0!,14 -16,28 -12,27 6,14 8', RIBBON);
          b.flick(3, 0, -0.3, 17, 3, b.lit(RIBBON, -0.6));
        });
      b.solid(oval(181, 742, 6), RIBBON);
      b.at(192, 846, 1, -0.08, () => {
        const card = poly('-44 -8,-34 -17,44 -17,44 17,-34 17,-44 8');
        b.shadow(move(card, 3, 4), 0.5);
        b.paint(card, '#f8dc9c', { vary: 0.05 });
        b.flat(oval(-35, 0, 3.4), '#b85830');
        write(b, 'For Dot', 7, 7, 21, { font: 'italic', align: 'centre', fit: 66 });
      });
      b.detail('wedding-present', rect(6, 646, 350, 226));
    },
    cradle: (b) => b.at(-150, -222, 1.22, 0, () => hoodedCradle(b)),
    noon(b) {
      const pool = near(240, 420, 520);
      b.shine(SHEET, (x, y) => 0.16 * pool(x, y));
    },
  },
);
