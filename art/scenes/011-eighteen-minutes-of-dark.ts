import { islander } from '../cast/islanders';
import { checks, hoops } from '../figure/cloths';
import { figure } from '../figure/figure';
import { type Person } from '../figure/person';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, atan2, clamp, floor, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asPath,
  between,
  bounds,
  curve,
  heading,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  segment,
  shape,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { mist } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { writeAlong } from '../motifs/lettering';
import { gingham } from '../motifs/patterns';
import { crag } from '../motifs/rock';
import { coil } from '../motifs/rope';
import { glitter, ripples, swell } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { sky, sun } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { FOAM, GRASSES, METALS, ROCKS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { planks } from '../motifs/wood';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';

const HORIZON = 612;
const SUN: Point = [596, 584];
const DAWN = ramp('#2c3478 #50509c #8068b4 #c488b4 #fcb478 #ffdc90');
const BOTTLE_GREEN = ramp('#081c2c #0c3838 #125c48 #34906c #a8c8a0 #fff0d0');
const FLAX = ramp('#443c84 #8474b4 #d4b4c0 #ffe8c0 #fffce8');
const BARKED = ramp('#3c1838 #7c2838 #bc4830 #ec7c3c #ffbc70');
const REEF = ramp('#060814 #0e1024 #1c1c38 #403458 #e89870');
const HULL = ramp('#101438 #1c2c64 #30509c #6c80bc #f4b898');
const SPAR = ramp('#28142c #64302c #a85c30 #e89c50 #ffdc98');
const WEED = ramp('#301c20 #7c4c1c #c88824 #f8cc58');
const MIST = ramp('#9478c4 #d090bc #f8a490 #fcbc84 #ffe4b4');
const TARRED = '#2c1c38';
const GOLD = '#f4bc48';

const NEAR_RAIL = curve('16 590,110 628,260 644,400 622,490 584,548 546');
const FAR_RAIL = curve('16 590,44 562,150 560,280 560,420 548,548 542');
const WATERLINE = curve('50 694,150 728,290 752,400 760,466 752');
const FOREMAST = segment(388, 612, 362, 12);
const MAINMAST = segment(190, 606, 158, 44);

const planking = loft(NEAR_RAIL, WATERLINE);
/** The ship's side, stern to bow and rail to water, hollowed under the clipper bow and the counter. */
const side: Surface = (u, v) => {
  const [x, y] = planking(u, v);
  return [x - sin(v * PI) * (16 * u ** 5 + 7 * (1 - u) ** 8), y];
};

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
  coat: { cut: 'jacket', cloth: '#646880', buttons: GOLD },
  legs: { kind: 'trousers', cloth: '#48485c' },
};

const seaman = (seed: number, jersey: Colour, kind: 'man' | 'boy' = 'man'): Person => ({
  ...islander(seed, kind),
  top: { cloth: seed % 2 ? hoops(jersey, '#faf3e2', 6, 0.4) : jersey },
});

