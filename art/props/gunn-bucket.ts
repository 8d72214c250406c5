import { cross, plus, squareTo, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix } from '../medium/colour';
import { cos, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { heading, move, oval, type Point } from '../medium/shapes';
import { Skin, type Mould } from '../modelling/curved-skin';
import { METALS } from '../motifs/tones';
import { rod } from '../places/indoors/turnery';
import type { Spot, View } from '../places/view';
import { GUNN_PAINT, type Brother } from './gunn-boats';

interface BucketOptions {
  /** From its bottom towards its mouth. */
  readonly axis?: Spot;
  /** Radians that the handle has fallen from straight out: about 1.5 either way lays it on the rim. */
  readonly handle?: number;
}

/** About 0, 0 in hundredths of a foot, running to the right. */
function swivel(b: Brush) {
  for (const x of [4, 32]) {
    b.key(oval(x, 0, 7.5, 6.5), 5);
    b.key(oval(x, 0, 7.5, 6.5), 3.2, METALS.brass(0.72));
  }
  b.solid('10 -4!,18 -7,26 -4!,26 4!,18 7,10 4!', METALS.brass);
  b.line('18 -7,18 7', 1, METALS.brass(0.1));
}

/**
 * A brother's dented bucket, about 1.4 feet high, with its bottom on the view's origin. Fergus's is the smaller, and
 * has a brass swivel. Returns the place where its line is tied.
 */
export function gunnBucket(
  b: Brush,
  v: View,
  owner: Brother,
  { axis = [0, 0, 1], handle = 0 }: BucketOptions = {},
): Point {
  const view = v.moved([0, 0, 0], 0, owner === 'erland' ? 1 : 0.92);
  const up = unit(axis);
  const across = squareTo(up, [1, 0.01, 0.3]);
  const round = cross(up, across);
  const wall: Mould = (u, w) => {
    const radius = lerp(0.5, 0.72, w) + 0.025 * noise(cos(u * TAU) * 2 + w * 2, sin(u * TAU) * 2) * sin(PI * w);
    return plus(plus(plus([0, 0, 0], up, w * 1.4), across, radius * cos(u * TAU)), round, radius * sin(u * TAU));
  };
  const [inner, outer] = [new Skin(b, view, wall, 'inside'), new Skin(b, view, wall)];
  const ring = (w: number) => times(48, (_, u) => outer.point(u, w));
  const foot = view.scaleAt();
  const paint = GUNN_PAINT[owner];
  const rim = () => {
    b.key(ring(1), foot * 0.1 + 1);
    b.key(ring(1), foot * 0.08, METALS.tin(0.8));
  };
  const mouthShows = view.sees(plus([0, 0, 0], up, 1.4), up);
  const swung = plus(plus([0, 0, 0], up, cos(handle)), round, sin(handle));
  const bail = (t: number) =>
    plus(plus(plus([0, 0, 0], up, 1.38), across, 0.76 * cos(PI * t)), swung, 0.85 * sin(PI * t));
  const iron = rod(
    b,
    view,
    times(30, (_, t) => bail(t)),
    0.07,
    METALS.tin,
  );

  if (!mouthShows) {
    iron.draw();
    rim();
  }
  inner.paint([40, 5], (_, w) => b.lit(paint, w * 0.55 - 0.5));
  b.paint(ring(0), b.lit(paint, -0.45));
  b.clip(ring(0), () => b.fill(move(ring(0), foot * 0.16, foot * 0.2), paint, 0.6));
  outer.paint([48, 14], (u, w) =>
    b.lit(mix(paint, METALS.tin(0.6), 0.7 * step(0.5, 0.7, noise(u * 17, w * 6))), 0.15 * noise(u * 9, w * 3)),
  );
  for (const w of [0.03, 0.3, 0.72]) {
    outer.line([0, w], [1, w], foot * 0.07, b.lit(paint, -0.7));
    outer.line([0, w + 0.015], [1, w + 0.015], foot * 0.03, b.lit(paint, 0.45));
  }
  if (mouthShows) {
    rim();
    iron.draw();
  }
  const eye = view.point(...bail(0.5));
  if (owner === 'erland') return eye;
  const angle = heading([eye, view.point(...plus(bail(0.5), swung))], 0.5);
  b.at(...eye, foot / 100, angle, () => swivel(b));
  return [eye[0] + cos(angle) * foot * 0.37, eye[1] + sin(angle) * foot * 0.37];
}
