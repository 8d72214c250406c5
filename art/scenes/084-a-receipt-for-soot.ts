import { CAST } from '../cast/people';
import { quill } from '../cast/trimmings';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import { skinOf, type Person } from '../figure/person';
import { onTrunk, type Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rays, rings, type Amount, type Field } from '../medium/fields';
import {
  abs,
  atan2,
  banded,
  cos,
  exp,
  hypot,
  lerp,
  max,
  min,
  nth,
  PI,
  sin,
  sqrt,
  step,
  TAU,
  times,
} from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  heading,
  move,
  oval,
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
import { flyingBird } from '../motifs/birds';
import { drivenClouds } from '../motifs/driven-clouds';
import { cask } from '../motifs/gear';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { smoke, steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { glass, metalRod, turnedMetal } from '../motifs/turned';
import { snowCap } from '../motifs/weather';
import { chop, lace, modelledSea } from '../motifs/winter-sea';
import { wood } from '../motifs/wood';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const FROST = ramp('#0c3060 #146c88 #40a8a0 #b8dca0 #ffd878');
const SEA = ramp('#0c2450 #105070 #208890 #78c8b0');
const REEK = ramp('#181630 #3c3050 #745460 #b8805c #ecb870 #ffecc0');
const TREACLE = ramp('#180c10 #401c10 #884010 #f0a838');
const [COLD_STONE, WARM_STONE] = [ramp('#141840 #343c7c #687cb8 #d0e4f8'), ramp('#381828 #984830 #e89448 #ffe0a0')];
const IRON = ramp('#100c24 #242444 #484c74 #98a8c8');
const FLAME = ramp('#a81c1c #f05818 #fca428 #fff0a0');
const SALT_FISH = ramp('#784020 #cc8c40 #f4d08c #fff4d4');
const WHITE_FUR = ramp('#7880b8 #c8c8e0 #fcf4e4 #fffdf4');
const GINGER = ramp('#6c2014 #c05418 #f09030 #fcd078');
const SOOT = ramp('#0c0a20 #1c1c38 #383860 #7878a8');
const SILVER = ramp('#20243c #586488 #a0acc4 #e8ecf0');
const BROWN = ramp('#24141c #64402c #b08450 #ecd098');
const CREAM = ramp('#985838 #dca468 #f8d8a0 #fff4d8');
const PINK = '#f08c94';

interface Fur {
  readonly tones: Ramp;
  readonly marking?: 'stripes' | 'patches';
  readonly bib?: boolean;
  readonly eyes?: Colour;
}

const FURS = {
  sundries: { tones: GINGER, marking: 'stripes', bib: true, eyes: '#88c840' },
  silver: { tones: SILVER, marking: 'stripes' },
  tabby: { tones: BROWN, marking: 'stripes' },
  sandy: { tones: CREAM, marking: 'stripes' },
  black: { tones: SOOT, eyes: '#f8c828' },
  dinnerJacket: { tones: SOOT, bib: true, eyes: '#c8dc48' },
  calico: { tones: WHITE_FUR, marking: 'patches', bib: true, eyes: '#a8d048' },
  white: { tones: WHITE_FUR },
  kitten: { tones: SILVER, marking: 'stripes', bib: true, eyes: '#f0b030' },
} as const satisfies Record<string, Fur>;

/** Paints one part of a cat. `bands` is the phase of a tabby's stripes, and `bib` is over 0.5 where white may go. */
function furry(b: Brush, outline: ShapeLike, fur: Fur, bands: Field, flow: Amount, bib: Field = () => 0) {
  const offset = b.random(500);
  b.coat(
    outline,
    (x, y, tone) => {
      const level = 0.6 + tone * 0.48;
      if (fur.bib && bib(x, y) > 0.5) return WHITE_FUR(level - 0.04);
      const blotch = fur.marking === 'patches' ? noise(x + offset, y, 90) : 0;
      if (abs(blotch) > 0.12) return blotch > 0 ? GINGER(level) : BROWN(level - 0.24);
      const stripe = fur.marking === 'stripes' ? step(0.1, 0.6, sin(bands(x, y) + 1.6 * noise(x + offset, y, 22))) : 0;
      return fur.tones(level - stripe * 0.36);
    },
    { flow, length: 9 / b.scale, gap: 1.9 / b.scale },
  );
}

function ear(b: Brush, fur: Fur, open: boolean) {
  furry(b, '10 -34!,28 -56,44 -68!,49 -42,44 -12!', fur, () => 0, -1.2);
  if (!open) return;
  b.fill('21 -34!,41 -58!,42 -24!', PINK);
  times(4, (i) => b.flick(26 + i * 3, -30 + i * 2, -1.1, 17, 1.4, WHITE_FUR(0.9)));
}

function whiskers(b: Brush, x: number, y: number, angle: number) {
  times(4, (_, t) => b.flick(x, y + t * 5, angle + t * 0.5 - 0.3, 56, 1.3, '#fffdf0', 0.2));
}

/** A face turned to us. A cat with no eye colour has them shut, to smell the better. */
function face(b: Brush, fur: Fur, inItsJaws?: () => unknown) {
  const [muzzle, blaze] = [near(5, 28, 32, 22), near(5, 6, 7, 20)];
  for (const side of [-1, 1]) b.at(0, 0, side, 0, () => ear(b, fur, true));
  furry(
    b,
    '-55 12,-46 -20,-24 -38,0 -41,24 -38,46 -20,55 12,36 35,0 45,-36 35',
    fur,
    (x, y) => atan2(y - 8, abs(x - 5)) * 15,
    rays(5, 12),
    (x, y) => muzzle(x, y) + blaze(x, y),
  );
  if (inItsJaws) {
    b.solid(oval(5, 47, 19, 13), WHITE_FUR);
    b.fill(oval(5, 36, 19, 16), '#802038');
    inItsJaws();
    for (const x of [-8, 18]) b.flat(move(poly('-3.5 0,3.5 0,0 12'), x, 27), WHITE_FUR(1), 0.8);
  }
  for (const side of [-1, 1])
    b.at(5, 0, side, 0, () => {
      b.fill(oval(9, 22, 12, 9), (fur.bib ? WHITE_FUR : fur.tones)(0.9));
      b.line('0 16,1 24,9 29,19 24', 1.4);
      whiskers(b, 14, 19, 0);
      if (!fur.eyes) return b.cut('9 0,21 -8,35 -2', 3.6);
      const eye = shape('9 3!,14 -10,26 -13,35 -7!,30 4,19 6');
      b.key(eye, 5, fur.tones(0.95));
      b.flat(eye, fur.eyes, 1.6);
      b.fill(oval(21.5, -3.5, 4, 8), b.ink);
      b.cut('7 4,14 -10,26 -13,39 -6', 3);
      b.dot(21.5 + side * 3, -7, 2.2, '#ffffff');
    });
  b.flat('-2 10!,12 10!,5 18!', PINK, 1);
}

/** A head in profile, facing right, with its eyes shut. */
function sniffingHead(b: Brush, fur: Fur) {
  b.at(-30, 2, 0.95, -0.1, () => ear(b, fur, false));
  furry(
    b,
    '-44 10,-38 -22,-10 -38,20 -33,38 -16,52 -5,53 9,44 23,20 34,-16 38',
    fur,
    (x, y) => atan2(y, 46 - x) * 17,
    rays(52, 0),
    near(36, 24, 36, 22),
  );
  b.at(10, 6, -1, 0, () => ear(b, fur, true));
  const lines = fur.tones === SOOT ? SILVER(0.8) : b.ink;
  b.cut('12 -12,23 -6,34 -10', 3.4, lines);
  b.line('52 4,47 13,36 15,28 10', 1.4, lines);
  b.flat('46 -8!,57 -4!,52 5!', PINK, 1);
  whiskers(b, 40, 6, 2.5);
}

function backOfHead(b: Brush, fur: Fur) {
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      whiskers(b, 30, 8, -0.1);
      ear(b, fur, false);
    });
  furry(b, '-52 10,-44 -22,0 -42,44 -22,52 10,32 36,0 42,-32 36', fur, (x, y) => x / (2.8 - y / 50), PI / 2);
}

