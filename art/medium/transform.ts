import type { Point } from './shapes';

/** An affine map, lettered as in SVG: x' = a x + c y + e, and y' = b x + d y + f. */
export type Transform = Readonly<Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f', number>>;

export const apply = ({ a, b, c, d, e, f }: Transform, x: number, y: number): Point => [
  a * x + c * y + e,
  b * x + d * y + f,
];

export const determinant = ({ a, b, c, d }: Transform): number => a * d - b * c;

/** `inner` first, then `outer`. */
export const compose = (outer: Transform, inner: Transform): Transform => ({
  a: outer.a * inner.a + outer.c * inner.b,
  b: outer.b * inner.a + outer.d * inner.b,
  c: outer.a * inner.c + outer.c * inner.d,
  d: outer.b * inner.c + outer.d * inner.d,
  e: outer.a * inner.e + outer.c * inner.f + outer.e,
  f: outer.b * inner.e + outer.d * inner.f + outer.f,
});

export function invert(transform: Transform): Transform {
  const { a, b, c, d, e, f } = transform;
  const size = determinant(transform);
  return { a: d / size, b: -b / size, c: -c / size, d: a / size, e: (c * f - d * e) / size, f: (b * e - a * f) / size };
}
