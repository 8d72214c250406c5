import type { Brush } from '../medium/brush';
import type { Colour, Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { PI, times } from '../medium/maths';
import { along, curve, oval, points, ribbon, shape } from '../medium/shapes';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';

const [LEATHER, FEATHER] = ['#38202c', '#fcf0dc'];
const BODY = shape(
  `-38 -101,-12 -95,8 -96,22 -104,38 -122,54 -134,68 -136,78 -127,86 -111,93 -98,92 -90,84 -88,79 -94,68 -102,62 -109!,
  56 -96,53 -80,51 -66,43 -55,39 -38,39 -30,37 -22,38 -11,41 -4!,28 -4!,28 -12,29.5 -22,28.5 -31,27 -40,23 -51!,
  0 -47,-18 -50,-29 -57!,-37 -48,-49 -36,-54 -24,-55 -12,-52 -4!,-66 -4!,-65 -13,-63 -26,-64 -38,-59 -47,-59 -60,-62 -76,-56 -93`,
);
const FAR_LEGS = [
  '32 -62,48 -66,57 -50,65 -39,63 -29,58 -18,54 -12!,44 -18!,51 -25,55 -35,46 -43',
  '-46 -64,-20 -62,-22 -48,-27 -35,-22 -22,-16 -11,-12 -4!,-25 -4!,-27 -14,-32 -25,-39 -34,-39 -45',
];

function hoof(b: Brush, x: number, y: number, angle = 0): void {
  b.at(x, y, 1, angle, () => {
    b.flat('-7 -6!,6 -6!,9 1!,-7 1!', '#54404c');
    b.fill('-4 -17,4 -17,5 -11,7 -5!,-8 -5!,-6 -11', '#c8b4b8');
    times(16, (_, t) => b.flick(t * 7 - 3.5, b.random(-25, -14), 1.8 - t * 0.4, 13, 1.7, FEATHER, 0.35 - t * 0.6));
  });
}

function harness(b: Brush): void {
  for (const strap of [
    '67 -134,71 -118,83 -96',
    '78 -99,83 -104,88 -107',
    '66 -130,72 -128,78 -127',
    '4 -97,-24 -98,-50 -97',
  ])
    b.line(strap, 1.8, LEATHER);
  for (const strap of ['6 -96,11 -72,9 -48', '-34 -100,-37 -86,-36 -70', '-61 -72,-36 -69,10 -73'])
    b.line(strap, 3.2, LEATHER);
  b.solid('-6 -97!,16 -101!,19 -82!,-3 -80!', '#d03830');
  b.solid('0 -99!,10 -101!,12 -86!,4 -85!', LEATHER);
  const collar = curve('25 -113,33 -97,45 -82,56 -75');
  b.solid(ribbon(collar, 11), LEATHER);
  metalRod(b, '25 -122,28 -110,36 -96,47 -83,56 -78', 2.4);
  for (const [x, y] of points('25 -123,-36 -90,-37 -81,-36 -70,51 -69,47 -62,7 -93,83 -95,68 -129'))
    b.flat(oval(x, y, 2.8), METALS.brass(0.8), 0.5 * b.hairline);
}

/** A cart horse in harness, walking to the right on 0, 0 and 100 high at the withers. */
export function draughtHorse(b: Brush, hide: Ramp, mane: Colour, { dappled = false } = {}): void {
  const hair = () => b.lit(mane, b.jitter(0.35));
  for (const leg of FAR_LEGS) b.solid(leg, hide(0.35));
  hoof(b, 46, -11, 0.6);
  hoof(b, -18, 0, -0.2);
  b.solid('-52 -97,-66 -94,-75 -72,-79 -40!,-68 -48,-63 -74', mane, { flow: 1.75 });
  times(16, () => b.flick(-62 + b.jitter(4), b.random(-94, -70), 2, b.random(24, 40), 1.4, hair(), -0.25));
  b.flat('69 -134!,72 -142,76 -147!,77 -139,74 -130!', hide(0.3));
  const form = b.form(BODY, { depth: 20 });
  const muscles = [near(-44, -84, 15, 13), near(30, -78, 10, 15), near(-6, -80, 18, 9), near(72, -113, 6)];
  const sheen = (x: number, y: number) => muscles.reduce((sum, muscle) => sum + muscle(x, y), 0);
  b.paint(BODY, (x, y) => hide(0.46 + 0.4 * form.tone(x, y) + 0.26 * sheen(x, y)), {
    flow: form.flow,
    length: 7,
    drift: 1,
  });
  for (const [x, y] of dappled ? b.scatter('-54 -88,-36 -96,10 -90,46 -122,54 -112,42 -64,0 -56,-50 -58', 6) : [])
    b.fill(b.blob(x, y, 2, 1.7), hide(0.95), 0.65);
  for (const crease of [
    '-24 -88,-23 -72,-30 -56',
    '22 -84,20 -66,24 -50',
    '62 -110,64 -117,69 -121',
    '-54 -58,-53 -47,-59 -37',
  ])
    b.cut(crease, 1.5, hide(0.08), 0.8);
  hoof(b, 34, 0);
  hoof(b, -59, 0, 0.08);
  b.cut('77 -127,84 -112,91 -97', 4.5, FEATHER);
  b.fill('84 -97,91 -99,92 -91,85 -88,81 -92', '#7c5864', 0.8);
  b.dot(89, -96, 1.3);
  b.cut('83 -93,87 -91,91 -91', 0.9);
  b.fill(oval(77, -120, 2.3, 1.9), b.ink);
  b.dot(76.4, -120.7, 0.6, FEATHER);
  const crest = curve('26 -109,38 -124,54 -136,67 -138');
  times(54, (_, t) => b.flick(...along(crest, t), PI / 2 + 0.35 + b.jitter(0.2), b.random(9, 18), 2.2, hair(), -0.3));
  b.flat('63 -133!,63 -142,66 -149!,70 -141,69 -133!', hide(0.6));
  times(7, () => b.flick(70, -137, 0.7 + b.jitter(0.3), 14, 2, hair(), 0.3));
  harness(b);
}
