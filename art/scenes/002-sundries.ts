import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromEdge, near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, hypot, lerp, max, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asShape,
  between,
  centre,
  curve,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  SHEET,
  type Box,
  type Point,
  type Shape,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { plate, teacup, teapot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { halo, oilLamp } from '../motifs/lamps';
import { scribble, write, writeAlong } from '../motifs/lettering';
import { cobbles } from '../motifs/masonry';
import { glitter } from '../motifs/sea';
import { surf } from '../motifs/surf';
import { glint, moon, sky, stars } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { glass, metalRod } from '../motifs/turned';
import { INDIGO_CLOTH, keepersKitchen } from '../places/indoors/kitchen';
import { view } from '../places/view';

const GINGER = ramp('#3c1424 #842c1c #c85818 #f08c28 #fcbc58 #fff0b8');
const BIB = ramp('#5c4870 #a88c98 #e4ccb8 #fcf0d8 #fffdf0');
const IRIS = ramp('#143c30 #38843c #90c848 #e8f088');
const DUSK = ramp('#182464 #2c449c #6c64b4 #d880a0 #fcb888');
const PAGE = ramp('#a07868 #e4c494 #fcecc4 #fff8e0');
const PLUSH = ramp('#0c2028 #18483c #34784c #78a850 #e0d078');
const DARK = '#2c1420';

const FLAME: Point = [694, 492];
const ROOM = view({ eye: [-3.5, -7, 4.7], target: [4.6, 4, 4.7], at: [376, 262], scale: 54 });
const TABLE = poly('-8 606,776 566,776 968,-8 968');
const LEFT_PAGE = loft('132 742,220 714,310 704,376 718', '118 930,230 906,340 892,416 900');
const RIGHT_PAGE = loft('376 718,440 692,530 686,616 688', '416 900,490 870,600 860,704 852');

const mirrored = (outline: Shape): Shape => outline.map(([x, y]) => [-x, y]);
const onBothSides = (paths: readonly string[]) => paths.flatMap((path) => [curve(path), mirrored(curve(path))]);

/** 1 within any of a set of tapering, ragged stripes, and 0 between them. */
function tabby(paths: readonly ShapeLike[], width: number): Field {
  const beads = paths.flatMap((path) =>
    times(26, (_, t) => ({ at: along(path, t), radius: width * (0.25 + 0.75 * sin(PI * t)) })),
  );
  return (x, y) => {
    let depth = 0;
    for (const { at, radius } of beads)
      if (abs(x - at[0]) < radius && abs(y - at[1]) < radius)
        depth = max(depth, 1 - hypot(x - at[0], y - at[1]) / radius);
    return step(0.1, 0.55, depth * (1 + 0.5 * noise(x, y, 9)));
  };
}

interface Markings {
  readonly stripes?: Field;
  /** Where the fur is white. */
  readonly white?: ShapeLike;
  /** Added to the tone, to model what the outline cannot. */
  readonly relief?: Field;
  readonly flow?: Field;
  readonly length?: number;
  /** Stray hairs to each unit of the outline. */
  readonly fluff?: number;
}

function fur(b: Brush, outline: ShapeLike, { stripes, white, relief, flow, length = 15, fluff = 1.1 }: Markings) {
  const fromWhite = white ? fromEdge(white) : () => Infinity;
  const colour = (x: number, y: number, tone: number) => {
    const level = 0.6 + 0.34 * tone + 0.05 * noise(x, y, 7, 12) + (relief?.(x, y) ?? 0);
    const ginger = GINGER(level - 0.27 * (stripes?.(x, y) ?? 0));
    return mix(ginger, BIB(level + 0.1), step(4, -4, fromWhite(x, y)));
  };
  const form = b.coat(outline, colour, { flow, length, gap: 1.9, edge: 0, vary: 0.1 });
  const rim = asShape(outline);
  const [middleX, middleY] = centre(rim);
  times(lengthOf(rim) * fluff, () => {
    const [x, y] = between(along(rim, b.random()), [middleX, middleY], 0.015);
    const outwards = atan2(y - middleY, x - middleX);
    const lie = (flow ?? form.flow)(x, y);
    b.flick(
      x,
      y,
      lie + sin(outwards - lie) * b.random(0.1, 0.6),
      length * b.random(0.7, 1.3),
      1.5,
      colour(x, y, form.tone(x, y) + b.jitter(0.4)),
      b.jitter(0.3),
    );
  });
}

/** One of Orde's labels, with its eyelet at `at` and its string running to `tiedTo`. */
function label(b: Brush, tiedTo: Point, at: Point, length: number, angle: number, text: string) {
  b.at(...at, length / 100, angle, () => {
    const card = poly('-8 -10,4 -21,92 -21,92 21,4 21,-8 10');
    b.shadow(move(card, -3, 5), 0.5);
    b.paint(card, '#f4d494', { vary: 0.06, edge: 0.7 * b.hairline });
    b.flat(oval(1, 0, 5), '#b85830');
    write(b, text, 50, 7, text.length < 4 ? 34 : 22, { font: 'italic', align: 'centre', fit: 76, colour: DARK });
  });
  b.line(segment(...tiedTo, ...at), 1.3, '#fff0d0');
}

function duskOverTheWade(b: Brush, pane: Shape, { x, y, width, height }: Box) {
  b.fill(pane, DUSK(1));
  sky(b, rect(x, y, width, height * 0.62), DUSK, { wisps: 0.3 });
  stars(b, rect(x, y, width, height * 0.35), { gap: 15 });
  b.at(x + width / 2, y + height * 0.6, 1, 0, () => {
    moon(b, 22, -66, 15);
    streak(b, 0, -48, 110, 4, '#9868a8');
    b.paint(rect(-140, 0, 280, 130), (u, v) => DUSK(0.62 - v / 170 + 0.22 * noise(u, v, 30, 3)), { edge: 0 });
    b.paint('-140 12!,-140 -30!,-60 -40,0 -20,70 -8,110 8!', (_, v) => mix('#484488', '#143848', step(-36, -6, v)), {
      edge: 0,
      length: 5,
    });
    glitter(b, rect(-20, 12, 90, 100), 26, { width: 9, colour: '#ffe0b0' });
    b.fill(poly('-22 -14,-22 -32,-18 -46,-14 -32,-14 -14'), '#78a8b8');
    for (const [u, v] of points('-52 -10,-36 -8,-4 -6,12 -4,-58 5,-42 6,-26 6,-10 7,8 7,24 6,40 6')) {
      b.fill(rect(u - 6, v - 7, 12, 7), '#b8a8d0');
      b.fill(move(poly('-7 -7,-4 -11,4 -11,7 -7'), u, v), '#181c48');
      b.fill(rect(u - 2, v - 5, 4, 4), '#ffd050');
      if (v > 0) b.flick(u, 14, PI / 2, 16, 2, '#ffc060');
    }
    const road = curve('-50 10,-10 26,-24 50,30 100');
    const farSide = curve('-54 11,-24 27,-44 54,-6 108');
    for (const side of [road, farSide]) surf(b, side, 2.4);
    cobbles(b, loft(farSide, road), 22, 3, ramp('#281c48 #6c3860 #b86878'));
    times(8, (_, t) => {
      const [u, v] = along(road, t * t);
      b.flat(rect(u + 3 + 16 * t, v - 5 - 10 * t, 1.4 + 2 * t, 5 + 10 * t), '#f0e4f0', 0.4);
    });
  });
}

function barometer(b: Brush) {
  const body = '0 -74!,11 -64,8 -34,26 -18,30 4,18 26,0 38!,-18 26,-30 4,-26 -18,-8 -34,-11 -64';
  b.shadow(move(body, -4, 4), 0.5);
  b.solid(body, '#5c2c20');
  b.flat(rect(-3, -62, 6, 28), '#f8ecd0');
  b.solid(oval(0, 2, 24), METALS.brass);
  b.flat(oval(0, 2, 19), '#f8ecd0');
  times(13, (_, t) => b.flick(...polar(0, 2, 2.4 + t * 4.6, 13), 2.4 + t * 4.6, 5, 1.2));
  b.cut(segment(7, -2, -15, 10), 2.6, '#b02820');
}

function logPage(b: Brush, page: Surface, gutter: number) {
  times(5, (i) =>
    b.flat(move(patch(page), (gutter ? -1 : 1) * (5 - i) * 1.4, (5 - i) * 2.6), PAGE(0.3 + i * 0.08), 0.5),
  );
  const fold = fromEdge(patch(page, gutter * 0.99, 0, 0.01, 1));
  b.paint(patch(page), (x, y) => PAGE(0.2 + 0.55 * step(0, 60, fold(x, y)) + 0.1 * noise(x, y, 70)), {
    vary: 0.04,
    flow: -0.12,
  });
  times(9, (row) =>
    b.line(
      times(14, (_, u) => page(lerp(0.03, 0.97, u), 0.17 + row * 0.098)),
      0.6,
      '#7c98b8',
    ),
  );
  b.line(
    times(8, (_, v) => page(0.16, v)),
    0.8,
    '#d05048',
  );
}

/** Orde's last line, then the same four words in a different hand each night. */
function logEntries(b: Brush) {
  const ruled = (row: number, from: number, to: number) =>
    times(14, (_, u) => LEFT_PAGE(lerp(from, to, u), 0.155 + row * 0.098));
  writeAlong(b, 'ULLASAY LIGHT', ruled(-0.4, 0.18, 0.66), 10, { font: 'sign', colour: '#a83028' });
  b.at(...LEFT_PAGE(0.2, 0.245), 1, -0.16, () => scribble(b, 0, 0, 150, 13));
  times(8, (i) => {
    b.at(...LEFT_PAGE(0.08, 0.23 + i * 0.098), 1, -0.2, () =>
      write(b, String(14 + i), 0, 0, 12, { font: 'italic', colour: '#a83028' }),
    );
    if (i > 0)
      writeAlong(b, 'LIT. ALL WELL. ORDE.', ruled(i + 1, 0.17, 0.82), 11.4 + i * 0.4, {
        font: nth(['print', 'sign', 'italic'] as const, i),
        colour: nth(['#20286c', DARK, '#8c3418', '#583078'], i),
      });
  });
}

function catEye(b: Brush, side: number) {
  b.at(side * 45, 0, [side, 1], 0, () => {
    const opening = shape('-23 11!,-15 -10,5 -17,26 -9!,20 10,0 18');
    for (const [x, y] of arc(1, 1, 23, 16, -2.6, 2.6, 70))
      b.flick(x, y, atan2(y, x + 16), b.random(6, 11), 1.8, GINGER(b.random(0.84, 1)));
    b.wash(opening, (x, y) => IRIS(0.62 + y / 34 - 0.35 * step(13, 23, hypot(x, y))), 0.5);
    b.clip(opening, () => {
      b.carve(opening, { flow: rays(0, 0), gap: 2, length: 8, width: 0.3, colour: IRIS(0.95), alpha: 0.6 });
      b.fill('-1 -18!,6 -10,7.5 0,4.5 9,-1 14!,-6.5 9,-9.5 0,-8 -10', '#100c1c');
      b.shadow('-26 6,-14 -16,6 -22,28 -10,20 -4,4 -9,-12 -4', 0.5);
    });
    b.key(opening, 2, DARK);
    b.cut('-27 19,-16 -9,5 -17,34 -8', 4.6, DARK);
    b.dot(side * 8, -3, 3.4, '#fffef4');
    b.dot(-side * 7, 8, 1.5, '#fffef4', 0.7);
  });
}

function catEar(b: Brush, side: number) {
  b.at(0, 0, [side, 1], 0, () => {
    fur(b, '26 -66,54 -104,88 -130!,101 -94,96 -30', { length: 9 });
    b.paint('50 -68,66 -94,85 -114!,91 -86,88 -48', (x, y) => mix('#f8a088', '#8c3040', near(72, -66, 20, 30)(x, y)), {
      flow: -1.1,
      edge: 0,
    });
    times(26, () =>
      b.flick(
        ...along(curve('48 -62,56 -82,72 -102'), b.random()),
        b.random(-0.3, 0.4),
        b.random(14, 32),
        1.1,
        BIB(0.7),
        -0.4,
      ),
    );
  });
}

function catFace(b: Brush) {
  const half = curve('0 -78,42 -73,80 -50,101 -12,117 26,106 62,68 90,0 102');
  const hollows = [
    near(30, 4, 20, 22),
    near(22, 32, 8, 14),
    near(0, 104, 90, 16),
    near(12, 73, 30, 7),
    near(10, 73, 24, 6),
    near(48, 58, 9, 20),
    near(20, 14, 8, 18),
  ];
  const swellings = [near(0, 16, 12, 30), near(62, 30, 30, 14), near(40, -30, 24, 12), near(22, 58, 20, 14)];
  const total = (fields: readonly Field[], x: number, y: number) =>
    fields.reduce((sum, field) => sum + field(abs(x), y), 0);
  for (const side of [-1, 1]) catEar(b, side);
  fur(b, [...half, ...[...mirrored(half)].reverse()], {
    stripes: tabby(
      onBothSides([
        '0 -80,0 -50,0 -18',
        '22 -78,19 -50,12 -20',
        '46 -72,40 -50,27 -28',
        '70 -56,60 -42,48 -32',
        '68 -6,90 -4,112 12',
        '56 30,84 28,116 40',
        '62 52,84 52,100 68',
        '72 -26,86 -28,100 -18',
      ]),
      7.5,
    ),
    white: '0 30,16 36,38 43,48 62,38 84,30 108,0 116,-30 108,-38 84,-48 62,-38 43,-16 36',
    relief: (x, y) => 0.03 + 0.13 * total(swellings, x, y) - 0.17 * total(hollows, x, y) + x / 1000,
    flow: rays(0, 34),
    length: 11,
  });
  for (const side of [-1, 1]) {
    catEye(b, side);
    b.at(0, 0, [side, 1], 0, () => {
      times(60, () =>
        b.flick(
          ...along(curve('98 0,108 30,96 62,70 82'), b.random()),
          b.random(0.3, 0.9),
          b.random(12, 24),
          2.2,
          GINGER(0.6 + side * 0.18 + b.jitter(0.2)),
          0.3,
        ),
      );
      b.cut('-1 57,6 65,18 68,33 63', 2.2, '#6c3438');
      for (const root of points('18 52,27 50,36 50,21 59,30 58')) b.dot(...root, 1, '#c08868');
      times(6, (_, t) => b.flick(30, 50 + t * 12, -0.22 + t * 0.5, b.random(105, 140), 1.5, '#fffbe8', 0.22));
      times(3, (_, t) => b.flick(34 + t * 8, -28, -1.2 + t * 0.4, 50, 1, '#fffbe8', 0.3));
    });
  }
  b.line(segment(0, 48, 0, 63), 2, '#5c2830');
  b.solid('-15 34,0 31,15 34,10 43,0 51!,-10 43', '#ec8480', { edge: 0.8 });
  for (const side of [-1, 1]) b.flick(side * 13, 38, PI / 2 + side * 1, 10, 3.4, '#5c2830');
}

function foreleg(b: Brush, x: number, y: number, lean: number) {
  b.at(x, y, 1, lean, () => {
    const leg = '-40 -190,0 -200,38 -186,33 -110,27 -50,35 -20,28 0,0 5,-28 0,-34 -20,-26 -50,-34 -110';
    b.wash(move(leg, -6, 3), (_, v) => fade(GINGER(0.24), 0.8 * step(-180, -90, v) * step(-6, -40, v)));
    fur(b, leg, {
      stripes: tabby(
        times(5, (i) => move(curve('-36 -8,-4 5,30 -2'), b.jitter(14), -172 + i * 25 + b.jitter(4))),
        8,
      ),
      white: oval(0, -8, 56, 44),
      flow: (u) => PI / 2 + u / 300,
      length: 10,
      fluff: 0,
    });
    for (const toe of [-11, 11]) b.flick(toe, -20, PI / 2 - toe / 70, 24, 2.2, '#7c5058');
  });
}

function herringBones(b: Brush) {
  b.line('-36 0,0 -2,40 0', 2.4, '#8c6c58');
  times(10, (_, t) =>
    [-1, 1].map((side) => b.flick(-24 + t * 54, -1, side * 1.1, 16 - 9 * t, 1.7, '#8c6c58', -side * 0.4)),
  );
  b.solid('-30 -13!,-46 -10,-60 2!,-46 11,-30 12!,-27 0', ramp('#284068 #5890b0 #e0ecec'));
  b.solid(poly('38 0,58 -14,52 0,58 13'), '#5890b0');
  b.flat(oval(-46, -2, 3.4), '#fff8e0');
  b.dot(-46, -2, 1.6);
}

/** The wing chair, buttoned and hollowed by use, with the stove's light on its near side. */
function ordesChair(b: Brush) {
  const stuffed = (outline: string, lift = 0) => {
    const form = b.solid(outline, (tone) => PLUSH(tone * 0.85 + lift), { from: -2.6, length: 7, vary: 0.14 });
    b.clip(outline, () => {
      for (const [x, y] of b.scatter(outline, 17))
        flower(b, x, y, 3.6, [PLUSH(0.72 + lift + 0.25 * form.tone(x, y)), PLUSH(0.1)], { petals: 4 });
    });
  };
  b.shadow(oval(320, 566, 100, 16), 0.6);
  for (const x of [252, 376]) b.solid(move(shape('-8 0!,8 0!,9 12,4 22,6 34!,-5 34!,-4 22,-9 12'), x, 536), '#7c3820');
  stuffed('268 460!,264 330,284 300,330 290,376 300,396 330,396 460!');
  b.shade(rect(268, 310, 128, 150), (x, y) => 0.7 * step(306, 272, x) + 0.6 * step(410, 456, y));
  for (const scallop of arc(334, 296, 30, 40, 0.1, PI - 0.1, 13)) b.dot(...scallop, 4.6, BIB(0.65));
  b.paint([...arc(334, 296, 31, 40, 0, PI), [332, 289]], BIB(0.7), { edge: 0 });
  for (const share of [1, 0.7, 0.4])
    for (const eyelet of arc(334, 296, 29 * share, 39 * share, 0.1, PI - 0.1, 13 * share))
      b.dot(...eyelet, 1.7, PLUSH(0.3));
  stuffed('256 440,252 390,240 350,246 316,268 306,280 330,280 390,284 440', 0.1);
  stuffed('242 496!,400 496!,400 538!,320 544,242 540!', -0.08);
  stuffed('270 462,296 446,340 452,396 446,404 490,336 506,268 498', 0.12);
  stuffed('238 450,246 426,278 416,290 432,276 466', 0.16);
  stuffed('242 540!,240 484,230 462,240 442,262 441,274 460,266 484,266 541!', 0.08);
  for (const seam of ['247 532,246 484,238 462,251 448,266 461,260 484,260 532', '272 535,330 537,396 532'])
    times(22, (_, t) => b.flat(oval(...along(curve(seam), t), 1.9), METALS.brass(0.8), 0.4));
}

function lockedCupboard(b: Brush) {
  b.shadow(rect(-48, -42, 88, 98), 0.5);
  b.paint(rect(-42, -46, 84, 94), '#1c7c80', { flow: PI / 2 });
  for (const level of [-54, 46]) b.solid(rect(-48, level, 96, 9), '#2c9c94');
  for (const x of [-20, 20]) {
    b.paint(rect(x - 15, -38, 30, 76), '#f4dca8', { flow: PI / 2 });
    b.line(segment(x, 32, x, -14), 1.6, '#2c6c44');
    for (const [angle, y] of points('-0.9 26,-2.2 26,-0.9 8,-2.2 8')) leaf(b, x, y, angle, 17, '#388850');
    flower(b, x, -19, 11, ['#d83830', '#f8c040'], { petals: 6 });
  }
  b.solid(oval(0, 6, 7, 8), METALS.brass);
  b.cut(segment(0, 1, 0, 12), 3);
}

export default scene(
  { colour: '#ffe0a0', shade: '#382c6c', ink: '#20142c', from: FLAME },
  {
    kitchen(b) {
      keepersKitchen(b, ROOM, {
        time: [7, 10],
        without: ['table', 'chairs', 'wingChair'],
        outlook: (pane, box) => duskOverTheWade(b, pane, box),
      });
    },
    ordesChair,
    labelledThings(b) {
      b.at(478, 150, 0.85, 0, () => barometer(b));
      label(b, [470, 180], [424, 204], 88, 0.2, 'Exaggerates.');
      b.at(198, 134, 0.92, 0.05, () => lockedCupboard(b));
      label(b, [199, 142], [238, 142], 80, 0.16, 'Not this one');
      label(b, [272, 334], [288, 364], 62, 0.5, 'Sags.');
    },
    hangingPans(b) {
      for (const [x, y, radius] of [
        [30, 62, 25],
        [84, 50, 20],
        [366, 138, 23],
      ] as const) {
        metalRod(b, segment(x, y - radius - 40, x, y), 5, METALS.iron);
        b.flat(oval(x, y, radius), METALS.copper(0.86));
        b.solid(oval(x, y, radius - 2.6), (tone) => METALS.copper(0.8 - 0.8 * tone));
        b.paint(
          oval(x + 1, y + 1, radius * 0.68),
          (u, v) => METALS.copper(0.66 + 0.26 * sin(2 * atan2(v - y, u - x))),
          { flow: rings(x, y), drift: 1, edge: 0.6 },
        );
      }
      label(b, [86, 14], [112, 30], 60, 0.6, 'Leaks.');
    },
    tablecloth(b) {
      b.clip(TABLE, () =>
        b.at(384, 770, [2.3, 1.6], 0, () => patterned(b, rect(-175, -135, 350, 270), INDIGO_CLOTH, 0.3)),
      );
      b.line(segment(-8, 606, 776, 566), 2.4, '#8890d0');
    },
    lamplight(b) {
      const [stove, window, table] = [near(130, 420, 230, 230), near(650, 230, 140, 190), near(300, 800, 300, 200)];
      b.lamplight(...FLAME, 400, {
        spare: (x, y) => max(1.1 * stove(x, y), 1.05 * window(x, y), 0.9 * table(x, y), 0.55),
      });
      b.glow(60, 480, 110, '#ff5810', 0.6);
      const [behindCat, behindEars] = [near(560, 500, 230, 130), near(420, 296, 90, 80)];
      b.clipOut(TABLE, () =>
        b.shade(
          SHEET,
          (x, y) => 0.85 * behindCat(x, y) * step(370, 430, y) + 0.7 * behindEars(x, y) + 0.5 * step(530, 600, y),
          { colour: '#4c1838' },
        ),
      );
    },
    lamp(b) {
      halo(b, ...oilLamp(b, 694, 716, 330, { lit: true }), 96);
    },
    teaThings(b) {
      b.shade(oval(80, 712, 120, 36), (x, y) => near(80, 712, 80, 22)(x, y));
      b.onto(
        () => teapot(b, 112, 712, -140, { colour: '#fce8c0' }),
        () =>
          b.shade(rect(0, 560, 240, 170), (x, y) => 0.5 * step(130, 30, x - (y - 650) * 0.5), {
            flow: rings(150, 630),
          }),
      );
      label(b, [40, 640], [30, 690], 80, 0.6, 'Dribbles.');
      b.at(254, 668, 1, 0, () => {
        b.shadow(oval(-16, 2, 46, 12), 0.5);
        glass(b, '28 0,32 8,32 58,25 70,26 78');
        b.solid('-29 -52!,0 -48,29 -52!,29 -6,0 5,-29 -6', ramp('#28100c #6c2c10 #b8641c'), { edge: 0 });
        b.cut('22 -58,25 -34,22 -6', 4, '#fff4d8', 0.85);
        b.solid('-27 -84,0 -90,27 -84,28 -72,36 -60!,18 -63,6 -56!,-10 -62,-34 -59!,-28 -72', '#d84838');
        b.line(arc(0, -76, 28, 6, 0, PI), 1.6, '#fff0d0');
      });
      label(b, [236, 597], [232, 618], 54, 0.5, 'No.');
    },
    logbook(b) {
      const cover = poly('116 748,376 722,628 692,726 868,420 922,98 954');
      b.shadow(move(cover, -10, 8), 0.6);
      b.paint(cover, '#1c2458');
      b.key(cover, 2, '#b8802c');
      logPage(b, LEFT_PAGE, 1);
      logPage(b, RIGHT_PAGE, 0);
      logEntries(b);
      b.solid(ribbon('392 790,404 846,418 906,432 936,428 968', 11), '#d03028');
    },
    catBody(b) {
      b.shade(oval(450, 806, 300, 90), near(470, 806, 170, 46), { colour: '#583050' });
      fur(
        b,
        '400 440,364 510,326 580,298 660,296 740,336 796,470 808,590 792,630 740,622 660,606 570,586 470,500 420',
        {
          stripes: tabby(
            [
              '376 480,396 510,430 526',
              '354 520,378 554,420 570',
              '334 558,364 592,414 610',
              '314 600,350 622,410 650',
              '600 510,586 540,560 556',
              '612 560,598 590,570 604',
              '622 616,606 640,580 650',
              '630 670,614 690,590 700',
              '634 720,616 738,590 744',
            ],
            12,
          ),
          relief: (x, y) => (x - 480) / 1300 - 0.5 * near(500, 760, 50, 80)(x, y),
          flow: rays(490, 300),
        },
      );
      fur(b, '300 670,336 634,388 646,424 700,428 780,380 802,318 790,290 736', {
        stripes: tabby(
          ['306 660,360 664,410 710', '292 698,346 694,404 750', '288 738,334 728,384 780', '304 776,330 764,354 796'],
          11,
        ),
        relief: (x) => -0.2 + (x - 300) / 1400,
        flow: rays(330, 560),
      });
    },
    catLegsAndBib(b) {
      b.shadow(oval(372, 818, 56, 9), 0.6);
      fur(b, '334 806,342 786,368 778,400 784,432 790,430 812,390 819,352 820', {
        white: oval(348, 806, 40, 34),
        relief: (x) => -0.06 - 0.26 * step(370, 430, x),
        flow: () => 2.8,
        length: 8,
        fluff: 0.4,
      });
      times(150, () => {
        const [x, y] = along(curve('330 778,366 768,404 776,428 790'), b.random());
        b.flick(x, y + b.jitter(6), 1.5 + b.jitter(0.4), b.random(10, 18), 1.8, GINGER(b.random(0.16, 0.42)), 0.2);
      });
      for (const x of [348, 364]) b.flick(x, 801, 1.85, 18, 2, '#7c5058', -0.3);
      for (const paw of points('456 830,534 822')) b.shadow(oval(...paw, 44, 10), 0.5);
      foreleg(b, 540, 822, 0.05);
      foreleg(b, 464, 830, -0.05);
      fur(b, '404 470,490 450,584 470,596 560,584 630,540 660,502 690,462 664,414 640,398 560', {
        white: '424 470,490 440,568 470,574 560,546 640,502 704,458 640,424 560',
        stripes: tabby(
          [
            '394 540,410 560,432 570',
            '396 586,416 606,444 614',
            '408 626,430 642,458 646',
            '600 570,586 592,564 600',
            '592 614,574 632,550 638',
          ],
          9,
        ),
        relief: (x, y) => (x - 480) / 900 - 0.4 * near(480, 490, 120, 36)(x, y) + 0.16 * noise(x, y, 9, 34) - 0.05,
        flow: (x, y) => PI / 2 + ((x - 500) * (y - 550)) / 16000,
        length: 22,
      });
    },
    catTail(b) {
      const spine = curve('606 752,640 792,616 842,540 866,470 868,420 850');
      const tail = ribbon(spine, (t) => 52 * (1 - t ** 14) ** 0.5 * (0.1 + 0.9 * step(-0.08, 0.16, t)));
      const ringAt = (t: number) =>
        [-30, 30].map((reach) => polar(...along(spine, t), heading(spine, t) + PI / 2, reach));
      b.withLight({ shade: '#842838' }, () => b.shadow(move(tail, -5, 9), 0.45));
      fur(b, tail, {
        stripes: tabby(
          times(9, (_, t) => ringAt(0.08 + t * 0.78)),
          11,
        ),
        white: oval(410, 846, 26),
      });
    },
    collar(b) {
      b.solid(ribbon('400 478,440 512,500 522,552 506,582 470', 20), ramp('#0c3044 #14787c #38b8ac #b8f0d8'));
    },
    catHead: (b) => b.at(488, 392, 1.12, -0.1, () => catFace(b)),
    catLabel(b) {
      b.at(502, 552, 1, 0.1, () => {
        const card = poly('-20 -10,20 -10,42 12,42 102,-42 102,-42 12');
        b.shadow(move(card, -6, 6), 0.4);
        b.paint(card, (x) => mix('#dca45c', '#fcd890', 0.6 + x / 80), { vary: 0.06, flow: PI / 2 });
        b.flat(oval(0, 4, 8), '#b84828');
        b.dot(0, 4, 3.4);
        ['HAS', 'BEEN', 'FED'].forEach((word, line) =>
          write(b, word, 0, 39 + line * 25, 23, { font: 'sign', align: 'centre', fit: 72, colour: DARK }),
        );
        b.cut('-28 95,0 93,30 95', 2.4, '#b02820');
        b.key(oval(0, -11, 6, 15), 4);
        b.key(oval(0, -11, 6, 15), 2.4, METALS.brass(0.75));
        b.detail('cat-label', rect(-48, -30, 96, 138));
      });
    },
    secondBreakfast(b) {
      plate(b, 690, 922, 92, { tilt: 0.55, middle: 'plain', border: 'sprigs' });
      b.at(688, 920, 1, -0.2, () => herringBones(b));
      glint(b, 716, 900, 7);
    },
    teacup(b) {
      teacup(b, 56, 850, 62, { colour: '#fce8c0' });
      steam(b, 56, 790, 50);
    },
    penAndInk(b) {
      b.solid('18 950!,16 922,32 912,32 900!,58 900!,58 912,74 922,72 950!,45 956', ramp('#0c2434 #146c5c #58c498'));
      b.solid(oval(45, 900, 16, 6), METALS.brass);
      b.fill(oval(45, 900, 10, 3), DARK);
      b.flat(rect(27, 926, 32, 19), PAGE(0.7));
      write(b, 'INK', 43, 940, 11, { font: 'sign', align: 'centre', colour: DARK });
      b.cut('62 920,66 932,65 948', 3.4, '#fff4d8');
      b.shadow(ribbon('452 936,520 940,596 950', 8), 0.5);
      b.solid(
        ribbon('476 926,530 930,596 940', (t) => 10 - 7 * t),
        '#e8602c',
      );
      b.solid(poly('448 925,466 920,480 921,480 932,466 931'), METALS.brass);
    },
  },
);