function tail(b: Brush, course: string, fur: Fur) {
  const path = curve(course);
  const root = nth(path, 0);
  furry(
    b,
    ribbon(path, (t) => 23 * sqrt(1 - t ** 14)),
    fur,
    (x, y) => distance(root, [x, y]) / 3.2,
    contours(fromPath(path)),
  );
}

/** A cat 250 high sitting on the origin, with its back to us. */
function watchingCat(b: Brush, fur: Fur, head: 'away' | 'sniffing') {
  furry(
    b,
    '-32 -168,-48 -122,-68 -66,-72 -20,-44 2,44 2,72 -20,66 -68,46 -122,32 -168',
    fur,
    (x, y) => (abs(x) < 6 ? 1.5 : (y - abs(x) ** 1.5 * 0.07) / 3.6),
    (x) => PI / 2 - x / 110,
  );
  tail(b, '0 -14,44 -2,84 -22,92 -70,78 -110,92 -138', fur);
  if (head === 'away') b.at(2, -182, 1, b.jitter(0.25), () => backOfHead(b, fur));
  else b.at(6, -180, 1, -0.2, () => sniffingHead(b, fur));
}

/** The same cat from the side, facing right. */
function sittingCat(b: Brush, fur: Fur, head: 'turned' | 'sniffing') {
  const paws: Field = (_, y) => step(-34, -18, y);
  const chest = near(46, -128, 34, 62);
  const hoops: Field = (_, y) => y / 3;
  tail(b, '-60 -34,-94 -22,-98 2,-70 15,-30 18,8 17', fur);
  furry(b, '30 -100,60 -104,58 -50,57 -20,69 -8,62 1,38 0,34 -40', fur, hoops, PI / 2, paws);
  furry(
    b,
    '-14 -172,-40 -130,-74 -86,-86 -36,-66 0,4 -2!,14 5,38 5,44 -6,34 -20!,40 -62,64 -104,66 -140,52 -174',
    fur,
    (x, y) => (y - min(x, 10) * 0.7) / 4.2,
    (x) => 1.75 - x / 220,
    (x, y) => chest(x, y) + paws(x, y) * step(0, 10, x),
  );
  b.cut('-4 -104,6 -60,8 -2', 2.4, fur.tones(0));
  furry(
    b,
    '-78 -40,-56 -80,-20 -78,0 -44,-8 -16,6 -8,0 4,-60 2',
    fur,
    (x, y) => hypot(x + 14, y + 20) / 3.2,
    rings(-20, -24),
    near(0, 0, 26, 18),
  );
  for (const x of [-8, 24, 33, 52, 60]) b.flick(x, -7, 1.4, 11, 1.4);
  if (fur === FURS.sundries) {
    b.solid(ribbon('-16 -156,22 -138,62 -150', 11), '#149c9c');
    b.solid(oval(30, -128, 8), METALS.brass);
  }
  if (head === 'turned') b.at(22, -186, 1, -0.12, () => face(b, fur));
  else b.at(26, -184, 1, -0.28, () => sniffingHead(b, fur));
}

