import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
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
  shape,
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { streak } from '../motifs/clouds';
import { cobbles, stonework } from '../motifs/masonry';
import { boulder, pebble } from '../motifs/rock';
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
const TURNIP = ramp('#581460 #9c2880 #e05060 #ff9830 #ffe070');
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

const SMALL_IDA: Person = {
  build: { frame: 'child', height: 0.58, girth: 1.05 },
  face: { freckled: true, nose: 0.9 },
  hair: { colour: '#8c5028', style: 'bun' },
  top: { cloth: '#f03c24', neck: 'roll', collar: '#fff4e0' },
  coat: { cut: 'jacket', cloth: '#f03c24', buttons: '#ffd860', doubleBreasted: true },
  legs: { kind: 'skirt', cloth: '#283c80', hem: 0.7, stockings: '#d8ccb8' },
  boots: { kind: 'laced', colour: '#302030' },
};

const GRINS = [
  [
    '-27 -4,-17 -22,-7 -4',
    '7 -4,17 -22,27 -4',
    '-4 6,0 -2,4 6',
    '-30 8,-19 14,-14 10,-8 17,0 12,8 17,14 10,19 14,30 8,20 28,12 24,6 32,-6 32,-12 24,-20 28',
  ].map(poly),
  [oval(-16, -10, 8, 10), oval(16, -10, 8, 10), oval(0, 19, 10, 13)],
  ['-29 -18!,-6 -6!,-20 -2', '29 -18!,6 -6!,20 -2', '-29 8!,-8 14!,-8 21!,1 21!,1 14!,29 8!,16 28,0 33,-16 28'].map(
    shape,
  ),
];

/** A drift of small clouds, each lit from beneath by the moon. */
function cloudlets(b: Brush, course: string) {
  const drift = ribbon(course, (t) => 22 + 46 * sin(t * PI));
  const slope = heading(curve(course), 0.5) * 0.6;
  for (const [x, y] of b.scatter(drift, 36, 15))
    b.at(x, y, b.random(0.5, 1.2), slope, () => {
      const puff = b.blob(0, 0, 24, 6.5, 0.25, 11);
      b.fill(move(puff, 0, 2.4), mix('#fcb078', '#c05c98', hypot(x - MOON[0], y - MOON[1]) / 600));
      b.paint(puff, mix('#482878', '#84408c', b.random()), { edge: 0 });
    });
}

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
    b.solid(
      '-28 -36!,0 -32,28 -36!,45 -12,42 18,22 40,7 48,5 62,-4 76!,-3 60,-8 47,-26 38,-43 16,-45 -12',
      (x, y) => TURNIP(0.42 + y / 76 + 0.12 * noise(x, y, 7, 40)),
      { flow: (x, y) => PI / 2 + (x * y) / 1500 },
    );
    for (const y of [34, 41]) b.cut(arc(0, y - 8, 58 - y, 9, 0.4, 2.7, 10), 1.4, TURNIP(0.4));
    b.flat(oval(0, -35, 28, 7), FLAME(0.7));
    b.flick(0, -32, -PI / 2, 30, 10, FLAME(1), 0.2);
    for (const hole of nth(GRINS, grin)) {
      b.flat(move(hole, -4, 0), FLAME(0.15));
      b.clip(move(hole, -4, 0), () => b.fill(move(hole, -2, -1.6), (x, y) => FLAME(1.1 - hypot(x, y - 6) / 60)));
    }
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

