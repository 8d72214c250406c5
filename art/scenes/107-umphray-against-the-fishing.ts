import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inWinter, VARIANTS } from '../cast/variants';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Pose } from '../figure/skeleton';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromEdge, near, type Field } from '../medium/fields';
import { abs, clamp, lerp, min, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  grow,
  move,
  oval,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { gilded } from '../modelling/dressing';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { cloudBank } from '../motifs/cloud-bank';
import { featherOutline } from '../motifs/feather-outline';
import { heapedCloud } from '../motifs/heaped-cloud';
import { boulder, crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { bottomF, type PipeLie } from '../props/bottom-f';

const HAIL_CLOUD = ramp('#161c50 #303c7c #6470a8 #b4acc4 #f8d8a0 #fffae0');
const CLEAR_SKY = ramp('#105c9c #249cbc #80d4cc #fce498 #fcc060');
const SAND = ramp('#583858 #a86840 #e0a040 #f8d078 #fff4c8');
const CHANNEL = ramp('#10285c #0c5c84 #14949c #68d0c0 #e0fce8');
const RAVEN = ramp('#0c0a24 #181c44 #2c3478 #5458b0 #a0b4ec');
const SETTS = ramp('#38183c #7c3444 #b85844 #e89464 #ffd8a8');
const WRACK = ramp('#38201c #805018 #c88c1c #f4c438 #fff0a0');
const DOWN = ramp('#6870a8 #b8c0dc #f8f4e8 #fffef4');
const PEAT = ramp('#1c1020 #44241c #7c4828 #c08850');
const CRAB = ramp('#142820 #305828 #68903c #b8c060 #f8e8a8');
const CORD = '#f8e4b0';

const HORIZON = 500;
/** The causeway comes nearer as it runs to the right. */
const SLOPE = 0.04;
const roadAt = (x: number) => 612 + x * SLOPE;
const sizeAt = (x: number) => 236 + x * 0.04;
const PIPE_RADIUS = 27;
/** It travels open end first. */
const PIPE: PipeLie = {
  toe: [20, 358],
  head: [660, 306],
  radii: [PIPE_RADIUS, PIPE_RADIUS + 1],
  bow: 0.55,
  gleam: -0.35,
};
const undersideAt = (x: number) =>
  lerp(PIPE.toe[1], PIPE.head[1], (x - PIPE.toe[0]) / (PIPE.head[0] - PIPE.toe[0])) + PIPE_RADIUS;
/** The underside of the oars on which the pipe's trestles stand. */
const oarsAt = (x: number) => 439.5 - x * 0.058;
const TRESTLES = [208, 353, 508];
/** The top of a laden shoulder, as a share of the bearer's height. */
const SHOULDER_LEVEL = 0.775;

/** Moments of a laden walk. Nobody is in step. */
const STRIDES = {
  long: { leftFoot: { at: [4, 0, 16], heel: -14 }, rightFoot: { at: [-4, 0, -16], heel: 34 } },
  short: { leftFoot: { at: [4, 0, -11], heel: 20 }, rightFoot: { at: [-4, 0, 13], heel: -10 } },
  passing: { leftFoot: { at: [4, 5, -15], heel: 60 }, rightFoot: { at: [-4, 0, 6] } },
  lifting: { leftFoot: { at: [4, 0, -4] }, rightFoot: { at: [-4, 7, 9], heel: 16 } },
  pushing: { leftFoot: { at: [4, 0, 8] }, rightFoot: { at: [-4, 0, -22], heel: 44 } },
} as const satisfies Record<string, Partial<Pose>>;

/** How far ahead the free hand has swung. */
const SWINGS: Record<keyof typeof STRIDES, number> = { long: 6, short: -7, passing: -3, lifting: 0, pushing: 9 };

interface Bearer extends Pick<FigureOptions, 'head' | 'expression'> {
  readonly person: Person;
  readonly x: number;
  readonly stride: keyof typeof STRIDES;
}

const SMITH: Person = { ...islander('smith', 'man'), build: { frame: 'man', height: 1.08, girth: 1.25 } };
const COOPER: Person = { ...islander('cooper', 'man'), build: { frame: 'man', height: 1.03 } };
/** In order of height, so that the oars bear on every shoulder. */
const BEARERS: readonly Bearer[] = [
  { person: CAST.lowrie, x: 536, stride: 'short', head: { nod: -8 }, expression: 'smile' },
  { person: CAST.erland, x: 456, stride: 'lifting', head: { nod: -2 }, expression: 'calm' },
  { person: SMITH, x: 378, stride: 'pushing', head: { nod: 4 }, expression: 'squint' },
  { person: COOPER, x: 306, stride: 'short', head: { nod: 2, turn: -12 }, expression: 'worried' },
  { person: CAST.ida, x: 236, stride: 'long', head: { nod: -6 }, expression: 'smile' },
  { person: CAST.nilo, x: 164, stride: 'passing', head: { turn: -20 }, expression: 'smile' },
];

/** A raven's wing from a shoulder at 0, 0 to fingers near 150, 0, with its leading edge uppermost. */
function ravenWing(b: Brush, tone: number, whiteFeather = false) {
  const feather = (root: Point, angle: number, length: number, width: number, colour: Colour) => {
    const { shaft, vane } = featherOutline(root, angle, length, width, -0.1);
    b.paint(vane, colour, { flow: angle + 0.4, vary: 0.12, edge: 0.8 });
    b.cut(move(shaft.slice(3), 0, -1), width * 0.16, mix(colour, RAVEN(1), 0.55));
  };
  const arm = curve('-6 -8,24 -20,52 -24,72 -20');
  times(8, (i, t) =>
    feather(
      along(arm, 1 - t * 0.25),
      -0.3 + t * 1.5,
      84 + 14 * sin(t * 3.6 + 0.3),
      14.5,
      whiteFeather && i === 5 ? '#fffcf0' : RAVEN(tone - 0.14 + b.jitter(0.05)),
    ),
  );
  times(8, (_, t) =>
    feather(along(arm, 0.7 - t * 0.68), 1.34 + t * 0.44, 74 - t * 22, 16, RAVEN(tone - 0.06 + b.jitter(0.05))),
  );
  for (const [length, lift] of [
    [38, 0.1],
    [21, 0.22],
  ] as const)
    times(13, (_, t) =>
      feather(
        along(arm, 1 - t),
        0.05 + t ** 0.6 * 1.6,
        length,
        10,
        mix(RAVEN(tone + lift + b.jitter(0.06)), t > 0.5 ? '#603898' : '#186c90', 0.25),
      ),
    );
  b.cut(arm, 10, RAVEN(tone));
  b.cut(move(arm, 0, -3), 2.4, RAVEN(0.95));
}

/** A raven flying to the right, with its wings spread above and below it. */
function raven(b: Brush, { whiteFeather = false, croaking = false } = {}) {
  b.at(8, -8, [0.8, -0.9], -1.9, () => ravenWing(b, 0.36, whiteFeather));
  for (const fan of [-1, 1, -0.66, 0.66, -0.33, 0.33, 0]) {
    const { shaft, vane } = featherOutline([-40, 2], PI + fan * 0.36, 82 - abs(fan) * 20, 14);
    b.paint(vane, RAVEN(0.36 - abs(fan) * 0.14), { edge: 0.8 });
    b.cut(shaft, 1.6, RAVEN(0.75));
  }
  b.coat(
    '-58 2,-30 -13,6 -20,36 -17,54 -23,70 -19,76 -8,68 5,50 15,16 22,-24 16',
    (_, __, tone) => RAVEN(0.32 + tone * 0.34),
    { flow: 0, length: 10 },
  );
  times(11, (_, t) => b.flick(68 - t * 24, 1 + t * 9, 2.2 + b.jitter(0.2), 17, 3.6, RAVEN(b.random(0.1, 0.6))));
  b.at(70, -7, 1, croaking ? 0.42 : 0, () => b.solid('0 -2!,31 -1!,18 4,0 6!', '#383c5c'));
  b.solid('70 -19!,88 -17,99 -12,104 -5!,88 -8,70 -7!', '#505878');
  times(5, (i) => b.flick(66, -18 + i * 1.6, 0.12, 17, 2, RAVEN(0.25)));
  b.dot(61, -12, 3.5, RAVEN(0.8));
  b.dot(61.4, -12, 2.8);
  b.dot(62.2, -13, 0.9, '#ffffff');
  b.at(10, 6, 0.92, 1.9, () => ravenWing(b, 0.4));
}

/** A green shore crab from above, about the middle of its shell, with its eyes uppermost. */
function crab(b: Brush) {
  const joint = (limb: string, girth: number, tone: number) =>
    b.flat(
      ribbon(limb, (t) => girth * (1 - t ** 2 * 0.85)),
      mix(CRAB(tone), '#e89038', 0.3),
      0.9,
    );
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      for (const leg of ['8 10,19 19!,17 31', '12 7,28 13!,31 27', '14 3,32 4!,41 17', '15 -1,32 -6!,44 3'])
        joint(leg, 5.4, b.random(0.6, 0.85));
      b.at(14, -6, 1, side * 0.25, () => {
        b.solid(ribbon('0 0,13 -8!,9 -17', 6.5), CRAB);
        b.solid('13 -16,10 -25,0 -29,-11 -26!,-2 -23!,-9 -18!,2 -15', (tone: number) => CRAB(tone + 0.25));
      });
      b.line('5 -12,6 -17', 2.2, CRAB(0.7));
      b.dot(6, -17.5, 1.7);
    });
  b.solid(
    '0 -14,9 -13!,12 -14!,14 -10!,17 -11!,18 -6!,22 -5!,17 5,8 14,-8 14,-17 5,-22 -5!,-18 -6!,-17 -11!,-14 -10!,-12 -14!,-9 -13!',
    CRAB,
    { edge: 1.2 },
  );
  for (const at of b.scatter(oval(0, -2, 15, 9), 5)) b.dot(...at, 0.8, CRAB(0.95));
  for (const groove of ['-8 -7,-4 1,-6 8', '8 -7,4 1,6 8', '-4 1,0 2,4 1']) b.cut(groove, 1.2, CRAB(0.15));
}

