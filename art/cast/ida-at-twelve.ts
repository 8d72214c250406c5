import type { Person } from '../figure/person';
import { CAST } from './people';

/** Ida as a girl, already in vermilion, and wearing the cut-down workshop apron. */
export const IDA_AT_TWELVE: Person = {
  build: { height: 0.74, frame: 'child', girth: 0.9 },
  face: CAST.ida.face,
  hair: { ...CAST.ida.hair, style: 'plait' },
  top: { cloth: '#e2432a', neck: 'collar', collar: '#fff8dc' },
  legs: { kind: 'skirt', cloth: '#e2432a', hem: 0.62, stockings: '#28305c' },
  apron: { cloth: '#e0c898', bib: true },
};
