import { islander } from '../cast/islanders';
import { checks, hoops } from '../figure/cloths';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, atan2, clamp, exp, floor, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  bounds,
  curve,
  heading,
  move,
  oval,
  patch,
  points,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { leaf } from '../motifs/foliage';
import { writeAlong } from '../motifs/lettering';
import { crag } from '../motifs/rock';
import { glitter, swell } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { foam, surf } from '../motifs/surf';
import { GRASSES, METALS, ROCKS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view, type Spot } from '../places/view';

const HORIZON = 606;
const SUN: Point = [612, 604];
const MIST = ramp('#20285c #3c4084 #6c5ca4 #a878b0 #e494a0 #fcb47c #ffdc94 #fff8d8');
const CLEAR_SKY = ramp('#2c88a8 #70c0bc #d0e4b8 #ffe498 #ffb860');
const BOTTLE_GREEN = ramp('#081c2c #0c3838 #125c4c #2c8c70 #90c8a8 #fff0d0');
const FLAX = ramp('#443c7c #84689c #d09498 #fcc890 #ffecb8 #fffce8');
const BARKED = ramp('#34183c #70243c #b43c2c #ec702c #ffb858');
const REEF = ramp('#080a1c #14142c #242444 #4c3c64 #c88070');
const HULL = ramp('#0c1030 #14204c #203c78 #4868a4 #e8a890');
const SPAR = ramp('#20122c #4c2430 #8c482c #e08c44 #ffdc98');
const WEED = ramp('#201424 #583418 #a86c1c #f0b848');
const SPINDRIFT = ramp('#4c7c98 #a8a8c8 #f8d0b8 #fff8e4');
const TARRED = '#281834';
const GOLD = '#f4bc48';

/** The ship's own space, in feet from the foot of her stem: x ahead, y to port and z up. */
const SHIP = view({ eye: [0, -55, 9], target: [0, 0, 9], at: [478, HORIZON], scale: 17 }).moved([0, 0, 0], -54);
const seen = (spot: Spot) => SHIP.point(...spot);
const foremast = (z: number): Spot => [-20 - z * 0.05, -z * 0.03, z];
const mainmast = (z: number): Spot => [-50 - z * 0.07, -z * 0.03, z];
const bowsprit = (t: number) => towards([1, 0, 11.4], [19.5, 0, 17.4], t);

/** A place on her starboard side: u from stern to stem, and v from the rail down to the water. */
function onSide(u: number, v: number): Spot {
  const fullness = (1 - max(0, (u - 0.55) / 0.45) ** lerp(3.2, 1.9, v)) * (1 - 0.4 * step(0.4, 0, u));
  const sheer = 8 + 11 * (u - 0.4) ** 2;
  return [lerp(-78, 0, u) + 4 * abs(1 - v) ** 1.8 * (u ** 6 - (1 - u) ** 6), -10.5 * fullness, sheer * (1 - v)];
}
const side: Surface = (u, v) => seen(onSide(u, v));
const strakeLine = (v: number, from = 0, to = 1) => times(60, (_, t) => side(lerp(from, to, t), v));
const WATERLINE = strakeLine(1);

const COOK: Person = {
  build: { height: 1, frame: 'man', girth: 1.35 },
  face: { whiskers: 'walrus', nose: 1.3 },
  hair: { colour: '#48281c', style: 'bald' },
  top: { cloth: '#faf3e2', rolledSleeves: true },
  legs: { kind: 'trousers', cloth: checks('#e8e4dc', '#3c5ca8') },
  apron: { cloth: '#faf3e2', bib: true },
};
const MASTER: Person = {
  build: { height: 0.92, frame: 'man' },
  face: { whiskers: 'pointed' },
  hair: { colour: '#d0ccd0', style: 'short' },
  hat: { kind: 'peaked', cloth: '#48485c' },
  top: { cloth: '#faf3e2' },
  coat: { cut: 'jacket', cloth: '#3c4460', buttons: GOLD },
  legs: { kind: 'trousers', cloth: '#48485c' },
};

const seaman = (seed: number, jersey: Colour, kind: 'man' | 'boy' = 'man'): Person => ({
  ...islander(seed, kind),
  top: { cloth: seed % 2 ? hoops(jersey, '#faf3e2', 6, 0.4) : jersey },
});

const aboard = (b: Brush, person: Person, spot: Spot, options: Omit<FigureOptions, 'at' | 'size'>) =>
  figure(b, person, {
    at: seen(spot),
    size: 5.9 * SHIP.scaleAt(spot),
    above: -4,
    wind: -0.6,
    shadow: false,
    ...options,
  });

/** The wind's line across the sheet: level low down, and lifting to the right aloft. */
const drift: Field = (x, y) => y + (x - 384) * 0.42 * step(680, 60, y) + 20 * noise(x, y, 240, 200);
const driftFlow: Field = (x, y) => atan2(drift(x, y) - drift(x + 1, y), drift(x, y + 1) - drift(x, y));

function tatters(x: number, y: number, layer: number) {
  const [u, v] = [x + layer * 431, drift(x, y) + layer * 170];
  return 0.62 * noise(u, v, 250, 96) + 0.3 * noise(u, v, 110, 32) + 0.12 * noise(u, v, 46, 12);
}

