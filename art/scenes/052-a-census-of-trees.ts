import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { cos, hypot, lerp, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  centre,
  curve,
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
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { drystoneWall } from '../motifs/masonry';
import { lichen, stained } from '../motifs/rock';
import { glitter, swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { tuft, turf } from '../motifs/turf';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { fruitLadder } from '../props/fruit-ladder';

const BLUE_KAIL = ramp('#0c2048 #14586c #2c9498 #84d0b4 #f0fcd0');
const RED_KAIL = ramp('#1c1048 #4c1c74 #8c3c9c #c880c8 #fcd8ec');
const SAVOY = ramp('#0c2c30 #246c38 #68ac38 #bcdc50 #fcfcb0');
const EARTH = ramp('#301c30 #5c3434 #9c5c3c #d8a058');
const GRASS = ramp('#1c4440 #40843c #98bc40 #f0e470');
const STONE = ramp('#302040 #74486c #c07c70 #ecb484 #ffe8b8');

type Plant = (b: Brush, x: number, y: number, size: number) => void;

const [HORIZON, EYE_HEIGHT] = [110, 15];
const BRAE = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 50, EYE_HEIGHT], at: [384, HORIZON], scale: 26 });
const SHADOW_FALL: Point = [-0.62, 0.2];

/** Sheet units to a foot, for things that stand at the level y. */
const footAt = (y: number) => (y - HORIZON) / EYE_HEIGHT;

const KAIL_LEAF = shape('0 0!,24 -24,58 -45,88 -34,102 0,88 34,58 45,24 24');

/** A frilled, cupped leaf 100 long, darkest where it leaves the stalk. */
function kailLeaf(b: Brush, tones: Ramp, tone: number) {
  const shift = b.random(300);
  const blade = move(rough(rough(move(KAIL_LEAF, shift, 0), 5, 30), 2.4, 9), -shift, 0);
  const rib = tones === RED_KAIL ? mix('#f868b0', tones(tone + 0.4), 0.35) : tones(tone + 0.42);
  const flesh = (x: number, y: number) =>
    tones(tone - 0.46 + hypot(x, y * 1.4) / 165 + (y < 0 ? 0.05 : -0.05) + 0.07 * noise(x + shift, y, 9));
  const isClose = b.scale > 0.4;
  b.shadow(move(blade, 5, 0), 0.4);
  if (isClose) b.paint(blade, flesh, { flow: rays(0, 0), length: 12, vary: 0.08, edge: 0 });
  else b.wash(blade, flesh);
  b.key(blade, isClose ? 1.7 : 2.6, tones(tone + 0.42));
  b.fill(
    ribbon('0 0,48 2,97 0', (t) => 8 * (1 - t)),
    rib,
  );
  if (b.scale < 0.2) return;
  times(5, (i) => {
    for (const side of [-1, 1]) {
      const vein = times(10, (_, t) => polar(14 + i * 14, 0, side * (0.5 + 0.34 * t - i * 0.03), (50 - i * 5.5) * t));
      b.fill(
        ribbon(vein, (t) => 2.8 - 2.3 * t),
        rib,
      );
      if (isClose) for (const t of [0.45, 0.7]) b.flick(...along(vein, t), side * 0.2, 13, 1, rib, side * 0.2);
    }
  });
}

/** The tight heart of a cabbage, 40 in radius, with a leaf folded over it from either side. */
function cabbageHeart(b: Brush, tones: Ramp) {
  b.shadow(oval(-5, 8, 45), 0.6);
  b.solid(oval(0, 0, 38), (tone: number) => tones(tone * 0.7 + 0.32), { edge: 0, vary: 0.06 });
  for (const [side, tone] of [
    [-1, 0.42],
    [1, 0.62],
  ] as const)
    b.at(0, 0, side, 0, () => {
      const wrapper = shape('-20 34!,-8 10,8 -12,22 -33!,40 -6,32 26,8 40');
      b.shadow(move(wrapper, -3, -2), 0.3);
      b.solid(wrapper, (lit: number) => tones(tone + (lit - 0.5) * 0.5), { edge: 0, vary: 0.06 });
      b.cut(rough(curve('-20 34,-8 10,8 -12,22 -33'), 1.8, 7), 2.6, tones(0.92));
      const midrib = curve('10 40,25 10,24 -28');
      b.clip(wrapper, () => {
        b.cut(midrib, 2.6, tones(tone + 0.28));
        times(10, (i, t) =>
          b.flick(
            ...along(midrib, t * 0.8),
            heading(midrib, t * 0.8) + (i % 2 ? 0.7 : -0.7),
            24 - t * 10,
            1,
            tones(tone + 0.26),
            i % 2 ? -0.2 : -0.5,
          ),
        );
      });
    });
}

