import { cross, DEGREE, dot, minus, plus, scaled, squareTo, towards, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, rgb, type Colour, type Rgb } from '../medium/colour';
import { HEIGHT, PRINT_HEIGHT, PRINT_SCALE, PRINT_WIDTH, WIDTH } from '../medium/format';
import { abs, atan2, clamp, cos, floor, lerp, max, min, nth, sin, step, TAU, times } from '../medium/maths';
import { along, curve, SHEET, type Point, type ShapeLike } from '../medium/shapes';
import type { Spot, View } from '../places/view';
import type { Mould } from './curved-skin';
import { Plate, type Mesh } from './plate';

/** One place on a surface, as the viewer sees it. */
export interface Touch {
  readonly u: number;
  readonly w: number;
  readonly spot: Spot;
  /** Turned towards the viewer. */
  readonly normal: Spot;
  /** Whether this is the side from which u runs right and w up. */
  readonly front: boolean;
  /** 0 in a cast shadow and 1 in the open. */
  readonly sun: number;
  /** On the sheet. */
  readonly x: number;
  readonly y: number;
}

export type Pigment = Colour | ((touch: Touch) => Colour);
/** Carries a thing's own feet into the diorama's. */
export type Stance = (x: number, y: number, z: number) => Spot;

export interface Finish {
  /** The strength of its key-line, in 0..1. */
  readonly edge?: number;
  /** The share of the sun that comes through it from behind. */
  readonly sheer?: number;
  readonly gloss?: number;
  /** `water` and `window` take their pigment as it is and throw no shadow. A `shadow` is nothing else. */
  readonly kind?: 'solid' | 'water' | 'window' | 'shadow';
}

interface Daylight {
  /** The direction of the sun. */
  readonly sun: Spot;
  /** What white becomes in shade, facing up and facing down, and what the sun adds to that. */
  readonly skylight: Colour;
  readonly bounce: Colour;
  readonly sunlight: Colour;
  /** Shadows are cast within `reach` feet of `focus`. */
  readonly focus: Spot;
  readonly reach: number;
  /** The share of the sun that gets past windows or clouds out of the picture. */
  readonly opening?: (spot: Spot) => number;
  /** Changes a pigment before it is lit, and after. */
  readonly overpaint?: (colour: Colour, touch: Touch) => Colour;
  readonly air?: (colour: Rgb, touch: Touch) => Colour;
}

interface Piece extends Mesh, Required<Finish> {
  readonly normals: readonly Spot[];
  readonly pigment: Pigment;
}

const SHADOW_PIXELS = 1500;
const SUN_DISTANCE = 2000;
const CLEAR = fade('#000', 0);
const ORIGIN: Spot = [0, 0, 0];

/** For a thing at `at`, turned anticlockwise by degrees and enlarged. */
export function stance(at: Spot, turn = 0, size = 1): Stance {
  const [c, s] = [cos(turn * DEGREE) * size, sin(turn * DEGREE) * size];
  return (x, y, z) => [at[0] + x * c - y * s, at[1] + x * s + y * c, at[2] + z * size];
}

function sample({ columns, rows }: Mesh, grid: readonly Spot[], u: number, w: number): Spot {
  const column = clamp(floor(u * columns), 0, columns - 1);
  const row = clamp(floor(w * rows), 0, rows - 1);
  const i = row * (columns + 1) + column;
  const across = u * columns - column;
  return towards(
    towards(grid[i] ?? ORIGIN, grid[i + 1] ?? ORIGIN, across),
    towards(grid[i + columns + 1] ?? ORIGIN, grid[i + columns + 2] ?? ORIGIN, across),
    w * rows - row,
  );
}

/** Surfaces in feet that hide, shadow and mirror one another. Add them all, `paint` once, then `inset` flat things. */
export class Diorama {
  private readonly pieces: Piece[] = [];
  private readonly sunAxes: readonly [Spot, Spot, Spot];
  private readonly eye: Spot;
  private seen?: Plate;
  private shadows?: Plate;
  private mirror?: Plate;

  constructor(
    readonly view: View,
    private readonly light: Daylight,
  ) {
    const sun = unit(light.sun);
    const up = squareTo(sun, [0, 0.01, 1]);
    this.sunAxes = [cross(up, sun), up, sun];
    this.eye = view.eye;
  }