/** A rag of mist blown along `course`, in front of whatever is painted. */
function mistRag(b: Brush, course: string, depth: number, strength = 0.9) {
  const spine = curve(course);
  const [offSpine, { x: left, width }] = [fromPath(spine), bounds(spine)];
  const density: Field = (x, y) =>
    strength *
    step(0.05, 0.9, sin(PI * clamp((x - left) / width)) * (1 + 0.6 * tatters(x, y * 2, 7)) - offSpine(x, y) / depth);
  const tone: Field = (x, y) => 0.42 + x / 3000 + ((offSpine(x, y + 9) - offSpine(x, y - 9)) * (x - 300)) / 34000;
  const area = ribbon(spine, depth * 3);
  const pale = (level: number) => mix(MIST(level), '#e8e4f8', 0.42);
  b.wash(area, (x, y) => fade(pale(tone(x, y)), density(x, y) * 0.9));
  b.carve(area, {
    flow: driftFlow,
    gap: 3,
    length: 80,
    alpha: 0.6,
    colour: (x, y) => pale(tone(x, y) + b.random(0.25)),
    width: (x, y) => density(x, y) ** 0.5 * 0.5,
  });
}

interface Canvas {
  /** The two ends of the head, then of the foot. */
  readonly corners: readonly [Spot, Spot, Spot, Spot];
  /** How far the wind carries the cloth out of the flat. */
  readonly blown: (u: number, v: number) => Spot;
  readonly tone: Field;
  readonly cloths: number;
  readonly reefs?: readonly number[];
}

/** A sail with the dawn behind it, so that its seams and patches show dark. */
function sail(b: Brush, tones: Ramp, { corners, blown, tone, cloths, reefs = [] }: Canvas) {
  const canvas: Surface = (u, v) =>
    seen(plus(towards(towards(corners[0], corners[1], u), towards(corners[2], corners[3], u), v), blown(u, v)));
  const phase = b.random(90);
  const strain = (across: number, up: number, seed: number) =>
    noise(atan2(up, across) * 4.6 + seed, hypot(across, up) * 0.9) * step(0.95, 0.1, hypot(across, up));
  const level: Field = (u, v) => tone(u, v) + 0.15 * (strain(u, 1 - v, phase) + strain(1 - u, 1 - v, -phase));
  const outline = patch(canvas, 0, 0, 1, 1, 50);
  b.clip(outline, () => {
    times(70, (column) =>
      times(120, (row) =>
        b.fill(patch(canvas, column / 70, row / 120, 0.04, 0.03, 1), tones(level(column / 70, row / 120))),
      ),
    );
    times(cloths * 70, () => {
      const [u, v] = [b.random(), b.random(0.92)];
      b.cut(
        times(6, (_, t) => canvas(u, v + t * 0.08)),
        1.4,
        tones(level(u, v + 0.04) + b.jitter(0.09)),
      );
    });
    times(cloths, (i) => {
      b.fill(patch(canvas, i / cloths, 0, 1 / cloths, 1), tones(b.pick([0.3, 0.95])), b.random(0.14));
      b.line(
        times(24, (_, v) => canvas(i / cloths, v)),
        0.8,
        tones(0.15),
        0.55,
      );
    });
    const mend = patch(canvas, floor(b.random(1, cloths - 2)) / cloths, b.random(0.4, 0.6), 2 / cloths, 0.13);
    b.fill(mend, tones(0.3), 0.35);
    b.key(mend, 0.7, tones(0.1), 0.5);
    for (const v of reefs) {
      const band = times(cloths * 2, (_, u) => canvas(u, v));
      b.line(band, 2.6, tones(0.25), 0.45);
      for (const at of band) b.flick(...at, 2 + b.jitter(0.3), 10, 1.2, tones(0.08), 0.4);
    }
    b.key(outline, 6, tones(0.95), 0.55);
  });
  b.key(outline, 1.2, TARRED);
}

function spar(b: Brush, from: Spot, to: Spot, butt: number, tip = butt * 0.6) {
  const path = curve([seen(from), seen(to)]);
  const width = (t: number) => lerp(butt * SHIP.scaleAt(from), tip * SHIP.scaleAt(to), t);
  b.flat(ribbon(path, width), SPAR(0.28));
  b.fill(
    ribbon(move(path, width(1) * 0.2, width(1) * 0.16), (t) => width(t) * 0.5),
    SPAR(0.58),
  );
  b.cut(move(path, width(1) * 0.36, width(1) * 0.3), width(0.5) * 0.2, SPAR(0.95));
}

function cordage(b: Brush, from: Spot, to: Spot, sag = 0, width = 1.1) {
  b.line(
    times(20, (_, t) => seen(plus(towards(from, to, t), [0, 0, -sag * sin(t * PI)]))),
    width,
    TARRED,
  );
}

function shrouds(b: Brush, top: Spot, from: number, to: number) {
  const [head, foot] = [seen(top), SHIP.scaleAt(onSide(to, 0))];
  times(22, (_, t) =>
    b.line(
      [from, to].map((u) => between(side(u, 0), head, 0.1 + t * 0.82)),
      0.8,
      TARRED,
    ),
  );
  times(4, (_, t) => {
    const u = lerp(from, to, t);
    b.line([head, side(u, 0)], 1.4, TARRED);
    b.line([side(u, 0), side(u, 0.4)], 1.6, TARRED);
    for (const up of [0.02, 0.06]) b.flat(oval(...between(side(u, 0), head, up), foot * 0.22), SPAR(0.55));
  });
}

