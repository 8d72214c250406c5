import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, cos, exp, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  loft,
  move,
  oval,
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
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { halo, lantern } from '../motifs/lamps';
import { scribble, write } from '../motifs/lettering';
import { coil, rope } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { GUNN_PAINT } from '../props/gunn-boats';
import { woodenSpoon } from '../props/wooden-spoon';

const LAMP: Point = [410, 170];
const BENCH = 520;
const RED = ramp('#300c30 #80142c #d02c24 #f8683c #ffd8a0');
const BLUE = ramp('#141c58 #24549c #48a0dc #98d8f0 #fff8dc');
const TIN = ramp('#201c3c #5c5878 #a8a0a8 #f0dcc0 #fffcec');
const BRASS = ramp('#40200c #a86414 #f0b030 #ffe478 #fffce0');
const WRACK = ramp('#20200c #5c5014 #b08c24 #f8d868');
const LETTUCE = ramp('#083028 #146c34 #48ac40 #c8ec78');
const STATIONERY = ['#f0cc88', '#e0ac64', '#fcecc8', '#fcecc8', '#f4dca8', '#c88c50', '#b4d0e0', '#f4b8a8', '#c4d8a8'];
const STAMPS = ['#d42c30', '#1c8c5c', '#2858b8', '#8838a0', '#f07818'];
const WRITING = '#38284c';
/** The closing words only: the rest is the letter's to tell. */
const BEQUEST = [
  'Both are to enter every year,',
  'and if either stays ashore he',
  'shall have it anyway.',
  "Until then it is nobody's.",
];
const GLEAM = '#fff8e0';

function stamp(b: Brush, x: number, colour: Colour) {
  const edge = rect(x, -27, 20, 24);
  times(22, (_, t) => b.dot(...along([...edge, [x, -27]], t), 1.5, GLEAM));
  b.fill(edge, GLEAM);
  b.fill(rect(x + 1.5, -25.5, 17, 21), colour);
  b.fill(move(shape('-5 8!,-2 3,-5 1,-6 -2!,-4 -6,2 -7,5 -2,3 3,5 8!'), x + 10, -15), b.lit(colour, 0.8));
}

/** An unopened bill, 100 wide, about 0, 0. */
function bill(b: Brush, colour: Colour, face: 'front' | 'back' | 'mourning') {
  const outline = rect(-50, -31, 100, 62);
  b.shadow(rect(-52, -29, 106, 68), 0.5);
  b.paint(outline, (x, y) => b.lit(colour, -(x + y * 2) / 700), { vary: 0.04, edge: b.hairline * 0.8 });
  if (face === 'back') {
    b.shadow(poly('-50 -31,50 -31,0 12'), 0.14);
    for (const fold of ['-50 -31!,0 8!,50 -31!', '-50 31,-12 -1', '50 31,12 -1']) b.line(fold, 1, b.lit(colour, -0.7));
    const wax = b.pick(STAMPS);
    b.flat(b.blob(0, 6, 8), wax);
    b.key(oval(0, 6, 4.4), 1, b.lit(wax, 0.5));
    return;
  }
  if (face === 'mourning') b.key(rect(-47, -28, 94, 56), 6);
  stamp(b, 25, b.pick(STAMPS));
  if (b.chance(0.35)) stamp(b, 2, b.pick(STAMPS));
  b.key(oval(20, -12, 10), 0.8, WRITING, 0.6);
  if (face === 'mourning' || b.chance(0.45))
    write(b, 'The Owner', -40, 8, 13, { font: b.pick(['hand', 'copperplate'] as const), colour: WRITING });
  else scribble(b, -40, 8, 54, 11, WRITING);
  scribble(b, -30, 21, 56, 8, WRITING);
}

function drift(b: Brush, area: string, gap: number) {
  for (const [x, y] of b.shuffle(b.scatter(area, gap, gap * 0.66))) {
    const size = lerp(0.6, 1.3, y / 960) * b.random(0.88, 1.12);
    b.at(x, y, [size, size * (y > BENCH ? 0.8 : 0.95)], 0, () =>
      b.at(0, 0, 1, (y < BENCH ? 0.6 : 0) + b.jitter(0.75), () =>
        bill(b, b.pick(STATIONERY), b.chance(0.28) ? 'back' : 'front'),
      ),
    );
  }
}

