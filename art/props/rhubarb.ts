import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { fromPath, rays } from '../medium/fields';
import { atan2, min, step } from '../medium/maths';
import { along, curve, heading, move, ribbon, rough, type Point } from '../medium/shapes';

const BLADE = ramp('#081c30 #0c4044 #1c7844 #58ac3c #b4dc58 #f4f8a8');
const STALK = ramp('#500c34 #a81440 #e83c54 #ff9c90');
const OUTLINE = '0 0!,-16 -18,-8 -44,24 -54,58 -48,86 -28,99 0,86 30,58 48,24 54,-8 44,-16 18';
const VEINS = [
  '0 0,50 -2,100 0',
  '0 0,36 -12,74 -27',
  '0 0,36 12,74 28',
  '0 0,18 -22,40 -44',
  '0 0,18 22,40 44',
  '0 0,2 -20,2 -40',
  '0 0,2 20,2 40',
].map((vein) => curve(vein));
const FROM_VEINS = VEINS.map((vein) => fromPath(vein));
const fromVein = (x: number, y: number) => min(...FROM_VEINS.map((from) => from(x, y)));

/** A crimson stalk from `crown` to `neck`, and a puckered leaf `length` long beyond it. `tone` is its light, 0..1. */
export function rhubarbLeaf(b: Brush, crown: Point, neck: Point, length: number, tone: number): void {
  const stalk = curve([crown, [crown[0] * 0.62 + neck[0] * 0.38, crown[1] * 0.42 + neck[1] * 0.58], neck]);
  b.solid(
    ribbon(stalk, (t) => length * (0.1 - 0.04 * t)),
    STALK,
  );
  b.at(...neck, [length / 100, length / 122], atan2(neck[1] - crown[1], (neck[0] - crown[0]) * 1.8), () => {
    const shift = b.random(200);
    const blade = move(rough(rough(move(OUTLINE, shift, 0), 7, 22), 2.6, 10), -shift, 0);
    b.shadow(move(blade, -5, 4), 0.5);
    b.paint(
      blade,
      (x, y) =>
        BLADE(
          tone -
            0.14 +
            0.2 * step(0, 7, fromVein(x, y)) +
            0.05 * (fromVein(x, y + 2) - fromVein(x, y)) +
            0.12 * noise(x + shift, y, 9) -
            y / 420,
        ),
      { flow: rays(0, 0), length: 8, vary: 0.1 },
    );
    b.clip(blade, () => {
      for (const vein of VEINS) {
        for (const t of [0.35, 0.55, 0.75])
          for (const side of [-0.7, 0.7])
            b.flick(...along(vein, t), heading(vein, t) + side, 14, 0.8, BLADE(tone + 0.35), side * 0.3);
        b.fill(
          ribbon(vein, (t) => 3.4 - 3 * t),
          (x) => mix(STALK(0.7), BLADE(tone + 0.42), step(0, 50, x)),
        );
      }
    });
  });
}
