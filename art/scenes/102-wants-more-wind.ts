import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  heading,
  lengthOf,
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
  shape,
  SHEET,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { pot, teacup, teapot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { candle, flame, halo } from '../motifs/lamps';
import { scribble, write } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { floral, stripes, tartan } from '../motifs/patterns';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { fish } from '../motifs/shore-life';
import { METALS } from '../motifs/tones';
import { bottle, glass, metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { stationClock } from '../places/indoors/clocks';
import { luggageLabel, tideTable } from '../places/indoors/records';
import { gearWheel } from '../places/indoors/station-things';

const { brass: BRASS, copper: COPPER, tin: TIN, iron: IRON } = METALS;
const TEAL = '#1c8c88';
const RED = '#cc3028';
const CREAM = '#fcecc4';
const MAHOGANY = '#94401f';
const SEPIA = '#40241c';
const LEATHER = ramp('#380c20 #841820 #cc3828 #f48050');
const CORK = ramp('#58301c #a86c38 #dca868 #f8dca0');
const FELT = ramp('#10122c #1c2450 #34447c #8098c0');

const FLAME: Point = [252, 440];
const EYE: Point = [440, 380];
const [LEFT, RIGHT] = [196, 744];

/** A corner of a shelf, carried back to the wall. */
const atBack = (x: number, y: number) => between([x, y], EYE, 0.07);

/** One compartment, lined by `lining`, with its cheeks and the board that it stands on. */
function bay(b: Brush, top: number, floor: number, lining: (wall: Point[]) => void) {
  const wall = rect(LEFT, top, RIGHT - LEFT, floor - top);
  b.clip(wall, () => {
    lining(wall);
    for (const x of [LEFT, RIGHT])
      wood(b, poly([[x, top - 40], atBack(x, top - 40), atBack(x, floor + 40), [x, floor + 40]]), b.lit(TEAL, -0.35), {
        angle: PI / 2,
      });
    wood(
      b,
      poly([
        [LEFT, floor],
        [atBack(LEFT, 0)[0], floor - 10 - floor / 50],
        [atBack(RIGHT, 0)[0], floor - 10 - floor / 50],
        [RIGHT, floor],
      ]),
      '#c88c48',
    );
    b.shade(wall, (x, y) => 0.15 + 0.75 * max(step(top + 70, top, y), step(560, 790, x)), { flow: 0 });
  });
}

const boarded = (b: Brush, top: number, floor: number, colour: Colour) =>
  planks(
    b,
    plane([
      [LEFT, top],
      [LEFT, floor],
      [RIGHT, floor],
      [RIGHT, top],
    ]),
    11,
    colour,
    { worn: 0.25 },
  );

/** Stands a contraption on a shelf, with its shadow thrown up the wall and away from the candle. */
function shelved(b: Brush, x: number, y: number, draw: () => void) {
  b.clip(rect(LEFT, 0, RIGHT - LEFT, 960), () =>
    b.cast(y, [0.13 + (x - FLAME[0]) / 4000, -0.96], () => b.seeded(`${x} ${y}`, () => b.at(x, y, 1, 0, draw)), 0.8),
  );
}

/** One of Orde's labels. Without `lines` it is scribble, which leaves the joke to the letter. */
function label(b: Brush, x: number, y: number, size: number, angle: number, lines: readonly string[] = []) {
  luggageLabel(b, x, y, size, [' '], { angle });
  if (!lines.length)
    b.at(x, y, size / 100, angle, () => times(3, (i) => scribble(b, -18, 62 + i * 13, 36 - i * 5, 10, SEPIA)));
  b.at(x, y, size / 100, angle, () =>
    lines.forEach((line, i) =>
      write(b, line, 0, 82 + (i - lines.length / 2) * 13.5, lines.length > 1 ? 12.5 : 16, {
        font: 'italic',
        align: 'centre',
        fit: 42,
        colour: SEPIA,
      }),
    ),
  );
}

const spindle = (b: Brush, x: number, y: number, profile: string, tones: Ramp = BRASS, open = false) =>
  b.at(x, y, 1, 0, () => turnedMetal(b, profile, tones, { tilt: 0.18, open }));

const twine = (b: Brush, course: ShapeLike) => rope(b, course, 1.7, CREAM);

function chain(b: Brush, course: string) {
  const path = curve(course);
  times(lengthOf(path) / 6, (i, t) =>
    b.at(...along(path, t), 1, heading(path, t), () =>
      metalRod(b, arc(0, 0, 4.4, i % 2 ? 0.4 : 2.8, 0, 6.4, 14), 1.4, TIN),
    ),
  );
}

function spring(b: Brush, from: Point, to: Point, radius: number, turns: number, tones: Ramp = TIN) {
  const across = heading([from, to], 0.5) + PI / 2;
  metalRod(
    b,
    times(turns * 16, (_, t) =>
      polar(...between(from, to, t + (0.3 / turns) * cos(t * turns * TAU)), across, radius * sin(t * turns * TAU)),
    ),
    1.8,
    tones,
  );
}

function cork(b: Brush, piece: ShapeLike) {
  b.solid(piece, CORK, { vary: 0.2, length: 5, edge: 0.8 });
  for (const [x, y] of b.scatter(piece, 5)) b.flick(x, y, b.random(TAU), b.random(1, 3.4), 1.1, CORK(0.1));
}

/** Pleated leather between two boards that hinge at 0, 0 and gape to the right. */
function bellows(b: Brush, length: number, gape: number, tones: Ramp = LEATHER) {
  const rim = (i: number) => polar(0, 0, (-gape * i) / 10, length * (i % 2 ? 0.88 : 0.98));
  times(10, (i) =>
    b.paint(poly([[0, 0], rim(i), rim(i + 1)]), tones(i % 2 ? 0.3 : 0.8), { flow: (-gape * i) / 10, edge: 0.6 }),
  );
  for (const angle of [0, -gape])
    b.at(0, 0, 1, angle, () => {
      wood(b, rect(-3, -3.5, length + 8, 7), '#d89c50', { knots: 0 });
      times(length / 10, (i) => b.dot(6 + i * 10, 0, 1.4, BRASS(0.1)));
    });
}

function cobweb(b: Brush, x: number, y: number, reach: number, from: number) {
  const spoke = (i: number, out: number) => polar(x, y, from + (i * PI) / 10, out);
  times(6, (i) => b.line([[x, y], spoke(i, reach)], 0.8, CREAM, 0.85));
  times(6, (ring) =>
    times(5, (i) => {
      const out = (reach * (ring + 1)) / 6.4;
      b.line([spoke(i, out), spoke(i + 0.5, out * 0.9), spoke(i + 1, out)], 0.7, CREAM, 0.8);
    }),
  );
}

function tulip(b: Brush, x: number, y: number, size: number, angle: number) {
  b.at(x, y, size / 40, angle, () => {
    b.line('0 20,1 8,0 -4', 1.8, '#28683c');
    for (const side of [-1, 1]) leaf(b, 0, 20, -PI / 2 + side * 0.6, 24, '#388848', { width: 0.3, bend: side * 0.5 });
    b.fill('0 2,-9 -4,-11 -20!,-4 -13!,0 -23!,4 -13!,11 -20!,9 -4', RED);
    b.flick(0, 0, -PI / 2, 16, 4, '#f89048');
  });
}

function mouse(b: Brush, x: number, y: number, scale: number) {
  b.at(x, y, scale, 0, () => {
    b.cut('-14 -3,-34 -2,-44 10,-38 30', 3, '#f0a098');
    b.flat(oval(12, -45, 6, 7), '#b87868');
    b.coat(
      '-18 0,-18 -18,-4 -32,4 -42,16 -40,29 -32!,15 -25,12 -12,10 0',
      (u, v, tone) => b.lit(mix('#b07848', CREAM, step(0, 10, u) * step(-30, -22, v)), tone * 0.5),
      { length: 6 },
    );
    b.flat(oval(1, -44, 7.5, 8.5), '#f0a898');
    b.dot(16, -35, 2);
    b.dot(29, -32, 2, '#e86878');
    for (const paw of ['8 -20,16 -17,22 -20', '0 0,10 -1,20 0']) b.cut(paw, 4, '#f0a898');
    times(3, (i) => b.flick(24, -31, 0.3 + i * 0.5, 15, 0.7, CREAM));
  });
}

function gutteredHat(b: Brush) {
  b.solid('-34 0!,-28 -9,-8 -15,-6 -30,-12 -38,-6 -48,-7 -70!,7 -70!,6 -48,12 -38,6 -30,8 -15,28 -9,34 0!', MAHOGANY);
  metalRod(b, arc(0, -70, 78, 13, PI, TAU), 7, COPPER);
  b.solid(oval(0, -69, 75, 12), FELT);
  b.solid('-48 -72!,-48 -100,-30 -126,0 -133,30 -126,48 -100,48 -72!,0 -64', FELT, { from: -2.6 });
  b.solid('-49 -86!,0 -79,49 -86!,48 -72!,0 -64,-48 -72!', LEATHER);
  b.cut('-38 -98,-28 -117,-8 -126', 4, FELT(1));
  metalRod(b, arc(0, -68, 79, 14, -0.15, PI + 0.15), 11, COPPER);
  times(6, (_, t) => {
    const [x, y] = along(arc(0, -68, 79, 14, 0.5, PI - 0.5), t);
    metalRod(b, segment(x, y - 7, x, y + 7), 3);
  });
  metalRod(b, '80 -56,80 -44,66 -36,66 -26,76 -20', 8, COPPER);
  spindle(b, 80, -50, '5 0,12 10!,13 20', COPPER, true);
}

/** Teaspoons on a wheel, to stir the tea whenever there is a gale in the kitchen. */
function teaStirrer(b: Brush) {
  for (const side of [-1, 1]) metalRod(b, segment(side * 26, 0, side * 4, -84), 4);
  metalRod(b, poly('-24 -6,18 -28,-13 -48,9 -64,-9 -64,13 -48,-18 -28,24 -6'), 1.8);
  teacup(b, 66, 0, 40, { accent: RED });
  metalRod(b, '0 -84!,64 -70!,66 -34!', 3);
  gearWheel(b, 62, -70, 17, { teeth: 12, spokes: 4, tones: COPPER });
  times(8, (i) =>
    b.at(0, -84, 1, (i * TAU) / 8 + 0.2, () => {
      metalRod(b, segment(0, 0, 34, 0), 3.2, TIN);
      b.solid('30 0,38 -7.5,50 -6,56 0,50 6,38 7.5', TIN);
    }),
  );
  cork(b, oval(0, -84, 12));
}

function corkJacketedTeapot(b: Brush) {
  teapot(b, 0, 0, 80);
  times(7, (_, t) => {
    const angle = lerp(0.25, PI - 0.25, t);
    cork(b, rect(-cos(angle) * 37 - 6, -42 + sin(angle) * 7, 12, 28));
  });
  for (const y of [-35, -22]) rope(b, arc(0, y, 43, 8, 0, PI), 2.6, RED);
}

function eggBoiler(b: Brush) {
  const column = '15 0,15 5!,8 10,6 22,10 30,5 38,5 100,9 106,5 112,4.5 176,9 182,5 188,9 196!,9 200';
  wood(b, rect(-136, -16, 272, 16), MAHOGANY);
  for (const x of [-136, 116]) metalPlate(b, rect(x, -17, 20, 17));
  for (const x of [-116, 14]) spindle(b, x, -16, column);
  metalRod(b, segment(-116, -122, 14, -122), 6);
  metalRod(b, '-116 -214,-84 -216,-52 -232,-20 -216,14 -214', 6);
  gearWheel(b, -20, -70, 36, { tones: COPPER, teeth: 18 });
  gearWheel(b, -40, -150, 54, { teeth: 30, spokes: 6 });
  gearWheel(b, -78, -205, 19, { teeth: 12, spokes: 4, tones: TIN });
  chain(b, '-94 -204,-94 -150,-94 -98');
  b.at(-88, -34, 1, 0, () =>
    pot(b, '20 0,21 4!,19 44,8 52,5 56,8 62,3 66', RED, {
      tilt: 0.15,
      decorate: ({ band }) => band(0.25, 0.1, BRASS(0.75)),
    }),
  );
  spring(b, [-88, -16], [-88, -32], 12, 3);
  for (const side of [-1, 1])
    metalRod(
      b,
      move(
        curve([
          [side * 34, -44],
          [side * 44, -30],
          [side * 36, -20],
          [side * 46, -16],
        ]),
        84,
        0,
      ),
      4,
    );
  spindle(b, 84, -17, '18 0,18 6!,6 10,5 15', TIN);
  metalRod(b, '128 -84,156 -94,184 -100', 8, IRON);
  spindle(b, 84, -46, '40 0,47 6,48 40!,51 43', COPPER, true);
  b.fill(oval(84, -88, 47, 7), (x) => TIN(0.35 + (x - 84) / 130));
  for (const y of [-76, -66]) b.solid(oval(122, y, 2.6), BRASS, { edge: 0.5 });
  metalPlate(b, '-36 -206,14 -226,90 -232!,90 -224!,14 -210,-34 -198');
  b.solid(oval(14, -218, 9), COPPER);
  spring(b, [50, -220], [18, -160], 6, 8);
  gearWheel(b, 84, -226, 14, { teeth: 10, spokes: 4, tones: COPPER });
  chain(b, '84 -214,84 -204,84 -190');
  const egg = shape('84 -176,100 -164,108 -138,101 -118,84 -111,67 -118,60 -138,68 -164');
  b.solid(egg, ramp('#b88868 #ecd0a8 #fff4dc #fffef4'), { vary: 0.03 });
  for (const [x, y] of b.scatter(egg, 9)) b.dot(x, y, b.random(0.3, 1), CORK(0.3));
  b.line('76 -172!,81 -162!,76 -156!,84 -149!', 0.9, SEPIA);
  metalRod(b, '57 -132,56 -166,84 -190!,112 -166,111 -132', 2);
  metalRod(b, arc(84, -133, 27, 6, 0, PI), 3);
  for (const reach of [27, 12]) metalRod(b, arc(84, -130, reach, 22, 0, PI), 2);
}

/** An alarm clock that treads on a bellows and blows a foghorn. */
function foghornAlarm(b: Brush) {
  b.at(-44, -5, 1, 0, () => bellows(b, 96, 0.5));
  metalRod(b, '-44 -6,-56 -24,-30 -60,30 -84,40 -120,10 -132,-6 -106,22 -92,44 -130', 7);
  b.at(44, -128, 1, -0.55, () => turnedMetal(b, '4 0,7 30,15 58,30 78,46 86', BRASS, { tilt: 0.45, open: true }));
  b.at(44, -128, 1, -0.55, () => {
    b.paint(oval(0, -86, 42, 18), (x, y) => LEATHER(0.9 - near(0, -78, 24, 13)(x, y)), {
      flow: (x, y) => Math.atan2(y + 78, x),
    });
  });
}

function tidalCatDoor(b: Brush) {
  wood(b, poly('-62 0,-62 -112,0 -146,62 -112,62 0'), '#e0b068', { angle: PI / 2 });
  for (const side of [-1, 1])
    wood(b, ribbon(segment(side * 72, -106, 0, -146), 10), TEAL, { knots: 0, angle: side * 0.5 });
  const flap = shape('-38 -8!,-38 -66,-24 -92,0 -100,24 -92,38 -66,38 -8!');
  b.clip(flap, () => planks(b, plane('-38 -102,-38 -6,38 -6,38 -102'), 5, '#14583c', { nails: false }));
  metalRod(b, [...flap, nth(flap, 0)], 4);
  b.solid('-16 -16!,-20 -34,-9 -52,-15 -62,-13 -82!,-4 -73,3 -73,11 -82!,14 -62,8 -52,12 -34,11 -16!', '#f89830');
  b.fill('-7 -52!,7 -52!,1 -32!', CREAM);
  b.cut(segment(-10, -53, 9, -53), 3, TEAL);
  for (const angle of [-0.1, 0.25, 2.9, 3.25]) b.flick(-1, -59, angle, 20, 0.8, CREAM);
  b.cut('6 -18,24 -22,26 -38,20 -52', 6, '#fcb040');
  for (const x of [-6, 4]) b.dot(x, -65, 1.8);
  times(4, (i) => b.flick(-17 + i * 1.5, -24 - i * 7, -0.2, 15, 2.6, '#c85818'));
  b.at(122, 0, 1, 0, () => glass(b, '30 0,32 4!,32 76!,34 80', { liquid: '#28b8d0', level: 0.62, tilt: 0.18 }));
  fish(b, 122, -20, 42, -0.1);
  metalRod(b, segment(122, -60, 122, -134), 3);
  cork(b, oval(122, -56, 19, 15));
  metalRod(b, segment(132, -136, 0, -116), 5);
  gearWheel(b, 70, -78, 24, { teeth: 14 });
  metalPlate(
    b,
    times(30, (_, t) => polar(72, -106, t * TAU - 1.4, 9 + t * 13)),
    COPPER,
  );
  for (const [x, y] of points('0 -116,122 -134,72 -106')) b.solid(oval(x, y, 5), TIN);
  tideTable(b, -88, -58, 98, { angle: -0.07 });
}

function bellowsSlipper(b: Brush) {
  metalRod(b, segment(-30, -6, -100, -6), 7);
  b.at(-92, -6, 1, -PI / 2, () => turnedMetal(b, '7 0,7 5!,5 7,2.5 30'));
  b.at(-34, -4, 1, 0, () => bellows(b, 122, 0.36, ramp('#402018 #8c5428 #dca050 #fcdc98')));
  const upper = shape('-92 -12!,-94 -32,-70 -50,-32 -62,-6 -82!,6 -62,36 -68,72 -94!,82 -76,82 -54!,20 -32,-34 -12');
  b.solid('-8 -80!,30 -90,72 -94!,50 -60,4 -52', ramp('#a07060 #f0d8b0 #fff8e0'));
  patterned(
    b,
    upper,
    tartan([
      [RED, 13],
      ['#183858', 6],
      [RED, 4],
      ['#f8d888', 1.6],
      ['#186048', 7],
    ]),
    -0.4,
  );
  const { tone, flow } = b.form(upper);
  b.shade(upper, (x, y) => 0.1 - tone(x, y) * 0.6, { flow });
  b.shine(upper, (x, y) => tone(x, y) * 0.7);
  b.key(upper, 1.3);
  rope(b, '-94 -11,-34 -11,20 -31,84 -53', 4.5, CORK(0.5));
  rope(b, '-6 -82,6 -62,36 -68,72 -94', 5, CREAM);
  b.coat(oval(-44, -64, 13), (_x, _y, lit) => b.lit('#48b8b0', lit * 0.7), {
    flow: (x, y) => Math.atan2(y + 64, x + 44),
    edge: 0,
    length: 9,
  });
}

/** Orde's drawing, about 0, 0. */
function ordeSketch(b: Brush) {
  const sheet = paper(b, 150, 300, { creases: 2 });
  for (const wall of [
    '-70 -118,-40 -112,-30 -84,-8 -70,-26 -44,-19 -14,-32 10,-24 44,-44 70,-50 104,-70 118',
    '70 -104,44 -108,36 -86,17 -68,28 -40,14 -12,26 16,12 48,34 66,44 100,70 112',
  ]) {
    const rock = rough(poly(wall), 2, 10);
    crag(b, rock, ramp('#583030 #a86858 #e0a888 #f8d8b0 #fcf0d0'), { block: [22, 30] });
    b.carve(rock, { flow: -0.9, gap: 3.6, colour: SEPIA, width: (u, v) => 0.45 * noise(u, v, 16) });
  }
  b.at(-2, -20, 1, 0.07, () => {
    const tube = poly('-16 -112,16 -112,16 76,5 102,-5 102,-16 76');
    b.paint(tube, (x) => mix('#2c9cd0', '#14549c', abs(x + 5) / 20), { flow: PI / 2, edge: 1.4 });
    b.flat(oval(0, -112, 16, 4.5), '#143868');
    for (const y of [-80, -24, 34]) fish(b, 0, y, 50, -PI / 2, ramp('#a8b8c8 #e8f0f0 #fffdf0'));
    for (const y of [-54, 4]) {
      b.flat(rect(-32, y, 64, 5), '#c89848');
      for (const x of [-27, 27]) b.flat(rect(x - 2.5, y - 6, 5, 17), '#c89848');
    }
  });
  const wave = shape('-68 138!,-68 124!,-44 116,-26 96,-2 90,14 100!,0 102,-2 114,18 122,44 112,68 120!,68 138!');
  b.paint(wave, '#58c0b8', { edge: 1.2 });
  b.carve(wave, { flow: b.form(wave).flow, colour: CREAM, width: 0.35 });
  scribble(b, -68, -130, 46, 10, SEPIA);
  scribble(b, 30, -120, 40, 10, SEPIA);
  for (const [x, y] of points('-66 -143,66 -142,-68 143,67 143')) b.solid(oval(x, y, 4.5), BRASS);
  b.detail('orde-sketch', sheet);
}

export default scene(
  { colour: '#ffe4a8', shade: '#242860', ink: '#1c1224', from: FLAME },
  {
    linings(b) {
      b.fill(rect(-8, -8, 784, 976), SEPIA);
      bay(b, 56, 146, () => boarded(b, 56, 146, '#3c78a0'));
      bay(b, 160, 322, (wall) => {
        const land = (x: number, y: number) => noise(x, y, 110, 80) + 0.25 * noise(x, y, 24);
        const chart = ramp('#90d0d0 #c0e8d8 #e8f4dc #584030 #fce4a8 #f8d488 #f0c070');
        b.wash(wall, (x, y) => chart(0.5 + 0.17 * Math.tanh((land(x, y) - 0.1) * 50) + (land(x, y) - 0.1) * 0.5), 0.5);
        times(16, (i) => b.line([[420, 220], polar(420, 220, (i * TAU) / 16, 400)], 0.6, i % 2 ? RED : SEPIA, 0.6));
        for (const [x, y] of b.scatter(wall, 26))
          if (land(x, y) < 0) write(b, String(Math.round(4 - land(x, y) * 40)), x, y, 7, { font: 'italic' });
      });
      bay(b, 336, 600, () => boarded(b, 336, 600, '#0c4c60'));
      bay(b, 614, 786, (wall) => patterned(b, wall, floral('#a42c24', ['#f0a848', '#e87848'], 30, '#c87038')));
      bay(b, 800, 944, (wall) =>
        patterned(
          b,
          wall,
          stripes([
            ['#284c94', 16],
            ['#c8d4d0', 3],
            ['#4880b8', 7],
            ['#c8d4d0', 3],
          ]),
        ),
      );
    },
    carcase(b) {
      for (const y of [146, 322, 600, 786, 944]) {
        wood(b, rect(LEFT, y, RIGHT - LEFT, 26 - (y < 900 ? 12 : 0)), TEAL, { worn: 0.5 });
        times(27, (i) => {
          const x = LEFT + 10 + i * 20.3;
          if (noise(x, y, 40) > 0.42) return;
          b.flat([[x - 10, y], [x + 10, y], ...arc(x, y + 7, 10, 10, 0, PI)], b.lit(CREAM, -b.random(0.16)), 0.6);
          flower(b, x, y + 8, 4.6, [RED, CREAM], { petals: 5, edge: 0 });
        });
      }
      for (const x of [LEFT - 18, RIGHT])
        wood(b, rect(x, 40, x > LEFT ? 34 : 18, 930), TEAL, { angle: PI / 2, worn: 0.45, knots: 3 });
      wood(b, rect(170, -8, 610, 66), TEAL, { worn: 0.4 });
      for (const [x, width] of [
        [200, 150],
        [364, 210],
        [588, 160],
      ] as const) {
        b.paint(rect(x, 6, width, 40), CREAM, { vary: 0.08 });
        for (const side of [-1, 1])
          times(width > 200 ? 2 : 1, (i) =>
            tulip(b, x + width / 2 + side * (40 + i * 40), 26, 46 - i * 8, (side * PI) / 2),
          );
        flower(b, x + width / 2, 26, 16, [width > 200 ? RED : '#3060b0', '#f8b040', SEPIA]);
      }
    },
    clearSpace(b) {
      for (const x of [290, 640])
        wood(b, move('-30 0!,-30 -34!,-20 -34!,-12 -18,0 -14,12 -18,20 -34!,30 -34!,30 0!', x, 142), '#e0a858');
      for (const [scrap, tones] of [
        ['338 130!,366 126!,384 140,388 178!,364 184!,360 148', CORK],
        ['580 128!,602 130!,594 146,598 190!,582 184!,576 148', LEATHER],
      ] as const) {
        b.solid(scrap, (tone: number) => tones(tone * 0.7));
        times(14, (_, t) =>
          b.dot(...between(along(shape(scrap), t), along(shape(scrap), (t + 0.5) % 1), 0.12), 0.9, CREAM),
        );
      }
      cobweb(b, LEFT, 58, 84, 0);
      cobweb(b, RIGHT, 58, 96, PI / 2);
      b.line(segment(238, 96, 238, 122), 0.8, CREAM);
      times(8, (i) => b.flick(238, 126, (i < 4 ? -0.7 : 1.1) + i * 0.42, 13, 1.3, CORK(0.9), i < 4 ? 0.6 : -0.6));
      b.solid(oval(238, 124, 5, 6.5), CORK);
      mouse(b, 706, 142, -1);
    },
    backRow(b) {
      for (const [x, y, height, tint] of [
        [410, 308, 92, '#2c9860'],
        [594, 306, 108, '#b85820'],
        [512, 766, 70, '#3878c8'],
      ] as const)
        bottle(b, x, y, height, { tint });
      for (const [x, y, radius, tones] of [
        [640, 196, 26, BRASS],
        [682, 190, 17, COPPER],
        [224, 200, 20, COPPER],
        [250, 648, 22, BRASS],
        [250, 836, 24, COPPER],
        [290, 828, 15, BRASS],
      ] as const) {
        twine(b, segment(x, y - radius - 16, x, y));
        gearWheel(b, x, y, radius, { tones, teeth: 14 });
      }
      const floats = curve('540 338,590 366,650 364,730 340');
      twine(b, floats);
      times(7, (_, t) =>
        b.at(...along(floats, 0.12 + t * 0.76), 1, heading(floats, 0.12 + t * 0.76), () =>
          cork(b, '-8 -9!,8 -9!,10 0,8 9!,-8 9!,-10 0'),
        ),
      );
      for (const [x, y, radius, colour] of [
        [612, 572, 19, RED],
        [560, 762, 16, CREAM],
        [708, 760, 19, '#48a8b0'],
      ] as const) {
        b.shadow(oval(x + 8, y + radius, radius * 1.2, 4), 0.6);
        b.solid(oval(x, y, radius), colour);
        b.carve(oval(x, y, radius), {
          flow: (u, v) => (u - x > (v - y) * 0.6 ? 1 : -0.6),
          gap: 3,
          length: 40,
          width: 0.35,
          colour: b.lit(colour, -0.7),
        });
      }
    },
    hat: (b) => shelved(b, 304, 314, () => gutteredHat(b)),
    stirrer: (b) => shelved(b, 480, 314, () => teaStirrer(b)),
    teapot: (b) => shelved(b, 668, 314, () => b.at(0, 0, 1.15, 0, () => corkJacketedTeapot(b))),
    alarm(b) {
      shelved(b, 680, 592, () => foghornAlarm(b));
      stationClock(b, 708, 528, 52, { time: [5, 55] });
    },
    eggBoiler(b) {
      shelved(b, 446, 594, () => eggBoiler(b));
      b.detail('egg-boiler', rect(300, 342, 330, 330));
    },
    driveBelt(b) {
      for (const x of [304, 328]) metalRod(b, segment(x, 338, 316, 358), 4, TIN);
      for (const side of [-1, 1]) rope(b, segment(318 + side * 12, 362, 368 + side * 4, 389 - side * 12), 2, RED);
      gearWheel(b, 316, 358, 15, { teeth: 10, spokes: 4 });
      spring(b, [590, 366], [594, 410], 5, 6, BRASS);
      b.solid(oval(596, 446, 4), IRON);
      spindle(b, 594, 440, '18 0,13 7,11 20,6 27,2 31');
    },
    catDoor: (b) => shelved(b, 340, 778, () => tidalCatDoor(b)),
    sockDrier(b) {
      shelved(b, 630, 778, () => {
        spindle(b, 0, 0, '34 0,30 6,8 14,5 30,9 36,4 44,4 128,9 134,2 146');
        gearWheel(b, 24, -30, 20, { teeth: 12, tones: COPPER });
        for (const [x, y, wool, swing] of [
          [-84, -112, '#3868b8', 0.3],
          [-38, -102, '#58a860', 0.1],
          [44, -104, '#8858a8', -0.15],
          [86, -114, '#28a0a8', -0.25],
        ] as const) {
          metalRod(
            b,
            [
              [0, -126],
              [x * 0.6, y - 22],
              [x, y],
            ],
            3,
          );
          b.at(x, y, 1, swing, () => {
            const sock = shape('-11 0!,11 0!,11 36,12 54,0 64,-22 72,-28 62,-11 46');
            b.solid(sock, (_, v) => (v > 52 || sin(v / 2.2) > 0.4 ? CREAM : wool), { flow: 0, length: 5 });
            wood(b, rect(-2.5, -8, 5, 18), '#e0a858', { knots: 0 });
          });
        }
      });
    },
    slippers(b) {
      b.at(704, 926, 1, 0, () => {
        for (const [x, y] of b.scatter(rect(-22, -74, 44, 70), 15, 13))
          b.at(x, y, 1, b.random(TAU), () => cork(b, poly('-7 -11,7 -11,5 11,-5 11')));
        glass(b, '32 0,35 5!,35 76,26 90!,27 100', { density: 0.1 });
      });
      shelved(b, 574, 938, () => b.at(0, 0, -1.04, 0, () => bellowsSlipper(b)));
      shelved(b, 340, 940, () => b.at(0, 0, 1.16, 0, () => bellowsSlipper(b)));
    },
    door(b) {
      patterned(b, rect(-8, -8, 186, 976), floral('#94301c', ['#e8a040'], 30, '#c87038'));
      wood(b, poly('-8 -10,178 50,178 950,-8 1010'), '#30a49c', { angle: PI / 2, worn: 0.4 });
      for (const panel of ['4 30,160 76,160 560,4 566', '4 600,160 590,160 924,4 966']) {
        wood(b, poly(panel), '#b43424', { angle: PI / 2, worn: 0.3, knots: 3 });
        b.key(poly(panel), 4, '#e8b858');
      }
      for (const y of [130, 578, 800]) {
        metalPlate(b, move('186 -12!,186 12!,150 6,128 12,112 0!,128 -12,150 -6', 0, y));
        metalRod(b, segment(179, y - 22, 179, y + 22), 8);
      }
    },
    doorThings(b) {
      b.at(62, 130, 1, -0.1, () => {
        paper(b, 104, 130, { colour: '#2858a8' });
        b.key('-26 0!,-24 -26,0 -40,24 -26,26 0!', 1.4, CREAM);
        b.key(oval(0, 2, 40, 8), 1.4, CREAM);
        b.line('40 4!,40 26!,30 34!', 2.4, CREAM);
        times(9, (i) => b.line(segment(-48 + i * 12, -62, -48 + i * 12, 62), 0.5, CREAM, 0.35));
        times(11, (i) => b.line(segment(-50, -60 + i * 12, 50, -60 + i * 12), 0.5, CREAM, 0.35));
        b.carve('-26 0!,-24 -26,0 -40,24 -26,26 0!', { flow: -0.9, colour: CREAM, width: (x) => x / 60 });
        times(9, (i) => b.flick(-40 + i * 10, -58 + (i % 2) * 6, 1.8, 12, 1.4, CREAM));
        for (const y of [36, 50]) scribble(b, -42, y, 62, 10, CREAM);
        b.solid(oval(0, -60, 4.5), BRASS);
      });
      b.at(86, 378, 1.04, 0.025, () => ordeSketch(b));
      for (const [x, length, colour] of [
        [26, 110, '#e0a858'],
        [62, 84, '#286c58'],
        [98, 120, '#e8c890'],
        [134, 92, '#303868'],
      ] as const) {
        b.shadow(rect(x - 12, 630, 12, length + 30), 0.4);
        if (x === 98) spring(b, [x, 700], [x, 660 + length], 5, 7);
        metalPlate(
          b,
          move(
            poly([
              [-3, 0],
              [3, 0],
              [x < 90 ? 8 : 1, length],
              [x < 90 ? -8 : -1, length],
            ]),
            x,
            664,
          ),
          TIN,
        );
        b.at(x, 668, 1, 0, () =>
          pot(b, '6 0,7 8,6 14,12 36,10 50,3 55', colour, { decorate: ({ band }) => band(0, 0.16, BRASS(0.7)) }),
        );
      }
      b.solid(ribbon('4 684,80 684,160 676', 14), CORK(0.25));
      times(5, (i) => b.solid(oval(9 + i * 36, 684 - i * i * 0.45, 3.4), BRASS));
    },
    caddy(b) {
      wood(b, oval(60, 968, 170, 50), '#b87038', { knots: 2 });
      b.at(66, 944, 1, 0, () => {
        b.shadow(oval(-8, 6, 70, 16), 0.6);
        pot(b, '54 0,56 4!,56 96,48 112,28 120!,28 128', '#182848', {
          tilt: 0.2,
          decorate({ band, around }) {
            for (const v of [0.04, 0.62]) band(v, 0.04, BRASS(0.7));
            around(5, 0.18, (i) => flower(b, 0, 0, 12, [i % 2 ? CREAM : '#f06858', BRASS(0.7)]));
          },
        });
        write(b, 'TEA', 0, -42, 28, { font: 'sign', align: 'centre', colour: BRASS(0.8) });
        spindle(b, 0, -122, '31 0,31 14!,20 21,5 24,9 32,2 37');
      });
      metalRod(b, arc(140, 936, 13, 9, 0, 6.5), 4.5);
      metalRod(b, '152 938!,204 948!,201 960!,192 957!,193 948!', 5);
    },
    labels(b) {
      b.at(486, 111, 0.88, -0.02, () => {
        const card = poly('-68 -14,-52 -32,72 -32,72 34,-52 34,-68 14');
        b.shadow(move(card, 6, -4), 0.5);
        b.paint(card, '#f0cc88', { vary: 0.06 });
        b.flat(oval(-57, 0, 5.5), '#b85830');
        write(b, 'Wants more wind.', 11, -5, 16, { font: 'italic', align: 'centre', fit: 112, colour: SEPIA });
        scribble(b, -38, 18, 90, 15, SEPIA);
      });
      twine(b, '436 112,420 116,412 134,398 140,410 145,416 160,410 182,416 196');
      label(b, 232, 250, 74, 0.12);
      label(b, 456, 262, 72, 0.5, ['Needs', 'a gale.']);
      label(b, 730, 272, 70, -0.1, ['Sank.']);
      label(b, 560, 574, 92, 0.22, ['Hard.']);
      label(b, 690, 424, 76, 0.62, ['Woke', 'village.']);
      label(b, 396, 728, 72, -0.16);
      label(b, 626, 738, 72, 0.45, ['Flings.']);
      label(b, 452, 824, 74, -0.12);
      twine(b, '432 838,442 842,452 824,452 800');
      twine(b, '138 928,176 890,150 830,104 812');
      label(b, 104, 812, 74, -0.6);
    },
    light(b) {
      candle(b, FLAME[0], 592, 176);
      const [pool, core, day] = [near(380, 500, 400, 420), near(...FLAME, 190), near(40, 330, 200, 420)];
      b.relight((x, y) => 0.44 + 0.66 * max(pool(x, y), day(x, y) * 0.8) + 0.7 * core(x, y) * step(150, 210, x), {
        colour: '#ff9838',
        dark: '#38448c',
      });
      const ember = near(...FLAME, 46, 62);
      const daylight = (x: number, y: number) =>
        step(120, 100, abs(y - x * 0.8 - 480)) * step(3, 12, abs(y - x * 0.8 - 480));
      b.shine(SHEET, (x, y) => 0.2 * daylight(x, y), '#d0ecff');
      b.wash(rect(LEFT, 340, 130, 200), (x, y) => fade('#e87828', 0.4 * ember(x, y)));
      b.glow(...FLAME, 150, '#f86818', 0.85);
      halo(b, ...FLAME, 84, '#ffa848');
      flame(b, FLAME[0], 457, 44);
    },
  },
);
