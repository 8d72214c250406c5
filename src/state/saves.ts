import { z } from 'zod';
import type { SavedBoard } from '../progress/board';
import { type Calendar, calendarFrom } from '../progress/calendar';
import { type Entitlement, entitlementSchema, NO_ENTITLEMENT } from '../progress/entitlement';
import { historySchema, idSchema, packBoard, packedBoardSchema, unpackBoard } from '../progress/formats';
import { type History, NO_HISTORY } from '../progress/history';
import { mergeHistories } from '../progress/merge';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../progress/settings';
import type { Storage } from '../services/storage';
import { createRecords, type Slot, type StorageTrouble } from './records';

export interface Saved {
  readonly history: History;
  /** Chapters solved here whose letters have not been looked at. */
  readonly unread: readonly string[];
  readonly calendar: Calendar;
  readonly settings: Settings;
  readonly entitlement: Entitlement;
}

const BOARD_PREFIX = 'board.v1.';

const progressSchema = z.object({ history: historySchema, unread: z.array(idSchema).readonly() });
const calendarSchema = z.object({ maxSeenDate: z.iso.date(), steadySince: z.iso.date() });
const groupSchema = z.object({ pieces: z.array(z.int().min(0)).min(1).readonly(), x: z.number(), y: z.number() });
const boardSchema = z
  .object({ board: packedBoardSchema, table: z.array(groupSchema).readonly() })
  .refine(({ board, table }) => table.every(({ pieces }) => pieces.every((piece) => piece < board.pieceCount)));

/** Boards rank after progress, so that neither a kill nor a full disk leaves a solved board without its chapter. */
function slotsIn({ progress, device }: Storage) {
  const slot = <T>(store: Storage['device'], key: string, schema: z.ZodType<T>, rank = 2): Slot<T> => ({
    store,
    key,
    schema,
    rank,
  });
  return {
    progress: slot(progress, 'progress.v1', progressSchema, 0),
    copy: slot(progress, 'progress.v1.copy', progressSchema, 1),
    recent: slot(progress, 'recent.v1', historySchema, 1),
    board: (chapterId: string) => slot(progress, BOARD_PREFIX + chapterId, boardSchema),
    calendar: slot(device, 'calendar.v1', calendarSchema),
    settings: slot(device, 'settings.v1', settingsSchema),
    entitlement: slot(device, 'entitlement.v1', entitlementSchema),
    deviceId: slot(device, 'cloud-id.v1', z.string().min(1)),
  };
}

/** What `history` adds to `base`, if that is attendance and hints alone. */
function additionsTo(base: History, history: History): History | undefined {
  const { activeRuns, ...story } = history.progress;
  if (Object.entries(story).some(([key, value]) => value !== base.progress[key as keyof typeof story]))
    return undefined;
  const known = new Set(base.progress.activeRuns);
  return {
    progress: { ...NO_HISTORY.progress, activeRuns: activeRuns.filter((run) => !known.has(run)) },
    days: Object.fromEntries(Object.entries(history.days).filter(([date, log]) => log !== base.days[date])),
  };
}

/** Opens what is on the device. Boards are read when first asked for, so that launch does not grow with them. */
export function openSaves(
  storage: Storage,
  deviceDate: string,
  report: (trouble: StorageTrouble | 'room-again') => void,
) {
  const records = createRecords(report);
  const slots = slotsIn(storage);
  const boards = new Map<string, SavedBoard | undefined>();

  const copiesDiffer = storage.progress.get(slots.progress.key) !== storage.progress.get(slots.copy.key);
  const main = records.read(slots.progress);
  const copy = copiesDiffer || !main ? records.read(slots.copy) : undefined;
  /** The progress record as last written whole. The `recent` record holds what snaps have added since. */
  let whole = main ?? copy ?? { history: NO_HISTORY, unread: [] };
  const recent = records.read(slots.recent);
  const calendar = records.read(slots.calendar);

  let saved: Saved = {
    history: [copy?.history, recent].filter((part) => part !== undefined).reduce(mergeHistories, whole.history),
    unread: whole.unread,
    calendar: calendar ?? calendarFrom(deviceDate),
    settings: records.read(slots.settings) ?? DEFAULT_SETTINGS,
    entitlement: records.read(slots.entitlement) ?? NO_ENTITLEMENT,
  };

  function queueWhole({ history, unread }: Saved): void {
    whole = { history, unread };
    records.queue(slots.progress, whole);
    records.queue(slots.copy, whole);
  }

  if (copiesDiffer) queueWhole(saved);
  if (!calendar) records.queue(slots.calendar, saved.calendar);

  function board(chapterId: string): SavedBoard | undefined {
    if (!boards.has(chapterId)) {
      const record = records.read(slots.board(chapterId));
      boards.set(chapterId, record && { ...unpackBoard(chapterId, record.board), table: record.table });
    }
    return boards.get(chapterId);
  }

  return {
    atLaunch: saved,
    board,
    isFull: records.isFull,

    allBoards(): readonly SavedBoard[] {
      const stored = storage.progress.keys().filter((key) => key.startsWith(BOARD_PREFIX));
      const chapterIds = new Set([...stored.map((key) => key.slice(BOARD_PREFIX.length)), ...boards.keys()]);
      return [...chapterIds].flatMap((chapterId) => board(chapterId) ?? []);
    },

    deviceId(create: () => string): string {
      const stored = records.read(slots.deviceId);
      if (stored) return stored;
      const id = create();
      records.queue(slots.deviceId, id);
      records.flush();
      return id;
    },

    /** Writes what has changed, and anything that a full disk held back. */
    save(next: Saved, changedBoards: readonly SavedBoard[]): void {
      if (next.history !== saved.history || next.unread !== saved.unread) {
        const additions = next.unread === whole.unread && additionsTo(whole.history, next.history);
        if (additions) records.queue(slots.recent, additions);
        else queueWhole(next);
      }
      if (next.calendar !== saved.calendar) records.queue(slots.calendar, next.calendar);
      if (next.settings !== saved.settings) records.queue(slots.settings, next.settings);
      if (next.entitlement !== saved.entitlement) records.queue(slots.entitlement, next.entitlement);
      for (const changed of changedBoards) {
        boards.set(changed.chapterId, changed);
        records.queue(slots.board(changed.chapterId), { board: packBoard(changed), table: changed.table });
      }
      saved = next;
      records.flush();
    },
  };
}
