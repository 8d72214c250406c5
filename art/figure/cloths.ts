import { noise } from '../medium/chance';
import { mix, type Colour } from '../medium/colour';
import { abs, floor, fract, hypot, nth } from '../medium/maths';
import { dye, type Cloth } from './model';

/** 0 in the middle of each repeat and 1 at its ends. */
const zigzag = (value: number): number => abs(fract(value) - 0.5) * 2;

export const stripes =
  (ground: Colour, stripe: Colour, every = 2.6, share = 0.35): Cloth =>
  (across) =>
    fract(across / every) < share ? stripe : ground;

export const hoops =
  (ground: Colour, hoop: Colour, every = 3.6, share = 0.42): Cloth =>
  (_, along) =>
    fract(along / every) < share ? hoop : ground;

export function checks(ground: Colour, bar: Colour, every = 4, thread?: Colour): Cloth {
  return (across, along) => {
    const [warp, weft] = [zigzag(across / every), zigzag(along / every)];
    if (thread && (warp > 0.88 || weft > 0.88)) return mix(ground, thread, 0.8);
    return mix(ground, bar, (warp < 0.45 ? 0.5 : 0) + (weft < 0.45 ? 0.5 : 0));
  };
}

export const spots =
  (ground: Colour, spot: Colour, every = 2.8): Cloth =>
  (across, along) =>
    hypot(zigzag(across / every + floor(along / every) / 2), zigzag(along / every)) < 0.4 ? spot : ground;

export const tweed =
  (ground: Colour, fleck: Colour): Cloth =>
  (across, along) =>
    fract(along / 1.3 + zigzag(across / 2.6)) < 0.35 + 0.2 * noise(across, along, 2) ? mix(ground, fleck, 0.5) : ground;

/** A fisherman's jersey: panels of diamonds and ladders, raised in a lighter tint. */
export function gansey(ground: Colour, raised: Colour): Cloth {
  return (across, along) => {
    const panel = 1 - zigzag(across / 7);
    const diamond = abs(panel / 0.5 + zigzag(along / 4.6) - 1) < 0.22 && panel < 0.55;
    const rope = panel > 0.72 && fract(along / 1.6 + across / 2.4) < 0.45;
    return diamond || rope ? raised : ground;
  };
}

/** Stranded knitting: rows of diamonds in each colour by turns, with a row of seeds between. */
export function stranded(ground: Colour, colours: readonly Colour[], every = 6): Cloth {
  return (across, along) => {
    const [row, height] = [floor(along / every), zigzag(along / every)];
    if (height > 0.84) return fract(across / 1.3) < 0.6 ? nth(colours, row + 1) : ground;
    const fromCentre = zigzag(across / (every * 0.62)) + height / 0.64;
    return fromCentre < 1 && fromCentre > 0.32 ? nth(colours, row) : ground;
  };
}

/** Adds bands above a hem or cuff, each from one height to another. */
export const banded =
  (ground: Cloth, ...bands: readonly (readonly [from: number, to: number, cloth: Cloth])[]): Cloth =>
  (across, along) =>
    dye(bands.find(([from, to]) => along >= from && along < to)?.[2] ?? ground, across, along);

export const ribbed = (cloth: Cloth): Cloth => stripes(dye(cloth, 0, 2), mix(dye(cloth, 0, 2), '#2a2440', 0.3), 1, 0.4);
