import { Image } from 'expo-image';
import { type ComponentProps, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { scaled } from '../jigsaw/geometry';
import { PICTURE } from '../jigsaw/grid';
import { box } from './box';
import { Cover } from './cover';
import { Seams } from './seams';

interface Props extends ComponentProps<typeof Cover> {
  readonly picture: number;
  readonly seamStyle: ComponentProps<typeof Animated.View>['style'];
}

/**
 * The placed pieces within `window`, for a parent whose origin is the picture's. No piece is cut out: the whole picture
 * lies underneath as one plain image, which the platform decodes off the JavaScript thread, and the gaps are covered.
 */
export const Assembly = memo(function Assembly({ picture, seamStyle, bed, ...pieces }: Props) {
  const { window, scale } = pieces;
  const transform = [{ scale }, { translateX: -window.x }, { translateY: -window.y }];
  return (
    <View aria-hidden style={styles.origin}>
      <View style={[box(scaled(window, scale)), styles.clip]}>
        {/* Laid out at full size, so that zooming neither reloads nor blurs it. */}
        <Image
          source={picture}
          accessibilityLabel=""
          cachePolicy="memory"
          loading="eager"
          style={[styles.picture, { transform }]}
        />
      </View>
      <Animated.View style={[styles.origin, seamStyle]}>
        <Seams {...pieces} />
      </Animated.View>
      <Cover {...pieces} bed={bed} />
    </View>
  );
});

const styles = StyleSheet.create({
  origin: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  picture: { position: 'absolute', ...PICTURE, transformOrigin: 'top left' },
});