/** The oars lie on a folded sack on the left shoulder, and the left hand grips them. */
function bearer(b: Brush, { person, x, stride, ...manner }: Bearer) {
  const ground = roadAt(x) + 2;
  const size = (ground - oarsAt(x + 20)) / SHOULDER_LEVEL / person.build.height;
  const grasp = x + size * person.build.height * 0.18;
  figure(b, person, {
    at: [x, ground],
    size,
    pose: 'walk',
    facing: 62,
    above: 2,
    carry: false,
    wind: 0.2,
    shadow: false,
    adjust: { ...STRIDES[stride], hips: [0, 48.5, 0], lean: 5, twist: -30, sway: 0, head: { turn: 20, tilt: -8 } },
    leftHand: { to: [grasp, oarsAt(grasp) - 6], grip: 'grip', palm: 'back', elbow: [0.3, -1, 0], nearer: 4 },
    rightHand: { at: [-14, 45, SWINGS[stride]] },
    behind({ leftShoulder: [shoulder] }) {
      b.paint(move('-14 -3!,0 -1,12 -3!,15 13!,2 10,-14 9!', shoulder, oarsAt(shoulder)), PEAT(0.9), {
        vary: 0.3,
      });
    },
    ...manner,
  });
}

/** Two long oars, blades outwards, with trestles that hold the pipe clear of the bearers' heads. */
function litter(b: Brush) {
  const onOars = (x: number, lift: number): Point => [x, oarsAt(x) - lift];
  const timber = (tone: number) => SAND(0.12 + tone * 0.7);
  oar(b, onOars(596, 14), onOars(84, 14), 9, '#d89850');
  for (const x of TRESTLES)
    for (const side of [-1, 1])
      b.solid(ribbon(segment(...onOars(x + side * 14, 2), x - side * 14, undersideAt(x) - 12), 8), timber);
  oar(b, onOars(140, 5), onOars(644, 5), 9, '#f0bc68');
  for (const x of TRESTLES)
    for (const turn of [-15, -11, 11, 15])
      rope(b, segment(...onOars(x + turn, 20), ...onOars(x + turn + 2, -1)), 3.4, CORD);
}

