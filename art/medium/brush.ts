import { noise } from './chance';
import { fade, mix, ramp, type Colour, type ColourField, type Paint } from './colour';
import { asField, inflate, near, type Amount, type Field, type Form } from './fields';
import { Furrows } from './furrows';
import { abs, clamp, cos, hypot, max, min, nth, PI, sin, sqrt, TAU, times } from './maths';
import { recedingPoints, scatterPoints, voronoiCells, type Cell } from './scatter';
import {
  arc,
  asPath,
  asShape,
  between,
  bounds,
  centre,
  distance,
  inside,
  oval,
  polar,
  ribbon,
  shape as spline,
  type Point,
  type Shape,
  type ShapeLike,
} from './shapes';
import { Sheet } from './sheet';

interface Strokes {
  /** The direction of the marks, in radians. */
  readonly flow?: Amount;
  /** The distance between marks. */
  readonly gap?: number;
  readonly length?: number;
  /** A mark's width as a share of the gap. As a field it carries the light; under 0.06 there is no mark. */
  readonly width?: Amount;
  /** Lets marks spill over the outline, as fur and grass do. */
  readonly loose?: boolean;
}

interface CarveOptions extends Strokes {
  readonly colour?: Paint;
  readonly alpha?: number;
}

export interface PaintOptions extends Strokes {
  /** How far each mark strays into light or shade. */
  readonly vary?: number;
  /** How far away a mark may fetch its colour from. */
  readonly drift?: number;
  /** The width of the key-line; 0 for none. */
  readonly edge?: number;
}

export interface SolidOptions extends PaintOptions {
  /** The local direction of the light, if not the scene's. */
  readonly from?: number;
  /** How far in from the edge the shape goes on rounding. */
  readonly depth?: number;
}

interface RelightOptions {
  /** The lamp's colour. */
  readonly colour?: Colour;
  /** What white becomes where no light falls. */
  readonly dark?: Colour;
}

/** In sheet units: marks closer than this only blur together in the press. */
const FINEST_GAP = 1.2;

const TAPER = Float32Array.from(times(257, (_, t) => abs(sin(PI * t)) ** 0.7));
/** The width of a gouge mark along its length. */
const taper = (t: number): number => TAPER[(t * 256 + 0.5) | 0] ?? 0;

const asColourField = (paint: Paint): ColourField => (typeof paint === 'function' ? paint : () => paint);

/** Adds points to the long sides of a path, so that a line along it keeps its width up to each corner. */
function subdivided(path: Shape, longest: number): Shape {
  const fine: Point[] = [];
  let previous: Point | undefined;
  for (const point of path) {
    const parts = previous ? min(200, Math.ceil(distance(previous, point) / longest)) : 0;
    for (let part = 1; previous && part < parts; part++) fine.push(between(previous, point, part / parts));
    fine.push(point);
    previous = point;
  }
  return fine;
}

/** The marks of a gouache-tinted linocut. Sizes are in local units; the defaults suit the sheet at any scale. */
export class Brush extends Sheet {
  /** An irregular round shape. */
  blob(x: number, y: number, rx: number, ry = rx, wobble = 0.2, lobes = 8): Point[] {
    return spline(
      times(lobes, (i) => {
        const reach = 1 + this.jitter(wobble);
        return [x + reach * rx * cos((i / lobes) * TAU), y + reach * ry * sin((i / lobes) * TAU)];
      }),
    );
  }

  /** Evenly jittered points inside a shape, back to front. */
  scatter(shape: ShapeLike, gapX: number, gapY = gapX, disorder = 0.42): Point[] {
    return scatterPoints(this, asShape(shape), gapX, gapY, disorder).sort((a, b) => a[1] - b[1]);
  }

  /**
   * Places in perspective, back to front, each with a size that runs from `sizes[0]` at the top of the shape to
   * `sizes[1]` at its foot. `spacing` is the distance across and down between them, in sizes.
   */
  recede(shape: ShapeLike, sizes: Point, spacing: Point = [1, 0.6]): (readonly [x: number, y: number, size: number])[] {
    return recedingPoints(this, asShape(shape), sizes, spacing);
  }

  /** The Voronoi cells, about `width` by `height`, that touch a shape: crags, paving, crazed glaze. */
  cells(shape: ShapeLike, width: number, height = width, shear = 0): Cell[] {
    const outline = asShape(shape);
    const rim = subdivided([...outline, nth(outline, 0)], min(width, height) / 2);
    return voronoiCells(this, outline, width, height, shear).filter(({ at, corners }) => {
      const box = bounds(corners);
      const meets = (point: Point) =>
        point[0] >= box.x && point[0] <= box.x + box.width && point[1] >= box.y && point[1] <= box.y + box.height;
      return inside(outline, ...at) || rim.some(meets);
    });
  }

