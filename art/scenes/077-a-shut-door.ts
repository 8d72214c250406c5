import { BELONGINGS } from '../cast/belongings';
import { GRANNY_AT_EIGHTY_FOUR } from '../cast/granny-at-eighty-four';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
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
import { cloth, patterned } from '../motifs/cloth';
import { jug, plate } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { scribble, write } from '../motifs/lettering';
import { cobbles, drystoneWall, flagstones, stonework } from '../motifs/masonry';
import { tartan } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { sky } from '../motifs/sky';
import { stockingStitch } from '../motifs/stocking-stitch';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { block } from '../places/indoors/joinery';
import { assemble } from '../places/indoors/parts';
import { rod } from '../places/indoors/turnery';
import { view, type Face } from '../places/view';
import { woolBall, woolStrand } from '../props/wool-ball';
import { calico } from '../props/wreck-prints';

const INDIGO = '#263c88';
const GREEN = '#24a050';
const ORANGE = '#f47c24';
const IVORY = '#fdf0d0';
const RED = '#d82c2c';
const BLUE = '#2a62b8';
const RUST = ramp('#38142c #74242c #b4502a #e07c34 #fcb860');
const SEPIA = ramp('#301c1c #80502c #d0a468 #fcf0cc');

const ROOM = view({ target: [0, 0, 1.55], at: [440, 622], scale: 160, pitch: 33, distance: 13 });
const WALL = ROOM.face([0, 5.4, 0]);
const KIST = ROOM.moved([0.2, 0, 0], -17);
const FRONT = KIST.face([0, -0.9, 0]);
const END = KIST.face([1.5, 0, 0], [0, 1, 0]);
const LID = KIST.face([0, 0.9, 1.58], [1, 0, 0], [0, 0.26, 1]);
const STOOL = ROOM.moved([-1.98, -1.42, 0], 6);
/** The height of the blanket that fills the kist. */
const BEDDING = 1.4;

/** Seen from above, her full girth would make her all lap. */
const GRANNY: Person = { ...GRANNY_AT_EIGHTY_FOUR, build: { ...GRANNY_AT_EIGHTY_FOUR.build, girth: 1.16, stoop: 14 } };

/** Draws flat on a face, about u, v, at 160 units to the foot. */
function onFace(b: Brush, face: Face, [u, v]: Point, draw: () => void) {
  face.on(b, u, v, () => b.at(0, 0, 1 / 160, 0, draw));
}

