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
  /** Deep enough to show a loose piece on placed ones of its own colour. */
  raisedShadow: { colour: '#100A04', opacity: 0.68, x: 1.1, y: 2.4, sigma: 2 },
  liftedShadow: { colour: '#100A04', opacity: 0.6, x: 6, y: 11, sigma: 4 },
  boardEdge: { colour: '#B8945F', opacity: 1, x: 0.5, y: 1.4, sigma: 0 },
  light: { colour: '#FFF8E6', opacity: 0.62, x: 0.7, y: 0.9, sigma: 0.45 },
  shade: { colour: '#1A0E06', opacity: 0.55, x: -0.6, y: -0.8, sigma: 0.6 },
  cutLine: { colour: '#1A0E06', opacity: 0.5, x: 0, y: 0, sigma: 0 },
} as const satisfies Record<string, Layer>;

export const CUT_LINE_WIDTH = 0.5;
export const SOLVED_SEAM_OPACITY = 0.3;

/** Picture pixels per unit, at `scale` points per picture pixel. Bevels grow more slowly than their pieces do. */
export const layerUnit = (grid: Grid, scale: number): number => ((meanSide(grid) * scale) / 42) ** 0.7 / scale;
