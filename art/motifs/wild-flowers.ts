import type { Brush } from '../medium/brush';
import { ramp, type Colour, type Ramp } from '../medium/colour';
import { abs, cos, lerp, PI, sin, sqrt, TAU, times } from '../medium/maths';
import { along, curve, distance, move, polar, type Point } from '../medium/shapes';
import { flower, leaf } from './foliage';

const PINKS = ramp('#5c2050 #a83c6c #e07094 #f8b0bc #fff0e4');
const PURPLES = ramp('#3c1c50 #7c3480 #b85ca4 #e8a4cc #fce4ec');
const BLUES = ramp('#28307c #4c5cb4 #8498dc #c8d4f4');
const YELLOWS = ramp('#a86018 #e8a820 #f8d440 #fff4a8');

/** A globe of five-petalled florets. */
function globe(b: Brush, tones: Ramp) {
  const from = b.lightAngle();
  const bias = b.jitter(0.12);
  times(5, (i) => b.flick(0, 8.5, -2.6 + i * 0.52, 8, 3, '#a8703c'));
  b.fill(b.blob(0, 0, 8.8, 6.8, 0.1), tones(0.2));
  times(15, (i, t) => {
    const [u, v] = polar(0, 0, i * 2.4, sqrt(1 - t) * 8.2);
    const tone = 0.68 + bias + (u * cos(from) + v * sin(from)) * 0.03 + b.jitter(0.1);
    const floret = times(25, (j) => polar(u, v * 0.72 - 1, i + (j * TAU) / 25, 1.7 + 2.2 * abs(sin((j * PI) / 5))));
    b.fill(move(floret, 0.3, 0.6), tones(tone - 0.45));
    b.fill(floret, tones(tone));
    b.dot(u, v * 0.72 - 1, 0.7, b.chance(0.3) ? '#f0b040' : tones(0.25));
  });
}

/** A tapering spike of florets, hanging `length` down the stem. */
function spike(b: Brush, tones: Ramp, length: number, width: number, floret: number) {
  times((length * width * 1.1) / floret ** 2, (i, t) => {
    const across = sin(i * 2.4);
    const [x, y] = [across * width * (0.25 + 0.75 * sqrt(t)), t * length - 8];
    const tone = 0.56 + across * cos(b.lightAngle()) * 0.2 + b.jitter(0.16);
    b.dot(x, y + floret * 0.3, floret * 0.85, tones(tone - 0.4));
    for (const lobe of [-2.4, -0.7, 0.8, 1.57, 2.3])
      b.flick(x, y - floret * 0.3, lobe, floret * 1.4, floret * 0.7, tones(tone + (lobe > 0 ? 0.16 : 0)));
    b.dot(x, y - floret * 0.3, floret * 0.2, tones(0.15));
  });
}

function bell(b: Brush) {
  b.at(0, 0, 1, b.jitter(0.9), () => {
    b.solid('0 -1,5 2,6.4 10,10 16!,5 14.6!,1 18!,-3.6 14.6!,-10 16!,-6.4 10,-5 2', BLUES, { edge: 0.5 });
    for (const fan of [-0.24, 0, 0.24]) b.flick(0, 1, PI / 2 + fan, 14, 0.5, BLUES(0.15));
    for (const fan of [-0.9, 0, 0.9]) b.flick(0, -1.5, PI / 2 + fan, 6, 1.4, '#3c7c50');
  });
}

function iris(b: Brush) {
  for (const fan of [-0.45, 0.45, 0]) leaf(b, 0, 2, -PI / 2 + fan, 12, YELLOWS(0.8), { width: 0.34, edge: 0.3 });
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => b.solid('0 2!,5 -3,11 -2,14 5,11 11!,7 6,5 2', YELLOWS, { edge: 0.35 }));
  b.solid('0 0!,4.6 4,5 10,0 15!,-5 10,-4.6 4', (tone) => YELLOWS(tone + 0.15), { edge: 0.35 });
  times(5, (_, t) => b.flick(0, 2, PI / 2 + (t - 0.5) * 0.9, 7, 0.45, '#7c4420'));
}

