import { Image } from 'expo-image';
import { memo, useMemo } from 'react';
import { minus, type Point, scaled } from '../jigsaw/geometry';
import { neighboursOf, slotOf } from '../jigsaw/grid';
import type { Recipe, Sprite } from './bake';
import { box } from './box';
import type { Puzzle } from './puzzle';
import { useSprite } from './sprites';

interface SpriteProps {
  readonly sprite: Sprite;
  /** The point of the picture that lies at the parent's centre. */
  readonly centre: Point;
  readonly scale: number;
}

export function SpriteImage({ sprite: { uri, rect }, centre, scale }: SpriteProps) {
  const { left, top, ...size } = box(scaled({ ...rect, ...minus(rect, centre) }, scale));
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit="fill"
      // From memory, a sprite that moves to another view shows there in the same frame.
      cachePolicy="memory"
      allowDownscaling={false}
      loading="eager"
      style={{ ...size, left: '50%', top: '50%', marginLeft: left, marginTop: top }}
      pointerEvents="none"
    />
  );
}

interface Props extends Omit<Recipe, 'joined'> {
  readonly puzzle: Puzzle;
  readonly group?: readonly number[];
}

/** A loose piece, with its cell's centre at its parent's. */
export const PieceImage = memo(function PieceImage({ puzzle, piece, lies, scale, group }: Props) {
  const { grid } = puzzle.cut;
  const recipe = useMemo(
    () => ({ piece, lies, scale, joined: neighboursOf(grid, piece).filter((other) => group?.includes(other)) }),
    [grid, piece, lies, scale, group],
  );
  const sprite = useSprite(puzzle.sprites, recipe);
  return sprite && <SpriteImage sprite={sprite} centre={slotOf(grid, piece)} scale={scale} />;
});