/** Canvas between two edges, creased from the corners at which it is strained. */
function sail(b: Brush, canvas: Surface, tones: Ramp, strains: string, { cloths = 9, reefs = 0 } = {}) {
  const outline = patch(canvas, 0, 0, 1, 1, 40);
  const form = b.form(outline, { from: 0.2 });
  const corners = points(strains);
  const crease: Field = (x, y) =>
    corners.reduce((sum, [u, v]) => {
      const reach = hypot(x - u, y - v) + 1;
      const fan = noise(((x - u) / reach) * 6 + u, ((y - v) / reach) * 6 + reach / 190);
      return sum + fan * step(260, 10, reach);
    }, 0);
  const tone: Field = (x, y) => 0.64 + 0.44 * form.tone(x, y) + 0.36 * crease(x, y);
  const flow = rays(...nth(corners, 0));
  b.shadow(move(outline, -3, 1), 0.2);
  b.paint(outline, (x, y) => tones(tone(x, y)), { flow, length: 34, vary: 0.07, edge: 0 });
  b.carve(outline, { flow, gap: 3.4, length: 46, colour: tones(0.12), alpha: 0.5, width: (x, y) => 0.55 - tone(x, y) });
  b.clip(outline, () => {
    times(cloths, (i) => {
      b.fill(patch(canvas, i / cloths, 0, 1 / cloths, 1), tones(b.pick([0.25, 0.95])), b.random(0.16));
      b.line(
        times(24, (_, v) => canvas(i / cloths, v)),
        0.8,
        tones(0.1),
        0.65,
      );
    });
    times(2, (i) => {
      const mend = patch(
        canvas,
        floor(b.random(1, cloths - 2)) / cloths,
        0.22 + i * 0.3 + b.random(0.1),
        1.5 / cloths,
        0.11,
      );
      b.fill(mend, b.pick(['#f4a460', '#c88c94', '#fce4bc']), 0.6);
      mend.forEach((at, stitch) => stitch % 3 === 0 && b.dot(...at, 0.6, tones(0)));
    });
    times(reefs, (row) => {
      const band = times(cloths * 2, (_, u) => canvas(u, 0.86 - row * 0.13));
      b.line(band, 2.4, tones(0.25), 0.5);
      for (const at of band) b.flick(...at, 1.9 + b.jitter(0.3), 13, 1.6, tones === FLAX ? '#6c4c70' : '#ffe4b8', 0.4);
    });
  });
  b.key(outline, 1.4, TARRED);
}

function spar(b: Brush, path: ShapeLike, butt: number, tip = butt * 0.7) {
  const width = (t: number) => lerp(butt, tip, t);
  b.flat(ribbon(path, width), SPAR(0.35));
  b.fill(
    ribbon(move(asPath(path), butt * 0.12, -butt * 0.1), (t) => width(t) * 0.55),
    SPAR(0.62),
  );
  b.cut(move(asPath(path), butt * 0.2, -butt * 0.18), butt * 0.2, SPAR(0.95));
}

function shrouds(b: Brush, top: Point, from: number, to: number) {
  const feet = times(4, (_, t) => side(lerp(from, to, t), 0));
  times(20, (_, t) =>
    b.line([between(nth(feet, 0), top, 0.08 + t * 0.84), between(nth(feet, 3), top, 0.08 + t * 0.84)], 0.9, TARRED),
  );
  for (const foot of feet) {
    b.line([top, foot, [foot[0], foot[1] + 38]], 1.5, TARRED);
    for (const t of [0.015, 0.05]) b.flat(oval(...between(foot, top, t), 3.2), SPAR(0.5));
  }
}

/** A torn ribbon of mist, apricot above and lilac beneath. */
function mistRibbon(b: Brush, course: string, depth: number, alpha = 0.92) {
  const spine = curve(course);
  const { x: left, y: top, width } = bounds(spine);
  const fullness = (x: number) => sin(PI * clamp((x - left) / width));
  const crest = (x: number) =>
    along(spine, clamp((x - left) / width))[1] -
    depth * fullness(x) * (0.3 + 0.26 * noise(x, top, 70) + 0.2 * abs(noise(x, top, 26 + depth * 0.3)));
  const sunk: Field = (x, y) => (y - crest(x)) / (depth * fullness(x) + 1);
  const upper = times(width / 2, (_, t): Point => [left + t * width, crest(left + t * width)]);
  const body = [...upper, ...upper.map(([x, y]): Point => [x, y + depth * 1.4 * fullness(x)]).reverse()];
  const colour = (x: number, y: number) => MIST(0.92 - sunk(x, y) * 0.85);
  b.wash(body, (x, y) => fade(colour(x, y), alpha * step(1.2, 0.35, sunk(x, y))), 1);
  b.carve(body, {
    flow: (x) => atan2(crest(x + 14) - crest(x - 14), 28),
    gap: 3.2,
    length: 60,
    alpha,
    colour: (x, y) => colour(x, y + depth * b.jitter(0.3)),
    width: (x, y) => 0.75 - 0.5 * sunk(x, y),
  });
  b.cut(upper, 1.8, MIST(1), alpha);
}

