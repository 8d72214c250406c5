import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { abs, cos, min, PI, step, times } from '../medium/maths';
import { move, rect, shape } from '../medium/shapes';
import { flower } from './foliage';
import { write } from './lettering';
import { PAPER, writePage, type Writing } from './papers';

const GILT = '#f4cc68';
const BINDINGS = ['#8c2c2c', '#27477c', '#2c6450', '#b8783c', '#5c3050', '#c4502c', '#1f6070'];

/** A book's spine, with its bottom left corner at x, y. Turn it by -PI / 2 with `b.at` to lay it in a pile. */
export function bookSpine(
  b: Brush,
  x: number,
  y: number,
  width: number,
  height: number,
  { colour = b.pick(BINDINGS) as Colour, title = '' } = {},
) {
  b.at(x + width / 2, y - height / 2, 1, 0, () => {
    const shine = cos(b.lightAngle()) * 0.2;
    b.paint(rect(-width / 2, -height / 2, width, height), (u) => b.lit(colour, 0.24 - abs(u / width - shine) * 1.2), {
      flow: PI / 2,
      vary: 0.1,
      drift: 1,
    });
    for (const level of [-0.44, -0.4, 0.4, 0.44])
      b.line(
        [
          [-width / 2, level * height],
          [0, level * height + 1],
          [width / 2, level * height],
        ],
        height * 0.011,
        GILT,
      );
    if (title) {
      const size = min(width * 0.55, height * 0.16);
      b.at(0, 0, 1, PI / 2, () =>
        write(b, title, 0, size * 0.35, size, { font: 'sign', align: 'centre', fit: height * 0.7, colour: GILT }),
      );
      return;
    }
    b.flat(rect(-width * 0.36, -height * 0.3, width * 0.72, height * 0.17), b.lit(b.pick(BINDINGS), -0.4));
    for (const level of [-0.245, -0.19])
      b.cut(
        [
          [-width * 0.26, level * height],
          [width * 0.26, level * height],
        ],
        height * 0.016,
        GILT,
      );
    times(b.random(1, 3), (i) =>
      flower(b, 0, height * (0.06 + i * 0.19), min(width * 0.27, height * 0.07), [GILT, colour], { petals: 6 }),
    );
  });
}

/** A row of books standing on the level y, from x for `width`. */
export function bookRow(b: Brush, x: number, y: number, width: number, height: number, titles: readonly string[] = []) {
  for (let left = x, i = 0; left < x + width - height * 0.08; i++) {
    const thickness = min(x + width - left, height * b.random(0.13, 0.26));
    bookSpine(b, left, y, thickness, height * b.random(0.76, 1), { title: titles[i] });
    left += thickness;
  }
}

/** An open book seen from above, centred on 0, 0. Draw on its pages afterwards. */
export function openBook(
  b: Brush,
  width: number,
  height: number,
  { colour = '#8c2c2c' as Colour, left = {} as Writing, right = {} as Writing } = {},
) {
  const [half, top] = [width / 2, -height / 2];
  const cover = rect(-half * 1.06, top * 1.02, width * 1.06, height * 1.07);
  const page = shape([
    [0, top * 0.95, 1],
    [half * 0.3, top * 1.03],
    [half, top, 1],
    [half, -top, 1],
    [half * 0.3, -top * 0.97],
    [0, -top * 1.04, 1],
  ]);
  b.shadow(move(cover, -cos(b.lightAngle()) * 5, 6), 0.55);
  b.paint(cover, colour);
  for (const side of [-1, 1]) {
    b.at(0, 0, side, 0, () => {
      for (const under of [3, 2, 1])
        b.flat(move(page, under * half * 0.011, under * height * 0.009), b.lit(PAPER, -0.08 * under), b.hairline * 0.4);
      b.paint(page, (x) => b.lit(PAPER, -0.4 * step(half * 0.2, -half * 0.05, x) - 0.08 * step(half * 0.4, half, x)), {
        flow: PI / 2,
        vary: 0.025,
        edge: b.hairline * 0.7,
      });
    });
    writePage(b, { x: side < 0 ? -half : 0, y: top, width: half, height }, side < 0 ? left : right);
  }
}
