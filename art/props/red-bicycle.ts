import { type Brush } from '../medium/brush';
import { ramp } from '../medium/colour';
import { TAU, times } from '../medium/maths';
import { arc, oval, points, polar, rect } from '../medium/shapes';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';

const ENAMEL = ramp('#681428 #c82028 #f04430 #ffb090');

/** Mr Hobday's bicycle, facing right, with its hubs at ±55, 0, its saddle at -26, -64 and its grips at 16, -76. */
export function redBicycle(b: Brush): void {
  for (const hub of [-55, 55]) {
    times(24, (i) => b.line([polar(hub, 0, i * 2, 2), polar(hub, 0, (i / 24) * TAU, 33)], 0.45, '#c8d0dc'));
    b.key(oval(hub, 0, 35), 4.4, '#282438');
    b.key(oval(hub, 0, 32.4), 1.8, '#f0ece0');
    metalRod(b, arc(hub, 0, 39.5, 39.5, -3.2, -0.9), 3, ENAMEL);
    b.dot(hub, 0, 3.4, '#e0dcd8');
  }
  b.key('-55 -4,-8 -9,1 1,-8 11,-55 4', 1.2);
  for (const tube of ['-55 0,-8 1', '-55 0,-23 -50', '-8 1,-25 -60', '-23 -51,35 -54', '-8 1,38 -44', '55 0,34 -60'])
    metalRod(b, points(tube), 4.2, ENAMEL);
  b.solid(oval(-8, 1, 8), METALS.tin);
  metalRod(b, points('-17 -10,1 12'), 2.4, METALS.tin);
  for (const [x, y] of points('-17 -10,1 12')) b.flat(rect(x - 5, y - 1.5, 10, 3), '#383044');
  metalRod(b, '34 -60,32 -72,27 -78,16 -76', 3, METALS.tin);
  b.line(points('21 -77,11 -75'), 4, '#583020');
  b.solid(oval(30, -80, 3.2), METALS.brass);
  b.solid('-39 -67,-26 -66,-12 -65,-14 -62,-28 -59,-38 -61', '#8c4c28');
}
