import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Rgb } from '../medium/colour';
import { fromEdge, near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  loft,
  move,
  oval,
  patch,
  points,
  poly,
  rect,
  ribbon,
  rough,
  shape,
  type Point,
} from '../medium/shapes';
import { lump, sculpture, type Touch } from '../modelling/sculpture';
import { flyingBird } from '../motifs/birds';
import { cloudBank } from '../motifs/cloud-bank';
import { cobbles, stonework } from '../motifs/masonry';
import { boulder, pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, glitter, ripples } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { glint, sky, stars } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const DUSK = ramp('#241860 #143478 #085884 #108490 #60a888 #f09858');
const STRAW = ramp('#281c48 #5c3848 #a86430 #e8a438 #fcd868 #fff8c0');
const TURNIP = ramp('#581460 #9c2880 #d85078 #ffb860 #fff0b8');
const FLAME = ramp('#f86010 #ffb020 #ffe870 #fffff0');
const SETTS = ramp('#24143c #54244c #8c3c4c #c86850');
const SAND = ramp('#241c4c #48346c #7c5484 #c08890 #f8c898');
const PELT = ramp('#182444 #385070 #70889c #b0bcc0 #f4ecd8');
const WRACK = ramp('#241c30 #6c4420 #b87c20 #f0b840');
const RIBBONS = ['#f03848', '#30c8c0', '#f878b8', '#4880f0', '#fff4e0', '#68d058'];

const HORIZON = 410;
const MOON: Point = [452, 246];
const FAR_KERB = curve('-20 588,200 574,420 548,600 512,700 478,690 448,610 424');
const NEAR_KERB = curve('-20 640,220 620,460 586,660 538,768 488,730 446,622 422');

/** The level about which whatever stands on the causeway is mirrored in the pool. */
const waterline = (x: number) => 632 - x * 0.075 - (x / 768) ** 2 * 62;

const FLANNEL = ramp('#581438 #b01c30 #f03c24 #ff8840');
const SKIN = ramp('#a8586c #f0a078 #ffd0a0 #ffe8c0');
const NIGHT_CLOUD = ramp('#30206c #582c84 #984890 #e07888 #ffc088');

/** Faces as a spoon and a penknife make them: eyes of two sizes, and a mouth that may be pegged with matchsticks. */
const GRINS = [
  {
    holes: [
      '-26 -8,-18 -16,-9 -10,-11 -1,-22 0',
      '8 -11,15 -15,22 -10,19 -3,10 -4',
      '-27 8!,0 15,27 4!,17 24,-2 30,-18 24',
    ],
    pegs: [-7, 6],
  },
  { holes: ['-22 -10,-15 -15,-9 -9,-14 -3', '6 -8,14 -17,23 -10,17 0', '-8 14,2 9,10 17,4 28,-6 26'], pegs: [] },
  {
    holes: [
      '-28 -6!,-18 -13,-7 -7!,-17 -3',
      '6 -9!,16 -16,27 -11!,17 -5',
      '-3 2,1 0,3 5,-2 6',
      '-22 15!,2 14,26 5!,20 21,2 27,-14 24',
    ],
    pegs: [8],
  },
];

