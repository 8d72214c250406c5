import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { VARIANTS } from '../cast/variants';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp } from '../medium/colour';
import { near, rings, type Field } from '../medium/fields';
import { abs, cos, floor, fract, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  heading,
  loft,
  move,
  oval,
  points,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
} from '../medium/shapes';
import { berthed, grained, planking } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { bodyShadow, coursed, enter, gilded, transfer, type Player, type Transfer } from '../modelling/dressing';
import { standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { leaf } from '../motifs/foliage';
import { crate, creel } from '../motifs/gear';
import { scribble } from '../motifs/lettering';
import { coil, rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { crest } from '../places/indoors/station-things';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { lampPost } from '../places/outdoors/pier';
import { steamer } from '../places/outdoors/steamer';
import { view, type Spot } from '../places/view';
import { wheelingSeabird } from '../props/wheeling-seabird';

const SKY = ramp('#2868cc #3c94e4 #64bcec #a8e0e4 #fcf0c0 #ffd890');
const CLOUD = ramp('#8098dc #c8c8ec #ffe8c4 #fff8e0');
const SEA = ramp('#08385c #0c6878 #18a098 #60d0b4 #d0f0c8 #fff4c0');
const PAVING = ramp('#50304c #9c6450 #d0a068 #ecd094 #fff0c8');
const SPAR = ramp('#582830 #a85c28 #e8a440 #ffe49c');
const HEN = ramp('#40142c #942c1c #dc6820 #f8a838 #ffe490');
const STAVE = ramp('#101858 #1c48b8 #3478e8 #90c8fc');
const [HOOP, HEMP] = ['#24243c', '#f0cc80'];
const SUNLIT = { rim: '#ffd890', tint: '#f8ece8' };

const HORIZON = 300;
/** In feet: the pier's deck above the water, its two edges, and the length of a cask. */
const [DECK, HARBOUR_EDGE, BERTH_EDGE, CASK] = [3.5, -11.5, 7, 3];
const ALOFT = view({ eye: [0, 0, 19], target: [0, 50, 19], at: [510, HORIZON], scale: 20 });
const PEAK: Point = [212, 22];
const HOOK: Point = [208, 128];

const AFTERNOON = { sun: [-1, -0.3, 0.52], skylight: '#7878c8', bounce: '#8898b8', sunlight: '#f4c85c' } as const;
const quay = new Diorama(ALOFT, {
  ...AFTERNOON,
  focus: [-6, 55, 4],
  reach: 52,
  opening: ([x, y]) => 1 - 0.82 * step(25.6, 23.8, y - x * 0.3),
  air: (colour, { spot }) => mix(colour, '#fce8c0', 0.4 * step(50, 300, spot[1])),
});
const slung = new Diorama(view({ at: [204, 462], scale: 100, pitch: 15, distance: 11 }), {
  ...AFTERNOON,
  sun: [-0.8, -0.55, 0.65],
  bounce: '#88a8c0',
  focus: [0, 0, 0],
  reach: 4,
});

const onPier = (x: number, y: number) => ALOFT.ground(x, y, DECK);

/** For a cask on its side, about its middle. */
function onItsSide(middle: Spot, turn: number): Stance {
  const at = stance(middle, turn, CASK);
  return (x, y, z) => at(z - 0.5, x, y);
}
const rolled = (x: number, y: number, turn: number) => onItsSide(plus(onPier(x, y), [0, 0, CASK * 0.4]), turn);
const IN_THE_SLING = onItsSide([0, 0, 0], 218);

/** With one to sit on, one rolled aside, one still on deck and one aloft, these make sixteen. */
const LANDED = points(
  '574 500,586 540,542 552,604 584,556 606,626 636,650 700,676 776,712 862,620 890,738 984,616 1016',
);
const BENCH: Point = [330, 924];
const onTheBench = (across: number) => plus(onPier(...BENCH), [across, -0.35, CASK * 0.78]);

const ADVISERS: readonly Player[] = [
  { person: islander(11, 'woman'), spot: onPier(482, 418), pose: 'carry-pail', facing: 20 },
  { person: islander(4, 'boy'), spot: onPier(508, 446), pose: 'run', facing: -30 },
  { person: CAST.rendall, spot: onPier(432, 486), pose: 'arms-folded', facing: -10 },
  { person: CAST.crake, spot: onPier(498, 504), pose: 'hands-behind', facing: -40 },
  { person: CAST.umphray, spot: onPier(462, 524), pose: 'point', facing: -50, head: { nod: -20 } },
  { person: CAST.erland, spot: onPier(404, 548), pose: 'hands-on-hips', facing: -25, head: { nod: -22 } },
  { person: CAST.fergus, spot: onPier(486, 574), pose: 'wave', facing: -35, head: { nod: -24 }, expression: 'talk' },
  { person: islander(3, 'woman'), spot: onPier(436, 590), pose: 'look-out', facing: -40, head: { nod: -22 } },
  { person: islander(7, 'boy'), spot: onPier(398, 606), pose: 'wave', facing: -40, head: { nod: -28 } },
];
const BYSTANDERS: readonly Player[] = [
  {
    person: VARIANTS.mossieInSpectacles,
    spot: onPier(254, 732),
    facing: 70,
    head: { nod: -8 },
    adjust: { lean: 12 },
    leftHand: { to: [298, 660], palm: 'up' },
  },
  { person: CAST.tibbet, spot: onPier(524, 850), pose: 'read', facing: 42, holdsInBoth: BELONGINGS.book },
];
const LOWRIE = onPier(176, 866);
const GULLS_BOLLARD = onPier(84, 936);

function oilCask(set: Diorama, at: Stance, head: Transfer, edge: number) {
  const girth = (z: number) => 0.325 + 0.075 * sin(z * PI);
  const ring = (turn: number, radius: number, z: number) => at(radius * cos(turn * TAU), radius * sin(turn * TAU), z);
  const staves = ({ u, w, spot }: Touch) => {
    const bung = hypot(u - 0.5, (w - 0.06) * 2.5);
    if (bung < 0.05 + 0.012 * noise(u * 30, w * 70)) return mix(HOOP, '#484460', step(0.036, 0.03, bung));
    const seam = step(0.42, 0.5, abs(fract(w * 22) - 0.5));
    const paint = STAVE(0.56 + 0.13 * noise(floor(w * 22) * 4.3, 1) + 0.1 * noise(w * 190, u * 4) - 0.5 * seam);
    return mix(paint, '#e0b078', 0.8 * step(0.56, 0.62, noise(u * 11 + spot[0], w * 120)) * sin(u * PI));
  };
  set.surface((u, w) => ring(w, girth(u), u), [16, 44], staves, { gloss: 0.2, edge });
  const riveted = ({ u, w }: Touch) =>
    mix(HOOP, '#b8b0c0', max(0.5 * step(0.75, 0.95, w), step(0.2, 0.12, hypot((fract(u * 11) - 0.5) * 3.6, w - 0.5))));
  for (const z of [0, 0.25, 0.69, 0.94])
    set.surface((u, w) => ring(u, girth(z + w * 0.06) + 0.008, z + w * 0.06), [44, 1], riveted, { gloss: 0.4, edge });
  set.surface((u, w) => ring(u, 0.295 + w * 0.038, 1), [44, 1], STAVE(0.85), { edge });
  set.surface((u, w) => ring(u, 0.295, 1 - w * 0.04), [44, 1], STAVE(0.4), { edge: 0 });
  set.surface(
    (u, w) => ring(u, 0.001 + w * 0.3, 0.965),
    [44, 8],
    ({ u, w }) => head({ u: 0.5 + (w * cos(u * TAU)) / 2, w: 0.5 + (w * sin(u * TAU)) / 2 }),
    { edge },
  );
}

const crestedHead = (b: Brush) =>
  transfer(b, [200, 200], (spare) => {
    times(5, (i) => spare.paint(rect(i * 40, -4, 40, 208), STAVE(0.42 + spare.jitter(0.07)), { flow: PI / 2 }));
    crest(spare, 100, 102, 150);
  });

function paving({ spot: [x, y] }: Touch) {
  if (x < HARBOUR_EDGE + 1.3 || x > BERTH_EDGE - 1.3) return mix(coursed(y, x, [3, 1.5], PAVING), '#c05848', 0.4);
  const stone = coursed(x, y, [1.25, 0.85], PAVING);
  return mix(
    mix(stone, '#fff0c8', 0.3 * step(0, 0.6, noise(x, y, 4, 7))),
    '#a85868',
    0.34 * step(0.1, 0.6, noise(x + 40, y, 3, 5)),
  );
}

function harbourWater({ spot, sun, x, y }: Touch) {
  const wavelet = noise(spot[0] / 2.6 + 0.6 * noise(x, y, 60, 20), 46 * Math.log(y - HORIZON + 40) + noise(x, y, 50));
  const level =
    0.68 -
    0.42 * step(340, 900, y) +
    0.2 * step(130, 0, x) * step(700, 450, y) +
    0.1 * noise(x, y, 130, 60) -
    0.2 * (1 - sun);
  const own = SEA(level + 0.16 * step(0.26, 0.34, wavelet) - 0.1 * step(-0.2, -0.28, wavelet));
  const image = quay.mirrored(x + wavelet * 7, y + wavelet * 3);
  return mix(image ? mix(mix(own, SEA(0), 0.6), image, 0.55) : own, SEA(1), step(0.56, 0.62, wavelet) * sun);
}

function pulley(b: Brush, [x, y]: Point, scale: number) {
  b.at(x, y, scale, 0, () => {
    b.solid(oval(0, 0, 14, 19), ramp('#481828 #b04820 #f8a050'));
    b.solid(rect(-3, -22, 6, 44), METALS.iron);
    b.solid(oval(0, 0, 5), METALS.brass);
  });
}

/** Wisps laid round part of a nest whose middle is 0, 0. */
function straw(b: Brush, from: number, to: number, count: number) {
  times(count, (_, layer) => {
    const [angle, reach] = [b.random(from, to), b.random(0.82, 1.12)];
    const [x, y] = [78 * reach * cos(angle), 17 * reach * sin(angle) + b.random(16) * (1 - layer)];
    const lie = Math.atan2(17 * cos(angle), -78 * sin(angle)) + b.jitter(0.5) + b.pick([0, PI]);
    b.flick(x, y, lie, b.random(16, 36), 2.2, SPAR(0.4 + layer * 0.5 - x / 500 + b.jitter(0.2)), b.jitter(0.4));
  });
}

/** Sitting on 0, 0 and facing right, with the sun behind her. */
function hen(b: Brush) {
  times(9, (i, t) =>
    leaf(b, -36, -30, lerp(-2.95, -1.85, t), 44 + 22 * sin(t * 2.2), HEN(i % 2 ? 0.34 : 0.14), {
      width: 0.24,
      edge: 0.7,
      bend: 0.2,
    }),
  );
  const body = shape('-54 -60!,-30 -54,-4 -52,13 -68,20 -92,34 -100,47 -91,48 -70,57 -40,48 -8,10 6,-32 -2,-52 -26');
  const { tone } = b.solid(body, (level: number) => HEN(level * 0.8));
  const feather = (x: number, y: number, angle: number, length: number, level: number) => {
    leaf(b, x, y, angle, length, HEN(level + 0.3), { width: 0.36, edge: 0.3 });
    leaf(b, x, y, angle, length * 0.8, HEN(level), { width: 0.3, edge: 0 });
  };
  for (const [x, y] of b.scatter('-46 -52,0 -44,46 -58,54 -36,44 -8,6 0,-36 -12', 7, 6).reverse())
    feather(x, y, lerp(3.5, 1.8, step(-40, 50, x)), 14, 0.42 + tone(x, y) * 0.26 + b.jitter(0.06));
  b.shadow('20 -34,-10 -40,-48 -24,-20 -4,12 -10', 0.5);
  times(4, (row) =>
    times(5, (i) =>
      feather(row * 10 - 10 + 3 * sin(i * 0.8), -20 - i * 5.4, 3 + i * 0.05, 38 - row * 7, 0.14 + row * 0.1 + i * 0.04),
    ),
  );
  times(90, (_, t) => {
    const across = b.random();
    b.flick(
      lerp(lerp(8, 22, t), 48, across),
      lerp(-64, -88, t),
      lerp(2.3, 1.45, across),
      19,
      3,
      HEN(b.random(0.7, 1.05) - across * 0.22),
      0.2,
    );
  });
  b.solid('24 -97!,21 -105,27 -104!,29 -111,34 -105!,39 -111,40 -103!,46 -105,44 -95!', '#ec2c28');
  b.fill(oval(40, -88, 8, 7), '#ec5038');
  b.solid(oval(46, -77, 4, 6), '#ec2c28');
  b.flat('46 -93!,54 -91,59 -85!,46 -84!', '#fcd060');
  b.flat(oval(38.5, -90, 3.2), '#ffc840');
  b.dot(39, -90, 2);
  b.dot(38.2, -90.8, 0.7, '#fff');
}

/** The ironmonger's page, about its middle. */
function intended(b: Brush) {
  b.flat(rect(-16, -21, 32, 42), '#fff8e0');
  b.fill(rect(2, -18, 4, 11), HOOP);
  b.flat(rect(-10, -7, 20, 15), '#089c80', 0.5);
  for (const trim of [rect(-12, -9, 24, 2.6), rect(-10, 8, 3, 4), rect(7, 8, 3, 4)]) b.flat(trim, '#c0c8d8', 0.4);
  for (const x of [-5, 5]) {
    b.fill(rect(x - 3, -4, 6, 10), '#fff8e0');
    b.line(segment(x, 0, x, 5), 0.9, '#089c80');
    b.dot(x, -1, 2, '#e83040');
  }
  scribble(b, -12, 17, 24, 4, HOOP);
}

export default scene(
  { colour: '#ffe4a0', shade: '#443c98', ink: '#181638', from: -2.8 },
  {
    sky(b) {
      const height: Field = (x, y) => 0.1 + (max(0, y) / 320) ** 1.7 * 0.78 + (300 - x) / 3600;
      b.paint(rect(-8, -8, 784, 330), (x, y) => SKY(height(x, y)), { flow: -0.12, length: 44, vary: 0.07, edge: 0 });
    },
    mackerel(b) {
      const clearings = [near(215, 215, 115, 95), near(76, 84, 70, 56), near(560, 74, 54, 40)];
      times(26, (_, far) => {
        const size = lerp(12, 4, far);
        for (let x = -20; x < 790; x += size * b.random(1, 1.5)) {
          const y = 292 - 350 * (1 - far * 0.86) ** 1.5 + (380 - x) * 0.22 * (1 - far) + 22 * noise(x, far * 300, 190);
          const cleared = max(...clearings.map((clearing) => clearing(x, y)));
          const fullness = 0.74 + 0.6 * noise(x + 60, y + x * 0.3, 220, 60) - cleared + b.jitter(0.14);
          if (fullness < 0.25) continue;
          b.at(x, y + b.jitter(size * 0.3), (size * fullness) / 10, lerp(0.3, 0, far), () => {
            const fleck = b.blob(0, 0, 9.5, lerp(6.5, 3.4, far), 0.3, 9);
            b.flick(-24, 7, -0.4, 52, 13, CLOUD(0.6), 0, 0.24);
            b.fill(move(fleck, 2, 1.8), CLOUD(0.26 + far * 0.2), 0.8);
            b.fill(fleck, CLOUD(b.random(0.52, 0.72)), 0.9);
            times(3, () => b.flick(-10, b.random(-4, 2), b.jitter(0.2) - 0.3, b.random(11, 19), 2.2, CLOUD(1), 0.3));
          });
        }
      });
    },
    hills(b) {
      b.paint(
        '230 304!,360 240,470 186,560 168,680 200,776 216!,776 304!',
        (x, y) => b.lit('#9080c4', 0.35 * noise(x + y, y, 60, 24) + (520 - x) / 900),
        { flow: -0.4, edge: 0 },
      );
      b.paint(
        rect(-8, HORIZON, 784, 670),
        (x, y) => SEA(0.5 + 0.38 * step(300, 345, y) - x / 3000 - 0.5 * step(345, 600, y) + 0.16 * noise(x, y, 60, 4)),
        { edge: 0 },
      );
      b.haze('#f0e8c0', 0.16, () =>
        fields(b, loft('120 318,300 280,440 236,600 232,780 250', '120 338,300 340,440 342,600 342,780 342'), 13, 5, [
          '#78b848',
          '#a8cc50',
          '#e8c858',
          '#48a058',
        ]),
      );
    },
    haven(b) {
      const plot = (x: number, y: number, scale: number) =>
        view({ at: [x, y], scale, yaw: 16, pitch: 5, stretch: 1.15 });
      b.haze('#f8e8c8', 0.1, () => {
        chapel(b, plot(408, 282, 1.35), {});
        for (const [of, x, y, scale] of [
          ['yules', 344, 300, 1.6],
          ['weaver', 466, 288, 1.6],
          ['umphray', 524, 292, 1.7],
          ['cooper', 312, 336, 2],
          ['pilot', 368, 336, 2],
          ['baker', 424, 337, 2],
          ['rendall', 488, 336, 2],
          ['smith', 552, 336, 2],
        ] as const)
          house(b, plot(x, y, scale), { of });
        b.paint(rect(110, 338, 520, 9), (x, y) => coursed(x, y, [9, 4], PAVING), { edge: 0.5 });
      });
    },
    steamer: (b) =>
      b.withLight({ shade: '#7868b0' }, () => steamer(b, ALOFT.moved([16.4, 84, 0], -88), { wind: 0.3, derrick: 60 })),
    pier(b) {
      const water = (u: number, w: number) => ALOFT.ground(lerp(-20, 510, u), lerp(1100, 347, w));
      quay.surface(water, [30, 120], harbourWater, { kind: 'water', edge: 0 });
      quay.surface((u, w) => [lerp(HARBOUR_EDGE, BERTH_EDGE, u), 18 * 22 ** w, DECK], [4, 60], paving);
      quay.panel([HARBOUR_EDGE, 18, 0], [HARBOUR_EDGE, 396, 0], [HARBOUR_EDGE, 18, DECK], PAVING(0.3));
      for (const [x, y, course, colour, trim] of [
        [66, 664, -8, '#f8a028', '#fff0d0'],
        [-30, 790, -24, '#f04828', '#fff0d0'],
      ] as const) {
        const moored = berthed(
          { length: 13, beam: 4.8, freeboard: 2.3, colour, trim, inside: '#fce8b8' },
          { at: ALOFT.ground(x, y, -0.25), course, size: 0.68 },
          quay,
        );
        planking(quay, moored);
        quay.surface((u, w) => moored.plank(w * 2 - 1, u, 0.64), [20, 2], grained('#a86030'));
        for (const u of [0.28, 0.48, 0.68])
          quay.panel(
            moored.plank(1, u, 0.86),
            moored.plank(-1, u, 0.86),
            moored.plank(1, u + 0.07, 0.86),
            grained(HEMP),
          );
      }
      for (const foot of [GULLS_BOLLARD, ...[52, 120, 170].map((y): Spot => [HARBOUR_EDGE + 0.8, y, DECK])])
        quay.turned(stance(foot, 0, 0.8), '0.8 0,0.55 0.4,0.5 1.3,0.8 1.7,0.6 2.1,0.01 2.2', '#485070', { gloss: 0.5 });
      const head = crestedHead(b);
      for (const at of LANDED) oilCask(quay, stance(onPier(...at), b.jitter(50) - 30, CASK), head, 0.6);
      oilCask(quay, rolled(...BENCH, -8), head, 0.7);
      oilCask(quay, rolled(490, 990, 238), head, 0.7);
      for (const { spot, person } of [...ADVISERS, ...BYSTANDERS]) bodyShadow(quay, spot, 5.5 * person.build.height);
      bodyShadow(quay, LOWRIE, 6.2);
      for (const across of [-0.8, 0.8]) bodyShadow(quay, onTheBench(across), 3);
      quay.tube([plus(onPier(330, 735), [0, 0, 2.4]), plus(onPier(480, 700), [0, 0, 2.4])], 2.4, HOOP, {
        kind: 'shadow',
      });
      quay.paint(b);
      lampPost(b, ALOFT.moved([HARBOUR_EDGE + 1, 96, DECK]), {});
    },
    afternoon(b) {
      const pool = near(340, 640, 380, 340);
      b.relight((x, y) => max(0.55 + 0.75 * pool(x, y), step(520, 340, y)), { dark: '#5048a0' });
    },
    lugger: (b) => boat(b, 40, 338, 62, { colour: '#1c8c68', sail: '#d86028' }),
    advisers(b) {
      for (const [x, y, size] of [
        [534, 392, 17],
        [538, 408, 21],
        [540, 397, 19],
        [466, 384, 16],
      ] as const)
        creel(b, x, y, size);
      crate(b, 550, 444, 26, 18, { colour: '#38987c' });
      crate(b, 552, 427, 19, 14);
      for (const adviser of ADVISERS) enter(b, quay, { carry: false, ...adviser }, SUNLIT);
    },
    pony(b) {
      const at: Point = [376, 720];
      gilded(b, rect(250, 540, 340, 240), SUNLIT, () =>
        presently(b, { at, size: 5.5 * ALOFT.scaleAt(onPier(...at)), facing: -58, above: 20, cart: true }),
      );
    },
    bystanders(b) {
      for (const bystander of BYSTANDERS) enter(b, quay, bystander, SUNLIT);
      const dippingRod = () => metalRod(b, segment(146, 872, 142, 668), 3.6, METALS.brass);
      enter(
        b,
        quay,
        {
          person: CAST.lowrie,
          spot: LOWRIE,
          facing: -62,
          head: { nod: 18 },
          expression: 'stern',
          carry: false,
          leftHand: { to: [143, 748], grip: 'grip' },
          between: dippingRod,
        },
        SUNLIT,
      );
      standingGull(b, ...ALOFT.point(...plus(GULLS_BOLLARD, [0, 0, 1.7])), 62);
      coil(b, 186, 944, 48, { tilt: 0.5, colour: HEMP });
      rope(b, '150 950,124 940,96 928,66 922,58 908', 5.5, HEMP);
    },
    friends(b) {
      const seated = { on: 'seat', pose: 'sit', shadow: false, above: 16 } as const;
      enter(
        b,
        quay,
        {
          ...seated,
          person: CAST.ida,
          spot: onTheBench(0.85),
          facing: -22,
          head: { turn: -22, nod: 12 },
          expression: 'calm',
          leftHand: { to: [350, 795], grip: 'point' },
        },
        SUNLIT,
      );
      enter(
        b,
        quay,
        {
          ...seated,
          person: CAST.jess,
          spot: onTheBench(-0.85),
          facing: 18,
          head: { nod: -14, tilt: 8 },
          expression: 'laugh',
          rightHand: [308, 804],
          leftHand: [332, 815],
          inFront: 'hands',
          between: () => b.at(324, 794, 1.05, 0.1, () => intended(b)),
        },
        SUNLIT,
      );
    },
    derrick(b) {
      const boom = segment(800, 392, PEAK[0] - 34, PEAK[1] - 36);
      const [angle, girth] = [heading(boom, 0.5), (t: number) => lerp(13, 34, t)];
      rope(b, '230 0,500 26,780 20', 3.4, HEMP);
      b.solid(ribbon(boom, girth), SPAR, { flow: angle, length: 60, vary: 0.22, from: -1.4 });
      for (const t of [0.2, 0.55, 0.86, 0.93])
        b.at(...along(boom, t), girth(t) / 20, angle, () =>
          b.solid('-3 -11!,3 -11!,1 0,3 11!,-3 11!,-5 0', METALS.iron),
        );
      rope(b, '222 26,500 232,790 410', 3, HEMP);
      for (const x of [-8, 8]) rope(b, segment(PEAK[0] + x, PEAK[1], HOOK[0] + x, 76), 4.6, HEMP);
      pulley(b, PEAK, 1);
      pulley(b, [HOOK[0], 76], 1.05);
    },
    cask(b) {
      oilCask(slung, IN_THE_SLING, crestedHead(b), 1);
      const laid =
        (turns: number) =>
        ({ u, w }: Touch) =>
          mix(HEMP, SPAR(0.2), step(0.28, 0.5, abs(fract(u * turns + w * 3) - 0.5)));
      const hook: Spot = [0.04, 0, 3.2];
      for (const z of [0.13, 0.87]) {
        slung.tube((t) => IN_THE_SLING(0.37 * sin(t * TAU), 0.37 * cos(t * TAU), z), 0.1, laid(76));
        const top = IN_THE_SLING(0, 0.36, z);
        slung.tube([top, hook], 0.085, laid(28));
        slung.tube([top, towards(top, hook, 0.09)], 0.16, laid(3));
      }
      slung.paint(b);
      b.at(...HOOK, 1, 0, () => {
        rope(b, arc(0, 2, 7, 11, 0, TAU), 6, HEMP);
        metalRod(b, '0 -32,0 -24,12 -16,9 -1,-6 1,-14 -12', 7, METALS.tin);
      });
    },
    hen(b) {
      b.at(214, 338, 1, -0.06, () => {
        b.shade(oval(14, 26, 88, 24), 0.6, { flow: rings(0, -200) });
        b.fill(oval(0, 6, 80, 22), SPAR(0.2));
        straw(b, PI, TAU, 110);
        b.at(-8, 6, 1.3, 0, () => hen(b));
        b.at(56, -7, 1.12, 0.6, () =>
          b.solid('0 -19,11 -8,13 6,0 17,-13 6,-11 -8', ramp('#c8a0a0 #fff0d8 #fffef8'), { vary: 0.03 }),
        );
        straw(b, 0, PI, 260);
        b.detail('hen-on-cask', rect(-125, -150, 230, 210));
      });
    },
    gulls(b) {
      wheelingSeabird(b, [72, 96], 170, { facing: 60, above: -18, bank: 20, beat: 0.45 });
      wheelingSeabird(b, [560, 84], 120, { facing: -40, above: -26, bank: -14, beat: 0.3 });
    },
  },
);
