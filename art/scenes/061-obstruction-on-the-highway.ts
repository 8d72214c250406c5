import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { asField, fromPath, near, rays, type Amount, type Field } from '../medium/fields';
import { exp, lerp, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  inside,
  move,
  oval,
  points,
  polar,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { streak } from '../motifs/clouds';
import { crate } from '../motifs/gear';
import { boulder } from '../motifs/rock';
import { calm, reflect, ripples } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { tuft, turf } from '../motifs/turf';
import { headland } from '../places/outdoors/island';
import { view } from '../places/view';
import { fringedFeather } from '../props/migrant-perched';

const HORIZON = 318;
const MORNING = ramp('#2c5c9c #5890c4 #a4c8dc #f8dcc4 #fcc098');
const STEEL = ramp('#183460 #285888 #4888ac #90c4d0 #fce8d4');
const SETTS = ramp('#381838 #782c40 #b44c44 #dc7c5c #f8c098');
const WRACK = ramp('#301c20 #744018 #c08018 #f0b830 #fff0a0');
const FLANNEL = ramp('#504478 #9884a8 #d8ac98 #f4d8a4 #fff2d0 #fffef4');
const DAPPLE = ramp('#1c2444 #445478 #8490a8 #d0ccc8 #fff4e0');
const SEA = rect(-8, HORIZON, 784, 330);
/** The road comes down from the island on the left, passes under the pup, and turns away to the Head. */
const ROAD = shape(
  '-8 446!,120 452,260 474,340 520,420 580,560 570,640 510,664 450,630 404,622 376,664 354,706 336!,726 337!,690 358,672 376,712 404,764 450,790 520!,790 980!,-8 980!',
);
const PUP = shape(
  '190 590,310 560,430 566,540 606,610 630,654 618,684 646,658 712,580 776,450 812,300 818,170 800,118 730',
);

/** A high wisp of ice cloud, combed out from a spine. */
function maresTail(b: Brush, spine: string, spread: number) {
  const path = curve(spine);
  times(260, () => {
    const t = b.random();
    const [x, y] = along(path, t);
    const off = b.jitter(1) * b.random();
    b.flick(
      x,
      y + off * spread * 0.7 * sin(PI * t),
      heading(path, t) + off * 0.3,
      spread * b.random(0.6, 1.6),
      b.random(2, 7),
      mix('#fffaec', '#f4a8a8', 0.3 + off),
      -0.25 * t,
      0.42,
    );
  });
}

function paving(b: Brush) {
  b.fill(move(ROAD, -2, 7), SETTS(0.08));
  b.paint(ROAD, (_, y) => SETTS(lerp(0.55, 0.1, step(340, 620, y))), { edge: 0 });
  for (let y = 348; y < 1010; y += 1 + (y - HORIZON) ** 1.3 * 0.0105) {
    const width = (y - HORIZON) * 0.135 + 2;
    const depth = 1 + (y - HORIZON) ** 1.3 * 0.0105;
    for (let x = -b.random(width); x < 810; x += width) {
      const level = y - ((x - 400) / 400) ** 2 * depth * 0.9;
      if (!inside(ROAD, Math.max(x, 0), Math.min(level, 960))) continue;
      const stone = rough(
        points('-.44 -.3,-.3 -.46,.3 -.46,.45 -.3,.47 .3,.32 .46,-.32 .46,-.47 .3').map(([u, v]) => [
          x + (u + (v * (x - 400)) / 1400 + b.jitter(0.025)) * width,
          level + (v + b.jitter(0.05)) * depth,
        ]),
        depth * 0.04,
        14,
      );
      const [tone, stain] = [b.random(0.46, 0.76), b.pick(['#c85848', '#e08850', '#8c5c88', '#d87080'])];
      const colour = (u: number, v: number) =>
        mix(SETTS(tone - ((v - level) / depth) * 0.3 + 0.08 * noise(u, v, 12, 6)), stain, 0.28);
      if (width < 30) b.fill(stone, colour(x, level));
      else {
        b.solid(shape(stone), colour, { depth: depth * 0.25, flow: 0, length: 9, edge: 0.7 });
        b.flick(
          x - width * 0.36,
          level - depth * 0.28,
          -0.1,
          width * b.random(0.2, 0.5),
          depth * 0.07,
          '#ffe8d8',
          0.1,
          0.8,
        );
      }
    }
  }
}

function post(b: Brush, [x, y]: Point) {
  b.at(x, y, (y - HORIZON) / 170, 0, () => {
    b.shadow('-5 0!,5 3!,44 -6!,38 -9!', 0.35);
    b.solid(rect(-6, -100, 12, 102), '#fff4e4');
    b.solid('-6 -80!,-6 -100!,0 -106!,6 -100!,6 -80!', '#242440');
    times(9, () => b.flick(b.jitter(6), -12, PI / 2 + b.jitter(0.6), 18, 3.4, WRACK(b.random(0.3, 0.8))));
  });
}

function sack(b: Brush, [x, y]: Point, size: number, colour: string) {
  b.at(x, y, size / 40, b.jitter(0.2), () => {
    b.solid('-14 14,-16 -6,-4 -18!,-8 -25!,7 -26!,4 -18!,16 -6,14 14,0 17', colour);
    b.line('-5 -18,5 -18', 2, '#783c28');
    b.line('-15 4,0 7,15 4', 2.4, '#3860a0');
  });
}

function mother(b: Brush) {
  const back = shape('10 4!,30 -30,80 -40,130 -26,166 2!,90 10');
  const neck = shape(
    '-44 4!,-42 -30,-46 -56,-66 -62,-84 -70,-88 -84,-76 -95,-50 -108,-22 -120,8 -114,30 -88,42 -46,60 4!,6 13',
  );
  for (const part of [back, neck]) {
    const { tone, flow } = b.form(part);
    const throat = near(-40, -30, 44, 50);
    b.paint(part, (x, y) => DAPPLE(0.46 + 0.34 * tone(x, y) + 0.3 * throat(x, y)), { flow, vary: 0.06 });
    b.clip(part, () => {
      for (const [x, y] of b.scatter(part, 10))
        if (b.chance(0.72))
          b.fill(b.blob(x, y, b.random(1.4, 5) * (y < -70 ? 0.4 : 1), b.random(1.2, 3), 0.45), DAPPLE(0.08), 0.8);
    });
  }
  b.cut('-66 -97,-44 -108,-20 -115,2 -111', 3.4, '#fff8ec', 0.85);
  b.cut('48 -30,80 -35,118 -26', 3, '#fff8ec', 0.8);
  for (const fold of ['-44 -52,-20 -46,10 -56', '-42 -32,-10 -24,26 -36']) b.cut(fold, 1.8, DAPPLE(0.15), 0.7);
  b.solid(oval(-68, -76, 16, 11), DAPPLE(0.8), { edge: 0 });
  b.cut('-48 -102,-36 -107,-23 -101', 2, DAPPLE(0.15));
  b.flat('-88 -86,-80 -93,-74 -88,-80 -78,-86 -77', '#201c30');
  b.cut('-83 -70,-66 -65,-48 -70', 2);
  b.fill(oval(-36, -94, 10, 9), DAPPLE(0.75));
  b.fill(oval(-36, -94, 8, 7), '#100c20');
  b.dot(-39, -97, 2.1, '#ffffff');
  b.flick(-6, -94, 1.3, 7, 2.2);
  times(7, (i, t) => b.flick(-70 + (i % 3) * 4, -79 + t * 8, lerp(0.3, 1.9, t), 28, 1, '#fffaf0', 0.35));
  b.cut('-58 3,-20 14,30 14,70 8,120 10,176 2', 4, '#f4fcf4');
}

/** Each crease has a dark groove with a lit roll of fat before it. */
function creased(creases: readonly string[]): Field {
  const folds = creases.map((crease) => ({ groove: fromPath(crease), roll: fromPath(move(curve(crease), 15, 0)) }));
  return (x, y) =>
    folds.reduce(
      (sum, { groove, roll }) => sum - 0.27 * exp(-((groove(x, y) / 7) ** 2)) + 0.1 * exp(-((roll(x, y) / 9) ** 2)),
      0,
    );
}

function fur(b: Brush, outline: ShapeLike, flow: Amount, modelling: Field, edge = 1.1) {
  const { tone } = b.form(outline, { from: -2.2 });
  const lie = asField(flow);
  const level: Field = (x, y) => 0.6 + 0.27 * tone(x, y) + 0.07 * noise(x, y, 30) + modelling(x, y);
  b.coat(outline, (x, y) => FLANNEL(level(x, y)), { flow, gap: 2.2, length: 15, vary: 0.05, edge });
  for (const [x, y] of b.scatter(grow(outline, 0.95), 8)) {
    const angle = lie(x, y) + b.jitter(0.3);
    b.flick(x, y + 2, angle, 12, 1.3, FLANNEL(level(x, y) - 0.2), 0.35, 0.7);
    times(2, (i) =>
      b.flick(x - i, y - i * 2, angle + i * 0.1, b.random(8, 14), 1.7, FLANNEL(level(x, y) + 0.13), 0.35),
    );
  }
}

/** A flipper with its wrist at 0, 0, reaching to the right. */
function flipper(b: Brush, outline: string, toes: string, clawed: boolean) {
  b.shade(move(outline, 8, 8), (x) => 0.6 * step(0, 50, x));
  const { tone } = b.form(outline);
  const skin = (x: number, y: number) => FLANNEL(0.72 + 0.2 * tone(x, y) - 0.42 * step(30, 120, x));
  b.wash(outline, (x, y) => fade(skin(x, y), step(-16, 14, x)));
  b.carve(outline, {
    flow: rays(-60, 0),
    gap: 3,
    length: 12,
    width: (x) => 0.5 * step(-16, 10, x),
    colour: (x, y) => b.lit(skin(x, y), b.pick([-0.14, 0.4])),
  });
  b.clip(rect(6, -90, 200, 180), () => b.key(outline, 1.8, (x, _y) => fade(FLANNEL(0), step(0, 30, x))));
  for (const [x, y] of points(toes)) {
    b.cut(
      [
        [x * 0.42, y * 0.4 + 3],
        [x * 0.72, y * 0.8 + 6],
        [x, y + 7],
      ],
      2.6,
      FLANNEL(0.05),
      0.75,
    );
    if (clawed) b.flick(x - 8, y, y / 110, 20, 4.4, '#302840', 0.25);
  }
}

function pupsEye(b: Brush, side: number) {
  const x = side * 52;
  const socket = near(x, -4, 33, 31);
  b.wash(oval(x, -4, 62), (u, v) => fade('#8c7c98', socket(u, v) * 0.85));
  b.cut(
    [
      [x + side * 8, 8],
      [x + side * 19, 34],
      [x + side * 20, 62],
    ],
    10,
    '#a894a8',
    0.55,
  );
  b.at(x, -6, [side, 1], 0, () => {
    b.flat('-23 10,-20 -11,-4 -23,15 -18,25 2,16 19,-4 22', '#100c1c', 2);
    b.cut(arc(0, 0, 17, 16, 0.3, 2.5), 5, '#50406c');
    b.cut('-24 -14,-6 -30,18 -24,30 -4', 2.6, FLANNEL(0.9));
    times(3, (i) => {
      b.dot(-16 + i * 6, -42 - (i % 2) * 5, 1.8, '#584868');
      b.flick(-16 + i * 6, -42 - (i % 2) * 5, -1.6 + i * 0.3, 30, 1.2, '#584868', 0.4);
    });
  });
  b.fill(oval(x - 7, -16, 7, 5.6), '#ffffff');
  b.cut(arc(x, -6, 15, 15, -1.3, -0.2), 3.4, '#88b8e0');
  b.dot(x + 9, 4, 2.2, '#d8e8f8');
}

function pupsFace(b: Brush) {
  const [bridge, chin] = [near(0, 14, 22, 30), near(0, 96, 70, 18)];
  fur(
    b,
    '0 -104,62 -92,106 -48,122 14,104 72,54 104,0 112,-54 104,-104 72,-122 14,-106 -48,-62 -92',
    rays(0, 30),
    (x, y) => 0.17 - 0.26 * bridge(x, y) - 0.15 * chin(x, y),
    0,
  );
  for (const side of [-1, 1]) pupsEye(b, side);
  b.coat(oval(0, 80, 29, 18), (_x, _y, tone) => FLANNEL(0.62 + tone * 0.25), { edge: 0.4, length: 7 });
  b.flat('-17 70,0 62,17 70,10 83,-10 83', '#582038');
  b.fill(oval(0, 80, 9, 4.5), '#e8808c');
  const snout = near(0, 36, 34, 30);
  for (const side of [-1, 1]) {
    b.coat(oval(side * 27, 51, 32, 24), (x, y, tone) => FLANNEL(0.66 + tone * 0.26 - 0.6 * snout(x, y)), {
      flow: rays(0, 36),
      length: 7,
      gap: 1.7,
      vary: 0.04,
      edge: 0,
    });
    b.cut(
      [
        [0, 60],
        [side * 14, 73],
        [side * 36, 75],
        [side * 56, 62],
      ],
      2.8,
      '#484060',
    );
  }
  b.solid('0 19,18 19,25 28,15 43,0 52!,-15 43,-25 28,-18 19', '#383048');
  b.line('0 50,0 64', 2.6);
  b.cut('-16 25,-4 22,10 23', 3.4, '#c0c0e0');
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      b.cut('16 27,8 33,4 44', 5.4, '#0c0818');
      times(12, (i) => {
        const [x, y] = [22 + (i % 4) * 8, 46 + (i >> 2) * 8 - (i % 4)];
        b.dot(x, y, 1.5, '#484060');
        b.flick(x, y, -0.2 + i * 0.06, b.random(60, 104), 1.4, i % 3 ? '#fffef8' : '#585070', 0.3);
      });
    });
}

