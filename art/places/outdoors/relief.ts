import { HEIGHT, WIDTH } from '../../medium/format';
import { clamp, floor, hypot, max, min, nth, round, times } from '../../medium/maths';
import { bounds, crossings, type Point, type Shape } from '../../medium/shapes';
import type { Spot } from '../view';
import { corners } from './outlines';
import type { Site } from './site';

/** The land is cut into cells about this many sheet units across. */
const CELL = 14;

interface Vertex {
  readonly spot: Spot;
  readonly at: Point;
  readonly depth: number;
}

/** A quick test for being inside a coast, which remembers each row of the map that it has crossed. */
function ashore(coast: Shape) {
  const rows = new Map<number, number[]>();
  return (x: number, y: number) => {
    const key = round(y * 2);
    const row = rows.get(key) ?? crossings(coast, key / 2);
    rows.set(key, row);
    return row.findIndex((crossing) => crossing > x) % 2 === 1;
  };
}

/** Which piece of land each point of the sheet shows, and how far away it is. */
export class Relief {
  private readonly depths = new Float32Array(WIDTH * HEIGHT).fill(Infinity);
  private readonly easts = new Float32Array(WIDTH * HEIGHT).fill(NaN);
  private readonly norths = new Float32Array(WIDTH * HEIGHT);

  constructor(
    private readonly s: Site,
    readonly height: (x: number, y: number) => number,
  ) {}

  addLand(coast: Shape): void {
    const { s } = this;
    const box = bounds(coast);
    const within = ashore(coast);
    const whole = max(box.width, box.height);
    const divide = (x: number, y: number, size: number) => {
      // Cells overlap a little, since neighbours of different sizes would leave cracks.
      const quad = corners(x - size * 0.1, y - size * 0.1, size * 1.2, size * 1.2).map((at) =>
        this.vertex([...at, this.height(...at)]),
      );
      const ahead = quad.filter(({ spot }) => s.view.ahead(spot)).length;
      const seen = bounds(quad.map(({ at }) => at));
      const span = max(seen.width, seen.height);
      const coarse = size > whole / 12;
      if (
        !coarse &&
        (ahead === 0 ||
          (ahead === 4 &&
            (seen.x > WIDTH + span || seen.x < -2 * span || seen.y > HEIGHT + span || seen.y < -2 * span)))
      )
        return;
      const beside = ahead < 4 && hypot(x - s.eye[0], y - s.eye[1]) > size * 40;
      if (coarse || (size > 0.4 && !beside && (span > CELL || ahead < 4)))
        for (const at of corners(x, y, size / 2, size / 2)) divide(...at, size / 2);
      else if (ahead === 4) this.quad(quad, within);
    };
    divide(box.x, box.y, whole);
  }

  /** A face of rock, which hides the land behind it. */
  addCliff(spots: readonly Spot[]): void {
    this.quad(spots.map((spot) => this.vertex(spot)));
  }

  /** The place on the map that shows at a point, if the ground does. */
  groundAt(x: number, y: number): Point | undefined {
    const index = this.index(x, y);
    const east = this.easts[index] ?? NaN;
    return Number.isNaN(east) ? undefined : [east, this.norths[index] ?? 0];
  }

  shows(spot: Spot): boolean {
    const { s } = this;
    return (
      s.shows(spot, 0) && (this.depths[this.index(...s.point(spot))] ?? 0) > s.view.depth(spot) - 8 - 14 / s.size(spot)
    );
  }

  /** Paints something that stands within `reach` of a spot, hidden by any nearer land that rises in front of it. */
  behind(spot: Spot, reach: number, draw: () => unknown): void {
    const { b } = this.s;
    const { at, depth } = this.vertex(spot);
    const half = reach * this.s.size(spot) * 1.3;
    const [left, right, foot] = [floor(max(0, at[0] - half)), min(WIDTH, at[0] + half), min(HEIGHT, at[1])];
    const skyline = times(right - left, (i): Point => {
      let y = 0;
      while (y < foot && (this.depths[y * WIDTH + left + i] ?? 0) > depth - reach) y++;
      return [left + i, y < foot ? y : HEIGHT];
    });
    if (skyline.every(([, y]) => y === HEIGHT)) draw();
    else
      b.clipOut(
        [...skyline, [right, HEIGHT] as const, [left, HEIGHT] as const].map((point) => b.toLocal(...point)),
        draw,
      );
  }

  private index(x: number, y: number): number {
    const [across, down] = this.s.b.toSheet(x, y);
    return floor(clamp(down, 0, HEIGHT - 1)) * WIDTH + floor(clamp(across, 0, WIDTH - 1));
  }

  private vertex(spot: Spot): Vertex {
    const { b, view } = this.s;
    return { spot, at: b.toSheet(...view.point(...spot)), depth: view.depth(spot) };
  }

  private quad(quad: readonly Vertex[], within?: (x: number, y: number) => boolean): void {
    for (const first of [0, 2]) {
      const [p, q, r] = [nth(quad, first), nth(quad, first + 1), nth(quad, first + 2)];
      const [qx, qy, rx, ry] = [q.at[0] - p.at[0], q.at[1] - p.at[1], r.at[0] - p.at[0], r.at[1] - p.at[1]];
      const area = qx * ry - qy * rx;
      const box = bounds([p.at, q.at, r.at]);
      for (let y = max(0, floor(box.y)); y < min(HEIGHT, box.y + box.height); y++) {
        for (let x = max(0, floor(box.x)); x < min(WIDTH, box.x + box.width); x++) {
          const dx = x + 0.5 - p.at[0];
          const dy = y + 0.5 - p.at[1];
          const toQ = (dx * ry - dy * rx) / area;
          const toR = (qx * dy - qy * dx) / area;
          if (!(toQ >= 0 && toR >= 0 && toQ + toR <= 1)) continue;
          const toP = 1 - toQ - toR;
          const depth = p.depth * toP + q.depth * toQ + r.depth * toR;
          const east = p.spot[0] * toP + q.spot[0] * toQ + r.spot[0] * toR;
          const north = p.spot[1] * toP + q.spot[1] * toQ + r.spot[1] * toR;
          const index = y * WIDTH + x;
          if (depth >= (this.depths[index] ?? 0) || (within && !within(east, north))) continue;
          this.depths[index] = depth;
          this.easts[index] = within ? east : NaN;
          this.norths[index] = north;
        }
      }
    }
  }
}
