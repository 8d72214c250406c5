import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  points,
  polar,
  rect,
  ribbon,
  rough,
  shape,
  SHEET,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { cobbles } from '../motifs/masonry';
import { sky } from '../motifs/sky';
import { view, type Face, type Spot } from '../places/view';
import { cloudBank } from '../props/cloud-bank';
import { bareLimb, CORNFLOWER, dotsHead, dotsNeck, lacedBoot, LINEN } from '../props/dot-likeness';
import { drapery } from '../props/drapery';
import { heapedCloud } from '../props/heaped-cloud';
import { IDA_AT_TWELVE } from '../props/ida-at-twelve';

const LEAVES = ramp('#0c2c34 #18583c #4c9038 #b8cc48 #f8ec88');
const BARK = ramp('#201428 #4c2c34 #885038 #f0a858');
const PEAR = ramp('#685020 #b89420 #f4c838 #fff4a8');
const BRICK = ramp('#482850 #8c3c4c #d86838 #fcac58');
const SLATE = ramp('#302c60 #585494 #a888a8 #f0c0a0');
const [CREAM, HAZE] = ['#fff4d8', '#f8c088'];
const PAINTS = ['#188878', '#d83838', '#3060b8', CREAM, '#e878a0'];
const SUN = [664, 232] as const;
/** From the top of the tree, looking along the back lane, which runs between x = -12 and 0. */
const TOWN = view({ eye: [0, 0, 46], target: [0, 100, 46], at: [600, 300], scale: 6.4 });
const [PLOT, PLOTS, NEAREST] = [15, 11, 40];

const inTheHaze = (b: Brush, away: number, draw: () => void) => b.haze(HAZE, 0.45 * step(70, 260, away), draw);

/** Bricks or slates, each a little different, on a face `width` by `height` feet. */
function coursed(b: Brush, face: Face, width: number, height: number, colour: Colour): void {
  b.fill(face.rect(0, 0, width, height), b.lit(colour, -0.35));
  b.clip(face.rect(0, 0, width, height), () =>
    times(height / 0.7 + 1, (row) =>
      times(width / 1.5 + 2, (i) =>
        b.fill(face.rect((i - (row % 2) / 2) * 1.5, row * 0.7, 1.38, 0.58), b.lit(colour, b.jitter(0.22))),
      ),
    ),
  );
  b.key(face.rect(0, 0, width, height), 0.5);
}

function terraceHouse(b: Brush, y: number): void {
  const back = TOWN.wall([-46, y], [-46, y + PLOT]);
  coursed(b, back, PLOT, 18, BRICK(b.random(0.6, 0.85)));
  for (const [u, v] of points('2 10.5,9 10.5,9 3')) {
    b.flat(back.rect(u - 0.4, v - 0.4, 4.4, 5.8), CREAM, 0.4);
    for (const [across, up] of points('0 0,2 0,0 2.7,2 2.7'))
      b.fill(back.rect(u + across, v + up, 1.6, 2.3), b.pick(['#ffd858', '#485890', '#485890']));
  }
  b.flat(back.rect(2.4, 0, 3.2, 7), b.pick(PAINTS), 0.5);
  coursed(b, TOWN.face([-45, y, 18], [0, 1, 0], [-12, 0, 8]), PLOT, 14.4, SLATE(b.random(0.36, 0.52)));
  coursed(b, TOWN.wall([-59, y], [-53, y], 24), 6, 6, BRICK(0.3));
  coursed(b, TOWN.wall([-53, y], [-53, y + 2.4], 24), 2.4, 6, BRICK(0.9));
  for (const u of [0.8, 3.6])
    b.solid(TOWN.wall([-59, y + 1], [-53, y + 1], 30).rect(u, 0, 1.3, 2.4), BRICK(0.9), { edge: 0.4 });
}

function pigeonLoft(b: Brush, x: number, y: number): void {
  const [front, paint] = [TOWN.wall([x, y], [x + 9, y]), b.pick(PAINTS.slice(0, 3))];
  const sideX = x < 0 ? x + 9 : x;
  b.flat(TOWN.wall([sideX, y], [sideX, y + 4]).rect(0, 0, 4, 7), b.lit(paint, 0.3), 0.5);
  times(9, (i) => b.flat(front.rect(i, 0, 1, 7), i % 2 ? CREAM : paint, 0.3));
  times(4, (i) => b.fill(front.map(oval(1.5 + i * 2, 4.8, 0.65, 1)), b.ink));
  b.paint(TOWN.floor(7).rect(x - 0.5, y - 0.5, 10, 5), SLATE(0.2), { edge: 0.5 });
  times(4, (i) =>
    front
      .moved(0, 0, -b.random(3))
      .on(b, 1 + i * 2.3, 7, () => b.fill('-1.1 -0.3!,0 -0.9,0.4 -1.5,1 -1.2!,0.6 -0.3,0 0', CREAM)),
  );
}

