import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rays, rings, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  heading,
  lengthOf,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { leaf } from '../motifs/foliage';
import { rope } from '../motifs/rope';
import { glint, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { appleLimb, fern, ripeApple } from '../props/kirn-orchard';

const NIGHT = ramp('#141450 #24288c #3c50b8 #6c88d8');
const LAMPLIT_LEAVES = ramp('#0c1430 #0c343c #1c6440 #5c9c34 #c4cc3c #ffec80');
const NIGHT_ROCK = ramp('#121240 #302c7c #68408c #c04c44 #f48c3c #ffe090');
const STEPS = ramp('#1c1848 #4c448c #9878a0 #f0b880 #fff0c0');
const FELT = ramp('#0c0a1c #1c1830 #383048 #80645c #e8b068');
const GOLD = ramp('#582030 #c07420 #f8c030 #fff0a0');
const CRIMSON = ramp('#28082c #700c30 #bc1830 #f04c3c');

const ZENITH: Point = [392, 326];
const RIM = 186;
const LAMP: Point = [480, 806];
const lamplit = near(...LAMP, 400, 380);
const outwards = rays(...ZENITH);

/** A place on the wall: `drop` is 0 at the rim, and each 1 below it looks twice as far from the zenith. */
function onWall(angle: number, drop: number): Point {
  const bulge = 1 + 0.1 * noise(cos(angle) * 1.3 + 4, sin(angle) * 1.3) + 0.04 * noise(cos(angle) * 5, sin(angle) * 5);
  return polar(...ZENITH, angle, RIM * 2 ** drop * bulge);
}

/** The stair winds clockwise from the rim, `t` of the way down. */
const onStair = (t: number, below = 0) => onWall(lerp(-3.75, 0.8, t), lerp(0.33, 0.94, t ** 1.25) + below);
const sizeOnStair = (t: number) => lerp(66, 176, t ** 1.25);

/** An islander in one strong colour, which tells at a distance where a pattern would not. */
function searcher(
  seed: number,
  kind: (typeof NEIGHBOURS)[number],
  dyes = ['#1c48a0', '#0c7074', '#402c80', '#1c6838'],
): Person {
  const person = islander(seed, kind);
  return { ...person, top: { ...person.top, cloth: nth(dyes, seed) } };
}

const BRIGHT_DYES = ['#e84830', '#38b8a0', '#f09030', '#fff0d0', '#e06098'];
const NEIGHBOURS = ['man', 'woman', 'boy', 'woman', 'man', 'girl'] as const;
const WELL_KNOWN = new Map<number, Person>([
  [2, CAST.umphray],
  [6, CAST.fergus],
  [15, CAST.grannyYule],
]);

/** The searchers lie round the rim in knots, each given as its first bearing and its number. */
const ON_THE_RIM = (
  [
    [0.3, 4],
    [1.1, 4],
    [2.1, 3],
    [2.85, 5],
    [3.85, 3],
    [4.5, 5],
    [5.45, 2],
    [5.9, 3],
  ] as const
)
  .flatMap(([first, count]) => times(count, (i) => first + i * 0.135))
  .map((angle, i) => ({
    person: WELL_KNOWN.get(i) ?? searcher(i + 2, nth(NEIGHBOURS, i), BRIGHT_DYES),
    angle,
    lit: i % 2 === 1,
  }));

/** Who is on the stair, how far down, and whether with a lantern. */
const ON_THE_STAIR = [
  [searcher(33, 'man'), 0.04, true],
  [searcher(34, 'girl'), 0.075, false],
  [searcher(35, 'woman'), 0.15, true],
  [searcher(36, 'man'), 0.19, false],
  [searcher(40, 'woman'), 0.28, true],
  [searcher(42, 'boy'), 0.355, true],
  [searcher(43, 'boy'), 0.385, false],
  [searcher(44, 'boy'), 0.41, true],
  [CAST.rendall, 0.535, true],
  [VARIANTS.mossieInSpectacles, 0.745, true],
  [searcher(45, 'man'), 0.82, true],
  [searcher(46, 'woman'), 0.895, true],
  [CAST.jess, 0.955, true],
] as const;
const pools = [
  ...ON_THE_STAIR.filter(([, , lit]) => lit).map(([, t]) => near(...onStair(t, -0.15), 6 + sizeOnStair(t) * 0.38)),
  near(...onStair(0.655, -0.15), 44),
];
const behindHat = near(250, 690, 130, 125);
const rimPools = ON_THE_RIM.filter(({ lit }) => lit).map(({ angle }) => near(...onWall(angle, 0), 44));
const wallLight: Field = (x, y) =>
  max(0.9 * behindHat(x, y), ...pools.map((pool) => pool(x, y)), ...rimPools.map((pool) => 0.42 * pool(x, y)));

/** One pillar of the cliff between two bearings, in jointed blocks that each show two faces and an underside. */
function pillar(b: Brush, first: number, last: number) {
  const standing = b.jitter(0.07);
  for (let top = 0; top < 2.2;) {
    const [from, to] = [first - b.random(0.03), last + b.random(0.015)];
    const foot = top + b.random(0.2, 0.55);
    const [arris, jut] = [lerp(from, to, b.random(0.3, 0.7)), b.random(0.02, 0.07)];
    const [left, corner, right] = [onWall(from, foot), onWall(arris, foot - jut), onWall(to, foot)];
    const own = 0.27 + standing + b.jitter(0.07);
    const facet = (corners: readonly Point[], turn: number) => {
      const tone: Field = (x, y) => lerp(own + turn, 0.96 + turn * 0.4, wallLight(x, y));
      b.paint(rough(poly(corners), 1.5, 10), (x, y) => NIGHT_ROCK(tone(x, y)), {
        flow: outwards,
        length: 26,
        vary: 0.09,
        edge: 0,
      });
      b.carve(poly(corners), {
        flow: outwards,
        gap: 4 + top * 3,
        length: 50,
        width: 0.18,
        alpha: 0.6,
        colour: (x, y) => NIGHT_ROCK(tone(x, y) + b.jitter(0.2)),
      });
    };
    facet([onWall(from, top), onWall(arris, top), corner, left], 0.09);
    facet([onWall(arris, top), onWall(to, top), right, corner], -0.07);
    b.fill(poly([left, corner, right, onWall(arris, foot + 0.03)]), NIGHT_ROCK(0.03 + 0.36 * wallLight(...corner)));
    b.cut([onWall(arris, top), corner], 1.2, NIGHT_ROCK(own + 0.26 + 0.56 * wallLight(...corner)));
    b.cut([onWall(from, top), left], 1.6 + top * 2, NIGHT_ROCK(0.3 * wallLight(...left)));
    top = foot;
  }
}

/** A slack rope, which thickens as it comes down towards us. */
function danglingRope(b: Brush, course: string, girth: number) {
  const path = curve(course);
  times(14, (i, t) =>
    rope(
      b,
      times(12, (_, share) => along(path, (i + share) / 14)),
      lerp(1.5, girth, t ** 1.3),
      '#f8d48c',
    ),
  );
}

/** Draws about `at`, turned so that up is towards the zenith. */
function upright(b: Brush, at: Point, draw: () => void) {
  b.at(...at, 1, outwards(...at) - PI / 2, draw);
}

/** A far lantern, hanging from x, y. */
function farLantern(b: Brush, [x, y]: Point, size: number) {
  b.at(x, y, size / 20, 0, () => {
    b.wash(oval(0, 12, 26), (u, v) => fade('#ff8c28', 0.9 * step(26, 2, hypot(u, v - 12))));
    b.line(arc(0, 4, 4, -5, 0, PI), 1);
    b.flat('-4 5!,4 5!,6.5 12,4 19!,-4 19!,-6.5 12', '#ffe478', 0.7);
    b.dot(0, 12.5, 3.6, '#fffef0');
    for (const cap of ['-5 6,0 1,5 6', '-5 18,5 18,6 21,-6 21']) b.fill(poly(cap), '#60301c');
  });
}

/** An apple from underneath, with its eye towards us. */
function appleFromBelow(b: Brush, [x, y]: Point, radius: number) {
  const brightness = lerp(-0.14, 0.1, lamplit(x, y));
  b.at(x, y, radius / 40, 0, () => {
    const [eye, sunny] = [polar(0, 0, outwards(x, y) + b.jitter(0.7), 15), polar(0, 0, b.lightAngle(), 20)];
    const outline = times(60, (i) => polar(0, 0, (i / 60) * TAU, 40 + 0.9 * sin((i / 12) * TAU + x)));
    const [meridian, glow] = [rays(...eye), near(...sunny, 44)];
    const flush: Field = (u, v) =>
      0.2 + hypot(u - eye[0], v - eye[1]) / 46 + 0.4 * noise(x + cos(meridian(u, v)) * 5, y + sin(meridian(u, v)) * 5);
    const tone: Field = (u, v) => 0.25 + 0.65 * glow(u, v) + brightness;
    b.paint(outline, (u, v) => mix(GOLD(tone(u, v)), CRIMSON(tone(u, v)), step(0.3, 0.9, flush(u, v))), {
      flow: meridian,
      vary: 0.08,
      drift: 3,
    });
    b.dot(...eye, 7.5, GOLD(0.3), 0.6);
    times(5, (i) => b.flick(...eye, x + (i / 5) * TAU, 7.5, 3.4, '#38201c'));
    b.cut(arc(0, 0, 34, 34, b.lightAngle() - 0.6, b.lightAngle() + 0.6), 4.4, '#fff4c0', 0.85);
  });
}

/** A bough with rosettes of leaves `size` long on short spurs: dark ones above it and lamplit ones below. */
function bough(b: Brush, line: string, girth: number, size: number) {
  const path = curve(line);
  const spurs = times(lengthOf(path) / (size * 0.8), (i, share) => {
    const t = lerp(0.15, 1, share);
    const [root, way] = [
      along(path, t),
      heading(path, t) + (i % 2 ? 1 : -1) * b.random(0.6, 1.2) * step(1.05, 0.85, t),
    ];
    const length = size * lerp(1.1, 0.7, t);
    return { root, way, length, tip: polar(...root, way, length * b.random(0.6, 1.1)) };
  });
  const rosette = (at: Point, way: number, length: number, tone: number, count: number) =>
    times(count, (i, t) =>
      leaf(
        b,
        ...polar(...at, way, length * (t - 0.8) * 0.8),
        way + (i % 2 ? 1 : -1) * lerp(1.5, 0.25, t) + b.jitter(0.4),
        length * b.random(0.7, 1.15),
        LAMPLIT_LEAVES(tone + b.jitter(0.19)),
        { width: b.random(0.42, 0.62), edge: 0.7, bend: b.jitter(0.45) },
      ),
    );
  for (const { root, tip, way, length } of spurs)
    rosette(between(root, tip, 0.8), way + 0.4, length * 1.25, 0.2 + 0.14 * lamplit(...tip), 6);
  for (const { root, tip } of spurs) appleLimb(b, [root, tip], [size * 0.14, size * 0.08]);
  appleLimb(b, path, [girth, size * 0.14]);
  for (const { tip, way, length } of spurs) rosette(tip, way, length, 0.5 + 0.32 * lamplit(...tip), 5);
  for (const { root, tip, length } of spurs) {
    const [at, radius] = [between(root, tip, 0.9), length * b.random(0.46, 0.58)];
    if (b.chance(0.3)) appleFromBelow(b, at, radius);
    else if (b.chance(0.36)) ripeApple(b, ...at, radius, outwards(...at) - PI / 2);
  }
}

/** Crake's hat from the side, about the middle of its curled brim. */
function tallHat(b: Brush) {
  const brim = shape('-92 -14,-74 -20,-44 -16,0 -18,44 -16,74 -20,92 -14,80 8,44 23,0 28,-44 23,-80 8');
  b.flat(move(brim, 0, 5), FELT(0.05), 1.4);
  b.paint(brim, (x, y) => FELT(0.36 + x / 420 + y / 160), { flow: (x) => -x / 160, vary: 0.08, edge: 1.2 });
  b.cut('-90 -10,-78 9,-44 23,0 28,44 23,80 8,92 -14', 3.4, FELT(0.92));
  const crown = shape('-49 -2!,-47 -50,-51 -78!,-48 -90,-58 -132!,0 -144,58 -132!,51 -96,52 -70!,47 -46,49 -2!,0 12');
  const sheen: Field = (x, y) =>
    0.2 + 0.56 * step(16, 0, abs(x - 28 + y * 0.05 - 2 * sin(y / 12))) + 0.1 * noise(x, y, 26, 12);
  b.paint(crown, (x, y) => FELT(sheen(x, y)), { flow: PI / 2, vary: 0.08, edge: 1.6 });
  b.clip(crown, () =>
    b.paint(ribbon('-54 -15,0 0,54 -15', 22), (x) => mix('#484468', '#b8987c', step(-30, 44, x)), { vary: 0.08 }),
  );
  b.paint(oval(0, -133, 58, 12), (x) => FELT(0.48 + x / 300), { vary: 0.08, edge: 1.2 });
  b.cut(arc(0, -133, 57, 12, 0, 2.8), 2.4, FELT(0.92));
  for (const dent of ['-50 -78,-32 -72,-10 -75', '51 -70,36 -62,16 -62']) b.cut(dent, 2.2, FELT(0.66));
}

/** A storm lantern from below, about its flame: the round foot is nearest, and the globe and cap lie beyond it. */
function lanternOverhead(b: Brush) {
  metalRod(b, '-38 -44,-30 -84,0 -104,30 -84,38 -44', 3.4, METALS.brass);
  b.solid(oval(0, -50, 21, 19), METALS.brass);
  b.paint(oval(0, -30, 39, 33), (_, y) => GOLD(1.2 + y / 70), { flow: rings(0, -24) });
  for (const at of arc(0, -30, 33, 28, -2.6, -0.54, 7)) b.dot(...at, 1.9, GOLD(0));
  b.paint(oval(0, 0, 54, 51), (x, y) => mix('#fffef0', '#ffc838', step(14, 58, hypot(x, y + 8))), {
    flow: rings(0, -8),
    vary: 0.03,
    edge: 0.6,
  });
  glint(b, 0, -12, 34, '#ffffff');
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      b.line('24 30,36 0,31 -28,16 -48', 1.8, GOLD(0.14));
      metalRod(b, '40 56,64 34,62 -10,46 -44,30 -50', 8, METALS.brass);
    });
  b.line(arc(0, 6, 52, 42, PI, TAU), 1.8, GOLD(0.14));
  b.solid(oval(0, 42, 46, 39), METALS.brass, { from: -PI / 2 });
  const spun = rays(0, 54);
  b.paint(oval(0, 54, 49, 41), (x, y) => GOLD(0.26 + 0.2 * cos(spun(x, y) * 2 + 1)), {
    flow: rings(0, 54),
    vary: 0.06,
    edge: 1.4,
  });
  for (const radius of [44, 30, 12]) {
    b.key(oval(0, 54, radius, radius * 0.84), 1.4, GOLD(0));
    b.cut(arc(0, 54, radius + 2, radius * 0.84 + 2, -3.4, 0.2), 2.2, GOLD(0.85));
  }
}

