import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { banded, stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import { onSkull } from '../figure/skull';
import { plus, type Knot } from '../figure/space';
import type { Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, exp, floor, fract, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { oval, points, rect, ribbon, type Point } from '../medium/shapes';
import { bulkOf, paintMember, type Member } from '../modelling/moulded-company';
import { carried, lathed, meshOf, piped, placing, stuffed, type Dye, type Form } from '../modelling/moulded-forms';
import { MouldingLight } from '../modelling/moulded-light';
import { candle, halo, oilLamp } from '../motifs/lamps';
import { rope } from '../motifs/rope';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { bottle, metalPlate } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { ragRug } from '../places/indoors/furniture';
import { trimmed } from '../places/indoors/joinery';
import { luggageLabel, notebookShelf } from '../places/indoors/records';
import { fretsaw } from '../places/indoors/station-things';
import { stove } from '../places/indoors/stove';
import { BLUE_TILES, OCHRE_STENCIL, SLATE_FLAGS, stone } from '../places/indoors/surfaces';
import { view, type Spot } from '../places/view';
import { printed } from '../props/moulded-calico';

const VIEW = view({ target: [0, 0, 1.5], at: [384, 470], scale: 98, pitch: 36, distance: 14 });
const LAMP_TABLE: Spot = [1.2, 3.1, 0];
const LAMP_FOOT = VIEW.point(...plus(LAMP_TABLE, [0, 0, 2.86]));
const LAMP: Point = [LAMP_FOOT[0], LAMP_FOOT[1] - 92];
const [TOWER_FLANK, NORTH_WALL] = [VIEW.wall([-6.5, 3.1], [-0.9, 4.7]), VIEW.wall([-0.9, 4.7], [7, 4.7])];
const BED = placing([-1.9, 0.45, 0], -18);
const CHAIR_SPOT: Spot = [2.2, 0.05, 0];
const CHAIR = placing(CHAIR_SPOT, -56, 0.93);
const [CHINA, LINEN, BRASS, COBALT, WORN_GREEN] = ['#f8f0dc', '#f8f0e4', '#d89830', '#27509c', '#3c8458'];
const [COLUMNS, ROWS] = [8, 7];
/** The prints of the quilt, in rings from its middle outwards. */
const RINGS = (
  ['roses', 'paisleyOnRed', 'spots', 'paisley', 'sprigsOnPink', 'sprigsOnGreen', 'roses', 'rosesOnRed'] as const
).map((name) => printed(name, COLUMNS * 1.1, ROWS * 1.1));

/** Chest, hips, thighs, knees and feet, and how far each lifts the quilt. */
const SLEEPER = [
  [near(0.3, 1.1, 0.85, 1), 0.5],
  [near(0.2, -0.1, 0.75, 0.6), 0.3],
  [near(-0.2, -1.05, 0.4, 0.75), 0.62],
  [near(0.62, -1.3, 0.3, 1), 0.36],
  [near(-0.15, -2.3, 0.26, 0.3), 0.36],
  [near(0.66, -2.5, 0.24, 0.26), 0.42],
] as const;

/** Where bedclothes lie, at so many feet across and up the bed. Beyond the mattress they hang in folds. */
function bedded(across: number, up: number, loft: number): Spot {
  const over = max(0, abs(across) - 1.25);
  const bend = min(PI / 2 - 0.14, over / 0.35);
  const hanging = over - bend * 0.35;
  const fold = hanging * 0.12 * sin(up * 5 + 2 * noise(up, across, 2));
  const body = SLEEPER.reduce(
    (sum, [part, lift]) => sum + lift * part(across, up),
    0.035 * noise(across + up, up, 0.9, 2),
  );
  const out = min(abs(across), 1.25) + (0.35 + loft) * sin(bend) + hanging * cos(bend) + fold;
  return [Math.sign(across) * out, up, 1.6 + (0.35 + loft) * cos(bend) - hanging * sin(bend) + body];
}

/** Which ring of triangles a place on the quilt is in, and how near it is to a seam. */
function piecing(u: number, v: number) {
  const [east, south] = [abs(u - 0.5) * COLUMNS, abs(v * ROWS - 3)];
  const offLine = (value: number) => abs(value - Math.round(value));
  return { ring: floor(east + south), seam: min(offLine(east), offLine(south), offLine(east + south) * 0.7) };
}

const BEDCLOTHES = carried(BED, [
  {
    facets: [160, 140],
    mould: (u, v) => bedded((u - 0.5) * 5.8, 1.3 - v * 4.35, 0.035 * step(0, 0.2, piecing(u, v).seam)),
    dye(u, v, b) {
      const { ring, seam } = piecing(u, v);
      return abs(u - 0.5) > 0.484 ? '#cc2430' : b.lit(nth(RINGS, ring)(u, v, b), -0.55 * step(0.03, 0, seam));
    },
  },
  {
    facets: [200, 8],
    mould: (u, v) =>
      bedded(
        (u - 0.5) * 5.5,
        1.5 - v * (0.46 + 0.05 * abs(sin(u * 90))) + 0.05 * sin(u * 13),
        0.06 + 0.06 * sin(v * PI),
      ),
    dye: (_, v) => (v > 0.84 ? '#d83848' : LINEN),
  },
]);

const dent = near(0.2, 0, 0.5);
const onBolster = ([x, y, z]: Spot): Spot => [x + 0.15, y + 2.35, z + 2.32 + y * 0.6];
const BEDDING = carried(BED, [
  { dye: LINEN, facets: [50, 30], mould: stuffed([0, 0, 1.55], [1.5, 3.02, 0.36], 0.2) },
  {
    facets: [420, 3],
    dye: '#f0909c',
    mould: (u, v) =>
      plus(onBolster(stuffed([0, 0, 0], [1.1 + v * 0.22, 0.62 + v * 0.22, 0], 0.35)(u, 0.5)), [
        0,
        0,
        0.035 * v * sin(u * TAU * 30),
      ]),
  },
  {
    facets: [90, 40],
    dye: LINEN,
    mould(u, v) {
      const [x, y] = stuffed([0, 0, 0], [1.16 * sin(v * PI), 0.68 * sin(v * PI), 0], 0.35)(u, 0.5);
      return onBolster([x, y, cos(v * PI) * (0.4 + 0.025 * sin(v * PI) * sin(u * 63)) - 0.24 * dent(x, y)]);
    },
  },
]);

const brassRod = (...knots: Knot[]): Form => ({ dye: BRASS, gloss: 0.9, facets: [10, 20], mould: piped(...knots) });
const brassBall = (at: Spot, radius: number): Form => ({
  dye: BRASS,
  gloss: 1,
  facets: [16, 12],
  mould: stuffed(at, [radius, radius, radius], 1),
});

function bedEnd(y: number, height: number): Form[] {
  const rail = (x: number) => height - 0.35 + 0.34 * exp(-x * x * 1.4);
  return carried(BED, [
    ...[-1.55, 1.55].flatMap((x) => [
      brassRod([x, y, 0, 0.06], [x, y, height, 0.06]),
      brassBall([x, y, height + 0.1], 0.14),
      brassBall([x, y, 1.3], 0.09),
    ]),
    brassRod(...times(9, (_, t): Knot => [lerp(-1.55, 1.55, t), y, rail(lerp(-1.55, 1.55, t)), 0.045])),
    brassRod([-1.55, y, 1.3, 0.04], [1.55, y, 1.3, 0.04]),
    ...times(7, (i) => (i - 3) * 0.39).flatMap((x) => [
      brassRod([x, y, 1.3, 0.025], [x, y, rail(x), 0.025]),
      brassBall([x, y, rail(x) - 0.4], 0.06),
    ]),
  ]);
}

const [BED_HEAD, BED_FOOT] = [bedEnd(3.15, 3.7), bedEnd(-3.16, 2.5)];
const TICKING = carried(BED, [
  {
    dye: (u) => (fract(u * 22) < 0.4 ? '#5070b8' : LINEN),
    facets: [90, 8],
    mould: (u, v) => [lerp(-1.5, 1.5, u), -3.05 - v * 0.05 * sin(u * 50), lerp(1.92, 0.5, v)],
  },
]);

const sprigged =
  (across: number, along: number): Dye =>
  (u, v) => {
    const [x, y] = [fract(u * across + floor(v * along) / 2) - 0.5, fract(v * along) - 0.5];
    return hypot(x, y) < 0.1 + 0.16 * abs(cos(2 * Math.atan2(y, x))) && hypot(x, y) > 0.06 ? '#b4d488' : WORN_GREEN;
  };

const chairSide = (x: number): Form[] => [
  { dye: sprigged(26, 14), mould: stuffed([x, -0.05, 1.25], [0.16, 1.02, 0.85], 0.3) },
  { dye: sprigged(14, 2), facets: [40, 16], mould: stuffed([x * 1.04, -0.12, 2.08], [0.23, 1.04, 0.2], 0.6) },
  { dye: sprigged(7, 7), mould: stuffed([x * 1.02, 0.66, 3], [0.14, 0.44, 0.9], 0.65) },
  {
    dye: (u) => (fract(u * 26) < 0.6 ? '#f0c860' : '#70482c'),
    mould: (u, v) => [x * 1.17, lerp(-1.02, 0.92, u), 0.66 - v * 0.24],
  },
  ...[-0.9, 0.85].map((y): Form => ({
    dye: '#8c3c24',
    gloss: 0.6,
    mould: lathed('0.08 0,0.06 0.15,0.13 0.35,0.1 0.5', [x, y, 0]),
  })),
];

const CHAIR_BEYOND = carried(CHAIR, [
  ...chairSide(-1),
  { dye: sprigged(24, 20), facets: [40, 40], mould: stuffed([0, 0.92, 2.3], [1, 0.22, 1.8], 0.45) },
  { dye: sprigged(18, 7), mould: stuffed([0, -0.1, 0.95], [0.9, 0.95, 0.45], 0.35) },
  {
    dye: (u, v) => (hypot(fract(u * 13) - 0.5, fract(v * 5) - 0.5) < 0.26 ? WORN_GREEN : CHINA),
    facets: [80, 12],
    mould(u, v) {
      const down = v * (0.8 + 0.05 * abs(sin(u * 13 * PI))) * sin(u * PI);
      return [0.55 * v * cos(u * PI), 0.67 + 0.14 * exp(-down * 7), 4.1 - down];
    },
  },
]);
const CHAIR_NEAR = carried(CHAIR, chairSide(1));

const TABLE = carried(placing(LAMP_TABLE, 0, 1.1), [
  { dye: '#a8602c', gloss: 0.3, mould: lathed('0.5 0,0.2 0.2,0.09 0.5,0.18 1.1,0.08 1.7,0.14 2.3,0.2 2.5') },
  { dye: '#b86c30', facets: [40, 20], mould: lathed('0.6 2.46,0.68 2.52,0.66 2.6,0.58 2.6,0.3 2.6,0 2.6') },
]);

const IDA: Member = {
  who: CAST.ida,
  spot: CHAIR([0, 0.16, 0.05]),
  pose: 'sit',
  facing: -62,
  above: 28,
  adjust: { lean: 6, curl: 12 },
  head: { turn: -10, nod: -10, tilt: -6 },
  expression: 'worried',
  shadow: false,
};

const dotted =
  (count: number, level: number, ground: Colour, spot: Colour): Dye =>
  (u, v) =>
    hypot(fract(u * count) - 0.5, (v - level) * 8) < 0.3 ? spot : ground;
const hooped =
  (count: number, ground: Colour, hoop: Colour): Dye =>
  (_, v) =>
    fract(v * count) < 0.45 ? hoop : ground;

/** In order of arrival: where each stands on the sheet, its radius and depth in feet, its glaze, and what is in it. */
const BASINS: readonly (readonly [at: Point, radius: number, depth: number, glaze: Dye, contents?: Colour])[] = [
  [[62, 884], 0.44, 0.34, (u, v) => (abs(v - 0.56) < 0.03 + 0.06 * abs(sin(u * TAU * 7)) ? COBALT : CHINA), '#58a8c8'],
  [[166, 918], 0.48, 0.36, dotted(14, 0.56, '#f0849c', CHINA), '#68b8c8'],
  [[268, 884], 0.4, 0.4, (u, v) => (abs(v - 0.57 - 0.03 * sin(u * TAU * 12)) < 0.018 ? '#ffe0a0' : '#d87030')],
  [[410, 896], 0.78, 0.36, dotted(22, 0.54, '#3c68c8', CHINA)],
  [[562, 912], 0.46, 0.36, hooped(7, CHINA, '#309868'), '#d8a040'],
  [[648, 856], 0.42, 0.28, (u, v) => (abs(v - 0.52) < 0.1 && fract(u * 14) < 0.5 ? '#cc2430' : CHINA), '#58a8c8'],
  [[712, 918], 0.36, 0.13, (_, v) => (abs(v - 0.5) < 0.09 ? COBALT : CHINA), '#78b8d8'],
];

const BASIN_FORMS = BASINS.map(([at, radius, depth, glaze, contents]) => {
  const wall = lathed('0.5 0,0.74 0.4,0.88 0.85,1 1,0.84 0.98,0.7 0.5,0.45 0.16,0 0.12');
  const level = lathed('0.74 0.62,0 0.62');
  const forms: Form[] = [
    { dye: (u, v, b) => glaze(v, u, b), gloss: 0.45, facets: [36, 48], mould: (u, v) => wall(v, u) },
  ];
  if (contents)
    forms.push({
      dye: (inward, around) =>
        mix(contents, '#fff0c0', sin(inward * 17) > 0.75 && abs(around - 0.13) < 0.11 ? 0.9 : 0.2 * inward),
      mould: (inward, around) => level(around, inward),
    });
  const foot = VIEW.ground(...at);
  return carried(([x, y, z]) => plus(foot, [x * radius, y * radius, z * depth]), forms);
});

function pitcher(at: Point, height: number, turn: number, glaze: Dye): Form[] {
  const body = lathed('0.22 0,0.36 0.25,0.34 0.52,0.22 0.8,0.27 1,0.2 0.84,0 0.7');
  return carried(placing(VIEW.ground(...at), turn, height), [
    {
      dye: (u, v, b) => (v > 0.72 ? '#504468' : glaze(u, v, b)),
      gloss: 0.6,
      facets: [48, 36],
      mould: (u, v) => plus(body(u, v), [-0.14, 0, 0.03], exp(-(((u - 0.25) * 16) ** 2) - ((v - 0.67) * 9) ** 2)),
    },
    {
      dye: (_u, _v, b) => glaze(0, 0, b),
      gloss: 0.6,
      mould: piped([0.22, 0, 0.86, 0.04], [0.48, 0, 0.84, 0.04], [0.52, 0, 0.55, 0.04], [0.34, 0, 0.3, 0.04]),
    },
  ]);
}

const JUGS = [
  ...pitcher([700, 780], 0.8, 10, hooped(8, CHINA, COBALT)),
  ...pitcher([58, 800], 0.55, 170, (u, v) => (abs(v - 0.26) < 0.1 * abs(sin(u * TAU * 4)) ? '#c0402e' : '#f0c050')),
  ...pitcher([160, 826], 0.6, -20, (u, v) =>
    hypot(fract(u * 10 + floor(v * 8) / 2) - 0.5, fract(v * 8) - 0.5) < 0.25 ? CHINA : '#30a098',
  ),
];

const LAMPLIGHT = new MouldingLight(VIEW, {
  at: plus(LAMP_TABLE, [-0.35, -1.6, 5.9]),
  aim: [0.6, 2.2, 0],
  spread: 1.6,
  power: 1.5,
  reach: 5.6,
  ambient: 0.2,
  tints: ramp('#202468 #4c549c #a08ca8 #f4cca0 #fff2d0'),
  casters: () => [
    ...bulkOf(IDA),
    ...[BEDCLOTHES, BEDDING, BED_HEAD, BED_FOOT, CHAIR_BEYOND, CHAIR_NEAR, TABLE, JUGS, ...BASIN_FORMS]
      .flat()
      .map(meshOf),
  ],
});

function spoon(b: Brush, [x, y]: Point, length: number, angle: number, metal = METALS.tin) {
  b.at(x, y, length / 60, angle, () => {
    b.shadow(ribbon('-28 4,28 4', 7), 0.4);
    metalPlate(b, '-30 -4,-10 -2,10 -1.6!,18 -8,30 -5,33 0,30 5,18 8,10 1.6!,-10 2,-30 4', metal);
    b.cut('16 -3,23 -4,29 -1', 2.4, metal(1));
  });
}

const wetCloth = (fitting: Fitting) =>
  fitting.model.surface(
    { cloth: banded('#e8f0f8', [0.5, 0.9, '#5878c0']), piece: 'compress', layer: 'head' },
    (around, t) =>
      onSkull(fitting, around * 0.36, lerp(4.2, 2.4, t) - 0.9 * around * around, 0.5 + 2.5 * (1 - t) ** 0.3),
  );

const HER_SLEEVE: Point = [474, 394];

export default scene(
  { colour: '#ffd888', shade: '#282868', ink: '#18142c', from: LAMP },
  {
    floor(b) {
      SLATE_FLAGS(b, VIEW.moved([0, 0, 0], -18, 0.52).floor(), { x: -14, y: -12, width: 27, height: 25 });
      ragRug(b, VIEW.moved([0.7, -0.35, 0], 0, 0.6), 5.7);
      LAMPLIGHT.fallOn(b, VIEW.floor(), rect(-8, 300, 784, 668));
    },
    moonlight(b) {
      for (const [x, y] of points('0 0,1 0,0 1,1 1'))
        b.shine(
          VIEW.moved([-3.5, -5.35, 0], 12)
            .floor()
            .rect(x * 1.2, y * 0.85, 1.1, 0.76),
          0.75,
          '#98c8f8',
        );
    },
    walls(b) {
      OCHRE_STENCIL(b, NORTH_WALL, { x: 0, y: 0, width: 8, height: 7 });
      BLUE_TILES(b, NORTH_WALL, { x: 3, y: 0, width: 4.8, height: 5.4 });
      LAMPLIGHT.fallOn(b, NORTH_WALL, trimmed(b, NORTH_WALL.rect(0, 0, 8, 7)));
      stone(['#f8ecd0', '#e8d4b8', '#f0dcc8', '#dcccc0'], [1.1, 0.62])(b, TOWER_FLANK, {
        x: 0,
        y: 0,
        width: 5.85,
        height: 7,
      });
      b.fill(TOWER_FLANK.rect(0, 0, 5.85, 7), CHINA, 0.35);
      LAMPLIGHT.fallOn(b, TOWER_FLANK, trimmed(b, TOWER_FLANK.rect(0, 0, 5.85, 7)));
    },
    stove(b) {
      LAMPLIGHT.bathe(b, 0.85, () => {
        const { fire } = stove(b, VIEW.moved([3.85, 4.7, 0], 0, 0.9), { flue: 7 });
        steam(b, fire.x - 50, fire.y - 150, 90, { lean: -0.3 });
      });
    },
    notebooks(b) {
      LAMPLIGHT.bathe(b, 0.85, () => {
        b.detail(
          'notebooks',
          notebookShelf(b, view({ target: [-0.3, -0.4, 4.9], at: [116, 62], scale: 84, yaw: -16, pitch: 26 }), 16),
        );
        candle(b, 228, 78, 58, { lit: false });
        luggageLabel(b, 96, 122, 44);
        b.at(74, 250, 1, -0.9, () => {
          fretsaw(b, 0, 0, 100);
          b.line('-40 -40,-40 -6', 2);
          times(9, (i) => b.flick(-40, -37 + i * 3.4, 2.6, 4, 1.8));
        });
      });
    },
    bedHead(b) {
      LAMPLIGHT.paint(b, [...BED_HEAD, ...BEDDING, ...TABLE], { lift: -0.12 });
      bottle(b, LAMP_FOOT[0] + 36, LAMP_FOOT[1] + 6, 40, { tilt: 0.5, tint: '#3858b8' });
      spoon(b, [LAMP_FOOT[0] - 22, LAMP_FOOT[1] + 16], 34, 0.4);
    },
    ida(b) {
      LAMPLIGHT.paint(b, CHAIR_BEYOND, { lift: 0.06 });
      LAMPLIGHT.bathe(b, 0.92, () =>
        paintMember(b, VIEW, { ...IDA, rightHand: { to: [448, 420], grip: 'loose', palm: 'down' } }),
      );
      LAMPLIGHT.paint(b, CHAIR_NEAR, { lift: 0.18 });
    },
    sleeper(b) {
      const [x, y] = VIEW.point(...BED([0.34, 2.3, 2.8]));
      const hollow = near(x - 8, y + 6, 52, 42);
      b.shade(oval(x - 8, y + 6, 64, 50), (u, v) => 1.1 * hollow(u, v) - 0.26);
      const nightshirt = { cloth: stripes('#88a8dc', '#f4ecdc', 1.8), neck: 'roll', collar: LINEN } as const;
      const nilo = () =>
        LAMPLIGHT.bathe(b, 0.97, () =>
          b.at(x, y, 1, 0.3, () =>
            figure(
              b,
              { ...CAST.nilo, top: nightshirt, extras: [...CAST.nilo.extras, wetCloth] },
              {
                at: [0, 410],
                size: 490,
                facing: 12,
                above: -24,
                adjust: { hips: [0, 50.7, 0], sway: 0, twist: 0, rightHand: { at: [-10, 48, 5] } },
                head: { turn: 22, nod: 12, tilt: 0 },
                expression: 'sad',
                carry: false,
                shadow: false,
                leftHand: { to: b.toLocal(...HER_SLEEVE), grip: 'grip', palm: 'back', elbow: [0, -1, 0] },
              },
            ),
          ),
        );
      b.clip(rect(0, 0, 768, 440), nilo);
      LAMPLIGHT.paint(b, [...BEDCLOTHES, ...TICKING, ...BED_FOOT], { lift: 0.05 });
      b.clip('312 300!,520 300!,520 440!,400 410!,346 354!,328 334,314 310!', nilo);
      b.line('346 354,328 334,314 310', 1.2);
    },
    basins(b) {
      for (const [[x, y], radius] of BASINS) b.shadow(oval(x + (x - 470) / 50, y + 6, radius * 116, radius * 92), 0.5);
      for (const [x, y] of points('50 800,152 826,706 782')) b.shadow(oval(x, y, 30, 20), 0.6);
      LAMPLIGHT.paint(b, [...JUGS, ...BASIN_FORMS.flat()], { lift: 0.36 });
      LAMPLIGHT.bathe(b, 0.9, () => {
        const sponge = b.blob(268, 860, 22, 15);
        b.solid(sponge, '#f0cc80');
        for (const at of b.scatter(sponge, 7)) b.dot(...at, b.random(0.8, 2), '#a86c30');
        spoon(b, [582, 878], 66, 2.4);
        sundries(b, { at: [410, 886], size: 700, pose: 'sleep', facing: 74, above: 24 });
      });
      b.detail('seven-basins', rect(2, 790, 764, 164));
    },
    lamp(b) {
      const [pool, onShelf] = [near(420, 290, 260, 250), near(130, 70, 150, 80)];
      b.relight((x, y) => 0.2 + max(0.95 * pool(x, y), 0.44 * onShelf(x, y), 0.78 * step(300, 680, y)));
      halo(b, ...LAMP, 104);
      b.glow(...LAMP, 56, '#ffd070', 0.8);
      oilLamp(b, ...LAMP_FOOT, 136);
    },
    rafter(b) {
      wood(b, '500 -8!,680 -8!,776 14!,776 62!', '#5c3430', { angle: 0.23 });
      b.cut('500 -8,640 27,776 62', 6, '#e89040');
      rope(b, '716 2,712 44,712 80', 4);
      for (const [x, y] of points('710 146,696 128,724 122,698 102,728 94,698 74,724 66'))
        b.at(x, y, 1.65 - y / 220, b.jitter(0.6), () =>
          b.solid('0 -16!,5 -9,12 0,8 10,0 13!,-8 10,-12 0,-5 -9', b.pick(['#d89840', '#c87030', '#a84848']), {
            from: 2.6,
          }),
        );
    },
  },
);
