import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromEdge, near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, fract, hypot, lerp, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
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
  type Point,
} from '../medium/shapes';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { boulder, crag, lichen } from '../motifs/rock';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { COASTS, HOUSES, LANDMARKS } from '../places/outdoors/map';
import { HEATHERS, heatherSprig } from '../props/heather-sprig';

const JAM = ramp('#400828 #8c0c38 #d01840 #fc5048 #ffb070');
const MOSS = ramp('#141434 #14383c #286440 #6c9c3c #c8d460');
const BENT_GRASS = ramp('#30303c #6c6c30 #c09c34 #f4cc58 #fff0a0');
const SLAB = ramp('#201c44 #484878 #8884a0 #c8b8ac #f8e4bc');
const CHITIN = ramp('#140c1c #301c24 #5c3428 #a87048');
const AMBER = ramp('#4c1c18 #a05014 #e08c20 #ffcc60');
const FUR = ramp('#302020 #7c5428 #c89850 #fff0c0');
const ROUGE = ramp('#600c20 #c8141c #fc3c20 #ff9060');
const GLAZE = ramp('#7878b0 #c4c4dc #f8f0e0 #fffcf0');
const [COBALT, SEPIA, GLEAM] = ['#2448a4', '#543038', '#fffcec'];

const HORIZON = 236;
const MOOR = shape('-8 290!,160 300,360 292,560 278,776 300!,776 968!,-8 968!');
const LOCHAN = shape(
  '600 392,680 384,800 388,800 680,620 706,470 684,380 636,440 600,500 566,420 536,440 500,540 480,590 452,520 436,570 418,650 408',
);
const SAUCER: Point = [186, 742];
const LENS: Point = [592, 572];
const LENS_RADIUS = 128;
const SAUCER_TILT = 0.54;
/** Where Ida marks the Kirn, and the three places from which she took a bearing. The last is north by west. */
const KIRN: Point = [8500, 11800];
const STATIONS = points('2900 6000,6000 3000,9600 6200');

const CLINGING_LEGS = ['44 20,60 36,76 42,92 58', '26 24,30 48,52 62,70 80', '8 20,-8 44,4 74,30 94'];

