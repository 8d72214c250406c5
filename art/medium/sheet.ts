import type { Blend, Canvas, Mask } from './canvas';
import { Chance } from './chance';
import { fade, litBy, mix, rgb, type Colour, type Light, type Paint, type Rgb } from './colour';
import { PRINT_HEIGHT, PRINT_SCALE, PRINT_WIDTH } from './format';
import { abs, atan2, clamp, cos, floor, max, min, round, sin, sqrt } from './maths';
import { asShape, bounds, SHEET, type Box, type Point, type Shape, type ShapeLike } from './shapes';
import { apply, compose, determinant, invert, type Transform } from './transform';

/** In printed pixels: anything smaller cannot be made out on a phone. */
const SMALLEST_DETAIL = 150;
const SHEET_TO_PRINT: Transform = { a: PRINT_SCALE, b: 0, c: 0, d: PRINT_SCALE, e: 0, f: 0 };

type Draw = () => unknown;

/** What a passage works on: the canvas under local coordinates, masks and a light. `Brush` adds the marks. */
export class Sheet extends Chance {
  private transform = SHEET_TO_PRINT;
  /** The squashing of a cast shadow. `scale` ignores it, so that the shadow has the same marks as its owner. */
  private flattening = 1;
  private tint: ((colour: Rgb) => Colour) | undefined;

  constructor(
    passage: string,
    private readonly canvas: Canvas,
    private currentLight: Light,
    private readonly details: Map<string, Box>,
  ) {
    super(passage);
  }

  get light(): Light {
    return this.currentLight;
  }

  get ink(): Colour {
    return this.currentLight.ink;
  }

  /** Sheet units to one local unit. Motifs read it to add detail as they grow. */
  get scale(): number {
    return sqrt(abs(determinant(this.transform) / this.flattening)) / PRINT_SCALE;
  }

  /** The direction of the light from a local point, in local terms: it allows for mirroring and rotation. */
  lightAngle(x = 0, y = 0): number {
    const { from } = this.light;
    const [sheetX, sheetY] = this.toSheet(x, y);
    const [lightX, lightY] =
      typeof from === 'number' ? this.toLocal(sheetX + cos(from), sheetY + sin(from)) : this.toLocal(...from);
    return atan2(lightY - y, lightX - x);
  }

  /** Moves a colour into the scene's light (`amount` up to 1) or its shade (down to -1). */
  lit(colour: Colour, amount: number): Rgb {
    return litBy(this.currentLight, colour, amount);
  }

  toSheet(x: number, y: number): Point {
    const [printX, printY] = apply(this.transform, x, y);
    return [printX / PRINT_SCALE, printY / PRINT_SCALE];
  }

  toLocal(sheetX: number, sheetY: number): Point {
    return apply(invert(this.transform), sheetX * PRINT_SCALE, sheetY * PRINT_SCALE);
  }

  /** Draws with the origin at x, y. A negative scale mirrors left and right; a pair scales each axis. */
  at<T>(x: number, y: number, scale: number | Point, rotation: number, draw: () => T): T {
    const [across, down] = typeof scale === 'number' ? [scale, abs(scale)] : scale;
    if (!Number.isFinite(x + y + across + down + rotation)) {
      throw new Error(`at(${x}, ${y}, ${String(scale)}, ${rotation}) needs finite numbers.`);
    }
    // A thing seen exactly edge-on still needs a transform that can be inverted.
    const [sx, sy] = [across || 1e-6, down || 1e-6];
    const [cosine, sine] = [cos(rotation), sin(rotation)];
    return this.transformed({ a: cosine * sx, b: sine * sx, c: -sine * sy, d: cosine * sy, e: x, f: y }, draw);
  }

  /** Draws on a slanted face: a local step of 1 in x moves by `across`, and in y by `down`. */
  skewed<T>([e, f]: Point, across: Point, down: Point, draw: () => T): T {
    return this.transformed({ a: across[0], b: across[1], c: down[0], d: down[1], e, f }, draw);
  }

