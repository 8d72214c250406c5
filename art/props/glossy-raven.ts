import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { atan2, clamp, floor, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import {
  along,
  curve,
  distance,
  grow,
  heading,
  lengthOf,
  move,
  points,
  polar,
  poly,
  ribbon,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';

const STEEL_BLUE = ramp('#080a1e #111840 #1c3478 #3870bc #9cd8ec');
const VIOLET = ramp('#0c081e #1e1444 #3c2878 #7450b4 #d8acec');
const HORN = ramp('#080a1c #181c38 #343c60 #7884a8 #e8e4dc');
const WHITE = ramp('#5c5c9c #9c9ccc #dcd0d8 #fcf0d8 #fffcec');
const FEET: Point = [425, 548];
const HIPS: Point = [445, 440];

const BODY = shape(
  '238 130,270 102,320 91,368 110,400 160,440 212,520 262,590 340,640 430,655 480,590 482,520 474,450 464,380 428,322 368,290 300,270 242,252 200',
);
const GLOSSES = [
  near(318, 112, 60, 26),
  near(440, 245, 70, 50),
  near(318, 300, 34, 80),
  near(530, 330, 70, 50),
  near(356, 196, 26, 40),
  near(470, 450, 70, 20),
];
const gloss: Field = (x, y) => max(...GLOSSES.map((patchOfSun) => patchOfSun(x, y)));

/** Blue in one place and violet in the next, like tempered steel. */
const temperAt = (x: number, y: number): Ramp => {
  const share = step(-0.7, 1.3, sin((x + y * 0.9) / 46) + 0.5 * noise(x, y, 50));
  return (tone) => mix(STEEL_BLUE(tone), VIOLET(tone), share);
};

function feather(b: Brush, root: Point, tip: Point, width: number, tone: number, tones = temperAt(...tip)) {
  const length = distance(root, tip);
  const half = width / 2;
  b.at(...root, 1, atan2(tip[1] - root[1], tip[0] - root[0]), () => {
    const shoulder = max(length * 0.62, length - width * 1.5);
    const upper = curve([
      [0, -half * 0.5],
      [shoulder * 0.5, -half],
      [shoulder, -half * 0.95],
      [length - half * 0.5, -half * 0.45],
      [length, 0],
    ]);
    const vane = [...upper, ...upper.map(([x, y]): Point => [x, -y]).reverse()];
    b.fill(move(vane, 1.6, 1.6), STEEL_BLUE(0), 0.6);
    b.wash(vane, (x, y) => tones(tone + 0.22 * (x / length - 0.6) + (y < 0 ? 0.08 : -0.07)), 1);
    b.carve(vane, {
      flow: (_, y) => (y < 0 ? -0.5 : 0.5),
      gap: 2.4,
      length: 12,
      width: 0.3,
      alpha: 0.7,
      colour: () => tones(tone + b.jitter(0.24)),
    });
    b.cut(upper.slice(floor(upper.length * 0.3)), length > 80 ? 2.4 : 1.4, tones(tone + 0.42));
    if (length > 40) b.cut(segment(0, 0, length * 0.94, 0), 1.2, tones(tone - 0.3));
  });
}

/** Overlapping feathers from one path to another, the first lowest. */
function featherRow(b: Brush, roots: string, tips: string, count: number, width: number, tone: number) {
  times(count, (_, t) => {
    const [x, y] = along(tips, t);
    feather(b, along(roots, t), [x + b.jitter(3), y + b.jitter(3)], width, tone + t * 0.16 + b.jitter(0.05));
  });
}

function ravenLeg(b: Brush, hock: Point, [x, y]: Point) {
  const scaly = (path: Shape, width: number) => {
    b.solid(ribbon(path, width), (tone) => HORN(tone * 0.8));
    times(lengthOf(path) / 6, (_, t) => {
      const across = heading(path, t) + PI / 2;
      b.flick(...polar(...along(path, t), across, -width * 0.45), across, width * 0.9, 1.3, HORN(0.78), 0.3);
    });
  };
  for (const [dx, dy] of points('30 -2,-40 -5,-48 8,-20 17')) {
    scaly(
      curve([
        [x, y - 3],
        [x + dx * 0.5, y + dy * 0.5 - 4],
        [x + dx, y + dy],
      ]),
      9,
    );
    b.flick(x + dx * 0.92, y + dy - 2, dx > 0 ? 0.2 : 2.9, 18, 5, HORN(0.05), dx > 0 ? 0.5 : -0.5);
  }
  scaly(segment(...hock, x, y), 13);
}

function legs(b: Brush) {
  ravenLeg(b, [412, 470], [388, 541]);
  ravenLeg(b, [486, 484], [466, 549]);
  for (const thigh of ['378 410,440 420,432 468,410 496,390 462', '440 440,520 440,508 484,484 510,458 482'])
    b.coat(thigh, (_, __, tone) => STEEL_BLUE(0.22 + tone * 0.2), { flow: 1.5, length: 22 });
}

function body(b: Brush) {
  featherRow(b, '560 460,600 420', '690 566,738 566,760 540,748 500', 7, 28, 0.36);
  const lie: Field = (x, y) => lerp(0.2, lerp(1.5, 0.55, step(290, 500, x + (y - 300) * 0.35)), step(95, 230, y));
  const form = b.coat(BODY, (x, y, tone) => temperAt(x, y)(0.24 + tone * 0.2 + gloss(x, y) * 0.34), {
    flow: lie,
    length: 13,
  });
  for (const [x, y] of b.scatter(grow(BODY, 0.95), 13, 15).reverse()) {
    if (y < 175 - (x - 330) * 0.7) continue;
    const size = lerp(18, 36, step(130, 380, y));
    feather(
      b,
      [x, y],
      polar(x, y, lie(x, y) + b.jitter(0.1), size),
      size * 0.52,
      0.24 + form.tone(x, y) * 0.18 + gloss(x, y) * 0.36 + b.jitter(0.04),
    );
  }
}

function wing(b: Brush, isBailiff: boolean) {
  featherRow(b, '470 400,540 350', '610 482,680 496,736 484', 7, 22, 0.36);
  featherRow(b, '420 360,480 330,540 300', '530 452,600 446,648 424,640 388', 9, 27, 0.38);
  if (isBailiff) feather(b, [440, 362], [650, 470], 25, 0.68, WHITE);
  featherRow(b, '392 318,450 290,500 262', '452 408,516 392,566 360,578 326', 9, 24, 0.46);
  featherRow(b, '382 290,430 262,474 240', '412 358,468 346,512 320,530 282', 8, 22, 0.5);
  featherRow(b, '378 268,410 244,448 224', '392 316,436 308,472 286,488 252', 7, 19, 0.56);
  featherRow(b, '376 250,396 226,426 208', '384 284,414 276,442 258,456 230', 6, 17, 0.58);
  featherRow(b, '372 228,388 208,410 190', '380 258,402 250,422 236,432 210', 5, 15, 0.5);
}

function hackles(b: Brush) {
  for (const [x, y] of b.scatter('264 198,320 190,346 226,330 280,292 290,272 246', 8, 14).reverse()) {
    const [angle, length] = [1.5 + (320 - x) / 110 + b.jitter(0.14), b.random(30, 50)];
    const tones = temperAt(x, y);
    const tone = b.random(0.25, 0.62) + (300 - x) / 600;
    b.flick(x, y, angle, length + 3, 10, tones(0.02), -0.15);
    b.flick(x, y, angle, length, 7, tones(tone), -0.15);
    b.flick(x - 1.5, y + 4, angle, length * 0.8, 1.5, tones(tone + 0.36), -0.15);
  }
}

function lowerBeak(b: Brush) {
  b.fill(poly('214 178,284 168,284 190,222 198'), '#682440');
  b.solid('284 178!,204 194,146 216!,178 221,226 215,268 208!', (tone) => HORN(tone * 0.75), { flow: -0.2 });
  times(24, () =>
    b.flick(b.random(240, 274), b.random(194, 210), 0.5 + b.jitter(0.3), 24, 4, STEEL_BLUE(b.random(0.1, 0.55))),
  );
}

function upperBeak(b: Brush) {
  b.solid('262 120!,215 127,168 146,138 176,129 204!,152 191,200 182,284 177!,270 150', HORN, {
    flow: (x) => -0.1 - (260 - x) / 220,
    edge: 1.6,
  });
  b.cut('222 134,174 151,144 178', 3.4, '#e0e8f4');
  times(70, () =>
    b.flick(
      b.random(250, 292),
      b.random(118, 166),
      2.92 + b.jitter(0.1),
      b.random(30, 54),
      2.8,
      STEEL_BLUE(b.random(0.05, 0.62)),
    ),
  );
}

function eye(b: Brush) {
  b.dot(303, 146, 16, STEEL_BLUE(0.04));
  times(20, (_, t) => b.dot(...polar(303, 146, t * TAU, 13.5), 1.3, '#a8c4e8'));
  b.dot(303, 146, 11, (_, y) => mix('#381818', '#d88c38', clamp((y - 138) / 18)));
  b.dot(303, 146, 6.5, '#08081a');
  b.cut('282 138,302 133,326 138', 7, STEEL_BLUE(0.1));
  b.cut('282 133,302 128,328 134', 2.4, STEEL_BLUE(0.9));
  b.dot(299, 142, 2.8, '#fffcec');
}

function sunOnTheCrown(b: Brush) {
  const crown = curve('250 126,274 106,320 95,364 113,392 156');
  times(150, () => {
    const [t, depth] = [b.random(), b.random() ** 2];
    const [x, y] = along(crown, t);
    b.flick(x, y + depth * 22, heading(crown, t), b.random(8, 16), 1.5, temperAt(x, y)(0.95 - depth * 0.35 - t * 0.2));
  });
}

interface RavenOptions {
  /** The Bailiff has a white feather, and his wife has none. */
  readonly isBailiff?: boolean;
  /** Radians by which the body tips forwards. */
  readonly stoop?: number;
  /** Draws what the tip of the bill grips, about 0, 0. */
  readonly inBill?: () => unknown;
}

/** A raven drawn feather by feather, facing left with its feet at x, y. At a scale of 1 it is 630 long. */
export function glossyRaven(
  b: Brush,
  x: number,
  y: number,
  scale: number,
  { isBailiff = true, stoop = 0, inBill }: RavenOptions = {},
): void {
  const turnedAbout = ([u, v]: Point, angle: number, draw: () => void) =>
    b.at(u, v, 1, angle, () => b.at(-u, -v, 1, 0, draw));
  b.at(x - FEET[0] * scale, y - FEET[1] * scale, scale, 0, () => {
    legs(b);
    turnedAbout(HIPS, -stoop, () => {
      body(b);
      wing(b, isBailiff);
      hackles(b);
      sunOnTheCrown(b);
      turnedAbout([284, 184], inBill ? 0.075 : 0.13, () => lowerBeak(b));
      if (inBill) b.at(150, 186, 1, 0, inBill);
      upperBeak(b);
      eye(b);
    });
  });
}
