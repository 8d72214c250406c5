import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromEdge, fromPath, near, rays } from '../medium/fields';
import { lerp, PI, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flock } from '../motifs/birds';
import { cumulus } from '../motifs/clouds';
import { flower } from '../motifs/foliage';
import { crag, pebble } from '../motifs/rock';
import { glitter, swell } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { aunts } from '../places/outdoors/cliffs';
import { view } from '../places/view';

const HORIZON = 290;
const SKY = ramp('#2460b0 #3ca0d4 #98e0dc #fff4c0 #ffd070');
const TEAL = ramp('#0a1c40 #0c4060 #0c6c78 #1ca098 #88d8c0 #fff8e0');
const EMERALD = ramp('#0c2434 #0c4c40 #1c8848 #70bc3c #e4ec70');
const RED_ROCK = ramp('#241838 #54345c #94586c #d49080 #fcdcb0');
const GREY_ROCK = ramp('#1c1838 #40345c #745c84 #b090a0 #f0d8c0');
const EARTH = ramp('#140c20 #40202c #84402c #c8783c #f0b870');
const BLACK = ramp('#0a0c1c #14182e #222c4c #40547c #94acc8');
const WHITE = ramp('#4c5898 #8894c8 #d8ccd8 #ffe4bc #fffef0');
const UNDERWING = ramp('#181c38 #404c74 #8490b0 #d0d0dc #fff4dc');
const ORANGE = ramp('#7c1820 #d03818 #f86c18 #ffa030 #ffe088');

const BROW = curve('-8 690,110 676,250 640,400 606,560 556,680 506,776 490');

interface Look {
  /** How far the bill is open, in radians. */
  readonly gape?: number;
  readonly eyeShut?: boolean;
  /** Without this the head is in profile. */
  readonly turned?: 'to-us' | 'away';
  /** Carries a billful of grass for the burrow. */
  readonly bedding?: boolean;
}

function bill(b: Brush, gape: number) {
  const horn = (x: number, y: number): Colour => {
    const out = x + (y - 6) ** 2 / 95;
    if (x < 44 - step(-20, 8, y) * 3) return '#fce088';
    if (out < 66) return '#50648c';
    return out < 71 ? '#ffd850' : ORANGE(0.42 - y / 260 + (out - 80) / 260);
  };
  const mandible = (outline: string, turn: number) =>
    b.at(36, 8, 1, turn, () =>
      b.at(-36, -8, 1, 0, () => {
        const form = b.form(outline);
        b.wash(outline, (x, y) => b.lit(horn(x, y), form.tone(x, y) * 0.3), 0.5);
        b.clip(outline, () => {
          for (const x of [79, 88]) b.cut(arc(x - 22, 6, 22, 42, -1.2, 1.1), 2.2, ORANGE(0.08));
          b.cut('48 -27,68 -23,90 -4', 3, '#fff8e0', 0.6);
        });
        b.key(outline);
      }),
    );
  if (gape)
    b.flat(poly([[34, 8], polar(36, 8, -gape * 0.4, 56), [74, 11], polar(36, 8, gape * 0.6 + 0.1, 54)]), '#981c30');
  mandible('36 8!,70 9,100 12!,85 27,62 36,41 32!', gape * 0.6);
  mandible('39 -34!,62 -32,87 -15,103 13!,70 9,36 8!,39 -12', -gape * 0.4);
  b.solid(b.blob(34, 9, 6, 6.5, 0.14), '#ffb028', { edge: b.hairline * 0.6 });
}

