import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, cos, floor, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  rect,
  ribbon,
  shape,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { jug, kettle } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { candle } from '../motifs/lamps';
import { flagstones } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { shell } from '../motifs/shore-life';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { stationClock } from '../places/indoors/clocks';
import { ragRug } from '../places/indoors/furniture';
import { luggageLabel } from '../places/indoors/records';
import { BLUE_TILES, OCHRE_STENCIL } from '../places/indoors/surfaces';
import { view } from '../places/view';
import { stockingStitch } from '../props/stocking-stitch';

const RUST = ramp('#38142c #74242c #b4502a #e07c34 #fcb860');
const IRON = ramp('#0c0c20 #1c1c34 #3c3044 #8c5840 #f0a060');
const FIRE = ramp('#681420 #d03818 #f88420 #ffd050 #fffad0');
const GINGER = ramp('#5c2024 #b04c1c #ec8c2c #fcc060 #fff0b8');
const BIB = ramp('#8c7498 #e4ccc0 #fff8e4');
const LEATHER = ramp('#14142c #2c2840 #54404c #98643c #f0b068');
const SLATE = ramp('#141838 #242c5c #38507c #6480a0');
const [CREAM, BLUE, RED] = ['#f8ecd0', '#2a58b0', '#e0261f'];
const PINE = '#e4b470';
const HEARTH: Point = [140, 580];

const BY_THE_FIRE = near(270, 520, 170, 260);

const BODY = loft('282 132,370 104,480 112,590 104,682 134', '296 612,390 622,490 624,590 620,680 606');
const STITCHES = 81;
const ROWS = 116;
/** The row through the points of the diamonds, and which of them is red, counted from nought. */
const BAND_ROW = 43;
const NINTH = 8;

/** The body, drawn in a little at the welt. */
const stretched: Surface = (u, v) => {
  const [x, y] = BODY(u, v);
  return [
    x + (u - 0.5) * (16 * sin(v * PI) - 22 * step(0.82, 0.92, v)) + 1.6 * noise(x, y, 60),
    y + 2.4 * noise(x + 90, y, 70),
  ];
};

/** Rust wool as the fire finds it, raised or sunk by `relief`. */
const rust = ([x, y]: Point, relief: number): Colour =>
  RUST(
    0.52 -
      (x - 380) / 1700 +
      0.26 * BY_THE_FIRE(x, y) -
      0.12 * step(450, 560, y) * step(480, 600, x) +
      0.08 * noise(x, y, 90, 130) +
      0.03 * noise(x, y, 60, 4) +
      relief,
  );

/** Diamonds seven stitches wide on cream, between two blue rows. */
function bandYarn(column: number, row: number): Colour {
  if (abs((column % 8) - 4) + abs(row - 6) <= 3) return floor(column / 8) === NINTH ? RED : BLUE;
  return row % 12 === 0 ? BLUE : CREAM;
}

function bodyYarn(column: number, row: number, at: Point): Colour {
  const fromBand = abs(row - BAND_ROW);
  const rounding = -0.22 * abs(column / 40 - 1) ** 5;
  if (row > 102) return rust(at, rounding + (column % 4 < 2 ? 0.1 : -0.2));
  if (fromBand <= 14 || row > 99) return rust(at, rounding + (row % 2 ? 0.14 : -0.16));
  const fromMiddle = abs(column - 40);
  const tree = fromMiddle < 9 && (fromMiddle === 0 || (row + fromMiddle) % 8 < 3);
  const wave = fromMiddle > 17 && fromMiddle < 31 && (fromMiddle + abs((row % 14) - 7)) % 6 < 2;
  return rust(at, rounding + (tree || wave ? 0.17 : -0.07));
}

/** A rope cable down a column of knitting, in `twists` crossings. */
function cable(b: Brush, surface: Surface, u: number, [from, to]: Point, twists: number, reach: number) {
  b.shadow(patch(surface, u - reach * 1.35, from, reach * 2.7, to - from), 0.5);
  const pitch = (to - from) / (twists + 0.7);
  times(twists, (i) => {
    const strand: Surface = (across, t) =>
      surface(
        u + reach * (0.62 * cos(t * PI) + (across - 0.5) * 1.25 * sin(lerp(0.25, 2.9, t)) ** 0.6),
        from + (i + t * 1.7) * pitch,
      );
    b.shadow(move(patch(strand), 1.5, 2), 0.5);
    stockingStitch(b, strand, [3, 10], (column, row, at) => rust(at, 0.32 * sin((row / 9) * PI) - 0.1 - column * 0.04));
  });
}

