import { dot } from '../../figure/space';
import { noise } from '../../medium/chance';
import { lightness, mix, type Colour, type Rgb } from '../../medium/colour';
import { abs, atan2, clamp, max, step } from '../../medium/maths';
import { bounds, centre, type Point, type Shape } from '../../medium/shapes';
import { write } from '../../motifs/lettering';
import type { Face } from '../view';
import { corners } from './outlines';
import type { Site } from './site';

/** A flat face out of doors. It takes shapes in its own feet (u right, v up) and lights every colour for them. */
export class Panel {
  constructor(
    readonly s: Site,
    readonly face: Face,
  ) {}

  /** Sheet units to a foot. */
  size(u = 0, v = 0): number {
    return this.s.size(this.face.spot(u, v));
  }

  /** Where the shadow of something one foot proud of the panel falls. */
  get fall(): Point {
    const { sun } = this.s;
    const facing = dot(sun, this.face.normal);
    return facing < 0.05
      ? [0, -0.5]
      : [-dot(sun, this.face.across) / max(0.5, facing), -dot(sun, this.face.up) / max(0.5, facing)];
  }

  moved(u: number, v: number, out = 0): Panel {
    return new Panel(this.s, this.face.moved(u, v, out));
  }

  shows(u: number, v: number, reach: number): boolean {
    return this.s.shows(this.face.spot(u, v), reach);
  }

  point(u: number, v: number): Point {
    return this.s.point(this.face.spot(u, v));
  }

  outline(shape: Shape, out = 0): Shape {
    return this.s.outline(shape.map(([u, v]) => this.face.spot(u, v, out)));
  }

  tint(colour: Colour, lift = 0): Rgb {
    return this.s.b.lit(this.s.tint(colour, this.face.normal), lift);
  }

  fill(shape: Shape, colour: Colour, lift = 0, alpha = 1): void {
    this.s.b.fill(this.outline(shape), this.tint(colour, lift), alpha);
  }

  /** A carved fill with a key-line. `grain` is the direction of the marks on the panel. */
  paint(shape: Shape, colour: Colour, grain: Point = [1, 0], edge = 1): void {
    const { b } = this.s;
    const outline = this.outline(shape);
    if (outline.length < 3) return;
    const [u, v] = centre(shape);
    const box = bounds(outline);
    const base = this.tint(colour);
    const key = edge * this.s.edge(this.face.spot(u, v));
    if (box.width * box.height * b.scale ** 2 < 90) return b.flat(outline, base, key * 0.75);
    const [from, to] = [this.point(u, v), this.point(u + grain[0], v + grain[1])];
    const flow = atan2(to[1] - from[1], to[0] - from[0]);
    const patch = clamp(this.size(u, v) * 6, 14, 130);
    // The ground throws warm light back up a wall.
    const bounce = 0.36 * (1 - abs(this.face.normal[2])) * lightness(colour);
    const wash = (x: number, y: number) =>
      mix(
        b.lit(base, 0.13 * noise(x, y, patch)),
        '#e88c58',
        bounce * step(box.y + box.height * 0.3, box.y + box.height * 1.1, y),
      );
    b.paint(outline, wash, {
      flow: (x, y) => flow + 0.14 * noise(x, y, patch),
      gap: clamp(patch / 24, 2, 3.6) / b.scale,
      length: clamp(patch / 4, 7, 24) / b.scale,
      vary: 0.17,
      edge: key,
    });
  }

  board(u: number, v: number, width: number, height: number, colour: Colour): void {
    this.paint(corners(u, v, width, height), colour, width > height ? [1, 0] : [0, 1], 0.75);
  }

  line(path: Shape, width: number, colour: Colour, lift = 0, alpha = 1): void {
    this.s.line(
      path.map(([u, v]) => this.face.spot(u, v)),
      width,
      this.tint(colour, lift),
      alpha,
    );
  }

  /** A tapered mark. */
  cut(path: Shape, width: number, colour: Colour, lift = 0, alpha = 1): void {
    const traced = this.s.path(path.map(([u, v]) => this.face.spot(u, v)));
    if (traced.length > 1)
      this.s.b.cut(traced, (width * this.size(...centre(path))) / this.s.b.scale, this.tint(colour, lift), alpha);
  }

  dot(u: number, v: number, radius: number, colour: Colour, lift = 0): void {
    this.s.dot(this.face.spot(u, v), radius, this.tint(colour, lift));
  }

  /** The shadow of a shape that stands `proud` of the panel. */
  shadow(shape: Shape, proud: number, alpha = 0.42): void {
    const [du, dv] = this.fall;
    this.s.b.shadow(this.outline(shape.map(([u, v]) => [u + du * proud, v + dv * proud])), alpha);
  }

  within(shape: Shape, draw: () => unknown): void {
    const outline = this.outline(shape);
    if (outline.length > 2) this.s.b.clip(outline, draw);
  }

  /** Sign-writing, centred on u with its baseline at v. */
  write(text: string, u: number, v: number, height: number, colour: Colour): void {
    const { b } = this.s;
    if (height * this.size(u, v) < 1.6) return;
    this.face.on(b, u, v, () =>
      b.at(0, 0, height / 20, 0, () =>
        write(b, text, 0, 0, 20, { font: 'sign', colour: this.tint(colour), align: 'centre' }),
      ),
    );
  }
}

/** The upright panel whose foot runs from `left` to `right`, as seen from its front. */
export const upright = (s: Site, left: Point, right: Point, z = 0): Panel => new Panel(s, s.view.wall(left, right, z));
export const level = (s: Site, z = 0): Panel => new Panel(s, s.view.floor(z));
