import { PRINT_HEIGHT, PRINT_WIDTH } from './format';
import type { Shape } from './shapes';
import type { Transform } from './transform';

/** Whole printed pixels; `right` and `bottom` are just outside. */
export interface Window {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/**
 * Works out how much of each pixel a polygon covers, by accumulating the signed area under its edges.
 * A picture is some 200,000 tiny polygons, and handing each to a native canvas costs several times more than this.
 */
export class Coverage implements Window {
  left = 0;
  top = 0;
  right = 0;
  bottom = 0;
  /** After `scan`, the row's cover in 0..256 by x, valid from `start` up to `end`. */
  readonly row = new Int32Array(PRINT_WIDTH + 2);
  start = 0;
  end = 0;

  private readonly area = new Float32Array((PRINT_WIDTH + 2) * PRINT_HEIGHT);
  private readonly firstTouched = new Int32Array(PRINT_HEIGHT).fill(PRINT_WIDTH);
  private readonly lastTouched = new Int32Array(PRINT_HEIGHT).fill(-1);

  /** Takes in outlines, cut to `within`. Every row from `top` to `bottom` must then be scanned, which clears it. */
  trace(outlines: readonly Shape[], transform: Transform, within: Window): void {
    this.frame(outlines, transform, within);
    if (this.top === this.bottom) return;
    const { a, b, c, d, e, f } = transform;
    for (const outline of outlines) {
      const last = outline[outline.length - 1];
      if (!last) continue;
      let fromX = a * last[0] + c * last[1] + e - this.left;
      let fromY = b * last[0] + d * last[1] + f - this.top;
      for (const point of outline) {
        const x = a * point[0] + c * point[1] + e - this.left;
        const y = b * point[0] + d * point[1] + f - this.top;
        if (y > fromY) this.addEdge(fromX, fromY, x, y, 1);
        else if (y < fromY) this.addEdge(x, y, fromX, fromY, -1);
        fromX = x;
        fromY = y;
      }
    }
  }

  scan(y: number): void {
    const { area, row, left } = this;
    const line = y - this.top;
    const offset = line * (this.right - left + 2);
    const first = this.firstTouched[line] ?? 0;
    const last = this.lastTouched[line] ?? 0;
    let winding = 0;
    for (let x = first; x <= last; x++) {
      winding += area[offset + x] ?? 0;
      area[offset + x] = 0;
      const cover = ((winding < 0 ? -winding : winding) * 256 + 0.5) | 0;
      row[left + x] = cover > 256 ? 256 : cover;
    }
    this.start = left + first;
    this.end = Math.min(this.right, left + last + 1);
    this.firstTouched[line] = PRINT_WIDTH;
    this.lastTouched[line] = -1;
  }

  private frame(outlines: readonly Shape[], { a, b, c, d, e, f }: Transform, within: Window): void {
    let left = Infinity;
    let top = Infinity;
    let right = -Infinity;
    let bottom = -Infinity;
    for (const outline of outlines) {
      for (const point of outline) {
        const x = a * point[0] + c * point[1] + e;
        const y = b * point[0] + d * point[1] + f;
        if (!Number.isFinite(x + y)) {
          throw new Error(`A mark has the point [${point[0]}, ${point[1]}]: check its place, size and width.`);
        }
        if (x < left) left = x;
        if (x > right) right = x;
        if (y < top) top = y;
        if (y > bottom) bottom = y;
      }
    }
    const visible = left < within.right && right > within.left && top < within.bottom && bottom > within.top;
    this.left = visible ? Math.max(within.left, Math.floor(left)) | 0 : 0;
    this.right = visible ? Math.min(within.right, Math.ceil(right)) | 0 : 0;
    this.top = visible ? Math.max(within.top, Math.floor(top)) | 0 : 0;
    this.bottom = visible ? Math.min(within.bottom, Math.ceil(bottom)) | 0 : 0;
  }

  private addEdge(topX: number, topY: number, bottomX: number, bottomY: number, direction: number): void {
    const { area, firstTouched, lastTouched } = this;
    const width = this.right - this.left;
    const slope = (bottomX - topX) / (bottomY - topY);
    const end = Math.min(this.bottom - this.top, bottomY);
    if (topY >= end) return;
    for (let line = topY > 0 ? topY | 0 : 0; line < end; line++) {
      const enterY = line > topY ? line : topY;
      const leaveY = line + 1 < bottomY ? line + 1 : bottomY;
      let low = topX + ((slope > 0 ? enterY : leaveY) - topY) * slope;
      let high = topX + ((slope > 0 ? leaveY : enterY) - topY) * slope;
      low = low > 0 ? (low > width ? width : low) : 0;
      high = high > 0 ? (high > width ? width : high) : 0;
      const drop = (leaveY - enterY) * direction;
      const first = low | 0;
      const last = high | 0;
      if (first < (firstTouched[line] ?? 0)) firstTouched[line] = first;
      if (last >= (lastTouched[line] ?? 0)) lastTouched[line] = last + 1;
      for (let x = first, at = line * (width + 2) + first; x <= last; x++, at++) {
        const from = x > low ? x : low;
        const to = x + 1 < high ? x + 1 : high;
        const part = first === last ? drop : (drop * (to - from)) / (high - low);
        const spill = part * ((from + to) / 2 - x);
        area[at] = (area[at] ?? 0) + part - spill;
        area[at + 1] = (area[at + 1] ?? 0) + spill;
      }
    }
  }
}
