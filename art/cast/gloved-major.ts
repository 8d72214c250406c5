import { hatFrame } from '../figure/hats';
import type { Person } from '../figure/person';
import type { Fitting } from '../figure/trunk';
import { made } from './belongings';
import { CAST } from './people';

const KID = '#fffcf0';

function broadBrim({ model, skeleton }: Fitting): void {
  model.lathe(made('brim', KID), hatFrame(skeleton.head), [
    [1.2, 6.2, 7, 0],
    [-0.2, 8.6, 9.8, -0.4],
    [-1.6, 10.6, 12.4, -1],
  ]);
}

/** Major Knapp dressed to inspect, in white gloves and his broadest sun helmet. */
export const GLOVED_MAJOR: Person = {
  ...CAST.knapp,
  build: { ...CAST.knapp.build, girth: 1.42, belly: 0.6 },
  hands: { left: KID, right: KID },
  extras: [broadBrim],
};
