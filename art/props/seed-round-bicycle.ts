import type { Brush } from '../medium/brush';
import { ramp } from '../medium/colour';
import { TAU, times } from '../medium/maths';
import { arc, oval, points, polar, rect } from '../medium/shapes';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';

const ENAMEL = ramp('#500c24 #c01c28 #f04028 #ffb890');
const [RUBBER, HIDE] = ['#282438', '#7c4024'];

/** The traveller's case, with its nine little drawers, on the carrier. */
function sampleCase(b: Brush): void {
  for (const stay of ['-138 0,-206 -108', '-138 0,-150 -108', '-222 -108,-58 -110'])
    metalRod(b, stay, 3.4, METALS.iron);
  metalRod(b, '-190 -188,-184 -200,-160 -200,-154 -188', 4);
  wood(b, rect(-224, -188, 104, 78), '#7c3820');
  times(9, (i) => {
    const [x, y] = [-219 + (i % 3) * 32, -183 + Math.floor(i / 3) * 23.4];
    b.paint(rect(x, y, 30, 21), b.lit('#d89048', b.jitter(0.2)), { edge: 0.7 });
    b.fill(rect(x + 7, y + 3, 16, 6), '#fff4d8');
    b.dot(x + 15, y + 6, 2, b.pick(['#e03860', '#38904c', '#6848b8']));
    b.flat(oval(x + 15, y + 14.5, 2.6), METALS.brass(0.8), 0.7);
  });
}

/** The seed firm's red bicycle, facing right: hubs at ±138, 0, tyres 88 in radius, saddle at -66, -150, near grip at 32, -208. */
export function seedRoundBicycle(b: Brush, { spinning = false } = {}): void {
  metalRod(b, '-20 4,-44 -22', 5, METALS.iron);
  b.flat(rect(-56, -26, 24, 7), RUBBER);
  for (const hub of [-138, 138]) {
    times(32, (i) =>
      b.line([polar(hub, 0, i * 2, 6), polar(hub, 0, (i / 32) * TAU, 80)], 0.8, i % 2 ? '#f0f0f0' : '#585878'),
    );
    if (spinning)
      for (const radius of [34, 47, 58, 69])
        b.cut(arc(hub, 0, radius, radius, radius, radius + 2.6), 3, '#fffbe8', 0.75);
    b.key(oval(hub, 0, 84), 9, RUBBER);
    b.cut(arc(hub, 0, 86, 86, -0.9, 0.5), 2, '#a8a0b0');
    metalRod(b, arc(hub, 0, 78, 78, 0, TAU + 0.1, 80), 3.6, METALS.tin);
    metalRod(b, arc(hub, 0, 95, 95, -3.35, hub < 0 ? -0.1 : -1.05, 50), 6, ENAMEL);
    b.solid(oval(hub, 0, 9), METALS.tin);
  }
  b.key('-138 -9!,-20 -18!,2 4,-20 26!,-138 9!,-147 0', 2.6, RUBBER);
  metalRod(b, '-56 -112,-66 -146', 6, METALS.tin);
  for (const tube of ['-138 0,-20 4', '-138 0,-57 -116']) metalRod(b, tube, 6, ENAMEL);
  for (const tube of [
    '-20 4,-59 -122',
    '87 -138,44 -84,0 -50,-36 -46',
    '94 -108,44 -40,-20 4',
    '138 0,118 -26,100 -86,84 -150',
  ])
    metalRod(b, tube, 9, ENAMEL);
  b.solid(oval(-20, 4, 20), METALS.tin);
  times(5, (i) => b.dot(...polar(-20, 4, i * 1.257, 12), 4.4, RUBBER));
  metalRod(b, '-20 4,5 32', 5.5, METALS.tin);
  b.flat(rect(-8, 29, 26, 8), RUBBER);
  for (const bar of ['84 -150,73 -198', '73 -198,94 -212,88 -226,62 -228', '73 -198,76 -206,60 -211,36 -208'])
    metalRod(b, bar, 6, METALS.tin);
  for (const grip of ['46 -209,16 -206', '74 -228,50 -227']) b.line(grip, 9, HIDE);
  b.solid(oval(88, -232, 8, 6), METALS.brass);
  for (const [x, y] of points('-92 -143,-92 -138,-92 -133')) b.key(oval(x, y, 6, 2.4), 1.8, RUBBER);
  b.line('-92 -130,-62 -136', 2.6, RUBBER);
  b.solid('-104 -158,-70 -157,-30 -158,-32 -149,-66 -143,-100 -145', HIDE);
  sampleCase(b);
}
