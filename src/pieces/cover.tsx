import { useId } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import type { Cut } from '../jigsaw/cut';
import { grown, type Rect } from '../jigsaw/geometry';
import { FRAME } from '../jigsaw/grid';
import { outlinePath, outsidePath } from '../jigsaw/outline';
import { Drawing } from './drawing';
import { type Layer, LAYERS, layerUnit } from './layers';

export interface Bed {
  readonly colour: string;
  /** Below 1, the missing picture shows through. */
  readonly opacity: number;
}

interface Props {
  readonly cut: Cut;
  readonly placed: readonly number[];
  readonly bed: Bed;
  readonly window: Rect;
  readonly scale: number;
}

/** Two faint strokes, this many sigmas wide, pass for a blur, which SVG does slowly on phones. */
const SHADOW_WIDTHS = [1.3, 2.8];

/** Hides the picture wherever a piece is missing, and gives the placed pieces their thickness. */
export function Cover({ cut, placed, bed, window, scale }: Props) {
  const clip = useId();
  const unit = layerUnit(cut.grid, scale);
  const pieces = outlinePath(cut, placed);
  const gaps = outsidePath(pieces, grown(FRAME, 1 / scale));
  const { shadow, boardEdge } = LAYERS;
  const offset = (layer: Layer) => `translate(${layer.x * unit} ${layer.y * unit})`;
  return (
    <Drawing {...window} scale={scale}>
      <Defs>
        <ClipPath id={clip}>
          <Path d={gaps} />
        </ClipPath>
      </Defs>
      <Path d={gaps} fill={bed.colour} fillOpacity={bed.opacity} />
      {placed.length > 0 && (
        <G clipPath={`url(#${clip})`}>
          {SHADOW_WIDTHS.map((sigmas) => (
            <Path
              key={sigmas}
              d={pieces}
              fill="none"
              stroke={shadow.colour}
              strokeOpacity={shadow.opacity / 4}
              strokeWidth={sigmas * shadow.sigma * unit}
              strokeLinejoin="round"
              transform={offset(shadow)}
            />
          ))}
          <Path d={pieces} fill={boardEdge.colour} transform={offset(boardEdge)} />
        </G>
      )}
    </Drawing>
  );
}
