import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  heading,
  inside,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { sky } from '../motifs/sky';
import { tuft, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { japannedTray } from '../places/indoors/cradwell';
import { wristBurn } from '../props/cradwell-folk';
import { dahlia, ORANGE_DAHLIA, sweetPea } from '../props/garden-flowers';
import { redBicycle } from '../props/red-bicycle';

const LEAVES = ramp('#0c3438 #1c6040 #4c9840 #b8d858');
const LAWN = ramp('#246048 #58a040 #a0c848 #e4e878');
const CORAL = ramp('#701438 #d02c38 #f86048 #ffb890');
const AMBER = ramp('#a03818 #f08018 #ffb030 #fff0a0');
const PINKS = ['#f8609c', '#ffa0c4', '#e03c84', '#ffd0dc', '#c078dc'];
const [CREAM, BEECH] = ['#fff4dc', '#d8a060'];
const CLEARING = '200 330,330 280,400 340,470 470,570 560,640 680,630 850,480 980,260 960,170 760,100 620,130 480';

function dahliaPlant(b: Brush, x: number, y: number, radius: number): void {
  b.line(
    [
      [x, y],
      [x + 3, y + radius],
      [x + b.jitter(8), y + radius * 2.2],
    ],
    radius / 10,
    LEAVES(0.6),
  );
  times(5, () =>
    leaf(b, x, y + radius * b.random(0.7, 1.7), b.random(-0.5, 3.6), radius * 1.3, LEAVES(b.random(0.2, 0.85)), {
      width: 0.5,
      edge: 0.4,
    }),
  );
  const variety = noise(x, y, 130) + b.jitter(0.25);
  dahlia(b, x, y, radius, variety > 0.35 ? AMBER : variety < -0.4 ? CORAL : ORANGE_DAHLIA);
}

function sweetPeaWigwam(b: Brush, x: number, y: number, height: number): void {
  const spread = height * 0.27;
  const growth = move(poly(`0 ${-height * 0.9},${spread} 0,${-spread} 0`), x, y);
  b.shadow(oval(x + 24, y, spread * 1.3, 14), 0.4);
  b.fill(growth, LEAVES(0.15));
  times(5, (_, t) =>
    b.flat(ribbon(segment(x + (t - 0.5) * 2 * spread, y, x - (t - 0.5) * 22, y - height * 1.06), 3.4), '#e8c880', 0.5),
  );
  for (const at of b.scatter(growth, 11)) leaf(b, ...at, b.random(TAU), height / 12, LEAVES(b.random(0.3, 0.9)));
  for (const at of b.scatter(growth, height / 14)) sweetPea(b, ...at, height / 24, b.pick(PINKS));
}

function butterfly(b: Brush, x: number, y: number, span: number, colour: Colour): void {
  b.at(x, y, span / 50, b.jitter(0.8), () => {
    for (const side of [-1, 0.85])
      b.at(0, 0, [side, 1], 0, () => {
        for (const wing of ['0 0!,17 1,19 13,8 19', '0 0!,8 -15,25 -20,23 -5,16 2']) {
          b.fill(wing, colour);
          b.key(wing, 2);
        }
        times(4, (i) => b.flick(1, 0, -0.9 + i * 0.6, 17, 0.7));
        b.dot(17, -11, 3.6);
        b.dot(17, -11, 1.7, CREAM);
        b.dot(12, 11, 2.4, '#f86020');
        b.line('0 -6,2 -14,6 -20', 0.8);
      });
    b.fill(oval(0, 2, 2.2, 10), b.ink);
  });
}

function snail(b: Brush): void {
  b.cut('-70 14,-50 2,-24 2', 5, '#d8f0f8', 0.7);
  b.solid('-32 2!,-10 -8,16 -9,24 -20,33 -19,33 -6,22 4', '#e8d0a0');
  for (const [x, y] of points('26 -35,41 -31')) {
    b.line(segment(29, -18, x, y), 2, '#e8d0a0');
    b.flat(oval(x, y, 2.2), CREAM);
  }
  b.solid(oval(-3, -20, 21, 19), AMBER);
  b.line(
    times(60, (_, t) => polar(-3, -20, t * 15, 1 + t * 17)),
    2.4,
    '#682c20',
  );
}

export default scene(
  { colour: '#fff0b0', shade: '#28447c', ink: '#201828', from: -2.3 },
  {
    grass(b) {
      turf(b, SHEET, LAWN, { blade: [14, 26], flowers: [CREAM] });
      const sunny = near(400, 560, 300, 420);
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#28547c', 0.55 * step(0.7, 0, sunny(x, y)))));
    },
    hedge(b) {
      sky(b, rect(-8, -8, 784, 70), ramp('#68b8dc #f8f0c8'));
      const nursery = loft('-8 30,300 18,776 32', '-300 110,300 110,1100 110');
      b.paint(patch(nursery), '#78a860', { edge: 0 });
      times(30, (row, u) =>
        times(26, (_, v) => {
          const [x, y] = nursery(u, v);
          b.dot(
            x + b.jitter(5),
            y,
            1.6 + v * 3,
            b.lit(nth(['#f88830', '#f88830', '#f890b0', '#f8d070', '#f890b0'], row), b.jitter(0.3)),
          );
        }),
      );
      const hedge = '-20 190!,-20 90,100 66,240 84,400 56,560 50,790 76,790 200!,400 186';
      b.shadow(move(hedge, 14, 26), 0.45);
      b.fill(hedge, LEAVES(0.05));
      for (const [x, y] of b.scatter(hedge, 14))
        leaf(b, x, y, b.random(TAU), 26, LEAVES(0.85 - y / 230 + 0.25 * noise(x, y, 40)), { width: 0.6 });
      for (const [x, y] of b.scatter(hedge, 44))
        if (abs(x - 510) > 130) flower(b, x, y, 9, [b.pick([CREAM, '#ffc0d0']), '#f8c030'], { petals: 5 });
    },
    bicycle(b) {
      b.shadow(oval(516, 229, 116, 6), 0.4);
      b.at(510, 186, 1.25, -0.03, () => redBicycle(b));
      for (const x of [404, 430, 462, 560, 596, 620]) tuft(b, x, 236, 26, { tones: LAWN });
    },
    sweetPeas(b) {
      for (const [x, y] of points('50 290,160 280,270 270,660 270,750 290')) sweetPeaWigwam(b, x, y, 190);
    },
    dahliaRows(b) {
      for (const [x, y] of b.scatter(rect(-10, 300, 790, 660), 15))
        if (!inside(CLEARING, x, y)) leaf(b, x, y, b.random(TAU), 28, LEAVES(b.random(0.05, 0.3)), { width: 0.26 });
      for (const [x, y] of b.scatter(rect(-10, 280, 790, 570), 46, 41))
        if (!inside(CLEARING, x, y + 30)) dahliaPlant(b, x, y, (11 + y / 30) * b.random(0.8, 1.2));
      sweetPeaWigwam(b, 700, 600, 300);
      for (const [x, y] of points('630 606,690 622,752 612')) dahliaPlant(b, x, y, 31);
    },
    afternoonSun(b) {
      const warmth = near(260, 380, 380, 420);
      b.glow(300, 300, 420, '#ffb040', 0.3);
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#584890', 0.22 * step(0.5, 0.1, warmth(x, y)))));
    },
    dotInTheDeckchair(b) {
      b.shade(rough('140 596!,340 540,540 590,600 690,540 730,440 720,330 700!', 6, 12), 0.55, { flow: -1.3 });
      const { leftHand } = figure(
        b,
        { ...VARIANTS.dotUnladen, boots: { kind: 'bare' }, legs: { ...CAST.dot.legs, hem: 0.8 } },
        {
          at: [366, 640],
          size: 610,
          pose: 'sit-up-in-bed',
          facing: 36,
          above: 24,
          expression: 'asleep',
          shadow: false,
          head: { nod: -2, tilt: -16, turn: -16 },
          adjust: {
            hips: [0, 19, 0],
            lean: -40,
            curl: 10,
            leftHand: { at: [6, 28, 7], grip: 'loose', palm: 'down' },
            rightHand: { at: [-22, 17, 2], grip: 'open', palm: 'up' },
            leftFoot: { at: [4, 1, 41], heel: -40 },
            rightFoot: { at: [-4, 1, 43], heel: -40 },
          },
          behind({ project }) {
            const spar = (from: Point, to: Point) =>
              wood(b, ribbon(segment(...from, ...to), 13), BEECH, { angle: heading([from, to], 0.5) });
            const frame = (x: number) => {
              spar(project(x, 0, -40), project(x, 46, -27));
              spar(project(x, 0, -44), project(x, 17, 18));
              spar(project(x, 0, 16), project(x, 64, -43));
            };
            const canvas: Surface = (u, v) =>
              project(lerp(-17, 17, u), lerp(63, 18, v) - 17 * sin(PI * v ** 1.6), lerp(-42, 17, v));
            frame(19);
            spar(project(-20, 63, -42), project(20, 63, -42));
            times(11, (i) =>
              b.paint(patch(canvas, i / 11, 0, 1 / 11, 1), i % 2 ? CREAM : i % 4 ? '#188880' : '#e84828', {
                flow: 1.2,
                edge: 0.4,
              }),
            );
            b.shadow(patch(canvas, 0.25, 0.2, 0.75, 0.8), 0.25);
            frame(-19);
          },
        },
      );
      wristBurn(b, [leftHand[0] - 6, leftHand[1] - 20], 13, 0.2);
    },
    shoes(b) {
      for (const [x, y] of points('524 826,566 774'))
        b.at(x, y, 1.15, (x - 535) / 90, () => {
          b.shadow(oval(6, 4, 40, 9), 0.5);
          b.solid('-30 4!,-32 -26!,-6 -26!,10 -14,32 -8,34 3,-8 0!,-12 5!', '#8c4c30');
          b.flat(oval(-19, -26, 13, 5), '#381c20');
          times(3, (i) => b.flick(-6 + i * 5, -17 + i * 3, -0.8, 9, 1.6, CREAM));
          b.line('-4 -24,10 -34,20 -26,32 -30', 1.3, CREAM);
        });
    },
    tray(b) {
      japannedTray(b, 340, 836, 210, { tilt: 0.72, angle: -0.14 });
      b.detail('tray-put-down', rect(210, 764, 260, 142));
      b.at(340, 836, 1, -0.14, () => {
        for (const side of [-1, 1]) metalRod(b, arc(side * 104, 0, side * 20, 22, -PI / 2, PI / 2), 5);
      });
      b.at(346, 852, 1.3, -0.14, () => snail(b));
      for (const [x, y] of points('256 906,320 908,410 892,450 866')) tuft(b, x, y, 28, { tones: LAWN });
    },
    nearDahlias(b) {
      for (const [x, y] of points('40 770,730 780,140 850,660 870,30 900,760 920,570 944,170 950'))
        dahliaPlant(b, x, y, b.random(54, 72));
    },
    butterflies(b) {
      points('470 340,600 400,350 150,110 470,600 650,210 720,690 690,450 930,660 90,90 630').forEach(([x, y], i) =>
        butterfly(b, x, y, 36 + y / 30, nth(['#68b0ff', CREAM, '#f86838'], i)),
      );
    },
  },
);
