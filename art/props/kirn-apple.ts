import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { atan2, clamp, cos, hypot, PI, sin, sqrt, step } from '../medium/maths';
import { oval, polar, ribbon, shape } from '../medium/shapes';

const GOLD = ramp('#6c3424 #c07c20 #f4b82c #ffdc58 #fff4a8');
const CRIMSON = ramp('#40102c #84122c #c41c30 #e83c30 #fc8450');
const OUTLINE = shape(
  '0 -87,30 -94,68 -84,97 -46,103 2,90 50,62 86,32 97,4 94,-26 98,-58 86,-88 48,-103 -2,-97 -48,-68 -82,-32 -92',
);
const [STALK_END, EYE_END] = [-62, 112];

/** Constant along each streak, all of which run from the stalk to the eye. */
const longitude: Field = (x, y) => atan2(x, y - STALK_END) + atan2(x, EYE_END - y);
const meridians: Field = (x, y) => atan2(y - STALK_END, x) + atan2(y - EYE_END, x) - PI / 2;
const hollow = near(0, STALK_END - 3, 27, 12);
const shoulders = near(0, STALK_END, 46, 26);

/** One of Crake's apples, centred on x, y: gold streaked with crimson, with the bloom on. */
export function kirnApple(b: Brush, x: number, y: number, radius: number, rotation = 0): void {
  b.at(x, y, radius / 100, rotation, () => {
    const from = b.lightAngle();
    const sunward: Field = (u, v) => (u * cos(from) + v * sin(from)) / 100;
    const tone: Field = (u, v) =>
      0.3 +
      0.36 * sunward(u, v) +
      0.36 * sqrt(clamp(1 - (hypot(u, v) / 108) ** 2)) -
      0.55 * hollow(u, v) -
      0.2 * step(55, 100, v);
    const streak = (u: number, v: number, fineness: number) =>
      noise(x + cos(longitude(u, v)) * fineness + v / 150, y + sin(longitude(u, v)) * fineness);
    const flush: Field = (u, v) =>
      0.62 - 0.42 * sunward(u, v) + 0.36 * streak(u, v, 4) + 0.28 * streak(u, v, 13) - 0.6 * shoulders(u, v);
    b.paint(OUTLINE, (u, v) => mix(GOLD(tone(u, v)), CRIMSON(tone(u, v)), step(0.25, 0.95, flush(u, v))), {
      flow: meridians,
      length: 26,
      vary: 0.06,
      drift: 1.5,
      edge: 0,
    });
    b.carve(OUTLINE, {
      flow: meridians,
      gap: 3,
      length: 38,
      colour: (u, v) => CRIMSON(tone(u, v) + b.jitter(0.1)),
      width: (u, v) => clamp(flush(u, v)) * 0.8,
    });
    b.carve(OUTLINE, {
      flow: meridians,
      gap: 7,
      length: 24,
      width: 0.13,
      alpha: 0.7,
      colour: (u, v) => GOLD(tone(u, v)),
    });
    b.wash(OUTLINE, (u, v) => fade('#b8a8e0', 0.5 * step(74, 108, hypot(u, v)) * step(0.1, -0.7, sunward(u, v))));
    if (radius * b.scale > 60)
      for (const [u, v] of b.scatter(oval(0, 8, 88, 80), 13)) b.dot(u, v, b.random(0.4, 0.8), GOLD(tone(u, v) + 0.25));
    const gleam = near(...polar(0, 0, from, 60), 15, 22);
    b.wash(OUTLINE, (u, v) => fade('#fffbe0', 0.6 * gleam(u, v)));
    b.carve(OUTLINE, {
      flow: meridians,
      gap: 2.6,
      length: 22,
      colour: '#fffdf0',
      width: (u, v) => 1.4 * gleam(u, v) - 0.3,
    });
    b.carve(oval(0, STALK_END - 5, 30, 13), {
      flow: rays(0, STALK_END + 3),
      gap: 2,
      length: 14,
      colour: '#5c5020',
      width: hollow,
    });
    const stalk = '0 -58,0 -80,6 -102,17 -120';
    b.solid(
      ribbon(stalk, (t) => 5 + 4 * t ** 4),
      '#7c5428',
    );
    b.flat(oval(17.5, -120.5, 4.6, 2.8), '#d0d878');
    b.cut('-28 -66,-14 -58,2 -56,18 -59,30 -68', 3, GOLD(0.9));
    b.key(OUTLINE, b.hairline * 1.2, CRIMSON(0));
  });
}
