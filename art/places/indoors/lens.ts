import type { Brush } from '../../medium/brush';
import { noise } from '../../medium/chance';
import { fade, mix, ramp, type Colour } from '../../medium/colour';
import { abs, clamp, cos, exp, lerp, nth, PI, round, sin, TAU, times } from '../../medium/maths';
import { bounds, move, poly, type Point, type Shape } from '../../medium/shapes';
import { glint } from '../../motifs/sky';
import { METALS } from '../../motifs/tones';
import type { View } from '../view';
import { drape, LANTERN_STRIPES } from './drapes';
import { onFace } from './joinery';
import { burner, clockwork, shutter } from './lamp-works';
import { anchor } from './parts';
import { around, bent, hoop, nearSide, rod, tangent, turned } from './turnery';

const SEA_GLASS = ramp('#0c2844 #10586c #1c9090 #58c8ac #b8ecd0 #fffdf0');
const FIRED_GLASS = ramp('#742c24 #c86420 #f4a028 #ffd458 #fff0a8 #fffef4');
const SPECTRUM = ['#f04048', '#fc8c28', '#ffe040', '#58d068', '#30a8e8', '#5860d8', '#b058d0'];
const RAINBOW = ramp(SPECTRUM);

/** In feet above the lantern floor. */
const [FOOT, BELT_FOOT, FOCUS, BELT_TOP, CROWN] = [3.5, 5.3, 6.7, 8.1, 11.5];

function radiusAt(z: number): number {
  if (z < BELT_FOOT) return 2.9 - 0.6 * ((BELT_FOOT - z) / (BELT_FOOT - FOOT)) ** 1.6;
  return z < BELT_TOP ? 2.9 : 2.9 - 2.05 * ((z - BELT_TOP) / (CROWN - BELT_TOP)) ** 1.9;
}

const tiers = (from: number, to: number, count: number) =>
  times(count, (i): Point => [lerp(from, to, i / count), lerp(from, to, (i + 1) / count)]);
const BELT: Point = [FOCUS - 0.7, FOCUS + 0.7];
const RINGS = [
  ...tiers(FOOT, BELT_FOOT, 5),
  ...tiers(BELT_FOOT, BELT[0], 3),
  BELT,
  ...tiers(BELT[1], BELT_TOP, 3),
  ...tiers(BELT_TOP, CROWN, 10),
];

export interface LensOptions {
  readonly state?: 'lit' | 'unlit' | 'covered';
  /** From 0, lifted, to 1, over the flame. */
  readonly shutter?: number;
  /** Paints what shows in the thick belt, such as the island upside down. It is clipped to `belt`. */
  readonly image?: (belt: Shape) => unknown;
}

