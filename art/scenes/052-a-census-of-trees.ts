import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, cos, hypot, lerp, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  lengthOf,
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
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { flower, leaf } from '../motifs/foliage';
import { basket, cask } from '../motifs/gear';
import { turf } from '../motifs/turf';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { fruitLadder } from '../props/fruit-ladder';

const BLUE_KAIL = ramp('#10304c #1c6474 #3c9c9c #88ccb8 #e0f8d8');
const RED_KAIL = ramp('#24144c #542478 #8c44a0 #c080c8 #f4d0ec');
const SAVOY = ramp('#143830 #2c7038 #68a83c #b4d458 #f4f8b0');
const EARTH = ramp('#301c30 #5c3434 #8c5840 #c08c58');
const SAND = ramp('#b07c64 #e4b884 #fce8b4');
const GRASS = ramp('#1c4440 #3c7c40 #84b044 #d8dc70');
const STONES = ['#d8b4a0', '#c49490', '#ecd4b4', '#b098a8', '#dca488'];

type Plant = (b: Brush, x: number, y: number, size: number) => void;

/** How large things are at a level of the sheet, against those at its foot. */
const nearness = (y: number) => lerp(0.26, 1, y / 960);

const KAIL_LEAF = rough(shape('0 0!,14 -13,32 -20,46 -13,51 0,46 13,32 20,14 13'), 2, 5);

function kailLeaf(b: Brush, tones: Ramp, tone: number) {
  const rib = tones(tone + 0.4);
  b.wash(KAIL_LEAF, (x, y) => tones(tone - 0.4 + hypot(x, y * 1.5) / 100 + (y < 0 ? 0.05 : -0.04)));
  b.key(KAIL_LEAF, 0.7 / b.scale, tones(0.14));
  b.cut('0 0,24 1,48 0', 2.8, rib);
  if (b.scale > 0.55)
    times(4, (i) => [-1, 1].map((side) => b.flick(10 + i * 8, 0, side * 0.6, 21 - i * 3, 1.3, rib, side * 0.3)));
}

/** A big frilled leaf on its stalk, curling by `bend` radians, with its flesh puckered between the veins. */
function greatLeaf(
  b: Brush,
  root: Point,
  angle: number,
  [length, width]: Point,
  bend: number,
  tones: Ramp,
  tone: number,
  rib: Colour,
) {
  const spine = times(60, (_, t) => polar(...root, angle + bend * t * t, length * t));
  const breadth = (t: number) => width * abs(sin(PI * t ** 0.9)) ** 0.55;
  const blade = ribbon(spine.slice(12), (t, x, y) => breadth(t) * (1 + 0.09 * sin(t * 44) + 0.12 * noise(x, y, 14)));
  b.shadow(move(blade, length * 0.04, length * 0.06), 0.55);
  b.solid(blade, (t: number) => tones(tone + (t - 0.5) * 0.55), { flow: rays(...root), length: 9, vary: 0.2 });
  b.clip(blade, () =>
    times(6, (_, t) => {
      const out = lerp(0.26, 0.84, t);
      for (const side of [-1, 1]) {
        const [x, y] = along(spine, out);
        const way = heading(spine, out) + side * lerp(0.9, 0.4, t);
        times(4, (i) =>
          b.cut(
            arc(...polar(x, y, way + side * 0.3, width * (0.12 + i * 0.12)), width * 0.07, width * 0.06, 0, 2.8, 8),
            width * 0.04,
            tones(tone - 0.2),
          ),
        );
        b.flick(x, y, way, width * 0.66, width * 0.03, mix(rib, tones(0.9), 0.5), side * 0.25);
      }
    }),
  );
  b.fill(
    ribbon(spine, (t) => length * 0.06 * (1 - t)),
    rib,
  );
}

