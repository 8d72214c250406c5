import type { Brush } from '../medium/brush';
import { ramp } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { nth, PI, sin, step, times } from '../medium/maths';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  move,
  oval,
  points,
  polar,
  rect,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';

export const PEACOCK = ramp('#04143c #023c5c #027c70 #14b088 #b0f4c0');
export const NICKEL = ramp('#10142c #404c74 #b8b4b0 #fff8dc');
export const EMBER = ramp('#400c1c #b01c18 #f46014 #fcb030 #fff8c0');
export const TULIP = ramp('#700c28 #c81c24 #f04428 #fc9858');
export const BODY = rect(68, 420, 632, 424);

export function mirrored(b: Brush, x: number, y: number, scale: number, draw: () => unknown) {
  for (const side of [-1, 1]) b.at(x, y, side * scale, 0, draw);
}

export const loop = (outline: Shape): Shape => [...outline, ...outline.slice(0, 2)];

export function stud(b: Brush, x: number, y: number, radius: number) {
  b.dot(x + 1, y + radius * 0.4, radius * 1.1, PEACOCK(0), 0.6);
  b.solid(oval(x, y, radius), NICKEL, { from: -1.2 });
  b.cut(arc(x, y, radius * 0.7, radius * 0.7, 1, 2.8), radius * 0.3, EMBER(0.65));
}

/** A leafy nickel scroll growing to the right from the origin, 100 long. */
export function scroll(b: Brush) {
  const stem = curve([[0, 6], [22, -8], [50, 6], ...times(11, (_, t) => polar(82, -2, 1.7 - t * 8, 18 - t * 14))]);
  b.line(move(stem, 1, 4), 8, PEACOCK(0), 0.6);
  for (const [t, turn] of [
    [0.08, 0.9],
    [0.16, -0.8],
    [0.26, -1.1],
    [0.3, 0.7],
  ] as const)
    leaf(b, ...along(stem, t), heading(stem, t) + turn, 24, NICKEL(0.72), { edge: 0.8, bend: 0.4, width: 0.26 });
  metalRod(b, stem, 6, NICKEL);
  stud(b, ...nth(stem, -1), 5);
}

export function enamel(b: Brush, outline: Shape, lift = 0) {
  const { tone } = b.form(outline, { from: -1.1, depth: 14 });
  const gloss: Field = (x, y) => step(0.5, 0.9, sin((x + y * 0.6) / 34));
  b.paint(outline, (x, y) => PEACOCK(0.44 + lift + tone(x, y) * 0.4 + gloss(x, y) * 0.17 - (y - 620) / 1700), {
    flow: 2.11,
    vary: 0.07,
    length: 34,
  });
}

export function door(b: Brush, outline: Shape) {
  b.shadow(move(grow(outline, 1.03), -3, 7), 0.7);
  enamel(b, outline, 0.08);
  metalRod(b, loop(outline), 6, NICKEL);
}

/** A glazed tile, 100 square about the origin. No two tulips nod alike. */
export function tile(b: Brush) {
  const square = rect(-50, -50, 100, 100);
  b.solid(square, ramp('#b89c90 #fcf0d4 #fffdf0'), { depth: 7, vary: 0.04, from: -1.1 });
  b.clip(square, () => {
    for (const corner of points('-50 -50,50 -50,50 50,-50 50'))
      flower(b, ...corner, 15, ['#2c8ca0', '#f4b838'], { petals: 8, edge: 0 });
  });
  mirrored(b, 0, 44, 1, () => {
    b.solid('0 0!,8 -24,24 -38,41 -42!,30 -26,20 -8', ramp('#104838 #349048 #98cc58'), { edge: 0.7 });
    b.cut('3 -4,16 -23,34 -38', 1.5, '#d8ec98');
  });
  for (const side of [-1, 1]) times(4, (i) => b.dot(side * 42, i * 9 - 28, 1.8, '#2c8ca0'));
  b.line('0 45,1 20,0 0', 4, '#287840');
  b.at(0, 6, [b.random(0.85, 1.2), 1], b.jitter(0.24), () => {
    b.solid('0 0,-14 -22,0 -50!,14 -22', TULIP, { edge: 0.7 });
    b.cut('0 -14,0 -28,0 -44', 3.4, '#fcc848');
    mirrored(b, 0, 0, 1, () => {
      b.solid('-3 2!,2 -20,13 -35,25 -45!,23 -22,17 -4', TULIP, { edge: 0.7 });
      for (const shift of [0, 5]) b.cut(move(curve('4 -3,10 -16,15 -31'), shift, 0), 1.8, '#fcb040');
    });
  });
  b.cut('26 -43,36 -34,43 -20', 3, '#ffffff', 0.9);
}

export function fireWindow(b: Brush) {
  const mica = shape('-82 62!,-82 -24,-50 -62,50 -62,82 -24,82 62!');
  const heart = near(0, 40, 90, 90);
  b.clip(mica, () => {
    b.paint(mica, (x, y) => EMBER(0.55 * heart(x, y)), { flow: PI / 2 });
    for (const heat of [0.5, 0.72, 0.95])
      times(9, (_, t) => {
        const [x, height] = [(t - 0.5) * (230 - heat * 130), b.random(0.6, 1) * (180 - heat * 100)];
        b.cut(
          times(20, (__, s): Point => [x + 7 * sin(s * 7 + x), 64 - s * height]),
          17,
          EMBER(heat + b.jitter(0.06)),
        );
      });
    times(6, (_, t) => {
      const peat = b.blob(t * 144 - 72, 54 + b.jitter(7), 18, 13, 0.25, 6);
      b.solid(peat, (tone: number) => EMBER(tone * 0.4), { from: -1.57, vary: 0.4 });
      b.key(peat, 1.6, EMBER(0.75));
    });
    for (const x of [-50, -17, 17, 50]) metalRod(b, segment(x, -70, x, 64), 3.4, METALS.iron);
  });
  metalRod(b, loop(mica), 11, NICKEL);
  b.key(grow(mica, 0.95), 2.4, EMBER(0.75));
}
