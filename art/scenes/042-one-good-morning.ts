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
  grow,
  heading,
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
import { basket, cask, crate } from '../motifs/gear';
import { candle, halo, lantern } from '../motifs/lamps';
import { scribble } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { floral, stripes } from '../motifs/patterns';
import { boulder, crag, strata } from '../motifs/rock';
import { coil } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { GRASSES, METALS, ROCKS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { bottle, metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';
import { stool, wingChair } from '../places/indoors/chairs';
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

const WHITEWASH = ramp('#6c70b0 #b4b4d4 #f4ecdc #fffcec');
const BAND_RED = ramp('#5c1434 #b02430 #e84428 #fc8050');
const VERDIGRIS = ramp('#103c50 #1c8078 #48b89c #c0f0c8');
const TREADS = ramp('#5c2840 #b05c50 #e89c6c #fcdca0');
const CLOUD = ramp('#7c88d0 #c0c4e8 #fcecd8 #fffef0');
const CHALK = '#f4fcff';

const AXIS = 262;
const [GALLERY, WATCH_FLOOR, GROUND] = [250, 378, 742];
const [STEPS, RISE] = [42, 8.3];
const FLIGHT = times(STEPS, (count) => count);
const isNear = (count: number) => (count + 1) % 18 < 9;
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
  const [level, turn] = [730 - count * RISE, 0.3 + (count / 18) * TAU];
  const radius = (girth(level) - 40) * reach;
  return [WELL + cos(turn) * radius, level + sin(turn) * radius * 0.11 - lift];
}

function stairStep(b: Brush, count: number) {
  const corner = (part: number, reach: number, drop = 0) => onStair(count + part, reach, -part * RISE - drop);
  const [shown, tone] = isNear(count) ? [1, 0.62] : [0.42, 0.34];
  b.flat([corner(0, 0.42), corner(0, 1), corner(0, 1, 12), corner(0, 0.42, 12)], TREADS(0.4), 0.6);
  b.flat([corner(0, 0.42), corner(0, 1), corner(1, 1), corner(1, 0.42)], TREADS(0.95), 0.6);
  b.paint(
    [corner(0, shown), corner(1, shown), corner(1, shown, 10), corner(0, shown, 10 + RISE)],
    TREADS(tone + b.jitter(0.08)),
    { edge: 0.7 },
  );
}

function banister(b: Brush, count: number) {
  for (const part of [0.15, 0.5, 0.85])
    b.line([onStair(count + part, 0.97, -part * RISE), onStair(count + part, 0.97, 30)], 1.1);
  metalRod(
    b,
    times(5, (_, t) => onStair(count + t * 1.05, 0.97, 30)),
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

/** The unwatched lamp in white line: a plain pillar, a small lens and a rank of cylinders. */
function lampDrawing(b: Brush) {
  const drawn = (outline: Shape) => {
    b.fill(outline, CHALK, 0.2);
    b.key(outline, 1.9, CHALK);
  };
  for (const part of [
    '-17 52,-10 -22,10 -22,17 52',
    '-24 52,24 52,24 58,-24 58',
    '-18 -28,18 -28,18 -22,-18 -22',
    '-13 -54,0 -65,13 -54',
  ])
    drawn(poly(part));
  drawn(shape('-9 -28!,-14 -41,-9 -54!,9 -54!,14 -41,9 -28!'));
  for (const y of [-47, -41, -35]) b.line(segment(-12, y, 12, y), 1, CHALK);
  for (const side of [0, PI])
    for (const fan of [-0.26, 0, 0.26])
      b.line([polar(0, -41, side + fan, 21), polar(0, -41, side + fan, 48)], 1.5, CHALK);
  for (const x of [36, 50, 64]) drawn(move(shape('-5 58!,-5 30,0 23,5 30,5 58!'), x, 0));
  b.line('64 23!,64 14!,14 14!', 1.3, CHALK);
  b.line('-62 -64!,-54 -64!,-58 -64!,-58 58!,-62 58!,78 58!', 1, CHALK);
  for (const radius of [7, 14]) b.key(oval(74, -44, radius), 1.2, CHALK);
  times(3, (i) => scribble(b, 48, -16 + i * 8, 42, 5, CHALK));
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
        [740, 40, 0.5],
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
      b.shade(poly('100 746,420 746,440 830,200 790'), 0.5, { flow: 0.2 });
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
        for (const turn of [-1, 0, 1]) {
          const skirting = times(22, (_, t) => onStair(turn * 18 + 8.1 + t * 9.1, 1.15, -30));
          b.paint([...skirting, ...move(skirting, 0, -84).reverse()], '#209484', { flow: PI / 2, edge: 0 });
          b.shadow([...move(skirting, 0, 14), ...move(skirting, 0, -30).reverse()], 0.45);
        }
        for (const [x, y] of points('214 406,338 516,196 580')) {
          b.glow(x, y, 50, '#fff0a0', 0.7);
          smallWindow(b, x, y);
        }
        flagstones(b, plane('170 722,390 722,420 752,130 752'), 7, 2, ROCKS.slate);
        b.shade(OPENING, (x, y) => 0.6 * step(0.45, 1.05, abs(x - WELL - 8) / (girth(y) - 30)), {
          flow: PI / 2,
          colour: '#803c68',
        });
        wood(b, shape('346 726!,346 662,368 640,390 662,390 726!'), '#208048', { angle: PI / 2 });
        for (const y of [666, 708]) b.flick(392, y, PI, 36, 4.5);
        b.solid(oval(353, 688, 3), METALS.brass);
      });
      b.key(OPENING, 1.2);
    },
    stair(b) {
      for (const count of FLIGHT.filter((far) => !isNear(far))) {
        banister(b, count);
        stairStep(b, count);
      }
      times(47, (i) => b.key(oval(WELL, WATCH_FLOOR + i * 6, i % 2 ? 0.8 : 2.4, 4), 1.3));
      times(4, (i) =>
        b.solid(
          move(shape('-15 0!,0 -3,15 0!,15 9!,0 12,-15 9!'), WELL, 684 - i * 9),
          i % 3 ? METALS.iron : METALS.brass,
        ),
      );
      for (const count of FLIGHT) if (isNear(count)) stairStep(b, count);
    },
    onTheStair(b) {
      const { hand } = figure(b, CAST.stroud, {
        at: onStair(21.2, 0.8),
        size: 98,
        pose: 'hold-up',
        facing: -65,
        carry: false,
        shadow: false,
      });
      measuringRod(b, [hand[0] + 14, hand[1] + 2], [hand[0] - 76, hand[1] - 10]);
      figure(b, CAST.lowrie, {
        at: onStair(2.2, 0.75),
        size: 90,
        pose: 'walk',
        facing: 70,
        expression: 'worried',
        shadow: false,
      });
      for (const count of FLIGHT.filter(isNear)) banister(b, count);
      for (const count of [5.5, 23.4, 38]) luggageLabel(b, ...onStair(count, 0.97, 30), 20);
      for (const x of [172, 204]) cask(b, x, 746, 36, { colour: '#2c60b8' });
      coil(b, 248, 740, 16);
    },
    watchRoom(b) {
      b.clip(OPENING, () => {
        planks(b, (u, v) => [170 + v * 210, 270 + u * 96], 14, '#e8a850', { nails: false });
        planks(b, plane('180 360,372 360,390 380,164 380'), 3, '#b05830');
        b.shade(rect(170, 270, 210, 94), (x, y) => 0.6 * step(304, 270, y) + 0.4 * step(230, 180, x));
        wood(b, rect(160, WATCH_FLOOR, 240, 9), '#7c3c28');
      });
      smallWindow(b, 274, 310);
      table(b, furnishing(228, 368, 15), { size: [4, 2, 2.5] });
      logbook(b, 228, 324, 44, { open: true, tilt: 0.6 });
      stool(b, furnishing(248, 376, 14));
      bookRow(b, 202, 302, 44, 18);
      metalRod(b, segment(262, 334, 290, 322), 5);
      for (const x of [266, 276, 288]) b.line(segment(276, 330, x, 372), 1.6);
      wood(b, rect(198, 302, 52, 3), '#7c3c28');
      stationClock(b, 340, 298, 24, { time: [10, 40] });
      figure(b, CAST.stroud, { at: [312, 376], size: 92, pose: 'read', facing: -50, holdsInBoth: BELONGINGS.book });
      measuringRod(b, [336, 376], [356, 296]);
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
      const { hand } = figure(b, CAST.stroud, {
        at: [378, 250],
        size: 98,
        pose: 'point',
        facing: 65,
        wind: 0.9,
        carry: false,
        shadow: false,
      });
      measuringRod(b, [hand[0] - 14, hand[1] + 5], [hand[0] + 84, hand[1] - 12]);
      standingGull(b, hand[0] + 70, hand[1] - 12, -38);
      for (const [from, to] of [
        [-0.9, 1.05],
        [PI - 1.05, PI + 0.9],
      ] as const) {
        for (const lift of [20, 38]) b.line(arc(AXIS, GALLERY - lift, 148, 17, from, to), 2.2);
        for (const [x, y] of arc(AXIS, GALLERY, 148, 17, from, to, 8)) b.line(segment(x, y, x, y - 41), 2);
      }
      duster(b, 140, 236, 28, { as: 'pegged' });
    },
    cellar(b) {
      const cutting = rough(shape('396 750!,776 750!,776 930!,620 934,470 920,414 850'), 5, 24);
      const vault = shape('470 896!,470 812,500 782,600 772,700 782,730 812,730 896!');
      strata(b, cutting, ROCKS.sandstone, { bed: 15, dip: 0.06 });
      times(44, (_, t) =>
        b.at(...along(vault, t), 1, heading(vault, t), () =>
          b.solid(rect(-8, -10, 16, 16), TREADS(b.random(0.5, 0.85)), { depth: 3 }),
        ),
      );
      b.clip(vault, () => {
        stonework(b, plane('460 766,740 766,740 880,460 880'), 11, 8, ramp('#181c48 #384078 #6068a0 #9898c0'));
        flagstones(b, plane('480 876,720 876,750 900,450 900'), 8, 2, ROCKS.flag);
        b.shine(vault, near(610, 820, 80, 60), '#ffa840');
        for (const [x, y] of b.scatter(poly('466 890,470 826,500 820,548 890'), 13, 8))
          b.at(x, y, 1, b.jitter(0.4), () => b.solid(rect(-9, -4, 18, 9), b.pick(['#6c3c28', '#8c5430'])));
      });
      b.key(vault, 1.4);
      wood(b, rect(650, 822, 78, 4), '#d09850');
      times(6, (i) =>
        bottle(b, 657 + i * 12.5, 822, 28, { tint: nth(['#e04868', '#48b070', '#f0a030'], i), density: 0.85 }),
      );
      cask(b, 702, 890, 52);
      basket(b, 652, 892, 40, { handle: false });
      for (const [x, y] of b.scatter(oval(652, 868, 17, 8), 7, 5))
        b.solid(oval(x, y, 5, 4), b.pick(['#e0b070', '#b85878']));
      halo(b, 622, 802, 34);
      lantern(b, 622, 816, 40, { lit: true });
      const { hand } = figure(b, CAST.stroud, {
        at: [566, 892],
        size: 106,
        pose: 'hold-up',
        facing: 60,
        carry: false,
        head: { nod: -16 },
      });
      measuringRod(b, [hand[0], 776], [hand[0], 892]);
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
      b.shade(oval(680, 700, 70, 46), near(680, 704, 52, 30));
      sundries(b, { at: [682, 744], size: 260, pose: 'walk', facing: -85, look: 70 });
      figure(b, CAST.stroud, {
        at: [598, 748],
        size: 138,
        pose: 'kneel-on-one',
        facing: 65,
        leftHand: [636, 680],
        between: () => measuringRod(b, [626, 679], [744, 685], 5),
      });
      b.detail('measured-cat', rect(570, 632, 180, 120));
    },
    gulls(b) {
      flyingBird(b, 'gull', 610, 140, -190, { pose: 'up', rotation: 0.15 });
      for (const [x, y, span] of [
        [104, 160, 90],
        [500, 236, -50],
        [70, 470, 64],
        [150, 30, 46],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose: span > 60 ? 'up' : 'glide', rotation: b.jitter(0.3) });
    },
    heatherBank(b) {
      for (const [x, y] of points('96 770,14 790,170 806,280 812,384 796,410 850,60 850'))
        heatherClump(b, x, y, b.random(50, 62));
    },
    plan(b) {
      b.at(222, 868, 1.08, -0.1, () => {
        const sheet = shape('-110 -72!,-20 -76,110 -72!,114 72!,0 70,-116 74!');
        b.shadow(move(sheet, 12, 10), 0.6);
        b.paint(sheet, (x, y) => b.lit('#2058b8', 0.14 * noise(x, y, 60) - 0.5 * step(70, 112, x)), {
          flow: PI / 2,
          vary: 0.06,
        });
        times(17, (i) => b.line(segment(i * 12 - 96, -68, i * 12 - 98, 66), 0.6, CHALK, 0.25));
        times(11, (i) => b.line(segment(-105, i * 12 - 60, 100, i * 12 - 60), 0.6, CHALK, 0.25));
        b.line('110 -68!,-104 -68!,-109 67!,110 66!', 1, CHALK);
        b.at(-14, 3, 1, 0, () => lampDrawing(b));
        b.paint('96 -78!,112 -84,128 -78!,132 76!,98 76!', (x) => WHITEWASH(1 - abs(x - 107) / 32), { flow: PI / 2 });
        b.flat(oval(115, 76, 17, 11), '#183c88');
        b.line(
          times(50, (_, t) => [115 + cos(t * 15) * 17 * (1 - t * 0.85), 76 + sin(t * 15) * 11 * (1 - t * 0.85)]),
          1.6,
          CHALK,
        );
        boulder(b, -92, 66, 40, 28);
        b.detail('rolled-plan', rect(-112, -80, 244, 152));
      });
    },
    nearHeather(b) {
      for (const [x, y, height] of [
        [140, 1004, 54],
        [270, 996, 52],
        [20, 930, 96],
        [446, 950, 76],
        [760, 980, 92],
        [520, 984, 76],
        [680, 992, 76],
        [50, 1000, 104],
        [390, 1012, 56],
      ] as const)
        heatherClump(b, x, y, height);
      wildFlower(b, 'harebell', 604, 976, 70);
      wildFlower(b, 'daisy', 460, 984, 60);
      wildFlower(b, 'buttercup', 36, 850, 54);
      wildFlower(b, 'daisy', 44, 984, 64);
    },
  },
);
