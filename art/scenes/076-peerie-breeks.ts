import type { Brush } from '../medium/brush';
import { ramp, type Colour } from '../medium/colour';
import { fromPath } from '../medium/fields';
import { exp, floor, lerp, max, min, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  curve,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { basket } from '../motifs/gear';
import { scribble, write } from '../motifs/lettering';
import { drystoneWall } from '../motifs/masonry';
import { tartan } from '../motifs/patterns';
import { swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky } from '../motifs/sky';
import { stockingStitch } from '../motifs/stocking-stitch';
import { METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { woolBall, woolHank, woolStrand } from '../props/wool-ball';
import { calico } from '../props/wreck-prints';

const INDIGO = '#22347c';
const BLUE = '#2a62b8';
const MADDER = '#c42c30';
const MOSS = '#4c7c34';
const GOLD = '#eeac2c';
const CREAM = '#fbefd2';
const ROSE = '#e8807c';
const SKY = '#84bcd8';
const PEAT = '#5c3430';

/** One repeat of each pattern, row by row: a dot is the ground, x the figure and o the accent. */
const CHARTS = {
  anchors: '....x..... ...x.x.... ....x..... ..xxxxx... ....x....o x...x...x. xx..x..xx. .xxxxxxx.. ...xxx....',
  horns:
    '.xxx.....xxx... x...x...x...x.. x.x..x.x..x.x.. .xx..x.x..xx... ......x........ ......x......oo .....xxx.....oo',
  stars:
    '...x...x.... ...xx.xx.... ...xx.xx.... xxx.x.x.xxx. .xxx.o.xxx.. ....ooo....o .xxx.o.xxx.. xxx.x.x.xxx. ...xx.xx.... ...xx.xx.... ...x...x....',
  waves: '...xxxx... ..xx..xx.. .xxx.o.... .xxxx..... xxxxxxx..x xxxxxxxxxx',
  ladders: 'xxxx x... x.o. x... xxxx',
  hearts: '.xx.xx.. xxxxxxx. xxxoxxx. .xxxxx.. ..xxx..o ...x....',
  herring: '...xxxx...x. .xxxxxxx.xx. xxoxxxxxxx.. .xxxxxxx.xx. ...xxxx...x.',
  boats: '....o...... ....oo..... ...oooo.... ..oooooo... ....x...... xxxxxxxxx.. .xxxxxxx...',
  sheep: '..xxxx.oo.. .xxxxxxooo. .xxxxxxx... ..xxxxx.... ..o...o....',
  crosses: 'x...x..o. .x.x..o.o ..x...o.o .x.x..o.o x...x..o.',
  peaks: '...x.. ..xxx. .xxoxx xxooox',
  dice: 'xx.. xx.. ..oo ..oo',
  keys: 'xxxxx. x...x. x.x.x. x.xxx. x..... xxxxxx',
  flowers: '.xx.xx.. .xx.xx.. ...o...o .xx.xx.. .xx.xx..',
  chain: '.xxx.. x...x. x.o.xx x...x. .xxx..',
  crowns: 'o..o..o. x..x..x. xx.x.xx. xxxxxxx.',
  arrows: 'xx.o.. .xx.o. ..xx.o .xx.o. xx.o..',
  glasses: 'xxxxx. .xxx.. ..x..o .xxx.. xxxxx.',
  diamonds: '........ ........ ....x... ...xxx.. ..xxxxx. .xxxxxxx ..xxxxx. ...xxx.. ....x... ........ ........',
};

type Band = readonly [house: string, chart: keyof typeof CHARTS, ground: Colour, figure: Colour, accent: Colour];

const BANDS: readonly Band[] = [
  ['Cooper', 'chain', MADDER, CREAM, GOLD],
  ['Baker', 'dice', CREAM, MOSS, MADDER],
  ['Crake', 'glasses', INDIGO, SKY, GOLD],
  ['Smith', 'arrows', GOLD, PEAT, MADDER],
  ['Sisters', 'flowers', MOSS, CREAM, GOLD],
  ['Umphray', 'crowns', CREAM, MADDER, INDIGO],
  ['Rendall', 'keys', INDIGO, GOLD, ROSE],
  ['North End', 'peaks', ROSE, PEAT, CREAM],
  ['Weaver', 'crosses', CREAM, INDIGO, MADDER],
  ['Shepherd', 'sheep', MOSS, CREAM, '#201c34'],
  ['Seven boys', 'ladders', GOLD, MADDER, INDIGO],
  ['Halcrow', 'herring', INDIGO, SKY, CREAM],
  ['New-wed', 'hearts', CREAM, MADDER, GOLD],
  ['F. Gunn', 'boats', SKY, INDIGO, MADDER],
  ['E. Gunn', 'stars', MADDER, CREAM, GOLD],
  ['Pilot', 'anchors', INDIGO, CREAM, ROSE],
  ['Oldest', 'horns', GOLD, PEAT, MADDER],
  ['Yule', 'diamonds', CREAM, BLUE, BLUE],
  ['Lobster', 'waves', '#187880', CREAM, GOLD],
];

const ROWS = BANDS.flatMap((band) => ['o', '.', ...CHARTS[band[1]].split(' '), '.'].map((marks) => ({ band, marks })));
const STITCHES = 81;
const NINTH = 8;
const TABLE = plane('-140 300,900 300,1150 975,-380 975');

/** The share of the strip that hangs from the roller. The rest lies on the table. */
const HANGING = 0.32;

/** How high the strip is rucked off the table. */
function ruck(u: number, v: number): number {
  const ridge = (middle: number, breadth: number) => exp(-(((v - middle) / breadth) ** 2));
  return (
    11 * ridge(0.37 + 0.012 * sin(u * 6), 0.035) +
    lerp(12, 27, u) * ridge(0.535 + 0.04 * u, 0.05) +
    lerp(44, 10, u) * ridge(0.77 - 0.05 * u, 0.05)
  );
}

const pleat = (u: number, v: number) => sin(u * 15 + 0.6) * step(0.02, HANGING, v) * step(0.46, HANGING, v);

/** Where the strip would be if it were smoothed out. */
const smoothed: Surface = (u, v) => {
  const lying = max(0, (v - HANGING) / (1 - HANGING));
  const width = 330 - 26 * step(0, HANGING, v) + 316 * lying;
  const middle = 430 - 74 * sin(lying * 4.1) * (1 - 0.4 * lying) - 76 * lying;
  const level = 30 + 280 * min(1, v / HANGING) + 400 * lying + 170 * lying ** 2;
  return polar(middle, level, 0.13 * sin(lying * 5.4), (u - 0.5) * width);
};

const strip: Surface = (u, v) => {
  const [x, y] = smoothed(u, v);
  return [x + (u - 0.5) * ruck(u, v) * 1.1, y - ruck(u, v) + 5 * pleat(u, v) + 4 * sin(u * 9) * step(0.8, 1, v)];
};

/** The light on the knitting: dim where it hangs, bright on each ridge and deep in the trough before it. */
function lightOn(u: number, v: number): number {
  const fall = (ruck(u, v - 0.014) - ruck(u, v - 0.004)) / 8;
  const hanging =
    step(HANGING + 0.03, HANGING, v) *
    (0.5 * step(0.2, HANGING, v) + 0.5 * step(0.018, 0, v) + 0.18 * step(0.04, 0.07, v));
  return 0.08 + ruck(u, v) / 190 - 0.72 * max(0, fall) + 0.2 * min(0, fall) - hanging + 0.24 * pleat(u + 0.08, v);
}

function yarn(column: number, row: number): Colour {
  const { band, marks } = nth(ROWS, row);
  const [, chart, ground, motif, accent] = band;
  const mark = nth([...marks], column);
  if (marks === 'o' && nth(ROWS, row - 1).band[1] === 'diamonds') return BLUE;
  if (mark === '.') return ground;
  if (mark === 'o') return accent;
  return chart === 'diamonds' && floor(column / 8) === NINTH ? '#e02424' : motif;
}

function middleOf(band: Band): number {
  const first = ROWS.findIndex((row) => row.band === band);
  return (first + ROWS.filter((row) => row.band === band).length / 2) / ROWS.length;
}

function nameTag(b: Brush, name: string, side: number) {
  const card = poly('10 -4,17 -11,72 -11,72 11,17 11,10 4').map(([x, y]): Point => [x * side, y]);
  b.shadow(move(card, 3, 4), 0.5);
  b.paint(card, b.pick(['#fbe8bc', '#f4d8a0', '#fdf4dc']), { vary: 0.06, edge: 0.7 });
  b.dot(16 * side, 0, 3, '#b86838');
  b.line(`${-6 * side} 0,${5 * side} -3,${16 * side} 0`, 1.5, MADDER);
  write(b, name, 45 * side, 4, 12.5, { font: 'italic', align: 'centre', fit: 48, colour: '#34203c' });
}

function restingBall(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  b.shadow(oval(x + radius * 0.45, y + radius * 0.7, radius * 1.1, radius * 0.5), 0.6);
  woolBall(b, x, y, radius, colour);
}

function needle(b: Brush, from: Point, to: Point) {
  const shaft = segment(...from, ...to);
  b.shadow(ribbon(move(shaft, 6, 9), 4), 0.4);
  metalRod(b, shaft, 4.4, METALS.tin);
  b.solid(oval(...to, 6.5), MADDER);
}

function bobbin(b: Brush, x: number, y: number, height: number, colour: Colour) {
  b.shadow(rect(x - 6, y - height + 6, 30, height - 6), 0.45);
  b.solid(rect(x - 13, y - height, 26, height), colour, { flow: 0.15, vary: 0.35, gap: 2.4 });
  for (const level of [y - 3, y - height]) b.solid(oval(x, level, 17, 4), '#d8a060');
}

export default scene(
  { colour: '#fff2cc', shade: '#38346c', ink: '#1c1830', from: -2.5 },
  {
    wall(b) {
      planks(b, (u, v) => [v * 784 - 8, u * 340 - 8], 13, '#2c7478', { worn: 0.25 });
      b.shade(rect(-8, -8, 784, 340), (x, y) => 0.5 * step(200, 760, x) + 0.4 * step(240, 330, y));
    },
    window(b) {
      const opening = rect(14, -8, 190, 226);
      wood(b, rect(0, -8, 218, 240), '#f0e0bc', { angle: PI / 2 });
      b.clip(opening, () => {
        sky(b, rect(0, -8, 230, 110), ramp('#3c90d0 #98d4e4 #fcf0c8'));
        streak(b, 110, 30, 170, 22, '#fffaf0', '#b8c4e4');
        swell(b, rect(0, 84, 230, 80), ramp('#1c5088 #2888b0 #70c4cc #f0fcf0'), { size: 0.5 });
        turf(b, '0 104!,70 112,150 134,220 142!,220 230!,0 230!', ramp('#386838 #80a43c #d8cc60'), { blade: [4, 10] });
        drystoneWall(b, curve('0 144,100 150,220 168'), 17);
        sheep(b, 76, 190, 44, { pose: 'grazing', fleece: '#a07050' });
        sheep(b, 160, 210, -62, { pose: 'looking', horns: true });
        flyingBird(b, 'gull', 160, 56, 46, { pose: 'up' });
      });
      for (const bar of [rect(106, -8, 7, 226), rect(14, 96, 190, 6)]) wood(b, bar, '#f0e0bc');
      b.shadow(rect(-8, 230, 236, 20), 0.6);
      wood(b, rect(-8, 218, 238, 18), '#e8cc98');
      cloth(b, loft(curve('-10 -8,30 -8,76 -8'), curve('-10 244,8 248,26 242')), calico('rosesOnRed', 52), {
        folds: 3,
        depth: 0.5,
      });
    },
    bobbinShelf(b) {
      b.shadow(rect(600, 246, 180, 16), 0.55);
      wood(b, rect(590, 236, 190, 12), '#b87840');
      points('654 44,686 62,722 36,756 56').forEach(([x, height], i) =>
        bobbin(b, x, 236, height, nth([GOLD, MADDER, CREAM, ROSE], i)),
      );
      bobbin(b, 721, 199, 28, SKY);
    },
    roller(b) {
      b.shadow(rect(244, 50, 540, 26), 0.55);
      for (const x of [232, 616])
        wood(b, shape(`${x} -8!,${x + 18} -8!,${x + 18} 70,${x + 9} 92!,${x} 70`), '#8c4828', { angle: PI / 2 });
      b.solid(rect(226, 32, 560, 24), ramp('#6c3424 #c48444 #f8d088'), { flow: 0 });
      b.solid(oval(226, 44, 13, 17), '#c48444');
      [ROSE, '#84ac44', GOLD].forEach((colour, i) =>
        woolHank(b, 676 + i * 36, 30, 122 - (i % 2) * 16, colour, b.jitter(0.05)),
      );
    },
    table(b) {
      planks(b, (u, v) => TABLE(v, u), 13, '#a85c2c', { worn: 0.12, nails: false });
      const plaid = plane('520 350,800 322,860 690,560 770');
      b.shadow(move(patch(plaid), 3, 8), 0.5);
      cloth(
        b,
        plaid,
        tartan([
          ['#1c4c54', 30],
          [MOSS, 16],
          [GOLD, 3],
          [INDIGO, 24],
          [MADDER, 5],
        ]),
        { folds: 3, depth: 0.45, fringe: 18 },
      );
      b.shine(rect(-8, 300, 500, 670), (x, y) => 0.6 * step(380, 520, y) * step(420, 40, x));
    },
    woolBasket(b) {
      b.shadow(oval(110, 392, 100, 30), 0.55);
      basket(b, 76, 384, 190, {
        colour: '#c88c44',
        depth: 0.42,
        contents: () =>
          points('-26 -16,4 -24,30 -13,-34 0,-8 -3,18 2,38 1').forEach(([x, y], i) =>
            woolBall(b, x, y, 16, nth([MOSS, MADDER, SKY, GOLD, CREAM, INDIGO, ROSE], i)),
          ),
      });
    },
    sampler(b) {
      const shadow: Surface = (u, v) => {
        const [x, y] = smoothed(u, v);
        return [x + u * (9 + 16 * step(HANGING, 0.2, v)) + (u - 0.3) * ruck(u, v) * 1.9, y + 9];
      };
      b.shadow(patch(shadow, 0, 0, 1, 1, 120), 0.7);
      b.key(patch(strip, 0, 0, 1, 1, 120), 3);
      const litYarn = (column: number, row: number) =>
        b.lit(yarn(column, row), lightOn(column / STITCHES, row / ROWS.length));
      stockingStitch(b, strip, [STITCHES, ROWS.length], litYarn);
      // The nap of the wool half fills the hollows between stitches.
      times(ROWS.length, (row) =>
        times(STITCHES, (column) =>
          b.fill(
            patch(strip, column / STITCHES, row / ROWS.length, 1 / STITCHES, 1 / ROWS.length, 1),
            litYarn(column, row),
            0.2,
          ),
        ),
      );
      ROWS.forEach(({ band }, row) => {
        const v = (row + 0.5) / ROWS.length;
        for (const u of [0, 1])
          b.flat(oval(...strip(u, v), lerp(3, 5.4, v), lerp(2.4, 3.6, v)), b.lit(band[2], lightOn(u, v) - 0.1), 0.5);
      });
      b.detail('yule-band', patch(strip, 0, middleOf(nth(BANDS, -2)) - 0.04, 1, 0.08));
    },
    tassels(b) {
      times(17, (i, t) =>
        b.at(...strip(lerp(0.02, 0.98, t), 1), 1, b.jitter(0.22) + 0.1 - t * 0.4, () => {
          const colour = nth([MADDER, CREAM, INDIGO, GOLD], i);
          b.shadow('2 0,16 20,24 64,-4 66', 0.45);
          times(16, () => {
            const splay = b.jitter(15);
            b.cut(`0 6,${splay * 0.6} 30,${splay} ${b.random(54, 68)}`, 3.6, b.lit(colour, b.jitter(0.4)));
          });
          b.solid(oval(0, 8, 7, 8), colour, { flow: PI / 2, vary: 0.3 });
          b.line(segment(-5, 15, 5, 15), 3, PEAT);
        }),
      );
    },
    notebook(b) {
      b.at(708, 492, [1, 0.9], 0.2, () => {
        b.shadow(rect(-48, -58, 112, 136), 0.6);
        b.flat(rect(-56, -66, 112, 134), '#2c7c48');
        b.flat(rect(-52, -62, 104, 124), CREAM, 0.6);
        times(9, (i) =>
          b.fill(
            move(poly('0 -11,8 0,0 11,-8 0'), (i % 5) * 19 - 38, floor(i / 5) * 27 - 42),
            i === NINTH ? MADDER : BLUE,
          ),
        );
        b.key(oval(19, -15, 13, 15), 1, PEAT);
        times(4, (i) => scribble(b, -44, 14 + i * 13, 86, 8, INDIGO));
        b.shadow(ribbon(segment(-26, 88, 50, 38), 6), 0.5);
        b.flat(ribbon(segment(-30, 82, 36, 38), 6), GOLD);
        b.flat(poly('34 35,48 30,38 41'), PEAT);
      });
    },
    tags(b) {
      BANDS.forEach((band, i) => {
        const v = middleOf(band);
        const side = i % 2 ? 1 : -1;
        const droop = v < HANGING - 0.05 ? b.random(0.7, 0.95) : b.random(0.1, 0.4) * step(HANGING, 0.4, v);
        b.at(...strip(i % 2, v), lerp(0.72, 1.02, v), side * droop, () => nameTag(b, band[0], side));
      });
    },
    looseWool(b) {
      woolStrand(b, curve('24 530,8 590,16 650,46 690,58 668,34 662,16 700,10 750'), 3, MOSS);
      woolStrand(b, curve('690 356,664 376,686 398,730 410,776 416'), 2.6, GOLD);
      restingBall(b, 700, 330, 36, GOLD);
      restingBall(b, 746, 366, 33, ROSE);
      restingBall(b, 22, 506, 38, MOSS);
      restingBall(b, 760, 672, 38, CREAM);
      restingBall(b, 22, 962, 46, BLUE);
      needle(b, [660, 966], [756, 826]);
      needle(b, [752, 976], [716, 822]);
      restingBall(b, 730, 920, 52, MADDER);
    },
    daylight(b) {
      const shaft = fromPath('100 140,300 520,520 860');
      b.relight((x, y) => 0.66 + 0.52 * step(400, 120, shaft(x, y)), { colour: '#ffdc90' });
    },
  },
);
