import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  loft,
  move,
  oval,
  patch,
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
import { lump, sculpture, type Touch } from '../modelling/sculpture';
import { flyingBird } from '../motifs/birds';
import { cloth, patterned } from '../motifs/cloth';
import { cloudBank } from '../motifs/cloud-bank';
import { plate } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { flagstones } from '../motifs/masonry';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { glitter } from '../motifs/sea';
import { glint, sun } from '../motifs/sky';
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
const PINK_FUR = ramp('#701848 #d83470 #ff78a0 #ffd4dc');
const BIB = ramp('#80588c #e0b0bc #fff0e0');
const PAINTWORK = ramp('#382450 #8c5c64 #e8b880 #fff4cc');
const FLANNEL = ramp('#78587c #d0acac #fcecd4 #fffcec');
const ELM = ramp('#40182c #8c4424 #cc843c #fcd488');
const GLEAM = '#fffcec';

const GLASS = rect(120, 16, 528, 432);
const HORIZON = 268;
const SUN: Point = [560, 30];
const TABLE = oval(690, 900, 340, 176);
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

function chairPost(b: Brush, x: number, top: number, girth: number) {
  b.solid(rect(x - girth, top, girth * 2, 980 - top), ELM, { flow: PI / 2 });
  for (const level of [0, 112, 200, 288]) b.solid(oval(x, top + level, girth + 2.5, 5), ELM);
  b.solid(oval(x, top - 16, girth + 1, 15), ELM);
}

/** A ladder-back chair from the side, less the near post, which passes in front of the broom. */
function chair(b: Brush, x: number, way: number) {
  b.at(x, 0, [way, 1], 0, () => {
    chairPost(b, -24, 556, 9);
    for (const level of [576, 664, 752])
      wood(b, move('-18 0!,8 -6,40 16!,40 56!,8 34,-18 32!', 0, level), '#d8944c', { angle: 0.3 });
    const seat = plane('-24 842,150 842,230 922,40 922');
    b.flat(patch(seat), AMBER(0.2));
    times(15, (_, v) => rope(b, [seat(0, v), seat(1, v)], 5.4, '#e4bc60'));
    wood(b, poly('-24 842,40 922,40 946,-24 862'), '#a86430', { angle: 0.9 });
    wood(b, rect(40, 922, 190, 24), '#c07c3c');
  });
}

/** Sundries sitting on 0, 0: haunches, chest, legs, tail and head. */
const CAT = [
  lump([40, -84, 0, 88]),
  lump([30, -100, 0, 80], [-14, -190, 10, 66], 24),
  lump([-34, -162, 34, 58], [-20, -90, 24, 54], 20),
  lump([66, -62, 52, 56], [56, -50, 58, 48], 7),
  lump([54, -10, 88, 16], [16, -4, 104, 16], 4),
  lump([-58, -140, 34, 29], [-78, -30, 54, 18]),
  lump([-80, -18, 58, 19], [-98, -12, 64, 16], 8),
  lump([-4, -146, 58, 34], [-30, -20, 90, 19]),
  lump([-32, -8, 94, 19], [-44, -2, 102, 17], 8),
  lump([112, -36, 50, 18], [104, 4, 110, 18], 3),
  lump([100, 8, 112, 18], [58, 28, 130, 17], 3),
  lump([54, 29, 130, 17], [-6, 34, 140, 14], 3),
  lump([-50, -260, 56, 45], [-26, -262, 56, 46], 6),
  lump([-72, -240, 62, 31], [-4, -242, 62, 34], 8),
  lump([-50, -268, 86, 15], [-56, -246, 104, 9], 8),
  lump([-66, -233, 98, 14], [-44, -233, 100, 15], 5),
  lump([-56, -220, 94, 12], [-52, -220, 94, 12], 4),
];
const WHITE_FUR = [
  near(-48, -160, 36, 62),
  near(-55, -226, 32, 20),
  near(-55, -250, 6, 18),
  near(-96, -10, 38, 26),
  near(-38, 0, 32, 26),
  near(10, -2, 22, 18),
  near(-14, 34, 26, 22),
];
const underJowl = near(16, -200, 50, 16);
const JELLY_LIGHT = [near(-6, -296, 70, 44), near(56, -176, 70, 64), near(-70, -130, 40, 70)];

