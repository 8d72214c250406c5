import { VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, atan2, clamp, exp, hypot, lerp, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  distance,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  SHEET,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus } from '../motifs/clouds';
import { crate } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { crag } from '../motifs/rock';
import { glitter, swell } from '../motifs/sea';
import { glint, sky, sun } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { bottle, glass, metalRod, turnedMetal } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { lanternRoom } from '../places/indoors/lantern-room';
import { duster } from '../places/indoors/station-things';
import { around, nearSide } from '../places/indoors/turnery';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const LANTERN = view({ eye: [8.6, -8.6, 3.9], target: [0, 0, 5.8], at: [326, 456], scale: 71 });
const HORIZON = 500;
const SUN: Point = [46, 326];
const MORNING = ramp('#1858b8 #2c88d8 #58bce4 #b0e8dc #fcf0b0 #ffd070');
const SEA_GLASS = ramp('#082848 #0c6074 #14a094 #60dcb4 #c8f8d4 #fffef0');
const SUNLIT_GLASS = ramp('#0c4c58 #28987c #90dc88 #fcf090 #fff8d0 #fffef4');
const SHADED_GLASS = ramp('#141850 #20409c #2c84cc #70c8e8 #d0f0f4 #fffef4');
const FLOOR_IN_GLASS = ramp('#301440 #8c2448 #e04834 #fc9c68 #ffe0c0 #fffef4');
const GINGER = ramp('#4c1c24 #9c3c1c #dc7020 #f8a840 #ffe0a0');
const SPECTRUM = ['#f43048', '#ff8420', '#ffe038', '#48d460', '#20b0f0', '#4c58e4', '#b050dc'];
const RAINBOW = ramp(SPECTRUM);

/** In feet above the floor. */
const [FOOT, DRUM_FOOT, BELT_FOOT, BELT_TOP, DRUM_TOP, CROWN] = [3.5, 5.3, 5.62, 7.78, 8.1, 11.5];
/** The angle from the middle of the lens to its visible edge. */
const LIMB = 1.42;

function radiusAt(z: number): number {
  if (z < DRUM_FOOT) return 2.9 - 0.6 * ((DRUM_FOOT - z) / (DRUM_FOOT - FOOT)) ** 1.6;
  return z < DRUM_TOP ? 2.9 : 2.9 - 2.05 * ((z - DRUM_TOP) / (CROWN - DRUM_TOP)) ** 1.9;
}

const onLens = (angle: number, z: number, proud = 0) =>
  LANTERN.point(...around(radiusAt(z) + proud, nearSide(LANTERN) + angle, z));

/** A ring of the lens: u runs from its left edge to its right, and v upwards. */
const ring =
  (foot: number, top: number, bulge: number, proud = 0.1): Surface =>
  (u, v) =>
    onLens((clamp(u) * 2 - 1) * LIMB, lerp(foot, top, v), proud + bulge * sin(v * PI));

const BELT = ring(BELT_FOOT, BELT_TOP, 0.14);
const run = (surface: Surface, v: number, from = 0, to = 1) => times(40, (_, t) => surface(lerp(from, to, t), v));

/** The glass takes gold from the sun on the left, blue from the sky on the right and red from the floor. */
function glassColour(u: number, z: number, tone: number): Colour {
  const wander = u + 0.07 * noise(u * 9, z * 0.8);
  const daylit = mix(
    mix(SEA_GLASS(tone), SUNLIT_GLASS(tone), step(0.44, 0.26, wander)),
    SHADED_GLASS(tone),
    step(0.56, 0.74, wander),
  );
  return mix(daylit, FLOOR_IN_GLASS(tone), 0.8 * step(4.2, 3.6, z) * step(0.5, 0.3, tone));
}

