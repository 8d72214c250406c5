import type { Brush } from '../medium/brush';
import { ramp, type Ramp } from '../medium/colour';
import { lerp, PI, times } from '../medium/maths';
import { along, curve, polar, type Point, type Shape } from '../medium/shapes';

export const HEATHERS = [
  ramp('#40185c #8c2c94 #d060c0 #fcb8e8'),
  ramp('#581450 #b03088 #ec70b8 #ffd0e4'),
  ramp('#44206c #8448b0 #c488dc #f4d8fc'),
];

/** A branching stem of heather in flower, which bends upwards from `angle`. `bell` is the radius of one flower. */
export function heatherSprig(b: Brush, foot: Point, angle: number, length: number, tones: Ramp, bell = length / 30) {
  const shoot = (from: Point, towards: number, reach: number) =>
    curve([from, polar(...from, towards, reach * 0.5), polar(...from, lerp(towards, -PI / 2, 0.25), reach)]);
  const blossom = (twig: Shape, from: number, count: number) =>
    times(count, (i, t) => {
      const [x, y] = polar(
        ...along(twig, lerp(from, 1, t)),
        angle + (i % 2 ? 1.5 : -1.5),
        bell * b.random(0.5, 2.4) * (1.15 - t),
      );
      b.dot(x + bell * 0.2, y + bell * 0.3, bell * (1.15 - t * 0.4), tones(0.15));
      b.dot(x, y, bell * (1 - t * 0.4), tones(0.5 + t * 0.35 + b.jitter(0.22)));
    });
  const stem = shoot(foot, angle, length);
  const twigs = [-1, 1].map((side) =>
    shoot(along(stem, b.random(0.3, 0.5)), angle + side * b.random(0.35, 0.6), length * 0.36),
  );
  for (const twig of [stem, ...twigs]) b.line(twig, bell * 0.5, '#48282c');
  times(18, (i, t) =>
    b.flick(
      ...along(stem, t * 0.62),
      angle + (i % 2 ? 0.7 : -0.7),
      bell * 5,
      bell * 1.1,
      b.pick(['#205434', '#4c8c3c']),
    ),
  );
  for (const twig of twigs) blossom(twig, 0.45, (length / bell) * 0.2);
  blossom(stem, 0.55, (length / bell) * 0.5);
}
