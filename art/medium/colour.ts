import { clamp } from './maths';
import type { Point } from './shapes';

/** Channels in 0..255, and an opacity in 0..1 if the colour is not opaque. */
export type Rgb = readonly [red: number, green: number, blue: number, alpha?: number];
/** "#rrggbb", "#rgb" or channels. */
export type Colour = string | Rgb;
/** Colours by tone: 0 is the first and by custom the darkest, 1 the last. */
export type Ramp = (tone: number) => Colour;
export type ColourField = (x: number, y: number) => Colour;
export type Paint = Colour | ColourField;

/** Nothing is shaded with black or white: colours move towards the scene's own light or shade. */
export interface Light {
  readonly colour: Colour;
  readonly shade: Colour;
  /** The colour of key-lines. */
  readonly ink: Colour;
  /** The direction of the light in radians (0 right, -PI/2 above, PI left), or a lamp's place on the sheet. */
  readonly from: number | Point;
}

const parsed = new Map<string, Rgb>();

function parse(text: string): Rgb {
  if (!/^#([\da-f]{3}|[\da-f]{6})$/i.test(text)) throw new Error(`"${text}" is not a colour: write "#rrggbb".`);
  const value = parseInt(text.length === 4 ? text.slice(1).replace(/./g, '$&$&') : text.slice(1), 16);
  const channels: Rgb = [value >> 16, (value >> 8) & 255, value & 255];
  parsed.set(text, channels);
  return channels;
}

export function rgb(colour: Colour): Rgb {
  return typeof colour === 'object' ? colour : (parsed.get(colour) ?? parse(colour));
}

export function mix(from: Colour, to: Colour, share: number): Rgb {
  const a = rgb(from);
  const b = rgb(to);
  const t = clamp(share);
  return [a[0] + (b[0] - a[0]) * t, a[1] + (b[1] - a[1]) * t, a[2] + (b[2] - a[2]) * t];
}

/** A colour with an opacity, for washes that thin away. Apply it last: `mix` and `lit` return opaque colours. */
export function fade(colour: Colour, alpha: number): Rgb {
  const channels = rgb(colour);
  return [channels[0], channels[1], channels[2], clamp(alpha)];
}

/** A ramp through "#dark #middle #light", or through a list of colours. */
export function ramp(colours: string | readonly Colour[]): Ramp {
  const stops = (typeof colours === 'string' ? colours.trim().split(/[\s,]+/) : colours).map(rgb);
  const last = stops.at(-1);
  if (!last) throw new Error('A ramp needs at least one colour.');
  return (tone) => {
    const place = clamp(tone) * (stops.length - 1);
    const index = place | 0;
    return mix(stops[index] ?? last, stops[index + 1] ?? last, place - index);
  };
}

/** How light a colour looks, in 0..1. */
export function lightness(colour: Colour): number {
  const channels = rgb(colour);
  return (0.3 * channels[0] + 0.59 * channels[1] + 0.11 * channels[2]) / 255;
}

/** Moves a colour into the light (`amount` up to 1) or into the shade (down to -1). */
export function litBy(light: Light, colour: Colour, amount: number): Rgb {
  const own = rgb(colour);
  const tint = rgb(amount > 0 ? light.colour : light.shade);
  return [
    litChannel(own[0], tint[0], amount),
    litChannel(own[1], tint[1], amount),
    litChannel(own[2], tint[2], amount),
  ];
}

function litChannel(own: number, tint: number, amount: number): number {
  const full = amount > 0 ? Math.min(255, own * 0.55 + tint * 0.68) : (own * tint) / 255;
  return own + (full - own) * Math.min(1, Math.abs(amount));
}
