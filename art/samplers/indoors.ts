import { scene } from '../medium/scene';
import { loft, plane, rect } from '../medium/shapes';
import { bookRow, bookSpine, openBook } from '../motifs/books';
import { cloth, patterned } from '../motifs/cloth';
import { bowl, jug, kettle, mug, plate, pot, teacup, teapot } from '../motifs/crockery';
import { candle, flame, halo, lantern, oilLamp } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { envelope, paper } from '../motifs/papers';
import { floral, gingham, knit, stripes, tartan } from '../motifs/patterns';
import { glint, sky } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { SKIES } from '../motifs/tones';
import { bottle, metalPlate } from '../motifs/turned';
import { beam, rain, snowCap, snowfall, snowfield } from '../motifs/weather';
import { bloom } from '../motifs/wild-flowers';
import { planks } from '../motifs/wood';
import { MORNING } from './lights';

const STUFFS = [
  gingham('#c4402c'),
  tartan([
    ['#1f5060', 22],
    ['#16284c', 12],
    ['#e8ac3c', 2],
    ['#16284c', 12],
    ['#1f5060', 22],
    ['#c4402c', 5],
  ]),
  knit(['#27477c', '#f8ecd0', '#c4402c']),
  stripes([
    ['#f8f0dc', 9],
    ['#3c6c9c', 3],
  ]),
  '#f4cc40',
];

export default scene(MORNING, {
  wall: (b) => patterned(b, rect(0, 0, 768, 540), floral('#6c2830', ['#e0a060', '#d88068'], 54, '#a86040')),
  window(b) {
    b.clip(rect(0, 0, 768, 190), () => {
      sky(b, rect(0, 0, 768, 190), SKIES.night);
      snowfield(b, '0 90!,200 70,400 110!,400 190!,0 190!');
      snowfall(b, rect(0, 0, 400, 190));
      beam(b, 740, 60, 3.1, 520);
      rain(b, rect(400, 0, 368, 190));
    });
    snowCap(b, '420 190,750 190', 10);
  },
  cloths: (b) =>
    STUFFS.forEach((stuff, i) =>
      b.at(10 + i * 122, 204, 1, 0, () =>
        cloth(b, loft('0 0,55 5,110 0', '-2 150,112 150'), stuff, { folds: 3, fringe: i === 1 ? 10 : 0 }),
      ),
    ),
  shelf(b) {
    bookRow(b, 6, 530, 170, 140, ['TIDES', '', 'LOG']);
    plate(b, 240, 450, 58, { middle: 'ship' });
    plate(b, 360, 450, 54, { border: 'sprigs', middle: 'flower', accent: '#c0402e', second: '#3c7c58' });
    metalPlate(b, rect(430, 390, 160, 80));
    writeAlong(b, 'ULLASAY', '440 432,510 420,580 432', 24, { font: 'sign', colour: '#8c2c2c', shadow: '#38202c' });
    write(b, 'Commissioners', 510, 458, 24, { font: 'copperplate', align: 'centre' });
  },
  table: (b) => planks(b, plane('-20 530,790 530,900 965,-130 965'), 7, undefined, { joints: true }),
  things(b) {
    halo(b, 680, 382, 130);
    oilLamp(b, 680, 620, 350);
    teapot(b, 100, 660, 110);
    jug(b, 230, 650, 110, { pattern: 'bands' });
    kettle(b, 380, 650, 140);
    bottle(b, 480, 640, 140);
    lantern(b, 560, 650, 160);
    teacup(b, 70, 750, 48, { accent: '#c0402e' });
    steam(b, 70, 700, 70);
    mug(b, 180, 760, 60, { pattern: 'spots' });
    bowl(b, 300, 760, 110, { pattern: 'bands', colour: '#e8c078', accent: '#94542c' });
    b.at(410, 760, 1, 0, () => pot(b, '24 0,27 24,12 36!,14 46', '#b84828', { within: '#16182e' }));
    flame(b, 410, 714, 24);
    candle(b, 490, 770, 110);
    glint(b, 470, 570, 9);
    b.at(730, 720, 1, -Math.PI / 2, () => bookSpine(b, 0, 0, 30, 160, { title: 'SEA BIRDS' }));
  },
  post(b) {
    b.at(150, 870, 1, -0.05, () =>
      openBook(b, 260, 150, {
        left: { lines: 10, ruled: true },
        right: { lines: ['Wind SW, fresh', 'Lit at 7.42', 'Oil, 3 pints'] },
      }),
    );
    b.at(420, 870, 1, 0.1, () => envelope(b, 190, ['Mr A. Pask', 'Cradwell']));
    b.at(650, 850, 1, -0.08, () =>
      paper(b, 190, 200, {
        creases: 2,
        lines: ['Dear Father,', 'The lamp is lit and the', 'wind has dropped, so', 'here is all my news.', '', 'Ida'],
      }),
    );
    bloom(b, 'primrose', 700, 915, 18);
  },
});
