import { useLayoutEffect, useMemo, useState } from 'react';
import { type SharedValue, useSharedValue, withTiming, type WithTimingConfig } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, constrained, dragged, isNearHome, type Viewport } from '../../jigsaw/camera';
import { distance, ORIGIN, plus, type Point, times } from '../../jigsaw/geometry';
import { TIMING } from './motion';

/** A flick carries on for this many seconds' worth of its speed, if that is more than a few points. */
const FLING_SECONDS = 0.09;
const LEAST_FLING = 30;
const WHEEL_REST_MS = 160;

function steering(viewport: Viewport, live: SharedValue<Camera>, rest: (at: Camera) => void) {
  let wheelTimer: ReturnType<typeof setTimeout> | undefined;

  /** The camera rests on whole points, since pixels moved by a fraction are blurred. */
  function glideTo({ x, y, scale }: Camera, timing: WithTimingConfig = TIMING.glide): void {
    const target = { x: Math.round(x), y: Math.round(y), scale };
    live.set(withTiming(target, timing, (arrived) => arrived && scheduleOnRN(rest, target)));
  }

  function settle(velocity: Point): void {
    const camera = live.get();
    const fling = times(velocity, FLING_SECONDS);
    if (isNearHome(viewport, camera)) glideTo(viewport.home);
    else if (distance(fling, ORIGIN) < LEAST_FLING) glideTo(camera, { duration: 0 });
    else glideTo(constrained(viewport, { ...camera, ...plus(camera, fling) }));
  }

  function wheel(at: Point, delta: number): void {
    live.set(dragged(viewport, live.get(), at, at, 0.998 ** delta));
    clearTimeout(wheelTimer);
    wheelTimer = setTimeout(() => settle(ORIGIN), WHEEL_REST_MS);
  }

  return { viewport, live, glideTo, settle, wheel };
}

export type Steering = ReturnType<typeof steering>;

/** `live` moves every frame, with no render. `resting` is where it last stopped, and the table is drawn sharp for that. */
export function useCamera(viewport: Viewport): { camera: Steering; resting: Camera } {
  const live = useSharedValue(viewport.home);
  const [rested, setRested] = useState({ viewport, at: viewport.home });
  useLayoutEffect(() => live.set(viewport.home), [live, viewport]);
  const camera = useMemo(() => steering(viewport, live, (at) => setRested({ viewport, at })), [viewport, live]);
  return { camera, resting: rested.viewport === viewport ? rested.at : viewport.home };
}