  /** Brush marks run along u. */
  surface(mould: Mould, [columns, rows]: Point, pigment: Pigment, finish: Finish = {}): void {
    const { edge = 1, sheer = 0, gloss = 0, kind = 'solid' } = finish;
    const spots = times(rows + 1, (_, w) => times(columns + 1, (_i, u) => mould(u, w))).flat();
    const at = (column: number, row: number) =>
      nth(spots, clamp(row, 0, rows) * (columns + 1) + clamp(column, 0, columns));
    const normals = spots.map((_, i) => {
      const [column, row] = [i % (columns + 1), floor(i / (columns + 1))];
      return unit(
        cross(minus(at(column + 1, row), at(column - 1, row)), minus(at(column, row + 1), at(column, row - 1))),
      );
    });
    this.pieces.push({ columns, rows, spots, normals, pigment, edge, sheer, gloss, kind });
  }

  /** A parallelogram, from a corner to the ends of its u and w sides. */
  panel(corner: Spot, uEnd: Spot, wEnd: Spot, pigment: Pigment, finish?: Finish): void {
    this.surface((u, w) => plus(towards(corner, uEnd, u), minus(wEnd, corner), w), [1, 1], pigment, finish);
  }

  /** Between two opposite corners. The grain runs along x. */
  box(at: Stance, [x0, y0, z0]: Spot, [x1, y1, z1]: Spot, pigment: Pigment, finish?: Finish): void {
    for (const z of [z0, z1]) this.panel(at(x0, y0, z), at(x1, y0, z), at(x0, y1, z), pigment, finish);
    for (const y of [y0, y1]) this.panel(at(x0, y, z0), at(x1, y, z0), at(x0, y, z1), pigment, finish);
    for (const x of [x0, x1]) this.panel(at(x, y0, z0), at(x, y1, z0), at(x, y0, z1), pigment, finish);
  }

  /** A spar, rope or limb with closed ends, between two places or along a course. */
  tube(
    course: readonly [Spot, Spot] | ((t: number) => Spot),
    girth: number | ((t: number) => number),
    pigment: Pigment,
    finish?: Finish,
  ): void {
    const path = typeof course === 'function' ? course : (t: number) => towards(...course, t);
    const chord = minus(path(0.6), path(0));
    const axis = unit(plus(cross(chord, minus(path(0.3), path(0))), cross(chord, [0.31, 0.53, 0.79]), 1e-4));
    const mould: Mould = (u, w) => {
      const t = clamp((u * 42 - 1) / 40);
      const ahead = unit(minus(path(min(1, t + 0.01)), path(max(0, t - 0.01))));
      const side = squareTo(ahead, axis);
      const radius = u === 0 || u === 1 ? 0 : (typeof girth === 'number' ? girth : girth(t)) / 2;
      return plus(plus(path(t), side, radius * cos(w * TAU)), cross(ahead, side), radius * sin(w * TAU));
    };
    this.surface(mould, [42, 12], pigment, finish);
  }

  /** A thing turned on a lathe. `profile` is a spline of "radius height, ...", along which w runs. */
  turned(at: Stance, profile: string, pigment: Pigment, finish?: Finish): void {
    // A spline is divided by its length, so it is drawn a hundred times too large.
    const outline = curve(profile.replace(/[\d.]+/g, (feet) => (Number(feet) * 100).toFixed(1)));
    const levels = times(41, (_, t) => along(outline, t));
    const mould: Mould = (u, w) => {
      const [radius, z] = nth(levels, w * 40 + 0.5);
      return at(...scaled([radius * cos(u * TAU), radius * sin(u * TAU), z], 0.01));
    };
    this.surface(mould, [36, 40], pigment, finish);
  }

  /** What level water mirrors at a sheet point. For the pigment of a `water` surface. */
  mirrored(x: number, y: number): Colour | undefined {
    this.mirror ??= new Plate(
      WIDTH,
      HEIGHT,
      this.pieces.map((piece) => (piece.kind === 'solid' ? piece : undefined)),
      ([east, north, up]) => this.project([east, north, -max(0, up)], 1),
    );
    return this.colourAt(this.mirror, this.mirror.pixel(clamp(x, 0, WIDTH - 1), y), x, y);
  }

