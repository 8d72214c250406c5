import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { banded } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Pose } from '../figure/skeleton';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { contours, fromPath, near, rays } from '../medium/fields';
import { abs, atan2, cos, floor, fract, hypot, lerp, max, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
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
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { streak } from '../motifs/clouds';
import { cask, creel } from '../motifs/gear';
import { halo, lantern } from '../motifs/lamps';
import { boulder, crag, pebble } from '../motifs/rock';
import { ripples } from '../motifs/sea';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';

const HORIZON = 318;
const HEARTH: Point = [468, 690];
const TWILIGHT = ramp('#26246c #4a4498 #5c8cb0 #9cd8bc #f4e8b4 #f8a498');
const PEARL = ramp('#404090 #8870bc #e898b4 #f8d8bc #88d0bc #3c8ca4 #404090');
const FLAME = ramp('#7c1838 #cc2c24 #f46818 #fca828 #ffdc60 #fffad8');
const SAND = ramp('#38306c #6c4480 #b8586c #f08c50 #ffc870 #fff0b0');
const COTTON = ramp('#7870b8 #c0b4e0 #f4e8ec #fffaf0');
const NIGHT_GRASS = ramp('#101838 #183850 #206060 #489070 #a8c880');
const NIGHT_ROCK = ramp('#1c1840 #3c2c60 #6c4074 #b06070 #f0a078');
const TIDE_LINE = '-8 650,90 622,200 580,330 548,480 528,630 508,776 470';
const BEACH = [...curve(TIDE_LINE), ...points('776 968,-8 968')];
const firelight = near(...HEARTH, 290, 150);

/** The beach in feet about the fire, from an eye 14 feet up, so that everyone on it shares the sea's horizon. */
const SHORE = view({
  eye: [0, -35, 14],
  target: [0, 0, 14],
  at: [HEARTH[0], HORIZON],
  scale: (HEARTH[1] - HORIZON) / 14,
});
const sizeAt = (y: number) => ((y - HORIZON) / 14) * 5.5;
const RING_RADIUS = 9.2;

const inSkirt = (person: Person, cloth: Colour): Person => ({
  ...person,
  legs: { kind: 'skirt', cloth: banded(cloth, [2, 4, '#f8e0b0']), hem: 0.7 },
});

const DANCERS: readonly Person[] = [
  inSkirt(islander('ring girl', 'girl'), '#d84868'),
  CAST.erland,
  inSkirt(islander('bride', 'woman'), '#3868b8'),
  islander('third of seven', 'boy'),
  CAST.umphray,
  islander('smith', 'man'),
  inSkirt(islander('baker', 'woman'), '#289088'),
  islander('pilot', 'man'),
  islander('shepherd', 'man'),
  inSkirt(islander('weaver', 'woman'), '#c03848'),
  CAST.fergus,
  islander('fifth of seven', 'boy'),
  inSkirt(islander('old sister', 'woman'), '#7850a8'),
  islander('cooper', 'man'),
  CAST.jess,
];

/** Three moments of a skipping step to the dancer's right, each with one foot on the sand. */
const STEPS: readonly Partial<Pose>[] = [
  { hips: [-2, 48.5, 2], lean: 8, sway: -7, rightFoot: { at: [-6, 0, 7] }, leftFoot: { at: [13, 13, -20], heel: 65 } },
  {
    hips: [0, 47, 0],
    lean: -4,
    sway: 5,
    rightFoot: { at: [-14, 0, 12], heel: -14, splay: 35 },
    leftFoot: { at: [11, 0, -10], heel: 30 },
  },
  {
    hips: [0, 50, 0],
    lean: -6,
    sway: 8,
    rightFoot: { at: [-13, 16, 14], heel: 35, splay: 35 },
    leftFoot: { at: [2, 0, -1], heel: 8 },
  },
];

/** Each dancer takes a share of the ring as wide as their arms can reach. */
const reachOf = (people: readonly Person[]) => people.reduce((sum, { build }) => sum + build.height, 0);

/** A dancer's place, counted anticlockwise from the front, or where their right (1) or left (-1) hand meets the next. */
function placeInRing(index: number, side = 0, height = 0) {
  const own = (nth(DANCERS, index).build.height * (1 + side)) / 2;
  const angle = ((reachOf(DANCERS.slice(0, index)) + own) / reachOf(DANCERS)) * TAU - 0.02;
  const radius = RING_RADIUS - abs(side) * 0.4;
  return { angle, at: SHORE.point(sin(angle) * radius, -cos(angle) * radius, height) };
}

function joinedHand(index: number, side: 1 | -1) {
  const shorter = min(nth(DANCERS, index).build.height, nth(DANCERS, index + side + DANCERS.length).build.height);
  return {
    to: placeInRing(index, side, 2.4 + shorter * 1.4).at,
    at: [-side * 34, 68, 6 + side * 12],
    elbow: [0.3, -1, -0.2],
    grip: 'grip',
  } as const;
}

function dancers(b: Brush, half: 'far' | 'near') {
  const ring = DANCERS.map((person, index) => ({ person, index, ...placeInRing(index) }))
    .filter(({ angle }) => cos(angle) > 0.1 === (half === 'near'))
    .sort((one, other) => one.at[1] - other.at[1]);
  for (const { person, index, angle, at } of ring) {
    const size = sizeAt(at[1]);
    const towardsFire = 180 + (angle * 180) / PI + 14 * sin(angle);
    const dance = () =>
      figure(b, person, {
        at,
        size,
        leftHand: joinedHand(index, -1),
        rightHand: joinedHand(index, 1),
        pose: 'walk',
        facing: ((towardsFire - 26 + 180) % 360) - 180,
        head: { turn: half === 'near' && index % 2 ? 58 : -26, nod: -4 },
        adjust: { ...nth(STEPS, index + 1), twist: 20 },
        above: 17,
        wind: -0.9 * cos(angle),
        expression: 'laugh',
        carry: false,
        shadow: false,
      });
    const backlit = step(-0.2, 0.9, cos(angle));
    const rimLight = () =>
      b.at(...polar(0, 0, b.lightAngle(at[0], at[1] - size / 2), 1.8), 1, 0, () => b.recolour(() => '#ffd870', dance));
    b.shadow(oval(at[0], at[1] - 2, size * 0.15, size * 0.035), 0.4);
    b.cast(at[1] - 3, [sin(angle) * 1.1, half === 'near' ? 0.2 + 0.6 * cos(angle) : -0.16], rimLight, 0.62);
    b.haze(mix('#f87830', '#38143c', backlit), 0.14 + 0.2 * backlit, dance);
  }
}

function tongueOfFlame(b: Brush, [x, y]: Point, height: number, width: number, heat: number) {
  const [phase, spread] = [b.random(TAU), ((x - HEARTH[0]) * height) / 260];
  const spine = times(44, (_, t): Point => [
    x +
      spread * 0.4 * sin(t * 2.2) +
      height * 0.12 * t * t +
      (5 + width * 0.32) * t * sin(t * (7 + height / 70) + phase),
    y - height * t,
  ]);
  const girth = (t: number) => width * abs(sin(PI * t ** 0.7)) ** 1.15;
  b.wash(ribbon(spine, girth), (_, v) => FLAME(heat + 0.1 - (0.2 * (y - v)) / height));
  b.wash(
    ribbon(spine.slice(0, 36), (t) => girth(t) * 0.5),
    (_, v) => FLAME(heat + 0.3 - (0.16 * (y - v)) / height),
  );
  times(6, () => {
    const start = floor(b.random(4, 20));
    b.cut(
      move(spine.slice(start, start + 15), b.jitter(width * 0.32), 0),
      b.random(1, 2.2),
      FLAME(heat + b.pick([-0.2, 0.4])),
    );
  });
}

function cottonHead(b: Brush, x: number, y: number, size: number, sweep: number) {
  b.line(
    curve([
      [x - size * 0.3 + b.jitter(20), y + size * 3.4],
      [x - size * 0.32, y + size],
      [x, y],
    ]),
    size * 0.04,
    '#a8b070',
  );
  b.at(x, y, size / 50, sweep, () => {
    times(150, (_, t) => {
      const fan = b.jitter(1.25 - t * 0.35) - t * 0.2;
      b.flick(
        ...polar(0, 0, fan, b.random(2, 20)),
        fan * 0.9,
        b.random(16, 40 - abs(fan) * 12),
        3 - t * 1.8,
        COTTON(0.15 + t * 0.8 + b.jitter(0.2)),
        0.3 - fan * 0.45 + b.jitter(0.25),
      );
    });
    for (const angle of [-0.7, 0, 0.7]) b.flick(-2, 0, angle, 8, 3, '#8c6450');
  });
}

function ghostMoth(b: Brush, x: number, y: number, span: number, tilt: number) {
  b.glow(x, y, span * 0.85, '#90a0f0', 0.5);
  for (const side of [-1, 1])
    b.at(x, y, (side * span) / 100, tilt, () => {
      for (const [wing, from, to] of [
        ['2 2!,22 0,40 8,40 18,26 23,10 15', 0.15, 0.85],
        ['2 -5!,20 -19,42 -28,52 -25,48 -11,32 0,14 3', -0.55, -0.05],
      ] as const) {
        b.paint(wing, (u, v) => COTTON(0.3 + hypot(u, v) / 48), { flow: rays(0, 0), vary: 0.05, edge: 0 });
        b.clip(wing, () => times(6, (_, t) => b.flick(3, 0, lerp(from, to, t), 54, 0.8, '#9c8cc0', -0.05)));
        b.key(wing, 1.1, '#8c5468');
      }
      b.flick(1, -13, -1.1, 10, 1.3, '#f0b060', 0.5);
    });
  b.at(x, y, span / 100, tilt, () => {
    b.solid('0 -2,4.5 6,3.5 20,0 29,-3.5 20,-4.5 6', '#e8b878', { edge: 0.6 });
    times(5, (i) => b.cut(arc(0, 7 + i * 4, 4, 1.5, 0, PI), 0.9, '#8c5040'));
    b.coat(oval(0, -5, 5.5, 8), (_x, _y, tone) => b.lit('#f0a848', tone * 0.5), { length: 5, edge: 0.3 });
    for (const side of [-1, 1]) b.dot(side * 3, -12, 1.5);
  });
}

export default scene(
  { colour: '#ffd898', shade: '#3c3080', ink: '#1c1434', from: [468, 580] },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 10), TWILIGHT, { wind: -0.16, swirl: 1.2 });
      b.withLight({ from: 1.2 }, () => {
        for (const [x, y, width, thickness] of [
          [60, 58, 300, 17],
          [330, 104, 280, 15],
          [690, 150, 260, 15],
          [350, 214, 220, 11],
          [20, 236, 200, 11],
          [400, 274, 200, 8],
          [730, 262, 190, 10],
        ] as const)
          streak(b, x, y, width, thickness, '#a868b0', '#ffb8a8');
      });
      for (const [x, y] of points('36 18,170 20,262 44,372 22,450 58,490 22,540 36'))
        glint(b, x, y, b.random(6, 12), '#fff4d8');
      flyingBird(b, 'tern', 86, 36, 44, { pose: 'glide' });
      b.haze('#403078', 0.8, () => {
        for (const [x, y, span, pose] of [
          [736, 222, -38, 'up'],
          [400, 176, -38, 'up'],
          [446, 196, -30, 'glide'],
        ] as const)
          flyingBird(b, 'tern', x, y, span, { pose });
      });
    },
    pearlSea(b) {
      const water = rect(-8, HORIZON, 784, 350);
      const sheen = (x: number, y: number) =>
        (y - HORIZON) / 250 + 0.2 * noise(x, y, 190, 34) + 0.06 * noise(x, y, 50, 9) + 0.3;
      b.paint(water, (x, y) => PEARL(fract(sheen(x, y) * 0.82 + 0.08)), { flow: 0, length: 46, vary: 0.06, edge: 0 });
      b.carve(water, { flow: 0, gap: 5, length: 40, colour: '#fff4e0', width: (x, y) => 0.5 * noise(x, y, 70, 8) });
      b.carve(water, {
        flow: 0,
        gap: 6,
        length: 34,
        colour: '#6860b0',
        width: (x, y) => 0.42 * noise(x + 400, y, 60, 8),
      });
    },
    theLoaf: (b) =>
      turf(b, '652 324!,680 304,724 290,776 296!,776 326!', ramp('#403880 #5c5c9c #7c8cac'), { blade: [1, 2] }),
    theHead(b) {
      const cliff = shape('-8 286!,70 272,170 268,270 278,310 300,338 340!,200 348,-8 346!');
      b.withLight({ from: -0.3 }, () => {
        crag(b, cliff, NIGHT_ROCK, { block: [15, 44] });
        turf(b, '-8 266!,60 254,160 250,262 256,296 276,312 306!,250 292,150 288,60 292,-8 300!', NIGHT_GRASS, {
          blade: [3, 5],
        });
        const { lantern: lamp } = station(b, view({ at: [140, 262], scale: 2.05, yaw: 14, pitch: 5, stretch: 1.25 }), {
          night: true,
          lantern: 'lit',
          beam: 70,
        });
        glint(b, lamp.x, lamp.y, 20, '#fffad8');
        figure(b, CAST.ida, {
          at: [lamp.x + 15, lamp.y + 17],
          size: 19,
          pose: 'lean-on-rail',
          facing: 60,
          shadow: false,
        });
      });
      const mirrored = near(120, 346, 230, 60);
      b.carve(rect(-8, 346, 380, 110), {
        flow: 0,
        gap: 3.6,
        length: 40,
        colour: '#403474',
        width: (x, y) => 1.3 * mirrored(x, y) - 0.3,
      });
      times(34, (_, t) => b.flick(128 + b.jitter(8 + t * 12), 354 + t * 90, 0, b.random(14, 30), 2.2, '#ffe8a0'));
      surf(b, '-8 346,120 349,230 347,332 341', 2);
    },
    boats(b) {
      for (const [x, y, length, colour, sail] of [
        [372, 350, 36, '#38508c', '#c8582c'],
        [722, 372, -62, '#287878', '#c8582c'],
        [286, 462, 92, '#c03838', '#c8582c'],
        [668, 452, -96, '#3868b0', undefined],
      ] as const) {
        times(9, (i) =>
          b.cut(
            segment(
              x - length * 0.45 + b.jitter(9) + i * 2,
              y + i * 3,
              x + length * 0.45 + b.jitter(9) - i * 2,
              y + i * 3,
            ),
            2.6,
            mix(colour, '#403080', 0.6),
            0.8 - i * 0.07,
          ),
        );
        const size = abs(length) * 0.6;
        boat(b, x, y, length, {
          colour,
          sail,
          turn: 0.25,
          tilt: 0.2,
          aboard: (seat) =>
            // Seated legs would otherwise show below the keel.
            b.clipOut(rect(x - 80, y - 4, 160, 60), () =>
              [-0.5, 0.35].forEach((place) =>
                figure(b, islander(x + place), {
                  at: seat(place),
                  on: 'seat',
                  size,
                  pose: 'sit',
                  facing: -place * 100,
                  shadow: false,
                }),
              ),
            ),
        });
        const bow = x + length * 0.47;
        halo(b, ...lantern(b, bow, y - size * 0.26, size * 0.28, { lit: true }), size * 0.3, '#ff9840');
      }
    },
    beach(b) {
      b.paint(BEACH, (x, y) => SAND(0.12 + firelight(x, y) * 0.95 + 0.06 * noise(x, y, 50, 12)), {
        flow: contours(firelight),
        edge: 0,
      });
      b.carve(BEACH, {
        flow: rays(...HEARTH),
        gap: 6,
        length: 30,
        colour: '#ffd880',
        width: (x, y) => firelight(x, y) * 0.4 - 0.04,
      });
      surf(b, TIDE_LINE, 5, { under: '#a890d0', over: '#fff0e0' });
      for (const [x, y, size] of b.recede(move(BEACH, 0, 16), [2.5, 7], [7, 3.4]))
        if (firelight(x, y) < b.random(0.6))
          pebble(b, x, y, size * b.random(0.7, 1.4), b.pick(['#a06888', '#605090', '#e0a090']));
    },
    lowrieApart(b) {
      const tones = ramp('#181438 #302858 #584080 #a86488 #f8a078');
      const afterglow = near(96, 500, 80, 60);
      b.carve(rect(-8, 430, 230, 150), {
        flow: 0,
        gap: 3.4,
        length: 36,
        colour: '#f8d0c0',
        width: (x, y) => afterglow(x, y) - 0.16,
      });
      ripples(b, 80, 612, 120, { tilt: 0.2, colour: '#f8e0e0' });
      const { seat } = figure(b, CAST.lowrie, {
        at: [104, 566],
        size: sizeAt(630),
        pose: 'sit-and-read',
        facing: -72,
        expression: 'calm',
        adjust: { lean: 10, curl: 18 },
        holdsInBoth: BELONGINGS.book,
        shadow: false,
        behind({ seat: [x, y], leftFoot }) {
          const ledge = leftFoot[1] - y - 3;
          const rock = `-84 90,-70 ${ledge + 16},-54 ${ledge - 2},-22 ${ledge - 2},-19 0,-8 -5,26 -4,38 12,44 44,62 62,70 88,0 96`;
          crag(b, move(poly(rock), x, y), tones, { block: [22, 30], tone: (u) => 0.5 + (u - x) / 210 });
          b.paint(move(poly('-20 1,-8 -6,26 -5,32 5,4 9'), x, y), tones(0.66), { edge: 0.5 });
          b.paint(move(poly('-62 7,-54 -3,-20 -3,-12 8'), x, y + ledge), tones(0.6), { edge: 0.5 });
          b.shadow(oval(x - 2, y + 2, 17, 4), 0.6);
        },
      });
      boulder(b, 14, 636, 84, 44, { tones, crust: 0.1 });
      boulder(b, 160, 630, 44, 24, { tones, crust: 0.1 });
      wildFlower(b, 'thrift', 138, 584, 18);
      b.detail('lowrie-apart', rect(seat[0] - 66, seat[1] - 84, 116, 136));
    },
    smokeAndGlow(b) {
      const plume = curve('486 470,516 330,566 230,650 170,720 80,830 10');
      const soot = ramp('#282058 #503484 #984484 #e06868 #ffb070');
      const fromPlume = fromPath(plume);
      const density = (x: number, y: number) =>
        step(1, 0.62, fromPlume(x, y) / (36 + max(0, 420 - y) * 0.17) + 0.14 * sin((x - y) / 24));
      const flow = (x: number, y: number) =>
        lerp(-0.74, -1.3, step(160, 360, y)) + 0.42 * sin((x - y) / 30 + noise(x, y, 120) * 2);
      const tone = (x: number, y: number) => 0.24 + y / 1300 + 0.2 * noise(x, y, 50);
      const air = rect(400, -8, 376, 500);
      b.wash(air, (x, y) => fade(soot(tone(x, y) - 0.08), density(x, y) * 0.92));
      b.carve(air, {
        flow,
        gap: 4,
        length: 60,
        colour: (x, y) => soot(tone(x, y)),
        width: (x, y) => density(x, y) * 0.9 - 0.08,
      });
      b.carve(air, {
        flow,
        gap: 7,
        length: 64,
        colour: (x, y) => soot(tone(x, y) + 0.3),
        width: (x, y) => density(x, y) * 0.3,
      });
      for (const [x, y, radius] of [
        [556, 196, 20],
        [640, 212, 24],
        [650, 100, 26],
        [744, 124, 28],
        [716, 30, 24],
      ] as const)
        for (const share of [1, 0.8])
          b.cut(
            times(50, (_, t) => polar(x, y, 1.6 - t * 9, radius * share * (1.3 - t * 1.15))),
            2.6,
            soot(share * 0.72),
          );
      b.glow(480, 500, 260, '#ff5820', 0.75);
    },
    farDancers: (b) => dancers(b, 'far'),
    flames(b) {
      for (const [x, y] of points('430 400,560 390,470 300,548 270,520 220,590 470,396 470,584 200'))
        tongueOfFlame(b, [x, y], b.random(44, 70), 12, 0.52);
      for (const [count, reach, height, width, heat] of [
        [11, 62, 470, 44, 0.28],
        [10, 57, 400, 38, 0.45],
        [9, 50, 310, 34, 0.62],
        [7, 37, 220, 30, 0.8],
      ] as const)
        for (const across of b.shuffle(times(count, (_, t) => t * 2 - 1)))
          tongueOfFlame(
            b,
            [HEARTH[0] + across * reach, HEARTH[1] - 14],
            height * (1 - 0.55 * abs(across)) * b.random(0.82, 1.08),
            width,
            heat + b.jitter(0.05),
          );
      b.glow(HEARTH[0], 570, 150, '#fff0a0', 0.85);
    },
    driftwood(b) {
      b.paint(b.blob(HEARTH[0], 676, 100, 18), (x, y) => FLAME(0.25 + 0.4 * noise(x, y, 9, 5)), { edge: 0 });
      for (const across of b.shuffle(times(9, (_, t) => t * 2 - 1))) {
        const spar = segment(
          HEARTH[0] + across * 88,
          686 - abs(across) * 12,
          HEARTH[0] + across * 14 + b.jitter(26),
          b.random(510, 590),
        );
        b.paint(
          rough(
            ribbon(spar, (t) => 14 - t * 7),
            1,
            14,
          ),
          (x, y) => mix('#30142c', '#e04820', step(640, 500, y) + 0.3 * noise(x, y, 4, 9)),
          { flow: heading(spar, 0.5), edge: 0 },
        );
      }
      times(9, (_, t) => tongueOfFlame(b, [HEARTH[0] - 60 + t * 120, b.random(620, 680)], b.random(50, 90), 14, 0.66));
      times(13, (_, t) =>
        pebble(
          b,
          HEARTH[0] + cos(t * PI) * 102,
          678 + sin(t * PI) * 17,
          b.random(8, 11),
          b.pick(['#783850', '#984848']),
        ),
      );
    },
    sparks(b) {
      const updraught = curve('470 470,530 280,620 140,770 20');
      times(210, () => {
        const t = b.random();
        const [x, y] = polar(...along(updraught, t), b.random(TAU), b.random(30, 125));
        b.flick(
          x,
          y,
          heading(updraught, t) + b.jitter(0.6),
          b.random(4, 17 - t * 8),
          b.random(1.5, 3.6),
          FLAME(b.random(0.5, 1)),
          b.jitter(0.8),
        );
      });
    },
    nearDancers: (b) => dancers(b, 'near'),
    fiddler(b) {
      b.shadow('130 790,60 830,-8 836,-8 800,70 776', 0.5);
      creel(b, 22, 764, 66);
      cask(b, 84, 800, 62, { colour: '#b06840' });
      const fiddle = (chin: Point, hand: Point) =>
        b.at(...chin, distance(chin, hand) / 46, atan2(hand[1] - chin[1], hand[0] - chin[0]), () => {
          b.line(segment(20, 0, 50, 0), 3.4);
          b.solid('-2 0,3 -8,12 -7,16 -4!,22 -7,30 -4,30 4,22 7,16 4!,12 8,3 8', '#e07428');
          b.line(segment(8, 0, 48, 0), 2);
          b.dot(52, 0, 3.2, '#c05820');
        });
      const { rightHand } = figure(
        b,
        {
          ...islander('fiddler', 'man'),
          top: { cloth: '#f0d8b0', braces: '#6e4a32' },
          legs: { kind: 'trousers', cloth: '#2f4474' },
        },
        {
          at: [84, 742],
          on: 'seat',
          size: sizeAt(800),
          pose: 'sit',
          facing: 48,
          head: { tilt: 16, nod: 12, turn: 14 },
          expression: 'smile',
          leftHand: { to: [138, 690], grip: 'grip', palm: 'up', elbow: [0, -1, 0] },
          rightHand: { to: [98, 712], grip: 'pinch', nearer: 6 },
          inFront: 'near-arm-and-hands',
          shadow: false,
          between: ({ mouth, leftHand }) => fiddle([mouth[0] - 6, mouth[1] + 7], [leftHand[0], leftHand[1] - 2]),
        },
      );
      b.line(segment(...rightHand, 126, 664), 1.6, '#ffe8b0');
    },
    bogBank(b) {
      const brow = '-8 812,110 822,260 858,440 872,620 856,776 806';
      turf(b, [...curve(brow), ...points('776 968,-8 968')], NIGHT_GRASS, {
        blade: [16, 34],
        tone: () => -0.2,
        wind: 0.3,
      });
      times(26, (_, t) =>
        tuft(b, ...along(move(curve(brow), 0, 12), t), b.random(24, 44), {
          tones: ramp('#182040 #305050 #a07040 #f8b058'),
          wind: 0.3,
        }),
      );
      for (const [x, y] of points('40 960,330 968,590 966')) wildFlower(b, 'orchid', x, y, 84);
      for (const [x, y] of points('200 972,470 975,740 970')) wildFlower(b, 'redCampion', x, y, 70);
    },
    bogCotton(b) {
      for (const [x, y] of points('10 820,150 826,196 846,350 866,396 880,520 872,610 850,660 832'))
        cottonHead(b, x, y, b.random(22, 30), b.jitter(0.5) - 0.3);
      for (const [x, y] of points(
        '8 872,60 846,84 906,14 932,128 936,356 924,420 910,690 866,716 828,650 922,712 912,262 944',
      ))
        cottonHead(b, x, y, b.random(40, 54), b.jitter(0.6) - 0.6);
    },
    ghostMoths(b) {
      for (const [x, y, span, tilt] of [
        [222, 878, 124, 0.35],
        [560, 900, 104, -0.4],
        [736, 776, 56, -0.4],
        [184, 790, 52, -0.5],
      ] as const)
        ghostMoth(b, x, y, span, tilt);
    },
  },
);
