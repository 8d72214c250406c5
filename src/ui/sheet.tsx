import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Grain } from './grain';
import { Text } from './text';
import { useTheme } from './theme';
import { FIXED, MOTION, SIZE } from './tokens';

interface Props {
  readonly visible: boolean;
  readonly title: string;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A drawer over the screen. The scrim, its cross and Android's back button all close it. */
export function Sheet({ visible, title, onClose, children }: Props) {
  const { paper } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const still = useReducedMotion();
  const shown = useSharedValue(0);
  // The modal outlives `visible` for as long as the drawer takes to leave.
  const [mounted, setMounted] = useState(visible);
  if (visible && !mounted) setMounted(true);

  useEffect(() => {
    if (!mounted) return;
    const duration = still ? MOTION.reduced : MOTION.drawer;
    shown.set(
      withTiming(visible ? 1 : 0, { duration, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never }),
    );
    if (visible) return;
    const timer = setTimeout(() => setMounted(false), duration);
    return () => clearTimeout(timer);
  }, [visible, mounted, still, shown]);

  const scrim = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const drawer = useAnimatedStyle(() =>
    still ? { opacity: shown.get() } : { transform: [{ translateY: (1 - shown.get()) * height }] },
  );

  if (!mounted) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View style={[styles.screen, { paddingTop: insets.top + 16 }]}>
        <Animated.View aria-hidden style={[styles.scrim, scrim]}>
          <Pressable tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        </Animated.View>
        <Animated.View style={[styles.drawer, { backgroundColor: paper }, drawer]} onAccessibilityEscape={onClose}>
          <Grain />
          <View style={styles.head}>
            <Text variant="title" level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + 16 }]}>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: FIXED.scrim },
  drawer: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: SIZE.drawerRadius,
    borderTopRightRadius: SIZE.drawerRadius,
  },
  head: { flexDirection: 'row', alignItems: 'center', paddingLeft: SIZE.margin, paddingRight: 12, paddingTop: 18 },
  title: { flex: 1 },
  body: { paddingHorizontal: SIZE.margin, paddingTop: 8 },
});