const flankStripes: Field = (x, y) => lerp(x / 3.8, y / 3, step(-80, -50, y));
const socks: Field = (_, y) => step(-34, -18, y);

/** A herring gripped by its middle, and drooping at both ends. */
function stolenFish(b: Brush) {
  const scales = ramp('#143858 #2c7c98 #88c8d0 #f0f8e8');
  b.solid('-62 56!,-96 62!,-80 72!,-78 94!', scales(0.35), { flow: rays(-60, 54) });
  b.solid('-70 62!,-42 32,4 20,54 28,86 54,98 82!,72 72,42 54,4 47,-36 50,-65 67!', scales);
  b.cut('-66 59,-40 34,4 24,52 32,76 49', 7, scales(0.18));
  b.cut('74 46,64 52,62 64', 2);
  b.flat('56 56!,38 64!,48 72!', scales(0.4), 0.8);
  b.flat(oval(82, 64, 5), '#fcf0c8', 0.8);
  b.dot(82, 64, 2.4);
}

/** Walking to the right, with its tail up. */
function walkingCat(b: Brush, fur: Fur, carrying?: () => unknown) {
  const whiteLegs: Field = fur.marking === 'patches' ? (x, y) => step(-88, -72, y + 9 * sin(x / 14)) : socks;
  tail(b, '-84 -108,-112 -140,-112 -190,-120 -226,-100 -246', fur);
  b.haze(b.light.shade, 0.15, () => {
    furry(
      b,
      '-78 -90,-36 -84,-26 -54,-40 -30,-26 -16,-14 -10,-20 -2,-42 -4,-62 -32',
      fur,
      flankStripes,
      PI / 2,
      whiteLegs,
    );
    furry(b, '32 -80,68 -80,52 -40,38 -18,46 -8,36 -2,18 -8,26 -42', fur, flankStripes, PI / 2, whiteLegs);
  });
  furry(
    b,
    '-94 -110,-60 -132,0 -124,50 -132,84 -152,118 -126,104 -88,90 -62,102 -22,118 -10,112 0,90 -2,72 -34,56 -58!,10 -52,-46 -62!,-66 -44,-96 -30,-98 -14,-86 -6,-94 2,-116 -2,-120 -38,-102 -64',
    fur,
    flankStripes,
    (_, y) => lerp(0.1, 1.5, step(-90, -50, y)),
    (x, y) => whiteLegs(x, y) + step(84, 100, x),
  );
  b.at(112, -142, 0.86, 0.08, () => face(b, fur, carrying));
}

