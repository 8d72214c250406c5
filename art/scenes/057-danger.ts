import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { contours, fromEdge, fromPath, near, rays, rings, type Field } from '../medium/fields';
import { abs, clamp, cos, exp, hypot, lerp, max, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  centre,
  curve,
  grow,
  heading,
  lengthOf,
  move,
  oval,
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
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { boulder, crag, shingle } from '../motifs/rock';
import { sky } from '../motifs/sky';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { view, type Spot } from '../places/view';
import { fruitLadder } from '../props/fruit-ladder';
import { HEATHERS } from '../props/heather-sprig';
import { APPLE_LEAVES, appleLimb, fern, KIRN_ROCK, ripeApple } from '../props/kirn-orchard';

const POOL = ramp('#141c50 #0c5484 #0c9ca8 #38dcc4 #a8fcdc #fcffe8');
const LAWN = ramp('#10303c #1c6444 #58a038 #b4d040 #fcec78');
const STRAW = ramp('#542c28 #a86420 #e8ac38 #fff0a0');
const DRIFTWOOD = ramp('#302848 #786878 #c8b4a4 #fff4d4');
const OLD_OAK = ramp('#140f28 #34243c #684440 #d89858');
const GOWN = ramp('#0c2c38 #146850 #40a878 #c8ecb0');
const BRACKEN = ramp('#401c28 #984020 #e08828 #fcd468');
const SEA_GREEN = ramp('#0c1c3c #104858 #1c8070 #58b888 #c8f0b0');
const YELLOWING = ramp('#20283c #485c2c #94982c #e0c438 #fff098');

/** No two trees bear the same apple. */
const FRUIT = {
  crimson: ramp('#580c30 #d01830 #ff7050'),
  gold: ramp('#a85818 #fcc428 #fff8a8'),
  cooker: ramp('#488030 #c8e868 #fcffd0'),
  russet: ramp('#702c1c #ec7c20 #ffc868'),
  pink: ramp('#a02858 #fc8098 #ffe0d0'),
  plum: ramp('#38103c #901c50 #e85878'),
};

const LIP = rough(curve('96 -12,150 36,230 74,330 94,430 92,520 70,600 30,640 -12'), 5, 22);
const WALL = [...points('-20 640,-20 -20'), ...LIP, ...points('790 -20,790 640')];
const ARCH = rough(shape('160 596!,166 520,188 456,232 412!,270 440,298 510,312 596!'), 5, 17);
const WATER = rough(
  shape(
    '160 588!,312 588!,326 610,384 624,456 622,488 646,452 668,396 672,356 694,290 700,250 724,170 722,70 700,30 664,110 640,146 614',
  ),
  3,
  18,
);
const SUN: Point = [575, 22];

const sunward = rays(612, -80);
/** The bearing and the spread of each shaft of sun. */
const SHAFTS = points('1.62 0.022,1.735 0.05,1.85 0.02,1.965 0.062,2.11 0.034,2.2 0.014');
const shafts: Field = (x, y) => {
  const angle = sunward(x, y);
  const sum = SHAFTS.reduce((total, [bearing, spread]) => total + exp(-(((angle - bearing) / spread) ** 2)), 0);
  return sum * (0.85 + 0.15 * noise(angle * 50, 9));
};
/** Constant along each bed of the rock, which rings the hole as the lip does. */
const bed: Field = (x, y) => y + ((x - 380) / 380) ** 2 * (520 - y) * 0.3 + 7 * noise(x, y, 90, 200);
/** The part of the wall that the sun reaches over the lip. */
const sunlitWall: Field = (x, y) =>
  step(14, -14, x - 470 + 0.0019 * y * y + 26 * noise(x, y, 26, 90) + 10 * noise(x, y, 9, 30));
const glade = near(350, 790, 270, 105);

/** An apple too far off to show its streaks. */
function farApple(b: Brush, [x, y]: Point, radius: number, skin: Ramp) {
  b.dot(x - radius * 0.1, y + radius * 0.14, radius * 1.1, skin(0));
  b.dot(x + radius * 0.08, y - radius * 0.06, radius * 0.92, skin(b.random(0.42, 0.62)));
  b.dot(x + radius * 0.32, y - radius * 0.36, radius * 0.38, skin(1));
}

/** A low dome of leaves, dark beneath and gilded on the side towards the sun. */
function foliage(b: Brush, [x, y]: Point, radius: number, length: number, tones: Ramp, tone: number) {
  const leaves = times(5 + 8 * (radius / length) ** 2, () => {
    const [bearing, out] = [b.random(TAU), sqrt(b.random())];
    return { bearing, out, level: tone + 0.27 * out * cos(bearing + 1.2) + b.jitter(0.09) };
  });
  for (const { bearing, out, level } of leaves.sort((one, other) => one.level - other.level)) {
    const across = cos(bearing) * out;
    const stalk: Point = [x + across * radius, y + (sin(bearing) * out * 0.55 + across * across * 0.2) * radius];
    const angle = PI / 2 - across * 1.5 + b.jitter(1.5);
    if (length < 8) b.flick(...stalk, angle, length, length * 0.55, tones(level));
    else leaf(b, ...stalk, angle, length * b.random(0.8, 1.2), tones(level), { width: 0.56 });
  }
}

/** One of the farther trees, standing on x, y and leaning by `lean` of its height. */
function appleTree(b: Brush, x: number, y: number, height: number, lean: number, leaves: Ramp, skin: Ramp) {
  const fork: Point = [x + lean * height * 0.7, y - height * 0.3];
  const tips = times(8, (i, t): Point => [
    x + lean * height + cos(t * PI) * height * b.random(0.32, 0.52),
    y - height * (0.44 + sin(t * PI) * (i % 2 ? 0.46 : 0.24) + b.jitter(0.06)),
  ]);
  const leafLength = 3 + height * 0.034;
  b.shade(b.blob(x - height * 0.2, y + height * 0.05, height * 0.5, height * 0.07), 0.6, { flow: 0 });
  for (const tip of tips) foliage(b, between(tip, fork, 0.1), height * 0.21, leafLength, leaves, 0.26);
  for (const side of [tips.slice(0, 4), tips.slice(4)]) {
    const [elbowX, elbowY] = between(fork, centre(side), 0.62);
    const elbow: Point = [elbowX, elbowY + height * b.random(0.02, 0.08)];
    for (const tip of side)
      appleLimb(
        b,
        [fork, elbow, polar(...between(elbow, tip, 0.5), b.random(TAU), height * 0.04), tip],
        [height * 0.056, 1],
      );
  }
  appleLimb(
    b,
    [[x, y], [x - lean * height * 0.3, y - height * 0.12], [fork[0] + lean * 24, y - height * 0.22], fork],
    [height * 0.1, height * 0.06],
  );
  for (const [u, v] of tips)
    foliage(b, [u + 2, v - height * 0.04], height * b.random(0.13, 0.19), leafLength, leaves, b.random(0.6, 0.76));
  for (const [u, v] of tips)
    times(6, () =>
      farApple(b, [u + b.jitter(height * 0.15), v + b.random(-0.05, 0.12) * height], 1.1 + height * 0.018, skin),
    );
}

/** A cushion of moss and fern on a ledge, with ivy hanging from it. `size` is the length of a leaf. */
function hangingGarden(b: Brush, [x, y]: Point, width: number, drop: number, size: number) {
  const level = (u: number) => y + bed(x, y) - bed(u, y) + size * 2 * noise(u, y, 46);
  const tones = x < 240 || sunlitWall(x, y) > 0.5 ? APPLE_LEAVES : SEA_GREEN;
  times(width / size / 0.7, (_, share) => {
    const u = x + (share - 0.5) * width + b.jitter(2);
    const length = drop * sin(PI * lerp(0.1, 0.9, share)) * b.random(0.15, 1) ** 1.3 + size;
    const strand = times(length / size / 0.42, (__, t): Point => [u + 1.6 * sin(t * 6 + u), level(u) + t * length]);
    b.shadow(
      ribbon(move(strand, -size, size), (t) => size * (1.3 - t)),
      0.4,
    );
    strand.forEach((at, i) =>
      b.flick(
        ...at,
        (i % 2 ? 0.6 : 2.5) + b.jitter(0.4),
        size * (1.1 - (0.5 * i) / strand.length),
        size * 0.55,
        tones(b.random(0.2, 0.7)),
      ),
    );
  });
  times(width / size / 2, (_, share) => {
    const u = x + (share - 0.5) * width * 0.85;
    foliage(b, [u, level(u) + b.jitter(size * 1.6)], size * 2.4, size, tones, 0.54);
    if (b.chance(0.5))
      fern(b, [u, level(u)], size * b.random(3.4, 5.4), 0.56, { tones, angle: -PI / 2 + b.jitter(0.6) });
  });
}

/** A pier of rock that stands out from the wall, from its inner `edge` to the side of the sheet. */
function buttress(b: Brush, edge: string, side: number, block: number, tone: number) {
  const brink = curve(edge).map(([x, y]): Point => [
    x + block * 0.22 * clamp(3 * noise(side * block, y, 1, block * 1.7), -1, 1),
    y,
  ]);
  const fromBrink = fromPath(brink);
  const outer = 384 + side * 410;
  b.shade(ribbon(brink, 110), (x, y) => 0.75 * step(block * 1.2, 2, fromBrink(x, y)), {
    flow: 1.55,
    colour: '#581c58',
  });
  crag(b, [...brink, [outer, 660], [outer, -20]], KIRN_ROCK, {
    block: [block, block * 3.2],
    shear: side * 0.06,
    tone: (x, y) => tone + 0.24 * step(block * 2, 0, fromBrink(x, y)),
  });
}

/** The Pomona's figurehead, about 100 long, with her scroll at 0, 0 and her face to the right. */
function figurehead(b: Brush) {
  const bleached = ramp('#6c5058 #c8a888 #fcecc8');
  b.solid('6 -100,-6 -96,-14 -80,-17 -60!,-4 -72,6 -84', STRAW, { vary: 0.3 });
  b.solid(ribbon('6 -88,4 -72', 7), bleached);
  b.solid('-7 -76!,10 -77,18 -64,12 -48,14 -28,7 0!,-7 0!,-10 -30,-6 -50', GOWN);
  for (const fold of ['-2 -48,-4 -24,-3 -4', '4 -48,4 -24,1 -4', '9 -46,10 -26,5 -4']) b.cut(fold, 2, GOWN(0.05));
  b.solid('2 -99,11 -100,15 -93,18 -89!,15 -87,13 -81,4 -82', bleached, { vary: 0.1, from: 0 });
  b.cut('10 -93,12 -92,14 -93', 1.4);
  b.solid('14 -99!,6 -104,-3 -98,-2 -83!,5 -93', STRAW);
  for (const at of points('17 -60,24 -61,29 -58')) farApple(b, at, 3.6, FRUIT.russet);
  b.solid('12 -58!,34 -56!,29 -44,16 -44', STRAW);
  b.solid(ribbon('1 -70,4 -52,22 -46', 7), GOWN);
  b.flat(oval(0, 0, 11), STRAW(0.1));
  b.line(
    times(40, (_, t) => polar(0, 0, t * 13, 10 * (1 - t))),
    2.6,
    STRAW(0.75),
  );
}

/** The bench for two, in feet about the ground under its middle. */
function bench(b: Brush) {
  const v = view({ at: [186, 880], scale: 33, yaw: -27, pitch: 27, distance: 30 });
  const seat = v.floor(1.4);
  const spar = (girth: number, ...spots: Spot[]) =>
    b.solid(
      ribbon(curve(v.path(spots)), (_, x, y) => girth * (1 + 0.25 * noise(x, y, 14))),
      DRIFTWOOD,
      { vary: 0.24, length: 26, edge: 0.9 },
    );
  b.shade(rough(poly(v.floor(0).rect(-3, -1.3, 5.4, 2)), 3, 9), 0.6, { flow: -0.2 });
  for (const x of [2.3, -2.3]) {
    spar(9, [x, 0.8, 0], [x, 0.8, 1.6], [x * 1.04, 1.05, 3.3]);
    spar(10, [x * 1.04, -0.7, 0], [x, -0.6, 0.7], [x, -0.6, 1.3]);
  }
  times(6, (_, t) => {
    const x = lerp(-1.65, 1.65, t);
    spar(5, [x, 0.8, 1.4], [x + b.jitter(0.1), 0.9, 2.2], [x, 1, 3]);
  });
  spar(10, [-2.7, 1, 2.85], [-1.2, 1, 3.15], [0, 1, 2.9], [1.2, 1, 3.15], [2.7, 1, 2.9]);
  times(4, (_, t) => b.flat(v.floor(lerp(1.16, 1.34, t)).rect(-2.6, -0.85, 5.2, 1.65), DRIFTWOOD(0.28), t ? 0 : 1));
  const plank = seat.rect(-2.6, -0.85, 5.2, 1.65);
  wood(b, plank, '#8c90a0', { angle: -0.22, knots: 1 });
  for (const x of [-1.4, 1.4]) {
    const polish = near(...seat.point(x, -0.15), 22, 10);
    b.clip(plank, () => {
      times(5, (_, t) => b.fill(seat.map(oval(x, -0.2, lerp(1.1, 0.7, t), lerp(0.95, 0.6, t))), '#c88848', 0.3));
      b.cut(seat.map(arc(x, -0.2, 0.9, 0.74, -0.2, 2.6)), 2.6, '#70443c', 0.8);
      b.carve(plank, {
        flow: -0.22,
        gap: 2.4,
        length: 30,
        colour: '#ffe8a0',
        width: (u, w) => 0.8 * polish(u, w) - 0.12,
      });
    });
    b.cut(
      v.path([
        [x - 0.9, -0.85, 1.4],
        [x, -0.87, 1.32],
        [x + 0.9, -0.85, 1.4],
      ]),
      4.5,
      '#e8ac60',
    );
  }
  for (const [x, y] of points('-2.4 -0.8,2.4 -0.8,-2.4 0.7')) tuft(b, ...v.point(x, y, -0.1), 18, { tones: LAWN });
}

/** A straw skep on a slab, about the ground. */
function beehive(b: Brush) {
  b.shade(oval(-30, 6, 84, 20), 0.8, { flow: 0 });
  for (const leg of ['-36 -36,-46 0', '36 -36,46 -4', '-4 -36,-2 16']) b.solid(ribbon(leg, 12), OLD_OAK);
  b.solid(oval(0, -34, 66, 25), OLD_OAK);
  b.paint(oval(0, -41, 66, 23), DRIFTWOOD(0.55));
  times(9, (_, t) => {
    const [half, level] = [48 * sqrt(1 - (t * 0.97) ** 2.6), -50 - t * 76];
    const coil = arc(0, level, half, half * 0.34, 0, PI);
    b.fill(oval(0, level, half + 2, half * 0.34 + 5), STRAW(0.6));
    b.line(coil, 12, STRAW(0.05));
    times(half * 0.7, (i, u) => {
      const [x, y] = along(coil, u);
      b.flick(x - 3, y + 4, -1.05, 11, 4, STRAW((i % 6 ? 0.7 : 0.36) + x / 130 + b.jitter(0.1)));
    });
  });
  b.flat('-32 -31!,-30 -44,-21 -46,-13 -39,-12 -27!', OLD_OAK(0));
  for (const [x, y] of points('-44 -40,-72 -70,-96 -104,-64 -130,-120 -72,58 -130,-140 -128'))
    b.at(x, y, 0.9, b.jitter(0.7), () => {
      b.fill(oval(-1, -4.5, 2.6, 4), '#fffcec');
      b.flat(oval(0, 0, 5.4, 3.2), '#fcb420');
      for (const band of [-2, 2]) b.line(segment(band, -2.6, band, 2.6), 1.4);
    });
}

const TRUNK = '622 866,604 812,618 756,600 700,572 650,584 580,570 500,584 400';
const LIMBS = [
  ['580 540,530 490,500 440,470 404', 13],
  ['578 520,630 470,650 420,690 384', 13],
  ['690 610,700 540,740 480,770 440', 14],
  ['500 566,470 520,420 486,384 470', 11],
  ['580 668,540 620,500 566,430 548,352 556', 25],
  ['612 748,660 690,684 616,730 580,790 570', 30],
] as const;
const CROWN = points(
  '580 372,650 362,516 388,712 392,456 414,606 424,764 430,540 446,680 448,404 456,470 478,742 496,356 498,626 506,420 522,540 520,690 540,338 548,770 556,640 582,730 606,686 596,590 470',
);

/** A shoot close to the eye, its leaves lit through from behind. */
function nearShoot(b: Brush, twig: Shape, tone: number) {
  times(lengthOf(twig) / 9, (i, t) =>
    leaf(
      b,
      ...along(twig, t),
      heading(twig, t) + (i % 2 ? 1 : -1) * b.random(0.4, 1.3) * (1.2 - t * 0.6),
      b.random(36, 52),
      APPLE_LEAVES(tone + b.jitter(0.16)),
      { width: 0.54, edge: 0.7 },
    ),
  );
}

export default scene(
  { colour: '#fff0a8', shade: '#2c3078', ink: '#1c142c', from: -1.1 },
  {
    sky: (b) => sky(b, rect(80, -8, 580, 120), ramp('#2c88d4 #78d0e8 #e0f8e0 #fff8c8'), { sun: SUN, wisps: 1.6 }),
    fence(b) {
      const tops = times(17, (_, t): Point => {
        const [x, y] = along(LIP, lerp(0.1, 0.8, t));
        const top: Point = [x + (380 - x) / 60 + b.jitter(2), y - 17];
        b.line([[x, y], top], 1.6, OLD_OAK(0.4));
        return top;
      });
      for (const drop of [2, 7]) b.line(move(tops, 0, drop), 0.5);
      for (const drop of [0, 7]) b.paint(move(poly('318 59,350 61,350 68,318 66'), 0, drop), '#a88470', { edge: 0.7 });
      b.line('334 56,332 96', 2.6, OLD_OAK(0.3));
    },
    walls(b) {
      crag(b, WALL, KIRN_ROCK, {
        block: [19, 64],
        shear: 0.03,
        tone: (x, y) => 0.68 - y / 4200 + 0.16 * noise(x, y, 44, 400),
      });
      b.clip(WALL, () => {
        buttress(b, '262 40,236 130,206 220,196 320,160 420,140 620', -1, 25, 0.5);
        buttress(b, '452 40,478 150,496 260,488 400,506 620', 1, 25, 0.58);
        buttress(b, '570 0,596 130,626 250,632 420,650 640', 1, 30, 0.56);
        b.blend('multiply', () =>
          b.wash(WALL, (x, y) => fade('#c85868', 0.5 * step(0.15, 0.3, noise(x, bed(x, y), 900, 26))), 1),
        );
        for (const [colour, shift] of [
          [KIRN_ROCK(0.22), 0],
          [KIRN_ROCK(1), 5],
        ] as const)
          b.carve(WALL, {
            flow: contours(bed),
            gap: 5,
            length: 46,
            colour,
            alpha: 0.42,
            width: (x, y) => 0.55 * noise(x, bed(x, y) + shift, 160, 17) - 0.04,
          });
        b.shade(rough(ribbon(LIP, 56), 9, 16), 0.8, { flow: 1.5, colour: '#481858' });
      });
    },
    stair(b) {
      const treads = times(42, (i): Point => [326 - i * 7.4, 186 + i * 5 + 7 * sin(i / 6)]);
      const flight = treads.flatMap(([x, y]): Point[] => [
        [x, y],
        [x - 7.4, y],
      ]);
      b.paint([...rough(move(treads, 0, -27), 4, 13), ...flight.toReversed()], KIRN_ROCK(0.26), {
        flow: 1.5,
        vary: 0.3,
        edge: 0,
      });
      b.fill(poly('318 188,317 160,324 146,327 126,333 146,338 164,336 186'), KIRN_ROCK(0));
      const fromFlight = fromPath(treads);
      b.wash([...flight, ...move(treads, 0, 36).reverse()], (x, y) =>
        fade(KIRN_ROCK(0.76), step(19, 4, fromFlight(x, y) + 7 * noise(x, y, 7, 40))),
      );
      for (const [x, y] of treads) {
        b.line(segment(x - 7.6, y, x + 1, y), 1.8, '#fff0c0');
        b.flick(x, y, PI / 2, b.random(8, 20), 0.9, KIRN_ROCK(0.45));
      }
      const posts = treads.filter((_, i) => i % 5 === 0);
      posts.forEach(([x, y], i) => {
        const [lastX, lastY] = nth(posts, max(0, i - 1));
        b.line(segment(x - 3, y + 2, x - 3, y - 17), 1.8, STRAW(0.6));
        if (i)
          b.line(
            [
              [x - 3, y - 15],
              [(x + lastX) / 2, (y + lastY) / 2 - 12],
              [lastX - 3, lastY - 15],
            ],
            1.3,
            STRAW(1),
          );
      });
    },
    shadowOfTheLip(b) {
      const bounce = near(330, 380, 190, 170);
      b.shine(WALL, (x, y) => 0.56 * sunlitWall(x, y) * step(760, 120, y), '#ffd468');
      b.blend('multiply', () =>
        b.wash(WALL, (x, y) => fade(mix('#4464cc', '#8858a8', bounce(x, y)), 0.95 * (1 - sunlitWall(x, y))), 1),
      );
      b.blend('screen', () =>
        b.wash(WALL, (x, y) => fade('#202c78', (0.3 + 0.45 * step(250, 600, y)) * (1 - sunlitWall(x, y)))),
      );
    },
    hangingGardens(b) {
      for (const [x, y, width, drop, size] of [
        [392, 104, 70, 90, 4],
        [270, 88, 50, 70, 4],
        [176, 58, 56, 130, 5],
        [490, 88, 60, 150, 5],
        [590, 48, 60, 210, 5],
        [462, 262, 130, 70, 3.4],
        [560, 300, 60, 90, 4],
        [106, 196, 110, 50, 4],
        [386, 372, 110, 60, 3.4],
        [286, 392, 90, 50, 3.4],
        [84, 404, 110, 80, 4],
        [704, 268, 150, 100, 5],
        [764, 320, 50, 50, 6],
      ] as const)
        b.haze('#1c2c60', 0.3 * (1 - sunlitWall(x, y)), () => hangingGarden(b, [x, y], width, drop, size));
      times(700, () => {
        const [x, y] = along(LIP, b.random());
        b.flick(x, y - 3, PI / 2 + b.jitter(0.4), b.random(5, 15), 2.2, APPLE_LEAVES(b.random(0.3, 0.9)));
        b.dot(x + b.jitter(4), y - b.random(-1, 5), b.random(0.8, 1.8), b.pick(HEATHERS)(b.random(0.3, 0.9)));
      });
    },
    seaArch(b) {
      const mouth: Point = [258, 590];
      const wetRock = ramp('#100c30 #1c2058 #145c80 #18a8a8 #80f0d0');
      crag(b, grow(ARCH, 1.13, [236, 596]), wetRock, {
        block: [15, 24],
        tone: (_, y) => 0.14 + 0.2 * step(480, 600, y),
      });
      [0.92, 0.74, 0.58].forEach((share, i) =>
        crag(b, grow(ARCH, share, mouth), wetRock, {
          block: [13 - i * 2, 24],
          tone: (_, y) => 0.36 + i * 0.2 + 0.14 * step(480, 600, y),
        }),
      );
      b.wash(rough(shape('236 592!,240 552,256 512!,268 546,276 592!'), 3, 10), (_, y) =>
        POOL(1.02 - 0.2 * step(560, 590, y)),
      );
      b.glow(256, 570, 150, '#08d8c0', 0.55);
      const ripplesOfLight = near(236, 530, 100, 100);
      b.carve(oval(236, 500, 130, 100), {
        flow: (x, y) => rings(240, 640)(x, y) + 0.7 * noise(x, y, 11),
        gap: 6,
        length: 18,
        colour: POOL(0.8),
        alpha: 0.7,
        width: (x, y) => 0.26 * ripplesOfLight(x, y),
      });
      hangingGarden(b, [222, 408], 50, 64, 4);
    },
    nearWall(b) {
      b.onto(
        () =>
          b.seeded('near-wall', () =>
            crag(
              b,
              '-20 -20!,128 -20!,104 40!,70 84!,62 170!,40 214!,52 320!,30 400!,44 500!,30 660!,-20 660!',
              KIRN_ROCK,
              { block: [34, 96], tone: 0.3 },
            ),
          ),
        () => b.shade(rect(-8, -8, 150, 680), (x) => 0.45 * step(80, 0, x), { flow: 1.5 }),
      );
      for (const [x, y, drop] of [
        [44, 24, 150],
        [14, 250, 120],
        [8, 430, 70],
      ] as const)
        hangingGarden(b, [x, y], 70, drop, 9);
    },
    floor(b) {
      const lawn = shape('-8 606!,80 594,160 590!,312 590!,480 594,640 610,776 636!,776 968!,-8 968!');
      turf(b, lawn, LAWN, { blade: [4, 24], tone: (x, y) => 0.3 * glade(x, y), flowers: ['#fff8e0'] });
      const dapple: Field = (x, y) => 0.2 * noise(x + y * 1.4, y, 60, 11) + 0.12 * noise(x, y, 15, 5);
      const farGlade = near(620, 700, 130, 26);
      b.shade(
        lawn,
        (x, y) =>
          step(0.46, 0.32, max(glade(x, y), farGlade(x, y)) + dapple(x, y) * 1.25) * lerp(0.7, 0.95, step(760, 940, y)),
        { flow: -0.15, gap: 4, colour: '#14508c' },
      );
    },
    pool(b) {
      b.haze('#f8d8a8', 0.3, () =>
        shingle(b, '150 600,316 598,460 618,504 650,470 680,400 696,330 718,250 742,150 736,40 700', {
          size: [1.6, 4],
          colours: ['#f0d8b0', '#fcecc8', '#d88c70', '#b098b0'],
        }),
      );
      const shore = fromEdge(WATER);
      const gleam: Field = (x, y) => near(256, 590, 24 + (y - 588) * 0.4, 110)(x, y);
      b.paint(
        WATER,
        (x, y) =>
          POOL(
            0.3 + 0.45 * gleam(x, y) + 0.42 * step(-34, 2, shore(x, y)) * step(610, 670, y) + 0.09 * noise(x, y, 40, 4),
          ),
        { length: 26, vary: 0.08, edge: 0 },
      );
      b.carve(WATER, {
        gap: 3.4,
        length: 15,
        colour: POOL(1),
        width: (x, y) => 0.7 * gleam(x, y) + 0.22 * noise(x, y, 24, 6) - 0.04,
      });
      b.cut('484 652,452 668,396 672,356 694,290 700,250 724,170 722', 2.4, POOL(1));
      for (const [x, y, width] of [
        [158, 606, 34],
        [322, 612, 26],
        [344, 622, 16],
        [492, 672, 36],
        [470, 682, 20],
        [300, 708, 28],
        [322, 712, 15],
      ] as const)
        b.haze('#384c90', 0.2, () => boulder(b, x, y, width, width * 0.6, { tones: KIRN_ROCK, crust: 0 }));
      for (const root of points('508 690,484 700,388 712,366 720,280 740,250 750'))
        fern(b, root, b.random(20, 30), 0.56);
    },
    farTrees(b) {
      for (const [x, y, height, lean, leaves, skin] of [
        [350, 600, 74, 0.1, YELLOWING, FRUIT.crimson],
        [420, 608, 66, -0.1, APPLE_LEAVES, FRUIT.gold],
        [122, 606, 92, 0.12, YELLOWING, FRUIT.crimson],
        [620, 630, 72, 0.1, SEA_GREEN, FRUIT.russet],
        [40, 612, 132, 0.1, APPLE_LEAVES, FRUIT.gold],
        [700, 650, 76, 0.14, YELLOWING, FRUIT.plum],
        [526, 700, 100, 0.12, YELLOWING, FRUIT.plum],
        [684, 730, 90, -0.14, SEA_GREEN, FRUIT.pink],
        [756, 780, 140, -0.06, APPLE_LEAVES, FRUIT.cooker],
      ] as const)
        b.haze('#5878b8', 0.04 + 0.14 * step(720, 590, y), () => appleTree(b, x, y, height, lean, leaves, skin));
    },
    sunbeams(b) {
      const strength: Field = (x, y) => shafts(x, y) * step(690, 0, y) * step(20, 90, y);
      b.blend('screen', () =>
        b.wash(SHEET, (x, y) => fade(mix('#ff8018', '#ffd050', strength(x, y)), 0.8 * strength(x, y))),
      );
      b.carve(rect(100, 40, 600, 560), {
        flow: sunward,
        gap: 5,
        length: 130,
        colour: '#fff0b0',
        alpha: 0.45,
        width: (x, y) => 0.3 * strength(x, y),
      });
      b.glow(452, 606, 120, '#ffc060', 0.75);
      b.glow(...SUN, 210, '#ffb848', 0.95);
      b.glow(...SUN, 90, '#fff8d8', 1);
      for (const [x, y, span, pose] of [
        [452, 196, 34, 'up'],
        [508, 168, 24, 'glide'],
        [392, 330, 26, 'down'],
        [250, 30, 30, 'soar'],
        [430, 40, 22, 'glide'],
      ] as const)
        flyingBird(b, 'fulmar', x, y, span, { pose, rotation: b.jitter(0.4) });
    },
    wreck(b) {
      const keel = curve('-26 764,50 748,122 726');
      b.shade(rough(oval(40, 754, 110, 16), 5, 12), 0.55, { flow: 0 });
      [70, 104, 92, 126, 140, 118, 150, 140].forEach((height, i) => {
        const [x, y] = along(keel, 1 - i / 8);
        const belly = 18 + i * 2;
        const rib = curve([
          [x + 14, y],
          [x - belly * 0.6, y - height * 0.26],
          [x - belly, y - height * 0.64],
          [x - belly * 0.7, y - height],
        ]);
        const [tipX, tipY] = along(rib, 0.95);
        b.haze('#205880', 0.4, () =>
          b.solid(
            ribbon(move(grow(rib, 0.8, [x, y]), 28, -14), (up) => lerp(7, 3, up)),
            OLD_OAK,
            { edge: 0 },
          ),
        );
        b.solid(
          ribbon(rib, (up) => lerp(11, 7, up)),
          (tone: number) => mix(OLD_OAK(tone + 0.1), DRIFTWOOD(tone), 0.35),
          { vary: 0.3, edge: 0.8 },
        );
        for (const splinter of [-2, 1.5])
          b.flick(tipX + splinter, tipY, heading(rib, 1), b.random(12, 18), 3.6, DRIFTWOOD(0.6));
        b.cut(move(rib, 3, 0), 2.2, '#ffd890');
        if (i % 3 === 0) times(7, (_, up) => foliage(b, along(rib, 0.2 + up * 0.4), 9 - up * 4, 6, APPLE_LEAVES, 0.5));
      });
      for (const [plank, colour] of [
        ['-10 750,70 735,140 716', '#782834'],
        ['40 728,90 719,150 703', '#983834'],
        ['76 709,116 702,158 690', '#48303c'],
        ['62 698,116 689,164 677', '#40242c'],
      ] as const)
        wood(b, ribbon(plank, 13), colour, { angle: -0.2 });
      b.at(116, 693, 1, -0.2, () => write(b, 'POMONA', 0, 0, 11, { font: 'sign', colour: '#f4c048', align: 'centre' }));
      b.solid(ribbon('126 730,154 704,168 660,176 622', 12), OLD_OAK);
      b.solid(poly('170 626,177 596,180 608,185 602,182 626'), OLD_OAK);
      b.at(168, 686, 0.68, 0.52, () => figurehead(b));
      for (const root of points('128 740,96 750,52 760,6 772')) fern(b, root, 38, 0.5);
    },
    greatTree(b) {
      for (const [x, y] of CROWN) foliage(b, [x - 2, y + 8], 54, 12, SEA_GREEN, 0.2);
      for (const [line, girth] of LIMBS) appleLimb(b, line, [girth, 5]);
      for (const root of ['612 830,596 860,566 874', '616 830,640 860,668 868']) appleLimb(b, root, [28, 6]);
      appleLimb(b, TRUNK, [58, 8]);
      for (const [x, y] of CROWN) {
        const tone = 0.48 + 0.26 * step(70, 230, hypot(x - 650, (y - 570) * 1.2));
        times(3, (i) =>
          foliage(
            b,
            [x + (i - 1) * 22, y - 10 + b.jitter(11)],
            b.random(19, 27),
            11.5,
            APPLE_LEAVES,
            tone + b.jitter(0.06),
          ),
        );
      }
      for (const root of points('580 880,650 878')) fern(b, root, 36, 0.5, { tones: SEA_GREEN });
    },
    crop(b) {
      for (const [x, y] of CROWN)
        for (const side of [-1, 1]) {
          const [u, v] = [x + side * b.random(10, 28), y + b.random(-8, 20)];
          for (const [dx, dy] of points('0 0,12 6,-2 14').slice(0, b.pick([1, 2, 2, 3])))
            ripeApple(b, u + dx * side, v + dy, b.random(6.6, 8.2), b.jitter(0.4), b.pick([0.1, 0.8, 1, 1]));
        }
    },
    pickers(b) {
      const foot: Point = [418, 852];
      const top: Point = [458, 606];
      const rung = (i: number) => between(foot, top, 0.088 + i * 0.108);
      b.cast(852, [-0.4, 0.26], () => b.haze('#70281c', 0.42, () => fruitLadder(b, foot, top, -0.42)), 0.45);
      figure(b, CAST.crake, {
        at: [rung(3)[0] - 5, rung(3)[1] + 2],
        size: 170,
        pose: 'climb',
        facing: 112,
        head: { nod: 14 },
        adjust: { hips: [0, 51.5, -1], lean: -4 },
        shadow: false,
        carry: false,
        expression: 'calm',
        leftHand: { to: [494, 598], grip: 'loose', palm: 'up' },
        rightHand: [459, 650],
      });
      appleLimb(b, '506 570,500 575,498 583', [3, 1.5]);
      foliage(b, [494, 566], 14, 11.5, APPLE_LEAVES, 0.68);
      ripeApple(b, 497, 590, 8, 0, 1);
      b.cast(846, [-0.4, 0.26], () =>
        figure(b, CAST.ida, {
          at: [338, 846],
          size: 168,
          pose: 'stand',
          facing: 72,
          head: { nod: -24 },
          expression: 'smile',
          carry: false,
          shadow: false,
          leftHand: [380, 742],
          rightHand: [350, 750],
          between: () =>
            basket(b, 368, 762, 42, {
              colour: '#b87838',
              contents: () =>
                points('-12 -16,14 -16,-28 -2,26 -2,0 0').forEach((at) => farApple(b, at, 15, FRUIT.crimson)),
            }),
        }),
      );
      for (const [x, y] of points('388 852,448 862,516 840')) tuft(b, x, y, 15, { tones: LAWN });
    },
    bench(b) {
      bench(b);
      b.detail('bench', rect(78, 744, 216, 178));
    },
    beehive: (b) => b.at(712, 868, 0.58, 0, () => beehive(b)),
    windfalls(b) {
      for (const [x, y] of points(
        '548 770,566 778,672 780,540 826,476 806,556 890,574 900,630 904,420 900,440 912,352 916',
      )) {
        const radius = lerp(4.4, 8.5, (y - 760) / 170);
        b.shadow(oval(x - radius * 0.6, y + radius * 0.8, radius * 1.3, radius * 0.45), 0.55);
        ripeApple(b, x, y, radius, b.jitter(1.5));
      }
      b.shade(oval(468, 900, 40, 10), 0.6, { flow: 0 });
      basket(b, 482, 892, 54, {
        colour: '#c08844',
        handle: true,
        contents: () =>
          points('-12 -20,12 -21,-30 -8,30 -8,0 -10,-18 2,18 2,0 6').forEach((at) =>
            ripeApple(b, ...at, 12.5, b.jitter(0.8)),
          ),
      });
    },
    undergrowth(b) {
      for (const [x, y, length, tone, tones, lean] of [
        [20, 850, 70, 0.4, APPLE_LEAVES, 0.1],
        [-14, 920, 120, 0.3, SEA_GREEN, 0.4],
        [226, 985, 72, 0.44, APPLE_LEAVES, 0],
        [130, 990, 90, 0.56, BRACKEN, 0],
        [24, 996, 140, 0.46, APPLE_LEAVES, 0.2],
        [392, 984, 74, 0.46, APPLE_LEAVES, 0],
        [480, 996, 70, 0.46, SEA_GREEN, 0],
        [650, 988, 92, 0.56, BRACKEN, -0.1],
        [764, 990, 126, 0.46, APPLE_LEAVES, -0.4],
      ] as const)
        fern(b, [x, y], length, tone, { tones, angle: lean - PI / 2 });
      wildFlower(b, 'redCampion', 290, 978, 70, { stems: 7 });
      wildFlower(b, 'harebell', 540, 984, 60, { stems: 7 });
    },
    motes(b) {
      for (const [x, y] of b.scatter(oval(450, 400, 200, 300), 24))
        if (b.chance(shafts(x, y) * 0.6)) b.dot(x, y, 0.6 + abs(b.jitter(1.1)), '#fff8d0', 0.9);
    },
    nearBough(b) {
      for (const twig of ['800 0,730 10,660 -6', '800 90,760 150,756 230', '800 30,740 70,700 130'])
        nearShoot(b, curve(twig), 0.24);
      const twigs = ['800 60,730 56,680 76,640 112', '790 130,744 170,716 214'].map((twig) => curve(twig));
      for (const twig of twigs) {
        nearShoot(b, twig, 0.62);
        appleLimb(b, twig, [11, 4]);
      }
      for (const [x, y, radius] of [
        [726, 92, 29],
        [664, 128, 27],
        [730, 226, 28],
      ] as const)
        ripeApple(b, x, y, radius, b.jitter(0.3), 0.5);
    },
  },
);
