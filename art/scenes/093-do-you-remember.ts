import { knotsIn } from '../cast/belongings';
import { ABEL_IN_HEALTH } from '../cast/cradwell-folk';
import { DOT_AT_EIGHT } from '../cast/dot-at-eight';
import { healedBurn } from '../cast/dot-likeness';
import { IDA_AT_TWELVE } from '../cast/ida-at-twelve';
import { figure } from '../figure/figure';
import type { Finish } from '../figure/model';
import { skinOf, type Person } from '../figure/person';
import { outward, SIDES } from '../figure/skeleton';
import { cross, minus, scaled, unit } from '../figure/space';
import type { Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { atan2, cos, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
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
import { brickCourses } from '../motifs/brick-courses';
import { mug, teapot } from '../motifs/crockery';
import { crate } from '../motifs/gear';
import { halo } from '../motifs/lamps';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { HANGING } from '../places/indoors/station-things';

const RED = ramp('#48101c #981c20 #dc4028 #ffa070');
const AMBER = ramp('#582818 #b06820 #eca430 #ffe898');
const BLACK = ramp('#100c1c #201c30 #3c3850 #a8a0b0');
const PINE = ramp('#8c4c24 #dca050 #f8d888 #fff6d0');
const [OUTLINE_PAINT, GLINT] = ['#f4e4c0', '#fff8dc'];
const WINDOW = plane('-30 50,150 140,150 500,-30 570');
const BENCH = poly('-8 606,452 594,540 968,-8 968');
const LAMP: Point = [372, 318];

/** A pattern-maker's broad hands, which cover the figure's own when those are held flat. */
function broadHands({ model, person, skeleton }: Fitting): void {
  for (const side of SIDES) {
    const { wrist, grasp, palm } = skeleton.arms[side];
    const up = unit(minus(grasp, wrist));
    const frame = { origin: wrist, up, ahead: palm, left: scaled(cross(palm, up), outward(side)) };
    const skin: Finish = { cloth: skinOf(person), piece: `${side}-skin`, layer: `${side}-hand`, texture: 'skin' };
    model.tube(
      skin,
      knotsIn(frame, [0, -3, 0, 2], [0, 0, 0, 2.5], [0, 3.4, 0, 3.6], [0, 6.4, 0, 3.6], [0, 7.8, 0, 1.6]),
      {
        front: palm,
        flat: 0.6,
      },
    );
    for (const [x, tip] of points('2.5 12.6,0.8 13.4,-0.9 12.8,-2.6 11.2'))
      model.tube(
        skin,
        knotsIn(
          frame,
          [x, 6, 0, 1.05],
          [x * 1.15, 9.4, 0.2, 1],
          [x * 1.35, tip, 0.6, 0.85],
          [x * 1.35, tip + 0.6, 0.6, 0.2],
        ),
      );
    model.tube(skin, knotsIn(frame, [1, 1, 0.2, 1.6], [3.5, 4.4, 0.4, 1.4], [5.8, 7.4, 0.6, 1], [6.1, 8, 0.6, 0.2]));
  }
}

/** Abel in the winter of the elephant: bald already, but not yet white. */
const YOUNG_ABEL: Person = {
  ...ABEL_IN_HEALTH,
  build: { ...ABEL_IN_HEALTH.build, stoop: 0 },
  hair: { ...ABEL_IN_HEALTH.hair, colour: '#7c5c48' },
  top: { ...ABEL_IN_HEALTH.top, rolledSleeves: true, neck: 'collar' },
  extras: [broadHands],
};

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

/** A bevel-edged chisel with its ferrule at 0, 0 and its blade downwards. */
function chisel(b: Brush, width: number, length: number, tones: Ramp, under: (part: Shape) => void): void {
  const handle = shape('-4.5 0!,-7.5 -9,-5 -17,-7.5 -32,-6 -46!,6 -46!,7.5 -32,5 -17,7.5 -9,4.5 0!');
  const blade = poly(`-1.8 0,1.8 0,1.8 13,${width} 19,${width} ${length},${-width} ${length},${-width} 19,-1.8 13`);
  [handle, blade].forEach(under);
  b.flat(blade, METALS.iron(0.45));
  b.fill(rect(-width * 0.45, 20, width * 0.9, length - 28), METALS.tin(0.5));
  b.flat(
    poly(`${-width * 0.5} ${length - 9},${width * 0.5} ${length - 9},${width} ${length},${-width} ${length}`),
    METALS.tin(0.9),
    0.6,
  );
  b.solid(handle, tones);
  b.flat(rect(-6.5, -46, 13, 5), METALS.iron(0.4));
  b.solid(rect(-5, -4, 10, 8), METALS.brass);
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

/** Where the fretsaw belongs: its frame, toothed blade, wing nuts and handle in painted line, and the nail. */
function emptyOutline(b: Brush): void {
  const frame = ribbon('-44 -42!,0 -43,28 -42,44 -35,48 -22,42 -8,26 -3,0 -3,-44 -3!', 6);
  const handle = shape(
    '-43.5 0!,-36.5 0!,-36.5 10!,-34 12,-36 17,-33 30,-34 43,-40 48,-46 43,-47 30,-44 17,-46 12,-43.5 10!',
  );
  for (const part of [frame, handle]) {
    b.shadow(part, 0.4);
    b.key(part, 1.3, OUTLINE_PAINT);
  }
  b.line(segment(-39, -39, -39, -6), 1.5, OUTLINE_PAINT);
  times(8, (i) => b.fill(move(poly('0 0,-4 3.8,0 3.8'), -39, -38 + i * 3.9), OUTLINE_PAINT));
  for (const level of [-42, -3]) b.key(move('0 -1!,-4 -6,-8 -5,-5 0!,-8 5,-4 6,0 1!', -44, level), 1.1, OUTLINE_PAINT);
  b.line(segment(41, -24, 37, -16), 2, b.ink, 0.6);
  b.solid(oval(41, -24, 3), METALS.brass);
}

export default scene(
  { colour: '#ffeab0', shade: '#2c2450', ink: '#1c1224', from: -2.5 },
  {
    walls(b) {
      planks(b, (u, v) => [lerp(170, 776, v), lerp(-8, 720, u)], 13, '#2c6c70', { worn: 0.1 });
      const cone = (x: number, y: number) =>
        step(1.1, 0.6, Math.abs(x - LAMP[0]) / max(1, y - 262)) * step(296, 320, y) * step(760, 320, y);
      b.wash(SHEET, (x, y) => fade('#f0a040', 0.6 * cone(x, y)));
      const side = plane('-30 -120,176 -8,176 640,-30 720');
      b.fill(patch(side), '#50303c');
      brickCourses(b, side, [5, 40], () => b.pick(['#a84c3c', '#c86c40', '#843c48']));
      wood(b, rect(166, -8, 16, 620), '#7c4828', { angle: PI / 2 });
    },
    window(b) {
      const dusk = ramp('#38488c #6888c0 #b8c8e0 #e8c8b8');
      b.paint(patch(WINDOW), (_, y) => dusk((y - 60) / 330), { edge: 0, flow: 1.3 });
      b.clip(patch(WINDOW), () => {
        b.solid('70 380!,92 290,102 236!,120 236!,130 290,156 380!', '#80689c', { edge: 0 });
        b.paint(poly('-8 350,150 372,150 580,-8 580'), '#784868');
        b.paint(poly('-8 300,20 304,20 280,38 282,38 308,110 322,150 376,-8 356'), '#485488');
        for (const [x, y] of points('16 384,92 396,54 462')) b.flat(rect(x, y, 26, 36), AMBER(0.85));
        for (const bough of ['-10 270,40 220,70 160,120 130', '30 228,80 214,140 180', '-10 190,20 140,30 80']) {
          b.fill(
            ribbon(bough, (t) => 8 - 6 * t),
            '#302848',
          );
          times(7, (_, t) => b.flick(...along(bough, t), b.random(-2.2, -0.4), 36, 2.2, '#302848', b.jitter(0.5)));
        }
        rain(b, patch(WINDOW), { gap: 9, colour: '#e0ecff', alpha: 0.6 });
        for (const [x, y] of b.scatter(patch(WINDOW), 24)) {
          b.flick(x, y, -1.6, b.random(10, 30), 1.6, '#d8e8ff', b.jitter(0.2), 0.7);
          b.fill(oval(x, y, 1.7, 2.4), GLINT);
        }
      });
      times(5, (_, t) => b.flat(ribbon([WINDOW(t, 0), WINDOW(t, 1)], t === 1 ? 14 : 5), AMBER(0.2)));
      times(6, (i, t) => b.flat(ribbon([WINDOW(0, t), WINDOW(1.03, t)], i % 5 ? 5 : 15), AMBER(0.2)));
      wood(b, poly('-8 552,152 492,176 500,-8 580'), PINE(0.55), { angle: -0.38 });
      wood(b, poly('-8 580,176 500,176 510,-8 594'), AMBER(0.2), { angle: -0.4 });
    },
    doorway(b) {
      const yard = rect(672, 250, 104, 470);
      b.fill(yard, '#484878');
      brickCourses(b, plane('672 250,776 250,776 640,672 640'), [5, 44], () =>
        b.pick(['#7868a0', '#8c6890', '#6070a8']),
      );
      b.flat(rect(700, 300, 48, 70), AMBER(0.85));
      for (const bar of [segment(724, 300, 724, 370), segment(700, 334, 748, 334)]) b.line(bar, 3);
      b.paint(rect(672, 620, 104, 80), (x, y) => mix('#5878b0', AMBER(0.9), step(0.1, 0.7, noise(x, y, 30, 5))), {
        edge: 0,
      });
      b.clip(yard, () => rain(b, yard, { gap: 8, colour: '#e0ecff', alpha: 0.7 }));
      const floor = plane('440 690,790 690,900 968,480 968');
      b.fill(patch(floor), '#50303c');
      brickCourses(b, floor, [7, 14], () => b.pick(['#b85838', '#d87c48', '#984450']));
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
      wheelPattern(b, 96, 30, 52, { tones: BLACK, teeth: 14, spokes: 5 });
    },
    tools(b) {
      const outlined = (part: Shape) => b.key(part, 7, OUTLINE_PAINT);
      times(4, (i) =>
        b.at(346 + i * 25, 456, 0.95, 0, () => chisel(b, 10 - i * 2.2, 60 - i * 3, nth([RED, AMBER], i), outlined)),
      );
      const callipers = [-1, 1].map((side) =>
        ribbon(`624 528,${624 + side * 20} 554,${624 + side * 21} 584,${624 + side * 5} 606`, (t) => 8 - 5 * t),
      );
      const square = [rect(194, 292, 62, 10), rect(192, 288, 14, 84)];
      [...callipers, ...square].forEach(outlined);
      for (const leg of callipers) b.solid(leg, METALS.iron);
      b.solid(oval(624, 529, 7), METALS.brass);
      square.forEach((part, i) => b.solid(part, i ? RED : METALS.tin));
      const brace = curve('620 390,620 416!,638 422,638 452,620 458!,620 496');
      b.line(brace, 13, OUTLINE_PAINT);
      outlined(oval(620, 386, 12, 8));
      metalRod(b, brace, 5.5);
      b.solid(oval(620, 386, 12, 8), RED);
      b.at(562, 300, 1.3, HANGING, () => emptyOutline(b));
      b.detail('saw-outline', rect(468, 212, 156, 184));
    },
    box(b) {
      b.shadow(poly('470 690,540 690,660 880,640 968,520 968'), 0.45);
      crate(b, 540, 882, 140, 56, { colour: '#d8a860' });
    },
    abelAtTheBench(b) {
      figure(b, YOUNG_ABEL, {
        at: [240, 884],
        size: 520,
        pose: 'work-at-bench',
        facing: 34,
        expression: 'smile',
        adjust: { lean: 9, curl: 2 },
        head: { nod: 7, turn: 8 },
        rightHand: { to: [244, 612], grip: 'flat', palm: 'down' },
        leftHand: { to: [338, 604], grip: 'flat', palm: 'down' },
        inFront: 'arms',
        shadow: false,
        between() {
          b.clip(BENCH, () => planks(b, plane('-60 606,460 592,560 968,-160 990'), 5, '#8c4828', { joints: false }));
        },
      });
    },
    lampOnTheBench(b) {
      const pool = near(340, 700, 230, 150);
      b.shade(BENCH, (x, y) => (0.6 - 0.6 * pool(x, y)) * step(620, 660, y), { flow: 0 });
      b.shine(BENCH, (x, y) => 0.6 * pool(x, y), '#ffb060');
      b.line(segment(452, 594, 540, 968), 5, AMBER(0.4));
    },
    idaOnHerBox(b) {
      figure(b, IDA_AT_TWELVE, {
        at: [558, 818],
        size: 545,
        pose: 'stand',
        facing: -62,
        above: 14,
        expression: 'smile',
        head: { nod: -4, turn: 14 },
        adjust: { lean: 30 },
        leftHand: { to: [462, 640], grip: 'flat', palm: 'down' },
        rightHand: { to: [424, 604], grip: 'open', palm: 'down' },
      });
    },
    shavings(b) {
      for (const [x, y] of b.scatter(BENCH, 8))
        if (b.chance(noise(x, y, 70) * 0.9)) b.flick(x, y, b.random(TAU), 3.5, 1.4, PINE(b.random(0.4, 0.9)));
      for (const [x, y] of points('166 640,186 664,24 742,60 752,150 736,590 930,40 946,690 930,752 880,680 800'))
        shaving(b, x, y, lerp(14, 25, (y - 600) / 340));
      for (const [x, y, size] of [
        [122, 784, 24],
        [22, 800, -20],
        [470, 800, 20],
        [632, 950, 22],
        [208, 956, 16],
        [742, 846, -14],
      ] as const)
        scroll(b, x, y, size);
    },
    pencilCase(b) {
      b.at(240, 800, 1, -0.1, () => {
        b.shadow(poly('-70 0,80 0,84 26,-76 28'), 0.5);
        wood(b, rect(-66, -4, 124, 22), PINE(0.36));
        b.flat(poly('-66 -4,-58 -26,62 -26,58 -4'), AMBER(0));
        ['#2c78c0', RED(0.7), '#48a858'].forEach((colour, i) =>
          b.solid(rect(-56 - i * 2, -23 + i * 6, 90, 5), colour, { edge: 0.4 }),
        );
        wood(b, poly('-8 -5,-2 -27,112 -27,110 -5'), PINE(0.7));
        b.cut(arc(98, -16, 4, 6, -1.4, 1.4), 2.4, PINE(0));
      });
    },
    wheelInHand(b) {
      b.at(350, 890, [1, 0.56], 0, () => wheelPattern(b, 0, 0, 112, { tones: RED, teeth: 18, spokes: 6 }));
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
        [478, 880, RED],
        [494, 946, AMBER],
      ] as const)
        b.at(x, y, 1, 0, () => {
          b.shadow(oval(16, 6, 34, 10), 0.5);
          turnedMetal(b, '25 0,25 20,25 42', METALS.tin, { tilt: 0.38 });
          b.solid(oval(0, -42, 22, 8), tones);
          b.solid('-16 -36!,14 -35!,12 -20,7 -24,3 -2,-3 -4,-5 -22,-13 -16', tones, { edge: 0.5 });
        });
    },
    elephant(b) {
      b.skewed([332, 694], [0.78, -0.03], [0.1, 0.56], () => {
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
        b.flat(poly('30 -18,-8 -80,12 -88,46 -28'), METALS.iron(0.5));
        b.fill(poly('-8 -80,12 -88,14 -84,-6 -76'), METALS.tin(0.95));
        b.line(segment(6, -77, 14, -63), 4);
        b.solid(oval(14, -63, 4), METALS.brass);
        wood(b, poly('30 -17,10 -52,31 -59,48 -28'), PINE(0.5), { angle: 1, knots: 0 });
        b.flat(poly('30 -17,10 -52,3 -48,22 -17'), PINE(0.15));
        const grip = shape('-56 -34,-54 -52,-44 -55,-38 -44,-42 -32');
        b.clipOut(grip, () => b.solid('-74 -20!,-68 -44,-78 -68!,-52 -68,-32 -60,-22 -20!', AMBER));
        b.key(grip);
        scroll(b, 66, -36, 12);
      });
    },
    dot(b) {
      const { leftHand } = figure(b, DOT_AT_EIGHT, {
        at: [794, 748],
        size: 510,
        pose: 'carry',
        facing: -128,
        adjust: { lean: -9 },
        leftHand: [722, 552],
        inFront: 'near-arm',
        between: () =>
          b.at(160, 110, 0.8, 0, () => {
            b.solid(oval(684, 540, 72, 15), BLACK);
            b.key(oval(684, 539, 67, 12), 1.4, AMBER(0.8));
            teapot(b, 706, 538, -54, { pattern: 'flowers' });
            mug(b, 664, 536, 24, { pattern: 'bands' });
            times(3, (i) => b.solid(move(poly('-18 0,6 -7,20 1,-4 8'), 640 + b.jitter(3), 540 - i * 5), AMBER));
            steam(b, 664, 506, 50);
          }),
      });
      healedBurn(b, leftHand[0] + 16, leftHand[1] - 3, 9);
      b.detail('dot', rect(638, 460, 130, 140));
    },
    lamplight(b) {
      const lit = [
        near(380, 480, 270, 360),
        near(280, 790, 300, 240),
        near(730, 520, 120, 300),
        near(40, 320, 150, 320),
      ];
      const core = near(LAMP[0], LAMP[1] + 70, 150, 170);
      b.relight((x, y) => 0.3 + 0.78 * max(...lit.map((pool) => pool(x, y))) + 0.2 * core(x, y));
    },
    hangingLamp(b) {
      b.at(...LAMP, 1, 0, () => {
        times(27, (i) => b.key(oval(0, -76 - i * 9.4, i % 2 ? 1 : 3.4, 6), 2, METALS.brass(0.75)));
        metalRod(b, '0 -72,-26 -56,-32 0,-22 34,0 40,22 34,32 0,26 -56,0 -72', 3);
        b.at(0, 54, 1, 0, () => turnedMetal(b, '4 0,20 10,23 22,9 32,10 38'));
        b.flat('-7 16!,-13 2,-7 -18,-6 -58!,6 -58!,7 -18,13 2,7 16!', GLINT);
        b.solid('-54 -10!,-38 -32,-12 -44!,12 -44!,38 -32,54 -10!,0 -5', ramp('#f0a040 #ffe8a8 #fffbe8'));
        b.fill('0 -6!,5 8,0 15,-5 8', AMBER(0.7));
      });
      halo(b, ...LAMP, 80);
    },
  },
);
