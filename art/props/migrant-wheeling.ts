import { aim, cross, dot, magnitude, minus, place, turned, unit, type Frame, type Vec } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { abs, cos, hypot, lerp, max, min, PI, sin, step, times } from '../medium/maths';
import { along, between, curve, distance, oval, ribbon, shape, type Point, type Shape } from '../medium/shapes';
import { lump, lumpsIn, sculpture, seenAt, within } from '../modelling/sculpture';
import { convexHull } from '../places/outdoors/outlines';
import { plumageOf, type Migrant, type Plumage } from './migrant-plumage';

// A bird is modelled in a frame of its own, 100 from bill to tail, so that it can be seen from any side.
// A wing is laid out flat, as distances out from the shoulder and forwards.
const WRIST = 26;
const QUILL_ROOTS = curve('0 14,14 17,27 21,42 20');
const QUILL_TIPS = curve('0 -10,18 -13,34 -13,50 -14,66 -13,80 -7,82 3,70 16');
const WING = shape('0 19!,14 22,28 25,54 16,82 -9!,56 -9,34 -9,0 -8!');
const LEADING_EDGE = shape('-2 21!,14 23,28 27,42 24,54 19!,38 17,22 13,-2 10!');
const LAMPLIGHT = ramp('#c84818 #f89028 #ffd060 #fff8d0');

export interface WingColours {
  readonly quill: Colour;
  readonly upper: Colour;
  readonly under: Colour;
  readonly bars?: Colour;
}

/** `beat` is how far the wing is raised, in radians. The hand droops a little below the line of the arm. */
function onWing(side: number, beat: number, [out, forward]: Point): Vec {
  const [arm, hand] = [min(out, WRIST), max(0, out - WRIST)];
  const bend = beat - hand * 0.007;
  return [side * (6 + arm * cos(beat) + hand * cos(bend)), 4 + arm * sin(beat) + hand * sin(bend), forward];
}

function vane(root: Point, tip: Point, width: number): Shape {
  return ribbon(
    times(14, (_, t) => between(root, tip, sin((t * PI) / 2))),
    (_, x, y) => {
      const t = min(1, distance(root, [x, y]) / distance(root, tip));
      return width * lerp(0.5, 1, step(0, 0.5, t)) * (1 - t ** 9) ** 0.6;
    },
  );
}

/** One wing, feather by feather. `glow` is how much lamplight comes through it. */
export function featheredWing(
  b: Brush,
  bird: Frame,
  side: number,
  beat: number,
  colours: WingColours,
  glow: number,
): void {
  const spot = (at: Point) => place(bird, onWing(side, beat, at));
  const seen = (flat: Shape) => flat.map((at) => seenAt(bird, onWing(side, beat, at)));
  const root = spot([20, 0]);
  const underside = cross(minus(spot([30, 0]), root), minus(spot([20, 10]), root))[2] * side < 0;
  const coverts = underside ? colours.under : colours.upper;
  const size = magnitude(bird.up);
  for (const [count, reach, width, share] of [
    [18, 1, 5.8, 0],
    [17, 0.56, 5.4, 0.75],
    [19, 0.32, 4.4, 1],
  ] as const)
    times(count, (_, inwards) => {
      const t = 1 - inwards;
      const from = along(QUILL_ROOTS, t);
      const to = between(from, along(QUILL_TIPS, t), reach + b.jitter(0.015));
      const outline = seen(vane(from, to, width));
      const own = b.lit(mix(colours.quill, coverts, share * lerp(1, 0.6, step(0.6, 1, t))), b.jitter(0.1));
      const [[rootX, rootY], [tipX, tipY]] = [spot(from), spot(to)];
      const length = hypot(tipX - rootX, tipY - rootY) + 1;
      b.fill(outline, (x, y) => {
        const out = hypot(x - rootX, y - rootY) / length;
        return share
          ? b.lit(own, (out - 0.75) * 0.7)
          : mix(own, LAMPLIGHT(out * 1.5 - 0.6 - t * 0.2), glow * step(0.25, 0.75, out));
      });
      if (colours.bars)
        for (const out of share ? [0.84] : [0.62, 0.76, 0.9])
          b.line(
            seen([between(from, to, out - 0.025), between(from, to, out + 0.025)]),
            width * size * 0.6,
            colours.bars,
            0.75,
          );
      b.key(outline, 0.25 + size * 0.17, b.lit(own, -0.6), share ? 0.5 : 0.9);
      if (size > 1) b.cut(seen([from, between(from, to, 0.96)]), size * 0.4, LAMPLIGHT(0.85), share ? 0.3 : 0.7);
    });
  b.fill(seen(LEADING_EDGE), mix(coverts, colours.quill, 0.2));
  for (const [out, forward] of b.scatter(LEADING_EDGE, 3 / size))
    b.cut(
      seen([
        [out, forward],
        [out + 1 + out / 12, forward - 4],
      ]),
      1.6,
      b.lit(coverts, b.jitter(0.3)),
    );
  b.cut(seen(curve('0 21,14 23,28 27,42 24,68 17')), size * 1.1, LAMPLIGHT(0.8), glow);
}

export function featheredTail(b: Brush, bird: Frame, length: number, colour: Colour): void {
  for (const fan of [-3, 3, -2, 2, -1, 1, 0]) {
    const outline = vane([fan * 0.8, -18], [fan * 3.8, -length + abs(fan) * 0.6], 6).map(([x, z]) =>
      seenAt(bird, [x, 1 - abs(x) * 0.25, z]),
    );
    b.fill(outline, mix(colour, LAMPLIGHT(abs(fan) * 0.2), 0.3 + abs(fan) * 0.18));
    b.key(outline, 0.7, b.lit(colour, -0.5));
  }
}

