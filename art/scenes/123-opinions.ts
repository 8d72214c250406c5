import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { certifiedLowrie } from '../cast/keepers-jersey';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { checks, gansey, hoops, spots, stripes } from '../figure/cloths';
import { figure, type Anchors, type FigureOptions } from '../figure/figure';
import { type Person } from '../figure/person';
import { onFace } from '../figure/skull';
import { type Fitting } from '../figure/trunk';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { contours, near, rays, type Field } from '../medium/fields';
import { abs, cos, floor, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  grow,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { kettle } from '../motifs/crockery';
import { flower } from '../motifs/foliage';
import { flame, halo } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { envelope } from '../motifs/papers';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { abelsPiece, PIECES } from '../props/abels-jigsaw';
import { mantelClock } from '../props/house-clocks';
import { woolBall, woolStrand } from '../props/wool-ball';

const LAMP: Point = [388, 122];
const MAHOGANY = ramp('#280c20 #5c1820 #98341c #d06c2c #f8b058');
const PINE = ramp('#8c5028 #d8a060 #fce8b4');
const WET_NIGHT = ramp('#101850 #1c3c90 #2c78c0 #88d0e8');
const [CREAM, GILT, OAK] = ['#fcf0d4', '#f4c050', '#c8803c'];
const NINE_AT_NIGHT = [9, 0] as const;
/** How much a thing lying on the counter is foreshortened. */
const LYING = 0.8;
const NEAR_SLOPE = 0.12;

const farEdge = (x: number) => 500 + x * 0.07;
const nearEdge = (x: number) => 782 + x * NEAR_SLOPE;
const COUNTER = poly([
  [-8, farEdge(-8)],
  [776, farEdge(776)],
  [776, nearEdge(776)],
  [-8, nearEdge(-8)],
]);

const SMITH: Person = {
  build: { height: 1.04, frame: 'man', girth: 1.35 },
  face: { whiskers: 'walrus', skin: '#e09c78', nose: 1.2 },
  hair: { colour: '#3c2828', style: 'short' },
  hat: { kind: 'flat', cloth: checks('#b08850', '#604028', 3) },
  top: { cloth: gansey('#2c5490', '#5480b8'), rolledSleeves: true, neck: 'roll' },
  legs: { kind: 'trousers', cloth: '#54463c' },
  apron: { cloth: '#a06030', bib: true },
};
const BAKER: Person = {
  build: { height: 1, frame: 'man', girth: 1.35, belly: 0.6 },
  face: { whiskers: 'moustache', skin: '#f4b898' },
  hair: { colour: '#8c5430', style: 'short' },
  hat: { kind: 'tam', cloth: CREAM },
  top: { cloth: '#fff8e8', sleeves: stripes(CREAM, '#68a0c8'), buttons: OAK },
  legs: { kind: 'trousers', cloth: checks(CREAM, '#88b0d0', 3) },
  scarf: { cloth: spots('#2c6cc0', CREAM) },
};
const BLUSH = '#fca8a4';

function sayingOh(fitting: Fitting): void {
  const mark = (course: string, width: number, colour: Colour) =>
    fitting.model.line(
      points(course).map(([x, y]) => onFace(fitting, x, y)),
      width,
      colour,
      { on: 'face', even: true },
    );
  mark('-2 -3.9,0 -4.1,2 -3.9', 1.6, BLUSH);
  mark('0 -3.8,0 -4,0 -4.2', 1.3, '#8c3840');
}

const BLUSHING_MOSSIE: Person = {
  ...VARIANTS.mossieInSpectacles,
  face: { ...VARIANTS.mossieInSpectacles.face, skin: BLUSH },
  extras: [sayingOh],
};

const oldSister = (scarf: Colour): Person => ({
  build: { height: 0.92, frame: 'woman', stoop: 12 },
  face: { lined: true, nose: 1.3 },
  hair: { colour: '#e8e4e0', style: 'bun' },
  hat: { kind: 'headscarf', cloth: spots(scarf, CREAM) },
  top: { cloth: '#4c5c40' },
  legs: { kind: 'skirt', cloth: '#40385c' },
  shawl: { cloth: checks(CREAM, scarf, 4) },
});

const hatted = (kind: 'man' | 'woman', wool: Colour, hat: Person['hat']): Person => ({
  ...islander(`opinion of a ${hat?.kind}`, kind),
  hat,
  top: { cloth: gansey(wool, mix(wool, CREAM, 0.3)), neck: 'roll' },
});

type Onlooker = readonly [person: Person, options: FigureOptions];

const onlooker = (b: Brush, [person, options]: Onlooker) =>
  figure(b, person, { pose: 'stand', above: 14, carry: false, shadow: false, ...options });

/** Paints every body, then the counter, then every arm. */
function leaningOver(b: Brush, [first, ...rest]: readonly Onlooker[], counter: () => void): void {
  if (!first) return counter();
  const [person, options] = first;
  const between = (anchors: Anchors) => {
    leaningOver(b, rest, counter);
    options.between?.(anchors);
  };
  onlooker(b, [person, { inFront: 'arms', ...options, between }]);
}

function mallet(b: Brush, grip: Point): void {
  b.at(...grip, 1, 0.5, () => {
    b.shadow(rect(44, -18, 38, 58), 0.5);
    wood(b, rect(-20, -5, 104, 10), '#e0b070', { knots: 0 });
    b.solid('40 -26!,57 -30,74 -27!,77 0,74 27!,57 30,40 26!', PINE, { flow: 1.57, vary: 0.25 });
    for (const y of [-20, 20]) metalRod(b, segment(40, y, 75, y), 4, METALS.iron);
  });
}

const frontRank = (b: Brush): readonly Onlooker[] => [
  [
    CAST.umphray,
    {
      at: [58, 728],
      size: 430,
      facing: 48,
      expression: 'asleep',
      head: { nod: -12, turn: 16 },
      inFront: 'near-arm',
      rightHand: { to: [74, 518], grip: 'flat', palm: 'down', nearer: 14 },
    },
  ],
  [
    CAST.jess,
    {
      at: [280, 736],
      size: 445,
      facing: 36,
      pose: 'hands-behind',
      inFront: 'near-arm',
      expression: 'laugh',
      adjust: { lean: 12 },
      head: { tilt: 8, nod: 4 },
      rightHand: { to: [296, 548], grip: 'point', palm: 'down', at: [-10, 52, 26] },
    },
  ],
  [
    CAST.erland,
    {
      at: [166, 752],
      size: 430,
      facing: 30,
      expression: 'calm',
      adjust: { lean: 16 },
      head: { nod: 10 },
      inFront: 'near-arm',
      leftHand: { at: [10, 48, -10] },
      rightHand: { to: [146, 530], grip: 'grip', palm: 'down', nearer: 20 },
      between: ({ rightHand }) => mallet(b, rightHand),
    },
  ],
  [
    SMITH,
    {
      at: [744, 772],
      size: 470,
      facing: -66,
      pose: 'hands-behind',
      inFront: 'near-arm',
      expression: 'cross',
      head: { nod: 14 },
    },
  ],
  [
    CAST.fergus,
    {
      at: [610, 750],
      size: 470,
      facing: 66,
      inFront: 'near-arm',
      expression: 'talk',
      adjust: { lean: 2 },
      head: { nod: -12, turn: 20 },
      rightHand: { to: [584, 556], grip: 'point', palm: 'down', nearer: 14 },
    },
  ],
  [
    CAST.ida,
    {
      at: [524, 756],
      size: 460,
      facing: -58,
      pose: 'read',
      expression: 'smile',
      adjust: { lean: 14 },
      head: { nod: -4, turn: -10 },
      holdsInBoth: BELONGINGS.book,
    },
  ],
  [
    BLUSHING_MOSSIE,
    {
      at: [392, 812],
      size: 560,
      facing: 4,
      above: 10,
      pose: 'hands-clasped',
      expression: 'calm',
      adjust: { lean: 6, sway: 0, twist: 0 },
      head: { nod: 11, turn: -14, tilt: -7 },
      leftHand: { to: [402, 530], grip: 'flat', palm: 'down', nearer: 14, elbow: [1, 0.1, 0.3] },
      rightHand: { to: [378, 531], grip: 'flat', palm: 'down', nearer: 14, elbow: [1, 0.1, 0.3] },
    },
  ],
];

function counterTop(b: Brush): void {
  const pool = near(380, 640, 340, 190);
  const grain: Field = (x, y) => y - x * 0.095 + 16 * noise(x, y, 190, 50);
  b.paint(
    COUNTER,
    (x, y) => MAHOGANY(0.24 + 0.5 * pool(x, y) + 0.05 * sin(grain(x, y) / 2.2) + 0.08 * noise(grain(x, y), 0, 18)),
    { flow: contours(grain), length: 46, vary: 0.1 },
  );
  b.shade(COUNTER, (x, y) => 0.5 * step(44 + 16 * sin(x / 18), 0, y - farEdge(x)), { flow: 0.07 });
  metalRod(b, segment(-8, farEdge(-8), 776, farEdge(776)), 4);
}

const lying = (b: Brush, at: Point, draw: () => unknown) => b.at(...at, [1, LYING], 0, draw);

function sweet(b: Brush, x: number, y: number, colour: Colour): void {
  b.at(x, y, 1, b.random(TAU), () => {
    b.flat(oval(0, 0, 8, 7), colour, 0.7);
    times(5, (i) => b.flick(0, 0, i * 1.26, 7.4, 2, CREAM, 0.8));
  });
}

function sweetJar(b: Brush, x: number, y: number, height: number, colours: readonly Colour[]): void {
  b.at(x, y, height / 100, 0, () => {
    const body = shape('-28 -2!,-30 -12,-30 -62,-26 -74,-18 -81!,18 -81!,26 -74,30 -62,30 -12,28 -2!,0 6');
    b.shadow(oval(8, 3, 36, 10), 0.5);
    b.fill(body, '#b8e0dc', 0.55);
    b.clip(body, () => {
      const heap = rect(-32, -b.random(58, 68), 64, 80);
      b.fill(move(heap, 0, 4), b.lit(nth(colours, 0), -0.5));
      for (const at of b.scatter(heap, 12, 10)) sweet(b, ...at, b.pick(colours));
    });
    b.cut('-21 -74,-25 -56,-24 -8', 4.5, '#fffdf0', 0.85);
    b.key(body, 1.6, '#d8f0e8');
    b.at(0, -79, 1, 0, () => turnedMetal(b, '21 0,21 7!,5 10,7 17,1 21', METALS.brass, { tilt: 0.25 }));
  });
}

function tin(b: Brush, x: number, y: number, height: number, colour: Colour): void {
  b.paint(rect(x - 13, y - height, 26, height), (u, _) => b.lit(colour, 0.3 - abs(u - x + 4) / 20), { flow: PI / 2 });
  for (const level of [y - height + 2, y - 2]) metalRod(b, segment(x - 13, level, x + 13, level), 3);
  flower(b, x, y - height / 2, 9, [CREAM, GILT], { petals: b.pick([4, 5, 8]) });
}

function shelf(b: Brush, x: number, y: number, width: number): void {
  b.shadow(rect(x, y, width, 22), 0.45);
  times(width / 10, (i) => b.flat(arc(x + 5 + i * 10, y + 6, 5, 7, 0, PI, 9), CREAM, 0.5));
  wood(b, rect(x, y, width, 7), '#a8482c', { knots: 0 });
}

function wallClock(b: Brush, at: Point, radius: number, sides: number, colour: Colour): void {
  b.at(...at, radius / 40, 0, () => {
    const frame = poly(times(sides, (i) => polar(0, 0, ((i + 0.5) / sides) * TAU, 42)));
    b.shadow(move(frame, 3, 6), 0.5);
    b.solid(frame, colour);
    times(12, (i) => b.dot(...polar(0, 0, (i / 12) * TAU, 34), 2.6, CREAM));
    b.flat(oval(0, 0, 29), GILT);
    b.flat(oval(0, 0, 25), '#fffaea');
    times(12, (i) => b.line([polar(0, 0, (i / 12) * TAU, 19), polar(0, 0, (i / 12) * TAU, 23)], i % 3 ? 1.2 : 2.4));
    b.line(segment(2, 0, -14, 0), 3.2);
    b.line(segment(0, 2, 0, -20), 2.2);
  });
}

function wetNight(b: Brush, opening: Shape, outside: () => unknown): void {
  b.paint(opening, (x, y) => WET_NIGHT(0.2 + y / 380 + 0.2 * noise(x + y * 0.3, y, 30, 120)), { flow: 1.85 });
  b.clip(opening, () => {
    outside();
    rain(b, opening, { slant: -0.3, gap: 9, length: 24, colour: '#d0f0ff', alpha: 0.75 });
  });
  b.key(opening, 11, b.ink);
  b.key(opening, 8, '#e8d0a8');
}

function umbrella(b: Brush, at: Point, angle: number, colour: Colour): void {
  b.at(...at, 1, angle, () => {
    b.line(segment(0, -34, 0, 60), 2);
    times(5, (i) => {
      const [from, to] = [i * 18 - 45, i * 18 - 27];
      b.paint(
        `0 -28!,${from * 0.7} -19,${from} 2!,${from + 9} -2,${to} 2!,${to * 0.7} -19`,
        b.lit(colour, i % 2 ? 0.3 : -0.15),
      );
    });
  });
}

function scales(b: Brush): void {
  b.shadow(oval(-8, 6, 56, 12), 0.5);
  turnedMetal(b, '26 0,25 5!,10 10,4 20,7 30,3.5 40,3.5 88,7 94,1 104', METALS.brass, { tilt: 0.4 });
  for (const side of [-1, 1]) {
    const [x, top] = [side * 40, -88 + side * 5];
    b.solid(arc(x, top + 54, 23, 16, 0, PI), METALS.brass);
    b.flat(oval(x, top + 54, 23, 8), METALS.brass(0.75));
    if (side < 0) b.at(x, top + 56, 1, 0, () => turnedMetal(b, '9 0,8 12!,3 14,5 20,1 23', METALS.iron, { tilt: 0.4 }));
    else for (const [u, v] of points('-8 52,8 53,0 44')) sweet(b, x + u, top + v, '#8848b8');
    for (const rim of [-22, 22]) b.line(segment(x, top, x + rim, top + 53), 1.4, METALS.brass(0.9));
  }
  metalRod(b, '-43 -93,0 -90,43 -83', 4.5);
}

function stamps(b: Brush, at: Point, angle: number, count: number, colour: Colour): void {
  lying(b, at, () =>
    b.at(0, 0, 0.9, angle, () =>
      times(count, (i) =>
        b.at((i % 3) * 21, floor(i / 3) * 25, 1, 0, () => {
          b.shadow(rect(-8, -9, 21, 25), 0.4);
          b.fill(rough(rect(-10.5, -12.5, 21, 25), 0.8, 1.4), CREAM);
          b.fill(rect(-8, -10, 16, 20), colour);
          b.key(oval(0, 0, 6, 8), 0.8, CREAM);
          b.fill(poly('-3.5 3,-4.5 -3,-2 0,0 -4.5,2 0,4.5 -3,3.5 3'), CREAM);
        }),
      ),
    ),
  );
}

function pigeonhole(b: Brush, x: number, y: number): void {
  const hole = rect(x, y, 56, 66);
  b.flat(hole, '#441c24');
  b.clip(hole, () => {
    b.fill(move(poly('0 66,8 48,56 48,56 66'), x, y), '#8c4c2c');
    times(b.pick([2, 3, 4]), (i) =>
      b.at(x + 16 + i * 9, y + 38, 1, -1.4 + b.jitter(0.3), () =>
        envelope(b, 54, 2, {
          colour: b.pick([CREAM, '#e8c088', '#88c8dc', '#f4a8a8']),
          stamp: b.pick(['#c0402e', '#1c8868', '#7040a8']),
        }),
      ),
    );
    b.shadow(rect(x, y, 56, 11), 0.5);
  });
}

function dotsLetter(b: Brush): void {
  const face = shape('-72 -40!,0 -46,72 -40!,76 0,72 40!,0 45,-72 40!,-76 0');
  b.shadow(move(face, 6, 10), 0.6);
  times(5, (i) => b.flat(move(face, 10 - i * 2, i * 3 - 15), i % 2 ? '#d8b888' : CREAM, 0.6));
  b.solid(face, ramp('#b89478 #f8e4bc #fffae8'), { vary: 0.04 });
  write(b, 'Miss I. Pask', -44, -4, 19, { fit: 96 });
  write(b, 'care of Mrs Rendall', -48, 15, 14, { fit: 116 });
  write(b, 'Ullasay', -8, 32, 14);
  for (const x of [38, 58]) stamps(b, [x, -29], 0.05, 1, '#d03038');
  b.line('-48 -56,-57 -42,-60 0,-57 42', 3.4, '#d03038');
}

export default scene(
  { colour: '#ffe0a0', shade: '#38246c', ink: '#1c1028', from: LAMP },
  {
    wall(b) {
      planks(b, (u, v) => [-8 + v * 784, -8 + u * 580], 22, '#5c3c94', { nails: false });
      times(22, (column) =>
        times(9, (row) => {
          const [x, y] = [10 + column * 35.6, row * 40 + (column % 2) * 20];
          for (const angle of [-2.3, -PI / 2, -0.84]) b.flick(x, y + 8, angle, 12, 3.6, '#d8a0d0', 0, 0.7);
          b.dot(x, y + 11, 1.6, GILT);
        }),
      );
      const warmth = near(...LAMP, 190, 200);
      b.shine(rect(-8, -8, 784, 500), (x, y) => 0.9 * warmth(x, y), '#ffa848');
      b.carve(oval(...LAMP, 250), {
        flow: rays(...LAMP),
        gap: 6,
        length: 40,
        colour: '#ffc070',
        alpha: 0.7,
        width: (x, y) => 0.7 * warmth(x, y) - 0.15,
      });
    },
    floor(b) {
      planks(b, plane('-8 372,-200 580,968 580,776 372'), 20, '#542838');
      wood(b, rect(-8, 358, 784, 16), '#14585c', { knots: 0 });
    },
    shopWindow(b) {
      wetNight(b, rect(14, 22, 196, 210), () => {
        for (const [x, y] of points('10 150,72 164')) {
          b.flat(move(poly('0 0,8 -26,14 -26,14 -36,22 -36,22 -26,52 -26,60 0'), x, y), '#182460');
          b.flat(rect(x + 3, y, 54, 70), '#6890d0');
          for (const across of [11, 36]) b.flat(rect(x + across, y + 9, 12, 15), '#ffd060');
        }
        b.glow(176, 84, 70, '#b8f0e8', 0.9);
        b.line(segment(176, 96, 176, 240), 5, '#145848');
        b.flat(poly('165 70,187 70,183 97,169 97'), '#fff0a8');
        b.flat(poly('161 70,176 56,191 70'), '#145848');
      });
      for (const x of [79, 145]) b.flat(rect(x - 2, 26, 4, 204), '#e8d0a8');
      b.flat(rect(18, 112, 188, 4), '#e8d0a8');
    },
    openDoor(b) {
      wetNight(b, rect(514, 44, 104, 330), () => {
        umbrella(b, [596, 106], 0.25, '#209078');
        umbrella(b, [540, 128], -0.25, '#c83850');
      });
      metalRod(
        b,
        times(40, (_, t) => polar(552, 20, 12.4 * t, 3 + 14 * t)),
        2,
      );
      b.at(574, 50, 1, -0.25, () => turnedMetal(b, '14 0,10 6,8 18,2 25,1 32'));
    },
    stock(b) {
      planks(b, (u, v) => [630 + v * 150, -8 + u * 382], 5, '#14686c', { nails: false });
      for (const y of [62, 134, 206, 278]) shelf(b, 628, y, 150);
      mantelClock(b, 660, 62, 58, 'steeple', OAK, NINE_AT_NIGHT);
      mantelClock(b, 728, 62, 62, 'humped', '#58b098', NINE_AT_NIGHT);
      times(5, (i) =>
        tin(b, 647 + i * 29, 134, 38 + (i % 2) * 10, nth(['#d83030', '#2c68c0', '#e88820', '#48a048'], i)),
      );
      times(4, (i) => sweetJar(b, 650 + i * 36, 204, 52, [nth(['#f06890', '#fcb020', '#8858c8', '#38b078'], i)]));
      times(5, (i) => woolBall(b, 646 + i * 29, 264, 14, nth(['#e86888', '#fcf0d4', '#e88820', '#68a8e8'], i)));
      wallClock(b, [258, 50], 34, 24, '#2c58b0');
      wallClock(b, [256, 126], 27, 8, '#d83c2c');
    },
    backRank(b) {
      const rank: readonly Onlooker[] = [
        [hatted('man', '#8c5430', { kind: 'souwester', cloth: '#b88040' }), { at: [586, 420], size: 270, facing: -40 }],
        [
          hatted('woman', '#647a34', { kind: 'tam', cloth: '#d03830', trim: CREAM }),
          { at: [536, 426], size: 280, facing: -30, expression: 'smile' },
        ],
        [
          hatted('man', '#1c7078', { kind: 'knitted', cloth: hoops('#287860', CREAM, 2.4), trim: '#d03830' }),
          { at: [478, 476], size: 300, facing: -46, pose: 'arms-folded', head: { nod: 10, tilt: 14 } },
        ],
        [
          hatted('man', '#2c6850', { kind: 'peaked', cloth: '#2c4478' }),
          { at: [196, 490], size: 310, facing: 44, pose: 'think', expression: 'worried' },
        ],
        [
          hatted('man', '#a03840', { kind: 'tam', cloth: checks(CREAM, '#487848', 3), trim: '#d03830' }),
          { at: [668, 560], size: 335, facing: -50, pose: 'talk', expression: 'laugh' },
        ],
      ];
      b.haze('#7858b0', 0.14, () => rank.map((person) => onlooker(b, person)));
    },
    middleRank(b) {
      onlooker(b, [oldSister('#d8482c'), { at: [26, 550], size: 350, facing: 70, pose: 'talk', expression: 'talk' }]);
      onlooker(b, [
        oldSister('#2c6cc0'),
        { at: [138, 552], size: 350, facing: -66, pose: 'arms-folded', expression: 'asleep' },
      ]);
      certifiedLowrie(b, {
        at: [272, 590],
        size: 350,
        facing: 30,
        above: 14,
        pose: 'hands-behind',
        adjust: { lean: 8 },
        head: { nod: 14, tilt: 14 },
        expression: 'smile',
      });
      onlooker(b, [CAST.crake, { at: [606, 610], size: 370, facing: -60, pose: 'hands-behind', expression: 'smile' }]);
      onlooker(b, [
        BAKER,
        {
          at: [398, 626],
          size: 375,
          facing: -24,
          pose: 'hands-behind',
          expression: 'asleep',
          head: { turn: 60, nod: -12 },
        },
      ]);
    },
    counterAndCompany: (b) => leaningOver(b, frontRank(b), () => b.seeded('counter', () => counterTop(b))),
    parcel(b) {
      b.shadow(poly('628 590,700 584,716 606,640 616'), 0.4);
      b.paint(poly('630 584,690 590,690 610,630 604'), '#a86c3c');
      b.paint(poly('640 562,698 567,690 590,630 584'), '#e0b070');
      b.paint(poly('698 567,698 586,690 610,690 590'), '#7c4c30');
      for (const turn of ['669 564,660 587!,660 607', '635 573,694 578!,694 598']) b.line(turn, 1.8, CREAM);
      b.flat(b.blob(664, 576, 4.5), '#d02828');
    },
    grille(b) {
      b.skewed([692, 618], [1, 0.5], [0, 1], () => {
        b.shadow(rect(0, -2, 100, 12), 0.4);
        times(6, (i) => metalRod(b, segment(i * 16, 0, i * 16, -128), i ? 2.6 : 7));
        for (const y of [-2, -98, -128]) metalRod(b, segment(0, y, 90, y), 4);
        for (const x of [16, 48, 80])
          metalRod(
            b,
            times(36, (_, t) => polar(x, -113, t * 9, 14 - t * 11)),
            2.2,
          );
      });
      b.at(692, 490, 1, 0, () => turnedMetal(b, '5 0,2 4,7 10,5 16,1.5 19,0.5 26'));
    },
    loosePieces(b) {
      for (const [piece, x, y, angle] of [
        [3, 374, 596, 0.25],
        [0, 498, 608, -0.4],
        [11, 608, 650, 2.9],
        [12, 508, 706, 1.9],
        [4, 170, 744, 2.9],
        [7, 452, 786, -0.2],
      ] as const)
        lying(b, [x, y], () => abelsPiece(b, piece, 0, 0, lerp(74, 84, step(590, 790, y)), angle));
      lying(b, [366, 706], () => b.detail('rail-piece', grow(abelsPiece(b, PIECES.rail, 0, 0, 92, 0.3), 1.15)));
    },
    forcedPair: (b) =>
      lying(b, [220, 642], () => {
        abelsPiece(b, 8, -37, -8, 80, -0.12);
        abelsPiece(b, 15, 37, 4, 80, 1.75);
        for (const [x, y, angle] of [
          [6, -44, -1.2],
          [3, -46, -2],
          [-6, 38, 1.3],
          [-9, 38, 2.2],
          [0, -14, -0.4],
          [-4, 16, 3],
        ] as const)
          b.at(x, y, 0.7, angle, () => b.flat(poly('0 -3,22 0,0 3'), PINE(0.9), 0.6));
        b.detail('forced-piece', rect(-102, -84, 204, 156));
      }),
    shopThings(b) {
      b.at(62, 672, 1, 0, () => scales(b));
      stamps(b, [30, 724], -0.25, 6, '#1c8868');
      stamps(b, [266, 764], 0.3, 5, '#d03038');
      stamps(b, [536, 800], -0.3, 6, '#7040a8');
      sweetJar(b, 742, 716, 104, ['#20985c', '#58b838']);
      for (const [x, y] of points('104 764,350 796,370 806,262 716,442 650,24 548,590 730,690 668')) {
        b.shadow(oval(x + 2, y + 5, 9, 6), 0.5);
        sweet(b, x, y, b.pick(['#d82838', '#20985c', '#f89018']));
      }
    },
    pigeonholes: (b) =>
      b.skewed([0, nearEdge(0)], [1, NEAR_SLOPE], [0, 1], () => {
        wood(b, rect(-8, 0, 784, 200), OAK, { knots: 0 });
        times(24, (i) => pigeonhole(b, (i % 12) * 63 - 4, 24 + floor(i / 12) * 73));
        b.flat(rect(185, 24, 182, 106), '#441c24');
        b.fill(poly('185 130,197 100,367 100,367 130'), '#8c4c2c');
        b.at(272, 86, 1, -0.04, () => dotsLetter(b));
        wood(b, rect(180, 130, 192, 34), OAK, { knots: 0 });
        metalPlate(b, rect(248, 136, 56, 12));
        b.shadow(rect(-8, 0, 784, 26), 0.5);
        wood(b, rect(-8, 0, 784, 16), '#842c24', { knots: 0 });
        metalPlate(b, rect(150, 2, 400, 11));
        times(37, (i, t) => b.line(segment(lerp(154, 546, t), 2, lerp(154, 546, t), i % 3 ? 7 : 11), 0.8));
      }),
    twine(b) {
      b.shadow(oval(624, 778, 24, 8), 0.5);
      woolBall(b, 620, 760, 20, '#e8c888');
      woolStrand(b, curve('610 776,596 810,540 838,500 846,494 890,504 920'), 2, '#f8e0a8');
    },
    postmistress: (b) =>
      onlooker(b, [
        { ...CAST.rendall, extras: [] },
        { at: [704, 1260], size: 560, facing: -128, above: 16, pose: 'arms-folded', head: { turn: 44, nod: 10 } },
      ]),
    lamplight(b) {
      const [pool, lamp, letter] = [near(384, 570, 390, 290), near(...LAMP, 220, 210), near(272, 900, 110, 70)];
      b.relight((x, y) => 0.46 + 0.92 * pool(x, y) + 0.7 * lamp(x, y) + 0.3 * letter(x, y), { colour: '#ffc060' });
    },
    kettle(b) {
      b.shade(oval(60, 920, 130), (x, y) => 0.8 * near(60, 930, 100, 100)(x, y));
      kettle(b, 56, 968, -132, METALS.copper);
      steam(b, 136, 896, 110, { lean: 0.35 });
    },
    hangingLamp(b) {
      halo(b, ...LAMP, 104);
      b.at(...LAMP, 1, 0, () => {
        for (const side of [-1, 1])
          b.at(0, 0, side, 0, () => {
            metalRod(b, '0 -140,30 -96,62 -26', 2);
            metalRod(b, '62 -22,58 14,40 40,20 42', 3.4);
            metalRod(
              b,
              times(30, (_, t) => polar(44, 14, 1 + t * 9, 13 - t * 10)),
              2,
            );
          });
        b.at(0, 70, 1, 0, () => turnedMetal(b, '1 0,5 6,3 11,20 18,28 30,22 41,9 46,12 52'));
        b.fill('-9 18!,-17 2,-10 -24!,10 -24!,17 2,9 18!', '#fff4c8', 0.9);
        flame(b, 0, 16, 34);
        times(8, (i) => {
          const [from, to] = [-84 * cos((i * PI) / 8), -84 * cos(((i + 1) * PI) / 8)];
          const tones = ramp(i % 2 ? '#e88030 #ffd878 #fffce0' : '#0c5c50 #30a870 #c8f090');
          const pane = `${from * 0.2} -92!,${from * 0.72} -70,${from} -26!,${(from + to) / 2} -18,${to} -26!,${to * 0.72} -70,${to * 0.2} -92!`;
          b.paint(pane, (x, y) => tones((y + 98) / 74 - abs(x) / 300), { flow: rays(0, -110), vary: 0.06 });
          flower(b, (from + to) * 0.48, -34, (to - from) * 0.26, ['#e83848', GILT], { petals: 5 });
        });
        b.at(0, -88, 1, 0, () => turnedMetal(b, '20 0,17 8,22 16'));
      });
    },
  },
);
