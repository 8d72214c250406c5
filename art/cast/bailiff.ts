import { knot, Model, type Cloth } from '../figure/model';
import { place, plus, shifted, towards, turned, UPRIGHT, type Frame, type Vec } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix } from '../medium/colour';
import { abs, cos, lerp, sin, times } from '../medium/maths';
import { paintAnimal, type AnimalAnchors, type AnimalOptions } from './animal';
import { knotsIn, made } from './belongings';

/** Degrees: the body's pitch, the head's nod, the gape of the bill and, if they are spread, the lift of the wings. */
interface RavenPose {
  readonly pitch: number;
  readonly nod: number;
  readonly gape?: number;
  readonly wings?: number;
}

const POSES = {
  stand: { pitch: -32, nod: 0 },
  croak: { pitch: -14, nod: -22, gape: 24 },
  peck: { pitch: 20, nod: 52 },
  fly: { pitch: -4, nod: 4, wings: 58 },
  glide: { pitch: 0, nod: 8, wings: 8 },
} as const satisfies Record<string, RavenPose>;
const [HORN, WHITE] = ['#3a3848', '#fbf6ea'];

const plumage: Cloth = (across, along) => mix('#2a3a68', '#443468', 0.5 + noise(across, along, 14));

function feather(
  model: Model,
  frame: Frame,
  name: string,
  cloth: Cloth,
  root: Vec,
  tip: Vec,
  width: number,
  face: Vec,
): void {
  const at = (t: number, share: number) => knot(place(frame, towards(root, tip, t)), width * share);
  const vane = model.tube(
    made(name, cloth, cloth === WHITE ? 'skin' : 'gloss'),
    [at(0, 0.6), at(0.4, 1), at(0.82, 0.85), at(1, 0.1)],
    {
      flat: cloth === WHITE ? 0.55 : 0.22,
      front: face,
    },
  );
  if (cloth !== WHITE)
    for (const around of [0.2, 0.8])
      model.line([vane(around, 0.3), vane(around, 0.6), vane(around, 0.95)], 0.5, '#6678b8');
}

function wing(model: Model, body: Frame, side: number, lift: number | undefined): void {
  const clothOf = (i: number) => (side > 0 && i === 4 ? WHITE : plumage);
  const proud = (i: number) => (clothOf(i) === WHITE ? 1.3 : 0);
  if (lift === undefined) {
    times(7, (i, t) =>
      feather(
        model,
        body,
        `primary${i}`,
        clothOf(i),
        [side * (10.6 + t * 1.6 + proud(i)), 6 - t * 10, 0],
        [side * (3 + t * 4 + proud(i) * 2), 5 - t * 7, -38 + t * 11],
        2.3,
        body.left,
      ),
    );
    times(9, (i) =>
      feather(
        model,
        body,
        `covert${i}`,
        plumage,
        [side * (9 + (i % 3)), 6.4 - (i % 3) * 4, 14 - i * 1.5],
        [side * (11.2 + (i % 3)), 6 - (i % 3) * 4.2, -i * 1.3],
        2.8,
        body.left,
      ),
    );
    return;
  }
  const spread = turned(shifted(body, [side * 6, 5, 6]), 0, 0, -side * lift);
  model.tube(
    made('body', plumage, 'gloss'),
    knotsIn(spread, [0, 0, -3, 9], [side * 14, 0.6, 0, 9], [side * 28, 0.6, 3, 7], [side * 42, 0, 3, 1]),
    { flat: 0.25, front: spread.up },
  );
  times(15, (i, t) => {
    const root: Vec = [side * lerp(36, 2, t ** 1.4), 0, 2 - t * 5];
    const [angle, length] = [lerp(-0.12, 1.6, t ** 0.75), lerp(34, 21, t)];
    feather(
      model,
      spread,
      `primary${i}`,
      clothOf(i),
      root,
      plus(root, [side * cos(angle), 0.1 * (1 - t), -sin(angle)], length),
      i === 4 ? 3.3 : 2.8,
      spread.up,
    );
  });
}

