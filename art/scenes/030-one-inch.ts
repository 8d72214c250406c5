import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, PI, sin, TAU, times } from '../medium/maths';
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
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { bloom } from '../motifs/wild-flowers';

const GROUND = ramp('#0c1048 #141c74 #1c309c #2c4cb8');
const GREEN = ramp('#0c3c3c #1c7048 #4ca048 #a0cc58 #e4f098');
const SEA_GREEN = ramp('#104050 #247c70 #58b090 #b0e0b8');
const GOLD = ramp('#a04c14 #e89414 #fcc828 #ffe870 #fffac8');
const PINK = ramp('#801450 #cc3078 #f468a0 #ffa8c8 #ffe8f0');
const MAUVE = ramp('#581868 #a03ca0 #d880cc #f4c4ec #fff4fc');
const WHITE = ramp('#8880c0 #d0c8e8 #fff8f0 #ffffff');
const PAPER = '#fcf0d4';

function stem(b: Brush, course: ShapeLike, width: number, tones = GREEN) {
  b.line(course, width + 2, b.ink);
  b.line(course, width, tones(0.45));
  b.line(course, width * 0.35, tones(0.8));
}

/** A long parallel-veined leaf. Returns its outline. */
function blade(b: Brush, course: string, width: number, tones: Ramp): Shape {
  const rib = curve(course);
  const girth = (t: number) => width * abs(sin(PI * lerp(0.14, 1, t))) ** 0.75;
  const outline = ribbon(rib, girth);
  b.shadow(move(outline, 4, 5), 0.45);
  b.paint(outline, (x, y) => tones(0.58 + 0.2 * noise(x, y, 90)), { flow: heading(rib, 0.5), length: 40 });
  b.fill([...outline.slice(0, rib.length), ...[...rib].reverse()], tones(0.15), 0.45);
  for (const share of [0.35, 0.68])
    b.key(
      ribbon(rib, (t) => girth(t) * share),
      0.7,
      tones(0.9),
      0.6,
    );
  b.cut(rib, 2.2, tones(0.95));
  return outline;
}

/** A petal that springs from 0, 0 and pales towards `reach`. */
function petal(b: Brush, outline: ShapeLike, reach: number, tones: Ramp) {
  const lift = b.jitter(0.07);
  const form = b.form(outline);
  const tone = (x: number, y: number) => 0.26 + lift + (0.42 * hypot(x, y)) / reach + 0.2 * form.tone(x, y);
  const pleat = (x: number, y: number) => noise(atan2(y, x) * 9, hypot(x, y) / reach);
  b.shadow(move(outline, 0, 3 / b.scale), 0.3);
  b.paint(outline, (x, y) => tones(tone(x, y) + 0.08 * pleat(x, y)), {
    flow: rays(0, 0),
    gap: 2 / b.scale,
    vary: 0.06,
    edge: 0,
  });
  b.carve(outline, {
    flow: rays(0, 0),
    gap: 3.4 / b.scale,
    colour: (x, y) => tones(tone(x, y) + (pleat(x, y) > 0 ? 0.26 : -0.2)),
    width: 0.3,
  });
  b.key(outline, b.hairline, tones(0));
}

function whorl(b: Brush, [x, y]: Point, radius: number, drawPetal: () => void) {
  b.at(x, y, [radius / 50, (radius / 50) * b.random(0.8, 1)], b.random(TAU), () => {
    times(5, (i) => b.at(0, 0, b.random(0.94, 1.05), (i * TAU) / 5 + b.jitter(0.07), drawPetal));
    times(10, (i) => b.flick(0, 0, (i * TAU) / 10, 13, 4.4, '#fff4f0'));
    b.dot(0, 0, 4, GREEN(0.3));
  });
}

