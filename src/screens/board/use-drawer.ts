import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useSelector } from '@xstate/react';
import { useAndroidBack } from '../../ui/use-android-back';
import { drawerGesture } from './gestures';
import { TIMING } from './motion';
import { usePlay } from './play';

/** The tray as a drawer that rises by `travel` points. It is `unfolded`, into a grid, until it has quite shut. */
export function useDrawer(travel: number) {
  const { actor } = usePlay();
  const raised = useSharedValue(0);
  const [position, setPosition] = useState<'shut' | 'open' | 'lowered'>('shut');

  const slide = useCallback(
    (open: boolean) => {
      if (open) setPosition('open');
      raised.set(
        withTiming(
          open ? travel : 0,
          TIMING.glide,
          (arrived) => arrived && !open && scheduleOnRN(setPosition, 'lowered'),
        ),
      );
    },
    [raised, travel],
  );

  // Taking a piece clears the table for it. The grid stays for as long as a finger is on one of its cells.
  const open = position === 'open';
  const holding = useSelector(actor, (state) => position !== 'shut' && state.matches({ playing: 'holding' }));
  if (position === 'lowered' && !holding) setPosition('shut');
  useEffect(() => {
    if (!open) return;
    actor.send({ type: 'cancel' });
    return actor.subscribe(({ context }) => (context.selected || context.carried.length > 0) && slide(false))
      .unsubscribe;
  }, [actor, open, slide]);
  useEffect(() => () => slide(false), [slide]);
  useAndroidBack(open ? () => slide(false) : null);

  return {
    unfolded: position !== 'shut',
    toggle: () => slide(!open),
    gesture: useMemo(() => drawerGesture(raised, travel, () => setPosition('open'), slide), [raised, travel, slide]),
    style: useAnimatedStyle(() => ({ transform: [{ translateY: -raised.get() }] })),
  };
}
