// Mounts phone/index.tsx itself. Only what Metro or a native module would supply is replaced.
import './native/ads';
import './native/icloud';

import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { AppRegistry, Dimensions, NativeModules, View } from 'react-native';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../app.config').default },
}));
jest.mock('tsx/cjs', () => ({}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => undefined,
  createAudioPlayer: () => ({ seekTo: async () => undefined, play() {} }),
}));
// FlashList measures its rows natively, and draws none without an answer.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 390 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 390 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 80, height: 80 }),
}));
jest.mock('../src/routes', () => {
  const files = jest.requireActual('node:fs').readdirSync(`${__dirname}/../src/app`, { recursive: true });
  const keys = () => files.filter((file) => file.endsWith('.tsx')).map((file) => `./${file.replaceAll('\\', '/')}`);
  return { routes: Object.assign((key) => jest.requireActual(`../src/app/${key}`), { keys }) };
});

const SCREEN = { width: 390, height: 844 };
const COMPILED = join(__dirname, '../content/compiled');
const laidOut = new WeakSet();

/** Lets animations finish. Jest has no layout, so each view that asks is told, once, that it fills the screen. */
export async function draw() {
  await act(() => jest.advanceTimersByTimeAsync(300));
  const waiting = screen.UNSAFE_root.findAll(
    (view) => typeof view.type === 'string' && view.props.onLayout && !laidOut.has(view),
  );
  if (waiting.length === 0) return;
  act(() => {
    for (const view of waiting) {
      laidOut.add(view);
      view.props.onLayout({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...SCREEN } } });
    }
  });
  await draw();
}

export async function launchPhoneApp() {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T12:20Z') });
  NativeModules.RNHapticFeedback = { trigger: jest.fn() };
  View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, ...SCREEN });
  Dimensions.set({ window: { ...SCREEN, scale: 2, fontScale: 1 } });
  // Jest turns every asset into the same number, so Skia is given the first picture whichever it asks for.
  const [picture] = readFileSync(join(COMPILED, 'library.ts'), 'utf8').match(/[^"]+\.webp/)!;
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockImplementation(async () => Skia.Data.fromBytes(readFileSync(join(COMPILED, picture))));

  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../phone/index');
  const App = register.mock.calls.findLast(([name]) => name === 'main')![1]();
  render(<App />);
  await draw();
}

export async function press(element) {
  fireEvent.press(element);
  await draw();
}

export const tap = (testID) => press(screen.getByTestId(testID));

export async function onPhone(event) {
  await act(async () => event());
  await draw();
}

/** As with a screen reader: choose a piece from the tray, then its place on the 5 × 5 board. */
export async function solve() {
  while (screen.queryByTestId('board-tray')) {
    const [piece] = screen.getAllByTestId(/^piece-/);
    const id = Number(piece.props.testID.slice('piece-'.length));
    await press(piece);
    const slot = screen.getByLabelText(new RegExp(`^Row ${Math.floor(id / 5) + 1}, column ${(id % 5) + 1}:`));
    await onPhone(() => fireEvent(slot, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }));
  }
}