/** A yard 32 feet long from `x`, with its near wall and the wall on the lane. */
function backYard(b: Brush, x: number, y: number, use: 'washing' | 'pigeons' | 'cabbages' | 'flowers'): void {
  const ground = TOWN.floor(0);
  const at = (spot: Spot, draw: () => void) => b.at(...TOWN.point(...spot), TOWN.scaleAt(spot) / 10, 0, draw);
  b.paint(ground.rect(x, y, 34, PLOT), use === 'cabbages' ? '#905840' : LEAVES(b.random(0.55, 0.72)), {
    edge: 0,
    vary: 0.25,
  });
  b.shadow(ground.rect(x, y + 9, 34, 6), 0.35);
  if (use === 'pigeons') pigeonLoft(b, x + (x < 0 ? 19 : 4), y + 9);
  if (use === 'cabbages' || use === 'flowers')
    for (const [u, v] of b.scatter(rect(x + 2, y + 3, 30, 10), 1.6, 1.6, 0.3).reverse())
      at([u, v, 1], () =>
        flower(
          b,
          0,
          0,
          8,
          use === 'cabbages' ? ['#388878', '#80c098', '#c8e8a8'] : [b.pick(['#f05038', '#f8b030', '#f888b0']), CREAM],
          { tilt: 0.75 },
        ),
      );
  if (use === 'washing') {
    const line = TOWN.wall([x + 2, y + 7], [x + 32, y + 7]);
    b.line([line.point(0, 8), line.point(30, 8)], 0.8);
    for (const u of [0, 30]) b.fill(line.rect(u, 0, 0.3, 8.4), BARK(0.2));
    times(6, (i) =>
      b.solid(
        line.map(
          move(
            b.pick([
              '0.6 0!,3 0!,3.8 -4.4!,2.6 -4.4!,2 -1.6!,1.7 -4.5!,0.5 -4.5!',
              '1 0!,3 0!,2.8 -1.6!,4.4 -4.8!,0.6 -5!,1.3 -1.6!',
              '0 0!,4 0!,4.3 -4.6!,2 -4.3,0.4 -4.8!',
              '0 0!,4 0!,4.4 -2!,3.2 -1.6!,3.3 -3.8!,0.9 -3.8!,0.8 -1.6!,-0.2 -2!',
            ]),
            1 + i * 4.8,
            8,
          ),
        ),
        b.pick([CREAM, CREAM, '#f8a8b8', '#78a8e8', '#e85040']),
        { edge: 0.4 },
      ),
    );
  }
  const lane = x < 0 ? x + 34 : x;
  if (use !== 'washing' || y > 110)
    at([x + (use === 'pigeons' && x >= 0 ? 18 : b.random(8, 18)), y + 5, 0], () => {
      b.line('0 0,0 -60', 7, BARK(0.2));
      const tones = b.pick([LEAVES, LEAVES, ramp('#602838 #c05828 #f0a038 #ffe080')]);
      for (const [u, v] of b.shuffle(b.scatter(b.blob(0, -84, 46, 42), 6)))
        b.flick(u, v, b.random(TAU), 16, 9, tones(0.45 + (u - v - 84) / 150 + b.jitter(0.16)));
    });
  coursed(b, TOWN.wall([x, y], [x + 34, y]), 34, 4, b.pick([BRICK(0.25), BRICK(0.42), BRICK(0.5), '#b8a8c8']));
  coursed(b, TOWN.wall([lane, y], [lane, y + PLOT]), PLOT, 4, BRICK(0.75));
  for (const coping of [TOWN.floor(4).rect(x, y, 34, 0.9), TOWN.floor(4).rect(lane - 0.5, y, 1, PLOT)])
    b.flat(coping, BRICK(1), 0.4);
  at([x + b.random(4, 30), y, 3.4], () => {
    for (const [u, v] of b.scatter(b.blob(0, 0, 38, 18), 5))
      b.flick(u, v, b.random(TAU), 12, 7, LEAVES(0.45 - v / 60 + b.jitter(0.2)));
  });
}