function halfModel(b: Brush, bottom: Colour) {
  const hull = shape('-98 -24!,-50 -13,10 -11,60 -16,100 -28!,90 2,68 22!,-72 22!,-90 4');
  b.shadow(rect(-104, -30, 224, 74), 0.7);
  wood(b, rect(-112, -36, 224, 72), '#8c3c28');
  b.key(rect(-107, -31, 214, 62), 1.2, BRASS(0.5));
  b.shadow(move(hull, 7, 6), 0.7);
  b.solid(hull, (_, y) => (y > 6 ? bottom : sin(y * 0.62) > 0 ? '#fcd888' : '#c07c38'), { flow: 0, drift: 0 });
  b.cut('-94 -21,-50 -10,10 -8,60 -13,96 -24', 2.6, GLEAM);
  metalPlate(b, rect(14, 25, 40, 9), BRASS);
}

interface Pail {
  readonly tones: Ramp;
  /** Where the lamp's reflection runs down it, from -1 on the left to 1. */
  readonly gleam: number;
  readonly dents: string;
}

const [TALL, MOUTH, FOOT, TILT] = [250, 138, 98, 0.34];
const radiusAt = (up: number) => lerp(FOOT, MOUTH, up);
/** The near half of a ring round the bucket, knocked a little out of true. */
const hoop = (up: number) =>
  times(50, (_, t): Point => [
    -cos(t * PI) * radiusAt(up),
    sin(t * PI) * radiusAt(up) * TILT - up * TALL + 3 * sin(t * PI) * noise(t * 6, up * 9),
  ]);
const rimLevel = (x: number) => TILT * Math.sqrt(max(0, MOUTH ** 2 - x * x)) - TALL;
const RIM = rough(oval(0, -TALL, MOUTH, MOUTH * TILT), 3, 60);

/** A brother's bucket at close quarters, brimming, about the middle of its bottom. */
function dentedBucket(b: Brush, { tones, gleam, dents }: Pail) {
  const flank = (side: number) =>
    times(20, (_, up): Point => [
      side * (radiusAt(up) + 5 * sin(PI * up) * noise(up * 4, side + gleam * 7)),
      -up * TALL,
    ]);
  const body = [...flank(-1).reverse(), ...hoop(0), ...flank(1)];
  const hollows = points(dents).map(([x, y]) => ({ x, y, within: near(x, y, 26, 19) }));
  const level = (x: number, y: number) => {
    const across = x / radiusAt(-y / TALL) + 0.07 * noise(x, y, 40);
    const dented = hollows.reduce(
      (sum, dent) => sum + (dent.within(x, y) * (y - dent.y - (x - dent.x) * Math.sign(gleam))) / 48,
      0,
    );
    return (
      0.2 +
      0.38 * exp(-(((across - gleam) / 0.9) ** 2)) +
      0.3 * exp(-(((across - gleam) / 0.13) ** 2)) -
      y / 2600 +
      dented
    );
  };
  b.paint(body, (x, y) => tones(level(x, y)), { flow: (x) => PI / 2 + x / 800, edge: 2, vary: 0.1 });
  b.clip(body, () => {
    for (const [x, y] of b.scatter(body, 22)) {
      if (noise(x + gleam * 200, y, 60) < 0.25) continue;
      const chip = b.blob(x, y, b.random(2, 9), b.random(2, 5), 0.5);
      b.flick(x, y, PI / 2, b.random(14, 36), 4, '#8c4018', 0, 0.5);
      b.fill(chip, TIN(level(x, y)));
      b.key(chip, 0.9, '#582418');
    }
    for (const up of [0.03, 0.3, 0.72]) {
      b.shadow(ribbon(move(hoop(up), 0, 6), 8), 0.55);
      b.paint(ribbon(hoop(up), 9), (x, y) => tones(level(x, y) + 0.05), { edge: 0.8 });
      b.cut(move(hoop(up), 0, -2), 2.6, (x, y) => tones(level(x, y) + 0.36));
    }
    b.shadow(ribbon(move(hoop(1), 0, 10), 16), 0.5);
    for (const [x, y] of b.scatter(body, 52)) {
      b.flick(x, y, -PI / 2, b.random(14, 40), 2, tones(0.85), 0, 0.6);
      b.fill(oval(x, y + 1.5, 3, 4), tones(0.1));
      b.fill(oval(x, y, 2.2, 3.2), tones(0.95));
    }
  });
  b.paint(RIM, (x) => tones(0.36 - (x * gleam) / 330), { flow: PI / 2 });
  b.clip(RIM, () => {
    const flame = near(gleam * 70, 22 - TALL, 44, 40);
    b.paint(oval(0, 30 - TALL, MOUTH - 6, 42), (x, y) =>
      mix('#0c4c58', '#ffd070', step(0.3, 0.8, flame(x, y) + 0.4 * noise(x, y, 30, 4))),
    );
    ripples(b, gleam * 30, 20 - TALL, 80, { colour: '#98e0c8' });
  });
  metalRod(b, [...RIM, ...RIM.slice(0, 2)], 11, TIN);
  b.cut(move(hoop(1), 0, 4), 3, TIN(0.15), 0.8);
  b.cut(hoop(1).slice(16 + gleam * 18, 34 + gleam * 18), 4, GLEAM);
  glint(b, ...along(hoop(1), 0.5 + gleam * 0.42), 13, GLEAM);
  for (const side of [-1, 1]) {
    metalPlate(b, move(shape('-9 -16,0 -24,9 -16,8 26,0 32,-8 26'), side * (MOUTH - 3), 6 - TALL), TIN);
    for (const y of [16, 28]) b.dot(side * (MOUTH - 3), y - TALL, 2.4, TIN(0.1));
  }
}

