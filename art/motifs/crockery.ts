import type { Brush } from '../medium/brush';
import type { Colour } from '../medium/colour';
import { cos, PI, sin, TAU, times } from '../medium/maths';
import { arc, oval, rect, ribbon, type ShapeLike, type Surface, patch } from '../medium/shapes';
import { flower, leaf } from './foliage';
import { CHINA, METALS } from './tones';
import { lathe, metalRod, turnedMetal } from './turned';

const BLUE = '#27509c';

interface Decorator {
  /** The near side: u from left to right, v from the foot up. */
  readonly surface: Surface;
  readonly band: (v: number, depth: number, colour: Colour) => void;
  /** Repeats a drawing round the pot at the level `v`, foreshortened towards the edges. */
  readonly around: (count: number, v: number, draw: (index: number) => unknown) => void;
}

interface PotOptions {
  readonly tilt?: number;
  /** The colour of what it holds. Without one it is closed. */
  readonly within?: Colour;
  readonly decorate?: (decorator: Decorator) => unknown;
}

/** Glazed pottery standing on 0, 0. `profile` is "radius height, ..." from the foot up. */
export function pot(b: Brush, profile: ShapeLike, colour: Colour, { tilt = 0.3, within, decorate }: PotOptions = {}) {
  const { outline, surface, across, mouth, rim, height } = lathe(profile, tilt);
  const form = b.form(outline);
  const side = cos(b.lightAngle()) < 0 ? -1 : 1;
  b.paint(outline, colour, { flow: form.flow, vary: 0.06, edge: 0 });
  b.clip(outline, () =>
    decorate?.({
      surface,
      band: (v, depth, paint) => b.fill(patch(surface, -0.1, v, 1.2, depth, 30), paint),
      around: (count, v, draw) =>
        times(count, (i) =>
          b.at(...surface((i + 0.5) / count, v), [sin(((i + 0.5) / count) * PI), 1], 0, () => draw(i)),
        ),
    }),
  );
  b.shade(outline, (x, y) => 0.12 - form.tone(x, y) * 0.45 - across(x, y) * side * 0.25, { flow: form.flow });
  b.cut(
    times(12, (_, t) => surface(0.5 + side * 0.23, 0.42 + t * 0.36)),
    3.4,
    '#fffdf0',
    0.85,
  );
  b.key(outline, b.hairline * 1.1);
  b.flat(mouth, (x) => b.lit(colour, within ? -0.25 - (side * x * 0.25) / rim : 0.2));
  if (within) b.clip(mouth, () => b.fill(oval(0, rim * tilt * 0.4 - height, rim * 0.9, rim * tilt * 0.9), within));
  b.cut(arc(0, -height, rim - 0.8, rim * tilt - 0.8, 0, PI), 1.8, b.lit(colour, 0.6));
}

interface Ware {
  readonly colour?: Colour;
  readonly accent?: Colour;
  readonly pattern?: 'plain' | 'bands' | 'spots' | 'flowers';
  readonly within?: Colour;
  readonly tilt?: number;
}

/** Stands a piece about 100 high on x, y with its shadow, its handle and its pattern. */
function piece(b: Brush, profile: string, grip: string, footprint: number, ware: Ware) {
  const { colour = CHINA, accent = BLUE, pattern = 'flowers', tilt = 0.3, within } = ware;
  b.shadow(oval(-cos(b.lightAngle()) * footprint * 0.4, 3, footprint * 1.3, footprint * tilt * 1.2), 0.5);
  if (grip) b.solid(ribbon(grip, 9), colour, { vary: 0.05 });
  const decorate = ({ band, around }: Decorator) => {
    if (pattern === 'bands') times(4, (i) => band(0.1 + i * 0.22, 0.11, accent));
    if (pattern === 'spots') times(4, (i) => around(6 + (i % 2), 0.2 + i * 0.2, () => b.dot(0, 0, 4.6, accent)));
    if (pattern !== 'flowers') return;
    band(0.88, 0.08, accent);
    around(15, 0.84, () => b.dot(0, 0, 2.6, accent));
    around(3, 0.48, () => {
      times(6, (i) => leaf(b, cos(i * 1.05) * 9, sin(i * 1.05) * 8, i * 1.05 + 0.4, 16, b.lit(accent, 0.25)));
      flower(b, 0, 0, 14, [accent, b.lit(accent, 0.7), '#e8ac3c']);
    });
  };
  pot(b, profile, colour, { tilt, within, decorate });
}

export function jug(b: Brush, x: number, y: number, height: number, ware: Ware = {}) {
  b.at(x, y, height / 100, 0, () => {
    b.solid('-20 -76!,-30 -92,-40 -103!,-22 -103!', ware.colour ?? CHINA, { vary: 0.05 });
    piece(b, '24 0,37 26,34 56,24 80,28 100', '24 -86,50 -82,52 -50,32 -28', 30, { within: '#4c4058', ...ware });
  });
}

export function mug(b: Brush, x: number, y: number, height: number, ware: Ware = {}) {
  b.at(x, y, height / 100, 0, () =>
    piece(b, '40 0,43 6,43 50,44 100', '40 -82,70 -78,70 -38,40 -22', 44, { within: '#a85420', ...ware }),
  );
}

