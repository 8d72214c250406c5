import { makeCut } from '../../jigsaw/cut';
import { overlapOf } from '../../jigsaw/geometry';
import { CUT_IDS, piecesOf } from '../../jigsaw/grid';
import { pieceBounds } from '../../jigsaw/outline';
import { trayScale } from '../../pieces/tray-size';
import { arrange } from './arrangement';

const NOTCH = { top: 59, bottom: 34, left: 0, right: 0 };
const PLAIN = { top: 20, bottom: 0, left: 0, right: 0 };

test.each([
  [320, 568, PLAIN],
  [568, 320, PLAIN],
  [390, 844, NOTCH],
  [844, 390, { top: 0, bottom: 21, left: 59, right: 59 }],
  [820, 1180, PLAIN],
  [1180, 820, PLAIN],
  [700, 700, PLAIN],
])('at %i × %i the table is in the safe area, clear of the bar and the tray', (width, height, insets) => {
  const { bar, view, tray } = arrange({ width, height }, insets);
  const { top, bottom, left, right } = insets;
  const safe = { x: left, y: top, width: width - left - right, height: height - top - bottom };
  expect([overlapOf(view, bar), overlapOf(view, tray), overlapOf(safe, view)]).toEqual([null, null, view]);
  expect(overlapOf({ x: 0, y: 0, width, height }, tray)).toEqual(tray);
  expect(Math.min(view.width, view.height)).toBeGreaterThan(Math.min(width, height) / 2);
});

test.each(CUT_IDS)('no piece of cut %s is under 56 points in the tray', (cutId) => {
  const cut = makeCut('s1-001', 240, cutId);
  const { trayCell } = arrange({ width: 320, height: 568 }, PLAIN);
  for (const piece of piecesOf(cut.grid)) {
    const { width, height } = pieceBounds(cut, piece);
    expect(Math.max(width, height) * trayScale(cut, piece, trayCell)).toBeGreaterThan(55.99);
  }
});
