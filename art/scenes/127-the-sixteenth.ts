import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { atan2, cos, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  grow,
  loft,
  move,
  oval,
  patch,
  plane,
  polar,
  poly,
  rect,
  rotate,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { standingGull } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { write } from '../motifs/lettering';
import { cobbles, stonework } from '../motifs/masonry';
import { envelope } from '../motifs/papers';
import { stripes } from '../motifs/patterns';
import { lichen } from '../motifs/rock';
import { net, rope } from '../motifs/rope';
import { ripples, shallows } from '../motifs/sea';
import { fish, shell } from '../motifs/shore-life';
import { METALS } from '../motifs/tones';
import { wood } from '../motifs/wood';
import { crest } from '../places/indoors/station-things';
import { view } from '../places/view';
import { abelsJigsaw } from '../props/abels-jigsaw';
import { clinkerBoat } from '../props/clinker-boat';
import { NEAR_ENOUGH } from '../props/near-enough';

const SETTS = ramp('#20142c #582c48 #a44c4c #dc8860 #fcd098');
const HARBOUR = ramp('#0c2c5c #0c6480 #14a0a0 #60d8c0 #f0fce0');
const OAK = ramp('#381828 #7c3c24 #c07830 #ecb458 #fce8a8');
const HOOP = ramp('#0c1428 #143c48 #247470 #68b8a0 #e0f8d8');
const NAVY = ramp('#0c1030 #1c2860 #30489c #7c98d8');
const TWINE = '#1c9078';

const MIDDLE: Point = [384, 462];
const RIM = 346;
const KERB = curve('-20 250,150 104,330 -20');

const ring = (inner: number, outer: number, from: number, to: number): Shape => [
  ...arc(...MIDDLE, outer, outer, from, to, 8 + (to - from) * 30),
  ...arc(...MIDDLE, inner, inner, to, from, 8 + (to - from) * 30),
];

/** A boot from above, with its ankle on 0, 0 and its toe pointing down the sheet. */
function boot(b: Brush, leather: Colour, laced: boolean) {
  const upper = shape('-19 -20,19 -20,23 20,26 52,18 78,0 87,-17 79,-25 52,-22 20');
  b.shadow(grow(upper, 1.22), 0.45);
  b.flat(grow(upper, 1.1), '#b88450');
  for (const [x, y] of times(44, (_, t) => along(grow(upper, 1.055), t))) b.dot(x, y, 0.7);
  b.solid(upper, leather);
  b.cut('-25 52,0 46,25 52', 1.8, b.lit(leather, -0.8));
  b.cut('-24 56,0 50,24 56', 1, b.lit(leather, 0.5));
  b.cut('-15 60,-12 72,-2 78', 5, b.lit(leather, 0.75), 0.85);
  if (!laced) {
    for (const y of [12, 22, 33]) b.cut(arc(0, y, 17, 5, 0.2, PI - 0.2), 2.2, b.lit(leather, 0.4));
    return;
  }
  b.fill('-6 -16!,6 -16!,4 38,-4 38', b.lit(leather, -0.7));
  times(5, (i) => {
    for (const side of [-1, 1]) {
      b.dot(side * 9, i * 9 - 2, 2, METALS.brass(0.8));
      if (i < 4) b.line(segment(side * 9, i * 9 - 2, -side * 9, i * 9 + 7), 1.7, '#ecd0a0');
    }
  });
}

/** Runs `draw` at a place in the crowd, turned so that down the sheet is towards the barrel. */
function facingBarrel(b: Brush, [x, y]: Point, scale: number, draw: () => unknown) {
  b.at(x, y, scale, atan2(MIDDLE[1] - y, MIDDLE[0] - x) - PI / 2, draw);
}

function boots(b: Brush, leather: Colour, { laced = true, splay = 0.16 } = {}) {
  for (const side of [-1, 1]) b.at(side * 30, b.jitter(5), 1, -side * splay, () => boot(b, leather, laced));
}

function hem(b: Brush, stuff: Parameters<typeof cloth>[2], braid: Colour) {
  const fall = loft('-70 -130,0 -120,70 -130', '-112 -40,-66 4,0 16,66 4,112 -40');
  b.shadow(move(patch(fall), 0, 12), 0.45);
  const folded = cloth(b, fall, stuff, { folds: 7, depth: 0.9 });
  for (const v of [0.84, 0.92])
    b.line(
      times(80, (_, u) => folded(u, v)),
      3.4,
      braid,
    );
}

function trouserLegs(b: Brush, colour: Colour) {
  for (const side of [-1, 1])
    b.at(side * 31, 0, 1, 0, () => {
      b.solid('-36 -120!,36 -120!,32 -50,31 0,0 14,-31 0,-32 -50', colour, { flow: PI / 2 });
      for (const y of [-14, -44, -62]) b.cut(arc(b.jitter(4), y, 29, 13, 0.2, PI - 0.2), 2.6, b.lit(colour, -0.6));
    });
}

function glassFloat(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  b.shadow(oval(x + 7, y + 9, radius), 0.5);
  b.solid(oval(x, y, radius), tones, { from: 0.9, vary: 0.05 });
  b.cut(arc(x, y, radius * 0.7, radius * 0.7, 3.4, 4.5), radius * 0.2, '#fffdf0');
  b.at(x, y, radius, b.random(PI), () => {
    for (const turn of [0, PI / 2]) b.key(rotate(oval(0, 0, 1, 0.45), turn), 0.06, '#ecd0a0');
  });
}

function keepersCap(b: Brush) {
  b.shadow(oval(8, 18, 60, 64), 0.5);
  b.solid('-47 24!,0 30,47 24!,42 66,0 84,-42 66', ramp('#0c0c1c #181828 #34345c #8890c0'));
  b.cut('-36 58,-16 74,12 76', 4, '#d0d8f0');
  b.solid(oval(0, 12, 50, 42), (tone) => NAVY(tone - 0.25));
  rope(b, arc(0, 14, 48, 41, 0.4, PI - 0.4), 3.6, '#f4c040');
  b.solid(oval(0, -6, 56, 46), NAVY, { flow: rings(0, -6), depth: 20 });
  b.key(oval(0, -7, 49, 39), 1.2, NAVY(0.9));
  crest(b, 0, 46, 22);
}

function sugarBag(b: Brush) {
  const bag = rough(poly('-30 -52,-18 -47,-8 -55,4 -48,16 -55,30 -49,33 48,-31 52'), 1.5, 12);
  b.shadow(move(bag, 5, 6), 0.5);
  b.paint(bag, '#4454b4');
  b.clip(bag, () =>
    b.cells(bag, 20, 28).forEach(({ corners }) => b.fill(corners, b.lit('#4454b4', b.jitter(0.45)), 0.7)),
  );
  b.flat('-27 -46!,0 -42,27 -46!,14 -31,-12 -30', '#181c50');
  b.flat(oval(1, 10, 26, 17), '#fcf0d4');
  write(b, 'SUGAR', 1, 15, 13, { font: 'sign', align: 'centre', fit: 42, colour: '#b82828' });
}

function cakeOnALetter(b: Brush) {
  envelope(b, 104, []);
  const slice = poly('-44 8,26 -24,34 -4,32 18');
  b.shadow(move(slice, 5, 10), 0.5);
  b.paint(poly('-44 8,32 18,32 34,-44 22'), '#c87c30', { length: 3, vary: 0.4 });
  for (const currant of b.scatter(poly('-42 11,30 21,30 32,-42 20'), 7, 5))
    b.dot(...currant, b.random(1, 2.2), b.pick(['#401828', '#401828', '#d02830']));
  b.solid(slice, '#fce4e4', { depth: 5 });
  b.solid(oval(14, 0, 7), '#d81c34');
  b.dot(12, -2, 1.8, '#fffdf0');
}

export default scene(
  { colour: '#fff0c0', shade: '#3c307c', ink: '#1c142c', from: -2.2 },
  {
    pier: (b) => cobbles(b, plane('-260 260,520 -380,1180 560,300 1300'), 23, 36, SETTS),
    harbour(b) {
      const water: Shape = [...KERB, [-20, -20]];
      shallows(b, water, (x, y) => 0.85 - (x + y) / 600, { tones: (depth) => HARBOUR(1 - depth * 0.85), size: 30 });
      b.shadow(rotate(oval(58, 78, 112, 36), -0.76), 0.45);
      clinkerBoat(b, view({ at: [44, 62], scale: 17, yaw: -44, pitch: 84 }), { ...NEAR_ENOUGH, inside: '#dc4434' });
      ripples(b, 190, 30, 44, { tilt: 0.7 });
      standingGull(b, 190, 38, 50, { afloat: true });
      stonework(b, loft(KERB, move(KERB, 24, 28)), 6, 1, (tone) => SETTS(tone + 0.25));
      b.line(KERB, 1.8);
      times(9, (_, t) => lichen(b, ...along(move(KERB, 10, 12), t), b.random(5, 10), '#f4b020'));
    },
    net(b) {
      for (const [head, foot, colour] of [
        ['600 720,720 600,790 480', '640 800,760 720,830 600', '#c86428'],
        ['500 800,640 740,800 640', '530 930,700 880,830 760', TWINE],
        ['530 990,610 880,800 830', '620 1060,720 990,840 960', '#1c5c90'],
      ] as const) {
        const laid = loft(head, foot);
        const fold: Surface = (u, v) => {
          const [x, y] = laid(u, v);
          return [x + 8 * noise(x, y, 70) - 30 * (1 - u) * sin(v * PI), y + 12 * noise(y, x, 80)];
        };
        b.shadow(move(patch(fold), -4, -4), 0.5);
        b.solid(patch(fold), (x, y) => b.lit(colour, 0.5 * noise(x, y + x * 0.6, 120, 20) - 0.25), {
          edge: 0,
          vary: 0.35,
        });
        net(b, fold, 19, 6, { colour: b.lit(colour, 0.7), width: 1.3, corks: 12 });
      }
      glassFloat(b, 706, 812, 38, ramp('#802810 #e07818 #fcc040 #fff4b0'));
      glassFloat(b, 626, 900, 33, ramp('#182070 #2860c8 #68b8f0 #e0fcff'));
      shell(b, 'starfish', 722, 914, 40, '#f45c38');
      shell(b, 'scallop', 738, 700, 22, '#fcd0c0');
    },
    mooringRope(b) {
      b.shadow(oval(26, 672, 84), 0.5);
      rope(
        b,
        times(260, (_, t) => polar(20, 664, t * TAU * 5.4, 8 + t * 72)),
        13,
      );
      rope(b, '-14 350,12 420,14 510,-10 590', 13);
    },
    herringBox(b) {
      b.at(112, 872, 1, 0.42, () => {
        const box = rect(-170, -96, 330, 220);
        b.shadow(move(box, 14, 8), 0.55);
        b.paint(box, '#1c3058');
        for (const [x, y] of b.shuffle(b.scatter(rect(-140, -80, 256, 190), 52, 17)))
          fish(b, x, y, 112, b.pick([0, PI]) + 0.6 * noise(x, y, 90) + b.jitter(0.15));
        wood(b, rect(-170, -104, 336, 17), '#f0cc88');
        wood(b, rect(150, -104, 17, 230), '#f0cc88', { angle: PI / 2 });
      });
      b.at(112, 856, 1.05, -0.5, () => keepersCap(b));
    },
    crowd(b) {
      facingBarrel(b, [396, 22], 0.86, () => {
        boots(b, '#30283c', { laced: false });
        hem(
          b,
          stripes([
            ['#f08428', 9],
            ['#74381c', 7],
          ]),
          '#1c8858',
        );
      });
      facingBarrel(b, [566, 42], 1.02, () => {
        boots(b, '#94502c');
        trouserLegs(b, '#2c4488');
      });
      facingBarrel(b, [716, 104], 0.92, () => {
        boots(b, '#ecdcc0', { splay: 0.06 });
        hem(b, '#c82c84', '#fce4ec');
      });
      facingBarrel(b, [752, 262], 0.6, () => {
        boots(b, '#b83828', { splay: -0.14 });
        trouserLegs(b, '#6c7444');
      });
    },
    idasFeet(b) {
      facingBarrel(b, [8, 286], 0.62, () => {
        boots(b, '#30283c', { splay: 0.3 });
        trouserLegs(b, '#f8f0dc');
      });
      b.shadow(oval(300, 858, 44, 14), 0.4);
      fish(b, 296, 850, 104, 0.5);
      facingBarrel(b, [424, 922], 1, () => {
        boots(b, '#2c2938', { splay: 0.24 });
        hem(b, '#2c4080', '#7c98d8');
      });
    },
    barrel(b) {
      b.shade(SHEET, (x, y) => 0.72 * step(RIM + 46, RIM + 10, distance([x - 12, y - 20], MIDDLE)), {
        flow: rings(...MIDDLE),
      });
      b.paint(
        oval(...MIDDLE, RIM + 14),
        (x, y) => HOOP(0.5 + 0.3 * cos(2 * atan2(y - MIDDLE[1], x - MIDDLE[0]) + 4.4) + 0.16 * noise(x, y, 30)),
        { flow: rings(...MIDDLE), edge: 1.6 },
      );
      times(26, (i) => b.solid(oval(...polar(...MIDDLE, (i * TAU) / 26, RIM + 7), 3.6), METALS.copper, { edge: 0.5 }));
      const head = oval(...MIDDLE, RIM - 18);
      b.clip(head, () => {
        b.at(...MIDDLE, 1, -0.5, () =>
          times(8, (i) =>
            wood(b, rect(-340, i * 84 - 336, 680, 84), OAK(nth([0.52, 0.38, 0.46, 0.33], i)), { knots: 4, edge: 2.2 }),
          ),
        );
        b.clipOut(move(head, 13, 17), () => b.shade(head, 0.7));
      });
      times(34, (i) => {
        const from = (i * TAU) / 34;
        b.paint(ring(RIM - 20 + b.jitter(1.2), RIM + b.jitter(1.2), from, from + TAU / 34), OAK(b.random(0.55, 0.98)), {
          flow: from,
          length: 9,
          vary: 0.3,
          edge: 1.3,
        });
      });
    },
    leftOnTheBarrel(b) {
      b.at(96, 468, 1, -1.5, () => {
        b.shadow(rect(-60, -30, 112, 72), 0.5);
        envelope(b, 104, ['Miss I. Pask', 'care of Mrs Rendall', 'Ullasay']);
      });
      b.at(672, 452, 0.98, 0.06, () => sugarBag(b));
      b.at(410, 750, 0.95, -0.1, () => cakeOnALetter(b));
      rope(b, '262 196,300 172,346 184,340 160,316 182,370 196,396 176', 3.4, '#fcf0d4');
      shell(b, 'mussel', 306, 748, 20);
      shell(b, 'limpet', 420, 170, 17);
      shell(b, 'winkle', 456, 182, 11, '#f88c28');
    },
    jigsaw(b) {
      b.detail('man-at-rail', abelsJigsaw(b, MIDDLE[0] - 2, MIDDLE[1] - 4, 500, -0.05));
    },
    noon(b) {
      const pool = near(440, 330, 420, 480);
      b.relight((x, y) => 0.86 + 0.26 * pool(x, y), { colour: '#ffd080' });
    },
  },
);
