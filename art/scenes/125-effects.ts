import { CAST } from '../cast/people';
import { sundries } from '../cast/sundries';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near, rays, type Field } from '../medium/fields';
import { abs, clamp, cos, fract, lerp, nth, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  between,
  bounds,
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
  type Surface,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { mackerel, streak } from '../motifs/clouds';
import { write } from '../motifs/lettering';
import { boulder, pebble } from '../motifs/rock';
import { glitter, ripples, swell } from '../motifs/sea';
import { sheep } from '../motifs/sheep';
import { sky, sun } from '../motifs/sky';
import { foam, surf } from '../motifs/surf';
import { tuft, turf } from '../motifs/turf';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';
import { FLEECES, hillSheep } from '../props/hill-sheep';

const HORIZON = 222;
const SUN: Point = [716, 150];
const SEA = rect(-8, HORIZON, 784, 750);
const SKY = ramp('#2848a0 #4c84c8 #98c4d0 #f8c0a0 #ffc860 #fff4c0');
const DEEP = ramp('#101c58 #1c3c98 #3870c0 #90a0d8 #ffd0a0 #fff4cc');
const EMERALD = ramp('#083848 #08706c #14a884 #68dca8 #e0fcd0');
const ROSE = ramp('#241848 #542c6c #98406c #dc6860 #fca468 #ffe4a0');
const TURF = ramp('#102c3c #14543c #348438 #88b038 #e8d860');
const PRIMROSE = ramp('#b8a038 #f4e070 #fff8b8 #fffee8');
const WOOL = ramp('#605898 #b8a4c0 #f8e4cc #fffcec');
const PELT = ramp('#1c2448 #4c5880 #98a0b0 #f8e4c4');
const HAZE = '#d8a0b8';

const BROW = curve('-8 560,90 574,190 610,310 652,420 690,490 750,550 840,660 888,776 900');
const PATH = curve('300 990,170 890,86 800,84 730,120 670,96 616,-8 566');

interface Stack {
  /** The two sides, each from the top down. */
  readonly left: string;
  readonly right: string;
  readonly ribs: number;
}

const AUNTS: readonly Stack[] = [
  {
    left: '610 272,600 304!,590 310!,578 356!,566 364!,552 416',
    right: '650 280,644 310!,647 320!,632 362!,630 392!,642 418',
    ribs: 3,
  },
  { left: '386 372,380 430!,370 440!,362 548', right: '424 364,430 460,432 550', ribs: 2 },
  {
    left: '424 176,422 250!,412 258!,416 340!,404 352!,408 470!,394 484!,390 562',
    right: '478 158,482 214!,492 222!,486 310!,500 322!,496 420!,514 434!,520 562',
    ribs: 4,
  },
  {
    left: '568 494,564 530!,550 538!,554 600!,540 610!,534 664',
    right: '668 478,678 512!,692 520!,690 574!,708 586!,716 664',
    ribs: 5,
  },
  { left: '710 606,700 636!,698 686', right: '738 612,750 644!,756 684', ribs: 2 },
];

/** Bedded sandstone weathered into ribs, each with a face to the sun and a face away. u runs across and v down. */
function ribbedRock(
  b: Brush,
  mass: Surface,
  ribs: number,
  beds: number,
  light: (u: number, v: number) => number,
): Surface {
  const offset = b.random(99);
  const ribWidth = distance(mass(0, 0.5), mass(1, 0.5)) / ribs;
  const levels = times(beds + 1, (i, t) => (i % beds ? t + b.jitter(0.42 / beds) : t));
  const face: Surface = (u, v) => {
    const [x, y] = mass(clamp(u + (sin(u * PI) * 0.42 * noise(u * ribs + offset, v * 2.6)) / ribs), v);
    return [x, y + ribWidth * 0.2 * (1 - abs(fract(u * ribs) * 2 - 1))];
  };
  b.fill(patch(face, 0.02, 0.01, 0.96, 0.98, 60), ROSE(0.12));
  times(beds, (fromFoot) => {
    const [top, foot] = [nth(levels, beds - fromFoot - 1), nth(levels, beds - fromFoot)];
    const [stain, lift] = [b.pick(['#e89058', '#b04868', '#f0c098', '#884c88', '#d05848']), b.jitter(0.05)];
    const juts = times(ribs * 2 + 1, () => b.jitter(ribWidth * 0.13));
    times(ribs * 2, (i) => {
      const corner = (edge: number, v: number) => polar(...face(edge / ribs / 2, v), 0, nth(juts, edge));
      const corners = [
        corner(i, top),
        corner(i + 1, top),
        corner(i + 1, foot + 0.004),
        corner(i, foot + 0.004),
      ] as const;
      const tone =
        light((i + 0.5) / ribs / 2, top) + (i % 2 ? 0.13 : -0.13) + lift + b.jitter(0.04) - 0.3 * step(0.84, 0.95, top);
      const slab = rough(poly(corners), 1, 7);
      const colour = mix(ROSE(tone), stain, 0.3 * clamp(tone));
      b.key(slab, 1, colour);
      b.paint(slab, colour, { flow: i % 2 ? -0.25 : 0.25, gap: 2.2, length: 12, vary: 0.17, edge: 0 });
      if (b.chance(0.5)) b.cut([corners[2], corners[3]], b.random(1, 2.8), ROSE(tone - 0.4));
      if (i % 2 === 0 && b.chance(0.75)) b.cut([corners[0], corners[3]], b.random(1, 2.6), ROSE(0.04));
    });
  });
  return face;
}

/** A bed of rock that stands proud of the face, with a gull or two on it. */
function birdLedge(b: Brush, [x, y]: Point): void {
  const half = b.random(9, 16);
  b.fill(
    move(
      poly([
        [-half, 1],
        [half, -1],
        [half * 0.7, 6],
        [-half * 0.8, 9],
      ]),
      x,
      y,
    ),
    ROSE(0.16),
  );
  b.fill(
    rough(
      move(
        poly([
          [-half, 0],
          [0, -5],
          [half + 1, -1],
          [2, 4],
        ]),
        x,
        y,
      ),
      1.2,
      5,
    ),
    ROSE(0.56),
  );
  standingGull(b, x - half / 3, y, b.random(11, 14) * b.pick([1, -1]));
  if (half > 13) standingGull(b, x + half * 0.6, y - 2, -10);
}

function seaCave(b: Brush, [x, y]: Point, drop: number): void {
  b.at(x, y, drop / 100, 0, () =>
    b.paint(
      rough(poly('-15 2,-13 -22,-6 -30,-1 -50,6 -36,12 -26,15 2'), 1.4, 6),
      (u, v) => mix(ROSE(0), EMERALD(0.5 + 0.3 * noise(u, v, 9, 1.5)), step(-22, 0, v)),
      { edge: 0 },
    ),
  );
}

function seaStack(b: Brush, { left, right, ribs }: Stack): void {
  const sides = loft(left, right);
  const mass: Surface = (u, v) => polar(...sides(clamp(v), u), PI / 2, sin(u * PI) * lerp(-4, 14, v));
  const face = ribbedRock(
    b,
    mass,
    ribs,
    round(lengthOf(left) / 13),
    (u, v) => 0.22 + 0.66 * step(0.2, 0.85, u) - v * 0.08,
  );
  const [x, y] = mass(0.5, 0);
  const cap = ribbon(
    [mass(0, 0), [x, y + 1], mass(1, 0)],
    (t, u) => 6 + 18 * sin(t * PI) * (1 + 0.4 * noise(u, y, 12)),
  );
  b.coat(cap, (_x, _y, tone) => TURF(0.62 + tone * 0.4), { flow: -1.4, length: 5, edge: 0 });
  if (ribs > 4) seaCave(b, mass(0.46, 1.03), 180);
  standingGull(b, x + 6, y - 5, 13);
  times(ribs > 2 ? ribs : 0, (i, t) =>
    birdLedge(b, face(nth([0.4, 0.7, 0.25, 0.62, 0.2], i), lerp(0.18, 0.62, t) + b.jitter(0.05))),
  );
  for (const u of [0.04, 0.9, 0.35])
    boulder(b, ...polar(...mass(u, 1), PI / 2, 8), b.random(22, 36), b.random(14, 24), {
      tones: (tone) => ROSE(tone * 0.7),
      crust: 0,
    });
  surf(
    b,
    times(12, (_, u) => polar(...mass(u, 1), PI / 2, 8)),
    4,
  );
}

/** A point of the coast: turf back to the left edge, and a cliff from `lip` down to `foot`. */
function promontory(b: Brush, skyline: string, lip: string, foot: string, ribs: number, distant: number): void {
  b.haze(HAZE, distant, () => {
    foam(b, rect(-8, bounds(curve(foot)).y - 30, 480, 150), foot, { reach: 26 - distant * 40 });
    const face = ribbedRock(
      b,
      loft(lip, foot),
      ribs,
      11,
      (u, v) => 0.24 + 0.62 * step(0.3, 1, u) + 0.16 * noise(u * 5, distant * 40) - v * 0.16,
    );
    seaCave(b, face(0.72, 1), distance(face(0.72, 0), face(0.72, 1)));
    surf(b, move(curve(foot), 0, 3), 3.4 - distant * 4);
    const top = rough([...curve(skyline), ...move(curve(lip), 0, 8).reverse()], 5, 22);
    turf(b, top, TURF, { blade: [2, 4], tone: (x, y) => x / 700 + 0.16 * noise(x, y, 110, 16) });
  });
}

/** A head above the water, and the rest a shadow under it. */
function swimmingSeal(b: Brush, x: number, y: number, scale: number): void {
  b.at(x, y, scale, 0, () => {
    b.fill('14 0,-20 -2,-60 8,-88 20!,-108 14!,-100 26!,-106 38!,-84 29!,-44 34,0 24', EMERALD(0.05), 0.7);
    ripples(b, 0, 1, 50, { tilt: 0.34 });
    b.solid('-16 0!,-14 -16,-6 -28,7 -29,16 -23,25 -19,24 -11,15 -7,14 1!,0 5', PELT, { edge: 0.6 });
    b.dot(7, -20, 3);
    b.dot(23, -17.5, 2.4);
  });
}

function baskingSeal(b: Brush, x: number, y: number, scale: number): void {
  b.at(x, y, scale, 0, () => {
    const body = shape(
      '-46 -12!,-62 -30!,-52 -28,-46 -36!,-38 -22,-10 -26,18 -28,28 -42,42 -48,56 -48,55 -40,46 -32,42 -12,22 1,-16 1',
    );
    b.shadow(oval(-6, 1, 46, 7), 0.5);
    b.solid(body, (tone) => PELT(0.15 + tone * 0.9), { edge: 0.8 });
    for (const spot of b.scatter(oval(0, -14, 30, 9), 9)) b.dot(...spot, b.random(1, 2.4), PELT(0.15));
    b.flick(22, -12, 2.3, 20, 8, PELT(0.2));
    b.dot(42, -41, 2.6);
  });
}

function fingerpost(b: Brush, x: number, y: number): void {
  b.shade(oval(x - 22, y + 3, 30, 5), 0.5, { flow: 0 });
  wood(b, rect(x - 3.5, y - 104, 7, 104), '#b88858', { angle: PI / 2, knots: 0 });
  b.at(x, y - 84, 1, -0.3, () => {
    b.paint(poly('-12 -10,52 -9,64 0,52 9,-12 10'), '#fff0d4', { vary: 0.05 });
    write(b, 'LIGHT', 22, 5, 14, { font: 'sign', align: 'centre', colour: b.ink, fit: 54 });
  });
  tuft(b, x, y + 3, 16, { tones: TURF });
}

function primroseFlower(b: Brush, x: number, y: number, radius: number): void {
  b.shadow(oval(x - 4, y + 5, radius * 0.95), 0.35);
  b.at(x, y, [radius / 20, (radius / 20) * b.random(0.7, 1)], b.jitter(0.7), () => {
    const [turn, tone] = [b.random(TAU), b.random(0.45, 0.75)];
    times(5, (i) =>
      b.at(0, 0, 1, turn + (i * TAU) / 5, () => {
        const petal = shape('0 0!,9 -7,17 -9,21 -4,18 0!,21 4,17 9,9 7');
        b.paint(petal, (u) => PRIMROSE(tone - 0.2 + u / 70 + 0.14 * cos(turn + i * 1.26 + 0.6)), {
          flow: rays(0, 0),
          vary: 0.06,
          edge: 0,
        });
        b.key(petal, 0.5, '#887830');
        b.fill(poly('0 0,5 -3,9 0,5 3'), '#f8a818');
      }),
    );
    b.dot(0, 0, 2.2, '#688028');
  });
}

function primroseClump(b: Brush, x: number, y: number, scale: number): void {
  b.at(x, y, scale, b.jitter(0.2), () => {
    b.shadow(b.blob(-14, 6, 96, 34), 0.4);
    for (const angle of [-1.9, -1.2, -2.5, -0.6, -3.1, 0, 2.6, 0.6, 1.6])
      b.at(0, 0, b.random(0.8, 1.05) * (angle > 0 ? 0.75 : 1), angle + b.jitter(0.15), () => {
        b.solid(rough('0 0!,40 -12,78 -20,102 0,78 20,40 12', 2, 6), (tone) => TURF(0.2 + tone * 0.62), {
          length: 5,
          vary: 0.3,
        });
        times(6, (_, t) => [-0.8, 0.8].map((side) => b.flick(30 + t * 52, 0, side, 19, 1.6, TURF(0.15))));
        b.cut(segment(0, 0, 98, 0), 3.4, '#c8e090');
      });
    for (const head of b.scatter(b.blob(b.jitter(16), -34, b.random(58, 92), b.random(40, 58), 0.4), 28, 25, 0.35)) {
      b.line([[0, 0], [head[0] * 0.4, head[1] * 0.7], head], 1.8, '#d8b890');
      primroseFlower(b, ...head, b.random(17, 24));
    }
  });
}

function squill(b: Brush, x: number, y: number, height: number): void {
  times(3, () => b.flick(x, y, -PI / 2 + b.jitter(1), height * 0.8, 2.6, TURF(b.random(0.3, 0.8)), b.jitter(1)));
  b.line(
    [
      [x, y],
      [x - 2, y - height / 2],
      [x + 2, y - height],
    ],
    1.6,
    TURF(0.7),
  );
  times(6, (i) => {
    const star = polar(x + 2, y - height, i * 1.26, i === 5 ? 0 : height * 0.23);
    const blue = b.pick(['#7890f0', '#a8b4fc', '#8878e0']);
    for (const [colour, girth] of [
      ['#283080', 0.115],
      [blue, 0.08],
    ] as const)
      times(6, (petal) => b.flick(...star, i + petal * 1.05, height * 0.19, height * girth, colour));
    b.dot(...star, height * 0.035, '#282878');
  });
}

export default scene(
  { colour: '#ffdc94', shade: '#342c80', ink: '#181434', from: -0.5 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 236), SKY, { sun: SUN, wind: 0.1 });
      mackerel(b, rect(-60, -40, 720, 170), ramp('#6868b0 #c890b8 #f8b898 #ffe8b0'), { size: 13, slant: 0.25 });
      sun(b, ...SUN, 20, { reach: 7 });
      for (const [x, y] of points('700 200,690 178,600 132,730 84,190 160')) streak(b, x, y, 170, 7, '#e88c80');
    },
    sea(b) {
      const sunward = near(SUN[0], HORIZON, 210, 230);
      swell(b, SEA, DEEP, { size: 90, steep: 0.7, whitecaps: 0.08, tone: (x, y) => 0.42 * sunward(x, y) - 0.16 });
      glitter(b, rect(500, HORIZON, 276, 330), SUN[0], { width: 26, colour: '#ffe8a0' });
    },
    greenWater(b) {
      const [shoal, sand] = [near(520, 740, 400, 250), near(600, 770, 170, 90)];
      const strength: Field = (x, y) => step(0.22, 0.6, shoal(x, y) + 0.12 * noise(x, y, 70, 9));
      const tone: Field = (x, y) => 0.4 + 0.3 * sand(x, y) + 0.16 * noise(x, y, 80, 30);
      b.wash(SEA, (x, y) => fade(EMERALD(tone(x, y)), 0.9 * strength(x, y)));
      b.carve(SEA, {
        length: 30,
        colour: (x, y) => EMERALD(tone(x, y) + b.jitter(0.18)),
        width: (x, y) => 0.6 * strength(x, y),
      });
      b.wash(
        rect(380, 620, 396, 290),
        (x, y) => fade(EMERALD(1), 0.6 * sand(x, y) * step(0.1, 0.03, abs(noise(x, y + 3 * noise(x, y, 14), 44, 17)))),
        0.5,
      );
      for (const shadow of ['380 560,510 570,400 680,250 660', '514 664,680 680,560 740,420 740'])
        b.shade(rough(shadow, 9, 12), (x, y) => 0.3 + 0.35 * noise(x, y, 50, 5), { flow: 0 });
    },
    lighthouse(b) {
      b.haze(HAZE, 0.4, () => {
        ribbedRock(
          b,
          loft('176 234,230 218,300 208,384 206', '170 241,230 243,300 245,398 241'),
          16,
          4,
          (u) => 0.3 + u * 0.5,
        );
        b.solid('160 240!,200 220,260 204,320 197,368 199,386 208!,300 212,232 222', TURF, { edge: 0 });
        b.line('110 246,140 244,172 239', 4, ROSE(0.7));
        b.cut('168 238,220 217,290 204', 2.4, '#fce0b0');
      });
      surf(b, '176 244,290 248,406 243', 2);
      station(b, view({ at: [322, 203], scale: 0.98, yaw: -160, pitch: 3 }), { lantern: 'lit', beam: 0, shadows: 0 });
    },
    farCoast(b) {
      b.haze(HAZE, 0.3, () =>
        b.solid('-30 176!,14 168,52 190,84 198,130 228,150 250!,-30 270!', ramp('#403480 #7850a0 #d08898'), {
          edge: 0,
        }),
      );
      promontory(
        b,
        '-8 226,80 232,160 248,216 262',
        '-8 268,90 274,160 272,216 262',
        '-8 310,90 318,170 318,232 304',
        14,
        0.3,
      );
      promontory(
        b,
        '-8 268,70 282,190 310,296 324',
        '-8 340,110 338,210 344,296 324',
        '-8 412,120 416,220 426,318 398',
        14,
        0.14,
      );
    },
    nearCoast(b) {
      promontory(
        b,
        '-8 330,60 350,150 392,236 420',
        '-8 452,70 440,160 446,236 420',
        '-8 620,90 600,190 596,272 556',
        8,
        0,
      );
      for (const [x, y] of points('140 486,112 530,24 480')) birdLedge(b, [x, y]);
      b.paint(
        ribbon('-8 440,50 424,84 402,56 372,26 348,50 324,72 308,36 286,24 266,70 252,122 245', (t) => lerp(8, 2, t)),
        '#f0c890',
        { edge: 0 },
      );
      for (const [x, y, length] of [
        [130, 420, 24],
        [170, 426, -19],
        [22, 412, 22],
        [200, 328, 14],
        [228, 330, -12],
        [116, 318, 13],
      ] as const)
        sheep(b, x, y, length, { pose: 'grazing' });
    },
    aunts(b) {
      for (const aunt of AUNTS) {
        const [left, right] = [along(aunt.left, 1), along(aunt.right, 1)];
        foam(
          b,
          rect(left[0] - 70, left[1] - 40, 330, 110),
          [left, polar(...between(left, right, 0.5), PI / 2, 18), right],
          { reach: 38 },
        );
        seaStack(b, aunt);
      }
    },
    seals(b) {
      foam(b, rect(600, 760, 176, 90), '640 812,700 822,770 812', { reach: 22 });
      for (const [x, y, width, height] of [
        [744, 806, 84, 30],
        [688, 818, 96, 28],
        [640, 816, 30, 12],
      ] as const)
        boulder(b, x, y, width, height, { tones: (tone) => ROSE(tone * 0.6), crust: 0 });
      surf(b, '632 814,700 826,776 816', 3);
      baskingSeal(b, 738, 786, -0.42);
      baskingSeal(b, 684, 797, 0.48);
      swimmingSeal(b, 566, 738, 0.46);
      swimmingSeal(b, 640, 724, -0.4);
      swimmingSeal(b, 596, 800, -0.5);
    },
    seabirds(b) {
      const stream = curve('800 540,730 440,680 330,640 246,540 250,440 290,340 280');
      times(46, (_, t) =>
        b.at(
          ...polar(...along(stream, t), b.random(TAU), b.random(8, 46 - t * 26)),
          lerp(1.25, 0.5, t),
          b.jitter(0.4),
          () => {
            const lift = b.random(-12, 3);
            for (const side of [-1, 1]) {
              const wing = `0 0,${side * 7} ${lift / 2 - 4},${side * 17} ${lift}`;
              b.cut(move(curve(wing), 0, 1), 5, '#383878');
              b.cut(wing, 4, '#fff8e8');
            }
            b.cut('-6 -1,0 1.5,6 4', 4.4, '#fff8e8');
          },
        ),
      );
      boat(b, 738, 268, 28, { sail: '#a84030' });
      for (const [x, y, span] of [
        [316, 470, 84],
        [66, 510, 62],
        [450, 628, 60],
        [566, 62, 92],
        [92, 78, 70],
      ] as const)
        flyingBird(b, 'gannet', x, y, span, { pose: span > 80 ? 'up' : 'glide', rotation: b.jitter(0.3) });
    },
    cliffTop(b) {
      const fromBrow = fromPath(BROW);
      turf(b, rough([...BROW, [776, 968], [-8, 968]], 4, 26), TURF, {
        blade: [6, 22],
        tone: (x, y) => 0.28 - fromBrow(x, y) / 400,
        flowers: ['#fff8e0', '#a8b4fc'],
        wind: -0.3,
      });
      const track = rough(
        ribbon(PATH, (t) => lerp(104, 20, t)),
        5,
        16,
      );
      b.paint(track, (x, y) => mix('#a06878', '#f8d098', 0.6 + 0.5 * noise(x + y, y, 90, 18)), {
        length: 8,
        vary: 0.2,
        edge: 0,
      });
      for (const [x, y] of b.scatter(track, 24)) pebble(b, x, y, b.random(2, (y - 480) / 50), WOOL(b.random(0.1, 0.7)));
      times(70, (_, t) => tuft(b, ...along(track, t), b.random(10, 20), { tones: TURF, wind: -0.3 }));
      for (const t of [0.12, 0.19, 0.26, 0.55, 0.61, 0.67])
        wildFlower(b, 'thrift', ...polar(...along(BROW, t), 2, 14), 22 + t * 22, { stems: 9 });
    },
    ida(b) {
      b.shade('310 746,220 730,166 740,190 750,290 756', 0.5, { flow: -0.2 });
      boulder(b, 240, 744, 84, 54, { tones: (tone) => WOOL(tone * 0.6 - 0.1), crust: 0.3 });
      times(8, (i) => tuft(b, 200 + i * 10, 752, 13, { tones: TURF }));
      figure(b, CAST.ida, {
        at: [244, 702],
        on: 'seat',
        size: 230,
        pose: 'sit-forward',
        facing: 112,
        above: 16,
        expression: 'sad',
        wind: -0.4,
        carry: false,
      });
    },
    lamb(b) {
      b.shade(oval(366, 770, 34, 7), 0.6, { flow: 0 });
      b.at(382, 750, 1, 0.2, () =>
        hillSheep(b, {
          at: [0, 0],
          size: 190,
          kind: 'lamb',
          pose: 'stretch',
          facing: -66,
          above: 14,
          look: 14,
          nod: -4,
          fleece: FLEECES.cream,
          face: '#f8e8d8',
        }),
      );
    },
    cat(b) {
      fingerpost(b, 34, 722);
      b.shade(oval(78, 778, 34, 11), 0.6, { flow: 0 });
      sundries(b, { at: [88, 772], size: 270, pose: 'walk', facing: 132, above: 24, look: -88 });
      b.detail('cat-returning', rect(8, 604, 160, 200));
    },
    flowers(b) {
      const fromTrack = fromPath(PATH);
      for (const [x, y, scale] of [
        [176, 660, 0.2],
        [18, 790, 0.3],
        [190, 806, 0.3],
        [452, 806, 0.3],
        [304, 836, 0.36],
        [352, 850, 0.3],
        [30, 884, 0.48],
        [500, 890, 0.44],
        [700, 930, 0.46],
        [430, 930, 0.5],
        [112, 936, 0.56],
        [640, 962, 0.56],
        [36, 974, 0.62],
        [490, 976, 0.6],
        [170, 990, 0.54],
        [752, 980, 0.54],
      ] as const) {
        times(3, () => {
          const root: Point = [x + b.jitter(130) * scale, y + b.jitter(10) - 22];
          if (fromTrack(...root) > 62) squill(b, ...root, scale * b.random(70, 100));
        });
        primroseClump(b, x, y, scale);
      }
      for (const [x, y] of points('246 852,396 884,560 930,356 970')) wildFlower(b, 'thrift', x, y, (y - 660) / 5);
      for (const [x, y] of points('322 916,400 990,566 990,590 970')) squill(b, x, y, b.random(42, 54));
    },
    eveningLight(b) {
      const warmth = near(560, 420, 620, 620);
      b.relight((x, y) => 0.72 + 0.46 * warmth(x, y), { colour: '#ffa860' });
    },
  },
);