function tooth(b: Brush, outline: string, block: number) {
  const rock = poly(outline);
  const { x, y, width, height } = bounds(rock);
  crag(b, rock, REEF, { block: [block, block * 2.6], shear: -0.35 });
  b.clip(rock, () => {
    b.clipOut(move(rock, -block * 0.16, 1), () => b.fill(rock, '#f8a070', 0.75));
    for (const [u, v] of b.scatter(rect(x, y + height * 0.55, width, height * 0.45), block * 0.24))
      if (noise(u, v, 30, 16) > 0.3) b.key(oval(u, v, block * b.random(0.04, 0.08)), 1, b.pick(['#b89888', '#786488']));
  });
}

/** A grey seal lying with head and tail lifted, facing left. */
function seal(b: Brush, tones: Ramp, face = sealFace) {
  const body = shape(
    '-84 -66,-90 -38,-74 -8,-30 5,26 2,70 -14,100 -36,104 -48,78 -46,40 -58,-4 -64,-34 -70,-48 -88,-72 -88',
  );
  b.shadow(oval(-8, 2, 88, 11), 0.7);
  for (const flipper of [
    '94 -44,106 -70,122 -84!,122 -72,132 -70!,118 -50,102 -38',
    '96 -46,120 -52,142 -50!,134 -42,140 -34!,116 -31,98 -34',
  ])
    b.solid(flipper, (tone: number) => tones(tone - 0.2));
  const form = b.solid(body, tones, { from: -1.1 });
  b.clip(body, () => {
    for (const [x, y] of b.scatter(body, 9, 7))
      if (noise(x, y, 26) > b.jitter(0.6))
        b.fill(b.blob(x, y, b.random(1.4, 4.2), b.random(1, 2.4), 0.4), tones(0.14 + 0.2 * form.tone(x, y)), 0.7);
    for (const fold of ['-88 -52,-66 -44,-40 -56', '-88 -40,-64 -32,-36 -46']) b.cut(fold, 1.8, tones(0.1), 0.7);
    b.carve(body, {
      flow: form.flow,
      gap: 3,
      length: 12,
      colour: tones(1),
      alpha: 0.6,
      width: (x, y) => form.tone(x, y) * 0.5,
    });
    b.shade(body, (_, y) => step(-30, 6, y) * 0.55, { flow: 1.2 });
    b.cut('-28 -64,6 -59,44 -52,80 -42', 4, '#ffe0b8', 0.8);
  });
  b.solid('-42 -28,-24 -26,-6 -10,4 6!,-14 8,-34 -4', (tone: number) => tones(tone - 0.16), { from: -1.1 });
  times(4, (i) => b.flick(-20 + i * 4.5, -2 - i * 1.2, 0.9, 11, 1.2));
  b.at(-66, -80, 1, 0.16, () => face(b, tones));
}

