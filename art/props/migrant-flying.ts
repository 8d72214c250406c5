import type { Brush } from '../medium/brush';
import { mix, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, lerp, PI, step, times } from '../medium/maths';
import { along, between, curve, polar, shape, type Point } from '../medium/shapes';
import { fringedFeather, markPlumage, migrantFace } from './migrant-perched';
import { plumageOf, type Migrant, type Plumage } from './migrant-plumage';

const BODY = shape(
  '76 -10,68 -21,52 -25,34 -20,6 -21,-28 -15,-54 -12,-78 -7!,-84 2,-58 12,-30 20,2 29,36 24,58 8,72 0',
);
const BREAST = shape('58 2,36 -2,0 4,-34 8,-4 20,34 17');
/** The wing reaches upwards from the shoulder: where its quills grow, and where they end. */
const ARM = curve('10 0,18 -28,30 -56,16 -88');
const TRAILING_EDGE = curve('-38 -4,-50 -40,-50 -76,-56 -112,-48 -148,-26 -166');
const SILHOUETTES = [
  '10 0!,6 -2,3 -2!,3 -7,-4 -14!,-3 -7,-2 -2!,-6 -1!,-11 -2.6!,-11 2.6!,-6 1!,-2 2!,-3 7,-4 14!,3 7,3 2!,6 2',
  '10 -1!,6 -3,3 -2!,3 -8,-2 -15!,-3 -9!,-8 -12!,-5 -5,-3 -1!,-11 -1!,-11 2!,-5 2,1 3.4,6 1',
  '10 -1!,6 -3.4,1 -3,-5 -1.6,-11 -3!,-11 1!,-3 2!,-4 7,-3 13!,3 7,4 2!,7 1',
  '10 0!,6 -2.2,3 -2!,0 -7,-8 -10!,-3 -2!,-11 -2!,-11 2!,-3 2!,-8 9!,0 6,3 2!,6 2',
].map((outline) => shape(outline));

interface Flight {
  readonly heading?: number;
  /** How far the far and the near wing are raised: 1 is straight up and -1 straight down. */
  readonly beat?: Point;
  /** Light that shines through the quills. */
  readonly glow?: Colour;
  readonly fromAbove?: boolean;
}

function wing(b: Brush, quill: Colour, fringe: Colour, [greater, lesser]: readonly [Colour, Colour]) {
  const row = (count: number, reach: number, width: number, colour: (t: number) => Colour, edge: Colour) =>
    times(count, (_, inwards) => {
      const t = 1 - inwards;
      const root = along(ARM, t);
      fringedFeather(b, root, between(root, along(TRAILING_EDGE, t), reach + b.jitter(0.02)), width, colour(t), edge);
    });
  row(b.scale > 0.5 ? 16 : 11, 1, b.scale > 0.5 ? 14 : 19, (t) => b.lit(quill, lerp(0.25, -0.5, t)), fringe);
  row(14, 0.58, 12, (t) => mix(greater, quill, 0.2 + step(0.5, 1, t) * 0.6), b.lit(greater, 0.6));
  row(13, 0.33, 11, () => lesser, b.lit(lesser, 0.3));
  b.coat('-4 6,10 -28,20 -56,8 -104!,29 -76,37 -54,29 -26,32 4', (_x, _y, tone) => b.lit(lesser, 0.15 + tone * 0.3), {
    flow: -2.4,
    length: 9,
    gap: 2,
    edge: 0,
  });
}

function flightColours({ back, belly, breast, head, underwing }: Plumage, fromAbove: boolean) {
  const flank = near(2, 0, 30, 13);
  return (x: number, y: number) => {
    const upper = mix(back, head, step(26, 40, x) + step(-20, -36, x));
    const lower = mix(mix(belly, breast, step(8, 34, x)), underwing, flank(x, y) * 1.3);
    return fromAbove ? upper : mix(upper, lower, step(-4, 2, y + 8 * step(50, 30, x) - 9 * step(-24, -70, x)));
  };
}

/** A migrant on the wing, `length` from bill to tail. It flies right, or left if `length` is negative. */
export function flyingMigrant(
  b: Brush,
  kind: Migrant,
  at: Point,
  length: number,
  { heading = 0, beat = [1, -0.8], glow, fromAbove = false }: Flight = {},
): void {
  const plumage = plumageOf(kind);
  const quill = glow ? mix(plumage.quill, glow, 0.42) : plumage.quill;
  const fringe = glow ? b.lit(glow, 0.5) : plumage.fringe;
  const colourAt = flightColours(plumage, fromAbove);
  const spread = (x: number, raised: number, sweep: number) =>
    b.at(x, -7 * Math.sign(raised), [1, raised], sweep * Math.sign(raised), () =>
      wing(b, quill, fringe, fromAbove ? plumage.coverts : [plumage.underwing, b.lit(plumage.underwing, 0.12)]),
    );
  const together = beat[0] * beat[1] > 0;
  b.at(...at, length / 200, heading, () => {
    b.haze(b.light.shade, together ? 0.22 : 0, () => spread(together ? 16 : 6, beat[0], together ? 0.3 : 0.05));
    if (!together) spread(6, beat[1], 0.05);
    for (const fan of [-3, 3, -2, 2, -1, 1, 0])
      fringedFeather(
        b,
        [-36, -fan * 2],
        polar(-36, -fan * 2, PI + fan * 0.045, 84 - abs(fan) * 1.5),
        15,
        b.lit(quill, -0.2),
        fringe,
      );
    b.coat(BODY, (x, y, tone) => b.lit(colourAt(x, y), tone * 0.36), {
      length: 10,
      gap: 2,
      vary: 0.14,
      edge: b.hairline * 0.55,
    });
    if (b.scale > 0.6)
      for (const [x, y] of b.scatter(BODY, 9, 5))
        if (x < 48) b.flick(x, y, PI + y / 90, 15, 2.2, b.lit(colourAt(x, y), b.pick([-0.22, 0.3])), b.jitter(0.2));
    const [marking] = plumage.markings;
    if (marking && (!fromAbove || marking[1] === 'spangle')) markPlumage(b, BREAST, marking, () => PI);
    if (!together)
      times(7, (_, t) =>
        fringedFeather(
          b,
          [lerp(-22, 34, t), -12 - 5 * t],
          [lerp(-46, 12, t), -13 - 13 * t ** 0.5],
          9,
          plumage.back,
          b.lit(plumage.back, 0.4),
        ),
      );
    if (together) spread(2, beat[1], -0.25);
    b.at(61, -11, 0.85, 0.05, () => migrantFace(b, plumage));
  });
}

/** A bird too far off to name, in one colour. */
export function distantMigrant(
  b: Brush,
  at: Point,
  length: number,
  heading: number,
  colour: Colour,
  rim?: Colour,
): void {
  const upright = Math.cos(heading) < 0 ? -1 : 1;
  b.at(...at, [length / 21, (upright * length) / 21], heading, () => {
    const outline = b.pick(SILHOUETTES);
    if (rim) b.key(outline, 1.1, rim);
    b.fill(outline, colour);
    if (rim) b.cut('8 0,0 1,-9 0', 2.2, mix(colour, rim, 0.4));
  });
}
