import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { abs, cos, fract, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  heading,
  lengthOf,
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
} from '../medium/shapes';
import { Diorama, type Touch } from '../modelling/diorama';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { streak } from '../motifs/clouds';
import { glitter, ripples } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { glint, sky, sun } from '../motifs/sky';
import { headland } from '../places/outdoors/island';
import { view, type Spot } from '../places/view';
import { clinkerBoat, hullOf, LARCH } from '../props/clinker-boat';
import { GUNN_PAINT } from '../props/gunn-boats';
import { NEAR_ENOUGH } from '../props/near-enough';
import { regattaCup } from '../props/regatta-cup';

const [HORIZON, SHORE] = [150, 196];
const JADE = ramp('#083c58 #0c7070 #20a488 #6cd0a4 #d0f4c8');
const PEARL = ramp('#8878c8 #c0a0dc #f4c8d8 #ffecc8 #ffd878');
const HIDE = ramp('#141440 #302c68 #585090 #9084b4 #e4d0d0');
const GULLET = ramp('#301848 #885888 #dcb4c4 #fff4e8');
const SILVER = ramp('#28488c #88b8dc #ffffff #f4e0f0');
const MACKEREL = ramp('#101c58 #1c78b0 #e0f8f0 #fff0e0');
const KELP = ramp('#103c40 #586424 #b89028 #f8c850');
const WATER = rect(-8, HORIZON, 784, 820);

const AFLOAT: Point = [344, 606];
const BOAT = view({ at: AFLOAT, scale: 21, pitch: 33 }).moved([0, 0, 0], 142);

/** The shark's own feet: ahead of its mouth, to its left and up. */
const SHARK = view({ at: [166, 808], scale: 39, pitch: 33, distance: 70 }).moved([0, 0, 0], 231);
const LENGTH = 26;
const GIRTH = curve('0 235,90 285,220 292,420 258,700 262,1000 246,1400 168,1750 74,2000 36');
const girthAt = (aft: number) => along(GIRTH, aft)[1] / 100;
const spineAt = (aft: number): Spot => [-aft * LENGTH, 0.7 * sin(aft * PI) - 2.2 * aft ** 2, 0];
/** `round` is radians from the ridge of its back, towards its left. */
function onHide(aft: number, round: number, share = 1): Spot {
  const jaw = (0.42 * cos(round * 2) - 0.5 * cos(round)) * step(0.2, 0, aft);
  const radius = girthAt(aft) * share;
  return plus(spineAt(aft), [jaw, radius * sin(round), radius * cos(round)]);
}
const FIN_TIP = plus(onHide(0.69, 0), [0, 0.7, 3.2]);

/** The long slow undulations in which calm water shows the sky. */
const slick = (x: number, y: number) =>
  noise(x / (90 + y * 0.2) + 0.4 * noise(x, y, 120, 50), 15 * Math.log(y - 60) + 0.8 * noise(x, y, 150, 90));

function dappled({ spot: [ahead, left, up], normal }: Touch, lift = 0): Colour {
  const round = left - up * 0.8;
  const blotch = noise(ahead, round, 0.62, 0.46) + 0.3 * noise(ahead, round, 3);
  const net =
    step(0.06, 0.015, abs(noise(ahead + 0.3 * noise(ahead, left, 0.6), left, 2.2, 1.3))) * step(0.45, 0.95, normal[2]);
  const level =
    0.37 +
    lift +
    0.12 * noise(ahead, round, 3, 1.2) +
    0.32 * step(0.38, 0.45, blotch) -
    0.1 * step(-0.28, -0.36, blotch);
  return mix(HIDE(level), '#e8fcc8', 0.55 * net);
}

function gilled(touch: Touch): Colour {
  const fromRidge = abs(touch.w - 0.5);
  const slit = (touch.u - 0.05 - 0.012 * sin(fromRidge * 9)) / 0.027;
  if (slit < 0 || slit > 5) return dappled(touch);
  const [gape, across] = [0.4 * step(0.02, 0.13, fromRidge), fract(slit)];
  if (across > 1 - gape) return mix('#1c1034', '#a84878', step(1 - gape * 0.7, 1, across));
  return dappled(touch, gape * 1.1 * step(0.2, 0.6, across));
}

/** A curved blade from a root to a tip. Its leading edge swells by `belly`, and its trailing edge is hollow. */
function fin(set: Diorama, [front, back]: readonly [Spot, Spot], tip: Spot, belly: number) {
  set.surface(
    (u, w) =>
      plus(towards(towards(front, back, w), tip, u), [belly * sin(u ** 1.3 * PI), 0, 0.3 * sin(w * PI) * (1 - u)]),
    [20, 10],
    (touch) => dappled(touch, 0.3 * step(0.14, 0, touch.w) - 0.06),
    { sheer: 0.5 },
  );
}

