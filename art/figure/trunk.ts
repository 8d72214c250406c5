import { abs, cos, lerp, max, PI, sin, step } from '../medium/maths';
import type { Model } from './model';
import type { Build, Person } from './person';
import type { Skeleton } from './skeleton';
import { atLevel, place, type Knot, type Vec } from './space';

/** What every garment is made from. `wind` is in the figure's own space, and about 1 long in a gale. */
export interface Fitting {
  readonly model: Model;
  readonly person: Person;
  readonly skeleton: Skeleton;
  readonly wind: Vec;
  /** Where round the body the viewer stands, in -1..1. */
  readonly seenFrom: number;
}

/** Rings of level, half-width, depth in front and depth behind. */
const TRUNKS: Record<Build['frame'], readonly Knot[]> = {
  man: [
    [44, 9.2, 5.6, 6],
    [51, 9.2, 6, 6.6],
    [57, 8.7, 6.1, 5.8],
    [63, 8.5, 6.3, 5.3],
    [70, 9.1, 6.7, 5.9],
    [76, 9.6, 5.9, 6],
    [80, 9.2, 4.2, 5],
    [82.3, 6, 3, 3.9],
    [84, 2.8, 2.4, 2.8],
  ],
  woman: [
    [44, 9.6, 5.8, 6.6],
    [51, 9.4, 5.9, 7],
    [57, 8.2, 5.4, 5.8],
    [63, 6.6, 4.8, 4.3],
    [70, 7.8, 7.2, 4.9],
    [76, 8.3, 5.8, 5.2],
    [79.6, 8, 3.6, 4.4],
    [81.8, 5, 2.6, 3.3],
    [83.6, 2.3, 2.1, 2.4],
  ],
  child: [
    [44, 9, 5.8, 6],
    [51, 9, 6.2, 6.4],
    [57, 8.5, 6.5, 5.6],
    [63, 8.1, 6.5, 5.2],
    [70, 8.4, 6.3, 5.5],
    [76, 8.8, 5.6, 5.5],
    [80, 8.4, 4, 4.6],
    [82.2, 5.6, 3, 3.7],
    [84, 2.8, 2.5, 2.8],
  ],
};

export const girthOf = ({ build }: Person): number => build.girth ?? 1;

/** A point `ease` outside the trunk. `around` is 0 at the front, 0.5 at the left side and 1 at the back. */
export function onTrunk({ person, skeleton }: Fitting, around: number, level: number, ease = 0, wider = 0): Vec {
  const [, wide, front, back] = atLevel(TRUNKS[person.build.frame], level);
  const spare = (girthOf(person) - 1) * lerp(0.45, 1, step(82, 66, level));
  const paunch =
    max(0, spare) * step(18, 0, abs(level - 61)) + (person.build.belly ?? 0) * max(0, 1 - ((level - 60) / 19) ** 2);
  const [side, forward] = [sin(around * PI), cos(around * PI)];
  const deep = forward > 0 ? front * (1 + spare + paunch * 0.8) : back * (1 + spare);
  return place(skeleton.trunk(level), [
    side * (wide * (1 + spare + paunch * 0.45) + ease + wider),
    ease * step(77, 83, level) * 0.8,
    forward * (deep + ease),
  ]);
}
