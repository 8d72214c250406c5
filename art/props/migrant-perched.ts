import type { Brush } from '../medium/brush';
import { mix, type Colour } from '../medium/colour';
import { fromEdge, near, type Field } from '../medium/fields';
import { atan2, lerp, PI, step, times } from '../medium/maths';
import { arc, between, curve, distance, move, shape, type Point, type Shape } from '../medium/shapes';
import { featherOutline } from '../motifs/feather-outline';
import { plumageOf, type Migrant, type Plumage } from './migrant-plumage';

/** The model is a thrush 200 long, facing right with its feet at 0, 0. */
const BODY =
  '64 -118,56 -130,40 -135,24 -128,11 -112,-12 -96,-40 -72,-68 -45!,-62 -35!,-36 -31,-6 -26,24 -34,48 -56,58 -82,60 -100,65 -109';
const UPPERPARTS = '80 -113,56 -108,42 -99,26 -92,0 -64,-60 -40,-90 -40,-40 -130,50 -160';

type Swell = (point: Point) => Point;

/** Blows the model out into a smaller, rounder or colder bird. */
function swelling(plump: number): Swell {
  const belly = near(10, -40, 60, 40);
  const nape = near(-14, -96, 32);
  const chest = near(54, -62, 28);
  return ([x, y]) => [
    x * (1 - 0.14 * plump) + plump * (13 * chest(x, y) - 13 * nape(x, y)),
    y + plump * (9 * belly(x, y) - 12 * nape(x, y)),
  ];
}

/** Feathers lie from the bill, round the breast, to the tail. */
const lie: Field = (x, y) =>
  lerp(PI - atan2(-30 - y, 100 + x), 1.75, step(5, 58, x) * step(-124, -100, y) * step(-36, -72, y));

/** One feather with a pale fringe. */
export function fringedFeather(b: Brush, root: Point, tip: Point, width: number, colour: Colour, fringe: Colour): void {
  const angle = atan2(tip[1] - root[1], tip[0] - root[0]);
  const length = distance(root, tip);
  const { vane, shaft } = featherOutline(root, angle - 0.08, length, width, 0.08);
  b.flat(vane, fringe, b.hairline * 0.55);
  b.fill(featherOutline(root, angle - 0.08, length - 2, width - 2.8, 0.08).vane, b.lit(colour, b.jitter(0.1)));
  if (b.scale > 0.6) b.cut(shaft, 0.9, b.lit(colour, 0.3));
}

function foldedWing(b: Brush, { quill, fringe, coverts }: Plumage, swell: Swell) {
  const row = (
    count: number,
    roots: readonly [Point, Point],
    tips: readonly [Point, Point],
    width: number,
    colour: Colour,
  ) =>
    times(count, (_, t) =>
      fringedFeather(b, swell(between(...roots, t)), swell(between(...tips, t)), width, colour, fringe),
    );
  row(
    6,
    [
      [10, -62],
      [2, -74],
    ],
    [
      [-72, -35],
      [-50, -49],
    ],
    8,
    quill,
  );
  row(
    5,
    [
      [10, -64],
      [0, -82],
    ],
    [
      [-38, -45],
      [-46, -57],
    ],
    9,
    quill,
  );
  row(
    3,
    [
      [-8, -78],
      [0, -90],
    ],
    [
      [-48, -56],
      [-32, -73],
    ],
    12,
    quill,
  );
  row(
    7,
    [
      [22, -72],
      [6, -94],
    ],
    [
      [-2, -54],
      [-20, -77],
    ],
    9,
    coverts[0],
  );
  row(
    6,
    [
      [27, -80],
      [12, -98],
    ],
    [
      [13, -64],
      [-6, -85],
    ],
    9,
    coverts[1],
  );
}

