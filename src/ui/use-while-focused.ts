import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** `value` as it last was with this screen in front, so that a screen under the Board does no work at each snap. */
export function useWhileFocused<T>(value: T): T {
  const [held, hold] = useState({ value });
  const focused = useIsFocused();
  if (focused && held.value !== value) hold({ value });
  return focused ? value : held.value;
}