/** Up on its hind legs, with its forepaws on something 190 high to its right. */
function reachingCat(b: Brush, fur: Fur) {
  const bands: Field = (x, y) => (y - x * 0.5) / 3.8;
  tail(b, '-36 -70,-76 -50,-112 -64,-122 -104', fur);
  furry(b, '0 -90,36 -80,38 -50,20 -20,42 -10,36 -2,2 -4,4 -40', fur, bands, PI / 2, socks);
  furry(
    b,
    '4 -214,-14 -166,-42 -112,-46 -66,-26 -38,-32 -10,-20 2,12 2,12 -10,-4 -18,16 -58,30 -92,52 -140,64 -168!,92 -180,112 -186,108 -202,82 -200,50 -210',
    fur,
    bands,
    1.9,
    (x, y) => socks(x, y) + step(84, 96, x),
  );
  b.at(40, -232, 0.88, -0.2, () => sniffingHead(b, fur));
}

/** Held round the ribs at the origin, side on and facing right, with all four legs stuck out in protest. */
function carriedCat(b: Brush, fur: Fur) {
  const hoops: Field = (x) => x / 3.2;
  const paws: Field = (x) => step(78, 90, x);
  tail(b, '-36 104,-70 136,-72 180,-40 206,-10 192', fur);
  b.haze(b.light.shade, 0.15, () => {
    furry(b, '20 -28,62 -34,98 -46,112 -38,104 -24,66 -8,24 2', fur, hoops, -0.3, paws);
    furry(b, '20 70,70 66,96 44,110 48,106 66,80 94,30 106', fur, hoops, -0.4, paws);
  });
  furry(
    b,
    '-22 -44,-50 -4,-66 48,-62 100,-30 132,16 132,54 102,66 54,58 4,44 -40',
    fur,
    (x, y) => (y - x * 0.4) / 4.2,
    PI / 2,
    near(58, 30, 32, 90),
  );
  furry(
    b,
    '-44 92,-24 58,14 56,42 80,52 104!,82 100,102 86,114 94,106 114,70 130,20 136,-26 128',
    fur,
    (x, y) => hypot(x - 20, y - 120) / 3.4,
    rings(10, 110),
    paws,
  );
  furry(b, '0 -20,30 -18,66 -6,102 -10,114 0,104 13,62 20,14 12', fur, hoops, 0.1, paws);
  for (const [x, y] of points('102 -2,101 5,102 95,100 103')) b.flick(x, y, -0.2, 10, 1.4);
  b.solid(ribbon('-26 -32,10 -16,46 -26', 11), '#149c9c');
  b.at(12, -62, 1.08, -0.1, () => face(b, fur));
}

const CAT_POSES = {
  back: (b: Brush, fur: Fur) => watchingCat(b, fur, 'away'),
  backSniffing: (b: Brush, fur: Fur) => watchingCat(b, fur, 'sniffing'),
  sniffing: (b: Brush, fur: Fur) => sittingCat(b, fur, 'sniffing'),
  turned: (b: Brush, fur: Fur) => sittingCat(b, fur, 'turned'),
  walking: walkingCat,
  thieving: (b: Brush, fur: Fur) => walkingCat(b, fur, () => stolenFish(b)),
  reaching: reachingCat,
};

const HORIZON = 410;
const HEARTH: Point = [392, 716];
const firelight = near(HEARTH[0], HEARTH[1] + 24, 290, 130);
/** How tall Ida would be, standing on the beach at the level `y`. */
const sizeAt = (y: number) => (y - HORIZON) * 1.16;

/** `build` is 1 for a grown cat facing right, and negative for one facing left. */
type Cat = readonly [x: number, y: number, build: number, keyof typeof FURS, keyof typeof CAT_POSES];

/** The shadow of something `width` across, thrown away from the fire. */
function fireShadow(b: Brush, x: number, y: number, width: number) {
  const [dx, dy] = [(x - HEARTH[0]) * 0.5, (y - HEARTH[1]) * 0.3];
  for (const reach of [0, 0.25, 0.5])
    b.shadow(oval(x + dx * reach, y + dy * reach, width * (0.5 + reach * 0.3), width * 0.1 + abs(dy) * reach), 0.4);
}

function cats(b: Brush, crowd: readonly Cat[]) {
  for (const [x, y, build, fur, pose] of crowd) {
    const scale = (build * sizeAt(y)) / 880;
    fireShadow(b, x, y, abs(scale) * 190);
    b.seeded(`${x} ${y}`, () => b.at(x, y, scale, 0, () => CAT_POSES[pose](b, FURS[fur])));
  }
}

