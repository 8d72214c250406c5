import { type Brush } from '../medium/brush';
import { ramp, type Colour, type Ramp } from '../medium/colour';
import { cos, TAU, times } from '../medium/maths';
import { oval } from '../medium/shapes';

export const ORANGE_DAHLIA = ramp('#801c28 #dc4414 #fc8418 #ffd070');

/** A double dahlia: rings of pointed petals that close towards a heart a little above the middle. */
export function dahlia(b: Brush, x: number, y: number, radius: number, tones: Ramp): void {
  const large = radius * b.scale > 17;
  b.at(x, y, [radius / 10, (radius / 10) * b.random(0.8, 0.98)], b.jitter(0.5), () => {
    b.dot(0.3, 0.6, 8.6, tones(0));
    times(large ? 6 : 3, (ring, inward) => {
      const count = large ? 17 - ring * 2 : 11 - ring * 2;
      times(count, (i) => {
        const angle = ((i + ring / 2) / count) * TAU + b.jitter(0.07);
        const tone = 0.5 + inward * 0.22 + 0.2 * cos(angle + 2.2) + b.jitter(0.07);
        b.at(0, -inward * 1.4, (1 - inward * (large ? 0.74 : 0.6)) * b.random(0.93, 1.06), angle, () => {
          const petal = '1 0!,6.6 -2,10.4 0!,6.6 2';
          b.fill(petal, tones(tone));
          b.key(petal, 0.6 / b.scale, tones(0.08));
          if (!large) return;
          b.flick(3, 0, 0, 6, 1.1, tones(tone - 0.25));
          b.flick(7, -1.4, 0.4, 3.4, 0.5, tones(1));
        });
      });
    });
    b.dot(0, -1.4, 0.9, tones(0.1));
  });
}

/** One sweet pea: a frilled standard behind two paler wings. */
export function sweetPea(b: Brush, x: number, y: number, radius: number, colour: Colour): void {
  b.at(x, y, radius / 10, b.jitter(0.7), () => {
    const standard = '0 6!,-8 3,-11 -2,-9 -5,-8 -9,-3 -10,0 -8!,3 -10,8 -9,9 -5,11 -2,8 3';
    b.fill(standard, colour);
    b.key(standard, 0.6 / b.scale, b.lit(colour, -0.7));
    times(6, (_, t) => b.flick(0, 3, -2.6 + t * 2.06, 10, 0.6, b.lit(colour, -0.3)));
    for (const side of [-1, 1]) {
      b.fill(oval(side * 3, 3.4, 4.2, 5.4), b.lit(colour, -0.5));
      b.fill(oval(side * 3, 3, 3.6, 4.8), b.lit(colour, 0.4 - side * 0.15));
    }
  });
}
