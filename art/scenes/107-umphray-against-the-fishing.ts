import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inWinter, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromEdge, rings, type Field } from '../medium/fields';
import { abs, clamp, cos, lerp, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
  distance,
  move,
  oval,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { streak } from '../motifs/clouds';
import { boulder, crag } from '../motifs/rock';
import { ripples } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { sky, sun } from '../motifs/sky';
import { ROCKS } from '../motifs/tones';
import { bottomF, type PipeLie } from '../props/bottom-f';
import { featherOutline } from '../props/feather-outline';
import { havenInLittle } from '../props/haven-in-little';

const HAIL_CLOUD = ramp('#20285c #404c88 #7884b4 #c0b8c8 #f4d8a0 #fff8dc');
const CLEAR_SKY = ramp('#1468a8 #30a4c4 #88d4cc #fcdc88 #f8b458');
const SAND = ramp('#583858 #a86840 #e0a040 #f8d078 #fff4c8');
const CHANNEL = ramp('#10285c #0c5c84 #14949c #68d0c0 #e0fce8');
const RAVEN = ramp('#0c0a24 #181c44 #2c3478 #5458b0 #a0b4ec');
const SETTS = ramp('#401c40 #883440 #c85840 #f09464 #ffd8a8');
const WRACK = ramp('#38201c #805018 #c88c1c #f4c438 #fff0a0');
const DOWN = ramp('#6870a8 #b8c0dc #f8f4e8 #fffef4');
const PEAT = ramp('#1c1020 #44241c #7c4828 #c08850');
const CRAB = ramp('#681420 #c83818 #f87028 #ffc078');

const HORIZON = 528;
/** The causeway comes nearer as it runs to the right. */
const SLOPE = 0.075;
const roadAt = (x: number) => 592 + x * SLOPE;
const sizeAt = (x: number) => 176 + x * 0.125;
const PIPE: PipeLie = { toe: [628, 408], head: [14, 428], radii: [27, 18], bow: -0.2, gleam: 0.35 };

/** Each bearer, and where he or she has got to. */
const BEARERS: readonly (readonly [Person, number])[] = [
  [islander('smith', 'man'), 34],
  [islander('cooper', 'man'), 126],
  [CAST.nilo, 168],
  [CAST.lowrie, 264],
  [CAST.ida, 320],
  [CAST.erland, 432],
];

/** One heaped mass of cloud, its billows bright towards the sun. `tone` is its lightness from place to place. */
function cloudBank(b: Brush, mass: string, billow: number, tone: Field) {
  b.paint(mass, (x, y) => HAIL_CLOUD(tone(x, y)), { edge: 0 });
  for (const [x, y] of b.scatter(mass, billow * 1.25, billow * 0.8)) {
    const radius = billow * b.random(0.7, 1.3);
    const phase = b.random(TAU);
    const puff = times(90, (_, t): Point => {
      const reach = radius * (0.88 + 0.14 * abs(sin(t * PI * 7 + phase)) + 0.05 * abs(sin(t * PI * 17)));
      return [x + reach * 1.2 * cos(t * TAU), y + reach * 0.85 * sin(t * TAU)];
    });
    const hollow: Point = [x - radius * 0.5, y + radius * 0.6];
    const rim: Field = (u, v) => step(radius * 0.6, radius * 1.9, distance([u, v], hollow));
    const colour = (u: number, v: number) => HAIL_CLOUD(tone(u, v) - 0.08 + 0.3 * rim(u, v));
    b.wash(puff, (u, v) => fade(colour(u, v), step(0, 0.25, rim(u, v))));
    b.carve(puff, {
      flow: rings(...hollow),
      gap: 3.4,
      colour: (u, v) => b.lit(colour(u, v), b.random(-0.1, 0.25)),
      width: (u, v) => rim(u, v) * 0.7,
    });
  }
}

/** A raven's wing from a shoulder at 0, 0 to fingers near 150, 0, with its leading edge uppermost. */
function ravenWing(b: Brush, tone: number, whiteFeather = false) {
  const feather = (root: Point, angle: number, length: number, width: number, colour: Colour) => {
    const { shaft, vane } = featherOutline(root, angle, length, width, -0.1);
    b.paint(vane, colour, { flow: angle + 0.4, vary: 0.12, edge: 0.8 });
    b.cut(move(shaft.slice(3), 0, -1), width * 0.16, mix(colour, RAVEN(1), 0.55));
  };
  const arm = curve('-6 -8,24 -20,52 -24,72 -20');
  times(8, (i, t) =>
    feather(
      along(arm, 1 - t * 0.25),
      -0.3 + t * 1.5,
      84 + 14 * sin(t * 3.6 + 0.3),
      14.5,
      whiteFeather && i === 5 ? '#fffcf0' : RAVEN(tone - 0.14 + b.jitter(0.05)),
    ),
  );
  times(8, (_, t) =>
    feather(along(arm, 0.7 - t * 0.68), 1.34 + t * 0.44, 74 - t * 22, 16, RAVEN(tone - 0.06 + b.jitter(0.05))),
  );
  for (const [length, lift] of [
    [38, 0.1],
    [21, 0.22],
  ] as const)
    times(13, (_, t) =>
      feather(
        along(arm, 1 - t),
        0.05 + t ** 0.6 * 1.6,
        length,
        10,
        mix(RAVEN(tone + lift + b.jitter(0.06)), t > 0.5 ? '#603898' : '#186c90', 0.25),
      ),
    );
  b.cut(arm, 10, RAVEN(tone));
  b.cut(move(arm, 0, -3), 2.4, RAVEN(0.95));
}

/** A raven flying to the right, with its wings spread above and below it. */
function raven(b: Brush, { whiteFeather = false, croaking = false } = {}) {
  b.at(8, -8, [0.95, -0.95], -1.72, () => ravenWing(b, 0.36, whiteFeather));
  for (const fan of [-1, 1, -0.66, 0.66, -0.33, 0.33, 0]) {
    const { shaft, vane } = featherOutline([-40, 2], PI + fan * 0.36, 82 - abs(fan) * 20, 14);
    b.paint(vane, RAVEN(0.36 - abs(fan) * 0.14), { edge: 0.8 });
    b.cut(shaft, 1.6, RAVEN(0.75));
  }
  b.coat(
    '-58 2,-30 -13,6 -20,36 -17,54 -23,70 -19,76 -8,68 5,50 15,16 22,-24 16',
    (_, __, tone) => RAVEN(0.32 + tone * 0.34),
    { flow: 0, length: 10 },
  );
  times(11, (_, t) => b.flick(68 - t * 24, 1 + t * 9, 2.2 + b.jitter(0.2), 17, 3.6, RAVEN(b.random(0.1, 0.6))));
  b.at(70, -7, 1, croaking ? 0.42 : 0, () => b.solid('0 -2!,31 -1!,18 4,0 6!', '#383c5c'));
  b.solid('70 -19!,88 -17,99 -12,104 -5!,88 -8,70 -7!', '#505878');
  times(5, (i) => b.flick(66, -18 + i * 1.6, 0.12, 17, 2, RAVEN(0.25)));
  b.dot(61, -12, 3.9, '#d8dcf0');
  b.dot(61.4, -12, 2.8);
  b.dot(62.2, -13, 0.9, '#ffffff');
  b.at(10, 6, 0.92, 1.9, () => ravenWing(b, 0.4));
}

/** A shore crab from the front, standing on 0, 0 with its claws up. */
function crab(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => {
      times(4, (i) =>
        b.flat(
          ribbon(
            curve([
              [12, -14 + i * 2],
              [31 - i * 3, -19 + i * 6, 1],
              [38 - i * 6, -4 + i * 5],
            ]),
            (t) => 5 - t * 4,
          ),
          CRAB(0.72 - i * 0.07),
        ),
      );
      b.solid(ribbon('14 -22,28 -30!,27 -40', 6.5), CRAB);
      b.solid('26 -36,19 -44,19 -54,23 -61!,25 -50!,31 -50!,33 -62!,38 -53,35 -42', CRAB);
      b.line('5 -26,6 -35', 2.2, CRAB(0.3));
      b.flat(oval(6, -36, 3.2), '#fffcf0');
      b.dot(6, -36, 1.7);
    });
  b.solid('0 -30,14 -28,19 -25!,22 -20!,17 -10,8 -4,-8 -4,-17 -10,-22 -20!,-19 -25!,-14 -28', CRAB, { edge: 1.3 });
  for (const at of b.scatter(oval(0, -19, 15, 8), 5)) b.dot(...at, 0.9, CRAB(1));
  b.cut('-6 -11,0 -14,6 -11', 1.5);
}

