import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Viewport } from '../../jigsaw/camera';
import { describePiece } from '../../jigsaw/describe';
import { around, contains, grown, plus, type Rect, scaled, times } from '../../jigsaw/geometry';
import { cellSize, meanSide, slotAt, slotOf } from '../../jigsaw/grid';
import type { Group } from '../../jigsaw/layout';
import { seededRandom } from '../../jigsaw/random';
import { box } from '../../pieces/box';
import { PieceImage } from '../../pieces/piece-image';
import { FIXED } from '../../ui/tokens';
import { usePlay } from './play';
import { Target } from './target';
import { useLayout, usePieceState } from './use-layout';

/** In degrees. A single piece lies a little askew, which is only for the look of it. */
export const tiltOf = (pieces: readonly number[]): number =>
  pieces.length === 1 ? seededRandom('tilt', ...pieces).pick([-6, -5, -4, -3, 3, 4, 5, 6]) : 0;

/** Sprites are baked at a few scales, half an octave apart, so that a small pinch bakes nothing. */
export const spriteScale = ({ home }: Viewport, scale: number): number =>
  home.scale * 2 ** (Math.max(0, Math.ceil(2 * Math.log2(scale / home.scale) - 0.1)) / 2);

interface PieceProps {
  readonly piece: number;
  readonly group: Group;
  readonly scale: number;
  readonly inView: boolean;
  readonly lies: 'table' | 'picture';
}

const LoosePiece = memo(function LoosePiece({ piece, group, scale, inView, lies }: PieceProps) {
  const { puzzle, camera, select } = usePlay();
  const { cut, samples } = puzzle;
  const state = usePieceState(piece);
  const description = useMemo(() => describePiece(cut, samples, piece), [cut, samples, piece]);

  // A piece out of view keeps the sprite that it has.
  const wanted = spriteScale(camera.viewport, scale);
  const [baked, setBaked] = useState(wanted);
  if (inView && baked !== wanted) setBaked(wanted);

  const cell = scaled(around(plus(slotOf(cut.grid, piece), group), cellSize(cut.grid)), scale);
  const transform = [{ rotate: `${tiltOf(group.pieces)}deg` }, { scale: scale / baked }];
  return (
    <Target
      testID={state === 'airborne' ? undefined : `piece-${piece}`}
      aria-label={`${description} On the table${group.pieces.length > 1 ? `, in a group of ${group.pieces.length}` : ''}.`}
      onActivate={() => select(piece)}
      style={[box(cell), state === 'airborne' && styles.hidden]}
    >
      {state === 'selected' && <View style={styles.halo} />}
      <View style={[styles.face, { transform }]}>
        <PieceImage puzzle={puzzle} piece={piece} lies={lies} scale={baked} group={group.pieces} />
      </View>
    </Target>
  );
});

/** A little inside a piece's corners, in mean cell sides from its centre. */
const CORNERS = [-0.35, 0.35].flatMap((x) => [-0.35, 0.35].map((y) => ({ x, y })));

export function LoosePieces({ scale, window }: { readonly scale: number; readonly window: Rect }) {
  const { grid } = usePlay().puzzle.cut;
  const side = meanSide(grid);
  const near = grown(window, side);
  const corners = CORNERS.map((corner) => times(corner, side));
  const placed = new Set<number | null>(useLayout((board) => board.placed));
  return useLayout((board) => board.table).flatMap((group) =>
    group.pieces.map((piece) => {
      const at = plus(slotOf(grid, piece), group);
      const overPlaced = corners.some((corner) => placed.has(slotAt(grid, plus(at, corner))));
      const lies = overPlaced ? 'picture' : 'table';
      return <LoosePiece key={piece} {...{ piece, group, scale, lies }} inView={contains(near, at)} />;
    }),
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  face: { flex: 1, pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    inset: '-36%',
    pointerEvents: 'none',
    borderRadius: '50%',
    borderWidth: 2,
    borderColor: FIXED.progress,
    backgroundColor: `${FIXED.progress}55`,
  },
});