/** Seen from the front, the bill is a narrow blade between two white cheeks. */
function headOn(b: Brush) {
  b.coat('-50 14,-44 -26,0 -50,44 -26,50 14,38 56,-38 56', (_x, _y, tone) => BLACK(0.36 + tone * 0.4), {
    length: 8,
    edge: 0,
  });
  for (const side of [-1, 1])
    b.at(5, 0, [side * (1 - side * 0.12), 1], 0, () => {
      b.coat(
        '5 -24,20 -30,37 -16,44 6,32 30,0 40!',
        (_x, y, tone) => WHITE(0.82 + tone * 0.14 - 0.3 * step(8, 40, y)),
        { flow: rays(0, 4), length: 6, edge: 0, vary: 0.04 },
      );
      b.fill('19 -11!,22 -24!,30 -10!', '#485478');
      b.cut('26 -6,35 -3,43 4', 2, '#545c80');
      b.fill(oval(24, -7, 5.6, 6.6), '#e84420');
      b.fill(oval(24, -7, 4.2, 5.2), '#14101c');
      b.dot(24 + side, -9, 1.5, '#fffef4');
      b.solid(oval(14, 19, 4.6), '#ffb028', { edge: 0.5 });
    });
  const blade = '7 -27!,18 -8,21 16,12 46!,-4 18,-3 -8';
  b.solid(blade, ORANGE);
  b.clip(blade, () => {
    b.solid('-8 -30!,24 -30!,24 6!,10 -4!,-8 6!', '#50648c', { edge: 0 });
    b.line('-8 7!,10 -4!,24 7!', 3.6, '#ffd850');
    for (const y of [0, 10]) b.line(move(curve('-4 20!,11 10!,22 20!'), 0, y), 1.5, ORANGE(0.08));
  });
  b.cut('8 -24,11 6,12 42', 2.2, ORANGE(1), 0.8);
}

function headFromBehind(b: Brush) {
  b.solid('34 -30!,58 -22,72 0!,58 16,36 20!', ORANGE);
  b.cut('50 -26,56 -4,51 18', 4, '#ffd850');
  b.coat('-50 12,-44 -26,-14 -50,22 -47,44 -26,48 4,40 36,22 58,-34 56', (_x, _y, tone) => BLACK(0.4 + tone * 0.45), {
    length: 8,
    edge: 0,
  });
  b.coat('40 -28!,24 -22,10 -2!,20 22,40 32!,49 2', (_x, _y, tone) => WHITE(0.7 + tone * 0.25), { length: 6, edge: 0 });
  b.cut('42 -10,28 -7,12 -2', 2.4, '#545c80');
  b.fill(oval(42, -10, 3, 5), '#14101c');
}

/** A head about 100 across, facing right. */
function head(b: Brush, { gape = 0, eyeShut = false, turned, bedding = false }: Look) {
  if (turned) return turned === 'away' ? headFromBehind(b) : headOn(b);
  const cheek = near(-4, 20, 26, 13);
  b.coat('-53 12,-48 -26,-18 -50,18 -49,42 -32,47 0,42 34,24 58,-34 56', (_x, _y, tone) => BLACK(0.36 + tone * 0.4), {
    length: 8,
    edge: 0,
  });
  b.coat(
    '41 -26!,18 -35,-10 -31,-32 -16,-42 -1!,-29 22,0 38,26 37,41 25!',
    (x, y, tone) => WHITE(0.8 + tone * 0.16 - 0.36 * cheek(x, y)),
    { flow: rays(50, 4), length: 6, edge: 0, vary: 0.04 },
  );
  b.cut('6 -9,-14 -7,-36 1', 2.2, '#545c80');
  if (eyeShut) b.line('2 -18!,17 -9!,1 -3!', 3);
  else {
    b.fill('3 -14!,9 -28!,17 -13!', '#485478');
    b.cut('0 -2,10 0,19 -3', 4, '#485478');
    b.dot(10, -10, 7.2, '#e84420');
    b.dot(10, -10, 5.3, '#14101c');
    b.dot(11.6, -12, 1.7, '#fffef4');
  }
  bill(b, gape);
  if (!bedding) return;
  times(12, () =>
    b.flick(
      b.random(70, 90),
      10,
      PI / 2 + b.jitter(0.5),
      b.random(30, 62),
      2.2,
      b.pick(['#f4dc88', '#c89c48', '#fff4c0']),
      b.jitter(0.7),
    ),
  );
  b.line('76 10,96 30,116 34', 2.4, EMERALD(0.2));
  flower(b, 120, 33, 14, ['#fff29c', '#f8a818'], { petals: 5, notched: true, edge: 0.7 });
}

