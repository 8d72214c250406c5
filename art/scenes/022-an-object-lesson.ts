import { farPlait } from '../cast/far-plait';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { hoops } from '../figure/cloths';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, hypot, lerp, max, nth, PI, round, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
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
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { openBook } from '../motifs/books';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { boulder } from '../motifs/rock';
import { fish, shell } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { glass, metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { planks, wood } from '../motifs/wood';
import { block, onFace, slab, WOODS } from '../places/indoors/joinery';
import { view, type Face, type Spot } from '../places/view';

const SPECTRUM = ramp('#f42438 #ff8420 #ffe830 #40d850 #20b8f0 #4058f4 #a840e8');
const PINE = ramp('#301828 #703828 #b87038 #e4ac5c #fce0a0');
const PLUMAGE = ramp('#6c70ac #b4b4d8 #f0e8e4 #fffcf0');
const CHALK = '#f8f4e4';
const SLATE = '#242c48';

/** In feet from the viewer, who stands at the back. */
const [LEFT, FRONT, EAVES, DESK_TOP] = [-7.4, 18, 12, 2.1];
const ROOM = view({ eye: [0, 0, 6.2], target: [0, FRONT, 6.2], at: [600, 362], scale: 42 });
const SIDE_WALL = ROOM.wall([LEFT, 0], [LEFT, FRONT]);
const FRONT_WALL = ROOM.face([0, FRONT, 0]);
const MAP = SIDE_WALL.surface(9.4, 3.3, 7.2, 6.5);
const OCEAN: Surface = (u, v) => MAP(0.03 + u * 0.94, 0.04 + v * 0.92);

const CRACK: Point = [712, 214];
const PRISM: Point = [548, 378];
/** The directions of the red and violet edges of the fan. */
const [RED_EDGE, VIOLET_EDGE] = [PI - 0.04, PI + 0.36];

const TWIN: Person = {
  build: { frame: 'child', height: 0.62, girth: 1.12 },
  face: { freckled: true, nose: 0.65 },
  hair: { colour: '#c8642c', style: 'bob' },
  top: { cloth: hoops('#2c7c8c', '#f4e4c0', 5), neck: 'roll' },
  legs: { kind: 'trousers', cloth: '#6e4a32', hem: 0.6 },
  boots: { kind: 'bare' },
};

/** The continents, on a chart 100 by 100. */
const LANDS = [
  [
    '3 18,9 12,20 14,24 12,23 20,27 23,29 16,35 23,30 28,27 34,28 39,24 36,20 39,23 44,27 50,18 45,13 36,11 27,9 19',
    '#f0b848',
  ],
  ['26 51,31 49,35 54,41 58,38 66,33 73,30 80,31 86,27 81,28 65,24 57', '#88b858'],
  ['34 8,44 5,43 13,38 19,37 12', '#f4e8cc'],
  ['44 33,44 28,48 27,51 22,55 21,55 16,51 20,50 16,56 10,63 14,63 28,58 29,57 33,53 28,54 33,50 29', '#b890d0'],
  [
    '63 14,76 8,86 12,97 13,93 22,90 19,88 29,86 38,82 41,83 47,80 50,77 40,73 50,69 39,65 38,68 43,63 46,59 35,63 28',
    '#f09058',
  ],
  ['43 43,47 36,53 36,58 38,62 48,66 48,61 57,61 65,56 75,53 74,51 61,50 52,45 51', '#f4d470'],
  ['79 66,85 60,88 63,90 59,94 68,91 76,86 72,80 74', '#f07890'],
  ['45 24,45 19,47 19,48 24', '#f07890'],
  ['63 64,65 61,65 68,63 70', '#88b858'],
  ['81 53,86 51,92 55,85 56', '#88b858'],
] as const;

/** Carries degrees east and north on to the wall map. */
const plotted = (outline: Shape) => outline.map(([east, north]) => OCEAN((east + 26) / 100, (76 - north) / 122));
const OLD_WORLD = [
  '-6 35,2 36,10 37,11 33,19 30,22 33,32 31,35 24,39 16,43 11,51 12!,47 4,40 -3,40 -14,35 -20,35 -25,28 -33,19 -35,15 -27,12 -18,13 -10,9 -1,9 4,4 6,-8 4,-13 9,-17 15,-16 23,-10 30',
  '-9 37,-9 43,-2 44,-4 48,2 51,8 54,9 57,12 54,21 55,24 59,30 60,22 61,24 66,18 62,17 57,13 56,11 59,6 58,6 63,15 68,26 71,40 67,48 68,62 70,80 72!,80 10!,75 12,72 21,66 25,57 26,49 30,52 24,57 24,59 21,52 16,44 13,40 21,35 29,36 36,28 37,27 41,23 40,22 37,19 42,13 45,17 40,16 38,14 41,9 44,3 43,0 39,-4 37',
  '-6 50,1 51,1 53,-2 56,-3 59,-6 58,-3 54,-5 52',
  '-11 52,-7 52,-7 55,-10 55',
  '-22 64,-16 63,-13 66,-21 67',
  '44 -17,49 -12,50 -16,47 -25,44 -24',
].map((coast) => plotted(rough(shape(coast), 0.4, 2)));
const COUNTRY_TINTS = ['#f07890', '#f4c848', '#78b450', '#f09050', '#b088d0', '#f8e4a8'];

/** From 0 at the fan's red edge to 1 at its violet one. */
const acrossFan: Field = (x, y) => (PI + atan2(PRISM[1] - y, PRISM[0] - x) - RED_EDGE) / (VIOLET_EDGE - RED_EDGE);
const inFan: Field = (x, y) => step(0.58, 0.44, abs(acrossFan(x, y) - 0.5));
const FAN = poly([PRISM, polar(...PRISM, RED_EDGE - 0.05, 620), polar(...PRISM, VIOLET_EDGE + 0.05, 620)]);

/** Lays the colours on whatever stands in the fan. On a nearer thing they `drop` down the sheet. */
function dye(b: Brush, area: Shape, strength: Field, drop: Field = () => 0) {
  const tint = (share: number) => (x: number, y: number) =>
    fade(SPECTRUM(acrossFan(x, y - drop(x, y))), inFan(x, y - drop(x, y)) * strength(x, y) * share);
  b.blend('multiply', () => b.wash(area, tint(0.8)));
  b.blend('screen', () => b.wash(area, tint(0.55)));
}

function pupil(seed: string, kind: 'boy' | 'girl', height: number, hair: Person['hair']): Person {
  const child = islander(seed, kind);
  return {
    ...child,
    hat: undefined,
    hair,
    apron: kind === 'girl' ? { cloth: CHALK, bib: true } : undefined,
    build: { ...child.build, height },
  };
}

function chart(b: Brush, surface: Surface) {
  for (const [coast, colour] of LANDS)
    b.paint(
      rough(shape(coast), 0.5, 2).map(([u, v]) => surface(u / 100, v / 100)),
      colour,
      { edge: 0.9, length: 7 },
    );
  times(9, (_, t) => {
    b.line(
      times(20, (__, s) => surface(t, s)),
      0.6,
      '#1c3c6c',
      0.5,
    );
    b.line(
      times(20, (__, s) => surface(s, t)),
      0.6,
      '#1c3c6c',
      0.5,
    );
  });
}

function person(b: Brush, who: Person, spot: Spot, manner: Partial<FigureOptions>) {
  return figure(b, who, {
    at: ROOM.point(...spot),
    size: 5.5 * ROOM.scaleAt(spot),
    above: 12,
    carry: false,
    ...manner,
  });
}

/** A pine board on iron standards, from `left` to `right` with its near edge at `y`: a desk or a form. */
function bench(b: Brush, [left, right]: Point, y: number, depth: number, height: number) {
  b.shade(ROOM.floor().rect(left - 0.3, y - 0.5, right - left, depth + 0.4), 0.5, { flow: 0 });
  for (const x of [left + 0.3, right - 0.3])
    for (const end of [1, 0])
      metalRod(
        b,
        curve([
          ROOM.point(x, y + depth * end, height - 0.1),
          ROOM.point(x, y + depth * lerp(0.35, 0.65, end), height / 2),
          ROOM.point(x, y + depth * end, 0),
        ]),
        ROOM.scaleAt([x, y, 0]) * 0.11,
        METALS.iron,
      );
  block(
    b,
    ROOM,
    [
      [left, right],
      [y, y + depth],
      [height - depth * 0.24, height],
    ],
    WOODS.pine,
  ).draw();
}

function desk(b: Brush, span: Point, y: number) {
  bench(b, span, y, 1.3, DESK_TOP);
  times((span[1] - span[0]) / 1.4, (i) =>
    onFace(b, ROOM.floor(DESK_TOP), span[0] + 1.2 + i * 1.4, y + 1.05, () => {
      b.flat(oval(0, 0, 12), METALS.brass(0.6));
      b.dot(0, 0, 8, '#1c2468');
      b.fill(b.blob(18, 26, 9, 12, 0.5), '#28388c', 0.8);
    }),
  );
}

function slate(b: Brush, draw: () => void) {
  b.shadow(rect(-82, -56, 156, 126), 0.5);
  wood(b, rect(-78, -62, 156, 124), PINE(0.8));
  b.paint(rect(-67, -51, 134, 102), (x, y) => mix(SLATE, '#586488', 0.2 + 0.2 * noise(x, y, 40)), { flow: -0.5 });
  draw();
}

/** The stuffed gannet, 400 high, on a stand whose foot is at 128, 926. */
function gannet(b: Brush) {
  b.at(128, 926, 1, 0, () =>
    turnedMetal(b, '104 0,104 8!,96 12!,96 30!,100 34', (tone) => PINE(tone * 0.7), { tilt: 0.16 }),
  );
  boulder(b, 126, 896, 160, 48, { tones: ROCKS.sandstone, crust: 0.8 });
  for (const x of [112, 150]) {
    b.line(segment(x - 6, 812, x, 862), 13, '#2c3444');
    b.flat(move('-5 0!,34 4!,26 12,24 20!,10 18,-2 22!', x, 858), '#384454');
  }
  const body = shape(
    '166 536,140 516,108 520,88 550,88 600,76 650,40 700,12 770,-14 862!,50 836,110 836,160 806,188 740,180 670,154 618,150 584,170 564',
  );
  const wing = shape('112 668,136 710,116 770,60 824,-16 872!,4 790,36 716,72 672');
  const buff = near(112, 540, 60, 66);
  b.coat(
    body,
    (x, y, tone) =>
      mix(PLUMAGE(0.72 + tone * 0.5 - step(740, 850, y) * 0.3), b.lit('#f4b440', tone * 0.4), buff(x, y) * 0.95),
    { edge: 1.3 },
  );
  for (const [x, y] of b.scatter('100 610,146 620,176 700,160 790,100 820', 11, 14))
    b.cut(arc(x, y, 4.5, 6, 0.3, 2.8), 1.1, PLUMAGE(0.15));
  b.shadow(move(wing, 5, 8), 0.4);
  b.coat(wing, (_, __, tone) => PLUMAGE(0.72 + tone * 0.4), { edge: 0 });
  times(6, (i) =>
    leaf(b, 78 - i * 11, 792 - i * 5, 2.42 - i * 0.06, 124, '#443c58', { width: 0.15, edge: 0.8, bend: 0 }),
  );
  for (const [x, y] of b.scatter('108 672,126 710,104 760,66 784,22 770,44 712,76 674', 15, 19).reverse())
    b.at(x, y, 0.7 + (y - 670) / 190, 0.5, () => {
      b.fill('-8 -6,-8 12,0 26,8 12,8 -6', PLUMAGE(b.random(0.7, 1)));
      b.cut('-8 2,-7 15,0 26,7 15,8 2', 1.5, PLUMAGE(0.05));
    });
  b.solid('158 530!,200 530,238 536,256 545!,210 556,164 566!,146 552!', ramp('#58688c #a8bcd0 #f0f4f0'), {
    flow: 0,
  });
  b.cut('96 546,92 580,90 620', 4, '#c07830', 0.5);
  b.flat('164 529!,146 530,132 540,140 552,118 562!,150 558,160 570!,166 565!,156 550', '#1c1c34');
  b.cut('150 553,200 546,254 545', 2.2);
  b.cut('162 538,200 536,238 540', 1.4);
  b.dot(146, 540, 7, '#48a0e8');
  b.dot(146, 540, 4.8, CHALK);
  b.dot(147, 540, 2.4);
}

export default scene(
  { colour: '#ffe4b0', shade: '#2c2c78', ink: '#16142e', from: [620, 280] },
  {
    room(b) {
      planks(b, (u, v) => ROOM.point(lerp(LEFT, 5, v), lerp(FRONT, 7, u), 0), 22, '#b07850', {
        joints: true,
        nails: true,
      });
      planks(b, (u, v) => ROOM.point(lerp(LEFT, 5, v), lerp(FRONT, 10, u), EAVES), 16, '#a86848');
      for (const [wall, from, length] of [
        [SIDE_WALL, 8.4, 9.6],
        [FRONT_WALL, LEFT, 12],
      ] as const) {
        b.paint(wall.rect(from, 0, length, EAVES), (x, y) => b.lit('#4c70b4', 0.25 * noise(x, y, 70)), {
          flow: rings(...CRACK),
          vary: 0.16,
        });
        for (const [u, v] of b.scatter(rect(from + 0.2, 3.3, length - 0.3, 8.5), 0.7, 0.7, 0))
          onFace(b, wall, u, v, () => flower(b, 0, 0, 14, ['#90b8e0', '#e8c888'], { petals: 4, edge: 0 }));
        times(round(length / 0.6), (i) =>
          slab(b, wall, rect(from + i * 0.6, 0, 0.6, 3), '#2c8c80', { tone: b.jitter(0.2) }),
        );
        for (const level of [0, 2.9, EAVES - 0.25]) slab(b, wall, rect(from, level, length, 0.25), WOODS.elm);
      }
      b.shade(FRONT_WALL.rect(LEFT, 0, 1.4, EAVES), (x) => (348 - x) / 120);
      for (const y of [15.6, 12.8])
        block(
          b,
          ROOM,
          [
            [LEFT, 5],
            [y, y + 0.4],
            [EAVES - 0.45, EAVES],
          ],
          WOODS.elm,
        ).draw();
    },
    natureCards(b) {
      const specimens = [
        () => shell(b, 'starfish', 0, 0, 24, '#e86030'),
        () => fish(b, 0, 0, 58, -0.5),
        () => wildFlower(b, 'poppy', 0, 26, 50, { stems: 3 }),
        () => shell(b, 'scallop', 0, 0, 22, '#e88888'),
      ];
      specimens.forEach((draw, i) =>
        b.at(348 + i * 72, 178, 0.86, b.jitter(0.05), () => {
          b.flat(rect(-34, -34, 68, 68), PINE(0.35));
          b.paint(rect(-29, -29, 58, 58), '#f4e4c0');
          draw();
        }),
      );
    },
    alphabet(b) {
      [...'ABCDEFG'].forEach((letter, i) =>
        onFace(b, SIDE_WALL, 9.75 + i * 1.05, 10.5, () => {
          b.paint(rect(-42, -36, 84, 72), nth(['#f8ecd0', '#f4c8a0', '#cce4c8'], i), { vary: 0.06 });
          write(b, letter, 0, 22, 62, { font: 'sign', align: 'centre', colour: nth(['#c02838', '#243c8c'], i) });
        }),
      );
    },
    wallMap(b) {
      b.shadow(move(patch(MAP), -6, 8), 0.5);
      b.paint(patch(MAP), '#f4e4c0');
      b.paint(patch(OCEAN), (x, y) => mix('#68b8d8', '#c0e8e4', 0.5 + 0.5 * noise(x, y, 60)));
      b.clip(patch(OCEAN), () => {
        times(9, (_, t) => {
          b.line([OCEAN(t, 0), OCEAN(t, 1)], 0.6, '#1c3c6c', 0.4);
          b.line([OCEAN(0, t), OCEAN(1, t)], 0.6, '#1c3c6c', 0.4);
        });
        for (const land of OLD_WORLD) {
          b.key(land, 7, CHALK, 0.6);
          b.clip(land, () =>
            b.cells(rect(-40, -50, 130, 135), 11, 11).forEach(({ corners }, i) => {
              const country = plotted(rough(poly(corners), 0.5, 4));
              b.key(country, 4, nth(COUNTRY_TINTS, i));
              b.flat(country, nth(COUNTRY_TINTS, i), 0.4);
            }),
          );
          b.key(land, 1.5);
        }
      });
      for (const v of [0, 1]) metalRod(b, [MAP(-0.02, v), MAP(1.03, v)], 7, PINE);
    },
    blackboard(b) {
      b.shadow(rect(322, 236, 280, 200), 0.5);
      wood(b, rect(328, 228, 280, 200), PINE(0.62));
      b.paint(rect(337, 237, 262, 182), (x, y) => mix('#101c28', '#385860', 0.25 + 0.25 * noise(x, y, 60, 24)), {
        flow: -0.4,
      });
      write(b, 'Light', 392, 274, 36, { font: 'copperplate', colour: CHALK });
      b.key(poly('536 248,564 298,508 298'), 2, CHALK);
      b.line(poly('592 282,550 272,522 274'), 1.4, CHALK);
      times(4, (i) => b.flick(522, 274, 3.05 - i * 0.16, 36, 1.6, CHALK));
    },
    shutters(b) {
      wood(b, rect(638, 146, 148, 270), PINE(0.7));
      for (const left of [648, 716]) {
        wood(b, rect(left, 156, 60, 250), '#2c7c70', { angle: PI / 2 });
        times(16, (i) => b.flat(rect(left + 8, 168 + i * 14.4, 44, 10), '#1c4850'));
      }
    },
    teachers(b) {
      person(b, CAST.umphray, [2.5, 15.2, 0], {
        pose: 'hands-clasped',
        facing: -58,
        expression: 'surprised',
        head: { nod: -6, tilt: 6 },
      });
      person(b, CAST.ida, [0.3, 14, 0], {
        pose: 'hold-up',
        facing: -58,
        expression: 'smile',
        head: { nod: -8 },
        rightHand: { to: [PRISM[0] + 6, PRISM[1] + 20], grip: 'pinch' },
      });
    },
    mossie(b) {
      block(
        b,
        ROOM,
        [
          [LEFT, LEFT + 1.3],
          [12, 15],
          [0, 1.4],
        ],
        '#b04838',
      ).draw();
      const at = ROOM.point(LEFT + 0.7, 13.4, 1.4);
      let head = at;
      // Cast upright and barely aside, her shadow shows that she is touching the map.
      b.cast(
        at[1],
        [-0.022, -0.995],
        () => {
          ({ head } = figure(b, CAST.mossie, {
            at,
            size: 350,
            facing: -56,
            above: 8,
            expression: 'squint',
            carry: false,
            shadow: false,
            adjust: { lean: 13 },
            head: { nod: -10, turn: -24 },
            behind: (anchors) => farPlait(b, anchors, 1),
            pose: 'hands-behind',
          }));
        },
        0.8,
      );
      b.detail('too-close', rect(head[0] - 70, head[1] - 46, 126, 120));
    },
    frontDesk(b) {
      desk(b, [-5.3, -1.1], 12.2);
      for (const [x, y] of points('-2.95 12.85,-1.6 12.5'))
        b.shadow(ROOM.floor(DESK_TOP).map(oval(x, y, 0.5, 0.26)), 0.45);
      ['#b02c40', '#2c6c58', '#c08030'].forEach((binding, i) =>
        block(
          b,
          ROOM,
          [
            [-4.6 + (i % 2) * 0.08, -3.7 + (i % 2) * 0.1],
            [12.4, 13.2],
            [DESK_TOP + i * 0.32, DESK_TOP + (i + 1) * 0.32],
          ],
          binding,
          { front: (face) => b.flat(face.rect(0.06, 0.06, 0.84, 0.2), CHALK) },
        ).draw(),
      );
    },
    smallestBoy(b) {
      const boy: Person = {
        ...pupil('seventh', 'boy', 0.47, { colour: '#e0b060', style: 'short' }),
        top: { cloth: '#f4e8d0', braces: '#c83030' },
        legs: { kind: 'trousers', cloth: '#3c8858', hem: 0.55 },
      };
      person(b, boy, [-0.5, 11, 0], {
        pose: 'hands-on-hips',
        facing: -38,
        expression: 'smile',
        head: { nod: -10, turn: -10 },
      });
    },
    bookcase(b) {
      const shelves = (face: Face) =>
        times(4, (i) => {
          b.flat(face.rect(0.1, 0.25 + i, 1.7, 0.88), PINE(0));
          times(9, (book) => {
            const [u, height] = [0.12 + book * 0.185, b.random(0.58, 0.82)];
            b.paint(
              face.rect(u, 0.25 + i, 0.18, height),
              b.pick(['#d84038', '#38a080', '#e8b048', '#4880d0', '#f0e0c0', '#b04880']),
              { flow: PI / 2 },
            );
            for (const level of [0.1, height - 0.14, height - 0.22])
              b.fill(face.rect(u, 0.25 + i + level, 0.18, 0.035), '#ffe080');
          });
        });
      block(
        b,
        ROOM,
        [
          [LEFT, -5.9],
          [7.6, 9.5],
          [0, 4.35],
        ],
        '#c06838',
        { ends: shelves },
      ).draw();
    },
    backDesk(b) {
      desk(b, [-4.5, -0.9], 8.6);
      desk(b, [0.3, 4], 8.6);
      onFace(b, ROOM.floor(DESK_TOP), -1.55, 9.1, () =>
        openBook(b, 100, 70, { colour: '#b02c40', left: { lines: 5 }, right: { lines: 5 } }),
      );
      for (const span of points('-4.5 -0.9,0.3 4')) bench(b, span, 7.4, 1, 1.45);
      const seated = { on: 'seat', pose: 'sit-at-table', above: 26, size: 430 } as const;
      person(b, pupil('smith', 'boy', 0.62, { colour: '#54321f', style: 'short' }), [-3.7, 8.2, 1.5], {
        ...seated,
        facing: 122,
        expression: 'smile',
        head: { nod: -2, turn: -54 },
      });
      person(b, pupil('cooper', 'girl', 0.66, { colour: '#a84824', style: 'plait' }), [-2.3, 8.2, 1.5], {
        ...seated,
        facing: 180,
        head: { nod: 4 },
      });
      person(b, pupil('pilot', 'boy', 0.6, { colour: '#352c34', style: 'curls' }), [1.75, 8.2, 1.5], {
        ...seated,
        facing: -172,
        head: { nod: 4, turn: -6 },
      });
      person(b, pupil('weaver', 'girl', 0.62, { colour: '#c49a58', style: 'bob' }), [0.98, 8.2, 1.5], {
        ...seated,
        facing: -120,
        expression: 'smile',
        head: { nod: -4, turn: 52 },
      });
    },
    backRails(b) {
      for (const span of points('-4.2 -0.85,0.3 4'))
        block(b, ROOM, [span, [7.3, 7.42], [1.45, 2.14]], WOODS.elm).draw();
    },
    dimness(b) {
      const lamps = [
        near(650, 420, 150, 190),
        near(200, 480, 100, 130),
        near(420, 410, 150, 130),
        near(700, 150, 130, 150),
        near(370, 690, 190, 80),
        near(700, 690, 120, 80),
        near(566, 680, 70, 110),
      ];
      const besideFan: Field = (x, y) => step(0.8, 0.45, abs(acrossFan(x, y) - 0.5)) * step(290, 260, x);
      b.relight(
        (x, y) => 0.16 + 0.9 * max(besideFan(x, y), 0.34 * step(280, 100, x), ...lamps.map((lamp) => lamp(x, y))),
        { colour: '#ffc880', dark: '#34389c' },
      );
    },
    planets(b) {
      for (const [x, y, radius, colour] of [
        [244, 44, 17, '#58b8d8'],
        [346, 70, 23, '#ecc878'],
        [446, 56, 30, '#e09860'],
        [522, 84, 13, '#e85038'],
        [578, 52, 17, '#48a8a0'],
        [634, 88, 14, '#f8e0b0'],
        [716, 56, 34, '#ffb028'],
      ] as const) {
        b.line(segment(x, 14, x, y), 0.8, PINE(0.7));
        const ball = oval(x, y, radius);
        b.solid(ball, (u, v) => b.lit(colour, 0.5 * noise(u, v, 50, 6) - (720 - x) / 1400), { flow: 0 });
      }
      b.at(346, 70, 1, -0.3, () => metalRod(b, arc(0, 0, 42, 11, -1, PI + 1), 5));
    },
    sunbeam(b) {
      for (const left of [655, 723])
        times(14, (i) => b.cut(segment(left, 180 + i * 14.4, left + 46, 180 + i * 14.4), 2.6, '#ffd060'));
      b.glow(...CRACK, 170, '#ff9840', 0.75);
      b.cut('712 150,712 372', 9, '#fffce8');
      for (const [width, alpha] of points('44 0.12,24 0.25,9 0.9'))
        b.fill(
          ribbon([CRACK, PRISM], (t) => width * (1 - t * 0.55)),
          '#fff4d0',
          alpha,
        );
      glint(b, ...CRACK, 34, '#fffce8');
    },
    spectrum(b) {
      dye(b, patch(MAP), () => 1);
      const inAir: Field = (x, y) => inFan(x, y) * lerp(0.1, 0.9, step(60, 520, x));
      b.blend('screen', () => {
        b.wash(FAN, (x, y) => fade(SPECTRUM(acrossFan(x, y)), inAir(x, y)));
        b.carve(FAN, {
          flow: rays(...PRISM),
          gap: 3.6,
          length: 80,
          width: (x, y) => 0.5 * inAir(x, y),
          alpha: 0.7,
          colour: (x, y) => SPECTRUM(acrossFan(x, y)),
        });
      });
      b.clip(FAN, () =>
        b.clip(patch(OCEAN, 0, 0, 1, 0.62), () => {
          for (const land of OLD_WORLD) {
            b.shadow(land, 0.14);
            b.key(land, 1.2, b.ink, 0.6);
          }
        }),
      );
      for (const mote of b.scatter(FAN, 22)) b.dot(...mote, b.random(0.4, 1.2), '#fffce8', 0.85);
    },
    climbers(b) {
      b.onto(
        () => {
          person(b, TWIN, [-4.15, 12.7, DESK_TOP + 0.96], {
            pose: 'hands-behind',
            facing: 58,
            expression: 'surprised',
            shadow: false,
            adjust: { lean: 8 },
            head: { nod: -20 },
          });
          person(b, TWIN, [-2.95, 12.9, DESK_TOP], {
            pose: 'reach-up',
            facing: -18,
            head: { nod: 12 },
            expression: 'laugh',
            shadow: false,
            leftHand: { at: [18, 60, 4], grip: 'open' },
            rightHand: { at: [-19, 111, 4], grip: 'open', elbow: [1, -1, 0] },
          });
          person(
            b,
            { ...pupil('baker', 'girl', 0.64, { colour: '#e0b868', style: 'plait' }), top: { cloth: '#c04468' } },
            [-1.6, 12.5, DESK_TOP],
            {
              pose: 'reach-up',
              facing: 176,
              shadow: false,
              adjust: { sway: 0, twist: 0, head: { nod: -6 } },
              leftHand: { at: [15, 112, 4], grip: 'open', elbow: [1, -1, 0] },
              rightHand: { at: [-10, 57, 3], grip: 'grip', palm: 'back', elbow: [1, -0.2, -0.3] },
            },
          );
        },
        () => {
          dye(b, FAN, () => 0.4);
          b.blend('multiply', () =>
            b.wash(rect(300, 400, 260, 220), (_, y) => fade(b.light.shade, 0.3 * step(420, 600, y))),
          );
        },
      );
    },
    gannet(b) {
      const stuffed = () =>
        b.at(62, 520, 0.64, 0, () => b.at(-128, -926, 1, 0, () => b.seeded('gannet', () => gannet(b))));
      const area = rect(-8, 240, 170, 300);
      b.clip(patch(MAP), () => b.cast(520, [-0.05, -1.05], stuffed, 0.7));
      b.onto(stuffed, () => {
        dye(
          b,
          area,
          (x) => 0.8 * step(-10, 70, x),
          (x, y) => 124 - 0.004 * (x - 50) ** 2 - (y - 380) * 0.7 - x * 0.2,
        );
        b.shade(area, (x, y) => 0.6 * step(420, 540, y - x * 0.3));
      });
    },
    prism(b) {
      b.glow(...PRISM, 60, '#b8e4ff', 0.8);
      b.at(...PRISM, 0.74, 0.9, () => {
        b.flat(poly('0 -26,13 -30,34 10,23 17'), '#58b4b8');
        b.flat(poly('0 -26,23 17,-23 17'), (x, y) => mix('#fffef4', '#98e0d8', clamp((x + y + 14) / 44)));
      });
    },
    nearDesk(b) {
      planks(b, plane('-8 832,790 806,790 990,-8 990'), 4, PINE(0.56), { worn: 0.5 });
      b.line(segment(-8, 832, 790, 806), 2.6, PINE(1));
      b.shade(poly('-8 832,790 806,790 990,-8 990'), (x) => 0.3 + 0.36 * step(600, 0, x), { flow: 0 });
      times(5, (i) =>
        b.shine(
          poly([
            [470 - i * 50, 826 + i * 28],
            [790, 816 + i * 28],
            [790, 830 + i * 29],
            [444 - i * 50, 841 + i * 29],
          ]),
          (x) => step(400 - i * 50, 560 - i * 50, x),
          '#ffc060',
        ),
      );
      b.at(630, 884, [1.2, 1], -0.08, () =>
        slate(b, () => {
          const raven = '-46 -14!,-26 -24,-12 -30,2 -18,24 -4,52 20!,20 18,-6 16,-20 0,-26 -10';
          b.carve(raven, { flow: 0.7, gap: 2, width: 0.8, colour: CHALK });
          b.key(raven, 2, CHALK);
          b.dot(-19, -19, 5, CHALK);
          b.dot(-19, -19, 2.6, SLATE);
          b.line('-6 -6,6 8,28 10', 1.8, SLATE);
          for (const x of [-2, 12]) b.line(move(curve('0 16!,0 30!,-8 33!,0 30!,6 33'), x, 0), 1.8, CHALK);
          times(6, (i) => b.line(segment(-55 + i * 22, -42, -55 + i * 22 + b.jitter(3), 35), 2.2, '#a8d8f4'));
          for (const y of [-42, 35]) b.line(segment(-58, y, 58, y + 1), 2.4, '#a8d8f4');
          write(b, 'GILTY', 0, 48, 12, { font: 'sign', align: 'centre', colour: CHALK, spacing: 0.3 });
          b.detail('slate-raven', rect(-78, -62, 156, 124));
        }),
      );
    },
    copybook: (b) =>
      b.at(316, 906, [1, 0.6], -0.16, () =>
        b.haze('#585098', 0.22, () =>
          openBook(b, 200, 136, {
            colour: '#2c7c70',
            left: { lines: 6, ruled: true },
            right: { lines: 3, ruled: true },
          }),
        ),
      ),
    inkBottle(b) {
      b.shadow(oval(236, 856, 38, 8), 0.5);
      b.fill(b.blob(356, 916, 15, 7, 0.6, 13), '#1c2878', 0.85);
      b.at(250, 854, 0.86, 0, () => glass(b, '25 0,27 6,26 34,11 46,10 56,13 60', { liquid: '#2438a0', level: 0.55 }));
      b.solid(
        ribbon(segment(330, 918, 240, 944), (t) => 7 - t * 3),
        '#d84030',
      );
      b.flick(328, 918.5, -0.28, 20, 5, METALS.brass(0.7));
    },
    globe(b) {
      const [x, y, radius] = [124, 800, 88];
      b.shadow(oval(x - 22, 940, 70, 16), 0.5);
      b.at(x, 934, 1, 0, () => turnedMetal(b, '50 0,48 6,16 14,9 24,16 30,7 42', PINE));
      b.at(x, y, 1, 0.35, () => {
        const ball = oval(0, 0, radius);
        b.paint(ball, '#38a4c4');
        chart(b, (u, v) => [-cos(u * PI) * sin(v * PI) * radius, -cos(v * PI) * radius]);
        b.shade(ball, (u, v) => step(40, 150, hypot(u - 30, v + 50)) * 0.9, { flow: rings(30, -50) });
        b.key(ball);
        metalRod(b, arc(0, 0, radius + 7, radius + 7, -PI / 2 - 0.1, PI / 2 + 0.1), 7);
      });
    },
    bun(b) {
      b.shadow(oval(24, 916, 32, 10), 0.5);
      b.solid('6 910,12 890,32 882,52 892,56 912,32 920', ramp('#582020 #b06828 #f0c070'));
      for (const currant of points('20 894,36 890,46 902,28 906,14 908')) b.dot(...currant, 2.4, '#381828');
    },
    prismBox(b) {
      b.at(472, 866, 1.05, 0.05, () => {
        b.shadow(rect(-52, -4, 90, 32), 0.5);
        wood(b, poly('-34 -52,42 -52,38 -20,-36 -20'), '#a04c2c');
        b.solid(poly('-28 -46,36 -46,33 -25,-30 -25'), '#b82870');
        wood(b, poly('-36 -20,38 -20,42 2,42 22,-42 22,-42 2'), '#a04c2c');
        b.solid(poly('-31 -16,33 -16,36 -1,-36 -1'), '#681850');
        for (const x of [-24, 16, -5]) metalPlate(b, rect(x, x === -5 ? 5 : -25, 11, 9));
      });
    },
  },
);
