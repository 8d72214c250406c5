import { sundries } from '../cast/sundries';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, cos, exp, floor, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  grow,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { flock } from '../motifs/birds';
import { patterned } from '../motifs/cloth';
import { cloudBank } from '../motifs/cloud-bank';
import { drapery } from '../motifs/drapery';
import { flower, leaf } from '../motifs/foliage';
import { tartan } from '../motifs/patterns';
import { boulder, crag } from '../motifs/rock';
import { glitter, swell } from '../motifs/sea';
import { glint, moon, stars, sun } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { glass, metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { rushChair, stool } from '../places/indoors/chairs';
import { jigsaw, jigsawPiece } from '../places/indoors/jigsaw-pieces';
import { luggageLabel } from '../places/indoors/records';
import { cottage } from '../places/outdoors/station';
import { steamer } from '../places/outdoors/steamer';
import { tower } from '../places/outdoors/tower';
import { view, type Spot } from '../places/view';
import { eiderDuck } from '../props/eider-duck';
import { LIVERIES, paintedOar } from '../props/perch-timber';

const HORIZON = 414;
const SUN: Point = [372, 408];
const SKY = ramp('#141c58 #1c3c88 #1c74a4 #48b0b0 #b8d8a4 #fcd078 #fc9c48 #ffc850 #fff0a8');
const HIGH_CLOUD = ramp('#302c7c #603c94 #b04890 #f06c78 #ffb078');
const LOW_CLOUD = ramp('#6c3888 #c04478 #f46c50 #ffac48 #fff0a0');
const SEA = ramp('#101c50 #183c80 #1c7094 #30a8a8 #a8d8b8');
const AFTERGLOW = ramp('#7c4898 #d85880 #fc8858 #ffc858 #fff6c0');
const TURF = ramp('#0c1830 #10383c #1c6440 #58963c #c0c048 #ffe080');
const CLIFF = ramp('#1c1840 #44285c #843c5c #d4684c #ffb868');
const SOOT = ramp('#0a0c20 #181c3c #303c68 #c88868');
const BREAST = ramp('#585c9c #a098c8 #f0d8d0 #fff0cc #fffcec');
const ORANGE = ramp('#901c20 #e84818 #fc8420 #ffd068');
const LAMPLIGHT = ramp('#58a0e8 #c8b8e0 #ffc898 #ffdc78 #fff4c0');
const PLUSH = ramp('#0c2030 #184838 #347850 #70a858 #d8d878');
const LINEN = ramp('#6860a4 #b0a0cc #f0dcd4 #fff4d8 #fffcec');
const TAN = ramp('#48283c #8c5838 #c88c48 #f8c870');
const VERMILION = ramp('#401030 #881c2c #c83028 #e8502c #fc9850');
const NAVY = ramp('#0a0c28 #141e48 #243468 #40508c #a888a0');
const SKIN = ramp('#a05858 #e09878 #f8c498 #ffe4b0');
const BROWN = ramp('#24142c #54301f #84502c #e09850');
const SLING_RED = '#d43430';
const RIM_LIGHT = '#ffd878';

const WATER = rect(-8, HORIZON, 784, 330);
const BROW = curve('-8 690,90 684,220 700,360 704,440 672,496 602,534 530,572 496,660 482,776 474');
const LIGHTHOUSE = view({ at: [650, 500], scale: 5.8, yaw: -24, pitch: 2, distance: 220, stretch: 1.06 });
const IDAS_HEIGHT = 430;
const FOOT = IDAS_HEIGHT / 6.05;

/** Paints a thing against the sunset: a burning edge on the side towards the sun, and dusk on the other. */
function backlit(b: Brush, name: string, [x, y]: Point, draw: () => unknown) {
  const sunward = Math.sign(SUN[0] - x);
  const same = () => b.seeded(name, draw);
  const about = rect(x - 200, y - 380, 400, 420);
  b.clip(rect(x - 200, y - 380, 400, 330), () =>
    b.at(sunward * 2, -1.8, 1, 0, () => b.recolour(() => RIM_LIGHT, same)),
  );
  b.onto(same, () => {
    b.shade(about, (u, v) => 0.26 * step(-30, 110, (x - u) * sunward) + 0.16 * step(y - 150, y, v), { flow: 1.3 });
    b.shine(about, (u, v) => 0.4 * step(-10, 110, (u - x) * sunward) * step(y - 40, y - 160, v), '#ff9850');
  });
}

/** A head 60 across, facing right. */
function puffinsHead(b: Brush) {
  b.cut('-33 4,-29 -18,-8 -32,14 -30,27 -19', 5, RIM_LIGHT);
  b.coat('-32 8,-28 -17,-8 -30,14 -28,27 -18,28 16,16 34,-20 34', (_x, _y, tone) => SOOT(0.3 + tone * 0.5), {
    edge: 0,
    length: 6,
  });
  b.coat('25 -16!,8 -21,-12 -16,-25 -1!,-15 15,4 23,25 16!', (_x, y, tone) => BREAST(0.72 + tone * 0.2 - y / 90), {
    edge: 0,
    length: 4,
    vary: 0.04,
  });
  b.cut('4 -5,-8 -4,-21 1', 1.6, '#545c80');
  b.fill(poly('2 -8,6 -17,11 -8'), '#485478');
  b.dot(6.5, -5.5, 4.3, '#e84420');
  b.dot(6.5, -5.5, 3.1);
  b.dot(7.6, -6.8, 1, '#fffef4');
  const bill = shape('23 -21!,38 -19,53 -8,62 8!,50 18,37 22,24 19!,22 4');
  b.paint(bill, (_, y) => ORANGE(0.45 - y / 70), { edge: 0 });
  b.clip(bill, () => {
    b.fill(oval(20, 3, 22, 29), '#ffd850');
    b.fill(oval(20, 3, 19, 27), '#50648c');
    b.fill(oval(18, 0, 8, 36), '#fce088');
    for (const x of [35, 41]) b.cut(arc(x, 4, 13, 24, -1.2, 1.1), 1.4, ORANGE(0));
  });
  b.key(bill);
  b.line('22 5,42 6,61 8', 1);
  b.dot(21, 6, 3.6, '#ffb028');
}

/** A puffin standing on x, y, 170 high at a scale of 1. A negative scale faces it left. */
function puffin(b: Brush, at: Point, scale: number, nod = 0) {
  b.at(...at, scale, 0, () => {
    b.shadow(oval(-6, 4, 48, 10), 0.55);
    for (const x of [12, -10]) {
      b.line(segment(x + 2, -30, x, -3), 7, ORANGE(0.5));
      b.flat(move('-5 -4!,28 -9!,27 -4,35 0!,25 2,22 7!,-4 1!', x, -x * 0.2), ORANGE(0.58));
    }
    b.cut('-22 -124,-39 -90,-46 -48,-59 -16', 4, RIM_LIGHT);
    b.coat(
      '-22 -122,20 -124,38 -94,42 -58,24 -26,-14 -20,-58 -14!,-44 -48,-38 -88',
      (_x, _y, tone) => SOOT(0.3 + tone * 0.45),
      { edge: 0, length: 8 },
    );
    b.coat(
      '35 -102!,44 -70,38 -38,16 -19,-20 -21,-14 -52,-4 -86,12 -98',
      (_x, y, tone) => BREAST(0.6 + tone * 0.45 - step(-70, -16, y) * 0.26),
      { edge: 0, length: 8, from: -0.3, vary: 0.05 },
    );
    times(12, (i) => {
      const root: Point = [-30 + (i % 4) * 7 + floor(i / 4) * 3, -66 - floor(i / 4) * 16];
      b.flick(root[0] + 1.2, root[1] + 1, 1.95, 48 - i * 1.4, 10, SOOT(0.84));
      b.flick(...root, 1.95, 48 - i * 1.4, 9.4, SOOT(0.25));
    });
    b.at(4, -138, 1, nod, () => puffinsHead(b));
  });
}

/** A puffin coming in to land, feet out. */
function landingPuffin(b: Brush, at: Point, scale: number, bank: number) {
  const wing = (x: number, angle: number, tone: number) =>
    b.at(x, -12, 1, angle, () => {
      times(13, (_, t) => {
        const root = along('70 -4,40 2,0 6', t);
        b.flick(root[0] + 1.5, root[1], -0.1 - t * 1.3, 62 - t * 26, 13, SOOT(1));
        b.flick(...root, -0.1 - t * 1.3, 60 - t * 26, 12, SOOT(tone + b.jitter(0.1)));
      });
      b.coat('-8 16,40 14,78 4,110 -6!,60 -12,0 -14', () => SOOT(tone - 0.1), { edge: 0, length: 8 });
    });
  b.at(...at, scale, bank, () => {
    wing(22, -1.25, 0.3);
    for (const angle of [2.3, 2.8])
      b.at(-38, 18, 1, angle, () => b.flat('0 -3!,20 -3!,44 -14!,41 -4,48 1!,41 5,43 14!,20 3!,0 3!', ORANGE(0.55)));
    b.coat(
      '-78 4!,-40 -18,10 -26,50 -20,54 14,10 32,-40 24',
      (_x, y, tone) => (y > 2 ? BREAST(0.6 + tone * 0.3) : SOOT(0.3 + tone * 0.4)),
      { edge: 0, length: 8 },
    );
    b.at(60, -12, 0.86, 0.1, () => puffinsHead(b));
    wing(4, -2.05, 0.5);
  });
}

function blossomSpray(b: Brush, course: string) {
  const twig = curve(course);
  b.solid(
    ribbon(twig, (t) => 3.6 - 2 * t),
    '#6c3c34',
    { edge: 0.6 },
  );
  times(4, (_, share) => {
    const [x, y] = along(twig, lerp(0.56, 1, share));
    times(3, () =>
      leaf(b, x, y, b.random(TAU), b.random(22, 31), TURF(b.random(0.6, 0.85)), { width: 0.5, edge: 0.6 }),
    );
    times(3, (i) => {
      const at = polar(x, y, i * 2.1 + share * 5, b.random(6, 11));
      b.shadow(oval(at[0] + 1, at[1] + 2, 10), 0.3);
      flower(b, ...at, b.random(9, 12), [b.pick(['#fff4ec', '#ffe4e4', '#fcc0cc']), '#fffaf0', '#e8b030'], {
        petals: 5,
        edge: 0.4,
        tilt: b.random(0.75, 1),
      });
    });
    times(2, () => b.solid(oval(...polar(x, y, b.random(-PI, 0), 20), 3.8), '#f0507c', { edge: 0.5 }));
  });
}

/** The picture that they are doing, within ±50 by ±62: the one that they are in. */
function littleSunset(b: Brush) {
  b.wash(rect(-52, -64, 104, 70), (_, y) => SKY(0.2 + (y + 64) / 100));
  b.dot(-12, 2, 13, '#fffae0');
  b.fill(rect(-52, 4, 104, 60), SEA(0.45));
  times(6, (i) => b.cut(segment(-26 + b.jitter(5), 8 + i * 6, 2 + b.jitter(5), 8 + i * 6), 4, AFTERGLOW(0.8)));
  b.fill('-52 46!,10 40,52 20!,52 64!,-52 64!', TURF(0.6));
  times(5, (i) => b.fill(rect(22 - i * 0.6, i * 13 - 34, 14 + i * 1.2, 13), i % 2 ? '#e03828' : '#fff4dc'));
  b.dot(29, -41, 7, '#ffe060');
}

/** Orde's chair from behind its right shoulder: the outside of the back, one wing and one scrolled arm. */
function wingChair(b: Brush) {
  for (const [x, y] of points('56 776,132 800,256 784'))
    b.solid(move('-9 -6!,10 -6!,11 8,5 24,9 34!,-6 34!,-3 22,-9 8', x, y), BROWN);
  const back = shape('46 780!,44 680,34 570,40 524,70 504,104 510,122 534!,130 670,134 804!,88 796');
  const flank = shape(
    '120 530!,146 520,176 532,187 566,177 606,166 640,180 672,226 680,262 678,277 696,268 720,268 788!,200 800,134 804!,128 670',
  );
  for (const [panel, tone] of [
    [back, -0.14],
    [flank, 0.04],
  ] as const) {
    drapery(b, panel, PLUSH, { tone, folds: ['150 540,160 580,148 650', '150 716,210 720,266 712'], breadth: 12 });
    b.clip(panel, () => {
      for (const [x, y] of b.scatter(panel, 24, 24, 0.1))
        flower(b, x, y, 6.5, [PLUSH(0.78 + tone), '#e8a860'], { petals: 4, edge: 0 });
    });
    b.key(panel, 2.2, '#c8b060');
  }
  drapery(b, '150 690,176 672,226 672,262 668,280 682,276 704,256 708,210 710,168 710', PLUSH, { tone: 0.16 });
  b.line(
    times(36, (_, t) => polar(263, 688, t * 10 - 2, 16 * (1 - t) + 1)),
    1.8,
    '#e8cc70',
  );
  const hem = curve('46 778,88 793,134 801!,200 797,268 785');
  times(56, (_, t) => b.flick(...along(hem, t), PI / 2 + b.jitter(0.15), 13, 2.6, TAN(b.random(0.5, 1))));
  times(26, (_, t) => b.flat(oval(...along(move(hem, 0, -6), t), 2.2), RIM_LIGHT, 0.4));
  const lace = shape('38 528!,48 512,70 503,104 509,119 528!,112 566,80 590,48 564');
  times(17, (_, t) => b.dot(...along('38 530,48 566,80 590,112 568,119 532', t), 5, LINEN(0.5)));
  b.paint(lace, (_, y) => LINEN(0.9 - (y - 504) / 360), { edge: 0 });
  times(10, (i) => b.flick(...polar(79, 544, (i * TAU) / 10, 5), (i * TAU) / 10, 17, 4.4, PLUSH(0.5)));
  for (const reach of [0.78, 1])
    times(26, (i) =>
      b.dot(79 + 33 * reach * cos((i * TAU) / 26), 545 + 36 * reach * sin((i * TAU) / 26), 1.7, PLUSH(0.45)),
    );
}

function spottedCloth(b: Brush, piece: string) {
  b.solid(piece, SLING_RED);
  b.clip(piece, () => b.scatter(piece, 8, 8, 0.15).map((spot) => b.dot(...spot, 1.7, LINEN(0.8))));
}

/** In profile, facing right. */
function fathersHead(b: Brush) {
  const whiteHair = (lock: string, flow: number) => {
    b.coat(lock, (_x, _y, tone) => LINEN(0.68 + tone * 0.3), { flow, gap: 1.5, length: 8, edge: 0.5 });
    b.carve(lock, { flow, gap: 3, length: 12, width: 0.22, colour: LINEN(0.2) });
  };
  b.paint(
    '-20 -14!,19 -16!,22 -6,21.5 -2,26 4,28.5 9,25 12,21 13!,20 24,6 36,-16 34!,-17 16',
    (x) => SKIN(0.52 + x / 70),
    { vary: 0.04, edge: 0.7 },
  );
  b.glow(11, 7, 11, '#f06050', 0.3);
  b.fill(oval(11, 7, 6, 4.5), '#f08068', 0.45);
  whiteHair('-23 -13!,-2 -13!,-5 0,-10 13,-19 17,-25 6', 1.9);
  whiteHair('-3 -10!,2 -10!,3 4,9 13,21 17!,26 24,28 42!,16 45,4 41!,-3 28,-5 12', 1.35);
  b.fill('22 12.5!,26 15,26.5 20!,18 19,9 14!,16 12', LINEN(0.85));
  times(4, (i) => b.flick(23 - i * 3, 14, 1.5 + i * 0.3, 4.5, 0.7, LINEN(0.25)));
  b.cut('13 18,18 21.5,24.5 21.5', 1.9, '#a04848');
  b.flat('-4 -3,-8 -6,-12 -2,-10 7,-5 10,-3 5', SKIN(0.45), 0.6);
  b.cut('-6 -2,-9 0,-6 6', 1.2, SKIN(0));
  b.cut('11 0.5,14.5 -2,18.5 0', 1.8);
  for (const angle of [2.6, 3.2]) b.flick(10, 1, angle, 5, 0.7, SKIN(0));
  b.cut('10 -5,16 -8,23 -6', 3.2, LINEN(1));
  b.solid('-23 -12!,-22 -30,-10 -41,7 -41,19 -31,21 -14!', BROWN);
  b.fill('-23 -12!,-23 -19!,0 -19,21 -21!,21 -14!', BROWN(0.08));
  b.solid('-32 -11!,-20 -14,0 -15,20 -16,31 -14!,22 -10.5,0 -10,-22 -8', BROWN);
}

function father(b: Brush) {
  for (const [x, y] of points('316 796,296 808'))
    b.solid(move('-10 -24!,12 -24!,15 -10,34 -5,37 5!,-11 6!', x, y), BROWN);
  const rug = shape('200 660,250 650,300 652,326 664,333 700,332 740,338 778!,306 790,266 786!,240 720');
  times(20, (_, t) => b.flick(...along('268 785,306 789,338 777', t), 1.5, 9, 2, '#e8c890'));
  patterned(
    b,
    rug,
    tartan([
      ['#3858a8', 10],
      ['#f0d098', 2],
      ['#a03464', 6],
    ]),
    0.12,
  );
  b.blend('overlay', () =>
    drapery(b, rug, ramp('#181030 #807880 #ffe0b0'), { folds: ['312 668,304 720,310 786', '288 664,286 720,284 786'] }),
  );
  b.shade(rug, (x, y) => 0.5 * step(330, 260, x) * step(660, 720, y), { flow: PI / 2 });
  b.key(rug);
  drapery(b, '232 566,256 572,278 604,322 606!,324 626!,270 632,244 612', LINEN, {
    tone: 0.08,
    folds: ['262 596,272 612,268 630', '284 612,300 616,320 614'],
    breadth: 4,
  });
  jigsawPiece(b, 364, 634, 25, { colour: '#1c489c', angle: 0.4, shadow: false, picture: () => glint(b, 0, 0, 26) });
  b.solid('326 609!,340 605,353 608,363 618,364 625,359 624,351 617!,346 620!,355 629,353 633,340 627,326 623!', SKIN, {
    edge: 0.7,
    vary: 0.04,
  });
  b.flat(poly('319 605,328 606,329 626,320 627'), LINEN(0.85));
  drapery(b, '160 680!,156 610,176 566,206 548,236 554,256 584,264 630,262 664!', TAN, {
    folds: ['190 570,176 610,180 660'],
  });
  b.flat('203 552!,207 541!,236 549!,238 562!', LINEN(0.8));
  drapery(b, '196 584,212 570,230 580,234 612,238 650,216 664,200 648,196 614', LINEN, {
    folds: ['210 584,208 616,216 648', '226 598,222 620,228 640'],
    breadth: 5,
  });
  b.solid('268 630!,282 628,293 636,292 646,280 649,268 648!', SKIN, { edge: 0.7, vary: 0.04 });
  for (const y of [637, 642]) b.line(segment(284, y - 1, 292, y + 1), 0.6);
  spottedCloth(
    b,
    '208 548!,222 551,244 574,262 608,274 628!,273 656!,240 668,210 668,199 654,203 638!,230 634,248 622!,238 586,222 562,206 556!',
  );
  for (const end of ['208 552!,196 538,184 538!,192 550', '208 552!,194 556,188 568!,202 564']) spottedCloth(b, end);
  b.at(232, 520, 1.12, 0.1, () => fathersHead(b));
}

/** In profile, facing left. */
function idasHead(b: Brush) {
  const hair = (lock: string, flow: Field) =>
    b.coat(lock, (_x, _y, tone) => BROWN(0.42 + tone * 0.3), { flow, gap: 1.4, length: 12, edge: 0.6 });
  b.flat('-7 16!,14 8!,15 27!,-6 30!', SKIN(0.35), 0.6);
  b.paint(
    '14 -16,-4 -22,-17 -15,-19.5 -6,-19.5 -1,-24.5 7,-23.5 9.4,-20.5 10.5!,-21 14,-19.6 16,-19.4 19,-17.5 24,-10 25.5,2 19,14 8',
    (x) => SKIN(0.58 - x / 70),
    { vary: 0.03, edge: 0.7 },
  );
  b.fill(oval(-9, 9, 6, 4.6), '#f07868', 0.45);
  b.cut('-21 15.2,-17 16,-13.4 13.4', 1.9, '#b83c40');
  b.cut('-16.6 1,-13 -1.4,-9 1.2', 1.8);
  b.cut('-18 -5,-13.5 -6.8,-8 -4.6', 1.3, BROWN(0.3));
  hair('-17 -15!,-8 -10,-1 -3,3 3!,8 13,15 17,24 8,25 -10,10 -22', rays(30, 14));
  b.flat('2 1,6 -1,9 3,7 10,3 11', SKIN(0.5), 0.6);
  hair('17 10,24 0,36 3,39 15,30 23,20 20', rings(28, 12));
  b.solid('-20 -20!,-25 -29,-8 -36,16 -33,31 -22,25 -13!', NAVY);
  b.flat('-20 -21!,2 -20,25 -15!,24 -7!,2 -12,-20 -13!', NAVY(0.1));
  b.flat('-19 -16!,-28 -13,-34 -8!,-20 -9,-6 -12!', NAVY(0.05));
  b.dot(-19, -21, 2.8, RIM_LIGHT);
}

/** What hangs beyond the front of the seat, and so shows between the chair's legs. */
function idasHemAndBoots(b: Brush) {
  b.shadow(oval(486, 820, 56, 9), 0.6);
  for (const [x, y] of points('494 811,468 819'))
    b.solid(move('9 -26!,-8 -26!,-10 -12,-25 -7,-27 1!,10 3!', x, y), SOOT);
  const skirt = shape('462 690,500 680,540 712!,540 750,544 786!,500 796,470 798,448 790!,454 740');
  drapery(b, skirt, NAVY, { folds: ['468 706,466 750,462 794', '496 730,494 760,496 794', '520 730,520 760,524 790'] });
  b.clip(skirt, () =>
    [0, 7].map((rise) => b.line(move(curve('446 778,470 786,500 784,546 774'), 0, -rise), 2.6, '#6080c8')),
  );
}

function idaSeated(b: Brush) {
  drapery(b, '457 704,464 682,492 672,540 672,586 690,594 714,570 724,540 726,500 718,474 716', NAVY, {
    folds: ['468 692,500 692,536 708', '480 708,506 708,534 720'],
    breadth: 5,
  });
  drapery(
    b,
    '526 566!,552 564!,576 578,586 600,580 636,576 662,592 700!,560 710,528 704,510 690!,518 660,506 626,504 590',
    VERMILION,
    { folds: ['552 580,554 630,552 700', '570 610,566 650,576 700', '530 650,530 676,526 700'] },
  );
  b.solid('480 660!,468 659,456 664,449 673,452 676,462 671!,460 677,470 676,482 674!', SKIN, {
    edge: 0.7,
    vary: 0.04,
  });
  drapery(b, '503 590,514 576,529 584,530 612,526 650,516 668,480 677!,476 658!,501 646!,501 618', VERMILION, {
    tone: 0.1,
    folds: ['518 592,514 620,514 648', '502 648,512 654,520 662'],
    breadth: 4,
  });
  for (const at of points('485 670,491 668.5')) b.dot(...at, 1.9, RIM_LIGHT);
  b.flat('521 560!,534 560,546 555!,549 564!,523 570!', LINEN(0.8));
  b.solid('518 567!,536 566,551 560!,557 570!,538 577,518 576!', VERMILION);
  b.at(526, 533, 1.06, -0.12, () => idasHead(b));
}

export default scene(
  { colour: '#ffd088', shade: '#40348c', ink: '#1c1434', from: SUN },
  {
    sky(b) {
      const heaven = rect(-8, -8, 784, HORIZON + 12);
      const blaze = near(...SUN, 300, 190);
      const tone: Field = (x, y) =>
        0.74 * (max(0, y) / HORIZON) ** 1.1 +
        0.26 * blaze(x, y) +
        0.05 * noise(x, y + x * 0.2, 220, 26) +
        0.1 * step(700, 0, x) * step(300, 0, y);
      const flow = rings(SUN[0], SUN[1] + 700);
      b.paint(heaven, (x, y) => SKY(tone(x, y)), { flow, gap: 3.4, length: 60, drift: 14, vary: 0.05, edge: 0 });
      b.carve(heaven, {
        flow,
        gap: 6,
        length: 70,
        colour: (x, y) => SKY(tone(x, y) + 0.12),
        width: (x, y) => 0.15 + 0.4 * noise(x, y, 140, 30),
      });
      b.shine(
        heaven,
        (x, y) =>
          0.3 * step(0, 0.5, sin(atan2(y - SUN[1], x - SUN[0]) * 19 + 1)) * step(460, 60, distance([x, y], SUN)),
        '#ffc8a0',
      );
      stars(b, '150 -8!,776 -8!,776 70!,400 30!', { gap: 44 });
      moon(b, 92, 62, 24, { phase: 0.24, facing: 0.95 });
      glint(b, 176, 34, 13);
      glint(b, 278, 24, 8);
      sun(b, ...SUN, 40, { reach: 6 });
    },
    clouds(b) {
      cloudBank(b, '170 72,300 66,450 52', 20, HIGH_CLOUD);
      cloudBank(b, '300 34,420 30,560 18', 13, HIGH_CLOUD);
      cloudBank(b, '-110 150,60 186,250 214', 50, HIGH_CLOUD);
      cloudBank(b, '400 240,580 222,880 186', 50, HIGH_CLOUD);
      cloudBank(b, '-70 246,90 272,300 288', 36, LOW_CLOUD);
      cloudBank(b, '380 308,560 296,850 270', 32, LOW_CLOUD);
      cloudBank(b, '-60 322,60 330,200 334', 18, LOW_CLOUD);
      cloudBank(b, '420 362,600 356,830 344', 20, LOW_CLOUD);
      for (const at of points('590 34,738 40')) glint(b, ...at, b.random(10, 14));
    },
    sea(b) {
      swell(b, WATER, SEA, { size: 90, steep: 0.6, whitecaps: 0, tone: 0.04 });
      const path: Field = (x, y) =>
        exp(-(((x - SUN[0]) / (110 + (y - HORIZON) * 0.16)) ** 2)) * 0.8 + 0.34 * step(HORIZON + 110, HORIZON, y);
      b.wash(WATER, (x, y) => fade(AFTERGLOW(path(x, y) * 0.7), step(0.1, 0.8, path(x, y)) * 0.9));
      b.clip(WATER, () => {
        for (const [x, y, size] of b.recede(WATER, [9, 40], [0.8, 0.11])) {
          const heat = path(x, y) + b.jitter(0.28);
          if (b.chance(0.14 + path(x, y) * 0.6))
            b.flick(
              x - size / 2,
              y,
              -0.08,
              size * b.random(0.7, 1.6),
              size * 0.085,
              b.chance(0.2) ? SEA(0.45) : AFTERGLOW(heat + 0.12),
              0.1,
            );
        }
      });
      glitter(b, WATER, SUN[0], { width: 30 });
    },
    theAunts(b) {
      for (const [stack, sunward] of [
        ['478 428!,482 392,487 362!,495 359!,500 394,505 428!', 478],
        ['510 430!,511 408,517 394!,532 396!,537 412,540 430!', 510],
        ['548 428!,553 404,560 382!,570 384!,567 406,568 428!', 550],
      ] as const)
        b.haze('#d87898', 0.3, () =>
          crag(b, stack, CLIFF, { block: [6, 14], tone: (x) => 0.12 + 0.4 * step(sunward + 16, sunward, x) }),
        );
      surf(b, '472 429,520 431,574 429', 1.3);
    },
    steamer(b) {
      const ship = view({ at: [122, 440], scale: 1.35, yaw: 212, pitch: 4, stretch: 1.15 });
      for (const wake of ['186 444,230 447,290 448', '180 448,220 456,270 462']) surf(b, wake, 1.2);
      smoke(b, move(curve('0 2,12 -14,44 -24,120 -28'), ...ship.point(-5, 0, 34)), 22, ramp('#48307c #8c4c90 #f09078'));
      b.shadow(oval(122, 449, 66, 7), 0.5);
      steamer(b, ship, { smoke: false, wind: 0.6, shadows: 0 });
    },
    turf(b) {
      const [below, sunlit] = [fromPath(BROW), near(SUN[0], 740, 200, 190)];
      const ground: Point[] = [...BROW, [776, 968], [-8, 968]];
      turf(b, ground, TURF, {
        blade: [3, 32],
        tone: (x, y) =>
          0.3 * sunlit(x, y) + 0.24 * step(36, 0, below(x, y)) + 0.14 * noise(x, y + x * 0.2, 130, 24) - 0.2,
        flowers: ['#a898fc', '#fff0d0'],
      });
      const walk = curve('677 506,698 532,706 580,672 650,606 730');
      times(15, (i, t) => {
        const [x, y] = along(walk, t ** 1.6);
        const stone = poly(
          times(6, (corner) => {
            const [u, v] = polar(0, 0, corner * 1.05 + i + b.jitter(0.3), b.random(0.9, 1.2));
            return [x + u * lerp(12, 34, t), y + v * lerp(1.8, 10, t)];
          }),
        );
        b.shadow(move(stone, 1, 1 + 3 * t), 0.6);
        b.paint(stone, (u, v) => mix('#9880a0', '#f4d0a0', 0.55 - (u - x) / 90 + 0.3 * noise(u, v, 14, 5)), {
          edge: 0,
          vary: 0.2,
        });
        tuft(b, x + b.jitter(30 * t), y + 11 * t, 3 + 11 * t, { tones: TURF });
      });
      times(30, (_, t) => {
        const [x, y] = along(BROW, t * 0.76);
        wildFlower(b, 'thrift', x + 8, y + 8 + b.random((y - 480) / 10), (y - 460) * b.random(0.13, 0.19));
      });
      for (const [x, y] of points('630 530,748 528,650 566,760 580,628 606,752 640,716 700'))
        wildFlower(b, b.pick(['thrift', 'thrift', 'primrose'] as const), x, y, (y - 440) * 0.17);
      for (const shadow of ['46 806!,300 816!,210 968!,-90 968!', '450 820!,610 820!,760 968!,520 968!'])
        b.shade(shadow, (_, y) => 0.5 * step(1000, 810, y), { flow: PI / 2 });
      b.shine(
        ground,
        (x, y) =>
          0.55 * sunlit(x, y) * step(120, 30, abs(x - SUN[0]) - (y - 700) * 0.3) + 0.3 * step(90, 0, below(x, y)),
        '#ff9838',
      );
    },
    theLight(b) {
      const [x, y] = LIGHTHOUSE.point(0, 0, 59.2);
      const strength: Field = (u, v) =>
        step(760, 0, abs(u - x)) * step(1, 0.55, abs(v - y) / (17 + abs(u - x) * 0.075));
      const band = rect(-8, y - 70, 784, 140);
      b.wash(band, (u, v) => fade(LAMPLIGHT(strength(u, v)), min(0.96, strength(u, v) * 1.5)));
      for (const side of [-1, 1])
        b.carve(rect(side < 0 ? -8 : x, y - 70, side < 0 ? x + 8 : 140, 140), {
          flow: rays(x - side * 220, y),
          gap: 4,
          length: 90,
          colour: (u, v) => LAMPLIGHT(strength(u, v) + b.pick([-0.15, 0.4])),
          width: (u, v) => 0.5 * strength(u, v) ** 0.5,
        });
    },
    lighthouse(b) {
      const liveries = Object.values(LIVERIES);
      const rib = (i: number, reach: number): Spot => {
        const bearing = (i * TAU) / 16 + 0.1;
        const away = LIGHTHOUSE.depth([...polar(0, 0, bearing, 1), 0]);
        return [...polar(0, 0, bearing, reach), 51 - (reach - 9) * (0.2 + 0.36 * away)];
      };
      const perches = (side: number) =>
        times(16, (i) => {
          const [x, y] = rib(i + 0.5, 9);
          if (Math.sign(LIGHTHOUSE.depth([x, y, 0])) !== side) return;
          const on = (spoke: number, reach: number) => LIGHTHOUSE.point(...rib(spoke, reach));
          paintedOar(b, on(i, 9), on(i, 21), 1.7, nth(liveries, i));
          for (const reach of [11.5, 13.5, 15.5, 17.5]) {
            b.line([on(i, reach), on(i + 1, reach)], 2.4, BROWN(0.2));
            b.line([on(i, reach), on(i + 1, reach)], 1.3, RIM_LIGHT);
          }
        });
      b.withLight({ from: PI + 0.1, colour: '#ffb868' }, () => {
        cottage(b, LIGHTHOUSE.moved([22, 2, 0], 0, 0.85), { shadows: 0, night: true });
        perches(1);
        const { lantern } = tower(b, LIGHTHOUSE, { lantern: 'lit', beam: 0, shadows: 0 });
        perches(-1);
        b.glow(lantern.x, lantern.y, 80, '#ff9030', 0.3);
      });
    },
    duckAtTheDoor(b) {
      b.shadow(oval(668, 507, 18, 3), 0.5);
      b.coat(rough(oval(666, 503, 16, 5), 1.5, 4), (_x, _y, tone) => BREAST(0.3 + tone * 0.3), { length: 4, edge: 0 });
      b.at(665, 506, 0.055, 0, () => eiderDuck(b, { sitting: true }));
    },
    homingPuffins(b) {
      for (const [x, y] of points('606 556,744 560,640 592,744 640'))
        puffin(b, [x, y], ((y - 460) / 900) * b.pick([-1, 1]));
      puffin(b, [18, 730], 0.3, -0.1);
      landingPuffin(b, [476, 262], 0.42, 0.2);
      landingPuffin(b, [304, 236], 0.27, -0.25);
      landingPuffin(b, [548, 330], 0.2, 0.55);
      flock(b, oval(200, 312, 70, 12), { gap: 22, span: 10, colour: '#58306c' });
    },
    father(b) {
      b.shadow(oval(190, 816, 166, 17), 0.5);
      backlit(b, 'father', [190, 812], () => {
        father(b);
        wingChair(b);
      });
      luggageLabel(b, 160, 560, 42, [], { angle: 0.1 });
      const stick = curve('186 842,200 764,214 690,220 674,232 672,237 684');
      b.shadow(ribbon(move(stick, -5, 3), 6), 0.4);
      metalRod(b, stick, 6, ramp('#381c20 #8c4c28 #dc9848 #ffd878'));
    },
    trayBetweenThem: (b) =>
      b.at(96, 124, 0.84, 0, () => {
        stool(b, view({ at: [352, 826], scale: FOOT * 1.08, yaw: 12, pitch: 16 }), { colour: '#a86038' });
        const tray = shape('296 674,354 671,412 674,424 700,428 728,354 734,278 728,283 700');
        b.flat(move(tray, 0, 5), '#6c3c24');
        b.paint(tray, '#c88c50', { flow: 0 });
        b.key(grow(tray, 0.96), 1.6, RIM_LIGHT);
        for (const at of points('292 720,414 720,302 682,406 682'))
          flower(b, ...at, 6.5, ['#f0587c', '#b82048', '#ffd0c0'], { tilt: 0.6 });
        b.at(354, 701, [1, 0.46], 0, () => jigsaw(b, 0, 0, 86, () => littleSunset(b)));
        for (const [x, y] of points('297 701,411 702'))
          jigsawPiece(b, x, y, 17, { colour: AFTERGLOW(b.random(0.4, 0.8)), tilt: 0.6 });
      }),
    ida(b) {
      backlit(b, 'ida', [540, 830], () => {
        b.at(-5, 0, 1, 0, () => idasHemAndBoots(b));
        rushChair(b, view({ at: [546, 822], scale: FOOT, yaw: 144, pitch: 18 }), { sitter: () => idaSeated(b) });
      });
      b.detail('chair', rect(424, 478, 216, 384));
    },
    cat(b) {
      b.shadow(oval(396, 928, 52, 10), 0.55);
      sundries(b, { at: [392, 926], size: IDAS_HEIGHT * 1.05, pose: 'sit', facing: -50, look: -14, above: 12 });
    },
    turnipBlossom(b) {
      const hollow = near(690, 810, 110, 100);
      b.shade(rect(590, 700, 190, 220), (x, y) => 0.5 * step(0.4, 0.9, hollow(x, y)));
      boulder(b, 690, 950, 190, 62, { tones: CLIFF, crust: 0 });
      b.shadow(oval(696, 908, 42, 9), 0.6);
      for (const course of [
        '676 900,694 820,724 738',
        '706 900,678 830,640 764',
        '670 898,704 832,756 780',
        '690 902,686 820,678 744',
        '708 886,672 828,622 812',
      ])
        blossomSpray(b, course);
      b.at(688, 906, 1, 0, () => glass(b, '26 0,30 6,30 48,23 58,25 66', { tint: '#88e0d0' }));
    },
    nearPuffins(b) {
      boulder(b, 120, 984, 290, 70, { tones: CLIFF, crust: 0 });
      puffin(b, [150, 930], -0.68, -0.3);
      puffin(b, [56, 940], 0.84, 0.3);
    },
    thrift(b) {
      for (const [x, y, height] of [
        [252, 930, 74],
        [300, 996, 100],
        [540, 946, 76],
        [470, 1010, 96],
        [600, 1010, 100],
        [770, 1000, 96],
        [-6, 1020, 84],
        [676, 730, 44],
        [20, 790, 60],
      ] as const)
        wildFlower(b, 'thrift', x, y, height);
      wildFlower(b, 'primrose', 384, 994, 52);
      wildFlower(b, 'primrose', 222, 984, 52);
    },
  },
);
