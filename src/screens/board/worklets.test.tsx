// A browser and Jest run everything on one thread. A phone crashes if its UI thread calls a function left behind.
import { draw, launchPhoneApp } from '../../../test/phone-app';

import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { isSharedValue } from 'react-native-reanimated';
import { installNativeStore } from '../../../test/native/store';

const isPlain = (value) => Array.isArray(value) || Object.getPrototypeOf(value) === Object.prototype;

function faultsIn(worklet, path) {
  if (!worklet.__workletHash) return [`${path} is not a worklet`];
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (name === 'scheduleOnRN' || isSharedValue(value) || Object(value) !== value) return [];
    if (typeof value !== 'function') return isPlain(value) ? [] : [`${path} > ${name} cannot be copied`];
    const called = new RegExp(`\\b${name}\\(`).test(worklet.__initData.code);
    return called ? faultsIn(value, `${path} > ${name}`) : [];
  });
}

const handlers = () =>
  screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .flatMap((gesture) => Object.entries(gesture.handlers).filter(([name]) => name.startsWith('on')));

const animatedStyles = () =>
  screen.UNSAFE_root.findAll(({ props }) => Boolean(props.style))
    .flatMap(({ props }) => [props.style].flat(Infinity))
    .filter((style) => style?.initial?.updater)
    .map((style) => ['style', style.initial.updater]);

test('the walk finds a plain function two calls down', () => {
  const plain = () => 1;
  function inner() {
    'worklet';
    return plain();
  }
  function outer() {
    'worklet';
    return inner();
  }
  expect(faultsIn(outer, 'outer')).toEqual(['outer > inner > plain is not a worklet']);
});

test('the Board’s gestures and animated styles call only worklets', async () => {
  installNativeStore();
  await launchPhoneApp();
  fireEvent.press(screen.getByTestId('today-play'));
  await draw();
  const worklets = handlers();
  for (const button of ['board-drawer', 'board-hint', 'board-lid']) {
    await act(async () => fireEvent.press(screen.getByTestId(button)));
    worklets.push(...handlers(), ...animatedStyles());
  }

  const kinds = ['onTouchesDown', 'onTouchesMove', 'onFinalize', 'onStart', 'onUpdate', 'onChange', 'onEnd', 'style'];
  expect(worklets.map(([name]) => name)).toEqual(expect.arrayContaining(kinds));
  expect([...new Set(worklets.flatMap(([name, worklet]) => faultsIn(worklet, name)))]).toEqual([]);
});
