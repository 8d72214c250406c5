import type { Brush } from '../medium/brush';
import { sin } from '../medium/maths';
import type { Point } from '../medium/shapes';
import { boatyard } from '../places/outdoors/boatyard';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const BRAE = ['yules', 'weaver', 'newlyWeds', 'umphray', 'lobsterman'] as const;
const SHORE_STREET = [
  'gunns',
  'cooper',
  'pilot',
  'baker',
  'sisters',
  'smith',
  'sevenBoys',
  'oldestMan',
  'rendall',
] as const;

/**
 * The Haven's buildings, huddled in tiers as on a map, without their ground. The middle of Shore Street is at x, y,
 * and at a scale of 1 they reach 170 to the left, 125 to the right and 130 up.
 */
export function havenInLittle(b: Brush, [x, y]: Point, scale: number, { night = false } = {}): void {
  const plot = (across: number, up: number) =>
    view({ at: [x + across * scale, y - up * scale], scale, yaw: 14, pitch: 14, stretch: 1.15 });
  const weather = { night, shadows: 0.5 };
  chapel(b, plot(10, 56), { ...weather, graveyard: false });
  house(b, plot(-34, 60), { ...weather, of: 'crake' });
  BRAE.forEach((of, i) => house(b, plot(i * 37 - 78, 31 + 2 * sin(i * 2)), { ...weather, of }));
  boatyard(b, plot(-150, -2), weather);
  SHORE_STREET.forEach((of, i) => house(b, plot(i * 27.5 - 110, sin(i * 2.4)), { ...weather, of }));
}
