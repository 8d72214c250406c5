import { type BoardState, isFinished } from './board';
import { type CloudValue, encodeCloudValue, isDeviceKey, SHARED_KEY } from './cloud-format';
import { type History, withRecentDays } from './history';
import type { Snapshot } from './merge';

// Both stay short of iCloud's limits, to leave room for a device whose first write has not arrived yet.
const BUDGET_BYTES = 900_000;
const BUDGET_KEYS = 1000;

interface CloudPlan {
  /** Other devices' keys that must make room first. All that they held is in `writes`. */
  readonly removals: readonly string[];
  readonly writes: readonly { readonly key: string; readonly text: string }[];
}

const hasWork = ({ placed, placedBefore }: BoardState): boolean => placed.length + placedBefore > 0;

/** A new device that published this would replace real progress that it has not yet heard of. */
export const isEmpty = ({ history: { progress }, boards }: Snapshot): boolean =>
  progress.activeRuns.length === 0 &&
  Object.keys(progress.firstOpenedAt).length === 0 &&
  !Object.values(boards).some(hasWork);

/** Sheds finished boards first, then the oldest. Progress is never shed. */
function encodeWithin(room: number, history: History, boards: readonly BoardState[]): string {
  let kept = [...boards].sort(
    (a, b) =>
      Number(isFinished(a)) - Number(isFinished(b)) ||
      b.startedAt - a.startedAt ||
      (a.chapterId < b.chapterId ? 1 : -1),
  );
  for (;;) {
    const text = encodeCloudValue(history, kept);
    if (text.length <= room || kept.length === 0) return text;
    const unfinished = kept.filter((board) => !isFinished(board)).length;
    const fewer = Math.floor(kept.length * 0.75);
    kept = kept.slice(0, kept.length > unfinished ? Math.max(fewer, unfinished) : fewer);
  }
}

/** What it takes for the `cloud` to hold `snapshot`, into which every valid value there has been merged. */
export function planUpload(snapshot: Snapshot, cloud: ReadonlyMap<string, CloudValue>, ownKey: string): CloudPlan {
  const history = withRecentDays(snapshot.history);
  const boards = Object.values(snapshot.boards);
  const own = encodeCloudValue(history, []);

  const others = [...cloud].filter(([key]) => key !== ownKey && key !== SHARED_KEY);
  const roomBeside = (entries: typeof others) =>
    entries.reduce((room, [key, { text }]) => room - key.length - text.length, BUDGET_BYTES - own.length);

  let shared = encodeCloudValue(history, boards);
  let removals: string[] = [];
  if (shared.length > roomBeside(others) || cloud.size > BUDGET_KEYS) {
    const leanest = encodeCloudValue(
      history,
      boards.filter((board) => !isFinished(board)),
    );
    if (leanest.length > roomBeside(others) || cloud.size > BUDGET_KEYS) {
      removals = others.filter(([key, { kind }]) => isDeviceKey(key) && kind !== 'newer').map(([key]) => key);
    }
    shared = encodeWithin(roomBeside(others.filter(([key]) => !removals.includes(key))), history, boards);
  }

  const writes = [
    { key: ownKey, text: own },
    { key: SHARED_KEY, text: shared },
  ].filter(({ key, text }) => cloud.get(key)?.kind !== 'newer' && cloud.get(key)?.text !== text);
  return { removals, writes };
}