function sleeve(b: Brush, shoulder: string, cuff: string) {
  const arm = loft(shoulder, cuff);
  b.shadow(move(patch(arm), 8, 12), 0.45);
  stockingStitch(b, arm, [28, 62], (column, row, at) => {
    const texture = row > 50 ? column % 4 < 2 : row % 16 < 4 && row % 2 === 0;
    return rust(at, (texture ? 0.06 : -0.12) - 0.2 * step(8, 0, column) + 0.14 * step(18, 27, column));
  });
  cable(b, arm, 0.5, [0, 0.8], 7, 0.12);
  b.key(patch(arm), 1.5);
}

/** A leather sea boot with its heel on 0, 0 and its toe to the left. */
function seaBoot(b: Brush) {
  const leg = shape(
    '-58 -226!,34 -230!,32 -160,24 -100,28 -70,24 -50,30 -14!,-30 -10,-92 -6,-112 -18,-102 -40,-66 -52,-46 -76,-48 -110,-56 -170',
  );
  b.shadow(oval(-20, 4, 96, 15), 0.6);
  b.solid('-114 -16!,-90 -8,-30 -14,31 -16!,30 4!,-12 5!,-14 -4!,-50 2,-96 3,-114 -6!', '#a06c40');
  const form = b.solid(leg, (tone) => LEATHER(tone * 0.82), { from: PI + 0.2 });
  b.carve(leg, { flow: form.flow, colour: '#fcb868', width: (x, y) => form.tone(x, y) - 0.5 });
  for (const crease of [
    '-48 -108,-20 -98,14 -108',
    '-46 -88,-14 -78,24 -88',
    '-50 -70,-28 -60,4 -62',
    '-68 -50,-56 -38,-52 -24',
  ]) {
    b.cut(crease, 4.5, LEATHER(0));
    b.cut(move(curve(crease), -1, -4), 2.6, LEATHER(0.85));
  }
  b.cut('-54 -140,-36 -132,-20 -142,0 -130,28 -138', 2.4, '#d8dce8', 0.8);
  times(22, (_, t) => b.flick(...along('-4 -180,-2 -110,0 -60,-20 -18', t), 1.5, 4.4, 1.3, '#e8c088'));
  times(16, (_, t) => b.dot(...along('-108 -9,-80 -2,-30 -8,26 -8', t), 1.2, '#fce0a0'));
  b.solid('-64 -234!,-12 -226,40 -238!,42 -184!,-10 -172,-64 -182!', '#c88c50', { from: PI });
  times(16, (_, t) => b.flick(...along('-60 -189,-10 -179,36 -190', t), 0, 4, 1.2, '#60302c'));
  b.flat(oval(-12, -236, 52, 13), '#e0ac68');
  b.fill(oval(-12, -235, 46, 9.5), LEATHER(0.1));
}

function coin(b: Brush, [x, y]: Point, radius: number, metal: typeof RUST, device: () => unknown) {
  b.at(x, y, [radius / 20, radius / 24], 0, () => {
    b.shadow(oval(4, 6, 21), 0.6);
    b.flat(oval(0, 3.4, 20), metal(0.25));
    metalPlate(b, oval(0, 0, 20), metal);
    for (const bead of arc(0, 0, 16.4, 16.4, 0, TAU, 24)) b.dot(...bead, 1, metal(0.15));
    device();
  });
}

function fur(
  b: Brush,
  outline: ShapeLike,
  stripe: (x: number, y: number) => number,
  flow?: number | typeof stripe,
  edge = 0.8,
) {
  b.coat(
    outline,
    (x, y, tone) => GINGER(0.54 + tone * 0.32 - 0.25 * step(0.1, 0.6, sin(stripe(x, y) + 1.4 * noise(x, y, 26)))),
    { length: 9, flow, edge },
  );
}

const whiteFur = (b: Brush, outline: ShapeLike, edge = 0.6) =>
  b.coat(outline, (_x, _y, tone) => BIB(0.72 + tone * 0.36), { length: 7, edge });