function baskingShark(b: Brush) {
  const set = new Diorama(SHARK, {
    sun: [0.1, 0.45, 1],
    skylight: '#a8b0e0',
    bounce: '#58a8b0',
    sunlight: '#907858',
    focus: [-14, 0, 0],
    reach: 20,
    // The deeper a part lies, the more green water is over it.
    air: (colour, { spot: [ahead, , up] }) =>
      mix(colour, JADE(0.3), step(3.6, 3.4, up) * (0.06 + 0.36 * step(1.5, -4, up) + 0.4 * step(-12, -32, ahead))),
  });
  set.surface((u, w) => onHide(u, (w - 0.5) * TAU), [90, 48], gilled);
  const ribbed = ({ u, w }: Touch) => {
    const rib = fract(u * 9 + 1.3 * abs(sin(w * PI)));
    const arches = step(0.55, 0.75, rib) * step(0.06, 0.1, u) * step(0.015, 0.04, 0.5 - abs(w - 0.5));
    return GULLET(1.06 - u * 0.9 - 0.14 * rib - 0.5 * arches - 0.3 * step(0.3, 0.05, abs(w - 0.5)));
  };
  set.surface((u, w) => onHide(u * 0.22, (w - 0.5) * TAU, 0.97 - 0.95 * u ** 1.5), [30, 48], ribbed, {
    kind: 'window',
  });
  set.tube((t) => onHide(0, t * TAU), 0.26, HIDE(0.7));
  const snout = (u: number, w: number): Spot => {
    const radius = (1 - u ** 2.6) ** 0.62;
    return [lerp(-2.4, 2.9, u), 1.5 * radius * sin(w * TAU), 1.95 + 0.55 * u * u + 0.92 * radius * cos(w * TAU)];
  };
  set.surface(snout, [40, 28], (touch) => dappled(touch, 0.3 * step(0.3, -0.5, touch.normal[2])), { edge: 0.4 });
  for (const side of [-1, 1]) {
    fin(
      set,
      [onHide(0.2, side * 1.75, 0.9), onHide(0.37, side * 1.75, 0.9)],
      [-9.6, side * 8.8 - 0.5, -0.5 - side * 1.2],
      1,
    );
    fin(
      set,
      [onHide(0.6, side * 1.8, 0.9), onHide(0.68, side * 1.8, 0.9)],
      plus(spineAt(0.71), [0, side * 4, -1]),
      0.4,
    );
  }
  fin(set, [onHide(0.49, -0.1, 0.9), onHide(0.73, 0.6, 0.9)], FIN_TIP, 1.1);
  fin(set, [onHide(0.78, 0, 0.9), onHide(0.84, 0, 0.9)], plus(onHide(0.85, 0), [0, 0, 1.1]), 0.2);
  const tailRoot = [spineAt(0.94), plus(spineAt(1), [-1.4, 0.9, 0])] as const;
  fin(set, tailRoot, plus(spineAt(1), [-2.8, 1.2, 4.1]), 0.7);
  fin(set, tailRoot, plus(spineAt(1), [-2.2, 2, -2.6]), 0.6);
  set.paint(b);
  const [x, y] = SHARK.point(...snout(0.62, 0.21));
  b.fill(oval(x, y, 8, 7), HIDE(0.85));
  b.dot(x, y, 5.2, '#0c0c28');
  b.dot(x + 1.5, y - 1.8, 1.4, '#ffffff');
}

/** A ring spreading on the calm, which catches the sky on one slope. */
function skyRing(b: Brush, [x, y]: Point, radius: number, width: number) {
  const ring = arc(x, y, radius, radius * 0.7, 0, TAU, 160).map(([u, v]): Point => [u, v + 3 * noise(u, v, 40)]);
  const breadth = (_: number, u: number, v: number) => width * (0.55 + 1.1 * noise(u, v, 70));
  b.fill(ribbon(move(ring, 0, width * 0.6), breadth), JADE(0.15), 0.35);
  b.fill(ribbon(ring, breadth), (u) => PEARL(0.55 + (u - x) / radius / 3), 0.85);
}