function calyx(b: Brush, [x, y]: Point, angle: number, length: number, colour: Colour, tip: Colour) {
  b.at(x, y, length / 40, angle, () => {
    for (const fan of [-0.5, 0.5, 0]) b.flick(30, 0, fan, 20, 9, tip);
    b.solid('0 0,10 -11,26 -10,37 -5!,37 5!,26 10,10 11', colour);
    for (const side of [-8, -3, 3, 8])
      b.cut(
        [
          [1, 0],
          [17, side],
          [37, side / 2],
        ],
        1.2,
        '#681c48',
      );
  });
}

/** A side stalk from a point on a main stem, arching out to a flower. */
const branch = (from: Point, to: Point) => curve([from, [lerp(from[0], to[0], 0.62), lerp(from[1], to[1], 0.42)], to]);

function flagFlower(b: Brush, x: number, y: number, size: number, lean: number) {
  b.at(x, y, size / 100, lean, () => {
    b.solid('0 -6,14 30,8 80,0 96!,-10 70,-14 30', GREEN);
    for (const angle of [-0.5, 0.5, 0])
      b.at(0, 0, 1, angle, () => petal(b, '0 0!,-8 -30,-15 -56,0 -82!,14 -58,8 -30', 70, GOLD));
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => {
        const fall = rough(shape('0 0!,30 -22,68 -26,100 -2,110 38,96 72!,68 56,52 24,30 8'), 2, 12);
        petal(b, fall, 110, GOLD);
        times(7, (_, t) => b.flick(52, -6, lerp(0, 1.1, t), 44, 1.6, '#8c3c18', 0.3));
        petal(b, '0 0!,16 -26,44 -40,62 -50!,58 -36!,68 -32!,50 -18,24 -6', 54, GOLD);
      });
    petal(b, rough(shape('0 -4!,18 14,42 44,42 82,20 108,0 120!,-22 106,-42 80,-42 44,-18 14'), 2, 12), 110, GOLD);
    b.fill('0 20,20 46,14 70,0 78,-14 70,-20 46', '#f89c14', 0.8);
    times(11, (_, t) => b.flick(0, 26, lerp(0.85, 2.29, t), 42 + 22 * sin(t * PI), 1.8, '#782c18', (0.5 - t) * 0.4));
    petal(b, '0 -10!,14 4,18 30!,8 26!,0 34!,-8 26!,-18 30!,-14 4', 26, GOLD);
  });
}

function orchidFloret(b: Brush, x: number, y: number, size: number, lean: number) {
  b.at(x, y, size / 30, lean, () => {
    for (const side of [-1, 1]) b.at(0, 0, side, 0, () => petal(b, '0 0!,10 -14,27 -17!,18 -3', 30, MAUVE));
    petal(b, '0 -2!,16 2,25 16,18 27,8 23!,0 35!,-8 23!,-18 27,-25 16,-16 2', 20, MAUVE);
    petal(b, '-9 2!,-9 -10,0 -19!,9 -10,9 2!,0 -4', 30, MAUVE);
    b.dot(0, 1, 3.6, MAUVE(0));
    for (const side of [-1, 1]) {
      b.cut(
        [
          [side * 3, 5],
          [side * 13, 11],
          [side * 5, 19],
        ],
        2,
        PINK(0.1),
      );
      for (const [u, v] of points('18 14,15 21,5 11,2 24')) b.dot(side * u, v, 1.3, PINK(0.1));
    }
  });
}

function slipper(b: Brush, [x, y]: Point, size: number, angle: number, flushed: boolean) {
  b.at(x, y, [size / 50, (cos(angle) < 0 ? -size : size) / 50], angle, () => {
    petal(b, '8 0!,14 -18,26 -34,42 -32,46 -18,36 -2', 44, flushed ? ramp('#801c18 #d83820 #f87820 #ffb838') : GOLD);
    times(4, (i) => b.flick(18, -4, -1.2 + i * 0.2, 22, 1, '#b83018'));
    b.solid('8 0!,26 -8,46 -8,56 -8!,50 7,30 12', (tone: number) => GOLD(0.15 + tone * 0.75), { edge: 0.8 });
    b.flat('0 0!,8 -6,17 -7!,13 0!,18 7!,8 6', GREEN(0.6));
  });
}

