import type { Brush } from '../medium/brush';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near } from '../medium/fields';
import { abs, lerp, nth, PI, sin, step, times } from '../medium/maths';
import { curve, loft, move, oval, points, ribbon, shape } from '../medium/shapes';

export const CORNFLOWER = ramp('#182058 #2c48a0 #4470d4 #78a0ec #d0e0f8');
export const LINEN = ramp('#484c88 #8c94c4 #d0cce0 #f8ecd8 #fffbe8');
export const BOOT_LEATHER = ramp('#24121c #542820 #8c4c2c #d89458');
const SKIN = ramp('#7c3834 #c47860 #eeb08c #fcd4b0 #fff0d4');
const COPPER = ramp('#481818 #8c3018 #c45c24 #ec9440 #ffd890');
const [LASH, LIP, FRECKLE, WHITE] = ['#3c1c20', '#cc5c58', '#b86c44', '#fff8ec'];

/** Of each pair, the first is the near side of the face. */
const MOODS = {
  exasperated: {
    brows: ['-18 -10.5,-12 -16.4,-3 -17.2,5.5 -13', '16.6 -5.6,23 -7.6,30 -8.8,34 -7'],
    eyes: { open: 3.2, gaze: -1.4 },
    mouth: { top: '4.5 29.8,10 29.6,15 29.6,20 29.2,23.5 28.8', foot: '4.5 29.8,10 31.2,15.5 32.2,20 31.4,23.5 28.8' },
    forelock: ['11 -42,15 -29,25 -19,39 -16,51 -19,60 -16'],
  },
  laughing: {
    brows: ['-16 -10,-10 -14.5,-2 -15.5,5 -13', '18 -13,24 -15.5,30 -14.5,33 -11'],
    eyes: { open: 4.2, gaze: 1.6 },
    mouth: { top: '-2 24.5,5 26.6,14 27.2,21 26,26 23.5', foot: '-2 24.5,3 33,13 38,22 33,26 23.5' },
    forelock: ['14 -42,0 -54,-22 -58,-42 -50,-60 -54'],
  },
  asleep: {
    brows: ['-16 -9,-10 -12.5,-2 -13.5,5 -12', '18 -12,24 -13.5,30 -12.5,33 -9'],
    eyes: undefined,
    mouth: { top: '1 27.6,7 29.8,14 30.4,20 29.4,24 27', foot: '1 27.6,7 30.4,14 31.2,20 30,24 27' },
    forelock: ['10 -42,-2 -32,-14 -22,-20 -8,-27 2'],
  },
} as const;
type Mood = keyof typeof MOODS;

const FACE = shape(
  '4 -42,25 -36,33 -20,35 -8,34.6 0,37.5 12,36 26,29 39,21 46.5,10 48.5,-6 45,-21 36,-30 21,-33 0,-28 -30',
);

/** Hair combed between two paths, with a sheen a share `sheen` of the way along. */
function tress(b: Brush, first: string, second: string, tone: number, sheen = 0.35): void {
  const hair = loft(first, second);
  const strand = (v: number, from: number, to: number) => times(14, (_, t) => hair(lerp(from, to, t), v));
  const outline = [...curve(first), ...curve(second).reverse()];
  b.key(outline, 1.4, COPPER(0.12));
  b.fill(outline, COPPER(tone - 0.06));
  times(110, () => {
    const [u, v] = [b.random(), b.random()];
    const gloss = 0.34 * step(0.26, 0, abs(u - sheen)) + 0.08 * sin(v * 17);
    b.cut(strand(v, u - 0.18, u + 0.18), b.random(0.6, 1.6), COPPER(tone - 0.08 + gloss + b.jitter(0.12)));
  });
}

