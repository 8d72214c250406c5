import { BELONGINGS } from '../cast/belongings';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { contours, fromEdge, fromPath, near, type Field } from '../medium/fields';
import {
  abs,
  atan2,
  clamp,
  cos,
  exp,
  hypot,
  lerp,
  max,
  min,
  nth,
  PI,
  sin,
  sqrt,
  step,
  TAU,
  times,
} from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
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
  rotate,
  rough,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { flower, leaf } from '../motifs/foliage';
import { creel } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { crag, lichen, shingle } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { dulse, wrack } from '../motifs/seaweed';
import { sheep } from '../motifs/sheep';
import { fish, shell } from '../motifs/shore-life';
import { surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { station } from '../places/outdoors/station';
import { tideBoard } from '../places/outdoors/wade';
import { view } from '../places/view';

const SAND = ramp('#6c4c8c #b87890 #e4a478 #f8cc84 #fff0c0');
const TIDE = ramp('#e4ecb8 #98e0bc #40c4b8 #1498a8 #146898 #283c84');
const SETTS = ramp('#4c2044 #943440 #cc5440 #ec8858 #fcc890');
const ROSE_ROCK = ramp('#30204c #6c3c68 #b85c64 #e8946c #fcd498');
const TURF = ramp('#14343c #246444 #58983c #acc448 #f4e478');
const WRACK = ramp('#38242c #7c5020 #c88c20 #f8d050');
const GREY_STONE = ramp('#40385c #847c9c #c8b8b8 #fcecd0');
const [FOAM, PIED] = ['#fffce8', '#1c1c34'];

/** Where the top of a thing one unit high throws its shadow. */
const FALL: Point = [1.25, 0.5];
const ROAD = curve('250 150,206 230,232 330,372 432,492 520,506 620,420 712,340 790');
const ROAD_WIDTH = 58;
/** How far along the road each post is. The tides meet between the sixth and the seventh. */
const POSTS = [0.1, 0.16, 0.22, 0.28, 0.345, 0.41, 0.49, 0.58, 0.675, 0.765, 0.85, 0.93];
const SOUTH_TIDE = shape(
  '-200 230,20 280,110 366,230 420,320 432,384 430,412 466,392 548,300 610,190 640,90 712,-200 780',
);
const NORTH_TIDE = shape(
  '960 -80,660 -30,560 110,440 190,372 268,362 350,366 428,410 458,480 436,580 470,670 548,960 620',
);
const HEAD = shape('-40 -40!,560 -40!,510 50,420 112,320 160,220 170,120 168,-40 200!');
const ISLAND = shape('-40 860!,90 826,220 790,340 764,470 752,590 716,690 716,810 690!,810 1000!,-40 1000!');

const [fromSouth, fromNorth, fromRoad] = [fromEdge(SOUTH_TIDE), fromEdge(NORTH_TIDE), fromPath(ROAD)];
/** The distance to the scalloped edge of the water, negative under it. */
const dryness: Field = (x, y) => min(fromSouth(x, y), fromNorth(x, y)) + 4 - 20 * abs(noise(x, y, 70));
const depth: Field = (x, y) => clamp(-dryness(x, y) / 215) * (1 + 0.3 * noise(x, y, 110));
/** The ribs that the ebb left in the sand, from -1 in a trough to 1 on a ridge. */
const ribbing: Field = (x, y) => sin((y + x * 0.55 + 26 * noise(x, y, 190) + 4.4 * noise(x, y, 30, 20)) / 1.75);

function sett(b: Brush, at: Point, angle: number) {
  b.at(...at, 1, angle + b.jitter(0.08), () => {
    const tone = 0.56 + b.jitter(0.2) + 0.14 * noise(...at, 50);
    const top = shape('-3.6 -4.6,0 -5,3.6 -4.6,4 0,3.6 4.6,0 5,-3.6 4.6,-4 0');
    b.fill(top, mix(SETTS(tone), '#9c6c9c', b.chance(0.12) ? 0.6 : 0));
    b.cut('-2.6 -4,-3.2 0,-2.6 4', 1.4, SETTS(tone + 0.3));
  });
}

/** A rock from above, with its skirt of wrack and its evening shadow. */
function skerry(b: Brush, x: number, y: number, radius: number, weedy = true) {
  if (weedy)
    times(radius * 0.45, () =>
      wrack(
        b,
        x + b.jitter(radius * 0.5),
        y + b.jitter(radius * 0.5),
        radius * b.random(1.5, 2.1),
        b.random(TAU),
        WRACK,
      ),
    );
  b.shadow(rotate(b.blob(x + radius * 0.9, y + radius * 0.4, radius * 1.5, radius * 0.7), 0.38), 0.42);
  const rim = times(7, (i) =>
    polar(x, y, ((i + b.jitter(0.4)) / 7) * TAU, radius * (b.random(0.7, 1.2) + 0.25 * cos((i / 7) * TAU * 2 + 1))),
  );
  const crown = move(grow(rim, 0.55), -radius * 0.1, -radius * 0.2);
  rim.forEach((corner, i) =>
    b.paint(
      [corner, nth(rim, i + 1), nth(crown, i + 1), nth(crown, i), corner],
      ROSE_ROCK(0.52 - 0.36 * cos(((i + 0.5) / 7) * TAU - 0.5)),
      { edge: 0, flow: i },
    ),
  );
  b.paint(crown, ROSE_ROCK(b.random(0.58, 0.78)), { edge: 0 });
  b.key(rim, 0.8);
  if (b.chance(0.4)) lichen(b, ...centre(crown), radius * 0.3, '#f8b030');
}

function rockPool(b: Brush, x: number, y: number, radius: number) {
  const rim = rotate(b.blob(x, y, radius * 1.15, radius * 0.6, 0.4, 11), -0.4);
  const inward = fromEdge(rim);
  b.fill(grow(rim, 1.16), SAND(0.2), 0.6);
  b.paint(rim, (u, v) => TIDE(0.2 - inward(u, v) / radius), { edge: 0, flow: -0.4 });
  b.clip(rim, () => b.clipOut(move(rim, 5, 4), () => b.shadow(rim, 0.4)));
  shell(b, 'starfish', x + b.jitter(radius * 0.4), y, radius * 0.26, b.pick(['#f86838', '#d84890']));
  times(9, () => skerry(b, ...along(rim, b.random(0.35, 0.85)), b.random(4, 11), b.chance(0.4)));
}

function eider(b: Brush, x: number, y: number, course: number, drake: boolean) {
  b.shadow(oval(x + 13, y + 9, 12, 7), 0.28);
  b.at(x, y, 1.25, course, () => {
    for (const side of [-1, 1])
      times(2, (i) => b.flick(16 - i * 14, side * (2 + i * 4), PI - side * 0.5, 38, 1.4, FOAM, side * 0.2, 0.75));
    const body = shape('11 0,6 -6.5,-6 -6.5,-17 0!,-6 6.5,6 6.5');
    b.flat(body, drake ? PIED : '#b86c30', 0.6);
    if (drake) b.fill('11 0,6 -5.6,-3 -5,-10 -4!,-5 0!,-10 4!,-3 5,6 5.6', FOAM);
    else b.carve(body, { flow: PI / 2, gap: 2.4, length: 5, width: 0.5, colour: '#48201c' });
    b.flat('18 -2.4!,26 -1,26 1,18 2.4!', '#f0c848', 0.4);
    b.flat(oval(14, 0, 6, 4.2), drake ? '#b8dc98' : '#dc9c50', 0.5);
    b.fill(oval(16, 0, 3.6, drake ? 3 : 1.4), drake ? PIED : '#70381c');
  });
}

function seal(b: Brush, x: number, y: number, scale: number, course: number) {
  b.at(x, y, scale, course, () => {
    const body = shape(
      '60 0,54 -8,40 -11,20 -18,-10 -17,-38 -4,-56 10!,-74 8!,-66 17!,-70 30!,-52 18!,-30 15,-4 19,22 17,40 10,54 8',
    );
    b.shadow(move(body, 12, 20), 0.3);
    for (const flipper of ['24 -15!,12 -32,0 -34!,8 -15!', '24 15!,14 32,2 36!,8 16!']) b.solid(flipper, '#687898');
    b.solid(body, ramp('#28385c #687898 #b0b8c0 #f4ecd8'));
    for (const spot of b.scatter(grow(body, 0.8), 6))
      if (spot[0] < 36) b.dot(...spot, b.random(0.5, 1.9), '#38446c', 0.7);
    for (const side of [-1, 1]) {
      b.dot(49, side * 4.8, 2);
      times(3, (i) => b.flick(57, side * 3, side * (0.9 + i * 0.35), 10, 0.6, FOAM));
    }
    b.dot(59, 0, 2);
  });
}

const WING = shape('14 -6!,26 -34,22 -60,-2 -92,-26 -112!,-20 -80,-14 -50,-16 -24,-14 -6!');

/** An oystercatcher flying below us, with its shadow far beneath. */
function oystercatcher(b: Brush, x: number, y: number, scale: number, course: number, spread: number) {
  const bothWings = (draw: () => void) => [-1, 1].forEach((side) => b.at(0, 0, [1, side * spread], 0, draw));
  const plumage = ramp('#101028 #24244c #505078 #a890a0');
  const body = shape('50 0,44 -8,30 -8,12 -13,-20 -11,-40 -9,-58 -14!,-62 0,-58 14!,-40 9,-20 11,12 13,30 8,44 8');
  b.at(x + 62 * scale, y + 74 * scale, scale * 0.6, course, () => {
    bothWings(() => b.shadow(WING, 0.26));
    b.shadow(body, 0.26);
  });
  b.at(x, y, scale, course, () => {
    bothWings(() => {
      times(17, (_, t) => {
        const root = along(curve('14 -68,14 -44,6 -8'), t);
        const quill = times(8, (_, share) => polar(...root, lerp(-2.25, -3.2, sqrt(t)), lerp(66, 30, sqrt(t)) * share));
        b.flat(
          ribbon(quill, (share) => 8 * sin(PI * (0.2 + share * 0.8)) ** 0.5),
          plumage(b.random(0.1, 0.4)),
          0.5,
        );
        if (t > 0.05) b.cut(quill.slice(0, t > 0.55 ? 8 : 6), 2 + t * 5, FOAM);
      });
      b.solid('16 -6!,27 -34,23 -60,2 -88!,6 -60,3 -34,-3 -6!', plumage);
    });
    b.solid(body, plumage);
    b.paint('4 0!,-20 -8,-47 -10!,-50 0,-47 10!,-20 8', FOAM, { edge: 0 });
    b.flat('48 -3!,82 0!,48 3!', '#fc5820', 0.6);
    for (const side of [-1, 1]) b.dot(42, side * 5.6, 1.8, '#fc5820');
  });
}

function jellyfish(b: Brush, x: number, y: number, radius: number) {
  times(26, (i) => b.flick(...polar(x, y, (i / 26) * TAU, radius), (i / 26) * TAU, radius * 0.5, 0.8, '#fce0f0', 0.6));
  b.dot(x, y, radius, '#f0d4f4', 0.65);
  times(4, (i) => b.key(oval(...polar(x, y, x + (i * PI) / 2, radius * 0.36), radius * 0.22), 1.5, '#c04ca0'));
}

export default scene(
  { colour: '#ffe4a8', shade: '#4c3490', ink: '#241838', from: -2.75 },
  {
    sands(b) {
      const tone: Field = (x, y) => 0.42 + 0.3 * step(0, 70, dryness(x, y)) + 0.24 * noise(x, y, 150, 110);
      b.paint(SHEET, (x, y) => SAND(tone(x, y)), { flow: -0.5, edge: 0 });
      b.wash(
        SHEET,
        (x, y) =>
          fade(
            SAND(tone(x, y) + (ribbing(x, y) > 0 ? 0.25 : -0.32)),
            step(0.45, 0.7, abs(ribbing(x, y))) * clamp(0.65 + noise(x + 90, y, 100)),
          ),
        0.5,
      );
    },
    tides(b) {
      const water = (x: number, y: number) =>
        TIDE(0.14 + depth(x, y) * 0.78 + 0.07 * ribbing(x, y) * step(0.6, 0.1, depth(x, y)));
      b.wash(SHEET, (x, y) => fade(water(x, y), step(0, -2, dryness(x, y)) * (0.7 + depth(x, y) * 2)), 0.5);
      b.carve(SHEET, {
        flow: contours(dryness),
        gap: 3.6,
        length: 34,
        width: (x, y) => step(0.1, 0.5, depth(x, y)) * 0.6,
        colour: (x, y) => b.lit(water(x, y), b.jitter(0.2)),
      });
    },
    weedBeds(b) {
      for (const [x, y, reach] of [
        [10, 410, 60],
        [20, 660, 62],
        [750, 470, 66],
        [650, 36, 50],
        [770, 236, 44],
      ] as const) {
        const bed = b.blob(x, y, reach, reach * 0.8, 0.35);
        b.wash(
          grow(bed, 2),
          (u, v) =>
            fade('#1c3c6c', 0.55 * step(0.3, 0.5, near(x, y, reach * 1.2, reach)(u, v) + 0.2 * noise(u, v, 16))),
          1,
        );
        b.haze(TIDE(0.6), 0.26, () => {
          for (const root of b.scatter(bed, 19)) {
            const current = atan2(442 - y, 384 - x) + b.jitter(1.1);
            if (b.chance(0.35)) dulse(b, ...root, b.random(22, 32), current);
            else wrack(b, ...root, b.random(28, 40), current, b.pick([WRACK, TURF]));
          }
        });
      }
    },
    pools(b) {
      for (const [x, y, radius] of [
        [96, 250, 44],
        [640, 622, 50],
        [300, 700, 36],
      ] as const)
        rockPool(b, x, y, radius);
      for (const [x, y, radius] of [
        [316, 236, 17],
        [732, 650, 18],
        [180, 724, 19],
        [574, 548, 12],
        [96, 780, 14],
        [410, 170, 11],
        [430, 600, 12],
      ] as const) {
        skerry(b, x, y, radius);
        times(4, () =>
          skerry(
            b,
            ...polar(x, y, b.random(TAU), radius * b.random(1.1, 1.9)),
            radius * b.random(0.25, 0.6),
            b.chance(0.5),
          ),
        );
      }
      for (const trail of ['100 310,140 334,170 380', '556 690,590 670,580 600', '20 790,70 760,130 740'].map(
        (course) => curve(course),
      ))
        times(8, (i, t) => {
          const bearing = heading(trail, t);
          const heel = polar(...along(trail, t), bearing + PI / 2, i % 2 ? 3 : -3);
          for (const toe of [-0.7, 0, 0.7]) b.flick(...heel, bearing + toe, 7, 1.3, SAND(0));
        });
    },
    head(b) {
      const cliffs = rough(move(HEAD, 8, 26), 11, 26);
      b.fill(rough(move(HEAD, 46, 44), 12, 24), '#6c3ca8', 0.45);
      crag(b, cliffs, ROSE_ROCK, { block: [17, 30] });
      turf(b, rough(move(HEAD, -6, -16), 8, 26), TURF, {
        blade: [5, 6],
        flowers: ['#f890b8'],
        tone: (x, y) => 0.25 * near(40, 40, 150)(x, y) - 0.25 * near(390, 60, 90, 40)(x, y),
      });
      b.paint(
        rough(
          ribbon('246 122,250 140,240 166', (t) => 24 + t * 46),
          2,
          10,
        ),
        SAND(0.66),
        { edge: 0, flow: 1.7 },
      );
      station(b, view({ at: [256, -6], scale: 3.1, yaw: 80, pitch: 44 }), { smoke: true });
    },
    road(b) {
      const beside = (t: number, offset: number) => polar(...along(ROAD, t), heading(ROAD, t) + PI / 2, offset);
      times(90, (i, t) => {
        const side = i % 2 ? 1 : -1;
        if (noise(t * 9, side * 5) > -0.1)
          wrack(
            b,
            ...beside(t, side * 26),
            b.random(18, 32),
            heading(ROAD, t) + (side * PI) / 2 + b.jitter(0.6),
            WRACK,
          );
      });
      b.shadow(ribbon(move(ROAD, 8, 3), ROAD_WIDTH + 2), 0.5);
      b.flat(ribbon(ROAD, ROAD_WIDTH + 2), SETTS(0.08));
      times(lengthOf(ROAD) / 8.6, (row, t) =>
        times(5 + (row % 2), (column) =>
          sett(b, beside(t, (column - 2 - (row % 2) / 2) * (row % 2 ? 10 : 11.4)), heading(ROAD, t)),
        ),
      );
    },
    meeting(b) {
      /** The distance to the water's edge, which only the dip in the middle lets over the road. */
      const shoreline: Field = (x, y) =>
        max(dryness(x, y), min(33 - fromRoad(x, y), hypot(x - 384, y - 442) - 38 + 8 * noise(x, y, 20)));
      b.wash(
        rect(300, 360, 180, 170),
        (x, y) => fade(TIDE(0.36), 0.7 * step(0, -3, shoreline(x, y)) * step(60, 30, fromRoad(x, y))),
        0.5,
      );
      b.wash(
        SHEET,
        (x, y) => {
          const under = -shoreline(x, y);
          if (under < -1) return fade(FOAM, 0);
          const lace = 0.42 * exp(-under / 8) - abs(noise(x, y, 11));
          const fronts = max(
            ...[1, 26, 56].map((behind, i) => 1.8 - i * 0.7 + 1.1 * noise(x + behind * 9, y, 46) - abs(under - behind)),
          );
          return fade(FOAM, max(step(0.02, 0.08, lace), step(0, 0.6, fronts) * 0.9));
        },
        0.5,
      );
      surf(b, '358 420,384 442,408 468', 3.4);
      b.carve(SHEET, {
        gap: 6,
        length: 9,
        flow: -0.4,
        colour: '#fff0b0',
        width: (x, y) =>
          step(-10, -30, dryness(x, y)) *
          (0.45 * near(560, 170, 80, 90)(x, y) + 0.4 * near(200, 460, 80, 40)(x, y) - 0.1),
      });
    },
    island(b) {
      shingle(b, ribbon('-20 846,90 818,220 782,300 768', 30), { size: [4, 5] });
      shingle(b, ribbon('410 756,480 742,590 708,690 708,790 688', 28), { size: [4, 5] });
      b.clipOut(ribbon(ROAD, ROAD_WIDTH), () =>
        turf(b, rough(ISLAND, 6, 24), TURF, {
          blade: [6, 8],
          flowers: ['#f890b8', '#88a0f0'],
          tone: (x, y) => 0.46 * near(520, 830, 210, 100)(x, y) - 0.18,
        }),
      );
      const track = curve('346 784,314 822,286 890,290 976');
      b.paint(rough(ribbon(track, 56), 3, 14), (x, y) => SAND(0.68 + 0.2 * noise(x, y, 30)), { flow: 1.9, edge: 0 });
      for (const rut of [-15, 15]) b.cut(move(track, rut, 0), 5, SAND(0.22), 0.8);
      for (const at of points('318 782,332 796,350 810,320 802,336 820')) sett(b, at, 2.3);
      times(12, (_, t) => tuft(b, ...along(track, 0.25 + t * 0.75), 9, { tones: TURF }));
      b.cast(930, [0.6, 0.3], () => drystoneWall(b, '-10 912,90 906,180 926,250 976', 22), 0.2);
      b.shadow(rotate(oval(718, 798, 74, 22), -0.3), 0.45);
      b.at(712, 800, 1, -0.35, () => boat(b, 0, 0, 140, { colour: '#3878c8', tilt: 0.7, beached: true }));
      for (const [x, y] of points('742 846,722 866')) creel(b, x, y, 40);
      for (const [x, y] of points('350 900,744 930,756 914')) skerry(b, x, y, 15, false);
      for (const [x, y] of points(
        '24 160,50 150,130 140,410 84,480 30,660 738,610 748,578 756,30 868,56 874,136 842,338 926,364 950,396 966,764 950,716 960,670 968',
      ))
        wildFlower(b, 'thrift', x, y, b.random(24, 32) + max(0, y - 880) / 4);
    },
    posts(b) {
      POSTS.forEach((t) => {
        const [x, y] = polar(...along(ROAD, t), heading(ROAD, t) + PI / 2, 37);
        if (dryness(x, y) < 0) ripples(b, x, y, 20, { tilt: 0.9 });
        b.shadow(
          ribbon(
            [
              [x, y],
              [x + FALL[0] * 92, y + FALL[1] * 92],
            ],
            9,
          ),
          0.68,
        );
        b.solid(move(shape('-5.5 1!,0 3,5.5 1!,6 -26!,-6 -26!'), x, y), ramp('#8c80b4 #f4e8d8 #fffce8'));
        b.flat(move(shape('-6 -21!,0 -18,6 -21!,6 -29!,-6 -29!'), x, y), PIED);
        b.flat(oval(x, y - 29, 6, 4), '#686080');
      });
    },
    shoal(b) {
      times(70, (_, t) => {
        const angle = t * 7.5;
        const [x, y] = polar(660, 366, angle, 14 + t * 46 + b.jitter(11));
        b.flick(x + 4, y + 6, angle + PI / 2, 14, 3, b.light.shade, 0.2, 0.25);
        fish(b, x, y, 16, angle + PI / 2);
      });
      for (const [x, y] of points('736 312,754 346,30 566,62 590,740 84,590 400,24 508'))
        b.haze(TIDE(0.6), 0.2, () => jellyfish(b, x, y, b.random(8, 14)));
    },
    swimmers(b) {
      seal(b, 676, 236, 0.95, 2.6);
      seal(b, 628, 212, 0.52, 2.3);
      b.shadow(rotate(oval(700, 146, 56, 18), 0.35), 0.35);
      rope(b, '630 98,606 104,590 126', 1.8);
      b.solid(oval(588, 130, 7), '#f86838');
      b.at(680, 118, 1, 0.35, () => boat(b, 0, 0, 112, { colour: '#d83c2c', tilt: 1.35 }));
      b.scatter('420 270,500 210,570 250,560 340,500 410,420 370', 48, 42, 0.25).forEach(([x, y], i) =>
        eider(b, x, y, 2.5 + b.jitter(0.4), i % 2 === 0),
      );
      points('330 500,290 470,300 540,256 510,246 566').forEach(([x, y], i) =>
        eider(b, x, y, -0.4 + b.jitter(0.3), i % 2 === 0),
      );
    },
    sheep(b) {
      for (const [x, y, length] of [
        [60, 70, 44],
        [96, 118, -38],
        [440, 44, -40],
        [60, 950, 54],
        [140, 952, -36],
        [176, 888, 50],
      ] as const)
        b.cast(y, FALL, () => sheep(b, x, y, length, { pose: length > 0 ? 'grazing' : 'lying' }), 0.4);
    },
    watchers(b) {
      const watching = { size: 165, above: 36, shadow: false } as const;
      tideBoard(b, view({ at: [252, 850], scale: 13, yaw: -12, pitch: 38 }));
      b.cast(898, FALL, () =>
        figure(b, CAST.ida, { ...watching, at: [438, 898], pose: 'read', facing: -50, holdsInBoth: BELONGINGS.letter }),
      );
      b.cast(862, FALL, () =>
        figure(b, CAST.rendall, { ...watching, at: [510, 862], pose: 'hands-clasped', facing: -125 }),
      );
    },
    cross(b) {
      b.at(590, 842, 1, 0, () => {
        const stone = rough(
          poly('-10 0,-8 -42,-25 -41,-25 -58,-8 -57,-9 -76,9 -76,8 -57,25 -58,25 -41,8 -42,10 0'),
          0.7,
          9,
        );
        b.solid(b.blob(0, 2, 27, 17, 0.08), GREY_STONE, { depth: 6 });
        b.cast(
          0,
          [1.7, 0.75],
          () => {
            b.flat(move(stone, 4, -5), GREY_STONE(0.25));
            b.solid(stone, (tone: number) => GREY_STONE(tone + 0.2), { depth: 4 });
          },
          0.55,
        );
        lichen(b, -15, -50, 5, '#f0a030');
        write(b, 'R', 0, -44, 13, { font: 'print', align: 'centre', colour: GREY_STONE(0) });
        times(12, (_, t) => leaf(b, 0, 8, t * 4 - 0.4, 32, '#2c7440'));
        for (const [x, y] of points('-10 -4,8 -3,-21 6,20 7,0 7,-11 17,10 18'))
          flower(b, x, y, 8.5, ['#f87818', '#fcb020', '#8c3814'], { petals: 12, edge: 0.4 });
        b.detail('cross', rect(-44, -88, 92, 126));
      });
    },
    oystercatchers(b) {
      oystercatcher(b, 128, 500, 0.92, -0.5, 1);
      oystercatcher(b, 60, 326, 0.52, -0.3, 0.8);
      oystercatcher(b, 232, 650, 0.56, -0.65, 0.9);
    },
  },
);