/** A hollowed turnip on a string from `hand`, about 90 across at a scale of 1. */
function turnipLantern(b: Brush, hand: Point, scale: number, grin: number) {
  b.at(hand[0], hand[1] + 96 * scale, scale, 0, () => {
    b.wash(oval(0, 0, 110), (x, y) => fade('#f85820', 0.7 * step(110, 20, hypot(x, y)) ** 1.5));
    b.glow(0, 0, 170, '#ff7810', 0.8);
    b.carve(oval(0, 0, 90), {
      flow: rays(0, 0),
      gap: 7,
      length: 26,
      colour: FLAME(0.5),
      width: (x, y) => 0.34 * step(92, 44, hypot(x, y)),
    });
    for (const side of [-1, 1])
      b.line(
        [
          [0, -96],
          [side * 32, -30],
        ],
        2,
        '#f8dca0',
      );
    const bulb = rough(
      shape('-28 -32!,0 -29,28 -33!,46 -14,44 14,26 36,8 45,3 56!,-7 45,-30 35,-46 12,-44 -16'),
      2.4,
      22,
    );
    b.cut('2 48,5 62,-3 74,2 86', 4, TURNIP(0.95));
    times(7, (i) => b.flick(b.jitter(7), 42 + i * 3, PI / 2 + b.jitter(1.4), 15, 1, TURNIP(1), 0.5));
    b.solid(bulb, (x, y) => TURNIP(0.48 + y / 64 + 0.14 * noise(x, y, 7, 40)), {
      flow: (x, y) => PI / 2 + (x * y) / 1500,
    });
    for (const y of [34, 40]) b.cut(arc(0, y - 8, 58 - y, 9, 0.4, 2.7, 10), 1.2, TURNIP(0.5));
    b.cut('-30 -32,0 -28,30 -33', 6, FLAME(0.75));
    times(5, (i) =>
      b.flick(
        i * 3 - 6,
        -42,
        -PI / 2 + (i - 2) * 0.32,
        b.random(18, 28),
        6,
        i % 2 ? '#a8cc50' : '#4c9440',
        b.jitter(0.3),
      ),
    );
    b.solid('-29 -35!,-16 -45,2 -48,18 -46,29 -37!,0 -32', TURNIP(0.2));
    const { holes, pegs } = nth(GRINS, grin);
    for (const hole of holes) {
      b.key(move(hole, -4, 0), 5, FLAME(0.05), 0.7);
      b.flat(move(hole, -4, 0), FLAME(0.3), 0.8);
      b.clip(move(hole, -4, 0), () => b.fill(move(hole, -2.6, -1.4), (x, y) => FLAME(1.15 - hypot(x, y - 6) / 60)));
    }
    for (const x of pegs)
      b.line(
        [
          [x - 4, 12],
          [x - 4 + b.jitter(2), 21],
        ],
        3.4,
        TURNIP(0.05),
      );
  });
}

/** A flounce of loose straw, tied at `top` and spreading to its hem. The lantern lights it from the left. */
function thatch(b: Brush, top: number, hem: number, neck: number, spread: number) {
  const strand = (across: number, reach: number) =>
    times(8, (_, t): Point => [
      across * lerp(neck, spread, (t * reach) ** 0.65) + 7 * t * t,
      lerp(top, hem + 9 * cos(across * 1.5), t * reach),
    ]);
  const outline = [
    ...strand(-1, 0.92),
    ...times(7, (_, t) => nth(strand(t * 2 - 1, 0.92), -1)),
    ...strand(1, 0.92).reverse(),
  ];
  b.shadow(oval(6, hem + 6, spread * 0.8, 10), 0.55);
  b.flat(outline, (x) => STRAW(0.32 - (0.2 * x) / spread));
  times(170 * b.scale, () => {
    const across = b.jitter(1.04);
    b.cut(
      move(strand(across, b.random(0.66, 1.24)).slice(b.pick([0, 0, 2])), b.jitter(2), 0),
      1.3 + 0.6 / b.scale,
      STRAW(0.46 - across * 0.36 + 0.6 * step(0.8, 1, across) + b.jitter(0.17)),
    );
  });
}

function streamer(b: Brush, [x, y]: Point, length: number, droop: number, colour: Colour) {
  const phase = b.random(TAU);
  const path = times(40, (_, t): Point => [
    x + t * length * cos(droop),
    y + t * length * sin(droop) * (0.4 + 0.6 * t) + 10 * t * sin(t * 9 + phase),
  ]);
  b.flat(
    ribbon(path, (t) => 1.6 + 5 * abs(cos(t * 7 + phase))),
    (u) => b.lit(colour, 0.3 * sin(u / 7 + phase) - 0.05),
    b.hairline * 0.6,
  );
}