  /** The tone and flow of a silhouette inflated under the scene's light. */
  form(shape: ShapeLike, { from, depth }: Pick<SolidOptions, 'from' | 'depth'> = {}): Form {
    const outline = asShape(shape);
    return inflate(outline, from ?? this.lightAngle(...centre(outline)), depth);
  }

  dot(x: number, y: number, radius: number, paint: Paint = this.ink, alpha = 1): void {
    this.fill(arc(x, y, radius, radius, 0, TAU, clamp(radius * this.scale * 4, 9, 90) || 9), paint, alpha);
  }

  /** A stroke that tapers at both ends, like a gouge. */
  cut(path: ShapeLike, width: number, paint: Paint = this.ink, alpha = 1): void {
    const outline = ribbon(path, (t) => width * taper(t));
    this.fill(outline, paint, alpha);
  }

  /** A line that swells and thins, like one left standing on a key block. */
  line(path: ShapeLike, width = this.hairline, paint: Paint = this.ink, alpha = 1): void {
    const { scale } = this;
    const swell = 0.38 / max(1, (width * scale) / 2);
    const fine = subdivided(asPath(path), 4 / scale);
    const outline = ribbon(fine, (_, x, y) => width * (1 + swell * noise(x, y, 9 / scale + width * 9)));
    this.fill(outline, paint, alpha);
  }

  /** The key-line round a shape. */
  key(shape: ShapeLike, width = this.hairline, paint: Paint = this.ink, alpha = 1): void {
    const outline = asShape(shape);
    if (width !== 0 && outline.length > 0)
      this.line([...outline, nth(outline, 0), nth(outline, 1)], width, paint, alpha);
  }

  /** A fill with a key-line, for things too small to carve. */
  flat(shape: ShapeLike, paint: Paint, edge = 0.8 * this.hairline): void {
    const outline = asShape(shape);
    this.fill(outline, paint);
    this.key(outline, edge);
  }

  /** One short tapered stroke from x, y, curling by `bend` radians. */
  flick(
    x: number,
    y: number,
    angle: number,
    length: number,
    width: number,
    paint: Paint = this.ink,
    bend = 0,
    alpha = 1,
  ): void {
    const count = clamp((abs(length) * this.scale) / 4, 6, 24) || 6;
    const path = times(count, (_, t) => polar(x, y, angle + bend * t, length * t));
    this.cut(path, width, paint, alpha);
  }

  /** Gouge marks that follow a flow and never cross. */
  carve(shape: ShapeLike, options: CarveOptions = {}): void {
    const outline = asShape(shape);
    const { scale } = this;
    const gap = max(options.gap ?? 4 / scale, FINEST_GAP / scale);
    const length = max(options.length ?? 24 / scale, gap);
    if (!Number.isFinite(length)) throw new Error(`Marks cannot have a gap of ${gap} and a length of ${length}.`);
    const widthAt = asField(options.width ?? 0.5);
    const colourAt = asColourField(options.colour ?? this.ink);
    const stride = min(gap * 0.7, length / 7);
    // One draw from the passage's stream, however many marks there are, so that retouching them moves nothing else.
    const gouge = () =>
      this.seeded(this.random(), () => {
        const seeds = scatterPoints(this, outline, gap, gap, 0.42).filter((at) => this.shows(at[0], at[1], length));
        const furrows = new Furrows(bounds(outline), asField(options.flow ?? 0), gap, stride);
        for (const seed of this.shuffle(seeds)) {
          if (!furrows.isFree(seed[0], seed[1]) || widthAt(seed[0], seed[1]) < 0.06) continue;
          const strides = (length * this.random(0.5, 1.4)) / stride / 2;
          const path = furrows.plough(seed, strides);
          if (!path) continue;
          const full = gap * this.random(0.75, 1.2) * min(1, (path.length / strides) * 0.6 + 0.3);
          const mark = ribbon(path, (t, x, y) => full * min(1.5, widthAt(x, y) || 0) * taper(t));
          this.fill(mark, colourAt(seed[0], seed[1]), options.alpha);
        }
      });
    if (options.loose) gouge();
    else this.clip(outline, gouge);
  }

  /** The workhorse: a wash, marks in neighbouring tints of that wash, then a key-line. */
  paint(shape: ShapeLike, paint: Paint, options: PaintOptions = {}): void {
    const outline = asShape(shape);
    const { scale } = this;
    const {
      flow,
      loose,
      gap = 2.8 / scale,
      length = 18 / scale,
      width = 0.8,
      vary = 0.14,
      drift = 4 / scale,
    } = options;
    const colourAt = asColourField(paint);
    const colour: ColourField = (x, y) => {
      const fetched = this.lit(colourAt(x + this.jitter(drift), y + this.jitter(drift)), this.jitter(vary));
      // Drifting may leave the ground on which the field is defined.
      return Number.isNaN(fetched[0]) ? colourAt(x, y) : fetched;
    };
    this.wash(outline, paint);
    this.carve(outline, { flow, gap, length, width, loose, colour });
    this.key(outline, options.edge);
  }

