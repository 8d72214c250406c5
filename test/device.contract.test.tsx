import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { createDevClock } from '../dev/stand-ins/clock';
import { createDevLifecycle } from '../dev/stand-ins/lifecycle';
import { createListeners } from '../dev/stand-ins/listeners';
import { createDevStorage } from '../dev/stand-ins/storage';
import { createPhoneClock } from '../phone/clock';
import { createPhoneLifecycle } from '../phone/lifecycle';
import { createPhoneStorage } from '../phone/storage';
import { dateAt } from '../src/progress/dates';
import { createMemoryBacking } from './memory-backing';
import { memoryStore } from './memory-store';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
// Under Jest the library hands out its own instances in memory. This only watches it do so.
jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV) }));

describe.each([
  ['MMKV', createPhoneStorage],
  ['stand-in storage', () => createDevStorage(createMemoryBacking({ 'tablet/progress/a': '9' }), 'phone')],
])('%s', (_, open) => {
  test("keeps, replaces, lists and removes values, with the device's apart from progress", () => {
    const { progress, device } = open();
    for (const [key, value] of ['a1', 'b2', 'aé']) progress.set(key, value);
    progress.remove('b');
    device.set('c', '');
    expect([progress.keys(), progress.get('a'), progress.get('b')]).toEqual([['a'], 'é', undefined]);
    expect([device.keys(), device.get('c'), device.get('a')]).toEqual([['c'], '', undefined]);
  });
});

test('MMKV never holds a lone key, and recovers what it can from a bad checksum', () => {
  createMMKV.mockClear();
  for (const store of Object.values(createPhoneStorage())) store.set('a', '1');
  expect(createMMKV.mock.calls.flat()).toEqual(
    ['progress', 'device'].map((id) => ({ id, recoveryStrategy: 'recover-on-error' })),
  );
  for (const { value: mmkv } of createMMKV.mock.results) expect(mmkv.getAllKeys()).toEqual(['schema', 'a']);
});

describe('clocks', () => {
  const moveTo = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);
  const engineOffset = () => 0 - new Date().getTimezoneOffset();
  beforeEach(() => {
    moveTo(new Intl.DateTimeFormat().resolvedOptions().timeZone);
    jest.useFakeTimers({ now: Date.parse('2027-03-14T06:59:30Z') });
  });
  afterEach(() => jest.useRealTimers());

  test.each([
    ["the phone's", createPhoneClock],
    ['the stand-in', () => createDevClock(memoryStore())],
  ])("%s gives the system's time and zone, and runs a task unless it is cancelled", (_, create) => {
    const clock = create();
    expect([clock.now(), clock.utcOffset()]).toEqual([Date.now(), engineOffset()]);
    const task = jest.fn();
    clock.after(1000, task);
    clock.after(500, task)();
    jest.advanceTimersByTime(999);
    expect(task).not.toHaveBeenCalled();
    jest.advanceTimersByTime(5000);
    expect(task).toHaveBeenCalledTimes(1);
  });

  test("the phone's follows a change of zone or daylight saving that Date does not see", () => {
    const clock = createPhoneClock();
    const offsets = {
      'Asia/Kathmandu': 345,
      'Pacific/Kiritimati': 840,
      'America/Phoenix': -420,
      'America/New_York': -300,
    };
    for (const [zone, offset] of Object.entries(offsets)) {
      moveTo(zone);
      expect(clock.utcOffset()).toBe(offset);
    }
    jest.advanceTimersByTime(30_000);
    expect(clock.utcOffset()).toBe(-240);
  });

  test.each([null, 'Nowhere/Atoll'])("the phone's falls back on the engine's zone for %s", (zone) => {
    moveTo(zone);
    expect(createPhoneClock().utcOffset()).toBe(engineOffset());
  });

  test('the stand-in tells of a shift at once, and remembers it', () => {
    const store = memoryStore();
    const clock = createDevClock(store);
    const listener = jest.fn();
    clock.onMoved(listener);
    const before = dateAt(clock.now(), clock.utcOffset());
    clock.shiftDays(31);
    const reloaded = createDevClock(store);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(dateAt(reloaded.now(), reloaded.utcOffset())).toBe(before.replace('-03-', '-04-'));
  });
});

function appState() {
  const changes = createListeners();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => ({ remove: changes.subscribe(listener) }));
  return {
    lifecycle: createPhoneLifecycle(),
    // The player glances at Control Centre first, which is not leaving.
    leave: () => ['inactive', 'active', 'inactive', 'background'].forEach(changes.emit),
    comeBack: () => changes.emit('active'),
  };
}

function browserTab() {
  const page = Object.assign(new EventTarget(), { hidden: false });
  const hide = (hidden) => Object.assign(page, { hidden }).dispatchEvent(new Event('visibilitychange'));
  return { lifecycle: createDevLifecycle(page), leave: () => hide(true), comeBack: () => hide(false) };
}

test.each(Object.entries({ appState, browserTab }))(
  '%s tells a subscriber of leaving and of coming back',
  (_, create) => {
    const { lifecycle, leave, comeBack } = create();
    const listener = jest.fn();
    const unsubscribe = lifecycle.subscribe(listener);
    leave();
    comeBack();
    unsubscribe();
    leave();
    expect(listener.mock.calls.flat()).toEqual(['background', 'foreground']);
  },
);