function feather(b: Brush, root: Point, angle: number, length: number, width: number, tones: Ramp, tone: number) {
  b.at(...root, 1, angle, () => {
    const vane = shape([
      [0, -width * 0.3],
      [length * 0.6, -width * 0.52],
      [length * 0.93, -width * 0.26],
      [length, width * 0.08],
      [length * 0.8, width * 0.48],
      [0, width * 0.3],
    ]);
    b.shadow(move(vane, 2, 1), 0.3);
    b.paint(vane, (x, y) => tones(tone + 0.1 - (0.16 * x) / length - (0.2 * y) / width), {
      flow: (_, y) => Math.sign(y) * 0.45,
      length: 9,
      vary: 0.08,
      edge: 0,
    });
    b.key(vane, b.hairline * 0.7, tones(tone > 0.55 ? tone - 0.35 : tone + 0.4));
    b.cut(segment(0, 0, length * 0.9, 0), 1.1, tones(tone + 0.3));
  });
}

/** A short, blunt paddle of a wing, 190 long, from a shoulder at the origin. Its leading edge is uppermost. */
function spreadWing(b: Brush, tones: Ramp) {
  const bone = curve('108 -36,84 -42,44 -30,-10 -10');
  const sweep = (t: number) => lerp(0.16, 1.75, t ** 0.95);
  times(17, (_, t) =>
    feather(b, along(bone, t ** 1.6), sweep(t), lerp(92, 62, step(0.1, 0.7, t)), 20, tones, 0.16 + 0.14 * t),
  );
  times(15, (_, t) => feather(b, along(bone, t ** 1.3), sweep(t), lerp(52, 40, step(0, 0.6, t)), 15, tones, 0.38));
  times(16, (_, t) => feather(b, along(bone, t), sweep(t) * 0.8, 25, 12, tones, tones === BLACK ? 0.45 : 0.6));
  b.coat(
    '-26 -26,36 -46,82 -56,120 -46,156 -27!,112 -32,82 -36,44 -22,4 8,-22 16',
    (_x, _y, tone) => BLACK(0.4 + tone * 0.4),
    { length: 9, edge: 0 },
  );
}

function foldedWing(b: Brush) {
  times(6, (_, t) => feather(b, [-46 + t * 26, 0], 1.98 + t * 0.1, 104 - t * 36, 15, BLACK, 0.24));
  for (const row of [0, 1, 2, 3])
    times(5, (_, t) =>
      feather(
        b,
        [-54 + row * 4 + t * (44 - row * 4), -8 - row * 18 + t * 4],
        1.85,
        42 - row * 4,
        14,
        BLACK,
        0.3 + row * 0.03,
      ),
    );
}

/** A leg from `hip` to `heel`, and a webbed foot that points along `angle`. `spread` under 1 lays it on the ground. */
function leg(b: Brush, hip: Point, heel: Point, angle: number, spread: number) {
  const shank = segment(...hip, ...heel);
  b.solid(
    ribbon(shank, (t) => 14 - 4 * t),
    ORANGE,
  );
  times(30, () =>
    b.flick(
      ...polar(hip[0] + b.jitter(8), hip[1] + b.jitter(6), heading(shank, 0.5), -9),
      heading(shank, 0.5) + b.jitter(0.3),
      17,
      3,
      WHITE(b.random(0.3, 0.6)),
    ),
  );
  b.at(...heel, [1, spread], angle, () => {
    b.solid('-7 0,0 -8,46 -30!,46 -13,58 0!,46 13,46 30!,0 8', (tone) => ORANGE(tone * 0.6 + 0.2));
    for (const [x, y] of points('46 -29,58 0,46 29')) {
      b.cut(segment(-2, 2, x, y + 3), 5, ORANGE(0.2));
      b.cut(segment(-2, 0, x, y), 4.4, ORANGE(0.78));
      b.flick(x - 2, y, y / 60, 11, 3.6);
    }
  });
}

