import { create, type Font, type Glyph } from 'fontkit';
import { readFileSync } from 'node:fs';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import type { Colour, Paint } from '../medium/colour';
import { fontFile, type FontName } from '../medium/fonts';
import { min, nth, PI, times } from '../medium/maths';
import {
  along,
  asPath,
  between,
  heading,
  lengthOf,
  move,
  polar,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';

interface LetteringOptions {
  readonly font?: FontName;
  readonly colour?: Paint;
  readonly align?: 'left' | 'centre' | 'right';
  /** The text is narrowed, if need be, to fit this width. */
  readonly fit?: number;
  /** Extra space between letters, as a share of the size. */
  readonly spacing?: number;
  /** A signwriter's drop shadow. */
  readonly shadow?: Colour;
}

const opened = new Map<FontName, Font>();

function fontNamed(name: FontName): Font {
  const font = opened.get(name) ?? (create(readFileSync(fontFile(name))) as Font);
  opened.set(name, font);
  return font;
}

const bezier = (controls: Shape, t: number): Point =>
  controls.length === 1
    ? nth(controls, 0)
    : bezier(
        controls.slice(1).map((next, i) => between(nth(controls, i), next, t)),
        t,
      );

function contoursOf(glyph: Glyph): Shape[] {
  const contours: Point[][] = [];
  for (const { command, args } of glyph.path.commands) {
    const controls = times(args.length / 2, (i): Point => [nth(args, i * 2), nth(args, i * 2 + 1)]);
    if (command === 'moveTo') contours.push(controls);
    else if (controls.length > 0) {
      const contour = nth(contours, -1);
      const start = nth(contour, -1);
      contour.push(...times(4, (i) => bezier([start, ...controls], (i + 1) / 4)));
    }
  }
  return contours;
}

/** Sets a line and hands each point, as a distance along the baseline and a rise above it, to `place`. */
function setLine(
  b: Brush,
  text: string,
  size: number,
  options: LetteringOptions,
  place: (run: number, rise: number) => Point,
): number {
  const { font: name = 'hand', colour = b.ink, align = 'left', fit = Infinity, spacing = 0, shadow } = options;
  const font = fontNamed(name);
  const { glyphs, positions, advanceWidth } = font.layout(text);
  if (glyphs.some((glyph) => glyph.id === 0)) throw new Error(`The ${name} font lacks a character of "${text}".`);
  const unit = size / font.unitsPerEm;
  const natural = advanceWidth * unit + spacing * size * (glyphs.length - 1);
  const width = min(natural, fit);
  const start = -width * { left: 0, centre: 0.5, right: 1 }[align];
  let pen = 0;
  const outlines = glyphs.flatMap((glyph, i) => {
    const left = pen;
    pen += nth(positions, i).xAdvance * unit + spacing * size;
    return contoursOf(glyph).map((contour) =>
      contour.map(([x, y]) => {
        const run = start + ((left + x * unit) * width) / natural;
        return place(run, y * unit + size * 0.02 * noise(run, natural, size * 3));
      }),
    );
  });
  const stamp = (dx: number, dy: number, paint: Paint) =>
    b.fillAll(
      outlines.map((outline) => move(outline, dx, dy)),
      paint,
    );
  if (shadow) for (const drop of [0.025, 0.05]) stamp(size * drop, size * drop, shadow);
  stamp(0, 0, colour);
  // A second impression, slightly off, keeps hairlines from being lost in the press.
  stamp(0.25 / b.scale, 0.2 / b.scale, colour);
  return width;
}

/** One line of lettering with its baseline at y. Returns its width. */
export const write = (
  b: Brush,
  text: string,
  x: number,
  y: number,
  size: number,
  options: LetteringOptions = {},
): number => setLine(b, text, size, options, (run, rise) => [x + run, y - rise]);

/** Lettering centred along a path: a boat's name, a scroll or a dial. */
export function writeAlong(
  b: Brush,
  text: string,
  baseline: ShapeLike,
  size: number,
  options: Omit<LetteringOptions, 'align' | 'fit'> = {},
) {
  const path = asPath(baseline);
  const length = lengthOf(path);
  setLine(b, text, size, { ...options, align: 'centre', fit: length }, (run, rise) =>
    polar(...along(path, 0.5 + run / length), heading(path, 0.5 + run / length) - PI / 2, rise),
  );
}

/** A line of handwriting too small to read. */
export function scribble(b: Brush, x: number, y: number, width: number, size: number, colour: Colour = b.ink) {
  const stride = size * 0.17;
  for (let left = x; left < x + width - stride * 5;) {
    const strokes = min(b.random(6, 20), (x + width - left) / stride);
    const word = times(strokes, (i): Point => {
      const rise = size * (i % 2 ? b.pick([0.28, 0.3, 0.34, 0.24, 0.7]) : b.pick([0, 0, 0, 0, 0.04, 0, -0.36]));
      return [left + i * stride + rise * 0.4, y - rise];
    });
    b.line(word, size * 0.07, colour, 0.85);
    left += (strokes + 2.5) * stride;
  }
}
