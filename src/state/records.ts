import type { z } from 'zod';
import { parseJson } from '../progress/formats';
import type { KeyValueStore } from '../services/storage';

export type StorageTrouble = 'full' | 'damaged';

/** Where one validated value is kept. */
export interface Slot<T> {
  readonly store: KeyValueStore;
  readonly key: string;
  readonly schema: z.ZodType<T>;
  /** Nothing of a higher rank is written while this waits. */
  readonly rank: number;
}

interface Write {
  readonly rank: number;
  readonly perform: () => void;
}

const SET_ASIDE_RANK = -1;

/** Reads that trust nothing, and writes that wait their turn in memory while storage is full. */
export function createRecords(report: (trouble: StorageTrouble | 'room-again') => void) {
  const waiting = new Map<string, Write>();
  let full = false;

  function flush(): void {
    const wasFull = full;
    try {
      for (const [key, { perform }] of [...waiting].sort(([, a], [, b]) => a.rank - b.rank)) {
        perform();
        waiting.delete(key);
      }
      full = false;
    } catch {
      full = true;
    }
    if (full !== wasFull) report(full ? 'full' : 'room-again');
  }

  function setAside({ store, key }: Slot<unknown>, text: string): void {
    const perform = () => {
      let copy = 1;
      while ((store.get(`damaged.${key}.${copy}`) ?? text) !== text) copy += 1;
      store.set(`damaged.${key}.${copy}`, text);
      store.remove(key);
    };
    waiting.set(`damaged.${key}`, { rank: SET_ASIDE_RANK, perform });
    report('damaged');
    flush();
  }

  return {
    flush,
    isFull: (): boolean => full,

    read<T>(slot: Slot<T>): T | undefined {
      const text = slot.store.get(slot.key);
      if (text === undefined) return undefined;
      const value = parseJson(text, slot.schema);
      if (value === undefined) setAside(slot, text);
      return value;
    },

    /** The value reaches storage at the next `flush` that finds room for it. */
    queue<T>({ store, key, rank }: Slot<T>, value: T): void {
      waiting.set(key, { rank, perform: () => store.set(key, JSON.stringify(value)) });
    },
  };
}
