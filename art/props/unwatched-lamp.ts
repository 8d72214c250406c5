import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Ramp } from '../medium/colour';
import { abs, clamp, cos, exp, lerp, PI, sin, times } from '../medium/maths';
import { arc, oval, polar, poly, rect, segment, shape, type Point } from '../medium/shapes';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';

export const SCARLET = ramp('#3c0c28 #8c1428 #d8241c #f85828 #ffc898');
const STEEL = ramp('#0c1830 #16405c #287890 #68b8bc #f0fce8');
const LENS = ramp('#0c3850 #18848c #58d0c0 #c8f8e0 #fffef0');
const LENS_ALIGHT = ramp('#b84818 #f09020 #ffd050 #fff4b0 #fffef4');
const GLEAM = '#fffdf0';

/** Radius and height above the foot. */
type Ring = readonly [radius: number, up: number];

/** One turned course. A negative `tilt` shows it from below. */
function drum(b: Brush, [r0, low]: Ring, [r1, high]: Ring, tones: Ramp, tilt: number, rivets = 0): void {
  const side = cos(b.lightAngle()) < 0 ? -1 : 1;
  const outline = [...arc(0, -low, r0, r0 * tilt, 0, PI, 24), ...arc(0, -high, r1, r1 * tilt, PI, 0, 24)];
  const sheen = (x: number, y: number) => {
    const u = (side * x) / lerp(r0, r1, clamp((-y - low) / (high - low))) + 0.05 * noise(x, y, 12, 50);
    const band = (middle: number, width: number) => exp(-(((u - middle) / width) ** 2));
    return tones(0.5 + 0.13 * u + 0.42 * band(0.5, 0.13) - 0.24 * band(-0.52, 0.3) + 0.14 * band(-0.92, 0.08));
  };
  const [radius, up] = tilt > 0 ? [r1, high] : [r0, low];
  b.flat(oval(0, -up, radius, radius * abs(tilt) + 0.1), tones(tilt > 0 ? 0.7 : 0.2));
  b.paint(outline, sheen, { flow: PI / 2, vary: 0.08, drift: 1.5 });
  times(rivets, (_, t) => {
    const turn = lerp(0.25, PI - 0.25, t);
    const [x, y] = [(cos(turn) * (r0 + r1)) / 2, sin(turn) * r0 * tilt - (low + high) / 2];
    b.dot(x - side, y + 1, 3, tones(0.05));
    b.dot(x, y, 2.5, tones(0.66));
    b.dot(x + side * 0.7, y - 0.7, 1, tones(1));
  });
}

/** A six-sided brass nut, seen along its hole. */
export function brassNut(b: Brush, x: number, y: number, radius: number): void {
  const turn = b.random(PI);
  const face = (drop: number) => poly(times(6, (i) => polar(x + drop * 0.4, y + drop, turn + (i * PI) / 3, radius)));
  b.flat(face(radius * 0.3), METALS.brass(0.3));
  b.flat(face(0), (u, v) => METALS.brass(0.74 - (0.16 * (u - x + v - y)) / radius));
  b.key(oval(x, y, radius * 0.62), radius * 0.08, METALS.brass(1));
  b.flat(oval(x, y, radius * 0.45), METALS.brass(0.08));
}

export function pressureGauge(b: Brush, x: number, y: number, radius: number): void {
  b.at(x, y, radius / 20, 0, () => {
    b.shadow(oval(3, 4, 21), 0.4);
    metalPlate(b, oval(0, 0, 20));
    b.flat(oval(0, 0, 15.5), '#fcf4dc');
    b.line(arc(0, 0, 12, 12, -0.3, 0.8), 4, SCARLET(0.55));
    times(11, (_, t) => b.line([polar(0, 0, 2.35 + t * 4.7, 10), polar(0, 0, 2.35 + t * 4.7, 14)], 0.8));
    b.flick(1, 3, -2, 17, 2.2);
    b.dot(0, 0, 2);
  });
}

/** The glass with its three gilt rods and one black, standing on 0, 0: 130 high and 72 wide. */
function sunValve(b: Brush, tilt: number): void {
  const jar = shape('-31 -16!,-32 -60,-31 -92,-20 -108!,20 -108!,31 -92,32 -60,31 -16!');
  b.solid(oval(0, -125, 7), METALS.brass);
  b.fill(jar, (x) => LENS(0.92 - abs(x / 50) ** 2), 0.8);
  for (const x of [-20, 13, 23]) metalRod(b, segment(x, -16, x, -100), 6);
  metalRod(b, segment(-4, -16, -4, -104), 13, ramp('#08081c #14142c #20203c #586480'));
  metalRod(b, segment(-26, -98, 27, -98), 4);
  b.cut('-27 -24,-28 -60,-25 -94', 3.4, GLEAM);
  b.key(jar, b.hairline * 1.2, LENS(0));
  drum(b, [24, 106], [9, 120], METALS.brass, tilt);
  drum(b, [36, 9], [36, 19], METALS.brass, tilt, 5);
  drum(b, [14, 0], [22, 9], METALS.brass, tilt);
}