function turnstone(b: Brush, x: number, y: number, scale: number, stoop: number) {
  b.at(x, y, scale, 0, () => {
    b.shadow(oval(0, 1, 40, 6), 0.45);
    for (const foot of [-10, 12]) {
      for (const [width, colour] of [
        [4.6, b.ink],
        [3, '#ff7820'],
      ] as const) {
        b.line(
          [
            [foot * 0.3, -30],
            [foot * 0.5 - 5, -15],
            [foot, 0],
          ],
          width,
          colour,
        );
        for (const toe of [-0.1, 0.5]) b.flick(foot - 2, 0, toe, 16, width, colour);
      }
    }
    b.at(0, -42, 1, stoop, () => {
      const body = shape('48 -26,40 -37,26 -36,14 -24,-14 -21,-42 -10,-62 -4!,-36 8,-10 20,18 17,36 0,41 -16');
      b.coat(body, (_x, _y, tone) => FLANNEL(0.85 + tone * 0.3), { length: 7, gap: 1.6 });
      b.clip(body, () => {
        b.fill('46 -20!,34 -20!,35 -30!,30 -28,26 -18!,14 -26!,12 -18,22 -10!,12 2,22 6,42 2', '#201c30');
        times(7, (i) => b.flick(42 - i * 2.4, -37 + (i % 2) * 3, 2.9, 9, 1.3, '#483030'));
      });
      times(3, (i) => fringedFeather(b, [-10, -4 - i * 3], [-64 + i * 5, -6 - i * 2], 8, '#282434', '#988478'));
      for (const [u, v] of points('-20 -3,-20 -12,-8 2,-8 -7,-8 -17,4 1,4 -8,4 -18,14 -6,14 -16'))
        fringedFeather(b, [u, v], [u - 24, v + 4], 10, b.pick(['#c05820', '#382830', '#a04820']), '#f0a850');
      b.flat('46 -29!,64 -25!,45 -22!', '#282434');
      b.dot(37, -29, 2.8, '#fff8e8');
      b.dot(37, -29, 2);
    });
  });
}

