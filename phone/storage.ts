import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, Storage } from '../src/services/storage';

/** MMKV overwrites a lone key in place, so a kill can destroy it. With a second key it always appends. */
const PERMANENT_KEY = 'schema';

function openStore(id: string): KeyValueStore {
  const mmkv = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set(key, value) {
      if (!mmkv.contains(PERMANENT_KEY)) mmkv.set(PERMANENT_KEY, '1');
      mmkv.set(key, value);
    },
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys().filter((key) => key !== PERMANENT_KEY),
  };
}

/** The id `progress` names the files that plugins/android-backup.js lists. */
export const createPhoneStorage = (): Storage => ({ progress: openStore('progress'), device: openStore('device') });
