import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, cos, lerp, min, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  bounds,
  curve,
  distance,
  grow,
  heading,
  lengthOf,
  loft,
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
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { mackerel, streak } from '../motifs/clouds';
import { scribble, write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { calm, glitter } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { glint, sky, sun } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { METALS, ROCKS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';
import { crest } from '../places/indoors/station-things';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';
import { spreadWing } from '../props/spread-wing';
import { flyingStarling, starling } from '../props/starlings';

const MILD_SKY = ramp('#2c84c8 #68bce0 #c0e8d8 #fcecb0 #fcc870');
const SOIL = ramp('#2c1430 #5c2830 #98502c #d08c40 #f8cc78');
const SHADED_SOIL = ramp('#201438 #3c2450 #68406c #a87080 #e0b098');
const NEW_GREEN = ramp('#144838 #34843c #7cb838 #c8e058 #f8f8a8');
const CHESTNUT = ramp('#30141c #642c1c #9c5428 #d08c40 #fcd080');
const CREAM = ramp('#686098 #b8a8b8 #f0e0c8 #fff8e0 #fffef0');
const FLAX = ramp('#785038 #c09858 #f0d498 #fff8dc');
const RED_PAINT = ramp('#480c24 #981c24 #d8342c #f87848 #ffd0a0');
const GULL_GREY = ramp('#586898 #98acd0 #dce4ec #fffcf0');
const KELPS = {
  gold: ramp('#381818 #884410 #d88c14 #fcc838 #fff4b0'),
  bronze: ramp('#201018 #502818 #8c501c #c88c30 #f8dc88'),
  crimson: ramp('#300828 #780c30 #c41c38 #f45850 #ffc0a0'),
  olive: ramp('#182018 #40481c #7c8020 #c0b838 #f8f0a0'),
};
const [CART_BLUE, HARNESS] = ['#60b0e4', '#40201c'];

const HORIZON = 232;
const SUN: Point = [372, 150];
const TRACK = curve('560 300,640 322,700 364,690 440,630 520,660 620,800 720');
/** The point that the near ridges run towards. */
const RIDGE_END: Point = [560, 236];

/** A wet strap of kelp, frilled at the edges, with the sun on its folds. */
function strap(b: Brush, rib: Shape, width: number, tones: Ramp, tone = 0.55) {
  const phase = b.random(99);
  const frills = lengthOf(rib) / (width * 0.45);
  const strip: Surface = (t, across) => {
    const half = width * 0.5 * min(1, 0.35 + t * 4) * (1 - t ** 14 * 0.55) * (0.72 + 0.28 * sin(t * 9 + phase));
    return polar(
      ...along(rib, t),
      heading(rib, t) + PI / 2,
      across * half * (1 + 0.09 * abs(across) * sin(t * frills * TAU + across + phase)),
    );
  };
  const blade = [...times(80, (_, t) => strip(t, 1)), strip(0.95, 0), ...times(80, (_, t) => strip(1 - t, -1))];
  b.shadow(move(blade, -2, 4), 0.4);
  b.paint(blade, (x, y) => tones(tone + 0.22 * noise(x + phase * 9, y, 40, 22)), {
    flow: heading(rib, 0.5) + PI / 2,
    edge: 0,
  });
  b.cut(rib, width * 0.3, tones(tone - 0.18), 0.7);
  times(frills, (i) => {
    for (const side of [-1, 1]) {
      b.cut(
        [strip((i + 0.3) / frills, side * 0.5), strip((i + 0.4) / frills, side * 1.05)],
        width * 0.12,
        tones(tone - 0.26),
      );
      b.cut(
        [strip((i + 0.75) / frills, side * 0.55), strip((i + 0.8) / frills, side)],
        width * 0.08,
        tones(tone + b.random(0.2, 0.55)),
      );
    }
  });
  for (const from of [b.random(0.1, 0.3), b.random(0.5, 0.75)])
    b.cut(
      times(10, (_, t) => strip(from + t * 0.17, -0.25)),
      width * 0.1,
      '#fffce4',
      0.9,
    );
  b.key(blade, 0.9, tones(0.04));
}

/** The path of a strap that sets out at `angle` and sags until it hangs. */
function draped(b: Brush, from: Point, angle: number, length: number): Point[] {
  const phase = b.random(TAU);
  let here = from;
  return times(
    44,
    (_, t) =>
      (here = polar(...here, lerp(angle, PI / 2, min(1, t * 1.6) * 0.95) + 0.38 * sin(t * 10 + phase), length / 44)),
  );
}

function kelpHeap(b: Brush, mound: string, size: number) {
  const box = bounds(mound);
  b.paint(move(mound, 0, size * 0.08), KELPS.bronze(0.3));
  for (const [x, y] of b.scatter(mound, size * 0.17, size * 0.2).reverse()) {
    const across = (x - box.x) / box.width - 0.5;
    const kind = noise(x, y, size * 0.6) + b.jitter(0.35);
    const tones = kind > 0.16 ? KELPS.crimson : kind > -0.22 ? KELPS.gold : b.pick([KELPS.bronze, KELPS.olive]);
    const height = 1 - (y - box.y) / box.height;
    strap(
      b,
      draped(
        b,
        [x, y - size * 0.1],
        PI / 2 - across * (1 + height * 3.4) + b.jitter(0.7),
        size * b.random(0.6, 0.9 + height * 0.7),
      ),
      size * b.random(0.17, 0.28),
      tones,
      0.36 + height * 0.24 + across * 0.16,
    );
  }
}

function wheel(b: Brush, x: number, y: number, radius: number, tone: number) {
  const paint = (level: number) => RED_PAINT(level + tone);
  b.at(x, y, [radius / 106, radius / 100], 0, () => {
    b.line(arc(5, -2, 97, 97, 0, TAU, 90), 10, METALS.iron(0.45));
    times(12, (i) =>
      b.solid(
        ribbon([[0, 0], polar(0, 0, (i * TAU) / 12 + 0.14, 88)], (t) => 10 - t * 3),
        paint,
      ),
    );
    times(6, (i) => b.solid(ribbon(arc(0, 0, 90, 90, (i * TAU) / 6 - 0.12, ((i + 1) * TAU) / 6 - 0.12), 15), paint));
    b.line(arc(0, 0, 99, 99, 0, TAU, 90), 4.4, METALS.iron(0.3));
    b.cut(arc(0, 0, 99, 99, -1.9, -0.2), 2.4, '#fff0c0');
    b.solid(oval(0, 0, 21), paint);
    b.solid(oval(-2, 1, 11), METALS.brass);
    times(30, () =>
      b.fill(
        b.blob(...polar(0, 0, b.random(0.7, 3.4), b.random(86, 101)), b.random(2, 5), 2.6),
        SOIL(b.random(0.2, 0.6)),
      ),
    );
  });
}

/** Locks of mane or tail, rooted along a path. */
function locks(b: Brush, roots: string, count: number, angle: number, length: number, bend: number) {
  for (const [tone, reach] of [
    [0.3, 1],
    [0.7, 0.85],
  ] as const)
    times(count, (_, t) => {
      const [x, y] = along(roots, t);
      const [way, long] = [angle + b.jitter(0.18), length * reach * b.random(0.7, 1.1)];
      b.flick(x, y, way, long, 4.6, FLAX(tone - 0.3), bend);
      b.flick(x, y, way, long, 3.5, FLAX(tone + b.random(0.25)), bend);
      b.flick(x + 0.5, y, way, long * 0.6, 0.9, FLAX(1), bend * 0.6);
    });
}

function hoof(b: Brush, x: number, y: number, angle: number, tone: number) {
  b.at(x, y, 1, angle, () => {
    b.solid('-7 -8!,6 -8!,9.5 1!,-7 1!', '#584450');
    times(22, (_, t) =>
      b.flick(t * 10 - 5.4, b.random(-19, -13), 1.85 - t * 0.55, 11, 1.9, CREAM(tone + b.jitter(0.2)), 0.2 - t * 0.4),
    );
  });
}

/** Presently in his winter coat, leaning into the collar: 100 high at the withers, walking right on 0, 0. */
function pony(b: Brush) {
  const whites = [near(2, -92, 17, 32), near(-8, -56, 22, 15), near(-54, -92, 13, 14), near(42, -108, 12, 16)];
  const patched = (x: number, y: number, tone: number) => {
    const white =
      y > -30 + 4 * noise(x, 0, 5) || whites.reduce((sum, spot) => sum + spot(x, y), 0) + 0.14 * noise(x, y, 8) > 0.42;
    return (white ? CREAM : CHESTNUT)(0.52 + tone * 0.36);
  };
  for (const leg of [
    '26 -60,46 -62,56 -48,64 -38,62 -28,55 -15!,44 -21!,50 -33,36 -40',
    '-48 -62,-20 -58,-22 -42,-27 -31,-23 -19,-17 -7!,-29 -5!,-34 -18,-41 -30,-40 -42',
  ])
    b.coat(leg, (x, y, tone) => patched(x, y, tone * 0.6 - 0.55), { flow: PI / 2 });
  hoof(b, 46, -12, 0.6, 0.35);
  hoof(b, -21, -2, -0.15, 0.35);
  const body =
    shape(`-44 -102,-12 -95,12 -100,32 -119,52 -131,68 -130,70 -112,61 -96,55 -78,48 -60,40 -48,36 -34,36 -27,33 -19,35 -5!,22 -5!,22 -18,21 -28,19 -42!,
    -2 -39,-28 -47!,-37 -38,-48 -29,-52 -18,-51 -5!,-64 -5!,-64 -18,-65 -32,-60 -44,-64 -60,-66 -80,-59 -96`);
  const muscles = [near(-40, -84, 16, 13), near(30, -74, 11, 15), near(-6, -76, 20, 12)];
  b.coat(
    body,
    (x, y, tone) => patched(x, y, tone - 0.15 + muscles.reduce((sum, muscle) => sum + 0.6 * muscle(x, y), 0)),
    { depth: 22, flow: (x, y) => 1.75 + 0.5 * step(-60, -100, y) + 0.2 * noise(x, y, 20) },
  );
  for (const crease of ['-26 -84,-23 -66,-29 -48', '18 -74,16 -58,20 -42']) b.cut(crease, 1.6, CHESTNUT(0.1), 0.55);
  hoof(b, 28.5, 1, 0, 0.6);
  hoof(b, -58, 1, 0.08, 0.6);
  locks(b, '-58 -97,-66 -88,-69 -72,-71 -56', 20, 1.95, 42, -0.3);
  b.solid('69 -130!,72 -139,78 -145!,79 -136,76 -127!', CHESTNUT(0.3));
  const blaze = fromPath('79 -126,90 -107,99 -90');
  const head = shape('62 -130,74 -132,84 -121,92 -105,100 -92,101 -83,95 -77,87 -78,80 -86,68 -91,59 -102,57 -118');
  b.coat(
    head,
    (x, y, tone) =>
      mix(
        (blaze(x, y) < 4.6 ? CREAM : CHESTNUT)(0.6 + tone * 0.34),
        b.lit('#d0a098', tone * 0.5),
        step(15, 9, distance([x, y], [96, -82])),
      ),
    { flow: 1.05, length: 3 },
  );
  b.cut('64 -108,72 -102,76 -91', 1.2, CHESTNUT(0.15), 0.6);
  b.cut('94 -92,97 -90,96 -86', 2.6, '#48202c');
  b.cut('86 -85,92 -81,99 -81', 1.1);
  b.flat('73.5 -112!,77 -115,81 -113,82 -109.5!,77 -108.5', '#201018');
  b.dot(78.8, -112.8, 0.9, '#fffcf0');
  b.cut('72 -115,77 -118,83 -113', 1, CHESTNUT(0.1));
  for (const band of ['64 -129,69 -108,84 -88', '80 -89,86 -97,94 -101']) b.line(band, 2.3, HARNESS);
  b.key(oval(84, -87, 2.8), 1.2, METALS.brass(0.8));
  for (const band of [
    '-2 -96,2 -70,0 -40',
    '-40 -102,-43 -86,-42 -68',
    '-66 -72,-42 -67,-10 -69',
    '-4 -94,-30 -98,-56 -97',
  ]) {
    b.line(band, 3.6, HARNESS);
    times(6, (_, t) => b.dot(...along(band, 0.08 + t * 0.84), 0.8, METALS.brass(0.85)));
  }
  b.solid('-13 -97!,9 -102!,12 -85,-10 -82', RED_PAINT);
  b.solid(
    ribbon('20 -112,27 -95,41 -79,56 -72', (t) => 7 + 7 * sin(PI * t) ** 0.5),
    RED_PAINT,
  );
  metalRod(b, '18 -122,22 -108,30 -93,43 -80,55 -75', 2.4);
  b.solid(oval(18, -123, 3), METALS.brass);
  locks(b, '28 -117,40 -127,52 -133,63 -134', 20, 1.95, 32, -0.35);
  b.solid('61 -128!,60 -138,64 -148!,70 -139,69 -128!', CHESTNUT);
  b.cut('65 -130,64.5 -137,64.5 -143', 2.6, CHESTNUT(0.1));
  locks(b, '68 -134,73 -134,77 -131', 8, 0.6, 23, 0.5);
}

function gull(b: Brush, x: number, y: number, scale: number, rotation: number, raised: number) {
  b.at(x, y, scale, rotation, () => {
    b.at(10, -6, [0.85, -0.85], -1.2 - raised * 0.2, () => spreadWing(b, (tone) => GULL_GREY(tone - 0.3), '#242440'));
    b.solid('-34 -4!,-68 -6!,-70 4,-64 13!,-32 8!', '#fcf8ec');
    for (const leg of [0, 7]) b.flat(move(poly('-20 10,-18 10,-26 24,-26 33,-35 28,-28 23'), leg, 0), '#f09878');
    b.solid('-44 2,-14 -11,18 -12,36 -19,50 -16,54 -7,42 2,22 13,-10 15', (tone: number) => GULL_GREY(tone + 0.35));
    b.flat('52 -13!,66 -10,69 -4!,63 -6,52 -6!', '#f8b828');
    b.dot(63, -6.4, 1.3, RED_PAINT(0.5));
    b.dot(45, -12, 1.7);
    b.at(2, -4, [1, -1], -2.5 + raised * 0.5, () => spreadWing(b, (tone) => GULL_GREY(tone - 0.1), '#242440'));
  });
}

function certificate(b: Brush, [x, y]: Point) {
  b.at(x + 12, y - 22, 1, 0.16, () => {
    const sheet = shape('-34 -25!,-10 -28,14 -23,36 -27!,34 0,36 24!,12 27,-12 23,-34 26!');
    b.flat(sheet, '#fffae4', 1.1);
    b.key(grow(sheet, 0.88), 1.2, '#2c4c98');
    b.dot(0, -13, 8.5, '#20346c');
    crest(b, 0, -13, 15);
    write(b, 'CERTIFICATE', 0, 3, 8, { font: 'sign', align: 'centre', fit: 52, colour: '#20346c' });
    scribble(b, -12, 11, 26, 4);
    for (const angle of [1.2, 1.9]) b.flick(22, 15, angle, 17, 4, RED_PAINT(0.4));
    b.flat(oval(22, 14, 5.5), RED_PAINT(0.55));
    b.fill(oval(-22, 13, 5, 6.6), KELPS.olive(0.6), 0.55);
    times(4, (i) => b.key(oval(-22, 13, 1 + i * 1.25, 1.6 + i * 1.6), 0.6, KELPS.bronze(0.35)));
    b.detail('certificate', rect(-46, -40, 92, 86));
  });
}

export default scene(
  { colour: '#ffecb0', shade: '#3c2c70', ink: '#20122c', from: -1 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), MILD_SKY, { sun: SUN });
      mackerel(b, '420 -20,790 -20,790 90,600 80', ramp('#88a8d8 #f8e4c0 #fffce8'), { size: 16 });
      sun(b, ...SUN, 24);
      for (const [x, y, width] of [
        [90, 196, 280],
        [400, 186, 220],
        [700, 150, 220],
        [60, 40, 200],
      ] as const)
        streak(b, x, y, width, 11, '#b8a0c0', '#fff0c0');
    },
    sea(b) {
      const bay = rect(-8, HORIZON, 784, 130);
      calm(b, bay, ramp('#14508c #2484b0 #58bcc8 #c8f0dc'));
      glitter(b, bay, SUN[0], { width: 46 });
      for (const [x, y, length] of [
        [250, 262, 34],
        [302, 248, 22],
        [740, 258, -26],
      ] as const)
        boat(b, x, y, length, { sail: '#b85830' });
    },
    head(b) {
      crag(b, '432 272!,442 240,466 226,580 222,650 240,690 272!,570 278', ROCKS.sandstone, { block: [10, 24] });
      b.paint(
        '442 240!,464 220,560 212,636 226,672 256!,610 258,560 240,510 236',
        (x, y) => NEW_GREEN(0.65 + 0.2 * noise(x, y, 30, 8)),
        { edge: 0 },
      );
      surf(b, '428 273,570 279,694 273', 3);
      b.paint(poly('606 274,614 274,574 306,552 306'), '#c87058', { length: 4, vary: 0.4, edge: 0.4 });
      times(5, (_, t) => b.flat(rect(602 - t * 46, 271 + t * 24, 1.8, 6), '#fffcf0', 0.3));
      b.line(segment(481, 181, 481, 218), 0.8);
      station(b, view({ at: [536, 224], scale: 1.2, yaw: 50, pitch: 5, stretch: 1.15 }), { shadows: 0 });
    },
    farFields(b) {
      const land = loft('-20 268,160 290,380 312,560 300,790 306', '-200 470,200 460,500 470,900 480');
      b.paint(patch(land), NEW_GREEN(0.6), { edge: 0 });
      fields(b, land, 7, 3, ['#a8cc40', '#b87438', '#68ac44', '#e0b850', '#8c4c38', '#c8dc60']);
    },
    ridges(b) {
      const field = shape('-8 440!,300 428,560 440,776 420!,776 968!,-8 968!');
      const ridge: Field = (x, y) => ((x - RIDGE_END[0] + 30 * sin(y / 130)) / (y - RIDGE_END[1])) * 30;
      const earth = (x: number, y: number) => {
        const phase = ridge(x, y) + 0.3 * noise(x, y, 14);
        const tone = 0.62 - (y - 430) / 3000 + 0.26 * sin(phase);
        return mix(
          mix(SOIL(tone), SHADED_SOIL(tone), step(540, 800, y) * 0.85),
          NEW_GREEN(0.55 + 0.2 * noise(x, y, 30)),
          step(0.55, 0.8, -cos(phase)),
        );
      };
      b.paint(field, earth, { flow: rays(...RIDGE_END), edge: 0, length: 10, vary: 0.24 });
      for (const [x, y, size] of b.recede(field, [1.6, 6], [5, 2.6])) {
        b.fill(oval(x - size * 0.4, y + size * 0.4, size * 1.1, size * 0.6), b.lit(earth(x, y), -0.6));
        b.fill(b.blob(x, y, size, size * 0.6), b.lit(earth(x, y), 0.25));
      }
      drystoneWall(b, '-8 444,300 432,560 444,610 440', [20, 22], ROCKS.sandstone);
    },
    track(b) {
      turf(
        b,
        ribbon(TRACK, (t) => 14 + t * 190),
        NEW_GREEN,
        { blade: [3, 12], flowers: ['#fff8e0', '#fcd030'] },
      );
      b.paint(
        rough(
          ribbon(TRACK, (t) => 8 + t * 110),
          2,
          12,
        ),
        (x, y) => mix('#e8b478', '#fce8b8', 0.5 + 0.6 * noise(x, y, 24, 8)),
        { edge: 0 },
      );
      for (const side of [-1, 1])
        b.cut(
          times(50, (_, t) => polar(...along(TRACK, t), heading(TRACK, t) + PI / 2, side * (2 + t * 30))),
          6,
          '#b87858',
          0.8,
        );
    },
    lowSun(b) {
      const sunlit = near(SUN[0] + 40, 330, 330, 160);
      b.relight((x, y) => 1 + 0.34 * sunlit(x, y) * step(270, 320, y) - 0.55 * step(400, 860, y), {
        colour: '#ffb848',
        dark: '#584898',
      });
    },
    lowrie(b) {
      b.shadow(shape('600 504,660 500,680 540,650 546'), 0.35);
      figure(b, CAST.lowrie, {
        at: [646, 510],
        size: 172,
        pose: 'run',
        facing: -58,
        expression: 'laugh',
        carry: false,
        wind: 0.5,
        adjust: { lean: 8 },
        leftHand: [672, 304],
        behind: ({ leftHand }) => certificate(b, leftHand),
      });
    },
    carters(b) {
      for (const x of [392, 470]) b.shadow(move(shape('-20 -4,22 -4,34 60,-22 64'), x, 570), 0.4);
      figure(b, CAST.jess, {
        at: [392, 572],
        size: 212,
        pose: 'hands-on-hips',
        facing: 56,
        expression: 'laugh',
        carry: false,
        leftHand: [428, 440],
        between() {
          b.flat(ribbon(segment(424, 574, 430, 386), 4), '#e0b068');
          metalRod(b, '419 352,420 380,430 387,440 380,442 352', 2.6, METALS.iron);
          metalRod(b, '430 387,431 350', 2.6, METALS.iron);
        },
      });
      figure(b, CAST.ida, {
        at: [474, 566],
        size: 208,
        pose: 'carry',
        facing: 70,
        expression: 'surprised',
        head: { nod: -8 },
        adjust: { lean: 6 },
        wind: -0.2,
        between: ({ hand: [x, y] }) => b.solid(b.blob(x + 2, y - 8, 16, 12, 0.1), ROCKS.granite),
      });
    },
    shadows(b) {
      b.shade(rough(shape('-30 850,250 836,420 850,600 856,620 884,500 930,300 946,-30 970'), 8, 30), 0.5, {
        flow: 2.6,
      });
    },
    cart(b) {
      wheel(b, 186, 750, 108, -0.28);
      wood(b, ribbon(segment(250, 690, 560, 660), 11), b.lit(CART_BLUE, -0.4), { knots: 0 });
      planks(b, plane('-20 604,276 596,266 736,-20 746'), 4, CART_BLUE, { worn: 0.25 });
      for (const x of [20, 140, 258])
        wood(b, ribbon(segment(x + 6, 586, x, 748), 15), '#3c88c4', { angle: PI / 2, knots: 0 });
    },
    load(b) {
      for (const [x, length, tones] of [
        [6, 250, KELPS.gold],
        [34, 170, KELPS.crimson],
        [236, 130, KELPS.gold],
        [284, 200, KELPS.bronze],
      ] as const)
        strap(b, draped(b, [x, 560], PI / 2, length), 24, tones, 0.6);
      kelpHeap(b, '-30 590!,-30 420,40 366,130 346,210 380,262 470,280 586!', 104);
      for (const [x, y, angle, tones] of [
        [84, 372, -0.3, KELPS.gold],
        [160, 360, 3.3, KELPS.crimson],
        [120, 356, 0.1, KELPS.bronze],
      ] as const)
        strap(b, draped(b, [x, y], angle, 130), 25, tones, 0.64);
      for (const stalk of ['96 384,70 340,40 318', '176 400,214 356,250 346', '220 500,270 470,304 478']) {
        b.solid(
          ribbon(stalk, (t) => 7 + t * 3),
          KELPS.bronze,
        );
        times(9, (_, t) =>
          b.flick(
            ...along(stalk, 0.96),
            heading(stalk, 1) + (t - 0.5) * 2.2,
            b.random(15, 22),
            4.4,
            KELPS.bronze(b.random(0.2, 0.7)),
            0.5 - t,
          ),
        );
        times(2, (i) =>
          strap(b, draped(b, along(stalk, 0.05), 0.7 + i * 1.4, 120), 26, i ? KELPS.bronze : KELPS.gold, 0.62),
        );
      }
      for (const [x, y] of points('30 470,190 540')) wrack(b, x, y, 90, 1.5, KELPS.olive);
      shell(b, 'starfish', 118, 506, 25, '#b868c8');
      for (const [x, y] of points('150 372,226 436,70 420,250 540,140 580')) glint(b, x, y, 8, '#fffce4');
    },
    nearWheel: (b) => wheel(b, 128, 776, 124, 0),
    pony(b) {
      for (const [x, y] of points('346 886,434 881,548 886,128 900')) b.shadow(oval(x, y, 30, 7), 0.6);
      b.at(482, 884, 2.3, 0, () => pony(b));
      wood(
        b,
        ribbon('250 722,400 716,580 700', (t) => 16 - t * 5),
        CART_BLUE,
        { knots: 0, worn: 0.25, edge: 1.2 },
      );
      b.cut('260 717,400 712,574 697', 2.6, '#e0f8ff');
      for (const x of [484, 574]) b.solid(rect(x - 6, 745 - x * 0.093, 12, 18), METALS.brass);
      times(3, (i) =>
        strap(
          b,
          draped(b, [396 + i * 12, 651 + i * 3], 2.1 - i * 0.4, 104 - i * 16),
          20,
          i % 2 ? KELPS.crimson : KELPS.olive,
        ),
      );
      wrack(b, 694, 697, 76, 1.35, KELPS.gold);
    },
    gulls(b) {
      gull(b, 156, 170, 1.1, 0.3, 1);
      gull(b, 306, 316, -0.56, -0.2, 0);
      gull(b, 680, 106, -0.62, -0.15, 0.5);
      for (const [x, y, span] of [
        [290, 60, 56],
        [40, 250, 50],
        [744, 440, 56],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose: b.pick(['up', 'glide', 'down'] as const), rotation: b.jitter(0.4) });
      for (const [x, y, height] of [
        [548, 520, 34],
        [738, 580, -40],
      ] as const)
        standingGull(b, x, y, height);
    },
    nearGround(b) {
      kelpHeap(b, '640 970!,680 900,740 868,790 870,790 970!', 76);
      for (const [x, y] of points('10 972,70 980,330 984')) {
        tuft(b, x, y, 66, { tones: NEW_GREEN, blades: 16 });
        wildFlower(b, 'buttercup', x + 10, y, 62, { stems: 4 });
      }
    },
    starlings(b) {
      starling(b, 136, 362, 0.56, { singing: true });
      starling(b, 732, 880, -0.72, { singing: true });
      standingGull(b, 236, 952, 76);
      starling(b, 470, 954, -0.64, { lean: 0.3 });
      for (const [x, y, scale] of [
        [356, 36, 0.5],
        [232, 28, 0.34],
        [412, 74, 0.42],
        [428, 22, 0.36],
        [590, 70, 0.4],
        [534, 82, 0.34],
        [30, 96, 0.42],
      ] as const)
        flyingStarling(b, x, y, scale, b.jitter(0.4));
    },
  },
);
