import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Person } from '../figure/person';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rays, rings, type Amount, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
  heading,
  lengthOf,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { streak } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { boulder, shingle } from '../motifs/rock';
import { calm, glitter } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { snowCap } from '../motifs/weather';
import { wood } from '../motifs/wood';

const FROST = ramp('#2c68b0 #68a8dc #b0dcec #fce8d0');
const IRON = ramp('#100c24 #242444 #484c74 #98a8c8');
const FLAME = ramp('#a81c1c #f05818 #fca428 #fff0a0');
const SALT_FISH = ramp('#784020 #cc8c40 #f4d08c #fff4d4');
const OCHRE_REEK = ramp('#58241c #c0701c #f8c448 #fff0b0');
const ROSE_REEK = ramp('#582060 #b04080 #f08898 #ffdcc8');
const GREEN_REEK = ramp('#1c5050 #4c9050 #a8cc60 #f0f8b8');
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
  calico: { tones: WHITE_FUR, marking: 'patches' },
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
      if (abs(blotch) > 0.2) return (blotch > 0 ? GINGER : SOOT)(level);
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
function face(b: Brush, fur: Fur) {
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
  if (fur === FURS.sundries) b.flat('0 28,10 27,17 31,14 40,5 39', '#f0607c', 0.8);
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
  else b.at(6, -182, 1, -0.55, () => sniffingHead(b, fur));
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
  else b.at(26, -186, 1, -0.6, () => sniffingHead(b, fur));
}

const CAT_POSES = {
  back: (b: Brush, fur: Fur) => watchingCat(b, fur, 'away'),
  backSniffing: (b: Brush, fur: Fur) => watchingCat(b, fur, 'sniffing'),
  sniffing: (b: Brush, fur: Fur) => sittingCat(b, fur, 'sniffing'),
  turned: (b: Brush, fur: Fur) => sittingCat(b, fur, 'turned'),
};

type Cat = readonly [x: number, y: number, scale: number, keyof typeof FURS, keyof typeof CAT_POSES];

function cats(b: Brush, crowd: readonly Cat[]) {
  for (const [x, y, scale, fur, pose] of crowd)
    b.seeded(`${x} ${y}`, () =>
      b.at(x, y, scale, 0, () => {
        b.shadow(oval(-6, 10, 100, 24), 0.55);
        CAT_POSES[pose](b, FURS[fur]);
      }),
    );
}

