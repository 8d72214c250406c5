import type { Haptics } from '../../src/services/haptics';

const MILLISECONDS = { snap: 8, seal: 30 };

/** Buzzes where a browser can. */
export const createDevHaptics = (motor: { vibrate?: (milliseconds: number) => unknown }): Haptics => ({
  play: (feel) => void motor.vibrate?.(MILLISECONDS[feel]),
});
