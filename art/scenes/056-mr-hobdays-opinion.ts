import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { contours, fromEdge, near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, fract, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  grow,
  heading,
  lengthOf,
  move,
  oval,
  polar,
  poly,
  points,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { COASTS, HOUSES, LANDMARKS } from '../places/outdoors/map';
import { HEATHERS, heatherSprig } from '../props/heather-sprig';

const SKIN = ramp('#884058 #cc7c68 #f0b088 #fcd4a8 #fff0cc');
const HAIR = ramp('#0c0c20 #1c1c38 #383c68 #8088b8');
const JAM = ramp('#30081c #700c28 #b8102c #ec3430 #ff8c50');
const MOSS = ramp('#141434 #14383c #286440 #6c9c3c #c8d460');
const CHITIN = ramp('#140c1c #301c24 #5c3428 #a87048');
const GLAZE = ramp('#7878b0 #c4c4dc #f8f0e0 #fffcf0');
const [COBALT, SEPIA, GLEAM] = ['#2448a4', '#543038', '#fffcec'];

interface Livery {
  readonly bands: Ramp;
  readonly fur: Ramp;
}
const AMBER: Livery = { bands: ramp('#4c1c18 #a84c10 #ec9018 #ffd060'), fur: ramp('#3c2020 #94581c #e0a040 #fff0b0') };
const ROUGED: Livery = { bands: ramp('#700c20 #d81c1c #fc4828 #ff9c70'), fur: ramp('#600c24 #c8141c #fc4024 #ffa078') };

const FACE: Point = [392, 196];
const SAUCER: Point = [296, 548];
const SAUCER_TILT = 0.47;
const MOOR = shape('-8 300!,120 326,260 366,520 350,660 316,776 280!,776 968!,-8 968!');

const STANDING_LEGS = ['40 20,58 38,60 60,76 72', '22 24,18 44,28 66,20 84', '4 20,-16 38,-30 66,-58 82'];
const TRAILING_LEGS = ['40 20,52 38,42 52,46 62', '22 24,24 44,10 58,6 72', '4 20,-6 42,-26 62,-46 76'];

function beeLeg(b: Brush, joints: string, fur: Ramp) {
  const knees = points(joints);
  times(3, (i) => {
    const bone = segment(...nth(knees, i), ...nth(knees, i + 1));
    const girth = nth([7.5, 8, 4], i);
    times(12, (k, t) => b.flick(...along(bone, t), heading(bone, t) + (k % 2 ? 0.8 : -0.8), girth + 1, 0.7, fur(0.7)));
    b.solid(
      ribbon(bone, (t) => girth * (0.5 + 0.5 * abs(sin(t * PI * (i === 2 ? 3 : 1))))),
      CHITIN,
      { edge: 0.5 },
    );
    b.dot(...nth(knees, i + 1), girth * 0.32, CHITIN(0.3));
  });
  for (const angle of [0.5, 2.4]) b.flick(...nth(knees, -1), angle, 6, 1.5, CHITIN(0), 0.4);
}

function beeWing(b: Brush, angle: number, scale: number) {
  b.at(18, -26, scale, angle, () => {
    const pane = shape('0 0!,-36 -14,-86 -25,-120 -20,-124 -6,-96 10,-56 14,-24 7');
    const sheen = ramp('#f8c878 #fff4dc #c8ecf8 #f8d8f4');
    b.wash(pane, (x, y) => fade(sheen(-x / 125), 0.56 + 0.22 * sin((x + y) / 11)));
    for (const vein of [
      '0 0,-44 -12,-84 -19,-114 -16',
      '0 0,-40 -4,-62 -9!,-84 -6!,-116 -7',
      '0 0,-44 4!,-70 2!,-102 4',
      '-44 -12!,-50 -6!,-44 4!,-52 12!',
      '-68 -17!,-62 -9!,-70 2!,-74 11!',
      '-92 -19!,-84 -6!,-90 3!',
    ])
      b.line(curve(vein), 0.8, '#6c3c28', 0.85);
    b.cut('-56 -15,-84 -21,-112 -18', 2.6, GLEAM);
    b.key(pane, 0.7, '#542c2c');
    b.cut('0 0,-36 -14,-86 -25', 2.2, '#6c3418');
  });
}

/** A honey bee about 210 long, facing right from her waist at x, y. */
function bee(b: Brush, [x, y]: Point, scale: number, rotation: number, { livery = AMBER, flying = false } = {}) {
  const { bands, fur } = livery;
  const legs = flying ? TRAILING_LEGS : STANDING_LEGS;
  b.at(x, y, scale, rotation, () => {
    if (!flying) b.shade(oval(0, 72, 130, 34), near(0, 72, 78, 15), { flow: 0 });
    b.at(13, -9, 1, -0.08, () => legs.forEach((leg) => beeLeg(b, leg, fur)));
    beeWing(b, flying ? 1.45 : 0.62, 0.94);

    const abdomen = shape('-4 0,-20 -22,-52 -27,-88 -12,-110 12,-116 36,-94 47,-56 43,-22 28');
    const form = b.form(abdomen);
    const plate: Field = (u, v) => (190 - hypot(u + 170, v - 70)) / 21;
    const gloss = near(-52, -12, 40, 9);
    b.paint(
      abdomen,
      (u, v) => {
        const tone = 0.58 + 0.45 * form.tone(u, v) + 0.3 * gloss(u, v);
        return mix(bands(tone), CHITIN(tone * 0.6), step(0.72, 0.8, fract(plate(u, v)) + plate(u, v) ** 2 * 0.013));
      },
      { flow: rays(-170, 70), length: 7, drift: 0.6, vary: 0.08 },
    );
    b.carve(abdomen, {
      flow: rays(-170, 70),
      gap: 1.5,
      length: 7,
      loose: true,
      colour: (u, v) => fur(0.85 + 0.3 * form.tone(u, v)),
      width: (u, v) => 0.7 * step(0.24, 0.08, fract(plate(u, v))),
    });

    const thorax = oval(22, -2, 33, 31);
    const baldPatch = near(22, -16, 15, 10);
    b.coat(thorax, (u, v, tone) => fur(0.55 + tone * 0.45 - 0.5 * baldPatch(u, v)), {
      flow: rays(24, -12),
      length: 10,
      edge: 0,
    });
    times(130, (_, t) =>
      b.flick(
        ...polar(22, -2, t * TAU, b.random(25, 31)),
        t * TAU + b.jitter(0.3),
        b.random(7, 13),
        1,
        fur(0.68 - 0.3 * sin(t * TAU) + b.jitter(0.15)),
      ),
    );
    legs.forEach((leg) => beeLeg(b, leg, fur));

    if (!flying) b.line('82 38,94 52,104 70', 2.6, '#642018');
    b.line(curve('80 2,94 -18!,112 -18,126 -6'), 2, CHITIN(0.1));
    b.coat('54 0,66 -14,83 -8,91 12,85 42!,66 34', (_, __, tone) => fur(0.46 + tone * 0.5), {
      flow: rays(72, 10),
      length: 7,
    });
    b.solid('66 -4,75 -5,81 10,78 26,70 22,65 8', CHITIN, { vary: 0.04, edge: 0.6 });
    b.cut('69 -1,69 6,71 13', 2.6, GLEAM, 0.9);
    b.line(curve('86 8,104 -6!,120 2,130 18'), 2.4, CHITIN(0.1));
    beeWing(b, flying ? 0.55 : 0.08, 0.68);
    beeWing(b, flying ? 0.95 : 0.3, 1);
  });
}

/** Bell heather as a bee sees it: whorls of needles below, and a spike of urns each `size` long. */
function bellHeather(b: Brush, line: string, size: number, tones: Ramp) {
  const stem = curve(line);
  b.solid(
    ribbon(stem, (t) => size * lerp(0.2, 0.08, t)),
    '#8c4434',
    { edge: 0.7 },
  );
  times(lengthOf(stem) / size / 0.5, (_, t) => {
    for (const spread of [-1.3, 1.3, -0.8, 0.8, -0.3, 0.35])
      leaf(b, ...along(stem, t), heading(stem, t) + spread, size * b.random(0.55, 0.85), MOSS(b.random(0.5, 0.95)), {
        width: 0.2,
        edge: 0.5,
      });
  });
  times((lengthOf(stem) / size) * 2.3, (i, share) => {
    const t = lerp(0.42, 0.99, share);
    const hang = PI / 2 + nth([-1.15, 1.1, -0.3, 1.3, -1.3, 0.4], i) * lerp(0.85, 1.3, share) + b.jitter(0.2);
    const lift = b.jitter(0.12);
    b.at(...along(stem, t), (size / 40) * lerp(1.1, 0.66, share ** 2), hang, () => {
      for (const lip of [-0.9, 0, 0.9]) leaf(b, 39, lip * 3, lip, 10, tones(0.8), { width: 0.7, edge: 0.6 });
      b.flick(42, 0, 0, 14, 1.6, tones(0));
      b.solid('5 0,11 -11,25 -14,37 -8,42 -5!,42 5!,37 8,25 14,11 11', (tone: number) => tones(tone + 0.1 + lift), {
        flow: 0,
        vary: 0.06,
        edge: 0.7,
      });
      const sunward = sin(b.lightAngle()) * 8;
      b.cut(
        [
          [14, sunward * 0.8],
          [23, sunward],
          [33, sunward * 0.6],
        ],
        3,
        '#ffe8f4',
        0.85,
      );
      for (const sepal of [-0.8, 0, 0.8]) b.flick(2, 0, sepal, 13, 4, '#4c2c3c');
    });
  });
}

function plait(b: Brush, line: string) {
  const path = curve(line);
  const [tip, way] = [along(path, 1), heading(path, 1)];
  times(40, () => b.flick(...tip, way + b.jitter(0.6), b.random(30, 62), 4, HAIR(b.random(0.7)), b.jitter(0.3)));
  times(9, (i, t) =>
    b.at(...along(path, 0.94 - t * 0.94), lerp(0.7, 1.15, t), heading(path, 1 - t) + (i % 2 ? -0.5 : 0.5), () =>
      b.solid(oval(0, i % 2 ? 9 : -9, 27, 14), HAIR, { flow: 0, vary: 0.25 }),
    ),
  );
  b.at(...tip, 1, way, () => {
    for (const side of [-1, 1]) b.at(0, 0, [1, side], 0, () => b.solid('0 0!,-16 22,-4 36,12 26', '#f47c9c'));
    b.solid(oval(0, 0, 7, 10), '#f47c9c');
  });
}

/** One eye, swollen by its lens, about the middle of that lens. `side` is -1 on our left. */
function magnifiedEye(b: Brush, side: number, gaze: Point) {
  const lens = oval(0, 0, 92);
  const facing = (text: string) => curve(text).map(([x, y]): Point => [x * side, y]);
  const [upper, lower] = [facing('-62 16,-40 -24,4 -39,44 -24,68 6'), facing('68 6,42 36,0 45,-38 35,-62 16')];
  const white = [...upper, ...lower];
  const iris = ramp('#20242c #2c6054 #68a468 #e0b848');
  b.paint(lens, (x, y) => SKIN(0.78 - 0.34 * step(58, 96, hypot(x, y)) - x / 700), {
    flow: rings(0, 6),
    vary: 0.05,
    edge: 0,
  });
  b.cut(facing('-58 -12,-32 -44,8 -54,48 -38,68 -14'), 3.4, SKIN(0.2));
  b.cut(facing('-40 48,0 58,46 47'), 2.4, SKIN(0.32));
  b.wash(white, (_, y) => GLAZE(0.85 + y / 70));
  b.clip(white, () => {
    b.paint(oval(...gaze, 36), (x, y) => iris(1.35 - hypot(x - gaze[0], y - gaze[1]) / 34 + (y - gaze[1]) / 130), {
      flow: rays(...gaze),
      gap: 1.8,
      vary: 0.35,
      edge: 2.4,
    });
    b.dot(...gaze, 18);
    b.shadow(ribbon(upper, 18), 0.3);
    b.dot(gaze[0] - 13, gaze[1] - 13, 7.5, GLEAM);
    b.dot(gaze[0] + 13, gaze[1] + 11, 3, GLEAM, 0.8);
  });
  b.line(lower, 2, SKIN(0.05));
  b.cut(upper, 7.5);
  times(9, (_, t) =>
    b.flick(...along(upper, lerp(0.35, 0.95, t)), -PI / 2 + side * t * 1.1, 15, 2.6, b.ink, side * 0.4),
  );
  b.wash(lens, (x, y) => fade('#8ce0e0', 0.6 * step(66, 94, hypot(x, y))));
  for (const radius of [76, 83]) b.cut(arc(0, 0, radius, radius, 0.1, 1.7), 2.2, GLEAM, 0.8);
  b.cut(arc(0, 0, 76, 76, 3.3, 4.5), 11, GLEAM, 0.85);
  metalRod(b, arc(0, 0, 94, 94, 0, TAU + 0.1, 90), 10);
}

function mossie(b: Brush) {
  const head = shape('0 -220,160 -170,226 -30,212 90,140 190,0 240,-140 190,-212 90,-226 -30,-160 -170');
  const form = b.form(head);
  const cheeks = [near(-140, 122, 62, 44), near(140, 122, 62, 44)];
  plait(b, '-214 -50,-270 -44,-330 -76');
  plait(b, '214 -50,270 -30,326 -44');
  for (const side of [-1, 1]) b.solid(oval(side * 228, 36, 26, 44), SKIN);
  b.paint(head, (x, y) => mix(SKIN(0.58 + 0.4 * form.tone(x, y)), '#f0645c', 0.6 * nth(cheeks, x < 0 ? 0 : 1)(x, y)), {
    flow: form.flow,
    vary: 0.07,
    edge: 1.6,
  });
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      const sweep = shape('0 -250!,170 -210,244 -90,240 10,218 20!,196 -62,120 -112,44 -134,0 -166!');
      const sheen = near(90, -172, 80, 50);
      b.clip(head, () => b.shadow(move(sweep, -4, 12), 0.25));
      b.coat(sweep, (x, y) => HAIR(0.2 + 0.45 * sheen(x, y)), { flow: rings(20, 60), length: 60, vary: 0.12 });
      b.carve(sweep, {
        flow: rings(-30, 70),
        gap: 7,
        length: 70,
        colour: side < 0 ? '#7870c0' : '#4868b8',
        width: (x, y) => 0.1 + 0.5 * sheen(x, y),
      });
      times(5, (_, t) => b.flick(6 + t * 130, -168 + t * 46, 1.1, b.random(44, 62), 9, HAIR(0.15), -0.4));
    });
  for (const angle of [-2.9, -2.6, -2.3]) heatherSprig(b, [206, -84], angle, 130, nth(HEATHERS, 1), 4.4);
  b.at(-170, -128, 1, -0.75, () => {
    metalRod(b, segment(-34, 0, 34, 0), 9);
    for (const x of [-24, 0, 24]) flower(b, x, 0, 13, ['#f890b0', '#fcd048'], { petals: 5, edge: 0.6 });
  });
  b.cut('-164 -92,-116 -112,-56 -100', 9, HAIR(0.2));
  b.cut('50 -98,104 -108,160 -92', 9, HAIR(0.2));
  b.shade('6 -10,26 40,56 96,40 122,0 124,22 90', 0.3, { colour: '#b04860' });
  const tip = near(-4, 88, 34, 28);
  b.wash(oval(0, 88, 64, 56), (x, y) => fade('#f4806c', 0.6 * tip(x, y)));
  b.cut('-30 78,-42 96,-30 110,-16 108,0 116,16 108,30 110,42 96,30 78', 3.6, SKIN(0.02));
  b.cut('-8 30,-10 64,-12 90', 9, SKIN(1), 0.8);
  for (const [x, y] of b.scatter(oval(0, 98, 190, 42), 17, 13))
    if (b.chance(0.55)) b.dot(x, y, b.random(1.2, 2.8), '#b4603c', 0.7);
  for (const side of [-1, 1]) {
    b.clip(head, () => b.shadow(ribbon(arc(side * 116 + 11, 15, 94, 94, 0, TAU, 80), 11), 0.3));
    metalRod(b, segment(side * 208, -6, side * 236, -8), 8);
  }
  metalRod(b, '-26 -8,-14 -24,14 -24,26 -8', 9);
  b.at(-116, 0, 1, 0, () => magnifiedEye(b, -1, [24, 17]));
  b.at(116, 0, 1, 0, () => magnifiedEye(b, 1, [-14, 19]));
}

