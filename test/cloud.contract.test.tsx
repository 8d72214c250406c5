import { nativeICloud } from './native/icloud';

import { Platform } from 'react-native';
import { createPhoneCloud } from '../phone/cloud';
import { settle } from './manual-clock';
import { createAccount, createPhone } from './phone';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

function iCloud() {
  nativeICloud.reset();
  return {
    cloud: createPhoneCloud(),
    writeElsewhere(key, value) {
      nativeICloud.items.set(key, value);
      nativeICloud.notify('server_change');
    },
    signOut: nativeICloud.signOut,
    refuseLate: () => nativeICloud.notify('quota_violation'),
  };
}

function standIn() {
  const account = createAccount();
  const cloud = account.connect();
  return {
    cloud,
    writeElsewhere: account.cloud.write,
    signOut: () => cloud.flip({ signedOut: true }),
    refuseLate: () => cloud.flip({ overQuota: true }),
  };
}

async function eventsDuring(cloud, action) {
  const listener = jest.fn();
  const unsubscribe = cloud.subscribe(listener);
  await settle();
  listener.mockClear();
  await action();
  unsubscribe();
  await action();
  return listener.mock.calls.flat();
}

describe.each(Object.entries(Platform.OS === 'ios' ? { iCloud, standIn } : { standIn }))('%s', (_, connect) => {
  test('keeps, replaces and removes values', async () => {
    const { cloud } = connect();
    for (const [key, value] of ['a1', 'b2', 'a3']) await cloud.write(key, value);
    await cloud.remove('b');
    expect(await cloud.readAll()).toEqual({ a: '3' });
  });

  test('refuses a write that would take all keys past 1 MB', async () => {
    const { cloud } = connect();
    await cloud.write('a', 'x'.repeat(600_000));
    await expect(cloud.write('b', 'x'.repeat(600_000))).rejects.toThrow('quota');
    expect(Object.keys(await cloud.readAll())).toEqual(['a']);
  });

  test("tells a subscriber of another device's write and of a late refusal, and not of its own write", async () => {
    const { cloud, writeElsewhere, refuseLate } = connect();
    expect(await eventsDuring(cloud, () => cloud.write('a', '1'))).toEqual([]);
    expect(await eventsDuring(cloud, () => writeElsewhere('a', '2'))).toEqual(['changed']);
    expect(await cloud.readAll()).toEqual({ a: '2' });
    expect(await eventsDuring(cloud, refuseLate)).toEqual(['refused']);
  });

  test('tells of signing out, and still takes writes', async () => {
    const { cloud, signOut } = connect();
    expect(await cloud.isSignedIn()).toBe(true);
    expect(await eventsDuring(cloud, signOut)).toEqual(['changed']);
    expect(await cloud.isSignedIn()).toBe(false);
    await expect(cloud.write('a', '1')).resolves.toBeUndefined();
  });

  test('carries a game through a reinstall', async () => {
    const { cloud } = connect();
    const phone = createPhone({ cloud });
    phone.solve();
    await phone.wait(5000);
    expect(phone.state().syncStatus.kind).toBe('synced');
    phone.quit();
    const reinstalled = createPhone({ cloud });
    await reinstalled.wait(0);
    reinstalled.quit();
    expect(reinstalled.today()).toEqual(phone.today());
  });
});

if (Platform.OS === 'ios') {
  test.each(['initial_sync', 'account_change'])(
    'progress that iCloud drops at %s is published again',
    async (reason) => {
      const phone = createPhone({ cloud: iCloud().cloud });
      phone.solve();
      await phone.wait(5000);
      nativeICloud.items.clear();
      nativeICloud.notify(reason);
      await phone.wait(5000);
      phone.quit();
      expect(nativeICloud.items.get('progress_v1')).toContain('s1-001');
    },
  );

  test('a write that iCloud cannot synchronise is refused', async () => {
    const { cloud } = iCloud();
    nativeICloud.synchronises = false;
    await expect(cloud.write('a', '1')).rejects.toThrow('did not accept');
  });
} else {
  test('Android relies on its own backup', () => expect(createPhoneCloud()).toEqual({ kind: 'backup' }));
}