/** The raven. His white feather is in the left wing, which shows when he faces left. */
export function bailiff(
  brush: Brush,
  options: AnimalOptions<keyof typeof POSES> & { readonly look?: number },
): AnimalAnchors {
  const { pitch, nod, gape = 0, wings }: RavenPose = POSES[options.pose ?? 'stand'];
  const isFlying = wings !== undefined;
  const model = new Model();
  const body = turned(shifted(UPRIGHT, [0, isFlying ? 0 : 29, 0]), 0, pitch);
  const head = turned(shifted(UPRIGHT, place(body, [0, isFlying ? 2 : 6, 26])), options.look ?? 0, nod);
  const feathers = made('body', plumage, 'gloss');
  model.tube(
    feathers,
    [
      ...knotsIn(body, [0, 1, -26, 3], [0, 0, -14, 8], [0, -1, 0, 11.6], [0, 0, 11, 10.8], [0, 2, 19, 8]),
      knot(head.origin, 6),
    ],
    { front: body.up },
  );
  model.ball(feathers, head, [0, 0, 0.6], [6.2, 6.5, 8]);
  model.tube(
    made('bill', HORN, 'gloss'),
    knotsIn(head, [0, 1, 5, 3], [0, 1.2, 11, 2.5], [0, 0.4, 16, 1.7], [0, -2, 19.6, 0.15]),
  );
  model.tube(
    made('jaw', HORN, 'gloss'),
    knotsIn(turned(head, 0, gape), [0, -2, 4, 2.2], [0, -1.9, 11, 1.6], [0, -1.7, 17.6, 0.2]),
  );
  times(isFlying ? 0 : 11, (i) => {
    const [x, z] = [sin(i * 2.4) * 4, 5 - i * 0.55];
    model.tube(
      made(`hackle${i % 2}`, plumage, 'gloss'),
      knotsIn(
        head,
        [x, -3 - i * 0.4, z, 2],
        [x * 1.2, -7 - i * 0.5, z + 0.6, 1.6],
        [x * 1.3, -11 - i * 0.6, z + 0.8, 0.1],
      ),
    );
  });
  times(7, (i) =>
    feather(
      model,
      body,
      `tail${i}`,
      plumage,
      [0, 1, -20],
      [(i - 3) * (isFlying ? 4.4 : 1.8), -abs(i - 3) * 1.1, -50 + abs(i - 3) * 2.6],
      3,
      body.up,
    ),
  );
  for (const side of [-1, 1]) {
    wing(model, body, side, wings);
    for (const [width, colour] of [
      [3.1, '#8c94c0'],
      [2.3, '#16121e'],
      [0.8, '#fff'],
    ] as const)
      model.line([place(head, [side * 5.4, width < 1 ? 2.3 : 1.8, 3.8])], width, colour);
    if (isFlying) continue;
    const ankle: Vec = [side * 4.5, 1, 1 + side * 2.5];
    model.tube(feathers, [
      knot(place(body, [side * 4.5, -4, -2]), 6),
      [side * 4.5, 16, -2, 3.6],
      [side * 4.5, 11, -3, 1.2],
    ]);
    model.rod(made('leg', HORN), [side * 4.5, 12, -3], ankle, 1);
    for (const toe of [-0.6, 0, 0.6, 3.1])
      model.tube(made('leg', HORN), [
        knot(ankle, 1),
        knot(plus(ankle, [sin(toe) * 4, 0.2, cos(toe) * 4]), 0.8),
        knot(plus(ankle, [sin(toe) * 7.5, -1, cos(toe) * 7.5]), 0.1),
      ]);
  }
  return paintAnimal(
    brush,
    { model, scale: 0.4, head: head.origin, mouth: place(head, [0, -2, 17]) },
    { facing: -70, ...options },
  );
}
