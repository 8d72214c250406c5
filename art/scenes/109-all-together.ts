import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { skinOf, type Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { abs, lerp, min, PI, sin, sqrt, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  bounds,
  centre,
  curve,
  grow,
  heading,
  move,
  oval,
  patch,
  plane,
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
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { flower, leaf } from '../motifs/foliage';
import { candle, flame, halo } from '../motifs/lamps';
import { flagstones } from '../motifs/masonry';
import { boulder } from '../motifs/rock';
import { shell } from '../motifs/shore-life';
import { METALS, ROCKS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { star } from '../places/indoors/lantern-room';
import { barnacle, bottomF, frontPipe, type PipeLie } from '../props/bottom-f';

const NIGHT_BLUE = ramp('#101450 #1c348c #2c5cc0 #58a0dc');
const HIDE = ramp('#400c28 #901c2c #d43c2c #f88850');
const [ELM, HONEY, MAHOGANY, DEAL] = ['#a86430', '#e0a040', '#702820', '#f0c478'];
const [GILDING, PEACOCK, RED, IVORY] = ['#f8c848', '#0c80a4', '#d03428', '#fff4d8'];

/** The middle of the organ's front, and the level that its pipes stand on. */
const [MIDDLE, IMPOST] = [312, 560];
const ZENITH: Point = [350, -1900];
const BOTTOM_F = 6;
const CANDLES = points('150 668,456 668');

/** Where an upright that passes the impost at `x` has got to at the level `y`. */
const upright = (x: number, y: number): Point => [lerp(x, ZENITH[0], (IMPOST - y) / (IMPOST - ZENITH[1])), y];
const board = (left: number, right: number, top: number, bottom: number) =>
  poly([upright(left, top), upright(right, top), upright(right, bottom), upright(left, bottom)]);
const GABLE = [upright(-14, 238), upright(MIDDLE, 34), upright(638, 238)] as const;

function paintedPanel(b: Brush, outline: Shape, ground: Colour) {
  const { width, height } = bounds(outline);
  const [x, y] = centre(outline);
  b.solid(outline, HONEY, { depth: 5 });
  b.paint(grow(outline, 0.84), ground, { flow: PI / 2 });
  for (const way of [-1, 1])
    for (const fan of [-0.4, 0, 0.4])
      leaf(b, x, y, (way * PI) / 2 + fan, height * (fan ? 0.3 : 0.39), GILDING, { edge: 0.4, width: 0.14 });
  flower(b, x, y, min(width, height) * 0.3, [GILDING, ground === RED ? PEACOCK : RED, GILDING], { petals: 4 });
}

/** A wind chest of leather folds between two boards. */
function bellows(b: Brush, left: number, right: number, top: number, folds: number) {
  times(folds * 2, (i) => {
    const [upper, lower] = i % 2 ? [12, 0] : [0, 12];
    const y = top + i * 11;
    b.paint(
      poly([
        [left + upper, y],
        [right - upper, y],
        [right - lower, y + 11],
        [left + lower, y + 11],
      ]),
      (x) => HIDE((i % 2 ? 0.9 : 0.42) - (x - left) / 700),
    );
    for (const [x, side] of [
      [left, 1],
      [right, -1],
    ] as const)
      b.flat(
        poly([
          [x + side * upper, y],
          [x + side * 24, y],
          [x + side * 24, y + 11],
          [x + side * lower, y + 11],
        ]),
        b.lit(IVORY, i % 2 ? 0 : -0.45),
      );
  });
  for (const y of [top - 11, top + folds * 22]) {
    wood(b, rect(left - 5, y, right - left + 10, 11), DEAL, { knots: 0 });
    times(14, (_, t) => b.dot(lerp(left, right, t), y + 5.5, 1.5, MAHOGANY));
  }
}

function keyboard(b: Brush, y: number, half: number) {
  const keys = plane([
    [MIDDLE - half + 5, y],
    [MIDDLE + half - 5, y],
    [MIDDLE + half, y + 17],
    [MIDDLE - half, y + 17],
  ]);
  wood(b, rect(MIDDLE - half - 9, y - 2, half * 2 + 18, 27), MAHOGANY, { knots: 0 });
  times(28, (i) => b.flat(patch(keys, i / 28, 0, 1 / 28, 1, 2), IVORY, 0.5));
  times(27, (i) => i % 7 !== 2 && i % 7 !== 6 && b.fill(patch(keys, (i + 0.7) / 28, 0, 0.6 / 28, 0.6, 2), b.ink));
}

function hymnBook(b: Brush) {
  b.flat(rect(-62, -36, 124, 74), '#187860');
  for (const side of [-1, 1]) {
    b.paint(
      shape([
        [0, -30, 1],
        [side * 26, -36],
        [side * 58, -33, 1],
        [side * 58, 33, 1],
        [side * 26, 31],
        [0, 35, 1],
      ]),
      IVORY,
      { vary: 0.05 },
    );
    times(3, (stave) => {
      times(5, (line) =>
        b.line(segment(side * 6, stave * 20 - 26 + line * 2.6, side * 53, stave * 20 - 26 + line * 2.6), 0.4),
      );
      times(5, (note) => {
        const [x, y] = [side * (11 + note * 9), stave * 20 - 20 + side * (note - 2) * 2.4];
        b.dot(x, y, 1.9);
        b.line(segment(x + 1.6, y, x + 1.6, y - 8), 0.7);
      });
    });
  }
  b.key(oval(47, 24, 7), 1.6, RED);
}

function chandelier(b: Brush, x: number, y: number) {
  times(12, (i) => b.key(oval(x - i * 0.8, y - 60 - i * 9, i % 2 ? 1.5 : 3.6, 6), 1.8, GILDING));
  b.at(x, y + 34, 1, -0.06, () => turnedMetal(b, '1 0,6 5,18 16,18 28,5 40,11 52,4 62,8 78,2 94', METALS.brass));
  for (const reach of [-34, 34, -72, 72]) {
    const cup = y - 14 - (abs(reach) < 40 ? 14 : 0) - reach * 0.06;
    metalRod(
      b,
      curve([
        [x, y - 6],
        [x + reach * 0.35, y - 14],
        [x + reach * 0.6, y + 14],
        [x + reach, y + 8],
        [x + reach, cup],
      ]),
      4,
    );
    halo(b, x + reach - 2, cup - 38, 30, '#ff9838');
    b.solid(oval(x + reach, cup, 10, 3.5), METALS.brass);
    b.flat(ribbon(segment(x + reach, cup - 2, x + reach - 2, cup - 30), 6), IVORY);
    flame(b, x + reach - 2, cup - 30, 17, 0.3);
  }
}

/** One of the congregation, facing right and holding their nose so as not to hum. */
function notHumming(b: Brush, person: Person, at: Point, size: number, facing: number) {
  figure(b, person, {
    at,
    size,
    facing,
    pose: 'think',
    otherHanded: false,
    above: -4,
    head: { nod: -4, tilt: 0 },
    expression: 'asleep',
    shadow: false,
    leftHand: [at[0], at[1] - size * 0.3],
    rightHand: { to: [at[0] + size * 0.105, at[1] - size * person.build.height * 0.885], grip: 'pinch' },
  });
}

export default scene(
  { colour: '#ffe8b0', shade: '#34205c', ink: '#1c1030', from: [300, 640] },
  {
    ceiling(b) {
      b.paint(SHEET, (x, y) => NIGHT_BLUE(0.35 + y / 600 + 0.18 * noise(x, y, 90)), {
        flow: rings(MIDDLE, 420),
        edge: 0,
      });
      for (const at of b.scatter(rect(-8, -8, 790, 420), 38, 34, 0.2))
        b.flat(move(star(b.random(6, 13), 8), ...at), b.lit(GILDING, b.jitter(0.3)), 0.4);
    },
    wall(b) {
      b.paint(poly('600 330,776 300,776 900,600 900'), (_, y) => mix('#c88078', '#f8c890', (y - 300) / 300), {
        flow: PI / 2,
      });
      b.paint(poly('600 306,776 274,776 304,600 336'), '#b83830');
      times(6, (i) => flower(b, 622 + i * 29, 317 - i * 5.3, 11, [GILDING, PEACOCK], { petals: 4 }));
      planks(b, plane('776 640,776 900,700 900,700 640'), 4, '#2c8088');
      flagstones(b, plane('-8 880,776 880,900 970,-130 970'), 9, 2, ramp('#683040 #b87468 #dca878 #f8d8a0'));
    },
    innerRanks(b) {
      const side = poly([upright(630, 236), upright(752, 330), upright(752, 600), upright(630, 600)]);
      b.paint(side, '#183848', { flow: PI / 2 });
      times(6, (i) => {
        const [x, top] = [640 + i * 18, 286 + i * 19];
        b.solid(board(x + 5, x + 12, top - 15, top), RED);
        wood(b, board(x, x + 17, top, 570), b.lit(DEAL, -0.1 - i * 0.05), { angle: PI / 2, knots: 0 });
      });
      for (const [count, first, fall, tones] of [
        [8, 384, 12, METALS.tin],
        [11, 470, 5, METALS.copper],
      ] as const)
        times(count, (i, t) => {
          const [x, girth, mouth] = [646 + t * 96, 92 / count, first + 70 + i * fall * 0.3];
          metalRod(b, [upright(x, first + i * fall), upright(x, 580)], girth, tones);
          b.flat(oval(...upright(x, first + i * fall), girth / 2, 2), '#281838');
          b.fill(board(x - girth * 0.3, x + girth * 0.3, mouth, mouth + 4), b.ink);
        });
      wood(b, ribbon([upright(630, 238), upright(758, 334)], 16), ELM, { angle: 0.6 });
      wood(b, board(748, 760, 330, 890), ELM, { angle: PI / 2 });
    },
    casework(b) {
      b.paint(poly([...GABLE, upright(638, IMPOST), upright(-14, IMPOST)]), '#38142c', { flow: PI / 2 });
      times(30, (i, t) => {
        const [x, y] = upright(6 + t * 612, 78 + abs(t - 0.5) * 384);
        b.line(
          times(28, (_, s) => polar(x, y, (i % 2 ? 1 : -1) * s * 9 - PI / 2, 12 * (1 - s * 0.9))),
          2.4,
          GILDING,
        );
      });
      for (const x of [-16, 620]) wood(b, board(x, x + 20, 236, IMPOST), ELM, { angle: PI / 2 });
      for (const eave of [GABLE[0], GABLE[2]]) {
        const slope = [eave, GABLE[1]];
        times(12, (_, t) =>
          b.solid(
            move('0 0!,-8 -10,0 -25!,8 -10', ...between(eave, GABLE[1], t * 0.94)).map(([x, y]): Point => [x, y - 14]),
            METALS.brass,
          ),
        );
        wood(b, ribbon(slope, 34), ELM, { angle: heading(slope, 0.5), knots: 0 });
        for (const offset of [-19, 19]) metalRod(b, move(slope, 0, offset), 5);
        times(12, (_, t) => flower(b, ...between(eave, GABLE[1], 0.03 + t * 0.88), 11, [GILDING, RED], { petals: 5 }));
      }
      flower(b, ...GABLE[1], 29, [GILDING, RED, PEACOCK, GILDING], { petals: 10 });
    },
    pipes(b) {
      const lieOf = (i: number): PipeLie => {
        const out = i - 7;
        const x = MIDDLE + out * (50 - abs(out) * 1.2);
        const radius = 24 - abs(out) * 1.2;
        return {
          toe: [x, IMPOST - 3],
          head: upright(x, 98 + abs(x - MIDDLE) * 0.6),
          radii: [radius, radius * 0.82],
          bow: -0.35,
          gleam: -out * 0.07 - 0.1,
          herrings: abs(out) > 4 ? 2 : 3,
        };
      };
      times(
        15,
        (i) => i !== BOTTOM_F && b.haze('#301850', 0.14 + abs(i - BOTTOM_F) * 0.022, () => frontPipe(b, lieOf(i))),
      );
      b.glow(263, 470, 130, '#ffb040', 0.55);
      const place = bottomF(b, { ...lieOf(BOTTOM_F), radii: [26, 21] }, 1.45);
      for (const [angle, level] of [
        [0.7, 56],
        [-0.2, 60],
        [1, 66],
        [-0.8, 70],
      ] as const)
        barnacle(b, ...place(angle, level).at, b.random(5, 7.5));
      shell(b, 'starfish', ...place(0.2, 102).at, 17, '#fc9838');
      b.detail('barnacles', rect(200, 392, 128, 160));
    },
    lowerCase(b) {
      wood(b, board(-20, 500, IMPOST, 890), ELM, { angle: PI / 2 });
      for (const left of [0, 76])
        for (const [top, bottom, ground] of [
          [598, 700, RED],
          [708, 870, PEACOCK],
        ] as const)
          paintedPanel(b, board(left, left + 70, top, bottom), ground);
    },
    action(b) {
      const opening = rough(poly('486 580,752 580,790 892,470 892,494 800,474 730,498 660'), 2.5, 40);
      const lamplit = near(590, 720, 130);
      b.paint(opening, (x, y) => mix('#101c40', '#1c7878', lamplit(x, y)), { flow: PI / 2 });
      b.clip(opening, () => {
        times(9, (i) => b.line([upright(500 + i * 30, 580), upright(500 + i * 30, 892)], 1.2, '#101c40', 0.7));
        times(9, (i) => {
          const [y, from, to] = [600 + i * 11, 506 + i * 9, 742 - i * 17];
          b.flat(rect(to, 580, 3, y - 580), DEAL, 0.4);
          b.flat(rect(from, y, 3, 722 - i * 2 - y), DEAL, 0.4);
          metalRod(b, segment(from - 3, y, to + 6, y), 4.4, i % 2 ? METALS.brass : METALS.tin);
          for (const x of [from, to]) b.flat(oval(x + 1.5, y, 3.8), RED);
          b.line(segment(470, 722 - i * 2, from + 2, 722 - i * 2), 1.2, DEAL);
        });
        wood(b, rect(668, 660, 30, 110), DEAL, { angle: PI / 2 });
        wood(b, rect(668, 646, 110, 28), DEAL);
        for (const x of [516, 680]) wood(b, rect(x, 836, 14, 60), ELM, { angle: PI / 2 });
        bellows(b, 506, 704, 764, 3);
        for (const [x, width] of [
          [556, 46],
          [616, 56],
        ] as const)
          boulder(b, x, 754, width, 26, { tones: ROCKS.granite });
        times(5, (i) =>
          b.paint(
            poly([
              [534, 846],
              [650 - (i % 2) * 9, 843 + i * 8],
              [641 + (i % 2) * 9, 851 + i * 8],
            ]),
            HIDE(i % 2 ? 0.85 : 0.4),
          ),
        );
        wood(b, ribbon(segment(530, 848, 656, 886), 7), DEAL, { knots: 0 });
      });
      b.key(opening, 7);
      b.key(opening, 4.5, '#fce0a0');
      wood(b, rect(460, 884, 320, 15), ELM);
    },
    impost(b) {
      b.shadow(rect(-8, IMPOST, 770, 42), 0.45);
      wood(b, rect(-8, IMPOST, 648, 28), HONEY);
      wood(b, poly('640 560,764 574,764 596,640 588'), ELM);
      times(40, (i) => b.flat(rect(i * 16, IMPOST + 16, 9, 11), i % 2 ? PEACOCK : RED, 0.5));
      metalRod(b, segment(-8, IMPOST + 3, 640, IMPOST + 3), 6);
    },
    console(b) {
      wood(b, rect(160, 594, 304, 172), MAHOGANY, { angle: PI / 2 });
      b.key(rect(164, 598, 296, 164), 2, GILDING);
      for (const x of [182, 204, 420, 442])
        times(4, (i) => {
          const y = 618 + i * 23 + (x % 4) * 3;
          b.dot(x, y + 3, 8, '#200c20');
          b.solid(oval(x, y, 7.5), IVORY);
          b.dot(x, y, 2.4, i % 2 ? RED : PEACOCK);
        });
      b.at(MIDDLE + 26, 636, 1, 0, () => hymnBook(b));
      keyboard(b, 706, 122);
      keyboard(b, 732, 136);
      b.paint(rect(176, 766, 272, 124), '#301428', { flow: PI / 2 });
      b.fill(poly('176 872,448 872,500 940,124 940'), '#301428');
      const pedals = plane('180 872,444 872,494 936,130 936');
      times(15, (i) => b.paint(patch(pedals, i / 15, 0, 0.05, 1, 2), i === 2 ? '#ffe890' : HONEY, { flow: PI / 2 }));
      times(
        14,
        (i) => i % 7 !== 2 && i % 7 !== 6 && b.flat(patch(pedals, (i + 0.65) / 15, -0.14, 0.03, 0.44, 2), '#483050'),
      );
    },
    sand(b) {
      times(260, () => {
        const fallen = b.random();
        b.dot(258 - 34 * sqrt(fallen) + b.jitter(2 + fallen * 6), 488 + fallen * 70, b.random(0.5, 1.1), '#fff4d0');
      });
      b.solid('202 561!,224 548,248 561!', '#f8e4b0', { edge: 0.4 });
    },
    organist(b) {
      figure(
        b,
        { ...CAST.umphray, legs: { ...CAST.umphray.legs, hem: 0.72, stockings: IVORY } },
        {
          at: [316, 826],
          on: 'seat',
          size: 390,
          pose: 'sit',
          facing: -166,
          above: 4,
          shadow: false,
          adjust: { lean: 8, sway: -9, twist: 6 },
          head: { nod: -18, tilt: -10, turn: 22 },
          expression: 'asleep',
          leftHand: { to: [196, 722], grip: 'open', palm: 'down' },
          rightHand: { to: [420, 664], grip: 'grip' },
          leftFoot: [192, 906],
          rightFoot: [396, 898],
        },
      );
      const skirt = shape('276 800!,350 800!,384 818,400 850!,360 860,320 860,280 868,240 862,198 856!,226 822');
      const pleats = rays(310, 740);
      b.paint(skirt, (x, y) => b.lit('#b02478', 0.36 * sin(pleats(x, y) * 26) - 0.16), { flow: pleats });
      times(30, (_, t) => b.flat(oval(...along('198 857,240 863,280 869,320 861,360 861,400 851', t), 4), IVORY, 0.4));
      for (const leg of ['262 836,274 836,264 952,248 952', '356 836,368 836,382 952,366 952'])
        wood(b, poly(leg), ELM, { angle: PI / 2, knots: 0 });
      wood(b, rect(248, 830, 134, 14), ELM);
      b.solid('248 831!,254 819,316 821,376 819,382 831!', '#187860');
      const peplum = shape('280 776!,312 781,346 776!,360 802,362 821!,336 826,312 822,288 826,264 821!,268 800');
      b.solid(peplum, (x, y) => b.lit('#c02882', 0.22 * sin(pleats(x, y) * 22)), { flow: pleats });
      b.solid(ribbon('278 774,312 780,348 774', 8), '#701858');
      for (const side of [-1, 1])
        b.at(312, 780, [side, 1], 0, () => b.solid('0 0!,14 -10,23 -6,21 7,6 3!,14 26!,5 23', '#701858'));
    },
    blower(b) {
      const boy = islander('eldest of seven', 'boy');
      const skin = skinOf(boy);
      const jersey = shape('534 918,566 910,592 916,618 934,610 942,590 932!,592 950,540 954,536 936!,516 946,506 938');
      b.shadow(move(jersey, 4, 4), 0.5);
      b.solid(jersey, '#3c64b0', { flow: PI / 2 });
      b.flat(oval(564, 914, 11, 5), IVORY);
      b.fill(oval(564, 913.5, 7, 2.6), b.ink);
      for (const y of [927, 938])
        b.line(
          times(13, (i) => [540 + i * 4, y + (i % 2) * 5 - i * 0.2]),
          1.8,
          IVORY,
        );
      for (const rib of ['542 951,590 947', '509 937,516 944', '615 934,609 940']) b.line(rib, 3.4, IVORY);
      figure(
        b,
        {
          ...boy,
          build: { ...boy.build, height: 0.8, girth: 1.2 },
          hat: undefined,
          top: { cloth: skin },
          boots: { kind: 'bare' },
        },
        {
          at: [716, 944],
          size: 330,
          pose: 'haul',
          facing: -82,
          above: 2,
          adjust: { lean: 26 },
          head: { nod: -22 },
          expression: 'squint',
          leftHand: [630, 806],
          rightHand: [654, 798],
          between() {
            metalRod(b, segment(590, 820, 596, 866), 4, METALS.tin);
            wood(b, ribbon(segment(516, 844, 676, 790), 12), '#58b0c8', { angle: -0.3, knots: 0, edge: 1.3 });
            b.solid(oval(523, 842, 7), METALS.brass);
          },
        },
      );
    },
    candlelight(b) {
      const [keys, front, works] = [near(300, 620, 330, 300), near(270, 280, 100, 320), near(660, 780, 160)];
      const aloft = near(664, 120, 170, 260);
      b.relight(
        (x, y) => min(1.3, 0.38 + 0.72 * keys(x, y) + 0.6 * front(x, y) + 0.45 * works(x, y) + 0.7 * aloft(x, y)),
        { dark: '#5040a0' },
      );
      for (const [x, y] of CANDLES) {
        const foot = x + Math.sign(x - MIDDLE) * 18;
        metalRod(
          b,
          curve([
            [x, y + 44],
            [foot, y + 40],
            [foot, y + 14],
          ]),
          5,
        );
        halo(b, foot, y - 62, 60, '#ffb040');
        candle(b, foot, y + 16, 88);
      }
    },
    hangings(b) {
      chandelier(b, 664, 128);
      for (const x of [40, 140]) b.line(segment(x, 116, 96, -8), 1.1, GILDING);
      b.at(88, 134, 1, -0.12, () => boat(b, 0, 0, 128, { sail: '#d87038', beached: true, tilt: 0.05, turn: 0.3 }));
    },
    congregation(b) {
      notHumming(b, CAST.ida, [34, 1186], 420, 84);
      notHumming(b, VARIANTS.mossieInSpectacles, [104, 1134], 420, 76);
      wood(b, poly('-8 936,140 944,140 970,-8 970'), HONEY);
      b.solid(oval(140, 946, 13), HONEY);
    },
  },
);