/** Sunken boulders, and kelp whose straps stream with the tide. */
function kelpBed(b: Brush, area: string, size: number) {
  for (const at of b.scatter(area, 46)) {
    const rock = rough(b.blob(...at, b.random(22, 40), b.random(15, 24), 0.3, 6), 3, 12);
    b.shadow(move(rock, -7, 8), 0.4);
    b.solid(rock, (x, y) => mix('#384c84', '#b890c4', step(0.1, 0.3, noise(x, y, 16))), { edge: 0.5 });
  }
  for (const at of b.scatter(area, 64))
    times(6, (_, layer) => {
      const [course, length, phase] = [b.jitter(0.3) - 1.15, b.random(0.6, 1.1) * size, b.random(TAU)];
      const strap = times(30, (__, t) => polar(...at, course + 0.16 * sin(t * 6 + phase) + t * 0.25, t * length));
      const blade = ribbon(strap, (t) => size * 0.11 * sin(PI * t ** 1.2) ** 0.7 * (1 + 0.14 * sin(t * 40)));
      b.paint(blade, (x, y) => KELP(layer * 0.25 + 0.4 * noise(...at, 70) + (0.8 * distance(at, [x, y])) / size), {
        flow: course,
        edge: 0.4,
      });
      b.cut(strap, 1.4, KELP(0.6 + layer * 0.4));
    });
}

/** Seen aslant, with its fringe and four frilled arms trailing below. */
function moonJelly(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, radius / 40, b.jitter(0.6), () => {
    const bell = shape('-40 6,-33 -18,0 -32,33 -18,40 6,24 20,0 24,-24 20');
    times(44, (_, t) =>
      b.flick(
        40 * cos(t * PI),
        5 + 18 * sin(t * PI),
        PI / 2 - 0.3 * cos(t * PI),
        b.random(12, 24),
        0.9,
        '#fff4fc',
        b.jitter(0.5),
        0.8,
      ),
    );
    times(4, (i, t) =>
      b.fill(
        ribbon(
          times(30, (_, s): Point => [lerp(-12, 12, t) * (1 + s) + 4 * sin(s * 8 + i * 2), 10 + s * 56]),
          (s) => (1 - s) * (9 + 3 * sin(s * 40)),
        ),
        '#f4c0ec',
        0.85,
      ),
    );
    b.wash(bell, (u, v) => fade(mix('#c8a0ec', '#fff4fc', step(16, 42, Math.hypot(u, (v + 3) * 1.4))), 0.82));
    times(20, (i) =>
      b.cut(
        [
          [20 * cos(i * 0.314), -6 + 13 * sin(i * 0.314)],
          [38 * cos(i * 0.314), -3 + 26 * sin(i * 0.314)],
        ],
        0.9,
        '#9868c8',
      ),
    );
    b.key(bell, 1.5, '#fffaf8');
    times(4, (i) => {
      const angle = 0.6 + (i / 4) * TAU;
      b.cut(arc(12 * cos(angle), -7 + 9 * sin(angle), 7.5, 5.6, angle - 2.8, angle + 2.8), 3.8, '#d03c9c');
    });
    b.cut('6 -27,22 -22,32 -10', 3.4, '#ffffff');
  });
}

function shoal(b: Brush, course: string, breadth: number, length: number, tones: Ramp) {
  const path = curve(course);
  times(lengthOf(path) / (length * 0.95), (_, t) =>
    times(1 + (sin(PI * t) * breadth) / (length * 0.3), (lane) => {
      const place = Math.min(1, Math.max(0, t + b.jitter(0.03)));
      const [x, y] = polar(
        ...along(path, place),
        heading(path, place) + PI / 2,
        (lane % 2 ? 1 : -1) * lane * length * 0.22 + b.jitter(4),
      );
      b.flick(x - 14, y + 14, heading(path, place), length * 0.8, length * 0.16, JADE(0.05), 0, 0.3);
      b.at(x, y, [1, cos(heading(path, place)) < 0 ? -0.85 : 0.85], heading(path, place), () =>
        fish(b, 0, 0, length * b.random(0.75, 1.1), 0, tones),
      );
    }),
  );
}

