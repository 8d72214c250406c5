import type { Colour } from '../medium/colour';
import { cos, lerp, nth, PI, round, sin, times } from '../medium/maths';
import type { Point } from '../medium/shapes';
import {
  cross,
  magnitude,
  minus,
  place,
  plus,
  squareTo,
  through,
  unit,
  type Frame,
  type Knot,
  type Vec,
} from './space';

/** A colour, or a pattern: `across` runs round the body from its front and `along` up it, in figure units. */
export type Cloth = Colour | ((across: number, along: number) => Colour);
/** `around` is in -1..1, with 0 at the front, and `t` in 0..1 from end to end. */
export type Skin = (around: number, t: number) => Vec;
export type Layer = 'body' | 'head' | 'near-side' | 'left-arm' | 'right-arm' | 'left-hand' | 'right-hand';

export interface Finish {
  readonly cloth: Cloth;
  /** Surfaces of one piece join without a key-line. */
  readonly piece: string;
  readonly layer?: Layer;
  readonly texture?: 'cloth' | 'skin' | 'hair' | 'fur' | 'gloss';
}

export interface Vertex {
  readonly at: Vec;
  readonly weave: Point;
}

export interface Mesh extends Finish {
  readonly grid: readonly (readonly Vertex[])[];
}

export interface Stroke {
  readonly path: readonly Vec[];
  readonly width: number;
  /** With no colour, it is a crease in whatever it lies on. */
  readonly colour?: Colour;
  readonly even?: boolean;
  /** Confines it to one piece. */
  readonly on?: string;
}

interface Cut {
  readonly columns?: number;
  readonly rows?: number;
  readonly weave?: (around: number, t: number) => Point;
}

interface TubeOptions {
  readonly front?: Vec;
  /** Depth from front to back, as a share of the width. */
  readonly flat?: number;
  readonly ripple?: (around: number, t: number) => number;
}

const TUBE_ROWS = 37;

export const dye = (cloth: Cloth, across: number, along: number): Colour =>
  typeof cloth === 'function' ? cloth(across, along) : cloth;

export const knot = (at: Vec, radius: number): Knot => [...at, radius];

/** The surfaces and drawn lines of one figure, before they are seen from anywhere. */
export class Model {
  readonly meshes: Mesh[] = [];
  readonly strokes: Stroke[] = [];
  /** The middle of whatever on this figure the story turns on. */
  clue: Vec | undefined;

  surface(finish: Finish, skin: Skin, { columns = 33, rows = 19, weave }: Cut = {}): Skin {
    const span = (path: (t: number) => Vec) =>
      times(12, (i) => magnitude(minus(path(i / 12), path((i + 1) / 12)))).reduce((sum, part) => sum + part);
    const girth = span((t) => skin(2 * t - 1, 0.5));
    const length = span((t) => skin(0.5, t));
    const grid = times(rows, (_, t) =>
      times(columns, (__, share): Vertex => {
        const around = 2 * share - 1;
        return { at: skin(around, t), weave: weave?.(around, t) ?? [(around * girth) / 2, (1 - t) * length] };
      }),
    );
    this.meshes.push({ ...finish, grid });
    return skin;
  }

  /** A smooth limb through knots of place and radius. Its cloth is measured from the last knot. */
  tube(finish: Finish, knots: readonly Knot[], { front = [0.01, 0.02, 1], flat = 1, ripple }: TubeOptions = {}): Skin {
    const centreAt = (t: number): Vec => {
      const [x, y, z] = through(knots, t);
      return [x, y, z];
    };
    let ahead = front;
    const rings = times(TUBE_ROWS, (_, t) => {
      const axis = unit(minus(centreAt(t + 0.03), centreAt(t - 0.03)));
      ahead = squareTo(axis, ahead);
      return { ahead, side: cross(ahead, axis) };
    });
    const skin: Skin = (around, t) => {
      const ring = nth(rings, round(t * (TUBE_ROWS - 1)));
      const [x, y, z, plain] = through(knots, t);
      const radius = plain + (ripple?.(around, t) ?? 0);
      return plus(plus([x, y, z], ring.ahead, cos(around * PI) * radius * flat), ring.side, sin(around * PI) * radius);
    };
    return this.surface(finish, skin, knots.length > 5 ? { rows: TUBE_ROWS, columns: 25 } : { rows: 13, columns: 15 });
  }

