import { aim, magnitude, through, turned, type Frame, type Knot, type Vec } from '../figure/space';
import type { Brush } from '../medium/brush';
import { mix, type Colour } from '../medium/colour';
import { cos, max, min, sin, step, times } from '../medium/maths';
import { along, between, curve, oval, polar, ribbon, shape, type Point, type Shape } from '../medium/shapes';
import { posed, seenAt } from '../modelling/sculpture';

const WHITE = '#fffaec';
const PLUMAGES = {
  gull: { back: '#b4c4dc', tip: '#20203c', trailing: WHITE, hood: WHITE, bill: '#fcc028', billLength: 13 },
  fulmar: { back: '#98a0c0', tip: '#505880', trailing: '#7c84a8', hood: WHITE, bill: '#e0b860', billLength: 9 },
  oystercatcher: { back: '#201c38', tip: '#14142c', trailing: WHITE, hood: '#2c2848', bill: '#fc6018', billLength: 27 },
} as const;

// A wing is laid out flat, as distances out from the shoulder and forwards.
const WRIST = 42;
const QUILL_ROOTS = curve('0 10,20 14,42 18,66 13');
const QUILL_TIPS = curve('0 -13,22 -11,44 -9,66 -13,88 -18,110 -20');
const VANE = shape('-3 17!,20 21,42 25,72 14,108 -18!,66 -8,42 -5,-3 -9!');
const COVERTS = shape('-3 17!,20 21,42 25,70 14!,42 11,-3 4!');
const BODY: readonly Knot[] = [
  [0, 0, -34, 3],
  [0, -2, -16, 8],
  [0, -3, 4, 11],
  [0, -1, 20, 8.6],
  [0, 2, 32, 7.4],
  [0, 1, 40, 4],
];

interface Flight {
  readonly kind?: keyof typeof PLUMAGES;
  /** In degrees, as for a figure. `bank` drops the left wing and `dive` the bill. */
  readonly facing: number;
  readonly above?: number;
  readonly bank?: number;
  readonly dive?: number;
  /** How far the wings are raised, in radians. */
  readonly beat: number;
}

function onWing(side: number, beat: number, [out, forward]: Point): Vec {
  const [arm, hand] = [min(out, WRIST), max(0, out - WRIST)];
  return [
    side * (7 + arm * cos(beat) + hand * cos(beat - 0.42)),
    4 + arm * sin(beat) + hand * sin(beat - 0.42),
    forward,
  ];
}

function wing(b: Brush, bird: Frame, side: number, { kind = 'gull', beat }: Flight) {
  const { back, tip, trailing } = PLUMAGES[kind];
  const size = magnitude(bird.up);
  const seen = (flat: Shape) => flat.map((at) => seenAt(bird, onWing(side, beat, at)));
  const underside = aim(bird, [-side * sin(beat - 0.2), cos(beat - 0.2), 0])[2] < 0;
  const own = underside ? mix(WHITE, back, 0.12) : back;
  b.key(seen(VANE), 0.5 + size * 1.4, b.lit(back, -0.7));
  b.fill(seen(VANE), own);
  times(size < 0.25 ? 9 : 20, (_, inwards) => {
    const t = 1 - inwards;
    const [root, end] = [along(QUILL_ROOTS, t), along(QUILL_TIPS, t)];
    const quill = (reach: number) =>
      seen(
        ribbon(
          times(8, (_, s) => between(root, end, s * reach)),
          (s) => (size < 0.25 ? 15 : 7.4) * (1 - s ** 8 * 0.7) * (1 - t * 0.3),
        ),
      );
    const dark = t > 0.78;
    b.fill(quill(1), dark ? tip : trailing);
    b.fill(quill(dark ? 0.4 : 0.8), b.lit(own, b.jitter(0.07) - (underside ? 0.3 * (1 - t) ** 2 : 0.05)));
    if (size >= 0.25) b.key(quill(1), size * 0.7, b.lit(back, -0.5), 0.6);
  });
  b.fill(seen(COVERTS), b.lit(own, underside ? -0.08 : 0.12));
  if (size > 0.4)
    for (const [out, forward] of b.scatter(COVERTS, 4))
      b.cut(
        seen([
          [out, forward],
          [out + 1 + out / 10, forward - 8],
        ]),
        size * 2.4,
        b.lit(own, b.jitter(0.2)),
      );
}

function body(b: Brush, bird: Frame, { kind = 'gull' }: Flight) {
  const { hood, bill, billLength, back } = PLUMAGES[kind];
  const size = magnitude(bird.up);
  const outline = b.lit(back, -0.75);
  const tail = shape('-4 -24!,-12 -48!,0 -52,12 -48!,4 -24!').map(([x, z]) => seenAt(bird, [x, 1 - (x * x) / 40, z]));
  b.key(tail, 0.5 + size * 1.2, outline);
  b.fill(tail, b.lit(WHITE, -0.08));
  const towardsLight = b.lightAngle(bird.origin[0], bird.origin[1]);
  const layer = (share: number, margin: number, tint: (own: Colour) => Colour) =>
    times(size < 0.25 ? 16 : 44, (_, t) => {
      const [x, y, z, radius] = through(BODY, t);
      const middle = polar(...seenAt(bird, [x, y, z]), towardsLight, radius * size * (1 - share));
      b.fill(oval(...middle, radius * size * share + margin), tint(mix(WHITE, hood, step(0.54, 0.58, t))));
    });
  layer(1, 0.25 + size * 0.6, () => outline);
  times(4, (_, t) => layer(1 - t * 0.36, 0, (own) => b.lit(own, (t - 1) * 0.36)));
  const beak = times(8, (_, t) => seenAt(bird, [0, 0.6 - t * t * 2.4, 42 + t * billLength]));
  b.flat(
    ribbon(beak, (t) => size * 4.4 * (1 - t ** 4 * 0.7)),
    bill,
    size * 0.6,
  );
  b.dot(...seenAt(bird, [bird.left[2] > 0 ? 5 : -5, 4, 35]), size * 1.4, kind === 'oystercatcher' ? bill : b.ink);
}

/** A seabird on the wing, seen from any side. `span` is from tip to tip. */
export function wheelingSeabird(b: Brush, at: Point, span: number, flight: Flight): void {
  const { facing, above = 0, bank = 0, dive = 0, beat } = flight;
  const bird = turned(posed(at, span / 230, { facing, above }), 0, dive, bank);
  const nearness = (side: number) => aim(bird, onWing(side, beat, [30, 0]))[2] / magnitude(bird.up);
  const sides = [-1, 1].sort((one, other) => nearness(one) - nearness(other));
  for (const side of sides) if (nearness(side) <= 12) wing(b, bird, side, flight);
  body(b, bird, flight);
  for (const side of sides) if (nearness(side) > 12) wing(b, bird, side, flight);
}
