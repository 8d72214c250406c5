import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import type { Colour } from '../medium/colour';
import { clamp, cos, hypot, lerp, sin, TAU, times } from '../medium/maths';
import { bounds, centre, heading, lengthOf, move, patch, type ShapeLike, type Surface } from '../medium/shapes';
import type { Pattern } from './patterns';

interface ClothOptions {
  /** How many folds run down it, along v. */
  readonly folds?: number;
  /** How deep they are, from 0 to 1. */
  readonly depth?: number;
  /** The length of a fringe along the hem. */
  readonly fringe?: number;
}

/** Cloth hanging or lying over a surface, its pattern following its folds. Returns the folded surface. */
export function cloth(
  b: Brush,
  surface: Surface,
  stuff: Pattern | Colour,
  { folds = 4, depth = 0.7, fringe = 0 }: ClothOptions = {},
): Surface {
  const { ground, print } =
    typeof stuff === 'object' && 'ground' in stuff ? stuff : { ground: stuff, print: undefined };
  const width = lengthOf(times(20, (_, u) => surface(u, 0.5)));
  const height = lengthOf(times(20, (_, v) => surface(0.5, v)));
  const offset = b.random(99);
  const phase = (u: number, v: number) => (u * folds + 0.3 * noise(u * folds * 0.55 + offset, v * 0.7)) * TAU;
  const fullness = (v: number) => (folds > 0 ? depth * lerp(0.45, 1, v) : 0);
  const folded: Surface = (u, v) => {
    const [x, y] = surface(u, v);
    const swing = (fullness(v) * width) / Math.max(folds, 3);
    const angle = phase(u, v);
    return [x + sin(angle) * swing * 0.08, y + cos(angle) * swing * 0.13 * clamp(v * 4)];
  };
  const outline = patch(folded, 0, 0, 1, 1, 90);
  const thread = (u: number, from = 0, to = 1) => times(24, (_, t) => folded(u, lerp(from, to, t)));
  const side = cos(b.lightAngle(...surface(0.5, 0.5))) < 0 ? 1 : -1;
  const facing = (u: number, v: number) => cos(phase(u, v) + side * 0.9) * fullness(v);

  times(fringe ? width / 2.6 : 0, (_, u) =>
    b.flick(
      ...folded(u, 0.99),
      heading(thread(u), 1) + b.jitter(0.2),
      fringe * b.random(0.8, 1.2),
      1.8,
      b.lit(ground, b.jitter(0.3)),
    ),
  );
  b.paint(outline, ground, { flow: heading(thread(0.5), 0.5), vary: 0.06, edge: 0 });
  b.clip(outline, () => {
    print?.(
      b,
      (flat, colour, alpha) =>
        b.fill(
          flat.map(([x, y]) => folded(x / width, y / height)),
          colour,
          alpha,
        ),
      width,
      height,
    );
    // Light and shade are engraved as threads down the cloth, each as wide as the fold is deep or bright there.
    const pitch = 2.2 / b.scale;
    const engrave = (u: number, amount: (v: number) => number, colour: Colour, alpha: number) => {
      const edge = (way: number) =>
        times(24, (_, v) => folded(u + (way * pitch * clamp(amount(v), 0, 2.4)) / width / 2, v));
      b.fill([...edge(-1), ...edge(1).reverse()], colour, alpha);
    };
    times(width / pitch, (_, u) => {
      b.blend('multiply', () => engrave(u, (v) => 0.25 - facing(u, v) * 2.6, b.light.shade, b.random(0.26, 0.34)));
      engrave(u, (v) => facing(u, v) * 1.6 - 0.5, b.light.colour, 0.26);
    });
  });
  b.key(outline, b.hairline * 0.9);
  return folded;
}

/** A pattern laid flat inside any shape, turned by `angle`: wallpaper, a patch or a garment. Shade it afterwards. */
export function patterned(b: Brush, area: ShapeLike, { ground, print }: Pattern, angle = 0) {
  const box = bounds(area);
  const diagonal = hypot(box.width, box.height);
  const [width, height] = angle ? [diagonal, diagonal] : [box.width, box.height];
  b.paint(area, ground, { flow: angle + TAU / 4, vary: 0.07, edge: 0 });
  b.clip(area, () =>
    b.at(...centre(area), 1, angle, () =>
      print(b, (flat, colour, alpha) => b.fill(move(flat, -width / 2, -height / 2), colour, alpha), width, height),
    ),
  );
}