function procession(b: Brush, shadow: boolean) {
  b.seeded('procession', () => {
    const place = bottomF(b, PIPE, 1.1);
    for (const level of [30, 38])
      wrack(b, ...place(-1.5, level).at, 34, PI / 2 + 0.2, ramp('#083830 #187c40 #58c048 #c8f480'));
    BEARERS.forEach(([person, x], i) => {
      const size = sizeAt(x) / person.build.height ** 0.6;
      figure(b, person, {
        at: [x, roadAt(x)],
        size,
        pose: 'walk',
        otherHanded: i % 3 === 1,
        facing: 80 - (i % 2) * 8,
        above: 3,
        carry: false,
        wind: 0.3,
        shadow,
        adjust: { lean: 7 + (person.build.height - 1) * 70 },
        head: { nod: nth([4, -12, -6, -14, -10, -12], i), turn: nth([0, -14, 6, 4, 2, 0], i) },
        expression: nth(['squint', 'talk', 'smile', 'smile', 'calm', 'calm'] as const, i),
        leftHand: [x + size * 0.2, lerp(443, 432, x / 500)],
      });
    });
    figure(
      b,
      { ...inWinter(VARIANTS.mossieInSpectacles, '#28907c'), boots: { kind: 'sea' } },
      {
        at: [572, roadAt(572) - 4],
        size: 240,
        pose: 'point',
        facing: -50,
        above: 3,
        head: { nod: -20, turn: -18 },
        adjust: { lean: -14 },
        rightHand: { to: [540, 470], grip: 'point' },
        expression: 'laugh',
        carry: false,
        wind: 0.3,
        shadow,
      },
    );
    figure(b, CAST.umphray, {
      at: [690, roadAt(690)],
      size: 268,
      pose: 'walk',
      facing: 78,
      above: 3,
      head: { nod: -14, turn: 4 },
      expression: 'smile',
      wind: -0.4,
      shadow,
    });
    b.at(...place(0.2, 31).at, 0.92, 0.3, () => crab(b));
  });
}

