import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, atan2, hypot, lerp, max, PI, round, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  lengthOf,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { featherOutline } from '../motifs/feather-outline';
import { flower, leaf } from '../motifs/foliage';
import { scribble, write, writeAlong } from '../motifs/lettering';
import { envelope } from '../motifs/papers';
import { boulder } from '../motifs/rock';
import { METALS, ROCKS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { distantMigrant } from '../props/migrant-flying';
import { fringedFeather, perchedMigrant } from '../props/migrant-perched';

const OCHRE = ramp('#a05820 #cc8830 #e8b454 #fce8b0');
const SLATE = ramp('#101c3c #183858 #24607c #78c0c0');
const DEAD_LEAVES = ramp('#281820 #64301c #a85c28 #d8a060 #f8e4b8');
const PAPER = '#fff6dc';
const SEPIA = '#48241c';
/** Sheet units to an inch: all the birds are to one scale. */
const INCH = 27;
const GOLDCREST: Point = [304, 520];

const LEAVES = {
  hawthorn:
    '0 0!,10 -10,21 -18,26 -15,24 -7!,35 -13,39 -9,35 -4!,44 -4,48 0,44 4,35 4!,39 9,35 13,24 7!,26 15,21 18,10 10',
  oval: '0 0!,10 -11,28 -13,48 0!,28 13,10 11',
  ivy: '4 0!,-2 -12,6 -22!,18 -14!,30 -20!,32 -8!,48 0!,32 8!,30 20!,18 14!,6 22!,-2 12',
};

interface Shrub {
  readonly blade: string;
  readonly greens: readonly string[];
  readonly berry: string;
}
const HAWTHORN: Shrub = {
  blade: LEAVES.hawthorn,
  greens: ['#486c28', '#78882c', '#2c5838', '#a84820'],
  berry: '#c81c28',
};
const SLOE: Shrub = { blade: LEAVES.oval, greens: ['#2c6c58', '#58884c', '#88a048'], berry: '#384890' };
const BRAMBLE: Shrub = { blade: LEAVES.oval, greens: ['#a02838', '#782850', '#c84828'], berry: '#382050' };
const IVY: Shrub = { blade: LEAVES.ivy, greens: ['#1c5848', '#30744c', '#588c48'], berry: '#e85818' };

function berry(b: Brush, [x, y]: Point, colour: Colour) {
  b.flat(oval(x, y, 6.4), b.lit(colour, -0.35));
  b.dot(x - 0.9, y - 0.9, 4.8, b.lit(colour, b.random(0.2)));
  b.dot(x - 2.2, y - 2.4, 1.5, '#fff4e0');
  b.dot(x + 1.6, y + 3, 1.1);
}

function bough(b: Brush, course: string, { blade, greens, berry: fruit }: Shrub) {
  const path = curve(course);
  const count = round(lengthOf(path) / 15);
  times(count, (i, t) =>
    b.at(
      ...along(path, t),
      b.random(0.8, 1.15),
      heading(path, t) + (i % 2 ? 1 : -1) * b.random(0.5, 1.3) * (1.1 - t ** 6),
      () => {
        const colour = b.pick(greens);
        const outline = move(blade, 8, 0);
        b.shadow(move(outline, ...polar(0, 0, b.lightAngle(), -5)), 0.25);
        b.paint(outline, (x, y) => b.lit(mix(colour, '#e09828', step(30, 70, x) * 0.6), y > 0 ? -0.16 : 0.12), {
          flow: rays(0, 0),
          drift: 1,
          vary: 0.08,
          edge: 0.8,
        });
        b.line('0 0,10 0', 1.8, SEPIA);
        b.cut('6 0,30 0,54 0', 1.5, b.lit(colour, 0.6));
        for (const x of [14, 23, 32]) for (const side of [-1, 1]) b.flick(x, 0, side * 0.8, 14, 1, b.lit(colour, 0.5));
      },
    ),
  );
  const stem = rough(
    ribbon(path, (t) => lerp(13, 4, t)),
    1.2,
    12,
  );
  b.shadow(move(stem, 3, 5), 0.28);
  b.solid(stem, '#68402c');
  times(count / 4, (_, t) => {
    const root = along(path, 0.12 + t * 0.84);
    for (const [dx, dy] of points('-11 17,10 18,0 23,-9 30,7 33')) {
      const at: Point = [root[0] + dx + b.jitter(2), root[1] + dy + b.jitter(2)];
      b.line([root, at], 1, SEPIA);
      berry(b, at, fruit);
    }
  });
}

/** Perforated paper about 0, 0. */
function perforated(b: Brush, width: number, height: number, tooth: number) {
  const edge = [...rect(-width / 2, -height / 2, width, height), [-width / 2, -height / 2] as const];
  const outline = times(round(((width + height) * 16) / tooth), (_, t): Point => {
    const [x, y] = along(edge, t);
    const bite = (run: number) => max(0, sin((run / tooth) * 2 * PI)) ** 0.5 * tooth * 0.34;
    return abs(x) > width / 2 - 0.01 ? [x - Math.sign(x) * bite(y), y] : [x, y - Math.sign(y) * bite(x)];
  });
  b.shadow(move(outline, tooth * 0.35, tooth * 0.5), 0.4);
  b.flat(outline, PAPER, 0.6);
}

function stamp(b: Brush, colour: string, value: string) {
  perforated(b, 54, 64, 6);
  b.paint(rect(-22, -27, 44, 54), colour, { vary: 0.08, edge: 0 });
  b.key(oval(0, -6, 17), 1.2, PAPER);
  flower(b, 0, -6, 13, [PAPER, colour]);
  write(b, value, 0, 24, 12, { font: 'sign', colour: PAPER, align: 'centre' });
}

function postmark(b: Brush, colour: string) {
  for (const radius of [33, 19]) b.key(oval(0, 0, radius), 1.4, colour, 0.8);
  writeAlong(b, 'ULLASAY', arc(0, 0, 22, 22, -PI, 0), 11, { font: 'sign', colour });
  write(b, 'OC 9', 0, 4, 11, { font: 'sign', colour, align: 'centre' });
  times(4, (row) =>
    b.line(
      times(24, (i): Point => [38 + i * 3, row * 9 - 14 + 3 * sin(i * 0.6)]),
      1.6,
      colour,
      0.75,
    ),
  );
}

function label(b: Brush, name: string, x: number, y: number, tiedTo: Point) {
  const half = name.length * 4.6 + 16;
  b.line([tiedTo, [lerp(tiedTo[0], x - half, 0.8) - 6, lerp(tiedTo[1], y, 0.6)], [x - half, y]], 1.5, '#b02028');
  b.at(x, y, 1, b.jitter(0.12), () => {
    const card = shape(`${-half - 8} -7!,${-half + 2} -15!,${half} -15!,${half} 15!,${-half + 2} 15!,${-half - 8} 7!`);
    b.shadow(move(card, 3, 4), 0.4);
    b.paint(card, PAPER, { vary: 0.04, edge: 0.8 });
    b.flat(oval(-half, 0, 3.6), '#b85830');
    write(b, name, 4, 5, 17, { font: 'italic', colour: SEPIA, align: 'centre', fit: half * 2 - 18 });
  });
}

function looseFeather(
  b: Brush,
  root: Point,
  angle: number,
  length: number,
  [base, tip]: readonly [string, string],
  bars?: string,
) {
  const { vane, shaft } = featherOutline(root, angle, length, length * 0.25, 0.25);
  b.shadow(move(vane, 3, 5), 0.3);
  b.paint(vane, (x, y) => mix(base, tip, step(0.25, 0.8, hypot(x - root[0], y - root[1]) / length)), {
    flow: angle,
    edge: 0.7,
  });
  b.clip(vane, () =>
    times(24, (i, t) => {
      for (const side of [-1, 1]) {
        const barred = bars !== undefined && i % 4 === 0;
        b.flick(
          ...along(shaft, t),
          heading(shaft, t) + side * 0.8,
          length * 0.24,
          barred ? 7 : 0.8,
          barred ? bars : PAPER,
          0,
          barred ? 1 : 0.45,
        );
      }
    }),
  );
  times(10, () => b.flick(...along(shaft, 0.04), angle + b.jitter(1.7), length * 0.16, 1.4, PAPER, b.jitter(0.7)));
  b.cut([polar(...root, angle, -length * 0.2), ...shaft], 2.4, PAPER);
}

function weight(b: Brush, x: number, y: number, size: number) {
  b.at(x, y, size / 40, 0, () => turnedMetal(b, '15 0,15 22!,5 25,4 30,8 35,2 40', METALS.brass));
}

function pan(b: Brush, hook: Point, level: number, load: () => void) {
  const [x] = hook;
  const chain = (side: number) =>
    times(30, (_, t) => b.key(oval(x + side * 58 * t, lerp(hook[1], level, t), 1.7, 2.8), 1.1, METALS.brass(0.8)));
  b.at(x, level + 22, 1, 0, () => turnedMetal(b, '14 0,40 7,59 22', METALS.brass, { tilt: 0.2, open: true }));
  b.paint(oval(x, level + 1, 55, 9), (u) => METALS.brass(0.75 + (u - x) / 240), { edge: 0 });
  [-1, 1].forEach(chain);
  load();
}

function scales(b: Brush) {
  wood(b, rect(262, 604, 244, 22), '#8c3420');
  wood(b, shape('280 588!,488 588!,506 604!,262 604!'), '#c05c30');
  b.at(384, 598, 1, 0, () =>
    turnedMetal(b, '34 0,31 7,13 16,7 30,13 44,6 58,5 150,9 160,5 170,5 226,10 236,4 248,7 256,1 270', METALS.brass),
  );
  metalRod(b, '300 372,340 364,384 366,428 368,468 382', 7);
  for (const side of [-1, 1])
    metalRod(
      b,
      times(30, (_, t) => polar(384 + side * 26, 351 + side * 1.5, PI / 2 + side * t * 8, 14 - t * 11)),
      2.4,
    );
  metalPlate(b, oval(384, 366, 11));
  b.dot(384, 366, 3.4, SEPIA);
  pan(b, [GOLDCREST[0], 374], GOLDCREST[1] - 4, () =>
    perchedMigrant(b, 'goldcrest', [GOLDCREST[0] - 12, GOLDCREST[1]], 4.4 * INCH, { lean: 0.05 }),
  );
  pan(b, [464, 384], 530, () => {
    b.at(464, 506, 1, -0.12, () => envelope(b, 78));
    weight(b, 440, 537, 20);
  });
  [34, 27, 21].forEach((size, i) => weight(b, 432 + i * 25, 600, size));
  b.detail('goldcrest', rect(232, 426, 134, 120));
}

function fern(b: Brush, course: string, colour: string) {
  const rib = curve(course);
  times(17, (_, t) => {
    for (const side of [-1, 1])
      leaf(b, ...along(rib, t), heading(rib, t) + side * 1.1, lerp(46, 9, t), b.lit(colour, b.jitter(0.25)), {
        width: 0.36,
        edge: 0.6,
        bend: -side * 0.3,
      });
  });
  b.line(rib, 2, SEPIA);
}

function waxcap(b: Brush) {
  b.solid('-5 0!,-4 -30!,4 -30!,6 0!', '#fcd890');
  b.flat(oval(0, -27, 19, 5), '#f8b048');
  b.solid('-21 -27!,-14 -42,0 -50,14 -42,21 -27!,0 -30', '#dc2420');
  b.cut('-14 -35,-9 -43,0 -46', 3, '#ffe0c8');
}

/** The goldcrest's breakfast, on a thread from x, y. */
function spider(b: Brush, x: number, y: number, drop: number) {
  b.line(segment(x, y, x, y + drop), 0.8, PAPER);
  for (const side of [-1, 1])
    b.at(x, y + drop + 6, [side, 1], 0, () => times(4, (i) => b.flick(0, 0, -1.1 + i * 0.5, 16, 1.6, '#f8d898', 0.7)));
  b.solid(oval(x, y + drop - 1, 6, 7.5), '#f0b060');
  b.flat(oval(x, y + drop + 8, 3.6), '#d88840');
}

function woodcock(b: Brush) {
  for (const foot of [-14, 22]) {
    b.solid(ribbon(segment(foot - 8, -34, foot, 0), 6), '#c89080');
    for (const toe of [-0.1, 0.4, 3])
      b.solid(
        ribbon([[foot, 0], polar(foot, 0, toe, 26)], (t) => 5 - t * 3),
        '#c89080',
      );
  }
  times(5, (i) => fringedFeather(b, [-90, -74], [-152 + i * 2, -96 + i * 9], 15, DEAD_LEAVES(0.08), '#d8d0d0'));
  const body = shape(
    '100 -146,90 -170,68 -180,44 -170,30 -146,-10 -140,-66 -118,-118 -84!,-90 -52,-40 -26,20 -24,68 -50,90 -92,88 -120,100 -132',
  );
  b.coat(body, (x, y, tone) => DEAD_LEAVES(0.24 + 0.66 * step(-152, -84, y + x * 0.3) + tone * 0.2), {
    length: 9,
    gap: 1.8,
  });
  b.clip(body, () => {
    for (const [x, y] of b.scatter('90 -118,40 -130,-100 -60,-30 -20,70 -36', 11, 6))
      b.cut(arc(x, y - 4, 8, 4, 0.4, 2.9, 8), 1.5, DEAD_LEAVES(0.25));
    for (const bar of [
      '76 -184,72 -174,68 -168',
      '58 -184,57 -172,56 -163',
      '40 -174,45 -164,49 -157',
      '28 -158,37 -152,44 -148',
    ])
      b.cut(bar, 9, DEAD_LEAVES(0.04));
  });
  const mottled = (root: Point, angle: number, length: number, width: number) => {
    const { vane, shaft } = featherOutline(root, angle, length, width, 0.1);
    b.flat(vane, DEAD_LEAVES(b.random(0.4, 0.6)));
    b.clip(vane, () => {
      times(length / 9, (_, t) =>
        b.fill(b.blob(...along(shaft, 0.1 + t * 0.68), 2.6, width * 0.42, 0.4), DEAD_LEAVES(0.06)),
      );
      b.dot(...along(shaft, 0.98), 5, b.pick([DEAD_LEAVES(0.95), '#c8c0b8']));
    });
  };
  times(6, (i) => mottled([-20, -62 - i * 7], 3.1 - i * 0.035, 104 - i * 4, 14));
  for (const [x, y] of b
    .scatter('50 -112,30 -142,-14 -135,-58 -114,-40 -72,10 -60,44 -78', 17, 12)
    .sort((p, q) => p[0] - q[0]))
    mottled([x, y], 2.8, 38 - x * 0.14, 16);
  b.cut('30 -132,-16 -122,-72 -98', 4, DEAD_LEAVES(0.92));
  b.solid('97 -146!,136 -116,178 -78,176 -74,130 -108,92 -131!', (x, _y) =>
    mix('#e0a890', '#503038', step(110, 176, x)),
  );
  b.line('96 -137,134 -111,175 -77', 0.8);
  b.cut('98 -141,86 -150,72 -155', 5, DEAD_LEAVES(0.06));
  b.cut('82 -131,68 -135,54 -134', 3.6, DEAD_LEAVES(0.15));
  b.dot(68, -156, 8.6, DEAD_LEAVES(1));
  b.dot(68, -156, 6.8, '#140c18');
  b.dot(66, -158.5, 2, '#ffffff');
}

function overItsShadow(b: Brush, bird: () => void) {
  const under = b.snapshot();
  b.onto(
    () => b.at(5, 6, 1, 0, bird),
    () => b.wash(SHEET, (x, y) => b.lit(under(x, y), -0.35), 0.5),
  );
  bird();
}

export default scene(
  { colour: '#fff2c8', shade: '#583050', ink: '#281420', from: -2.2 },
  {
    ground(b) {
      const pools = points('190 130,590 130,110 400,660 400,110 630,660 640,190 800,330 790,620 820').map((at) =>
        near(...at, 120, 100),
      );
      b.paint(SHEET, (x, y) => OCHRE(0.2 + 0.85 * max(...pools.map((pool) => pool(x, y))) + 0.08 * noise(x, y, 50)), {
        flow: rays(384, 470),
        gap: 3.6,
        length: 34,
        vary: 0.1,
        edge: 0,
      });
      times(42, (row) => scribble(b, 30, 44 + row * 21.5, 710, 15, fade('#884018', 0.3)));
    },
    border(b) {
      const frame = [...rect(12, 12, 744, 936), [12, 12] as const];
      b.clipOut(rect(24, 24, 720, 912), () =>
        b.paint(SHEET, (x, y) => SLATE(0.4 + 0.3 * noise(x, y, 130)), { edge: 0 }),
      );
      times(84, (i) =>
        distantMigrant(b, along(frame, i / 84), 16, heading(frame, i / 84), b.pick([PAPER, '#f8c050', '#f08848'])),
      );
      b.key(rect(24, 24, 720, 912), 3, PAPER);
    },
    post(b) {
      b.at(350, 256, 1, -0.16, () => envelope(b, 150, 3, { colour: '#e8a8a0', stamp: '#28587c' }));
      b.at(484, 716, 1, 0.14, () => envelope(b, 160, ['Mr A. Pask', 'Cradwell'], { colour: '#a8ccd8' }));
    },
    pennyStamp(b) {
      b.at(384, 472, 1, 0, () => perforated(b, 336, 416, 16));
      const field = rect(232, 280, 304, 384);
      const halo = near(GOLDCREST[0], GOLDCREST[1] - 40, 170);
      const sunburst = (x: number, y: number) =>
        step(-0.3, 0.3, sin(atan2(y - GOLDCREST[1] + 40, x - GOLDCREST[0]) * 16));
      b.paint(field, (x, y) => SLATE(0.22 + 0.8 * halo(x, y) ** 3 + 0.26 * sunburst(x, y) * (1 - halo(x, y) ** 4)), {
        flow: rays(GOLDCREST[0], GOLDCREST[1] - 40),
        vary: 0.06,
        drift: 1,
      });
      for (const [y, words] of [
        [280, 'POSTAGE'],
        [630, 'ONE PENNY'],
      ] as const) {
        b.paint(rect(232, y, 304, 34), '#b02c28', { vary: 0.08 });
        write(b, words, 384, y + 26, 24, { font: 'sign', colour: PAPER, align: 'centre' });
        for (const x of [252, 516]) flower(b, x, y + 17, 13, [PAPER, '#e8a030']);
      }
    },
    scales,
    spider: (b) => spider(b, 258, 314, 66),
    boughs(b) {
      bough(b, '-8 250,90 226,190 216,300 200,368 160', HAWTHORN);
      bough(b, '-8 110,40 66,110 44', HAWTHORN);
      bough(b, '776 236,690 208,590 200,500 212,430 226', HAWTHORN);
      bough(b, '776 90,720 52,640 40', SLOE);
      bough(b, '-8 500,60 482,130 474,196 490', SLOE);
      bough(b, '776 520,710 494,640 486,574 506', IVY);
      bough(b, '-8 700,60 682,130 676,200 690', BRAMBLE);
      bough(b, '776 716,720 694,660 690,620 700', BRAMBLE);
    },
    woodlandFloor(b) {
      fern(b, '120 960,60 880,44 780', '#b85020');
      fern(b, '150 960,80 930,30 870', '#386838');
      fern(b, '430 960,500 930,550 930', '#b85020');
      fern(b, '400 960,450 900,470 826', '#58782c');
      b.coat(
        b.blob(250, 936, 180, 28),
        (x, y, tone) => b.lit(mix('#386030', '#98a030', 0.5 + noise(x, y, 20)), tone * 0.4),
        { flow: -1.5, length: 7 },
      );
      for (const [x, y] of b.scatter(oval(250, 936, 190, 20), 30, 16))
        leaf(b, x, y, b.jitter(3), 40, b.pick(['#c85020', '#e89828', '#883020']), { width: 0.5 });
      for (const [x, y, size] of [
        [96, 926, 1.25],
        [132, 936, 0.85],
        [462, 934, 1],
      ] as const)
        b.at(x, y, size, b.jitter(0.2), () => waxcap(b));
      boulder(b, 630, 930, 190, 62, { tones: ROCKS.slate, crust: 0.6 });
    },
    feathers(b) {
      looseFeather(b, [330, 96], -0.75, 110, ['#d89048', '#b86428'], '#382020');
      looseFeather(b, [44, 340], -0.8, 96, ['#542878', '#148068']);
      looseFeather(b, [728, 330], -2.5, 92, ['#f8e0c0', '#dc4a1c']);
      looseFeather(b, [690, 812], -1.1, 66, ['#ffffff', '#242034']);
      looseFeather(b, [446, 782], 0.1, 76, ['#a0acc4', '#485878']);
    },
    stamps(b) {
      for (const [x, y, angle, colour, value] of [
        [446, 92, 0.2, '#287858', '½d'],
        [404, 146, -0.2, '#683890', '6d'],
        [566, 566, 0.2, '#2860a8', '2d'],
        [60, 580, -0.2, '#c0402e', '1d'],
        [708, 600, 0.2, '#287858', '½d'],
        [530, 856, -0.25, '#c03868', '3d'],
      ] as const)
        b.at(x, y, 1, angle, () => stamp(b, colour, value));
      b.at(490, 56, 1, -0.1, () => postmark(b, '#402858'));
    },
    birds(b) {
      for (const [kind, x, y, inches, lean] of [
        ['fieldfare', 190, 212, 10, 0.08],
        ['redwing', 596, 196, -8.4, 0.36],
        ['starling', 116, 470, 8.4, -0.12],
        ['blackbird', 640, 482, -9.4, -0.22],
        ['brambling', 138, 672, 6.2, -0.05],
        ['robin', 646, 688, -6.2, -0.1],
        ['snowBunting', 624, 876, -6.6, 0.2],
      ] as const)
        overItsShadow(b, () => perchedMigrant(b, kind, [x, y], inches * INCH, { lean }));
    },
    woodcock: (b) => overItsShadow(b, () => b.at(240, 914, 1.1, 0, () => woodcock(b))),
    labels(b) {
      label(b, 'Fieldfare', 130, 262, [70, 230]);
      label(b, 'Redwing', 664, 246, [600, 202]);
      label(b, 'Starling', 146, 528, [90, 478]);
      label(b, 'Blackbird', 676, 544, [600, 496]);
      label(b, 'Brambling', 140, 732, [70, 682]);
      label(b, 'Robin', 690, 742, [650, 692]);
      label(b, 'Woodcock', 370, 916, [262, 904]);
      label(b, 'Snow bunting', 640, 916, [610, 872]);
      label(b, 'Goldcrest', 306, 566, [250, 522]);
    },
  },
);