  /** A wash, brush marks that stop at the edges of things, hatched shadows and key-lines. */
  paint(b: Brush): void {
    const only = (...kinds: Piece['kind'][]) =>
      this.pieces.map((piece) => (kinds.includes(piece.kind) ? piece : undefined));
    this.shadows = new Plate(SHADOW_PIXELS, SHADOW_PIXELS, only('solid', 'shadow'), (spot) => this.fromSun(spot));
    const seen = new Plate(PRINT_WIDTH, PRINT_HEIGHT, only('solid', 'water', 'window'), (spot) =>
      this.project(spot, PRINT_SCALE),
    );
    this.seen = seen;
    b.wash(SHEET, (x, y) => this.colourAt(seen, this.pixel(x, y), x, y) ?? CLEAR, 0.5);

    const washed = b.snapshot();
    b.carve(SHEET, {
      flow: (x, y) => this.flowAt(seen, x, y),
      gap: 2.7,
      length: 20,
      width: (x, y) => (this.pieceAt(seen, this.pixel(x, y)) ? 0.8 : 0),
      colour: (x, y) => b.lit(washed(x, y), b.random(-0.17, 0.13)),
    });
    const brushed = b.snapshot();
    const strays = (x: number, y: number) => {
      const under = washed(x, y);
      if (!this.pieceAt(seen, this.pixel(x, y))) return under;
      const over = brushed(x, y);
      return fade(under, step(50, 90, abs(under[0] - over[0]) + abs(under[1] - over[1]) + abs(under[2] - over[2])));
    };
    b.wash(SHEET, strays, 0.5);
    this.keyLines(b, seen);
  }

  /** Whether a place is in front of all that was painted. */
  shows(spot: Spot): boolean {
    return this.view.scaleAt(spot) >= (this.seen?.nearness[this.pixel(...this.view.point(...spot))] ?? 0);
  }

  /** Draws a flat thing as far away as `spot`: within `area`, whatever is nearer stays in front of it. */
  inset(b: Brush, spot: Spot, area: ShapeLike, draw: () => unknown): void {
    const [before, own] = [b.snapshot(), this.view.scaleAt(spot)];
    draw();
    b.wash(area, (x, y) => ((this.seen?.nearness[this.pixel(x, y)] ?? 0) > own ? before(x, y) : CLEAR), 0.5);
  }

  /** The place that was painted at a sheet point. */
  spotAt(x: number, y: number): Spot | undefined {
    const [{ seen }, pixel] = [this, this.pixel(x, y)];
    const piece = seen && this.pieceAt(seen, pixel);
    return piece && sample(piece, piece.spots, seen.u[pixel] ?? 0, seen.w[pixel] ?? 0);
  }

  /** 0 in a cast shadow and 1 in the open. */
  sunAt(spot: Spot): number {
    const open = this.light.opening?.(spot) ?? 1;
    const { shadows } = this;
    if (!shadows || open === 0) return open;
    const [x, y, nearness] = this.fromSun(spot);
    const limit = nearness + this.light.reach * 0.004;
    const clear = (dx: number, dy: number) =>
      (shadows.nearness[max(0, shadows.pixel(x + dx, y + dy))] ?? 0) > limit ? 0 : 0.25;
    return open * (clear(-0.3, 0.2) + clear(0.8, -0.3) + clear(1.3, 0.8) + clear(0.2, 1.3));
  }

  private pixel(x: number, y: number): number {
    return (
      floor(clamp(y * PRINT_SCALE, 0, PRINT_HEIGHT - 1)) * PRINT_WIDTH +
      floor(clamp(x * PRINT_SCALE, 0, PRINT_WIDTH - 1))
    );
  }

  private pieceAt(plate: Plate, pixel: number): Piece | undefined {
    const index = plate.mesh[pixel] ?? -1;
    return index < 0 ? undefined : this.pieces[index];
  }

  private project(spot: Spot, pixelsPerUnit: number): Spot | undefined {
    const [x, y] = this.view.point(...spot);
    return this.view.ahead(spot) ? [x * pixelsPerUnit, y * pixelsPerUnit, this.view.scaleAt(spot)] : undefined;
  }