function bough(b: Brush, course: string, butt: number, tip: number): void {
  const outline = rough(
    ribbon(course, (t) => lerp(butt, tip, t)),
    butt / 24,
    44,
  );
  const { flow } = b.solid(outline, BARK, { vary: 0.22 });
  if (butt > 14) b.carve(outline, { flow, gap: 6, length: 26, width: 0.25, colour: BARK(0.05), alpha: 0.7 });
}

/** A rosette of leaves on a spur. */
function spur(b: Brush, x: number, y: number, size: number, tone: number): void {
  const start = b.random(TAU);
  times(5, (i) => {
    const angle = start + i * 1.2 + b.jitter(0.4);
    b.flick(x, y, angle, size * 0.4, size / 22, BARK(0.3));
    leaf(
      b,
      ...polar(x, y, angle, size * 0.22),
      angle + b.jitter(0.3),
      size * b.random(0.75, 1.1),
      b.chance(0.05) ? '#e89030' : LEAVES(tone + b.jitter(0.16) + 0.14 * Math.cos(angle + 0.6)),
      { width: b.random(0.4, 0.62), edge: 0.4 },
    );
  });
}

/** A pear that hangs by its stalk from x, y. */
function pear(b: Brush, x: number, y: number, height: number): void {
  b.at(x, y, [(height / 100) * b.random(0.9, 1.1), height / 100], b.jitter(0.16), () => {
    const outline = rough(
      '0 18,11 24,17 44,31 66,30 88,16 101,0 103,-16 100,-29 88,-30 66,-16 44,-11 24',
      1.8,
      b.random(36, 60),
    );
    const [form, cheek, ripeness] = [b.form(outline), near(14, 72, 22), b.random(0.1, 0.8)];
    b.line('0 0,3 10,0 22', 3.6, BARK(0.4));
    b.paint(outline, (u, v) => mix(PEAR(0.56 + 0.5 * form.tone(u, v)), '#e85028', cheek(u, v) * ripeness), {
      flow: form.flow,
      vary: 0.06,
      edge: 0.7 * b.hairline,
    });
    for (const at of b.scatter(outline, 9)) b.dot(...at, 0.7, BARK(0.6), 0.6);
    b.cut('16 54,24 66,25 78', 4, CREAM, 0.8);
  });
}

/** A branch in leaf, whose `fruit` hang at those shares of its length. `size` is that of a pear. */
function fruitingBranch(b: Brush, course: string, size: number, tone: number, fruit: readonly number[] = []): void {
  const count = (lengthOf(course) / size) * 1.7;
  times(count, (_, t) => spur(b, ...polar(...along(course, t), b.random(TAU), size * 0.3), size * 0.66, tone - 0.2));
  bough(b, course, size / 4.5, 2);
  times(count / 2, (_, t) =>
    spur(b, ...polar(...along(course, t), heading(course, t) + PI / 2, b.jitter(size * 0.2)), size * 0.6, tone + 0.08),
  );
  for (const t of fruit) pear(b, ...along(course, t), size * b.random(0.95, 1.15));
}

function wasp(b: Brush): void {
  for (const x of [-1, 2, 5]) b.line(`${x} 1,${x * 1.6 - 1} 6!,${x * 2 - 3} 9`, 0.7, '#a06818');
  const abdomen = shape('-3 0!,-8 -3,-15 0,-20 6!,-12 6,-6 3');
  b.flat(abdomen, '#ffd820', 0.6);
  b.clip(abdomen, () => times(4, (i) => b.line(`${-6.4 - i * 3.8} -4,${-5 - i * 3.4} 8`, 1.7)));
  b.fill(oval(1.5, -0.5, 4.6, 3), b.ink);
  b.flat(oval(8, 0.6, 2.2, 3), '#c89820');
  b.line('8 -2,12 -6,16 -4', 0.7);
  for (const angle of [-2.7, -2.25]) b.flick(2, -2, angle, 18, 4.4, '#f0e0c8', 0, 0.75);
}