function beeLeg(b: Brush, joints: string) {
  const knees = points(joints);
  times(3, (i) => {
    const bone = segment(...nth(knees, i), ...nth(knees, i + 1));
    const girth = nth([6, 7, 3.4], i);
    times(12, (k, t) => b.flick(...along(bone, t), heading(bone, t) + (k % 2 ? 0.8 : -0.8), girth + 1, 0.7, FUR(0.7)));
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

/** The rouged bee from the side, about 200 long and facing right from her waist, with her tongue in a flower. */
function redBee(b: Brush) {
  const powder: Field = (x, y) => step(26, 0, y + 14 * noise(x, y, 11) + 40 * step(-40, -110, x));
  const dusted = (tones: Ramp, tone: number, x: number, y: number) => mix(tones(tone), ROUGE(tone), powder(x, y));
  b.at(10, -10, 1, -0.1, () => CLINGING_LEGS.forEach((leg) => beeLeg(b, leg)));
  beeWing(b, 0.72, 0.9);
  const abdomen = shape('2 -4,-14 -24,-46 -28,-78 -18,-100 6,-102 34,-80 48,-46 46,-14 30');
  const form = b.form(abdomen);
  const plate: Field = (x, y) => (190 - hypot(x + 170, y - 70)) / 19;
  const gloss = near(-52, -12, 40, 9);
  b.paint(
    abdomen,
    (x, y) => {
      const tone = 0.56 + 0.42 * form.tone(x, y) + 0.3 * gloss(x, y);
      return mix(
        dusted(AMBER, tone, x, y),
        CHITIN(tone * 0.8),
        step(0.6, 0.95, fract(plate(x, y)) + plate(x, y) ** 2 * 0.02),
      );
    },
    { flow: rays(-170, 70), length: 7, drift: 0.6, vary: 0.08 },
  );
  b.carve(abdomen, {
    flow: rays(-170, 70),
    gap: 1.4,
    length: 8,
    loose: true,
    colour: (x, y) => dusted(FUR, 0.85 + 0.3 * form.tone(x, y), x, y),
    width: (x, y) => 0.12 + 0.6 * step(0.3, 0.1, fract(plate(x, y))),
  });
  const thorax = shape('-8 -8,6 -27,32 -30,54 -16,58 6,44 26,14 28,-4 16');
  b.coat(thorax, (x, y, tone) => dusted(FUR, 0.46 + tone * 0.42, x, y), {
    flow: rays(70, -4),
    length: 8,
    gap: 1.5,
    vary: 0.25,
    edge: 0,
  });
  times(150, (_, t) => {
    const [x, y] = along(thorax, t);
    b.flick(x, y, rays(36, 0)(x, y) + b.jitter(0.3), b.random(3, 8), 0.8, dusted(FUR, b.random(0.6, 1), x, y));
  });
  CLINGING_LEGS.forEach((leg) => beeLeg(b, leg));
  b.solid(oval(-3, 60, 7, 10), '#f8d068', { edge: 0.5 });
  b.line('80 27,92 37,108 40', 2.4, '#642018');
  b.line(curve('80 0,88 -16!,104 -18,116 -10'), 1.8, CHITIN(0.1));
  const head = oval(71, 10, 19, 21);
  b.coat(head, (x, y, tone) => dusted(FUR, 0.62 + tone * 0.35, x, y + 16), {
    flow: rays(78, 12),
    length: 6,
    gap: 1.4,
    edge: 0,
  });
  times(110, (_, t) => {
    const [x, y] = along(head, t);
    b.flick(x, y, rays(71, 10)(x, y) + b.jitter(0.3), b.random(3, 7), 0.9, dusted(FUR, b.random(0.6, 1), x, y + 16));
  });
  b.solid(oval(77, 7, 6, 8), CHITIN(0.1), { vary: 0.04, edge: 0 });
  b.dot(76, 3.5, 2, GLEAM);
  b.line(curve('86 6,98 -6!,112 -2,122 10'), 2, CHITIN(0.1));
  beeWing(b, 0.12, 0.66);
  beeWing(b, 0.36, 0.96);
}

/** A honey bee from above, heading along `angle`, with her wings `spread` radians from her back. */
function littleBee(b: Brush, [x, y]: Point, length: number, angle: number, spread: number) {
  b.at(x, y, length / 40, angle, () => {
    const bothSides = (draw: () => void) => [-1, 1].forEach((side) => b.at(0, 0, [1, side], 0, draw));
    bothSides(() => {
      for (const limb of ['9 3,13 8!,18 9', '6 4,6 10!,2 14', '3 4,-3 10!,-11 12', '17 1,21 3!,23 7'])
        b.line(limb, 1.1, CHITIN(0.15));
    });
    const abdomen = shape('1 0,-3 -6,-12 -6.4,-22 0!,-12 6.4,-3 6');
    b.solid(abdomen, (u, _) => mix(AMBER(0.7), CHITIN(0.5), step(-6, -16, u)), { edge: 0.5 });
    b.clip(abdomen, () =>
      times(4, (i) => {
        b.line(arc(2 - i * 4, 0, 7, 9, 2, 4.3, 8), 1.6, CHITIN(0.15));
        b.line(arc(0.7 - i * 4, 0, 7, 9, 2, 4.3, 8), 0.8, FUR(0.85));
      }),
    );
    b.fill(oval(14.5, 0, 3.6, 5), CHITIN(0.25));
    b.coat(oval(6, 0, 6.4, 6), (_u, _v, tone) => FUR(0.48 + tone * 0.4), { length: 3, edge: 0 });
    bothSides(() =>
      b.at(6, 3, 1, -spread, () => {
        const wing = '0 0!,-10 -2,-21 0,-21 4,-10 5';
        b.fill(wing, '#f4f4fc', 0.62);
        b.key(wing, 0.4, SEPIA);
      }),
    );
  });
}

/** A cushion of ling, `size` from its middle to its edge, with the sun on its left. */
function ling(b: Brush, x: number, y: number, size: number, tones: Ramp, tone: number) {
  b.shadow(oval(x + size * 0.5, y + size * 0.08, size * 1.2, size * 0.26), 0.5);
  b.fill(b.blob(x, y - size * 0.24, size * 0.85, size * 0.27), mix(tones(0.1), MOSS(0.3), 0.5));
  times(10 + size * 2.4, (_, t) => {
    const across = b.jitter(1);
    const root: Point = [x + across * size * 0.9, y - (1 - t) * size * 0.5 * sqrt(1 - across * across)];
    const [angle, length] = [-PI / 2 + across * 0.6 + b.jitter(0.2), 2 + size * b.random(0.25, 0.45)];
    const level = tone - across * 0.22 - t * 0.3 + b.jitter(0.12);
    b.flick(...root, angle, length, 1.2 + size * 0.05, t > 0.8 ? MOSS(level + 0.3) : tones(level));
    if (size > 18 && t <= 0.8)
      times(4, (i, up) =>
        b.dot(
          ...polar(...root, angle + (i % 2 ? 0.12 : -0.12), length * lerp(0.4, 1, up)),
          size * 0.036,
          tones(level + 0.22),
        ),
      );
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

/** Ida's reading glass, stuck upright by its handle in the heather. `magnified` draws what it shows. */
function readingGlass(b: Brush, magnified: () => void) {
  const lens = oval(...LENS, LENS_RADIUS);
  b.clip(lens, () => {
    const water = ramp('#e4f8e8 #90dce4 #48a4d8');
    b.paint(lens, (x, y) => water(hypot(x - LENS[0] + 40, y - LENS[1] + 10) / 150), {
      flow: rings(...LENS),
      vary: 0.06,
      edge: 0,
    });
    magnified();
  });
  b.at(...LENS, LENS_RADIUS / 100, -0.16, () => {
    b.cut(arc(0, 0, 88, 88, 3.7, 4.7), 6, GLEAM, 0.85);
    b.cut(arc(0, 0, 90, 90, 0.9, 1.7), 3, GLEAM, 0.7);
    b.solid('-8 122!,8 122!,10 140,15 190,13 250,0 262,-13 250,-15 190,-10 140', AMBER, { flow: PI / 2 });
    metalRod(b, segment(0, 102, 0, 124), 14);
    for (const level of [110, 126]) b.solid(oval(0, level, 13, 4.5), METALS.brass);
    metalRod(b, arc(0, 0, 101, 101, PI / 2, PI / 2 + TAU + 0.02, 90), 9);
  });
}

const charted = ([east, north]: Point): Point => [(east - 5600) * 0.024, (7200 - north) * 0.0205];

/** A hill as old maps show it: in profile, and hatched on its eastern side. */
function chartedHill(b: Brush, foot: Point, scale: number) {
  b.at(...foot, scale, 0, () => {
    const skyline = '-48 0,-28 -20,-18 -40,-4 -58,10 -42,18 -36,30 -16,48 0';
    b.paint(poly(skyline), '#88ac50', { flow: -0.9, edge: 0 });
    b.fill(poly('-4 -58,10 -42,18 -36,30 -16,48 0,8 0,-2 -20,2 -36'), '#487044');
    times(6, (_, t) => b.flick(lerp(6, 36, t), lerp(-44, -9, t), 2.1, 14, 1.6, SEPIA));
    b.line(points(skyline), 2.2, SEPIA);
  });
}

function chart(b: Brush) {
  const sheet = rough(rect(-190, -210, 400, 410), 2, 30);
  const land = COASTS.ullasay.map(charted);
  const offshore = fromEdge(land);
  const [ward, kirn] = [charted(LANDMARKS.ward), charted(KIRN)];
  const upland = near(...ward, 80, 74);
  const relief = ramp('#b4d470 #dce080 #f4e090');
  b.shadow(move(sheet, 8, 14), 0.7);
  b.paint(sheet, '#fcecc0', { vary: 0.05 });
  const sea = rect(-174, -194, 368, 378);
  b.paint(sea, (x, y) => mix('#58bcc4', '#d8ecd0', offshore(x, y) / 70), { vary: 0.05, edge: 1.4 });
  b.wash(
    sea,
    (x, y) => fade('#24788c', step(0.2, 0.08, fract(abs(offshore(x, y)) ** 0.6 / 1.7)) * step(70, 0, offshore(x, y))),
    0.5,
  );
  for (const coast of [land, grow(COASTS.head.map(charted), 1.6)])
    b.paint(coast, (x, y) => relief(upland(x, y) * 1.1), { vary: 0.06, edge: 1.5 });
  chartedHill(b, [ward[0] + 20, ward[1] - 14], 0.6);
  chartedHill(b, [ward[0] - 14, ward[1] + 2], 1);
  chartedHill(b, [ward[0] + 30, ward[1] + 40], 0.5);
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
  b.flat(poly('-140 -150,-130 -100,-140 -110,-150 -100'), SEPIA);
  b.dot(...kirn, 7, SEPIA);
  for (const station of STATIONS.map(charted)) {
    b.line([station, between(station, kirn, 1.2)], 4, '#c01830');
    b.flat(oval(...station, 5.5), GLEAM, 2);
  }
  write(b, 'N', -140, -156, 30, { font: 'sign', colour: SEPIA, align: 'centre' });
  b.shade(rect(-60, -210, 50, 410), (x) => 0.3 * step(-10, -60, x));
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
    b.at(0, 4, 1, -0.1, () => {
      times(65, (i, t) => b.line([polar(0, 0, t * TAU, i % 4 ? 91 : 85), polar(0, 0, t * TAU, 97)], 1.1));
      b.key(oval(0, 0, 52), 9, '#68bcc0');
      for (const [count, start, reach, colour] of [
        [8, PI / 8, 50, '#e8a020'],
        [4, PI / 4, 70, '#d03030'],
        [4, 0, 60, COBALT],
      ] as const)
        times(count, (i) =>
          b.at(0, 0, reach / 60, start + (i / count) * TAU, () => {
            b.flat(poly('0 0,13 -11,60 0'), colour);
            b.flat(poly('0 0,13 11,60 0'), GLEAM);
          }),
        );
      [...'NESW'].forEach((point, i) =>
        write(b, point, ...polar(0, 8, ((i - 1) * PI) / 2, 74), 23, { font: 'sign', align: 'centre' }),
      );
    });
    b.at(0, 0, 1, -0.3, () => {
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
  { colour: '#ffe8a8', shade: '#482c78', ink: '#20122c', from: -2.6 },
  {
    sky(b) {
      const vapour = ramp('#6880b8 #a8a8cc #f0d8b8 #fff0c0 #fffcec');
      sky(b, rect(-8, -8, 784, HORIZON + 16), ramp('#1c6cb4 #38a4d0 #98dcd8 #fcecb0 #ffd878'), {
        sun: [0, 130],
        wind: -0.2,
        wisps: 1.4,
      });
      for (const [x, y, width, height] of [
        [660, 130, 300, 104],
        [110, 104, 250, 60],
        [350, 60, 150, 44],
        [716, 222, 170, 40],
      ] as const)
        cumulus(b, x, y, width, height, vapour);
    },
    distance(b) {
      b.paint(rect(300, HORIZON, 480, 80), (_, y) => mix('#2468b8', '#40b4cc', (y - HORIZON) / 60), {
        vary: 0.3,
        edge: 0,
      });
      for (const [hill, dark, light] of [
        [
          '-8 190!,60 164,120 150,190 176,280 212,400 246,540 256,630 262,664 284!,650 310!,-8 310!',
          '#7870b8',
          '#e8b0b0',
        ],
        ['-8 226!,60 208,150 226,250 232,360 262,470 270,560 290!,-8 320!', '#5c489c', '#d888a8'],
        ['-8 256!,90 248,220 270,330 272,440 300!,-8 320!', '#542c84', '#d8709c'],
      ] as const) {
        const slope = rough(shape(hill), 2.5, 18);
        const crest = fromEdge(slope);
        b.paint(
          slope,
          (x, y) =>
            mix(dark, light, 0.2 + 0.7 * step(-26, 0, crest(x, y)) - x / 1300 + 0.24 * noise(x, y - x * 0.35, 70, 9)),
          { flow: 0.3, gap: 2.2, length: 12, vary: 0.2, edge: 0 },
        );
      }
    },
    moor(b) {
      turf(b, MOOR, BENT_GRASS, { blade: [3, 26], tone: 0.04 });
    },
    lochan(b) {
      const water = ramp('#183c88 #2078c0 #50bcd8 #b8ecdc #fff4cc');
      b.paint(rough(move(LOCHAN, -3, -6), 2, 8), '#5c3038', { flow: 1.5, length: 6, loose: true, edge: 0 });
      b.paint(LOCHAN, (x, y) => water(0.8 - (y - 410) / 400 + 0.17 * noise(x, y, 90, 12)), {
        length: 40,
        vary: 0.06,
        edge: 0,
      });
      b.carve(LOCHAN, { gap: 7, length: 30, colour: water(0.95), width: (x, y) => 0.3 * noise(x, y, 70, 20) });
      b.clip(LOCHAN, () =>
        b.clipOut(move(LOCHAN, 4, 20), () => b.carve(LOCHAN, { gap: 2.6, length: 22, width: 0.7, colour: '#68488c' })),
      );
      times(130, (_, t) => {
        const [x, y] = along(LOCHAN, t);
        if (noise(x, y, 40) > -0.1) tuft(b, x + b.jitter(8), y + b.jitter(3), (y - 300) / 11, { tones: MOSS });
      });
    },
    ling(b) {
      const [shore, clearing] = [fromEdge(LOCHAN), near(256, 540, 130, 110)];
      for (const [x, y, size] of b.recede(rect(-20, 296, 810, 490), [5, 48], [1.5, 0.5])) {
        const growth = noise(x + y, 50000 / (y - 170), 300, 60);
        if (growth < b.random(-0.5, -0.2) || shore(x, y) < size * 0.3 || clearing(x, y) > 0.4) continue;
        ling(
          b,
          x,
          y,
          size * b.random(0.8, 1.2),
          nth(HEATHERS, 2 + 2 * noise(x, y, 200, 60)),
          0.66 + 0.18 * noise(x, y, 260, 70),
        );
      }
      boulder(b, 44, 420, 70, 40, { tones: SLAB });
      for (const [x, y, length] of [
        [520, 340, 24],
        [556, 348, -26],
        [640, 326, 20],
      ] as const)
        sheep(b, x, y, length, { pose: 'grazing' });
    },
    cloudShadows(b) {
      const [far, close] = [near(260, 336, 330, 24), near(420, 740, 620, 90)];
      b.shade(MOOR, (x, y) => 0.62 * step(0.3, 0.55, far(x, y) + close(x, y) + 0.14 * noise(x, y, 90, 14)), {
        flow: 0,
      });
    },
    surveyors(b) {
      b.cast(572, [0.7, 0.1], () =>
        figure(b, VARIANTS.mossieInSpectacles, {
          at: [280, 572],
          size: 340,
          pose: 'point',
          facing: 66,
          carry: false,
          leftFoot: [304, 568],
          rightFoot: [272, 574],
          head: { turn: -8, nod: -6 },
          expression: 'calm',
          wind: 0.3,
          leftHand: { to: [368, 340], grip: 'point', palm: 'down' },
        }),
      );
      b.cast(600, [0.7, 0.1], () =>
        figure(b, CAST.ida, {
          at: [150, 604],
          size: 336,
          pose: 'kneel-on-one',
          facing: 68,
          head: { nod: -16 },
          expression: 'calm',
          wind: 0.3,
          inFront: 'near-arm',
          leftHand: [240, 478],
          rightHand: { to: [232, 456], grip: 'pinch' },
          between: () => {
            b.flat(poly('212 472,250 456,266 464,228 482'), '#fcf0d0');
            b.line('212 474,228 484!,266 466', 2.4, '#286048');
            b.line('224 440,242 466', 2.2, '#d02828');
          },
        }),
      );
      for (const [x, y] of points('84 610,126 622')) ling(b, x, y, 50, nth(HEATHERS, x), 0.7);
      times(16, (_, t) => tuft(b, lerp(176, 320, t), lerp(612, 576, t) + b.jitter(5), 22, { tones: BENT_GRASS }));
    },
    beeLine(b) {
      const flight = segment(396, 300, 610, 170);
      for (const [t, length] of points('0.06 24,0.24 21,0.4 19,0.53 16,0.65 14,0.76 12,0.85 10,0.92 8,0.98 6')) {
        b.glow(...along(flight, t), length * 1.1, '#ffd070', 0.9);
        littleBee(b, along(flight, t), length, heading(flight, t), 1);
      }
    },
    slab(b) {
      const top = rough(poly('-20 690,70 650,250 644,380 690,500 770,560 870,540 990,-20 990'), 6, 30);
      b.paint(poly('440 780,780 770,780 970,440 970'), (x, y) => MOSS(0.2 + 0.2 * noise(x, y, 50)), {
        flow: -1.4,
        loose: true,
        edge: 0,
      });
      for (const [x, y] of b.scatter(poly('440 790,790 780,790 1010,540 1010'), 24, 30))
        b.haze('#281858', 0.25, () =>
          heatherSprig(b, [x, y], -PI / 2 + b.jitter(0.5), b.random(64, 96), b.pick(HEATHERS), 3),
        );
      crag(b, move(top, 16, 14), SLAB, { block: [40, 30], tone: 0.25 });
      b.paint(top, (x, y) => SLAB(0.74 - (y - 650) / 800 + 0.14 * noise(x, y, 70, 30)), {
        flow: 0.2,
        length: 9,
        vary: 0.25,
        edge: 1.2,
      });
      b.clip(top, () => {
        for (const { corners } of b.cells(top, 130, 70)) {
          const joint = rough(poly(corners), 3, 14);
          b.fill(joint, SLAB(b.random()), 0.22);
          b.cut(joint, 2, SLAB(0.12));
        }
        for (const [x, y] of b.scatter(top, 36, 28))
          if (b.chance(0.55)) lichen(b, x, y, b.random(6, 19), b.pick(['#f0a028', '#b4d0b0', '#e88420']));
      });
    },
    map: (b) => b.at(368, 868, [0.74, 0.54], 0, () => b.at(0, 0, 1, -0.1, () => chart(b))),
    saucer(b) {
      b.at(...SAUCER, 0.53, 0, () => {
        b.shadow(oval(44, 44, 280, 146), 0.6);
        b.solid(oval(0, 14, 276, 150), GLAZE);
      });
      b.at(...SAUCER, [0.53, 0.53 * SAUCER_TILT], 0, () => {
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
      b.at(SAUCER[0], SAUCER[1] + 4, 1, 0, () => {
        const pool = b.blob(0, 0, 72, 38, 0.06);
        const throughLight = near(26, 16, 44, 18);
        b.fill(grow(pool, 1.09), '#fc8090', 0.6);
        b.wash(pool, (x, y) => JAM(0.24 + 0.26 * hypot(x / 72, y / 38) ** 3 + 0.5 * throughLight(x, y)));
        b.shadow(ribbon('10 -4,90 -40,176 -66', 9), 0.35);
        b.solid(
          ribbon('4 -10,50 -40,100 -66,150 -92', (t) => 6 + 12 * step(0.55, 0.9, t) * step(1.06, 0.92, t)),
          METALS.tin,
        );
        b.at(-6, -4, 1, -0.4, () => {
          b.solid(oval(0, 0, 28, 15), METALS.tin);
          b.solid(oval(-4, 2, 25, 12), JAM, { from: 0.6, edge: 0, vary: 0.02 });
          b.cut('-20 -1,-12 -6,0 -7', 3, GLEAM);
        });
        b.cut(arc(0, 0, 62, 30, 3, 4.2), 4.5, GLEAM, 0.9);
        b.cut(arc(0, 0, 62, 31, 0.5, 1.2), 2, '#ffd8c0');
      });
    },
    customers(b) {
      for (const bearing of [0.1, 0.7, 1.15, 2.3, 2.8, 3.7, 4.2]) {
        const at: Point = [SAUCER[0] + cos(bearing) * 88, SAUCER[1] + 2 + sin(bearing) * 52];
        b.shadow(oval(at[0] + 6, at[1] + 6, 15, 9), 0.35);
        littleBee(b, at, 44, bearing + PI + b.jitter(0.3), b.random(0.15, 0.45));
      }
    },
    compass: (b) => b.at(112, 908, 0.68, 0, () => compass(b)),
    bellHeather(b) {
      [
        '790 720,776 570,756 430',
        '750 700,738 570,716 456',
        '780 800,770 690,752 590',
        '740 820,738 730,722 640',
        '690 830,684 740,664 650',
        '570 810,556 750,536 690',
      ].forEach((stem, i) => bellHeather(b, stem, 19, nth(HEATHERS, i % 2)));
    },
    informant(b) {
      readingGlass(b, () => {
        bellHeather(b, '700 800,696 640,672 470', 46, nth(HEATHERS, 1));
        b.at(584, 568, 0.9, -0.5, () => redBee(b));
        for (const [x, y] of b.scatter(oval(550, 650, 50, 34), 9))
          if (b.chance(0.3)) b.dot(x, y, b.random(0.6, 1.5), '#ff4828');
      });
      b.detail('red-bee', oval(...LENS, LENS_RADIUS));
    },
    nearHeather(b) {
      [
        '770 940,764 850,744 770',
        '700 960,706 870,700 790',
        '600 990,590 900,574 820',
        '640 1010,644 930,640 850',
        '750 1030,742 950,728 880',
        '680 1040,680 970,672 910',
      ].forEach((stem, i) => bellHeather(b, stem, 22 + i, nth(HEATHERS, i)));
    },
    afternoonSun(b) {
      const slant = near(60, 380, 520, 300);
      b.relight((x, y) => 0.88 + 0.44 * slant(x, y), { colour: '#ffb850' });
      b.glow(-10, 140, 300, '#ffb048', 0.6);
    },
  },
);
