import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import type { Colour } from '../medium/colour';
import { abs, clamp, cos, lerp, nth, PI, sin, times } from '../medium/maths';
import { between, loft, patch, ribbon, segment, type Point, type Surface } from '../medium/shapes';
import { FOAM } from './tones';

interface BoatOptions {
  readonly colour?: Colour;
  /** The top strake. */
  readonly trim?: Colour;
  readonly inside?: Colour;
  /** 0 is side-on with the bow to the right; up to 1.3 swings the bow towards the viewer, and negative away. */
  readonly turn?: number;
  /** How steeply it is seen: 0.1 from the water, 1.5 from straight above. */
  readonly tilt?: number;
  /** The colour of a lug sail, if it carries one. */
  readonly sail?: Colour;
  /** Shows the hull down to its keel. */
  readonly beached?: boolean;
  /** Draws crew and cargo behind the near side. `seat(t)` is a place at thwart height, from stern -1 to bow 1. */
  readonly aboard?: (seat: (t: number) => Point) => unknown;
}

function lugSail(b: Brush, view: (ahead: number, abeam: number, up: number) => Point, colour: Colour) {
  const flatSail = loft([view(-22, 0, 104), view(26, 0, 76)], [view(-38, 4, 24), view(0, 9, 22), view(38, 0, 23)]);
  const sail: Surface = (u, v) => [flatSail(u, v)[0] + sin(PI * v) * 5, flatSail(u, v)[1]];
  for (const end of [-46, 49]) b.line([view(12, 0, 92), view(end, 0, 17)], b.hairline * 0.5);
  b.line([view(14, 0, 6), view(12, 0, 96)], 1.9, '#5c3828');
  times(8, (i) =>
    b.paint(
      patch(sail, i / 8, 0, 1 / 8, 1, 10),
      b.lit(colour, (i - 3.5) * 0.09 * cos(b.lightAngle()) + b.jitter(0.06)),
      { flow: 1.55, vary: 0.08, edge: b.hairline * 0.35 },
    ),
  );
  b.fill(patch(sail, b.random(0.1, 0.5), b.random(0.25, 0.5), 0.22, 0.12), b.lit(colour, 0.35));
  for (const reef of [0.7, 0.84]) times(8, (i) => b.flick(...sail((i + 0.5) / 8, reef), 1.5, 4.5, 0.7, '#ffe2b0'));
  b.key(patch(sail));
  b.line([between(sail(0, 0), sail(1, 0), -0.06), between(sail(0, 0), sail(1, 0), 1.06)], 1.7, '#5c3828');
}