/** A coalfish hung by its tail from the origin, split down the belly and pinned open. */
function splitFish(b: Brush) {
  const skin = ramp('#141c38 #345868 #7ca0a0 #e0ecd8');
  b.solid('-4 14!,-17 -14!,0 -4!,17 -14!,4 14!', skin, { flow: rays(0, 20) });
  for (const side of [-1, 1])
    for (const [x, y] of points('13 48,21 82'))
      b.paint(
        poly([
          [side * x, y + 6],
          [side * (x + 12), y - 14],
          [side * (x - 3), y - 16],
        ]),
        skin(0.45),
        { flow: -PI / 2 + side * 0.5, vary: 0.5, edge: 0.7 },
      );
  b.solid('-4 10!,-14 40,-22 74,-17 104,-5 128!,0 119!,5 127!,17 104,22 74,14 40,4 10!', skin);
  b.solid('0 20!,-11 46,-18 74,-14 94!,0 90,14 94!,18 74,11 46', SALT_FISH, { edge: 0.6 });
  for (const side of [-1, 1])
    times(8, (i) => b.flick(0, 42 + i * 6.5, -PI / 2 + side * 1.1, 8 + i * 1.3, 1.3, SALT_FISH(0.15), side * 0.2));
  b.cut('0 20,1 60,0 94', 3.4, '#b83c30');
  b.cut('-15 102,0 96,15 102', 1.6);
  b.flat(oval(6, 109, 4.4), '#fcf0c8');
  b.dot(6, 109, 2.2);
  b.line('-6 12,6 12', 3.4, '#f8e8c0');
}

/** What the cat on the rail has left of one. */
function fishBones(b: Brush) {
  const bone = (path: ShapeLike) => {
    b.line(path, 4.4);
    b.line(path, 2.8, WHITE_FUR(0.8));
  };
  times(8, (i) =>
    bone([
      [-8 - i * 1.5, 20 + i * 8],
      [0, 28 + i * 9, 1],
      [8 + i * 1.5, 20 + i * 8],
    ]),
  );
  bone('0 8,0 100');
  for (const end of ['0 16!,-17 -14!,0 -4!,17 -14!', '-16 100!,0 96,16 100!,10 118,0 128!,-10 118'])
    b.solid(end, '#5c8490');
  b.flat(oval(4, 109, 4), WHITE_FUR(0.8));
}

/** The middle and radius of each eddy in the smoke, and the radians through which it turns. */
const EDDIES = [
  [432, 400, 30, 4],
  [312, 392, 34, -4.5],
  [392, 290, 48, 6],
  [200, 316, 52, -6.5],
  [290, 170, 66, 7],
  [66, 250, 62, -7],
  [140, 66, 64, 6.5],
] as const;

/** Where a place in the smoke would lie if the eddies were unwound. */
function unwound(x: number, y: number): Point {
  return EDDIES.reduce<Point>(
    ([u, v], [cx, cy, radius, turn]) => {
      const out = hypot(u - cx, v - cy);
      return out > radius * 2.4
        ? [u, v]
        : polar(cx, cy, atan2(v - cy, u - cx) - turn * exp(-((out / radius) ** 2) * 1.5), out);
    },
    [x, y],
  );
}

function reek(b: Brush) {
  const area = rect(-8, -8, 560, 540);
  /** From -1 on the plume's lower edge to 1 on its upper. */
  const across: Field = (x, y) => {
    const [u, v] = unwound(x, y);
    const rise = max(0, 530 - v);
    return (u - HEARTH[0] + rise ** 2 / 560) / (88 - rise * 0.34 + rise ** 2 / 560);
  };
  const density: Field = (x, y) => {
    const side = across(x, y);
    const strand = noise(side * 7, y / 260);
    return step(1.3, 0.6, abs(side) + 0.2 * strand) * (0.25 + 0.75 * step(560, 300, y + 90 * strand));
  };
  for (const course of ['396 500,380 380,300 230,160 60,20 -140', '380 500,310 350,170 240,-40 160,-200 120'])
    smoke(b, course, 230, (level) => REEK(0.12 + level * 0.66));
  const tone: Field = (x, y) => {
    const side = across(x, y);
    return 0.26 + 0.6 * step(40, 560, y) + 0.26 * noise(side * 3.4, y / 500) + 0.08 * min(1, side * side);
  };
  b.wash(area, (x, y) => fade(REEK(banded(tone(x, y), 10)), 0.94 * density(x, y)), 0.5);
  b.carve(area, {
    flow: contours(across),
    gap: 3.4,
    length: 40,
    width: (x, y) => 0.56 * density(x, y),
    colour: (x, y) => REEK(tone(x, y) + b.random(-0.14, 0.24)),
  });
}

function blaze(b: Brush, count: number, spread: number, tallest: number) {
  times(count, () => {
    const [x, height, sway] = [b.jitter(spread), b.random(0.4, 1) * tallest, b.random(TAU)];
    times(3, (_, heat) => {
      const reach = height * (1 - heat * 0.45);
      const tongue = times(20, (__, t): Point => [
        x * (1 + t * 0.2) - reach * 0.3 * t * t + 5 * t * sin(t * 7 + sway),
        160 - t * reach,
      ]);
      b.fill(
        ribbon(tongue, (t) => (38 - heat * 22) * sqrt(t) * (1 - t)),
        FLAME(0.3 + heat * 0.7),
      );
    });
  });
}

