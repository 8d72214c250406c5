import type { Brush } from '../medium/brush';
import { ramp, type Colour } from '../medium/colour';
import { rings } from '../medium/fields';
import { hypot, PI, step } from '../medium/maths';
import { arc, oval, type Point } from '../medium/shapes';
import { METALS } from './tones';
import { glass, metalRod, turnedMetal } from './turned';

const FIRE = ramp('#fffef0 #fff0a8 #fcc040 #f07828');

/** A flame standing on x, y, with its own small glow. */
export function flame(b: Brush, x: number, y: number, height: number, lean = 0) {
  b.glow(x, y - height * 0.4, height * 2.4, '#ffa838', 0.9);
  b.at(x, y, height / 30, lean, () => {
    b.wash('0 1,6.4 -7,4.4 -18,0 -31!,-3.6 -19,-6.4 -7', (u, v) => FIRE(hypot(u / 7.5, (v + 9) / 24) ** 2), 0.5);
    b.cut('-4 -2,0 .4,4 -2', 1.6, '#6c8cd0', 0.7);
  });
}

/** The engraved rings of light round a flame. Draw it after `b.lamplight`. */
export function halo(b: Brush, x: number, y: number, radius: number, colour: Colour = '#ffe090') {
  b.glow(x, y, radius * 1.3, '#f89828', 0.7);
  b.carve(oval(x, y, radius), {
    flow: rings(x, y),
    gap: 5,
    length: 28,
    colour,
    alpha: 0.6,
    width: (u, v) => step(radius, radius * 0.25, hypot(u - x, v - y)) * 0.45,
  });
}

/** A paraffin table lamp standing on x, y. Returns the place of its flame, which is 0.68 of the way up. */
export function oilLamp(
  b: Brush,
  x: number,
  y: number,
  height: number,
  { lit = true, font = '#38a088' as Colour, metal = METALS.brass } = {},
): Point {
  b.at(x, y, height / 300, 0, () => {
    b.shadow(oval(0, 4, 62, 19), 0.6);
    turnedMetal(b, '48 0,48 7!,34 17,15 30,9 46,17 58,9 70,11 82,22 92', metal);
    b.at(0, -90, 1, 0, () =>
      glass(b, '18 0,42 14,48 32,38 52,18 60', { tint: font, density: 0.7, tilt: 0.18, liquid: '#e8ac3c' }),
    );
    metalRod(b, '12 -162,34 -162', 2.6, metal);
    b.flat(oval(36, -162, 3, 7), metal(0.7));
    b.at(0, -149, 1, 0, () => turnedMetal(b, '19 0,14 8,16 16,25 24,25 31', metal, { tilt: 0.15 }));
    b.at(0, -180, 1, 0, () =>
      glass(b, '20 0,29 20,27 40,15 66,13 120', {
        tint: lit ? '#ffe498' : '#c4dce0',
        density: lit ? 0.5 : 0.15,
        tilt: 0.12,
      }),
    );
    b.solid('-10 -180!,-7 -188,7 -188,10 -180!', metal);
    if (lit) flame(b, 0, -188, 44);
  });
  return [x, y - height * 0.68];
}

/** A storm lantern standing on x, y; the top of its handle is `height` above. Returns the place of its flame. */
export function lantern(
  b: Brush,
  x: number,
  y: number,
  height: number,
  { lit = true, metal = METALS.tin } = {},
): Point {
  b.at(x, y, height / 130, 0, () => {
    metalRod(b, arc(0, -82, 27, -48, 0, PI), 1.8, metal);
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => metalRod(b, '21 -14,28 -26,28 -70,24 -83,10 -88', 4.6, metal));
    turnedMetal(b, '26 0,26 13!,18 19,12 25', metal, { tilt: 0.18 });
    b.at(0, -25, 1, 0, () =>
      glass(b, '13 0,20 16,19 34,12 50', { tint: lit ? '#ffd870' : '#c4dce0', density: lit ? 0.8 : 0.2, tilt: 0.15 }),
    );
    b.at(0, -75, 1, 0, () => turnedMetal(b, '16 0,11 6!,11 17!,15 19!,4 26', metal, { tilt: 0.15 }));
    if (lit) flame(b, 0, -32, 26);
    for (const guard of ['-19 -34,0 -46,18 -64', '19 -34,0 -46,-18 -64']) b.line(guard, 1, metal(0.15));
  });
  return [x, y - height * 0.34];
}

/** A candle in a chamberstick standing on x, y. Returns the place of its flame. */
export function candle(
  b: Brush,
  x: number,
  y: number,
  height: number,
  { lit = true, metal = METALS.brass } = {},
): Point {
  b.at(x, y, height / 100, 0, () => {
    b.shadow(oval(0, 3, 34, 9), 0.5);
    metalRod(b, arc(32, -11, 8, 8, 0, 6.4), 2.6, metal);
    turnedMetal(b, '22 0,30 5', metal);
    b.at(0, -4, 1, 0, () => turnedMetal(b, '10 0,5 6,8 12,8 20,12 23', metal));
    b.solid('-6 -27!,-6 -74!,0 -73,6 -76!,6 -27!,0 -25', '#fcecc4', { edge: b.hairline * 0.6, vary: 0.04 });
    b.cut('-5 -75,-5.6 -64,-4.6 -54', 3.4, '#fffae4');
    if (lit) flame(b, 0, -77, 23);
    b.line('0 -73,.6 -81', 1);
  });
  return [x, y - height * 0.86];
}
