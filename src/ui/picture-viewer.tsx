import { Image } from 'expo-image';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Chapter } from '../catalogue/schema';
import { PICTURE } from '../jigsaw/grid';
import { usePictures } from '../services/library';
import { IconButton } from './button';
import { FIXED, SIZE } from './tokens';
import { usePictureZoom } from './use-picture-zoom';

interface Props {
  readonly chapter: Chapter;
  readonly onClose: () => void;
}

/** The whole picture over the whole screen, to pinch, drag and double-tap. Mount it to show it. */
export function PictureViewer({ chapter, onClose }: Props) {
  const { picture } = usePictures(chapter.id);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const zoom = usePictureZoom(width, height);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="The whole picture"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.screen} onAccessibilityEscape={onClose}>
        <GestureDetector gesture={zoom.gesture}>
          <View style={StyleSheet.absoluteFill} collapsable={false} {...zoom.wheel}>
            <Animated.View testID="whole-picture" style={[styles.picture, zoom.style]}>
              <Image source={picture} accessible accessibilityLabel={chapter.pictureDescription} style={PICTURE} />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.controls, { top: insets.top + 8, right: insets.right + 12 }]}>
          <IconButton icon="zoom" label="Zoom in or out" {...control} onPress={zoom.toggle} />
          <IconButton icon="close" label="Close the picture" {...control} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: '#12161D' },
  // Laid out at full size and scaled down, so that it is still sharp when scaled back up.
  picture: { position: 'absolute', ...PICTURE, transformOrigin: 'top left', pointerEvents: 'none' },
  controls: { position: 'absolute', flexDirection: 'row', gap: 8 },
  control: { borderRadius: SIZE.radius, backgroundColor: FIXED.scrim },
});

const control = { colour: FIXED.onTable, style: styles.control };
