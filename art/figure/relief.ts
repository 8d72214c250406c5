import { eachCellOfFacet } from '../medium/facet';
import { clamp, nth } from '../medium/maths';
import { bounds, type Box, type Point } from '../medium/shapes';
import type { Mesh } from './model';
import { cross, dot, minus, place, unit, type Frame, type Vec } from './space';

interface Corner {
  readonly at: Vec;
  readonly weave: Point;
  readonly tone: number;
}

/** In figure units: room for key-lines, fringes and whiskers. */
const MARGIN = 5;
const FAR = -1e6;

/** A model seen from one side: for each cell of a fine grid, the nearest surface and how it meets the light. */
export class Relief {
  /** The figure's extent, in figure units with y down. */
  readonly box: Box;
  readonly columns: number;
  readonly rows: number;
  /** An index into `meshes`, or -1. */
  readonly owner: Int16Array;
  readonly depth: Float32Array;
  readonly tone: Float32Array;
  readonly across: Float32Array;
  readonly along: Float32Array;

  constructor(
    readonly meshes: readonly Mesh[],
    private readonly view: Frame,
    /** Cells to a figure unit. */
    readonly fineness: number,
    readonly light: Vec,
  ) {
    const seen = meshes.map(({ grid }) => grid.map((row) => row.map(({ at }) => place(view, at))));
    this.box = bounds(seen.flat(2).map(([x, y]) => [x, -y]));
    this.columns = Math.ceil((this.box.width + 2 * MARGIN) * fineness);
    this.rows = Math.ceil((this.box.height + 2 * MARGIN) * fineness);
    const cells = this.columns * this.rows;
    this.owner = new Int16Array(cells).fill(-1);
    this.depth = new Float32Array(cells).fill(FAR);
    this.tone = new Float32Array(cells);
    this.across = new Float32Array(cells);
    this.along = new Float32Array(cells);
    seen.forEach((grid, index) => this.lay(grid, index));
  }

  /** The column and row of a point given in figure units with y down. */
  cellAt(x: number, y: number): Point {
    return [(x - this.box.x + MARGIN) * this.fineness, (y - this.box.y + MARGIN) * this.fineness];
  }

  /** The column, row and depth of a point of the model. */
  project(point: Vec): Vec {
    const [x, y, z] = place(this.view, point);
    return [...this.cellAt(x, -y), z];
  }

  meshAt(cell: number): Mesh | undefined {
    const index = this.owner[cell] ?? -1;
    return index < 0 ? undefined : this.meshes[index];
  }

  private lay(seen: readonly (readonly Vec[])[], index: number): void {
    const at = (row: number, column: number) => {
      const ring = nth(seen, clamp(row, 0, seen.length - 1));
      return nth(ring, clamp(column, 0, ring.length - 1));
    };
    const corners = nth(this.meshes, index).grid.map((ring, j) =>
      ring.map(({ weave }, i): Corner => {
        const [x, y, z] = at(j, i);
        const normal = unit(cross(minus(at(j, i + 1), at(j, i - 1)), minus(at(j + 1, i), at(j - 1, i))));
        const [column, row] = this.cellAt(x, -y);
        return { at: [column, row, z], weave, tone: dot(normal, this.light) };
      }),
    );
    for (let j = 1; j < corners.length; j++) {
      const [upper, lower] = [nth(corners, j - 1), nth(corners, j)];
      for (let i = 1; i < upper.length; i++) {
        this.triangle(nth(upper, i - 1), nth(upper, i), nth(lower, i), index);
        this.triangle(nth(upper, i - 1), nth(lower, i), nth(lower, i - 1), index);
      }
    }
  }

  private triangle(a: Corner, b: Corner, c: Corner, index: number): void {
    const [ax, ay, az] = a.at;
    const [bx, by, bz] = b.at;
    const [cx, cy, cz] = c.at;
    const area = (bx - ax) * (cy - ay) - (cx - ax) * (by - ay);
    // Cloth has two sides, and the one that shows is the one that is lit.
    const side = area < 0 ? 1 : -1;
    eachCellOfFacet(a.at, b.at, c.at, this.columns, this.rows, (cell, q, r) => {
      const p = 1 - q - r;
      const depth = p * az + q * bz + r * cz;
      if (depth <= (this.depth[cell] ?? FAR)) return;
      this.depth[cell] = depth;
      this.owner[cell] = index;
      this.tone[cell] = side * (p * a.tone + q * b.tone + r * c.tone);
      this.across[cell] = p * a.weave[0] + q * b.weave[0] + r * c.weave[0];
      this.along[cell] = p * a.weave[1] + q * b.weave[1] + r * c.weave[1];
    });
  }
}
