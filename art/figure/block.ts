import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { lightness, mix, rgb, type Rgb } from '../medium/colour';
import { clamp, fract, nth, step } from '../medium/maths';
import { dye, type Layer, type Mesh, type Stroke } from './model';
import type { Relief } from './relief';
import { towards } from './space';

// Bound here because an imported name is looked up afresh for each of a million cells.
const { abs, floor, hypot, max, PI, round, sin, sqrt } = Math;

/** For each texture: the gap and length of its marks in sheet units, and the strength of shade, light and variation. */
const TEXTURES = {
  fur: { gap: 1.9, length: 8, shade: 0.55, light: 0.3, vary: 0.17 },
  cloth: { gap: 2.3, length: 19, shade: 0.7, light: 0.36, vary: 0.12 },
  gloss: { gap: 2.6, length: 22, shade: 0.6, light: 0.46, vary: 0.07 },
  hair: { gap: 1.7, length: 16, shade: 0.55, light: 0.3, vary: 0.26 },
  skin: { gap: 1.5, length: 8, shade: 0.27, light: 0.1, vary: 0.02 },
} as const;
const FLUSH = '#c8553f';
/** In figure units: one part standing this far before another is outlined against it. */
const STEP_FOR_A_LINE = 1.7;
const SHADOW_REACHES = [0.5, 1.1, 1.9, 3, 4.4];
const CLEAR: Rgb = [0, 0, 0, 0];