/** Half a ring of glass, about the angle `middle`. */
function prismRing(b: Brush, v: View, ring: Point, middle: number, fire: number, image?: LensOptions['image']): void {
  const [foot, top] = ring;
  const height = top - foot;
  const isBelt = ring === BELT;
  const bulge = (t: number) => (isBelt ? 0.2 * sin(PI * t) : height * 0.5 * (t < 0.3 ? t / 0.3 : (1 - t) / 0.7));
  const run = (t: number, from = -PI / 2, to = PI / 2, count = 40) =>
    v.path(
      hoop(
        radiusAt(lerp(foot, top, t)) + bulge(t) - 0.06,
        lerp(foot, top, t),
        middle + clamp(from, -PI / 2, PI / 2),
        middle + clamp(to, -PI / 2, PI / 2),
        count,
      ),
    );
  const strip = (low: number, high: number) => [...run(low), ...run(high).reverse()];
  const thick = height * v.scaleAt(around(2, middle, foot));
  const { x: left, width } = bounds(run(0.3));
  const streak = (t: number, angle: number, reach: number, weight: number, colour: Colour, alpha = 1) => {
    const path = run(t, angle - reach, angle + reach, 10);
    if (path.length > 4) b.cut(path, weight, colour, alpha);
  };
  const glass = (side: number, lift: number) => {
    // Every ring mirrors the same few panes, each a little further round, which is what makes it read as glass.
    const mirrored = round(2.2 * noise(side * 3.4 + 0.16 * sin(foot * 9), foot * 0.22)) * 0.11;
    const heat = fire * exp(-((side / (0.82 - 0.06 * abs(foot - FOCUS))) ** 4));
    const core = exp(-((side / 0.2) ** 2));
    return mix(
      SEA_GLASS(lift + mirrored + 0.08 - 0.16 * side * side),
      FIRED_GLASS(lift + mirrored * 0.7 + 0.45 * core),
      heat * 1.15,
    );
  };
  const facets = isBelt ? [0.2, 0.34, 0.5, 0.6, 0.56, 0.48, 0.62, 0.8] : [0.12, 0.5, 0.76];
  const levels = isBelt ? times(9, (_, t) => t) : [0.02, 0.3, 0.66, 0.94];
  facets.forEach((lift, i) =>
    b.wash(
      strip(nth(levels, i), nth(levels, i + 1)),
      (x) => {
        const side = clamp((2 * (x - left)) / (width || 1) - 1, -1, 1);
        return fade(
          glass(side * (isBelt ? 1.25 - 0.3 * sin((PI * (i + 0.5)) / 8) : 1), lift),
          0.95 - (isBelt ? 0.72 : 0.25 + 0.2 * (1 - fire)) * exp(-((side / 0.3) ** 4)),
        );
      },
      0.5,
    ),
  );
  if (isBelt && image) b.clip(strip(0.06, 0.94), () => image(strip(0.06, 0.94)));
  times(clamp(thick * b.scale * 2.2, 10, 150), () => {
    const [t, angle] = [b.random(0.12, 0.92), b.jitter(1.5)];
    if (isBelt && (abs(angle) < 0.3 || (image && abs(t - 0.5) < 0.3))) return;
    streak(
      t,
      angle,
      b.random(0.04, 0.17),
      clamp(thick * 0.12, 0.6, 2.6) * b.random(0.6, 1.3),
      glass(sin(angle), 0.3 + t * 0.5 + b.jitter(0.32)),
    );
  });
  const flashes = isBelt
    ? [-0.95, 0.8]
    : [-0.8 + 0.3 * sin(foot * 1.1), 0.72 + 0.34 * cos(foot * 0.9)].filter(() => b.chance(0.8));
  for (const angle of flashes) {
    const reach = b.random(0.3, 0.6);
    times(26, (_, t) => {
      const strength = 0.25 + 0.5 * sin(t * PI) ** 0.5;
      if (isBelt) streak(0.78 - t * 0.55, angle + t * 0.15 + b.jitter(0.05), 0.22, thick * 0.04, RAINBOW(t), strength);
      else streak(0.52 + b.jitter(0.06), angle + (t - 0.5) * reach, 0.06, thick * 0.46, RAINBOW(t), strength * 0.8);
    });
  }
  if (run(0).length > 4) b.line(run(0.02), clamp(thick * 0.06, 0.4, 1.4), mix('#0c2844', '#6c3020', fire));
  for (const angle of [-0.85, 0.1, 0.95])
    streak(isBelt ? 0.86 : 0.31, angle + b.jitter(0.2), 0.5, clamp(thick * 0.1, 0.5, 3), '#fffdf0', 0.9);
}

function brassFrame(b: Brush, v: View, near: boolean): void {
  const front = nearSide(v);
  const middle = near ? front : front + PI;
  times(8, (i) => {
    const angle = ((i + 0.5) / 8) * TAU;
    if (cos(angle - middle) < (near ? 0.12 : -0.12)) return;
    rod(
      b,
      v,
      times(40, (_, t) => around(radiusAt(lerp(FOOT, CROWN, t)) + 0.13, angle, lerp(FOOT, CROWN, t))),
      0.13,
      METALS.brass,
    ).draw();
  });
  for (const z of [FOOT, BELT_FOOT, BELT_TOP, CROWN]) {
    const band = hoop(radiusAt(z) + 0.13, z, middle - PI / 2, middle + PI / 2);
    rod(b, v, band, 0.17, METALS.brass).draw();
    if (near && v.scaleAt() * b.scale > 25)
      band.forEach((spot, i) => i % 2 && b.dot(...v.point(...spot), v.scaleAt(spot) * 0.028, METALS.brass(0.12)));
  }
}