function looseLock(b: Brush, course: string, width: number): void {
  const path = curve(course);
  b.cut(path, width, COPPER(0.3));
  times(width * 3, () => {
    const [dx, dy] = [b.jitter(width * 0.75), b.jitter(width * 0.75)];
    const strand = path.map(
      ([x, y], i) => [x + dx * (0.3 + i / path.length), y + dy * (0.3 + i / path.length)] as const,
    );
    b.cut(strand.slice(0, path.length * b.random(0.7, 1)), b.random(0.6, 1.5), COPPER(b.random(0.32, 0.88)));
  });
}

/** An eye 16 wide about 0, 0. `outer` is the side, -1 or 1, that its lashes sweep to. */
function eye(b: Brush, outer: number, mood: Mood): void {
  const { eyes } = MOODS[mood];
  if (!eyes) {
    b.cut(`${-outer * 8} 0.5,0 4,${outer * 6} 2.8,${outer * 10} 0`, 2, LASH);
    times(4, (i) => b.flick(outer * i * 2.3, 4 - i * i * 0.2, PI / 2 - outer * (0.3 + i * 0.2), 3, 0.8, LASH));
    b.cut('-7 -3,0 -5.4,7 -3', 0.8, SKIN(0.25), 0.7);
    return;
  }
  const { open, gaze } = eyes;
  const lid = curve(
    `${-outer * 7.6} 1.4,${-outer * 3.6} ${-open * 0.8},${outer * 2.6} ${-open * 0.9},${outer * 8} 0.2`,
  );
  const under = curve(`${outer * 8} 0.2,${outer} ${mood === 'laughing' ? 1.6 : 3.8},${-outer * 7.6} 1.4`);
  b.fill([...lid, ...under], WHITE);
  b.clip([...lid, ...under], () => {
    b.dot(gaze, -0.5, 4.5, '#284030');
    b.dot(gaze, 0, 3.5, '#5c8850');
    b.dot(gaze, -0.6, 2.2, '#181420');
    b.line(move(lid, 0, 1), 2, LASH, 0.25);
    b.dot(gaze + 1.6, -1.1, 0.95, WHITE);
  });
  b.cut([...lid, [outer * 9.4, -0.2], [outer * 10.8, -1.2]], 2.1, LASH);
  b.cut(move(lid, 0, -2.8), 0.8, SKIN(0.16));
  b.cut(under, 0.7, SKIN(0.12));
  b.cut(move(under, 0, 3.2), 0.8, SKIN(0.25), 0.6);
}

function mouth(b: Brush, mood: Mood): void {
  const [top, foot] = [curve(MOODS[mood].mouth.top), curve(MOODS[mood].mouth.foot)];
  const lips = loft(top, foot);
  const border = (v: number, fullness: (u: number) => number) =>
    times(24, (_, u) => [lips(u, v)[0], lips(u, v)[1] + fullness(u)] as const).reverse();
  const bow = (u: number) => -3 * sin(PI * u ** 1.25) + step(0.12, 0, abs(u - 0.58));
  const gape = [...top, ...[...foot].reverse()];
  const [x, y] = lips(0.57, 0);
  b.cut(move(foot.slice(7, -5), 0, 5.6), 2.2, SKIN(0.28), 0.6);
  b.fill([...top, ...border(0, bow)], mix(LIP, LASH, 0.12));
  b.fill(
    [...foot, ...border(1, (u) => (mood === 'laughing' ? 3 : 4.2) * abs(sin(PI * u ** 1.15)) ** 0.8)],
    mix(LIP, SKIN(0.7), 0.2),
  );
  b.cut(move(foot.slice(12, -8), 0, 1.9), 1.1, SKIN(0.9), 0.8);
  b.fill(gape, '#601c28');
  if (mood === 'exasperated' || mood === 'laughing')
    b.clip(gape, () => {
      const bite = mood === 'laughing' ? 3.7 : 2.7;
      const chip = points(`${x} ${y + bite - 1.2},${x + 1.8} ${y + bite + 0.2},${x - 0.1} ${y + bite + 0.2}`);
      b.fill(oval(x - 2, y + 11, 7, 3.6), '#d86868');
      b.fill(ribbon(top.slice(3, -2), bite * 2), WHITE);
      b.line(`${x} ${y},${x} ${y + 3.4}`, 0.3, SKIN(0.3));
      b.fill(chip, '#601c28');
    });
  b.cut(top, 0.9, '#702830');
  for (const corner of [nth(top, 0), nth(top, -1)]) b.dot(...corner, 0.8, SKIN(0.12));
}

