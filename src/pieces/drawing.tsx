import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Rect } from '../jigsaw/geometry';
import { box } from './box';

interface Props extends Rect {
  /** Points per picture pixel. */
  readonly scale: number;
  readonly children: ReactNode;
}

/** Shapes in picture pixels, over one rectangle of the picture. It takes whole points, which layout will not round. */
export function Drawing({ x, y, width, height, scale, children }: Props) {
  const points = {
    x: Math.floor(x * scale) - 1,
    y: Math.floor(y * scale) - 1,
    width: Math.ceil(width * scale) + 3,
    height: Math.ceil(height * scale) + 3,
  };
  const viewBox = [points.x, points.y, points.width, points.height].map((length) => length / scale).join(' ');
  return (
    <Svg width={points.width} height={points.height} viewBox={viewBox} style={box(points)}>
      {children}
    </Svg>
  );
}