function barnacles(b: Brush, area: string) {
  for (const [x, y] of b.scatter(area, 13)) {
    const radius = b.random(4, 8);
    b.shadow(oval(x, y + 3, radius + 1), 0.5);
    b.flat(b.blob(x, y, radius), '#f4e0c0');
    times(7, (i) => b.flick(x, y, (i / 7) * TAU, radius, 1, '#98786c'));
    b.fill(oval(x, y - 1, radius * 0.36), '#40283c');
  }
}

/** The course of something wet that rises from the water, clings over the rim at `round` (0..1) and hangs by `drop`. */
function overTheRim(round: number, drop: number, wander: number): Point[] {
  const [x, y] = along(hoop(1), round);
  const hanging = times(5, (i): Point => {
    const fallen = (drop * (i + 1)) / 5;
    return [x * (1 - fallen / 900) + wander * (fallen / drop) + 5 * noise(x, fallen, 16, 40), y + 8 + fallen];
  });
  return curve([[x * 0.78 + wander, y - 17], [x * 0.93, y - 9], [x, y], ...hanging]);
}

/** Limp forked straps with paired bladders, lying along `frond`. */
function bladderWrack(b: Brush, frond: Point[], forks: number) {
  const strap = ribbon(
    frond,
    (t, x, y) => (9 + 4 * noise(x, y, 7)) * (forks ? 0.6 + 0.4 * t : sin(PI * lerp(0.2, 1, t)) ** 0.5),
  );
  const tone = b.random(0.42, 0.62);
  b.shadow(move(strap, -2, 4), 0.5);
  if (forks > 0)
    for (const side of [-1, 1]) {
      const [[x, y], length, splay] = [along(frond, 0.93), b.random(22, 48), side * b.random(3, 5 + forks * 4)];
      bladderWrack(
        b,
        move(
          curve([
            [0, 0],
            [splay * 0.8, length * 0.45],
            [splay + b.jitter(4), length],
          ]),
          x,
          y,
        ),
        b.chance(0.75) ? forks - 1 : 0,
      );
    }
  b.paint(strap, (x, y) => WRACK(tone + 0.25 * noise(x, y, 10, 24)), { flow: PI / 2, edge: 0 });
  b.cut(frond, 1.4, WRACK(0.9));
  if (forks === 0) return;
  for (const side of [-1, 1]) {
    const [x, y] = along(frond, b.random(0.66, 0.78));
    b.solid(oval(x + side * 3.6, y, 3.4, 4.8), WRACK(0.8), { edge: 0.3 });
    b.dot(x + side * 3.6, y - 2, 1, GLEAM);
  }
}

