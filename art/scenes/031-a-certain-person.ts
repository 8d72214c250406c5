import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  move,
  oval,
  plane,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { mug } from '../motifs/crockery';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { sky, sun } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { block } from '../places/indoors/joinery';
import { rod } from '../places/indoors/turnery';
import { view } from '../places/view';
import { clinkerBoat, LARCH } from '../props/clinker-boat';
import { GUNN_PAINT } from '../props/gunn-boats';
import { woodenSpoon } from '../props/wooden-spoon';

const MIDDLE = 384;
const SUN: Point = [440, 92];
const BENCH = 790;
const { erland: RED, fergus: BLUE } = GUNN_PAINT;
const HALVES = [
  [-1, RED],
  [1, BLUE],
] as const;
const STEEL = ramp('#38446c #8498b4 #d0dce0 #fffcec');
const SHAVING = ramp('#8c4420 #d88c3c #f8cc78 #fff4cc');
const SHED = view({ eye: [0, -19, 6.4], target: [0, 0, 6.4], at: [MIDDLE, 335], scale: 52 });

/** Each tool is drawn hanging from 0, 0, about 100 long. */
type Tool = (b: Brush, paint: Colour) => void;

const saw: Tool = (b, paint) => {
  const teeth = times(41, (i, t): Point => [lerp(15, 3, t) + (i % 2) * 2.4, lerp(26, 124, t)]);
  b.solid([[-9, 124], [-10, 26], ...teeth], STEEL, { flow: PI / 2 });
  b.solid('-13 -4!,0 1,14 -3!,12 10,17 28,6 37,-11 33!,-9 14', paint);
  b.flat(oval(2, 12, 6.5, 4.5), '#282040');
  for (const x of [-4, 3, 10]) b.dot(x, 27, 1.7, METALS.brass(0.85));
};

const chisel: Tool = (b, paint) => {
  const edge = b.random(2.5, 6);
  b.solid(
    poly([
      [-2, 38],
      [2, 38],
      [edge, 52],
      [edge, 88],
      [-edge, 88],
      [-edge, 52],
    ]),
    STEEL,
  );
  b.solid('0 0,5.5 4,6.5 20,4 36!,-4 36!,-6.5 20,-5.5 4', paint);
  b.flat(rect(-4.4, 35, 8.8, 5), METALS.brass(0.7));
};

const mallet: Tool = (b, paint) => {
  b.solid(rect(-4, 0, 8, 92), LARCH);
  b.solid('-22 58!,22 58!,26 86!,0 89,-26 86!', paint, { depth: 9 });
  for (const x of [-18, 18]) b.line(segment(x, 58, x * 1.14, 87), 3, METALS.brass(0.75));
};

const axe: Tool = (b, paint) => {
  b.solid(ribbon('0 0,2 40,-2 80,3 112', 8), paint);
  b.solid('-9 4!,8 5,32 -4!,36 14,30 36!,18 22,-9 20!', STEEL);
};

const brace: Tool = (b, paint) => {
  metalRod(b, '0 8,0 26,20 32,21 58,0 66,0 82', 5, STEEL);
  b.line(
    times(20, (i, t): Point => [sin(i * 1.6) * 1.6, 82 + t * 28]),
    2.6,
    STEEL(0.8),
  );
  b.solid(oval(0, 5, 12, 7), paint);
  b.solid(oval(22, 45, 7, 12), paint);
};

const square: Tool = (b, paint) => {
  b.solid(rect(-6, 0, 11, 84), STEEL);
  times(12, (i) => b.line(segment(-6, 18 + i * 5.4, i % 2 ? -2 : 1, 18 + i * 5.4), 0.7));
  b.solid(rect(-8, 0, 46, 13), paint);
  for (const x of [-2, 6]) b.dot(x, 6.5, 1.8, METALS.brass(0.85));
};

const cramp: Tool = (b, paint) => {
  metalRod(b, '-8 26,-8 68', 4, STEEL);
  metalRod(b, '-19 68,3 66', 3.4, STEEL);
  b.solid(ribbon('-14 4,8 3,17 12,17 38,8 47,-14 46', 9), paint);
};