/** Black rock, rimmed by the dawn and crusted with barnacles. */
function tooth(b: Brush, outline: string, block: number) {
  const rock = rough(poly(outline), block * 0.12, block * 0.7);
  const { x, y, width, height } = bounds(rock);
  b.fill(rock, REEF(0.2));
  b.clip(rock, () => {
    crag(b, rock, REEF, { block: [block, block * 2.8], shear: 0.45 });
    b.clipOut(rough(move(rock, x > SUN[0] - 60 ? 1.5 : -1.5, block * 0.18), 2, 9), () => b.fill(rock, '#fcb078', 0.85));
    for (const [u, v] of b.scatter(rect(x, y + height * 0.4, width, height * 0.6), block * 0.22))
      if (noise(u, v, 34, 14) > 0.4)
        b.dot(u, v, block * b.random(0.03, 0.07), b.pick(['#b89888', '#786488', '#50487c']));
  });
}

function splash(b: Brush, x: number, y: number, height: number) {
  times(30, (_, nearness) => {
    const [throwOut, rise] = [b.jitter(height * 0.62), height * b.random(0.4, 1.15 - nearness * 0.45)];
    times(44, (__, t) =>
      b.dot(
        x + throwOut * (0.25 + t * t) + b.jitter(t * 5),
        y - rise * sin(t * 1.9) + b.jitter(t * 6),
        lerp(3.6, 0.5, t ** 0.5),
        SPINDRIFT(0.15 + nearness * 0.7 + t * 0.5),
      ),
    );
  });
}

const SEAL_TRUNK = '100 -58,92 -24,66 -2,10 7,-50 1,-94 -14,-122 -26,-120 -40,-90 -40,-50 -60,0 -71,34 -78';

/** A grey seal hauled out facing right, staring up in profile or looking round at us. */
function seal(b: Brush, tones: Ramp, gaze: 'up' | 'round') {
  const head =
    gaze === 'up' ? '50 -100,62 -120,82 -129,102 -128,120 -132,130 -124,124 -109,106 -92' : '52 -98,76 -112,98 -96';
  const body = shape(`${SEAL_TRUNK},${head}`);
  b.shadow(oval(-4, 4, 112, 13), 0.8);
  for (const turn of [0.75, 0.05])
    b.at(-114, -32, 1, turn, () => {
      b.solid('4 -7,-18 -10,-42 -17!,-37 -6,-38 3,-43 13!,-18 9,4 7', (tone: number) => tones(tone - 0.2));
      times(4, (i) => b.flick(-12, i * 2 - 3, PI + 0.3 - i * 0.2, 26, 1.1, tones(0.7)));
    });
  const form = b.form(body, { from: -0.9 });
  const bib = near(92, -50, 36, 60);
  const level: Field = (x, y) => 0.42 + 0.42 * form.tone(x, y) + 0.18 * bib(x, y);
  b.paint(body, (x, y) => tones(level(x, y)), { flow: form.flow, gap: 1.8, length: 9, vary: 0.1 });
  b.clip(body, () => {
    for (const [x, y] of b.scatter(body, 6.5, 5)) {
      const size = lerp(0.4, 1, step(-110, -60, y));
      if (noise(x, y, 24, 15) > b.jitter(0.6))
        b.fill(b.blob(x, y, size * b.random(1.4, 4.6), size * b.random(1, 2.6), 0.4), tones(level(x, y) - 0.26), 0.8);
    }
    for (const fold of ['46 -92,68 -78,100 -76', '36 -78,62 -63,98 -60', '24 -72,44 -54,70 -47']) {
      b.cut(fold, 2.6, tones(0.08), 0.55);
      b.cut(move(curve(fold), 0, 3), 2, tones(0.85), 0.5);
    }
    b.shade(body, (_, y) => step(-34, 6, y) * 0.6, { flow: 1.2 });
    b.clipOut(move(body, -2, 3.4), () => b.fill(body, '#ffd8a0', 0.9));
  });
  b.solid('44 -34,62 -34,70 -14,90 0,92 8!,66 9,48 -8', (tone: number) => tones(tone * 0.8 - 0.06), {
    from: -0.9,
    edge: 0,
  });
  b.cut('43 -32,48 -8,66 9,92 8', 2);
  times(4, (i) => b.flick(68 + i * 4, 1 - i * 1.6, 0.7, 12, 1.3));
  if (gaze === 'round') return b.at(78, -102, 1.12, 0.16, () => sealFace(b, tones));
  b.fill(rotate(oval(94, -117, 8, 6), -0.3), tones(0.2), 0.6);
  b.fill(rotate(oval(94, -117, 5.4, 4.4), -0.3), b.ink);
  b.dot(96, -119, 1.4, '#fff8e4');
  b.dot(73, -112, 1.4, tones(0));
  b.fill(rotate(oval(118, -118, 10, 7), -0.6), tones(0.8), 0.8);
  b.fill('120 -131,127 -130,130 -123,124 -124', b.ink);
  b.cut('127 -116,116 -109,104 -106', 1.8);
  times(6, (i) => b.flick(119 - i, -118, 0.7 + i * 0.3, 25, 0.8, '#fff4dc', 0.3));
}

