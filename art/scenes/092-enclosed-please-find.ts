import { healedBurn } from '../cast/dot-likeness';
import { CAST } from '../cast/people';
import { sling } from '../cast/trimmings';
import { VARIANTS } from '../cast/variants';
import { stripes as pinstripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, floor, lerp, max, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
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
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { pot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { candle, flame } from '../motifs/lamps';
import { scribble } from '../motifs/lettering';
import { stripes } from '../motifs/patterns';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { bottle, metalRod, turnedMetal } from '../motifs/turned';
import { snowfall } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { rushChair } from '../places/indoors/chairs';
import { stationClock } from '../places/indoors/clocks';
import { roundTable } from '../places/indoors/furniture';
import { WOODS } from '../places/indoors/joinery';
import { view, type Spot } from '../places/view';

const [LINEN, CHINA_BLUE, GOLD] = ['#fff4e0', '#27509c', '#f4c850'];
const ROOM = view({ eye: [3.2, -11, 7.2], target: [3.2, 0, 7.2], at: [500, 130], scale: 80 });
const BED = ROOM.moved([0.55, 0.1, 0], 14);
const FIRE: Point = [664, 560];
const CHAIR = view({ at: [580, 752], scale: 84, yaw: 146, pitch: 22, distance: 16 });
const HEXAGON = 0.235;
/** Each rosette's petals, and the print on them. */
const STUFFS = [
  ['#d43838', '#ffd8b8'],
  ['#2c58a8', '#c8e0f8'],
  ['#f08c30', '#9c2c28'],
  ['#1c8c80', '#d8f0c0'],
  ['#8c3c84', '#f8b8c8'],
  ['#ec7c90', '#fff0e0'],
  ['#64a040', '#204c38'],
] as const;
/** The two patches cut from the sisters' frocks, by column and row. */
const FROCKS = points('-1 -10,0 -10');
const SAMPLER = `
  r.g.r.g.r.g.r
  .............
  .b..rr.rr..b.
  bob.rrrrr.bob
  .b...rrr...b.
  .g....r....g.
  ...o.........
  ...bbbbbbb...
  ..bbbbbbbbb..
  .bbbbbbbbbbb.
  ..ooooooooo..
  ..o..ooo..o..
  ..ooooooooo..
  r.oggoo...o.r
  g.oggoooooo.g
  ggggggggggggg
  .............
  r.g.r.g.r.g.r`
  .trim()
  .split(/\s+/);
const KNEES = [near(-0.45, -0.3, 0.5, 1.3), near(0.45, -0.4, 0.5, 1.3), near(0, 1.3, 1.1, 0.9)];

/** A place on the quilt, given in feet as if it lay flat: it rises over Abel and falls over the sides and foot. */
function draped(across: number, up: number): Spot {
  const bend = (over: number) =>
    [0.35 * sin(min(over / 0.35, PI / 2)), 0.35 * (1 - cos(min(over / 0.35, PI / 2))) + max(0, over - 0.55)] as const;
  const [outwards, sideDrop] = bend(max(0, abs(across) - 1.55));
  const [forwards, footDrop] = bend(max(0, -up - 2.55));
  const lift = KNEES.reduce((sum, knee) => sum + 0.42 * knee(across, up), 0);
  const flare = sideDrop * (0.22 + 0.07 * sin(up * 4));
  return [
    Math.sign(across) * (min(abs(across), 1.55) + outwards + flare),
    max(up, -2.55) - forwards,
    2.35 + lift - max(sideDrop, footDrop),
  ];
}
const onQuilt = (across: number, up: number): Point => BED.point(...draped(across, up));

function sprig(b: Brush, [x, y]: Point): void {
  b.at(x, y, 1, b.jitter(0.7), () => {
    b.flick(0, 7, -PI / 2, 10, 1, '#2c7048');
    for (const angle of [-0.6, -2.5]) leaf(b, 0, 5, angle, 7, '#3c9050');
    flower(b, 0, -3, 3.6, ['#e03860', GOLD], { petals: 5 });
  });
}

function hexagonPatch(b: Brush, column: number, row: number): void {
  const [across, up] = [column * HEXAGON * 1.5, (row + column / 2) * HEXAGON * sqrt(3)];
  if (up > 1.5 || up < -4.7 || (up < -2.7 && abs(across) > 2.2)) return;
  const at = (angle: number, reach: number) => onQuilt(...polar(across, up, angle, reach * HEXAGON));
  const corners = (reach: number) => times(6, (i) => at((i * TAU) / 6, reach));
  // Rosettes of seven tile the plane, with their hearts where column + 3 row is a multiple of seven.
  const [toColumn, toRow] = points('0 0,1 0,-1 0,0 1,0 -1,1 -1,-1 1').find(
    ([c, r]) => (column + c + 3 * (row + r)) % 7 === 0,
  ) ?? [0, 0];
  const rosette = abs(floor((column + toColumn + 3 * (row + toRow)) / 7) * 3 + row + toRow + 70);
  const [ground, print] = nth(STUFFS, rosette);
  const isFrock = FROCKS.some(([c, r]) => c === column && r === row);
  const isHeart = toColumn === 0 && toRow === 0;
  b.solid(corners(1), isFrock ? LINEN : isHeart ? nth(['#30284c', '#f4c890'], rosette) : ground, {
    edge: 0.7,
    depth: 7,
  });
  if (isFrock) return [at(0, 0), ...times(6, (i) => at((i * TAU) / 6, 0.62))].forEach((place) => sprig(b, place));
  times(18, (i) =>
    b.dot(
      ...between(nth(corners(0.86), floor(i / 3)), nth(corners(0.86), floor(i / 3) + 1), (i % 3) / 3),
      0.6,
      LINEN,
      0.8,
    ),
  );
  if (isHeart) return;
  if (rosette % 3 === 0) times(7, (i) => b.dot(...at((i * TAU) / 6, i < 6 ? 0.52 : 0), 1.9, print));
  else
    for (const turn of rosette % 3 === 1 ? [column] : [0.8, 0.8 + PI / 2])
      for (const spread of [0.9, PI / 2, PI - 0.9])
        b.cut([at(turn + spread, 0.8), at(turn - spread, 0.8)], 1.9, print, 0.8);
}

function bedpost(b: Brush, x: number, y: number, height: number): void {
  const foot = BED.scaleAt([x, y, 0]);
  metalRod(b, [BED.point(x, y, 0), BED.point(x, y, height)], foot * 0.13);
  for (const z of [0.1, height * 0.3, height * 0.78, height])
    b.solid(oval(...BED.point(x, y, z), foot * 0.11, foot * 0.06), METALS.brass);
  const [ballX, ballY] = BED.point(x, y, height + 0.2);
  b.solid(oval(ballX, ballY, foot * 0.17), METALS.brass);
  b.dot(ballX + foot * 0.06, ballY - foot * 0.05, foot * 0.04, LINEN);
}

function framed(b: Brush, outline: Point[], picture: () => void): void {
  b.shadow(move(outline, -9, 3), 0.5);
  b.paint(outline, '#f4e4c0');
  b.clip(outline, picture);
  metalRod(b, [...outline, nth(outline, 0), nth(outline, 1)], 7);
}

function geranium(b: Brush, x: number, y: number, bloom: Colour): void {
  b.at(x, y, 1, 0, () => {
    pot(b, '10 0,14 20!,16 21!,16 26', '#d06c3c', { within: '#48282c' });
    times(12, (_, t) =>
      leaf(b, 0, -28, 0.3 - 3.7 * t, b.random(18, 28), b.pick(['#2c7048', '#58a050']), { width: 0.65, edge: 0.6 }),
    );
    for (const [u, v] of points('-12 -54,10 -62')) {
      b.line(
        [
          [0, -30],
          [u, v],
        ],
        1.3,
        '#2c7048',
      );
      times(7, (i, t) => flower(b, ...polar(u, v, i * 2.4, 8 * (1 - t)), 5, [bloom, GOLD], { petals: 5, edge: 0.4 }));
    }
  });
}

/** A copper helmet scuttle, hanging from its handle at 0, 0. */
function scuttle(b: Brush): void {
  const coal = ramp('#100c20 #282844 #6870a0');
  b.solid('-24 128!,20 128!,34 150!,0 155,-38 150!', METALS.copper);
  b.flat('-52 52,0 44,52 48,84 58!,40 82,-20 76', METALS.copper(0.15));
  for (const [x, y] of b.scatter('-46 56,-10 34,30 38,70 60,20 80', 15, 11)) {
    const lump = times(6, (i) => polar(x, y, i + b.jitter(0.3), b.random(9, 13)));
    b.flat(lump, coal(b.random(0.4)));
    b.fill([[x, y], nth(lump, 4), nth(lump, 5), nth(lump, 0)], coal(b.random(0.6, 1)));
  }
  const body = '-54 52!,-24 70,30 76,86 57!,62 96,34 128,-4 135,-42 120,-58 86';
  b.solid(body, METALS.copper, { from: -0.5 });
  b.cut('-40 70,-36 98,-18 124', 12, METALS.copper(0.15), 0.6);
  b.cut('44 80,36 102,16 124', 8, METALS.copper(1), 0.85);
  for (const [x, y] of b.scatter('-40 84,50 86,24 122,-30 116', 10))
    b.cut(arc(x, y, 3.5, 3, -1, 1.6), 1.1, METALS.copper(0.95), 0.6);
  metalRod(b, '-54 52,-24 70,30 76,86 57', 5);
  metalRod(b, '-4 84,-22 44,-16 8,0 0,16 10,20 38', 5.5);
  b.solid(oval(-4, 86, 7), METALS.brass);
}

export default scene(
  { colour: '#ffe0a0', shade: '#30305c', ink: '#201428', from: FIRE },
  {
    willowPaper(b) {
      const wall = rect(60, 30, 716, 560);
      b.paint(wall, '#c4d09c', { flow: PI / 2, edge: 0 });
      times(11, (row) =>
        times(15, (column) =>
          b.at(70 + column * 50 + (row % 2) * 25, 50 + row * 52, row % 2 ? 0.66 : -0.66, 0.45, () => {
            b.cut('0 -50,5 0,0 50', 2.6, '#7c6038');
            times(7, (i) =>
              leaf(b, 3, i * 13 - 48, PI / 2 + (i % 2 ? 0.6 : -0.6), 42, b.pick(['#3c7c58', '#5c9858', '#286050']), {
                width: 0.28,
              }),
            );
          }),
        ),
      );
    },
    floor(b) {
      planks(b, ROOM.face([-3, 3.6, 0], [0, -1, 0], [1, 0, 0]).surface(0, 0, 7.4, 11), 20, '#68342c');
      wood(b, rect(60, 538, 540, 28), WOODS.mahogany);
    },
    ragRug(b) {
      const rags = ['#a02838', '#782844', '#243c78', '#38589c', '#1c6468', '#b84c38'];
      b.flat(oval(610, 790, 172, 106), '#40243c');
      times(14, (ring, out) =>
        times(8 + ring * 8, (_, t) => {
          const angle = t * TAU + ring;
          b.flick(
            610 + cos(angle) * (6 + out * 160),
            790 + sin(angle) * (4 + out * 98),
            angle + 2.1,
            14,
            6.5,
            b.lit(nth(rags, ring), b.jitter(0.3)),
          );
        }),
      );
    },
    snowyStreet(b) {
      b.clip(rect(378, 110, 210, 310), () => {
        sky(b, rect(370, 110, 230, 230), ramp('#3858a8 #8890d0 #f8b8a0 #ffd898'));
        b.solid('470 200!,486 200!,500 260,524 330!,432 330!,456 260', '#84609c', { edge: 0 });
        for (const [x, y] of points('366 318,446 306,526 314')) {
          b.paint(rect(x, y, 80, 120), '#74487c');
          b.flat(rect(x + 50, y - 44, 13, 26), '#74487c');
          b.paint(move(poly('-4 4,6 -26,76 -26,84 4'), x, y), '#dce4fc', { edge: 0.5 });
          for (const across of [14, 48])
            times(4, (i) => b.flat(rect(x + across + (i % 2) * 8, y + (i < 2 ? 16 : 28), 8, 12), '#ffc860'));
        }
        snowfall(b, rect(378, 110, 210, 310), { gap: 13, size: 2.6 });
      });
    },
    bayWindow(b) {
      for (const corners of [
        '380 112,432 130,432 404,380 420',
        '436 130,530 130,530 404,436 404',
        '534 130,586 112,586 420,534 404',
      ]) {
        const light = plane(corners);
        b.key(patch(light), 9);
        b.key(patch(light), 7, '#f0e0c8');
        b.line([light(0, 0.46), light(1, 0.46)], 4.5, '#f0e0c8');
      }
      b.paint(poly('376 108,590 108,532 130,434 130'), '#c8b8b0');
      b.paint(poly('434 404,532 404,596 424,596 434,370 434,370 424'), '#f0e0c8');
      ['#e03830', '#f080a0', '#e03830'].forEach((bloom, i) => geranium(b, 444 + i * 46, 420, bloom));
      const ticking = stripes([
        ['#d06058', 7],
        ['#f4d0b8', 3],
      ]);
      cloth(b, loft('352 96,420 96', '356 440,386 440'), ticking, { folds: 4 });
      cloth(b, loft('548 96,610 96', '580 440,606 440'), ticking, { folds: 4 });
      cloth(b, loft('346 84,614 84', '346 124,410 116,480 126,550 116,614 124'), '#b84048', { folds: 12 });
    },
    pictures(b) {
      framed(b, oval(170, 160, 36, 47), () =>
        b.at(170, 160, 1, 0, () =>
          b.fill(
            '-20 34!,-8 19,-6 9,-13 1!,-22 1,-26 -8,-18 -14!,-11 -25,2 -28,12 -21,14 -11!,19 -3!,14 -1!,15 2!,13 4!,13 9,5 11!,7 21,18 34!,0 38',
            b.ink,
          ),
        ),
      );
      framed(b, poly(rect(234, 118, 92, 76)), () => {
        b.paint(rect(234, 118, 92, 56), '#90c8d8', { edge: 0 });
        for (const x of [256, 282, 306])
          b.solid(move(poly('-3 0,3 0,15 42,-15 42'), x, x === 282 ? 128 : 138), '#c86448');
        b.paint(rect(234, 172, 92, 24), '#58a058');
      });
      framed(b, poly(rect(632, 110, 88, 128)), () => {
        const silks: Record<string, Colour | undefined> = { r: '#c83040', g: '#2c7c50', b: CHINA_BLUE, o: '#e08838' };
        SAMPLER.forEach((line, row) =>
          [...line].forEach((stitch, column) => {
            const silk = silks[stitch];
            if (silk) b.fill(rect(640 + column * 5.6, 118 + row * 6.3, 5, 5.6), silk);
          }),
        );
      });
    },
    fireplace(b) {
      const breast = plane('580 352,760 372,760 668,580 590');
      const hearth = plane('580 590,760 668,730 706,540 616');
      times(7, (i) =>
        times(2, (k) => b.paint(patch(hearth, i / 7, k / 2, 1 / 7, 0.5, 2), (i + k) % 2 ? '#e8d0a0' : '#2c7068')),
      );
      wood(b, patch(breast), WOODS.mahogany, { angle: PI / 2 });
      times(7, (row) =>
        times(5, (column) => {
          if (row > 0 && column % 4 > 0) return;
          const [u, v] = [0.07 + column * 0.165, 0.1 + row * 0.128];
          b.flat(patch(breast, u, v, 0.165, 0.128, 2), LINEN, 0.6);
          b.at(...breast(u + 0.082, v + 0.064), [0.85, 1.1], 0, () =>
            flower(b, 0, 0, 13, [CHINA_BLUE, LINEN, CHINA_BLUE], { petals: (row + column) % 2 ? 8 : 5 }),
          );
        }),
      );
      b.paint(patch(breast, 0.235, 0.228, 0.495, 0.772), '#2c1c30');
      wood(b, poly('566 336,600 330,768 348,768 376,566 352'), WOODS.mahogany, { angle: 0.1 });
      b.solid('630 342!,638 322,642 286,672 268,702 288,706 328,716 351!', WOODS.oak);
      stationClock(b, 672, 304, 54, { metal: METALS.copper, time: [3, 50] });
      candle(b, 604, 338, 66, { lit: false });
    },
    bedhead(b) {
      const head = BED.face([0, 3, 0]);
      const crown = (x: number) => 4.7 + 0.55 * cos((x / 1.8) * (PI / 2)) ** 2;
      b.shade('112 560!,110 440,122 350,150 322,200 310!,200 560!', 0.4);
      times(9, (_, t) => {
        const x = lerp(-1.45, 1.45, t);
        metalRod(b, [head.point(x, 2), head.point(x, crown(x))], 4);
        b.solid(oval(...head.point(x, crown(x) - 0.35), 5, 7), LINEN);
      });
      metalRod(
        b,
        times(24, (_, t) => head.point(lerp(-1.8, 1.8, t), crown(lerp(-1.8, 1.8, t)))),
        7,
      );
      for (const x of [-1.8, 1.8]) bedpost(b, x, 3, 5.1);
      b.solid('166 410!,384 404!,402 480!,150 490!', LINEN);
      b.solid('168 340!,270 334,378 334!,374 390,386 436!,270 444,160 444!,172 392', '#e8d8d8');
      const pillow = shape('192 304!,270 306,350 296!,348 360,360 420!,270 424,184 426!,196 366');
      times(56, (_, t) => b.flat(oval(...along(pillow, t), 6.5), '#f0e4dc', 0.5));
      b.solid(pillow, LINEN);
      b.shade(oval(250, 346, 40, 44), 0.3);
      for (const crease of ['198 310,216 322,236 326', '344 302,324 318,300 324', '344 340,328 342,310 338'])
        b.cut(crease, 2, '#b0a0b0');
    },
    medicineTable(b) {
      roundTable(b, view({ at: [478, 640], scale: 62, pitch: 22 }), { radius: 1.25 });
      times(28, (i) =>
        b.flat(oval(478 + cos((i / 28) * TAU) * 60, 501 + sin((i / 28) * TAU) * 21, 7, 4.5), LINEN, 0.4),
      );
      b.fill(oval(478, 501, 60, 21), LINEN);
      for (const [x, y, height, tint] of [
        [470, 494, 82, '#2858c8'],
        [504, 498, 66, '#d87818'],
        [440, 504, 62, '#289860'],
        [484, 516, 48, '#d02848'],
        [522, 512, 40, '#8848b0'],
      ] as const) {
        bottle(b, x, y, height, { tint, density: 0.8 });
        b.flat(rect(x - height * 0.12, y - height * 0.42, height * 0.24, height * 0.28), LINEN, 0.4);
        for (const line of [0.32, 0.22]) scribble(b, x - height * 0.09, y - height * line, height * 0.18, 3);
      }
    },
    quilt(b) {
      b.shade(BED.floor().rect(-2.6, -3.2, 4.8, 5), 0.7);
      times(26, (i) => times(17, (k) => hexagonPatch(b, k - 7, 8 - i)));
      const surface = (u: number, v: number) => onQuilt(lerp(-2, 2, u), lerp(1.4, -4.7, v));
      times(5, (i) => {
        b.shadow(patch(surface, 0, 0, 0.14 + i * 0.04, 0.68), 0.1);
        b.shadow(patch(surface, 0, 0.68 + i * 0.012, 1, 0.32 - i * 0.012), 0.025);
        b.shadow(
          ribbon(
            times(12, (_, t) => surface(0.52, 0.1 + t * 0.45)),
            (t) => sin(t * PI) * (10 + i * 9),
          ),
          0.09,
        );
      });
      b.solid(
        patch((u, v) => onQuilt(lerp(-2.1, 2.5, u), lerp(1.75, 0.95, v))),
        LINEN,
        { depth: 8 },
      );
      times(30, (_, t) => b.dot(...onQuilt(lerp(-2, 2.4, t), 1.1), 1.6, CHINA_BLUE));
    },
    abel(b) {
      const invalid: Person = {
        ...CAST.abel,
        build: { ...CAST.abel.build, slungArm: false },
        top: { cloth: pinstripes(LINEN, '#88a0cc', 2.4, 0.3), buttons: LINEN },
        coat: undefined,
        legs: { kind: 'trousers', cloth: LINEN },
        extras: [sling],
      };
      const bedclothes = b.snapshot();
      const tuckedIn = [...times(20, (_, t) => onQuilt(lerp(-2, 2, t), 1.75)), ...points('460 720,100 720')];
      b.withLight({ from: -0.3 }, () =>
        figure(b, invalid, {
          at: [272, 494],
          on: 'seat',
          size: 440,
          pose: 'sit-up-in-bed',
          facing: 14,
          head: { turn: 24, nod: 16, tilt: 8 },
          expression: 'worried',
          rightHand: { to: [288, 444], grip: 'flat', palm: 'down', nearer: 6 },
          leftHand: { to: [380, 456], grip: 'flat', palm: 'down', nearer: 10 },
          shadow: false,
          inFront: 'arms',
          between: () => b.wash(tuckedIn, bedclothes, 0.5),
        }),
      );
    },
    bedFoot(b) {
      const end = BED.face([0, -3, 0]);
      const rail = (x: number) => 2.75 - 0.6 * cos((x / 1.8) * (PI / 2)) ** 2;
      for (const x of [-1.45, -1.1, 1.1, 1.45]) {
        b.shadow(end.rect(x - 0.1, 0.4, 0.07, 1.8), 0.4);
        metalRod(b, [end.point(x, 0.4), end.point(x, rail(x))], 6);
        b.solid(oval(...end.point(x, 1.5), 7, 11), METALS.brass);
      }
      metalRod(b, [end.point(-1.8, 0.4), end.point(1.8, 0.4)], 8);
      metalRod(
        b,
        times(24, (_, t) => end.point(lerp(-1.8, 1.8, t), rail(lerp(-1.8, 1.8, t)))),
        10,
      );
      for (const x of [-1.8, 1.8]) bedpost(b, x, -3, 3.1);
      b.detail('quilt-patch', oval(...onQuilt(-0.176, -4.17), 48, 40));
    },
    slippers(b) {
      for (const [x, y, turn] of [
        [548, 880, -0.3],
        [568, 904, -0.15],
      ] as const)
        b.at(x, y, 1, turn, () => {
          b.shadow(oval(-5, 7, 38, 9), 0.5);
          b.solid('-36 2,-24 -10,28 -9,35 0,27 8,-22 10', '#d8a868');
          b.solid('-37 2,-26 -12,2 -17!,8 -4,3 9!,-22 10', '#a82838');
          flower(b, -14, -3, 7, [GOLD, CHINA_BLUE]);
        });
    },
    firelight(b) {
      const lights = [near(...FIRE, 330), near(280, 370, 190, 220), near(380, 740, 250), near(482, 260, 120, 190)];
      const hearth = near(640, 640, 190);
      b.relight((x, y) => 0.1 + 0.98 * max(...lights.map((light) => light(x, y))) + 0.22 * hearth(x, y), {
        dark: '#204c68',
        colour: '#ffa040',
      });
      const warmed = near(450, 490, 220, 170);
      b.shine(rect(90, 100, 660, 760), (x, y) => 0.4 * warmed(x, y), '#ff9838');
      b.blend('multiply', () => b.fill(poly('580 352,760 372,760 668,580 590'), '#ffc880', 0.5));
    },
    fire(b) {
      const embers = ramp('#401424 #c02c18 #ff8820 #ffe880');
      const heat = near(660, 570, 50, 90);
      b.paint('622 602!,622 470,656 440,698 484,698 636!', (x, y) => embers(heat(x, y) * 0.6), { flow: PI / 2 });
      times(30, (_, inner) => {
        const x = 660 + b.jitter(30 - inner * 12);
        const [height, phase] = [lerp(120, 44, inner) * b.random(0.6, 1), b.random(3)];
        const tongue = times(14, (_, t): Point => [x + 7 * t * sin(t * 6 + phase), 578 - t * height]);
        b.fill(
          ribbon(tongue, (t) => 15 * (1 - t)),
          embers(0.4 + inner * 0.6),
        );
      });
      for (const [x, y] of b.scatter(poly('626 562,696 578,696 622,626 596'), 10))
        b.flat(b.blob(x, y, 7, 6, 0.3, 5), embers(b.random(0.1, 0.9)));
      times(3, (i) => b.line(move(curve('620 568,654 588,700 596'), 0, i * 15), 3.4));
      b.glow(...FIRE, 150, '#ff6010', 0.45);
      const spill = near(630, 660, 170, 110);
      b.shine(rect(330, 420, 420, 480), (x, y) => 0.6 * spill(x, y) * step(590, 640, y), '#ff9030');
      metalRod(b, '548 596,546 612,640 656,736 700', 7);
    },
    emptyChair(b) {
      const chair = () => b.seeded('chair', () => rushChair(b, CHAIR));
      const back = CHAIR.face([0, 0.7, 0]);
      b.shade(CHAIR.floor().rect(-0.8, -0.8, 1.7, 1.7), 0.25, { flow: 0 });
      b.withLight({ from: -0.4 }, () => {
        b.at(2.4, -1.6, 1, 0, () => b.recolour(() => '#ffd070', chair));
        b.cast(770, [-0.08, 0.42], chair, 0.3);
      });
      // Firelight shows through the split in the second rail.
      b.flat(
        back.map(poly('-0.62 2.46,-0.3 2.53,-0.16 2.51,0.1 2.57,0.5 2.58,0.1 2.61,-0.14 2.58,-0.3 2.61,-0.62 2.55')),
        '#ffe080',
        1.8,
      );
      b.detail('empty-chair', rect(488, 446, 196, 346));
    },
    chestOfDrawers(b) {
      const front = plane('652 812,760 812,760 940,652 940');
      b.shadow(poly('626 880,660 880,660 940,590 940'), 0.5);
      wood(b, poly('636 770,652 812,652 940,636 890'), '#401c24', { angle: PI / 2 });
      wood(b, patch(front), '#582428');
      times(3, (i) => {
        wood(b, patch(front, 0.08, 0.08 + i * 0.29, 0.9, 0.24), '#80382c');
        b.solid(oval(...front(0.42, 0.2 + i * 0.29), 5.5), METALS.brass);
      });
      wood(b, poly('630 764,760 764,760 816,646 816'), '#b05c34');
      b.paint('656 770!,760 770!,760 822!,716 842!,670 816!', '#f0dcc0', { edge: 0.6 });
      for (const [x, y] of points('674 814,686 821,698 827,710 833,722 833,734 828')) b.dot(x, y, 2, CHINA_BLUE);
    },
    bellAndImprovedBell(b) {
      const bell = () => turnedMetal(b, '16 0,12 6,10 18,7 25,2 28', METALS.brass, { tilt: 0.3 });
      b.shadow(oval(672, 805, 20, 6), 0.5);
      b.at(676, 800, 1, 0, () => {
        bell();
        b.solid('-2.5 -27!,-5 -48,0 -55,5 -48,2.5 -27!', '#38202c');
      });
      b.at(716, 792, 1, 0, () => {
        wood(b, rect(-18, -6, 42, 10), WOODS.oak);
        metalRod(b, '18 -6,18 -60,8 -76,-4 -72,-2 -62,5 -66,-2 -70,-3 -52', 3);
        b.line('-3 -22,-4 -8,-8 12,-2 50', 1.8, '#c83040');
        b.solid('-2 46!,4 64!,-8 64!', '#c83040');
        b.at(-3, -24, 1, 0, bell);
      });
    },
    candleFlame(b) {
      b.glow(604, 272, 70, '#ff9838', 0.6);
      flame(b, 604, 282, 20);
    },
    doorway(b) {
      b.paint(rect(-8, -8, 72, 976), '#64203c', { flow: PI / 2 });
      times(20, (row) =>
        times(2, (i) =>
          flower(
            b,
            i * 40 + (row % 2) * 20,
            row * 37,
            13,
            [b.pick(['#a84850', '#b86848', '#884068']), '#64203c', '#d89850'],
            { petals: 4 },
          ),
        ),
      );
      times(24, (i) => {
        b.flat(rect(i * 34 - 8, 934, 34, 34), i % 2 ? '#a83c30' : '#30284c');
        b.flat(
          move(poly('17 0,34 14,17 28,0 14'), i * 34 - 8, 934),
          b.lit(i % 3 ? '#e8c890' : '#4880a8', b.jitter(0.2)),
        );
      });
      b.withLight({ from: 0 }, () => {
        for (const x of [56, 738]) {
          wood(b, rect(x, -8, 38, 944), '#54302c', { angle: PI / 2, knots: 3 });
          for (const groove of [9, 26]) b.line(segment(x + groove, 0, x + groove, 934), 1.6);
        }
      });
      b.line(segment(92, 60, 92, 934), 3.5, (_, y) => METALS.copper(0.4 + 0.5 * step(100, 600, y)));
    },
    bowlerOnItsPeg(b) {
      const stick = ribbon('40 312,37 296,22 294,17 312,17 360,17 440', 7);
      b.shadow(move(stick, -4, 3), 0.6);
      b.solid(stick, WOODS.elm);
      b.solid(oval(29, 301, 4), METALS.brass);
      b.at(30, 252, 1, -0.35, () => {
        b.shadow(oval(-3, 8, 42, 26), 0.5);
        b.solid(oval(0, 4, 42, 17), '#74492c');
        b.solid('-28 2!,-25 -24,0 -36,25 -24,28 2!,0 11', '#946038');
        b.cut(arc(0, -3, 29, 10, 0, PI), 7, '#40291e');
      });
    },
    transom(b) {
      const panes = ['#c83040', '#e8a030', '#2c68b8', '#38986c', '#9048a0'];
      wood(b, rect(56, -8, 720, 72), '#54302c', { knots: 3 });
      times(12, (i) => {
        const x = 96 + i * 53.4;
        b.paint(rect(x, -4, 53.4, 46), b.lit(nth(['#c8d8a8', '#78b0a8'], i), b.jitter(0.3)), { edge: 2.4 });
        b.solid(move(poly('27 -2,52 20,27 42,2 20'), x, 0), nth(panes, i), { edge: 2.4 });
        b.flat(oval(x + 27, 20, 6), GOLD, 1.8);
      });
    },
    dot(b) {
      const grip: Point = [66, 668];
      figure(
        b,
        { ...VARIANTS.dotUnladen, apron: { cloth: '#e0d4d4', bib: true } },
        {
          at: [-58, 1050],
          size: 800,
          pose: 'stand',
          facing: 8,
          leftHand: grip,
          inFront: 'hands',
          between: () => b.at(...grip, 1.05, 0.12, () => scuttle(b)),
        },
      );
      healedBurn(b, 55, 630, 13);
      b.detail('dot', rect(0, 456, 154, 380));
    },
  },
);