/** High along each tabby stripe: up the brow, across the cheeks, and round the legs, flank and tail. */
const tabby: Field = (x, y) => {
  const ripple = 1.7 * noise(x, y, 24);
  if (y < -278) return step(40, 28, abs(x + 46)) * cos((x + 48) / (2.3 - (y + 278) / 50));
  if (y < -212 && x < 30) return step(36, 48, abs(x + 46)) * sin((y - abs(x + 46) * 0.3) / 2.6);
  if (y > 12 || (x > 88 && y > -24)) return sin((x - y) / 4.4);
  return x < 8 ? sin((y - x * 0.2) / 4 + ripple) : sin(hypot(x - 10, y + 270) / 5 - x / 22 + ripple);
};

function catFur({ at: [x, y], normal: [right, down, out], open }: Touch, lift: number) {
  const light = 0.3 - 0.2 * right - 0.2 * down + 0.3 * open + 0.09 * lift - 0.3 * underJowl(x, y);
  const white = step(0.34, 0.46, max(...WHITE_FUR.map((spot) => spot(x, y))) + 0.06 * noise(x, y, 4, 12));
  const own = mix(GINGER(light - 0.24 * step(0, 0.7, tabby(x, y))), BIB(light + 0.36), white);
  const stained = mix(
    own,
    PINK_FUR(light + 0.06 - 0.16 * step(0, 0.7, tabby(x, y)) * (1 - white)),
    0.8 * max(...JELLY_LIGHT.map((pool) => pool(x, y))) * (1 - 0.5 * white),
  );
  return mix(stained, '#ffd8c8', step(0.5, 0.15, out) * step(0.2, -0.5, down + 0.4 * right));
}

function catEar(b: Brush) {
  b.coat('-22 12!,-12 -20,8 -42!,20 -16,22 20!', (_x, _y, tone) => GINGER(0.6 + 0.3 * tone), { length: 6, edge: 0.5 });
  b.paint('-11 4!,7 -31!,15 8!', (_, y) => ROSE(0.62 - y / 120), { flow: -1.3, edge: 0 });
  times(7, (i) => b.flick(-9 + i, 2 - i * 2.4, -0.5, 15, 1, GLEAM, 0.3));
}

/** About the top of the nose. He is watching the peel from under his lids. */
function catFace(b: Brush) {
  for (const [x, y, side] of [
    [-20, -18, -0.84],
    [28, -20, 1],
  ] as const) {
    const eye = shape('-13 6!,-7 -5,4 -8,14 -5!,9 6,-2 9').map(([u, v]): Point => [x + u * side, y + v]);
    b.fill(grow(eye, 1.35), GINGER(0.98), 0.8);
    b.wash(eye, (_, v) => mix('#2c7834', '#d0ec60', (v - y + 7) / 13), 0.5);
    b.clip(eye, () => b.fill(oval(x - 3.5, y, 3.2, 8), b.ink));
    b.key(eye, 1.2);
    b.cut(
      [
        [x - 15 * side, y + 9],
        [x - 7 * side, y - 5],
        [x + 5 * side, y - 7],
        [x + 19 * side, y - 5],
      ],
      3,
    );
    b.dot(x + 0.5, y - 2.5, 1.8, GLEAM);
  }
  b.flat('-8 0!,0 -1.5,8 0!,0 9!', '#e86c7c', 0.7);
  for (const side of [-1, 1]) {
    b.line(
      [
        [0, 9],
        [side * 2, 16],
        [side * 10, 20],
        [side * 19, 18],
      ],
      1.3,
      GINGER(0),
    );
    times(4, (i) => {
      b.dot(side * (11 + (i % 2) * 4), 7 + i * 2.4, 0.8, GINGER(0.2));
      b.flick(side * 18, 8 + i * 2, PI / 2 - side * (1.7 - i * 0.16), 60, 1.1, GLEAM, side * 0.25);
    });
  }
}