function eyebrightFlower(b: Brush, x: number, y: number, size: number) {
  b.at(x, y, size / 30, b.jitter(0.4), () => {
    petal(b, '-8 2!,-18 -12,-11 -23,0 -18!,11 -23,18 -12,8 2!', 20, MAUVE);
    for (const angle of [-0.95, 0.95, 0])
      b.at(0, 0, 1, angle, () => {
        petal(b, '-5 0!,-10 18,-12 31,-5 34,0 27!,5 34,12 31,10 18,5 0!', 22, WHITE);
        for (const fan of [-0.22, 0, 0.22]) b.flick(0, 3, PI / 2 + fan, 20, 1.1, '#7030a0');
      });
    b.fill(oval(0, 11, 6, 7), '#fcbc18');
    b.dot(0, -1, 4, '#481860');
  });
}

function sundewLeaf(b: Brush, root: Point, tip: Point, length: number) {
  const stalk = curve([root, [lerp(root[0], tip[0], 0.4), lerp(root[1], tip[1], 0.62)], tip]);
  stem(b, stalk, 5, ramp('#681828 #c86040 #e8d070'));
  b.at(...tip, length / 60, heading(stalk, 1), () => {
    const spoon = shape('-8 -2!,12 -7,36 -17,54 -12,60 0,54 12,36 17,12 7,-8 2!');
    const middle = near(32, 0, 26, 11);
    b.paint(spoon, (x, y) => mix('#d83040', '#d8e068', middle(x, y) * 1.2), { flow: rays(-8, 0), edge: 0.6 });
    const bristle = (foot: Point, reach: number) => {
      const angle = atan2(foot[1], foot[0] - 26);
      const bend = -sin(angle) * 0.4;
      b.flick(...foot, angle, reach, 1.6, '#f84850', bend);
      b.dot(...polar(...foot, angle + bend, reach), 1.15, '#ffe8ec');
    };
    times(52, (_, t) => bristle(along(spoon, lerp(0.13, 0.85, t)), b.random(7, 15)));
    for (const foot of b.scatter(oval(36, 0, 20, 12), 6)) bristle(foot, 5);
  });
}

function bumblebee(b: Brush, x: number, y: number, length: number, angle: number) {
  b.glow(x, y, length * 1.1, '#78b8ff', 0.95);
  b.at(x, y, length / 60, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, [1, side], 0, () =>
        ['14 8,22 19!,30 21', '6 10,4 24!,-2 29', '-2 10,-16 24!,-27 26', '27 2,35 6!,41 13'].forEach((limb) =>
          b.line(limb, 2),
        ),
      );
    const band = (u: number) => (u < -21 ? '#fff4e0' : (u > -11 && u < -2) || u > 14 ? '#fcb818' : '#302030');
    b.solid(oval(25, 0, 6, 8), '#383040');
    for (const part of [oval(-13, 0, 19, 15), oval(10, 0, 12, 13)])
      b.coat(part, (u, _, tone) => b.lit(band(u), tone * 0.35), { flow: rays(14, 0), length: 6, gap: 1.3, edge: 0.4 });
    for (const side of [-1, 1])
      b.at(8, side * 7, [1, side], 0, () => {
        const wing = '0 0!,-4 18,-20 34,-29 30,-22 14';
        b.fill(wing, '#e0f0ff', 0.7);
        b.key(wing, 0.8);
        for (const vein of [2, 2.25, 2.45]) b.flick(0, 0, vein, 34, 0.8, '#604858');
      });
  });
}

