import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromEdge, rays } from '../medium/fields';
import { abs, clamp, cos, floor, fract, hypot, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  distance,
  grow,
  heading,
  lengthOf,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { write } from '../motifs/lettering';
import { shell } from '../motifs/shore-life';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import type { Brush } from '../medium/brush';

const HEMP = ramp('#40242c #94602c #dca858 #fce8a8');
const WHITE = ramp('#3c3c68 #a098a8 #f0e4cc #fffcf0');
const RED = ramp('#38102c #8c1828 #dc3830 #fc9468');
const BLUE = ramp('#10204c #206898 #58b8d8 #d0f4f4');
const TAR = ramp('#140c1c #38242c #70482c #c08c50');
const BOARD = rect(22, 22, 724, 800);

/** A place on a cord, with how far it rises (1) or dips (-1) there. */
interface Lay {
  readonly at: Point;
  readonly angle: number;
  readonly rise: number;
  readonly tones: Ramp;
}

/** The lays of cords that run side by side along a path, one for each of `plies`. */
function laid(path: Shape, width: number, plies: readonly Ramp[], riseAt: (t: number) => number): Lay[] {
  return plies.flatMap((tones, ply) => {
    const offset = (ply - (plies.length - 1) / 2) * width * 0.96;
    const lays: Lay[] = [];
    times(lengthOf(path) * 1.5, (_, t) => {
      const angle = heading(path, t);
      const at = polar(...along(path, t), angle + PI / 2, offset);
      const last = lays.at(-1);
      if (!last || distance(last.at, at) > width * 0.52) lays.push({ at, angle, rise: riseAt(t), tones });
    });
    return lays;
  });
}

/** Paints lays from the lowest up, so that each cord passes truly over and under the others. */
function knotwork(b: Brush, lays: readonly Lay[], width: number) {
  const discs = lays.map(({ at }) => oval(...at, width * 0.58));
  b.blend('multiply', () =>
    b.fillAll(
      discs.map((disc) => move(disc, 5, 8)),
      b.light.shade,
      0.65,
    ),
  );
  b.fillAll(discs, b.ink);
  for (const { at, angle, rise, tones } of [...lays].sort((one, other) => one.rise - other.rise)) {
    const tone = 0.52 + 0.22 * rise + b.jitter(0.03);
    b.at(...at, width / 10, angle, () => {
      const strand = shape('-7 5!,-4.4 -0.6,1 -4.6,7 -5!,4.4 0.6,-1 4.6');
      for (const side of [-5.4, 5.4]) b.fill(rect(-3.2, side - 0.7, 6.4, 1.4), tones(0.04));
      b.fill(grow(strand, 1.12), tones(tone - 0.4));
      b.fill(grow(strand, 0.88), tones(tone));
      b.cut('-3 1.5,0 -1.4,4 -3.2', 1.7, tones(tone + 0.25));
    });
  }
}

/** For a closed path that crosses itself: over and under by turns. */
function overAndUnder(path: Shape): (t: number) => number {
  const samples = times(701, (_, t) => along(path, t));
  const side = (from: Point, to: Point, [x, y]: Point) =>
    (to[0] - from[0]) * (y - from[1]) > (to[1] - from[1]) * (x - from[0]);
  const straddles = (i: number, j: number) =>
    side(nth(samples, i), nth(samples, i + 1), nth(samples, j)) !==
    side(nth(samples, i), nth(samples, i + 1), nth(samples, j + 1));
  const stretches = times(700, (i) => i);
  const crossings = stretches.flatMap((i) =>
    stretches
      .filter((j) => abs(i - j) > 2 && abs(i - j) < 697 && straddles(i, j) && straddles(j, i))
      .map(() => i / 700),
  );
  const stops = [nth(crossings, -1) - 1, ...crossings, nth(crossings, 0) + 1.001];
  return (t) => {
    const next = stops.findIndex((stop) => stop > t);
    return cos(PI * (next + (t - nth(stops, next - 1)) / (nth(stops, next) - nth(stops, next - 1))));
  };
}

function mat(b: Brush, path: Shape, width: number, plies: readonly Ramp[]) {
  knotwork(b, laid(path, width, plies, overAndUnder(path)), width);
}

const turksHead = (at: Point, radius: number, depth: number, leads: number, bights: number): Shape =>
  times(900, (_, t) =>
    polar(...at, (t + 0.013) * TAU * leads - PI / 2, radius + depth * cos((t + 0.013) * TAU * bights)),
  );

/** A cord led through `'x y rise, ...'`. */
function led(course: string, width: number, plies: readonly Ramp[]): Lay[] {
  const stations = course.split(',').map((station) => station.trim().split(' ').map(Number));
  const spline = (axis: number, place: number) => {
    const value = (i: number) => nth(nth(stations, clamp(floor(place) + i, 0, stations.length - 1)), axis);
    const [before, from, to, after, t] = [value(-1), value(0), value(1), value(2), fract(place)];
    return (
      from +
      0.5 * t * (to - before + t * (2 * before - 5 * from + 4 * to - after + t * (3 * (from - to) + after - before)))
    );
  };
  const places = times(stations.length * 16, (_, t) => t * (stations.length - 1));
  const path = places.map((place): Point => [spline(0, place), spline(1, place)]);
  let run = 0;
  const runs = path.map((at, i) => (run += distance(at, nth(path, max(0, i - 1)))));
  return laid(path, width, plies, (t) =>
    spline(
      2,
      nth(
        places,
        runs.findIndex((sofar) => sofar >= t * run),
      ),
    ),
  );
}

function plait(
  b: Brush,
  spine: Shape,
  breadth: number,
  turns: number,
  width: number,
  strands: readonly (readonly Ramp[])[],
) {
  const lays = strands.flatMap((plies, i) => {
    const phase = (t: number) => (t * turns + i / strands.length) * TAU;
    const path = times(turns * 40, (_, t) =>
      polar(...along(spine, t), heading(spine, t) + PI / 2, breadth * sin(phase(t))),
    );
    return laid(path, width, plies, (t) => sin(2 * phase(t)));
  });
  knotwork(b, lays, width);
}

/** A Turk's head worked round something upright, seen from the side. */
function turban(b: Brush, x: number, y: number, half: number, tones: Ramp) {
  b.at(x, y, half / 30, 0, () => {
    const collar = shape('-28 -13,0 -15,28 -13,32 0,28 14,0 17,-28 14,-32 0');
    b.flat(collar, tones(0.1));
    b.clip(collar, () =>
      times(3, (row) =>
        times(5, (column) =>
          b.at(column * 17 - 38 + (row % 2) * 8, row * 11 - 10, 1, row % 2 ? 0.7 : -0.7, () => {
            for (const off of [-3.8, 0, 3.8])
              b.flat(oval(0, off, 11, 2.2), tones(0.88 - column * 0.09 + off * -0.015), 0.5);
          }),
        ),
      ),
    );
  });
}

function tassel(b: Brush, x: number, y: number, length: number, tones: Ramp) {
  b.at(x, y, length / 70, 0, () => {
    b.shadow('-6 4,20 4,34 74,-14 76', 0.5);
    times(60, () => {
      const splay = b.jitter(1);
      b.cut(
        `${splay * 10} 0,${splay * 20} 30,${splay * 25 + b.jitter(4)} ${b.random(58, 74)}`,
        2.6,
        tones(0.65 - splay * 0.2 + b.jitter(0.22)),
      );
    });
  });
}

function nail(b: Brush, x: number, y: number) {
  b.shadow(oval(x + 3, y + 5, 5), 0.5);
  b.solid(oval(x, y, 5), METALS.brass);
}

function barque(b: Brush) {
  const canvas = ramp('#585480 #b89c88 #f0dcb0 #fffcec');
  for (const [x, height] of points('-52 66,-6 80,40 72')) {
    for (const reach of [-26, -20, -14, 50]) b.line(segment(x, 22 - height, x + reach, 21), 0.6, HEMP(0.85));
    metalRod(b, segment(x, 26, x, 18 - height), 2, TAR);
    times(3, (tier) => {
      const [half, top, drop] = [10 + tier * 4.5, 26 - height + tier * height * 0.29, height * 0.26];
      b.at(x, top, 1, -0.1, () => {
        const sail = shape(
          `${-half} 0!,${half} 0!,${half + 7} ${drop / 2},${half + 3} ${drop}!,3 ${drop - 4},${-half} ${drop}!,${4 - half} ${drop / 2}`,
        );
        b.shadow(move(sail, 3, 4), 0.4);
        b.solid(sail, (tone: number) => canvas(tone + 0.14), { edge: 0.5, flow: PI / 2 });
        for (const seam of [-0.45, 0.05, 0.55])
          b.cut(`${seam * half} 0,${seam * half + 4} ${drop / 2},${seam * half + 2} ${drop - 3}`, 0.7, canvas(0.2));
        b.line(segment(-half - 3, 0, half + 3, 0), 1.8, TAR(0.7));
      });
    });
    b.flick(x, 20 - height, 0, 15, 4, RED(0.7), 0.4);
  }
  for (const jib of ['50 -42!,82 -14,104 7!,80 8!', '56 -24!,72 -6,82 12!,64 13!']) b.solid(jib, canvas, { edge: 0.5 });
  metalRod(b, segment(76, 18, 108, 7), 2, HEMP);
  b.solid(rect(-40, 15, 24, 9), HEMP, { edge: 0.5 });
  b.solid('-84 14!,-60 16!,-58 21!,10 23,86 14!,76 32,62 44!,-70 44!,-80 30', RED, { flow: 0 });
  b.line('-80 24,0 30,80 22', 5, canvas(0.8));
  b.line('-84 15,-58 20,10 23,86 14', 1.8, HEMP(0.8));
  times(11, (_, t) => b.dot(...along('-72 25,0 30,72 23', t), 1.6));
}

/** One of the flags painted round the frame. */
function signalFlag(b: Brush, at: Point, angle: number, index: number) {
  const [ground, device] = nth(
    [
      [WHITE(0.9), RED(0.62)],
      ['#f8c030', BLUE(0.1)],
      [RED(0.62), WHITE(0.9)],
      [BLUE(0.1), WHITE(0.9)],
      ['#f8c030', RED(0.62)],
    ] as const,
    index,
  );
  b.at(...at, 1, angle, () => {
    b.flat(rect(-17, -12, 34, 24), ground);
    b.fill(
      nth([rect(-6, -12, 12, 24), poly('-17 -12,17 -12,-17 12'), oval(0, 0, 6), poly('-16 0,0 -9,16 0,0 9')], index),
      device,
    );
  });
}

/** Ida's foot of cord, hanging from 0, 0, with a knot for her father and one for Dot. */
function cordOfTwoKnots(b: Brush) {
  const overhand = (y: number, side: number) =>
    (
      [
        [-9, -58, 1],
        [-3, -36, 1.4],
        [8, -17, 0.4],
        [-1, 0, -1],
        [-11, 17, 0.4],
        [-3, 37, 1.4],
        [20, 40, 1.2],
        [37, 22, 1],
        [41, 0, 1],
        [37, -22, 0.8],
        [20, -40, 0],
        [-3, -37, -1],
        [-11, -17, 0.4],
        [-1, 0, 1.4],
        [8, 17, 0.4],
        [-3, 36, -1],
        [-9, 58, 0.6],
      ] as const
    )
      .map(([across, down, rise]) => `${(across + 4) * side} ${y + down} ${rise}`)
      .join();
  knotwork(b, led(`0 0 1,${overhand(94, -1)},${overhand(234, 1)},0 324 1`, 17, [WHITE]), 17);
  tassel(b, 0, 324, 34, WHITE);
  for (const y of [2, 314]) times(5, (i) => b.flat(oval(0, y + i * 3, 10.5, 2), BLUE(0.45), 0.5));
  nail(b, 0, -2);
  for (const [name, side, y] of [
    ['Dot', -1, 104],
    ['Father', 1, 208],
  ] as const)
    b.at(side * 46, y, 1, -0.7, () => {
      const card = poly(
        `${side * 8} -8,${side * 20} -19,${side * 96} -19,${side * 96} 19,${side * 20} 19,${side * 8} 8`,
      );
      b.shadow(move(card, 0, 7), 0.5);
      b.paint(card, HEMP(0.92), { vary: 0.05 });
      b.flat(oval(side * 19, 0, 4.5), TAR(0.7));
      b.line(segment(side * -14, 0, side * 19, 0), 2.4, BLUE(0.35));
      write(b, name, side * 60, 7, 23, { font: 'italic', align: 'centre', fit: 62 });
    });
}

export default scene(
  { colour: '#fff8dc', shade: '#24286c', ink: '#14142c', from: -2.1 },
  {
    board(b) {
      wood(b, SHEET, '#a83028', { worn: 0.3 });
      times(21, (i) => signalFlag(b, [i * 38 + 4, 8], 0, i));
      times(21, (i) => [8, 760].forEach((x) => signalFlag(b, [x, i * 38 + 46], PI / 2, i + x)));
      times(8, (i) =>
        wood(b, rect(22 + i * 90.5, 22, 90.5, 800), nth(['#2458b4', '#1c6cb0', '#2c4ca4', '#2878bc', '#1c54a0'], i), {
          angle: PI / 2,
          worn: 0.22,
          knots: 1,
        }),
      );
      b.shade(BOARD, (x, y) => 0.6 * step(52, 22, min(x, y)));
      for (const side of [segment(22, 830, 22, 22), segment(22, 22, 746, 22), segment(746, 22, 746, 830)])
        knotwork(
          b,
          laid(side, 14, [HEMP], () => 1),
          14,
        );
      for (const x of [24, 744]) {
        mat(b, turksHead([x, 24], 18, 8, 2, 5), 5, [WHITE, WHITE]);
        nail(b, x, 24);
      }
    },
    oceanMat(b) {
      const zigzag = (angle: number) => Math.asin(0.93 * sin(angle)) / Math.asin(0.93);
      mat(
        b,
        times(900, (_, t): Point => [
          388 + 132 * zigzag((t + 0.01) * TAU * 3 + PI / 2),
          134 + 70 * zigzag((t + 0.01) * TAU * 5),
        ]),
        7.6,
        [HEMP, TAR, HEMP],
      );
    },
    roundMats(b) {
      mat(b, turksHead([640, 134], 56, 25, 3, 5), 7, [WHITE, RED, WHITE]);
      mat(b, turksHead([628, 676], 68, 28, 3, 8), 6.4, [RED, RED, HEMP]);
      mat(b, turksHead([142, 708], 60, 26, 3, 7), 6.4, [WHITE, BLUE, WHITE]);
      shell(b, 'scallop', 628, 676, 25, '#fcdcc0');
      shell(b, 'starfish', 142, 708, 27, '#f47c30');
      nail(b, 640, 134);
    },
    plaque(b) {
      const ground = oval(384, 456, 146, 206);
      b.paint(ground, (x, y) => RED(0.5 - (x - 384 + y - 456) / 1300), { flow: rays(384, 440), vary: 0.16 });
      b.clip(ground, () =>
        times(16, (i) => {
          const point = nth([1, 3, 5, 7, 9, 11, 13, 15, 2, 6, 10, 14, 0, 4, 8, 12], i);
          const bearing = (point / 16) * TAU;
          const spot = (turn: number, out: number): Point => [
            384 + 146 * out * cos(bearing + turn),
            456 + 206 * out * sin(bearing + turn),
          ];
          for (const side of [-1, 1])
            b.paint([spot(0, 0), spot(side * 0.42, 0.42), spot(0, 0.98)], RED(side > 0 ? 0.24 : 0.68), {
              flow: bearing,
              edge: 0,
              vary: 0.1,
            });
        }),
      );
      plait(b, arc(384, 456, 150, 210, 0, TAU, 400), 11, 17, 5.4, [
        [TAR, TAR],
        [HEMP, HEMP],
        [WHITE, WHITE],
      ]);
    },
    bowline(b) {
      b.at(621, 394, 0.62, 0, () => {
        const standingPart =
          '-8 -232 1,-8 -176 1,-8 -122 1,-10 -92 1.3,-20 -60 0,-42 -26 -1,-54 8 -0.4,-36 38 1.2,4 46 1.4,42 36 1.3,58 8 0.8,36 -14 -0.6,0 -18 -0.6,-44 -12 1.2';
        const bight =
          '-80 22 1.2,-92 90 1,-66 160 1,-4 192 1,52 168 1,66 120 1,44 76 0.5,27 42 -1,25 14 0.2,27 -16 1.4';
        const workingEnd =
          '28 -56 1.1,18 -88 0.2,-10 -102 -1,-36 -90 0.2,-34 -64 1.4,-14 -42 1.5,-6 -16 1.5,-5 14 0.2,-6 44 -1,-10 80 0.7,-16 122 1';
        knotwork(b, led([standingPart, bight, workingEnd].join(), 17, [WHITE]), 17);
        tassel(b, -16, 124, 26, WHITE);
        for (const [x, y] of points('-15 112,-8 -236'))
          times(5, (i) => b.flat(oval(x, y + i * 3, 10, 2), BLUE(0.45), 0.5));
        b.detail('one-hand-knot', rect(-108, -162, 194, 368));
      });
      nail(b, 616, 245);
    },
    bellRope(b) {
      b.shadow(shape('140 60,180 90,212 186,90 190,104 96'), 0.55);
      tassel(b, 132, 510, 86, WHITE);
      plait(b, segment(132, 170, 132, 300), 8, 3, 6, [[WHITE], [WHITE], [WHITE]]);
      plait(b, segment(132, 290, 132, 400), 13, 2, 6, [
        [RED, RED],
        [WHITE, WHITE],
        [BLUE, BLUE],
      ]);
      plait(b, segment(132, 400, 132, 510), 17, 1.5, 5.6, [
        [HEMP, HEMP, HEMP],
        [WHITE, WHITE, WHITE],
        [HEMP, HEMP, HEMP],
      ]);
      turban(b, 132, 290, 24, RED);
      turban(b, 132, 400, 30, TAR);
      turban(b, 132, 508, 35, RED);
      b.solid(oval(132, 180, 11), METALS.iron);
      knotwork(b, led('132 14 1,132 32 1.2,132 50 1', 6, [RED, RED]), 6);
      metalRod(b, arc(132, 56, 10, 12, 0, TAU), 5, METALS.brass);
      b.at(132, 164, 1, 0, () =>
        turnedMetal(b, '64 0,62 7!,48 24,39 56,35 80,22 96,4 101', METALS.brass, { tilt: 0.12 }),
      );
    },
    figureOfEight(b) {
      b.at(200, 318, 0.7, 0, () => {
        knotwork(
          b,
          led(
            '0 -146 1,0 -90 1,0 -62 1.2,2 -36 0,12 -14 -1,26 16 0,22 48 1,0 60 1.2,-22 48 1,-24 20 0,-10 2 -1,12 -14 1.2,26 -36 1,20 -58 0,0 -66 -1,-22 -54 0,-24 -24 1,-10 2 1.2,0 30 0,0 60 -1,0 90 0.6,0 120 1',
            7,
            [HEMP, HEMP],
          ),
          7,
        );
        tassel(b, 0, 122, 44, HEMP);
        for (const y of [-146, 120]) turban(b, 0, y, 14, RED);
      });
    },
    monkeysFist(b) {
      plait(b, segment(698, 250, 698, 512), 11, 4, 5.4, [
        [RED, RED],
        [WHITE, WHITE],
        [RED, RED],
      ]);
      turban(b, 698, 250, 20, WHITE);
      const ball = oval(698, 544, 40);
      b.shadow(move(ball, 7, 11), 0.6);
      b.flat(ball, WHITE(0.3));
      b.clip(ball, () => {
        knotwork(
          b,
          led(
            '698 500 -1,698 522 1,698 544 -1,698 566 0.6,698 588 -1',
            11,
            times(7, () => WHITE),
          ),
          11,
        );
        knotwork(b, led('654 538 -1,676 544 1,698 546 1.3,720 544 0.6,742 538 -1', 11, [WHITE, WHITE, WHITE]), 11);
      });
      b.shade(ball, (x, y) => 0.6 * step(30, 66, hypot(x - 684, y - 528)));
    },
    reefKnot(b) {
      b.at(388, 722, 0.95, 0, () => {
        const left = led(
          '-132 -12 1,-80 -9 1,-44 -9 1.2,-20 -14 0,0 -22 -1,26 -25 0,44 -14 1.2,48 0 1.2,44 14 1.2,26 25 0,0 22 -1,-20 14 0,-44 9 1.2,-80 9 1,-124 22 1',
          13,
          [HEMP],
        );
        const right = led(
          '132 -12 1,80 -9 1,44 -9 -1,20 -14 0,0 -22 1.2,-26 -25 0.4,-44 -14 -0.6,-48 0 -0.6,-44 14 -0.6,-26 25 0.4,0 22 1.2,20 14 0,44 9 -1,80 9 1,124 22 1',
          13,
          [RED],
        );
        knotwork(b, [...left, ...right], 13);
        for (const end of points('-132 -12,-124 22,132 -12,124 22')) nail(b, ...end);
      });
    },
    shellString(b) {
      b.line(segment(62, 226, 62, 576), 1.4, HEMP(0.8));
      nail(b, 62, 226);
      times(7, (i) => {
        b.shadow(oval(67, 276 + i * 50, 16), 0.45);
        shell(
          b,
          nth(['scallop', 'starfish', 'limpet'] as const, i),
          62,
          270 + i * 50,
          b.random(18, 23),
          nth(['#f8a090', '#fcc848', '#f4e4cc', '#f08040'], i),
        );
      });
    },
    twoKnots: (b) => b.at(384, 278, 1, 0, () => cordOfTwoKnots(b)),
    shelf(b) {
      times(3, (i) =>
        wood(b, rect(-8, 812 + i * 41, 784, 42), nth(['#b8642c', '#d4843c', '#c47030'], i), { knots: 2 }),
      );
      b.shade(rect(-8, 812, 784, 40), (_, y) => 0.7 * step(850, 812, y));
      wood(b, rect(-8, 928, 784, 40), RED(0.4));
      plait(b, segment(-20, 946, 790, 946), 8, 12, 5, [
        [BLUE, BLUE],
        [WHITE, WHITE],
        [HEMP, HEMP],
      ]);
    },
    shipInBottle(b) {
      b.at(390, 842, 1.04, 0, () => {
        const flask = shape(
          '-140 -52,-110 -66,0 -66,90 -64,130 -36,156 -18,196 -17!,196 17!,156 18,130 36,90 58,0 60,-110 60,-140 48,-146 0',
        );
        b.shadow(oval(30, 68, 170, 13), 0.55);
        for (const x of [-90, 60]) b.solid(poly(`${x - 18} 44,${x + 18} 44,${x + 28} 74,${x - 28} 74`), METALS.brass);
        const wall = fromEdge(flask);
        b.wash(flask, (_, y) => fade(mix('#0c5868', '#48b8a8', step(-60, 40, y)), 0.74));
        b.clip(flask, () => {
          const putty = ramp('#0c2858 #146098 #30a8c0 #c8f8ec');
          const waves = (y: number) =>
            times(11, (i) =>
              b.at(i * 26 - 136 + b.jitter(6), y + b.jitter(2), 1, 0, () => {
                b.solid('-24 12!,-12 0,2 -5,12 1,24 12!', (tone: number) => putty(tone * 0.75), { edge: 0 });
                b.cut('-13 1,-4 -4,5 -4,7 2', 2.8, '#f4fff4');
              }),
            );
          b.fill(rect(-150, 34, 290, 40), putty(0.25));
          waves(30);
          b.at(-16, 0, 1, -0.03, () => barque(b));
          for (const y of [44, 52]) waves(y);
        });
        b.wash(flask, (x, y) => fade('#90f0d0', 0.7 * step(-15, 1, wall(x, y)) ** 2), 0.5);
        b.key(flask, 1.8, '#0c4048');
        b.cut(arc(-126, -2, 12, 50, -1.4, 1.4), 3, '#c8fce8', 0.6);
        b.cut('-104 -46,-10 -50,96 -42', 11, '#fff', 0.24);
        b.cut('100 46,126 28,152 12', 4, '#e0fff0', 0.7);
        for (const glint of ['-132 -10,-126 -44,-92 -57', '70 -55,104 -46,136 -20', '156 -10,172 -10,190 -10'])
          b.cut(glint, 5, '#fff', 0.85);
        b.solid(rect(196, -14, 22, 28), '#c88848');
        b.at(176, 0, 1, PI / 2, () => turban(b, 0, 0, 25, RED));
      });
    },
    fidAndTwine(b) {
      const spiral = times(400, (_, t): Point => [
        100 + (6 + 72 * t) * cos(t * TAU * 4.6),
        868 + (3 + 46 * t) * sin(t * TAU * 4.6),
      ]);
      knotwork(
        b,
        laid(spiral, 9, [WHITE], () => 0.8),
        9,
      );
      b.at(130, 878, 1, 0.3, () => {
        const fid = shape('-104 0,-94 -17,-60 -16,124 0!,-60 16,-94 17');
        b.shadow(move(fid, 7, 9), 0.55);
        b.solid(fid, ramp('#301420 #80381c #e09850'), { flow: 0 });
        b.at(-68, 0, 1, PI / 2, () => turban(b, 0, 0, 21, BLUE));
      });
      for (const [x, y, reach] of [
        [708, 866, 42],
        [644, 912, 24],
        [742, 914, 19],
      ] as const)
        b.shadow(oval(x, y, reach, reach * 0.6), 0.5);
      shell(b, 'scallop', 700, 852, 44, '#fcc8b0');
      shell(b, 'mussel', 640, 904, 26);
      shell(b, 'limpet', 738, 906, 20, '#fcc040');
    },
    noon(b) {
      const windowLight = plane('-60 -40,520 -160,900 760,240 960');
      const panes = points('0 0,0.52 0,0 0.51,0.52 0.51').map(([u, v]) =>
        fromEdge(patch(windowLight, u, v, 0.47, 0.475)),
      );
      const sunlit = (x: number, y: number) => step(7, -7, min(...panes.map((pane) => pane(x, y))));
      b.relight((x, y) => 0.66 + 0.54 * sunlit(x, y), { colour: '#fff0cc' });
    },
  },
);