function cottonTuft(b: Brush) {
  times(34, (_, t) =>
    b.flick(
      b.jitter(1.5),
      b.jitter(2),
      -0.7 + b.jitter(1.1 - t * 0.5),
      b.random(10, 20),
      2.6,
      b.lit('#fffaec', t * 0.5 - 0.42),
      0.6,
    ),
  );
}

function umbel(b: Brush) {
  times(17, (i, t) => {
    const [u, v] = polar(0, 0, i * 2.4, sqrt(1 - t) * 10);
    const tip: Point = [u, v * 0.25 - 9 + u * u * 0.035];
    b.line([[0, 0], tip], 0.3, '#88a860');
    b.fill(b.blob(tip[0], tip[1] + 0.4, 2.5, 1.5), '#98a078');
    times(12, () => b.dot(tip[0] + b.jitter(2.2), tip[1] + b.jitter(1.1), 0.55, b.pick(['#fffaec', '#f4e0d4'])));
  });
}

const open =
  (colours: readonly Colour[], petals: number, notched = false) =>
  (b: Brush) =>
    flower(b, 0, 0, 10, colours, { petals, notched, edge: 0.35, tilt: b.random(0.6, 1) });

/** Sizes are for a plant 100 tall. A head is drawn at a radius of 10 and scaled to `radius`. */
interface Species {
  readonly head: (b: Brush) => void;
  readonly radius: number;
  readonly stems: number;
  readonly green: Colour;
  /** The count, length and relative width of the leaves at its foot. */
  readonly leaves: readonly [number, number, number];
  /** Leaves on each stem. */
  readonly sprigs?: number;
}

const SPECIES = {
  thrift: { head: (b) => globe(b, PINKS), radius: 13, stems: 11, green: '#4c8858', leaves: [150, 24, 0.08] },
  clover: { head: (b) => globe(b, PURPLES), radius: 13, stems: 6, green: '#4c8c50', leaves: [30, 22, 0.7], sprigs: 2 },
  daisy: {
    head: open(['#fffaec', '#f0b020'], 14),
    radius: 14,
    stems: 7,
    green: '#4c8448',
    leaves: [14, 30, 0.2],
    sprigs: 3,
  },
  campion: {
    head: open(['#fffaf0', '#a8b858'], 5, true),
    radius: 15,
    stems: 9,
    green: '#68a088',
    leaves: [60, 24, 0.34],
    sprigs: 4,
  },
  redCampion: {
    head: open(['#e4588c', '#fce4ec'], 5, true),
    radius: 10,
    stems: 9,
    green: '#48784c',
    leaves: [12, 34, 0.4],
    sprigs: 4,
  },
  primrose: {
    head: open(['#fcf0a0', '#e8a820'], 5, true),
    radius: 19,
    stems: 9,
    green: '#68a048',
    leaves: [13, 66, 0.42],
  },
  marigold: {
    head: open(['#f8c820', '#d88418'], 5),
    radius: 15,
    stems: 8,
    green: '#347444',
    leaves: [20, 38, 0.85],
    sprigs: 1,
  },
  buttercup: {
    head: open(['#fcd430', '#a8a030'], 5),
    radius: 8,
    stems: 9,
    green: '#588c44',
    leaves: [20, 22, 0.4],
    sprigs: 2,
  },
  squill: { head: open(['#94a8e8', '#3c4898'], 6), radius: 13, stems: 10, green: '#58945c', leaves: [22, 50, 0.06] },
  poppy: {
    head: open(['#e03c28', '#c42c28', '#281c30'], 5),
    radius: 15,
    stems: 5,
    green: '#689468',
    leaves: [12, 34, 0.25],
    sprigs: 2,
  },
  harebell: { head: bell, radius: 9, stems: 7, green: '#60905c', leaves: [16, 30, 0.07], sprigs: 2 },
  iris: { head: iris, radius: 10, stems: 3, green: '#44885c', leaves: [14, 84, 0.07] },
  orchid: { head: (b) => spike(b, PURPLES, 34, 8, 3), radius: 10, stems: 3, green: '#4c8448', leaves: [8, 48, 0.2] },
  heather: {
    head: (b) => spike(b, PURPLES, 28, 3.4, 1.9),
    radius: 10,
    stems: 30,
    green: '#485c3c',
    leaves: [110, 26, 0.12],
    sprigs: 5,
  },
  cottonGrass: { head: cottonTuft, radius: 11, stems: 8, green: '#8c9448', leaves: [26, 48, 0.035] },
  angelica: { head: umbel, radius: 17, stems: 4, green: '#588050', leaves: [16, 28, 0.45], sprigs: 3 },
} satisfies Record<string, Species>;

