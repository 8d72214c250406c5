import type { Brush } from '../medium/brush';
import { mix, type Colour } from '../medium/colour';
import { abs, lerp, PI, sin, step, times } from '../medium/maths';
import { curve, loft, move, oval, patch, ribbon, shape, type ShapeLike } from '../medium/shapes';

interface Plumage {
  readonly body: Colour;
  readonly head?: Colour;
  readonly cap?: Colour;
  readonly wing: Colour;
  readonly tip: Colour;
  readonly bill: readonly [colour: Colour, length: number];
  readonly tail: keyof typeof TAILS;
  /** The wing's breadth and length, against a gull's. */
  readonly build: readonly [number, number];
  readonly neck?: number;
}

const TAILS = {
  fan: '-12 -2.6!,-28 -3.6!,-29.5 0,-28 3.6!,-12 3!',
  point: '-12 -2.8!,-24 -2,-34 0!,-24 2.4,-12 3.4!',
  fork: '-12 -2.4!,-38 -5!,-24 0!,-38 5!,-12 3!',
  wedge: '-12 -2.6!,-29 -5!,-35 0!,-29 5!,-12 3!',
};
const WHITE = '#fff8e8';
const BIRDS = {
  gull: { body: WHITE, wing: '#b4c0d4', tip: '#20223c', bill: ['#f4b428', 6.5], tail: 'fan', build: [1, 1] },
  gannet: {
    body: WHITE,
    head: '#f4d080',
    wing: '#f8f4e8',
    tip: '#20223c',
    bill: ['#b4c4d4', 9],
    tail: 'point',
    build: [0.85, 1.12],
    neck: 4,
  },
  tern: {
    body: WHITE,
    cap: '#181a30',
    wing: '#d0d8e0',
    tip: '#78849c',
    bill: ['#d83828', 7],
    tail: 'fork',
    build: [0.75, 1.08],
  },
  fulmar: { body: WHITE, wing: '#8c94ac', tip: '#606884', bill: ['#c8b060', 4.5], tail: 'fan', build: [0.9, 1] },
  raven: { body: '#242844', wing: '#2c3458', tip: '#181a30', bill: ['#30344c', 8], tail: 'wedge', build: [1.4, 0.9] },
  goose: {
    body: '#c0b0a0',
    head: '#847068',
    wing: '#948c90',
    tip: '#484050',
    bill: ['#f08838', 6],
    tail: 'fan',
    build: [1.25, 0.95],
    neck: 14,
  },
  oystercatcher: {
    body: WHITE,
    head: '#1c1e34',
    wing: '#282c48',
    tip: '#181a30',
    bill: ['#f05824', 12],
    tail: 'fan',
    build: [1, 0.85],
  },
  thrush: {
    body: '#ecd8b0',
    cap: '#6c4c34',
    wing: '#a06438',
    tip: '#503830',
    bill: ['#d8a040', 4],
    tail: 'fan',
    build: [1.35, 0.62],
    neck: -2,
  },
} satisfies Record<string, Plumage>;

/** The leading and trailing edges of each wing, from root to tip: the far wing, then the near. */
const POSES = {
  up: [
    ['9 -2,15 -16,16 -26,10 -38,2 -48', '-3 -2,2 -14,4 -25,3 -37,1 -48'],
    ['8 -1,8 -14,5 -26,-8 -40,-26 -50', '-8 0,-8 -12,-10 -23,-17 -36,-27 -49'],
  ],
  glide: [
    ['9 -2,17 -13,25 -19,37 -19,50 -14', '-3 -2,11 -6,23 -10,36 -13,50 -13'],
    ['8 -1,2 -14,-8 -23,-28 -24,-50 -18', '-9 1,-12 -7,-18 -12,-33 -15,-50 -17'],
  ],
  down: [
    ['10 1,18 9,21 18,19 29,14 38', '-2 1,5 9,9 18,12 28,13 38'],
    ['8 -2,10 11,7 23,-4 36,-20 46', '-9 -2,-7 9,-8 20,-13 32,-21 45'],
  ],
  soar: [
    ['7 -1,10 -13,12 -24,5 -39,-8 -52', '-8 -1,-5 -12,-3 -23,-4 -37,-9 -51'],
    ['7 1,10 13,12 24,5 39,-8 52', '-8 1,-5 12,-3 23,-4 37,-9 51'],
  ],
} as const;

function wing(
  b: Brush,
  [leading, trailing]: readonly [string, string],
  { wing: colour, tip, build }: Plumage,
  shade: number,
) {
  const edges = loft(leading, trailing);
  const surface = (u: number, v: number) => {
    const [x, y] = edges(u, (v * build[0]) / build[1]);
    return [x * build[1], y * build[1]] as const;
  };
  const tint = (u: number, lift: number) => b.lit(mix(colour, tip, step(0.7, 0.8, u)), shade + lift);
  b.key(patch(surface, 0, 0, 1, 0.96, 24), b.hairline * 1.1);
  times(10, (i) => b.fill(patch(surface, i / 10, 0, 1 - i / 10, 0.96), tint(i / 10 + 0.05, 0)));
  if (b.scale > 0.55) {
    for (const [from, to, count] of [
      [0.4, 1.12, 20],
      [0.2, 0.62, 17],
      [0.05, 0.34, 15],
    ] as const) {
      times(count, (_, t) => {
        const root = (1 - t) * (to > 1 ? 0.8 : 0.68) + 0.03;
        const sweep = step(0.35, 0.85, root) * (to > 1 ? 0.22 : 0.1);
        const rib = times(9, (_, s) => surface(root + sweep * s, lerp(from, to, s)));
        const feather = ribbon(rib, (s) => 3.2 * abs(sin(PI * s ** 1.7)) ** 0.5);
        b.fill(feather, tint(root + sweep * 0.7, b.jitter(0.08) + (1 - to) * 0.25));
        b.cut(feather.slice(3, 14), b.hairline * 0.6, tint(root + sweep, root + sweep > 0.78 ? 0.25 : -0.4));
      });
    }
  }
  b.cut(
    times(14, (_, t) => surface(t * 0.72, 0.05)),
    1.5,
    b.lit(colour, 0.5 + shade),
  );
}

