import type { Brush } from '../medium/brush';
import { fade, lightness, type Colour } from '../medium/colour';
import { eachCellOfFacet } from '../medium/facet';
import { PRINT_HEIGHT, PRINT_SCALE, PRINT_WIDTH } from '../medium/format';
import { along, asShape, bounds, polar, type Point, type ShapeLike } from '../medium/shapes';
import type { Spot, View } from '../places/view';

// Bound here because an imported name is looked up afresh at each of a million steps.
const { abs, atan2, floor, hypot, imul, max, min, sqrt } = Math;

/** A place in feet, and how far it stands proud of its surroundings, in about -1..1. */
export type Station = readonly [x: number, y: number, z: number, proud: number];

/** What is seen at one point of the sheet. */
export interface Ground {
  readonly at: Spot;
  readonly normal: Spot;
  readonly proud: number;
  /** 1 in the sun and 0 in a cast shadow. */
  readonly sun: number;
  /** 0 in the open, and towards 1 in a cranny or just behind an edge. */
  readonly hollow: number;
}

/** A stretch of rock or field. From outside, u runs to the right and v upwards or away. */
export interface Tract {
  readonly mesh: readonly [columns: number, rows: number];
  readonly place: (u: number, v: number) => Station;
}

interface Surfacing {
  readonly colour: (ground: Ground, x: number, y: number) => Colour;
  /** The land as the sun sees it. Whatever falls on this view's sheet casts shadows. */
  readonly sun?: View;
  /** Feet by which a thing must stand clear to cast one. */
  readonly clearance?: number;
}

const [COLUMNS, ROWS, CELLS_PER_UNIT] = [PRINT_WIDTH, PRINT_HEIGHT, PRINT_SCALE];
/** Offsets in cells at which to look for nearer ground, each with its weight. */
const NEIGHBOURS = [2, 0, 26, 0, 2, 26, 9, 7, 7, 9, -7, 7];

/** Rock broken into tilted facets about a unit across, with a groove between them. The result is in about -1..1. */
export function fractured(x: number, y: number, z: number): number {
  let [nearest, next, face, nextFace] = [9, 9, 0, 0];
  for (let i = floor(x - 0.5); i <= floor(x + 0.5); i++)
    for (let j = floor(y - 0.5); j <= floor(y + 0.5); j++)
      for (let k = floor(z - 0.5); k <= floor(z + 0.5); k++) {
        const seed = imul(i, 374761393) + imul(j, 668265263) + imul(k, 1440662683);
        const hash = imul(seed ^ (seed >>> 13), 1274126177);
        const u = x - i - 0.2 - ((hash >>> 8) & 255) / 425;
        const v = y - j - 0.2 - ((hash >>> 16) & 255) / 425;
        const w = z - k - 0.2 - (hash >>> 24) / 425;
        const gap = u * u + v * v + w * w;
        if (gap >= next) continue;
        const tilt = imul(hash ^ (hash >>> 15), 739982445);
        const level =
          ((tilt >>> 26) / 32 - 1) * 0.7 +
          (u * (((tilt >>> 20) & 63) - 32) + v * (((tilt >>> 14) & 63) - 32) + w * (((tilt >>> 8) & 63) - 32)) / 34;
        next = max(gap, nearest);
        nextFace = gap < nearest ? face : level;
        if (gap < nearest) face = level;
        nearest = min(gap, nearest);
      }
  const joint = max(0, 1 - (sqrt(next) - sqrt(nearest)) / 0.06);
  return face + (nextFace - face) * joint * 0.5 - joint * 0.12;
}

/** Where each place in a tract's mesh falls in a view, kept only where nothing is nearer. */
class Sighting {
  readonly depths = new Float32Array(COLUMNS * ROWS).fill(Infinity);
  /** For each cell, the first corner of its square in the mesh, and how far across and up that square it lies. */
  readonly corners = new Int32Array(COLUMNS * ROWS);
  readonly shares = new Float32Array(COLUMNS * ROWS * 2);

