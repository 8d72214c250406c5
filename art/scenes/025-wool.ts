import { farPlait } from '../cast/far-plait';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromEdge, fromPath, near, type Field } from '../medium/fields';
import { abs, lerp, max, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  between,
  curve,
  inside,
  move,
  oval,
  patch,
  points,
  poly,
  rect,
  ribbon,
  rough,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { drapery } from '../motifs/drapery';
import { leaf } from '../motifs/foliage';
import { heapedCloud } from '../motifs/heaped-cloud';
import { drystoneWall } from '../motifs/masonry';
import { boulder, crag } from '../motifs/rock';
import { ripples, shallows } from '../motifs/sea';
import { sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { ROCKS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { FLEECES, hillSheep, woolLock } from '../props/hill-sheep';

const MACHAIR = ramp('#0c2838 #185848 #48943c #a4c848 #f4ec90');
const MARRAM = ramp('#1c3848 #38705c #88a850 #dcd478 #fff8c0');
const SAND = ramp('#7078b8 #b0acd0 #ecd4b4 #fcecc8 #fffce8');
const LAGOON = ramp('#d8f8d8 #70e0c8 #20b8b8 #1084b0 #184c98');
const IRIS_GOLD = ramp('#8c4414 #d88c10 #fcc820 #ffe868 #fffac0');
const HORIZON = 128;
const SHORE = curve('250 146,400 164,520 200,610 256,700 310,790 350');
const STAMPEDE = curve('226 164,330 186,420 226,470 290,540 360,596 450,580 550,520 650');
const TO_THE_PEN = curve('450 300,400 350,330 388,270 402');
const PEN: Point = [128, 408];
const BANK = '-8 520!,110 512,230 548,310 630,330 730,290 830,300 968!,-8 968!';
const COATS = [
  [FLEECES.cream, '#f0e0c8'],
  [FLEECES.moorit, '#70402c'],
  [FLEECES.cream, '#58403c'],
  [FLEECES.grey, '#484058'],
  [FLEECES.fawn, '#a06c44'],
  [FLEECES.black, '#483440'],
] as const;

/** How tall Ida would stand at a level of the beach. */
const sizeAt = (y: number) => (y - HORIZON) * 0.6;

/** The forenoon shadow of a thing that stands at x, y. */
function groundShadow(b: Brush, [x, y]: Point, length: number) {
  b.blend('multiply', () =>
    b.at(x, y, 1, 0.12, () =>
      b.fill(b.blob(length * 0.4, -length * 0.02, length * 1.1, length * 0.28, 0.16, 12), '#5868c8', 0.7),
    ),
  );
}

function ewe(b: Brush, at: Point, facing: number, coat: number, isRunning = true) {
  const [fleece, face] = nth(COATS, coat);
  const pose = isRunning ? b.pick(['stretch', 'gather', 'bound']) : 'stand';
  b.haze('#e0e4ec', 0.4 * step(330, 150, at[1]), () =>
    b.at(...at, 1, isRunning ? b.jitter(0.1) : 0, () =>
      hillSheep(b, {
        at: [0, 0],
        size: sizeAt(at[1]) * b.random(0.98, 1.12),
        facing,
        above: 14,
        pose,
        fleece,
        face,
        look: b.jitter(22),
        nod: b.random(4, 26),
      }),
    ),
  );
}

function person(b: Brush, who: Person, at: Point, options: Partial<FigureOptions>) {
  groundShadow(b, at, sizeAt(at[1]) * 0.2 * who.build.height);
  return figure(b, who, { at, size: sizeAt(at[1]), above: 14, wind: 0.5, carry: false, ...options });
}

/** An apron held by one hem and cracking in the wind. `reach` is its length, negative to the left. */
function flappedApron(
  b: Brush,
  { leftHand, rightHand }: { leftHand: Point; rightHand: Point },
  reach: number,
  colour: Colour,
) {
  const phase = b.random(TAU);
  const wave: Field = (u, v) => sin(v * 8 + u * 2.5 + phase);
  const apron: Surface = (u, v) => {
    const [x, y] = between(leftHand, rightHand, 0.5 + (u - 0.5) * (1 + v * 0.5));
    return [
      x + reach * v * (1 + 0.08 * sin(u * 7)),
      y - abs(reach) * (0.3 * sin(v * 2.2) + 0.1 * sqrt(v) * wave(u, v)),
    ];
  };
  times(24, (row) =>
    times(8, (column) =>
      b.fill(
        patch(apron, column / 8, row / 24, 0.135, 0.05),
        b.lit(row === 20 ? '#24387c' : colour, 0.36 * wave(column / 8, row / 24 + 0.2) - 0.08),
      ),
    ),
  );
  b.key(patch(apron, 0, 0, 1, 1, 24), 0.7);
}

function woolHeap(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  const heap = b.blob(x, y - radius * 0.35, radius * 1.2, radius * 0.5, 0.36, 11);
  const { tone, flow } = b.form(heap);
  groundShadow(b, [x, y + radius * 0.1], radius * 1.1);
  b.fill(heap, tones(0.3));
  const lock = sizeAt(y) * 0.055;
  for (const root of b.scatter(heap, lock * 0.36).reverse())
    woolLock(b, root, flow(...root) + b.jitter(0.5), lock, tones, 0.58 + 0.36 * tone(...root) + b.jitter(0.08));
}

function marram(b: Brush, x: number, y: number, height: number, tone: number) {
  times(46, (_, t) =>
    b.flick(
      x + b.jitter(height * 0.16),
      y + b.jitter(3),
      -1.5 + b.jitter(0.6),
      height * b.random(0.5, 1),
      1 + height / 60,
      MARRAM(tone - 0.3 + t * 0.5 + b.jitter(0.12)),
      b.random(0.2, 0.7),
    ),
  );
}

function splash(b: Brush, x: number, y: number, height: number) {
  surf(b, arc(x, y - 4, 26, 8, 0, PI), 4);
  times(13, (_, t) => {
    const [reach, rise] = [lerp(-0.7, 1, t) * height + b.jitter(8), height * b.random(0.3, 0.8)];
    const flight = times(16, (__, share): Point => [x + reach * (0.2 + share * 0.8), y - rise * sin(share * 2)]);
    b.cut(flight.slice(0, 7), 7, '#c8f4ec', 0.6);
    for (const [u, v] of flight)
      if (b.chance(0.6)) b.dot(u + b.jitter(3), v + b.jitter(3), b.random(0.7, 2.3), '#fffef0');
  });
}

function flagIris(b: Brush, x: number, y: number, size: number) {
  b.line(
    [
      [x, y],
      [x - 6, y + 80],
      [x - 16, 980],
    ],
    4.5,
    MACHAIR(0.55),
  );
  b.at(x + size * 0.42, y + size * 0.62, size / 100, 0.4, () => {
    b.solid('0 -40!,8 -16,0 8!,-8 -16', IRIS_GOLD);
    b.solid('-8 -20!,2 -6,8 -12!,3 30,-2 70!,-5 20', MACHAIR(0.6));
  });
  b.at(x, y, [(size / 100) * b.random(0.78, 1), size / 100], 0.1 + b.jitter(0.45), () => {
    const petal = (outline: string) =>
      b.solid(outline, (tone) => IRIS_GOLD(0.15 + tone), { edge: b.hairline * 0.9, vary: 0.07 });
    b.solid('0 -4,8 16,2 50,-7 18', MACHAIR(0.65));
    for (const lean of [-0.55, 0.55, 0]) b.at(0, 0, 1, lean, () => petal('0 2!,-8 -22,0 -44!,8 -22'));
    for (const side of [-1, 1])
      b.at(0, 0, side, b.jitter(0.15), () => {
        petal('0 2!,16 -14,38 -16,54 4,50 32!,32 20,20 4');
        times(4, (i) => b.flick(24, -7, 0.1 + i * 0.26, 19, 1.2, '#8c4414', 0.3));
      });
    petal('0 -4!,14 6,22 26,12 44,0 52!,-12 44,-22 26,-14 6');
    b.fill(oval(0, 17, 9, 12), IRIS_GOLD(0.35));
    times(7, (_, t) => b.flick(0, 7, 1 + t * 1.14, 24, 1.3, '#7c3814'));
  });
}

function irisBlades(b: Brush, bed: string, gap: number, tone: number) {
  for (const [x, y] of b.scatter(bed, gap, gap * 2))
    leaf(
      b,
      x,
      y + 40,
      -PI / 2 + b.jitter(0.28),
      b.random(100, 160),
      mix(MACHAIR(tone + b.jitter(0.22)), '#38988c', b.random(0.35)),
      { width: 0.1, edge: 0.7, bend: b.random(0.25) },
    );
}

export default scene(
  { colour: '#fff0bc', shade: '#484ca4', ink: '#1c162e', from: -2.6 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, HORIZON + 12), ramp('#1c5cb0 #4098d4 #98d8e4 #f8f4d4'), { wind: -0.15 });
      const fleecy = ramp('#6080c0 #98acdc #dce0ec #fff8e4 #fffef4');
      heapedCloud(
        b,
        [
          [110, 44, 50],
          [20, 66, 44],
          [200, 78, 36],
          [120, 104, 30],
          [284, 104, 22],
          [350, 116, 12],
        ],
        fleecy,
        { spread: 1.4, density: (_, y) => step(130, 108, y) },
      );
      heapedCloud(
        b,
        [
          [690, 66, 30],
          [760, 50, 38],
          [620, 90, 20],
          [720, 100, 20],
          [556, 108, 11],
        ],
        fleecy,
        { spread: 1.6, density: (_, y) => step(126, 100, y) },
      );
      flyingBird(b, 'oystercatcher', 384, 40, 58, { pose: 'up' });
      flyingBird(b, 'oystercatcher', 470, 26, 50, { pose: 'down' });
      flyingBird(b, 'oystercatcher', 560, 36, 42, { pose: 'up', rotation: -0.2 });
    },
    sea(b) {
      const offshore = fromPath(SHORE);
      const water = rect(150, HORIZON, 626, 240);
      const depth: Field = (x, y) => offshore(x, y) / 190 + step(170, HORIZON, y) * 0.4 + 0.14 * noise(x, y, 90, 10);
      b.paint(water, (x, y) => LAGOON(depth(x, y)), { flow: 0.08, edge: 0 });
      b.carve(water, {
        flow: (_, y) => (y - HORIZON) / 330,
        gap: 3,
        length: 22,
        colour: '#fcfce8',
        width: (x, y) => (sin(sqrt(offshore(x, y)) * 2.6 + noise(x, y, 50)) - 0.6) * max(0, 3 - depth(x, y) * 3.6),
      });
    },
    sand(b) {
      const [inland, trodden] = [fromPath(SHORE), fromPath(STAMPEDE)];
      const beach: Shape = [...SHORE, [790, 968], [-8, 968], [-8, 146]];
      const ripple: Field = (x, y) => sin(Math.log(max(1, y - 100)) * 150 + x * 0.06 + 3 * noise(x, y, 80, 50));
      b.paint(
        beach,
        (x, y) =>
          mix(
            SAND(0.68 + 0.2 * noise(x, y, 110, 26) + 0.13 * step(300, 700, y) * ripple(x, y)),
            '#88c8cc',
            step(26, 4, inland(x, y)) * 0.75,
          ),
        { flow: -0.1, edge: 0, vary: 0.07 },
      );
      surf(b, SHORE, 3.5);
      for (const [x, y, size] of b.recede(rect(280, 220, 496, 748), [5, 26], [1.5, 0.8]))
        if (trodden(x, y) < size * 15 && inland(x, y) > 20 && inside(beach, x, y) && noise(x + y, y, 50, 200) > 0)
          for (const cleft of [0, 0.14])
            b.flick(
              x + cleft * size,
              y + cleft * size * 0.6,
              -0.4 + 0.6 * noise(x, y),
              size * 0.42,
              size * 0.13,
              '#b09890',
            );
    },
    farDunes(b) {
      for (const [outline, haze] of [
        ['-8 104!,60 98,130 112,200 118,286 144!,180 156,-8 160!', 0.5],
        ['-8 134!,50 128,120 150,190 182!,120 200,-8 204!', 0.3],
        ['-8 176!,70 168,150 194,220 206,290 250!,200 270,-8 280!', 0.14],
        ['-8 226!,50 230,130 268,240 316!,200 370,-8 400!', 0],
      ] as const)
        b.haze('#b8d0e0', haze, () => {
          const dune = rough(outline, 3, 20);
          const { tone } = b.form(dune);
          b.fill(move(dune, 22, 6), SAND(0.2), 0.8);
          turf(b, dune, MACHAIR, {
            blade: [3, 8],
            tone: (x, y) => 0.02 + 0.3 * tone(x, y),
            flowers: haze > 0.2 ? [] : ['#fffcec', '#fcd848', '#f890b8'],
            wind: 0.6,
          });
          for (const [x, y] of b.scatter(dune, 24, 14))
            if (y > 150 && tone(x, y) < -0.1) marram(b, x, y + 4, sizeAt(y) * 0.2, 0.6);
        });
    },
    rockLikeCrake(b) {
      groundShadow(b, [58, 272], 24);
      crag(
        b,
        rough(poly('38 274,42 230,48 204,54 198,53 182,70 178,73 200,78 214,70 226,74 274'), 1.4, 7),
        ramp('#282848 #586070 #909888 #dcd8b0'),
        { block: [13, 34] },
      );
      for (const x of [40, 56, 72]) marram(b, x, 278, 14, 0.6);
    },
    farDrivers(b) {
      for (const [at, who, facing, colour] of [
        [[178, 196], islander('driver', 'woman'), 70, '#e86848'],
        [[470, 196], islander('wader', 'man'), -60, '#e86848'],
        [[270, 300], CAST.umphray, 70, '#78b8e8'],
        [[610, 286], CAST.fergus, -65, '#e86848'],
      ] as const) {
        const [size, side] = [sizeAt(at[1]) * who.build.height, Math.sign(facing)];
        person(b, who, at, {
          pose: who.legs.kind === 'skirt' ? 'walk' : 'run',
          facing,
          leftHand: [at[0] + side * size * 0.34, at[1] - size * 0.88],
          rightHand: [at[0] + side * size * 0.34, at[1] - size * 0.64],
          behind: (hands) => flappedApron(b, hands, side * size * 0.42, colour),
        });
      }
    },
    pen(b) {
      b.paint(oval(...PEN, 164, 66), (x, y) => mix(MACHAIR(0.72), SAND(0.55), 0.5 + noise(x, y, 40, 12)), { edge: 0 });
      drystoneWall(b, arc(...PEN, 164, 66, PI, TAU - 0.6), 52, ROCKS.sandstone);
      points('76 372,150 368,20 384,222 388').forEach((at, i) => ewe(b, at, b.pick([-70, 60, -40, 85]), i, false));
      person(b, CAST.grannyYule, [40, 428], {
        pose: 'work-at-bench',
        facing: 50,
        between: ({ hand }) => woolHeap(b, hand[0] + 6, hand[1] + 10, 15, FLEECES.fawn),
      });
      const plucking = { pose: 'kneel', adjust: { lean: 22, hips: [0, 20, -7] } } as const;
      person(b, CAST.lowrie, [98, 440], {
        ...plucking,
        facing: 70,
        head: { nod: 14 },
        expression: 'stern',
        leftHand: [134, 392],
        rightHand: [130, 400],
      });
      person(b, { ...CAST.ida, coat: undefined }, [204, 442], {
        ...plucking,
        facing: -70,
        expression: 'worried',
        head: { nod: -22 },
        leftHand: [168, 400],
        rightHand: [164, 392],
      });
      hillSheep(b, {
        at: [152, 452],
        size: sizeAt(452),
        facing: -70,
        above: 14,
        fleece: FLEECES.cream,
        face: '#58403c',
        look: 40,
      });
      b.shade(ribbon(arc(PEN[0] + 14, PEN[1] + 12, 164, 66, 0.5, PI), 16), 0.55, { flow: 0 });
      drystoneWall(b, arc(PEN[0], PEN[1] + 8, 164, 66, PI, 0.5), 36, ROCKS.sandstone);
      for (const [x, y, tones] of [
        [252, 484, FLEECES.black],
        [296, 496, FLEECES.moorit],
        [206, 502, FLEECES.grey],
        [262, 516, FLEECES.cream],
      ] as const)
        woolHeap(b, x, y, 29, tones);
    },
    jess: (b) =>
      person(b, CAST.jess, [738, 428], {
        pose: 'walk',
        facing: -62,
        expression: 'laugh',
        rightHand: [700, 258],
        leftHand: [692, 300],
        behind: (hands) => flappedApron(b, hands, -62, '#fff8e8'),
      }),
    burn(b) {
      const brink = curve('280 664,380 652,470 672,560 690,660 742,790 764');
      const fromBrink = fromPath(brink);
      const water: Shape = [...brink, [790, 968], [280, 968]];
      b.line(brink, 22, '#c8a888', 0.5);
      shallows(b, water, (x, y) => fromBrink(x, y) / 330, { tones: LAGOON });
      b.carve(water, {
        flow: 0.06,
        gap: 6,
        length: 30,
        colour: '#d8f8f0',
        alpha: 0.8,
        width: (x, y) => 0.6 * noise(x, y, 70, 12) - 0.08,
      });
      surf(b, brink, 2.5);
    },
    flock(b) {
      const [fromStream, fromBranch] = [fromPath(STAMPEDE), fromPath(TO_THE_PEN)];
      const crowd = b
        .recede(rect(200, 162, 576, 318), [sizeAt(162), sizeAt(480)], [0.4, 0.125])
        .filter(([x, y, size]) => fromStream(x, y) < size * 0.5 || fromBranch(x, y) < size * 0.15)
        .map(([x, y]) => ({
          at: [x, y] as const,
          facing: (fromBranch(x, y) < 30 && y > 310 ? -62 : lerp(62, -42, step(270, 470, y))) + b.jitter(14),
          coat: b.random(6),
        }));
      const leaders = (
        [
          [500, 504, -40, 4],
          [690, 516, -50, 3],
          [596, 540, -34, 5],
          [432, 580, -30, 1],
          [704, 606, -52, 0],
          [560, 630, -48, 3],
          [730, 716, -44, 5],
        ] as const
      ).map(([x, y, facing, coat]) => ({ at: [x, y] as const, facing, coat }));
      const all = [...crowd, ...leaders].sort((p, q) => p.at[1] - q.at[1]);
      for (const { at } of all) groundShadow(b, at, sizeAt(at[1]) * 0.24);
      for (const { at, facing, coat } of all) ewe(b, at, facing, coat);
    },
    bank(b) {
      const { tone } = b.form(BANK);
      const fromBrink = fromEdge(BANK);
      b.blend('multiply', () => b.fill(rough(move(BANK, 56, 44), 12, 16), '#7880d0', 0.6));
      turf(b, BANK, MACHAIR, {
        blade: [9, 24],
        wind: 0.6,
        flowers: ['#fffcec', '#fcd848', '#f890b8'],
        tone: (x, y) => 0.06 + 0.1 * tone(x, y) - 0.42 * step(600, 860, y),
      });
      for (const [x, y] of b.scatter(rect(120, 510, 230, 460), 20, 18))
        if (abs(fromBrink(x, y)) < 11) marram(b, x, y, sizeAt(y) * 0.13, 0.6);
    },
    heapOfCoats(b) {
      groundShadow(b, [40, 548], 60);
      drapery(
        b,
        '-8 520!,20 506,58 512,84 528,116 544!,92 552,60 560!,30 556,-8 562!',
        ramp('#101434 #243868 #5078b0'),
        { folds: ['70 520,84 538,104 548', '10 514,4 536,14 556'], breadth: 4 },
      );
      drapery(b, '-8 508!,18 498,44 506!,30 526,34 546!,12 540,-8 546!', ramp('#40241c #946840 #e0c090'), {
        folds: ['18 500,12 520,16 540'],
        breadth: 4,
      });
      const vermilion = ramp('#581428 #c02c20 #f05830 #ffa060');
      drapery(b, '24 504!,44 497,66 506,80 524,84 544!,68 540,52 550!,40 534,28 528!', vermilion, {
        folds: ['44 500,52 524,52 548', '56 502,68 522,70 540', '32 506,40 520,38 532'],
        breadth: 3,
      });
      drapery(b, '58 502!,80 510,96 528,116 532!,114 544!,88 540,72 522', vermilion, {
        folds: ['72 510,86 530,108 538'],
        breadth: 3,
      });
      for (const [x, y] of points('44 514,48 525,51 537')) b.flat(oval(x, y, 2.2), '#fcd048');
    },
    mossieAndTheLamb(b) {
      const { eyes } = person(b, CAST.mossie, [252, 764], {
        pose: 'hands-behind',
        facing: -64,
        above: 8,
        wind: 0.3,
        expression: 'smile',
        adjust: { hips: [0, 46, -8], lean: 44, leftHand: { at: [8, 34, 9] }, rightHand: { at: [-8, 34, 8] } },
        head: { nod: -44, turn: -4, tilt: -14 },
        behind: (anchors) => farPlait(b, anchors, 1),
      });
      const lamb: Point = [eyes[0] - 85, eyes[1] + 102];
      groundShadow(b, [lamb[0], 758], 80);
      boulder(b, lamb[0], 760, 170, 778 - lamb[1], { tones: ROCKS.sandstone });
      b.shadow(oval(lamb[0] + 8, lamb[1], 52, 7), 0.5);
      for (const x of [-70, -30, 20, 66]) tuft(b, lamb[0] + x, 768, 30, { tones: MACHAIR, wind: 0.5 });
      hillSheep(b, {
        at: lamb,
        size: sizeAt(740),
        kind: 'lamb',
        facing: 74,
        look: -6,
        nod: -4,
        fleece: FLEECES.cream,
        face: '#fcecd8',
      });
      b.detail('too-close', rect(eyes[0] - 76, eyes[1] - 52, 160, 120));
    },
    ram(b) {
      groundShadow(b, [530, 900], 130);
      for (const [x, y] of points('470 892,600 878,672 878')) ripples(b, x, y, 74, { tilt: 0.28, colour: '#e8fcf0' });
      splash(b, 690, 874, 84);
      b.at(540, 890, 1, 0.06, () => {
        const { bounds: box } = hillSheep(b, {
          at: [0, 0],
          size: sizeAt(890),
          kind: 'half-plucked-ram',
          pose: 'bound',
          facing: -66,
          above: 10,
          look: 14,
          nod: 6,
          fleece: FLEECES.moorit,
          face: '#744434',
        });
        b.detail('half-plucked', rect(box.x - 8, box.y - 6, box.width + 32, box.height));
      });
      for (const [x, y] of points('472 898,590 880,672 882')) splash(b, x, y, 52);
    },
    cloudShadow(b) {
      const [overTheDunes, sunburst] = [near(150, 236, 380, 44), near(480, 620, 300, 260)];
      b.relight(
        (x, y) =>
          1 -
          0.55 * step(0.25, 0.6, overTheDunes(x, y + x * 0.03) + 0.12 * noise(x, y, 90, 24)) +
          0.16 * sunburst(x, y),
        { dark: '#5070c0', colour: '#ffd080' },
      );
    },
    nearMarram(b) {
      for (const [x, y, height] of [
        [764, 900, 110],
        [706, 964, 110],
        [756, 984, 150],
        [630, 990, 80],
      ] as const)
        marram(b, x, y, height, 0.45);
    },
    irises(b) {
      irisBlades(b, '-8 880!,160 890,330 940!,330 968!,-8 968!', 15, 0.34);
      for (const [x, y, size] of [
        [26, 780, 54],
        [128, 812, 56],
        [232, 836, 60],
        [60, 862, 84],
      ] as const)
        flagIris(b, x, y, size);
      irisBlades(b, '-8 990!,400 1010!,400 1040!,-8 1040!', 22, 0.5);
      for (const [x, y, size] of [
        [300, 912, 74],
        [168, 904, 98],
        [18, 944, 76],
      ] as const)
        flagIris(b, x, y, size);
    },
  },
);
