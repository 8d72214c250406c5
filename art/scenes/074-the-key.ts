import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rings, type Field } from '../medium/fields';
import { abs, fract, lerp, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  heading,
  move,
  oval,
  polar,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';
import { streak } from '../motifs/clouds';
import { drystoneWall } from '../motifs/masonry';
import { boulder } from '../motifs/rock';
import { glitter, ripples } from '../motifs/sea';
import { sun } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { snowCap } from '../motifs/weather';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { featherOutline } from '../props/feather-outline';

const DAWN = ramp('#28387c #3c64a8 #8c80bc #ec8ca0 #fcb078 #ffe498');
const SNOW = ramp('#3c4c9c #6c88d0 #a8b0e4 #f4c0cc #ffe4d8 #fffaec');
const PLUMAGE = ramp('#4c54a0 #94a0dc #e4c8dc #ffecd8 #fffef4');
const LOCH = ramp('#14285c #1c548c #4c84b0 #d890a8 #fcc888');
const REED = ramp('#5c2c34 #a85c28 #e8a030 #fcd868 #fff4b8');
const OTTER = ramp('#24142c #4c2830 #84482c #c88448 #fcd090');
const SUN: Point = [96, 372];
const HORIZON = 398;
const NEAR_SHORE = curve('-8 690,90 668,200 672,300 712,370 770,460 790,560 750,660 680,776 640');

/** A wing as its leading edge, from shoulder to the root of the last quill, and the line of its feathers' tips. */
type Wing = readonly [leading: string, trailing: string];

function wing(b: Brush, [leading, trailing]: Wing, tone: number) {
  const [roots, tips] = [curve(leading), curve(trailing)];
  for (const [reach, count, width, lift] of [
    [1, 24, 21, -0.1],
    [0.62, 24, 17, 0.04],
    [0.38, 26, 14, 0.14],
    [0.2, 30, 11, 0.22],
  ] as const)
    times(count, (_, t) => {
      const [root, tip] = [along(roots, t), along(tips, t)];
      const [dx, dy] = [tip[0] - root[0], tip[1] - root[1]];
      const length = Math.hypot(dx, dy) * reach * b.random(0.96, 1.04);
      const { shaft, vane } = featherOutline(root, Math.atan2(dy, dx) + 0.1, length, width, -0.1);
      const own = tone + lift + 0.36 * (t - 0.55) + b.jitter(0.03);
      b.fill(move(vane, 1, 2.4), PLUMAGE(own - 0.4), 0.5);
      b.fill(vane, (x, y) => {
        const out = Math.hypot(x - root[0], y - root[1]) / length;
        return mix(PLUMAGE(own - 0.16 + 0.34 * out), '#ffc078', reach * t * out * out * 0.6);
      });
      b.key(vane, reach === 1 ? 0.9 : 0.6, PLUMAGE(reach === 1 ? 0 : own - 0.42));
      if (reach > 0.5) b.cut(shaft, 1.3, '#f8c898');
    });
  b.cut(roots, 15, PLUMAGE(tone + 0.24));
  b.cut(move(roots, -6, -1), 3.4, '#ffd898');
}

const UPSTROKE: readonly [Wing, Wing] = [
  ['-30 -16,-62 -70,-84 -130,-76 -190', '40 -20,30 -90,10 -170,-20 -250,-72 -300'],
  ['-26 -4,-12 -70,4 -134,60 -186', '84 -6,134 -56,176 -120,204 -196,180 -276'],
];
const REACHING: readonly [Wing, Wing] = [
  ['-30 -16,-70 -56,-116 -92,-160 -130', '40 -20,0 -90,-60 -160,-140 -216,-236 -206'],
  ['-26 -4,10 -52,62 -88,130 -100', '70 16,130 4,190 -20,244 -64,268 -126'],
];
const DOWNSTROKE: readonly [Wing, Wing] = [
  ['-30 10,-62 44,-84 84,-84 120', '30 20,10 70,-10 120,-40 170,-76 200'],
  ['-30 -10,-26 40,-14 86,22 124', '76 -8,104 40,124 96,134 150,112 204'],
];

/** A whooper flying left, about its body's middle; it is 430 from bill to tail. */
function swan(b: Brush, [far, nearer]: readonly [Wing, Wing], legs: readonly string[]) {
  wing(b, far, 0.36);
  for (const leg of legs) {
    b.flat(
      ribbon(leg, (t) => 11 - t * 5),
      '#282440',
    );
    b.at(...along(leg, 1), 1, heading(leg, 1), () => {
      b.flat('-3 -3!,34 -16!,31 -6,38 1!,30 7,31 17!,-3 3!', '#383454');
      for (const toe of [-0.43, 0.02, 0.5]) b.flick(0, 0, toe, 35, 2, '#8c84a8');
    });
  }
  const body = shape(
    '-246 -58!,-232 -72,-212 -73,-188 -58,-150 -38,-104 -28,-60 -30,0 -34,64 -20,112 4,156 16!,116 34,64 48,0 52,-52 38,-92 10,-150 -10,-194 -34,-220 -42,-244 -42!',
  );
  const form = b.solid(body, (tone) => PLUMAGE(0.2 + tone * 0.92), { from: -2.2, vary: 0.04, edge: 0 });
  b.clip(body, () => {
    for (const [x, y] of b.scatter(rect(-80, -30, 220, 84), 15, 8))
      b.flick(x, y, 0.5, 17, 1.4, PLUMAGE(0.42 + form.tone(x, y) * 0.36), -0.4);
    b.cut('-222 -42,-194 -34,-150 -10,-92 10,-52 38,0 52,64 48', 8, '#fcc088', 0.85);
  });
  b.key(body, 1.2, '#3c3874');
  b.flat('-229 -61!,-243 -63!,-262 -51,-281 -44,-281 -39!,-260 -39,-240 -43!', '#fcc820', 1);
  b.fill('-257 -55!,-270 -48,-282 -45,-282 -38!,-250 -40!,-267 -44!', '#201c34');
  b.line('-280 -41,-258 -42,-240 -46', 0.9);
  b.dot(-226, -61, 3);
  b.dot(-227, -62, 0.9, '#fff');
  wing(b, nearer, 0.56);
}

/** A band of small clouds, each lit from beneath. `glow` is the sky's tone behind them. */
function dappledCloud(b: Brush, band: string, breadth: number, glow: Field) {
  const fromMiddle = fromPath(band);
  for (const [x, y] of b.scatter(ribbon(band, breadth * 2.4), 40, 13)) {
    const size = b.random(0.7, 1.2) * (1.25 - fromMiddle(x, y) / breadth / 1.4);
    const fleece = b.blob(x, y, 25 * size, 6.5 * size, 0.3, 14);
    b.fill(move(fleece, -2, 3 * size), mix(DAWN(glow(x, y) + 0.45), '#ffe8c0', 0.3));
    b.paint(fleece, mix(DAWN(glow(x, y)), b.pick(['#9c549c', '#c0609c', '#e07ca0']), 0.8), { edge: 0, vary: 0.1 });
  }
}

/** Wind-carved snow: pink where it faces the sun and blue in the lee of each drift. */
function drifts(b: Brush, area: ShapeLike, size: number, lift: Field) {
  const drift: Field = (x, y) => (y + x * 0.16 + size * 0.8 * noise(x, y, size * 4, size * 3)) / size;
  const tone: Field = (x, y) =>
    0.82 - 0.46 * (1 - fract(drift(x, y))) ** 1.4 * step(-0.8, 0.3, noise(x, y, size * 3, size)) + lift(x, y);
  b.wash(area, (x, y) => SNOW(tone(x, y)), 1);
  b.carve(area, {
    flow: contours(drift),
    gap: 3.4,
    length: 30,
    width: 0.45,
    colour: (x, y) => SNOW(tone(x, y) + b.jitter(0.13)),
  });
}

function reed(b: Brush, [x, y]: Point, height: number, lean: number, tones: Ramp = REED) {
  const stem = curve([
    [x, y],
    [x + lean * height * 0.3, y - height * 0.55],
    [x + lean * height, y - height],
  ]);
  const [tone, girth] = [b.random(0.3, 0.75), 0.6 + height / 120];
  b.line(move(stem, girth * 0.5, 0), girth, tones(tone - 0.35));
  b.line(stem, girth * 0.8, tones(tone + 0.1));
  times(3, (i) =>
    b.flick(
      ...along(stem, 0.25 + i * 0.2 + b.jitter(0.08)),
      b.pick([-1, -0.8, -2.3]),
      height * b.random(0.16, 0.26),
      girth * 2,
      tones(tone + b.jitter(0.25)),
      0.5,
    ),
  );
  times(height / 5, () =>
    b.flick(
      ...along(stem, b.random(0.84, 1)),
      -1.1 + lean + b.jitter(0.5),
      height * b.random(0.06, 0.13),
      girth * 0.8,
      tones(b.random(0.2, 1)),
      0.8,
    ),
  );
}

function reedBed(b: Brush, foot: string, count: number, height: number) {
  const feet = times(count, (_, t): Point => polar(...along(foot, t), b.random(7), b.random(height * 0.1)));
  for (const at of feet) b.flick(...at, 0.5, height * 0.7, 1 + height / 90, SNOW(0.16), 0.05, 0.4);
  for (const at of feet) reed(b, at, height * b.random(0.6, 1.1), b.random(-0.08, 0.24));
}

function hollow(b: Brush, outline: Shape) {
  b.fill(move(outline, 1.4, 1.6), SNOW(1));
  b.fill(outline, SNOW(0.1));
}

function standingBunting(b: Brush) {
  for (const leg of ['-2 14,0 25!,7 26', '6 14,9 24!,16 24']) b.line(leg, 1.5);
  b.flat('-16 -3!,-44 -4!,-39 1!,-43 7!,-16 8!', '#282440');
  const rusty = near(18, -12, 15, 13);
  b.coat(
    '-24 2,-6 -10,8 -14,17 -22,28 -18,30 -6,22 10,4 17,-12 12',
    (x, y, tone) => mix(PLUMAGE(0.78 + tone * 0.4), '#e09850', rusty(x, y) * abs(sin(y / 4))),
    { length: 6, edge: 0.5 },
  );
  b.flat('29 -15!,38 -11!,29 -7!', '#f8b030', 0.6);
  b.dot(23.5, -13, 1.8);
  b.flat('10 -8,-6 -10,-30 2!,-8 7,6 3', '#b87040', 0.6);
  b.cut('4 2,-6 4,-16 2', 5, '#fffaf0');
  times(4, (i) => b.flick(4 - i * 6, -7 + i * 1.6, 2.85, 13, 2.2));
}

/** A snow bunting from above, flying right. Its wings are swept back by `sweep` radians. */
function flyingBunting(b: Brush, sweep: number) {
  for (const side of [-1, 1])
    b.at(0, 0, [1, side], 0, () =>
      b.at(6, -3, 1, -sweep, () => {
        const pinion = '4 0!,9 -16,2 -34,-16 -52!,-18 -32,-20 -14,-16 0!';
        b.flat(pinion, '#fffaf0', 0.8);
        b.fill('6 -25!,2 -34,-16 -52!,-18 -28!,-8 -31', '#282440');
        times(5, (i) => b.flick(-2, -5 - i * 5, -3 + i * 0.08, 16, 1, PLUMAGE(0.25)));
        b.cut('3 0,7 -12,6 -22', 4, '#c87c40');
      }),
    );
  b.flat('-14 -4!,-42 -9!,-36 0!,-42 9!,-14 4!', '#fffaf0', 0.7);
  b.fill('-14 -2!,-40 -5!,-36 0!,-40 5!,-14 2!', '#282440');
  b.flat('27 -3!,35 0!,27 3!', '#f8b030', 0.6);
  b.flat('-22 0,-4 -8,12 -7,22 -7,29 0,22 7,12 7,-4 8', '#fff0dc', 0.7);
  b.cut('-20 0,-4 0,13 0', 10, '#c07838');
  b.fill(oval(21, -2, 5, 3.4), '#d88840');
  for (const y of [-2, 2]) b.flick(8, y, PI, 20, 1.5);
  b.dot(23, 3, 1.5);
}

function splash(b: Brush, [x, y]: Point, size: number) {
  ripples(b, x, y, size * 1.3, { tilt: 0.22, colour: '#ffe8d0' });
  times(size, () => {
    const angle = -PI / 2 + b.jitter(1);
    b.flick(
      x + b.jitter(size * 0.3),
      y,
      angle,
      size * b.random(0.4, 1),
      size * 0.09,
      SNOW(b.random(0.6, 1)),
      (angle + PI / 2) * 0.5,
    );
    b.dot(...polar(x, y, angle, size * b.random(0.9, 1.5)), b.random(0.6, 1.7), SNOW(1));
  });
}

export default scene(
  { colour: '#ffe0b0', shade: '#4450a4', ink: '#201c40', from: -2.7 },
  {
    sky(b) {
      const glow: Field = (x, y) =>
        1.04 - Math.hypot((x - SUN[0]) * 0.42, y - SUN[1]) / 430 + 0.05 * noise(x, y, 200, 40);
      b.paint(rect(-8, -8, 784, 430), (x, y) => DAWN(glow(x, y)), {
        flow: rings(SUN[0], SUN[1] + 200),
        length: 40,
        drift: 16,
        vary: 0.08,
        edge: 0,
      });
      sun(b, ...SUN, 27, { reach: 7 });
      for (const [band, breadth] of [
        ['-20 250,120 226,260 268,400 350', 26],
        ['-20 30,200 30,380 110,560 170,790 220', 34],
        ['480 10,620 40,790 110', 28],
        ['680 10,730 24,790 30', 12],
        ['-20 150,20 152,60 166', 12],
      ] as const)
        dappledCloud(b, band, breadth, glow);
      for (const [x, y, width, depth] of [
        [230, 334, 130, 9],
        [10, 322, 90, 7],
        [720, 268, 160, 9],
      ] as const)
        streak(b, x, y, width, depth, '#d8709c', '#ffe0a8');
    },
    glimpseOfSea(b) {
      const sea = rect(-8, HORIZON, 400, 50);
      b.paint(sea, '#4c74b0', { edge: 0 });
      glitter(b, sea, SUN[0], { width: 60 });
    },
    hillside(b) {
      const hill = shape('170 440!,300 396,430 366,560 318,660 290,730 300,780 316!,780 480!,170 480!');
      const gully: Field = (x, y) => noise(x + (y - 300) * 1.5, y, 54, 110) + 0.3 * noise(x, y, 18);
      b.paint(hill, (x, y) => SNOW(0.66 - 0.4 * step(0, 0.14, gully(x, y)) - (y - 340) / 900), {
        flow: -0.5,
        vary: 0.07,
        edge: 0.5,
      });
      for (const [x, y] of b.scatter(hill, 17, 11))
        if (abs(gully(x, y)) < 0.07) b.fill(b.blob(x, y + 4, 6, 2, 0.4), '#584878');
      drifts(b, '-8 436!,90 430,200 424,380 432,560 424,776 410!,776 520!,-8 520!', 34, () => -0.14);
      drystoneWall(b, '776 440,700 448,620 462', [10, 12]);
      house(b, view({ at: [726, 436], scale: 2.2, yaw: -25, pitch: 8 }), { of: 'shepherd', snow: true, smoke: true });
    },
    loch(b) {
      const water = rough('-8 478!,140 468,340 474,560 480,776 474!,776 820!,-8 820!', 4, 50);
      const sunPath = near(SUN[0], 480, 170, 260);
      const tone: Field = (x, y) => 0.66 - (y - 470) / 430 + 0.46 * sunPath(x, y) + 0.17 * noise(x, y, 90, 7);
      b.paint(water, (x, y) => LOCH(tone(x, y)), { length: 44, vary: 0.08, edge: 0 });
      b.carve(water, {
        gap: 5,
        length: 46,
        colour: (x, y) => LOCH(tone(x, y) + 0.42),
        width: (x, y) => 0.55 * noise(x, y, 70, 12),
      });
      glitter(b, water, SUN[0], { width: 60 });
      for (const foot of ['300 474,380 476,450 478', '520 482,650 482,776 480', '-8 480,20 478,44 476'])
        reedBed(b, foot, 60, 30);
    },
    ice(b) {
      for (const [x, y, width] of [
        [70, 524, 44],
        [104, 532, 24],
      ] as const) {
        ripples(b, x, y, width, { tilt: 0.2 });
        boulder(b, x, y, width, width * 0.45, { tones: ROCKS.slate, crust: 0 });
        snowCap(
          b,
          [
            [x - width * 0.4, y - width * 0.3],
            [x, y - width * 0.42],
            [x + width * 0.4, y - width * 0.3],
          ],
          width * 0.16,
          SNOW,
        );
      }
      const offshore = fromPath(NEAR_SHORE);
      for (const { at, corners } of b.cells(rect(-8, 600, 784, 200), 40, 15)) {
        if (offshore(...at) > 26 + 14 * noise(...at, 80) || abs(at[0] - 470) < 60) continue;
        const plate = corners.map(([x, y]): Point => [lerp(at[0], x, 0.88), lerp(at[1], y, 0.84)]);
        b.fill(plate, mix('#88c8dc', '#f8d0d8', b.random()), 0.85);
        b.key(plate, 0.9, SNOW(1));
      }
    },
    farSwans(b) {
      const trailing = ['80 36,110 44,136 46'];
      b.haze('#c8a0c8', 0.2, () => {
        b.at(100, 112, 0.26, 0.1, () => swan(b, DOWNSTROKE, trailing));
        b.at(230, 132, 0.2, 0.1, () => swan(b, UPSTROKE, trailing));
      });
      b.at(300, 520, 0.46, 0.12, () => swan(b, DOWNSTROKE, trailing));
    },
    runningSwan(b) {
      for (const [x, y, size] of [
        [750, 596, 18],
        [700, 606, 26],
        [640, 616, 34],
        [566, 622, 22],
      ] as const)
        splash(b, [x, y], size);
      b.carve(oval(560, 650, 100, 30), {
        gap: 4.4,
        length: 36,
        colour: PLUMAGE(0.7),
        width: near(560, 644, 60, 18),
        alpha: 0.7,
      });
      b.at(570, 548, 0.58, 0.14, () => swan(b, REACHING, ['40 40,36 72,14 98', '70 36,96 64,122 76']));
    },
    cygnet(b) {
      const dusky = (tone: number) => mix(PLUMAGE(tone + 0.2), '#a8909c', 0.3);
      ripples(b, 456, 672, 84, { tilt: 0.2, colour: '#f8c8c8' });
      b.carve(oval(452, 700, 70, 34), {
        gap: 4.4,
        length: 30,
        colour: dusky(0.4),
        width: near(450, 682, 44, 26),
        alpha: 0.7,
      });
      b.at(456, 670, 0.92, 0, () => {
        b.solid(
          '-58 -76!,-48 -87,-35 -83,-29 -62,-27 -34,-8 -30,24 -32,46 -22,64 -28!,54 -4,30 5,-26 5,-44 -6,-45 -30,-42 -58,-46 -68,-58 -68!',
          dusky,
          { vary: 0.05, edge: 0.8 },
        );
        b.flat('-50 -78!,-58 -78!,-77 -68!,-76 -65!,-56 -67!', '#f4c0b0', 0.7);
        b.fill('-68 -73!,-78 -68!,-76 -64!,-66 -66!', b.ink);
        b.dot(-47, -79, 1.9);
        for (const length of [62, 40, 22])
          times(6, (_, t) => {
            const { vane } = featherOutline([-16, -4 - t * 20], -0.1 - t * 0.12, length * (0.8 + t * 0.3), 10, -0.16);
            b.fill(vane, dusky(0.5 + t * 0.3));
            b.key(vane, 0.7, PLUMAGE(0.1));
          });
      });
    },
    greatSwan: (b) => b.at(430, 312, 1.06, 0.2, () => swan(b, UPSTROKE, ['60 38,86 50,110 50', '74 34,104 38,128 32'])),
    bank(b) {
      const bank: Shape = [...NEAR_SHORE, [776, 968], [-8, 968]];
      const lee = near(800, 980, 260, 170);
      b.fill(move(bank, 0, -3), SNOW(1));
      drifts(b, bank, 58, (x, y) => 0.02 - 0.26 * lee(x, y) - 0.26 * step(790, 960, y));
      reedBed(b, '690 676,740 660,780 650', 26, 110);
      reedBed(b, '290 716,330 742,366 776', 22, 76);
    },
    tracks(b) {
      const trail = curve('400 990,340 900,250 840,214 780,190 726');
      times(11, (i, t) => {
        const place = 1 - (1 - t * 0.96) ** 1.4;
        const side = i % 2 ? 1 : -1;
        const size = lerp(1.15, 0.45, place);
        b.at(...along(trail, place), [side * size, size], heading(trail, place) + PI / 2, () => {
          hollow(b, shape('14 18,10 12,13 2,8 -8,14 -13,23 -9,22 4,20 15'));
          times(5, (toe) => hollow(b, oval(10 + toe * 4, -18 + toe * toe * 0.36, 2.8 - toe * 0.34)));
          if (i < 5) return;
          hollow(b, oval(44, 0, 6));
          times(5, (finger) => b.flick(44, 0, -2.7 + finger * 0.45, 17, 3.4, SNOW(0.1)));
        });
      });
      for (const hops of ['130 950,200 900,270 930', '300 790,360 830,440 850,470 900', '520 950,600 920,700 940'])
        times(11, (i, t) => {
          const [x, y] = along(hops, t);
          for (const toe of [-0.6, 0, 0.6, PI]) b.flick(x, y + (i % 2) * 6, heading(hops, t) + toe, 7, 1.6, SNOW(0.08));
        });
      times(16, (i, t) => {
        const [x, y] = along('540 836,630 868,720 836,764 750', t);
        hollow(b, oval(x, y + (i % 2) * 10, 3.6, 3));
        times(5, (toe) => b.dot(...polar(x, y + (i % 2) * 10, -1.6 + toe * 0.6 - t, 6.4), 1.3, SNOW(0.08)));
      });
    },
    theMan(b) {
      b.paint('110 718,200 704,262 736,296 768,262 764,190 738', SNOW(0.26), { flow: 0.5, edge: 0 });
      const blanket = ({ head: [x, y] }: { head: Point }) =>
        b.at(x, y, 1, 0, () => {
          b.solid(
            '-8 12,8 6,22 14,30 36,32 58,46 72!,20 72,0 78,-24 72,-46 74!,-44 52,-36 34,-20 30',
            ramp('#481438 #a01830 #dc3430 #fc8050'),
          );
          for (const fold of ['14 14,4 40,-20 68', '20 22,18 46,4 72', '-6 26,-20 42,-38 64', '26 36,27 56,36 70'])
            b.cut(fold, 3, '#701834');
          b.line('-45 67,-24 65,0 71,20 65,38 65', 2.6, '#301c38');
          snowCap(b, '-20 77,10 78,50 74', 6, SNOW);
          snowCap(b, '8 6,18 11,26 22', 4, SNOW);
        });
      const { hat } = figure(
        b,
        { ...CAST.nilo, top: { cloth: '#d02c30' }, boots: { kind: 'bare' } },
        {
          at: [170, 716],
          size: 170,
          pose: 'sit-on-ground',
          facing: -80,
          carry: false,
          expression: 'sad',
          leftHand: [154, 644],
          rightHand: [146, 643],
          between: blanket,
        },
      );
      snowCap(b, move(curve('-7 2,0 0,8 3'), ...hat), 3.4, SNOW);
    },
    otter(b) {
      const chute = curve('776 690,700 730,620 782,540 802,470 786');
      b.fill(
        ribbon(chute, (t) => 66 * abs(sin(lerp(0.6, PI, t))) ** 0.5),
        SNOW(1),
      );
      b.paint(
        ribbon(chute, (t) => 52 * abs(sin(lerp(0.6, PI, t))) ** 0.5),
        (x) => SNOW(0.2 + (x - 470) / 1400),
        { flow: contours(fromPath(chute)), length: 60, vary: 0.25, edge: 0 },
      );
      splash(b, [474, 784], 26);
      b.at(606, 768, 1, -0.36, () => {
        const pelt = (outline: ShapeLike, edge = 0.7) =>
          b.coat(outline, (x, y, tone) => OTTER(0.44 + tone * 0.4 + 0.1 * noise(x, y, 14, 3)), {
            flow: 0,
            length: 11,
            edge,
          });
        b.shadow(oval(10, 20, 100, 10), 0.5);
        pelt('-76 -26,-44 -18,-4 -24,36 -32,70 -18,108 -10,152 -26!,122 6,76 16,30 22,-30 22,-70 10');
        b.cut('-44 -14,0 -20,44 -19', 4, OTTER(1), 0.7);
        pelt('36 4,60 4,84 20,100 22,98 34,76 32,48 22', 0);
        b.coat('-92 -4,-60 -6,-44 10,-52 20,-76 14', (_x, _y, tone) => mix('#b89488', '#fcecd0', 0.6 + tone * 0.5), {
          edge: 0,
          length: 7,
        });
        pelt('-30 2,-24 18,-50 30,-76 32,-78 22,-54 16', 0);
        b.at(-82, -18, [1.08, 0.94], 0.3, () => {
          for (const x of [-22, 24]) b.flat(oval(x, -10, 5), OTTER(0.35));
          pelt('0 -21,20 -15,27 2,16 18,-4 21,-22 15,-27 0,-19 -15', 0.25);
          b.solid('-4 0,12 3,20 10,10 20,-4 23,-18 18,-24 8,-16 3', '#f8e4c8', { edge: 0, vary: 0.05 });
          b.fill('-12 1,-5 -1,3 1,-1 7,-5 9,-9 7', b.ink);
          b.line('-16 12,-10 15,-5 10!,1 15,9 11', 1.1);
          for (const side of [-1, 1]) {
            b.dot(side * 12 - 3, -6, 3.2);
            b.dot(side * 12 - 4, -7, 1.1, '#fff');
            times(4, (i) => b.flick(side * 10 - 5, 9, PI / 2 - side * (1.75 - i * 0.2), 26, 0.9, '#fff8e8'));
          }
        });
        times(60, () => b.dot(b.random(-90, 90), 30 + b.jitter(9), b.random(0.8, 2.8), SNOW(1)));
      });
      b.detail('otter-slide', rect(476, 676, 276, 156));
    },
    foreground(b) {
      boulder(b, 700, 950, 130, 64, { tones: ROCKS.sandstone, crust: 0.9 });
      snowCap(b, '646 912,676 892,720 890,756 910', 16, SNOW);
      snowCap(b, '620 958,700 962,780 956', 16, (tone) => SNOW(tone * 0.4));
      reedBed(b, '-50 880,-30 940,-4 975', 12, 330);
      reedBed(b, '0 960,60 975,130 985', 14, 190);
    },
    buntings(b) {
      for (const [x, y, size, dip] of [
        [700, 864, -1, 0],
        [486, 920, -1.02, -0.5],
        [250, 926, 0.9, 0],
      ] as const) {
        b.shadow(oval(x + 14, y + 26, 26, 4), 0.35);
        b.at(x, y, size, dip, () => standingBunting(b));
      }
      for (const [x, y, size, climb, sweep] of [
        [590, 900, 0.95, 0.5, 0],
        [424, 838, 0.8, 0.3, 0.35],
        [276, 640, 0.62, 0.5, -0.1],
        [316, 786, 0.66, 0.7, 0.2],
        [120, 584, 0.5, 0.3, 0.4],
      ] as const)
        b.at(x, y, [-size, size * 0.85], climb, () => flyingBunting(b, sweep));
    },
  },
);
