import { cos, nth, sin } from '../medium/maths';
import { knot, type Finish } from './model';
import { skinOf } from './person';
import { outward, type Arm, type Grip } from './skeleton';
import { cross, DEGREE, minus, place, scaled, shifted, unit, type Vec } from './space';
import type { Fitting } from './trunk';

/** The degrees by which each joint of each finger bends, from the first finger, their fan, and the thumb's tip. */
const GRIPS: Record<Grip, { readonly curls: readonly number[]; readonly fan: number; readonly thumb: Vec }> = {
  loose: { curls: [13, 20, 26, 31], fan: 0.05, thumb: [2.9, 5.7, 1.7] },
  open: { curls: [1, 3, 5, 8], fan: 0.2, thumb: [4.7, 4.5, 0.6] },
  flat: { curls: [3, 3, 4, 5], fan: 0.05, thumb: [3.5, 5.3, 0.4] },
  grip: { curls: [52, 58, 62, 65], fan: 0, thumb: [1.5, 5.2, 3] },
  pinch: { curls: [28, 35, 46, 52], fan: 0.04, thumb: [1.8, 6.2, 3] },
  point: { curls: [0, 64, 68, 70], fan: 0.03, thumb: [1.7, 5.4, 2.6] },
};
const FINGER_LENGTHS = [4.3, 4.7, 4.4, 3.5];

export function hand({ model, person }: Fitting, { side, wrist, grasp, palm, grip }: Arm): void {
  const up = unit(minus(grasp, wrist));
  // x runs towards the thumb, y towards the fingertips and z out of the palm.
  const frame = shifted(
    { origin: wrist, up, ahead: palm, left: scaled(cross(palm, up), outward(side)) },
    [0, 0, 0],
    person.build.frame === 'man' ? 1.06 : 0.96,
  );
  const finish: Finish = {
    cloth: person.hands?.[side] ?? skinOf(person),
    piece: `${side}-skin`,
    layer: `${side}-hand`,
    texture: 'skin',
  };
  const at = (local: Vec, radius: number) => knot(place(frame, local), radius);
  const { curls, fan, thumb } = GRIPS[grip];
  model.tube(
    finish,
    [at([0, -1.5, 0], 1.6), at([0, 0.4, 0], 1.6), at([0.1, 2.6, 0], 2.25), at([0, 4.5, 0], 2.2), at([0, 5.3, 0], 0.9)],
    { front: palm, flat: 0.55 },
  );
  curls.forEach((curl, finger) => {
    const bone = nth(FINGER_LENGTHS, finger) / 3;
    let joint: Vec = [1.56 - finger * 1.04, finger === 3 ? 4.4 : 4.8, 0];
    const knots = [at(joint, 0.68)];
    for (const [bends, length, radius] of [
      [1, bone * 1.2, 0.62],
      [2, bone, 0.57],
      [3, bone * 0.7, 0.5],
      [3, 0.35, 0.1],
    ] as const) {
      const angle = curl * bends * DEGREE;
      joint = [
        joint[0] + (1.4 - finger) * fan * length,
        joint[1] + cos(angle) * length,
        joint[2] + sin(angle) * length,
      ];
      knots.push(at(joint, radius));
    }
    model.tube(finish, knots, { front: frame.left });
    if (finger < 3 && fan < 0.1)
      model.line(
        knots.slice(0, 4).map(([x, y, z]) => minus([x, y, z], scaled(frame.left, 0.5))),
        0.24,
        '#9a5240',
        { on: finish.piece },
      );
  });
  const [x, y, z] = thumb;
  model.tube(
    finish,
    [
      at([0.6, 0.6, 0.2], 1),
      at([1.2 + x * 0.35, 2.5, z * 0.4], 0.92),
      at([0.6 + x * 0.78, y - 1.4, z * 0.8], 0.68),
      at(thumb, 0.56),
      at([x, y + 0.4, z], 0.1),
    ],
    { front: palm },
  );
}
