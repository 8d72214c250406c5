import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeCut } from '../jigsaw/cut';
import { type CutId, GRIDS, meanSide, type PieceCount, piecesOf, slotOf } from '../jigsaw/grid';
import { outlinePath, sidePath } from '../jigsaw/outline';
import { useTheme } from '../ui/theme';
import { SIZE } from '../ui/tokens';

/** Blank card for the pickers. This seed puts two of the fretsaw's figures in the part that is shown. */
const sampleCut = (cutId: CutId) => makeCut('sample 2707', 48, cutId);
const SAMPLE_PIECE = 15;

/** One piece, smaller as the count grows. */
export function CountSample({ pieceCount, chosen }: { readonly pieceCount: PieceCount; readonly chosen: boolean }) {
  const { paper, wrapping, line } = useTheme();
  const path = useMemo(() => outlinePath(sampleCut('A'), [SAMPLE_PIECE]), []);
  const { x, y } = slotOf(GRIDS[48], SAMPLE_PIECE);
  const reach = 210 * (meanSide(GRIDS[25]) / meanSide(GRIDS[pieceCount])) ** 0.8;
  return (
    <View aria-hidden style={styles.count}>
      <Svg width="100%" height="100%" viewBox={`${x - reach} ${y - reach} ${2 * reach} ${2 * reach}`}>
        <Path d={path} fill={chosen ? paper : wrapping} stroke={chosen ? paper : line} strokeWidth={reach / 28} />
      </Svg>
    </View>
  );
}

export function CutSample({ cutId, chosen }: { readonly cutId: CutId; readonly chosen: boolean }) {
  const { paper, wrapping, ink, soft } = useTheme();
  const path = useMemo(() => {
    const cut = sampleCut(cutId);
    return piecesOf(cut.grid)
      .slice(0, 4 * cut.grid.columns)
      .map((piece) => sidePath(cut, piece, 'top') + sidePath(cut, piece, 'left'))
      .join('');
  }, [cutId]);
  return (
    <View aria-hidden style={[styles.cut, { backgroundColor: chosen ? ink : wrapping }]}>
      <Svg width="100%" height="100%" viewBox="295 20 690 840">
        <Path d={path} fill="none" stroke={chosen ? paper : soft} strokeWidth={7} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { alignSelf: 'stretch', height: 56 },
  cut: { alignSelf: 'stretch', aspectRatio: 690 / 840, overflow: 'hidden', borderRadius: SIZE.radius },
});