/** The wings in the order of painting: the far one first. */
export const farThenNear = (bird: Frame): readonly [number, number] => (bird.left[2] > 0 ? [-1, 1] : [1, -1]);

function bodyColour({ back, belly, breast, head, underwing, brow, markings }: Plumage, [x, y, z]: Vec): Colour {
  const below = step(1.5, -1.5, y - lerp(-1, 1, step(14, 30, z)));
  const flank = step(-8, -4, y) * step(18, 10, z) * step(-14, -4, z);
  const spotted = markings[0] ? step(0.26, 0.4, noise(Math.atan2(x, -y) * 11, z, 2.4, 4)) * step(-12, 8, z) : 0;
  const under = mix(mix(mix(belly, breast, step(4, 20, z)), underwing, flank), markings[0]?.[2] ?? back, spotted * 0.9);
  const feathers = mix(mix(back, head, step(17, 24, z)), under, below);
  return brow
    ? mix(feathers, brow, step(1.2, 0.6, abs(y - 7.4 + (z - 30) ** 2 * 0.035)) * step(22, 26, z) * step(1.5, 3, abs(x)))
    : feathers;
}

/** A migrant near enough to name, lit from the scene's lamp. */
export function wheelingMigrant(b: Brush, kind: Migrant, bird: Frame, beat: number, glow = 0.95): void {
  const plumage = plumageOf(kind);
  const size = magnitude(bird.up);
  const [far, near] = farThenNear(bird);
  const colours = { quill: plumage.quill, upper: plumage.back, under: plumage.underwing };
  const angle = b.lightAngle(bird.origin[0], bird.origin[1]);
  const lamp = unit([cos(angle), sin(angle), 0.1]);
  // A banking bird keeps its head and body nearer to level than its wings.
  const body = turned(bird, 0, 0, -near * 42 * (bird.up[2] / size));
  const overBody = (side: number) => aim(bird, onWing(side, beat, [20, 0]))[2] > 9 * size && bird.up[2] > 0;
  const wings = (over: boolean) =>
    [far, near]
      .filter((side) => overBody(side) === over)
      .forEach((side) => featheredWing(b, bird, side, beat, colours, glow));
  wings(false);
  featheredTail(b, bird, 57, plumage.quill);
  b.flat(convexHull([...oval(...seenAt(body, [0, 2.8, 39]), size * 1.9), seenAt(body, [0, 2, 47])]), plumage.bill, 0.6);
  sculpture(
    b,
    lumpsIn(body, [
      lump([0, -4.5, 12, 14], [0, -4.5, 3, 13.6], 4),
      lump([0, -3, -4, 11], [0, 0, -30, 3], 2),
      lump([0, 3, 28.5, 9.6], [0, 2.6, 35, 5], 5),
    ]),
    {
      gap: 2,
      grain: () => aim(bird, [0, 0, -3.4]),
      edge: b.lit(plumage.back, -0.6),
      colour({ at, normal }, lift) {
        const facing = dot(normal, lamp);
        return mix(
          b.lit(bodyColour(plumage, within(body, at)), facing * 0.3 + lift * 0.12),
          LAMPLIGHT(0.3 + facing * 0.5),
          glow * step(0.68, 1.05, facing + lift * 0.1),
        );
      },
    },
  );
  const [x, y] = seenAt(body, [near * 7, 4.4, 32.5]);
  b.dot(x, y, size * 1.8, plumage.eyeRing);
  b.dot(x, y, size * 1.5, '#140c18');
  b.dot(x + size * 0.4, y - size * 0.6, size * 0.45, '#ffffff');
  wings(true);
}

/** A bird too far off to name, in tones about `tone`. */
export function wheelingSpark(b: Brush, bird: Frame, beat: number, tones: Ramp, tone: number): void {
  const size = magnitude(bird.up);
  const [far, near] = farThenNear(bird);
  const ball = (z: number, radius: number) => oval(...seenAt(bird, [0, 0, z]), radius * size);
  const wing = (side: number, level: number) => {
    const seen = (flat: Shape) => flat.map((at) => seenAt(bird, onWing(side, beat, at)));
    b.fill(seen(WING), tones(level - (size > 0.2 ? 0.12 : 0)));
    if (size > 0.2)
      times(10, (_, t) =>
        b.cut(
          seen([
            between(along(QUILL_ROOTS, t), along(QUILL_TIPS, t), 0.25),
            between(along(QUILL_ROOTS, t), along(QUILL_TIPS, t), 1.08),
          ]),
          size * 6,
          tones(level + 0.08),
        ),
      );
  };
  wing(far, tone - 0.06);
  b.fill(
    (
      [
        [3, 0, -20],
        [10, -2, -56],
        [0, 3, -54],
        [-10, -2, -56],
        [-3, 0, -20],
      ] as const
    ).map((at) => seenAt(bird, at)),
    tones(tone - 0.08),
  );
  b.fill(convexHull([...ball(6, 11.5), ...ball(-30, 3)]), tones(tone - 0.14));
  b.fill(convexHull([...ball(10, 9), ...ball(29, 7.5)]), tones(tone - 0.14));
  b.cut([seenAt(bird, [0, 0, 26]), seenAt(bird, [0, 0, 47])], size * 4, tones(tone - 0.1));
  if (size > 0.2) {
    b.cut(
      [seenAt(bird, [near * 4, -4, 30]), seenAt(bird, [near * 5, -7, 6]), seenAt(bird, [0, -2, -26])],
      size * 8,
      tones(tone + 0.12),
    );
    b.dot(...seenAt(bird, [near * 4, 2, 31]), size * 1.7, b.ink);
  }
  wing(near, tone + 0.05);
}