function face(b: Brush, mood: Mood): void {
  const [jaw, bridge] = [fromPath('-30 -20,-31 14,-20 37,2 49,20 49'), fromPath('7 -5,10.5 4,9 13')];
  const planes = [
    [near(16, -22, 18, 12), 0.2],
    [near(29, 11, 7, 7), 0.2],
    [near(-3, 11, 10, 6), 0.12],
    [near(16, 42, 7, 4), 0.24],
    [near(16, 8, 2.6, 9), 0.24],
    [near(-2, -3, 11, 6), -0.17],
    [near(22, -3, 7, 6), -0.17],
    [near(12, 21, 7, 2.4), -0.24],
  ] as const;
  const flushes = [near(-9, 18, 13, 10), near(32, 18, 7, 9), near(17, 15, 4.4, 3.6)];
  b.wash(
    FACE,
    (x, y) => {
      const turning = 0.68 - 0.28 * step(17, 0, jaw(x, y)) - 0.13 * step(5, 0, bridge(x, y));
      const skin = SKIN(planes.reduce((sum, [plane, lift]) => sum + plane(x, y) * lift, turning));
      return mix(skin, '#ec6c60', 0.46 * flushes.reduce((sum, flush) => sum + flush(x, y), 0));
    },
    0.5,
  );
  b.key(FACE, 0.9, SKIN(0.08));
  for (const [x, y] of points('-13 11,-8 13,-3 10.5,1 13,-5 16,-11 17,5 9,9 7,13 9,16 6,11 11,26 10,30 12,28 15,33 10'))
    b.dot(x, y, 0.62, FRECKLE, 0.8);
  b.cut('16.5 0,18.6 8,22 14.5,20.6 18.6,16 20.4', 1.1, SKIN(0.14));
  b.cut('9 14,6.8 17.4,9.4 20', 1, SKIN(0.14));
  b.cut('10 19.4,12.4 18.6,15 20', 1.5, SKIN(0));
  b.dot(18, 14, 1.3, SKIN(1), 0.8);
  b.at(-5, 0, 1, 0, () => eye(b, -1, mood));
  b.at(25.4, 0, [0.76, 0.96], 0, () => eye(b, 1, mood));
  for (const brow of MOODS[mood].brows) b.cut(brow, 2.5, COPPER(0.2));
  if (mood === 'laughing')
    for (const dimple of ['4 17,-3 21,-5 28', '25 17,29 21,29 26']) b.cut(dimple, 1, SKIN(0.25), 0.8);
  mouth(b, mood);
}

interface Head {
  readonly mood: Mood;
  /** The courses of the locks that have escaped from her knot. */
  readonly fallen?: readonly string[];
}

/** Dot's neck, in the coordinates of her head. It goes under her collar. */
export function dotsNeck(b: Brush): void {
  const neck = shape('-24 20!,18 30!,17 54,24 68!,4 84,-31 64!,-24 48');
  b.wash(neck, (x, y) => SKIN(0.27 + 0.36 * step(50, 62, y + x * 0.12) + x / 220), 0.5);
  b.key(neck, 0.9, SKIN(0.08));
}

