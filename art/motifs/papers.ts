import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import type { FontName } from '../medium/fonts';
import { cos, max, min, times } from '../medium/maths';
import { along, move, oval, rect, rough, type Box, type Shape } from '../medium/shapes';
import { flower } from './foliage';
import { scribble, write } from './lettering';

export const PAPER = '#fcf0d0';
const WRITING_INK = '#2c2850';

export interface Writing {
  /** Lines of text, or a number of lines too small to read. */
  readonly lines?: readonly string[] | number;
  readonly font?: FontName;
  readonly ruled?: boolean;
}

/** Fills a page with lines of writing, inside its margins. */
export function writePage(b: Brush, { x, y, width, height }: Box, { lines = 0, font, ruled }: Writing) {
  const count = typeof lines === 'number' ? lines : lines.length;
  const leading = min((height * 0.84) / max(count, 1), width / 5);
  const [left, measure] = [x + width * 0.1, width * 0.8];
  const baseline = (row: number) => y + height * 0.06 + (row + 0.85) * leading;
  if (ruled) {
    times((height * 0.88) / leading, (row) =>
      b.line(
        [
          [x + width * 0.04, baseline(row) + 1],
          [x + width * 0.96, baseline(row) + 1],
        ],
        0.6,
        '#7898bc',
        0.7,
      ),
    );
    b.line(
      [
        [left - 2, y + 2],
        [left - 2, y + height - 2],
      ],
      0.7,
      '#c4402c',
      0.7,
    );
  }
  if (typeof lines === 'number')
    times(lines, (row) => scribble(b, left, baseline(row), measure * b.random(0.8, 1), leading * 0.7, WRITING_INK));
  else
    lines.forEach((line, row) =>
      write(b, line, left, baseline(row), leading * 0.74, { font, fit: measure, colour: WRITING_INK }),
    );
}

/** A sheet of paper centred on 0, 0: place and turn it with `b.at`. Returns its outline. */
export function paper(
  b: Brush,
  width: number,
  height: number,
  options: Writing & { readonly colour?: Colour; readonly creases?: number } = {},
): Shape {
  const { colour = PAPER, creases = 0 } = options;
  const box = { x: -width / 2, y: -height / 2, width, height };
  const outline = rough(rect(box.x, box.y, width, height), 1.2, 70);
  const offset = b.random(900);
  b.shadow(move(outline, -cos(b.lightAngle()) * 3, 4), 0.55);
  b.paint(
    outline,
    (x, y) => b.lit(mix(colour, '#d8a860', 0.24 * noise(x + offset, y, 90)), -0.03 - (y / height) * 0.1),
    { vary: 0.025, length: 40, edge: b.hairline * 0.8 },
  );
  times(creases, (i) => {
    const y = box.y + ((i + 1) * height) / (creases + 1);
    b.shade(rect(box.x, y, width, 16), (_, v) => 0.2 - (v - y) / 80, { flow: 0 });
    b.line(
      [
        [box.x, y],
        [-box.x, y],
      ],
      0.7,
      b.lit(colour, -0.4),
    );
  });
  writePage(b, box, options);
  return outline;
}

/** A stamped envelope centred on 0, 0. */
export function envelope(
  b: Brush,
  width: number,
  address: readonly string[] | number = 3,
  { colour = '#f0dcb0' as Colour, stamp = '#c0402e' as Colour } = {},
) {
  b.at(0, 0, width / 190, 0, () => {
    const perforated = rect(54, -50, 32, 38);
    paper(b, 190, 116, { colour });
    writePage(b, { x: -92, y: -24, width: 160, height: 80 }, { lines: address });
    b.fill(perforated, '#fffaec');
    times(34, (_, t) => b.dot(...along(perforated, t), 1.1, b.lit(colour, -0.25)));
    b.fill(rect(57, -47, 26, 32), stamp);
    flower(b, 70, -31, 10, ['#fffaec', stamp]);
    for (const radius of [15, 11]) b.key(oval(46, -28, radius), 0.8, b.ink, 0.55);
  });
}