function sealFace(b: Brush, tones: Ramp) {
  b.solid('-25 2,-21 -15,-3 -23,17 -18,26 -1,21 17,0 23,-19 18', (tone: number) => tones(tone * 0.6 + 0.3), {
    from: -1.1,
    edge: 0,
  });
  b.line('-22 15,-25 2,-21 -15,-3 -23,17 -18,26 -1', 1);
  for (const at of b.scatter('-14 -17,0 -21,18 -15,23 4,16 10,12 -10', 5))
    b.dot(...at, b.random(0.5, 1.4), tones(0.2), 0.7);
  for (const [x, slant] of points('-16 -0.5,7 0.4')) {
    b.fill(rotate(oval(x, -4, 6.5, 5), slant), tones(0.25), 0.6);
    b.fill(rotate(oval(x, -4, 4.6, 3.5), slant), b.ink);
    b.dot(x + 1.2, -5.4, 1, '#fff8e4');
  }
  b.flat(oval(-7, 15, 7, 4.5), tones(0.55), 0.6);
  for (const way of [-1, 1]) {
    b.fill(oval(-7 + way * 6, 9, 7.5, 6), tones(0.78));
    b.cut(arc(-7 + way * 6, 9, 7, 6, 0, PI), 1.2, tones(0));
    times(4, (i) => {
      b.dot(-7 + way * (5 + (i % 2) * 4), 7.5 + i * 1.5, 0.55);
      b.flick(-7 + way * 11, 8 + i * 1.4, PI / 2 - way * (1.6 - i * 0.24), 21, 0.8, '#fff4dc', way * 0.3);
    });
  }
  b.fill('-12 2,-7 1,-2 2,-4 7,-7 9!,-10 7', b.ink);
}

/** A shag in its spring crest, facing left, with its wings folded or hung out to dry. */
function shag(b: Brush, x: number, y: number, scale: number, drying = false) {
  const gloss = ramp('#060818 #0a1c28 #103434 #246c54 #a8b868');
  b.at(x, y, scale, 0, () => {
    for (const way of drying ? [-1, 1] : [])
      b.at(2, -52, way, 0, () => {
        const arm = curve('4 0,20 -12,36 -20,50 -14');
        times(12, (_, t) =>
          leaf(b, ...along(arm, 1 - t), lerp(0.5, 1.7, t ** 0.6), lerp(38, 26, t), gloss(b.random(0.25, 0.55)), {
            width: 0.24,
            edge: 0.6,
            bend: 0.15,
          }),
        );
        b.solid('2 -4,20 -15,36 -23,54 -13!,36 -7,20 2,4 10', gloss);
        b.cut(move(arm, 0, -3), 1.6, '#fcb478');
      });
    b.flat('8 -18!,30 4!,20 6,4 -8!', gloss(0.2));
    for (const leg of [-4, 5]) b.flat(move('-2 -14!,2 -14!,2 0!,-10 2!,-2 -3!', leg, 0), '#382c38');
    const body = shape(
      '-16 -92,-7 -98,3 -92,3 -78,3 -66,14 -50,18 -28,12 -10,-2 -10,-13 -28,-15 -50,-9 -68,-7 -82,-14 -86',
    );
    b.solid(body, gloss);
    for (const at of b.scatter(oval(5, -36, 10, 21), 5, 5)) b.cut(arc(...at, 2.6, 3.4, 0.2, 2.9, 7), 0.9, gloss(0.85));
    b.cut('3 -90,3 -68,14 -50,17 -28', 1.8, '#fcb478');
    b.flat('-14 -93!,-32 -94,-34 -90!,-30 -91,-13 -87!', '#d8b078', 0.6);
    b.dot(-13, -88, 2.6, '#fcc828');
    times(3, (i) => b.flick(-9 + i * 2, -96, -1.3, 12 - i * 2, 2.6, gloss(0.1), -0.7));
    b.dot(-8, -92, 1.7, '#88f0b0');
    b.dot(-8, -92, 0.7);
  });
}

/** A glazed and scored ham about 30 long, with its knuckle to the right. */
function ham(b: Brush) {
  const joint = '-12 -10,0 -10,9 -5,17 -2.6!,17 2.6!,9 5,0 10,-12 10,-17 0';
  b.flat('14 -1.4!,21 -1.4!,23 -3.4,25 -2,24 0!,25 2,23 3.4,21 1.4!,14 1.4!', '#f8e4c4', 0.5);
  b.solid(joint, ramp('#501828 #98341c #d87030 #f8b868'), { edge: 0.6 });
  b.clip(joint, () => {
    for (const slant of [1, 2.1]) times(6, (i) => b.flick(i * 5 - 22 + slant * 9, -11, slant, 26, 0.6, '#581c20'));
    b.flat(oval(-13, 0, 5.4, 10), '#fce0c0', 0.4);
    b.fill(oval(-13.4, 0, 3.8, 7.8), '#dc6870');
  });
}