const cabbage =
  (tones: Ramp): Plant =>
  (b, x, y, radius) => {
    b.shadow(b.blob(x - radius * 0.25, y + radius * 0.2, radius, radius * 0.66, 0.12), 0.6);
    const turn = b.random(TAU);
    for (const [count, reach, lift] of [
      [7, 1, 0],
      [6, 0.8, 0.12],
      [5, 0.6, 0.22],
    ] as const)
      b.at(x, y - radius * lift, [radius / 100, radius / 132], 0, () =>
        times(count, (i) => {
          const angle = turn + lift * 9 + (i / count) * TAU + b.jitter(0.15);
          b.at(0, 0, reach * b.random(0.9, 1.1), angle, () =>
            kailLeaf(b, tones, 0.42 + lift * 0.6 + 0.17 * cos(angle + 1.2)),
          );
        }),
      );
    b.at(x, y - radius * 0.32, radius / 112, b.jitter(0.5), () => cabbageHeart(b, tones));
  };

const leek: Plant = (b, x, y, height) =>
  b.at(x, y, height / 100, b.jitter(0.1), () => {
    b.shadow(oval(-24, 6, 30, 7), 0.45);
    times(6, (i, t) => {
      const reach = (i % 2 ? 1 : -1) * lerp(8, 42, t) * b.random(0.8, 1.2);
      const top = lerp(-98, -50, t) + b.jitter(7);
      const flag = curve([
        [0, -16],
        [reach * 0.25, top * 0.75],
        [reach * 0.7, top],
        [reach * 1.1, top + lerp(-8, 22, t)],
      ]);
      b.fill(
        ribbon(flag, (out) => 11 * (1 - out ** 3)),
        BLUE_KAIL(0.46 + reach / 170 + b.jitter(0.1)),
      );
      b.cut(flag, 2.4, SAVOY(0.92));
    });
    b.fill(rect(-5.5, -24, 11, 24), (_, v) => mix('#fffae0', '#88c478', -v / 26));
    b.fill('-17 5!,-7 -5,7 -4,17 5!', EARTH(0.5));
  });

function flowerHead(b: Brush, x: number, y: number, radius: number, petal: Colour) {
  if (radius > 13)
    return flower(b, x, y, radius, [petal, b.lit(petal, 0.3), '#8c3818'], { petals: 13, tilt: 0.85, edge: 0.5 });
  const rim = times(48, (_, t) => polar(x, y, t * TAU + x, radius * (0.84 + 0.1 * sin(t * TAU * 8))));
  b.fill(move(rim, 1, 1.4), b.lit(petal, -0.6));
  b.fill(rim, petal);
  times(8, (i) => b.flick(x, y, (i * TAU) / 8 + x + 0.2, radius * 0.85, radius * 0.3, b.lit(petal, 0.3)));
  b.dot(x, y, radius * 0.24, '#c85818');
}

const flowers =
  (...petals: readonly string[]): Plant =>
  (b, x, y, radius) => {
    times(8, (i) => leaf(b, x, y, i * 0.8, radius * 1.15, SAVOY(b.random(0.15, 0.5))));
    times(5, (i) => {
      const petal = b.pick(petals);
      flowerHead(
        b,
        ...polar(x, y - radius * 0.3, i * 2.4 + x, radius * 0.36 * sqrt(i)),
        radius * b.random(0.36, 0.48),
        petal,
      );
    });
  };
const marigolds = flowers('#f86c14', '#fc8c18', '#fcb020');

