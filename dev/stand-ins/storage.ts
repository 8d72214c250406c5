import type { KeyValueStore, Storage } from '../../src/services/storage';

/** The part of the browser's `localStorage` that the stand-ins use. */
export type Backing = Pick<globalThis.Storage, 'getItem' | 'setItem' | 'removeItem' | 'key' | 'length'>;

/** The keys of `backing` that start with `name/`. */
export function storeIn(backing: Backing, name: string): KeyValueStore {
  const prefix = `${name}/`;
  return {
    get: (key) => backing.getItem(prefix + key) ?? undefined,
    set: (key, value) => backing.setItem(prefix + key, value),
    remove: (key) => backing.removeItem(prefix + key),
    keys: () =>
      Array.from({ length: backing.length }, (_, i) => backing.key(i) ?? '')
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export const clearStore = (store: KeyValueStore): void => store.keys().forEach((key) => store.remove(key));

/** One phone's storage. Windows with different `device` names are different phones. */
export const createDevStorage = (backing: Backing, device: string): Storage => ({
  progress: storeIn(backing, `${device}/progress`),
  device: storeIn(backing, `${device}/device`),
});
