import type { Brush } from '../medium/brush';
import { near } from '../medium/fields';
import { atan2, clamp, max, PI, sin, sqrt } from '../medium/maths';
import { distance, oval, type Box, type Point } from '../medium/shapes';
import { dress } from './clothes';
import { face } from './face';
import { hair } from './hair';
import { hat } from './hats';
import { Model, type Layer } from './model';
import { seat, type SeatKind } from './seats';
import type { Belonging, Expression, Person } from './person';
import { GESTURES, otherHanded, POSES, type PoseName } from './poses';
import { ARM_REACH, outward, SIDES, skeletonOf, type ArmPose, type Pose, type Side, type Skeleton } from './skeleton';
import { aim, DEGREE, minus, place, plus, towards, turned, UPRIGHT, type Vec } from './space';
import { Stage, viewFrom, type Viewpoint } from './stage';
import { girthOf, onTrunk, type Fitting } from './trunk';

interface HandOptions extends Partial<ArmPose> {
  /** A point in the brush's coordinates for the hand to close on. */
  readonly to?: Point;
  /** Figure units by which to bring the hand towards the viewer. */
  readonly nearer?: number;
}

export interface FigureOptions extends Viewpoint {
  readonly at: Point;
  /** How tall Ida would stand at this spot. Everyone side by side takes the same size. */
  readonly size: number;
  /** What `at` marks: the ground under the figure, or the seat under its hips. */
  readonly on?: 'ground' | 'seat';
  readonly pose?: PoseName;
  readonly otherHanded?: boolean;
  /** Replaces parts of the pose. */
  readonly adjust?: Partial<Pose>;
  /** Degrees added to the pose's own. */
  readonly head?: Pose['head'];
  readonly expression?: Expression;
  readonly leftHand?: Point | HandOptions;
  readonly rightHand?: Point | HandOptions;
  readonly leftFoot?: Point;
  readonly rightFoot?: Point;
  /** Which hand holds the person's own carried thing. By default a hand that hangs idle, if there is one. */
  readonly carry?: Side | false;
  /** A thing for the leading hand. */
  readonly holds?: Belonging;
  readonly holdsInBoth?: Belonging;
  readonly seat?: SeatKind;
  /** From -1, a gale blowing to the left, to 1. */
  readonly wind?: number;
  /** Whether to darken the ground underfoot. */
  readonly shadow?: boolean;
  /** Draws before the figure: a chair, a creel. */
  readonly behind?: (anchors: Anchors) => unknown;
  /** Draws over the body and under the parts named by `inFront`: a cup, an oar, a table. */
  readonly between?: (anchors: Anchors) => unknown;
  readonly inFront?: 'near-arm' | 'near-arm-and-hands' | 'arms' | 'hands';
}

export interface Anchors extends Readonly<
  Record<
    `${Side}${'Hand' | 'Foot' | 'Shoulder'}` | 'head' | 'hat' | 'eyes' | 'mouth' | 'chest' | 'back' | 'lap' | 'seat',
    Point
  >
> {
  /** The leading hand: the one that points, waves or writes. */
  readonly hand: Point;
  readonly bounds: Box;
  /** The red diamond, the crest or the sprig of blossom; on anyone else, the chest. */
  readonly clue: Point;
  /** A hundredth of this person's standing height, for sizing what they hold. */
  readonly unit: number;
  /** Where a point of the figure's own space falls. */
  readonly project: (x: number, y: number, z: number) => Point;
}

const BOTH_HANDS_IDLE: readonly PoseName[] = ['stand', 'walk', 'run'];
const ONE_HAND_IDLE: readonly PoseName[] = ['point', 'wave', 'hold-up', 'walk-into-wind'];
const SEAT_BELOW_HIPS: Vec = [0, -5, 0];

function staged(person: Person, options: FigureOptions): FigureOptions {
  const { pose = person.stance ?? 'stand' } = options;
  const facesRight = viewFrom(options).ahead[0] > 0.01;
  const leadsWithLeft = person.build.slungArm ?? (facesRight ? GESTURES.includes(pose) : pose === 'carry-pail');
  return { otherHanded: leadsWithLeft, ...options, pose };
}