export default scene(
  { colour: '#ffdca8', shade: '#403478', ink: '#181430', from: -0.2 },
  {
    clearSky(b) {
      const [dawn, fromSun] = [near(...SUN, 130, 110), rays(...SUN)];
      const heavens = rect(-8, -8, 784, HORIZON + 12);
      b.paint(heavens, (x, y) => mix(CLEAR_SKY(y / HORIZON), '#ffc860', dawn(x, y)), {
        flow: fromSun,
        length: 50,
        vary: 0.07,
        edge: 0,
      });
      b.carve(heavens, {
        flow: fromSun,
        length: 90,
        colour: '#fff8d8',
        alpha: 0.7,
        width: (x, y) => 0.6 * sin(fromSun(x, y) * 19) * step(460, 40, hypot(x - SUN[0], y - SUN[1])),
      });
      b.glow(...SUN, 90, '#fff0b0', 0.8);
      b.dot(SUN[0], SUN[1] + 10, 31, '#fffce8');
    },
    tornMist(b) {
      const heavens = rect(-8, -8, 784, HORIZON + 12);
      const offTear = fromPath('630 640,640 480,650 330,720 190');
      times(6, (layer, outer) => {
        const into: Field = (x, y) => offTear(x, y) - 92 - layer * 78 + (110 + layer * 22) * tatters(x, y, layer);
        const tone: Field = (x, y) =>
          lerp(0.5, 0.16, outer) +
          (y - 300) / 2600 +
          0.36 * (1 - outer * 0.4) * exp(-max(0, into(x, y)) / 46) +
          0.13 * tatters(x, y * 1.7, 9);
        b.wash(heavens, (x, y) => fade(MIST(tone(x, y)), 0.94 * step(-8, 14, into(x, y))), 1.5);
        b.carve(heavens, {
          flow: driftFlow,
          gap: 3.4,
          length: 64,
          alpha: 0.8,
          colour: (x, y) => MIST(tone(x, y) + b.jitter(0.07)),
          width: (x, y) => 0.6 * step(-50, 6, into(x, y)) * (outer < 1 ? step(260, 200, into(x, y)) : 1),
        });
      });
    },
    liftingMist(b) {
      mistRag(b, '470 330,600 262,700 236,860 170', 24);
      mistRag(b, '620 372,720 334,860 300', 17);
      mistRag(b, '600 150,720 92,860 50', 20);
      mistRag(b, '640 476,730 452,860 440', 12);
      mistRag(b, '280 600,440 596,590 606', 44);
    },
    sea(b) {
      const water = rect(-8, HORIZON, 784, 366);
      const sunPath = near(SUN[0], HORIZON, 190, 170);
      swell(b, water, BOTTLE_GREEN, {
        size: 150,
        steep: 1.3,
        whitecaps: 0.15,
        tone: (x, y) => 0.08 + 0.2 * sunPath(x, y),
      });
      b.wash(water, (x, y) => fade(MIST(0.38 + 0.4 * sunPath(x, HORIZON)), 0.9 * step(730, HORIZON - 20, y)));
      glitter(b, rect(400, HORIZON, 376, 250), SUN[0], { width: 46, colour: '#ffe0a0' });
    },
    unlitTower(b) {
      b.haze('#9868a8', 0.42, () =>
        b.clip(rect(640, 400, 140, 214), () => {
          crag(b, poly('660 614,668 590,682 578,730 571,780 576,780 618'), ROCKS.sandstone, { block: [8, 22] });
          turf(b, '674 584!,692 573,732 567,780 568!,780 584!,726 582', GRASSES.spring, { blade: [1, 2] });
          tower(b, view({ at: [718, 576], scale: 1.15, yaw: -20, pitch: 2 }), {
            lantern: 'curtained',
            beam: 0,
            shadows: 0,
          });
          cottage(b, view({ at: [748, 577], scale: 1.15, yaw: -20, pitch: 2 }), { shadows: 0 });
        }),
      );
      mistRag(b, '630 618,720 606,860 600', 17);
    },
    farTeeth(b) {
      b.haze('#e0a8a0', 0.64, () => tooth(b, '520 656,530 630,544 644,552 622,574 646,584 638,604 658', 7));
      surf(b, '510 657,560 659,612 659', 3);
      b.haze('#c898b8', 0.6, () =>
        tooth(b, '640 690,648 656,664 670,672 640,700 672,712 654,736 676,748 644,780 672,780 696', 10),
      );
      surf(b, '628 691,700 695,780 697', 4);
    },
    mainsail(b) {
      const [peak, clew]: readonly [Spot, Spot] = [
        [-71, -11, 54],
        [-82, -13, 13],
      ];
      b.haze(MIST(0.42), 0.2, () => {
        sail(b, FLAX, {
          corners: [peak, mainmast(41), clew, mainmast(13)],
          blown: (u, v) => [0, 2.2 * sin(v * PI) * (1 - u), sin(u * PI) * v],
          tone: (u, v) => 0.62 - 0.26 * sin(u * 3.6) - 0.14 * v + 0.08 * sin(u * 14 + v * 6),
          cloths: 11,
          reefs: [0.7, 0.82],
        });
        sail(b, BARKED, {
          corners: [mainmast(63), mainmast(63), peak, mainmast(43)],
          blown: (u, v) => [0, sin(v * PI) * (1 - u), sin(u * PI) * v],
          tone: (u) => 0.75 - 0.4 * u,
          cloths: 7,
        });
        spar(b, mainmast(41), peak, 0.8);
        spar(b, mainmast(13), clew, 0.9);
        spar(b, mainmast(6), mainmast(67), 1.5, 0.4);
        cordage(b, mainmast(62), foremast(54), 1);
      });
      b.at(...seen(mainmast(66.5)), 1, 0, () =>
        b.solid('0 0!,-30 -5,-58 6,-84 4,-116 16!,-84 13,-58 18,-30 10,0 16!', '#ec4430'),
      );
    },
    foresail(b) {
      const [peak, clew]: readonly [Spot, Spot] = [
        [-38, -3, 42],
        [-43, -3, 13.5],
      ];
      sail(b, BARKED, {
        corners: [peak, foremast(33), clew, foremast(13.5)],
        blown: (u, v) => [0, 1.8 * sin(v * PI) * (1 - u), sin(u * PI) * v],
        tone: (u, v) => 0.3 + 0.42 * sin(u * 2.6) * step(0, 0.7, v) + 0.1 * sin(u * 13 + v * 5),
        cloths: 10,
        reefs: [0.72, 0.84],
      });
      spar(b, foremast(13.2), clew, 0.8);
      spar(b, foremast(6), foremast(60), 1.5, 0.5);
      for (const x of [-25, -23, -21]) cordage(b, foremast(33), [x, 10, 9]);
    },
    topsailsAback(b) {
      const yard = (z: number, half: number) =>
        [
          plus(foremast(z), [1 + half * 0.16, -half, -half * 0.1]),
          plus(foremast(z), [1 - half * 0.16, half, half * 0.1]),
        ] as const;
      const yards = [yard(54, 10.5), yard(44.5, 14), yard(31, 17.5)];
      times(2, (i) =>
        sail(b, FLAX, {
          corners: [...nth(yards, i), ...nth(yards, i + 1)],
          // The wind is on the wrong side, so the cloth bags astern on each side of the mast.
          blown: (u, v) => [
            -3.8 * abs(sin(u * TAU)) ** 0.8 * sin(v * 2.8),
            (0.5 - u) * 3.6 * sin(v * PI),
            v * v * (1.6 * sin(u * PI) + abs(sin(u * TAU))),
          ],
          tone: (u, v) =>
            0.52 +
            0.2 * u +
            sin(0.3 + v * 2.3) * 0.34 * sin(((u * 2) % 1) * 4.2 + 0.7 + 0.7 * (0.5 - v)) -
            0.2 * step(0.24, 0, v) +
            0.06 * sin(v * 19 - abs(u - 0.5) * 30),
          cloths: 14 + i * 4,
          reefs: i ? [0.22] : [],
        }),
      );
      for (const [starboard, port] of yards) {
        for (const arm of [starboard, port])
          spar(b, towards(starboard, port, 0.5), towards(towards(starboard, port, 0.5), arm, 1.07), 0.7, 0.36);
        cordage(b, starboard, onSide(0.22, 0), 2, 0.8);
        times(17, (_, t) =>
          b.flick(...seen(plus(towards(starboard, port, t), [0, 0, 0.35])), PI / 2, 10, 1.5, FLAX(0.75)),
        );
      }
    },
    headsails(b) {
      for (const [hounds, out, hoist, clew, tones] of [
        [45, 0.96, 0.36, [7.5, 0.6, 18.6], FLAX],
        [35, 0.56, 0.2, [-1.5, -0.6, 16.6], BARKED],
        [31, 0.08, 0.12, [-12, 1.5, 15.5], FLAX],
      ] as const) {
        const head = towards(foremast(hounds), bowsprit(out), hoist);
        cordage(b, foremast(hounds), bowsprit(out), 0, 1.5);
        sail(b, tones, {
          corners: [head, head, clew, towards(head, bowsprit(out), 0.96)],
          blown: (u, v) => [
            0,
            (1 - u) * (1.3 * sin(v * PI) + 0.45 * v * sin(v * TAU * 2)),
            v * (0.9 * sin(u * PI) + 0.2 * sin(u * TAU * 2)),
          ],
          tone: (u, v) => 0.3 + 0.46 * u + 0.12 * v + 0.26 * (1 - u) * sin(v * 13 + u * 5),
          cloths: 7,
        });
        cordage(b, clew, [clew[0] * 0.6 - 10, 1, 9], 1.4);
      }
      spar(b, bowsprit(-0.1), bowsprit(1), 1.1, 0.34);
    },
    crew(b) {
      const inboard = (u: number) => plus(onSide(u, 0), [0, 1.2, -1.7]);
      const { hand } = aboard(b, MASTER, inboard(0.58), { pose: 'hold-up', facing: 50 });
      b.flat(oval(hand[0], hand[1] + 4, 2.6), GOLD, 0.5);
      aboard(b, seaman(2, '#e05828'), inboard(0.45), { pose: 'haul', facing: 60 });
      const hauler = aboard(b, seaman(4, '#1c8c78'), inboard(0.8), { pose: 'haul', facing: -70 });
      b.line([hauler.leftHand, hauler.rightHand, seen([-42, -3, 13.4])], 1.2, TARRED);
      aboard(b, seaman(6, '#d83828'), inboard(0.962), {
        pose: 'point',
        facing: 65,
        adjust: { lean: 18 },
        leftHand: { at: [16, 60, 40] },
        expression: 'surprised',
      });
    },
    hullShadow(b) {
      const offHull = fromPath(WATERLINE);
      b.shade(
        rect(30, 660, 520, 200),
        (x, y) => step(90, 10, offHull(x, y)) * step(30, 120, x) * step(520, 460, x) * 0.8,
        { flow: 0, colour: '#103050' },
      );
      foam(b, rect(-8, 660, 620, 170), WATERLINE, { reach: 26, colour: '#d8d8e0' });
    },
    hull(b) {
      const flow: Field = (x, y) => lerp(-0.3, 0.2, step(570, 750, y)) * step(0, 300, x);
      const strake = (from: number, to: number) => patch(side, 0, from, 1, to - from, 90);
      times(11, (i) => {
        const [v, lift] = [0.22 + i * 0.056, b.jitter(0.05) - i * 0.022];
        b.paint(
          strake(v, v + 0.056),
          (x, y) => HULL(0.42 + lift + 0.42 * step(330, 540, x) + 0.1 * noise(x, y, 70, 30)),
          { flow, length: 36, edge: 0.7 },
        );
        times(5, () => b.flick(...side(b.random(), v), PI / 2, 8, 1));
      });
      b.paint(strake(0.83, 1), (x, y) => BARKED(0.16 + x / 1200 + 0.15 * noise(x, y, 40)), { flow });
      b.paint(strake(0, 0.22), (x, y) => FLAX(0.2 + x / 900 + 0.07 * noise(x, y, 50)), { flow, vary: 0.08 });
      for (const v of [0.075, 0.15]) b.line(strakeLine(v), 0.6, FLAX(0.1), 0.6);
      const [shoulder, underQuarter] = [near(372, 650, 62, 46), fromPath(WATERLINE)];
      b.shine(strake(0.22, 0.83), (x, y) => 0.75 * shoulder(x, y), '#78c0f0');
      b.shade(strake(0.22, 1), (x, y) => 0.5 * step(52, 4, underQuarter(x, y)), { flow });
      b.shade(strake(0, 1), (x, y) => 0.6 * step(420, 500, x + (y - 640) * 0.5), { flow: 2 });
      b.line(strakeLine(0.53), 6, HULL(0), 0.55);
      b.flat(
        ribbon(strakeLine(0.49), (t) => 2 + t * 4),
        SPAR(0.6),
      );
      b.cut(strakeLine(0.482), 1.6, SPAR(1));
      b.line(strakeLine(0.23), 3, GOLD);
      b.line(strakeLine(0.83), 2.4, '#ecd0c4');
      times(10, (_, t) => {
        const u = 0.1 + t * 0.78;
        b.flat(patch(side, u, 0.15, 0.014, 0.05), '#501c34');
        b.flick(...side(u + 0.007, 0.2), PI / 2, b.random(24, 54), 3.4, '#c86838', 0, 0.5);
      });
      b.carve(strake(0.5, 0.83), {
        flow: (x, y) => flow(x, y) + 0.6 * sin(x / 6 + y),
        gap: 6,
        length: 26,
        colour: '#70c8b0',
        alpha: 0.6,
        width: (x, y) => 0.34 * noise(x, y, 60, 30),
      });
      b.flat(
        ribbon(strakeLine(0), (t) => 3 + t * 4),
        SPAR(0.5),
      );
      b.cut(move(strakeLine(0), 0, -1.5), 1.6, SPAR(1));
      b.solid(
        ribbon(
          times(20, (_, v) => side(1, v)),
          8,
        ),
        SPAR,
      );
      writeAlong(b, 'PRUDENCE', strakeLine(0.36, 0.8, 0.945), 14, { font: 'sign', colour: '#ffd870', shadow: b.ink });
      times(9, (i, t) =>
        leaf(b, ...side(0.998 - t * 0.03, 0.11), 2.7 + (i % 2 ? 0.6 : -0.6), 15, '#d88820', { edge: 0.6 }),
      );
    },
    rigging(b) {
      cordage(b, bowsprit(0.97), onSide(1, 0.62), 0.2, 1.3);
      cordage(b, bowsprit(0.56), onSide(1, 0.4), 0.1, 1.3);
      shrouds(b, mainmast(41), 0.3, 0.4);
      shrouds(b, foremast(32), 0.67, 0.75);
      aboard(b, seaman(5, '#14705c'), towards(onSide(0.71, 0), foremast(32), 0.42), { pose: 'climb', facing: 125 });
    },
    boyWithPotato(b) {
      aboard(b, seaman(7, '#d83828', 'boy'), plus(bowsprit(0.66), [0, -0.2, 0.2]), {
        on: 'seat',
        pose: 'sit',
        facing: 22,
        expression: 'smile',
        head: { turn: 22, nod: 4 },
        leftHand: { at: [28, 72, 6], grip: 'grip', palm: 'up', elbow: [1, -1, 0] },
        rightHand: { at: [-17, 24, 2], grip: 'grip' },
        inFront: 'hands',
        between: ({ leftHand }) =>
          b.at(leftHand[0] + 1, leftHand[1] - 4, 1, -0.3, () => {
            b.solid('-7 0,-4 -4.6,3 -5,7.4 -1,5 4,-3 4.4', '#d09c58');
            for (const eye of points('-3 -1.6,1.4 -2.8,4 0')) b.dot(...eye, 0.6, SPAR(0.3));
          }),
      });
    },
    cook(b) {
      const [x, y] = side(0.912, 0);
      const { hat } = aboard(b, COOK, onSide(0.912, 0), {
        pose: 'carry',
        facing: 38,
        expression: 'worried',
        head: { nod: 10 },
        leftHand: [x + 18, y - 66],
        rightHand: { to: [x + 8, y - 58], nearer: 8 },
        between() {
          const belt = arc(x, y - 49, 17, 6, -0.7, PI + 0.7, 40);
          b.flat(ribbon(belt, 7), '#fff4dc', 0.6);
          for (const from of [3, 17, 31]) b.fill(ribbon(belt.slice(from, from + 7), 6.4), '#e03428');
          b.at(x + 10, y - 66, 0.92, -0.75, () => ham(b));
        },
      });
      b.at(hat[0], hat[1] + 3, 0.62, -0.12, () =>
        b.solid('-9 2!,-9 -8!,-14 -14,-8 -21,0 -22,9 -21,14 -14,9 -8!,9 2!', '#fff8ec'),
      );
      b.detail('cook', rect(x - 48, y - 122, 100, 134));
    },
    anchorChain(b) {
      const hawse = side(0.965, 0.34);
      const chain = curve([hawse, [hawse[0] - 5, 710], [hawse[0] - 16, 786]]);
      surf(b, WATERLINE, 6);
      b.flat(oval(...hawse, 8, 9), '#d85030');
      b.dot(...hawse, 5);
      splash(b, hawse[0] - 16, 788, 66);
      times(23, (i, t) =>
        b.at(...along(chain, t), 1, heading(chain, t), () =>
          metalRod(b, i % 2 ? '-5 0,5 0' : arc(0, 0, 5.4, 3.4, 0, TAU), 2.2, METALS.copper),
        ),
      );
      splash(b, hawse[0] - 16, 792, 26);
      surf(b, arc(hawse[0] - 16, 784, 34, 9, 0, PI), 4);
    },
    blowingMist(b) {
      mistRag(b, '-300 650,-90 650,20 672,150 716', 50, 0.8);
      mistRag(b, '-200 520,20 486,150 462,290 446', 32, 0.7);
      mistRag(b, '-160 400,20 340,150 312,300 280', 28, 0.7);
      mistRag(b, '330 130,480 60,620 20,800 -20', 26, 0.7);
      mistRag(b, '-120 80,60 30,220 14,420 -20', 30, 0.75);
    },
    reef(b) {
      foam(b, rect(-8, 720, 784, 248), '-8 830,150 840,320 880,440 890,520 830,640 800,776 800', {
        reach: 58,
        colour: '#f8e4d4',
      });
      splash(b, 548, 806, 104);
      tooth(
        b,
        '516 846,530 790,524 752,548 764,574 800,580 742,574 690,596 696,630 750,650 776,664 740,668 716,694 722,722 770,738 748,740 722,780 750,780 880,640 872',
        20,
      );
      surf(b, '504 844,570 862,660 874,776 880', 10);
      shag(b, 588, 696, 0.6);
      shag(b, 684, 722, 0.72, true);
    },
    sealRock(b) {
      b.haze(MIST(0.3), 0.35, () => tooth(b, '-8 800,-8 716,14 700,40 744,52 726,84 764,98 754,136 800', 14));
      mistRag(b, '-160 792,40 790,300 800', 36, 0.95);
      tooth(b, '-8 968,-8 836,60 826,170 838,250 856,330 892,420 916,470 968', 28);
      tooth(b, '510 968,536 936,610 920,676 900,690 866,722 880,750 900,776 884,776 968', 26);
    },
    seals(b) {
      b.at(100, 842, 0.62, 0.02, () => seal(b, ramp('#241c3c #58486c #a08898 #e4c8b8 #fff4dc'), 'up'));
      b.at(226, 922, 1.06, 0.06, () => seal(b, ramp('#14183c #384070 #747ca4 #c8b4b8 #fff0d4'), 'up'));
      b.at(664, 972, -0.94, 0.02, () => seal(b, ramp('#301c34 #744850 #b88464 #ecbc84 #fff0c8'), 'round'));
    },
    weed(b) {
      for (const [x, y] of points('16 852,44 876,20 912,90 922,140 936,226 938,270 944,396 930,424 936,540 940'))
        times(2, () => wrack(b, x + b.jitter(14), y, b.random(34, 50), PI / 2 + b.jitter(0.6), WEED));
      for (const at of points('318 944,366 950,694 884,710 890,70 858,182 952'))
        shell(b, 'limpet', ...at, b.random(4, 7));
    },
    gulls(b) {
      b.haze(MIST(0.72), 0.2, () => {
        flyingBird(b, 'gull', 660, 170, 104, { pose: 'up', rotation: -0.3 });
        flyingBird(b, 'gull', 726, 286, 60, { pose: 'glide', rotation: -0.2 });
        flyingBird(b, 'gull', 590, 96, 54, { pose: 'down', rotation: -0.3 });
        flyingBird(b, 'gull', 50, 130, -56, { pose: 'glide', rotation: 0.2 });
      });
    },
  },
);
