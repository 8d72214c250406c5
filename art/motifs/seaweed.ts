import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Ramp } from '../medium/colour';
import { rays } from '../medium/fields';
import { abs, nth, PI, sin, times } from '../medium/maths';
import { along, move, oval, polar, ribbon, rough, shape, type Point } from '../medium/shapes';

const OLIVE = ramp('#20241c #54501c #94802c #d0b448 #f4e498');
const AMBER = ramp('#241c18 #54401c #947028 #ccac48 #f8e8a0');
const CRIMSON = ramp('#38142c #7c2040 #b83c54 #e47c80 #fcc8b4');

function waving(b: Brush, root: Point, angle: number, length: number, sway: number): Point[] {
  const phase = b.random(9);
  return times(30, (_, t) => polar(...root, angle + sway * sin(t * 5 + phase), length * t));
}

/** A frond that forks `forks` times; `dress` draws each length of it. */
function forking(b: Brush, root: Point, angle: number, forks: number, dress: (rib: Point[], forks: number) => void) {
  const rib = waving(b, root, angle, b.random(19, 30), 0.12);
  if (forks > 0)
    for (const side of [-1, 1]) forking(b, nth(rib, -3), angle + side * b.random(0.24, 0.5), forks - 1, dress);
  dress(rib, forks);
}

/** Bladder wrack, growing from x, y towards `angle`. */
export function wrack(b: Brush, x: number, y: number, length: number, angle = -PI / 2, tones: Ramp = OLIVE) {
  for (const fan of [-0.55, 0.55, 0])
    b.at(x, y, length / (fan ? 130 : 100), angle + fan, () =>
      forking(b, [0, 0], 0, 3, (rib, forks) => {
        const tone = 0.62 - forks * 0.09 + b.jitter(0.12);
        const blade = ribbon(
          rib,
          (t, u, v) => (5.2 + noise(u, v, 5)) * (forks === 0 ? (1 - t ** 6) ** 0.5 : forks === 3 ? 0.3 + t * 0.7 : 1),
        );
        b.shadow(move(blade, 0.8, 0.8), 0.4);
        b.fill(blade, tones(tone));
        b.line(rib, 0.9, tones(tone - 0.3));
        b.cut(blade.slice(2, 28), 0.9, tones(tone + 0.3));
        if (forks === 0 || forks === 3) return;
        for (const [u, v] of [nth(blade, 17), nth(blade, -18)]) {
          b.dot(u, v, 2.7, tones(tone - 0.3));
          b.dot(u, v, 2.2, tones(tone + 0.22));
          b.dot(...polar(u, v, b.lightAngle(), 0.9), 0.7, tones(1));
        }
      }),
    );
}

/** Dulse: a fan of thin, forked red blades. With green tones it is sea lettuce. */
export function dulse(b: Brush, x: number, y: number, length: number, angle = -PI / 2, tones: Ramp = CRIMSON) {
  for (const [fan, reach] of [
    [-0.75, 0.74],
    [0.7, 0.78],
    [-0.28, 1],
    [0.26, 0.94],
    [0, 0.6],
  ] as const) {
    const fingers = times(4, (_, t) => ({ towards: (t - 0.5) * 0.56, tip: b.random(76, 100) }));
    const rim = fingers.flatMap(({ towards, tip }) => [
      polar(0, 0, towards - 0.09, b.random(48, 66)),
      polar(0, 0, towards - 0.06, tip - 8),
      polar(0, 0, towards, tip),
      polar(0, 0, towards + 0.06, tip - 8),
    ]);
    const blade = rough(shape([[0, -1, 1], [22, -4], ...rim, [46, 17], [22, 4], [0, 1, 1]]), 1, 9);
    const lift = b.jitter(0.12);
    b.at(x, y, (length * reach) / 100, angle + fan, () => {
      b.fill(blade, (u) => tones(0.2 + u / 170 + lift), 0.88);
      b.carve(blade, { flow: rays(0, 0), width: 0.3, colour: (u) => tones(0.2 + u / 170 + b.jitter(0.25)) });
      b.key(blade, b.hairline * 0.5, tones(0.15));
    });
  }
}

/** Oarweed: a holdfast, a stalk and a hand of long straps. */
export function kelp(b: Brush, x: number, y: number, length: number, angle = -PI / 2, tones: Ramp = AMBER) {
  b.at(x, y, length / 100, angle, () => {
    const current = b.random(9);
    const stipe = waving(b, [0, 0], 0, 32, 0.08);
    for (const fan of b.shuffle(times(7, (_, t) => t - 0.5))) {
      const rib = waving(b, along(stipe, 0.94), fan * 0.9, b.random(56, 76), 0.05).map(([u, v], i): Point => [
        u,
        v + i * 0.4 * sin(i / 4.4 + current + fan),
      ]);
      const strap = ribbon(rib, (t) => 6 * abs(sin(PI * t)) ** 0.3 * (0.8 + 0.25 * sin(t * 11 + fan * 20)));
      const lift = b.jitter(0.16);
      b.paint(strap, (u) => tones(0.3 + u / 300 + lift + 0.12 * sin(u / 5 + fan * 20)), {
        flow: fan,
        edge: b.hairline * 0.4,
      });
      b.cut(rib.slice(6, 20), 0.8, tones(0.95), 0.7);
    }
    times(7, (_, t) => b.flick(2, 0, PI + (t - 0.5) * 2.2, 8, 1.6, tones(0.25), b.jitter(0.6)));
    b.fill(oval(1, 0, 2.4), tones(0.25));
    b.line(stipe, 2.6, tones(0.2));
    b.cut(stipe, 0.9, tones(0.7));
  });
}
