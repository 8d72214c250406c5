import type { Catalogue } from '../catalogue/schema';
import type { CutId, PieceCount } from '../jigsaw/grid';
import type { Layout } from '../jigsaw/layout';
import { isFinished, newBoard, type SavedBoard, tableWithout } from '../progress/board';
import { hintsLeftOn } from '../progress/daily';
import type { Entitlement } from '../progress/entitlement';
import { changed, withProgress } from '../progress/history';
import { afterHint, afterPiece, afterSolve, beginSitting, type Sitting, withOpened } from '../progress/play';
import type { Settings } from '../progress/settings';
import type { Telemetry } from '../services/telemetry';
import type { PlayerStore } from './player-store';

/** Every action is synchronous, and saved before it returns. */
export function createActions(
  { store, saves, commit, readClock, accessIn, chapterOf }: PlayerStore,
  catalogue: Catalogue,
  telemetry: Pick<Telemetry, 'record'>,
) {
  function sittingAt(chapterId: string): Sitting {
    const { sitting, history, calendar, rights } = store.getState();
    if (sitting?.chapterId === chapterId) return sitting;
    return beginSitting(catalogue, history, calendar.maxSeenDate, rights, chapterId);
  }

  return {
    /** Begins a sitting at the saved board or, if there is none left to finish, at a new one. */
    openBoard(chapterId: string): SavedBoard {
      const { at } = readClock();
      const sitting = sittingAt(chapterId);
      const saved = saves.board(chapterId);
      const { preferred } = store.getState().history.progress;
      const board = saved && !isFinished(saved) ? saved : newBoard(chapterId, preferred, sitting.mode, at, saved);
      if (accessIn()(chapterId).canPlay) commit({ sitting }, board === saved ? [] : [board]);
      return board;
    },

    /** False if refused: no hint is left, the chapter is locked, or it has no board to finish. */
    saveMove(chapterId: string, layout: Layout, { hint }: { hint: boolean }): boolean {
      const moment = readClock();
      const before = saves.board(chapterId);
      const chapter = chapterOf(chapterId);
      const { canPlay, opened } = accessIn()(chapterId);
      let { history, unread } = store.getState();
      if (!before || !chapter || !canPlay || isFinished(before)) return false;
      if (hint && hintsLeftOn(history, moment.date) === 0) return false;

      // A merge may have placed pieces since the Board last looked, and a move never takes one out.
      const pieces = new Set([...before.placed, ...layout.placed]);
      const placed = [...new Array(before.pieceCount).keys()].filter((piece) => pieces.has(piece));
      const solved = placed.length === before.pieceCount;
      const board: SavedBoard = {
        ...before,
        placed,
        table: tableWithout(layout.table, placed),
        hintsUsed: before.hintsUsed + Number(hint),
        completedAt: solved ? moment.at : null,
      };

      if (hint) history = afterHint(history, moment.date);
      if (placed.length > before.placed.length) history = afterPiece(catalogue, history, chapterId, moment);
      if (solved) history = afterSolve(catalogue, history, chapter, sittingAt(chapterId), moment);
      if (solved && !opened) unread = [...unread, chapterId];
      commit({ history, unread }, [board]);

      const { pieceCount, cutId, hintsUsed } = board;
      if (solved) telemetry.record({ name: 'puzzle_solved', chapterId, pieceCount, cutId, hintsUsed });
      if (solved && !opened) telemetry.record({ name: 'chapter_opened', chapterId });
      return true;
    },

    resetBoard(chapterId: string, pieceCount: PieceCount, cutId: CutId): SavedBoard {
      const { at } = readClock();
      const { history } = store.getState();
      // Later than the choice it replaces whatever the clock says, or a merge would bring that one back.
      const preferred = { pieceCount, cutId, chosenAt: Math.max(at, history.progress.preferred.chosenAt + 1) };
      const board = newBoard(chapterId, preferred, sittingAt(chapterId).mode, at, saves.board(chapterId));
      if (accessIn()(chapterId).canPlay) commit({ history: withProgress(history, { preferred }) }, [board]);
      return board;
    },

    leaveBoard: (): void => commit({ sitting: null }),

    /** Also opens a chapter that is read by entitlement. */
    markRead(chapterId: string): void {
      const { at } = readClock();
      const { history, unread } = store.getState();
      const access = accessIn()(chapterId);
      if (!access.canRead) return;
      commit({
        history: withOpened(history, chapterId, at),
        unread: access.unread ? unread.filter((id) => id !== chapterId) : unread,
      });
      if (!access.opened) telemetry.record({ name: 'chapter_opened', chapterId });
    },

    changeSettings: (change: Partial<Settings>): void =>
      commit({ settings: changed(store.getState().settings, change) }),

    setEntitlement(entitlement: Entitlement): void {
      commit({ entitlement });
      readClock();
    },

    dismissStorageTrouble: (): void => commit({ storageTrouble: null }),
  };
}

export type PlayerActions = ReturnType<typeof createActions>;
