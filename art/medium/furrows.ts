import type { Field } from './fields';
import { cos, floor, sin } from './maths';
import type { Box, Point } from './shapes';

/** Grid squares to one gap, and the squares of margin round the box. */
const FINENESS = 3;
const MARGIN = 6;

/** Traces paths along a flow, each stopping before it comes within a gap of an earlier one. */
export class Furrows {
  private readonly square: number;
  private readonly columns: number;
  private readonly rows: number;
  private readonly taken: Uint8Array;

  constructor(
    private readonly box: Box,
    private readonly flow: Field,
    gap: number,
    private readonly stride: number,
  ) {
    this.square = gap / FINENESS;
    this.columns = floor(box.width / this.square) + 2 * MARGIN + 1;
    this.rows = floor(box.height / this.square) + 2 * MARGIN + 1;
    this.taken = new Uint8Array(this.columns * this.rows);
  }

  isFree(x: number, y: number): boolean {
    const index = this.indexOf(x, y);
    return index >= 0 && this.taken[index] === 0;
  }

  /** The path through `seed`, up to `strides` each way, or nothing if there is no room for a mark. */
  plough(seed: Point, strides: number): Point[] | undefined {
    const angle = this.flow(seed[0], seed[1]);
    if (!Number.isFinite(angle)) throw new Error(`The flow is ${angle} at ${seed.map(Math.round).join(', ')}.`);
    const path: Point[] = [];
    this.follow(path, seed, -cos(angle), -sin(angle), strides);
    path.reverse().push(seed);
    this.follow(path, seed, cos(angle), sin(angle), strides);
    if (path.length < 5) return undefined;
    const { taken, columns } = this;
    for (const point of path) {
      const index = this.indexOf(point[0], point[1]);
      for (let down = -2; down <= 2; down++) {
        const reach = down === -2 || down === 2 ? 1 : 2;
        for (let across = -reach; across <= reach; across++) taken[index + down * columns + across] = 1;
      }
    }
    return path;
  }

  private follow(path: Point[], seed: Point, startX: number, startY: number, strides: number): void {
    let x = seed[0];
    let y = seed[1];
    let dx = startX;
    let dy = startY;
    for (let i = 0; i < strides; i++) {
      x += dx * this.stride;
      y += dy * this.stride;
      if (!this.isFree(x, y)) return;
      path.push([x, y]);
      // A flow has no forwards or backwards, so keep to whichever way the path was going.
      const angle = this.flow(x, y);
      const cosine = cos(angle);
      const sine = sin(angle);
      const way = cosine * dx + sine * dy < 0 ? -1 : 1;
      dx = way * cosine;
      dy = way * sine;
    }
  }

  private indexOf(x: number, y: number): number {
    const column = floor((x - this.box.x) / this.square) + MARGIN;
    const row = floor((y - this.box.y) / this.square) + MARGIN;
    return column >= 2 && row >= 2 && column < this.columns - 2 && row < this.rows - 2
      ? row * this.columns + column
      : -1;
  }
}
