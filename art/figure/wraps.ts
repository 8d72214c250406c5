import { abs, cos, lerp, max, PI, sin, step, times } from '../medium/maths';
import { knot, type Finish, type Skin } from './model';
import type { Person } from './person';
import { aim, dot, minus, place, plus, unit, type Vec } from './space';
import { onTrunk, type Fitting } from './trunk';

/** A triangle of cloth: its point hangs down the back, its sides cover the shoulders and its ends meet at the breast. */
export function shawl(fitting: Fitting, { cloth, fringe, capeTo, turnsToViewer }: NonNullable<Person['shawl']>): void {
  const { model, person, wind, skeleton } = fitting;
  const hemAt = (around: number) => {
    const side = abs(sin(around * PI)) ** 1.25;
    return capeTo ?? lerp(abs(around) < 0.5 ? 64.5 : 47, 66, side);
  };
  const neckAt = (around: number) => lerp(capeTo ? 81 : 78, 84, step(-0.12, 0.36, abs(around)));
  const skin: Skin = (around, t) => {
    const level = lerp(neckAt(around), hemAt(around), t ** 1.3);
    const overArm = 2.7 * step(84, 78, level) + 2.6 * step(78, 63, level);
    const fold = capeTo
      ? t * 0.8 * abs(sin(around * PI * 7))
      : 0.2 * sin(t * 15 + cos(around * PI * 2) * 2) + t * 0.3 * sin(around * PI * 9);
    const corner = 1.1 * abs(sin(around * PI * 2)) * step(83, 78, level) * step(62, 72, level);
    const at = onTrunk(
      fitting,
      around,
      level,
      (person.coat ? 1.9 : 1.2) + fold + corner + 1.8 * step(66, 54, level),
      overArm,
    );
    const lee = max(0, -dot(skeleton.trunk(70).ahead, wind) * -cos(around * PI));
    // The cloth over each arm goes where that arm goes.
    const { shoulder, elbow } = skeleton.arms[around > 0 ? 'left' : 'right'];
    const swing = minus(unit(minus(elbow, shoulder)), aim(skeleton.trunk(74), [Math.sign(around) * 0.1, -1, 0]));
    const lifted = plus(at, swing, max(0, 79.5 - level) * abs(sin(around * PI)) ** 1.6);
    return plus(lifted, wind, step(70, 52, level) * (1 + 7 * lee));
  };
  const rise = (around: number, t: number) => (1 - t ** 1.3) * (neckAt(around) - hemAt(around)) * 0.85;
  const shown =
    Math.sign(fitting.seenFrom || 1) *
    (abs(fitting.seenFrom) > 0.6 ? max(0.84, abs(fitting.seenFrom)) : max(0.17, abs(fitting.seenFrom) * 0.9));
  const middle = turnsToViewer ? shown : 1;
  const acrossAt = (around: number, turn: number) => turn * (1 - abs(around)) * 48;
  if (turnsToViewer) model.clue = skin(middle, 0.78);
  // In two halves, so that the pattern is continuous across the back and has its seam at the front.
  for (const turn of [-1, 1]) {
    const aroundOf = (share: number) => (turn * (share + 1)) / 2;
    model.surface({ cloth, piece: 'shawl' }, (share, t) => skin(aroundOf(share), t), {
      rows: 25,
      weave: (share, t) => [
        acrossAt(aroundOf(share), turn) - acrossAt(middle, Math.sign(middle)),
        rise(aroundOf(share), t),
      ],
    });
    model.crease(skin, [turn * 0.03, 0.4], [turn * 0.36, 0.2], 0.36);
    model.crease(skin, [turn * 0.62, 0.22], [turn, 0.3], 0.36);
  }
  if (fringe)
    times(76, (i, share) => {
      const root = skin(share * 2 - 1, 0.99);
      model.line([root, plus(plus(root, [0.3 * sin(i * 2.1), -2.8, 0]), wind, 2)], 0.55, fringe);
    });
  model.crease(skin, [0, 0], [0, 1], 0.55);
  model.ball(
    { cloth: '#c9c6c8', piece: 'brooch', texture: 'gloss' },
    { ...skeleton.trunk(74), origin: skin(0, 0.12) },
    [0, 0, 0.2],
    [1, 1, 0.6],
  );
}

export function scarf(fitting: Fitting, { cloth, long }: NonNullable<Person['scarf']>): void {
  const { model, skeleton, wind, person } = fitting;
  const finish: Finish = { cloth, piece: 'scarf' };
  const neck = skeleton.trunk(83.4);
  const ease = person.coat ? 2 : 1.1;
  const loop = times(9, (_, t) =>
    knot(place(neck, [3.7 * sin(t * 2 * PI), -1.1 * cos(t * 2 * PI), 0.3 + 3.8 * cos(t * 2 * PI)]), long ? 1.8 : 1.1),
  );
  model.tube(finish, loop, { front: neck.up });
  const isBlownBack = dot(wind, neck.ahead) < -0.1;
  const gust = Math.min(1, Math.hypot(...wind) * 1.4);
  for (const turn of [-1, 1]) {
    const length = (long ? 20 : 6.5) * (1 + turn * 0.14);
    const tail = times(6, (_, t) => {
      const hanging = onTrunk(
        fitting,
        (isBlownBack ? 0.9 : long ? 0.12 : 0) + turn * 0.07 * t,
        81.5 - length * t * (1 - gust * 0.85),
        ease + 0.4 * turn + 0.4,
      );
      const flutter: Vec = [0, gust * t * (sin(t * 7 + turn) * 1.5 + turn * 2), 0];
      return knot(
        plus(plus(hanging, wind, length * t), flutter),
        long ? lerp(1.5, 2.3, t) : 0.3 + 1.2 * sin(PI * (0.15 + 0.85 * t)),
      );
    });
    model.tube({ ...finish, piece: `tail${turn}` }, tail, {
      front: isBlownBack ? neck.left : neck.ahead,
      flat: lerp(0.3, 0.7, gust),
    });
  }
}
