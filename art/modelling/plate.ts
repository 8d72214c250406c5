import { eachCellOfFacet } from '../medium/facet';
import { floor } from '../medium/maths';
import type { Spot } from '../places/view';

/** A grid of places, row by row: u runs along a row and w across the rows. */
export interface Mesh {
  readonly columns: number;
  readonly rows: number;
  readonly spots: readonly Spot[];
}

/** A place's column and row on a plate, and its nearness, which is positive. Nothing, if it is behind the viewer. */
type Projection = (spot: Spot) => Spot | undefined;
type Corner = readonly [x: number, y: number, nearness: number, u: number, w: number];

/** Which mesh is nearest at each pixel from one point of view, and where on it. */
export class Plate {
  /** -1 where there is none. */
  readonly mesh: Int16Array;
  readonly nearness: Float32Array;
  readonly u: Float32Array;
  readonly w: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
    meshes: readonly (Mesh | undefined)[],
    project: Projection,
  ) {
    this.mesh = new Int16Array(width * height).fill(-1);
    this.nearness = new Float32Array(width * height);
    this.u = new Float32Array(width * height);
    this.w = new Float32Array(width * height);
    meshes.forEach((mesh, index) => mesh && this.expose(mesh, index, project));
  }

  /** The index of a pixel, or -1 off the plate. */
  pixel(x: number, y: number): number {
    return x < 0 || y < 0 || x >= this.width || y >= this.height ? -1 : floor(y) * this.width + floor(x);
  }

  private expose({ columns, rows, spots }: Mesh, index: number, project: Projection): void {
    const stride = columns + 1;
    const corners = spots.map((spot, i): Corner | undefined => {
      const seen = project(spot);
      return seen && [seen[0], seen[1], seen[2], (i % stride) / columns, floor(i / stride) / rows];
    });
    for (let row = 0; row < rows; row++)
      for (let i = row * stride; i < row * stride + columns; i++) {
        const [first, second, third, fourth] = [
          corners[i],
          corners[i + 1],
          corners[i + stride + 1],
          corners[i + stride],
        ];
        if (!first || !second || !third || !fourth) continue;
        this.triangle(first, second, third, index);
        this.triangle(first, third, fourth, index);
      }
  }

  private triangle(p: Corner, q: Corner, r: Corner, index: number): void {
    eachCellOfFacet(p, q, r, this.width, this.height, (pixel, ofQ, ofR) => {
      const ofP = 1 - ofQ - ofR;
      const nearness = ofP * p[2] + ofQ * q[2] + ofR * r[2];
      if (nearness <= (this.nearness[pixel] ?? 0)) return;
      this.mesh[pixel] = index;
      this.nearness[pixel] = nearness;
      this.u[pixel] = (ofP * p[2] * p[3] + ofQ * q[2] * q[3] + ofR * r[2] * r[3]) / nearness;
      this.w[pixel] = (ofP * p[2] * p[4] + ofQ * q[2] * q[4] + ofR * r[2] * r[4]) / nearness;
    });
  }
}
