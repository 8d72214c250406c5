import type { Brush } from '../medium/brush';
import { floor } from '../medium/maths';
import { scene } from '../medium/scene';
import { rect, SHEET } from '../medium/shapes';
import { boat } from '../motifs/boats';
import { write } from '../motifs/lettering';
import { sky } from '../motifs/sky';
import { rushChair, stool, windsorChair, wingChair } from '../places/indoors/chairs';
import { pocketWatch, stationClock } from '../places/indoors/clocks';
import { japannedTray } from '../places/indoors/cradwell';
import { dresser } from '../places/indoors/dresser';
import { bed, chestOfDrawers, roundTable } from '../places/indoors/furniture';
import { jigsaw, jigsawPiece } from '../places/indoors/jigsaw-pieces';
import { kitchenTable } from '../places/indoors/kitchen';
import { burner, clockwork, shutter } from '../places/indoors/lamp-works';
import { greatLens, prism } from '../places/indoors/lens';
import { oilCask } from '../places/indoors/oil-cask';
import { organ, organPipe } from '../places/indoors/organ';
import { logbook, luggageLabel, notebook, notebookShelf, tideTable } from '../places/indoors/records';
import { crest, dispatchCase, duster, fretsaw } from '../places/indoors/station-things';
import { stove } from '../places/indoors/stove';
import { view } from '../places/view';
import { MORNING } from './lights';

const seen = (scale: number, height: number, yaw = 25, away = 0) =>
  view({ at: [0, 0], target: [0, away, height], scale, yaw, pitch: 16, distance: 20 });

function seascape(b: Brush): void {
  sky(b, rect(-50, -63, 100, 90));
  b.paint(rect(-50, 15, 100, 50), '#1f6c90');
  boat(b, 0, 24, 60, { sail: '#b85830', colour: '#c0402e' });
}

const THINGS: Record<string, (b: Brush) => unknown> = {
  'greatLens covered': (b) => greatLens(b, seen(10, 6), { state: 'covered' }),
  'burner, shutter': (b) => [burner(b, seen(34, 1.8)), shutter(b, seen(34, 1.8))],
  clockwork: (b) => clockwork(b, seen(24, 1.5)),
  stove: (b) => stove(b, seen(24, 2.1, 25, -1), { flue: 4.4 }),
  'stove enamel': (b) => stove(b, seen(24, 2.1, -20, -1), { make: 'enamel', flue: 4.4 }),
  dresser: (b) => dresser(b, seen(17, 3.7, 25, -1)),
  wingChair: (b) => wingChair(b, seen(28, 2)),
  windsorChair: (b) => windsorChair(b, seen(31, 2)),
  rushChair: (b) => rushChair(b, seen(33, 1.8, -30)),
  stool: (b) => stool(b, seen(45, 0.8)),
  kitchenTable: (b) => kitchenTable(b, seen(20, 1.4)),
  roundTable: (b) => roundTable(b, seen(30, 1.2)),
  bed: (b) => bed(b, seen(17, 2)),
  chestOfDrawers: (b) => chestOfDrawers(b, seen(28, 1.6, 25, -1)),
  notebookShelf: (b) => notebookShelf(b, seen(38, 4.6, 10), 16),
  organ: (b) => organ(b, seen(9, 7, 8)),
  organPipe: (b) => organPipe(b, -45, 55, 140, { width: 18, angle: 0.7 }),
  prism: (b) => prism(b, 0, -10, 100),
  duster: (b) => duster(b, 0, 0, 100),
  'pegged, hung': (b) => [duster(b, -26, 0, 60, { as: 'pegged' }), duster(b, 36, 0, 75, { as: 'hung' })],
  fretsaw: (b) => fretsaw(b, 0, 0, 110),
  oilCask: (b) => oilCask(b, 0, 0, 120),
  'racked, new bung': (b) => oilCask(b, 0, 0, 112, { racked: true, bung: 'new' }),
  dispatchCase: (b) => dispatchCase(b, 0, 0, 112),
  logbook: (b) => logbook(b, 0, 0, 120),
  'logbook shut': (b) => logbook(b, 0, 0, 116, { open: false }),
  notebook: (b) => notebook(b, 0, 0, 105),
  tideTable: (b) => tideTable(b, 0, 0, 130),
  luggageLabel: (b) => luggageLabel(b, 0, -60, 115, ['Sticks.', 'Kick it.']),
  crest: (b) => crest(b, 0, 0, 100),
  stationClock: (b) => stationClock(b, 0, 0, 114, { redHand: true }),
  pocketWatch: (b) => pocketWatch(b, 0, 12, 84),
  jigsawPiece: (b) => jigsawPiece(b, 0, 0, 100),
  clumsy: (b) => jigsawPiece(b, 0, 0, 118, { clumsy: true, picture: () => seascape(b) }),
  jigsaw: (b) => jigsaw(b, 0, 0, 98, () => seascape(b)),
  japannedTray: (b) => japannedTray(b, 0, 0, 114),
};

export default scene(MORNING, {
  ground: (b) => b.paint(SHEET, '#8ca8a8', { vary: 0.05 }),
  things: (b) =>
    Object.entries(THINGS).forEach(([name, draw], i) =>
      b.at((i % 6) * 128 + 64, floor(i / 6) * 160 + 72, 1, 0, () => {
        draw(b);
        write(b, name, 0, 81, 11, { font: 'sign', align: 'centre' });
      }),
    ),
});