/** A plaited cone, `height` tall, with its brim on 0, 0. */
function strawHat(b: Brush, height: number, colours: readonly Colour[]) {
  const radius = (t: number) => lerp(29, 3, t ** 0.9);
  const hoop = (t: number) => arc(0, -height * t, radius(t) + 1, radius(t) * 0.22, 0, PI, 12);
  colours.slice(0, 4).forEach((colour, i) => streamer(b, [0, -height], b.random(70, 110), 0.1 + i * 0.32, colour));
  times(11, (_, t) =>
    b.flick(0, 4 - height, -PI / 2 + (t - 0.5) * 1.2, b.random(22, 32), 2.4, STRAW(b.random(0.45, 0.85))),
  );
  b.flat([...hoop(0), [0, -height - 8]], STRAW(0.14), b.hairline * 1.6);
  times(height / 7, (course, t) =>
    times(2 + radius(t) / 2.6, (_, s) => {
      const [x, y] = along(hoop(t * 0.97), s);
      const slant = course % 2 ? 2.2 : -2.2;
      b.cut(
        [
          [x * 0.92 - slant, y + 2],
          [x * 0.92 + slant, y - 7],
        ],
        3.8,
        STRAW(0.3 + s * 0.5 - t * 0.16 + b.jitter(0.08)),
      );
    }),
  );
  [0.1, 0.42, 0.7, 0.97].forEach((t, i) =>
    b.flat(ribbon(hoop(t), 7 - t * 2), (x) => b.lit(nth(colours, i), -x / 70 - 0.05)),
  );
}

/** A child under a stack of straw, walking to the left, about 210 to the brim of the hat. */
function guiser(b: Brush, index: number, hat: number, lean: number, hand: Point, spectacles = false) {
  const colours = times(6, (i) => nth(RIBBONS, i + index * 2 + (index >> 1)));
  const wool = nth(['#e8d8b8', '#d8487c', '#d85838'], index + 2);
  for (const [leg, x, y, tip] of index % 2
    ? ([
        ['12 -70,20 -40,36 -18', 36, -16, -0.6],
        ['-8 -70,-14 -40,-14 -12', -14, -10, 0],
      ] as const)
    : ([
        ['10 -70,14 -40,22 -14', 22, -12, -0.15],
        ['-8 -70,-22 -42,-30 -16', -30, -13, 0.3],
      ] as const)) {
    b.solid(ribbon(leg, 13), (_, v) => (sin(v * 0.7) > 0 ? wool : '#403058'));
    b.at(x, y, 1, tip, () => b.solid('-7 -8!,8 -8!,9 11!,-19 11!,-18 3,-8 0', '#54302c'));
  }
  thatch(b, -122, -54, 24, 52);
  b.solid(oval(-3, -186, 23, 24), (_, y) => mix('#48284c', '#fca860', step(-196, -176, y)));
  for (const x of [-16, 0]) {
    b.dot(x + (x + 8) / 2, -178, 4.4, '#f06048', 0.6);
    b.fill(oval(x, -186, 4.2, 3), '#fff0d0');
    b.dot(x + (spectacles ? 0 : index % 3 ? -1.2 : 1.2), -186, 2.6);
    b.cut(arc(x, -185, 5, 4, -3, -0.1, 8), 1.6);
    if (spectacles)
      for (const [width, colour] of [
        [3.4, b.ink],
        [2, '#ffd040'],
      ] as const)
        b.key(oval(x, -185, 8), width, colour);
  }
  b.solid(oval(-10, -179, 3.6, 3), '#fcb070', { edge: 0.4 });
  times(26, () => b.flick(b.random(9, 26), -200, 1.5 + b.jitter(0.15), 34, 2.2, STRAW(b.random(0.2, 0.55))));
  if (spectacles)
    for (const side of [-1, 1])
      times(5, (i) => b.solid(oval(side * (24 + i * 5) - 2, -186 + i * 2 - i * i * 0.5, 5 - i * 0.4), '#282440'));
  b.solid(
    ribbon([[-14, -152], [lerp(-14, hand[0], 0.6), lerp(-152, hand[1], 0.4) + 12], hand], (t) => lerp(19, 12, t)),
    wool,
  );
  thatch(b, -150, -104, 28, 46);
  thatch(b, -170, -136, 17, 41);
  for (const [i, x] of [-20, -4, 14].entries())
    b.flat(
      ribbon(
        [
          [x * 0.6, -168],
          [x * 1.3 + b.jitter(4), -136],
          [x * 1.5 + 8, b.random(-112, -84)],
        ],
        4.4,
      ),
      b.lit(nth(colours, i + 2), -0.1 - i * 0.12),
    );
  b.solid(ribbon('-24 -174,-4 -168,21 -173', 10), nth(colours, 0));
  streamer(b, [20, -172], 40, 0.7, nth(colours, 0));
  b.at(-2, -201, 1, lean, () => strawHat(b, hat, colours));
  turnipLantern(b, hand, 0.6, index + 2);
  b.solid(move('8 -4,2 -7,-6 -8,-12 -2,-9 5,-2 5,1 9,8 6', ...hand), nth(colours, 0));
}

