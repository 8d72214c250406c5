import { createStore } from 'zustand/vanilla';
import type { Catalogue, Chapter, Season } from '../catalogue/schema';
import { isEntitledTo, offeredOn } from '../progress/access';
import type { SavedBoard } from '../progress/board';
import { observeDate } from '../progress/calendar';
import { dateAt } from '../progress/dates';
import { type Rights, rightsOf } from '../progress/entitlement';
import { changed, isOpened } from '../progress/history';
import type { Moment, Sitting } from '../progress/play';
import type { Clock } from '../services/clock';
import type { Cloud } from '../services/cloud';
import type { Storage } from '../services/storage';
import type { StorageTrouble } from './records';
import { openSaves, type Saved } from './saves';

export type SyncStatus =
  /** Android's own backup, which reports nothing. */
  | { readonly kind: 'backup' }
  | { readonly kind: 'signed-out' }
  | { readonly kind: 'on' }
  /** At `at` the cloud held, or had accepted, all that this device knows. */
  | { readonly kind: 'synced'; readonly at: number }
  | { readonly kind: 'refused' };

export interface PlayerState extends Saved {
  readonly clockSetBack: boolean;
  readonly rights: Rights;
  readonly sitting: Sitting | null;
  /** Rises whenever a board changes. The boards themselves are read on demand, through `Player.boardOf`. */
  readonly boardRevision: number;
  readonly syncStatus: SyncStatus;
  readonly storageTrouble: StorageTrouble | null;
}

type AccessState = Pick<PlayerState, 'history' | 'unread' | 'calendar' | 'rights' | 'sitting'>;

interface StoreServices {
  readonly clock: Clock;
  readonly storage: Storage;
  readonly cloud: Cloud;
}

/** The state, and the one way to change it: saved first, then shown. */
export function createPlayerStore({ clock, storage, cloud }: StoreServices, catalogue: Catalogue) {
  // Damage can come to light in the middle of a render, when React allows no update.
  const saves = openSaves(storage, dateAt(clock.now(), clock.utcOffset()), (trouble) =>
    clock.after(0, () => {
      if (trouble !== 'room-again') store.setState({ storageTrouble: trouble });
      else if (store.getState().storageTrouble === 'full') store.setState({ storageTrouble: null });
    }),
  );

  const store = createStore<PlayerState>(() => ({
    ...saves.atLaunch,
    clockSetBack: false,
    rights: rightsOf(saves.atLaunch.entitlement, clock.now()),
    sitting: null,
    boardRevision: 0,
    syncStatus: { kind: cloud.kind === 'backup' ? 'backup' : 'on' },
    storageTrouble: null,
  }));

  const places = new Map<string, { season: Season; chapter: Chapter }>();
  for (const season of catalogue.seasons) {
    for (const chapter of season.chapters) places.set(chapter.id, { season, chapter });
  }

  function commit(change: Partial<PlayerState>, boards: readonly SavedBoard[] = []): void {
    const state = store.getState();
    const next = changed(state, { ...change, boardRevision: state.boardRevision + boards.length });
    saves.save(next, boards);
    store.setState(next, true);
  }

  /** Brings the day and the rights up to the clock. */
  function readClock(): Moment {
    const state = store.getState();
    const at = clock.now();
    const utcOffset = clock.utcOffset();
    const deviceDate = dateAt(at, utcOffset);
    const dated = observeDate(state, deviceDate, utcOffset);
    const date = dated.calendar.maxSeenDate;
    commit({
      ...dated,
      clockSetBack: deviceDate < date,
      rights: changed(state.rights, rightsOf(state.entitlement, at)),
    });
    return { date, at, utcOffset };
  }

  function accessIn({ history, unread, calendar, rights, sitting }: AccessState = store.getState()) {
    const date = calendar.maxSeenDate;
    let offered: readonly (string | null)[] | undefined;
    return (chapterId: string) => {
      const place = places.get(chapterId);
      const opened = place !== undefined && isOpened(history.progress, chapterId);
      const canRead = opened || (place !== undefined && isEntitledTo(place.season, date, rights));
      // Another device can spend the day while its daily is being played here. That never takes the board away.
      const inHand = sitting?.chapterId === chapterId && sitting.mode === 'daily';
      const canPlay =
        canRead || inHand || (offered ??= offeredOn(catalogue, history, date, rights)).includes(chapterId);
      return { canRead, canPlay, opened, unread: unread.includes(chapterId) };
    };
  }

  readClock();
  return {
    store,
    saves,
    commit,
    readClock,
    accessIn,
    chapterOf: (chapterId: string) => places.get(chapterId)?.chapter,
  };
}

export type PlayerStore = ReturnType<typeof createPlayerStore>;
