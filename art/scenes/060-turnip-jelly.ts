import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  loft,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { cloth, patterned } from '../motifs/cloth';
import { plate } from '../motifs/crockery';
import { flower } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { glint, rainbow } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { lathe, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { INDIGO_CLOTH } from '../places/indoors/kitchen';
import { luggageLabel } from '../places/indoors/records';
import { havenInLittle } from '../props/haven-in-little';
import { ripeApple } from '../props/kirn-orchard';

const RUBY = ramp('#48082c #a00c30 #e82038 #ff6c50 #ffd098');
const ROSE = ramp('#400830 #980c44 #e82458 #ff6c78 #ffd0b0');
const AMBER = ramp('#501414 #b03c08 #f07c0c #ffbc28 #fff4a0');
const GINGER = ramp('#541c2c #a8401c #e87c28 #fcb458 #ffe4b0');
const BIB = ramp('#80588c #e0b0bc #fff0e0');
const PAINTWORK = ramp('#382450 #8c5c64 #e8b880 #fff4cc');
const FLANNEL = ramp('#78587c #d0acac #fcecd4 #fffcec');
const GLEAM = '#fffcec';

const GLASS = rect(120, 16, 528, 432);
const HORIZON = 268;
const JAR_PROFILES = ['30 0,35 6,35 66,28 78,29 88', '24 0,37 18,39 46,28 72,28 82', '26 0,28 4,33 50,35 84'];

/** A jar of jelly with the sun behind it, standing on x, y. */
function jar(b: Brush, [x, y]: Point, scale: number, jelly: Ramp, kind: number, labelled = false) {
  b.at(x, y, scale, 0, () => {
    const { outline, surface, across, rim, height } = lathe(nth(JAR_PROFILES, kind), 0.16);
    const heart = near(4, -28, 24, 26);
    const meridian = (u: number, from: number, to: number) => times(14, (_, t) => surface(u, lerp(from, to, t)));
    b.glow(0, -38, 74, jelly(0.5), 0.5);
    b.paint(
      outline,
      (u, v) => jelly(0.42 - 0.36 * abs(across(u, v)) ** 3 + 0.46 * heart(u, v) - 0.2 * step(-45, -75, v)),
      { flow: PI / 2, vary: 0.04, drift: 3, edge: 0 },
    );
    b.carve(outline, {
      flow: rings(4, -28),
      gap: 3.4,
      length: 14,
      colour: jelly(0.96),
      width: (u, v) => heart(u, v) * 0.8 - 0.25,
    });
    if (kind % 3 === 2) times(6, (_, t) => b.cut(meridian(lerp(0.2, 0.8, t), 0.08, 0.6), 2, jelly(0.95), 0.7));
    b.cut(
      times(16, (_, t) => surface(lerp(0.1, 0.9, t), 0.06)),
      4,
      jelly(1),
      0.9,
    );
    b.cut(meridian(0.22, 0.2, 0.72), 4, GLEAM, 0.85);
    b.cut(meridian(0.88, 0.14, 0.7), 2, jelly(0.95));
    b.key(outline, 1.2, jelly(0));
    if (labelled) {
      b.flat(oval(3, -40, 23, 12), '#fcecc8');
      write(b, 'Turnip', 3, -37, 12, { align: 'centre', fit: 38 });
    }
    b.at(0, -height, [rim / 30, 1], 0, () => {
      const frill = times(15, (i, t): Point => [lerp(37, -37, t), 14 + sin(t * PI) * 4 + (i % 2) * 3.4]);
      const cover = [...curve('-30 6,-30 -2,0 -6,30 -2,30 6'), ...frill];
      if (kind % 2) patterned(b, cover, gingham('#3060b8', 5));
      else b.paint(cover, (u) => FLANNEL(0.5 + u / 130), { flow: rays(0, -40), vary: 0.18, edge: 0 });
      b.key(cover, 0.9);
      b.line('-31 5,0 9,31 5', 1.8, '#8c2830');
    });
  });
}

/** The long pool of colour that a jar throws towards us from x, y. */
function stainedLight(b: Brush, [x, y]: Point, half: number, length: number, jelly: Ramp) {
  b.skewed([x, y], [1, 0], [(x - 420) / 420, 1], () => {
    const [pool, focus] = [
      oval(0, length * 0.4, half, length * 0.6),
      near(0, length * 0.35, half * 0.5, length * 0.35),
    ];
    b.wash(pool, (u, v) =>
      fade(jelly(0.5 + 0.3 * focus(u, v)), 0.8 * step(half, half * 0.6, abs(u)) * step(length, length * 0.5, v)),
    );
    b.carve(pool, { flow: PI / 2, gap: 4, length: 30, colour: jelly(0.95), width: (u, v) => 0.6 * focus(u, v) });
  });
}

/** Apple peel wound `turns` times round a line: striped skin outside and pale flesh within. */
function peel(b: Brush, line: ShapeLike, turns: number, radius: number, width: number) {
  const axis = curve(line);
  const slices = times(turns * 36, (_, t) => {
    const [phase, way] = [t * turns * TAU + 1.5 * sin(t * 11), heading(axis, t)];
    const reach = radius * (0.85 + 0.2 * sin(t * 8));
    const middle = polar(...polar(...along(axis, t), way + PI / 2, sin(phase) * reach), way, cos(phase) * reach * 0.36);
    const half =
      (width / 2) *
      (0.3 + 0.7 * step(0.5, 0.47, abs(t - 0.5))) *
      (1 + 0.16 * sin(phase * 2.7) + 0.08 * sin(phase * 7.3));
    return { t, facing: cos(phase), edges: [polar(...middle, way, -half), polar(...middle, way, half)] as const };
  });
  for (const outside of [false, true])
    slices.slice(1).forEach(({ t, facing, edges }, i) => {
      if (facing > 0 !== outside) return;
      const before = nth(slices, i).edges;
      const skin = mix(
        RUBY(0.25 + 0.3 * facing),
        AMBER(0.4 + 0.35 * facing),
        step(-0.1, 1, noise(t * turns, radius, 0.6) * 0.7 + 0.2 + b.jitter(0.14)),
      );
      const colour = outside ? skin : mix('#fff4c4', '#dcb068', -facing * 0.8);
      const slice = [before[0], edges[0], edges[1], before[1]];
      b.fill(slice, colour);
      b.line(edges, 1, colour);
      for (const side of [0, 1] as const)
        b.line([before[side], edges[side]], 1.3, outside && side === 0 ? '#fff0c0' : RUBY(0));
    });
}

function chairBack(b: Brush, x: number, way: number) {
  b.at(x, 0, [way, 1], 0, () => {
    for (const level of [566, 612, 658]) wood(b, move('0 0!,26 -12,56 -14!,56 4!,26 6,0 18!', 0, level), '#c88840');
    for (const [across, top] of [
      [56, 536],
      [0, 548],
    ] as const) {
      b.solid(rect(across - 6, top, 12, 190), '#b87434');
      b.solid(oval(across, top - 4, 8, 10), '#d89848');
    }
  });
}

/** Ginger fur with tabby bars where `bars` is high, and white where `white` is. */
function fur(b: Brush, outline: ShapeLike, bars: Field, white: Field, flow?: Field) {
  b.coat(
    outline,
    (x, y, tone) => {
      const ginger = GINGER(0.54 + tone * 0.42 - 0.27 * step(0.1, 0.6, bars(x, y)));
      const own = mix(ginger, BIB(0.8 + tone * 0.5), step(0.35, 0.5, white(x, y)));
      return mix(own, '#ff5c90', 0.08 + 0.5 * step(-0.1, 0.7, tone));
    },
    { length: 11, edge: 0.4, ...(flow && { flow }) },
  );
}

function catFace(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      fur(
        b,
        '10 -42!,32 -64,54 -74!,62 -48,58 -14!',
        () => 0,
        () => 0,
      );
      b.paint('25 -42!,50 -64!,53 -28!', (_, y) => ROSE(0.4 - y / 170), { flow: -1, edge: 0 });
    });
  const [muzzle, blaze] = [near(-10, 30, 34, 24), near(-10, 4, 6, 24)];
  fur(
    b,
    '0 -50,40 -42,60 -12,68 18,44 44,-6 55,-48 42,-66 16,-58 -14,-40 -42',
    (x, y) =>
      y < -18 && abs(x + 6) < 30 ? cos((x + 7) / 2.5) : step(34, 48, abs(x + 4)) * sin((y - abs(x) * 0.25) / 2.8),
    (x, y) => muzzle(x, y) + blaze(x, y) * 0.6,
    rays(-10, 16),
  );
  for (const [x, side] of [
    [-33, -0.9],
    [17, 1],
  ] as const) {
    const eye = shape('-14 5!,-7 -9,6 -11,15 -4!,9 8,-3 10').map(([u, v]): Point => [x + u * side, v - 5]);
    b.wash(eye, (_, y) => mix('#3c8838', '#d0ec60', (y + 14) / 16), 0.5);
    b.fill(oval(x - 5, -5, 5.4, 9), b.ink);
    b.key(eye, 2.2);
    b.dot(x - 1, -10, 2.3, GLEAM);
  }
  b.flat('-19 14!,-11 13,-3 14!,-11 23!', '#e86c7c');
  for (const side of [-1, 1]) {
    b.line(
      [
        [-11, 23],
        [-11 + side * 5, 31],
        [-11 + side * 16, 30],
      ],
      1.4,
    );
    times(4, (i) =>
      b.flick(-11 + side * 16, 22 + i * 2, PI / 2 - side * (1.75 - i * 0.17), 62, 1.2, GLEAM, side * 0.2),
    );
  }
}

