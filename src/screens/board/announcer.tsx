import { useSelector } from '@xstate/react';
import { memo, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';
import { describeMiss } from '../../jigsaw/describe';
import { cellOf } from '../../jigsaw/grid';
import { usePlay } from './play';
import { useLayout } from './use-layout';

const LOOSE_OUTCOMES = {
  joined: 'Joined on the table.',
  laid: 'Left on the table.',
  stowed: 'Back in the tray.',
  swept: 'Single pieces are back in the tray.',
};

/** Tells a screen reader what each move did. */
export const Announcer = memo(function Announcer() {
  const { actor, puzzle } = usePlay();
  const { grid } = puzzle.cut;
  const left = useLayout(({ pieceCount, placed }) => pieceCount - placed.length);
  const words = useSelector(actor, ({ context: { outcome, selected } }) => {
    if (left === 0) return 'The picture is finished, and its letter is open.';
    if (!outcome) return selected ? 'Piece selected. Choose its place on the board.' : '';
    if (outcome.kind === 'missed') return describeMiss(grid, outcome.piece, outcome.slot);
    if (outcome.kind !== 'placed') return LOOSE_OUTCOMES[outcome.kind];
    const { row, column } = cellOf(grid, outcome.piece);
    return `Placed in row ${row + 1}, column ${column + 1}. ${left} to go.`;
  });

  // iOS has no live regions, and browsers have nothing else.
  useEffect(() => void (words && AccessibilityInfo.announceForAccessibility(words)), [words]);
  return (
    Platform.OS === 'web' && (
      <Text role="status" style={styles.unseen}>
        {words}
      </Text>
    )
  );
});

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
