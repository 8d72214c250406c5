import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** A ref for the view to listen on. React's own listeners for these events cannot prevent the default. */
export function useBrowserEvent<Name extends 'wheel' | 'touchmove'>(
  name: Name,
  listener: (event: HTMLElementEventMap[Name]) => void,
) {
  const ref = useRef<View>(null);
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const element: unknown = ref.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    const listen = (event: HTMLElementEventMap[Name]) => onEvent(event);
    element.addEventListener(name, listen, { passive: false });
    return () => element.removeEventListener(name, listen);
  }, [name]);
  return ref;
}
