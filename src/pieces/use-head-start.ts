import { useEffect, useEffectEvent } from 'react';
import { Dimensions } from 'react-native';
import type { Pictures } from '../catalogue/schema';
import { PICTURE } from '../jigsaw/grid';
import { inTray } from '../jigsaw/tray';
import type { SavedBoard } from '../progress/board';
import { holdPixels, type Pixels } from './picture-pixels';
import { puzzleOf } from './puzzle';
import { trayCellOn, trayScale } from './tray-size';

/** Long enough for the screen to have been drawn. */
const QUIET_MS = 300;
/** About what a phone's tray shows at first. */
const FIRST_PIECES = 14;

/** While a board waits to be opened, does the slow parts of opening it: the decoding, the tones and the first pieces. */
export function useHeadStart(
  files: Pictures[string] | null,
  board: Pick<SavedBoard, 'chapterId' | 'pieceCount' | 'cutId' | 'placed' | 'table'>,
): void {
  const orderFirstPieces = useEffectEvent((pixels: Pixels) => {
    const { cut, order, sprites } = puzzleOf(pixels, board.chapterId, board.pieceCount, board.cutId);
    const window = Dimensions.get('window');
    const cell = trayCellOn(window);
    const scale = Math.min(window.width / PICTURE.width, window.height / PICTURE.height);
    return [
      ...inTray(order, board)
        .slice(0, FIRST_PIECES)
        .map((piece) =>
          sprites.order({ piece, lies: 'tray', joined: [], scale: trayScale(cut, piece, cell) }, () => {}),
        ),
      ...board.table.flatMap(({ pieces }) => pieces.map((piece) => sprites.orderSketch({ piece, scale }))),
    ];
  });
  useEffect(() => {
    if (!files) return;
    const undo: (() => void)[] = [];
    const hold = () => undo.push(holdPixels(files, (pixels) => pixels && undo.push(...orderFirstPieces(pixels))));
    const timer = setTimeout(hold, QUIET_MS);
    return () => {
      clearTimeout(timer);
      for (const step of undo) step();
    };
  }, [files]);
}
