import { GLOVED_MAJOR } from '../cast/gloved-major';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { sundries } from '../cast/sundries';
import { banded, checks } from '../figure/cloths';
import { dye } from '../figure/model';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, exp, floor, fract, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { arc, curve, oval, plane, points, rect, segment, shape, type Point } from '../medium/shapes';
import { grained } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import {
  bodyShadow,
  coursed,
  enter,
  hoopedCask,
  sunInTheAir,
  transfer,
  type Player,
  type Transfer,
} from '../modelling/dressing';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus } from '../motifs/clouds';
import { lantern } from '../motifs/lamps';
import { stonework } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { wood } from '../motifs/wood';
import { crest } from '../places/indoors/station-things';
import { view, type Spot } from '../places/view';

const COPPER = ramp('#300c24 #7c2420 #c85024 #f48c44 #fcc888 #fff8e0');
const KID = ramp('#8c88c0 #dcd8e4 #fffcf0 #fffff8');
const SANDSTONE = ramp('#381c40 #7c3848 #b86050 #e09868 #f8d098');
const FLAGS = ramp('#382848 #58608c #8890a8 #e0b484 #f8d8a0 #fff0c0');
const DUSTER = ramp('#884418 #d88c10 #fcc818 #ffe860 #fff8b0');
const [TIMBER, COBALT, TAR, TEAL] = ['#c07c3c', '#2468e0', '#181830', '#24a090'];

/** In feet from the viewer, who is on the loft stair. The door is in the north gable. */
const [EAST_WALL, GABLE, EAVES] = [14, 25.3, 11.6];
const DOOR = { left: 3.9, right: 8.7, head: 8 };
const CASKS_TO_A_RANK = 8;
const STORE = view({ eye: [0, 0, 8.4], target: [5.3, 8.5, 8.4], at: [400, 264], scale: 80 });
const FLOOR = stance([0, 0, 0]);
const SUN: Spot = [-1, 0.5, 0.72];

/** The sun comes in by two windows in the west wall, which is out of the picture. */
function windowLight([x, y, z]: Spot): number {
  const [north, up] = [y + SUN[1] * x, z + SUN[2] * x];
  const pane = (middle: number, half: number, sill: number, head: number) =>
    step(half + 0.1, half - 0.1, abs(north - middle)) *
    step(sill - 0.1, sill + 0.1, up) *
    step(head + 0.1, head - 0.1, up);
  const bars = step(0.02, 0.05, abs(fract(north / 2.3) - 0.5));
  return max(pane(12.4, 5, 0.9, 10), pane(18.9, 6.7, 11.2, 20.2), pane(25, 3.6, 2.6, 9)) * lerp(0.3, 1, bars);
}

const heart = near(380, 560, 520, 520);
const set = new Diorama(STORE, {
  sun: SUN,
  skylight: '#7478b8',
  bounce: '#b8786c',
  sunlight: '#f0b850',
  focus: [8, 14, 4],
  reach: 16,
  opening: windowLight,
  air: (colour, { x, y }) => mix(colour, '#20184c', 0.4 * step(0.7, 0.1, heart(x, y))),
});

const LEATHER = '#582818';
const GLOVE: Point = [212, 590];
const MAJOR: Player = {
  person: {
    ...GLOVED_MAJOR,
    shawl: { cloth: banded(CAST.knapp.shawl.cloth, [0, 1.6, LEATHER]), capeTo: 66 },
    coat: { cloth: checks('#b02428', '#701828', 4, '#f8c860'), cut: 'waistcoat', buttons: '#ffd860' },
    scarf: { cloth: '#1c6848' },
    legs: { kind: 'trousers', cloth: '#e4cc9c', stockings: '#386848' },
    boots: { kind: 'sea', colour: LEATHER },
  },
  spot: STORE.ground(322, 812),
  pose: 'stand',
  carry: 'left',
  facing: -40,
  adjust: { lean: 7, leftFoot: { at: [9, 0, -7], splay: 34 }, rightFoot: { at: [-8, 0, 11], splay: 20 } },
  above: 6,
  head: { nod: -8, turn: -14 },
  expression: 'stern',
  rightHand: { to: GLOVE, grip: 'grip', elbow: [0.3, -1, 0] },
  leftHand: { at: [18, 52, 6], grip: 'grip', elbow: [1, 0, -0.5] },
};
const LOWRIE: Player = {
  person: CAST.lowrie,
  spot: STORE.ground(72, 846),
  pose: 'hands-behind',
  facing: 62,
  above: 8,
  size: 350,
  head: { nod: 12 },
  expression: 'worried',
  adjust: {
    lean: -9,
    leftHand: { at: [11.5, 43, 0], grip: 'flat' },
    rightHand: { at: [-11.5, 43, 0], grip: 'flat' },
    leftFoot: { at: [3, 0, 0], splay: 25 },
    rightFoot: { at: [-3, 0, 0], splay: 25 },
  },
};
const JESS: Player = {
  person: CAST.jess,
  spot: [7.6, GABLE - 1.2, 0],
  pose: 'think',
  facing: 35,
  expression: 'worried',
};