type WildFlower = keyof typeof SPECIES;

/** One head alone, for a jug, a buttonhole or a pressed specimen. */
export function bloom(b: Brush, kind: WildFlower, x: number, y: number, radius: number) {
  b.at(x, y, radius / 10, 0, () => SPECIES[kind].head(b));
}

/** A whole plant rooted at x, y. `spread` is its width as a share of its height. */
export function wildFlower(
  b: Brush,
  kind: WildFlower,
  x: number,
  y: number,
  height: number,
  { stems = SPECIES[kind].stems, spread = 1, wind = 0.08 } = {},
) {
  const { radius, green, leaves, sprigs = 0 }: Species = SPECIES[kind];
  const [count, length, width] = leaves;
  b.at(x, y, height / 100, 0, () => {
    const edge = b.scale > 0.6 && width > 0.15 ? b.hairline * 0.6 : 0;
    const fanOut = length > 70 ? 0.35 : 1.25;
    times(count, (_, t) => {
      const fan = b.jitter(1);
      const mound = count > 25 ? (1 - t) * 20 * (1 - fan * fan) : 0;
      const colour = b.lit(green, lerp(-0.55, 0.2, t) + b.jitter(0.2));
      leaf(
        b,
        fan * spread * (count > 25 ? 36 : 10),
        -mound,
        -PI / 2 + (fan + b.jitter(0.4)) * fanOut,
        length * b.random(0.7, 1.1),
        colour,
        { width, edge, bend: fan * 0.3 },
      );
    });
    const tips: Point[] = [];
    const room = (tip: Point) => Math.min(...tips.map((other) => distance(tip, other)));
    const anywhere = (): Point => {
      const across = b.jitter(1);
      return [
        across * spread * (stems < 5 ? 26 : 46) + wind * 80,
        -b.random(stems < 5 ? 66 : 44, 96) * (1 - 0.2 * across * across),
      ];
    };
    times(stems, () => tips.push(times(6, anywhere).reduce((best, tip) => (room(tip) > room(best) ? tip : best))));
    tips.sort((upper, lower) => upper[1] - lower[1]);
    for (const tip of tips) {
      const stem = curve([[tip[0] * 0.3, -6], [tip[0] * 0.56 + b.jitter(3), tip[1] * 0.55], tip]);
      b.line(stem, 2, b.lit(green, -0.7));
      b.line(stem, 1.1, b.lit(green, 0.4));
      times(sprigs, (i, t) =>
        leaf(
          b,
          ...along(stem, 0.2 + t * 0.45),
          -PI / 2 + (i % 2 ? 0.8 : -0.8),
          length * 0.55,
          b.lit(green, b.jitter(0.25)),
          { width, edge },
        ),
      );
    }
    for (const tip of tips) b.at(...tip, 1, tip[0] / 130, () => bloom(b, kind, 0, 0, radius * b.random(0.75, 1.1)));
  });
}