const cabbage =
  (tones: Ramp): Plant =>
  (b, x, y, radius) => {
    b.shadow(b.blob(x + radius * 0.14, y + radius * 0.18, radius, radius * 0.8, 0.12), 0.55);
    const turn = b.random(TAU);
    for (const [count, reach, lift] of [
      [7, 1, 0],
      [5, 0.72, 0.12],
    ] as const)
      b.at(x, y - radius * lift, [radius / 50, radius / 60], 0, () =>
        times(count, (i) => {
          const angle = turn + (i / count) * TAU + b.jitter(0.15);
          b.at(0, 0, reach * b.random(0.9, 1.1), angle, () =>
            kailLeaf(b, tones, 0.46 + lift + 0.16 * cos(angle + 2.4)),
          );
        }),
      );
    b.at(x, y - radius * 0.2, radius / 50, b.jitter(0.5), () => {
      b.dot(2, 4, 21, tones(0.1));
      b.wash(oval(0, 0, 19), (u, v) => tones(0.98 - hypot(u + 7, v + 8) / 52));
      for (const [side, tone] of [
        [1, 0.5],
        [-1, 0.68],
      ] as const)
        b.at(0, 0, side, 0, () => {
          const wrapper = '-8 18!,-1 6,5 -6,13 -15!,20 -2,15 14,4 20';
          b.wash(wrapper, (u, v) => tones(tone - (u + v - 12) / 80));
          b.key(wrapper, 0.7 / b.scale, tones(0.15));
          if (b.scale > 0.5)
            for (const vein of ['8 18,13 4,12 -10', '10 14,7 6,6 -2', '8 18,3 14,0 9']) b.cut(vein, 1.1, tones(0.95));
        });
    });
  };

const leek: Plant = (b, x, y, height) => {
  b.shadow(oval(x + height * 0.2, y, height * 0.28, height * 0.07), 0.5);
  b.at(x, y, height / 100, b.jitter(0.1), () => {
    times(6, (i, t) => {
      const reach = (i % 2 ? 1 : -1) * lerp(8, 42, t) * b.random(0.8, 1.2);
      const top = lerp(-98, -54, t) + b.jitter(7);
      const flag = curve([
        [0, -26],
        [reach * 0.25, top * 0.75],
        [reach * 0.7, top],
        [reach * 1.1, top + lerp(-8, 22, t)],
      ]);
      b.flat(
        ribbon(flag, (s) => 10 * (1 - s ** 3)),
        mix(BLUE_KAIL(0.5 - reach / 200), SAVOY(0.5), b.random(0.2, 0.6)),
        0.6 / b.scale,
      );
      b.cut(flag, 2, BLUE_KAIL(0.85));
    });
    b.solid('-6 0!,-5 -20,-6 -38!,0 -32!,6 -40!,5 -20,6 0!,0 3', (_, v) => mix('#fffae0', '#88c478', -v / 40), {
      edge: 0,
    });
  });
};

const rhubarb: Plant = (b, x, y, radius) => {
  b.shadow(oval(x + radius * 0.2, y - radius * 0.1, radius, radius * 0.4), 0.55);
  for (const [lean, reach] of [
    [-0.3, 0.6],
    [0.4, 0.56],
    [-0.95, 0.46],
    [1, 0.44],
    [0.05, 0.3],
  ] as const) {
    const tip = polar(x, y, lean * 0.8 - PI / 2, radius * reach);
    b.solid(
      ribbon(
        [
          [x + lean * radius * 0.1, y],
          polar(...tip, lean + PI / 2, radius * 0.14),
          polar(...tip, lean - PI / 2, radius * 0.06),
        ],
        (t) => radius * lerp(0.09, 0.05, t),
      ),
      '#e02c58',
      { edge: 0.6 },
    );
    greatLeaf(
      b,
      polar(...tip, lean + PI / 2, radius * 0.12),
      lean - PI / 2,
      [radius * 0.72, radius * 0.58],
      lean * 0.6,
      SAVOY,
      0.56 - lean * 0.12 + b.jitter(0.08),
      '#e84860',
    );
  }
};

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

/** A dug bed between four corners, planted in rows. `size` is a plant's at the foot of the sheet. */
function bed(b: Brush, corners: string, columns: number, rows: readonly Plant[], size: number) {
  const ground = plane(corners);
  soil(b, patch(ground));
  rows.forEach((plant, row) =>
    times(columns, (column) => {
      const [x, y] = ground((column + 0.5 + b.jitter(0.12)) / columns, (row + 0.6 + b.jitter(0.08)) / rows.length);
      plant(b, x, y, size * nearness(y) * b.random(0.86, 1.12));
    }),
  );
}