/** An upright body, 200 high, facing right. `front` (0..1) turns the white breast towards us. */
function trunk(b: Brush, front = 0) {
  const flank = -22 - front * 30;
  b.coat('-38 -104,24 -110,52 -72,66 -20,60 36,32 80,-6 94,-50 92,-92 108!,-76 56,-70 0,-58 -56', (_x, _y, tone) =>
    BLACK(0.34 + tone * 0.4),
  );
  const breast = shape([
    [57, -60, 1],
    [69, -18],
    [63, 38],
    [36, 82],
    [-6, 99],
    [-52, 88],
    [flank - 12, 40],
    [flank, -20],
    [flank + 16, -50],
    [24, -48],
  ]);
  const down = (x: number, y: number, tone: number) =>
    0.72 +
    tone * 0.4 -
    0.34 * step(-10, 100, y) +
    0.22 * noise(x, y, 16, 34) -
    0.2 * step(20, -50, x) -
    0.42 * step(-26, -56, y);
  const form = b.coat(breast, (x, y, tone) => WHITE(down(x, y, tone)), { edge: 0, vary: 0.06, depth: 80, from: -0.5 });
  for (const [x, y] of b.scatter(grow(breast, 0.86), 13, 15))
    times(3, (i) =>
      b.flick(
        x + i * 2.4,
        y,
        PI / 2 + y / 220 + (i - 1) * 0.16,
        13,
        1.5,
        WHITE(down(x, y, form.tone(x, y)) + (i === 1 ? 0.3 : -0.2)),
      ),
    );
  b.cut('-50 -76,-64 -24,-71 40', 3, BLACK(0.9), 0.7);
}

/** A puffin standing on x, y. A negative scale faces it left. */
function standing(
  b: Brush,
  at: Point,
  scale: number,
  { lean = 0, nod = 0, wingsUp = false, ...look }: Look & { lean?: number; nod?: number; wingsUp?: boolean } = {},
) {
  b.at(...at, scale, 0, () => {
    b.shadow(oval(0, 2, 84, 15), 0.5);
    leg(b, [20, -50], [24, -12], 0.05, 0.42);
    leg(b, [-12, -50], [-16, -4], 0.2, 0.5);
    b.at(0, -40, 1, lean, () =>
      b.at(0, -84, 1, 0, () => {
        if (wingsUp) b.at(-10, -50, [-0.75, 0.75], 1.05, () => spreadWing(b, BLACK));
        trunk(b);
        if (wingsUp) b.at(-30, -30, [-0.8, 0.8], 0.45, () => spreadWing(b, UNDERWING));
        else foldedWing(b);
        b.at(8, -124, 1, nod - lean, () => head(b, look));
      }),
    );
  });
}

function flying(b: Brush, at: Point, scale: number, bank: number) {
  b.at(...at, scale, bank, () => {
    b.at(30, -30, [-0.8, 0.8], 1.6, () => spreadWing(b, BLACK));
    leg(b, [-60, 20], [-104, 30], 2.9, 0.7);
    b.at(0, 0, [0.8, 1.05], 1.25, () => trunk(b));
    b.at(116, -30, 0.9, 0.1, () => head(b, {}));
    b.at(10, -20, [-0.9, 0.9], 1, () => spreadWing(b, UNDERWING));
  });
}