function catsHead(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      fur(b, '14 -36!,32 -58,48 -68!,52 -44,46 -16!', () => 0);
      b.fill('25 -36!,44 -58!,44 -26!', '#f09890');
      times(4, (i) => b.flick(30 + i * 3, -30, -1.2, 16, 1.2, BIB(1)));
    });
  fur(b, '0 -44,34 -36,52 -10,58 14,38 36,0 46,-38 36,-58 14,-52 -10,-34 -36', () => -1.5, rays(0, 14));
  whiteFur(b, '0 0,9 10,25 20,22 37,0 46,-22 37,-25 20,-9 10', 0);
  b.cut('0 -44,0 -30,0 -14', 6, GINGER(0.25));
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      for (const bar of [
        '14 -42,12 -30,8 -18',
        '28 -36,24 -28,20 -21',
        '36 -4,46 -6,54 -2',
        '34 10,46 10,57 16',
        '30 22,40 23,48 28',
      ])
        b.cut(bar, 4.6, GINGER(0.27));
      const eye = shape('11 3!,16 -8,27 -11,36 -7!,31 3,21 6');
      b.fill(grow(eye, 1.3), GINGER(0.95));
      b.flat(eye, (_, y) => mix('#2c7c48', '#c0e468', step(-10, 5, y)), 1.6);
      b.fill(oval(23 + side * 3.4, -1.6, 4, 6.6), b.ink);
      b.dot(23 + side * 1.4, -5, 1.7, '#fff');
      b.line('0 22,1 27,8 31,15 27', 1.2);
      times(4, (i) => b.flick(15, 21 + i * 2.4, -0.2 + i * 0.17, 58, 1, BIB(1), 0.16));
    });
  b.flat('-7 14!,0 13,7 14!,0 22!', '#e87878');
}