const rowsOf = (count: number, plant: Plant) => times(count, () => plant);

/** A dry-stone dyke seen from above, built stone by stone from its far end. */
function dyke(b: Brush, footPath: string, courses = 4) {
  const foot = curve(footPath);
  const length = lengthOf(foot);
  b.shadow(
    ribbon(
      foot.map(([x, y]) => [x + 20 * nearness(y), y + 7 * nearness(y)]),
      (_t, _x, y) => 48 * nearness(y),
    ),
    0.5,
  );
  times(courses + 1, (course) => {
    const isCope = course === courses;
    for (let gone = b.random(8); gone < length;) {
      const [x, y] = along(foot, gone / length);
      const size = nearness(y);
      const half = isCope ? b.random(8, 16) : b.random(13, 25);
      const colour = b.lit(b.pick(STONES), isCope ? 0.25 : -0.68 + (0.34 * course) / courses + b.jitter(0.08));
      b.at(x + b.jitter(2), y - (course + 0.4) * 12 * size, size, b.jitter(0.16), () => {
        const stone = points('-1 -0.6,-0.7 -1,0.7 -1,1 -0.5,1 0.6,0.7 1,-0.7 1,-1 0.5').map(([u, v]): Point => [
          u * half + b.jitter(2),
          v * (isCope ? 10 : 7.5) + b.jitter(1.6),
        ]);
        b.fill(grow(stone, 1.1), b.lit(colour, -0.7));
        b.fill(stone, b.lit(colour, -0.25));
        b.fill(
          stone.map(([u, v]) => [u * 0.84 - 1, v * 0.72 - 1.8]),
          colour,
        );
        if (b.chance(0.25))
          times(5, () => b.dot(b.jitter(5), b.jitter(4) - 2, b.random(1.2, 3), isCope ? '#f4a424' : '#88985c'));
      });
      gone += half * size * 1.7;
    }
  });
}

function hen(b: Brush, x: number, y: number, way: number, colour: Colour, pecking = false) {
  b.at(x, y, way * (0.25 + nearness(y) * 0.85), 0, () => {
    b.shadow(oval(way * 8, 0, 22, 6), 0.5);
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
  b.cast(y, [0.55, 0.25], () =>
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
      b.solid(oval(0, -91, 12), '#f4dcb0');
      for (const side of [-4.5, 4.5]) b.dot(side, -91, 1.8);
      b.cut('-6 -86,0 -83,6 -86', 1.5);
      b.solid('-22 -95!,-11 -101,-7 -113,8 -113,12 -102,22 -99!,0 -96', '#a86434');
    }),
  );
}

const TRUNK = curve('436 560,430 470,440 370,432 268');