function burrow(b: Brush, x: number, y: number, radius: number, tenant: () => unknown) {
  const sized = (outline: string) => rough(move(grow(outline, radius / 50, [0, 0]), x, y), radius * 0.07, radius * 0.3);
  const mouth = near(x, y, radius * 0.9, radius * 0.7);
  b.paint(
    sized('-84 44,-62 -16,-26 -46,30 -44,66 -10,96 50,20 66'),
    (u, v) => EARTH(0.6 + (v - y) / radius / 5 + 0.2 * noise(u, v, 14, 5) - step(0.2, 0.55, mouth(u, v))),
    { length: 7, vary: 0.3, edge: 0, loose: true },
  );
  times(12, () =>
    pebble(b, x + b.jitter(radius * 1.2), y + radius * b.random(0.7, 1.1), radius * b.random(0.04, 0.1), '#d8a888'),
  );
  b.clip(sized('-70 -70!,110 -70!,110 40!,40 46,0 47,-70 30!'), tenant);
  times(9, (_, t) =>
    tuft(b, x + (t - 0.5) * radius * 2.2, y + radius * 1.08, radius * 0.42, { tones: EMERALD, blades: 12 }),
  );
  for (const [u, v] of arc(x, y, radius * 1.3, radius * 0.98, PI - 0.4, 2 * PI + 0.4, 130))
    b.flick(
      u,
      v + b.jitter(5),
      PI / 2 - (u - x) / radius / 1.5 + b.jitter(0.4),
      radius * b.random(0.2, 0.42),
      1 + radius / 36,
      EMERALD(b.random(0.35, 1)),
      b.jitter(0.5),
    );
}

/** A swelling of turf, bright along its crest and falling into shade below. */
function hummock(b: Brush, crest: Shape, blade: Point) {
  const below = fromPath(crest);
  turf(b, [...crest, [776, 968], [-8, 968]], EMERALD, {
    blade,
    wind: 0.25,
    tone: (x, y) => 0.2 - 0.5 * step(10, blade[0] * 12, below(x, y)),
    flowers: ['#9c84f0'],
  });
}

function lichenedRock(b: Brush, outline: string, facet: number) {
  const growth = (x: number, y: number) =>
    noise(x, y, facet * 1.7, facet * 0.9) + 0.22 * noise(x, y, 12) + 0.1 * noise(x, y, 4);
  const form = b.form(outline);
  crag(b, outline, GREY_ROCK, { block: [facet * 1.4, facet * 0.8], shear: -0.4 });
  b.wash(outline, (x, y) => fade(ORANGE(1.02 - growth(x, y) * 0.7), step(0.2, 0.23, growth(x, y))), 0.5);
  b.wash(outline, (x, y) => fade('#a8c8b0', step(-0.46, -0.5, growth(x, y))), 0.5);
  for (const [x, y] of b.scatter(outline, 4.4)) {
    if (growth(x, y) > 0.26) b.key(oval(x, y, b.random(0.7, 1.9)), 0.7, ORANGE(b.pick([0.2, 0.4, 1])));
    if (growth(x, y) < -0.5) b.dot(x, y, b.random(0.5, 1.3), b.pick(['#f0f8dc', '#5c8884']));
  }
  b.shade(outline, (x, y) => 0.12 - 0.5 * form.tone(x, y));
}

function headland(b: Brush, cliff: string, cap: string, waterline: string, haze: number) {
  b.haze('#a0b8e4', haze, () => {
    crag(b, cliff, RED_ROCK, {
      block: [17, 24],
      shear: -0.2,
      tone: (x, y) => 0.58 + 0.34 * noise(x + y * 0.2, y, 22, 120),
    });
    turf(b, cap, EMERALD, { blade: [2, 4], tone: 0.2 });
  });
  surf(b, waterline, 3.4 - haze * 3);
}

function raindrop(b: Brush, x: number, y: number, radius: number) {
  b.shadow(oval(x + 1, y + 1.4, radius), 0.6);
  b.dot(x, y, radius, (_, v) => TEAL(0.72 + (v - y) / radius / 4));
  b.dot(x - radius * 0.3, y - radius * 0.35, radius * 0.3, '#fffef4');
}

