import { Easing, ReduceMotion } from 'react-native-reanimated';
import { MOTION } from '../../ui/tokens';

const out = Easing.out(Easing.cubic);
const inOut = Easing.inOut(Easing.cubic);

/** With Reduce Motion on, Reanimated skips to the end of all of these but `fade`. */
export const TIMING = {
  lift: { duration: 120, easing: out },
  dropped: { duration: 140, easing: out },
  tapped: { duration: 260, easing: inOut },
  hinted: { duration: 700, easing: inOut },
  glide: { duration: MOTION.drawer, easing: out },
  melt: { duration: 900 },
  rise: { duration: 500, easing: out },
  fade: { duration: MOTION.reduced, reduceMotion: ReduceMotion.Never },
} as const;