function soil(b: Brush, plot: Shape) {
  b.paint(rough(plot, 3, 16), (x, y) => EARTH(0.6 + 0.3 * noise(x, y, 50, 8)), {
    flow: -0.15,
    length: 8,
    vary: 0.25,
    edge: 0,
  });
}

/** A dug bed between four corners, planted in rows. `feet` is the size of a plant. */
function bed(b: Brush, corners: string, [columns, rows]: Point, plant: Plant, feet: number) {
  const ground = plane(corners);
  soil(b, patch(ground));
  times(rows, (row) =>
    times(columns, (column) => {
      const [x, y] = ground((column + 0.5 + b.jitter(0.2)) / columns, (row + 0.6 + b.jitter(0.1)) / rows);
      plant(b, x, y, feet * footAt(y) * b.random(0.8, 1.15));
    }),
  );
}

/** A wall across the slope, with its shaded side towards us. */
function crossWall(b: Brush, footPath: string, feet: number) {
  const foot = curve(footPath);
  const height = (t: number) => feet * footAt(along(foot, t)[1]);
  const coping = times(30, (_, t): Point => [along(foot, t)[0], along(foot, t)[1] - height(t) * 0.84]);
  b.shade([...foot, ...rough(move(foot, -height(0.5) * 0.4, height(0.5) * 0.22), 3, 9).reverse()], 0.6, { flow: 0 });
  drystoneWall(b, foot, [height(0), height(1)], STONE);
  b.shade([...foot, ...coping.reverse()], 0.62);
}

/** The wall between the sexton and the weaver, which runs away from us with the sun on it. */
function marchWall(b: Brush) {
  const side = BRAE.wall([-6.6, 21], [-1.4, 33.6]);
  const face: Surface = (u, v) => side.point(u * 13.6, 3.6 * (1 - v) + 0.1 * noise(u * 9, v * 3));
  const stone = (outline: Shape, tone: number) => {
    const tones = stained(b, STONE);
    b.solid(rough(poly(outline), 1.3, 9), (lit: number) => tones(tone + (lit - 0.5) * 0.6), {
      edge: 0.7,
      depth: 5,
      length: 7,
      vary: 0.22,
    });
    if (b.chance(0.22)) lichen(b, ...centre(outline), b.random(3, 7), b.pick(['#f4a424', '#c4d4a0']));
  };
  b.fill(patch(face), STONE(0.08));
  b.clip(patch(face), () => {
    for (const { corners } of b.cells(rect(0, 0, 400, 160), 34, 19))
      stone(
        grow(corners, 0.92).map(([u, v]) => face(u / 400, v / 160)),
        b.random(0.4, 0.7),
      );
  });
  times(24, (_, t) => {
    const [height, tone] = [b.random(14, 30), b.random(0.3, 0.55)];
    b.at(...face(1 - t, 0), footAt(face(1 - t, 1)[1]) / 42, b.jitter(0.12), () => {
      const [left, right] = [b.random(-44, -34), b.random(-7, 0)];
      stone(
        [
          [left, -height - 6],
          [left + 13, -height - 15],
          [right + 12, -height - 9],
          [right, -height],
        ],
        tone + 0.42,
      );
      stone(
        [
          [right, -height],
          [right + 12, -height - 9],
          [14, -3],
          [2, 6],
        ],
        tone + 0.26,
      );
      stone(
        [
          [left, -height - 6],
          [right, -height],
          [2, 6],
          [left - 3, 0],
        ],
        tone,
      );
    });
  });
}

/** Nasturtiums trailing along a line. */
function nasturtiums(b: Brush, line: string, spread: number, size: number) {
  const trail = curve(line);
  const somewhere = (t: number) => polar(...along(trail, t), b.random(TAU), b.random(spread) * (1.1 - t * 0.7));
  times(44, (_, t) => {
    const [x, y] = somewhere(t);
    const [radius, tone] = [size * b.random(0.7, 1.2), b.random(0.3, 0.8)];
    const pad = b.blob(x, y, radius, radius * 0.85, 0.08);
    b.shadow(move(pad, -2, 3), 0.5);
    b.fill(pad, SAVOY(tone));
    times(7, (i) => b.flick(x, y, i * 0.9, radius * 0.85, 0.8, SAVOY(tone + 0.3)));
  });
  times(15, (_, t) =>
    flower(b, ...somewhere(t), size, [b.pick(['#f04018', '#fc7818', '#fcb020']), '#ffe060'], {
      petals: 5,
      edge: 0.4,
      tilt: 0.85,
    }),
  );
}