export default scene(
  { colour: '#ffd890', shade: '#302868', ink: '#1c142c', from: HEARTH },
  {
    wall(b) {
      const wall = view({ at: [0, 700], scale: 100 }).face([0, 0, 0]);
      OCHRE_STENCIL(b, wall, { x: -0.2, y: 5.8, width: 8.2, height: 1.4 });
      BLUE_TILES(b, wall, { x: -0.2, y: 0, width: 8.4, height: 6 });
      b.shade(rect(-8, 100, 784, 600), (x, y) => 0.3 + 0.55 * step(330, 100, y) + x / 2000);
      wood(b, rect(-8, 88, 784, 22), '#8c5030');
      b.line('-8 110,776 110', 2.4, '#f0a050');
      stationClock(b, 250, 34, 104, { time: [8, 25] });
      jug(b, 56, 88, 72, { colour: '#f0c050', accent: '#c0402e', tilt: 0.08 });
      shell(b, 'scallop', 140, 68, 22, '#f8c8b0');
      jug(b, 640, 88, 56, { pattern: 'bands', tilt: 0.08 });
    },
    ladle(b) {
      b.shadow(ribbon('742 320,742 400,742 470', 10), 0.4);
      metalRod(b, '732 324,733 380,732 440', 8, METALS.copper);
      metalRod(b, arc(732, 316, 8, 10, 0, TAU), 4, METALS.copper);
      b.dot(732, 310, 3);
      b.solid(oval(732, 460, 27), METALS.copper, { from: PI });
      b.solid(oval(732, 460, 22), METALS.copper, { from: 0 });
    },
    floor(b) {
      flagstones(b, plane('-60 690,830 690,1000 975,-220 975'), 5, 3, SLATE);
      ragRug(b, view({ at: [110, 872], scale: 112, pitch: 32 }), 2.3);
      b.shade(oval(110, 872, 262, 140), (x, y) => 0.9 * step(200, 90, Math.hypot(x - 170, (y - 856) * 1.5)), {
        flow: 0,
      });
      b.carve(rect(250, 720, 420, 240), {
        gap: 4.5,
        length: 40,
        colour: FIRE(0.62),
        alpha: 0.9,
        width: (x, y) => step(640, 300, x) * step(900, 720, y) * (0.5 + 0.4 * noise(x, y, 60, 10)),
      });
      b.shade('290 690!,776 690!,776 850!,470 790!', 0.55, { flow: 0.4 });
    },
    stove(b) {
      const warmth = near(...HEARTH, 190);
      b.shadow(rect(-8, 690, 640, 40), 0.7);
      for (const x of [24, 590]) b.solid(move('-22 0!,22 0!,12 20,18 38!,-18 38!,-10 20', x, 696), IRON);
      b.paint(rect(-8, 430, 630, 276), (x, y) => IRON(0.2 + 0.24 * warmth(x, y)), { flow: PI / 2 });
      times(13, (i) => flower(b, 18 + i * 48, 480, 13, [IRON(0.82), IRON(0.4)], { edge: 0.8 }));
      for (const panel of [rect(26, 502, 232, 150), rect(26, 662, 232, 34), rect(300, 502, 300, 194)])
        metalRod(b, [...panel, ...panel.slice(0, 2)], 4);
      flower(b, 450, 620, 62, [IRON(0.62), IRON(0.4), METALS.brass(0.7)], { petals: 12, edge: 1 });
      for (const y of [532, 620]) metalPlate(b, move('0 -9!,22 -6!,30 0!,22 6!,0 9!', 8, y));
      b.solid(oval(258, 580, 10), METALS.brass);
      times(7, (i) => b.flat(oval(56 + i * 29, 679, 8, 9), FIRE(0.4 + 0.3 * sin(i / 2))));
      b.solid(rect(-8, 412, 644, 24), IRON, { flow: 0 });
      metalRod(b, '-8 452,300 452,630 452', 9);
      kettle(b, 160, 416, 124);
      luggageLabel(b, 258, 450, 66, ['Sulks.', 'Rake it.']);
    },
    board(b) {
      for (const x of [352, 620]) {
        b.shadow(`${x - 30} 756!,${x + 30} 750!,${x + 190} 810!,${x + 120} 820!`, 0.4);
        wood(b, rect(x - 19, 590, 38, 156), PINE, { angle: PI / 2 });
        times(3, (i) => b.flat(oval(x, 650 + i * 30, 7), IRON(0.15)));
        wood(b, move('-52 22!,-44 4,-18 -6!,18 -6!,44 4,52 22!,24 22!,0 13,-24 22!', x, 738), PINE);
      }
      wood(b, '70 180!,20 194,6 222,26 246,80 244!', PINE, { angle: -0.2 });
      b.flat(oval(27, 219, 8), '#384478');
      wood(b, '440 100!,444 56,458 28,484 18,510 28,522 56,526 100!', PINE, { angle: PI / 2 });
      b.flat(oval(484, 44, 11), '#70242c');
    },
    sleeves(b) {
      sleeve(b, '290 129,292 210,296 292', '40 180,46 218,56 256');
      sleeve(b, '676 131,674 210,672 292', '920 186,914 222,904 260');
    },
    jersey(b) {
      const outline = patch(stretched, 0, 0, 1, 1, 50);
      b.shadow(move(outline, 14, 6), 0.5);
      stockingStitch(b, stretched, [STITCHES, ROWS], bodyYarn);
      stockingStitch(b, (u, v) => stretched(u, (BAND_ROW - 12 + v * 25) / ROWS), [STITCHES, 13], bandYarn);
      for (const column of [5.5, 27.5, 53.5, 75.5]) {
        cable(b, stretched, column / STITCHES, [0.005, 0.25], 4, 0.036);
        cable(b, stretched, column / STITCHES, [0.5, 0.862], 6, 0.036);
      }
      b.shade(
        outline,
        (x, y) => 0.3 * step(600, 700, x) * step(30, 70, abs(y - 305)) + 0.3 * noise(x + y * 0.3, y, 70, 300) - 0.02,
        { flow: 1.4 },
      );
      b.key(outline, 1.6);
      const collar = loft('416 68,484 78,550 68', '404 108,484 138,562 108');
      b.shadow(move(patch(collar), 3, 8), 0.55);
      stockingStitch(b, collar, [32, 12], (column, row, at) =>
        rust(at, (column % 4 < 2 ? 0.1 : -0.16) + 0.12 * sin(row / 3.5)),
      );
      b.key(patch(collar), 1.5);
      b.detail('jersey-diamond', oval(...stretched((NINTH * 8 + 4.5) / STITCHES, (BAND_ROW + 0.5) / ROWS), 62, 54));
    },
    brothCan(b) {
      b.at(486, 792, 1, 0, () => {
        b.shadow(oval(34, 10, 74, 17), 0.55);
        metalRod(b, arc(0, -76, 47, 70, PI, TAU), 3, METALS.tin);
        b.solid(ribbon('-20 -144,0 -146,20 -144', 11), '#c84030');
        turnedMetal(b, '48 0,50 6!,50 66,42 82!,44 98', ramp('#18304c #246c7c #58b0b0 #fff0c8'), {
          tilt: 0.3,
          open: true,
        });
        for (const x of [-46, 46]) b.solid(oval(x, -76, 5), METALS.tin);
        b.fill(oval(0, -96, 39, 10), '#e8b050');
        for (const at of b.scatter(oval(0, -96, 34, 8), 8, 4))
          b.dot(...at, 2.2, b.pick(['#e05820', '#5c9438', '#fff0c8']));
        flower(b, 0, -26, 19, [CREAM, '#e87058', '#f8c050'], { petals: 8 });
        for (const angle of [-0.3, PI + 0.3]) leaf(b, cos(angle) * 19, -26, angle, 22, CREAM);
      });
    },
    boots(b) {
      b.paint(b.blob(680, 872, 104, 24, 0.2), (x, y) => mix('#3c6ca0', '#f8b060', step(0, 0.7, noise(x, y, 50, 6))), {
        edge: 0.6,
      });
      b.at(742, 812, 0.94, 0.04, () => seaBoot(b));
      b.at(700, 872, 0.98, -0.05, () => seaBoot(b));
      shell(b, 'starfish', 748, 880, 17);
    },
    firelight(b) {
      const [pool, onWool, onFloor] = [near(...HEARTH, 300), near(520, 320, 330, 300), near(440, 880, 380, 160)];
      b.relight((x, y) => 0.34 + max(1.35 * pool(x, y), 0.7 * onWool(x, y), 0.6 * onFloor(x, y)));
      b.cut(
        times(30, (_, t) => stretched(0.004, 0.34 + t * 0.66)),
        4,
        FIRE(0.75),
        0.85,
      );
      b.cut('56 255,170 272,280 288', 4, FIRE(0.72), 0.9);
      candle(b, 730, 88, 78);
    },
    fire(b) {
      const mouth = shape('42 642!,42 552,76 516,208 516,242 552,242 642!');
      const heart = near(142, 620, 110, 100);
      b.paint(mouth, (x, y) => FIRE(0.06 + 0.7 * heart(x, y)), { flow: PI / 2 });
      b.clip(mouth, () => {
        times(46, (_, t) => {
          const [x, height, phase] = [142 + b.jitter(100 - t * 36), b.random(70, 140) * (1 - t * 0.4), b.random(TAU)];
          b.cut(
            times(14, (_, up) => [x + 8 * sin(up * 6 + phase), 650 - up * height]),
            20 - t * 8,
            FIRE(0.35 + t * 0.65),
          );
        });
        for (const [x, y] of b.scatter('36 650!,50 622,140 612,236 622,248 650!', 19, 11)) {
          const coal = b.blob(x, y, b.random(10, 15), b.random(7, 10), 0.3, 6);
          b.paint(coal, (_, v) => mix('#301020', FIRE(0.2 + 0.4 * heart(x, y)), step(y + 7, y - 12, v)), {
            edge: 0,
            length: 6,
          });
          b.key(coal, 1, FIRE(0.45));
        }
        times(5, (i) =>
          metalRod(
            b,
            [
              [74 + i * 34, 510],
              [74 + i * 34, 650],
            ],
            7,
            (tone) => IRON(tone * 0.7),
          ),
        );
      });
      b.key(mouth, 4, IRON(0.1));
      b.glow(...HEARTH, 210, '#f85810', 0.5);
    },
    sundries(b) {
      b.withLight({ from: -2 }, () => {
        b.shadow(b.blob(180, 886, 164, 36, 0.08), 0.6);
        fur(
          b,
          ribbon('60 836,30 884,70 918,140 926,196 916', (t) => 34 * (1 - t ** 9) ** 0.5),
          (x, y) => (x + y * 0.5) / 4.4,
        );
        fur(
          b,
          '34 836,52 776,112 748,180 758,240 770,282 820,262 874,170 888,76 882',
          (x, y) => (x + (y - 800) ** 2 / 260) / 4.6,
          1.4,
        );
        fur(
          b,
          '44 840,66 796,116 792,148 832,136 878,80 884',
          (x, y) => Math.hypot(x - 130, y - 884) / 4,
          undefined,
          0,
        );
        b.cut('84 792,124 796,148 832,138 872', 3, GINGER(0.08));
        whiteFur(b, '112 876,140 866,170 872,174 888,140 893,114 890');
        fur(
          b,
          ribbon('262 836,306 858,348 862', (t) => 42 - t * 14),
          (x) => x / 3.4,
        );
        whiteFur(b, '332 848,356 844,374 856,370 874,346 878,330 870');
        whiteFur(b, '212 816,288 816,284 856,252 880,220 860', 0);
        fur(b, '180 826,206 818,222 850,228 872,252 878,250 903,204 898,182 870', (x, y) => (y - x * 0.6) / 3.4, 1, 0);
        b.cut('178 840,182 872,204 898,240 904', 2.6, GINGER(0));
        whiteFur(b, '236 878,260 874,278 886,272 903,246 905,234 896');
        for (const [x, y] of points('361 857,359 866,265 887,263 895,162 879')) b.flick(x, y, 0.3, 11, 1.4, '#8c6470');
        b.line('214 816,254 838,296 822', 8, '#189490');
        b.solid(oval(258, 846, 7), METALS.brass);
        b.at(260, 784, 1.02, 0.2, () => catsHead(b));
      });
    },
    knottedCord(b) {
      const cord = curve('374 872,404 838,462 822,528 830,560 858,528 882,462 876,412 896,410 926,462 938,520 926');
      b.shadow(ribbon(move(cord, 3, 5), 8), 0.6);
      rope(b, cord, 6.5, '#dcb87c');
      times(5, (i) => b.flick(520, 926, -0.8 + i * 0.25, 15, 1.6, '#f0d8a0'));
      times(14, (_, t) => {
        const place = lerp(0.05, 0.96, t);
        b.shadow(move(oval(...along(cord, place), 11, 9), 3, 5), 0.5);
        b.at(...along(cord, place), b.random(0.95, 1.1), heading(cord, place) + b.jitter(0.3), () => {
          b.fill(oval(0, 0, 8), '#60402c');
          for (const turn of ['-11 1,-6 7,3 7,9 2', '11 -1,6 -7,-3 -7,-9 -2', '-5 -10,-1 -3,2 4,5 10']) {
            b.solid(
              ribbon(turn, (s) => 7.6 * sin(lerp(0.35, 2.8, s)) ** 0.5),
              '#e8c484',
              { edge: 0.8 },
            );
            times(4, (i) =>
              b.flick(
                ...polar(...along(turn, 0.2 + i * 0.2), heading(turn, 0.5) + 1, -3),
                heading(turn, 0.5) + 1,
                6,
                0.9,
                '#8c5c38',
              ),
            );
          }
        });
      });
      b.detail('knotted-cord', rect(366, 804, 212, 150));
    },
    pockets(b) {
      coin(b, [590, 916], 24, METALS.tin, () =>
        b.flat(
          times(16, (i) => polar(0, 0, (i / 16) * TAU, i % 2 ? 5 : 13)),
          METALS.tin(0.95),
        ),
      );
      coin(b, [640, 932], 21, METALS.brass, () => b.flat(rect(-5, -5, 10, 10), SLATE(0.2)));
      coin(b, [676, 906], 20, METALS.copper, () => {
        b.line('1 12,2 2,0 -4', 2, METALS.copper(0.1));
        times(6, (_, t) => b.flick(0, -4, 0.3 - t * 3.7, 11, 3, METALS.copper(0.1)));
      });
      const hoop = arc(730, 924, 19, 16, -1.1, 4.6);
      b.shadow(ribbon(move(hoop, 3, 4), 6), 0.6);
      metalRod(b, hoop, 6);
      b.solid(oval(739, 910, 5), METALS.brass);
    },
    vapour(b) {
      for (const [x, y, height] of [
        [78, 336, 70],
        [486, 690, 60],
        [350, 108, 80],
        [590, 104, 70],
        [730, 584, 90],
      ] as const)
        steam(b, x, y, height);
    },
  },
);
