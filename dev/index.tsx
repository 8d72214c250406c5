import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

void LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKit).uri }).then(() => {
  // Skia's modules read CanvasKit as they load, so the app comes after it. `import()` fails in the dev server.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { DevApp } = require('./dev-app') as typeof import('./dev-app');
  registerRootComponent(DevApp);
});