  /** Paints a silhouette as a rounded solid, in a colour, a ramp `(tone) =>` or a colour field `(x, y) =>`. */
  solid(shape: ShapeLike, paint: Paint, options: SolidOptions = {}): Form {
    const outline = asShape(shape);
    const form = this.form(outline, options);
    const colourAt = asColourField(paint);
    const isRamp = colourAt.length === 1;
    const modelled: ColourField = (x, y) => {
      const tone = form.tone(x, y);
      return isRamp ? colourAt(0.5 + tone * 0.55, 0) : this.lit(colourAt(x, y), tone * (tone > 0 ? 0.42 : 0.62));
    };
    this.paint(outline, modelled, { flow: form.flow, gap: 2.2 / this.scale, drift: 2 / this.scale, ...options });
    return form;
  }

  /** Fur, wool or down: a wash, then two layers of hairs that spill over the outline. `tone` is in -1..1. */
  coat(shape: ShapeLike, colour: (x: number, y: number, tone: number) => Colour, options: SolidOptions = {}): Form {
    const outline = asShape(shape);
    const { scale } = this;
    const form = this.form(outline, options);
    const { flow = form.flow, gap = 2.3 / scale, length = 13 / scale, vary = 0.1, edge = this.hairline } = options;
    const hairs = { flow, length, loose: true };
    this.key(outline, edge * 2);
    this.paint(outline, (x, y) => colour(x, y, form.tone(x, y)), { ...hairs, gap, vary, drift: 1.5 / scale, edge: 0 });
    const stray: ColourField = (x, y) => colour(x, y, form.tone(x, y) + this.pick([-0.55, 0.6]));
    this.carve(outline, { ...hairs, gap: gap * 1.7, width: 0.22, colour: stray });
    return form;
  }

  /** Lays shade over whatever is there: a tint, and hatching whose width is the depth of shadow (0..1). */
  shade(shape: ShapeLike, amount: Amount, options: Omit<Strokes, 'width'> & { readonly colour?: Colour } = {}): void {
    const outline = asShape(shape);
    const depthAt = asField(amount);
    const { flow = 0.9, gap = 2.8 / this.scale, length = 26 / this.scale, colour = this.light.shade } = options;
    this.blend('multiply', () => {
      this.wash(outline, (x, y) => fade(colour, depthAt(x, y) * 0.72));
      this.carve(outline, { flow, gap, length, colour, alpha: 0.42, width: (x, y) => depthAt(x, y) * 0.7 });
    });
  }

  /** A halo. Yellow over blue turns grey, so give a halo on a night sky a pale blue or a deep orange. */
  glow(x: number, y: number, radius: number, colour: Colour, alpha = 0.6): void {
    const halo: ColourField = (u, v) => fade(colour, alpha * clamp(1 - hypot(u - x, v - y) / radius) ** 2);
    this.blend('screen', () => this.wash(oval(x, y, radius), halo));
  }

  /** Relights all that is painted so far. Where `level` is 0 it is dark, at 1 as painted, and towards 2 gilded. */
  relight(level: Field, { colour = '#ffb046', dark = mix(this.light.shade, '#fff', 0.1) }: RelightOptions = {}): void {
    const dusk = ramp([
      dark,
      mix(dark, '#e8dce0', 0.42),
      mix(colour, '#d8d0d8', 0.78),
      mix(colour, '#fff', 0.86),
      '#fff',
    ]);
    this.blend('multiply', () => this.wash(this.everywhere, (x, y) => dusk(level(x, y))));
    this.shine(this.everywhere, (x, y) => level(x, y) - 1, colour);
  }

  /** Relights all that is painted so far from one lamp. `spare` is a field (0..1) of other places to keep lit. */
  lamplight(x: number, y: number, reach: number, options: RelightOptions & { readonly spare?: Field } = {}): void {
    const pool = near(x, y, reach);
    const core = near(x, y, reach * 0.45);
    this.relight((u, v) => max(0.1 + pool(u, v) + 0.7 * core(u, v), options.spare?.(u, v) ?? 0), options);
  }

  /** The opposite of `shade`: light (0..1) falling on whatever is there, such as a window's patch on a floor. */
  shine(shape: ShapeLike, amount: Amount, colour: Colour = this.light.colour): void {
    const outline = asShape(shape);
    const strengthAt = asField(amount);
    this.blend('overlay', () => this.wash(outline, (x, y) => fade(colour, strengthAt(x, y) * 0.9)));
    this.blend('screen', () => this.wash(outline, (x, y) => fade(colour, strengthAt(x, y) * 0.28)));
  }

  /** The usual key-line in local units: 1 at scale 1, and growing more slowly than the thing that it surrounds. */
  get hairline(): number {
    const { scale } = this;
    return clamp(sqrt(scale), 0.4, 1.6) / scale;
  }
}