/** A wet film of gutweed, thin enough for the paint to show through, which runs to points and drips. */
function gutweed(b: Brush, [from, to]: Point, drop: number) {
  const strands = times((to - from) * 520, () => {
    const across = b.random();
    const lock = 0.62 + 0.38 * sin(across * 15 + from * 40);
    return overTheRim(
      lerp(from, to, across),
      8 + drop * lock * sin(PI * across) ** 0.6 * b.random(0.5, 1),
      7 * cos(across * 15 + from * 40),
    );
  });
  for (const strand of strands) b.cut(move(strand, -2, 4), 5, b.ink, 0.1);
  strands.forEach((strand, i) =>
    b.cut(
      strand,
      b.random(1.5, 4.5),
      (x, y) =>
        LETTUCE(0.15 + (0.4 * i) / strands.length + 0.3 * noise(x, y, 5, 40) + 0.3 * step(16, 0, abs(y - rimLevel(x)))),
      0.8,
    ),
  );
  for (const strand of strands.slice(-9)) {
    const [x, y] = along(strand, 1);
    b.flick(...along(strand, b.random(0.2, 0.6)), PI / 2, b.random(5, 14), 1.3, GLEAM);
    b.flick(x, y, PI / 2, 22, 1.4, GLEAM, 0, 0.5);
  }
}

/** Walks to the left on 0, 0, under a whelk's shell. */
function hermitCrab(b: Brush) {
  const [armour, whelk] = [ramp('#701c20 #e85028 #ffb068'), ramp('#683850 #d8a078 #fff4d8')];
  const limb = (joints: string, tone: number) =>
    b.flat(
      ribbon(curve(joints), (t) => 6.5 - t * 5),
      armour(tone),
      0.7,
    );
  b.shadow(oval(0, 12, 46, 8), 0.6);
  for (const leg of ['-12 -14!,-38 -18!,-52 -6!,-55 8!', '0 -6!,14 -2!,22 6!,22 14!']) limb(leg, 0.35);
  for (const [x, y, radius] of [
    [48, -47, 5],
    [41, -42, 9],
    [30, -34, 15],
    [12, -22, 24],
  ] as const)
    b.at(x, y, radius / 20, -0.6, () => {
      b.solid(oval(0, 0, 18, 21), whelk);
      for (const ridge of [-12, -5, 2]) b.cut(arc(ridge, 0, 11, 18, -1.3, 1.3), 2, '#a05840', 0.7);
    });
  b.at(-4, -13, 1, -0.5, () => {
    b.flat(oval(0, 0, 12, 18), whelk(0.95));
    b.fill(oval(-1, 0, 9, 15), '#401828');
  });
  for (const x of [-27, -16]) {
    b.flat(ribbon(segment(x * 0.5 - 5, -18, x, -35), 4), armour(0.75), 0.7);
    b.flat(oval(x, -36, 3.4, 4), b.ink);
    b.dot(x - 0.6, -37.6, 1.1, GLEAM);
  }
  for (const feeler of ['-24 -21,-42 -34,-58 -32', '-24 -20,-44 -26,-60 -20']) b.cut(feeler, 1.4, armour(0.9));
  b.solid('0 -22,-14 -27,-27 -20,-20 -8,0 -4', armour);
  for (const leg of ['-4 -8!,-2 -1!,6 6!,3 16!', '-8 -9!,-14 -2!,-10 8!,-15 17!']) limb(leg, 0.62);
  b.solid('-16 -13,-30 -15,-42 -8,-47 4!,-37 -2!,-39 9!,-26 3,-17 -4', armour);
  for (const at of points('-30 -9,-25 -6,-35 -7,-30 -3')) b.dot(...at, 1, GLEAM);
}

function starfish(b: Brush) {
  const arms = times(5, (i) => {
    const [angle, curl] = [(i / 5) * TAU - 1.4, b.jitter(0.45)];
    return times(12, (_, t) => polar(0, 0, angle + curl * t * t, t * 62));
  });
  const outline = shape(
    arms.flatMap((arm, i) => [
      polar(...along(arm, 0.6), heading(arm, 0.6) - PI / 2, 9),
      along(arm, 1),
      polar(...along(arm, 0.6), heading(arm, 0.6) + PI / 2, 9),
      polar(0, 0, ((i + 0.5) / 5) * TAU - 1.4, 19),
    ]),
  );
  b.shadow(move(outline, 4, 6), 0.6);
  b.solid(outline, ramp('#a02c20 #f47420 #ffc058'), { edge: 1.3 });
  for (const at of b.scatter(outline, 5)) b.dot(...at, 0.9, '#b03c20');
  for (const arm of arms) times(8, (_, t) => b.dot(...along(arm, 0.1 + t * 0.8), 2.5 - t, GLEAM));
}

