import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Ramp } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { atan2, cos, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { mug, teapot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { fretsaw, HANGING } from '../places/indoors/station-things';
import { brickCourses } from '../props/brick-courses';
import { ABEL_IN_HEALTH, wristBurn } from '../props/cradwell-folk';

const RED = ramp('#48101c #981c20 #dc4028 #ffa070');
const AMBER = ramp('#582818 #b06820 #eca430 #ffe898');
const BLACK = ramp('#100c1c #201c30 #3c3850 #a8a0b0');
const PINE = ramp('#8c4c24 #dca050 #f8d888 #fff6d0');
const [OUTLINE_PAINT, GLINT] = ['#f4e4c0', '#fff8dc'];
const WINDOW = plane('-30 50,150 140,150 500,-30 570');
const BENCH = poly('-8 606,596 590,742 968,-8 968');
const SUN_SLOPE = 0.78;

/** The elephant faces right about 0, 0, and these four fields, which lock together, divide him. */
const ELEPHANT = shape(
  `-96 -30,-72 -66,-20 -76,26 -68,56 -80,88 -68,102 -38,108 -8,120 4,130 -8,130 -32!,146 -34!,146 -2,128 24,102 20,84 -4!,
  66 8,60 36,63 80!,26 80!,24 38!,-4 42,-40 36!,-44 80!,-84 80!,-86 40,-98 6`,
);
const DOWN_CUT = curve('-12 -100,-12 -54,-16 -46,-28 -52,-38 -40,-28 -27,-16 -33,-11 -24,-10 -4');
const BELLY_CUT = curve('-10 -4,-10 8,-6 13,3 9,10 18,3 27,-6 23,-10 30,-10 100');
const RUMP_CUT = curve('-10 -4,-42 -2,-50 2,-45 13,-57 22,-69 13,-64 2,-74 -3,-130 -4');
const CHEST_CUT = curve('-10 -4,20 4,30 10,26 21,37 30,48 22,45 12,54 9,76 14,90 60');
const backwards = (path: Shape) => [...path].reverse();
const QUARTERS = [
  { field: [...DOWN_CUT, ...RUMP_CUT, ...points('-130 -100')], shift: [-11, -7], turn: -0.04 },
  { field: [...DOWN_CUT, ...CHEST_CUT, ...points('170 60,170 -100')], shift: [7, -7], turn: 0.02 },
  { field: [...backwards(RUMP_CUT), ...BELLY_CUT, ...points('-130 100')], shift: [-8, 8], turn: 0.03 },
  { field: [...backwards(CHEST_CUT), ...BELLY_CUT, ...points('90 100')], shift: [7, 9], turn: -0.04 },
] as const;

interface Wheel {
  readonly tones: Ramp;
  /** None makes it a pulley. */
  readonly teeth?: number;
  readonly spokes: number;
  /** How far the spokes curl, in radians. */
  readonly sweep?: number;
}

/** A varnished wooden pattern for a wheel, with its thickness, its shadow and a core print on the boss. */
function wheelPattern(
  b: Brush,
  x: number,
  y: number,
  radius: number,
  { tones, teeth, spokes, sweep = 0 }: Wheel,
): void {
  b.at(x, y, radius / 100, 0, () => {
    const start = b.random(TAU);
    const rim = teeth
      ? times(teeth, (i) =>
          points('0 86,0.16 100,0.46 100,0.62 86').map(([share, reach]) =>
            polar(0, 0, ((i + share) / teeth) * TAU, reach),
          ),
        ).flat()
      : oval(0, 0, 96);
    const hole = oval(0, 0, 66);
    const arms = times(spokes, (i) =>
      times(12, (_, t) => polar(0, 0, start + (i / spokes) * TAU + sweep * sin(t * 2.4), 14 + t * 56)),
    );
    const armOutline = (arm: Shape) => ribbon(arm, (t) => 20 - 8 * t);
    const silhouette = (offset: number, draw: (part: Shape) => void) =>
      b.at(offset / b.scale, (offset * 0.8) / b.scale, 1, 0, () => {
        b.clip(hole, () => arms.map(armOutline).forEach(draw));
        b.clipOut(hole, () => draw(rim));
      });
    const varnish = (u: number, v: number) => tones(0.58 + 0.16 * cos(2 * atan2(v, u) - 1.4) - (u + v) / 1100);
    silhouette(12, (part) => b.shadow(part, 0.6));
    silhouette(4.5, (part) => b.flat(part, tones(0.16)));
    silhouette(0, (part) => b.paint(part, varnish, { flow: rings(0, 0), vary: 0.1 }));
    for (const arm of arms) b.cut(move(arm, -1.5, -1.5), 3, tones(0.92));
    b.key(oval(0, 0, 77), 1.8, tones(0.22));
    b.cut(arc(0, 0, 82, 82, 3.2, 4.6), 3.6, GLINT, 0.85);
    b.cut(arc(0, 0, 69, 69, 0.1, 1.4), 3, tones(1));
    b.solid(oval(0, 0, 25), tones);
    b.solid(oval(1, 1, 12), tones === BLACK ? RED : BLACK);
  });
}

/** A gouge with its ferrule at 0, 0 and its blade downwards. */
function gouge(b: Brush, width: number, length: number, tones: Ramp, under: (part: Shape) => void): void {
  const handle = shape('-4 0!,-7 -12,-7 -36,0 -43,7 -36,7 -12,4 0!');
  const blade = shape(`-2 0!,2 0!,${width} 16,${width} ${length}!,0 ${length + 3},${-width} ${length}!,${-width} 16`);
  [handle, blade].forEach(under);
  b.solid(blade, METALS.tin);
  b.cut(segment(0, 16, 0, length), width * 0.7, METALS.tin(0.2));
  b.solid(handle, tones);
  b.solid(rect(-4.5, -4, 9, 7), METALS.brass);
}

/** A corkscrew of pine, drawn a half turn at a time: the shaded insides first, then the outsides. */
function shaving(b: Brush, x: number, y: number, size: number): void {
  b.at(x, y, size / 20, b.jitter(1.2), () => {
    const [halves, pitch] = [b.pick([4, 5, 7]), b.random(2, 2.8)];
    const edge = (half: number) =>
      times(10, (_, t): Point => {
        const angle = (half + t) * PI;
        const radius = 11 - angle * 0.22;
        return [angle * pitch - 20 + sin(angle) * radius * 0.6, cos(angle) * radius];
      });
    const band = (half: number) => [...edge(half), ...backwards(move(edge(half), 8, 0))];
    times(halves, (half) => b.shadow(move(band(half), 4, 4), 0.35));
    for (const side of [1, 0])
      times(
        halves,
        (half) =>
          half % 2 === side &&
          b.flat(band(half), (_, v) => PINE(side ? 0.28 : 0.95 - (v + 3) ** 2 / 330), 0.5 * b.hairline),
      );
  });
}

/** A shaving straight off the plane, seen from the side: a long tail that rolls up into a scroll. */
function scroll(b: Brush, x: number, y: number, size: number): void {
  b.at(x, y, size / 20, b.jitter(0.3), () => {
    const course = [
      ...curve('-52 -6,-34 -8,-16 -1,0 0'),
      ...times(70, (_, t) => polar(0, -15, PI / 2 - t * 14, 15 - t * 12)),
    ];
    b.shadow(oval(-6, 3, 36, 6), 0.5);
    times(9, (_, t) =>
      b.line(move(course, 7 * (t - 1), 7 * (t - 1)), 1.8, (u, v) =>
        PINE(0.42 + 0.3 * sin(u / 9 + v / 7) + 0.05 * sin(t * 20)),
      ),
    );
    b.line(course, 2.8, PINE(0));
    b.line(course, 1.5, PINE(1));
  });
}

function elephantMarkings(b: Brush): void {
  b.paint('-58 -80!,16 -80!,14 -20,-20 -12,-56 -20', RED(0.62), { edge: 0 });
  b.line('-52 -76,-51 -26,-20 -18,9 -26,10 -76', 3, '#1c7478');
  for (const [x, y] of points('-60 -18,-50 -12,-38 -9,-26 -8,-2 -10,8 -13,-42 -62,-26 -64,0 -58,0 -40'))
    b.dot(x, y, 2.6, y > -20 ? RED(0.5) : AMBER(0.9));
  b.paint('62 -60!,42 -68,22 -58,20 -38,30 -24,34 -8,48 -4,58 -20,62 -36!', PINE(0.4), { edge: 1.3, flow: 2.2 });
  b.fill('58 -54,42 -60,29 -50,37 -30,44 -15,54 -28', '#e88868');
  b.flat('84 -16!,100 -8,118 -14!,104 0,82 -6!', GLINT);
  b.dot(80, -44, 3.6);
  b.dot(79, -45.2, 1.1, GLINT);
  b.cut('73 -52,80 -55,87 -51', 1.4);
  for (const wrinkle of [
    '112 20,116 12,116 6',
    '128 20,126 12,123 6',
    '142 2,136 -1,130 -3',
    '144 -16,138 -16,131 -16',
    '32 52,43 55,56 52',
    '-78 52,-64 55,-50 52',
  ])
    b.cut(wrinkle, 1.4, PINE(0));
  for (const x of [-75, -64, -53, 34, 45, 56]) b.flat(arc(x, 80, 4.5, -7, 0, PI), GLINT, 0.6);
  b.cut('-84 -46,-90 -30,-86 -14', 3.4, PINE(0));
  b.fill(oval(-86, -14, 3, 6), PINE(0));
}

/** How much of a sunbeam crosses a point: the window's bars split the light into shafts. */
function sunbeam(x: number, y: number): number {
  const level = y - x * SUN_SLOPE;
  return (
    step(10, 30, level) *
    step(480, 420, level) *
    step(-0.4, 0.3, sin(level / 14 - 1.2)) *
    step(700, 60, x) *
    step(60, 160, x)
  );
}

export default scene(
  { colour: '#ffeab0', shade: '#2c2450', ink: '#1c1224', from: -2.5 },
  {
    walls(b) {
      planks(b, (u, v) => [lerp(170, 776, v), lerp(-8, 720, u)], 13, '#2c6c70', { worn: 0.1 });
      const side = plane('-30 -120,176 -8,176 640,-30 720');
      b.fill(patch(side), '#50303c');
      brickCourses(b, side, [5, 40], () => b.pick(['#a84c3c', '#c86c40', '#843c48']));
      wood(b, rect(166, -8, 16, 620), '#7c4828', { angle: PI / 2 });
    },
    window(b) {
      const summer = ramp('#58b4d8 #b8e4e0 #fff0a0 #90c858');
      b.paint(patch(WINDOW), (_, y) => summer((y - 80) / 460), { edge: 0 });
      b.clip(patch(WINDOW), () => {
        for (const [x, y] of b.scatter('-20 60,150 130,120 220,40 290,-20 270', 15))
          leaf(b, x, y, b.random(0.4, 2.6), 24, b.pick(['#58a048', '#98c850', '#38804c']), { width: 0.55 });
        for (const [x, y] of points('40 190,84 216,124 176'))
          b.at(x, y, 2.4, 0, () => b.solid('0 0,2 3,4 8,0 11,-4 8,-2 3', '#ecc848'));
        for (const [x, top] of points('14 350,62 380,112 340'))
          times(9, (i) => {
            leaf(b, x, top + i * 24, i % 2 ? 0.2 : 2.9, 16 + i * 3, '#68a848', { width: 0.7 });
            flower(b, x + (i % 2 ? -6 : 6), top + i * 19, 7 + i, [x === 62 ? '#e04858' : '#f890a8', '#fff0b0'], {
              petals: 5,
            });
          });
      });
      times(5, (_, t) => b.flat(ribbon([WINDOW(t, 0), WINDOW(t, 1)], t === 1 ? 14 : 5), AMBER(0.2)));
      times(6, (i, t) => b.flat(ribbon([WINDOW(0, t), WINDOW(1.03, t)], i % 5 ? 5 : 15), AMBER(0.2)));
      wood(b, poly('-8 552,152 492,176 500,-8 580'), PINE(0.55), { angle: -0.38 });
      wood(b, poly('-8 580,176 500,176 510,-8 594'), AMBER(0.2), { angle: -0.4 });
    },
    doorway(b) {
      const yard = rect(672, 250, 104, 470);
      b.fill(yard, '#f8d8a0');
      brickCourses(b, plane('672 250,776 250,776 640,672 640'), [5, 44], () =>
        b.pick(['#f09858', '#e88058', '#f8b070']),
      );
      for (const [x, y] of b.scatter(rect(672, 590, 104, 70), 9))
        leaf(b, x, y, b.random(-2.6, -0.6), 20, b.pick(['#38804c', '#78b048']));
      for (const [x, y] of b.scatter(rect(672, 580, 104, 60), 18)) flower(b, x, y, 6, [GLINT, AMBER(0.6)]);
      for (const [x, y] of b.scatter('680 240,790 240,780 340,720 370,682 430', 9))
        leaf(b, x, y, b.random(0.6, 2.4), 22, b.pick(['#38804c', '#78b048', '#b8d860']));
      const floor = plane('560 690,790 690,900 968,600 968');
      b.fill(patch(floor), '#50303c');
      brickCourses(b, floor, [6, 14], () => b.pick(['#b85838', '#d87c48', '#984450']));
      wood(b, poly('656 232,776 232,776 252,676 252,676 700,656 700'), '#7c4828', { angle: PI / 2 });
    },
    patterns(b) {
      wheelPattern(b, 236, 62, 74, { tones: AMBER, spokes: 5, sweep: 0.6 });
      wheelPattern(b, 728, 44, 62, { tones: RED, spokes: 4, sweep: -0.6 });
      wheelPattern(b, 424, 128, 132, { tones: RED, teeth: 28, spokes: 6 });
      wheelPattern(b, 618, 122, 76, { tones: AMBER, teeth: 16, spokes: 5 });
      wheelPattern(b, 258, 204, 60, { tones: BLACK, teeth: 13, spokes: 4 });
      wheelPattern(b, 722, 170, 48, { tones: BLACK, teeth: 11, spokes: 3 });
      wheelPattern(b, 572, 14, 46, { tones: BLACK, teeth: 11, spokes: 4 });
      wheelPattern(b, 580, 228, 38, { tones: RED, teeth: 9, spokes: 3 });
      wheelPattern(b, 400, 300, 46, { tones: AMBER, teeth: 10, spokes: 4 });
      wheelPattern(b, 96, 30, 52, { tones: BLACK, teeth: 14, spokes: 5 });
    },
    tools(b) {
      const outlined = (part: Shape) => b.key(part, 7, OUTLINE_PAINT);
      times(8, (i) =>
        b.at(424 + i * 24, 508, 0.95, 0, () => gouge(b, 6 - i * 0.5, 66 - i * 3, nth([RED, AMBER], i), outlined)),
      );
      const callipers = [-1, 1].map((side) =>
        ribbon(`428 368,${428 + side * 20} 394,${428 + side * 21} 424,${428 + side * 5} 446`, (t) => 8 - 5 * t),
      );
      const square = [rect(194, 292, 62, 10), rect(192, 288, 14, 84)];
      [...callipers, ...square].forEach(outlined);
      for (const leg of callipers) b.solid(leg, METALS.iron);
      b.solid(oval(428, 369, 7), METALS.brass);
      square.forEach((part, i) => b.solid(part, i ? RED : METALS.tin));
      const brace = curve('620 350,620 376!,638 382,638 412,620 418!,620 456');
      b.line(brace, 13, OUTLINE_PAINT);
      outlined(oval(620, 346, 12, 8));
      metalRod(b, brace, 5.5);
      b.solid(oval(620, 346, 12, 8), RED);
      fretsaw(b, 548, 366, 132, { outline: true, angle: HANGING });
      b.detail('saw-outline', rect(456, 286, 148, 166));
    },
    abelAtTheBench(b) {
      b.shade('250 600,270 470,316 440,310 390,346 376,368 420,360 460,392 500,400 600', 0.55);
      figure(
        b,
        { ...ABEL_IN_HEALTH, top: { ...ABEL_IN_HEALTH.top, rolledSleeves: true } },
        {
          at: [240, 860],
          size: 530,
          pose: 'work-at-bench',
          facing: 32,
          expression: 'intent',
          head: { nod: -6 },
          rightHand: [262, 566],
          leftHand: [330, 588],
          inFront: 'arms',
          shadow: false,
          between() {
            b.clip(BENCH, () => planks(b, plane('-60 606,600 588,760 968,-160 990'), 5, '#a85c2c', { joints: false }));
            b.line(segment(596, 590, 742, 968), 4, AMBER(0.7));
            b.at(352, 638, [0.96, 0.36], 0, () => {
              b.shadow(oval(14, 36, 112), 0.6);
              b.flat(oval(2, 22, 98), AMBER(0));
              wheelPattern(b, 0, 0, 108, { tones: PINE, teeth: 18, spokes: 6 });
            });
            b.at(296, 577, 1.35, -1.22, () => gouge(b, 4, 84, RED, () => undefined));
          },
        },
      );
    },
    sunOnTheBench(b) {
      const pool = near(340, 770, 320, 200);
      const patchOfSun = plane('20 660,470 650,700 930,170 960');
      b.shade(BENCH, (x, y) => 0.85 - 0.7 * pool(x, y), { flow: 0 });
      times(4, (column) =>
        times(3, (row) => b.shine(patch(patchOfSun, column / 4, row / 3, 0.225, 0.3), 0.5, '#ffb060')),
      );
    },
    shavings(b) {
      for (const [x, y] of b.scatter(BENCH, 8))
        if (b.chance(noise(x, y, 70) * 0.9)) b.flick(x, y, b.random(TAU), 3.5, 1.4, PINE(b.random(0.4, 0.9)));
      for (const [x, y] of points(
        '176 634,206 646,478 612,24 742,60 752,150 736,540 902,572 916,40 946,690 930,752 880,616 780',
      ))
        shaving(b, x, y, lerp(14, 25, (y - 600) / 340));
      for (const [x, y, size] of [
        [214, 690, 19],
        [122, 784, 24],
        [22, 800, -20],
        [546, 876, 24],
        [632, 950, 22],
        [456, 690, -15],
        [208, 956, 16],
        [742, 846, -14],
      ] as const)
        scroll(b, x, y, size);
    },
    drawing(b) {
      b.at(520, 700, [1, 0.6], 0, () =>
        b.at(0, 0, 1, 0.16, () => {
          b.shadow(rect(-46, -78, 134, 150), 0.5);
          b.paint(rect(-50, -84, 134, 150), '#2c5ca0');
          for (const radius of [8, 30, 38]) b.key(oval(10, 16, radius), 1.1, GLINT);
          times(18, (i) =>
            b.line([polar(10, 16, (i / 18) * TAU, i % 3 ? 38 : 8), polar(10, 16, (i / 18) * TAU, 44)], 1.1, GLINT),
          );
        }),
      );
    },
    gluePot(b) {
      b.shadow(oval(112, 700, 66, 17), 0.5);
      b.at(76, 690, 1, 0, () => {
        metalRod(b, arc(0, -62, 50, -62, 0, PI), 3.5, METALS.iron);
        turnedMetal(b, '36 0,50 22,48 54,53 62', METALS.copper, { tilt: 0.35 });
        b.at(0, -60, 1, 0, () => turnedMetal(b, '33 0,33 14,37 18', METALS.iron, { tilt: 0.35 }));
        b.solid(oval(0, -78, 31, 10), AMBER);
        b.solid('-18 -69!,6 -67!,3 -52,-2 -30,-7 -34,-8 -54,-15 -50', AMBER);
        b.solid(
          ribbon('4 -78,16 -110,30 -146', (t) => 12 - 6 * t),
          RED,
        );
      });
    },
    varnishTins(b) {
      for (const [x, y, tones] of [
        [566, 648, BLACK],
        [512, 668, RED],
        [590, 700, AMBER],
      ] as const)
        b.at(x, y, 1, 0, () => {
          b.shadow(oval(16, 6, 34, 10), 0.5);
          turnedMetal(b, '25 0,25 20,25 42', METALS.tin, { tilt: 0.38 });
          b.solid(oval(0, -42, 22, 8), tones);
          b.solid('-16 -36!,14 -35!,12 -20,7 -24,3 -2,-3 -4,-5 -22,-13 -16', tones, { edge: 0.5 });
        });
    },
    elephant(b) {
      b.at(346, 800, [1.36, 1.16], -0.05, () => {
        const eachPiece = (drop: number, draw: (field: Shape) => void) =>
          QUARTERS.forEach(({ field, shift, turn }) =>
            b.at(shift[0] + drop * 0.45, shift[1] + drop, 1, turn, () =>
              b.clip(field, () => b.clip(ELEPHANT, () => draw(field))),
            ),
          );
        eachPiece(15, () => b.shadow(ELEPHANT, 0.65));
        for (const drop of [8, 6, 4, 2]) eachPiece(drop, () => b.fill(ELEPHANT, drop === 8 ? b.ink : PINE(0.12)));
        eachPiece(0, (field) => {
          b.seeded('pine', () => wood(b, ELEPHANT, PINE(0.74), { knots: 1 }));
          elephantMarkings(b);
          for (const edge of [field, ELEPHANT]) b.key(edge, 2.4, '#542818');
        });
        b.detail('first-jigsaw', rect(-116, -94, 278, 200));
      });
    },
    plane(b) {
      b.at(92, 888, 1, 0.14, () => {
        b.shadow(poly('-76 20,92 6,110 34,-62 42'), 0.55);
        wood(b, '-84 -12!,78 -12,86 -4,86 24!,-84 24!', '#8c3c24');
        wood(b, poly('-84 -12,-76 -34,86 -34,82 -12'), '#e8a850');
        b.cut(segment(-84, -11, 82, -11), 2.4, PINE(0.9));
        b.flat(poly('8 -16,12 -30,52 -30,48 -16'), AMBER(0));
        b.solid('32 -18!,12 -18!,-18 -72,-12 -82,2 -78', METALS.tin);
        b.solid('40 -18!,22 -18!,4 -56,10 -64,22 -62', RED);
        const grip = shape('-56 -34,-54 -52,-44 -55,-38 -44,-42 -32');
        b.clipOut(grip, () => b.solid('-74 -20!,-68 -44,-78 -68!,-52 -68,-32 -60,-22 -20!', AMBER));
        b.key(grip);
        b.solid(oval(68, -24, 8, 6), BLACK);
        shaving(b, 50, -46, 20);
      });
    },
    looseTools(b) {
      const shadowed = (part: Shape) => b.shadow(move(part, 3, 3), 0.5);
      b.at(618, 850, 1.6, 2.7, () => gouge(b, 5, 56, RED, shadowed));
      b.at(300, 944, 1, -0.04, () => {
        const rule = rect(-70, -8, 300, 16);
        shadowed(rule);
        b.paint(rule, AMBER(0.85));
        times(49, (i) => b.line(segment(i * 6 - 64, -8, i * 6 - 64, i % 4 ? -3 : 3), 0.8));
        b.solid(oval(80, 0, 10), METALS.brass);
      });
    },
    dot(b) {
      figure(b, VARIANTS.dotUnladen, {
        at: [796, 790],
        size: 500,
        pose: 'carry',
        facing: -128,
        adjust: { lean: -7 },
        leftHand: [704, 550],
        inFront: 'near-arm',
        between() {
          b.solid(oval(684, 540, 72, 15), BLACK);
          b.key(oval(684, 539, 67, 12), 1.4, AMBER(0.8));
          teapot(b, 706, 538, -54, { pattern: 'flowers' });
          mug(b, 664, 536, 24, { pattern: 'bands' });
          times(3, (i) => b.solid(move(poly('-18 0,6 -7,20 1,-4 8'), 640 + b.jitter(3), 540 - i * 5), AMBER));
          steam(b, 664, 506, 50);
        },
      });
      wristBurn(b, [723, 539], 12, 1);
      for (const fold of ['760 590,744 670,728 748', '772 620,764 690,756 750']) b.cut(fold, 9, '#3454a8', 0.6);
      b.detail('dot', rect(610, 430, 158, 160));
    },
    sunbeams(b) {
      const lit = [near(240, 420, 420), near(360, 800, 340), near(740, 480, 160, 300)];
      b.relight((x, y) => 0.45 + 0.65 * max(...lit.map((pool) => pool(x, y))));
      const inAir = (x: number, y: number) => sunbeam(x, y) * step(650, 500, y);
      b.blend('screen', () => b.wash(SHEET, (x, y) => fade('#ff9c48', 0.62 * inAir(x, y)), 1));
      b.carve(SHEET, {
        flow: Math.atan(SUN_SLOPE),
        gap: 4,
        length: 80,
        width: (x, y) => 0.42 * inAir(x, y),
        colour: '#ffdc90',
        alpha: 0.4,
      });
      for (const [x, y] of b.scatter(SHEET, 17))
        if (b.chance(inAir(x, y) * 0.7)) b.dot(x, y, b.random(0.6, 1.5), GLINT, 0.9);
    },
  },
);
