import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { cos, lerp, nth, PI, sin, sqrt, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  move,
  oval,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { crag, shingle } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { fruitLadder } from '../props/fruit-ladder';
import { HEATHERS } from '../props/heather-sprig';
import { APPLE_LEAVES, appleLimb, fern, KIRN_ROCK, leafClump, ripeApple } from '../props/kirn-orchard';

const POOL = ramp('#103c64 #0c7c94 #18b8b4 #78e8cc #f0ffe0');
const LAWN = ramp('#10303c #1c5c44 #4c943c #a4c840 #f4ec78');
const STRAW = ramp('#542c28 #a86420 #e8ac38 #fff0a0');
const DRIFTWOOD = ramp('#302c50 #787084 #c4b8ac #fcf0d8');
const OLD_OAK = ramp('#181428 #3c2c38 #74503c #d8a868');
const GOWN = ramp('#0c2c38 #106048 #28a060 #b0e898');
const BRACKEN = ramp('#401c28 #984020 #e08828 #fcd468');

const LIP = curve('190 -8,250 44,350 78,470 92,590 80,700 92,776 66');
const ARCH = rough(shape('500 470!,506 380,530 300,584 250,644 256,690 320,708 400,716 470!'), 6, 26);
const WATER = shape('500 452!,716 452!,776 470!,776 590!,680 606,560 590,470 556,436 524,470 504,500 488');
const SUN: Point = [960, -380];
const bearing = rays(...SUN);
const shafts: Field = (x, y) =>
  step(0.1, 0.7, sin(bearing(x, y) * 46 + 1)) * step(2.42, 2.25, bearing(x, y)) * step(1.85, 2, bearing(x, y));
const glade = near(450, 740, 300, 130);

/** One of the farther trees, standing on x, y and leaning by `lean` of its height. */
function appleTree(b: Brush, x: number, y: number, height: number, lean: number, tone: number) {
  const fork: Point = [x + lean * height * 0.5, y - height * 0.36];
  const crown = times(7, (i, t): Point => [
    x + lean * height + cos(t * PI) * height * b.random(0.3, 0.38),
    y - height * (0.56 + sin(t * PI) * (i % 2 ? 0.3 : 0.2)),
  ]);
  const leafLength = 5 + height * 0.028;
  b.shade(b.blob(x - height * 0.3, y + height * 0.05, height * 0.44, height * 0.07), 0.6, { flow: 0 });
  for (const at of crown) leafClump(b, between(at, fork, 0.1), height * 0.2, leafLength, tone - 0.36);
  for (const at of crown) {
    const [elbowX, elbowY] = between(fork, at, 0.5);
    appleLimb(b, [fork, [elbowX + b.jitter(height * 0.06), elbowY + height * 0.03], at], [height * 0.04, 1.5]);
  }
  appleLimb(
    b,
    [[x, y], [x - lean * height * 0.3, y - height * 0.14], [fork[0] + lean * 30, y - height * 0.27], fork],
    [height * 0.095, height * 0.06],
  );
  for (const [u, v] of crown)
    leafClump(b, [u + 3, v - height * 0.05], height * 0.145, leafLength, tone + b.jitter(0.08));
  for (const at of b.scatter(
    oval(x + lean * height, y - height * 0.68, height * 0.43, height * 0.23),
    9 + height * 0.06,
  ))
    ripeApple(b, ...at, 2.6 + height * 0.015, b.jitter(0.4));
}

/** The Pomona's figurehead on her stem post, about 210 high, leaning out to the left. */
function figurehead(b: Brush) {
  const paintedWood = ramp('#8c5058 #e8b088 #fff0cc');
  b.solid('20 6!,26 -50,14 -110,-2 -140!,20 -146!,46 -100,56 -44,54 6!', OLD_OAK);
  b.solid('-34 -190,-16 -196,-2 -180,6 -158,20 -140!,-6 -142,-24 -160', STRAW, { vary: 0.3 });
  b.solid(ribbon('-28 -170,-22 -148', 11), paintedWood);
  const gown = shape('-34 -150!,-10 -154,0 -136,4 -110,24 -76,30 -30,24 -10!,4 -30,-14 -66,-22 -102,-38 -124,-42 -138');
  b.solid(gown, GOWN);
  for (const fold of ['-14 -100,-2 -62,18 -22', '-6 -102,10 -66,24 -30', '0 -104,18 -74,26 -48']) {
    b.cut(fold, 3, GOWN(0.05));
    b.cut(move(curve(fold), 3, -1), 1.8, GOWN(0.95));
  }
  b.line('-24 -104,-10 -104,4 -112', 4.5, STRAW(0.75));
  b.solid('-42 -186,-30 -192,-18 -182,-20 -166,-32 -158,-41 -162,-43 -169!,-48 -172!,-44 -178', paintedWood, {
    vary: 0.03,
    from: -2.6,
  });
  b.solid('-45 -185!,-36 -198,-18 -196,-10 -180,-14 -162!,-25 -174,-30 -185', STRAW, { vary: 0.3 });
  b.dot(-38, -178, 1.5);
  b.dot(-33, -170, 3.6, '#ec6c60', 0.7);
  b.cut('-43 -166,-40 -165,-37 -166', 2, '#b82030');
  basket(b, -52, -96, 42, {
    contents: () => points('-26 -6,24 -6,0 -22,0 0').forEach((at) => ripeApple(b, ...at, 18)),
  });
  b.solid(
    ribbon('-14 -120,-26 -104,-50 -98', (t) => lerp(10, 7, t)),
    paintedWood,
  );
  b.solid('-24 -146,-10 -148,-5 -130,-10 -116,-22 -120', GOWN);
  const scroll = times(50, (_, t): Point => [18 + cos(t * 13) * 17 * (1 - t), -18 + sin(t * 13) * 17 * (1 - t)]);
  b.flat(oval(19, -17, 18), STRAW(0.1));
  b.line(scroll, 4.4, STRAW(0.75));
}

/** The bench, 250 long, about the ground under its middle. */
function bench(b: Brush) {
  const spar = (line: string, girth: number) =>
    b.solid(
      ribbon(line, (_, x, y) => girth * (1 + 0.25 * noise(x, y, 18))),
      DRIFTWOOD,
      { vary: 0.26, length: 34, edge: 1.2 },
    );
  b.shade('-176 22,-110 -22,110 -26,116 0,40 26', 0.8, { flow: -0.2 });
  for (const post of ['-96 -14,-100 -80,-110 -146', '104 -20,106 -90,116 -150']) spar(post, 13);
  for (const splat of [
    '-66 -66,-72 -100,-68 -130',
    '-34 -66,-30 -100,-38 -136',
    '4 -66,2 -96,4 -124',
    '40 -68,38 -104,46 -138',
    '74 -68,80 -100,76 -136',
  ])
    spar(splat, 8);
  spar('-124 -122,-90 -130,-50 -140,4 -124,56 -143,98 -136,130 -128', 16);
  for (const leg of ['-104 -44,-108 -16,-116 12', '96 -46,104 -20,104 8']) spar(leg, 16);
  spar('-108 -12,-10 -18,102 -16', 7);
  wood(b, '-130 -46!,0 -44,122 -50!,121 -36!,0 -31,-128 -32!', '#747494');
  const seat = shape('-108 -76!,0 -76,118 -80!,122 -50!,0 -44,-130 -46!');
  wood(b, seat, '#98a4ac', { knots: 2 });
  for (const x of [-66, 64]) {
    const polish = near(x, -60, 40, 22);
    b.wash(seat, (u, v) => fade('#d89850', polish(u, v) * 1.3));
    b.carve(seat, { gap: 3, length: 44, colour: '#ffe8a8', width: (u, v) => polish(u, v) - 0.25 });
    b.cut(arc(x, -49, 44, 6, 0, PI), 6, '#e0a860');
    b.cut(arc(x, -46, 46, 8, 0, PI), 2, DRIFTWOOD(0));
  }
  b.cut('-120 -61,0 -59,120 -65', 2, DRIFTWOOD(0));
  for (const at of points('-107 -127,113 -133,-69 -134,77 -139,-104 -39,97 -42')) b.dot(...at, 2.2, '#8c3820');
  ripeApple(b, 0, -68, 11);
}

/** A straw skep on its stool, about the ground. */
function beehive(b: Brush) {
  b.shade(oval(-30, 4, 76, 14), 0.8, { flow: 0 });
  for (const leg of ['-36 -36,-46 4', '36 -36,46 2', '4 -36,6 10']) b.solid(ribbon(leg, 10), OLD_OAK);
  b.solid(oval(0, -36, 64, 15), DRIFTWOOD);
  times(10, (_, t) => {
    const [half, level] = [50 * sqrt(1 - (t * 0.97) ** 2.6), -48 - t * 84];
    const coil = arc(0, level, half, half * 0.17, 0, PI);
    b.fill(oval(0, level, half + 2, half * 0.2 + 4), STRAW(0.2));
    b.line(coil, 11, STRAW(0.05));
    times(half * 0.9, (i, u) => {
      const [x, y] = along(coil, u);
      b.flick(x - 3, y + 4.5, -1.05, 11, 2.8, STRAW((i % 6 ? 0.66 : 0.3) + x / 150 + b.jitter(0.1)));
    });
  });
  b.flat('-6 -35!,-4 -47,6 -50,15 -46,17 -35!', OLD_OAK(0));
  for (const [x, y] of points('24 -44,62 -74,82 -104,58 -134,96 -62,-62 -112,26 -158'))
    b.at(x, y, 1, b.jitter(0.7), () => {
      b.fill(oval(-1, -4.5, 2.6, 4), '#fffcec');
      b.flat(oval(0, 0, 5.4, 3.2), '#fcb420');
      for (const band of [-2.4, 0.6, 4]) b.line(segment(band, -2.6, band, 2.6), 1.4);
    });
}

const GREAT_LIMBS = [
  ['146 440,90 420,60 370,10 340', 18],
  ['160 470,200 400,186 340,216 270', 18],
  ['236 440,280 380,320 310,390 290,440 256', 18],
  ['176 660,130 590,84 560,60 480,-10 430', 32],
  ['178 680,216 590,214 520,246 420,270 290', 36],
] as const;
const GREAT_CROWN = points(
  '206 246,126 270,284 244,46 296,358 246,428 244,170 316,250 312,92 346,6 366,322 292,40 412,200 376',
);

export default scene(
  { colour: '#fff0a8', shade: '#30346c', ink: '#1c142c', from: -0.95 },
  {
    sky: (b) => sky(b, rect(150, -8, 630, 130), ramp('#3c98d0 #9cdce0 #fff4c0'), { sun: [740, 0] }),
    fence(b) {
      const tops = times(9, (_, t): Point => {
        const [x, y] = along(LIP, lerp(0.14, 0.97, t));
        const top: Point = [x + b.jitter(5), y - 30];
        b.line([[x, y], top], 3, OLD_OAK(0.3));
        return top;
      });
      for (const drop of [4, 13]) b.line(move(tops, 0, drop), 0.8);
      b.at(486, 88, 1, 0.1, () => {
        b.line('0 0,0 -40', 4.5, OLD_OAK(0.3));
        b.flat(rect(-36, -60, 72, 24), '#fcf0d4', 1.2);
        write(b, 'DANGER', 0, -42, 16, { font: 'sign', colour: '#c02028', align: 'centre', fit: 64 });
      });
    },
    walls(b) {
      const wall = [...points('-20 560,-20 -20'), ...LIP, ...points('790 66,790 560')];
      const sunlit = near(380, 230, 230, 200);
      crag(b, wall, KIRN_ROCK, {
        block: [44, 96],
        shear: 0.1,
        tone: (x, y) => 0.36 + 0.46 * sunlit(x, y) + 0.12 * noise(x, y, 60, 400),
      });
      b.carve(wall, {
        flow: (x) => (440 - x) / 1500,
        gap: 18,
        length: 90,
        colour: KIRN_ROCK(0.15),
        alpha: 0.5,
        width: (x, y) => 0.2 * noise(x, y, 300, 26) + 0.08,
      });
      b.clip(wall, () => b.shade(rough(ribbon(LIP, 86), 12, 30), 0.7, { flow: 1.5 }));
      times(520, () => {
        const [x, y] = along(LIP, b.random());
        b.flick(x, y - 4, PI / 2 + b.jitter(0.4), b.random(8, 26), 3, APPLE_LEAVES(b.random(0.2, 0.7)));
        b.dot(x + b.jitter(5), y - b.random(-3, 10), b.random(1.4, 3), b.pick(HEATHERS)(b.random(0.2, 0.9)));
      });
    },
    seaArch(b) {
      crag(b, grow(ARCH, 1.22, [640, 470]), KIRN_ROCK, {
        block: [26, 34],
        tone: (x) => 0.1 + 0.14 * step(620, 480, x),
      });
      b.clip(ARCH, () => {
        sky(b, rect(490, 240, 240, 160), ramp('#58b8dc #b8ecdc #fff8c8'));
        b.paint(rect(490, 384, 240, 90), (_, y) => POOL(0.25 + (y - 384) / 170), { vary: 0.3, edge: 0 });
      });
      crag(b, '626 408!,632 372,646 344!,660 362,668 390,684 408!', KIRN_ROCK, { block: [12, 24] });
      surf(b, '618 408,654 411,690 408', 3);
      for (const line of ['510 446,560 438,620 444', '560 420,590 416,616 420', '630 456,670 450,712 456'])
        surf(b, line, 2.4);
      flyingBird(b, 'gull', 690, 30, 54, { pose: 'glide' });
      flyingBird(b, 'gull', 596, 322, 52, { pose: 'up' });
    },
    stair(b) {
      b.fill(poly('292 164,288 136,296 122,298 98,308 116,308 134,317 148,316 162'), KIRN_ROCK(0));
      const steps = times(19, (i): Point => [288 - i * 16.5, 160 + i * 6.4]);
      b.shade([...steps, ...move(steps, 20, 56).reverse()], 0.75);
      for (const [x, y] of steps) {
        b.paint(rect(x, y, 32, 17), KIRN_ROCK(b.random(0.55, 0.7)), { edge: 0.8 });
        b.fill(rect(x - 1, y - 1, 22, 3.4), KIRN_ROCK(1));
      }
      const posts = steps.filter((_, i) => i % 3 === 0);
      for (const [x, y] of posts) b.flat(rect(x + 2, y - 30, 4, 30), OLD_OAK(0.2));
      posts.slice(1).forEach(([x, y]) =>
        rope(
          b,
          [
            [x + 4, y - 26],
            [x + 30, y - 30],
            [x + 53, y - 45],
          ],
          2.8,
          '#fce4a8',
        ),
      );
    },
    wallFerns(b) {
      for (const [x, y] of points(
        '366 166,440 196,530 176,606 200,690 190,752 236,730 312,474 270,760 400,650 150,110 190,30 230',
      )) {
        b.shadow(b.blob(x - 10, y + 10, 26, 16), 0.4);
        times(5, () => {
          const [across, drop] = [x + b.jitter(18), b.random(24, 80)];
          times(drop / 4, (i, t) =>
            leaf(
              b,
              across + 3 * sin(t * 5 + across),
              y + t * drop,
              i % 2 ? 0.7 : 2.4,
              9 - t * 4,
              APPLE_LEAVES(b.random(0.2, 0.6)),
              { width: 0.7 },
            ),
          );
        });
        fern(b, [x, y], b.random(30, 56), b.random(0.42, 0.62), { angle: -PI / 2 + b.jitter(0.9) });
      }
    },
    floor(b) {
      turf(b, shape('-8 500!,200 486,440 464,504 468!,776 560!,776 968!,-8 968!'), LAWN, {
        blade: [10, 30],
        tone: (x, y) => 0.36 * glade(x, y) - 0.12,
        flowers: ['#fff8e0'],
      });
    },
    pool(b) {
      shingle(b, '500 474!,466 496,414 518,450 574,556 612,680 628,790 612!,790 500!', {
        size: [2.5, 6],
        colours: ['#f0d8b0', '#fcecc8', '#d88c70', '#b098b0'],
      });
      const skylight = near(596, 490, 96, 120);
      b.paint(
        WATER,
        (x, y) => POOL(0.26 + 0.42 * skylight(x, y) + 0.26 * step(520, 600, y) + 0.1 * noise(x, y, 50, 7)),
        { length: 30, edge: 0 },
      );
      b.carve(WATER, {
        gap: 5,
        length: 20,
        colour: POOL(1),
        width: (x, y) => 0.5 * skylight(x, y) + 0.25 * noise(x, y, 30, 8),
      });
      b.cut('436 524,470 556,560 590,680 606,776 590', 4, POOL(1));
    },
    farTrees(b) {
      for (const [x, y, height, lean, tone] of [
        [456, 484, 118, 0.06, 0.66],
        [282, 500, 100, -0.1, 0.66],
        [190, 506, 92, 0.1, 0.62],
        [104, 516, 96, -0.08, 0.62],
        [20, 540, 100, 0.1, 0.6],
        [270, 600, 134, 0.1, 0.68],
        [100, 636, 126, 0.1, 0.6],
        [14, 690, 160, 0.12, 0.56],
        [388, 616, 96, 0.1, 0.56],
      ] as const)
        b.haze('#b8e0c0', 0.16 * step(660, 480, y), () => appleTree(b, x, y, height, lean, tone));
    },
    wreck(b) {
      b.shade(oval(670, 668, 130, 16), 0.7, { flow: 0 });
      for (const [side, veil] of [
        [-1, 0.3],
        [1, 0],
      ] as const)
        b.haze('#186878', veil, () =>
          [150, 176, 132, 184, 160].forEach((height, i) =>
            b.at(676 + i * 24 - side * 8, 650 - i * 5 + side * 10, 1, 0, () => {
              const rib = curve([
                [0, 0],
                [side * 16, -height * 0.35],
                [side * 18, -height * 0.7],
                [side * 6, -height],
              ]);
              b.solid(
                ribbon(rib, (t) => lerp(14, 11, t)),
                OLD_OAK,
                { vary: 0.3 },
              );
              for (const splinter of [-3.5, 0, 3.5])
                b.flick(
                  side * 6 + splinter,
                  8 - height,
                  -PI / 2 - side * 0.25,
                  b.random(14, 28),
                  4,
                  OLD_OAK(0.45 + splinter / 12),
                );
            }),
          ),
        );
      for (const [plank, colour] of [
        ['660 660,720 658,790 644', '#a8302c'],
        ['660 640,710 639,768 628', '#40242c'],
        ['660 620,690 620,726 616', '#584050'],
        ['650 560,710 566,790 556', '#a07c58'],
      ] as const)
        wood(b, ribbon(plank, 20), colour, { angle: -0.1 });
      b.at(720, 643, 1, -0.1, () => write(b, 'POMONA', 0, 0, 15, { font: 'sign', colour: '#f4c048', align: 'centre' }));
      b.at(620, 668, 0.98, 0, () =>
        b.onto(
          () => b.seeded('figurehead', () => figurehead(b)),
          () =>
            b.carve(rect(-36, -170, 96, 180), {
              flow: 1.2,
              gap: 5,
              length: 30,
              colour: '#d8c098',
              width: (x, y) => 0.7 * noise(x, y, 12, 30),
            }),
        ),
      );
      for (const root of points('664 682,762 684')) fern(b, root, 40, 0.46);
    },
    dapples(b) {
      const canopy = near(110, 830, 290, 90);
      b.shade(rect(-8, 380, 360, 300), (x, y) => 0.42 * step(330, 120, x) * step(380, 430, y) * step(670, 560, y), {
        flow: -0.2,
        gap: 5,
      });
      b.shade(
        rect(-8, 660, 784, 310),
        (x, y) => 0.75 * step(0.35, 0.55, canopy(x, y) + step(860, 990, y) * 0.7 + 0.36 * noise(x + y, y, 44, 12)),
        { flow: -0.2, gap: 6 },
      );
    },
    greatTree(b) {
      for (const [x, y] of GREAT_CROWN) leafClump(b, [x - 4, y + 14], 62, 17, 0.2);
      for (const [line, girth] of GREAT_LIMBS) appleLimb(b, line, [girth, 6]);
      appleLimb(b, '194 822,204 750,176 680,160 600,146 540,160 470,130 390,120 300', [70, 10]);
      b.solid(oval(192, 716, 9, 14), OLD_OAK, { from: 2, edge: 2.4 });
      for (const [x, y] of GREAT_CROWN) leafClump(b, [x + 6, y - 8], 40, 17, 0.5 + x / 2200 + (330 - y) / 900);
      for (const [x, y] of GREAT_CROWN)
        for (const [dx, dy] of points('-30 14,-12 26,22 18,6 -12'))
          if (b.chance(0.95))
            ripeApple(b, x + dx + b.jitter(7), y + dy + b.jitter(7), b.random(8.5, 11), b.jitter(0.4));
      for (const root of points('164 830,228 832,196 842')) fern(b, root, 50, 0.52);
    },
    pickers(b) {
      const [foot, top]: [Point, Point] = [
        [384, 770],
        [338, 352],
      ];
      for (const [x, y] of points('276 762,326 776,426 766')) b.shadow(oval(x, y, 20, 5), 0.5);
      b.shade(oval(456, 718, 66, 9), 0.6, { flow: 0 });
      b.cast(770, [-0.5, 0.14], () => fruitLadder(b, foot, top, 0.25), 0.4);
      figure(b, CAST.crake, {
        at: [388, 532],
        size: 215,
        pose: 'climb',
        facing: -70,
        above: -4,
        shadow: false,
        carry: false,
        expression: 'cross',
        head: { turn: 75, nod: 12 },
        leftFoot: between(foot, top, 0.62),
        rightFoot: between(foot, top, 0.62),
        leftHand: between(foot, top, 0.9),
        rightHand: [316, 350],
      });
      ripeApple(b, 314, 342, 11);
      figure(b, CAST.ida, {
        at: [494, 712],
        size: 200,
        pose: 'carry',
        facing: -62,
        head: { nod: -28 },
        expression: 'surprised',
        carry: false,
        between: ({ leftHand, rightHand }) => {
          const [x, y] = between(leftHand, rightHand, 0.5);
          basket(b, x - 6, y + 16, 54, {
            contents: () => points('-28 -2,26 -2,-10 -14,12 -14,0 2').forEach((at) => ripeApple(b, ...at, 15)),
          });
        },
      });
    },
    bench(b) {
      b.at(604, 884, 1.04, 0.02, () => {
        bench(b);
        b.detail('bench', rect(-136, -158, 272, 178));
      });
    },
    beehive: (b) => b.at(72, 838, 0.95, 0, () => beehive(b)),
    windfalls(b) {
      for (const [x, y] of points('250 690,560 712,584 700,316 790,262 866,426 836,200 880,452 912,580 916,610 930')) {
        const radius = lerp(6, 14, (y - 680) / 250);
        b.shadow(oval(x - radius * 0.7, y + radius * 0.8, radius * 1.3, radius * 0.4), 0.55);
        ripeApple(b, x, y, radius, b.jitter(1.5));
      }
      b.shade(oval(300, 940, 90, 16), 0.8, { flow: 0 });
      basket(b, 336, 936, 132, {
        handle: true,
        depth: 0.42,
        contents: () =>
          points('-12 -20,12 -21,-30 -8,30 -8,0 -10,-18 2,18 2,0 6').forEach((at) =>
            ripeApple(b, ...at, 12.5, b.jitter(0.8)),
          ),
      });
    },
    undergrowth(b) {
      fern(b, [176, 984], 110, 0.6, { tones: BRACKEN });
      fern(b, [30, 990], 160, 0.5);
      wildFlower(b, 'redCampion', 506, 976, 70, { stems: 5 });
      wildFlower(b, 'harebell', 650, 980, 64, { stems: 5 });
      fern(b, [770, 990], 140, 0.46);
    },
    sunbeams(b) {
      const strength: Field = (x, y) => shafts(x, y) * step(760, 60, y);
      b.blend('screen', () =>
        b.wash(SHEET, (x, y) => fade(mix('#ff9820', '#ffd050', strength(x, y)), 0.46 * strength(x, y))),
      );
      b.carve(rect(0, 0, 768, 330), {
        loose: true,
        flow: bearing,
        gap: 7,
        length: 120,
        colour: '#fff0b0',
        alpha: 0.5,
        width: (x, y) => 0.24 * strength(x, y),
      });
    },
    nearBough(b) {
      const twigs = ['-20 30,60 56,130 44,220 70', '40 50,60 100,40 140'];
      const sprays = points('10 10,90 6,170 14,10 90,130 60,210 54,60 70');
      for (const at of [...sprays, ...points('30 156,104 104,186 106')]) leafClump(b, at, 50, 38, 0.24);
      twigs.forEach((twig, i) => appleLimb(b, twig, [nth([20, 11], i), 6]));
      for (const at of sprays) leafClump(b, at, 24, 38, 0.62);
      for (const [x, y, radius] of [
        [186, 104, 25],
        [104, 96, 29],
        [40, 156, 28],
      ] as const)
        ripeApple(b, x, y, radius, b.jitter(0.3), 0.35);
    },
  },
);
