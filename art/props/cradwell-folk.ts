import { CAST } from '../cast/people';
import { pencil } from '../cast/trimmings';
import type { Cloth } from '../figure/model';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import type { Point } from '../medium/shapes';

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

/** The burn on Dot's left wrist, by which Mossie knows that it is always the same arm. */
export function wristBurn(b: Brush, [x, y]: Point, length: number, angle: number): void {
  b.at(x, y, length / 10, angle, () => {
    b.fill('-5.5 0,-2 -2.8,3 -2.4,5.5 0,2 2.6,-3 2.4', '#ec8878');
    b.fill('-4.4 0!,-1 -1.6,4.4 0!,1 1.5', '#c03040');
  });
}
