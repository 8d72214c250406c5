import { cross, dot, magnitude, minus, plus, scaled, squareTo, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, rgb, type Colour, type Ramp, type Rgb } from '../medium/colour';
import { eachCellOfFacet } from '../medium/facet';
import { clamp, nth, step, times } from '../medium/maths';
import { bounds, lengthOf, rect, type Point, type Shape } from '../medium/shapes';
import type { Face, Spot, View } from '../places/view';
import { meshOf, spotSeenAt, type Form } from './moulded-forms';

// Bound here because an imported name is looked up afresh for each of a million cells.
const { abs, ceil, floor, max, min, PI, sin } = Math;

type Mesh<T> = readonly (readonly T[])[];

interface Source {
  readonly at: Spot;
  /** The middle of the cone in which shadows are found, and the tangent of a quarter of that cone's angle. */
  readonly aim: Spot;
  readonly spread: number;
  /** Its brightness close to, and the feet at which that has halved. */
  readonly power: number;
  readonly reach: number;
  /** The level of light where it does not shine. */
  readonly ambient: number;
  /** What white becomes at each level of light, from 0 to 1. */
  readonly tints: Ramp;
  readonly casters: () => readonly Mesh<Spot>[];
}

interface Corner {
  /** Column, row and depth. */
  readonly seen: Spot;
  /** u, v and the highlight. */
  readonly weave: Spot;
  /** The light that a shadow would cut off, and the light that it would leave. */
  readonly light: Spot;
  readonly fromSource: Spot;
}

const SHADOW_CELLS = 2200;
const CELLS_TO_A_UNIT = 3;
const PENUMBRA = times(8, (i): Point => [sin(i * 2.4) * (0.7 + i * 0.3), Math.cos(i * 2.4) * (0.7 + i * 0.3)]);

const trianglesOf = <T>(mesh: Mesh<T>): (readonly [T, T, T])[] =>
  mesh
    .slice(1)
    .flatMap((lower, j) =>
      lower
        .slice(1)
        .flatMap((corner, i) => [
          [nth(nth(mesh, j), i), nth(nth(mesh, j), i + 1), corner] as const,
          [nth(nth(mesh, j), i), corner, nth(lower, i)] as const,
        ]),
    );

const blend = (a: Spot, b: Spot, c: Spot, q: number, r: number): Spot => [
  a[0] + (b[0] - a[0]) * q + (c[0] - a[0]) * r,
  a[1] + (b[1] - a[1]) * q + (c[1] - a[1]) * r,
  a[2] + (b[2] - a[2]) * q + (c[2] - a[2]) * r,
];

/** One channel under a tint, gilded by any `excess` of the flame's light. */
const litChannel = (own: number, tint: number, flame: number, excess: number) =>
  min(255, (own * tint) / 255 + excess * (flame / 255) ** 3 * (46 + min(own, 255 - own) * 0.7));

/** Lays a triangle in a grid of depths, and calls `won` with the shares of b and c wherever it is the nearest yet. */
function scan(
  depths: Float32Array,
  columns: number,
  a: Spot,
  b: Spot,
  c: Spot,
  won?: (cell: number, q: number, r: number) => void,
) {
  eachCellOfFacet(a, b, c, columns, depths.length / columns, (cell, q, r) => {
    const depth = a[2] + q * (b[2] - a[2]) + r * (c[2] - a[2]);
    if (depth >= (depths[cell] ?? 0)) return;
    depths[cell] = depth;
    won?.(cell, q, r);
  });
}

/** How far the gouge mark at a place strays into light or shade, in -1..1. It is 0 between marks. */
function gouge(across: number, along: number): number {
  const luck = (seed: number) => abs(sin(seed * 12.9898) * 43758.5453) % 1;
  const lane = across / 2.4 + 0.5 * noise(across, along, 22, 60);
  const run = along / 17 + luck(floor(lane));
  const within = abs(lane - floor(lane) - 0.5) * 2.2 < sin(PI * (run - floor(run)));
  return within ? luck(floor(lane) * 7.31 + floor(run)) * 2 - 1 : 0;
}

/** One lamp, fire or sun, which models forms and throws their shadows on one another and on what is already painted. */
export class MouldingLight {
  private readonly axes: readonly [Spot, Spot, Spot];
  private nearestCasters: Float32Array | undefined;

