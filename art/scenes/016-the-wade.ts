import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { contours, fromEdge, near, type Amount, type Field } from '../medium/fields';
import { abs, clamp, exp, fract, lerp, max, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  lengthOf,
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
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cumulus, stormClouds, streak } from '../motifs/clouds';
import { write } from '../motifs/lettering';
import { rope } from '../motifs/rope';
import { glitter, swell } from '../motifs/sea';
import { wrack } from '../motifs/seaweed';
import { shell } from '../motifs/shore-life';
import { rainbow } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { CLOUDS, METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { chapel } from '../places/outdoors/chapel';
import { view } from '../places/view';

const JADE = ramp('#0c1838 #0c3c54 #0c6c6c #28a484 #90dca0 #f4f8c8');
const FROTH = ramp('#4c7c9c #90c4c4 #dcf0dc #fffce8');
const SQUALL = ramp('#101c38 #24385c #48608c #9894ac #fcd098');
const BAY = ramp('#24142c #54241c #8c4824 #c87c38 #f8c070');
const PIEBALD = ramp('#4c5888 #989cbc #e0d4c8 #fcf0d4 #fffcec');
const FLAXEN = ramp('#604048 #b08858 #e8c888 #fff4d0');
const RED = ramp('#401028 #981c24 #d83828 #f87c48 #ffd098');
const SACKING = ramp('#402c38 #8c6440 #d0a460 #f8e0a0');
const PEAT = ramp('#1c1020 #40201c #74401c #b87838');
const [LEATHER, HEMP, CART_BLUE] = ['#3c2020', '#e8b060', '#6cb6e4'];

const HORIZON = 392;
const GALE = 0.9;
const BODY = shape(
  '290 212,350 222,408 282,452 368,510 424,576 462,614 508,642 580,650 630!,340 650!,312 562!,276 540,240 528!,232 556,228 590,206 598,190 580,203 544,202 508,220 486,274 488!,276 446,296 376,284 310',
);
const COLLAR_RING: Point = [316, 460];
const TURN: Point = [116, 752];

/** The level of a left-to-right path at any x. */
function levelOf(path: Shape) {
  const levels = times(1300, (i) => {
    const next = max(
      1,
      path.findIndex(([x]) => x >= min(i - 60, nth(path, -1)[0])),
    );
    const [[x0, y0], [x1, y1]] = [nth(path, next - 1), nth(path, next)];
    return lerp(y0, y1, clamp((i - 60 - x0) / (x1 - x0 || 1)));
  });
  return (x: number) => {
    const place = clamp(x + 60, 0, 898);
    return lerp(nth(levels, place), nth(levels, place + 1), fract(place));
  };
}

/** Water thrown up from x, y in curling fingers that break into drops. */
function splash(b: Brush, x: number, y: number, height: number, lean: number) {
  times(height * 0.55, (_, t) => {
    const spread = b.jitter(0.75);
    const [angle, length, bend] = [
      lean * 0.3 + spread * 0.6 - PI / 2,
      height * b.random(0.5, 1.1) * (1 - t * 0.55),
      spread * 1.1 + lean * 1.2,
    ];
    const root: Point = [x + spread * height * 0.3, y + b.jitter(4)];
    b.flick(...root, angle, length, b.random(1.5, 3 + height * 0.04), FROTH(0.35 + t * 0.6 + b.jitter(0.25)), bend);
    times(2, () =>
      b.dot(
        ...polar(...root, angle + bend * b.random(1, 1.3), length * b.random(1, 1.35)),
        b.random(0.6, 2.1),
        FROTH(1),
      ),
    );
    b.fill(
      b.blob(
        ...polar(...root, angle + bend * 0.6, length * b.random(0.1, 0.8)),
        b.random(2, 5.5),
        b.random(2, 4.5),
        0.4,
      ),
      FROTH(b.random(0.6, 1)),
    );
  });
}

/** One ridge of the tide race: glassy under its crest, dark in the trough, and laced with foam where `broken` is high. */
function ridge(b: Brush, line: string, depth: number, broken: Field) {
  const crest = rough(curve(line), 2, 22);
  const level = levelOf(crest);
  const face = [...crest, ...move(crest, 0, depth * 1.9).reverse()];
  const below: Field = (x, y) => (y - level(x)) / depth;
  const strand: Field = (x, y) => y - level(x - (y - level(x)) * 0.55) - x * 0.16;
  const tone: Field = (x, y) =>
    0.8 - 0.6 * sqrt(clamp(below(x, y), 0, 1.3)) + 0.12 * noise(x, strand(x, y), 130, 16) + 0.16 * noise(x, y, 170);
  const water = (x: number, y: number) =>
    mix(JADE(tone(x, y)), '#2c3c84', clamp(noise(x + 400, y, 260, 170) * below(x, y) * 0.7));
  const flow = contours(strand);
  b.paint(face, water, { flow, length: 46, gap: 3.2, vary: 0.12, edge: 0 });
  b.carve(face, {
    flow,
    gap: 7,
    length: 70,
    width: (x, y) => 0.12 + 0.25 * noise(x, y, 70, 30),
    colour: (x, y) => JADE(tone(x, y) + 0.3),
  });
  b.wash(
    face,
    (x, y) => {
      const across = strand(x, y) + 2 * noise(x, y, 9);
      const swept = x - below(x, y) * depth * 2.2;
      const mesh = min(
        abs(noise(swept, across, depth * 0.7, depth * 0.2)),
        0.04 + abs(noise(swept + 300, across, depth * 0.34, depth * 0.11)),
      );
      const cover = broken(x, y) * (0.5 * exp(-below(x, y) * 8) + 0.2 * exp(-below(x, y) * 1.3)) - 0.035;
      return fade(FROTH(1 - below(x, y) * 0.8), step(0, 0.04, cover - mesh));
    },
    0.5,
  );
  b.cut(crest, 2.6, JADE(1));
  times(lengthOf(crest) / 1.6, () => {
    const [x, y] = along(crest, b.random());
    const size = broken(x, y) * sqrt(depth) * b.random(0.2, 0.7);
    if (size < 2) return;
    const top = y + b.jitter(size);
    b.flick(x - size, top + size * 0.5, -0.3, size * 4, size, FROTH(0.3), 0.9);
    b.flick(
      x - size,
      top,
      b.random(-1, -0.1) + 0.7 * noise(x, y, 26),
      size * (3.6 + 2.4 * noise(x, y, 34)),
      size * 0.9,
      FROTH(b.random(0.75, 1)),
      1.1,
    );
    b.flick(x, top, b.random(-1.1, -0.3), size * 3, size * 0.5, FROTH(1), 0.8);
    b.dot(x + b.random(0, 26), top - b.random(size, size * 5), b.random(0.4, 1.4), FROTH(1));
  });
}

/** Foam that is thickest at each of these distances across the sheet. */
const breakingAt =
  (...places: number[]): Field =>
  (x) =>
    0.2 + 0.85 * max(...places.map((place) => exp(-(((x - place) / 62) ** 2))));

/** A wet lock of mane or tail, streaming from x, y. */
function lock(b: Brush, [x, y]: Point, angle: number, length: number, tone: number) {
  const [phase, width] = [b.random(0.8), b.random(9, 15)];
  const path = times(18, (_, t) => polar(x, y, angle + 0.22 * sin(t * 5.5 + phase), length * t));
  b.flat(
    ribbon(path, (t) => width * sin(PI * (0.2 + t * 0.8))),
    FLAXEN(tone - 0.4),
    0,
  );
  b.fill(
    ribbon(move(path, -0.6, -1.2), (t) => width * 0.8 * sin(PI * (0.2 + t * 0.8))),
    FLAXEN(tone),
  );
  times(4, () => b.cut(move(path, b.jitter(3), b.jitter(4)), 1, FLAXEN(tone + b.pick([-0.3, 0.3]))));
}

function hide(b: Brush, outline: ShapeLike, white: Field, flow: Amount, depth?: number) {
  const colour = (x: number, y: number, tone: number) =>
    white(x, y) + 7 * noise(x, y, 22) + 2 * noise(x, y, 6) > 0 ? PIEBALD(0.6 + tone * 0.5) : BAY(0.5 + tone * 0.42);
  b.coat(outline, colour, { flow, depth, length: 11, vary: 0.06, edge: 1.2 });
}

/** A shod hoof hanging from its feathered fetlock. */
function hoof(b: Brush) {
  b.solid('-17 -6!,17 -6!,20 26!,0 31,-25 28!', ramp('#1c1830 #50445c #a08c88'));
  b.line('-25 28,0 31,20 26', 3.5, METALS.tin(0.8));
  times(34, () =>
    b.flick(b.jitter(17), -b.random(8, 20), PI / 2 + b.jitter(0.4), 22, 3.4, PIEBALD(b.random(0.3, 0.9))),
  );
}

/** The pony's head, with the poll at 0, 0 and the muzzle to the left. */
function ponyHead(b: Brush) {
  b.solid('-22 -6!,-14 -34,10 -54!,12 -26,4 0!', (tone: number) => BAY(tone - 0.15));
  b.flat('-170 46,-130 44,-134 62,-160 66', '#701c30');
  times(3, (i) => b.flat(rect(-168 + i * 6, 48, 6, 9), '#fcf0d4', 0.5));
  const skull = shape(
    '8 -4,-30 -15,-62 -13,-100 -3,-138 1,-160 3,-176 17,-180 37,-170 51,-150 51,-132 52!,-148 61,-163 65,-156 76,-136 78,-118 71,-92 80,-62 98,-26 96,0 70,14 30',
  );
  hide(
    b,
    skull,
    (x, y) => min(-38 - x, (1 - x * 0.1 - y) * 2.5),
    (x, y) => 3 - 0.004 * y - 0.001 * x,
    40,
  );
  b.clip(skull, () => {
    b.wash(skull, (x, y) => fade(mix('#ecbca4', '#8c6478', step(15, 75, y)), step(-132, -152, x - y * 0.12)));
    b.cut('-16 30,-46 48,-78 58,-90 78', 7, BAY(0.18), 0.55);
    b.cut('-40 40,-76 44,-112 40', 6, BAY(0.9), 0.5);
    b.cut('-24 58,-46 68,-66 72', 12, BAY(0.75), 0.4);
  });
  b.fill('-168 20,-158 13,-144 17!,-152 25,-158 35,-167 32', '#4c1c30');
  b.cut('-172 28,-166 11,-152 8,-138 15', 2.6, '#fff0d4');
  b.flat('-76 25!,-66 12,-50 11,-40 20!,-49 31,-64 32', '#fff8e8', 2);
  b.fill('-75 25!,-66 12,-54 11,-46 20,-52 31,-64 32', '#58280c');
  b.dot(-62, 21.5, 8.5);
  b.dot(-65, 17, 2.8, '#fffdf0');
  b.cut('-80 24,-68 9,-50 8,-36 19', 3.6);
  b.cut('-76 8,-60 0,-42 4', 2.4, BAY(0.12));
  for (const strap of ['-116 -2,-120 34,-110 74', '-118 44,-64 52,-22 36,2 -4', '-20 36,-12 66,-24 97']) {
    b.line(strap, 7.5, LEATHER);
    b.cut(move(curve(strap), -1, -1.5), 1.6, '#c08858');
  }
  for (const [x, y] of points('-118 44,-20 36')) metalRod(b, arc(x, y, 6.5, 6.5, 0, TAU), 3);
  b.solid('-6 8!,2 -24,36 -46!,34 -14,18 14!', BAY);
  b.fill('6 4!,12 -18,31 -35!,26 -12', BAY(0.08));
  times(9, (_, t) => lock(b, [-8 - t * 8, -8 + b.jitter(4)], 3.75 - t * 0.78, b.random(52, 78), 0.65 + t * 0.3));
}

function sack(b: Brush, x: number, y: number, size: number, angle: number) {
  b.at(x, y, size / 100, angle, () => {
    const bag = shape('-56 -30!,-36 -28,0 -33,32 -26,50 -6!,50 6!,32 28,0 33,-36 28,-56 30!,-50 0');
    b.solid('48 -5!,62 -20!,66 -8,72 -4!,66 5,67 18!,48 5!', SACKING);
    const { tone } = b.solid(bag, SACKING);
    b.carve(bag, { flow: PI / 2, gap: 2.2, length: 9, width: 0.25, colour: (u, v) => SACKING(0.3 + tone(u, v) * 0.4) });
    for (const stripe of ['-42 -28,-38 0,-42 28', '-37 -28,-33 0,-37 28']) b.line(stripe, 2.4, '#c03828');
    for (const crease of ['49 -3,38 -12,28 -21', '49 0,40 0,30 -3', '49 3,38 12,28 18'])
      b.cut(crease, 1.8, SACKING(0.15));
    write(b, 'MEAL', 0, -2, 19, { font: 'sign', align: 'centre', fit: 54, colour: '#28346c' });
    rope(b, '50 -9,52 0,50 9', 4, '#c03828');
  });
}

function peat(b: Brush, x: number, y: number, size: number) {
  b.at(x, y, size / 50, b.jitter(0.7), () => {
    for (const [side, tone] of [
      ['-25 -4,18 -2,18 12,-24 10', 0.4],
      ['18 -2,27 -12,27 2,18 12', 0.15],
      ['-25 -4,-14 -14,27 -12,18 -2', 0.8],
    ] as const)
      b.paint(rough(poly(side), 1, 7), PEAT(tone), { vary: 0.3, length: 9 });
  });
}

/** Sinks a thing to the waterline at x, y, with a collar of foam reaching to each side. */
function afloat(b: Brush, x: number, y: number, reach: number, draw: () => void) {
  const waterline = times(20, (_, t): Point => [
    x + (t * 2 - 1) * reach,
    y + reach * (0.08 * sin(t * 8) + 0.14 * sin(t * PI)),
  ]);
  const under: Shape = [[x - 200, y], ...waterline, [x + 200, y], [x, y + 400]];
  b.shadow(b.blob(x, y + reach * 0.2, reach, reach * 0.24), 0.3);
  b.clipOut(under, draw);
  surf(b, waterline, 2 + reach / 26);
}

function cartWheel(b: Brush, x: number, y: number) {
  b.at(x, y, [0.88, 1], 0, () => {
    times(12, (i) => metalRod(b, [[0, 0], polar(0, 0, (i / 12) * TAU, 60)], 5, RED));
    metalRod(b, arc(0, 0, 67, 67, 0, TAU), 4, METALS.iron);
    metalRod(b, arc(0, 0, 61, 61, 0, TAU), 9, RED);
    b.solid(oval(0, 0, 13), RED);
    b.dot(0, 0, 5);
  });
}

/** A marker post, from its tarred top at x, y down into the water. */
function post(b: Brush, x: number, y: number, width: number) {
  b.at(x, y, width / 60, 0.03, () => {
    const shaft = rough(rect(-30, 20, 60, 280), 1.2, 30);
    b.paint(
      shaft,
      (u, v) => mix(PIEBALD(0.78 - 0.56 * step(13, 17, u)), '#588c48', step(170, 270, v + 30 * noise(u, v, 8, 60))),
      { flow: PI / 2 },
    );
    b.carve(shaft, {
      flow: PI / 2,
      gap: 7,
      length: 60,
      width: (u, v) => 0.22 * noise(u, v, 12, 50),
      colour: '#585070',
    });
    const tar = ramp('#101024 #242844 #585c80 #c8b8a8');
    for (const [facet, tone] of [
      ['-32 14,15 17,15 55,-32 52', 0.42],
      ['15 17,32 10,32 48,15 55', 0.1],
      ['-32 14,0 -2,15 17', 0.8],
      ['15 17,0 -2,32 10', 0.4],
    ] as const)
      b.paint(poly(facet), tar(tone), { flow: PI / 2, vary: 0.2 });
  });
}

/** An arctic tern hanging on the wind, facing left. */
function tern(b: Brush, x: number, y: number, scale: number, angle: number, beat: 'up' | 'down' = 'up') {
  const wing = (leading: string, trailing: string, tone: number) => {
    const vane = loft(curve(leading), curve(trailing));
    times(17, (_, t) => {
      const quill = times(8, (_, share) => between(vane((1 - t) * 0.7, 0.1), vane(1 - t, 1), share));
      b.flat(
        ribbon(quill, (share) => 8 * sin(PI * (0.15 + share * 0.85)) ** 0.6),
        PIEBALD(tone - 0.3 + t * 0.3),
        0.4,
      );
    });
    b.paint(patch(vane, 0, 0, 0.8, 0.42), PIEBALD(tone + 0.12), { flow: -1, edge: 0, loose: true, length: 8 });
    b.cut(leading, 1.3);
  };
  b.at(x, y, scale, angle, () => {
    wing('-14 -4,-36 -34,-34 -66,-18 -106', '8 -4,-6 -32,-14 -66,-18 -106', 0.5);
    b.solid('-42 -2,-32 -11,-16 -8,10 -6,34 -2,84 -8!,48 5!,80 22!,32 10,4 14,-22 10', (tone: number) =>
      PIEBALD(tone + 0.25),
    );
    b.at(0, 0, [1, beat === 'up' ? 1 : -1], 0, () =>
      wing('-14 -2,-4 -40,30 -68,84 -88', '18 0,26 -28,48 -56,84 -88', 0.78),
    );
    b.fill('-43 -2!,-34 -12,-20 -10,-13 -4!,-28 -2', b.ink);
    b.flat('-41 -3!,-62 5!,-39 3!', RED(0.55), 0.5);
    b.dot(-33, -3, 0.9, '#fffdf0');
    b.cut('12 12,20 17,28 17', 3, RED(0.55));
  });
}

export default scene(
  { colour: '#ffe8b0', shade: '#2c3870', ink: '#14162e', from: -2.6 },
  {
    sky(b) {
      const gleam = near(-20, 310, 400, 190);
      const air = ramp('#283058 #4c5c84 #88a0a8 #f4c488 #fff0b8');
      const tone: Field = (x, y) => 0.08 + y / 1300 + gleam(x, y) * 0.75 + 0.09 * noise(x - y * 0.5, y, 34, 400);
      b.paint(rect(-8, -8, 784, 420), (x, y) => air(tone(x, y)), { flow: 1.1, length: 50, vary: 0.07, edge: 0 });
      cumulus(b, 60, 385, 260, 90, CLOUDS.golden);
      rainbow(b, 830, 500, 310, { width: 44, alpha: 0.7 });
    },
    squall(b) {
      stormClouds(b, rect(-30, -30, 830, 190), SQUALL, { size: 130, slant: -0.16 });
      b.shine(rect(-8, -8, 784, 300), (x, y) => 0.8 * near(0, 250, 330, 120)(x, y), '#ff88a0');
      streak(b, 50, 236, 220, 14, '#a08098', '#ffe0a0');
      rain(b, rect(380, 110, 400, 300), { slant: -0.45, alpha: 0.55, length: 40 });
    },
    island(b) {
      b.haze('#7884a8', 0.25, () => {
        const ward = ramp('#40386c #7c60a4 #c898a8');
        b.paint(
          '420 400!,520 346,590 312,650 322,710 340,780 346!,780 400!',
          (x, y) => ward(0.5 + 0.6 * noise(x + y * 2, y, 60)),
          { flow: -0.3, edge: 0 },
        );
        fields(b, loft(curve('400 390,520 362,640 346,780 348'), curve('380 398,520 398,640 398,780 398')), 9, 3);
        chapel(b, view({ at: [690, 356], scale: 0.85, yaw: -30, pitch: 4 }), { graveyard: false });
      });
    },
    farSea(b) {
      const water = rect(-8, HORIZON, 784, 170);
      swell(b, water, JADE, { size: 90, steep: 1.8, whitecaps: 0.6, tone: (x) => 0.12 - x / 3000 });
      b.shine(water, (x) => 0.9 * step(300, 60, x), '#ffd8a0');
      glitter(b, water, 90, { width: 150 });
    },
    cart(b) {
      b.at(676, 458, 1, -0.26, () => {
        b.paint(poly('-96 -36,-60 -66,104 -66,84 -36'), b.lit(CART_BLUE, -0.45));
        for (const [x, y] of b.scatter(poly('-70 -40,-40 -78,10 -84,30 -40'), 20, 13)) peat(b, x, y, 40);
        sack(b, 52, -62, 84, -0.25);
        planks(b, plane('-92 -38,92 -38,86 40,-86 40'), 4, CART_BLUE, { nails: true, worn: 0.5 });
        for (const x of [-88, -4, 80]) wood(b, rect(x, -48, 9, 92), '#3c80b8', { angle: PI / 2 });
        b.shade(rect(-90, -38, 180, 80), (_, y) => step(-20, 60, y) * 0.6);
        cartWheel(b, 14, 50);
      });
    },
    backWave: (b) =>
      ridge(b, '-20 486,50 462,130 490,260 520,440 520,570 520,650 548,730 530,790 490', 80, breakingAt(50, 610, 750)),
    tail: (b) =>
      times(14, (_, t) => lock(b, [610 + t * 6, 524 + t * 18], 0.05 + t * 0.5, b.random(60, 100), b.random(0.5, 0.9))),
    jess(b) {
      figure(b, CAST.jess, {
        at: [112, 838],
        size: 470,
        pose: 'walk',
        facing: 42,
        above: 0,
        wind: GALE,
        shadow: false,
        carry: false,
        expression: 'worried',
        head: { nod: -18, turn: -4 },
        leftHand: [208, 376],
        rightHand: [196, 452],
        behind: () => rope(b, '200 316,202 376,196 450,176 490', 5, HEMP),
      });
    },
    jessWave: (b) =>
      ridge(b, '-20 570,50 556,120 538,190 556,300 590,480 600,640 596,710 584,790 596', 80, breakingAt(110, 700)),
    pony(b) {
      const patches = [
        '330 200,420 250,440 340,384 350,350 300',
        '250 420,310 400,322 450,290 476',
        '170 480,236 470,254 520,250 620,170 620',
        '450 400,540 420,556 500,510 570,446 540,470 470',
      ].map((outline) => fromEdge(outline));
      hide(
        b,
        BODY,
        (x, y) => -min(...patches.map((edge) => edge(x, y))),
        (x, y) => 1.5 - (x - y * 0.4) / 500,
        70,
      );
      b.clip(BODY, () => {
        b.shade(BODY, (x, y) => 0.75 * near(300, 336, 56, 44)(x, y));
        b.cut('330 320,330 370,312 420', 7, BAY(0.15), 0.5);
        b.cut('404 440,412 500,372 548,318 560', 9, BAY(0.12), 0.5);
        b.shine(BODY, (x, y) => 0.5 * near(346, 500, 50, 26)(x, y) + 0.4 * near(356, 370, 22, 40)(x, y));
        b.shade(BODY, (x, y) => 0.6 * near(236, 556, 18, 44)(x, y) + 0.6 * near(510, 474, 50, 30)(x, y));
        b.cut('570 476,602 506,612 550', 8, BAY(0.95), 0.5);
        b.wash(BODY, (_, y) => fade(JADE(0.5), step(510, 640, y) * 0.55));
      });
      b.at(208, 596, 1, 0.15, () => hoof(b));
      b.line('462 388,452 470,446 580', 17, LEATHER);
      b.cut('456 392,446 470,440 580', 2, '#c08858');
      b.shadow(ribbon(segment(410, 536, 604, 500), 11), 0.4);
      b.solid(
        ribbon('396 522,450 516,540 496,626 474', (t) => 9 + t * 5),
        b.lit(CART_BLUE, -0.1),
      );
      b.solid(oval(396, 522, 8, 6), METALS.brass);
      for (const [x, y] of points('604 480,618 476')) b.dot(x, y, 2.4);
      metalRod(b, arc(449, 515, 8, 13, 0, TAU), 4);
    },
    mane(b) {
      const crest = curve('296 212,350 222,404 280,436 340');
      times(22, (_, t) =>
        lock(b, along(crest, 1 - t), -0.25 - t * 0.4 + b.jitter(0.2), b.random(46, 66) + t * 34, b.random(0.5, 0.85)),
      );
      times(24, (_, t) =>
        lock(b, along(move(crest, -6, 2), 1 - t), 1.4 - t * 0.35 + b.jitter(0.1), b.random(44, 80), b.random(0.6, 1)),
      );
    },
    collar(b) {
      const course = curve('446 346,416 362,356 428,300 464,276 456');
      b.shadow(ribbon(move(course, 8, 9), 26), 0.35);
      b.solid(
        ribbon(course, (t) => 18 + 18 * sin(PI * t)),
        RED,
      );
      metalRod(b, '446 326,416 362,356 428,298 464', 5);
      b.solid(oval(447, 324, 6.5), METALS.brass);
      metalRod(b, arc(...COLLAR_RING, 10, 10, 0, TAU), 4);
    },
    head: (b) => b.at(292, 222, 1.08, -0.42, () => ponyHead(b)),
    mossie(b) {
      figure(b, CAST.mossie, {
        at: [514, 424],
        on: 'seat',
        size: 500,
        pose: 'sit-forward',
        facing: -66,
        above: 0,
        wind: GALE,
        shadow: false,
        expression: 'worried',
        adjust: { lean: 16 },
        head: { turn: 26, nod: -14 },
        leftHand: [440, 352],
        rightHand: [444, 334],
        leftFoot: [470, 530],
        rightFoot: [490, 510],
      });
    },
    bowWave(b) {
      splash(b, 290, 632, 84, -0.3);
      splash(b, 600, 590, 70, 0.5);
      splash(b, 170, 664, 56, -0.5);
      ridge(
        b,
        '-20 640,70 650,180 662,280 622,380 580,470 566,560 566,630 572,700 616,790 650',
        120,
        breakingAt(210, 330, 470, 610),
      );
    },
    driftingLoad(b) {
      afloat(b, 690, 704, 70, () => sack(b, 690, 688, 112, 0.3));
      for (const [x, y] of points('740 616,30 612,262 708,470 650'))
        afloat(b, x, y + 6, 28, () => peat(b, x, y, y / 13));
      ridge(b, '-20 750,100 730,240 756,380 790,500 782,620 760,710 736,790 746', 110, breakingAt(20, 690));
    },
    seventhPost(b) {
      rope(b, [COLLAR_RING, [TURN[0] + 28, TURN[1] + 2]], 8, HEMP);
      post(b, 120, 630, 66);
      write(b, '7', 109, 730, 44, { font: 'sign', align: 'centre', colour: b.ink });
      for (const [x, y] of points('96 826,108 840,130 830,92 848,122 850')) shell(b, 'limpet', x, y, 6);
      times(3, (i) => {
        const turn = move(curve('-35 -4,-16 4,14 5,35 -2'), TURN[0], TURN[1] + i * 10);
        b.shadow(ribbon(move(turn, 0, 5), 9), 0.4);
        rope(b, turn, 9, HEMP);
      });
      b.detail('seventh-post', rect(62, 618, 112, 250));
    },
    rescuers(b) {
      const hauling = {
        size: 480,
        pose: 'haul',
        facing: -56,
        otherHanded: true,
        above: 0,
        shadow: false,
        adjust: { lean: -38, curl: 14 },
      } as const;
      figure(b, CAST.lowrie, {
        ...hauling,
        at: [446, 1110],
        expression: 'cross',
        head: { nod: 8, turn: 6 },
        rightHand: [428, 812],
        leftHand: [476, 824],
        between: () => rope(b, '360 802,428 812,476 824,540 870', 8, HEMP),
      });
      figure(b, CAST.ida, {
        ...hauling,
        at: [262, 1090],
        expression: 'surprised',
        head: { nod: 2, turn: 10 },
        rightHand: [226, 782],
        leftHand: [270, 789],
        between: () =>
          rope(
            b,
            [
              [150, 770],
              [400, 808],
            ],
            8,
            HEMP,
          ),
        inFront: 'hands',
      });
    },
    nearWave(b) {
      splash(b, 66, 866, 76, -0.4);
      splash(b, 590, 866, 60, 0.5);
      ridge(
        b,
        '-20 850,60 858,160 880,260 868,360 880,460 872,560 860,680 838,790 790',
        130,
        breakingAt(100, 330, 540, 780),
      );
    },
    lostMeal(b) {
      const slick = curve('640 900,560 930,480 922,400 950');
      times(900, () => {
        const t = b.random() ** 1.6;
        b.flick(
          ...polar(...along(slick, t), b.random(TAU), b.random() * b.random(20 + t * 30)),
          b.random(TAU),
          4,
          2,
          SACKING(b.random(0.7, 1)),
        );
      });
      afloat(b, 672, 904, 96, () => sack(b, 670, 880, 160, -0.28));
      for (const [x, y] of points('60 928,290 934')) afloat(b, x, y + 8, 44, () => peat(b, x, y, 78));
      wrack(b, 130, 936, 80, 0);
    },
    terns(b) {
      tern(b, 120, 140, 1.05, -0.3);
      tern(b, 536, 190, 0.95, -0.2, 'down');
      tern(b, 400, 92, 0.66, 0.25);
      tern(b, 700, 66, 0.56, -0.7, 'down');
      for (const [x, y] of points('250 46,44 290,520 40,726 286,30 36,700 160,226 156'))
        flyingBird(b, 'tern', x, y, -62);
    },
  },
);
