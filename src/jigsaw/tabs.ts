import { between, type Point } from './geometry';
import { itemAt } from './item-at';

/** A start, then three points for each cubic Bézier. Reversed, it is the same curve walked back. */
export type Curve = readonly Point[];

/** Reads absolute SVG commands, one segment to a letter. */
function curveOf(path: string): Curve {
  const curve: Point[] = [];
  for (const command of path.split(/ (?=[CQL])/)) {
    const points = command
      .slice(1)
      .split(' ')
      .map((pair) => pair.split(',').map(Number))
      .map((pair) => ({ x: itemAt(pair, 0), y: itemAt(pair, 1) }));
    const first = itemAt(points, 0);
    const end = itemAt(points, points.length - 1);
    const start = curve.at(-1) ?? first;
    if (command.startsWith('L')) curve.push(between(start, end, 1 / 3), between(start, end, 2 / 3), end);
    else if (command.startsWith('Q')) curve.push(between(start, first, 2 / 3), between(end, first, 2 / 3), end);
    else curve.push(...points);
  }
  return curve;
}

export const mirrored = (curve: Curve): Curve => curve.map(({ x, y }) => ({ x: -x, y })).reverse();

function symmetric(leftHalf: string): Curve {
  const half = curveOf(leftHalf);
  return [...half, ...mirrored(half).slice(1)];
}

/** In hundredths of the mean cell side: x runs along the edge from the tab's middle, and y out from it. */
export const TABS = {
  round: symmetric('M-15,0 C-9,0 -6,3.5 -7.8,8 C-9.3,11.5 -13.5,13.5 -13.5,18.5 C-13.5,25 -7,28.5 0,28.5'),
  oval: symmetric('M-16,0 C-9,0 -6.5,4 -9,7.5 C-11.5,10.5 -18,11 -18,17 C-18,24 -8,26 0,26'),
  drop: symmetric('M-16,0 C-8,0 -5.5,4.5 -7.5,10 C-9,14 -12.5,16.5 -12.5,21.5 C-12.5,28 -6,31 0,31'),
  leaning: curveOf('M-17,0 C-9,0 -7,5 -9,11 C-13,23 -3,31 8,30 C19,29 23,18 16,13 C12,10 6,10 6,5.5 C6,1.5 10,0 15,0'),
  hook: curveOf(
    'M-22,0 C-13,0 -13,6 -13,12 C-13,25 -4,32 6,32 C16,32 23,26 23,19 C23,12 14,10 11.5,15.5 C9,21 1,19 1,11 C1,4 6,0 15,0',
  ),
  mushroom: symmetric('M-15,0 C-8,0 -5.5,4 -6,9 C-6.5,14 -11,14.5 -13.5,12 C-18,8 -24,12 -23,18 C-21,27 -10,30 0,30'),
  club: symmetric(
    'M-14,0 C-8,0 -5,3 -6,6.5 C-7,9.5 -10,8 -13,8 C-22,8 -23,21 -14,22 C-11,22.3 -8.5,21.5 -8.3,25 C-8,31 -4,33 0,33',
  ),
  ear: curveOf(
    'M-17,0 C-9,0 -6,4 -8,10 C-10,15 -14,18 -12,24 C-10,30 -3,29 2,27 C7,25 10,28 16,27 C25,25 24,13 16,12 C12,11.5 6,13 5.5,7 C5.2,2 9,0 15,0',
  ),
  heart: symmetric('M-14,0 C-7,0 -4,3 -7.5,7.5 C-14,15 -24,21 -24,31 C-24,44 -6,47 0,34'),
  boat: curveOf(
    'M-15,0 C-8,0 -6,3 -7.5,7 L-17,8 Q-26,11 -29,21 L-9,20 L-9,56 Q13,46 23,26 L0,25.5 L0,20 L31,21 Q26,11 17,8 L7.5,7 C6,3 8,0 15,0',
  ),
  fish: curveOf(
    'M-11,0 C-4,0 -1,4 -3,10 Q-11,13 -17,19.5 Q-23,13 -31,11 Q-29,18 -26,24 Q-29,30 -31,37 Q-23,35 -17,28.5 Q-11,34 -4,36 L-6,43 Q3,43 9,38 Q24,35 31,23 Q24,13 12,10 C10,4 13,0 20,0',
  ),
  bird: curveOf(
    'M-14,0 C-7,0 -5,4 -7,9 Q-16,12 -21,21 L-33,33 Q-31,37 -27,36 Q-14,29 -4,32 Q2,34 3,40 C5,50 19,51 22,43 L31,39 L22,35 C24,22 18,12 8,9 C6,4 8,0 15,0',
  ),
} as const;

export type TabShape = keyof typeof TABS;

export const FIGURES: readonly TabShape[] = ['heart', 'boat', 'fish', 'bird'];
