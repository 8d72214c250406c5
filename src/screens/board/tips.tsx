import { useSelector } from '@xstate/react';
import { memo, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { meanSide } from '../../jigsaw/grid';
import { box } from '../../pieces/box';
import { useActions, useSettings } from '../../state/player-context';
import { FIXED, SIZE } from '../../ui/tokens';
import { BoardText } from './board-text';
import { usePlay } from './play';
import { useLayout } from './use-layout';

const TIPS = {
  tapping: 'Drag a piece, or tap it and then its place.',
  tones: 'Tap a coloured bin to see just that tone.',
  zoom: 'Pinch or double-tap to look closer.',
} as const;

type Tip = keyof typeof TIPS;

const READING_MS = 6000;

/** Shows each tip once, at most one between two moves. A tip takes no touches, and leaves when a piece is lifted. */
export const Tips = memo(function Tips() {
  const { actor, puzzle, camera, arrangement } = usePlay();
  const { seenTips } = useSettings();
  const { changeSettings } = useActions();
  const pause = useSelector(actor, (state) =>
    state.matches('playing') && state.context.carried.length === 0 ? state.context.lifts : null,
  );
  const many = useLayout(({ pieceCount }) => pieceCount > 25);
  const small = meanSide(puzzle.cut.grid) * camera.viewport.home.scale < SIZE.target;

  const [shown, setShown] = useState<{ tip: Tip | null; pause: number } | null>(null);
  if (pause !== null && shown?.pause !== pause) {
    const useful = ['tapping', many && 'tones', small && 'zoom'] as const;
    const tip = useful.find((name) => name && !seenTips.includes(name));
    if (tip) setShown({ tip, pause });
  }
  const tip = shown?.pause === pause ? shown?.tip : null;

  useEffect(() => {
    if (!tip) return;
    if (!seenTips.includes(tip)) return changeSettings({ seenTips: [...seenTips, tip] });
    const timer = setTimeout(() => setShown((last) => last && { ...last, tip: null }), READING_MS);
    return () => clearTimeout(timer);
  }, [changeSettings, seenTips, tip]);

  return (
    tip && (
      <View style={[box(arrangement.view), styles.room]}>
        <View testID="board-tip" style={styles.slip}>
          <BoardText variant="secondary" ink={FIXED.ink} numberOfLines={3} style={styles.words}>
            {TIPS[tip]}
          </BoardText>
        </View>
      </View>
    )
  );
});

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'flex-end', padding: 6, pointerEvents: 'none' },
  slip: {
    paddingHorizontal: 12,
    paddingVertical: 5,
    borderRadius: 3,
    backgroundColor: FIXED.card,
    boxShadow: '0 1px 4px rgba(16, 10, 4, 0.45)',
  },
  words: { textAlign: 'center' },
});
