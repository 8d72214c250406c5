import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { inWinter, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { abs, banded, exp, lerp, max, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  move,
  oval,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { oar } from '../motifs/boats';
import { streak } from '../motifs/clouds';
import { drivenClouds } from '../motifs/driven-clouds';
import { flower } from '../motifs/foliage';
import { rope } from '../motifs/rope';
import { glint, sun } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { tuft } from '../motifs/turf';
import { metalRod, turnedMetal } from '../motifs/turned';
import { snowfall } from '../motifs/weather';
import { chop, flungSpray, lace, modelledSea, type Water } from '../motifs/winter-sea';
import { view } from '../places/view';
import { clinkerBoat, hullOf } from '../props/clinker-boat';
import { AFTER_YOU } from '../props/gunn-boats';
import { trawler } from '../props/trawler';

const JADE = ramp('#101c48 #0c4060 #0c7078 #20a488 #78d8a0 #f0f8b0');
const FROTH = ramp('#40609c #8898cc #d0c4e0 #ffe4d0 #fffcf0');
const DRIFT = ramp('#484c98 #8484c4 #c4b0d8 #ffd8c8 #fff6e4');
const GLOW = ramp('#2c4478 #6c6498 #d8787c #fca060 #ffe098');
const SQUALL = ramp('#181c48 #303468 #585088 #a07098');
const EMBERS = ramp('#502858 #a03c58 #f06840 #ffd078');
const PEACOCK = ramp('#04143c #023c5c #027c70 #14b088 #b0f4c0');
const NICKEL = ramp('#10142c #707c9c #d8d4cc #fff8dc');
const STRAW = ramp('#683030 #c07838 #f0b858 #fff0a8');

const HORIZON = 286;
const SUN: Point = [120, 212];
const sunward = near(...SUN, 400, 190);

const BOAT_VIEW = view({ at: [372, 560], scale: 31, pitch: 11, distance: 60 }).moved([0, 0, 0], 33);
const CLIMB = { lift: 13, heel: -7 };
const BOAT = { ...AFTER_YOU, freeboard: 2.2 };
const HULL = hullOf(BOAT_VIEW, BOAT, CLIMB);
const aboard = (x: number, y: number, z: number) => BOAT_VIEW.point(...HULL.spot(x, y, z));

/** Feet from the viewer, measured square to the lines of surf. */
const offshore: Field = (across, away) => away + across * 0.4 + 1.2 * noise(across, away, 7, 30);
/** From 0 where the great wave still stands green to 1 where it has broken. */
const broken = (across: number) => max(0.8 * step(11, 20, across), 0.25 * step(-12, -19, across));

function ridge(out: number, crest: number, breadth: number) {
  return exp(-(abs((out - crest) / breadth) ** 1.5));
}

const seaLevel: Field = (across, away) => {
  const out = offshore(across, away);
  const uneven = 1 + 0.13 * noise(across, away, 13, 60);
  const surf =
    1.1 * ridge(out, 45, 1.5) +
    (7 + across * 0.03) * ridge(out, 68, 7.5) +
    6.2 * ridge(out, 128, 10) +
    6.5 * ridge(out, 240, 16);
  return surf * uneven + chop(across, away) * (0.55 * step(38, 54, out) + step(80, 200, out)) * step(420, 260, out);
};

function seaColour({ across, away, height, steepness }: Water, x: number, y: number): Colour {
  const out = offshore(across, away);
  const sunPath = exp(-(((x - SUN[0]) / (60 + (y - HORIZON) * 0.4)) ** 2));
  const mirrored = GLOW(0.32 + 0.68 * sunPath + 0.3 * step(50, 36, out));
  const tideLine = 35.5 + 1.3 * abs(noise(across, 0, 3.4));
  if (out < tideLine) {
    const gloss = banded(0.62 + 0.3 * noise(across, out, 2.5, 1) - 0.5 * step(34, 28, out), 6);
    return mix(mix('#605080', '#ffc078', gloss + 0.3 * sunPath), '#403868', 0.6 * step(tideLine - 0.35, tideLine, out));
  }
  const inshore = step(110, 80, out);
  const thin = step(-0.6, 7.4, height) * lerp(0.4, 0.78, inshore) + 0.36 * step(54, 38, out);
  const body = JADE(banded(0.2 + thin - 0.1 * steepness + 0.05 * noise(across + height, away, 0.7, 6), 14));
  const sheen =
    step(0.02, -0.1, steepness - 0.3 * sunPath * (1 - inshore)) * (0.35 + 0.6 * sunPath) * step(380, 260, out);
  const water = mix(
    body,
    mirrored,
    max(sheen, 0.85 * step(40, 37, out), 0.9 * step(200, 400, out) * step(0, 0.3, noise(x, y, 22, 3) + 0.4 * sunPath)),
  );
  const ragged = 0.2 * noise(across, away, 4, 7);
  const caps = (1 - inshore) * step(3.8, 6, height + 2 * noise(across, away, 12, 40)) * 1.5;
  const tumble = inshore * step(6.6 - 5.5 * broken(across), 7.8 - 3.6 * broken(across), height) * 1.2;
  const wash =
    0.8 * ridge(out, 43.6, 3) + 1.2 * ridge(out, tideLine, 0.8) + inshore * (0.17 + 0.16 * step(64, 50, out));
  const froth = FROTH(
    banded(0.84 - 0.4 * steepness + 0.1 * noise(across, away, 0.25, 0.7) - 0.25 * ridge(out, 57, 8), 7),
  );
  return mix(water, froth, 0.92 * lace(across + height * 0.5, away, caps + tumble + wash + ragged));
}

/** A glazed tile, 100 square about the origin. */
function tulipTile(b: Brush) {
  b.flat(rect(-50, -50, 100, 100), '#fff4dc');
  for (const [x, y] of points('-42 -42,42 -42,42 42,-42 42')) b.dot(x, y, 8, '#2c8ca0');
  b.line('0 44,1 20,0 0', 5, '#287840');
  b.fill('0 6,-14 -16,0 -44!,14 -16', '#f8682c');
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      b.fill('0 44!,8 20,24 6,41 2!,32 20,20 36', '#349048');
      b.fill('-3 8!,2 -14,13 -29,27 -39!,25 -16,18 2', '#d82424');
    });
}

