import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { FontScaleContext } from '../../src/ui/theme';
import { DevPanel, STATUS_BAR_HEIGHT } from './dev-panel';
import { display } from './display';
import { ShopOverlays } from './shop-overlays';

const PLAIN = { top: STATUS_BAR_HEIGHT, bottom: 0, left: 0, right: 0 };
const NOTCHED = { top: 59, bottom: 34, left: 0, right: 0 };

export function DevFrame({ children }: { readonly children: ReactNode }) {
  const { notch, fontScale } = useStore(display);
  return (
    <SafeAreaInsetsContext value={notch ? NOTCHED : PLAIN}>
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      <DevPanel />
      <ShopOverlays />
    </SafeAreaInsetsContext>
  );
}
