import { AppState } from 'react-native';
import type { AppPhase, Lifecycle } from '../src/services/lifecycle';

/** iOS is `inactive` under Control Centre or a payment sheet. The player has not left, so that is no change. */
export const createPhoneLifecycle = (): Lifecycle => ({
  subscribe(listener) {
    let last: AppPhase = AppState.currentState === 'background' ? 'background' : 'foreground';
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active' && state !== 'background') return;
      const phase = state === 'active' ? 'foreground' : 'background';
      if (phase === last) return;
      last = phase;
      listener(phase);
    });
    return () => subscription.remove();
  },
});
