import { DOT_AT_EIGHT } from '../cast/dot-at-eight';
import { IDA_AT_TWELVE } from '../cast/ida-at-twelve';
import { islander } from '../cast/islanders';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  curve,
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
  type Point,
  type Surface,
} from '../medium/shapes';
import { cloudBank } from '../motifs/cloud-bank';
import { flower, leaf } from '../motifs/foliage';
import { heapedCloud } from '../motifs/heaped-cloud';
import { cobbles } from '../motifs/masonry';
import { sky } from '../motifs/sky';
import { tuft } from '../motifs/turf';
import { view, type Face, type Spot } from '../places/view';
import { harnessHorse } from '../props/harness-horse';

const LEAVES = ramp('#0c2c34 #18583c #4c9038 #b8cc48 #f8ec88');
const BARK = ramp('#201428 #4c2c34 #885038 #f0a858');
const PEAR = ramp('#685020 #b89420 #f4c838 #fff4a8');
const BRICK = ramp('#482850 #8c3c4c #d86838 #fcac58');
const SLATE = ramp('#302c60 #585494 #a888a8 #f0c0a0');
const PLUMAGES = [ramp('#383860 #7078a8 #b8c0e0 #f0ecf8'), ramp('#887098 #d8c8d0 #fff4e0 #fffdf0')];
const [CREAM, HAZE] = ['#fff4d8', '#f8c088'];
const PAINTS = ['#188878', '#d83838', '#3060b8', CREAM, '#e878a0'];
const SUN = [664, 232] as const;
/** From the top of the tree, looking along the back lane. */
const TOWN = view({ eye: [0, 0, 46], target: [0, 100, 46], at: [600, 300], scale: 6.4 });
const [PLOT, PLOTS, NEAREST] = [15, 11, 40];

const [LANE_WIDTH, WALL_HEIGHT] = [13, 2.6];
const LANE_MIDDLE = curve('-6 38,-6 52,0 68,8 84,12 102,6 128,-7 160,-9 184,-5 206');

/** The place on the ground `y` feet away, a share `across` of the way from the lane's left side to its right. */
function inLane(across: number, y: number): Point {
  const next = max(
    1,
    LANE_MIDDLE.findIndex(([, away]) => away >= y),
  );
  const [[x0, y0], [x1, y1]] = [nth(LANE_MIDDLE, next - 1), nth(LANE_MIDDLE, next)];
  return [lerp(x0, x1, (y - y0) / (y1 - y0)) + (across - 0.5) * LANE_WIDTH, y];
}
const lane: Surface = (u, v) => TOWN.point(...inLane(u, NEAREST + (1 - v) * PLOT * PLOTS));

const DOT_UP_A_TREE: Person = {
  ...DOT_AT_EIGHT,
  face: { ...DOT_AT_EIGHT.face, freckled: true },
  hair: { colour: '#d06828', style: 'plaits' },
  apron: undefined,
};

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

function pigeonsHead(b: Brush, x: number, y: number): void {
  b.flick(x - 5, y + 4, 0.6, 7, 3, '#40a088');
  b.flick(x + 2, y, 0.3, 5, 1.8, '#e07850');
  b.dot(x, y - 0.6, 0.9);
}

/** About 30 long, with its feet at 0, 0. */
function perchedPigeon(b: Brush, tones: Ramp): void {
  for (const x of [0, 3]) b.line(`${x} -5,${x} 0`, 1.1, '#d84848');
  b.solid('-18 -5!,-6 -13,2 -17,4 -23,9 -24,11 -20,11 -12,6 -5,-4 -4,-17 -2!', tones, { edge: 0.6 });
  b.flat('5 -13,-3 -13,-13 -5!,0 -6', tones(0.45), 0.4);
  for (const x of [-5, -2]) b.flick(x, -11, 1.3, 5, 1.3, tones(0));
  pigeonsHead(b, 8.4, -21);
}

/** `lift` is 1 with the wings at the top of their beat, and negative on the downstroke. */
function flyingPigeon(b: Brush, tones: Ramp, lift: number): void {
  const wing = (sweep: number, tone: number) =>
    b.at(2, 0, [1, lift], 0, () =>
      b.at(0, 0, 1, sweep, () => {
        times(9, (_, t) =>
          leaf(b, t * 3, -2 - t * 13, lerp(-3, -1.85, t), 12 + t * 9, tones(tone - t * 0.25), {
            width: 0.26,
            edge: 0.3,
          }),
        );
        b.fill('5 0,7 -12,3 -21!,-3 -13,-6 -1', tones(tone + 0.12));
      }),
    );
  wing(0.55, 0.45);
  times(5, (_, t) => leaf(b, -9, 2, 2.7 + t * 0.55, 16, tones(0.4), { width: 0.24, edge: 0.3 }));
  b.solid('-14 2!,-2 -3,9 -3,14 -6,18 -4,17 0,11 5,0 7', tones, { edge: 0.5 });
  wing(-0.1, 0.7);
  pigeonsHead(b, 15.5, -3);
}

