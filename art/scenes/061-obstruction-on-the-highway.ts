import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import { dot, minus, place, scaled, towards, unit, type Knot, type Vec } from '../figure/space';
import { onTrunk, type Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { fromPath, near, rings, type Field } from '../medium/fields';
import { abs, clamp, exp, hypot, lerp, max, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { arc, curve, loft, move, oval, points, polar, rect, ribbon, rough, shape, type Point } from '../medium/shapes';
import { lump, lumpsIn, posed, sculpture, seenAt, within, type Lump, type Touch } from '../modelling/sculpture';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { streak } from '../motifs/clouds';
import { crate } from '../motifs/gear';
import { boulder } from '../motifs/rock';
import { glitter, reflect, ripples } from '../motifs/sea';
import { shell } from '../motifs/shore-life';
import { fields } from '../motifs/turf';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { tideBoard } from '../places/outdoors/wade';
import { view } from '../places/view';
import { fringedFeather } from '../props/migrant-perched';

const MORNING = ramp('#24549c #4484c0 #88bcd4 #f0dcb0 #ffc068');
const VAPOUR = ramp('#6870a8 #9890b8 #e0b0a0 #ffdca0 #fffae0');
const STEEL = ramp('#10284c #1c4c7c #3880a8 #80b8cc #f0dcc0 #fff0c0');
const SETTS = ramp('#301430 #6c2438 #ac4038 #dc7450 #ffc890');
const WRACK = ramp('#281820 #6c3c14 #b87814 #f0b428 #fff0a0');
const FLANNEL = ramp('#403458 #7c6c98 #bca4ac #ecd0a8 #fff0cc #fffef4');
const DAPPLE = ramp('#10142c #2c3858 #586884 #98a0ac #e0d4c0 #fff8e0');
const HERRING = ramp('#0c2450 #185c88 #48a8b0 #d8f0e8 #fffaf0 #e8c0c8 #8080b0');

const HORIZON = 290;
const EYE_HEIGHT = 3.9;
const ROAD_WIDTH = 4.7;
const SUN: Point = [668, 176];
const SUNWARD = unit([0.5, -0.85, 0.12]);
const SHADOW_FALL: Point = [-0.55, 0.2];
const SEA = rect(-8, HORIZON, 784, 680);
const CROWN_OF_THE_ROAD = curve('300 322,296 334,200 360,132 400,186 456,284 534,356 630,400 790,420 1060');
const PUPS_HEAD = posed([196, 716], 1.04, { facing: 17, above: 3, roll: -24, nearer: 80 });
const MOTHERS_HEAD = posed([506, 440], 0.39, { facing: -52, above: 10, roll: -8, nearer: 30 });

/** Sheet units to a foot, for whatever stands at the level y. */
const footAt = (y: number) => (y - HORIZON) / EYE_HEIGHT;

/** A place on the road, `across` feet to the right of its crown. */
function onRoad(across: number, y: number): Point {
  const next = max(
    1,
    CROWN_OF_THE_ROAD.findIndex(([, level]) => level >= y),
  );
  const [[x0, y0] = [0, 0], [x1, y1] = [0, 1]] = CROWN_OF_THE_ROAD.slice(next - 1);
  return [lerp(x0, x1, (y - y0) / (y1 - y0)) + across * footAt(y), y + across ** 2 * footAt(y) * 0.012];
}

function morningSky(b: Brush) {
  const air = rect(-8, -8, 784, HORIZON + 12);
  const glare = near(...SUN, 200, 130);
  b.paint(air, (x, y) => MORNING(y / 360 + x / 5000 + 0.42 * glare(x, y)), {
    flow: (_, y) => 0.2 * step(HORIZON, 0, y),
    length: 40,
    vary: 0.07,
    edge: 0,
  });
  b.carve(air, { flow: rings(...SUN), gap: 5, length: 30, colour: '#fff8d8', width: (x, y) => 0.6 * glare(x, y) ** 3 });
  for (const [x, y, size] of b.recede(rect(-40, -10, 840, 240), [26, 9], [0.85, 0.36])) {
    const cover = noise(x + 90, y - x * 0.2, 300, 56) + 0.3 * noise(x, y, 60, 30) - 0.75 * glare(x, y);
    if (cover < b.random(-0.12, 0.1)) continue;
    const width = size * clamp(0.6 + cover * 2, 0.4, 1.5);
    times(9, (_, t) =>
      b.flick(
        x - width / 2 + b.jitter(width * 0.3) + t * 4,
        y + (t - 0.5) * width * 0.3,
        0.16 + b.jitter(0.1),
        width * b.random(0.8, 1.4),
        width * lerp(0.26, 0.12, t),
        VAPOUR(0.15 + t * 0.85 + b.jitter(0.08)),
        -0.12,
      ),
    );
  }
  b.glow(...SUN, 110, '#ffa040', 0.8);
  b.dot(...SUN, 27, '#fffef0');
  for (const [x, y, width] of [
    [706, 208, 190],
    [560, 236, 210],
    [730, 258, 150],
    [610, 142, 120],
  ] as const)
    streak(b, x, y, width, 10, '#d09490', '#fff4c8');
}

function water(b: Brush) {
  const ripple: Field = (x, y) => noise(x / (30 + abs(y - HORIZON) * 0.22), 30 * Math.log(30 + abs(y - HORIZON)));
  const sunPath = near(SUN[0], 330, 150, 260);
  const tone: Field = (x, y) =>
    0.72 - 0.4 * step(HORIZON, 560, y) + 0.14 * sunPath(x, y) + 0.19 * ripple(x, y) + 0.08 * noise(x, y, 160, 30);
  b.paint(SEA, (x, y) => STEEL(tone(x, y)), { length: 40, vary: 0.07, edge: 0 });
  b.carve(SEA, {
    gap: 4.4,
    length: 44,
    colour: (x, y) => STEEL(tone(x, y) + 0.25),
    width: (x, y) => 0.6 * ripple(x, y),
  });
  glitter(b, rect(400, HORIZON, 380, 400), SUN[0], { width: 34 });
}

function island(b: Brush) {
  const ward = shape('-8 150!,50 134,130 146,230 190,340 226,450 262,560 292!,-8 300!');
  const heather = ramp('#585090 #8870a0 #c0909c #f0c090');
  b.paint(
    rough(ward, 3, 30),
    (x, y) => heather(0.2 + (y - 130) / 330 + x / 1500 + 0.3 * noise(x - y * 1.4, y, 50, 70)),
    { flow: 0.45, vary: 0.07, edge: 0 },
  );
  b.haze('#f0c8a0', 0.25, () =>
    fields(b, loft('-20 206,150 222,330 262,520 296', '-20 330,150 330,340 324,540 304'), 7, 4),
  );
  b.haze('#e8c0b0', 0.2, () => {
    const from = (at: Point, scale: number) => view({ at, scale, yaw: -32, pitch: 3 });
    chapel(b, from([452, 292], 1.3), { graveyard: false, shadows: 0 });
    (['weaver', 'yules', 'gunns', 'cooper', 'pilot', 'baker', 'sisters'] as const).forEach((of, i) =>
      house(b, from(i < 2 ? [486 + i * 28, 294 + i * 4] : [322 + i * 31, 316 - i * 1.8], 1.15), {
        of,
        smoke: i % 2 === 1,
        shadows: 0,
      }),
    );
    house(b, from([44, 262], 2.3), { of: 'halcrows', smoke: true });
    tideBoard(b, from([28, 328], 5.4));
    times(46, (_, t) =>
      boulder(b, lerp(550, -10, t), lerp(305, 336, step(0, 0.7, t)) + b.jitter(2), b.random(12, 28), b.random(4, 9), {
        tones: b.pick([SETTS, WRACK]),
      }),
    );
  });
}

function paving(b: Brush) {
  const verge = (side: number) => times(90, (_, t) => onRoad((side * ROAD_WIDTH) / 2, lerp(324, 1040, t ** 1.6)));
  const bed = [...verge(-1), ...verge(1).reverse()];
  b.paint(
    rough([...verge(-1.24), ...verge(1.24).reverse()], 4, 14),
    (x, y) => WRACK(0.16 + 0.14 * noise(x, y, 12, 5)),
    { edge: 0, loose: true },
  );
  b.wash(bed, (_, y) => SETTS(lerp(0.6, 0.06, step(330, 600, y))));
  for (let y = 326; y < 990;) {
    const depth = 1 + (y - HORIZON) ** 1.6 * 0.00115;
    for (let left = -ROAD_WIDTH / 2 - b.random(0.12); left < ROAD_WIDTH / 2 - 0.15;) {
      const width = b.random(0.3, 0.5);
      const stone = shape(
        points('.04 .25,.16 .07,.5 .04,.85 .07,.97 .25,.97 .75,.85 .94,.5 .96,.15 .94,.03 .75').map(([u, v]) =>
          onRoad(left + (u + b.jitter(0.025)) * width, y + (v + b.jitter(0.05)) * depth),
        ),
      );
      const [x, level] = onRoad(left + width / 2, y + depth / 2);
      const tone = b.random(0.44, 0.68) + 0.14 * step(700, 380, y);
      const stain = b.pick(['#c85040', '#e08848', '#7c5484', '#d06874']);
      const wet = step(0.1, 0.5, noise(x, y, 130, 44));
      const colour = (u: number, v: number) =>
        mix(
          mix(SETTS(tone - ((v - level) / depth) * 0.34 + 0.09 * noise(u, v, 9, 4)), stain, 0.26),
          '#c0d0ec',
          wet * 0.6 * step(0.2, -0.4, (v - level) / depth + 0.3 * noise(u, v, 14, 4)),
        );
      if (depth < 7) b.fill(stone, colour(x, level));
      else b.solid(stone, colour, { depth: depth * 0.25, flow: 0, length: 8, edge: 0.5 });
      b.cut(
        [0.3, 0.75, 0.93].map((u, i) => onRoad(left + u * width, y + depth * (0.12 + i * i * 0.04))),
        0.6 + depth * 0.06,
        '#ffe0b0',
        b.random(0.3, 1),
      );
      left += width;
    }
    y += depth;
  }
}

function weedAlongTheVerges(b: Brush) {
  for (let y = 336; y < 960; y += footAt(y) * 0.028)
    for (const side of [-1, 1]) {
      const [x, level] = onRoad(side * (ROAD_WIDTH / 2 + b.random(-0.08, 0.42)), y);
      const foot = footAt(y);
      const shift = b.jitter(0.22);
      if (b.chance(0.1))
        boulder(b, x + side * foot * 0.3, level + foot * 0.14, foot * 0.7, foot * 0.28, { tones: SETTS });
      b.at(x, level, [foot / 170, foot / 300], 0, () =>
        b.at(0, 0, 1, PI / 2 - side * b.random(0.3, 1.7), () => wrackFrond(b, (tone) => WRACK(tone + shift))),
      );
    }
}

function sack(b: Brush, [x, y]: Point, size: number, colour: string) {
  b.at(x, y, size / 40, b.jitter(0.2), () => {
    b.solid('-14 14,-16 -6,-4 -18!,-8 -25!,7 -26!,4 -18!,16 -6,14 14,0 17', colour);
    b.line('-5 -18,5 -18', 2, '#783c28');
    b.line('-15 4,0 7,15 4', 2.4, '#3860a0');
  });
}

/** The ends of five toes, fanned from a wrist. */
const toesOf = ([x, y, z]: Knot, angle: number, length: number, fan: number, nearer = 0): Vec[] =>
  times(5, (_, t) => [...polar(x, y, angle + (t - 0.5) * fan, length * (0.9 + 0.4 * (t - 0.5) ** 2)), z + nearer]);

const flipper = (wrist: Knot, toes: readonly Vec[]): Lump[] =>
  toes.map((toe) => lump(wrist, [...toe, wrist[3] * 0.36], 3));

/** Sun on the back, a bright rim where it comes through the hair, and shade in the creases. */
const daylight = ({ normal, open }: Touch) =>
  0.36 * dot(normal, SUNWARD) + 0.3 * (1 - normal[2]) ** 2 * step(-0.2, 0.5, dot(normal, SUNWARD)) - 0.42 * (1 - open);

function pup(b: Brush) {
  const paws = (
    [
      [[378, 752, 116, 21], 0.3, 66, 0.72, 6],
      [[632, 722, -14, 19], -1.08, 88, 0.66, 0],
      [[634, 746, 26, 19], -0.2, 92, 0.7, 10],
    ] as const
  ).map(([wrist, angle, length, fan, nearer]) => ({ wrist, angle, toes: toesOf(wrist, angle, length, fan, nearer) }));
  const tips = paws.flatMap(({ toes }) => toes);
  const folds = [
    '292 640,322 690,324 760,296 826',
    '326 640,346 670,350 704',
    '520 668,538 730,522 812',
    '566 690,578 740,568 792',
    '604 712,610 744,604 772',
  ].map((fold) => ({ groove: fromPath(fold), roll: fromPath(move(curve(fold), -11, 0)) }));
  const nose = place(PUPS_HEAD, [0, -12, 124]);
  const fromNose = (at: Vec) => hypot(...minus(at, nose));
  sculpture(
    b,
    [
      lump([330, 738, 0, 98], [420, 734, 0, 106]),
      lump([470, 748, 0, 88], [570, 752, 0, 48], 24),
      lump([570, 752, 0, 44], [628, 736, 4, 26], 16),
      lump([262, 736, 36, 92], undefined, 10),
      ...lumpsIn(PUPS_HEAD, [
        lump([0, 0, 0, 78], undefined, 9),
        lump([-24, -18, 6, 62], [24, -18, 6, 62], 12),
        lump([0, -6, 40, 38], [0, -17, 88, 25], 18),
        lump([0, -48, 50, 26], [0, -50, 80, 17], 8),
        lump([-18, -30, 90, 23], undefined, 7),
        lump([18, -30, 90, 23], undefined, 5),
      ]),
      lump([338, 728, 76, 32], [378, 752, 116, 21], 12),
      ...paws.flatMap(({ wrist, toes }) => flipper(wrist, toes)),
    ],
    {
      gap: 1.9,
      ruffle: 0.26,
      edge: FLANNEL(0.15),
      grain({ at }) {
        const lie = towards(
          unit(minus(at, nose)),
          [1, 0.3 + 0.7 * noise(at[0], at[1], 24), 0],
          step(130, 220, fromNose(at)),
        );
        return scaled(
          lie,
          lerp(3, 13, step(30, 170, fromNose(at))) * (tips.some((tip) => hypot(...minus(at, tip)) < 44) ? 0.4 : 1),
        );
      },
      colour(touch, lift) {
        const { at, normal } = touch;
        const [x, y] = at;
        const [across, up, ahead] = within(PUPS_HEAD, at);
        const slack = folds.reduce(
          (sum, { groove, roll }) => sum - 0.2 * exp(-((groove(x, y) / 5) ** 2)) + 0.07 * exp(-((roll(x, y) / 8) ** 2)),
          0,
        );
        const locks = (0.1 * noise(x, y - x * 0.3, 20, 7) + 0.06 * noise(x, y, 40)) * step(90, 170, fromNose(at));
        const tone =
          0.54 +
          daylight(touch) +
          slack +
          locks +
          lift * 0.11 +
          (0.11 + 0.1 * normal[0] - 0.08 * normal[1]) * step(150, 90, fromNose(at));
        const socket = step(31, 12, hypot(abs(across) - 36, up - 10)) * step(30, 50, ahead);
        const tear =
          step(10, 2, abs(abs(across) - 47 + up * 0.25)) * step(-40, 0, up) * step(12, 0, up) * step(30, 50, ahead);
        const bare = tips.reduce((most, tip) => max(most, step(50, 4, hypot(...minus(at, tip)))), 0);
        const dusky = max(0.9 * step(74, 14, fromNose(at)), 0.6 * socket, 0.36 * tear, 0.66 * bare);
        return mix(
          mix(FLANNEL(tone), '#e08c68', 0.5 * step(0.45, 1, normal[1])),
          mix(DAPPLE(tone - 0.3), '#705458', 0.35),
          dusky,
        );
      },
    },
  );
  for (const { wrist, angle, toes } of paws)
    for (const [x, y] of toes) {
      b.cut(
        [
          [lerp(wrist[0], x, 0.45), lerp(wrist[1], y, 0.45) + 3],
          [x, y + 5],
        ],
        1.5,
        FLANNEL(0.05),
        0.55,
      );
      b.flick(x, y, angle, 15, 3, '#282038', 0.25);
    }
}

function pupsFace(b: Brush) {
  const roll = -0.42;
  for (const side of [-1, 1]) {
    b.at(...seenAt(PUPS_HEAD, [side * 37, 12, 68]), [side > 0 ? 0.74 : 0.94, 0.94], roll, () => {
      b.at(0, 0, side, 0, () => {
        b.flat('-19 9!,-15 -8,-2 -16,13 -11,20 4!,11 14,-4 15', '#100c1c', 2);
        b.cut(arc(0, 0, 12, 11, 0.4, 2.4), 4, '#50384c');
        b.cut('-14 14,0 18,16 13', 1.4, '#fff8e8', 0.8);
        b.cut('-21 -4,-10 -19,8 -20,22 -6', 2, FLANNEL(0.3), 0.7);
      });
      b.cut(arc(0, 0, 11, 10, -2.7, -1.2), 4, '#5880b8', 0.85);
      b.fill(oval(6, -6, 3.8, 3), '#fffdf0');
    });
    times(3, (i) => {
      const root = seenAt(PUPS_HEAD, [side * (24 + i * 4), 42 + (i % 2) * 4, 62]);
      b.dot(...root, 1.5, '#584868');
      b.flick(...root, roll - PI / 2 + side * (0.1 + i * 0.3), 20, 0.9, '#584868', side * 0.4);
    });
  }
  b.at(...seenAt(PUPS_HEAD, [0, -14, 112]), 1, roll, () => {
    b.line('0 12,0 27', 2.2, '#282038');
    b.solid('0 -12,14 -11,19 -3,11 9,0 16!,-11 9,-19 -3,-14 -11', '#383048');
    b.cut('-9 -8,2 -10,13 -7', 2.6, '#c0c4e0');
    for (const side of [-1, 1])
      b.at(0, 0, [side > 0 ? 0.86 : -1.08, 1], 0, () => {
        b.cut('0 25,10 33,23 37,35 41', 2.6, '#382c48');
        b.cut('13 -5,6 0,3 10', 4.6, '#0c0818');
        times(12, (i) => {
          const [x, y] = [15 + (i % 4) * 6, 14 + (i >> 2) * 7 - (i % 4) * 1.5];
          b.dot(x, y, 1.1, '#382c48');
          b.flick(x, y, -0.15 + i * 0.06, b.random(44, 84), 1.1, i % 3 ? '#fffef8' : '#484060', 0.35);
        });
      });
  });
}

/** Hauled out on the weed, with her head and tail up. */
function mother(b: Brush) {
  const paw: Knot = [548, 548, 56, 11];
  sculpture(
    b,
    [
      lump([580, 506, 0, 55], [660, 506, -10, 53]),
      lump([680, 508, -10, 46], [768, 488, -20, 15], 20),
      lump([566, 500, 6, 50], [520, 450, 22, 30], 20),
      ...lumpsIn(MOTHERS_HEAD, [
        lump([0, 0, 0, 74], undefined, 20),
        lump([0, 4, 30, 54], [0, -14, 118, 31], 20),
        lump([-17, -28, 116, 26], [17, -28, 116, 26], 8),
        lump([0, -46, 40, 30], [0, -54, 104, 16], 5),
      ]),
      lump([578, 520, 42, 18], paw, 6),
      ...flipper(paw, toesOf(paw, 2.75, 32, 0.7)),
    ],
    {
      grain: () => [6, 2, 0],
      colour(touch, lift) {
        const {
          at: [x, y, z],
          normal,
        } = touch;
        const fine = lerp(0.45, 1, step(20, 80, hypot(x - 490, y - 445)));
        const blotch = step(0.24, 0.36, noise(x + z * 0.4, y + z * 0.3, 15, 11) * fine + 0.3 * noise(x, y, 4));
        const gloss = clamp(dot(normal, unit([0.25, -0.78, 0.57]))) ** 36;
        const tone =
          0.4 +
          daylight(touch) * 0.8 +
          0.3 * step(-0.5, 0.5, normal[1] - normal[0] * 0.7) -
          0.34 * blotch +
          0.4 * gloss +
          lift * 0.05 -
          0.2 * step(0.6, 1, normal[1]);
        return mix(DAPPLE(tone), '#c88838', 0.35 * step(0.4, 1, normal[1]));
      },
    },
  );
  b.at(...seenAt(MOTHERS_HEAD, [46, 20, 54]), 1, 0, () => {
    b.fill(oval(0, 0, 9, 7.6), DAPPLE(0.75), 0.6);
    b.flat('-7 3!,-3 -4,3 -5,7 0!,2 5', '#100c1c');
    b.dot(1.6, -2, 1.4, '#ffffff');
    b.flick(20, 0, 1.3, 5, 2);
  });
  b.at(...seenAt(MOTHERS_HEAD, [4, -10, 144]), 1, 0, () => {
    b.fill('-4 -6,4 -6,7 -1,1 7,-4 3', '#201c30');
    b.cut('0 13,12 16,28 11', 1.8);
    times(9, (i, t) => b.flick(8 + (i % 3) * 3, 4 + t * 7, lerp(0.2, 1.3, t), 26, 0.8, '#fffaf0', 0.35));
    times(4, (_, t) => b.flick(-4, 7, lerp(3, 2.3, t), 18, 0.8, '#fffaf0', -0.35));
  });
}

/** Lying limp on its side, 200 long. */
function herring(b: Brush) {
  const sag = (x: number) => 7 * sin((x + 20) / 46);
  const limp = (outline: string) => shape(outline).map(([x, y]): Point => [x, y + sag(x)]);
  const body = limp('-100 1!,-80 -12,-36 -20,20 -17,72 -5!,72 4!,24 16,-34 20,-78 13');
  const tail = limp('68 -4!,86 -12,106 -16!,92 0!,104 17!,84 11,68 4!');
  for (const part of [body, tail]) b.shadow(move(part, -5, 7), 0.85);
  for (const fin of [tail, limp('-22 -18!,-4 -27!,12 -17!'), limp('-8 18!,10 25!,10 16!')])
    b.paint(fin, '#6888a8', { vary: 0.5, edge: 0.7 });
  const tone: Field = (x, y) => (y - sag(x) + 20) / 40 + 0.06 * noise(x, y, 9, 4);
  b.paint(body, (x, y) => HERRING(tone(x, y)), { drift: 1, vary: 0.06, length: 8 });
  b.clip(body, () => {
    for (const [x, y] of b.scatter(rect(-56, -28, 126, 56), 6, 4.4, 0.15))
      b.cut(arc(x, y, 3.4, 2.8, -1.3, 1.3, 7), 0.9, b.lit(HERRING(tone(x, y)), b.pick([-0.35, 0.7])));
  });
  b.cut('-66 -20,-58 -6,-66 10', 2, '#a04858');
  b.cut('-100 -6,-92 -2,-84 0', 1.4);
  b.flick(-58, 4, 0.35, 24, 6, '#88a0b8');
  b.flat(oval(-82, -10, 5, 4.2), '#f8e0a0');
  b.dot(-82, -10, 2.5);
}

function haltedCart(b: Brush) {
  const size = footAt(458) * 5;
  b.shade(oval(170, 448, 150, 30), near(170, 448, 80, 12), { flow: 0 });
  b.cast(458, SHADOW_FALL, () => {
    const { project } = presently(b, {
      at: [216, 458],
      size,
      pose: 'stand',
      facing: 26,
      above: 8,
      inCart({ seat: [x, y] }) {
        crate(b, x - 46, y + 36, 36, 46, { colour: '#d8a058' });
        sack(b, [x - 44, y - 25], 36, '#f0dcb0');
        sack(b, [x + 26, y + 8], 44, '#e0b878');
      },
    });
    figure(b, CAST.jess, {
      at: project(-10, 54, -50),
      on: 'seat',
      size: size * 0.92,
      pose: 'sit-forward',
      facing: 4,
      head: { turn: 16 },
      expression: 'smile',
    });
  });
}

/** The clock key, hung flat at her left hip. */
function keyAtHerHip(fitting: Fitting) {
  const hook = { ...fitting.skeleton.trunk(62), origin: onTrunk(fitting, 0.3, 62, 1) };
  const brass = (course: readonly Point[], width: number) =>
    fitting.model.line(
      course.map(([x, y]) => place(hook, [x - y * 0.22, y, 6])),
      width,
      '#f0bc48',
      { even: true },
    );
  brass(points('0 0,0 -3'), 0.3);
  brass(arc(0, -4.6, 1.6, 1.6, 0, 2 * PI, 12), 0.65);
  for (const part of ['0 -6.3,0 -13', '0 -12.7,-2.2 -12.7', '0 -11.2,-1.8 -11.2']) brass(points(part), 0.7);
}

function ruling(b: Brush) {
  const rendall = { ...CAST.rendall, build: { ...CAST.rendall.build, girth: 0.86 }, extras: [keyAtHerHip] };
  b.cast(
    536,
    SHADOW_FALL,
    () =>
      figure(b, rendall, {
        at: [360, 540],
        size: footAt(540) * 5.2,
        pose: 'hands-behind',
        facing: -14,
        adjust: {
          lean: 3,
          curl: 8,
          rightHand: { at: [-20, 50, 9], grip: 'point', palm: 'back', elbow: [0.1, -1, -0.6] },
        },
        head: { nod: 18, turn: -2 },
        expression: 'intent',
        wind: 0.2,
      }),
    0.6,
  );
}

/** One of the white, black-topped posts on the Wade's south side, from its foot. */
function post(b: Brush, [x, y]: Point) {
  const foot = footAt(y);
  const [half, top] = [max(2, foot * 0.15), y - foot * 3.1];
  const timber = (from: number, to: number) => rough(rect(x - half, from, half * 2, to - from), half * 0.05, 20);
  const toneAt = (across: number) => 0.3 + 0.65 * step(x - half, x + half, across);
  ripples(b, x, y, half * 4, { tilt: 0.22, colour: '#e8f8f4' });
  b.paint(
    timber(top, y),
    (u, v) =>
      mix(
        FLANNEL(toneAt(u) + 0.04 + 0.2 * noise(u, v, 4, 50)),
        '#687820',
        0.8 * step(y - foot * 0.7, y, v + 12 * noise(u, v, 5, 30)),
      ),
    { flow: PI / 2, vary: 0.1 },
  );
  b.paint(timber(top, top + foot * 0.5), (u) => DAPPLE(toneAt(u) * 0.3 - 0.08), { flow: PI / 2 });
  b.flat(oval(x, top, half, half * 0.3), DAPPLE(0.4));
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
  { colour: '#ffe8b0', shade: '#3c3480', ink: '#201834', from: -0.7 },
  {
    morningSky,
    geese(b) {
      b.haze('#282048', 0.45, () =>
        points('334 148,384 130,436 92,490 66,540 46,400 176,462 186').forEach(([x, y], i) =>
          flyingBird(b, 'goose', x, y, -46 + i, { pose: i % 3 ? 'up' : 'down' }),
        ),
      );
    },
    water,
    island,
    boats(b) {
      reflect(b, rect(340, 322, 220, 70), 316, { depth: 60, alpha: 0.5 });
      boat(b, 596, 318, 44, { sail: '#c85828', colour: '#284878' });
      boat(b, 738, 302, 26, { sail: '#b85030', colour: '#a03030' });
    },
    skerries(b) {
      b.shade(oval(660, 600, 240, 60), near(660, 596, 150, 26), { flow: 0 });
      ripples(b, 660, 580, 190, { tilt: 0.22, colour: '#e8f8f4' });
      boulder(b, 44, 712, 120, 40, { tones: SETTS });
      weedBank(b, '-20 700,30 706,90 706,60 722,-20 722', 44, 1.4);
      for (const [x, y, width] of [
        [752, 368, 70],
        [700, 374, 44],
        [452, 392, 46],
      ] as const) {
        b.shadow(oval(x - 4, y + 5, width * 0.6, 5), 0.4);
        boulder(b, x, y, width, width * 0.3, { tones: SETTS });
        times(width, () =>
          b.flick(x + b.jitter(width * 0.5), y - 4, PI / 2 + b.jitter(0.9), 7, 1.8, WRACK(b.random(0.1, 0.8))),
        );
      }
    },
    paving,
    posts: (b) => points('312 328,299 338,283 356,430 500').forEach((foot) => post(b, foot)),
    weedAlongTheVerges,
    mother(b) {
      weedBank(b, '500 556,560 530,700 526,780 540,770 566,640 578,540 574', 40, 1.3);
      b.shadow(oval(624, 558, 112, 13), 0.7);
      b.at(640, 566, 1.14, 0, () => b.at(-626, -560, 1, 0, () => mother(b)));
    },
    haltedCart,
    ruling,
    pupsShadow(b) {
      const pool = near(350, 836, 280, 40);
      b.shade(oval(350, 836, 440, 90), (x, y) => 1.15 * step(0.15, 0.7, pool(x, y)), { flow: 0 });
    },
    pup,
    pupsFace,
    weedOnHisFlank(b) {
      for (const [x, y, size, angle] of [
        [424, 630, 0.8, 1.75],
        [428, 630, 0.86, 0.85],
      ] as const)
        b.at(x, y, size, angle, () => wrackFrond(b, WRACK));
    },
    nearWeed(b) {
      weedBank(b, '-30 860,20 880,70 940,130 990,-30 990', 100, -0.9);
      weedBank(b, '660 990,730 950,800 880,800 990', 110, -2.4);
      for (const [kind, x, y, radius] of [
        ['mussel', 690, 944, 17],
        ['limpet', 736, 930, 13],
        ['starfish', 56, 916, 30],
        ['winkle', 580, 936, 9],
      ] as const)
        shell(b, kind, x, y, radius);
    },
    toll(b) {
      b.at(282, 902, [0.95, 0.95], 0.08, () => herring(b));
      b.detail('toll', rect(174, 858, 222, 88));
    },
    turnstones(b) {
      turnstone(b, 478, 932, -1.05, 0.5);
      turnstone(b, 668, 894, -0.9, 0.1);
      turnstone(b, 46, 684, 0.62, 0.1);
    },
  },
);
