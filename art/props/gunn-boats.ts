import { SKY_BLUE, WHITE } from '../places/outdoors/materials';
import type { BoatDesign } from './clinker-boat';

/** Each brother paints all that he owns. */
export const GUNN_PAINT = { erland: '#d83428', fergus: SKY_BLUE };
export type Brother = keyof typeof GUNN_PAINT;

const RACER = { length: 18, beam: 6.4, trim: WHITE };

/** Erland's boat. Like her sister she carries a tan lugsail, with a pennant of her own colour. */
export const AFTER_YOU: BoatDesign = { ...RACER, colour: GUNN_PAINT.erland, inside: '#dc4434', name: 'AFTER YOU' };
/** Fergus's boat. */
export const BY_ALL_MEANS: BoatDesign = {
  ...RACER,
  colour: GUNN_PAINT.fergus,
  inside: '#68bcec',
  name: 'BY ALL MEANS',
};
