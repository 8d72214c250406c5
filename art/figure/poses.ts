import type { ArmPose, Grip, LegPose, Pose } from './skeleton';
import type { Vec } from './space';

const OUT: Vec = [1, -0.25, -0.35];
const DOWN: Vec = [0.4, -1, -0.1];

const hand = (x: number, y: number, z: number, grip?: Grip, palm?: ArmPose['palm'], elbow?: Vec): ArmPose => ({
  at: [x, y, z],
  grip,
  palm,
  elbow,
});
const foot = (x: number, z: number, heel = 0, splay = 13, y = 0): LegPose => ({ at: [x, y, z], heel, splay });
const hands = (leftHand: ArmPose, rightHand = flipped(leftHand)) => ({ leftHand, rightHand });
const feet = (leftFoot: LegPose, rightFoot: LegPose) => ({ leftFoot, rightFoot });

function flipped<T extends { readonly at: Vec }>(limb: T): T {
  return { ...limb, at: [-limb.at[0], limb.at[1], limb.at[2]] };
}

const stand: Pose = {
  hips: [-1.8, 50.7, 0.6],
  lean: -2,
  curl: 4,
  sway: -4,
  twist: 4,
  head: { tilt: 6, turn: -5, nod: -2 },
  ...hands(hand(11, 46, 4.5), hand(-14.5, 44, 3)),
  ...feet(foot(7, 4.5, 0, 28), foot(-3.6, -1)),
};
const astride: Pose = {
  ...stand,
  hips: [0, 50.5, 1],
  lean: -4,
  sway: 1,
  twist: 0,
  head: { nod: -3, tilt: -3 },
  ...feet(foot(8, 2, 0, 22), foot(-8, -2, 0, 22)),
};
const walk: Pose = {
  hips: [0, 49.4, 0],
  lean: 3,
  curl: 3,
  twist: 9,
  sway: 2,
  head: { turn: -7, nod: -6 },
  ...hands(hand(13, 46, -9), hand(-11.5, 50, 15)),
  ...feet(foot(3.6, 15, -16, 8), foot(-3.6, -15, 30, 6)),
};
const sit: Pose = {
  hips: [0, 29.5, 0],
  lean: -3,
  curl: 10,
  sway: 2,
  head: { nod: -5, tilt: -5 },
  ...hands(hand(6.5, 37, 17, 'loose', 'down'), hand(-4, 38, 13, 'loose', 'down')),
  ...feet(foot(5.5, 27), foot(-5, 18, 8)),
};
const kneel: Pose = {
  hips: [0, 27, -1],
  lean: 10,
  curl: 12,
  head: { nod: -3 },
  ...hands(hand(8, 33, 22), hand(-7, 29, 24, 'pinch', 'down')),
  ...feet(foot(5, -22, 80, 4), foot(-5, -20, 80, 4)),
};
const atTable: Pose = {
  ...sit,
  lean: 10,
  curl: 10,
  head: { nod: -12, tilt: 5 },
  ...hands(hand(5, 45, 28, 'loose', 'down', DOWN), hand(-8, 46, 29, 'grip', 'in', DOWN)),
};

