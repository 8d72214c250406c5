import { useSelector } from '@xstate/react';
import { memo, useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import type { Chapter } from '../../catalogue/schema';
import { type Camera, seenThrough } from '../../jigsaw/camera';
import { grown, overlapOf, type Rect, scaled } from '../../jigsaw/geometry';
import { FRAME } from '../../jigsaw/grid';
import { Assembly } from '../../pieces/assembly';
import { box } from '../../pieces/box';
import { SOLVED_SEAM_OPACITY } from '../../pieces/layers';
import { Rim } from '../../pieces/rim';
import { usePictures } from '../../services/library';
import { useSettings } from '../../state/player-context';
import { NO_TOUCH, tableGesture } from './gestures';
import { LoosePieces } from './loose-pieces';
import { TIMING } from './motion';
import { usePlay } from './play';
import { Slots } from './slots';
import { useTableColours } from './table-colours';
import { useBrowserEvent } from './use-browser-event';
import { useAirborne, useLayout } from './use-layout';

const GHOST = 0.22;
/** How far beyond the view the table is drawn sharp, in points. */
const SHARP_MARGIN = 70;

interface PlacedProps {
  readonly chapter: Chapter;
  readonly complete: boolean;
  readonly window: Rect;
  readonly scale: number;
}

function Placed({ chapter, complete, window, scale }: PlacedProps) {
  const { puzzle, camera } = usePlay();
  const { picture } = usePictures(chapter.id);
  const airborne = useAirborne();
  const placed = useLayout((board) => board.placed.filter((piece) => !airborne.includes(piece)));
  const { ghost } = useSettings();
  const colour = useTableColours().bed;
  const bed = useMemo(() => ({ colour, opacity: ghost ? 1 - GHOST : 1 }), [colour, ghost]);

  const melt = useReducedMotion() ? TIMING.fade : TIMING.melt;
  const target = complete ? SOLVED_SEAM_OPACITY : 1;
  const seams = useSharedValue(target);
  useEffect(() => seams.set(withTiming(target, melt)), [seams, target, melt]);
  const seamStyle = useAnimatedStyle(() => ({ opacity: seams.get() }));
  return (
    <>
      <Assembly cut={puzzle.cut} {...{ picture, placed, bed, seamStyle, window, scale }} />
      <Rim zoom={scale / camera.viewport.home.scale} />
    </>
  );
}

interface Props extends Pick<PlacedProps, 'chapter' | 'complete'> {
  readonly resting: Camera;
}

/**
 * Two still sheets that the camera moves by transform alone. The lower holds the whole frame at its home size. The
 * upper is laid out for where the camera last rested, and holds a sharp copy of what is in view, and the loose pieces.
 */
export const Table = memo(function Table({ resting, ...shown }: Props) {
  const play = usePlay();
  const { live, viewport, wheel } = play.camera;
  const choosing = useDeferredValue(useSelector(play.actor, ({ context }) => context.selected !== null));

  const groups = useLayout((board) => board.table);
  const table = useSharedValue(groups);
  useEffect(() => table.set(groups), [table, groups]);
  const touch = useSharedValue(NO_TOUCH);
  const gesture = useMemo(() => tableGesture(play, table, touch), [play, table, touch]);
  const surface = useRef<View>(null);
  useBrowserEvent(surface, 'wheel', (event) => {
    event.preventDefault();
    // A trackpad's pinch arrives as a slow wheel with the control key down.
    wheel({ x: event.clientX, y: event.clientY }, event.deltaY * (event.ctrlKey ? 5 : 1));
  });

  const lens = useAnimatedStyle(() => {
    const { x, y, scale } = live.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const sheet = (scale: number) => [box(scaled(FRAME, scale)), styles.layer, { transform: [{ scale: 1 / scale }] }];
  const fit = viewport.home.scale;
  const scale = Math.max(fit, resting.scale);
  const window = useMemo(() => seenThrough(resting, grown(viewport.rect, SHARP_MARGIN)), [resting, viewport]);
  const sharp = useMemo(() => overlapOf(FRAME, window), [window]);
  return (
    <GestureDetector gesture={gesture}>
      <View ref={surface} collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[box(FRAME), styles.layer, lens]}>
          <View testID="board-frame" style={sheet(fit)}>
            <View accessible role="img" aria-label={shown.chapter.pictureDescription} style={StyleSheet.absoluteFill} />
            <Placed {...shown} window={FRAME} scale={fit} />
            {choosing && <Slots />}
          </View>
          <View style={[sheet(scale), styles.open]}>
            {scale > fit && sharp && <Placed {...shown} window={sharp} scale={scale} />}
            <LoosePieces scale={scale} window={window} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  // `willChange` has a browser move the sheet's pixels, as a phone does, and not paint it afresh each frame.
  layer: { transformOrigin: 'top left', willChange: 'transform' },
  open: { pointerEvents: 'box-none' },
});
