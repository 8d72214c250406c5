import { plus, unit } from '../figure/space';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { abs, atan2, cos, floor, lerp, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { bounds, distance, type Point, type Shape } from '../medium/shapes';
import { convexHull } from '../places/outdoors/outlines';
import { around, ring } from '../places/outdoors/solids';
import type { Brush } from '../medium/brush';
import type { Spot, View } from '../places/view';

/** In feet, as on the whole tower. */
export const GALLERY = 52;
const RAIL_RADIUS = 9.7;
export const FLAME: Spot = [0, 0, 59.2];
const [SILL, EAVES, GLASS] = [55, 63.5, 5.8];
const GILT = ramp('#683018 #c88020 #f8c848 #fff4b8');

/** The colour that a paint takes at a spot on a surface turned towards `normal`. */
export type Lighting = (paint: Colour, spot: Spot, normal: Spot) => Colour;

interface LanternHead {
  readonly lighting: Lighting;
  /** The lens and the air about it, from dark to light. */
  readonly glass: Ramp;
  readonly bars: Colour;
  /** By day the linen curtains are drawn, but for a gap on the viewer's side. */
  readonly curtained?: boolean;
  /** Paints what is on the gallery, inside the near rail. */
  readonly onGallery: () => unknown;
}

/** The share of a turn round the tower at which the viewer stands. */
export const nearSide = (v: View): number => atan2(v.eye[0], -v.eye[1]) / TAU;

const hoopOf = (v: View, radius: number, z: number, from: number, to: number): Point[] =>
  v.path(times(48, (_, t) => around(radius, z, nearSide(v) + lerp(from, to, t))));

/** A smooth solid about the tower's axis. The profile is pairs of radius and height, from the foot up. */
export function revolved(
  b: Brush,
  v: View,
  profile: Shape,
  paint: (turn: number, z: number) => Colour,
  lighting: Lighting,
): void {
  const columns = 90;
  profile.slice(1).forEach(([topRadius, top], row) => {
    const [footRadius, foot] = nth(profile, row);
    const on = (turn: number, up: number) => around(lerp(footRadius, topRadius, up), lerp(foot, top, up), turn);
    const normal = (turn: number) => unit(around(top - foot, footRadius - topRadius, turn));
    const shows = (turn: number) => v.sees(on(turn, 0.5), normal(turn));
    const colour = (turn: number, up: number) => lighting(paint(turn, lerp(foot, top, up)), on(turn, up), normal(turn));
    const turns = times(columns, (i) => nearSide(v) - 0.5 + i / columns).filter(shows);
    const half = 0.7 / columns;
    for (const turn of turns)
      b.fill(
        v.outline([on(turn - half, 0), on(turn + half, 0), on(turn + half, 1.06), on(turn - half, 1.06)]),
        colour(turn, 0.5),
      );
    for (const turn of turns.slice(1, -1))
      times(1 + distance(v.point(...on(turn, 0)), v.point(...on(turn, 1))) / 3, () => {
        const [middle, up] = [turn + b.jitter(half), b.random(0.1, 0.9)];
        b.cut(
          v.path(times(5, (_, t) => on(middle + (t - 0.5) * 0.022, up))),
          b.random(1, 2.2),
          b.lit(colour(middle, up), b.jitter(0.12)),
        );
      });
    if (turns.length > 0 && turns.length < columns)
      for (const turn of [nth(turns, 0) - half, nth(turns, -1) + half]) b.line(v.path([on(turn, 0), on(turn, 1)]), 1.2);
  });
}

function lens(b: Brush, v: View, glass: Ramp) {
  const foot = v.scaleAt(FLAME);
  const girth = (t: number) => 3.7 * (1 - abs(t * 1.7 - 0.75) ** 2.4) ** 0.6;
  b.fill(convexHull(times(9, (_, t) => v.outline(ring(girth(t), 54.2 + t * 8))).flat()), glass(0.42));
  times(19, (_, t) =>
    times(18, (part) => {
      const [from, to] = [part / 32 - 0.28, (part + 1.1) / 32 - 0.28];
      const tone = 1.08 - 1.5 * abs(from + 0.015) - 0.5 * abs(t - 0.55) + b.jitter(0.06);
      const fire = abs(from) > 0.08 && b.chance(0.16);
      b.line(
        hoopOf(v, girth(t), 54.2 + t * 8, from, to),
        foot * 0.27,
        fire ? mix(glass(tone), b.pick(['#48d8c0', '#f86078', '#78a0f8']), 0.6) : glass(tone),
      );
      b.line(hoopOf(v, girth(t), 54.3 + t * 8, from, to), foot * 0.06, glass(tone + 0.3));
    }),
  );
  for (const turn of [-0.2, -0.085, 0.085, 0.2])
    b.line(v.path(times(16, (_, t) => around(girth(t), 54.2 + t * 8, nearSide(v) + turn))), foot * 0.08, GILT(0.35));
}

function curtains(b: Brush, v: View, lighting: Lighting) {
  const stripes = 17;
  for (const side of [-1, 1]) {
    const linen = (stripe: number, up: number) =>
      around(5.7, lerp(SILL, EAVES, up), nearSide(v) + side * lerp(0.1 - 0.11 * up * up, 0.25, stripe / stripes));
    times(stripes, (stripe) => {
      const [x, y, z] = linen(stripe, 0.5);
      const band = [...times(9, (_, up) => linen(stripe, up)), ...times(9, (_, down) => linen(stripe + 1.1, 1 - down))];
      b.paint(v.outline(band), lighting(stripe % 2 ? '#3878d0' : '#fff6e4', [x, y, z], unit([x, y, 0])), {
        flow: PI / 2,
        edge: 0.3,
      });
    });
  }
}

function glazing(b: Brush, v: View, { glass, bars, curtained, lighting }: LanternHead) {
  const drum = convexHull([SILL, EAVES].flatMap((z) => v.outline(ring(GLASS, z, 60))));
  const { x, width } = bounds(drum);
  const lattice = (near: boolean, thickness: number, colour: Colour) =>
    times(24, (i) => {
      const bar = times(24, (_, t) =>
        around(GLASS, lerp(SILL, EAVES, t), nearSide(v) + ((i >> 1) + (i % 2 ? 1.5 : -1.5) * t) / 12),
      );
      const seen = bar.filter((spot) => v.sees(spot, [spot[0], spot[1], 0]) === near);
      if (seen.length > 1) b.line(v.path(seen), thickness, colour);
    });
  b.paint(drum, (u, y) => glass(0.56 - 0.8 * abs((u - x) / width - 0.5) + 0.1 * noise(u, y, 20, 90)), {
    flow: PI / 2,
    vary: 0.1,
  });
  lattice(false, 1.4, glass(0.14));
  b.clip(drum, () => lens(b, v, glass));
  if (curtained) b.clip(drum, () => curtains(b, v, lighting));
  lattice(true, 2.6, bars);
}

function dome(b: Brush, v: View, lighting: Lighting) {
  const swell = (t: number): Point => [0.4 + 5.7 * cos((t * PI) / 2), EAVES + 0.5 + 4.2 * sin((t * PI) / 2)];
  const verdigris = (turn: number, z: number) =>
    mix('#309c8c', '#78d4b0', 0.5 + 0.3 * sin(floor(turn * 16) * 5) + 0.4 * noise(turn * 70, z * 0.4));
  revolved(
    b,
    v,
    [
      [GLASS, EAVES - 0.3],
      [6.45, EAVES],
      [6.45, EAVES + 0.45],
      [6, EAVES + 0.5],
    ],
    () => '#288078',
    lighting,
  );
  revolved(
    b,
    v,
    times(22, (_, t) => swell(t)),
    verdigris,
    lighting,
  );
  times(16, (seam) =>
    times(14, (part) => {
      const [from, to] = [around(...swell(part / 14), seam / 16), around(...swell((part + 1) / 14), seam / 16)];
      const normal = unit([from[0] / 37, from[1] / 37, (from[2] - EAVES - 0.5) / 18]);
      if (!v.sees(from, normal)) return;
      b.line(v.path([from, to]), 2.2, lighting('#185058', from, normal));
      b.dot(
        ...v.point(...around(...swell((part + 0.5) / 14), seam / 16 + 0.006)),
        1,
        lighting('#d8f8d8', from, normal),
      );
    }),
  );
  revolved(
    b,
    v,
    [[0.9, 68.1], ...times(12, (_, t): Point => [0.12 + 0.8 * sin(t * PI), 69.1 - 0.85 * cos(t * PI)])],
    () => '#48b098',
    lighting,
  );
  b.line(
    v.path([
      [0, 0, 69.9],
      [0, 0, 72.4],
    ]),
    3,
  );
  b.at(...v.point(0, 0, 71.4), v.scaleAt([0, 0, 71]) / 27, -0.14, () => {
    for (const fin of ['-32 0!,-52 -14!,-45 0!,-52 14!', '8 -10!,-4 -20!,-12 -8!', '2 9!,-10 17!,-12 7!'])
      b.paint(fin, GILT(0.45), { vary: 0.5 });
    b.solid('48 0!,34 -8,8 -12,-16 -8,-36 -2!,-36 2!,-14 9,12 11,36 7', GILT);
    for (const [x, y] of b.scatter('-24 0,0 -8,24 -6,24 6,0 8', 5, 4, 0.1))
      b.flick(x, y - 2, 2, 5, 0.9, GILT(0.1), -0.6);
    b.cut('30 -8,26 0,31 8', 1.4, GILT(0));
    b.dot(38, -1.5, 1.8);
  });
}

function rail(b: Brush, v: View, near: boolean) {
  const rod = (path: Shape, width: number) => {
    b.line(path, width, '#181830');
    b.line(
      path.map(([x, y]) => [x - width * 0.15, y - width * 0.25]),
      width * 0.3,
      b.light.colour,
      0.8,
    );
  };
  const [from, to] = near ? [-0.25, 0.25] : [0.25, 0.75];
  rod(hoopOf(v, RAIL_RADIUS, GALLERY + 3.3, from, to), 3.6);
  times(10, (_, t) => {
    const foot = around(RAIL_RADIUS, GALLERY, nearSide(v) + lerp(from, to, t));
    const top = v.point(...plus(foot, [0, 0, 3.4]));
    rod([v.point(...foot), top], v.scaleAt(foot) * 0.11);
    b.dot(...top, v.scaleAt(foot) * 0.15, '#181830');
    b.dot(top[0] - 0.7, top[1] - 1, 1.3, b.light.colour);
  });
}

/** The shaft's paint, weathered stone by stone. `foot` is the level of the ground, and `girth` the radius there. */
export function shaft(b: Brush, v: View, lighting: Lighting, foot = 0, girth = 10.2): void {
  const courses = 40;
  const level = (course: number): Point => [
    lerp(girth, 7, (course / courses) ** 0.85),
    lerp(foot, 50, course / courses),
  ];
  const paint = (turn: number, z: number) => {
    const course = floor(((z - foot) / (50 - foot)) * courses);
    const weathering = noise(floor(turn * 22 + course / 2) * 7.3, course * 3.7);
    return mix(
      floor(min(course, courses - 1) / 8) % 2 ? '#dc3828' : '#fff6e4',
      weathering > 0 ? '#f0a060' : '#a080a0',
      0.45 * abs(weathering) + 0.2 * step(4, 0, course),
    );
  };
  revolved(b, v, times(courses + 1, level), paint, lighting);
  b.blend('multiply', () =>
    times(courses, (course) => {
      b.line(hoopOf(v, ...level(course), -0.22, 0.22), 0.8, b.light.shade, 0.4);
      times(22, (i) => {
        const turn = (i - course / 2) / 22;
        if (cos((turn - nearSide(v)) * TAU) > 0.3)
          b.line(
            v.path([around(...level(course), turn), around(...level(course + 1), turn)]),
            0.8,
            b.light.shade,
            0.35,
          );
      });
    }),
  );
}

/** The gallery, lantern and dome from close by and somewhat above. */
export function lanternHead(b: Brush, v: View, head: LanternHead): void {
  const { lighting } = head;
  const plates = (turn: number) => mix('#686888', '#8c88a0', 0.5 + 0.5 * sin(floor(turn * 30) * 4));
  revolved(
    b,
    v,
    [
      [9.6, GALLERY - 0.8],
      [10, GALLERY - 0.5],
      [10, GALLERY],
    ],
    () => '#303050',
    lighting,
  );
  revolved(
    b,
    v,
    times(6, (_, t): Point => [lerp(10, 5.8, t), GALLERY]),
    plates,
    lighting,
  );
  times(30, (i) => b.line(v.path([around(5.9, GALLERY, i / 30), around(10, GALLERY, i / 30)]), 0.9, b.ink, 0.6));
  b.line(hoopOf(v, 10, GALLERY, -0.5, 0.5), 1.4, b.light.colour, 0.6);
  rail(b, v, false);
  revolved(
    b,
    v,
    times(5, (_, t): Point => [5.9, lerp(GALLERY, SILL, t)]),
    () => '#fff4e0',
    lighting,
  );
  times(30, (_, t) =>
    [0.4, 2.4].map((up) =>
      b.dot(...v.point(...around(5.9, GALLERY + up, nearSide(v) + lerp(-0.22, 0.22, t))), 1.1, b.light.shade, 0.7),
    ),
  );
  glazing(b, v, head);
  b.line(hoopOf(v, 5.9, SILL, -0.24, 0.24), 5, head.bars);
  dome(b, v, lighting);
  head.onGallery();
  rail(b, v, true);
}
