import { cross, dot, minus, plus, towards, unit } from '../../figure/space';
import { mix, type Colour } from '../../medium/colour';
import { abs, clamp, cos, lerp, max, min, nth, round, sin, TAU, times } from '../../medium/maths';
import { distance, type Point, type Shape } from '../../medium/shapes';
import type { Spot } from '../view';
import { IRON, plain, SNOW_WHITE, snowOn, WOOD, type Material } from './materials';
import { corners, onSheet } from './outlines';
import { level, upright } from './panel';
import { UP, type Part, type Site } from './site';

/** An upright solid on a convex plan whose corners run anticlockwise. */
export function prism(s: Site, plan: Shape, z: number, height: number, sides: Material, top = sides) {
  if (s.eye[2] < z && z > 8) s.b.flat(level(s, z).outline(plan), s.b.lit('#b89890', -0.6), s.edge());
  plan.forEach((left, i) => {
    const right = nth(plan, i + 1);
    const side = upright(s, left, right, z);
    if (side.face.visible) sides(side, corners(0, 0, distance(left, right), height));
  });
  const lid = level(s, z + height);
  if (!lid.face.visible) return;
  top(lid, plan);
  snowOn(lid, plan);
}

/** A box standing on the middle of its base. */
export function block(s: Site, [x, y, z]: Spot, [length, depth, height]: Spot, sides: Material, top = sides) {
  prism(s, corners(x - length / 2, y - depth / 2, length, depth), z, height, sides, top);
}

/** Paints things that stand one on another, given from the foot up, in the order that the eye's level needs. */
export function stacked(s: Site, joint: number, lower: () => unknown, upper: () => unknown) {
  for (const draw of s.eye[2] > joint ? [lower, upper] : [upper, lower]) draw();
}

export function blockShadow(s: Site, [x, y, z]: Spot, [length, depth, height]: Spot) {
  s.shadow(
    corners(x - length / 2, y - depth / 2, length, depth).flatMap((at): Spot[] => [
      [...at, z],
      [...at, z + height],
    ]),
    z,
    true,
  );
}