/** A child's round face with its nose in the air, under a saucepan with a cardboard peak. */
function haughtyHead(b: Brush) {
  times(5, (i) => b.solid(oval(24 + i * 4.4, 8 + i * 5 - i * i * 0.5, 5.6 - i * 0.5), '#8c5028'));
  b.flat(poly('40 20,50 12,51 24,40 20,36 30,46 31'), '#30c8c0');
  b.solid(oval(5, -2, 25, 23), '#8c5028');
  b.solid('-22 -16!,-25 -3,-27 8,-21 20,-8 25,8 21,16 10,14 -16!', (tone: number) => SKIN(0.3 + tone * 0.6), {
    vary: 0.02,
    from: 2.6,
    edge: 0.7,
  });
  b.solid(oval(16, 5, 4.4, 5.6), SKIN(0.5), { edge: 0.5, vary: 0.02 });
  times(13, (i) => b.flick(i * 3 - 22, -17, 1.7, b.random(7, 10) + (i > 10 ? 9 : 0), 4, '#8c5028'));
  for (const [x, radius] of [
    [-22, 3.6],
    [3, 6],
  ] as const)
    b.dot(x, 11, radius, '#f86858', 0.5);
  for (const x of [-19, -2]) {
    b.cut(arc(x, 0, 4.4, 3, 0.1, 3, 10), 1.8);
    b.cut(arc(x, -3, 4.4, 3.4, -2.8, -0.3, 10), 1, '#8c5028');
  }
  b.fill(oval(-13, 7, 3.4, 2.7), '#f49070');
  b.dot(-14, 6, 1, SKIN(1));
  for (const at of points('-4 8,0 7,2 10,-20 8')) b.dot(...at, 0.6, '#a85830');
  b.cut('-15.5 15.6,-11 15.8,-6 15', 2.4, '#a82c38');
  b.at(2, -14, 1, 0.06, () => {
    metalRod(b, '26 -8,44 -20,60 -40', 7, METALS.copper);
    b.flat('-24 -6!,-50 2!,-34 6,0 1!', '#283c80');
    turnedMetal(b, '30 0,30 25,28 30,22 32', METALS.copper, { tilt: 0.1 });
    metalRod(b, '-33 -1,0 2,33 -1', 4, METALS.copper);
    b.line('-30 -7,0 -4,30 -8', 1.4, '#f8dca0');
  });
}

/** A petticoat made into a jacket: the lace is still on the hem, the seams are tacked and the buttons are paper. */
function petticoatJacket(b: Brush) {
  const hem = curve('-44 -74,-20 -66,12 -66,42 -76');
  times(11, (_, t) => {
    const [x, y] = along(hem, t);
    b.flat(oval(x, y + 2, 5, 7), '#fff4e0', 0.6);
    b.dot(x, y + 4.5, 1.3, FLANNEL(0.2));
  });
  b.solid('-14 -158!,-30 -144,-36 -120,-33 -104!,-46 -74!,-20 -66,12 -66,44 -76!,25 -106!,28 -136,20 -156!', FLANNEL, {
    flow: PI / 2,
  });
  for (const x of [-24, -6, 10, 20])
    b.cut(
      [
        [x, -102],
        [x * 1.25, -86],
        [x * 1.45, -70],
      ],
      2.6,
      FLANNEL(0.16),
      0.7,
    );
  for (const seam of ['-10 -152,-21 -128,-19 -104,-24 -74', '-38 -80,-18 -73,12 -73,36 -81'])
    times(9, (_, t) => b.flick(...along(seam, t), heading(curve(seam), t) + b.jitter(0.5), 5.4, 1.5, '#fff4e0'));
  for (const at of points('-27 -136,-8 -138,-29 -118,-9 -121')) b.flat(b.blob(...at, 4.4, 4.4, 0.2), '#ffd860', 0.5);
  rope(b, '-34 -105,-6 -100,26 -106', 3);
  rope(b, '4 -84,2 -101,12 -108,10 -99,2 -101,12 -88', 2);
  b.solid(ribbon('-17 -157,2 -152,22 -158', 9), '#fff4e0');
}

