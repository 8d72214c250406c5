import { scene } from '../medium/scene';
import { loft, poly, rect } from '../medium/shapes';
import { cumulus } from '../motifs/clouds';
import { drystoneWall } from '../motifs/masonry';
import { boulder, crag, shingle, strata } from '../motifs/rock';
import { shallows, swell } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { foam, roller, surf } from '../motifs/surf';
import { fields, stalk, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { MORNING } from './lights';

const SEA = rect(-8, 170, 784, 350);

export default scene(MORNING, {
  sky(b) {
    sky(b, rect(-8, -8, 784, 180));
    cumulus(b, 200, 130, 340, 110);
  },
  sea(b) {
    swell(b, SEA);
    foam(b, SEA, '470 350,560 376,780 400');
    shallows(b, rect(-8, 510, 784, 180), (_, y) => (680 - y) / 200);
    roller(b, '-60 524,300 530,830 520', 40);
  },
  cliffs(b) {
    fields(b, loft('520 150,640 90,780 70', '510 200,640 204,780 220'), 3, 4);
    strata(b, '510 196!,640 200,780 216!,780 400!,560 376,470 350!,496 280');
    crag(b, poly('60 350,84 230,124 210,150 290,176 354,110 364'));
    surf(b, '54 352,110 366,182 356', 4);
  },
  beach: (b) => shingle(b, '-8 660!,300 650,780 670!,780 970!,400 970!,-8 760!'),
  bank(b) {
    turf(b, '-8 700!,200 690,400 760,500 970!,-8 970!', undefined, { blade: [5, 30], flowers: ['#fffaec', '#f8d040'] });
    drystoneWall(b, '-8 850,160 780,300 730', [90, 30]);
    boulder(b, 470, 900, 190, 120);
    wildFlower(b, 'thrift', 370, 950, 110);
    stalk(b, 40, 960, 150);
  },
});
