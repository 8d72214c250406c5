import type { Brush } from '../../medium/brush';
import { noise } from '../../medium/chance';
import { ramp } from '../../medium/colour';
import { cos, PI, sin, TAU, times } from '../../medium/maths';
import { arc, curve, loft, move, oval, patch, polar, poly, rect, ribbon, shape } from '../../medium/shapes';
import { leaf } from '../../motifs/foliage';
import { METALS } from '../../motifs/tones';
import { dropShadow, placed, type Lie } from './placing';

export const GOLD = '#f4c850';
const CHROME_YELLOW = ramp('#a8601c #e4a014 #fcc818 #ffdc3c #fff090');

const DUSTERS = {
  flat: loft('-48 -46,-10 -49,20 -45,48 -48', '-49 47,-16 45,18 50,47 46'),
  pegged: loft('-48 -48,0 -43,48 -48', '-36 50,-6 42,26 48,60 34'),
  hung: loft('-3 -58,0 -60,3 -58', '-34 22,-18 40,2 62,18 38,32 26'),
};

/** The lighthouse duster: chrome yellow, with a red stitched hem. */
export function duster(
  b: Brush,
  x: number,
  y: number,
  size: number,
  options: Lie & { as?: keyof typeof DUSTERS } = {},
) {
  const { as = 'flat' } = options;
  const cloth = (u: number, v: number) => {
    const [across, down] = DUSTERS[as](u, v);
    return [across + 2.2 * sin(v * 6 + u * 2), down + 1.6 * v * sin(u * 17)] as const;
  };
  return placed(b, x, y, size, options, () => {
    const outline = patch(cloth);
    dropShadow(b, outline, 3, { shadow: as !== 'pegged', ...options });
    b.fill(outline, CHROME_YELLOW(0.5));
    times(26, (i) => {
      const fold = (u: number, v: number) => CHROME_YELLOW(0.58 + ((v + 80) / 420) * cos(i * 0.66 + noise(u, v, 60)));
      b.wash(patch(cloth, i / 26.5, 0, 1.5 / 26.5, 1), fold);
    });
    b.carve(outline, { flow: PI / 2, width: 0.3, colour: () => CHROME_YELLOW(b.random(0.25, 1)), alpha: 0.6 });
    const hem = patch(cloth, 0.06, 0.06, 0.88, 0.88, 30);
    if (b.scale < 0.4) b.key(hem, 3, '#d03020');
    else times(40, (i) => b.line(hem.slice(i * 3, i * 3 + 3), 2.2, '#d03020'));
    b.key(outline);
    if (as === 'pegged')
      for (const u of [0.07, 0.93]) b.flat(move(poly('-2.5 -9,2.5 -9,2 8,-2 8'), ...cloth(u, 0)), '#d8b078');
    return outline;
  });
}

const CREST_TOWER = [
  '-8 -21,0 -29,8 -21',
  '-5 -19,5 -19,5 -12,10 -12,10 -9,-10 -9,-10 -12,-5 -12',
  '-7 -7,7 -7,8 2,-8 2',
  '-8.4 6,8.4 6,9.4 15,-9.4 15',
  '-10 19,10 19,11 31,3 31,3 24,-3 24,-3 31,-11 31',
];

/** The Commissioners' crest: a shining tower in a wreath, under a crown. */
export function crest(b: Brush, x: number, y: number, size: number, lie: Lie = {}) {
  return placed(b, x, y, size, lie, () => {
    for (const course of CREST_TOWER) b.fill(poly(course), GOLD);
    b.fill(poly('-13 -34,-17 -48,-7 -41,0 -52,7 -41,17 -48,13 -34'), GOLD);
    b.line('-20 35,-10 32,0 36,10 32,20 35', 3, GOLD);
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => {
        times(3, (i) => b.flick(9, -16, (i - 1) * 0.36, 20, 3.4, GOLD));
        b.line(arc(0, 4, 40, 42, -0.8, PI / 2), 2.4, GOLD);
        times(6, (_, t) => {
          const turn = -0.65 + t * 2.05;
          for (const splay of [-0.55, 0.55]) leaf(b, ...polar(0, 4, turn, 41), turn - PI / 2 + splay, 15, GOLD);
        });
      });
    return oval(0, 0, 50);
  });
}

/** The fretsaw's angle when it hangs from a nail by its bow. */
export const HANGING = -0.5;

