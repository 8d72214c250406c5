import type { Rectangle } from '../../catalogue/schema';
import { PICTURE } from '../../jigsaw/grid';

const MOST_ZOOM = 2.4;
/** The share of the window that a lit detail fills, where the picture allows. */
const FILL = 0.42;
const RING_MARGIN = 1.22;

const within = (value: number, least: number, most: number) => Math.max(least, Math.min(most, value));

/** How to place the picture in a window so that it covers it, with `detail` near the middle, and the ring round that. */
export function framing(width: number, height: number, detail: Rectangle = { x: 0, y: 0, ...PICTURE }) {
  const cover = Math.max(width / PICTURE.width, height / PICTURE.height);
  const scale = within(FILL * Math.min(width / detail.width, height / detail.height), cover, cover * MOST_ZOOM);
  const centreX = (detail.x + detail.width / 2) * scale;
  const centreY = (detail.y + detail.height / 2) * scale;
  const x = within(width / 2 - centreX, width - PICTURE.width * scale, 0);
  const y = within(height / 2 - centreY, height - PICTURE.height * scale, 0);
  // A long thin detail gets an oval, and never a slit.
  const radius = (side: number, other: number) => (Math.max(side, other * 0.7) * scale * RING_MARGIN) / 2;
  const ring = {
    cx: x + centreX,
    cy: y + centreY,
    rx: radius(detail.width, detail.height),
    ry: radius(detail.height, detail.width),
  };
  return { x, y, scale, ring };
}
