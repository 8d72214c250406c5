import { bailiff } from '../cast/bailiff';
import { BELONGINGS } from '../cast/belongings';
import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { checks, stripes } from '../figure/cloths';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, clamp, cos, floor, lerp, nth, PI, round, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  type Point,
  type Surface,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { cloth, patterned } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { basket } from '../motifs/gear';
import { drystoneWall, flagstones } from '../motifs/masonry';
import { knit } from '../motifs/patterns';
import { pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { fish } from '../motifs/shore-life';
import { sky } from '../motifs/sky';
import { smoke, steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const INDIGO = '#284898';
const WOAD = '#5c94cc';
const MADDER = '#c42c30';
const ROSE = '#ec8080';
const MOSS = '#5c8830';
const CROTTLE = '#d87c28';
const HEATHER = '#843c84';
const CREAM = '#f8ecd0';
const DYES = [INDIGO, WOAD, CREAM, MOSS, ROSE, MADDER, CROTTLE, MOSS, CREAM, INDIGO, MADDER, HEATHER, WOAD];
/** Noughts, crosses and waves: the only diamonds in the picture are on the shawl. */
const OXO = [
  '000000000000',
  '111111111111',
  '000000000000',
  '110011001100',
  '011110010010',
  '001100102201',
  '011110010010',
  '110011001100',
  '000000000000',
  '111111111111',
  '000000000000',
  '220022002200',
  '002200220022',
];
const SKIN = ramp('#985050 #d89070 #f0bc94 #ffe0bc');
const CHARCOAL = ramp('#161428 #2c2a44 #4c4864 #807890');
const KERCHIEF = ramp('#100e20 #201c34 #38344c #686480');
const SHAWL = loft('560 508,590 516,630 500,664 474', '500 648,560 716,670 752,774 716');
const SHAWL_STITCHES = 70;
const SHAWL_ROWS = 62;
const RED_DIAMOND = 3;

/** A twisted skein of dyed yarn hung over a line at x, y. */
function hank(b: Brush, x: number, y: number, length: number, dye: Colour) {
  b.at(x, y, length / 100, b.jitter(0.07) - 0.04, () => {
    const twists = b.pick([3, 4, 4]);
    const pitch = 62 / twists;
    const strands = round(clamp(length / 12, 8, 15));
    const bundle = (course: readonly Point[], width: number) => {
      const spine = curve(course);
      const edges = (share: number) => ribbon(spine, (t) => share * width * (0.45 + 0.55 * sin(PI * t)));
      b.fill(edges(1), b.lit(dye, -0.5));
      b.key(edges(1), 0.9, b.lit(dye, -0.85));
      times(strands, (_, t) => {
        const both = edges(abs(t * 2 - 1) * 0.92);
        const strand = t < 0.5 ? both.slice(0, spine.length) : both.slice(spine.length);
        b.cut(
          rough(strand, 0.4, 7 + t * 9),
          (width / strands) * 0.85,
          b.lit(dye, 0.36 * sin(t * PI) - 0.1 + b.jitter(0.12)),
        );
      });
    };
    times(34, () =>
      b.flick(
        b.jitter(6),
        76,
        PI / 2 + b.jitter(0.3),
        b.random(18, 30),
        1.5,
        b.lit(dye, b.jitter(0.35)),
        b.jitter(0.3),
      ),
    );
    times(twists, (i) => {
      const top = 62 - (i + 1) * pitch + 4;
      bundle(
        [
          [8, top - 2],
          [5, top + pitch * 0.6],
          [-5, top + pitch * 1.4],
          [-6, top + pitch * 2],
        ],
        17,
      );
    });
    bundle(
      [
        [1, -3],
        [-2, 6],
        [-7, 16],
        [-7, 24],
      ],
      14,
    );
    b.line(arc(-2, 80, 6.5, 2, 0, PI), 2.2, dye === CREAM ? MADDER : CREAM);
  });
}

function lineOfHanks(b: Brush, line: string, count: number, [first, last]: Point, firstDye: number) {
  rope(b, line, 2.6, '#c8a070');
  times(count, (i, t) =>
    hank(b, ...along(line, lerp(0.05, 0.96, t)), lerp(first, last, t) * b.random(0.9, 1.1), nth(DYES, i + firstDye)),
  );
}

function ballOfWool(b: Brush, x: number, y: number, radius: number, dye: Colour) {
  const ball = oval(x, y, radius);
  b.solid(ball, dye);
  b.clip(ball, () =>
    times(3, (layer) =>
      b.at(x, y, radius / 20, layer * 1.1 + x, () =>
        times(6, (i) => {
          const strand = arc(0, 16 + i * 2.8 - layer * 3, 30, 26, -2.6, -0.5);
          b.line(strand, 2.8, b.lit(dye, -0.5));
          b.line(strand, 1.7, b.lit(dye, b.random(0.25)));
        }),
      ),
    ),
  );
  b.shade(ball, (u, v) => (u - x + v - y) / radius / 2.4);
}

function jerseyOnBoard(b: Brush, x: number, y: number, height: number, lean: number, yarns: readonly Colour[]) {
  b.shadow(oval(x + 10, y, height * 0.3, 7), 0.45);
  b.at(x, y, height / 100, lean, () => {
    for (const side of [-1, 1]) wood(b, rect(side * 17 - 2.5, -90, 5, 90), '#c89058', { angle: PI / 2 });
    wood(b, rect(-60, -88, 120, 5), '#c89058');
    wood(b, rect(-24, -16, 48, 4), '#c89058');
    const jersey = poly('-9 -100,9 -100,11 -95,55 -92,55 -80,23 -70,22 -26,-22 -26,-23 -70,-55 -80,-55 -92,-11 -95');
    b.shadow(move(jersey, 5, 4), 0.4);
    patterned(b, jersey, knit(yarns, 2.3, OXO));
    for (const welt of [rect(-22, -33, 44, 7), rect(-9, -101, 18, 6), rect(-56, -92, 7, 12), rect(49, -92, 7, 12)])
      b.paint(welt, nth(yarns, 1), { flow: PI / 2, vary: 0.4 });
    b.key(jersey);
  });
}

function dyePot(b: Brush, x: number, y: number, size: number, dye: Colour, metal: Ramp) {
  b.at(x, y, size / 100, 0, () => {
    b.shadow(oval(8, 4, 66, 16), 0.55);
    b.paint(b.blob(0, 0, 46, 11), (u, v) => mix('#c02818', '#ffc040', noise(u, v, 6) + 0.4), { edge: 0 });
    b.solid('-46 -66!,-54 -42,-42 -14,0 -4,42 -14,54 -42,46 -66!', metal);
    times(9, (_, t) => b.dot(lerp(-46, 46, t), -52 + 13 * sin(t * PI), 1.6, metal(0.9)));
    for (const [height, colour] of [
      [32, '#e04820'],
      [24, '#fc9828'],
      [15, '#ffe070'],
    ] as const)
      times(10, (i, t) => {
        const reach = height * b.random(0.6, 1.1);
        b.fill(
          ribbon(
            times(12, (_, s): Point => [lerp(-36, 36, t) * (1 + s * 0.2) + 2.2 * sin(s * 7 + i * 2), 6 - s * reach]),
            (s) => 9 * (1 - s),
          ),
          colour,
        );
      });
    for (const [u, v] of points('-50 4,50 5,-26 13,26 14,0 16')) pebble(b, u, v, 12, b.pick(['#a86868', '#786088']));
    b.solid(oval(0, -67, 52, 19), metal);
    b.paint(oval(0, -67, 45, 14.5), (u, v) => b.lit(dye, (v + 58) / 30 + 0.25 * noise(u, v, 12, 3)), { flow: 0 });
    for (const [u, v] of b.scatter(oval(0, -66, 38, 10), 13, 7))
      b.cut(arc(u, v, 3.4, 2.6, PI, TAU), 1.2, b.lit(dye, 0.8));
    times(22, (i) => {
      const u = ((i * 7) % 22) * 0.9;
      b.line(
        curve([
          [u * 1.4 - 14, -66],
          [u + 2, -62],
          [u + 8, -50],
          [u * 0.8 + 11, -36],
          [u + 9, b.random(-28, -18)],
        ]),
        1.4,
        b.lit(dye, b.random(-0.5, 0.5)),
      );
    });
    for (const side of [-1, 1]) metalRod(b, arc(side * 54, -50, 6, 9, 0, TAU), 2.6, METALS.iron);
  });
}

/** The Yules' pattern: lace above, and between two blue lines a border of diamonds, one of them miscounted in red. */
function shawlYarn(column: number, row: number): Colour {
  if (row === 41 || row === 59) return '#2a58b0';
  if (abs((column % 10) - 5) / 5 + abs(row - 50) / 8 < 0.99)
    return floor(column / 10) === RED_DIAMOND ? '#e0261f' : '#2a58b0';
  return row < 38 && (row + round(2 * sin(column * 0.63)) + 2) % 8 === 0 ? '#b89c78' : CREAM;
}

function knittingHand(b: Brush, x: number, y: number, size: number, angle: number) {
  b.at(x, y, size, angle, () => {
    const digit = (course: string) =>
      b.solid(
        ribbon(course, (t) => 9 * sqrt(1 - t ** 8)),
        SKIN,
        { edge: 0.8, vary: 0.05 },
      );
    [
      '-22 11,-38 14,-45 22',
      '-24 5,-45 6,-54 16',
      '-24 -3,-48 -4,-59 7',
      '-24 -10,-46 -16,-62 -11',
      '-10 -8,-20 -20,-36 -25',
    ].forEach(digit);
    b.paint('2 -11!,-14 -14,-32 -13,-35 1,-30 15,-14 15,2 11!', (_, v) => SKIN(0.62 - v / 70), {
      flow: 0,
      vary: 0.06,
      edge: 0,
    });
    b.line('2 11,-14 15,-30 16', 0.9);
    for (const fan of [-0.3, 0, 0.3]) b.flick(-8, 0, PI + fan, 22, 1, SKIN(0.15));
  });
}

export default scene(
  { colour: '#fff0cc', shade: '#484084', ink: '#201830', from: -2.5 },
  {
    softSky(b) {
      sky(b, rect(-8, -8, 784, 400), ramp('#4c90c4 #8cc4d8 #d8e8d8 #fce8c8'));
      const tones = ramp('#8c90c0 #c8bcd4 #f8e4d8 #fffaec');
      cumulus(b, 250, 150, 380, 130, tones);
      cumulus(b, 30, 300, 240, 100, tones);
      cumulus(b, 660, 190, 320, 120, tones);
    },
    bayBelow(b) {
      calm(b, rect(-8, 340, 300, 110));
      boat(b, 44, 392, 44, { sail: '#c8582c', colour: MADDER });
      turf(b, rect(-8, 432, 784, 150), undefined, { blade: [4, 9], flowers: [CREAM, ROSE] });
      drystoneWall(b, '-8 456,80 452,200 456', 30);
    },
    paving(b) {
      flagstones(b, plane('-120 545,900 545,1300 975,-500 975'), 24, 20, ramp('#684068 #b87068 #e8a878 #fcdca0'));
      const sunlit = near(200, 660, 300, 130);
      b.shine(rect(-8, 545, 784, 430), (x, y) => sunlit(x, y) * 0.4);
      b.shade(rect(-8, 545, 784, 430), (x, y) => 0.7 - sunlit(x, y) * 1.2, { flow: 0.1, colour: '#583888' });
      b.shadow('120 720,170 700,300 690,320 700,190 728', 0.35);
      for (const [x, y] of b.scatter(rect(-8, 580, 440, 380), 54)) tuft(b, x, y, y / 55);
      for (const [x, y, dye] of [
        [210, 900, MADDER],
        [230, 820, INDIGO],
      ] as const)
        b.blend('multiply', () => b.fill(b.blob(x, y, 70, 20, 0.35, 12), dye, 0.45));
      for (const [x, y] of points('200 690,300 716,20 700,350 790,180 600')) wildFlower(b, 'daisy', x, y, 26);
    },
    yulesHouse(b) {
      house(b, view({ at: [450, 545], scale: 25, yaw: -20, pitch: 5, stretch: 0.9 }), { of: 'yules', smoke: false });
      const painted = b.snapshot();
      b.shine(
        rect(234, 384, 540, 176),
        (x, y) => 0.55 * step(0, 10, y - 398 - 12 * sin(x / 5 - y / 14)) * step(0.4, 0.6, lightness(painted(x, y))),
        '#ffd890',
      );
      for (const [x, lean] of [
        [418, 0.1],
        [436, -0.04],
        [452, -0.14],
      ] as const) {
        b.line(segment(436, 400, x, 418), 1);
        fish(b, x, 440, 48, PI / 2 + lean);
      }
    },
    ravenAcquitted(b) {
      const { mouth } = bailiff(b, { at: [200, 104], size: 400, pose: 'stand', facing: -75 });
      b.at(...mouth, 1, -0.42, () => {
        const sock = shape('-54 0!,-26 0!,-38 34,-44 50,-62 48,-82 40,-78 30,-64 28!');
        patterned(b, sock, knit([MADDER, CREAM], 3.4, ['0', '0', '1', '1']));
        b.key(sock);
        metalRod(b, segment(-66, 0, 4, 0), 3.4, METALS.tin);
        b.flat(oval(-66, 0, 3.6), CROTTLE);
      });
      b.detail('raven-acquitted', rect(74, 10, 198, 124));
    },
    lowrieAtTheGable(b) {
      figure(b, CAST.lowrie, {
        at: [40, 540],
        size: 140,
        pose: 'dig',
        facing: 60,
        expression: 'stern',
        carry: false,
        between: ({ leftHand }) => b.line([leftHand, [92, 516]], 3, '#8c5830'),
      });
      dyePot(b, 92, 548, 48, MOSS, METALS.iron);
      steam(b, 92, 514, 70);
    },
    farHanks(b) {
      lineOfHanks(b, '-8 196,200 262,480 284,776 246', 24, [92, 112], 3);
    },
    stretchedJerseys(b) {
      jerseyOnBoard(b, 190, 566, 158, -0.04, [INDIGO, CREAM, WOAD]);
      jerseyOnBoard(b, 716, 560, 170, 0.04, [MOSS, CREAM, MADDER]);
    },
    benchOfKnitters(b) {
      b.shadow(poly('206 646,560 630,580 676,230 684'), 0.4);
      for (const x of [244, 540]) wood(b, rect(x, 520, 11, 120), '#286878', { angle: PI / 2 });
      for (const y of [524, 554]) wood(b, rect(238, y, 320, 16), '#38909c');
      wood(b, rect(218, 604, 12, 52), '#286878', { angle: PI / 2 });
      wood(b, poly('236 586,550 586,556 608,210 610'), '#48a8b0');
      const knitter = (seed: string, bodice: Colour, skirt: Colour, shawl?: Colour): Person => ({
        ...islander(seed, 'woman'),
        top: { cloth: bodice },
        legs: { kind: 'skirt', cloth: stripes(skirt, CREAM, 3.6), hem: 0.88 },
        apron: undefined,
        shawl: shawl ? { cloth: checks(shawl, '#3a3040', 5, CREAM), fringe: shawl } : undefined,
      });
      const seated = { on: 'seat', size: 265, pose: 'knit' } as const;
      figure(b, knitter('old sister', INDIGO, '#94483c'), {
        ...seated,
        at: [484, 596],
        facing: -40,
        head: { nod: -10 },
        expression: 'smile',
        holdsInBoth: BELONGINGS.knitting,
      });
      figure(b, knitter('weaver', '#2f4474', MOSS, MOSS), {
        ...seated,
        at: [394, 598],
        facing: -20,
        head: { nod: -40, turn: -20 },
        expression: 'cross',
        rightHand: { to: [336, 440], grip: 'point' },
        carry: false,
      });
      figure(b, knitter('baker', '#6e4a32', INDIGO, '#b0503c'), {
        ...seated,
        at: [302, 600],
        facing: -36,
        head: { nod: -16, turn: -16 },
        expression: 'talk',
        holdsInBoth: BELONGINGS.knitting,
      });
    },
    idaReading(b) {
      figure(b, CAST.ida, {
        at: [140, 722],
        size: 250,
        pose: 'read',
        facing: 48,
        head: { nod: -12 },
        expression: 'talk',
        holdsInBoth: BELONGINGS.letter,
      });
    },
    nearHanks(b) {
      lineOfHanks(b, '340 -14,480 14,630 24,790 10', 9, [150, 220], 4);
      hank(b, 22, -14, 160, INDIGO);
    },
    grannysStool(b) {
      b.shadow(oval(620, 930, 200, 32), 0.55);
      wood(b, ribbon('644 856,750 852', 11), '#8c5430');
      for (const [x, y, dye] of [
        [722, 904, WOAD],
        [676, 912, CREAM],
        [708, 936, MOSS],
      ] as const)
        ballOfWool(b, x, y, 25, dye);
      for (const leg of ['740 800,764 946', '650 810,640 950']) wood(b, ribbon(leg, 20), '#a86834', { angle: PI / 2 });
      wood(b, rect(590, 792, 172, 26), '#c88848');
    },
    grannysSkirt(b) {
      for (const [x, y] of points('-22 -12,14 4'))
        b.solid(move('490 900!,486 944!,420 946,400 936,416 922,444 902!', x, y), KERCHIEF);
      b.solid(
        '560 660,470 700,430 750,430 830,418 908!,500 926,580 922,636 904!,640 830,700 806,752 780,750 690',
        CHARCOAL,
        { flow: (x, y) => lerp(2.9, 1.62, step(720, 820, y + (560 - x) * 0.2)), length: 40 },
      );
      for (const [x, y] of b.scatter(
        '550 680,476 712,442 756,436 860,520 880,622 866,630 820,738 776,730 720',
        19,
        17,
        0.1,
      ))
        times(3, (i) => b.flick(x, y, -2.3 + i * 0.7, 6, 1.7, '#a098b4'));
      for (const fold of [
        '470 770,466 840,456 912',
        '540 770,514 840,512 920',
        '640 780,574 830,566 920',
        '700 786,620 826,608 908',
      ]) {
        b.cut(fold, 9, CHARCOAL(0.05));
        b.cut(move(curve(fold), -8, 0), 4, CHARCOAL(0.85));
      }
      for (const rise of [0, 9, 18])
        b.line(move(curve('422 894,500 912,580 908,634 890'), 0, -rise), 3, rise === 9 ? WOAD : CHARCOAL(0.9));
      b.solid('570 510,530 560,516 640,540 700,640 700,660 540', CHARCOAL);
      b.solid('540 590,480 586,452 574!,440 600!,480 628,540 640', CHARCOAL);
    },
    grannysKnitting(b) {
      cloth(b, loft('384 588,420 598,462 612', '392 742,430 760,480 748'), knit([MADDER, CREAM, CROTTLE], 5.5, OXO), {
        folds: 1.5,
        depth: 0.4,
      });
      knittingHand(b, 448, 588, 0.86, 0.4);
      metalRod(b, segment(360, 578, 520, 632), 3, METALS.tin);
      metalRod(b, segment(388, 536, 452, 640), 3, METALS.tin);
      b.solid('600 640,530 634,488 616!,472 648!,520 686,590 700', CHARCOAL);
      knittingHand(b, 482, 634, 1, 0.3);
      b.flat(ribbon('490 615,484 634,473 650', 8), CREAM);
    },
    grannysShawl(b) {
      const draped: Surface = (u, v) => {
        const [x, y] = SHAWL(u, v);
        return [x + sin(v * PI) * lerp(-10, 40, u * u), y - sin(v * PI) * 22 * u * u + 4 * v * sin(u * 24)];
      };
      const outline = patch(draped, 0, 0, 1, 1, 50);
      b.shadow(move(outline, 0, 24), 0.35);
      times(80, (_, u) =>
        b.flick(
          ...draped(u, 0.99),
          PI / 2 + b.jitter(0.18),
          b.random(22, 30),
          2.8,
          b.lit(CREAM, b.random(-0.25, 0.2)),
          b.jitter(0.2),
        ),
      );
      b.flat(outline, '#c8b4a4', 1.6);
      times(SHAWL_ROWS, (row) =>
        times(SHAWL_STITCHES, (column) => {
          const at = (across: number, down: number) =>
            draped((column + across) / SHAWL_STITCHES, (row + down) / SHAWL_ROWS);
          const u = column / SHAWL_STITCHES;
          const yarn = b.lit(
            shawlYarn(column, row),
            0.04 - 0.5 * u ** 3 + (0.24 * cos(u * 24) * row) / SHAWL_ROWS + b.jitter(0.04),
          );
          b.fill([at(0, 0), at(1, 0), at(1, 1), at(0, 1)], b.lit(yarn, -0.2));
          for (const side of [0.05, 0.95]) b.cut([at(side, -0.3), at(0.5, 1.2)], 2.1, yarn);
        }),
      );
      b.detail('red-diamond', oval(...draped((RED_DIAMOND * 10 + 5.5) / SHAWL_STITCHES, 50.5 / SHAWL_ROWS), 56, 48));
    },
    grannysHead(b) {
      b.at(588, 452, 1.06, -0.06, () => {
        const face =
          '-26 -44,-38 -26,-40 -12,-39 -6,-48 6,-53 15,-48 20,-40 21!,-40 28,-36 32!,-39 37,-41 47,-32 56,-10 54,16 40,24 0,10 -40';
        b.solid(face, SKIN, { vary: 0.05, depth: 22 });
        const cheek = near(-16, 17, 14);
        b.wash(face, (x, y) => fade('#e45c58', cheek(x, y) * 0.6));
        b.fill('-35 -3!,-28 -7,-19 -3!,-27 1', '#fff8ec');
        b.dot(-30, -3, 3.2, '#284070');
        b.cut('-37 -3,-28 -7,-16 -3', 2.4);
        b.cut('-39 -14,-29 -19,-15 -14', 3.6, '#f8f4ec');
        b.cut('-38 32,-30 33,-22 31', 2.2, '#782c38');
        for (const wrinkle of [
          '-38 14,-28 22,-20 36',
          '-34 4,-26 6,-18 2',
          '-16 -2,-11 -1,-6 2',
          '-16 -5,-11 -7,-6 -7',
          '-36 -23,-28 -26,-18 -23',
          '-33 -30,-26 -32,-18 -30',
          '-37 41,-32 40,-27 43',
          '-12 32,-13 42,-20 50',
          '-46 17,-42 14,-38 18',
        ])
          b.cut(wrinkle, 1.2, SKIN(0.04));
        b.coat('-34 -36!,-22 -52,6 -52,22 -20,16 14!,2 -6,-10 -28', (_x, _y, tone) => b.lit('#ece8e4', tone * 0.4), {
          flow: (x) => 0.9 + x / 50,
          edge: 0.4,
        });
        b.solid(
          '-26 -52!,-4 -66,30 -62,56 -38,64 -4,66 24,88 50!,50 52,16 60,-18 64!,-2 44,10 14,6 -22,-8 -42',
          KERCHIEF,
        );
        for (const crease of ['-14 -52,14 -26,18 16,2 50', '20 -52,40 -16,34 26,14 52', '50 -20,52 20,70 44'])
          b.cut(crease, 2.2, KERCHIEF(0.9));
        for (const end of ['-18 62!,-40 70,-50 92!,-26 82', '-16 62!,-20 84,-8 102!,-4 78']) b.solid(end, KERCHIEF);
        b.solid(oval(-16, 63, 9, 7), KERCHIEF);
      });
    },
    dyePots(b) {
      dyePot(b, 262, 812, 120, INDIGO, METALS.iron);
      smoke(b, '262 730,246 690,222 656,214 610', 46);
      steam(b, 250, 728, 80, { lean: -0.3 });
      dyePot(b, 96, 930, 190, MADDER, METALS.copper);
      wood(b, ribbon('70 806,-8 690', 10), '#c89058', { angle: 0.9 });
      smoke(b, '90 800,66 740,56 670,24 600', 90);
      steam(b, 80, 800, 140, { lean: -0.25 });
    },
    woolBasket(b) {
      basket(b, 312, 944, 150, {
        depth: 0.4,
        contents: () =>
          points('-26 -8,4 -16,30 -6,-12 4,16 6').forEach(([x, y], i) =>
            ballOfWool(b, x, y, 17, nth([MOSS, WOAD, MADDER, CROTTLE, CREAM], i)),
          ),
      });
      b.line('396 600,380 700,372 800,350 868', 2, MADDER);
      ballOfWool(b, 596, 940, 20, ROSE);
    },
  },
);