  constructor(view: View, stations: Float32Array, columns: number) {
    const count = stations.length / 4;
    const seen = new Float32Array(count * 3).fill(NaN);
    for (let i = 0; i < count; i++) {
      const spot: Spot = [stations[i * 4] ?? 0, stations[i * 4 + 1] ?? 0, stations[i * 4 + 2] ?? 0];
      if (!view.ahead(spot)) continue;
      const [x, y] = view.point(...spot);
      seen.set([x * CELLS_PER_UNIT, y * CELLS_PER_UNIT, view.depth(spot)], i * 3);
    }
    for (let corner = 0; corner < count - columns; corner++) {
      if (corner % columns === columns - 1) continue;
      this.cover(seen, corner, corner, corner + 1, corner + columns);
      this.cover(seen, corner, corner + columns + 1, corner + columns, corner + 1);
    }
  }

  private cover(seen: Float32Array, corner: number, apex: number, across: number, up: number): void {
    const at = (i: number): Spot => [seen[i * 3] ?? 0, seen[i * 3 + 1] ?? 0, seen[i * 3 + 2] ?? 0];
    const [a, b, c] = [at(apex), at(across), at(up)];
    eachCellOfFacet(a, b, c, COLUMNS, ROWS, (cell, u, v) => {
      const depth = a[2] + u * (b[2] - a[2]) + v * (c[2] - a[2]);
      if (depth >= (this.depths[cell] ?? 0)) return;
      this.depths[cell] = depth;
      this.corners[cell] = corner;
      this.shares[cell * 2] = apex === corner ? u : 1 - u;
      this.shares[cell * 2 + 1] = apex === corner ? v : 1 - v;
    });
  }
}

const cellAt = (x: number, y: number) =>
  max(0, min(ROWS - 1, floor(y * CELLS_PER_UNIT))) * COLUMNS + max(0, min(COLUMNS - 1, floor(x * CELLS_PER_UNIT)));

/** Paints a tract in true perspective, and brushes it along its level lines. Returns what is seen at any point. */
export function landform(b: Brush, area: ShapeLike, view: View, tract: Tract, surfacing: Surfacing) {
  const { colour, sun, clearance = 1 } = surfacing;
  const [columns, rows] = tract.mesh;
  const stations = new Float32Array(columns * rows * 4);
  for (let i = 0; i < columns * rows; i++)
    stations.set(tract.place((i % columns) / (columns - 1), floor(i / columns) / (rows - 1)), i * 4);
  const { depths, corners, shares } = new Sighting(view, stations, columns);
  const sunDepths = sun && new Sighting(sun, stations, columns).depths;
  const eyeDepth = view.depth(view.eye);

  const read = (corner: number, part: number, u: number, v: number) => {
    const low = corner * 4 + part;
    const high = low + columns * 4;
    return (
      ((stations[low] ?? 0) * (1 - u) + (stations[low + 4] ?? 0) * u) * (1 - v) +
      ((stations[high] ?? 0) * (1 - u) + (stations[high + 4] ?? 0) * u) * v
    );
  };
  const spotAt = (corner: number, u: number, v: number): Spot => [
    read(corner, 0, u, v),
    read(corner, 1, u, v),
    read(corner, 2, u, v),
  ];
  const hollowAt = (cell: number, depth: number) => {
    let hollow = 0;
    for (let i = 0; i < NEIGHBOURS.length; i += 3) {
      const offset = (NEIGHBOURS[i] ?? 0) + (NEIGHBOURS[i + 1] ?? 0) * COLUMNS;
      const around = ((depths[cell + offset] ?? Infinity) + (depths[cell - offset] ?? Infinity)) / 2;
      hollow += max(0, min(0.4, ((depth - around) / (depth - eyeDepth)) * (NEIGHBOURS[i + 2] ?? 0)));
    }
    return (cell + 9) % COLUMNS < 18 ? 0 : min(1, hollow);
  };
  const sunAt = (at: Spot) => {
    if (!sun || !sunDepths) return 1;
    const seen = sun.point(at[0], at[1], at[2]);
    if (seen[0] < 0 || seen[1] < 0 || seen[0] > COLUMNS / CELLS_PER_UNIT || seen[1] > ROWS / CELLS_PER_UNIT) return 1;
    return max(0, min(1, 2 - (sun.depth(at) - (sunDepths[cellAt(seen[0], seen[1])] ?? 0)) / clearance));
  };
  const groundAt = (x: number, y: number): Ground | undefined => {
    const cell = cellAt(x, y);
    const depth = depths[cell] ?? Infinity;
    if (depth === Infinity) return undefined;
    const corner = corners[cell] ?? 0;
    const u = shares[cell * 2] ?? 0;
    const v = shares[cell * 2 + 1] ?? 0;
    const at = spotAt(corner, u, v);
    const across = spotAt(corner, u + 1, v);
    const up = spotAt(corner, u, v + 1);
    const east = (across[1] - at[1]) * (up[2] - at[2]) - (across[2] - at[2]) * (up[1] - at[1]);
    const north = (across[2] - at[2]) * (up[0] - at[0]) - (across[0] - at[0]) * (up[2] - at[2]);
    const rise = (across[0] - at[0]) * (up[1] - at[1]) - (across[1] - at[1]) * (up[0] - at[0]);
    const length = sqrt(east * east + north * north + rise * rise) || 1;
    const normal: Spot = [east / length, north / length, rise / length];
    return { at, normal, proud: read(corner, 3, u, v), sun: sunAt(at), hollow: hollowAt(cell, depth) };
  };

  const nothing = fade(b.ink, 0);
  b.wash(
    area,
    (x, y) => {
      const ground = groundAt(x, y);
      return ground ? colour(ground, x, y) : nothing;
    },
    0.5,
  );
  const washed = b.snapshot();
  for (const [x, y] of b.shuffle(b.scatter(area, 5, 2.6))) {
    const ground = groundAt(x, y);
    if (!ground || ground.hollow > 0.3) continue;
    const { at, normal } = ground;
    const ahead = view.point(at[0] + (max(0, normal[2]) ** 4 * 0.3 - normal[1]) * 0.2, at[1] + normal[0] * 0.2, at[2]);
    const here = view.point(...at);
    const level = atan2(ahead[1] - here[1], ahead[0] - here[0]);
    const length = b.random(4, 12);
    const crossesAnEdge = [0.5, 1].some(
      (t) => abs(lightness(washed(...polar(x, y, level, length * t))) - lightness(washed(x, y))) > 0.04,
    );
    if (!crossesAnEdge) b.flick(x, y, level, length, b.random(0.8, 1.9), b.lit(washed(x, y), b.jitter(0.19)));
  }
  return groundAt;
}