function lashings(b: Brush) {
  for (const x of TRESTLES) {
    const turn = move(curve('2 10,-3 0,-13 -16,-15 -34,-6 -55'), x, undersideAt(x));
    b.shadow(ribbon(move(turn, -2, 0), 5), 0.4);
    rope(b, turn, 3.6, CORD);
  }
}

function procession(b: Brush) {
  b.seeded('procession', () => {
    litter(b);
    const place = bottomF(b, PIPE, 1.1);
    lashings(b);
    const [rimX, rimY] = [PIPE.head[0], undersideAt(PIPE.head[0]) - 6];
    times(7, (i) =>
      b.flick(
        rimX - 4 + i * 1.5,
        rimY,
        1.5 + b.jitter(0.15),
        b.random(22, 48),
        4,
        CRAB(b.random(0.4, 0.8)),
        b.jitter(0.4),
      ),
    );
    for (const walker of BEARERS) bearer(b, walker);
    const [mouthX, mouthY] = place(0, 31).at;
    b.at(mouthX + 3, mouthY + 24, 0.72, 2.95, () => crab(b));
    figure(
      b,
      { ...inWinter(VARIANTS.mossieInSpectacles, '#28907c'), boots: { kind: 'sea' } },
      {
        at: [56, roadAt(56) + 4],
        size: sizeAt(56),
        pose: 'hold-up',
        facing: 60,
        above: 2,
        head: { nod: -16 },
        adjust: { ...STRIDES.short, lean: -2 },
        leftHand: [108, 490],
        holds: BELONGINGS.pail,
        expression: 'smile',
        carry: false,
        wind: 0.3,
        shadow: false,
      },
    );
    figure(b, CAST.umphray, {
      at: [692, roadAt(692) - 2],
      size: sizeAt(692),
      pose: 'walk',
      facing: 74,
      above: 2,
      head: { nod: -10, turn: 4 },
      leftHand: { to: [746, 424], grip: 'point' },
      expression: 'smile',
      wind: 0.2,
      shadow: false,
    });
  });
}