/** Polished metal, which mirrors the windows on one flank and the casks on the other. */
const polished =
  (tones: Ramp) =>
  ({ normal, spot }: Touch): Colour => {
    const dents = 0.045 * noise((spot[0] - spot[1]) * 9, spot[2] * 12);
    const round = STORE.direction(normal)[0] / (hypot(normal[0], normal[1]) + 0.05) + dents;
    const band = (middle: number, width: number) => exp(-(((round - middle) / width) ** 4));
    const metal = tones(
      0.54 + 0.4 * band(-0.6, 0.14) + 0.18 * band(-0.25, 0.06) - 0.26 * band(0.14, 0.18) + 0.14 * normal[2],
    );
    return mix(metal, '#78a8ff', 0.55 * band(0.66, 0.1));
  };
const SHINING = { gloss: 0.8 };

/** A haystack measure one unit high. */
function measure(at: Stance) {
  const copper = polished(COPPER);
  set.turned(
    at,
    '0.36 0,0.35 0.05!,0.37 0.18,0.37 0.32!,0.31 0.48,0.19 0.66,0.14 0.76!,0.16 0.86,0.23 1',
    (touch) => (touch.front ? copper(touch) : COPPER(touch.w * 3 - 2.5)),
    SHINING,
  );
  for (const [radius, z] of points('0.36 0.02,0.37 0.32,0.145 0.76,0.23 1'))
    set.tube((t) => at(radius * cos(t * TAU), radius * sin(t * TAU), z), 0.035, METALS.brass(0.8), {
      ...SHINING,
      edge: 0.5,
    });
  set.tube(
    (t) => at(lerp(0.16, 0.35, t) + 0.27 * sin(t * PI), 0, lerp(0.85, 0.36, t) + 0.14 * sin(t * PI)),
    0.065,
    copper,
    SHINING,
  );
}

function funnel(at: Stance, tones: Ramp) {
  set.turned(at, '0.42 0,0.42 0.1!,0.24 0.34,0.08 0.56!,0.04 1', polished(tones), SHINING);
}

function oilCan(at: Stance) {
  const brass = polished(METALS.brass);
  set.turned(at, '0.32 0,0.3 0.06!,0.25 0.66!,0.1 0.8,0.08 0.92!,0 0.94', brass, SHINING);
  set.tube([at(0.24, 0, 0.16), at(0.66, 0, 0.95)], (t) => lerp(0.12, 0.05, t), brass, SHINING);
  set.tube((t) => at(-0.26 - 0.24 * sin(t * PI), 0, 0.4 + 0.22 * cos(t * PI)), 0.06, brass);
}

/** A roll of flat wick with a blue thread. */
function wickRoll(at: Stance) {
  set.turned(at, '0.5 0,0.5 0.2,0.5 0.4', ({ w }) => (abs(w - 0.5) < 0.08 ? COBALT : '#fff4d8'));
  set.turned(at, '0.5 0.4,0.25 0.4,0 0.4', ({ u, w }) => mix('#fff4d8', '#7868a0', step(0.6, 0.9, fract(w * 5 + u))));
}

function caskHead(b: Brush, bung: 'tarred' | 'new'): Transfer {
  return transfer(b, [120, 120], (head) => {
    times(5, (i) =>
      wood(head, rect(i * 24, -2, 24, 124), head.lit(COBALT, head.jitter(0.12)), { angle: PI / 2, knots: 0 }),
    );
    crest(head, 60, 45, 68);
    if (bung === 'tarred') head.fill(head.blob(60, 99, 15, 16), TAR);
  });
}