  clip(shape: ShapeLike, draw: Draw): void {
    this.masked(this.canvas.maskInside([asShape(shape)], this.transform), draw);
  }

  clipOut(shape: ShapeLike, draw: Draw): void {
    this.masked(this.canvas.maskOutside([asShape(shape)], this.transform), draw);
  }

  blend(mode: Blend, draw: Draw): void {
    const before = this.canvas.blend;
    this.canvas.blend = mode;
    draw();
    this.canvas.blend = before;
  }

  /** Draws under another light, such as the night outside a lamplit room. */
  withLight(light: Partial<Light>, draw: Draw): void {
    const before = this.currentLight;
    this.currentLight = { ...before, ...light };
    draw();
    this.currentLight = before;
  }

  /** Passes every colour that `draw` uses through `change`. */
  recolour(change: (colour: Rgb) => Colour, draw: Draw): void {
    const outer = this.tint;
    this.tint = outer ? (colour) => outer(rgb(change(colour))) : change;
    draw();
    this.tint = outer;
  }

  /** Veils whatever `draw` paints with a colour, for distance, mist or night. */
  haze(colour: Colour, amount: number, draw: Draw): void {
    // A shadow is a filter, not a surface, so distance weakens it instead of colouring it.
    this.recolour((own) => mix(own, this.canvas.blend === 'multiply' ? '#fff' : colour, amount), draw);
  }

  /** Runs `draw`, then runs `over` confined to the silhouette of what it drew. */
  onto(draw: Draw, over: Draw): void {
    const silhouette = this.silhouette(draw);
    draw();
    this.masked(silhouette, over);
  }

  /** Runs `draw` over its own shadow. A point 1 above the level `groundY` throws its shadow `fall` from its foot. */
  cast(groundY: number, fall: Point, draw: Draw, alpha = 0.5): void {
    const [dx, dy] = [fall[0], fall[1] || 0.02];
    const flattened = { a: 1, b: 0, c: -dx, d: -dy, e: dx * groundY, f: groundY + dy * groundY };
    const before = this.flattening;
    this.flattening *= dy;
    const silhouette = this.silhouette(() => this.transformed(flattened, draw));
    this.flattening = before;
    this.masked(silhouette, () => this.shadow(this.everywhere, alpha));
    draw();
  }

  fill(shape: ShapeLike, paint: Paint, alpha = 1): void {
    this.fillAll([asShape(shape)], paint, alpha);
  }

  /** Fills outlines as one shape. One that runs the opposite way round, inside another, is a hole. */
  fillAll(outlines: readonly Shape[], paint: Paint, alpha = 1): void {
    if (typeof paint === 'function') return this.grade(outlines, paint, alpha);
    const colour = this.mixed(paint, alpha);
    this.canvas.fill(outlines, this.transform, colour, colour[3] ?? 1);
  }

  /** A graded fill, sampled every `grain` sheet units. Pass 0.5 where the field has crisp edges of its own. */
  wash(shape: ShapeLike, paint: Paint, grain?: number): void {
    if (typeof paint === 'function') this.grade([asShape(shape)], paint, 1, grain);
    else this.fill(shape, paint);
  }

  /** A flat shadow in the scene's shade. */
  shadow(shape: ShapeLike, alpha = 0.4): void {
    this.blend('multiply', () => this.fill(shape, this.light.shade, alpha));
  }

  /** The picture so far as a colour field in the present coordinates, for reflections and lenses. */
  snapshot(): (x: number, y: number) => Rgb {
    const pixels = this.canvas.pixels.slice();
    const { transform } = this;
    return (x, y) => {
      const printed = apply(transform, x, y);
      const row = floor(clamp(printed[1], 0, PRINT_HEIGHT - 1));
      const pixel = pixels[row * PRINT_WIDTH + floor(clamp(printed[0], 0, PRINT_WIDTH - 1))] ?? 0;
      return [pixel >> 16, (pixel >> 8) & 255, pixel & 255];
    };
  }

