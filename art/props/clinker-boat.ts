import { DEGREE } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { abs, clamp, cos, lerp, max, PI, sin, times } from '../medium/maths';
import { distance, heading, shape, type Shape } from '../medium/shapes';
import { Skin, type Side } from '../modelling/curved-skin';
import { writeAlong } from '../motifs/lettering';
import { wood } from '../motifs/wood';
import { bent, rod } from '../places/indoors/turnery';
import type { Spot, View } from '../places/view';

export const LARCH = '#e8ac58';
const OAK = '#b06c34';
const STRAKES = 8;
const [PORT, STARBOARD] = [1, -1];
const SIDES = [PORT, STARBOARD];

export interface BoatDesign {
  /** In feet. */
  readonly length: number;
  readonly beam: number;
  /** The height of her side amidships, above the water. */
  readonly freeboard?: number;
  readonly colour: Colour;
  /** If it differs from the port side. */
  readonly starboard?: Colour;
  /** The top strake. */
  readonly trim?: Colour;
  readonly inside?: Colour;
  readonly name?: string;
}

interface Trim {
  /** Degrees that she leans to starboard. */
  readonly heel?: number;
  /** Degrees that her bow lifts. */
  readonly lift?: number;
}

/** A boat's own space: x towards the bow, y to port and z up from the waterline amidships. */
export interface Hull {
  readonly view: View;
  readonly length: number;
  /** A place aboard, after her heel and lift. */
  readonly spot: (x: number, y: number, z: number) => Spot;
  /** A place on the planking: side 1 is port, u runs from stern to stem and w from keel to gunwale. */
  readonly plank: (side: number, u: number, w: number) => Spot;
  readonly stemhead: Spot;
  readonly sternpost: Spot;
  /** Where the helmsman's hand goes. */
  readonly tiller: Spot;
  /** On the sheet. */
  readonly gunwale: Shape;
  /** Where a side meets the sea. */
  readonly waterline: (side: number, u: number) => Spot;
}

interface BoatOptions extends Trim {
  /** Shows her down to the keel: ashore, or in a cutaway. */
  readonly dry?: boolean;
  /** How many of her eight strakes are on. With fewer she is in frame, and has no thwarts. */
  readonly planked?: number;
  readonly rudder?: boolean;
  readonly nameAt?: 'bow' | 'quarter';
  /** Paints rig, crew and gear, far to near, before the near planking. */
  readonly aboard?: (hull: Hull) => unknown;
}

/** How far up the planking the sea comes. */
function wetted(plank: Hull['plank'], side: number, u: number): number {
  let w = 0;
  for (let stride = 0.5; stride > 1e-5; stride /= 2) if (plank(side, u, w + stride)[2] < 0) w += stride;
  return w;
}

/** Her geometry alone, for the wake or shadow that is painted first. */
export function hullOf(view: View, design: BoatDesign, { heel = 0, lift = 0 }: Trim = {}): Hull {
  const { length, beam, freeboard = length * 0.095 } = design;
  const draught = length * 0.036;
  const spot: Hull['spot'] = (x, y, z) => {
    const raised = z * cos(heel * DEGREE) + y * sin(heel * DEGREE);
    return [
      x * cos(lift * DEGREE) - raised * sin(lift * DEGREE),
      y * cos(heel * DEGREE) - z * sin(heel * DEGREE),
      raised * cos(lift * DEGREE) + x * sin(lift * DEGREE),
    ];
  };
  const plank: Hull['plank'] = (side, u, w) => {
    const t = u * 2 - 1;
    const sheer = freeboard + length * (0.075 + 0.008 * t) * abs(t) ** 2.2;
    return spot(
      (t * length * (0.72 + 0.28 * sin((w * PI) / 2.3))) / 2,
      (side * beam * (1 - abs(t) ** (1.6 + 0.8 * w)) * sin(w * 1.35)) / 1.95,
      lerp(-draught, sheer, lerp(0.35 * w + 0.65 * w * w, w ** 1.3, t * t)),
    );
  };
  return {
    view,
    length,
    spot,
    plank,
    stemhead: plank(PORT, 1, 1.17),
    sternpost: plank(PORT, 0, 1.1),
    tiller: spot(-length * 0.29, 0, freeboard + length * 0.055),
    gunwale: view.outline(SIDES.flatMap((side) => times(40, (_, u) => plank(side, side > 0 ? u : 1 - u, 1)))),
    waterline: (side, u) => plank(side, u, wetted(plank, side, u)),
  };
}

