import type { Brush } from '../../medium/brush';
import { rings } from '../../medium/fields';
import { PI, TAU, times } from '../../medium/maths';
import { arc, move, oval, polar, rect } from '../../medium/shapes';
import { cask } from '../../motifs/gear';
import { METALS } from '../../motifs/tones';
import { wood } from '../../motifs/wood';
import { dropShadow, placed, type Lie } from './placing';
import { crest } from './station-things';

const COBALT = '#2c60b8';

/** A blue oil cask centred on x, y: standing, or racked with its head towards us. A new bung is white wood. */
export function oilCask(
  b: Brush,
  x: number,
  y: number,
  size: number,
  options: Lie & { racked?: boolean; bung?: 'tarred' | 'new' } = {},
) {
  const bung = (level: number) => {
    const top = oval(0, level, 7.5);
    if (options.bung !== 'new') b.fill(b.blob(0, level + 1.5, 10, 10.5, 0.22), METALS.iron(0.1));
    b.flat(move(top, 0.8, 2.2), options.bung === 'new' ? '#c09858' : METALS.iron(0));
    b.paint(top, options.bung === 'new' ? '#fff0cc' : METALS.iron(0.55), { flow: rings(-3, level) });
    b.cut(arc(0, level, 5.6, 5.6, PI * 0.8, PI * 1.8), 1.6, b.light.colour, 0.7);
  };
  return placed(b, x, y, size, options, () => {
    if (!options.racked) {
      cask(b, 0, 42, 84, { colour: COBALT });
      crest(b, 0, -41, 42, { tilt: 0.3 });
      bung(10);
      return rect(-36, -50, 72, 100);
    }
    dropShadow(b, oval(0, 0, 50), 3, options);
    b.solid(oval(0, 0, 50), COBALT);
    b.solid(oval(0, 0, 46.5), METALS.iron);
    b.paint(oval(0, 0, 42), b.lit(COBALT, 0.35), { flow: rings(0, 0) });
    times(20, (i) =>
      b.line(
        [37, 42].map((reach) => polar(0, 0, (i / 20) * TAU, reach)),
        0.7,
      ),
    );
    b.clip(oval(0, 0, 37.5), () => {
      times(5, (i) =>
        wood(b, rect(i * 15 - 37.5, -40, 15, 80), b.lit(COBALT, b.jitter(0.12)), { angle: PI / 2, knots: 0 }),
      );
      b.clipOut(oval(1.5, 4.5, 37.5), () => b.shadow(oval(0, 0, 38), 0.6));
    });
    crest(b, 0, -8, 42);
    bung(24);
    return oval(0, 0, 50);
  });
}