/** A long-tailed duck afloat on 0, 0, swimming to the right. */
function longTailedDuck(b: Brush, x: number, y: number, scale: number, drake: boolean) {
  b.at(x, y, scale, 0, () => {
    ripples(b, -4, 2, 66, { tilt: 0.2, colour: CHANNEL(0.9) });
    b.carve(oval(4, 12, 42, 16), {
      gap: 2.6,
      length: 20,
      width: 0.6,
      colour: (u) => (u > 16 ? CHANNEL(0) : DOWN(0.55)),
    });
    if (drake)
      for (const lift of [0, 7])
        b.fill(
          ribbon(
            [
              [-36, -12],
              [-62, -19 - lift * 0.4],
              [-92, -38 - lift],
            ],
            (t) => 4.4 * (1 - t) + 0.4,
          ),
          PEAT(0.1),
        );
    const body = shape('-50 -16!,-26 -20,0 -25,22 -23,37 -16,40 -5,33 3!,0 5,-30 2!');
    b.solid(body, DOWN);
    b.clip(body, () =>
      b.solid(
        '12 -30,46 -22,46 8,18 8,15 -6,0 -12,-44 -12,-40 -28',
        (tone: number) => PEAT(tone * 0.7 + (drake ? 0 : 0.35)),
        { edge: 0 },
      ),
    );
    times(7, (_, t) =>
      b.flick(
        14 - t * 16,
        -23 + sin(t * 9) * 2,
        PI - 0.02,
        34,
        3.8,
        drake ? DOWN(0.9 - (t % 0.3)) : PEAT(1 - (t % 0.4)),
        -0.26,
      ),
    );
    const head = shape('16 -20,19 -30,17 -41,24 -50,35 -50,41 -42,41 -35,34 -30,35 -20,26 -17');
    b.solid(head, (tone: number) => DOWN(tone + 0.15));
    b.fill(oval(34, -41, 6, 4.6), '#d8bca4');
    b.fill(b.blob(25, -33, 6, 7, 0.1), PEAT(drake ? 0.3 : 0.6));
    if (!drake) b.cut('18 -42,27 -49,39 -45', 5, PEAT(0.4));
    b.flat('40 -42!,47 -38,53 -36,52 -33.5,40 -34!', '#303850');
    if (drake) b.fill(poly('44.5 -39,49.5 -37,49.5 -34,44.5 -34'), '#fc8ca0');
    b.dot(34, -42, 1.8);
    b.dot(34.5, -42.6, 0.55, '#ffffff');
    b.cut('-38 2,0 6,30 4,48 -1', 2.6, CHANNEL(1));
  });
}

