import type { Rect } from '../jigsaw/geometry';

/** The style that puts a view at a rectangle of its parent. */
export const box = ({ x, y, width, height }: Rect) =>
  ({ position: 'absolute', left: x, top: y, width, height }) as const;
