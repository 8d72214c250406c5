import type { Brush } from '../medium/brush';
import { ramp, type Colour } from '../medium/colour';
import { abs, PI, sin, TAU, times } from '../medium/maths';
import { arc, grow, move, oval, polar, shape } from '../medium/shapes';

const SILVER = ramp('#1c3c5c #38809c #b4d8d4 #fcf8e8 #d8c4c8');

/** A herring with its head to the right. */
export function fish(b: Brush, x: number, y: number, length: number, rotation = 0, tones = SILVER) {
  b.at(x, y, length / 100, rotation, () => {
    const edge = b.hairline * 0.7;
    const body = shape('50 0!,38 -8,12 -12,-16 -9,-37 -3!,-37 3!,-14 10,14 12,38 8');
    for (const fin of ['-35 -3!,-52 -13!,-45 0!,-52 13!,-35 3!', '10 -11!,2 -19!,-9 -10!', '0 11!,-8 17!,-9 10!'])
      b.flat(fin, tones(0.35), edge);
    b.paint(body, (_, v) => tones((v + 12) / 24), { vary: 0.08, drift: 1, edge });
    if (b.scale > 0.7)
      b.clip(body, () =>
        b
          .scatter(oval(-4, 0, 32, 12), 4, 3, 0.1)
          .forEach((at) => b.cut(arc(...at, 2, 2, 1.8, 4.5, 7), 0.4, tones(0.2), 0.5)),
      );
    b.cut('31 -8,27 0,32 9', 1.2, tones(0.1));
    b.flick(26, 4, 2.8, 12, 3.4, tones(0.4));
    b.flat(oval(40, -1.6, 3), '#f8e8b0', edge * 0.6);
    b.dot(40, -1.6, 1.7);
  });
}

const SHELL_COLOURS = {
  limpet: '#e0cca4',
  scallop: '#f0a884',
  mussel: '#34447c',
  winkle: '#e8b03c',
  starfish: '#e46c38',
};

const SHELLS: Record<
  keyof typeof SHELL_COLOURS,
  (b: Brush, lay: (outline: ReturnType<typeof shape>) => void, dark: Colour, pale: Colour) => void
> = {
  limpet(b, lay, dark, pale) {
    lay(times(90, (_, t) => polar(0, 0, t * TAU, 9 + 0.7 * abs(sin(t * PI * 18)))));
    times(18, (i) => b.cut([[-1, -1], polar(0, 0, (i / 18) * TAU, 9.4)], i % 3 ? 0.4 : 1.2, dark));
    b.dot(-1, -1, 1.8, pale);
  },
  scallop(b, lay, dark, pale) {
    lay(shape('-5 5!,5 5!,4.4 9.4!,-4.4 9.4!'));
    lay([[0, 9], ...times(66, (_, t) => polar(0, 0, PI - 0.1 + t * (PI + 0.2), 9.4 + 0.7 * abs(sin(t * PI * 11))))]);
    for (const ring of [4, 7]) b.cut(arc(0, 1, ring + 1, ring, PI, TAU), 1.2, pale, 0.7);
    times(12, (_, t) => b.cut([[0, 9], polar(0, 0, PI - 0.1 + t * (PI + 0.2), 9.6)], 0.5, dark));
  },
  mussel(b, lay, _, pale) {
    const outline = shape('-11 2!,-2 -4,7 -5,11 0,6 4.4,-3 3.6');
    lay(outline);
    for (const ring of [0.35, 0.55, 0.72, 0.88]) b.key(grow(outline, ring, [-11, 2]), 0.3, pale, 0.7);
  },
  winkle(b, lay, dark, pale) {
    lay(shape('-9 0,-4 -8,4 -8,10 -6!,9 2,3 8,-6 7'));
    b.cut(
      times(50, (_, t) => polar(5 - t * 5, t * 3.6 - 4, t * 13, 0.5 + t * t * 7.5)),
      0.8,
      dark,
    );
    b.cut(arc(0, 0, 6.6, 6.4, 3, 4.4), 1.3, pale);
  },
  starfish(b, lay, _, pale) {
    const tips = times(5, (i) => polar(0, 0, (i / 5) * TAU + b.jitter(0.16), b.random(9.5, 11)));
    lay(shape(tips.flatMap((tip, i) => [tip, polar(0, 0, ((i + 0.5) / 5) * TAU, 3.3)])));
    for (const [u, v] of tips)
      times(14, (i, t) =>
        b.dot(u * t * 0.92 + b.jitter(i % 2), v * t * 0.92 + b.jitter(i % 2), i % 2 ? 0.2 : 0.36, pale),
      );
  },
};

/** A shell or starfish seen from above. */
export function shell(
  b: Brush,
  kind: keyof typeof SHELLS,
  x: number,
  y: number,
  radius: number,
  colour: Colour = SHELL_COLOURS[kind],
) {
  b.at(x, y, radius / 10, b.jitter(1), () => {
    const lay = (outline: ReturnType<typeof shape>) => {
      b.shadow(move(outline, ...polar(0, 0, b.lightAngle(), -1.2)), 0.5);
      b.solid(outline, colour, { edge: b.hairline * 0.5 });
    };
    SHELLS[kind](b, lay, b.lit(colour, -0.55), b.lit(colour, 0.7));
  });
}
