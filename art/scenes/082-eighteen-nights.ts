import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rays, rings } from '../medium/fields';
import { abs, floor, lerp, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  bounds,
  curve,
  heading,
  loft,
  move,
  oval,
  patch,
  plane,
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
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth } from '../motifs/cloth';
import { pot, teacup } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { paper } from '../motifs/papers';
import { gingham } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { sheep } from '../motifs/sheep';
import { glint } from '../motifs/sky';
import { breaker, foam } from '../motifs/surf';
import { lathe, metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { flungSpray } from '../motifs/winter-sea';
import { wood } from '../motifs/wood';
import { luggageLabel } from '../places/indoors/records';

const SUNSET = ramp('#200c38 #501048 #98143c #dc2830 #f87030 #fcc050 #fff4b8');
const AMBER = ramp('#480c10 #a03404 #ec7c04 #fcc420 #fff8a0');
const BRINE = ramp('#041c34 #024850 #048858 #50cc68 #ecfc98');
const COPPER = ramp('#300c24 #7c2420 #c85024 #f48c44 #fcc888 #fff8e0');
const SHELL = ramp('#588c90 #c8c8b8 #fce8d4 #fffcf0');
const WALL = ramp('#102440 #1c4858 #347874 #70a890');
const GALE = ramp('#140c38 #20205c #204084 #207098 #48b0a8 #e8e8a0');
const SPUME = ramp('#583878 #c06888 #fcb098 #fff0d0');
const CHALK = '#f4f0e4';
const SUN: Point = [560, 246];
const HORIZON = 300;
const TILT = 0.2;

const archOf = (halfWidth: number, rise: number, foot: number): Point[] => [
  ...segment(400 - halfWidth, foot, 400 - halfWidth, 252),
  ...arc(400, 250, halfWidth, rise, PI, TAU, 60),
  ...segment(400 + halfWidth, 252, 400 + halfWidth, foot),
];
const PANE = archOf(284, 222, 610);
const REVEAL = archOf(342, 268, 690);
const SILL = poly('116 606,684 606,776 700,776 900,-8 900,-8 740');

interface Jar {
  readonly at: Point;
  readonly profile: string;
  /** From the top down: each liquid, and how far up the profile it comes. */
  readonly layers: readonly (readonly [Ramp, number])[];
  readonly moulding?: 'flutes' | 'hobnails' | 'hoops';
  readonly corked?: boolean;
  readonly within?: (b: Brush) => unknown;
}

function mouldGlass(b: Brush, surface: Surface, moulding: Jar['moulding'], tones: Ramp) {
  if (moulding === 'flutes')
    times(9, (_, t) => {
      const flute = times(16, (__, v) => surface(0.14 + t * 0.72, 0.05 + v * 0.55));
      b.cut(move(flute, 3, 0), 5, tones(0.15), 0.6);
      b.cut(flute, 3, tones(1), 0.8);
    });
  if (moulding === 'hoops')
    for (const v of [0.1, 0.15, 0.2, 0.45, 0.5])
      b.cut(
        times(20, (_, u) => surface(u, v)),
        3.4,
        tones(0.95),
        0.75,
      );
  if (moulding === 'hobnails')
    times(8, (row) =>
      times(8, (column) => {
        const [x, y] = surface(0.13 + (column + (row % 2) / 2) * 0.1, 0.08 + row * 0.062);
        b.dot(x + 1, y + 1.5, 4.4, tones(0.15), 0.6);
        b.dot(x, y, 3, tones(0.95), 0.9);
      }),
    );
}

/** A jar against the light: each liquid is a lens, with its own small sun in it. */
function jar(b: Brush, { at, profile, layers, moulding, corked, within }: Jar) {
  b.at(...at, 1, 0, () => {
    const { outline, surface, across, mouth, rim, height } = lathe(profile, TILT);
    const behind = b.snapshot();
    const { flow } = b.form(outline);
    const meridian = (u: number, from: number, to: number) => times(30, (_, t) => surface(u, lerp(from, to, t)));
    b.wash(
      outline,
      (x, y) =>
        mix(
          behind(x * (0.4 + across(x, y) ** 4), y - 40 + 40 * across(x, y) ** 2),
          '#ffd8c0',
          0.2 + 0.4 * across(x, y) ** 6,
        ),
      0.5,
    );
    b.clip(outline, () => {
      for (const [tones, level] of layers) {
        const [radius, top] = surface(1, level);
        const focus = near(radius * 0.25, top * 0.25, radius * 0.7, -top * 0.3);
        const tone = (x: number, y: number) => {
          const edge = across(x, y) ** 2;
          return (within ? 0.36 : 0.56) - 0.36 * edge + 0.45 * focus(x, y) + 0.14 * noise(x, y + edge * 24, 70, 9);
        };
        const body: Shape = [
          ...arc(0, top, radius, radius * TILT, 0, PI),
          [-170, top],
          [-170, 40],
          [170, 40],
          [170, top],
        ];
        b.paint(body, (x, y) => tones(tone(x, y)), { flow, vary: 0.06, edge: 0 });
        b.carve(body, {
          flow: rings(radius * 0.25, top * 0.25),
          gap: 5.5,
          length: 30,
          width: (x, y) => focus(x, y) * 0.5,
          colour: (x, y) => tones(tone(x, y) + 0.3),
        });
        if (tones === nth(layers, 0)[0]) {
          b.paint(oval(0, top, radius, radius * TILT), (x, y) => tones(0.8 + 0.3 * noise(x, y, 30, 4)), { edge: 0 });
          b.key(oval(0, top, radius, radius * TILT), 1.6, tones(0.15));
        } else b.line(arc(0, top, radius, radius * TILT, 0, PI), 2, tones(1));
        times(radius / 6, () =>
          b.key(oval(...surface(b.random(0.15, 0.85), b.random(0.08, level - 0.05)), b.random(1.5, 4)), 1, tones(1)),
        );
      }
      within?.(b);
      mouldGlass(b, surface, moulding, nth(layers, -1)[0]);
      b.key(outline, 9, '#fc7858', 0.55);
      b.key(outline, 4.5, '#ffe8b8');
    });
    b.cut(meridian(0.84, 0.3, 0.8), 6, '#fffce8', 0.9);
    b.cut(meridian(0.84, 0.1, 0.26), 4, '#fffce8', 0.8);
    b.cut(meridian(0.15, 0.12, 0.78), 7, '#ffc8d0', 0.45);
    b.cut(
      times(24, (_, u) => surface(u, 0.025)),
      4,
      '#fff4c8',
      0.8,
    );
    b.key(outline, 1.4);
    if (corked)
      b.solid(
        poly([
          [4 - rim, 16 - height],
          [-rim, -height - 20],
          [rim, -height - 20],
          [rim - 4, 16 - height],
        ]),
        '#b87444',
      );
    for (const drop of [8, 0]) {
      const lip = corked || drop ? arc(0, drop - height, rim + 1, rim * TILT, 0, PI) : [...mouth, nth(mouth, 0)];
      metalRod(b, lip, 4.5, ramp('#40203c #70a898 #f8d0b0 #fffce8'));
    }
  });
}

/** The shrimp, facing left, 230 long. */
function shrimp(b: Brush) {
  const limb = (path: ShapeLike, width: number) => {
    b.line(path, width + 1.6, BRINE(0));
    b.line(path, width, SHELL(0.8));
  };
  const back = curve('-6 -16,36 -20,72 0,84 36,66 68,40 78');
  limb('-82 -16,-112 -44,-96 -84,-30 -98,50 -84,104 -50', 1.8);
  limb('-84 -8,-116 14,-112 60,-76 92,-30 102', 1.8);
  times(5, (i) =>
    limb(
      [
        [i * 13 - 60, 8],
        [i * 15 - 76, 36 + i, 1],
        [i * 14 - 66, 60 - abs(i - 2) * 3, 1],
        [i * 14 - 58, 66],
      ],
      3,
    ),
  );
  times(5, (_, t) =>
    leaf(b, ...along(back, 0.1 + t * 0.55), heading(back, 0.1 + t * 0.55) + 1.7, 58 - t * 20, SHELL(0.5), {
      width: 0.13,
      edge: 0.8,
    }),
  );
  times(4, (_, t) =>
    leaf(b, 48, 76, 2.4 + t * 1.05, 60, mix(SHELL(0.9), '#f8a890', 0.5 * t), { width: 0.22, edge: 1 }),
  );
  const abdomen: Surface = (u, v) =>
    polar(...along(back, u), heading(back, u) + PI / 2, (v - 0.5) * lerp(66, 20, u ** 1.4));
  times(6, (i) => {
    const [from, to] = [(5 - i) / 6, (6 - i) / 6];
    const hem = (inset: number) => times(14, (_, v) => abdomen(to - inset + 0.035 * sin(v * PI), v * 1.08 - 0.03));
    const armour = [
      ...times(8, (_, t) => abdomen(lerp(from, to, t), -0.03 * t)),
      ...hem(0),
      ...times(8, (_, t) => abdomen(lerp(to, from, t), 1.05 + 0.1 * sin(t * PI) - 0.1 * t)),
    ];
    b.solid(armour, SHELL, { vary: 0.05 });
    b.cut(hem(0.025), 4, '#f4a088');
    times(12, () => b.dot(...abdomen(b.random(from, to), b.random(0.1, 0.6)), 0.9, '#c07858'));
  });
  for (const angle of [2.95, 3.3]) leaf(b, -74, -8, angle, 42, SHELL(0.7), { width: 0.16, edge: 0.9 });
  b.flat(poly('-30 -45,-46 -55,-49 -47,-63 -54,-65 -46,-79 -53,-81 -45,-114 -50,-70 -24'), (x) =>
    mix('#f4a088', SHELL(0.8), (x + 114) / 60),
  );
  const carapace = shape('-84 -14,-66 -36,-30 -47,4 -47!,13 -16,4 16!,-36 18,-68 8');
  const innards = near(-28, -20, 26, 14);
  b.solid(carapace, SHELL, { vary: 0.05 });
  b.wash(carapace, (x, y) => fade('#f8a070', 0.6 * innards(x, y)));
  times(7, (i) => b.flick(i * 7 - 48, 2, 1.2, 13, 1.2, SHELL(0.1), 0.4));
  b.cut('-58 -33,-34 -42,-6 -42', 3, '#ffffff');
  b.cut('1 -43,9 -16,1 12', 4, '#f4a088');
  b.cut('-56 -4,-30 4,-6 -2', 1.6, SHELL(0.1));
  for (const at of b.scatter(oval(-26, -24, 26, 15), 7)) b.dot(...at, b.random(0.7, 1.5), '#d08868');
  for (const [x, y] of points('-70 -22')) {
    b.flat(oval(x, y, 7.5), '#181428');
    b.dot(x + 2, y - 2.5, 2.2, '#ffffff');
  }
}

function witness(b: Brush) {
  for (const at of b.scatter(oval(0, 0, 96, 18), 5, 3)) b.dot(...at, b.random(0.6, 1.8), SHELL(b.random()));
  b.at(4, -138, 1.04, -0.1, () => {
    shrimp(b);
    b.detail('shrimp', oval(-4, 2, 122, 106));
  });
}

const JARS: readonly Jar[] = [
  {
    at: [268, 630],
    profile: '44 0,48 8,48 190,38 226,17 256,16 320',
    layers: [[AMBER, 0.7]],
    moulding: 'flutes',
    corked: true,
  },
  {
    at: [640, 636],
    profile: '42 0,46 8,46 180,36 214,20 236,20 280',
    layers: [[AMBER, 0.72]],
    moulding: 'hoops',
    corked: true,
  },
  { at: [160, 664], profile: '52 0,58 10,58 176,46 200,44 222', layers: [[BRINE, 0.72]], moulding: 'hobnails' },
  {
    at: [566, 700],
    profile: '58 0,64 10,64 226,52 252,52 276',
    layers: [
      [AMBER, 0.76],
      [BRINE, 0.66],
    ],
  },
  {
    at: [374, 742],
    profile: '84 0,122 40,142 130,128 220,88 276,82 292,86 316',
    layers: [[BRINE, 0.82]],
    within: witness,
  },
  { at: [198, 768], profile: '44 0,52 10,54 104,46 122,47 140', layers: [[AMBER, 0.7]], moulding: 'flutes' },
];

/** The coloured light that a jar throws across the sill, away from the sun. */
function stainedShadow(b: Brush, { at: [x, y], profile, layers }: Jar) {
  const radius = nth(points(profile), 1)[0];
  const [tones] = nth(layers, -1);
  b.skewed([x, y], [1, 0], [(x - SUN[0]) / 520, 1], () => {
    const pool = shape([
      [-radius, 0],
      [0, -radius * TILT],
      [radius, 0],
      [radius * 0.95, 90],
      [0, 150],
      [-radius * 0.95, 90],
    ]);
    const focus = near(0, 56, radius * 0.62, 60);
    b.wash(pool, (u, v) => fade(tones(0.15 + 0.8 * focus(u, v)), step(160, 40, v)));
    b.carve(pool, { flow: rings(0, -30), gap: 6, length: 40, width: (u, v) => 0.6 * focus(u, v), colour: tones(0.95) });
    b.shadow(oval(0, 6, radius, radius * TILT), 0.7);
  });
}

/** A long cloud torn by the wind, and lit from beneath. */
function stormRag(b: Brush, x: number, y: number, length: number, depth: number, tone: number) {
  b.at(x, y, 1, 0.1 + (HORIZON - y) / 1300, () => {
    const rag = rough(
      ribbon(
        segment(-length / 2, 0, length / 2, 0),
        (t) => depth * sin(PI * t) ** 1.3 * (0.75 + 0.3 * abs(sin(t * 17 + x))),
      ),
      3,
      12,
    );
    b.fill(move(rag, 5, 6), SUNSET(tone + 0.66));
    b.paint(rag, (u, v) => SUNSET(tone + 0.1 + (v / depth) * 0.42 + 0.07 * noise(u, v, 40, 6)), {
      length: 36,
      edge: 0,
    });
  });
}

/** One storm sea under `crest`: light shows through its top, and the sunset lies in its trough. */
function stormSea(b: Brush, crest: string, depth: number) {
  const ridge = rough(curve(crest), depth * 0.025, 12);
  const face = [...ridge, ...move(ridge, 0, depth * 2).reverse()];
  const fromCrest = fromPath(ridge);
  const sunward = near(SUN[0], 330, 260, 300);
  const tone = (x: number, y: number) => 0.12 + (0.62 + 0.24 * sunward(x, y)) * step(depth * 0.7, -6, fromCrest(x, y));
  b.paint(face, (x, y) => GALE(tone(x, y)), { flow: contours(fromCrest), length: 26, vary: 0.2, edge: 0 });
  b.carve(face, {
    flow: contours(fromCrest),
    gap: 5,
    length: 30,
    width: (x, y) => step(depth * 0.3, depth * 0.7, fromCrest(x, y)) * (0.3 * sunward(x, y) + 0.5 * noise(x, y, 50, 9)),
    colour: (x, y) => SUNSET(0.45 + 0.35 * sunward(x, y)),
  });
  foam(b, face, ridge, { reach: depth * 0.42, tilt: 0.5, colour: SPUME(0.9) });
  spindrift(b, ridge, depth);
}

/** Foam along a crest, thickest at the summit and blown to the right. */
function spindrift(b: Brush, ridge: Shape, depth: number) {
  const { y: summit, height } = bounds(ridge);
  for (const lightness of [0.35, 0.7, 1])
    times(420, () => {
      const [x, y] = along(ridge, b.random());
      const size = depth * 0.075 * (0.25 + step(summit + height * 0.8, summit, y)) * b.random(0.4, 1);
      b.fill(b.blob(x, y + (1.1 - lightness) * size * b.random(1, 5), size * 1.3, size * 0.7, 0.4), SPUME(lightness));
      if (!b.chance(0.3)) return;
      b.flick(x, y, -0.45 + b.jitter(0.2), size * b.random(3, 8), size * 0.35, SPUME(lightness), 0.5);
      b.dot(x + size * b.random(3, 10), y - size * b.random(1, 4), b.random(0.5, 1.4), SPUME(1));
    });
}

/** A barque running to the right under two reefed topsails, about the middle of her waterline. */
function barque(b: Brush) {
  const tar = '#240c28';
  for (const [x, height] of points('-34 70,-4 98,28 90')) {
    b.line(segment(x, -8, x, -height), 2.2, tar);
    for (const spread of [-13, -9, -5]) b.line(segment(x, -height * 0.72, x + spread, -10), 0.6, tar);
    b.line(segment(x, -height * 0.95, x + 52, -26), 0.6, tar);
    if (x < -20) continue;
    times(4, (i) =>
      b.cut(
        segment(x - 19 + i * 3, -height * (0.36 + i * 0.17) + 2, x + 19 - i * 3, -height * (0.36 + i * 0.17) - 2),
        3,
        tar,
      ),
    );
    b.solid(move(shape('-14 2!,15 -2!,23 7,19 16!,4 14,-15 20!,-9 10'), x, -height * 0.54), SPUME, { edge: 0.8 });
  }
  b.line(segment(-34, -40, -56, -54), 1.6, tar);
  b.flat('-4 -98!,8 -99,20 -95!,8 -94,-4 -92!', tar, 0);
  b.flat('-58 -20!,-36 -18!,-34 -13!,10 -12,56 -20!,46 8!,-50 8!', tar);
  b.line(segment(50, -18, 82, -28), 2, tar);
  b.cut('-55 -9,0 -6,52 -12', 3.4, SPUME(0.8));
  times(9, (_, t) => b.dot(t * 80 - 40, -6.4 - 3.4 * (t * 2 - 0.85) ** 2, 1.1, tar));
  glint(b, 36, -19, 6, '#88f8a8');
}

function copperMeasure(b: Brush, x: number, y: number, height: number, capacity: string) {
  b.at(x, y, height / 100, 0, () => {
    b.shadow('-38 0,38 0,50 30,10 46,-34 30', 0.55);
    metalRod(b, '17 -86,36 -91,51 -76,48 -54,36 -36', 6, COPPER);
    turnedMetal(b, '36 0,37 18,37 32!,31 48,19 66,14 76!,16 86,23 100', COPPER, { open: true, tilt: TILT });
    for (const [u, v] of b.scatter(oval(0, -34, 26, 20), 5, 4))
      b.flick(u, v, 0, 3, 1.2, COPPER(0.66 + u / 70), 0.8, 0.7);
    metalRod(b, arc(0, -32, 37, 7, 0, PI), 2.2, COPPER);
    metalRod(b, arc(0, -76, 14, 3, 0, PI), 2.6);
    metalPlate(b, oval(0, -10, 16, 7));
    write(b, capacity, 0, -7.4, 7.5, { font: 'sign', align: 'centre', fit: 25 });
  });
}

function calendar(b: Brush) {
  const FIRST_WEEKDAY = 3;
  b.line(points('-50 -84,0 -116,0 -116,0 -116,50 -84'), 1.6, '#e8c890');
  b.flat(oval(0, -116, 3.4), COPPER(0.6));
  paper(b, 144, 176, { colour: '#f8e4c0' });
  b.clip(rect(-64, -80, 128, 58), () => {
    b.paint(rect(-64, -80, 128, 58), '#88c8e0');
    b.dot(42, -64, 9, '#fff0a0');
    b.paint('-70 -20!,-70 -46,-20 -52,70 -40,70 -20!', '#68b048');
    sheep(b, -14, -27, 46);
    times(9, (_, t) => flower(b, t * 116 - 58, -27 + b.jitter(3), 4, ['#e83830', '#fce070']));
  });
  write(b, 'DECEMBER', 0, -4, 17, { font: 'sign', align: 'centre', colour: '#b81c2c', fit: 124 });
  times(31, (i) => {
    const [column, row] = [(i + FIRST_WEEKDAY) % 7, floor((i + FIRST_WEEKDAY) / 7)];
    const [x, y] = [column * 18.6 - 56, row * 16 + 15];
    write(b, String(i + 1), x, y, 11, { font: 'print', align: 'centre', colour: column ? '#282448' : '#b81c2c' });
    if (i < 5) b.flick(x - 7, y + 2, -0.8, 19, 1.8, '#c82830');
    if (i === 22) b.key(oval(x, y - 4, 11, 9), 1.8, '#d82028');
  });
}

export default scene(
  { colour: '#ffc880', shade: '#3c2058', ink: '#1c0c28', from: SUN },
  {
    sunset(b) {
      const blaze = near(...SUN, 330, 190);
      const heavens = rect(100, 10, 600, HORIZON + 20);
      b.paint(heavens, (x, y) => SUNSET(0.36 + 0.52 * blaze(x, y) + 0.08 * noise(x, y - x * 0.2, 120, 14)), {
        flow: 0.2,
        length: 40,
        edge: 0,
      });
      b.carve(heavens, {
        flow: 0.2,
        gap: 6,
        length: 70,
        width: (x, y) => 0.45 * blaze(x, y),
        colour: (x, y) => SUNSET(0.6 + 0.45 * blaze(x, y)),
      });
      b.dot(...SUN, 40, '#fffad0');
    },
    clouds(b) {
      for (const [x, y, length, depth, tone] of [
        [420, 44, 460, 70, 0],
        [640, 130, 320, 56, 0.03],
        [240, 96, 380, 60, 0.02],
        [180, 180, 300, 46, 0.06],
        [630, 200, 240, 24, 0.16],
        [540, 232, 170, 11, 0.3],
      ] as const)
        times(3, (layer) =>
          stormRag(
            b,
            x + layer * b.jitter(50),
            y + (layer - 0.6) * depth * 0.3,
            length * (1 - layer * 0.2),
            depth * (1 - layer * 0.28),
            tone + layer * 0.05,
          ),
        );
      for (const [x, y, span] of [
        [500, 104, 62],
        [300, 130, 44],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { rotation: b.jitter(0.6), pose: 'soar' });
    },
    farSeas(b) {
      b.fill(rect(100, HORIZON + 10, 600, 310), GALE(0.15));
      stormSea(b, '90 290,170 296,290 272!,350 296,450 290,510 270!,560 284,620 274,664 252!,720 286', 50);
    },
    barque: (b) => b.at(408, 284, 1.2, 0.2, () => barque(b)),
    nearSeas(b) {
      stormSea(b, '90 350,220 330,290 304,338 280!,400 296,480 314,550 334,630 322,720 330', 76);
      flungSpray(b, '130 310,150 250,200 214,262 206,244 244,226 300', [160, 350], SPUME, 12);
      breaker(b, 176, 388, 122, GALE);
      breaker(b, 540, 414, 108, GALE);
      for (const lip of ['104 300,160 270,222 272,272 304', '466 346,524 312,584 312,628 346'])
        spindrift(b, curve(lip), 70);
      stormSea(b, '80 384,170 388,260 380,350 352!,400 380,480 408,586 410,720 384', 70);
      stormSea(b, '80 440,130 420,200 392!,270 440,400 470,490 432!,560 470,720 450', 100);
    },
    rainOnTheGlass(b) {
      for (const [x, y] of b.scatter(rect(120, 40, 560, 300), 62, 54)) {
        b.flick(x, y, -1.9, b.random(14, 40), 1.6, '#ffc8a8', 0.15, 0.55);
        b.dot(x, y, 3, SUNSET(0.2), 0.7);
        b.dot(x + 0.5, y + 0.8, 1.8, SUNSET(0.95));
      }
    },
    embrasure(b) {
      b.clipOut(PANE, () => {
        stonework(b, plane('-8 -8,776 -8,776 968,-8 968'), 11, 22, WALL);
        const reveal = loft(PANE, REVEAL);
        times(27, (i) => {
          const glow = ramp([b.pick(['#fcb878', '#f89868']), b.pick(['#b85060', '#c86c68', '#984068']), '#50285c']);
          const fromGlass = fromPath(times(8, (_, t) => reveal((i + t) / 27, 0)));
          b.paint(
            patch(reveal, i / 27, 0, 1 / 27, i % 2 ? 1 : 1.25),
            (x, y) => glow(fromGlass(x, y) / 80 + 0.15 * noise(x, y, 12)),
            { flow: rays(...SUN), vary: 0.22, edge: 1.6 },
          );
        });
      });
      metalRod(b, PANE, 9, WALL);
    },
    sill(b) {
      b.paint(
        SILL,
        (x, y) => mix('#ffd8a0', '#b84860', (y - 700) / 400 + abs(x - 440) / 800 + 0.2 * noise(x, y, 60, 9)),
        { vary: 0.2 },
      );
      b.clip(SILL, () => JARS.forEach((each) => stainedShadow(b, each)));
      stonework(b, plane('-8 898,776 898,776 932,-8 932'), 6, 1, ramp('#401c48 #783058 #b05060'));
      b.cut('-40 898,400 899,800 898', 4, '#fcc090');
    },
    jars: (b) => JARS.forEach((each) => b.seeded(each.profile, () => jar(b, each))),
    labels(b) {
      for (const [x, y, radius, words, angle] of [
        [160, 458, 46, ['Bottom'], 0.3],
        [640, 374, 22, ['Good', 'cask'], -0.4],
        [566, 440, 54, ['Top'], 0.1],
        [268, 328, 18, ['Good', 'cask'], -0.35],
        [198, 644, 48, ['Ditto'], -0.25],
      ] as const) {
        rope(b, arc(x, y, radius, radius * TILT, 0, PI), 2.6, '#e8c888');
        luggageLabel(b, x - Math.sign(angle) * radius * 0.8, y + 4, 88, words, { angle });
      }
    },
    calendar: (b) => b.at(84, 196, 1, -0.04, () => calendar(b)),
    ladle(b) {
      b.flat(oval(728, 36, 4), COPPER(0.6));
      metalRod(b, arc(728, 46, 8, 11, 0, TAU), 4);
      metalRod(b, segment(728, 57, 728, 200), 8);
      b.shadow(oval(734, 228, 33), 0.6);
      b.solid(oval(728, 220, 31), COPPER, { from: -0.6 });
      metalRod(b, arc(728, 220, 31, 31, 0, TAU), 4, COPPER);
    },
    cobweb(b) {
      const thread = (spoke: number, reach: number) => polar(-4, -4, spoke * 0.26, reach * (1.4 - spoke * 0.12));
      times(7, (spoke) => {
        b.line([thread(spoke, 0), thread(spoke, 116)], 0.9, '#fcd0b0');
        times(6, (_, t) =>
          b.line(
            [thread(spoke, 24 + t * 80), thread(spoke + 0.5, 22 + t * 75), thread(spoke + 1, 24 + t * 80)],
            0.8,
            '#fcd0b0',
          ),
        );
      });
    },
    spider(b) {
      b.line(segment(148, 0, 148, 44), 0.9, '#fcd0b0');
      for (const side of [-1, 1])
        times(4, (i) => b.flick(148, 48, PI / 2 + side * (0.9 + i * 0.55), 17, 1.6, '#fcc888', -side * 0.6));
      b.solid(oval(148, 44, 6, 7), COPPER);
      b.solid(oval(148, 53, 3.6), COPPER);
    },
    measures(b) {
      copperMeasure(b, 46, 764, 186, '1 GAL');
      copperMeasure(b, 700, 716, 116, 'QUART');
      copperMeasure(b, 98, 836, 92, 'PINT');
    },
    glassCloth(b) {
      const linen = gingham('#d03838', 9, '#fcecd0');
      b.shadow(poly('540 900,690 900,684 968,538 968'), 0.5);
      cloth(b, loft('556 866,620 862,680 860', '552 898,620 900,690 898'), linen, { folds: 3 });
      cloth(b, loft('552 897,620 899,690 897', '550 938,620 956,694 944'), linen, { folds: 3 });
    },
    slate(b) {
      b.skewed([634, 806], [0.86, -0.045], [0.14, 0.66], () => {
        b.shadow(rect(-136, -88, 260, 212), 0.55);
        wood(b, rect(-129, -88, 252, 202), '#884830');
        wood(b, rect(-126, -98, 252, 200), '#d89850');
        b.paint(rect(-110, -82, 220, 168), (x, y) => mix('#202848', '#586890', 0.3 + 0.5 * noise(x + y, y, 60, 24)), {
          flow: -0.5,
        });
        ['2 × 40 = 80', '80 × 4 = 320', '18 ) 320 ( 17', '140'].forEach((line, i) =>
          write(b, line, i < 3 ? -96 : -36, i * 36 - 48, 30, { font: 'hand', colour: CHALK, fit: 190 }),
        );
        b.cut('-44 33,-10 32,24 34', 2, CHALK);
        times(4, (i) => b.flick(56 + i * 9, 46, 1.6, 28, 2.4, CHALK));
        b.flick(48, 70, -0.45, 50, 2.4, CHALK);
        b.solid(ribbon('-98 72,-62 60', 10), CHALK);
      });
    },
    spilledOil(b) {
      const spill = shape(
        '236 888,262 876,310 872,356 880,362 894,342 902,338 926,331 926,326 904,304 905,301 944,291 944,288 905,270 903,266 916,260 915,256 900',
      );
      b.wash(spill, (x, y) => fade(AMBER(0.68), 0.55 + 0.3 * noise(x, y, 30, 5)));
      for (const gleam of ['262 884,300 878,340 883', '284 891,310 889,336 892', '297 910,298 926,297 940'])
        b.cut(gleam, 2.6, AMBER(1));
    },
    corks(b) {
      for (const [x, y] of points('26 822,40 874'))
        b.at(x, y, 1, 0, () => {
          b.shadow(oval(-6, 5, 18, 7), 0.6);
          pot(b, '16 0,13 22', '#e0a060', { within: '#f8d090' });
        });
    },
    dipRod(b) {
      b.at(96, 884, 0.84, -0.22, () => {
        b.shadow(rect(10, 4, 474, 17), 0.6);
        metalRod(b, arc(-2, 0, 17, 17, 0, TAU), 6);
        wood(b, rect(14, -11, 466, 22), '#f4cc84', { knots: 0 });
        for (const x of [12, 466]) metalPlate(b, rect(x, -12, 22, 24));
        times(41, (i) => b.line(segment(450 - i * 10, -11, 450 - i * 10, i % 5 ? -5 : -1), 1.1));
        times(8, (i) =>
          write(b, String(i * 5 + 5), 400 - i * 50, 9, 11, { font: 'sign', align: 'centre', colour: '#8c1c20' }),
        );
      });
    },
    teacupful: (b) => teacup(b, 440, 872, 44, { within: AMBER(0.6), pattern: 'flowers', tilt: 0.28 }),
    dusk(b) {
      const daylight = near(430, 470, 520, 620);
      b.relight((x, y) => min(1, 0.2 + 1.15 * daylight(x, y)));
    },
    sparkle(b) {
      for (const [x, y, radius] of [
        [448, 430, 18],
        [606, 424, 16],
        [296, 420, 12],
        [492, 560, 13],
        [236, 630, 11],
      ] as const)
        glint(b, x, y, radius, '#fffce8');
    },
  },
);
