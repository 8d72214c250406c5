import type { Colour } from '../../medium/colour';
import { lerp, nth, PI, sin, times } from '../../medium/maths';
import { poly, type Point, type Shape } from '../../medium/shapes';
import type { Spot } from '../view';
import { RED, WHITE, WOOD } from './materials';
import { place, type Site } from './site';
import { pole } from './solids';

const SQUARE = poly('0 0,1 0,1 1,0 1');
const SLEEVED = poly('.14 0,.86 0,1.08 .66,.92 .72,.78 .3,.78 1,.22 1,.22 .3,.08 .72,-.08 .66');

/** Each cut runs 0..1 across and down; its size is in feet. Nothing but a duster is yellow. */
const GARMENTS = {
  sheet: { cut: SQUARE, size: [4.4, 3.8], colours: [WHITE, '#f8dcdc', '#dcecf4'] },
  shirt: { cut: SLEEVED, size: [2.8, 2.8], colours: [WHITE, '#9cc8e8', '#f0a0a0'] },
  jersey: { cut: SLEEVED, size: [2.9, 2.5], colours: ['#2c4488', '#b83838', '#287c74'] },
  drawers: { cut: poly('.1 0,.9 0,1 1,.64 1,.5 .34,.36 1,0 1'), size: [1.8, 3.2], colours: ['#d8483c', WHITE] },
  sock: { cut: poly('0 0,.7 0,.7 .66,1.3 .84,1.1 1,0 .84'), size: [0.6, 1.6], colours: [RED, '#485c9c'] },
  hank: {
    cut: poly('.35 0,.65 0,1 .6,.8 1,.2 1,0 .6'),
    size: [0.9, 2.8],
    colours: ['#2c3c90', '#c03840', '#6c9040', '#883c80', '#e87c48'],
  },
  duster: { cut: SQUARE, size: [1.9, 1.9], colours: ['#ffd010'] },
} as const;

export type Garment = keyof typeof GARMENTS;

function garment(s: Site, kind: Garment, left: number, cord: (x: number) => number): Shape {
  const { b } = s;
  const {
    cut,
    size: [width, drop],
    colours,
  } = GARMENTS[kind];
  const colour: Colour = b.pick<Colour>(colours);
  const [phase, gust] = [b.random(6), s.wind * b.random(0.35, 0.6)];
  const hung = ([u, v]: Point): Spot => {
    const blown = gust * v ** 1.5 * drop;
    const x = left + u * width;
    return [
      x + blown * s.right[0],
      blown * s.right[1] + 0.3 * v * sin(u * 8 + phase),
      cord(x) - v * drop * (1 - 0.3 * Math.abs(gust)) + 0.13 * v * sin(u * 8 + phase) - 0.14 * sin(u * PI),
    ];
  };
  const outline = s.outline(cut.map(hung));
  if (outline.length < 3) return outline;
  const size = s.size(hung([0, 0]));
  if (size < 3) b.flat(outline, colour, s.edge() * 0.6);
  else {
    b.paint(outline, colour, { flow: PI / 2 - gust, vary: 0.08, edge: s.edge() * 0.8 });
    b.clip(outline, () => {
      const stripe = (v: number, breadth: number, tint: Colour) =>
        s.line(
          times(12, (_, u) => hung([u * 1.2 - 0.1, v])),
          breadth,
          tint,
        );
      if (kind === 'sheet') for (const v of [0.78, 0.86]) stripe(v, 0.12, nth([RED, '#4878c0'], phase));
      if (kind === 'jersey' || kind === 'sock') {
        for (const v of [0.2, 0.46, 0.88]) stripe(v, 0.1, WHITE);
        times(9, (_, u) => s.dot(hung([u, 0.33]), 0.09, WHITE));
      }
      times(width * 1.6 + 2, (i, u) => {
        const fold = s.path(times(6, (_, v) => hung([lerp(u < 0.5 ? 0.08 : 0.92, u, v ** 0.6), v * 1.1])));
        if (fold.length > 1) b.cut(fold, (size * 0.16) / b.scale, b.lit(colour, i % 3 === 2 ? 0.35 : -0.36), 0.6);
      });
    });
    if (kind === 'duster') {
      times(8, (i) => {
        const [from, to] = [0.08 + i * 0.108, 0.15 + i * 0.108];
        for (const hem of [0.08, 0.92]) {
          s.line([hung([from, hem]), hung([to, hem])], 0.05, RED);
          s.line([hung([hem, from]), hung([hem, to])], 0.05, RED);
        }
      });
    }
    if (size > 6)
      for (const x of [left + width * 0.14, left + width * 0.86])
        pole(s, [x, 0, cord(x) - 0.3], [x, 0, cord(x) + 0.2], 0.1, '#e8c080');
  }
  return outline;
}

/** A washing line running east and west about the origin, as long as its washing needs. */
export const washingLine = place(
  (s, { washing = ['shirt', 'sheet', 'duster', 'jersey', 'sock'] }: { washing?: readonly Garment[] }) => {
    const half = washing.reduce((sum, kind) => sum + GARMENTS[kind].size[0] + 0.5, 1.5) / 2;
    const cord = (x: number) => 6.1 + 0.8 * (x / half) ** 2;
    for (const x of [-half, half]) {
      s.shadow([
        [x - 0.2, -0.2, 0],
        [x + 0.2, 0.2, 0],
        [x, 0, 7.3],
      ]);
      pole(s, [x * 1.02, 0, 0], [x, 0, 7.3], 0.3, WOOD);
    }
    s.line(
      times(12, (_, t) => [lerp(-half, half, t), 0, cord(lerp(-half, half, t))]),
      0.06,
    );
    let [left, duster] = [1 - half, 0];
    for (const kind of washing) {
      const [width, drop] = GARMENTS[kind].size;
      s.shadow([
        [left, 0, 6],
        [left + width, 0, 6],
        [left + width, 0.3, 6 - drop],
        [left, 0.3, 6 - drop],
      ]);
      garment(s, kind, left, cord);
      if (kind === 'duster') duster = left + width / 2;
      left += width + 0.5;
    }
    return { duster: s.anchor([duster, 0, 5.2]) };
  },
);