/** The bill and eye, about the eye. */
export function migrantFace(b: Brush, plumage: Plumage, asleep = false): void {
  const { bill, billLength, billDepth, brow, crest, eyeRing, plump } = plumage;
  if (brow) b.cut('15 -4,4 -8,-10 -7,-23 1', 5.5, brow);
  if (crest) {
    b.cut('14 -8,5 -16,-10 -18,-28 -10', 16, '#201c20');
    b.cut('13 -11,4 -19,-10 -21,-27 -13', 12, crest);
    b.cut('4 -20,-8 -22,-22 -17', 4, '#ff6810');
  } else b.cut('17 2,8 1,-2 0', 5, b.ink, 0.55);
  b.at(13, 3, [billLength / 20, billDepth / 10], 0, () => {
    b.flat('0 -5!,11 -3.6,21 1!,10 4,-1 5!,-3 1!', bill);
    b.fill('-3 1!,21 1!,10 4,-1 5!', b.lit(bill, -0.3));
    b.line('-5 2,6 .6,20 1', 0.8);
  });
  const radius = 4 + plump * 1.8;
  if (asleep) {
    b.dot(0, 0, radius + 0.6, eyeRing, 0.7);
    b.cut(arc(0, -2, radius + 2, radius, 0, PI), 2.6);
    return;
  }
  b.dot(0, 0, radius + (crest ? 3.4 : 1.3), eyeRing);
  b.dot(0, 0, radius, '#140c18');
  b.dot(1.2, -1.5, radius * 0.3, '#ffffff');
}

/** Streaks, arrowheads, spangles or scallops, lying along `flow`. */
export function markPlumage(b: Brush, area: Shape, [, kind, colour]: Plumage['markings'][number], flow: Field): void {
  for (const [x, y] of b.scatter(area, b.scale < 0.5 ? 11 : 7.5))
    b.at(x, y, b.random(0.7, 1.15), flow(x, y), () => {
      if (kind === 'streak') b.flick(-5, 0, 0, 11, 3, colour);
      else if (kind === 'scallop') b.cut(arc(-2, 0, 5, 4, -1.3, 1.3, 8), 1.2, colour);
      else b.at(0, 0, kind === 'arrow' ? 1 : 0.55, 0, () => b.fill('4 0!,-3 -3!,-1.4 0!,-3 3!', colour));
    });
}

/** A migrant standing on x, y, `length` from bill to tail. It faces right, or left if `length` is negative. */
export function perchedMigrant(
  b: Brush,
  kind: Migrant,
  [x, y]: Point,
  length: number,
  { fluffed = false, asleep = false, lean = 0 } = {},
): void {
  const plumage = plumageOf(kind);
  const swell = swelling(fluffed ? lerp(0.75, 1.1, plumage.plump) : plumage.plump);
  const part = (outline: string) => shape(outline).map(swell);
  const patches = [[UPPERPARTS, plumage.back] as const, ...plumage.patches].map(([outline, colour]) => ({
    edge: fromEdge(part(outline)),
    colour,
  }));
  const feathers = (u: number, v: number, tone: number) =>
    b.lit(
      patches.reduce<Colour>((under, { edge, colour }) => mix(under, colour, step(2, -2, edge(u, v))), plumage.belly),
      tone * (tone > 0 ? 0.24 : 0.36),
    );
  b.at(x, y, length / 200, 0, () => {
    for (const foot of [-6, 14]) {
      const leg = curve(`${foot - 12} -34,${foot - 9} -22,${foot} -1`);
      b.line(leg, 4.4);
      b.line(leg, 2.8, plumage.legs);
      for (const toe of [0.1, 0.8, 2.9]) {
        b.flick(foot, -2, toe, 13, 4, b.ink, 0.3);
        b.flick(foot, -2, toe, 11, 2.4, plumage.legs, 0.3);
      }
    }
    b.at(0, fluffed ? -32 : -40, 1, lean, () =>
      b.at(0, 40, 1, 0, () => {
        const root = swell([-52, -48]);
        times(4, (i) =>
          fringedFeather(
            b,
            root,
            [root[0] - plumage.tailLength - i * 2, root[1] + plumage.tailLength * 0.72 - i * 4.5],
            11,
            plumage.quill,
            mix(plumage.quill, plumage.fringe, 0.6),
          ),
        );
        const body = part(BODY);
        b.coat(body, feathers, { flow: lie, length: 9, gap: 2, vary: 0.12, edge: b.hairline * 1.1 });
        b.clip(body, () => {
          for (const marking of plumage.markings) markPlumage(b, part(marking[0]), marking, lie);
          b.shadow(move(part('26 -80,10 -58,-30 -43,-66 -38,-20 -80'), 1, 3), 0.25);
        });
        foldedWing(b, plumage, swell);
        b.coat(part('30 -88,20 -104,4 -102,-20 -86,-2 -87,14 -85,24 -78'), (u, v) => feathers(u, v, 0.25), {
          flow: lie,
          length: 9,
          gap: 1.7,
          edge: 0,
        });
        b.at(...swell([49, -117]), 1, 0, () => migrantFace(b, plumage, asleep));
      }),
    );
  });
}