const smoothingPlane: Tool = (b, paint) => {
  b.solid(poly('-6 -22,-24 -58,-14 -62,8 -22'), STEEL);
  b.solid('-50 -22!,-48 -40,-56 -52!,-38 -52,-30 -22!', LARCH);
  b.solid('34 -22!,32 -36,40 -45,48 -36,45 -22!', LARCH);
  b.paint(poly('-60 -18,-54 -28,54 -28,60 -18'), b.lit(paint, 0.35));
  b.solid(rect(-60, -18, 120, 24), paint, { depth: 6, flow: 0 });
  b.flat(rect(-60, 4, 120, 4), METALS.brass(0.7));
  b.dot(0, -7, 3.4, METALS.brass(0.85));
};

function setOut(b: Brush, tool: Tool, paint: Colour, [x, y]: Point, scale = 1, angle = 0) {
  b.recolour(
    () => '#281830',
    () => b.at(x - 2, y + 3, scale, angle, () => tool(b, paint)),
  );
  b.at(x, y, scale, angle, () => tool(b, paint));
}

function whiteLine(b: Brush, top: number, foot: number, from: number, to = from) {
  const stripe = ribbon(
    times(30, (_, t): Point => [MIDDLE, lerp(top, foot, t)]),
    (t) => lerp(from, to, t),
  );
  b.paint(rough(stripe, 0.9, 12), '#fffaf0', { flow: PI / 2, edge: 0, vary: 0.08 });
}

/** A corkscrew of larch: its far turns first, in shade. */
function shaving(b: Brush, x: number, y: number, radius: number, tone = 0.7) {
  const halfTurns = b.pick([3, 4, 5, 7]);
  const pitch = b.random(0.2, 0.3);
  b.at(x, y, radius, b.random(TAU), () => {
    for (const face of [0, 1])
      for (let half = face; half < halfTurns; half += 2) {
        const edge = times(9, (_, t): Point => {
          const turn = (half + t) * PI;
          return [turn * pitch + 0.55 * sin(turn) - 2, cos(turn) * (1 - turn * 0.018)];
        });
        const band = [...edge, ...move(edge, 0.75, 0).reverse()];
        b.fill(band, SHAVING(tone + (face ? 0.2 : -0.26)));
        b.key(band, 0.6 / radius, SHAVING(0));
      }
  });
}

function drift(b: Brush, heap: ShapeLike, radius: number) {
  const { tone } = b.solid(heap, (level: number) => SHAVING(level * 0.5), { edge: 0 });
  for (const [x, y] of b.scatter(heap, radius * 2.4, radius * 1.4))
    shaving(b, x, y, radius * b.random(0.7, 1.25), 0.62 + 0.25 * tone(x, y) + b.jitter(0.14));
}

function swallow(b: Brush, x: number, y: number, scale: number, angle: number) {
  b.at(x, y, scale, angle, () => {
    b.solid('8 -2!,2 -20,-24 -36!,-10 -16,-8 0!', '#2c4ca0');
    b.solid('26 0!,18 -6,0 -5,-16 -1,-46 -6!,-24 3!,-44 13!,-14 6,4 9,18 5', '#24388c');
    b.fill('14 2,0 2,-16 5!,3 9', '#fff0d8');
    b.fill(oval(18, 2.4, 4.5, 3), '#e05030');
    b.solid('9 0!,6 18,-18 36!,-6 16,-6 1!', '#3860c0');
    b.dot(19, -2, 1, '#fff');
  });
}

const sunbeams: Field = (x, y) => {
  const angle = atan2(y - SUN[1], x - SUN[0]);
  return (
    step(-0.1, 0.5, sin(angle * 17 + 1)) *
    step(0.85, 0.45, abs(angle - 1.72)) *
    step(760, 160, hypot(x - SUN[0], y - SUN[1])) *
    step(150, 290, y)
  );
};