/** A cock blackbird in song, with his feet at 0, 0. */
function blackbird(b: Brush): void {
  const plumage = ramp('#0c0c1c #201c38 #484068 #c08868');
  for (const x of [-4, 8]) b.line(`${x - 4} -22,${x} -2!,${x + 7} 2`, 1.8, '#80502c');
  b.flat('37 -75!,54 -83!,42 -72!,55 -72!,38 -66!', '#ffa818', 0.6);
  b.coat(
    '40 -74,30 -83,17 -78,8 -62,-14 -50,-36 -40,-76 -50!,-78 -38!,-36 -26,-10 -16,16 -22,33 -42,36 -60',
    (_, __, tone) => plumage(0.3 + tone * 0.45),
    { length: 7, edge: 0.4 },
  );
  b.solid('14 -52,-8 -50,-46 -26!,-12 -26,10 -34', plumage(0.3));
  times(5, (i) => b.cut(`${6 - i * 2} ${-48 + i * 4},-16 ${-40 + i * 3},${-42 + i * 5} -27`, 1, plumage(0.7)));
  b.dot(30, -73, 3, '#ffc020');
  b.dot(30, -73, 1.9);
}

const atHerHead = (b: Brush, draw: () => void) => b.at(322, 168, 0.75, 0.04, draw);