function sealFace(b: Brush, tones: Ramp) {
  b.solid('-25 2,-21 -15,-3 -23,17 -18,26 -1,21 17,0 23,-19 18', (tone: number) => tones(tone + 0.05), {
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

/** A head in profile with its nose in the air and its eye shut. */
function disdainfulFace(b: Brush, tones: Ramp) {
  b.solid(
    '-21 18,-25 0,-40 -14,-43 -25,-34 -30,-16 -27,4 -24,20 -12,26 8,6 22',
    (tone: number) => tones(tone * 0.7 + 0.22),
    { from: -1.1, edge: 0 },
  );
  b.line('-21 18,-25 0,-40 -14,-43 -25,-34 -30,-16 -27,4 -24,20 -12,25 2', 1);
  for (const at of b.scatter('-14 -24,6 -21,22 0,10 16,2 -6', 6)) b.dot(...at, b.random(0.6, 1.9), tones(0.2), 0.7);
  b.fill('-44 -24,-40 -30,-33 -29,-37 -23', b.ink);
  b.cut('-41 -17,-31 -14,-22 -9,-18 -10', 1.6);
  b.cut('-17 -19,-11 -14,-3 -15', 2.4);
  times(5, (i) => b.flick(-33 + i, -20, 1.9 - i * 0.32, 22, 0.8, '#fff4dc', -0.3));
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

function ham(b: Brush) {
  b.flat('14 -2!,30 -2!,32 -5,36 -3,34 0!,36 3,32 5,30 2!,14 2!', '#fff8e4');
  b.solid('-18 -14,-2 -15,12 -7,23 -4!,23 4!,12 7,-2 15,-18 14,-23 0', ramp('#681c20 #b84420 #ec8c34'));
  b.flat(oval(-14, 0, 10, 14), '#fff0dc');
  b.fill(oval(-14, 0, 7.6, 11.4), '#f0647c');
  b.flat(oval(-14, 0, 2.4, 3), '#fff8e4', 0.5);
}

/** A fore-and-aft sail's surface: across from leech to luff, then down, with a belly and a hollow foot. */
function bellied(leech: string, luff: string): Surface {
  const flat = loft(leech, luff);
  return (u, v) => {
    const [x, y] = flat(v, u);
    return [x - 17 * sin(u * PI) * sin(v * PI) * v, y - 13 * sin(u * PI) * v * v];
  };
}

/** Draws part of the ship, whose bow is snatched down by her cable. */
const pitching = (b: Brush, draw: () => unknown) => b.at(292, 712, 0.99, 0.045, () => b.at(-300, -720, 1, 0, draw));

export default scene(
  { colour: '#ffdca8', shade: '#483880', ink: '#181430', from: -0.35 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), DAWN, { sun: SUN, wind: -0.16 });
      sun(b, ...SUN, 30);
    },
    liftingMist(b) {
      mistRibbon(b, '380 70,520 56,660 26,900 4', 36, 0.75);
      mistRibbon(b, '-140 80,20 44,180 36,360 6', 34, 0.7);
      mistRibbon(b, '-160 190,20 150,200 150,400 110', 54);
      mistRibbon(b, '430 210,580 176,720 160,930 110', 58);
      mistRibbon(b, '560 290,660 268,760 236,900 220', 44);
      mistRibbon(b, '-120 340,60 316,220 300,340 270', 48);
      mistRibbon(b, '360 390,540 356,720 346,930 296', 56);
      mistRibbon(b, '-140 470,60 440,220 430,330 410', 44);
      mistRibbon(b, '620 480,700 462,780 456,880 436', 34);
      mistRibbon(b, '-140 560,60 536,300 546,560 530', 46);
    },
    sea(b) {
      const water = rect(-8, HORIZON, 784, 360);
      const sunPath = near(SUN[0], HORIZON, 170, 150);
      swell(b, water, BOTTLE_GREEN, {
        size: 150,
        steep: 1.2,
        whitecaps: 0.12,
        tone: (x, y) => 0.04 + 0.2 * sunPath(x, y),
      });
      glitter(b, rect(440, HORIZON, 330, 230), SUN[0], { width: 56, colour: '#ffc488' });
    },
    unlitTower(b) {
      b.haze('#b888b8', 0.3, () =>
        b.clip(rect(610, 400, 170, 240), () => {
          crag(b, poly('634 622,644 596,662 580,720 572,780 578,780 628'), ROCKS.sandstone, { block: [9, 26] });
          turf(b, '652 587!,676 573,722 566,780 568!,780 588!,716 586', GRASSES.spring, { blade: [1, 2] });
          tower(b, view({ at: [716, 578], scale: 1.2, yaw: -20, pitch: 2 }), {
            lantern: 'curtained',
            beam: 0,
            shadows: 0,
          });
          cottage(b, view({ at: [750, 579], scale: 1.3, yaw: -20, pitch: 2 }), { shadows: 0 });
        }),
      );
      mist(b, oval(730, 616, 150, 22), MIST(0.8), 1);
      mistRibbon(b, '-90 630,0 612,80 622,190 600', 30);
    },
    farTeeth(b) {
      b.haze('#a880b4', 0.3, () => tooth(b, '548 690,562 660,570 672,582 652,604 692', 8));
      surf(b, '540 690,612 694', 4);
      mist(b, oval(700, 684, 210, 62), MIST(0.72), 1.1);
      mist(b, oval(0, 680, 150, 66), MIST(0.6), 1.1);
    },
    reflection: (b) =>
      pitching(b, () => {
        const hull = fromPath(WATERLINE);
        b.shade(rect(30, 690, 520, 160), (x, y) => step(80, 10, hull(x, y)) * step(30, 70, x) * 0.8, {
          flow: 0,
          colour: '#10244c',
        });
        foam(b, rect(-8, 670, 600, 150), WATERLINE, { reach: 34, colour: '#e8e8d0' });
      }),
    deck: (b) =>
      pitching(b, () => {
        planks(b, loft(FAR_RAIL, NEAR_RAIL), 11, '#e8ac70', { nails: false });
        const bulwark = loft(FAR_RAIL, move(FAR_RAIL, 0, 17));
        b.paint(patch(bulwark, 0, 0, 1, 1, 40), '#3c7c70');
        times(34, (_, u) => b.line([bulwark(u, 0), bulwark(u, 1)], 2, '#1c3c48'));
        spar(b, FAR_RAIL, 5, 5);
        for (const at of points('340 606,320 616'))
          times(9, (i) =>
            b.flat(
              move(poly('-15 0,-5 -8,19 -7,10 2'), at[0] + b.jitter(2), at[1] - i * 2.8),
              mix('#48507c', '#a8a8cc', b.random()),
            ),
          );
        coil(b, 140, 604, 17);
        for (const [x, y] of points('190 606,388 612,112 614,424 600,484 580,212 612'))
          b.shadow(ribbon(segment(x, y - 3, x - 64, y + 18), 13), 0.45);
        cask(b, 212, 612, 34);
      }),
    foreAndAftSails: (b) =>
      pitching(b, () => {
        sail(b, bellied('157 62,110 110,44 146', '160 62,164 150,168 234'), BARKED, '44 146,168 234', { cloths: 6 });
        sail(b, bellied('34 152,30 270,8 390,-26 486', '168 250,174 370,182 492'), FLAX, '-26 486,168 250', {
          cloths: 10,
          reefs: 3,
        });
        sail(b, bellied('222 214,232 320,224 430,204 522', '372 296,377 400,382 508'), BARKED, '204 522,372 296', {
          cloths: 10,
          reefs: 2,
        });
        for (const boom of ['170 250,26 144', '184 496,-30 488', '374 296,214 208', '384 512,198 526'])
          spar(b, boom, 8);
        spar(b, MAINMAST, 15, 5);
        spar(b, FOREMAST, 17, 5);
        for (const mast of [MAINMAST, FOREMAST])
          times(9, (_, t) => b.cut(arc(...along(mast, 0.22 + t * 0.36), 9, 3, -0.4, PI + 0.4), 2, '#f8d8a0'));
        cloth(b, loft('158 44,130 34,104 44,66 34', '159 62,130 54,104 56,66 36'), '#e03c30', { folds: 3 });
        for (const at of points('28 146,216 209,168 236,159 60')) b.solid(oval(...at, 4, 5.5), SPAR);
        for (const stay of ['159 56,260 50,363 26', '168 236,270 190,367 130', '160 70,90 104,28 146'])
          b.line(stay, 1.1, TARRED);
      }),
    topsailsAback: (b) =>
      pitching(b, () => {
        const yards = [curve('288 74,446 46'), curve('258 170,486 128'), curve('232 290,526 234')];
        times(2, (i) => {
          const flat = loft(nth(yards, i), nth(yards, i + 1));
          const pressed: Surface = (u, v) => {
            const [x, y] = flat(u, v);
            return [
              x - sin(v * PI) * (6 + 12 * abs(u * 2 - 1)),
              y - v * v * (14 * sin(u * PI) + 9 * abs(sin(u * TAU))),
            ];
          };
          sail(b, pressed, FLAX, i ? '526 234,232 290' : '486 128,258 170', { cloths: 12 });
          // The wind is on the wrong side, so the mast prints through the canvas.
          const offMast: Field = (x, y) => x - 362 - y * 0.043;
          b.shade(patch(pressed), (x, y) => 0.55 * step(-52, -5, offMast(x, y)) * step(-1, -6, offMast(x, y)), {
            flow: 0.3,
          });
          b.cut([flat(0.49, 0.02), flat(0.49, 0.9)], 7, FLAX(1));
        });
        for (const yard of yards) {
          spar(b, yard, 7, 7);
          b.line([nth(yard, 0), along(MAINMAST, 0.56)], 0.9, TARRED);
        }
        cloth(b, loft('362 12,336 6,312 14,288 8', '363 36,338 30,314 38,292 32'), gingham('#1c7c64', 10), {
          folds: 2,
        });
      }),
    headsails: (b) =>
      pitching(b, () => {
        for (const stay of ['363 26,736 412', '372 216,664 462', '375 272,566 526']) b.line(stay, 1.5, TARRED);
        sail(b, bellied('520 190,556 270,574 340,580 404', '522 190,620 294,726 402'), FLAX, '580 404', { cloths: 7 });
        sail(b, bellied('444 278,484 340,500 400,502 452', '446 278,550 368,654 454'), BARKED, '502 452', {
          cloths: 7,
        });
        sail(b, bellied('396 302,420 370,428 430,420 484', '398 302,470 400,544 496'), FLAX, '420 484', { cloths: 6 });
        for (const sheet of [
          '580 404,560 470,520 500,500 560',
          '502 452,498 500,470 520,462 560',
          '420 484,416 520,402 552',
        ])
          b.line(sheet, 1.1, TARRED);
        b.solid(oval(372, 216, 3.5), SPAR);
        spar(b, '506 570,742 410', 15, 6);
      }),
    crew: (b) =>
      pitching(b, () => {
        const aboard = { size: 108, wind: -0.5, expression: 'surprised' } as const;
        figure(b, seaman(2, '#1c7c64'), {
          ...aboard,
          at: [44, 598],
          pose: 'haul',
          facing: 60,
          leftHand: [70, 546],
          rightHand: [58, 560],
        });
        times(8, (i) => spar(b, [[74, 568], polar(74, 568, (i * TAU) / 8, 25)], 3));
        b.key(oval(74, 568, 18), 5, TARRED);
        b.key(oval(74, 568, 18), 3, SPAR(0.7));
        const { hand } = figure(b, MASTER, {
          ...aboard,
          at: [112, 614],
          pose: 'hold-up',
          facing: 50,
          expression: 'calm',
        });
        b.flat(oval(hand[0] + 1, hand[1] + 7, 5), GOLD);
        b.dot(hand[0] + 1, hand[1] + 7, 3.4, '#fff8e4');
        figure(b, seaman(3, '#2850a8'), { ...aboard, at: [424, 600], pose: 'run', facing: 75 });
        figure(b, seaman(6, '#d83828'), { ...aboard, at: [484, 580], pose: 'point', facing: 60 });
      }),
    hull: (b) =>
      pitching(b, () => {
        const flow: Field = (x) => lerp(0.36, -0.5, x / 540);
        const strake = (from: number, to: number) => patch(side, 0, from, 1, to - from, 60);
        times(9, (i) => {
          const lift = b.jitter(0.05) - i * 0.03;
          b.paint(
            strake(0.22 + i * 0.07, 0.29 + i * 0.07),
            (x, y) => HULL(0.42 + lift + 0.42 * step(300, 530, x) + 0.12 * noise(x, y, 70, 30)),
            { flow, length: 36, edge: 0.7 },
          );
          times(5, () => {
            const u = b.random();
            b.line([side(u, 0.22 + i * 0.07), side(u, 0.29 + i * 0.07)], 0.8);
          });
        });
        b.paint(strake(0.8, 1), (x, y) => BARKED(0.3 + x / 1100 + 0.15 * noise(x, y, 40)), { flow });
        b.paint(strake(0, 0.22), (x, y) => FLAX(0.45 + x / 1000 + 0.1 * noise(x, y, 50)), { flow, vary: 0.08 });
        for (const v of [0.23, 0.8])
          b.line(
            times(50, (_, u) => side(u, v)),
            3,
            v < 0.5 ? GOLD : '#fce8cc',
          );
        times(9, (_, t) => {
          const u = 0.05 + t * 0.66;
          b.flat(patch(side, u, 0.11, 0.028, 0.07), '#7c2838');
          b.flick(...side(u + 0.014, 0.2), PI / 2, b.random(20, 44), 4, '#d87038', 0, 0.55);
        });
        b.carve(strake(0.45, 0.8), {
          flow: (x, y) => flow(x, y) + 0.6 * sin(x / 6 + y),
          gap: 7,
          length: 26,
          colour: '#80d0b0',
          alpha: 0.6,
          width: (x, y) => 0.3 * noise(x, y, 60, 30),
        });
        spar(b, NEAR_RAIL, 6, 7);
        spar(
          b,
          times(20, (_, v) => side(1, v)),
          8,
          7,
        );
        writeAlong(
          b,
          'PRUDENCE',
          times(20, (_, t) => side(0.6 + t * 0.27, 0.44)),
          17,
          { font: 'sign', colour: '#ffd870', shadow: b.ink },
        );
        times(7, (i, t) =>
          leaf(b, ...side(0.99 - t * 0.08, 0.1 + t * 0.03), 2.5 + (i % 2 ? 0.6 : -0.6), 16, '#e09428', { edge: 0.6 }),
        );
        for (const stay of ['738 414,620 548,484 678', '660 466,580 560,500 628']) b.line(stay, 1.2, TARRED);
        shrouds(b, along(MAINMAST, 0.65), 0.24, 0.33);
        shrouds(b, along(FOREMAST, 0.56), 0.6, 0.69);
        surf(b, WATERLINE, 7);
      }),
    manAloft: (b) =>
      pitching(b, () => {
        figure(b, seaman(5, '#14705c'), {
          at: [362, 452],
          size: 100,
          pose: 'climb',
          facing: 130,
          shadow: false,
          head: { turn: -50 },
        });
      }),
    boyWithPotato: (b) =>
      pitching(b, () => {
        figure(b, seaman(7, '#d83828', 'boy'), {
          at: [580, 516],
          on: 'seat',
          size: 116,
          pose: 'sit-forward',
          facing: 60,
          shadow: false,
          leftHand: [610, 478],
          rightHand: [592, 510],
          expression: 'laugh',
        });
        b.solid(b.blob(640, 522, 6, 4), '#b87840');
        for (const trail of ['616 482,628 494,636 513', '622 482,634 494,641 512']) b.cut(trail, 1.4, '#fff8e4');
      }),
    cook: (b) =>
      pitching(b, () => {
        const { hat } = figure(b, COOK, {
          at: [272, 641],
          size: 158,
          pose: 'carry',
          facing: 28,
          expression: 'worried',
          head: { turn: 20 },
          shadow: false,
          leftHand: [292, 552],
          rightHand: [264, 562],
          inFront: 'hands',
          between() {
            const belt = arc(273, 572, 27, 10, -0.7, PI + 0.7, 40);
            b.flat(ribbon(belt, 11), '#fff4dc');
            for (const from of [3, 17, 31]) b.fill(ribbon(belt.slice(from, from + 6), 10), '#e03428');
            b.at(278, 544, 1.15, -0.5, () => ham(b));
          },
        });
        b.at(hat[0], hat[1] + 5, 1, -0.12, () =>
          b.solid('-9 2!,-9 -8!,-14 -14,-8 -21,0 -22,9 -21,14 -14,9 -8!,9 2!', '#fff8ec'),
        );
        b.detail('cook', rect(226, 462, 98, 186));
      }),
    anchorChain: (b) =>
      pitching(b, () => {
        const chain = curve('474 636,500 690,520 740,530 786');
        b.flat(oval(474, 636, 10, 11), '#d85030');
        b.dot(474, 636, 6.5);
        times(19, (i, t) =>
          b.at(...along(chain, t), 1, heading(chain, t), () =>
            metalRod(b, i % 2 ? segment(-6, 0, 6, 0) : arc(0, 0, 6.5, 4.2, 0, TAU), 2.6, METALS.copper),
          ),
        );
        ripples(b, 530, 790, 74);
        for (const [colour, spread] of [
          ['#78b8b0', 1.1],
          ['#ffd8b0', 0.95],
          [FOAM, 0.8],
        ] as const)
          times(9, () => {
            const [throwOut, rise] = [b.jitter(62) * spread, b.random(26, 66) * spread];
            times(34, (_, t) =>
              b.fill(
                b.blob(
                  530 + throwOut * (0.2 + t) + b.jitter(t * 5),
                  790 - rise * sin(t * 2.2) + b.jitter(t * 6),
                  lerp(4, 0.7, t ** 0.5),
                ),
                colour,
              ),
            );
          });
        surf(b, '494 790,530 797,566 790', 8);
      }),
    reef(b) {
      foam(b, rect(-8, 740, 784, 228), '-8 880,150 872,320 920,440 930,560 866,680 810,776 800', { reach: 62 });
      tooth(b, '586 836,606 760,626 716,640 720,660 776,684 742,706 722,724 728,742 776,764 748,780 756,780 860', 20);
      surf(b, '576 838,660 850,776 862', 9);
      shag(b, 632, 722, 0.72);
      shag(b, 714, 728, 0.8, true);
    },
    swimmingSeal(b) {
      const tones = ramp('#1c1c38 #484868 #8c84a0 #e8c8b8');
      b.solid('342 852!,346 822,366 808,386 822,394 852!,368 858', tones);
      b.at(366, 818, -0.85, 0.1, () => sealFace(b, tones));
      surf(b, '336 852,368 860,400 852', 4);
    },
    nearRocks(b) {
      mist(b, oval(10, 748, 190, 40), MIST(0.45), 0.9);
      tooth(b, '-8 968,-8 800,14 774,34 780,58 850,90 884,200 890,290 900,330 930,370 968', 28);
      tooth(b, '400 968,428 900,446 884,470 926,540 922,660 916,730 880,756 842,776 850,776 968', 28);
      for (const [x, y] of points('20 880,60 905,110 915,170 922,240 922,300 930,450 930,520 940,700 925,750 900'))
        times(2, () => wrack(b, x + b.jitter(14), y, b.random(40, 60), PI / 2 + b.jitter(0.7), WEED));
      for (const [x, y] of points('14 836,32 852,10 858,748 876,764 884,428 944,334 952'))
        shell(b, 'limpet', x, y, b.random(6, 9));
      shell(b, 'starfish', 206, 942, 19);
      shag(b, 28, 782, -0.9);
    },
    seals(b) {
      b.at(186, 904, -1.08, 0, () => seal(b, ramp('#1c1c40 #484c78 #8888a8 #d8bcb4 #fff0d4')));
      b.at(598, 940, 1, 0, () => seal(b, ramp('#301c34 #744850 #b88464 #ecbc84 #fff0c8'), disdainfulFace));
    },
    gulls(b) {
      flyingBird(b, 'gull', 650, 110, 104, { pose: 'up', rotation: -0.2 });
      flyingBird(b, 'gull', 736, 84, 56, { pose: 'glide', rotation: 0.2 });
      flyingBird(b, 'gull', 548, 104, 60, { pose: 'glide', rotation: -0.3 });
      flyingBird(b, 'gull', 716, 300, 70, { pose: 'glide' });
      flyingBird(b, 'gull', 236, 100, -56, { pose: 'up' });
    },
  },
);
