import { noise } from '../medium/chance';
import { mix } from '../medium/colour';
import { abs, cos, lerp, PI, sin, step, times } from '../medium/maths';
import { ribbed } from './cloths';
import { hand } from './hands';
import { knot, type Finish } from './model';
import { skinOf } from './person';
import { outward, type Arm, type Leg } from './skeleton';
import { minus, place, plus, towards, unit, type Vec } from './space';
import { girthOf, type Fitting } from './trunk';

const BOOT_LEATHER = '#4a3128';

/** Places along a limb: 0 at its root, 0.5 at its middle joint and 1 at its end. */
const alongLimb =
  (root: Vec, joint: Vec, end: Vec) =>
  (t: number): Vec =>
    t < 0.5 ? towards(root, joint, t * 2) : towards(joint, end, t * 2 - 1);

/** Slanting rucks where cloth gathers, at a joint and above a cuff. */
const rucks =
  (joint: number, depth: number) =>
  (around: number, t: number): number =>
    depth *
      (step(0.2, 0, abs(t - joint)) + 0.8 * step(0.14, 0, abs(t - 0.88))) *
      sin(t * 52 + 2.6 * sin(around * PI + t * 9)) +
    depth * noise(cos(around * PI) + t * 2, sin(around * PI) + t * 2.5);

export function arm(fitting: Fitting, limb: Arm): void {
  const { model, person, skeleton } = fitting;
  const { side, shoulder, elbow, wrist } = limb;
  const { top } = person;
  const coat = person.coat?.cut === 'waistcoat' ? undefined : person.coat;
  const isWoman = person.build.frame === 'woman';
  const bulk = (0.4 + 0.6 * girthOf(person)) * (isWoman ? 0.9 : 1) * (coat ? 1.08 : 1);
  const at = alongLimb(plus(shoulder, [0, -0.5, 0]), elbow, wrist);
  const ring = (t: number, radius: number) => knot(at(t), radius * bulk);
  const layer = `${side}-arm` as const;
  const finish: Finish = {
    cloth: coat?.cloth ?? top.sleeves ?? top.cloth,
    piece: coat ? 'coat' : 'top',
    layer,
    texture: coat?.oiled ? 'gloss' : 'cloth',
  };
  const chest = skeleton.trunk(79.5);
  const root = knot(towards(chest.origin, shoulder, 0.45), 2.2);
  const front = chest.ahead;
  const bare: Finish = { cloth: skinOf(person), piece: `${side}-skin`, layer, texture: 'skin' };
  const end = top.outgrown ? 0.88 : 0.98;
  if (top.rolledSleeves && !coat) {
    model.tube(finish, [root, ring(0.02, 3.3), ring(0.15, 3.5), ring(0.28, 3.4), ring(0.38, 3.2), ring(0.43, 2.6)], {
      front,
      ripple: rucks(0.7, 0.14),
    });
    model.tube({ ...finish, piece: 'cuff' }, [ring(0.35, 2.9), ring(0.37, 3.5), ring(0.44, 3.4), ring(0.46, 2.2)]);
    model.tube(bare, [
      ring(0.38, 2.4),
      ring(0.5, 2.35),
      ring(0.63, 2.5),
      ring(0.78, 2),
      knot(at(0.93), 1.5),
      knot(at(1.04), 1.1),
    ]);
  } else {
    const sleeve = model.tube(
      finish,
      [
        root,
        ring(0.02, 3.3),
        ring(0.2, 3.45),
        ring(0.38, 3.1),
        ring(0.5, 3),
        ring(0.63, 2.95),
        ring(end - 0.18, 2.65),
        ring(end - 0.05, coat ? 2.35 : 2.1),
      ],
      { front, ripple: rucks(0.57, 0.15) },
    );
    const cuff = coat ? coat.cloth : top.neck === 'roll' ? ribbed(top.collar ?? top.cloth) : (top.collar ?? top.cloth);
    const width = coat ? 2.45 : 2;
    model.tube({ ...finish, cloth: cuff, piece: 'cuff' }, [
      ring(end - 0.09, width + 0.1),
      ring(end, width),
      ring(end + 0.005, 1.2),
    ]);
    model.tube(bare, [knot(at(0.8), 1.7), knot(at(0.95), 1.4), knot(at(1.04), 1.1)]);
    for (const turn of [-1, 1]) {
      model.crease(sleeve, [0, 0.56], [turn * 0.62, 0.49], 0.42, -0.02);
      model.crease(sleeve, [turn * 0.05, 0.59], [turn * 0.6, 0.67], 0.36);
      model.crease(sleeve, [turn * 0.15, 0.24], [turn * 0.6, 0.42], 0.3);
      model.crease(sleeve, [turn * 0.3, 0.93], [turn * 0.85, 0.82], 0.3);
    }
  }
  hand(fitting, limb);
}

