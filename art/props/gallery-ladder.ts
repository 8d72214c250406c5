import type { Brush } from '../medium/brush';
import { times } from '../medium/maths';
import { between, move, ribbon, segment, type Point } from '../medium/shapes';

const DEAL = '#e0a860';
const DOME_PAINT = ['#38b098', '#38b098', '#88e0c0', '#fff8e8'];

/** The ladder left out after the dome was painted. Its far side runs `from`, `to`, and its near side is `across` from that. */
export function galleryLadder(b: Brush, from: Point, to: Point, across: Point, rungs: number, girth: number): void {
  const timber = (start: Point, end: Point, width: number, splashes: number) => {
    const outline = ribbon(segment(...start, ...end), width);
    b.shadow(move(outline, width * 0.3, width * 0.6), 0.5);
    b.solid(outline, DEAL, { edge: 0 });
    b.clip(outline, () =>
      times(splashes, () =>
        b.fill(
          b.blob(...between(start, end, b.random()), width * b.random(0.3, 1.2), width * 0.45, 0.5),
          b.pick(DOME_PAINT),
        ),
      ),
    );
    b.key(outline, 0.7 + girth * 0.07);
  };
  const nearSide = ([x, y]: Point): Point => [x + across[0], y + across[1]];
  times(rungs, (i) => {
    const end = between(from, to, (i + 0.5) / rungs);
    timber(end, nearSide(end), girth * 0.7, 1);
  });
  timber(from, to, girth, rungs * 1.4);
  timber(nearSide(from), nearSide(to), girth, rungs * 1.6);
}
