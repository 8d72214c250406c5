import { useSelector } from '@xstate/react';
import { memo, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Place } from '../../catalogue/lookup';
import { isNearHome, viewportOf } from '../../jigsaw/camera';
import { ORIGIN, type Size } from '../../jigsaw/geometry';
import type { Pixels } from '../../pieces/picture-pixels';
import { puzzleOf } from '../../pieces/puzzle';
import { RIM } from '../../pieces/rim';
import type { BoardShape } from '../../progress/history';
import { useServices } from '../../services/services';
import type { BoardActor } from '../../state/board-machine';
import { IconButton } from '../../ui/button';
import { FIXED, SIZE } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/use-android-back';
import { Air } from './air';
import { Announcer } from './announcer';
import { arrange } from './arrangement';
import { Bar } from './bar';
import { Finish } from './finish';
import { createPlay, PlayContext } from './play';
import { Table } from './table';
import { Tips } from './tips';
import { Tray } from './tray';
import { useCamera } from './use-camera';

const FRAME_MARGIN = RIM + 5;

interface Props extends BoardShape, Size {
  readonly actor: BoardActor;
  readonly place: Place;
  readonly pixels: Pixels;
}

/** One cut of one picture, laid out to be played. */
export const Sitting = memo(function Sitting({ actor, place, pixels, pieceCount, cutId, width, height }: Props) {
  const { chapter } = place;
  const insets = useSafeAreaInsets();
  const puzzle = useMemo(() => puzzleOf(pixels, chapter.id, pieceCount, cutId), [pixels, chapter, pieceCount, cutId]);
  const arrangement = useMemo(() => arrange({ width, height }, insets), [width, height, insets]);
  const viewport = useMemo(() => viewportOf(arrangement.view, FRAME_MARGIN, puzzle.cut.grid), [arrangement, puzzle]);
  const { camera, resting } = useCamera(viewport);
  const grip = useSharedValue(ORIGIN);
  const holder = useSharedValue<string | null>(null);
  const play = useMemo(
    () => createPlay({ actor, puzzle, arrangement, camera, grip, holder }),
    [actor, puzzle, arrangement, camera, grip, holder],
  );

  const { lifecycle } = useServices();
  useEffect(() => lifecycle.subscribe(play.putBack), [lifecycle, play]);
  useAndroidBack(useSelector(actor, (state) => state.matches({ playing: 'selected' })) ? play.putBack : null);

  const complete = useSelector(actor, (state) => state.matches('solved') && state.context.carried.length === 0);
  useEffect(() => void (complete && camera.glideTo(camera.viewport.home)), [camera, complete]);

  const { view } = arrangement;
  return (
    <PlayContext value={play}>
      <Table chapter={chapter} complete={complete} resting={resting} />
      <Bar place={place} />
      {!isNearHome(viewport, resting) && (
        <IconButton
          testID="board-fit"
          icon="fit"
          label="Show the whole frame"
          colour={FIXED.onTable}
          onPress={() => camera.glideTo(viewport.home)}
          style={[styles.fit, { left: view.x + view.width - SIZE.target - 8, top: view.y + 8 }]}
        />
      )}
      <Tips />
      {complete ? <Finish chapter={chapter} /> : <Tray />}
      <Air resting={resting} />
      <Announcer />
    </PlayContext>
  );
});

const styles = StyleSheet.create({
  fit: { position: 'absolute', borderRadius: SIZE.radius, backgroundColor: FIXED.scrim },
});
