import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { hypot, step, times } from '../medium/maths';
import { along, heading, lengthOf, move, oval, polar, type Shape } from '../medium/shapes';

/** A ball of wool centred on x, y, wound in three crossing layers. It casts no shadow. */
export function woolBall(b: Brush, x: number, y: number, radius: number, colour: Colour): void {
  const outline = oval(x, y, radius);
  const turn = b.random(3);
  b.flat(outline, b.lit(colour, -0.6));
  b.clip(outline, () => {
    [1, 0.56, 0.3].forEach((spread, layer) =>
      b.at(x, y, radius / 40, turn + layer * 1.15, () =>
        times(spread * 21, (_, t) => {
          const off = (t * 2 - 1) * spread * 39 + layer * 5;
          const strand = `-42 ${off * 0.45},-22 ${off * 0.88},0 ${off},22 ${off * 0.88},42 ${off * 0.45}`;
          b.line(strand, 5.4, b.lit(colour, -0.6));
          b.line(strand, 2.9, b.lit(colour, 0.08 + b.jitter(0.16)));
        }),
      ),
    );
    const [litX, litY] = polar(x, y, b.lightAngle(x, y), radius * 0.45);
    b.shade(outline, (u, v) => 0.8 * step(0.7, 1.55, hypot(u - litX, v - litY) / radius));
    b.shine(outline, (u, v) => 0.45 * step(0.8, 0, hypot(u - litX, v - litY) / radius));
  });
}

/** A loose end of two-ply, lying over its shadow. */
export function woolStrand(b: Brush, path: Shape, width: number, colour: Colour): void {
  b.line(move(path, width * 0.5, width), width * 1.2, b.light.shade, 0.45);
  b.line(path, width * 1.35, b.lit(colour, -0.6));
  b.line(path, width, colour);
  times(lengthOf(path) / (width * 1.8), (_, t) =>
    b.flick(...along(path, t), heading(path, t) + 0.6, width * 1.4, width * 0.35, b.lit(colour, 0.5)),
  );
}

/** A twisted hank hanging from x, y. */
export function woolHank(b: Brush, x: number, y: number, length: number, colour: Colour, swing = 0): void {
  b.at(x, y, length / 100, swing, () => {
    b.key(oval(0, 6, 4, 8), 3, b.lit(colour, -0.2));
    times(9, (_, t) =>
      b.cut(`${t * 8 - 4} 80,${t * 14 - 7} 92,${t * 18 - 9} ${b.random(98, 106)}`, 2.4, b.lit(colour, b.jitter(0.3))),
    );
    for (const down of [58, 42, 26, 10])
      b.solid(move('7 0,12 10,4 22,-8 30,-12 19,-4 7', 0, down), colour, { flow: 2.2, vary: 0.3, edge: 0.5 });
  });
}