/** A gabled loft of green weatherboard, with a landing shelf under its doors. */
function pigeonLoft(b: Brush, x: number, y: number): void {
  const loft = TOWN.moved([x, y, 0], -24);
  const [front, side] = [loft.wall([0, 0], [8, 0]), loft.wall([8, 0], [8, 5])];
  const gable = front.map('0 0!,8 0!,8 7!,4 10.4!,0 7!');
  b.shadow(loft.floor().map('0 0!,8 0!,8 -5!,4 -7!,0 -5!'), 0.45);
  b.flat(side.rect(0, 0, 5, 7), '#88c8a0', 0.6);
  b.paint(gable, '#309088', { flow: 0, edge: 0.6 });
  b.clip(gable, () => times(11, (v) => b.line([front.point(0, v), front.point(8, v)], 0.7, LEAVES(0.1), 0.6)));
  times(7, (v) => b.line([side.point(0, v), side.point(5, v)], 0.6, LEAVES(0.2), 0.6));
  coursed(b, loft.face([-0.6, -0.3, 6.6], [0, 1, 0], [4, 0, 3.4]), 5.6, 6, BRICK(0.5));
  coursed(b, loft.face([8.6, -0.3, 6.6], [0, 1, 0], [-4, 0, 3.4]), 5.6, 6, BRICK(0.85));
  for (const eave of [-0.6, 8.6]) b.line([front.point(eave, 6.6, 0.3), front.point(4, 10.5, 0.3)], 2.4, CREAM);
  for (const [u, v] of points('1.6 3.6,4 3.6,6.4 3.6,4 7')) {
    const door = front.map(move('-0.7 0!,0.7 0!,0.7 1.1,0 1.8,-0.7 1.1', u, v));
    b.fill(door, BARK(0.1));
    b.key(door, 1, CREAM);
  }
  b.shadow(front.rect(0, 2, 8, 1.4), 0.5);
  b.flat(loft.floor(3.5).rect(-0.8, -1.4, 9.6, 1.4), BARK(0.95), 0.6);
  [front.point(0.6, 3.5, 1), front.point(7.2, 3.5, 1), front.point(4, 10.6), front.point(4, 0, 2)].forEach((perch, i) =>
    b.at(...perch, i % 2 ? -0.8 : 0.8, 0, () => perchedPigeon(b, nth(PLUMAGES, i < 2 ? i : i + 1))),
  );
}

/** One plot's length of the wall on a side of the lane, with its gate. */
function laneWall(b: Brush, side: 0 | 1, y: number): void {
  times(5, (i) => {
    const [from, to] = [inLane(side, y + 12 - i * 3), inLane(side, y + 15 - i * 3)];
    const [face, length] = [TOWN.wall(from, to), Math.hypot(to[0] - from[0], 3)];
    if (i === 2) {
      const paint = b.pick(PAINTS);
      times(4, (pale) => b.flat(face.rect((pale * length) / 4, 0.2, length / 5, 3), paint, 0.4));
      return;
    }
    coursed(b, face, length, WALL_HEIGHT, BRICK(side ? 0.4 : 0.75));
    b.line([face.point(0, WALL_HEIGHT), face.point(length, WALL_HEIGHT)], 240 / y, BRICK(0.9));
    if (b.chance(0.5))
      heapedCloud(b, [[...face.point(0, WALL_HEIGHT - 0.6), b.random(600, 1000) / y]], LEAVES, { tone: -0.1 });
  });
}

