import { useSelector } from '@xstate/react';
import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Filter, inTray, NO_FILTER, passes } from '../../jigsaw/tray';
import { box } from '../../pieces/box';
import { Button, IconButton } from '../../ui/button';
import { Grain } from '../../ui/grain';
import { useTheme } from '../../ui/theme';
import { SIZE } from '../../ui/tokens';
import { TRAY_HEAD_HEIGHT } from './arrangement';
import { BoardText } from './board-text';
import { usePlay } from './play';
import { KindChips, OptionsButton, ToneBins } from './tray-head';
import { TrayList } from './tray-list';
import { useDrawer } from './use-drawer';
import { useLayout } from './use-layout';

const Drawer = memo(function Drawer({ loose }: { readonly loose: readonly number[] }) {
  const { puzzle, arrangement } = usePlay();
  const { wide, roomy, view, tray, trayRows, trayCell } = arrangement;
  const { paper, well, line, rule } = useTheme();
  const insets = useSafeAreaInsets();
  const travel = wide ? 0 : view.height;
  const drawer = useDrawer(travel);

  const [filter, setFilter] = useState(NO_FILTER);
  const onFilter = useCallback((change: Partial<Filter>) => setFilter((before) => ({ ...before, ...change })), []);
  const matching = useCallback(
    (wanted: Filter) => loose.filter((piece) => passes(puzzle.cut.grid, puzzle.tones, wanted, piece)),
    [loose, puzzle],
  );
  const shown = useMemo(() => matching(filter), [matching, filter]);

  const sideways = !wide && !drawer.unfolded;
  const height = tray.height + (sideways ? 0 : travel);
  const clear = wide ? { paddingRight: insets.right } : { paddingBottom: sideways ? 0 : insets.bottom };
  return (
    <Animated.View
      style={[
        box({ ...tray, height }),
        styles.tray,
        wide ? styles.beside : styles.below,
        { backgroundColor: well },
        clear,
        drawer.style,
      ]}
    >
      <GestureDetector gesture={drawer.gesture}>
        <View collapsable={false} style={[styles.head, { backgroundColor: paper, borderColor: rule }]}>
          <Grain />
          {!wide && (
            <Pressable aria-hidden tabIndex={-1} onPress={drawer.toggle} style={styles.handle}>
              <View style={[styles.grab, { backgroundColor: line }]} />
            </Pressable>
          )}
          {roomy && (
            <View style={styles.row}>
              <BoardText variant="heading" level={2}>
                Tray
              </BoardText>
              <OptionsButton />
            </View>
          )}
          <View style={styles.row}>
            <KindChips chosen={filter.kind} onFilter={onFilter} />
            {roomy ? (
              <BoardText variant="secondary" colour="soft">{`${loose.length} in the tray`}</BoardText>
            ) : (
              <OptionsButton />
            )}
            {!wide && (
              <IconButton
                testID="board-drawer"
                icon={drawer.unfolded ? 'close' : 'grid'}
                label={drawer.unfolded ? 'Close the tray' : 'Open the tray'}
                onPress={drawer.toggle}
                style={styles.last}
              />
            )}
          </View>
          <ToneBins
            tones={matching({ ...filter, tone: null }).map((piece) => puzzle.tones[piece])}
            chosen={filter.tone}
            onFilter={onFilter}
          />
        </View>
      </GestureDetector>
      {shown.length > 0 ? (
        <TrayList
          key={`${filter.kind} ${filter.tone}`}
          pieces={shown}
          sideways={sideways}
          across={sideways ? trayRows : Math.floor((tray.width - insets.right - 12) / trayCell.width)}
          length={sideways ? tray.width - 8 : height - TRAY_HEAD_HEIGHT - SIZE.target}
        />
      ) : (
        <View style={styles.empty}>
          <BoardText variant="secondary" colour="soft">
            {loose.length > 0 ? 'None of these are left.' : 'The tray is empty.'}
          </BoardText>
          {loose.length > 0 && <Button kind="quiet" label="Show all" onPress={() => setFilter(NO_FILTER)} />}
        </View>
      )}
    </Animated.View>
  );
});

export const Tray = memo(function Tray() {
  const { actor, puzzle } = usePlay();
  // A merge can place pieces during a drag, and restocking then could remove the cell whose gesture holds the piece.
  const loose = useLayout((board) => inTray(puzzle.order, board));
  const [stock, restock] = useState(loose);
  const mustWait = useSelector(actor, (state) => stock !== loose && state.matches({ playing: 'holding' }));
  if (stock !== loose && !mustWait) restock(loose);
  // The tray catches up after the frame in which a piece snaps.
  return <Drawer loose={useDeferredValue(stock)} />;
});

const styles = StyleSheet.create({
  tray: { overflow: 'hidden', borderTopLeftRadius: SIZE.drawerRadius },
  below: { borderTopRightRadius: SIZE.drawerRadius },
  beside: { borderBottomLeftRadius: SIZE.drawerRadius },
  head: { paddingHorizontal: 12, paddingTop: 11, paddingBottom: 4, marginBottom: 4, borderBottomWidth: 1 },
  handle: { position: 'absolute', top: 0, alignSelf: 'center', paddingHorizontal: 40, paddingVertical: 5 },
  grab: { width: 36, height: 4, borderRadius: 2 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  last: { marginRight: -10 },
  empty: { flex: 1, maxHeight: 136, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12 },
});
