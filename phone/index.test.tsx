import { launchPhoneApp, onPhone, press, solve, tap } from '../test/phone-app';

import { screen } from '@testing-library/react-native';
import { AppState, NativeModules, Platform } from 'react-native';

import { nativeAds } from '../test/native/ads';
import { nativeICloud } from '../test/native/icloud';
import { installNativeStore, SKUS } from '../test/native/store';

const moveTo = (state) =>
  onPhone(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls)
      if (type === 'change') listener(state);
  });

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
