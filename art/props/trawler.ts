import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { PI, step, times } from '../medium/maths';
import { poly, rect, ribbon, segment, shape } from '../medium/shapes';
import { smoke } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { oilCask } from '../places/indoors/oil-cask';

const RUST = '#c85c28';
const PLATES = '#34304c';

/** The rusty steam trawler, side on with her bow to the right and the middle of her waterline at x, y. */
export function trawler(b: Brush, x: number, y: number, length: number, { casks = 0 } = {}): void {
  const rusted = (paint: string) => (u: number, v: number) =>
    mix(paint, RUST, step(-0.6, 0.5, noise(u, v, 30, 18) + 0.5 * noise(u, v, 4, 30)));
  b.at(x, y, length / 200, 0, () => {
    smoke(b, '-36 -78,-44 -92,-66 -100,-96 -104', 16, ramp('#484070 #8c74a0 #e0b8c0'));
    for (const stay of ['100 -36,74 -96', '74 -96,-2 -58', '-76 -76,-99 -24', '74 -90,66 -24']) b.line(stay, 0.7);
    b.paint(poly('-78 -70,-78 -34,-104 -36,-92 -62'), '#a84c30', { flow: 1.7 });
    for (const mast of ['76 -24,74 -100', '-76 -18,-77 -78']) b.flat(ribbon(mast, 2.8), '#c88c48');
    b.solid(poly('-42 -30,-44 -78,-29 -78,-26 -30'), rusted('#e0a858'), { flow: PI / 2 });
    b.flat(poly('-44 -69,-44.5 -79,-28.5 -79,-28 -69'), PLATES);
    b.paint(rect(-64, -33, 48, 20), rusted('#8c6858'), { flow: PI / 2 });
    b.paint(rect(-20, -56, 26, 42), (u, v) => mix('#f0dcc0', rusted('#f0dcc0')(u, v), 0.55), { flow: PI / 2 });
    b.flat(rect(-23, -59, 32, 4), PLATES);
    times(3, (i) => b.flat(rect(-17.5 + i * 7.6, -51, 5.6, 9), '#38487c'));
    times(casks, (i) => oilCask(b, 25 + i * 27, -34, 34));
    const hull = shape('-100 -24!,-40 -17,30 -18,70 -25,102 -37!,97 2!,-88 2!,-98 -10');
    b.paint(hull, rusted(PLATES), { flow: PI / 2 });
    b.line('-99 -21,-40 -14,30 -15,70 -22,101 -33', 1.3, '#f0c898');
    times(10, (i) => b.line(segment(i * 18 - 78, -12, i * 18 - 78, 1), 0.5));
    b.dot(90, -22, 2.2);
    surf(b, '-94 2,0 3,102 2', 3);
  });
}
