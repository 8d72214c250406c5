import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { contours, fromPath, near } from '../medium/fields';
import { clamp, cos, lerp, min, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  distance,
  grow,
  heading,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { streak } from '../motifs/clouds';
import { boulder, crag, pebble } from '../motifs/rock';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { breaker, foam, roller, surf } from '../motifs/surf';
import { stalk, tuft, turf } from '../motifs/turf';
import { aunts } from '../places/outdoors/cliffs';
import { view } from '../places/view';
import { spreadWing } from '../props/spread-wing';
import { calicoPiece, type PrintName } from '../props/wreck-prints';

const JADE = ramp('#0c3450 #0c6068 #149480 #4cc4a0 #b4ecd0 #fffcec');
const RED_ROCK = ramp('#301838 #742c44 #b84838 #e8804c #fcc488');
const SAND = ramp('#8c7c9c #d4a894 #f4d8b0 #fff2d4');
const TURF = ramp('#143838 #2c6438 #6c9430 #bcb840 #f4dc78');
const FLEECE = ramp('#4c3864 #a07c7c #e0b888 #fce8bc #fffcec');
const GULL = ramp('#4c5888 #8c9cc0 #d0d8e8 #fffcf0');
const HORIZON = 128;
const ON_SAND = { above: 22, wind: 0.6 };
const SEA_CAVE = '538 326!,540 270,562 240,588 270,594 354!';
const SHORE = curve('640 372,560 410,500 470,452 540,380 604,270 660,120 720');

/** A place that a length of cloth passes through, its width there, and the angle at which its weft lies. */
type Station = readonly [x: number, y: number, width: number, weft: number];

/** Maps a share of the way across a length of cloth, and a distance along it in its own widths, to the sheet. */
function unroll(stations: readonly Station[]) {
  const eased = (t: number, part: 0 | 1 | 2 | 3) => {
    const at = (offset: number) => nth(stations, clamp(Math.floor(t) + offset, 0, stations.length - 1))[part];
    const s = t % 1;
    return (
      at(0) +
      0.5 *
        s *
        (at(1) - at(-1) + s * (2 * at(-1) - 5 * at(0) + 4 * at(1) - at(2) + s * (3 * (at(0) - at(1)) + at(2) - at(-1))))
    );
  };
  const perWidth = 30;
  const wefts: Station[] = [];
  let travelled = 0;
  for (let t = 0.001; t < stations.length - 1; t += 0.001) {
    travelled +=
      distance([eased(t, 0), eased(t, 1)], [eased(t - 0.001, 0), eased(t - 0.001, 1)]) / Math.max(16, eased(t, 2));
    while (wefts.length < travelled * perWidth) wefts.push([eased(t, 0), eased(t, 1), eased(t, 2), eased(t, 3)]);
  }
  const lay = (across: number, down: number): Point => {
    const place = clamp(down * perWidth, 0, wefts.length - 1.001);
    const part = (i: 0 | 1 | 2 | 3) => lerp(nth(wefts, place)[i], nth(wefts, place + 1)[i], place % 1);
    const [x, y] = polar(part(0), part(1), part(3), part(2) * (across - 0.5));
    return [x, y + part(2) * 0.06 * flutter(across, down)];
  };
  return { lay, length: (wefts.length - 1) / perWidth };
}

const flutter = (across: number, down: number) => sin(down * 5 + across * 2.4 + 2 * noise(down, across, 1.3));

/** A length of calico, painted from its first station to its last, so that it folds over itself where it turns. */
function calicoLength(
  b: Brush,
  name: PrintName,
  stations: readonly Station[],
  { shadow = 4, repeats = 1, afloat = 0 } = {},
) {
  const { lay, length } = unroll(stations);
  const warp = (across: number, from: number, to: number) =>
    times((to - from) * 14 + 6, (_, t) => lay(across, lerp(from, to, t)));
  const faceUp = (down: number) => {
    const [[x, y], [aheadX, aheadY], [sideX, sideY]] = [lay(0.5, down - 0.1), lay(0.5, down + 0.1), lay(1, down - 0.1)];
    return (aheadX - x) * (sideY - y) > (aheadY - y) * (sideX - x);
  };
  const turns = [
    0,
    ...times(length * 20 - 1, (i) => (i + 1) / 20).filter((down) => faceUp(down) !== faceUp(down - 0.05)),
    length,
  ];
  turns.slice(1).forEach((to, i) => {
    const from = Math.max(0, nth(turns, i) - 0.04);
    b.shadow(move([...warp(0, from, to), ...warp(1, from, to).reverse()], -shadow * 0.6, shadow), 0.45);
    calicoPiece(b, name, { x: 0, y: from * repeats, width: repeats, height: (to - from) * repeats }, (u, v) =>
      lay(u / repeats, v / repeats),
    );
    const width = (down: number) => distance(lay(0, down), lay(1, down));
    for (let down = from; down < to; down += 1 / Math.max(16, width(down))) {
      const tucked = (to < length ? step(1.1, 0, to - down) : 0) + (i > 0 ? 0.4 * step(0.35, 0, down - from) : 0);
      const weft = times(12, (_, across) => lay(across, down));
      b.shadow(
        ribbon(weft, (across) => 2.6 * tucked + 1.9 * flutter(across, down + 0.3) - 0.3),
        0.2,
      );
      b.fill(
        ribbon(weft, (across) => -2.4 * flutter(across, down + 0.3) - 1.2 - tucked * 2),
        b.light.colour,
        0.16,
      );
    }
    for (const selvedge of [0, 1]) b.line(warp(selvedge, from, to), clamp(width(to) / 40, 0.6, 1.3));
    if (i > 0)
      b.line(
        times(8, (_, across) => lay(across, from)),
        0.7,
      );
  });
  for (let down = 0; down < length * afloat; down += b.random(1.2, 2.6)) {
    const lower = lay(0, down)[1] > lay(1, down)[1] ? 0 : 1;
    surf(b, warp(lower, down, min(length, down + 1.2)), 1 + distance(lay(0, down), lay(1, down)) * 0.06, {
      under: JADE(0.74),
    });
  }
  if (afloat)
    surf(
      b,
      times(8, (_, across) => lay(across, 0)),
      3.4,
      { under: JADE(0.74) },
    );
}

/** A wound bolt, lying with its spiral end at x, y. */
function bolt(b: Brush, name: PrintName, [x, y]: Point, size: number, angle: number) {
  b.at(x, y, size / 40, angle, () => {
    b.shadow(oval(16, 8, 26, 6), 0.4);
    const side = calicoPiece(b, name, { x: 0, y: 0, width: 1.5, height: 0.8 }, (u, v) => [
      (u / 1.5) * 40 + 5 * sin((v / 0.8) * PI),
      -9 * cos((v / 0.8) * PI),
    ]);
    b.shade(side, (_, v) => v / 14);
    b.key(side, 0.8);
    b.flat(oval(0, 0, 5, 9), '#f8dcd0');
    b.line(
      times(30, (i, t) => [cos(i * 0.55) * 4.4 * t, sin(i * 0.55) * 8 * t]),
      0.8,
      '#a82c48',
    );
  });
}

/** A herring gull backing away with something in its beak, which is at 0, 0. */
function tuggingGull(b: Brush) {
  b.at(-62, -22, [1.05, -1.15], -1.25, () => spreadWing(b, (tone) => GULL(tone - 0.2), '#20203c'));
  for (const [x, y] of points('-62 34,-76 38')) {
    b.line(
      [
        [x - 16, y - 30],
        [x - 10, y - 14],
        [x, y],
      ],
      2.6,
      '#e88878',
    );
    b.flat(move('0 -2!,13 -3!,10 3,11 9!,5 8,0 12!', x, y), '#f49c88');
  }
  times(6, (_, t) =>
    b.flat(
      ribbon([[-98, -4], polar(-98, -4, 2.55 + t * 0.7, 42)], (s) => 6 + s * 4),
      GULL(0.8 + t * 0.2),
      0.6,
    ),
  );
  b.solid(
    '-15 -6,-22 -19,-36 -22,-52 -22,-76 -22,-104 -10,-106 2,-80 12,-54 9,-36 0,-22 0',
    (tone) => GULL(tone + 0.3),
    { vary: 0.05 },
  );
  b.flat('-18 -10!,-4 -5,3 2!,-5 2,-19 -2!', '#f8b830');
  b.dot(-5, 0.4, 1.6, '#d82c28');
  b.line('-19 -5,-8 -2,1 1', 0.6);
  b.flat(oval(-26, -13, 2.4), '#fcec9c', 0.6);
  b.dot(-25.6, -13, 1.2);
  b.line('-31 -17,-22 -14.6', 1);
  b.at(-62, -16, [1.15, -1.25], -2.35, () => spreadWing(b, (tone) => GULL(tone - 0.08), '#20203c'));
}

function skerry(b: Brush, outline: string, waterline: string) {
  foam(b, grow(outline, 2), waterline, { reach: 40, tilt: 0.5 });
  crag(b, outline, RED_ROCK, { block: [26, 22], shear: 0.4 });
  surf(b, waterline, 5, { under: JADE(0.74) });
}

function hauler(b: Brush, who: Person, [x, y]: Point, size: number) {
  b.cast(
    y,
    [-0.7, -0.16],
    () =>
      figure(b, who, {
        at: [x, y],
        size,
        pose: 'haul',
        facing: -80,
        above: 22,
        wind: 0.6,
        shadow: false,
        expression: 'intent',
        leftHand: [x - size * 0.2, y - size * 0.52],
        rightHand: [x - size * 0.08, y - size * 0.52],
      }),
    0.35,
  );
}

function woolLocks(b: Brush, outline: Shape, lock: number) {
  const form = b.coat(outline, (_x, _y, tone) => FLEECE(0.5 + tone * 0.35));
  for (const [x, y] of b.scatter(outline, lock * 0.8, lock * 0.8).reverse()) {
    const tone = 0.66 + form.tone(x, y) * 0.34 + b.jitter(0.08);
    const [lean, phase] = [b.random(-0.3, 0.4), b.random(2)];
    const curl = times(12, (_, t): Point => [
      x + t * lock * lean * 2 + sin(t * 7 + phase) * lock * 0.16,
      y + (t - 0.4) * lock * 2.2,
    ]);
    b.cut(move(curl, -1.2, 1.6), lock * 0.8, FLEECE(tone - 0.28));
    b.cut(curl, lock * 0.72, FLEECE(tone));
    b.cut(move(curl, 1, -1), lock * 0.16, FLEECE(tone + 0.2));
  }
}

function waxcap(b: Brush) {
  b.shadow(oval(-6, 0, 15, 4), 0.5);
  b.solid('-4 0!,-3 -22!,3 -22!,4 0!', '#f8c060', { edge: 0.6 });
  b.solid('-17 -17!,-11 -29,0 -36,11 -29,17 -17!,0 -15', '#e83c24', { flow: PI / 2, edge: 0.7 });
  b.cut('2 -32,8 -28,11 -22', 2.6, '#ffe0b0');
}

function ewesHead(b: Brush) {
  const face = ramp('#603830 #b07448 #e8b478 #fce4b4');
  for (const ear of ['-16 -22!,-38 -36,-62 -30!,-44 -14,-20 -8!', '20 -26!,38 -44,60 -44!,48 -24,24 -14!'])
    b.solid(ear, face);
  for (const lining of ['-24 -17,-40 -26,-55 -28', '28 -23,42 -35,54 -40']) b.cut(lining, 8, '#d88880');
  b.coat('2 -38,24 -30,31 -6,33 22,34 42,20 54,2 48,-10 26,-24 0,-20 -28', (_x, _y, tone) => face(0.46 + tone * 0.4), {
    length: 7,
    flow: 1.3,
  });
  b.coat('6 -34,16 -20,20 8,30 30,31 44,19 52,5 46,4 28,4 4,-2 -18', (_x, _y, tone) => FLEECE(0.76 + tone * 0.26), {
    length: 7,
    flow: 1.3,
    edge: 0,
  });
  b.fill('10 30!,19 31,28 28!,21 39!', '#40242c');
  b.line('21 38,21 44', 1.3);
  b.line('7 41,13 46,21 44!,27 45,31 40', 1.3);
  for (const [x, y, width] of [
    [-10, -5, 7.5],
    [26, -9, 5],
  ] as const) {
    b.fill(oval(x, y, width + 2.4, 7.6), face(0.05));
    b.flat(oval(x, y, width, 5.8), '#d88828');
    b.fill(oval(x - 1, y + 0.6, width * 0.66, 3), b.ink);
    b.cut(
      [
        [x - width - 5, y - 2],
        [x, y - 5.4],
        [x + width + 3, y - 2],
      ],
      3,
    );
    b.dot(x + 1.6, y - 1.2, 1.5, '#fff');
  }
  woolLocks(b, oval(2, -36, 21, 9), 7);
}

export default scene(
  { colour: '#fff0c4', shade: '#38347c', ink: '#1c1834', from: -0.6 },
  {
    clearingSky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#4c8cb8 #90ccc8 #fce8b8 #fcc890'), { wind: -0.2 });
      const squall = ramp('#38386c #645c94 #b488a8 #fcd0b0');
      for (const [x, y, width, depth] of [
        [60, 6, 420, 40],
        [330, 14, 300, 22],
        [20, 50, 330, 28],
        [230, 62, 260, 14],
        [90, 96, 280, 12],
        [560, 34, 240, 13],
        [470, 84, 200, 8],
        [720, 12, 180, 12],
      ] as const)
        streak(b, x, y, width, depth, squall(x / 700 + y / 300), '#ffe8c0');
    },
    sea(b) {
      const offshore = fromPath(SHORE);
      const squallShadow = near(0, 200, 300, 160);
      swell(b, rect(-8, HORIZON, 784, 720), JADE, {
        size: 240,
        steep: 1.35,
        whitecaps: 0.02,
        tone: (x, y) => 0.34 * step(280, 20, offshore(x, y)) - 0.14 - 0.24 * squallShadow(x, y),
      });
    },
    theAunts: (b) => b.haze('#d8c0c0', 0.25, () => aunts(b, view({ at: [478, 146], scale: 0.36, pitch: 6 }))),
    rollers(b) {
      roller(b, '250 236,380 250,520 244', 14, JADE);
      roller(b, '-40 340,120 330,300 356', 20, JADE);
      breaker(b, 60, 590, 62, JADE);
    },
    lengthRoundThePoint: (b) =>
      calicoLength(
        b,
        'sprigsOnPink',
        [
          [60, 262, 20, 1.5],
          [170, 258, 20, 1.5],
          [240, 250, 19, 1.4],
          [300, 228, 18, 1.5],
          [380, 234, 18, 1.6],
          [424, 222, 17, 1.6],
          [384, 202, 16, 1.6],
          [440, 188, 15, 1.5],
          [490, 200, 15, 1.7],
          [560, 186, 14, 1.4],
        ],
        { afloat: 0.9, shadow: 2 },
      ),
    beach(b) {
      const inland = fromPath(SHORE);
      const sand: Shape = [...SHORE, [120, 860], [776, 860], [776, 360]];
      b.paint(
        sand,
        (x, y) =>
          SAND(0.22 + 0.44 * step(8, 70, inland(x, y)) + 0.08 * sin(inland(x, y) / 3) + 0.14 * noise(x, y, 70, 26)),
        { flow: contours(inland), vary: 0.07, edge: 0 },
      );
      b.clipOut(sand, () => foam(b, rect(-8, 280, 784, 520), SHORE, { reach: 110, tilt: 0.6 }));
      surf(b, SHORE, 5, { under: JADE(0.74) });
      for (const [x, y] of b.scatter(sand, 15, 11)) {
        if (noise(x, y, 60, 30) > 0.5) pebble(b, x, y, b.random(1.5, 4.5), RED_ROCK(b.random(0.3, 0.9)));
      }
    },
    ledgesInShadow(b) {
      const ledges =
        '392 700!,410 650!,456 634!,506 632!,528 596!,566 590!,580 566!,622 572!,648 552!,690 566!,702 620!,700 690!,776 706!,776 800!';
      b.shadow(move(ledges, -12, -5), 0.3);
      crag(b, ledges, ramp('#1c1c44 #38305c #64406c #985868 #c88478'), {
        block: [44, 17],
        shear: -0.5,
        tone: (_, y) => 0.75 - (y - 560) / 380,
      });
      for (const [x, y, width] of [
        [462, 650, 20],
        [546, 618, 17],
      ] as const) {
        const pool = b.blob(x, y, width, 8, 0.3);
        b.paint(pool, JADE(0.5), { edge: 0 });
        b.key(pool, 1.2, JADE(0.85));
      }
    },
    headland(b) {
      foam(b, rect(380, 200, 300, 180), '480 290,540 330,640 372', { reach: 50 });
      crag(b, '560 132!,660 140,776 150!,776 420!,700 400,630 372,560 338,490 296!,506 240,530 200,536 160', RED_ROCK, {
        block: [24, 74],
        tone: (x, y) => 0.66 - (y - 150) / 900 + 0.2 * noise(x, y, 44, 300),
      });
      for (const cave of [SEA_CAVE, '654 384!,660 326,682 306,702 340,706 402!']) {
        b.paint(rough(cave, 3, 12), (_, y) => mix('#1c1434', '#28506c', step(280, 400, y)), { flow: PI / 2 });
      }
      turf(b, rough('540 146,566 116,640 92,710 80,780 72!,780 186!,720 176,660 160,600 158', 3, 14), TURF, {
        blade: [3, 6],
        tone: 0.16,
      });
      surf(b, '486 296,560 340,636 374', 5, { under: JADE(0.74) });
      for (const [x, y, width] of [
        [716, 412, 30],
        [750, 426, 46],
        [728, 428, 18],
      ] as const)
        boulder(b, x, y, width, width * 0.6, { tones: RED_ROCK, crust: 0 });
      for (const [x, y, length] of [
        [590, 130, 20],
        [626, 110, -17],
        [700, 100, 18],
      ] as const)
        sheep(b, x, y, length);
    },
    farLengths(b) {
      calicoLength(
        b,
        'stripes',
        [
          [-8, 140, 6, 1.5],
          [40, 147, 7, 1.5],
          [90, 139, 7, 1.5],
          [140, 149, 8, 1.5],
          [200, 143, 8, 1.5],
          [250, 150, 8, 1.5],
        ],
        { afloat: 1, shadow: 2 },
      );
      calicoLength(b, 'spotsOnBlue', [
        [776, 104, 16, 1.2],
        [720, 124, 20, 1],
        [660, 118, 22, 1.2],
        [624, 156, 24, 0.3],
        [630, 220, 26, 0],
        [616, 280, 27, 0.1],
        [634, 340, 28, -0.2],
        [614, 376, 28, 0.5],
      ]);
      surf(b, '596 368,614 378,632 384', 5);
      calicoLength(b, 'sprigsOnGreen', [
        [784, 146, 16, 1.4],
        [720, 152, 18, 1.1],
        [692, 178, 20, 0.2],
        [706, 230, 26, -0.5],
        [744, 262, 28, -1.4],
        [784, 226, 28, -2.2],
      ]);
      calicoLength(
        b,
        'roses',
        [
          [160, 306, 26, 1.5],
          [226, 298, 26, 1.5],
          [290, 274, 24, 1.7],
          [356, 290, 28, 1.4],
          [420, 278, 28, 1.8],
          [480, 314, 28, 1.7],
          [536, 320, 24, 1.3],
          [584, 296, 22, 1.3],
        ],
        { afloat: 0.8 },
      );
      b.clip(SEA_CAVE, () => b.wash(rect(530, 260, 70, 76), (x) => fade('#1c1838', step(542, 582, x))));
    },
    skerries(b) {
      skerry(b, '236 470!,246 410,280 362,322 372,356 420,384 462!,310 482', '230 470,310 484,390 462');
      skerry(b, '-8 400!,-8 330!,26 318,58 350,100 396!,40 408', '-8 402,40 410,104 396');
    },
    hatchCover(b) {
      b.at(400, 352, 1, -0.1, () => {
        b.flat('-32 -2!,24 -8!,36 8!,-22 16!', '#c08850');
        b.line('-28 4,28 -2', 0.7);
        b.line('-25 10,32 3', 0.7);
        b.solid('-22 4,-12 -8,8 -11,16 -3,8 5', '#302838');
        b.flat(oval(19, -5, 5), '#1c1828');
        b.line('10 -2,16 6,24 9', 3.4, '#302838');
        b.dot(26, 10, 2.4, '#b87a50');
        b.line('-6 -10,-1 12', 1.2, '#f0d8a0');
        surf(b, '-34 8,-20 18,38 10', 2.6);
      });
      b.clip(rect(420, 300, 100, 84), () =>
        figure(b, CAST.lowrie, {
          at: [474, 432],
          size: 76,
          pose: 'point',
          facing: -95,
          above: 22,
          carry: false,
          shadow: false,
        }),
      );
      surf(b, '458 383,474 386,492 383', 3);
    },
    hauledLengths(b) {
      calicoLength(
        b,
        'spots',
        [
          [130, 440, 5, 1.4],
          [190, 450, 30, 1.7],
          [246, 448, 34, 1.1],
          [296, 420, 34, 1.5],
          [356, 446, 36, 2],
          [420, 452, 34, 1.5],
          [490, 436, 24, 1.4],
          [552, 416, 6, 1.4],
        ],
        { afloat: 0.25 },
      );
      calicoLength(
        b,
        'rosesOnRed',
        [
          [-12, 440, 40, 1.5],
          [60, 462, 44, 1.7],
          [140, 486, 46, 1.5],
          [210, 520, 48, 1.8],
          [290, 536, 48, 1.5],
          [360, 508, 42, 1.5],
          [430, 510, 30, 1.5],
          [494, 486, 7, 1.4],
        ],
        { afloat: 0.7 },
      );
      calicoLength(
        b,
        'stripes',
        [
          [-12, 650, 46, 1.5],
          [70, 664, 46, 1.5],
          [170, 652, 46, 1.6],
          [206, 628, 44, 1.6],
          [164, 598, 42, 1.6],
          [230, 584, 42, 1.6],
          [300, 604, 38, 1.6],
          [370, 590, 26, 1.4],
          [424, 562, 7, 1.3],
        ],
        { afloat: 0.65 },
      );
      calicoLength(b, 'spots', [
        [562, 418, 6, 1.5],
        [596, 446, 18, 1.6],
        [626, 444, 22, 1.4],
        [650, 424, 22, 1.4],
      ]);
      calicoLength(b, 'rosesOnRed', [
        [506, 488, 6, 1.5],
        [544, 520, 22, 1.6],
        [580, 516, 26, 1.4],
        [604, 496, 26, 1.4],
      ]);
    },
    islanders(b) {
      hauler(b, islander('pilot', 'man'), [570, 462], 88);
      figure(b, islander('weaver', 'woman'), { ...ON_SAND, at: [674, 466], size: 88, pose: 'carry', facing: -70 });
      oar(b, [654, 384], [650, 470], 3);
      bolt(b, 'spots', [653, 410], 30, 1.6);
      hauler(b, CAST.erland, [514, 536], 96);
      figure(b, CAST.fergus, { ...ON_SAND, at: [630, 540], size: 96, pose: 'carry', facing: -65 });
      oar(b, [610, 452], [604, 548], 3.4);
      bolt(b, 'rosesOnRed', [608, 480], 36, 1.62);
      hauler(b, CAST.jess, [444, 616], 104);
      hauler(b, CAST.ida, [478, 612], 104);
    },
    harvest(b) {
      presently(b, { at: [716, 520], size: 92, facing: -50, above: 22, cart: true });
      for (const [name, x, y] of [
        ['stripes', 742, 474],
        ['roses', 734, 464],
        ['paisley', 716, 660],
        ['spots', 706, 676],
        ['sprigsOnPink', 726, 690],
        ['rosesOnRed', 716, 648],
      ] as const)
        bolt(b, name, [x, y], y / 14, -0.25);
      figure(b, CAST.rendall, { ...ON_SAND, at: [728, 632], size: 106, pose: 'point', facing: -30 });
      calicoLength(
        b,
        'roses',
        [
          [696, 553, 4, 1.5],
          [710, 566, 13, 1.5],
          [728, 566, 14, 2],
          [744, 596, 17, 2.9],
          [742, 638, 18, 3.1],
        ],
        { shadow: 1 },
      );
    },
    airborneRoses: (b) =>
      calicoLength(
        b,
        'roses',
        [
          [-14, 346, 38, 1.5],
          [36, 350, 40, 1.6],
          [96, 376, 44, 1.4],
          [170, 350, 52, 1.5],
          [190, 316, 56, 1.6],
          [120, 290, 60, 1.6],
          [44, 256, 66, 1.6],
          [66, 206, 70, 1.5],
          [150, 208, 70, 1.5],
          [226, 196, 50, 1.2],
          [272, 140, 5, 0.8],
        ],
        { shadow: 9 },
      ),
    gulls(b) {
      b.at(270, 142, [-0.92, 0.92], 0.12, () => tuggingGull(b));
      b.at(132, 440, 0.56, 0.05, () => tuggingGull(b));
      for (const [x, y, span, pose] of [
        [600, 52, 56, 'glide'],
        [680, 36, 38, 'up'],
        [110, 70, 60, 'soar'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose });
    },
    cliffTop(b) {
      crag(b, '-8 770!,40 730,120 742,200 712,290 716,360 690,470 700!,470 900!,-8 968!', RED_ROCK, {
        block: [52, 34],
        shear: 0.5,
      });
      const edge = curve('-8 880,90 836,210 800,320 750,440 706,600 700,776 722');
      turf(b, [...edge, [776, 968], [-8, 968]], TURF, {
        blade: [18, 34],
        wind: 0.6,
        tone: (_, y) => 0.2 - 0.42 * step(740, 960, y),
      });
      times(40, (_, t) => tuft(b, ...along(move(edge, 0, 8), t), b.random(14, 28), { tones: TURF, wind: 0.7 }));
      b.shade(b.blob(470, 892, 170, 26, 0.14), 0.75, { flow: 0 });
    },
    ewe(b) {
      const shank = ramp('#40242c #8c5838 #e0a868');
      for (const [leg, dim] of [
        ['462 790,474 836,462 852,478 886', 0.2],
        ['580 790,574 840,556 884', 0.2],
        ['436 780,428 830,408 850,404 896', 0],
        ['604 780,636 826,634 846,622 872', 0],
      ] as const) {
        b.solid(
          ribbon(leg, (t) => 40 - 54 * t + 28 * t * t),
          (tone) => shank(tone - dim),
        );
        b.at(...along(leg, 1), 1, heading(leg, 1) - PI / 2, () => {
          b.flat('-7 -3!,7 -3!,11 10!,-7 10!', '#241c2c');
          b.line('3 1,4 10', 1, '#a88068');
        });
      }
      woolLocks(
        b,
        shape('392 740,408 688,462 664,540 672,588 636,636 626,668 670,662 746,630 808,540 828,460 824,408 800'),
        13,
      );
    },
    paisleyTrain(b) {
      calicoLength(
        b,
        'paisley',
        [
          [226, 700, 26, 0.4],
          [170, 734, 46, 0.9],
          [80, 770, 64, 1.3],
          [44, 812, 76, 1.5],
          [110, 862, 88, 1.6],
          [210, 856, 92, 1.3],
          [282, 770, 88, 0.9],
          [350, 716, 84, 1.3],
          [420, 724, 90, 1.5],
          [500, 742, 100, 1.6],
          [580, 728, 84, 1.4],
          [644, 708, 22, 1.2],
        ],
        { shadow: 9, repeats: 1.5 },
      );
      const barrel = near(520, 700, 120, 56);
      b.shine(oval(520, 730, 120, 56), (x, y) => 0.5 * barrel(x, y));
      for (const gather of ['640 708,570 716,470 706', '640 710,574 744,480 750', '640 714,590 756,520 780'])
        b.shadow(
          ribbon(gather, (t) => 9 * sin(t * PI)),
          0.5,
        );
      calicoLength(
        b,
        'paisley',
        [
          [646, 712, 14, 0],
          [656, 750, 32, -0.2],
          [650, 800, 40, 0.3],
        ],
        { repeats: 0.7 },
      );
      calicoLength(
        b,
        'paisley',
        [
          [648, 708, 14, 2],
          [684, 738, 34, 2.1],
          [720, 760, 44, 1.7],
          [756, 752, 48, 1.3],
        ],
        { shadow: 6, repeats: 0.8 },
      );
      b.solid(b.blob(648, 712, 15, 13), '#303c94');
      b.cut('638 706,648 712,652 722', 4, '#e03440');
    },
    ewesFace(b) {
      b.at(640, 636, 1.12, -0.12, () => ewesHead(b));
      b.detail('dressed-sheep', rect(370, 570, 350, 340));
    },
    foreground(b) {
      boulder(b, 716, 950, 150, 76, { tones: RED_ROCK, crust: 0.9 });
      boulder(b, 30, 972, 130, 56, { tones: RED_ROCK, crust: 0.9 });
      for (const [x, y] of points('130 972,270 950,470 975,620 970,750 868'))
        tuft(b, x, y, 62, { tones: ramp('#502828 #a85c28 #e8a848 #fce0a0'), blades: 24, wind: 0.7 });
      for (const [x, y, size] of [
        [196, 944, 1.1],
        [220, 952, 0.75],
        [318, 884, 0.8],
        [338, 892, 0.6],
        [528, 944, 1.1],
        [552, 950, 0.7],
        [690, 850, 0.8],
      ] as const)
        b.at(x, y, size, b.jitter(0.2), () => waxcap(b));
      for (const x of [340, 356, 372, 566, 580]) stalk(b, x, 968, b.random(70, 110), 0.35);
    },
  },
);