function nickelEdged(b: Brush, outline: Shape, colour: Colour) {
  b.fill(outline, colour);
  metalRod(b, [...outline, ...outline.slice(0, 2)], 9, NICKEL);
}

/** The front of the Tulip, 632 by 424 from its top left corner, with one tile gone from the oven door. */
function stoveFront(b: Brush) {
  b.paint(rect(0, 0, 632, 424), (x, y) => PEACOCK(0.56 - x / 4000 - y / 2400));
  times(8, (_, t) => b.at(lerp(57, 575, t), 66, 0.69, 0, () => tulipTile(b)));
  for (const door of [rect(36, 130, 244, 196), rect(36, 344, 244, 62), rect(310, 130, 286, 276)])
    nickelEdged(b, door, PEACOCK(0.54));
  nickelEdged(b, move('-82 62!,-82 -24,-50 -62,50 -62,82 -24,82 62!', 158, 246), '#20142c');
  for (const x of [108, 141, 175, 208]) b.line(segment(x, 188, x, 304), 5, NICKEL(0.4));
  for (const y of [158, 376])
    b.line(
      times(40, (_, t): Point => [66 + t * 184, y + 8 * sin(t * PI * 5)]),
      6,
      NICKEL(0.9),
    );
  nickelEdged(b, rect(345, 160, 216, 216), '#403040');
  for (const [u, v] of points('-1 -1,-1 1,1 1')) b.at(453 + u * 53, 268 + v * 53, 1.04, 0, () => tulipTile(b));
  for (const [x, y] of points('262 240,579 260,158 376')) b.flat(oval(x, y, 13), NICKEL(0.9));
  for (const x of [6, 626]) rope(b, segment(x, 10, x, 424), 18, NICKEL(0.8));
  for (const y of [4, 424]) metalRod(b, segment(-20, y, 652, y), 18, NICKEL);
}