/** A yard on the left (0) or right (1) of the lane, with its near wall. */
function backYard(b: Brush, side: 0 | 1, y: number, use: 'washing' | 'pigeons' | 'cabbages' | 'flowers'): void {
  const ground = TOWN.floor(0);
  const [corner] = inLane(side, y);
  const [farCorner] = inLane(side, y + PLOT);
  const x = side ? max(corner, farCorner) : Math.min(corner, farCorner) - 34;
  const at = (spot: Spot, draw: () => void) => b.at(...TOWN.point(...spot), TOWN.scaleAt(spot) / 10, 0, draw);
  if (use === 'cabbages') b.paint(ground.rect(x + 1, y + 2, 32, 12), '#905840', { edge: 0, vary: 0.25 });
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
  if (use !== 'washing' || y > 110)
    at([x + b.random(10, 18), y + 5, 0], () => {
      b.shadow(b.blob(-24, 18, 46, 16), 0.4);
      b.line('0 0,0 -60', 7, BARK(0.2));
      const tones = b.pick([LEAVES, LEAVES, ramp('#602838 #c05828 #f0a038 #ffe080')]);
      for (const [u, v] of b.shuffle(b.scatter(b.blob(0, -84, 46, 42), 6)))
        b.flick(u, v, b.random(TAU), 16, 9, tones(0.45 + (u - v - 84) / 150 + b.jitter(0.16)));
    });
  laneWall(b, side, y);
  if (use === 'pigeons') pigeonLoft(b, corner - 9.5, y + 10);
  const [start, length] = side ? [corner, 64] : [-46, corner + 46];
  coursed(b, TOWN.wall([start, y], [start + length, y]), length, WALL_HEIGHT, BRICK(b.random(0.3, 0.55)));
  b.flat(TOWN.floor(WALL_HEIGHT).rect(start, y, length, 0.7), BRICK(0.9), 0.4);
  at([x + b.random(6, 20), y, 2], () => {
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

/** A load of hay going up the lane, `y` feet away. */
function hayCart(b: Brush, y: number): void {
  const cart = TOWN.moved([...inLane(0.45, y), 0], 56);
  const wheel = (across: number) => {
    const face = cart.wall([0, across], [1, across]);
    times(10, (i) => b.line([face.point(0, 2), face.point(...polar(0, 2, (i * TAU) / 10, 2))], 1.3, '#e85038'));
    b.key(face.map(oval(0, 2, 2)), 3.6, BARK(0.1));
    b.key(face.map(oval(0, 2, 1.9)), 2, '#e85038');
  };
  b.shadow(cart.floor().map('-8 -1,-3 -2.6,10 -1,10 1,-2 3.4,-8 3'), 0.5);
  wheel(2.3);
  harnessHorse(b, {
    at: cart.point(7.4, 0),
    height: cart.scaleAt([7.4, 0, 0]) * 5,
    facing: 125,
    above: 26,
    hide: BARK,
    hair: PEAR,
  });
  b.line([cart.point(3, -1.6, 2.8), cart.point(8.4, -1, 3.4)], 1.6, BARK(0.9));
  for (const [face, length] of [
    [cart.wall([-3, 2], [-3, -2], 2.2), 4],
    [cart.wall([-3, -2], [3, -2], 2.2), 6],
  ] as const)
    times(3, (i) => b.flat(face.rect(0, i * 0.6, length, 0.6), length > 4 ? '#4888c8' : '#305898', 0.4));
  const [u, v] = cart.point(-0.4, 0, 5);
  const load = b.blob(u, v, 28, 20, 0.1);
  b.solid(load, PEAR, { edge: 0 });
  for (const [x, down] of b.scatter(load, 3))
    b.flick(x, down, PI / 2 - (x - u) / 24 + b.jitter(0.5), 8, 1, PEAR(0.55 + (v - down) / 60 + b.jitter(0.3)));
  wheel(-2.3);
}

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
      b.paint(rect(-8, 440, 784, 530), (x, y) => LEAVES(0.62 + 0.2 * noise(x, y, 90, 16)), { edge: 0, vary: 0.25 });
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
      b.paint(road, '#fce0a0', { edge: 0 });
    },
    lane(b) {
      const whole = patch(lane, 0, 0, 1, 1, 90);
      cobbles(b, lane, 12, 230, ramp('#a87060 #e8b078 #ffe8b0'));
      b.wash(whole, (_, y) => fade('#fce0a0', 0.25 + 0.75 * step(640, 440, y)));
      for (const u of [0.32, 0.66])
        b.fill(
          ribbon(
            times(90, (_, v) => lane(u, v)),
            (_, __, y) => (y - 400) / 80,
          ),
          BRICK(0.45),
          0.3,
        );
      b.clip(whole, () => {
        for (const y of [96, 118, 150])
          for (const [u, v] of b.scatter(oval(...inLane(0.85, y), 7, y / 36), 0.9))
            b.shadow(TOWN.floor().map(oval(u, v, b.random(0.5, 1.1), 0.4)), 0.28);
      });
      times(70, (i) => {
        const y = b.random(44, 130);
        tuft(b, ...TOWN.point(...inLane(i % 2 ? 0.04 : 0.95, y)), 800 / y, { tones: LEAVES });
      });
    },
    roadside(b) {
      for (const [x, y] of points('560 340,610 352,712 368,690 398,660 410,570 420,616 440,730 436,760 444,530 440'))
        b.haze(HAZE, 0.2, () => heapedCloud(b, [[x, y - 4, (y - 296) / 11]], LEAVES, { tone: -0.25, spread: 1 }));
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
          backYard(b, 1, y, nth(['flowers', 'cabbages', 'washing'] as const, plot));
          backYard(b, 0, y, plot === 2 ? 'pigeons' : nth(['flowers', 'washing', 'cabbages'] as const, plot));
        });
      });
    },
    hayCart: (b) => hayCart(b, 80),
    boyWithAHoop(b) {
      b.cast(756, [-0.5, 0.6], () => {
        figure(b, islander('hoop', 'boy'), {
          at: [562, 756],
          size: 84,
          pose: 'run',
          facing: 100,
          above: 28,
          shadow: false,
        });
        b.key(oval(596, 742, 11, 14), 1.8, BARK(0.3));
        b.line('574 726,587 735', 1.3, BARK(0.3));
      });
    },
    eveningLight(b) {
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#6858a8', 0.34 * step(420, 1000, y - x * 0.25))));
      const glare = near(SUN[0], 300, 330, 220);
      b.blend('screen', () => b.wash(SHEET, (x, y) => fade('#ff9030', 0.36 * glare(x, y))));
    },
    idaDrawing(b) {
      b.shadow('506 862,552 858,532 880,498 890,490 880', 0.4);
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
    windfalls(b) {
      for (const [x, y] of points('470 938,492 916,552 946,560 906')) {
        b.shadow(oval(x - 3, y + 5, 9, 4), 0.5);
        b.at(x, y, 1, b.pick([-1.3, 1.1, 1.9]), () => pear(b, 0, -11, 17));
      }
      b.shadow(oval(518, 943, 16, 5), 0.5);
      b.at(526, 940, 1.05, 0.2, () => perchedPigeon(b, nth(PLUMAGES, 0)));
    },
    pigeons(b) {
      points('450 196,500 160,548 212,596 176,556 128').forEach(([x, y], i) =>
        b.at(x, y, b.random(0.85, 1.1), b.jitter(0.3) - 0.15, () =>
          flyingPigeon(b, nth(PLUMAGES, i), nth([1, 0.8, -0.8, 1, 0.6], i)),
        ),
      );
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
      bough(b, '208 430,246 366,310 346,400 340,460 316', 34, 10);
      bough(b, '150 690,230 630,320 610,400 620', 30, 9);
      bough(b, '70 990,130 780,168 600,206 430,232 280,238 180,246 90', 92, 9);
      fruitingBranch(b, '440 326,474 298,510 292,540 302', 36, 0.72, [0.15, 0.55]);
      fruitingBranch(b, '270 618,340 610,410 622,446 646', 48, 0.62, [0.15, 0.55, 0.85]);
      fruitingBranch(b, '176 560,120 520,50 530,-10 570', 56, 0.45, [0.35, 0.7]);
      for (const [x, y] of b.scatter(ribbon('110 830,150 660,190 490', 30), 6))
        if (noise(x, y, 22) > 0.3) b.dot(x, y, b.random(1, 3), '#98b088', 0.8);
    },
    dotAtEight(b) {
      b.shadow(oval(308, 349, 44, 9), 0.6);
      figure(b, DOT_UP_A_TREE, {
        at: [304, 344],
        on: 'seat',
        size: 520,
        pose: 'sit',
        facing: 52,
        above: 12,
        shadow: false,
        wind: -0.3,
        expression: 'smile',
        head: { turn: 6, nod: -2, tilt: -4 },
        adjust: { lean: -5, leftFoot: { at: [5, 5, 30], heel: 15 }, rightFoot: { at: [-5, 0, 16], heel: 30 } },
        rightHand: { to: [250, 346], grip: 'loose', palm: 'back' },
        leftHand: { at: [5, 37, 18], grip: 'open', palm: 'down' },
      });
      b.detail('girl-at-top', rect(208, 136, 240, 340));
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