/** A bar of dry sand, ribbed by the ebb. */
function sandBar(b: Brush, outline: string) {
  const bar = rough(shape(outline), 3, 22);
  const ribs: Field = (x, y) => sin((2600 / (y - 440 + x * 0.06 + 5 * noise(x, y, 34, 40))) * 9);
  b.fill(move(bar, 0, 2.5), '#fffcec', 0.8);
  b.paint(bar, (x, y) => SAND(0.62 + 0.1 * ribs(x, y) + 0.2 * noise(x, y, 90, 12)), { edge: 0, drift: 1, flow: -0.05 });
}

/** One of the Wade's white posts, over its reflection. */
function post(b: Brush, x: number, y: number) {
  b.at(x, y, (y - HORIZON) / 150, 0, () => {
    b.carve(rect(-8, 0, 16, 84), {
      gap: 2.4,
      length: 20,
      width: 0.9,
      colour: (_, down) => (down > 64 ? RAVEN(0.3) : DOWN(0.7)),
      loose: true,
    });
    b.solid(poly('-8 -92,8 -92,9 0,-9 0'), DOWN, { flow: PI / 2 });
    b.solid(poly('-9 -92,0 -98,9 -92,9 -74,-9 -74'), RAVEN(0.2));
    for (const angle of [0.2, 2.9]) wrack(b, 0, -2, 30, angle, WRACK);
  });
}

