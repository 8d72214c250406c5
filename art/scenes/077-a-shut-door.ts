import { BELONGINGS } from '../cast/belongings';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Colour } from '../medium/colour';
import { fromEdge, fromPath, near, rays, rings } from '../medium/fields';
import { abs, cos, floor, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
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
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { patterned } from '../motifs/cloth';
import { jug, plate } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { scribble, write } from '../motifs/lettering';
import { cobbles, flagstones, stonework } from '../motifs/masonry';
import { tartan } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { sky, sun } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { stockingStitch } from '../props/stocking-stitch';
import { woolBall, woolStrand } from '../props/wool-ball';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';

const INDIGO = '#263c88';
const GREEN = '#24a050';
const ORANGE = '#f47c24';
const IVORY = '#fdf0d0';
const RED = '#d82c2c';
const BLUE = '#2a62b8';
const RUST = ramp('#38142c #74242c #b4502a #e07c34 #fcb860');
const SEPIA = ramp('#301c1c #80502c #d0a468 #fcf0cc');

const LID = plane('268 62,780 92,738 440,222 398');
const MOUTH = plane('222 398,738 440,672 728,70 648');
const FRONT = plane('70 648,672 728,656 938,92 838');
const END = plane('672 728,738 440,728 650,656 938');

/** Draws on a face of the kist as though it were flat and `width` by `height`, with 0, 0 at u, v. */
function onFace(b: Brush, face: Surface, [u, v]: Point, [width, height]: Point, draw: () => void) {
  const [x, y] = face(u, v);
  const away = ([toX, toY]: Point): Point => [toX - x, toY - y];
  b.skewed([x, y], away(face(u + 1 / width, v)), away(face(u, v + 1 / height)), draw);
}

function tulip(b: Brush, at: Point, size: number, lean: number, colour: Colour) {
  b.at(...at, size, lean, () => {
    b.fill('0 -26!,8 -12,0 4,-8 -12', IVORY);
    for (const side of [-1, 1]) {
      b.fill(`0 6!,${13 * side} -2,${16 * side} -24!,${3 * side} -12`, colour);
      b.flick(6 * side, -3, -PI / 2 + side * 0.4, 12, 2, IVORY);
    }
  });
}

/** The painter's flowering stem, 200 tall, growing from 0, 0. */
function paintedStem(b: Brush, green: Colour) {
  b.line('0 0,4 -60,-3 -120,0 -176', 3, green);
  for (const side of [-1, 1]) {
    for (const y of [-4, -66, -140]) leaf(b, 0, y, -PI / 2 + side * 0.95, 40, green, { edge: 0 });
    b.line(`0 -84,${side * 22} -96,${side * 32} -116`, 2, green);
    tulip(b, [side * 32, -116], 0.72, side * 0.4, RED);
    times(4, (i) => b.dot(side * (30 + 6 * sin(i)), -42 - i * 8, 3 - i * 0.4, IVORY));
  }
  flower(b, 1, -50, 22, [ORANGE, IVORY, RED], { petals: 8 });
  tulip(b, [0, -174], 1.2, 0, ORANGE);
}

function parrot(b: Brush, body: Colour, wing: Colour) {
  b.line('-14 9,0 8,14 10', 1.8, '#603020');
  b.flat('2 4!,12 20!,6 19!,-2 6!', BLUE, 0.3);
  b.flat('-5 -17,2 -15,6 -4,5 8,-2 7,-7 -3,-8 -11', body, 0.3);
  b.flat('0 -7,6 -4,9 11!,0 3', wing, 0.3);
  b.cut('0 -3,3 -2,7 -2', 2.2, '#fcd030');
  b.flat('-7 -15!,-12 -13,-11 -7!,-7 -10!', '#fcd030', 0.3);
  b.dot(-4, -12.5, 2.2, IVORY);
  b.dot(-4.2, -12.5, 1);
}

function palm(b: Brush) {
  b.dot(8, 6, 6, '#fce060');
  b.fill(rect(-15, 10, 30, 9), BLUE);
  b.fill('-14 18!,-4 12,10 18!', IVORY);
  b.line('-4 15,-4 4,0 -8', 2.6, '#582820');
  for (const tip of ['-14 -2', '-14 -11', '-5 -19', '8 -18', '14 -10', '12 0'])
    b.cut([[0, -8], ...move([between([0, -8], nth(points(tip), 0), 0.55)], 0, -3), ...points(tip)], 4.4, '#0c6838');
}

function ship(b: Brush) {
  b.fill(rect(-15, 11, 30, 8), '#14407c');
  b.line(segment(0, -17, 0, 8), 1);
  b.fill('-1 -14!,-1 5!,-13 5!,-9 -5', IVORY);
  b.fill('1 -13!,9 -4,13 5!,1 4!,3 -4', IVORY);
  b.fill(poly('0 -18,7 -16,0 -14'), '#fcd030');
  b.fill('-13 7!,14 6!,8 13!,-10 13!', '#401c20');
  for (const x of [-9, 0, 9]) b.flick(x - 3, 16, 0, 7, 1.4, IVORY, 0.5);
}

const STAMPS: readonly (readonly [ground: Colour, device: (b: Brush) => void])[] = [
  ['#fcc838', (b) => parrot(b, GREEN, RED)],
  ['#e83c70', ship],
  [ORANGE, palm],
  ['#40c4c0', (b) => parrot(b, RED, GREEN)],
  ['#7444b4', ship],
  ['#f898b0', palm],
  [GREEN, ship],
];

/** An envelope 170 by 104, with its stamped corner at 0, 0. */
function foreignLetter(b: Brush, index: number, stamps = 2) {
  const cover = rect(-170, 0, 170, 104);
  b.shadow(grow(cover, 1.04), 0.4);
  b.paint(cover, nth([IVORY, '#ecc484', '#b8d8ec', '#fcc8b8', '#fff8e8'], index), { vary: 0.05, edge: 0.8 });
  write(b, 'Yule', -104, 68, 19, { font: 'copperplate', colour: '#402c58', align: 'centre' });
  scribble(b, -140, 86, 76, 9, '#402c58');
  times(stamps, (i) =>
    b.at(-25 - i * 42, 28, 1.05, b.jitter(0.08), () => {
      const [ground, device] = nth(STAMPS, index + i * 2);
      const margin: Surface = (u, v) => [u * 35 - 17.5, v * 43 - 21.5];
      b.fill(patch(margin), '#fffdf4');
      for (const tooth of patch(margin, 0, 0, 1, 1, 9)) b.dot(...tooth, 1, '#9c7c68');
      b.fill(rect(-15, -19, 30, 38), ground);
      device(b);
    }),
  );
  b.key(oval(-14 - 42 * stamps, 26, 14), 0.9, '#6c5478');
  times(3, (i) => b.line(move(curve('-146 20,-134 17,-122 22,-110 19'), 84 - 42 * stamps, i * 6), 0.9, '#6c5478'));
}

function sister(hair: Person['hair'], height: number): Person {
  return {
    ...CAST.grannyYule,
    build: { height, frame: 'woman' },
    face: { ears: 1.2 },
    hair,
    hat: undefined,
    carries: undefined,
  };
}

function likeness(b: Brush) {
  const plateArea = oval(0, 0, 92, 112);
  b.shadow(oval(13, 8, 110, 130), 0.6);
  b.solid(oval(0, 0, 110, 130), METALS.brass);
  for (const bead of arc(0, 0, 102, 122, 0, TAU, 56)) b.solid(oval(...bead, 4.6), '#f4c050', { edge: 0.5 });
  b.paint(plateArea, (x, y) => SEPIA(0.7 - hypot(x, y + 20) / 330), { flow: rings(0, 0) });
  b.clip(plateArea, () => {
    const sunniva = sister({ colour: '#a87038', style: 'plait' }, 0.97);
    b.recolour(
      (colour) => mix(colour, SEPIA(lightness(colour)), 0.45),
      () => {
        figure(b, sister({ colour: '#4c2c20', style: 'bun' }, 1), {
          at: [-38, 308],
          size: 390,
          pose: 'hands-clasped',
          facing: 18,
          expression: 'calm',
          shadow: false,
        });
        figure(b, sunniva, {
          at: [40, 302],
          size: 390,
          pose: 'hands-clasped',
          facing: -6,
          head: { turn: -26, tilt: -9, nod: -6 },
          expression: 'laugh',
          shadow: false,
        });
      },
    );
    const exposed = b.snapshot();
    b.wash(oval(56, -34, 46, 52), (x, y) => fade(exposed(x - 11, y + 1), 0.45 * step(52, 66, x)), 0.5);
    b.carve(oval(56, -46, 34, 38), {
      flow: 0.1,
      gap: 2.4,
      length: 22,
      width: 0.5,
      alpha: 0.6,
      colour: (x, y) => exposed(x - 14 * step(30, 64, x), y),
    });
  });
  b.key(plateArea, 2.4);
  b.detail('two-girls', oval(0, 0, 110, 130));
}

function jerseyYarn(column: number, row: number): Colour {
  const fromBand = abs(row - 21);
  if (abs((column % 8) - 4) + fromBand <= 3) return floor(column / 8) === 3 ? RED : BLUE;
  if (fromBand <= 6) return fromBand === 6 ? BLUE : IVORY;
  const fromCable = (column % 14) - 6;
  if (abs(fromCable) === 2) return RUST(0.26);
  if (abs(fromCable) < 2) return RUST((row + fromCable + 5) % 5 ? 0.78 : 0.38);
  return RUST((row + abs(fromCable)) % 5 < 2 ? 0.66 : 0.5);
}

function bow(b: Brush, at: Point, size: number) {
  const silk = ramp('#600c2c #d02438 #fc8068');
  for (const side of [-1, 1])
    b.at(...at, [side * size, size], side * 0.08, () => {
      for (const part of [
        shape('0 0!,22 8,52 10,66 24!,54 23!,52 32!,38 21,14 16'),
        shape('0 0!,18 -20,42 -22,44 -4,22 3'),
      ]) {
        b.shadow(move(part, 4 * side, 4), 0.5);
        b.solid(part, silk, { flow: rays(0, 0) });
      }
      b.cut('6 -2,22 -9,36 -10', 4, silk(0.1));
    });
  b.solid(oval(...at, 7 * size), silk);
}

export default scene(
  { colour: '#ffdc98', shade: '#38286c', ink: '#1c1430', from: -2.8 },
  {
    room(b) {
      stonework(b, plane('-8 -8,776 -8,776 400,-8 380'), 11, 11, ramp('#84587c #c8907c #ecbc8c #fce0b0'));
      flagstones(b, plane('-100 376,860 396,1200 980,-400 980'), 9, 8, ramp('#442c50 #8c5058 #c88460 #f4c080'));
      b.shade(rect(-8, -8, 784, 440), (x, y) => 0.25 + 0.4 * step(220, 380, y) * step(440, 385, y) + x / 2200);
    },
    window(b) {
      const opening = rect(20, 20, 190, 206);
      b.paint(rect(2, 4, 226, 238), '#fcd48c');
      b.clip(opening, () => {
        sky(b, rect(20, 20, 190, 140), ramp('#58a8b0 #f8d078 #f88c38'), { sun: [62, 124] });
        sun(b, 62, 124, 17);
        flyingBird(b, 'gull', 160, 52, 44, { pose: 'glide' });
        calm(b, rect(20, 150, 190, 50), ramp('#384888 #c8707c #fcc060'));
        cobbles(b, plane('10 188,220 182,260 232,-20 232'), 14, 5, ramp('#583060 #b86858 #f8b060'));
        b.line('140 180,141 136,165 118,189 136,190 180', 3.4, '#382448');
        b.line(segment(165, 118, 165, 146), 1.4);
        b.solid(poly('156 146,174 146,171 162,159 162'), METALS.copper);
        b.flat(oval(165, 176, 30, 6), '#382448');
        stonework(
          b,
          (u, v) => [165 - 30 * cos(u * PI), 176 + 32 * v + 6 * sin(u * PI)],
          5,
          3,
          ramp('#382448 #784868 #c87868'),
        );
      });
      for (const bar of [rect(111, 20, 7, 206), rect(20, 86, 190, 6)]) wood(b, bar, INDIGO);
      b.key(opening, 7, INDIGO);
      b.shadow(rect(-8, 244, 244, 22), 0.6);
      wood(b, rect(-8, 232, 248, 14), '#f0b060');
    },
    plateRack(b) {
      wood(b, rect(262, -8, 520, 110), '#7c3c2c');
      for (const [x, radius, accent, middle] of [
        [322, 38, BLUE, 'ship'],
        [396, 31, RED, 'flower'],
        [472, 40, GREEN, 'flower'],
        [552, 34, BLUE, 'flower'],
        [630, 38, RED, 'ship'],
      ] as const) {
        b.shadow(oval(x + 9, 62 - radius, radius), 0.6);
        plate(b, x, 60 - radius, radius, { accent, middle, border: middle === 'ship' ? 'lattice' : 'sprigs' });
      }
      jug(b, 716, 60, 58, { accent: BLUE, pattern: 'bands' });
      wood(b, rect(262, 58, 520, 10), '#b06838');
      wood(b, rect(262, -8, 12, 80), '#d8904c', { angle: PI / 2 });
      b.shadow(rect(274, -8, 510, 110), 0.18);
    },
    ragRug(b) {
      times(17, (ring) => {
        const course = arc(300, 880, 470 - ring * 19, 250 - ring * 13, 0, TAU, 160);
        const colour = nth(['#207858', '#b8342c', '#b8342c', '#e8c898', '#8c2440', '#d8602c'], ring);
        b.fill(course, b.lit(colour, -0.55));
        times(lengthOf(course) / 10, (_, t) =>
          b.flick(
            ...between(along(course, t), [300, 880], 0.01),
            heading(course, t) + 0.7,
            21,
            8,
            b.lit(b.chance(0.14) ? IVORY : colour, b.jitter(0.3)),
          ),
        );
      });
    },
    granny(b) {
      b.shadow(shape('60 490,150 456,260 470,260 560,130 560'), 0.5);
      const { leftHand } = figure(b, CAST.grannyYule, {
        at: [146, 474],
        size: 450,
        pose: 'knit',
        seat: 'chair',
        facing: -52,
        above: 14,
        head: { nod: -6 },
        expression: 'sad',
        holdsInBoth: BELONGINGS.knitting,
        adjust: {
          leftHand: { at: [5, 50, 19], grip: 'pinch', elbow: [0.7, -1, -0.3] },
          rightHand: { at: [-5, 50, 19], grip: 'pinch', elbow: [0.7, -1, -0.3] },
          leftFoot: { at: [5, 9, 25], heel: 25 },
          rightFoot: { at: [-5, 10, 22], heel: 30 },
        },
      });
      woolStrand(b, curve(`${leftHand[0] - 8} ${leftHand[1] + 20},44 400,26 500,70 528,84 552,44 572`), 1.8, BLUE);
      b.shadow(oval(58, 590, 36, 12), 0.55);
      woolBall(b, 40, 572, 24, BLUE);
    },
    lid(b) {
      b.shadow(poly('84 846,650 968,776 968,776 300,700 500'), 0.75);
      wood(b, move(patch(LID), -11, -9), '#e8903c');
      b.paint(patch(LID), INDIGO, { flow: 0.07, vary: 0.2 });
      b.paint(patch(LID, 0.045, 0.07, 0.91, 0.86), '#12585c', { flow: 0.07, vary: 0.16 });
      b.key(patch(LID, 0.045, 0.07, 0.91, 0.86), 4, ORANGE);
      for (const spot of patch(LID, 0.022, 0.034, 0.956, 0.932, 22)) b.dot(...spot, 3, IVORY);
      for (const u of [0.165, 0.835]) onFace(b, LID, [u, 0.86], [470, 270], () => paintedStem(b, '#74c454'));
      for (const v of [0.34, 0.67]) b.line([LID(0, v), LID(1, v)], 1.4, b.ink, 0.55);
      b.carve(patch(LID), {
        flow: 0.07,
        gap: 5,
        length: 22,
        colour: '#d8a060',
        width: (x, y) => 0.9 * (noise(x, y, 60, 16) - 0.42),
      });
    },
    box(b) {
      wood(b, patch(MOUTH), '#e8a050');
      const hollow = patch(MOUTH, 0.025, 0.04, 0.95, 0.915);
      wood(b, hollow, '#a85428', { angle: 0.08 });
      b.clip(hollow, () => {
        const blanket = move(hollow, 22, 58);
        patterned(
          b,
          blanket,
          tartan([
            ['#14604c', 20],
            ['#202c5c', 14],
            ['#60b060', 3],
          ]),
          0.12,
        );
        b.key(blanket, 9, b.ink, 0.5);
        b.shadow(poly('232 408,254 466,110 700,80 650'), 0.7);
      });
      for (const u of [0.06, 0.92]) {
        metalPlate(
          b,
          [LID(u, 0.86), LID(u + 0.015, 0.8), LID(u + 0.03, 0.86), LID(u + 0.03, 1.12), LID(u, 1.12)],
          METALS.brass,
        );
        for (const v of [0.88, 0.95, 1.08]) b.dot(...LID(u + 0.015, v), 2.2);
      }
      b.paint(patch(END), b.lit(INDIGO, -0.4), { flow: -1.3 });
      b.key(patch(END, 0.12, 0.15, 0.76, 0.66), 3, '#b85428');
      metalRod(b, curve('692 700,694 738,708 690,708 640'), 5, METALS.brass);
      b.paint(patch(FRONT), (x) => b.lit('#2848a0', 0.15 - x / 1800), { flow: 0.15, vary: 0.2 });
      b.carve(patch(FRONT), {
        flow: 0.15,
        gap: 5,
        length: 24,
        colour: '#84a8dc',
        width: (x, y) => 0.8 * (noise(x, y, 70, 14) - 0.3),
      });
      wood(b, patch(FRONT, -0.012, 0.9, 1.024, 0.12), '#c8502c', { angle: 0.17, worn: 0.3 });
      times(30, (i) =>
        b.fill([FRONT(i / 30, 0.01), FRONT((i + 1) / 30, 0.01), FRONT((i + 0.5) / 30, 0.1)], i % 2 ? ORANGE : IVORY),
      );
    },
    paintedFront(b) {
      onFace(b, FRONT, [0.47, 0.52], [590, 200], () => {
        for (const side of [-1, 1]) b.at(side * 34, 0, 1.12, (side * PI) / 2, () => paintedStem(b, '#4cc060'));
        const heart = shape('0 -26!,22 -48,48 -26,34 16,0 52!,-34 16,-48 -26,-22 -48');
        times(34, (_, t) => b.dot(...along(grow(heart, 1.17), t), 2.6, IVORY));
        b.paint(heart, RED);
        metalPlate(b, oval(0, 2, 16, 21), METALS.brass);
        b.dot(0, -3, 5);
        b.fill(poly('0 -4,5 13,-5 13'), b.ink);
      });
    },
    portrait(b) {
      b.at(502, 268, 1.04, 0.07, () => {
        likeness(b);
        bow(b, [0, -138], 1.1);
      });
    },
    lace(b) {
      onFace(b, FRONT, [0.84, -0.06], [590, 200], () => {
        const fan = (radius: number) => arc(0, 0, radius * 0.78, radius, 0, PI, 40);
        b.paint(fan(116), '#1c2c6c', { edge: 0 });
        times(41, (_, t) => b.line([along(fan(22), t), along(fan(112), t)], 1, IVORY));
        for (const radius of [14, 22, 28, 36, 44, 76, 82, 90, 98, 106])
          b.line(fan(radius), radius % 4 ? 3 : 1.2, IVORY);
        for (const [radius, count, size] of [
          [60, 6, 13],
          [116, 13, 11],
        ] as const)
          times(count, (i) => {
            const at = along(fan(radius), (i + 0.5) / count);
            b.dot(...at, size, '#1c2c6c');
            for (const picot of arc(...at, size, size, 0, TAU, 11)) b.key(oval(...picot, 2.4), 1.2, IVORY);
            times(6, (petal) =>
              b.cut([at, polar(...at, (petal * TAU) / 6, 5), polar(...at, (petal * TAU) / 6, size - 1)], 4, IVORY),
            );
          });
      });
    },
    jersey(b) {
      const pressed = loft(curve('512 478,550 466,670 476,710 496'), curve('474 654,508 668,616 684,656 678'));
      const folded: Surface = (u, v) => {
        const [x, y] = pressed(u, v);
        return [x + (u - 0.5) * 6 * sin(v * PI), y - 6 * sin(u * PI) * sin(v * PI)];
      };
      b.shadow(move(patch(folded), 8, 26), 0.6);
      for (const drop of [20, 8])
        b.solid(
          ribbon(move(curve('478 650,514 668,616 682,658 674'), 0, drop), (t) => 22 * abs(sin(t * PI)) ** 0.25),
          RUST(0.5),
          { flow: 1.7, gap: 3, vary: 0.3 },
        );
      stockingStitch(b, folded, [41, 62], (column, row) =>
        b.lit(
          jerseyYarn(column, row),
          0.15 - 0.6 * step(32, 42, column) - 0.4 * step(4, -1, column) - 0.5 * step(55, 63, row),
        ),
      );
      b.key(patch(folded), 1.2);
      for (const sleeve of [
        loft(curve('494 566,530 588,570 604,622 612'), curve('480 626,520 638,566 642,614 644')),
        loft(curve('684 586,646 612,590 626,530 628'), curve('664 650,630 666,580 666,528 660')),
      ]) {
        const lengthwise: Surface = (u, v) => sleeve(v, u);
        b.shadow(move(patch(sleeve), 2, 7), 0.65);
        stockingStitch(b, lengthwise, [13, 40], (column, row) =>
          b.lit(
            row > 31 ? RUST(column % 2 ? 0.85 : 0.4) : jerseyYarn(column, row + 30),
            0.25 - 0.6 * step(8, 13, column),
          ),
        );
        b.key(patch(sleeve), 1.2);
      }
      const collar =
        (from: number): Surface =>
        (u, v) => [608 + lerp(32, 44, v) * cos(from + u * PI), 470 + 14 * sin(from + u * PI) + 18 * v];
      b.fill(oval(608, 474, 33, 16), RUST(0.1));
      b.clip(oval(608, 470, 33, 15), () =>
        stockingStitch(b, collar(PI), [24, 5], (column) => RUST(column % 3 ? 0.42 : 0.2)),
      );
      b.shadow(move(patch(collar(0)), 2, 6), 0.5);
      stockingStitch(b, collar(0), [24, 6], (column) => RUST(column % 3 ? 0.76 : 0.4));
      rope(b, arc(608, 470, 32, 14, 0, TAU), 5, RUST(0.7));
    },
    fanOfLetters(b) {
      b.clip(poly('0 380,600 380,600 700,0 626'), () => {
        for (const [count, reach, first] of [
          [8, 222, 1],
          [5, 152, 6],
        ] as const)
          times(count, (i, t) =>
            b.at(302, 640, [1, 0.94], 0, () =>
              b.at(0, 0, 1, lerp(-2.56, -0.92, t) + b.jitter(0.03), () =>
                b.at(reach + b.jitter(9), -48, 0.98, 0, () => foreignLetter(b, first + i, 1)),
              ),
            ),
          );
      });
      times(6, (i) => b.at(384 + b.jitter(5), 576 - i * 4, 1, 0.13 + b.jitter(0.04), () => foreignLetter(b, 9 + i)));
      b.paint(ribbon(curve('240 538,233 584,226 640,228 662'), 11), RED, { flow: 1.7 });
      bow(b, [235, 568], 0.62);
    },
    bolt(b) {
      b.at(444, 620, 0.84, -1.2, () => {
        b.shadow(rect(-62, -14, 142, 46), 0.6);
        b.paint(rect(-68, -22, 136, 44), (x, y) => mix('#303448', RUST(0.4), step(0.1, 0.7, noise(x, y, 14))), {
          vary: 0.3,
        });
        for (const hole of points('-58 -14,58 -14,-58 14,58 14')) b.flat(oval(...hole, 4), RUST(0.6));
        metalRod(b, segment(-54, 0, 100, 0), 14, ramp('#24243c #7880a0 #e4e4e8'));
        for (const x of [-42, 32]) b.solid(rect(x, -17, 16, 34), METALS.iron);
        metalRod(b, segment(0, 0, 0, 28), 8, METALS.tin);
        b.solid(oval(0, 32, 10), METALS.tin);
      });
    },
    fallenLetters(b) {
      b.at(350, 900, 1.25, 0.3, () => foreignLetter(b, 1));
      b.at(184, 832, 1.4, -0.2, () => foreignLetter(b, 0));
    },
    lowSun(b) {
      const shaft = fromPath('40 130,300 520,420 900');
      const panes = ['290 110,440 140,420 400,250 380', '456 142,660 190,640 424,436 402'].map((pane) =>
        fromEdge(poly(pane)),
      );
      const onLid = (x: number, y: number) => step(12, -12, min(...panes.map((pane) => pane(x, y))));
      const onPortrait = near(500, 250, 130);
      b.relight(
        (x, y) =>
          0.6 +
          max(0.68 * step(320, 60, shaft(x, y)), 0.85 * onLid(x, y) - 0.3 * onPortrait(x, y), 0.7 * onPortrait(x, y)),
      );
    },
  },
);
