import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import { DEGREE, plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { abs, atan2, floor, fract, hypot, lerp, max, min, PI, sin, step, times } from '../medium/maths';
import { move, oval } from '../medium/shapes';
import { write } from '../motifs/lettering';
import type { Spot } from '../places/view';
import { hullOf, LARCH, type BoatDesign } from '../props/clinker-boat';
import type { Mould } from './curved-skin';
import { stance, type Diorama, type Stance, type Touch } from './diorama';

const OAK = '#b86c30';
const HEMP = '#ecd098';
const SEAM = '#30142c';
const SIDES = [1, -1];
const STRAKES = 8;
const CLOTHS = 11;
/** Feet by which ballast and crew put her down. */
const SINKAGE = 0.4;

export interface Berth {
  readonly at: Spot;
  /** Degrees: her heading anticlockwise from east, her lean to starboard and the lift of her bow. */
  readonly course: number;
  readonly heel?: number;
  readonly lift?: number;
  readonly size?: number;
}

/** A boat's lines, in the diorama's feet. */
export interface Boat extends Required<Berth> {
  readonly design: BoatDesign;
  /** A place aboard: ahead, to port and up from the waterline amidships. */
  readonly spot: Stance;
  /** A place on the planking: side 1 is port, u runs from stern to stem and w from keel to gunwale. */
  readonly plank: (side: number, u: number, w: number) => Spot;
}

export function berthed(design: BoatDesign, { at, course, heel = 0, lift = 0, size = 1 }: Berth, set: Diorama): Boat {
  const hull = hullOf(set.view, design, { heel, lift });
  const placed = stance(plus(at, [0, 0, -SINKAGE * size]), course, size);
  return {
    design,
    at,
    course,
    heel,
    lift,
    size,
    spot: (x, y, z) => placed(...hull.spot(x, y, z)),
    plank: (side, u, w) => placed(...hull.plank(side, u, w)),
  };
}

/** Wood with its figure running along u. */
export const grained =
  (colour: Colour, seed = 0) =>
  ({ u, w }: Pick<Touch, 'u' | 'w'>): Colour => {
    const figuring = noise(u * 3 + seed * 7, w * 1.4 + seed);
    return mix(mix(colour, '#fff0c0', 0.14 * figuring), '#682818', 0.24 * step(0.4, 1, sin(figuring * 9 + w * 16)));
  };

/** Key-lines thin away with distance, or a far boat would be all ink. */
const inkFor = (set: Diorama, { at, size }: Boat) => step(-4, 34, set.view.scaleAt(at) * size);

/** Lapped and riveted strakes, keel, stems and ribs. */
export function planking(set: Diorama, boat: Boat): void {
  const { plank, size, design } = boat;
  const { colour, trim = colour, inside = LARCH } = design;
  const edge = inkFor(set, boat);
  for (const side of SIDES) {
    times(STRAKES, (i) => {
      const [outer, inner] = [grained(i === STRAKES - 1 ? trim : colour, i + side), grained(inside, i)];
      const strake = (touch: Touch) => {
        const outside = touch.front === side < 0;
        const lap = outside ? touch.w : 1 - touch.w;
        const rivet = step(0.1, 0.06, hypot(fract(touch.u * 40) - 0.5, (lap - 0.26) * 1.3));
        const bare = outside
          ? mix(outer(touch), i === STRAKES - 1 ? trim : colour, design.trim ? 0.6 : 0)
          : inner(touch);
        return mix(
          mix(bare, '#fff4d8', 0.4 * step(0.17, 0.08, lap)),
          SEAM,
          0.5 * step(0.72, 0.92, lap) + 0.6 * rivet * edge,
        );
      };
      set.surface((u, w) => plank(side * (1.022 - 0.022 * w), u, (i + w) / STRAKES), [56, 2], strake, {
        edge: edge * 0.7,
        gloss: 0.16,
      });
    });
    times(11, (_, t) =>
      set.tube(
        (w) => plus(plank(side * 0.95, lerp(0.13, 0.87, t), w * 0.96), [0, 0, 0.08]),
        0.15 * size,
        mix(inside, OAK, 0.45),
        { edge: edge * 0.7 },
      ),
    );
  }
  set.tube((u) => plank(0, u, 0), 0.3 * size, OAK, { edge });
  for (const end of [0, 1])
    set.tube(
      (w) => plank(0, end, w * 1.16),
      (w) => (0.32 - 0.16 * step(0.95, 1.02, w)) * size,
      (touch) => (touch.u > 0.93 ? trim : grained(design.trim ? '#dc9444' : OAK)(touch)),
      { edge, gloss: 0.3 },
    );
}

/** A finished boat. `helm` is where the end of the tiller is held. */
export function fittedBoat(set: Diorama, boat: Boat, helm?: Spot): void {
  const { plank, spot, size, design } = boat;
  const edge = inkFor(set, boat);
  planking(set, boat);
  for (const side of SIDES) set.tube((u) => plank(side, u, 1), 0.22 * size, design.colour, { edge, gloss: 0.4 });
  const boards = ({ w }: Touch) => mix(OAK, SEAM, 0.7 * step(0.4, 0.48, abs(fract(w * 7) - 0.5)));
  set.surface((u, w) => plank(lerp(-0.98, 0.98, w), lerp(0.02, 0.98, u), 0.62), [24, 1], boards, { edge });
  for (const [from, to] of [
    [0.03, 0.2],
    [0.32, 0.37],
    [0.5, 0.55],
    [0.68, 0.74],
    [0.9, 0.99],
  ] as const)
    set.surface((u, w) => plank(lerp(-0.98, 0.98, u), lerp(from, to, w), 0.84), [1, 6], grained(LARCH, from * 9), {
      edge,
    });
  if (!helm) return;
  const astern = plus(spot(-1, 0, 0), spot(0, 0, 0), -1);
  set.surface(
    (u, w) => plus(plank(0, 0, u * 1.06), astern, 0.15 + w * lerp(1.5, 0.45, step(0.3, 0.85, u))),
    [20, 1],
    design.colour,
    { edge },
  );
  set.tube([plank(0, 0, 1.04), helm], (t) => lerp(0.24, 0.14, t) * size, LARCH, { edge });
}

interface Rig {
  /** Degrees that the sail is let out to starboard, or if negative to port. */
  readonly sheet: number;
  readonly colour?: Colour;
  /** In boat lengths: the heights of the clew and of the peak. */
  readonly clew?: number;
  readonly peak?: number;
  /** Where the sheet is held, if it is not made fast. */
  readonly hand?: Spot;
}

/** A mast, and a dipping lugsail with the wind in it. */
export function lugRig(
  set: Diorama,
  boat: Boat,
  { sheet, colour = '#cc6430', clew = 0.27, peak = 1, hand }: Rig,
): void {
  const { plank, spot, size, design } = boat;
  const edge = inkFor(set, boat);
  const lee = sheet < 0 ? 1 : -1;
  const dye = boat.at[0];
  /** In boat lengths: aft of the mast along the sail, to leeward of it, and up. */
  const rigged = (aft: number, belly: number, up: number): Spot => {
    const swing = abs(sheet) * DEGREE * (0.85 + 0.35 * up);
    const [c, s] = [Math.cos(swing), sin(swing)];
    return spot(
      design.length * (0.2 - aft * c + belly * s),
      design.length * lee * (aft * s + belly * c),
      design.length * up,
    );
  };
  const tack = plank(0, 0.955, 1.2);
  const corner = rigged(0.5, 0.01, clew);
  const yard = (t: number) => rigged(lerp(-0.14, 0.3, t), 0.016, peak * (lerp(0.72, 1, t) + 0.02 * sin(PI * t)));
  const leeward = plus(rigged(0, 1, 0.5), rigged(0, 0, 0.5), -1);
  /** Creases that spread from a corner, in -1..1. */
  const fan = (x: number, y: number) =>
    noise(atan2(y, x) * 4.4, dye) * step(0.66, 0.05, hypot(x, y)) * step(0, 0.2, hypot(x, y));
  const sail: Mould = (up, aft) => {
    const belly = 0.1 * sin(PI * aft ** 0.8) * (1 - up ** 3) * (0.6 + 0.6 * sin(PI * up)) + 0.04 * sin(PI * up) * aft;
    const creases = 0.004 * (fan(up, 1 - aft) + fan(up, aft) * 0.6) + 0.0012 * abs(sin(aft * CLOTHS * PI));
    const roach = design.length * 0.045 * sin(PI * aft) * (1 - up) ** 2;
    return plus(plus(towards(towards(tack, corner, aft), yard(aft), up), leeward, belly + creases), [
      0,
      0,
      roach * size,
    ]);
  };
  const darns = times(3, (i) => [0.42 + i * 0.19, 0.5 + 0.33 * sin(dye + i * 2.4)] as const);
  const canvas = ({ u: up, w: aft }: Touch) => {
    const cloth = noise(floor(aft * CLOTHS) * 3.3, dye) * 0.6 + noise(up * 3, aft * 4 + dye) * 0.4;
    const fullness = sin(PI * aft ** 0.8) * sin(PI * up ** 0.85);
    const creases = fan(up, 1 - aft) + fan(up, aft) + fan(1 - up, aft) + fan(1 - up, 1 - aft);
    const darn = min(...darns.map(([u, w]) => max(abs(up - u) * 1.5, abs(aft - w))));
    const stitches = abs(darn - 0.058) < 0.007 && fract((up * 1.5 + aft) * 60) < 0.45 ? 0.8 : 0;
    const seam = step(0.43, 0.48, abs(fract(aft * CLOTHS) - 0.5));
    const hem = step(0.024, 0.018, min(up, 1 - up, aft, 1 - aft, abs(up - 0.16) * 2.4, abs(up - 0.3) * 2.4));
    const doubled = darn < 0.058 || min(hypot(up, 1 - aft), hypot(up, aft), hypot(1 - up, 1 - aft)) < 0.125 ? 0.3 : 0;
    const bleached = mix(colour, '#f0b870', 0.36 * fullness + 0.42 * cloth + 0.26 * step(0.15, 0.4, creases));
    const barked =
      0.6 * seam * (0.4 + edge * 0.6) +
      0.36 * hem +
      doubled +
      0.42 * step(0.7, 0, fullness) +
      0.28 * step(-0.1, -0.3, creases);
    return mix(mix(bleached, '#58142c', barked * 0.9), HEMP, stitches * edge * 0.7);
  };
  set.surface(sail, edge > 0.5 ? [50, 66] : [16, 22], canvas, { sheer: 0.85, edge: 0.3 + edge * 0.7 });
  const masthead = rigged(0, 0, peak * 0.9);
  set.tube([rigged(0, 0, 0.04), masthead], (t) => lerp(0.38, 0.22, t) * size, grained(LARCH), { edge });
  set.tube(
    (t) => yard(lerp(-0.05, 1.05, t)),
    (t) => (0.15 + 0.12 * sin(PI * t)) * size,
    LARCH,
    { edge },
  );
  const ropes = [
    [masthead, plank(-lee, 0.55, 1)],
    [masthead, plank(-lee, 0.64, 1)],
    [tack, plank(0, 1, 1.02)],
    [corner, hand ?? plank(lee, 0.14, 1)],
  ] as const;
  for (const ends of ropes) set.tube(ends, 0.075 * size, HEMP, { edge: edge * 0.45 });
  const pennant: Mould = (u, w) =>
    plus(plus(yard(1.04 + u * 0.14), leeward, u * 0.12), [
      0,
      0.3 * sin(u * 9),
      ((w - 0.5) * 0.8 * (1 - u) + 0.22 * sin(u * 8)) * size,
    ]);
  set.surface(pennant, [20, 1], design.colour, { sheer: 1, edge });
  if (edge < 0.5) return;
  for (const reef of [0.16, 0.3])
    times(CLOTHS, (i) => {
      const aft = (i + 0.5) / CLOTHS;
      for (const face of [-0.004, 0.004])
        set.surface(
          (u, w) => plus(sail(reef - u * 0.05, aft + 0.016 * u * u * (1 + sin(i * 5)) + w * 0.007), leeward, face),
          [4, 1],
          HEMP,
          { edge: 0.1, sheer: 1 },
        );
    });
}

/** Letters her name along the top strake, between two stations taken from left to right on the sheet. */
export function boatName(
  b: Brush,
  { view }: Diorama,
  { plank, design }: Boat,
  side: number,
  from: number,
  to: number,
): void {
  const letters = [...(design.name ?? '')];
  const on = (t: number, w: number) => view.point(...plank(side * 1.02, lerp(from, to, t), w));
  letters.forEach((letter, i) => {
    const [left, right] = [on(i / letters.length, 0.895), on((i + 1) / letters.length, 0.895)];
    const top = on(i / letters.length, 0.975);
    b.skewed(
      left,
      [(right[0] - left[0]) / 8, (right[1] - left[1]) / 8],
      [(left[0] - top[0]) / 8, (left[1] - top[1]) / 8],
      () => write(b, letter, 4, 0, 9.5, { font: 'sign', align: 'centre', colour: b.lit(design.colour, -0.85) }),
    );
  });
}

/** Seats someone at a place aboard, behind whatever is over two feet nearer. `stature` is Ida's height in feet. */
export function seated(
  b: Brush,
  set: Diorama,
  { plank, at: berth }: Boat,
  person: Person,
  seat: Spot,
  stature: number,
  options: Partial<FigureOptions>,
): void {
  const [at, size] = [set.view.point(...seat), set.view.scaleAt(seat) * stature];
  const nearSide = set.view.sees(berth, plus(plank(1, 0.5, 1), plank(-1, 0.5, 1), -1)) ? 1 : -1;
  const rail = set.view.path(times(40, (_, u) => plank(nearSide, u, 1.02)));
  // Legs reach below the floorboards, and would show through the planking.
  const outboard = [...rail, ...move(rail, 0, size).reverse()];
  set.inset(b, plus(seat, [0, -2, 0]), oval(...at, size), () =>
    b.clipOut(outboard, () =>
      figure(b, person, { at, size, on: 'seat', pose: 'sit', shadow: false, carry: false, ...options }),
    ),
  );
}
