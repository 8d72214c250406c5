import { bailiff } from '../cast/bailiff';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { contours, fromPath, near, type Field } from '../medium/fields';
import { clamp, cos, fract, hypot, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  bounds,
  curve,
  grow,
  move,
  oval,
  points,
  poly,
  rect,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { glint } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';

const ROSE_ROCK = ramp('#24143c #5c2850 #a8445c #e47c6c #fcc49c');
const GREEN_SEA = ramp('#0a2840 #0c4c5c #107c74 #30ac8c #90dcb0 #f8fce0');
const STRAW = ramp('#24141c #54301c #8c5c28 #c89840 #f4dc98');
const SILVER = ramp('#1c2040 #606c94 #b8c4d4 #f0f0e8 #fffef4');
const DOWN = ramp('#7c80b4 #c4c4dc #f8f0e4 #fffcf0');
const SOOT = ramp('#140e1c #34222c #60443c #a07c60');
const WHITEWASH = '#fcf0e0';
const EGGS = ['#48c4b0', '#78b8e8', '#f8e8c0', '#98d890'];

const AUK_BACK = shape(
  '-12 -92,-3 -100,8 -96,12 -82,13 -70,22 -50,25 -24,32 -2!,12 -2,-8 -4,-18 -24,-18 -50,-9 -72,-9 -83',
);
const AUK_FRONT = shape('-9 -73!,0 -68,6 -54,8 -30,17 -4!,-7 -4,-17.5 -24,-17.5 -50');
const AUK_WING = shape('8 -62,19 -52,24 -28,26 -8!,12 -22,5 -44');

/** A guillemot, or now and then a razorbill, facing left unless `way` is -1. */
function auk(b: Brush, x: number, y: number, height: number, way: number) {
  b.at(x, y, [(way * height * b.random(1, 1.15)) / 100, height / 100], b.jitter(0.13), () => {
    const isRazorbill = b.chance(0.2);
    if (height > 44) {
      b.shadow(oval(8, 0, 28, 6), 0.45);
      for (const foot of [-4, 10]) b.flat(move(poly('2 -6,-14 1,-8 2,-4 5,5 1'), foot, 0), '#44343c');
      b.solid(AUK_BACK, SOOT);
      b.coat(AUK_FRONT, (_, __, tone) => DOWN(0.72 + tone * 0.4), { edge: 0, length: 7 });
      b.solid(AUK_WING, SOOT, { edge: 0 });
      b.cut('11 -27,17 -24,24 -27', 2.4, WHITEWASH);
      b.dot(-3, -92, 2.3, WHITEWASH);
      b.dot(-3.2, -92, 1.5);
      if (b.chance(0.5)) b.cut('-1 -92,4 -90,8 -85', 1.1, WHITEWASH);
    } else {
      b.fill(AUK_BACK, SOOT(b.random(0.1, 0.35)));
      b.fill(AUK_FRONT, DOWN(b.random(0.6, 1)));
    }
    b.at(-9, -89, 1, b.random(-0.2, 0.6), () => {
      b.fill(isRazorbill ? '2 -6!,-12 -6,-19 1!,-12 5,2 5!' : '2 -5!,-12 -3,-26 0!,2 4!', SOOT(0.1));
      if (isRazorbill) b.cut('-10 -6,-12 0,-10 5', 1.8, WHITEWASH);
    });
  });
}

function egg(b: Brush, x: number, y: number, length: number) {
  b.at(x, y, length / 30, b.jitter(0.4), () => {
    const shell = shape('-15 0,-8 -9,4 -7,16 0,4 7,-8 9');
    b.shadow(move(shell, 3, 3), 0.5);
    b.solid(shell, b.pick(EGGS));
    times(4, (i) => b.line(curve(times(4, () => [-9 + i * 5 + b.jitter(3), b.jitter(6)])), 0.7, '#38242c'));
  });
}

function nestingKittiwake(b: Brush, x: number, y: number, size: number) {
  b.at(x, y, size / 50, 0, () => {
    b.coat('-22 -6,22 -6,18 10,0 18,-18 10', (_, __, tone) => mix(STRAW(0.5 + tone * 0.3), '#6c8c3c', 0.3), {
      flow: 1.4,
    });
    b.solid('-20 -30,-12 -37,-4 -31,0 -22,18 -18,30 -14!,14 -4,-10 -3,-20 -14,-18 -24', (tone) => DOWN(0.3 + tone));
    b.flat('-6 -18,8 -20,28 -17!,8 -8', '#9cacc8');
    b.flick(22, -16, -0.2, 17, 5);
    b.flick(-18, -30, 2.9, 12, 4, '#f4cc38');
    b.dot(-13, -31, 1.4);
  });
}

/** Orange lichen, in drifts of small rosettes. */
function crust(b: Brush, area: Shape, size: number) {
  for (const [x, y] of b.scatter(area, size * 0.9)) {
    const growth = noise(x + 300, y, size * 14, size * 9) - 0.6;
    if (growth > 0)
      b.fill(
        b.blob(x, y, size * min(1.1, 0.3 + growth * 5) * b.random(0.4, 0.8)),
        b.pick(['#f8a020', '#e87414', '#fcc048']),
      );
  }
}

interface Buttress {
  /** Its two sides, from the top down. */
  readonly sides: readonly [string, string];
  /** How far down each ledge comes, from 0 to 1. */
  readonly ledges: readonly number[];
  /** The height of a bird at the top and at the foot. */
  readonly birds: Point;
  readonly tone: number;
  readonly ribs: number;
}

/** Tier under tier of rock, folded into ribs and gullies, with birds on every shelf. */
function buttress(b: Brush, { sides: [left, right], ledges, birds, tone, ribs }: Buttress) {
  const birdAt = (v: number) => birds[0] * (birds[1] / birds[0]) ** v;
  /** Rises to 1 on the sunny side of each rib and falls to 0 in the gully beyond it. */
  const relief = (u: number) => min(fract(u * ribs) / 0.62, (1 - fract(u * ribs)) / 0.38);
  const on = (u: number, v: number, out = 0): Point => {
    const size = birdAt(v);
    const [x, y] = between(along(left, v), along(right, v), u);
    const fault = clamp(4 * noise(u * 6, v * 40), -1, 1) * 0.13;
    return [
      x + size * (0.4 * noise(v * 23, u * 2) - out * (1 - u) * 0.5),
      y + size * (relief(u) * 0.5 + fault + out * step(0, 0.1, u)) + relief(u) * 10,
    ];
  };
  const level = (v: number, out: number) => times(60, (_, u) => on(u, v, out));
  const down = (u: number) => [0, ...ledges].map((v) => on(min(u, 1), v, 0.15));
  b.fill([...down(0.02), ...level(nth(ledges, -1), 0), ...down(1).reverse()], ROSE_ROCK(0.2));
  ledges.forEach((v, i) => {
    const size = birdAt(v);
    const [brow, back] = [level(ledges[i - 1] ?? 0, 0.26), level(v, 0.1)];
    const face = [...brow, ...[...back].reverse()];
    const span = bounds(back).width;
    const lift = b.jitter(0.08);
    const fromBrow = fromPath(brow);
    crag(b, face, ROSE_ROCK, {
      block: [size * 0.36 + 14, size * 0.7 + 26],
      shear: 0.1,
      tone: (x, y) => tone + lift + 0.14 * noise(x, y, 50, 400),
    });
    b.shade(face, (x, y) => step(size * 0.3, size * 1.5, fromBrow(x, y)) * 0.5);
    times(span / 7, () =>
      b.flick(
        ...along(brow, b.random()),
        1.62,
        size * b.random(0.12, 0.7),
        b.random(0.8, 1.4 + size / 30),
        WHITEWASH,
        0,
        0.85,
      ),
    );
    if (size > 22) crust(b, face, 1.5 + size / 26);
    if (v < 1)
      b.paint(
        [...level(v, 0), ...level(v, 0.28).reverse()],
        (x, y) => mix(ROSE_ROCK(0.72), WHITEWASH, clamp(0.3 + noise(x, y, 30, 9))),
        { edge: 0 },
      );
    else surf(b, back, 6);
  });
  times(ribs + 0.38, (rib) => {
    const gully = down((rib + 1) / ribs);
    b.shade([...down((rib + 0.62) / ribs), ...[...gully].reverse()], 0.62, { flow: 1.3 });
    b.cut(gully, birdAt(0.5) * 0.3, ROSE_ROCK(0), 0.8);
  });
  for (const v of ledges.filter((ledge) => ledge < 1)) {
    const size = birdAt(v);
    const stride = size / bounds(level(v, 0)).width;
    for (let u = stride * 0.3; u < 1; u += stride * b.random(0.3, 0.5)) {
      const [x, y] = on(u, v, b.random(0.1, 0.22));
      const crowd = noise(x, y, size * 3.4, 20) + relief(u) * 0.5 + 0.34;
      if (crowd < 0.1) continue;
      if (crowd > 0.22) auk(b, x, y, size * b.random(0.85, 1.08), b.chance(0.65) ? 1 : -1);
      else nestingKittiwake(b, x, y, size * 0.62);
      if (size > 44 && b.chance(0.7)) egg(b, x - size * 0.06, y, size * 0.27);
    }
  }
}

/** Levels from 0 to 1 that crowd together as they fall away. */
const fallingAway = (count: number) =>
  times(count, (i) => (1 - 0.4 ** ((i + 1 + 0.2 * sin((count - 1 - i) * 2.2)) / count)) / 0.6);

function teaspoon(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, 0.82, angle, () => {
    const bowl = shape('0 -19,10 -10,12 4,6 16,0 19,-6 16,-12 4,-10 -10');
    const handle = shape('-2.5 16!,-2.5 50,-7 72,0 82,7 72,2.5 50,2.5 16!');
    for (const part of [handle, bowl]) {
      b.shadow(move(part, 2, 3), 0.6);
      b.flat(part, SILVER(0.8), 1.5);
    }
    b.cut('1 22,1 54,2 76', 2.4, SILVER(0.35));
    b.solid(grow(bowl, 0.8), SILVER, { from: 0.6 - angle, edge: 0 });
  });
}

