import { atan2, clamp, cos, exp, floor, lerp, max, min, nth, sin, sqrt, times } from './maths';
import { along, asPath, asShape, bounds, inside, type Box, type Shape, type ShapeLike } from './shapes';

/** A number for every place: a tone, a width, or as a flow, a direction in radians. */
export type Field = (x: number, y: number) => number;
export type Amount = number | Field;

export const asField = (amount: Amount): Field => (typeof amount === 'number' ? () => amount : amount);

/** 1 at the centre, 0.37 at the radius and next to nothing at twice the radius. */
export function near(cx: number, cy: number, rx: number, ry = rx): Field {
  return (x, y) => {
    const u = (x - cx) / rx;
    const v = (y - cy) / ry;
    return exp(-u * u - v * v);
  };
}

/** The flow that follows a field's level lines. */
export function contours(field: Field): Field {
  return (x, y) => {
    const here = field(x, y);
    return atan2(here - field(x + 0.5, y), field(x, y + 0.5) - here);
  };
}

/** The flow straight out from a point. */
export function rays(cx: number, cy: number): Field {
  return (x, y) => atan2(y - cy, x - cx);
}

/** The flow in circles round a point. */
export function rings(cx: number, cy: number): Field {
  return (x, y) => atan2(x - cx, cy - y);
}

/** Within `box`, works a costly smooth field out only once every `cell`, and only where it is asked for. */
function remembered(field: Field, box: Box, cell: number): Field {
  const left = box.x - 3 * cell;
  const top = box.y - 3 * cell;
  const columns = floor(box.width / cell) + 8;
  const rows = floor(box.height / cell) + 8;
  const known = new Float32Array(columns * rows).fill(NaN);
  const node = (column: number, row: number) => {
    const value = known[row * columns + column] ?? NaN;
    if (!Number.isNaN(value)) return value;
    return (known[row * columns + column] = Math.fround(field(left + column * cell, top + row * cell)));
  };
  return (x, y) => {
    const u = (x - left) / cell;
    const v = (y - top) / cell;
    if (!(u >= 0 && v >= 0 && u < columns - 1 && v < rows - 1)) return field(x, y);
    const i = u | 0;
    const j = v | 0;
    return lerp(lerp(node(i, j), node(i + 1, j), u - i), lerp(node(i, j + 1), node(i + 1, j + 1), u - i), v - j);
  };
}

/** A path as `count` equal sides, each with its middle and its run. */
function sidesOf(path: Shape, count: number) {
  return times(count, (i) => {
    const a = along(path, i / count);
    const b = along(path, (i + 1) / count);
    const dx = b[0] - a[0];
    const dy = b[1] - a[1];
    return { x: a[0] + dx / 2, y: a[1] + dy / 2, dx, dy, length: sqrt(dx * dx + dy * dy) + 1e-9 };
  });
}

/** Repeats the first point twice, so that even a triangle has too many points to be read as a spline. */
const loop = (outline: Shape): Shape => [...outline, nth(outline, 0), nth(outline, 0)];

function distanceField(path: Shape, sign: Field): Field {
  const sides = sidesOf(path, 120);
  const { x: left, y: top, width, height } = bounds(path);
  const cell = clamp(max(width, height) / 60, 0.5, 4);
  const margin = cell * 150;
  const box = { x: left - margin, y: top - margin, width: width + 2 * margin, height: height + 2 * margin };
  const exact: Field = (x, y) => {
    let nearest = Infinity;
    for (const side of sides) {
      const t = clamp(((x - side.x) * side.dx + (y - side.y) * side.dy) / (side.length * side.length), -0.5, 0.5);
      const dx = x - side.x - side.dx * t;
      const dy = y - side.y - side.dy * t;
      nearest = min(nearest, dx * dx + dy * dy);
    }
    return sqrt(nearest) * sign(x, y);
  };
  return remembered(exact, box, cell);
}

/** The distance from an open path. Make the field once, outside any colour function. */
export const fromPath = (path: ShapeLike): Field => distanceField(asPath(path), () => 1);

/** The distance from a shape's edge, negative inside it. Make the field once, outside any colour function. */
export function fromEdge(source: ShapeLike): Field {
  const outline = asShape(source);
  return distanceField(loop(outline), (x, y) => (inside(outline, x, y) ? -1 : 1));
}

export interface Form {
  /** From -1, turned away from the light, to 1, facing it. */
  readonly tone: Field;
  /** Follows the outline. */
  readonly flow: Field;
}

/** Inflates a silhouette, lit from the angle `from`. `depth` is how far in from the edge it goes on rounding. */
export function inflate(source: ShapeLike, from: number, depth?: number): Form {
  const outline = asShape(source);
  const box = bounds(outline);
  const sides = sidesOf(loop(outline), clamp(outline.length, 32, 80));
  const area = sides.reduce((sum, side) => sum + side.x * side.dy, 0);
  const thickness = (2 * Math.abs(area)) / sides.reduce((sum, side) => sum + side.length, 0);
  const reach = max(1e-3, depth ?? min(box.width / 2, box.height / 2, thickness * 1.4));
  const softness = max(reach * 0.2, nth(sides, 0).length * 0.6) ** 2;
  const cell = max(min(reach, thickness) / 4, max(box.width, box.height) / 200, 1e-3);
  const lightX = Math.sign(area) * cos(from);
  const lightY = Math.sign(area) * sin(from);

  const tone: Field = (x, y) => {
    let facing = 0;
    let total = 0;
    let nearest = Infinity;
    for (const side of sides) {
      const squared = (side.x - x) * (side.x - x) + (side.y - y) * (side.y - y);
      const weight = 1 / ((squared + softness) * sqrt(squared + softness));
      facing += (side.dy * lightX - side.dx * lightY) * weight;
      total += side.length * weight;
      if (squared < nearest) nearest = squared;
    }
    return (facing / total) * exp(-nearest / (reach * reach));
  };

  // Directions are averaged as doubled angles, so that opposite sides agree instead of cancelling.
  const averaged = (wave: (angle: number) => number) => {
    const votes = sides.map(({ x, y, dx, dy }) => ({ x, y, value: wave(2 * atan2(dy, dx)) }));
    const mean: Field = (x, y) => {
      let sum = 0;
      let total = 0;
      for (const vote of votes) {
        const squared = (vote.x - x) * (vote.x - x) + (vote.y - y) * (vote.y - y) + cell * cell;
        const weight = 1 / (squared * sqrt(squared));
        sum += vote.value * weight;
        total += weight;
      }
      return sum / total;
    };
    return remembered(mean, box, cell);
  };
  const doubledSine = averaged(sin);
  const doubledCosine = averaged(cos);
  return { tone: remembered(tone, box, cell), flow: (x, y) => atan2(doubledSine(x, y), doubledCosine(x, y)) / 2 };
}
