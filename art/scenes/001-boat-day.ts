import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rings, type Field } from '../medium/fields';
import { lerp, max, min, nth, PI, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  loft,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  type Point,
} from '../medium/shapes';
import { flock, flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus, streak } from '../motifs/clouds';
import { basket, creel } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { cobbles, drystoneWall, stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { coil, rope } from '../motifs/rope';
import { calm, glitter, reflect, ripples } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { fish } from '../motifs/shore-life';
import { glint, sky, sun } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { foam, surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { planks } from '../motifs/wood';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { lampPost } from '../places/outdoors/pier';
import { cottage } from '../places/outdoors/station';
import { onDeck, steamer } from '../places/outdoors/steamer';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { blownWashing } from '../props/blown-washing';

const HORIZON = 262;
const SUN: Point = [66, 196];
const SKY = ramp('#1f5c8c #2f94a4 #8cccb4 #f8dc98 #fca858 #ffd468');
const BAY = ramp('#10244c #124c70 #14848c #40b8a8 #f4c890 #fff0b8');
const RED_ROCK = ramp('#281c44 #5c3058 #a04c54 #e48858 #ffd890');
const PAVING = ramp('#70486c #b0706c #e09c78 #f8c488 #ffe8b0');
const TURF = ramp('#18344c #245c50 #4c8c48 #a4b844 #f8dc70');
const HEATHER = ramp('#2c306c #50448c #84589c #e8908c');
const CHESTNUT = ramp('#2c1828 #5c2c24 #94502c #cc8038 #fcc870');
const MILK = ramp('#645c94 #a898b4 #ecdccc #fff4dc #fffcec');
const FLAX = ramp('#6c4440 #b88850 #ecc884 #fff4cc');
const WHEEL_RED = ramp('#501430 #a82028 #e04028 #ff9858');
const COAL_SMOKE = ramp('#403474 #7c5898 #c88498 #ffd0a0');
const HULL_IN_WATER = ramp('#e04830 #a03040 #141c48 #14305c');
const HEAPED_CLOUD = ramp('#544890 #9c68a0 #ec9480 #ffcc88 #fff4cc');
const CART_BLUE = '#54a8dc';

const SEA = rect(-8, HORIZON, 784, 580);
const PIER_EDGE = curve('-30 812,220 796,460 762,640 712,800 650');
const SHIP = view({ at: [176, 634], scale: 4.5, yaw: 48, pitch: 11, distance: 150, stretch: 1.06 });
const SHADOW_FALL: Point = [0.8, 0.42];

const idaHeightAt = (y: number) => 0.4 * (y - 390);

function onPier(b: Brush, who: Person, at: Point, options: Omit<Parameters<typeof figure>[2], 'at' | 'size'>) {
  b.cast(
    at[1],
    SHADOW_FALL,
    () => figure(b, who, { at, size: idaHeightAt(at[1]), above: 14, wind: -0.3, ...options }),
    0.6,
  );
}

function bollard(b: Brush, x: number, y: number) {
  b.cast(y, SHADOW_FALL, () =>
    b.at(x, y, 1, 0, () => b.solid('-13 0!,-9 -8,-9 -22,-14 -28,0 -35,14 -28,9 -22,9 -8,13 0!,0 4', METALS.iron)),
  );
}

/** Long hair hanging from a path, dark locks under light ones. */
function locks(b: Brush, roots: string, count: number, angle: number, length: number, bend: number) {
  const path = curve(roots);
  times(count, (_, t) =>
    b.flick(
      ...along(path, b.random()),
      angle + b.jitter(0.2),
      length * b.random(0.6, 1.1) * (1.1 - 0.3 * t),
      5 - 3 * t,
      FLAX(0.1 + 0.8 * t + b.jitter(0.15)),
      bend,
    ),
  );
}

function hoof(b: Brush, x: number, y: number, tone: number) {
  b.at(x, y, 1, 0, () => {
    b.solid('-8 -11!,7 -11!,13 0!,2 2,-9 0!', '#6c5450');
    times(26, (_, t) =>
      b.flick(b.jitter(6) - 2, -19, PI / 2 + 0.1 + b.jitter(0.4), b.random(9, 14), 2.2, MILK(tone - 0.3 + 0.35 * t)),
    );
  });
}

function ponyBody(b: Brush) {
  const patches = [near(-70, -118, 36, 44), near(-2, -84, 24, 40), near(84, -116, 36, 50), near(52, -76, 14, 18)];
  const isBrown = (x: number, y: number) => max(...patches.map((patch) => patch(x, y))) + 0.14 * noise(x, y, 14) > 0.4;
  const hollows: Field = (x, y) =>
    near(-38, -84, 8, 26)(x, y) + near(24, -84, 7, 24)(x, y) + near(-4, -52, 40, 16)(x, y);
  const hide = (x: number, y: number, tone: number) =>
    (isBrown(x, y) ? CHESTNUT : MILK)(0.56 + 0.42 * tone - 0.24 * hollows(x, y));
  const shaded = (x: number, y: number, tone: number) => hide(x, y, tone * 0.5 - 0.6);
  b.coat('46 -80,72 -84,71 -58,68 -42,70 -34,67 -26,67 -14,70 -4!,55 -4!,54 -12,57 -20,56 -34,54 -44', shaded, {
    length: 6,
  });
  hoof(b, 64, 6, 0.3);
  b.coat('-64 -90,-24 -80,-28 -60,-42 -42,-44 -28,-41 -14,-37 -4!,-52 -4!,-54 -14,-56 -28,-62 -42!,-57 -54', shaded, {
    length: 6,
  });
  hoof(b, -43, 6, 0.3);
  const body =
    '-90 -126,-68 -150,-32 -147,4 -139,40 -149,74 -148,108 -134,114 -110,98 -92,74 -84,56 -70,49 -52,45 -38,47 -29,43 -21,42 -8,46 3!,30 3!,28 -6,32 -14,32 -24,30 -32,29 -42,23 -60!,-8 -55,-40 -68!,-49 -58,-66 -42,-72 -30,-74 -18,-73 -7,-69 3!,-85 3!,-87 -6,-85 -16,-87 -30,-92 -40!,-85 -52,-86 -70,-94 -96';
  b.coat(body, hide, { length: 6, gap: 1.6, from: -2.1, edge: 1.2 });
  for (const crease of [
    '-40 -68,-36 -84,-40 -102',
    '23 -60,22 -74,28 -90',
    '-85 -42,-80 -36,-81 -22',
    '35 -33,39 -27,44 -29',
  ])
    b.cut(crease, 2, MILK(0), 0.6);
  hoof(b, 39, 13, 0.7);
  hoof(b, -76, 13, 0.7);
}

function sleepingHead(b: Brush) {
  const blaze = (x: number, y: number) => x - (166 + y * 0.32) > 2 * noise(x, y, 6);
  b.solid('116 -134,128 -150,141 -155!,138 -141,128 -128', CHESTNUT);
  b.coat(
    '96 -122,108 -138,127 -135,139 -113,146 -86,156 -64,153 -48,139 -44,130 -41,122 -50,118 -68,102 -81,93 -101',
    (x, y, tone) =>
      mix((blaze(x, y) ? MILK : CHESTNUT)(0.62 + 0.35 * tone), b.lit('#e0a8a0', tone * 0.5), step(-68, -60, y)),
    { length: 5, gap: 1.6, edge: 1.2 },
  );
  b.cut('114 -103,121 -96,131 -99', 3.2);
  times(5, (_, t) => b.flick(117 + t * 11, -97.5, 2 - t * 0.7, 6, 1.2));
  b.cut('145 -63,149 -59,147 -53', 3.4, '#5c2838');
  b.cut('127 -54,134 -48,146 -46', 1.8);
  for (const strap of ['103 -130,106 -100,120 -72', '118 -68,134 -75,149 -78']) b.line(strap, 3.6, '#38202c');
  b.key(oval(120, -71, 3.6), 1.8, METALS.brass(0.8));
  locks(b, '114 -139,122 -138,130 -133', 46, 1.05, 38, 0.3);
  b.solid('102 -130,94 -146,95 -162!,108 -151,114 -134', CHESTNUT);
  b.cut('98 -154,102 -143,108 -133', 4, '#38202c');
  b.line('138 -47,156 -38,172 -40', 1.2, '#f8d868');
  times(6, (i) => b.flick(166 + i * 2, -39, i % 2 ? 0.5 : -0.8, 7, 2, '#f8d868'));
}

function harness(b: Brush) {
  for (const strap of ['12 -141,18 -100,14 -54', '-56 -150,-60 -124,-58 -98', '-93 -100,-56 -96,14 -100'])
    b.line(strap, 4.4, '#38202c');
  b.solid('-2 -141!,14 -146,28 -146!,30 -122!,2 -120!', '#287c74');
  b.solid(
    ribbon('50 -156,52 -130,62 -100,72 -78', (t) => 17 - 30 * (t - 0.5) ** 2),
    WHEEL_RED,
  );
  b.line('50 -166,55 -130,65 -100,73 -84', 2.4, METALS.brass(0.75));
  for (const stud of points('50 -167,16 -132,-58 -97')) b.solid(oval(...stud, 3.6), METALS.brass);
}

function cartWheel(b: Brush, x: number, y: number) {
  times(12, (i) =>
    b.solid(ribbon(segment(x, y, ...polar(x, y, (i / 12) * TAU + 0.1, 52)), 5), WHEEL_RED, { edge: 0.7 }),
  );
  b.key(oval(x, y, 55), 12);
  b.key(oval(x, y, 54), 7.5, (u, v) => WHEEL_RED(0.6 - (u - x + v - y) / 240));
  b.cut(arc(x, y, 55, 55, 3, 4.9), 2, '#ffc888');
  b.solid(oval(x, y, 12), WHEEL_RED);
  b.solid(oval(x, y, 5), METALS.brass);
}

function cart(b: Brush) {
  b.haze(b.light.shade, 0.4, () => cartWheel(b, -168, -76));
  planks(b, plane('-236 -160,-104 -160,-104 -110,-236 -110'), 3, b.lit(CART_BLUE, -0.45));
  b.solid('-246 -126,-244 -160,-226 -180,-230 -194!,-208 -194!,-212 -180,-192 -160,-190 -126', '#e8d0a4');
  b.line('-228 -181,-219 -179,-210 -181', 3, '#c03028');
  write(b, 'MAIL', -218, -146, 14, { font: 'sign', align: 'centre', colour: '#a82828' });
  basket(b, -152, -122, 64, {
    contents: () =>
      ['#3454a8', '#f4e4c8', '#d83c58', '#48985c', '#9858b0'].forEach((dye, i) =>
        ballOfWool(b, i * 17 - 34, i % 2 ? -18 : -4, dye),
      ),
  });
  planks(b, plane('-120 -136,-104 -160,-104 -106,-120 -84'), 3, b.lit(CART_BLUE, -0.3));
  planks(b, plane('-256 -136,-120 -136,-120 -84,-252 -84'), 3, CART_BLUE);
  for (const x of [-254, -190, -126]) b.solid(rect(x, -142, 7, 62), '#3478b8');
  b.solid(
    ribbon('-256 -82,-120 -82,-30 -94,62 -104', (t) => 10 - 4 * t),
    CART_BLUE,
  );
  cartWheel(b, -186, -56);
}

function slungTrunk(b: Brush) {
  b.line('-13 16!,0 0!,13 16!', 1.2);
  b.solid('-20 36!,-20 19,-14 14,14 14,20 19,20 36!', '#287050');
  for (const x of [-15, 12]) b.flat(rect(x, 14, 3.4, 22), '#e0a050');
  write(b, 'I.P.', 0, 30, 10, { font: 'sign', align: 'centre', colour: '#fff0c8' });
}

function purser(b: Brush, at: Point) {
  b.at(...at, [1.25, 1], 0, () => {
    const { leftHand } = figure(b, CAST.tibbet, {
      at: [0, 0],
      size: 54,
      pose: 'stand',
      facing: 35,
      head: { nod: 16 },
      carry: 'right',
      leftHand: [11, -32],
    });
    b.flat(oval(leftHand[0] + 1, leftHand[1] - 2, 2.6), '#e89838', 0.5);
  });
}

function ballOfWool(b: Brush, x: number, y: number, colour: string) {
  b.solid(oval(x, y, 16), colour);
  b.carve(oval(x, y, 16), { flow: rings(x + b.jitter(20), y + 22), gap: 4, colour: b.lit(colour, -0.6), width: 0.35 });
}

function bunting(b: Brush, from: Point, to: Point) {
  const [x, y] = between(from, to, 0.5);
  const cord = curve([from, [x, y + 20], to]);
  b.line(cord, 0.7);
  times(16, (i) => {
    const [left, right] = [along(cord, (i + 0.1) / 16), along(cord, (i + 0.9) / 16)];
    b.flat(
      poly([left, right, [left[0] + 3 + b.jitter(2), left[1] + 14]]),
      nth(['#d83028', '#fff4dc', '#2050a8', '#188c64'], i),
      0.6,
    );
  });
}

function eider(b: Brush) {
  ripples(b, 0, 1, 24);
  b.solid('-17 -9!,-6 -9,5 -10,6 -19,12 -21,16 -16,13 -9,13 0,0 2,-11 0', MILK, { edge: 0.7 });
  b.fill('-18 -10!,-6 -4,6 -3,8 2!,-10 1', b.ink);
  b.cut('6 -18,11 -20,16 -16', 4);
  b.flat(poly('15 -18,23 -12,14 -13'), '#d8b850', 0.5);
}

export default scene(
  { colour: '#ffdc98', shade: '#483c88', ink: '#1c1834', from: -2.8 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), SKY, { sun: SUN, wisps: 0.6 });
      sun(b, ...SUN, 30, { reach: 9 });
    },
    clouds(b) {
      cumulus(b, 36, 76, 220, 70, HEAPED_CLOUD);
      cumulus(b, 362, 52, 130, 38, HEAPED_CLOUD);
      cumulus(b, 560, 212, 460, 205, HEAPED_CLOUD);
      streak(b, 60, 226, 170, 6, '#f07860');
      streak(b, 130, 136, 150, 6, '#f49470');
      flock(b, oval(320, 130, 50, 30), { gap: 24, span: 11, colour: '#54406c' });
    },
    bay(b) {
      calm(b, SEA, BAY, { tone: (_, y) => 0.04 - 0.06 * step(500, 800, y) });
      const sunPath = near(SUN[0], HORIZON, 170, 230);
      b.wash(
        SEA,
        (x, y) =>
          fade(
            mix('#f88868', '#ffd468', sunPath(x, y) * (0.9 + noise(x, y, 40, 5))),
            step(0.28, 0.44, min(0.56, sunPath(x, y)) + 0.34 * noise(x, y, 60, 4)),
          ),
        0.5,
      );
      glitter(b, SEA, SUN[0], { width: 36 });
      for (const [x, y] of points('4 270,20 268,34 273'))
        crag(b, move(poly('-9 0,-3 -9,2 -5,5 -8,10 0'), x, y), HEATHER, { block: [5, 6] });
    },
    theWade(b) {
      const road = curve('296 306,335 311,375 304,420 308');
      b.paint(rough(ribbon(road, 17), 3, 12), '#c89040', { edge: 0, vary: 0.4, length: 6 });
      surf(b, move(road, 0, 9), 2);
      b.paint(ribbon(road, 6), '#c8544c', { edge: 0.5 });
      times(12, (_, t) => {
        const [x, y] = along(road, 0.14 + t * 0.7);
        b.flat(rect(x, y - 6, 2.2, 10), '#fff4dc', 0.4);
        b.fill(rect(x, y - 8, 2.2, 3), b.ink);
      });
    },
    theHead(b) {
      crag(b, '116 314!,126 280,130 236!,200 226,266 240,292 274,316 310!,260 320,190 323', RED_ROCK, {
        block: [15, 42],
      });
      crag(b, '92 316!,96 292,104 280,111 298,114 318!', RED_ROCK, { block: [8, 18] });
      reflect(b, rect(84, 318, 240, 40), 320, { depth: 26 });
      surf(b, '88 317,130 318,190 324,260 321,318 312', 3);
      turf(b, '126 238!,146 218,206 210,266 220,292 250,316 304!,284 272,254 250,190 243', TURF, {
        blade: [2, 3],
        tone: 0.14,
      });
      b.cut('236 232,272 244,292 274,314 306', 4, '#f8d0a0');
      const lighthouse = view({ at: [184, 226], scale: 2.1, yaw: 14, pitch: 5, stretch: 1.2 });
      tower(b, lighthouse, { lantern: 'bare', shadows: 0 });
      cottage(b, lighthouse.moved([22, 0, 0], 0, 0.8), { shadows: 0 });
      glint(b, ...lighthouse.point(-4, 0, 59), 13);
    },
    theWard(b) {
      crag(b, '470 250!,560 196,640 160,700 132,740 136,790 160!,790 260!', HEATHER, { block: [46, 22], shear: -0.7 });
      fields(b, loft('392 304,470 244,600 204,790 184', '392 320,500 320,640 300,790 290'), 7, 4);
    },
    brae(b) {
      const shore = curve('392 306,384 330,398 366,378 400,356 436,350 470,384 494');
      foam(b, rect(290, 312, 130, 200), move(shore, -10, 4), { reach: 12 });
      b.paint(
        rough(
          ribbon(shore, (t) => 14 + 20 * t),
          5,
          12,
        ),
        '#f8cc90',
        { edge: 0, vary: 0.25 },
      );
      const sunny = near(430, 350, 220, 150);
      turf(b, [...curve('790 250,660 258,540 268,440 290,398 306'), ...move(shore, 9, 0), [790, 500]], TURF, {
        blade: [2, 6],
        tone: (x, y) => 0.3 * sunny(x, y) - 0.06 - 0.3 * step(350, 400, y),
      });
      for (const [x, y, size] of [
        [384, 338, 0.8],
        [368, 424, 1.1],
        [366, 484, 1.2],
      ] as const)
        b.at(x, y, size, 0, () => {
          crag(b, '-36 2!,-24 -10,-12 -22!,8 -26,24 -20,30 -4!,6 5', RED_ROCK, { block: [8, 15] });
          turf(b, '-13 -21!,4 -30,26 -32,34 -4!,18 -17', TURF, { blade: [2, 3], tone: 0.06 });
          surf(b, '-40 2,-18 5,4 6', 2);
        });
      b.paint(
        ribbon('634 288,606 312,590 340,520 366,512 400,540 440', (t) => 5 + 7 * t),
        '#f4c490',
        { edge: 0 },
      );
      drystoneWall(b, '410 316,470 294,560 280', 7, RED_ROCK);
      for (const [x, y] of points('474 268,500 256,520 268,730 226,752 236')) sheep(b, x, y, 13, { pose: 'grazing' });
      chapel(b, view({ at: [632, 286], scale: 1.9, yaw: 24, pitch: 9, stretch: 1.1 }), {
        time: [5, 40],
        graveyard: false,
      });
    },
    upperHouses(b) {
      for (const [of, x, y, yaw] of [
        ['crake', 556, 306, 20],
        ['umphray', 738, 316, 24],
        ['yules', 446, 340, 32],
        ['weaver', 524, 350, 18],
        ['newlyWeds', 656, 338, 30],
      ] as const)
        house(b, view({ at: [x, y], scale: 2.35, yaw, pitch: 11, stretch: 1.25 }), {
          of,
          smoke: true,
          wind: -0.5,
        });
    },
    washingLines(b) {
      for (const [x, y] of points('404 358,508 364,534 366,640 362,656 356,764 350')) {
        b.shadow(ribbon(segment(x, y + 50, x + 40, y + 62), 2.4), 0.4);
        b.solid(ribbon(segment(x, y - 3, x, y + 50), 3), '#d09850', { edge: 0.6 });
      }
      blownWashing(b, '404 358,456 366,508 364', -0.35, [
        ['sheet', 0.06, 0.46],
        ['duster', 0.54, 0.84],
      ]);
      blownWashing(b, '534 366,588 370,640 362', -0.35, [
        ['jersey', 0.06, 0.3],
        ['duster', 0.37, 0.68],
        ['shirt', 0.74, 0.97],
      ]);
      blownWashing(b, '656 356,710 359,764 350', -0.35, [
        ['duster', 0.1, 0.42],
        ['quilt', 0.52, 0.94],
      ]);
      b.detail('dusters', rect(446, 330, 264, 96));
    },
    shoreStreet(b) {
      const quayTop = curve('372 490,520 500,660 506,790 506');
      cobbles(b, loft(move(quayTop, 10, -22), quayTop), 60, 4, PAVING);
      stonework(b, loft(quayTop, move(quayTop, 0, 24)), 30, 4, RED_ROCK);
      for (const [of, x, y, yaw] of [
        ['cooper', 428, 476, 26],
        ['pilot', 502, 482, 20],
        ['sisters', 578, 486, 27],
        ['sevenBoys', 654, 488, 18],
        ['rendall', 738, 492, 22],
      ] as const)
        house(b, view({ at: [x, y], scale: 2.5, yaw, pitch: 11, stretch: 1.3 }), { of, wind: -0.5 });
      for (const [x, y] of points('540 499,552 500,546 493,690 503')) creel(b, x, y, 14);
      reflect(b, poly('372 514,520 524,660 530,790 530,790 700,520 700'), (x) => 514 + 16 * step(330, 680, x), {
        depth: 90,
        alpha: 0.6,
        tint: '#087c8c',
      });
    },
    quayEnd(b) {
      crag(b, '346 522!,354 506,366 498!,376 484!,388 500,400 520!,376 526', RED_ROCK, { block: [9, 14] });
      surf(b, '340 522,374 528,404 521', 2.6);
    },
    lowSunOnTheVillage(b) {
      const gilded = near(420, 330, 300, 190);
      b.blend('overlay', () => b.wash(rect(-8, -8, 784, 800), (x, y) => fade('#ffa848', 0.34 * gilded(x, y))));
      const underTheHill = near(800, 330, 190, 130);
      const deepWater = near(200, 760, 320, 80);
      b.blend('multiply', () =>
        b.wash(rect(-8, -8, 784, 860), (x, y) => fade('#5050b8', 0.34 * underTheHill(x, y) + 0.5 * deepWater(x, y))),
      );
    },
    smallBoats(b) {
      boat(b, 40, 352, 30, { sail: '#b8482c' });
      boat(b, 520, 580, -70, {
        colour: '#2458b0',
        trim: '#fff0d0',
        sail: '#c4502c',
        turn: 0.3,
        aboard: (seat) =>
          figure(b, islander(31, 'man'), {
            at: seat(-0.7),
            on: 'seat',
            size: 30,
            pose: 'sit-forward',
            facing: -80,
            shadow: false,
          }),
      });
      boat(b, 640, 556, -60, { colour: '#d8402c', trim: '#fff0d0', turn: 0.2 });
    },
    steamer(b) {
      foam(b, '-8 570!,200 600,430 660,480 700,380 730,160 690,-8 640!', '10 604,190 654,390 694', { reach: 30 });
      smoke(b, move(curve('0 6,-20 -24,-70 -40,-130 -38,-210 -60'), ...SHIP.point(-5, 0, 34)), 62, COAL_SMOKE);
      const { bow, stern, hook } = steamer(b, SHIP, {
        smoke: false,
        wind: -0.6,
        derrick: -42,
        guests: [
          {
            at: onDeck(53, 0),
            draw: ({ x, y }) => figure(b, CAST.ida, { at: [x, y], size: 56, pose: 'look-out', facing: 45, wind: -0.6 }),
          },
          {
            at: onDeck(44, -4.5),
            draw: ({ x, y }) => purser(b, [x, y]),
          },
        ],
      });
      bunting(b, SHIP.point(-42, 0, 49), SHIP.point(29, 0, 47));
      b.at(hook.x, hook.y, 0.75, 0.08, () => slungTrunk(b));
      const waterline = (x: number) => stern.y + 14 + ((x - stern.x) * (bow.y - stern.y - 6)) / (bow.x - stern.x);
      const underHull = poly([
        [30, waterline(30) + 8],
        [bow.x + 10, bow.y + 12],
        [bow.x + 10, 820],
        [30, 820],
      ]);
      const gloom: Field = (x, y) => step(90, 0, y - waterline(x)) * step(20, 70, x) * step(bow.x + 20, bow.x - 30, x);
      b.wash(
        underHull,
        (x, y) =>
          fade(
            HULL_IN_WATER((y - waterline(x)) / 60),
            0.8 * step(0.4, 0.5, gloom(x, y) * (0.75 + 0.8 * noise(x, y, 44, 4.5))),
          ),
        0.5,
      );
    },
    gulls(b) {
      flyingBird(b, 'gull', 48, 696, 74, { pose: 'up', rotation: -0.1 });
      flyingBird(b, 'gull', 400, 104, 60, { pose: 'up' });
      flyingBird(b, 'gull', 262, 38, 40, { pose: 'glide' });
    },
    eiders(b) {
      for (const [x, y] of points('280 748,132 726,566 612')) b.at(x, y, 0.78, 0, () => eider(b));
    },
    pier(b) {
      const kerb = move(PIER_EDGE, 8, 18);
      cobbles(b, loft(kerb, '-60 990,300 1000,700 1000,1100 960'), 40, 21, PAVING);
      stonework(b, loft(PIER_EDGE, kerb), 17, 1, (tone) => PAVING(tone + 0.2));
      b.line(PIER_EDGE, 1.6);
      b.shade(rect(-8, 800, 784, 170), (_, y) => 0.3 * step(890, 970, y));
      lampPost(b, view({ at: [744, 690], scale: 14, pitch: 12 }), {});
    },
    crowdAtTheEdge(b) {
      onPier(b, islander(3, 'woman'), [716, 704], { pose: 'look-out', facing: -110 });
      onPier(b, islander(8, 'man'), [752, 712], { pose: 'arms-folded', facing: -100 });
      onPier(b, islander(4, 'woman'), [690, 722], { pose: 'talk', facing: 70, adjust: { lean: 14 } });
      onPier(b, islander(12, 'woman'), [728, 736], { pose: 'think', facing: -90, adjust: { lean: 12 } });
      onPier(b, CAST.lowrie, [660, 748], {
        pose: 'hands-behind',
        facing: -115,
        adjust: { lean: 12 },
        head: { nod: 20 },
      });
      onPier(b, CAST.fergus, [636, 768], { pose: 'point', facing: -120, carry: false });
    },
    mooring(b) {
      const stem = SHIP.point(58, 0, 13);
      bollard(b, 488, 772);
      onPier(b, CAST.erland, [548, 776], {
        pose: 'haul',
        facing: -85,
        carry: false,
        rightHand: [518, 686],
        leftHand: [536, 693],
      });
      rope(
        b,
        curve([stem, [lerp(stem[0], 518, 0.5), lerp(stem[1], 686, 0.68)], [518, 686], [538, 694]]),
        2.6,
        '#e8c888',
      );
      rope(b, '538 694,548 730,566 770,584 786', 2.6, '#e8c888');
      coil(b, 588, 790, 19);
    },
    crowdInFront(b) {
      onPier(b, CAST.crake, [742, 836], { facing: -75, expression: 'stern' });
      onPier(b, CAST.umphray, [604, 906], {
        pose: 'talk',
        facing: 75,
        adjust: { lean: 14 },
        head: { tilt: 8 },
        expression: 'worried',
      });
      onPier(b, CAST.rendall, [670, 888], {
        pose: 'hands-behind',
        facing: -112,
        head: { turn: 25 },
        expression: 'stern',
      });
    },
    jess(b) {
      onPier(b, CAST.jess, [424, 846], {
        pose: 'hands-on-hips',
        facing: -140,
        head: { turn: 30 },
        expression: 'smile',
      });
    },
    ponyAndCart(b) {
      for (const [x, y] of points('80 921,188 922,220 915,302 922,326 915')) b.shadow(oval(x, y, 22, 5), 0.6);
      b.cast(
        918,
        SHADOW_FALL,
        () =>
          b.at(258, 908, 1, 0, () => {
            locks(b, '-80 -142,-92 -126,-98 -90', 90, 1.85, 70, -0.25);
            ponyBody(b);
            harness(b);
            locks(b, '60 -152,84 -148,108 -138', 110, 1.5, 50, 0.25);
            sleepingHead(b);
            b.at(0, 12, 1, 0, () => cart(b));
            standingGull(b, -40, -147, 48);
          }),
        0.62,
      );
      b.detail('pony', rect(136, 708, 300, 222));
    },
    mossie(b) {
      onPier(b, CAST.mossie, [470, 946], {
        pose: 'hands-behind',
        facing: -70,
        adjust: { lean: 10 },
        expression: 'smile',
        carry: false,
        rightHand: [428, 868],
      });
    },
    quayGear(b) {
      creel(b, 742, 944, 112);
      b.cast(978, SHADOW_FALL, () =>
        basket(b, 680, 978, 96, {
          contents: () => times(11, (i) => fish(b, -30 + i * 6, b.jitter(7) - 2, 50, -0.6 + b.jitter(0.7))),
        }),
      );
    },
    lowSunOnThePier(b) {
      const gilded = near(470, 790, 260, 130);
      const pier = rect(-8, 480, 784, 490);
      b.blend('overlay', () => b.wash(pier, (x, y) => fade('#ffb860', 0.4 * gilded(x, y))));
      b.blend('multiply', () =>
        b.wash(pier, (x, y) => fade('#6858b8', 0.42 * step(850, 980, y + 0.0005 * (x - 380) ** 2))),
      );
    },
    sunInTheAir: (b) => b.glow(...SUN, 170, '#ff9840', 0.2),
  },
);