export default scene(
  { colour: '#ffe8b0', shade: '#443c94', ink: '#161840', from: -0.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#8884d4 #dcb0dc #ffd8b8 #fff0b0'), { sun: [660, 90] });
      for (const [x, y, width] of [
        [70, 44, 240],
        [420, 34, 280],
        [540, 84, 170],
        [730, 30, 180],
      ] as const)
        streak(b, x, y, width, 11, '#c898d0', '#fff4c8');
      sun(b, 640, 84, 24);
      b.paint(
        '470 154!,560 138,630 116,700 84,740 78,776 88!,776 154!',
        (x, y) => mix('#9c80c4', '#78b0a0', step(100, 150, y + 20 * noise(x, y, 40, 12))),
        { flow: -0.3, edge: 0 },
      );
    },
    water(b) {
      const clearing = near(360, 620, 380, 300);
      const depths = (x: number, y: number) =>
        JADE(
          0.54 -
            0.42 * step(450, 1000, y) +
            0.36 * clearing(x, y) +
            0.14 * noise(x, y, 150, 100) +
            0.06 * step(0, 0.1, slick(x, y)),
        );
      const colour = (x: number, y: number) =>
        mix(
          depths(x, y),
          PEARL(0.2 + x / 1500 + 0.36 * slick(x + 400, y) + 0.2 * step(330, 150, y)),
          step(-0.08, 0.08, slick(x, y) + (330 - y) / 210) * step(700, 250, y),
        );
      b.wash(WATER, colour, 0.5);
      b.carve(WATER, {
        flow: (x, y) => 0.16 * noise(x, y, 140, 70),
        gap: 4.4,
        length: 50,
        width: 0.4,
        colour: (x, y) => b.lit(colour(x, y), b.jitter(0.14)),
      });
      b.carve(rect(-8, 380, 784, 590), {
        flow: rings(...AFLOAT),
        gap: 7,
        length: 60,
        width: (x, y) => (0.2 + 0.4 * noise(x, y, 70)) * step(380, 480, y),
        colour: (x, y) => b.lit(depths(x, y), b.pick([0.3, -0.16])),
        alpha: 0.8,
      });
      glitter(b, rect(500, HORIZON, 276, 220), 640, { width: 34, colour: '#fff0b0' });
    },
    theHead(b) {
      const shore = shape('476 151!,776 148!,776 178!,740 176,690 164,590 159');
      b.fill(move(shore, 0, 4), '#fff4dc');
      b.paint(shore, (x, y) => b.lit('#70b094', 0.3 * noise(x, y, 40, 6)), { edge: 0 });
      // The clip keeps out the cart track, which runs on past the Wade and would cross the sky.
      b.clip(poly('-8 -8,440 -8,440 162,776 162,776 220,-8 220'), () =>
        headland(b, view({ at: [220, SHORE - 12], scale: 0.48, yaw: -20, pitch: 3, distance: 3000, stretch: 1.2 }), {
          enlarge: 2.7,
          lantern: 'curtained',
          tide: 1,
        }),
      );
    },
    flagstaff: (b) => b.line(segment(177, 82, 177, 126), 1.3, '#584868'),
    reflection(b) {
      const above = b.snapshot();
      const shoreAt = (x: number) => SHORE + 2 - x * 0.03;
      const tower = near(220, 0, 120, 1e4);
      b.wash(
        rect(-8, SHORE - 14, 460, 220),
        (x, y) => {
          const below = y - shoreAt(x);
          const mirrored = above(x + (1 + below / 40) * noise(x, y, 90, 7), Math.max(1, shoreAt(x) - below));
          const reach = 84 + 130 * tower(x, 0) + 70 * noise(x, y, 110, 9) * step(60, 130, below);
          return fade(
            mix(mirrored, JADE(0.4), 0.16),
            step(0, 3, below) *
              step(reach, reach - 8, below) *
              step(450, 425, x) *
              step(200, 192, below + 30 * noise(x, y, 110, 9)),
          );
        },
        0.5,
      );
    },
    kelp(b) {
      b.haze(JADE(0.25), 0.16, () => kelpBed(b, '790 760!,730 810,660 880,520 920,380 970,360 1020!,790 1020!', 130));
      b.haze(JADE(0.45), 0.36, () => kelpBed(b, '-40 520!,30 530,50 570,20 640,0 720,-40 760!', 92));
    },
    deepShoals(b) {
      b.haze(JADE(0.4), 0.55, () => shoal(b, '-10 470,90 430,220 440,360 490', 44, 26, SILVER));
      b.haze(JADE(0.3), 0.45, () => shoal(b, '300 950,440 880,560 740,770 660', 60, 28, SILVER));
    },
    shark: baskingShark,
    shoals(b) {
      shoal(b, '790 490,730 570,700 650,650 730', 64, 42, MACKEREL);
      shoal(b, '150 570,96 630,50 710,30 830', 44, 36, MACKEREL);
      shoal(b, '560 800,470 890,350 920,220 936', 50, 40, SILVER);
    },
    plankton(b) {
      const cloud = near(90, 910, 130, 110);
      for (const [x, y] of b.scatter(rect(-8, 730, 320, 240), 9))
        if (b.chance(cloud(x, y) * 0.6)) b.dot(x, y, b.random(0.6, 1.6), PEARL(b.random(0.7, 1)), 0.9);
    },
    jellies(b) {
      for (const [x, y, radius] of [
        [680, 850, 54],
        [590, 906, 30],
        [738, 740, 30],
        [40, 896, 34],
        [110, 936, 20],
        [376, 856, 26],
        [130, 440, 22],
        [380, 420, 17],
        [50, 390, 18],
        [600, 690, 24],
        [196, 536, 24],
        [270, 462, 22],
      ] as const)
        b.haze(JADE(0.6), 0.4 * step(30, 14, radius), () => moonJelly(b, x, y, radius));
    },
    surface(b) {
      b.wash(
        rect(440, 220, 336, 260),
        (x, y) => fade(PEARL(0.7), 0.6 * step(0.25, 0.34, slick(x, y)) * step(480, 340, y) * step(440, 520, x)),
        0.5,
      );
      b.wash(
        rect(-8, 480, 784, 330),
        (x, y) =>
          fade(PEARL(0.3 + x / 1600), 0.42 * step(0.42, 0.48, slick(x, y)) * step(480, 520, y) * step(810, 680, y)),
        0.5,
      );
      for (const [radius, width] of points('128 5,160 4,204 3,262 2')) skyRing(b, AFLOAT, radius, width);
    },
    dorsalFin(b) {
      const [x, y] = SHARK.point(...onHide(0.61, 0.1));
      for (const radius of [66, 84, 104])
        b.at(x, y, 1, -0.45, () =>
          b.cut(arc(0, 0, radius, radius * 0.7 - 30, -0.5, PI + 0.5), 230 / radius, PEARL(0.72)),
        );
      glint(b, ...SHARK.point(...FIN_TIP), 11, '#ffffff');
    },
    boat(b) {
      const { gunwale, plank, spot, waterline } = hullOf(BOAT, NEAR_ENOUGH);
      const aboard = (x: number, y: number, z: number) => BOAT.point(...spot(x, y, z));
      const grip = (side: number) => aboard(0, side * 0.75, 2.25);
      const blade = (side: number) => between(grip(side), BOAT.point(...plank(side, 0.47, 1.04)), side > 0 ? 3.5 : 4);
      b.fill(move(gunwale, -12, 40), JADE(0), 0.4);
      for (const side of [-1, 1]) ripples(b, ...blade(side), 28, { tilt: 0.55 });
      const [x, y] = aboard(-3.5, 0, 1.5);
      const crew = () => {
        for (const low of [0.7, 0.8, 0.9]) {
          const edges = [
            ...times(30, (_, u) => plank(-1, u, low)),
            ...times(30, (_, u) => plank(-1, 1 - u, low + 0.11)),
          ];
          b.paint(BOAT.outline(edges), b.lit(GUNN_PAINT.fergus, low - 0.85), { edge: 0.5, flow: 0.4 });
        }
        oar(b, grip(-1), blade(-1), 4.6, LARCH);
        figure(b, CAST.ida, {
          at: aboard(1.3, 0, 0.75),
          on: 'seat',
          size: 138,
          pose: 'row-pull',
          adjust: { lean: 16, twist: -12 },
          facing: 50,
          above: 18,
          head: { turn: -66, nod: -20 },
          expression: 'calm',
          shadow: false,
          leftHand: { to: grip(-1), grip: 'grip' },
          rightHand: { to: grip(1), grip: 'grip' },
          between: () => oar(b, grip(1), blade(1), 5, LARCH),
        });
        regattaCup(b, x, y + 4, 54, { tilt: 0.42, broth: true });
      };
      clinkerBoat(b, BOAT, { ...NEAR_ENOUGH, colour: b.lit(GUNN_PAINT.erland, 0.12) }, { aboard: crew });
      b.cut(BOAT.path(times(30, (_, u) => waterline(1, u))), 4, PEARL(0.7));
      b.clipOut(oval(...grip(1), 12), () => oar(b, grip(1), blade(1), 5, LARCH));
      b.detail('soup-cup', oval(x, y - 20, 40));
    },
    birds(b) {
      flyingBird(b, 'fulmar', 56, 44, 62, { pose: 'up', rotation: -0.1 });
      flyingBird(b, 'oystercatcher', 436, 34, 46, { pose: 'up' });
      flyingBird(b, 'oystercatcher', 380, 46, 40, { pose: 'down' });
      flyingBird(b, 'oystercatcher', 694, 26, 32, { pose: 'up' });
      flyingBird(b, 'fulmar', 112, 78, 40, { pose: 'glide' });
    },
  },
);
