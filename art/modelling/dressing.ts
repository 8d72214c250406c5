import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import { DEGREE, minus, plus, towards, unit } from '../figure/space';
import { Brush } from '../medium/brush';
import { Canvas } from '../medium/canvas';
import { noise } from '../medium/chance';
import { fade, mix, rgb, type Colour, type Ramp, type Rgb } from '../medium/colour';
import { abs, atan2, cos, floor, fract, hypot, max, PI, sin, step, TAU, times } from '../medium/maths';
import { oval, polar, rect, SHEET, type Point, type Shape } from '../medium/shapes';
import type { Spot } from '../places/view';
import type { Diorama, Pigment, Stance, Touch } from './diorama';

/** A flat painting to lay on a surface: u runs right and w up, both in 0..1. */
export type Transfer = (place: Pick<Touch, 'u' | 'w'>) => Rgb;

/** How a flat drawing takes a diorama's light. */
export interface Gilding {
  /** The colour of the edge that faces the light. */
  readonly rim: Colour;
  /** What white becomes elsewhere. */
  readonly tint?: Colour;
}

/** Someone on their mark. */
export interface Player extends Partial<FigureOptions> {
  readonly person: Person;
  readonly spot: Spot;
}

const CLEAR = fade('#000', 0);
const IDAS_FEET = 5.5;

/** Paints on a spare sheet, from 0, 0 to `width`, `height`. */
export function transfer(b: Brush, [width, height]: Point, draw: (spare: Brush) => unknown): Transfer {
  const spare = new Brush('transfer', new Canvas(), b.light, new Map());
  draw(spare);
  const painted = spare.snapshot();
  return ({ u, w }) => painted(u * (width - 0.5), (1 - w) * (height - 0.5));
}

/** A colour as it looks under a coloured light. */
export function under(colour: Colour, light: Colour, strength = 1): Rgb {
  const [own, cast, gain] = [rgb(colour), rgb(light), strength / 255];
  const channel = (i: 0 | 1 | 2) => Math.min(255, own[i] * cast[i] * gain);
  return [channel(0), channel(1), channel(2)];
}

/** The colour at x, y of uneven stones laid in courses, each about `length` by `height`. */
export function coursed(x: number, y: number, [length, height]: Point, tones: Ramp): Colour {
  const up = y / height + 0.09 * noise(x, y, length) + 0.2 * sin((y / height) * 1.9);
  const row = floor(up);
  const along = x / length + row * 0.43 + 0.26 * noise(x / length / 1.6, row * 7);
  const [u, v] = [(fract(along) - 0.5) * (length / height), fract(up) - 0.5];
  const margin = 0.2 - hypot(max(0, abs(u) - length / height / 2 + 0.2), max(0, abs(v) - 0.3));
  const own = 0.58 + 0.2 * noise(floor(along) * 5.3, row * 3.1);
  const wear = 0.06 * noise(x, y, height * 0.5) + 0.04 * noise(x, y, height * 0.12);
  const bevel = step(0.13, 0.04, margin) * (v - u * 0.4) * 0.3;
  return tones(own + wear + bevel - 0.45 * step(0.045, 0.015, margin + wear * 0.1));
}

/** A cask one unit high, standing on the origin of `at`. */
export function hoopedCask(set: Diorama, at: Stance, staves: Colour, hoops: Colour, head?: Transfer): void {
  const girth = (z: number) => 0.325 + 0.07 * sin(z * PI);
  const ring = (turn: number, radius: number, z: number) => at(radius * cos(turn * TAU), radius * sin(turn * TAU), z);
  const boarded = (across: number, run: number) => {
    const board = mix(staves, '#fff0d0', 0.07 + 0.08 * noise(floor(across) * 4, 0) + 0.06 * noise(across * 5, run * 2));
    return mix(board, hoops, 0.6 * step(0.4, 0.5, abs(fract(across) - 0.5)));
  };
  set.surface(
    (u, w) => ring(w, girth(u), u),
    [12, 32],
    ({ u, w }) => boarded(w * 20, u),
    { gloss: 0.14 },
  );
  for (const z of [0, 0.15, 0.3, 0.65, 0.8, 0.95])
    set.surface((u, w) => ring(u, girth(z + w * 0.05) + 0.007, z + w * 0.05), [32, 1], hoops, {
      gloss: 0.35,
      edge: 0.5,
    });
  set.surface((u, w) => ring(u, 0.295 + w * 0.035, 1), [32, 1], mix(staves, '#fff0d0', 0.3), { edge: 0.6 });
  const lid: Pigment = ({ u, w }) => {
    const place = { u: 0.5 + (w * cos(u * TAU)) / 2, w: 0.5 + (w * sin(u * TAU)) / 2 };
    return head?.(place) ?? boarded(place.w * 5, place.u);
  };
  set.surface((u, w) => ring(u, 0.001 + w * 0.3, 0.975), [32, 8], lid);
}

