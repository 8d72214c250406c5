import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { asField, contours, type Amount, type Field } from '../medium/fields';
import { clamp, min, PI, step, times } from '../medium/maths';
import {
  along,
  bounds,
  curve,
  lengthOf,
  move,
  patch,
  polar,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flower } from './foliage';
import { GRASSES } from './tones';

/** A tuft of grass, darkest at the back. */
export function tuft(
  b: Brush,
  x: number,
  y: number,
  height: number,
  { tones = GRASSES.spring, blades = 9, wind = 0.2 } = {},
) {
  times(blades, (_, t) => {
    const fan = b.jitter(0.5);
    b.flick(
      x + fan * height * 0.35,
      y + b.jitter(height * 0.08),
      -PI / 2 + fan + wind * 0.5,
      height * b.random(0.5, 1.1),
      0.8 + height * 0.035,
      tones(0.2 + t * 0.6 + b.random(0.2)),
      wind + fan * 0.6,
    );
  });
}

/** A tall grass with a nodding seed head. */
export function stalk(b: Brush, x: number, y: number, height: number, lean = 0.2) {
  const stem = curve([
    [x, y],
    [x + lean * height * 0.25, y - height * 0.55],
    [x + lean * height, y - height],
  ]);
  b.line(stem, 0.6 + height / 220, '#d8c878');
  times(11, (i, t) => {
    const joint = along(stem, 0.64 + t * 0.36);
    const angle = -PI / 2 + lean * 1.8 + (i % 2 ? 0.7 : -0.6) * (1.1 - t);
    const length = height * b.random(0.1, 0.17) * (1.2 - t);
    b.flick(...joint, angle, length, 0.9, '#e8d490');
    times(4, (_, out) =>
      b.flick(
        ...polar(...joint, angle, length * (0.4 + out * 0.6)),
        angle + b.jitter(0.7),
        height * 0.045,
        height * 0.014,
        b.pick(['#f8e0a0', '#e0b060', '#d89878']),
      ),
    );
  });
}

interface TurfOptions {
  /** The height of the grass at the top of the area and at its foot. */
  readonly blade?: Point;
  /** Added to the tone. */
  readonly tone?: Amount;
  /** The colours of small flowers, which grow in drifts. */
  readonly flowers?: readonly Colour[];
  readonly wind?: number;
}

/** Hummocky grass, from a far hillside (`blade` of [2, 4]) to a foreground ([10, 40]). */
export function turf(
  b: Brush,
  area: ShapeLike,
  tones = GRASSES.spring,
  { blade = [3, 18], tone = 0, flowers = [], wind = 0.25 }: TurfOptions = {},
) {
  const box = bounds(area);
  const extra = asField(tone);
  const ground: Field = (x, y) => y + 20 * noise(x, y, 170, 90);
  const colour = (x: number, y: number, lift = 0) => {
    const level =
      0.72 -
      (0.26 * (y - box.y)) / box.height +
      0.2 * noise(x, ground(x, y), 170, 56) +
      0.1 * noise(x, y, 60, 24) +
      extra(x, y) +
      lift;
    return mix(tones(level), '#d8a050', step(0, 0.8, noise(y, x, 70, 150)) * 0.8 * clamp(level));
  };
  b.paint(area, (x, y) => colour(x, y, -0.06), { flow: contours(ground), length: 12, vary: 0.14, edge: 0 });
  for (const [x, y, height] of b.recede(area, blade, [0.9, 0.55])) {
    if (height > 6 || noise(x, y, 40, 12) > b.random(-0.6, 0.8)) {
      tuft(b, x, y, height, { tones: (t) => colour(x, y, (t - 0.58) * 0.75), blades: clamp(height * 0.6, 2, 9), wind });
    }
    flowers.forEach((petal, kind) => {
      if (noise(x + kind * 310, y, 110, 36) < b.random(0.25, 1.5)) return;
      if (height < 12) b.dot(x, y - height * 0.7, 0.5 + height * 0.13, petal);
      else
        flower(b, x, y - height * 0.8, height * b.random(0.2, 0.3), [petal, '#e8a020'], {
          petals: 5 + (kind % 2) * 3,
          tilt: 0.75,
        });
    });
  }
}

const CROPS = ['#e8b83e', '#a8a040', '#c8844c', '#88a04c', '#5c8448', '#e8cc70', '#8c5c48'];

/** A quilt of walled fields over a surface, some ploughed or in rows and some in grass. */
export function fields(b: Brush, land: Surface, columns: number, rows: number, colours: readonly Colour[] = CROPS) {
  const rolling: Surface = (u, v) =>
    land(
      u + (0.5 * u * (1 - u) * noise(u * 2, v * 2.5)) / columns,
      v + (1.2 * v * (1 - v) * noise(u * 3 + 7, v * 2)) / rows,
    );
  times(rows, (row) => {
    const [top, foot] = [(row / rows) ** 1.35, ((row + 1) / rows) ** 1.35];
    for (let left = 0; left < 1;) {
      const width = min(1 - left, b.random(0.6, 1.5) / columns);
      const plot: Surface = (u, v) => rolling(left + u * width, top + v * (foot - top));
      const outline = patch(plot);
      const colour = b.pick(colours);
      const wall = 1 + foot * 1.6;
      b.paint(outline, (x, y) => b.lit(colour, 0.34 * noise(x, y, 90, 34)), { length: 8, vary: 0.22, edge: 0 });
      if (b.chance(0.6)) {
        const across = b.chance(0.4);
        times(across ? 7 : 14, (_, t) =>
          b.cut(
            times(10, (_, s) => (across ? plot(s, t) : plot(t, s))),
            wall * 0.8,
            b.lit(colour, -0.42),
          ),
        );
      } else {
        for (const at of b.scatter(outline, wall * 5, wall * 3))
          tuft(b, ...at, wall * 2, { tones: (t) => b.lit(colour, t - 0.9), blades: 3 });
      }
      b.key(move(outline, 1, wall * 0.6), wall * 1.5, b.light.shade, 0.35);
      b.key(outline, wall, '#54485c');
      times(lengthOf(outline) / wall / 1.3, (_, t) => {
        const [x, y] = along(outline, t);
        b.dot(
          x + b.jitter(0.5),
          y - wall * 0.3 + b.jitter(0.5),
          wall * b.random(0.25, 0.5),
          b.pick(['#c8b49c', '#948890', '#7c7080']),
        );
      });
      left += width + 1e-9;
    }
  });
}
