import type { KeyValueStore } from '../../src/services/storage';

/** A stand-in's record under one key. It is read afresh each time, as another tab may have written it. */
export function storedValue<T extends object>(store: KeyValueStore, key: string, initial: T) {
  const get = (): T => ({ ...initial, ...(JSON.parse(store.get(key) ?? '{}') as Partial<T>) });
  return { get, change: (change: Partial<T>) => store.set(key, JSON.stringify({ ...get(), ...change })) };
}
