import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Chapter } from '../../catalogue/schema';
import { box } from '../../pieces/box';
import { useServices } from '../../services/services';
import { useSettings } from '../../state/player-context';
import { Button } from '../../ui/button';
import { Envelope } from '../../ui/envelope';
import { SchemeContext } from '../../ui/theme';
import { SIZE } from '../../ui/tokens';
import { TIMING } from './motion';
import { usePlay } from './play';

const GAP = 12;

/** Takes the tray's place. Once the seams have melted, the seal cracks and the letter rises. */
export function Finish({ chapter }: { readonly chapter: Chapter }) {
  const { tray, wide } = usePlay().arrangement;
  const { haptics } = useServices();
  const settings = useSettings();
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  const shown = useSharedValue(0);
  const risen = useSharedValue(0);
  const [open, setOpen] = useState(false);

  const crack = useEffectEvent(() => {
    if (settings.haptics) haptics.play('seal');
    setOpen(true);
    risen.set(withTiming(1, TIMING.rise));
  });
  useEffect(() => {
    shown.set(withTiming(1, still ? TIMING.fade : TIMING.glide));
    const timer = setTimeout(() => crack(), (still ? TIMING.fade : TIMING.melt).duration);
    return () => clearTimeout(timer);
  }, [shown, still]);
  const appearance = useAnimatedStyle(() => ({ opacity: shown.get() }));

  const clear = wide
    ? { paddingRight: insets.right, paddingBottom: 0 }
    : { paddingBottom: Math.max(GAP, insets.bottom) };
  const room = tray.height - clear.paddingBottom - SIZE.button - GAP;
  return (
    <Animated.View style={[box(tray), styles.finish, clear, appearance]}>
      <View style={styles.envelope}>
        <Envelope
          width={Math.min(250, 1.2 * room)}
          open={open}
          risen={risen}
          words={open ? chapter.title : `Letter ${chapter.index}`}
        />
      </View>
      {/* The table is dark in either theme. */}
      <SchemeContext value="dark">
        <Button
          testID="board-read"
          icon="letterOpen"
          label="Read the letter"
          onPress={() => router.replace(`/read/${chapter.id}`)}
          style={styles.read}
        />
      </SchemeContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  finish: { alignItems: 'center', justifyContent: 'center', gap: GAP, pointerEvents: 'box-none' },
  envelope: { pointerEvents: 'none', transform: [{ rotate: '-3deg' }] },
  read: { width: '86%', maxWidth: 360 },
});