/** The leader, marching on 0, 0 with her ruler at the slope. */
function smallIda(b: Brush) {
  const fist: Point = [-72, -150];
  b.shadow(oval(6, -2, 52, 8), 0.6);
  for (const [leg, x, y, tip] of [
    ['10 -56,12 -34,14 -14', 14, -13, 0],
    ['-10 -56,-24 -38,-36 -22', -38, -19, 0.6],
  ] as const) {
    b.solid(ribbon(leg, 13), (_, v) => mix('#f0e0c8', '#a89098', step(0.4, 1, sin(v))));
    b.at(x, y, 1.2, tip, () => {
      b.solid('-8 -9!,8 -9!,9 11!,-19 11!,-18 3,-8 0', '#54302c');
      for (const level of [-6, -3, 0]) b.flick(-8, level, 0.2, 7, 1, '#f8dca0');
    });
  }
  b.solid('-32 -80!,-44 -48!,-14 -40,14 -40,38 -46!,30 -80!', (x, _) =>
    mix('#283c80', '#4868c0', step(-0.4, 0.6, sin(x / 2.4))),
  );
  b.solid('-20 -152,-44 -146,-64 -158!,-74 -140!,-48 -125,-20 -130', FLANNEL);
  petticoatJacket(b);
  b.at(2, -180, 1.08, 0.2, () => haughtyHead(b));
  b.solid('8 -144,20 -151,31 -138,38 -128!,46 -135!,55 -118!,37 -107,20 -119', FLANNEL);
  b.at(54, -126, 1, 0.36, () => {
    b.flat(rect(-6, -70, 12, 92), '#fce098');
    times(19, (i) =>
      b.line(
        [
          [-6, -66 + i * 4.8],
          [i % 4 ? -2 : 3, -66 + i * 4.8],
        ],
        0.9,
      ),
    );
    b.solid(oval(-3, 1, 8, 8.5), SKIN(0.5), { edge: 0.6, vary: 0.02 });
    times(4, (i) => b.flat(oval(3, i * 3.8 - 4, 5.6, 2.2), SKIN(0.6), 0.5));
    b.flat(oval(-3, -6.5, 5, 2.6), SKIN(0.7), 0.5);
  });
  turnipLantern(b, fist, 0.68, 0);
  b.solid(oval(...fist, 8, 7), SKIN(0.6), { edge: 0.6, vary: 0.02 });
  times(3, (i) => b.flick(fist[0] - 4 + i * 3.4, fist[1], PI / 2, 6, 0.8, SKIN(0)));
  b.detail('small-ida', rect(-106, -240, 196, 248));
}

/** Lays in the pool the image of whatever has been painted since `before`. */
function mirrorInPool(b: Brush, before: (x: number, y: number) => Rgb) {
  const after = b.snapshot();
  b.wash(
    [
      ...move(
        NEAR_KERB.filter(([, y]) => y > 486),
        0,
        20,
      ),
      [776, 968],
      [-8, 968],
    ],
    (x, y) => {
      const wavelet = noise(x, y, 70, 9);
      const source: Point = [x + (1 + (y - 600) / 90) * wavelet, waterline(x) - (y - waterline(x)) * 1.08];
      const [was, is] = [before(...source), after(...source)];
      const change = abs(was[0] - is[0]) + abs(was[1] - is[1]) + abs(was[2] - is[2]);
      return fade(
        mix(is, '#102c60', 0.5 * step(255, 200, is[0])),
        step(4, 60, change) * step(-0.75, -0.55, noise(x, y + 300, 60, 5)) * 0.95,
      );
    },
    0.5,
  );
}