/** The beehive of prisms, about its own middle: 128 each way. */
export function smallLens(b: Brush, tilt: number, lit = false): void {
  const tones = lit ? LENS_ALIGHT : LENS;
  const girth = (y: number) => 64 * cos(y / 70);
  times(13, (i) => {
    const y = -64 + i * 9.85;
    const [top, foot] = [girth(y), girth(y + 10) + 2];
    const prism = [...arc(0, y, top, top * tilt, 0, PI, 20), ...arc(0, y + 10, foot, foot * tilt, PI, 0, 20)];
    b.wash(prism, (u, v) => tones(0.58 + 0.34 * sin(u / 11 + i * 0.7) - u / 400 + 0.1 * noise(u, v, 6)), 0.5);
    b.key(prism, 0.9, tones(0.05));
    b.cut(arc(0, y + 3, top, top * tilt, 0.7, PI - 0.1, 20), 2.2, GLEAM, 0.9);
  });
  times(5, (i) => {
    const radius = 34 - i * 6.4;
    b.dot(0, -4, radius, (u, v) => tones(0.56 + i * 0.09 + ((u + v + 4) / radius) * 0.3));
    b.key(oval(0, -4, radius), 1, tones(0.1));
    b.cut(arc(0, -4, radius - 3, radius - 3, 1.4 + i, 2.8 + i), 2.6, i % 2 ? '#f888a8' : '#ffd860');
  });
  glint(b, -4, -8, 26, GLEAM);
}

function lantern(b: Brush, tilt: number, lit: boolean): void {
  const panes = [...arc(0, 0, 78, 78 * tilt, 0, PI, 20), ...arc(0, -128, 78, 78 * tilt, PI, 0, 20)];
  b.fill(panes, lit ? '#f8b040' : '#102850', 0.72);
  b.at(0, -62, 1, 0, () => smallLens(b, tilt, lit));
  for (const turn of [0.05, 0.92, PI - 0.92, PI - 0.05]) {
    const [x, y] = [cos(turn) * 78, sin(turn) * 78 * tilt];
    metalRod(b, segment(x, y, x, y - 128), 5);
  }
}

/**
 * Mr Stroud's lamp, standing on 0, 0: 790 high and 190 wide, with its flame 545 up. Place it with `b.at`. `eye` is the
 * viewer's height in the same units.
 */
export function unwatchedLamp(b: Brush, { eye = 300, lit = false } = {}): void {
  const tiltAt = (up: number) => clamp((eye - up) / 1300, -0.34, 0.5);
  const course = (from: Ring, to: Ring, tones = SCARLET, rivets = 0) => ({
    up: (from[1] + to[1]) / 2,
    draw: (tilt: number) => drum(b, from, to, tones, tilt, rivets),
  });
  const parts = [
    course([98, 0], [98, 18], SCARLET, 11),
    course([86, 18], [70, 52]),
    course([73, 52], [73, 62], METALS.brass),
    course([66, 62], [58, 190]),
    course([64, 190], [64, 206], SCARLET, 9),
    course([57, 206], [50, 320]),
    course([56, 320], [56, 335], SCARLET, 8),
    course([49, 335], [44, 420]),
    course([49, 420], [49, 429], METALS.brass),
    course([45, 429], [76, 462]),
    course([90, 462], [90, 482], SCARLET, 11),
    { up: 545, draw: (tilt: number) => b.at(0, -482, 1, 0, () => lantern(b, tilt, lit)) },
    course([90, 608], [90, 621], SCARLET, 11),
    course([84, 621], [22, 668], METALS.copper),
    { up: 720, draw: (tilt: number) => b.at(0, -668, 1, 0, () => sunValve(b, tilt * 0.6)) },
  ];
  // What is nearest the level of the eye hides the ends of what lies beyond it.
  for (const { up, draw } of parts.sort((p, q) => abs(q.up - eye) - abs(p.up - eye))) draw(tiltAt(up));
  pressureGauge(b, 0, -268, 25);
  metalPlate(b, rect(-25, -392, 50, 26));
  times(3, (i) => b.cut(segment(-19 + i * 3, -385 + i * 6, 19 - i * 3, -385 + i * 6), 2.2, METALS.brass(0.1)));
  b.key(oval(3, -116, 25), 6, SCARLET(0.15), 0.6);
  times(5, (i) => metalRod(b, [[0, -120], polar(0, -120, i * 0.4 * PI + 0.3, 24)], 3.6));
  metalRod(b, arc(0, -120, 25, 25, 0, 2.05 * PI), 6);
  brassNut(b, 0, -121, 7);
}

/** A steel gas bottle standing on x, y. Returns the union at its top. */
export function gasBottle(b: Brush, x: number, y: number, height: number): Point {
  b.at(x, y, height / 200, 0, () => {
    turnedMetal(b, '29 0,29 4!,29 70,29 140,24 160,10 173!,9 178', STEEL, { tilt: 0.2 });
    for (const [up, depth, colour] of [
      [116, 20, '#f8ecd0'],
      [122, 8, SCARLET(0.55)],
    ] as const)
      b.fill([...arc(0, -up, 29, 5, 0, PI), ...arc(0, -up - depth, 29, 5, PI, 0)], (u) =>
        b.lit(colour, (u * cos(b.lightAngle())) / 50 - 0.1),
      );
    turnedMetal(b, '11 175,11 181!,6 182!,6 190!,9 191!,9 200');
    metalRod(b, segment(-7, -190, -18, -190), 3.4);
    b.flat(oval(-19, -190, 3.4, 10), SCARLET(0.6));
  });
  return [x, y - height];
}
