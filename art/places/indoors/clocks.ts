import type { Brush } from '../../medium/brush';
import type { Colour } from '../../medium/colour';
import { rings } from '../../medium/fields';
import { atan2, cos, TAU, times } from '../../medium/maths';
import { move, oval, rect, shape } from '../../medium/shapes';
import { write } from '../../motifs/lettering';
import { CHINA, METALS } from '../../motifs/tones';
import { dropShadow, placed, type Lie } from './placing';

export type Time = readonly [hours: number, minutes: number];

const NUMERALS = ['XII', 'I', 'II', 'III', 'IIII', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI'];
const HOUR_HAND = shape('-1.2 6!,-1 -13!,-3.6 -16,0 -24!,3.6 -16,1 -13!,1.2 6!');
const MINUTE_HAND = shape('-1.4 8!,-1.7 -18,0 -37!,1.7 -18,1.4 8!');
const ISLAND_MINUTES_FAST = 20;

interface ClockOptions extends Lie {
  readonly time?: Time;
  /** Ida's second minute hand, which shows island time. */
  readonly redHand?: boolean;
  readonly metal?: typeof METALS.brass;
}

/** The round brass station clock. */
export function stationClock(b: Brush, x: number, y: number, size: number, options: ClockOptions = {}) {
  const { time: [hours, minutes] = [10, 8], redHand = false, metal = METALS.brass } = options;
  const hand = (outline: typeof HOUR_HAND, turns: number, colour: Colour) =>
    b.at(0, 0, 1, turns * TAU, () => {
      b.shadow(move(outline, 0.9, 0.9), 0.3);
      b.fill(outline, colour);
    });
  return placed(b, x, y, size, options, () => {
    const from = b.lightAngle();
    dropShadow(b, oval(0, 0, 50), 4, options);
    for (const [radius, shine] of [
      [50, 0.26],
      [44, -0.26],
    ] as const)
      b.paint(oval(0, 0, radius), (u, v) => metal(0.62 + shine * cos(2 * (atan2(v, u) - from))), { flow: rings(0, 0) });
    b.paint(oval(0, 0, 41), (_, v) => b.lit(CHINA, Math.min(0, (v + 22) / 70)), { flow: rings(0, 0), vary: 0.04 });
    b.key(oval(0, 0, 36.5), 0.5);
    times(60, (i) => b.at(0, 0, 1, (i / 60) * TAU, () => b.fill(rect(-0.3, -39.5, i % 5 ? 0.5 : 1.1, 3), b.ink)));
    NUMERALS.forEach((numeral, i) =>
      b.at(0, 0, 1, (i / 12) * TAU, () =>
        write(b, numeral, 0, -27, 10, {
          font: 'print',
          align: 'centre',
          fit: 2.5 + numeral.length * 2.4,
          colour: b.ink,
        }),
      ),
    );
    if (redHand) hand(MINUTE_HAND, (minutes + ISLAND_MINUTES_FAST) / 60, '#e02820');
    hand(HOUR_HAND, (hours + minutes / 60) / 12, b.ink);
    hand(MINUTE_HAND, minutes / 60, b.ink);
    b.flat(oval(0, 0, 2.6), metal(0.7));
    return oval(0, 0, 50);
  });
}

/** A silver pocket watch. `size` is the width of its case. */
export function pocketWatch(b: Brush, x: number, y: number, size: number, options: ClockOptions = {}) {
  const { metal = METALS.tin, time, shadow } = options;
  return placed(b, x, y, size, options, () => {
    b.key(oval(0, -68, 14, 12), 5.5);
    b.key(oval(0, -68, 14, 12), 3.5, metal(0.75));
    b.solid(shape('-4 -48!,-4 -56!,-8 -58,-7 -66,7 -66,8 -58,4 -56!,4 -48!'), metal);
    stationClock(b, 0, 0, 100, { metal, time, shadow });
    return rect(-50, -82, 100, 132);
  });
}