/** A cask on its side, with the middle of its head at `spot` and facing west. */
function rackedCask(spot: Spot, head: Transfer, bung: Colour) {
  const at: Stance = (x, y, z) => plus(spot, [1 - z, -x, y], 2.75);
  hoopedCask(set, at, COBALT, TAR, head);
  set.tube([at(0, -0.19, 0.97), at(0, -0.19, 1.02)], 0.44, bung, { gloss: 0.2 });
  for (const side of [-1, 1])
    set.box(stance(plus(spot, [0.3, side * 0.72, -1.05])), [0, -0.14, 0], [0.4, 0.14, 0.3], grained(TIMBER));
}

const frontPlace = (file: number): Spot => [9.4, 8 + file * 2.25, 1.55];
const rearPlace = (file: number): Spot => [10.7, 8.2 + file * 2.25, 5];
/** The very back of the store: the rear rank, at the end furthest from the door. */
const NEW_BUNGS = [0, 1];

/** Timber that runs north, along the ranks. */
function rail(x: number, z: number, [width, height]: Point, colour: Colour) {
  set.box((run, across, up) => [x + across, run, z + up], [4, 0, -height], [GABLE, width, 0], grained(colour, z));
}

function dusterLine(b: Brush, from: Spot, to: Spot, count: number) {
  const line = (t: number) => plus(towards(from, to, t), [0, 0, -0.8 * sin(t * PI)]);
  set.tube(line, 0.04, '#f0d8a8', { edge: 0.4 });
  times(count, (i) => {
    const [phase, drop, sag] = [b.random(TAU), b.random(1, 1.25), b.random(0.04, 0.14)];
    const gathered = (i * 3 + count) % 7 === 0 ? 0.9 : b.random(0.25);
    const top = (across: number) => line((i + 0.02 + across * 0.96) / count);
    const fold = (down: number, across: number) => sin(across * 10 + phase + down * 2) * (0.3 + down);
    const hanging = (down: number, across: number) =>
      plus(top(lerp(across, 0.5, lerp(gathered, 0.2, down))), [
        0.3 * down * down * (0.6 + sin(phase)),
        0.11 * fold(down, across),
        -down * drop - (sag + gathered * down * 0.4) * sin(across * PI),
      ]);
    const hemmed = ({ u, w, x }: Touch) => {
      const hem = step(0.022, 0.012, abs(max(abs(u - 0.5), abs(w - 0.5)) - 0.43)) * step(-0.5, 0, sin((u + w) * 70));
      return mix(DUSTER(0.76 - x / 2200 - u * 0.14 + 0.22 * fold(u, w + 0.12) + 0.1 * sin(phase)), '#d03020', hem);
    };
    set.surface(hanging, [10, 20], hemmed, { kind: 'window' });
    for (const corner of [0.04 + gathered / 2, 0.96 - gathered / 2])
      set.tube([plus(top(corner), [0, -0.06, 0.12]), plus(top(corner), [0, -0.06, -0.16])], 0.07, '#f8e0b0');
  });
}

/** A close-fitting kid glove with the forefinger up, and dust on its tip. */
function glove(b: Brush) {
  const hand = shape(
    '-3 21!,-6 13,-12 6,-14 -3,-12 -10,-7 -12,-3 -14,1 -13!,0 -25,0 -36,3 -40,6 -36,7.5 -24,9 -11,12 -2,11 9,11 17!',
  );
  b.solid(hand, (tone: number) => KID(0.2 + tone * 0.8), { vary: 0.03, edge: 0.7 });
  b.wash(hand, (x, y) => fade('#302428', 0.95 * step(-22, -35, y + x * 0.9 + 4 * noise(x, y, 2))), 0.5);
  for (const seam of [
    '1 -13,-1 -7,0 -2',
    '-5 -12,-6 -6,-4 0',
    '-10 -9,-10 -3,-8 3',
    '9 -4,3 -4,-2 -1,0 2,5 3,5 9',
    '-3 16,10 13',
  ])
    b.line(curve(seam), 0.8, KID(0));
  b.dot(5, 17, 1.3, METALS.brass(0.5));
}

/** A rag of cobweb trailing from 0, 0, with its owner. */
function cobweb(b: Brush) {
  for (const thread of ['0 0,-7 5,-10 18', '0 1,-2 10,-10 18', '-6 4,-2 9,-8 10', '-10 18,-10 38'])
    b.line(thread, 0.6, KID(0.7));
  for (const side of [-1, 1])
    times(4, (i) => b.flick(-10, 40, PI / 2 + side * (0.6 + i * 0.6), 8, 1, TAR, -side * 0.6));
  b.dot(-10, 39, 3, TAR);
  b.dot(-10, 43, 1.8, TAR);
}