/** Smoke that rolls up `course` in curls, swelling to `width`. */
function reek(b: Brush, course: string, width: number, tones: Ramp) {
  const path = curve(course);
  const girth = (t: number) => width * lerp(0.3, 1, t);
  const wisp = (phase: number, reach: number) =>
    times(50, (_, s) =>
      polar(...along(path, s * reach), 0, width * (0.24 * cos(phase * 3) * (1 - s * 0.5) + 0.04 * sin(s * 12 + phase))),
    );
  times(34, () => b.cut(wisp(b.random(TAU), b.random(0.2, 0.4)), b.random(8, 20), tones(b.random(0.3, 0.9)), 0.8));
  for (let t = 1, side = 1; t > 0.22; t -= (girth(t) * 0.12) / lengthOf(path), side = -side) {
    const radius = girth(t) * b.random(0.2, 0.36);
    const [x, y] = polar(...along(path, t), 0, side * girth(t) * b.random(0.12, 0.4));
    const tone = b.random(0.6, 0.86) - t * 0.5;
    const billow = times(90, (_, s) =>
      polar(x, y, s * TAU, radius * (1 + 0.13 * abs(sin(s * PI * 8 + x)) + 0.08 * sin(s * TAU * 2 + y))),
    );
    const shading = (u: number, v: number) => tones(tone + ((u - x) * 0.12 - (v - y) * 0.24) / radius);
    b.paint(billow, shading, { flow: rings(x, y), edge: 0, vary: 0.08, loose: true });
    const whorl = times(70, (_, s) => polar(x, y, PI / 2 - side * s * 13, radius * 0.95 * (1 - s * 0.95)));
    b.cut(move(whorl, 0, 2), radius * 0.1, tones(tone - 0.3), 0.7);
    b.cut(whorl, radius * 0.08, tones(tone + 0.38));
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

/** A cauldron on its fire, with the middle of its mouth at the origin, 200 across. */
function cauldron(b: Brush, brew: Ramp) {
  const blaze = (count: number, spread: number, tallest: number) =>
    times(count, () => {
      const [x, height, sway] = [b.jitter(spread), b.random(0.45, 1) * tallest, b.random(TAU)];
      times(3, (_, heat) => {
        const tongue = times(20, (__, t): Point => [
          x * (1 + t * 0.2) + 6 * t * sin(t * 7 + sway),
          164 - t * height * (1 - heat * 0.45),
        ]);
        b.fill(
          ribbon(tongue, (t) => (46 - heat * 28) * sqrt(t) * (1 - t)),
          FLAME(0.25 + heat * 0.7),
        );
      });
    });
  blaze(22, 96, 150);
  const belly = shape('-90 4!,-106 50,-88 106,0 134,88 106,106 50,90 4!');
  b.solid(belly, IRON, { from: -2.2 });
  b.carve(belly, {
    flow: rings(0, -160),
    width: (_, y) => 0.8 * step(50, 140, y),
    colour: (_, y) => FLAME((y - 70) / 130),
  });
  metalRod(b, arc(0, 44, 105, 16, 0, PI), 4, IRON);
  times(11, (_, t) => b.dot(-cos(0.3 + t * 2.54) * 102, 34 + sin(0.3 + t * 2.54) * 16, 2.2, IRON(0.9)));
  for (const side of [-1, 1]) metalRod(b, arc(side * 104, 34, 11, 17, 0, TAU), 5, IRON);
  b.paint(oval(0, 0, 94, 17), (x, y) => brew(0.25 + 0.4 * noise(x, y, 26, 4)));
  metalRod(b, arc(0, 0, 96, 18, 0, TAU, 60), 8, IRON);
  for (const [x, y] of b.scatter(oval(0, 2, 78, 10), 30, 10)) {
    const radius = b.random(4, 11);
    b.key(oval(x, y, radius * 1.6, radius * 0.4), 1, brew(0.9));
    b.solid(arc(x, y, radius, radius, PI, TAU), brew, { edge: 0.5, from: -2 });
  }
  for (const x of [-46, 0, 46]) steam(b, x, 0, 70, { colour: brew(1), lean: -x / 300 });
  for (const x of [-52, -38, 30])
    b.solid(
      ribbon(segment(x, 13, x - 2, b.random(36, 66)), (t) => 7 * sqrt(1 - t ** 8)),
      OCHRE_REEK,
      { edge: 0.5 },
    );
  for (const log of ['-112 176,10 150', '116 174,-6 152', '-30 184,30 150']) wood(b, ribbon(log, 17), '#6c4038');
  blaze(13, 70, 76);
  b.glow(0, 140, 170, '#fc6818', 0.55);
  times(30, () => b.dot(b.jitter(130), b.random(-10, 130), b.random(0.7, 1.8), FLAME(b.random(0.6, 1))));
}

function paddle(b: Brush, top: Point, tip: Point) {
  wood(b, ribbon([top, tip], 7), '#d8a868', { angle: heading([top, tip], 0.5), knots: 0 });
}

/** Someone stirring, with a scarf tied over the nose. */
function stirrer(b: Brush, person: Person, at: Point, size: number, facing: number, tip: Point, wool: Colour) {
  const way = Math.sign(facing);
  const top: Point = [at[0] + way * size * 0.14, at[1] - size * 0.8];
  const { eyes, unit } = figure(b, inWinter(person, wool), {
    at,
    size,
    facing,
    pose: 'work-at-bench',
    above: 2,
    expression: 'worried',
    head: { nod: -12 },
    leftHand: between(top, tip, 0.2),
    rightHand: between(top, tip, 0.45),
    between: () => paddle(b, top, tip),
  });
  b.at(...eyes, (way * unit) / 4, 0, () => {
    for (const angle of [2.5, 3.3]) leaf(b, -32, 10, angle, 26, wool, { edge: 0.9 });
    const scarf = shape('-34 3!,-10 8,8 4,19 8!,18 26,4 46!,-20 32,-34 16!');
    b.solid(scarf, wool);
    for (const spot of b.scatter(grow(scarf, 0.85), 9)) b.dot(...spot, 1.8, '#fcf0d8');
  });
}

/** A dolly peg gripping whatever is at the origin, head upwards. */
function clothesPeg(b: Brush) {
  b.solid(
    '-7 10!,-6 -22,-3.5 -28!,-6.5 -34,0 -40,6.5 -34,3.5 -28!,6 -22,7 10!,3 10!,1.4 -14!,-1.4 -14!,-3 10!',
    ramp('#b87830 #f8dc98 #fff8dc'),
    { edge: 1.3, flow: PI / 2 },
  );
}

const BEACH = poly('-8 500,776 484,776 968,-8 968');
const TOP_RAIL = curve('-12 26,380 44,780 96');

export default scene(
  { colour: '#ffe0a0', shade: '#38489c', ink: '#18142c', from: [420, 560] },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 460), FROST);
      for (const [x, y] of points('240 300,540 240,30 330,600 404,220 396,480 330'))
        streak(b, x, y, 190, 9, '#98a8dc', '#fff0d8');
    },
    bay(b) {
      calm(b, rect(-8, 430, 784, 90), ramp('#2c68a8 #68b4d0 #e0f0e8'));
      b.solid('-8 440!,-8 350,90 362,200 404,290 440!', ramp('#6870b8 #a8b4e0 #fcf0ec'), { edge: 0 });
      glitter(b, rect(600, 430, 176, 60), 724);
    },
    shingle(b) {
      shingle(b, BEACH, { size: [5, 22], colours: ['#88a0d0', '#b8cce8', '#6874b0', '#e0e8f4', '#a890b8'] });
      const warmth = near(400, 650, 380, 80);
      b.shine(BEACH, warmth, '#fc8c28');
    },
    smoke(b) {
      reek(b, '690 536,664 420,706 320,650 200,690 20', 200, GREEN_REEK);
      reek(b, '142 532,160 420,90 310,160 190,70 40', 210, ROSE_REEK);
      reek(b, '402 516,376 410,402 320,340 200,400 20', 230, OCHRE_REEK);
    },
    fishRack(b) {
      for (const pole of ['10 600,22 -8', '764 590,750 -8']) wood(b, ribbon(pole, 17), '#80583c', { angle: PI / 2 });
      wood(b, ribbon(TOP_RAIL, 16), '#94643c', { angle: 0.09 });
      snowCap(b, move(TOP_RAIL, 0, -7), 6);
      times(44, () => b.flick(...along(move(TOP_RAIL, 0, 4), b.random()), PI / 2, b.random(14, 36), 3.4, '#ecf8ff'));
      times(12, (i, t) =>
        b.at(
          ...along(TOP_RAIL, 0.06 + t * 0.88 + b.jitter(0.008)),
          b.random(0.78, 1.1) * b.pick([-1, 1]),
          b.jitter(0.12),
          () => (i === 10 ? fishBones : splitFish)(b),
        ),
      );
      b.at(672, 74, -0.28, 0, () => sittingCat(b, FURS.dinnerJacket, 'turned'));
    },
    rackFooting(b) {
      for (const [x, y] of points('4 612,26 618,760 604')) boulder(b, x, y, 44, 30, { tones: SILVER });
    },
    helpers(b) {
      stirrer(b, CAST.erland, [60, 616], 240, 50, [150, 520], '#5c3c98');
      stirrer(b, CAST.ida, [250, 636], 310, 48, [356, 506], '#2c8c84');
      stirrer(b, CAST.jess, [728, 612], 250, -40, [664, 520], '#3858b0');
    },
    firelight: (b) => b.shine(BEACH, (_, y) => 0.4 * step(110, 0, abs(y - 630)), '#fc9030'),
    sideCauldrons(b) {
      b.at(140, 522, 0.68, 0, () => cauldron(b, ROSE_REEK));
      b.at(694, 526, 0.6, 0, () => cauldron(b, GREEN_REEK));
    },
    missUmphray(b) {
      const [top, tip]: [Point, Point] = [
        [504, 360],
        [440, 506],
      ];
      const { eyes, mouth } = figure(b, CAST.umphray, {
        at: [562, 650],
        size: 390,
        pose: 'stand',
        carry: false,
        facing: -52,
        above: 2,
        expression: 'stern',
        head: { nod: -16 },
        adjust: { lean: -5 },
        rightHand: between(top, tip, 0.15),
        leftHand: between(top, tip, 0.45),
        between: () => paddle(b, top, tip),
      });
      const [x, y] = between(eyes, mouth, 0.3);
      b.at(x - 9, y, 0.98, -1, () => clothesPeg(b));
      b.detail('clothes-peg', rect(x - 56, y - 62, 124, 112));
    },
    greatCauldron: (b) => b.at(404, 506, 1.02, 0, () => cauldron(b, OCHRE_REEK)),
    coldShade: (b) => b.shade(rect(-8, 690, 784, 280), (_, y) => 0.55 * step(690, 860, y), { flow: 0 }),
    rime(b) {
      for (const [x, y] of b.scatter(rect(0, 740, 768, 220), 30, 20)) {
        times(5, () => b.flick(x, y, b.random(-PI, 0), b.random(4, 10), 1.1, '#e0f4ff'));
        if (b.chance(0.25)) glint(b, x + 9, y + 6, 6, '#ffffff');
      }
    },
    farCats: (b) =>
      cats(b, [
        [36, 700, 0.42, 'sandy', 'backSniffing'],
        [660, 690, -0.4, 'black', 'back'],
        [112, 712, 0.42, 'black', 'back'],
        [734, 706, -0.45, 'calico', 'sniffing'],
        [196, 716, 0.44, 'white', 'sniffing'],
        [590, 750, -0.5, 'sandy', 'backSniffing'],
        [462, 764, 0.54, 'black', 'back'],
      ]),
    middleCats: (b) =>
      cats(b, [
        [52, 836, 0.66, 'dinnerJacket', 'turned'],
        [160, 840, 0.62, 'tabby', 'backSniffing'],
        [700, 836, -0.64, 'white', 'turned'],
        [530, 872, -0.68, 'silver', 'sniffing'],
      ]),
    sundries: (b) => cats(b, [[306, 930, 1.3, 'sundries', 'turned']]),
    nearCats: (b) =>
      cats(b, [
        [86, 1030, 0.92, 'calico', 'backSniffing'],
        [630, 1020, 0.94, 'tabby', 'back'],
        [470, 956, -0.52, 'kitten', 'turned'],
        [750, 1040, -0.8, 'black', 'turned'],
      ]),
  },
);
