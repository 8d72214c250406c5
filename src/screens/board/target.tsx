import type { ComponentPropsWithRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

const ACTIONS = [{ name: 'activate' }];

/** A button for screen readers and keyboards alone. Fingers and mice belong to the table's gesture. */
export function Target({
  onActivate,
  ...props
}: ComponentPropsWithRef<typeof View> & { readonly onActivate: () => void }) {
  const activation = Platform.select<object>({
    // A browser's click counts no presses when a key or a screen reader made it.
    web: { tabIndex: 0, onClick: ({ detail }: MouseEvent) => detail === 0 && onActivate() },
    default: { accessible: true, accessibilityActions: ACTIONS, onAccessibilityAction: onActivate },
  });
  return <View role="button" {...activation} {...props} />;
}

/** Moves a screen reader, or a browser's keyboard focus. */
export function focusOn(view: View | null): void {
  if (Platform.OS === 'web') view?.focus();
  else if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