  ball(finish: Finish, frame: Frame, [x, y, z]: Vec, [wide, tall, deep]: Vec): void {
    const skin: Skin = (around, t) =>
      place(frame, [
        x + wide * sin(around * PI) * sin(t * PI),
        y + tall * cos(t * PI),
        z + deep * cos(around * PI) * sin(t * PI),
      ]);
    this.surface(finish, skin, { columns: 19, rows: 13 });
  }

  /** A straight stick. */
  rod(finish: Finish, from: Vec, to: Vec, radius: number): void {
    const axis = unit(minus(to, from));
    const ahead = squareTo(axis, [0.13, 0.21, 1]);
    const length = magnitude(minus(to, from));
    const frame = { origin: from, up: axis, ahead, left: cross(axis, ahead) };
    const ring = (around: number, y: number, reach: number) =>
      place(frame, [sin(around * PI) * reach, y, cos(around * PI) * reach]);
    this.surface(finish, (around, t) => ring(around, t * length, radius), { columns: 15, rows: 2 });
    for (const y of [0, length])
      this.surface(finish, (around, t) => ring(around, y, (0.01 + t) * radius), { columns: 15, rows: 2 });
  }

  /** A box, from its centre and half its size. Each face's cloth is measured from the middle of that face. */
  box(finish: Finish, frame: Frame, centre: Vec, [wide, tall, deep]: Vec, sides = finish.cloth): void {
    const panel = (cloth: Cloth, name: string, across: number, along: number, at: (u: number, v: number) => Vec) => {
      const weave = (share: number, t: number): Point => [share * across, (1 - 2 * t) * along];
      this.surface(
        { ...finish, cloth, piece: finish.piece + name },
        (share, t) => place(frame, plus(centre, at(...weave(share, t)))),
        { columns: 2, rows: 2, weave },
      );
    };
    for (const turn of [-1, 1]) {
      panel(finish.cloth, 'face', wide, tall, (u, v) => [u, v, turn * deep]);
      panel(sides, 'end', deep, tall, (u, v) => [turn * wide, v, u]);
      panel(sides, 'lid', wide, deep, (u, v) => [u, turn * tall, v]);
    }
  }

  /** A turned shape, from rings of height, half-width, half-depth and forward shift. */
  lathe(finish: Finish, frame: Frame, rings: readonly Knot[]): void {
    this.surface(finish, (around, t) => {
      const [y, wide, deep, forward] = through(rings, t);
      return place(frame, [wide * sin(around * PI), y, forward + deep * cos(around * PI)]);
    });
  }

  /** A line through points, tapered unless it is `even`. One point makes a dot. */
  line(points: readonly Vec[], width: number, colour?: Colour, options: Pick<Stroke, 'even' | 'on'> = {}): void {
    const knots = points.map((at) => knot(at, 0));
    const path =
      points.length < 2
        ? points
        : times(points.length * 4, (_, t): Vec => {
            const [x, y, z] = through(knots, t);
            return [x, y, z];
          });
    this.strokes.push({ path, width, colour, ...options });
  }

  /** A fold drawn on a surface between two of its places, sagging by `sag`. */
  crease(skin: Skin, from: Point, to: Point, width: number, sag = 0): void {
    this.line(
      times(7, (_, t) => skin(lerp(from[0], to[0], t), lerp(from[1], to[1], t) + sag * sin(t * PI))),
      width,
    );
  }
}
