import { hoops } from '../figure/cloths';
import type { Person } from '../figure/person';
import type { Colour } from '../medium/colour';
import { BELONGINGS } from './belongings';
import { CAST } from './people';
import { blossom, leafyTwig } from './trimmings';

/** Never yellow, which belongs to the lighthouse dusters. */
const OILSKINS = { tan: '#a8743c', black: '#33323e', olive: '#756c48' } as const;

export function inOilskins(person: Person, colour: keyof typeof OILSKINS = 'tan'): Person {
  const cloth = OILSKINS[colour];
  // A person is known by their hat, so only a bare head gets a sou'wester.
  return {
    ...person,
    coat: { cut: 'long', cloth, oiled: true },
    hat: person.hat ?? { kind: 'souwester', cloth },
    apron: undefined,
    shawl: undefined,
  };
}

export const inWinter = (person: Person, wool: Colour = '#3f8a84'): Person => ({
  ...person,
  scarf: { cloth: hoops(wool, '#f0e3c2', 5, 0.25), long: true },
  hands: { left: wool, right: wool },
  boots: person.boots?.kind === 'bare' ? { kind: 'laced' } : person.boots,
});

export const VARIANTS = {
  idaInApron: { ...CAST.ida, apron: { cloth: '#faf3e2' } },
  abelOutdoors: { ...CAST.abel, hat: { kind: 'bowler', cloth: '#74492c', trim: '#40291e' } },
  dotUnladen: { ...CAST.dot, carries: undefined },
  mossieInSpectacles: {
    ...CAST.mossie,
    build: { ...CAST.mossie.build, stoop: 4 },
    face: { ...CAST.mossie.face, spectacles: '#e0a030', expression: 'calm' },
  },
  crakeWithBlossom: { ...CAST.crake, extras: [...CAST.crake.extras, blossom] },
  crakeWithTwig: {
    ...CAST.crake,
    extras: [...CAST.crake.extras, leafyTwig],
    carries: undefined,
    stance: 'hands-behind',
  },
  stroudWithPlan: { ...CAST.stroud, carries: BELONGINGS.rolledPlan },
} as const satisfies Record<string, Person>;
