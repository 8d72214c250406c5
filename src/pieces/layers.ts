import { type Grid, meanSide } from '../jigsaw/grid';

/** An outline painted at an offset. Lengths are in the units of `layerUnit`; light falls from the top left. */
export interface Layer {
  readonly colour: string;
  readonly opacity: number;
  readonly x: number;
  readonly y: number;
  readonly sigma: number;
}

export const LAYERS = {
  shadow: { colour: '#100A04', opacity: 0.5, x: 0.4, y: 1.3, sigma: 1.5 },
  tableShadow: { colour: '#100A04', opacity: 0.62, x: 0.9, y: 2, sigma: 1.8 },
  /** With the glow, it shows a loose piece on placed ones of its own colour, be they light or dark. */
  raisedShadow: { colour: '#100A04', opacity: 0.95, x: 3, y: 5.5, sigma: 3.2 },
  glow: { colour: '#FFF8E6', opacity: 1, x: 0.25, y: 0.7, sigma: 0 },
  liftedShadow: { colour: '#100A04', opacity: 0.6, x: 6, y: 11, sigma: 4 },
  boardEdge: { colour: '#B8945F', opacity: 1, x: 0.5, y: 1.4, sigma: 0 },
  light: { colour: '#FFF8E6', opacity: 0.62, x: 0.7, y: 0.9, sigma: 0.45 },
  shade: { colour: '#1A0E06', opacity: 0.55, x: -0.6, y: -0.8, sigma: 0.6 },
  cutLine: { colour: '#1A0E06', opacity: 0.5, x: 0, y: 0, sigma: 0 },
} as const satisfies Record<string, Layer>;

/** At small sizes a sharp, fainter bevel looks the same as a blurred one, for a fraction of the work. */
export const unblurred = (layer: Layer): Layer => ({ ...layer, opacity: 0.72 * layer.opacity, sigma: 0 });

export const CUT_LINE_WIDTH = 0.5;
export const GLOW_WIDTH = 4;
export const SOLVED_SEAM_OPACITY = 0.3;

/** Picture pixels per unit, at `scale` points per picture pixel. Bevels grow more slowly than their pieces do. */
export const layerUnit = (grid: Grid, scale: number): number => ((meanSide(grid) * scale) / 42) ** 0.7 / scale;
