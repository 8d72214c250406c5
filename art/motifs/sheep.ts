import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { clamp, PI, times } from '../medium/maths';
import { inside, move, oval, polar, ribbon, rough } from '../medium/shapes';

interface SheepOptions {
  readonly pose?: 'standing' | 'grazing' | 'looking' | 'lying';
  readonly fleece?: Colour;
  readonly face?: Colour;
  readonly horns?: boolean;
}

function horn(b: Brush, x: number, y: number) {
  const coil = times(24, (_, t) => polar(x, y, -0.7 - t * 5.4, 8 - t * 3));
  b.solid(
    ribbon(coil, (t) => 5 - t * 4),
    '#d8b884',
    { edge: b.hairline * 0.6 },
  );
}

function eye(b: Brush, x: number, y: number) {
  b.fill(oval(x, y, 1.7, 1.3), '#e8c060');
  b.fill(oval(x, y, 1.1, 0.6), '#14101c');
}

/** A small island sheep standing on x, y and facing right. A negative length mirrors it. */
export function sheep(b: Brush, x: number, y: number, length: number, options: SheepOptions = {}) {
  const {
    pose = b.pick(['standing', 'grazing', 'grazing', 'looking']),
    fleece = '#f4e4c4',
    face = '#3c3040',
    horns,
  } = options;
  b.at(x, y, length / 100, 0, () => {
    const skin = { edge: b.hairline * 0.6, vary: 0.06 };
    b.shadow(oval(0, 0, 46, 6), 0.5);
    if (pose !== 'lying') {
      ['-20 -30,-23 -15,-19 -1', '16 -30,16 -14,14 -1', '-29 -32,-34 -16,-32 1', '25 -30,26 -14,26 1'].forEach(
        (leg, i) =>
          b.flat(
            ribbon(leg, (t) => 8 - 9 * t + 5.4 * t * t),
            b.lit(face, i < 2 ? -0.4 : 0.05),
            skin.edge,
          ),
      );
    }
    b.at(0, pose === 'lying' ? 21 : 0, 1, 0, () => {
      const neck = pose === 'grazing' ? '22 -60,38 -48,47 -32,38 -23' : '16 -61,30 -71,41 -63,39 -40';
      const body = rough(`-42 -42,-33 -60,-8 -62,${neck},24 -23,-4 -20,-32 -24`, 1.4, 6);
      const wool = (tone: number) => b.lit(fleece, tone * 0.55 - 0.12);
      const form = b.coat(body, (_x, _y, tone) => wool(tone), { length: 9, edge: b.hairline * 0.5 });
      const lock = clamp(7 / Math.sqrt(b.scale), 3.5, 9);
      for (const [u, v] of b.scale > 0.35 ? b.scatter(body, lock, lock * 0.8).reverse() : []) {
        if (!inside(body, u, v - lock * 0.7)) continue;
        const angle = PI / 2 - u / 160 + b.jitter(0.3);
        b.flick(u + 0.6, v - lock * 0.4, angle, lock * 1.7, lock * 0.6, wool(form.tone(u, v) - 0.45), 0.4);
        b.flick(u, v - lock * 0.7, angle, lock * 1.7, lock * 0.6, wool(form.tone(u, v) + b.random(0.4)), 0.4);
      }
      if (pose === 'looking') {
        for (const side of [-1, 1]) {
          b.at(35, -64, side, 0, () =>
            horns ? horn(b, -11, -4) : b.flat('6 -7!,13 -10,19 -8!,13 -4', face, skin.edge),
          );
        }
        b.solid(move('0 -12,8 -8,8 2,4.6 13,0 15,-4.6 13,-8 2,-8 -8', 35, -64), face, skin);
        b.fill(b.blob(35, -75, 7, 3.6, 0.3, 12), fleece);
        for (const side of [-1, 1]) eye(b, 35 + side * 5.2, -66);
        b.cut('32 -55,35 -52.6!,38 -55', 1.2, b.lit(face, 0.5));
        return;
      }
      b.at(pose === 'grazing' ? 45 : 39, pose === 'grazing' ? -24 : -66, 1, pose === 'grazing' ? 1.15 : 0.4, () => {
        b.solid('-6 -5,3 -8,13 -5,21 -1.6,21 4,12 6,0 8,-6 3', face, skin);
        b.flat('-1 -4!,-7 -10,-15 -10!,-9 -4', b.lit(face, 0.15), skin.edge);
        b.cut('21 2.4,15 3.4', 0.8, b.lit(face, 0.5));
        eye(b, 6, -2.6);
        if (horns) horn(b, -5, 0);
      });
    });
  });
}
