import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../src/services/haptics';

const FEELS = { snap: 'impactLight', seal: 'impactMedium' } as const;

export const createPhoneHaptics = (): Haptics => ({ play: (feel) => trigger(FEELS[feel]) });