/** A band of one side's planking, whose u runs to the right as seen from outside. */
function band(
  b: Brush,
  hull: Hull,
  side: number,
  [low, high]: readonly [number, number],
  face: Side,
  dry = true,
): Skin {
  const mould = (across: number, w: number) => {
    const u = side === PORT ? 1 - across : across;
    const sea = dry ? 0 : wetted(hull.plank, side, u);
    return hull.plank(side, u, lerp(max(low, sea), max(high, sea), w));
  };
  return new Skin(b, hull.view, mould, face);
}

function strake(b: Brush, skin: Skin, colour: Colour, face: Side) {
  const foot = skin.foot(0.5, 0.5);
  const [grain, tone] = [b.random(99), b.jitter(0.07)];
  skin.paint([foot > 14 ? 64 : 24, 1], (u) => b.lit(colour, tone + 0.13 * noise(u * 5, grain)));
  const [shaded, bright] = face === 'outside' ? [0.88, 0.1] : [0.12, 0.9];
  b.blend('multiply', () => skin.line([0, shaded], [1, shaded], foot * 0.07, b.light.shade, 0.4));
  skin.line([0, bright], [1, bright], foot * 0.028, b.lit(colour, 0.6), 0.7);
  for (const w of [0.01, 0.99]) skin.line([0, w], [1, w], clamp(foot * 0.02, 0.3, 1.2), b.lit(colour, -0.95));
  if (foot < 22) return;
  times(44, (i) => {
    const u = (i + 0.5) / 44;
    if (skin.shows(u, 0.26)) b.dot(...skin.point(u, 0.26), skin.foot(u, 0) * 0.019, mix(colour, '#481c20', 0.7));
  });
}

function ribs(b: Brush, hull: Hull, colour: Colour, inFrame: boolean) {
  const stations = times(inFrame ? 9 : 13, (_, t) => lerp(0.1, 0.9, t));
  const depth = (u: number) => hull.view.depth(hull.plank(PORT, u, 0));
  for (const u of stations.sort((p, q) => depth(q) - depth(p)))
    for (const side of SIDES)
      rod(
        b,
        hull.view,
        times(16, (_, w) => hull.plank(side * 0.97, u, w * (inFrame ? 1.06 : 1))),
        inFrame ? 0.17 : 0.13,
        colour,
      ).draw();
}

function thwarts(b: Brush, { view, plank }: Hull, colour: Colour) {
  const board = (from: number, to: number, w: number, left = 1, right = -1) =>
    view.outline([
      ...times(12, (_, t) => plank(left, lerp(from, to, t), w)),
      ...times(12, (_, t) => plank(right, lerp(to, from, t), w)),
    ]);
  const foreAndAft = heading(view.path([plank(0, 0.3, 0.3), plank(0, 0.7, 0.3)]), 0.5);
  times(5, (i) =>
    wood(b, board(0.16, 0.84, 0.34, i * 0.4 - 0.98, i * 0.4 - 0.62), b.lit(colour, b.random(-0.4, -0.2)), {
      angle: foreAndAft,
      knots: 0,
      edge: 0.6,
    }),
  );
  for (const [from, to] of [
    [0.28, 0.33],
    [0.48, 0.53],
    [0.68, 0.74],
    [0.9, 0.99],
  ] as const) {
    const angle = heading(view.path([plank(PORT, from, 0.8), plank(STARBOARD, from, 0.8)]), 0.5);
    b.shadow(board(from - 0.018, to, 0.66), 0.5);
    b.flat(board(from, to, 0.79), b.lit(colour, -0.5), 0.6);
    wood(b, board(from, to, 0.83), b.lit(colour, 0.35), { angle, knots: 0, edge: 0.7 });
  }
}