/** The seal's neck, skull, long nose and muzzle, rising from the water at 0, 0. */
const SEAL = [
  lump([14, 30, 0, 66], [4, -44, 6, 45]),
  lump([2, -68, 10, 42], [-12, -72, 16, 38], 16),
  lump([-24, -76, 30, 25], [-56, -72, 52, 16], 14),
  lump([-62, -62, 48, 14], [-44, -59, 62, 16], 5),
  lump([-24, -48, 34, 18], [-50, -47, 50, 10], 4),
];
const sealThroat = near(-30, -30, 36, 46);

function wetPelt({ at: [x, y], normal: [right, down, out], open }: Touch, lift: number) {
  const dapple = step(0.28, 0.42, noise(x, y, 13, 10)) * step(30, 60, hypot(x + 40, y + 70));
  const tone = 0.2 + 0.26 * open - 0.16 * right - 0.12 * down + 0.34 * sealThroat(x, y) - 0.24 * dapple + 0.05 * lift;
  return mix(PELT(tone), '#ffc878', step(0.62, 0.25, out) * step(0.1, -0.6, down + 0.6 * right));
}

function youngSeal(b: Brush) {
  const sunk = shape('-50 4,-20 34,50 44,120 26,160 4!,196 14!,184 -6!,198 -28!,158 -14!,110 -26,40 -24');
  const depth = fromEdge(sunk);
  b.wash(
    oval(70, 8, 160, 60),
    (x, y) =>
      fade(
        mix(PELT(0.58 - 0.26 * step(0.2, 0.4, noise(x, y, 18, 7))), '#2890a0', 0.3 + x / 900),
        0.85 * step(2, -6, depth(x + 7 * noise(x, y, 40, 4), y)),
      ),
    0.5,
  );
  b.carve(oval(-4, 36, 56, 36), {
    gap: 5,
    length: 40,
    width: 0.6,
    colour: (x) => (x < -34 ? '#f0b870' : PELT(0.45 - x / 170)),
  });
  ripples(b, 6, 2, 150, { tilt: 0.24, colour: '#a0e0d0' });
  const surface = times(40, (_, t): Point => [lerp(80, -70, t), -6 + 19 * sin(t * PI) + 1.6 * sin(t * 24)]);
  b.clip([...surface, [-110, -130], [80, -130]], () =>
    sculpture(b, SEAL, { colour: wetPelt, grain: ({ at: [, y] }) => [2.5, (y + 80) / 22, 0], edge: PELT(0) }),
  );
  b.cut(surface, 3.4, '#c8f0dc');
  for (const [x, y, half] of [
    [-46, -91, 4.4],
    [-11, -83, 9],
  ] as const) {
    b.fill(oval(x + 1, y, half + 2.5, half * 0.5 + 6), PELT(0.2), 0.5);
    b.fill(oval(x, y, half, half * 0.5 + 4), '#0c0c20');
    b.dot(x - half * 0.3, y - 3, half * 0.28, '#fff8e0');
    b.cut(arc(x, y, half * 0.7, half * 0.7, 0.8, 2.4, 8), 1.3, FLAME(0.3));
    times(3, (i) => b.flick(x, y - 12, -1.9 + i * 0.35, 13, 0.8, PELT(1), 0.3));
  }
  b.fill('-70 -76,-61 -81,-50 -77,-53 -68,-61 -64!,-68 -68', '#343450');
  for (const nostril of ['-67 -77,-65 -72,-62 -68', '-53 -77,-56 -72,-60 -68']) b.cut(nostril, 2.8, '#0c0c20');
  b.line('-61 -65,-60 -56,-48 -49,-34 -50,-24 -56', 1.4);
  b.line('-61 -60,-64 -53,-70 -53', 1.2);
  times(8, (i) => {
    const root: Point = [-48 + (i % 3) * 5, -66 + i * 1.6];
    b.dot(...root, 0.9);
    b.flick(...root, -0.05 + i * 0.12, b.random(30, 44), 1, '#fff8e0', 0.35);
    if (i % 2) b.flick(-71, -66 + i, PI - i * 0.1, 30, 1, '#fff8e0', -0.35);
  });
}