function prismRing(b: Brush, foot: number, top: number) {
  const surface = ring(foot, top, 0.1);
  const bowed: Surface = (u, v) => surface(u + 0.12 * (u - 0.5) * sin(u * PI) * sin(v * PI), v);
  const daylight = (u: number) => 0.24 * exp(-(((u - 0.44) / 0.14) ** 2)) - 0.04;
  const ripple = (u: number, facet: number) => 0.26 * step(0, 0.16, noise(u * 11 + foot * 0.7, facet * 0.2 + foot * 2));
  [0.06, 0.12, 0.2, 0.62, 0.52, 0.43, 0.36, 0.3, 0.24, 0.32].forEach((lift, facet) =>
    times(150, (i) => {
      const u = i / 150;
      b.fill(
        patch(bowed, u, facet / 10, 0.009, 0.12, 3),
        glassColour(u, foot, lift + daylight(u) + ripple(u, facet) * (facet < 3 ? 0.3 : 0.8)),
      );
    }),
  );
  for (const middle of [0.5 + 0.26 * sin(foot * 1.5), 0.5 - 0.36 * sin(foot * 0.9 + 1)]) {
    const width = b.random(0.1, 0.17);
    times(24, (_, t) =>
      b.fill(
        patch(bowed, middle + (t - 0.5) * width, 0.3, width / 20, 0.6, 6),
        RAINBOW(t),
        0.95 * step(0.56, 0.36, abs(t - 0.5)),
      ),
    );
  }
  times(50, () => {
    const [u, v] = [b.random(0.92), b.random(0.1, 0.95)];
    b.cut(run(surface, v, u, u + b.random(0.02, 0.06)), 1, glassColour(u, foot, b.random(0.4, 1)), 0.7);
  });
  for (const u of [0.08, 0.36, 0.68]) b.cut(run(surface, 0.3, u, u + b.random(0.14, 0.26)), 2, '#fffef4');
  b.key(patch(surface, 0, 0, 1, 1, 40), 1.1, SEA_GLASS(0.04));
}

function brassBar(b: Brush, bar: Surface, rivets: number) {
  const outline = patch(bar, 0, 0, 1, 1, 50);
  b.shadow(move(outline, 3, 3), 0.45);
  b.paint(outline, (x, y) => METALS.brass(0.78 - x / 2000 + 0.24 * noise(x + y * 0.5, y, 34, 70)), {
    vary: 0.08,
    edge: 1.2,
  });
  b.line(run(bar, 0.84), 1.5, METALS.brass(1));
  b.line(run(bar, 0.14), 2.2, METALS.brass(0.3));
  times(rivets, (i) => {
    const [x, y] = bar((i + 0.5) / rivets, 0.5);
    b.dot(x + 0.6, y + 0.6, 2.8, METALS.brass(0.12));
    b.dot(x - 0.3, y - 0.3, 1.8, METALS.brass(0.95));
  });
}

/** The view from the lantern, which the belt of the lens turns over. */
function worldInTheGlass(b: Brush) {
  const horizon = run(BELT, 0.66);
  const [x, y] = BELT(0.5, 0.66);
  const water = patch(BELT, 0, 0.66, 1, 0.34, 40);
  b.paint(patch(BELT, 0, 0, 1, 1, 40), (u, v) => MORNING(0.92 - (v - y - (u - x) ** 2 / 1700) / 190), {
    vary: 0.04,
    length: 40,
    edge: 0,
  });
  for (const [u, width, slope] of [
    [0.25, 120, -0.22],
    [0.6, 110, 0.08],
  ] as const)
    b.at(...BELT(u, 0.36), [1, -1], slope, () => cumulus(b, 0, 0, width, 42));
  b.paint(water, (u, v) => SEA_GLASS(0.42 + 0.14 * noise(u, v, 50, 9)), { edge: 0 });
  times(170, () => {
    const [u, v] = [b.random(), b.random(0.68, 1)];
    b.cut(run(BELT, v, u, u + b.random(0.01, 0.05)), (v - 0.55) * 5, SEA_GLASS(b.pick([0.1, 0.6, 0.75, 1])));
  });
  b.line(horizon, 1, SEA_GLASS(0.1));
  b.at(...BELT(0.77, 0.68), [1, -1], 0.24, () => {
    b.paint('-56 -8!,-30 -32,10 -52,60 -46,90 -20!,90 0!', (u, v) =>
      mix('#389048', '#b8d058', 0.5 + noise(u, v, 20, 8)),
    );
    crag(b, '-62 3!,-54 -13,0 -16,90 -12!,90 3!', ROCKS.sandstone, { block: [8, 14] });
    for (const [of, at] of [
      ['cooper', [-26, -19]],
      ['sevenBoys', [16, -28]],
    ] as const)
      house(b, view({ at, scale: 1.25, yaw: 20, stretch: 1.2 }), { of });
  });
  b.at(...BELT(0.42, 0.2), [1, -1], 0, () => flyingBird(b, 'gull', 0, 0, 44, { pose: 'up' }));
  b.at(x, y - 26, [1, -1], 0.04, () =>
    boat(b, 0, 0, -122, { sail: '#c8502c', colour: '#2848a0', trim: '#fff0d0', turn: 0.15, tilt: 0.15 }),
  );
  b.detail('upside-down-boat', rect(x - 76, y - 42, 152, 156));
}

