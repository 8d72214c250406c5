import { IDA_AT_HOME, workman } from '../cast/cradwell-folk';
import { healedBurn } from '../cast/dot-likeness';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { atan2, cos, exp, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  heading,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  SHEET,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { brickCourses } from '../motifs/brick-courses';
import { patterned } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { write } from '../motifs/lettering';
import { gingham } from '../motifs/patterns';
import { glint } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { lathe, metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';

const BRICK = ramp('#1c1c50 #442868 #88345c #cc5038 #f8903c #ffd070');
const FIRE = ramp('#a01c20 #f05818 #ffa828 #ffe880 #fffce8');
const COBALT = ramp('#10145c #1c3cb8 #3c80f0 #b8e4ff');
const BOTTLE_GREEN = ramp('#08302c #0c7444 #38b858 #d8f8a0');
const RUBY = ramp('#48082c #b01438 #f04858 #ffc8a8');
const AMBER = ramp('#602010 #c86810 #f8b030 #fff4b0');
const LENS = ramp('#14485c #28948c #84dcc0 #f4fff0');
const ROSE = ramp('#a02860 #ec6c94 #ffb4bc #fff4ec');
const [TIMBER, SPARKLE] = ['#54283c', '#fffcec'];
const EYE_OF_THE_CONE: Point = [372, 112];
/** The two ends of the gaffer's iron. */
const LIPS: Point = [312, 591];
const GATHER: Point = [186, 496];
const FLOOR_LEVEL = 716;
const VESSELS = [
  '15 0,17 4!,17 52,13 64,6 74,5.5 92!,7 93,7 98',
  '12 0,26 14,28 32,18 50,6 62,5 84,10 92',
  '24 0,26 6,16 40,6 62,5 78,9 82!,3 84,8 94,2 102',
  '13 0,10 6,22 34,20 54,10 70,17 86',
];

/** The inside of the cone from below: u runs round it, and v from the open top down to the floor. */
const coneWall: Surface = (u, v) => {
  const radius = 54 * exp(3.1 * v);
  return [EYE_OF_THE_CONE[0] + sin(u * TAU) * radius, EYE_OF_THE_CONE[1] - cos(u * TAU) * radius * lerp(0.86, 0.6, v)];
};

/** The furnace's dome: u from left to right, and v from its throat to the floor. */
const dome: Surface = (u, v) => {
  const radius = 44 + 146 * sin((v * PI) / 2) ** 0.85;
  return [392 - cos(u * PI) * radius, lerp(424, 742, v ** 1.35) + sin(u * PI) * lerp(-14, 22, v * v)];
};

const archway = (x: number, foot: number, half: number, height: number): Point[] => [
  [x + half, foot],
  ...arc(x, foot - height + half, half, -half, 0, PI),
  [x - half, foot],
];

function archRing(b: Brush, x: number, y: number, half: number, tone: number): void {
  const ring: Surface = (u, v) => polar(x, y, PI + u * PI, half * (1 + v * 0.36));
  times(11, (i) => b.flat(patch(ring, i / 11, 0, 1 / 11, 1, 3), BRICK(tone + b.jitter(0.12))));
}

/** Glass with the furnace behind it: dark at the rim and burning in the middle. */
function litGlass(b: Brush, outline: ShapeLike, tones: Ramp): void {
  b.solid(outline, tones, { from: 1.2, edge: 0, vary: 0.1 });
  b.clip(outline, () => {
    b.key(outline, 7 * b.hairline, tones(0.2), 0.55);
    b.key(move(outline, -2.5 * b.hairline, -1), 1.6 * b.hairline, tones(0.95), 0.8);
  });
  b.key(outline, b.hairline, tones(0));
}

function vessel(b: Brush, x: number, y: number, height: number, kind: number, tones: Ramp, lean = 0): void {
  const { outline, surface, mouth } = lathe(nth(VESSELS, kind), 0.15);
  b.at(x, y, height / 100, lean, () => {
    litGlass(b, outline, tones);
    b.glow(2, -24, 26, tones(0.8), 0.8);
    b.cut(
      times(12, (_, t) => surface(0.3, lerp(0.2, 0.62, t))),
      3.2,
      SPARKLE,
      0.9,
    );
    b.cut(
      times(12, (_, t) => surface(0.8, lerp(0.1, 0.5, t))),
      2.2,
      FIRE(0.6),
    );
    b.key(mouth, 1.4, tones(0.9));
  });
}

/** A bull's-eye, which holds the furnace upside down, and rings of prisms that each bend what is behind them. */
function lensRings(b: Brush, radius: number, count: number): void {
  const behind = b.snapshot();
  const [fireX, fireY] = b.toLocal(392, 400);
  const width = radius / (count * 1.4);
  times(count, (i) => {
    const outer = radius - i * width;
    const isEye = i === count - 1;
    const prism = (x: number, y: number) => {
      const inward = (outer - hypot(x, y)) / width;
      const bend = 0.75 + 0.35 * inward;
      const seen = isEye ? behind(fireX - (x / outer) * 140, fireY - (y / outer) * 170) : behind(x * bend, y * bend);
      if (isEye) return mix(seen, LENS(0.6), step(0.4, 0.1, inward));
      const sheen = step(-0.5, 0.9, cos(2 * atan2(y, x) + 1.5 + i * 0.2));
      const green = LENS(lightness(seen) * 1.1 + 0.38 - inward * 0.3);
      return mix(b.lit(seen, 0.15), green, max(0.92 * sheen, step(0.45, 0.2, inward)));
    };
    b.wash(oval(0, 0, outer), prism, 0.5);
    b.key(oval(0, 0, outer), 1, LENS(0.95));
    const middle = outer - width * 0.45;
    b.cut(arc(0, 0, middle, middle, 1.8 + b.jitter(0.2), 2.9 + b.jitter(0.2)), width * 0.35, FIRE(b.random(0.5, 0.85)));
    ['#f05878', '#ffd860', '#5888f8'].forEach((colour, k) =>
      b.cut(
        arc(0, 0, middle, middle, 3.7 + k * 0.22 + i * 0.12, 4.05 + k * 0.22 + i * 0.12),
        width * 0.4,
        colour,
        0.85,
      ),
    );
  });
  metalRod(b, arc(0, 0, radius, radius, 0, TAU + 0.1), radius * 0.06);
  glint(b, radius * 0.4, -radius * 0.45, radius * 0.22, SPARKLE);
}

/** A blowing iron with a gather of hot glass on its far end. */
function blowingIron(b: Brush, from: Point, to: Point, radius: number): void {
  b.glow(...to, radius * 3.6, '#ff7018', 0.85);
  metalRod(b, [from, to], 2 + radius * 0.06, METALS.iron);
  b.at(...to, radius / 20, atan2(to[1] - from[1], to[0] - from[0]), () => {
    const bubble = '-34 -3!,-20 -8,-4 -19,14 -16,22 0,14 16,-4 19,-20 8,-34 3!';
    const core = near(3, 0, 21, 16);
    b.paint(bubble, (x, y) => FIRE(0.15 + 0.85 * core(x, y)), { flow: rings(3, 0), edge: 0, vary: 0.05 });
    b.key(bubble, b.hairline, FIRE(0));
    b.cut(arc(2, 0, 15, 14, -2, -0.5), 2, SPARKLE);
  });
}

/** Draws a worker dark against the fire, with a bright edge on the side that faces it. */
function rimLit(b: Brush, side: number, draw: () => unknown): void {
  b.at(side * 2, -1, 1, 0, () =>
    b.recolour(
      () => FIRE(0.7),
      () => b.seeded('worker', draw),
    ),
  );
  b.seeded('worker', draw);
}

function pigeon(b: Brush, x: number, y: number, size: number, climb: number): void {
  const plumage = ramp('#5868b0 #b0c4f0 #ffffff');
  const fan = (root: Point, from: number, to: number, length: number, tone: number) =>
    times(8, (_, t) =>
      b.flat(
        ribbon([root, polar(...root, lerp(from, to, t), length * (0.6 + 0.4 * t))], (out) => 7 * sin(PI * out ** 1.6)),
        plumage(tone + t * 0.3),
        0.4,
      ),
    );
  b.at(x, y, size, climb, () => {
    fan([4, -2], -1.9, -1.05, 38, 0.35);
    fan([-8, 2], 2.6, 3.3, 27, 0.5);
    b.solid('-16 2!,0 -5,12 -6,18 -11,24 -8,28 -5!,22 -3,14 7,0 9', plumage(0.85), { edge: 0.5 });
    fan([6, 1], -2.9, -1.9, 46, 0.65);
    b.cut('12 -6,15 -2,19 0', 3, LENS(0.4));
    b.dot(21, -7, 1.1);
  });
}

function chain(b: Brush, course: string, links: number): void {
  const path = curve(course);
  times(links, (i, t) =>
    b.at(...along(path, t), 1, heading(path, t), () => {
      b.key(oval(0, 0, 7, i % 2 ? 1 : 4), 3.4);
      b.key(oval(0, 0.5, 7, i % 2 ? 1 : 4), 1.3, BRICK(0.85));
    }),
  );
}

/** A pudding basin slung in a cloth, hanging from its knot at 0, 0. */
function dinnerBasin(b: Brush): void {
  b.solid('-42 50!,42 50!,37 76,22 94!,22 99!,-22 99!,-22 94!,-37 76', '#f8ecd8');
  for (const [y, radius] of points('70 38,80 32')) b.cut(arc(0, y, radius, 6, 0, PI), 4.4, COBALT(0.5));
  for (const part of [
    '0 0!,-14 -22,-30 -22!,-20 -6',
    '0 0!,-2 -22,10 -32!,12 -14',
    '-5 2!,5 2!,18 26,44 46,42 60!,18 60,0 72!,-18 60,-42 60!,-44 46,-18 26',
  ]) {
    patterned(b, part, gingham('#2850b0', 5, '#fff4e0'), 0.6);
    b.shade(part, (x) => step(-10, 60, x) * 0.6);
    b.key(part, 1.3);
  }
  for (const x of [-30, -12, 10, 28])
    b.cut(
      [
        [0, 8],
        [x * 0.4, 32],
        [x, 54],
      ],
      1.8,
      COBALT(0.1),
      0.7,
    );
  steam(b, -40, 44, 54, { lean: -0.2 });
}

export default scene(
  { colour: '#ffc878', shade: '#28205c', ink: '#180c28', from: [392, 640] },
  {
    cone(b) {
      const [blaze, throat, daylight] = [
        near(392, 560, 380, 330),
        near(392, 380, 130, 150),
        near(...EYE_OF_THE_CONE, 120),
      ];
      const warmth = (x: number, y: number) => 0.2 + 0.36 * blaze(x, y) + 0.24 * throat(x, y) + 0.08 * noise(x, y, 70);
      b.wash(SHEET, (x, y) => BRICK(warmth(x, y) - 0.22));
      brickCourses(b, coneWall, [64, 66], ({ at, row, column }) => {
        const band = row % 11 === 10 || (row % 11 === 9 && Math.floor(column) % 2 === 0);
        return mix(BRICK(warmth(...at) + b.jitter(0.06) + (band ? 0.2 : 0)), '#68a0e0', 0.8 * daylight(...at));
      });
      const laid = b.snapshot();
      const [x0, y0] = EYE_OF_THE_CONE;
      b.carve(SHEET, {
        flow: (x, y) => atan2((x - x0) * 0.45, y0 - y),
        gap: 3.2,
        length: 12,
        width: 0.45,
        colour: (x, y) => b.lit(laid(x, y), b.jitter(0.25)),
        alpha: 0.6,
      });
    },
    daylight(b) {
      const opening = oval(...EYE_OF_THE_CONE, 54, 46);
      const noon = ramp('#2890e8 #88d0f8 #fffff0');
      b.paint(opening, (x, y) => noon(0.3 + (x - y - 260) / 220), { edge: 0, vary: 0.04 });
      b.clip(opening, () => cumulus(b, 366, 156, 130, 50, ramp('#a8c8f0 #ffffff')));
      b.glow(...EYE_OF_THE_CONE, 130, '#68a8f8', 0.6);
      const shaft = poly('322 100,416 140,250 560,40 440');
      const strength = (x: number, y: number) => step(440, 30, hypot(x - 372, y - 112));
      b.blend('screen', () => b.wash(shaft, (x, y) => fade('#4888e8', 0.55 * strength(x, y))));
      b.carve(shaft, {
        flow: rays(470, -70),
        gap: 5,
        length: 90,
        width: (x, y) => 0.35 * strength(x, y),
        colour: '#b8e0ff',
        alpha: 0.55,
      });
      pigeon(b, 250, 232, 1.15, -0.4);
      pigeon(b, 192, 150, 0.9, 0.1);
      pigeon(b, 262, 70, 0.65, -0.2);
      pigeon(b, 510, 130, -0.8, 0.2);
      b.haze(COBALT(0.2), 0.8, () => pigeon(b, 378, 118, -0.5, 0.3));
    },
    floor(b) {
      const paving: Surface = (u, v) => [
        392 - cos(u * PI) * lerp(120, 900, v ** 1.5),
        FLOOR_LEVEL + sin(u * PI) * lerp(10, 330, v ** 1.5),
      ];
      const pool = near(392, 760, 330, 190);
      b.wash(rect(-8, FLOOR_LEVEL, 784, 260), (x, y) => BRICK(0.05 + 0.6 * pool(x, y)));
      brickCourses(b, paving, [30, 18], ({ at }) => BRICK(0.25 + 0.75 * pool(...at) + b.jitter(0.05)));
    },
    arches(b) {
      const yard = archway(186, FLOOR_LEVEL, 46, 170);
      b.paint(yard, (_, y) => COBALT(0.3 + (y - 540) / 300), { flow: 0 });
      b.clip(yard, () => {
        b.paint(poly('176 590,190 590,216 690,150 690'), '#7c68b8', { edge: 0 });
        b.paint(rect(130, 686, 110, 32), '#b8c8f0', { edge: 0 });
      });
      const apprentice = { ...workman('#a83030'), build: { height: 0.72, frame: 'child' }, face: {} } as const;
      const { hand } = figure(b, apprentice, {
        at: [180, 750],
        size: 200,
        pose: 'carry',
        facing: 20,
        expression: 'smile',
      });
      vessel(b, hand[0] + 8, hand[1] + 8, 40, 1, BOTTLE_GREEN);
      archRing(b, 186, FLOOR_LEVEL - 124, 46, 0.7);
      b.paint(archway(668, FLOOR_LEVEL + 4, 52, 226), '#141434', { flow: PI / 2 });
      archRing(b, 668, FLOOR_LEVEL - 170, 52, 0.75);
      wood(b, '720 722!,720 540!,744 508,776 500!,776 744!', '#1c7058', { angle: PI / 2 });
      for (const y of [552, 690]) b.cut(segment(718, y, 770, y + (y - 640) / 8), 7);
      b.flat(rect(724, 572, 42, 26), '#f8ecd8');
      ['TESTING', 'ROOM'].forEach((word, i) =>
        write(b, word, 745, 583 + i * 11, 9, { font: 'sign', align: 'centre', fit: 37 }),
      );
      b.solid(oval(758, 630, 5), METALS.brass);
    },
    flames(b) {
      b.glow(392, 390, 190, '#ff6818', 0.7);
      for (const [heat, height] of points('0.15 210,0.35 165,0.6 120,0.85 70'))
        times(7, (_, across) => {
          const [reach, phase] = [height * b.random(0.7, 1.1) * (0.6 + 0.4 * sin(across * PI)), b.random(2)];
          const tongue = times(20, (_, t): Point => [
            392 + (across - 0.5) * (64 + 60 * sin(t * 2.4)) + 15 * t * sin(t * 7 + phase),
            430 - t * reach,
          ]);
          b.paint(
            ribbon(tongue, (t) => 26 * (1 - t) ** 0.8),
            (_, y) => FIRE(heat + 0.35 - (0.45 * (430 - y)) / reach),
            { flow: rays(392, 560), edge: 0, vary: 0.06 },
          );
        });
      b.glow(392, 380, 130, '#ff9028', 0.7);
      times(130, (_, t) =>
        b.flick(
          388 + b.jitter(40 + 90 * sin(t * PI)),
          400 - t * 250,
          -PI / 2 + b.jitter(0.7),
          b.random(3, 9),
          1.8,
          FIRE(b.random(0.5, 1)),
          0.5,
        ),
      );
    },
    furnace(b) {
      const mouths = [
        [268, 668, 26],
        [392, 676, 50],
        [516, 668, 26],
      ] as const;
      const glows = mouths.map(([x, y, half]) => near(x, y - 60, half * 2.2, 100));
      const heat = (x: number, y: number) => glows.reduce((sum, glow) => sum + glow(x, y), 0);
      b.wash(patch(dome), (x, y) => FIRE(0.1 + 0.6 * heat(x, y)));
      brickCourses(b, dome, [17, 25], ({ at }) => BRICK(0.14 + 0.62 * heat(...at) + b.jitter(0.07)));
      b.key(patch(dome), 2);
      for (const v of [0.02, 0.3, 0.48])
        metalRod(
          b,
          times(24, (_, u) => dome(u, v)),
          6,
          METALS.iron,
        );
      for (const [x, y, half] of mouths) {
        const height = 56 + half * 1.1;
        const core = near(x, y - 26, half * 1.2, height * 0.8);
        archRing(b, x, y - height + half, half, 0.9);
        b.paint(archway(x, y, half, height), (u, v) => FIRE(0.25 + 0.85 * core(u, v)), {
          flow: rays(x, y + 20),
          vary: 0.05,
        });
        b.at(x, y, half / 50, 0, () => {
          b.paint('-26 0!,-36 -24,-32 -42!,32 -42!,36 -24,26 0!', (u) => FIRE(0.42 - (u / 60) ** 2), { edge: 0 });
          b.fill(oval(0, -42, 32, 7), FIRE(0.3));
          b.fill(oval(0, -42, 27, 4.5), FIRE(1));
        });
        b.solid(rect(x - half - 8, y, half * 2 + 16, 9), BRICK(0.3));
        b.glow(x, y - 40, half * 3.2, '#ff7010', 0.45);
      }
    },
    hoistedLens(b) {
      wood(b, poly('520 -8,560 -8,776 70,776 104'), TIMBER, { angle: 0.4 });
      b.cut('520 -6,650 50,776 104', 3, BRICK(0.8));
      chain(b, '640 44,640 90,641 136', 9);
      chain(b, '641 136,600 166,566 200', 9);
      chain(b, '641 136,682 166,716 200', 9);
      b.at(642, 284, [0.94, 1], 0, () => lensRings(b, 116, 6));
    },
    witchBalls(b) {
      for (const [x, y, radius, tones] of [
        [82, 204, 19, AMBER],
        [22, 160, 21, COBALT],
        [112, 132, 25, RUBY],
        [44, 60, 32, BOTTLE_GREEN],
        [138, 36, 20, LENS],
      ] as const) {
        b.line(segment(x + 4, -8, x, y), 1.4, BRICK(0.8));
        litGlass(b, oval(x, y, radius), tones);
        b.cut(arc(x, y, radius * 0.7, radius * 0.7, 3.5, 4.6), 4, SPARKLE);
        b.solid(rect(x - 4, y - radius - 6, 8, 8), METALS.brass);
      }
    },
    ida(b) {
      figure(b, IDA_AT_HOME, {
        at: [676, 726],
        size: 200,
        pose: 'read',
        facing: -55,
        head: { nod: -18 },
        expression: 'intent',
        leftHand: [648, 579],
        rightHand: [626, 570],
        between: () => b.at(639, 562, 1, 0, () => lensRings(b, 17, 2)),
      });
    },
    gatherer(b) {
      b.shade(poly('474 794,580 790,700 870,590 890'), 0.45, { flow: 0.6 });
      rimLit(b, -1, () =>
        figure(
          b,
          { ...workman('#1c6c60'), hat: undefined, face: { whiskers: 'short' } },
          {
            at: [540, 796],
            size: 235,
            pose: 'walk',
            facing: -80,
            adjust: { lean: 8 },
            leftHand: [520, 664],
            rightHand: [486, 650],
            shadow: false,
            between: () => metalRod(b, segment(566, 682, 470, 642.6), 2.7, METALS.iron),
          },
        ),
      );
      blowingIron(b, [476, 645], [410, 618], 12);
    },
    blower(b) {
      b.shade(poly('262 884,376 890,310 968,190 968'), 0.5, { flow: 2.3 });
      times(9, (i) =>
        b.cut(
          arc(...LIPS, 136 + i * 7, 136 + i * 7, -2.3, -1.75 + b.jitter(0.2)),
          2.6,
          FIRE(b.random(0.4, 0.85)),
          0.85,
        ),
      );
      const gaffer = { ...workman('#2848a8'), apron: { cloth: '#8c5030' }, scarf: { cloth: '#d83030' } };
      rimLit(b, 1, () =>
        figure(b, gaffer, {
          at: [322, 890],
          size: 330,
          pose: 'hands-on-hips',
          facing: -72,
          adjust: {
            hips: [0, 49, 0],
            lean: -7,
            leftFoot: { at: [9, 0, -10], splay: 40 },
            rightFoot: { at: [-8, 0, 12], splay: 10 },
          },
          head: { nod: -20, turn: -16, tilt: 3 },
          leftHand: { to: between(LIPS, GATHER, 0.27), grip: 'grip', palm: 'in', elbow: [0.3, -1, 0.2] },
          rightHand: { to: between(LIPS, GATHER, 0.44), grip: 'grip', palm: 'in', elbow: [0.2, -1, 0.2] },
          shadow: false,
          between: ({ mouth }) => metalRod(b, [mouth, between(LIPS, GATHER, 0.6)], 4.2, METALS.iron),
        }),
      );
      blowingIron(b, between(LIPS, GATHER, 0.54), GATHER, 36);
    },
    bottleRack(b) {
      const colours = [COBALT, BOTTLE_GREEN, AMBER, COBALT, RUBY, BOTTLE_GREEN, LENS];
      b.shadow(poly('-8 316,114 336,172 856,-8 856'), 0.6);
      times(5, (shelf) => {
        const [y, end] = [316 + shelf * 118, 106 + shelf * 12];
        const slope = (4 - shelf) * 0.05;
        times(3, (i) =>
          vessel(
            b,
            16 + (i * (end - 34)) / 2.2,
            y + i * 38 * slope,
            b.random(80, 98),
            shelf + i * 3,
            nth(colours, shelf * 3 + i),
            0.05,
          ),
        );
        wood(
          b,
          poly([
            [-8, y - 4],
            [end + 12, y + end * slope - 2],
            [end + 12, y + end * slope + 11],
            [-8, y + 10],
          ]),
          TIMBER,
        );
        b.cut(segment(-8, y - 2, end + 12, y + end * slope), 2.4, FIRE(0.45));
      });
      wood(b, poly('110 300,120 302,180 860,164 860'), TIMBER, { angle: 1.47 });
      b.cut(segment(120, 302, 180, 860), 3, FIRE(0.45));
    },
    cullet(b) {
      for (const [x, y] of b.scatter(oval(300, 936, 66, 22), 19, 12, 0.8)) {
        const [tones, size] = [b.pick([COBALT, BOTTLE_GREEN, LENS]), (y - 640) / 26];
        const shard = times(4, (i) => polar(x, y, i * 1.6 + b.random(), size * b.random(0.6, 1.2)));
        b.flat(shard, tones(0.35));
        b.fill([[x, y], nth(shard, 2), nth(shard, 3)], tones(0.85));
      }
    },
    carboys(b) {
      b.shadow(oval(520, 944, 120, 24), 0.5);
      vessel(b, 548, 930, 112, 3, AMBER);
      vessel(b, 486, 950, 160, 1, BOTTLE_GREEN);
      vessel(b, 420, 966, 124, 0, COBALT);
      vessel(b, 566, 976, 120, 2, RUBY);
    },
    glassPig(b) {
      const ledge: Surface = (u, v) => [lerp(-8, 226, u), lerp(916, 968, v)];
      b.fill(patch(ledge), BRICK(0));
      brickCourses(b, ledge, [4, 3], () => BRICK(b.random(0.25, 0.5)));
      b.paint(poly('-8 852,190 852,232 906,232 918,-8 918'), '#38306c', { flow: 0 });
      b.at(108, 892, 1.15, 0, () => {
        const behind = b.snapshot();
        b.carve(oval(-8, 4, 66, 13), {
          flow: 0,
          gap: 2.6,
          width: near(-8, 4, 50, 11),
          colour: () => ROSE(b.random(0.2, 0.8)),
        });
        for (const x of [-20, 26, -32, 14]) litGlass(b, move(shape('-8 -24,8 -24,5 0,-4 0'), x, 0), ROSE);
        b.line('-46 -44,-58 -48,-60 -58,-53 -59,-55 -50,-66 -48', 3.2, ROSE(0.6));
        litGlass(b, '32 -60!,42 -78!,48 -54!', ROSE);
        litGlass(b, '-48 -40,-34 -64,0 -70,30 -63,48 -50,62 -46!,62 -28!,44 -22,20 -13,-14 -11,-40 -20', ROSE);
        const belly = near(-4, -42, 34, 19);
        b.wash(
          oval(-4, -41, 42, 26),
          (x, y) =>
            fade(mix(behind(-x * 1.5, -150 - (y + 41) * 2), ROSE(0.45), 0.45), 0.7 * step(0.15, 0.5, belly(x, y))),
          0.5,
        );
        b.cut('-34 -26,-8 -17,24 -21', 5, FIRE(0.75));
        litGlass(b, oval(62, -37, 6, 10), ROSE);
        litGlass(b, '16 -58!,20 -72,30 -82!,36 -68,34 -54!', ROSE);
        for (const [x, y] of points('61 -40,64 -35')) b.dot(x, y, 1.4, ROSE(0));
        b.dot(42, -46, 3, COBALT(0.1));
        b.cut('40 -32,46 -29,53 -30', 1.4, ROSE(0));
        b.cut('-38 -48,-24 -60,4 -62', 5, SPARKLE);
        for (const [x, y] of points('-20 -36,-8 -44,4 -30')) b.key(oval(x, y, 2.2), 0.7, SPARKLE);
        glint(b, -26, -60, 13, SPARKLE);
        b.detail('glass-pig', rect(-70, -86, 142, 96));
      });
    },
    dot(b) {
      const grip: Point = [666, 828];
      figure(b, VARIANTS.dotUnladen, {
        at: [797, 1116],
        size: 480,
        pose: 'stand',
        facing: -150,
        adjust: { sway: -8 },
        leftHand: { to: grip, grip: 'grip', palm: 'down', elbow: [0.3, -1, -0.4] },
        shadow: false,
        inFront: 'hands',
        between: ({ leftHand }) => b.at(...leftHand, 1, 0.04, () => dinnerBasin(b)),
      });
      healedBurn(b, grip[0] + 22, grip[1] + 1, 10);
      b.detail('dot', rect(608, 750, 160, 200));
    },
  },
);
