import { scene } from '../medium/scene';
import { plane, SHEET } from '../medium/shapes';
import { cobbles, flagstones, stonework } from '../motifs/masonry';
import { dulse, kelp, wrack } from '../motifs/seaweed';
import { wildFlower } from '../motifs/wild-flowers';
import { MORNING } from './lights';

const ROWS = [
  ['thrift', 'clover', 'daisy', 'campion', 'redCampion'],
  ['primrose', 'marigold', 'buttercup', 'squill', 'poppy'],
  ['harebell', 'iris', 'orchid', 'heather', 'cottonGrass'],
  ['angelica'],
] as const;

export default scene(MORNING, {
  ground: (b) => b.fill(SHEET, '#b4c4b8'),
  flowers: (b) =>
    ROWS.forEach((kinds, row) => kinds.forEach((kind, i) => wildFlower(b, kind, 76 + i * 150, 170 + row * 180, 135))),
  weeds(b) {
    wrack(b, 260, 740, 180);
    dulse(b, 460, 740, 160);
    kelp(b, 660, 740, 190);
  },
  paving(b) {
    stonework(b, plane('0 770,250 770,250 960,0 960'), 5, 8);
    flagstones(b, plane('300 770,470 770,510 960,256 960'), 3, 4);
    cobbles(b, plane('550 770,730 770,768 960,516 960'), 10, 14);
  },
});
