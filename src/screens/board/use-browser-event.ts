import { type RefObject, useEffect } from 'react';
import { Platform, type View } from 'react-native';

/** Listens on a view in a browser, ahead of React, whose own listeners for these events cannot prevent the default. */
export function useBrowserEvent<Name extends 'wheel' | 'touchmove' | 'pointermove'>(
  view: RefObject<View | null>,
  name: Name,
  listener: (event: HTMLElementEventMap[Name]) => void,
  { passive = false } = {},
): void {
  useEffect(() => {
    const element: unknown = view.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    element.addEventListener(name, listener, { passive });
    return () => element.removeEventListener(name, listener);
  }, [view, name, listener, passive]);
}
