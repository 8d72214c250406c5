import type { Brush } from '../medium/brush';
import { ramp } from '../medium/colour';
import { nth, PI, times } from '../medium/maths';
import { oval, points, polar, rough, segment } from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { dahlia, ORANGE_DAHLIA, sweetPea } from './garden-flowers';

const [CREAM, RED, GOLD] = ['#fff4d8', '#d83030', '#f8c840'];
const GREENS = ramp('#14483c #2c8440 #80bc48 #d8ec88');

/** Each crop is drawn about 0, 0, to fill a packet's picture 90 across. */
export const CROPS = {
  'SWEET PEAS'(b: Brush) {
    for (const [x, y] of points('-22 -26,14 -30,28 -2,-4 -6,-26 10,10 20')) {
      b.line(
        [
          [0, 48],
          [x * 0.6, y + 26],
          [x, y],
        ],
        1.8,
        GREENS(0.4),
      );
      sweetPea(b, x, y, 16, b.pick(['#f05890', '#b068d8', '#ffa8c0', '#e02858']));
    }
  },
  CARROTS(b: Brush) {
    for (const side of [-1, 1, 0])
      b.at(side * 17, -12, 1, -side * 0.2, () => {
        times(7, (_, t) => leaf(b, 0, 0, -2.3 + t * 1.5, 34, GREENS(b.random(0.2, 0.8)), { width: 0.22 }));
        b.solid('-10 0,0 -4,10 0,8 26,0 60!,-8 26', ORANGE_DAHLIA);
        times(5, (i) => b.flick(-7 + i, 6 + i * 8, 0.1, 9, 1, '#a03818'));
      });
  },
  BEANS(b: Brush) {
    times(4, (i) => leaf(b, 0, -28, -3.4 + i * 1.2, 36, GREENS(0.3), { width: 0.7 }));
    times(4, (i, t) =>
      b.at(-12 + t * 24, -30, 1, 0.4 - t * 0.8, () => {
        b.solid('0 0!,8 20,8 54,-2 78!,-7 50,-6 20', GREENS);
        if (i % 2) times(5, (k) => b.solid(oval(1, 18 + k * 10, 4, 5), '#f0b0b8'));
      }),
    );
    for (const [x, y] of points('-28 -26,26 -30,4 -36')) sweetPea(b, x, y, 8, RED);
  },
  PANSIES(b: Brush) {
    times(8, (i) => leaf(b, 0, 4, i * 0.8, 48, GREENS(0.4)));
    for (const [x, y] of points('-19 -18,21 -10,-4 22')) {
      const face = b.pick([GOLD, CREAM, '#c8a0f0']);
      for (const side of [-8, 8]) b.solid(oval(x + side, y - 9, 13), '#6830a8');
      for (const [u, v] of points('-10 2,10 2,0 11')) b.flat(oval(x + u, y + v, 12, 10), face, 0.5);
      for (const [u, v] of points('-5 1,5 1,0 7')) b.dot(x + u, y + v, 5, '#381858');
      b.dot(x, y + 2, 2.4, GOLD);
    }
  },
  DAHLIAS(b: Brush) {
    times(7, (i) => leaf(b, 0, 0, i * 0.9, 54, GREENS(0.35)));
    dahlia(b, 0, 0, 38, ORANGE_DAHLIA);
  },
  RADISHES(b: Brush) {
    for (const [x, y] of points('-24 8,24 8,0 18')) {
      times(3, (i) => leaf(b, x, y - 10, -2 + i * 0.45, 42, GREENS(b.random(0.3, 0.7)), { edge: 0.5 }));
      b.flick(x, y + 6, 1.5, 28, 5, CREAM);
      b.solid(oval(x, y, 15), '#e02858');
    }
  },
  ONIONS(b: Brush) {
    for (const [x, y] of points('-18 4,17 16'))
      b.at(x, y, 1, x / 90, () => {
        times(4, (i) => b.flick(0, -18, -1.9 + i * 0.22, 42, 4, GREENS(0.2 + i * 0.12)));
        b.solid('0 -28!,8 -16,23 0,16 20,0 25,-16 20,-23 0,-8 -16', '#e09838');
        for (const bulge of [-14, -5, 6, 15])
          b.cut(
            [
              [0, -22],
              [bulge, 2],
              [0, 24],
            ],
            1,
            '#984820',
          );
      });
  },
  POPPIES(b: Brush) {
    for (const [x, y] of points('-18 -16,22 -6,-4 22')) {
      b.line(
        [
          [0, 50],
          [x, y],
        ],
        2,
        GREENS(0.4),
      );
      flower(b, x, y, 24, ['#e83028', '#f86848', '#281838'], { petals: 5, edge: 0.6 });
    }
  },
  LETTUCE(b: Brush) {
    times(4, (ring, inward) =>
      times(7 - ring, (i) =>
        b.solid(
          rough(oval(...polar(0, 0, (i / (7 - ring)) * 2 * PI + ring, 28 - inward * 24), 18 - inward * 7), 2, 5),
          GREENS(0.35 + inward * 0.6),
        ),
      ),
    );
  },
  CORNFLOWERS(b: Brush) {
    for (const [x, y] of points('-20 -22,20 -20,0 2,-24 22,24 22')) {
      b.line(
        [
          [0, 48],
          [x, y],
        ],
        2,
        GREENS(0.4),
      );
      flower(b, x, y, 19, ['#3060d8', '#70a0f8', '#402880'], { petals: 10, notched: true, edge: 0.5 });
    }
  },
  PEAS(b: Brush) {
    for (const side of [-1, 1])
      b.at(0, side * 17, 1, side * 0.2 - 0.3, () => {
        b.solid('-46 -6!,-20 -13,20 -12,48 -10!,24 12,-20 13', GREENS(0.3));
        times(6, (i) => b.solid(oval(-28 + i * 11.4, -1, 6.4), GREENS(0.85), { edge: 0.5 }));
      });
  },
  MARROWS(b: Brush) {
    for (const angle of [-2.2, -1.2]) leaf(b, 0, 6, angle, 50, GREENS(0.45), { width: 0.8 });
    b.solid('-46 20,-30 0,10 -8,42 -4,44 20,10 32,-30 36', GREENS(0.2));
    for (const y of [0, 10, 20]) b.cut(`-42 ${14 + y / 2},0 ${y + 2},42 ${y / 2 + 2}`, 4, GREENS(0.95));
    flower(b, 30, -22, 17, [GOLD, '#f08020'], { petals: 5, edge: 0.5 });
  },
  TOMATOES(b: Brush) {
    for (const [x, y] of points('-20 -16,21 -10,-2 20')) {
      b.solid(oval(x, y, 22, 19), '#f04028');
      times(5, (i) => b.flick(x, y - 12, i * 1.26, 11, 3.6, GREENS(0.3)));
    }
  },
  LEEKS(b: Brush) {
    for (const side of [-1, 1, 0])
      b.at(side * 19, 0, 1, side * 0.16, () => {
        times(4, (_, t) => leaf(b, 0, 6, -2 + t * 0.86, 52, GREENS(0.1 + t * 0.35), { width: 0.2 }));
        b.solid('-6 -4!,6 -4!,7 38,0 46,-7 38', CREAM);
      });
  },
  LUPINS(b: Brush) {
    times(3, (spike) =>
      times(33, (i, t) =>
        b.flat(
          oval((spike - 1) * 27 + ((i % 3) - 1) * (2 + t * 7), (spike === 1 ? -46 : -32) + t * 70, 2.6 + t * 3),
          b.lit(nth(['#7048c8', '#e05098', '#4068d8'], spike), 0.5 - t * 0.6),
          0.4,
        ),
      ),
    );
  },
  TULIPS(b: Brush) {
    for (const [x, y] of points('-27 -8,27 -8,0 -22')) {
      b.line(segment(0, 46, x, y), 3, GREENS(0.35));
      leaf(b, 0, 46, -1.57 + x / 36, 46, GREENS(0.45), { width: 0.25 });
      b.at(x, y, 1, x / 70, () => b.solid('-13 -24!,-5 -15!,0 -26!,5 -15!,13 -24!,13 -2,0 7,-13 -2', x ? RED : GOLD));
    }
  },
  ASTERS(b: Brush) {
    for (const [x, y] of points('-20 -18,22 -10,-4 20'))
      flower(b, x, y, 26, ['#8848c8', '#c898f0', GOLD], { petals: 20, edge: 0.4 });
  },
};
export type Crop = keyof typeof CROPS;
