// Stands in for the two native modules under react-native-cloud-storage, whose own JavaScript then runs unchanged.
// Import this before the library.
import { TurboModuleRegistry } from 'react-native';
import { createListeners } from '../../dev/stand-ins/listeners';

const changes = createListeners<{ reason: string; changedKeys: string[] }>();
const availability = createListeners<{ available: boolean }>();

export const nativeICloud = {
  items: new Map<string, string>(),
  signedIn: true,
  synchronises: true,
  reset() {
    Object.assign(nativeICloud, { items: new Map(), signedIn: true, synchronises: true });
  },
  notify: (reason: string) => changes.emit({ reason, changedKeys: [] }),
  signOut() {
    nativeICloud.signedIn = false;
    availability.emit({ available: false });
  },
};

const modules = {
  CloudStorageKVStore: {
    kvGetAllItems: async () => [...nativeICloud.items].map(([key, value]) => ({ key, value })),
    kvSetItem: async (key, value) => void nativeICloud.items.set(key, value),
    kvRemoveItem: async (key) => void nativeICloud.items.delete(key),
    kvSync: async () => nativeICloud.synchronises,
    onKVStoreChangedExternally: (listener) => ({ remove: changes.subscribe(listener) }),
  },
  CloudStorageCloudKit: {
    isCloudAvailable: async () => nativeICloud.signedIn,
    onCloudAvailabilityChanged: (listener) => ({ remove: availability.subscribe(listener) }),
  },
};

const { get } = TurboModuleRegistry;
jest.spyOn(TurboModuleRegistry, 'get').mockImplementation((name) => modules[name] ?? get(name));
