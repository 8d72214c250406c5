import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { abs, clamp, nth, PI, sin, sqrt, TAU, times } from '../medium/maths';
import { along, polar, ribbon, shape } from '../medium/shapes';

/** A leaf from its stalk at x, y. `width` is a share of its length. */
export function leaf(
  b: Brush,
  x: number,
  y: number,
  angle: number,
  length: number,
  colour: Colour,
  { width = 0.42, edge = 0, bend = b.jitter(0.3) } = {},
) {
  const size = length * b.scale;
  const rib = times(clamp(size / 2, 8, 24), (_, t) => polar(x, y, angle + bend * t, length * t));
  const outline = ribbon(rib, (t) => length * width * abs(sin(PI * t ** 0.85)));
  const vein = b.lit(colour, 0.45);
  b.fill(outline, colour);
  b.fill([...outline.slice(0, rib.length), ...[...rib].reverse()], b.lit(colour, -0.28));
  b.key(outline, edge, b.lit(colour, -0.9));
  if (size > 11) b.cut(rib, (sqrt(size * width) * 0.3) / b.scale, vein);
  if (size * width < 8) return;
  times(clamp(size / 9, 3, 8), (_, t) => {
    const out = 0.14 + t * 0.56;
    const reach = length * width * 0.6 * sin(PI * (out + 0.15));
    for (const side of [-0.75, 0.75])
      b.flick(...along(rib, out), angle + bend * out * 2 + side, reach, 0.8 / b.scale, vein);
  });
}

/** Rings of petals, outermost first; the last colour is the eye. `tilt` under 1 turns it away. */
export function flower(
  b: Brush,
  x: number,
  y: number,
  radius: number,
  colours: readonly Colour[],
  { petals = 8, edge = 0, tilt = 1, notched = false } = {},
) {
  const size = radius * b.scale;
  const half = 20 / petals;
  const petal = shape([
    [0, 0, 1],
    [6.5, -half],
    [9.5, -half * 0.6],
    [notched ? 8.4 : 10.2, 0, +notched],
    [9.5, half * 0.6],
    [6.5, half],
  ]);
  const eye = nth(colours, -1);
  const start = b.random(TAU);
  b.at(x, y, [radius / 10, (radius / 10) * tilt], tilt < 1 ? b.jitter(0.5) : 0, () => {
    colours.slice(0, -1).forEach((colour, ring) =>
      times(petals, (i) =>
        b.at(
          0,
          0,
          (1 - ring * 0.33) * b.random(0.93, 1.05),
          start + ((i + ring / 2) / petals) * TAU + b.jitter(0.05),
          () => {
            b.fill(petal, b.lit(colour, b.jitter(0.12)));
            b.key(petal, (edge * 10) / radius, b.lit(colour, -0.8));
            if (size > 8)
              for (const fan of petals > 9 ? [0] : [-0.07, 0, 0.07])
                b.flick(2, 0, fan * half, 5.4, 0.32, b.lit(colour, -0.35));
          },
        ),
      ),
    );
    b.dot(0.2, 0.3, 2.7, b.lit(eye, -0.4));
    b.dot(0, 0, 2.4, eye);
    if (size > 10)
      times(16, (i, t) => b.dot(...polar(0, 0, i * 2.4, sqrt(t) * 2.2), 0.3, b.lit(eye, i % 2 ? 0.6 : -0.4)));
  });
}
