import { cross, minus, plus, through, unit, type Knot } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { rgb, type Rgb } from '../medium/colour';
import { cos, floor, fract, hypot, max, min, nth, sin, times } from '../medium/maths';
import { bounds, inside } from '../medium/shapes';
import { spotSeenAt, type Dye, type Form } from '../modelling/moulded-forms';
import type { Spot, View } from '../places/view';
import { calico, type PrintName } from './wreck-prints';

/** A sheet point that cloth passes, the sheet units to a foot there, its width in feet and its twist in radians. */
export type Station = readonly [x: number, y: number, foot: number, width: number, twist: number];

const SWATCH = 160;
const FULL_WIDTH = 2.2;
const WEFTS = 220;
const swatches = new Map<PrintName, readonly Rgb[]>();

function swatchOf(b: Brush, name: PrintName): readonly Rgb[] {
  const { ground, print } = calico(name, SWATCH);
  const swatch = times(SWATCH * SWATCH, () => rgb(ground));
  print(
    b,
    (mark, colour) => {
      const box = bounds(mark);
      for (let y = max(0, floor(box.y)); y < min(SWATCH, box.y + box.height); y++)
        for (let x = max(0, floor(box.x)); x < min(SWATCH, box.x + box.width); x++)
          if (inside(mark, x, y)) swatch[y * SWATCH + x] = rgb(colour);
    },
    SWATCH,
    SWATCH,
  );
  swatches.set(name, swatch);
  return swatch;
}

/** One of the wreck's prints, repeated so many times along u and along v. */
export const printed =
  (name: PrintName, across: number, along: number): Dye =>
  (u, v, b) =>
    nth(
      swatches.get(name) ?? swatchOf(b, name),
      floor(fract(v * along) * SWATCH) * SWATCH + floor(fract(u * across) * SWATCH),
    );

/** A loose length of calico. With no twist it faces the viewer, and it gathers into pleats where it narrows. */
export function looseLength(view: View, name: PrintName, stations: readonly Station[], repeat = 1.7): Form {
  const course = stations.map(([x, y, foot]): Knot => [...spotSeenAt(view, [x, y], foot), 0]);
  const cut = stations.map(([, , , width, twist]): Knot => [width, twist, 0, 0]);
  const middle = (v: number): Spot => {
    const [x, y, z] = through(course, v);
    return [x, y, z];
  };
  let travelled = 0;
  const marks = times(WEFTS + 2, (i) => (travelled += hypot(...minus(middle(i / WEFTS), middle((i - 1) / WEFTS)))));
  const feetAt = (v: number) => {
    const weft = max(0, v) * WEFTS;
    return nth(marks, weft) + (nth(marks, weft + 1) - nth(marks, weft)) * fract(weft);
  };
  const print = printed(name, FULL_WIDTH / repeat, 1 / repeat);
  const { eye } = view;
  return {
    facets: [26, WEFTS],
    sheer: 0.5,
    dye: (u, v, b) => print(u, feetAt(v), b),
    mould(u, v) {
      const [width, twist] = through(cut, v);
      const axis = unit(minus(middle(v + 0.02), middle(v - 0.02)));
      const flat = unit(cross(axis, minus(eye, middle(v))));
      const weft = plus(plus([0, 0, 0], flat, cos(twist)), cross(axis, flat), sin(twist));
      const feet = feetAt(v) + travelled;
      const pleat = (0.07 + 0.012 * max(0, FULL_WIDTH - width)) * sin(u * 15 + 4 * noise(feet, u, 4, 1.4));
      const flutter = width * 0.085 * sin(feet * 2.3 + u * 3.4 + 2 * noise(feet, u, 3, 2)) * (0.5 + 3 * (u - 0.5) ** 2);
      return plus(plus(middle(v), weft, (u - 0.5) * width + flutter * 0.45), cross(axis, weft), pleat + flutter);
    },
  };
}
