import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Paint, type Ramp } from '../medium/colour';
import { fromEdge, near, rays, rings, type Field } from '../medium/fields';
import { PRINT_SCALE, PRINT_WIDTH } from '../medium/format';
import { abs, cos, floor, fract, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { printScene, scene, type Scene } from '../medium/scene';
import {
  along,
  arc,
  asPath,
  between,
  bounds,
  centre,
  curve,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { envelope } from '../motifs/papers';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { jigsawPiece } from '../places/indoors/jigsaw-pieces';
import firstNight from './062-what-the-shovel-was-for';
import saucepanNight from './064-rough-music';
import morningAfterTheNet from './065-dictated';

const LARCH = ramp('#6c3020 #c07030 #f0b458 #fce098 #fff8d8');
const STEEL = ramp('#20243c #4c5878 #98acc8 #f4f8f8');
const WOOL = ramp('#480c24 #a01820 #e43428 #fc7c50');
const ROSEWOOD = ramp('#28101c #64241c #a84c24 #e88c48');
const GRAPHITE = '#383448';
const RED = '#9c2428';
const SKY_BLUE = '#3480bc';

/** Lays a thing on the bench, over the shadow that its outline throws from `height` above it. */
function lay(b: Brush, x: number, y: number, angle: number, outline: ShapeLike, height: number, draw: () => void) {
  for (const share of [1, 0.66, 0.33])
    b.shadow(move(rotate(outline, angle, [0, 0]), x + height * share, y + height * share * 0.9), 0.3);
  b.at(x, y, 1, angle, draw);
}

/** Abel's left-handed line: it shakes, is gone over twice, and runs a little past the corner. */
function pencil(b: Brush, course: ShapeLike, weight = 2.2) {
  const path = asPath(course);
  const run = [
    ...times(lengthOf(path) / 2 + 5, (_, t) => along(path, t)),
    polar(...along(path, 1), heading(path, 0.98), 5),
  ];
  for (const [share, alpha] of [
    [1, 0.88],
    [0.45, 0.5],
  ] as const) {
    const offset = b.random(900);
    b.line(
      run.map(([x, y]) => [
        x + 1.3 * noise(x + offset, y, 6) + 1.6 * noise(x, y + offset, 30),
        y + 1.3 * noise(x, y + offset, 6) + 1.6 * noise(x + offset, y, 30),
      ]),
      weight * share,
      GRAPHITE,
      alpha,
    );
  }
}

function arrow(b: Brush, tail: Point, tip: Point) {
  pencil(b, [tail, between(tail, tip, 0.85)], 2.4);
  for (const side of [-0.45, 0.45]) b.line([polar(...tip, heading([tip, tail], 0.5) + side, 14), tip], 2.8, GRAPHITE);
}

function hatch(b: Brush, area: ShapeLike, flow: number, gap = 6) {
  b.carve(area, {
    flow: (x, y) => flow + 0.25 * noise(x, y, 7),
    gap,
    length: 40,
    width: 1.3 / gap,
    colour: GRAPHITE,
    alpha: 0.75,
  });
}

/** Half the gallery in plan, with its ribs and the perches between them. */
function design(b: Brush) {
  const hub: Point = [0, 96];
  const ribAngle = (i: number) => -PI + 0.04 + (i * (PI - 0.08)) / 6;
  const onRib = (i: number, reach: number) => polar(...hub, ribAngle(i), reach);
  for (const radius of [44, 62, 68]) pencil(b, arc(...hub, radius, radius, -PI, 0));
  hatch(b, arc(...hub, 44, 44, -PI, 0), -0.8, 4.5);
  times(7, (i) => {
    for (const side of [-4, 4])
      pencil(
        b,
        [62, 238].map((reach) => polar(...onRib(i, reach), ribAngle(i) + PI / 2, side)),
        2,
      );
    hatch(b, ribbon([onRib(i, 66), onRib(i, 238)], 8), ribAngle(i) + 0.9, 4);
    for (const reach of [92, 136, 180, 224]) {
      if (i < 6)
        for (const thickness of [0, 4]) pencil(b, [onRib(i, reach + thickness), onRib(i + 1, reach + thickness)], 1.4);
      for (const turn of [0.8, -0.8])
        pencil(
          b,
          [-10, 6].map((run) => polar(...onRib(i, reach + 2), ribAngle(i) + turn, run)),
          1.9,
        );
    }
  });
  pencil(b, '-76 97,76 97');
  arrow(b, onRib(3.5, 102), onRib(3.5, 130));
  arrow(b, onRib(3.5, 209), onRib(3.5, 180));
  b.at(...onRib(3.5, 153), 0.8, 0.2, () => {
    b.line(rough(curve('11 -9,4 0,-6 0,-12 -8,-8 -18,3 -20,11 -12,11 3,5 15,-8 17'), 0.8, 5), 4.8, GRAPHITE);
    b.detail('dimension', rect(-50, -74, 100, 144));
  });
  b.at(-172, 146, 0.9, 0, () => {
    for (const line of ['-70 -9,66 -9', '-70 9,66 9', '-10 -36,-10 34', '10 -36,10 34', '14 12,34 26,52 22,70 32'])
      pencil(b, line);
    times(4, (i) =>
      [1, -1].map((way) =>
        pencil(
          b,
          [
            [way * (-20 + i * 4), -10 - i * 3],
            [way * (8 + i * 4), 18 - i * 3],
          ],
          2,
        ),
      ),
    );
    hatch(b, rect(-70, -9, 136, 18), 0.1, 4.5);
  });
  b.at(96, 184, 1, 0, () => {
    for (const line of [
      '-56 0,10 0',
      '-56 8,10 8',
      '0 4,0 -58',
      '-44 0,-44 -58',
      '-56 -54,6 -54',
      '-56 -28,6 -28',
      '0 -2,128 -20',
      '0 6,128 -13',
    ])
      pencil(b, line, 2);
    hatch(b, rect(-56, 0, 66, 9), -0.8, 3.5);
    for (const [x, y] of points('26 -11,56 -15,86 -19,116 -23')) pencil(b, arc(x, y, 4.5, 4.5, 0, TAU), 2);
  });
}

function thumbprint(b: Brush, x: number, y: number) {
  b.carve(oval(x, y, 15, 20), {
    flow: rings(x, y + 3),
    gap: 2.2,
    length: 7,
    width: 0.6,
    colour: GRAPHITE,
    alpha: 0.55,
  });
}

/** A broad shaving: a torn tail that runs in from the left and rolls up like a watch spring about x, y. */
function shaving(b: Brush, x: number, y: number, size: number, angle: number, tail: number) {
  const [wave, winding] = [b.random(3, 9), b.random(7.5, 11)];
  const edge = [
    ...times(30, (i): Point => [-tail * (1 - i / 30), 22 - wave * (1 - cos((1 - i / 30) * 5))]),
    ...times(110, (_, t) => polar(0, 0, PI / 2 - t * winding, 22 - 13 * t)),
  ];
  const course = move(
    rotate(
      edge.map(([u, v]): Point => [u * size, v * abs(size)]),
      angle,
      [0, 0],
    ),
    x,
    y,
  );
  const fibres = floor(34 * abs(size));
  b.shadow(move(ribbon(course, 15), 12, fibres * 0.6), 0.5);
  b.shadow(oval(x, y + 4, 21 * abs(size)), 0.7);
  times(fibres, (i, t) => {
    const grain = i === 0 ? -0.6 : 0.08 * noise(x, i, 9, 2);
    const fibre = move(
      course.slice(floor(b.random(3) + 4 * abs(noise(i, y, 5)))),
      (1 - t) * fibres * 0.2,
      (1 - t) * fibres * 0.62,
    );
    b.line(fibre, 1.4, (u, _v) =>
      LARCH(
        0.24 + 0.36 * t + 0.16 * cos((u - x + 8) / 11 / abs(size)) + grain - 0.3 * step(0.2, 0.5, noise(u, i, 36, 1.6)),
      ),
    );
  });
  b.line(course.slice(4), 2.4, LARCH(0.05));
  b.line(move(course.slice(4), 0, 0.5), 1.2, LARCH(1));
}

function copperNail(b: Brush, x: number, y: number, angle: number) {
  const shank = '-20 -2.6!,14 -2!,23 0!,14 2!,-20 2.6!';
  lay(b, x, y, angle, shank, 3, () => {
    b.flat(shank, METALS.copper(b.random(0.45, 0.7)));
    b.cut('-19 -0.8,18 -0.6', 1.6, '#ffe0c0');
    b.flat(oval(-21, 0, 2.2, 6.5), METALS.copper(0.75));
  });
}

/** Carries a tool's plan, drawn with its toe to the right, to the sheet at a height above the bench. */
type Level = (plan: ShapeLike, height: number) => Point[];

const standing =
  (x: number, y: number, angle: number): Level =>
  (plan, height) => [...move(rotate(plan, angle, [0, 0]), x, y - height * 0.5)];

/** Builds a rounded part from level slices. `slice` gives the plan at each share of the way up. */
function stack(b: Brush, level: Level, [from, to]: Point, tones: Ramp, slice: (t: number) => ShapeLike) {
  const slices = times((to - from) / 2, (_, t) => level(slice(t), lerp(from, to, t)));
  for (const outline of slices) b.key(outline, 2.6);
  slices.forEach((outline, i) => {
    const { x, width } = bounds(outline);
    const grain = b.jitter(0.05) + (0.2 * i) / slices.length;
    b.fill(outline, (u, _v) => tones(0.3 + 0.24 * cos(((u - x) / width - 0.28) * 4.4) + grain));
  });
  return nth(slices, slices.length - 1);
}

/** A flat part that slopes up towards the heel, between two places given as distance along and height. */
function sloping(level: Level, [footX, footHeight]: Point, [topX, topHeight]: Point, half: number): Point[] {
  const across = (t: number, y: number) => level([[lerp(footX, topX, t), y]], lerp(footHeight, topHeight, t));
  return points('0 -1,0.86 -1,0.96 -0.75,1 -0.4,1 0.4,0.96 0.75,0.86 1,0 1').flatMap(([t, y]) => across(t, y * half));
}

function jackPlane(b: Brush, level: Level) {
  const sole = shape('-226 -26,-200 -40!,200 -40!,222 -24,222 24,200 40!,-200 40!,-226 26');
  const cheek = (side: number) => {
    const rim = curve('-200 10,-110 16,-60 40,-10 66,36 56,70 36,120 18,200 10').flatMap(([x, height]) =>
      level([[x, side]], height),
    );
    b.paint(
      [...rim, ...level(segment(200, side, -200, side), 0)],
      (x, y) => STEEL((side > 0 ? 0.66 : 0.3) + 0.18 * sin((x + y) / 24)),
      { edge: 1.5 },
    );
    b.line(rim, 3, STEEL(1));
  };
  for (const reach of [8, 16, 24]) b.shadow(move(level(sole, 0), reach, reach * 0.8), 0.35);
  b.paint(
    stack(b, level, [0, 10], STEEL, () => sole),
    '#1c5c54',
    { vary: 0.25 },
  );
  b.key(level(sole, 10), 2.4, STEEL(0.85));
  cheek(-40);
  b.fill(level(rect(56, -32, 18, 64), 10), b.ink);
  stack(b, level, [10, 22], ROSEWOOD, () => oval(-150, 0, 62, 17));
  const horn = stack(b, level, [22, 150], ROSEWOOD, (t) =>
    oval(-172 + 52 * t - 18 * step(0.75, 1, t), 0, 23 + 12 * abs(2 * t - 1) ** 3, 14),
  );
  b.solid(horn, ROSEWOOD(0.8), { flow: 0 });
  metalPlate(b, sloping(level, [58, 10], [-66, 122], 31), STEEL);
  b.flat(sloping(level, [-24, 85], [-54, 112], 6), STEEL(0.05));
  b.flat(sloping(level, [54, 14], [-28, 92], 27), METALS.brass(0.15));
  b.solid(sloping(level, [56, 22], [-26, 102], 26), METALS.brass, { depth: 10 });
  rivet(b, ...centre(level(oval(14, 0, 1), 68)), 11);
  cheek(40);
  stack(b, level, [10, 46], ROSEWOOD, (t) => oval(160, 0, 23 - 9 * sin(t * 2.4)));
  b.solid(level(oval(160, 0, 29), 66), ROSEWOOD, { edge: 1.5 });
  b.cut(level(arc(160, 0, 21, 21, 3, 4.4), 66), 4, '#ffd0a0', 0.8);
  rivet(b, ...centre(level(oval(160, 0, 1), 84)), 7);
}

function smoothingPlane(b: Brush, level: Level) {
  const stock = shape('-124 -22,-104 -34,0 -45,118 -32!,118 32!,0 45,-104 34,-124 22');
  for (const reach of [8, 16]) b.shadow(move(level(stock, 0), reach, reach * 0.8), 0.4);
  wood(
    b,
    stack(b, level, [0, 60], ROSEWOOD, () => stock),
    '#dc9448',
    { angle: -0.3, knots: 0 },
  );
  b.flat(level(rect(-34, -30, 92, 60), 60), ROSEWOOD(0.1));
  b.flat(level('58 -30!,58 30!,30 30!,30 -16!', 60), ROSEWOOD(0.7));
  b.shadow(level(rect(-84, -20, 54, 56), 60), 0.5);
  metalPlate(b, sloping(level, [-10, 60], [-92, 126], 27), STEEL);
  b.flat(sloping(level, [14, 56], [-50, 104], 25), ROSEWOOD(0.3));
  wood(b, sloping(level, [16, 60], [-46, 118], 25), '#c06c34', { knots: 0 });
  b.solid(level(oval(90, 0, 10), 62), ROSEWOOD);
}

function mugOfTea(b: Brush, x: number, y: number) {
  lay(b, x, y, 1.2, rect(40, -9, 38, 18), 20, () => b.solid('40 -9!,74 -9,80 0,74 9,40 9!', '#fff4e0'));
  lay(b, x, y, 0, oval(0, 0, 50), 16, () => {
    b.solid(oval(0, 0, 50), '#e03828', { depth: 12 });
    times(14, (i) => b.dot(...polar(0, 0, (i * TAU) / 14, 45.5), 2.6, '#fff4e0'));
    b.solid(oval(0, 0, 41), '#fff4e0', { from: 0.7, depth: 14 });
    b.paint(oval(1, 1, 32), (u, v) => mix('#582818', '#c87c38', step(-34, 10, u + v)), { flow: rings(0, 0) });
    b.cut(arc(1, 1, 25, 25, 0.1, 1.4), 3.4, '#fff0d0');
  });
}

function ruleLeg(b: Brush, x: number, y: number, angle: number, firstInch: number) {
  const leg = rect(0, -13, 252, 26);
  lay(b, x, y, angle, leg, 6, () => {
    wood(b, leg, '#f4c460', { knots: 0 });
    times(48, (i) =>
      b.line(
        [
          [12 + i * 5, -13],
          [12 + i * 5, i % 8 ? (i % 4 ? -8 : -5) : 0],
        ],
        0.9,
      ),
    );
    times(5, (i) => write(b, String(firstInch + i), 52 + i * 40, 10, 12, { font: 'print', align: 'centre' }));
    metalPlate(b, rect(240, -13, 13, 26), METALS.brass);
    metalPlate(b, rect(0, -13, 30, 26), METALS.brass);
  });
}

function rivet(b: Brush, x: number, y: number, radius: number) {
  b.solid(oval(x, y, radius), METALS.brass);
  b.solid(oval(x, y, radius * 0.4), STEEL);
}

function seedList(b: Brush) {
  b.paint(rect(-125, -150, 250, 300), '#1c6c50');
  b.paint(rect(-114, -139, 228, 278), (x, y) => mix('#fff0c4', '#88d0c8', near(0, 20, 110)(x, y)), {
    flow: rays(0, 30),
    vary: 0.05,
  });
  b.flat('-108 -130!,0 -136,108 -130!,100 -110!,108 -90!,0 -96,-108 -90!,-100 -110!', '#d02c30');
  write(b, 'TESTED SEEDS', 0, -105, 25, { font: 'sign', align: 'centre', colour: '#fff4d0', fit: 184 });
  write(b, 'Autumn List', 0, -74, 17, { font: 'italic', align: 'centre', colour: '#1c5040' });
  times(22, (_, t) =>
    leaf(b, 0, 34, lerp(-3.4, 0.26, t), b.random(84, 108), b.pick(['#2c8848', '#58a840', '#1c6c50']), {
      width: 0.26,
      edge: 0.7,
    }),
  );
  for (const [x, y, radius, colour] of [
    [-70, -18, 25, '#e84890'],
    [68, -20, 25, '#7858d0'],
    [-26, -38, 24, '#f88820'],
    [26, -40, 23, '#fff4e0'],
    [0, -2, 28, '#e82830'],
    [-46, 18, 19, '#5890e8'],
    [48, 18, 20, '#f8a0b8'],
  ] as const)
    flower(b, x, y, radius, [colour, b.lit(colour, 0.35), '#f8c020'], { petals: 12, edge: 0.6 });
  for (const turn of [0.9, 0.6, 0.3])
    b.at(-44 - turn * 20, 46, 1, turn, () => {
      b.solid('-10 0,0 -5,10 0,7 36,0 76!,-7 36', '#f87818');
      times(5, (i) =>
        b.cut(
          [
            [-6, 8 + i * 10],
            [3, 9 + i * 10],
          ],
          1.2,
          '#a03c18',
        ),
      );
    });
  b.solid('0 38,24 48,26 76,6 94,0 116!,-6 94,-26 76,-24 48', '#a02060');
  for (const turn of [-0.9, -0.4])
    b.at(42, 44, 1, turn, () => {
      b.solid('0 0!,12 24,11 56,0 80!,-10 54,-10 24', '#388c38');
      times(5, (i) => b.solid(oval(0.5, 18 + i * 11, 6), '#b8e060'));
    });
}

/** The part of another picture that is `span` wide about `middle`, as paint for the face of a jigsaw piece. */
function cutFrom(picture: Scene, middle: Point, span: number): Paint {
  const { pixels } = printScene(picture);
  const pixel = (x: number, y: number): Colour => {
    const at = (floor(y) * PRINT_WIDTH + floor(x)) * 3;
    return [pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0];
  };
  return (u, v) => {
    const [x, y] = [(middle[0] + (u * span) / 100) * PRINT_SCALE, (middle[1] + (v * span) / 100) * PRINT_SCALE];
    const row = (level: number) => mix(pixel(x, level), pixel(x + 1, level), fract(x));
    return mix(row(y), row(y + 1), fract(y));
  };
}

function ladderPiece(b: Brush, [x, y]: Point, angle: number, sides: readonly number[], face: Paint) {
  b.shade(oval(x + 10, y + 16, 160), near(x + 10, y + 16, 72));
  const outline = jigsawPiece(b, x, y, 204, {
    angle,
    sides,
    picture: () => b.wash(rect(-52, -52, 104, 104), face, 0.5),
  });
  b.key(outline, 1.8, LARCH(0.9));
}

function stockingCap(b: Brush) {
  const cap = loft('556 150,620 190,690 190,712 220,700 270', '596 10,690 34,756 110,756 210,708 274');
  const outline = patch(cap, 0, 0, 1, 1, 40);
  lay(b, 0, 0, 0, outline, 16, () => {
    const form = b.form(outline);
    b.flat(outline, WOOL(0.1), 2);
    times(40, (course) =>
      times(22, (wale) => {
        const [u, v] = [1 - course / 40, (wale + 0.5) / 22];
        const [x, y] = cap(u, v);
        const tone =
          0.6 +
          0.3 * form.tone(x, y) +
          0.22 * sin(v * 13 + u * 7) * step(0.2, 0.5, u) +
          b.jitter(0.06) -
          0.4 * near(0.27, 0, 0.025, 1)(u, 0);
        for (const side of [-0.4, 0.4])
          b.flick(
            x,
            y,
            heading([cap(u, v), cap(u - 0.02, v)], 0.5) + side,
            10,
            3.2,
            WOOL(tone + side * 0.14 + (u < 0.25 ? (wale % 2 ? -0.3 : 0.2) : 0)),
          );
      }),
    );
  });
  b.shadow(oval(708, 292, 26), 0.6);
  times(190, (_, t) => b.flick(698, 280, b.random(TAU), lerp(30, 12, t), 3, WOOL(0.3 + t * 0.6 + b.jitter(0.15))));
}

export default scene(
  { colour: '#fff0c0', shade: '#44307c', ink: '#24162c', from: -2.4 },
  {
    bench(b) {
      planks(b, plane('-30 -20,-30 980,372 980,412 -20'), 4, RED, { worn: 0.5 });
      planks(b, plane('412 -20,372 980,790 980,800 -20'), 4, SKY_BLUE, { worn: 0.5 });
      b.paint(
        rough(
          ribbon(
            times(80, (_, t) => between([412, -20], [372, 980], t)),
            24,
          ),
          1.5,
          12,
        ),
        '#fff4e0',
        { flow: 1.6, edge: 0 },
      );
      times(70, () =>
        b.flick(b.random(768), b.random(960), b.random(TAU), b.random(14, 50), 1.6, b.pick([LARCH(0.6), LARCH(0)])),
      );
      for (const [x, y] of b.scatter(SHEET, 6))
        if (noise(x, y, 110) > b.random(0.1, 1.2)) b.dot(x, y, b.random(0.6, 1.6), LARCH(b.random(0.6, 1)));
    },
    larchPlank(b) {
      const plank = rect(-300, -56, 560, 112);
      lay(b, 130, 884, 0.2, plank, 14, () => wood(b, plank, '#e8a850', { knots: 4 }));
    },
    envelope: (b) =>
      lay(b, 404, 150, 0.2, rect(-105, -66, 210, 132), 5, () =>
        envelope(b, 210, ['Miss I. Pask', 'The Light', 'Ullasay'], { colour: '#e8d0a8' }),
      ),
    seedList: (b) => lay(b, 146, 156, -0.14, rect(-125, -150, 250, 300), 7, () => seedList(b)),
    cap: stockingCap,
    drawing(b) {
      const sheet = rough(patch(plane('-256 -170,256 -170,256 204,-256 204'), 0, 0, 1, 1, 60), 1.2, 14);
      const depth = fromEdge(sheet);
      const folds: Field = (x, y) => 0.12 * (((x + 256) / 171) % 1) + (y > 17 ? 0.1 * step(110, 17, y) : 0);
      lay(b, 378, 436, -0.06, sheet, 8, () => {
        b.paint(
          sheet,
          (x, y) =>
            b.lit(mix('#fff6dc', '#e8bc78', 0.6 * step(-26, 0, depth(x, y)) + 0.14 * noise(x, y, 60)), -folds(x, y)),
          { vary: 0.03, drift: 1 },
        );
        b.cut(rough(arc(-196, -108, 40, 40, 0.4, 6.4, 60), 1, 9), 6, '#b87030', 0.6);
        b.cut(arc(-186, -112, 40, 40, 2, 5.4), 3, '#b87030', 0.4);
        ['Three nights.', 'Held the paper.'].forEach((words, i) =>
          write(b, words, 178, -140 + i * 22, 19, { font: 'hand', align: 'centre', colour: '#2848a8' }),
        );
        thumbprint(b, 228, -66);
        thumbprint(b, -112, -140);
        design(b);
        for (const [x, y] of points('-242 -156,244 -158,-242 190,243 190')) {
          b.shadow(oval(x + 4, y + 4, 10), 0.6);
          b.solid(oval(x, y, 9.5), METALS.copper);
        }
      });
    },
    carpentersPencil(b) {
      lay(b, 340, 584, -0.5, '-66 -9!,50 -9!,80 0!,50 9!,-66 9!', 7, () => {
        b.flat('48 -9!,80 -1.5!,80 1.5!,48 9!', LARCH(0.65));
        b.flat('70 -4!,82 -1.5!,82 1.5!,70 4!', GRAPHITE);
        b.solid('-66 -9!,52 -9!,47 -4,52 0!,47 4,52 9!,-66 9!', '#d83028', { flow: 0 });
        b.cut('-62 -4,44 -4', 2, '#ffc0a0');
      });
    },
    tea: (b) => mugOfTea(b, 36, 700),
    threePieces(b) {
      ladderPiece(b, [192, 714], -0.14, [1, -1, 1, 1], cutFrom(firstNight, [252, 478], 180));
      ladderPiece(b, [370, 708], 0.05, [1, 1, -1, 1], cutFrom(saucepanNight, [152, 850], 216));
      ladderPiece(b, [556, 702], -0.14, [1, 1, 1, -1], cutFrom(morningAfterTheNet, [180, 812], 270));
    },
    rule(b) {
      ruleLeg(b, 40, 610, -1.3, 1);
      ruleLeg(b, 40, 610, -1.62, 7);
      rivet(b, 40, 610, 18);
    },
    dividers(b) {
      for (const angle of [0.26, -0.14]) {
        const leg = '-8 0!,8 0!,7 110!,4 120!,0 230!,-4 120!,-7 110!';
        lay(b, 704, 350, angle, leg, 10, () => {
          b.solid(leg, STEEL);
          b.solid('-9 0!,9 0!,8 104!,0 116!,-8 104!', METALS.brass);
        });
      }
      metalRod(b, arc(704, 350, 84, 84, 1.1, 1.9), 7, METALS.brass);
      rivet(b, 704, 350, 21);
      rivet(b, 716, 433, 10);
    },
    planes(b) {
      b.at(218, 900, 0.94, 0, () => jackPlane(b, standing(0, 0, 0.06)));
      smoothingPlane(b, standing(642, 900, -0.26));
    },
    nails(b) {
      lay(b, 730, 730, 0, oval(0, 0, 66), 18, () => {
        b.solid(oval(0, 0, 66), STEEL, { depth: 10 });
        b.flat(oval(0, 0, 58), '#40202c');
        b.clip(oval(0, 0, 58), () => times(80, () => copperNail(b, b.jitter(52), b.jitter(52), b.random(TAU))));
      });
      for (const [x, y] of points('640 780,690 946,740 934,280 800,680 630,530 40,310 30,560 220,744 630,716 646'))
        copperNail(b, x, y, b.random(TAU));
    },
    shavings(b) {
      for (const [x, y, size, angle, tail] of [
        [516, 40, 1.15, 0.25, 110],
        [330, 30, -0.8, -0.2, 60],
        [584, 208, 0.8, -0.1, 70],
        [312, 232, -0.62, 0.1, 110],
        [728, 580, 0.7, -0.5, 50],
        [312, 846, 0.9, -0.9, 44],
        [474, 914, -1, 0.2, 40],
        [478, 822, 0.9, 0.1, 120],
      ] as const)
        shaving(b, x, y, size, angle, tail);
    },
    windowLight(b) {
      const shaft: Field = (x, y) => step(470, 330, abs(y - x * 0.8 - 190));
      const pieces = near(370, 720, 300, 100);
      const pool = near(340, 500, 460, 520);
      b.relight((x, y) => 0.56 + 0.3 * shaft(x, y) + 0.36 * pool(x, y) + 0.16 * pieces(x, y));
    },
  },
);
