import type { Brush } from '../medium/brush';
import { HEIGHT, WIDTH } from '../medium/format';
import { floor } from '../medium/maths';
import { scene } from '../medium/scene';
import { rect, SHEET } from '../medium/shapes';
import { write } from '../motifs/lettering';
import { sky } from '../motifs/sky';
import { CHINA, SKIES } from '../motifs/tones';
import { CHAPEL_VIEWS, chapelInterior } from '../places/indoors/chapel';
import { CRADWELL_VIEWS, cradwellKitchen, frontRoom } from '../places/indoors/cradwell';
import { keepersKitchen, KITCHEN_VIEWS } from '../places/indoors/kitchen';
import { LANTERN_VIEWS, lanternRoom } from '../places/indoors/lantern-room';
import { deepWindow, room, sunPatch } from '../places/indoors/room';
import { spiralStair, STAIR_VIEWS } from '../places/indoors/stair';
import { stove } from '../places/indoors/stove';
import { CATALOGUE_PAGES, stone } from '../places/indoors/surfaces';
import { workshop } from '../places/indoors/workshop';
import { view } from '../places/view';
import { MORNING } from './lights';

const ROOMS: Record<string, (b: Brush) => unknown> = {
  'lanternRoom level': (b) => [sky(b, SHEET, SKIES.night), lanternRoom(b, view(LANTERN_VIEWS.level))],
  'lanternRoom high': (b) => [sky(b, SHEET), lanternRoom(b, view(LANTERN_VIEWS.high), { state: 'unlit' })],
  'spiralStair down': (b) => spiralStair(b, view(STAIR_VIEWS.down)),
  'spiralStair up': (b) => spiralStair(b, view(STAIR_VIEWS.up)),
  'kitchen stove': (b) => keepersKitchen(b, view(KITCHEN_VIEWS.stove)),
  'kitchen window': (b) => keepersKitchen(b, view(KITCHEN_VIEWS.window)),
  'kitchen dresser': (b) => keepersKitchen(b, view(KITCHEN_VIEWS.dresser)),
  'kitchen towerDoor': (b) => keepersKitchen(b, view(KITCHEN_VIEWS.towerDoor), { notebooks: 16 }),
  'kitchen tableTop': (b) => keepersKitchen(b, view(KITCHEN_VIEWS.tableTop)),
  'chapel aisle': (b) => chapelInterior(b, view(CHAPEL_VIEWS.aisle)),
  'chapel floor': (b) => chapelInterior(b, view(CHAPEL_VIEWS.floor)),
  'chapel gallery': (b) => chapelInterior(b, view(CHAPEL_VIEWS.gallery)),
  'frontRoom ahead': (b) => frontRoom(b, view(CRADWELL_VIEWS.ahead)),
  cradwellKitchen: (b) => cradwellKitchen(b, view(CRADWELL_VIEWS.ahead)),
  'workshop ahead': (b) => workshop(b, view(CRADWELL_VIEWS.ahead)),
  room(b) {
    const v = view(CRADWELL_VIEWS.right);
    room(b, v, {
      walls: CATALOGUE_PAGES,
      floor: stone(),
      north: (wall) => stove(b, wall.moved([2, 0, 0]), { make: 'enamel' }),
      east: (wall) => deepWindow(b, wall),
    });
    sunPatch(b, v.floor(), 2, 0);
  },
};

export default scene(MORNING, {
  rooms: (b) =>
    Object.entries(ROOMS).forEach(([name, draw], i) =>
      b.at(((i % 4) * WIDTH) / 4, (floor(i / 4) * HEIGHT) / 4, 1 / 4, 0, () => {
        b.clip(rect(0, 0, WIDTH - 8, HEIGHT), () => draw(b));
        b.fill(rect(0, HEIGHT - 60, WIDTH, 60), CHINA);
        write(b, name, WIDTH / 2, HEIGHT - 16, 42, { font: 'sign', align: 'centre' });
      }),
    ),
});