/** Sundries, sitting on 0, 0 with a paw out to the left. */
function cat(b: Brush) {
  const ripple: Field = (x, y) => 1.6 * noise(x, y, 26);
  const toes = (x: number, y: number, angle: number) =>
    [-5, 4].forEach((gap) => b.flick(...polar(x, y, angle + PI / 2, gap), angle, 10, 1.4, BIB(0)));
  b.shadow(oval(0, 6, 124, 30), 0.7);
  fur(
    b,
    ribbon('76 -50,104 -10,72 26,14 34,-34 30', (t) => 30 * (1 - t ** 12) ** 0.5),
    (x, y) => sin((x - y) / 4.6),
    (x) => step(0, -30, x),
  );
  const [bib, raisedPaw, forepaw] = [near(-44, -160, 32, 62), near(-152, -186, 34), near(-30, 4, 70, 26)];
  const bars: Field = (x, y) =>
    sin(lerp((y - x * 0.55 * step(-20, 30, x)) / 5, (x + y * 0.5) / 4, step(-56, -80, x)) + ripple(x, y));
  fur(
    b,
    '-56 -214,20 -226,50 -180,90 -126,108 -56,88 -4,20 4,-10 -2!,-22 10,-54 10,-60 -4,-48 -22,-52 -70,-62 -112!,-104 -120,-136 -146,-164 -176,-162 -198,-140 -200,-118 -172,-96 -160,-68 -174!',
    bars,
    (x, y) => bib(x, y) + raisedPaw(x, y) + forepaw(x, y),
    (x) => (x < -66 ? 0.6 : 1.5 - x / 190),
  );
  const hollow = near(2, -36, 18, 60);
  b.shade('-14 -110,20 -110,30 0!,-14 0!', (x, y) => 1.1 * hollow(x, y), { flow: 1.5, colour: '#601c38' });
  for (const contour of ['-6 -112,-12 -60,-13 -6', '72 -112,34 -100,16 -60,26 -18'])
    times(44, (_, t) => b.flick(...along(contour, t), 1.9 + b.jitter(0.4), 8, 1.6, GINGER(0.08)));
  fur(
    b,
    '0 0,12 -16,50 -16,70 -2,24 8',
    () => 0,
    (x) => step(64, 20, x),
  );
  for (const [x, y, angle] of [
    [-40, 0, 1.7],
    [-152, -188, -2.3],
    [14, -2, 2.6],
  ] as const)
    toes(x, y, angle);
  b.solid(ribbon('-60 -186,-16 -177,36 -202', 12), '#1c9c9c');
  b.solid(oval(-22, -165, 7), METALS.brass);
  b.at(-24, -240, 1.08, -0.2, () => catFace(b));
}

