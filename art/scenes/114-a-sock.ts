import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { inWinter } from '../cast/variants';
import { stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import { dye } from '../figure/model';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { atan2, clamp, cos, hypot, lerp, min, nth, PI, sin, step, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  loft,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { gilded } from '../modelling/dressing';
import { kettle } from '../motifs/crockery';
import { cask } from '../motifs/gear';
import { heapedCloud } from '../motifs/heaped-cloud';
import { halo, lantern } from '../motifs/lamps';
import { flagstones, stonework } from '../motifs/masonry';
import { rope } from '../motifs/rope';
import { calm, glitter } from '../motifs/sea';
import { glint, moon } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { stockingStitch } from '../motifs/stocking-stitch';
import { METALS } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { unwatchedLamp } from '../props/unwatched-lamp';

const NIGHT = ramp('#0c1048 #14208c #2040b8 #2874c8 #58b8c8');
const POLE: Point = [634, 112];
const HORIZON = 730;
const HAND_LANTERN: Point = [300, 722];
const [CREAM, INDIGO, MADDER, MOSS, GOLD, TEAL] = ['#fcecc8', '#22347c', '#d03030', '#58902c', '#f4b030', '#109088'];
const [BLUE, PEAT, ROSE, VIOLET, STRING] = ['#2a62b8', '#603424', '#f49090', '#7c3cd0', '#e8d0a0'];

/** A chart is one repeat, row by row: a dot is the ground, x the figure and o the accent. */
type Band = readonly [ground: Colour, figure: Colour, accent: Colour, chart: string];

const HOUSES = {
  baker: [CREAM, MOSS, MADDER, 'xx.. xx.. ..oo ..oo'],
  cooper: [MADDER, CREAM, GOLD, '. .xxx.. x...x. x.o.xx x...x. .xxx.. .'],
  lobsterman: [TEAL, CREAM, GOLD, '. ...xxxx... ..xx..xx.. .xxx.o.... .xxxx..... xxxxxxx..x'],
  newlyWeds: [CREAM, MADDER, GOLD, '. .xx.xx.. xxxxxxx. xxxoxxx. .xxxxx.. ..xxx..o ...x.... .'],
  northEnd: [ROSE, PEAT, CREAM, '. ...x.. ..xxx. .xxoxx xxooox'],
  oldestMan: [
    GOLD,
    PEAT,
    MADDER,
    '. .xxx.....xxx... x...x...x...x.. x.x..x.x..x.x.. .xx..x.x..xx... ......x......oo .',
  ],
  pilot: [INDIGO, CREAM, ROSE, 'o . ....x..... ..xxxxx... ....x....o x...x...x. xx..x..xx. .xxxxxxx.. ...xxx.... . o'],
  rendall: [VIOLET, '#e0c4fc', VIOLET, '. . xxxxx. x...x. x.x.x. x.xxx. x..... xxxxxx . .'],
  sevenBoys: [GOLD, MADDER, INDIGO, 'xxxx x... x.o. x... xxxx'],
  sisters: [MOSS, CREAM, GOLD, '. .xx.xx.. .xx.xx.. ...o...o .xx.xx.. .xx.xx.. .'],
  smith: [GOLD, PEAT, MADDER, 'xx.o.. .xx.o. ..xx.o .xx.o. xx.o..'],
  yules: [
    CREAM,
    BLUE,
    MADDER,
    '. ...x.....o.....x.....x.....x.....x.. ..xxx...ooo...xxx...xxx...xxx...xxx. .xxxxx.ooooo.xxxxx.xxxxx.xxxxx.xxxxx ..xxx...ooo...xxx...xxx...xxx...xxx. ...x.....o.....x.....x.....x.....x.. .',
  ],
} as const satisfies Record<string, Band>;
const RIBBING: Band = [CREAM, TEAL, TEAL, '..xx ..xx ..xx ..xx ..xx ..xx ..xx'];
const TOE: Band = [MADDER, MADDER, MADDER, '. . . . . . . . .'];

const rowsOf = (...bands: readonly Band[]) =>
  bands.flatMap(([ground, figured, accent, chart]) =>
    chart
      .split(' ')
      .map((row) => [...row].map((stitch) => (stitch === 'x' ? figured : stitch === 'o' ? accent : ground))),
  );

/** A knitted tube between two edges, with u across it. Its rows dip by `sag` in the middle. */
function tube(oneEdge: string, otherEdge: string, sag: number): Surface {
  const flat = loft(oneEdge, otherEdge);
  return (u, v) => {
    const [x, y] = flat(clamp(v), lerp(u, (1 - cos(u * PI)) / 2, 0.45));
    return [x, y + (sag + 4 * noise(x, y, 34, 44)) * sin(u * PI)];
  };
}

/** The part that is pulled over the valve and the bottle, from the top down to the cuff. */
const LEG = tube(
  '396 84,382 130,380 190,380 236,386 262,372 284,352 306',
  '448 77,474 96,482 136,506 148,540 166,542 196,522 244,486 264,506 306',
  -9,
);
/** The empty part, which falls over the top and hangs by its own weight. */
const FOOT = tube(
  '448 76,410 66,364 76,332 116,316 164,296 210,294 262,282 306,262 330,222 364,200 402,212 430',
  '440 104,414 112,396 128,388 170,384 216,378 262,384 320,370 372,326 392,280 424,244 440,214 432',
  4,
);

interface Knitting {
  readonly stitches: number;
  readonly rows: readonly (readonly Colour[])[];
  /** From -1 in a crease to 1 where the lantern catches it. */
  readonly light: (u: number, at: Point) => number;
  readonly heel?: Point;
}

function knitted(b: Brush, surface: Surface, { stitches, rows, light, heel }: Knitting) {
  const outline = patch(surface, 0, 0, 1, 1, 80);
  for (const u of [0, 1])
    b.line(
      times(80, (_, v) => surface(u, v)),
      4,
    );
  stockingStitch(b, surface, [stitches, rows.length], (column, row, at) => {
    const inHeel = heel && hypot(at[0] - heel[0], at[1] - heel[1]) < 50;
    return b.lit(inHeel ? MADDER : nth(nth(rows, row), column), light(column / stitches, at));
  });
  times(260, (_, t) => b.flick(...along(outline, t), b.random(7), b.random(3, 7), 0.6, '#ffe0a8', b.jitter(1), 0.6));
}

const RAILS = [
  [
    [512, 330],
    [560, 980],
  ],
  [
    [566, 338],
    [648, 980],
  ],
] as const;
const RUNGS = 11;
/** A place on a rung, counted from the top. */
const onRung = (rung: number, across: number) => {
  const down = (rung + 0.6) / RUNGS;
  return between(between(...RAILS[0], down), between(...RAILS[1], down - 0.012), across);
};

function constellation(b: Brush, stars: string) {
  const path = points(stars);
  path.forEach((star, i) => {
    if (i > 0)
      b.line([between(nth(path, i - 1), star, 0.15), between(nth(path, i - 1), star, 0.85)], 1, '#ffd878', 0.8);
    b.glow(...star, 20, '#88c0ff', 0.7);
    glint(b, ...star, b.random(9, 14), '#ffe8a0');
    b.dot(...star, 2.6, '#fffcf0');
  });
}

export default scene(
  { colour: '#ffd070', shade: '#242878', ink: '#12102c', from: HAND_LANTERN },
  {
    night(b) {
      b.paint(
        rect(-8, -8, 784, 976),
        (x, y) => {
          const radius = distance([x, y], POLE);
          return mix(
            NIGHT(0.12 + y / 1900 + 0.24 * noise(radius, x + y, 26, 500)),
            '#6830a0',
            0.6 * near(120, 560, 340)(x, y),
          );
        },
        { flow: rings(...POLE), length: 50, edge: 0 },
      );
    },
    starTrails(b) {
      for (const [x, y] of b.scatter(SHEET, 25)) {
        const [radius, angle] = [distance([x, y], POLE), atan2(y - POLE[1], x - POLE[0])];
        const [colour, size] = [
          b.pick(['#ffd878', '#a8d8ff', '#fff8e0', '#68a8f8', '#f8a888']),
          1 + 2.4 * b.random() ** 2,
        ];
        b.fill(
          ribbon(
            arc(
              ...POLE,
              radius,
              radius,
              angle - 0.002 - (0.05 + 34 / (radius + 20)) * step(560, 240, radius),
              angle,
              16,
            ),
            (t) => t * size * 1.2,
          ),
          colour,
          0.65,
        );
        b.dot(x, y, size, colour);
      }
    },
    constellations(b) {
      glint(b, ...POLE, 24, '#fff8e0');
      constellation(b, '634 112,654 152,680 178,712 188,734 220,756 200,740 172,712 188');
      constellation(b, '24 84,76 110,126 62,172 112,226 70');
      constellation(b, '690 380,718 404,722 440,740 474,712 500,730 540,758 516,740 474');
      constellation(b, '186 440,206 486,244 520,290 560,236 584,244 520');
    },
    distance(b) {
      moon(b, 716, 600, 20, { phase: 0.3, facing: 2.6 });
      const moonlit = ramp('#202878 #3450a8 #5888d0 #a8d0ec #f0f4e0');
      heapedCloud(
        b,
        [
          [520, 650, 44],
          [600, 680, 36],
          [740, 672, 34],
          [670, 694, 28],
        ],
        moonlit,
        { from: -0.9 },
      );
      heapedCloud(
        b,
        [
          [250, 650, 40],
          [330, 630, 44],
        ],
        moonlit,
        { from: -0.9, tone: -0.15 },
      );
      const sound = rect(-8, HORIZON, 784, 70);
      calm(b, sound, ramp('#101858 #20409c #4890d0'));
      glitter(b, sound, 716, { width: 30, colour: '#e0f0f0' });
      b.solid('440 738!,520 716,600 696,660 704,776 724!,776 738!', ramp('#141450 #302878 #6058b0'), {
        edge: 0,
        from: -0.8,
      });
      for (const [x, y] of points('506 730,522 726,540 732,556 722,664 728,690 731')) {
        b.glow(x, y, 9, '#ffa040', 0.8);
        b.dot(x, y, 1.5, '#ffe890');
      }
    },
    yard(b) {
      turf(b, poly('-8 764,420 768,776 790,776 968,-8 968'), ramp('#101c50 #184060 #2c6868 #70986c'), {
        blade: [4, 16],
      });
      b.clip(rough('60 790,180 792,330 830,480 850,600 910,640 990,-20 990,-20 900,90 850', 6, 26), () =>
        flagstones(b, plane('-20 780,790 780,1700 990,-930 990'), 30, 9, ramp('#383470 #80688c #c09c90 #f0d4a8')),
      );
    },
    greatLight(b) {
      const lookingUp = view({ eye: [14, -110, 5], target: [0, 0, 5], at: [84, 742], scale: 8.8 });
      const [x, y] = lookingUp.point(0, 0, 59);
      for (const angle of [0.06, PI + 0.06]) beam(b, x, y, angle, 1150, { spread: 0.1 });
      metalRod(b, [lookingUp.point(0, 0, 66), lookingUp.point(0, 0, 72)], 3);
      b.onto(
        () => tower(b, lookingUp, { night: true, lantern: 'lit', beam: 0, shadows: 0 }),
        () => {
          const shaft = poly('22 380,148 380,172 800,-8 800');
          b.shade(shaft, (across) => 0.4 * step(110, 0, across), { flow: PI / 2 });
          b.carve(shaft, {
            flow: 0,
            gap: 4.5,
            length: 20,
            colour: '#ffc078',
            alpha: 0.55,
            width: (across) => 0.8 * step(90, 165, across),
          });
        },
      );
      b.haze(NIGHT(0.3), 0.2, () =>
        cottage(b, lookingUp.moved([25.5, 0, 0]), { night: true, shadows: 0, smoke: false }),
      );
    },
    conspirators(b) {
      const coping = (x: number) => 812 + (x - 470) * 0.06;
      b.haze('#283890', 0.16, () => {
        for (const [person, x, facing, metal] of [
          [islander('baker', 'woman'), 524, -20, METALS.tin],
          [CAST.erland, 742, -50, undefined],
          [CAST.jess, 668, -35, METALS.copper],
          [CAST.rendall, 712, -40, METALS.brass],
        ] as const) {
          const handle: Point = [x - 14, coping(x) - 33];
          figure(b, person, {
            at: [x, coping(x) + 88],
            size: 186,
            pose: 'stand',
            carry: false,
            inFront: 'hands',
            facing,
            head: { nod: -20 },
            leftHand: handle,
            expression: 'calm',
            shadow: false,
            between: () => metal && kettle(b, handle[0], coping(x) - 5, 27, metal),
          });
          if (metal) steam(b, handle[0] - 14, handle[1] + 6, 30);
        }
      });
      const wall = plane([
        [470, coping(470)],
        [776, coping(776)],
        [776, 972],
        [470, 922],
      ]);
      stonework(b, wall, 7, 5, ramp('#384088 #7880b8 #b8b8d8 #f0e8e0'));
      stonework(b, (u, v) => wall(u, v * 0.1 - 0.02), 6, 1, ramp('#583868 #a06878 #d8a090'));
      b.shade(patch(wall), (x, y) => 0.3 * step(30, 110, y - coping(x)));
    },
    wallFoot(b) {
      for (const [x, y] of points('668 962,716 968,760 972')) wildFlower(b, 'primrose', x, y, 34, { stems: 9 });
    },
    stroud(b) {
      const inOvercoat: Person = {
        ...inWinter(CAST.stroud, '#a83440'),
        hands: undefined,
        coat: { cut: 'long', cloth: '#9898a4', doubleBreasted: true, buttons: '#2c2938' },
      };
      b.shadow(oval(136, 940, 30, 6), 0.6);
      b.shadow(poly('30 930,110 934,60 968,-10 968,-10 944'), 0.6);
      b.at(66, 932, [1.35, 1], 0, () => cask(b, 0, 0, 84, { tilt: 0.2, colour: '#8c6448' }));
      figure(b, inOvercoat, {
        at: [82, 852],
        on: 'seat',
        size: 244,
        pose: 'sit',
        facing: 52,
        above: 6,
        adjust: { leftFoot: { at: [5, -9, 25] }, rightFoot: { at: [-5, -10, 19] } },
        head: { nod: -6, turn: 6 },
        expression: 'calm',
        behind: () => b.shadow(oval(84, 852, 26, 8), 0.6),
      });
    },
    ida(b) {
      b.shadow(poly('198 938,244 944,200 968,110 968'), 0.6);
      figure(b, CAST.ida, {
        at: [222, 942],
        size: 252,
        pose: 'hold-up',
        facing: 62,
        above: 3,
        adjust: { lean: -4 },
        head: { nod: -20 },
        expression: 'surprised',
        leftHand: [HAND_LANTERN[0] - 3, HAND_LANTERN[1] - 28],
        wind: -0.4,
        carry: false,
      });
    },
    lamp(b) {
      const lamp = () => b.at(430, 1130, 1.3, 0, () => unwatchedLamp(b, { eye: 300 }));
      b.onto(lamp, () => b.shade(rect(300, 80, 280, 890), (x) => 0.1 + 0.55 * step(400, 520, x)));
      b.blend('multiply', () => b.fill(oval(430, 416, 82, 88), '#5080f8', 0.75));
    },
    ladder(b) {
      times(RUNGS, (i) => wood(b, ribbon([onRung(i, 0), onRung(i, 1)], 7 + i * 0.3), '#b87440', { knots: 0 }));
      for (const rail of RAILS)
        wood(
          b,
          ribbon(rail, (t) => 10 + t * 5),
          '#d8944c',
          { angle: 1.45, knots: 0 },
        );
    },
    bottle(b) {
      b.at(516, 146, 1, 0.42, () => {
        b.solid('-30 26!,-27 4,-11 -6,-9 -20!,9 -20!,11 -6,27 4,30 26!', ramp('#683828 #b87838 #e8b870 #fff0c8'));
        b.solid(rect(-12, -25, 24, 7), '#8c4828');
        b.solid('-7 -25!,-9 -36,0 -40,9 -36,7 -25!', METALS.brass);
      });
      steam(b, 534, 106, 70, { lean: 0.2 });
    },
    leg(b) {
      const rows = rowsOf(
        HOUSES.sisters,
        HOUSES.baker,
        HOUSES.rendall,
        HOUSES.oldestMan,
        HOUSES.yules,
        HOUSES.cooper,
        HOUSES.smith,
        RIBBING,
      );
      const [swelling, hollow] = [near(500, 200, 34, 50), near(452, 200, 15, 50)];
      knitted(b, LEG, {
        stitches: 32,
        rows,
        light: (u, [x, y]) =>
          0.4 * sin(u * 3 + 0.3) - 0.27 + 0.5 * swelling(x, y) - 0.25 * hollow(x, y) - 0.2 * step(130, 90, y),
      });
      b.shade(
        ribbon('484 140,470 172,452 224,470 246,512 252', (t) => 15 * sin(t * PI)),
        0.4,
      );
      rope(b, '384 264,430 256,486 264', 3.6, STRING);
      rope(b, '382 269,432 263,486 267', 3.6, STRING);
      b.detail('violet-row', rect(386, 96, 124, 88));
    },
    foot(b) {
      const rows = rowsOf(
        HOUSES.northEnd,
        HOUSES.lobsterman,
        HOUSES.sevenBoys,
        HOUSES.newlyWeds,
        HOUSES.pilot,
        HOUSES.oldestMan,
        HOUSES.cooper,
        HOUSES.sisters,
        HOUSES.yules,
        HOUSES.lobsterman,
        HOUSES.northEnd,
        HOUSES.sevenBoys,
        HOUSES.baker,
        TOE,
      );
      const creases = (u: number, [x, y]: Point) =>
        0.34 * sin(u * 13 + y / 50) * step(300, 130, y) +
        0.26 * sin(atan2(y - 300, x - 250) * 11) * near(280, 320, 56)(x, y);
      b.shadow(
        ribbon('436 106,410 118,394 150,388 216,382 262,388 320,374 378,340 394', (t) => 15 * sin(t * PI)),
        0.6,
      );
      knitted(b, FOOT, {
        stitches: 20,
        rows,
        heel: [380, 364],
        light: (u, at) => 0.36 * sin(u * 3 + 0.6) - 0.17 + creases(u, at),
      });
    },
    lowrie(b) {
      const inNightshirt: Person = {
        ...CAST.lowrie,
        // The jersey is cut as a jacket to hang over the nightshirt. A jacket's levels run 51 below a top's.
        coat: { cut: 'jacket', cloth: (across, level) => dye(CAST.lowrie.top.cloth, across, min(84, level + 51)) },
        legs: { kind: 'skirt', cloth: stripes('#f4f0e8', '#88a8d8', 3, 0.25), hem: 0.62, stockings: '#f0b088' },
      };
      const pinch: Point = [512, 274];
      rope(b, curve([[484, 265], pinch, [516, 296], [506, 322]]), 3, STRING);
      rope(b, '484 265,496 250,506 256,486 266,490 290', 3, STRING);
      gilded(b, rect(470, 220, 240, 460), { rim: '#ffc060', tint: '#f8ecec' }, () =>
        figure(b, inNightshirt, {
          at: [590, 656],
          size: 350,
          pose: 'climb',
          facing: -122,
          above: -3,
          adjust: { lean: 14, hips: [0, 50.5, -1] },
          head: { nod: -2, turn: 36 },
          expression: 'calm',
          leftHand: between(...RAILS[0], 0.11),
          rightHand: { to: pinch, grip: 'pinch' },
          rightFoot: onRung(5, 0.76),
          leftFoot: onRung(5, 0.42),
          shadow: false,
        }),
      );
    },
    lanternLight(b) {
      const [pool, flags, wool] = [near(...HAND_LANTERN, 190), near(280, 915, 150, 60), near(330, 330, 200)];
      b.relight(
        (x, y) =>
          lerp(1, 0.66, step(520, 780, y)) -
          0.4 * step(800, 900, y) +
          0.75 * pool(x, y) +
          1.15 * flags(x, y) +
          0.2 * wool(x, y),
        { colour: '#ff9838', dark: '#2830a0' },
      );
      halo(b, ...HAND_LANTERN, 56);
      b.glow(...lantern(b, HAND_LANTERN[0], HAND_LANTERN[1] + 22, 52, { metal: METALS.brass }), 28, '#fff0b0', 0.9);
    },
  },
);
