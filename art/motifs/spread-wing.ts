import type { Brush } from '../medium/brush';
import type { Colour, Ramp } from '../medium/colour';
import { lerp, PI, sin, times } from '../medium/maths';
import { along, curve, polar, ribbon } from '../medium/shapes';

const LEADING_EDGE = curve('0 -10,22 -19,44 -22,72 -13');

/**
 * A seabird's long wing, feather by feather, from a shoulder at 0, 0 to a tip near 115, 0, with its leading edge
 * uppermost. Place it with `b.at`.
 */
export function spreadWing(b: Brush, tones: Ramp, tip: Colour): void {
  for (const [reach, tone] of [
    [1, 0.5],
    [0.62, 0.72],
    [0.32, 0.92],
  ] as const)
    times(22, (_, inwards) => {
      const t = 1 - inwards;
      const root = along(LEADING_EDGE, t);
      const angle = lerp(1.6, 0.28, t ** 1.7);
      const quill = times(12, (_, s) => polar(...root, angle, s * reach * lerp(29, 46, t ** 3)));
      const feather = ribbon(quill, (s) => 6.4 * sin(PI * lerp(0.25, 1, s)) ** 0.4);
      const dark = t > (reach === 1 ? 0.72 : 0.9);
      b.fill(feather, dark ? b.lit(tip, b.random(0.16)) : tones(tone + b.jitter(0.09)));
      b.key(feather, b.hairline * (reach === 1 ? 0.6 : 0.4), reach === 1 ? b.ink : tones(0.15));
    });
  b.cut(LEADING_EDGE, 5, tones(1));
  b.line('0 -11,22 -21,44 -24,72 -15', b.hairline * 0.8);
}