export default scene(
  { colour: '#fff0b8', shade: '#383c84', ink: '#181634', from: -0.45 },
  {
    sky: (b) => sky(b, rect(-8, -8, 784, HORIZON + 12), CLEAR_SKY, { wind: -0.12 }),
    thunderhead(b) {
      cloudBank(b, '560 90,680 70,820 30', 22, ramp('#78b8d0 #e0ecdc #fff4d0'));
      heapedCloud(
        b,
        [
          [760, 330, 50],
          [690, 350, 40],
        ],
        HAIL_CLOUD,
        { tone: 0.2, density: (_, y) => step(385, 345, y) },
      );
      heapedCloud(
        b,
        [
          [400, 40, 110],
          [210, 10, 130],
          [520, 150, 88],
          [20, 50, 130],
          [350, 170, 110],
          [622, 232, 58],
          [150, 190, 120],
          [490, 262, 72],
          [-10, 240, 100],
          [310, 290, 80],
        ],
        HAIL_CLOUD,
        {
          tone: (x, y) => lerp(-0.24, 0.1, step(20, 440, x)) - 0.34 * step(190, 330, y),
          density: (_, y) => step(350, 300, y),
        },
      );
    },
    hailCurtain(b) {
      const fall = rect(-8, 240, 784, HORIZON - 236);
      const streaks: Field = (x, y) => noise(x - y * 0.3, y, 34, 600) + 0.4 * noise(x - y * 0.3, y, 9, 400);
      const thickness: Field = (x, y) => step(680, 520, x - (y - 300) * 0.3 + 50 * streaks(x, y)) * step(250, 305, y);
      const tone: Field = (x, y) => 0.13 + 0.16 * step(400, 700, x) + (0.22 + 0.17 * streaks(x, y)) * step(290, 390, y);
      b.wash(fall, (x, y) => fade(HAIL_CLOUD(tone(x, y)), thickness(x, y)));
      b.carve(fall, {
        flow: 1.28,
        gap: 5,
        length: 70,
        colour: (x, y) => HAIL_CLOUD(tone(x, y) + 0.2),
        width: (x, y) => thickness(x, y) * 0.35 * step(300, 380, y),
      });
      const scud = ramp('#8888b8 #444c8c #1c2458');
      cloudBank(b, '-80 262,120 278,380 290', 34, scud);
      cloudBank(b, '260 284,500 280,700 262', 26, scud);
    },
    land(b) {
      const ward = '560 502!,620 484,680 462,730 444,780 440!,780 502!';
      b.paint(ward, (x, y) => mix('#a080b8', '#c8c450', step(462, 496, y + 12 * noise(x, y, 40, 8))), {
        flow: -0.3,
        edge: 0,
      });
      const head = rough(shape('-10 424!,24 430,48 444!,56 474,84 503!,-10 503!'), 3, 12);
      b.haze(HAIL_CLOUD(0.35), 0.3, () => {
        crag(b, head, ROCKS.sandstone, { block: [10, 22] });
        b.cut('-40 422,20 429,50 445', 8, '#78a850');
      });
    },
    wetSand(b) {
      const above = b.snapshot();
      const mirrored = (x: number, y: number) => {
        const image = above(
          clamp(x + 8 * noise(x, y, 60, 5), 1, 766),
          clamp(HORIZON - 2 - (y - HORIZON) * 1.15, 1, HORIZON),
        );
        const silver = mix('#a8c4e4', '#fff0c0', step(150, 640, x));
        return mix(image, silver, 0.3 + 0.3 * step(-0.1, 0.35, noise(x, y, 170, 13)));
      };
      b.paint(rect(-8, HORIZON, 784, 470), mirrored, { edge: 0, length: 40, vary: 0.06 });
      b.paint(poly('-8 500,660 500,520 509,200 515,-8 513'), (x, y) => CHANNEL(0.56 + 0.2 * noise(x, y, 40, 3)), {
        edge: 0,
      });
      for (const x of [10, 170, 330, 470]) b.cut(segment(x, 514 - x / 100, x + 130, 513 - x / 70), 2.6, CHANNEL(1));
      sandBar(b, '-30 528,120 522,380 530,150 544,-30 548');
      sandBar(b, '360 556,560 530,800 520,800 572,600 568');
    },
    reflection(b) {
      b.clip(
        poly([
          [-8, roadAt(-8)],
          [776, roadAt(776)],
          [776, 968],
          [-8, 968],
        ]),
        () =>
          b.skewed([0, roadAt(0) * 1.7 + 20], [1, SLOPE * 1.7], [0, -0.7], () =>
            b.haze('#5868a8', 0.16, () => procession(b)),
          ),
      );
      const still = b.snapshot();
      const flats = rect(-8, 620, 784, 348);
      b.wash(flats, (x, y) => still(clamp(x + (1 + (y - 620) / 80) * noise(x, y, 70, 5), 1, 766), min(y, 958)), 0.5);
      b.carve(flats, {
        gap: 7,
        length: 60,
        colour: '#f8f4e8',
        alpha: 0.5,
        width: (x, y) => 0.3 * noise(x, y, 120, 16),
      });
    },
    causeway(b) {
      b.fill(
        [
          [-8, roadAt(-8) - 17],
          [776, roadAt(776) - 21],
          [776, roadAt(776) + 33],
          [-8, roadAt(-8) + 27],
        ],
        SETTS(0.08),
      );
      times(7, (row) => {
        const isKerb = row === 6;
        for (let x = -30 + b.random(12), width = 0; x < 790; x += width) {
          const unit = sizeAt(x) / 240;
          width = unit * (isKerb ? b.random(24, 44) : b.random(13, 23));
          const [y, depth] = [roadAt(x) + (row * 5 - 18) * unit, (isKerb ? b.random(11, 15) : 5) * unit];
          const tone = (isKerb ? 0.34 : 0.58) + b.jitter(0.16) + x / 6000;
          const sett = grow(rough(rect(x, y, width, depth), 1.2, 7), 0.94);
          b.paint(sett, b.chance(0.16) ? mix(SETTS(tone), DOWN(0.3), 0.5) : SETTS(tone), { edge: 0.4 });
          b.flick(x + 2, y + 1.2, SLOPE, width - 3, isKerb ? 2.6 : 1.3, SETTS(tone + 0.32));
        }
      });
      for (const x of [...BEARERS.map((walker) => walker.x), 56, 692])
        b.shadow(oval(x - 24, roadAt(x) - 2, 58, 7), 0.4);
      for (const x of [14, 34, 160, 178, 322, 346, 530, 556, 750])
        wrack(b, x, roadAt(x) + 17, b.random(26, 40), b.pick([0.5, 2.6]), WRACK);
    },
    procession(b) {
      gilded(b, rect(0, 260, 768, 410), { rim: '#fff0b0' }, () => procession(b));
      b.detail('crab-in-pipe', rect(52, 312, 108, 108));
    },
    posts(b) {
      for (const x of [8, 604]) post(b, x, roadAt(x) + 34);
    },
    channel(b) {
      sandBar(b, '-40 868,110 872,300 892,480 912,640 912,800 884,800 990,-40 990');
      const water = rough(shape('-30 882,120 886,300 902,440 918,540 944,560 990,-30 990'), 4, 30);
      const depth = fromEdge(water);
      b.paint(
        water,
        (x, y) => CHANNEL(0.8 - step(0, 40, -depth(x, y)) * 0.2 - (y - 880) / 260 + 0.18 * noise(x, y, 60, 7)),
        { edge: 0, length: 34 },
      );
      b.key(water, 2.6, CHANNEL(1));
    },
    ducks(b) {
      longTailedDuck(b, 212, 918, 0.72, false);
      longTailedDuck(b, 112, 936, 1, true);
      longTailedDuck(b, 372, 944, -0.86, true);
    },
    nearRocks(b) {
      boulder(b, 738, 972, 150, 74, { tones: ROCKS.sandstone });
      for (const [x, y, angle] of [
        [770, 912, 2.8],
        [720, 930, 2.5],
      ] as const)
        wrack(b, x, y, 80, angle, WRACK);
      shell(b, 'scallop', 606, 942, 10);
      shell(b, 'mussel', 574, 930, 8);
    },
    ravens(b) {
      b.at(296, 128, 0.8, 0.5, () => raven(b, { whiteFeather: true, croaking: true }));
      b.at(500, 160, 0.72, PI + 0.45, () => raven(b));
    },
    gulls(b) {
      flyingBird(b, 'gull', 62, 250, 46, { pose: 'glide', rotation: 0.3 });
      flyingBird(b, 'gull', 160, 222, 30, { pose: 'up' });
      flyingBird(b, 'gull', 716, 150, 40, { pose: 'soar', rotation: -0.3 });
    },
    hail(b) {
      const faces = near(330, 380, 330, 80);
      for (const [x, y] of b.scatter(rect(0, 130, 768, 750), 23)) {
        if (!b.chance(step(640, 100, x - y * 0.2) * step(100, 300, y)) || faces(x, y) > 0.3) continue;
        const radius = 0.9 + 1.7 * b.random() ** 2;
        b.flick(x, y, -1.86, radius * 9, radius * 0.7, '#f4f8ff', 0, 0.4);
        b.dot(x, y, radius, DOWN(1));
        if (y > roadAt(x) + 36 && radius > 1.5) b.key(oval(x, y + 2, radius * 4, radius), 0.7, DOWN(1));
      }
      times(170, () => {
        const x = 700 * b.random() ** 1.5;
        b.dot(x, roadAt(x) + b.random(5, 15), b.random(0.8, 1.7), DOWN(b.random(0.5, 1)));
      });
    },
  },
);