const charted = ([east, north]: Point): Point => [(east - 5600) * 0.029, (7200 - north) * 0.0205];

function chart(b: Brush) {
  const sheet = rough(rect(-250, -250, 640, 460), 2, 30);
  const land = COASTS.ullasay.map(charted);
  const offshore = fromEdge(land);
  const [ward, kirn] = [charted(LANDMARKS.ward), charted(LANDMARKS.kirn)];
  const upland = near(...ward, 80, 74);
  const relief = ramp('#c4d874 #f4d878 #e4a878 #b484b8');
  b.shadow(move(sheet, 8, 14), 0.7);
  b.paint(sheet, '#fcecc0', { vary: 0.05 });
  const sea = rect(-232, -232, 604, 424);
  b.paint(sea, (x, y) => mix('#58bcc4', '#d8ecd0', offshore(x, y) / 70), { vary: 0.05, edge: 1.4 });
  b.wash(
    sea,
    (x, y) => fade('#24788c', step(0.2, 0.08, fract(abs(offshore(x, y)) ** 0.6 / 1.7)) * step(70, 0, offshore(x, y))),
    0.5,
  );
  times(11, (i) => b.fill(rect(-239, -232 + i * 40, 7, 20), SEPIA));
  for (const coast of [land, grow(COASTS.head.map(charted), 1.6)])
    b.paint(coast, (x, y) => relief(upland(x, y) * 1.1), { vary: 0.06, edge: 1.5 });
  for (const radius of [10, 26, 42])
    times(radius * 0.9 + 6, (_, t) =>
      b.flick(...polar(...ward, t * TAU, radius + b.jitter(2)), t * TAU, 12, 1.5, SEPIA, 0, 0.75),
    );
  b.flat(b.blob(...charted(LANDMARKS.millLoch), 20, 11), '#48a8d0');
  for (const [x, y] of Object.values(HOUSES).map(charted))
    b.flat(rect(x + b.jitter(22), y - b.random(8, 24), 6, 6), '#d84830');
  b.at(...charted(LANDMARKS.tower), 1, 0, () => {
    b.flat(poly('-8 0,-5 -42,0 -52,5 -42,8 0'), GLEAM, 1.2);
    for (const level of [-16, -33]) b.fill(rect(-6, level, 12, 8), '#d83028');
  });
  times(12, (i) =>
    b.at(-50 + (i % 6) * 24, 84 + (i > 5 ? 17 : 0), 1, b.jitter(0.25), () =>
      b.paint(
        rough(rect(0, b.jitter(4), 23, 17), 2.5, 12),
        nth(['#f0b840', '#78b050', '#d88050', '#f8e088', '#58985c'], i),
        { flow: i, vary: 0.3, edge: 0.6 },
      ),
    ),
  );
  for (const [x, y] of b.scatter(grow(land, 0.86), 22))
    if (y < 60 && upland(x, y) < 0.55) for (const angle of [-2.2, -1.57, -0.9]) b.flick(x, y, angle, 8, 1.4, '#587040');
  for (const [x, y] of b.scatter(sea, 40, 30))
    if (offshore(x, y) > 44)
      b.line(
        times(16, (i): Point => [x + i * 1.5, y + 4 * abs(sin(i * 0.63))]),
        1.3,
        '#3888a0',
      );
  b.at(196, 118, 1, 0, () => {
    b.flat('-26 0!,28 -2!,18 14!,-18 14!', SEPIA);
    b.flat('-16 -4!,-10 -36!,12 -54!,22 -6!', '#d0582c');
  });
  b.dot(...kirn, 7, SEPIA);
  for (const station of [[2700, 4700] as const, LANDMARKS.millLoch, LANDMARKS.longSand].map(charted)) {
    b.line([station, between(station, kirn, 1.2)], 2.6, '#c01830');
    b.flat(oval(...station, 5.5), GLEAM, 2);
  }
  write(b, 'Ullasay', -222, -96, 36, { font: 'italic', colour: SEPIA, fit: 110 });
  b.shade(rect(-60, -250, 50, 460), (x) => 0.3 * step(-10, -60, x));
}