function smallIda(b: Brush) {
  b.shadow(oval(134, 608, 56, 8), 0.6);
  const { head, leftHand, rightHand } = figure(b, SMALL_IDA, {
    at: [126, 614],
    size: 420,
    pose: 'walk',
    facing: -48,
    head: { nod: -6, turn: 12 },
    adjust: { lean: -7 },
    expression: 'stern',
    rightHand: [56, 450],
    leftHand: [192, 486],
    above: 6,
    inFront: 'hands',
    between: ({ leftHand: grip }) =>
      b.at(...grip, 0.94, 0.14, () => {
        b.flat(rect(-7, -92, 14, 116), '#fce098');
        times(23, (i) =>
          b.line(
            [
              [-7, -87 + i * 4.8],
              [i % 4 ? -2 : 3, -87 + i * 4.8],
            ],
            1,
          ),
        );
      }),
  });
  b.at(head[0] + 3, head[1] - 14, 1, 0.2, () => {
    metalRod(b, '24 -8,48 -16,70 -28', 7, METALS.copper);
    b.flat('-22 -4!,-46 5!,-30 8,0 1!', '#202c60');
    turnedMetal(b, '27 0,27 24,25 29,20 31', METALS.copper, { tilt: 0.1 });
    metalRod(b, '-30 -1,0 2,30 -1', 4, METALS.copper);
  });
  turnipLantern(b, rightHand, 0.78, 0);
  b.detail(
    'small-ida',
    poly([
      [20, head[1] - 56],
      [leftHand[0] + 46, head[1] - 56],
      [leftHand[0] + 46, 624],
      [20, 624],
    ]),
  );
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

function youngSeal(b: Brush) {
  const flippers = shape(
    '96 -4!,118 -24,116 -46,104 -72!,116 -70,124 -76,132 -68,140 -70!,138 -42!,152 -62!,156 -52,165 -50,162 -42,168 -34!,146 -22,132 2!',
  );
  const body = shape(
    '-52 6!,-56 -26,-52 -56,-62 -90,-50 -126,-14 -142,26 -134,48 -106,52 -76,70 -46,104 -26,130 0!,40 16',
  );
  for (const part of [flippers, body]) {
    const depth = fromEdge(part);
    b.coat(
      part,
      (x, y, tone) =>
        mix(
          PELT(0.42 + tone * 0.3 - 0.3 * near(-14, -46, 50, 10)(x, y) + 0.24 * near(-20, -30, 44, 50)(x, y)),
          '#ffc070',
          step(-12, 0, depth(x, y)) * step(0.1, 0.8, tone) * 0.85,
        ),
      { from: -2.5, length: 8 },
    );
    b.clip(part, () => {
      for (const [x, y] of b.scatter(part, 13))
        if (hypot(x + 18, y + 88) > 40 && b.chance(0.7))
          b.fill(b.blob(x, y, b.random(1.6, 5), b.random(1.5, 3.4), 0.35), PELT(0.14), 0.7);
    });
  }
  for (const toe of ['126 -34,114 -66', '130 -36,127 -68', '140 -30,154 -50', '142 -27,160 -40'])
    b.cut(toe, 1.8, PELT(0.05));
  for (const y of [-48, -32]) b.cut(arc(-6, y - 12, 52, 20, 0.4, 2.7), 2.4, PELT(0.3), 0.7);
  for (const [x, y, radius] of [
    [-43, -104, 9],
    [8, -104, 12],
  ] as const) {
    b.fill(oval(x, y, radius + 4, 16), PELT(0.34), 0.6);
    b.fill(oval(x, y, radius, 12.5), '#0c0c20');
    b.dot(x - 3, y - 4.5, 3.2, '#fff8e0');
    b.cut(arc(x, y, radius * 0.7, 9, 0.6, 2.4, 8), 2, FLAME(0.3));
    times(3, (i) => b.flick(x, y - 19, -1.9 + i * 0.35, 15, 0.9, PELT(1), 0.3));
  }
  b.solid(oval(-25, -60, 17, 10), (t: number) => PELT(0.5 + t * 0.4), { edge: 0.6 });
  for (const side of [-1, 1])
    b.solid(oval(-26 + side * 14, -73, 18, 14), (t: number) => PELT(0.62 + t * 0.42), { edge: 0 });
  b.fill('-38 -88,-27 -91,-15 -88,-20 -79,-27 -73!,-34 -79', '#242038');
  b.cut('-34 -87,-27 -89,-20 -87', 1.8, PELT(0.75));
  for (const side of [-1, 1]) {
    b.line(
      [
        [-27, -75],
        [-27 + side * 4, -64],
        [-27 + side * 16, -60],
        [-27 + side * 27, -65],
      ],
      1.5,
    );
    times(7, (i) => {
      const root: Point = [-27 + side * (12 + (i % 3) * 5), -78 + i * 1.9];
      b.dot(...root, 1);
      b.flick(...root, PI / 2 - side * (1.7 - i * 0.13), b.random(34, 48), 1.1, '#fff8e0', side * 0.3);
    });
  }
}

export default scene(
  { colour: '#ffd890', shade: '#38307c', ink: '#181430', from: -2.9 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 10), DUSK, { sun: MOON, wind: -0.16, swirl: 1.6 });
      stars(b, rect(0, 0, 768, 200), { gap: 44 });
      for (const [x, y] of points('24 14,160 168,560 22,740 84,84 196,400 76,276 146,226 140'))
        glint(b, x, y, b.random(11, 17), '#fff4c8');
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
      for (const [x, y, width, thickness] of [
        [60, 250, 280, 20],
        [720, 250, 240, 18],
        [10, 322, 200, 16],
        [230, 286, 150, 10],
      ] as const)
        streak(b, x, y, width, thickness, '#542c7c', '#f8a078');
      for (const course of [
        '-20 190,120 96,300 30,480 6',
        '-20 80,60 36,170 0',
        '470 50,620 66,790 150',
        '620 6,700 18,790 54',
      ])
        cloudlets(b, course);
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
          [322, 594, 1.16, 180, 0.08, [-70, -128]],
        ] as const
      ).forEach(([x, y, scale, hat, lean, hand], i) => {
        b.shadow(oval(x + 4 * scale, y, 44 * scale, 6 * scale), 0.5);
        b.at(x, y, scale, 0, () => guiser(b, i, hat, lean, hand, i === 5));
      });
      smallIda(b);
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
    seal(b) {
      b.shade(oval(620, 870, 190, 70), near(620, 862, 120, 44), { flow: 0 });
      ripples(b, 610, 862, 190, { tilt: 0.24, colour: '#a0e0d0' });
      b.at(580, 856, 1.1, -0.04, () => youngSeal(b));
      b.cut('508 860,560 874,630 874,700 860,760 848', 4, '#c8f0dc');
    },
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
