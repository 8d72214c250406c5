import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, hypot, lerp, max, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  inside,
  loft,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { streak } from '../motifs/clouds';
import { plate } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { cask } from '../motifs/gear';
import { cobbles, stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { calm, ripples } from '../motifs/sea';
import { shell } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { METALS, ROCKS } from '../motifs/tones';
import { fields, turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { luggageLabel } from '../places/indoors/records';
import { gravestone } from '../places/outdoors/chapel';
import { view } from '../places/view';

const CHESTNUT = ramp('#28142c #5c2824 #9c4c24 #d88838 #f8c878 #fff0c0');
const DOWN = ramp('#383050 #6c607c #a898a4 #dcccc0 #fff4dc');
const DOOR_GREEN = ramp('#08242c #0c4840 #18744c #48a050 #c0d060');
const LIMEWASH = ramp('#6c64a4 #b0a0c4 #f0d4bc #ffecc0 #fffae0');
const DRESSINGS = ramp('#48284c #904c5c #d0806c #f4b484 #ffe4b0');
const TURF = ramp('#0c2430 #184c3c #44803c #a0b040 #f4dc70');
const EVENING = ramp('#4880b0 #88b8c0 #f0c8b0 #fcc078');
const STILL_WATER = ramp('#28407c #2c7098 #50a8b0 #b8ccc0 #fcd0a0 #fff0c0');
const BAR = '#24121c';

const BODY = shape(
  '186 556,126 616,98 700,122 780,220 830,400 842,560 812,650 756,706 680,640 668,560 626,440 586,320 562',
);
const HEAD = shape(
  '106 468,146 428,192 400,244 400,284 436,298 496,312 570,290 612,220 626,160 606,172 556,150 534,100 522,90 502',
);

/** One barred feather, lying from its root at 0, 0 towards the right. `tone` is how much light it has. */
function barredFeather(b: Brush, length: number, width: number, tone: number) {
  const vane = shape([
    [0, -width * 0.3],
    [length * 0.5, -width / 2],
    [length * 0.86, -width * 0.36],
    [length, 0],
    [length * 0.86, width * 0.36],
    [length * 0.5, width / 2],
    [0, width * 0.3],
  ]);
  b.shadow(move(vane, length * 0.04, length * 0.03), 0.4);
  b.fill(vane, CHESTNUT(tone + 0.24));
  b.clip(move(grow(vane, 0.9), -length * 0.02, 0), () => {
    b.fill(vane, CHESTNUT(tone));
    const bars = round(clamp(length / 14, 1, 4));
    times(bars, (i) => {
      const x = length * (0.87 - (i * 0.72) / bars + b.jitter(0.02));
      const sweep = length * b.random(0.08, 0.16);
      b.line(
        curve([
          [x - sweep, -width / 2],
          [x - sweep * 0.3, -width * 0.2],
          [x, 0, 1],
          [x - sweep * 0.3, width * 0.2],
          [x - sweep, width / 2],
        ]),
        (length * b.random(0.24, 0.36)) / bars,
        BAR,
        0.92,
      );
    });
  });
  times(length * 0.36, (i, t) =>
    b.flick(
      length * (0.2 + t * 0.66),
      0,
      (i % 2 ? 1 : -1) * (0.85 - t * 0.5),
      width * 0.56,
      0.55,
      CHESTNUT(tone + 0.3),
      0,
      0.55,
    ),
  );
  b.flick(0, 0, 0, length * 0.92, 0.9, CHESTNUT(tone + 0.35), 0, 0.7);
}

/** A long, dark flight feather with a chestnut fringe. */
function quill(b: Brush, course: ShapeLike, width: number, tone: number) {
  const shaft = curve(course);
  const vane = ribbon(shaft, (t) => width * abs(sin(PI * (0.15 + t * 0.85))) ** 0.55);
  b.shadow(move(vane, 0, 3), 0.45);
  b.paint(vane, CHESTNUT(tone), { flow: heading(shaft, 0.5) + 0.5, gap: 1.8, vary: 0.2, edge: 0 });
  b.key(vane, 1.8, CHESTNUT(tone + 0.45));
  b.cut(shaft, 1.4, CHESTNUT(0.75));
}

function downTuft(b: Brush, x: number, y: number, radius: number, tone: number) {
  b.wash(oval(x, y, radius), (u, v) =>
    fade(DOWN(tone - (v - y) / radius / 6), step(radius, radius * 0.5, hypot(u - x, v - y))),
  );
  times(radius * 2.6, () => {
    const angle = b.random(TAU);
    b.flick(
      ...polar(x, y, angle, radius * b.random(0.5)),
      angle,
      radius * b.random(0.5, 0.9),
      0.8,
      DOWN(tone + 0.14 - 0.2 * sin(angle)),
      b.jitter(1),
      0.85,
    );
  });
  b.dot(x, y, radius * 0.12, DOWN(tone + 0.35), 0.7);
}

function limewash(b: Brush, wall: ShapeLike, tone: Field) {
  b.paint(wall, (x, y) => LIMEWASH(tone(x, y) + 0.1 * noise(x, y, 40, 24)), { vary: 0.07 });
  b.clip(wall, () => {
    for (const { at, corners } of b.cells(wall, 34, 19)) {
      b.fill(grow(corners, 0.88), LIMEWASH(tone(...at) + b.jitter(0.2)), 0.55);
      b.cut(move(curve('-14 3,-8 8,6 8,15 6'), ...at), 1.6, LIMEWASH(tone(...at) - 0.45), 0.8);
    }
  });
}

function gatePost(b: Brush, x: number) {
  limewash(b, rough(rect(x - 20, 340, 40, 140), 1.5, 14), (u) => 0.6 + (u - x) / 70);
  b.solid(move('-26 0!,-26 -10!,0 -28!,26 -10!,26 0!', x, 342), DRESSINGS);
}

/** Sundries routed: hunched on 0, 0 with his ears flat, his tail bushed, a fat lip and the nest's down on his head. */
function routedCat(b: Brush) {
  const ginger = ramp('#6c2c24 #b04e1c #e8892f #fcb858 #ffe0a0');
  const white = (_x: number, _y: number, tone: number) => LIMEWASH(0.74 + tone * 0.45);
  const tabby = (stripe: Field) => (x: number, y: number, tone: number) =>
    ginger(0.56 + tone * 0.3 - 0.3 * step(0.1, 0.6, sin(stripe(x, y) + 1.3 * noise(x, y, 14))));
  const fur = { length: 7, gap: 1.5, edge: 0.5 };
  const back = curve('-30 -66,-8 -96,26 -104,56 -84,68 -44,64 -10');
  times(90, (_, t) =>
    b.flick(
      ...along(back, t),
      heading(back, t) - 1.1 + b.jitter(0.3),
      b.random(6, 13),
      2.4,
      ginger(b.random(0.3, 0.9)),
    ),
  );
  b.coat(
    [...back, ...curve('56 0,0 3,-44 -2,-50 -36')],
    tabby((x, y) => atan2(y - 10, x - 6) * 21),
    { ...fur, flow: 1.1 },
  );
  b.coat(
    '14 -8,16 -40,40 -54,62 -38,64 -8,44 2',
    tabby((x, y) => hypot(x - 22, y) / 2.1),
    { ...fur, flow: 1.7 },
  );
  const tail = curve('58 -12,76 2,78 36,68 66,74 92');
  const stripes = tabby((_, y) => y / 2.8);
  b.coat(
    ribbon(tail, (t) => 12 + 8 * sin(t * 2.8)),
    stripes,
    { ...fur, edge: 0 },
  );
  times(320, (i, t) => {
    const [x, y] = along(tail, 1 - t);
    const side = i % 2 ? 1 : -1;
    b.flick(x, y, heading(tail, 1 - t) + side * b.random(0.2, 1.2), b.random(9, 17), 1.6, stripes(x, y, -side * 0.5));
  });
  b.coat('-46 -40,-8 -40,-8 -16,-24 0,-42 -12', white, { ...fur, flow: PI / 2, edge: 0 });
  for (const [x, y] of points('-42 1,-14 3,22 1')) {
    b.coat(oval(x, y, 12, 7.5), white, { ...fur, length: 4 });
    for (const toe of [-4, 2]) b.flick(x + toe, y + 1, 1.7, 7, 1, LIMEWASH(0.05));
  }
  b.at(-30, -52, 1.06, -0.16, () => {
    b.line(arc(2, 6, 28, 24, 0.1, 2.7), 5, '#1c9890');
    for (const way of [-1, 1])
      b.at(0, 0, way, 0, () => {
        b.solid('12 -24!,32 -24,50 -13!,38 -4,26 -2!', ginger);
        b.fill('26 -17!,44 -13!,29 -6!', '#e89890');
      });
    b.coat(
      '0 -26,20 -22,30 -6,36 8!,28 12!,30 17!,14 24,0 27,-14 24,-30 17!,-28 12!,-36 8!,-30 -6,-20 -22',
      (x, y, tone) =>
        hypot((x + 3) / 16, (y - 17) / 13) < 1 || abs(x + 3) < (y + 4) * 0.5
          ? white(x, y, tone + 0.3)
          : tabby((u, v) => (v < -9 ? u / 1.3 : abs(u) > 19 ? v / 1.3 : -1.5))(x, y, tone + 0.2),
      { ...fur, length: 5, flow: rays(-3, 8) },
    );
    for (const way of [-1, 1])
      b.at(-3, 0, way, 0, () => {
        const eye = shape('5 -6!,20 -2!,17 4,10 5,6 1');
        b.flat(eye, '#a8d850');
        b.clip(eye, () => b.fill(oval(12 - way * 3, 1, 2.8, 5), b.ink));
        b.dot(12 - way * 2, -1, 0.9, '#fffae0');
        b.cut('3 -7,12 -5,22 -1', 2.6);
        b.cut('3 -14,9 -10,18 -8', 1.8, ginger(0.05));
        times(3, (i) => b.flick(10, 13 + i * 2, 0.1 + i * 0.25, 32, 0.9, '#fffae0', 0.5));
      });
    b.cut('-3 14,3 16,8 22', 1.6);
    b.line(segment(-3, 10, -3, 15), 1.2);
    b.solid(rotate(oval(-12, 15.5, 8.5, 6.5), -0.4), ramp('#d86874 #f8b0a4 #ffe8d8'), { edge: 0 });
    b.cut('-3 14,-8 22,-20 20', 1.5);
    for (const at of points('-14 13,-10 16,-16 17')) b.dot(...at, 0.7, '#a04050');
    b.flat(poly('-7.5 6.5,1.5 6.5,-3 11.5'), '#d8686c', 0.6);
    for (const [x, y, radius] of [
      [14, -26, 10],
      [4, -27, 7],
    ] as const)
      downTuft(b, x, y, radius, 0.66);
  });
}

function bumblebee(b: Brush, x: number, y: number, rotation: number) {
  b.at(x, y, 1, rotation, () => {
    b.coat(oval(0, 0, 14, 9), (u) => (u < -9 ? '#fff4dc' : sin(u * 0.62) > 0 ? '#20182c' : '#fcb820'), {
      length: 4,
      gap: 1.3,
    });
    b.dot(15, 1, 4.5);
    for (const angle of [-2.4, -1.8]) leaf(b, 5, -6, angle, 19, '#e8f0f4', { edge: 0.5 });
  });
}

export default scene(
  { colour: '#ffd888', shade: '#443078', ink: '#20142c', from: -0.7 },
  {
    sky(b) {
      sky(b, rect(380, -8, 400, 170), EVENING);
      for (const [x, y] of points('700 22,740 66,660 96')) streak(b, x, y, 210, 13, '#fcc880', '#c880a8');
      for (const [x, y] of points('650 56,696 40,738 84'))
        flyingBird(b, 'oystercatcher', x, y, -44, { pose: b.pick(['up', 'glide']) });
      streak(b, 500, 40, 170, 9, '#f4a8a0');
      flyingBird(b, 'tern', 540, 44, 58, { pose: 'up' });
    },
    water: (b) => calm(b, rect(380, 200, 400, 260), STILL_WATER, { tone: (_, y) => 0.06 - (y - 250) / 800 }),
    island(b) {
      turf(b, '380 110!,470 78,540 84,640 118,776 128!,776 190!,380 190!', ramp('#483878 #7c5c9c #b880a4 #f0b098'), {
        blade: [1, 2],
      });
      b.haze('#f8c8a0', 0.2, () =>
        fields(b, loft('380 134,520 120,650 134,776 132', '380 190,520 184,650 186,776 190'), 8, 3),
      );
      b.paint('380 220!,776 220!,776 268!,700 284,620 280,520 256,380 246!', '#fcdca4', { edge: 0 });
      turf(b, '380 180!,560 176,776 178!,776 250!,700 268,620 266,520 240,380 232!', TURF, {
        blade: [2, 5],
        tone: 0.1,
      });
      b.paint(
        ribbon('680 270,716 250,744 222,716 198,620 188', (t) => 30 - t * 27),
        '#f0c490',
        { edge: 0 },
      );
      for (const [x, y, reach] of [
        [540, 204, 70],
        [590, 232, 50],
        [760, 236, 40],
      ] as const)
        b.shade(oval(x, y, reach, 9), near(x, y, reach * 0.6, 4), { flow: 0, colour: '#2c5860' });
    },
    wade(b) {
      const [north, south] = [
        curve('668 266,632 294,574 326,578 370,578 412,548 456'),
        curve('704 268,672 298,622 332,646 372,672 414,676 456'),
      ];
      for (const edge of [north, south])
        times(46, (_, t) => {
          const [x, y] = along(edge, t);
          b.fill(
            b.blob(x + b.jitter(14), y + 3, 6 + t * 12, 2 + t * 3, 0.4),
            b.pick(['#d8a028', '#946420', '#f4d8a0', '#6c5040']),
          );
        });
      for (const [x, y] of points('730 306,704 346,556 290')) {
        ripples(b, x, y, 26);
        crag(b, move(poly('-18 1,-9 -9,-3 -7,4 -15,12 -6,19 2'), x, y), ROCKS.sandstone, { block: [7, 10] });
      }
      const road = loft(north, south);
      cobbles(b, (u, v) => road(clamp(v) ** 1.3, u), 6, 30, ramp('#582838 #a04440 #d8684c #f8a070'));
      times(12, (_, t) => {
        const [x, y] = along(south, 0.02 + 0.8 * t ** 1.15);
        b.at(x + 5 + t * 8, y, [0.6 + t * 0.5, 0.75 + t * 0.4], 0, () => {
          b.cut('0 0,1 10,-1 22', 4, '#fff4dc', 0.5);
          b.flat(rect(-2.5, -32, 5, 32), '#fff4dc');
          b.fill(rect(-2.8, -33, 5.6, 8), b.ink);
        });
      });
    },
    widow(b) {
      gravestone(b, view({ at: [644, 250], scale: 12, yaw: -10, pitch: 6 }), { kind: 'cross' });
      const { hand } = figure(b, CAST.rendall, {
        at: [608, 253],
        size: 82,
        pose: 'kneel',
        facing: 62,
        head: { nod: 18 },
        adjust: { lean: 18 },
        expression: 'sad',
      });
      for (const [x, y] of [hand, [642, 249] as const])
        times(7, () => flower(b, x + 3 + b.jitter(6), y + b.jitter(3.5), 3.4, ['#fc9c10', '#c85010'], { edge: 0.3 }));
      b.detail('widow-at-cross', rect(582, 184, 86, 80));
    },
    yard(b) {
      turf(b, '-8 450!,500 446,640 440,776 446!,776 968!,-8 968!', TURF, {
        blade: [7, 40],
        tone: (x, y) => 0.02 + 0.16 * noise(x, y + x * 0.3, 200, 22),
        flowers: ['#fff4dc', '#fcc828'],
      });
      for (const fall of ['736 478,776 482,600 560,540 548', '518 478,560 480,470 530,440 520'])
        b.shade(poly(fall), 0.5, { colour: '#1c4858' });
      limewash(b, rect(380, 376, 130, 100), () => 0.6);
      gatePost(b, 538);
      gatePost(b, 752);
      const leafOfGate = plane('730 366,690 392,690 520,730 474');
      const bar = (from: Point, to: Point) =>
        b.paint(ribbon([leafOfGate(...from), leafOfGate(...to)], 5.5), DOOR_GREEN(0.6));
      for (const [from, to] of points('0.2 0.2,0.85 0.85,0.85 0.2')) bar([0, from], [1, to]);
      times(4, (_, u) => bar([u, 0], [u, 1]));
    },
    towerWall(b) {
      limewash(b, poly('300 -8,398 -8,424 600,300 640'), (x) => 0.82 - 0.5 * step(360, 430, x));
      metalRod(b, '372 -8,376 100,378 150,380 176,366 200,366 280', 13, ramp('#141c30 #1c4048 #3c7868 #c8d898'));
      for (const y of [36, 132]) metalPlate(b, rect(363 + y / 30, y, 22, 8), METALS.iron);
    },
    waterButt(b) {
      b.shadow(oval(410, 520, 100, 16), 0.6);
      b.onto(
        () => cask(b, 424, 520, 236, { colour: '#4c3c54', hoops: ramp('#14282c #1c5858 #489888 #a8d8b8'), tilt: 0.12 }),
        () => {
          const staves = rect(330, 290, 200, 240);
          b.carve(staves, {
            flow: PI / 2,
            gap: 5,
            length: 50,
            colour: '#78a858',
            alpha: 0.8,
            width: (x, y) => noise(x, y, 16, 110) * 0.7 + step(400, 520, y) * 0.5,
          });
          b.shade(staves, (x) => step(440, 340, x) * 0.7, { flow: PI / 2 });
          b.shine(staves, (x) => step(440, 510, x) * 0.6, '#ff9850');
        },
      );
      b.solid(oval(450, 414, 11), METALS.brass);
      for (const pipe of ['450 414,466 416,472 424,472 436', '462 414,462 400', '453 399,471 399'])
        metalRod(b, pipe, 6);
      b.flat('472 442!,476 452,472 456,468 452', '#d8f4f8');
      wood(b, oval(424, 284, 80, 11), '#d8a060');
      b.shadow(oval(428, 284, 58, 7), 0.5);
    },
    sundries(b) {
      b.at(432, 282, 1, 0, () => routedCat(b));
      b.detail('cat-in-retreat', rect(340, 160, 192, 230));
    },
    door(b) {
      const sunlit: Field = (x, y) => step(-14, 14, y - 250 + x * 0.62);
      times(6, (i) => {
        const board = rect(-14 + i * 52, -8, 52, 700);
        wood(b, board, DOOR_GREEN(0.46 + b.jitter(0.1)), { angle: PI / 2, knots: 2 });
        b.line(segment(35 + i * 52, -8, 35 + i * 52, 690), 2, DOOR_GREEN(0.9));
        b.line(segment(38 + i * 52, -8, 38 + i * 52, 690), 3, DOOR_GREEN(0));
        for (const [colour, offset] of [
          ['#e0c070', 0],
          ['#68b8a0', 300],
          [DOOR_GREEN(0.1), 700],
        ] as const)
          b.carve(board, {
            flow: PI / 2,
            gap: 3.6,
            length: 26,
            colour,
            width: (x, y) => noise(x + offset, y, 24, 90) * 1.5 - 0.55,
          });
      });
      for (const y of [70, 590])
        b.at(296, y, 1, 0, () => {
          const strap = shape('0 -14!,-190 -8!,-206 -20,-226 -12,-250 0!,-226 12,-206 20,-190 8!,0 14!');
          b.shadow(move(strap, -5, 6), 0.5);
          metalPlate(b, strap, METALS.iron);
          times(5, (i) => {
            b.flick(-22 - i * 47, 6, PI / 2, b.random(30, 60), 6, '#c86828', 0, 0.7);
            b.solid(oval(-22 - i * 47, 0, 5.5), METALS.copper);
          });
        });
      b.shine(rect(-8, -8, 306, 700), (x, y) => 0.34 * sunlit(x, y), '#ffc050');
      b.shade(rect(-8, -8, 306, 700), (x, y) => 0.42 * (1 - sunlit(x, y)), { colour: '#1c3870' });
      stonework(b, plane('296 -8,342 -8,350 690,296 690'), 1, 9, DRESSINGS);
      for (const [x, y] of b.scatter(rect(300, 0, 42, 560), 4))
        if (noise(x, y, 26, 44) > b.random(0.25, 0.7))
          b.fill(b.blob(x, y, b.random(1.2, 3.6)), b.pick(['#f4a820', '#e88418', '#f8cc58']));
      b.shade(rect(296, 330, 54, 300), (_, y) => 0.75 * step(330, 440, y));
      b.clip(rect(-8, 0, 304, 700), () => [HEAD, BODY].forEach((part) => b.shadow(move(part, -62, 26), 0.42)));
    },
    latch(b) {
      b.shadow(ribbon(arc(62, 226, 34, 36, 0, TAU), 9), 0.5);
      metalPlate(
        b,
        times(64, (i) => polar(72, 184, (i / 64) * TAU, 24 + 6 * abs(sin((i * PI) / 8)))),
      );
      metalRod(b, arc(72, 218, 34, 36, -PI / 2, PI * 1.5, 50), 9);
      b.solid(oval(72, 183, 11), METALS.brass);
      luggageLabel(b, 80, 250, 140, ['Sticks.', 'Kick low.'], { angle: -0.14 });
    },
    snail: (b) =>
      b.at(226, 282, 1.1, -1.3, () => {
        b.line('-110 16,-70 2,-30 10', 4, '#d8f0d0', 0.45);
        b.solid('-32 11!,0 3,20 0,30 -4,33 4,22 12', '#d8c0a0');
        for (const angle of [-1.1, -0.4]) b.flick(29, -2, angle, 15, 2.2, '#d8c0a0');
        b.solid(oval(-2, -8, 19, 17), '#f4b848');
        b.line(
          times(60, (_, t) => polar(-2, -8, t * 14, 15 * (1 - t))),
          2.2,
          '#6c2c20',
        );
      }),
    tigerMoth: (b) =>
      b.at(176, 160, 1, 0.4, () => {
        b.shadow(oval(-5, 10, 30, 22), 0.35);
        for (const way of [-1, 1])
          b.at(0, 0, way, 0, () => {
            b.flat('2 -2!,26 12,24 27,8 25', '#f05828');
            for (const at of points('11 19,20 21,20 14')) b.dot(...at, 2.6, '#202858');
            const wing = shape('2 -12!,24 -10,42 2,34 13,16 8,2 -2!');
            b.flat(wing, '#fff0d0');
            b.clip(wing, () => b.cells(wing, 10, 8).forEach(({ corners }) => b.fill(grow(corners, 0.74), '#58301c')));
            b.flick(1, -16, -0.9, 14, 1.4, '#fff0d0', 0.4);
          });
        b.solid(oval(0, 8, 4.5, 15), '#e04820');
        b.solid(oval(0, -9, 6, 8), '#58301c');
      }),
    horseshoe(b) {
      metalRod(b, arc(32, 30, 19, 22, -0.9, PI + 0.9), 8, METALS.copper);
      times(6, (_, t) => b.dot(32 + cos(t * 4.4 - 0.6) * 19, 30 + sin(t * 4.4 - 0.6) * 22, 1.2));
    },
    drake: (b) =>
      b.at(664, 556, 0.76, 0, () => {
        const white = (_x: number, _y: number, tone: number) => LIMEWASH(0.7 + tone * 0.6);
        const black = (_x: number, _y: number, tone: number) => mix('#141428', '#485078', tone);
        const [breast, nape] = [near(-78, -22, 44, 44), near(-14, -104, 26, 28)];
        b.shadow(oval(-36, 58, 110, 12), 0.55);
        for (const [x, y] of points('18 52,-14 58')) {
          b.flat(ribbon(segment(x + 4, 16, x, y - 3), 7), '#d8a838');
          b.solid(move('5 -6!,-28 -4!,-22 1!,-30 6!,-16 6!,-12 11!,6 1!', x, y), '#e8b840');
        }
        b.coat('-70 -10,-20 -40,70 -42,122 -40!,100 -10,54 24,-30 26', black, { flow: -0.15 });
        const front = shape(
          '-96 -28,-88 -60,-72 -82,-84 -94,-116 -102!,-98 -124,-70 -146,-42 -150,-18 -134,-10 -106,-16 -76,26 -70,74 -56,92 -38!,40 -24,-20 -16,-48 14,-82 2',
        );
        b.coat(
          front,
          (x, y, tone) =>
            mix(mix(white(x, y, tone), '#f8a888', 0.75 * breast(x, y)), '#84bc58', step(0.3, 0.45, nape(x, y))),
          { length: 9 },
        );
        b.cut('-22 -122,-28 -104,-24 -84', 2.4, LIMEWASH(0.9));
        b.coat(oval(66, -10, 15, 13), white, { length: 5, edge: 0 });
        times(5, (i) =>
          leaf(b, 44, -28 - i * 4, -0.16 + i * 0.03, 68 - i * 6, '#383c60', { width: 0.14, bend: 0, edge: 0.6 }),
        );
        for (const [x, y] of b
          .scatter('-30 -58,10 -66,48 -58,38 -40,-20 -32', 13, 9)
          .sort((one, other) => other[0] - one[0]))
          b.at(x, y, 1, 0.25, () => {
            const plume = ribbon(
              [
                [0, 0],
                [20, -1],
                [36 + x * 0.2, 10],
              ],
              (t) => 13 * sin(PI * t) ** 0.6,
            );
            b.fill(move(plume, 0, 2), LIMEWASH(0.15));
            b.fill(plume, LIMEWASH(b.random(0.7, 1)));
          });
        b.coat('-114 -108!,-98 -126,-70 -148,-42 -152,-17 -134!,-36 -126,-62 -119,-88 -114', black, {
          length: 5,
          flow: -0.3,
        });
        const horn = ramp('#606838 #a8a850 #e0c858 #f8e8a0');
        b.solid('-108 -100!,-140 -92!,-136 -87,-100 -95!', horn);
        b.solid('-80 -134,-96 -128,-122 -110,-142 -101,-146 -93!,-124 -96,-98 -99!,-111 -106!,-94 -119,-81 -128', horn);
        b.flick(-118, -106, 2.6, 8, 2.2);
        b.dot(-60, -130, 4.4, '#c89858');
        b.dot(-60, -130, 3.2);
        b.dot(-59, -131.4, 1.2, '#fffae0');
      }),
    thriftBehind(b) {
      for (const [x, y, height] of [
        [350, 580, 90],
        [430, 590, 84],
        [476, 616, 80],
        [770, 640, 56],
        [548, 540, 44],
        [740, 740, 110],
      ] as const)
        wildFlower(b, 'thrift', x, y, height);
    },
    nestBehind(b) {
      stonework(b, plane('-20 690,330 690,330 760,-20 760'), 6, 2, DRESSINGS);
      b.paint(rough(rect(-12, 668, 340, 26), 1.5, 18), DRESSINGS(0.75), { vary: 0.25 });
      b.shade(rect(-8, 668, 140, 92), (x) => 0.6 * step(30, 80, x));
      shell(b, 'mussel', 34, 678, 17);
      b.shadow(oval(370, 830, 400, 100), 0.6);
      for (const [x, y] of b.scatter(oval(384, 776, 340, 84), 24, 20))
        if (!inside(BODY, x, y - 20)) downTuft(b, x, y, b.random(20, 28), b.random(0.35, 0.65));
    },
    plumage(b) {
      times(7, (i) =>
        quill(
          b,
          [
            [610, 720],
            [670, 700 - i * 5],
            [738 - abs(i - 3) * 5, 690 - i * 11],
          ],
          20,
          0.2,
        ),
      );
      const form = b.solid(BODY, (tone: number) => CHESTNUT(tone * 0.6), { from: -1.3 });
      const lie: Field = (x, y) =>
        lerp(
          lerp(1.9, 0.75, step(110, 270, x + (y - 640) * 0.4)),
          lerp(0.35, -0.55, step(620, 820, y) * step(340, 640, x)),
          step(220, 380, x),
        );
      // Laid from the tail forwards, so that each covers the roots of those behind it.
      for (let x = 660; x > 96;) {
        const length = lerp(28, 72, step(130, 430, x));
        for (let y = 850 - b.random(12); y > 540; y -= length * 0.4) {
          const at: Point = [x + b.jitter(length * 0.16), y + b.jitter(3)];
          const middle = polar(...at, lie(...at), length * 0.6);
          if (inside(BODY, ...at) && inside(BODY, ...middle))
            b.at(...at, 1, lie(...at) + b.jitter(0.1), () =>
              barredFeather(b, length, length * 0.56, 0.5 + 0.26 * form.tone(...middle) + b.jitter(0.12)),
            );
        }
        x -= length * 0.44;
      }
    },
    wing(b) {
      const underWing = fromPath('300 650,380 712,500 728,650 684');
      b.shade(BODY, (x, y) => 0.7 * step(30, 4, underWing(x, y)), { flow: 0.2, colour: '#581c28' });
      times(7, (i) =>
        quill(
          b,
          [
            [450, 700 - i * 5],
            [560 - i * 6, 700 - i * 8],
            [690 - i * 15, 650 - i * 3],
          ],
          22,
          0.12,
        ),
      );
      times(7, (i) => {
        const tip: Point = [470 + i * 13, 722 - i * 7];
        quill(b, [[380 + i * 10, 680 - i * 8], [430 + i * 10, 706 - i * 8], tip], 24, 0.26);
        b.cut(arc(tip[0] - 10, tip[1] - 4, 9, 10, -0.8, 1.6, 9), 4, '#fff4dc');
      });
      const coverts = loft('500 612,430 586,360 570,296 566', '420 664,370 672,320 656,280 622');
      times(7, (_, u) =>
        times(5, (__, v) => {
          const [x, y] = coverts(u, 1 - v);
          b.at(x + b.jitter(7), y + b.jitter(3), 1, 0.5 - v * 0.2 + b.jitter(0.08), () =>
            barredFeather(b, lerp(92, 52, u), lerp(38, 30, u), 0.42 + v * 0.2 + b.jitter(0.12)),
          );
        }),
      );
    },
    head(b) {
      const flow: Field = (x, y) =>
        lerp(lerp(-0.6, 0.1, step(430, 520, y)), 1.55, step(170, 310, x + max(0, y - 500) * 1.7));
      const [brow, eyeStripe, crown] = [
        fromPath('150 448,196 430,246 440,272 470'),
        fromPath('130 470,196 454,250 464'),
        fromPath('120 450,190 402,246 402,288 446'),
      ];
      const cheek = near(190, 505, 80, 40);
      const marking: Field = (x, y) =>
        0.22 * step(11, 2, brow(x, y)) -
        0.24 * step(14, 2, eyeStripe(x, y)) -
        0.3 * step(22, 4, crown(x, y)) +
        0.2 * cheek(x, y);
      b.coat(HEAD, (x, y, tone) => CHESTNUT(0.53 + 0.24 * tone + marking(x, y)), {
        flow,
        length: 10,
        from: -1.1,
        edge: 0,
      });
      b.carve(HEAD, {
        flow,
        gap: 3.6,
        length: 7,
        colour: BAR,
        alpha: 0.85,
        width: (x, y) => 0.4 - marking(x, y) * 0.7,
      });
      b.shade(HEAD, (x, y) => 0.5 * near(190, 556, 90, 26)(x, y), { flow, colour: '#7c3838' });
      times(9, (row) =>
        times(15 + row, (_, t) => {
          const [x, y] = along('166 604,196 620,250 620,308 584', t);
          if (row < 5 || b.chance(1.5 - row * 0.15))
            b.at(x + row * (2 - t * 4) + b.jitter(3), y - row * 8 + b.jitter(3), 1, lerp(1.9, 1.05, t), () =>
              barredFeather(b, 28 - row * 2.4, 17 - row * 1.3, 0.46 + t * 0.16 + b.jitter(0.06)),
            );
        }),
      );
      b.carve(ribbon('182 560,214 570,260 566,296 540', 50), {
        flow,
        gap: 2.2,
        length: 11,
        width: 0.6,
        loose: true,
        colour: (x) => (b.chance(0.24) ? BAR : CHESTNUT(0.3 + x / 1100 + b.jitter(0.14))),
      });
      b.cut('200 399,246 401,283 436,297 496,306 546', 4, CHESTNUT(0.95));
      const horn = ramp('#242c38 #4c5c54 #84906c #c8c490 #f8ecc0');
      b.solid('40 532!,90 526,146 520!,128 534,84 540,50 540', (tone: number) => horn(tone - 0.1));
      b.solid(
        '142 451!,120 456,102 471,78 490,52 508,32 520,28 536!,46 532,96 528,148 519!,120 511,100 499!,118 478,134 462',
        horn,
        { from: -1.8 },
      );
      b.carve(ribbon('116 456,142 449,124 474,102 499,150 520', 7), {
        flow,
        gap: 1.8,
        length: 6,
        width: 0.7,
        loose: true,
        colour: () => CHESTNUT(b.random(0.25, 0.6)),
      });
      b.solid('48 511,32 520,27 538!,42 531,52 522', '#e8d8a0');
      b.cut('122 460,96 481,58 507', 3, horn(1), 0.8);
      b.fill(rotate(oval(82, 503, 8, 3), -0.55), b.ink);
      b.cut('40 533,96 528,146 520,158 512', 2.4);
      b.fill(oval(196, 456, 14.5, 12), CHESTNUT(0.78));
      b.flat(oval(196, 455, 12, 10.5), '#5c2c18', 1.8);
      b.dot(195, 455, 7);
      b.cut('179 451,196 444,214 449', 4);
      b.dot(200, 452, 2.8, '#fffae0');
    },
    roundness(b) {
      const [belly, breast] = [near(400, 830, 330, 100), near(110, 720, 90, 130)];
      b.blend('multiply', () =>
        b.wash(grow(BODY, 1.02), (x, y) => fade('#7c4070', 0.8 * max(belly(x, y), breast(x, y)))),
      );
      const shoulder = near(420, 600, 170, 56);
      b.shine(BODY, (x, y) => 0.5 * shoulder(x, y), '#ffb858');
    },
    nest(b) {
      b.shade(oval(372, 816, 160, 70), near(372, 816, 130, 54), { colour: '#381428' });
      for (const [x, y, angle] of [
        [338, 808, -0.5],
        [408, 810, 0.4],
        [296, 830, 0.4],
        [446, 834, -0.35],
        [372, 842, 0.05],
      ] as const)
        b.at(x, y, 1, angle, () => {
          b.solid('-40 0,-24 -24,8 -27,34 -13,41 2,30 18,4 27,-26 22', ramp('#305450 #6c9c74 #acd098 #f0f4c0'), {
            vary: 0.04,
            from: -1.2,
          });
        });
      times(9, (_, t) =>
        b.at(...along('424 788,370 776,300 776,222 794', t), 1, lerp(0.15, 0.4, t) + b.jitter(0.1), () =>
          barredFeather(b, lerp(66, 46, t), lerp(34, 26, t), 0.24 + b.jitter(0.08)),
        ),
      );
      const rim = curve('70 740,104 806,210 852,370 884,530 852,650 800,704 750');
      times(260, () => {
        const t = b.random();
        const [x, y] = along(rim, t);
        b.flick(
          x,
          y + b.random(20, 58),
          heading(rim, t) + b.pick([0, PI]) + b.jitter(0.5),
          b.random(30, 70),
          2.2,
          b.pick(['#e8b858', '#a87030', '#58382c', '#f8dc90']),
          b.jitter(0.5),
        );
      });
      for (const [x, y] of b.scatter(ribbon(rim, 56), 17, 14))
        downTuft(b, x, y, b.random(13, 24), 0.42 + x / 3600 + 0.24 * noise(x, y, 50, 30) + b.jitter(0.16));
    },
    saucer(b) {
      b.shadow(oval(104, 920, 100, 30), 0.6);
      plate(b, 116, 908, 94, { tilt: 0.38, border: 'sprigs', middle: 'plain' });
      calm(b, oval(116, 910, 60, 20), STILL_WATER);
      ripples(b, 124, 910, 34);
    },
    thrift(b) {
      for (const [x, y, height] of [
        [740, 900, 150],
        [640, 970, 160],
        [740, 1020, 150],
        [520, 1020, 130],
        [-4, 850, 130],
        [270, 1030, 116],
      ] as const)
        wildFlower(b, 'thrift', x, y, height);
      wildFlower(b, 'buttercup', 400, 1010, 100);
      bumblebee(b, 738, 716, -0.3);
    },
    evening(b) {
      const gold = near(470, 420, 470, 470);
      b.relight((x, y) => 0.48 + 0.8 * gold(x, y), { colour: '#ffb050' });
    },
  },
);
