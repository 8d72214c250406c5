import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp } from '../medium/colour';
import { curve, rough, shape } from '../medium/shapes';
import { crag } from '../motifs/rock';
import { surf } from '../motifs/surf';

const TURF = ramp('#0c3c48 #14704c #2c9c4c #84c448 #e4ec84');
const CRUST = ramp('#281c40 #64345c #a85454 #e4905c #fcdca0');

/** The round green islet that is the regatta's turning mark, with the middle of its waterline at x, y. */
export function theLoaf(b: Brush, x: number, y: number, width: number): void {
  b.at(x, y, width / 300, 0, () => {
    const cliff = rough(shape('-150 2!,-146 -26,-132 -52,0 -70,134 -50,146 -24,151 2!,90 17,0 23,-90 17'), 3, 12);
    const dome = rough(
      shape('-143 -34,-122 -76,-70 -108,0 -118,70 -108,122 -76,143 -34,104 -24,60 -12,10 -17,-40 -11,-96 -24'),
      2,
      9,
    );
    crag(b, cliff, CRUST, { block: [13, 30] });
    surf(b, curve('-156 1,-90 18,0 24,90 18,157 1'), 6);
    const { tone } = b.form(dome, { depth: 80 });
    const flow = (u: number, v: number) => (u / 150) * ((-v - 45) / 70);
    const level = (u: number, v: number) => 0.52 + 0.42 * tone(u, v) + 0.14 * noise(u, v, 46, 16);
    b.key(dome, 2.4, TURF(0));
    b.paint(dome, (u, v) => TURF(level(u, v)), { flow, edge: 0, loose: true, length: 10 });
    b.carve(dome, {
      flow,
      gap: 8,
      length: 46,
      width: (u, v) => 0.1 + 0.25 * noise(u, v, 40, 20),
      colour: (u, v) => TURF(level(u, v) - 0.3),
    });
    for (const [u, v] of b.scatter(dome, 4, 3)) {
      const drift = noise(u + 40, v, 34, 13);
      if (drift > b.random(0.25, 0.8)) b.dot(u, v, b.random(0.7, 1.5), v > -56 ? '#f8a0c0' : '#fff8dc');
    }
  });
}