/** The small spectrum that one prism throws. Whatever it falls on shows between the strokes. */
function spectrum(b: Brush, at: Point, length: number, angle: number) {
  b.at(...at, length / 42, angle, () =>
    times(14, (band, t) => b.flick(band * 0.8 - 28 + b.jitter(4), band * 1.1 - 7, 0, 46, 1.5, RAINBOW(t))),
  );
}

/** A fan of cut rays, white where they leave the glass and parting into colours as they go. */
function thrownLight(b: Brush, from: Point, to: Point, spread: number) {
  const angle = atan2(to[1] - from[1], to[0] - from[0]);
  const reach = distance(from, to);
  beam(b, ...from, angle, reach * 1.2, { spread: spread / 2, colour: '#ffd890', alpha: 0.3 });
  times(21, (ray, t) => {
    const bearing = angle + (t - 0.5) * spread;
    const hue = mix(nth(SPECTRUM, Math.floor(ray / 3)), '#fff8e0', ray % 3 === 1 ? 0.08 : 0.34);
    const start = ray % 3 === 1 ? 0.06 : b.random(0.2, 0.5);
    b.flick(
      ...polar(...from, bearing, reach * start),
      bearing,
      reach * (b.random(0.92, 1.15) - start),
      reach * spread * (ray % 3 === 1 ? 0.045 : 0.024),
      hue,
    );
    if (ray % 3 === 1) b.flick(...from, bearing, reach * b.random(0.24, 0.4), 1.6, '#fffef4');
  });
}

/** The keeper's door in the lowest prisms, standing open on the lamp. */
function littleDoor(b: Brush) {
  const doorway: Surface = (u, v) => onLens(lerp(-0.24, 0.24, u), lerp(FOOT + 0.12, DRUM_FOOT - 0.11, v), 0.26);
  const opening = patch(doorway);
  const [x, y] = doorway(0.5, 0);
  b.clip(opening, () => {
    b.paint(opening, (u, v) => SEA_GLASS(0.14 * step(70, 0, hypot(u - x, v - y + 60))), { edge: 0 });
    times(11, (i) => b.cut(arc(x, y - 150 + i * 13, 90, 12, 0.2, PI - 0.2), 3, SEA_GLASS(0.36), 0.8));
    b.glow(x, y - 70, 70, '#ffb040', 0.45);
    b.at(x, y + 14, 1.15, 0, () => {
      metalRod(b, segment(-30, -57, 30, -57), 2.4, METALS.brass);
      for (const side of [-31, 31]) b.solid(oval(side, -57, 3.4, 7), METALS.brass);
      turnedMetal(b, '30 0,30 5,12 11,10 16,30 23,38 33,32 44,13 51,13 60,22 63,22 73,25 76', METALS.brass, {
        tilt: 0.05,
      });
      times(7, (_, t) => b.dot(lerp(-17, 17, t), -68, 1.5));
      times(3, (wick) => b.flat(rect(wick * 4 - 14, -81 - wick * 4, 28 - wick * 8, 4), '#f8e8c0', 0.6));
      b.at(0, -76, 1, 0, () => glass(b, '20 0,24 14,21 28,13 42,12 80', { tilt: 0.05 }));
    });
  });
  const leaf: Surface = (u, v) => {
    const [hingeX, hingeY] = doorway(0, v);
    return [hingeX - 58 * u, hingeY + u * lerp(16, -6, v)];
  };
  b.shadow(move(patch(leaf), -9, 7), 0.5);
  times(30, (i) => b.fill(patch(leaf, 0, i / 30, 1, 0.04), SUNLIT_GLASS(nth([0.04, 0.2, 0.9, 0.6, 0.42, 0.3], i))));
  for (const edge of [0, 0.94]) brassBar(b, (u, v) => leaf(u, edge + v * 0.07), 3);
  brassBar(b, (u, v) => leaf(0.88 + v * 0.14, u), 6);
  for (const edge of [-0.04, 0.97]) brassBar(b, (u, v) => doorway(edge + v * 0.07, u), 6);
  b.solid(oval(...leaf(1.04, 0.5), 6), METALS.brass);
}