/** Abel's fretsaw: a deep steel U and a boxwood handle. `outline` paints only its empty place on the wall. */
export function fretsaw(b: Brush, x: number, y: number, size: number, options: Lie & { outline?: boolean } = {}) {
  return placed(b, x, y, size, options, () => {
    const frame = curve('-42 -42!,0 -43,28 -42,44 -35,48 -22,42 -9,26 -4,0 -4,-42 -4!');
    const handle = shape('-43.5 6!,-36.5 6!,-36.5 12,-33.5 28,-34 42,-40 47,-46 42,-46.5 28,-43.5 12');
    if (options.outline) {
      b.paint(ribbon(frame, 7), '#f4e4c0', { edge: 0 });
      b.paint(handle, '#f4e4c0', { edge: 0 });
      b.line('-40 -42,-40 8', 1.2, '#f4e4c0');
      for (const level of [-48, -10, -2]) b.fill(rect(level === -2 ? -44 : -50, level, 8, 11), '#f4e4c0');
      b.flat(oval(42, -22, 2), METALS.iron(0.5));
      return rect(-50, -50, 100, 100);
    }
    for (const part of [ribbon(frame, 3.6), handle]) dropShadow(b, part, 2.2, options);
    b.line('-40 -42,-40 -4', 0.9, METALS.tin(0.75));
    if (b.scale > 1) times(22, (i) => b.fill(move(poly('0 0,-1.1 1.3,0 1.3'), -40.3, -38 + i * 1.4), METALS.tin(0.7)));
    b.paint(ribbon(frame, 3.8), (u, v) => METALS.tin(0.52 + 0.26 * sin(u / 11 + v / 9)), { flow: 0 });
    b.cut(move(frame, -0.3, -0.7), 1.1, METALS.tin(1));
    b.solid(handle, ramp('#8c5c30 #d8a860 #f4d898 #fff0c8'), { flow: PI / 2 });
    for (const level of [14, 36, 38]) b.cut(arc(-40, level, level > 20 ? 6.4 : 4, 1.2, 0, PI), 0.7, '#8c5c30');
    b.solid(rect(-43.4, -1, 6.8, 7.5), METALS.brass);
    for (const level of [-42, -4]) {
      b.solid(rect(-43.5, level - 3.4, 7, 6.8), METALS.tin);
      b.solid(move('0 -1!,-3 -5,-6 -4,-3.6 0!,-6 4,-3 5,0 1!', -43.5, level), METALS.brass);
    }
    return rect(-50, -50, 100, 100);
  });
}

/** Mr Tibbet's oxblood case, set down with its crest towards us. */
export function dispatchCase(b: Brush, x: number, y: number, size: number, lie: Lie = {}) {
  const leather = ramp('#2c0c1c #5c1420 #842028 #ac4038 #dc8868');
  return placed(b, x, y, size, lie, () => {
    const body = shape('-46 -30,0 -31,46 -30,49 -24,50 32,46 37,0 38,-46 37,-50 32,-49 -24');
    dropShadow(b, body, 4, lie);
    b.solid(ribbon('-16 -29,-14 -42,14 -42,16 -29', 5), leather);
    b.solid(body, leather, { depth: 12 });
    const flap = shape('-48 -30!,48 -30!,48 -13,42 -8,0 -6,-42 -8,-48 -13');
    b.shadow(move(flap, 0, 2.5));
    b.solid(flap, leather, { depth: 6 });
    times(24, (_, t) => b.flick(-45 + t * 88, 33.5, 0, 2.4, 0.8, '#e0a878'));
    for (const strap of [-35, 35]) {
      b.paint(rect(strap - 3.5, -31, 7, 68), leather(0.25), { flow: PI / 2 });
      b.key(rect(strap - 4.5, -4, 9, 8), 1.8, GOLD);
    }
    b.solid(rect(-5, -17, 10, 9), METALS.brass);
    b.dot(0, -12.5, 1.3);
    crest(b, 0, 14, 35);
    return rect(-50, -48, 100, 88);
  });
}

/** A toothed wheel: brass for clockwork, or a varnished colour for a foundry pattern. */
export function gearWheel(
  b: Brush,
  x: number,
  y: number,
  radius: number,
  { tones = METALS.brass, teeth = 24, spokes = 5 } = {},
) {
  b.at(x, y, radius / 50, b.random(TAU), () => {
    const rim = times(teeth * 4, (i) => polar(0, 0, (i / teeth / 4) * TAU, i % 4 < 2 ? 50 : 43));
    const hole = oval(0, 0, 33);
    const from = b.lightAngle();
    const metal = (u: number, v: number) => tones(0.6 + 0.24 * cos(2 * (Math.atan2(v, u) - from)));
    times(spokes, (i) =>
      b.flat(
        ribbon([[0, 0], polar(0, 0, (i / spokes) * TAU, 36)], (t) => 10 - 4 * t),
        metal,
      ),
    );
    b.clipOut(hole, () => b.paint(rim, metal, { flow: (u, v) => Math.atan2(u, -v) }));
    b.key(hole);
    b.key(oval(0, 0, 38), 1, tones(0.25));
    b.flat(oval(0, 0, 11), metal);
    b.flat(oval(0, 0, 4), METALS.iron(0.6));
  });
}
