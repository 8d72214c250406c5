import type { EdgeInsets } from 'react-native-safe-area-context';
import { clamp, type Rect, type Size } from '../../jigsaw/geometry';
import { PICTURE } from '../../jigsaw/grid';
import { trayCellOn } from '../../pieces/tray-size';

export const TRAY_HEAD_HEIGHT = 104;

const BAR_HEIGHT = 48;

/** Where the three parts of the Board lie on screen. */
export interface Arrangement {
  readonly wide: boolean;
  /** Wide, with room for the lid and the tray's title. */
  readonly roomy: boolean;
  readonly bar: Rect;
  /** The table that neither of the others hides. */
  readonly view: Rect;
  /** With its drawer shut. */
  readonly tray: Rect;
  readonly trayRows: number;
  readonly trayCell: Size;
}

export function arrange({ width, height }: Size, insets: EdgeInsets): Arrangement {
  const trayCell = trayCellOn({ width, height });
  if (width > height) {
    const roomy = height >= 600 && width >= 900;
    const left = insets.left + (roomy ? 194 : clamp(width * 0.17, 112, 140));
    const trayWidth = clamp(width * 0.41, 288, 346) + insets.right;
    const [y, right, bottom] = [insets.top, width - trayWidth, height - Math.max(insets.bottom, roomy ? 16 : 4)];
    return {
      wide: true,
      roomy,
      bar: { x: 0, y: 0, width: left, height: roomy ? y + 530 : height },
      view: { x: left, y, width: right - left - (roomy ? 14 : 0), height: bottom - y },
      tray: { x: right, y: y + 5, width: trayWidth, height: bottom - y - 10 },
      trayRows: 0,
      trayCell,
    };
  }
  const top = insets.top + BAR_HEIGHT;
  const fixed = TRAY_HEAD_HEIGHT + 4 + Math.max(4, insets.bottom - 10);
  const pictureHeight = Math.min((width * PICTURE.height) / PICTURE.width, 0.72 * height);
  const rowsUnder = (picture: number) => Math.floor((height - top - fixed - picture) / trayCell.height);
  // A second row is worth a tenth of the picture, and a third is not.
  const trayRows = rowsUnder(pictureHeight) >= 3 ? 3 : clamp(rowsUnder(0.9 * pictureHeight), 1, 2);
  const trayHeight = fixed + trayRows * trayCell.height;
  return {
    wide: false,
    roomy: false,
    bar: { x: 0, y: 0, width, height: top },
    view: { x: 0, y: top, width, height: height - top - trayHeight },
    tray: { x: 0, y: height - trayHeight, width, height: trayHeight },
    trayRows,
    trayCell,
  };
}
