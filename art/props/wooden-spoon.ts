import type { Brush } from '../medium/brush';
import { mix, type Colour } from '../medium/colour';
import { PI } from '../medium/maths';
import { move, oval, shape } from '../medium/shapes';

const SPOON = shape(
  '0 -4,5 0,4 10,2.6 24,2.8 56,10 67,14 82,10 95,0 100,-10 95,-14 82,-10 67,-2.8 56,-2.6 24,-4 10,-5 0',
);

/** The regatta's prize for last place, with a bow in its winner's colour. It hangs from x, y, turned by `angle`. */
export function woodenSpoon(b: Brush, x: number, y: number, length: number, bow: Colour, angle = 0): void {
  const timber = mix('#f8d898', '#d08840', b.random());
  b.at(x, y, length / 100, angle, () => {
    b.shadow(move(SPOON, 3, 4), 0.5);
    b.solid(SPOON, timber, { flow: PI / 2 });
    b.solid(oval(0, 82, 10, 14), b.lit(timber, -0.2), { from: b.lightAngle() + PI, edge: 0 });
    b.dot(0, 2, 1.6);
    for (const side of [-1, 1])
      b.at(0, 24, side, b.jitter(0.2), () => {
        b.flat('0 0!,6 8,10 20!,6 18!,3 21!,2 10', b.lit(bow, -0.2), b.hairline * 0.6);
        b.flat('0 0!,7 -7,12 -5,11 3', bow, b.hairline * 0.6);
      });
    b.flat(oval(0, 24, 2.8), b.lit(bow, 0.25), b.hairline * 0.6);
  });
}