  constructor(
    private readonly view: View,
    private readonly source: Source,
  ) {
    const ahead = unit(minus(source.aim, source.at));
    const side = squareTo(ahead, [1, 0.3, 0.1]);
    this.axes = [side, cross(ahead, side), ahead];
  }

  /** Relights the part of a painted wall or floor that lies within `area`. The face must belong to this light's view. */
  fallOn(b: Brush, face: Face, area: Shape): void {
    const { eye } = this.view;
    const painted = b.snapshot();
    const sight = (at: Point) => minus(spotSeenAt(this.view, at, 100), eye);
    const first = sight([0, 0]);
    const [across, down] = [minus(sight([1, 0]), first), minus(sight([0, 1]), first)];
    const offset = dot(minus(face.origin, eye), face.normal);
    b.wash(
      area,
      (x, y) => {
        const ray = plus(plus(first, across, x), down, y);
        const spot = plus(eye, ray, offset / (dot(ray, face.normal) || 1e-6));
        const [direct, indirect] = this.levels(spot, face.normal, 0);
        const level = indirect + direct * this.reaches(this.fromSource(spot));
        return this.tinted(b, painted(x, y), level + 0.06 * gouge(y - x * 0.3, x + y * 0.3));
      },
      0.5,
    );
  }

  /** Draws something flat at one level of this light. */
  bathe(b: Brush, level: number, draw: () => unknown): void {
    b.recolour((colour) => this.tinted(b, colour, level), draw);
  }

  /** Paints forms that may hide one another. `lift` is added to their light, and `edge` is the key-line's strength. */
  paint(b: Brush, forms: readonly Form[], { lift = 0, edge = 0.85 } = {}): void {
    const meshes = forms.map(meshOf);
    const box = bounds(
      meshes.flat(2).map((spot): Point => {
        const [x, y] = this.view.point(...spot);
        return [clamp(x, -4, 772), clamp(y, -4, 964)];
      }),
    );
    const [left, top] = [box.x - 2, box.y - 2];
    const columns = ceil((box.width + 4) * CELLS_TO_A_UNIT);
    const cells = columns * ceil((box.height + 4) * CELLS_TO_A_UNIT);
    const depths = new Float32Array(cells).fill(Infinity);
    const owners = new Int16Array(cells).fill(-1);
    const colours = new Uint8ClampedArray(cells * 3);
    forms.forEach((form, index) => {
      const span = (at: (t: number) => Spot) => lengthOf(times(24, (_, t) => this.view.point(...at(t))));
      const [width, length] = [span((t) => form.mould(t, 0.5)), span((t) => form.mould(0.5, t))];
      for (const [first, second, third] of trianglesOf(this.corners(form, nth(meshes, index), [left, top])))
        scan(depths, columns, first.seen, second.seen, third.seen, (cell, q, r) => {
          const [u, v, highlight] = blend(first.weave, second.weave, third.weave, q, r);
          const [direct, indirect] = blend(first.light, second.light, third.light, q, r);
          const lit = this.reaches(blend(first.fromSource, second.fromSource, third.fromSource, q, r));
          const mark = gouge(u * width, v * length);
          const dyed = typeof form.dye === 'function' ? form.dye(u, v, b) : form.dye;
          const colour = this.tinted(b, dyed, lift + indirect + direct * lit + 0.1 * mark);
          colours.set(
            mix(colour, '#fff8dc', (form.gloss ?? 0) * step(0.4, 0.62, highlight + 0.14 * mark)) as readonly number[],
            cell * 3,
          );
          owners[cell] = index;
        });
    });
    const neighbours = [-2, 2, -2 * columns, 2 * columns, -3 * columns - 1, 3 * columns + 1];
    const isEdge = (cell: number) =>
      neighbours.some(
        (offset) =>
          (depths[cell + offset] ?? 0) - (depths[cell] ?? 0) > (owners[cell + offset] === owners[cell] ? 0.22 : 0),
      );
    b.wash(
      rect(left, top, box.width + 3, box.height + 3),
      (x, y) => {
        const first = floor((y - top) * CELLS_TO_A_UNIT) * columns + floor((x - left) * CELLS_TO_A_UNIT);
        let [mean, count]: [Colour, number] = [b.ink, 0];
        for (const cell of [first, first + 1, first + columns, first + columns + 1]) {
          if ((owners[cell] ?? -1) < 0) continue;
          const own: Rgb = [colours[cell * 3] ?? 0, colours[cell * 3 + 1] ?? 0, colours[cell * 3 + 2] ?? 0];
          mean = mix(mean, isEdge(cell) ? mix(own, b.ink, edge) : own, 1 / ++count);
        }
        return fade(mean, count / 4);
      },
      0.5,
    );
  }

