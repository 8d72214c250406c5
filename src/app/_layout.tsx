import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { CrashBoundary } from '../screens/crash/crash-boundary';
import { Shell } from '../ui/shell';
import { StorageNotice } from '../ui/storage-notice';

/** Keeps the tabs beneath a screen that was reached by a link, so that there is somewhere to go back to. */
export const unstable_settings = { anchor: '(tabs)' };

/** iOS would otherwise dismiss the screen on a downward drag, and go back on a sideways one. */
const COVERING = { presentation: 'fullScreenModal', gestureEnabled: false, animation: 'fade' } as const;

const withNotice = ({ children }: { readonly children: ReactNode }) => (
  <>
    <CrashBoundary>{children}</CrashBoundary>
    <StorageNotice />
  </>
);

export default function RootLayout() {
  return (
    <Shell>
      <Stack screenOptions={{ headerShown: false }} screenLayout={withNotice}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="board/[chapterId]" options={COVERING} />
        <Stack.Screen name="read/[chapterId]" options={COVERING} />
      </Stack>
    </Shell>
  );
}