  private fromSun(spot: Spot): Spot {
    const offset = minus(spot, this.light.focus);
    const across = (axis: Spot) => ((dot(offset, axis) / this.light.reach + 1) * SHADOW_PIXELS) / 2;
    return [across(this.sunAxes[0]), across(this.sunAxes[1]), SUN_DISTANCE + dot(offset, this.sunAxes[2])];
  }

  private colourAt(plate: Plate, pixel: number, x: number, y: number): Colour | undefined {
    const piece = this.pieceAt(plate, pixel);
    if (!piece) return undefined;
    const { light } = this;
    const u = clamp(plate.u[pixel] ?? 0);
    const w = clamp(plate.w[pixel] ?? 0);
    const spot = sample(piece, piece.spots, u, w);
    const toEye = unit(minus(this.eye, spot));
    const outwards = unit(sample(piece, piece.normals, u, w));
    const front = dot(outwards, toEye) > 0;
    const normal = front ? outwards : scaled(outwards, -1);
    const facing = dot(normal, this.sunAxes[2]);
    // The sun is tested a little off the surface, which would otherwise shadow itself.
    const sun = this.sunAt(plus(spot, normal, (0.05 + light.reach * 0.002) * Math.sign(facing)));
    const touch = { u, w, spot, normal, front, sun, x, y };
    const pigment = typeof piece.pigment === 'function' ? piece.pigment(touch) : piece.pigment;
    if (piece.kind !== 'solid') return pigment;

    const own = rgb(light.overpaint?.(pigment, touch) ?? pigment);
    const direct =
      sun * (0.3 * step(0, 0.14, facing) + 0.7 * max(0, facing) + piece.sheer * max(0, -facing)) + piece.sheer * 0.1;
    const glint =
      piece.gloss &&
      piece.gloss * lerp(0.3, 1, sun) * step(0.93, 0.985, dot(normal, unit(plus(toEye, this.sunAxes[2]))));
    const shade = mix(light.bounce, light.skylight, 0.5 + normal[2] * 0.6);
    const rounding = 0.72 + 0.34 * dot(normal, toEye) + 0.12 * facing;
    const sunlight = rgb(light.sunlight);
    const channel = (i: 0 | 1 | 2) =>
      min(255, (own[i] * (shade[i] * rounding + sunlight[i] * direct)) / 255 + sunlight[i] * (glint + direct * 0.07));
    const lit: Rgb = [channel(0), channel(1), channel(2)];
    return light.air?.(lit, touch) ?? lit;
  }

  private flowAt(seen: Plate, x: number, y: number): number {
    const pixel = this.pixel(x, y);
    const piece = this.pieceAt(seen, pixel);
    if (!piece) return 0;
    const on = (nudge: number) =>
      this.view.point(...sample(piece, piece.spots, (seen.u[pixel] ?? 0) + nudge, seen.w[pixel] ?? 0));
    const [from, to] = [on(0), on(0.002)];
    return atan2(to[1] - from[1], to[0] - from[0]);
  }

  private keyLines(b: Brush, seen: Plate): void {
    const ink = new Float32Array(seen.mesh.length);
    const blot = (pixel: number, amount: number) => (ink[pixel] = (ink[pixel] ?? 0) + amount);
    const compare = (here: number, next: number) => {
      const gap = (seen.nearness[here] ?? 0) - (seen.nearness[next] ?? 0);
      if (seen.mesh[here] === seen.mesh[next] && abs(gap) <= (seen.nearness[here] ?? 0) * 0.02) return;
      const strength = this.pieceAt(seen, gap > 0 ? here : next)?.edge ?? 0;
      for (const pixel of [here, next]) {
        blot(pixel, strength * 0.26);
        for (const offset of [-1, 1, -PRINT_WIDTH, PRINT_WIDTH]) blot(pixel + offset, strength * 0.11);
      }
    };
    for (let pixel = 0; pixel < ink.length - PRINT_WIDTH; pixel++) {
      if ((pixel + 1) % PRINT_WIDTH) compare(pixel, pixel + 1);
      compare(pixel, pixel + PRINT_WIDTH);
    }
    const line = (x: number, y: number) => {
      const amount = ink[this.pixel(x, y)];
      return amount ? fade(b.ink, min(0.92, amount * (1 + 0.4 * noise(x, y, 14)))) : CLEAR;
    };
    b.wash(SHEET, line, 0.5);
  }
}
