import { dress } from '../figure/clothes';
import { face } from '../figure/face';
import { figure, type Anchors, type FigureOptions } from '../figure/figure';
import { hat } from '../figure/hats';
import { Model } from '../figure/model';
import type { Person } from '../figure/person';
import { POSES } from '../figure/poses';
import { skeletonOf } from '../figure/skeleton';
import type { Fitting } from '../figure/trunk';
import type { Brush } from '../medium/brush';
import type { Spot, View } from '../places/view';
import { placing } from './moulded-forms';

const IDAS_HEIGHT = 5.5;

/** Someone with a place in feet, so that both their size and their shadow follow from it. */
export interface Member extends Omit<FigureOptions, 'at' | 'size'> {
  readonly who: Person;
  readonly spot: Spot;
  readonly facing: number;
}

export const paintMember = (b: Brush, view: View, { who, spot, ...options }: Member): Anchors =>
  figure(b, who, {
    at: view.point(...spot),
    size: IDAS_HEIGHT * view.scaleAt(spot),
    carry: false,
    otherHanded: false,
    ...options,
  });

/** The surfaces that throw a person's shadow. */
export function bulkOf({ who, spot, facing, pose = 'stand', adjust }: Member): Spot[][][] {
  const skeleton = skeletonOf({ ...POSES[pose], ...adjust }, who.build);
  const fitting: Fitting = { model: new Model(), person: who, skeleton, seenFrom: 0, wind: [0, 0, 0] };
  dress(fitting);
  face(fitting, 'calm', () => false);
  if (who.hat) hat(fitting, who.hat);
  const place = placing(spot, facing, (IDAS_HEIGHT * who.build.height) / 100);
  return fitting.model.meshes.map(({ grid }) => grid.map((row) => row.map(({ at: [x, y, z] }) => place([x, -z, y]))));
}
