import { CAST } from '../cast/people';
import { knot } from '../figure/model';
import type { Person } from '../figure/person';
import { onFace } from '../figure/skull';
import type { Fitting } from '../figure/trunk';
import { points } from '../medium/shapes';

const SKIN = '#ecc09c';
const WRINKLES = [
  '3.4 0,4 0.3,4.6 0.7',
  '3.5 -0.4,4.1 -0.6,4.6 -1',
  '1.5 -1.3,2.6 -1.8,3.8 -1.4',
  '3.9 -2,3.6 -3.4,2.9 -5',
  '0 -5,0.6 -5.1,1.1 -5.5',
  '0.4 0.9,0.45 1.6,0.6 2.4',
  '-0.4 2.5,1.4 2.6,3.2 2.3',
];

function years(fitting: Fitting): void {
  const mark = (course: string, width: number, colour: string, side = 1) =>
    fitting.model.line(
      points(course).map(([x, y]) => onFace(fitting, side * x, y)),
      width,
      colour,
      { on: 'face' },
    );
  mark('-2.2 -3.9,0 -4.1,2.2 -3.9', 1.5, SKIN);
  mark('-1.7 -3.85,0 -4,1.7 -3.85', 0.42, '#7c3c38');
  for (const side of [-1, 1]) {
    mark('1.2 0.75,2.4 0.85,3.8 0.2', 0.9, SKIN, side);
    mark('1.3 0.1,2.3 0.38,3.7 -0.45', 0.42, '#4c3034', side);
    for (const wrinkle of WRINKLES) mark(wrinkle, 0.24, '#a0604c', side);
    fitting.model.tube(
      { cloth: '#f6f2ee', piece: 'parting', layer: 'head', texture: 'hair' },
      points('0 4.3,1.8 3.9,3.5 2.8,4.5 1.2').map(([x, y], i) =>
        knot(onFace(fitting, side * x, y, 0.58), i % 3 ? 1.05 : 0.5),
      ),
    );
  }
}

/** Granny Yule for pictures in which her face is the subject. */
export const GRANNY_AT_EIGHTY_FOUR: Person = {
  ...CAST.grannyYule,
  build: { ...CAST.grannyYule.build, stoop: 24 },
  face: { lined: true, nose: 1.25, chin: 0.8, skin: SKIN },
  extras: [years],
};
