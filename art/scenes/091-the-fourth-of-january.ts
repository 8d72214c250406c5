import { ABEL_IN_HEALTH, IDA_AT_HOME, workman } from '../cast/cradwell-folk';
import { healedBurn } from '../cast/dot-likeness';
import { VARIANTS } from '../cast/variants';
import { stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, lerp, max, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { brickCourses } from '../motifs/brick-courses';
import { streak } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { cobbles, flagstones } from '../motifs/masonry';
import { sky } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { block, knob, onFace, panel, slab } from '../places/indoors/joinery';
import { view, type Face } from '../places/view';
import { harnessHorse } from '../props/harness-horse';

const [PLUM, ORANGE, BUFF, WHITE, GREEN, GOLD, RED] = [
  '#963c54',
  '#e0743c',
  '#f6c070',
  '#fff6e4',
  '#0c5838',
  '#f4c850',
  '#d8342c',
];
const CONE = ramp('#54386c #94507c #dc8068 #ffc088');
const PETALS = ramp('#9c94b8 #d4c4dc #fce8e8 #fffcf0');
const LEAVES = ramp('#1c4c48 #3c8448 #8cbc48 #d4e070');
const IRON = ramp('#14142c #2c3050 #545c84 #b0bcd4');
const STREET = view({ eye: [15, -29, 8], target: [0, 0, 8], at: [335, 474], scale: 31 });
const FRONT = STREET.face([0, 0, 0]);
const REIN = '#40242c';
const REIN_HAND: Point = [96, 742];
const BAY = points('-1.2 0,0.6 -2,5.2 -2,7.4 0');

function glassworksCone(b: Brush, x: number, top: number, height: number): void {
  const side: Surface = (u, v) => {
    const radius = height * (0.075 + 0.3 * v + 0.035 * sin(v * PI));
    return [x - cos(u * PI) * radius, top + v * height - sin(u * PI) * radius * 0.16];
  };
  smoke(b, move(curve('0 4,10 -16,50 -30,130 -40'), x, top), height * 0.17, ramp('#9888b8 #d8b8c8 #fff0dc'));
  b.flat(patch(side), CONE(0.3));
  brickCourses(b, side, [11, 44], ({ column, row }) => CONE(1 - column / 12 - (row < 3 || row % 11 === 0 ? 0.4 : 0)));
}

function sashWindow(
  b: Brush,
  face: Face,
  u: number,
  v: number,
  width: number,
  height: number,
  within?: () => void,
): void {
  slab(b, face, rect(u - 0.2, v - 0.1, width + 0.4, height + 0.3), WHITE, { grain: false });
  const pane = face.surface(u, v, width, height);
  const glass = ramp('#20284c #2c5480 #68a8c0');
  b.paint(patch(pane), (x, y) => glass(0.4 + 0.5 * noise(x + y * 0.7, 0, 26)), { flow: -0.95 });
  if (within) b.at(...pane(0.5, 1), 1, 0, within);
  for (const side of [0, 1]) {
    const drape: Surface = (s, t) => pane(abs(side - s * (0.48 - 0.34 * step(0, 0.7, t) + 0.06 * step(0.7, 1, t))), t);
    b.fill(patch(drape), '#f8e0cc');
    times(4, (_, s) =>
      b.cut(
        times(12, (_, t) => drape(0.12 + s * 0.82, t)),
        2.6,
        '#d87068',
      ),
    );
  }
  b.shadow(patch(pane, 0, 0, 1, 0.09), 0.5);
  b.line([pane(0, 0.47), pane(1, 0.47)], 3.4, WHITE);
  b.line([pane(0.5, 0), pane(0.5, 1)], 1.8, WHITE);
  b.shadow(face.rect(u - 0.2, v - 0.62, width + 0.7, 0.4), 0.5);
  b.flat(face.rect(u - 0.35, v - 0.32, width + 0.7, 0.28, 0.15), '#f0dcb8');
}

function aspidistra(b: Brush): void {
  times(9, (_, t) =>
    leaf(b, 10, -42, -2.7 + t * 2, b.random(38, 56), LEAVES(b.random(0.4, 0.8)), {
      width: 0.3,
      edge: 0.6,
      bend: t - 0.5,
    }),
  );
  b.at(10, -8, 1, 0, () => turnedMetal(b, '10 0,18 18,15 32,18 36'));
}

function canaryCage(b: Brush): void {
  b.solid('-12 -22!,-3 -34,2 -42,8 -41,12 -38!,8 -35,4 -25', GOLD);
  b.dot(6, -38.5, 0.9);
  for (const radius of [7, 13, 19]) b.line(arc(0, -12, radius, -44, 0, PI), 0.9, BUFF);
  b.solid(rect(-20, -14, 40, 9), METALS.brass);
}

/** A fan of buff and blue bricks over an opening. */
function brickArch(b: Brush, u: number, v: number, radius: number, rise: number): void {
  const ring: Surface = (s, t) =>
    FRONT.point(u - cos(s * PI) * (radius + t * 0.6), v + sin(s * PI) * (rise + t * 0.65));
  times(15, (i) => b.flat(patch(ring, i / 15, 0, 1 / 15, 1, 3), b.lit(i % 2 ? '#4c3860' : BUFF, b.jitter(0.15)), 0.5));
}

function frontDoor(b: Brush, u: number, colour: Colour): void {
  slab(b, FRONT, rect(u - 1.9, 0.8, 3.8, 7.1), WHITE, { grain: false });
  slab(b, FRONT, rect(u - 1.6, 0.8, 3.2, 6.9), colour);
  for (const left of [-1.3, 0.2]) {
    panel(b, FRONT, u + left, 1.3, 1.1, 2, colour);
    panel(b, FRONT, u + left, 4.1, 1.1, 2.5, colour);
  }
  b.flat(FRONT.rect(u - 0.5, 3.55, 1, 0.3), GOLD);
  knob(b, FRONT, u + 1.3, 3.7);
  brickArch(b, u, 7.9, 1.85, 1.4);
  onFace(b, FRONT, u, 7.9, () => {
    times(7, (i) => {
      const light: Point[] = [[0, 0], ...arc(0, 0, 178, -134, (i * PI) / 7, ((i + 1) * PI) / 7)];
      b.fill(light, nth(['#3878b8', '#f0a838', '#48a890', '#d84850'], abs(i - 3)));
      b.key(light, 8, WHITE);
    });
    b.flat(arc(0, 0, 50, -42, 0, PI), WHITE);
    write(b, '9', 0, 105, 100, { font: 'sign', colour: GOLD, align: 'centre' });
  });
}

function flowerBox(b: Brush, face: Face, u: number, v: number, width: number, blooms: readonly Colour[]): void {
  const root = (t: number, up: number) => face.point(u + t * width, v + up, 0.4);
  b.shadow(face.rect(u + 0.2, v - 1, width, 0.6), 0.5);
  b.paint(face.rect(u, v - 0.6, width, 0.65, 0.4), GREEN);
  times(width * 20, (_, t) =>
    leaf(b, ...root(t, b.random(0.4)), b.random(-3.8, 0.7), b.random(10, 17), LEAVES(b.random(0.2, 0.9))),
  );
  times(width * 6, (_, t) =>
    flower(b, ...root(t, b.random(0.1, 1)), b.random(4.5, 7), [b.pick(blooms), GOLD], { petals: 5, edge: 0.4 }),
  );
}

/** Abel's boot scraper: a cast-iron hedgehog with a back of bristles, 80 long on 0, 0. */
function hedgehog(b: Brush): void {
  b.shadow(oval(10, 4, 46, 7), 0.55);
  b.solid(poly('-38 -3,34 -3,38 4,-41 4'), IRON);
  for (const x of [-20, -10, 14, 24]) b.solid(move(poly('-3 -14,4 -14,3 -2,-7 -2'), x, 0), IRON);
  b.solid('-44 -20!,-30 -26,-18 -35,8 -38,29 -28,32 -14,10 -9,-18 -10,-32 -14', IRON);
  const bristles = ramp('#3c2028 #8c5028 #e0a858 #fff0c0');
  b.fill('-20 -36,4 -46,28 -36,36 -16,10 -14,-12 -16', bristles(0));
  for (const reach of [1, 0.78, 0.55, 0.3])
    times(26 * reach, (_, t) => {
      const angle = lerp(-2.35, 0.05, t);
      b.at(2 + cos(angle) * 28 * reach, -17 + sin(angle) * 23 * reach, 1, angle * 0.8 + 0.1 + b.jitter(0.12), () => {
        b.flat(poly('-2 -2.2,13 0,-2 2.2'), bristles(b.random(0.3, 0.6)), 0.5);
        b.flick(3, 0, 0, 10, 1.4, bristles(1));
      });
    });
  b.solid(oval(-19, -31, 3.6, 4.4), IRON);
  b.cut('-42 -22,-32 -26,-24 -31', 1.5, IRON(1));
  b.dot(-29, -22, 2.8, WHITE);
  b.dot(-29.4, -22, 1.7);
  b.dot(-44, -20, 3);
}

function sparrow(b: Brush, x: number, y: number, size: number, tilt = 0): void {
  b.at(x, y, size / 60, tilt, () => {
    for (const leg of [-3, 4]) b.line(poly(`${leg} -9,${leg + 1} 0,${leg + 5} 0,${leg + 1} 0`), 1.1, '#7c4838');
    b.solid('-12 -22!,-36 -22!,-35 -16!,-12 -12!', '#6c4030');
    b.solid('-18 -19,-4 -29,6 -38,16 -39,22 -31,20 -19,10 -8,-5 -8', '#ecdcc4');
    b.fill('3 -31,7 -38,15 -39.5,21 -34,13 -33,8 -27', '#94482c');
    b.cut('8 -38,15 -39,21 -35', 3.4, '#847c94');
    b.fill('21 -30,20 -20,14 -18,16 -25', '#30242c');
    b.solid('7 -27,-4 -29,-23 -15!,-4 -13,6 -19', '#b06834');
    times(6, (i) => b.flick(3 - i, -26 + i * 2, 2.75, 15, 1.4, i === 2 ? WHITE : '#40242c'));
    b.flat(poly('21 -34,28 -31,21 -29'), '#54444c');
    b.dot(16.5, -33, 1.5);
  });
}

function blossomTruss(b: Brush, x: number, y: number, radius: number, tone: number): void {
  times(4, () =>
    leaf(b, x, y, b.random(TAU), radius * b.random(2.4, 3.3), LEAVES(tone * b.random(0.5, 1)), { width: 0.45 }),
  );
  times(6, (i, t) => {
    const [u, v] = polar(x, y, i * 2.4 + x, sqrt(1 - t) * radius * 1.5);
    flower(b, u, v, radius, [PETALS(tone - 0.15 + t * 0.3), '#c4cc60'], { petals: 5, edge: radius > 8 ? 0.6 : 0.2 });
    if (radius > 8) times(8, (k) => b.dot(...polar(u, v, k * 0.8, radius * 0.4), 0.9, '#c03858'));
  });
}

function cartWheel(b: Brush, x: number, y: number, radius: number, colour: Colour): void {
  times(14, (i) => b.flat(ribbon([[x, y], polar(x, y, (i / 14) * TAU, radius - 4)], 3.6), colour, 0.6));
  b.key(oval(x, y, radius - 2), 10);
  b.key(oval(x, y, radius - 3.5), 5.5, colour);
  b.cut(arc(x, y, radius - 3, radius - 3, 2.8, 5), 1.6, BUFF);
  b.solid(oval(x, y, 8), METALS.brass);
}

export default scene(
  { colour: '#fff0c0', shade: '#443c88', ink: '#241830', from: -2.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 300), ramp('#3c94c4 #80ccd0 #fcecb8 #ffc888'), { sun: [-20, 190], wisps: 0 });
      for (const [x, y] of points('30 36,300 96,470 26,130 120,560 70')) streak(b, x, y, 190, 13, '#fce8d0', WHITE);
    },
    cones(b) {
      b.haze('#e8d0d0', 0.35, () => glassworksCone(b, 372, 72, 170));
      b.haze('#f8d8c0', 0.2, () => glassworksCone(b, 52, 84, 200));
      b.haze('#f8d8c0', 0.08, () => glassworksCone(b, 176, 38, 250));
    },
    swifts(b) {
      for (const [x, y] of points('98 24,290 48,326 26'))
        b.at(x, y, b.random(0.8, 1.1), b.jitter(0.6), () =>
          b.fill('0 -6,4 -3,13 -3,21 7!,11 1,3 3!,4 13!,0 8!,-4 13!,-3 3!,-11 1,-21 7!,-13 -3,-4 -3', IRON(0.3)),
        );
    },
    chimney(b) {
      const stack = (face: Face) =>
        brickCourses(b, face.surface(0, 0, 2.4, 3.6), [4, 11], ({ row }) => (row === 1 || row === 3 ? BUFF : PLUM));
      for (const x of [-5.3, -4.4, -3.5])
        b.at(...STREET.point(x, 4.6, 21.7), 1, 0, () =>
          b.solid('-8 2!,-6 -20!,-8 -21!,-8 -28!,8 -28!,8 -21!,6 -20!,8 2!', x === -4.4 ? BUFF : ORANGE),
        );
      block(
        b,
        STREET,
        [
          [-5.6, -3.2],
          [4, 6.4],
          [18.2, 21.8],
        ],
        '#b07868',
        { front: stack, ends: stack },
      ).draw();
    },
    roof(b) {
      const slope: Surface = (u, v) => STREET.point(lerp(-28, 9.3, u), lerp(7, -0.5, v), lerp(20, 16, v));
      b.flat(patch(slope), '#302c58');
      brickCourses(b, slope, [52, 9], ({ row, at }) =>
        mix(row === 4 || row === 5 ? '#8870a8' : '#445494', '#d8c8a8', 0.1 + 0.3 * noise(...at, 50)),
      );
      times(50, (_, u) => b.flat(arc(...slope(u, 0.03), 7, -8, 0, PI), ORANGE));
    },
    street(b) {
      b.fill(rect(-8, 640, 784, 330), '#6c5878');
      cobbles(b, STREET.floor(-0.4).surface(-14, -17, 32, 11.6), 50, 22, ramp('#54487c #9480a0 #d0aca4 #f8dcb0'));
      flagstones(b, STREET.floor().surface(-18, -5.4, 36, 5.4), 17, 4, ramp('#a87c78 #e0b488 #f8d8a0 #fff0c8'));
      times(14, (i) =>
        block(
          b,
          STREET,
          [
            [i * 2.4 - 16, i * 2.4 - 13.66],
            [-5.8, -5.3],
            [-0.4, 0],
          ],
          '#b8a8b8',
        ).draw(),
      );
    },
    brickwork(b) {
      b.fill(FRONT.rect(-17, 0, 26, 16), '#a86868');
      const banded = (row: number) => row === 16 || row === 18 || row === 2;
      brickCourses(b, FRONT.surface(-17, 0, 8, 16), [10, 50], ({ row }) =>
        banded(row) ? PLUM : mix(ORANGE, PLUM, b.random(0.3)),
      );
      brickCourses(b, FRONT.surface(-9, 0, 18, 16), [40, 50], ({ column, row }) => {
        const quoin = abs(column - 19.5) > (row % 6 < 3 ? 18.4 : 17.4);
        const diaper = (column + row / 2) % 6 === 0 || (column - row / 2) % 6 === 0;
        if (banded(row) || quoin) return BUFF;
        if (row === 17 || row > 46) return '#54406c';
        return diaper ? '#e87c44' : mix(PLUM, '#70305c', b.random(0.6));
      });
      b.shadow(FRONT.rect(-17, 15.2, 26, 0.8), 0.55);
      metalRod(b, [FRONT.point(-17, 16, 0.5), FRONT.point(9.3, 16, 0.5)], 7, IRON);
      b.shadow(FRONT.rect(-9, 0, 0.4, 16), 0.45);
      metalRod(b, [FRONT.point(-9.1, 16, 0.2), FRONT.point(-9.1, 0, 0.2)], 6, IRON);
    },
    windows(b) {
      for (const u of [-13, -5, 3]) {
        b.flat(FRONT.map(arc(u, 14.5, 1.6, 0.4, 0, PI)), WHITE);
        brickArch(b, u, 14.5, 1.55, 0.35);
        sashWindow(b, FRONT, u - 1.4, 11.2, 2.8, 3.2);
      }
      sashWindow(b, FRONT, -14.4, 3.4, 3.4, 4.8, () => canaryCage(b));
      flowerBox(b, FRONT, -6.5, 11.2, 3.2, [RED, '#f890a8']);
      flowerBox(b, FRONT, -14.5, 11.2, 3.2, ['#8868d0', WHITE]);
      onFace(b, FRONT, -1, 12.6, () => {
        b.flat(rect(-165, -62, 330, 130), '#24448c');
        b.key(rect(-156, -53, 312, 112), 4, WHITE);
        ['FOUNDRY', 'TERRACE'].forEach((word, i) =>
          write(b, word, 0, i * 50 - 5, 50, { font: 'sign', colour: WHITE, align: 'centre', fit: 280 }),
        );
      });
    },
    door(b) {
      frontDoor(b, -5, GREEN);
      b.shadow(STREET.floor().rect(-7, -2.9, 6, 2.9), 0.4);
      block(
        b,
        STREET,
        [
          [-8, -2.4],
          [-2.4, 0],
          [0, 0.4],
        ],
        '#c85840',
      ).draw();
      block(
        b,
        STREET,
        [
          [-7.7, -2.6],
          [-1.6, 0],
          [0.4, 0.8],
        ],
        '#f8ecd8',
      ).draw();
    },
    bayWindow(b) {
      b.shadow(STREET.floor().map(poly('0.6 -2,6 -3.4,12 -2.4,12 0,5 0')), 0.45);
      b.shadow(FRONT.map(poly('7 0,8.3 0,8.3 8,7 9.6')), 0.35);
      times(3, (i) => {
        const [left, right] = [nth(BAY, i), nth(BAY, i + 1)];
        const face = STREET.wall(left, right);
        const width = Math.hypot(right[0] - left[0], right[1] - left[1]);
        const lead: Surface = (u, v) =>
          between(FRONT.point(lerp(lerp(left[0], right[0], u), 3, 0.25), 10.3), face.point(u * width, 8.8, 0.2), v);
        b.flat(patch(lead), '#302c58');
        brickCourses(b, lead, [i === 1 ? 9 : 5, 5], () => b.lit('#6c7cb4', 0.3 - i * 0.25));
        b.flat(face.rect(0, 0, width, 3), '#d8a488');
        brickCourses(b, face.surface(0, 0, width, 3), [i === 1 ? 7 : 4, 9], ({ row }) =>
          row > 6 ? '#54406c' : row === 4 ? BUFF : PLUM,
        );
        slab(b, face, rect(0, 2.9, width, 5.9), WHITE, { grain: false });
        sashWindow(b, face, 0.45, 3.3, width - 0.9, 4.4, () => i === 1 && aspidistra(b));
        times(width * 2.6, (_, t) => b.fill(face.rect(0.1 + t * (width - 0.4), 8.15, 0.2, 0.3), '#9c80a0'));
        b.flat(face.rect(-0.1, 8.55, width + 0.2, 0.3, 0.2), GREEN);
        if (i === 2) b.shadow(face.rect(0, 0, width, 8.6), 0.28);
        flowerBox(b, face, 0.2, 3.1, width - 0.4, [RED, '#f88828', '#f890a8']);
      });
    },
    yardWall(b) {
      const depths = poly('618 190,660 130,776 110,776 600,618 600');
      b.fill(depths, LEAVES(0));
      for (const [x, y] of b.scatter(depths, 13))
        leaf(b, x, y, b.random(-1, 2), 17, LEAVES(b.random(0.1, 0.55)), { width: 0.6 });
      b.fill(FRONT.rect(9, 0, 5, 5.4), '#b88878');
      brickCourses(b, FRONT.surface(9, 0, 5, 5.4), [7, 17], () => mix(ORANGE, PLUM, b.random(0.7)));
      times(10, (i) => b.solid(FRONT.map(arc(9.25 + i * 0.5, 5.4, 0.27, 0.5, 0, PI)), '#8c84b0'));
    },
    morningShadows(b) {
      const underTree = near(680, 450, 150, 250);
      const dapple = (x: number, y: number) =>
        step(0.36, 0.46, underTree(x, y) * (1 + 1.1 * noise(x - y * 0.4, y, 46, 32))) * step(190, 230, y);
      const acrossTheStreet = (x: number, y: number) => step(0, 6, y - 975 + x * 0.17 + 56 * noise(x, y, 50, 10));
      const fromNextDoor = (x: number, y: number) => step(0, 4, y - 520 - x * 1.5) * step(790, 770, y);
      const underEaves = (x: number, y: number) => step(0, 3, y - 266 + x * 0.12) * step(96, 20, y - 266 + x * 0.12);
      const shadows = [dapple, acrossTheStreet, fromNextDoor, underEaves];
      b.blend('multiply', () =>
        b.wash(SHEET, (x, y) => fade('#484ca0', 0.6 * max(...shadows.map((shadow) => shadow(x, y)))), 1),
      );
      const sunrise = near(260, 580, 280, 220);
      b.shine(SHEET, (x, y) => 0.5 * sunrise(x, y), '#ffc070');
    },
    clematis(b) {
      const climb = curve('116 682,108 600,120 520,112 450,134 404,172 398');
      b.line(climb, 2.6, '#5c3c40');
      const onClimb = (t: number): Point => polar(...along(climb, t), b.random(TAU), b.random(5 + 16 * t));
      times(130, (_, t) => leaf(b, ...onClimb(t), b.random(TAU), 15, LEAVES(b.random(0.05, 0.7)), { width: 0.55 }));
      times(24, (_, t) =>
        flower(b, ...onClimb(0.2 + t * 0.8), 8.5, [b.pick(['#7858d0', '#a888e8']), WHITE], { petals: 6, edge: 0.5 }),
      );
    },
    pearTree(b) {
      for (const bough of [
        '726 520,730 440,752 330,730 150',
        '724 500,700 450,656 424,596 400',
        '690 370,680 240,640 150',
        '730 560,716 440,670 330,590 250',
      ])
        b.solid(
          ribbon(bough, (t) => lerp(22, 5, t)),
          '#74504c',
          { vary: 0.4, edge: 0 },
        );
      const billows = points(
        '745 120,660 140,590 205,690 205,755 230,535 268,640 275,720 300,772 340,590 335,680 375,612 425,765 430,660 510,752 540',
      );
      for (const [x, y] of billows) {
        const billow = b.blob(x, y, x < 630 ? 42 : 54, x < 630 ? 27 : 38, 0.25);
        for (const [u, v] of b.scatter(billow, 8))
          leaf(b, u, v, b.random(-0.5, 3.6), 19, LEAVES(b.random(0.35)), { width: 0.6 });
        for (const [u, v] of b.scatter(billow, 19).reverse())
          blossomTruss(b, u, v, b.random(5.4, 7.6), 0.62 - (u - x) / 170 - (v - y) / 58);
      }
    },
    nearBough(b) {
      const boughs = ['780 26,690 52,590 112,470 140,420 170', '690 52,620 30,540 34'].map((course) => curve(course));
      for (const bough of boughs)
        b.solid(
          ribbon(bough, (t) => lerp(14, 4, t)),
          '#5c3438',
        );
      for (const [x, y] of points('748 22,690 78,640 18,560 30,612 112,424 176,478 166,756 88'))
        blossomTruss(b, x, y, b.random(12, 15), 0.88);
      sparrow(b, 526, 126, -82, -0.1);
    },
    onTheStep(b) {
      for (const shadow of [
        '150 684,156 560,176 508,196 530,204 590,196 688',
        '236 694,244 570,262 530,280 560,284 696',
      ])
        b.shadow(shadow, 0.3);
      const father = { ...ABEL_IN_HEALTH, hat: VARIANTS.abelOutdoors.hat };
      figure(b, father, {
        at: STREET.point(-6.6, -1, 0.8),
        size: 182,
        pose: 'hands-behind',
        facing: 48,
        head: { nod: -2, turn: 10 },
        expression: 'smile',
      });
      figure(b, IDA_AT_HOME, {
        at: STREET.point(-3.3, -1.1, 0.8),
        size: 186,
        pose: 'look-out',
        facing: 58,
        head: { nod: -12 },
        expression: 'smile',
      });
    },
    bootScraper(b) {
      b.at(246, 750, 0.92, 0.1, () => {
        hedgehog(b);
        b.detail('boot-scraper', rect(-54, -66, 108, 80));
      });
    },
    fallingPetals(b) {
      for (const [x, y] of b.scatter(poly('580 420,776 560,776 800,540 790'), 32, 32, 0.9))
        b.at(x, y, 1, b.random(TAU), () => b.fill('-3.4 0!,1 -2.4,3.4 0,1 2.4', PETALS(b.random(0.6, 1))));
    },
    horse(b) {
      b.shade('20 950,150 916,330 922,470 906,640 900,700 916,600 940,480 958,300 956,120 968', 0.6, { flow: -0.1 });
      b.solid(ribbon('220 822,330 790,480 768', 7), b.lit(RED, -0.5));
      const { bit, ring, tug } = harnessHorse(b, {
        at: [444, 948],
        height: 240,
        facing: 86,
        above: 10,
        hide: ramp('#343060 #6c6c9c #aca8c4 #f0e0d4 #fffcf0'),
        hair: ramp('#282040 #645878 #c0b0b8'),
        dappled: true,
      });
      b.solid(
        ribbon([[210, 850], [330, 818], tug, [tug[0] + 44, tug[1] - 2]], (t) => lerp(11, 7, t)),
        RED,
      );
      b.key(oval(...tug, 5, 9), 3.4, REIN);
      b.line([REIN_HAND, [190, 780], [320, 764], ring], 2, REIN);
      b.line([ring, [560, 744], bit], 2, REIN);
    },
    milkFloat(b) {
      cartWheel(b, 150, 868, 66, b.lit(RED, -0.5));
      b.paint('-8 806!,110 806,190 796,246 782!,236 850!,-8 850!', '#14504c');
      for (const [x, y] of points('186 872,126 878'))
        b.at(x, y, 1.16, 0, () => {
          turnedMetal(b, '25 0,24 30,14 66!,14 72,19 80', METALS.tin, { tilt: 0.2 });
          b.at(0, -78, 1, 0, () => turnedMetal(b, '19 0,15 6,4 9,5 15', METALS.brass));
        });
      const milkman = { ...workman('#28508c'), apron: { cloth: stripes(WHITE, '#3868b0', 3, 0.4) } };
      figure(b, milkman, {
        at: [40, 908],
        size: 290,
        pose: 'stand',
        facing: 78,
        head: { nod: -6 },
        rightHand: REIN_HAND,
        leftHand: [100, 736],
        shadow: false,
        expression: 'smile',
      });
      b.paint('-8 822!,100 824,180 818,240 802!,236 866,216 916!,-8 916!', (x, y) =>
        b.lit('#f8e8c0', (850 - y) / 160 - x / 1200),
      );
      b.key('-8 829!,100 831,180 825,233 811!,229 866,211 910!,-8 910!', 4, '#1c7c78');
      b.paint(poly('-8 872,234 872,216 916,-8 916'), '#1c7c78');
      write(b, 'NEW MILK', 114, 863, 30, { font: 'sign', colour: RED, align: 'centre', fit: 196 });
      cartWheel(b, 112, 934, 64, RED);
    },
    sparrows(b) {
      for (const [x, y, size, tilt] of [
        [606, 936, 30, 0.5],
        [664, 948, -32, 0],
        [640, 906, 27, 0],
      ] as const) {
        b.shadow(oval(x + 5, y, 12, 2.6), 0.5);
        sparrow(b, x, y, size, tilt);
      }
      sparrow(b, 388, 446, 24);
      sparrow(b, 416, 446, -22, 0.2);
      sparrow(b, 440, 374, -21, 0.3);
    },
    dot(b) {
      const grip: Point = [722, 800];
      const shopping = () => {
        for (const lean of [-0.95, -0.7, -0.5])
          b.at(-12, 8, 1, lean, () => {
            times(7, (_, t) => leaf(b, 0, -46, t - 2.1, b.random(26, 44), LEAVES(b.random(0.3, 0.9)), { width: 0.22 }));
            b.solid('-3 0!,-6 -42,0 -49,6 -42,3 0!', '#f88020');
          });
        b.solid(oval(20, -8, 23), LEAVES);
        for (const turn of [-2.3, -1.5, -0.8]) leaf(b, 20, 12, turn, 38, LEAVES(0.55), { width: 0.6, edge: 0.8 });
        for (const [x, y] of points('-12 -6,-26 2,-4 6')) b.solid(oval(x, y, 11), RED);
      };
      figure(b, VARIANTS.dotUnladen, {
        at: [774, 952],
        size: 350,
        pose: 'walk',
        facing: 160,
        adjust: { lean: 6 },
        leftHand: grip,
        inFront: 'hands',
        between: () => basket(b, grip[0], grip[1] + 99, 88, { handle: true, colour: '#d09448', contents: shopping }),
      });
      healedBurn(b, grip[0] + 2, grip[1] - 19, 8);
      b.detail('dot', rect(640, 640, 128, 268));
    },
  },
);
