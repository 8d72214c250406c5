import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, rings, type Field } from '../medium/fields';
import { abs, cos, exp, lerp, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  curve,
  heading,
  loft,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cloth } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { drystoneWall } from '../motifs/masonry';
import { tartan } from '../motifs/patterns';
import { crag } from '../motifs/rock';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { ROCKS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const MOORIT = ramp('#2c1828 #60301f #9c5830 #d09050 #f4cc90');
const GREY = ramp('#24243c #50546c #8c8c9c #c4c0c0 #f0e8dc');
const CREAM = ramp('#5c4c6c #b09888 #e8d0a4 #fcecc8 #fffcec');
const PEAT = ramp('#120e20 #2c2030 #4c383c #806458 #b89878');
const SHORN = ramp('#7c5478 #c89094 #f0c8b4 #fce8d4 #fffcec');
const HORN = ramp('#38201c #84562c #d0a050 #f8e0a0');
const SAND = ramp('#8c8cc0 #d0bcc4 #f4e0c0 #fff8e4');
const LAGOON = ramp('#d8f4d8 #70dcc8 #20b4bc #1484ac #1c4c94');
const MACHAIR = ramp('#10303c #1c5c48 #48904c #98c050 #e8e888');
const IRIS_GOLD = ramp('#a05410 #e89c14 #fcd028 #fff490');
const FLEECES = [MOORIT, CREAM, MOORIT, GREY, PEAT, CREAM, GREY, MOORIT];

const SHORE = curve('300 166,290 190,400 222,560 262,690 330,790 430');
const STAMPEDE = curve('196 196,260 232,400 282,520 338,572 410,520 478,410 510,290 508');
const WIND = 0.6;

/** How tall Ida would stand at a level of the beach. */
const sizeAt = (y: number) => (y - 130) * 0.43;

/** Wool in wavy locks, laid from the bottom up so that each hangs over the last. */
function fleece(b: Brush, outline: ShapeLike, tones: Ramp, lock: number, hang: Field = () => 1.2) {
  const form = b.form(outline);
  const isNear = lock * b.scale > 17;
  b.flat(outline, tones(0.3), b.hairline * 1.6);
  for (const [x, y] of b.scatter(outline, lock * 0.26, lock * 0.34).reverse()) {
    const tone = 0.58 + form.tone(x, y) * 0.42 + 0.12 * noise(x, y, lock) + b.jitter(0.05);
    const angle = hang(x, y) + b.jitter(0.3);
    const strand = times(isNear ? 20 : 9, (_, t) =>
      polar(...polar(x, y, angle, (t - 0.3) * lock), angle + PI / 2, sin(t * 11) * lock * 0.06),
    );
    b.dot(x, y, lock * 0.24, tones(tone - 0.06));
    b.cut(move(strand, lock * 0.04, lock * 0.07), lock * 0.36, tones(tone - 0.2), 0.8);
    b.cut(strand, lock * 0.32, tones(tone));
    if (isNear)
      times(6, () =>
        b.cut(move(strand, b.jitter(lock * 0.2), b.jitter(lock * 0.14)), 0.9, tones(tone + b.random(-0.2, 0.34))),
      );
  }
}

function curls(b: Brush, outline: ShapeLike, tones: Ramp, curl: number) {
  const form = b.form(outline);
  for (const [u, v] of b.scatter(outline, curl)) {
    const tone = 0.6 + form.tone(u, v) * 0.36 + b.jitter(0.08);
    const start = b.random(TAU);
    b.fill(b.blob(u + 1, v + 1.5, curl * 1.2), tones(tone - 0.25));
    b.fill(b.blob(u, v, curl * 1.1), tones(tone));
    b.cut(
      times(18, (_, t) => polar(u, v, start + t * 8, curl * (1.1 - t))),
      1.3,
      tones(tone + b.pick([-0.25, 0.3])),
    );
  }
}

function woolHeap(b: Brush, x: number, y: number, reach: number, tones: Ramp) {
  const heap = b.blob(x, y, reach, reach * 0.48, 0.25);
  b.shadow(move(heap, 8, reach * 0.24), 0.45);
  curls(b, heap, tones, 2 + reach * 0.1);
}

/** A ewe at a gallop, heading left, or right if her length is negative. */
function gallopingEwe(b: Brush, x: number, y: number, length: number) {
  const tones = b.pick(FLEECES);
  const face = b.pick([PEAT(0.2), tones(0.25), tones === CREAM ? MOORIT(0.4) : CREAM(0.7)]);
  const stretch = b.random(-0.5, 1);
  b.shadow(oval(x + abs(length) * 0.16, y, abs(length) * 0.56, abs(length) * 0.11), 0.35);
  b.at(x, y - abs(length) * b.random(0.08), length / 100, b.jitter(0.16), () => {
    for (const [hip, way] of points('-26 -1,-18 -0.6,24 0.6,32 1')) {
      const leg = curve([
        [hip, -32],
        [hip + way * stretch * 14 + way * 4, -16],
        [hip + way * stretch * 24, -2 - abs(stretch) * 4],
      ]);
      b.fill(
        ribbon(leg, (t) => 9 - t * 5),
        PEAT(abs(way) * 0.3),
      );
    }
    fleece(
      b,
      '-44 -62,-26 -66,4 -66,32 -66,46 -48,36 -28,0 -25,-30 -28,-44 -44',
      tones,
      abs(length) > 44 ? 19 : 30,
      () => 0.5,
    );
    b.flick(-46, -70, -0.9, 17, 7, b.lit(face, -0.3));
    b.flat('-42 -68,-52 -73,-62 -66,-73 -53,-68 -47,-54 -50,-43 -56', face);
    b.flick(-47, -66, -0.3, 19, 7.5, b.lit(face, -0.15));
    if (b.chance(0.4)) b.cut('-54 -72,-63 -63,-71 -52', 4.5, CREAM(0.9));
    b.dot(-56, -62, 2.8, CREAM(0.9));
    b.dot(-56.6, -62, 1.6);
  });
}

/** Someone shaking an apron at the flock. */
function flapper(b: Brush, person: Person, [x, y]: Point, way: number, colour: Colour) {
  const size = sizeAt(y) * 1.12;
  b.shadow(oval(x + size * 0.2, y, size * 0.3, size * 0.04), 0.35);
  const { leftHand, rightHand } = figure(b, person, {
    at: [x, y],
    size,
    pose: b.pick(['run', 'walk'] as const),
    facing: way * 48,
    above: 14,
    wind: WIND,
    carry: false,
    expression: 'laugh',
    leftHand: [x + way * size * (0.24 + way * 0.09), y - size * (0.7 + way * 0.06)],
    rightHand: [x + way * size * (0.24 - way * 0.09), y - size * (0.7 - way * 0.06)],
  });
  b.at(...between(leftHand, rightHand, 0.5), (way * size) / 100, 0, () =>
    b.at(0, 0, b.random(0.8, 0.95), -b.random(0.4, 1.2), () => {
      for (const string of ['10 0,18 -8,16 -16,24 -22', '-10 0,-18 6,-18 14,-26 18']) {
        b.line(string, 2.6);
        b.line(string, 1.6, colour);
      }
      b.solid('-10 0!,10 0!,20 12,30 28!,18 31,10 38,-2 35,-14 38!,-15 18', colour, { edge: b.hairline * 0.8 });
      times(4, (_, t) => b.flick(-7 + t * 14, 2, 1.8 - t * 0.8, 30, 1.3, b.lit(colour, -0.45), -0.1));
      b.flat('-3 15!,9 14!,9 23,0 24', b.lit(colour, -0.2), 0.5);
      b.flat(rect(-11, -1.5, 22, 3.5), colour, 0.5);
    }),
  );
}

function flagIris(b: Brush, x: number, y: number, size: number) {
  b.line(
    [
      [x, y],
      [x - 6, y + 80],
      [x - 16, 980],
    ],
    4.5,
    MACHAIR(0.55),
  );
  b.at(x + size * 0.42, y + size * 0.62, size / 100, 0.4, () => {
    b.solid('0 -40!,8 -16,0 8!,-8 -16', IRIS_GOLD);
    b.solid('-8 -20!,2 -6,8 -12!,3 30,-2 70!,-5 20', MACHAIR(0.6));
  });
  b.at(x, y, [(size / 100) * b.random(0.78, 1), size / 100], 0.1 + b.jitter(0.45), () => {
    const petal = (outline: string) =>
      b.solid(outline, (tone) => IRIS_GOLD(0.15 + tone), { edge: b.hairline * 0.9, vary: 0.07 });
    b.solid('0 -4,8 16,2 50,-7 18', MACHAIR(0.65));
    for (const lean of [-0.55, 0.55, 0]) b.at(0, 0, 1, lean, () => petal('0 2!,-8 -22,0 -44!,8 -22'));
    for (const side of [-1, 1])
      b.at(0, 0, side, b.jitter(0.15), () => {
        petal('0 2!,16 -14,38 -16,54 4,50 32!,32 20,20 4');
        times(4, (i) => b.flick(24, -7, 0.1 + i * 0.26, 19, 1.2, '#8c4414', 0.3));
      });
    petal('0 -4!,14 6,22 26,12 44,0 52!,-12 44,-22 26,-14 6');
    b.fill(oval(0, 17, 9, 12), IRIS_GOLD(0.35));
    times(7, (_, t) => b.flick(0, 7, 1 + t * 1.14, 24, 1.3, '#7c3814'));
  });
}

function irisBlades(b: Brush, bed: string, gap: number, tone: number) {
  for (const [x, y] of b.scatter(bed, gap, gap * 2))
    leaf(
      b,
      x,
      y + 40,
      -PI / 2 + b.jitter(0.28),
      b.random(100, 160),
      mix(MACHAIR(tone + b.jitter(0.22)), '#38988c', b.random(0.35)),
      { width: 0.1, edge: 0.7, bend: b.random(0.25) },
    );
}

export default scene(
  { colour: '#fff4cc', shade: '#48489c', ink: '#1c162e', from: -2.3 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 170), ramp('#2468b4 #50a4d4 #a8dce0 #f8f0d0'), { wind: -0.2 });
      cumulus(b, 590, 122, 340, 120);
      cumulus(b, 250, 84, 230, 76);
      cumulus(b, 30, 50, 150, 50);
      flyingBird(b, 'tern', 400, 40, 62, { pose: 'up' });
      flyingBird(b, 'tern', 730, 30, 48, { pose: 'glide', rotation: -0.3 });
    },
    sea(b) {
      const offshore = fromPath(SHORE);
      const water = rect(200, 140, 576, 320);
      const depth: Field = (x, y) => offshore(x, y) / 210 + step(200, 140, y) * 0.3 + 0.1 * noise(x, y, 90, 14);
      b.paint(water, (x, y) => LAGOON(depth(x, y)), { flow: 0.08, edge: 0 });
      b.carve(water, {
        flow: (_, y) => (y - 140) / 420,
        gap: 3.6,
        length: 24,
        colour: '#fcfce8',
        width: (x, y) => (sin(sqrt(offshore(x, y)) * 2.3 + noise(x, y, 50)) - 0.55) * (2 - depth(x, y) * 1.5),
      });
      flyingBird(b, 'gannet', 540, 206, 54, { pose: 'glide', rotation: 0.2 });
      boat(b, 690, 204, 62, { sail: '#b84828', colour: '#f4ecd8' });
    },
    sand(b) {
      const inland = fromPath(SHORE);
      const trodden = fromPath(STAMPEDE);
      const beach: Shape = [...SHORE, [790, 760], [-8, 760], [-8, 166]];
      b.paint(
        beach,
        (x, y) => mix(SAND(0.86 + 0.22 * noise(x, y, 90, 22)), '#a8d0c8', step(26, 4, inland(x, y)) * 0.7),
        { flow: 0.15, vary: 0.06, edge: 0 },
      );
      b.carve(beach, {
        flow: (x, y) => 0.2 + 0.3 * sin(x / 11 + y / 7),
        gap: 6,
        length: 30,
        width: (x, y) => 0.45 * noise(x, y, 80, 30) + 0.1,
        colour: SAND(0.25),
      });
      for (const [x, y] of b.scatter(beach, 12, 8))
        if (trodden(x, y) < sizeAt(y) * 0.6) b.flick(x, y, 0.2, 5, 2, SAND(0.15));
      surf(b, SHORE, 5);
      for (const [x, y] of points('700 552,742 566')) standingGull(b, x, y, 34);
      flyingBird(b, 'oystercatcher', 730, 290, 54, { pose: 'up' });
    },
    hill(b) {
      const heather = ramp('#403c84 #70589c #b080a4 #d8b088');
      b.paint(
        rough('-8 96!,56 78,110 86,160 102,220 128,340 150!,300 170!,-8 190!', 1.5, 20),
        (x, y) => heather(0.3 + (y - 70) / 170 + 0.2 * noise(x, y - x * 0.3, 130, 26)),
        { flow: rings(62, 400), edge: 0 },
      );
      fields(b, loft('-8 136,150 134,336 152', '-8 200,130 186,300 170'), 7, 3);
      const links = rough('-8 186!,170 178!,150 214,196 262,250 310,190 350,80 372,-8 400!', 6, 22);
      b.shadow(move(links, 8, 6), 0.3);
      turf(b, links, MACHAIR, { blade: [3, 10], flowers: ['#fcd838', '#fff8e4', '#f490b0'], wind: WIND });
      house(b, view({ at: [52, 206], scale: 1.7, yaw: 24, pitch: 12 }), { of: 'shepherd', smoke: true, wind: WIND });
      b.shadow(oval(70, 322, 34, 6), 0.45);
      crag(
        b,
        poly('36 324,38 284,48 264,56 258,52 254,57 251,60 232,75 235,73 253,79 258,72 260,72 272,64 275,68 324'),
        ROCKS.slate,
        { block: [14, 22] },
      );
      for (const [x, y] of points('36 328,70 330,16 366,120 346,110 286')) wildFlower(b, 'thrift', x, y, 24);
    },
    farDrivers(b) {
      flapper(b, islander('sister', 'woman'), [140, 246], 1, '#fffcec');
      flapper(b, islander('weaver', 'woman'), [452, 258], -1, '#d84838');
      flapper(b, CAST.umphray, [204, 330], 1, '#fffcec');
      flapper(b, CAST.fergus, [634, 336], -1, '#e87850');
      figure(b, islander('seventh', 'boy'), {
        at: [284, 366],
        size: 112,
        pose: 'run',
        facing: 70,
        above: 14,
        expression: 'laugh',
      });
      flapper(b, islander('bride', 'woman'), [346, 410], 1, '#f09880');
    },
    pen(b) {
      b.paint(
        '-8 420!,120 396,270 420,310 500,250 570,100 590,-8 570!',
        (x, y) => mix('#c8b070', '#88a050', 0.5 + 0.5 * noise(x, y, 40, 14)),
        { edge: 0 },
      );
      drystoneWall(b, '-20 430,110 404,230 414,306 452', 44, ROCKS.sandstone);
      for (const [x, y] of b.scatter('0 440,120 420,250 436,270 470,120 470,0 490', 36, 17))
        sheep(b, x, y, b.pick([-1, 1]) * 58, { pose: b.pick(['standing', 'looking']), fleece: b.pick(FLEECES)(0.6) });
    },
    flock(b) {
      const fromTrack = fromPath(STAMPEDE);
      for (const [x, y] of b.recede(rect(170, 190, 520, 380), [12, 78], [0.84, 0.3])) {
        if (fromTrack(x, y) > sizeAt(y) * (0.26 + 0.3 * near(560, 410, 130)(x, y)) || (x < 290 && y > 400)) continue;
        gallopingEwe(b, x, y, sizeAt(y) * (y + b.jitter(14) < 392 ? -0.42 : 0.42) * b.random(0.85, 1.1));
      }
    },
    pluckers(b) {
      const look = { size: 215, above: 14, pose: 'kneel', carry: false } as const;
      figure(b, CAST.grannyYule, {
        ...look,
        at: [34, 524],
        size: 190,
        pose: 'carry',
        facing: 35,
        between: ({ hand }) => fleece(b, oval(hand[0] + 6, hand[1], 20, 13), GREY, 12),
      });
      figure(b, CAST.lowrie, {
        ...look,
        at: [104, 546],
        facing: 45,
        expression: 'stern',
        head: { nod: 16 },
        leftHand: [142, 508],
        rightHand: [128, 512],
      });
      figure(
        b,
        { ...CAST.ida, coat: undefined },
        { ...look, at: [206, 548], facing: -55, expression: 'worried', leftHand: [176, 512], rightHand: [160, 508] },
      );
      sheep(b, 152, 566, -92, { pose: 'looking', fleece: CREAM(0.7) });
      woolHeap(b, 50, 552, 22, CREAM);
      drystoneWall(b, '-20 590,100 608,220 598,300 566', 46, ROCKS.sandstone);
    },
    sheepdog(b) {
      b.shadow(oval(650, 528, 36, 6), 0.35);
      b.at(640, 526, 0.72, -0.08, () => {
        for (const leg of [
          '-18 -22,-32 -12,-46 -10',
          '-14 -20,-20 -8,-32 -2',
          '22 -24,36 -14,50 -10',
          '18 -22,26 -10,38 -2',
        ])
          b.flat(
            ribbon(leg, (t) => 10 - t * 6),
            (x) => (abs(x) > 30 ? CREAM(1) : PEAT(0.15)),
          );
        b.coat(
          '-54 -32!,-42 -40,-34 -52!,-28 -42,-10 -38,24 -38,44 -42,60 -52!,48 -33,30 -28,20 -20,-18 -17,-32 -27',
          (x, y, tone) => (abs(x + 22 + (y + 30) * 0.2) < 6 || abs(x) > 47 ? CREAM(1) : PEAT(0.2 + tone * 0.2)),
          { length: 7 },
        );
        b.dot(-40, -37, 1.6, CREAM(1));
        b.flick(-46, -29, 1.2, 9, 3.4, '#e86078');
      });
    },
    jess: (b) => flapper(b, CAST.jess, [722, 506], -1, '#88b4e8'),
    dune(b) {
      const crest = curve('-8 630,120 626,280 640,420 640,600 596,776 584');
      turf(b, [...crest, [776, 968], [-8, 968]], MACHAIR, {
        blade: [12, 26],
        wind: WIND,
        flowers: ['#fff8e4', '#f490b0'],
        tone: (_, y) => (680 - y) / 1100,
      });
      times(22, (_, t) =>
        tuft(b, ...polar(...along(crest, t), PI / 2, 8), b.random(26, 50), {
          tones: ramp('#3c6c54 #98b468 #f0e4a0'),
          wind: WIND,
        }),
      );
    },
    jacketOnThePile(b) {
      b.at(48, 660, 0.9, 0, () => {
        b.shadow(oval(8, 26, 66, 12), 0.5);
        cloth(
          b,
          loft('-64 -10,-10 -30,44 -20', '-50 30,10 32,70 10'),
          tartan([
            ['#2f4474', 9],
            ['#dccba4', 3],
            ['#5c7440', 7],
          ]),
          { folds: 3, fringe: 6 },
        );
        b.at(0, 0, [0.9, 0.74], 0.22, () => {
          for (const sleeve of ['-18 -24,-40 -14,-56 6', '18 -24,40 -18,58 -26'])
            b.solid(ribbon(sleeve, 14), '#d03824');
          b.solid('-22 -30!,0 -33,22 -30!,18 0,25 28!,0 31,-25 28!,-18 0', '#dc4028');
          b.flat(poly('-12 -32,12 -32,0 -10'), '#7c1c28');
          b.line('0 -10,1 30');
          for (const button of points('-6 -4,7 -4,-6 7,7 7,-6 18,7 18')) b.dot(...button, 2.4, '#fcd060');
        });
      });
    },
    mossieAndLamb(b) {
      b.shadow(oval(250, 785, 140, 12), 0.45);
      const { eyes } = figure(b, CAST.mossie, {
        at: [318, 790],
        size: 400,
        pose: 'kneel',
        adjust: { lean: 46 },
        leftHand: [284, 756],
        rightHand: [272, 750],
        facing: -66,
        expression: 'squint',
        carry: false,
        head: { nod: -46, turn: -14 },
      });
      b.at(eyes[0] - 3, eyes[1] + 8, (eyes[1] - 780) / 104, 0, () => {
        for (const leg of ['46 56,46 80,50 100', '92 54,102 76,100 100', '36 56,32 80,28 103', '84 56,90 78,84 103']) {
          b.solid(
            ribbon(leg, (t) => 11 - t * 4),
            CREAM(0.8),
          );
          b.flat(oval(...along(leg, 1), 4.6, 3.2), PEAT(0.2));
        }
        curls(b, '98 30,110 22,116 32,104 42', CREAM, 3.4);
        curls(b, '24 6,40 2,52 24,80 24,102 34,98 60,64 64,32 60,24 34', (tone) => CREAM(tone + 0.08), 4);
        b.solid('0 -2,10 -12,24 -20,38 -14,41 2,30 13,12 11,2 7', (tone) => CREAM(0.45 + tone * 0.6));
        b.solid('34 -10!,48 -20,64 -16!,50 -6', CREAM(0.85));
        b.cut('39 -10,49 -14,60 -15', 4, '#f098a0');
        b.fill(oval(2.5, 0, 3.4, 3), '#d86880');
        b.cut('3 6,9 7,14 5', 1);
        b.dot(20, -6, 3);
        b.dot(19, -7, 1, '#fff');
      });
      b.detail('too-close', rect(eyes[0] - 84, eyes[1] - 50, 164, 116));
    },
    bareHalf(b) {
      b.shade(oval(610, 838, 160, 20), 0.8);
      const leg = (path: string, girth: number, tones: Ramp) => {
        b.solid(
          ribbon(path, (t) => lerp(girth, 13, step(0, 0.55, t)) + 4 * exp(-(((t - 0.56) / 0.07) ** 2))),
          tones,
        );
        b.flat(move(poly('-8 -4,7 -4,8 9,-1 9,-2 3,-4 9,-13 9'), ...along(path, 1)), PEAT(0.25));
      };
      leg('660 730,668 786,654 826', 28, PEAT);
      leg('700 730,722 786,718 834', 30, PEAT);
      leg('540 720,546 780,548 826', 30, (tone) => SHORN(tone * 0.7));
      leg('506 710,498 780,490 834', 36, SHORN);
      b.coat(
        '462 580,508 566,534 620,580 646,630 650,630 746,560 750,500 744,470 704,466 650',
        (_, __, tone) => SHORN(0.56 + tone * 0.5),
        { length: 6, edge: 1.1 },
      );
      b.shade('468 656,496 620,510 590,530 618,504 656,480 680', 0.28);
      b.shade('560 642!,600 650!,600 750!,556 748!,566 700', (x) => (x - 556) / 70);
      for (const crease of [
        '524 664,538 700,524 738',
        '556 676,562 702,556 728',
        '572 676,578 702,572 730',
        '472 652,490 660,510 652',
        '472 670,488 678,504 672',
      ])
        b.cut(crease, 2.2, SHORN(0.2));
    },
    woollyHalf(b) {
      fleece(
        b,
        '580 640,616 606,676 602,724 622,744 680,738 746,700 768,640 764,604 768,592 730,574 700,590 670',
        MOORIT,
        32,
        (x, y) => 1.45 - (x - 620) / 260 + (y - 700) / 500,
      );
      const underside = near(716, 760, 80, 70);
      b.shade('600 690,744 630,744 740,700 776,606 770', (x, y) => underside(x, y) * 0.5);
    },
    ramsHead(b) {
      const horn = (x: number, y: number, way: number) => {
        const coil = times(60, (_, t): Point => [
          x + way * cos(-2.5 + t * 7) * (42 - t * 27),
          y + sin(-2.5 + t * 7) * (44 - t * 24),
        ]);
        const girth = (t: number) => 27 * (1 - t) ** 0.6 + 1;
        b.solid(ribbon(coil, girth), HORN, { edge: 1.4 });
        times(36, (_, t) => {
          const across = heading(coil, t) + PI / 2;
          b.flick(...polar(...along(coil, t), across, -girth(t) * 0.46), across, girth(t) * 0.92, 1.5, HORN(0.12), 0.2);
        });
      };
      horn(430, 584, -0.8);
      horn(522, 582, 1);
      b.solid(
        '448 556,474 546,500 558,504 592,488 626,474 652,452 656,440 640,442 600',
        (tone) => MOORIT(tone * 0.75),
        { edge: 1.4, flow: 1.7 },
      );
      b.coat(
        '462 554,478 554,470 596,476 630,470 650,450 652,444 636,456 600',
        (_, __, tone) => CREAM(0.78 + tone * 0.25),
        { edge: 0, length: 7, flow: 1.7 },
      );
      b.flat('447 628!,458 630,469 628!,458 639!', PEAT(0.2));
      b.line('458 638,458 645', 1.4);
      b.cut('446 648,458 644,473 648', 2);
      for (const [x, width] of points('447 5,488 8')) {
        b.flat(oval(x, 588, width, 5.5), '#f8c848');
        b.fill(rect(x - width * 0.55, 587, width * 1.1, 3.4), b.ink);
        b.cut(segment(x - width - 3, 583, x + width + 3, 583), 4.4, PEAT(0.1));
      }
      fleece(b, oval(474, 550, 20, 8), MOORIT, 18);
      b.detail('half-plucked', rect(392, 522, 372, 326));
    },
    fleeceHeaps(b) {
      woolHeap(b, 362, 596, 36, GREY);
      woolHeap(b, 326, 614, 38, MOORIT);
      woolHeap(b, 372, 620, 30, PEAT);
      b.shadow(oval(424, 916, 80, 16), 0.6);
      basket(b, 406, 912, 140, { colour: '#a86c34' });
      woolHeap(b, 392, 816, 42, MOORIT);
      woolHeap(b, 432, 832, 42, GREY);
      woolHeap(b, 380, 842, 46, CREAM);
      woolHeap(b, 330, 900, 54, MOORIT);
      woolHeap(b, 500, 906, 48, CREAM);
    },
    irises(b) {
      irisBlades(b, '-8 890!,260 900!,400 1010!,540 940!,776 920!,776 1020!,-8 1020!', 15, 0.45);
      for (const [x, y, size] of [
        [34, 770, 66],
        [120, 846, 78],
        [240, 858, 70],
        [22, 840, 56],
        [738, 868, 80],
        [566, 884, 76],
        [56, 900, 104],
        [186, 922, 98],
        [652, 912, 102],
        [310, 940, 76],
        [506, 946, 70],
      ] as const)
        flagIris(b, x, y, size);
    },
  },
);
