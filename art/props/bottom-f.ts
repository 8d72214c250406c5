import type { Brush } from '../medium/brush';
import { mix, ramp, type Ramp } from '../medium/colour';
import { abs, atan2, clamp, cos, exp, lerp, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import {
  between,
  distance,
  heading,
  move,
  oval,
  poly,
  rotate,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { fish } from '../motifs/shore-life';

const PEACOCK = ramp('#101c58 #08548c #0c84a8 #24b4c0 #b0f4e8');
const GILT = ramp('#502418 #a86418 #e8a828 #fcd860 #fffad0');
const SCARLET = ramp('#400c30 #901830 #d03428 #f46838 #ffc8a0');
const CHALK = ramp('#54406c #a890a4 #ecdcc8 #fffcec');
/** Levels on a pipe are in tenths of its radius, up from the toe. */
const [MOUTH_LEVEL, GILT_LEVEL] = [28, 52];

export interface PipeLie {
  readonly toe: Point;
  readonly head: Point;
  /** The body's radius at each end: the nearer end is the greater. */
  readonly radii: readonly [toe: number, head: number];
  /** How far its rings curve. Above 0 we see into the head. */
  readonly bow: number;
  /** Where the highlight runs, from -1 to 1 across it. */
  readonly gleam: number;
  readonly herrings?: number;
}

/** An acorn barnacle: a ribbed, chalky cone with a beak in its crater. */
export function barnacle(b: Brush, x: number, y: number, radius: number, lean = b.jitter(0.6)): void {
  const stain = b.pick(['#c8b070', '#98b0a0', '#d8a8a0', '#ecdcc8']);
  b.at(x, y, radius / 10, lean, () => {
    const cone = shape('-5 -9!,0 -10.5,5 -9!,8.5 -2,12 5!,8 7!,6 10!,1 9!,-4 10.5!,-7 7!,-12 6!,-8.5 -2');
    b.shadow(oval(0, 5, 13, 8), 0.5);
    b.solid(cone, (tone: number) => mix(CHALK(tone + 0.16), stain, 0.25), { flow: PI / 2, edge: 0.8 });
    times(5, (_, t) => b.flick(t * 8 - 4, -5, 2.1 - t * 1.06, 14, 1.1, CHALK(0.18)));
    b.flat(oval(0, -7, 4.8, 2.9), '#38203c', 0.3);
    b.fill(poly('-3 -5.6,0 -9.6,3 -5.6'), '#e0b088');
    b.line('0 -9.6,0 -5.6', 0.6);
  });
}

/**
 * A front pipe of the chapel organ, in the round and in perspective, for views too close for `organPipe`.
 * Returns a map from an angle round it and a level along it to a place and the radius there.
 */
export function frontPipe(b: Brush, { toe, head, radii, bow, gleam, herrings = 3 }: PipeLie) {
  const top = GILT_LEVEL + herrings * 56;
  const [length, lean] = [distance(toe, head), atan2(head[1] - toe[1], head[0] - toe[0]) + PI / 2];
  const share = (level: number) => level / ((top - level) * sqrt(radii[1] / radii[0]) + level);
  const radiusAt = (level: number) => lerp(...radii, share(level));
  const girthAt = (level: number) => radiusAt(level) * min(1, 0.3 + (0.7 * level) / MOUTH_LEVEL);
  const on = (angle: number, level: number): Point => [
    girthAt(level) * sin(angle),
    bow * girthAt(level) * cos(angle) - length * share(level),
  ];
  const ring = (level: number) => times(25, (_, t) => on((t - 0.5) * PI, level));
  const stencil = (outline: ShapeLike, angle: number, level: number) =>
    move(outline, 0, level).map(([across, up]) => on(clamp(angle + across / 10, -PI / 2, PI / 2), up));
  const footLength = length * share(MOUTH_LEVEL);
  const polished = (tones: Ramp) => (x: number, y: number) => {
    const across = x / (lerp(...radii, -y / length) * clamp(0.3 - (0.7 * y) / footLength, 0.3));
    return tones(
      0.66 -
        0.36 * abs(across - gleam) +
        0.3 * exp(-(((across - gleam) / 0.12) ** 2)) +
        0.25 * step(0.72, 1, abs(across)),
    );
  };
  const sleeve = (from: number, to: number) => [...ring(from), ...ring(to).reverse()];
  b.at(...toe, 1, lean, () => {
    const gilt = polished(GILT);
    const lengthwise = { flow: PI / 2, vary: 0.1, drift: 1.5 };
    b.paint(sleeve(0, MOUTH_LEVEL), gilt, lengthwise);
    b.paint(sleeve(MOUTH_LEVEL, GILT_LEVEL), gilt, lengthwise);
    b.paint(sleeve(GILT_LEVEL, top), polished(PEACOCK), lengthwise);
    times(herrings, (i) => {
      const [low, high] = [GILT_LEVEL + i * 56, GILT_LEVEL + i * 56 + 45];
      for (const side of [-1, 1]) {
        b.cut(
          times(40, (_, t) => on(side * (0.82 + 0.12 * sin(t * TAU * 3)), low + 2 + t * 35)),
          radiusAt(low) * 0.055,
          GILT(0.72),
        );
        times(3, (k) => b.fill(stencil(oval(0, 0, 0.8), side * 0.66, low + 5 + k * 11.7), PEACOCK(1)));
      }
      const [tail, snout] = [on(0, low + 2), on(0, high - 6)];
      b.at(
        ...between(tail, snout, 0.5),
        [min(radiusAt(low + 20) / 29, distance(tail, snout) / 88), distance(tail, snout) / 100],
        0,
        () => fish(b, 0, 0, 100, -PI / 2, ramp('#38588c #90b4d0 #e4f0f0 #fffcf0 #d8d0e0')),
      );
      b.paint(sleeve(high, high + 11), polished(SCARLET), lengthwise);
      for (const angle of [-1.32, -0.66, 0, 0.66, 1.32]) {
        b.wash(stencil(poly('-3.3 0.5,0 0.5,3.3 0.5,0 -6'), angle, high), gilt);
        b.flat(stencil(oval(0, 0, 1.8, 2), angle, high + 5.5), GILT(0.85 - 0.2 * abs(sin(angle) - gleam)), 0.4);
      }
      for (const edge of [high, high + 9.2]) b.paint(sleeve(edge, edge + 1.8), gilt, { ...lengthwise, edge: 0.5 });
    });
    b.paint(stencil('-7.5 0!,0 0,7.5 0!,6.5 9,0 17!,-6.5 9', 0, 33), polished(SCARLET), lengthwise);
    b.fill(stencil('0 2!,2.6 6,0 12!,-2.6 6', 0, 33), GILT(0.8));
    b.flat(stencil('-7.5 0!,0 0,7.5 0!,7.5 5!,0 5,-7.5 5!', 0, MOUTH_LEVEL + 0.5), '#1c1030');
    b.solid(oval(0, 0, radii[0] * 0.42, radii[0] * 0.24), GILT);
    if (bow <= 0) return;
    const [wide, deep] = [radii[1], radii[1] * bow];
    b.flat(oval(0, -length, wide, deep), GILT(0.85));
    b.paint(
      oval(0, -length, wide * 0.91, deep * 0.87),
      (x, y) => mix(GILT(0.3 - (x / wide) * gleam * 0.7), '#1c1030', step(-deep * 1.3, deep * 0.7, y + length)),
      lengthwise,
    );
  });
  return (angle: number, level: number) => ({
    at: nth(move(rotate([on(angle, level)], lean, [0, 0]), ...toe), 0),
    radius: radiusAt(level),
  });
}

/** Each barnacle's angle round the pipe, its level, and its size as a share of the pipe's radius. */
const BARNACLES = [
  [-1.2, 58, 0.13],
  [-0.85, 53, 0.17],
  [-1.3, 49, 0.18],
  [1.1, 47, 0.13],
  [-0.95, 44, 0.22],
  [1.25, 40, 0.19],
  [-1.25, 37, 0.21],
  [1.1, 32, 0.2],
  [-1.1, 29, 0.23],
  [0.95, 24, 0.22],
  [-0.55, 23, 0.25],
  [0.2, 23, 0.17],
  [-1.3, 21, 0.18],
  [0.6, 17, 0.19],
  [-0.15, 16, 0.24],
  [-1.1, 14, 0.19],
  [1.3, 13, 0.14],
] as const;

/** The bottom F, with the barnacles of its nine years in the cave. */
export function bottomF(b: Brush, lie: PipeLie, barnacleSize = 1) {
  const place = frontPipe(b, lie);
  const lean = heading([lie.toe, lie.head], 0.5) + PI / 2;
  for (const [angle, level, size] of BARNACLES) {
    const { at, radius } = place(angle, level);
    barnacle(b, ...at, radius * size * barnacleSize, lean + angle * 0.6);
  }
  return place;
}