function boot({ model, person }: Fitting, { side, knee, foot }: Leg): void {
  const { kind = 'laced', colour = BOOT_LEATHER } = person.boots ?? {};
  const isBare = kind === 'bare';
  const finish: Finish = isBare
    ? { cloth: skinOf(person), piece: `${side}-shin`, texture: 'skin' }
    : { cloth: colour, piece: `${side}-boot`, texture: 'gloss' };
  const size = (person.build.frame === 'woman' ? 0.88 : 1) * (isBare ? 0.88 : 1);
  const at = (x: number, y: number, z: number) => place(foot, [x * size, y, z * size]);
  const ring = (y: number, z: number, radius: number) => knot(at(0, y, z), radius * size);
  const shin = (rise: number, radius: number) =>
    knot(plus(foot.origin, unit(minus(knee, foot.origin)), rise), radius * size);
  model.tube(
    finish,
    [
      ring(-1.6, -3.1, 0.3),
      ring(-1.4, -2.1, 2.2),
      ring(-0.8, 1.2, 2.8),
      ring(-1.7, 4.6, 2.5),
      ring(-2.1, 7.6, 2.3),
      ring(-2.1, 9.6, 1.7),
      ring(-2.2, 10.4, 0.2),
    ],
    { front: foot.up, flat: 0.76 },
  );
  const shaft =
    kind === 'sea'
      ? [shin(2, 2.75), shin(8, 3.2), shin(14, 3.9), shin(18, 4.1)]
      : [shin(1.5, 2.25), shin(4, 2.2), shin(7, 2.5)];
  const upper = model.tube(finish, [ring(-2.6, -0.4, 2.5), ...shaft], { front: foot.ahead });
  if (isBare) {
    times(4, (i) =>
      model.line(
        [at(i * 0.85 - 1.3, -0.5, 8), at(i * 0.8 - 1.2, -1.2, 9.6), at(i * 0.7 - 1, -2.4, 10.2)],
        0.3,
        '#9a5240',
      ),
    );
    return;
  }
  const sole: Finish = { cloth: mix(colour, '#241a26', 0.55), piece: 'sole' };
  model.tube(
    sole,
    [ring(-3, 0.5, 2), ring(-3.6, 4.6, 2.7), ring(-3.6, 7.8, 2.6), ring(-3.3, 10, 1.8), ring(-3.1, 10.9, 0.2)],
    { front: foot.up, flat: 0.24 },
  );
  model.tube(sole, [ring(-2.8, -0.8, 2.45), ring(-4.1, -0.8, 2.3), ring(-4.2, -0.8, 0.1)], { front: foot.ahead });
  if (kind === 'sea') {
    model.tube({ cloth: ribbed(person.legs.stockings ?? '#e6d9b8'), piece: 'sock' }, [
      shin(16, 4),
      shin(16.5, 4.45),
      shin(19.3, 4.5),
      shin(20, 3.4),
    ]);
    for (const t of [0.25, 0.36]) model.crease(upper, [-0.6, t + 0.05], [0.6, t], 0.4, -0.04);
  } else
    times(4, (i) =>
      model.line(
        [upper(-0.17, 0.36 + i * 0.17), upper(0, 0.4 + i * 0.17), upper(0.17, 0.44 + i * 0.17)],
        0.32,
        mix(colour, '#f0d8a8', 0.55),
      ),
    );
}

export function leg(fitting: Fitting, limb: Leg): void {
  const { model, person, skeleton } = fitting;
  const { kind, cloth, hem = kind === 'skirt' ? 0.88 : 1, stockings } = person.legs;
  const at = alongLimb(limb.hip, limb.knee, limb.foot.origin);
  const ring = (t: number, radius: number) => knot(at(t), radius * lerp(girthOf(person), 1, step(0, 0.7, t)));
  const isBare = person.boots?.kind === 'bare';
  if (kind === 'skirt' || hem < 1) {
    const shin: Finish = {
      cloth: isBare ? skinOf(person) : (stockings ?? '#3b3446'),
      piece: `${limb.side}-shin`,
      texture: isBare ? 'skin' : 'cloth',
    };
    const thigh = hem < 0.8 ? [ring(0.36, 3.2), ring(0.5, 2.8), ring(0.58, 2.7), ring(0.68, 2.9)] : [];
    model.tube(shin, [...thigh, ring(0.78, 2.5), ring(0.9, 1.85), ring(1, 1.7)]);
  }
  if (kind === 'trousers') {
    const pelvis = skeleton.trunk(57);
    const isTucked = person.boots?.kind === 'sea';
    const end = isTucked ? 0.68 : hem - 0.02;
    const lower = (share: number, radius: number) => ring(lerp(0.5, end, share), radius);
    const seat = knot(place(pelvis, [outward(limb.side) * 3.2, 0, 0]), 3.8);
    const trouser = model.tube(
      { cloth, piece: 'trousers' },
      [
        seat,
        ring(0.03, 4.9),
        ring(0.2, 4.8),
        ring(0.38, 4.25),
        ring(0.5, 4),
        lower(0.28, 3.85),
        lower(0.66, isTucked ? 3.3 : 3.55),
        lower(1, isTucked ? 2.6 : 3.35),
      ],
      { front: pelvis.ahead, ripple: rucks(0.58, 0.17) },
    );
    for (const turn of [-1, 1]) {
      model.crease(trouser, [turn, 0.57], [turn * 0.3, 0.5], 0.45);
      model.crease(trouser, [turn * 0.1, 0.6], [turn * 0.6, 0.78], 0.38);
      model.crease(trouser, [turn * 0.05, 0.95], [turn * 0.7, 0.87], 0.36, 0.02);
      model.crease(trouser, [turn * 0.6, 0.2], [turn * 0.12, 0.38], 0.36);
    }
  }
  boot(fitting, limb);
}
