import { dot, magnitude, minus, plus, towards, unit } from '../../figure/space';
import type { Brush } from '../../medium/brush';
import { noise } from '../../medium/chance';
import { lightness, mix, rgb, type Colour, type Rgb } from '../../medium/colour';
import { abs, clamp, cos, max, nth, sin, step, times } from '../../medium/maths';
import { bounds, ribbon, type Box, type Point, type Shape } from '../../medium/shapes';
import type { Spot, View } from '../view';
import { convexHull, cropped, onSheet } from './outlines';

export interface Weather {
  /** Dims the place into the scene's shade and lights its windows and lamps. */
  readonly night?: boolean;
  readonly snow?: boolean;
  /** Blows smoke, flags and washing to the right of the sheet, or if negative to the left. 1 is a stiff breeze. */
  readonly wind?: number;
  /** Puts the sun behind the place, so that shadows fall towards the viewer. */
  readonly backlit?: boolean;
  /** The strength of shadows on the ground: 0 for an overcast day. */
  readonly shadows?: number;
}

/** A place on the sheet, with the sheet units to a foot there. */
export interface Anchor {
  readonly x: number;
  readonly y: number;
  readonly scale: number;
}

/** Something to paint in its turn. `reach` is half its extent in x and y, which long things need to sort correctly. */
export interface Part {
  readonly at: Spot;
  readonly reach?: Point;
  readonly draw: (anchor: Anchor) => unknown;
}

export interface Guests {
  /** The painter's own people and things, painted behind whatever stands in front of them. */
  readonly guests?: readonly Part[];
}

export const UP: Spot = [0, 0, 1];

const dimmed = new WeakSet<Brush>();
const shining = new WeakSet<Brush>();

function filtered(colour: Colour, filter: Colour): Rgb {
  const [own, through] = [rgb(colour), rgb(filter)];
  return [(own[0] * through[0]) / 255, (own[1] * through[1]) / 255, (own[2] * through[2]) / 255];
}

/** A brush, a view and the weather: what every outdoor place is painted with. Lengths are in feet. */
export class Site {
  /** The direction of the sun, taken from the scene's light. */
  readonly sun: Spot;
  readonly eye: Spot;
  /** The level direction that runs to the right of the sheet. */
  readonly right: Spot;
  readonly wind: number;

  constructor(
    readonly b: Brush,
    readonly view: View,
    readonly weather: Weather,
    /** How far a ridge droops in the middle. */
    private readonly sag = 0,
    /** Kept from the first site, so that one sun lights every part of a place. */
    private readonly angle = b.lightAngle(...view.point(0, 0, 0)),
    /** Solids and shadows already painted, on which no further shadow may fall. */
    private readonly taken: { outline: Shape; box: Box }[] = [],
  ) {
    const [x, y] = (this.right = unit(view.inFeet([1, 0, 0])));
    const [across, forward] = [cos(angle) * 1.2, weather.backlit ? -0.5 : 0.5];
    this.sun = unit([x * across + y * forward, y * across - x * forward, max(0.5, -sin(angle) * 1.15)]);
    this.eye = view.eye;
    this.wind = weather.wind ?? 0.5;
  }

  moved(spot: Spot, turn = 0, size = 1, sag = 0): Site {
    return new Site(this.b, this.view.moved(spot, turn, size), this.weather, sag, this.angle, this.taken);
  }

  /** Sheet units to a foot, by which detail is chosen. */
  size(spot?: Spot): number {
    return this.view.scaleAt(spot) * this.b.scale;
  }

  sees(spot: Spot, normal: Spot): boolean {
    return dot(minus(this.eye, spot), normal) > 0;
  }

  /** Whether anything within `reach` of a spot could be on the sheet. */
  shows(spot: Spot, reach: number): boolean {
    return this.view.ahead(spot) && onSheet(this.b, this.view.point(...spot), reach * this.size(spot) + 4);
  }

  point(spot: Spot): Point {
    return this.view.point(...this.bent(spot));
  }

  anchor(spot: Spot): Anchor {
    const [x, y] = this.point(spot);
    return { x, y, scale: this.view.scaleAt(spot) };
  }

  outline(spots: readonly Spot[]): Shape {
    return cropped(this.b, this.view.outline(spots.flatMap((spot, i) => this.stepped(spot, nth(spots, i + 1), 1))));
  }

  path(spots: readonly Spot[]): Shape {
    // Long stays and spars are taut.
    if (spots.length === 2 && magnitude(minus(nth(spots, 0), nth(spots, 1))) > 18)
      return this.view.path(spots.map((spot) => this.bent(spot)));
    const least = spots.length < 5 ? 4 : 1;
    const steps = spots.slice(1).flatMap((spot, i) => this.stepped(nth(spots, i), spot, least));
    return this.view.path([...steps, this.bent(nth(spots, -1))]);
  }

  /** A line `width` feet thick, but never too fine to print. */
  line(spots: readonly Spot[], width: number, colour: Colour = this.b.ink, alpha = 1): void {
    const path = this.path(spots);
    const middle = towards(nth(spots, 0), nth(spots, -1), 0.5);
    if (path.length < 2 || !this.view.ahead(middle)) return;
    const thickness = max(0.4 / this.b.scale, width * this.view.scaleAt(middle));
    if (thickness > 2.2) this.b.fill(ribbon(path, thickness), colour, alpha);
    else this.b.line(path, thickness, colour, alpha);
  }

  dot(spot: Spot, radius: number, colour: Colour, alpha = 1): void {
    if (this.shows(spot, radius)) this.b.dot(...this.point(spot), radius * this.view.scaleAt(spot), colour, alpha);
  }

