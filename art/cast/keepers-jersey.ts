import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { oval } from '../medium/shapes';
import { crest } from '../places/indoors/station-things';
import { CAST } from './people';

/** Lowrie in the jersey with the Commissioners' crest, which he has from chapter 110. He must face within 60 degrees of us. */
export function certifiedLowrie(b: Brush, options: Parameters<typeof figure>[2], changes: Partial<Person> = {}) {
  return figure(
    b,
    { ...CAST.lowrie, ...changes },
    {
      ...options,
      between: ({ chest: [x, y], unit }) =>
        b.at(x, y + unit, [unit * 0.7, unit], 0, () => {
          b.fill(oval(0, 0, 5), '#20346c');
          crest(b, 0, 0, 9);
        }),
    },
  );
}
