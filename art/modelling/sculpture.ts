import { dot, minus, place, shifted, turned, unit, type Frame, type Knot, type Vec } from '../figure/space';
import type { Brush } from '../medium/brush';
import { fade, type Colour } from '../medium/colour';
import { atan2, clamp, hypot } from '../medium/maths';
import { bounds, rect, type Point } from '../medium/shapes';

// Bound here because an imported name is looked up afresh at each of a million steps.
const { abs, floor, max, min, sqrt } = Math;

/** A ball, or a tapered limb between two. Places are on the sheet, with z towards the viewer. */
export interface Lump {
  readonly from: Knot;
  readonly to: Knot;
  /** The breadth of the fillet where it joins the lumps before it. */
  readonly melt: number;
}

/** What is seen at one point of a sculpture. */
export interface Touch {
  readonly at: Vec;
  readonly normal: Vec;
  /** 1 in the open, and towards 0 in a crease. */
  readonly open: number;
}

interface Surfacing {
  /** `lift` is how far one mark strays from the tone beneath it, in -1..1. */
  readonly colour: (touch: Touch, lift: number) => Colour;
  /** The way that the marks lie. Its magnitude is their length. */
  readonly grain: (touch: Touch) => Vec;
  readonly gap?: number;
  readonly ruffle?: number;
  readonly edge?: Colour;
}

const ON_THE_SHEET: Frame = { origin: [0, 0, 0], left: [1, 0, 0], up: [0, -1, 0], ahead: [0, 0, 1] };
const CELL = 0.5;
const KEY_LINE = 0.9;

export const lump = (from: Knot, to: Knot = from, melt = 12): Lump => ({ from, to, melt });

/** A frame on the sheet, rolled clockwise, seen from `above` and `facing` as a figure does, all in degrees. */
export const posed = ([x, y]: Point, scale: number, { facing = 0, above = 0, roll = 0, nearer = 0 }): Frame => ({
  ...shifted(turned(turned(turned(ON_THE_SHEET, 0, 0, roll), 0, above), facing), [0, 0, 0], scale),
  origin: [x, y, nearer],
});

export function seenAt(frame: Frame, local: Vec): Point {
  const [x, y] = place(frame, local);
  return [x, y];
}

/** The reverse of `place`. */
export function within({ origin, left, up, ahead }: Frame, at: Vec): Vec {
  const offset = minus(at, origin);
  const square = dot(up, up);
  return [dot(offset, left) / square, dot(offset, up) / square, dot(offset, ahead) / square];
}

export function lumpsIn(frame: Frame, lumps: readonly Lump[]): Lump[] {
  const scale = hypot(...frame.up);
  const placed = ([x, y, z, radius]: Knot): Knot => [...place(frame, [x, y, z]), radius * scale];
  return lumps.map(({ from, to, melt }) => lump(placed(from), placed(to), melt * scale));
}

/** The distance to one lump. A `depth` of 0 gives the distance to its silhouette. */
function gapTo({ from, to }: Lump, x: number, y: number, z: number, depth = 1): number {
  const runX = to[0] - from[0];
  const runY = to[1] - from[1];
  const runZ = (to[2] - from[2]) * depth;
  const u = x - from[0];
  const v = y - from[1];
  const w = (z - from[2]) * depth;
  const t = max(0, min(1, (u * runX + v * runY + w * runZ) / (runX * runX + runY * runY + runZ * runZ || 1)));
  return sqrt((u - runX * t) ** 2 + (v - runY * t) ** 2 + (w - runZ * t) ** 2) - from[3] - (to[3] - from[3]) * t;
}

function gapToAll(lumps: readonly Lump[], x: number, y: number, z: number): number {
  let least = 1e6;
  for (const one of lumps) {
    const gap = gapTo(one, x, y, z);
    least = min(least, gap) - max(0, one.melt - abs(gap - least)) ** 2 / (4 * one.melt);
  }
  return least;
}

/** Looks straight into the sheet, and returns what is met or by how much it is missed. */
function probe(all: readonly Lump[], x: number, y: number, crease: number): Touch | number {
  const lumps = all.filter((one) => gapTo(one, x, y, 0, 0) < one.melt + crease * 2);
  let z = lumps.reduce((top, { from, to, melt }) => max(top, from[2] + from[3] + melt, to[2] + to[3] + melt), -1e6);
  let miss = 1e6;
  for (let stride = 0; stride < 70; stride++) {
    const gap = gapToAll(lumps, x, y, z);
    if (gap > 400) break;
    if (gap < 0.1) {
      const normal = unit([
        gapToAll(lumps, x + 0.2, y, z) - gap,
        gapToAll(lumps, x, y + 0.2, z) - gap,
        gapToAll(lumps, x, y, z + 0.2) - gap,
      ]);
      const room = gapToAll(lumps, x + normal[0] * crease, y + normal[1] * crease, z + normal[2] * crease);
      return { at: [x, y, z], normal, open: clamp(room / crease) };
    }
    miss = min(miss, gap);
    z -= max(gap, 0.25);
  }
  return miss;
}

/** Paints lumps melted into one body, and covers it with marks that lie along its surface. */
export function sculpture(
  b: Brush,
  lumps: readonly Lump[],
  { colour, grain, gap = 2.4, ruffle = 0.15, edge = b.ink }: Surfacing,
): void {
  const box = bounds(
    lumps.flatMap(({ from, to, melt }) =>
      [from, to].flatMap(([x, y, , radius]): Point[] => [
        [x - radius - melt, y - radius - melt],
        [x + radius + melt, y + radius + melt],
      ]),
    ),
  );
  const paper = rect(box.x, box.y, box.width, box.height);
  const crease = min(box.width, box.height) / 12;
  b.wash(
    paper,
    (x, y) => {
      const met = probe(lumps, x, y, crease);
      return typeof met === 'number' ? fade(edge, (KEY_LINE - met) / CELL + 0.5) : colour(met, 0);
    },
    CELL,
  );
  for (const [x, y] of b.shuffle(b.scatter(paper, gap))) {
    const met = probe(lumps, x, y, crease);
    if (typeof met === 'number') continue;
    const lie = grain(met);
    const rise = dot(lie, met.normal);
    const [across, down] = [lie[0] - met.normal[0] * rise, lie[1] - met.normal[1] * rise];
    const length = 1 + floor(hypot(across, down) * b.random(0.6, 1.3));
    b.flick(
      x,
      y,
      atan2(down, across) + b.jitter(ruffle),
      length,
      b.random(0.8, 1.5),
      colour(met, b.jitter(1)),
      b.jitter(ruffle),
    );
  }
}
