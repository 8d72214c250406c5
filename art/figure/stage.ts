import type { Brush } from '../medium/brush';
import { PRINT_SCALE } from '../medium/format';
import { cos, sin } from '../medium/maths';
import { rect, type Box, type Point } from '../medium/shapes';
import { Block } from './block';
import type { Layer, Model } from './model';
import { Relief } from './relief';
import { dot, place, turned, unit, UPRIGHT, type Frame, type Vec } from './space';

const FACINGS = {
  front: 0,
  'front-right': 40,
  right: 84,
  'back-right': 135,
  back: 180,
  'back-left': -135,
  left: -84,
  'front-left': -40,
} as const;

export interface Viewpoint {
  /** A name, or degrees: 0 faces the viewer, 90 the right of the sheet, 180 away. */
  readonly facing?: keyof typeof FACINGS | number;
  /** How many degrees the viewer looks down; negative from below. */
  readonly above?: number;
}

export const viewFrom = ({ facing = 'front-right', above = 8 }: Viewpoint): Frame =>
  turned(turned(UPRIGHT, 0, above), typeof facing === 'number' ? facing : FACINGS[facing]);

interface Impression {
  readonly bounds: Box;
  readonly print: (layers?: readonly Layer[]) => void;
}

/** Relates a figure's own space to the brush's, so that its point `pin` lands on `at`. */
export class Stage {
  readonly view: Frame;
  private readonly origin: Point;

  constructor(
    at: Point,
    pin: Vec,
    readonly unit: number,
    viewpoint: Viewpoint,
  ) {
    if (!(unit > 0) || !Number.isFinite(at[0] + at[1] + unit))
      throw new Error('A figure needs a finite place and a size above 0.');
    this.view = viewFrom(viewpoint);
    const [x, y] = place(this.view, pin);
    this.origin = [at[0] - x * unit, at[1] + y * unit];
  }

  toBrush(point: Vec): Point {
    const [x, y] = place(this.view, point);
    return [this.origin[0] + x * this.unit, this.origin[1] - y * this.unit];
  }

  depthOf(point: Vec): number {
    return place(this.view, point)[2];
  }

  toFigure([x, y]: Point, depth: number): Vec {
    const seen: Vec = [(x - this.origin[0]) / this.unit, (this.origin[1] - y) / this.unit, depth];
    return [dot(seen, this.view.left), dot(seen, this.view.up), dot(seen, this.view.ahead)];
  }

  cut(brush: Brush, model: Model): Impression {
    const [[left, top], scale] = [this.origin, this.unit];
    const size = scale * brush.scale;
    const angle = brush.lightAngle(left, top - 55 * scale);
    const relief = new Relief(
      model.meshes,
      this.view,
      size * PRINT_SCALE * (size > 2.5 ? 1.6 : 2),
      unit([cos(angle) * 1.15, -sin(angle) * 0.85, 0.62]),
    );
    const block = new Block(brush, relief, model.strokes, size);
    const { box } = relief;
    const bounds = {
      x: left + box.x * scale,
      y: top + box.y * scale,
      width: box.width * scale,
      height: box.height * scale,
    };
    const paper = rect(bounds.x - 4 * scale, bounds.y - 4 * scale, bounds.width + 8 * scale, bounds.height + 8 * scale);
    return {
      bounds,
      print: (layers) =>
        brush.wash(paper, (x, y) => block.colourAt((x - left) / scale, (y - top) / scale, layers), 0.5),
    };
  }
}
