import type { Brush } from '../medium/brush';
import { ramp } from '../medium/colour';
import { PI, sin, times } from '../medium/maths';
import { grow, ribbon, segment, shape } from '../medium/shapes';

const GLOSS = ramp('#100c24 #30205c #184c5c #20886c #90d890');

/** A starling, 100 high before scaling, standing on x, y and facing right. */
export function starling(b: Brush, x: number, y: number, scale: number, { singing = false, lean = 0 } = {}) {
  b.at(x, y, scale, 0, () => {
    for (const leg of [-6, 7]) {
      b.line(segment(leg - 3, -24, leg, 0), 2.6, '#e07860');
      for (const toe of [0.1, 0.6, 3]) b.flick(leg, -1, toe, 11, 2.4, '#e07860');
    }
    b.at(0, -24, 1, lean, () => {
      const body = shape('30 -64,20 -75,6 -72,-2 -56,-20 -36,-34 -10,-54 12!,-42 16!,-22 3,2 3,22 -14,29 -38,28 -52');
      b.solid(body, (u, v) => GLOSS(0.42 + 0.3 * sin(v / 11 + u / 24)), { flow: 2.1 });
      for (const [u, v] of b.scatter(grow(body, 0.92), b.scale > 0.6 ? 5.5 : 10))
        b.flick(u, v, 2, 3 + (v + 70) / 26, b.scale > 0.6 ? 1.6 : 2.8, v < -56 ? GLOSS(0.9) : '#fcecc0');
      times(6, (i) => {
        const quill = ribbon(
          [
            [6 - i * 2.6, -30 - i * 3],
            [-12 - i * 2, -8 - i * 4.4],
            [-42 + i * 2.4, 6 - i * 4.6],
          ],
          (t) => 9 * sin(PI * t) ** 0.6,
        );
        b.fill(quill, GLOSS(0.1 + i * 0.1));
        b.key(quill, 0.8, '#d8a868');
      });
      if (singing) times(7, (i) => b.flick(24, -56 + i * 3, 0.6 + i * 0.08, 14, 2.6, GLOSS(0.25 + (i % 2) * 0.4)));
      b.flat(singing ? '26 -71!,50 -82!,29 -64!,52 -65!,28 -59!' : '27 -69!,52 -63!,28 -60!', '#fcd030');
      b.dot(18, -66, 3.2, '#c8b890');
      b.dot(18, -66, 2.5);
      b.dot(17.3, -67, 0.9, '#fffdf0');
    });
  });
}

/** A starling from below, 70 long before scaling, flying to the right. */
export function flyingStarling(b: Brush, x: number, y: number, scale: number, rotation: number) {
  b.at(x, y, scale, rotation, () => {
    for (const beat of [-1, b.random(0.4, 1)])
      b.at(0, 0, [1, beat], 0, () => {
        times(7, (i, t) =>
          b.flick(8 - i * 1.6, 16 - i * 2.2, 1.95 + t * 0.7, 36 - i * 3, 6, i % 2 ? '#584058' : '#2c2440'),
        );
        b.fill('12 0,12 16,2 30!,-6 12,-6 0', GLOSS(0.5));
      });
    b.fill('27 0,20 -6,4 -7,-16 -3!,-32 -7!,-31 7!,-16 3!,4 7,20 5', GLOSS(0.2));
    times(12, () => b.dot(b.jitter(15), b.jitter(4), 0.8, '#fcecc0'));
    b.fill('25 -2.5!,38 0!,25 2.5!', '#fcd030');
  });
}