interface Plateau {
  /** The foot of the cliffs in plan, from left to right as the sea has it. */
  readonly coast: ShapeLike;
  /** The line in plan that the top runs back to. */
  readonly inland: ShapeLike;
  readonly height: (x: number, y: number) => number;
  /** The breadth of a buttress, in feet. */
  readonly block: number;
}

const CLIFF_SHARE = 0.62;

/** Sandstone cliffs in buttresses and dipping beds, and the land on top of them. */
export function plateau({ coast, inland, height, block }: Plateau, mesh: Point): Tract {
  const [shore, back] = [asShape(coast), asShape(inland)];
  const reach = (block / bounds(shore).width) * 0.3;
  return {
    mesh,
    place(u, v) {
      const [foot, behind] = [along(shore, u), along(back, u)];
      const [before, after] = [along(shore, max(0, u - reach)), along(shore, min(1, u + reach))];
      const run = hypot(after[0] - before[0], after[1] - before[1]);
      const [outX, outY] = [(after[1] - before[1]) / run, (before[0] - after[0]) / run];
      const [climbed, crossed] = [min(1, v / CLIFF_SHARE), max(0, (v - CLIFF_SHARE) / (1 - CLIFF_SHARE)) ** 2];
      const [x, y] = [foot[0] + (behind[0] - foot[0]) * crossed, foot[1] + (behind[1] - foot[1]) * crossed];
      const bed = height(...foot) * climbed - foot[0] * 0.12;
      const proud =
        0.72 * fractured(foot[0] / block, foot[1] / block, bed / block / 2.2) +
        0.22 * fractured(foot[0] / block / 0.8, foot[1] / block / 0.8, bed / block / 0.42);
      const out = block * (proud * 0.55 - climbed * 0.7) * max(0, 1 - crossed * 4);
      const [east, north] = [x + outX * out, y + outY * out];
      return [east, north, height(east, north) * climbed, crossed > 0 ? 0 : proud];
    },
  };
}
