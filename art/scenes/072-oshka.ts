import { DEGREE } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, cos, floor, lerp, min, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asShape,
  bounds,
  curve,
  grow,
  heading,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { meshOf } from '../modelling/moulded-forms';
import { MouldingLight } from '../modelling/moulded-light';
import { jug } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { candle, halo } from '../motifs/lamps';
import { flagstones } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { shell } from '../motifs/shore-life';
import { moon, stars } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { stockingStitch } from '../motifs/stocking-stitch';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { stationClock } from '../places/indoors/clocks';
import { ragRug, shelf } from '../places/indoors/furniture';
import { onFace, trimmed } from '../places/indoors/joinery';
import { luggageLabel } from '../places/indoors/records';
import { deepWindow } from '../places/indoors/room';
import { stove } from '../places/indoors/stove';
import { BLUE_TILES, OCHRE_STENCIL } from '../places/indoors/surfaces';
import { view } from '../places/view';

const RUST = ramp('#38142c #74242c #b4502a #e07c34 #fcb860');
const IRON = ramp('#0c0c20 #1c1c34 #3c3044 #8c5840 #f0a060');
const FIRE = ramp('#681420 #d03818 #f88420 #ffd050 #fffad0');
const GINGER = ramp('#5c2024 #b04c1c #ec8c2c #fcc060 #fff0b8');
const BIB = ramp('#8c7498 #e4ccc0 #fff8e4');
const LEATHER = ramp('#14142c #2c2840 #54404c #98643c #f0b068');
const SLATE = ramp('#1c2048 #383c78 #58609c #9088b8');
const [CREAM, BLUE, RED] = ['#f8ecd0', '#2a58b0', '#e0261f'];
const PINE = '#eca860';
const VIEW = view({ eye: [0, 0, 3.5], target: [0, 9, 3.5], at: [384, 220], scale: 100 });
const WALL_FOOT: Point = [-1.85, 10.2];
const WALL = VIEW.wall(WALL_FOOT, polar(...WALL_FOOT, 16 * DEGREE, 1));
const CHIMNEY = VIEW.moved([...WALL_FOOT, 0], 16);
const STOVE_FRONT = WALL.moved(0, 0, 1.9);
const HEARTH = STOVE_FRONT.point(-0.87, 1.4);
/** The jersey's board stands half turned to the fire. */
const BOARD = VIEW.wall([0.8, 5.1], polar(0.8, 5.1, -21 * DEGREE, 1));
/** Carries a point of the jersey's flat pattern to the sheet. */
const onBoard = ([x, y]: Point): Point => BOARD.point(...inFeet([x, y]));
const inFeet = ([x, y]: Point): Point => [(x - 484) / 200, (760 - y) / 200];

const FIRELIGHT = new MouldingLight(VIEW, {
  at: STOVE_FRONT.spot(-0.8, 2.6, 0.9),
  aim: [-1.6, 6.6, 0],
  spread: 1.6,
  power: 2.1,
  reach: 3,
  ambient: 0.3,
  tints: ramp('#242468 #6468b0 #c0a4b8 #fccca8 #ffd8b0'),
  casters: () =>
    [rect(290, 110, 390, 510), rect(333, 600, 38, 160), rect(601, 600, 38, 160)].map((part) => {
      const { x, y, width, height } = bounds(part);
      return meshOf({ dye: PINE, mould: (u, v) => BOARD.spot(...inFeet([x + u * width, y + v * height])) });
    }),
});

const BY_THE_FIRE = near(330, 520, 170, 260);

const BODY = loft('282 132,370 104,480 112,590 104,682 134', '296 612,390 622,490 624,590 620,680 606');
const STITCHES = 81;
const ROWS = 116;
/** The row through the points of the diamonds, and which of them is red, counted from nought. */
const BAND_ROW = 43;
const NINTH = 8;

/** The body, drawn in a little at the welt. */
const stretched: Surface = (u, v) => {
  const [x, y] = BODY(u, v);
  return onBoard([
    x + (u - 0.5) * (20 * sin(v * PI) - 26 * step(0.82, 0.92, v)) + 2.4 * noise(x, y, 70),
    y + 3.4 * noise(x + 90, y, 90),
  ]);
};