function chosenPose(person: Person, options: FigureOptions): Pose {
  const named: Pose | undefined = POSES[options.pose ?? 'stand'];
  if (!named) throw new Error(`There is no pose "${options.pose}". Choose from: ${Object.keys(POSES).join(', ')}.`);
  const pose = { ...(options.otherHanded ? otherHanded(named) : named), ...options.adjust };
  const angle = (name: 'turn' | 'nod' | 'tilt') => (pose.head?.[name] ?? 0) + (options.head?.[name] ?? 0);
  // Seen from above, a head is tipped up a little so that the hat does not hide the face.
  const lift = clamp(options.above ?? 8, 0, 30) * 0.4;
  // Poses are written for a slim, straight body: a stout or bent one would swallow the hands that lie against it.
  const cleared = (hand: ArmPose): ArmPose => {
    const [x, y, z] = minus(hand.at, pose.hips);
    const spare = y < 26 ? girthOf(person) - 1 + (person.build.belly ?? 0) * 0.4 : 0;
    const stooped = plus(
      hand.at,
      [0, -0.06, 0.2 + 0.25 * clamp((y - 20) / 20)],
      z < -5 ? 0 : (person.build.stoop ?? 0),
    );
    return { ...hand, at: plus(stooped, [clamp(x, -10, 10), 0, clamp(z * 1.2, -7, 12)], spare) };
  };
  return {
    ...pose,
    head: { turn: angle('turn'), nod: angle('nod') - lift, tilt: angle('tilt') },
    leftHand: cleared(pose.leftHand),
    rightHand: cleared(pose.rightHand),
  };
}

/** A point on the sheet is a line in space: each limb takes the place on it nearest to where the pose had it. */
function reaching(pose: Pose, person: Person, stage: Stage, options: FigureOptions): Pose {
  const { arms } = skeletonOf(pose, person.build);
  const hand = (side: Side): ArmPose => {
    const wish = options[`${side}Hand`] ?? {};
    const { to, nearer = 0, ...changes }: HandOptions = 'length' in wish ? { to: wish, grip: 'grip' } : wish;
    const posed = { ...pose[`${side}Hand`], ...changes };
    if (!to) return posed;
    const { shoulder } = arms[side];
    const slack = sqrt(max(0, ARM_REACH ** 2 - (distance(to, stage.toBrush(shoulder)) / stage.unit) ** 2)) * 0.98;
    const depth = stage.depthOf(shoulder);
    return { ...posed, at: stage.toFigure(to, clamp(stage.depthOf(posed.at) + nearer, depth - slack, depth + slack)) };
  };
  const foot = (side: Side) => {
    const [posed, to] = [pose[`${side}Foot`], options[`${side}Foot`]];
    return to ? { ...posed, at: stage.toFigure(to, stage.depthOf(posed.at)) } : posed;
  };
  return {
    ...pose,
    leftHand: hand('left'),
    rightHand: hand('right'),
    leftFoot: foot('left'),
    rightFoot: foot('right'),
  };
}

function anchorsOf(fitting: Fitting, stage: Stage, bounds: Box, lead: Side): Anchors {
  const { arms, legs, head, trunk } = fitting.skeleton;
  const seen = (point: Vec) => stage.toBrush(point);
  const hips = trunk(51).origin;
  const grasp = (side: Side) => seen(plus(arms[side].grasp, arms[side].palm, 0.8));
  return {
    hand: grasp(lead),
    leftHand: grasp('left'),
    rightHand: grasp('right'),
    leftFoot: seen(place(legs.left.foot, [0, -4.2, 0])),
    rightFoot: seen(place(legs.right.foot, [0, -4.2, 0])),
    leftShoulder: seen(plus(arms.left.shoulder, [0, 3.5, 0])),
    rightShoulder: seen(plus(arms.right.shoulder, [0, 3.5, 0])),
    head: seen(head.origin),
    hat: seen(place(head, [0, 7, 0])),
    eyes: seen(place(head, [0, 0, 5.4])),
    mouth: seen(place(head, [0, -4, 5.4])),
    chest: seen(onTrunk(fitting, 0, 71)),
    back: seen(onTrunk(fitting, 1, 68)),
    lap: seen(plus(towards(hips, towards(legs.left.knee, legs.right.knee, 0.5), 0.6), [0, 5.5, 0])),
    seat: seen(plus(hips, SEAT_BELOW_HIPS)),
    bounds,
    clue: seen(fitting.model.clue ?? onTrunk(fitting, 0, 71)),
    unit: stage.unit,
    project: (x, y, z) => seen([x, y, z]),
  };
}

function layersInFront(
  { arms }: Skeleton,
  stage: Stage,
  choice: FigureOptions['inFront'] = 'near-arm-and-hands',
): Layer[] {
  const lead = stage.depthOf(arms.left.shoulder) - stage.depthOf(arms.right.shoulder);
  // Seen from the front, both arms are near.
  const nearest = SIDES.filter((side) => lead * outward(side) > -6);
  const sleeves = choice === 'arms' ? SIDES : choice === 'hands' ? [] : nearest;
  return [
    ...sleeves.map((side) => `${side}-arm` as const),
    ...(choice === 'near-arm' ? nearest : SIDES).map((side) => `${side}-hand` as const),
  ];
}

