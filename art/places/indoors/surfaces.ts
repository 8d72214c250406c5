import type { Brush } from '../../medium/brush';
import { mix, type Colour } from '../../medium/colour';
import { floor, nth, PI, times } from '../../medium/maths';
import { bounds, oval, rect, shape, type Box, type Point, type ShapeLike } from '../../medium/shapes';
import { flower, leaf } from '../../motifs/foliage';
import { writePage } from '../../motifs/papers';
import type { Pattern } from '../../motifs/patterns';
import { CHINA } from '../../motifs/tones';
import type { Face } from '../view';
import { onFace, slab, trimmed, WOODS } from './joinery';

/** Covers a rectangle of a wall, floor or ceiling, measured in feet. */
export type Finish = (b: Brush, face: Face, area: Box) => void;

const PATTERN_UNITS_TO_A_FOOT = 50;
const whole = ({ x, y, width, height }: Box) => rect(x, y, width, height);

/** Lays a cloth or paper pattern on part of a face. */
export function covered(b: Brush, face: Face, area: ShapeLike, { ground, print }: Pattern): void {
  const outline = slab(b, face, area, ground, { grain: false });
  if (outline.length === 0) return;
  const { x, y, width, height } = bounds(area);
  const inFeet = ([u, v]: Point): Point => [x + u / PATTERN_UNITS_TO_A_FOOT, y + height - v / PATTERN_UNITS_TO_A_FOOT];
  b.clip(outline, () =>
    print(
      b,
      (flat, colour, alpha) => b.fill(face.map(flat.map(inFeet)), colour, alpha),
      width * PATTERN_UNITS_TO_A_FOOT,
      height * PATTERN_UNITS_TO_A_FOOT,
    ),
  );
}

/** A ground, and then `each` at the corner of every cell of a grid whose odd rows are shifted by `stagger` cells. */
function repeated(
  ground: Colour,
  [across, up]: Point,
  stagger: number,
  each: (b: Brush, face: Face, u: number, v: number, count: number) => unknown,
): Finish {
  return (b, face, area) => {
    const outline = slab(b, face, whole(area), ground, { grain: false });
    if (outline.length === 0) return;
    b.clip(outline, () => {
      for (let row = floor(area.y / up); row * up < area.y + area.height + up; row++)
        for (let column = floor(area.x / across) - 1; column * across < area.x + area.width; column++) {
          const [u, v] = [(column + (row & 1) * stagger) * across, row * up];
          if (trimmed(b, face.rect(u - across / 2, v - up / 2, across * 1.5, up * 1.5)).length > 2)
            each(b, face, u, v, row + column);
        }
    });
  };
}

export const papered =
  (pattern: Pattern): Finish =>
  (b, face, area) =>
    covered(b, face, whole(area), pattern);

export const limewash = (colour: Colour = '#f8ecd0'): Finish =>
  repeated(colour, [1.4, 0.75], 0.5, (b, face, u, v) => {
    if (b.chance(0.75))
      slab(b, face, b.blob(u, v, 0.66, 0.33, 0.16), colour, { tone: b.jitter(0.12) - 0.03, edge: 0, grain: false });
    onFace(b, face, u, v, () => b.cut('-55 18,-30 31,20 33,55 22', 3, b.lit(colour, -0.4), 0.7));
  });

export const stone = (
  colours: readonly Colour[] = ['#a87054', '#8c5c4c', '#b88860', '#7c5458'],
  size: Point = [1.4, 0.8],
): Finish =>
  repeated(mix(nth(colours, 0), '#1c162e', 0.65), size, 0.42, (b, face, u, v) => {
    const [width, height] = size;
    const corners = [
      [0.1, 0.03],
      [width - 0.1, 0.03],
      [width - 0.03, 0.1],
      [width - 0.03, height - 0.1],
      [width - 0.1, height - 0.03],
      [0.1, height - 0.03],
      [0.03, height - 0.1],
      [0.03, 0.1],
    ] as const;
    const colour = b.pick(colours);
    slab(b, face, shape(corners.map(([x, y]) => [u + x + b.jitter(0.025), v + y + b.jitter(0.025), 1])), colour, {
      tone: b.jitter(0.1),
      grain: false,
      edge: 0,
    });
    times(2, () =>
      b.fill(
        face.map(
          b.blob(u + width * b.random(0.35, 0.65), v + height * b.random(0.3, 0.7), width * 0.26, height * 0.18, 0.35),
        ),
        b.lit(colour, b.pick([-0.4, 0.45])),
        0.3,
      ),
    );
  });