/** A double-ended clinker boat, with the middle of its waterline at x, y. A negative length mirrors it. */
export function boat(b: Brush, x: number, y: number, length: number, options: BoatOptions = {}) {
  const {
    colour = '#2c7c78',
    trim = '#f8e8c4',
    inside = '#c88c50',
    turn = 0.2,
    tilt = 0.3,
    sail,
    beached,
    aboard,
  } = options;
  const unit = length / 100;
  const strakes = Math.round(clamp((abs(length) * b.scale) / 26, 3, beached ? 7 : 5));
  const view = (ahead: number, abeam: number, up: number): Point => [
    ahead * cos(turn) - abeam * sin(turn),
    (ahead * sin(turn) + abeam * cos(turn)) * sin(tilt) - up * cos(tilt),
  ];
  const beam = (t: number) => 16 * (1 - abs(t) ** 2.3);
  const freeboard = beached ? 15 : 10;
  /** One side of the hull: u from stern to bow, v from the gunwale down. */
  const hull =
    (side: number): Surface =>
    (u, v) => {
      const t = u * 2 - 1;
      const narrowing = 1 - (beached ? 0.8 : 0.3) * v * v;
      return view(t * (50 - 9 * v * v), side * beam(t) * narrowing, (freeboard + 9 * t * t + 1.5 * t) * (1 - v));
    };
  const [near, far] = [hull(1), hull(-1)];
  const run = (side: Surface, v: number) => times(40, (_, u) => side(u, v));
  const gunwale = [...run(near, 0), ...run(far, 0).reverse()];
  const planking = (side: Surface) =>
    times(strakes, (i) => {
      const strake = strakes - 1 - i;
      const facing = cos(b.lightAngle());
      const weathered = (u: number, v: number) =>
        b.lit(strake ? colour : trim, (u * facing) / 130 - (strake / strakes) * 0.4 + 0.1 * noise(u, v + i * 9, 24, 3));
      b.paint(patch(side, 0, strake / strakes, 1, 1 / strakes, 30), weathered, {
        flow: (u) => sin(turn) * sin(tilt) - u / 170,
        length: 30 / b.scale,
        edge: b.hairline * 0.7,
      });
      if (b.scale > 1.6)
        times(26, (_, u) => b.dot(...side(0.03 + u * 0.94, (strake + 0.75) / strakes), 0.25, b.ink, 0.6));
    });

  b.at(x, y, unit, 0, () => {
    const footprint = (side: number) => times(24, (_, u) => view(side * (u * 96 - 48), side * beam(u * 2 - 1), -1.5));
    b.shadow([...footprint(1), ...footprint(-1)], 0.55);
    times(beached ? 0 : 70, (_, depth) => {
      const [u, v] = near(b.random(), 1);
      b.flick(
        u - 8,
        v + 1 + depth * 13 * cos(tilt),
        b.jitter(0.04),
        b.random(10, 22),
        lerp(2.2, 0.7, depth),
        b.lit(depth > 0.85 ? trim : colour, b.random(-0.8, -0.3)),
        0,
        0.8,
      );
    });
    planking(far);
    b.paint(gunwale, b.lit(inside, -0.4), { edge: 0 });
    b.clip(gunwale, () => {
      times(7, (_, t) => b.line([view(-40, lerp(-9, 9, t), 0), view(40, lerp(-9, 9, t), 0)], b.hairline * 0.5));
      for (const side of [near, far]) {
        times(strakes, (i) =>
          b.flat(
            patch(side, 0, i / strakes, 1, 1 / strakes, 24),
            b.lit(inside, b.jitter(0.08) - i * 0.1),
            b.hairline * 0.45,
          ),
        );
        times(11, (_, u) =>
          b.line(
            times(6, (_, v) => side(0.1 + u * 0.8, v)),
            1.1,
            b.lit(inside, -0.6),
          ),
        );
      }
      for (const t of [-0.5, -0.08, 0.34]) {
        const thwart = (up: number) => [
          view(t * 50 - 3, -beam(t), up),
          view(t * 50 + 3, -beam(t), up),
          view(t * 50 + 3, beam(t), up),
          view(t * 50 - 3, beam(t), up),
        ];
        b.shadow(thwart(freeboard - 4), 0.6);
        b.flat(thwart(freeboard - 1.5), b.lit(inside, 0.45), b.hairline * 0.6);
      }
    });
    b.line(run(far, 0), 1.8);
    b.line(run(far, 0), 1.1, trim);
    if (sail) lugSail(b, view, sail);
  });
  aboard?.((t) => {
    const [u, v] = view(t * 50, 0, freeboard - 1.5);
    return [x + u * unit, y + v * abs(unit)];
  });
  b.at(x, y, unit, 0, () => {
    b.clipOut(gunwale, () => {
      planking(near);
      if (!beached)
        b.fill(
          ribbon(run(near, 1), (t) => 0.6 + 1.3 * noise(t * 7, x)),
          FOAM,
          0.85,
        );
    });
    for (const [width, paint] of [
      [2, b.ink],
      [1.2, b.lit(inside, 0.2)],
    ] as const) {
      b.line(run(near, 0), width, paint);
      for (const end of [0, 1]) {
        b.line([near(end, -0.2), near(end, 0.02)], width, paint);
        if ((end - 0.5) * turn > -0.15)
          b.clipOut(gunwale, () =>
            b.line(
              times(9, (_, v) => near(end, v)),
              width,
              paint,
            ),
          );
      }
    }
  });
}

export function oar(b: Brush, grip: Point, tip: Point, width: number, colour: Colour = '#e0b070') {
  const spine = segment(...grip, ...tip);
  b.solid(
    ribbon(spine, (t) => width * (t < 0.08 ? 0.7 : 1 + 1.3 * clamp((t - 0.66) * 7))),
    colour,
    { edge: b.hairline * 0.7 },
  );
  b.line([between(grip, tip, 0.24), between(grip, tip, 0.33)], width * 1.2, '#6c3828');
  b.cut([between(grip, tip, 0.66), nth(spine, -1)], width * 0.25, b.lit(colour, -0.5));
}