/** Kelp stalks and ribs woven round part of the nest. */
function weave(b: Brush, count: number, from: number, to: number, drop: number) {
  times(count, (_, t) => {
    const angle = b.random(from, to);
    const stick = times(4, (i): Point => {
      const reach = b.random(0.9, 1.1) + (i === 3 && b.chance(0.25) ? 0.2 : 0);
      const narrowing = 1 - (1 - t) * drop * 0.003;
      return [
        566 + cos(angle + (i - 1.5) * 0.2) * 140 * reach * narrowing,
        488 + sin(angle + (i - 1.5) * 0.2) * 90 * reach + (1 - t) * drop,
      ];
    });
    metalRod(
      b,
      curve(stick),
      b.random(2.5, 6),
      b.chance(0.08) ? DOWN : b.chance(0.25) ? ramp('#141c1c #4c5420 #a4a848') : STRAW,
    );
  });
}

/** A kittiwake seen from above, heading up the sheet before it is turned. */
function soaringKittiwake(b: Brush, x: number, y: number, span: number, angle: number) {
  b.at(x, y, span / 200, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, side, side * b.jitter(0.12), () => {
        const wing = shape('5 -12!,26 -22,46 -26,74 -12,102 14!,70 4,44 1,24 7,5 10!');
        b.paint(wing, (u, v) => mix('#8498bc', '#e8ecf0', clamp(u / 110 + (v + 14) / 70)), { flow: 0.5 });
        b.clip(wing, () => {
          b.line('5 10,24 7,44 1,70 4', 6, WHITEWASH);
          times(13, (_, t) => b.flick(...along('10 -2,44 -14,66 -12', t), 1.5 - t * 0.95, 16 + t * 12, 0.9, '#54608c'));
          b.cut('8 -4,30 -12,48 -17', 1.2, WHITEWASH);
          b.fill(poly('84 -14,110 16,76 10'), b.ink);
        });
      });
    b.flick(0, -34, -PI / 2, 16, 4.4, '#f4cc38');
    b.solid('0 -39,7 -31,8 -18,10 0,7 22,14 44!,0 46,-14 44!,-7 22,-10 0,-8 -18,-7 -31', (tone) => DOWN(0.35 + tone));
    b.fill('-9 -12,0 -9,9 -12,9 8,0 13,-9 8', '#98a8c8');
    for (const side of [-4.6, 4.6]) b.dot(side, -31, 1.2);
  });
}