/** A primrose close to: a rosette of crinkled, wet leaves under a posy of flowers. */
function primrose(b: Brush, at: Point, scale: number) {
  b.at(...at, scale, 0, () => {
    for (const angle of [-1.9, -1.2, -2.5, -0.6, -3, -0.1])
      b.at(0, 0, b.random(0.85, 1.1), angle + b.jitter(0.15), () => {
        b.solid(rough('0 0!,40 -13,78 -21,102 0,78 21,40 13', 2.2, 6), (tone) => EMERALD(0.3 + tone * 0.55), {
          length: 5,
          vary: 0.3,
        });
        times(7, (_, t) =>
          [-0.8, 0.8].map((side) => b.flick(26 + t * 58, 0, side, 21 - 26 * (t - 0.6) ** 2, 1.6, EMERALD(0.18))),
        );
        b.cut(segment(0, 0, 98, 0), 3.6, EMERALD(0.95));
        raindrop(b, b.random(70, 88), b.jitter(10), 3.8);
      });
    for (const [x, y] of points('-6 -70,-42 -50,32 -54,-8 -34,52 -20,-50 -12,18 -10')) {
      b.shadow(oval(x + 4, y + 5, 20), 0.4);
      flower(b, x + b.jitter(4), y + b.jitter(4), b.random(18, 23), ['#fff29c', '#f8a818'], {
        petals: 5,
        notched: true,
        edge: 0.7,
        tilt: b.random(0.7, 1),
      });
    }
  });
}

