import type { Brush } from '../medium/brush';
import type { Ramp } from '../medium/colour';
import { asField, type Amount, type Field } from '../medium/fields';
import { abs, clamp, exp, nth, PI, sin, times } from '../medium/maths';
import { along, asShape, bounds, curve, type ShapeLike } from '../medium/shapes';

const LINKS = 12;

/** A crease, with shade on the right of one who follows `course` and light on the left. It dies away at both ends. */
function crease(course: string, breadth: number): Field {
  const path = curve(course);
  const joints = times(LINKS + 1, (_, t) => along(path, t));
  const box = bounds(joints);
  const reach = breadth * 2.5;
  return (x, y) => {
    if (x < box.x - reach || y < box.y - reach || x > box.x + box.width + reach || y > box.y + box.height + reach)
      return 0;
    let [nearest, side, share] = [Infinity, 0, 0];
    for (let i = 0; i < LINKS; i++) {
      const [from, to] = [nth(joints, i), nth(joints, i + 1)];
      const [runX, runY, u, v] = [to[0] - from[0], to[1] - from[1], x - from[0], y - from[1]];
      const t = clamp((u * runX + v * runY) / (runX * runX + runY * runY));
      const gap = Math.sqrt((u - runX * t) ** 2 + (v - runY * t) ** 2);
      if (gap < nearest) [nearest, side, share] = [gap, Math.sign(u * runY - v * runX), (i + t) / LINKS];
    }
    const fullness = abs(sin(PI * share ** 1.3)) ** 0.6;
    return (
      (side > 0 ? 0.55 : -1) * clamp(nearest / 1.2) * fullness * exp(-((nearest / (breadth * fullness + 0.1)) ** 2))
    );
  };
}

interface Drape {
  readonly folds?: readonly string[];
  /** How far the light and shade of each fold spread. */
  readonly breadth?: number;
  /** Added to the tone, for shadows that fall on the cloth. */
  readonly tone?: Amount;
  readonly flow?: Amount;
}

/** Cloth of any outline, rounded by the light and creased along its `folds`. */
export function drapery(
  b: Brush,
  piece: ShapeLike,
  tones: Ramp,
  { folds = [], breadth = 8, tone = 0, flow }: Drape = {},
): void {
  const outline = asShape(piece);
  const form = b.form(outline);
  const creases = folds.map((course) => crease(course, breadth));
  const lift = asField(tone);
  const level: Field = (x, y) =>
    creases.reduce((sum, fold) => sum + 0.25 * fold(x, y), 0.56 + 0.34 * form.tone(x, y) + lift(x, y));
  b.wash(outline, (x, y) => tones(level(x, y)), 0.7);
  b.carve(outline, {
    flow: flow ?? form.flow,
    gap: 2.6,
    length: 16,
    width: 0.55,
    alpha: 0.7,
    colour: (x, y) => tones(level(x, y) + b.jitter(0.14)),
  });
  b.key(outline, 1, tones(0));
}
