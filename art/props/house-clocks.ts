import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { PI, TAU, times } from '../medium/maths';
import { arc, move, oval, polar, poly, rect, segment, shape } from '../medium/shapes';
import { METALS } from '../motifs/tones';
import { wood } from '../motifs/wood';

type Time = readonly [hours: number, minutes: number];

const GILT = '#f4c454';
const CASES = {
  steeple: poly('-32 0,-32 -84,-26 -66,0 -100,26 -66,32 -84,32 0'),
  humped: shape('-62 0!,-62 -14!,-40 -28,-28 -64,0 -78,28 -64,40 -28,62 -14!,62 0!'),
  arched: shape('-38 0!,-38 -10!,-33 -12!,-33 -58,-22 -80,0 -88,22 -80,33 -58,33 -12!,38 -10!,38 0!'),
};

export type ClockCase = keyof typeof CASES;

function dial(b: Brush, y: number, radius: number, [hours, minutes]: Time) {
  b.at(0, y, radius / 25, 0, () => {
    b.flat(oval(0, 0, 27), GILT);
    b.flat(oval(0, 0, 23), '#fffaea', b.hairline * 0.5);
    times(12, (i) => b.line([polar(0, 0, (i / 12) * TAU, 17), polar(0, 0, (i / 12) * TAU, 21)], i % 3 ? 1.2 : 2.4));
    b.line([[0, 0], polar(0, 0, ((hours + minutes / 60) / 12) * TAU - PI / 2, 13)], 3);
    b.line([[0, 0], polar(0, 0, (minutes / 60) * TAU - PI / 2, 19)], 2.2);
    b.dot(0, 0, 2.6);
  });
}

/** A mantel clock standing on x, y. */
export function mantelClock(
  b: Brush,
  x: number,
  y: number,
  height: number,
  kind: ClockCase,
  colour: Colour,
  time: Time,
) {
  b.at(x, y, height / 100, 0, () => {
    b.flat(move(CASES[kind], 7, -4), b.lit(colour, -0.5));
    b.solid(CASES[kind], colour, { depth: 8 });
    b.line(segment(-28, -7, 28, -7), 3, GILT);
    dial(b, -44, 26, time);
  });
}

/** A mahogany longcase clock with a moon in its arch, standing on x, y. */
export function longcaseClock(b: Brush, x: number, y: number, height: number, time: Time, lean = 0) {
  const mahogany = '#983c28';
  b.at(x, y, height / 400, lean, () => {
    for (const [half, top, tall] of [
      [41, -12, 12],
      [36, -88, 76],
      [40, -96, 8],
      [27, -272, 176],
      [39, -281, 9],
      [37, -366, 85],
    ] as const) {
      b.paint(
        [
          [half, top],
          [half + 13, top - 3],
          [half + 13, top + tall - 6],
          [half, top + tall],
        ],
        b.lit(mahogany, -0.55),
      );
      wood(b, rect(-half, top, half * 2, tall), b.lit(mahogany, tall < 20 ? 0.25 : 0), {
        angle: tall < 20 ? 0 : PI / 2,
        knots: 0,
      });
    }
    b.key(rect(-26, -78, 52, 56), 1.6, GILT);
    times(9, (_, t) => b.flick(0, -38, -PI + 0.3 + t * (PI - 0.6), 22, 5, GILT));
    const door = shape('-19 -106!,-19 -244!,0 -262,19 -244!,19 -106!');
    b.paint(door, '#381c34');
    b.key(door, 2, GILT);
    b.line(segment(0, -258, 0, -140), 2.2, GILT);
    b.solid(oval(0, -132, 14), METALS.brass);
    for (const [across, drop] of [
      [-10, -222],
      [10, -196],
    ] as const) {
      b.line(segment(across, -254, across, drop), 0.8, GILT);
      b.solid(rect(across - 4, drop, 8, 28), METALS.brass);
    }
    b.solid(
      '-43 -364!,-43 -372!,-26 -378,-12 -392,-6 -384,-10 -376!,10 -376!,6 -384,12 -392,26 -378,43 -372!,43 -364!',
      mahogany,
    );
    b.solid(oval(0, -392, 5, 8), METALS.brass);
    b.flat([...arc(0, -342, 28, 22, PI, TAU), [28, -285], [-28, -285]], '#2858a0');
    b.flat(oval(0, -351, 8), '#fff0b8');
    for (const side of [-1, 1]) {
      b.dot(side * 17, -346, 2, GILT);
      b.line(segment(side * 33, -360, side * 33, -284), 3.4, GILT);
    }
    dial(b, -313, 25, time);
  });
}
