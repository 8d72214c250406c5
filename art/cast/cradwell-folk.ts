import type { Cloth } from '../figure/model';
import type { Person } from '../figure/person';
import { CAST } from './people';
import { pencil } from './trimmings';

/** Ida before she had a keeper's cap. */
export const IDA_AT_HOME: Person = { ...CAST.ida, hat: undefined, carries: undefined };

/** Abel before the stroke, with the use of both hands. */
export const ABEL_IN_HEALTH: Person = {
  ...CAST.abel,
  build: { ...CAST.abel.build, stoop: 6, slungArm: false },
  carries: undefined,
  extras: [pencil],
};

/** A Cradwell working man in cap, waistcoat and rolled shirtsleeves. */
export const workman = (waistcoat: Cloth, shirt: Cloth = '#f4e8d0'): Person => ({
  build: { height: 1.04, frame: 'man', girth: 1.08 },
  face: { whiskers: 'moustache', skin: '#eeb088' },
  hair: { colour: '#4c2c24', style: 'short' },
  hat: { kind: 'flat', cloth: '#54485c' },
  top: { cloth: shirt, rolledSleeves: true },
  coat: { cut: 'waistcoat', cloth: waistcoat },
  legs: { kind: 'trousers', cloth: '#443c54' },
});
