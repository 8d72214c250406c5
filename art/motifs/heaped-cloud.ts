import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, type Ramp } from '../medium/colour';
import { asField, type Amount, type Field } from '../medium/fields';
import { atan2, clamp, cos, floor, lerp, min, sin, sqrt, TAU, times } from '../medium/maths';
import { bounds, oval, rect } from '../medium/shapes';

type Heap = readonly [x: number, y: number, radius: number];

interface CloudOptions {
  /** The direction of the light, if not the scene's. */
  readonly from?: Amount;
  /** Added to the tone. */
  readonly tone?: Amount;
  /** From 0 to 1, to melt the base into the sky. */
  readonly density?: Amount;
  /** How much wider than high each swelling is. */
  readonly spread?: number;
}

const CELLS_PER_UNIT = 2;
const BUDS = [15, 9];

/** A cloud of any outline, given as round heaps from back to front. Each buds twice into smaller swellings. */
export function heapedCloud(b: Brush, heaps: readonly Heap[], tones: Ramp, options: CloudOptions = {}): void {
  const { spread = 1.25 } = options;
  const lightAt = asField(options.from ?? ((x, y) => b.lightAngle(x, y)));
  const [lift, density] = [asField(options.tone ?? 0), asField(options.density ?? 1)];
  const box = bounds(heaps.flatMap(([x, y, radius]) => oval(x, y, radius * spread * 1.6, radius * 1.6)));
  const [columns, rows] = [floor(box.width * CELLS_PER_UNIT), floor(box.height * CELLS_PER_UNIT)];
  const columnAt = (x: number) => floor(clamp((x - box.x) * CELLS_PER_UNIT, 0, columns - 1));
  const rowAt = (y: number) => floor(clamp((y - box.y) * CELLS_PER_UNIT, 0, rows - 1));
  const nearness = new Float32Array(columns * rows).fill(-Infinity);
  const [light, grain] = [new Float32Array(columns * rows), new Float32Array(columns * rows)];

  const swell = ([x, y, radius]: Heap, z: number, generation: number, inherited?: Field) => {
    const [lightX, lightY] = [cos(lightAt(x, y)), sin(lightAt(x, y))];
    const own: Field = (u, v) => (((u - x) / spread) * lightX + (v - y) * lightY) / radius;
    const lit: Field = inherited ? (u, v) => lerp(inherited(u, v), own(u, v), 0.42 / generation ** 1.4) : own;
    for (let row = rowAt(y - radius); row <= rowAt(y + radius); row++)
      for (let column = columnAt(x - radius * spread); column <= columnAt(x + radius * spread); column++) {
        const u = box.x + column / CELLS_PER_UNIT;
        const v = box.y + row / CELLS_PER_UNIT;
        const height = z + sqrt(radius ** 2 - ((u - x) / spread) ** 2 - (v - y) ** 2);
        const cell = row * columns + column;
        if (!(height > (nearness[cell] ?? Infinity))) continue;
        nearness[cell] = height;
        light[cell] = lit(u, v);
        grain[cell] = atan2((u - x) / spread, y + radius * 1.6 - v);
      }
    times(BUDS[generation] ?? 0, () => {
      const [angle, out] = [b.random(TAU), min(1, b.random(0.35, 1.2))];
      const reach = radius * 0.86;
      const bud: Heap = [
        x + cos(angle) * out * reach * spread,
        y + sin(angle) * out * reach,
        radius * b.random(0.24, 0.46),
      ];
      swell(bud, z + reach * sqrt(1 - out * out), generation + 1, lit);
    });
  };
  heaps.forEach((heap, i) => swell(heap, i * 9 - heap[2] * 0.6, 0));

  const cellAt: Field = (x, y) => rowAt(y + 1.5 * noise(x, y, 9)) * columns + columnAt(x + 2 * noise(y, x, 7));
  const cover: Field = (x, y) => (nearness[cellAt(x, y)] === -Infinity ? 0 : density(x, y));
  const tone: Field = (x, y) => 0.56 + 0.5 * (light[cellAt(x, y)] ?? 0) + lift(x, y);
  const area = rect(box.x, box.y, box.width, box.height);
  b.wash(area, (x, y) => fade(tones(tone(x, y)), cover(x, y)), 0.5);
  b.carve(area, {
    flow: (x, y) => grain[cellAt(x, y)] ?? 0,
    gap: 3,
    length: 17,
    width: (x, y) => 0.5 * cover(x, y),
    colour: (x, y) => tones(tone(x, y) + b.jitter(0.1)),
  });
}
