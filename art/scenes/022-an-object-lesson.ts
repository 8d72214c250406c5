import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, exp, hypot, lerp, max, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  distance,
  heading,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { openBook } from '../motifs/books';
import { flower, leaf } from '../motifs/foliage';
import { scribble, write, writeAlong } from '../motifs/lettering';
import { boulder } from '../motifs/rock';
import { fish, shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';

const SPECTRUM = ['#f42c3c', '#ff8420', '#ffe030', '#48d050', '#20b4ec', '#4060ec', '#a044e0'];
const PINE = ramp('#301828 #703828 #b87038 #e4ac5c #fce0a0');
const PLUMAGE = ramp('#6c70ac #b4b4d8 #f0e8e4 #fffcf0');
const CHALK = '#f8f4e4';
const SLATE = '#242c48';
const PRISM: Point = [516, 222];
/** The directions of the red and violet edges of the fan. */
const [RED_EDGE, VIOLET_EDGE] = [2.64, 2.12];

const SIDE_WALL = plane('-8 -40,300 26,300 455,-8 690');
const FRONT_WALL = plane('300 26,776 6,776 492,300 455');
const MAP = plane('10 104,268 122,268 378,10 520');

/** The continents, on a chart 100 by 100. */
const LANDS = [
  [
    '3 18,9 12,20 14,24 12,23 20,27 23,29 16,35 23,30 28,27 34,28 39,24 36,20 39,23 44,27 50,18 45,13 36,11 27,9 19',
    '#f0b848',
  ],
  ['26 51,31 49,35 54,41 58,38 66,33 73,30 80,31 86,27 81,28 65,24 57', '#88b858'],
  ['34 8,44 5,43 13,38 19,37 12', '#f4e8cc'],
  ['44 33,44 28,48 27,51 22,55 21,55 16,51 20,50 16,56 10,63 14,63 28,58 29,57 33,53 28,54 33,50 29', '#b890d0'],
  [
    '63 14,76 8,86 12,97 13,93 22,90 19,88 29,86 38,82 41,83 47,80 50,77 40,73 50,69 39,65 38,68 43,63 46,59 35,63 28',
    '#f09058',
  ],
  ['43 43,47 36,53 36,58 38,62 48,66 48,61 57,61 65,56 75,53 74,51 61,50 52,45 51', '#f4d470'],
  ['79 66,85 60,88 63,90 59,94 68,91 76,86 72,80 74', '#f07890'],
  ['45 24,45 19,47 19,48 24', '#f07890'],
  ['63 64,65 61,65 68,63 70', '#88b858'],
  ['81 53,86 51,92 55,85 56', '#88b858'],
] as const;

/** From 0 at the fan's red edge to 1 at its violet one. */
const acrossFan: Field = (x, y) => (atan2(y - PRISM[1], x - PRISM[0]) - RED_EDGE) / (VIOLET_EDGE - RED_EDGE);
const wedge = (from: number, to: number) =>
  poly([
    PRISM,
    polar(...PRISM, lerp(RED_EDGE, VIOLET_EDGE, from), 1100),
    polar(...PRISM, lerp(RED_EDGE, VIOLET_EDGE, to), 1100),
  ]);

function pupil(seed: string, kind: 'boy' | 'girl', height: number, hair: Person['hair']): Person {
  const child = islander(seed, kind);
  return {
    ...child,
    hat: undefined,
    hair,
    apron: kind === 'girl' ? { cloth: CHALK, bib: true } : undefined,
    build: { ...child.build, height },
  };
}

function chart(b: Brush, surface: Surface) {
  for (const [coast, colour] of LANDS)
    b.paint(
      rough(poly(coast), 0.5, 2).map(([u, v]) => surface(u / 100, v / 100)),
      colour,
      { edge: 0.9, length: 7 },
    );
  times(9, (_, t) => {
    b.line(
      times(20, (__, s) => surface(t, s)),
      0.6,
      '#1c3c6c',
      0.5,
    );
    b.line(
      times(20, (__, s) => surface(s, t)),
      0.6,
      '#1c3c6c',
      0.5,
    );
  });
}

/** A long pine desk on iron legs, `height` above the floor. */
function desk(b: Brush, corners: string, height: number, inkwells: number) {
  const top = plane(corners);
  const lip = times(8, (_, u) => top(u, 1));
  b.shade(move(patch(top), -14, height), 0.7);
  for (const u of [0.05, 0.5, 0.95]) {
    const [x, y] = top(u, 0.8);
    for (const side of [-1, 1])
      metalRod(
        b,
        curve([
          [x + side * 9, y],
          [x + side * 2, y + height * 0.55],
          [x + side * 15, y + height],
        ]),
        5,
        METALS.iron,
      );
  }
  wood(b, [...lip, ...move(lip, 0, height * 0.24).reverse()], PINE(0.36), { angle: heading(lip, 0.5) });
  planks(b, top, 2, PINE(0.7), { worn: 0.4 });
  b.cut(lip, 2.6, PINE(1));
  times(inkwells, (i) => {
    const [x, y] = top((i + 0.75) / inkwells, 0.2);
    b.flat(oval(x, y, height * 0.11, height * 0.065), METALS.brass(0.45));
    b.fill(b.blob(x + 16, y + 8, height * 0.08, height * 0.035, 0.5), '#28388c', 0.8);
    b.fill(oval(x, y, height * 0.07, height * 0.04), '#1c2468');
  });
}

function slate(b: Brush, draw: () => void) {
  b.shadow(rect(-82, -56, 156, 126), 0.5);
  wood(b, rect(-78, -62, 156, 124), PINE(0.8));
  b.paint(rect(-67, -51, 134, 102), (x, y) => mix(SLATE, '#586488', 0.2 + 0.2 * noise(x, y, 40)), { flow: -0.5 });
  draw();
}

export default scene(
  { colour: '#ffecc0', shade: '#2c2c78', ink: '#16142e', from: PRISM },
  {
    room(b) {
      planks(b, plane('330 380,-900 1400,1100 1400,800 380'), 30, '#7c5c78', { joints: true, nails: true });
      planks(b, plane('-8 -40,776 -40,776 40,-8 40'), 4, PINE(0.3));
      for (const [wall, plaster, boards] of [
        [SIDE_WALL, '#5c80b8', 13],
        [FRONT_WALL, '#4868a8', 22],
      ] as const) {
        b.paint(patch(wall), (x, y) => b.lit(plaster, 0.25 * noise(x, y, 70)), { flow: rings(...PRISM), vary: 0.2 });
        times(boards, (i) =>
          times(14, (row) =>
            flower(b, ...wall((i + (row % 2) / 2) / boards, 0.05 + row * 0.047), 5, ['#88b0dc', '#e8c888'], {
              petals: 4,
            }),
          ),
        );
        planks(b, (u, v) => wall(v, 0.7 + u * 0.3), boards, '#2c7c78');
        wood(b, patch(wall, 0, 0.69, 1, 0.02), PINE(0.6));
        wood(b, patch(wall, 0, 0, 1, 0.025), PINE(0.45));
      }
      b.shade(patch(FRONT_WALL, 0, 0, 0.12, 1), (x) => (356 - x) / 110);
    },
    alphabet(b) {
      [...'ABCDEFG'].forEach((letter, i) =>
        b.at(332 + i * 42, 66 + 9 * sin(i * 0.52), 1, b.jitter(0.1), () => {
          b.paint(rect(-17, -21, 34, 42), nth(['#f8ecd0', '#f4c8a0', '#cce4c8'], i), { vary: 0.06 });
          write(b, letter, 0, 11, 29, { font: 'sign', align: 'centre', colour: nth(['#c02838', '#243c8c'], i) });
        }),
      );
    },
    natureCards(b) {
      const specimens = [
        () => shell(b, 'starfish', 0, 0, 24, '#e86030'),
        () => fish(b, 0, 0, 58, -0.5),
        () => wildFlower(b, 'poppy', 0, 26, 50, { stems: 3 }),
      ];
      specimens.forEach((draw, i) =>
        b.skewed([50 + i * 92, 44 + i * 15], [1.1 - i * 0.13, 0.16], [0, 1.1 - i * 0.1], () => {
          b.flat(rect(-34, -34, 68, 68), PINE(0.35));
          b.paint(rect(-29, -29, 58, 58), '#f4e4c0');
          draw();
        }),
      );
    },
    wallMap(b) {
      b.shadow(move(patch(MAP), -6, 8), 0.5);
      b.paint(patch(MAP), '#f4e4c0');
      const sea: Surface = (u, v) => MAP(0.03 + u * 0.94, 0.11 + v * 0.86);
      b.paint(patch(sea), (x, y) => mix('#58b4c8', '#b4e4d8', 0.5 + 0.5 * noise(x, y, 60)));
      chart(b, sea);
      const rose = sea(0.11, 0.6);
      b.key(oval(...rose, 17), 1.6, '#a02438');
      times(8, (i) =>
        leaf(b, ...rose, (i * PI) / 4, i % 2 ? 18 : 28, i % 2 ? CHALK : '#c83040', { width: 0.3, edge: 0.6, bend: 0 }),
      );
      boat(b, ...sea(0.15, 0.84), 46, { sail: CHALK, colour: '#8c3428' });
      boat(b, ...sea(0.73, 0.68), 24, { sail: '#c83040' });
      writeAlong(b, 'THE WORLD', [MAP(0, 0.09), MAP(1, 0.09)], 24, { font: 'sign', colour: '#a02438', spacing: 0.14 });
      for (const v of [0, 1]) metalRod(b, [MAP(-0.02, v), MAP(1.03, v)], 7, PINE);
    },
    blackboard(b) {
      b.shadow(rect(314, 122, 280, 200), 0.5);
      wood(b, poly('320 114,598 108,598 324,320 312'), PINE(0.62));
      b.paint(
        poly('330 124,588 118,588 312,330 302'),
        (x, y) => mix('#14242c', '#40606c', 0.25 + 0.25 * noise(x, y, 60, 24)),
        { flow: -0.4 },
      );
      write(b, 'Light', 470, 160, 38, { font: 'copperplate', colour: CHALK });
      b.key(poly('400 146,446 226,356 226'), 2.4, CHALK);
      b.line('462 176,422 186,378 192', 1.6, CHALK);
      times(4, (i) => b.flick(378, 192, 3.05 - i * 0.16, 42, 1.8, CHALK));
      scribble(b, 340, 252, 80, 14, CHALK);
      scribble(b, 338, 146, 44, 14, CHALK);
    },
    shutters(b) {
      wood(b, rect(622, 44, 146, 250), PINE(0.7));
      b.fill(rect(632, 54, 126, 230), '#fff8d8');
      for (const left of [632, 701]) {
        wood(b, rect(left, 54, 57, 230), '#2c6c68', { angle: PI / 2 });
        times(15, (i) => {
          b.flat(rect(left + 8, 64 + i * 14, 41, 10), '#1c4850');
          b.cut(segment(left + 7, 75 + i * 14, left + 50, 75 + i * 14), 2.6, '#ffd878');
        });
      }
    },
    rug(b) {
      times(9, (i) =>
        b.paint(oval(640, 548, 170 - i * 17, 52 - i * 5.4), nth(['#8c2c50', '#d8a868', '#34508c'], i), {
          edge: 0.6,
          length: 5,
          vary: 0.3,
        }),
      );
    },
    dimness: (b) => b.lamplight(...PRISM, 250, { colour: '#d8d0ff', dark: '#5c5cb0', spare: near(140, 340, 190, 260) }),
    sunbeam(b) {
      b.glow(695, 120, 110, '#ffb860', 0.6);
      b.cut('695 50,695 290', 13, '#fffce8');
      b.fill(poly([[694, 74], [694, 136], PRISM]), '#ffe8b0', 0.35);
      b.fill(
        poly([
          [694, 94],
          [694, 116],
          [PRISM[0], PRISM[1] + 2],
          [PRISM[0], PRISM[1] - 4],
        ]),
        '#fffce8',
        0.92,
      );
      glint(b, 695, 104, 34, '#fffce8');
    },
    rainbow(b) {
      b.fill(wedge(-0.08, 1.08), '#e8d8ff', 0.16);
      b.shine(wedge(0, 1), 1, '#fff');
      SPECTRUM.forEach((colour, i) =>
        b.fill(wedge(i / 7, (i + 1) / 7), (x, y) =>
          fade(colour, lerp(0.96, 0.72, step(100, 520, distance(PRISM, [x, y])))),
        ),
      );
      b.carve(wedge(0, 1), {
        flow: rays(...PRISM),
        gap: 3.6,
        length: 70,
        width: 0.42,
        alpha: 0.7,
        colour: (x, y) =>
          mix(nth(SPECTRUM, clamp(acrossFan(x, y) * 7 + b.jitter(0.5), 0, 6)), '#fff8e0', b.random(0.4)),
      });
      for (const mote of b.scatter(wedge(-0.15, 1.15), 26)) b.dot(...mote, b.random(0.5, 1.6), '#fffce8', 0.85);
    },
    frontDesks(b) {
      desk(b, '128 500,220 462,262 474,172 522', 62, 0);
      desk(b, '272 512,500 524,494 562,244 546', 70, 3);
    },
    teachers(b) {
      figure(b, CAST.umphray, {
        at: [704, 556],
        size: 345,
        pose: 'hands-clasped',
        facing: -35,
        above: 12,
        expression: 'surprised',
        head: { nod: -6, tilt: 8 },
      });
      figure(b, CAST.ida, {
        at: [596, 540],
        size: 335,
        pose: 'hold-up',
        facing: -42,
        above: 12,
        expression: 'smile',
        carry: false,
        head: { nod: -8 },
        rightHand: { to: [PRISM[0] + 10, PRISM[1] + 19], grip: 'pinch' },
      });
    },
    prism(b) {
      b.glow(...PRISM, 70, '#b8e4ff', 0.8);
      b.at(...PRISM, 1, 0.1, () => {
        b.flat(poly('0 -26,13 -30,34 10,23 17'), '#58b4b8');
        b.flat(poly('0 -26,23 17,-23 17'), (x, y) => mix('#fffef4', '#98e0d8', clamp((x + y + 14) / 44)));
        glint(b, 0, -24, 20, '#fffef4');
      });
    },
    mossie(b) {
      // Her shadow on the map meets her at the tip of the nose.
      const profile =
        '-2 5!,-8 -3,-9 -16,-24 -25,-40 -14,-41 6!,-62 14!,-60 19!,-38 16!,-32 28,-46 60,-52 120!,-18 104!,-14 56,-18 28!,-8 22,-7 10!';
      const { head } = figure(b, CAST.mossie, {
        at: [196, 494],
        size: 340,
        pose: 'hands-behind',
        facing: -88,
        above: 8,
        expression: 'squint',
        adjust: { lean: 30 },
        head: { nod: -34, turn: 0, tilt: 0 },
        behind: ({ eyes }) => b.shadow(move(profile, eyes[0] + 4, eyes[1]), 0.66),
      });
      b.detail('too-close', rect(head[0] - 78, head[1] - 46, 136, 116));
    },
    twins(b) {
      const twin = pupil('north end twin', 'boy', 0.62, { colour: '#e0b060', style: 'tousled' });
      figure(b, twin, {
        at: [280, 538],
        size: 330,
        pose: 'hands-behind',
        facing: 50,
        above: 14,
        expression: 'surprised',
        adjust: { lean: 14 },
        head: { nod: -34 },
      });
      figure(b, twin, {
        at: [440, 546],
        size: 335,
        pose: 'dance',
        facing: -40,
        above: 14,
        expression: 'laugh',
        head: { nod: -16 },
      });
    },
    middleRow(b) {
      const look = { size: 400, above: 16, shadow: false } as const;
      figure(b, pupil('cooper', 'girl', 0.7, { colour: '#a84824', style: 'plait' }), {
        ...look,
        at: [540, 770],
        pose: 'point',
        facing: -50,
        expression: 'laugh',
        head: { nod: -14 },
      });
      figure(b, pupil('pilot', 'boy', 0.62, { colour: '#352c34', style: 'curls' }), {
        ...look,
        at: [722, 790],
        pose: 'wave',
        facing: -30,
        expression: 'talk',
        head: { nod: -16 },
      });
      desk(b, '290 672,790 706,790 766,256 722', 90, 4);
      b.at(560, 718, [1, 0.5], 0.1, () =>
        openBook(b, 100, 66, { colour: '#b02c40', left: { lines: 5 }, right: { lines: 5 } }),
      );
      figure(b, pupil('baker', 'girl', 0.64, { colour: '#e0b868', style: 'bob' }), {
        ...look,
        shadow: true,
        at: [388, 708],
        pose: 'kneel',
        facing: -50,
        expression: 'laugh',
        head: { nod: -24 },
        adjust: { lean: 4 },
        rightHand: { to: [316, 504], grip: 'open' },
        leftHand: { to: [330, 590], grip: 'open' },
      });
    },
    backRow(b) {
      const look = { size: 480, above: 16, shadow: false } as const;
      figure(b, pupil('smith', 'boy', 0.66, { colour: '#54321f', style: 'tousled' }), {
        ...look,
        at: [290, 950],
        pose: 'reach-up',
        facing: -55,
        expression: 'smile',
      });
      figure(b, pupil('weaver', 'girl', 0.62, { colour: '#54321f', style: 'bob' }), {
        ...look,
        at: [490, 990],
        pose: 'think',
        facing: -25,
        expression: 'surprised',
        head: { nod: -18, turn: -14 },
      });
      desk(b, '200 836,790 862,790 990,130 970', 120, 3);
    },
    fallingLight(b) {
      const lamps = [near(600, 280, 190, 190), near(130, 280, 190, 260), near(690, 120, 100, 140)];
      const inFan: Field = (x, y) => exp(-(max(0, abs(acrossFan(x, y) - 0.5) - 0.5) ** 2) / 0.9);
      b.relight((x, y) => 0.46 + 0.58 * max(inFan(x, y) * step(230, 330, y), ...lamps.map((lamp) => lamp(x, y))), {
        colour: '#ffe0c8',
        dark: '#3c3c9c',
      });
    },
    slatsOfSun(b) {
      times(5, (i) =>
        b.shine(
          ribbon(move(curve('772 372,700 398,650 404,600 428,544 440'), 0, i * 21), (t) => 7 * abs(sin(PI * t))),
          0.6,
          '#ffd890',
        ),
      );
      times(5, (i) =>
        b.shine(
          ribbon(segment(690, 584 + i * 19, 570, 612 + i * 19), (t) => 8 * abs(sin(PI * t))),
          1,
          '#ffc880',
        ),
      );
    },
    marbles(b) {
      for (const [x, y] of points('612 640,634 656,654 638,664 668,604 666')) {
        b.shadow(oval(x - 3, y + 5, 7, 3), 0.7);
        b.solid(oval(x, y, 5.5), b.pick(SPECTRUM));
        b.dot(x + 1, y - 2, 1.5, CHALK);
      }
    },
    smallestBoy(b) {
      b.clip(poly('500 600,776 600,776 861,740 860,740 943,548 955,548 852,500 850'), () =>
        figure(b, pupil('seventh', 'boy', 0.58, { colour: '#c87830', style: 'tousled' }), {
          at: [644, 1020],
          size: 540,
          facing: -6,
          above: 10,
          expression: 'smile',
          head: { tilt: 12, nod: -8 },
          shadow: false,
          leftHand: { to: [706, 804], palm: 'down' },
          rightHand: { to: [578, 812], palm: 'down' },
          inFront: 'hands',
          between: () =>
            b.at(644, 876, 1.16, -0.06, () =>
              slate(b, () => {
                const raven = '-46 -14!,-26 -24,-12 -30,2 -18,24 -4,52 20!,20 18,-6 16,-20 0,-26 -10';
                b.carve(raven, { flow: 0.7, gap: 2, width: 0.8, colour: CHALK });
                b.key(raven, 2, CHALK);
                b.dot(-19, -19, 5, CHALK);
                b.dot(-19, -19, 2.6, SLATE);
                b.line('-6 -6,6 8,28 10', 1.8, SLATE);
                for (const x of [-2, 12]) b.line(move(curve('0 16!,0 30!,-8 33!,0 30!,6 33'), x, 0), 1.8, CHALK);
                times(6, (i) => b.line(segment(-55 + i * 22, -42, -55 + i * 22 + b.jitter(3), 35), 2.2, '#a8d8f4'));
                for (const y of [-42, 35]) b.line(segment(-58, y, 58, y + 1), 2.4, '#a8d8f4');
                write(b, 'GILTY', 0, 48, 12, { font: 'sign', align: 'centre', colour: CHALK, spacing: 0.3 });
                b.detail('slate-raven', rect(-78, -62, 156, 124));
              }),
            ),
        }),
      );
    },
    bun(b) {
      b.shadow(oval(270, 884, 30, 10), 0.5);
      b.solid('252 878,258 858,278 850,298 860,302 880,278 888', ramp('#783018 #c87828 #f8cc78'));
      for (const currant of points('266 862,282 858,292 870,274 874,260 876')) b.dot(...currant, 2.4, '#381828');
    },
    globe(b) {
      const [x, y, radius] = [372, 826, 66];
      b.shadow(oval(x - 22, 944, 66, 16), 0.5);
      b.at(x, 938, 1, 0, () => turnedMetal(b, '40 0,38 6,14 14,8 24,14 30,6 40', PINE));
      b.at(x, y, 1, 0.35, () => {
        const ball = oval(0, 0, radius);
        b.paint(ball, '#38a4c4');
        chart(b, (u, v) => [-cos(u * PI) * sin(v * PI) * radius, -cos(v * PI) * radius]);
        b.shade(ball, (u, v) => step(40, 120, hypot(u - 10, v + 40)) * 0.8, { flow: rings(10, -40) });
        SPECTRUM.forEach((colour, i) =>
          b.cut(arc(0, 0, radius - 2 - i * 3, radius - 2 - i * 3, -3.5, -1.6), 4, colour, 0.8),
        );
        b.key(ball);
        metalRod(b, arc(0, 0, radius + 7, radius + 7, -PI / 2 - 0.1, PI / 2 + 0.1), 7);
      });
    },
    prismBox(b) {
      b.at(484, 924, 1, 0.06, () => {
        b.shadow(rect(-52, -4, 90, 32), 0.5);
        wood(b, poly('-34 -52,42 -52,38 -20,-36 -20'), '#a04c2c');
        b.solid(poly('-28 -46,36 -46,33 -25,-30 -25'), '#b82870');
        wood(b, poly('-36 -20,38 -20,42 2,42 22,-42 22,-42 2'), '#a04c2c');
        b.solid(poly('-31 -16,33 -16,36 -1,-36 -1'), '#681850');
        for (const x of [-24, 16, -5]) metalPlate(b, rect(x, x === -5 ? 5 : -25, 11, 9));
      });
    },
    gannetStand(b) {
      planks(b, plane('-8 850,230 862,262 968,-8 968'), 3, '#6c2c34');
      b.shadow(oval(110, 936, 130, 28), 0.5);
      b.at(128, 926, 1, 0, () =>
        turnedMetal(b, '104 0,104 8!,96 12!,96 30!,100 34', (tone) => PINE(tone * 0.7), { tilt: 0.24 }),
      );
      boulder(b, 126, 900, 160, 52, { tones: ROCKS.sandstone, crust: 0.8 });
      metalPlate(b, rect(84, 922, 90, 20));
      write(b, 'GANNET', 129, 938, 15, { font: 'sign', align: 'centre' });
      for (const x of [112, 150]) {
        b.line(segment(x - 6, 812, x, 862), 13, '#2c3444');
        b.flat(move('-5 0!,34 4!,26 12,24 20!,10 18,-2 22!', x, 858), '#384454');
        for (const toe of [0.12, 0.68, 1.6]) b.flick(x - 1, 859, toe, 30 - toe * 6, 2, '#88e0b0');
      }
    },
    gannet(b) {
      const body = shape(
        '166 536,140 516,108 520,88 550,88 600,76 650,40 700,12 770,-14 862!,50 836,110 836,160 806,188 740,180 670,154 618,150 584,170 564',
      );
      const wing = shape('112 668,136 710,116 770,60 824,-16 872!,4 790,36 716,72 672');
      const buff = near(112, 540, 60, 66);
      b.coat(
        body,
        (x, y, tone) =>
          mix(PLUMAGE(0.72 + tone * 0.5 - step(740, 850, y) * 0.3), b.lit('#f4b440', tone * 0.4), buff(x, y) * 0.95),
        { edge: 1.3 },
      );
      for (const [x, y] of b.scatter('100 610,146 620,176 700,160 790,100 820', 11, 14))
        b.cut(arc(x, y, 4.5, 6, 0.3, 2.8), 1.1, PLUMAGE(0.15));
      b.shadow(move(wing, 5, 8), 0.4);
      b.coat(wing, (_, __, tone) => PLUMAGE(0.72 + tone * 0.4), { edge: 0 });
      times(6, (i) =>
        leaf(b, 78 - i * 11, 792 - i * 5, 2.42 - i * 0.06, 124, '#443c58', { width: 0.15, edge: 0.8, bend: 0 }),
      );
      for (const [x, y] of b.scatter('108 672,126 710,104 760,66 784,22 770,44 712,76 674', 15, 19).reverse())
        b.at(x, y, 0.7 + (y - 670) / 190, 0.5, () => {
          b.fill('-8 -6,-8 12,0 26,8 12,8 -6', PLUMAGE(b.random(0.7, 1)));
          b.cut('-8 2,-7 15,0 26,7 15,8 2', 1.5, PLUMAGE(0.05));
        });
      b.clip(body, () =>
        b.blend('multiply', () =>
          SPECTRUM.forEach((colour, i) =>
            b.line(move(curve('-10 700,60 694,130 668,200 606'), i * 3, i * 17), 22, colour, 0.5),
          ),
        ),
      );
      b.solid('158 530!,200 530,238 536,256 545!,210 556,164 566!,146 552!', ramp('#58688c #a8bcd0 #f0f4f0'), {
        flow: 0,
      });
      b.cut('96 546,92 580,90 620', 4, '#c07830', 0.5);
      b.flat('164 529!,146 530,132 540,140 552,118 562!,150 558,160 570!,166 565!,156 550', '#1c1c34');
      b.cut('150 553,200 546,254 545', 2.2);
      b.cut('162 538,200 536,238 540', 1.4);
      b.dot(146, 540, 7, '#48a0e8');
      b.dot(146, 540, 4.8, CHALK);
      b.dot(147, 540, 2.4);
    },
  },
);
