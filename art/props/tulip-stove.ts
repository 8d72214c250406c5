import type { Brush } from '../medium/brush';
import { mix } from '../medium/colour';
import { abs, cos, hypot, lerp, sin, step, TAU, times } from '../medium/maths';
import { points, rect, segment } from '../medium/shapes';
import { Diorama, type Stance, type Touch } from '../modelling/diorama';
import { transfer, under } from '../modelling/dressing';
import { flower } from '../motifs/foliage';
import { metalRod } from '../motifs/turned';
import {
  BODY,
  door,
  EMBER,
  enamel,
  fireWindow,
  loop,
  mirrored,
  NICKEL,
  PEACOCK,
  scroll,
  stud,
  tile,
  TULIP,
} from './stove-fittings';

function front(b: Brush) {
  enamel(b, BODY, 0.06);
  times(8, (_, t) => b.at(lerp(125, 643, t), 490, 0.69, 0, () => tile(b)));
  metalRod(b, segment(70, 532, 698, 532), 6, NICKEL);
  door(b, rect(104, 550, 244, 196));
  b.at(226, 666, 1, 0, () => fireWindow(b));
  mirrored(b, 226, 578, 1, () => scroll(b));
  flower(b, 226, 578, 15, [NICKEL(0.85), TULIP(0.5)], { petals: 8, edge: 0.8 });
  door(b, rect(104, 764, 244, 62));
  mirrored(b, 226, 796, 1, () => scroll(b));
  door(b, rect(378, 550, 286, 276));
  for (const [u, v] of points('-1 -1,1 -1,-1 1,1 1')) b.at(521 + u * 53, 688 + v * 53, 1.04, 0, () => tile(b));
  metalRod(b, loop(rect(413, 580, 216, 216)), 5, NICKEL);
  for (const at of points('467 566,575 566,467 811,575 811')) mirrored(b, ...at, 0.48, () => scroll(b));
  for (const [x, y] of points('102 590,102 706,378 600,378 776,330 690,647 710'))
    metalRod(b, segment(x, y - 17, x, y + 17), 13, NICKEL);
  for (const at of points('330 660,647 680,226 796')) stud(b, ...at, 12);
}

/** Jess's stove in the round: 3.6 feet wide and 2.85 high, about the floor under the middle of its front. */
export function tulipStove(b: Brush, set: Diorama, at: Stance): void {
  const [plated, iron] = [{ kind: 'window', edge: 0.8 } as const, '#404878'];
  const nickel = ({ normal }: Touch) =>
    mix(NICKEL(0.66 + 0.34 * sin(normal[0] * 4 + normal[2] * 3)), EMBER(0.65), 0.7 * step(0, -0.6, normal[2]));
  const face = transfer(b, [632, 424], (spare) => spare.at(-68, -420, 1, 0, () => front(spare)));
  set.box(at, [-1.8, 0.02, 0.42], [1.8, 1.7, 2.75], ({ u, w }) => PEACOCK(0.6 + 0.14 * sin(u * 7 + w * 4)));
  set.panel(
    at(-1.8, 0, 0.42),
    at(1.8, 0, 0.42),
    at(-1.8, 0, 2.8),
    (touch) => under(face(touch), '#fffcf0', 0.86 + 0.2 * touch.w),
    { kind: 'window' },
  );
  const hotplates = ({ u, w }: Touch) =>
    mix(
      iron,
      NICKEL(0.6),
      step(0.03, 0.01, abs(abs(hypot((abs(u - 0.5) - 0.27) * 3.8, (w - 0.45) * 1.9) - 0.5) - 0.12)),
    );
  set.box(at, [-1.9, -0.08, 2.75], [1.9, 1.8, 2.85], hotplates);
  for (const z of [0.42, 2.8]) set.tube([at(-1.93, -0.08, z), at(1.93, -0.08, z)], 0.11, nickel, plated);
  for (const side of [-1, 1]) {
    set.tube([at(side * 1.9, -0.08, 2.8), at(side * 1.9, 1.8, 2.8)], 0.11, nickel, plated);
    set.tube(
      [at(side * 1.78, -0.03, 0.42), at(side * 1.78, -0.03, 2.75)],
      0.13,
      ({ u, w }) => NICKEL(0.62 + 0.36 * sin((u * 24 + w * 2) * TAU)),
      plated,
    );
    for (const y of [0.08, 1.6])
      set.tube(
        (t) => at(side * (1.66 + 0.08 * cos(t * 7)), y, t * 0.44),
        (t) => 0.24 + 0.08 * cos(t * 6) + t * 0.08,
        nickel,
        plated,
      );
    for (const x of [0.42, 1.1])
      set.tube(
        (t) =>
          at(
            side * (x + 0.32 * (1 - t * 0.85) * cos(t * 10 + 2.6)),
            -0.06,
            0.27 + 0.14 * (1 - t * 0.8) * sin(t * 10 + 2.6),
          ),
        0.05,
        nickel,
        plated,
      );
  }
  set.tube([at(0.15, 1.3, 2.85), at(0.15, 1.3, 10)], 0.48, iron, { gloss: 0.5 });
  for (const z of [3, 3.85, 5.2]) set.tube([at(0.15, 1.3, z), at(0.15, 1.3, z + 0.08)], 0.55, nickel, plated);
}

/** The rosette on the flue, to be painted after the diorama. */
export function flueRosette(b: Brush, { view }: Diorama, at: Stance): void {
  const spot = at(0.15, 1.06, 4.5);
  flower(b, ...view.point(...spot), view.scaleAt(spot) * 0.23, [NICKEL(0.8), PEACOCK(0.5), NICKEL(0.9)], {
    petals: 10,
    edge: 0.7,
  });
}