function compass(b: Brush) {
  const [radius, tilt, height] = [122, 0.72, 34];
  b.shadow(oval(22, 10, radius + 10, radius * tilt + 4), 0.6);
  metalRod(b, arc(104, -112, 27, 23, 0, TAU + 0.1), 8);
  metalRod(b, segment(74, -78, 94, -100), 20);
  turnedMetal(b, `${radius - 4} 0,${radius + 3} 16,${radius} ${height}`, METALS.brass, { tilt });
  b.at(0, -height, [1, tilt], 0, () => {
    b.paint(oval(0, 0, radius), (x, y) => METALS.brass(0.68 + 0.3 * cos(rays(0, 0)(x, y) * 3 + 1)), {
      flow: rings(0, 0),
    });
    times(90, (_, t) => b.flick(...polar(0, 0, t * TAU, radius - 9), t * TAU, 9, 1.6, METALS.brass(0.15)));
    b.paint(oval(0, 0, 103), '#fcf4d8', { flow: rings(0, 0), vary: 0.04, edge: 3 });
    b.at(0, 4, 1, 0.3, () => {
      times(65, (i, t) => b.line([polar(0, 0, t * TAU, i % 4 ? 91 : 85), polar(0, 0, t * TAU, 97)], 1.1));
      b.key(oval(0, 0, 52), 9, '#68bcc0');
      for (const [count, start, reach, colour] of [
        [8, PI / 8, 50, '#e8a020'],
        [4, PI / 4, 70, '#d03030'],
        [4, 0, 64, COBALT],
      ] as const)
        times(count, (i) =>
          b.at(0, 0, reach / 60, start + (i / count) * TAU, () => {
            b.flat(poly('0 0,13 -11,60 0'), colour);
            b.flat(poly('0 0,13 11,60 0'), GLEAM);
          }),
        );
      [...'NESW'].forEach((point, i) =>
        b.at(0, 0, 1, (i * PI) / 2, () => write(b, point, 0, -66, 23, { font: 'sign', align: 'centre' })),
      );
    });
    b.at(0, 0, 1, -0.5, () => {
      b.shadow(poly('4 -80,14 8,4 96,-6 8'), 0.4);
      b.flat(poly('0 -90,9 0,-9 0'), '#e02828');
      b.flat(poly('0 90,9 0,-9 0'), '#283058');
    });
    b.solid(oval(0, 0, 10), METALS.brass);
    b.clip(oval(0, 0, 103), () => b.clipOut(oval(10, 14, 103), () => b.shadow(oval(0, 0, 104), 0.4)));
    b.cut(arc(0, 0, 80, 80, 3.3, 4.4), 12, GLEAM, 0.6);
  });
}