function moth(b: Brush, [x, y]: Point, span: number, angle: number, fur: Colour, drawWings: () => void) {
  b.glow(x, y, span * 0.8, '#78b8ff', 0.9);
  for (const side of [-1, 1])
    b.at(x, y, (side * span) / 100, angle, () => {
      b.seeded('a matching pair', drawWings);
      b.flick(1, -14, -1.3, 22, 1.8, PAPER, 0.6);
    });
  b.at(x, y, span / 100, angle, () => {
    b.solid(oval(0, 12, 5.5, 17), fur);
    times(4, (i) => b.cut(segment(-5, 8 + i * 5, 5, 8 + i * 5), 2.2));
    b.coat(oval(0, -7, 6, 9), (_x, _y, tone) => b.lit(fur, tone * 0.4 - 0.4), { length: 5, edge: 0.4 });
  });
}

function snail(b: Brush, x: number, y: number, size: number, angle: number, colour: Colour) {
  b.at(x, y, size / 100, angle, () => {
    for (const [u, v] of points('62 -42,46 -46')) {
      b.line(
        [
          [44, -16],
          [u, v],
        ],
        3,
        '#e8d0a8',
      );
      b.flat(oval(u, v, 2.8), '#584048');
    }
    b.solid('-58 2!,-24 -12,20 -14,40 -24,53 -18,50 -4,30 3', '#e0c49c', { length: 4, vary: 0.3 });
    b.solid(oval(-6, -34, 34, 30), colour, { flow: rings(-8, -34) });
    const spiral = (out: number) =>
      times(80, (_, t): Point => [
        -8 + cos(0.8 - t * 15) * out * (1 - t) ** 1.4,
        -34 + sin(0.8 - t * 15) * out * 0.9 * (1 - t) ** 1.4,
      ]);
    b.fill(
      ribbon(spiral(30), (t) => 6 - t * 5),
      '#782c20',
    );
    b.line(spiral(36), 1.3);
    b.cut(arc(-6, -34, 27, 24, 3.5, 4.6), 3.4, '#ffffff', 0.8);
  });
}

function label(b: Brush, name: string, x: number, y: number, angle: number) {
  const width = name.length * 8.2 + 20;
  b.at(x, y, 1, angle, () => {
    const slip = rough(rect(-width / 2, -14, width, 28), 0.8, 12);
    b.shadow(move(slip, 3, 4), 0.6);
    b.paint(slip, PAPER, { flow: 0, vary: 0.05 });
    b.key(rect(-width / 2 + 3, -11, width - 6, 22), 0.7, '#c84838');
    write(b, name, 0, 5, 18, { align: 'centre', fit: width - 14 });
  });
}

