import { createListeners } from '../dev/stand-ins/listeners';
import type { CloudEvent, CloudStore } from '../src/services/cloud';

/**
 * One installation's link to an iCloud account. The app reads and writes a copy on the device, and the simulation
 * decides when writes leave, when they are lost, and when news arrives. A write replaces its key on arrival.
 */
export function createCloudLink<Note>(
  account: Map<string, string>,
  newDeviceId: () => string,
  /** Called at each write. What it returns travels with the write, and undefined means that the app died first. */
  noteWrite: () => Note | undefined,
) {
  const events = createListeners<CloudEvent>();
  const unsent = new Map<string, { text: string | null; note: Note }>();
  let copy = new Map<string, string>();

  const apply = (to: Map<string, string>, key: string, text: string | null) =>
    text === null ? to.delete(key) : to.set(key, text);

  async function change(key: string, text: string | null) {
    const note = noteWrite();
    if (note === undefined) return;
    apply(copy, key, text);
    unsent.set(key, { text, note });
  }

  const store: CloudStore = {
    kind: 'key-value',
    newDeviceId,
    isSignedIn: async () => true,
    readAll: async () => Object.fromEntries(copy),
    write: change,
    remove: (key) => change(key, null),
    subscribe: events.subscribe,
  };

  return {
    store,
    /** Returns the writes that arrived. */
    send(fate: () => 'arrives' | 'late' | 'lost') {
      return [...unsent].flatMap(([key, { text, note }]) => {
        const outcome = fate();
        if (outcome !== 'late') unsent.delete(key);
        if (outcome !== 'arrives') return [];
        apply(account, key, text);
        return [{ key, note }];
      });
    },
    /** Returns whether there was any news. */
    fetch() {
      const before = copy;
      copy = new Map(account);
      for (const [key, { text }] of unsent) apply(copy, key, text);
      const news = copy.size !== before.size || [...copy].some(([key, text]) => before.get(key) !== text);
      if (news) events.emit('changed');
      return news;
    },
  };
}
