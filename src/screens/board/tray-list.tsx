import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { restocked } from '../../jigsaw/tray';
import { usePlay } from './play';
import { TrayCell } from './tray-cell';
import { useBrowserEvent } from './use-browser-event';

const STILL = { disabled: true };

interface Props {
  readonly pieces: readonly number[];
  readonly sideways: boolean;
  /** Cells across the direction of scrolling. */
  readonly across: number;
  /** In points, along it. */
  readonly length: number;
}

export const TrayList = memo(function TrayList({ pieces, sideways, across, length }: Props) {
  const { actor, arrangement } = usePlay();
  const { trayCell } = arrangement;
  const [stock, setStock] = useState({ pieces, laid: pieces });
  if (stock.pieces !== pieces) setStock({ pieces, laid: restocked(stock.laid, pieces) });
  const { laid } = stock;
  // A line is its pieces as text, so that the list sees which lines a move has left alone.
  const lines = useMemo(
    () =>
      Array.from({ length: Math.ceil(laid.length / across) }, (_, i) =>
        laid.slice(i * across, (i + 1) * across).join(),
      ),
    [laid, across],
  );

  const pitch = sideways ? trayCell.width : trayCell.height;
  // The first frame waits only for the cells in view.
  const lookAhead = useDeferredValue(2 * pitch, 0);
  const scrolls = lines.length * pitch <= length ? 'none' : sideways ? 'x' : 'y';
  const renderLine = useCallback<ListRenderItem<string>>(
    ({ item }) => (
      <View style={sideways ? { height: across * trayCell.height } : [styles.row, { width: across * trayCell.width }]}>
        {item.split(',').map((piece, place) => (
          <TrayCell key={`${place} ${scrolls}`} piece={Number(piece)} scrolls={scrolls} />
        ))}
      </View>
    ),
    [across, scrolls, sideways, trayCell],
  );

  const list = useRef<FlashListRef<string>>(null);
  const ref = useRef<View>(null);
  // A plain wheel cannot scroll sideways.
  useBrowserEvent(ref, 'wheel', ({ deltaY }) => list.current?.getScrollableNode().scrollBy(deltaY, 0), {
    passive: true,
  });

  const selected = laid.indexOf(actor.getSnapshot().context.selected?.piece ?? -1);
  return (
    <View ref={ref} testID="board-tray" style={styles.list}>
      <FlashList
        key={`${sideways} ${across}`}
        ref={list}
        data={lines}
        renderItem={renderLine}
        horizontal={sideways}
        contentContainerStyle={styles.content}
        drawDistance={lookAhead}
        initialScrollIndex={selected < 0 ? undefined : Math.floor(selected / across)}
        maintainVisibleContentPosition={STILL}
        showsHorizontalScrollIndicator={false}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: 4 },
  row: { flexDirection: 'row', alignSelf: 'center' },
});
