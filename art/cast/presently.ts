import { hoops } from '../figure/cloths';
import { knot, Model, type Cloth, type Finish } from '../figure/model';
import { place, plus, shifted, towards, turned, UPRIGHT, type Frame, type Knot, type Vec } from '../figure/space';
import { viewFrom } from '../figure/stage';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { cos, lerp, sin, TAU, times } from '../medium/maths';
import type { Point } from '../medium/shapes';
import { paintAnimal, USUAL_FACING, type AnimalAnchors, type AnimalOptions } from './animal';
import { knotsIn, made } from './belongings';

const [BROWN, WHITE, RED, SKY, LEATHER] = ['#a2622e', '#f6ecd8', '#d3342c', '#6cb6e4', '#43291f'];
const MANE = ['#ead8b0', '#d6bc8c', '#f4e8cc'] as const;

/** Where the poll is, how many degrees the nose drops, and the length of the step. */
const POSES = {
  stand: { poll: [0, 79, 46], nod: 50, stride: 2.5 },
  walk: { poll: [0, 75, 49], nod: 44, stride: 10 },
  graze: { poll: [0, 30, 53], nod: 76, stride: 5 },
} as const;

const patched =
  (seed: number): Cloth =>
  (across, along) =>
    noise(Math.abs(across) + seed, along, 44, 60) + 0.06 * noise(across, along, 3) > 0.05 ? WHITE : BROWN;

function lock(model: Model, index: number, ...knots: Knot[]): void {
  model.tube(made(`lock${index % 3}`, MANE[index % 3] ?? WHITE, 'hair'), knots);
}

function ponyHead(model: Model, head: Frame): void {
  const blazed: Cloth = (across, along) => (along < 4.5 ? '#c8a094' : Math.abs(across) < 2.6 ? WHITE : BROWN);
  const face = model.tube(
    made('hide', blazed, 'fur'),
    knotsIn(
      head,
      [0, -2, -5, 2],
      [0, -2.4, 1, 7],
      [0, -3, 8, 7.4],
      [0, -2, 16, 5.2],
      [0, -2, 23, 4.8],
      [0, -2.4, 27, 1],
    ),
    { front: head.up, flat: 1.2 },
  );
  model.line(
    times(13, (_, t) => face(t * 2 - 1, 0.64)),
    1.1,
    LEATHER,
    { even: true },
  );
  for (const side of [-1, 1]) {
    model.tube(
      made('hide', BROWN, 'fur'),
      knotsIn(head, [side * 4, 2, -1, 2.2], [side * 5, 5.5, -4, 2.4], [side * 5.6, 8.6, -5.8, 0.2]),
    );
    model.line([face(side * 0.5, 0.64), face(side * 0.55, 0.4), face(side * 0.4, 0.18)], 1, LEATHER, { even: true });
    model.line([face(side * 0.4, 0.39), face(side * 0.38, 0.46), face(side * 0.27, 0.48)], 1, '#241a24');
    model.line([face(side * 0.24, 0.8), face(side * 0.26, 0.9)], 1.5, LEATHER);
    model.line([face(side * 0.66, 0.72), face(side * 0.66, 0.86), face(side * 0.7, 0.99)], 0.5, LEATHER);
  }
  times(7, (i) =>
    lock(
      model,
      i,
      ...knotsIn(
        head,
        [0, 4, -2, 2],
        [(i - 3) * 1.3, 7 - Math.abs(i - 3) * 0.5, 4, 2.2],
        [(i - 3) * 2, 6 - Math.abs(i - 3) * 1.1, 13 + (i % 2) * 2, 0.2],
      ),
    ),
  );
}

function legs(model: Model, side: number, stride: number): void {
  const socked: Cloth = (across, along) => (along < 16 + side * 3 + 2 * noise(across, 0, 3) ? WHITE : BROWN);
  const [x, swing] = [side * 7, side * stride];
  const fore: Knot[] = [
    [x * 0.7, 54, 19, 6],
    [x * 1.15, 37, 19, 8.4],
    [x, 24, 19 + swing * 0.4, 5.6],
    [x, 16, 20 + swing * 0.7, 4.4],
    [x, 9.5, 19 + swing * 0.9, 3.9],
    [x, 2.8, 20 + swing, 5.6],
  ];
  const hind: Knot[] = [
    [x * 0.6, 57, -21, 7],
    [x * 1.1, 41, -21, 12.4],
    [x, 27, -22 - swing * 0.4, 7.8],
    [x, 18, -27 - swing * 0.7, 4.8],
    [x, 9.5, -27 - swing * 0.9, 4],
    [x, 2.8, -25 - swing, 5.6],
  ];
  for (const leg of [fore, hind]) {
    model.tube(made('hide', socked, 'fur'), leg, { front: [1, 0, 0], flat: 0.85 });
    model.lathe(made('hoof', '#4c4044'), shifted(UPRIGHT, [x, 0, leg.at(-1)?.[2] ?? 0]), [
      [4, 3, 3.2, 0.2],
      [0, 4.3, 5, 0.9],
    ]);
  }
}