/** A long-tailed duck afloat on 0, 0, swimming to the right. */
function longTailedDuck(b: Brush, x: number, y: number, scale: number, drake: boolean) {
  b.at(x, y, scale, 0, () => {
    ripples(b, -4, 2, 66, { tilt: 0.2, colour: CHANNEL(0.9) });
    b.carve(oval(4, 12, 42, 16), {
      gap: 2.6,
      length: 20,
      width: 0.6,
      colour: (u) => (u > 16 ? CHANNEL(0) : DOWN(0.55)),
    });
    if (drake)
      for (const lift of [0, 7])
        b.fill(
          ribbon(
            [
              [-36, -12],
              [-62, -19 - lift * 0.4],
              [-92, -38 - lift],
            ],
            (t) => 4.4 * (1 - t) + 0.4,
          ),
          PEAT(0.1),
        );
    const body = shape('-50 -16!,-26 -20,0 -25,22 -23,37 -16,40 -5,33 3!,0 5,-30 2!');
    b.solid(body, DOWN);
    b.clip(body, () =>
      b.solid(
        '12 -30,46 -22,46 8,18 8,15 -6,0 -12,-44 -12,-40 -28',
        (tone: number) => PEAT(tone * 0.7 + (drake ? 0 : 0.35)),
        { edge: 0 },
      ),
    );
    times(7, (_, t) =>
      b.flick(
        14 - t * 16,
        -23 + sin(t * 9) * 2,
        PI - 0.02,
        34,
        3.8,
        drake ? DOWN(0.9 - (t % 0.3)) : PEAT(1 - (t % 0.4)),
        -0.26,
      ),
    );
    const head = shape('16 -20,19 -30,17 -41,24 -50,35 -50,41 -42,41 -35,34 -30,35 -20,26 -17');
    b.solid(head, (tone: number) => DOWN(tone + 0.15));
    b.fill(oval(34, -41, 6, 4.6), '#d8bca4');
    b.fill(b.blob(25, -33, 6, 7, 0.1), PEAT(drake ? 0.3 : 0.6));
    if (!drake) b.cut('18 -42,27 -49,39 -45', 5, PEAT(0.4));
    b.flat('40 -42!,47 -38,53 -36,52 -33.5,40 -34!', '#303850');
    if (drake) b.fill(poly('44.5 -39,49.5 -37,49.5 -34,44.5 -34'), '#fc8ca0');
    b.dot(34, -42, 1.8);
    b.dot(34.5, -42.6, 0.55, '#ffffff');
    b.cut('-38 2,0 6,30 4,48 -1', 2.6, CHANNEL(1));
  });
}