/** The cauldron on its fire, with the middle of its mouth at the origin, 200 across. */
function cauldron(b: Brush) {
  b.paint(oval(0, 160, 112, 18), (x, y) => FLAME(0.3 + 0.5 * noise(x, y, 8, 4)), { edge: 0 });
  blaze(b, 30, 92, 150);
  for (const side of [-1, 1]) b.at(0, 0, side, 0, () => b.solid('56 110!,82 98!,88 166!,76 168!', IRON));
  const belly = shape('-88 4!,-106 50,-88 104,0 130,88 104,106 50,88 4!');
  b.solid(belly, (tone: number) => IRON(tone * 0.55), { from: -0.8 });
  b.carve(belly, {
    flow: rings(0, -160),
    width: (_, y) => 0.8 * step(56, 140, y),
    colour: (_, y) => FLAME((y - 76) / 130),
  });
  metalRod(b, arc(0, 46, 105, 20, 0, PI), 4, IRON);
  times(11, (_, t) => b.dot(-cos(0.3 + t * 2.54) * 102, 36 + sin(0.3 + t * 2.54) * 20, 2, IRON(0.8)));
  for (const side of [-1, 1]) metalRod(b, arc(side * 102, 32, 9, 15, 0, TAU), 4.5, IRON);
  b.paint(oval(0, 0, 94, 22), (x, y) => TREACLE(0.36 + 0.3 * sin(hypot(x - 24, y * 4.2) / 5 + noise(x, y, 20, 6) * 2)));
  metalRod(b, arc(0, 0, 96, 23, 0, TAU, 60), 7, IRON);
  for (const [x, y] of b.scatter(oval(-10, 3, 72, 13), 30, 11)) {
    const radius = b.random(3, 9);
    b.key(oval(x, y, radius * 1.5, radius * 0.4), 0.8, TREACLE(0.9));
    b.solid(arc(x, y, radius, radius, PI, TAU), TREACLE, { edge: 0.5, from: -1 });
    b.dot(x + radius * 0.3, y - radius * 0.6, radius * 0.18, '#fff4d0');
  }
  for (const x of [-54, -44, 26])
    b.solid(
      ribbon(segment(x, 17, x - 2, b.random(40, 70)), (t) => 6 * sqrt(1 - t ** 8)),
      TREACLE(0.75),
      { edge: 0.5 },
    );
  for (const log of ['-116 176,0 152', '112 178,6 154', '-36 188,24 152'])
    b.solid(ribbon(log, 15), (x, y) =>
      mix('#48282c', FLAME(0.4), step(0.2, 0.6, noise(x, y, 9, 3)) * step(110, 30, abs(x))),
    );
  blaze(b, 16, 66, 72);
  b.glow(0, 146, 170, '#fc6818', 0.55);
  times(60, () => b.flick(b.random(-170, 90), b.random(-60, 130), -2.3, b.random(2, 7), 1.3, FLAME(b.random(0.6, 1))));
}

function pole(b: Brush, path: ShapeLike, width: number, colour: Colour) {
  wood(b, ribbon(path, width), colour, { angle: heading(path, 0.5), knots: 0 });
}

/** A striped stocking hung from the origin, and dripping oil into a jar whose foot is 150 below. */
function strainer(b: Brush) {
  b.at(-6, 150, 1, 0, () =>
    glass(b, '20 0,28 14,28 36,12 52,10 60', { tint: '#f0b050', density: 0.12, liquid: TREACLE(0.5), level: 0.5 }),
  );
  b.at(-6, 92, 1, 0, () => turnedMetal(b, '5 0,18 14', METALS.copper, { open: true }));
  b.solid(
    '-7 -4!,15 -4!,14 22,12 38,16 50,4 60,-12 66,-17 58,-2 44,-4 22',
    (_, y) => mix(sin(y / 1.8) > 0 ? '#d83848' : '#fcecd0', TREACLE(0.5), 0.7 * step(30, 70, y)),
    { flow: 0 },
  );
  b.line('-7 64,-6 80', 2, TREACLE(0.7));
}

/** A clothes peg with its jaws shut on whatever is at the origin. */
function clothesPeg(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () =>
      b.flat(poly('1.5 9,5.5 7,6.5 -14,12 -42,8 -43,0.4 -18,0.4 -7,3 -3,3 2'), side < 0 ? '#e8b060' : '#fce0a0', 1),
    );
  b.line('0 -17!,7 -9!', 1.6, IRON(0.5));
  b.flat(oval(0, -17, 3.4), IRON(1));
  b.dot(0, -17, 1.3);
}