function cart(model: Model, view: Frame): void {
  const boards = hoops(SKY, '#3f80b4', 5.4, 0.1);
  const part = (piece: string, cloth: Cloth, nearness: number): Finish => ({
    piece,
    cloth,
    layer: nearness > 0 ? 'near-side' : 'body',
  });
  model.box(made('floor', '#a8845a'), UPRIGHT, [0, 36, -78], [23, 1.2, 30]);
  model.box(made('bench', '#a8845a'), UPRIGHT, [0, 57.5, -86], [24, 3.5, 6]);
  model.tube(
    made('girth', LEATHER),
    times(13, (_, t): Knot => [16.4 * sin(t * TAU), 42.4 + 21.2 * cos(t * TAU), 8, 1.4]),
  );
  for (const side of [-1, 1]) {
    const nearness = side * view.left[2];
    const red = part('wheel', RED, nearness);
    model.box(part('cart', boards, nearness), UPRIGHT, [side * 23, 45, -78], [1, 9, 30]);
    model.box(part('cart', boards, side * view.ahead[2]), UPRIGHT, [0, 45, -78 + side * 30], [23, 9, 1]);
    for (const z of [-106, -78, -50])
      model.box(part('stake', '#4c92c4', nearness), UPRIGHT, [side * 24.4, 46, z], [0.8, 11, 1.3]);
    model.rod(made('shaft', SKY), [side * 21, 37, -52], [side * 17.5, 51, 26], 1.5);
    const rim = (turn: number, radius: number): Vec => [
      side * 29,
      26 + radius * cos(turn * TAU),
      -78 + radius * sin(turn * TAU),
    ];
    model.tube(
      red,
      times(19, (_, t) => knot(rim(t, 24), 2)),
      { front: [1, 0, 0] },
    );
    times(12, (i) => model.rod(red, rim(0, 0), rim(i / 12, 23), 1));
    model.rod(made('hub', LEATHER), [0, 26, -78], [side * 32, 26, -78], 2.2);
  }
}

/** Jess's pony, whose eyes are always shut. `inCart` draws a driver on the bench or a load on the floor, behind the near boards. */
export function presently(
  brush: Brush,
  options: AnimalOptions<keyof typeof POSES> & {
    readonly cart?: boolean;
    readonly inCart?: (places: Readonly<Record<'seat' | 'load', Point>>) => unknown;
  },
): AnimalAnchors {
  const { poll, nod, stride } = POSES[options.pose ?? 'stand'];
  const model = new Model();
  const head = turned(shifted(UPRIGHT, poll, 1.1), 0, nod);
  const withers: Vec = [0, 49, 13];
  const crest = (t: number) => plus(towards(withers, place(head, [0, -2, 0]), t), [0, 2.5 * sin(t * 3), 0]);
  model.tube(
    made('hide', patched(3), 'fur'),
    [
      [0, 52, -35, 2],
      [0, 48, -26, 16],
      [0, 43, -11, 20.5],
      [0, 42, 5, 21],
      [0, 45, 21, 17.5],
      [0, 46, 32, 3],
    ],
    { front: [1, 0, 0], flat: 0.76 },
  );
  const neck = model.tube(
    made('hide', patched(40), 'fur'),
    times(6, (_, t) => knot(crest(t), lerp(14.5, 7, t) - (t === 0 ? 3 : 0))),
    { front: [0, 1, -0.3], flat: 1.1 },
  );
  model.tube(
    made('collar', RED, 'gloss'),
    times(13, (_, t) => knot(neck(t * 2 - 1, 0.42), 2.7)),
    { front: [0, 0.6, 1] },
  );
  ponyHead(model, head);
  for (const side of [-1, 1]) {
    legs(model, side, stride);
    times(8, (i, share) => {
      const t = lerp(0.62, 1, share);
      lock(
        model,
        i,
        knot(neck(0, t), 3),
        knot(neck(side * 0.24, t), 3.4),
        knot(plus(neck(side * 0.46, t - 0.03), [side, -2, 0]), 2.4),
        knot(plus(neck(side * 0.5, t - 0.05), [side * 1.5, -8 - (i % 3) * 2.5, 0]), 0.3),
      );
    });
  }
  times(7, (i) =>
    lock(
      model,
      i,
      [0, 58, -32, 2],
      [sin(i * 2.4) * 2, 53, -39 + cos(i * 2.4), 3],
      [sin(i * 2.4) * 4, 34, -41 + cos(i * 2.4) * 3, 3],
      [sin(i * 2.4) * 5, 11 + (i % 3) * 4, -40 + cos(i * 2.4) * 5, 0.2],
    ),
  );
  const { inCart } = options;
  if (options.cart ?? inCart) cart(model, viewFrom({ facing: USUAL_FACING, ...options }));
  const between =
    inCart && (({ project }: AnimalAnchors) => inCart({ seat: project(0, 61, -86), load: project(0, 37, -64) }));
  return paintAnimal(brush, { model, between, scale: 1, head: head.origin, mouth: place(head, [0, -6, 20]) }, options);
}
