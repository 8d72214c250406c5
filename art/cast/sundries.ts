import { Model, type Cloth } from '../figure/model';
import { place, shifted, turned, UPRIGHT, type Frame, type Knot, type Vec } from '../figure/space';
import { viewFrom } from '../figure/stage';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { abs, cos, fract, hypot, PI, sin, sqrt, TAU, times } from '../medium/maths';
import type { Point } from '../medium/shapes';
import { paintAnimal, USUAL_FACING, type AnimalAnchors, type AnimalOptions } from './animal';
import { knotsIn, made } from './belongings';

const [GINGER, STRIPE, BIB, DARK] = ['#e8892f', '#b04e1c', '#fbf1dc', '#33222c'];

interface CatPose {
  /** From the rump to the neck. */
  readonly body: readonly Knot[];
  readonly head: Vec;
  readonly tail: readonly Knot[];
  readonly legs: (side: number) => readonly (readonly Knot[])[];
  readonly asleep?: boolean;
}

const POSES = {
  sit: {
    body: [
      [0, 1, -12, 4],
      [0, 10, -9, 14.5],
      [0, 21, -4, 13.5],
      [0, 31, 2, 11.5],
      [0, 40, 5, 8.6],
      [0, 46, 6, 6],
    ],
    head: [0, 50, 8],
    tail: [
      [0, 4, -18, 3],
      [-13, 3, -20, 3.2],
      [-20, 3, -6, 3.3],
      [-16, 3, 11, 3.2],
      [-6, 3, 19, 2.9],
      [1, 4, 20, 0.8],
    ],
    legs: (side) => [
      [
        [side * 5, 31, 4, 5.4],
        [side * 5, 19, 9, 4.3],
        [side * 4.2, 7, 10, 3.3],
        [side * 4.2, 2.8, 12, 3.6],
        [side * 4.2, 2, 16, 0.8],
      ],
      [
        [side * 7, 20, -7, 2],
        [side * 9, 12, -4, 9],
        [side * 10, 4, -2, 5.5],
        [side * 11, 2.6, 6, 3.2],
        [side * 11, 2, 10, 0.8],
      ],
    ],
  },
  walk: {
    body: [
      [0, 31, -30, 2],
      [0, 30, -21, 10],
      [0, 28, -6, 11.5],
      [0, 28, 10, 11],
      [0, 33, 21, 8.4],
      [0, 38, 26, 6],
    ],
    head: [0, 41, 30],
    tail: [
      [0, 34, -25, 3.2],
      [0, 41, -34, 3],
      [0, 53, -36, 3.1],
      [0, 63, -34, 3],
      [0, 68, -28, 2.7],
      [0, 67, -23, 0.7],
    ],
    legs: (side) => [
      [
        [side * 5, 30, 13, 6],
        [side * 5.5, 17, 13 + side * 3, 4.3],
        [side * 4, 7, 14 + side * 8, 3.1],
        [side * 4, 2.8, 16 + side * 9, 3.3],
        [side * 4, 2, 20 + side * 9, 0.8],
      ],
      [
        [side * 4, 32, -20, 6.5],
        [side * 6, 21, -17 - side * 4, 6.6],
        [side * 5, 11, -23 - side * 7, 3.2],
        [side * 5, 3, -20 - side * 8, 3.2],
        [side * 5, 2, -15 - side * 8, 0.8],
      ],
    ],
  },
  loaf: {
    body: [
      [0, 9, -27, 2],
      [0, 12, -18, 12.5],
      [0, 12, -4, 13],
      [0, 11, 9, 11.5],
      [0, 16, 16, 9],
      [0, 22, 19, 6],
    ],
    head: [0, 26, 21],
    tail: [
      [0, 5, -25, 3],
      [-11, 3, -27, 3.2],
      [-17, 3, -16, 3.3],
      [-17, 3, -3, 3.2],
      [-15, 3, 7, 2.8],
      [-14, 4, 12, 0.8],
    ],
    legs: (side) => [
      [
        [side * 7, 8, 8, 5],
        [side * 7, 3.6, 16, 3.8],
        [side * 5, 3, 24, 3.3],
        [side * 4.5, 3, 28, 3.4],
        [side * 4.5, 2.4, 31.5, 0.8],
      ],
    ],
  },
  sleep: {
    body: [
      [-10, 7, -19, 2],
      [-3, 11, -14, 12],
      [5, 12, -3, 13],
      [3, 11, 10, 11.5],
      [-4, 10, 16, 8.6],
      [-10, 10, 16, 6],
    ],
    head: [-14, 11, 14],
    tail: [
      [-7, 5, -21, 3],
      [-17, 3.4, -19, 3.3],
      [-23, 3.4, -10, 3.4],
      [-25, 3.4, 0, 3.3],
      [-25, 3, 7, 2.8],
      [-24, 3, 11, 0.8],
    ],
    legs: (side) => [
      [
        [-4, 5, 14 + side * 4, 4],
        [-14, 3, 17 + side * 4, 3.2],
        [-21, 3, 17 + side * 3, 3.2],
        [-24, 2.4, 17 + side * 3, 0.8],
      ],
    ],
    asleep: true,
  },
} as const satisfies Record<string, CatPose>;

