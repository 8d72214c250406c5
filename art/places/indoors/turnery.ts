import { towards } from '../../figure/space';
import type { Brush } from '../../medium/brush';
import type { Colour, Ramp } from '../../medium/colour';
import {
  abs,
  atan2,
  clamp,
  cos,
  exp,
  floor,
  hypot,
  lerp,
  max,
  min,
  nth,
  PI,
  sin,
  TAU,
  times,
} from '../../medium/maths';
import { bounds, curve, move, points, ribbon, type Point, type Shape, type ShapeLike } from '../../medium/shapes';
import type { Face, Spot, View } from '../view';
import { trimmed } from './joinery';
import { extentOf, type Part } from './parts';

/** A ramp as it stands, or a colour run from the scene's shade to its light. */
const tonesOf = (b: Brush, paint: Colour | Ramp): Ramp =>
  typeof paint === 'function' ? paint : (tone) => b.lit(paint, (tone - 0.56) * 1.4);

/** A place round the upright axis. `angle` is in radians, anticlockwise from the east. */
export const around = (radius: number, angle: number, z: number): Spot => [radius * cos(angle), radius * sin(angle), z];

/** The angle round the upright axis that is nearest to the viewer. */
export const nearSide = (v: View): number => atan2(v.eye[1], v.eye[0]);

export const hoop = (radius: number, z: number, from = 0, to = TAU, count = 40): Spot[] =>
  times(count, (_, t) => around(radius, lerp(from, to, t), z));

/** The face that touches a drum at `angle`, seen from outside it, or from inside if `side` is -1. */
export const tangent = (v: View, radius: number, angle: number, z = 0, side = 1): Face =>
  v.face(around(radius, angle, z), [-sin(angle) * side, cos(angle) * side, 0]);

/** A smooth path through places. */
export function bent(spots: readonly Spot[]): Spot[] {
  const eased = (path: readonly Spot[]) => [
    nth(path, 0),
    ...path.slice(1).flatMap((to, i) => [0.25, 0.75].map((t) => towards(nth(path, i), to, t))),
    nth(path, -1),
  ];
  return eased(eased(eased(spots)));
}

/** A rail, spindle or turned leg. `girth` is its thickness in feet, or a list of thicknesses along it. */
export function rod(
  b: Brush,
  v: View,
  spots: readonly Spot[],
  girth: number | readonly number[],
  paint: Colour | Ramp,
): Part {
  const draw = () => {
    const fine = (spots.length === 2 ? times(44, (_, t) => towards(nth(spots, 0), nth(spots, 1), t)) : spots).filter(
      (spot) => v.ahead(spot),
    );
    if (fine.length < 5) return;
    const girths = typeof girth === 'number' ? [girth] : girth;
    const path = fine.map((spot) => v.point(...spot));
    const width = (t: number) => {
      const place = t * (girths.length - 1);
      return (
        lerp(nth(girths, place), nth(girths, place + 1), place - floor(place)) *
        v.scaleAt(nth(fine, t * (fine.length - 1) + 0.5))
      );
    };
    const outline = trimmed(b, ribbon(path, width));
    if (outline.length < 3) return;
    const tones = tonesOf(b, paint);
    const from = b.lightAngle(...nth(path, path.length / 2));
    const thick = min(width(0.5), 60);
    const towardsLight = (share: number) => move(path, cos(from) * thick * share, min(-0.5, sin(from)) * thick * share);
    b.fill(outline, tones(0.28));
    b.clip(outline, () => {
      b.fill(
        ribbon(towardsLight(0.24), (t) => width(t) * 0.8),
        tones(0.56),
      );
      const length = max(5, floor(path.length / 3));
      times(clamp(thick * b.scale * 2, 0, 50), () => {
        const [start, share] = [floor(b.random(path.length - length)), b.jitter(0.6)];
        b.cut(
          towardsLight(share).slice(start, start + length),
          1.2 / b.scale,
          tones(0.52 + share * 0.4 + b.jitter(0.2)),
        );
      });
      b.cut(towardsLight(0.26), thick * 0.24, tones(0.9));
    });
    b.key(outline, min(0.8 * b.hairline, thick * 0.22));
  };
  return { extent: extentOf(spots), draw };
}