export default scene(
  { colour: '#ffdc90', shade: '#38286c', ink: '#20142c', from: -0.35 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 330), ramp('#286c9c #58a8b0 #c8dcb0 #ffd878 #fca058'), { sun: SUN });
      for (const course of [
        '400 120,560 96,790 110',
        '470 186,600 176,720 160',
        '520 40,660 44,790 20',
        '690 214,740 204,800 208',
      ])
        cloudBank(b, course, 24, ramp('#a87898 #f8a868 #fff0b0'));
      b.glow(...SUN, 170, '#ffa040', 0.9);
      b.dot(...SUN, 27, '#fffbe0');
    },
    country(b) {
      const crests = [
        '-8 280,200 268,420 286,600 272,776 284',
        '-8 304,240 312,460 296,620 306,776 318',
        '-8 330,260 326,480 344,640 336,776 326',
        '-8 366,260 376,480 366,640 378,776 388',
        '-8 460,776 460',
      ];
      b.paint(rect(-8, 440, 784, 530), LEAVES(0.3), { edge: 0 });
      times(4, (row) => {
        const slope = loft(nth(crests, row), nth(crests, row + 1));
        b.haze(mix('#9878b0', HAZE, row / 3), 0.8 - row * 0.2, () => {
          times(11, (i) => {
            const field = patch((u, v) => slope(u + v * (u - 0.7) * 0.3, v), i / 11, 0, 1 / 11, 1);
            b.paint(field, nth(['#78a040', '#f0bc48', '#488848', '#d88840', '#b0c050'], i + row * 2), {
              edge: 0,
              flow: b.jitter(0.4),
            });
            b.key(field, 1 + row * 0.6, LEAVES(0.2));
          });
          times(row * 6, () => heapedCloud(b, [[...slope(b.random(), 0), 2 + row * 2.4]], LEAVES, { tone: -0.25 }));
        });
      });
    },
    road(b) {
      const road = ribbon('582 450,590 420,640 394,690 370,650 346,570 328,590 308,650 294,640 274', (t) =>
        lerp(34, 2, t ** 0.55),
      );
      b.key(road, 2.4, '#887050');
      b.paint(road, '#fff0c0', { edge: 0 });
      cobbles(b, TOWN.floor(0).surface(-12, NEAREST, 12, PLOT * PLOTS), 9, 120, ramp('#886080 #e0a888 #ffe8b0'));
      b.wash(TOWN.floor(0).rect(-12, NEAREST, 12, PLOT * PLOTS), (_, y) => fade('#fff0c0', step(640, 440, y)));
    },
    roadside(b) {
      for (const [x, y] of points('560 340,610 352,712 368,690 398,660 410,570 420,616 440,730 436,760 444,530 440'))
        b.haze(HAZE, 0.2, () => heapedCloud(b, [[x, y - 4, (y - 296) / 11]], LEAVES, { tone: -0.25, spread: 1 }));
      b.at(634, 398, 0.9, -0.2, () => {
        b.solid('-16 -6!,-14 -18,-4 -22,5 -17,6 -6!', PEAR, { edge: 0.5 });
        b.fill('8 -11,16 -11,20 -17!,24 -12!,20 -11,19 0!,17 -5,11 -5,8 0!', BARK(0.3));
        b.flat(oval(-6, -3, 4), '#d83838');
      });
    },
    glassworks(b) {
      for (const [x, y, size] of [
        [60, 440, 1.15],
        [150, 430, 0.85],
        [440, 412, 0.55],
      ] as const)
        b.haze(HAZE, 0.25, () =>
          b.at(x, y, size, 0, () => {
            const cone = shape('-52 0!,-34 -70,-12 -150!,12 -150!,34 -70,52 0!');
            b.solid(cone, BRICK, { flow: 0, edge: 0.5 });
            b.clip(cone, () =>
              times(9, (i) => b.line(`-54 ${-i * 18},0 ${4 - i * 18},54 ${-i * 18}`, 1, BRICK(0.1), 0.5)),
            );
          }),
        );
      for (const [x, y] of b.scatter('-20 420!,380 416!,200 470!,-20 540!', 36, 24))
        b.haze(HAZE, 0.2, () => heapedCloud(b, [[x, y, 20]], LEAVES, { tone: -0.2 }));
    },
    backYards(b) {
      times(PLOTS, (i) => {
        const plot = PLOTS - 1 - i;
        const y = NEAREST + plot * PLOT;
        inTheHaze(b, y, () => {
          terraceHouse(b, y);
          backYard(b, 34, y, 'cabbages');
          backYard(b, 0, y, nth(['flowers', 'pigeons', 'cabbages', 'washing'] as const, plot));
          backYard(b, -46, y, nth(['flowers', 'washing', 'pigeons', 'cabbages'] as const, plot));
        });
      });
      for (const side of [-12, -2]) b.shadow(TOWN.floor(0).rect(side, NEAREST, side < -2 ? 1 : 2, PLOT * PLOTS), 0.3);
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#6858a8', 0.45 * step(420, 1000, y - x * 0.25))));
      const glare = near(SUN[0], 300, 330, 220);
      b.blend('screen', () => b.wash(SHEET, (x, y) => fade('#ff9030', 0.36 * glare(x, y))));
    },
    idaDrawing(b) {
      b.shadow(oval(526, 868, 26, 9), 0.45);
      figure(b, IDA_AT_TWELVE, {
        at: [540, 860],
        size: 128,
        pose: 'sit-on-ground',
        facing: -40,
        above: 30,
        head: { nod: -30 },
        between: ({ lap }) =>
          b.at(...lap, 1, -0.3, () => {
            b.flat(rect(-15, -9, 19, 14), CREAM);
            b.line('-10 4,-8 -4,-2 -8', 0.8);
          }),
      });
    },
    pigeons(b) {
      for (const [x, y] of points('440 200,492 176,546 206,590 184,534 150,716 470'))
        b.at(x, y, b.random(0.7, 1), b.jitter(0.4), () => {
          const beat = b.random(-22, -8);
          b.flat(`2 0!,10 ${beat * 0.7},4 ${beat}!,-4 -2!`, '#c8c0e0', 0.4);
          b.flat(
            `14 -2!,9 -5,3 -2!,-4 ${beat * 0.8},-18 ${beat}!,-7 0!,-18 2!,-16 7!,0 5,9 2`,
            b.pick([CREAM, '#8880b8', '#a098c8']),
            0.5,
          );
        });
    },
    treeTop(b) {
      fruitingBranch(b, '236 200,180 150,110 130,40 150', 40, 0.55, [0.4, 0.75]);
      fruitingBranch(b, '244 120,290 60,360 36,430 44', 38, 0.7, [0.72, 0.92]);
      fruitingBranch(b, '240 130,200 70,150 30', 38, 0.6, [0.6]);
      fruitingBranch(b, '214 380,160 300,100 260,30 270', 42, 0.5, [0.55, 0.85]);
      fruitingBranch(b, '246 100,240 50,256 6', 36, 0.7);
      fruitingBranch(b, '190 540,260 490,330 486,390 504', 42, 0.58, [0.55, 0.85]);
      fruitingBranch(b, '130 790,220 730,300 710,370 736', 58, 0.55, [0.5, 0.78]);
      fruitingBranch(b, '196 470,130 420,60 410,10 430', 46, 0.5, [0.5]);
      for (const [x, y] of b.scatter('-20 640,120 640,230 760,330 900,400 990,-20 990', 34))
        spur(b, x, y, 40, 0.2 + x / 1200);
      bough(b, '208 430,246 366,310 346,400 340,460 316', 26, 9);
      bough(b, '150 690,230 630,320 610,400 620', 30, 9);
      bough(b, '70 990,130 780,168 600,206 430,232 280,238 180,246 90', 92, 9);
      fruitingBranch(b, '440 326,474 298,510 292,540 302', 36, 0.72, [0.15, 0.55]);
      fruitingBranch(b, '270 618,340 610,410 622,446 646', 48, 0.62, [0.15, 0.55, 0.85]);
      fruitingBranch(b, '176 560,120 520,50 530,-10 570', 56, 0.45, [0.35, 0.7]);
      for (const [x, y] of b.scatter(ribbon('110 830,150 660,190 490', 30), 6))
        if (noise(x, y, 22) > 0.3) b.dot(x, y, b.random(1, 3), '#98b088', 0.8);
    },
    dotAtEight(b) {
      bareLimb(b, '372 316!,396 312,406 330,412 360,424 388!,410 394!,392 366,378 344', [], -0.06);
      b.at(420, 398, 0.56, -0.2, () => lacedBoot(b));
      bareLimb(b, '346 326!,372 320,380 338,376 370,372 404!,357 404!,352 370');
      b.cut('364 340,369 343,374 341', 3, '#d86860');
      b.at(364, 410, 0.58, 0.3, () => lacedBoot(b));
      bareLimb(b, '346 232!,362 226!,372 256,384 280,396 288,400 298,390 299,376 293,356 266', [
        '386 288,391 293,393 299',
        '381 290,385 294,387 298',
      ]);
      drapery(
        b,
        '288 270!,346 268!,368 290,396 300,406 320!,386 324,374 334,352 338,336 354!,304 346,278 336,274 304',
        CORNFLOWER,
        {
          folds: ['384 330,352 304,326 274', '350 346,322 314,306 274', '310 346,292 316,294 276'],
          breadth: 6,
          flow: 0.8,
        },
      );
      b.at(322, 166, [0.5, 0.62], 0.04, () => dotsNeck(b));
      drapery(
        b,
        '304 204!,322 214!,334 204!,352 210,366 232!,348 242!,347 272!,288 274!,292 244!,274 240!,276 220,288 208',
        CORNFLOWER,
        { folds: ['298 218,295 234,292 252', '312 240,310 258,310 278', '344 218,346 232,347 248'], breadth: 5 },
      );
      drapery(b, ribbon('287 272,318 275,348 270', 8), LINEN, { tone: 0.1 });
      for (const y of [226, 240, 254]) b.flat(oval(326, y, 1.8), CREAM, 0.4);
      for (const collar of ['305 200!,323 212!,312 221,299 210!', '334 201!,323 212!,335 218,341 208!'])
        drapery(b, collar, LINEN, { tone: 0.2 });
      bareLimb(
        b,
        '275 236!,291 242!,280 264,268 270,246 258,232 258,223 252,222 243,230 238,240 241,248 246,266 252!',
        ['223 246,229 246,235 248', '225 252,230 251,235 253'],
      );
      atHerHead(b, () =>
        dotsHead(b, {
          mood: 'gazing',
          child: true,
          fallen: [
            '-38 -4,-56 18,-66 40,-88 52',
            '-36 10,-46 34,-56 54,-74 68',
            '-42 -16,-62 4,-76 22,-96 28',
            '-28 22,-36 44,-46 66',
            '-42 0,-54 26,-70 46',
          ],
        }),
      );
      b.detail('girl-at-top', rect(212, 116, 250, 336));
    },
    blackbird: (b) => b.at(486, 290, 0.68, -0.12, () => blackbird(b)),
    nearBranches(b) {
      fruitingBranch(b, '-30 20,40 30,110 -10', 84, 0.32, [0.4]);
      fruitingBranch(b, '-30 680,50 690,130 740', 100, 0.36, [0.42]);
      fruitingBranch(b, '60 980,180 860,290 820,380 840', 108, 0.42, [0.5, 0.82]);
      fruitingBranch(b, '-30 900,50 930,120 990', 110, 0.25);
      fruitingBranch(b, '820 900,750 820,670 800', 112, 0.5, [0.42, 0.9]);
    },
    wasps(b) {
      b.cut(
        times(30, (_, t) => [400 + t * 40, 900 - t * 110 + 10 * sin(t * 9)]),
        1,
        CREAM,
        0.6,
      );
      for (const [x, y, turn] of [
        [328, 900, -0.9],
        [684, 880, -0.4],
        [44, 762, -1.2],
        [444, 782, -0.5],
      ] as const)
        b.at(x, y, 1.05, turn, () => wasp(b));
    },
  },
);
