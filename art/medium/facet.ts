/** A column and a row, and whatever else the caller keeps with them. */
type Corner = readonly [column: number, row: number, ...rest: number[]];

const { ceil, max, min } = Math;
/** Without it, rounding leaves pinholes where two facets meet. */
const OVERLAP = 1e-6;

/** Visits each cell of a grid that a triangle covers, with the shares that corners `b` and `c` have in it. */
export function eachCellOfFacet(
  a: Corner,
  b: Corner,
  c: Corner,
  columns: number,
  rows: number,
  visit: (cell: number, ofB: number, ofC: number) => void,
): void {
  const area = (b[0] - a[0]) * (c[1] - a[1]) - (c[0] - a[0]) * (b[1] - a[1]);
  if (!area) return;
  const left = max(0, ceil(min(a[0], b[0], c[0])));
  const right = min(columns - 1, max(a[0], b[0], c[0]));
  const bottom = min(rows - 1, max(a[1], b[1], c[1]));
  for (let y = max(0, ceil(min(a[1], b[1], c[1]))); y <= bottom; y++)
    for (let x = left; x <= right; x++) {
      const ofB = ((x - a[0]) * (c[1] - a[1]) - (c[0] - a[0]) * (y - a[1])) / area;
      const ofC = ((b[0] - a[0]) * (y - a[1]) - (x - a[0]) * (b[1] - a[1])) / area;
      if (ofB >= -OVERLAP && ofC >= -OVERLAP && 1 - ofB - ofC >= -OVERLAP) visit(y * columns + x, ofB, ofC);
    }
}