/** A singer's bosom under a lace frill, and a second chin. */
function statelyFront(fitting: Fitting) {
  const { model, skeleton } = fitting;
  const chest = { ...skeleton.trunk(73), origin: onTrunk(fitting, 0, 73, 0) };
  model.ball({ cloth: '#c02882', piece: 'coat' }, chest, [0, -1.4, -3.6], [10.5, 9, 8]);
  for (const [up, ahead] of points('7.8 -1.8,6 0.4,3.8 2.4,1.4 3.6'))
    model.ball({ cloth: '#fbf5e6', piece: 'frill' }, chest, [0, up, ahead], [3.6, 1.8, 1.5]);
  model.ball(
    { cloth: skinOf(fitting.person), piece: 'chin', layer: 'head', texture: 'skin' },
    skeleton.head,
    [0, -5.6, 1],
    [4, 2.7, 3.7],
  );
}

const MISS_UMPHRAY: Person = {
  ...CAST.umphray,
  build: { ...CAST.umphray.build, girth: 1.4 },
  face: { ...CAST.umphray.face, lined: true, nose: 1.4 },
  hair: { ...CAST.umphray.hair, colour: '#988068' },
  extras: [quill, statelyFront],
};

const BEACH = [...curve('-8 560,160 530,380 490,560 462,776 446'), ...points('776 968,-8 968')];
const RACK_RAIL = curve('470 150,630 118,790 76');