function chipAndMark(b: Brush) {
  b.at(...onLens(0.31, FOOT, 0.27), 1, 0, () => {
    b.flat(poly('-12 -9,-9 -21,-2 -18,3 -29,8 -19,13 -9'), SEA_GLASS(0.1), 0.8);
    for (const facet of ['-9 -20,-2 -17,-5 -10', '3 -27,8 -18,1 -11']) b.fill(poly(facet), SEA_GLASS(0.95));
    b.fill(rect(-22, -4.5, 44, 9), METALS.brass(0.72));
    write(b, 'I. P. 81', 0, 3.4, 9, { font: 'italic', align: 'centre', colour: '#4c2418' });
  });
}

/** Sunlight on the floor, crossed by the shadows of the glazing bars. */
function sunOnTheFloor(b: Brush) {
  const pool = plane('500 838,800 800,900 980,400 990');
  times(4, (column) => times(2, (row) => b.shine(patch(pool, column / 4, row / 2, 0.225, 0.45), 0.75, '#ffc060')));
}

function babysSock(b: Brush) {
  const sock = '-8 -2!,8 -2!,8 22,6 32,-14 38,-20 31,-8 22';
  b.solid(sock, '#fcd8dc');
  b.clip(sock, () => times(4, (stripe) => b.line(segment(-20, 3 + stripe * 7, 10, 3 + stripe * 7), 2.4, '#e85078')));
}

function stepladder(b: Brush) {
  const stile = (path: string, colour: Colour) => wood(b, ribbon(path, 11), colour, { angle: PI / 2, knots: 0 });
  for (const [x, y] of points('592 898,704 904,664 866,756 866'))
    b.shadow(ribbon(segment(x - 6, y, x + 150, y + 44), 9), 0.55);
  for (const path of ['640 652,652 760,664 868', '704 652,730 760,756 868']) stile(path, '#8c5434');
  b.line('700 790,718 800,736 786', 2, '#f0dca8');
  for (const level of [716, 778, 840]) {
    const splay = (level - 650) * 0.08;
    wood(
      b,
      poly([
        [614 - splay, level],
        [626 - splay, level - 7],
        [704, level - 7],
        [696 + splay / 2, level],
      ]),
      '#f4cc88',
      { knots: 0 },
    );
    wood(b, rect(614 - splay, level, 82 + splay * 1.5, 9), '#c88440', { knots: 0 });
  }
  for (const path of ['614 652,603 776,592 900', '694 652,699 776,704 906']) stile(path, '#e0a458');
  b.at(650, 772, 1, 0, () => babysSock(b));
  bottle(b, 620, 836, 46, { tint: '#70b8e8' });
  b.at(668, 836, 1, 0, () => turnedMetal(b, '15 0,15 14,17 15,17 20', METALS.copper, { tilt: 0.25 }));
  wood(b, poly('596 650,610 630,724 630,716 650'), '#f8d898', { knots: 0 });
  wood(b, rect(596, 650, 120, 11), '#c88440', { knots: 0 });
  b.shadow(oval(660, 642, 44, 6), 0.6);
}

function scissors(b: Brush, at: Point, angle: number, tones: typeof METALS.tin, name: string) {
  b.at(...at, 1, angle, () => {
    for (const side of [-1, 1]) {
      b.solid(
        poly([
          [side * 8, 16],
          [side * 3, 36],
          [-side * 7, 70],
          [-side * 4, 34],
        ]),
        METALS.tin,
      );
      metalRod(b, arc(side * 10, 8, 8, 10, 0, 6.4), 3.4, tones);
    }
    b.dot(0, 34, 1.8);
  });
  b.at(at[0] + 16, at[1] + 14, 1, 0.5, () => {
    b.flat(poly('0 -5,7 -11,58 -11,58 11,7 11,0 5'), '#f4d494');
    b.line('-8 -2,0 1,6 0', 1.2, '#b85830');
    write(b, name, 33, 5, 14, { font: 'italic', align: 'centre', fit: 44, colour: b.ink });
  });
}

function oilCan(b: Brush) {
  metalRod(b, '-22 -62,-46 -58,-46 -30,-28 -16', 5, METALS.brass);
  metalRod(b, '26 -14,44 -44,56 -76,68 -84', 6.5, METALS.brass);
  turnedMetal(b, '33 0,33 5,31 8,25 58,26 62,12 72,11 80,13 83', METALS.brass, { tilt: 0.2 });
}

