import { stripes } from './cloths';
import type { Finish, Model } from './model';
import { UPRIGHT, type Vec } from './space';

export type SeatKind = 'chair' | 'stool';

const WOOD: Finish = { cloth: '#8a5630', piece: 'chair' };

/** A rush-seated stool or ladder-back chair, whose top is at the given point. */
export function seat(model: Model, kind: SeatKind, [x, y, z]: Vec): void {
  model.box({ cloth: stripes('#cfa95e', '#a88040', 1.4), piece: 'rush' }, UPRIGHT, [x, y - 2, z + 1], [12, 1.2, 11]);
  for (const side of [x - 11.5, x + 11.5]) {
    model.rod(WOOD, [side, y - 1, z + 11], [side, 0, z + 12], 1.1);
    model.rod(WOOD, [side, y - 1, z - 10], [side, 0, z - 11], 1.1);
    model.rod(WOOD, [side, y * 0.35, z + 11.5], [side, y * 0.35, z - 10.5], 0.7);
    if (kind === 'chair') model.rod(WOOD, [side, y - 1, z - 10], [side, y + 32, z - 14], 1.1);
  }
  model.rod(WOOD, [x - 11.5, y * 0.45, z - 10.5], [x + 11.5, y * 0.45, z - 10.5], 0.7);
  if (kind === 'chair')
    for (const rise of [10, 19, 28]) model.box(WOOD, UPRIGHT, [x, y + rise, z - 10 - rise / 8], [11.5, 1.8, 0.4]);
}
