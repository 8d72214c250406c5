import { noise } from '../medium/chance';
import { abs, clamp, cos, lerp, max, min, PI, sin, step, times } from '../medium/maths';
import { knot, type Finish, type Skin } from './model';
import { remembered } from './remembered';
import type { Leg } from './skeleton';
import { cross, dot, magnitude, minus, place, plus, scaled, squareTo, through, towards, unit, type Vec } from './space';
import { girthOf, onTrunk, type Fitting } from './trunk';

export const WAIST = 63;
/** In figure units, from the waist to the ankle. */
const DROP = 59;
/** How far down the drop the hips come. */
const HIPS = 0.2;

interface Hanging {
  /** How far down the leg it comes: 0.5 at the knee and 1 at the ankle. */
  readonly hem: number;
  /** How far it stands off the innermost skirt. */
  readonly ease?: number;
  /** The share of the way round that it covers, centred on the front. */
  readonly spread?: number;
}

/** Cloth stretched round both legs from the waist (0) to the ankles (1). It falls in folds wherever no knee holds it. */
function drape(fitting: Fitting, ease: number): Skin {
  const { skeleton, person, wind } = fitting;
  const [waist, pelvis] = [skeleton.trunk(WAIST), skeleton.trunk(51)];
  const fullness = person.legs.kind === 'skirt' ? 1 : 0.35;
  const ground = min(0, skeleton.legs.left.foot.origin[1] - 4, skeleton.legs.right.foot.origin[1] - 4);
  const course = ({ hip, knee, foot }: Leg) => {
    const hang = towards(foot.origin, [knee[0], max(ground + 3, knee[1] - 23), knee[2]], knee[1] > 14 ? 0.12 : 0);
    return [waist.origin, hip, towards(hip, knee, 0.5), knee, towards(knee, hang, 0.5), hang].map((at) => knot(at, 0));
  };
  const courses = [course(skeleton.legs.left), course(skeleton.legs.right)] as const;
  const legAt = (which: 0 | 1, t: number): Vec => {
    const [x, y, z] = through(courses[which], t);
    return [x, y, z];
  };
  const middle = (t: number) => towards(legAt(0, t), legAt(1, t), 0.5);
  const ringAt = remembered((t) => {
    const axis = unit(minus(middle(t + 0.12), middle(t - 0.12)));
    const side = squareTo(axis, pelvis.left);
    return { centre: middle(t), side, front: cross(axis, side), half: scaled(minus(legAt(0, t), legAt(1, t)), 0.5) };
  });
  const isUp = step(32, 42, pelvis.origin[1]);
  const stretched = (around: number, t: number) => {
    const { centre, side, front, half } = ringAt(t);
    const out = plus(scaled(side, sin(around * PI)), front, cos(around * PI));
    const hangs = clamp(1 - out[1] * 1.5);
    // Seated, the cloth lies close on the knees and dips between them.
    const onKnees = (1 - isUp) * step(0.15, 0.55, t) * step(1.1, 0.65, t);
    const dip = 1.3 * step(0.3, 0, abs(around));
    const radius = lerp((5.7 + 1.1 * abs(cos(around * PI)) * hangs) * girthOf(person), 4.9 - dip, onKnees);
    return {
      out,
      half,
      hangs,
      at: plus(plus(centre, half, Math.tanh(2.2 * dot(out, unit(half))) * 1.02), out, radius),
    };
  };
  return (around, t) => {
    const { out, half, hangs, at } = stretched(around, t);
    // Below a hip or a knee cloth falls plumb: it does not follow the leg back in.
    const level: Vec = [sin(around * PI), 0, cos(around * PI)];
    const overhang = (from: number) => (t > from ? dot(minus(stretched(around, from).at, at), level) : 0);
    const plumb = plus(at, level, isUp && isUp * 0.9 * max(0, overhang(HIPS), overhang(0.6)));
    const phase = around * PI * 11 + 3.4 * noise(cos(around * PI) * 1.3 + t * 0.5, sin(around * PI) * 1.3);
    const fold =
      (abs(sin(phase / 2 + around * PI * 0.5)) * 2 - 1.1) *
      lerp(0.1, 1.6, t * t ** 0.3) *
      (0.25 + 0.75 * hangs) *
      fullness;
    const flare = step(lerp(0.5, 0.05, isUp), 1.25, t) * 6 * fullness * hangs * clamp(1.25 - magnitude(half) / 18);
    const sag = max(0, -out[1]) * step(0.25, 0.55, t) * step(1, 0.7, t) * 5 * fullness;

    const loose = plus(plumb, out, flare + fold + ease + sag);
    const lee = max(0, dot(out, wind));
    const blown = plus(
      plus(loose, wind, t * t * (3 + 9 * step(-0.5, 1, dot(out, unit(wind)))) * hangs),
      [0, 1, 0],
      t ** 3 * lee * (5 + 2 * sin(around * PI * 5)),
    );
    const [x, y, z] =
      t < HIPS ? towards(onTrunk(fitting, around, WAIST - t * DROP, 0.3 + ease), blown, step(0, HIPS, t)) : blown;
    return [x, max(y, ground + 0.3 + ease * 0.3), z];
  };
}

/** A skirt, an apron or the skirts of a coat. Its cloth is measured up from the hem. */
export function hang(fitting: Fitting, finish: Finish, { hem, ease = 0, spread = 1 }: Hanging): Skin {
  const { model } = fitting;
  const whole = drape(fitting, ease);
  const length = lerp(HIPS, 1, hem);
  const skin: Skin = (around, t) => whole(around * spread, t * length);
  model.surface(finish, skin, {
    columns: 1 + Math.ceil(120 * spread),
    rows: 4 + Math.ceil(20 * length),
    weave: (around, t) => [around * spread * 34, (1 - t) * length * DROP],
  });
  times(Math.ceil(15 * spread), (i, share) => {
    const around = lerp(-0.9, 0.9, share);
    model.crease(skin, [around, 0.01], [around + 0.02, 0.26 + 0.14 * sin(i * 2.4)], 0.3);
    if (i % 2 === 0) model.crease(skin, [around + 0.02, 0.42 + 0.16 * sin(i * 1.7)], [around + 0.06, 1], 0.42);
  });
  return skin;
}

export function apronStrings(fitting: Fitting, finish: Finish, ease: number): void {
  const { model, skeleton, wind } = fitting;
  const back = { ...skeleton.trunk(WAIST), origin: onTrunk(fitting, 1, WAIST, ease + 0.4) };
  for (const turn of [-1, 1]) {
    const at = (x: number, y: number, z: number, radius: number) =>
      knot(plus(place(back, [x * turn, y, z]), wind, max(0, -y) * 0.6), radius);
    model.tube(
      finish,
      [at(0, 0, 0, 0.5), at(3, 1.6, -0.6, 0.9), at(4.4, 0, -0.6, 0.8), at(2.6, -1, -1, 0.7), at(0, 0, 0, 0.5)],
      { flat: 0.5 },
    );
    model.tube(finish, [at(0, 0, 0, 0.5), at(1.6, -5, -3, 0.9), at(2.4, -12 - turn, -4.6, 1.1)], { flat: 0.25 });
  }
}