function rudderBlade(b: Brush, hull: Hull, { length, freeboard = length * 0.095, colour }: BoatDesign, dry: boolean) {
  const head = freeboard + length * 0.075;
  const blade = shape('0 100!,2.6 100!,2.2 60,2.6 25,2.6 -5,-1 -24,-12 -22!,-5.6 10,-1.8 50').map(([aft, up]): Spot => {
    const [x, y, z] = hull.spot(-length * (0.5 + aft / 100), 0, (head * up) / 100);
    return [x, y, dry ? z : max(0, z)];
  });
  b.paint(hull.view.outline(blade), b.lit(colour, -0.2), { flow: 1.5 });
}

/** An island boat, double-ended and clinker-built, about the middle of her waterline with her bow to the east. */
export function clinkerBoat(b: Brush, view: View, design: BoatDesign, options: BoatOptions = {}): Hull {
  const { colour, starboard = colour, trim, inside = LARCH, name } = design;
  const { dry = false, planked = STRAKES, rudder, nameAt = 'bow', aboard } = options;
  const hull = hullOf(view, design, options);
  const { plank } = hull;
  const inFrame = planked < STRAKES;
  const paintOf = (side: number) => (side === PORT ? colour : starboard);
  const nearEnd = view.depth(hull.stemhead) < view.depth(hull.sternpost) ? 1 : 0;
  const levels = (i: number) => [i / STRAKES, (i + 1) / STRAKES] as const;
  const end = (u: number) => {
    const seen = (w: number) =>
      w > 0.93 ||
      inFrame ||
      SIDES.some((side) => band(b, hull, side, [0, 1], 'outside').shows(side === PORT ? 1 - u : u, w));
    const post = times(40, (_, t) => lerp(dry ? 0 : wetted(plank, PORT, u), 1.17, t)).filter(seen);
    if (post.length > 0)
      rod(
        b,
        view,
        post.map((w) => plank(PORT, u, w)),
        0.24,
        inFrame ? inside : OAK,
      ).draw();
    if (rudder && u === 0) rudderBlade(b, hull, design, dry);
  };
  const rail = (side: number, face: Side) => {
    const top = band(b, hull, side, levels(STRAKES - 1), face);
    const foot = top.foot(0.5, 1);
    top.line([0, 1], [1, 1], foot * 0.2 + 0.8);
    top.line([0, 1], [1, 1], foot * 0.18, paintOf(side));
    top.line([0, 1], [1, 1], foot * 0.04, b.lit(paintOf(side), 0.6), 0.8);
  };

  end(1 - nearEnd);
  // Light thrown back and forth between bare planks warms their shade.
  const lining = () =>
    b.withLight({ shade: mix(b.light.shade, '#a04028', 0.6) }, () => {
      for (const side of SIDES)
        times(planked, (i) => strake(b, band(b, hull, side, levels(i), 'inside'), b.lit(inside, -0.18), 'inside'));
      ribs(b, hull, inFrame ? inside : mix(inside, OAK, 0.5), inFrame);
      if (!inFrame) thwarts(b, hull, LARCH);
    });
  if (inFrame) lining();
  else {
    b.clip(hull.gunwale, lining);
    for (const side of SIDES) rail(side, 'inside');
  }
  const tiller = rod(b, view, bent([plank(PORT, 0, 1.02), plank(0, 0.1, 1.2), hull.tiller]), [0.2, 0.11], LARCH);
  if (rudder && nearEnd === 1) tiller.draw();
  aboard?.(hull);
  for (const side of SIDES) {
    times(planked, (i) =>
      strake(
        b,
        band(b, hull, side, levels(i), 'outside', dry),
        i === STRAKES - 1 && trim ? trim : paintOf(side),
        'outside',
      ),
    );
    if (inFrame) continue;
    rail(side, 'outside');
    const top = band(b, hull, side, levels(STRAKES - 1), 'outside');
    const middle = (nameAt === 'bow') === (side === STARBOARD) ? 0.84 : 0.16;
    const [baseline] = top.runs([middle - 0.125, 0.16], [middle + 0.125, 0.16], 20);
    if (name && baseline?.length === 20)
      writeAlong(b, name, baseline, 0.72 * distance(top.point(middle, 0), top.point(middle, 1)), {
        font: 'sign',
        colour: b.lit(paintOf(side), -0.75),
      });
  }
  if (rudder && nearEnd === 0) tiller.draw();
  end(nearEnd);
  return hull;
}
