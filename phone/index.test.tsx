import { draw, launchPhoneApp } from '../test/phone-app';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, NativeModules, Platform } from 'react-native';

import { nativeAds } from '../test/native/ads';
import { nativeICloud } from '../test/native/icloud';
import { installNativeStore, SKUS } from '../test/native/store';

async function press(element) {
  fireEvent.press(element);
  await draw();
}

const tap = (testID) => press(screen.getByTestId(testID));

async function onPhone(event) {
  await act(async () => event());
  await draw();
}

const moveTo = (state) =>
  onPhone(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (type === 'change') listener(state);
  });

/** As with a screen reader: choose a piece from the tray, then its place on the 5 × 5 board. */
async function solve() {
  for (let placed = 0; placed < 25; placed++) {
    const [piece] = screen.getAllByTestId(/^piece-/);
    const id = Number(piece.props.testID.slice('piece-'.length));
    await press(piece);
    const slot = screen.getByLabelText(new RegExp(`^Row ${Math.floor(id / 5) + 1}, column ${(id % 5) + 1}:`));
    await onPhone(() => fireEvent(slot, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } }));
  }
}

test('the phone entry plays a day, shows its ad, backs it up and sells the season', async () => {
  const store = installNativeStore();
  await launchPhoneApp();
  expect(screen.getByTestId('today-streak')).toHaveTextContent('0');

  await tap('today-play');
  await solve();
  expect(NativeModules.RNHapticFeedback.trigger.mock.calls.filter(([feel]) => feel === 'impactLight')).toHaveLength(25);
  await tap('board-read');
  expect(screen.getByTestId('reader-body')).toBeOnTheScreen();
  expect(nativeAds.onScreen).toBeNull();

  await tap('reader-close');
  expect(nativeAds.onScreen?.adUnitId).toMatch(/^ca-app-pub-3940256099942544\//);
  await onPhone(nativeAds.end);
  expect(screen.getByTestId('today-streak')).toHaveTextContent('1');

  await moveTo('background');
  expect(nativeICloud.items.has('progress_v1')).toBe(Platform.OS === 'ios');
  await moveTo('active');

  await press(screen.getByRole('tab', { name: 'Store' }));
  await tap('buy-season1');
  expect(store.sheet?.sku).toBe(SKUS.season1);
  await onPhone(() => store.answerSheet('purchased'));
  expect(screen.getByText(/yours to keep/)).toBeOnTheScreen();
  expect(store.finished.size).toBe(1);
}, 300_000);
