import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, TONES } from '../../jigsaw/tones';
import { type Filter, KINDS } from '../../jigsaw/tray';
import { Icon } from '../../ui/icon';
import { useFontScale, useTheme } from '../../ui/theme';
import { FIXED, SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { BoardText } from './board-text';
import { usePlay } from './play';
import { useLayout } from './use-layout';

const KIND_NAMES = { all: 'All', edges: 'Edges', inner: 'Inner' } as const;

const BIN_COLOURS: Readonly<Record<Tone, string>> = {
  'warm light': '#F2CF92',
  'warm middle': '#D38E5C',
  'warm dark': '#74402F',
  'cool light': '#BCD8CE',
  'cool middle': '#68A3A8',
  'cool dark': '#28425F',
};

type OnFilter = (change: Partial<Filter>) => void;

export const KindChips = memo(function KindChips({ chosen, onFilter }: { chosen: Filter['kind']; onFilter: OnFilter }) {
  const { ink, line } = useTheme();
  return (
    <View role="radiogroup" aria-label="Pieces shown" style={styles.row}>
      {KINDS.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          testID={`filter-${kind}`}
          aria-checked={kind === chosen}
          onPress={() => onFilter({ kind })}
          style={styles.target}
        >
          <View
            style={[styles.chip, kind === chosen ? { backgroundColor: ink, borderColor: ink } : { borderColor: line }]}
          >
            <BoardText colour={kind === chosen ? 'paper' : 'ink'}>{KIND_NAMES[kind]}</BoardText>
          </View>
        </Touchable>
      ))}
    </View>
  );
});

const Bin = memo(function Bin(props: { tone: Tone; count: number; chosen: boolean; onFilter: OnFilter }) {
  const { tone, count, chosen, onFilter } = props;
  const { ink } = useTheme();
  return (
    <Touchable
      role="checkbox"
      testID={`tone-${TONES.indexOf(tone)}`}
      aria-label={`${count} ${tone}`}
      aria-checked={chosen}
      onPress={() => onFilter({ tone: chosen ? null : tone })}
      style={[styles.binTarget, chosen && { borderColor: ink }, tone === 'cool light' && styles.firstCool]}
    >
      <View style={[styles.bin, { backgroundColor: BIN_COLOURS[tone] }]}>
        <BoardText ink={tone.endsWith('dark') ? FIXED.card : FIXED.ink}>{count}</BoardText>
      </View>
    </Touchable>
  );
});

interface BinsProps {
  /** The tone of each piece that the bins count. */
  readonly tones: readonly (Tone | undefined)[];
  readonly chosen: Tone | null;
  readonly onFilter: OnFilter;
}

export function ToneBins({ tones, chosen, onFilter }: BinsProps) {
  return (
    <View role="group" aria-label="Tone bins" style={styles.bins}>
      {TONES.map((tone) => (
        <Bin
          key={tone}
          tone={tone}
          count={tones.filter((other) => other === tone).length}
          chosen={tone === chosen}
          onFilter={onFilter}
        />
      ))}
    </View>
  );
}

export const OptionsButton = memo(function OptionsButton() {
  const { actor, arrangement } = usePlay();
  const { pieceCount, cutId } = useLayout(({ pieceCount, cutId }) => ({ pieceCount, cutId }));
  const room = (arrangement.tray.width - (arrangement.wide ? 0 : SIZE.target)) / useFontScale();
  return (
    <Touchable
      testID="board-options"
      aria-label={`${pieceCount} pieces, Cut ${cutId}. Change the pieces, the cut or the table`}
      onPress={() => actor.send({ type: 'askReset' })}
      style={[styles.row, styles.options]}
    >
      <BoardText style={styles.shrinking}>
        {arrangement.roomy || room >= 338 ? `${pieceCount} pieces · Cut ${cutId}` : `${pieceCount} · ${cutId}`}
      </BoardText>
      <Icon name="down" size={16} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  target: { justifyContent: 'center' },
  chip: {
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: SIZE.radius,
  },
  options: { flexShrink: 1, marginLeft: 'auto', paddingLeft: 4 },
  shrinking: { flexShrink: 1 },
  bins: { flexDirection: 'row', marginHorizontal: -3 },
  binTarget: { flex: 1, padding: 1, borderWidth: 2, borderRadius: SIZE.radius + 2, borderColor: 'transparent' },
  firstCool: { marginLeft: 4 },
  bin: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIZE.radius - 1,
    boxShadow: 'inset 0 1px 2px rgba(16, 10, 4, 0.3)',
  },
});
