import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, fromEdge, fromPath, near, rings } from '../medium/fields';
import { abs, atan2, hypot, lerp, min, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  inside,
  loft,
  move,
  oval,
  plane,
  points,
  polar,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus } from '../motifs/clouds';
import { drystoneWall, stonework } from '../motifs/masonry';
import { pebble } from '../motifs/rock';
import { reflect, ripples, swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { METALS, ROCKS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { washingLine } from '../places/outdoors/washing';
import { view } from '../places/view';

const RADIUS = 178;
const LEFT_EYE: Point = [204, 396];
const RIGHT_EYE: Point = [566, 596];
const TILT = atan2(RIGHT_EYE[1] - LEFT_EYE[1], RIGHT_EYE[0] - LEFT_EYE[0]);
const HALF_SPAN = distance(LEFT_EYE, RIGHT_EYE) / 2;
const GRASS = ramp('#1c5848 #388840 #78b440 #c8d860');
const SEA = ramp('#142c7c #1858ac #2090c0 #58d0cc #e8fce8');
const WARD = shape('150 300!,290 250,400 176,500 140,600 170,700 226,776 240!,776 340!,150 340!');
const FARMLAND = loft('-8 296,200 282,480 270,776 262', '-8 350,200 346,480 400,776 440');
const COAST = '-8 462,180 462,330 466,384 520,380 620,430 716,560 748,680 730,776 750';
const LAND = [...curve(COAST), ...points('776 290,-8 300')];
const ROAD = curve('400 440,520 486,640 540,610 620,530 690,480 750,380 810,300 870,290 968');
const HEAD = shape('-8 790!,110 790,230 850,400 890,540 968!,-8 968!');

const SKY = ramp('#182880 #2050b8 #3090d8 #68d0dc #d0f8e0');
const CLOUD = ramp('#a03888 #e85888 #fc9080 #ffc888 #fff4d0');
const HEATHER = ramp('#281c68 #542c98 #8c48b8 #d080c8 #f8c0d8');
const CORN = ramp('#a04818 #e08818 #f8c030 #ffe878 #fffcd0');
const SETTS = ramp('#681830 #b83028 #e86030 #fc9c50 #ffd898');
const THRIFT = ramp('#701458 #c02878 #f060a0 #ffa8c8 #fff0f0');
const FOAM = ramp('#6888d0 #b0cce8 #f0f0e8 #ffffff');
const LAGOON = ramp('#085868 #109898 #30c8b0 #90f0d0 #f0ffe8');

/** A blot's pattern, drawn about 0, 0 within a radius of 50. `tint(0)` is the blot's own colour. */
type Pattern = (b: Brush, tint: (lift: number) => Colour) => void;

const ringed: Pattern = (b, tint) => {
  [
    [41, -0.14],
    [27, 0.2],
    [19, -0.06],
    [10, 0.38],
  ].forEach(([radius = 0, lift = 0]) => b.fill(b.blob(0, 0, radius, radius, 0.05), tint(lift)));
  times(18, (i) => b.dot(...polar(0, 0, (i * TAU) / 18, 34), 3, tint(0.3)));
};

const spiralled: Pattern = (b, tint) => {
  for (const [start, lift] of [
    [0, 0.26],
    [PI, -0.2],
  ] as const)
    b.cut(
      times(90, (_, t) => polar(0, 0, start + t * 15, 3 + t * 43)),
      6.5,
      tint(lift),
    );
};

const furrowed: Pattern = (b, tint) =>
  b.clip(oval(0, 0, 45), () =>
    times(4, (quarter) =>
      b.at(0, 0, 1, (quarter * PI) / 2 + 0.4, () =>
        times(4, (i) => b.line(segment(3, 6 + i * 11, 46, 6 + i * 11), 5, tint(quarter % 2 ? 0.28 : -0.22))),
      ),
    ),
  );

const scalloped: Pattern = (b, tint) =>
  b.clip(oval(0, 0, 48), () =>
    times(8, (i) =>
      b.cut(
        arc(0, 46, 90 - i * 11, 90 - i * 11, -2.3 - i * 0.12, -0.84 + i * 0.12),
        7,
        tint(i % 2 ? -0.18 : 0.34 - i * 0.03),
      ),
    ),
  );

const dotted: Pattern = (b, tint) =>
  times(40, (i, t) => b.dot(...polar(0, 0, i * 2.4, sqrt(t) * 42), 5.6 - t * 1.8, tint(i % 3 ? 0.3 : -0.22)));

const petalled: Pattern = (b, tint) => {
  times(24, (i) =>
    b.flick(...polar(0, 0, (i * TAU) / 24, 14), (i * TAU) / 24, 34, i % 2 ? 4 : 9, tint(i % 2 ? -0.22 : 0.28)),
  );
  b.dot(0, 0, 13, tint(-0.26));
  b.dot(0, 0, 8, CORN(0.7));
};

const CLOUDS = [near(330, 110, 150, 56), near(700, 70, 130, 56), near(20, 226, 90, 34)];
const moonrise = near(90, 96, 84);
const fromRoad = fromPath(ROAD);
const fromHead = fromEdge(HEAD);
const fromLand = fromEdge(LAND);

/** All that Mossie makes of a spot in the view: a pattern, a family of colours and a tone. */
function impression(x: number, y: number): readonly [Pattern, Ramp, number] {
  const patchwork = noise(x, y, 80, 44);
  if (y > 700 && fromRoad(x, y) < 40) return [furrowed, SETTS, 0.5];
  if (inside(HEAD, x, y)) return patchwork > -0.1 ? [petalled, THRIFT, 0.5] : [dotted, GRASS, 0.25];
  if (inside(LAND, x, y)) return [furrowed, patchwork > 0.15 ? CORN : GRASS, 0.5 + 0.2 * noise(x, y, 50)];
  if (inside(WARD, x, y)) return [dotted, HEATHER, 0.62 - (x - 380) / 900];
  if (y < 300) {
    if (moonrise(x, y) > 0.4) return [ringed, CORN, 0.3 + moonrise(x, y) * 0.42];
    if (CLOUDS.some((cloud) => cloud(x, y) > 0.4)) return [spiralled, CLOUD, 0.78 - y / 600];
    return [ringed, SKY, 0.25 + y / 480 + moonrise(x, y) * 0.6];
  }
  if (min(fromHead(x, y), fromLand(x, y), fromRoad(x, y) - 40) < 44) return [scalloped, LAGOON, 0.48];
  return [scalloped, SEA, 0.26 + patchwork * 0.14];
}

const outsideLenses = (b: Brush, draw: () => void) =>
  b.clipOut(oval(...LEFT_EYE, RADIUS), () => b.clipOut(oval(...RIGHT_EYE, RADIUS), draw));
const onFrame = (b: Brush, draw: () => void) => b.at(...between(LEFT_EYE, RIGHT_EYE, 0.5), 1, TILT, draw);

function brassWire(b: Brush, path: Shape, width: number) {
  b.fill(ribbon(path, width + 5), '#301828');
  metalRod(b, path, width);
}

function blot(b: Brush, at: Point, radius: number, pattern: Pattern, tint: (lift: number) => Colour) {
  b.at(...at, radius / 50, b.jitter(0.3), () => {
    b.wash(oval(0, 0, 70), (x, y) => fade(tint(0.04), 0.8 * step(70, 44, hypot(x, y))));
    b.paint(b.blob(0, 0, 49, 49, 0.08), (x, y) => tint(-(x + y) / 700), { flow: rings(0, 0), loose: true, edge: 0 });
    pattern(b, tint);
    b.carve(oval(0, 0, 50), { flow: rings(0, 0), colour: tint(0.1), alpha: 0.4, width: 0.3, loose: true });
  });
}

/** Runs the rim of each blot into its neighbours, as on wet paper, and leaves the pattern in its middle. */
function bleedRims(b: Brush, blots: readonly (readonly [Point, number])[]) {
  const crisp = b.snapshot();
  const blurred = (x: number, y: number) =>
    times(14, (i, t): Colour => crisp(...polar(x, y, i * 2.4, sqrt(t) * 6))).reduce((blend, sample, i) =>
      mix(blend, sample, 1 / (i + 1)),
    );
  for (const [at, radius] of blots) {
    const wetness = (x: number, y: number) => step(0.42, 0.06, abs(distance(at, [x, y]) / radius - 1));
    b.wash(oval(...at, radius * 1.42), (x, y) => fade(blurred(x, y), wetness(x, y)), 1);
  }
  for (const [at, radius] of blots)
    b.carve(oval(...at, radius * 1.3), {
      flow: rings(...at),
      gap: 3.2,
      length: 12,
      alpha: 0.6,
      loose: true,
      width: (x, y) => 0.45 * step(0.65, 0.9, distance(at, [x, y]) / radius),
      colour: (x, y) => b.lit(blurred(x, y), b.random(-0.1, 0.24)),
    });
}

function blottedBoat(b: Brush, x: number, y: number, size: number, hull: Ramp) {
  b.at(x, y, size / 100, -0.06, () => {
    times(7, (i, t) =>
      blot(b, [lerp(-60, 60, t), 14 + 8 * sin(t * PI)], 8 + (i % 2) * 3, spiralled, (lift) => LAGOON(0.75 + lift)),
    );
    for (const [outline, tones, pattern] of [
      ['-72 -32!,0 -14,72 -34!,46 6,0 16,-46 6', hull, spiralled],
      ['-30 -122!,18 -92!,40 -58,48 -28!,-36 -26!,-26 -70', SETTS, ringed],
    ] as const) {
      b.key(outline, 9, tones(0.55), 0.45);
      b.paint(outline, tones(0.4), { loose: true, edge: 0 });
      b.clip(outline, () => {
        for (const at of b.shuffle(b.scatter(outline, 21, 18, 0.2))) {
          const tone = b.random(0.42, 0.66);
          blot(b, at, b.random(12, 16), pattern, (lift) => tones(tone + lift));
        }
      });
    }
  });
}

export default scene(
  { colour: '#fff0c0', shade: '#34388c', ink: '#1c1838', from: -2.7 },
  {
    eveningSky(b) {
      sky(b, rect(-8, -8, 784, 320), ramp('#2458b8 #3898d4 #80d4d8 #ffe8a8'));
      const tones = ramp('#c868a8 #f88898 #ffb888 #ffecb8');
      cumulus(b, 110, 284, 120, 36, tones);
    },
    island(b) {
      b.solid(WARD, ramp('#382878 #683c9c #a05cb0 #d890b8'));
      swell(b, rect(-8, 450, 784, 520), SEA, { size: 60, horizon: 300, whitecaps: 0.3, steep: 0.7 });
      b.line(curve(COAST).slice(100), 26, '#58d8c8');
      surf(b, move(curve(COAST).slice(100), -6, 12), 4);
      turf(b, LAND, GRASS, { blade: [2, 8], flowers: ['#fff8e0', '#f8d038', '#f088a8'] });
      fields(b, FARMLAND, 11, 3, ['#e8b838', '#88b840', '#489048', '#d88038', '#b8d058']);
    },
    road(b) {
      b.paint(
        ribbon(ROAD, (t) => lerp(10, 92, step(0, 0.55, t))),
        (_, y) => mix('#f4d498', '#d85838', step(730, 770, y)),
        { flow: contours(fromPath(ROAD)), edge: 0 },
      );
      for (const side of [-1, 1]) b.cut(move(ROAD, side * 18, 0).slice(70), 3, '#b88058', 0.8);
      times(70, () =>
        pebble(
          b,
          ...polar(...along(ROAD, b.random(0.35, 0.72)), b.random(TAU), b.random(40)),
          b.random(1.2, 3),
          '#c88870',
        ),
      );
    },
    theHaven(b) {
      const standingAt = (x: number, y: number, scale: number) =>
        view({ at: [x, y], scale, yaw: 18, pitch: 12, stretch: 1.15 });
      chapel(b, standingAt(206, 356, 1.65), { graveyard: false });
      for (const [of, x, y] of [
        ['yules', 62, 376],
        ['weaver', 116, 368],
        ['newlyWeds', 166, 384],
        ['umphray', 284, 376],
        ['lobsterman', 340, 384],
      ] as const)
        house(b, standingAt(x, y, 1.8), { of, smoke: true });
      stonework(b, plane('-8 446,340 446,344 468,-8 468'), 30, 3, ROCKS.sandstone);
      b.paint(rect(-8, 434, 350, 13), '#f0d0a0', { flow: 0, edge: 0.6 });
      (['gunns', 'cooper', 'pilot', 'sisters', 'sevenBoys', 'rendall'] as const).forEach((of, i) =>
        house(b, standingAt(52 + i * 59, 434 + (i % 2) * 2, 2.05), { of }),
      );
      reflect(b, rect(-8, 468, 350, 50), 468, { depth: 50, alpha: 0.4 });
    },
    boatsAndBirds(b) {
      for (const [x, y, length, colour, sail] of [
        [204, 490, 40, '#f0e8d0', undefined],
        [280, 514, -58, '#58a8e0', '#c8582c'],
        [128, 518, 62, '#d83028', '#c8582c'],
        [208, 542, -56, '#f09030', undefined],
      ] as const) {
        ripples(b, x, y, abs(length) * 0.7, { tilt: 0.2 });
        boat(b, x, y, length, { colour, sail, turn: 0.3, tilt: 0.35 });
      }
      for (const [x, y, span, pose] of [
        [166, 264, 34, 'up'],
        [268, 262, 36, 'glide'],
      ] as const)
        flyingBird(b, 'gull', x, y, span, { pose });
    },
    halcrowsCroft(b) {
      drystoneWall(b, '400 540,450 520,500 512', 14);
      house(b, view({ at: [586, 504], scale: 3.7, yaw: 20, pitch: 12 }), { of: 'halcrows', smoke: true });
      washingLine(b, view({ at: [474, 516], scale: 5, yaw: 10, pitch: 10 }), {
        washing: ['drawers', 'shirt', 'sock', 'sock'],
        wind: 0.4,
      });
      sheep(b, 424, 584, 38, { pose: 'looking' });
      sheep(b, 676, 520, -26, { pose: 'grazing' });
    },
    jessWaving(b) {
      b.shadow(oval(642, 634, 70, 10), 0.35);
      presently(b, { at: [668, 640], size: 112, pose: 'stand', facing: 52, cart: true, above: 14 });
      b.shadow('500 722,560 706,630 700,600 720,530 732', 0.4);
      figure(b, CAST.jess, {
        at: [516, 724],
        size: 190,
        pose: 'wave',
        facing: 8,
        head: { nod: -3, tilt: 8, turn: -14 },
        adjust: { sway: 6 },
        expression: 'laugh',
        wind: 0.5,
        carry: false,
        leftHand: { to: [572, 526], grip: 'open', palm: 'forward' },
        rightHand: { to: [466, 528], grip: 'open', palm: 'forward' },
      });
      for (const [kind, x, y] of [
        ['thrift', 440, 690],
        ['iris', 416, 650],
        ['thrift', 610, 748],
        ['daisy', 650, 730],
        ['poppy', 686, 712],
      ] as const)
        wildFlower(b, kind, x, y, 38);
      b.detail('jess-waving', oval(...RIGHT_EYE, RADIUS));
    },
    blots(b) {
      outsideLenses(b, () => {
        const margin = rect(-30, -30, 828, 1020);
        for (const [x, y] of b.shuffle(b.scatter(margin, 11))) {
          const [, tones, tone] = impression(x, y);
          b.dot(x, y, 13, tones(tone - b.random(0.1, 0.3)));
        }
        const placed: (readonly [Point, number])[] = [[[90, 96], 66]];
        for (const radius of [42, 33, 25, 17, 11, 7])
          for (const at of b.shuffle(b.scatter(margin, radius > 40 ? 130 : radius * 0.7)))
            if (placed.every(([other, reach]) => distance(at, other) > (radius + reach) * 0.92))
              placed.push([at, radius]);
        for (const [at, radius] of placed.reverse()) {
          const [pattern, tones, tone] = impression(...at);
          const own = tone + b.jitter(0.11);
          const stray = b.pick([HEATHER, LAGOON, tones, tones]);
          const tint = (lift: number) =>
            mix(tones(own + lift), stray(own + lift), tones === SKY || tones === SEA ? 0.34 : 0);
          blot(b, at, radius, pattern, tint);
        }
        bleedRims(
          b,
          placed.filter(([, radius]) => radius > 20),
        );
      });
    },
    blottedBoats(b) {
      blottedBoat(b, 222, 722, 112, FOAM);
      blottedBoat(b, 680, 910, 104, CORN);
    },
    moonHalo(b) {
      times(16, (i) =>
        blot(b, polar(90, 96, (i * TAU) / 16, 76), i % 2 ? 11 : 16, spiralled, (lift) => CORN(0.72 + lift)),
      );
    },
    lenses(b) {
      for (const [x, y] of [LEFT_EYE, RIGHT_EYE]) {
        outsideLenses(b, () =>
          b.shade(
            oval(x + 6, y + 10, RADIUS + 44),
            (u, v) => 0.8 * step(RADIUS + 40, RADIUS, hypot(u - x - 6, v - y - 10)),
            { flow: rings(x, y) },
          ),
        );
        b.key(oval(x, y, RADIUS - 10), 7, '#c8f8f0', 0.45);
        b.cut(arc(x, y, RADIUS - 22, RADIUS - 22, 3.35, 4.2), 8, '#ffffff', 0.7);
        b.cut(arc(x, y, RADIUS - 20, RADIUS - 20, 0.4, 1.1), 5, '#ffffff', 0.6);
      }
    },
    brassFrame(b) {
      onFrame(b, () => {
        brassWire(b, curve('-46 -62,-28 -92,0 -104,28 -92,46 -62'), 16);
        for (const side of [-1, 1])
          b.at(0, 0, side, 0, () => {
            const hinge = HALF_SPAN + RADIUS + 22;
            brassWire(
              b,
              curve([
                [hinge, 0],
                [hinge - 26, 110],
                [hinge - 110, 250],
                [hinge - 190, 350],
                [hinge - 250, 364],
                [hinge - 284, 320],
                [hinge - 270, 270],
              ]),
              11,
            );
            b.solid(oval(hinge - 270, 270, 10), METALS.brass, { edge: 2 });
            brassWire(b, arc(HALF_SPAN, 0, RADIUS, RADIUS, 0, TAU + 0.05, 160), 17);
            times(120, (i) =>
              b.flick(...polar(HALF_SPAN, 0, (i * TAU) / 120, RADIUS + 2), (i * TAU) / 120 + 0.6, 7, 1.3, '#7c4420'),
            );
            metalPlate(b, rect(hinge - 24, -18, 30, 36));
            times(5, (i) => b.solid(rect(hinge - 8, -25 + i * 10, 18, 9), side > 0 ? METALS.tin : METALS.brass));
          });
      });
      for (const eye of [LEFT_EYE, RIGHT_EYE]) glint(b, ...polar(...eye, -1.9, RADIUS), 26, '#ffffff');
    },
  },
);
