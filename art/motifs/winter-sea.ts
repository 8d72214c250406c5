import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, type Colour, type Ramp } from '../medium/colour';
import { fromEdge, type Field } from '../medium/fields';
import { atan2, banded, clamp, fract, lerp, step } from '../medium/maths';
import { bounds, distance, rect, type Point, type Shape, type ShapeLike } from '../medium/shapes';

// Bound here because an imported name is looked up afresh at each of a million steps.
const { abs, floor, imul, max, sqrt } = Math;

/** A place on the sea, in feet from the point under the viewer's eye. */
export interface Water {
  readonly across: number;
  readonly away: number;
  readonly height: number;
  /** The gradient, which is positive on a face turned to the viewer. */
  readonly steepness: number;
}

interface Seaway {
  readonly horizon: number;
  /** In feet above still water. */
  readonly eye: number;
  /** Sheet units from the eye to the picture plane. */
  readonly lens: number;
  readonly height: (across: number, away: number) => number;
  readonly colour: (water: Water, x: number, y: number) => Colour;
}

const CELLS_PER_UNIT = 2;
const FARTHEST = 4000;

/** Sharp-crested wavelets about a foot high. */
export const chop: Field = (across, away) =>
  0.5 -
  abs(noise(across, away, 11, 7)) -
  0.3 * abs(noise(across + away * 0.4, away, 3.6, 2.6)) +
  0.04 * noise(across, away, 1.1, 0.8);

/** 0 in the middle of a cell of unit size, and 1 on its wall. */
function cellWall(u: number, v: number): number {
  let [nearest, next] = [9, 9];
  for (let column = floor(u) - 1; column <= floor(u) + 1; column++)
    for (let row = floor(v) - 1; row <= floor(v) + 1; row++) {
      const seed = imul(column, 374761393) + imul(row, 668265263);
      const hash = imul(seed ^ (seed >>> 13), 1274126177);
      const gap = (column + ((hash >>> 8) & 255) / 255 - u) ** 2 + (row + (hash >>> 24) / 255 - v) ** 2;
      if (gap < next) next = max(gap, nearest);
      if (gap < nearest) nearest = gap;
    }
  return sqrt(nearest / next);
}

/** Whether foam lies at a place (0..1). As `amount` runs from 0 to 1, threads thicken to a net and then a sheet. */
export function lace(across: number, away: number, amount: number): number {
  if (amount <= 0.02) return 0;
  const u = across + 0.5 * noise(across, away, 2.2) + 0.09 * noise(across, away, 0.45);
  const v = away + 0.6 * noise(away, across, 2.2) + 0.12 * noise(away, across, 0.45);
  const net = cellWall(u / 1.7, v / 2.3) - 1 + amount * 0.9;
  if (net < 0) return 0;
  return step(0, 0.05, net) * step(0, 0.1, cellWall(u / 0.42, v / 0.62) - 0.86 + net * 1.3 + amount * 0.2);
}

/** A sea of any shape, in true perspective, so that each wave hides the trough behind it. */
export function modelledSea(b: Brush, area: Shape, { horizon, eye, lens, height, colour }: Seaway): void {
  const box = bounds(area);
  const [columns, rows] = [floor(box.width * CELLS_PER_UNIT), floor(box.height * CELLS_PER_UNIT)];
  const ranges = new Float32Array(columns * rows).fill(FARTHEST);
  const nearest = (0.85 * eye * lens) / (box.y + box.height - horizon);
  for (let column = 0; column < columns; column++) {
    const bearing = (box.x + column / CELLS_PER_UNIT - 384) / lens;
    let [row, lastAway, lastLevel] = [rows - 1, nearest, rows * 2];
    for (let away = nearest; away < FARTHEST && row >= 0; away *= 1.004 + away / 60000) {
      const level = (horizon + ((eye - height(bearing * away, away)) * lens) / away - box.y) * CELLS_PER_UNIT;
      for (; row >= max(0, level); row--)
        ranges[row * columns + column] = lerp(away, lastAway, (row - level) / (lastLevel - level));
      [lastAway, lastLevel] = [away, level];
    }
  }
  const placeAt = (x: number, y: number): Point => {
    const row = floor(clamp((y - box.y) * CELLS_PER_UNIT, 0, rows - 1));
    const away = ranges[row * columns + floor(clamp((x - box.x) * CELLS_PER_UNIT, 0, columns - 1))] ?? FARTHEST;
    return [((x - 384) * away) / lens, away];
  };
  b.wash(
    area,
    (x, y) => {
      const [across, away] = placeAt(x, y);
      const here = height(across, away);
      return colour({ across, away, height: here, steepness: (height(across, away + 0.2) - here) / 0.2 }, x, y);
    },
    0.5,
  );
  const washed = b.snapshot();
  b.carve(area, {
    flow(x, y) {
      const [across, away] = placeAt(x, y);
      return atan2(height(across - 1, away) - height(across + 1, away), 2 + away / 60);
    },
    gap: 3.4,
    length: 15,
    width: 0.42,
    colour: (x, y) => b.lit(washed(x, y), b.jitter(0.13)),
  });
}

/** Water flung out from `source` to fill an outline, whose edge is torn to rags and drops `tatter` deep. */
export function flungSpray(b: Brush, outline: ShapeLike, source: Point, tones: Ramp, tatter = 20): void {
  const { x: left, y: top, width, height } = bounds(outline);
  const area = rect(left - tatter * 3, top - tatter * 3, width + tatter * 6, height + tatter * 6);
  const toEdge = fromEdge(outline);
  const bearing: Field = (x, y) => atan2(x - source[0], source[1] - y);
  const rags: Field = (x, y) => {
    const out = sqrt((x - source[0]) ** 2 + (y - source[1]) ** 2);
    const round = bearing(x, y) * (source[1] - top) * 0.7 + tatter * 0.25 * noise(x, y, tatter * 2);
    return (
      0.6 * noise(round, out, tatter * 1.7, tatter * 5) +
      0.34 * noise(round, out, tatter * 0.55, tatter * 1.3) +
      0.2 * noise(x, y, 2 + tatter * 0.16)
    );
  };
  const body: Field = (x, y) => rags(x, y) - toEdge(x, y) / tatter;
  /** Sheet behind sheet, each brightest at its torn edge. */
  const tone: Field = (x, y) => {
    const sheet = fract(rags(x + 3, y) * 0.62 - distance(source, [x, y]) / (tatter * 3.4));
    return 1 - step(0.2, 1.3, body(x, y)) * (0.5 * sheet + 0.3 * step(top + height * 0.3, top + height, y));
  };
  b.wash(
    area,
    (x, y) => {
      const thickness = body(x, y);
      const mist = 0.22 * step(-1.6, 0.2, thickness);
      return fade(tones(banded(tone(x, y), 8)), max(mist, step(0.05, 0.2, thickness)));
    },
    0.5,
  );
  for (const [x, y] of b.scatter(area, 3.4)) {
    const thickness = body(x, y);
    if (thickness > 0.5) {
      if (b.chance(0.3))
        b.flick(
          x,
          y,
          bearing(x, y) - 1.57,
          b.random(4, 5 + tatter * 0.6),
          b.random(0.8, 2),
          tones(tone(x, y) + b.random(-0.1, 0.22)),
          0.3,
        );
    } else if (b.chance(0.7 * step(-1.9, 0.4, thickness) ** 2))
      b.dot(x, y, 0.5 + b.random() ** 3 * (1 + tatter / 16), tones(b.random(0.75, 1)));
  }
}