function cat(b: Brush) {
  b.shadow(oval(20, 14, 140, 44), 0.7);
  b.at(-76, -294, [-0.9, 1], 0, () => catEar(b));
  b.at(-2, -296, 1, 0.1, () => catEar(b));
  sculpture(b, CAT, {
    colour: catFur,
    grain: ({ at: [x, y] }) => (y < -208 ? [(x + 56) / 7, (y + 244) / 8, -1] : [(x + 30) / 20, 10, 0]),
    edge: GINGER(0.05),
    gap: 2,
  });
  for (const [x, y] of points('-104 -8,-48 3,8 1'))
    for (const gap of [-4, 6]) b.flick(x + gap, y, 1.9, 12, 1.5, BIB(0));
  b.solid(
    ribbon('-82 -208,-50 -199,-4 -203,32 -226', (t) => 4 + 7 * sin(t * PI)),
    '#1c9c9c',
  );
  b.solid(oval(-50, -187, 7.5), METALS.brass);
  b.at(-56, -246, 1, 0, () => catFace(b));
}

function jellyBag(b: Brush) {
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
  b.solid('188 590!,160 590,146 578!,174 578,196 574!,220 578,254 578!,238 592,212 590!', FLANNEL, {
    flow: rays(200, 596),
    vary: 0.3,
  });
  rope(b, '194 586,192 564,200 554,208 564,206 586', 4.4, '#c83030');
  for (const y of [583, 589]) rope(b, arc(200, y, 17, 3, 0, PI), 5, '#c83030');
  for (const y of [772, 798]) {
    b.flat(move('0 -10!,5 2,0 7,-5 2', 200, y), ROSE(0.65));
    b.dot(201, y + 1, 1.6, GLEAM);
  }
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
      b.paint(GLASS, (x, y) => weather((x - 120) / 900 + y / 900 + 0.12), {
        flow: 1.9,
        length: 50,
        vary: 0.08,
        edge: 0,
      });
      b.clip(GLASS, () => {
        sun(b, ...SUN, 26, { reach: 12 });
        b.carve(poly('120 150,360 150,310 270,120 270'), {
          flow: 1.9,
          gap: 4,
          length: 60,
          width: 0.4,
          colour: weather(0.2),
          alpha: 0.6,
        });
        for (const [course, depth] of [
          ['20 70,240 50,500 30', 70],
          ['0 170,220 160,470 140', 62],
        ] as const)
          cloudBank(b, course, depth, weather);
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
      glitter(b, rect(400, 302, 248, 146), 520, { width: 70, colour: '#fff4c0' });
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
    sunbeams(b) {
      const bearing = rays(...SUN);
      b.shine(
        GLASS,
        (x, y) => 0.6 * step(0, 0.8, sin(bearing(x, y) * 17)) * step(2.5, 2.1, bearing(x, y)) * step(400, 200, y),
        '#ffe088',
      );
      flyingBird(b, 'gull', 580, 204, 64, { pose: 'up' });
      flyingBird(b, 'gull', 300, 206, 40, { pose: 'glide' });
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
        const wall = rect(-8, -8, 784, 790);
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
    colouredShafts(b) {
      for (const [x, jelly] of [
        [150, RUBY],
        [280, AMBER],
        [420, AMBER],
        [520, ROSE],
        [660, RUBY],
      ] as const) {
        const slant = (x - 420) / 420;
        b.shine(
          rect(x - 180, 536, 360, 220),
          (u, v) => 0.8 * step(40, 20, abs(u - x - (v - 536) * slant * 0.5)) * step(800, 540, v),
          jelly(0.7),
        );
      }
    },
    floor(b) {
      flagstones(b, plane('-8 780,560 780,700 970,-140 970'), 5, 3, ramp('#20285c #38688c #68a8a8 #d0e0b8'));
      wood(b, rect(-8, 752, 560, 30), '#288078');
      b.shade(rect(-8, 752, 560, 220), (_, y) => 0.7 * step(900, 760, y));
    },
    chairs(b) {
      chair(b, 104, -1);
      chair(b, 340, 1);
    },
    broom(b) {
      b.solid(ribbon('10 560,250 566,496 560', 16), '#2c9c8c');
      times(70, (_, t) =>
        b.flick(30, 512 + t * 96, PI + (0.5 - t) * 0.5, b.random(40, 52), 3, AMBER(b.random(0.3, 0.9))),
      );
      wood(b, rect(26, 506, 15, 108), '#288078', { angle: PI / 2 });
      for (const x of [62, 382]) chairPost(b, x, 562, 11);
    },
    table(b) {
      b.shadow(move(TABLE, -14, 40), 0.6);
      b.flat(move(TABLE, 0, 60), '#181c50');
      b.clip(TABLE, () => {
        b.at(0, 0, 1.7, 0, () =>
          cloth(b, plane('170 415,470 415,530 580,130 580'), INDIGO_CLOTH, { folds: 3, depth: 0.2 }),
        );
        b.shade(TABLE, 0.2, { flow: 0 });
        b.blend('screen', () => {
          for (const [x, jelly] of [
            [430, AMBER],
            [540, ROSE],
            [720, AMBER],
          ] as const)
            stainedLight(b, [x, 724], 46, 200, jelly);
        });
      });
      b.key(TABLE, 3, '#8c9ce0');
    },
    stool(b) {
      for (const x of [142, 266]) b.solid(rect(x, 930, 22, 50), ELM);
      b.solid(oval(214, 916, 116, 38), ELM);
      wood(b, oval(214, 904, 116, 35), '#dca058');
    },
    copperPan(b) {
      b.at(214, 892, 0.74, 0, () => {
        b.shadow(oval(0, 18, 134, 36), 0.7);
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
    jellyBag: (b) => b.at(22, 0, 1, 0, () => jellyBag(b)),
    lastJar(b) {
      b.shadow(oval(538, 782, 44, 11), 0.7);
      jar(b, [536, 778], 1.1, AMBER, 3, true);
    },
    cat: (b) => b.at(656, 868, 1, 0, () => cat(b)),
    longPeel(b) {
      b.solid(ribbon('452 580,456 553,466 553,468 574', 12), RUBY);
      b.shadow(oval(486, 904, 50, 12), 0.5);
      peel(b, '458 570,458 660,454 760,452 830,476 880,534 908', 9.5, 25, 18);
      b.detail('long-peel', rect(408, 540, 140, 380));
    },
    paredApple(b) {
      b.at(548, 918, 1, 0.15, () => {
        b.shadow(oval(6, 30, 40, 11), 0.7);
        const flesh = shape('0 -27,18 -31,34 -16,36 6,24 28,0 31,-24 28,-36 6,-33 -17,-17 -31');
        b.solid(flesh, ramp('#c09050 #f4e098 #fffad8'), { flow: 0.1, vary: 0.05 });
        b.clip(flesh, () => times(5, (i) => b.cut(arc(0, i * 11 - 28, 38, 12, 0.1, 3), 1.5, '#c8a058')));
        for (const sliver of ['-30 -10,-22 -7,-12 -5', '10 6,22 4,31 0', '-18 15,-8 17,2 17'])
          b.cut(sliver, 2.4, RUBY(0.5));
        leaf(b, 4, -36, -0.3, 30, '#5ca038', { width: 0.5, edge: 0.7 });
        b.fill(oval(0, -23, 11, 5), RUBY(0.4));
        b.cut('0 -22,2 -34,9 -44', 4, '#60381c');
      });
    },
    leavings(b) {
      plate(b, 690, 950, 62, { tilt: 0.42, border: 'lattice' });
      b.solid(b.blob(690, 947, 26, 10), RUBY, { from: 1.5 });
      for (const x of [680, 688, 696]) b.cut(arc(x, 947, 4, 6, -1.2, 1.2, 8), 1.6, RUBY(0.95));
      b.shadow(oval(394, 910, 30, 9), 0.6);
      ripeApple(b, 392, 884, 28, -0.3);
      b.at(440, 940, 1.3, 1.4, () => {
        b.solid('-5 -8!,-4 -30,4 -46,18 -50,28 -38!,16 -39,8 -30,5 -8!', METALS.tin);
        b.solid('-6 -10!,6 -10!,6 20,9 36,-2 40,-7 22', '#d8904c');
        for (const y of [0, 24]) b.dot(0, y, 1.5, AMBER(0.9));
      });
    },
  },
);