/** The wicks, laid out on a blanket to be counted. */
function kitInspection(at: Stance) {
  const plaid = checks('#d03428', '#20485c', 0.8, '#fff0c8');
  set.surface(
    (u, w) => at(u * 2.7 - 1.35, w * 4.4 - 2.2, 0.05 + 0.02 * sin(u * 9 + w * 14)),
    [12, 16],
    ({ u, w }) => dye(plaid, u * 2.7, w * 4.4),
  );
  for (const [x, y] of points('-0.8 1.5,0 1.5,0.8 1.5,-0.8 0.5,0 0.5')) wickRoll(stance(at(x, y, 0.07), x * 90, 0.58));
  funnel(stance(at(0.85, 0.4, 0.07), 0, 0.85), METALS.brass);
  times(6, (i) =>
    set.surface(
      (u, w) => at(i * 0.38 - 1.08 + w * 0.24, -1.9 + u * (1.7 - i * 0.16), 0.11),
      [2, 1],
      ({ w }) => (abs(w - 0.5) < 0.12 ? COBALT : '#fff4d8'),
    ),
  );
}

function mouse(b: Brush) {
  const fur = ramp('#40283c #8c6458 #d0a880 #fcecd0');
  b.shadow(oval(18, 2, 26, 5), 0.5);
  b.cut('-8 -4,-26 2,-42 -6,-38 -22', 3.4, '#e89890');
  b.coat('-13 -2,-14 -20,-6 -38,6 -38,12 -20,11 -2', (x, _, tone) => fur(0.5 + tone * 0.35 + 0.4 * step(0, 8, x)), {
    flow: PI / 2,
    length: 6,
  });
  b.solid('-9 -42,-4 -52,8 -53,21 -50!,10 -39,0 -35', fur);
  b.flat(oval(-6, -55, 7, 8), fur(0.5));
  b.dot(-5.5, -55, 4.6, '#f4a8a0');
  b.dot(8, -48, 1.9);
  b.dot(21, -50, 2, '#e06878');
  for (const angle of [0.3, 0.8, -0.7]) b.flick(16, -48, angle, 15, 0.7, '#fff8e0');
  b.cut('0 -32,-1 -22,0 -12', 4.5, fur(0.25));
  for (const x of [0, 10]) b.flat(oval(x, 0, 6, 2.2), '#f4a8a0');
}

