import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, atan2, clamp, cos, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  move,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth, patterned } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { flower } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { floral } from '../motifs/patterns';
import { crag } from '../motifs/rock';
import { calm, glitter } from '../motifs/sea';
import { glint, sky, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { crest, gearWheel } from '../places/indoors/station-things';
import { calicoQuilt } from '../props/calico-quilt';
import { calico } from '../props/wreck-prints';

const HORIZON = 372;
const OPENING = rect(124, -8, 560, 566);
const BRASS = ramp('#381838 #84401c #d08c24 #f8cc50 #fffad8');
const PRIMROSE = ramp('#a89038 #e4d04c #fcf078 #fffcb8');
const LEAF = ramp('#143440 #246444 #54983c #b0d060');
const GINGER = ramp('#602030 #b04c1c #e8882c #fcb858 #ffe4a8');
const BIB = ramp('#9878a8 #e4ccc8 #fff4e0 #fffcf0');
const NAVY = ramp('#100c30 #1c2458 #30448c #7888c8');

const BED: Surface = (u, v) => [
  lerp(-70 - v * 130, 830 + v * 60, u) + 12 * sin(v * 6 + u * 4),
  lerp(684, 1030, abs(v) ** 1.2) - 20 * near(0.24, 0.2, 0.26, 0.9)(u, v) + (5 + 16 * v) * sin(u * 13 + v * 4),
];

function primrose(b: Brush, x: number, y: number, radius: number, facing: number, squash: number, tone: number) {
  b.at(x, y, 1, facing, () =>
    b.at(0, 0, [(radius / 20) * squash, radius / 20], 0, () => {
      const spin = b.random(TAU);
      b.shadow(oval(0, 0, 22), 0.3);
      times(5, (i) =>
        b.at(0, 0, 1, spin + (i / 5) * TAU, () => {
          const petal = shape('0 0!,9 -8,17 -9,21 -4,18 0!,21 4,17 9,9 8');
          const tint = tone + b.jitter(0.12);
          b.wash(petal, (u, _) => PRIMROSE(tint - 0.2 + u / 60));
          b.key(petal, 0.7, '#886428');
          b.flick(6, 0, 0, 11, 0.7, PRIMROSE(0.2));
          b.fill(poly('0 0,5 -3.2,9 0,5 3.2'), '#f8a818');
        }),
      );
      b.dot(0, 0, 2.6, '#787820');
      b.dot(0, 0, 1.2, '#e0f090');
    }),
  );
}

function primroseLeaf(b: Brush, x: number, y: number, angle: number, length: number) {
  b.at(x, y, length / 100, angle, () => {
    const blade = rough(shape('0 -3!,34 -11,66 -21,92 -14,101 0,92 14,66 21,34 11,0 3!'), 1.6, 5);
    const tint = b.jitter(0.16);
    b.solid(blade, (tone: number) => LEAF(tone + tint));
    b.clip(blade, () =>
      times(8, (i) => {
        for (const side of [-1, 1]) {
          b.flick(18 + i * 10, 0, side * 0.95, 26, 2.6, LEAF(0.1), -side * 0.3, 0.6);
          b.flick(20 + i * 10, 0, side * 0.95, 26, 1.2, LEAF(0.95), -side * 0.3);
        }
      }),
    );
    b.cut(segment(-10, 0, 98, 0), 3.6, '#d8e8a0');
  });
}

function posy(b: Brush) {
  for (const [angle, length] of [
    [-1.9, 160],
    [-1.2, 166],
    [-2.4, 166],
    [-0.7, 164],
    [-2.85, 150],
    [-0.25, 150],
    [3.2, 128],
    [-0.04, 126],
  ] as const)
    primroseLeaf(b, 300 + cos(angle) * 26, 346, angle, length);
  b.fill(oval(300, 300, 108, 62), LEAF(0.08));
  for (const [x, y] of points('196 214,262 176,352 180,420 232')) {
    b.line(
      [
        [300, 320],
        [lerp(300, x, 0.6), y + 40],
        [x, y],
      ],
      2.6,
      '#d0c088',
    );
    primrose(b, x, y, 21, atan2(y - 320, x - 300), 0.62, 0.8);
  }
  const heads = b.scatter(oval(300, 284, 128, 82), 36, 31, 0.26);
  const outward = ([x, y]: Point) => hypot((x - 300) / 128, (y - 296) / 90);
  for (const head of heads.sort((p, q) => outward(q) - outward(p)))
    primrose(
      b,
      ...head,
      b.random(21, 26),
      atan2(head[1] - 300, head[0] - 300),
      1 - 0.3 * outward(head) ** 2,
      0.68 + (head[0] - head[1]) / 700,
    );
  for (const [x, y] of points('222 262,300 226,368 300,268 322,396 262'))
    flower(b, x, y, 12, ['#7840c0', '#c8a0f0', '#fcd040'], { petals: 5 });
}

/** One of the three round wicks: a brass tube, and a band of woven cotton charred along its top. */
function wickRing(b: Brush, radius: number) {
  turnedMetal(b, `${radius} 0,${radius} 12`, BRASS, { tilt: 0.2 });
  const cotton: Surface = (u, v) => [-cos(u * PI) * (radius - 2), sin(u * PI) * radius * 0.2 - 12 - v * 18];
  const scorch = ramp('#f0d8a8 #d09858 #683424 #281828');
  times(9, (i, t) =>
    b.wash(patch(cotton, 0, i / 9, 1, 0.16), (x, y) =>
      b.lit(scorch(t ** 2.2 + 0.1 * noise(x, y, 8)), (0.3 * x) / radius - 0.08),
    ),
  );
  for (const flow of [0.8, -0.8])
    b.carve(patch(cotton), { flow, gap: 3, width: 0.22, colour: scorch(0.6), alpha: 0.45 });
  b.line(
    times(20, (_, u) => cotton(u, 0.26)),
    1.5,
    '#3860b0',
  );
  b.flat(rough(oval(0, -30, radius - 1, radius * 0.2 + 1), 1, 4), '#281828');
  b.key(oval(0, -31, radius - 10, radius * 0.2 - 3), 1.6, BRASS(0.6));
}

/** A head in three-quarter view, about 0, 0, with the nose to the lower left. */
function sleepingHead(b: Brush) {
  b.coat('-52 -14!,-60 -46,-54 -74!,-32 -60,-14 -42!', (_, __, tone) => GINGER(0.42 + tone * 0.3), {
    flow: -1.9,
    length: 8,
    edge: 0.3,
  });
  b.paint('-50 -30!,-53 -48,-51 -62!,-36 -44!', '#c87078', { edge: 0, flow: -1.9 });
  const [brow, cheek, jaw] = [near(-6, -24, 40, 24), near(26, 22, 30, 16), near(40, 54, 56, 22)];
  const sockets = [near(12, 4, 22, 13), near(-42, 4, 14, 13)];
  b.coat(
    '-4 -52,36 -46,64 -20,76 14,60 42,20 54,-20 54,-46 42,-62 22,-58 -6,-42 -38',
    (x, y, tone) =>
      GINGER(
        0.56 +
          tone * 0.3 +
          0.2 * brow(x, y) +
          0.3 * cheek(x, y) -
          0.2 * jaw(x, y) -
          0.2 * max(...sockets.map((socket) => socket(x, y))),
      ),
    { flow: rays(-22, 24), length: 10, edge: 0 },
  );
  for (const [x, y] of [...arc(8, 10, 62, 40, -0.2, 1.3, 26), ...arc(0, 12, 56, 36, 2.4, 3.3, 12)])
    b.flick(x, y, atan2(y, x) + b.jitter(0.3), b.random(10, 18), 3, GINGER(b.random(0.6, 0.92)));
  b.coat('16 -42!,36 -68,58 -80!,66 -50,60 -18!,40 -28', (_, __, tone) => GINGER(0.66 + tone * 0.3), {
    flow: -1.1,
    length: 8,
    edge: 0,
  });
  b.cut('16 -46,36 -69,58 -81!,67 -50,62 -22', 2.6, GINGER(0.05));
  b.solid('32 -38!,43 -58,55 -68!,59 -48,55 -28!', ramp('#f8b0a0 #e08888 #883850'), { edge: 0 });
  times(6, (i) => b.flick(32 + i * 4, -37 + i * 2, -1.1, 18, 1.6, BIB(0.8)));
  for (const stripe of [
    '-20 -12,-17 -32,-6 -51',
    '-8 -14,0 -30,12 -44',
    '-31 -12,-32 -28,-24 -45',
    '32 2,50 0,70 -8',
    '30 22,52 22,72 14',
    '30 36,46 38,62 34',
    '-50 16,-56 15,-61 12',
  ])
    b.coat(
      ribbon(stripe, (t) => 1 + 4.5 * sin(t * PI)),
      () => GINGER(0.28),
      { flow: rays(-22, 24), length: 7, edge: 0 },
    );
  for (const white of [
    oval(-19, 46, 17, 10),
    shape('-22 -4!,-12 18,-20 28,-32 20'),
    oval(-35, 33, 13, 11),
    oval(-8, 34, 19, 13),
  ])
    b.coat(white, (_, y, tone) => BIB(0.78 + tone * 0.3 - y / 220), { flow: rays(-22, 24), length: 6, edge: 0 });
  for (const lid of ['-3 6,6 10,18 9,30 1', '-34 7,-40 9,-47 7,-52 1']) {
    b.cut(move(curve(lid), 0, 4), 6, GINGER(0.98));
    b.cut(lid, 3.4, '#48202c');
  }
  b.solid('-32 21,-24 19,-15 21,-19 27,-25 31!,-30 26', '#ec7c88', { edge: 0.5 });
  for (const lip of ['-25 30,-23 39,-12 43,0 39', '-25 30,-27 38,-33 41,-40 39']) b.cut(lip, 1.7, '#683040');
  times(4, (i) => {
    b.flick(-2, 31 + i * 2.4, -0.06 + i * 0.15, 62, 1.2, '#fffcf0', 0.2);
    b.flick(-40, 31 + i * 2, PI + 0.06 - i * 0.16, 42, 1.2, '#fffcf0', -0.2);
  });
}

export default scene(
  { colour: '#ffdca0', shade: '#503080', ink: '#241434', from: -0.7 },
  {
    afterglow(b) {
      sky(b, rect(110, -8, 590, HORIZON + 12), ramp('#242068 #4c3490 #9848a0 #e86888 #fca068 #ffe090'), {
        sun: [540, 390],
      });
      stars(b, rect(124, 0, 560, 110), { gap: 40 });
      for (const [x, y, width, thickness] of [
        [510, 208, 110, 11],
        [600, 246, 220, 14],
        [190, 230, 200, 14],
        [520, 296, 190, 10],
        [650, 326, 150, 8],
        [170, 320, 150, 9],
      ] as const)
        streak(b, x, y, width, thickness, '#a04890', '#ffc888');
      for (const [x, y, radius] of [
        [170, 18, 11],
        [520, 138, 15],
        [604, 146, 9],
        [160, 112, 9],
      ] as const)
        glint(b, x, y, radius, '#fff8e0');
    },
    sea(b) {
      const water = rect(110, HORIZON, 590, 200);
      calm(b, water, ramp('#242468 #44388c #8850a0 #e07898 #ffc490'), { horizon: HORIZON });
      glitter(b, water, 550, { width: 80, colour: '#ffd890' });
      for (const [x, y, scale] of [
        [496, 420, 0.5],
        [530, 428, 0.6],
      ] as const)
        b.at(x, y, scale, 0, () => {
          b.fill(rough(poly('-40 0,-30 -10,-22 -6,-6 -15,0 -6,16 -12,22 -5,34 -7,40 0'), 2, 5), '#48285c');
          b.cut('-48 0,-10 3,48 0', 4, '#fcd0d0');
        });
      b.at(590, HORIZON + 14, 1, 0, () => {
        b.cut('-2 -28,-24 -38,-62 -38', 7, '#884888', 0.7);
        b.fill(poly('-36 -9,-14 -8,-14 -15,-5 -15,-5 -27,2 -27,2 -15,14 -15,14 -8,38 -11,32 1,-33 1'), '#34204c');
        for (const x of [-24, 23]) b.line(segment(x, -8, x, -34), 1.2, '#34204c');
        for (const [x, y] of points('23 -34,-18 -4,-8 -4,2 -4,12 -4')) b.dot(x, y, 1.6, '#fff0a0');
      });
    },
    cliffTop(b) {
      const brink = rough(shape('110 560!,110 490!,200 496,330 520,480 516,560 492,620 462,700 452!,700 560!'), 3, 14);
      crag(b, rough(move(brink, -8, -12), 6, 14), ramp('#281848 #582860 #a04868 #f89878'), { block: [20, 14] });
      turf(b, brink, ramp('#181c40 #203c54 #386860 #a09860'), { blade: [6, 10], flowers: ['#f8e890'] });
    },
    beam(b) {
      const lantern: Point = [-90, 56];
      const bearing = rays(...lantern);
      const strength = (x: number, y: number) => step(0.085, 0.04, abs(bearing(x, y))) * (1 - 0.3 * step(150, 720, x));
      b.wash(OPENING, (x, y) => fade(mix('#ff9860', '#fff4b8', strength(x, y)), strength(x, y)));
      b.carve(OPENING, {
        flow: bearing,
        gap: 5,
        length: 130,
        colour: '#fffbe0',
        width: (x, y) => (strength(x, y) - 0.35) * 0.7,
      });
    },
    geese: (b) =>
      b.haze('#482058', 0.6, () => {
        for (const [x, y] of points('494 62,540 46,578 78,626 58'))
          flyingBird(b, 'goose', x, y, b.random(38, 46), { pose: 'up' });
      }),
    wall(b) {
      b.clipOut(poly('84 -20,724 -20,724 630,84 630'), () =>
        patterned(b, rect(-8, -8, 784, 780), floral('#583c94', ['#f0a0b8', '#f8d8a0'], 44, '#58a098')),
      );
      b.paint(poly('84 -8,124 -8,124 556,84 630'), (_, y) => mix('#f8d0a0', '#e8809c', step(0, 600, y)), {
        flow: PI / 2,
      });
      b.paint(poly('724 -8,684 -8,684 556,724 630'), (_, y) => mix('#583890', '#e098b0', step(340, 600, y)), {
        flow: PI / 2,
      });
      for (const bar of [rect(122, -8, 15, 566), rect(671, -8, 15, 566), rect(452, -8, 9, 560)])
        wood(b, bar, '#286860', { angle: PI / 2, knots: 0 });
      for (const bar of [rect(136, 168, 536, 13), rect(122, 538, 564, 20)]) wood(b, bar, '#286860', { knots: 0 });
      metalRod(b, '440 166,456 160,478 163', 6, BRASS);
    },
    sill(b) {
      b.shade(rect(-8, 650, 784, 110), 0.6);
      const top = poly('124 556,684 556,750 650,56 650');
      b.paint(top, (x, y) => mix('#b878a8', '#ffd8b8', near(520, 590, 420, 190)(x, y) + 0.1 * noise(x, y, 120, 6)), {
        length: 50,
      });
      wood(b, rect(54, 650, 698, 22), '#a86890', { knots: 0 });
      b.shine(poly('470 558,672 558,640 650,420 650'), 0.35, '#ffb060');
      b.shadow(poly('452 558,462 558,412 650,396 650'), 0.3);
      b.cut(segment(56, 651, 750, 651), 3, '#ffe8c8');
    },
    curtains(b) {
      cloth(
        b,
        (u, v) => [lerp(-14, 128 - 84 * step(0.05, 0.72, v) + 30 * step(0.72, 1, v), u), v * 620 - 12],
        calico('roses', 70),
        { folds: 4, depth: 0.9 },
      );
      cloth(
        b,
        (u, v) => [lerp(664 + 66 * step(0.05, 0.7, v) - 16 * step(0.7, 1, v), 784, u), v * 620 - 12],
        calico('roses', 70),
        { folds: 4, depth: 0.9 },
      );
      for (const tie of ['-8 424,22 440,50 436', '726 424,750 430,778 416']) b.solid(ribbon(tie, 15), '#288880');
    },
    burner(b) {
      b.shade('196 606,150 630,96 650!,370 650!,404 616', 0.6);
      b.at(300, 610, 1, 0, () => {
        turnedMetal(b, '104 0,104 10!,92 14!,66 22,36 40,28 56!,40 60,28 66', BRASS, { tilt: 0.2 });
        times(6, (_, t) =>
          b.at(86 * cos(0.5 + t * 2.5), -12 + 17 * sin(0.5 + t * 2.5), 1, 0, () =>
            turnedMetal(b, '7 0,7 7', METALS.iron, { tilt: 0.4 }),
          ),
        );
        metalRod(b, '-96 -104,-132 -100,-146 -80,-146 -24', 11, METALS.copper);
        for (const y of [-68, -28]) metalPlate(b, rect(-156, y, 20, 15), BRASS);
        metalRod(b, segment(-156, -61, -170, -61), 5, BRASS);
        b.solid('-172 -61,-178 -74,-172 -80,-166 -74,-169 -61,-166 -48,-172 -42,-178 -48', '#d83828');
        turnedMetal(b, '30 62,88 80,120 112,116 144,84 170,44 184', BRASS, { tilt: 0.2 });
        metalRod(b, arc(0, -128, 121, 22, 0, PI), 6, BRASS);
        times(19, (_, t) =>
          b.solid(oval(114 * cos(0.2 + t * 2.74), -118 + 22 * sin(0.2 + t * 2.74), 2.6), BRASS, { edge: 0.4 }),
        );
        b.recolour(
          () => BRASS(0.12),
          () => crest(b, -4, -140, 46),
        );
        b.cut('-104 -106,-80 -84,-44 -70', 7, '#b068c0', 0.5);
        metalRod(b, segment(-122, -196, 122, -196), 8, BRASS);
        for (const side of [-1, 1]) gearWheel(b, side * 126, -196, 21, { teeth: 14, tones: BRASS });
        turnedMetal(b, '44 180,48 196,76 208!,76 244!,86 252', BRASS, { tilt: 0.2, open: true });
        for (const [foot, radius] of points('246 70,274 52,302 34')) b.at(0, -foot, 1, 0, () => wickRing(b, radius));
        times(11, (_, t) => {
          const turn = 0.3 + t * (PI - 0.6);
          b.flat(oval(74 * cos(turn), -224 + 15 * sin(turn), 5 * sin(turn), 9), BRASS(0.02));
        });
        metalRod(b, segment(-36, -190, -70, -172), 7, BRASS);
        b.shadow(oval(-76, -164, 21), 0.6);
        gearWheel(b, -72, -170, 21, { teeth: 14, tones: BRASS });
        glint(b, 54, -140, 22, '#fffce8');
      });
    },
    primroses(b) {
      times(13, (_, t) =>
        b.line(`${284 + t * 32} 280,${280 + t * 40} 258,${258 + t * 84} 226`, 3.2, LEAF(b.random(0.4, 1))),
      );
      b.at(36, -66, 0.88, 0, () => posy(b));
      primrose(b, 140, 622, 19, PI / 2, 0.6, 0.7);
    },
    duster(b) {
      b.shadow(poly('466 600,590 584,632 636,486 650'), 0.45);
      for (const lift of [0, 5, 10])
        b.solid(rough(move(poly('474 596,590 586,634 632,496 646'), 0, -lift), 1.4, 24), '#fcc818', { depth: 5 });
      const hem = patch(plane('474 586,590 576,634 622,496 636'), 0.06, 0.1, 0.88, 0.8, 18);
      times(hem.length / 2, (i) => b.line(hem.slice(i * 2, i * 2 + 2), 1.8, '#d03020'));
      b.at(548, 604, [1, 0.62], 0, () => {
        for (const side of [-1, 1])
          b.at(0, 0, [1, side], 0.2, () => {
            metalPlate(b, shape('10 6!,-20 2,-62 -20!,-24 -14,10 -5!'), METALS.tin);
            metalRod(b, '4 0,22 8,34 16', 6, METALS.iron);
            metalRod(b, arc(47, 20, 15, 14, 0, TAU), 5, METALS.iron);
          });
        b.solid(oval(0, 0, 4.4), BRASS);
      });
    },
    quilt(b) {
      calicoQuilt(b, BED, 10, 5, [
        'paisley',
        'sprigsOnPink',
        'roses',
        'spotsOnBlue',
        'rosesOnRed',
        'stripes',
        'sprigsOnGreen',
      ]);
      const hollow = near(470, 880, 330, 110);
      b.shade(patch(BED, 0, 0, 1, 1, 60), (x, y) => 0.12 + 0.9 * hollow(x, y));
    },
    cap(b) {
      b.at(138, 790, 1.08, -0.16, () => {
        b.shade(oval(-8, 36, 104, 36), 0.8);
        b.solid('-62 6!,0 20,68 4!,92 34,66 60,6 66,-40 46', METALS.iron);
        b.line('-58 14,-38 45,6 64,65 58,90 34', 1.6, NAVY(1));
        b.cut('4 54,48 52,78 34', 5, '#e8b8d8', 0.85);
        b.solid('-70 -30!,70 -30!,68 10!,0 28,-68 10!', (tone: number) => NAVY(tone - 0.12));
        metalRod(b, '-66 4,-34 17,0 21,34 17,66 4', 4, BRASS);
        b.solid('-90 -36,-56 -62,10 -70,70 -58,90 -36,56 -22,0 -22,-56 -18', NAVY);
        b.cut('-84 -36,-46 -27,10 -31,84 -37', 2, NAVY(1));
        for (const x of [-65, 65]) b.solid(oval(x, 4, 5.5), BRASS);
        crest(b, 2, -4, 40);
      });
    },
    cat(b) {
      const round = rays(540, 850);
      b.coat(
        '350 820,384 746,460 698,560 688,650 722,694 796,672 868,580 900,440 892',
        (x, y, tone) =>
          GINGER(
            0.56 +
              tone * 0.42 -
              0.16 * step(740, 880, y) -
              0.3 * step(0.1, 0.6, sin(round(x, y) * 19 + 1.6 * noise(x, y, 44))),
          ),
        { flow: (x, y) => round(x, y) + 1.1 },
      );
      b.coat(
        '520 850,530 792,584 764,644 784,664 836,630 880,560 884',
        (x, y, tone) =>
          GINGER(0.58 + tone * 0.36 - 0.28 * step(0.1, 0.6, sin(hypot(x - 540, y - 880) / 4.6 + noise(x, y, 30)))),
        { edge: 0.4 },
      );
      b.coat(
        '392 790,424 744,478 734,520 770,526 830,496 876,420 880',
        (x, y, tone) =>
          GINGER(0.58 + tone * 0.26 - 0.28 * step(0.1, 0.6, sin(hypot(x - 390, y - 840) / 4.4 + noise(x, y, 30)))),
        { edge: 0, flow: rays(390, 840) },
      );
      b.solid(ribbon('454 762,488 790,493 826,476 856', 12), '#1c8c90');
      for (const foreleg of ['430 866,380 872,326 868', '516 850,470 888,376 898']) {
        const limb = ribbon(foreleg, (t) => (42 - t * 10) * clamp((1.005 - t) * 8) ** 0.5);
        const [toeX, toeY] = along(foreleg, 1);
        b.shadow(move(limb, -3, 6), 0.4);
        b.coat(
          limb,
          (x, y, tone) =>
            x + 6 * noise(x, y, 6) < toeX + 44
              ? BIB(0.62 + tone * 0.4)
              : GINGER(0.6 + tone * 0.3 - 0.26 * step(0.1, 0.6, sin(x / 4))),
          { length: 7, flow: 0, edge: 0 },
        );
        for (const toe of [-4, 5]) b.flick(toeX + 1, toeY + toe, 0, 15, 1.6, BIB(0));
      }
      b.coat('400 860,440 836,482 834,476 860,440 880', (_, __, tone) => BIB(0.55 + tone * 0.3), {
        edge: 0,
        flow: 0.9,
      });
      const tail = ribbon(
        '676 800,682 860,630 904,550 918,478 906',
        (t) => 50 * clamp((1.005 - t) * 12) ** 0.5 * clamp(0.2 + t * 5),
      );
      b.cut('660 832,644 866,600 886,540 891,484 882', 7, GINGER(0.05));
      b.coat(tail, (x, y, tone) => GINGER(0.6 + tone * 0.34 - 0.32 * step(0, 0.5, sin((x - y * 0.6) / 6.5))), {
        length: 10,
        edge: 0,
      });
      b.at(408, 822, 1, -0.3, () => sleepingHead(b));
    },
    dusk(b) {
      const [window, bed] = [near(400, 330, 520, 620), near(470, 790, 380, 240)];
      b.relight((x, y) => 0.48 + 0.72 * max(window(x, y), 0.9 * bed(x, y)), { colour: '#ffa880', dark: '#6848a8' });
    },
    label(b) {
      for (const drop of [0, 5]) b.line(arc(300, 418 + drop, 48, 11, 0, PI), 2.2, '#fff0d8');
      b.at(366, 452, 1, -0.2, () => {
        const card = rough(poly('-26 0,26 0,52 26,52 168,-52 168,-52 26'), 0.9, 12);
        const oil = near(40, 160, 70);
        b.shadow(move(card, -7, 6), 0.5);
        b.paint(
          card,
          (x, y) => mix('#f8dca0', '#b87430', 0.7 * oil(x, y) + 0.4 * step(30, 56, abs(x)) + 0.14 * noise(x, y, 26)),
          { vary: 0.04 },
        );
        b.clip(card, () => b.line(arc(60, 190, 66, 56, PI, TAU), 4, '#905020', 0.35));
        b.flat(oval(0, 17, 10), '#b85830');
        b.dot(0, 17, 4.4);
        ['Keeper:', 'turn', 'over.'].forEach((line, i) => {
          for (const pressure of [0, 0.8])
            write(b, line, pressure, 68 + i * 35, 32, { font: 'hand', align: 'centre', fit: 88 });
        });
        for (const string of [
          '0 17,-14 -6,-24 -30',
          '0 17,-4 -10,-24 -30',
          '-24 -30,-48 -22,-50 -36,-24 -30,-2 -42,0 -28,-24 -30',
        ])
          b.line(string, 2.2, '#fff0d8');
        b.detail('last-label', rect(-62, -20, 124, 196));
      });
    },
  },
);
