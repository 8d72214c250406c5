import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Library } from './catalogue/schema';
import { routes } from './routes';
import { LibraryContext } from './services/library';
import { ServicesContext, type Services } from './services/services';
import { createPlayer } from './state/player';
import { PlayerProvider } from './state/player-context';
import { createShop } from './state/shop/shop';
import { ShopProvider } from './state/shop/shop-context';
import { FONT_FILES } from './ui/fonts';
import { FrameContext, type Frame } from './ui/shell';

/** Long enough for the first screen to have been drawn. */
const QUIET_MS = 800;

interface Props {
  readonly services: Services;
  readonly library: Library;
  readonly frame?: Frame;
}

export function Root({ services, library, frame }: Props) {
  const [player] = useState(() => createPlayer(services, library.catalogue));
  const [shop] = useState(() => createShop(services, player));
  useEffect(() => player.start(), [player]);
  useEffect(() => shop.start(), [shop]);
  // The router would otherwise load the Board's code at the tap on Play.
  useEffect(() => {
    const timer = setTimeout(() => routes('./board/[chapterId].tsx'), QUIET_MS);
    return () => clearTimeout(timer);
  }, []);

  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <LibraryContext value={library}>
          <PlayerProvider player={player}>
            <ShopProvider shop={shop}>
              <FrameContext value={frame}>
                <ExpoRoot context={routes} />
              </FrameContext>
            </ShopProvider>
          </PlayerProvider>
        </LibraryContext>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