function hen(b: Brush, x: number, y: number, way: number, colour: Colour, pecking = false) {
  b.at(x, y, (way * footAt(y)) / 44, 0, () => {
    b.shadow(oval(way * -10, 0, 22, 6), 0.5);
    for (const shank of ['-3 -12,-5 0!,1 1', '5 -12,6 -1!,12 0']) b.line(shank, 2, '#e08820');
    b.at(0, -22, 1, pecking ? 0.75 : 0, () => {
      for (const at of points('15 -30,19 -32,23 -29,24 -16')) b.dot(...at, 3.2, '#e82424');
      b.flat(poly('24 -25,32 -21,24 -19'), '#f8b830');
      times(5, (i) =>
        b.at(-12, -2, 1, 0.35 + i * 0.22, () => b.flat(oval(-13, 0, 13, 4.4), b.lit(colour, i * 0.12 - 0.55))),
      );
      b.solid('-20 -10,-6 -13,6 -15,13 -27,23 -27,24 -14,24 2,12 16,-6 17,-19 7', colour);
      b.flat('12 -4,0 -8,-16 -3!,-6 9,8 8', b.lit(colour, -0.22));
      times(4, (i) => b.flick(10 - i, i * 3 - 4, 2.8, 24 - i * 2, 1.8, b.lit(colour, i % 2 ? 0.6 : -0.6), 0.5));
      b.dot(20, -23, 1.4);
    });
  });
}

function scarecrow(b: Brush, x: number, y: number, scale: number, lean: number, jersey: Colour) {
  b.cast(y, SHADOW_FALL, () =>
    b.at(x, y, scale, lean, () => {
      for (const pole of [segment(0, 8, 0, -90), segment(-62, -67, 62, -73)]) b.flat(ribbon(pole, 5), '#e8c080');
      for (const [u, v, angle] of [
        [-40, -68, PI],
        [40, -72, 0],
        [-8, -32, 1.7],
        [8, -32, 1.4],
      ] as const)
        times(8, () => b.flick(u, v, angle + b.jitter(0.6), 17, 2, '#fcd868'));
      const body = poly('-42 -76,0 -80,42 -79,42 -64,16 -62,19 -28,8 -34,0 -26,-8 -33,-19 -28,-16 -61,-42 -61');
      b.solid(body, jersey);
      b.clip(body, () => [-70, -56, -44].map((level) => b.line(segment(-44, level, 44, level - 2), 4, '#fcf0d4')));
      b.solid(oval(0, -91, 11), '#d8b070');
      b.solid('-22 -95!,-11 -101,-7 -113,8 -113,12 -102,22 -99!,0 -96', '#a86434');
    }),
  );
}

/** The weaver's cabbage, five feet ten from its root at 0, 0 to the top of its tuft. */
function walkingStickCabbage(b: Brush) {
  const stalk = curve('0 0,-5 -70,4 -150,0 -222');
  const tuftTones: Ramp = (tone) => mix(BLUE_KAIL(tone), SAVOY(tone), 0.62);
  b.solid(
    ribbon(stalk, (t) => lerp(14, 10, t) + sin(t * 90)),
    ramp('#483030 #907038 #d8bc68 #fff0b0'),
    { flow: 0 },
  );
  times(20, (i, t) => {
    const [x, y] = along(stalk, 0.05 + t * 0.9);
    b.cut(arc(x + (i % 2 ? 2 : -2), y, 3.6, 2.6, 0, PI, 8), 1.4, EARTH(0.3));
  });
  for (const [angle, length, tone] of [
    [-1.9, 60, 0.6],
    [-1.15, 62, 0.72],
    [2.5, 58, 0.44],
    [0.6, 60, 0.56],
    [-2.5, 68, 0.52],
    [-0.62, 64, 0.7],
    [2.95, 66, 0.44],
    [0.16, 72, 0.6],
    [2, 42, 0.6],
    [1.05, 44, 0.72],
  ] as const)
    b.at(0, -220, 1, angle, () => b.at(0, 0, [length / 100, length / 135], 0, () => kailLeaf(b, tuftTones, tone)));
  b.at(0, -230, 0.44, 0, () => cabbageHeart(b, tuftTones));
}

