import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useSettings } from '../state/player-context';
import { FontScaleContext, SchemeContext } from './theme';
import { COLOURS } from './tokens';

/** Something that an entry point wraps around every screen, inside the theme and the router. */
export type Frame = (screens: ReactNode) => ReactNode;

export const FrameContext = createContext<Frame | undefined>(undefined);

/** What all screens share: the theme and the system's text size. */
export function Shell({ children }: { readonly children: ReactNode }) {
  const frame = use(FrameContext);
  const { theme } = useSettings();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? system : theme;
  const { fontScale } = useWindowDimensions();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: COLOURS[scheme].paper },
    }),
    [scheme],
  );
  return (
    <SchemeContext value={scheme}>
      <FontScaleContext value={fontScale}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          {frame ? frame(children) : children}
        </ThemeProvider>
      </FontScaleContext>
    </SchemeContext>
  );
}