export const POSES = {
  stand,
  'hands-on-hips': { ...astride, ...hands(hand(9.8, 57, 3, 'grip', 'back', OUT)) },
  'arms-folded': {
    ...stand,
    lean: -4,
    ...hands(hand(-8, 68, 8.5, 'loose', 'back', [0.7, -1, 0.4]), hand(5, 64.5, 9.5, 'loose', 'back', [0.7, -1, 0.4])),
  },
  'hands-behind': { ...astride, ...hands(hand(1.5, 51, -8.5, 'grip', 'back', [0.8, 0, -0.7])) },
  'hands-clasped': {
    ...stand,
    ...hands(hand(-0.6, 55, 10.5, 'loose', 'back', OUT), hand(-3, 54, 10, 'loose', 'back', OUT)),
  },
  think: {
    ...stand,
    head: { nod: 8, tilt: -7 },
    ...hands(hand(-7, 62, 9.5, 'loose', 'up', [0.8, -1, 0.3]), hand(-3.5, 82, 9.5, 'pinch', 'back', DOWN)),
  },
  talk: {
    ...stand,
    head: { tilt: 9, nod: -4 },
    ...hands(hand(8, 57, 3, 'grip', 'back', OUT), hand(-18, 65, 19, 'open', 'up')),
  },
  'look-out': {
    ...astride,
    lean: 3,
    head: { nod: -10 },
    ...hands(hand(9.8, 57, 3, 'grip', 'back', OUT), hand(-3, 94, 14, 'flat', 'down', [1, -0.1, 0.3])),
  },
  point: {
    ...stand,
    lean: 3,
    twist: 14,
    head: { turn: -14, nod: -8 },
    ...hands(hand(12, 46, -3), hand(-15, 86, 37, 'point', 'down')),
  },
  wave: {
    ...stand,
    sway: 5,
    head: { tilt: -8, nod: -7 },
    ...hands(hand(13, 45, 2), hand(-24, 101, 7, 'open', 'forward', [1, -0.8, 0])),
  },
  'hold-up': {
    ...stand,
    sway: 3,
    lean: 3,
    head: { nod: -10 },
    ...hands(hand(15, 43, 0), hand(-14, 85, 31, 'grip', 'down', DOWN)),
  },
  'reach-up': {
    ...stand,
    hips: [0, 52.5, 1],
    curl: -5,
    sway: 5,
    head: { nod: -26 },
    ...hands(hand(9, 98, 21, 'pinch', 'forward', DOWN), hand(-7, 107, 18, 'pinch', 'forward', DOWN)),
    ...feet(foot(5, -9, 42), foot(-4, 2, 14)),
  },
  read: {
    ...stand,
    curl: 8,
    head: { nod: 17, tilt: 5 },
    ...hands(hand(4.5, 68, 17, 'pinch', 'in', DOWN), hand(-8, 67, 17, 'pinch', 'in', DOWN)),
  },
  walk,
  'walk-into-wind': {
    ...walk,
    hips: [0, 47.5, 0],
    lean: 15,
    curl: 10,
    head: { nod: -6 },
    ...hands(hand(14, 43, -2), hand(-5, 93, 19, 'loose', 'down', [1, -0.4, 0.6])),
    ...feet(foot(4, 13), foot(-4, -21, 38, 6)),
  },
  run: {
    hips: [0, 49, 0],
    lean: 14,
    curl: 2,
    twist: 15,
    head: { turn: -12, nod: -16 },
    ...hands(hand(13, 56, -12, 'grip'), hand(-8, 72, 27, 'grip')),
    ...feet(foot(3.5, 19, -6, 5, 5), foot(-3.5, -30, 75, 3, 10)),
  },
  carry: {
    ...walk,
    lean: -6,
    twist: 0,
    head: { nod: 4 },
    ...hands(hand(10, 57, 17, 'loose', 'up')),
    ...feet(foot(4, 11, -10), foot(-4, -12, 22)),
  },
  'carry-pail': {
    ...walk,
    sway: 8,
    twist: 0,
    head: { tilt: -9 },
    ...hands(hand(29, 52, 1, 'open', 'down'), hand(-17, 45, 5, 'grip')),
    ...feet(foot(3, 11, -10), foot(-3, -12, 22)),
  },
  'carry-on-back': {
    ...walk,
    hips: [0, 48.5, -2],
    lean: 15,
    curl: 12,
    twist: 0,
    head: { nod: -20 },
    ...hands(hand(6, 72, 17, 'grip', 'back', DOWN)),
    ...feet(foot(4, 11), foot(-4, -15, 26)),
  },
  'carry-on-shoulder': {
    ...walk,
    sway: 6,
    head: { tilt: 8 },
    ...hands(hand(17, 46, -5), hand(-13, 90, 12, 'grip', 'in', [0.7, -1, 0.5])),
  },
  push: {
    hips: [0, 45, 0],
    lean: 32,
    curl: 4,
    head: { nod: -26 },
    ...hands(hand(11, 62, 44, 'grip', 'down', DOWN)),
    ...feet(foot(5, 9), foot(-5, -27, 40, 6)),
  },
  haul: {
    hips: [0, 41, -7],
    lean: -24,
    curl: 16,
    twist: -16,
    head: { turn: 14, nod: 2 },
    ...hands(hand(0, 56, 19, 'grip', 'up'), hand(-3, 55, 5, 'grip', 'down')),
    ...feet(foot(6, 21, -18), foot(-8, -12, 0, 35)),
  },
  dig: {
    hips: [0, 46, -6],
    lean: 28,
    curl: 16,
    twist: -14,
    head: { nod: -20 },
    ...hands(hand(1, 41, 21, 'grip'), hand(-6, 57, 11, 'grip', 'down', OUT)),
    ...feet(foot(7, 11), foot(-8, -14, 8, 30)),
  },
  bend: {
    hips: [0, 48, -9],
    lean: 56,
    curl: 20,
    head: { nod: -22 },
    ...hands(hand(8, 33, 8, 'loose', 'back', OUT), hand(-6, 27, 26, 'pinch')),
    ...feet(foot(6, 4), foot(-6, -9, 6)),
  },
  'work-at-bench': {
    ...stand,
    hips: [0, 50.3, -3],
    lean: 13,
    curl: 13,
    sway: 2,
    head: { nod: -3 },
    ...hands(hand(8, 55, 23, 'flat', 'down'), hand(-6, 58, 22, 'grip', 'down', OUT)),
  },
  'lean-on-rail': {
    hips: [1, 50, -8],
    lean: 27,
    curl: 10,
    sway: 2,
    head: { nod: -34 },
    ...hands(hand(-2, 60, 23, 'loose', 'down', [0.6, -1, 0.3]), hand(1, 59, 19, 'loose', 'down', [0.6, -1, 0.3])),
    ...feet(foot(4, -4), foot(-3, -19, 48)),
  },
  'lean-on-wall': {
    ...stand,
    hips: [0, 49, -4],
    lean: -9,
    curl: 10,
    ...hands(hand(9.5, 51, 1, 'grip', 'in', [0.8, 0, -0.6])),
    ...feet(foot(5, -7, 60, 14, 12), foot(-3, 9)),
  },
  climb: {
    hips: [0, 51, -5],
    lean: 9,
    curl: 0,
    sway: 4,
    head: { nod: -26 },
    ...hands(hand(9, 78, 17, 'grip', 'forward', DOWN), hand(-8, 101, 19, 'grip', 'forward', DOWN)),
    ...feet(foot(5, 7, 0, 10, 17), foot(-4.5, 1, 10)),
  },
  dance: {
    hips: [1, 52, 0],
    lean: -5,
    curl: -3,
    sway: 9,
    twist: 14,
    head: { tilt: -10, nod: -8, turn: -15 },
    ...hands(hand(11, 58, 2, 'grip', 'back', OUT), hand(-15, 108, 4, 'open', 'in', OUT)),
    ...feet(foot(2, -1, 22, 25), foot(-5, 23, 30, 25, 6)),
  },
  crouch: {
    hips: [0, 17, -8],
    lean: 28,
    curl: 20,
    head: { nod: -16 },
    ...hands(hand(7, 25, 20, 'loose', 'down', OUT), hand(-5, 9, 26, 'pinch', 'down')),
    ...feet(foot(7, 2, 0, 20), foot(-6, -5, 38, 20)),
  },
  kneel,
  'kneel-on-one': {
    ...kneel,
    ...hands(hand(6, 35, 20, 'loose', 'down', OUT), hand(-8, 36, 28, 'pinch')),
    leftFoot: foot(6.5, 20),
  },
  sit,
  'sit-forward': {
    ...sit,
    lean: 20,
    curl: 20,
    head: { nod: -26 },
    ...hands(hand(1.8, 35, 29, 'loose', 'in', [0.6, -1, 0])),
    ...feet(foot(9, 22, 0, 22), foot(-9, 18, 0, 22)),
  },
  'sit-at-table': atTable,
  'sit-and-read': { ...sit, head: { nod: 16, tilt: 4 }, ...hands(hand(6.5, 47, 18, 'pinch', 'in', DOWN)) },
  drink: { ...sit, ...hands(hand(2, 42, 16, 'flat', 'up'), hand(-4, 59, 14, 'pinch', 'in', DOWN)) },
  knit: { ...sit, curl: 14, head: { nod: 12, tilt: 7 }, ...hands(hand(4, 45, 16, 'pinch', 'in', [0.7, -1, -0.3])) },
  write: {
    ...atTable,
    lean: 9,
    curl: 12,
    sway: 4,
    head: { nod: -2, tilt: 8 },
    ...hands(hand(3, 44.5, 35, 'flat', 'down', [0.8, -0.8, 0]), hand(-6, 45.5, 32, 'pinch', 'down', [0.8, -0.8, 0])),
  },
  'sit-on-ground': {
    hips: [0, 6.5, 0],
    lean: -22,
    curl: 22,
    head: { nod: -3, tilt: 5 },
    ...hands(hand(6, 28, 19, 'loose', 'down', OUT), hand(-15, 1.5, -13, 'flat', 'down')),
    ...feet(foot(6, 27), foot(-6, 44, -45)),
  },
  'row-catch': {
    hips: [0, 17, 0],
    lean: 22,
    curl: 14,
    head: { nod: -28 },
    ...hands(hand(8, 33, 45, 'grip', 'down')),
    ...feet(foot(7, 34, -25), foot(-7, 33, -25)),
  },
  'row-pull': {
    hips: [0, 17, 0],
    lean: -26,
    curl: 12,
    head: { nod: 10 },
    ...hands(hand(10, 34, 9, 'grip', 'down')),
    ...feet(foot(7, 40, -30), foot(-7, 39, -30)),
  },
  'sit-up-in-bed': {
    hips: [0, 6.5, 0],
    lean: -48,
    curl: 24,
    head: { nod: 12, tilt: 6 },
    ...hands(hand(9, 14, 7, 'loose', 'down'), hand(-3, 17, 3, 'loose', 'down', OUT)),
    ...feet(foot(5, 45, -60), foot(-5, 46, -60)),
  },
  lie: {
    hips: [0, 6.5, 0],
    lean: -88,
    curl: 10,
    head: { nod: 14, turn: -20 },
    ...hands(hand(13, 4, 5, 'loose', 'down', OUT), hand(-1, 15.5, -12, 'flat', 'down', OUT)),
    ...feet(foot(5, 44, -55), foot(-5, 46.5, -65)),
  },
} as const satisfies Record<string, Pose>;

export type PoseName = keyof typeof POSES;

/** As on a stage, these are done with the far arm, which cannot hide the face. */
export const GESTURES: readonly PoseName[] = [
  'talk',
  'look-out',
  'point',
  'wave',
  'hold-up',
  'reach-up',
  'walk-into-wind',
  'carry-on-shoulder',
  'climb',
  'dance',
];

/** The same pose with the other hand and the other foot. */
export function otherHanded(pose: Pose): Pose {
  const { turn = 0, nod, tilt = 0 } = pose.head ?? {};
  return {
    ...pose,
    hips: [-pose.hips[0], pose.hips[1], pose.hips[2]],
    twist: -(pose.twist ?? 0),
    sway: -(pose.sway ?? 0),
    head: { turn: -turn, nod, tilt: -tilt },
    ...hands(flipped(pose.rightHand), flipped(pose.leftHand)),
    ...feet(flipped(pose.rightFoot), flipped(pose.leftFoot)),
  };
}
