import type { Brush } from '../medium/brush';
import { lerp, times } from '../medium/maths';
import { along, curve, heading, oval, type Point } from '../medium/shapes';
import { CAST } from './people';

const COURSE = curve('20 -5,70 -22,110 -26,145 -48');

/** Mossie's far plait, which her head hides in a side view. Draw it `behind` her: `side` is 1 to stick out right, -1 left. */
export function farPlait(b: Brush, { head, unit }: { head: Point; unit: number }, side: number): void {
  const { colour } = CAST.mossie.hair;
  b.at(...head, (side * unit) / 8.5, 0, () =>
    times(10, (i, t) =>
      b.at(...along(COURSE, t), 1, heading(COURSE, t) + (i % 2 ? 0.5 : -0.5), () => {
        const girth = lerp(20, 10, t);
        b.flat(oval(0, 0, girth * 1.1, girth), i === 8 ? '#c8382e' : colour);
        b.flick(-girth * 0.7, -girth * 0.4, 0, girth * 1.4, 5, b.lit(colour, 0.35));
      }),
    ),
  );
}
