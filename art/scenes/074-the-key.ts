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
  points,
  polar,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';
import { cloudBank } from '../motifs/cloud-bank';
import { featherOutline } from '../motifs/feather-outline';
import { drystoneWall } from '../motifs/masonry';
import { boulder, strata } from '../motifs/rock';
import { glitter, ripples } from '../motifs/sea';
import { ROCKS } from '../motifs/tones';
import { tuft } from '../motifs/turf';
import { snowCap } from '../motifs/weather';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const DAWN = ramp('#1c2868 #24489c #3c7cc0 #a0b0dc #f4b0a8 #ffb060 #ffe898');
const SNOW_CLOUD = ramp('#383880 #6458a4 #b080b0 #f8a890 #ffe0a0');
const BLANKET = ramp('#481438 #a01830 #dc3430 #fc8050');
const SHADED_ROCK = ramp('#201c48 #443868 #7c5878 #c88c78');
const SNOW = ramp('#3c4c9c #6c88d0 #a8b0e4 #f4c0cc #ffe4d8 #fffaec');
const PLUMAGE = ramp('#4c54a0 #94a0dc #e4c8dc #ffecd8 #fffef4');
const LOCH = ramp('#14386c #1c6498 #58a0c0 #e8b0a8 #fcd888');
const REED = ramp('#5c2c34 #a85c28 #e8a030 #fcd868 #fff4b8');
const OTTER = ramp('#24142c #4c2830 #84482c #c88448 #fcd090');
const SUN: Point = [664, 384];
const HORIZON = 398;
const NEAR_SHORE = curve('-8 660,120 690,250 724,350 738,420 772,490 784,570 744,660 680,776 640');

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
  const form = b.solid(body, (tone) => PLUMAGE(0.2 + tone * 0.92), { vary: 0.04, edge: 0 });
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
  for (const at of feet) b.flick(...at, 2.5, height * 0.7, 1 + height / 90, SNOW(0.16), 0.05, 0.4);
  for (const at of feet) reed(b, at, height * b.random(0.6, 1.1), b.random(-0.08, 0.24));
}

