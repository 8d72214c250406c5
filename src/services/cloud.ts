/** `changed` covers new values, a first download, and signing in or out. `refused` is a write turned down late. */
export type CloudEvent = 'changed' | 'refused';

/** A key-value store in the player's own account, where the newest write replaces a key. Any call may reject. */
export interface CloudStore {
  readonly kind: 'key-value';
  /** A random name for this device's own key. It is asked for once per installation. */
  newDeviceId(): string;
  /** Good for the status in Settings only: it can be false while the store works. */
  isSignedIn(): Promise<boolean>;
  readAll(): Promise<Readonly<Record<string, string>>>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  subscribe(listener: (event: CloudEvent) => void): () => void;
}

/** With `backup` the system copies the progress storage by itself, and tells the app nothing. */
export type Cloud = CloudStore | { readonly kind: 'backup' };