const tabby = (across: number, along: number) =>
  fract(along / 6.4 + 0.3 * noise(across, along, 9)) < 0.34 + 0.14 * noise(across, along, 1.2, 4) ? STRIPE : GINGER;
const bibbed: Cloth = (across, along) =>
  abs(across) < 13 - along * along * 0.017 + 1.5 * noise(across, along, 1, 3) ? BIB : tabby(across, along);
const socked: Cloth = (across, along) => (along < 8 + noise(across, 0, 1.5) ? BIB : tabby(across, along));

function catHead(model: Model, head: Frame, asleep: boolean): void {
  const [wide, tall, deep] = [11, 9, 9];
  const on = ([x, y]: Point, lift = 0) =>
    place(head, [x, y, lift + deep * sqrt(Math.max(0, 1 - (x / wide) ** 2 - (y / tall) ** 2))]);
  const markings: Cloth = (across, along) => {
    if (hypot(across / 6, (along + 6) / 5.4) < 1 || (along < 1 && abs(across) < 0.4 - along * 0.7)) return BIB;
    const brow = along > 3.4 && fract(across / 3 + 0.2) < 0.4;
    return brow || (abs(across) > 8 && along < 3 && fract((along + abs(across) * 0.2) / 3.2) < 0.36) ? STRIPE : GINGER;
  };
  const jowl = (t: number) => 1 + 0.1 * Math.exp(-(((t - 0.62) * 8) ** 2));
  model.surface(
    made('head', markings, 'fur'),
    (around, t) =>
      place(head, [
        wide * jowl(t) * sin(around * PI) * sin(t * PI),
        tall * cos(t * PI),
        deep * cos(around * PI) * sin(t * PI),
      ]),
    { weave: (around, t) => [around * 33, tall * cos(t * PI)] },
  );
  for (const side of [-1, 1]) {
    const mark = (width: number, colour: string, ...points: Point[]) =>
      model.line(
        points.map(([x, y]) => on([side * x, y])),
        width,
        colour,
        { on: 'head' },
      );
    model.tube(
      made('head', GINGER, 'fur'),
      knotsIn(head, [side * 5.6, 4, 0, 4.6], [side * 7.2, 9, 0.6, 3.3], [side * 8.8, 14.4, 1, 0.2]),
      { flat: 0.45, front: head.ahead },
    );
    model.tube(
      made('head', '#f0b0a0', 'skin'),
      knotsIn(head, [side * 6.4, 6.4, 1.8, 2.6], [side * 7.3, 9.4, 1.9, 1.8], [side * 8.4, 13, 1.5, 0.1]),
      { flat: 0.3, front: head.ahead },
    );
    if (asleep) mark(0.8, DARK, [2.2, 0.6], [4.6, -0.5], [7.2, 1]);
    else {
      mark(4.3, DARK, [1.9, 0], [4.6, 0.9], [7.5, 1.6]);
      mark(3.2, '#96cc48', [2.4, 0.1], [4.6, 0.8], [6.9, 1.3]);
      mark(1.9, DARK, [4.5, 2.5], [4.5, 0.8], [4.5, -0.9]);
      mark(0.75, '#fff', [4.5 - side * 0.6, 1.5]);
    }
    mark(0.42, DARK, [0, -2.8], [0.4, -4.5], [2, -5], [3.6, -4.1]);
    mark(1.6, '#d8686c', [-1.6, -2], [0, -2.6], [1.6, -2]);
    times(3, (i) =>
      model.line(
        [
          on([side * 3.4, -3.2 - i * 0.4], 0.3),
          place(head, [side * 10, -2.2 - i * 1.4, 8.4]),
          place(head, [side * 17, -2 - i * 2.8, 7]),
        ],
        0.32,
        BIB,
      ),
    );
  }
}

/** The station cat. `look` turns his head to his own left, in degrees. */
export function sundries(
  brush: Brush,
  options: AnimalOptions<keyof typeof POSES> & { readonly look?: number },
): AnimalAnchors {
  const pose: CatPose = POSES[options.pose ?? 'sit'];
  const { asleep = false } = pose;
  const model = new Model();
  const head = turned(shifted(UPRIGHT, pose.head, 1.08), options.look ?? (asleep ? -75 : 0), 0, asleep ? 16 : 4);
  const neck = turned(shifted(UPRIGHT, pose.head), asleep ? -75 : 0, 24);
  model.tube(made('fur', bibbed, 'fur'), pose.body, { front: [0, -1, 0.3] });
  const curl = !asleep && viewFrom({ facing: USUAL_FACING, ...options }).left[2] > 0 ? -1 : 1;
  model.tube(
    made('tail', socked, 'fur'),
    pose.tail.map(([x, y, z, radius]) => [x * curl, y, z, radius]),
  );
  for (const leg of [-1, 1].flatMap(pose.legs)) model.tube(made('fur', socked, 'fur'), leg, { front: [1, 0, 0] });
  if (!asleep) {
    model.tube(
      made('collar', '#1c8c90'),
      knotsIn(neck, ...times(11, (_, t): Knot => [8.3 * sin(t * TAU), -8.4, 8.6 * cos(t * TAU), 1.1])),
      { front: neck.up },
    );
  }
  catHead(model, head, asleep);
  return paintAnimal(brush, { model, scale: 0.44, head: head.origin, mouth: place(head, [0, -5, 8]) }, options);
}
