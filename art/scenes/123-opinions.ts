import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { checks, gansey, hoops, spots, stranded } from '../figure/cloths';
import { figure, type FigureOptions } from '../figure/figure';
import { type Person } from '../figure/person';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Colour } from '../medium/colour';
import { contours, fromEdge, near, type Field } from '../medium/fields';
import { abs, atan2, floor, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  grow,
  heading,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { openBook } from '../motifs/books';
import { envelope } from '../motifs/papers';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { abelsPiece, PIECES } from '../props/abels-jigsaw';

const LAMP: Point = [384, 470];
const COUNTER = shape(
  '200 152!,568 152!,628 176,652 236!,652 730!,628 790,568 814!,200 814!,140 790,116 730!,116 236!,140 176',
);
const MAHOGANY = ramp('#280c20 #5c1820 #98341c #d06c2c #f8b058');
const PINE = ramp('#8c5028 #d8a060 #fce8b4');
const CREAM = '#fcf0d4';
const SIZE = 610;

type Reach = FigureOptions['leftHand'];

interface Onlooker {
  readonly person: Person;
  /** Where the waist meets the counter, or would. */
  readonly at: Point;
  readonly left?: readonly [x: number, y: number, grip: 'point' | 'flat' | 'grip' | 'open' | 'pinch'];
  readonly right?: Onlooker['left'];
  readonly options?: Partial<FigureOptions>;
}

const neighbour = (kind: 'man' | 'woman', hat: Person['hat'], jersey: Person['top']['cloth']): Person => ({
  ...islander(`opinion of a ${hat?.kind}`, kind),
  hat,
  top: { cloth: jersey },
  apron: undefined,
});

const SMITH = neighbour('man', { kind: 'flat', cloth: checks('#b08850', '#604028', 3) }, gansey('#2c4478', '#4c68a0'));
const BAKER = neighbour(
  'man',
  { kind: 'tam', cloth: checks(CREAM, '#487848', 3), trim: '#d03830' },
  stranded('#8c5430', [CREAM, '#e09040']),
);

const BACK_RANK: readonly Onlooker[] = [
  {
    person: neighbour('woman', { kind: 'headscarf', cloth: spots('#2c5cb0', CREAM) }, '#647a34'),
    at: [84, 110],
    options: { expression: 'asleep' },
  },
  {
    person: neighbour(
      'man',
      { kind: 'knitted', cloth: hoops('#287860', CREAM, 2.4), trim: '#d03830' },
      gansey('#a88c64', '#d0b890'),
    ),
    at: [690, 100],
    options: { head: { nod: 22 } },
  },
  {
    person: neighbour('woman', { kind: 'headscarf', cloth: spots('#b82c40', CREAM) }, '#2c4478'),
    at: [100, 832],
    options: { head: { nod: 28 } },
  },
  { person: neighbour('man', { kind: 'souwester', cloth: '#b88040' }, gansey('#4c6c3c', '#789858')), at: [640, 858] },
];

const FRONT_RANK: readonly Onlooker[] = [
  {
    person: CAST.rendall,
    at: [468, 142],
    left: [494, 190, 'flat'],
    right: [420, 180, 'flat'],
    options: { expression: 'asleep', head: { nod: -12 } },
  },
  {
    person: CAST.lowrie,
    at: [612, 176],
    right: [520, 270, 'point'],
    options: { adjust: { lean: 16 }, head: { nod: 14 } },
  },
  {
    person: CAST.jess,
    at: [160, 168],
    left: [262, 276, 'point'],
    options: { expression: 'asleep', head: { nod: -8 } },
  },
  {
    person: { ...CAST.crake, hat: { kind: 'tall', cloth: '#403c50', trim: '#88849c' } },
    at: [110, 356],
    right: [206, 412, 'point'],
    options: { adjust: { lean: 0 }, facing: 12, head: { nod: 2 } },
  },
  { person: CAST.fergus, at: [660, 350], left: [560, 424, 'point'], right: [606, 318, 'flat'] },
  { person: SMITH, at: [656, 530], right: [574, 484, 'flat'], left: [622, 580, 'grip'] },
  {
    person: CAST.erland,
    at: [108, 580],
    left: [196, 500, 'flat'],
    right: [176, 668, 'grip'],
    options: { head: { nod: 14 } },
  },
  { person: CAST.umphray, at: [640, 716], right: [544, 640, 'point'] },
  { person: BAKER, at: [262, 826], right: [316, 764, 'flat'] },
  { person: CAST.ida, at: [450, 826], left: [396, 778, 'flat'], right: [490, 770, 'pinch'] },
];

/** Someone seen from the lamp, so that their feet point to the middle of the sheet. `under` is painted below their arms. */
function onlooker(b: Brush, { person, at, left, right, options }: Onlooker, under: () => void = () => undefined): void {
  const turn = atan2((LAMP[1] - at[1]) * 0.7, LAMP[0] - at[0]) - PI / 2;
  b.at(...at, 1, turn, () => {
    const reach = (wish: Onlooker['left']): Reach =>
      wish && { to: b.toLocal(wish[0], wish[1]), grip: wish[2], palm: 'down', nearer: 8 };
    figure(b, person, {
      at: [0, person.build.height * SIZE * 0.14],
      size: SIZE,
      pose: 'hands-behind',
      facing: 0,
      above: 68,
      adjust: { lean: 8 },
      head: { nod: at[1] < 620 ? 1 : 10 },
      carry: false,
      shadow: false,
      leftHand: reach(left),
      rightHand: reach(right),
      inFront: 'arms',
      between: () => b.at(0, 0, 1, -turn, () => b.at(-at[0], -at[1], 1, 0, under)),
      ...options,
    });
  });
}

/** Paints every body, then `middle`, then every arm. */
function ring(b: Brush, [first, ...rest]: readonly Onlooker[], middle: () => void): void {
  if (first) onlooker(b, first, () => ring(b, rest, middle));
  else middle();
}

function counterTop(b: Brush): void {
  const pool = near(...LAMP, 300, 380);
  const grain: Field = (x, y) => y * 0.3 + abs(x - 384) ** 1.25 * 0.3 + 12 * noise(abs(x - 384), y, 60, 130);
  b.key(COUNTER, 26, b.ink, 0.4);
  b.paint(
    COUNTER,
    (x, y) => MAHOGANY(0.12 + 0.44 * pool(x, y) + 0.06 * sin(grain(x, y) / 2.2) + 0.07 * noise(grain(x, y), 0, 18)),
    { flow: contours(grain), length: 46, vary: 0.1 },
  );
  const inlay = grow(COUNTER, 0.945);
  b.key(inlay, 9, MAHOGANY(0.05));
  times(150, (i, t) =>
    b.at(...along(inlay, t), 1, heading(inlay, t), () =>
      b.fill(poly('-6 0,0 -3.6,6 0,0 3.6'), PINE(i % 2 ? 0.9 : 0.4)),
    ),
  );
  metalRod(b, [...COUNTER, nth(COUNTER, 0)], 7);
}

function armShadows(b: Brush): void {
  b.clip(COUNTER, () => {
    for (const { at, left, right } of FRONT_RANK)
      for (const hand of [left, right]) {
        if (!hand) continue;
        const [x, y] = hand;
        b.shadow(
          ribbon(
            [polar(x + 5, y + 12, atan2(at[1] - LAMP[1], at[0] - LAMP[0]), 130), [x + 5, y + 12]],
            (t) => 44 * (1 - t ** 8) ** 0.5,
          ),
          0.3,
        );
      }
  });
}

function pieces(b: Brush): void {
  for (const [piece, x, y, angle] of [
    [3, 384, 318, 1.3],
    [0, 278, 378, -0.4],
    [11, 504, 346, 2.9],
    [12, 520, 520, 1.9],
    [7, 480, 652, -0.3],
    [4, 356, 690, 2.2],
  ] as const)
    abelsPiece(b, piece, x, y, 90, angle);
  b.detail('rail-piece', grow(abelsPiece(b, PIECES.rail, 388, 460, 100, 0.3), 1.15));
}

function forcedPair(b: Brush): void {
  abelsPiece(b, 8, 258, 560, 92, -0.12);
  abelsPiece(b, 15, 344, 580, 92, 1.75);
  for (const crack of ['304 548,284 540,278 550,258 538,246 542', '304 590,322 598,330 588,350 602,362 598']) {
    b.cut(points(crack), 5, PINE(1));
    b.cut(points(crack), 2.2);
  }
  times(22, (_, t) => {
    const [x, y] = [lerp(308, 292, t) + b.jitter(4), lerp(520, 622, t)];
    b.at(x, y, b.random(0.6, 1.15), (t < 0.5 ? -PI / 2 : PI / 2) + b.jitter(1.3), () =>
      b.flat(poly('0 -2.6,22 0,0 2.6'), PINE(b.random(0.6, 1)), 0.5),
    );
  });
  b.detail('forced-piece', rect(190, 490, 220, 160));
}

function mallet(b: Brush): void {
  b.at(176, 668, 1, 0.1, () => {
    b.shadow(rect(44, -28, 46, 84), 0.5);
    wood(b, rect(-30, -7, 126, 14), '#e0b070', { knots: 0 });
    b.solid('38 -36!,60 -41,82 -38!,86 0,82 38!,60 41,38 36!', PINE, { flow: 1.57, vary: 0.25 });
    for (const y of [-28, 28]) metalRod(b, segment(38, y, 84, y), 5, METALS.iron);
  });
}

function sweet(b: Brush, x: number, y: number, colour: Colour): void {
  b.at(x, y, 1, b.random(TAU), () => {
    b.flat(oval(0, 0, 9, 8), colour, 0.7);
    times(5, (i) => b.flick(0, 0, i * 1.26, 8.4, 2.2, CREAM, 0.8));
  });
}

/** Stands a thing on the counter, leaning away from the lamp as everything does from above. */
function leaningOut(b: Brush, x: number, y: number, draw: () => void): void {
  b.at(x, y, 1, atan2(y - LAMP[1], x - LAMP[0]) + PI / 2, draw);
}

function sweetJar(b: Brush, x: number, y: number, colours: readonly Colour[]): void {
  const glassTones = ramp('#205860 #60b0a8 #c8f0dc #ffffff');
  const jar = shape('-33 0,-22 18,0 23,22 18,33 0,37 -34,28 -56,0 -64,-28 -56,-37 -34');
  const fromSide = fromEdge(jar);
  leaningOut(b, x, y, () => {
    b.shadow(grow(move(jar, 0, -4), 1.14), 0.5);
    b.fill(jar, b.lit(nth(colours, 0), -0.5));
    b.clip(jar, () => b.shuffle(b.scatter(jar, 12)).map((at) => sweet(b, ...at, b.pick(colours))));
    b.wash(jar, (u, v) => fade(glassTones(0.55), 0.85 * step(-9, 1, fromSide(u, v))));
    b.key(jar);
    b.cut('-27 -28,-25 -4,-15 12', 6, '#fff', 0.85);
    b.solid(oval(0, -44, 25, 20), glassTones);
    metalPlate(b, oval(0, -50, 25, 20));
    b.key(oval(0, -50, 18, 14), 1, METALS.brass(0.25));
    b.solid(oval(0, -54, 8), METALS.brass);
  });
}

function scales(b: Brush): void {
  b.at(190, 316, 0.95, -0.42, () => {
    b.shadow(oval(0, -4, 50, 24), 0.5);
    turnedMetal(b, '28 0,27 5!,10 10,4 20,7 30,3.5 40,3.5 78,7 84,1 94', METALS.brass, { tilt: 0.6 });
    for (const side of [-1, 1]) {
      const [x, top] = [side * 44, -76 + side * 6];
      b.shadow(oval(x, top + 66, 24, 14), 0.45);
      b.solid(oval(x, top + 54, 25, 17), METALS.brass);
      b.key(oval(x, top + 52, 24, 14), 2, METALS.brass(1));
      if (side < 0)
        b.at(x, top + 56, 1, 0, () => turnedMetal(b, '10 0,9 12!,3 14,5 20,1 23', METALS.iron, { tilt: 0.5 }));
      else for (const [u, v] of points('-8 52,8 53,0 45')) sweet(b, x + u, top + v, '#8848b8');
      for (const rim of [-23, 23]) b.line(segment(x, top, x + rim, top + 50), 1.4, METALS.brass(0.9));
    }
    metalRod(b, '-47 -82,0 -79,47 -70', 5);
  });
}

function stamps(b: Brush, x: number, y: number, angle: number, count: number, colour: Colour): void {
  b.at(x, y, 1, angle, () =>
    times(count, (i) =>
      b.at((i % 3) * 21, floor(i / 3) * 25, 1, 0, () => {
        b.shadow(rect(-8, -9, 21, 25), 0.4);
        b.fill(rough(rect(-10.5, -12.5, 21, 25), 0.8, 1.4), CREAM);
        b.fill(rect(-8, -10, 16, 20), colour);
        b.key(oval(0, 0, 6, 8), 0.8, CREAM);
        b.fill(poly('-3.5 3,-4.5 -3,-2 0,0 -4.5,2 0,4.5 -3,3.5 3'), CREAM);
      }),
    ),
  );
}

function shopThings(b: Brush): void {
  stamps(b, 226, 458, -0.2, 3, '#1c8868');
  stamps(b, 550, 584, 0.3, 5, '#d03038');
  stamps(b, 316, 216, -0.2, 5, '#7040a8');
  scales(b);
  sweetJar(b, 596, 276, ['#d82838', '#f06080']);
  sweetJar(b, 556, 738, ['#20985c', '#58b838']);
  sweetJar(b, 204, 744, ['#f07010', '#d82838']);
  for (const [x, y] of points('250 760,268 738,176 566,190 590,456 560,430 578,310 452,530 706,590 372')) {
    b.shadow(oval(x + 2, y + 4, 9), 0.5);
    sweet(b, x, y, b.pick(['#d82838', '#20985c', '#f89018']));
  }
  b.at(452, 222, 1, 0.08, () => envelope(b, 108, ['Miss I. Pask']));
  b.at(442, 766, 1, PI + 0.08, () =>
    openBook(b, 112, 72, { colour: '#287848', left: { lines: 5 }, right: { lines: 6 } }),
  );
}

export default scene(
  { colour: '#ffe8a8', shade: '#38246c', ink: '#1c1028', from: LAMP },
  {
    floor(b) {
      b.at(...LAMP, 1, PI / 4, () =>
        times(28 * 28, (i) => {
          const [column, row] = [(i % 28) - 14, floor(i / 28) - 14];
          const [x, y, isDark] = [column * 46, row * 46, (column + row) % 2 === 0];
          b.flat(rect(x - 23, y - 23, 46, 46), b.lit(isDark ? '#1c7080' : '#78b8a4', b.jitter(0.2)));
          times(4, (petal) => b.flick(x, y, (petal * PI) / 2 + PI / 4, 23, 10, isDark ? '#d89850' : '#1c3c64'));
        }),
      );
      const fromCounter = fromEdge(COUNTER);
      b.shade(SHEET, (x, y) => 0.75 * step(150, 0, fromCounter(x, y)));
    },
    backRank(b) {
      for (const person of BACK_RANK) onlooker(b, person);
    },
    counterAndCompany(b) {
      ring(b, FRONT_RANK, () => {
        for (const passage of [counterTop, shopThings, pieces, forcedPair, mallet, armShadows])
          b.seeded(passage.name, () => passage(b));
      });
    },
    mossie(b) {
      const blushing = {
        ...VARIANTS.mossieInSpectacles,
        face: { ...VARIANTS.mossieInSpectacles.face, skin: '#f8b49c' },
        top: { cloth: '#8f909c', collar: '#e06888' },
      };
      const aboveCounter: Shape = [
        [180, 0],
        [440, 0],
        [440, 149],
        ...arc(311, 126, 30, 33, 0.77, PI - 0.77),
        [180, 149],
      ];
      b.clip(aboveCounter, () =>
        figure(b, blushing, {
          at: [306, 331],
          size: 640,
          pose: 'hands-behind',
          adjust: { lean: 30 },
          facing: 0,
          above: 44,
          head: { nod: -38, turn: 12 },
          expression: 'surprised',
          shadow: false,
          carry: false,
        }),
      );
    },
    lamplight(b) {
      const pool = near(...LAMP, 400, 490);
      b.relight((x, y) => 0.5 + 0.78 * pool(x, y), { colour: '#ffc060' });
    },
  },
);
