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
  rotate,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { landform, plateau } from '../modelling/landform';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { flower, leaf } from '../motifs/foliage';
import { creel } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { crag, lichen, pebble, shingle } from '../motifs/rock';
import { ripples } from '../motifs/sea';
import { dulse, wrack } from '../motifs/seaweed';
import { sheep } from '../motifs/sheep';
import { fish, shell } from '../motifs/shore-life';
import { surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { station } from '../places/outdoors/station';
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
const FALL: Point = [1.25, 0.36];
const ROAD = curve('258 254,236 298,254 350,372 432,490 526,500 626,400 722,290 812');
/** How far along the road each post is. The tides meet between the sixth and the seventh. */
const POSTS = [0.045, 0.09, 0.132, 0.175, 0.222, 0.275, 0.39, 0.475, 0.575, 0.69, 0.8, 0.92];
const SOUTH_TIDE = shape(
  '-200 290,20 330,110 380,230 420,320 432,384 430,412 466,392 548,300 610,190 640,90 712,-200 780',
);
const NORTH_TIDE = shape(
  '1000 -200,420 -200,440 120,470 250,396 300,366 356,366 428,410 458,480 436,580 470,670 548,960 620',
);
const ISLAND = shape('-40 850!,90 812,220 784,340 764,470 752,590 716,690 716,810 690!,810 1000!,-40 1000!');

/** How large a thing on the sands is: the bird's-eye view draws away towards the top of the sheet. */
const nearness = (y: number) => exp((y - 560) / 480);
/** Where a point of the sheet would be on a plan. */
const onPlan = (x: number, y: number): Point => [(x - 384) / nearness(y), -600 / nearness(y)];
const roadWidth = (y: number) => 56 * nearness(y) ** 1.3;

const ROADWAY = ribbon(ROAD, (_t, _x, y) => roadWidth(y));
/** A point `t` of the way along the road, and `south` road-widths from its middle. */
const besideRoad = (t: number, south: number) =>
  polar(...along(ROAD, t), heading(ROAD, t) + PI / 2, south * roadWidth(along(ROAD, t)[1]));

const HEADLAND = view({ at: [262, 264], scale: 2, pitch: 24 });
const LOW_SUN = view({ scale: 1.6, yaw: -62, pitch: 28 });
const COAST = curve('-50 296,60 300,160 276,262 266,350 262,440 268,520 240,572 196,566 150').map(([x, y]): Point => {
  const [across, away] = HEADLAND.ground(x, y);
  return [across, away];
});
/** The Head's height in feet, with the green gully that lets the track down to the sands. */
const headHeight = (x: number, y: number) =>
  (68 + 3 * noise(x, y, 56) - 16 * step(80, 170, x)) * (1 - step(52, 10, abs(x)) * step(76, -2, y));

const [fromSouth, fromNorth, fromRoad] = [fromEdge(SOUTH_TIDE), fromEdge(NORTH_TIDE), fromPath(ROAD)];
/** The distance to the scalloped edge of the water, negative under it. */
const dryness: Field = (x, y) => min(fromSouth(x, y), fromNorth(x, y)) + 4 - 20 * abs(noise(x, y, 70, 50));
const depth: Field = (x, y) => clamp(-dryness(x, y) / 235) * (1 + 0.3 * noise(x, y, 130, 60));
/** The ribs that the ebb left in the sand, from -1 in a trough to 1 on a ridge. */
const ribbing: Field = (x, y) => {
  const [u, v] = onPlan(x, y);
  return sin((v + u * 0.45 + 26 * noise(u, v, 190) + 4.4 * noise(u, v, 30, 20)) / 1.75);
};

function sett(b: Brush, at: Point, angle: number) {
  b.at(...at, roadWidth(at[1]) / 70, angle + b.jitter(0.08), () => {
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
  const rim = rotate(b.blob(x, y, radius * 1.15, radius * 0.5, 0.3, 11), -0.15);
  const inward = fromEdge(rim);
  b.fill(grow(rim, 1.16), SAND(0.2), 0.6);
  b.paint(rim, (u, v) => TIDE(0.2 - inward(u, v) / radius), { edge: 0, flow: -0.4 });
  b.clip(rim, () => b.clipOut(move(rim, 5, 4), () => b.shadow(rim, 0.4)));
  shell(b, 'starfish', x + b.jitter(radius * 0.4), y, radius * 0.26, b.pick(['#f86838', '#d84890']));
  times(9, () => skerry(b, ...along(rim, b.random(0.35, 0.85)), b.random(4, 11), b.chance(0.4)));
}

/** An eider swimming in with the tide, to the right (1) or the left (-1). */
function eider(b: Brush, x: number, y: number, way: number, drake: boolean) {
  b.at(x, y, way * nearness(y) * b.random(0.9, 1.05), b.jitter(0.12), () => {
    b.shadow(oval(0, 4, 15, 4), 0.35);
    for (const side of [-1, 1]) b.flick(12, 2, PI - side * 0.2, 44, 1.3, FOAM, side * 0.1, 0.8);
    const body = shape('12 -1,8 -7,-4 -8,-17 -6!,-10 2,4 4');
    b.flat(body, drake ? PIED : '#b86c30', 0.5);
    if (drake) b.fill('12 -1,8 -7,-3 -8,-11 -5!,-2 -2,4 -1,7 3', FOAM);
    else b.carve(body, { flow: PI / 2, gap: 2.4, length: 5, width: 0.4, colour: '#48201c' });
    b.flat('12 -15!,20 -9!,12 -9!', '#e0c050', 0.4);
    b.flat('5 -5!,4 -12,9 -16,14 -11,11 -8,11 -4!', drake ? FOAM : '#dc9c50', 0.4);
    if (drake) b.dot(6, -10, 2, '#98cc70');
    b.cut('5 -14,9 -15,14 -12', drake ? 3.2 : 1.6, drake ? PIED : '#70381c');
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

function tideTable(b: Brush, at: Point) {
  b.at(...at, 1, -0.15, () => {
    b.flat(rect(-9, -8, 20, 22), FOAM, 0.6);
    for (const x of [-6, 2]) times(5, (row) => b.flick(x, row * 3.6 - 4, 0, 6, 1, PIED));
  });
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
        [10, 440, 44],
        [20, 660, 62],
        [750, 470, 66],
      ] as const) {
        const bed = b.blob(x, y, reach, reach * 0.8, 0.35);
        b.wash(
          grow(bed, 2),
          (u, v) =>
            fade('#1c3c6c', 0.55 * step(0.3, 0.5, near(x, y, reach * 1.2, reach)(u, v) + 0.2 * noise(u, v, 16))),
          1,
        );
        b.haze(TIDE(0.6), 0.28, () => {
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
        [140, 332, 24],
        [654, 622, 50],
        [236, 690, 36],
      ] as const)
        rockPool(b, x, y, radius);
      for (const [x, y, radius] of [
        [326, 312, 8],
        [732, 650, 18],
        [150, 736, 19],
        [590, 548, 10],
        [96, 780, 14],
        [60, 318, 7],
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
      for (const trail of ['556 690,590 670,580 600', '20 790,70 760,130 740'].map((course) => curve(course)))
        times(8, (i, t) => {
          const bearing = heading(trail, t);
          const heel = polar(...along(trail, t), bearing + PI / 2, i % 2 ? 3 : -3);
          for (const toe of [-0.7, 0, 0.7]) b.flick(...heel, bearing + toe, 7, 1.3, SAND(0));
        });
    },
    farSea(b) {
      const gleam = near(690, 20, 190, 210);
      const sea = rect(400, -8, 376, 420);
      b.wash(sea, (x, y) => fade('#b8e8d8', 0.6 * gleam(x, y) * step(0, -20, dryness(x, y))));
      for (const [colour, offset] of [
        ['#2878a8', 300],
        ['#fff0c0', 0],
      ] as const)
        b.carve(sea, {
          gap: 4,
          length: 18,
          flow: 0,
          colour,
          width: (x, y) => gleam(x, y) * (0.35 + 0.7 * noise(x + offset, y, 80, 16)) - 0.08,
        });
      for (const [x, y, size] of [
        [700, 96, 0.55],
        [742, 104, 0.8],
        [668, 132, 1],
      ] as const)
        b.at(x, y, size, 0, () => {
          b.shadow(oval(16, 5, 44, 7), 0.4);
          crag(b, poly('-40 1,-30 -9,-22 -8,-10 -26,-2 -20,4 -10,14 -17,26 -6,40 1,0 7'), ROSE_ROCK, {
            block: [11, 14],
            shear: 0.5,
            tone: (u) => 0.4 - u / 130,
          });
          surf(b, arc(0, 0, 44, 8, 0, PI), 2.6);
        });
    },
    road(b) {
      times(90, (i, t) => {
        const side = i % 2 ? 1 : -1;
        const [x, y] = besideRoad(t, side * 0.45);
        if (noise(t * 9, side * 5) > -0.1)
          wrack(b, x, y, b.random(18, 30) * nearness(y), heading(ROAD, t) + (side * PI) / 2 + b.jitter(0.6), WRACK);
      });
      b.shadow(move(ROADWAY, 8, 5), 0.5);
      b.flat(move(ROADWAY, 0, 3), SETTS(0.08));
      b.fill(ROADWAY, SETTS(0.08));
      for (let [row, t] = [0, 0]; t < 1; row++) {
        const count = 6 + (row % 2);
        times(count, (column) => sett(b, besideRoad(t, (column + 0.5) / count - 0.5), heading(ROAD, t)));
        t += roadWidth(along(ROAD, t)[1]) / 8.2 / lengthOf(ROAD);
      }
    },
    meeting(b) {
      /** The distance to the water's edge, which only the dip in the middle lets over the road. */
      const shoreline: Field = (x, y) =>
        max(
          dryness(x, y),
          min(roadWidth(y) / 2 + 3 - fromRoad(x, y), hypot(x - 384, y - 442) - 38 + 8 * noise(x, y, 20)),
        );
      b.wash(
        rect(300, 360, 180, 170),
        (x, y) => fade(TIDE(0.4), 0.52 * step(0, -3, shoreline(x, y)) * step(60, 30, fromRoad(x, y))),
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
    head(b) {
      const fall = '-20 280,60 318,170 306,230 270,330 280,420 304,540 300,640 268,690 226,600 190,300 200';
      b.fill(rough(shape(fall), 7, 20), '#50389c', 0.4);
      surf(b, '470 262,524 242,574 200,580 170', 3);
      const land = plateau(
        { coast: COAST, inland: curve('-190 260,0 280,90 280'), height: headHeight, block: 11 },
        [700, 300],
      );
      const groundAt = landform(b, rect(-8, -8, 640, 330), HEADLAND, land, {
        sun: LOW_SUN,
        clearance: 2,
        colour({ at: [x, y, z], normal, sun, hollow, proud }) {
          const lit = sun * clamp(-0.78 * normal[0] - 0.4 * normal[1] + 0.48 * normal[2]);
          const skylight = 0.2 * normal[2] - 0.14 * normal[0] + 0.13 * proud;
          const rock = ROSE_ROCK(0.3 + 0.5 * lit + skylight - 0.26 * hollow + 0.05 * noise(x, z - x * 0.12, 60, 3));
          const grass = TURF(0.3 + 0.62 * lit + 0.08 * noise(x, y, 30) + 0.12 * noise(x, y + z * 2, 0.9, 4));
          return proud === 0
            ? grass
            : mix(
                rock,
                grass,
                step(0.36, 0.5, normal[2] + 0.1 * noise(x, y, 4)) * max(step(40, 52, z), step(44, 30, abs(x))),
              );
        },
      });
      for (const [x, y] of b.scatter(rect(0, 0, 600, 200), 2.8)) {
        if (groundAt(x, y)?.proud !== 0) continue;
        if (noise(x, y, 34, 14) > b.random(0.35, 0.6))
          b.dot(x, y, b.random(0.8, 1.6), b.pick(['#f890b8', '#fcc0d0', '#d86098']));
      }
      const track = curve('-3 -4,5 14,-10 28,9 42,-6 56,-11 82').map(([x, y]) =>
        HEADLAND.point(x, y, headHeight(x, y)),
      );
      b.paint(
        rough(
          ribbon(track, (t) => 20 - 13 * sqrt(t)),
          1,
          6,
        ),
        (x, y) => SAND(0.36 + 0.36 * (groundAt(x, y)?.sun ?? 0)),
        { edge: 0 },
      );
      for (const [x, y, span] of [
        [150, 196, 22],
        [184, 222, -17],
        [490, 176, -24],
        [530, 150, 18],
        [616, 84, -30],
        [700, 34, 22],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose: b.pick(['glide', 'up']) });
    },
    cottage(b) {
      station(b, view({ at: [262, 20], scale: 2.7, yaw: 76, pitch: 22 }), { smoke: true });
      for (const [x, y, length] of [
        [40, 60, 15],
        [84, 104, -16],
        [110, 40, 14],
        [24, 128, 16],
        [420, 50, -14],
        [456, 84, 15],
      ] as const)
        b.cast(y, FALL, () => sheep(b, x, y, length, { pose: 'grazing' }), 0.4);
    },
    island(b) {
      shingle(b, ribbon('-20 836,90 804,200 778,262 768', 30), { size: [4, 5] });
      shingle(b, ribbon('436 750,480 742,590 708,690 708,790 688', 28), { size: [4, 5] });
      b.clipOut(ROADWAY, () =>
        turf(b, rough(ISLAND, 6, 24), TURF, {
          blade: [7, 15],
          flowers: ['#f890b8', '#88a0f0'],
          tone: (x, y) => 0.46 * near(520, 830, 210, 100)(x, y) - 0.18,
        }),
      );
      const track = curve('296 806,262 846,246 900,262 990');
      b.paint(
        rough(
          ribbon(track, (t) => 108 + t * 22),
          4,
          14,
        ),
        (x, y) => SAND(0.6 + 0.26 * noise(x, y, 40, 18)),
        { flow: 1.9, edge: 0 },
      );
      for (const rut of [-28, 28]) b.shade(rough(ribbon(move(track, rut, rut * 0.4), 12), 2, 12), 0.45, { flow: 1.8 });
      for (const at of b.scatter(ribbon(track, 100), 15))
        if (b.chance(0.4)) pebble(b, ...at, b.random(1.6, 3.8), GREY_STONE(b.random(0.4, 0.9)));
      for (const at of points('262 790,272 802,296 824,308 836,280 826')) sett(b, at, 2.4);
      for (const side of [-56, 58])
        times(12, (_, t) =>
          tuft(b, ...along(move(track, side, 0), 0.25 + t * 0.75), b.random(12, 20), { tones: TURF }),
        );
      times(14, (_, t) => tuft(b, ...along(track, 0.3 + t * 0.7), b.random(10, 18), { tones: TURF }));
    },
    beachedBoat(b) {
      b.shadow(rotate(oval(70, 890, 112, 28), -0.3), 0.5);
      b.at(56, 900, 1, -0.3, () => boat(b, 0, 0, 250, { colour: '#3878c8', tilt: 0.6, beached: true }));
      b.cast(950, FALL, () => creel(b, 128, 950, 56), 0.4);
      for (const [x, y] of points('738 790,762 826')) wildFlower(b, 'daisy', x, y, 28);
      for (const [x, y] of points('668 752,612 756,700 800,352 936,376 968,420 976,764 950,716 966,664 976,20 976'))
        wildFlower(b, 'thrift', x, y, b.random(24, 32) + max(0, y - 880) / 4);
    },
    posts(b) {
      for (const t of POSTS) {
        const [x, y] = besideRoad(t, 0.62);
        if (dryness(x, y) < 0) ripples(b, x, y, 20, { tilt: 0.5 });
        b.at(x, y, nearness(y) ** 1.2, 0, () => {
          b.shadow(ribbon(segment(0, 0, FALL[0] * 80, FALL[1] * 80), 7), 0.6);
          b.solid('-4.5 1!,0 3,4.5 1!,4.5 -46!,-4.5 -46!', ramp('#8c80b4 #f4e8d8 #fffce8'));
          b.fill('-4.5 1!,0 3,4.5 1!,4.5 -8!,0 -5,-4.5 -9!', '#58783c', 0.7);
          b.flat('-4.8 -39!,0 -37,4.8 -39!,4.8 -48!,-4.8 -48!', PIED);
          b.flat(oval(0, -48, 4.8, 2.6), '#686080');
        });
      }
    },
    shoal: (b) =>
      b.at(646, 398, [0.9, 0.55], 0, () =>
        b.haze(TIDE(0.5), 0.2, () =>
          times(70, (_, t) => {
            const angle = t * 7.5;
            const [x, y] = polar(0, 0, angle, 14 + t * 46 + b.jitter(11));
            b.flick(x + 4, y + 9, angle + PI / 2, 14, 3, b.light.shade, 0.2, 0.25);
            fish(b, x, y, 16, angle + PI / 2);
          }),
        ),
      ),
    swimmers(b) {
      for (const [x, y] of points('748 372,30 586,66 612,20 528,140 620'))
        b.at(x, y, [1, 0.65], 0, () =>
          b.haze(TIDE(0.6), 0.25, () => jellyfish(b, 0, 0, b.random(8, 12) * nearness(y))),
        );
      b.at(716, 322, [1, 0.7], 0, () =>
        b.haze(TIDE(0.6), 0.18, () => {
          seal(b, 0, 0, 0.56, 2.7);
          seal(b, -40, -24, 0.32, 2.5);
        }),
      );
      b.shadow(oval(722, 216, 28, 6), 0.4);
      b.line('690 204,680 214,668 216', 1, FOAM);
      b.solid(oval(666, 215, 3.5), '#f86838');
      boat(b, 712, 212, 46, { colour: '#d83c2c', tilt: 0.55 });
      for (const [raft, way] of [
        ['430 340,500 322,600 320,610 370,520 410,420 400', -1],
        ['220 466,340 466,350 530,226 596', 1],
      ] as const)
        b.scatter(raft, 40, 27, 0.35).forEach(([x, y], i) => eider(b, x, y, way, i % 2 === 0));
    },
    emptyBoard: (b) =>
      b.cast(888, FALL, () =>
        b.skewed([402, 888], [0.86, -0.17], [0, 0.8], () => {
          for (const x of [-22, 22]) b.solid(rect(x - 3, -116, 6, 116), '#a87040');
          b.flat(poly('-32 -116,-27 -123,37 -123,32 -116'), '#88a8c0');
          b.flat(poly('32 -116,37 -123,37 -65,32 -58'), '#182848');
          b.paint(rect(-32, -116, 64, 58), '#38608c');
          b.fill(rect(-20, -98, 40, 34), '#203c68');
          for (const pin of points('-18 -96,18 -96,-18 -66,18 -66')) b.dot(...pin, 1.5, '#f8d050');
          write(b, 'TIDES', 0, -103, 11, { font: 'sign', align: 'centre', colour: FOAM });
        }),
      ),
    watchers(b) {
      const watching = { size: 160, above: 27, shadow: false, wind: 0.15 } as const;
      b.cast(880, FALL, () =>
        figure(b, CAST.rendall, {
          ...watching,
          at: [548, 880],
          pose: 'hands-clasped',
          facing: -40,
          head: { turn: -4, nod: -8 },
          expression: 'sad',
        }),
      );
      b.cast(900, FALL, () =>
        figure(b, CAST.ida, {
          ...watching,
          at: [466, 900],
          pose: 'read',
          facing: 32,
          head: { nod: -12 },
          expression: 'sad',
          inFront: 'hands',
          between: ({ leftHand, rightHand }) => tideTable(b, between(leftHand, rightHand, 0.5)),
        }),
      );
    },
    cross(b) {
      b.at(630, 852, 1, 0, () => {
        const stone = rough(
          poly('-10 0,-8 -42,-25 -41,-25 -58,-8 -57,-9 -76,9 -76,8 -57,25 -58,25 -41,8 -42,10 0'),
          0.7,
          9,
        );
        b.solid(b.blob(0, 2, 27, 17, 0.08), GREY_STONE, { depth: 6 });
        b.cast(
          0,
          FALL,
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
      oystercatcher(b, 122, 520, 0.8, -0.5, 0.9);
      oystercatcher(b, 56, 404, 0.42, -0.3, 0.7);
    },
    lateSun(b) {
      const [meeting, mourners] = [near(340, 400, 420, 380), near(520, 830, 200, 120)];
      b.relight((x, y) => 0.58 + 0.62 * max(meeting(x, y), mourners(x, y), step(260, 0, y) * 0.8), {
        colour: '#ffc068',
      });
    },
  },
);