export default scene(
  { colour: '#fff4d0', shade: '#282878', ink: '#10103c', from: -2.2 },
  {
    ultramarine(b) {
      b.paint(SHEET, (x, y) => GROUND(0.45 + 0.4 * noise(x, y, 220)), {
        flow: rings(384, 490),
        length: 40,
        vary: 0.08,
        edge: 0,
      });
      for (const [x, y] of b.scatter(SHEET, 96)) {
        const [start, hand] = [b.random(TAU), b.pick([-1, 1])];
        const frond = times(40, (_, t) => polar(x, y, start + hand * t * 5, 62 * (1 - t * 0.8)));
        const colour = b.pick(['#2850b8', '#1c6098', '#3848b0']);
        b.cut(frond, 2.4, colour);
        times(13, (_, t) =>
          [-0.9, 0.9].forEach((side) =>
            b.flick(...along(frond, t), heading(frond, t) + side, 20 - t * 12, 6 - t * 3, colour, 0.2),
          ),
        );
      }
    },
    smallFry(b) {
      for (const [x, y] of b.scatter(SHEET, 74)) {
        const sprig = branch([x + b.jitter(40), y + 64], [x, y]);
        b.cut(sprig, 2.6, SEA_GREEN(0.55));
        times(4, (i, t) =>
          leaf(
            b,
            ...along(sprig, 0.15 + t * 0.5),
            heading(sprig, 0.4) + (i % 2 ? 0.8 : -0.8),
            22,
            SEA_GREEN(b.random(0.3, 0.6)),
          ),
        );
        bloom(b, b.pick(['squill', 'squill', 'daisy', 'harebell'] as const), x, y, b.random(9, 13));
      }
    },
    oxeyes(b) {
      for (const [x, y, radius] of [
        [236, 44, 30],
        [446, 40, 27],
        [24, 752, 24],
        [744, 462, 22],
        [548, 30, 20],
      ] as const) {
        stem(b, branch([x + (x < 384 ? 36 : -36), y + 110], [x, y]), 2.4, SEA_GREEN);
        flower(b, x, y, radius, ['#fffaf0', '#f8b820'], { petals: 17, edge: 0.7, tilt: 0.85 });
      }
    },
    yellowFlag(b) {
      for (const course of [
        '380 930,280 540,200 280,176 30',
        '400 930,440 520,500 260,490 14',
        '390 930,490 600,540 420,560 330',
      ])
        blade(b, course, 42, SEA_GREEN);
      for (const course of ['380 930,310 560,262 350,190 240,130 220', '380 930,270 680,150 600,10 630'])
        blade(b, course, 34, GREEN);
      stem(b, '394 930,372 520,352 330,340 180', 11);
      const undergrowth = near(396, 850, 130, 190);
      b.wash(rect(180, 560, 440, 410), (x, y) => fade(GROUND(0.1), undergrowth(x, y) * 1.1 - 0.15));
      stem(b, '366 460,410 390,440 330', 8);
      flagFlower(b, 338, 128, 132, -0.06);
      flagFlower(b, 440, 316, 68, 0.3);
    },
    redCampion(b) {
      const main = curve('200 700,120 560,96 400,110 250,80 90');
      const wine = ramp('#481838 #903c50 #d88878');
      const heads = points('76 66,156 150,40 170,116 250,40 318,196 330,122 384');
      stem(b, main, 6, wine);
      for (const t of [0.16, 0.3, 0.42])
        for (const side of [-1, 1])
          leaf(b, ...along(main, t), heading(main, t) + side * 0.95, 104 - t * 70, GREEN(0.55), { edge: 1 });
      for (const head of heads) stem(b, branch(along(main, (640 - head[1]) / 640), head), 3, wine);
      for (const bud of points('138 60,26 110,170 236,30 410')) {
        const twig = branch(along(main, (650 - bud[1]) / 640), bud);
        stem(b, twig, 2.4, wine);
        calyx(b, bud, heading(twig, 1), 28, '#b84860', PINK(0.55));
      }
      for (const head of heads)
        whorl(b, head, b.random(38, 46), () =>
          petal(
            b,
            '0 0!,22 -10,40 -21,51 -12,46 -4,33 0!,46 4,51 12,40 21,22 10',
            60,
            ramp('#700c40 #d01860 #fc4888 #ff90b8 #ffd8e8'),
          ),
        );
    },
    raggedRobin(b) {
      const main = curve('540 970,520 700,540 440,590 280,640 90');
      const heads = points('636 62,552 116,722 128,630 176,716 240');
      stem(b, main, 5);
      for (const t of [0.2, 0.32, 0.44, 0.56, 0.68, 0.77])
        for (const side of [-1, 1])
          leaf(b, ...along(main, t), heading(main, t) + side * 0.7, 76, GREEN(0.6), { width: 0.2, edge: 1 });
      for (const head of heads) stem(b, branch(along(main, (860 - head[1]) / 890), head), 3);
      for (const head of heads)
        whorl(b, head, b.random(52, 60), () =>
          petal(
            b,
            rough(
              poly('0 0,17 -4,33 -20,25 -5,38 -7,53 -12,40 -2,28 0,40 3,54 11,38 8,25 5,34 20,17 4'),
              1.6,
              b.random(9, 16),
            ),
            36,
            PINK,
          ),
        );
    },
    spottedOrchid(b) {
      for (const course of [
        '640 740,570 680,500 660',
        '644 740,710 670,772 640',
        '640 730,596 640,566 570',
        '646 720,700 620,744 540',
      ]) {
        const outline = blade(b, course, 38, GREEN);
        b.clip(outline, () =>
          b.scatter(outline, 16).forEach(([x, y]) => b.fill(b.blob(x, y, 5, 3.4), '#482048', 0.85)),
        );
      }
      stem(b, '642 750,648 620,654 480,660 340', 9);
      times(12, (i, t) =>
        calyx(
          b,
          [660 + ((i % 3) - 1) * t * 14, 322 + t * 44],
          -PI / 2 + ((i % 3) - 1) * 0.6,
          18,
          MAUVE(0.35),
          MAUVE(0.6),
        ),
      );
      times(6, (row) => {
        const [y, reach] = [556 - row * 38, 56 - row * 7];
        for (const across of row % 2 ? [-0.9, 0.9, 0] : [-1.1, 1.1, -0.42, 0.42])
          orchidFloret(
            b,
            652 + row * 1.5 + across * reach,
            y - abs(across) * 14 + b.jitter(4),
            31 - row * 2,
            -across * 0.45,
          );
      });
    },
    twiningVetch(b) {
      for (const course of [
        '-8 500,90 470,190 500,230 590,330 640,450 620,530 540,536 460',
        '776 400,750 330,660 284,560 270,520 210',
      ]) {
        const vine = curve(course);
        stem(b, vine, 3);
        times(lengthOf(vine) / 66, (i, t) => {
          const [x, y] = along(vine, t);
          const angle = heading(vine, t) + (i % 2 ? -1 : 1);
          const tip = polar(x, y, angle, 54);
          b.line([[x, y], tip], 1.6, GREEN(0.75));
          if (i % 2) {
            times(6, (_, s) =>
              [-1, 1].forEach((side) =>
                leaf(b, ...between([x, y], tip, 0.2 + s * 0.8), angle + side, 18, GREEN(0.72), {
                  width: 0.32,
                  edge: 0.6,
                }),
              ),
            );
            b.line(
              times(40, (_, s) => polar(...polar(...tip, angle, 12), angle + PI + s * 11, 12 * (1 - s * 0.85))),
              1.3,
              GREEN(0.85),
            );
          } else
            times(9, (_, s) =>
              [-1.1, 1.1].forEach((side) =>
                leaf(
                  b,
                  ...between([x, y], tip, 0.2 + s),
                  angle + side,
                  20 - s * 10,
                  mix('#9060e8', '#d8b8ff', b.random()),
                  { width: 0.45, edge: 0.7 },
                ),
              ),
            );
        });
      }
    },
    trefoil(b) {
      for (const head of points('70 680,190 700,110 790,226 810,50 872')) {
        const shoot = branch([150, 970], head);
        stem(b, shoot, 4);
        for (const t of [0.3, 0.55, 0.8]) {
          const angle = heading(shoot, t) + b.pick([-1.2, 1.2]);
          for (const fan of [-0.9, 0.9, 0])
            leaf(b, ...polar(...along(shoot, t), angle, 5), angle + fan, 32, GREEN(b.random(0.4, 0.7)), {
              width: 0.6,
              edge: 1,
            });
        }
      }
      for (const head of points('70 680,190 700,110 790,226 810,50 872'))
        for (const angle of [-1.1, -2.5, -0.1, 2.7, 0.9])
          slipper(b, head, b.random(46, 53), angle + b.jitter(0.14), b.chance(0.45));
    },
    eyebright(b) {
      const shoots = points('580 770,660 740,734 770').map((top) => branch([660, 975], top));
      for (const shoot of shoots) {
        stem(b, shoot, 4, ramp('#381838 #784058 #b88080'));
        times(6, (_, t) =>
          [-1.1, 1.1].forEach((side) =>
            b.at(...along(shoot, 0.2 + t * 0.8), 1, heading(shoot, t) + side, () =>
              petal(b, poly('0 0,8 -12,16 -16,17 -10,26 -13,26 -6,38 0,26 6,26 13,17 10,16 16,8 12'), 60, GREEN),
            ),
          ),
        );
      }
      for (const [x, y] of points('578 752,660 728,736 756,620 792,700 800,566 820,746 836,650 850'))
        eyebrightFlower(b, x, y, b.random(27, 32));
    },
    sundew(b) {
      for (const [x, y] of b.scatter(oval(400, 930, 150, 66), 13))
        times(9, (i) => b.flick(x, y, i * 0.7, 12, 3.4, GREEN(0.3 + 0.25 * noise(x, y, 30) + b.jitter(0.15))));
      const spike = curve('402 890,420 800,440 730,466 690,490 694');
      stem(b, spike, 3, ramp('#681828 #c86040 #e8d070'));
      times(5, (_, t) =>
        flower(b, ...along(spike, lerp(1, 0.68, t)), 6 + t * 9, ['#fffaf0', '#f8c830'], { petals: 5, edge: 0.6 }),
      );
      for (const [x, y, length] of [
        [384, 770, 70],
        [336, 800, 62],
        [460, 800, 64],
        [330, 858, 54],
        [478, 856, 54],
        [408, 842, 50],
        [352, 900, 44],
        [456, 900, 44],
      ] as const)
        sundewLeaf(b, [402, 904], [x, y], length);
      b.at(380, 730, 1, 0.9, () => {
        for (const side of [-1, 1]) {
          for (const splay of [0.7, 1.5, 2.3]) b.flick(0, 0, PI / 2 + side * splay, 15, 1.2, b.ink, side * 0.3);
          b.flick(0, -2, PI / 2 + side * 0.5, 19, 7, '#c8e8ff');
        }
        b.flick(0, -4, PI / 2, 18, 4);
        b.dot(0, -5, 3);
      });
    },
    visitors(b) {
      bumblebee(b, 258, 300, 72, -0.9);
      bumblebee(b, 730, 330, 54, 2.4);
      moth(b, [110, 560], 150, 0.4, '#e85020', () => {
        b.paint('2 2!,26 0,44 10,40 28,22 33,8 22', '#f86020', { flow: rays(0, 0) });
        for (const [x, y] of points('20 12,35 15,25 25')) b.flat(b.blob(x, y, 4), '#202868');
        const forewing = '3 -10!,24 -24,52 -29!,52 -12,42 4!,20 4,3 1!';
        b.paint(forewing, PAPER);
        b.clip(forewing, () =>
          b.cells(forewing, 13, 13).forEach(({ corners }) => b.fill(shape(grow(corners, 0.68)), '#68301c')),
        );
      });
      moth(b, [562, 396], 104, -0.5, '#305060', () => {
        b.paint('2 2!,22 2,34 10,24 20,8 16', '#f02840');
        b.paint('3 -8!,26 -20,50 -22,52 -12,32 0,3 1!', '#183c44');
        b.key('3 -8!,26 -20,50 -22,52 -12,32 0,3 1!', 1, '#80e0d0');
        for (const [x, y] of points('14 -9,15 -3,28 -14,30 -6,42 -17,44 -11')) b.dot(x, y, 3.2, '#ff3848');
      });
      for (const [x, y, span, angle] of [
        [724, 44, 66, -0.5],
        [236, 440, 74, 0.5],
        [570, 690, 64, -0.3],
      ] as const)
        moth(b, [x, y], span, angle, '#8898d0', () => {
          for (const wing of ['2 0!,26 0,40 14,32 32,16 34,6 20', '2 -6!,20 -30,46 -38,50 -22,40 0,20 3']) {
            petal(b, wing, 44, ramp('#3030a0 #5878f0 #80b8ff #d0f0ff'));
            b.key(wing, 2.6, '#ffffff');
          }
          for (const [u, v] of points('33 14,29 24,20 28')) b.flat(oval(u, v, 3), '#fc9028');
        });
      snail(b, 208, 944, 104, -0.05, '#f8c848');
      snail(b, 556, 944, -74, 0.05, '#f09888');
    },
    smallerVisitors(b) {
      for (const [x, y, angle] of [
        [278, 556, -0.3],
        [492, 170, 0.2],
        [716, 596, 0.6],
      ] as const)
        b.at(x, y, 1, angle, () => {
          b.flat(oval(0, -11, 6, 5), '#282038');
          b.solid(oval(0, 0, 10, 12), '#f03020');
          b.line(segment(0, -11, 0, 12), 0.9);
          for (const side of [-1, 1]) {
            for (const [u, v] of points('4 -5,6.5 1,3.5 6')) b.dot(side * u, v, 1.9);
            b.dot(side * 3, -13, 1.3, PAPER);
          }
        });
      const crawl = curve('262 672,248 646,226 640,206 616');
      times(12, (i, t) => b.solid(oval(...along(crawl, t), 6.5), i % 2 ? '#302030' : '#fca818', { edge: 0.6 }));
    },
    pencilWithHorns(b) {
      b.at(690, 676, 1, 0.22, () => {
        b.shadow(rect(20, -2, 90, 18), 0.5);
        b.solid(rect(28, -8, 80, 16), '#e04028', { flow: 0 });
        b.flat(poly('0 0,28 -8,28 8'), '#f8d8a0');
        b.flat(poly('0 0,9 -2.6,9 2.6'), '#484450');
        for (const tip of points('-8 -22,6 -25')) {
          b.line([[4, -1], tip], 1.8, GOLD(0.8));
          b.solid(oval(...tip, 4, 6), GOLD);
        }
      });
    },
    labels(b) {
      for (const [name, x, y, angle] of [
        ['Yellow Flag', 330, 356, -0.08],
        ['Campion', 78, 450, 0.08],
        ['Our Curtains', 590, 246, -0.1],
        ['The Hinge', 668, 628, 0.07],
        ['Hen’s Slippers', 82, 924, -0.08],
        ['Come in, Dear', 400, 932, 0.04],
        ['Egg on its Chin', 682, 912, -0.07],
      ] as const)
        label(b, name, x, y, angle);
    },
    pencilStroke(b) {
      b.at(378, 500, 1, -0.07, () => {
        const scrap = [
          ...times(21, (i, t): Point => [lerp(-92, 92, t), -72 + (i % 2) * 6]),
          ...rough(curve('92 -60,88 -10,70 30,40 56,-20 66,-60 76,-92 72'), 4, 9),
        ];
        b.shadow(move(scrap, 6, 8), 0.7);
        b.paint(scrap, (x, y) => b.lit('#f0e4c8', 0.14 * noise(x + y, y, 50)), { flow: 0, vary: 0.04 });
        b.clip(scrap, () => {
          for (const [x, width] of [
            [-82, 7],
            [-73, 2],
          ] as const)
            b.line(segment(x, -80, x, 80), width, '#3868c0');
          write(b, 'SUGAR', -62, 74, 36, { font: 'sign', colour: '#3868c0' });
        });
        b.line('-44 -4,-26 -4.5,-14 -4,-6 -0.5,6 -3,26 -4,56 -4', 2.8, '#484450');
        b.dot(-44, -4, 3, '#383440');
        b.shadow(ribbon('-14 -42,42 -60', 3), 0.4);
        for (const part of ['-20 -44,-4 -50', '10 -55,40 -66']) metalRod(b, part, 2.6, METALS.tin);
        b.solid(oval(42, -67, 8), '#e83028');
        b.detail('pencil-stroke', scrap);
      });
    },
  },
);
