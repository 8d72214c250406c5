/** `localStorage` in memory. `beforeWrite` may throw, as a full disk does, or return false to lose the write. */
export function createMemoryBacking(entries: Record<string, string> = {}) {
  const items = new Map(Object.entries(entries));
  let keys: string[] | undefined;
  const backing = {
    items,
    beforeWrite: (_key: string, _value: string | null): boolean | void => true,
    get length() {
      keys = [...items.keys()];
      return keys.length;
    },
    key: (index: number) => keys?.[index] ?? null,
    getItem: (key: string) => items.get(key) ?? null,
    setItem(key: string, value: string) {
      if (backing.beforeWrite(key, value) !== false) items.set(key, value);
    },
    removeItem(key: string) {
      if (backing.beforeWrite(key, null) !== false) items.delete(key);
    },
  };
  return backing;
}