/** A wet strap of bladder wrack that forks twice, 100 long from 0, 0. */
function wrackFrond(b: Brush, tones: Ramp, forks = 2) {
  const rib = curve([
    [0, 0],
    [19, b.jitter(4)],
    [38, 0],
  ]);
  const blade = ribbon(rib, (t, x, y) => (11 + 2.5 * noise(x, y, 5)) * (forks ? 0.75 + t * 0.3 : (1 - t ** 5) ** 0.5));
  b.shadow(move(blade, 2, 3), 0.5);
  if (forks)
    for (const side of [-1, 1]) b.at(34, 0, 0.92, side * b.random(0.25, 0.55), () => wrackFrond(b, tones, forks - 1));
  b.fill(blade, tones(0.66 - forks * 0.1));
  b.cut(rib, 1.8, tones(0.25));
  if (forks === 2 || b.scale < 0.25) return;
  for (const [x, y] of points(forks ? '22 -4.6,24 4.6' : '30 0')) {
    b.fill(oval(x, y, 6.6, 5.2), tones(0.2));
    b.fill(oval(x, y, 5.6, 4.2), tones(0.78));
    b.dot(...polar(x, y, b.lightAngle(), 2), 1.5, '#fffce0');
  }
}

function weedBank(b: Brush, area: string, frond: number, lie: number) {
  b.paint(rough(area, frond * 0.08, 12), (x, y) => WRACK(0.1 + 0.12 * noise(x, y, 14, 6)), { edge: 0, loose: true });
  for (const [x, y] of b.scatter(area, frond * 0.3, frond * 0.17)) {
    const [shift, stain] = [b.jitter(0.2), b.pick(['#e8a020', '#e8a020', '#687820', '#b84818'])];
    b.at(x, y, [frond / 100, frond / 135], 0, () =>
      b.at(0, 0, b.random(0.7, 1), lie + b.jitter(0.8), () =>
        wrackFrond(b, (tone) => mix(WRACK(tone + shift), stain, 0.3)),
      ),
    );
  }
}