/** The great lens on its clockwork: 11.5 feet high and 6 across. The chipped prism is low on the east. */
export function greatLens(b: Brush, v: View, { state = 'lit', shutter: dropped = 0, image }: LensOptions = {}) {
  const front = nearSide(v);
  const fire = state === 'lit' ? 1 - 0.8 * dropped : 0;
  const flame = anchor(v, [0, 0, FOCUS]);
  const rings = [...RINGS].sort((p, q) => abs(q[0] - v.eye[2]) - abs(p[0] - v.eye[2]));
  const table = turned(b, v, [0, 0, 0], '1.7 3.1,2.45 3.3,2.55 3.34,2.55 3.48', METALS.brass);
  const cowl = turned(b, v, [0, 0, CROWN], '0.98 0,0.8 0.2,0.34 0.42,0.26 0.9,0.36 0.96', METALS.brass);
  if (v.eye[2] < 3.1) table.draw();
  const { crank } = clockwork(b, v);
  if (v.eye[2] >= 3.1) table.draw();
  if (v.eye[2] < CROWN) cowl.draw();
  if (state === 'covered') {
    const fall = bent([
      [0.8, 0, CROWN + 0.1],
      [2.3, 0, 10.5],
      [3.2, 0, 8.4],
      [3.15, 0, 5],
      [3.2, 0, 3.1],
    ]);
    drape(
      b,
      v,
      (u, t) =>
        around(
          nth(fall, t * (fall.length - 1))[0] * (1 + 0.03 * t * sin(u * 56)),
          front + (u - 0.5) * PI,
          nth(fall, t * (fall.length - 1))[2] + 0.08 * t * sin(u * 56),
        ),
      { colours: LANTERN_STRIPES, stripes: 27, folds: 9 },
    );
  } else {
    b.haze(mix('#14506c', '#c06820', fire), 0.5, () => {
      brassFrame(b, v, false);
      for (const ring of rings) prismRing(b, v, ring, front + PI, fire);
    });
    const lamp = v.moved([0, 0, FOCUS - 1.4]);
    turned(b, v, [0, 0, FOOT], '0.6 0,0.2 0.3,0.18 1.6,0.5 1.8', METALS.brass).draw();
    burner(b, lamp, { lit: state === 'lit' });
    shutter(b, lamp, dropped);
    for (const ring of rings) prismRing(b, v, ring, front, fire, image);
    const landward = tangent(v, radiusAt(4.4) + 0.1, 0, 4.4);
    if (landward.visible)
      onFace(b, landward, 0, 0, () => {
        b.flat(poly('-30 -16,-8 -12,6 -18,30 -14,20 4,8 8,-2 18,-18 6'), SEA_GLASS(0.05));
        b.line('-30 -16!,-18 6!,-2 18!,8 8!,20 4!,30 -14!', 3.5, '#fffdf0');
      });
    brassFrame(b, v, true);
    if (fire > 0.5) {
      b.glow(flame.x, flame.y, flame.foot * 6, '#f88828', 0.4);
      b.glow(flame.x, flame.y, flame.foot * 1.6, '#fff0b0', 0.7);
      times(44, (i) => {
        const [angle, start] = [(i / 44) * TAU, flame.foot * b.random(0.6, 1.2)];
        b.flick(
          flame.x + cos(angle) * start,
          flame.y + sin(angle) * start,
          angle,
          flame.foot * b.random(0.5, 1.3 + 3 * cos(angle) ** 8),
          flame.foot * 0.035,
          '#fff8d0',
          0,
          0.75,
        );
      });
    }
    times(11, () => {
      const z = b.random(FOOT, CROWN);
      glint(b, ...v.point(...around(radiusAt(z), front + b.jitter(1.3), z)), flame.foot * b.random(0.14, 0.36));
    });
  }
  if (v.eye[2] >= CROWN) cowl.draw();
  return { flame, crank, chip: anchor(v, around(radiusAt(4.4), 0, 4.4)), crown: anchor(v, [0, 0, CROWN + 0.96]) };
}

/** A scrap of rainbow thrown by a prism on whatever is there. */
export function spectrumPatch(b: Brush, x: number, y: number, length: number, angle = 0.3): void {
  b.at(x, y, length / 100, angle, () => {
    b.glow(0, 0, 60, '#fff0d0', 0.35);
    SPECTRUM.forEach((colour, i) =>
      b.flick(-50 + b.jitter(6), (i - 3) * 5, 0, 100, 7, mix(colour, '#fff8e0', 0.15), 0.06, 0.8),
    );
  });
}

/** A loose prism of sea-green glass, lying on its side. */
export function prism(b: Brush, x: number, y: number, length: number, angle = -0.3): void {
  b.at(x, y, length / 100, angle, () => {
    spectrumPatch(b, 12, 36, 84, 0.9);
    const flank = poly('-34 -16,38 -20,50 10,-20 18');
    b.shadow(move(flank, -4, 6), 0.3);
    b.paint(flank, (u, t) => SEA_GLASS(0.6 - t / 70 + 0.18 * round(sin(u / 8 - t / 16))), { flow: -0.08 });
    b.paint(poly('-34 -16,-20 18,-50 12'), SEA_GLASS(0.35));
    b.cut('-33 -14,38 -18', 2.6, '#fffdf0');
    glint(b, -33, -15, 13);
  });
}
