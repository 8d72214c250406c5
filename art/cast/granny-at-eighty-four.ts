import { knot, type Finish, type Skin } from '../figure/model';
import type { Person } from '../figure/person';
import { CROWN, onFace, onSkull } from '../figure/skull';
import { place, plus } from '../figure/space';
import type { Fitting } from '../figure/trunk';
import { abs, cos, lerp, PI, sin, step, times } from '../medium/maths';
import { points } from '../medium/shapes';
import { CAST } from './people';

const HAIR = '#fffcf6';
const KERCHIEF: Finish = { cloth: '#322e44', piece: 'kerchief', layer: 'head' };
/** For one side of the face: crow's feet, the pouch of the eye, the apple of the cheek and the brow. */
const WRINKLES = [
  '3.6 -0.1,4 0.1,4.4 0.4',
  '3.6 -0.5,4.05 -0.65,4.5 -1',
  '1.6 -1,2.4 -1.25,3.3 -1',
  '1.6 -2.3,2.4 -3.1,3.5 -3.4',
  '-0.5 2.7,0.7 2.75,1.9 2.55',
];

function wrinkles(fitting: Fitting): void {
  for (const side of [-1, 1])
    for (const wrinkle of WRINKLES)
      fitting.model.line(
        points(wrinkle).map(([x, y]) => onFace(fitting, side * x, y)),
        0.26,
        '#b06c58',
        { on: 'face' },
      );
}

/** Two full wings, waved from a middle parting to the ears. */
function whiteHair(fitting: Fitting): void {
  for (const side of [-1, 1]) {
    const wing: Skin = (share, t) => {
      const back = (share + 1) / 2;
      const hairline = 4.2 - 5.4 * t ** 1.45 - 0.3 * abs(sin(t * PI * 3));
      const fullness = step(-0.04, 0.2, back) * lerp(1.3, 0.9, back) * lerp(0.7, 1, step(0, 0.2, t));
      return onSkull(fitting, side * 0.5 * t, lerp(hairline, CROWN, back), 0.05 + fullness);
    };
    fitting.model.surface({ cloth: HAIR, piece: 'hair', layer: 'head', texture: 'fur' }, wing, { rows: 25 });
    for (const share of [-0.72, -0.4, -0.05, 0.35])
      fitting.model.line(
        times(7, (_, t) => wing(share, t * 0.9)),
        0.16,
        '#c4bccc',
        { on: 'hair' },
      );
  }
}

/** Worn well back, so that the hair shows and the far edge stays behind the cheek. */
function kerchief({ model, skeleton: { head }, wind }: Fitting): void {
  const hood: Skin = (around, t) => {
    const [across, up, girth] = [sin(around * PI), cos(around * PI), cos((t * PI) / 2) ** 0.8];
    return place(head, [
      (6.6 + 0.3 * up) * across * girth,
      0.7 + 7.5 * up * girth,
      (0.9 - 0.8 * up) * girth - 7.8 * sin((t * PI) / 2),
    ]);
  };
  model.surface(KERCHIEF, hood, { columns: 49 });
  model.tube(
    KERCHIEF,
    times(21, (_, t) => knot(hood(2 * t - 1, 0), 0.4)),
    { front: head.ahead },
  );
  const at = (x: number, y: number, z: number, radius: number, blown = 0) =>
    knot(plus(place(head, [x, y, z]), wind, blown), radius);
  for (const side of [-1, 1])
    model.tube(
      { ...KERCHIEF, piece: 'ties' },
      [at(0, -6.8, 2.6, 0.8), at(side * 1.5, -8.3, 4.4, 1.1, 1), at(side * 2.6, -10.4, 5.4, 0.1, 3)],
      { flat: 0.4 },
    );
  model.tube(KERCHIEF, [at(0, -1.5, -5.6, 4.4), at(0, -5, -6.6, 3.6, 1), at(0, -9, -9.6, 0.1, 5)], {
    flat: 0.3,
    front: head.ahead,
  });
}

/** Granny Yule for pictures in which her face is the subject. */
export const GRANNY_AT_EIGHTY_FOUR: Person = {
  ...CAST.grannyYule,
  build: { ...CAST.grannyYule.build, stoop: 24 },
  face: { nose: 0.9, ears: 0.4, skin: '#f6c6a4' },
  // The extras supply her hair and kerchief, and this style leaves the head clear for them.
  hair: { colour: HAIR, style: 'bald' },
  hat: undefined,
  extras: [wrinkles, whiteHair, kerchief],
};
