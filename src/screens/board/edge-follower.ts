import { useEffect } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { dragged, followStep } from '../../jigsaw/camera';
import { contains, distance, ORIGIN } from '../../jigsaw/geometry';
import { usePlay } from './play';

/** A piece that only passes an edge, as each does on leaving the tray, moves nothing. */
const DWELL_MS = 300;
/** A long frame counts for no more than this, so that the view never jumps. */
const LONGEST_STEP_MS = 34;

/** While mounted, moves the view after a piece that is held at its edge. */
export function EdgeFollower() {
  const { camera, grip, arrangement } = usePlay();
  const { live, viewport, settle } = camera;
  const { tray } = arrangement;
  const dwelt = useSharedValue(0);
  useFrameCallback(({ timeSincePreviousFrame }) => {
    const ms = Math.min(timeSincePreviousFrame ?? 0, LONGEST_STEP_MS);
    const step = followStep(viewport, live.get(), grip.get(), ms);
    dwelt.set(distance(step, ORIGIN) === 0 || contains(tray, grip.get()) ? 0 : dwelt.get() + ms);
    if (dwelt.get() > DWELL_MS) live.set(dragged(viewport, live.get(), ORIGIN, step, 1));
  });
  useEffect(() => () => settle(ORIGIN), [settle]);
  return null;
}
