import { dot, magnitude, minus, unit, type Knot, type Vec } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Ramp } from '../medium/colour';
import { abs, cos, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { along, curve, oval, ribbon, type Point } from '../medium/shapes';
import { lump, lumpsIn, posed, sculpture, seenAt, within, type Lump, type Touch } from '../modelling/sculpture';
import { METALS } from '../motifs/tones';

interface HorseOptions {
  readonly at: Point;
  /** Sheet units from the ground to the withers. */
  readonly height: number;
  /** Degrees, as for a figure. The mane and brasses are on the right side, so keep it between 60 and 150. */
  readonly facing: number;
  readonly above: number;
  readonly hide: Ramp;
  readonly hair: Ramp;
  readonly dappled?: boolean;
}

const LEATHER = ramp('#180c20 #38202c #80503c');
const FEATHER = ramp('#706890 #d8c8c0 #fffae8');
const SADDLE_CLOTH = ramp('#581028 #c82c28 #f87048');

const limb = (melt: number, ...knots: Knot[]): Lump[] => knots.slice(1).map((to, i) => lump(nth(knots, i), to, melt));

/** Across, height and reach of each knee or hock and its fetlock, in hundredths of the height at the withers. */
const LOWER_LEGS: readonly (readonly [joint: Vec, fetlock: Vec])[] = [
  [
    [9, 35, -33],
    [9, 11, -25],
  ],
  [
    [9, 31, 23],
    [9, 11, 17],
  ],
  [
    [-9, 36, -49],
    [-9, 11, -51],
  ],
  [
    [-9, 32, 37],
    [-9, 11, 41],
  ],
];

const COLLAR = times(17, (_, t): Knot => [
  14.5 * sin(t * TAU),
  90 + 15.5 * cos(t * TAU),
  38.5 - 10.5 * cos(t * TAU),
  4,
]);

const BODY: readonly Lump[] = [
  lump([0, 73, -16, 19.5], [0, 71, 12, 22]),
  lump([0, 92, 22, 8], [0, 85, 2, 8], 8),
  lump([0, 82, -35, 17], undefined, 8),
  lump([0, 68, 32, 13], undefined, 6),
  ...limb(5, [0, 81, 30, 15], [0, 104, 48, 11], [0, 117, 61, 7.4]),
  lump([0, 118, 68, 8], [0, 99, 85, 4.8], 3),
  lump([0, 109, 69, 9], [0, 97, 80, 3], 2.5),
  lump([0, 96, 86, 5.2], undefined, 2),
  lump([0, 92.6, 82, 2.8], undefined, 1),
  ...[-1, 1].flatMap((side) => [
    lump([side * 6, 86, 23, 8], [side * 12, 66, 33, 9], 4),
    lump([side * 9, 79, -35, 15], [side * 12, 60, side * 3 - 30, 11], 3),
    ...limb(1, [side * 4, 123, 65, 1.8], [side * 5, 129, 66 + side, 2.3], [side * 5.4, 135, 67.5 + side * 2, 0.4]),
  ]),
  ...LOWER_LEGS.flatMap(([joint, fetlock]) => {
    const [x, , z] = fetlock;
    const top: Knot = z < 0 ? [x * 1.25, 55, x / 3 - 34, 8.6] : [x * 1.25, 57, 29, 7.6];
    return [
      lump(top, [...joint, 3.6], 4),
      lump([...joint, 4.5], undefined, 1),
      lump([...joint, 3.1], [...fetlock, 3], 1.5),
      lump([...fetlock, 4], [x, 7, z + 1.5, 4.2], 1.5),
    ];
  }),
  ...limb(0.3, ...COLLAR),
];

/** Each strap's width, and its course over the right side. */
const STRAPS: readonly (readonly [width: number, ...course: Vec[]])[] = [
  [1.4, [-3, 96, 8], [-3, 95, -14], [-3, 98, -33], [-2, 93, -47]],
  [2.6, [0, 100, -33], [-17, 91, -32], [-24, 80, -32], [-24, 68, -33]],
  [3.2, [-8, 71, -51], [-23, 68, -35], [-21, 69, -12], [-22, 72, 9], [-20, 79, 28], [-15, 86, 39]],
  [4, [0, 98, 8], [-15, 88, 9], [-22, 70, 11], [-10, 51, 11]],
  [1.6, [-3, 124, 63], [-8, 115, 67], [-7, 105, 74], [-5, 97, 80]],
  [1.8, [-3, 96, 76], [-6, 100, 81], [-1, 105, 87]],
  [1.4, [-7, 120, 64], [-5, 123, 69], [0, 124, 74]],
];

/** A cob walking in collar and harness. Returns where the bit, the rein ring and the shaft or trace are made fast. */
export function harnessHorse(b: Brush, { at, height, facing, above, hide, hair, dappled = false }: HorseOptions) {
  const size = height / 100;
  const frame = posed(at, size, { facing, above });
  const seen = (...local: Vec) => seenAt(frame, local);
  const sun = unit([cos(b.lightAngle(...at)) * 0.7, -0.9, 0.5]);

  const colour = ({ at: spot, normal, open }: Touch, lift: number) => {
    const local = within(frame, spot);
    const [x, y, z] = local;
    const tone = 0.14 + 0.4 * dot(normal, sun) + 0.22 * open + 0.06 * lift;
    if (COLLAR.some(([u, v, w]) => magnitude(minus(local, [u, v, w])) < 5.4)) return LEATHER(tone + 0.1);
    if (abs(z - 8) < 9 && y > 81) return abs(z - 8) > 7.6 || y < 82.4 ? METALS.brass(tone) : SADDLE_CLOTH(tone);
    if (y < 22 + 3 * noise(z, x, 3) || (z > 72 && y > 100 && z + y > 186 && abs(x) < 2.4)) return FEATHER(tone + 0.15);
    const dapple = dappled
      ? step(0.05, 0.4, noise(z + y * 0.4, y - z * 0.4, 4)) * step(48, 66, y) * step(62, 46, z)
      : 0;
    return mix(
      hide(tone + 0.2 * dapple - 0.2 * step(52, 30, y)),
      '#584058',
      0.75 * step(-17, -11, z - y) * step(70, 76, z),
    );
  };
  const tresses = (roots: Point[], count: number, angle: number, length: number, tones: Ramp) => {
    const path = curve(roots);
    for (const tone of [0.2, 0.5, 0.8])
      times(count, (_, t) =>
        b.flick(
          ...along(path, t),
          angle + b.jitter(0.2),
          size * length * b.random(0.7, 1.1) * (1.2 - tone / 2),
          size * b.random(1, 2.4),
          tones(tone + b.jitter(0.2)),
          -0.22,
        ),
      );
  };
  const tail = () => tresses([seen(0, 94, -48), seen(0, 88, -55), seen(0, 68, -58)], 16, 1.9, 40, hair);

  if (facing <= 100) tail();
  for (const [, [x, , z]] of LOWER_LEGS)
    b.at(...seen(x, 0, z + 2), size, 0, () => b.solid('-4.6 -7!,4 -7!,7 0!,1 1.2,-5.4 0!', '#54404c'));
  sculpture(b, lumpsIn(frame, BODY), { colour, grain: () => [-size * 0.6, size * 1.2, 0] });
  if (facing > 100) tail();
  for (const [, [x, y, z]] of LOWER_LEGS)
    tresses([seen(x, y + 1, z - 4), seen(x, y, z), seen(x, y - 1, z + 5)], 7, PI / 2 + 0.25, 8, FEATHER);
  for (const [width, ...course] of STRAPS) {
    const strap = curve(course.map((local) => seen(...local)));
    b.line(strap, size * width, LEATHER(0.4));
    b.cut(strap, size * width * 0.25, LEATHER(1));
  }
  tresses([seen(0, 108, 34), seen(0, 118, 46), seen(0, 126, 61)], 26, 2, 16, hair);
  tresses([seen(0, 127, 67), seen(0, 126, 69), seen(0, 125, 71)], 5, 1.1, 10, hair);
  b.fill(ribbon(curve(COLLAR.slice(9).map(([x, y, z]) => seen(x - 3, y, z))), size * 1.4), METALS.brass(0.72));
  b.at(...seen(-6.4, 115.5, 72.6), size, 0.4, () => {
    b.fill('-2.6 0!,0 -1.8,2.6 0!,0 1.7', b.ink);
    b.dot(-0.5, -0.6, 0.5, FEATHER(1));
    b.cut('-3 -1.6,0 -3,3 -1.6', 0.6, hide(0.15));
  });
  b.at(...seen(-3.6, 97.4, 88), size, 0.5, () => b.fill(oval(0, 0, 1.1, 1.8), b.ink));
  b.cut([seen(-4.4, 96, 81), seen(-4, 93.4, 84), seen(-2, 91.6, 86.6)], size * 0.7);
  const fastenings = { bit: seen(-5, 97.6, 79), ring: seen(0, 100, 9), tug: seen(-23, 68, 9) };
  const brasses = [fastenings.bit, fastenings.ring, seen(-7, 120, 64), ...[90, 83, 76].map((y) => seen(-22, y, -33))];
  for (const brass of brasses) b.solid(oval(...brass, size * 2.1), METALS.brass, { edge: 0.5 });
  return fastenings;
}
