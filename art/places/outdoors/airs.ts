import { plus, towards } from '../../figure/space';
import type { Colour, Ramp } from '../../medium/colour';
import { clamp, lerp, nth, PI, sin, times } from '../../medium/maths';
import { smoke } from '../../motifs/smoke';
import type { Spot } from '../view';
import { GOLD, GREEN, RED, SKY_BLUE, WHITE } from './materials';
import { Panel } from './panel';
import { UP, type Site } from './site';

/** Smoke leaning downwind from a chimney. */
export function plume(s: Site, from: Spot, length: number, tones?: Ramp) {
  if (!s.shows(from, length) || length * s.size(from) < 10) return;
  const { x, y, scale } = s.anchor(from);
  const lean = clamp(s.wind * 1.5, -1, 1);
  const course = times(12, (_, t) => [
    x + lean * t ** 1.5 * length * scale,
    y - (t ** 0.7 * (1 - 0.55 * Math.abs(lean)) + 0.04 * sin(t * 8)) * length * scale,
  ]);
  smoke(s.b, course, length * scale * 0.24, tones);
}

/** A swallow-tailed flag flying downwind from the top of its hoist. */
export function pennant(s: Site, top: Spot, length: number, colour: Colour, text = '') {
  const way = s.wind < 0 ? -1 : 1;
  const drop = length * 0.36;
  const p = new Panel(s, s.view.face(top, s.right));
  const at = (t: number, down: number) =>
    [way * t * length, sin(t * 7) * length * 0.035 - drop * lerp(down, 0.5, t * 0.25)] as const;
  p.paint([...times(10, (_, t) => at(t, 0)), at(0.84, 0.5), ...times(10, (_, t) => at(1 - t, 1))], colour);
  if (text) p.write(text, way * length * 0.42, -drop * 0.7, drop * 0.58, WHITE);
}

export function bunting(s: Site, from: Spot, to: Spot, count: number) {
  const at = (t: number) => plus(towards(from, to, t), UP, -sin(t * PI) * count * 0.16);
  s.line(
    times(16, (_, t) => at(t)),
    0.06,
  );
  times(count, (i) => {
    const tip = plus(plus(at((i + 0.5) / count), UP, -2.2), s.right, s.wind + s.b.jitter(0.3));
    s.b.flat(
      s.outline([at((i + 0.1) / count), at((i + 0.9) / count), tip]),
      nth([RED, GOLD, SKY_BLUE, WHITE, GREEN], i),
      s.edge() * 0.5,
    );
  });
}
