import type { CloudEvent, CloudStore } from '../../src/services/cloud';
import type { KeyValueStore } from '../../src/services/storage';
import { createListeners } from './listeners';
import { type Backing, clearStore, storeIn } from './storage';
import { storedValue } from './stored-value';

const ACCOUNT = '@cloud';
const QUOTA_BYTES = 1024 * 1024;

export interface CloudSwitches {
  readonly signedOut: boolean;
  /** Nothing arrives and nothing leaves. When it ends, this device's writes replace the account's, as in iCloud. */
  readonly late: boolean;
  readonly overQuota: boolean;
}

interface DevCloud extends CloudStore {
  switches(): CloudSwitches;
  flip(change: Partial<CloudSwitches>): void;
  /** Empties the account, so that a cleared save does not come straight back. */
  clear(): void;
}

/** The browser's `window`, whose `storage` event tells of writes by other windows. */
interface Windows {
  addEventListener(type: 'storage', listener: (event: { key: string | null }) => void): void;
}

const itemsOf = (store: KeyValueStore) => Object.fromEntries(store.keys().map((key) => [key, store.get(key) ?? '']));

/** One account, kept in `backing` and shared by every device there. */
export function createDevCloud(backing: Backing, device: string, windows: Windows): DevCloud {
  const account = storeIn(backing, ACCOUNT);
  const unsent = storeIn(backing, `${device}/cloud-unsent`);
  const switches = storedValue<CloudSwitches>(storeIn(backing, `${device}/cloud`), 'switches', {
    signedOut: false,
    late: false,
    overQuota: false,
  });
  const events = createListeners<CloudEvent>();
  const reachable = () => (switches.get().signedOut || switches.get().late ? unsent : account);

  windows.addEventListener('storage', ({ key }) => {
    if (key?.startsWith(`${ACCOUNT}/`) && reachable() === account) events.emit('changed');
  });

  return {
    kind: 'key-value',
    newDeviceId: () => `${device}-${Math.random().toString(36).slice(2, 10)}`,
    isSignedIn: async () => !switches.get().signedOut,
    readAll: async () => itemsOf(reachable()),
    async write(key, value) {
      const size = Object.entries({ ...itemsOf(reachable()), [key]: value })
        .flat()
        .join('').length;
      if (switches.get().overQuota || size > QUOTA_BYTES) throw new Error('Key-value store quota exceeded');
      reachable().set(key, value);
    },
    remove: async (key) => reachable().remove(key),
    subscribe: events.subscribe,

    switches: switches.get,
    flip(change) {
      // A change of account discards what was written under the last one.
      if (change.signedOut !== undefined) clearStore(unsent);
      switches.change(change);
      if (reachable() === account) {
        for (const [key, value] of Object.entries(itemsOf(unsent))) account.set(key, value);
        clearStore(unsent);
      }
      events.emit(change.overQuota ? 'refused' : 'changed');
    },
    clear: () => [account, unsent].forEach(clearStore),
  };
}