/** A curved surface, carved along u. Seen from outside, u runs to the right and v upwards, each in 0..1. */
export function skin(
  s: Site,
  surface: (u: number, v: number) => Spot,
  [columns, rows]: Point,
  colour: Colour | ((u: number, v: number) => Colour),
  closed = false,
) {
  const { b } = s;
  const [du, dv] = [1 / columns, 1 / rows];
  const at = (u: number, v: number) => s.point(surface(closed ? u : clamp(u), clamp(v)));
  const cells = times(columns * rows, (i) => {
    const [u, v] = [(i % columns) * du, Math.floor(i / columns) * dv];
    const middle = surface(u + du / 2, v + dv / 2);
    const normal = unit(
      cross(
        minus(surface(u + du, v + dv / 2), surface(u, v + dv / 2)),
        minus(surface(u + du / 2, v + dv), surface(u + du / 2, v)),
      ),
    );
    return { u, v, middle, normal, seen: s.sees(middle, normal) && s.view.ahead(middle) };
  });
  const seenAt = (u: number, v: number) =>
    v > 0 &&
    v < 1 &&
    (closed || (u > 0 && u < 1)) &&
    nth(cells, Math.floor(v * rows) * columns + (Math.floor((u + 1) * columns) % columns)).seen;
  const colourAt = (u: number, v: number, normal: Spot) =>
    s.weather.snow && normal[2] > 0.62 ? SNOW_WHITE : typeof colour === 'function' ? colour(u, v) : colour;
  const modelled = (u: number, v: number, normal: Spot, stray = 0) =>
    b.lit(s.tint(colourAt(u, v, normal), normal, stray - 0.14), 0.26 * (dot(normal, s.sun) - 0.3));
  const shown = cells
    .filter((cell) => cell.seen)
    .map((cell) => ({ ...cell, quad: corners(cell.u, cell.v, du, dv).map((corner) => at(...corner)) }));
  for (const { u, v, normal } of shown) {
    // Each cell laps over its neighbours, so that no paper shows between them.
    const [wide, tall] = [seenAt(u + du * 1.5, v + dv / 2) ? 1.5 : 1, seenAt(u + du / 2, v + dv * 1.5) ? 1.3 : 1];
    b.fill(
      corners(u, v, du * wide, dv * tall).map((corner) => at(...corner)),
      modelled(u + du / 2, v + dv / 2, normal),
    );
  }
  for (const { u, v, normal, quad } of shown) {
    const [a, c, d, e] = [nth(quad, 0), nth(quad, 1), nth(quad, 2), nth(quad, 3)];
    if (!onSheet(b, a, distance(a, d) * b.scale + 20)) continue;
    const area = (abs((d[0] - a[0]) * (e[1] - c[1]) - (d[1] - a[1]) * (e[0] - c[0])) / 2) * b.scale ** 2;
    const reach = min(0.05, (du * 9) / (distance(a, c) * b.scale + 0.1));
    times(min(900, area / 20 + b.random()), () => {
      const [across, up, half] = [u + b.random(du), v + dv * b.random(0.04, 0.96), reach * b.random(0.5, 1.3)];
      if (!seenAt(across - half, up) || !seenAt(across + half, up)) return;
      const tint = b.lit(modelled(across, up, normal, b.jitter(0.18)), b.jitter(0.15));
      b.cut(
        times(5, (_, t) => at(across + half * (t * 2 - 1), up)),
        b.random(1, 2.3) / b.scale,
        tint,
      );
    });
  }
  for (const { u, v, middle, quad } of shown) {
    (
      [
        [0.5, -0.5],
        [1.5, 0.5],
        [0.5, 1.5],
        [-0.5, 0.5],
      ] as const
    ).forEach(([across, up], side) => {
      if (!seenAt(u + du * across, v + dv * up))
        b.line([nth(quad, side), nth(quad, side + 1)], s.edge(middle) * (side % 2 ? 1 : 0.7));
    });
  }
}

/** The spot on a level circle, `turn` (0..1) of the way round anticlockwise from the south. */
export const around = (radius: number, z: number, turn: number): Spot => [
  radius * sin(turn * TAU),
  -radius * cos(turn * TAU),
  z,
];
export const ring = (radius: number, z: number, count = 32): Spot[] =>
  times(count, (i) => around(radius, z, i / count));

/** A solid turned about the site's upright axis. The profile is pairs of radius and height, from the foot up. */
export function turned(s: Site, profile: Shape, colour: Parameters<typeof skin>[3], lid?: Colour) {
  const last = profile.length - 1;
  const [radius, top] = nth(profile, -1);
  const surface = (u: number, v: number) => {
    const index = min(last - 1, Math.floor(v * last));
    const [from, to] = [nth(profile, index), nth(profile, index + 1)];
    return around(lerp(from[0], to[0], v * last - index), lerp(from[1], to[1], v * last - index), u);
  };
  const columns = round(clamp(max(...profile.map(([r]) => r)) * s.size([0, 0, top]) * 1.2, 12, 64));
  skin(s, surface, [columns, last * Math.ceil(max(1, abs(top - nth(profile, 0)[1]) / last / 3))], colour, true);
  if (lid && s.eye[2] > top)
    level(s, top).paint(
      ring(radius, 0).map(([x, y]) => [x, y]),
      s.weather.snow ? SNOW_WHITE : lid,
    );
}

/** The near half of a level hoop, or its far half. */
export function hoop(s: Site, radius: number, z: number, width: number, colour: Colour, far = false) {
  const facing = Math.atan2(s.eye[0], -s.eye[1]) / TAU;
  const half = Math.acos(clamp(radius / Math.hypot(s.eye[0], s.eye[1]))) / TAU;
  const [from, to] = far ? [half, 1 - half] : [-half, half];
  times(4, (part) =>
    s.line(
      times(8, (_, t) => around(radius, z, facing + lerp(from, to, (part + t * 1.04) / 4))),
      width,
      colour,
    ),
  );
}

