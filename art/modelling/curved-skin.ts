import { cross, dot, minus, scaled, unit } from '../figure/space';
import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { clamp, cos, lerp, min, sin, times } from '../medium/maths';
import { distance, patch, type Point, type Surface } from '../medium/shapes';
import type { Spot, View } from '../places/view';

/** Maps u and w, each in 0..1, to feet. From outside, u runs to the right and w upwards. */
export type Mould = (u: number, w: number) => Spot;
export type Side = 'inside' | 'outside';

const NUDGE = 0.002;

/** What shows of one side of a curved sheet: planking, a sail, a drum. Paint the hollow side first. */
export class Skin {
  readonly point: Surface = (u, w) => this.view.point(...this.mould(clamp(u), clamp(w)));

  constructor(
    private readonly b: Brush,
    private readonly view: View,
    private readonly mould: Mould,
    private readonly side: Side = 'outside',
  ) {}

  shows(u: number, w: number): boolean {
    return this.view.sees(this.mould(clamp(u), clamp(w)), this.normal(u, w));
  }

  /** Sheet units to a foot. */
  foot(u: number, w: number): number {
    return this.view.scaleAt(this.mould(clamp(u), clamp(w)));
  }

  /** A colour as the scene's light leaves it there. */
  lit(colour: Colour, u: number, w: number, lift = 0): Colour {
    const from = this.b.lightAngle(...this.point(u, w));
    const facing = dot(unit(this.view.direction(this.normal(u, w))), unit([cos(from), -sin(from), -0.75]));
    return this.b.lit(colour, facing * 0.55 - 0.27 + lift);
  }

  /** Lays the colour in facets, then brushes it along u. */
  paint([columns, rows]: Point, colour: (u: number, w: number) => Colour, vary = 0.16): void {
    const { b, point } = this;
    const [du, dw] = [1 / columns, 1 / rows];
    const facets = times(columns, (i) => times(rows, (j): Point => [(i + 0.5) * du, (j + 0.5) * dw]))
      .flat()
      .filter((at) => this.shows(...at))
      .sort((p, q) => this.view.depth(this.mould(...q)) - this.view.depth(this.mould(...p)));
    for (const [u, w] of facets) {
      const [facet, tint] = [patch(point, u - du / 2, w - dw / 2, du, dw, 2), this.lit(colour(u, w), u, w)];
      b.fill(facet, tint);
      b.key(facet, 0.9 / b.scale, tint);
    }
    for (const [u, w] of facets) {
      const long = distance(point(u - du / 2, w), point(u + du / 2, w)) * b.scale;
      const broad = distance(point(u, w - dw / 2), point(u, w + dw / 2)) * b.scale;
      times(min(40, (long * broad) / 55) + b.random(), () => {
        const [reach, level] = [min(0.2, (du * b.random(7, 20)) / long), w + b.jitter(dw / 2)];
        const tint = this.lit(colour(u, level), u, level, b.jitter(vary * 1.4));
        for (const run of this.runs([u - reach, level], [u + reach, level], 9))
          b.cut(run, b.random(0.8, 2) / b.scale, tint);
      });
    }
  }

  /** The stretches that show of a straight course across the skin. */
  runs(from: Point, to: Point, steps = 60): Point[][] {
    const found: Point[][] = [[]];
    times(steps, (_, t) => {
      const [u, w] = [lerp(from[0], to[0], t), lerp(from[1], to[1], t)];
      if (this.shows(u, w)) found.at(-1)?.push(this.point(u, w));
      else found.push([]);
    });
    return found.filter((run) => run.length > 1);
  }

  line(from: Point, to: Point, width: number, colour: Colour = this.b.ink, alpha = 1): void {
    for (const run of this.runs(from, to)) this.b.line(run, width, colour, alpha);
  }

  private normal(across: number, up: number): Spot {
    const [u, w] = [clamp(across, NUDGE, 1 - NUDGE), clamp(up, NUDGE, 1 - NUDGE)];
    const { mould } = this;
    const outwards = cross(
      minus(mould(u + NUDGE, w), mould(u - NUDGE, w)),
      minus(mould(u, w + NUDGE), mould(u, w - NUDGE)),
    );
    return scaled(unit(outwards), this.side === 'outside' ? 1 : -1);
  }
}