export default scene(
  { colour: '#fff0b8', shade: '#40388c', ink: '#201834', from: -2.5 },
  {
    bay(b) {
      const water = rect(-8, -8, 784, 130);
      b.paint(water, (x, y) => mix('#1c58a8', '#48c4cc', (y + x * 0.08) / 100 + 0.2 * noise(x, y, 60, 9)), {
        flow: -0.06,
        gap: 4,
        length: 40,
        edge: 0,
      });
      b.carve(water, {
        flow: -0.07,
        gap: 7,
        length: 36,
        colour: '#e8fcf0',
        width: (x, y) => 0.45 * step(50, 96, y + x * 0.08),
      });
      boat(b, 196, 56, 46, { colour: '#d83830', sail: '#c86030', tilt: 0.4 });
      boat(b, 36, 34, 44, { colour: '#fff0d0', tilt: 0.6, turn: 0.4 });
    },
    green: (b) => turf(b, '-8 96!,200 76,480 54,776 30!,776 968!,-8 968!', GRASS, { blade: [5, 13] }),
    lane(b) {
      const lane = rough(
        ribbon('396 104,338 146,262 250,250 350,196 470,90 580,-40 650', (t) => lerp(26, 96, t)),
        4,
        20,
      );
      b.paint(lane, (x, y) => SAND(0.65 + 0.4 * noise(x, y, 24, 50)), { flow: 2.1, edge: 0 });
      for (const [x, y] of b.scatter(lane, 17, 13))
        b.fill(b.blob(x, y, 6 * nearness(y), 4 * nearness(y)), b.pick(STONES));
    },
    brae(b) {
      for (const [of, x, y] of [
        ['lobsterman', 716, 92],
        ['newlyWeds', 572, 104],
        ['weaver', 430, 112],
        ['cooper', 96, 146],
      ] as const)
        b.withLight({ from: -1 }, () =>
          house(b, view({ at: [x, y], scale: 4.8, yaw: -12, pitch: 34 }), { of, smoke: true, wind: 0.6, shadows: 0 }),
        );
    },
    mast(b) {
      const line = curve('150 110,205 108,268 62');
      b.solid(
        ribbon(segment(266, 166, 270, 8), (t) => 7 - t * 3),
        '#d89850',
      );
      b.flat('271 8!,290 8,312 16!,290 18,271 22!', '#e04838');
      times(9, (_, t) => b.line(segment(lerp(266, 240, t), lerp(54, 150, t), 268, lerp(54, 150, t)), 0.8));
      for (const x of [236, 300]) b.line(segment(270, 38, x, 164), 0.8);
      b.line(line, 1);
      ['#fffaf0', '#e04838', '#fffaf0', '#f49cb4', '#fffaf0'].forEach((colour, i) =>
        b.at(...along(line, 0.1 + i * 0.19), 1, -0.12 * i, () =>
          b.paint(
            i % 2 ? poly('-13 0,13 0,15 10,8 9,9 25,-7 25,-7 9,-13 10') : '-10 0!,10 0!,11 14,15 28!,-6 30!,-9 16',
            colour,
            { flow: 1.4, edge: 0.7 },
          ),
        ),
      );
    },
    farYards(b) {
      dyke(b, '780 128,580 146,362 164');
      dyke(b, '300 170,150 190,-12 204');
      bed(b, '-8 212,130 198,84 322,-8 334', 3, rowsOf(4, cabbage(RED_KAIL)), 48);
      bed(b, '136 198,284 180,214 304,92 322', 6, rowsOf(6, marigolds), 30);
      bed(b, '366 172,560 156,580 262,300 290', 7, rowsOf(4, cabbage(RED_KAIL)), 44);
      dyke(b, '566 150,578 210,594 272');
      bed(b, '586 154,776 136,776 186,596 204', 9, rowsOf(3, marigolds), 30);
      bed(b, '598 218,776 200,776 262,608 280', 4, rowsOf(2, rhubarb), 72);
      scarecrow(b, 150, 296, 0.85, -0.1, '#2c58a8');
      dyke(b, '300 172,236 246,216 326');
      dyke(b, '362 166,298 254,290 312');
    },
    westYard(b) {
      dyke(b, '216 328,100 346,-12 360');
      bed(b, '-8 368,200 340,140 470,-8 560', 3, rowsOf(4, cabbage(BLUE_KAIL)), 56);
      for (const [x, y] of points('2 376,74 372,-2 420')) cabbage(BLUE_KAIL)(b, x, y, 22);
      dyke(b, '216 330,160 450,70 534,-14 580');
    },
    weaversYard(b) {
      dyke(b, '780 268,540 294,292 318');
      bed(b, '304 326,584 300,596 350,296 372', 7, rowsOf(1, cabbage(RED_KAIL)), 48);
      turf(b, '292 372!,600 346!,650 560!,190 580!,270 450', ramp('#5c9440 #94bc48 #e0e47c'), {
        blade: [7, 12],
        tone: 0.1,
        flowers: ['#fff8e0'],
      });
      hen(b, 598, 500, -1, '#38344c');
      dyke(b, '292 320,276 400,232 500,160 590,110 640');
      dyke(b, '596 292,626 420,690 650');
      bed(b, '616 296,776 278,776 400,646 414', 6, rowsOf(3, leek), 90);
      bed(b, '650 420,790 404,810 590,700 596', 2, rowsOf(4, cabbage(SAVOY)), 56);
      bed(b, '200 582,650 552,664 610,150 660', 14, rowsOf(3, marigolds), 32);
      scarecrow(b, 690, 392, 1, 0.12, '#d83830');
      hen(b, 738, 322, -1, '#fff8e8');
    },
    tallestTree(b) {
      b.shadow(ribbon('436 556,470 526,500 498', 15), 0.35);
      b.shadow(
        times(120, (_, t): Point => [
          524 + cos(t * TAU) * (46 + 34 * abs(sin(t * TAU * 4))),
          478 + sin(t * TAU) * (22 + 17 * abs(sin(t * TAU * 4))),
        ]),
        0.35,
      );
      soil(b, b.blob(436, 558, 36, 14));
      b.solid(
        ribbon(TRUNK, (t) => lerp(24, 17, t) + 1.6 * sin(t * 90)),
        ramp('#382830 #70542c #b08c48 #ecd890'),
        { flow: 0, edge: 1.4 },
      );
      times(22, (i, t) => {
        const [x, y] = along(TRUNK, 0.03 + t * 0.9);
        b.flat(move('-5 -2!,0 -1,5 -2!,0 4', x + (i % 2 ? 3.5 : -3.5), y), '#f0e0a8', 0.5);
      });
      for (const [angle, length, bend, tone] of [
        [2.9, 108, -0.6, 0.36],
        [0.2, 112, 0.65, 0.3],
        [-1.85, 128, -0.2, 0.56],
        [-1.2, 132, 0.25, 0.48],
        [-2.35, 142, -0.35, 0.66],
        [-0.75, 140, 0.4, 0.52],
        [-2.75, 134, -0.5, 0.72],
        [-0.35, 138, 0.5, 0.58],
      ] as const)
        greatLeaf(b, [432, 274], angle, [length, 64], bend, BLUE_KAIL, tone + 0.06, BLUE_KAIL(1));
      cabbage((tone) => mix(BLUE_KAIL(tone + 0.14), SAVOY(tone + 0.2), 0.55))(b, 432, 246, 66);
    },
    surveyors(b) {
      b.cast(526, [0.5, -0.26], () =>
        figure(b, islander('weaver', 'man'), {
          at: [540, 526],
          size: 190,
          pose: 'hands-on-hips',
          facing: -45,
          above: 24,
          head: { nod: -24 },
          expression: 'smile',
          shadow: false,
        }),
      );
      b.cast(552, [0.5, -0.26], () =>
        figure(b, CAST.ida, {
          at: [296, 552],
          size: 200,
          pose: 'read',
          holdsInBoth: BELONGINGS.book,
          facing: 55,
          above: 24,
          shadow: false,
        }),
      );
      cask(b, 386, 556, 62, { tilt: 0.45 });
      const tape = curve('420 340,419 420,418 520,426 566,462 578,492 566');
      figure(b, VARIANTS.mossieInSpectacles, {
        at: [386, 496],
        size: 225,
        pose: 'reach-up',
        facing: 55,
        above: 16,
        leftHand: [421, 346],
        rightHand: [418, 404],
        expression: 'intent',
        between: () => {
          b.flat(ribbon(tape, 7), '#fffaf0');
          times(60, (i, t) =>
            b.at(...along(tape, t), 1, heading(tape, t), () =>
              b.fill(i % 5 ? rect(0, 0, 1, 3.5) : rect(-1, -3.5, 2.6, 7), i % 5 ? b.ink : '#e02828'),
            ),
          );
        },
      });
      b.detail('tallest-tree', rect(294, 152, 280, 432));
    },
    cabbageWhites(b) {
      for (const [x, y] of points('482 388,566 200,60 400,710 470,590 890'))
        b.at(x, y, 0.5 + nearness(y) * 0.7, b.jitter(0.7), () => {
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
    hensInTheLane(b) {
      for (const [x, y, way, colour, pecking] of [
        [276, 236, -1, '#fff8e8', true],
        [246, 372, -1, '#c05824', false],
        [196, 462, 1, '#fff8e8', true],
        [330, 140, 1, '#d87828', true],
      ] as const)
        hen(b, x, y, way, colour, pecking);
    },
    backWall(b) {
      b.paint('100 700!,776 660!,776 968!,-8 968!', (x, y) => mix('#8c6864', '#6c8c48', 0.4 + noise(x, y, 60, 40)), {
        flow: -0.1,
        edge: 0,
      });
      for (const { corners } of b.cells(poly('160 740,776 690,776 760,330 800,260 968,-8 968,-8 850'), 44, 24))
        b.paint(rough(grow(poly(corners), 0.88), 1, 8), b.lit(b.pick(STONES), 0.3), { vary: 0.08, edge: 0 });
      dyke(b, '790 672,480 700,130 728', 7);
    },
    fruitLadder(b) {
      b.blend('multiply', () =>
        b.recolour(
          () => '#a49cc8',
          () => fruitLadder(b, [316, 692], [634, 674], -0.25),
        ),
      );
      fruitLadder(b, [310, 686], [628, 666], -0.25);
      b.shadow(oval(694, 724, 46, 12), 0.5);
      basket(b, 680, 722, 76, { handle: true });
      b.detail('fruit-ladder', rect(298, 630, 430, 140));
    },
    sextonsHouse(b) {
      b.shade(poly('-8 860,190 770,222 790,-8 896'), 0.5);
      b.withLight({ from: -1 }, () =>
        house(b, view({ at: [10, 790], scale: 15.5, yaw: -42, pitch: 32 }), { of: 'crake', shadows: 0 }),
      );
    },
    flowerpots(b) {
      for (const [x, y] of points('222 752,258 746,238 776')) {
        b.shadow(oval(x + 12, y, 20, 6), 0.5);
        b.solid(move('-15 -26!,15 -26!,10 0!,0 3,-10 0!', x, y), '#d86838');
        b.flat(oval(x, y - 26, 16, 7), EARTH(0.2));
        flowers('#f890b0', '#fff0e8')(b, x, y - 30, 19);
      }
    },
    leeks(b) {
      soil(b, poly('300 800,776 756,776 990,260 990'));
      for (const [x, y] of points(
        '322 826,366 822,530 812,574 806,618 802,662 800,708 798,752 792,310 876,356 872,552 858,600 852',
      ))
        leek(b, x, y, 70);
      b.cast(922, [0.5, -0.26], () =>
        figure(b, CAST.crake, {
          at: [470, 922],
          size: 240,
          pose: 'kneel',
          facing: -60,
          above: 26,
          head: { turn: 25, nod: -20 },
          shadow: false,
          between: ({ hand }) => b.at(hand[0] + 4, hand[1] + 20, 1, -0.5, () => leek(b, 0, 0, 70)),
        }),
      );
      for (const [x, y] of points('300 930,346 926,290 984,340 984,396 996,452 1004,510 1000')) leek(b, x, y, 82);
    },
    nearBeds(b) {
      rhubarb(b, 716, 916, 128);
      cabbage(RED_KAIL)(b, 610, 934, 66);
      cabbage(BLUE_KAIL)(b, 742, 966, 58);
      hen(b, 214, 862, 1, '#c05824', true);
      for (const [x, y] of points('164 852,140 878,186 886')) {
        b.shadow(oval(x + 4, y + 8, 9, 3), 0.5);
        b.flick(x + 8, y - 7, 0.2, 9, 3, '#e87820');
        b.coat(move('-9 -3!,0 -5,4 -12,11 -9,9 2,1 8,-6 5', x, y), (_x, _y, tone) => b.lit('#fcd858', tone * 0.3), {
          length: 4,
          edge: 0.6,
        });
        b.dot(x + 7, y - 7, 1.1);
      }
      for (const [x, y] of points('20 930,90 944,160 956,230 962')) marigolds(b, x, y, 44);
    },
    passingSun(b) {
      const [onTheStalk, onTheYard] = [near(410, 370, 300, 280), near(340, 830, 400, 170)];
      b.relight((x, y) => 0.55 + 0.64 * onTheStalk(x, y) + 0.58 * onTheYard(x, y) + 0.3 * step(200, 60, y), {
        colour: '#ffd870',
      });
    },
  },
);