function moth(b: Brush, at: Point, scale: number) {
  b.at(...at, scale, atan2(LAMP[1] - at[1], LAMP[0] - at[0]) + PI / 2, () => {
    for (const side of [-1, 1])
      b.at(0, 0, [side, 1], 0, () => {
        b.flat('0 0!,17 6,16 17,5 16', '#f8c888');
        b.flat('0 -4!,16 -13,28 -12!,24 2,14 7', '#fff4d4');
        b.line('18 -12,16 -4,18 4', 1.6, '#b87848');
        b.dot(10, -2, 2, '#8c5038');
        b.flick(0, -7, -1.2, 11, 1.2, b.ink, 0.5);
      });
    b.flat(oval(0, 3, 3, 11), '#d8a060');
  });
}

export default scene(
  { colour: '#ffdc88', shade: '#34246c', ink: '#160e28', from: LAMP },
  {
    sky(b) {
      const dome = oval(...ZENITH, 240);
      b.paint(dome, (x, y) => NIGHT(hypot(x - 380, y - 300) / 250 + 0.12 * noise(x, y, 60)), {
        flow: rings(...ZENITH),
        length: 40,
        vary: 0.07,
        edge: 0,
      });
      stars(b, dome, { gap: 15, milkyWay: '300 480,400 340,520 190' });
      b.cut('300 372,340 392,392 410', 3, '#d8e8ff', 0.8);
      for (const at of points('392 410,284 326,330 290,362 322,392 296,428 326,456 282'))
        glint(b, ...at, 10, '#fff8d8');
    },
    faces(b) {
      for (const { person, angle, lit } of ON_THE_RIM)
        b.withLight({ from: ZENITH }, () =>
          upright(b, onWall(angle, 0), () => {
            const size = 84;
            const { hand } = figure(b, person, {
              at: [0, size * person.build.height * b.random(0.5, 0.62)],
              size,
              pose: lit ? 'hold-up' : 'point',
              facing: b.jitter(24),
              above: -10,
              head: { nod: 12, tilt: b.jitter(16) },
              expression: b.pick(['surprised', 'worried', 'talk'] as const),
              carry: false,
              shadow: false,
            });
            if (!lit) return;
            const hook: Point = [hand[0] * 1.2, hand[1] - 24];
            b.line([hand, [hand[0] * 0.6, hook[1] - 1], hook], 1.3, '#e8b070');
            farLantern(b, hook, 14);
          }),
        );
    },
    walls(b) {
      const bearings = times(46, (i) => ((i + 0.36 * sin(i * 2.2)) / 46) * TAU);
      b.clipOut(
        times(120, (_, t) => onWall(t * TAU, 0.02)),
        () => b.fill(SHEET, NIGHT_ROCK(0.1)),
      );
      bearings.forEach((from, i) => pillar(b, from, bearings[i + 1] ?? TAU));
    },
    greenery(b) {
      times(26, (i) => {
        const [start, drop] = [i * 2.4, b.random(0.14, 1.1)];
        times(46, (_, t) => {
          const angle = start + t * 0.16;
          const at = onWall(angle, drop + b.jitter(0.015));
          if (wallLight(...at) < 0.5)
            b.flick(
              ...at,
              angle + b.jitter(0.4),
              b.random(4, 10 + 22 * drop) * (0.3 + sin(t * PI)),
              2.6,
              LAMPLIT_LEAVES(b.random(0.25, 0.6) + 0.5 * wallLight(...at)),
            );
        });
      });
      times(700, () => {
        const angle = b.random(TAU);
        b.flick(
          ...onWall(angle, b.random(0.01, 0.05)),
          angle + PI + b.jitter(0.6),
          b.random(4, 8),
          1.8,
          LAMPLIT_LEAVES(b.random(0.15, 0.75)),
        );
      });
      times(34, (i) => {
        const at = onWall(i * 2.4, b.random(0.25, 1.4));
        if (wallLight(...at) < 0.36)
          fern(b, at, hypot(at[0] - ZENITH[0], at[1] - ZENITH[1]) * 0.12, 0.36 + 0.4 * wallLight(...at), {
            angle: i * 2.4 + PI,
            tones: LAMPLIT_LEAVES,
          });
      });
    },
    procession(b) {
      upright(b, onStair(0), () => b.flat(rough(shape('-8 4!,-9 -16,-1 -32,8 -15,8 4!'), 2, 9), NIGHT_ROCK(0)));
      const aboveTheSteps = [ZENITH, ...times(80, (_, t) => onStair(t * 1.05, 0.02))];
      for (const [person, t, lit] of ON_THE_STAIR)
        b.clip(aboveTheSteps, () =>
          upright(b, onStair(t), () =>
            b.withLight({ from: onStair(t + 0.1, -0.3), colour: '#ffa850' }, () => {
              const size = sizeOnStair(t);
              const height = size * person.build.height;
              const { rightHand } = figure(b, person, {
                at: [0, height * 0.36],
                size,
                pose: 'stand',
                facing: -20 + b.jitter(16),
                above: -24,
                head: { nod: 14, turn: 10, tilt: b.jitter(14) },
                adjust: { lean: 20 },
                expression: 'worried',
                leftHand: { to: [size * 0.16, -size * 0.15], grip: 'grip' },
                rightHand: { to: [-height * 0.34, -height * 0.52], grip: 'grip' },
                carry: false,
                shadow: false,
              });
              if (lit) farLantern(b, rightHand, 5 + size * 0.13);
            }),
          ),
        );
      upright(b, onStair(0.65), () => {
        for (const [seed, x] of [
          [50, -32],
          [53, 36],
        ] as const)
          figure(b, searcher(seed, 'man'), {
            at: [x, -x * 0.12 - 2],
            size: sizeOnStair(0.65) * 0.7,
            pose: 'walk',
            leftHand: [x * 0.9, -47 - x * 0.12],
            rightHand: [x * 0.9 - 8, -46 - x * 0.12],
            carry: false,
            facing: -60,
            above: -24,
            shadow: false,
          });
        b.at(0, -34, 0.76, -0.12, () => {
          wood(b, rect(-50, -19, 100, 38), '#38a0a8');
          for (const corner of points('-43 -14,-43 3,4 -14,4 3')) b.flat(rect(...corner, 38, 11), '#207484');
          b.flat(oval(0, -13, 3), '#ffd860');
          farLantern(b, [0, -42], 22);
        });
      });
    },
    stair(b) {
      const count = 56;
      b.shade([...times(60, (_, t) => onStair(t, 0.1)), ...times(60, (_, t) => onStair(1 - t, 0.3))], 0.75);
      times(count, (i) => {
        const [from, to] = [i / count, (i + 1.05) / count];
        const nosing = [onStair(from, 0.014), onStair(to, -0.02)];
        const lit = wallLight(...onStair(from, -0.12));
        const underside = poly([...nosing, onStair(to, 0.14), onStair(from, 0.174)]);
        b.paint(underside, STEPS(0.3 + 0.2 * lit + (i % 2) * 0.1), { flow: outwards, edge: 0.9 });
        b.fill(
          poly([onStair(from, 0.014), onStair(from + 0.005, 0.01), onStair(from + 0.005, 0.165), onStair(from, 0.174)]),
          STEPS(0.08),
        );
        b.flat(poly([...nosing, onStair(to, 0.022), onStair(from, 0.056)]), STEPS(0.66 + 0.3 * lit), 0.7);
        b.flat(ribbon([onStair(from, 0.02), onStair(from, -0.1)], 1.6 + from * 2), GOLD(0.12), 0.5);
      });
      rope(
        b,
        times(count * 2 + 1, (_, t) => onStair(t, -0.1)),
        3,
        '#f8d48c',
      );
    },
    ropes(b) {
      danglingRope(b, '470 498,484 524,474 552,500 574,530 566,524 546,502 560,520 612,566 640,580 700', 5.4);
      danglingRope(b, '412 512,420 540,404 568,412 604,388 640,372 690,392 740,372 800', 6);
      danglingRope(b, '262 462,250 490,222 498,214 530,236 548,246 528,214 520,176 560,120 580', 5);
    },
    erland(b) {
      upright(b, onWall(1.84, 0), () =>
        b.withLight({ from: ZENITH }, () => {
          const { lap } = figure(b, CAST.erland, {
            at: [0, 3],
            on: 'seat',
            size: 84,
            pose: 'sit-forward',
            facing: 12,
            above: -12,
            expression: 'worried',
            carry: false,
            shadow: false,
          });
          rope(b, move(curve('-44 8,-28 0,-12 -6,0 -3,12 -6,28 1,48 6'), ...lap), 1.8, '#f8d48c');
        }),
      );
    },
    farBoughs(b) {
      bough(b, '-30 -20,50 30,90 90,140 130', 26, 40);
      bough(b, '60 -30,150 30,220 24,290 30', 18, 36);
      bough(b, '800 -30,740 30,690 44,650 70', 26, 40);
      bough(b, '660 -40,560 0,440 -10', 16, 32);
      bough(b, '-50 90,20 170,40 260,110 330', 22, 40);
      bough(b, '810 60,764 130,770 210', 16, 32);
      bough(b, '-40 400,30 380,70 390', 16, 36);
    },
    nearBoughs(b) {
      bough(b, '-20 640,60 560,130 530,190 470', 26, 42);
      bough(b, '30 860,110 760,130 690,120 630', 24, 48);
      bough(b, '200 1000,290 880,340 800,350 730', 24, 48);
      bough(b, '790 780,750 700,756 630,720 590', 28, 44);
      bough(b, '700 1000,640 900,630 820,600 790', 24, 50);
      bough(b, '-20 1020,36 880,14 760,40 640,20 520', 96, 46);
      bough(b, '820 1000,740 860,716 760,640 690,550 668,470 672,420 640', 76, 46);
    },
    stairFoot: (b) => bough(b, '740 720,700 650,672 590', 16, 40),
    hat(b) {
      bough(b, '20 930,90 872,160 850,240 846,300 820', 44, 34);
      appleLimb(b, '150 854,196 826,216 786,232 730', [22, 13]);
      b.at(226, 752, 1.08, 0.24, () => {
        tallHat(b);
        b.detail('crake-hat', poly('-96 -10,-60 -148,60 -148,96 -10,60 50,-60 50'));
      });
    },
    lowBoughs(b) {
      bough(b, '0 990,110 940,220 950,330 940', 30, 60);
      bough(b, '820 900,720 930,620 950,540 980', 26, 60);
      for (const [x, y, radius] of [
        [150, 912, 42],
        [664, 868, 44],
        [596, 716, 30],
        [346, 900, 34],
      ] as const)
        ripeApple(b, x, y, radius, outwards(x, y) - PI / 2, 0.5);
    },
    lantern(b) {
      appleLimb(b, '580 672,530 664,480 670,436 660', [22, 9]);
      const gilding = near(...LAMP, 250);
      b.shine(SHEET, (x, y) => 0.6 * gilding(x, y), '#ffb038');
      b.wash(oval(...LAMP, 150), (x, y) => fade('#c82830', 0.7 * step(150, 30, hypot(x - LAMP[0], y - LAMP[1]))));
      b.glow(...LAMP, 180, '#f89828', 0.8);
      b.carve(oval(...LAMP, 140), {
        flow: rays(...LAMP),
        gap: 7,
        length: 44,
        colour: '#ffd468',
        width: (x, y) => 0.5 * step(140, 50, hypot(x - LAMP[0], y - LAMP[1])),
      });
      upright(b, LAMP, () => lanternOverhead(b));
      rope(b, '461 709,450 684,456 656,467 682,461 709', 4.4, '#f8d48c');
      b.glow(LAMP[0], LAMP[1] - 16, 120, '#ffb838', 0.75);
      moth(b, [228, 690], 0.7);
      moth(b, [420, 918], 0.8);
      moth(b, [572, 858], 0.7);
      moth(b, [452, 604], 0.55);
    },
  },
);
