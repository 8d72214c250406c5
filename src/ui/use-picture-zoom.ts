import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { PICTURE } from '../jigsaw/grid';
import { MOTION } from './tokens';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;

/** `x` and `y` are the point of the picture, in its pixels, at the middle of the window. Zoom 1 fits it whole. */
interface Gaze {
  readonly zoom: number;
  readonly x: number;
  readonly y: number;
}

export function usePictureZoom(width: number, height: number) {
  const fit = Math.min(width / PICTURE.width, height / PICTURE.height);
  const gaze = useSharedValue<Gaze>({ zoom: 1, x: PICTURE.width / 2, y: PICTURE.height / 2 });

  const controls = useMemo(() => {
    const bounded = ({ zoom, x, y }: Gaze) => {
      'worklet';
      const halfWidth = Math.min(PICTURE.width, width / (fit * zoom)) / 2;
      const halfHeight = Math.min(PICTURE.height, height / (fit * zoom)) / 2;
      return {
        zoom,
        x: clamp(x, halfWidth, PICTURE.width - halfWidth),
        y: clamp(y, halfHeight, PICTURE.height - halfHeight),
      };
    };
    const zoomedBy = (factor: number, aboutX: number, aboutY: number) => {
      'worklet';
      const from = bounded(gaze.get());
      const zoom = clamp(from.zoom * factor, 1, MOST_ZOOM);
      const shift = (1 / from.zoom - 1 / zoom) / fit;
      return bounded({ zoom, x: from.x + (aboutX - width / 2) * shift, y: from.y + (aboutY - height / 2) * shift });
    };
    const toggleAbout = (x: number, y: number) => {
      'worklet';
      gaze.set(withTiming(zoomedBy(gaze.get().zoom > 1 ? 0 : TAP_ZOOM, x, y), { duration: MOTION.drawer }));
    };
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      gaze.set(zoomedBy(scaleChange, focalX, focalY));
    });
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { zoom, x, y } = gaze.get();
        gaze.set(bounded({ zoom, x: x - changeX / (fit * zoom), y: y - changeY / (fit * zoom) }));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => toggleAbout(x, y));
    return {
      bounded,
      gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
      toggle: () => toggleAbout(width / 2, height / 2),
      wheel: {
        onWheel: ({ deltaY, clientX, clientY }: WheelEvent) => gaze.set(zoomedBy(0.998 ** deltaY, clientX, clientY)),
      },
    };
  }, [width, height, fit, gaze]);

  const { bounded } = controls;
  const style = useAnimatedStyle(() => {
    const { zoom, x, y } = bounded(gaze.get());
    const scale = fit * zoom;
    return { transform: [{ translateX: width / 2 - x * scale }, { translateY: height / 2 - y * scale }, { scale }] };
  });
  return { ...controls, style };
}