export default scene(
  { colour: '#fff0b8', shade: '#2c3880', ink: '#12142c', from: -2.2 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), SKY, { sun: [330, 270], wisps: 0.7 });
      cumulus(b, 640, 280, 380, 130);
      cumulus(b, 660, 62, 260, 60);
    },
    passingShower(b) {
      const veil = near(40, 200, 150, 400);
      const curtain = rect(-8, 90, 380, HORIZON - 88);
      b.wash(curtain, (x, y) => fade('#6468a8', veil(x + y * 0.3 - 60, y) * (0.6 + 0.3 * noise(x + y * 0.3, 0, 26))));
      b.carve(curtain, {
        flow: 1.86,
        length: 60,
        colour: '#e8e4f0',
        alpha: 0.6,
        width: (x, y) => 0.3 * veil(x + y * 0.3 - 60, y),
      });
      cumulus(b, 80, 130, 440, 170, ramp('#303870 #585c9c #9c8cbc #f0ccc0 #fff8e0'));
    },
    sea(b) {
      const water = rect(-8, HORIZON, 784, 440);
      swell(b, water, TEAL, {
        size: 64,
        steep: 0.9,
        whitecaps: 0.14,
        tone: (x, y) => -0.04 - 0.12 * step(330, 520, y) * step(100, 400, x),
      });
      glitter(b, water, 330, { width: 60 });
    },
    thePews(b) {
      headland(
        b,
        '520 296!,530 276,548 268!,620 256,780 246!,780 304!',
        '544 270!,620 252,780 238!,780 258!,620 264',
        '516 297,640 301,780 305',
        0.55,
      );
      b.clipOut('640 356!,642 326,654 310,668 322,674 360!', () =>
        headland(
          b,
          '606 346!,618 318,616 298,634 278!,700 266,780 262!,780 362!,690 354',
          '628 284!,650 266,710 254,780 250!,780 280!,730 274,690 286,660 278',
          '600 347,690 355,780 363',
          0.26,
        ),
      );
      headland(
        b,
        '684 408!,698 380,712 372,716 330,734 300!,780 284!,780 424!,730 420',
        '726 310!,742 288,780 272!,780 318!,756 306',
        '676 408,730 421,780 425',
        0.06,
      );
    },
    theAunts(b) {
      foam(b, oval(150, 460, 180, 40), '46 450,150 460,244 450', { reach: 24 });
      b.withLight({ from: -0.5 }, () =>
        aunts(b, view({ at: [146, 450], scale: 0.74, yaw: -8, pitch: 9, stretch: 1.3 }), {}),
      );
      flock(b, oval(170, 320, 110, 40), { gap: 34, span: 11, colour: '#fffcec' });
    },
    shore(b) {
      const sand = shape('-30 540,50 544,120 566,170 604,190 660,100 740,-30 740');
      const offshore = fromEdge(sand);
      b.wash(rect(-8, 450, 400, 280), (x, y) =>
        fade('#48dcc4', 0.85 * step(74, 0, offshore(x, y) + 14 * noise(x, y, 40, 6))),
      );
      b.paint(sand, (x, y) => b.lit('#fce4b0', -0.3 * step(-14, 0, offshore(x, y)) + 0.14 * noise(x, y, 30, 6)), {
        edge: 0,
        flow: 0.3,
      });
      for (const out of [0, 14])
        surf(b, move(curve('-20 538,50 542,120 564,170 602,190 660'), out, -out), 3.4 - out / 9);
      crag(b, '-8 470!,18 480,34 516,66 540,74 560!,30 572,-8 580!', RED_ROCK, { block: [13, 20] });
      b.paint(b.blob(40, 626, 34, 9), (x, y) => TEAL(0.7 + 0.14 * noise(x, y, 20, 3)), { edge: 0.4 });
      for (const [x, y, size] of [
        [14, 612, 1.3],
        [146, 626, 0.8],
        [76, 646, 1],
        [160, 640, 0.7],
        [52, 590, 0.6],
      ] as const)
        b.at(x, y, size, 0, () => {
          b.shadow(oval(8, 1, 24, 5), 0.4);
          crag(b, poly('-20 0,-12 -13,2 -17,14 -9,21 1,0 4'), RED_ROCK, { block: [9, 8] });
          times(26, () =>
            b.flick(b.jitter(19), b.random(-4, 1), 1.4 + b.jitter(0.5), 7, 1.8, b.pick(['#c89028', '#7c6420'])),
          );
        });
      b.cast(618, [0.7, 0.2], () => {
        const { leftHand } = figure(b, CAST.ida, {
          at: [92, 618],
          size: 72,
          pose: 'walk',
          facing: 35,
          above: 20,
          wind: -0.5,
          carry: false,
          adjust: { sway: -6 },
          leftHand: [114, 580],
        });
        b.at(...leftHand, 1, 0, () => {
          b.line(arc(0, 8, 7, 8, PI, 2 * PI), 1);
          b.solid(poly('-7.5 8,7.5 8,5.5 22,-5.5 22'), '#6c94b8', { edge: 0.9 });
          b.flat(oval(0, 8, 7.5, 2.4), '#28345c', 0.7);
        });
      });
    },
    cliffEdge(b) {
      lichenedRock(b, '610 560!,636 496,690 468,780 452!,780 560!', 30);
      lichenedRock(b, '-8 664!,50 650,130 660,200 632,250 650,200 720,-8 730!', 30);
      standing(b, [738, 466], -0.25, { nod: -0.6, gape: 0.6 });
      standing(b, [676, 478], -0.21, { turned: 'to-us', nod: 0.3 });
      standing(b, [644, 498], -0.22, { turned: 'away' });
      standing(b, [574, 558], -0.27, { turned: 'away', lean: 0.4, nod: 0.3 });
    },
    upperSlope(b) {
      hummock(b, BROW, [8, 26]);
      burrow(b, 738, 590, 30, () => standing(b, [740, 668], -0.32, { turned: 'to-us', nod: -0.3 }));
      for (const [x, y] of points('130 706,520 610,690 540')) wildFlower(b, 'primrose', x, y, 34);
    },
    squabble(b) {
      standing(b, [266, 660], 0.48, { lean: 0.3, nod: -0.15, gape: 0.6, wingsUp: true });
      standing(b, [462, 650], -0.48, { lean: 0.75, nod: 0.35, eyeShut: true });
    },
    nearSlope(b) {
      hummock(b, curve('-8 740,70 716,180 750,330 744,480 712,620 690,776 700'), [16, 32]);
      primrose(b, [524, 772], 0.55);
      for (const [x, y] of points('470 770,560 810,150 800')) tuft(b, x, y, 44, { tones: EMERALD, blades: 22 });
    },
    sunAfterRain(b) {
      const brow = near(380, 660, 280, 110);
      b.blend('overlay', () => b.wash([...BROW, [776, 968], [-8, 968]], (x, y) => fade('#ffd060', 0.5 * brow(x, y))));
      b.blend('multiply', () => b.wash(rect(-8, 760, 784, 210), (_, y) => fade('#3868a8', 0.5 * step(780, 950, y))));
      b.glow(330, HORIZON, 150, '#ffc070', 0.25);
    },
    farFliers(b) {
      flying(b, [96, 176], 0.24, 0.1);
      flying(b, [710, 190], -0.14, 0.2);
      flying(b, [250, 182], 0.11, -0.1);
      flying(b, [372, 50], 0.15, 0.2);
    },
    landing(b) {
      b.at(470, 280, [-1.05, 1.05], -0.22, () => {
        b.at(52, -36, 1.05, -0.12, () => spreadWing(b, UNDERWING));
        b.at(-50, -40, [-1.1, 1.1], 0.4, () => spreadWing(b, UNDERWING));
        times(7, (_, t) => feather(b, [-36, 70], 1.5 + t * 1.1, 72, 20, BLACK, 0.3));
        leg(b, [34, 60], [66, 98], 0.55, 1);
        trunk(b, 0.8);
        leg(b, [-4, 76], [12, 116], 1.05, 1);
        b.coat('30 -84,62 -76,96 -80!,80 -58,64 -30!,52 -52', (_x, _y, tone) => BLACK(0.34 + tone * 0.2), {
          length: 8,
          edge: 0,
        });
        b.at(10, -114, 0.98, 0, () => head(b, { gape: 0.3 }));
      });
    },
    perch: (b) => lichenedRock(b, '490 968!,510 900,570 856,680 844,780 856!,780 968!', 54),
    onlooker: (b) => standing(b, [660, 876], -1.12, { lean: 0.14, nod: 0.22, bedding: true }),
    crashLanding(b) {
      b.paint(
        rough('250 868,330 846,430 842,468 866,420 890,320 888', 6, 14),
        (x, y) => EARTH(0.55 + 0.3 * noise(x, y, 40, 5)),
        { edge: 0, loose: true },
      );
      b.shadow(oval(320, 866, 110, 18), 0.5);
      b.at(296, 788, 0.86, 0, () => {
        b.at(44, -6, 0.9, -0.5, () => spreadWing(b, UNDERWING));
        leg(b, [-60, -44], [-92, -84], -1.9, 0.9);
        b.at(0, 0, 1, 2.2, () => trunk(b, 0.2));
        leg(b, [-74, -8], [-124, -24], -2.8, 0.9);
        b.at(36, 34, [-0.9, 0.7], -0.42, () => spreadWing(b, BLACK));
        b.at(100, 50, 1, 0.62, () => head(b, { eyeShut: true }));
      });
      b.solid(rough('396 892,416 874,446 858,470 870,476 892,436 898', 4, 8), EARTH, {
        vary: 0.35,
        length: 5,
        edge: 0,
        loose: true,
      });
      times(22, (i) => {
        const angle = b.random(-1.4, -0.2);
        const clod = polar(450, 864, angle, b.random(20, 76));
        if (i % 2) b.flat(b.blob(...clod, b.random(2, 5)), EARTH(b.random(0.6, 1)), 0.6);
        else b.flick(...clod, angle, 18, 2.4, '#f4fcd0');
      });
      for (const [x, y] of points('290 892,330 900,372 904,412 908,456 904,482 890'))
        tuft(b, x, y, 24, { tones: EMERALD, blades: 14 });
      flower(b, 392, 786, 17, ['#fff29c', '#f8a818'], { petals: 5, notched: true, edge: 0.6, tilt: 0.7 });
      b.detail('crash-landing', rect(130, 660, 360, 240));
    },
    doorstep(b) {
      burrow(b, 56, 800, 54, () => standing(b, [36, 950], 0.66, { lean: 0.15, nod: 0.28, turned: 'to-us' }));
    },
    wetGrass(b) {
      for (const at of points('130 850,196 806,500 836,470 800,690 560,120 736')) glint(b, ...at, 6);
    },
    primroses(b) {
      for (const [x, y] of points('180 960,390 976')) wildFlower(b, 'squill', x, y, 70);
      primrose(b, [70, 966], 1.15);
      primrose(b, [280, 984], 0.9);
      primrose(b, [490, 986], 0.85);
    },
  },
);
