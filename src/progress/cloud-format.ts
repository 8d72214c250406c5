import { z } from 'zod';
import type { BoardState } from './board';
import { historySchema, idSchema, packBoard, packedBoardSchema, parseJson, unpackBoard } from './formats';
import type { History } from './history';
import type { Snapshot } from './merge';

/** Every device writes this key, so the newest write replaces the others'. It alone holds the boards. */
export const SHARED_KEY = 'progress_v1';

/** iCloud's limit over all keys and values. The text written here is ASCII, so its length is its size. */
const QUOTA_BYTES = 1_000_000;
const VERSION = 1;

/** Only one device writes this key, so what it knows outlives any race for the shared one. */
export const deviceKeyOf = (deviceId: string): string => `${SHARED_KEY}.${deviceId}`;

export const isDeviceKey = (key: string): boolean => key.startsWith(deviceKeyOf(''));

const valueSchema = z.union([
  z.object({ version: z.literal(VERSION), history: historySchema, boards: z.record(idSchema, packedBoardSchema) }),
  z.object({ version: z.number().gt(VERSION) }).transform(() => 'newer' as const),
]);

export type CloudValue =
  | { readonly kind: 'valid'; readonly text: string; readonly snapshot: Snapshot }
  /** Good data may replace what is `malformed`. What is `newer` belongs to a later app, and is left alone. */
  | { readonly kind: 'malformed' | 'newer'; readonly text: string };

export function decodeCloudValue(key: string, text: string): CloudValue {
  if (key !== SHARED_KEY && !isDeviceKey(key)) return { kind: 'newer', text };
  const value = text.length > QUOTA_BYTES ? undefined : parseJson(text, valueSchema);
  if (!value) return { kind: 'malformed', text };
  if (value === 'newer') return { kind: 'newer', text };
  const boards = Object.entries(value.boards).map(([id, packed]) => [id, unpackBoard(id, packed)] as const);
  return { kind: 'valid', text, snapshot: { history: value.history, boards: Object.fromEntries(boards) } };
}

const sortedRecord = <T>(entries: (readonly [string, T])[]): Record<string, T> =>
  Object.fromEntries(entries.sort(([a], [b]) => (a < b ? -1 : 1)));

/** Equal data gives equal text on every device. Otherwise two devices would answer each other's writes for ever. */
export function encodeCloudValue({ progress, days }: History, boards: readonly BoardState[]): string {
  const history: History = {
    progress: {
      ...progress,
      firstOpenedAt: sortedRecord(Object.entries(progress.firstOpenedAt)),
      highestChapterIndexBySeason: sortedRecord(Object.entries(progress.highestChapterIndexBySeason)),
    },
    days: sortedRecord(Object.entries(days)),
  };
  const packed = sortedRecord(boards.map((board) => [board.chapterId, packBoard(board)] as const));
  return JSON.stringify({ version: VERSION, history, boards: packed });
}
