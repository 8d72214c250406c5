import { act, renderHook } from '@testing-library/react-native';
import { createPhone } from '../../test/phone';
import { PlayerProvider, useAccess, useBoard, useStorageTrouble, useToday } from './player-context';

const show = (phone, hook) =>
  renderHook(hook, { wrapper: ({ children }) => <PlayerProvider player={phone.player()}>{children}</PlayerProvider> })
    .result;

test('a snap renders its board alone, and the last one Today and the Archive too', () => {
  const phone = createPhone();
  phone.open();
  phone.place(1);
  const board = show(phone, () => useBoard('s1-001'));
  const others = show(phone, () => ({ today: useToday(), access: useAccess(), next: useBoard('s1-002') }));
  const before = others.current;
  act(() => void phone.place(1));
  expect(board.current.placed).toEqual([0, 1]);
  expect(others.current).toBe(before);
  act(() => void phone.finish());
  expect([others.current.today.streak, others.current.access('s1-001').canRead]).toEqual([1, true]);
});

test('a damaged board that is first met while rendering is reported afterwards', () => {
  const phone = createPhone();
  phone.storage.progress.set('board.v1.s1-001', '{');
  const shown = show(phone, () => [useBoard('s1-001'), useStorageTrouble()]);
  expect(shown.current).toEqual([undefined, null]);
  act(() => phone.clock.pass(0));
  expect(shown.current).toEqual([undefined, 'damaged']);
});
