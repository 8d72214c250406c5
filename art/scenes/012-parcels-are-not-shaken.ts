import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { checks } from '../figure/cloths';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { abs, lerp, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  centre,
  curve,
  grow,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { scribble, write, writeAlong } from '../motifs/lettering';
import { envelope } from '../motifs/papers';
import { rope } from '../motifs/rope';
import { shell } from '../motifs/shore-life';
import { METALS } from '../motifs/tones';
import { bottle, metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { pocketWatch } from '../places/indoors/clocks';
import { luggageLabel } from '../places/indoors/records';
import { rhubarbLeaf } from '../props/rhubarb';

const MAHOGANY = '#842c24';
const WALNUT = '#6c3820';
const OAK = '#c8803c';
const GILT = '#f4c050';
const ENAMEL = '#fcf2d8';
const CRAPE = '#1c1828';
const NUMERALS = ['XII', 'I', 'II', 'III', 'IIII', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const COUNTER_BACK = 676;
const COUNTER_FRONT = 776;
/** Pendulums hung on the same boards fall into step, so all lean by this angle. */
const SWING = -0.17;

/** The sun from the shop window, in three shafts that slant down to the right. */
const sunbeams: Field = (x, y) =>
  points('-320 56,-150 60,120 104,430 120').reduce(
    (sum, [middle, half]) => sum + step(half + 14, half - 14, abs(y - x * 0.62 - middle)),
    0,
  );

const sign = (b: Brush, text: string, x: number, y: number, size: number, colour: Colour, fit?: number) =>
  write(b, text, x, y, size, { font: 'sign', align: 'centre', colour, fit });

const mirrored = (b: Brush, draw: () => unknown) => [-1, 1].forEach((way) => b.at(0, 0, way, 0, draw));

/** Draws a thing about x, y, over the shadow that the window throws from it on to the wall. */
function hung(b: Brush, x: number, y: number, scale: number, draw: () => unknown) {
  b.recolour(
    () => '#44286c',
    () => b.at(x + 9, y + 7, scale, 0, draw),
  );
  b.at(x, y, scale, 0, draw);
}

/** Polished wood with a moulded edge and a line of inlay. */
function cabinetwork(b: Brush, piece: ShapeLike, colour: Colour, angle = PI / 2) {
  wood(b, piece, colour, { angle, knots: 0 });
  b.clip(piece, () => {
    b.key(move(piece, 1.6, 1.6), 2.2, b.lit(colour, 0.6));
    b.key(move(piece, -1.6, -1.6), 2.6, b.lit(colour, -0.6));
  });
  b.key(piece);
}

/** A dial at ten past four. */
function dial(b: Brush, y: number, radius: number, { face = ENAMEL as Colour, figures = b.ink, roman = true } = {}) {
  b.at(0, y, radius / 50, 0, () => {
    b.paint(oval(0, 0, 50), (u, v) => b.lit(face, min(0, (u + v + 34) / 110)), { flow: rings(0, 0), vary: 0.04 });
    metalRod(b, arc(0, 0, 51, 51, 0, TAU + 0.1, 60), 5.5);
    b.key(oval(0, 0, 45), 0.7, figures);
    if (roman) b.key(oval(0, 0, 30), 0.6, figures);
    NUMERALS.forEach((numeral, hour) => {
      const [u, v] = polar(0, 5, (hour / 12) * TAU - PI / 2, 35);
      if (roman)
        b.at(0, 0, 1, (hour / 12) * TAU, () => sign(b, numeral, 0, -33, 13, figures, 2.5 + numeral.length * 3.2));
      else sign(b, String(hour || 12), u, v, 14, figures, 14);
    });
    b.at(0, 0, 1, (250 / 720) * TAU, () => b.fill('-2 8!,-1.6 -14!,-5.4 -18,0 -29!,5.4 -18,1.6 -14!,2 8!', figures));
    b.at(0, 0, 1, (10 / 60) * TAU, () => b.fill('-2 10!,-2.6 -18,0 -44!,2.6 -18,2 10!', figures));
    b.flat(oval(0, 0, 3.6), GILT);
  });
}

function pendulum(b: Brush, y: number, length: number, bob: number) {
  b.at(0, y, 1, SWING, () => {
    metalRod(b, segment(0, 0, 0, length), 2.4);
    b.solid(oval(0, length, bob), METALS.brass);
    b.cut(arc(0, length, bob * 0.66, bob * 0.66, 3, 4.8), bob * 0.2, '#fff8d8');
  });
}

function chain(b: Brush, x: number, from: number, to: number) {
  times((to - from) / 4, (i) => b.key(oval(x, from + i * 4, i % 2 ? 0.6 : 1.6, 2.6), 0.9, GILT));
}

function rose(b: Brush, x: number, y: number, radius: number) {
  for (const angle of [0.2, 2.9, -0.7, 3.9]) leaf(b, x, y, angle, radius * 2, '#38884c');
  flower(b, x, y, radius, ['#d82c48', '#f8889c', GILT], { petals: 6, edge: 0.4 });
}

function finial(b: Brush, x: number, y: number) {
  b.at(x, y, 1, 0, () => turnedMetal(b, '5 0,2 4,6 9,5 14,1.5 17,0.5 24'));
}

function paintedLugger(b: Brush, panel: ShapeLike) {
  const [x, y] = centre(panel);
  b.paint(panel, '#88ccd8');
  b.clip(panel, () => {
    b.paint(rect(x - 50, y + 7, 100, 40), '#2068a0', { vary: 0.4 });
    b.flat(move('-14 5!,14 5!,9 11!,-10 11!', x, y), CRAPE);
    b.flat(move('-10 3!,-6 -9!,5 -14!,10 3!', x, y), '#d04824');
  });
  b.key(panel, 2, GILT);
}

function puffin(b: Brush) {
  for (const x of [-5, 6]) b.flat(move('-1 -8!,2 -8!,2 0!,-10 1!,-2 -3!', x, 0), '#fc7420');
  times(5, (i) => leaf(b, 8, -33, -0.75 + i * 0.2, 32 - i * 3, '#383c64', { width: 0.26, edge: 0.5, bend: 0 }));
  b.solid('-14 -56,-4 -65,9 -60,13 -44,19 -26,27 -9!,10 -6,-8 -9,-16 -24,-12 -42', '#20243c');
  b.solid('-11 -39,0 -37,7 -22,8 -7,-7 -8,-16 -23', ramp('#c8c0d8 #fff8e8 #fffdf4'), { edge: 0.5 });
  b.flat('-14 -56,-5 -61,5 -56,5 -47,-4 -42,-13 -45', '#fffaf0', 0.4);
  b.flat('-13 -60!,-24 -58,-32 -50!,-12 -50!', '#f04820');
  b.flat('-12 -49!,-29 -45!,-21 -40,-11 -42!', '#f04820');
  b.fill('-13 -59!,-18 -59!,-18 -50!,-12 -50!', '#587098');
  b.cut('-19 -59,-20 -54,-19 -50', 1.8, GILT);
  b.dot(-11, -49, 1.8, GILT);
  b.dot(-4, -53, 2.5, '#f04820');
  b.dot(-4, -53, 1.6);
}

function sweetJar(b: Brush, x: number, y: number, height: number, name: string, sweets: readonly Colour[]) {
  b.at(x, y, height / 100, 0, () => {
    const body = shape('-27 0!,-30 -8,-30 -62,-26 -74,-18 -81!,18 -81!,26 -74,30 -62,30 -8,27 0!,0 3');
    b.fill(body, '#b8e0dc', 0.4);
    b.clip(body, () => {
      const heap = rect(-32, -b.random(54, 70), 64, 80);
      b.fill(move(heap, 0, 4), b.lit(nth(sweets, 0), -0.5));
      for (const at of b.scatter(heap, 10.5, 8.5))
        b.at(...at, 1, b.random(PI), () => {
          const colour = b.pick(sweets);
          b.fill(oval(0, 0, 7.6, 6), b.lit(colour, -0.55));
          b.fill(oval(0, 0, 6.8, 5.2), colour);
          for (const stripe of [-3, 1]) b.flick(stripe, -4.5, 1.2, 9, 1.6, b.lit(colour, 0.8));
        });
    });
    b.cut('-21 -74,-25 -56,-24 -8', 4.5, '#fffdf0', 0.85);
    b.cut('25 -62,26 -36,25 -8', 2, '#fffdf0', 0.5);
    b.key(body, 1.4, '#d8f0e8');
    b.solid('-21 -80!,-21 -89!,-5 -91!,-7 -98,0 -102,7 -98,5 -91!,21 -89!,21 -80!', METALS.brass);
    const words = name.split(' ');
    b.flat(oval(0, -28, 24, 4 + words.length * 6), ENAMEL);
    words.forEach((word, i) => sign(b, word, 0, -19.5 + i * 10 - words.length * 5, 10, '#8c1c2c', 36));
  });
}

function tin(b: Brush, x: number, y: number, [width, height]: Point, colour: Colour, name: string) {
  const body = rect(x - width / 2, y - height, width, height);
  b.shadow(move(body, 5, 0), 0.5);
  b.paint(body, (u, _) => b.lit(colour, 0.3 - 1.2 * abs((u - x) / width + 0.2)), { flow: PI / 2, drift: 1 });
  for (const level of [y - height + 2, y - 2]) metalRod(b, segment(x - width / 2, level, x + width / 2, level), 3);
  sign(b, name, x, y - height * 0.58, 11, ENAMEL, width - 7);
  flower(b, x, y - height * 0.3, height * 0.17, [ENAMEL, GILT]);
}

function shelfBoard(b: Brush, x: number, y: number, width: number) {
  b.shadow(rect(x, y, width, 24), 0.45);
  times(width / 12, (i) => {
    b.flat(arc(x + 6 + i * 12, y + 7, 6, 8, 0, PI, 9), ENAMEL, 0.5);
    b.dot(x + 6 + i * 12, y + 11, 1.2, MAHOGANY);
  });
  cabinetwork(b, rect(x, y, width, 8), '#a8482c', 0);
}

function parcel(b: Brush, width: number, height: number, colour: Colour, address: string) {
  const [x, y] = [-width / 2, -height / 2];
  b.paint(
    poly([
      [x, y],
      [x + 12, y - 13],
      [12 - x, y - 13],
      [-x, y],
    ]),
    b.lit(colour, 0.4),
  );
  b.paint(
    poly([
      [-x, y],
      [12 - x, y - 13],
      [12 - x, -y - 13],
      [-x, -y],
    ]),
    b.lit(colour, -0.4),
  );
  b.solid(rect(x, y, width, height), colour, { depth: 6, flow: 0.3 });
  b.flat(rect(x * 0.25, 3, width * 0.58, height * 0.38), ENAMEL, 0.5);
  write(b, address, x * 0.15, height * 0.33, height * 0.26, { fit: width * 0.5 });
  rope(
    b,
    poly([
      [x * 0.5, -y],
      [x * 0.5, y],
      [x * 0.5 + 12, y - 13],
      [x * 0.5, y],
    ]),
    2,
    ENAMEL,
  );
  rope(b, segment(x, -3, -x, -3), 2, ENAMEL);
  for (const angle of [-0.8, 2.3, 3.8]) b.flick(x * 0.5, -3, angle, 15, 2.2, ENAMEL, 0.6);
  b.flat(b.blob(x * 0.5, -3, 4.5), '#d02828');
}

function sack(b: Brush, colour: Colour, name: string, contents: () => unknown) {
  b.shadow(oval(22, -30, 70, 84), 0.4);
  const body = shape('-52 -92,-62 -40,-58 14,0 24,58 14,62 -40,52 -92,0 -100');
  b.solid(body, colour);
  for (const flow of [0.1, 1.6])
    b.carve(body, { flow, gap: 3.6, width: 0.22, colour: b.lit(colour, -0.5), alpha: 0.6 });
  for (const stripe of ['-50 -80,-56 -36,-52 14', '50 -80,56 -36,52 14']) b.line(stripe, 3.4, '#2858b8', 0.75);
  for (const crease of ['-30 -70,-36 -60,-38 -50', '20 -70,28 -60,32 -52', '-20 -22,6 -14,36 -24'])
    b.cut(crease, 2.6, b.lit(colour, -0.55));
  b.flat(oval(0, -96, 54, 17), b.lit(colour, -0.7));
  contents();
  b.solid('-58 -100,-30 -88,4 -85,34 -89,58 -100,61 -84,34 -70,0 -68,-36 -71,-61 -85', b.lit(colour, 0.2));
  writeAlong(b, name, '-50 -42,0 -34,50 -42', 21, { font: 'sign', colour: '#a01c28' });
}

export default scene(
  { colour: '#ffe4a8', shade: '#402868', ink: '#20122c', from: -2.7 },
  {
    wall(b) {
      planks(b, (u, v) => [-8 + v * 784, -8 + u * 700], 17, '#5c3c94', { nails: false });
      times(17, (column) =>
        times(9, (row) => {
          const [x, y] = [15 + column * 46.1, row * 50 + (column % 2) * 25];
          for (const angle of [-2.3, -PI / 2, -0.84]) b.flick(x, y + 8, angle, 15, 4.5, '#c898d0', 0, 0.7);
          b.dot(x, y + 12, 2, GILT);
        }),
      );
      b.shine(rect(-8, -8, 784, 700), (x, y) => 0.64 * sunbeams(x, y), '#ffb070');
    },
    postOfficeClock: (b) =>
      hung(b, 424, 104, 1, () => {
        cabinetwork(b, '-42 50!,42 50!,42 150!,26 172,0 186!,-26 172,-42 150!', MAHOGANY);
        mirrored(b, () => cabinetwork(b, '42 70!,62 72,60 92,50 98,50 114,42 122!', OAK));
        b.flat('-28 96!,28 96!,28 142,0 164,-28 142', '#241428');
        pendulum(b, 70, 64, 15);
        b.key('-28 96!,28 96!,28 142,0 164,-28 142', 2, GILT);
        cabinetwork(b, oval(0, 0, 86), MAHOGANY);
        times(32, (i) => b.dot(...polar(0, 0, (i / 32) * TAU, 78), 2, GILT));
        dial(b, 0, 66);
        sign(b, 'ULLASAY', -4, -17, 8, '#a82830');
      }),
    paintedClock: (b) =>
      hung(b, 190, 98, 1, () => {
        pendulum(b, 40, 122, 15);
        for (const [x, drop] of points('-28 128,-8 84')) {
          chain(b, x, 46, drop);
          b.at(x, drop + 38, 1, 0, () => turnedMetal(b, '7 0,8 3!,8 34!,2 39'));
        }
        b.paint('-50 52!,-50 -46!,-38 -46!,-28 -74,0 -86,28 -74,38 -46!,50 -46!,50 52!', '#f8e8bc', { vary: 0.07 });
        rose(b, 0, -62, 14);
        for (const at of points('-39 -35,39 -35,-39 42,39 42')) rose(b, ...at, 6);
        dial(b, 4, 39, { roman: false });
      }),
    delftClock: (b) =>
      hung(b, 291, 62, 1, () => {
        b.flat(
          times(96, (i) => polar(0, 0, (i / 96) * TAU, 40 + 3 * abs(sin((i * PI) / 8)))),
          '#2c58b0',
        );
        times(12, (i) => flower(b, ...polar(0, 0, ((i + 0.5) / 12) * TAU, 35), 5.5, [ENAMEL, GILT], { petals: 5 }));
        dial(b, 0, 26, { figures: '#1c3c94', roman: false });
      }),
    shipsClock: (b) =>
      hung(b, 298, 212, 1, () => {
        times(8, (i) =>
          b.at(0, 0, 1, (i / 8) * TAU + 0.2, () => b.solid('-3 -30!,-3 -52,-5.5 -62,0 -69,5.5 -62,3 -52,3 -30!', OAK)),
        );
        metalRod(b, arc(0, 0, 47, 47, 0, TAU + 0.1, 60), 9, METALS.copper);
        dial(b, 0, 33, { face: '#183860', figures: '#ffe8a0' });
      }),
    banjoClock: (b) =>
      hung(b, 538, 206, 0.92, () => {
        finial(b, 0, -32);
        cabinetwork(b, poly('-10 20,10 20,19 104,-19 104'), '#187868');
        mirrored(b, () => metalRod(b, '14 36,26 52,22 80,30 100', 2.6));
        times(5, (i) => flower(b, 0, 44 + i * 12, 4 + i * 0.6, [GILT, '#d82c48']));
        cabinetwork(b, '-36 102!,36 102!,36 152!,14 156,0 172!,-14 156,-36 152!', '#187868');
        paintedLugger(b, rect(-28, 109, 56, 36));
        dial(b, 0, 32);
      }),
    octagonClock: (b) =>
      hung(b, 556, 50, 1, () => {
        cabinetwork(b, poly(times(8, (i) => polar(0, 0, ((i + 0.5) / 8) * TAU, 44))), '#d83c2c');
        times(8, (i) => b.dot(...polar(0, 0, ((i + 0.5) / 8) * TAU, 37), 2.4, ENAMEL));
        dial(b, 0, 29, { roman: false });
      }),
    cuckooClock(b) {
      hung(b, 676, 160, 1, () => {
        pendulum(b, 70, 74, 11);
        for (const [x, drop] of points('-34 96,52 108')) {
          chain(b, x, 70, drop);
          const cone = move('0 0,9 8,9 26,0 44!,-9 26,-9 8', x, drop);
          b.solid(cone, OAK);
          for (const at of b.scatter(grow(cone, 0.8), 5, 5, 0.1)) b.cut(arc(...at, 3, 3, 0, PI, 7), 1.2, '#48241c');
        }
        cabinetwork(b, poly('-62 80,-62 -68,0 -128,62 -68,62 80'), OAK);
        times(8, (i) => b.line(segment(-62, -60 + i * 18, 62, -60 + i * 18), 1.2, WALNUT));
        b.paint('-38 -14!,-38 -68,0 -106,38 -68,38 -14!', '#78ccd8', { flow: rays(0, -30), vary: 0.3 });
        mirrored(b, () => {
          cabinetwork(b, poly('38 -14,38 -66,58 -74,58 -6'), '#e8d0a0');
          rose(b, 48, -42, 4.5);
          times(9, (_, t) => b.flat(oval(...between([6, -122], [80, -50], t), 6), ENAMEL));
          cabinetwork(b, poly('0 -146,90 -60,82 -50,0 -126'), MAHOGANY, 0.76);
          times(8, (i, t) =>
            leaf(
              b,
              ...along('60 0,60 50,44 78,4 84', t),
              (i % 2 ? 0.2 : -1.2) + t * 2,
              28,
              i % 2 ? '#58a048' : '#288058',
              { edge: 0.8, width: 0.55 },
            ),
          );
        });
        dial(b, 36, 35, { face: '#48241c', figures: ENAMEL });
        cabinetwork(b, poly('-26 -16,26 -16,14 -5,-44 -5'), MAHOGANY, 0);
      });
      b.at(676, 150, 1.26, -0.14, () => puffin(b));
      b.detail('puffin-cuckoo', rect(610, 52, 122, 110));
    },
    pigeonholes(b) {
      cabinetwork(b, rect(322, 346, 216, 340), OAK);
      times(6, (row) =>
        times(5, (column) => {
          const hole = rect(329 + column * 41.5, 354 + row * 52, 36, 46);
          const [x, y] = centre(hole);
          b.flat(hole, '#5c2820');
          b.clip(hole, () => {
            times(b.pick([1, 2, 3]), (i) =>
              b.at(x - 7 + i * 8, y + 8, 1, -1.4 + b.jitter(0.3), () =>
                envelope(b, 40, 2, { colour: b.pick([ENAMEL, '#e8c088', '#a8d0dc', '#f4b8b0']) }),
              ),
            );
            b.shadow(rect(x - 18, y - 23, 36, 9), 0.5);
          });
        }),
      );
      b.shade(rect(322, 346, 216, 340), (x, y) => 0.08 + 0.8 * near(430, 460, 90, 110)(x, y), { colour: '#6c2c28' });
    },
    shelves(b) {
      for (const x of [112, 538])
        planks(b, (u, v) => [x + v * (x < 300 ? 210 : 240), 408 + u * 280], 7, '#14585c', { nails: false });
      for (const y of [504, 594]) {
        shelfBoard(b, 106, y, 216);
        shelfBoard(b, 538, y, 240);
      }
      b.shadow(rect(552, 446, 224, 58), 0.4);
      sweetJar(b, 574, 504, 78, 'MINTS', ['#38b078', '#f0f8e0']);
      sweetJar(b, 628, 504, 78, 'CLOVE', ['#e02838', '#f86060']);
      sweetJar(b, 682, 504, 78, 'LEMON', ['#f8d838', '#c0dc48']);
      sweetJar(b, 736, 504, 78, 'VIOLET', ['#a868d8', '#f898c8']);
      tin(b, 566, 594, [40, 56], '#2858b8', 'SALT');
      tin(b, 752, 594, [44, 62], '#e07020', 'SNUFF');
      for (const x of [138, 162])
        b.at(x, 504, 0.9, 0, () => {
          b.solid('-8 -62!,18 -62!,16 -24,19 0!,8 0!,6 -3!,-22 0,-24 -10,-8 -22', '#8c4c2c');
          b.flat(rect(-9, -64, 28, 9), '#e8c890');
          times(5, (i) => b.flick(-9 - i * i * 0.3, -48 + i * 7, 0.2, 10, 1.6, ENAMEL));
        });
      tin(b, 702, 594, [42, 66], '#c02c48', 'MUSTARD');
      for (const [i, x] of [206, 234, 262, 292, 556, 584, 736, 762].entries())
        bottle(b, x, 678, 64, {
          liquid: nth(['#e03838', '#f8a828', '#3868d0', '#c868c0'], i),
          level: 0.6,
          tint: '#c8e8e0',
          density: 0.2,
        });
      tin(b, 204, 504, [42, 68], '#d02c2c', 'TEA');
      tin(b, 250, 504, [42, 54], '#2858b8', 'COCOA');
      tin(b, 296, 504, [40, 70], '#30904c', 'SYRUP');

      for (const [x, y] of points('604 579,636 579,668 579,620 553,652 553')) {
        const twine = b.pick(['#e8c890', '#d86048', '#78a8d0']);
        b.solid(oval(x, y, 15), twine);
        b.carve(oval(x, y, 15), {
          flow: rings(x + b.jitter(20), y - 18),
          gap: 3,
          width: 0.35,
          colour: b.lit(twine, -0.6),
        });
      }
    },
    steepleClock: (b) =>
      hung(b, 176, 408, 0.94, () => {
        cabinetwork(b, poly('-34 0,-34 -84,0 -128,34 -84,34 0'), OAK);
        mirrored(b, () => cabinetwork(b, poly('30 0,30 -86,35 -116,40 -86,40 0'), WALNUT));
        b.flat(rect(-24, -36, 48, 30), '#183860');
        rose(b, 0, -21, 10);
        dial(b, -68, 26);
      }),
    alarmClock: (b) =>
      hung(b, 272, 368, 1, () => {
        metalRod(b, arc(0, -44, 17, 18, PI, TAU), 2.6);
        mirrored(b, () => {
          metalRod(b, segment(16, 24, 26, 40), 4);
          b.at(19, -32, 1, 0.55, () => turnedMetal(b, '16 0,14 8,7 14,1 16,2 20'));
        });
        b.solid(oval(0, 0, 34), '#28a8a8');
        dial(b, 0, 26, { roman: false });
      }),
    chinaClock: (b) =>
      hung(b, 664, 408, 1, () => {
        b.solid('-72 -8!,-68 -22,-46 -32,-34 -66,0 -84,34 -66,46 -32,68 -22,72 -8!', '#a0d8b8', { depth: 10 });
        mirrored(b, () => rose(b, 48, -19, 7));
        metalPlate(b, rect(-76, -9, 152, 9));
        dial(b, -46, 28);
      }),
    clockShelves(b) {
      shelfBoard(b, 106, 408, 216);
      shelfBoard(b, 538, 408, 240);
    },
    longCaseClock: (b) =>
      hung(b, 58, 168, 1, () => {
        cabinetwork(b, rect(-46, 70, 92, 460), MAHOGANY);
        cabinetwork(b, '-33 420!,-33 116!,-18 108,0 96!,18 108,33 116!,33 420!', '#b85828');
        b.flat(oval(0, 214, 24, 50), '#241428');
        b.clip(oval(0, 214, 24, 50), () => pendulum(b, 164, 62, 16));
        b.key(oval(0, 214, 24, 50), 3, GILT);
        times(9, (i) => leaf(b, 0, 408 - i * 13, -PI / 2 + (i % 2 ? 0.8 : -0.8), 28, GILT, { edge: 0.6 }));
        flower(b, 0, 288, 15, [ENAMEL, GILT, WALNUT], { edge: 0.6 });
        shell(b, 'scallop', 0, 136, 17, GILT);
        cabinetwork(b, rect(-60, -96, 120, 160), MAHOGANY);
        cabinetwork(b, poly('-66 60,66 60,66 70,48 86,-48 86,-66 70'), WALNUT, 0);
        finial(b, 0, -112);
        mirrored(b, () => {
          cabinetwork(b, '66 -88!,66 -102!,44 -110,26 -132,12 -130,12 -116,0 -112!,0 -88!', '#b85828', 0);
          flower(b, 19, -123, 8, [GILT, MAHOGANY], { edge: 0.5 });
          finial(b, 58, -104);
          metalRod(b, segment(54, -84, 54, 58), 6);
        });
        b.paint(rect(-45, -40, 90, 94), '#288878');
        paintedLugger(b, '-40 -42!,-28 -72,0 -84,28 -72,40 -42!');
        for (const at of points('-37 -32,37 -32,-37 46,37 46')) flower(b, ...at, 6, [GILT, MAHOGANY]);
        dial(b, 7, 41);
      }),
    ownersTickets(b) {
      for (const [x, y, owner] of [
        [232, 148, 'Pilot'],
        [354, 228, 'Cooper'],
        [580, 76, 'Yule'],
        [752, 220, 'Baker'],
      ] as const)
        luggageLabel(b, x, y, 56, [owner]);
    },
    grille: (b) =>
      b.at(432, 0, 1, 0, () => {
        mirrored(b, () => {
          for (const x of [78, 93]) metalRod(b, segment(x, 372 + (x - 78) * 0.6, x, COUNTER_BACK), 2.8);
          for (const y of [440, 560, 664]) metalRod(b, segment(78, y, 108, y), 3);
          for (const y of [426, 454, 546, 574])
            metalRod(
              b,
              times(36, (_, t) => polar(93, y, t * 9 + y, 13 - t * 10)),
              2,
            );
          metalRod(b, segment(110, 372, 110, COUNTER_BACK + 4), 8);
          finial(b, 110, 366);
        });
        const arch = curve('-112 378,-60 344,0 334,60 344,112 378');
        metalPlate(b, ribbon(arch, 36));
        b.paint(ribbon(arch.slice(1, -1), 27), '#b01c28');
        writeAlong(b, 'POST OFFICE', move(arch, 0, 8), 22, {
          font: 'sign',
          colour: '#ffe498',
          spacing: 0.1,
        });
      }),
    counter(b) {
      wood(b, rect(-8, COUNTER_FRONT, 784, 200), '#641c24');
      times(5, (i) => {
        cabinetwork(b, rect(8 + i * 154, 812, 134, 160), MAHOGANY);
        b.key(rect(20 + i * 154, 824, 110, 150), 1.4, GILT);
      });
      planks(
        b,
        plane(`-8 ${COUNTER_BACK},776 ${COUNTER_BACK},776 ${COUNTER_FRONT},-8 ${COUNTER_FRONT}`),
        3,
        '#983828',
        { nails: false },
      );
      b.shine(poly('170 676,480 676,600 776,250 776'), 0.55);
      b.shade(poly('230 680,330 680,296 776,180 776'), 0.5);
      b.shade(rect(-8, COUNTER_BACK, 784, 40), (_, y) => 0.6 * step(COUNTER_BACK + 36, COUNTER_BACK, y), {
        flow: 0,
        colour: '#681820',
      });
      b.shadow(rect(-8, COUNTER_FRONT, 784, 32), 0.5);
      cabinetwork(b, rect(-8, COUNTER_FRONT, 784, 16), MAHOGANY, 0);
      metalPlate(b, rect(250, COUNTER_FRONT + 3, 330, 10));
      times(37, (i, t) => b.line(segment(lerp(254, 576, t), 779, lerp(254, 576, t), i % 3 ? 783 : 787), 0.8));
    },
    postmistress(b) {
      const aboveCounter = poly(`300 300,560 300,560 ${COUNTER_BACK},300 ${COUNTER_BACK}`);
      b.clip(aboveCounter, () =>
        figure(
          b,
          { ...CAST.rendall, extras: [] },
          {
            at: [440, 912],
            size: 490,
            pose: 'arms-folded',
            facing: -34,
            above: 2,
            head: { turn: -14, nod: 9, tilt: -5 },
            expression: 'stern',
            shadow: false,
          },
        ),
      );
    },
    windingKey: (b) =>
      b.at(458, 616, 1, -0.22, () => {
        chain(b, 0, -8, 6);
        metalRod(b, arc(0, 13, 10, 8, 0, TAU + 0.1), 3.4);
        metalRod(b, segment(0, 21, 0, 52), 3.6);
        metalPlate(b, poly('1 39,11 39,11 43,7 43,7 47,11 47,11 51,1 51'));
      }),
    counterGoods(b) {
      b.at(132, 752, [0.8, 0.5], 0, () => {
        b.at(-14, -8, 1, -0.3, () => envelope(b, 88, 3, { colour: '#a8d0dc' }));
        b.at(14, 14, 1, 0.16, () => envelope(b, 92, ['Mr A. Pask', 'Cradwell'], { colour: ENAMEL }));
      });
      b.at(44, 736, 0.9, 0, () => parcel(b, 96, 60, '#c89058', 'The Baker'));
      b.at(30, 688, 0.9, -0.06, () => parcel(b, 70, 42, '#78a0c0', 'Gunn'));
    },
    scales: (b) =>
      b.at(366, 742, 0.9, 0, () => {
        b.shadow(oval(18, 2, 62, 9), 0.5);
        cabinetwork(b, rect(-44, -10, 88, 12), WALNUT, 0);
        b.at(0, -9, 1, 0, () => turnedMetal(b, '14 0,5 8,3.5 30,6 36,3 42,3 74,5 80,0.5 90'));
        metalRod(b, segment(-38, -78, 38, -88), 3.6);
        for (const [x, y] of points('-38 -78,38 -88')) {
          for (const side of [-17, 17]) b.line(segment(x, y, x + side, y + 50), 1.2, GILT);
          if (x < 0) b.at(x - 3, y + 39, 0.4, 0, () => parcel(b, 62, 54, '#e87860', 'Yule'));
          else b.at(x, y + 50, 1, 0, () => turnedMetal(b, '7 0,7 11!,2 13,4 18', METALS.iron));
          b.solid(arc(x, y + 50, 20, 10, 0, PI), METALS.brass);
        }
      }),
    stoppedWatch: (b) =>
      b.at(658, 748, 1, 0, () => {
        const dome = shape('-78 -8!,-78 -110,-58 -166,0 -190,58 -166,78 -110,78 -8!,0 6');
        b.shadow(oval(22, 8, 100, 17), 0.55);
        b.solid(oval(0, 2, 90, 20), '#30243c');
        b.wash(dome, (x, _) => fade(mix('#285868', '#a8d8d8', (x / 80) ** 2), 0.8));
        b.paint(oval(0, -7, 78, 13), '#58308c');
        b.at(-24, -8, 1, -0.07, () => {
          times(7, (i) =>
            b.flat(
              rough(rotate(rect(-38, -112, 74, 110), (7 - i) * 0.026, [-38, 0]), 2.6, 16),
              i % 2 ? '#e8d8ac' : '#b89868',
              0.6,
            ),
          );
          const cover = rough(rect(-40, -112, 72, 110), 2, 22);
          b.paint(cover, (x, y) => mix('#f4e8c4', '#98884c', step(-4, 4, y + 46 + 16 * noise(x, y, 30)) * 0.6), {
            vary: 0.06,
          });
          sign(b, 'TIDES', -4, -84, 19, '#a82028', 62);
          times(6, (row) => [-33, -2].map((x) => scribble(b, x, -68 + row * 11, 25, 7, '#4c4868')));
        });
        metalRod(b, '62 -8,66 -70,56 -98,38 -94', 2.6);
        pocketWatch(b, 36, -42, 62, { time: [2, 50] });
        b.fill([...arc(36, -42, 26, 26, 0.1, PI - 0.3), [26, -38], [44, -35]], '#7c8c48', 0.55);
        times(40, () =>
          b.dot(
            ...polar(36, -42, b.random(-0.4, 2.8), b.random(26, 31)),
            b.random(0.8, 2.2),
            b.pick(['#48a888', '#286858', '#b87038']),
          ),
        );
        b.cut('-34 -174,-62 -144,-70 -100', 6, '#fffdf0', 0.9);
        b.cut('52 -158,70 -116,72 -60', 3, '#fffdf0', 0.6);
        b.key(dome, 2, '#e0f8f0');
        b.glow(0, -150, 70, '#c8e8e0', 0.7);
        b.at(0, -166, 1, 0, () => {
          b.flat(ribbon('-59 0,0 8,59 0', 10), CRAPE);
          mirrored(b, () => {
            b.solid('2 8!,20 20,38 38!,26 36!,22 46!,10 26', CRAPE);
            b.solid('0 6!,18 -12,38 -12,38 10,20 14', CRAPE);
            b.cut('6 3,20 -7,34 -7', 2, '#8c84b0');
          });
          b.solid(oval(0, 7, 7, 8), '#38304c');
        });
        b.detail('stopped-watch', rect(-88, -194, 176, 214));
      }),
    ida(b) {
      figure(b, CAST.ida, {
        at: [196, 1040],
        size: 540,
        pose: 'stand',
        facing: 150,
        above: 6,
        expression: 'smile',
        shadow: false,
        carry: false,
        adjust: { twist: 0, sway: -5, lean: 2 },
        head: { nod: -8, turn: -66, tilt: -2 },
        leftHand: { to: [90, 628], at: [26, 76, 8], grip: 'loose', palm: 'up', elbow: [0.5, -1, -0.1] },
        rightHand: { to: [326, 630], at: [-24, 76, 12], grip: 'loose', palm: 'up', elbow: [0.5, -1, -0.1] },
        behind({ leftHand, rightHand }) {
          b.glow(leftHand[0], leftHand[1] - 60, 110, '#ffa030', 0.5);
          sweetJar(b, leftHand[0], leftHand[1] - 15, 108, 'BARLEY SUGAR', ['#fcb020', '#ffd844', '#fc9018']);
          b.at(rightHand[0] - 6, rightHand[1] - 42, 0.92, -0.3, () => parcel(b, 84, 60, '#d09858', 'The Smith'));
        },
      });
    },
    smallCustomer(b) {
      const girl = islander('twin', 'girl');
      figure(
        b,
        {
          ...girl,
          build: { ...girl.build, height: 0.62 },
          top: { cloth: '#58a890', neck: 'collar', collar: ENAMEL },
          legs: { kind: 'skirt', cloth: checks('#e8d4a8', '#3868a8', 7), hem: 0.6 },
          hair: { colour: '#d8a050', style: 'plaits' },
          hat: { kind: 'tam', cloth: '#2878b8', trim: ENAMEL },
        },
        {
          at: [476, 1046],
          size: 540,
          pose: 'stand',
          facing: -152,
          head: { turn: 66, nod: -18 },
          expression: 'surprised',
          leftHand: { to: [412, 778], grip: 'flat', palm: 'down', at: [14, 76, 18], elbow: [0.8, -1, 0] },
          rightHand: { to: [516, 778], grip: 'flat', palm: 'down', at: [-18, 76, 12], elbow: [0.8, -1, 0] },
          shadow: false,
        },
      );
    },
    mailbag: (b) =>
      b.at(52, 968, 1.14, 0.1, () =>
        sack(b, '#d8c8a4', 'MAIL', () =>
          times(8, (i, t) =>
            b.at(lerp(-36, 36, (t * 3) % 1.1), -118 + i * 3.5, 1, b.jitter(1), () =>
              envelope(b, 54, 2, { colour: nth([ENAMEL, '#a8d0dc', '#f4b8b0', '#e8c088'], i) }),
            ),
          ),
        ),
      ),
    rhubarbBasket: (b) =>
      basket(b, 338, 1002, 176, {
        depth: 0.42,
        contents() {
          for (const [x, y, tone] of [
            [-6, -40, 0.55],
            [-30, -36, 0.64],
            [-56, -20, 0.74],
          ] as const)
            rhubarbLeaf(b, [x * 0.3 + 22, 10], [x, y], 44, tone);
          b.solid(rotate(oval(-22, 2, 24, 12), 0.2), ramp('#6c3020 #c07830 #f0b860'));
          for (const x of [-34, -24, -14]) b.flick(x, x * 0.2 - 3, 2, 13, 3, '#fce8b8');
          for (const at of points('20 -8,34 -5,12 0,27 3,39 3,2 8,16 8'))
            b.solid(oval(...at, 7, 8.5), b.pick([ENAMEL, '#e8b888']));
        },
      }),
    chandlery(b) {
      for (const [x, lean, bristle] of [
        [722, 0.1, '#e8b050'],
        [700, -0.1, '#e09058'],
      ] as const)
        b.at(x, 990, 1, lean, () => {
          wood(b, rect(-4, -150, 8, 150), OAK, { angle: PI / 2, knots: 0 });
          times(70, () =>
            b.flick(b.jitter(8), -126, -PI / 2 + b.jitter(0.28), b.random(66, 86), 2.6, b.lit(bristle, b.jitter(0.6))),
          );
          for (const y of [-138, -146]) b.line(segment(-12, y, 12, y), 3.4, '#2858b8');
        });
      points('604 888,660 892,724 902,574 918,630 922,686 926,752 926').forEach(([x, y], i) => {
        const ball = oval(x, y, 27);
        b.solid(ball, nth(['#20a888', '#3078d0', '#e89828', '#58b848'], i), { vary: 0.06 });
        b.fill(oval(x - 3, y - 3, 20), b.ink, 0.3);
        b.glow(x + 8, y + 9, 20, '#e0ffd0', 1);
        b.clip(ball, () => {
          for (const { corners } of b.cells(ball, 22)) b.key(corners, 1.6, '#e8c888');
        });
        b.cut(arc(x, y, 19, 19, 3.3, 4.5), 5, '#fffdf0');
      });
      planks(b, plane('540 932,780 932,780 972,540 972'), 2, '#388080', { worn: 0.6 });
    },
    afternoon(b) {
      const [middle, jar, dome] = [near(360, 460, 480, 520), near(90, 580, 90), near(660, 660, 120)];
      b.relight((x, y) => 0.36 + 0.34 * middle(x, y) + 0.5 * sunbeams(x, y) + 0.36 * jar(x, y) + 0.14 * dome(x, y), {
        colour: '#ffc060',
      });
      for (const [x, y] of b.scatter(rect(0, 250, 330, 420), 20))
        if (b.chance(sunbeams(x, y) * step(560, 440, y) * 0.6)) b.dot(x, y, b.random(0.5, 1.3), '#fff0c0', 0.8);
    },
  },
);
