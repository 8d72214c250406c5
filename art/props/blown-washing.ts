import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { abs, clamp, floor, fract, lerp, max, nth, PI, sin, step, times } from '../medium/maths';
import {
  along,
  between,
  curve,
  distance,
  patch,
  poly,
  rect,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';

const [LINEN, TURKEY_RED, INDIGO, DUSTER_YELLOW] = ['#fffaec', '#d8382c', '#28488c', '#ffd010'];
const PATCHES = [TURKEY_RED, '#188c84', '#ec7890', INDIGO, '#e87030'];
const SQUARE = poly('0 0,1 0,1 1,0 1');
const SLEEVED = poly(
  '.12 0,.38 0,.44 .07,.56 .07,.62 0,.88 0,1.12 .72,.96 .78,.8 .32,.8 1,.2 1,.2 .32,.08 .8,-.08 .74',
);

/** A garment's outline and colours run 0..1 across and down. Its `drop` is a share of its width. */
interface Pattern {
  readonly cut: Shape;
  readonly drop: number;
  readonly dye: (u: number, v: number) => Colour;
}

const fromMiddle = (u: number, v: number) => max(abs(u - 0.5), abs(v - 0.5));
const inDiamond = (u: number, v: number) => abs(fract(u) - 0.5) + abs(fract(v) - 0.5) < 0.46;

const GARMENTS = {
  sheet: { cut: SQUARE, drop: 0.8, dye: (_, v) => (abs(v - 0.82) < 0.02 || abs(v - 0.89) < 0.01 ? TURKEY_RED : LINEN) },
  quilt: {
    cut: SQUARE,
    drop: 0.92,
    dye(u, v) {
      if (fromMiddle(u, v) > 0.44) return TURKEY_RED;
      const [column, row] = [(u - 0.06) / 0.176, (v - 0.06) / 0.176];
      return inDiamond(column, row) ? nth(PATCHES, floor(column) + floor(row) * 2) : LINEN;
    },
  },
  shirt: { cut: SLEEVED, drop: 1.05, dye: (u) => (fract(u * 10) < 0.4 ? '#e8788c' : LINEN) },
  jersey: {
    cut: SLEEVED,
    drop: 1,
    dye: (u, v) =>
      (abs(v - 0.3) < 0.06 && inDiamond(u * 8, v / 0.12)) || abs(abs(v - 0.3) - 0.1) < 0.011 ? LINEN : TURKEY_RED,
  },
  guernsey: { cut: SLEEVED, drop: 1, dye: (_, v) => (fract(v * 6) < 0.5 ? '#3c78d0' : LINEN) },
  drawers: { cut: poly('.14 0,.86 0,1 1,.64 1,.5 .34,.36 1,0 1'), drop: 1.6, dye: () => '#f8b0b0' },
  duster: { cut: SQUARE, drop: 1, dye: () => DUSTER_YELLOW },
} satisfies Record<string, Pattern>;

type Garment = keyof typeof GARMENTS;

function garment(b: Brush, kind: Garment, hem: (u: number) => Point, wind: number) {
  const { cut, drop, dye }: Pattern = GARMENTS[kind];
  const width = distance(hem(0), hem(1));
  const [phase, gust, folds] = [b.random(6), wind * b.random(0.75, 1.1), 7 + width / 20];
  const wave = (u: number, v: number) =>
    (u - 0.5) * folds * (1.35 - 0.45 * v) - v * gust * 4 + phase + noise(u + phase, v, 0.4, 0.9);
  const surface: Surface = (u, v) => {
    const [x, y] = hem(u);
    const lifted = 1 - 0.3 * abs(gust) * v * (gust > 0 ? u : 1 - u);
    return [
      x + width * (gust * 0.42 * abs(v) ** 1.5 + 0.02 * v * sin(wave(u, v) + 1.5) + 0.025 * sin(v * 7 + phase) * v),
      y + width * (drop * v * lifted + 0.04 * v * sin(wave(u, v)) + 0.035 * sin(u * PI)),
    ];
  };
  const colour = (u: number, v: number, lift = 0) => {
    const tone = sin(wave(u, v) + 1.4) * (0.35 + 0.65 * step(0, 0.5, v)) + lift;
    if (kind === 'duster') return mix(b.lit(DUSTER_YELLOW, 0.2 * clamp(tone)), '#e88c10', 0.7 * clamp(-tone));
    return mix(b.lit(dye(u, v), tone * (tone < 0 ? 0.3 : 0.14)), '#7088e0', 0.24 * step(0, -0.8, tone));
  };
  const outline = cut.flatMap((corner, i) => times(24, (k) => surface(...between(corner, nth(cut, i + 1), k / 24))));
  const threads = width > 80 ? 100 : 50;
  b.clip(outline, () => {
    times(threads * 1.24, (column) =>
      times(threads, (row) => {
        const [u, v] = [column / threads - 0.1, row / threads];
        b.fill(patch(surface, u, v, 1.7 / threads, 1.7 / threads, 2), colour(u + 0.5 / threads, v + 0.5 / threads));
      }),
    );
    times((width * width) / 40, () => {
      const [u, v] = [b.random(), b.random()];
      b.cut(
        times(5, (_, t) => surface(u, v + ((t - 0.5) * 9) / width)),
        1.1,
        colour(u, v, b.jitter(0.6)),
        0.6,
      );
    });
    if (kind !== 'jersey' || width < 80) return;
    times(34, (column) =>
      times(36, (_, v) => {
        const u = column / 28 - 0.1;
        for (const side of [-1, 1])
          b.cut([surface(u + side * 0.014, v), surface(u, v + 0.03)], 1.4, b.lit(colour(u, v), side * 0.3));
      }),
    );
  });
  b.key(outline, clamp(width / 110, 0.6, 1.1));
  if (kind === 'duster')
    times(8, (i) => {
      const [from, to] = [0.08 + i * 0.108, 0.15 + i * 0.108];
      for (const side of [0.08, 0.92]) {
        b.line([surface(from, side), surface(to, side)], width / 42, TURKEY_RED);
        b.line([surface(side, from), surface(side, to)], width / 42, TURKEY_RED);
      }
    });
  for (const u of cut === SQUARE ? [0.04, 0.96] : [0.17, 0.83])
    b.at(...hem(u), clamp(width / 90, 0.3, 1), b.jitter(0.25), () => b.flat(rect(-2.4, -8, 4.8, 19), '#e8b470'));
}

/** A cord and what is pegged along it, each between two shares of its length. A positive wind blows to the right. */
export function blownWashing(
  b: Brush,
  course: string,
  wind: number,
  pegged: readonly (readonly [kind: Garment, from: number, to: number])[],
): void {
  const cord = curve(course);
  b.line(cord, clamp(distance(along(cord, 0), along(cord, 1)) / 300, 0.8, 2.2), '#4c3030');
  for (const [kind, from, to] of [...pegged].reverse())
    garment(b, kind, (u) => along(cord, clamp(lerp(from, to, u))), wind);
}
