import type { Brush } from '../../medium/brush';
import type { Colour } from '../../medium/colour';
import { cos, lerp, nth, sin, step, TAU, times } from '../../medium/maths';
import type { Face, Spot, View } from '../view';
import { trimmed } from './joinery';

export const LANTERN_STRIPES = ['#3468b4', '#f8f0dc'];

interface Weave {
  /** The stripes' colours, in turn. */
  readonly colours: readonly Colour[];
  readonly stripes?: number;
  readonly folds?: number;
  /** The number of cross stripes, which make it gingham. */
  readonly checks?: number;
}

/** Hanging cloth. `cloth` maps across and down, each in 0..1, to a place. */
export function drape(
  b: Brush,
  v: View,
  cloth: (u: number, t: number) => Spot,
  { colours, stripes = 13, folds = 4, checks = 0 }: Weave,
) {
  const thread = (u: number, from = 0, to = 1) => times(30, (_, t) => cloth(u, lerp(from, to, t)));
  const weft = (t: number, from = 0, to = 1) => times(60, (_, u) => cloth(lerp(from, to, u), t));
  const band = (from: number, to: number) =>
    v.outline([...thread(from), ...weft(1, from, to), ...thread(to, 1, 0), ...weft(0, to, from)]);
  const outline = trimmed(b, band(0, 1));
  if (outline.length < 3) return;
  b.fill(outline, nth(colours, 0));
  times(stripes, (i) => b.fill(band(i / stripes, (i + 1) / stripes), nth(colours, i)));
  times(checks, (i) =>
    b.blend('multiply', () =>
      b.fill(v.outline([...weft(i / checks), ...weft((i + 0.5) / checks, 1, 0)]), nth(colours, 0), 0.7),
    ),
  );
  times(folds, (i) => {
    const trough = (i + 0.72 + b.jitter(0.08)) / folds;
    for (const reach of [0.2, 0.09]) b.shadow(band(trough - reach / folds, trough + reach / folds), 0.24);
  });
  times(folds * 26, () => {
    const [u, start] = [b.random(0.02, 0.98), b.random(0.75)];
    const path = v.path(thread(u, start, start + b.random(0.1, 0.25)));
    if (path.length > 4) b.cut(path, 1.2 / b.scale, sin(u * folds * TAU) > 0 ? b.light.colour : b.light.shade, 0.42);
  });
  b.key(outline, 0.8 * b.hairline);
}

/** A curtain hung at u, `top` on a face. It reaches `width` to the right (left if negative), and is tied back unless `loose`. */
export function curtain(
  b: Brush,
  face: Face,
  [u, top]: readonly [number, number],
  width: number,
  drop: number,
  weave: Weave & { loose?: boolean },
) {
  const spread = (t: number) =>
    weave.loose ? 1 : 1 - 0.66 * step(0, 0.72, t ** 1.25 * 1.15) + 0.22 * step(0.68, 1, t);
  const wave = (across: number) => cos(across * (weave.folds ?? 4) * TAU);
  drape(
    b,
    face.view,
    (across, t) =>
      face.spot(u + width * across * spread(t), top - drop * t + 0.05 * t * wave(across), 0.2 + 0.04 * wave(across)),
    weave,
  );
  const tie = face.view.path(
    times(8, (_, t) => face.spot(u + width * 0.38 * t, top - drop * (0.66 + 0.03 * sin(t * 2)), 0.22)),
  );
  if (!weave.loose && tie.length === 8)
    b.line(tie, face.view.scaleAt(face.spot(u, top - drop * 0.7)) * 0.09, '#d04030');
}