function lashedStove(b: Brush) {
  b.at(...aboard(-5, 0, 2.75), 0.225, -0.1, () => {
    b.paint(poly('-370 -480,-270 -424,-270 0,-370 -56'), PEACOCK(0.72), { flow: PI / 2 });
    b.key(poly('-352 -430,-290 -394,-290 -50,-352 -86'), 7, NICKEL(0.95));
    b.flat(poly('-384 -486,250 -516,380 -454,-284 -424'), (x) => mix('#f8b080', '#282848', step(-420, -40, x)));
    for (const [x, y] of points('-350 -56,-240 0,330 -28'))
      b.solid(move('-38 0!,38 0!,30 56,44 130!,0 130!,-4 58', x, y), NICKEL);
    b.skewed([-270, -424], [1, -0.045], [0, 1], () => stoveFront(b));
    b.at(0, -474, 1, 0, () => {
      turnedMetal(b, '56 0,44 20!,44 400', METALS.iron, { tilt: 0.2, open: true });
      for (const y of [-24, -170, -340]) metalRod(b, arc(0, y, 46, 8, 0, PI), 13, NICKEL);
      flower(b, 0, -250, 32, [NICKEL(0.8), PEACOCK(0.5), NICKEL(0.9)], { petals: 10 });
    });
    for (const lashing of [
      '-60 -494,28 -440!,24 -200,40 90',
      '-400 -10,-378 -300,-330 -456!,-40 -520',
      '40 -524,366 -452!,410 -200,460 50',
    ])
      rope(b, lashing, 15, '#f0c070');
    times(150, () =>
      b.flick(b.random(-380, 380), b.random(20, 60), b.random(-PI, 0), b.random(30, 80), 7, STRAW(b.random(0.3, 1))),
    );
    for (const [x, y] of points('-276 -424,-30 -810')) glint(b, x, y, 80, '#fffce8');
  });
}

/** Each man's thwart, in feet from amidships, the side of his oar, and where its blade bites. */
const CREW = [
  [CAST.fergus, 5.6, -1, [640, 574], 'talk'],
  [CAST.nilo, 3.1, 1, [300, 440], 'intent'],
  [CAST.erland, 0.5, -1, [540, 650], 'cross'],
] as const;

function boatAndCrew(b: Brush) {
  const nearOars: (readonly [Point, Point])[] = [];
  clinkerBoat(b, BOAT_VIEW, BOAT, {
    ...CLIMB,
    aboard() {
      for (const [who, thwart, side, blade, expression] of CREW) {
        const seat = aboard(thwart, side * 0.3, 1.85);
        const grip: Point = [seat[0] - 20, seat[1] - 44];
        figure(b, who, {
          at: seat,
          on: 'seat',
          size: 178,
          pose: 'row-pull',
          facing: -58,
          adjust: { lean: who === CAST.fergus ? -14 : -32 },
          head: { nod: who === CAST.nilo ? -4 : 6 },
          expression,
          shadow: false,
          wind: -0.8,
          rightHand: grip,
          leftHand: between(grip, blade, 0.08),
          between: () => oar(b, between(grip, blade, -0.04), blade, 5, '#f0b868'),
        });
        if (side < 0) nearOars.push([grip, blade]);
      }
      lashedStove(b);
    },
  });
  const wake = BOAT_VIEW.path(times(30, (_, u) => HULL.waterline(-1, u)));
  flungSpray(
    b,
    ribbon(move(wake, 0, 7), (t) => 12 + 16 * t * t),
    [620, 700],
    (tone) => FROTH(tone - 0.06),
    6,
  );
  for (const [grip, [x, y]] of nearOars) {
    b.clip(rect(grip[0] + 16, 0, 400, 960), () => oar(b, between(grip, [x, y], -0.04), [x, y], 5, '#f0b868'));
    flungSpray(b, move('-28 4,-4 2,14 -14,22 4,0 10', x, y), [x, y + 24], FROTH, 6);
  }
}

