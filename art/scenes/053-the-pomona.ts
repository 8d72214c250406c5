import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour, type Paint } from '../medium/colour';
import { abs, atan2, clamp, floor, fract, hypot, lerp, max, min, nth, PI, sin, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asPath,
  asShape,
  between,
  bounds,
  crossings,
  curve,
  lengthOf,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  segment,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { write } from '../motifs/lettering';
import { shell } from '../motifs/shore-life';

type Wools = readonly string[];

const NAVY: Wools = ['#141c48', '#1c306c', '#284c94', '#3c78b4', '#78b4d0', '#fcf4dc'];
const TEAL: Wools = ['#102448', '#14446c', '#1c6c88', '#389ca0', '#90d0c0', '#fcf4dc'];
const PINK: Wools = ['#8c2048', '#c83c64', '#ec7088', '#f8a4ac', '#ffd8cc'];
const RED: Wools = ['#581030', '#941830', '#cc2c38', '#ec5c50', '#fc9c80'];
const GREEN: Wools = ['#18482c', '#2c7438', '#58a040', '#9cc858'];
const CREAM: Wools = ['#c8a884', '#e8d0a8', '#f8ecd0', '#fffae8'];
const BROWN: Wools = ['#44241c', '#7c4424', '#b07034', '#dca050'];
const ROCK: Wools = ['#4c2450', '#7c3058', '#ac4450', '#d46c58', '#eca078', '#ac4450'];
const [GOLD, SKIN, BLACK, TAR] = ['#f4b838', '#f8c8a0', '#241c30', '#40242c'];

/** The thickness of the wool. */
const PLY = 3.8;
const FIELD = rect(88, 92, 592, 776);
/** Where the sisters met, having started from opposite ends with different dye lots. */
const JOIN = 384;
/** The line along which the hull has parted. */
const BREAK = points('-44 -400,-44 -40,-30 -24,-54 -8,-32 10,-52 28,-38 54,-38 60');

const dip = (wools: Wools, tone: number) => nth(wools, clamp(tone, 0, 0.999) * wools.length);
const zigzag = (value: number) => abs(fract(value) - 0.5) * 2;

function stitch(b: Brush, from: Point, to: Point, wool: Paint, width = PLY) {
  const colour = b.lit(typeof wool === 'function' ? wool(...between(from, to, 0.5)) : wool, b.jitter(0.07));
  const run = times(9, (_, t) => between(from, to, lerp(-0.04, 1.04, t)));
  const strand = ribbon(run, (t) => width * (t === 0 || t === 1 ? 0.45 : 1.04));
  b.fill(move(strand, 0.4, 0.7), b.lit(colour, -0.3));
  b.fill(
    ribbon(run, (t) => width * (t === 0 || t === 1 ? 0.3 : 0.84)),
    colour,
  );
  b.cut(move(run.slice(1, 8), -0.3, -0.5), width * 0.3, b.lit(colour, 0.17));
}

/** Fills a shape with parallel long-and-short stitches. */
function satin(
  b: Brush,
  area: ShapeLike,
  angle: number,
  wool: Paint,
  { length = 22, width = PLY, padded = true } = {},
) {
  const level = rotate(area, -angle, [0, 0]);
  const box = bounds(level);
  if (padded) b.shadow(move(area, 1.6, 2.4), 0.6);
  b.wash(area, (x, y) => b.lit(typeof wool === 'function' ? wool(x, y) : wool, -0.22));
  for (let y = box.y + width * 0.4; y < box.y + box.height; y += width) {
    const edges = crossings(level, y);
    times(edges.length / 2, (pair) => {
      const end = nth(edges, pair * 2 + 1);
      for (let x = nth(edges, pair * 2); x < end;) {
        const reach = x + length * b.random(0.55, 1.3);
        const next = reach > end - length * 0.25 ? end : reach;
        const ends = rotate(
          [
            [x, y + b.jitter(0.3)],
            [next, y + b.jitter(0.3)],
          ],
          angle,
          [0, 0],
        );
        stitch(b, nth(ends, 0), nth(ends, 1), wool, width);
        x = next;
      }
    });
  }
}

/** Stem stitch: a line of short slanting stitches, like a cord. */
function stem(b: Brush, line: ShapeLike, wool: Paint, width = PLY) {
  const path = asPath(line);
  const count = max(2, floor(lengthOf(path) / (width * 1.9)));
  times(count, (i) => {
    const [from, to] = [along(path, i / count), along(path, (i + 1.5) / count)];
    const across = atan2(to[1] - from[1], to[0] - from[0]) + PI / 2;
    stitch(b, polar(...from, across, width * 0.24), polar(...to, across, -width * 0.24), wool, width * 0.9);
  });
}

/** Satin stitch with a corded edge. */
function worked(b: Brush, area: ShapeLike, angle: number, wool: Paint, edge: Colour = BLACK) {
  const outline = asShape(area);
  satin(b, outline, angle, wool, { width: 3.2 / b.scale });
  stem(b, [...outline, nth(outline, 0)], edge, 2.2 / b.scale);
}

function knot(b: Brush, x: number, y: number, radius: number, wool: Colour) {
  b.dot(x + 0.5, y + 0.9, radius * 1.1, b.lit(wool, -0.6));
  b.dot(x, y, radius, wool);
  b.cut(arc(x, y, radius * 0.5, radius * 0.5, x, x + 4.4, 9), radius * 0.3, b.lit(wool, -0.3));
}

/** A disc worked round and round, from the rim inwards. */
function whorl(b: Brush, x: number, y: number, radius: number, wool: (inwards: number) => Colour) {
  b.shadow(oval(x + 1.5, y + 2.5, radius + 2), 0.5);
  b.dot(x, y, radius, b.lit(wool(0.5), -0.3));
  times(radius / 3.3, (_, t) =>
    stem(b, arc(x, y, lerp(radius, 3, t), lerp(radius, 3, t), t * 9, t * 9 + TAU), wool(t)),
  );
  knot(b, x, y, 2.4, wool(1));
}

function stitchedWord(b: Brush, word: string, x: number, y: number, wool: Colour, ground: Colour) {
  b.onto(
    () => write(b, word, x, y, 28, { font: 'sign', align: 'centre', colour: wool, fit: 180 }),
    () => times(70, (i) => b.line(segment(x - 100, y - 100 + i * 2.6, x + 100, y - 10 + i * 2.6), 0.6, ground, 0.7)),
  );
}

function curlyWave(b: Brush, x: number, y: number, radius: number, wools: Wools) {
  const crest = (inset: number) => {
    const reach = radius - inset;
    const back = curve([
      [x - radius * 2.3, y + radius * 0.7 + inset],
      [x - radius * 1.45 + inset * 0.6, y + radius * 0.2 + inset * 0.7],
      polar(x, y, -2.5, reach),
    ]);
    return [...back, ...times(30, (_, t) => polar(x, y, -2.4 + t * 3.6, reach * (1 - t * 0.22)))];
  };
  satin(b, [...crest(0), [x + radius, y + radius * 1.9], [x - radius * 2.3, y + radius * 1.9]], -0.15, nth(wools, 0));
  const rows = floor(radius / 3.5);
  times(rows, (row) => stem(b, crest((rows - 1 - row) * 3.5), dip(wools, 0.16 + (0.68 * row) / rows)));
  stem(
    b,
    [...crest(0), ...times(30, (_, t) => polar(x, y, 1.25 + t * 7, radius * 0.78 * (1 - t) ** 1.2 + 2))],
    nth(wools, -1),
    4.4,
  );
  times(6, (_, t) => knot(b, ...polar(x, y, -1.9 + t * 2, radius + 5 + b.jitter(2)), b.random(1.8, 3), nth(wools, -1)));
}

function waveRow(b: Brush, y: number, radius: number, offset: number) {
  b.clip(FIELD, () => {
    for (let x = 720 + offset; x > 70; x -= radius * 2.5)
      curlyWave(b, x, y + b.jitter(7), radius * b.random(0.9, 1.12), x < JOIN ? NAVY : TEAL);
  });
}

function barrel(b: Brush, x: number, y: number, rotation: number) {
  b.at(x, y, 1, rotation, () => {
    worked(b, '-28 -16!,0 -22,28 -16!,28 16!,0 22,-28 16!', 0, (_, v) => dip(BROWN, 0.7 - v / 50));
    for (const u of [-19, -11, 11, 19])
      stem(
        b,
        [
          [u, -20],
          [u - 3, 0],
          [u, 20],
        ],
        BLACK,
        2.8,
      );
    worked(b, oval(28, 0, 7, 16), PI / 2, nth(BROWN, 3));
  });
}

function face(b: Brush, x: number, y: number, radius: number, look: number) {
  b.at(x, y, radius / 20, 0, () => {
    satin(b, oval(0, 0, 19, 21), 0, SKIN, { width: 2.4 / b.scale, length: 60 });
    b.fill(oval(0, 0, 18, 20), SKIN, 0.55);
    for (const side of [-1, 1]) {
      knot(b, look * 0.6 + side * 11, 6, 3.8, nth(PINK, 2));
      knot(b, look + side * 7, -3, 2.6, BLACK);
    }
    stem(b, move(curve('-5 11,0 13,5 11'), look, 0), nth(RED, 2), 2.6);
  });
}

function limb(b: Brush, line: string, width: number, wool: Colour) {
  const [from, to] = [along(line, 0), along(line, 1)];
  worked(
    b,
    ribbon(line, (t) => width * (1 - t * 0.25)),
    atan2(to[1] - from[1], to[0] - from[0]) + 1.1,
    wool,
  );
}

function roseLeaf(b: Brush, x: number, y: number, angle: number, length: number) {
  b.at(x, y, 1, angle, () => {
    for (const side of [-1, 1])
      satin(
        b,
        shape([
          [0, 0, 1],
          [length * 0.4, side * length * 0.28],
          [length, 0, 1],
        ]),
        side * 0.8,
        nth(GREEN, side < 0 ? b.pick([2, 3]) : b.pick([1, 2])),
        { width: 3.2, length: 40 },
      );
    stem(b, segment(0, 0, length * 0.85, 0), nth(GREEN, 0), 2);
  });
}

function rose(b: Brush, x: number, y: number, radius: number, wools: Wools) {
  const turn = b.random(TAU);
  for (const [count, reach] of [
    [6, 1],
    [5, 0.7],
  ] as const)
    times(count, (i) =>
      b.at(x, y, 1, turn + reach * 2 + (i / count) * TAU, () => {
        const size = radius * reach;
        const lip = arc(size * 0.58, 0, size * 0.42, size * 0.5, -1.7, 1.7, 14);
        satin(b, [[0, 0], ...lip], 0, (u, v) => dip(wools, hypot(u, v) / size - 0.22), { length: 10, width: 3.3 });
        stem(b, lip, nth(wools, 4), 2.8);
      }),
    );
  b.dot(x, y, radius * 0.36, nth(wools, 0));
  times(7, (i, t) =>
    stem(
      b,
      arc(x, y, radius * lerp(0.36, 0.07, t), radius * lerp(0.36, 0.07, t), i * 2.3, i * 2.3 + 2.8),
      nth(wools, 2 + (i % 2)),
      4,
    ),
  );
}

function sail(b: Brush, outline: string, angle: number) {
  const box = bounds(outline);
  const reef = box.y + box.height * 0.68;
  worked(
    b,
    outline,
    angle,
    (x, y) => dip(CREAM, 0.2 + (x - box.x) / box.width + 0.15 * noise(x, y, 8, 30)),
    nth(BROWN, 1),
  );
  b.clip(outline, () =>
    times(box.width / 11, (i) => stitch(b, [box.x + i * 11, reef], [box.x + i * 11 + 1, reef + 9], nth(RED, 2), 2.4)),
  );
}

function mainmast(b: Brush) {
  sail(b, '-88 -206!,-150 -236!,-146 -160,-170 -76!,-146 -96!,-138 -66!,-120 -110!,-108 -68!,-88 -64!', 1.66);
  for (const spar of ['-82 -30,-82 -250', '-82 -208,-154 -240', '-82 -250,-58 -312']) stem(b, spar, nth(BROWN, 2), 7);
  worked(b, '-56 -316!,-32 -316,-14 -302,14 -300!,-14 -286,-40 -296,-63 -294!', 0.2, nth(RED, 2));
  for (const foot of [-64, -52])
    stem(
      b,
      [
        [-82, -236],
        [foot, -36],
      ],
      BLACK,
      2,
    );
}

function foremast(b: Brush) {
  stem(b, '52 -362,190 -98', nth(BROWN, 0), 2);
  sail(b, '46 -196!,-40 -232!,-30 -150,-44 -78!,-14 -90!,-4 -62!,10 -102!,24 -64!,46 -66!', 1.62);
  sail(b, '4 -296!,100 -296!,114 -260,108 -220!,54 -232,-4 -220!,10 -258', 1.57);
  sail(b, '20 -346!,84 -346!,96 -326,92 -304!,54 -310,14 -304!,22 -326', 1.57);
  sail(b, '62 -208!,104 -140,120 -66!,60 -68!,70 -130', 1.3);
  sail(b, '120 -226!,162 -164,178 -108!,132 -100!,132 -160', 1.2);
  for (const spar of ['52 -30,52 -376', '-4 -298,108 -298', '14 -348,92 -348', '52 -196,-44 -236', '130 -48,196 -102'])
    stem(b, spar, nth(BROWN, 2), 6);
  worked(b, '54 -378!,78 -386,112 -378!,80 -368,54 -362!', 0, nth(GREEN, 2));
}

function hull(b: Brush) {
  worked(b, '-166 -52!,-80 -38,50 -38,156 -56!,144 -10,112 54!,-136 54!,-158 0', 0, (_, y) =>
    y > 16 ? nth(RED, 2) : TAR,
  );
  stem(b, '-166 -52,-80 -38,50 -38,156 -56', GOLD, 5);
  stem(b, '-154 10,-80 15,50 15,134 10', nth(CREAM, 3), 4.4);
  stitchedWord(b, 'POMONA', 56, -2, GOLD, TAR);
  for (const x of [-136, -110, -84]) knot(b, x, -16, 6.5, GOLD);
  stem(b, BREAK.slice(1, -1), nth(BROWN, 3), 7);
}

function figurehead(b: Brush) {
  worked(b, '-4 -48,14 -50,20 -34,12 -18,6 10,-22 44!,-22 10,-8 -18', 1.9, (x, y) =>
    dip(GREEN, 0.86 + (x + y * 0.3) / 60),
  );
  worked(b, '2 -78,16 -78,20 -66,2 -52,-16 -40!,-8 -60', 2, GOLD, nth(BROWN, 1));
  face(b, 13, -62, 11, 4);
  for (const [x, y] of points('24 -31,33 -33,41 -30,29 -39,37 -39')) knot(b, x, y, 4.4, b.pick([GOLD, nth(RED, 2)]));
  worked(b, '18 -28!,47 -28!,41 -12,24 -12', 0, nth(BROWN, 3));
  limb(b, '4 -42,8 -22,26 -14', 8, nth(GREEN, 2));
  knot(b, 28, -14, 4, SKIN);
}

function rescue(b: Brush) {
  limb(b, '0 20,34 22,44 52', 17, nth(NAVY, 1));
  limb(b, '-2 22,12 56,28 82', 18, nth(NAVY, 2));
  for (const [x, y] of points('44 56,28 86')) worked(b, move('-8 -6,4 -8,18 -8,18 2,-6 8', x, y), 0, BLACK);
  limb(b, '10 -38,30 -60,36 -88', 13, nth(GREEN, 0));
  worked(b, '-8 -46,16 -46,20 -10,20 30!,-18 36!,-14 -6', 1.6, nth(GREEN, 1));
  face(b, 8, -62, 17, 4);
  worked(b, '-12 -58!,-12 -78,6 -86,24 -76!,4 -74', 0.4, nth(BROWN, 1));
  worked(b, '-30 -76,-52 -70,-70 -74,-88 -60!,-70 -58,-80 -42!,-54 -44,-30 -44', 2.9, BLACK);
  worked(b, '-36 -40,-12 -42,-8 -12,14 0,10 20,-20 30,-46 44,-74 26!,-50 4,-38 -14', 2.1, nth(PINK, 1));
  stem(b, '8 20,-20 30,-46 42,-72 26', nth(CREAM, 3), 6);
  stem(b, '-38 -14,-24 -10,-8 -14', GOLD, 5);
  for (const spot of points('-30 4,-14 10,-44 20,-28 20,0 8')) knot(b, ...spot, 2.4, nth(CREAM, 3));
  limb(b, '8 10,10 30,2 42', 8, SKIN);
  face(b, -28, -56, 15, 3);
  worked(b, '-45 -52!,-42 -70,-26 -75,-13 -65!,-30 -65', 2.6, BLACK);
  knot(b, -42, -68, 5, nth(RED, 2));
  limb(b, '-24 -32,-8 -50,-6 -78', 8, SKIN);
  limb(b, '6 -34,24 -20,38 -38', 13, nth(GREEN, 2));
  for (const [x, y] of points('37 -92,39 -42,-5 -81')) knot(b, x, y, 6, SKIN);
}

function mate(b: Brush) {
  const lifebelt = (from: number, to: number) =>
    worked(b, ribbon(arc(0, 66, 46, 17, from, to), 16), PI / 2, (x) =>
      abs(abs(x) - 26) < 8 ? nth(RED, 2) : nth(CREAM, 3),
    );
  lifebelt(PI, TAU);
  limb(b, '-22 36,-48 44,-52 62', 15, nth(NAVY, 2));
  limb(b, '22 36,50 40,68 24', 15, nth(NAVY, 2));
  worked(b, '-26 80!,-31 38,-14 25,14 25,31 38,26 80!', PI / 2, nth(NAVY, 2));
  worked(b, poly('-12 24,12 24,0 50'), 0, nth(CREAM, 3));
  for (const button of points('-12 48,12 48,-11 62,11 62')) knot(b, ...button, 3.2, GOLD);
  lifebelt(-0.1, PI + 0.1);
  for (const hand of points('-52 64,71 20')) knot(b, ...hand, 7, SKIN);
  worked(b, oval(0, -8, 28, 22), 1.2, nth(BROWN, 0));
  face(b, 0, 2, 26, 0);
  stem(b, '-6 20,0 22,6 20', nth(RED, 2), 3);
  for (const side of [-1, 1]) {
    b.flat(oval(side * 9, -4, 6, 5.2), nth(CREAM, 3));
    b.dot(side * 9 + 1.4, -4.6, 4.2, BLACK);
    b.dot(side * 9 + 0.4, -6, 1.1, nth(CREAM, 3));
  }
  worked(b, '-25 -20!,-32 -34,0 -44,32 -36,25 -20!', 0, nth(CREAM, 3));
  worked(b, '-26 -25!,26 -25!,27 -17!,0 -14,-27 -17!', 0, nth(NAVY, 1));
  knot(b, 0, -29, 4.6, GOLD);
}

/** Real hair, so it is finer and glossier than anything else in the picture, and stands off the wool. */
function moustache(b: Brush) {
  const hair = ramp('#28100c #5c2810 #a05420 #e8a050');
  const sweep = curve('0 6,14 12,32 14,48 6,54 -8,47 -17,40 -12,43 -6');
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      const body = (share: number) => ribbon(sweep, (t) => abs(share) * (17 * sin(PI * min(1, 0.12 + t) ** 0.6) + 0.6));
      b.shadow(move(body(1), side * 2, 3.5), 0.5);
      b.fill(body(1), hair(0.1));
      times(60, () => {
        const share = b.jitter(1.1);
        const strand = share < 0 ? body(share).slice(0, sweep.length) : body(share).slice(sweep.length).reverse();
        b.cut(
          strand.slice(floor(b.random(10)), floor(b.random(22, sweep.length))),
          0.5,
          hair(b.random(0.6) + 0.4 * (1 - abs(share - 0.3))),
        );
      });
    });
}