function carryingHand(options: FigureOptions, seenFrom: number, slungArm = false): Side | undefined {
  const { carry, pose = 'stand' } = options;
  if (carry !== undefined) return carry || undefined;
  const nearFirst = seenFrom >= 0 ? SIDES : SIDES.toReversed();
  const spare: Side = options.otherHanded ? 'right' : 'left';
  const idle = BOTH_HANDS_IDLE.includes(pose) ? nearFirst : ONE_HAND_IDLE.includes(pose) ? [spare] : [];
  return idle.find(
    (side) => !options[`${side}Hand`] && !(options.holds && side !== spare) && !(slungArm && side === 'right'),
  );
}

/** A hanging hand holds its load clear of the skirts. */
const laden = (hand: ArmPose, side: Side): ArmPose => ({
  ...hand,
  grip: 'grip',
  at: hand.at[1] < 52 ? [hand.at[0] + outward(side) * 4, hand.at[1] + 0.5, max(hand.at[2], 2) + 6] : hand.at,
});

function groundShadow(brush: Brush, { leftFoot, rightFoot, project, unit }: Anchors, above = 8): void {
  const [x, y] = project(0, 0, 2);
  const [left, right] = [Math.min(x, leftFoot[0], rightFoot[0]), max(x, leftFoot[0], rightFoot[0])];
  const [middle, wide] = [(left + right) / 2, (right - left) / 2 + 12 * unit];
  const deep = max(3, 12 * sin(above * DEGREE)) * unit;
  const pool = near(middle, y, wide * 0.9, deep);
  brush.shade(oval(middle, y, wide * 1.5, deep * 1.8), (u, v) => 0.75 * pool(u, v), { flow: 0 });
}

/** Paints a person, and returns where their parts fell in the brush's coordinates. */
export function figure(brush: Brush, person: Person, asked: FigureOptions): Anchors {
  const options = staged(person, asked);
  const { at, size, on = 'ground', wind = 0, shadow = on === 'ground' } = options;
  const pose = chosenPose(person, options);
  const stage = new Stage(
    at,
    on === 'seat' ? plus(pose.hips, SEAT_BELOW_HIPS) : [0, 0, 0],
    (size * person.build.height) / 100,
    options,
  );
  const seenFrom = atan2(stage.view.left[2], stage.view.ahead[2]) / PI;
  const carrier = person.carries && carryingHand(options, seenFrom, person.build.slungArm);
  const gripping = carrier ? { ...pose, [`${carrier}Hand`]: laden(pose[`${carrier}Hand`], carrier) } : pose;
  const skeleton = skeletonOf(reaching(gripping, person, stage, options), person.build);
  const fitting: Fitting = {
    model: new Model(),
    person,
    skeleton,
    seenFrom,
    wind: [wind * stage.view.left[0], 0, wind * stage.view.ahead[0]],
  };
  dress(fitting);
  face(
    fitting,
    options.expression ?? person.face.expression ?? 'calm',
    (turn) => stage.depthOf(aim(skeleton.head, [turn * 0.45, 0, 0.9])) > 0.06,
  );
  hair(fitting);
  if (person.hat) hat(fitting, person.hat);
  for (const extra of person.extras ?? []) extra(fitting);

  const lead = options.otherHanded ? 'left' : 'right';
  const graspOf = (side: Side) => plus(skeleton.arms[side].grasp, skeleton.arms[side].palm, 1.2);
  const shown = turned(UPRIGHT, seenFrom * 180 + 14);
  if (carrier) person.carries?.(fitting.model, { ...shown, origin: graspOf(carrier) });
  options.holds?.(fitting.model, { ...shown, origin: graspOf(lead) });
  options.holdsInBoth?.(fitting.model, { ...UPRIGHT, origin: towards(graspOf('left'), graspOf('right'), 0.5) });
  if (options.seat) seat(fitting.model, options.seat, plus(pose.hips, SEAT_BELOW_HIPS));

  const { bounds, print } = stage.cut(brush, fitting.model);
  const anchors = anchorsOf(fitting, stage, bounds, lead);
  if (shadow) groundShadow(brush, anchors, options.above);
  options.behind?.(anchors);
  print();
  if (options.between) {
    options.between(anchors);
    print(layersInFront(skeleton, stage, options.inFront));
  }
  return anchors;
}
