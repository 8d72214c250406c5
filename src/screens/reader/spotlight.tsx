import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';
import type { Chapter, Rectangle } from '../../catalogue/schema';
import { PICTURE } from '../../jigsaw/grid';
import { usePictures } from '../../services/library';
import { FIXED, MOTION } from '../../ui/tokens';
import { framing } from './framing';

interface Props {
  readonly chapter: Chapter;
  readonly detail: Rectangle | undefined;
  readonly width: number;
  readonly height: number;
}

/** A window on a picture. Given a detail, it closes in, dims the rest and lights a ring. */
export function Spotlight({ chapter, detail, width, height }: Props) {
  const { picture } = usePictures(chapter.id);
  const { x, y, scale, ring } = framing(width, height, detail);
  const lit = detail !== undefined;
  const fade = { duration: useReducedMotion() ? MOTION.reduced : MOTION.spotlight, reduceMotion: ReduceMotion.Never };
  const glide = { duration: MOTION.spotlight };
  const placing = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, glide) },
      { translateY: withTiming(y, glide) },
      { scale: withTiming(scale, glide) },
    ],
  }));
  const dimming = useAnimatedStyle(() => ({ opacity: lit ? withTiming(1, fade) : 0 }));
  const { cx, cy, rx, ry } = ring;
  const hole = `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;
  return (
    <View style={[styles.window, { width, height, backgroundColor: chapter.dominantPalette[0] }]}>
      <Animated.View style={[styles.picture, placing]}>
        <Image source={picture} accessible accessibilityLabel={chapter.pictureDescription} style={PICTURE} />
      </Animated.View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, dimming]}>
        {lit && (
          <Svg testID="reader-ring" width={width} height={height}>
            <Path d={`M0 0H${width}V${height}H0z${hole}`} fillRule="evenodd" fill="#0B0E16" opacity={0.47} />
            <Ellipse {...ring} fill="none" stroke={FIXED.progress} strokeWidth={8} opacity={0.25} />
            <Ellipse {...ring} fill="none" stroke="#FFE9B3" strokeWidth={2} />
          </Svg>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', boxShadow: '0 2px 5px rgba(16, 10, 4, 0.35)' },
  picture: { position: 'absolute', ...PICTURE, transformOrigin: 'top left' },
});