export default scene(
  { colour: '#fff4dc', shade: '#3c2c64', ink: '#1c1630', from: -2.3 },
  {
    sky(b) {
      const night: Wools = ['#1c2860', '#2c3c80', '#48549c', '#7868a8', '#b078a8', '#e08ca0'];
      const day: Wools = ['#58a0c0', '#88c4cc', '#c4e0cc', '#fce8b8', '#fcc898', '#f8a098'];
      const wool = (wools: Wools) => (x: number, y: number) =>
        dip(wools, (y - 100 + 36 * zigzag(x / 100) + b.jitter(10)) / 470);
      const seam = times(27, (i): Point => [JOIN + (i % 2 ? 12 : -12), 88 + i * 20]);
      for (const [edge, wools] of [
        [84, night],
        [684, day],
      ] as const)
        satin(b, [[edge, 88], ...seam, [edge, 608]], 0, wool(wools), { length: 30, width: 4.6, padded: false });
    },
    moonAndSun(b) {
      for (const [x, y] of points('214 116,262 140,330 118,204 170,112 112,300 176,350 160'))
        times(4, (i) =>
          stitch(b, polar(x, y, (i * PI) / 4, i % 2 ? 7 : 11), polar(x, y, (i * PI) / 4, i % 2 ? -7 : -11), GOLD, 2.6),
        );
      worked(b, '166 120!,132 130,120 162,138 192,176 194!,150 178,145 146', 0.2, nth(CREAM, 3), GOLD);
      times(14, (i) =>
        b.at(486, 166, 1, (i * TAU) / 14, () =>
          satin(
            b,
            poly([
              [32, -8],
              [i % 2 ? 54 : 66, 0],
              [32, 8],
            ]),
            0,
            i % 2 ? nth(RED, 3) : GOLD,
            { width: 3 },
          ),
        ),
      );
      whorl(b, 486, 166, 31, (t) => dip(['#f08828', GOLD, '#fcdc70', '#fcdc70'], t));
    },
    clouds(b) {
      for (const [x, y, radius] of [
        [574, 140, 11],
        [596, 134, 17],
        [648, 134, 18],
        [620, 126, 23],
      ] as const)
        whorl(b, x, y, radius, () => nth(CREAM, 3));
    },
    gulls(b) {
      for (const [x, y, scale, rotation] of [
        [462, 272, 1, -0.2],
        [536, 540, 0.6, 0.25],
        [578, 180, 0.62, 0.1],
      ] as const)
        b.at(x, y, scale, rotation, () => {
          for (const side of [-1, 1])
            b.at(0, 0, side, 0, () =>
              worked(
                b,
                '0 -2!,14 -18,26 -20,44 -10!,24 -8,6 8!',
                -0.4,
                (u) => (u > 30 ? BLACK : nth(CREAM, 3)),
                nth(NAVY, 2),
              ),
            );
          stitch(b, [14, 5], [25, 8], nth(RED, 3));
          worked(b, '-18 10!,-2 0,12 -1,17 5,6 12', 0, nth(CREAM, 3), nth(NAVY, 2));
          knot(b, 11, 4, 1.5, BLACK);
        });
    },
    thunder(b) {
      for (const [x, y] of b.scatter(poly('96 270,210 270,170 500,96 520'), 19, 26))
        stitch(b, [x, y], [x - 6, y + 16], nth(NAVY, 4), 2.6);
      worked(b, poly('146 256,172 256,152 296,168 296,116 380,132 314,116 314'), 2, '#fcdc70', GOLD);
      for (const [x, y, radius] of [
        [116, 250, 20],
        [192, 246, 20],
        [154, 238, 28],
      ] as const)
        whorl(b, x, y, radius, (t) => dip(['#c8c0dc', '#8c84b4', '#605c94', '#8c84b4'], t));
    },
    farSea(b) {
      satin(b, rect(84, 570, 600, 302), 0, nth(NAVY, 1), { length: 40, width: 4.6 });
      times(5, (row) =>
        stem(
          b,
          times(150, (i): Point => [88 + i * 4, 566 + row * 16 + 9 * abs(sin(i * 0.32 + row * 1.6))]),
          (x) => nth(x < JOIN ? NAVY : TEAL, row ? 3 : 4),
          4.6,
        ),
      );
    },
    cliff(b) {
      const rock = shape('684 268!,540 280!,556 312,596 350,604 430,590 500,596 560,560 620,540 720!,684 720!');
      satin(b, rock, PI / 2, (x, y) => nth(ROCK, (y + 34 * zigzag(x / 46)) / 17), { length: 13 });
      stem(
        b,
        rock.filter(([x, y]) => x < 680 && y < 700),
        nth(ROCK, 0),
      );
      worked(b, '596 720!,600 640,632 596,664 630,672 720!', PI / 2, BLACK, nth(ROCK, 4));
      satin(
        b,
        '528 284!,560 262,620 254,684 244!,684 288!,610 294',
        1.3,
        (x, y) => dip(GREEN, 0.6 + 0.5 * noise(x, y, 14)),
        { length: 12 },
      );
    },
    ropeParty(b) {
      for (const [x, y, dress] of [
        [598, 266, nth(NAVY, 2)],
        [646, 260, nth(PINK, 1)],
      ] as const)
        b.at(x, y, 1, 0.22, () => {
          worked(b, '-7 -52!,7 -52!,8 -34,18 0!,-18 0!,-8 -34', PI / 2, dress);
          whorl(b, 3, -66, 11, () => nth(BROWN, 1));
          face(b, -1, -62, 10, -3);
          limb(b, '0 -46,-10 -34,-22 -30', 7, dress);
          knot(b, -23, -30, 3.6, SKIN);
        });
    },
    schooner(b) {
      b.clip(FIELD, () =>
        b.at(262, 586, 0.96, 0, () => {
          const forward = [...BREAK, ...points('260 60,260 -400')];
          b.at(4, 18, 1, 0.06, () => mainmast(b));
          b.at(-8, -4, 1, -0.16, () => b.clipOut(forward, () => hull(b)));
          b.at(10, -2, 1, 0.07, () => {
            foremast(b);
            b.clip(forward, () => hull(b));
            b.at(168, -16, 1.36, 0.26, () => figurehead(b));
          });
          for (const [x, y, angle] of [
            [-50, -52, 1],
            [-30, -60, -0.9],
            [-44, -20, 0.4],
          ] as const)
            stitch(b, polar(x, y, angle, -13), polar(x, y, angle, 13), nth(BROWN, 3), 6);
        }),
      );
    },
    rescue(b) {
      stem(b, '680 226,630 226,582 232!,548 272!,570 300,572 360,572 460,560 520,572 570', nth(BROWN, 1), 6);
      b.at(532, 404, 1.08, 0, () => rescue(b));
    },
    sea(b) {
      b.clip(FIELD, () => curlyWave(b, 122, 622, 40, NAVY));
      curlyWave(b, 560, 616, 36, TEAL);
      waveRow(b, 660, 30, 20);
      barrel(b, 486, 672, -0.4);
      waveRow(b, 716, 33, -14);
      barrel(b, 126, 706, 0.4);
      barrel(b, 610, 730, 0.3);
      waveRow(b, 778, 35, 30);
      barrel(b, 452, 782, -0.25);
      for (const [x, y] of points('508 752,546 766,552 720,570 686')) {
        worked(b, oval(x, y, 11, 10), PI / 2, (u) => (u > x - 3 ? nth(RED, 2) : GOLD), nth(RED, 0));
        stitch(b, [x, y - 7], [x + 3, y - 16], nth(BROWN, 0), 2.6);
      }
      waveRow(b, 842, 36, -4);
    },
    handsomeMate(b) {
      b.at(270, 738, 1.24, -0.06, () => {
        worked(
          b,
          '0 -44!,30 -64,70 -54,84 -14,58 40,0 90!,-58 40,-84 -14,-70 -54,-30 -64',
          0.8,
          (x, y) => dip(PINK, 1.2 - hypot(x, y) / 120),
          nth(RED, 1),
        );
        mate(b);
        b.at(0, 1, [1.1, 0.85], 0, () => moustache(b));
        b.detail('handsome-mate', rect(-72, -50, 152, 144));
      });
    },
    border(b) {
      for (const strip of [
        rect(-8, -8, 784, 100),
        rect(-8, 868, 784, 100),
        rect(-8, 92, 96, 776),
        rect(680, 92, 96, 776),
      ])
        satin(b, strip, -PI / 4, (x) => (x < JOIN ? '#f4e4c0' : '#1c2454'), { length: 20, width: 5.4, padded: false });
      stem(b, [...FIELD, nth(FIELD, 0)], () => b.pick([GOLD, nth(BROWN, 3)]), 8);
    },
    roses(b) {
      const places = points(
        '46 48,274 44,494 44,722 48,42 264,726 264,42 480,726 480,42 696,726 696,46 914,722 914,384 916',
      );
      places.forEach(([x, y]) => {
        const run = y < 60 || y > 900 ? 0 : PI / 2;
        for (const angle of [
          -0.42,
          0.42,
          PI - 0.42,
          PI + 0.42,
          ...(abs(x - JOIN) > 300 && run === 0 ? [1.2, 1.95, -1.2, -1.95] : []),
        ])
          roseLeaf(b, ...polar(x, y, run + angle, 32), run + angle + b.jitter(0.15), b.random(42, 52));
      });
      places.forEach(([x, y]) => rose(b, x, y, b.random(40, 47), b.chance(x < JOIN ? 0.75 : 0.2) ? RED : PINK));
    },
    shells(b) {
      points('160 46,384 46,608 46,42 156,726 156,42 372,726 372,42 588,726 588,42 804,726 804').forEach(
        ([x, y], i) => {
          b.at(x, y, 1, b.jitter(0.5), () =>
            shell(
              b,
              i % 4 === 1 ? 'starfish' : 'scallop',
              0,
              0,
              i % 4 === 1 ? 38 : 33,
              nth(['#f8a068', '#f08040', '#fce0d0', '#b890d0', '#f0a838'], i),
            ),
          );
        },
      );
    },
    needle(b) {
      const thread = curve('472 826,446 806,420 818,428 846,404 858,386 838');
      b.shadow(ribbon(move(thread, 3, 5), 4), 0.5);
      stem(b, thread, nth(PINK, 2), 4.4);
      b.shadow(ribbon(segment(468, 830, 560, 858), 4), 0.6);
      b.solid(
        ribbon(segment(464, 823, 560, 854), (t) => 7 * (1 - t ** 3)),
        ramp('#585c80 #c8d0e0 #ffffff'),
      );
      b.cut('468 824,482 829', 3, nth(PINK, 1));
    },
    days(b) {
      for (const [day, x, ground, wool] of [
        ['MONDAY', 216, nth(NAVY, 1), nth(CREAM, 3)],
        ['WEDNESDAY', 552, nth(CREAM, 2), nth(RED, 1)],
      ] as const)
        b.at(x, 916, 1, 0, () => {
          worked(b, poly('-108 -22,108 -22,98 0,108 22,-108 22,-98 0'), PI / 2, ground, GOLD);
          stitchedWord(b, day, 0, 10, wool, ground);
        });
    },
  },
);