/** Rust wool as the fire finds it, raised or sunk by `relief`. */
const rust = ([x, y]: Point, relief: number): Colour =>
  RUST(
    0.52 -
      (x - 380) / 1300 +
      0.32 * BY_THE_FIRE(x, y) -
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
  const flat = loft(shoulder, cuff);
  const arm: Surface = (u, v) => onBoard(flat(u, v));
  stockingStitch(b, arm, [28, 62], (column, row, at) => {
    const texture = row > 50 ? column % 4 < 2 : row % 16 < 4 && row % 2 === 0;
    return rust(at, (texture ? 0.06 : -0.12) - 0.2 * step(8, 0, column) + 0.14 * step(18, 27, column));
  });
  cable(b, arm, 0.5, [0, 0.8], 7, 0.12);
  b.key(patch(arm), 1.5);
  b.cut(
    times(20, (_, v) => arm(0.98, v)),
    4,
    FIRE(0.72),
    step(500, 300, arm(1, 0.5)[0]),
  );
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
    (x, y, tone) => GINGER(0.5 + tone * 0.42 - 0.25 * step(0.1, 0.6, sin(stripe(x, y) + 1.4 * noise(x, y, 26)))),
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
  { colour: '#ffcc88', shade: '#302868', ink: '#1c142c', from: HEARTH },
  {
    room(b) {
      flagstones(b, (u, v) => CHIMNEY.point(lerp(-3.4, 7.6, u), lerp(0.1, -8, v)), 8, 7, SLATE);
      b.haze('#20286c', 0.34, () => ragRug(b, VIEW.moved([-1.25, 6.15, 0], 0, 0.42), 3.5));
      FIRELIGHT.fallOn(b, VIEW.floor(), rect(-8, 470, 784, 498));
      const spill = near(330, 730, 330, 170);
      b.shine(
        '60 590!,330 570!,640 800!,640 968!,-8 968!,-8 680!',
        (x, y) => 0.6 * spill(x, y) * step(0, 70, y - 340 - x * 0.72) * step(640, 560, x) * step(590, 640, y),
        '#ff9030',
      );
      const gleam = near(150, 600, 190, 50);
      b.carve(rect(-8, 560, 420, 90), {
        gap: 4,
        length: 40,
        flow: -0.08,
        colour: FIRE(0.62),
        width: (x, y) => gleam(x, y) * (0.7 + 0.4 * noise(x, y, 60, 10)),
      });
      OCHRE_STENCIL(b, WALL, { x: -3, y: 0, width: 11, height: 7 });
      BLUE_TILES(b, WALL, { x: -3, y: 0, width: 5.4, height: 4.6 });
      const [candlelight, overHob] = [near(...WALL.point(2.2, 5.3), 200, 120), near(150, 310, 220, 130)];
      b.clip(trimmed(b, WALL.rect(-3, 0, 11, 7)), () =>
        b.relight((x, y) => 0.2 + 0.9 * candlelight(x, y) * step(170, 110, y + min(0, 440 - x)) + 0.36 * overHob(x, y)),
      );
    },
    mantel(b) {
      const onMantel = (along: number) => WALL.point(along, 4.65, 0.4);
      FIRELIGHT.bathe(b, 0.72, () => {
        jug(b, ...onMantel(-1.8), 68, { colour: '#f0c050', accent: '#c0402e', tilt: 0.04 });
        jug(b, ...onMantel(1.5), 48, { pattern: 'bands', tilt: 0.04 });
        shell(b, 'scallop', ...WALL.point(-0.95, 4.88, 0.4), 20, '#f8c8b0');
        shelf(b, CHIMNEY, { width: 5.8, height: 4.65 });
      });
      FIRELIGHT.bathe(b, 0.95, () =>
        stationClock(b, ...WALL.point(0.2, 5.28, 0.3), 104, { time: [7, 50], redHand: true }),
      );
      halo(b, ...candle(b, ...WALL.point(2.4, 4.68, 0.6), 78), 50);
    },
    window(b) {
      b.haze('#302868', 0.36, () =>
        deepWindow(b, VIEW.moved([3.75, 11.3, 0], -8), {
          width: 2.3,
          height: 3,
          sill: 3.2,
          curtains: '#6c98d8',
          outlook(glass, { x, y, width }) {
            b.paint(glass, (_, level) => mix('#101858', '#3470c0', step(y, 250, level)));
            stars(b, glass, { gap: 20 });
            moon(b, x + 52, 84, 15, { phase: 0.3 });
            b.paint(b.blob(x + width / 2, 250, width, 44, 0.1), '#141c48');
            for (const [across, level] of points('62 226,76 232,92 222,118 230,134 224'))
              b.fill(rect(x + across, level, 4, 5), FIRE(0.8));
          },
        }),
      );
    },
    stove(b) {
      const { rail } = stove(b, CHIMNEY, { flue: 4.5 });
      b.solid(oval(rail.x - 76, rail.y + 150, 6), METALS.brass);
      luggageLabel(b, rail.x - 76, rail.y + 150, 66, ['Sulks.', 'Rake it.']);
    },
    fire(b) {
      onFace(b, STOVE_FRONT, -0.87, 1.6, () => {
        const mouth = shape('-62 50!,-62 -26,-40 -54,40 -54,62 -26,62 50!');
        const heart = near(0, 30, 70, 80);
        b.paint(mouth, (x, y) => FIRE(0.14 + 0.7 * heart(x, y)), { flow: PI / 2 });
        b.clip(mouth, () => {
          times(50, (_, t) =>
            b.flick(
              b.jitter(60 - t * 26),
              46,
              -PI / 2 + b.jitter(0.2),
              b.random(40, 104 - t * 36),
              10,
              FIRE(0.4 + t * 0.6),
              b.jitter(0.4),
            ),
          );
          times(12, (i, t) =>
            b.solid(b.blob(t * 116 - 58, 46 - (i % 2) * 9, 11, 7), (tone) => FIRE(tone * 0.4), { from: -1.5 }),
          );
          for (const x of [-42, -21, 0, 21, 42]) b.line(segment(x, -56, x, 52), 3.4, IRON(0.3));
        });
        b.key(mouth, 4, METALS.brass(0.8));
      });
      b.glow(...HEARTH, 250, '#f84808', 0.6);
    },
    board(b) {
      const timber = (outline: ShapeLike, angle: number) => {
        const seen = asShape(outline).map(onBoard);
        b.flat(move(seen, -5, 0), FIRE(0.75));
        wood(b, seen, mix(PINE, '#9c5030', step(150, 750, bounds(seen).x)), { angle });
      };
      const pegHole = (x: number, y: number, radius: number) => b.flat(oval(x, y, radius).map(onBoard), IRON(0.4));
      for (const x of [352, 620]) {
        b.shadow(oval(x + 10, 758, 66, 10).map(onBoard), 0.5);
        timber(rect(x - 19, 590, 38, 156), PI / 2);
        times(3, (i) => pegHole(x, 650 + i * 30, 7));
        timber(move('-52 22!,-44 4,-18 -6!,18 -6!,44 4,52 22!,24 22!,0 13,-24 22!', x, 738), 0);
      }
      timber('30 170!,-20 178,-34 206,-14 232,40 234!', -0.2);
      pegHole(-13, 204, 8);
      timber('440 100!,444 56,458 28,484 18,510 28,522 56,526 100!', PI / 2);
      pegHole(484, 44, 11);
    },
    sleeves(b) {
      sleeve(b, '290 129,292 210,296 292', '2 166,6 204,14 242');
      sleeve(b, '676 131,674 210,672 292', '920 186,914 222,904 260');
    },
    jersey(b) {
      const outline = patch(stretched, 0, 0, 1, 1, 50);
      stockingStitch(b, stretched, [STITCHES, ROWS], bodyYarn);
      stockingStitch(b, (u, v) => stretched(u, (BAND_ROW - 12 + v * 25) / ROWS), [STITCHES, 13], bandYarn);
      for (const column of [5.5, 27.5, 53.5, 75.5]) {
        cable(b, stretched, column / STITCHES, [0.005, 0.25], 4, 0.036);
        cable(b, stretched, column / STITCHES, [0.5, 0.862], 6, 0.036);
      }
      b.shade(
        outline,
        (x, y) => 0.34 * step(540, 720, x) * step(30, 70, abs(y - 425)) + 0.36 * noise(x + y * 0.3, y, 70, 300) - 0.02,
        { flow: 1.4 },
      );
      b.key(outline, 1.6);
      b.shine(outline, (x, y) => 0.55 * BY_THE_FIRE(x, y), '#ffa040');
      b.cut(
        times(30, (_, t) => stretched(0.004, 0.34 + t * 0.66)),
        5,
        FIRE(0.75),
        0.9,
      );
      const neck = loft('416 68,484 78,550 68', '404 108,484 138,562 108');
      const collar: Surface = (u, v) => onBoard(neck(u, v));
      b.shadow(move(patch(collar), 3, 8), 0.55);
      stockingStitch(b, collar, [32, 12], (column, row, at) =>
        rust(at, (column % 4 < 2 ? 0.1 : -0.16) + 0.12 * sin(row / 3.5)),
      );
      b.key(patch(collar), 1.5);
      b.detail('jersey-diamond', oval(...stretched((NINTH * 8 + 4.5) / STITCHES, (BAND_ROW + 0.5) / ROWS), 62, 54));
    },
    brothCan(b) {
      b.shadow('484 900!,566 870!,700 940,620 968!', 0.4);
      b.at(524, 886, 1, 0, () => {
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
      b.paint(b.blob(680, 940, 110, 22, 0.2), (x, y) => mix('#2c4c88', '#f8a050', step(0, 0.7, noise(x, y, 50, 6))), {
        edge: 0.6,
      });
      FIRELIGHT.bathe(b, 0.55, () => b.at(768, 912, 0.94, 0.04, () => seaBoot(b)));
      FIRELIGHT.bathe(b, 0.85, () => b.at(716, 948, 0.96, -0.03, () => seaBoot(b)));
    },
    sundries(b) {
      b.withLight({ from: -1.9 }, () =>
        b.at(24, 40, 0.8, 0, () => {
          b.shadow(b.blob(196, 884, 178, 40, 0.05), 0.65);
          fur(
            b,
            ribbon('60 836,34 876,72 900,136 904,190 898', (t) => 34 * (1 - t ** 9) ** 0.5),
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
          fur(
            b,
            ribbon('262 836,306 858,348 862', (t) => 42 - t * 14),
            (x) => x / 3.4,
          );
          whiteFur(b, '332 848,356 844,374 856,370 874,346 878,330 870');
          whiteFur(b, '212 816,288 816,284 856,252 880,220 860', 0);
          fur(
            b,
            '180 826,206 818,222 850,228 872,252 878,250 903,204 898,182 870',
            (x, y) => (y - x * 0.6) / 3.4,
            1,
            0,
          );
          b.cut('178 840,182 872,204 898,240 904', 2.6, GINGER(0));
          whiteFur(b, '236 878,260 874,278 886,272 903,246 905,234 896');
          for (const [x, y] of points('361 857,359 866,265 887,263 895,162 879'))
            b.flick(x, y, 0.3, 11, 1.4, '#8c6470');
          b.line('214 816,254 838,296 822', 8, '#189490');
          b.solid(oval(258, 846, 7), METALS.brass);
          b.at(260, 784, 1.02, 0.2, () => catsHead(b));
        }),
      );
    },
    stool(b) {
      const seat = oval(190, 906, 262, 112);
      b.solid(move(seat, 2, 24), '#143c4c');
      wood(b, seat, '#1c6874', { angle: -0.2, worn: 0.3 });
      for (const [i, at] of arc(190, 906, 240, 96, -0.75, 0.5, 7).entries())
        flower(b, ...at, i % 2 ? 5 : 9, ['#e87058', CREAM]);
      b.shine(seat, (x, y) => 0.5 * step(900, 780, y + x * 0.08), '#a8e0d0');
      b.shade(seat, (x, y) => 0.5 * step(900, 1060, y + x * 0.2));
      b.cut(arc(190, 906, 260, 110, -2.7, -0.3), 5, FIRE(0.66));
    },
    knottedCord(b) {
      const cord = curve('44 866,100 834,176 822,246 830,268 856,222 874,150 872,98 892,104 924,170 934,240 922');
      b.shadow(ribbon(move(cord, 3, 5), 8), 0.6);
      rope(b, cord, 6.5, '#dcb87c');
      times(5, (i) => b.flick(240, 922, -0.8 + i * 0.25, 15, 1.6, '#f0d8a0'));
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
      b.detail('knotted-cord', rect(34, 804, 252, 148));
    },
    pockets(b) {
      shell(b, 'starfish', 34, 926, 22);
      coin(b, [312, 868], 15, METALS.tin, () =>
        b.flat(
          times(16, (i) => polar(0, 0, (i / 16) * TAU, i % 2 ? 5 : 13)),
          METALS.tin(0.95),
        ),
      );
      coin(b, [346, 886], 13, METALS.brass, () => b.flat(rect(-5, -5, 10, 10), SLATE(0.2)));
      coin(b, [292, 920], 13, METALS.copper, () => {
        b.line('1 12,2 2,0 -4', 2, METALS.copper(0.1));
        times(6, (_, t) => b.flick(0, -4, 0.3 - t * 3.7, 11, 3, METALS.copper(0.1)));
      });
      const hoop = arc(340, 932, 10, 8.5, -1.1, 4.6);
      b.shadow(ribbon(move(hoop, 2, 3), 4), 0.6);
      metalRod(b, hoop, 3.6);
      b.solid(oval(345, 924, 3), METALS.brass);
    },
    vapour(b) {
      for (const [x, y, height] of [
        [524, 786, 60],
        [420, 262, 80],
        [650, 272, 60],
        [310, 284, 60],
      ] as const)
        steam(b, x, y, height);
    },
  },
);
