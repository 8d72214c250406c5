import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import type { Ramp } from '../medium/colour';
import { abs, lerp, PI, sin, times } from '../medium/maths';
import { along, curve, heading, lengthOf, polar } from '../medium/shapes';

/** A long evening cloud along `course`, combed into strands: the dark end of `tones` above and the light end beneath. */
export function cloudBank(b: Brush, course: string, depth: number, tones: Ramp): void {
  const spine = curve(course);
  const shift = b.random(500);
  times((lengthOf(spine) * depth) / 26, (_, down) => {
    const t = b.random();
    const [x, y] = along(spine, t);
    const body = abs(sin(PI * t)) ** 0.8 * (1 + 0.7 * noise(x + shift, down * 90, 70, 60));
    const ripple = noise(x + shift + down * 60, down * 100, 34, 24);
    const angle = heading(spine, t) + 0.1 * ripple;
    const length = b.random(0.6, 1.4) * lerp(30 + depth, 18 + depth * 0.4, down);
    const width = lerp(2 + depth * 0.2, 1.2 + depth * 0.045, down) * b.random(0.5, 1.1) * (0.4 + 0.6 * body);
    b.flick(
      ...polar(x, y + (down - 0.6) * depth * body, angle, -length / 2),
      angle,
      length,
      width,
      tones(down ** 1.3 + 0.24 * ripple + b.jitter(0.05)),
      b.jitter(0.08),
    );
  });
}
