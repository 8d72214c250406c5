import type { Person } from '../figure/person';
import { CAST } from './people';
import { VARIANTS } from './variants';

/** Dot as a girl, already in cornflower blue and an apron. */
export const DOT_AT_EIGHT: Person = {
  ...VARIANTS.dotUnladen,
  build: { height: 0.68, frame: 'child', girth: 1.2 },
  legs: { ...CAST.dot.legs, hem: 0.62, stockings: '#38304c' },
};