  /** Records the rectangle round `shape` as a clue that a postscript can light. */
  detail(name: string, shape: ShapeLike): void {
    const exact = bounds(asShape(shape).map(([x, y]) => apply(this.transform, x, y)));
    const [x, y] = [round(exact.x) + 0, round(exact.y) + 0];
    const [width, height] = [round(exact.x + exact.width) - x, round(exact.y + exact.height) - y];
    const found = `The detail "${name}" is ${width} x ${height} printed pixels at ${x}, ${y}`;
    if (!/^[a-z\d]+(-[a-z\d]+)*$/.test(name)) throw new Error(`The detail "${name}" needs a kebab-case name.`);
    if (this.canvas.rehearsing) return;
    if (this.details.has(name)) throw new Error(`The detail "${name}" is recorded twice.`);
    if (min(width, height) < SMALLEST_DETAIL) {
      throw new Error(`${found}: each side needs ${SMALLEST_DETAIL} (${SMALLEST_DETAIL / PRINT_SCALE} on the sheet).`);
    }
    if (x < 0 || y < 0 || x + width > PRINT_WIDTH || y + height > PRINT_HEIGHT) {
      throw new Error(`${found}, which runs outside the picture.`);
    }
    this.details.set(name, { x, y, width, height });
  }

  /** The whole sheet in local coordinates. */
  protected get everywhere(): Shape {
    return SHEET.map(([x, y]) => this.toLocal(x, y));
  }

  /** Whether a mark reaching `reach` from a local point could show. */
  protected shows(x: number, y: number, reach: number): boolean {
    const { mask } = this.canvas;
    const { a, b, c, d, e, f } = this.transform;
    const printX = a * x + c * y + e;
    const printY = b * x + d * y + f;
    const margin = reach * max(abs(a) + abs(c), abs(b) + abs(d));
    return (
      printX > mask.left - margin &&
      printX < mask.right + margin &&
      printY > mask.top - margin &&
      printY < mask.bottom + margin
    );
  }

  /** Rewinds the random stream afterwards, so that drawing the thing again matches its silhouette. */
  private silhouette(draw: Draw): Mask {
    const { state } = this;
    const mask = this.canvas.maskOf(draw);
    this.state = state;
    return mask;
  }

  private transformed<T>(inner: Transform, draw: () => T): T {
    const before = this.transform;
    this.transform = compose(before, inner);
    const result = draw();
    this.transform = before;
    return result;
  }

  private masked(mask: Mask, draw: Draw): void {
    const before = this.canvas.mask;
    this.canvas.mask = mask;
    draw();
    this.canvas.mask = before;
  }

  private mixed(colour: Colour, alpha: number, place?: Point): Rgb {
    const own = rgb(colour);
    const opacity = alpha * (own.length > 3 ? (own[3] ?? 1) : 1);
    if (!Number.isFinite(own[0] + own[1] + own[2] + opacity)) {
      const where = place ? ` at ${place.map(round).join(', ')} (fields are also read just outside their shape)` : '';
      throw new Error(`The colour [${own.join(', ')}] with alpha ${alpha} is not a number${where}.`);
    }
    return fade(this.tint ? this.tint(own) : own, opacity);
  }

  private grade(outlines: readonly Shape[], field: Exclude<Paint, Colour>, alpha: number, grain?: number): void {
    const { width, height } = bounds(outlines.length === 1 ? (outlines[0] ?? []) : outlines.flat());
    const cell = max(1, round(PRINT_SCALE * (grain ?? clamp((min(width, height) * this.scale) / 24, 1, 2.5))));
    const toLocal = invert(this.transform);
    const colourAt = (printX: number, printY: number) => {
      const place = apply(toLocal, printX, printY);
      return this.mixed(field(place[0], place[1]), alpha, place);
    };
    this.canvas.grade(outlines, this.transform, colourAt, cell);
  }
}
