import { ABEL_IN_HEALTH, IDA_AT_HOME } from '../cast/cradwell-folk';
import { inWinter, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, rays, rings } from '../medium/fields';
import { abs, cos, fract, hypot, lerp, max, min, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  lengthOf,
  move,
  oval,
  patch,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { brickCourses } from '../motifs/brick-courses';
import { cloudBank } from '../motifs/cloud-bank';
import { write } from '../motifs/lettering';
import { sky } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { snowCap } from '../motifs/weather';
import { view, type Face } from '../places/view';

const SCARLET = ramp('#380c38 #881430 #d82020 #f85428 #ffc078');
const DRIFT = ramp('#1c2470 #34489c #5c7cc8 #9cb4e8 #dce4fc');
const HALF_LIT_DRIFT = ramp('#34308c #6854a8 #a080c0 #dcb0c8 #fce4e0');
const LAMPLIT_DRIFT = ramp('#504098 #a070a0 #eca880 #ffdca0 #fff8dc');
const IRON = ramp('#0c1028 #142c40 #28585c #f0c070');
const GASLIGHT = ramp('#a03820 #f08830 #ffd878 #fffce0');
const BRICK = ramp('#1c1c50 #3c2c68 #783c60 #c86040 #f8a858');
const [GOLD, SNOWY_AIR, SHOP_GREEN] = ['#f8c858', '#7880c8', '#125450'];

const [HORIZON, EYE_HEIGHT] = [330, 8];
const STREET = view({ eye: [0, 0, EYE_HEIGHT], target: [0, 20, EYE_HEIGHT], at: [330, HORIZON], scale: 40 });
const SHOP = STREET.face([6.6, 24, 0]);
const YARD_WALL = STREET.face([-11, 24, 0]);
const LAMP: Point = [532, 168];
const BOX: Point = [446, 778];
/** Down the street, past the box four times, and back to it. */
const IDAS_WALK = curve(
  `214 404,280 412,290 436,262 490,232 570,150 670,90 750,84 836,190 920,380 944,640 942,738 914,640 884,400 890,250 882,170 848,
  240 826,420 838,600 826,700 780,690 712,580 680,420 684,280 700,226 738,256 768,304 772`,
);

/** Sheet units to a foot, for what stands on the street at a level of the sheet. */
const footAt = (y: number) => max(1, (y - HORIZON) / EYE_HEIGHT);

/** Draws a thing over a copy of itself shifted towards the lamp, which leaves it a bright edge. */
function rimLit(b: Brush, draw: () => unknown): void {
  b.at(0.8, -1.1, 1, 0, () => b.recolour(() => '#ffd890', draw));
  draw();
}

function glassworksCone(b: Brush, x: number, top: number, height: number): void {
  const side: Surface = (u, v) => {
    const radius = height * (0.07 + 0.27 * v + 0.035 * sin(v * PI));
    return [x - cos(u * PI) * radius, top + v * height - sin(u * PI) * radius * 0.14];
  };
  b.glow(x, top - 6, height * 0.42, '#ff5830', 0.9);
  smoke(b, move(curve('0 6,-4 -24,-34 -56,-110 -84'), x, top), height * 0.2, ramp('#484090 #b86088 #ffa870'));
  b.glow(x, top, height * 0.16, '#ffb040', 1);
  b.fill(patch(side), BRICK(0.1));
  brickCourses(b, side, [11, 40], ({ column, row }) =>
    BRICK(0.14 + column / 36 + 0.35 * step(6, 0, row) - (row % 10 === 7 ? 0.16 : 0)),
  );
  for (const row of [7, 17, 27])
    snowCap(
      b,
      times(14, (_, u) => side(u, row / 40)),
      height / 70,
      (tone) => DRIFT(tone * 0.8),
    );
}

/** A sash window, which is lit if it has `curtains`. */
function sash(b: Brush, wall: Face, u: number, v: number, curtains?: Colour): void {
  const pane = wall.surface(u, v, 2.8, 4);
  const foot = STREET.scaleAt(wall.spot(u, v));
  const lamp = near(...pane(0.5, 0.75), foot * 2.4);
  if (curtains) b.glow(...pane(0.5, 0.5), foot * 4.4, '#f87038', 0.55);
  b.paint(patch(pane), (x, y) => (curtains ? GASLIGHT(0.4 + 0.5 * lamp(x, y)) : DRIFT(0.4 - 0.4 * lamp(x, y))), {
    flow: PI / 2,
    edge: 0,
  });
  if (curtains)
    for (const side of [0, 1]) {
      const drape: Surface = (s, t) =>
        pane(abs(side - s * (0.44 - 0.32 * step(0, 0.7, t) + 0.05 * step(0.7, 1, t))), t);
      times(5, (i) => b.fill(patch(drape, i / 5, 0, 0.2, 1), b.lit(curtains, i % 2 ? -0.25 : 0.1)));
    }
  b.key(patch(pane), foot * 0.14, '#9890c0');
  b.line([pane(0, 0.5), pane(1, 0.5)], foot * 0.12, BRICK(0.1));
  b.line([pane(0.5, 0), pane(0.5, 1)], foot * 0.06, BRICK(0.1));
  b.fill(wall.rect(u - 0.3, v + 4.1, 3.4, 0.55), '#8c7098');
  snowCap(b, [pane(-0.15, 1.04), pane(1.15, 1.04)], foot * 0.3, DRIFT);
}

/** One house of a terrace, 12 feet wide, with its roof and chimney. */
function terracedHouse(b: Brush, wall: Face, number: number): void {
  const foot = STREET.scaleAt(wall.spot(6, 0));
  const curtains = nth(['#d84838', '#48906c', '#e07830', '#b04070'], number);
  const roof: Surface = (u, v) => wall.point(u * 12, lerp(21, 16, v), lerp(-6, 0.5, v));
  b.at(...wall.point(6, 20, -5), foot / 10, 0, () => {
    for (const x of [-10, 3]) b.flat(rect(x, -52, 7, 16), BRICK(0.62));
    b.paint(rect(-15, -38, 30, 44), BRICK(0.3));
    snowCap(b, segment(-18, -37, 18, -37), 6, DRIFT);
  });
  b.paint(patch(roof), (x, y) => DRIFT(0.72 + 0.2 * noise(x, y, 30, 14)), { edge: 0 });
  b.fill(wall.rect(0, -0.5, 12, 16.5), BRICK(0.05));
  brickCourses(b, wall.surface(0, 0, 12, 16), foot > 11 ? [9, 40] : [4, 20], ({ row }) =>
    BRICK(b.random(0.16, 0.38) + (row === 18 ? 0.25 : 0)),
  );
  sash(b, wall, 1.6, 10.2, number % 3 === 1 ? curtains : undefined);
  sash(b, wall, 7, 10.2, number % 2 === 0 ? curtains : undefined);
  sash(b, wall, 7, 3, number % 4 === 3 ? undefined : curtains);
  b.flat(wall.rect(1.6, 0.4, 2.8, 6.2), nth(['#186058', '#882840', '#284898'], number));
  b.flat(wall.map(arc(3, 6.8, 1.4, 1.2, 0, PI)), GASLIGHT(0.6));
  b.line([wall.point(0, 0), wall.point(0, 16)], foot * 0.2, BRICK(0));
  snowCap(b, [roof(-0.03, 1), roof(1.03, 1)], foot * 0.5, DRIFT);
  snowCap(b, [wall.point(-0.5, -0.3), wall.point(12.5, -0.3)], foot * 0.7, (tone) => DRIFT(tone * 0.7));
}

/** A bare bough with snow along its back, which forks `forks` times more. */
function bough(b: Brush, from: Point, angle: number, length: number, forks: number): void {
  const bend = b.jitter(0.35);
  const path = times(9, (_, t) => polar(...from, angle + bend * t, length * t));
  const girth = (t: number) => 1.5 * 1.55 ** (forks - t);
  b.fill(ribbon(move(path, 0.8, -1 - forks * 0.5), girth), DRIFT(0.9));
  b.fill(ribbon(path, girth), '#181438');
  if (forks === 0) return;
  bough(b, along(path, 0.98), angle + bend + b.jitter(0.2), length * 0.78, forks - 1);
  for (const side of [-1, 1])
    if (b.chance(0.75))
      bough(b, along(path, b.random(0.45, 0.95)), angle + side * b.random(0.5, 0.9), length * 0.62, forks - 1);
}

function bootPrint(b: Brush, tones: Ramp): void {
  const [sole, heel] = ['-3 -4!,6 -6,14 -3,16 0,14 3,6 6,-3 4!', '-7 -4!,-13 -4,-15 0,-13 4,-7 4!'];
  for (const part of [sole, heel]) {
    b.at(-0.6, 2.6, 1.1, 0, () => b.fill(part, tones(0.95)));
    b.fill(part, tones(0.04));
    b.at(0, 1.8, [0.92, 0.62], 0, () => b.fill(part, tones(0.24)));
  }
}

const lampPool = near(480, 780, 250, 140);
const shopPool = near(690, 650, 190, 90);
const cornerPool = near(150, 520, 100, 52);
const furnacePool = near(312, 366, 40, 34);
const warmthAt = (x: number, y: number) =>
  step(0.08, 0.9, max(lampPool(x, y), 0.42 * shopPool(x, y), 0.5 * cornerPool(x, y), 0.7 * furnacePool(x, y)));
const snowAt =
  (x: number, y: number): Ramp =>
  (tone) => {
    const warmth = warmthAt(x, y);
    const halfLit = mix(DRIFT(tone * 0.82), HALF_LIT_DRIFT(tone), min(1, warmth * 2));
    return mix(halfLit, LAMPLIT_DRIFT(tone * 1.14), max(0, warmth * 2 - 1));
  };

/** The pillar box, 280 high on 0, 0, with its door turned to the left. */
function pillarBox(b: Brush): void {
  const round = (turn: number, height: number, radius = 52): Point => [
    sin(turn) * radius,
    cos(turn) * radius * lerp(0.36, 0.18, height / 280) - height,
  ];
  const band =
    (from: number, to: number, foot: number, top: number, radius = 52): Surface =>
    (u, v) =>
      round(lerp(from, to, u), lerp(top, foot, v), radius);
  const drum = (radius: number, foot: number, top: number, tones: Ramp) => {
    const gloss = near(0.7, 0, 0.2);
    b.shadow(patch(band(-PI / 2, PI / 2, foot - 6, foot + 2)), 0.5);
    b.paint(
      patch(band(-PI / 2, PI / 2, foot, top, radius)),
      (x, y) => tones(0.42 + (0.24 * x) / radius + 0.3 * gloss(x / radius, 0) - y / 2600),
      { flow: PI / 2, vary: 0.1 },
    );
  };
  const ledge = (from: number, to: number, height: number, radius: number) =>
    times(12, (_, t) => round(lerp(from, to, t), height, radius));
  drum(58, 0, 40, IRON);
  drum(52, 44, 262, SCARLET);
  drum(57, 38, 48, SCARLET);
  drum(55, 240, 246, SCARLET);
  drum(63, 260, 278, SCARLET);
  for (const at of ledge(-1.25, 1.25, 268, 63)) b.solid(oval(...at, 2.6, 5), SCARLET, { edge: 0.4 });
  b.key(move(patch(band(-1.25, 0.35, 58, 204)), 1.2, 1.2), 1.2, SCARLET(0.8));
  b.key(patch(band(-1.25, 0.35, 58, 204)), 1.6, SCARLET(0.05));
  b.flat(patch(band(-1.25, 0.25, 213, 234, 54)), SCARLET(0.68));
  b.fill(patch(band(-1.15, 0.16, 217, 228, 54)), '#180820');
  const notice = band(-0.92, 0.06, 142, 194);
  b.paint(patch(notice), '#f8e8d0');
  b.key(patch(notice), 2.4, METALS.brass(0.55));
  ['8.30', 'Noon', '5.15'].forEach((hour, i) =>
    b.at(...notice(0.54, 0.3 + i * 0.28), 1, 0.1, () => write(b, hour, 0, 0, 12, { font: 'print', align: 'centre' })),
  );
  b.at(...round(-0.4, 94), [0.9, 1], 0.08, () => {
    for (const side of [-1, 1]) metalRod(b, `${side * 12} -4,${side * 18} -19,${side * 9} -25,0 -20`, 3.4);
    metalRod(b, segment(0, -4, 0, -33), 3.4);
    metalRod(b, segment(-4, -29, 4, -29), 2.4);
    b.solid(rect(-14, -6, 28, 7), METALS.brass);
  });
  b.solid(oval(...round(0.22, 128), 3, 4), METALS.brass);
  b.solid(
    rough('-65 -277,-52 -296,-20 -309,18 -309,52 -297,66 -278,46 -270,20 -266,-10 -268,-40 -268', 1.6, 12),
    (tone) => LAMPLIT_DRIFT(0.3 + tone * 0.85),
    { edge: 0.4 },
  );
  snowCap(b, ledge(0.4, 1.6, 49, 56), 4, LAMPLIT_DRIFT);
  snowCap(b, ledge(-1.7, 1.7, 0, 61), 9, (tone) => LAMPLIT_DRIFT(tone * 0.78));
}

export default scene(
  { colour: '#ffdc98', shade: '#283080', ink: '#181430', from: LAMP },
  {
    dusk(b) {
      sky(b, rect(-8, -8, 784, 380), ramp('#141c60 #20449c #3880b8 #b090c0 #ffb088'), { swirl: 0.5, wisps: 0 });
      const snowClouds = ramp('#1c2068 #484098 #a868a0');
      cloudBank(b, '-30 60,120 30,300 44,470 10', 34, snowClouds);
      cloudBank(b, '300 110,420 84,580 70', 24, snowClouds);
    },
    cones(b) {
      b.haze(SNOWY_AIR, 0.4, () => glassworksCone(b, 372, 200, 176));
      b.haze(SNOWY_AIR, 0.16, () => glassworksCone(b, 272, 108, 274));
      b.glow(312, 356, 70, '#ff7030', 0.9);
      b.fill('300 368!,300 348,311 337,322 348,322 368!', GASLIGHT(0.7));
    },
    snow(b) {
      const street = rect(-8, 362, 784, 606);
      const fromWalk = fromPath(IDAS_WALK);
      const drift = (x: number, y: number) => 7 * Math.log(footAt(y)) - x / 330 + 0.8 * noise(x, y, 170, 130);
      const tone = (x: number, y: number) => {
        const foot = footAt(y);
        const east = (x - 330) / foot + 0.3 * noise(0, y, 50);
        const turning = 27 * step(470, 900, y) ** 1.5;
        const furrow = (middle: number, width: number) => {
          const off = (east + turning - middle) / width;
          return (step(1, 0.3, abs(off)) - 0.7 * step(1, 0.2, abs(off + 1.5))) * step(720, 640, y);
        };
        const sweptByHem = step(0.4, 0.26, fromWalk(x, y) / foot + 0.06 * noise(x, y, 16));
        const lee =
          (1 - fract(drift(x, y))) ** 1.6 * step(0.2, 0.9, fromWalk(x, y) / foot) * step(-0.9, 0, noise(x, y, 150, 60));
        const cartRuts = furrow(-1.2, 0.26) + furrow(-4.6, 0.3) + furrow(-10, 0.5);
        return 0.82 - 0.36 * lee * step(420, 620, y) - 0.15 * sweptByHem - 0.24 * cartRuts - 0.1 * step(820, 980, y);
      };
      b.wash(street, (x, y) => snowAt(x, y)(tone(x, y)), 1);
      b.carve(street, {
        flow: (x, y) => 0.16 * noise(x, y, 140, 60),
        gap: 3.4,
        length: 26,
        width: 0.4,
        colour: (x, y) => snowAt(x, y)(tone(x, y) + b.jitter(0.1)),
      });
      b.glow(312, 372, 60, '#ff7030', 0.6);
    },
    windowLight(b) {
      for (const panes of [
        '574 618,612 618,668 716,606 716',
        '620 618,672 618,762 716,682 716',
        '680 618,776 618,860 716,776 716',
      ])
        b.wash(rough(poly(panes), 2, 20), (_, y) => fade('#ffdc98', 0.95 * step(716, 630, y)));
      for (const north of [41, 53, 65, 89]) {
        const spill = STREET.floor().map(poly(`-13.5 ${north},-13.5 ${north + 3},-5 ${north + 5},-5 ${north - 2}`));
        const [[from], [to]] = [STREET.point(-13.5, north), STREET.point(-5, north)];
        b.wash(rough(spill, 1, 12), (x) => fade('#ffc8a0', 0.85 * step(to, from, x)));
      }
    },
    footprints(b) {
      const length = lengthOf(IDAS_WALK);
      for (let walked = 0, side = 1; walked < length; side = -side) {
        const [x, y] = along(IDAS_WALK, walked / length);
        const [course, foot] = [heading(IDAS_WALK, walked / length), footAt(y)];
        b.at(x, y, [foot / 64, foot / 84], 0, () =>
          b.at(...polar(0, 0, course + PI / 2, side * 8), 1, course + side * 0.12, () => bootPrint(b, snowAt(x, y))),
        );
        walked += foot * (0.42 + 0.16 * abs(cos(course)));
      }
    },
    terraces(b) {
      times(9, (i) => {
        const number = 8 - i;
        const [left, right] = [34 + number * 12, 24 + number * 12];
        b.haze(SNOWY_AIR, number * 0.065, () => {
          terracedHouse(b, STREET.wall([-15, left], [-15, left + 12]), number);
          terracedHouse(b, STREET.wall([6.6, right + 12], [6.6, right]), number + 5);
        });
      });
    },
    shopWall(b) {
      const gable = SHOP.map(poly('0 0,0 16,6 21,9 21,9 0'));
      const lit = near(LAMP[0] + 30, LAMP[1] + 20, 150, 170);
      b.clip(gable, () => {
        b.wash(gable, (x, y) => BRICK(0.05 + 0.5 * lit(x, y)));
        brickCourses(b, SHOP.surface(0, 0, 8, 20), [11, 66], ({ at }) => BRICK(b.random(0.2, 0.4) + 0.6 * lit(...at)));
      });
      b.line([SHOP.point(-0.4, 15.5), SHOP.point(4, 19.2)], 9, IRON(0.2));
      snowCap(b, [SHOP.point(-0.6, 15.5), SHOP.point(4, 19.4)], 12, DRIFT);
      sash(b, SHOP, 3.2, 11.6, '#b04070');
    },
    shopFront(b) {
      b.paint(SHOP.rect(0, 0, 8, 10.2), (x) => b.lit(SHOP_GREEN, 0.2 - (x - 550) / 500), { flow: PI / 2 });
      b.paint(SHOP.rect(0.3, 8.6, 8, 1.3), '#0c3440');
      b.key(SHOP.rect(0.3, 8.6, 8, 1.3), 1.4, GOLD);
      write(b, 'FRUITERER', ...SHOP.point(3.5, 8.95), 27, { font: 'sign', colour: GOLD, align: 'centre', fit: 184 });
      snowCap(b, [SHOP.point(-0.3, 10.2), SHOP.point(8, 10.2)], 12, LAMPLIT_DRIFT);
      for (const u of [0.7, 3, 5.3]) {
        b.paint(SHOP.rect(u, 0.6, 1.9, 1.1), b.lit(SHOP_GREEN, -0.45));
        b.key(SHOP.rect(u, 0.6, 1.9, 1.1), 1.2, '#68a080');
      }
      snowCap(b, [SHOP.point(-0.4, 0), SHOP.point(8, -0.1)], 14, (tone) => LAMPLIT_DRIFT(tone * 0.75));
    },
    shopWindow(b) {
      const glass = SHOP.rect(0.7, 2.2, 7, 6);
      const globe = SHOP.point(3.7, 7.2);
      const glare = near(...globe, 120, 130);
      const heap = (u: number, v: number, rows: number, tones: Ramp) =>
        times(rows, (row) =>
          times(rows - row, (i) =>
            b.solid(oval(...SHOP.point(u + (i + row / 2) * 0.38 + b.jitter(0.03), v + 0.2 + row * 0.31), 6.8), tones, {
              from: -1.8,
              edge: 0.5,
            }),
          ),
        );
      b.paint(glass, (x, y) => GASLIGHT(0.25 + 0.65 * glare(x, y)), { flow: rays(...globe) });
      b.clip(glass, () => {
        b.line([SHOP.point(3.7, 8.2), globe], 2, IRON(0.2));
        b.flat(oval(...globe, 12), GASLIGHT(1), 0.5);
        ['#a82048', '#589030', '#682878', '#e06018', '#c02828', '#386858'].forEach((preserve, i) =>
          b.at(...SHOP.point(1.3 + i * 0.96, 5.3), [1, b.random(0.8, 1.15)], 0, () => {
            b.solid('-11 0!,-12 -22,-7 -31!,7 -31!,12 -22,11 0!', preserve);
            b.flat(poly('-10 -27,-8 -35,8 -35,10 -27'), '#fff0d0');
            b.flat(oval(0, -13, 6, 5), '#fff0d0', 0.4);
          }),
        );
        for (const u of [1.7, 5.7])
          for (const at of b.scatter(SHOP.map(poly(`${u - 0.6} 8.2,${u + 0.6} 8.2,${u} 6.7`)), 5.4))
            b.solid(oval(...at, 4), u < 3 ? '#70307c' : '#88a838', { edge: 0.4 });
        b.flat(SHOP.rect(0.7, 5.15, 7, 0.15), '#70382c');
        heap(2.4, 2.9, 6, ramp('#305828 #78a830 #e0f078'));
        heap(0.9, 2.2, 7, ramp('#a02c18 #f07818 #ffc858'));
        heap(4.1, 2.2, 8, ramp('#581030 #d02830 #ff9860'));
      });
      for (const u of [2.7, 4.7]) b.line([SHOP.point(u, 2.2), SHOP.point(u, 8.2)], 3.4, SHOP_GREEN);
      snowCap(b, [SHOP.point(0.4, 2.1), SHOP.point(8, 2.1)], 8, LAMPLIT_DRIFT);
    },
    pearTree(b) {
      bough(b, [14, 380], -1.55, 130, 5);
      bough(b, [-8, 210], -0.85, 84, 4);
    },
    father(b) {
      const father: Person = {
        ...inWinter(ABEL_IN_HEALTH, '#e03830'),
        build: { ...ABEL_IN_HEALTH.build, stoop: 18 },
        hat: VARIANTS.abelOutdoors.hat,
        coat: { cut: 'long', cloth: '#403c58' },
        hands: undefined,
      };
      const grip: Point = [146, 500];
      const gluePot = () =>
        b.at(...grip, 1, 0, () => {
          b.line(arc(0, 15, 12, -15, 0, PI), 1.5);
          b.line(segment(4, 16, 15, 0), 3, '#80482c');
          b.solid('-14 13!,14 13!,14 36!,0 39,-14 36!', METALS.copper);
          b.fill(rect(-13, 19, 26, 12), '#fff0d0');
          write(b, 'GLUE', 0, 28.4, 9, { font: 'sign', align: 'centre', fit: 24 });
        });
      b.shadow(oval(116, 583, 36, 6), 0.5);
      rimLit(b, () =>
        figure(b, father, {
          at: [110, 582],
          size: 5.6 * footAt(582),
          pose: 'stand',
          facing: 64,
          adjust: { lean: 7 },
          head: { nod: 6 },
          leftHand: grip,
          shadow: false,
          inFront: 'hands',
          between: gluePot,
        }),
      );
      b.detail('man-at-corner', rect(66, 388, 116, 206));
    },
    cornerWall(b) {
      const courses = (u: number, width: number, height: number, tone: number) => {
        b.flat(YARD_WALL.rect(u, 0, width, height), BRICK(0.04));
        brickCourses(
          b,
          YARD_WALL.surface(u, 0, width, height),
          [Math.round(width * 1.5), Math.round(height * 3.4)],
          ({ at }) => BRICK(tone + at[0] / 600 + b.jitter(0.1)),
        );
        b.flat(YARD_WALL.rect(u - 0.12, height, width + 0.24, 0.3), '#786898');
        snowCap(b, [YARD_WALL.point(u - 0.2, height + 0.3), YARD_WALL.point(u + width + 0.2, height + 0.3)], 11, DRIFT);
      };
      courses(0, 3.3, 6.4, 0.3);
      courses(3.2, 1.2, 7.2, 0.4);
      b.flat(rect(4, 414, 66, 32), '#d0d0ec');
      ['FOUNDRY', 'TERRACE'].forEach((word, i) =>
        write(b, word, 37, 428 + i * 13, 11, { font: 'sign', align: 'centre', fit: 58 }),
      );
      snowCap(b, '-14 592,40 598,84 596,118 600', 14, (tone) => DRIFT(tone * 0.66));
    },
    drain(b) {
      const grating = STREET.floor().surface(-8.2, 20.2, 1.4, 1.3);
      b.fill(b.blob(...grating(0.5, 0.5), 40, 16), DRIFT(0.3));
      b.flat(patch(grating), IRON(0.1));
      times(6, (_, u) => b.line([grating(u, 0), grating(u, 1)], 3.6, DRIFT(0.75)));
    },
    gasLamp(b) {
      b.glow(...LAMP, 240, '#f86838', 0.7);
      b.glow(...LAMP, 120, '#ffc060', 0.9);
      const glare = near(...LAMP, 92);
      b.carve(oval(...LAMP, 170), {
        flow: rings(...LAMP),
        gap: 5,
        length: 12,
        width: (x, y) => glare(x, y) * 0.55,
        colour: '#ffe0a0',
        alpha: 0.8,
      });
      b.at(LAMP[0], 732, 1, 0, () =>
        turnedMetal(b, '20 0,19 16,13 26,12 104,16 112,8 126,5.5 452,11 460,5.5 470,5.5 500,12 512', IRON),
      );
      snowCap(b, move(curve('-25 0,0 7,25 0'), LAMP[0], 734), 8, LAMPLIT_DRIFT);
      b.at(...LAMP, 0.76, 0, () => {
        metalRod(b, segment(-56, 112, 56, 112), 7, IRON);
        snowCap(b, segment(-58, 108, 58, 108), 6, LAMPLIT_DRIFT);
        const panes = poly('-52 -48,52 -48,30 62,-30 62');
        b.paint(panes, (x, y) => GASLIGHT(1.15 - hypot(x, y) / 110), { flow: rays(0, 0) });
        b.key(panes, 5, IRON(0.2));
        for (const side of [-1, 1]) b.line(segment(side * 28, -48, side * 16, 62), 2.6, IRON(0.4));
        b.line(segment(0, 62, 0, 20), 4, METALS.brass(0.4));
        b.fill(oval(0, 2, 11, 18), '#ffffff');
        b.solid(poly('-62 -46,-18 -88,-8 -116,8 -116,18 -88,62 -46'), IRON);
        snowCap(b, '-62 -52,-24 -82,24 -82,62 -52', 15, DRIFT);
        b.solid(rect(-34, 60, 68, 12), IRON);
      });
    },
    longShadows(b) {
      const shadows = [
        '386 780!,506 786!,430 968!,236 968!',
        '298 770!,356 776!,326 792,330 812,250 880,196 944,130 968!,70 968!,100 920,170 860,244 800,284 788',
        '514 732!,550 738!,586 830,640 968!,622 968!,562 830',
      ];
      b.blend('multiply', () => {
        for (const shadow of shadows) b.wash(shadow, (_, y) => fade('#5058c0', 0.66 * step(1080, 740, y)));
      });
    },
    pillarBox: (b) => b.at(...BOX, 1, 0, () => pillarBox(b)),
    ida(b) {
      const ida: Person = { ...inWinter(IDA_AT_HOME), coat: { cut: 'long', cloth: '#8c502c', buttons: '#40241c' } };
      const application = () =>
        b.at(398, 565, 1, 0.06, () => {
          b.flat(poly('-20 -9,18 -5,22 4,-14 13'), '#fffcec');
          b.fill(poly('8 -4,14 -3.4,16 1,10 2'), '#3870c0');
          for (const y of [0, 4]) b.flick(-8, y, -0.06, 14, 1);
        });
      rimLit(b, () =>
        figure(b, ida, {
          at: [314, 778],
          size: 5.9 * footAt(778),
          pose: 'stand',
          facing: 84,
          above: 14,
          head: { nod: 12, turn: -8 },
          expression: 'sad',
          wind: -0.35,
          shadow: false,
          rightHand: { to: [378, 568], grip: 'pinch' },
          inFront: 'near-arm',
          between: application,
        }),
      );
    },
    railings(b) {
      const rail = curve('-14 790,70 866,190 980');
      metalRod(b, rail, 9, IRON);
      snowCap(b, move(rail, 0, -3), 7, DRIFT);
      times(6, (_, t) =>
        b.at(...along(rail, 0.1 + t * 0.86), 1 + t * 0.25, 0, () => {
          b.solid('-3.4 180!,-3.4 -26!,-8 -30,-3 -35!,-9 -48,0 -74!,9 -48,3 -35!,8 -30,3.4 -26!,3.4 180!', (tone) =>
            IRON(tone * 0.75),
          );
          b.cut('1 -70,7 -52,5 -40', 2, GOLD);
          b.cut(segment(2.4, -24, 2.4, 90), 1.2, GOLD, 0.7);
          snowCap(b, segment(-9, -32, 9, -32), 4, DRIFT);
        }),
      );
    },
    snowfall(b) {
      const keptClear = [
        near(330, 478, 34),
        near(134, 430, 26),
        near(146, 524, 22),
        near(36, 430, 40, 20),
        near(426, 620, 30),
      ];
      const lit = near(LAMP[0] - 30, LAMP[1] + 190, 200, 380);
      for (const [x, y] of b.scatter(SHEET, 15, 15, 0.9)) {
        if (keptClear.some((place) => place(x, y) > 0.37) || b.chance(0.25 + step(400, 760, y) * 0.6)) continue;
        const radius = 0.7 + 0.6 * lit(x, y) + 2.2 * b.random() ** 5;
        const colour = mix(DRIFT(0.9), GASLIGHT(0.92), min(1, lit(x, y) * 1.6));
        b.at(x, y, 1, 1.9, () => b.fill(b.blob(0, 0, radius * 1.35, radius, 0.25, 6), fade(colour, b.random(0.65, 1))));
      }
    },
  },
);
