import { clamp, cos, PI, sin, step } from '../medium/maths';
import { atLevel, place, type Knot, type Vec } from './space';
import { girthOf, type Fitting } from './trunk';

export const [CHIN, CROWN] = [-6.7, 6.8];
/** Rings of level, half-width, depth in front and depth behind. The eyes are at level 0. */
const SKULL: readonly Knot[] = [
  [CHIN, 0.3, 3.6, -3],
  [-6.2, 1.9, 4.8, -0.8],
  [-4.8, 3.5, 5.15, 1.8],
  [-2.6, 4.65, 5.4, 4.3],
  [0, 5, 5.2, 5.8],
  [2.4, 5.1, 5.35, 6.1],
  [4.6, 4.3, 4.4, 5.2],
  [6.3, 2.5, 2.3, 3.2],
  [CROWN, 0.05, -0.35, 0.45],
];

/** How long the face is below the eyes, and how far its chin falls back. */
export const JAWS = {
  man: { length: 1, retreat: 0.15 },
  woman: { length: 0.92, retreat: 0.3 },
  child: { length: 0.8, retreat: 0.5 },
};

function ringAt({ person }: Fitting, level: number) {
  const [, wide, front, back] = atLevel(SKULL, level);
  const jowl = (girthOf(person) - 1) * 0.8 + (person.build.frame === 'woman' ? 0 : 0.1);
  return { wide: wide * (1 + jowl * step(1, -5, level)), deep: (front + back) / 2, forward: (front - back) / 2 };
}

/** A point `ease` outside the head. `around` is 0 at the nose and 0.5 at the left ear. */
export function onSkull(fitting: Fitting, around: number, level: number, ease = 0): Vec {
  const { wide, deep, forward } = ringAt(fitting, level);
  const rise = clamp(level / CROWN) ** 1.3;
  const jut = (fitting.person.face.chin ?? 0) * step(-4.2, CHIN, level);
  const jaw = JAWS[fitting.person.build.frame];
  const out = ease * Math.sqrt(1 - rise * rise);
  return place(fitting.skeleton.head, [
    sin(around * PI) * (wide + out),
    level * (level < 0 ? jaw.length : 1) + ease * rise - jut,
    forward + jut * 0.5 - jaw.retreat * step(-2, CHIN, level) + cos(around * PI) * (deep + out),
  ]);
}

/** A point on the face, as seen from straight ahead. */
export const onFace = (fitting: Fitting, x: number, level: number, ease = 0): Vec =>
  onSkull(fitting, Math.asin(clamp(x / ringAt(fitting, level).wide, -1, 1)) / PI, level, ease);