const SILL_JARS = [
  [160, 466, 1, AMBER],
  [232, 466, 1, RUBY],
  [194, 378, 0.94, ROSE],
  [490, 466, 1, ROSE],
  [560, 466, 1, AMBER],
  [630, 466, 1, RUBY],
  [526, 378, 0.9, AMBER],
  [600, 378, 0.94, RUBY],
  [122, 506, 1.25, RUBY],
  [274, 506, 1.3, AMBER],
  [376, 508, 1.25, RUBY],
  [470, 508, 1.2, AMBER],
] as const;

export default scene(
  { colour: '#ffecb8', shade: '#40286c', ink: '#20122c', from: [420, 260] },
  {
    shower(b) {
      const weather = ramp('#242c68 #44549c #6c94c0 #b0dcd8 #fff0a8');
      b.paint(GLASS, (x, y) => weather((x - 120) / 1000 + y / 520 - 0.04), {
        flow: 1.9,
        length: 50,
        vary: 0.1,
        edge: 0,
      });
      b.clip(GLASS, () => {
        rainbow(b, 430, 372, 214, { width: 34, alpha: 0.8 });
        for (const [x, y] of points('600 150,520 128,170 176,250 150,430 110,330 110,610 70,180 80,500 40,290 30')) {
          for (const [u, v] of b.scatter(oval(x, y, 74, 24), 24, 18).reverse()) {
            const billow = b.blob(u, v, b.random(22, 34), b.random(13, 19), 0.12);
            b.paint(billow, (_, level) => weather(0.2 + 0.55 * step(330, 640, u) + (level - v) / 110), {
              flow: rings(u, v - 30),
              vary: 0.08,
              edge: 0,
            });
          }
        }
      });
    },
    theWade(b) {
      b.paint(
        rect(120, HORIZON, 528, 184),
        (x, y) => mix('#1c6c9c', '#78dcd0', (x - 120) / 500 + 0.3 * noise(x, y, 70, 8)),
        { vary: 0.25, edge: 0 },
      );
      b.paint('120 250!,190 222,260 212,340 240,420 262!,120 280!', '#8470b0', { flow: -0.3, edge: 0 });
      b.paint(
        '120 256!,260 246,400 242,520 244,570 262,604 284!,480 298,330 304,120 310!',
        (x, y) => mix('#58a048', '#e4dc60', 0.5 + noise(x + y * 2, y, 30, 60)),
        { edge: 0 },
      );
      b.haze('#d8e890', 0.35, () =>
        b.at(0, 0, 0.5, 0, () => fields(b, loft('240 520,460 502,640 500', '240 608,480 602,600 596'), 10, 4)),
      );
      b.cut('120 311,330 305,480 299,604 285', 5, '#fcecc0');
      havenInLittle(b, [452, 294], 0.56);
      const road = curve('410 452,396 400,360 360,356 330,336 304');
      times(150, (_, share) => {
        const [x, y] = along(road, 1 - share);
        const rock = b.blob(x + b.jitter(lerp(16, 74, share)), y, lerp(4, 13, share), lerp(1.4, 4.4, share));
        b.fill(move(rock, 2, 1.6), GLEAM);
        b.fill(rock, b.pick(['#c89828', '#80602c', '#583c54', '#e0b440']));
      });
      times(44, (row, share) => {
        const [[x, y], half] = [along(road, 1 - share ** 1.3), lerp(4, 34, share ** 1.3)];
        b.fill(rect(x - half, y - 1, half * 2, 7), '#a05858');
        times(5, (i) =>
          b.fill(
            rect(x + half * (i * 0.4 - 1 + (row % 2) * 0.08), y, half * 0.34, lerp(1.6, 4.2, share)),
            b.pick(['#dc8468', '#f0b490', '#c87060']),
          ),
        );
      });
      times(12, (_, share) => {
        const t = share ** 0.75;
        const [x, y] = along(road, t);
        b.at(x + lerp(36, 7, t), y, lerp(1, 0.35, t), 0, () => {
          b.flat(rect(-2.5, -28, 5, 28), GLEAM);
          b.fill(rect(-2.5, -29, 5, 7), b.ink);
        });
      });
    },
    raindrops(b) {
      for (const [x, y] of b.scatter(GLASS, 34, 40, 0.6)) {
        const size = b.random(1.6, 3.6);
        if (size > 2.7)
          b.cut(
            [
              [x + 3, y - 44],
              [x + b.jitter(3), y - 22],
              [x, y],
            ],
            1.8,
            GLEAM,
            0.55,
          );
        b.fill(oval(x, y, size, size * 1.35), '#34508c', 0.55);
        b.fill(oval(x + 0.3, y + size * 0.4, size * 0.7, size * 0.75), GLEAM, 0.9);
      }
    },
    wall(b) {
      b.clipOut(GLASS, () => {
        const wall = rect(-8, -8, 784, 740);
        b.paint(wall, '#882c2c', { flow: PI / 2, edge: 0 });
        for (const at of b.scatter(wall, 44, 36, 0.08))
          flower(b, ...at, 10, ['#e09440', '#c86830', '#701c28'], { petals: 6 });
        b.shade(wall, (_, y) => 0.4 + 0.5 * step(700, 520, y) * step(480, 520, y));
        b.paint(rect(70, -8, 628, 520), (x) => PAINTWORK(0.7 - x / 1600), { flow: PI / 2 });
      });
      for (const bar of [
        rect(112, 8, 14, 444),
        rect(642, 8, 14, 444),
        rect(112, 4, 544, 14),
        rect(112, 438, 544, 14),
        rect(379, 16, 10, 124),
      ])
        wood(b, bar, PAINTWORK(0.3));
      b.paint(poly('112 450,656 450,720 520,48 520'), PAINTWORK(0.92), { vary: 0.06 });
      wood(b, rect(48, 520, 672, 16), PAINTWORK(0.4));
    },
    jars(b) {
      [RUBY, AMBER, ROSE, RUBY, AMBER, RUBY, ROSE].forEach((jelly, i) =>
        jar(b, [186 + i * 66 + b.jitter(3), 132], b.random(0.76, 0.88), jelly, i),
      );
      wood(b, rect(100, 132, 568, 15), PAINTWORK(0.3));
      for (const [x, y, scale, jelly] of SILL_JARS)
        if (y > 450) b.clip(rect(48, 450, 672, 86), () => stainedLight(b, [x, y - 6], 36 * scale, 90, jelly));
      SILL_JARS.forEach(([x, y, scale, jelly], i) =>
        jar(b, [x, y], scale, jelly, y === 466 ? i * 3 : i, i === 9 || i === 6),
      );
      for (const at of points('404 436,626 320,496 440,340 82')) glint(b, ...at, 14, GLEAM);
    },
    curtains(b) {
      for (const side of [-1, 1])
        b.at(384, 0, [side, 1], 0, () => {
          const [inner, outer] = [
            curve('216 -8,244 130,300 260,338 320,312 400,304 490'),
            curve('396 -8,396 160,396 320,396 496'),
          ];
          const hang = loft(inner, outer);
          cloth(b, (u, v) => hang(v, u), gingham('#2c5cb8', 13), { folds: 5 });
          b.shade([...inner, ...[...outer].reverse()], (x) => 0.15 + 0.55 * step(270, 390, x), { flow: 1.4 });
          b.solid(ribbon('334 316,362 326,396 318', 13), '#c83030');
        });
    },
    label: (b) => luggageLabel(b, 656, 208, 100, ['Sticks.', 'Thump', 'here.'], { angle: 0.08 }),
    chairs(b) {
      chairBack(b, 92, -1);
      chairBack(b, 310, 1);
    },
    table(b) {
      b.at(0, 0, 1.7, 0, () =>
        cloth(b, plane('-18 415,470 415,530 580,-76 580'), INDIGO_CLOTH, { folds: 3, depth: 0.2 }),
      );
      const top = rect(-8, 706, 784, 270);
      b.shade(top, 0.55, { flow: 0 });
      b.clip(top, () =>
        b.blend('screen', () => {
          for (const [x, jelly] of [
            [90, RUBY],
            [300, AMBER],
            [510, ROSE],
            [690, AMBER],
          ] as const)
            stainedLight(b, [x, 706], 46, 170, jelly);
        }),
      );
    },
    copperPan(b) {
      b.at(178, 904, 0.94, 0, () => {
        b.shadow(oval(-10, 22, 156, 44), 0.7);
        turnedMetal(b, '112 0,134 20,148 60,154 92', METALS.copper, { tilt: 0.28, open: true });
        for (const [x, y] of b.scatter('-140 -56,0 -38,140 -56,118 6,0 28,-118 6', 13, 10, 0.2))
          b.cut(arc(x, y, 4.4, 3, 0.2, 2.9, 7), 1.3, METALS.copper(0.9), 0.55);
        const mouth = oval(0, -92, 152, 42);
        b.paint(mouth, (x) => METALS.copper(0.55 + 0.3 * sin(x / 30)), { vary: 0.1 });
        b.clip(mouth, () =>
          b.paint(oval(0, -72, 142, 38), (x, y) => mix(ROSE(0.3), AMBER(0.72), near(14, -82, 96, 26)(x, y)), {
            vary: 0.06,
          }),
        );
        b.carve(oval(0, -80, 130, 26), {
          gap: 4.4,
          length: 30,
          colour: GLEAM,
          alpha: 0.8,
          width: (x) => 0.45 * step(26, 6, abs(abs(x - 6) - 88)),
        });
        for (const radius of [16, 36, 62]) b.cut(arc(14, -82, radius, radius * 0.26, -1, 4.2), 2.2, RUBY(0.95));
        metalRod(b, arc(0, -92, 154, 43, 0, TAU + 0.1, 80), 7, METALS.copper);
        for (const side of [-1, 1])
          b.at(0, 0, [side, 1], 0, () => metalRod(b, '140 -58,170 -74,182 -104,166 -116,150 -98', 8));
      });
    },
    broom(b) {
      b.solid(ribbon('30 538,250 544,486 540', 14), '#e0b068');
      times(70, (_, t) =>
        b.flick(34, 496 + t * 84, PI + (0.5 - t) * 0.5, b.random(40, 52), 3, AMBER(b.random(0.05, 0.8))),
      );
      wood(b, rect(26, 490, 20, 96), '#288078', { angle: PI / 2 });
    },
    jellyBag(b) {
      const bag = shape('186 584!,214 584!,246 616,278 664,270 716,232 750,200 764!,166 748,128 714,122 664,154 616');
      const form = b.form(bag);
      const soaked: Field = (x, y) => step(630, 700, y + 26 * noise(x, y, 16, 70));
      b.paint(
        bag,
        (x, y) =>
          mix(
            FLANNEL(0.56 + 0.5 * form.tone(x, y)),
            mix(AMBER(0.62 + 0.4 * form.tone(x, y)), ROSE(0.5 + 0.4 * form.tone(x, y)), step(650, 750, y)),
            soaked(x, y) * 0.9,
          ),
        { flow: form.flow, vary: 0.1, edge: 1.3 },
      );
      b.carve(bag, { flow: rings(200, 520), gap: 3.4, length: 6, width: 0.25, colour: FLANNEL(0.9), alpha: 0.5 });
      for (const spread of [-62, -36, -10, 20, 48]) {
        const crease = curve([
          [200 + spread * 0.15, 586],
          [200 + spread * 0.7, 630],
          [200 + spread, b.random(670, 710)],
        ]);
        b.cut(crease, 6, '#68305c', 0.45);
        b.cut(move(crease, 5, 0), 3, GLEAM, 0.6);
      }
      b.solid('188 586!,160 566,150 548!,178 556,196 548!,216 556,250 550!,236 570,212 586!', FLANNEL, {
        flow: rays(200, 596),
        vary: 0.3,
      });
      rope(b, '194 586,192 550,200 533,208 550,206 586', 4.4, '#c83030');
      for (const y of [583, 589]) rope(b, arc(200, y, 17, 3, 0, PI), 5, '#c83030');
      for (const y of [772, 798]) {
        b.flat(move('0 -10!,5 2,0 7,-5 2', 200, y), ROSE(0.65));
        b.dot(201, y + 1, 1.6, GLEAM);
      }
    },
    lastJar(b) {
      stainedLight(b, [368, 790], 44, 110, ROSE);
      b.shadow(oval(366, 794, 50, 11), 0.7);
      jar(b, [366, 790], 1.3, ROSE, 3, true);
    },
    cat: (b) => b.at(644, 850, 1, 0, () => cat(b)),
    longPeel(b) {
      b.solid(ribbon('446 560,450 532,460 532,462 552', 12), RUBY);
      b.shadow(oval(540, 944, 44, 12), 0.7);
      ripeApple(b, 536, 912, 38, 0.2, 1);
      const pared = shape('499 920!,500 892,520 876,540 880,560 880,575 900,573 926!,536 932');
      b.solid(pared, ramp('#b88850 #f0d890 #fff8d4'), { flow: 0.1, vary: 0.05 });
      for (const level of [886, 899, 912]) b.cut(arc(537, level, 35, 9, 0.2, 3), 1.6, '#b89050');
      b.cut('540 886,542 874,549 864', 4, '#60381c');
      peel(b, '452 550,450 650,446 760,446 840,470 892,512 920', 9.5, 26, 19);
      b.detail('long-peel', rect(408, 526, 172, 430));
    },
    leavings(b) {
      plate(b, 700, 940, 66, { tilt: 0.45, border: 'lattice' });
      b.solid(b.blob(700, 938, 28, 12), RUBY, { from: 1.5 });
      b.cut('682 936,696 931,712 933', 2.6, GLEAM);
      for (const [x, y, radius] of [
        [36, 730, 27],
        [84, 744, 24],
        [30, 930, 34],
      ] as const) {
        b.shadow(oval(x, y + radius, radius * 1.1, radius * 0.35), 0.6);
        ripeApple(b, x, y, radius, b.jitter(0.6));
      }
      peel(b, '80 950,120 944,160 956', 2, 13, 11);
      peel(b, '352 848,372 868,402 880', 2, 16, 11);
      b.at(306, 934, 1.4, 1.3, () => {
        b.solid('-5 -8!,-4 -30,4 -46,18 -50,28 -38!,16 -39,8 -30,5 -8!', METALS.tin);
        b.solid('-6 -10!,6 -10!,6 20,9 36,-2 40,-7 22', '#d8904c');
        for (const y of [0, 24]) b.dot(0, y, 1.5, AMBER(0.9));
      });
    },
  },
);
