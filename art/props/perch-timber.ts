import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { atan2, lerp, times } from '../medium/maths';
import { distance, rect, shape, type Point } from '../medium/shapes';

const ASH = '#e0ac60';
const BRISTLE = ramp('#6c3420 #c88028 #f8c850 #fff0a8');

/** An oar's colour, and the colour of its owner's bands. */
export type Livery = readonly [ground: Colour, bands: Colour];

export const LIVERIES = {
  red: ['#e03828', '#fff4dc'],
  sky: ['#78c8f0', '#fff4dc'],
  green: ['#28a064', '#fff4dc'],
  orange: ['#f88820', '#203060'],
  white: ['#fff4dc', '#e03828'],
  pink: ['#e8589c', '#fff4dc'],
} as const satisfies Record<string, Livery>;

/** Draws with the tip on 0, 0 and the butt at -length, 0, in units of which the shaft is 10 thick. */
function laid(b: Brush, butt: Point, tip: Point, girth: number, draw: (length: number) => void) {
  b.at(...tip, girth / 10, atan2(tip[1] - butt[1], tip[0] - butt[0]), () => draw((distance(butt, tip) * 10) / girth));
}

function shaft(b: Brush, from: number, to: number, colour: Colour) {
  const sunny = Math.sign(Math.sin(b.lightAngle((from + to) / 2, 0)));
  const outline = rect(from, -5, to - from, 10);
  b.paint(outline, colour, { length: 40, vary: 0.2, edge: 0 });
  b.fill(rect(from, -3.4 * sunny - 1.6, to - from, 3.2), b.lit(colour, -0.6), 0.75);
  b.fill(rect(from, 2.6 * sunny - 0.9, to - from, 1.8), b.lit(colour, 0.7), 0.75);
  b.key(outline);
}

/** A broom handle, a pruning or any other plain pole. */
export function spar(b: Brush, butt: Point, tip: Point, girth: number, colour: Colour = ASH): void {
  laid(b, butt, tip, girth, (length) => shaft(b, -length, 0, colour));
}

export function paintedOar(b: Brush, butt: Point, tip: Point, girth: number, [ground, bands]: Livery): void {
  laid(b, butt, tip, girth, (length) => {
    const blade = shape('-112 -5!,-84 -10,-50 -16,-6 -18!,0 0,-6 18!,-50 16,-84 10,-112 5!');
    b.solid(rect(-length, -3.5, 30, 7), ASH);
    shaft(b, 26 - length, -108, ground);
    b.paint(blade, (_, y) => b.lit(ground, y < 0 ? 0.14 : -0.14), { length: 40, edge: 0 });
    b.clip(blade, () => {
      for (const x of [-24, -48])
        b.paint(shape(`${x - 9} -20!,${x + 3} -20!,${x + 12} 0!,${x + 3} 20!,${x - 9} 20!,${x} 0!`), bands, {
          edge: 0,
        });
      b.carve(blade, { colour: ASH, width: (x, y) => noise(x + length, y, 24, 8) - 0.35 });
      b.shadow(rect(-112, 0, 114, 20), 0.18);
    });
    b.cut('-116 0,-60 0,-4 0', 1.6, b.lit(ground, 0.7));
    b.key(blade);
  });
}

export function hayRake(b: Brush, butt: Point, tip: Point, girth: number, colour: Colour = ASH): void {
  laid(b, butt, tip, girth, (length) => {
    for (const side of [-1, 1]) spar(b, [-74, 0], [-24, side * 30], 4.5, colour);
    shaft(b, -length, -22, colour);
    times(9, (_, t) => spar(b, [-22, lerp(-46, 46, t)], [4, lerp(-48, 48, t)], 4.5, '#fce4a8'));
    spar(b, [-22, -54], [-22, 54], 10, colour);
  });
}

export function broom(b: Brush, butt: Point, tip: Point, girth: number): void {
  laid(b, butt, tip, girth, (length) => {
    shaft(b, -length, -80, '#e03828');
    b.flat('-92 -7!,-76 -20,-46 -27,-6 -36!,-2 0,-6 36!,-46 27,-76 20,-92 7!', BRISTLE(0.25));
    times(90, () => {
      const across = b.jitter(1);
      b.cut(
        [
          [-92, across * 6],
          [-70, across * 20],
          [-40, across * 27],
          [b.jitter(7), across * 38 + b.jitter(3)],
        ],
        2,
        BRISTLE(b.random(0.3, 1)),
      );
    });
    for (const [x, reach] of [
      [-88, 10],
      [-66, 23],
      [-55, 26],
    ] as const)
      spar(b, [x, -reach], [x, reach], 5, '#c82830');
  });
}

/** Turns of cord round a spar `girth` thick that runs at `angle`. */
export function lashing(b: Brush, at: Point, girth: number, angle: number): void {
  b.at(...at, girth / 10, angle, () =>
    times(5, (i) =>
      b.at(i * 2.8 - 5.6, 0, 1, 0.2, () =>
        b.flat('0 -7,1.5 -4,1.5 4,0 7,-1.5 4,-1.5 -4', b.lit('#f4dca4', b.jitter(0.2)), b.hairline * 0.6),
      ),
    ),
  );
}