/** Stands in for a person, so that the diorama casts their shadow. */
export function bodyShadow(set: Diorama, spot: Spot, height = IDAS_FEET): void {
  const at = (x: number, share: number) => plus(spot, [x, x, share * height]);
  const unseen = { kind: 'shadow' } as const;
  for (const side of [-1, 1]) set.tube([at(side * 0.25, 0), at(side * 0.15, 0.5)], 0.5, CLEAR, unseen);
  set.tube([at(0, 0.36), at(0, 0.84)], (t) => 0.9 + 0.5 * sin(t * PI), CLEAR, unseen);
  set.tube([at(0, 0.83), at(0, 1)], (t) => 0.3 + 0.5 * sin(t * PI), CLEAR, unseen);
}

/** Draws something within `area`, then tints it and rims it on the side towards the light. */
export function gilded(b: Brush, area: Shape, { rim, tint = '#fff' }: Gilding, draw: () => unknown): void {
  const before = b.snapshot();
  draw();
  const after = b.snapshot();
  const bare = (x: number, y: number) => {
    const [was, is] = [before(x, y), after(x, y)];
    return Number(was[0] === is[0] && was[1] === is[1] && was[2] === is[2]);
  };
  const relit = (x: number, y: number) => {
    if (bare(x, y)) return CLEAR;
    const from = b.lightAngle(x, y);
    const open = (reach: number) => bare(...polar(x, y, from, reach));
    const edge = 0.3 * open(2.2) + 0.2 * open(3.4) + 0.12 * open(6) - 0.45 * open(0.8);
    return mix(under(after(x, y), tint), rim, edge);
  };
  b.wash(area, relit, 0.5);
}

/** Paints a player at the size and angle that the view gives them, behind whatever is over a foot nearer. */
export function enter(b: Brush, set: Diorama, { person, spot, ...options }: Player, gilding: Gilding): void {
  const { view } = set;
  const [at, size] = [view.point(...spot), view.scaleAt(spot) * IDAS_FEET];
  const [east, north, up] = minus(view.eye, spot);
  const above = (atan2(up - 3, hypot(east, north)) / DEGREE) * 0.7;
  const area = rect(at[0] - size * 0.7, at[1] - size * 1.35, size * 1.4, size * 1.8);
  set.inset(b, plus(spot, unit([east, north, 0]), 1.1), area, () => {
    if (options.shadow ?? true) b.shadow(oval(...at, size * 0.13, size * 0.035), 0.4);
    gilded(b, area, gilding, () => figure(b, person, { at, size, above, ...options, shadow: false }));
  });
}

/** Shows the sun in the air, where `dust` (0..1) hangs in it. Call it after the diorama is painted. */
export function sunInTheAir(b: Brush, set: Diorama, colour: Colour, dust: (spot: Spot) => number): void {
  const { eye } = set.view;
  const shares = times(36, (_, t) => 0.3 + t * 0.69);
  const glow = (x: number, y: number) => {
    const end = set.spotAt(x, y);
    if (!end) return 0;
    const gathered = shares.reduce((sum, share) => sum + dust(towards(eye, end, share)), 0);
    return 1 - Math.exp((-gathered * hypot(...minus(end, eye))) / 300);
  };
  b.blend('screen', () => b.wash(SHEET, (x, y) => fade(colour, glow(x, y)), 2));
  for (const [x, y] of b.scatter(SHEET, 11))
    if (b.chance(glow(x, y) - 0.12)) b.dot(x, y, b.random(0.4, 1), b.light.colour);
}
