import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromEdge, near } from '../medium/fields';
import { abs, clamp, cos, lerp, nth, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  bounds,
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
  segment,
  shape,
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { brickCourses } from '../motifs/brick-courses';
import { cloth, patterned } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { jug, pot } from '../motifs/crockery';
import { featherOutline } from '../motifs/feather-outline';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { floral } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { sky, sun } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { narrowboat } from '../places/outdoors/cradwell';
import { view } from '../places/view';

const HORIZON = 452;
const SUN: Point = [338, 408];
const TOWN = view({ eye: [0, 0, 62], target: [34, 100, 62], at: [384, HORIZON], scale: 6.4 });
const SKY = ramp('#14506c #34648c #80508c #d05c68 #f89040 #ffd068 #fff4c0');
const SOOT = ramp('#281c48 #582c60 #9c4468 #e8785c #ffc878');
const BRICK = ramp('#30143c #6c2040 #b03830 #e86c30 #ffb860');
const SLATE = ramp('#181c44 #34386c #60589c #b080a0 #f8b890');
const DOVE = ramp('#2c2c64 #6870ac #b0b4d8 #fff0dc');
const MEALY = ramp('#6c3044 #e0c0c0 #fff4e4 #fffef8');
const BLACK = ramp('#0a0c1c #181c38 #2c3860 #6880a8');
const WHITE = ramp('#6060a0 #c0b0cc #ffe4c0 #fffef0');
const PAINTWORK = ramp('#10283c #1c5858 #48907c #c0c888 #ffe0a0');
const HAZE = '#ec9470';

interface Plumage {
  /** 0 for a pigeon and 1 for a puffin. The bill changes first, then the face, then the coat. */
  readonly puffin: number;
  readonly tones?: Ramp;
}

const coatOf =
  ({ puffin, tones = DOVE }: Plumage, becomes: Ramp): Ramp =>
  (tone) =>
    mix(tones(tone), becomes(tone), step(0.35, 1, puffin));

function feather(
  b: Brush,
  root: Point,
  angle: number,
  length: number,
  width: number,
  colour: Colour,
  tip?: Colour,
): void {
  const { shaft, vane } = featherOutline(root, angle, length, width, 0.08);
  b.fill(vane, b.lit(colour, b.jitter(0.08)));
  if (tip) b.clip(vane, () => b.dot(...nth(shaft, -1), length * 0.22, tip));
  b.cut(shaft, width * 0.16, b.lit(colour, 0.35));
  b.key(vane, b.hairline * 0.6, b.lit(colour, -0.7));
}

/** Faces right, about 34 across. */
function birdsHead(b: Brush, plumage: Plumage): void {
  const { puffin } = plumage;
  const hood = coatOf(plumage, BLACK);
  b.coat(oval(0, 0, 15 + puffin * 5, 14 + puffin * 5), (_x, _y, tone) => hood(0.42 + tone * 0.25), {
    edge: 0,
    length: 4,
  });
  if (puffin > 0.4)
    b.solid('17 -10!,6 -14,-7 -11,-15 -1!,-8 10,4 15,17 10!', (tone) => WHITE(0.4 + tone * 0.7), { edge: 0 });
  if (puffin === 0) {
    b.flat('13 -2!,21 0,26 5!,13 4!', '#584058');
    b.fill(oval(15, -2, 3.6, 2.4), WHITE(1));
  } else
    b.at(14, 1, lerp(0.65, 1, puffin), 0, () => {
      const bill = shape('1 -14!,11 -12,21 -5,26 4!,18 11,8 14,1 13!,-1 2');
      b.wash(
        bill,
        (x, y) =>
          x < 2.5 ? '#fce088' : x + (y * y) / 40 < 10 ? '#50648c' : x + (y * y) / 40 < 13 ? '#ffd850' : '#f4501c',
        0.5,
      );
      b.line('0 2,14 2,25 4', 0.8);
      b.cut('15 -8,18 1,15 11', 1, '#a02018');
      b.key(bill, 0.7);
      b.dot(-1, 3, 2.6, '#ffb028');
    });
  if (puffin > 0.4) {
    b.fill(poly('1 -5,4 -11,7 -4'), '#485478');
    b.cut('3 -3,-5 -2,-13 1', 1, '#545c80');
  }
  b.dot(4, -3, 3.4, '#f06820');
  b.dot(4, -3, 2.2);
  b.dot(4.7, -3.8, 0.7, '#fff');
}

/** The green and violet scales of a pigeon's neck. */
function neckSheen(b: Brush, area: Shape): void {
  const box = bounds(area);
  const sheen = ramp('#208878 #50c898 #8858b8 #c858a0');
  for (const [x, y] of b.scatter(area, 3.2))
    b.flick(x, y - 2, 2, 6, 2.8, sheen((y - box.y) / box.height + b.jitter(0.2)));
}

function webbedFoot(b: Brush, x: number, y: number, angle: number): void {
  b.at(x, y, 1, angle, () => {
    b.flat('0 -2!,8 -2!,24 -7!,22 -2,26 1!,21 3,22 7!,7 2!,0 2!', '#f8701c');
    b.line('8 0,24 1', 0.7, '#a02818');
  });
}

function openWing(b: Brush, plumage: Plumage, lift: number): void {
  const tones = coatOf(plumage, BLACK);
  const bone = curve('66 -20,46 -25,22 -18,-4 -10');
  const sweep = (t: number) => lerp(-0.08, 1.7, t ** 0.9);
  times(17, (_, t) =>
    feather(
      b,
      along(bone, t ** 1.4),
      sweep(t),
      lerp(70, 42, step(0, 0.7, t)),
      11,
      tones(lift + 0.36 + t * 0.2),
      tones(0.14),
    ),
  );
  times(15, (_, t) =>
    feather(
      b,
      along(bone, t ** 1.2),
      sweep(t),
      lerp(38, 28, t),
      9,
      tones(lift + 0.68),
      t > 0.45 ? tones(0.05) : undefined,
    ),
  );
  times(14, (_, t) => feather(b, along(bone, t), sweep(t), 17, 8, tones(lift + 0.74)));
  times(16, (_, t) => feather(b, along(move(bone, 0, -3), t), sweep(t) * 0.6, 10, 6, tones(lift + 0.84)));
}

/** Flies right, or left if `scale` is negative. `wings` are the angles of the far and near wings. */
function risingBird(b: Brush, at: Point, scale: number, climb: number, wings: Point, plumage: Plumage): void {
  const { puffin } = plumage;
  const [back, belly] = [coatOf(plumage, BLACK), coatOf(plumage, WHITE)];
  const wing = (angle: number, size: number, lift: number) =>
    b.at(8, -6, 1, angle, () => b.at(0, 0, [size, angle < 0 ? -size : size], 0, () => openWing(b, plumage, lift)));
  b.at(...at, scale, -climb * Math.sign(scale), () => {
    wing(wings[0], 0.88 - puffin * 0.12, -0.14);
    times(8, (_, t) => feather(b, [-34, 3], PI + lerp(-0.5, 0.4, t), lerp(54, 24, puffin), 11, back(0.55), back(0.06)));
    if (puffin > 0.4) for (const [y, angle] of points('12 2.8,17 2.3')) webbedFoot(b, -32, y, angle);
    const body = shape('54 -18,34 -18,10 -17,-20 -11,-44 2,-26 17,4 26,32 19,52 2');
    b.coat(
      body,
      (x, y, tone) => (y > -1 + step(22, 40, x) * 22 ? belly(0.66 + tone * 0.34) : back(0.48 + tone * 0.3)),
      { length: 7, edge: 0.4 },
    );
    if (puffin < 0.7) neckSheen(b, oval(37, -2, 11, 15));
    b.at(52, -14, 1, climb * 0.6, () => birdsHead(b, plumage));
    wing(wings[1], 1 - puffin * 0.14, 0);
  });
}

function standingPigeon(b: Brush, x: number, y: number, scale: number, tones: Ramp): void {
  b.at(x, y, scale, 0, () => {
    b.shadow(oval(-6, 3, 44, 6), 0.5);
    for (const leg of [-4, 12]) {
      b.line(segment(leg - 3, -20, leg, 0), 3.2, '#e04858');
      for (const toe of [-0.15, 0.4, 3]) b.flick(leg - 1, 0, toe, 14, 3, '#f06870');
    }
    times(4, (i) => feather(b, [-36, -30], 2.78 + i * 0.06, 56, 11, tones(0.5), tones(0.05)));
    b.coat(
      '16 -92,40 -90,45 -68,48 -46,32 -22,2 -14,-30 -20,-50 -28,-24 -50,6 -66',
      (_x, _y, tone) => tones(0.5 + tone * 0.35),
      { length: 6, edge: 0.4 },
    );
    neckSheen(b, oval(28, -70, 16, 15));
    times(5, (i) => feather(b, [-14, -30 - i * 3], 3.1 - i * 0.05, 56 - i * 4, 9, tones(0.22)));
    times(6, (row) =>
      times(6, (_, t) =>
        feather(
          b,
          [-20 + row * 7.5 + 4 * sin(t * PI), lerp(-27 - row * 1.2, -47 - row * 3, t)],
          2.85,
          22 - row * 1.8,
          8,
          tones(0.72 + t * 0.18),
          row < 2 ? tones(0.02) : undefined,
        ),
      ),
    );
    b.at(29, -94, 0.92, 0, () => birdsHead(b, { puffin: 0, tones }));
  });
}

function standingPuffin(b: Brush): void {
  for (const x of [-13, 5]) {
    b.flat(rect(x - 3, -16, 6, 16), '#ff9428');
    webbedFoot(b, x - 4, -1, 0.05);
  }
  b.coat(
    '-12 -78,14 -76,27 -54,27 -28,12 -8,-14 -7,-38 -8!,-29 -30,-25 -58',
    (x, y, tone) => (y > -64 && x > -8 - (y + 40) * 0.3 ? WHITE(0.72 + tone * 0.35) : BLACK(0.4 + tone * 0.35)),
    { length: 6, edge: 0.4 },
  );
  times(3, (row) =>
    times(4, (i) =>
      feather(b, [-20 + i * 4.5 + row, -42 - row * 10], 1.85 + i * 0.04, 30 - row * 5, 8, BLACK(0.4 + row * 0.1)),
    ),
  );
  b.at(3, -85, 1.05, -0.06, () => birdsHead(b, { puffin: 1 }));
}

/** Round brickwork on x, y, with the radius given for each share of its height, and glowing on the sun's side. */
function roundBrickwork(
  b: Brush,
  [x, y]: Point,
  height: number,
  radius: (up: number) => number,
  courses: Point,
  tones: (up: number) => Ramp,
): Surface {
  const wall: Surface = (u, v) => {
    const [level, reach] = [y - height * (1 - v), radius(1 - v)];
    return [x - reach * cos(u * PI), level + (sin(u * PI) * reach * (level - HORIZON)) / 1100];
  };
  b.fill(patch(wall, 0, 0, 1, 1, 90), (_, v) => tones((y - v) / height)(0.22));
  brickCourses(b, wall, courses, ({ column, row }) => {
    const sunward = x > SUN[0] ? 1 - column / courses[0] : column / courses[0];
    return tones(1 - row / courses[1])(0.24 + 0.7 * clamp(sunward) ** 1.6 + b.jitter(0.05));
  });
  b.key(patch(wall, 0, 0, 1, 1, 90), 0.9, BRICK(0));
  return wall;
}

function glassCone(b: Brush, x: number, y: number, height: number): void {
  smoke(
    b,
    [
      [x, y - height + 4],
      [x - 12, y - height * 1.25],
      [x - 70, y - height * 1.5],
    ],
    height * 0.4,
    SOOT,
  );
  roundBrickwork(
    b,
    [x, y],
    height,
    (up) => height * lerp(0.36, 0.085, up ** 1.1),
    [13, round(height / 6)],
    () => BRICK,
  );
  for (const side of [-0.2, 0, 0.2]) {
    b.flat(arc(x + side * height, y, height * 0.055, height * 0.2, PI, TAU), '#ffd060');
    b.glow(x + side * height, y - height * 0.1, height * 0.2, '#ff8020');
  }
}

function smokeCurl(b: Brush, [x, y]: Point, size: number): void {
  const phase = b.random(TAU);
  const wisp = times(30, (_, t): Point => [x - size * t * (t * 0.5 + 0.16 * sin(t * 8 + phase)), y - size * t]);
  b.fill(
    ribbon(wisp, (t) => size * 0.26 * sin(t * t * PI)),
    '#f8c0b0',
    0.35,
  );
  b.cut(wisp, size * 0.06, '#ffe4c8', 0.8);
}

/** One house of a terrace, 16 feet wide, with its near left corner at east, north. */
function terraceHouse(b: Brush, east: number, north: number, isEnd: boolean): void {
  const v = TOWN.moved([east, north, 0]);
  const foot = v.scaleAt();
  if (!v.ahead([0, 0, 0]) || abs(v.point(8, 0)[0] - 384) > 460) return;
  const eaves = 18 + 2 * round(noise(east, north, 70, 9) * 1.4);
  const front = v.wall([0, 0], [16, 0]);
  const brick = mix(BRICK(b.random(0.25, 0.55)), b.pick(['#782c68', '#c05830', '#8c3040']), 0.35);
  const slope: Surface = (u, t) => v.point(u * 16, lerp(10, -0.8, t), eaves + 8 * (1 - t));
  if (isEnd) {
    const end = v.wall([0, 20], [0, 0]);
    const gable = end.map(poly(`0 0,20 0,20 ${eaves},10 ${eaves + 8},0 ${eaves}`));
    b.flat(gable, BRICK(0.5));
    b.clip(gable, () =>
      brickCourses(b, end.surface(0, 0, 20, 30), [8, 24], ({ row }) => BRICK(0.95 - row / 48 + b.jitter(0.06))),
    );
    for (const [u, up] of points('8 12,10 12,8 14.5,10 14.5')) b.flat(end.rect(u, up, 2, 2.5), '#ffe080', foot * 0.16);
  }
  b.fill(front.rect(0, 0, 16, eaves), b.lit(brick, -0.15));
  if (foot > 2.2) brickCourses(b, front.surface(0, 0, 16, eaves), [7, 16], () => brick);
  for (const [u, up] of points('2.6 10.5,10 10.5,10 2.6')) {
    const isLit = b.chance(0.6);
    b.fill(front.rect(u - 0.5, up - 0.6, 4.4, 6), '#e0b0a0');
    b.fill(front.rect(u, up, 3.4, 4.6), isLit ? b.pick(['#ffd860', '#ffb038']) : '#283868');
    if (foot < 1.5) continue;
    b.line([front.point(u + 1.7, up), front.point(u + 1.7, up + 4.6)], foot * 0.22, BRICK(0.2));
    b.line([front.point(u, up + 2.3), front.point(u + 3.4, up + 2.3)], foot * 0.3, BRICK(0.2));
    if (isLit) b.glow(...front.point(u + 1.7, up + 2), foot * 6, '#ff8828', 0.5);
  }
  b.flat(front.rect(2.6, 0, 3.4, 7.4), b.pick(['#1c7858', '#2858a8', '#d03830', '#209098']));
  const sheen = 0.42 + 0.3 * near(SUN[0], 500, 200, 400)(...slope(0.5, 0.5)) + b.jitter(0.14);
  const [stain, slates] = [b.pick(['#28788c', '#8c4c8c', '#4858a8', '#c86448']), foot > 1.6 ? 7 : 3];
  b.flat(patch(slope), SLATE(0.12), 0.6);
  brickCourses(b, slope, [slates + 1, slates], ({ row }) =>
    mix(SLATE(sheen + 0.16 - (0.3 * row) / slates), stain, 0.3),
  );
  b.line([slope(0, 0), slope(1, 0)], foot * 0.6, BRICK(0.92));
  b.fill(v.wall([0, 12], [0, 8.5], eaves + 6.6).rect(0, 0, 3.5, 5), BRICK(0.9));
  b.flat(v.wall([0, 8.5], [4, 8.5], eaves + 6.6).rect(0, 0, 4, 5), BRICK(0.3), 0.5);
  for (const u of [0.5, 2.4])
    b.flat(v.wall([0, 9], [4, 9], eaves + 11.6).rect(u, 0, 1.1, 2.2), BRICK(b.random(0.7, 1)), 0.4);
  if (b.chance(0.4)) smokeCurl(b, v.point(1, 9, eaves + 14), foot * b.random(14, 22));
}

function terrace(b: Brush, north: number): void {
  b.haze(HAZE, 0.72 * step(150, 1000, north) ** 0.7, () => {
    times(70, (i) => terraceHouse(b, canalAt(north) + 22 + (69 - i) * 16, north, i === 69));
    times(30, (i) => terraceHouse(b, canalAt(north) - 40 - i * 16, north, false));
  });
}

/** How far east the middle of the canal lies. */
function canalAt(north: number): number {
  return 22 + north * 0.235 + 9 * sin(north / 75);
}

function canalBridge(b: Brush, north: number): void {
  const side = TOWN.wall([canalAt(north), north], [canalAt(north) + 1, north]);
  b.paint([...side.map(curve('-24 9,0 13,24 9')), ...side.map(curve('24 9,0 13,-24 9'), -14)], '#c88878', {
    length: 4,
    vary: 0.35,
  });
  b.line(side.map(curve('-24 10,0 14,24 10'), -14), 4, BRICK(0.5));
  b.shadow(side.map('-22 0!,-20 -9,0 -12,20 -9,22 0!,11 0!,7 -6,0 -8,-7 -6,-11 0!'), 0.4);
  b.paint(side.map('-24 0!,-24 9!,0 13,24 9!,24 0!,11 0!,7 6,0 8,-7 6,-11 0!'), BRICK(0.36), { length: 5, vary: 0.35 });
  b.line(side.map(curve('-11.5 0,-7.5 6.4,0 8.5,7.5 6.4,11.5 0')), 2.4, '#f0b890');
  b.line(side.map(curve('-24 9,0 13,24 9')), 2.4, BRICK(1));
}

function gasLamp(b: Brush, east: number, north: number): void {
  b.at(...TOWN.point(east, north), TOWN.scaleAt([east, north, 0]), 0, () => {
    b.shine(oval(0, 0, 7, 3), near(0, 0, 4.5, 2));
    b.line(segment(0, 0, 0, -11), 0.55);
    b.glow(0, -12.5, 8, '#ffa038', 0.9);
    b.flat(poly('-0.8 -11,-1.4 -14,1.4 -14,0.8 -11'), '#fff4b0');
    b.fill(poly('-1.8 -14,0 -15.8,1.8 -14'), b.ink);
  });
}

function pearSpray(b: Brush, bough: string): void {
  b.solid(
    ribbon(bough, (t) => lerp(11, 3, t)),
    '#503040',
  );
  times(lengthOf(bough) / 40, (_, t) => {
    const spur = polar(...along(bough, lerp(0.15, 1, t)), b.random(TAU), 14);
    times(5, () => leaf(b, ...spur, b.random(TAU), b.random(34, 48), b.pick(['#4c9048', '#90b840', '#287058'])));
    times(6, (i) => {
      const [x, y] = polar(...spur, i * 1.26 + t * 9, i === 5 ? 0 : b.random(15, 24));
      if (b.chance(0.2)) return b.solid(oval(x, y, 5), '#fcd8d0', { edge: 0.5 });
      flower(b, x, y, b.random(11, 15), [WHITE(b.random(0.6, 1.1)), '#b8c858'], {
        petals: 5,
        edge: 0.5,
        tilt: b.random(0.7, 1),
      });
      return times(7, (stamen) => b.dot(...polar(x, y, stamen * 0.9, 5), 0.9, '#b02850'));
    });
  });
}

export default scene(
  { colour: '#ffd890', shade: '#38246c', ink: '#1c1230', from: SUN },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 480), SKY, { sun: SUN, swirl: 1.6 });
      sun(b, ...SUN, 30, { reach: 6, colour: '#ffe890' });
      for (const [x, y, width] of [
        [690, 300, 240],
        [200, 330, 260],
        [420, 384, 170],
        [700, 380, 200],
        [690, 200, 200],
      ] as const)
        streak(b, x, y, width, 11, SOOT(y / 640), SOOT(1));
    },
    farTown(b) {
      b.paint(
        '-8 446!,120 428,300 448,480 440,640 420,776 432!,776 520!,-8 520!',
        (x, y) => mix(HAZE, '#8c4c84', abs(x - SUN[0]) / 500 + 0.1 * noise(x, y, 40, 8)),
        { edge: 0 },
      );
      for (const [x, height] of points('400 50,428 72,636 80,662 58,286 44')) {
        b.fill(
          poly([
            [x - 4, 470],
            [x - 2, 460 - height],
            [x + 2, 460 - height],
            [x + 4, 470],
          ]),
          '#a04c68',
        );
        smoke(
          b,
          [
            [x, 460 - height],
            [x - 12, 440 - height],
            [x - 50, 424 - height],
          ],
          20,
          SOOT,
        );
      }
      b.paint(poly('694 480,694 404,698 404,708 330,718 404,722 404,722 446,770 446,776 480'), '#70386c', { edge: 0 });
      b.dot(708, 418, 6, '#ffe090');
      b.paint(
        rect(-8, 468, 784, 440),
        (x, y) => mix(HAZE, SLATE(0.36 + 0.15 * noise(x, y, 30, 8)), step(450, 600, y)),
        { edge: 0, length: 5, vary: 0.3 },
      );
    },
    canal(b) {
      const bank = (side: number) => times(60, (_, t) => TOWN.point(canalAt(70 * 30 ** t) + side, 70 * 30 ** t));
      b.paint([...bank(-21), ...bank(21).reverse()], '#a86468', { length: 4, vary: 0.35, edge: 0 });
      const water = [...bank(-14), ...bank(14).reverse()];
      const fromBank = fromEdge(water);
      b.paint(
        water,
        (x, y) =>
          SKY(
            1.05 - (y - HORIZON) / 520 - 0.3 * step(-(y - HORIZON) / 9, 0, fromBank(x, y)) + 0.16 * noise(x, y, 44, 5),
          ),
        { edge: 0, length: 30 },
      );
      b.carve(water, {
        gap: 6,
        length: 30,
        colour: '#ffe090',
        width: (x, y) => step(-12, -60, fromBank(x, y)) * (0.3 + 0.4 * noise(x, y, 30, 6)),
      });
      for (const side of [-14, 14])
        b.fill(
          ribbon(bank(side), (_t, _x, y) => (y - HORIZON) / 90),
          '#f0b890',
        );
    },
    farTerraces(b) {
      for (const north of [1300, 1020, 820, 670, 550]) terrace(b, north);
    },
    cones(b) {
      b.haze(HAZE, 0.3, () => glassCone(b, 262, 530, 130));
      b.haze(HAZE, 0.16, () => glassCone(b, 106, 540, 180));
      terrace(b, 450);
      glassCone(b, 190, 566, 200);
      terrace(b, 360);
      canalBridge(b, 330);
      terrace(b, 285);
    },
    chimneySmoke(b) {
      smoke(b, '556 112,520 56,430 44,320 84,190 74,40 130,-120 110', 230, SOOT);
      smoke(b, '560 112,540 66,480 40,380 50', 120, SOOT);
    },
    chimney(b) {
      const red = ramp('#40102c #901c28 #d43024 #f86830 #ffb858');
      const radius = (up: number) => lerp(50, 29, up) + 9 * step(0.93, 0.965, up) * step(1, 0.98, up);
      const shaft = roundBrickwork(b, [560, 670], 566, radius, [9, 84], (up) => (up > 0.84 ? BLACK : red));
      for (const v of [0.035, 0.165, 0.36, 0.55, 0.74])
        metalRod(
          b,
          times(16, (_, u) => shaft(u, v)),
          3.6,
          METALS.iron,
        );
      for (const u of [0.56, 0.65]) b.line([shaft(u, 0.08), shaft(u, 1)], 1.3);
      times(66, (_, t) => b.line([shaft(0.56, 0.08 + t * 0.9), shaft(0.65, 0.08 + t * 0.9)], 1));
    },
    foundry(b) {
      times(4, (i) =>
        b.at(500 + i * 76, 676 - i * 7, 1 - i * 0.03, 0, () => {
          b.paint(poly('-40 -60,0 -92,-30 -106,-64 -80'), SLATE(0.75), { flow: -0.7, vary: 0.3 });
          if (i === 0) b.paint(poly('-40 0,-40 -60,-64 -80,-64 -30'), BRICK(0.8), { length: 5, vary: 0.3 });
          const gable = poly('-40 0,-40 -60,0 -92,40 -63,40 -6');
          b.flat(gable, BRICK(0.1));
          b.clip(gable, () => brickCourses(b, plane('-40 -92,40 -96,40 -4,-40 0'), [9, 20], () => BRICK(0.3)));
          b.carve(gable, { colour: BRICK(0.42), length: 7, gap: 3.4, width: 0.7 });
          b.line('-41 -60,0 -92!,41 -63', 3, BRICK(0.9));
          for (const x of [-22, 0, 22]) {
            b.flat(move('-7 -18!,-7 -46,0 -54,7 -46,7 -18!', x, -x / 14), (_, y) =>
              mix('#fff0a0', '#f87820', -(y + 18) / 40),
            );
            b.line(segment(x, -18, x, -54), 0.9);
            for (const y of [-28, -40]) b.line(segment(x - 7, y, x + 7, y), 0.9);
          }
          b.flat(oval(0, -72, 6), '#ffc850');
          b.glow(0, -34, 60, '#ff6818', 0.5);
        }),
      );
    },
    nearTerraces(b) {
      times(9, (i) => terraceHouse(b, canalAt(222) - 40 - i * 16, 222, false));
      canalBridge(b, 176);
      times(9, (i) => terraceHouse(b, canalAt(150) - 40 - i * 16, 150, false));
      terrace(b, 100);
    },
    towpath(b) {
      for (const [side, north] of points('19 240,19 146,-18 122')) gasLamp(b, canalAt(north) + side, north);
      const afloat = TOWN.moved([canalAt(122) + 2, 122, 0], 77, 0.85);
      ripples(b, ...afloat.point(-22, 0), 50, { colour: '#ffd890' });
      for (const side of [-1, 1])
        b.cut([afloat.point(26, 0), afloat.point(12, side * 5.5), afloat.point(-30, side * 9)], 2.4, '#ffe0a0');
      narrowboat(b, afloat, { colour: '#1c8860' });
    },
    neighboursStack(b) {
      const roof = plane('-8 770,300 800,400 900,-8 900');
      b.flat(patch(roof), SLATE(0.05));
      brickCourses(b, roof, [11, 6], ({ row }) => mix(SLATE(0.62 - row * 0.05), b.pick(['#28788c', '#8c4c8c']), 0.25));
      metalRod(b, '-8 770,300 800!,400 900', 11, BRICK);
      for (const [corners, columns, tone] of [
        ['130 730,262 734,262 836,130 824', 4, 0.36],
        ['262 734,290 720,290 806,262 836', 1, 0.8],
      ] as const) {
        b.flat(poly(corners), '#c8907c');
        brickCourses(b, plane(corners), [columns, 8], () => BRICK(tone + b.jitter(0.12)));
      }
      b.paint(poly('122 722,156 706,298 708,298 720,266 738,122 734'), (_, y) => (y < 724 ? '#f0b888' : '#8c6078'));
      for (const [x, height, colour] of [
        [172, 1.15, '#d05c30'],
        [244, 0.8, '#e8c088'],
      ] as const)
        b.at(x, 718, [1, height], 0, () =>
          pot(b, '25 0,25 8!,21 10,18 48!,24 50,24 56!,20 58,23 66', colour, { tilt: 0.25, within: '#281428' }),
        );
    },
    townPuffin(b) {
      b.at(244, 663, 1.22, 0, () => standingPuffin(b));
      b.detail('town-puffin', rect(170, 520, 150, 206));
    },
    window(b) {
      for (const bar of [rect(744, -8, 34, 900), rect(-8, -8, 34, 900)])
        wood(b, bar, PAINTWORK(0.3), { angle: PI / 2, worn: 0.3 });
      wood(b, rect(-8, -8, 784, 22), PAINTWORK(0.3), { worn: 0.3 });
      b.line(segment(-8, 14, 745, 14), 3, PAINTWORK(0.9));
      b.line(segment(745, 14, 745, 890), 4, PAINTWORK(0.9));
      rope(b, segment(757, -8, 757, 880), 5, '#e8c898');
      const pool = near(400, 880, 260, 110);
      b.paint(rect(-8, 872, 784, 72), (x, y) => PAINTWORK(0.35 + 0.6 * pool(x, y) + 0.1 * noise(x, y, 120, 5)), {
        length: 60,
      });
      patterned(b, rect(-8, 944, 784, 24), floral('#682c58', ['#f0a0a0', '#f8e0b8'], 26));
      metalRod(b, segment(-8, 942, 776, 942), 10, PAINTWORK);
    },
    curtain(b) {
      const chintz = floral('#f8dcb0', ['#d03850', '#e87868', '#4868b8'], 36);
      cloth(b, loft('-12 640,16 644,44 636', '-12 930,50 936,112 922'), chintz, { folds: 3, depth: 0.9 });
      const drape = loft('-12 -8,-12 300,-12 644', '122 -8,104 220,72 480,42 640');
      cloth(b, (u, v) => drape(v, u), chintz, { folds: 3.5, depth: 0.9 });
      times(36, (_, t) => b.solid(oval(drape(t, 1)[0] + 5, drape(t, 1)[1], 4), '#d03850', { edge: 0.5 }));
      rope(b, '-8 626,20 644,48 636', 10, '#c83048');
    },
    onTheSill(b) {
      b.shadow(poly('104 916,250 916,236 936,84 936'), 0.45);
      for (const [x, y, colour] of [
        [104, 902, '#a82838'],
        [112, 882, '#284c98'],
      ] as const) {
        b.paint(move(poly('0 0,20 -16,150 -16,140 0'), x, y), b.lit(colour, 0.35));
        b.paint(move(poly('140 0,150 -16,150 3,140 21'), x, y), '#fce8c0', { flow: -1, vary: 0.3 });
        b.solid(rect(x, y, 140, 21), colour);
        for (const band of [12, 20, 120, 128]) b.line(segment(x + band, y + 1, x + band, y + 20), 2, '#f8c858');
        if (y < 900) write(b, 'OPTICS', x + 70, y + 15, 13, { font: 'print', align: 'centre', colour: '#f8c858' });
      }
      standingPigeon(b, 366, 922, 1.3, DOVE);
    },
    pearBlossom(b) {
      b.shadow(oval(690, 926, 62, 12), 0.5);
      jug(b, 672, 924, 104, { colour: '#2c58b0', accent: '#fff0d4', pattern: 'spots' });
      for (const bough of [
        '676 826,704 770,738 690',
        '668 826,630 786,566 776',
        '672 824,664 770,650 730',
        '680 824,720 800,770 806',
      ])
        pearSpray(b, bough);
    },
    flight(b) {
      risingBird(b, [650, 520], -0.9, 0.4, [-1.1, -1.8], { puffin: 0, tones: MEALY });
      risingBird(b, [440, 332], -0.98, 0.45, [-1.55, 1.95], { puffin: 0 });
      risingBird(b, [204, 290], 0.84, 0.5, [-1.25, -2.1], { puffin: 0.3 });
      risingBird(b, [350, 176], 0.8, 0.35, [-1.7, 2.05], { puffin: 0.62 });
      risingBird(b, [196, 100], 0.66, 0.2, [-1.2, -2], { puffin: 1 });
      risingBird(b, [668, 108], 0.74, 0.4, [-1.65, 1.9], { puffin: 1 });
      risingBird(b, [672, 270], 0.48, 0.4, [-1.2, -2.1], { puffin: 0.8 });
    },
  },
);
