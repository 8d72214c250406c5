import { cross, DEGREE, dot, magnitude, minus, plus, scaled, towards, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import { HEIGHT, WIDTH } from '../medium/format';
import { abs, atan2, cos, hypot, max, nth, sin } from '../medium/maths';
import { asShape, rect, type Point, type ShapeLike, type Surface } from '../medium/shapes';

/** A place or a direction in feet: east (or right), north (or away) and up. */
export type Spot = readonly [x: number, y: number, z: number];

export interface Camera {
  /** The place looked at, and where it falls on the sheet. By default the origin and the middle. */
  readonly target?: Spot;
  readonly at?: Point;
  /** Sheet units to a foot, at the target. With an `eye` the default is a natural field of view. */
  readonly scale?: number;
  /** Where the viewer stands, in degrees: 0 to the south (in front), 90 east, 180 north, -90 west. */
  readonly yaw?: number;
  /** Degrees of looking down: 90 is a plan, and under 0 looks up. */
  readonly pitch?: number;
  /** Feet from the viewer to the target. Without it there is no perspective. */
  readonly distance?: number;
  /** The viewer's place, instead of `yaw`, `pitch` and `distance`. Level with the target, uprights stay upright. */
  readonly eye?: Spot;
  /** Exaggerates heights, as a folk painter does: 1.3 makes a village climb and 1.6 makes a cliff tower. */
  readonly stretch?: number;
}

/** Sheet units from the eye to the picture plane. */
const NATURAL_LENS = 900;
/** Anything nearer than this share of the distance to the target is cut away. */
const NEAREST = 0.02;

/** Turns feet into sheet points. Camera space is right, up and away from the target. */
export class View {
  constructor(
    private readonly lens: { readonly at: Point; readonly scale: number; readonly distance: number },
    private readonly origin: Spot,
    private readonly axes: readonly [Spot, Spot, Spot],
  ) {}

  point(x: number, y: number, z = 0): Point {
    return this.flatten(this.seen([x, y, z]));
  }

  /** A closed outline, cut off where it passes behind the viewer. */
  outline(spots: readonly Spot[]): Point[] {
    return this.cut(spots, true);
  }

  /** An open path, cut off likewise. */
  path(spots: readonly Spot[]): Point[] {
    return this.cut(spots, false);
  }

  /** Feet beyond the target: paint the greatest first. */
  depth(spot: Spot): number {
    return this.seen(spot)[2];
  }

  /** Whether a place is in front of the viewer. */
  ahead(spot: Spot): boolean {
    return this.depth(spot) > this.lens.distance * (NEAREST - 1);
  }

  /** Sheet units to a foot at a place. */
  scaleAt(spot: Spot = [0, 0, 0]): number {
    return this.enlargement(this.depth(spot)) * magnitude(this.axes[0]);
  }

  /** A direction as the viewer has it: right, up and away. */
  direction([x, y, z]: Spot): Spot {
    return plus(plus(scaled(this.axes[0], x), this.axes[1], y), this.axes[2], z);
  }

  /** The reverse of `direction`. */
  inFeet(seen: Spot): Spot {
    const share = (axis: Spot) => dot(seen, axis) / dot(axis, axis);
    return [share(this.axes[0]), share(this.axes[1]), share(this.axes[2])];
  }

  get eye(): Spot {
    return this.inFeet(minus([0, 0, -this.lens.distance], this.origin));
  }

  /** The level of the horizon on the sheet. It is far off the sheet without perspective. */
  get horizon(): number {
    const [, up, away] = this.axes[2];
    return this.lens.at[1] + (this.lens.scale * this.lens.distance * away) / (up || 1e-9);
  }

  /** Whether a surface at `spot`, turned towards `normal`, shows its front. */
  sees(spot: Spot, normal: Spot): boolean {
    return dot(minus(this.eye, spot), normal) > 0;
  }

  /** The place on the level `z` that lies under a sheet point. */
  ground(x: number, y: number, z = 0): Spot {
    const { eye } = this;
    const { at, scale, distance } = this.lens;
    const ray = this.inFeet([(x - at[0]) / scale, (at[1] - y) / scale, distance]);
    return plus(eye, ray, (z - eye[2]) / (ray[2] || 1e-9));
  }

  /** The same view for a thing that stands at `spot`, turned anticlockwise by degrees and enlarged. */
  moved(spot: Spot, turn = 0, size = 1): View {
    const [c, s] = [cos(turn * DEGREE) * size, sin(turn * DEGREE) * size];
    const axes = [this.direction([c, s, 0]), this.direction([-s, c, 0]), this.direction([0, 0, size])] as const;
    return new View(this.lens, this.seen(spot), axes);
  }

  /** A flat face with its own coordinates in feet: u runs `across` from `origin`, and v runs `up`. */
  face(origin: Spot, across: Spot = [1, 0, 0], up: Spot = [0, 0, 1]): Face {
    return new Face(this, origin, unit(across), unit(up));
  }

  /** An upright face whose foot runs from `left` to `right`, as seen from its front. */
  wall(left: Point, right: Point, z = 0): Face {
    return this.face([...left, z], [right[0] - left[0], right[1] - left[1], 0]);
  }

  /** A level face on which u and v are x and y. */
  floor(z = 0): Face {
    return this.face([0, 0, z], [1, 0, 0], [0, 1, 0]);
  }

  private seen(spot: Spot): Spot {
    return plus(this.origin, this.direction(spot));
  }

  private enlargement(away: number): number {
    return this.lens.scale / max(NEAREST, 1 + away / this.lens.distance);
  }

  private flatten([right, up, away]: Spot): Point {
    const size = this.enlargement(away);
    return [this.lens.at[0] + right * size, this.lens.at[1] - up * size];
  }

  private cut(spots: readonly Spot[], closed: boolean): Point[] {
    const limit = this.lens.distance * (NEAREST - 1);
    const seen = spots.map((spot) => this.seen(spot));
    return seen.flatMap((here, i) => {
      const next = closed ? nth(seen, i + 1) : (seen[i + 1] ?? here);
      const kept = here[2] > limit ? [here] : [];
      if (here[2] > limit !== next[2] > limit) kept.push(towards(here, next, (limit - here[2]) / (next[2] - here[2])));
      return kept.map((spot) => this.flatten(spot));
    });
  }
}

/** A plane in space, measured in feet: u to the right and v upwards, as seen from its front. */
export class Face {
  readonly normal: Spot;

  constructor(
    readonly view: View,
    readonly origin: Spot,
    readonly across: Spot,
    readonly up: Spot,
  ) {
    this.normal = unit(cross(across, up));
  }

  get visible(): boolean {
    return this.view.sees(this.origin, this.normal);
  }

  /** `out` is feet in front of the face. */
  spot(u: number, v: number, out = 0): Spot {
    return plus(plus(plus(this.origin, this.across, u), this.up, v), this.normal, out);
  }

  point(u: number, v: number, out = 0): Point {
    return this.view.point(...this.spot(u, v, out));
  }

  /** A shape in the face's coordinates, as an outline on the sheet. */
  map(shape: ShapeLike, out = 0): Point[] {
    return this.view.outline(asShape(shape).map(([u, v]) => this.spot(u, v, out)));
  }

  /** The rectangle whose bottom left corner is u, v. */
  rect(u: number, v: number, width: number, height: number, out = 0): Point[] {
    return this.map(rect(u, v, width, height), out);
  }

  /** The same rectangle for motifs that take a `Surface`, whose 0, 0 is the top left. */
  surface(u: number, v: number, width: number, height: number): Surface {
    return (s, t) => this.point(u + s * width, v + (1 - t) * height);
  }

  /** A parallel face with its origin at u, v and `out` feet in front. */
  moved(u: number, v: number, out = 0): Face {
    return new Face(this.view, this.spot(u, v, out), this.across, this.up);
  }

  /** Runs `draw` with the brush lying on the face at u, v: in feet, and with y downwards as usual. For small things. */
  on(b: Brush, u: number, v: number, draw: () => unknown): void {
    const here = this.point(u, v);
    const slope = (to: Point): Point => [(to[0] - here[0]) * 100, (to[1] - here[1]) * 100];
    const [across, down] = [slope(this.point(u + 0.01, v)), slope(this.point(u, v - 0.01))];
    const edgeOn = abs(across[0] * down[1] - across[1] * down[0]) < 1e-4;
    if (!edgeOn && this.view.ahead(this.spot(u, v))) b.skewed(here, across, down, draw);
  }
}

export function view({ target = [0, 0, 0], at = [WIDTH / 2, HEIGHT / 2], eye, ...camera }: Camera = {}): View {
  const { stretch = 1 } = camera;
  const back: Spot | undefined = eye && [eye[0] - target[0], eye[1] - target[1], (eye[2] - target[2]) * stretch];
  const yaw = back ? atan2(back[0], -back[1] || 0) : (camera.yaw ?? 0) * DEGREE;
  const pitch = back ? atan2(back[2], hypot(back[0], back[1])) : (camera.pitch ?? 0) * DEGREE;
  const distance = back ? magnitude(back) : (camera.distance ?? 1e7);
  const scale = camera.scale ?? (back ? NATURAL_LENS / distance : 10);
  const right: Spot = [cos(yaw), sin(yaw), 0];
  const away: Spot = [-sin(yaw) * cos(pitch), cos(yaw) * cos(pitch), -sin(pitch)];
  const up = cross(right, away);
  const axis = (i: 0 | 1 | 2): Spot => [right[i], up[i], away[i]];
  return new View({ at, scale, distance }, [0, 0, 0], [axis(0), axis(1), scaled(axis(2), stretch)]).moved(
    scaled(target, -1),
  );
}
