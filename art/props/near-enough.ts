import type { BoatDesign } from './clinker-boat';
import { GUNN_PAINT } from './gunn-boats';

/** Ida's rowing boat: Erland's red to port, Fergus's blue to starboard and bare larch inside. */
export const NEAR_ENOUGH: BoatDesign = {
  length: 12,
  beam: 5,
  freeboard: 1.4,
  colour: GUNN_PAINT.erland,
  starboard: GUNN_PAINT.fergus,
  name: 'NEAR ENOUGH',
};