/** Stands on 0, 0, where its lower eye grips the handle. */
function swivel(b: Brush) {
  metalRod(b, arc(0, -12, 17, 20, 0, TAU + 0.2), 9, BRASS);
  metalRod(b, arc(0, -100, 19, 21, 0, TAU + 0.2), 9, BRASS);
  b.at(0, -30, 1, 0, () =>
    turnedMetal(b, '12 0,14 6!,9 9!,20 16,24 26,20 36,9 43!,14 46!,12 52', BRASS, { tilt: 0.15 }),
  );
  metalPlate(b, rect(-25, -61, 50, 10), BRASS);
  times(11, (_, t) => b.line(segment(-22 * cos(t * PI), -60, -22 * cos(t * PI), -52), 1, BRASS(0.1)));
  glint(b, -13, -66, 17, GLEAM);
}

/** About its middle, curling at head and foot. */
function will(b: Brush) {
  const sheet = shape('-136 -92!,0 -96,136 -92!,140 0,152 92!,0 98,-146 92!,-136 0');
  b.shadow(move(sheet, 2, 12), 0.7);
  b.paint(sheet, (x, y) => mix('#fff4d4', '#dca860', 0.2 + 0.22 * noise(x, y, 70) + 0.18 * sin(y / 11) ** 9), {
    vary: 0.03,
  });
  b.shade(rect(-136, -88, 272, 16), 0.3);
  b.solid('-142 -108!,140 -108!,145 -96,140 -84!,-142 -84!', ramp('#986040 #e8c488 #fff8dc'), { flow: 0 });
  b.flat(oval(-142, -96, 7, 12), '#b88050');
  b.key(oval(-142, -95, 3, 6), 1);
  write(b, 'Last Will & Testament', 0, -46, 30, { font: 'copperplate', align: 'centre', fit: 246, colour: '#281830' });
  b.cut('-100 -34,-30 -38,40 -32,104 -37', 2, '#b02828');
  BEQUEST.forEach((line, row) =>
    write(b, line, -122, -10 + row * 23, 20, { font: 'hand', fit: row > 1 ? 176 : 244, colour: '#281830' }),
  );
  write(b, 'Gunn', -30, 86, 22, { font: 'hand', colour: WRITING });
  for (const tail of ['88 62,70 96,44 122', '92 62,116 92,122 126']) b.solid(ribbon(tail, 17), '#188858');
  b.shadow(oval(91, 65, 32), 0.5);
  b.solid(b.blob(90, 60, 31, 29, 0.1, 13), RED);
  b.solid(oval(90, 60, 20, 19), RED(0.45), { from: PI / 2 });
  b.fill('76 64!,104 64!,98 72,82 72', RED(0.82));
  b.fill(poly('82 61,85 50,98 45,99 61'), RED(0.82));
}

/** Sits up on 0, 0, facing right, with a corner of a bill in its paws. */
function mouse(b: Brush) {
  const fur = ramp('#382030 #845038 #c88c58 #fce8c8');
  b.shadow(oval(0, 0, 32, 7), 0.6);
  b.flat(
    ribbon('-20 -6,-50 0,-64 -18,-52 -38', (t) => 5 - t * 4),
    '#e8988c',
  );
  b.flat(oval(14, -72, 9, 11), fur(0.3));
  b.coat(
    '-24 -4,-26 -28,-8 -50,2 -66,18 -67,39 -54!,20 -44,20 -24,14 -2',
    (x, y, tone) => fur(0.42 + tone * 0.3 + 0.5 * step(4, 18, x) * step(-52, -42, y)),
    { length: 7 },
  );
  b.flat(oval(-2, -70, 11, 13), fur(0.5));
  b.fill(oval(-1, -69, 7, 9), '#f4a8a0');
  b.dot(21, -59, 3.2);
  b.dot(20, -60, 1, GLEAM);
  b.dot(39, -54, 2.6, '#e87078');
  b.at(34, -34, 0.9, 0.4, () => b.at(-10, 15, 1, 0, () => stamp(b, 0, '#d42c30')));
  for (const at of points('23 -32,18 -1,0 0')) b.flat(oval(...at, 7, 3), '#f4a8a0');
  times(4, (_, t) => b.flick(34, -54, lerp(-1.3, 0.3, t), 22, 0.8, GLEAM));
}