function face(b: Brush, x: number, y: number, { cap, bill }: Plumage) {
  if (cap) b.fill(move('-6 -1,-3 -4,1.5 -4,4.4 -1!,0 -.4', x, y), cap);
  b.flat(
    move(
      shape([
        [3, -1.2, 1],
        [2 + bill[1] * 0.7, -0.4],
        [3 + bill[1], 1.4, 1],
        [3, 1.4, 1],
      ]),
      x,
      y,
    ),
    bill[0],
    b.hairline * 0.45,
  );
  b.dot(x + 1, y - 0.9, 0.95, '#f0e0b0');
  b.dot(x + 1, y - 0.9, 0.65, '#14101c');
}

/** A bird in flight towards the right, about `span` across. A negative span mirrors it. */
export function flyingBird(
  b: Brush,
  kind: keyof typeof BIRDS,
  x: number,
  y: number,
  span: number,
  { pose = b.pick(['up', 'glide', 'down']) as keyof typeof POSES, rotation = b.jitter(0.2) } = {},
) {
  const plumage: Plumage = BIRDS[kind];
  const { body, head = body, neck = 0 } = plumage;
  const [far, near] = POSES[pose];
  b.at(x, y, span / 100, rotation, () => {
    const outline = shape([
      [-20, 0, 1],
      [-8, -4],
      [5, -4.6],
      [12 + neck * 0.6, -4],
      [18 + neck, -5.6],
      [22.4 + neck, -2],
      [18 + neck, 1.4],
      [12 + neck * 0.4, 3 - neck * 0.1],
      [3, 6.6],
      [-9, 5],
    ]);
    wing(b, far, plumage, pose === 'soar' ? 0 : -0.22);
    if (pose === 'soar') wing(b, near, plumage, 0);
    b.flat(TAILS[plumage.tail], b.lit(kind === 'thrush' ? plumage.tip : body, -0.1), b.hairline * 0.6);
    times(4, (_, t) => b.flick(-16, 0, PI + (t - 0.5) * 0.4, 11, 0.4, b.lit(body, -0.5)));
    b.solid(outline, (u, _) => mix(body, head, step(7, 13, u)), { edge: b.hairline * 0.6, vary: 0.05 });
    face(b, 18 + neck, -2, plumage);
    if (pose !== 'soar') wing(b, near, plumage, 0.05);
  });
}

/** A gull standing on x, y and facing right, or sitting there if `afloat`. A negative height mirrors it. */
export function standingGull(b: Brush, x: number, y: number, height: number, { afloat = false } = {}) {
  b.at(x, y + (afloat ? abs(height) * 0.28 : 0), height / 100, 0, () => {
    const edge = b.hairline * 0.8;
    for (const leg of afloat ? [] : [-5, 6]) {
      b.line(
        [
          [leg, -30],
          [leg - 2, -16],
          [leg, -1],
        ],
        2.4,
        '#d8907c',
      );
      b.flat(move('-2 -2!,12 -1!,9 1!,10 3!,-2 1!', leg, 0), '#e8a48c', edge * 0.7);
    }
    b.solid(
      '-52 -44!,-24 -56,2 -68,9 -80,12 -94,23 -100,33 -94,36 -86!,30 -79,32 -60,24 -38,2 -26,-24 -32,-50 -38!',
      WHITE,
      { edge, vary: 0.04 },
    );
    b.flat('-30 -54!,-66 -48!,-28 -40!', BIRDS.gull.tip, edge);
    times(3, (i) => b.dot(-42 - i * 7, -47.6, 1.2, WHITE));
    const folded = shape('16 -60,4 -68,-16 -62,-40 -51!,-30 -41,-6 -38,12 -46');
    b.solid(folded, '#a4b0c8', { edge, vary: 0.06 });
    b.cut('-38 -52,-33 -44,-20 -39', 2.6, WHITE);
    if (b.scale > 0.4)
      b.clip(folded, () =>
        b.scatter(folded, 8, 5).forEach((at) => b.cut(move(curve('4 2,-3 2.6,-6 0'), ...at), 0.8, '#68749c')),
      );
    b.flat('34 -91!,46 -89,51 -83!,45 -83,34 -84!', '#f4b428', edge * 0.8);
    b.dot(45, -84.4, 1.3, '#d03828');
    b.dot(27, -91.5, 2, '#f0dc90');
    b.dot(27, -91.5, 1.2, '#14101c');
  });
}

/** Distant birds, two strokes each. */
export function flock(b: Brush, area: ShapeLike, { gap = 26, span = 12, colour = WHITE as Colour } = {}) {
  for (const [x, y] of b.scatter(area, gap, gap * 0.7, 0.7)) {
    const lift = b.random(-1, 5);
    b.at(x, y, (span / 20) * b.random(0.6, 1.2), b.jitter(0.4), () => {
      for (const side of [-1, 1])
        b.cut(
          [
            [-side, 1],
            [side * 4.5, -2 - lift * 0.5],
            [side * 10, -lift],
          ],
          1.9,
          colour,
        );
      b.fill(oval(0, 0.6, 1.6, 1.2), colour);
    });
  }
}