/** A spar, post or bar, rounded by a lit side once it is thick enough. */
export function pole(s: Site, from: Spot, to: Spot, width: number, colour: Colour = WOOD) {
  const { b } = s;
  const size = s.size(from);
  if (width * size < 1.6) return s.line([from, to], width, b.lit(colour, -0.15));
  const side = Math.sign(s.view.direction(s.sun)[0]) * width;
  const beside = (by: number) => [from, to].map((spot) => plus(plus(spot, s.right, side * by), UP, width * by * 0.6));
  s.line([from, to], width + min(1.5, width * size * 0.35) / size);
  s.line([from, to], width, b.lit(colour, -0.4));
  s.line(beside(0.17), width * 0.6, colour);
  s.line(beside(0.26), width * 0.18, b.lit(colour, 0.4));
}

/** One length of open rail. */
export function railing(s: Site, from: Spot, to: Spot, colour: Colour = IRON, height = 3.3) {
  for (const share of [0.36, 0.68, 1])
    pole(s, plus(from, UP, height * share), plus(to, UP, height * share), share < 1 ? 0.08 : 0.16, colour);
  pole(s, from, plus(from, UP, height), 0.15, colour);
  s.dot(plus(from, UP, height + 0.1), 0.16, colour);
  if (s.weather.snow) s.line([plus(from, UP, height + 0.14), plus(to, UP, height + 0.14)], 0.16, SNOW_WHITE);
}

/** A wall along a path of east-west and north-south runs, in lengths that sort among other parts. */
export function wallParts(s: Site, path: Shape, height: number, sides: Material, cope: Colour): Part[] {
  return path.slice(1).map((end, i) => {
    const start = nth(path, i);
    const at = towards([...start, 0], [...end, 0], 0.5);
    const [length, depth] = [abs(end[0] - start[0]) + 1.4, abs(abs(end[1] - start[1]) - 1.4)];
    const draw = () => {
      blockShadow(s, at, [length, depth, height]);
      block(s, at, [length, depth, height], sides, plain(cope));
      if (s.size(at) < 2.5) return;
      const count = round(max(length, depth) / 1.9);
      const size: Spot = length > depth ? [length / count - 0.08, 1.7, 0.45] : [1.7, depth / count - 0.08, 0.45];
      const stones = times(count, (k) =>
        plus([at[0], at[1], height], length > depth ? [length, 0, 0] : [0, depth, 0], (k + 0.5) / count - 0.5),
      );
      s.inOrder(
        stones
          .filter((spot) => s.shows(spot, 3))
          .map((spot) => ({
            at: spot,
            draw: () =>
              block(
                s,
                spot,
                plus(size, UP, s.b.jitter(0.1)),
                plain(mix(cope, s.b.pick(['#f0b858', '#9478a8', '#f0e0c8']), s.b.random(0.4))),
              ),
          })),
      );
    };
    return { at, reach: [length / 2, depth / 2], draw };
  });
}

/** A cask on end, three feet high. */
export function cask(s: Site, colour: Colour = WOOD) {
  const girth = (t: number) => 0.92 + 0.26 * sin(t * Math.PI);
  s.shadow([...ring(1, 0, 8), ...ring(1, 3, 8)]);
  turned(
    s,
    times(5, (_, t) => [girth(t), t * 3]),
    colour,
    s.b.lit(colour, 0.15),
  );
  if (s.size() > 7)
    times(
      18,
      (i) =>
        s.sees([0, 0, 1], around(1, 0, i / 18)) &&
        s.line(
          times(6, (_, t) => around(girth(t), t * 3, i / 18)),
          0.03,
          s.b.ink,
          0.6,
        ),
    );
  for (const t of [0.08, 0.3, 0.7, 0.92]) hoop(s, girth(t), t * 3, 0.15, IRON);
}
