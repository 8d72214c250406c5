import { draw, launchPhoneApp, onPhone, press, solve, tap } from '../test/phone-app';

import { screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';

import { nativeAds } from '../test/native/ads';
import { installNativeStore } from '../test/native/store';

/** Android gives the press to the topmost dialog, and to the app only when there is none. */
async function back() {
  const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await onPhone(() => (dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')));
  await draw();
}

const shows = (testID) => screen.queryByTestId(testID) !== null;
const goTo = (name) => press(screen.getByRole('tab', { name }));
const expectTab = (name) => expect(screen.getByRole('tab', { name })).toBeSelected();

async function backFromLetter() {
  await back();
  expect(nativeAds.onScreen).not.toBeNull();
  await onPhone(nativeAds.end);
  expect(shows('reader-body')).toBe(false);
}

test('back undoes one thing at a time, and leaves the app only from Today', async () => {
  const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  installNativeStore();
  await launchPhoneApp();

  await tap('today-play');
  for (const [open, isOpen] of [
    [() => tap('board-lid'), () => shows('whole-picture')],
    [() => tap('board-options'), () => shows('count-240')],
    [() => tap('board-drawer'), () => screen.queryByLabelText('Close the tray') !== null],
    [() => press(screen.getAllByTestId(/^piece-/)[0]), () => screen.queryAllByLabelText(/^Row 1, /).length > 0],
  ]) {
    await open();
    expect(isOpen()).toBe(true);
    await back();
    expect([isOpen(), shows('board-frame')]).toEqual([false, true]);
  }
  await tap('board-hint');
  await back();
  expect(shows('board-frame')).toBe(false);
  expect(screen.getByTestId('today-state')).toHaveTextContent('4% done');

  await tap('today-play');
  await solve();
  await tap('board-read');
  await backFromLetter();
  expect([shows('board-frame'), shows('today-read')]).toEqual([false, true]);

  await goTo('Archive');
  await tap('archive-read-1');
  await backFromLetter();
  for (const [open, testID] of [
    [() => tap('archive-replay-1'), 'board-frame'],
    [() => tap('archive-locked-2'), 'archive-store'],
    [() => press(screen.getByRole('button', { name: 'Story so far' })), 'story-close'],
  ]) {
    await open();
    expect(shows(testID)).toBe(true);
    await back();
    expect(shows(testID)).toBe(false);
    expectTab('Archive');
  }

  await goTo('Settings');
  await press(screen.getByText('Licences'));
  await back();
  expectTab('Settings');
  await back();
  expectTab('Today');
  expect(exit).not.toHaveBeenCalled();
  await back();
  expect(exit).toHaveBeenCalledTimes(1);
}, 300_000);
