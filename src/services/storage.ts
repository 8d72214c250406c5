/** Synchronous text storage. One `set` either happens whole or not at all. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Throws when there is no room. */
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): readonly string[];
}

export interface Storage {
  /** The story, the streak, the boards and nothing else: this is the part that Android backs up. */
  readonly progress: KeyValueStore;
  /** What belongs to this device alone: its id, its calendar, settings, entitlements and telemetry. */
  readonly device: KeyValueStore;
}