export const SLATE_FLAGS = stone(['#60789c', '#508488', '#807898', '#7c9c9c', '#9c9088'], [1.9, 1.4]);

export const boards = (colour: Colour = WOODS.pine, size: Point = [7, 0.62]): Finish =>
  repeated(colour, size, size[0] > size[1] ? 0.4 : 0, (b, face, u, v) =>
    slab(b, face, rect(u, v, ...size), colour, { tone: b.jitter(0.14) - 0.06 }),
  );

export const chequer = (colours: readonly Colour[] = ['#bc4430', '#30283c']): Finish =>
  repeated(nth(colours, 0), [0.9, 0.9], 0, (b, face, u, v, count) =>
    slab(b, face, rect(u, v, 0.9, 0.9), nth(colours, count), { tone: b.jitter(0.13), grain: false }),
  );

export const BLUE_TILES = repeated(CHINA, [0.6, 0.6], 0, (b, face, u, v, count) => {
  b.key(face.rect(u, v, 0.6, 0.6), 0.6 * b.hairline, '#7880a4');
  onFace(b, face, u + 0.3, v + 0.3, () => {
    times(4, (i) => b.at(0, 0, 1, (i * PI) / 2, () => b.flick(28, 28, -0.75 * PI, count % 2 ? 36 : 14, 9, '#3864b0')));
    flower(b, 0, 0, count % 2 ? 8 : 21, ['#27509c', CHINA, '#27509c']);
  });
});

export const OCHRE_STENCIL = repeated('#a03828', [0.95, 0.72], 0.5, (b, face, u, v) =>
  onFace(b, face, u, v, () =>
    b.at(0, 0, 1, b.jitter(0.3), () => {
      b.flick(0, 8, PI / 2, 30, 3, '#d88040', 0.3);
      for (const angle of [0.1, PI - 0.1]) leaf(b, 0, 27, -angle * 1.02, 22, b.pick(['#d07838', '#701c28']));
      flower(b, 0, 0, b.random(16, 20), [b.pick(['#e8a848', '#e09440']), '#c86830', '#701c28'], { petals: 6 });
      for (const [x, y] of [
        [47, -4],
        [42, 5],
        [52, 5],
      ] as const)
        b.dot(x, y, 2.6, '#d88848');
    }),
  ),
);

export const WILLOW_PAPER = repeated('#c4d09c', [0.8, 0.75], 0.5, (b, face, u, v, count) =>
  onFace(b, face, u, v, () =>
    b.at(0, 0, count % 2 ? 1 : -1, 0.5, () => {
      b.cut('0 -50,5 0,0 50', 2.4, '#7c6038');
      times(7, (i) =>
        leaf(b, 3, i * 13 - 48, PI / 2 + (i % 2 ? 0.6 : -0.6), 40, b.pick(['#3c7c58', '#5c9858', '#286050']), {
          width: 0.26,
        }),
      );
    }),
  ),
);

export const CATALOGUE_PAGES = repeated('#7c5438', [0.9, 1.2], 0.3, (b, face, u, v) =>
  onFace(b, face, u, v, () =>
    b.at(0, 0, 1, b.jitter(0.08), () => {
      b.paint(rect(-46, -61, 92, 122), b.pick(['#e8d0a0', '#dcb880', '#e4b8a0', '#c4c8a4']), {
        edge: 0.5 * b.hairline,
      });
      const wares = [
        '-26 -8!,-22 -50!,-2 -50!,0 -26,26 -18,28 -8!',
        '-34 -12!,-16 -20!,-14 -46,14 -46,16 -20!,34 -12!',
        '-26 -6!,-7 -34!,-14 -52!,14 -52!,7 -34!,26 -6!',
        oval(0, -30, 22),
      ];
      b.flat(b.pick(wares), b.pick(['#a84030', '#34588c', '#3c6c54', '#54384c']));
      writePage(b, { x: -46, y: -4, width: 92, height: 62 }, { lines: 4 });
    }),
  ),
);