/** Sundries on his haunches, swiping at a rainbow. */
function catAtPlay(b: Brush) {
  const whites = [
    near(38, -92, 12, 22),
    near(84, -152, 15),
    near(62, -4, 15),
    near(26, -2, 14),
    near(44, -126, 13, 9),
    near(-88, -84, 12),
  ];
  const tabby = (x: number, y: number, tone: number) => {
    if (whites.some((white) => white(x, y) > 0.4)) return b.lit('#fcf0dc', tone * 0.4);
    return GINGER(0.62 + 0.3 * tone - 0.26 * step(0.1, 0.6, sin((y - x * 0.4) / 2.8 + 1.4 * noise(x, y, 26))));
  };
  const fur = (outline: ShapeLike) =>
    b.withLight({ ink: GINGER(0.12) }, () => b.coat(outline, tabby, { length: 5.5, gap: 1.4, edge: 0.7 }));
  b.shadow(oval(14, 0, 72, 9), 0.55);
  fur(ribbon('-34 -12,-66 -16,-80 -42,-76 -70,-92 -88', (t) => 17 * (1 - t ** 12) ** 0.5));
  fur('20 -108,52 -124,72 -152,84 -163,94 -154,84 -136,62 -106,30 -86');
  fur('-48 -14,-48 -52,-26 -88,-6 -116,28 -120,46 -92,48 -54,54 -18,68 -10,66 1,42 0!,30 -34!,22 -10,-30 0');
  fur('-46 -20,-38 -52,-10 -60,14 -42,14 -15!,32 -11,32 2,-4 3,-34 0');
  b.solid(ribbon('-6 -118,12 -106,36 -108', 7), '#20a098');
  fur('8 -156,14 -180!,30 -158');
  fur('-14 -132,-14 -148,-20 -174!,4 -160,26 -161,41 -150,50 -138,46 -124,30 -113,4 -114');
  b.fill(poly('-15 -167,-2 -157,-10 -150'), '#e88080');
  b.flat('21 -142!,27 -149,36 -148!,31 -140', '#90d050');
  b.cut('30 -150,31 -145,30 -140', 3.4);
  b.flat(poly('45 -143,52 -141,49 -135'), '#e87878');
  b.cut('48 -134,44 -128,35 -128', 1.5);
  times(4, (_, t) => b.flick(39, -131, 2.3 + t * 0.7, 34, 0.9, '#fffef4', -0.2));
}