export default scene(
  { colour: '#fff0c8', shade: '#3c3c80', ink: '#201834', from: -2.5 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), MORNING, { wisps: 0 });
      maresTail(b, '-60 176,70 170,170 140,220 106', 56);
      maresTail(b, '190 214,300 204,420 166,480 150', 48);
      maresTail(b, '560 150,680 132,770 90', 52);
      maresTail(b, '-40 70,60 66,170 26', 46);
      maresTail(b, '400 70,490 56,570 14', 36);
      for (const [x, y, width] of [
        [70, 232, 260],
        [330, 262, 240],
        [720, 190, 200],
        [180, 288, 200],
      ] as const)
        streak(b, x, y, width, 13, '#d8a0b0', '#fff0d0');
    },
    geese(b) {
      points('236 78,276 56,316 40,356 24,280 98,326 112,372 120,660 40,716 26,524 140').forEach(([x, y], i) =>
        flyingBird(b, 'goose', x, y, -54, { pose: i % 3 ? 'up' : 'down' }),
      );
    },
    sea: (b) => calm(b, SEA, STEEL, { horizon: HORIZON, tone: (x, y) => 0.16 * noise(x, y, 120, 14) }),
    head(b) {
      b.clip(rect(300, -8, 480, 360), () =>
        b.haze('#f0d0c8', 0.1, () =>
          headland(b, view({ at: [600, 332], scale: 0.62, yaw: 68, pitch: 2, distance: 2600, stretch: 1.2 }), {
            enlarge: 3.9,
            tide: 0.4,
          }),
        ),
      );
      b.line(segment(511, 180, 511, 253), 1.5, '#786080');
      reflect(b, rect(330, 350, 450, 150), 350, { depth: 110, alpha: 0.4 });
    },
    boats(b) {
      boat(b, 222, 340, 36, { sail: '#c85828', colour: '#284878' });
      boat(b, 168, 327, 20, { sail: '#e08840', colour: '#a03030' });
    },
    islandShore(b) {
      turf(b, '-8 322!,60 330,150 362,240 410,300 470!,-8 470!', ramp('#303c28 #68702c #b09c38 #e8c860'), {
        blade: [4, 12],
      });
      for (const [x, y, width] of [
        [176, 392, 50],
        [226, 418, 60],
        [280, 450, 64],
        [318, 490, 60],
      ] as const)
        boulder(b, x, y, width, width * 0.5, { tones: SETTS });
      for (const [x, y] of points('10 336,50 340,96 352')) tuft(b, x, y, 26, { tones: WRACK });
    },
    weedAlongTheRoad(b) {
      weedBank(b, '608 380,624 370,636 410,664 460,644 516,630 516,640 460,612 414', 22, 2.6);
      weedBank(b, '680 370,720 392,780 424,780 480,710 410', 24, 0.4);
      for (const [x, y, width] of [
        [590, 396, 34],
        [744, 384, 44],
        [380, 540, 60],
        [566, 566, 56],
      ] as const)
        boulder(b, x, y, width, width * 0.45, { tones: SETTS });
      weedBank(b, '290 480,350 506,420 560,560 556,620 510,620 580,400 600', 40, -1.4);
    },
    paving,
    posts(b) {
      for (const at of points('696 340,672 349,644 360,620 378,630 410')) post(b, at);
    },
    porters(b) {
      figure(b, CAST.lowrie, {
        at: [660, 400],
        size: 86,
        pose: 'carry-on-shoulder',
        facing: -70,
        between: ({ rightShoulder }) => crate(b, rightShoulder[0] + 16, rightShoulder[1] + 6, 20, 15),
      });
      const { back } = figure(b, CAST.ida, {
        at: [716, 466],
        size: 138,
        pose: 'carry-on-back',
        facing: -105,
        head: { turn: 50 },
      });
      sack(b, [back[0] + 12, back[1]], 44, '#f0dcb0');
    },
    mother(b) {
      b.shade(oval(500, 512, 110, 20), 0.6, { flow: 0 });
      ripples(b, 490, 502, 130, { tilt: 0.2, colour: '#e8f8f4' });
      b.at(492, 498, [0.84, 0.9], -0.04, () => mother(b));
    },
    cart(b) {
      b.shade(oval(130, 484, 160, 13), 0.7, { flow: 0 });
      presently(b, {
        at: [186, 486],
        size: 180,
        pose: 'graze',
        facing: 52,
        above: 4,
        cart: true,
        inCart({ seat }) {
          crate(b, seat[0] - 44, seat[1] + 14, 44, 40, { colour: '#d8a058' });
          sack(b, [seat[0] - 42, seat[1] - 44], 42, '#f0dcb0');
          figure(b, CAST.jess, {
            at: seat,
            on: 'seat',
            size: 180,
            pose: 'sit-forward',
            facing: 50,
            expression: 'laugh',
          });
        },
      });
    },
    ruling(b) {
      b.shadow('310 552,350 536,440 540,400 562', 0.5);
      figure(b, CAST.rendall, {
        at: [354, 552],
        size: 240,
        pose: 'hands-on-hips',
        facing: -34,
        head: { nod: 12 },
        adjust: { lean: 10 },
        expression: 'stern',
        wind: 0.3,
      });
    },
    weedBehindThePup(b) {
      weedBank(b, '-20 560,50 556,110 600,90 680,-20 700', 66, -0.4);
      weedBank(b, '700 700,740 670,800 650,800 730,730 730', 70, 3);
    },
    pup(b) {
      const pool = near(430, 790, 330, 50);
      b.shade(oval(430, 790, 400, 90), (x, y) => 1.5 * pool(x, y), { flow: 0 });
      const webbed = '-14 -22,30 -22,72 -34,108 -32,106 -14,96 0,106 14,106 32,72 32,30 22,-14 22';
      for (const [x, y, angle] of [
        [644, 650, -1.42],
        [656, 664, -0.72],
      ] as const)
        b.at(x, y, 0.92, angle, () => flipper(b, webbed, '100 -26,92 -10,92 6,100 22', true));
      const creases = [
        '344 574,380 640,378 720,344 790',
        '384 580,410 620,412 668',
        '470 690,520 706,556 740',
        '596 660,600 704,580 752',
        '622 632,640 662,638 700',
      ];
      const folds = creased(creases);
      const underside = (x: number, y: number) => -0.3 * step(720, 820, y + step(480, 680, x) * 90);
      fur(
        b,
        PUP,
        (x, y) => lerp(0.3, -0.25, step(580, 800, y)) - 0.7 * step(520, 680, x) + 0.3 * noise(x, y, 36),
        (x, y) => 0.03 + folds(x, y) + underside(x, y),
        0,
      );
      b.clip(PUP, () =>
        creases.forEach((crease) => b.cut(rough(move(curve(crease), 5, 0), 2, 7), 3.4, FLANNEL(0.2), 0.6)),
      );
    },
    weedOnHisBack(b) {
      for (const [x, y, size, angle] of [
        [452, 572, 0.92, 1.35],
        [456, 572, 0.7, 0.75],
      ] as const)
        b.at(x, y, size, angle, () => wrackFrond(b, (tone) => WRACK(tone - 0.04)));
    },
    foreFlippers(b) {
      const paw = '-16 -30,30 -34,80 -36,112 -26,112 -4,102 16,86 34,40 32,-16 28';
      const toes = '110 -27,111 -12,106 3,98 16,88 28';
      b.shade(oval(468, 770, 56, 36), (x, y) => 0.6 * near(468, 770, 40, 26)(x, y));
      const armpit = near(452, 690, 34, 20);
      b.shade(oval(452, 690, 70, 44), (x, y) => 0.6 * armpit(x, y), { colour: '#a07888' });
      b.at(420, 704, 0.95, 0.62, () => flipper(b, paw, toes, true));
      b.at(170, 774, [-0.9, 0.7], -0.25, () => flipper(b, paw, toes, true));
    },
    pupsHead(b) {
      const under = near(262, 678, 128, 126);
      b.clip(PUP, () => b.shade(PUP, (x, y) => step(0.3, 0.6, under(x, y)) * 0.75, { colour: '#8070a0' }));
      b.at(224, 658, 1.06, -0.2, () => {
        pupsFace(b);
      });
    },
    nearWeed(b) {
      weedBank(b, '-30 920,50 930,130 960,220 990,-30 990', 110, -0.5);
      weedBank(b, '600 990,700 950,800 880,800 990', 110, -2.4);
      weedBank(b, '380 990,420 970,520 970,560 990', 90, -2.6);
      for (const [kind, x, y, radius] of [
        ['mussel', 386, 930, 19],
        ['limpet', 196, 916, 15],
        ['winkle', 470, 856, 10],
        ['starfish', 470, 916, 26],
        ['winkle', 60, 936, 12],
        ['scallop', 716, 930, 20],
      ] as const)
        shell(b, kind, x, y, radius);
    },
    toll(b) {
      b.shadow(oval(322, 884, 104, 15), 0.55);
      fish(b, 316, 864, 208, -0.06, ramp('#14305c #28789c #a0d0dc #f8f8f0 #f0d8dc'));
      b.detail('toll', rect(202, 818, 226, 90));
    },
    turnstones(b) {
      turnstone(b, 580, 906, -1.3, -0.12);
      turnstone(b, 90, 908, 1.15, 0.12);
      turnstone(b, 712, 792, -0.85, -0.1);
      turnstone(b, 150, 540, 0.55, 0.4);
      turnstone(b, 690, 530, -0.5, 0.5);
    },
  },
);