function baskingSeal(b: Brush, x: number, y: number) {
  b.at(x, y, 0.9, 0, () => {
    b.solid('31 -14,25 -21,16 -19,8 -11,-10 -9,-22 -6,-32 -14!,-29 -5!,-35 -2!,-20 3,0 7,16 3,23 -9', '#b8bccc');
    b.flick(10, 0, 2.3, 14, 6, '#444c68');
    for (const spot of points('23 -16,30 -14,4 -5,-4 -1,-12 -4')) b.dot(...spot, 1.3);
  });
}

export default scene(
  { colour: '#fff0c4', shade: '#50308c', ink: '#18122c', from: -2.7 },
  {
    sea(b) {
      const shoals = [near(250, 470, 190, 210), near(330, 900, 200, 110)];
      const tone: Field = (x, y) =>
        0.26 + 0.48 * max(...shoals.map((shoal) => shoal(x, y))) + 0.1 * noise(x, y, 70, 50);
      const deep = near(-20, 640, 170, 190);
      const swellLine: Field = (x, y) => hypot(x + 320, (y - 1150) * 1.15) + 16 * noise(x, y, 90);
      const crest: Field = (x, y) => fract(swellLine(x, y) / 44);
      b.paint(SHEET, (x, y) => mix(GREEN_SEA(tone(x, y) + (crest(x, y) - 0.5) * 0.2), '#143c84', deep(x, y) * 0.6), {
        flow: contours(swellLine),
        edge: 0,
      });
      b.carve(SHEET, {
        flow: contours(swellLine),
        gap: 4,
        length: 26,
        width: (x, y) => (crest(x, y) - 0.6) * 1.4 + 0.3 * noise(x, y, 40),
        colour: (x, y) => GREEN_SEA(tone(x, y) + 0.36),
      });
      for (const [x, y] of b.scatter(oval(150, 420, 70, 40), 13, 10))
        b.flick(x, y, 0.5 + (x - 150) / 90, 13, 3.4, GREEN_SEA(0.15), 0.2, 0.6);
      for (const [x, y] of b.scatter(oval(70, 400, 110, 120), 44)) glint(b, x, y, b.random(3, 8));
      foam(b, rect(-8, 100, 520, 330), '-8 150,90 170,200 200,260 262,350 296,490 320', { reach: 44, tilt: 0.8 });
      foam(b, rect(280, 700, 496, 268), '480 740,466 850,530 900,776 940', { reach: 46, tilt: 0.8 });
      foam(b, rect(-8, 740, 290, 228), arc(92, 884, 62, 34, 0, TAU), { reach: 48, tilt: 0.8 });
    },
    farCliffs(b) {
      b.haze('#a8a8e0', 0.26, () =>
        buttress(b, {
          sides: ['-50 -60,-20 130', '330 -50,290 200'],
          ledges: fallingAway(7),
          birds: [19, 9],
          tone: 0.74,
          ribs: 3.2,
        }),
      );
      const cave = rough('150 192!,156 140,180 108,204 136,214 204!', 4, 12);
      b.paint(cave, (_, y) => mix('#241c4c', GREEN_SEA(0.5), step(150, 205, y)), { edge: 0 });
      b.haze('#a898d8', 0.16, () =>
        buttress(b, {
          sides: ['214 -70,236 90,232 170,268 250', '560 -60,520 310'],
          ledges: fallingAway(7),
          birds: [33, 13],
          tone: 0.74,
          ribs: 2.6,
        }),
      );
      b.wash(rect(320, -8, 200, 400), (x, y) => fade('#302468', step(330, 440, x) * step(340, 270, y) * 0.7));
    },
    skerry(b) {
      for (const reef of [
        '-8 870,-8 812,14 790,22 764,52 758,66 786,84 800,92 850,60 884',
        '70 880,84 836,118 822,140 840,156 884,120 900',
        '10 916,24 880,70 868,124 880,142 912,90 934',
        '160 920,168 900,186 904,190 922',
      ]) {
        const rock = rough(poly(reef), 3, 12);
        const { x, y, width, height } = bounds(rock);
        crag(b, rock, ROSE_ROCK, { block: [20, 26], shear: 0.4, tone: (_, v) => 0.85 - ((v - y) / height) * 0.6 });
        surf(b, arc(x + width / 2, y + height - 14, width / 2, 14, 0.2, PI - 0.2), 3.5);
      }
      for (const [x, y] of points('26 768,34 766,42 768,50 765,70 796,78 802,104 832,112 830,120 832'))
        auk(b, x, y, 14, b.pick([-1, 1]));
      baskingSeal(b, 74, 890);
    },
    farBelow(b) {
      ripples(b, 74, 330, 46, { tilt: 0.5 });
      boat(b, 74, 332, 64, { colour: '#d84030', tilt: 0.55, turn: 0.3, sail: '#d87838' });
      for (const [x, y] of points('256 872,330 916,244 934')) {
        ripples(b, x, y, 34, { tilt: 0.5 });
        b.at(x, y, 1, b.jitter(0.3), () => {
          b.solid('-11 1!,-10 -12,0 -21,10 -12,11 1!,0 5', '#707890');
          b.fill(oval(0, -6, 5.5, 4), DOWN(0.6));
          for (const feature of points('-4.5 -12,4.5 -12,0 -7.5')) b.dot(...feature, 1.8);
        });
      }
    },
    nearCliff(b) {
      buttress(b, {
        sides: ['420 560,446 720,440 790,490 870', '830 590,800 930'],
        ledges: fallingAway(5),
        birds: [66, 18],
        tone: 0.8,
        ribs: 2.5,
      });
      b.shade('430 570!,776 570!,776 740!,600 720,440 690!', (_, y) => step(720, 620, y) * 0.55);
      const recess = rough(poly('462 200,776 200,776 560,420 540,462 420,490 320'), 7, 30);
      crag(b, recess, ROSE_ROCK, { block: [54, 44], tone: (_, y) => 0.56 + (y - 260) / 420 });
      b.shade(recess, (x, y) => step(330, 280, y - (x - 480) * 0.06));
    },
    overhang(b) {
      const brow = rough(poly('440 190,776 190,776 290,660 276,560 284,480 266,440 240'), 5, 24);
      crag(b, brow, ROSE_ROCK, { block: [60, 80], tone: (x) => 0.84 - (x - 410) / 1200 });
      times(60, () =>
        b.flick(b.random(430, 776), b.random(200, 226), 1.6, b.random(20, 56), b.random(1.5, 5), WHITEWASH, 0, 0.85),
      );
      crust(b, brow, 5);
      buttress(b, {
        sides: ['476 -110,436 178', '830 -110,830 180'],
        ledges: [0.56, 0.99],
        birds: [88, 84],
        tone: 0.82,
        ribs: 1.6,
      });
    },
    ravensLedge(b) {
      crag(b, rough(poly('376 530,776 540,776 650,640 660,500 640,392 590'), 5, 24), ROSE_ROCK, {
        block: [54, 70],
        tone: (x) => 0.7 - (x - 380) / 1500,
      });
      const shelf = rough('374 534,420 470,500 420,640 404,790 410!,790 606!,650 622,510 606,420 574', 5, 22);
      b.paint(shelf, (x, y) => ROSE_ROCK(0.88 + 0.14 * noise(x, y, 40, 14)), { flow: 0.15 });
      crust(b, shelf, 5);
      b.shade(oval(596, 530, 156, 88), 0.8);
    },
    ravens(b) {
      bailiff(b, { at: [730, 448], size: 620, pose: 'stand', facing: -25, look: -40, above: 16 });
      bailiff(b, { at: [590, 420], size: 640, pose: 'stand', facing: -62, look: -20, above: 16 });
      leaf(b, 606, 361, 0.46, 58, '#fffcf0', { width: 0.2, bend: 0 });
    },
    nest(b) {
      b.fill(oval(566, 500, 142, 102), STRAW(0.08));
      weave(b, 150, 0, TAU, 0);
      for (const [x, y] of b.scatter(oval(566, 488, 124, 76), 7)) {
        const wool = b.lit(
          noise(x, y, 30) > 0.15 ? '#b88458' : '#f4e4c4',
          b.jitter(0.15) - 1.1 * near(560, 486, 84, 50)(x, y),
        );
        b.fill(b.blob(x, y, 8), b.lit(wool, -0.25));
        b.cut(arc(x, y, 5, 4, b.random(2, 3), 6.4), 3, wool);
      }
      weave(b, 150, 0.1, PI - 0.1, 34);
      times(46, (_, t) =>
        b.flick(
          566 + cos(t * TAU) * 138,
          496 + sin(t * TAU) * 98,
          t * TAU + b.pick([-1, 1]),
          b.random(26, 54),
          3,
          STRAW(b.random(0.1, 0.9)),
          b.jitter(0.4),
        ),
      );
    },
    hoard(b) {
      for (const [x, y, angle] of [
        [500, 430, -1.2],
        [584, 420, 1.0],
        [540, 412, -0.5],
        [632, 430, 1.3],
        [660, 414, 0.5],
        [676, 468, 1.9],
        [462, 474, -2.0],
        [474, 512, -1.2],
        [644, 488, 2.7],
        [488, 452, -0.1],
        [528, 546, 2.0],
      ] as const)
        teaspoon(b, x, y, angle);
      b.at(672, 520, 1, 0.6, () => {
        turnedMetal(b, '7 0,7 40,7 84', SOOT);
        for (const y of [-82, -6]) metalPlate(b, rect(-8, y, 16, 7), SILVER);
        for (const y of [-60, -44, -28]) b.flat(oval(0, y, 3), SILVER(0.8));
      });
      b.at(566, 566, 1, 0.3, () => {
        turnedMetal(b, '13 0,12 4,10 20,6 26,1 27');
        for (const dimple of b.scatter(rect(-8, -22, 16, 16), 4)) b.dot(...dimple, 0.9, METALS.brass(0.15));
      });
      for (const spark of points('534 402,666 404,452 470')) glint(b, ...spark, 15);
    },
    teeth(b) {
      b.at(556, 484, 1, -0.12, () => {
        const gum = shape('-48 -20,-34 -32,0 -26,34 -32,48 -20,46 2,28 17,0 22,-28 17,-46 2');
        b.shadow(move(grow(gum, 1.08), 4, 18), 0.8);
        b.solid(gum, ramp('#a02848 #ec6880 #ffb8b0'), { edge: 1.5 });
        b.solid('-32 -22,0 -19,32 -22,26 -4,0 4,-26 -4', ramp('#a02848 #d85070 #f89ca0'), { from: 0.6, edge: 0 });
        for (const place of [4.5, 3.5, 2.5, 1.5, 0.5])
          for (const side of [-1, 1])
            b.at(
              side * sin(place * 0.29) * 46,
              cos(place * 0.29) * 27 - 12,
              [1.05 - place * 0.09, 1.1 - place * 0.06],
              0,
              () => {
                b.flat('-6.5 4,0 -3,6.5 4,6 18!,-6 18!', '#fffcec', 1.1);
                b.cut('4 3,4 17', 2.2, '#d8c8b8');
              },
            );
      });
      b.at(596, 474, 1, 0, () => {
        b.line('0 0,16 14,12 44', 1.8, WHITEWASH);
        b.at(10, 50, 1, 0.2, () => {
          const card = poly('-8 -8,4 -20,80 -20,80 24,4 24,-8 10');
          b.shadow(move(card, 3, 4), 0.6);
          b.paint(card, '#f4d494', { vary: 0.06 });
          b.flat(oval(1, 0, 4), '#b85830');
          write(b, 'Spare.', 43, -1, 20, { align: 'centre' });
          write(b, 'Not for toffee.', 42, 16, 12, { align: 'centre', fit: 70 });
        });
      });
      b.detail('teeth', rect(500, 444, 194, 124));
    },
    thrift(b) {
      for (const [x, y] of points('752 570,440 596,740 630')) wildFlower(b, 'thrift', x, y, 56, { wind: -0.3 });
    },
    kittiwakes(b) {
      soaringKittiwake(b, 90, 560, 176, 0.7);
      soaringKittiwake(b, 280, 752, 150, -0.7);
      soaringKittiwake(b, 84, 214, 120, 2.3);
      soaringKittiwake(b, 160, 290, 66, 2.4);
      soaringKittiwake(b, 40, 450, 54, 1.2);
      soaringKittiwake(b, 190, 690, 50, -1.4);
      soaringKittiwake(b, 36, 664, 60, 0.2);
      soaringKittiwake(b, 372, 820, 56, -2);
    },
    ida(b) {
      const hemp = '#e8c078';
      b.at(262, 540, 1, -0.1, () =>
        figure(b, CAST.ida, {
          at: [0, 0],
          on: 'seat',
          size: 440,
          pose: 'sit',
          facing: 38,
          above: 10,
          wind: -0.7,
          shadow: false,
          expression: 'surprised',
          adjust: { lean: 12, sway: 8 },
          head: { nod: -10, turn: 6 },
          rightHand: [-4, -208],
          leftHand: { to: [176, -86], grip: 'open' },
          leftFoot: [138, 92],
          rightFoot: [50, 170],
          between: ({ chest }) => {
            const [x, y] = [chest[0] - 26, chest[1] + 22];
            rope(
              b,
              [
                [x, y],
                [-4, -208],
              ],
              7,
              hemp,
            );
            rope(
              b,
              [
                [-4, -208],
                [56, -560],
              ],
              7,
              hemp,
            );
            rope(
              b,
              curve([
                [x, y],
                [14, -24],
                [6, 12],
                [-20, 34],
              ]),
              6,
              hemp,
            );
            for (const turn of [8, 15])
              rope(
                b,
                curve([
                  [x - 26, y + turn - 6],
                  [x + 6, y + turn + 4],
                  [x + 38, y + turn + 4],
                ]),
                6,
                hemp,
              );
            rope(
              b,
              curve([
                [x, y],
                [-50, -30],
                [-56, 40],
                [-84, 84],
              ]),
              6,
              hemp,
            );
            times(3, (i) => rope(b, segment(x - 9, y + 6 - i * 6, x + 10, y + 9 - i * 6), 6, hemp));
          },
        }),
      );
    },
  },
);