export default scene(
  { colour: '#ffe8a8', shade: '#382c78', ink: '#14122c', from: -2.6 },
  {
    yard(b) {
      sky(b, rect(-8, 200, 260, 140), ramp('#48a8e8 #88d8f0 #fffce0'));
      calm(b, rect(-8, 330, 260, 60), ramp('#1890c0 #58d0d0 #f0ffe8'));
      turf(b, rect(-8, 388, 260, 190), ramp('#58a040 #b8dc58 #fff8a8'));
      stonework(b, plane('-8 378,252 374,252 394,-8 400'), 11, 2, KID);
      cumulus(b, 90, 326, 90, 34, KID);
      boat(b, 186, 346, 24, { sail: '#d85828' });
      flyingBird(b, 'gull', 150, 302, 40, { pose: 'glide' });
      b.shadow(oval(110, 431, 62, 7), 0.3);
      presently(b, { at: [134, 432], size: 84, facing: 50, cart: true });
    },
    walls() {
      const stone = ({ spot: [x, y, z] }: Touch) => coursed(x - y, z, [1.5, 0.75], SANDSTONE);
      set.surface(
        (u, w) => [lerp(-1, EAST_WALL, u), lerp(4, GABLE + 0.6, w), 0],
        [8, 8],
        ({ spot: [x, y] }) => coursed(x, y, [1.5, 1], FLAGS),
      );
      set.panel([EAST_WALL, 3, 0], [EAST_WALL, GABLE, 0], [EAST_WALL, 3, EAVES], stone);
      for (const [left, right, foot] of [
        [0, DOOR.left, 0],
        [DOOR.left, DOOR.right, DOOR.head],
        [DOOR.right, EAST_WALL, 0],
      ] as const)
        set.panel([left, GABLE, foot], [right, GABLE, foot], [left, GABLE, 18], stone, { edge: 0 });
      for (const x of [DOOR.left - 0.35, DOOR.right])
        set.box(FLOOR, [x, GABLE - 0.2, 0], [x + 0.35, GABLE + 0.5, DOOR.head], '#f04030');
      set.box(
        FLOOR,
        [DOOR.left - 0.7, GABLE - 0.25, DOOR.head],
        [DOOR.right + 0.7, GABLE, DOOR.head + 0.55],
        '#f04030',
      );
      times(5, (i) =>
        set.box(
          stance([DOOR.left - 0.35, GABLE - 0.3, 0], 200),
          [i * 0.6, 0, 0.1],
          [i * 0.6 + 0.57, 0.15, DOOR.head],
          '#f04030',
        ),
      );
    },
    roof() {
      for (const side of [-1, 1]) {
        const slope: Stance = (up, y, z) => [7 + side * (7 - up), y, EAVES + up * 0.75 + z];
        const sarking = ({ u, w }: Touch) =>
          mix(grained('#6c3840', floor(w * 9))({ u, w: fract(w * 9) }), TAR, 0.15 + 0.6 * step(0.85, 1, fract(w * 9)));
        set.panel(slope(0, 6, 0), slope(0, GABLE, 0), slope(7, 6, 0), sarking, { kind: 'window' });
        if (side > 0)
          times(9, (i) => set.box(slope, [0, 6 + i * 2.35, -0.55], [7, 6.35 + i * 2.35, 0], grained(TIMBER, i)));
      }
      rail(EAST_WALL - 0.4, EAVES, [0.4, 0.5], TIMBER);
      set.box(FLOOR, [0, 22, EAVES], [EAST_WALL, 22.5, EAVES + 0.6], grained(TIMBER));
      set.tube(
        (t) => [6.3 + 0.9 * cos(t * TAU), GABLE - 0.25, 10 + 0.9 * sin(t * TAU)],
        0.5,
        ({ u }) => (fract(u * 4) < 0.4 ? '#f04030' : '#fff8e8'),
      );
    },
    ranks(b) {
      const [tarred, renewed] = [caskHead(b, 'tarred'), caskHead(b, 'new')];
      rail(9.6, 0.5, [0.5, 0.5], TIMBER);
      rail(10.85, 3.95, [3, 0.45], TIMBER);
      times(CASKS_TO_A_RANK, (file) => {
        const isNew = NEW_BUNGS.includes(file);
        rackedCask(frontPlace(file), tarred, TAR);
        rackedCask(rearPlace(file), isNew ? renewed : tarred, isNew ? '#fff8e4' : TAR);
        set.box(stance([11, 9 + file * 2.25, 0]), [0, 0, 0], [0.3, 0.3, 3.5], TIMBER);
      });
    },
    shelves(b) {
      const boards = ({ spot }: Touch) =>
        mix(TEAL, TAR, 0.2 + 0.12 * noise(floor(spot[1] * 1.4) * 3, 0) + 0.5 * step(0.86, 1, fract(spot[1] * 1.4)));
      set.panel([13.9, 4, 7], [13.9, 4, 10.6], [13.9, GABLE, 7], boards);
      for (const z of [7, 8.9]) rail(12.7, z, [1.2, 0.2], '#e8ac60');
      const onShelf = (y: number, z: number, size: number) => stance([13.1, y, z], 110, size);
      times(5, (i) => oilCan(onShelf(9.6 + i * 1.45, 7, 1.55 - i * 0.07)));
      times(8, (i) =>
        wickRoll((x, y, z) =>
          plus([13.2, 17.4 + (i % 5) * 0.95 + floor(i / 5) * 0.5, 7.45 + floor(i / 5) * 0.76], [-z, -x, y], 0.9),
        ),
      );
      times(8, (i) =>
        set.turned(
          onShelf(9.2 + i * 0.72, 8.9, 1.6),
          '0.13 0,0.13 0.08!,0.18 0.26,0.11 0.5,0.09 0.7,0.09 1',
          polished(ramp('#207888 #78d8d0 #ffffff')),
          SHINING,
        ),
      );
      times(5, (i) => funnel(onShelf(16 + i * 1.6, 8.9, 1.7 - i * 0.1), b.pick([METALS.tin, COPPER, METALS.brass])));
    },
    parade() {
      for (const [x, y, height] of [
        [694, 944, 2.3],
        [562, 926, 1.8],
        [462, 910, 1.4],
        [386, 897, 1.05],
        [330, 887, 0.78],
        [288, 880, 0.56],
      ] as const)
        measure(stance(STORE.ground(x, y), -20, height));
      for (const { spot } of [MAJOR, LOWRIE, JESS]) bodyShadow(set, spot);
    },
    wicks: () => kitInspection(stance(STORE.ground(192, 730), -8)),
    bench() {
      const bench = stance(STORE.ground(30, 950, 2.4), -40);
      times(3, (i) => set.box(bench, [-2, i * 0.55 - 0.9, -0.2], [1.7, i * 0.55 - 0.37, 0], grained(TEAL, i)));
      oilCan(stance(bench(1.05, 0.05, 0), -30, 0.72));
      wickRoll(stance(bench(-0.05, 0.3, 0), 0, 0.5));
      const unrolled = (u: number, w: number) =>
        bench(u * 0.7, 0.36 + 0.1 * sin(u * 6) - u * 0.8 + w * 0.14, 0.03 + 0.03 * sin(u * 14));
      set.surface(unrolled, [30, 1], ({ w }) => (abs(w - 0.5) < 0.1 ? COBALT : '#fff4d8'));
    },
    peats(b) {
      const basket = stance(STORE.ground(128, 562), 0, 0.9);
      const woven = ({ u, w }: Touch) =>
        mix('#f8d080', '#884828', abs(sin(w * 9 * PI + floor(u * 22) * (PI / 2))) ** 4);
      set.turned(basket, '0.6 0,0.85 0.6,0.95 1.3', woven);
      set.tube((t) => basket(0.95 * cos(t * TAU), 0.95 * sin(t * TAU), 1.3), 0.16, '#e8b060');
      times(20, (i) => {
        const spot = basket(b.jitter(0.5), b.jitter(0.5), 1.1 + i * 0.035);
        set.box(stance(spot, b.random(180)), [-0.36, -0.15, 0], [0.36, 0.15, 0.2], b.pick(['#40241c', '#7c4c2c']));
      });
    },
    dippingRod() {
      set.tube(
        [
          [8.5, 11.4, 0],
          [10.8, 11.5, 4.2],
        ],
        0.11,
        ({ u }) => (fract(u * 18) < 0.16 ? TAR : '#fce8b0'),
        { edge: 0.7 },
      );
    },
    dusters(b) {
      dusterLine(b, [0.8, 11.6, 12.1], [10.6, 6.6, 12.9], 9);
      dusterLine(b, [1.4, 20, 12.2], [13.8, 8.8, 11.9], 11);
    },
    store: (b) => set.paint(b),
    gableGear(b) {
      b.haze('#583060', 0.15, () => {
        times(5, (i) =>
          rope(b, arc(288 + b.jitter(3), 252 + i * 2, 11 + i, 26 + i * 2, -PI / 2, PI * 1.5), 3.2, '#e8c080'),
        );
        b.line(segment(44, 176, 44, 196), 1.4);
        lantern(b, 44, 256, 66, { lit: false, metal: METALS.brass });
      });
    },
    jess: (b) => enter(b, set, JESS, { rim: '#fff4c0' }),
    sunbeams(b) {
      const shafts = (spot: Spot) =>
        windowLight(spot) * step(-0.1, 0.5, noise((spot[2] + SUN[2] * spot[0]) * 0.9, 3)) * step(10, 2, spot[0]);
      sunInTheAir(b, set, '#f8a040', (spot) => 0.85 * step(13, 9, spot[2]) * step(0.5, 3, spot[2]) * shafts(spot));
      b.glow(140, 420, 190, '#ffc060', 0.2);
    },
    lowrie: (b) => enter(b, set, LOWRIE, { rim: '#ffe8a0' }),
    major(b) {
      enter(b, set, MAJOR, { rim: '#ffe8a0' });
      b.at(GLOVE[0], GLOVE[1] - 5, 1, -0.8, () => glove(b));
      b.at(GLOVE[0] - 26, GLOVE[1] - 33, 1, 0, () => cobweb(b));
      b.detail('white-glove', rect(158, 532, 90, 90));
    },
    seniorOfficer(b) {
      b.shadow(oval(176, 852, 40, 7), 0.45);
      sundries(b, { at: [160, 852], size: 400, pose: 'sit', facing: 55, above: 14 });
    },
    lastInRank: (b) => b.at(246, 880, 0.6, 0, () => mouse(b)),
    newBungs(b) {
      b.detail(
        'new-bungs',
        NEW_BUNGS.map(rearPlace).flatMap((spot) => oval(...STORE.point(...spot), STORE.scaleAt(spot) * 1.05)),
      );
    },
  },
);