export default scene(
  { colour: '#ffe8a8', shade: '#58346c', ink: '#201428', from: -1.15 },
  {
    tarredGable(b) {
      const tar = ramp('#48203c #341c38 #241c3c #1c2450 #1c4470');
      times(22, (i, t) =>
        wood(b, rect(i * 35.6 - 8, -8, 35.6, 600), b.lit(tar(t), b.random(-0.1, 0.1)), { angle: PI / 2 }),
      );
    },
    fanlight(b) {
      const glass = arc(MIDDLE, 152, 158, 124, PI, TAU);
      b.clip(glass, () => {
        sky(b, rect(220, 20, 330, 140), ramp('#4ca0d8 #a8dce0 #fff0b8'), { sun: SUN });
        sun(b, ...SUN, 19);
        streak(b, 310, 78, 130, 12, '#fff8e8', '#ffe0a0');
        b.solid('220 156!,240 116,300 98,360 122,420 156!', '#9478b8', { edge: 0 });
        b.solid('220 156!,280 134,380 136,470 126,550 134!,550 156!', '#84bc50', { edge: 0 });
      });
      for (const [side, paint] of HALVES)
        b.at(MIDDLE, 152, side, 0, () => {
          for (const turn of [-0.5, -1.05])
            b.solid(ribbon(segment(cos(turn) * 56, sin(turn) * 44, cos(turn) * 158, sin(turn) * 124), 5), paint);
          b.solid(ribbon(arc(0, 0, 56, 44, -PI / 2, 0), 5), paint);
          b.solid(ribbon(arc(0, 0, 162, 128, -PI / 2, 0), 15), paint);
        });
    },
    roof(b) {
      for (const [side] of HALVES)
        b.at(MIDDLE, 0, side, 0, () => {
          const slope = poly('96 -8,394 -8,394 166');
          b.clip(slope, () =>
            b.at(96, -8, 1, 0.53, () =>
              times(7, (row) => {
                times(13, (i) =>
                  b.solid(
                    rect(i * 28 - (row % 2) * 14, -row * 24 - 26, 28, 24),
                    mix('#e07038', b.pick(['#f8b060', '#84304c']), b.random(0.6)),
                    { depth: 8 },
                  ),
                );
                if (row % 2 === 0) wood(b, rect(0, -row * 24 - 6, 360, 11), '#8c5030');
              }),
            ),
          );
          wood(b, ribbon(segment(250, 84, 204, 156), 15), '#b87438', { angle: 2.1 });
          wood(b, ribbon(segment(80, -14, 400, 172), 24), '#c88440', { angle: 0.53 });
        });
    },
    swallows(b) {
      for (const [x, lean] of [
        [88, -0.3],
        [104, 0.1],
        [120, 0.5],
      ] as const)
        b.at(x, 126, 1, lean, () => {
          b.solid(oval(0, -2, 8.5, 11), '#5078d0');
          b.fill(oval(0, 4, 5.5), '#f8d0a8');
          b.flat(oval(0, -3, 4.6, 2.6), '#ffc050');
          for (const eye of [-4, 4]) b.flat(oval(eye, -8, 1.7), '#fff', 1);
        });
      b.solid('74 130!,104 133,134 130!,124 152!,84 152!', '#b08858', { vary: 0.6, flow: 0, loose: true });
      times(16, () => b.flick(b.random(70, 120), b.random(130, 146), b.jitter(0.4), 20, 1.5, SHAVING(0.8)));
      swallow(b, 196, 84, -0.95, -0.4);
      swallow(b, 650, 70, -1, 0.1);
    },
    floor(b) {
      const boards = plane('-8 560,-420 830,1188 830,776 560');
      planks(b, boards, 22, '#a06038', { joints: true, nails: false });
      b.shade(
        rect(-8, 500, 784, 330),
        (x, y) => max(0.8 * near(MIDDLE, 560, 900, 46)(x, y), near(370, 670, 230, 75)(x, y)),
        { flow: 0 },
      );
      whiteLine(b, -8, 560, 9);
    },
    toolRacks(b) {
      for (const [side, paint] of HALVES) {
        const across = (reach: number) => MIDDLE + side * reach;
        wood(b, ribbon(segment(across(40), 302, across(394), 302), 10), paint, { knots: 0 });
        times(5, (i) => setOut(b, chisel, paint, [across(46 + i * 15), 288], 0.62 + i * 0.05));
        const rack = side < 0 ? [cramp, square, axe, brace, cramp, saw] : [cramp, square, axe, brace, saw, mallet];
        rack.forEach((tool, i) => setOut(b, tool, paint, [across(146 + i * 42), 296], -side * 0.92, b.jitter(0.04)));
      }
      times(5, (i) => rope(b, arc(738 + b.jitter(4), 470 + i * 2, 16 + i, 44 + i * 2, -PI / 2, PI * 1.5), 4.5));
      b.solid(oval(738, 428, 7), BLUE);
    },
    spoons(b) {
      b.shade(rect(-8, 180, 784, 40), (_, y) => step(220, 180, y));
      wood(b, rect(-8, 150, 784, 36), '#a86430', { knots: 5 });
      whiteLine(b, 149, 187, 12);
      for (const [side, paint] of HALVES)
        times(10, (i) =>
          woodenSpoon(b, MIDDLE + side * (31 + i * 36.6), 168, b.random(100, 113), paint, b.jitter(0.05)),
        );
    },
    morning(b) {
      b.blend('screen', () => b.wash(SHEET, (x, y) => fade('#f89040', sunbeams(x, y) * 0.5)));
      b.carve(rect(0, 190, 768, 500), {
        flow: rays(...SUN),
        gap: 5,
        length: 90,
        colour: '#ffd080',
        alpha: 0.45,
        width: (x, y) => sunbeams(x, y) * 0.26,
      });
    },
    stocks(b) {
      const pool = near(MIDDLE, 740, 260, 60);
      b.shine(
        rect(-8, 600, 784, 200),
        (x, y) => 1.2 * pool(x, y) * step(-0.6, -0.3, sin(atan2(y - 440, x - SUN[0]) * 19)),
        '#ffd070',
      );
      for (const [x, y, size] of b.recede(rect(120, 572, 540, 210), [3, 7], [8, 4])) {
        b.shadow(oval(x - 1, y + size * 0.7, size * 2.6, size * 0.8), 0.45);
        b.at(x, y, [1, 0.65], 0, () => shaving(b, 0, 0, size, b.random(0.3, 0.7)));
      }
      whiteLine(b, 560, 800, 9, 19);
      for (const y of [1, -3.3])
        block(
          b,
          SHED,
          [
            [-1.2, 1.2],
            [y - 0.3, y + 0.3],
            [0, 0.55],
          ],
          '#9c5834',
        ).draw();
      whiteLine(b, 680, 750, 15, 17);
      b.shade(oval(MIDDLE - 8, 748, 92, 12), 0.6, { flow: 0 });
      for (const [side, paint] of HALVES)
        rod(
          b,
          SHED,
          [
            [side * 2.7, -3.6, 0],
            [side * 2, -2, 2.6],
          ],
          0.24,
          paint,
        ).draw();
    },
    boat(b) {
      b.withLight({ shade: '#84302c' }, () => {
        const slip = view({ at: [MIDDLE, 628], scale: 50, pitch: 12, yaw: 90, distance: 30 });
        const { plank } = clinkerBoat(
          b,
          slip,
          { length: 14, beam: 7.8, freeboard: 3.7, colour: '#ffbc50', inside: '#f0b460' },
          { dry: true, planked: 6 },
        );
        for (const [side, paint] of HALVES) {
          const edge = times(30, (_, t) => slip.point(...plank(side, lerp(0.56, 1, t), 0.75)));
          const bow = [...edge, ...times(12, (_, t) => slip.point(...plank(side, lerp(1, 0.62, t ** 0.8), t * 0.5)))];
          b.shade(bow, (x, y) => step(540, 740, y + abs(x - MIDDLE) * 0.6) * (side < 0 ? 0.5 : 0.28), {
            flow: -side * 0.4,
          });
          rod(
            b,
            slip,
            times(40, (_, t) => plank(side * 1.01, lerp(0.45, 1, t), 0.97)),
            0.15,
            paint,
          ).draw();
          for (const u of [0.72, 0.83, 0.92])
            setOut(b, cramp, paint, slip.point(...plank(side, u, 0.775)), side * 0.52);
        }
        const [[, head], [, heel]] = [slip.point(...plank(1, 1, 1.18)), slip.point(...plank(1, 1, 0))];
        b.solid(
          poly([
            [MIDDLE, head - 16],
            [MIDDLE + 18, head],
            [MIDDLE + 12, heel + 4],
            [MIDDLE - 12, heel + 4],
            [MIDDLE - 18, head],
          ]),
          '#c06828',
        );
        for (const [side] of HALVES)
          times(14, (_, t) =>
            b.dot(MIDDLE + side * lerp(12, 9.4, t), lerp(head + 14, heel - 8, t), 1.7, METALS.brass(0.9)),
          );
        whiteLine(b, head - 16, heel + 4, 11, 13);
      });
    },
    drifts(b) {
      drift(b, '-20 640,50 620,150 690,260 740,340 800!,-20 800!', 7.5);
      drift(b, '790 630,710 640,610 700,510 746,430 800!,790 800!', 7.5);
    },
    erland(b) {
      b.shadow(oval(120, 776, 100, 16), 0.55);
      b.solid('6 640!,88 640!,92 772!,46 782,0 772!', '#7c4428', { flow: PI / 2, vary: 0.4 });
      b.carve(rect(2, 646, 88, 130), {
        flow: (x, y) => PI / 2 + 0.3 * noise(x, y, 18, 30),
        gap: 8,
        length: 60,
        width: 0.4,
        colour: '#381c20',
      });
      times(5, (i) => b.flat(oval(47, 640, 42 - i * 8, 12 - i * 2.3), SHAVING(0.7 - (i % 2) * 0.16), 0.5));
      wood(b, '8 634!,14 618!,60 620,84 598!,96 608!,70 638', LARCH);
      figure(b, CAST.erland, {
        at: [158, 778],
        size: 375,
        pose: 'work-at-bench',
        facing: -42,
        expression: 'stern',
        adjust: { lean: 8, curl: 6 },
        head: { nod: -6, turn: 8 },
        leftFoot: [196, 776],
        rightFoot: [118, 768],
        leftHand: [72, 578],
        rightHand: [36, 500],
        inFront: 'hands',
        between: ({ leftHand, rightHand }) => {
          b.at(leftHand[0] + 4, leftHand[1] - 20, 0.8, 0.2, () => chisel(b, RED));
          b.at(...polar(...rightHand, 1.85, 14), 0.95, 3.42, () => mallet(b, RED));
        },
      });
    },
    fergus(b) {
      b.shadow(oval(650, 776, 100, 14), 0.55);
      figure(b, CAST.fergus, {
        at: [618, 778],
        size: 375,
        pose: 'work-at-bench',
        facing: 40,
        expression: 'talk',
        adjust: { lean: 8, curl: 2 },
        head: { nod: -16, turn: -22 },
        rightHand: [660, 618],
        leftHand: { to: [694, 520], grip: 'open', palm: 'up' },
        inFront: 'hands',
        between: ({ rightHand }) => {
          for (const leg of ['690 690,668 786', '700 690,722 786', '756 680,742 770']) b.solid(ribbon(leg, 11), BLUE);
          b.solid(rect(676, 732, 40, 8), BLUE);
          wood(b, poly('640 690,652 668,780 650,780 684'), '#f8cc80', { angle: -0.1 });
          wood(b, poly('640 690,780 684,780 693,640 699'), '#c88038', { knots: 0 });
          b.at(rightHand[0] - 6, rightHand[1] - 10, -1, -0.55, () => saw(b, BLUE));
        },
      });
    },
    bench(b) {
      b.shade(rect(-8, BENCH - 26, 784, 30), (_, y) => step(BENCH - 26, BENCH, y) * 0.7);
      for (const [side, paint] of HALVES)
        b.at(MIDDLE, BENCH, side, 0, () =>
          planks(b, plane('0 0,394 0,394 180,0 180'), 4, mix(side < 0 ? '#301430' : '#101c58', paint, 0.2), {
            nails: false,
            worn: 0.15,
          }),
        );
      b.shine(rect(-8, BENCH, 784, 180), near(MIDDLE, 780, 260, 50), '#ffb860');
      b.line(segment(-8, BENCH, 776, BENCH), 3, '#f8c878');
      whiteLine(b, BENCH - 2, 968, 21, 27);
    },
    erlandsThings(b) {
      const napkin = shape('-10 880!,70 862,132 868!,150 920,156 968!,-10 968!');
      b.shadow(move(napkin, 3, 5));
      patterned(b, napkin, gingham(RED, 11), 0.15);
      b.shade(napkin, (x, y) => 0.2 + 0.25 * sin((x - y * 0.4) / 9));
      b.key(napkin);
      b.shadow(oval(62, 926, 56, 28), 0.5);
      const bannock = shape('14 912,34 886,76 880,104 890!,94 898!,98 907!,108 908!,118 916!,100 938,48 942');
      b.solid(bannock, ramp('#7c4020 #c88840 #f4d090'));
      for (const score of ['28 900,62 908,98 926', '76 886,62 908,46 934']) b.cut(score, 4, '#fff0c8');
      for (const [x, y] of b.scatter(oval(60, 912, 38, 22), 13)) b.dot(x, y, 2, '#542028');
      setOut(b, smoothingPlane, RED, [100, 842], 1.25, -0.06);
      setOut(b, chisel, RED, [168, 944], 1.6, -1.72);
      mug(b, 232, 884, -72, { colour: RED, accent: '#fff4e0', pattern: 'spots' });
    },
    fergussThings(b) {
      setOut(b, brace, BLUE, [752, 812], 1.45, 1.36);
      mug(b, 556, 888, 52, { colour: '#fff4e0', accent: '#3888d0', pattern: 'bands' });
      setOut(b, smoothingPlane, BLUE, [682, 936], -1.15, -0.08);
      setOut(b, square, BLUE, [590, 912], 1.3, 1.4);
      for (const [x, y] of b.scatter(oval(540, 812, 50, 12), 14, 9))
        b.at(x, y, 1, b.random(TAU), () => {
          b.flat(poly('-11 -1.6,11 0,-11 1.6'), METALS.copper(0.8), 0.5);
          b.flat(oval(-11, 0, 1.6, 3.6), METALS.copper(0.7), 0.5);
        });
    },
    curls(b) {
      for (const [x, y, radius] of [
        [128, 786, 11],
        [196, 812, 9],
        [292, 902, 9],
        [176, 900, 8],
        [640, 872, 10],
        [462, 940, 8],
        [750, 876, 8],
        [20, 800, 8],
      ] as const)
        shaving(b, x, y, radius);
    },
    kettle(b) {
      b.at(MIDDLE, 922, 1, 0, () => {
        const body = shape('-58 -4!,0 8,58 -4!,66 -36,54 -78,30 -96!,-30 -96!,-54 -78,-66 -36');
        b.shadow(oval(-16, 4, 84, 20), 0.6);
        metalRod(b, '-46 -84,-84 -102,-108 -76,-98 -38,-62 -24', 8, METALS.brass);
        b.solid(ribbon('-88 -101,-108 -76,-100 -42', 15), RED);
        b.solid('58 -20!,86 -36,96 -74,118 -98!,102 -104!,80 -82,72 -58,56 -54!', METALS.copper);
        b.solid(poly('94 -101,104 -110,123 -100,111 -87'), BLUE);
        b.solid(body, METALS.copper);
        for (const [x, y] of b.scatter(oval(0, -44, 54, 40), 10))
          b.cut(arc(x, y, 3.4, 2.6, 0, PI), 1.2, METALS.copper(0.72 + x / 200), 0.7);
        b.cut('34 -82,50 -60,54 -30', 8, '#fff0d0', 0.9);
        b.line('-61 -14,0 -2,61 -14', 3, METALS.brass(0.7));
        b.solid('-34 -94!,-20 -110,20 -110,34 -94!,0 -87', METALS.copper);
        b.solid(oval(0, -118, 14, 10), METALS.brass);
        const stripe = shape('-7 -128!,7 -128!,8 -110!,10 -90,13 -44,11 8!,-11 8!,-13 -44,-10 -90,-8 -110!');
        b.paint(stripe, (_, y) => b.lit('#fffaf0', -0.3 * step(-30, 8, y)), { flow: PI / 2, edge: 0, vary: 0.06 });
        for (const y of [-109, -87, 8]) b.line(arc(0, y - 2, 12, 2, 0, PI), 1.2);
        steam(b, 116, -106, 80, { lean: 0.2 });
        b.detail('divided-kettle', rect(-118, -132, 244, 144));
      });
    },
  },
);