export function bowl(b: Brush, x: number, y: number, width: number, ware: Ware = {}) {
  b.at(x, y, width / 160, 0, () => piece(b, '34 0,36 6!,66 32,80 74', '', 50, { within: '#e8d4a8', ...ware }));
}

export function teacup(b: Brush, x: number, y: number, height: number, ware: Ware = {}) {
  b.at(x, y, height / 70, 0, () => {
    plate(b, 0, 0, 88, { tilt: ware.tilt ?? 0.36, accent: ware.accent, border: 'lattice' });
    piece(b, '24 0,27 6!,48 30,56 70', '50 -58,78 -58,74 -32,42 -20', 32, { within: '#a85420', tilt: 0.36, ...ware });
  });
}

const SPOUT = '-48 -22!,-76 -40,-86 -72,-102 -92!,-86 -94!,-72 -78,-64 -62,-48 -60!';

export function teapot(b: Brush, x: number, y: number, height: number, ware: Ware = {}) {
  const { colour = CHINA, accent = BLUE, tilt } = ware;
  b.at(x, y, height / 128, 0, () => {
    b.solid(SPOUT, colour, { vary: 0.05 });
    piece(b, '32 0,50 12,63 34,64 58,52 84,32 96', '48 -82,84 -86,90 -52,54 -26', 52, ware);
    b.at(0, -97, 1, 0, () =>
      pot(b, '31 0,22 11,6 17,5 21,9 27,4 32', colour, { tilt, decorate: ({ band }) => band(0.62, 0.4, accent) }),
    );
  });
}

export function kettle(b: Brush, x: number, y: number, height: number, tones = METALS.copper) {
  b.at(x, y, height / 150, 0, () => {
    b.shadow(oval(-cos(b.lightAngle()) * 18, 4, 76, 19), 0.5);
    b.solid(SPOUT, tones);
    turnedMetal(b, '58 0,63 8,62 40,50 70,30 82', tones);
    b.at(0, -82, 1, 0, () => turnedMetal(b, '29 0,20 8,5 12,4 16,8 21,3 26', tones));
    metalRod(b, '-42 -74,-46 -116,-24 -144,24 -144,46 -116,42 -74', 6, tones);
    metalRod(b, '-24 -144,0 -148,24 -144', 11, METALS.iron);
  });
}

interface PlateOptions {
  /** 1 on a rack or from above; about 0.4 on a table. */
  readonly tilt?: number;
  readonly accent?: Colour;
  readonly second?: Colour;
  readonly border?: 'band' | 'sprigs' | 'lattice';
  readonly middle?: 'plain' | 'flower' | 'ship';
}

export function plate(b: Brush, x: number, y: number, radius: number, options: PlateOptions = {}) {
  const { tilt = 1, accent = BLUE, second = accent, border = 'band', middle = 'plain' } = options;
  const ring = (count: number, draw: () => void) => times(count, (i) => b.at(0, 0, 1, (i / count) * TAU, draw));
  b.at(x, y, [radius / 50, (radius / 50) * tilt], 0, () => {
    const from = b.lightAngle();
    b.shadow(oval(-cos(from) * 4, 6, 51), 0.55);
    b.paint(oval(0, 0, 50), CHINA, { vary: 0.04 });
    b.key(oval(0, 0, 47.5), 2, accent);
    b.key(oval(0, 0, 31), 1.2, accent);
    if (border === 'band') b.key(oval(0, 0, 40), 13, accent);
    ring({ band: 12, sprigs: 9, lattice: 26 }[border], () => {
      if (border === 'lattice') for (const stroke of ['33 -4,46 5', '33 4,46 -5']) b.line(stroke, 0.8, accent);
      else flower(b, 40, 0, 5.6, border === 'band' ? [CHINA, second] : [accent, '#e8b040'], { petals: 6 });
      if (border === 'sprigs') for (const angle of [1.4, 2.3]) leaf(b, 39, 7, angle, 10, second);
      if (border === 'band') b.dot(39, 10.4, 1.2, CHINA);
    });
    if (middle === 'flower') {
      ring(6, () => leaf(b, 10, 0, 0, 18, second));
      flower(b, 0, 0, 16, [accent, CHINA, accent]);
    }
    if (middle === 'ship') {
      b.clip(oval(0, 0, 29), () =>
        b.carve(rect(-30, 10, 60, 20), { flow: (u) => sin(u / 2.5) * 0.6, gap: 3, colour: accent }),
      );
      for (const part of ['-19 6!,20 4!,13 13!,-14 13!', '-1 -23!,-7 -8,-17 3!,-1 3!', '2 -20!,12 -10,17 2!,2 3!'])
        b.fill(part, accent);
    }
    b.cut(arc(0, 0, 29, 29, from - 1.5, from + 1.5), 5, b.light.shade, 0.25);
    b.cut(arc(0, 0, 44, 44, from - 0.4, from + 0.4), 2, '#fffdf0', 0.7);
  });
}
