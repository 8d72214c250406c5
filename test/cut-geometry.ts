import { meanSide, SIDES } from '../src/jigsaw/grid';

const STEPS = 5;

/** A curve as a polyline. */
function flattened(curve) {
  const points = [curve[0]];
  for (let i = 0; i + 3 < curve.length; i += 3) {
    const [a, b, c, d] = curve.slice(i, i + 4);
    for (let step = 1; step <= STEPS; step++) {
      const t = step / STEPS;
      const u = 1 - t;
      const at = (k) => u * u * u * a[k] + 3 * u * u * t * b[k] + 3 * u * t * t * c[k] + t * t * t * d[k];
      points.push({ x: at('x'), y: at('y') });
    }
  }
  return points;
}

/** A piece's outline, clockwise, with no point twice. */
export const polygonOf = (edges) =>
  SIDES.flatMap((side) => {
    const points = flattened(edges[side].curve);
    return (side === 'top' || side === 'right' ? points : points.reverse()).slice(1);
  });

export const areaOf = (polygon) =>
  polygon.reduce((sum, a, i) => {
    const b = polygon[(i + 1) % polygon.length];
    return sum + (a.x * b.y - b.x * a.y) / 2;
  }, 0);

const turn = (a, b, p) => (b.x - a.x) * (p.y - a.y) - (b.y - a.y) * (p.x - a.x);

export function crossesItself(polygon) {
  const ring = [...polygon, polygon[0]];
  for (let i = 1; i < ring.length; i++) {
    for (let k = i + 2; k < ring.length; k++) {
      if (turn(ring[i - 1], ring[i], ring[k - 1]) * turn(ring[i - 1], ring[i], ring[k]) > -1e-6) continue;
      if (turn(ring[k - 1], ring[k], ring[i - 1]) * turn(ring[k - 1], ring[k], ring[i]) < -1e-6) return true;
    }
  }
  return false;
}

/** The least distance from a blank to another side of its piece, in mean cell sides. */
export function clearanceOf(cut, piece) {
  const edges = cut.pieces[piece];
  const lines = SIDES.map((side) => flattened(edges[side].curve));
  let least = Infinity;
  SIDES.forEach((side, own) => {
    if (edges[side].tab?.into !== piece) return;
    const others = lines.filter((_, index) => index !== own).flat();
    for (const a of lines[own].slice(STEPS, -STEPS)) {
      for (const b of others) {
        const square = (a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y);
        if (square < least) least = square;
      }
    }
  });
  return Math.sqrt(least) / meanSide(cut.grid);
}