  private corners({ sheer = 0 }: Form, mesh: Mesh<Spot>, [left, top]: Point): Mesh<Corner> {
    const { eye } = this.view;
    const at = (j: number, i: number) =>
      nth(nth(mesh, clamp(j, 0, mesh.length - 1)), clamp(i, 0, nth(mesh, 0).length - 1));
    return mesh.map((row, j) =>
      row.map((spot, i): Corner => {
        const toEye = unit(minus(eye, spot));
        const either = unit(cross(minus(at(j, i + 1), at(j, i - 1)), minus(at(j + 1, i), at(j - 1, i))));
        const normal = scaled(either, dot(either, toEye) < 0 ? -1 : 1);
        const halfway = unit(plus(toEye, unit(minus(this.source.at, spot)), 0.8));
        const [x, y] = this.view.point(...spot);
        return {
          seen: [(x - left) * CELLS_TO_A_UNIT, (y - top) * CELLS_TO_A_UNIT, this.view.depth(spot)],
          weave: [i / (row.length - 1), j / (mesh.length - 1), max(0, dot(normal, halfway)) ** 16],
          light: this.levels(spot, normal, sheer),
          fromSource: this.fromSource(plus(spot, normal, sheer ? 0 : 0.04)),
        };
      }),
    );
  }

  private levels(spot: Spot, normal: Spot, sheer: number): Spot {
    const { at, power, reach, ambient } = this.source;
    const toSource = minus(at, spot);
    const strength = power / (1 + (magnitude(toSource) / reach) ** 2);
    const facing = dot(normal, unit(toSource));
    return [
      strength * 0.8 * max(0, facing, -facing * sheer) ** 0.7,
      ambient * (0.85 + 0.25 * normal[2]) + strength * (0.22 + 0.12 * facing),
      0,
    ];
  }

  private tinted(b: Brush, colour: Colour, level: number): Rgb {
    const [own, tint, flame] = [rgb(colour), rgb(this.source.tints(level)), rgb(b.light.colour)];
    const excess = clamp(level - 0.9);
    return [
      litChannel(own[0], tint[0], flame[0], excess),
      litChannel(own[1], tint[1], flame[1], excess),
      litChannel(own[2], tint[2], flame[2], excess),
    ];
  }

  /** A spot's column and row in a stereographic map about the source, and its distance. */
  private fromSource(spot: Spot): Spot {
    const ray = minus(spot, this.source.at);
    const feet = magnitude(ray);
    const size = SHADOW_CELLS / 2 / this.source.spread / (feet + dot(ray, this.axes[2]) + 1e-6);
    return [SHADOW_CELLS / 2 + dot(ray, this.axes[0]) * size, SHADOW_CELLS / 2 + dot(ray, this.axes[1]) * size, feet];
  }

  /** From 0 in full shadow to 1 in the open. */
  private reaches([column, row, feet]: Spot): number {
    const casters = (this.nearestCasters ??= this.mapCasters());
    if (min(column, row) < 4 || max(column, row) > SHADOW_CELLS - 5) return 1;
    let open = 0;
    for (const offset of PENUMBRA)
      if ((casters[floor(row + offset[1] + 0.5) * SHADOW_CELLS + floor(column + offset[0] + 0.5)] ?? 0) > feet - 0.16)
        open++;
    return open / PENUMBRA.length;
  }

  private mapCasters(): Float32Array {
    const depths = new Float32Array(SHADOW_CELLS ** 2).fill(Infinity);
    for (const mesh of this.source.casters())
      for (const corners of trianglesOf(mesh.map((row) => row.map((spot) => this.fromSource(spot)))))
        if (corners.some(([column, row]) => min(column, row) > 0 && max(column, row) < SHADOW_CELLS))
          scan(depths, SHADOW_CELLS, ...corners);
    return depths;
  }
}
