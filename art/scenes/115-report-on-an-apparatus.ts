import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, rgb, type Colour } from '../medium/colour';
import { fromEdge, near } from '../medium/fields';
import { lerp, min, nth, PI, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  distance,
  heading,
  inside,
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
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { write } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { crag } from '../motifs/rock';
import { fish } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { crest } from '../places/indoors/station-things';
import { steamer } from '../places/outdoors/steamer';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';

const SEA = ramp('#0a1238 #122460 #1a4088 #2070a0 #48b0b0');
const GILT = ramp('#b85818 #e89020 #f8c040 #ffe890 #fffce0');
const LAND = ramp('#588c48 #a8b858 #ecd088 #f8e8b8');
const ROCK = ramp('#201430 #58304c #a05858 #e8a078');
const [WHITE, RED, BLACK, GOLD, TEAL, STONE] = ['#fcf4e0', '#d42c24', '#24203c', '#f4c048', '#209888', '#c8b8b0'];
const CHART = rect(-8, -8, 784, 976);
const LONELIEST: Point = [176, 352];
const ULLASAY: Point = [430, 520];
const ROSE: Point = [126, 622];
/** The great waves, the whale and the herring, which are as blue as the water but take no soundings. */
const BLUE_ORNAMENTS = [rect(14, 236, 316, 204), rect(24, 440, 144, 84), rect(36, 716, 180, 60)];

const COASTS = [
  '790 -10,560 -10,566 70,630 110,610 180,676 230,640 310,700 370,676 450,716 520,650 590,668 660,590 720,560 800,470 820,420 890,340 910,320 980,790 980',
  '356 528,384 498,440 496,470 452,520 446,548 490,530 546,470 566,410 552',
  '400 150,440 122,490 136,486 172,430 182',
  '516 318,552 292,592 312,576 346,532 346',
  '330 756,372 730,420 748,404 784,350 788',
].map((coast) => rough(coast, 9, 22));
const SHORES = COASTS.map((coast) => fromEdge(coast));
const offshore = (x: number, y: number) => min(...SHORES.map((shore) => shore(x, y)));

type Daymark = 'bands' | 'chequers' | 'spiral' | 'stripes' | 'diamonds' | 'legs' | 'stone' | 'house' | 'keep';
type Light = readonly [x: number, y: number, height: number, daymark: Daymark, colour: Colour, onRock?: true];

/** With Ullasay and the loneliest rock they make two dozen, nine of them on bare rocks. */
const LIGHTS: readonly Light[] = [
  [620, 126, 84, 'house', RED],
  [712, 150, 104, 'spiral', BLACK],
  [446, 162, 108, 'chequers', RED],
  [540, 214, 84, 'stone', STONE, true],
  [664, 268, 96, 'stripes', RED],
  [432, 292, 82, 'bands', BLACK, true],
  [556, 334, 92, 'diamonds', BLACK],
  [716, 388, 100, 'bands', TEAL],
  [620, 448, 100, 'legs', RED],
  [716, 530, 96, 'chequers', BLACK],
  [590, 600, 96, 'spiral', RED, true],
  [700, 664, 88, 'house', TEAL],
  [286, 660, 92, 'stripes', BLACK, true],
  [376, 768, 116, 'spiral', TEAL],
  [626, 764, 112, 'diamonds', RED],
  [496, 780, 84, 'legs', WHITE, true],
  [262, 796, 88, 'diamonds', TEAL, true],
  [716, 792, 84, 'keep', '#e09070'],
  [560, 912, 104, 'keep', STONE],
  [440, 924, 98, 'stripes', '#2868c0'],
  [362, 616, 58, 'stone', STONE, true],
  [322, 918, 80, 'chequers', TEAL, true],
];

function aureole(b: Brush, x: number, y: number, radius: number) {
  const count = 2 * Math.round(10 + radius / 5);
  b.glow(x, y, radius * 1.6, '#e87820', 0.55);
  times(count, (i) => {
    const [turn, half] = [(i / count) * TAU, PI / count];
    b.fill(
      poly([
        polar(x, y, turn - half, radius * 0.74),
        polar(x, y, turn, radius * (i % 2 ? 1 : 1.2)),
        polar(x, y, turn + half, radius * 0.74),
      ]),
      GILT(i % 2 ? 0.3 : 0.6),
    );
  });
  times(4, (i) => b.dot(x, y, radius * (0.78 - i * 0.15), GILT(0.25 + i * 0.22)));
  times(count, (i) => {
    b.flick(
      ...polar(x, y, (i / count) * TAU, radius * 0.25),
      (i / count) * TAU,
      radius * 0.42,
      0.6 + radius / 70,
      GILT(i % 2 ? 1 : 0.2),
    );
    b.dot(...polar(x, y, (i / count) * TAU, radius * 0.71), 0.5 + radius / 70, WHITE);
  });
}

const DAYMARKS: Record<Exclude<Daymark, 'legs'>, (b: Brush, colour: Colour) => unknown> = {
  bands: (b, colour) => times(3, (i) => b.line(arc(0, -14 - i * 25, 22, 4, 0, PI), 12, colour)),
  chequers: (b, colour) =>
    times(7, (row) =>
      times(2, (i) =>
        b.fill(rect((i * 2 + (row % 2) - 2) * (8.5 - row * 0.5), -11 * (row + 1) + 2, 8.5 - row * 0.5, 11), colour),
      ),
    ),
  spiral: (b, colour) => times(4, (i) => b.line(segment(-22, 12 - i * 25, 22, -18 - i * 25), 10, colour)),
  stripes: (b, colour) => times(3, (i) => b.line(segment((i - 1) * 13, 4, (i - 1) * 7.5, -76), 5.4, colour)),
  diamonds: (b, colour) => times(3, (i) => b.fill(move(poly('0 0,14 -12.5,0 -25,-14 -12.5'), 0, -i * 25), colour)),
  stone: (b, colour) =>
    times(17, (row) =>
      times(6, (i) =>
        b.flat(
          rect(i * 8 - 24 + (row % 2) * 4, -row * 4.6 - 2, 8, 4.6),
          b.lit(colour, b.jitter(0.25)),
          b.hairline * 0.4,
        ),
      ),
    ),
  keep: (b, colour) => DAYMARKS.stone(b, colour),
  house: (b, colour) => b.fill(rect(-20, -76, 40, 14), colour),
};

/** A tower 100 high, standing on 0, 0. */
function lighthouse(b: Brush, daymark: Daymark, colour: Colour) {
  if (daymark === 'legs') {
    times(3, (i) => {
      const [low, high] = [25 - i * 4.4, 20.6 - i * 4.4];
      for (const side of [-1, 1]) b.line(segment(side * low, -i * 17, -side * high, -17 - i * 17), 1.3, WHITE);
    });
    for (const x of [-25, 0, 25]) {
      b.key(oval(x, 0, 8, 2.6), 1, WHITE);
      b.flat(ribbon(segment(x, 0, x * 0.48, -52), 3.8), colour);
    }
    b.paint(poly('-20 -50,20 -50,20 -68,11 -75,-11 -75,-20 -68'), (x) => b.lit(colour, -x / 50));
    for (const x of [-14, -3, 8]) b.flat(rect(x, -66, 6, 9), GOLD);
  } else {
    const shaft =
      daymark === 'stone'
        ? '-21 0!,-13 -28,-9.5 -75!,9.5 -75!,13 -28,21 0!,0 2.5'
        : '-17 0!,-10 -75!,10 -75!,17 0!,0 3';
    b.fill(shaft, WHITE);
    b.clip(shaft, () => DAYMARKS[daymark](b, colour));
    b.shade(shaft, (x) => 0.6 * step(-2, 16, x), { flow: PI / 2 });
    b.key(shaft);
    for (const y of [-12, -38, -58])
      b.flat([...arc(0, y - 5, 2.2, 2.2, PI, TAU), [2.2, y], [-2.2, y]], y === -12 ? BLACK : GOLD);
  }
  if (daymark === 'keep') {
    const battlements = poly(
      '-25 4,-25 -36,-17 -36,-17 -30,-11 -30,-11 -36,-3 -36,-3 -30,3 -30,3 -36,11 -36,11 -30,17 -30,17 -36,25 -36,25 4',
    );
    b.flat(battlements, colour);
    b.clip(battlements, () => DAYMARKS.stone(b, colour));
    b.shade(battlements, (x) => 0.5 * step(6, 16, x));
    b.flat([...arc(0, -10, 6, 7, PI, TAU), [6, 4], [-6, 4]], TEAL);
    for (const x of [-17, 13]) b.flat(rect(x, -22, 4, 10), GOLD);
  }
  if (daymark === 'house') {
    b.flat(rect(-32, -20, 64, 23), WHITE);
    b.paint(poly('-36 -19,-26 -35,26 -35,36 -19'), colour, { flow: PI / 2 });
    for (const x of [-25, -11, 4, 18]) b.flat(rect(x, -14, 7, 10), GOLD);
  }
  b.flat(rect(-8, -92, 16, 16), GILT(1));
  for (const x of [-8, 0])
    for (const [from, to] of [
      [0, 8],
      [8, 0],
    ] as const)
      b.line(segment(x + from, -92, x + to, -76), b.hairline * 0.5, GILT(0));
  glint(b, 0, -85, 7, '#ffffff');
  b.flat(poly('-15 -77,15 -77,10 -72,-10 -72'), BLACK);
  b.line(segment(-15, -82, 15, -82), 0.8);
  times(7, (_, t) => b.line(segment(lerp(-15, 15, t), -82, lerp(-15, 15, t), -76), 0.6));
  b.solid(
    daymark === 'stone' || daymark === 'bands' ? '-10 -92!,-7 -99,0 -102,7 -99,10 -92!' : poly('-12 -92,0 -104,12 -92'),
    colour === RED ? TEAL : RED,
  );
  b.dot(0, -104, 1.8);
}

/** A wave that curls over to the right, about 40 wide. */
function curl(b: Brush) {
  const back = '-26 6,-12 -4,-2 -18,12 -21,20 -13,16 -6,10 -9';
  b.flat('-26 6!,-12 -4,-2 -18,12 -21,20 -13,16 -6,10 -9!,7 -3,12 4,24 7!,0 10', SEA(0.72));
  b.cut('-16 7,-4 -2,3 -13,12 -15', 1.6, SEA(1));
  b.cut('-6 8,1 0,5 -8', 1.4, '#b8e8e0');
  b.cut(back, 4, WHITE);
  times(5, (i) => b.dot(...polar(9, -11, -2 + i * 0.55, 15 + b.jitter(1.5)), 1.3, WHITE));
}

/** The same wave grown huge, combed with lines and fringed with fingers of foam. */
function greatWave(b: Brush) {
  const back = curve('-76 24,-52 0,-34 -48,-4 -80,30 -80,48 -58,40 -38');
  const hollow = curve('60 30,26 14,8 -12,8 -38,20 -52,32 -48,40 -38');
  const water = loft(back, hollow);
  times(9, (i) => b.fill(patch(water, 0, i / 9, 1, 1 / 9, 50), SEA(i % 2 ? 0.55 : 1 - i * 0.04)));
  times(9, (i) =>
    b.cut(
      times(40, (_, t) => water(t, (i + 1) / 9)),
      1.2,
      '#c8f0e8',
    ),
  );
  b.cut(back, 9, WHITE);
  times(70, (_, t) => {
    const u = lerp(0.36, 1, t);
    const at = water(u, b.random(0.2));
    b.flick(...at, heading(back, u) + b.jitter(0.8), b.random(9, 20), 3.8, WHITE, 0.9);
    if (b.chance(0.5)) b.dot(...polar(...at, heading(back, u) - 1.2, b.random(14, 30)), b.random(0.7, 2), WHITE);
  });
}

/** The rock tower, 270 high, with its keeper looking towards the land. */
function rockTower(b: Brush) {
  const sides = loft('-24 -190,-30 -90,-50 0', '24 -190,30 -90,50 0');
  const shaft: Surface = (u, v) => {
    const [x, y] = sides(v, (1 - Math.cos(u * PI)) / 2);
    return [x, y + 6 * v * Math.sin(u * PI)];
  };
  const outline = patch(shaft, 0, 0, 1, 1, 30);
  stonework(b, shaft, 7, 24, ramp('#686090 #b8a8b0 #ecdcc8 #fff8e4'));
  b.shade(outline, (_, y) => 0.7 * step(-50, 0, y), { colour: '#287858' });
  b.shade(outline, (x) => 0.65 * step(-6, 34, x), { flow: PI / 2 });
  b.key(outline);
  for (const y of [-52, -96, -128, -160])
    b.flat([...arc(0, y - 11, 5, 5, PI, TAU), [5, y], [-5, y]], y === -52 ? RED : GOLD, 1.5);
  times(9, (i) => b.key(rect(-4, -50 + i * 6, 8, 6), 1));
  b.flat(rect(-19, -240, 38, 44), (x) => GILT(1 - Math.abs(x) / 36));
  b.clip(rect(-19, -240, 38, 44), () =>
    times(7, (i) => {
      for (const side of [-1, 1])
        b.line(segment(side * (i * 12.6 - 50), -240, side * (i * 12.6 - 25), -196), 1, ROCK(0.3));
    }),
  );
  glint(b, 0, -221, 22, '#ffffff');
  b.solid('-23 -239!,-17 -256,0 -265,17 -256,23 -239!', RED);
  b.solid(oval(0, -269, 4.5), RED);
  b.solid(poly('-40 -197,40 -197,38 -191,25 -181,-25 -181,-38 -191'), STONE);
  figure(
    b,
    { ...CAST.orde, face: CAST.stroud.face, hair: CAST.stroud.hair },
    { at: [30, -197], size: 40, pose: 'look-out', facing: 70, shadow: false },
  );
  times(10, (i) => b.key(rect(-40 + i * 8, -211, 8, 14), 1));
}

function skerry(b: Brush, x: number, y: number, width: number) {
  b.at(x, y, width / 60, 0, () => {
    const rock = poly('-34 14,-28 0,-20 -7,-8 -4,12 -8,24 -2,28 6,35 14,10 19,-14 18');
    crag(b, rock, ROCK, { block: [10, 13] });
    b.key(rock);
  });
}

function barque(b: Brush, hull: Colour) {
  for (const [x, height] of [
    [-24, 56],
    [0, 72],
    [24, 62],
  ] as const) {
    b.line(segment(x, 0, x, -height - 10), 1.4, GOLD);
    b.flick(x, -height - 9, PI, 15, 4, RED, 0.3);
    times(3, (i) =>
      b.at(x, -12 - (i * height) / 3.2, 1 - i * 0.2, 0, () =>
        b.solid('-11 0!,-8 -10,-11 -19!,11 -19!,15 -10,12 0!,1 -3', WHITE),
      ),
    );
  }
  b.flat('30 -58!,62 -14!,40 -14!', WHITE);
  b.solid('-44 -14!,-26 -8,26 -8,52 -14!,38 6!,-36 6!', hull);
  times(8, (i) => b.dot(i * 9 - 30, -2, 1.5, GOLD));
  for (const x of [-34, -4, 28]) b.at(x, 10, 0.55, 0, () => curl(b));
}

function nameRibbon(b: Brush, name: string, x: number, y: number) {
  b.flat(move(poly('-68 -11,68 -11,60 0,68 11,-68 11,-60 0'), x, y), WHITE);
  write(b, name, x, y + 6, 17, { font: 'sign', colour: RED, align: 'centre', fit: 110 });
}

function frame(inset: number): Shape {
  return rect(inset, inset, 768 - inset * 2, 960 - inset * 2);
}

export default scene(
  { colour: '#fff0c0', shade: '#283070', ink: '#141230', from: -2.5 },
  {
    sea(b) {
      const depth = (x: number, y: number) =>
        0.26 +
        0.5 * step(70, 0, offshore(x, y)) +
        0.2 * noise(x, y, 130) +
        0.6 * near(480, 646, 120, 60)(x, y) -
        0.15 * near(...LONELIEST, 300)(x, y);
      times(82, (row) =>
        times(26, (column) => {
          const [x, y] = [column * 32 + (row % 2) * 16 - 16, row * 12];
          const tone = depth(x, y) + b.jitter(0.04);
          b.dot(x, y + 6, 19, SEA(tone));
          for (const radius of [18, 10])
            b.cut(arc(x, y + 6, radius, radius, PI, TAU), radius / 10, mix(SEA(tone + 0.2), WHITE, radius / 220));
        }),
      );
    },
    rhumbLines: (b) =>
      times(32, (i) => b.line([ROSE, polar(...ROSE, (i / 32) * TAU, 1000)], 0.8, i % 2 ? '#f06048' : GOLD, 0.6)),
    land(b) {
      for (const coast of COASTS) {
        b.key(coast, 15, SEA(1), 0.6);
        b.key(coast, 6, WHITE);
        b.flat(move(coast, 0, 4), ROCK(0.6));
        b.paint(coast, (x, y) => LAND(0.2 - offshore(x, y) / 190 + 0.4 * noise(x, y, 50)), { flow: -0.5 });
      }
      for (const [x, y] of b.scatter(CHART, 30, 26)) {
        if (offshore(x, y) > -17) continue;
        if ((y > 812 && x > 590) || (y < 620 && x < 600)) continue;
        if (LIGHTS.some(([u, v]) => distance([u, v], [x, y]) < 28)) continue;
        const high = y < 620;
        b.at(x, y, b.random(0.75, 1.35), 0, () => {
          if (high) {
            const snowy = y < 300;
            const peak = rough(
              poly([
                [-20, 5],
                [-9, -b.random(5, 11)],
                [0, snowy ? -20 : -13],
                [8, -b.random(4, 10)],
                [20, 5],
              ]),
              1.2,
              6,
            );
            b.flat(peak, snowy ? '#b890b8' : b.pick(['#c89858', '#98a850', '#b87880']));
            b.clip(peak, () => {
              if (snowy) b.fill(poly('-12 -8,0 -24,12 -8,4 -11,0 -6,-4 -11'), WHITE);
              b.shadow(poly('0 -22,-2 -8,3 -2,1 6,22 6'), 0.45);
            });
          } else {
            b.line(segment(0, 0, 0, 9), 2, ROCK(0.3));
            b.solid(b.blob(0, -5, 8, 9, 0.14), b.pick(['#307848', '#589838', '#208070']));
          }
        });
      }
    },
    portAveril(b) {
      b.flat(rect(658, 800, 15, 62), WHITE);
      b.flat(poly('655 800,665.5 770,676 800'), TEAL);
      b.flat(oval(665.5, 808, 4), GOLD);
      for (const [x, y] of b.scatter(rect(606, 848, 136, 66), 20, 21, 0.2))
        b.at(x, y, 1, 0, () => {
          b.flat(rect(-10, -17, 20, 21), b.pick([WHITE, WHITE, '#f4b0a0', GOLD, '#a8d8e0']));
          b.flat(
            poly(b.chance(0.5) ? '-12 -16,0 -29,12 -16' : '-12 -16,-8 -26,8 -26,12 -16'),
            b.pick([RED, RED, SEA(0.5)]),
          );
          for (const [u, v] of points('-6 -13,2 -13,-6 -5,2 -5')) b.fill(rect(u, v, 4, 5), BLACK);
        });
      nameRibbon(b, 'PORT AVERIL', 672, 924);
    },
    compassRose(b) {
      b.at(...ROSE, 1, 0, () => {
        for (const [radius, colour] of [
          [76, GOLD],
          [71, RED],
          [60, WHITE],
          [54, SEA(0.1)],
        ] as const)
          b.flat(oval(0, 0, radius), colour);
        times(32, (i) => b.dot(...polar(0, 0, (i / 32) * TAU, 65.5), 2, WHITE));
        for (const [count, offset, reach, light, dark] of [
          [8, 0.5, 54, '#88d8d0', TEAL],
          [4, 0.5, 74, WHITE, RED],
          [4, 0, 96, GILT(0.8), GILT(0.15)],
        ] as const)
          times(count, (i) =>
            b.at(0, 0, 1, ((i + offset) / count) * TAU, () => {
              for (const side of [-1, 1])
                b.flat(
                  poly([
                    [0, 0],
                    [16, side * reach * 0.16],
                    [reach, 0],
                  ]),
                  side < 0 ? light : dark,
                );
            }),
          );
        b.solid(oval(0, 0, 9), RED);
        write(b, 'N', 0, -100, 22, { font: 'sign', colour: GOLD, align: 'centre' });
      });
    },
    loneliestRock(b) {
      const [x, y] = LONELIEST;
      aureole(b, x, y - 221, 90);
      b.at(x - 74, y + 6, 1.1, 0, () => greatWave(b));
      b.at(x + 84, y + 22, -0.78, 0, () => greatWave(b));
      skerry(b, x, y, 140);
      b.at(x, y, 1, 0, () => rockTower(b));
      for (const [dx, dy, scale] of [
        [-70, 56, 0.48],
        [62, 60, -0.42],
        [-8, 66, 0.36],
      ] as const)
        b.at(x + dx, y + dy, scale, 0, () => greatWave(b));
      for (const [dx, dy] of points('-136 36,-104 44,128 46,102 54,-96 72,-56 78,-22 84,16 80,52 80,86 76'))
        b.at(x + dx, y + dy, dx < 0 ? 0.85 : -0.85, 0, () => curl(b));
      b.detail('loneliest-rock', rect(x - 120, y - 300, 240, 370));
    },
    ullasay(b) {
      const [x, y] = ULLASAY;
      b.solid('462 494!,478 476,498 463,518 474,536 494!,500 499', ramp('#503070 #9068a8 #e0b0b0'));
      const rigs = loft('450 500,494 496,538 496', '442 516,490 516,534 514');
      times(8, (i) => b.flat(patch(rigs, i / 8, 0, 1 / 8, 1), nth(['#a8c848', '#e8d070', '#b87848'], i), 0.5));
      aureole(b, x - 24, y - 140, 56);
      tower(b, view({ at: [x - 24, y + 8], scale: 2.55, pitch: 5 }), { lantern: 'lit', beam: 0, shadows: 0 });
      points('446 524,466 530,486 524,506 518').forEach(([u, v], i) => {
        b.flat(rect(u - 8, v - 8, 16, 10), WHITE);
        b.flat(move(poly('-10 -8,-6 -15,6 -15,10 -8'), u, v), nth([RED, SEA(0.5)], i));
        b.fill(rect(u - 2, v - 5, 4, 7), BLACK);
      });
      nameRibbon(b, 'ULLASAY', 470, 562);
    },
    lights(b) {
      for (const [x, y, height] of LIGHTS) aureole(b, x, y - height * 0.85, height * 0.35);
      for (const [x, y, height, daymark, colour, onRock] of LIGHTS) {
        if (onRock) skerry(b, x, y, height * 0.6);
        else b.shadow(oval(x + 10, y + 1, height * 0.26, 5), 0.4);
        b.at(x, y, height / 100, 0, () => lighthouse(b, daymark, colour));
        if (onRock) for (const side of [-1, 1]) b.at(x - side * height * 0.3, y + 15, side * 0.55, 0, () => curl(b));
      }
    },
    shipping(b) {
      b.at(336, 112, -0.8, 0.05, () => barque(b, RED));
      b.at(270, 528, 0.85, -0.05, () => barque(b, '#b86028'));
      steamer(b, view({ at: [480, 660], scale: 1.15, pitch: 6 }), { smoke: true });
      flyingBird(b, 'gannet', 276, 258, 50, { pose: 'soar' });
      flyingBird(b, 'gannet', 66, 222, 38, { pose: 'up' });
      boat(b, 352, 270, 52, { colour: TEAL, sail: '#e07030' });
      for (const [x, y] of points('60 738,96 748,134 738,172 728,76 762,150 758,190 750'))
        fish(b, x, y, 34, b.jitter(0.2));
    },
    whale(b) {
      b.at(88, 478, 0.86, 0, () => {
        times(7, (_, t) => b.flick(34, -16, -PI / 2 + (t - 0.5) * 0.6, 28, 2.4, WHITE, (t - 0.5) * 1.4));
        b.solid(
          '62 4,50 -14,16 -18,-24 -2,-42 -6,-46 -16!,-32 -30!,-50 -25!,-68 -28!,-55 -14!,-50 6,-20 20,30 20',
          ramp('#384878 #7898c0 #d8e8f0'),
        );
        times(4, (i) => b.cut(move(curve('58 6,36 9,10 6'), -i * 3, i * 3.2), 1.3, i ? WHITE : b.ink));
        b.dot(36, 0, 2);
        for (const x of [-44, -12, 20, 52]) b.at(x, 22, 0.66, 0, () => curl(b));
      });
    },
    cartouche(b) {
      b.at(146, 866, 1, 0, () => {
        times(26, (i) => b.solid(oval(112 * Math.cos((i / 26) * TAU), 56 * Math.sin((i / 26) * TAU), 11), GILT));
        b.flat(oval(0, 0, 112, 56), RED);
        b.paint(oval(0, 0, 104, 49), WHITE, { vary: 0.06 });
        write(b, 'A Chart of the', 0, -8, 22, { font: 'copperplate', align: 'centre' });
        write(b, 'LIGHTS', 0, 27, 33, { font: 'sign', align: 'centre', colour: RED });
        b.flat(oval(0, -58, 28), SEA(0.15));
        crest(b, 0, -58, 50);
      });
    },
    soundings(b) {
      const painted = b.snapshot();
      const isWater = (x: number, y: number) => {
        const [red, , blue] = rgb(painted(x, y));
        return blue > red * 1.3;
      };
      for (const [x, y] of b.scatter(frame(34), 42, 42, 0.2)) {
        const crowded =
          times(48, (i) => polar(x, y - 4, i * 2.4, 2 + i / 3)).filter((at) => !isWater(...at)).length > 1;
        if (!crowded && !BLUE_ORNAMENTS.some((ornament) => inside(ornament, x, y)))
          write(b, String(Math.round(offshore(x, y) / 4 + 2)), x, y, 12, {
            font: 'italic',
            colour: WHITE,
            align: 'centre',
          });
      }
    },
    border(b) {
      b.clipOut(frame(18), () => {
        b.paint(CHART, RED, { edge: 0 });
        b.fill(frame(9), WHITE);
        times(20, (i) => {
          b.fill(rect(9, 26 + i * 47, 750, 23), BLACK);
          if (i < 16) b.fill(rect(22 + i * 47, 9, 23, 942), BLACK);
        });
      });
      for (const inset of [9, 18]) b.key(frame(inset), 2, GOLD);
    },
  },
);