const DUNE = rough('-20 868!,120 858,300 884,470 900,620 890,790 846!,790 980!,-20 980!', 5, 26);
const JESS: Person = inWinter({ ...CAST.jess, top: { ...CAST.jess.top, rolledSleeves: false } }, '#a83048');
const LONG_SHADOW: Point = [0.55, 0.3];

export default scene(
  { colour: '#ffd0a0', shade: '#34347c', ink: '#181834', from: -2.7 },
  {
    sky(b) {
      drivenClouds(b, {
        horizon: HORIZON,
        clear: (x, y) => GLOW(0.14 + 0.54 * sunward(x, y) + 0.3 * step(60, 290, y)),
        cloud: (tone, x, y) => mix(SQUALL(tone), EMBERS(tone), sunward(x, y) * 1.5 * step(0.1, 0.7, tone)),
        cover: (x, y) =>
          0.36 * step(200, 0, y - x * 0.14) - 0.7 * near(...SUN, 110, 60)(x, y) - 0.3 * step(150, 260, y),
        from: 2.3,
        slant: -0.2,
        stretch: 1.9,
      });
    },
    sun(b) {
      sun(b, ...SUN, 30, { colour: '#fff8d0' });
      for (const [x, y] of points('50 150,176 240,400 216')) streak(b, x, y, 150, 7, '#e06850', '#ffd890');
    },
    sea: (b) =>
      modelledSea(b, rect(-8, HORIZON, 784, 640), {
        horizon: HORIZON,
        eye: 13.5,
        lens: 1400,
        height: seaLevel,
        colour: seaColour,
      }),
    squall(b) {
      b.wash(rect(380, 40, 396, 280), (x, y) =>
        fade(
          SQUALL(0.6 + 0.25 * noise(x + y * 0.6, y, 16, 300)),
          0.85 * step(680, 900, x + y * 0.6) * step(40, 130, y) * step(318, 280, y),
        ),
      );
    },
    trawler: (b) => b.haze('#a06880', 0.14, () => trawler(b, 590, HORIZON + 15, 196)),
    breakingCrest(b) {
      flungSpray(b, '600 412,660 386,720 352,800 340,810 500,750 480,690 432', [790, 580], FROTH, 15);
      flungSpray(b, '-20 404,40 402,130 418,50 422,-20 430', [90, 520], FROTH, 8);
    },
    lastLineOfSurf(b) {
      const bore = curve('-40 656,120 660,300 690,480 706,640 730,800 728');
      times(7, (i) => {
        const stretch = times(12, (_, t) => along(bore, (i + t * 1.6 - 0.3) / 7));
        const [x, y] = nth(stretch, 6);
        const depth = b.random(30, 50);
        flungSpray(
          b,
          ribbon(stretch, (t) => depth * sin(t * PI) ** 0.6),
          [x + 20, y + 90],
          (tone) => FROTH(tone * 1.3 - 0.34),
          9,
        );
      });
    },
    boatShadow: (b) =>
      b.at(400, 584, 1, -0.34, () => b.shade(oval(0, 0, 330, 70), near(0, 0, 170, 24), { flow: 0, colour: '#183060' })),
    bowWave: (b) => flungSpray(b, '520 500,550 440,596 410,606 446,570 496', [510, 560], FROTH, 10),
    boat: (b) => b.at(372, 560, 1, -0.09, () => b.at(-372, -560, 1, 0, () => boatAndCrew(b))),
    gulls(b) {
      flyingBird(b, 'gull', 372, 150, 92, { pose: 'up', rotation: -0.3 });
      flyingBird(b, 'gull', 700, 100, 66, { pose: 'glide', rotation: -0.3 });
      flyingBird(b, 'gull', 534, 40, 48, { pose: 'down', rotation: 0.2 });
    },
    dune(b) {
      const drifts: Field = (x, y) => noise(x + y * 1.5, y, 150, 30) + 0.3 * noise(x + y, y, 40, 9);
      b.shadow(move(DUNE, 0, -3), 0.3);
      b.paint(
        DUNE,
        (x, y) => DRIFT(banded(0.82 - 0.3 * step(870, 970, y) + 0.4 * (drifts(x, y) - drifts(x - 3, y - 4)), 8)),
        { flow: 0.12, edge: 0, vary: 0.07 },
      );
      for (const [x, y] of points('470 950,492 940,520 952,548 944,574 956')) b.fill(oval(x, y, 9, 3), DRIFT(0.2));
    },
    ponyAndJess(b) {
      let halter: Point = [0, 0];
      const straw = ([x, y]: Point) =>
        times(260, () =>
          b.flick(
            x + b.jitter(52),
            y - b.random(20, 48),
            b.random(-PI, -0.6),
            b.random(10, 28),
            1.8,
            STRAW(b.random(0.2, 1)),
          ),
        );
      b.cast(
        896,
        LONG_SHADOW,
        () => {
          halter = presently(b, {
            at: [246, 884],
            size: 222,
            facing: 122,
            above: 12,
            inCart: ({ load }) => straw(load),
          }).mouth;
        },
        0.4,
      );
      b.cast(
        896,
        LONG_SHADOW,
        () => {
          const { leftHand } = figure(b, JESS, {
            at: [392, 896],
            size: 224,
            pose: 'stand',
            facing: 160,
            head: { turn: -20 },
            expression: 'sad',
            above: 12,
            leftHand: [halter[0] - 4, halter[1] + 8],
            wind: -0.35,
            carry: false,
            shadow: false,
          });
          rope(b, [leftHand, [leftHand[0] - 6, leftHand[1] + 34], [leftHand[0] - 20, leftHand[1] + 56]], 3, '#c89050');
        },
        0.4,
      );
    },
    ida(b) {
      b.cast(
        908,
        LONG_SHADOW,
        () =>
          figure(b, inWinter(CAST.ida), {
            at: [500, 908],
            size: 228,
            pose: 'hands-clasped',
            facing: -150,
            head: { turn: 48 },
            above: 12,
            expression: 'sad',
            wind: -0.35,
            shadow: false,
          }),
        0.4,
      );
    },
    mossieAndHerTile(b) {
      const [x, y] = [664, 856];
      b.shadow('644 950,684 944,730 968,670 970', 0.4);
      figure(b, inWinter(VARIANTS.mossieInSpectacles, '#4868b8'), {
        at: [x, 950],
        size: 280,
        pose: 'hands-behind',
        facing: -168,
        head: { turn: 80 },
        above: 12,
        wind: -0.35,
        carry: false,
      });
      b.at(x, y + 16, 0.44, 0.12, () => {
        b.shadow(rect(-44, -42, 102, 102), 0.5);
        tulipTile(b);
        metalRod(b, segment(56, -36, 104, 30), 6, NICKEL);
        b.solid(ribbon('46 -50,72 -14', 16), '#d88838');
        for (const side of [-1, 1]) b.solid(oval(side * 44, -46, 14, 16), '#4868b8');
      });
      b.detail('kept-tile', rect(x - 46, y - 34, 98, 96));
    },
    lowSun: (b) =>
      b.relight(
        (x, y) => 1.02 + 0.16 * step(560, 0, x) * step(280, 340, y) * step(900, 500, y) - 0.24 * step(800, 980, y),
        { colour: '#ffa060' },
      ),
    marram(b) {
      for (const [x, y] of points('764 884,756 936,596 972'))
        tuft(b, x, y, b.random(55, 90), { tones: STRAW, wind: -0.35 });
    },
    snow(b) {
      snowfall(b, poly('400 -8,776 -8,776 420,640 300,500 200'), { gap: 24, wind: -0.7 });
      snowfall(b, SHEET, { gap: 90, wind: -0.7 });
    },
  },
);