  /** The width of a key-line at a spot. */
  edge(spot?: Spot): number {
    return clamp(0.36 * this.size(spot) ** 0.45, 0.35, 1.7) / this.b.scale;
  }

  /** A colour on a surface turned towards `normal`: gilded in the sun and violet out of it. */
  tint(colour: Colour, normal: Spot, lift = 0): Rgb {
    const { b } = this;
    const facing = dot(normal, this.sun) + lift;
    // Pale things take the colour of the light, while strong colours keep their own, so that a door stays known.
    const own = rgb(colour);
    const pale = Math.min(own[0], own[1], own[2]) / 255;
    const warmed = mix(colour, filtered(colour, b.light.colour), 0.62 * pale);
    const shaded = mix(b.lit(colour, -0.3 - 0.2 * pale + facing * 0.14), '#7078d8', 0.3 * pale * lightness(colour));
    return mix(shaded, b.lit(warmed, (facing - 0.42) * 0.34), step(-0.16, 0.3, facing));
  }

  /** Lays on the level `z` the shadow of the solid that has these corners. `solid` says that it fills them. */
  shadow(spots: readonly Spot[], z = 0, solid = false): void {
    const fallen = spots.map((spot) => plus(spot, this.sun, (z - spot[2]) / this.sun[2]));
    const outline = this.outline(convexHull(fallen.map(([x, y]) => [x, y])).map(([x, y]) => [x, y, z]));
    const strength = this.weather.shadows ?? (this.weather.night ? 0.5 : 1);
    if (outline.length < 3 || strength <= 0 || this.eye[2] <= z) return;
    const { b } = this;
    const box = bounds(outline);
    const met = this.taken.filter(
      ({ box: other }) =>
        other.x < box.x + box.width &&
        box.x < other.x + other.width &&
        other.y < box.y + box.height &&
        box.y < other.y + other.height,
    );
    const lay = () => {
      b.shadow(outline, 0.4 * strength);
      b.carve(outline, {
        flow: (x, y) => 0.3 * noise(x, y, 30),
        gap: 3 / b.scale,
        length: 12 / b.scale,
        width: 0.5,
        colour: mix(b.light.shade, '#2858a0', 0.4),
        alpha: 0.3 * strength,
      });
    };
    b.clip(
      outline,
      met.reduce((inner, other) => () => b.clipOut(other.outline, inner), lay),
    );
    const body = solid ? convexHull(this.view.outline(spots)) : [];
    this.taken.push({ outline, box }, { outline: body, box: bounds(body) });
  }

  /** Paints what gives its own light, which the night does not dim. */
  shining(draw: () => unknown): void {
    if (shining.has(this.b)) return void draw();
    shining.add(this.b);
    draw();
    shining.delete(this.b);
  }

  glow(spot: Spot, radius: number, alpha = 0.6, colour: Colour = '#ff9430'): void {
    if (this.shows(spot, radius))
      this.shining(() => this.b.glow(...this.point(spot), radius * this.view.scaleAt(spot), colour, alpha));
  }

  /** Paints parts from back to front, each on a random stream of its own. */
  inOrder(parts: readonly Part[]): void {
    const waiting = new Set([...parts].sort((a, c) => this.view.depth(c.at) - this.view.depth(a.at)));
    const paint = (part: Part) => {
      if (!waiting.delete(part)) return;
      for (const other of waiting) if (this.hides(part, other)) paint(other);
      if (part.reach || this.view.ahead(part.at)) this.b.seeded(part.at.join(), () => part.draw(this.anchor(part.at)));
    };
    for (const part of waiting) paint(part);
  }

  /** One part can hide another only if every upright plane between them has the eye on its side. */
  private hides(front: Part, back: Part): boolean {
    if (!front.reach && !back.reach) return false;
    const verdicts = ([0, 1] as const).flatMap((axis) => {
      const apart = front.at[axis] - back.at[axis];
      const own = front.reach?.[axis] ?? 0;
      if (abs(apart) < own + (back.reach?.[axis] ?? 0) - 0.01) return [];
      return [(this.eye[axis] - front.at[axis]) * Math.sign(apart) > -own];
    });
    return verdicts.length > 0 && verdicts.every(Boolean);
  }

  /** Nothing that Ida draws is quite straight. */
  private bent([x, y, z]: Spot): Spot {
    const droop = this.sag && this.sag * step(3, 13, z) * cos(clamp(x / 9, -1.8, 1.8));
    return [
      x + 0.07 * sin(z * 0.55 + y * 0.3),
      y + 0.07 * sin(z * 0.5 + x * 0.33),
      z + 0.06 * sin(x * 0.52 + y * 0.61) - droop,
    ];
  }

  private stepped(from: Spot, to: Spot, least: number): Spot[] {
    const count = clamp(Math.ceil(magnitude(minus(to, from)) / 2), least, 16);
    return times(count, (i) => this.bent(towards(from, to, i / count)));
  }
}

/** Makes a painter's call, `(brush, view, options)`. Its `on` paints the same thing as part of a larger place. */
export function place<Options extends object, Result>(on: (s: Site, options: Partial<Options>) => Result) {
  const call = (b: Brush, view: View, options: Partial<Options> & Weather = {}): Result => {
    const paint = () => on(new Site(b, view, options), options);
    if (!options.night || dimmed.has(b)) return paint();
    const results: Result[] = [];
    dimmed.add(b);
    b.recolour(
      (colour) =>
        shining.has(b)
          ? colour
          : mix(
              filtered(b.lit(colour, -0.2 * step(1, 0.7, lightness(colour))), '#b4d0fc'),
              '#3450c0',
              0.2 * step(0.1, 0.35, lightness(colour)),
            ),
      () => results.push(paint()),
    );
    dimmed.delete(b);
    return nth(results, 0);
  };
  return Object.assign(call, { on });
}
