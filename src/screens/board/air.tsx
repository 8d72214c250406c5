import { useSelector } from '@xstate/react';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, isNearHome, showing, toScreen } from '../../jigsaw/camera';
import { around, between, minus, mix, ORIGIN, scaled } from '../../jigsaw/geometry';
import { cellSize, slotOf } from '../../jigsaw/grid';
import { groupOf, positionOf } from '../../jigsaw/moves';
import { bakeLiftedShadow } from '../../pieces/bake';
import { box } from '../../pieces/box';
import { PieceImage, SpriteImage } from '../../pieces/piece-image';
import { trayScale } from '../../pieces/tray-size';
import type { Carried } from '../../state/board-machine';
import { EdgeFollower } from './edge-follower';
import { spriteScale, tiltOf } from './loose-pieces';
import { TIMING } from './motion';
import { usePlay } from './play';
import { useLayout } from './use-layout';

/** A group grows less, or its far pieces would no longer lie over their slots. */
const LIFTED_SIZE = { single: 1.15, group: 1.03 };

const Flight = memo(function Flight({ carried, restingScale }: { carried: Carried; restingScale: number }) {
  const { key, piece, pieces, from, fromTray, manner } = carried;
  const { actor, puzzle, camera, grip, arrangement } = usePlay();
  const { cut, sprites } = puzzle;
  const { live } = camera;
  const slot = slotOf(cut.grid, piece);
  const still = useReducedMotion();

  // Baked as the piece is lifted, so that nothing is left to render while it is dragged.
  const [{ scale, shadow, inTray, tilt }] = useState(() => {
    const scale = spriteScale(camera.viewport, restingScale);
    if (pieces.length === 1) sprites.bakeNow({ piece, lies: 'table', joined: [], scale });
    return {
      scale,
      shadow: bakeLiftedShadow(cut, pieces, scale),
      inTray: trayScale(cut, piece, arrangement.trayCell),
      tilt: tiltOf(pieces),
    };
  });

  const goal = useLayout((board) => positionOf(cut.grid, board, piece));
  const goalTilt = useLayout((board) => tiltOf(groupOf(board, piece)?.pieces ?? []));
  const loose = useLayout((board) => !board.placed.includes(piece));
  const lifted = useSharedValue(0);
  const landed = useSharedValue(0);
  useEffect(() => lifted.set(withTiming(1, TIMING.lift)), [lifted]);
  useEffect(() => {
    if (manner === 'held') return;
    const land = () => actor.send({ type: 'landed', key });
    landed.set(withTiming(1, still ? TIMING.fade : TIMING[manner], () => scheduleOnRN(land)));
  }, [actor, key, landed, manner, still]);
  useEffect(() => {
    if (manner === 'hinted') camera.glideTo(showing(camera.viewport, camera.live.get(), slotOf(cut.grid, piece)));
  }, [camera, cut, manner, piece]);

  // With Reduce Motion, a piece is at its goal at once and fades in there.
  const travelled = useDerivedValue(() => (still ? Math.ceil(landed.get()) : landed.get()));
  const byHand = manner === 'held' || manner === 'dropped';
  const growth = pieces.length === 1 ? LIFTED_SIZE.single : LIFTED_SIZE.group;
  // Place and pose are on separate views, since a browser moves a layer most cheaply by translation alone.
  const place = useAnimatedStyle(() => {
    const aloft = byHand ? between(from, grip.get(), lifted.get()) : from;
    const { x, y } = between(aloft, goal ? toScreen(live.get(), goal) : fromTray ? from : aloft, travelled.get());
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const pose = useAnimatedStyle(() => {
    const onTable = live.get().scale;
    const [up, down] = [lifted.get(), travelled.get()];
    const size = mix(mix(fromTray ? inTray : onTable, onTable * growth, up), goal ? onTable : inTray, down);
    const degrees = mix(fromTray ? tilt * up : tilt, goalTilt, down);
    return {
      opacity: still && !byHand ? landed.get() : 1,
      transform: [{ rotate: `${degrees}deg` }, { scale: size / scale }],
    };
  });
  const height = useAnimatedStyle(() => ({ opacity: lifted.get() * (1 - landed.get() ** 4) }));

  const faces = useMemo(
    () =>
      pieces.map((member) => {
        const centre = minus(slotOf(cut.grid, member), slotOf(cut.grid, piece));
        return (
          <View
            key={member}
            testID={loose ? `piece-${member}` : undefined}
            style={box(scaled(around(centre, cellSize(cut.grid)), scale))}
          >
            <PieceImage puzzle={puzzle} piece={member} lies="table" scale={scale} group={pieces} />
          </View>
        );
      }),
    [cut, loose, piece, pieces, puzzle, scale],
  );
  return (
    <Animated.View style={[styles.flight, place]}>
      <Animated.View style={[styles.point, pose]}>
        <Animated.View style={[styles.point, height]}>
          <SpriteImage sprite={shadow} centre={slot} scale={scale} />
        </Animated.View>
        {faces}
      </Animated.View>
    </Animated.View>
  );
});

/** Pieces in hand and on their way down, above everything else. */
export const Air = memo(function Air({ resting }: { readonly resting: Camera }) {
  const { actor, camera } = usePlay();
  const carried = useSelector(actor, ({ context }) => context.carried);
  const holding = carried.some(({ manner }) => manner === 'held');
  return (
    <View aria-hidden testID="board-air" style={styles.air}>
      {carried.map((one) => (
        <Flight key={one.key} carried={one} restingScale={resting.scale} />
      ))}
      {holding && !isNearHome(camera.viewport, resting) && <EdgeFollower />}
    </View>
  );
});

const POINT = box({ ...ORIGIN, width: 0, height: 0 });

const styles = StyleSheet.create({
  air: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  flight: { ...POINT, willChange: 'transform' },
  point: POINT,
});