export default scene(
  { colour: '#fff0c0', shade: '#28307c', ink: '#141838', from: -2.7 },
  {
    morning(b) {
      const water = rect(-8, HORIZON, 784, 200);
      sky(b, rect(-8, 60, 784, HORIZON - 56), MORNING);
      sun(b, ...SUN, 24);
      cumulus(b, 20, 470, 190, 70);
      cumulus(b, 690, 440, 300, 170);
      swell(b, water, undefined, { size: 50 });
      glitter(b, water, SUN[0]);
      boat(b, 58, 530, 40, { sail: '#c8502c', colour: '#2848a0', trim: '#fff0d0' });
      flyingBird(b, 'gull', 104, 250, 34, { pose: 'glide' });
    },
    lantern(b) {
      lanternRoom(b, LANTERN, { state: 'unlit', rainbows: 0 });
    },
    shadeOfTheRoom(b) {
      const clockwork = near(326, 820, 150, 150);
      const gloom = (x: number, y: number) =>
        0.6 * step(200, 90, y + abs(x - 326) * 0.1) +
        0.62 * step(610, 640, y) * step(860, 740, y) * (1 - clockwork(x, y));
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#2c3498', gloom(x, y))));
      b.shine(rect(-8, 660, 784, 310), (x, y) => 0.5 * clockwork(x + 60, y), '#ffd070');
    },
    cowl: (b) =>
      b.at(...LANTERN.point(0, 0, CROWN + 0.3), 1, 0, () =>
        turnedMetal(b, '44 0,40 10,20 20,16 26,16 44,21 47,21 52,16 55,16 80', METALS.brass, { tilt: 0.02 }),
      ),
    prisms(b) {
      for (const [foot, top, count] of [
        [DRUM_TOP, CROWN, 10],
        [BELT_TOP, DRUM_TOP, 1],
        [DRUM_FOOT, BELT_FOOT, 1],
        [FOOT, DRUM_FOOT, 5],
      ] as const)
        times(count, (i) => prismRing(b, lerp(top, foot, (i + 1) / count), lerp(top, foot, i / count)));
    },
    belt(b) {
      const outline = patch(BELT, 0, 0, 1, 1, 40);
      const [middle] = BELT(0.5, 0.5);
      b.clip(outline, () => {
        worldInTheGlass(b);
        b.wash(outline, (x) => fade(SEA_GLASS(0.45), 0.9 * step(170, 240, abs(x - middle))));
        for (const u of [0.08, 0.12, 0.16, 0.86, 0.91])
          b.cut(
            times(12, (_, v) => BELT(u, v)),
            4,
            '#fffef4',
            0.75,
          );
        for (const [v, from, to] of [
          [0.05, 0.1, 0.9],
          [0.1, 0.15, 0.4],
          [0.95, 0.1, 0.6],
        ] as const)
          b.cut(run(BELT, v, from, to), 4, '#fffef4', 0.8);
      });
      for (const [u, width] of [
        [0.2, 0.04],
        [0.26, 0.012],
        [0.67, 0.02],
      ] as const)
        b.fill(
          patch((s, v) => BELT(s + 0.06 * v, v), u, 0, width, 1),
          '#f0fff4',
          0.32,
        );
      b.key(outline, 1.6, SEA_GLASS(0.04));
    },
    brassFrame(b) {
      for (const angle of [-1.18, 1.18, -0.39, 0.39])
        brassBar(
          b,
          (u, v) =>
            onLens(
              angle + ((0.5 - v) * (0.13 + 0.16 * angle ** 2)) / radiusAt(lerp(FOOT, CROWN, u)),
              lerp(FOOT, CROWN, u),
              0.24,
            ),
          20,
        );
      for (const z of [FOOT, DRUM_FOOT, DRUM_TOP, CROWN])
        brassBar(b, ring(z - 0.11, z + 0.11, 0, 0.27), z === CROWN ? 8 : 22);
    },
    littleDoor,
    chipAndMark,
    sunOnTheFloor,
    spectra(b) {
      thrownLight(b, [186, 186], [-6, 16], 0.56);
      thrownLight(b, [450, 180], [740, 6], 0.46);
      thrownLight(b, [160, 540], [10, 770], 0.5);
      thrownLight(b, [470, 520], [590, 790], 0.3);
      for (const at of points('590 250,716 200,748 380')) spectrum(b, at, b.random(56, 72), -0.4);
    },
    stepladder,
    ida(b) {
      const { rightHand } = figure(b, VARIANTS.idaInApron, {
        at: [650, 642],

        size: 310,
        pose: 'hands-on-hips',
        facing: -72,
        above: 4,
        shadow: false,
        expression: 'smile',
        adjust: { lean: 10 },
        head: { nod: -8 },
        rightHand: [552, 366],
      });
      duster(b, rightHand[0] - 6, rightHand[1] + 30, 62, { as: 'hung' });
      for (const at of points('634 482,626 524,620 568')) spectrum(b, at, 32, 0.9);
    },
    stocktaking(b) {
      crate(b, 84, 966, 200, 104, { colour: '#c89858', depth: 40 });
      b.shadow(oval(76, 853, 44, 7), 0.5);
      b.at(60, 852, 1, 0, () => oilCan(b));
      b.paint(ribbon('160 848,186 854,196 890,204 936,240 950,290 938,330 952', 12), '#f8ecd0');
      b.line('160 848,186 854,196 890,204 936,240 950,290 938,330 952', 1.4, '#4868a8');
      b.shadow(oval(168, 852, 30, 6), 0.5);
      b.solid(oval(166, 823, 27), '#d8c4a8');
      b.paint(oval(156, 826, 27), '#f8ecd0');
      b.line(
        times(120, (_, t) => [156 + 25 * t * sin(t * 34), 826 + 25 * t * sin(t * 34 + PI / 2)]),
        1.2,
        '#8c7868',
      );
      scissors(b, [28, 874], 0.1, METALS.brass, 'Good');
      scissors(b, [114, 876], 0.16, METALS.iron, 'Visitors');
    },
    cat(b) {
      b.cast(946, [0.8, -0.16], () => b.at(508, 946, 1, 0, () => catAtPlay(b)), 0.6);
    },
    sparkle(b) {
      b.glow(...SUN, 190, '#ffb848', 0.36);
      for (const at of points('186 186,128 430,290 96,450 180,520 300,160 540,470 520')) {
        b.glow(...at, 44, '#fff0c0', 0.7);
        glint(b, ...at, b.random(14, 26));
      }
    },
  },
);
