import { BELONGINGS } from '../cast/belongings';
import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { abs, cos, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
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
import { bookRow } from '../motifs/books';
import { cloth, patterned } from '../motifs/cloth';
import { jug } from '../motifs/crockery';
import { cask, crate, creel } from '../motifs/gear';
import { candle, lantern } from '../motifs/lamps';
import { scribble } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { floral, stripes } from '../motifs/patterns';
import { crag, lichen } from '../motifs/rock';
import { swell } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { GRASSES, METALS, ROCKS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';
import { wingChair } from '../places/indoors/chairs';
import { stationClock } from '../places/indoors/clocks';
import { dresser } from '../places/indoors/dresser';
import { bed, chestOfDrawers, ragRug, table } from '../places/indoors/furniture';
import { greatLens, spectrumPatch } from '../places/indoors/lens';
import { logbook, luggageLabel } from '../places/indoors/records';
import { duster } from '../places/indoors/station-things';
import { stove } from '../places/indoors/stove';
import { aunts } from '../places/outdoors/cliffs';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';
import { HEATHERS, heatherSprig } from '../props/heather-sprig';
import { rhubarbLeaf } from '../props/rhubarb';
import { wheelingSeabird } from '../props/wheeling-seabird';

const WHITEWASH = ramp('#6c70b0 #b4b4d4 #f4ecdc #fffcec');
const BAND_RED = ramp('#5c1434 #b02430 #e84428 #fc8050');
const VERDIGRIS = ramp('#103c50 #1c8078 #48b89c #c0f0c8');
const TREADS = ramp('#5c2840 #b05c50 #e89c6c #fcdca0');
const CLOUD = ramp('#7c88d0 #c0c4e8 #fcecd8 #fffef0');
const CHALK = '#f4fcff';

const AXIS = 262;
const [GALLERY, WATCH_FLOOR, GROUND] = [250, 378, 742];
const [STEPS, STEPS_PER_TURN, RISE, STAIR_FOOT] = [47, 20, 7.8, 728];
const FLIGHT = times(STEPS, (count) => count);
const turnAt = (count: number) => 1.2 + (count / STEPS_PER_TURN) * TAU;
const isNear = (count: number) => sin(turnAt(count + 0.5)) > 0;
const PLAN = plane('92 806,300 790,352 916,84 948');
const girth = (y: number) => lerp(112, 164, (y - GALLERY) / (GROUND - GALLERY));
const SHAFT: Surface = (u, v) => {
  const y = lerp(GALLERY, GROUND, v);
  return [AXIS - cos(u * PI) * girth(y), y + sin(u * PI) * 16];
};
/** The opening lies right of the axis, so that the sunny flank keeps its bands. */
const WELL = AXIS + 14;
const OPENING: Shape = [-1, 1].flatMap((side) =>
  times(27, (course) => {
    const level = (k: number) => (side < 0 ? 274 + k * 17.6 : 749.2 - k * 17.6);
    const x = WELL + side * (girth(level(course)) - 38 + (course % 2) * 7);
    return [level(course), level(course + 1)].map((y): Point => [x, y]);
  }).flat(),
);

const furnishing = (x: number, y: number, scale: number, yaw = 0) => view({ at: [x, y], scale, yaw, pitch: 12 });

/** A place on the stair, `reach` of the way from the well's middle to the wall. */
function onStair(count: number, reach: number, lift = 0): Point {
  const [level, turn] = [STAIR_FOOT - count * RISE, turnAt(count)];
  const radius = (girth(level) - 44) * reach;
  return [WELL + cos(turn) * radius, level + sin(turn) * radius * 0.17 - lift];
}

/** One wedge of stone, from the wall in to the newel. */
function stairStep(b: Brush, count: number) {
  const eye = 0.13;
  const corner = (part: number, reach: number, drop = 0) => onStair(count + part, reach, (1 - part) * RISE - drop);
  const depth = count ? RISE + 5 : RISE;
  const side = (from: Point, to: Point, tone: number) =>
    b.flat([corner(...from), corner(...to), corner(...to, depth), corner(...from, depth)], TREADS(tone), 0.5);
  const light = 0.12 * sin(turnAt(count));
  side([0, eye], [1, eye], 0.3);
  if (cos(turnAt(count)) < 0) side([0, eye], [0, 1], 0.5 + light);
  else side([1, eye], [1, 1], 0.3 + 0.1 * (count % 2));
  if (isNear(count)) side([0, 1], [1, 1], 0.5 + b.jitter(0.06));
  b.paint([corner(0, eye), corner(0, 1), corner(0.5, 1), corner(1, 1), corner(1, eye)], TREADS(0.86 + light), {
    edge: 0.6,
    vary: 0.06,
  });
  b.line([corner(0, eye), corner(0, 0.98)], 1.5, TREADS(1));
}

/** The unbroken curve of stone that carries the outer ends of the steps. */
function stairString(b: Brush, count: number) {
  const edge = (lift: number) => times(5, (_, t) => onStair(count + t * 1.04, 1, lift));
  b.fill([...edge(-1), ...edge(-13).reverse()], TREADS(0.3 - 0.2 * cos(turnAt(count))));
  for (const lift of [-1, -13]) b.fill(ribbon(edge(lift), 1.2), TREADS(0));
}

/** The pillar that the steps turn round, slotted to show the clock weight on its chain. */
function hollowNewel(b: Brush) {
  const height = STAIR_FOOT - WATCH_FLOOR;
  b.paint(rect(WELL - 15, WATCH_FLOOR, 30, height), (x) => TREADS(0.95 - abs(x - WELL + 9) / 44), {
    flow: PI / 2,
    vary: 0.08,
  });
  b.flat(rect(WELL - 8, WATCH_FLOOR, 16, height - 14), TREADS(0.02));
  times(43, (i) => b.key(oval(WELL, WATCH_FLOOR + i * 6, i % 2 ? 0.6 : 2.4, 4), 1.2, METALS.tin(0.8)));
  times(4, (i) => b.solid(move(shape('-7 0!,0 -2,7 0!,7 8!,0 10,-7 8!'), WELL, 658 - i * 8), METALS.brass));
}

function banister(b: Brush, count: number) {
  for (const part of [0.25, 0.75])
    b.line([onStair(count + part, 0.97, (1 - part) * RISE), onStair(count + part, 0.97, 36)], 0.8);
  metalRod(
    b,
    times(5, (_, t) => onStair(count + t * 1.05, 0.97, 36)),
    2.8,
  );
}

function measuringRod(b: Brush, from: Point, to: Point, width = 3.2) {
  b.line([from, to], width + 1.4);
  times(8, (i) =>
    b.fill(ribbon([between(from, to, i / 8), between(from, to, (i + 1) / 8)], width), i % 2 ? '#fff8e4' : '#e03424'),
  );
}

function smallWindow(b: Brush, x: number, y: number) {
  const light = move(shape('-8 14!,-8 -6,0 -15,8 -6,8 14!'), x, y);
  b.flat(grow(light, 1.45), '#d8a070');
  b.flat(light, (_, v) => mix('#38a0e0', '#e0f8e8', (v - y + 15) / 30));
  b.line(segment(x, y - 15, x, y + 14), 1.2, CHALK);
  b.line(segment(x - 8, y, x + 8, y), 1.2, CHALK);
}

/** A cloud cut as a row of scrolls with a tail blown out behind it. */
function scrollCloud(b: Brush, x: number, y: number, scale: number) {
  b.at(x, y, scale, -0.06, () => {
    b.paint('-150 18!,-70 2,20 -6,90 4,130 16!,60 24,-50 22', (_, v) => CLOUD(0.85 - v / 44), {
      flow: 0,
      edge: 0,
      vary: 0.05,
    });
    const peak = b.jitter(34);
    const scrolls = times(9, (i) => {
      const u = i < 5 ? i * 36 - 70 + b.jitter(8) : (i - 5) * 38 - 54 + b.jitter(10);
      const size = i < 5 ? 34 - abs(u - peak) * 0.22 + b.jitter(3) : b.random(11, 19);
      return [u, i < 5 ? 22 - size * 1.4 : 6, size] as const;
    });
    for (const [u, v, size] of scrolls) {
      b.paint(b.blob(u, v, size * 1.12, size, 0.06), (px, py) => CLOUD(0.6 - (py - v + (px - u) * 0.5) / size / 2.8), {
        flow: rings(u, v),
        edge: 0,
        vary: 0.04,
      });
      b.cut(
        times(40, (_, t) => polar(u, v, 1.9 - t * 8.5, size * (0.95 - t * 0.82))),
        2,
        CLOUD(0.1),
        0.7,
      );
    }
  });
}

function heatherClump(b: Brush, x: number, y: number, height: number) {
  const tones = b.pick(HEATHERS);
  b.shadow(oval(x + 10, y - height * 0.06, height * 0.7, height * 0.2), 0.5);
  b.paint(b.blob(x, y - height * 0.3, height * 0.56, height * 0.32), tones(0.15), {
    flow: PI / 2,
    loose: true,
    edge: 0,
  });
  for (const reach of [0.95, 0.65, 0.34])
    times(10, (_, t) =>
      heatherSprig(
        b,
        [x + (t - 0.5) * height * 0.5, y + b.jitter(4)],
        -2.7 + t * 2.25 + b.jitter(0.1),
        height * reach * b.random(0.8, 1.1),
        tones,
        0.8 + height / 52,
      ),
    );
}

/** Lays part of a drawing 200 by 150 about its middle on the plan. */
const onPlan = (drawing: Shape): Shape => drawing.map(([x, y]) => PLAN(x / 200 + 0.5, y / 150 + 0.5));

/** The unwatched lamp in white line: a plain pillar, a small lens and a rank of cylinders. */
function lampDrawing(b: Brush) {
  const drawn = (outline: Shape) => {
    b.fill(onPlan(move(outline, -16, 4)), CHALK, 0.2);
    b.key(onPlan(move(outline, -16, 4)), 1.8, CHALK);
  };
  const ruled = (path: Shape, width = 1) => b.line(onPlan(move(path, -16, 4)), width, CHALK);
  for (const part of [
    '-16 52,-11 -18,11 -18,16 52',
    '-23 52,23 52,23 58,-23 58',
    '-18 -24,18 -24,13 -18,-13 -18',
    '-15 -50,-4 -58,4 -58,15 -50',
    '-4 -58,-4 -68,4 -68,4 -58',
  ])
    drawn(poly(part));
  drawn(shape('-9 -24!,-14 -37,-9 -50!,9 -50!,14 -37,9 -24!'));
  for (const y of [-43, -37, -31]) ruled(segment(-12, y, 12, y));
  for (const side of [0, PI])
    for (const fan of [-0.26, 0, 0.26]) ruled([polar(0, -37, side + fan, 21), polar(0, -37, side + fan, 46)], 1.5);
  for (const x of [36, 49, 62, 75]) {
    drawn(move(shape('-4.5 58!,-4.5 30,0 23,4.5 30,4.5 58!'), x, 0));
    ruled(segment(x, 23, x, 14));
  }
  ruled(segment(14, 14, 75, 14), 1.3);
  ruled(curve('-62 -64!,-54 -64!,-58 -64!,-58 58!,-62 58!,86 58!'));
  for (const radius of [6, 13]) ruled(arc(76, -44, radius, radius, 0, TAU), 1.2);
  times(3, (i) => b.at(...PLAN(0.62, 0.42 + i * 0.055), 1, -0.09, () => scribble(b, 0, 0, 58, 5, CHALK)));
}

function bumblebee(b: Brush) {
  for (const x of [-4, 2, 7]) b.flick(x, 6, 1.9, 10, 1.3, b.ink, 0.5);
  b.coat(
    oval(0, 0, 15, 10),
    (x, _, tone) =>
      b.lit(nth(['#fff8e4', '#28182c', '#fcb820', '#28182c', '#fcb820', '#28182c'], (x + 17) / 6), tone * 0.4),
    { length: 4, edge: 0 },
  );
  b.dot(16, 2, 4.5);
  for (const sweep of [-0.9, -0.4])
    b.at(4, -7, 1, sweep, () => {
      b.fill(oval(0, -10, 4.5, 11), CHALK, 0.7);
      b.key(oval(0, -10, 4.5, 11), 0.6);
    });
}

export default scene(
  { colour: '#fff0bc', shade: '#38388c', ink: '#1a1630', from: -2.5 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 366), ramp('#1c50b0 #2884d4 #58bce0 #b8e8dc #fcecc0'), { swirl: 1.6, wind: -0.2 });
      for (const [x, y, scale] of [
        [70, 96, 0.9],
        [470, 62, 0.8],
        [690, 226, 1.1],
        [60, 286, 0.66],
        [450, 284, 0.6],
        [712, 40, 0.55],
      ] as const)
        scrollCloud(b, x, y, scale);
    },
    sea: (b) => swell(b, rect(-8, 350, 784, 400), ramp('#102c68 #14609c #18a0ac #68dcc4 #f0fce0'), { whitecaps: 0.5 }),
    island(b) {
      b.haze('#a8d0e8', 0.2, () => {
        for (const [ridge, tone] of [
          ['560 362!,620 318,664 292,700 300,740 322,780 318!,780 380!', 0.45],
          ['506 364!,560 336,610 330,690 346,740 334,780 340!,780 380!', 0.68],
        ] as const)
          b.paint(
            rough(shape(ridge), 3, 16),
            (x, y) => nth(HEATHERS, 2)(tone + 0.3 * noise(x + y * 1.5, y, 40, 30) - (x - 640) / 700),
            { flow: (x) => (x - 660) / 180, vary: 0.25, edge: 0 },
          );
        crag(b, poly('500 362,780 380,780 452,690 440,600 412,506 392'), ROCKS.sandstone, { block: [10, 26] });
        fields(b, loft('500 360,620 346,780 350', '502 366,620 390,700 412,780 420'), 8, 3);
        for (const [x, y, of] of [
          [640, 376, 'halcrows'],
          [716, 392, 'yules'],
          [752, 404, 'pilot'],
        ] as const)
          house(b, view({ at: [x, y], scale: 1.15, yaw: 20, pitch: 10 }), { of });
        surf(b, '500 392,600 413,690 441,780 453', 4);
      });
      aunts(b, view({ at: [70, 420], scale: 0.37, pitch: 8 }));
    },
    boats(b) {
      boat(b, 462, 452, 74, { sail: '#c8502c', colour: '#204080' });
      boat(b, 46, 590, 84, { sail: '#d87830', colour: '#c83030', turn: 0.4 });
    },
    headland(b) {
      turf(b, '-8 668!,60 650,200 640,600 640,776 630!,776 968!,-8 968!', GRASSES.spring, {
        blade: [5, 18],
        flowers: ['#fff8e0', '#f890b8'],
      });
      for (const [x, y] of points('20 690,76 680,44 730')) heatherClump(b, x, y, 46);
    },
    shaft(b) {
      const rounded = (tones: Ramp) => (x: number, y: number) => tones(0.92 - abs((x - AXIS) / girth(y) + 0.7) * 0.36);
      times(5, (band) =>
        b.paint(patch(SHAFT, 0, band / 5, 1, 0.2, 24), rounded(band % 2 ? BAND_RED : WHITEWASH), {
          flow: 0,
          vary: 0.08,
        }),
      );
      times(28, (course) => {
        b.line(
          times(20, (_, u) => SHAFT(u, course / 28)),
          0.7,
          b.light.shade,
          0.3,
        );
        times(10, (i) =>
          b.line(
            [0, 1].map((down) => SHAFT((i + (course % 2) / 2) / 10, (course + down) / 28)),
            0.7,
            b.light.shade,
            0.3,
          ),
        );
      });
      b.shade(patch(SHAFT, 0, 0, 1, 0.1), (_, y) => 0.6 * step(304, 262, y));
      b.key(OPENING, 13);
      b.key(OPENING, 10.5, (x, y) => TREADS(0.62 + 0.4 * noise(x, y, 30, 9)));
    },
    stairwell(b) {
      b.clip(OPENING, () => {
        b.paint(OPENING, '#fff0c4', { flow: PI / 2, vary: 0.07 });
        for (const count of FLIGHT.filter((far) => !isNear(far))) {
          const wall = (lift: number) => times(4, (_, t) => onStair(count + t * 1.04, 1.12, lift));
          b.paint([...wall(-4), ...wall(40).reverse()], '#38ac98', { flow: PI / 2, edge: 0, vary: 0.06 });
        }
        b.paint(rect(130, 668, 290, 60), '#38ac98', { flow: PI / 2, edge: 0, vary: 0.06 });
        for (const lap of [0, 1])
          for (const drop of [24, 36, 50]) {
            const soffit = times(22, (_, t) => onStair(lap * STEPS_PER_TURN + 6 + t * 10.4, 1.14));
            b.shadow([...soffit, ...move(soffit, 0, drop).reverse()], 0.16);
          }
        for (const [x, y] of points('208 426,352 500,196 586')) {
          b.glow(x, y, 50, '#fff0a0', 0.7);
          smallWindow(b, x, y);
        }
        b.clip(oval(WELL, 734, 150, 36), () =>
          flagstones(b, plane('150 696,410 696,440 752,110 752'), 8, 4, ROCKS.slate),
        );
        b.shade(OPENING, (x, y) => 0.7 * step(0.35, 1.05, abs(x - WELL - 16) / (girth(y) - 30)), {
          flow: PI / 2,
          colour: '#803c68',
        });
        b.flat('366 720!,366 654,380 636,396 660,396 736!', (_, y) => mix('#f07830', '#ffe090', (y - 636) / 90), 1.6);
        b.shine(poly('366 720,396 736,340 750,290 736'), 0.7, '#ffc060');
        wood(b, shape('366 720!,366 654!,352 636,336 648,336 714!'), '#208048', { angle: PI / 2 });
      });
      b.key(OPENING, 1.2);
    },
    stair(b) {
      cask(b, 312, 708, 36, { colour: '#2c60b8' });
      b.clip(OPENING, () => {
        for (const count of FLIGHT.filter((far) => !isNear(far))) {
          banister(b, count);
          stairStep(b, count);
        }
        hollowNewel(b);
        for (const count of FLIGHT.filter(isNear)) {
          stairStep(b, count);
          if (count > 0) stairString(b, count);
        }
      });
    },
    onTheStair(b) {
      figure(b, CAST.stroud, {
        at: onStair(20, 0.72, 5),
        size: 94,
        pose: 'walk',
        facing: -62,
        adjust: { lean: 12 },
        head: { nod: -16 },
        leftFoot: onStair(20.5, 0.76, 7),
        rightFoot: onStair(19.5, 0.7, 7),
        carry: false,
        shadow: false,
        leftHand: onStair(20.6, 0.72, 62),
        between: ({ leftHand: [x, y] }) => measuringRod(b, [x - 10, y + 12], [x + 50, y - 56]),
      });
      for (const count of FLIGHT.filter(isNear)) banister(b, count);
      metalRod(b, [onStair(0, 0.97, RISE), onStair(0, 0.97, 38)], 3.4);
      b.solid(oval(...onStair(0, 0.97, 40), 3.6), METALS.brass);
      for (const count of [3.5, 18]) luggageLabel(b, ...onStair(count, 0.97, 36), 20);
    },
    lowrieLooksIn(b) {
      figure(b, CAST.lowrie, {
        at: [352, 740],
        size: 92,
        pose: 'stand',
        facing: 65,
        adjust: { lean: 22 },
        head: { nod: -16 },
        leftHand: [394, 680],
        expression: 'worried',
      });
    },
    watchRoom(b) {
      b.clip(OPENING, () => {
        planks(b, (u, v) => [170 + v * 210, 270 + u * 96], 14, '#e8a850', { nails: false });
        planks(b, plane('180 360,372 360,390 380,164 380'), 3, '#b05830');
        b.shade(rect(170, 270, 210, 94), (x, y) => 0.6 * step(304, 270, y) + 0.4 * step(230, 180, x));
        wood(b, rect(160, WATCH_FLOOR, 240, 9), '#7c3c28');
      });
      smallWindow(b, 306, 306);
      table(b, furnishing(228, 370, 15), { size: [4, 2, 2.5] });
      logbook(b, 228, 328, 40, { open: true, tilt: 0.5 });
      bookRow(b, 202, 302, 44, 18);
      for (const x of [320, 332, 346]) b.line(segment(332, 332, x, 374), 1.6);
      metalRod(b, segment(314, 322, 350, 338), 5);
      wood(b, rect(198, 302, 52, 3), '#7c3c28');
      stationClock(b, 340, 298, 24, { time: [10, 40] });
      figure(
        b,
        { ...CAST.stroud, hat: undefined },
        { at: [272, 376], size: 98, pose: 'write', facing: -60, seat: 'stool', holds: BELONGINGS.pen },
      );
    },
    lantern(b) {
      const panes: Surface = (u, v) => [AXIS - cos(u * PI) * 84, lerp(104, 216, v) - sin(u * PI) * 8];
      for (const x of [-104, -70, 70, 104])
        b.solid(move(poly('-7 0,7 0,5 20,-5 24'), AXIS + x, GALLERY + 6), WHITEWASH);
      b.paint(oval(AXIS, GALLERY + 4, 150, 19), METALS.iron(0.25));
      b.paint(oval(AXIS, GALLERY - 2, 150, 17), METALS.iron(0.7));
      b.fill(patch(panes), '#102458', 0.8);
      b.clip(patch(panes), () =>
        times(12, (i) =>
          [-0.3, 0.3].forEach((slant) =>
            b.line(
              times(8, (_, v) => panes((i - 1) / 9 + slant * (v - 0.5), v)),
              1.4,
              '#d8e8e0',
            ),
          ),
        ),
      );
      b.paint(patch(panes, 0, 1, 1, 0.28), VERDIGRIS(0.4), { flow: PI / 2 });
      b.paint(oval(AXIS, GALLERY - 3, 84, 12), BAND_RED(0.55));
      for (const side of [-1, 1]) {
        cloth(
          b,
          (u, v) => [AXIS + side * (84 - u * (32 - 18 * sin(v * 2.2))), 104 + v * 112],
          stripes([
            ['#fff8e8', 3],
            ['#3060b8', 3],
          ]),
          { folds: 2 },
        );
        b.paint(rect(AXIS + side * 86 - 3, 102, 6, 146), WHITEWASH(0.6 - side * 0.3));
      }
      b.fill(oval(AXIS, 158, 42, 50), '#48e0c8');
      greatLens(b, view({ at: [AXIS, GALLERY - 2], scale: 14.5, pitch: 6, yaw: 10, stretch: 0.86 }), {
        state: 'unlit',
      });
      b.shine(oval(AXIS, 158, 46, 54), near(AXIS - 8, 154, 22), '#c8fff0');
      for (const [x, angle] of [
        [AXIS - 34, 2.3],
        [AXIS + 34, 0.85],
      ] as const)
        spectrumPatch(b, x + cos(angle) * 18, 222, 44, angle);
      glint(b, AXIS - 22, 142, 16, CHALK);
    },
    dome(b) {
      b.at(AXIS, 104, 1, 0, () => {
        b.solid('-94 0!,-76 -30,-40 -50,0 -56,40 -50,76 -30,94 0!,0 -6', VERDIGRIS);
        for (const x of [-66, -26, 26, 66])
          b.line(
            [
              [x * 0.12, -55],
              [x * 0.75, -36],
              [x, -4],
            ],
            1.2,
            VERDIGRIS(0.1),
          );
        metalRod(b, '-97 1,0 -6,97 1', 5, VERDIGRIS);
        metalRod(b, segment(0, -60, 0, -96), 2.4);
        b.solid(oval(0, -64, 12), VERDIGRIS);
        fish(b, 0, -88, 48, 0, METALS.brass);
      });
    },
    gallery(b) {
      figure(b, CAST.stroud, {
        at: [384, 252],
        size: 100,
        pose: 'lean-on-rail',
        facing: 40,
        adjust: { lean: 24 },
        head: { turn: 24, nod: -10 },
        leftHand: [428, 184],
        rightHand: [398, 194],
        wind: -1,
        shadow: false,
        between: () => measuringRod(b, [388, 197], [508, 158]),
      });
      for (const x of [492, 495.6]) b.line(segment(x, 152, x, 162), 1.8);
      standingGull(b, 494, 162, -32);
      for (const [from, to] of [
        [-0.9, 1.05],
        [PI - 1.05, PI + 0.9],
      ] as const) {
        for (const lift of [20, 38]) b.line(arc(AXIS, GALLERY - lift, 148, 17, from, to), 2.2);
        for (const [u, v] of arc(AXIS, GALLERY, 148, 17, from, to, 8)) b.line(segment(u, v, u, v - 41), 2);
      }
      duster(b, 140, 236, 28, { as: 'pegged' });
    },
    roof(b) {
      const loftRoom = poly(
        '452 586,452 560,464 560,464 530,480 530,480 508,690 508,690 526,706 526,706 556,720 556,720 586',
      );
      standingGull(b, 626, 491, 36);
      for (const x of [540, 716]) {
        b.solid(rect(x - 6, 438, 12, 16), '#c05830');
        b.solid(rect(x - 15, 452, 30, 44), '#e8a840', { depth: 5 });
        b.flat(rect(x - 18, 450, 36, 6), '#fcd888');
      }
      stonework(b, plane('400 490,736 490,768 590,410 590'), 24, 9, ramp('#202858 #40509c #6880c0 #a8b8e0'));
      b.key(loftRoom, 7, '#f0c078');
      b.clip(loftRoom, () => {
        planks(b, (u, v) => [450 + v * 272, 506 + u * 82], 16, '#d88c58', { nails: false });
        b.shade(loftRoom, (_, y) => 0.7 * step(560, 500, y));
      });
      b.key(loftRoom);
      smallWindow(b, 522, 530);
      bed(b, furnishing(530, 582, 14, 80));
      chestOfDrawers(b, furnishing(624, 584, 14));
      jug(b, 614, 540, 20);
      candle(b, 636, 540, 22, { lit: false });
      times(3, (i) => fish(b, 662 + i * 11, 530, 36, PI / 2));
      crate(b, 678, 583, 36, 22, { colour: '#388878' });
    },
    kitchen(b) {
      const wall = rect(420, 592, 336, 124);
      patterned(b, wall, floral('#a43020', ['#d88030'], 17, '#b85428'));
      b.shade(wall, (x, y) => 0.6 * step(630, 590, y) + 0.4 * step(470, 420, x));
      b.shade(wall, near(500, 660, 40, 60));
      b.shine(wall, near(620, 660, 44, 50), '#ffc060');
      b.paint(rect(516, 634, 74, 82), '#f0ecdc');
      for (const [x, y] of b.scatter(rect(520, 638, 68, 76), 9, 9, 0)) b.dot(x, y, 2.4, '#3860b8');
      wood(b, rect(512, 631, 82, 4), '#d09850');
      flagstones(b, plane('424 714,752 714,770 752,408 752'), 10, 3, ROCKS.slate);
      dresser(b, furnishing(710, 716, 16.5));
      stove(b, furnishing(552, 720, 19), { flue: 6.6 });
      stationClock(b, 580, 613, 28, { time: [10, 40], redHand: true });
      lantern(b, 630, 634, 40, { lit: true, metal: METALS.brass });
      wingChair(b, furnishing(458, 724, 19, -20));
      times(9, (i) => b.flat(rect(434 + i * 5, 604, 5, 17), nth(['#2c8c50', '#48ac60'], i), 0.5));
      wood(b, rect(428, 621, 58, 4), '#d09850');
      ragRug(b, furnishing(630, 738, 24), 2.8);
      for (const x of [412, 752])
        stonework(
          b,
          plane([
            [x, 590],
            [x + 13, 590],
            [x + 13, 752],
            [x, 752],
          ]),
          1,
          11,
          WHITEWASH,
        );
      for (const y of [585, 750]) wood(b, rect(408, y, 362, 9), '#a86030');
    },
    hostess(b) {
      const { hand } = figure(b, CAST.ida, {
        at: [496, 748],
        size: 134,
        pose: 'carry',
        facing: 55,
        expression: 'laugh',
      });
      b.at(hand[0] + 12, hand[1] - 2, 1, 0, () => {
        b.flat(oval(0, 0, 19, 4), CHALK);
        b.solid('-14 -1!,-14 -14,0 -18,14 -14,14 -1!', '#c07838');
        for (const plum of b.scatter(rect(-12, -14, 24, 12), 5)) b.dot(...plum, 1.2, '#481830');
      });
    },
    measuredCat(b) {
      b.shade(oval(690, 670, 66, 70), near(684, 668, 52, 34));
      b.shadow(oval(680, 744, 52, 6), 0.5);
      table(b, furnishing(676, 744, 20), { size: [4.4, 2, 2.3] });
      sundries(b, { at: [676, 698], size: 158, pose: 'walk', facing: -85, look: 70 });
      figure(b, CAST.stroud, {
        at: [602, 748],
        size: 136,
        pose: 'kneel-on-one',
        facing: 60,
        expression: 'intent',
        leftHand: [640, 701],
        between: () => measuringRod(b, [628, 701], [732, 702], 4),
      });
      b.detail('measured-cat', rect(570, 632, 180, 120));
    },
    gulls(b) {
      wheelingSeabird(b, [612, 122], 230, { facing: -50, above: -24, bank: -18, beat: 0.5 });
      wheelingSeabird(b, [92, 176], 110, { facing: 55, above: -14, bank: 22, beat: 0.6 });
      wheelingSeabird(b, [64, 470], 84, { facing: 130, above: 36, bank: -14, beat: 0.3 });
      flyingBird(b, 'gull', 520, 232, -44, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 150, 30, 46, { pose: 'glide' });
    },
    yard(b) {
      const paving = plane('300 759,790 759,900 980,250 980');
      b.clip(rough(shape('404 759!,780 759!,780 970!,330 970!,350 820'), 3, 14), () => {
        flagstones(b, paving, 13, 13, ramp('#605080 #a88898 #e4b488 #fce8b8'));
        b.shade(poly('330 758,520 758,470 860,420 970,330 970'), (x, y) => 0.5 * step(500, 440, x + (y - 760) * 0.3));
        b.shine(rect(330, 758, 450, 210), near(600, 870, 110, 44), '#ffd890');
        b.shade(rect(330, 758, 450, 40), (_, y) => 0.6 * step(786, 762, y), { flow: 0 });
      });
      b.shadow(oval(762, 818, 34, 7), 0.5);
      cask(b, 744, 818, 60);
      b.paint(rough(poly('396 762,560 762,556 786,388 796'), 2, 8), '#503040', { vary: 0.3, length: 5 });
      for (const crown of points('420 786,466 786'))
        times(7, (i) =>
          rhubarbLeaf(
            b,
            crown,
            polar(...crown, -PI / 2 + (i % 2 ? 1 : -1) * (0.2 + i * 0.22), 13),
            22,
            b.random(0.35, 0.8),
          ),
        );
      for (const [kind, x] of [
        ['marigold', 510],
        ['redCampion', 534],
        ['daisy', 552],
      ] as const)
        wildFlower(b, kind, x, 786, 30);
      b.shadow(oval(612, 790, 26, 5), 0.5);
      creel(b, 602, 790, 42);
    },
    theDrain(b) {
      b.flat(oval(556, 898, 22, 8), METALS.iron(0.55));
      times(6, (_, t) => b.cut(segment(542 + t * 28, 892, 541 + t * 30, 904), 2.6));
      for (const [x, y] of points('520 892,700 916')) b.shade(oval(x, y, 70, 16), near(x, y, 44, 9), { flow: 0.1 });
      const stroud = figure(b, CAST.stroud, {
        at: [506, 890],
        size: 152,
        pose: 'crouch',
        facing: 38,
        above: 14,
        head: { nod: 8 },
        expression: 'intent',
        leftHand: [548, 876],
      });
      const ida = figure(b, CAST.ida, {
        at: [676, 914],
        size: 152,
        pose: 'hands-on-hips',
        facing: -52,
        above: 14,
        expression: 'smile',
        head: { tilt: 12 },
        rightHand: [638, 826],
        wind: 0.4,
      });
      const [x, y] = between(stroud.leftHand, ida.rightHand, 0.5);
      const tape = curve([stroud.leftHand, [x + 4, y + 9], ida.rightHand]);
      b.line(tape, 4);
      b.line(tape, 2.6, CHALK);
      times(12, (_, t) => b.dot(...along(tape, t), 1.1, BAND_RED(0.5)));
      for (const [u, v] of points('590 826,470 846,730 872,612 930')) tuft(b, u, v, 13);
    },
    heatherBank(b) {
      b.shade(oval(290, 768, 170, 14), 0.45, { flow: 0 });
      for (const [x, y] of points('92 764,14 776,160 800,250 800,340 806,386 850'))
        heatherClump(b, x, y, b.random(40, 50));
    },
    nearRock(b) {
      const top = rough(shape('-12 812!,70 786,200 776,322 778,376 830,424 912,410 950,300 975!,-12 975!'), 4, 30);
      const stone = ramp('#241840 #583458 #a06464 #e8b484');
      for (const [x, y, height] of [
        [372, 868, 72],
        [410, 930, 80],
      ] as const)
        heatherClump(b, x, y, height);
      crag(b, move(top, 16, 24), stone, { block: [22, 40], tone: () => -0.25 });
      b.paint(
        top,
        (x, y) => stone(0.88 - 0.4 * step(790, 960, y) + 0.2 * noise(x, y, 60, 20) + 0.12 * noise(x, y, 9)),
        { flow: -0.1, vary: 0.2, edge: 1.8 },
      );
      for (const crack of [
        '0 840,50 846,90 880',
        '150 780,170 796,160 812',
        '120 944,150 952,156 970',
        '340 800,346 850,392 880',
      ])
        b.cut(rough(curve(crack), 3, 9), 2.4, stone(0.1));
      for (const [x, y, radius] of [
        [346, 830, 16],
        [60, 812, 20],
        [386, 930, 20],
        [250, 954, 22],
        [190, 786, 11],
      ] as const)
        b.at(x, y, [1, 0.6], 0, () => lichen(b, 0, 0, radius, b.pick(['#f8a828', '#b8d0a0'])));
    },
    plan(b) {
      const sheet = patch(PLAN);
      b.shadow(move(sheet, 5, 6), 0.6);
      b.paint(
        sheet,
        (x, y) => b.lit('#2058b8', 0.16 * sin((x - y * 0.2) / 26) - 0.5 * step(250, 310, x - (y - 790) * 0.4)),
        { flow: 1.4, vary: 0.06 },
      );
      times(17, (_, t) => b.line([PLAN(t, 0), PLAN(t, 1)], 0.6, CHALK, 0.25));
      times(13, (_, t) => b.line([PLAN(0, t), PLAN(1, t)], 0.6, CHALK, 0.25));
      b.key(patch(PLAN, 0.03, 0.03, 0.97, 0.94), 1, CHALK);
      lampDrawing(b);
      const roll = shape('290 788!,298 774,314 780!,374 902!,336 914!');
      b.shadow(move(roll, 12, 8), 0.55);
      b.paint(roll, (x, y) => WHITEWASH(1 - abs(x - 296 - (y - 784) * 0.41) / 30), { flow: 1.17, vary: 0.05 });
      b.flat(oval(355, 908, 20, 16), '#183c88');
      b.line(
        times(60, (_, t) => [355 + cos(t * 16) * 20 * (1 - t * 0.85), 908 + sin(t * 16) * 16 * (1 - t * 0.85)]),
        1.8,
        CHALK,
      );
      b.detail('rolled-plan', rect(80, 772, 300, 178));
    },
    paperweights(b) {
      b.shadow(oval(106, 824, 34, 15), 0.6);
      b.solid(oval(96, 816, 32, 19), '#582820');
      b.solid(oval(96, 807, 32, 17), '#b86830', { depth: 6 });
      b.key(oval(96, 807, 27, 13.5), 0.8, '#fcdca0');
      b.solid(oval(96, 806, 12, 6.5), METALS.brass);
      metalRod(b, '96 805!,114 799!,114 792!', 3);
      b.at(206, 946, 1, -0.26, () => {
        b.shadow(rect(2, 2, 112, 7), 0.55);
        b.solid(rect(0, -4, 110, 8), BAND_RED);
        b.flat(poly('0 -4,-18 0,0 4'), TREADS(0.95));
        b.fill(poly('-12 -1.6,-20 0,-12 1.6'), b.ink);
      });
    },
    nearHeather(b) {
      for (const [x, y, height] of [
        [470, 990, 70],
        [560, 1004, 66],
        [650, 1010, 64],
      ] as const)
        heatherClump(b, x, y, height);
      heatherClump(b, 770, 1000, 130);
      heatherClump(b, -24, 930, 130);
      for (const [x, angle, length] of [
        [-6, -1.4, 220],
        [14, -1.36, 160],
        [0, -1, 120],
        [40, -1.2, 90],
        [70, -0.7, 70],
      ] as const)
        heatherSprig(b, [x, 985], angle, length, b.pick(HEATHERS), 5);
      wildFlower(b, 'harebell', 596, 990, 70);
      wildFlower(b, 'daisy', 430, 994, 76);
      b.at(50, 760, [-1, 1], 0.2, () => bumblebee(b));
    },
  },
);