export default scene(
  { colour: '#ffd890', shade: '#38307c', ink: '#181430', from: -2.9 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 10), DUSK, { sun: MOON, wind: -0.16, swirl: 1.6 });
      stars(b, rect(0, 0, 768, 200), { gap: 44 });
      for (const [x, y] of points('160 168,84 196,400 76,276 146,226 140')) glint(b, x, y, b.random(11, 17), '#fff4c8');
    },
    moon(b) {
      b.glow(...MOON, 250, '#ff9040', 0.6);
      b.carve(oval(...MOON, 190), {
        flow: rings(...MOON),
        gap: 6,
        length: 60,
        colour: '#ffe0a0',
        width: (x, y) => 0.45 * step(190, 110, hypot(x - MOON[0], y - MOON[1])),
      });
      b.paint(
        oval(...MOON, 116),
        (x, y) =>
          mix(
            mix('#fff8d0', '#ffc068', step(150, 380, y)),
            '#e89868',
            0.55 * step(0.05, 0.3, noise(x, y, 56) + 0.3 * noise(x, y, 17)),
          ),
        { flow: rings(...MOON), vary: 0.05, edge: 0 },
      );
      for (const [x, y] of points('420 160,520 250,384 290,404 226'))
        b.at(x, y, b.random(0.5, 1.4), 0, () => {
          b.dot(0, 0, 8, '#e8a070', 0.8);
          b.dot(1.6, 1.4, 6.4, '#ffe4a8');
        });
    },
    cloudBars(b) {
      for (const [course, depth] of [
        ['-120 170,100 96,300 48,500 30', 56],
        ['-80 50,60 20,220 -4', 36],
        ['470 56,640 62,880 130', 52],
        ['580 4,700 10,840 40', 26],
        ['-100 256,60 250,230 256', 26],
        ['-80 322,20 318,130 322', 16],
        ['540 278,680 256,860 250', 26],
      ] as const)
        cloudBank(b, course, depth, NIGHT_CLOUD);
      points('590 170,630 150,672 166,712 186').forEach(([x, y], i) =>
        b.haze('#181440', 0.85, () => flyingBird(b, 'goose', x, y, -48, { pose: i % 2 ? 'up' : 'glide' })),
      );
    },
    sea(b) {
      calm(b, rect(-8, HORIZON, 784, 200), ramp('#141c54 #143470 #105880 #389090'));
      glitter(b, rect(-8, HORIZON, 784, 170), MOON[0], { width: 80, colour: '#ffd888' });
    },
    haven(b) {
      b.paint(
        '520 420!,590 396,660 352,720 322,776 326!,776 440!,640 428',
        (x, y) => mix('#30246c', '#6c3c88', 0.5 + noise(x, y + x * 0.4, 70, 16)),
        { flow: -0.4, edge: 0 },
      );
      chapel(b, view({ at: [742, 372], scale: 0.95, yaw: -30, pitch: 4 }), { night: true, graveyard: false });
      for (const [of, x, y] of [
        ['yules', 690, 392],
        ['cooper', 756, 408],
        ['gunns', 718, 414],
        ['halcrows', 640, 414],
      ] as const)
        house(b, view({ at: [x, y], scale: 1.2, yaw: -24, pitch: 4 }), { of, night: true });
    },
    posts(b) {
      for (const t of [0.03, 0.5, 0.645, 0.745])
        b.at(...along(FAR_KERB, t), 1 - t * 0.7, 0, () => {
          b.solid(rect(-7, -62, 14, 68), '#d8c0c8');
          b.flat(poly('-7 -56,-7 -76,0 -82,7 -76,7 -56'), '#141028');
        });
    },
    pool(b) {
      const moonPath = near(MOON[0], 640, 120, 130);
      b.paint(
        [...NEAR_KERB.filter(([, y]) => y > 486), [776, 480], [776, 968], [-8, 968]],
        (x, y) =>
          mix(
            DUSK(0.44 - (y - 560) / 1500 + 0.12 * noise(x, y, 150, 14) + 0.3 * moonPath(x, y)),
            '#6c3488',
            0.7 * step(0.35, 0.55, noise(x, y, 190, 18)),
          ),
        { length: 50, vary: 0.07, edge: 0 },
      );
    },
    causeway(b) {
      stonework(
        b,
        (u, v) => {
          const [x, y] = along(NEAR_KERB, u * 0.82);
          return [x, y + v * lerp(26, 14, u)];
        },
        34,
        2,
        (t) => SETTS(t * 0.7),
      );
      const road = loft(FAR_KERB, NEAR_KERB);
      b.fill(patch(road, 0, 0, 1, 1, 60), SETTS(0.1));
      cobbles(b, road, 60, 5, SETTS);
      times(30, (_, t) =>
        wrack(
          b,
          ...along(move(NEAR_KERB, 0, 6), t * 0.8 + b.jitter(0.01)),
          lerp(30, 14, t) * b.random(0.6, 1.1),
          PI / 2 + b.jitter(0.7),
          WRACK,
        ),
      );
      for (const [x, y] of points('60 614,230 596,376 574,500 552,600 528'))
        b.shine(oval(x, y, 110, 34), near(x, y, 50, 16), '#ffa030');
    },
    procession(b) {
      const before = b.snapshot();
      (
        [
          [640, 428, 0.13, 140, 0, [-66, -160]],
          [700, 444, 0.2, 130, 0.1, [-66, -160]],
          [730, 492, 0.4, 130, 0.15, [-70, -150]],
          [668, 516, 0.56, 160, -0.05, [-70, -200]],
          [586, 540, 0.76, 170, 0.2, [-68, -140]],
          [470, 568, 0.86, 130, -0.16, [-70, -196]],
          [330, 594, 1.16, 180, 0.08, [-70, -128]],
        ] as const
      ).forEach(([x, y, scale, hat, lean, hand], i) => {
        b.shadow(oval(x + 4 * scale, y, 44 * scale, 6 * scale), 0.5);
        b.at(x, y, scale, 0, () => guiser(b, i, hat, lean, hand, i === 5));
      });
      b.at(122, 612, 1.08, 0, () => smallIda(b));
      mirrorInPool(b, before);
    },
    lanternsInThePool(b) {
      for (const [x, y] of points('56 730,240 704,410 730,534 664')) {
        const gleam = near(x, y, 40, 84);
        b.glow(x, y, 100, '#ff6810', 0.5);
        b.carve(oval(x, y, 80, 170), {
          gap: 6,
          length: 30,
          colour: (u, v) => FLAME(gleam(u, v)),
          width: (u, v) => gleam(u, v) * 0.9 * step(26, 44, hypot(u - x, v - y)),
        });
      }
    },
    starsInThePool(b) {
      for (const at of points('738 744,708 792')) glint(b, ...at, 12, '#fff4c8');
    },
    seal: (b) => b.at(548, 852, 1.05, 0, () => youngSeal(b)),
    sandBar(b) {
      const bar = shape('-8 850!,80 858,190 892,330 908,470 936,620 944,776 926!,776 968!,-8 968!');
      const ribs: Field = (x, y) => sin((y - x * 0.1) * 0.5 + 4 * noise(x, y, 60, 40));
      b.key(bar, 5, '#a0e0d0', 0.8);
      b.paint(bar, (x, y) => SAND(0.46 + 0.2 * ribs(x, y) + 0.12 * noise(x, y, 100)), { flow: 0.1, drift: 1, edge: 0 });
      boulder(b, 30, 930, 150, 84, { tones: SETTS });
      for (const [x, y] of points('70 896,740 966')) wrack(b, x, y, 84, x > 400 ? -2.4 : 0.7 + b.jitter(0.5), WRACK);
      for (const [x, y] of points('150 926,170 936,146 946,190 954,392 950,410 958,640 958,658 952'))
        pebble(b, x, y, b.random(9, 15), SAND(b.random(0.5, 0.9)));
      for (const [x, y] of points('16 884,50 880,26 912')) shell(b, 'limpet', x, y, 10, '#d8a8a0');
      shell(b, 'starfish', 236, 928, 32, '#f87038');
      shell(b, 'scallop', 356, 936, 21, '#f8c8a8');
      shell(b, 'winkle', 478, 950, 12, '#f8b838');
    },
  },
);