function hash(a: number, b: number): number {
  const bits = Math.imul(a, 0x27d4eb2d) ^ Math.imul(b + 77, 0x165667b1);
  return (Math.imul(bits ^ (bits >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

/** A relief cut as a linocut: flat colour, gouged light and shade that follow the cloth, and a swelling key-line. */
export class Block {
  private readonly colours: Uint8ClampedArray;
  /** Like the relief's owners, but including the lines that spill over a surface's edge. */
  private readonly inked: Int16Array;
  private readonly cellsToSheetUnit: number;

  constructor(
    private readonly brush: Brush,
    private readonly relief: Relief,
    strokes: readonly Stroke[],
    /** Sheet units to a figure unit. */
    private readonly size: number,
  ) {
    this.colours = new Uint8ClampedArray(relief.owner.length * 3);
    this.inked = relief.owner.slice();
    this.cellsToSheetUnit = relief.fineness / size;
    this.eachCell((cell, mesh) => this.put(cell, this.carved(cell, mesh)));
    this.eachCell((cell, mesh) => this.outline(cell, mesh));
    for (const stroke of strokes) this.draw(stroke);
  }

  /** The colour at a point in figure units: the mean of four cells, of all layers or only of some. */
  colourAt(x: number, y: number, layers?: readonly Layer[]): Rgb {
    const { relief, colours } = this;
    const [column, row] = relief.cellAt(x, y);
    const first = floor(row) * relief.columns + floor(column);
    let red = 0;
    let green = 0;
    let blue = 0;
    let count = 0;
    for (let corner = 0; corner < 4; corner++) {
      const cell = first + (corner & 1) + (corner >> 1) * relief.columns;
      const owner = this.inked[cell] ?? -1;
      if (owner < 0 || (layers && !layers.includes(relief.meshes[owner]?.layer ?? 'body'))) continue;
      red += colours[cell * 3] ?? 0;
      green += colours[cell * 3 + 1] ?? 0;
      blue += colours[cell * 3 + 2] ?? 0;
      count++;
    }
    return count === 0 ? CLEAR : [red / count, green / count, blue / count, count / 4];
  }

  private eachCell(visit: (cell: number, mesh: Mesh) => void): void {
    for (let cell = 0; cell < this.inked.length; cell++) {
      const mesh = this.relief.meshAt(cell);
      if (mesh) visit(cell, mesh);
    }
  }

  private put(cell: number, colour: Rgb): void {
    this.colours[cell * 3] = colour[0];
    this.colours[cell * 3 + 1] = colour[1];
    this.colours[cell * 3 + 2] = colour[2];
  }

  /** Whether a brim, a chin or an arm stands between a cell and the light. */
  private overshadowed(cell: number): boolean {
    const { depth, light, fineness, columns } = this.relief;
    const own = depth[cell] ?? 0;
    for (const reach of SHADOW_REACHES) {
      const other = cell + round(light[0] * reach * fineness) - round(light[1] * reach * fineness) * columns;
      const rise = (depth[other] ?? -Infinity) - own - light[2] * reach;
      if (rise > 0.45 + reach * 0.25 && rise < 11) return true;
    }
    return false;
  }

  private carved(cell: number, { cloth, texture = 'cloth' }: Mesh): Rgb {
    const { relief, size } = this;
    const marks = TEXTURES[texture];
    const across = relief.across[cell] ?? 0;
    const along = relief.along[cell] ?? 0;
    const tone = (relief.tone[cell] ?? 0) - (this.overshadowed(cell) ? 0.42 : 0);
    const density = size / clamp(sqrt(size / 3), 0.65, 1.2);
    const lane = (across * density) / marks.gap + 0.45 * noise(across * density, along * density, 22, 60);
    const run = (along * density) / marks.length + hash(floor(lane), 0);
    // 0 down the spine of a gouge mark, and 1 or more at its edge.
    const offSpine = (abs(fract(lane) - 0.5) * 2 + 0.08) / (0.12 + sin(PI * fract(run)));
    const luck = hash(floor(lane), floor(run)) * 2 - 1;
    const colour = dye(cloth, across, along);
    if (texture === 'skin') {
      const shade = step(0.3, 0.16, tone + (offSpine < 0.6 ? -0.04 : 0));
      return this.brush.lit(mix(colour, FLUSH, shade * 0.26), marks.light * step(0.6, 0.8, tone) - marks.shade * shade);
    }
    const shaded = tone < -0.05 || offSpine < (0.52 - tone + luck * 0.07) * 2.6;
    const gleams = offSpine < (tone - 0.66 + luck * 0.13) * 2.3;
    const cutting = shaded ? -marks.shade * (0.62 + 0.38 * step(0.3, -0.35, tone)) : gleams ? marks.light : 0;
    const amount = cutting + (tone - 0.5) * 0.14 + (offSpine < 0.8 ? luck * marks.vary : 0);
    const paleness = lightness(colour);
    // The same light bleaches a dark cloth far more than a pale one, and shade does the reverse.
    return this.brush.lit(colour, amount > 0 ? amount * (0.32 + 0.95 * paleness) : amount * (1.1 - 0.45 * paleness));
  }

  private outline(cell: number, mesh: Mesh): void {
    const { relief } = this;
    const { columns, depth } = relief;
    let weight = 0;
    for (let side = 0; side < 4; side++) {
      const neighbour = cell + (side & 1 ? 1 : -1) * (side & 2 ? columns : 1);
      const drop = (depth[cell] ?? 0) - (depth[neighbour] ?? 0);
      if (drop <= 0) continue;
      const other = relief.meshAt(neighbour);
      weight = max(
        weight,
        !other
          ? 1
          : drop > STEP_FOR_A_LINE * (other.layer === mesh.layer ? 1 : 0.45)
            ? 0.8
            : other.piece === mesh.piece
              ? 0
              : 0.5,
      );
    }
    if (weight > 0) this.keyLine(cell, mesh, weight);
  }

  private keyLine(cell: number, mesh: Mesh, weight: number): void {
    const { relief, brush } = this;
    const { columns, depth } = relief;
    const [x, y] = [cell % columns, floor(cell / columns)];
    const isSkin = mesh.texture === 'skin';
    const swell = 1 + 0.35 * noise(x, y, 11 * this.cellsToSheetUnit) - 0.3 * (relief.tone[cell] ?? 0);
    const width = clamp(sqrt(this.size) * 0.58, 0.42, 1.3) * weight * swell * (isSkin ? 0.7 : 1);
    const colour = mix(brush.ink, isSkin ? FLUSH : dye(mesh.cloth, 0, 0), isSkin ? 0.35 : weight < 0.6 ? 0.3 : 0.08);
    this.stamp(x, y, (width * this.cellsToSheetUnit) / 2, (under) => {
      if ((depth[under] ?? 0) > (depth[cell] ?? 0) + 4) return;
      this.put(under, colour);
      this.inked[under] = relief.owner[cell] ?? 0;
    });
  }

  private draw({ path, width, colour, even, on }: Stroke): void {
    const { relief, brush } = this;
    const seen = path.map((point) => relief.project(point));
    const slack = on ? 2.2 : 0.5 + width / 2;
    const press = (cell: number, depth: number) => {
      const mesh = relief.meshAt(cell);
      const buried = (relief.depth[cell] ?? 0) - depth;
      if (buried > slack || (on && mesh?.piece !== on)) return;
      if (colour) {
        this.put(cell, rgb(colour));
        if (this.inked[cell] === -1) this.inked[cell] = 0;
      } else if (mesh && abs(buried) < 0.5) {
        const cloth = dye(mesh.cloth, relief.across[cell] ?? 0, relief.along[cell] ?? 0);
        this.put(cell, mix(brush.lit(cloth, -0.6), brush.ink, 0.35));
      }
    };
    seen.forEach((to, index) => {
      const from = nth(seen, max(0, index - 1));
      const steps = 1 + floor(hypot(to[0] - from[0], to[1] - from[1]));
      for (let part = 1; part <= steps; part++) {
        const [x, y, depth] = towards(from, to, part / steps);
        const taper =
          even || seen.length < 2 ? 1 : abs(sin((PI * (index - 1 + part / steps)) / (seen.length - 1))) ** 0.6;
        this.stamp(x, y, (width * taper * relief.fineness) / 2, (cell) => press(cell, depth));
      }
    });
  }

  private stamp(x: number, y: number, radius: number, press: (cell: number) => void): void {
    for (let row = Math.ceil(y - radius); row <= y + radius; row++)
      for (let column = Math.ceil(x - radius); column <= x + radius; column++)
        if ((column - x) ** 2 + (row - y) ** 2 <= radius * radius) press(row * this.relief.columns + column);
  }
}