/** Dot's head for the pictures that she is the subject of: 100 high about 0, 0, and turned a little to the right. */
export function dotsHead(b: Brush, { mood, fallen = [] }: Head): void {
  b.seeded('dot', () => {
    for (const lock of fallen) looseLock(b, lock, 8);
    b.fill('0 -52,30 -42,41 -16,36 8,-20 36,-40 22,-46 -12,-32 -42', COPPER(0.2));
    tress(b, '-38 -2,-58 2,-66 22,-54 41,-30 38', '-34 10,-42 14,-45 21,-41 27,-28 26', 0.42, 0.3);
    tress(b, '-56 8,-54 24,-42 35,-26 36', '-42 2,-42 14,-36 22,-26 24', 0.48, 0.45);
    face(b, mood);
    b.clip(FACE, () => b.line('36 -12,26 -29,12 -35,-4 -28,-20 -17,-28 4', 6, fade(SKIN(0.15), 0.3)));
    b.fill('-29 3,-35 0,-39 6,-36 16,-30 20,-28 14', SKIN(0.42));
    b.cut('-31 6,-35 4,-35.5 10,-32 15', 1.3, SKIN(0.12));
    tress(b, '8 -55,28 -51,42 -35,45 -16,36 4', '11 -36,21 -34,29 -26,34 -14,35 2', 0.58, 0.4);
    tress(b, '10 -55,-14 -57,-38 -44,-51 -18,-44 14', '11 -44,-8 -44,-26 -32,-37 -12,-38 10', 0.46, 0.25);
    tress(b, '12 -47,-8 -48,-29 -35,-42 -14,-45 10', '12 -36,-3 -31,-18 -23,-27 -5,-39 7', 0.54, 0.33);
    if (mood === 'exasperated') looseLock(b, '-24 -16,-27 4,-23 20,-28 36,-24 48', 3.2);
    for (const lock of MOODS[mood].forelock) looseLock(b, lock, 6);
  });
}

/** A bare arm or leg in one outline with its hand or foot. `creases` part the fingers or toes. */
export function bareLimb(b: Brush, limb: string, creases: readonly string[] = [], tone = 0): void {
  const outline = shape(limb);
  const form = b.form(outline);
  const flushes = creases.map((course) => near(...nth(points(course), 0), 16));
  const skin = (x: number, y: number) =>
    mix(
      SKIN(0.52 + tone + 0.42 * form.tone(x, y)),
      '#e87060',
      0.08 * flushes.reduce((sum, flush) => sum + flush(x, y), 0),
    );
  b.paint(outline, skin, { flow: form.flow, vary: 0.03, drift: 1, length: 8, edge: 0 });
  b.key(outline, 1, SKIN(0.04));
  for (const course of creases) b.cut(course, 1.2, SKIN(0.06));
}

/** The old burn on her left wrist, seen close: a rosy patch that has healed shiny. */
export function healedBurn(b: Brush, x: number, y: number, size: number): void {
  b.at(x, y, size / 10, 0.7, () => {
    b.fill('-6 -1,-3 -4,1 -3,6 -1,4 3,-1 3,-4 4', '#ec9080');
    b.fill('-4 -1,-2 -2.6,1 -1.8,4.4 -0.6,2.6 1.8,-3 2.2', '#d86464');
  });
}

/** A laced boot with its ankle at 0, 0, its sole at 40 and its toe to the right. */
export function lacedBoot(b: Brush): void {
  b.flat('-17 32!,-16 43!,-2 43!,0 38!,20 43,44 41,48 35!', BOOT_LEATHER(0.08));
  b.solid('-14 -14!,13 -14!,14 6,26 20,42 25,47 36!,22 39,0 34,-17 35!,-18 22,-13 6', BOOT_LEATHER);
  b.cut('31 22,27 29,29 38', 1.1, BOOT_LEATHER(0));
  b.cut('33 26,39 27,43 31', 2, BOOT_LEATHER(1));
  for (const [x, y] of points('6 -8,6 -2,7 4,10 11,15 17')) b.flick(x, y, -0.4, 8, 1.4, '#e8c890');
}
