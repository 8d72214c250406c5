import { clamp, cos, max, sin, sqrt, step } from '../medium/maths';
import type { Build } from './person';
import { remembered } from './remembered';
import {
  aim,
  DEGREE,
  magnitude,
  minus,
  place,
  plus,
  shifted,
  squareTo,
  towards,
  turned,
  unit,
  UPRIGHT,
  type Frame,
  type Vec,
} from './space';

export type Grip = 'loose' | 'open' | 'flat' | 'grip' | 'pinch' | 'point';
export type Side = 'left' | 'right';

export interface ArmPose {
  /** The middle of the hand's grasp. */
  readonly at: Vec;
  /** Which way the elbow points, with x outwards. */
  readonly elbow?: Vec;
  readonly grip?: Grip;
  readonly palm?: keyof typeof PALMS;
}

export interface LegPose {
  /** The ground under the ankle. */
  readonly at: Vec;
  /** Degrees by which the heel is raised; negative raises the toe. */
  readonly heel?: number;
  /** Degrees by which the toe and knee turn out. */
  readonly splay?: number;
}

/** Angles are in degrees: forwards, or to the figure's own left. */
export interface Pose {
  readonly hips: Vec;
  /** From the hips. */
  readonly lean?: number;
  /** Of the upper back. */
  readonly curl?: number;
  readonly twist?: number;
  /** The shoulders drop this way, and the hips the other. */
  readonly sway?: number;
  readonly head?: { readonly turn?: number; readonly nod?: number; readonly tilt?: number };
  readonly leftHand: ArmPose;
  readonly rightHand: ArmPose;
  readonly leftFoot: LegPose;
  readonly rightFoot: LegPose;
}

export interface Arm {
  readonly side: Side;
  readonly shoulder: Vec;
  readonly elbow: Vec;
  readonly wrist: Vec;
  readonly grasp: Vec;
  readonly palm: Vec;
  readonly grip: Grip;
}

export interface Leg {
  readonly side: Side;
  readonly hip: Vec;
  readonly knee: Vec;
  /** At the ankle. */
  readonly foot: Frame;
}

export interface Skeleton {
  /** The trunk's frame at a level: 51 at the hips, 63 at the waist and 83 at the neck. */
  readonly trunk: (level: number) => Frame;
  /** Between the ears. The crown is about 7 above it and the chin 7 below. */
  readonly head: Frame;
  readonly arms: Readonly<Record<Side, Arm>>;
  readonly legs: Readonly<Record<Side, Leg>>;
}

const PALMS = {
  in: [-1, -0.1, -0.35],
  down: [-0.25, -1, -0.2],
  up: [-0.3, 1, 0.1],
  forward: [-0.1, -0.2, 1],
  back: [-0.2, 0.1, -1],
} as const;
const HEAD_SIZES = { man: 1.14, woman: 1.1, child: 1.33 };
const SHOULDERS = { man: 9.3, woman: 8, child: 8.6 };
const [HIP_LEVEL, THIGH, SHIN, ANKLE, UPPER_ARM, FOREARM, HALF_HAND] = [51, 23.6, 23.4, 4.2, 16, 14, 4.6];
export const ARM_REACH = UPPER_ARM + FOREARM + HALF_HAND;
export const SIDES = ['left', 'right'] as const;

export const outward = (side: Side): number => (side === 'left' ? 1 : -1);
const mirrored = (side: Side, [x, y, z]: Vec): Vec => [x * outward(side), y, z];

/** The middle joint and the end of a limb that reaches as near to `target` as it can. */
function reach(root: Vec, target: Vec, upper: number, lower: number, bend: Vec): [joint: Vec, end: Vec] {
  const axis = unit(minus(target, root));
  const span = clamp(magnitude(minus(target, root)), 5, upper + lower - 0.02);
  const run = (span * span + upper * upper - lower * lower) / (2 * span);
  return [
    plus(plus(root, axis, run), squareTo(axis, bend), sqrt(max(0, upper * upper - run * run))),
    plus(root, axis, span),
  ];
}

function spine({ hips, lean = 0, curl = 0, twist = 0, sway = 0 }: Pose, stoop: number): Skeleton['trunk'] {
  const bentAt = (level: number) => {
    const share = step(52, 78, level);
    return turned(
      turned(UPRIGHT, 0, lean + (curl + stoop) * share, sway * (1.7 * share - 0.7)),
      twist * (1.2 * share - 0.2),
    );
  };
  return remembered((level) => {
    let origin = hips;
    const rise = (level - HIP_LEVEL) / 3;
    for (const part of [0.5, 1.5, 2.5]) origin = plus(origin, bentAt(HIP_LEVEL + rise * part).up, rise);
    return { ...bentAt(level), origin };
  });
}

export function skeletonOf(pose: Pose, { frame, height, girth = 1, stoop = 0, bandy, slungArm }: Build): Skeleton {
  const trunk = spine(pose, stoop);
  const [pelvis, chest] = [trunk(HIP_LEVEL), trunk(78)];
  const { turn = 0, nod = 0, tilt = 0 } = pose.head ?? {};
  const neck = turned(turned(shifted(trunk(85), [0, 0, 0.3]), 0, nod * 0.5 - stoop), turn, nod * 0.5, tilt);
  // Heads differ less than heights do.
  const headSize = HEAD_SIZES[frame] / height ** 0.45;

  const slung: ArmPose = { at: place(trunk(66), [5.5, 0, 9.6 * girth]), elbow: [0.55, -1, 0.25], palm: 'back' };
  const arm = (side: Side): Arm => {
    const {
      at,
      elbow: bend = [0.45, -0.6, -0.8],
      grip = 'loose',
      palm = 'in',
    } = slungArm && side === 'right' ? slung : pose[`${side}Hand`];
    const socket = place(chest, [outward(side) * SHOULDERS[frame] * (0.45 + 0.55 * girth), -0.4, -0.4]);
    // The shoulder follows a hand that is raised or stretched forward.
    const pull = unit(minus(at, socket));
    const shoulder = plus(socket, [0, max(0, pull[1]) * 2, pull[2] * 1.3]);
    const [elbow, grasp] = reach(shoulder, at, UPPER_ARM, FOREARM + HALF_HAND, aim(chest, mirrored(side, bend)));
    const facing = squareTo(unit(minus(grasp, elbow)), mirrored(side, PALMS[palm]));
    return {
      side,
      shoulder,
      elbow,
      grasp,
      grip,
      palm: facing,
      wrist: towards(elbow, grasp, FOREARM / (FOREARM + HALF_HAND)),
    };
  };

  const leg = (side: Side): Leg => {
    const { at, heel = 0, splay = 13 } = pose[`${side}Foot`];
    const hip = place(pelvis, [outward(side) * 4.3 * girth, 0, 0]);
    const foot = turned(UPRIGHT, outward(side) * splay, heel);
    const lift = ANKLE * cos(heel * DEGREE) + sin(heel * DEGREE) * (heel > 0 ? 9 : -3);
    const target = plus(at, [0, lift, 0]);
    const line = unit(minus(target, hip));
    const [knee, ankle] = reach(hip, target, THIGH + (bandy ? 0.6 : 0), SHIN, [
      outward(side) * (sin(splay * DEGREE) + (bandy ? 0.9 : 0)),
      line[2],
      -line[1],
    ]);
    return { side, hip, knee, foot: { ...foot, origin: ankle } };
  };

  return {
    trunk,
    head: shifted(neck, [0, 5.5 * headSize, 1], headSize),
    arms: { left: arm('left'), right: arm('right') },
    legs: { left: leg('left'), right: leg('right') },
  };
}
