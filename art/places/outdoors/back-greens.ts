import { lerp, nth, PI, times } from '../../medium/maths';
import { between, distance, type Point } from '../../medium/shapes';
import { leaf } from '../../motifs/foliage';
import type { Spot } from '../view';
import { masonry, SNOW_WHITE } from './materials';
import { corners } from './outlines';
import { upright } from './panel';
import type { Relief } from './relief';
import type { Site } from './site';

const CROPS = ['#58a890', '#8c5ca0', '#a8c850', '#e8b840', '#3c8850'];

/** The walled plot that climbs the slope behind a house in the Haven: rows of kale below and grass above. */
export function backGreen(s: Site, relief: Relief, [x, y]: Point, index: number) {
  const { b } = s;
  const on = ([east, north]: Point): Spot => [east, north, relief.height(east, north)];
  const middle = on([x, y + 28]);
  if (s.size(middle) < 0.8 || !s.shows(middle, 30) || (s.shows(middle, 0) && !relief.shows(middle))) return;
  const bed = s.outline(
    corners(x - 11, y + 14, 22, 24).flatMap((corner, i, all) =>
      times(5, (k) => on(between(corner, nth(all, i + 1), k / 5))),
    ),
  );
  if (!s.weather.snow && bed.length > 2) {
    b.paint(bed, index % 2 ? '#74443c' : '#905838', { length: 7, edge: 0 });
    times(8, (row, down) =>
      times(9, (_, across) => {
        const at = s.anchor(on([x + lerp(-9.6, 9.6, across), y + lerp(36.5, 15, down)]));
        times(at.scale > 4 ? 8 : 4, (__, fan) =>
          leaf(
            b,
            at.x,
            at.y,
            -PI * fan + b.jitter(0.3),
            at.scale * 1.6,
            b.lit(nth(CROPS, index + (row >> 1)), b.jitter(0.3)),
            { width: 0.8 },
          ),
        );
      }),
    );
  }
  const dyke: Point[] = [
    ...times(6, (_, t): Point => [x - 14, y + lerp(9, 47, t)]),
    ...times(6, (_, t): Point => [x + 14, y + lerp(47, 9, t)]),
  ];
  s.inOrder(
    dyke.slice(1).map((end, i) => {
      const [left, right] = s.view.wall(nth(dyke, i), end).visible ? [nth(dyke, i), end] : [end, nth(dyke, i)];
      const [foot, length] = [on(left)[2], distance(left, right)];
      const rise = on(right)[2] - foot;
      const draw = () => {
        masonry('#a87880')(upright(s, left, right, foot), [
          [0, 0],
          [length, rise],
          [length, rise + 2.6],
          [0, 2.6],
        ]);
        times(length, (_, t) =>
          s.dot(
            [...between(left, right, t), foot + rise * t + 2.7],
            b.random(0.4, 0.65),
            s.weather.snow ? SNOW_WHITE : b.pick(['#e0b898', '#b08488', '#785c7c']),
          ),
        );
      };
      return { at: on(between(left, right, 0.5)), draw };
    }),
  );
}
