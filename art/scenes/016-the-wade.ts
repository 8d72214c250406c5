import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { contours, near, rays, type Field } from '../medium/fields';
import { abs, atan2, clamp, exp, fract, lerp, max, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asPath,
  between,
  curve,
  distance,
  lengthOf,
  loft,
  move,
  oval,
  patch,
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
import { cloudBank } from '../motifs/cloud-bank';
import { heapedCloud } from '../motifs/heaped-cloud';
import { write } from '../motifs/lettering';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { glitter } from '../motifs/sea';
import { surf } from '../motifs/surf';
import { GRASSES, METALS, ROCKS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { station } from '../places/outdoors/station';
import { view, type Face } from '../places/view';

const JADE = ramp('#0c1434 #0c3050 #0c5c68 #169480 #68d098 #e4f8b0');
const FROTH = ramp('#3c6494 #84b4c4 #d4ecdc #fffce8');
const SQUALL = ramp('#12162e #20284c #384070 #686088 #c89078 #fcd890 #fff8d8');
const AIR = ramp('#242c54 #485880 #8c949c #f0bc78 #ffe8a0 #fffce8');
const PLUMAGE = ramp('#4c5888 #989cbc #e0d4c8 #fcf0d4 #fffcec');
const FLAXEN = ramp('#604048 #b08858 #e8c888 #fff4d0');
const RED = ramp('#401028 #981c24 #d83828 #f87c48 #ffd098');
const SACKING = ramp('#28283c #6c5c4c #b8a078 #f4e4b8');
const PEAT = ramp('#1c1020 #40201c #74401c #b87838');
const [HEMP, CART_BLUE] = ['#e8b060', '#6cb6e4'];

const HORIZON = 312;
const SUN: Point = [150, 168];
const GALE = 0.9;
/** Where the rope takes its turn round the seventh post. */
const TURN: Point = [236, 492];

/** The track of the sun on the water. */
const sunTrack: Field = (x, y) => exp(-(((x - SUN[0] - (y - HORIZON) * 0.2) / (110 + (y - HORIZON) * 0.3)) ** 2));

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

/** Water flung up from x, y and blown to the right in drops. */
function splash(b: Brush, x: number, y: number, height: number, lean: number) {
  times(height * 0.5, () => {
    const [spread, rise] = [b.jitter(0.5), height * b.random(0.3, 1)];
    const jet = times(14, (_, t): Point => [
      x + spread * height * 0.5 + (spread + lean) * rise * t * (0.4 + 0.6 * t),
      y - rise * sin(t * 1.8),
    ]);
    b.cut(jet.slice(0, 8), b.random(1, 3.4), FROTH(b.random(0.5, 1)), 0.9);
    jet.forEach(([u, v], i) =>
      b.dot(
        u + b.jitter(2 + i * 0.6),
        v + b.jitter(2 + i * 0.6),
        b.random(0.3, 2.4 - i * 0.12),
        FROTH(b.random(0.65, 1)),
      ),
    );
  });
}

/** One ridge of the tide race: the sun shines through its peaks, and foam laces it where `broken` is high. */
function ridge(b: Brush, line: ShapeLike, depth: number, broken: Field, glow: Field = () => 0) {
  const crest = rough(asPath(line), depth / 45, 22);
  const level = levelOf(crest);
  const foot = max(...crest.map(([, y]) => y)) + depth * 1.2;
  const face: Shape = [...crest, [800, foot], [-30, foot]];
  const below: Field = (x, y) => max(0, y - level(x)) / depth;
  const strand: Field = (x, y) => y - level(x - (y - level(x)) * 0.55) - x * 0.16;
  const tone: Field = (x, y) =>
    0.62 -
    0.5 * sqrt(min(below(x, y), 1.1)) +
    0.11 * noise(x, strand(x, y), depth * 1.3, depth * 0.16) +
    0.14 * sunTrack(x, y) +
    0.44 * glow(x, y);
  const water = (x: number, y: number) =>
    mix(JADE(tone(x, y)), '#38388c', clamp((0.2 + noise(x + 400, y, 220, 150)) * below(x, y) * 0.8, 0, 0.6));
  const flow = contours(strand);
  b.paint(face, water, { flow, length: 20 + depth * 0.3, gap: 3.2, vary: 0.1, edge: 0 });
  b.carve(face, {
    flow,
    gap: 3 + depth / 30,
    length: 8 + depth * 0.4,
    width: (x, y) => 0.08 + 0.22 * noise(x, y, 70, 30) + 0.8 * sunTrack(x, y) * step(600, 330, y),
    colour: (x, y) =>
      b.chance(1.2 * sunTrack(x, y) * step(700, 420, y)) ? AIR(b.random(0.6, 1)) : JADE(tone(x, y) + 0.26),
  });
  b.wash(
    face,
    (x, y) => {
      const across = strand(x, y) + depth * 0.02 * noise(x, y, 9);
      const swept = x - below(x, y) * depth * 1.4;
      const mesh = min(
        abs(noise(swept, across, depth * 0.55, depth * 0.2)),
        0.04 + abs(noise(swept + 300, across, depth * 0.24, depth * 0.1)),
      );
      const cover = broken(swept, y) * (0.6 * exp(-below(x, y) * 9) + 0.2 * exp(-below(x, y) * 1.3)) - 0.035;
      return fade(FROTH(0.95 - below(x, y) * 0.9), step(0, 0.04, cover - mesh));
    },
    0.5,
  );
  b.cut(crest, 1 + depth / 60, (x, y) => mix(JADE(0.8), AIR(0.9), sunTrack(x, y)));
  times(lengthOf(crest) * 1.6, (_, t) => {
    const [x, y] = along(crest, b.random());
    const size = broken(x, y) * sqrt(depth) * b.random(0.15, 0.5) * (1 + 0.7 * noise(x, y, 20));
    if (size < 1.3) return;
    b.flick(
      x - size,
      y + size * (b.jitter(1.4) + 1 - t * 1.6),
      b.random(-0.8, 0),
      size * 3.4,
      size,
      FROTH(0.3 + t * 0.8),
      1,
    );
    const blown = b.random() ** 2 * size * 12;
    b.dot(x + blown, y - size - blown * b.random(0.1, 0.7), b.random(0.3, 1.2), FROTH(1));
  });
}

/** Foam that is thickest at each of these distances across the sheet. */
const breakingAt =
  (...places: number[]): Field =>
  (x) =>
    0.2 + 0.85 * max(...places.map((place) => exp(-(((x - place) / 62) ** 2))));

function sack(b: Brush, x: number, y: number, size: number, angle: number) {
  b.at(x, y, size / 100, angle, () => {
    const bag = shape(
      '-56 -36!,-38 -34,-6 -39,18 -35,36 -32,44 -18,50 -8!,50 8!,43 22,32 36,0 38,-36 35,-56 38!,-52 0',
    );
    b.solid('46 -9!,60 -15,66 -11,64 -4,68 2,64 8,62 15,46 9!', SACKING);
    times(4, (_, t) => b.flick(50, t * 10 - 5, t - 0.5, 16, 1.6, SACKING(0.15)));
    const { tone } = b.solid(bag, SACKING);
    b.carve(bag, { flow: PI / 2, gap: 2.2, length: 9, width: 0.25, colour: (u, v) => SACKING(0.3 + tone(u, v) * 0.4) });
    for (const [shift, width] of points('-8 1.8,0 6,8 1.8'))
      b.line(move(curve('-10 -34,-20 -4,-12 33'), shift, 0), width, '#28407c', 0.8);
    for (const crease of ['49 -3,38 -12,22 -21', '49 0,36 0,20 -3', '49 3,38 12,24 18', '-54 -26,-44 -16,-36 -2'])
      b.cut(crease, 2.2, SACKING(0.15));
    rope(b, '50 -9,52 0,50 9', 4, HEMP);
  });
}

function peat(b: Brush, x: number, y: number, size: number) {
  b.at(x, y, size / 50, b.jitter(0.7), () => {
    for (const [side, tone] of [
      ['-25 -4,18 -2,18 12,-24 10', 0.4],
      ['18 -2,27 -12,27 2,18 12', 0.15],
      ['-25 -4,-14 -14,27 -12,18 -2', 0.8],
    ] as const)
      b.paint(rough(poly(side), 1.8, 8), PEAT(tone), { vary: 0.3, length: 9, edge: 0.5 });
  });
}

/** Sinks a thing to the waterline at x, y. It shows green below, and the race drags a wake from it. */
function awash(b: Brush, x: number, y: number, reach: number, draw: () => void) {
  const surface = (u: number) => y + reach * 0.09 * sin(((u - x) / reach) * 4) + (u - x) * 0.12;
  const sea = b.snapshot();
  b.onto(
    () => b.seeded(x, draw),
    () =>
      b.wash(
        rect(x - reach * 2, y - reach, reach * 4, reach * 3),
        (u, v) => fade(sea(u, v), step(0, 1.5, v - surface(u)) * lerp(0.6, 1, step(0, reach * 0.5, v - surface(u)))),
        0.5,
      ),
  );
  times(7, () =>
    b.flick(
      x + reach * b.random(0.2, 0.9),
      surface(x + reach) + b.jitter(reach * 0.16),
      b.random(-0.1, 0.3),
      reach * b.random(0.8, 1.9),
      b.random(0.8, 2.4),
      FROTH(b.random(0.5, 1)),
      b.jitter(0.2),
    ),
  );
  times(reach * 3, () => {
    const u = x + b.jitter(reach);
    const heaped = step(x + reach, x - reach, u);
    b.flick(
      u - 3,
      surface(u) + b.jitter(1 + heaped * 4),
      b.jitter(0.6),
      b.random(4, 11),
      1 + heaped * b.random(2.6),
      FROTH(b.random(0.55, 1)),
      0.6,
    );
  });
}

/** A marker post `height` out of the water at x, y. */
function post(b: Brush, x: number, y: number, height: number) {
  b.at(x, y - height, height / 280, 0.02, () => {
    const shaft = rough(rect(-30, 20, 60, 280), 1.2, 30);
    b.paint(
      shaft,
      (u, v) => mix(PLUMAGE(0.8 - 0.66 * step(13, 17, u)), '#3c7048', step(200, 290, v + 30 * noise(u, v, 8, 60))),
      { flow: PI / 2 },
    );
    const tar = ramp('#101024 #242844 #585c80 #c8b8a8');
    for (const [facet, tone] of [
      ['-32 14,15 17,15 55,-32 52', 0.36],
      ['15 17,32 10,32 48,15 55', 0.1],
      ['-32 14,0 -2,15 17', 0.8],
      ['15 17,0 -2,32 10', 0.4],
    ] as const)
      b.paint(poly(facet), tar(tone), { flow: PI / 2, vary: 0.2 });
  });
}

function cartWheel(b: Brush, side: Face) {
  const rim = (radius: number, out = 0) => side.map(arc(0, 0, radius, radius, 0, TAU + 0.1, 60), out);
  metalRod(b, rim(1.46, -0.1), 9, METALS.iron);
  times(12, (i) =>
    metalRod(b, [side.point(0, 0, 0.15), side.point(...polar(0, 0, (i / 12) * TAU + 0.1, 1.3))], 7, RED),
  );
  metalRod(b, rim(1.45), 5, METALS.iron);
  metalRod(b, rim(1.34), 13, RED);
  b.solid(side.map(oval(0, 0, 0.27), 0.15), RED);
  b.solid(side.map(oval(0, 0, 0.13), 0.35), METALS.iron);
}

/** Draws someone wet through: darker towards the waterline, and streaming. */
function soaked(b: Brush, area: Shape, waterline: number, draw: () => unknown) {
  b.onto(draw, () => {
    b.shade(area, (_, y) => 0.5 * step(waterline - 60, waterline + 10, y), { colour: '#0c5c68', flow: 1.4 });
    b.carve(area, {
      flow: 1.4,
      gap: 8,
      length: 16,
      width: (x, y) => 0.08 + 0.12 * noise(x, y, 26),
      colour: FROTH(0.9),
      alpha: 0.6,
    });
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
        PLUMAGE(tone - 0.3 + t * 0.3),
        0.4,
      );
    });
    b.paint(patch(vane, 0, 0, 0.8, 0.42), PLUMAGE(tone + 0.12), { flow: -1, edge: 0, loose: true, length: 8 });
    b.cut(leading, 1.3);
  };
  b.at(x, y, scale, angle, () => {
    wing('-14 -4,-36 -34,-34 -66,-18 -106', '8 -4,-6 -32,-14 -66,-18 -106', 0.5);
    b.solid('-42 -2,-32 -11,-16 -8,10 -6,34 -2,84 -8!,48 5!,80 22!,32 10,4 14,-22 10', (tone: number) =>
      PLUMAGE(tone + 0.25),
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
  { colour: '#ffe4a0', shade: '#283470', ink: '#14162e', from: -2.3 },
  {
    sky(b) {
      const [gleam, core] = [near(150, 240, 400, 210), near(...SUN, 50)];
      const tone: Field = (x, y) =>
        0.12 + gleam(x, y) * 0.52 + core(x, y) * 0.4 + 0.08 * noise(x - y * 0.5, y, 34, 400);
      b.paint(rect(-8, -8, 784, 340), (x, y) => AIR(tone(x, y)), {
        flow: rays(...SUN),
        length: 50,
        vary: 0.06,
        edge: 0,
      });
      cloudBank(b, '-80 262,80 270,260 258', 20, ramp('#8c7c94 #e0a078 #fff0b8'));
      cloudBank(b, '120 296,260 286,420 290', 16, ramp('#6c6c90 #c89480 #ffe0a0'));
    },
    squall(b) {
      const gilded = near(...SUN, 230, 130);
      heapedCloud(
        b,
        [
          [400, 176, 34],
          [310, 146, 36],
          [-10, 170, 36],
          [226, 104, 38],
          [60, 100, 42],
          [520, 140, 56],
          [720, 150, 66],
          [140, 46, 50],
          [400, 70, 64],
          [610, 50, 72],
          [-10, 14, 58],
          [270, -6, 58],
          [780, 10, 62],
          [470, -30, 56],
        ],
        SQUALL,
        {
          spread: 1.7,
          from: (x, y) => atan2(SUN[1] + 90 - y, (SUN[0] - x) * 0.5),
          tone: (x, y) => 0.36 * gilded(x, y) - 0.27 - x / 7000,
          density: (x, y) => 1 - step(400, 520, x) * step(130, 220, y),
        },
      );
    },
    head(b) {
      b.haze('#586890', 0.16, () => {
        station(b, view({ at: [650, 234], scale: 1.9, yaw: 50, pitch: -3 }), {
          lantern: 'curtained',
          wind: 2,
          shadows: 0,
        });
        crag(
          b,
          rough(poly('420 330,446 296,470 286,486 246,540 228,640 220,780 232,780 330'), 3, 14),
          ROCKS.sandstone,
          { block: [15, 38], tone: (x) => 0.42 - (x - 440) / 1100 },
        );
        turf(
          b,
          rough('484 248!,530 224,630 213,780 222!,780 250!,700 244,640 262,590 246,530 246', 4, 11),
          GRASSES.spring,
          { blade: [2, 4], tone: (x) => 0.25 - (x - 480) / 560 },
        );
        turf(b, rough('600 240!,690 240!,660 280,610 320!,530 320!,580 284', 4, 11), GRASSES.spring, { blade: [2, 4] });
        b.paint(
          ribbon('664 228,630 248,636 270,590 296,560 322', (t) => 2 + t * 9),
          '#b87858',
          { edge: 0 },
        );
      });
    },
    sunbeams(b) {
      const bearing = rays(...SUN);
      const shaft: Field = (x, y) =>
        step(-0.2, 0.6, noise(bearing(x, y) * 7, 3)) * step(470, 40, distance(SUN, [x, y])) * step(130, 200, y);
      b.glow(...SUN, 100, '#ffc060', 0.8);
      cloudBank(b, '-40 226,120 204,330 212', 20, ramp('#585080 #b88478 #ffe8a8'));
      b.shine(rect(-8, 100, 700, 230), (x, y) => 0.6 * shaft(x, y), '#ffd890');
      rain(b, rect(-8, -8, 784, 340), { slant: -0.5, alpha: 0.26, length: 44, gap: 15 });
    },
    farSea(b) {
      times(9, (row, t) => {
        const [level, depth] = [HORIZON + 2 + row * 4 + 86 * t * t, 8 + 36 * t];
        const crest = times(160, (_, u): Point => [
          u * 820 - 24,
          level - depth * 0.6 * t * (0.5 - abs(noise(u * 820, row * 90, 40 + depth * 3))),
        ]);
        ridge(b, crest, depth, (x) => 0.45 + 0.6 * noise(x, row * 70, 50));
      });
      for (const [x, height] of points('436 36,456 20,690 20,716 34,740 18')) splash(b, x, 318, height, 0.6);
      surf(b, '410 316,540 317,780 318', 3);
    },
    farPosts(b) {
      for (const [x, y] of points('540 334,508 342,470 353,426 371,378 398,318 446')) {
        const height = (y - HORIZON) * 0.68;
        post(b, x, y, height);
        surf(b, segment(x - height * 0.2, y + height * 0.05, x + height * 0.4, y + height * 0.09), height / 20);
      }
    },
    greatWave(b) {
      for (const [x, y] of points('600 404,650 394,700 406')) splash(b, x, y, 56, 1.1);
      ridge(
        b,
        '-24 470,60 456,170 474,300 490,420 482,510 448,590 398,660 384,730 408,796 440',
        150,
        breakingAt(620, 720),
        near(590, 460, 150, 80),
      );
    },
    rescuers(b) {
      const hauling = {
        size: 260,
        pose: 'haul',
        facing: 58,
        above: 8,
        shadow: false,
        wind: GALE,
        head: { nod: 22, turn: -14 },
        adjust: { lean: -44, curl: 14 },
      } as const;
      soaked(b, rect(0, 400, 240, 170), 550, () =>
        b.clip(rect(0, 380, 260, 190), () => {
          figure(b, CAST.lowrie, {
            ...hauling,
            at: [122, 656],
            expression: 'cross',
            rightHand: [98, 503],
            leftHand: [120, 501],
            between: () => rope(b, [[60, 546], [80, 514], [98, 503], [120, 501], [170, 498], TURN], 4.4, HEMP),
          });
          figure(b, CAST.ida, {
            ...hauling,
            at: [206, 656],
            expression: 'worried',
            rightHand: [186, 497],
            leftHand: [204, 495],
            between: () => rope(b, [[128, 501], TURN], 4.4, HEMP),
          });
        }),
      );
    },
    seventhPost(b) {
      post(b, TURN[0] + 2, 566, 172);
      write(b, '7', TURN[0] - 4, 464, 32, { font: 'sign', align: 'centre', colour: b.ink });
      times(3, (i) => rope(b, move(curve('-21 -3,-10 2,8 3,21 -1'), TURN[0], TURN[1] - 4 + i * 5.5), 5.4, HEMP));
      b.detail('seventh-post', rect(160, 384, 150, 176));
    },
    middleWave(b) {
      splash(b, 24, 540, 56, 0.3);
      splash(b, 214, 560, 34, 0.3);
      ridge(
        b,
        '-24 548,40 530,110 542,180 542,250 552,340 580,460 596,580 580,690 560,796 580',
        100,
        breakingAt(60, 200, 700),
        near(90, 560, 160, 50),
      );
      ridge(
        b,
        '-24 660,40 640,130 672,300 700,480 690,590 650,680 640,796 670',
        100,
        breakingAt(30, 620),
        near(40, 670, 90, 40),
      );
    },
    cart(b) {
      const v = view({ at: [0, 0], scale: 76, yaw: 24, pitch: 24, distance: 16 });
      const boarded = (face: Face, length: number, tone: number) => {
        planks(b, face.surface(0, 0, length, 1.15), 3, b.lit(CART_BLUE, tone), { nails: true, worn: 0.6 });
        for (const u of [0, length / 2 - 0.08, length - 0.16])
          wood(b, face.rect(u, -0.05, 0.16, 1.38, 0.04), b.lit('#4c92c4', tone), { angle: PI / 2 });
        b.line([face.point(0, 1.15), face.point(length, 1.15)], 3, '#e8f4e0');
      };
      b.at(672, 758, 0.94, -0.34, () => {
        cartWheel(b, v.face([0, 1.5, -0.1]));
        b.fill(v.floor().rect(-1.6, -1.2, 3.2, 2.4), JADE(0.3));
        boarded(v.wall([-1.6, 1.2], [1.6, 1.2]), 3.2, -0.45);
        boarded(v.wall([-1.6, -1.2], [-1.6, 1.2]), 2.4, -0.6);
        for (const [x, y] of b.scatter(v.floor(0.95).rect(-1.4, -1, 2.7, 1.9), 24, 13)) peat(b, x, y, 52);
        boarded(v.wall([1.6, -1.2], [1.6, 1.2]), 2.4, -0.4);
        sack(b, ...v.point(0.7, 0, 1.35), 110, -0.9);
        boarded(v.wall([-1.6, -1.2], [1.6, -1.2]), 3.2, 0);
        cartWheel(b, v.face([0.2, -1.5, -0.3]));
      });
    },
    pony(b) {
      soaked(b, rect(130, 580, 490, 300), 830, () =>
        b.at(420, 836, 1, 0.22, () => presently(b, { at: [0, 150], size: 430, pose: 'stand', facing: -84, above: 12 })),
      );
      b.solid(
        ribbon('384 780,480 800,590 808', (t) => 9 + t * 4),
        CART_BLUE,
      );
      b.solid(oval(384, 780, 7, 6), METALS.brass);
    },
    blownMane(b) {
      const crest = curve('276 592,316 600,356 630');
      times(110, (i) => {
        const [x, y] = along(crest, b.random());
        const flying = i % 3 === 0;
        b.flick(
          x - 4,
          y + (flying ? 4 : b.random(46)),
          (flying ? -0.5 : 1.9) + b.jitter(0.25),
          b.random(30, 58),
          b.random(1.4, 4),
          FLAXEN(b.random(0.3, 1)),
          flying ? 0.6 : -0.5,
        );
      });
    },
    lifeline(b) {
      const knot: Point = [386, 676];
      rope(b, [[TURN[0] + 18, TURN[1] + 6], knot], 6.5, HEMP);
      times(3, (i) => rope(b, move(curve('-9 -14,2 -2,6 13'), knot[0] - i * 6, knot[1] + i * 4), 6, HEMP));
      times(40, () => {
        const [x, y] = between([TURN[0] + 18, TURN[1] + 6], knot, b.random(0.6));
        b.dot(x + b.random(4, 22), y + b.jitter(4), b.random(0.5, 1.3), FROTH(1));
      });
    },
    mossie(b) {
      soaked(b, rect(340, 560, 240, 290), 820, () =>
        figure(b, CAST.mossie, {
          at: [486, 748],
          on: 'seat',
          size: 420,
          pose: 'sit-forward',
          facing: -84,
          above: 10,
          wind: GALE,
          expression: 'worried',
          adjust: {
            lean: 26,
            curl: 20,
            leftFoot: { at: [17, -4, 14], heel: 40, splay: 30 },
            rightFoot: { at: [6, -4, 10], heel: 40 },
          },
          head: { turn: 20, nod: -14 },
          leftHand: [392, 690],
          rightHand: [394, 672],
        }),
      );
    },
    bowWave(b) {
      splash(b, 290, 800, 60, -0.4);
      splash(b, 590, 812, 90, 0.4);
      splash(b, 750, 810, 70, 0.4);
      ridge(
        b,
        '-24 770,60 756,150 786,230 792,310 780,400 806,500 812,590 786,690 812,796 780',
        120,
        breakingAt(40, 320, 480, 590, 740),
        near(70, 790, 120, 50),
      );
    },
    jess(b) {
      soaked(b, rect(100, 640, 300, 290), 900, () =>
        figure(b, CAST.jess, {
          at: [196, 1150],
          size: 430,
          pose: 'walk',
          facing: 66,
          above: 10,
          wind: GALE,
          shadow: false,
          carry: false,
          expression: 'worried',
          adjust: { lean: 14, twist: 0 },
          head: { nod: -30, turn: 4 },
          leftHand: [312, 684],
          rightHand: [270, 910],
        }),
      );
    },
    heldLock: (b) =>
      times(9, () =>
        b.flick(312 + b.jitter(3), 680, -1.35 + b.jitter(0.25), b.random(30, 52), 2.6, FLAXEN(b.random(0.3, 1))),
      ),
    nearWave(b) {
      splash(b, 160, 868, 64, 0.2);
      ridge(
        b,
        '-24 900,70 884,160 856,250 866,350 880,450 892,560 912,680 900,796 876',
        140,
        breakingAt(170, 290, 790),
        near(110, 860, 120, 40),
      );
    },
    lostLoad(b) {
      awash(b, 690, 512, 34, () => sack(b, 690, 514, 72, -2.1));
      for (const [x, y] of points('520 520,566 548,604 500,742 546,450 862,60 716,400 936'))
        awash(b, x, y, y / 32, () => peat(b, x, y, (y - 200) / 11));
      awash(b, 594, 916, 62, () => sack(b, 590, 916, 130, -0.95));
      const slick = curve('646 918,700 936,780 924');
      times(400, () =>
        b.flick(
          ...polar(...along(slick, b.random()), b.random(TAU), b.random() * b.random(22)),
          b.jitter(0.5),
          4,
          1.4,
          SACKING(b.random(0.7, 1)),
        ),
      );
    },
    sunburst(b) {
      const onPony = near(380, 690, 230, 130);
      b.shine(rect(-8, HORIZON, 560, 160), (x, y) => 0.85 * sunTrack(x, y) * step(440, HORIZON, y), '#ffb050');
      glitter(b, rect(-8, HORIZON, 400, 76), SUN[0] + 6, { width: 70, colour: '#ffe49c' });
      b.relight((x, y) => 0.96 + 0.14 * onPony(x, y) - 0.42 * step(760, 960, y + abs(x - 330) * 0.2), {
        colour: '#ffd080',
        dark: '#284090',
      });
    },
    terns(b) {
      tern(b, 470, 130, 0.8, -0.25);
      tern(b, 716, 70, 0.55, -0.5);
      tern(b, 360, 250, 0.36, 0.2);
      rain(b, rect(-8, 330, 784, 640), { slant: -0.5, alpha: 0.25, length: 50, gap: 26 });
    },
  },
);