function hollow(b: Brush, outline: Shape) {
  b.fill(move(outline, 1.4, 1.6), SNOW(1));
  b.fill(outline, SNOW(0));
  b.clip(outline, () => b.fill(move(outline, 2, 3), SNOW(0.15)));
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

/** Tobogganing to the left on its chest, with its chin up and its forepaws tucked back. */
function otter(b: Brush) {
  const pelt = (outline: ShapeLike, lift = 0, edge = 0.7) =>
    b.coat(outline, (x, y, tone) => OTTER(0.46 + lift + tone * 0.4 + 0.08 * noise(x, y, 14, 3)), {
      flow: 0,
      length: 8,
      edge,
    });
  const body = shape(
    '-112 -20,-102 -29,-88 -37,-70 -35,-52 -22,-28 -17,4 -27,36 -35,64 -27,88 -20,112 -22,134 -32,154 -50!,146 -26,126 -8,96 2,64 10,26 16,-20 20,-54 14,-78 -2,-102 -10',
  );
  b.shadow(oval(-4, 20, 84, 8), 0.5);
  pelt(body);
  b.clip(body, () =>
    b.coat(
      '-116 -17,-98 -19,-82 -19,-64 -8,-44 8,-40 24,-80 14',
      (_x, _y, tone) => mix('#d0a890', '#fff0d8', 0.7 + tone * 0.4),
      { edge: 0, length: 6 },
    ),
  );
  b.cut('-26 -11,6 -21,36 -28,62 -21', 4, OTTER(1), 0.75);
  pelt('-40 0,-24 -2,-8 8,12 10,14 19,-12 20,-34 14', -0.12, 0.4);
  pelt('34 -10,54 -14,70 0,90 4,106 0,108 14,88 17,56 14,38 6', -0.08, 0.4);
  for (const toe of [-0.3, 0.05, 0.4]) b.flick(94, 9, toe, 14, 1.2);
  b.flat(oval(-70, -33, 4.6, 5), OTTER(0.45), 0.8);
  b.dot(-70, -32, 2, OTTER(0.1));
  b.fill('-114 -23,-108 -27,-104 -23,-110 -17', b.ink);
  b.line('-109 -15,-100 -13,-92 -16', 1);
  b.dot(-91, -27, 2.9);
  b.dot(-90.4, -28, 1, '#fff');
  times(4, (i) => b.flick(-103, -18, 0.5 + i * 0.45, 19, 0.8, '#fff8e8', 0.3));
}

/** Hangs from the shoulders of a man who sits on 0, 0 with his back half turned to us. */
function blanket(b: Brush) {
  const wool = shape(
    '-30 -146,-10 -134,14 -129,38 -124,57 -122!,69 -100,62 -66,72 -32,88 -2!,58 4,40 16,10 16,-20 22,-76 16!,-64 -26,-64 -78,-52 -120',
  );
  b.coat(wool, (_x, _y, tone) => BLANKET(0.56 + tone * 0.36), { flow: 1.8, length: 9, edge: 0.8 });
  b.clip(wool, () => {
    const hem = curve('46 -130,57 -100,50 -66,60 -32,70 2');
    b.line(hem, 5, '#301c38');
    b.line(move(hem, -9, 0), 2, '#301c38');
    for (const fold of [
      '-38 -138,-18 -120,20 -121',
      '-50 -108,-16 -88,38 -108',
      '-58 -66,-14 -50,40 -92',
      '-62 8,-4 -16,42 -76',
      '14 16,30 -14,44 -54',
    ]) {
      b.cut(fold, 9, BLANKET(0.12), 0.6);
      b.cut(move(curve(fold), 3, 6), 4, BLANKET(0.95), 0.55);
    }
    for (const [x, y] of b.scatter(wool, 4))
      if (b.chance(step(-84, -140, y) + 0.02)) b.dot(x, y, b.random(0.6, 1.8), SNOW(b.random(0.7, 1)));
  });
  b.solid('-104 30,-80 6,-50 2,-20 14,20 10,56 2,96 -4,60 20,-10 34', (tone) => SNOW(0.14 + tone * 0.55), {
    edge: 0,
    vary: 0.06,
  });
}

export default scene(
  { colour: '#ffe0b0', shade: '#4450a4', ink: '#201c40', from: -0.6 },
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
      b.glow(...SUN, 120, '#fff0b0', 0.8);
      b.dot(...SUN, 24, '#fffce8');
    },
    lastOfTheSnowClouds(b) {
      for (const [course, depth] of [
        ['-120 10,60 40,280 10', 54],
        ['170 70,290 92,400 84', 22],
        ['-120 150,30 170,220 150', 40],
        ['-60 262,100 250,300 280', 30],
        ['420 60,620 20,860 30', 40],
        ['440 150,640 130,860 96', 26],
        ['540 290,680 262,860 250', 24],
        ['430 352,530 340,640 338', 10],
      ] as const)
        cloudBank(b, course, depth, SNOW_CLOUD);
    },
    glimpseOfSea(b) {
      const sea = rect(400, HORIZON - 8, 376, 60);
      b.paint(sea, '#245c9c', { edge: 0 });
      glitter(b, sea, SUN[0] - 20, { width: 40 });
    },
    hillside(b) {
      const gully: Field = (x, y) => noise(x - (y - 300) * 1.5, y, 54, 110) + 0.3 * noise(x, y, 18);
      for (const hill of [
        '560 440!,450 396,330 366,200 318,100 290,40 298,-12 316!,-12 480!,560 480!',
        '620 440!,668 400,720 364,780 346!,780 480!,620 480!',
      ]) {
        b.paint(
          hill,
          (x, y) => SNOW(0.72 - 0.44 * step(0, 0.14, gully(x, y)) - (y - 340) / 900 - 0.2 * step(560, 640, x)),
          { flow: 0.5, vary: 0.07, edge: 0.5 },
        );
        for (const [x, y] of b.scatter(hill, 17, 11))
          if (abs(gully(x, y)) < 0.07) b.fill(b.blob(x, y + 4, 6, 2, 0.4), '#584878');
      }
      drifts(b, '-8 410!,200 424,380 432,520 434,600 424,660 430,720 420,776 428!,776 520!,-8 520!', 34, () => -0.14);
      drystoneWall(b, '-8 440,70 448,150 462', [10, 12]);
      house(b, view({ at: [56, 434], scale: 2.2, yaw: 25, pitch: 8 }), { of: 'shepherd', snow: true, smoke: true });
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
      for (const foot of ['330 474,400 476,480 478', '720 480,750 480,776 478', '-8 480,100 472,220 472'])
        reedBed(b, foot, 60, 30);
    },
    ice(b) {
      for (const [x, y, width] of [
        [716, 530, 44],
        [682, 538, 24],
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
        b.at(690, 84, -0.26, -0.1, () => swan(b, DOWNSTROKE, trailing));
        b.at(560, 112, -0.2, -0.1, () => swan(b, UPSTROKE, trailing));
      });
      b.at(524, 512, -0.46, -0.12, () => swan(b, DOWNSTROKE, trailing));
    },
    runningSwan(b) {
      for (const [x, y, size] of [
        [20, 566, 16],
        [80, 574, 22],
        [146, 582, 28],
        [212, 584, 20],
      ] as const)
        splash(b, [x, y], size);
      b.carve(oval(220, 612, 100, 30), {
        gap: 4.4,
        length: 36,
        colour: PLUMAGE(0.7),
        width: near(220, 606, 60, 18),
        alpha: 0.7,
      });
      b.at(210, 520, -0.54, -0.14, () => swan(b, REACHING, ['40 40,36 72,14 98', '70 36,96 64,122 76']));
    },
    cygnet(b) {
      const dusky = (tone: number) => mix(PLUMAGE(tone + 0.2), '#a8909c', 0.3);
      ripples(b, 420, 682, 84, { tilt: 0.2, colour: '#f8c8c8' });
      b.carve(oval(420, 708, 70, 34), {
        gap: 4.4,
        length: 30,
        colour: dusky(0.4),
        width: near(420, 692, 44, 26),
        alpha: 0.7,
      });
      b.at(420, 680, -0.8, 0, () => {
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
    greatSwan: (b) =>
      b.at(350, 304, -1.04, -0.2, () => swan(b, UPSTROKE, ['60 38,86 50,110 50', '74 34,104 38,128 32'])),
    bank(b) {
      const bank: Shape = [...NEAR_SHORE, [776, 968], [-8, 968]];
      const lee = near(40, 900, 240, 130);
      b.fill(move(bank, 0, -3), SNOW(1));
      drifts(b, bank, 58, (x, y) => 0.02 - 0.26 * lee(x, y) - 0.16 * step(790, 960, y));
      reedBed(b, '690 676,740 660,780 650', 26, 110);
      reedBed(b, '372 750,396 764,420 778', 12, 58);
    },
    tracks(b) {
      const trail = curve('470 976,400 920,320 884,250 846');
      times(8, (i, t) => {
        const side = i % 2 ? 1 : -1;
        const size = lerp(1.05, 0.8, t);
        b.at(...along(trail, t), [size, size * 0.66], 0, () =>
          b.at(0, 0, [side, 1], heading(trail, t) + PI / 2 + 0.2 + b.jitter(0.2), () => {
            b.cut('14 14,16 34,12 58', 8, SNOW(0.24), 0.6);
            hollow(b, rough('14 20,8 13,10 2,6 -12,10 -22,22 -17,24 -2,21 15', 1.4, 5));
            times(3, (toe) => b.flick(12 + toe * 4, -22 + toe * 2, PI / 2, 6, 1.2, SNOW(0.8)));
            times(6, () => b.dot(15 + b.jitter(14), -26 + b.jitter(6), b.random(0.8, 2), SNOW(1)));
            if (i < 3) return;
            hollow(b, b.blob(44, 0, 6.5, 7, 0.2));
            times(5, (finger) => b.flick(44, 0, -2.4 + finger * 0.34, 19, 3, SNOW(0.08)));
          }),
        );
      });
      for (const hops of ['130 950,200 900,270 930', '350 810,400 836,460 850,500 890', '520 950,600 920,700 940'])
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
    shelteringBank(b) {
      const face = shape('-12 640!,60 644,128 676,150 730,160 810,110 836,40 846,-12 860!');
      b.shadow('-12 840,120 800,270 800,200 860,60 920,-12 930', 0.4);
      strata(b, face, SHADED_ROCK, { bed: 20, dip: 0.2 });
      for (const ledge of ['-8 760,20 756,50 764', '70 778,96 776,124 786'])
        snowCap(b, ledge, 8, (tone) => SNOW(tone * 0.55));
      const brow = curve('-12 668,50 672,110 694,152 726');
      times(110, (_, t) =>
        b.flick(...along(brow, t), 1.5 + b.jitter(0.4), b.random(18, 46), 1.8, REED(b.random(0.2, 0.8)), 0.3),
      );
      times(13, (_, t) =>
        b.flat(move(`-4 -6!,4 -6!,0 ${b.random(18, 50).toFixed()}!`, ...along(brow, t * 0.85)), '#d8ecf8', 0.5),
      );
      b.solid(
        rough('-30 610,20 606,56 622,96 626,124 656,152 676,164 728,140 724,108 700,76 696,46 678,-30 680', 4, 26),
        (tone) => SNOW(0.16 + tone * 0.9),
        { vary: 0.06, edge: 0.4 },
      );
      for (const at of points('14 626,62 630')) tuft(b, ...at, 40, { tones: REED });
      b.solid('-30 820,20 812,70 822,130 806,170 830,90 856,-30 876', (tone) => SNOW(0.1 + tone * 0.5), {
        edge: 0,
        vary: 0.06,
      });
    },
    theMan(b) {
      b.shadow(oval(250, 806, 90, 16), 0.35);
      const { hat } = figure(
        b,
        { ...CAST.nilo, top: { cloth: '#c8d4e8' }, boots: { kind: 'bare' } },
        {
          at: [196, 812],
          size: 370,
          pose: 'sit-on-ground',
          facing: 112,
          above: 16,
          carry: false,
          shadow: false,
          expression: 'sad',
          adjust: {
            lean: -10,
            curl: 16,
            head: { nod: -10 },
            rightHand: { at: [-2, 50, 10], grip: 'grip', palm: 'in', elbow: [0.4, -1, 0.2] },
            leftHand: { at: [-1, 51.2, 15], grip: 'grip', palm: 'in', elbow: [0.4, -1, 0.2] },
            rightFoot: { at: [-6, 0, 33] },
          },
        },
      );
      b.at(196, 812, 1, 0, () => blanket(b));
      times(46, () =>
        b.dot(...polar(hat[0], hat[1] + 24, b.random(-2.8, -0.9), b.random(14, 29)), b.random(0.6, 1.7), SNOW(0.95)),
      );
    },
    otter(b) {
      const chute = curve('780 668,710 704,640 756,560 790,490 782');
      b.fill(
        ribbon(chute, (t) => 56 * abs(sin(lerp(0.6, PI, t))) ** 0.5),
        SNOW(1),
      );
      b.paint(
        ribbon(chute, (t) => 44 * abs(sin(lerp(0.6, PI, t))) ** 0.5),
        (x) => SNOW(0.2 + (x - 470) / 1400),
        { flow: contours(fromPath(chute)), length: 60, vary: 0.25, edge: 0 },
      );
      b.at(626, 754, 0.86, -0.36, () => {
        otter(b);
        times(70, () => b.dot(...polar(-50, 22, b.random(1.6, 3.5), b.random(44)), b.random(0.8, 3), SNOW(1)));
        snowCap(b, '-72 12,-44 21,0 24', 6, SNOW);
      });
      b.detail('otter-slide', rect(516, 654, 236, 164));
    },
    foreground(b) {
      boulder(b, 700, 950, 130, 64, { tones: ROCKS.sandstone, crust: 0.9 });
      snowCap(b, '646 912,676 892,720 890,756 910', 16, SNOW);
      snowCap(b, '620 958,700 962,780 956', 16, (tone) => SNOW(tone * 0.4));
      reedBed(b, '-20 960,40 975,110 985', 16, 150);
    },
    buntings(b) {
      for (const [x, y, size, dip] of [
        [700, 864, -1, 0],
        [520, 924, -0.85, -0.5],
        [240, 926, 0.85, 0],
      ] as const) {
        b.shadow(oval(x + 14, y + 26, 26, 4), 0.35);
        b.at(x, y, size, dip, () => standingBunting(b));
      }
      for (const [x, y, size, climb, sweep] of [
        [596, 884, 0.75, 0.5, 0],
        [470, 828, 0.66, 0.3, 0.35],
        [340, 604, 0.55, 0.5, -0.1],
        [640, 586, 0.5, 0.3, 0.4],
      ] as const)
        b.at(x, y, [size, size * 0.85], -climb, () => flyingBunting(b, sweep));
    },
  },
);