export default scene(
  { colour: '#ffd890', shade: '#303888', ink: '#18142c', from: [392, 640] },
  {
    sky(b) {
      const clouds = ramp('#203468 #486090 #a098a8 #ffdca8');
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => FROST(y / 470 + x / 5000),
        cloud: (tone) => clouds(tone),
        cover: (x, y) => 0.3 * near(500, 50, 120, 70)(x, y) - 0.06,
        from: 0.7,
        slant: 0.22,
        stretch: 2,
      });
    },
    bay(b) {
      modelledSea(b, rect(-8, HORIZON, 640, 156), {
        horizon: HORIZON,
        eye: 5,
        lens: 900,
        height: (across, away) =>
          0.7 * chop(across, away / 1.4) + 1.1 - 1.7 * abs(sin(Math.log(away - across * 0.6) * 6)),
        colour: ({ across, away, height }, x, y) =>
          mix(
            SEA(banded(0.3 + height * 0.4, 9)),
            '#c8e0ec',
            lace(across, away / 1.5, 1.2 * step(0.5, 1.1, height) + 0.8 * step(520, 570, y + x * 0.18)),
          ),
      });
    },
    headland(b) {
      const snow = ramp('#283070 #5060a8 #98a0d0 #f8d8c8');
      const ridges: Field = (x, y) => abs(noise(x + y * 0.9, y, 70, 110)) + 0.3 * abs(noise(x + y, y, 22, 30));
      b.paint(
        rough('490 420!,550 366,600 340,650 292,696 262!,730 284,790 276!,790 440!', 4, 22),
        (x, y) => snow(banded(0.56 + 1.1 * (ridges(x, y) - ridges(x + 5, y)) + (340 - y) / 500, 6)),
        { edge: 0, flow: -0.6, vary: 0.06 },
      );
      const cliffTop = curve('500 412,540 392,620 396,700 408,790 410');
      b.haze(snow(0.3), 0.25, () =>
        crag(b, [...cliffTop, ...points('790 470,560 470,480 446')], ramp('#181838 #483860 #a06878'), {
          block: [9, 22],
        }),
      );
      snowCap(b, cliffTop, 5, snow);
      house(b, view({ at: [690, 388], scale: 2.3, yaw: -24, pitch: 4 }), {
        of: 'smith',
        snow: true,
        night: true,
        wind: -2,
      });
    },
    shingle(b) {
      const stone = (x: number, y: number, tone: number) =>
        mix(COLD_STONE(tone + 0.06 * step(680, 480, y) - 0.05), WARM_STONE(tone + 0.1), firelight(x, y) * 1.5);
      b.wash(BEACH, (x, y) => stone(x, y, 0.14));
      for (const [x, y, size] of b.recede(BEACH, [4, 30], [0.9, 0.42])) {
        const [radius, tone, cast] = [
          size * b.random(0.34, 0.66),
          b.random(0.3, 0.66),
          b.pick(['#b06888', '#489098', '#8878b8', '#c8a888']),
        ];
        const outline = rotate(b.blob(x, y, radius, radius * 0.58, 0.15), b.jitter(0.3));
        b.fill(move(outline, 0, radius * 0.14), stone(x, y, 0.02));
        b.fill(outline, (_, down) => mix(stone(x, y, tone + (0.3 * (y - down)) / radius), cast, 0.18));
        if (b.chance(0.5)) b.cut(arc(x, y, radius * 0.8, radius * 0.44, -2.6, -0.7), radius * 0.12, stone(x, y, 0.95));
      }
    },
    reek,
    gullsLeaving(b) {
      flyingBird(b, 'gull', 430, 44, 76, { pose: 'up', rotation: -0.4 });
      flyingBird(b, 'gull', 520, 82, 60, { pose: 'glide', rotation: -0.3 });
    },
    fishRack(b) {
      fireShadow(b, 752, 770, 50);
      pole(b, '752 770,742 -8', 17, '#80583c');
      rope(b, '744 20,520 138', 4, '#e0c088');
      pole(b, RACK_RAIL, 14, '#94643c');
      snowCap(b, move(RACK_RAIL, 0, -6), 5);
      times(22, () => b.flick(...along(move(RACK_RAIL, 0, 4), b.random()), PI / 2, b.random(12, 30), 3, '#ecf8ff'));
      for (const turn of ['732 76,754 100', '732 102,754 74']) rope(b, turn, 6, '#e0c088');
      [0.05, 0.18, 0.34, 0.47, 0.62, 0.76, 0.95].forEach((t, i) =>
        b.at(...along(RACK_RAIL, t), b.random(0.7, 0.95) * b.pick([-1, 1]), b.random(0.1, 0.3), () =>
          (i === 4 ? fishBones : splitFish)(b),
        ),
      );
      b.at(664, 102, -0.36, -0.1, () => sittingCat(b, FURS.black, 'turned'));
    },
    farCats: (b) =>
      cats(b, [
        [690, 520, -1.1, 'white', 'walking'],
        [700, 616, -1, 'dinnerJacket', 'walking'],
      ]),
    idaRemovingACat(b) {
      fireShadow(b, 196, 660, 100);
      figure(b, inWinter(CAST.ida), {
        at: [196, 660],
        size: sizeAt(660),
        pose: 'walk',
        facing: -66,
        carry: false,
        expression: 'stern',
        wind: -0.4,
        adjust: { lean: -6 },
        leftHand: { to: [114, 476], grip: 'flat', palm: 'in' },
        rightHand: [116, 462],
        inFront: 'near-arm',
        between: () => b.at(100, 462, -0.5, 0.06, () => carriedCat(b, FURS.sundries)),
      });
    },
    cauldron: (b) => b.at(HEARTH[0], 530, 1.16, 0, () => cauldron(b)),
    fumes(b) {
      b.key(oval(426, 535, 18, 5), 1.4, TREACLE(0.9));
      for (const x of [340, 384, 440]) steam(b, x, 530, 90, { lean: -0.2, colour: REEK(1) });
    },
    missUmphray(b) {
      const [top, tip]: [Point, Point] = [
        [556, 484],
        [424, 534],
      ];
      fireShadow(b, 604, 736, 130);
      const { eyes, mouth } = figure(b, MISS_UMPHRAY, {
        at: [604, 736],
        size: sizeAt(736),
        pose: 'stand',
        carry: false,
        facing: -64,
        above: 2,
        expression: 'asleep',
        wind: -0.15,
        head: { nod: -16 },
        leftHand: between(top, tip, 0.08),
        rightHand: between(top, tip, 0.3),
        between: () => b.clip(rect(400, 400, 200, 136), () => pole(b, [top, between(top, tip, 1.1)], 8, '#d8a868')),
      });
      const [x, y] = between(eyes, mouth, 0.3);
      b.at(x - 8, y - 1, 0.8, -0.85, () => clothesPeg(b));
      b.detail('clothes-peg', rect(x - 50, y - 58, 116, 104));
    },
    liverBarrel(b) {
      fireShadow(b, 730, 812, 130);
      cask(b, 732, 812, 132, { colour: '#a06c40', tilt: 0.28 });
    },
    stocking(b) {
      fireShadow(b, 56, 790, 80);
      for (const leg of ['4 786,66 622', '112 796,52 622']) pole(b, leg, 6, '#a87850');
      b.at(60, 640, 1, 0, () => strainer(b));
    },
    nearCats: (b) =>
      cats(b, [
        [200, 772, 1, 'white', 'turned'],
        [634, 826, 1.04, 'silver', 'reaching'],
        [448, 840, -0.9, 'black', 'back'],
        [262, 900, 1, 'tabby', 'backSniffing'],
        [346, 920, -0.6, 'kitten', 'turned'],
        [630, 950, -1.02, 'calico', 'thieving'],
        [100, 950, 1.04, 'sandy', 'sniffing'],
      ]),
    fireOnEverything(b) {
      const warmth = near(HEARTH[0], 720, 250, 190);
      b.relight((x, y) => 1 - 0.24 * step(520, 800, y) + 0.56 * warmth(x, y), { colour: '#ff9030' });
    },
  },
);
