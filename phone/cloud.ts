import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import {
  CloudKVChangeReason,
  type CloudKVExternalChangeEvent,
  CloudKVStorage,
  CloudStorage,
} from 'react-native-cloud-storage';
import type { Cloud, CloudStore } from '../src/services/cloud';

const iCloud: CloudStore = {
  kind: 'key-value',
  newDeviceId: () => randomUUID(),
  isSignedIn: () => CloudStorage.isCloudAvailable(),
  async readAll() {
    await CloudKVStorage.sync();
    return CloudKVStorage.getAllItems();
  },
  async write(key, value) {
    await CloudKVStorage.setItem(key, value);
    // Until it is synchronised a value is only in memory, and the app may be about to be suspended.
    if (!(await CloudKVStorage.sync())) throw new Error('iCloud did not accept the value.');
  },
  remove: (key) => CloudKVStorage.removeItem(key),
  subscribe(listener) {
    const onChange = ({ reason }: CloudKVExternalChangeEvent) =>
      listener(reason === CloudKVChangeReason.QuotaViolation ? 'refused' : 'changed');
    const onAvailability = () => listener('changed');
    CloudKVStorage.subscribeToExternalChanges(onChange);
    CloudStorage.getDefaultInstance().subscribeToCloudAvailability(onAvailability);
    return () => {
      CloudKVStorage.unsubscribeFromExternalChanges(onChange);
      CloudStorage.getDefaultInstance().unsubscribeFromCloudAvailability(onAvailability);
    };
  },
};

/** Android has no such store without a sign-in. There, plugins/android-backup.js enrols progress in Auto Backup. */
export const createPhoneCloud = (): Cloud => (Platform.OS === 'ios' ? iCloud : { kind: 'backup' });
