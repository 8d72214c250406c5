import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Colour } from '../medium/colour';
import { clamp, cos, hypot, lerp, sin, step, times } from '../medium/maths';
import { along, asPath, lengthOf, polar, ribbon, type Point, type ShapeLike } from '../medium/shapes';

const PEAT_SMOKE = ramp('#6c6c98 #b4acc4 #ece0d8 #fff8e4');

/** Smoke rolling along a path, swelling to `width` and thinning away to nothing. */
export function smoke(b: Brush, course: ShapeLike, width: number, tones = PEAT_SMOKE) {
  const path = asPath(course);
  const length = lengthOf(path);
  times(9, (_, share) => {
    const reach = lerp(0.5, 1, share);
    const trail = times(40, (_, t) => polar(...along(path, t * reach), share * 9 + t * 7, t * width * 0.22));
    b.fill(
      ribbon(trail, (t) => width * (0.08 + 0.6 * t * reach) * step(1, 0.6, t)),
      tones(0.3 + share * 0.4),
      0.15,
    );
    b.cut(trail.slice(16), 1.1, tones(0.8), 0.5);
  });
  for (let t = 1; t > 0;) {
    const girth = (width / 2) * lerp(0.16, 1.1, t ** 0.9) * (1 + 0.3 * noise(t * 5, length));
    const radius = girth * b.random(0.3, 0.85);
    const [x, y] = polar(...along(path, t), b.random(7), (girth - radius) * (1.2 + t));
    const from = b.lightAngle(x, y);
    const density = (1 - t) ** 1.2;
    const tone = 0.35 + t * 0.3;
    const puff = (u: number, v: number) => {
      const facing = ((u - x) * cos(from) + (v - y) * sin(from)) / radius;
      return fade(
        tones(tone + facing * 0.36),
        density * lerp(step(1.1, 0.4, hypot(u - x, v - y) / radius), 0.85, step(-0.4, 0.6, facing)),
      );
    };
    b.wash(b.blob(x, y, radius * 1.1, radius, 0.14, 12), puff);
    times(clamp(radius / 2.5, 1, 7), () => {
      const [start, reach] = [from + b.random(-1.8, 0.4), radius * b.random(0.5, 1.15)];
      const curl = times(14, (_, s) => polar(x, y, start + s * 2, reach * (1 - s * 0.25)));
      b.cut(curl, b.random(0.6, 1.5), tones(tone + b.random(-0.1, 0.5)), density * 0.8);
    });
    t -= Math.max(0.004, (girth * 0.2) / length);
  }
}

/** Wisps rising from a cup, a pot or a snuffed wick. */
export function steam(
  b: Brush,
  x: number,
  y: number,
  height: number,
  { lean = 0.15, colour = '#fff8e8' as Colour } = {},
) {
  times(4, (i) => {
    const reach = height * b.random(0.6, 1);
    const wisp = times(30, (_, t): Point => [
      x + (i - 1.5) * height * 0.05 + reach * t * (lean + 0.16 * sin(t * 8 + i * 0.8) + 0.08 * noise(t * 2, i + x)),
      y - reach * t,
    ]);
    b.cut(wisp, height * 0.09, colour, 0.16);
    b.cut(wisp, 0.6 + height * 0.01, colour, 0.7);
  });
}