export default scene(
  { colour: '#fff0b8', shade: '#482c78', ink: '#20122c', from: -2.4 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 400), ramp('#1c6cb4 #38a4d0 #98dcd8 #fcf0b8'), { wind: -0.3, swirl: 2, wisps: 1.6 });
      b.paint(
        '-8 250!,70 226,200 260,600 250,700 208,776 220!,776 420!,-8 420!',
        (x, y) => mix('#b494d4', '#6c3c94', (y - 210) / 110 + 0.4 * noise(x, y, 40, 12)),
        { flow: -0.2, vary: 0.25, edge: 0 },
      );
    },
    mossie: (b) => b.at(...FACE, 1, -0.11, () => mossie(b)),
    moor(b) {
      b.paint(MOOR, (x, y) => MOSS(0.24 + 0.22 * noise(x, y, 70)), { flow: -1.4, vary: 0.25, loose: true, edge: 0 });
      for (const [x, y] of b.scatter(move(MOOR, 0, 30), 24, 26)) {
        const mossy = near(660, 570, 150, 110)(x, y) > 0.35;
        if (y > 520 && x > 60 && x < 540) continue;
        if (mossy)
          times(13, (_, t) =>
            b.flick(
              x,
              y - 30,
              t * TAU,
              b.random(13, 21),
              3.2,
              MOSS(0.5 - 0.2 * sin(t * TAU + 0.7) + 0.25 * noise(x, y, 60)),
            ),
          );
        else
          heatherSprig(
            b,
            [x, y],
            -PI / 2 + b.jitter(0.5),
            b.random(60, 90) * lerp(0.6, 1.1, step(60, 220, abs(x - 410))),
            b.pick(HEATHERS),
            3.4,
          );
      }
    },
    heatherBank(b) {
      for (const [x, y] of b.scatter(rect(150, 412, 500, 70), 15, 22))
        heatherSprig(b, [x, y], -PI / 2 + b.jitter(0.45), b.random(76, 108), b.pick(HEATHERS), 4.2);
    },
    map: (b) => b.skewed([262, 826], [0.98, 0.1], [-0.14, 0.72], () => chart(b)),
    blueTin(b) {
      b.skewed([628, 636], [1, -0.16], [0.34, 0.62], () => {
        const lid = shape('-86 -70!,86 -70!,100 -56,100 56,86 70!,-86 70!,-100 56,-100 -56');
        b.shadow(move(lid, -4, 62), 0.7);
        times(8, (_, t) =>
          b.fill(move(lid, -15 * (1 - t), 44 * (1 - t)), t > 0.5 && t < 0.7 ? METALS.brass(0.6) : '#183478'),
        );
        b.paint(lid, (x, y) => mix('#58a0e4', '#2450ac', 0.5 + (x + y) / 260));
        b.key(grow(lid, 0.86), 3, METALS.brass(0.8));
        write(b, 'Lozenges', 8, 44, 30, { font: 'italic', align: 'centre', colour: '#f8e8b0' });
      });
    },
    saucer(b) {
      b.shadow(oval(SAUCER[0] + 20, SAUCER[1] + 36, 276, 126), 0.6);
      b.solid(oval(SAUCER[0], SAUCER[1] + 11, 276, 131), GLAZE);
      b.at(...SAUCER, [1, SAUCER_TILT], 0, () => {
        b.paint(oval(0, 0, 280), (x, y) => GLAZE(0.75 + (x + y) / 1100), { flow: rings(0, 0), vary: 0.04 });
        b.key(oval(0, 0, 272), 7, COBALT);
        b.key(oval(0, 14, 198), 4, COBALT);
        times(56, (i) => b.dot(...polar(0, 0, (i / 56) * TAU, 266), 8, COBALT));
        times(14, (i) =>
          b.at(0, 6, 1, (i / 14) * TAU, () => {
            for (const angle of [1.3, 2, -1.3, -2]) leaf(b, 230, sin(angle) * 18, angle, 32, '#4c78c8');
            flower(b, 230, 0, 24, [COBALT, '#a8c4ec', COBALT], { petals: 6 });
          }),
        );
      });
    },
    jam(b) {
      const pool = shape(
        '138 550,166 514,220 496,262 470,330 466,376 490,402 520,412 560,414 596,424 628,380 640,320 622,270 628,230 604,170 594',
      );
      const inset = fromEdge(pool);
      const heap = near(290, 530, 90, 50);
      const depth: Field = (x, y) => step(0, -20, inset(x, y)) * (0.8 + heap(x, y) + 0.3 * noise(x, y, 44, 28));
      const slope: Field = (x, y) => (depth(x + 2, y + 2) - depth(x - 2, y - 2)) * 4;
      b.fill(move(grow(pool, 1.04), 5, 6), '#f0506c', 0.45);
      b.paint(pool, (x, y) => JAM(0.72 - 0.26 * depth(x, y) - 0.22 * slope(x, y)), {
        flow: contours(depth),
        length: 30,
        vary: 0.05,
      });
      for (const [x, y] of points('300 492,246 522,352 530,296 548,206 560,338 584,268 588'))
        b.at(x, y, 1, b.jitter(0.9), () => {
          const rhubarb = rough(rect(-20, -10, 40, 20), 2.5, 12);
          b.fill(move(rhubarb, 2, 5), JAM(0.1), 0.6);
          b.paint(rhubarb, (_, v) => JAM(0.62 - v / 50), { vary: 0.22, length: 40, edge: 0 });
          b.cut('-15 -8,-4 -9,8 -8', 2.4, '#ffd8d0');
        });
      b.carve(pool, {
        flow: contours(depth),
        gap: 7,
        length: 34,
        colour: GLEAM,
        width: (x, y) => 0.5 * step(0.8, 1.3, slope(x, y)),
      });
      for (const at of b.scatter(grow(pool, 0.85), 26, 18, 0.7)) b.dot(...at, b.random(0.6, 1.8), '#ffd8d0');
      for (const [x, y, size] of [
        [470, 730, 17],
        [498, 752, 8],
      ] as const) {
        b.solid(b.blob(x, y, size, size * 0.66), JAM, { from: 0.9 });
        b.dot(x - size * 0.35, y - size * 0.25, size * 0.17, GLEAM);
      }
    },
    tallHeather(b) {
      bellHeather(b, '-10 560,20 400,62 236', 40, nth(HEATHERS, 1));
      bellHeather(b, '790 560,752 420,730 250', 40, nth(HEATHERS, 0));
      bellHeather(b, '790 860,770 740,742 640', 42, nth(HEATHERS, 1));
    },
    pencil(b) {
      b.at(404, 790, 1, 0.98, () => {
        b.shadow(poly('0 0,40 -18,260 -18,260 0'), 0.45);
        b.flat(poly('0 0,38 -10,38 10'), '#f4cc90');
        b.fill(poly('0 0,13 -3.5,13 3.5'), '#c01830');
        [0.3, 0.6, 0.82].forEach((tone, i) => b.paint(rect(37, -10 + i * 6.7, 230, 6.7), JAM(tone), { edge: 0.6 }));
      });
    },
    compass: (b) => b.at(604, 866, 1.08, 0, () => compass(b)),
    friends(b) {
      bee(b, [236, 418], 0.8, 0.22);
      bee(b, [128, 600], 1.12, -0.3);
      bee(b, [96, 62], 0.56, 0.4, { flying: true });
      bee(b, [664, 322], -0.72, -0.3, { flying: true });
      bee(b, [672, 48], -0.46, -0.2, { flying: true });
      bee(b, [388, 124], 0.46, -0.1);
    },
    informant(b) {
      for (const [x, y] of b.scatter(oval(520, 622, 70, 26), 7))
        if (b.chance(0.5)) b.dot(x, y, b.random(0.6, 2), '#f03820');
      bee(b, [562, 534], -1.5, -0.04, { livery: ROUGED });
      for (const [x, y] of b.scatter(oval(560, 462, 70, 30), 8))
        if (b.chance(0.4)) b.dot(x, y, b.random(0.8, 2), '#ff4828');
      b.detail('red-bee', rect(368, 370, 380, 296));
    },
    nearHeather(b) {
      bellHeather(b, '-20 1010,14 880,30 760', 48, nth(HEATHERS, 0));
      bellHeather(b, '820 1040,780 980,742 900', 48, nth(HEATHERS, 2));
    },
    afternoonSun: (b) => b.shine(SHEET, (x, y) => 0.26 * step(700, 100, x) * step(260, 440, y), '#ffbc58'),
  },
);