function wornPaint(b: Brush, area: Point[], colour: Colour) {
  b.paint(area, colour, { flow: 0.16, vary: 0.18 });
  b.carve(area, {
    flow: 0.16,
    gap: 5,
    length: 24,
    colour: b.lit(colour, 0.5),
    width: (x, y) => 0.8 * (noise(x, y, 70, 14) - 0.35),
  });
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
  b.shadow(move(grow(cover, 1.05), 3, 0), 0.55);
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

/** An overlapping row whose lower edges rest on the blanket at `depth`, leaning back at `slope` radians. */
function proppedLetters(b: Brush, depth: number, slope: number, first: number) {
  const row = KIST.face([0, depth, BEDDING], [1, 0, 0], [0, cos(slope), sin(slope)]);
  b.shadow(KIST.floor(BEDDING).map(move(poly('-1.4 -0.07,0.3 -0.07,0.46 0.3,-1.4 0.3'), 0, depth)), 0.7);
  times(4, (i, t) =>
    onFace(b, row, [lerp(0.26, -0.5, t), 0.53 + b.jitter(0.02)], () =>
      b.at(0, 0, 0.82, b.jitter(0.13), () => foreignLetter(b, first + i, i === 3 ? 2 : 1)),
    ),
  );
}

/** A pile lying flat, from its far right corner. */
function tiedBundle(b: Brush, [x, y]: Point) {
  const thickness = 0.24;
  const top = KIST.floor(BEDDING + thickness);
  b.shadow(KIST.floor(BEDDING).rect(x - 0.88, y - 0.62, 1, 0.66), 0.7);
  times(9, (i, t) =>
    onFace(b, KIST.floor(BEDDING + t * thickness), [x + b.jitter(0.02), y], () =>
      b.at(0, 0, 0.8, b.jitter(0.03), () => foreignLetter(b, 6 + i)),
    ),
  );
  const tape = x - 0.68;
  const edge = top.point(tape, y - 0.53);
  b.line([top.point(tape, y), edge], 7, BLUE);
  b.line([edge, KIST.point(tape, y - 0.54, BEDDING)], 7, INDIGO);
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
    const faded = (draw: () => void) => b.recolour((colour) => mix(colour, SEPIA(lightness(colour)), 0.45), draw);
    const sunniva = (x: number, sway: number) =>
      faded(() =>
        figure(b, sister({ colour: '#7c4828', style: 'bun' }, 0.97), {
          at: [x, 302],
          size: 390,
          pose: 'hands-clasped',
          facing: -6,
          head: { turn: -20, tilt: sway, nod: -6 },
          expression: 'laugh',
          shadow: false,
        }),
      );
    const backcloth = b.snapshot();
    for (const [x, tilt] of points('50 8,39 0')) {
      sunniva(x, tilt);
      b.wash(plateArea, (u, v) => fade(backcloth(u, v), 0.36 + 0.25 * noise(u, v, 60, 1.5)), 0.5);
    }
    sunniva(27, -8);
    const exposed = b.snapshot();
    b.wash(plateArea, (x, y) => fade(exposed(x - 5 - 4 * noise(x, y, 60, 1.5), y), 0.14 + 0.3 * step(34, 60, x)), 0.5);
    faded(() =>
      figure(b, sister({ colour: '#4c2c20', style: 'bun' }, 1), {
        at: [-46, 308],
        size: 390,
        pose: 'hands-clasped',
        facing: 18,
        expression: 'calm',
        shadow: false,
      }),
    );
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

function lace(b: Brush) {
  const fan = (radius: number) => arc(0, 0, radius * 0.78, radius, 0, PI, 40);
  b.paint(fan(116), '#1c2c6c', { edge: 0 });
  times(41, (_, t) => b.line([along(fan(22), t), along(fan(112), t)], 1, IVORY));
  for (const radius of [14, 22, 28, 36, 44, 76, 82, 90, 98, 106]) b.line(fan(radius), radius % 4 ? 3 : 1.2, IVORY);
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
}

/** Folded, with its middle at 590, 580. */
function jersey(b: Brush) {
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
      b.lit(row > 31 ? RUST(column % 2 ? 0.85 : 0.4) : jerseyYarn(column, row + 30), 0.25 - 0.6 * step(8, 13, column)),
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
}

function bolt(b: Brush) {
  b.shadow(rect(-70, -20, 146, 48), 0.5);
  b.shadow(rect(68, 2, 36, 12), 0.4);
  b.paint(rect(-68, -22, 136, 44), (x, y) => mix('#303448', RUST(0.4), step(0.1, 0.7, noise(x, y, 14))), {
    vary: 0.3,
  });
  for (const hole of points('-58 -14,58 -14,-58 14,58 14')) b.flat(oval(...hole, 4), RUST(0.6));
  metalRod(b, segment(-54, 0, 100, 0), 14, ramp('#24243c #7880a0 #e4e4e8'));
  for (const x of [-42, 32]) b.solid(rect(x, -17, 16, 34), METALS.iron);
  metalRod(b, segment(0, 0, 0, 28), 8, METALS.tin);
  b.solid(oval(0, 32, 10), METALS.tin);
}

function heartAndTulips(b: Brush) {
  for (const side of [-1, 1]) b.at(side * 34, 0, 0.9, (side * PI) / 2, () => paintedStem(b, '#4cc060'));
  const heart = shape('0 -26!,22 -48,48 -26,34 16,0 52!,-34 16,-48 -26,-22 -48');
  times(34, (_, t) => b.dot(...along(grow(heart, 1.17), t), 2.6, IVORY));
  b.paint(heart, RED);
  metalPlate(b, oval(0, 2, 16, 21), METALS.brass);
  b.dot(0, -3, 5);
  b.fill(poly('0 -4,5 13,-5 13'), b.ink);
}

/** The lane on the Brae, with the well where Sunniva met her sailor. */
function lane(b: Brush) {
  sky(b, rect(-8, -8, 300, 90), ramp('#48a0c0 #a8dcd0 #fce098'));
  b.paint(
    '-8 34!,70 26,170 50,300 60!,300 200!,-8 200!',
    (x, y) => mix('#6c9c40', '#e8b840', step(-0.5, 0.6, noise(x, y, 60, 14))),
    { edge: 0.4 },
  );
  drystoneWall(b, '-8 106,120 100,300 108', 24);
  cobbles(b, plane('-8 102,300 102,340 200,-40 200'), 15, 8, ramp('#784868 #d08860 #fcc878'));
  b.at(204, 116, 1.15, 0, () => {
    b.shadow(oval(30, 30, 46, 9), 0.5);
    b.line('-25 4,-24 -40,0 -58,24 -40,25 4', 3.4, '#382448');
    b.line(segment(0, -58, 0, -30), 1.4);
    b.solid(poly('-9 -30,9 -30,6 -14,-6 -14'), METALS.copper);
    b.flat(oval(0, 0, 30, 8), '#e8b090');
    b.flat(oval(0, 0, 23, 5), '#382448');
    stonework(b, (u, v) => [-30 * cos(u * PI), 32 * v + 8 * sin(u * PI)], 5, 3, ramp('#584070 #a87080 #f0b080'));
  });
}

export default scene(
  { colour: '#ffdc98', shade: '#38286c', ink: '#1c1430', from: -2.8 },
  {
    room(b) {
      stonework(b, WALL.surface(-4.4, 0, 8, 5.6), 13, 14, ramp('#a06c80 #d8a080 #f4c890 #fce8b8'));
      flagstones(b, ROOM.floor().surface(-4.6, -2.6, 8.4, 8), 7, 8, ramp('#542c50 #9c5050 #d08458 #f4c080'));
      const foot = WALL.point(0, 0)[1];
      b.shade(rect(-8, 300, 784, 260), (_x, y) => 0.55 * step(110, 0, abs(y - foot)));
    },
    window(b) {
      const opening = WALL.rect(-3.2, 2.42, 1.9, 2.2);
      b.paint(WALL.rect(-3.35, 2.35, 2.2, 2.2), '#fce0a0');
      b.clip(opening, () => lane(b));
      wood(b, WALL.rect(-2.32, 2.42, 0.05, 2.2), IVORY);
      b.key(opening, 6, INDIGO);
      b.shadow(WALL.rect(-3.4, 1.95, 2.4, 0.3), 0.5);
      assemble(ROOM, [
        block(
          b,
          ROOM,
          [
            [-3.45, -1.05],
            [5.2, 5.4],
            [2.25, 2.35],
          ],
          '#e8a050',
        ),
      ]);
      for (const curtain of [loft('-20 -10,54 -10', '-14 206,20 210'), loft('256 -10,318 -10', '288 206,322 202')])
        cloth(b, curtain, calico('sprigsOnGreen', 46), { folds: 3 });
    },
    plateRack(b) {
      wood(b, WALL.rect(-0.8, 2.5, 1.66, 2.2), '#8c3428');
      for (const [level, plates] of [
        [
          3.5,
          [
            [-0.5, BLUE],
            [0.03, RED],
            [0.56, GREEN],
          ],
        ],
        [
          2.66,
          [
            [-0.5, GREEN],
            [0.03, BLUE],
          ],
        ],
      ] as const) {
        assemble(ROOM, [
          block(
            b,
            ROOM,
            [
              [-0.84, 0.9],
              [5.2, 5.4],
              [level - 0.06, level],
            ],
            '#d8904c',
          ),
        ]);
        for (const [u, accent] of plates) {
          const [x, y] = WALL.point(u, level, 0.1);
          b.shadow(oval(x + 8, y - 30, 32), 0.6);
          plate(b, x, y - 31, 32, {
            accent,
            middle: accent === BLUE ? 'ship' : 'flower',
            border: accent === BLUE ? 'lattice' : 'sprigs',
          });
        }
      }
      jug(b, ...WALL.point(0.56, 2.66, 0.14), 56, { accent: BLUE, pattern: 'bands' });
    },
    hanks(b) {
      [RED, '#f0b830', GREEN, BLUE, '#e87090'].forEach((dye, i) =>
        b.at(...WALL.point(-0.66 + i * 0.34, 2.3), b.random(0.9, 1.1), b.jitter(0.06), () => {
          b.shadow(oval(10, 46, 13, 42), 0.45);
          b.key(oval(0, 8, 6, 10), 5, dye);
          times(5, (twist) =>
            b.at(0, 76 - twist * 13, 1, 0.7, () =>
              b.solid(oval(0, 0, 8, 16), dye, { flow: PI / 2, gap: 2, vary: 0.35, edge: 0.6 }),
            ),
          );
          b.solid(oval(0, 2, 4), '#8c5430');
        }),
      );
    },
    shutDoor(b) {
      wood(b, WALL.rect(1.04, 0, 2.8, 6), '#b86838', { angle: PI / 2 });
      const boards = WALL.surface(1.2, 0.03, 2.4, 6);
      planks(b, (u, v) => boards(v, u), 6, '#4878b8', { worn: 0.2 });
      for (const level of [0.7, 2.55]) {
        b.shadow(WALL.rect(1.26, level - 0.08, 2.3, 0.4), 0.5);
        wood(b, WALL.rect(1.24, level, 2.3, 0.4), '#5888c4');
      }
      onFace(b, WALL, [1.6, 2.75], () => {
        metalPlate(b, poly('0 -30,24 0,0 30,-24 0'), METALS.iron);
        metalRod(b, arc(0, 22, 22, 24, 0, TAU), 8, METALS.brass);
        b.solid(oval(0, 0, 8), METALS.brass);
      });
      onFace(b, WALL, [1.66, 3.6], () => {
        b.fill(rect(-56, -24, 112, 48), '#88b0dc', 0.6);
        for (const hole of points('-46 -14,46 -14,-46 14,46 14')) b.flat(oval(...hole, 4.4), INDIGO, 0.6);
      });
    },
    apronOnItsNail(b) {
      const apron = loft('716 56,732 56', '664 232,716 250,776 236');
      b.shadow(move(patch(apron), 12, 6), 0.5);
      b.key(oval(724, 42, 7, 18), 3, IVORY);
      cloth(b, apron, calico('rosesOnRed', 52), { folds: 4 });
      b.solid(oval(724, 26, 5), METALS.brass);
    },
    ragRug(b) {
      const middle = ROOM.point(-0.2, 0);
      times(20, (ring) => {
        const course = ROOM.floor().map(arc(-0.2, 0, 3.4 - ring * 0.13, 2.8 - ring * 0.13, 0, TAU, 160));
        const colour = nth(['#207858', '#b8342c', '#d8602c', '#e8c898', '#3868a8', '#8c2440', '#e8a030'], ring);
        b.fill(course, b.lit(colour, -0.55));
        times(lengthOf(course) / 8, (_, t) =>
          b.flick(
            ...between(along(course, t), middle, 0.01),
            heading(course, t) - 0.6,
            18,
            7,
            b.lit(b.chance(0.1) ? IVORY : colour, b.jitter(0.3)),
          ),
        );
      });
    },
    granny(b) {
      const [x, y] = ROOM.point(-2.7, 3.5);
      b.shadow(oval(x + 50, y - 4, 120, 36), 0.45);
      const { leftHand } = figure(b, GRANNY, {
        at: [x, y],
        size: ROOM.scaleAt([-2.7, 3.5, 0]) * 4.9,
        pose: 'knit',
        seat: 'chair',
        facing: 54,
        above: 20,
        head: { nod: -18, turn: -20, tilt: -4 },
        expression: 'intent',
        holdsInBoth: BELONGINGS.knitting,
        adjust: {
          hips: [0, 33, 0],
          leftHand: { at: [4, 47, 14], grip: 'pinch', elbow: [0.5, -1, -0.3] },
          rightHand: { at: [-4, 47, 14], grip: 'pinch', elbow: [0.5, -1, -0.3] },
          leftFoot: { at: [2.6, 5.5, 21], heel: 25, splay: -4 },
          rightFoot: { at: [-2.6, 5.5, 18], heel: 30, splay: -4 },
        },
      });
      woolStrand(b, curve(`${leftHand[0] - 12} ${leftHand[1] + 20},150 450,110 580,70 610,100 640,56 660`), 1.8, BLUE);
      b.shadow(oval(70, 672, 32, 11), 0.55);
      woolBall(b, 52, 658, 22, BLUE);
    },
    lid(b) {
      b.shadow(KIST.floor().map(poly('-1.6 -1.05,1.6 -1.1,4 0.4,4 3.4,0 2.4')), 0.5);
      wood(b, LID.rect(-1.55, 0, 3.1, 1.86, -0.14), '#b85428');
      wood(b, LID.rect(-1.55, 0, 3.1, 1.84), '#e8903c', { angle: 0.16 });
      wornPaint(b, LID.rect(-1.49, 0.05, 2.98, 1.73), INDIGO);
      const panel = LID.rect(-1.36, 0.18, 2.72, 1.47);
      wornPaint(b, panel, '#126860');
      b.key(panel, 4, ORANGE);
      for (const spot of patch(LID.surface(-1.425, 0.115, 2.85, 1.6), 0, 0, 1, 1, 22)) b.dot(...spot, 2.8, IVORY);
      for (const u of [-1.02, 1.02])
        onFace(b, LID, [u, 0.9], () => b.at(0, 102, 1, 0, () => paintedStem(b, '#74c454')));
    },
    portrait(b) {
      onFace(b, LID, [0, 0.9], () =>
        b.at(0, 0, 0.95, 0, () => {
          likeness(b);
          bow(b, [0, -134], 0.95);
        }),
      );
    },
    hollow(b) {
      const rim = KIST.floor(1.55);
      const mouth = rim.rect(-1.42, -0.82, 2.84, 1.64);
      wood(b, rim.rect(-1.5, -0.9, 3, 1.8), '#f0b060', { angle: 0.16 });
      wood(b, mouth, '#582830');
      b.clip(mouth, () => {
        const back = KIST.face([0, 0.82, 0]);
        planks(b, back.surface(-1.42, 0.75, 2.84, 0.8), 3, '#b86030');
        const blanket = KIST.floor(BEDDING).rect(-1.42, -0.82, 2.84, 1.64);
        patterned(
          b,
          blanket,
          tartan([
            ['#c03030', 20],
            ['#782040', 12],
            ['#f0b040', 3],
          ]),
          0.16,
        );
        b.key(blanket, 12, b.ink, 0.4);
      });
    },
    letters(b) {
      const aboveTheRim = [
        FRONT.point(-2.2, 1.61),
        FRONT.point(1.42, 1.61),
        LID.point(1.42, 0),
        LID.point(1.42, 1),
        LID.point(-2.2, 1),
      ];
      b.clip(aboveTheRim, () => {
        proppedLetters(b, 0.36, 0.6, 4);
        proppedLetters(b, -0.08, 0.42, 7);
        proppedLetters(b, -0.56, 0.2, 3);
        tiedBundle(b, [1.3, 0.68]);
        for (const rise of [0, 0.015, 0.03])
          onFace(b, KIST.floor(BEDDING + rise), [0.8, -0.24], () => b.at(0, 0, [0.88, 1.25], -0.1, () => bolt(b)));
      });
    },
    paintedSides(b) {
      b.paint(END.rect(-0.9, 0, 1.8, 1.55), b.lit(INDIGO, -0.3), { flow: -1.1 });
      b.key(END.rect(-0.7, 0.34, 1.4, 1.02), 3, '#b85428');
      metalRod(
        b,
        curve('-0.3 1.05,-0.24 0.8,0.24 0.8,0.3 1.05').map(([u, v]) => END.point(u, v, 0.04)),
        5,
        METALS.brass,
      );
      wornPaint(b, FRONT.rect(-1.5, 0, 3, 1.55), '#2848a0');
      wood(b, END.rect(-0.94, 0, 1.88, 0.18, 0.04), '#8c3428', { angle: -1.1 });
      wood(b, FRONT.rect(-1.54, 0, 3.08, 0.2, 0.04), '#d8582c', { angle: 0.17, worn: 0.3 });
      times(24, (i) =>
        b.fill(FRONT.map(move(poly('0 0,0.125 0,0.0625 -0.15'), i / 8 - 1.5, 1.54)), i % 2 ? ORANGE : IVORY),
      );
      onFace(b, FRONT, [0, 0.76], () => heartAndTulips(b));
    },
    lace: (b) => onFace(b, FRONT, [0.96, 1.61], () => b.at(0, 0, 0.8, 0, () => lace(b))),
    stool(b) {
      b.shadow(STOOL.floor().rect(-0.7, -0.9, 1.5, 1.5), 0.5);
      const legs = points('-0.5 0.55,0.5 0.55,-0.5 -0.6,0.5 -0.6').map(([x, y]) =>
        rod(
          b,
          STOOL,
          [
            [x * 1.2, y * 1.2, 0],
            [x, y, 0.78],
          ],
          0.13,
          '#c87838',
        ),
      );
      assemble(STOOL, [
        ...legs,
        block(
          b,
          STOOL,
          [
            [-0.68, 0.68],
            [-0.78, 0.78],
            [0.78, 0.9],
          ],
          '#289068',
        ),
      ]);
    },
    jersey: (b) =>
      onFace(b, STOOL.floor(1), [0, 0], () =>
        b.at(0, 0, [0.88, 0.98], 0, () =>
          b.skewed([0, 0], [1, -0.1], [0.22, 1], () => b.at(-590, -580, 1, 0, () => jersey(b))),
        ),
      ),
    lowSun(b) {
      const shaft = fromPath('-20 330,300 520,480 700');
      const panes = [
        '330 250,480 280,460 560,300 520',
        '498 284,690 330,670 600,478 562',
        '560 40,660 70,650 250,552 226',
      ].map((pane) => fromEdge(poly(pane)));
      const sunlit = (x: number, y: number) => step(12, -12, min(...panes.map((pane) => pane(x, y))));
      const onPortrait = near(...LID.point(0, 0.9), 130);
      const outside = near(160, 80, 170, 130);
      const onJersey = near(110, 800, 170);
      b.relight(
        (x, y) =>
          0.6 +
          max(
            0.62 * step(300, 60, shaft(x, y)),
            0.6 * outside(x, y),
            0.8 * sunlit(x, y) - 0.3 * onPortrait(x, y),
            0.6 * onPortrait(x, y),
            0.55 * onJersey(x, y),
          ),
      );
    },
  },
);
