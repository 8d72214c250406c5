import { adoptBoard, hasSameShape, isFinished, type SavedBoard } from '../progress/board';
import { type CloudValue, decodeCloudValue, deviceKeyOf } from '../progress/cloud-format';
import { isEmpty, planUpload } from '../progress/cloud-plan';
import { NO_HISTORY } from '../progress/history';
import { mergeBoards, mergeHistories, mergeSnapshots, type Snapshot } from '../progress/merge';
import type { Clock } from '../services/clock';
import type { CloudStore } from '../services/cloud';
import type { Lifecycle } from '../services/lifecycle';
import type { PlayerStore, SyncStatus } from './player-store';

const QUIET_MS = 5000;
const NOTHING: Snapshot = { history: NO_HISTORY, boards: {} };

function receive({ store, saves, commit, readClock }: PlayerStore, remote: Snapshot): void {
  const { history, sitting } = store.getState();
  const adopted: SavedBoard[] = [];
  for (const board of Object.values(remote.boards)) {
    const local = saves.board(board.chapterId);
    if (local && mergeBoards(local, board) === local) continue;
    // The board being played may gain pieces. One that would recut or end it waits until the player has left.
    const inPlay = local && sitting?.chapterId === board.chapterId;
    if (inPlay && (!hasSameShape(local, board) || isFinished(local) || isFinished(board))) continue;
    adopted.push(adoptBoard(board, local));
  }
  commit({ history: mergeHistories(history, remote.history) }, adopted);
  // What has arrived may show that a date was lost to travel.
  readClock();
}

/** Keeps the cloud and this device merged until the returned function is called. The device's own copy is the authority. */
export function startSync(player: PlayerStore, cloud: CloudStore, clock: Clock, lifecycle: Lifecycle): () => void {
  const { store, saves } = player;
  /** The cloud as last seen, kept so that text which has not changed is not validated again. */
  let values = new Map<string, CloudValue>();
  let ownKey: string | undefined;
  /** Holds from a refusal until the cloud accepts a write. */
  let refused = false;
  let stopped = false;
  let cancelUpload: (() => void) | undefined;
  let turn = Promise.resolve();

  async function download(): Promise<Snapshot> {
    const entries = Object.entries(await cloud.readAll()).map(([key, text]) => {
      const known = values.get(key);
      return [key, known?.text === text ? known : decodeCloudValue(key, text)] as const;
    });
    values = new Map(entries);
    const snapshots = entries.flatMap(([, value]) => (value.kind === 'valid' ? [value.snapshot] : []));
    return snapshots.length > 0 ? snapshots.reduce(mergeSnapshots) : NOTHING;
  }

  /** False if there is nothing to publish yet. */
  async function upload(remote: Snapshot): Promise<boolean> {
    const boards = Object.fromEntries(saves.allBoards().map((board) => [board.chapterId, board]));
    const snapshot = mergeSnapshots({ history: store.getState().history, boards }, remote);
    const wasRefused = refused;
    refused = false;
    if (isEmpty(snapshot)) return false;
    ownKey ??= deviceKeyOf(saves.deviceId(() => cloud.newDeviceId()));

    // After a late refusal the device's copy of the cloud can hold text that the account does not.
    const trusted = wasRefused ? new Map([...values].filter(([key]) => key !== ownKey)) : values;
    const { removals, writes } = planUpload(snapshot, trusted, ownKey);
    // Between the removals and the writes, this device's storage holds the only copy.
    if (!saves.isFull()) for (const key of removals) await cloud.remove(key);
    for (const { key, text } of writes) {
      await cloud.write(key, text);
      values.set(key, { kind: 'valid', text, snapshot });
    }
    return true;
  }

  async function exchange(publish: boolean): Promise<void> {
    let published = false;
    try {
      const remote = await download();
      if (stopped) return;
      receive(player, remote);
      published = publish && (await upload(remote));
    } catch {
      refused = true;
    }
    const signedIn = await cloud.isSignedIn().catch(() => false);
    if (!stopped) store.setState({ syncStatus: statusAfter(signedIn, published) });
  }

  function statusAfter(signedIn: boolean, published: boolean): SyncStatus {
    if (!signedIn) return { kind: 'signed-out' };
    if (refused) return { kind: 'refused' };
    if (published) return { kind: 'synced', at: clock.now() };
    const { syncStatus } = store.getState();
    return syncStatus.kind === 'synced' ? syncStatus : { kind: 'on' };
  }

  function enqueue(publish: boolean): void {
    turn = turn.then(() => exchange(publish));
  }

  function uploadNow(): void {
    cancelUpload?.();
    enqueue(true);
  }

  function uploadWhenQuiet(): void {
    cancelUpload?.();
    cancelUpload = clock.after(QUIET_MS, uploadNow);
  }

  /** The upload waits, which also gives the cloud time to deliver what it is still fetching. */
  function catchUp(): void {
    enqueue(false);
    uploadWhenQuiet();
  }

  const subscriptions = [
    store.subscribe((state, before) => {
      const leftBoard = before.sitting !== null && before.sitting.chapterId !== state.sitting?.chapterId;
      if (leftBoard) catchUp();
      else if (state.history !== before.history || state.boardRevision !== before.boardRevision) uploadWhenQuiet();
    }),
    lifecycle.subscribe((phase) => (phase === 'background' ? uploadNow() : catchUp())),
    cloud.subscribe((event) => {
      if (event === 'changed') return catchUp();
      refused = true;
      store.setState({ syncStatus: { kind: 'refused' } });
    }),
  ];
  catchUp();

  return () => {
    stopped = true;
    cancelUpload?.();
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
