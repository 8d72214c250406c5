import { farPlait } from '../cast/far-plait';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rings } from '../medium/fields';
import { abs, cos, exp, fract, hypot, lerp, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  grow,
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
  SHEET,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { heapedCloud } from '../motifs/heaped-cloud';
import { write, writeAlong } from '../motifs/lettering';
import { pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { bottle, glass, metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';

const EMERALD = ramp('#04302c #08704c #20b468 #90ec98 #f4ffd8');
const COBALT = ramp('#101458 #1838b0 #3078ec #88c8ff #f0fcff');
const AMBER = ramp('#501c10 #a84c10 #f09418 #ffd058 #fffad0');
const CRANBERRY = ramp('#500c38 #a81c58 #ec5088 #ffa8c0 #fff0f0');
const AQUA = ramp('#104858 #288c94 #68d0c4 #b8f4e0 #ffffff');
const TAR = ramp('#1c1020 #40201c #7c4020 #b87434 #f0b868');
const OLD_PAINT = ramp('#10182c #143c48 #206c6c #50a08c #b8d8a8');
const WIRE = ramp('#48241c #c88428 #f8cc58 #fffce0');
const STRAKES = 9;
const STEM: Point = [520, 400];
const HOLE = poly(
  '-8 300,96 326,78 332,120 346,104 366,196 388,172 393,214 406,200 428,222 436,226 470,250 478,236 488,246 534,-8 600',
);
const BENCH = plane('30 612,742 596,900 920,-130 936');
const PRISM_CHIP = shape('-218 -34!,-150 -88!,-62 -70!,-34 -8!,-66 66!,-150 84!,-208 44!');
const PICKLE_GLASS = rough(oval(126, 0, 92, 84), 4, 60);

/** The hull from within: `girth` runs from -1 at the left gunwale through the keel to 1, and `depth` from us to the stem. */
function hull(girth: number, depth: number): Point {
  const nearness = 1 / (0.62 + depth * 2.6);
  const beamWidth = 560 * (1 - depth ** 3.2);
  const angle = (girth * PI) / 2;
  const rise = 0.72 * cos(angle) + 0.28 * (1 - abs(girth));
  return [STEM[0] + (sin(angle) * beamWidth - 120) * nearness, STEM[1] + (300 - 730 * rise) * nearness];
}

const ribAt = (depth: number) => times(61, (_, t) => hull(t * 2 - 1, depth));

/** The foot of a broken bottle, seen aslant: a thick hollow base and a jagged stump of wall, through which the boat shows. */
function bottleEnd(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  const [tilt, stump] = [b.random(0.5, 0.78), b.random(26, 44)];
  b.glow(x, y, radius * 2.3, tones(0.5), 0.55);
  b.at(x, y, radius / 50, b.jitter(0.55), () => {
    const base = oval(0, -16, 46, 46 * tilt);
    const behind = b.snapshot();
    const longest = b.pick([0.15, 0.3, 0.7, 0.85]);
    const fracture = times(11, (i, t): Point => {
      const bearing = PI * (1 - t) + (i % 10 ? b.jitter(0.13) : 0);
      const drop = stump * (0.3 + 1.3 * exp(-abs(t - longest) * 4.5) + b.jitter(0.17));
      return [46 * cos(bearing), 46 * tilt * sin(bearing) - 16 + drop];
    });
    const sheen = (u: number) =>
      0.52 - 0.34 * (u / 46) ** 4 + 0.34 * exp(-(((u + 24) / 6) ** 2)) + 0.16 * exp(-(((u - 20) / 10) ** 2));
    b.wash(
      [...arc(0, -16, 46, 46 * tilt, 0, PI), ...fracture],
      (u) => fade(tones(sheen(u)), 0.58 + 0.38 * (u / 46) ** 2),
      0.5,
    );
    b.line(move(fracture, 0, -2), 4, tones(0.25), 0.7);
    b.line(fracture, 1.8, tones(0.95));
    const focus = near(10, -16 + 12 * tilt, 24, 24 * tilt);
    b.wash(
      base,
      (u, v) => {
        const out = hypot(u, (v + 16) / tilt) / 46;
        const tone =
          0.42 + 0.5 * focus(u, v) + 0.07 * cos(out * 15 + 2 * noise(u + x, v, 30)) - 0.24 * step(0.78, 1, out);
        return mix(behind(u * 1.8, v * 1.8), tones(tone), 0.7 + 0.3 * focus(u, v));
      },
      0.5,
    );
    for (const [reach, from, to, width, tone] of [
      [43, 3.2, 4.7, 4, 1],
      [45, 0.3, 2.6, 2.4, 0.85],
      [24, 2.8, 5.4, 4, 0.22],
      [23, -0.2, 1.8, 3.4, 1],
    ] as const)
      b.cut(arc(0, -16, reach, reach * tilt, from, to), width, tones(tone));
    times(5, () => b.key(oval(b.jitter(32), b.random(-26, 20), b.random(1.2, 2.6)), 0.8, tones(0.95)));
    if (b.chance(0.4)) glint(b, -30, -16 - 32 * tilt, 20, tones(1));
  });
}

function colouredSpot(b: Brush, x: number, y: number, rx: number, ry: number, tones: Ramp, slant = 0.08) {
  b.at(x, y, 1, slant, () => {
    const pool = near(0, 0, rx, ry);
    const spot = b.blob(0, 0, rx, ry, 0.12);
    b.blend('overlay', () => b.fill(spot, tones(0.7)));
    b.fill(spot, tones(0.5), 0.55);
    b.carve(grow(spot, 1.3), {
      flow: 0,
      gap: 2.6,
      length: 16,
      colour: (u, v) => tones(0.45 + pool(u, v) * 0.4),
      width: (u, v) => pool(u, v) - 0.15,
    });
  });
}

/** Turns of wire or wool round a path. */
function whipping(b: Brush, path: ShapeLike, turns: number, reach: number, width: number, tones: Ramp) {
  times(turns, (_, t) => {
    const [x, y] = along(path, t);
    const across = heading(path, t) + 1.3;
    metalRod(
      b,
      [polar(x, y, across, reach), polar(x, y, across + PI / 2, 1.5), polar(x, y, across, -reach)],
      width,
      tones,
    );
  });
}

function screwHead(b: Brush, x: number, y: number, radius: number) {
  b.solid(oval(x, y, radius), METALS.brass);
  b.line(segment(x - radius * 0.8, y + radius * 0.3, x + radius * 0.8, y - radius * 0.3), radius * 0.28, '#48241c');
}

const onSpectacles = (b: Brush, draw: () => void) => b.at(388, 764, 1.14, -0.07, draw);

function doorstep(b: Brush) {
  b.shadow(oval(470, 600, 76, 12), 0.55);
  b.paint(rough(poly('392 570,506 574,508 602,394 600'), 2, 12), '#805068', { length: 5, vary: 0.3 });
  b.paint(rough(poly('412 548,504 550,506 574,392 570'), 2, 12), '#d8a898', { length: 5, vary: 0.25 });
  b.carve(oval(454, 561, 42, 10), { flow: contours(near(454, 561, 42, 10)), colour: '#fff0e0', width: 0.4 });
  b.solid(oval(470, 560, 15, 5), EMERALD);
}

export default scene(
  { colour: '#ffe8b0', shade: '#38285c', ink: '#1c1020', from: -2.7 },
  {
    planking(b) {
      b.fill(SHEET, TAR(0.1));
      const daylight = near(500, 380, 330, 260);
      for (const side of [-1, 1])
        times(STRAKES, (i) => {
          const seam = (index: number) => times(40, (_, t) => hull((side * index) / STRAKES, t));
          const [upper, lower] = [seam(i), seam(i + 1)];
          const strake = [...upper, ...[...lower].reverse()];
          const fromLap = fromPath(upper);
          const lift = b.jitter(0.07);
          const colour = (x: number, y: number) => {
            const painted = i > 3 && noise(x + i * 90, y, 46, 13) > -0.4;
            return (painted ? OLD_PAINT : TAR)(0.14 + lift + 0.36 * daylight(x, y) + 0.2 * step(0, 34, fromLap(x, y)));
          };
          const flow = contours(fromLap);
          b.paint(strake, colour, { flow, length: 50, vary: 0.18, edge: 1.8 });
          b.line(lower, 2.4, i > 3 ? OLD_PAINT(0.8) : TAR(0.75), 0.7);
        });
    },
    chinks(b) {
      for (const [strake, from, to] of [
        [-3, 0.17, 0.25],
        [-4, 0.2, 0.3],
        [-2, 0.25, 0.36],
        [-5, 0.3, 0.44],
        [2, 0.2, 0.27],
        [5, 0.36, 0.46],
      ] as const) {
        const chink = times(12, (_, t) => hull(strake / STRAKES, lerp(from, to, t)));
        b.cut(chink, 13, '#f09030', 0.45);
        b.cut(chink, 5, '#fff8d8');
      }
    },
    sandFloor(b) {
      const ground = [
        ...times(30, (_, t) => hull(-1, t)),
        ...times(30, (_, t) => hull(1, 1 - t)),
        ...points('776 968,-8 968'),
      ];
      const sunlit = near(330, 560, 260, 70);
      const sand = ramp('#50385c #a06c60 #e8b478 #ffecb0');
      b.paint(ground, (x, y) => sand(0.25 + 0.75 * sunlit(x, y) + 0.1 * noise(x, y, 30, 8)), { flow: 0.05, edge: 0 });
      for (const [x, y] of b.scatter(ground, 26, 14))
        if (y < 640 && b.chance(0.5)) pebble(b, x, y, b.random(2, 6), b.pick(['#c08078', '#807098', '#e8d0b0']));
    },
    ribs(b) {
      wood(
        b,
        ribbon(
          times(30, (_, t) => hull(0, t)),
          (t) => 46 / (1 + t * 4),
        ),
        '#8c4c24',
        { angle: 1.2 },
      );
      wood(b, ribbon(segment(...hull(0, 1), ...hull(1, 1)), 11), '#b87434', { angle: PI / 2 });
      for (const depth of [0.8, 0.64, 0.48, 0.34, 0.23, 0.14]) {
        const rib = ribAt(depth);
        const width = 27 / (0.62 + depth * 2.6);
        b.shadow(ribbon(move(rib, 4, width * 0.6), width * 1.5), 0.6);
        b.paint(ribbon(rib, width), (x, y) => TAR(0.56 + depth * 0.25 + 0.14 * noise(x, y, 40)), {
          flow: contours(fromPath(rib)),
          length: 40,
          vary: 0.22,
        });
        b.line(move(rib, 0, width * 0.36), width * 0.14, TAR(1), 0.8);
        times(STRAKES * 2, (i) => {
          const [x, y] = hull((i + 0.5) / STRAKES - 1, depth);
          b.flat(oval(x, y, width * 0.17), '#58b8a0');
        });
      }
    },
    gloom(b) {
      const pool = near(440, 470, 330, 250);
      b.relight((x, y) => 0.16 + 0.95 * pool(x, y), { dark: '#40306c' });
      b.glow(470, 450, 170, '#f8b860', 0.75);
      for (const [x, y] of b.scatter(rect(270, 250, 510, 290), 62))
        colouredSpot(b, x, y, b.random(11, 20), 9, b.pick([AMBER, AMBER, CRANBERRY, EMERALD, COBALT]), 0.8);
    },
    holeInTheSide(b) {
      b.flat(move(HOLE, 8, -3), '#e8a858', 1.4);
      b.clip(HOLE, () => {
        sky(b, rect(-8, 280, 280, 150), ramp('#3898d8 #90d8e8 #fff4c8'));
        heapedCloud(
          b,
          [
            [10, 392, 24],
            [64, 406, 15],
          ],
          ramp('#90b0dc #d8e4ec #fffcec #fffcec'),
          { spread: 1.6 },
        );
        calm(b, rect(-8, 420, 280, 70), ramp('#1870a0 #28b0b8 #90e8d0 #ffffff'));
        b.solid('42 432!,60 414,92 410,122 432!', '#68b048', { edge: 0 });
        flyingBird(b, 'gull', 44, 344, 44);
        b.paint(rect(-8, 476, 280, 140), '#ffe8b0', { flow: 0, edge: 0 });
        surf(b, '-8 480,120 474,270 478', 3);
        wildFlower(b, 'thrift', 26, 560, 62);
        b.shadow(oval(88, 538, 28, 6), 0.4);
        b.at(72, 536, 1, 0, () => turnedMetal(b, '17 0,17 32,9 44,11 52', METALS.tin));
      });
      b.key(HOLE, 1.4);
    },
    idaToTheWaist(b) {
      const sill = () => {
        b.paint(
          poly('-8 566,258 520,246 531,268 534,262 566,-8 626'),
          (x, y) => OLD_PAINT(0.36 + 0.2 * noise(x, y, 40, 8)),
          { flow: -0.2, vary: 0.25, edge: 1.6 },
        );
        b.line(segment(-8, 596, 264, 544), 1.6);
        b.line(segment(-8, 566, 258, 520), 3.4, '#f8c878');
      };
      b.shade('60 612!,262 560!,330 574,346 594,260 612!', 0.45, { flow: 0.1, colour: '#7848a0' });
      figure(b, CAST.ida, {
        at: [168, 574],
        size: 350,
        pose: 'kneel',
        facing: 52,
        adjust: { hips: [0, 19, -8], lean: 40, curl: 18 },
        head: { nod: -46, turn: 14 },
        expression: 'surprised',
        rightHand: { to: [200, 530], grip: 'grip', palm: 'down' },
        leftHand: { to: [246, 521], grip: 'grip', palm: 'down' },
        carry: false,
        shadow: false,
        inFront: 'hands',
        between: sill,
      });
      for (const [x, y, radius] of [
        [252, 572, 13],
        [228, 582, 10],
        [204, 586, 8],
      ] as const)
        pebble(b, x, y, radius, '#b07078');
    },
    stores(b) {
      for (const [x, y, height, tones] of [
        [690, 560, 100, EMERALD],
        [748, 580, 130, AMBER],
        [716, 598, 84, COBALT],
        [372, 520, 56, EMERALD],
        [394, 524, 44, COBALT],
      ] as const)
        bottle(b, x, y, height, { tint: tones(0.5), density: 0.8 });
    },
    sunbeams(b) {
      for (const [x, y, length, width, tones] of [
        [146, 128, 560, 70, EMERALD],
        [262, 176, 480, 46, AMBER],
        [340, 62, 500, 56, COBALT],
        [440, 96, 480, 40, CRANBERRY],
        [634, 130, 300, 56, AMBER],
      ] as const)
        b.at(x, y, 1, 1.02, () => {
          const shaft = rect(0, -width, length, width * 2);
          const strength = (u: number, v: number) =>
            step(width * 0.62, width * 0.3, abs(v)) * step(length, length * 0.1, u);
          b.blend('screen', () => b.wash(shaft, (u, v) => fade(tones(0.5), strength(u, v) * 0.5)));
          b.carve(shaft, {
            flow: 0,
            gap: 4.5,
            length: 80,
            colour: tones(0.72),
            alpha: 0.7,
            width: (u, v) => strength(u, v) * 0.34,
          });
          times(26, () => b.dot(b.random(length * 0.8), b.jitter(width * 0.5), b.random(0.7, 1.7), tones(0.95)));
        });
      for (const [x, y, tones] of [
        [390, 552, EMERALD],
        [410, 584, AMBER],
        [450, 530, CRANBERRY],
        [338, 580, COBALT],
      ] as const)
        colouredSpot(b, x, y, 32, 10, tones);
    },
    hangingGlass(b) {
      const colours = [EMERALD, AMBER, COBALT, AQUA, EMERALD, CRANBERRY, COBALT, AMBER];
      const hang = (x: number, top: number, y: number, radius: number, tones: Ramp) => {
        b.line(segment(x, top, x, y - radius), 0.8 + radius / 40, '#f0dcb0');
        times((y - radius - top) / 34, (i) => {
          const [chip, level] = [b.pick(colours), y - radius - 18 - i * 30];
          const sliver = poly(
            times(5, (corner) => polar(x, level, corner * 1.26 + b.jitter(0.4), (4 + radius / 6) * b.random(0.6, 1.3))),
          );
          b.fill(sliver, (u) => chip(0.6 - (u - x) / 40), 0.8);
          b.key(sliver, 0.9, chip(0.92));
        });
        bottleEnd(b, x, y, radius, tones);
        b.line(segment(x, y - radius - 3, x, y - radius * 0.76), radius / 20, '#f0dcb0');
      };
      for (const [depth, count, radius] of [
        [0.64, 7, 14],
        [0.48, 8, 19],
      ] as const)
        times(count, (i, t) => {
          const [x, top] = hull(lerp(-0.46, 0.5, t), depth);
          hang(x, top, top + radius * 1.6 + b.random(4, 22), radius, nth(colours, i + count));
        });
      for (const [x, y, radius, tones] of [
        [262, 176, 33, AMBER],
        [440, 96, 32, CRANBERRY],
        [540, 60, 36, EMERALD],
        [724, 300, 38, EMERALD],
        [52, 220, 44, CRANBERRY],
        [340, 62, 44, COBALT],
        [146, 128, 56, EMERALD],
        [48, 62, 50, AMBER],
        [634, 130, 46, AMBER],
        [728, 62, 54, COBALT],
      ] as const)
        hang(x, -8, y, radius, tones);
    },
    mossie: (b) =>
      b.at(-30, -8, 1, 0, () => {
        b.shade(oval(596, 596, 84, 13), 0.6);
        const { eyes, mouth, rightHand } = figure(
          b,
          { ...CAST.mossie, legs: { ...CAST.mossie.legs, hem: 0.66 } },
          {
            at: [548, 596],
            size: 430,
            pose: 'kneel',
            facing: -50,
            expression: 'calm',
            adjust: { hips: [0, 21, -7], lean: 17 },
            head: { nod: -22, turn: -4 },
            rightHand: { to: [478, 464], grip: 'pinch', palm: 'up' },
            leftHand: { to: [490, 552], grip: 'flat', palm: 'down' },
            carry: false,
            shadow: false,
            behind: (anchors) => farPlait(b, anchors, 1),
            between: () => doorstep(b),
          },
        );
        const [x, y] = between(eyes, mouth, 0.5);
        const rouge = near(x - 3, y, 4.2, 4);
        b.wash(oval(x, y, 12), (u, v) => fade('#e01818', rouge(u, v) * 1.3), 0.5);
        b.at(rightHand[0] + 3, rightHand[1] - 18, 1, 0.15, () => {
          b.glow(0, 0, 44, AMBER(0.6), 0.7);
          b.flat(oval(2.5, 0, 9, 15), AMBER(0.3));
          b.flat(oval(0, 0, 9, 15), (_, v) => AMBER(0.7 + v / 60));
          glint(b, -4, -8, 12, AMBER(1));
        });
      }),
    fishBox(b) {
      planks(b, BENCH, 5, '#b05c30', { nails: true, worn: 0.15 });
      const sunlit = near(370, 770, 380, 170);
      b.shade(patch(BENCH), (x, y) => 0.95 - sunlit(x, y) * 0.7, { flow: 0, colour: '#482050' });
      b.clip(patch(BENCH), () => {
        for (const [course, width] of [
          ['20 620,330 910', 54],
          ['250 600,600 900', 80],
          ['470 600,780 850', 36],
        ] as const)
          b.shine(ribbon(course, width), 0.5, '#ffc060');
      });
      wood(b, poly('-8 906,776 892,776 968,-8 968'), '#74402c', { knots: 2 });
      b.line(segment(-8, 906, 776, 892), 3, '#f8d090');
      b.at(384, 948, 1, -0.018, () =>
        write(b, 'RETURN TO PORT AVERIL', 0, -4, 32, { font: 'sign', colour: '#c88c58', align: 'centre', fit: 480 }),
      );
      for (const x of [66, 702]) {
        for (const side of [-40, 40]) b.dot(x + side, 922, 8);
        rope(b, arc(x, 922, 40, 28, 0, PI), 10, '#d8b070');
      }
      for (const [x, y, radius, tones] of [
        [60, 800, 50, COBALT],
        [400, 672, 40, CRANBERRY],
        [716, 800, 46, EMERALD],
        [392, 868, 40, COBALT],
        [590, 866, 76, AMBER],
        [280, 878, 60, AQUA],
        [210, 660, 34, EMERALD],
      ] as const)
        colouredSpot(b, x, y, radius, radius * 0.36, tones);
    },
    fiveSands(b) {
      ['#8c5040', '#c87848', '#d8b070', '#b8b0c0', '#fff8e8'].forEach((sand, i) =>
        b.at(250 + i * 58, 622 - i, 1, 0, () => {
          b.shadow(oval(10, 16, 27, 7), 0.5);
          b.solid('-27 0!,-14 13,0 19,14 13,27 0!', '#d8c8b0');
          times(8, (_, t) => b.cut(segment(lerp(-25, 25, t), 3, lerp(-5, 5, t), 19), 1.8, '#70505c'));
          b.flat(rough(oval(0, 0, 27, 9), 1, 4), '#fff4e0');
          b.solid('-21 1!,-10 -7,0 -12,10 -7,21 1!,0 7', sand, { edge: 0.5 });
          for (const [x, y] of b.scatter(oval(0, -1, 17, 7), 6 - i * 0.8))
            b.dot(x, y, 2 - i * 0.38, b.lit(sand, b.jitter(0.8)));
        }),
      );
    },
    settlingJar(b) {
      b.shadow(oval(84, 690, 56, 13), 0.5);
      b.at(56, 686, 1, 0, () => {
        ['#8c5040', '#c87848', '#e8c888', '#88c8c0'].forEach((layer, i) =>
          b.paint([...arc(0, -i * 15, 37, 9, 0, PI), ...arc(0, -i * 15 - 16, 37, i === 3 ? -9 : 9, PI, 0)], layer, {
            vary: 0.4 - i * 0.1,
            length: 4 + i * 4,
            edge: 0,
          }),
        );
        glass(b, '36 0,39 8,39 76,30 90,31 102', { tint: '#b0f0e0', density: 0.1 });
      });
    },
    blueTin(b) {
      b.at(664, 640, 1, 0.06, () => {
        b.shadow(poly('-70 48,104 50,116 0,60 -20'), 0.55);
        const lid = poly('-62 -24,-56 -104,80 -104,70 -24');
        b.paint(lid, COBALT(0.36), { edge: 1.6 });
        b.key(grow(lid, 0.86), 2, '#f8d070');
        write(b, 'COUGH', 8, -68, 22, { font: 'sign', colour: '#fff4d8', align: 'centre' });
        write(b, 'Lozenges', 6, -44, 20, { font: 'italic', colour: '#f8d070', align: 'centre' });
        const tray = poly('-62 -24,70 -24,76 20,-74 20');
        b.paint(tray, (_, y) => COBALT(0.1 + y / 220));
        times(4, (i) => {
          const x = -44 + i * 30;
          metalRod(b, segment(x, -10, x - 2, 16), 6);
          whipping(b, segment(x, 0, x - 2, 14), 4, 4, 1, METALS.brass);
          screwHead(b, x, -11, 8);
        });
        b.paint(poly('-74 20,76 20,74 48,-72 48'), (x, y) => COBALT(0.46 - x / 420 + 0.08 * noise(x, y, 12, 60)), {
          flow: 0,
          edge: 1.6,
        });
        times(11, (_, t) => b.dot(lerp(-62, 64, t), 35, 2.6, '#f8d070'));
        b.key(tray, 3, '#d8e8f0');
      });
    },
    offcuts(b) {
      b.at(72, 856, 0.95, 0.1, () => {
        const tin = shape('-62 -16,-50 -28,50 -28,62 -16,62 12,50 24,-50 24,-62 12');
        b.shadow(move(tin, 12, 16), 0.5);
        metalPlate(b, move(tin, 0, 11), METALS.tin);
        b.paint(tin, '#d83428', { flow: 0 });
        b.key(grow(tin, 0.92), 1.6, '#f8d070');
        fish(b, -8, -12, 76, 0);
        write(b, 'SARDINES', -8, 16, 15, { font: 'sign', colour: '#fff0c8', align: 'centre', fit: 86 });
        b.flat(poly('38 -22,58 -18,58 10,40 12,44 2,38 -4,44 -12'), '#282038');
      });
      b.shadow(oval(722, 872, 40, 14), 0.25);
      b.shine(oval(714, 862, 38, 17), 0.7, AQUA(0.8));
      b.cut(arc(714, 862, 30, 11, 0.1, 1.9), 3.4, AQUA(0.9));
      b.key(oval(714, 862, 38, 17), 2, AQUA(1));
      glint(b, 694, 854, 13, '#ffffff');
    },
    oddments(b) {
      b.shadow(oval(46, 794, 34, 9), 0.5);
      b.solid('6 792,14 780,15 742!,47 740!,48 778,60 790,36 799', '#f8e8c8');
      b.flat(oval(31, 741, 16, 5), '#fff8e4');
      for (const [x, run] of [
        [20, 24],
        [34, 38],
        [43, 16],
      ] as const)
        b.flick(x, 742, PI / 2, run, 6, '#fffcf0');
      b.line('31 741,31 733,35 728', 2);
      for (const [x, y, tones] of [
        [738, 716, EMERALD],
        [754, 746, AMBER],
        [728, 792, COBALT],
        [690, 812, CRANBERRY],
        [746, 820, AQUA],
        [166, 882, COBALT],
        [456, 880, EMERALD],
        [372, 668, AQUA],
        [428, 664, AMBER],
      ] as const) {
        const chip = poly(
          times(4, (i) => [x + cos(i * 1.25 + x) * b.random(12, 24), y + sin(i * 1.25 + x) * b.random(8, 13)]),
        );
        b.shadow(move(chip, 4, 4), 0.5);
        b.flat(move(chip, 0, 4), tones(0.25));
        b.fill(chip, (u) => tones(0.6 - (u - x) / 70));
        b.key(chip, 1.1, tones(0.95));
      }
    },
    spectacleArms(b) {
      onSpectacles(b, () => {
        b.at(26, 100, [1, -0.2], 0, () => [PRISM_CHIP, PICKLE_GLASS].forEach((rim) => b.shadow(ribbon(rim, 20), 0.6)));
        for (const [arm, earpiece] of [
          ['-272 -22,-250 -70,-216 -118', '-216 -118,-190 -138,-166 -128,-160 -104'],
          ['272 -16,236 -62,186 -108', '186 -108,160 -122,138 -112,134 -94'],
        ] as const) {
          metalRod(b, arm, 7, WIRE);
          whipping(b, earpiece, 22, 6, 4, CRANBERRY);
        }
      });
    },
    prismEye(b) {
      onSpectacles(b, () => {
        const spectrum = ramp('#f03848 #ff9828 #ffe850 #48d078 #3888f0 #9050d8');
        b.wash(PRISM_CHIP, (x, y) => fade(AQUA(0.55 + 0.3 * noise(x + y, 0, 16)), 0.88));
        b.carve(PRISM_CHIP, {
          flow: rings(-70, 70),
          gap: 6,
          length: 60,
          colour: AQUA(0.92),
          width: (x, y) => 0.42 - hypot(x + 70, y - 70) / 300,
        });
        for (const [facet, tone] of [
          ['-218 -34,-150 -88,-140 -44,-178 -14', 0.9],
          ['-150 -88,-62 -70,-84 -34,-140 -44', 0.7],
          ['-62 -70,-34 -8,-66 66,-88 30,-84 -34', 0.15],
          ['-66 66,-150 84,-208 44,-168 34,-88 30', 0.28],
        ] as const) {
          b.fill(poly(facet), AQUA(tone), 0.8);
          b.key(poly(facet), 1.2, '#ffffff');
        }
        b.clip(PRISM_CHIP, () =>
          times(12, (i, t) =>
            b.cut(segment(-204 + i * 2.4, 26 + i * 3, -76 + i * 2.4, -58 + i * 3), 6, spectrum(t), 0.85),
          ),
        );
        glint(b, -140, -44, 22, '#ffffff');
      });
    },
    pickleJarEye(b) {
      onSpectacles(b, () => {
        const behind = b.snapshot();
        b.wash(
          PICKLE_GLASS,
          (x, y) =>
            mix(
              behind(126 + (x - 126) * 0.8, y * 0.7 + 6 * sin(x / 16)),
              EMERALD(0.92 - (hypot(x - 140, y - 14) / 120) ** 2 + 0.12 * noise(x + y, 0, 18)),
              0.8,
            ),
          0.5,
        );
        b.carve(PICKLE_GLASS, {
          flow: rings(128, 6),
          gap: 5,
          length: 40,
          colour: EMERALD(0.95),
          alpha: 0.7,
          width: (x, y) => 0.4 - hypot(x - 128, y - 6) / 150,
        });
        write(b, '1 lb', 104, 34, 26, { font: 'sign', colour: EMERALD(0.92), shadow: EMERALD(0.1) });
        writeAlong(b, 'PICKLE', arc(126, 14, 62, 60, -PI + 0.3, -0.3), 27, {
          font: 'sign',
          colour: EMERALD(0.92),
          shadow: EMERALD(0.1),
          spacing: 0.08,
        });
        b.cut(arc(126, 0, 74, 66, 0.2, 1.6), 8, EMERALD(1), 0.9);
        for (const [x, y] of points('76 30,90 48,176 14')) b.key(oval(x, y, b.random(2.5, 5)), 1.2, EMERALD(1));
      });
    },
    wireRims(b) {
      onSpectacles(b, () => {
        for (const rim of [PRISM_CHIP, PICKLE_GLASS]) {
          const loop = [...rim, nth(rim, 0), nth(rim, 1)];
          b.key(rim, 11, WIRE(0.12));
          const twists = 30;
          times(twists, (i) => {
            const strand = times(14, (_, t) => {
              const place = fract((i + t * 1.7) / twists);
              return polar(...along(loop, place), heading(loop, place) + PI / 2, -4.4 * cos(t * PI));
            });
            for (const [width, tone] of [
              [9.5, 0],
              [7.4, 0.36],
              [4.6, 0.64],
              [1.6, 1],
            ] as const)
              b.cut(move(strand, -tone, -tone), width, WIRE(tone));
          });
        }
        metalRod(b, '-46 -28,-24 -50,0 -58,22 -50,42 -28', 9, WIRE);
        whipping(b, '-26 -48,0 -58,24 -48', 13, 8, 4, CRANBERRY);
        for (const [x, y] of points('-46 -28,42 -28')) screwHead(b, x, y, 11);
      });
    },
    hinges(b) {
      onSpectacles(b, () => {
        metalPlate(b, rect(-280, -36, 68, 44));
        times(3, (i) => metalRod(b, segment(-246, -38 + i * 16.5, -246, -23 + i * 16.5), 12));
        for (const [x, y] of points('-267 -24,-267 -3,-225 -24,-225 -3')) screwHead(b, x, y, 6);
        const leaves = poly('212 -34,284 -37,286 18,214 20');
        b.paint(leaves, '#d83428', { edge: 1.6 });
        write(b, 'SA', 216, 0, 17, { font: 'sign', colour: '#fff0c8', fit: 24 });
        write(b, 'RD', 258, 0, 17, { font: 'sign', colour: '#fff0c8', fit: 24 });
        metalRod(b, segment(249, -50, 249, 32), 4, METALS.iron);
        b.solid(oval(249, -50, 8, 3.5), METALS.tin);
        times(5, (i) => b.solid(rect(241 + (i % 2) * 2, -37 + i * 11.4, 14, 10.4), METALS.tin));
        b.line('-2 -50,-8 -10,0 36', 1.6, '#fff4e0');
        b.at(0, 34, 1, 0.1, () => {
          const ticket = poly('-10 0,10 0,22 14,22 62,-22 62,-22 14');
          b.shadow(move(ticket, 6, 5), 0.45);
          b.paint(ticket, '#fff4dc', { vary: 0.04 });
          b.dot(0, 8, 2.6);
          write(b, '7', 0, 53, 42, { font: 'italic', align: 'centre' });
        });
        b.detail('spectacles', rect(-284, -120, 574, 204));
      });
    },
  },
);
