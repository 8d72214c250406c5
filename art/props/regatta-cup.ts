import type { Brush } from '../medium/brush';
import { ramp } from '../medium/colour';
import { PI, sin, times } from '../medium/maths';
import { oval, ribbon } from '../medium/shapes';
import { lathe, turnedMetal } from '../motifs/turned';

const SILVER = ramp('#20244c #606c9c #b4c0d8 #eef2f8 #ffffff');
const PROFILE = '26 0,24 4,9 12,9 24,30 33,43 50,40 64,44 70';

/** The Cup, a silver tureen with herring for handles, standing on x, y. `width` includes the handles. */
export function regattaCup(b: Brush, x: number, y: number, width: number, { tilt = 0.2, broth = false } = {}): void {
  b.at(x, y, width / 140, 0, () => {
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => {
        b.flat('44 -37!,30 -42!,35 -33!,36 -21!', SILVER(0.6));
        b.solid(
          ribbon('40 -35,62 -48,66 -72,46 -90', (t) => 3 + 14 * sin(PI * t ** 1.5) ** 0.7),
          (tone: number) => SILVER(tone + 0.2),
        );
        b.cut('54 -76,61 -77,66 -82', 1.6, SILVER(0));
        b.dot(55, -84, 2.2);
      });
    turnedMetal(b, PROFILE, SILVER, { tilt, open: true });
    const { surface } = lathe(PROFILE, tilt);
    times(9, (i) =>
      b.cut(
        times(8, (_, t) => surface((i + 0.5) / 9, 0.55 + t * 0.25)),
        1.6,
        SILVER(0.15),
        0.7,
      ),
    );
    if (!broth) return;
    b.fill(oval(0, -68, 39, 37 * tilt), '#e8a038');
    for (const at of b.scatter(oval(0, -68, 33, 30 * tilt), 11, 8))
      b.dot(...at, 2.8, b.pick(['#e04c20', '#58a038', '#fff0c0']));
    b.solid(
      ribbon('0 -70,12 -94,24 -116,42 -132', (t) => 5 + 9 * t * t),
      SILVER(0.7),
    );
    b.flat(oval(-9, -68, 15, 10), SILVER(0.9));
    b.fill(oval(-9, -68, 10.5, 6), '#c87828');
  });
}
