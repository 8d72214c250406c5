import { useActorRef, useSelector } from '@xstate/react';
import { router } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Place } from '../../catalogue/lookup';
import type { Size } from '../../jigsaw/geometry';
import { holdPixels, type Pixels } from '../../pieces/picture-pixels';
import { usePictures } from '../../services/library';
import { useServices } from '../../services/services';
import { boardMachine } from '../../state/board-machine';
import { usePlayer } from '../../state/player-context';
import { Button } from '../../ui/button';
import { Grain } from '../../ui/grain';
import { Text } from '../../ui/text';
import { SchemeContext } from '../../ui/theme';
import { SIZE } from '../../ui/tokens';
import { OptionsSheet } from './options-sheet';
import { Sitting } from './sitting';
import { useTableColours } from './table-colours';

function Unreadable({ onRetry }: { readonly onRetry: () => void }) {
  return (
    <SchemeContext value="dark">
      <View style={styles.notice}>
        <Text variant="heading" level={1}>
          The picture would not open
        </Text>
        <Text>Your pieces are saved.</Text>
        <Button label="Try again" onPress={onRetry} />
        <Button kind="quiet" label="Back" onPress={router.back} />
      </View>
    </SchemeContext>
  );
}

export function BoardScreen({ place }: { readonly place: Place }) {
  const chapterId = place.chapter.id;
  const player = usePlayer();
  const { haptics, sound } = useServices();
  function onSnap(): void {
    const { settings } = player.store.getState();
    if (settings.haptics) haptics.play('snap');
    if (settings.sound) sound.playSnap();
  }
  const actor = useActorRef(boardMachine, { input: { player, chapterId, onSnap } });
  const unreadable = useSelector(actor, (state) => state.matches('unreadable'));
  const resets = useSelector(actor, (state) => state.context.resets);

  const files = usePictures(chapterId);
  const [pixels, setPixels] = useState<Pixels | null>(null);
  useEffect(() => {
    if (unreadable) return;
    return holdPixels(files, async (found) => {
      setPixels(found);
      if (found) actor.send({ type: 'ready' });
      if (await found?.picture) return;
      setPixels(null);
      actor.send({ type: 'failed' });
    });
  }, [actor, files, unreadable]);

  const board = useStore(
    player.store,
    useShallow(() => {
      const saved = player.boardOf(chapterId);
      return saved && { pieceCount: saved.pieceCount, cutId: saved.cutId };
    }),
  );

  // The window's size serves for the first frame. On Android it can leave out the system bars.
  const window = useWindowDimensions();
  const [{ width, height }, setSize] = useState<Size>(window);
  return (
    <View
      role="main"
      style={[styles.screen, { backgroundColor: useTableColours().table }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onAccessibilityEscape={router.back}
    >
      <StatusBar style="light" />
      <Grain />
      {unreadable && <Unreadable onRetry={() => actor.send({ type: 'retry' })} />}
      {pixels && board && (
        <>
          <Sitting
            key={`${resets} ${board.pieceCount} ${board.cutId}`}
            {...{ actor, place, pixels, width, height }}
            pieceCount={board.pieceCount}
            cutId={board.cutId}
          />
          <OptionsSheet actor={actor} current={board} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser scrolls a `hidden` box to show whatever takes the focus, which would shift the table under its camera.
  screen: {
    flex: 1,
    minHeight: 0,
    userSelect: 'none',
    overflow: Platform.OS === 'web' ? ('clip' as 'hidden') : 'hidden',
  },
  notice: { flex: 1, alignSelf: 'center', justifyContent: 'center', gap: 12, padding: SIZE.margin },
});
