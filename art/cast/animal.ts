import type { Model } from '../figure/model';
import type { Vec } from '../figure/space';
import { Stage, type Viewpoint } from '../figure/stage';
import type { Brush } from '../medium/brush';
import type { Box, Point } from '../medium/shapes';

export interface AnimalOptions<PoseName> extends Viewpoint {
  /** The ground under the animal. */
  readonly at: Point;
  /** How tall Ida would stand at this spot. */
  readonly size: number;
  readonly pose?: PoseName;
}

export interface AnimalAnchors {
  readonly head: Point;
  readonly mouth: Point;
  readonly bounds: Box;
  readonly project: (x: number, y: number, z: number) => Point;
}

export const USUAL_FACING = 65;

interface Animal {
  readonly model: Model;
  /** Hundredths of Ida's height to one unit of the model. Small animals are modelled large. */
  readonly scale: number;
  readonly head: Vec;
  readonly mouth: Vec;
  /** Draws over the animal and under its near side. */
  readonly between?: (anchors: AnimalAnchors) => unknown;
}

export function paintAnimal(
  brush: Brush,
  { model, scale, head, mouth, between }: Animal,
  options: AnimalOptions<string>,
): AnimalAnchors {
  const stage = new Stage(options.at, [0, 0, 0], (options.size * scale) / 100, { facing: USUAL_FACING, ...options });
  const { bounds, print } = stage.cut(brush, model);
  print();
  const anchors: AnimalAnchors = {
    bounds,
    head: stage.toBrush(head),
    mouth: stage.toBrush(mouth),
    project: (x, y, z) => stage.toBrush([x, y, z]),
  };
  if (between) {
    between(anchors);
    print(['near-side']);
  }
  return anchors;
}