function hull(cloud: Shape): Point[] {
  const sorted = [...cloud].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  const turnsBack = (a: Point, b: Point, c: Point) => (b[0] - a[0]) * (c[1] - a[1]) <= (b[1] - a[1]) * (c[0] - a[0]);
  return [sorted, [...sorted].reverse()].flatMap((run) => {
    const chain: Point[] = [];
    for (const point of run) {
      while (chain.length > 1 && turnsBack(nth(chain, -2), nth(chain, -1), point)) chain.pop();
      chain.push(point);
    }
    return chain.slice(0, -1);
  });
}

/** A thing turned about an upright axis. `profile` is "radius height, ..." in feet from the foot up. */
export function turned(
  b: Brush,
  view: View,
  foot: Spot,
  profile: ShapeLike,
  paint: Colour | Ramp,
  { smooth = false } = {},
): Part {
  const v = view.moved(foot);
  const levels = smooth ? curve(profile).filter((_, i, all) => i % 2 === 0 || i === all.length - 1) : points(profile);
  const widest = max(...levels.map(([radius]) => radius));
  const draw = () => {
    if (!v.ahead([0, 0, nth(levels, 0)[1]])) return;
    const tones = tonesOf(b, paint);
    const shine = 0.5 * cos(b.lightAngle(...v.point(0, 0, nth(levels, 0)[1])));
    const toneAt = (side: number) =>
      0.62 - 0.3 * abs(side - shine) + 0.34 * exp(-(((side - shine) / 0.2) ** 2)) + 0.16 * side ** 8;
    const front = nearSide(v);
    const drums = levels
      .slice(1)
      .map((top, i) => ({
        base: nth(levels, i),
        top,
        whole: hull([nth(levels, i), top].flatMap(([radius, z]) => v.outline(hoop(radius, z, 0, TAU, 56)))),
      }))
      .map((drum) => ({ ...drum, outline: trimmed(b, drum.whole) }))
      .filter(({ outline }) => outline.length > 2)
      .sort((p, q) => abs(q.base[1] + q.top[1] - 2 * v.eye[2]) - abs(p.base[1] + p.top[1] - 2 * v.eye[2]));
    for (const { outline } of drums) b.key(outline, 1.7 * b.hairline);
    for (const { base, top, whole, outline } of drums) {
      const { x, width } = bounds(whole);
      const slope = (0.16 * (base[0] - top[0])) / (hypot(base[0] - top[0], base[1] - top[1]) || 1);
      const wash = (across: number) => tones(slope + toneAt(clamp((2 * (across - x)) / (width || 1) - 1, -1, 1)));
      b.paint(outline, (across, _) => wash(across), {
        flow: PI / 2,
        edge: smooth ? 0 : 0.45 * b.hairline,
        drift: width / 30,
        vary: 0.12,
      });
      const end = v.eye[2] > top[1] ? top : v.eye[2] < base[1] ? base : undefined;
      if (!end || (smooth && end !== levels.at(-1))) continue;
      const cap = trimmed(b, v.outline(hoop(end[0], end[1], 0, TAU, 56)));
      if (cap.length > 2) b.paint(cap, tones(end === top ? 0.66 : 0.25), { edge: 0.4 * b.hairline });
      const lip = v.path(hoop(end[0] * 0.98, end[1], front - 1.3, front + 1.3));
      if (lip.length > 4) b.cut(lip, 1.4 * b.hairline, tones(0.95));
    }
  };
  const corner = (side: number, z: number): Spot => [foot[0] + side * widest, foot[1] + side * widest, foot[2] + z];
  return { extent: extentOf([corner(-1, nth(levels, 0)[1]), corner(1, nth(levels, -1)[1])]), draw };
}