function robin(b: Brush) {
  for (const shank of ['-2 -7,-2 1', '3 -7,4 1']) b.line(shank, 1);
  const body = shape('-21 -21!,-8 -19,-1 -26,7 -28,12 -22,11 -12,3 -6,-7 -10');
  b.flat(poly('11 -25,18 -23,11 -21'), EARTH(0.2));
  b.solid(body, (x, y) => mix('#946038', y > -11 ? '#fff0dc' : '#fc5818', step(0, 4, x + (y + 18) * 0.5)), {
    edge: 0.8,
  });
  b.flat('1 -19,-5 -19,-14 -13!,-3 -12', EARTH(0.5), 0.5);
  b.dot(7, -23.5, 1.2);
}

export default scene(
  { colour: '#ffe8a0', shade: '#40388c', ink: '#201834', from: -0.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#3084c8 #70c4dc #e8ecc0 #ffe490'), { sun: [690, 10], wisps: 1.5 });
      for (const [x, y, width] of [
        [70, 84, 220],
        [400, 92, 190],
        [760, 104, 90],
      ] as const)
        cumulus(b, x, y, width, width * 0.36, ramp('#8898d0 #d0c8dc #fff0d0 #fffcec'));
    },
    bay(b) {
      const water = rect(-8, HORIZON, 784, 190);
      swell(b, water, ramp('#143c8c #1c64b0 #2498c4 #58ccc8 #d0f4d8'), { size: 0.7, whitecaps: 0.1 });
      glitter(b, water, 690, { width: 90, colour: '#fff4c0' });
      boat(b, 282, 160, 40, { colour: '#d83830', sail: '#c85428' });
      boat(b, 512, 140, 22, { colour: '#283858', sail: '#a84028' });
      boat(b, 724, 196, 36, { colour: '#284878', tilt: 0.4, turn: 0.4 });
      flyingBird(b, 'gull', 720, 44, 54, { pose: 'glide' });
      flyingBird(b, 'gull', 540, 36, 38, { pose: 'up' });
    },
    green: (b) =>
      turf(b, '-8 270!,400 262,776 276!,776 968!,-8 968!', GRASS, { blade: [3, 18], tone: 0.12, flowers: ['#fff8e0'] }),
    shoreStreet(b) {
      for (const [of, x, y, scale, yaw] of [
        ['pilot', 420, 268, 4, 200],
        ['sisters', 736, 290, 5, 205],
        ['sevenBoys', 300, 292, 5, 150],
        ['cooper', 556, 304, 5.8, 196],
      ] as const)
        house(b, view({ at: [x, y], scale, yaw, pitch: 14 }), { of, smoke: true, wind: -0.5 });
    },
    farYards(b) {
      crossWall(b, '240 306,520 318,780 322', 1.5);
      bed(b, '250 316,450 320,424 366,240 380', [12, 5], cabbage(SAVOY), 0.7);
      crossWall(b, '466 320,452 344,436 372', 1.6);
      crossWall(b, '240 398,500 376,780 384', 1.6);
    },
    longRows(b) {
      const ground = plane('250 392,700 384,1160 560,170 560');
      const [blueKail, redKail, pinks] = [cabbage(BLUE_KAIL), cabbage(RED_KAIL), flowers('#f890b0', '#fff0e8')];
      const rows = [
        [redKail, 0.85],
        [redKail, 0.85],
        [marigolds, 0.62],
        [blueKail, 0.85],
        [blueKail, 0.85],
        [pinks, 0.55],
        [redKail, 0.85],
        [marigolds, 0.62],
        [marigolds, 0.62],
        [cabbage(SAVOY), 0.8],
        [blueKail, 0.8],
        [blueKail, 0.8],
      ] as const;
      soil(b, poly('262 400,500 384,780 390,780 570,300 570'));
      times(13, (_, v) =>
        rows.forEach(([plant, feet], row) => {
          const [x, y] = ground((row + 2 + b.jitter(0.1)) / 14, 0.1 + v ** 0.8 * 0.9 + b.jitter(0.015));
          plant(b, x, y, feet * footAt(y) * b.random(0.8, 1.2));
        }),
      );
      scarecrow(b, 716, 452, 0.78, 0.12, '#2c58a8');
    },
    mast(b) {
      const line = curve('496 300,570 302,654 262');
      b.solid(
        ribbon(segment(654, 348, 658, 60), (t) => 8 - t * 4),
        '#b87038',
      );
      b.flat('657 60!,636 60,612 70!,636 71,657 75!', '#e04838');
      b.line('640 128,676 128', 3, EARTH(0.3));
      for (const x of [684, 704]) b.line(segment(658, 128, x, 348), 0.9);
      times(13, (_, t) =>
        b.line(segment(lerp(664, 683, t), lerp(180, 338, t), lerp(668, 701, t), lerp(180, 338, t)), 0.7),
      );
      b.line('494 346,496 297', 2.6, EARTH(0.3));
      b.line(line, 1);
      ['#fffaf0', '#e04838', '#fffaf0', '#3868c0', '#fffaf0'].forEach((colour, i) =>
        b.at(...along(line, 0.12 + i * 0.19), [-1, 1.15], 0.1 - 0.1 * i, () =>
          b.paint(
            i % 2 ? poly('-13 0,13 0,15 10,8 9,9 25,-7 25,-7 9,-13 10') : '-12 0!,12 0!,13 14,17 28!,-8 30!,-11 16',
            colour,
            { flow: 1.4, edge: 0.7 },
          ),
        ),
      );
    },
    sextonsHouse: (b) => house(b, BRAE.moved([-17.6, 62, 0], 30), { of: 'crake', shadows: 0, smoke: true, wind: -0.5 }),
    fruitLadder(b) {
      b.blend('multiply', () =>
        b.recolour(
          () => '#b8b0d8',
          () => fruitLadder(b, [204, 462], [224, 272], -0.1),
        ),
      );
      for (const [x, y] of points('196 478,246 480,276 466')) b.shadow(oval(x - 6, y, 15, 4), 0.5);
      b.haze('#b05820', 0.3, () => fruitLadder(b, [222, 478], [230, 270], -0.28));
      basket(b, 164, 486, 44, { handle: true, colour: '#c88840' });
      for (const [x, y] of points('196 481,247 483,277 468')) tuft(b, x, y, 11, { tones: GRASS });
      for (const at of points('100 462,124 458')) marigolds(b, ...at, 17);
      b.detail('fruit-ladder', rect(128, 256, 168, 246));
    },
    leeks(b) {
      bed(b, '-30 516,290 500,270 610,-60 630', [11, 3], leek, 1.5);
      soil(b, poly('-8 622,270 604,140 860,-8 860'));
      b.cast(628, SHADOW_FALL, () =>
        figure(b, CAST.crake, {
          at: [76, 628],
          size: 5.5 * footAt(628),
          pose: 'kneel',
          facing: 72,
          above: 18,
          shadow: false,
          rightHand: [134, 600],
          between: ({ rightHand: [x, y] }) => leek(b, x, y + 15, 62),
        }),
      );
      for (const [x, y] of points('10 690,54 686,98 682,142 672,4 742,48 738')) leek(b, x, y, 1.5 * footAt(y));
    },
    weaversWalls(b) {
      crossWall(b, '326 690,560 696,790 712', 3.9);
      b.shade(poly('330 556,790 566,790 716,330 692'), (_, y) => 0.6 * step(552, 580, y), {
        flow: 0,
        colour: '#6878c0',
      });
      b.glow(560, 630, 260, '#5038b0', 0.5);
      marchWall(b);
      times(22, (_, t) => tuft(b, ...along('330 694,60 970', t), 20 + t * 16, { tones: GRASS }));
    },
    nasturtiums(b) {
      nasturtiums(b, '340 556,366 590,352 650', 34, 8);
      nasturtiums(b, '770 560,744 600,756 680', 36, 8.5);
      nasturtiums(b, '176 676,204 716,196 790', 36, 10);
      nasturtiums(b, '20 800,60 850,44 930', 52, 13);
    },
    tallestTree(b) {
      soil(b, b.blob(540, 820, 34, 12));
      b.cast(820, SHADOW_FALL, () => b.at(540, 820, 1, 0, () => walkingStickCabbage(b)), 0.4);
      b.at(546, 575, -0.95, 0, () => robin(b));
      b.detail('tallest-tree', rect(440, 526, 200, 312));
    },
    surveyors(b) {
      const standing = (x: number, y: number) => ({
        at: [x, y] as const,
        size: 5.5 * footAt(y),
        above: 16,
        shadow: false,
      });
      b.cast(
        806,
        SHADOW_FALL,
        () =>
          figure(b, islander('weaver', 'man'), {
            ...standing(672, 806),
            pose: 'hands-on-hips',
            facing: -62,
            head: { nod: -6 },
            expression: 'smile',
          }),
        0.4,
      );
      b.cast(
        796,
        SHADOW_FALL,
        () => figure(b, CAST.ida, { ...standing(404, 796), pose: 'read', holdsInBoth: BELONGINGS.book, facing: 62 }),
        0.4,
      );
      const tape = curve('531 640,530 720,529 800,536 830,562 838,590 828');
      b.shadow(ribbon('490 836,440 852,390 866', 16), 0.35);
      figure(b, VARIANTS.mossieInSpectacles, {
        ...standing(492, 836),
        pose: 'reach-up',
        facing: 70,
        leftHand: [531, 650],
        rightHand: [529, 716],
        expression: 'intent',
        between: () => {
          b.flat(ribbon(tape, 5.5), '#fffaf0', 0.6);
          times(50, (i, t) =>
            b.at(...along(tape, t), 1, heading(tape, t), () =>
              b.fill(i % 5 ? rect(0, 0, 0.8, 2.7) : rect(-1, -2.7, 2.2, 5.4), i % 5 ? b.ink : '#e02828'),
            ),
          );
        },
      });
    },
    hens(b) {
      hen(b, 328, 770, -0.8, '#fff8e8');
      hen(b, 280, 812, 0.85, '#c05824', true);
    },
    nearBed(b) {
      soil(b, shape('110 980!,200 910,420 890,620 880,790 830!,790 980!'));
      for (const [x, y] of points('764 800,740 822,600 884,560 890,440 890,400 880,140 946,160 916'))
        marigolds(b, x, y, 34);
      cabbage(SAVOY)(b, 500, 950, 84);
      cabbage(RED_KAIL)(b, 690, 914, 118);
      cabbage(BLUE_KAIL)(b, 286, 924, 122);
    },
    cabbageWhites(b) {
      for (const [x, y] of points('606 690,380 846,130 830'))
        b.at(x, y, footAt(y) / 58, b.jitter(0.7), () => {
          for (const side of [-1, 1])
            b.at(0, 0, side, 0, () => {
              b.flat('0 0!,10 1,10 9,3 10', '#fcf4cc');
              b.flat('0 0!,5 -9,15 -12,13 0', '#fffdf0');
              b.dot(9, -4, 1.3);
              b.dot(13.5, -10.5, 2);
            });
          b.cut('0 -6,0 8', 2.4);
        });
    },
    afternoonSun(b) {
      const [onTheStalk, overTheBay] = [near(500, 750, 330, 220), near(520, 260, 520, 320)];
      b.relight((x, y) => 0.46 + 0.86 * onTheStalk(x, y) + 0.7 * overTheBay(x, y), { colour: '#ffb840' });
      b.shade(rect(-8, 700, 784, 270), (x, y) => 0.5 * step(840, 990, y + 150 * step(240, 0, x)), {
        gap: 6,
        flow: 0.2,
      });
      b.glow(700, 20, 240, '#ffb050', 0.4);
    },
  },
);