/** A bar of dry sand, ribbed by the ebb. */
function sandBar(b: Brush, outline: string) {
  const bar = rough(shape(outline), 3, 22);
  const ribs: Field = (x, y) => sin((2600 / (y - 440 + x * 0.06 + 5 * noise(x, y, 34, 40))) * 9);
  b.fill(move(bar, 0, 2.5), '#fffcec', 0.8);
  b.paint(bar, (x, y) => SAND(0.6 + 0.2 * ribs(x, y) + 0.14 * noise(x, y, 90, 30)), { edge: 0, drift: 1, flow: -0.05 });
}

export default scene(
  { colour: '#fff2c8', shade: '#383c84', ink: '#181634', from: -0.55 },
  {
    sky: (b) => sky(b, rect(-8, -8, 784, HORIZON + 12), CLEAR_SKY, { sun: [728, 318] }),
    sun: (b) => sun(b, 728, 318, 25),
    hailCurtain(b) {
      const fall = poly('-8 200,420 240,520 530,-8 530');
      const thickness: Field = (x, y) =>
        step(380, 20, x - (y - 300) * 0.3) * (0.62 + 0.35 * noise(x - y * 0.3, y, 26, 600)) * step(640, 300, y);
      b.wash(fall, (x, y) => fade(HAIL_CLOUD(0.36), thickness(x, y) * 1.2));
      b.carve(fall, {
        flow: 1.28,
        gap: 5,
        length: 70,
        colour: '#f4f4fc',
        alpha: 0.7,
        width: (x, y) => thickness(x, y) * 0.45,
      });
    },
    clouds(b) {
      cloudBank(
        b,
        '-30 -30,470 -30,520 70,610 140,660 240,560 290,300 290,-30 300',
        50,
        (x, y) => 0.16 + min(x / 860, 0.58) - step(220, 330, y) * 0.16,
      );
      for (const [x, y, width, thickness, tone] of [
        [70, 304, 380, 34, 0.16],
        [330, 318, 380, 24, 0.36],
        [560, 312, 260, 16, 0.52],
        [730, 70, 190, 13, 0.85],
        [750, 178, 130, 10, 0.85],
        [770, 232, 130, 12, 0.6],
        [740, 354, 190, 11, 0.5],
        [780, 412, 120, 9, 0.56],
      ] as const)
        streak(b, x, y, width, thickness, HAIL_CLOUD(tone), HAIL_CLOUD(tone + 0.3));
    },
    land(b) {
      b.paint(
        '430 530!,500 504,570 494,650 470,720 452,780 462!,780 530!',
        (x, y) => mix('#8868b0', '#a8b848', step(470, 515, y + 12 * noise(x, y, 40, 12))),
        { flow: -0.3, edge: 0 },
      );
      havenInLittle(b, [524, 528], 0.3);
      const head = shape('-10 462!,40 466,84 480!,98 506,128 531!,-10 531!');
      b.haze(HAIL_CLOUD(0.45), 0.4, () => {
        crag(b, head, ROCKS.sandstone, { block: [12, 26] });
        b.cut('-30 462,40 466,88 482', 9, '#589858');
      });
    },
    wetSand(b) {
      const above = b.snapshot();
      b.paint(
        rect(-8, HORIZON, 784, 440),
        (x, y) =>
          mix(
            above(clamp(x + 8 * noise(x, y, 60, 5), 1, 766), HORIZON - 2 - (y - HORIZON) * 0.7),
            '#88b8e0',
            0.8 * step(0, 0.25, noise(x, y, 150, 13) - x / 1500),
          ),
        { edge: 0, length: 40, vary: 0.08 },
      );
      b.cut(segment(60, HORIZON + 2, 560, HORIZON + 2), 9, CHANNEL(0.45));
      sandBar(b, '-30 552,120 546,330 553,150 562');
      sandBar(b, '330 572,520 552,800 542,800 590,600 582');
    },
    reflection(b) {
      b.clip(
        poly([
          [-8, roadAt(-8)],
          [776, roadAt(776)],
          [776, 968],
          [-8, 968],
        ]),
        () =>
          b.skewed([0, roadAt(0) * 1.9 + 20], [1, SLOPE * 1.9], [0, -0.9], () =>
            b.haze('#98a8cc', 0.2, () => procession(b, false)),
          ),
      );
      const still = b.snapshot();
      const flats = rect(-8, 600, 784, 368);
      b.wash(flats, (x, y) => still(clamp(x + (1 + (y - 600) / 80) * noise(x, y, 70, 5), 1, 766), min(y, 958)), 0.5);
      b.carve(flats, {
        gap: 6,
        length: 50,
        colour: '#f8f4e8',
        alpha: 0.6,
        width: (x, y) => 0.3 * noise(x, y, 120, 16) + 0.06,
      });
    },
    causeway(b) {
      b.fill(
        [
          [-8, roadAt(-8) - 9],
          [776, roadAt(776) - 15],
          [776, roadAt(776) + 29],
          [-8, roadAt(-8) + 19],
        ],
        SETTS(0.1),
      );
      times(6, (row) => {
        for (let x = -20 + (row % 2) * 8; x < 790; x += sizeAt(x) * 0.085) {
          const unit = sizeAt(x) / 200;
          const kerb = row === 5;
          const y = roadAt(x) + (row * 5 - 9 + (kerb ? 2 : 0)) * unit;
          const tone = (kerb ? 0.32 : 0.6) + b.jitter(0.17);
          b.flat(b.blob(x, y, 8.6 * unit, (kerb ? 5.4 : 3.2) * unit, 0.12), SETTS(tone), 0.5);
          b.flick(x - 4 * unit, y - 1.6 * unit, 0.05, 11 * unit, 1.4, SETTS(tone + 0.3));
        }
      });
      for (const x of [14, 160, 178, 322, 530, 556, 610, 750])
        wrack(b, x, roadAt(x) + 19, 30, b.pick([0.4, 2.7]), WRACK);
    },
    procession: (b) => procession(b, true),
    posts(b) {
      for (const x of [84, 500])
        b.at(x, roadAt(x) + sizeAt(x) * 0.12, sizeAt(x) / 250, 0, () => {
          b.carve(rect(-8, 0, 16, 84), {
            gap: 2.4,
            length: 20,
            width: 0.9,
            colour: (_, y) => (y > 64 ? RAVEN(0.3) : DOWN(0.7)),
            loose: true,
          });
          b.solid(poly('-8 -92,8 -92,9 0,-9 0'), DOWN, { flow: PI / 2 });
          b.solid(poly('-9 -92,0 -98,9 -92,9 -74,-9 -74'), RAVEN(0.2));
          for (const angle of [0.2, 2.9]) wrack(b, 0, -2, 30, angle, WRACK);
        });
    },
    clue: (b) => b.detail('crab-in-pipe', rect(452, 334, 126, 116)),
    channel(b) {
      sandBar(b, '-40 806,110 812,300 846,480 872,640 900,800 880,800 990,-40 990');
      const water = rough(shape('-30 834,120 840,300 872,460 896,560 930,590 990,-30 990'), 4, 30);
      const depth = fromEdge(water);
      b.paint(
        water,
        (x, y) => CHANNEL(0.8 - step(0, 40, -depth(x, y)) * 0.2 - (y - 840) / 330 + 0.14 * noise(x, y, 60, 7)),
        { edge: 0, length: 34 },
      );
      b.key(water, 2.6, CHANNEL(1));
    },
    ducks(b) {
      longTailedDuck(b, 268, 890, 0.95, false);
      longTailedDuck(b, 128, 916, 1.35, true);
      longTailedDuck(b, 420, 942, 1.2, true);
    },
    nearRocks(b) {
      boulder(b, 738, 972, 150, 74, { tones: ROCKS.sandstone });
      for (const [x, y, angle] of [
        [770, 912, 2.8],
        [720, 930, 2.5],
      ] as const)
        wrack(b, x, y, 80, angle, WRACK);
      shell(b, 'scallop', 616, 934, 15);
      shell(b, 'mussel', 590, 912, 11);
    },
    ravens(b) {
      b.at(262, 166, 1.02, 0.42, () => raven(b, { whiteFeather: true, croaking: true }));
      b.at(570, 150, 0.94, PI + 0.9, () => raven(b));
    },
    hail(b) {
      for (const [x, y] of b.scatter(rect(0, 0, 768, 830), 34)) {
        if (!b.chance(step(620, 0, x - y * 0.2)) || (y > 390 && y < 460)) continue;
        const radius = b.random(1.4, 3.2);
        b.flick(x, y, -1.86, radius * 8, radius * 0.7, '#f4f8ff', 0, 0.5);
        b.dot(x - 0.5, y + 0.6, radius, DOWN(0));
        b.dot(x, y, radius * 0.9, DOWN(1));
        if (y > roadAt(x) + 36) b.key(oval(x, y + 3, radius * 4, radius), 0.8, DOWN(1));
      }
    },
  },
);
