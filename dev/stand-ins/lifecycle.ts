import type { Lifecycle } from '../../src/services/lifecycle';

type Page = Pick<Document, 'hidden'> & Pick<EventTarget, 'addEventListener' | 'removeEventListener'>;

/** A hidden tab is an app in the background. */
export const createDevLifecycle = (page: Page): Lifecycle => ({
  subscribe(listener) {
    const tell = () => listener(page.hidden ? 'background' : 'foreground');
    page.addEventListener('visibilitychange', tell);
    return () => page.removeEventListener('visibilitychange', tell);
  },
});