function moth(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      b.flat('0 0!,15 6,12 16,3 13', '#f86830');
      b.flat('0 -5!,14 -6,28 0!,20 9,8 5', '#fcecc8');
      for (const at of points('9 -1,15 3,16 -3,22 2,9 11')) b.fill(b.blob(...at, 2.4, 2.2, 0.4), '#70402c');
      b.flick(0, -6, -1.2, 10, 1, GLEAM, 0.5);
    });
  b.flat(oval(0, 2, 2.6, 9), '#b07848');
}

export default scene(
  { colour: '#ffdc90', shade: '#44286c', ink: '#1c1028', from: LAMP },
  {
    wall(b) {
      planks(b, plane(`-8 -8,-8 ${BENCH},410 ${BENCH},410 -8`), 7, '#502840');
      planks(b, plane(`410 -8,410 ${BENCH},776 ${BENCH},776 -8`), 7, '#1c3060');
    },
    bench(b) {
      planks(b, plane(`-200 ${BENCH},968 ${BENCH},1200 970,-430 970`), 6, '#a85c2c');
      b.paint(rough(poly(`403 -8,417 -8,417 ${BENCH},424 970,392 970,403 ${BENCH}`), 1.2, 14), '#fff4e0', {
        flow: PI / 2,
        edge: 0,
      });
    },
    halfModels(b) {
      b.at(664, 52, 0.92, 0.02, () => halfModel(b, GUNN_PAINT.erland));
      b.at(742, 150, 0.8, -0.02, () => halfModel(b, GUNN_PAINT.fergus));
      wood(b, rect(626, 214, 150, 12), '#b87038');
      for (const x of [644, 680, 716, 752]) woodenSpoon(b, x, 218, 104, GUNN_PAINT.fergus, b.jitter(0.07));
    },
    sailLocker(b) {
      wood(b, rect(-8, 14, 224, 400), '#b06c34', { angle: PI / 2 });
      b.paint(rect(-8, 34, 204, 380), '#281430');
      cloth(b, loft('-8 34,40 36,96 34', '-8 150,20 130,52 108'), '#d86c30', { folds: 4, depth: 0.9 });
      rope(b, '96 34,72 72,52 108,60 150', 3.4, '#f0d098');
      planks(b, plane('214 26,214 400,304 440,304 -10'), 3, '#1c8070');
      for (const brace of ['218 250,300 44', '216 70,302 40', '216 256,302 262'])
        wood(b, ribbon(brace, 20), '#34a080', { knots: 0 });
      wood(b, rect(302, -10, 10, 450), '#e8b060', { angle: PI / 2, knots: 0 });
      metalPlate(b, rect(202, 52, 26, 38), BRASS);
      metalRod(b, segment(215, 48, 215, 94), 6, BRASS);
    },
    avalanche(b) {
      const slide = '-20 104!,70 136,170 150,226 226,320 340,440 470,600 520,790 420!,790 640!,420 600,-20 720!';
      b.fill(move(shape(slide), 0, 20), '#50283c');
      drift(b, slide, 40);
      for (const [x, y, turn] of [
        [262, 150, -0.5],
        [316, 256, 1.1],
        [440, 372, 0.4],
        [746, 404, -0.3],
      ] as const)
        b.at(x, y, 0.68, turn, () => bill(b, '#fcecc8', 'front'));
    },
    spill(b) {
      drift(b, '-20 700!,90 740,170 830,200 980!,-20 980!', 66);
      drift(b, '790 620!,700 660,690 780,620 880,600 980!,790 980!', 66);
    },
    puddle(b) {
      const puddle = rough(
        shape(
          '150 720,260 680,350 676,400 664,470 672,620 670,640 720,560 738,490 730,450 748,390 738,330 762,200 764',
        ),
        5,
        30,
      );
      const flame = near(412, 706, 34, 60);
      b.wash(
        puddle,
        (x, y) =>
          mix(
            mix(x < 410 ? RED(0.3) : BLUE(0.3), '#183c50', 0.4 + 0.6 * noise(x, y, 50, 5)),
            '#ffe098',
            step(0.4, 0.7, flame(x, y) + 0.4 * noise(x, y, 36, 4)),
          ),
        0.5,
      );
      b.key(puddle, 1.8, '#ffd898', 0.8);
      ripples(b, 420, 716, 46);
      b.shade('110 660,330 690,300 770,120 810,10 770', 0.6);
      b.shade('490 660,680 630,780 700,700 760,530 730', (x) => 0.65 * step(760, 640, x));
    },
    redBucket(b) {
      b.at(232, 706, 1.1, -0.03, () => {
        dentedBucket(b, { tones: RED, gleam: 0.45, dents: '-30 -100,66 -20,76 -170,-84 -50' });
        const handle = curve('-137 -250,-122 -170,-60 -106,10 -96,76 -112,124 -176,137 -250');
        b.shadow(ribbon(move(handle, -4, 10), 8), 0.5);
        metalRod(b, handle, 8, TIN);
        barnacles(b, '-92 -20,-50 -10,-10 20,-50 24,-90 6');
        gutweed(b, [0.1, 0.38], 190);
        bladderWrack(b, overTheRim(0.4, 26, -3), 3);
        bladderWrack(b, overTheRim(0.2, 44, 2), 3);
        rope(b, '12 -96,16 -50,22 0,14 46,-40 72,-130 70', 10, '#e8c078');
        for (const x of [2, 11, 20]) b.solid(oval(x, -96, 6, 13), '#e8c078');
      });
    },
    blueBucket(b) {
      b.at(574, 676, 0.96, 0.03, () => {
        metalRod(b, arc(0, -TALL, MOUTH - 2, 132, PI, TAU), 8, TIN);
        dentedBucket(b, { tones: BLUE, gleam: -0.45, dents: '-60 -30,70 -110,-76 -160' });
        barnacles(b, '30 6,70 -24,98 -30,90 8,50 26');
        gutweed(b, [0.62, 0.9], 180);
        bladderWrack(b, overTheRim(0.8, 34, 0), 3);
        b.at(-16, -92, 1.08, 0.2, () => starfish(b));
      });
    },
    foreground(b) {
      coil(b, 66, 800, 84, { tilt: 0.45, turns: 5, colour: '#e8c078' });
      b.at(690, 900, 1.45, -0.3, () => bill(b, GLEAM, 'mourning'));
      b.at(400, 852, [1.06, 0.84], -0.08, () => will(b));
      woodenSpoon(b, 40, 868, 200, GUNN_PAINT.erland, -1.2);
      woodenSpoon(b, 770, 760, 190, GUNN_PAINT.fergus, 1.25);
    },
    lamplight(b) {
      const bench = near(410, 660, 330, 370);
      const locker = near(110, 220, 200);
      b.lamplight(...LAMP, 330, {
        dark: '#54408c',
        spare: (x, y) => max(1.22 * bench(x, y), 0.55 * locker(x, y), 0.2),
      });
    },
    lamp(b) {
      halo(b, ...LAMP, 150, '#ffa038');
      metalRod(b, segment(410, -8, 410, 34), 4, METALS.iron);
      lantern(b, 410, 256, 226, { metal: METALS.copper });
      b.glow(...LAMP, 90, '#ffc860', 0.7);
      for (const [x, y, turn] of [
        [500, 110, -0.9],
        [334, 62, 1.9],
        [494, 290, -0.5],
      ] as const)
        b.at(x, y, 0.9, turn, () => moth(b));
    },
    swivel(b) {
      rope(b, '590 196,584 140,556 70,528 -8', 10, '#e8c078');
      b.at(585, 312, 1, 0.03, () => swivel(b));
      for (const y of [190, 181, 172]) b.solid(oval(589, y, 11, 6), '#e8c078');
      b.detail('patent-bucket', rect(510, 162, 156, 168));
    },
    hermitCrab: (b) => b.at(416, 702, 1.12, 0, () => hermitCrab(b)),
    mouse(b) {
      b.at(140, 134, [0.8, 0.45], 0.06, () => bill(b, '#f4dca8', 'back'));
      b.at(142, 130, 0.98, 0, () => mouse(b));
    },
  },
);
