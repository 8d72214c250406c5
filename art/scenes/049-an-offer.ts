import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, fromEdge, rays, type Field } from '../medium/fields';
import { HEIGHT, WIDTH } from '../medium/format';
import { abs, cos, floor, hypot, lerp, max, min, nth, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  bounds,
  curve,
  inside,
  lengthOf,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flyingBird, standingGull } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { flower } from '../motifs/foliage';
import { write, writeAlong } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { crag } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { sheep } from '../motifs/sheep';
import { fish, shell } from '../motifs/shore-life';
import { surf } from '../motifs/surf';
import { house } from '../places/outdoors/households';
import { pier } from '../places/outdoors/pier';
import { cottage } from '../places/outdoors/station';
import { steamer } from '../places/outdoors/steamer';
import { tower } from '../places/outdoors/tower';
import { peatStack } from '../places/outdoors/yards';
import { view } from '../places/view';
import { GUNN_PAINT } from '../props/gunn-boats';
import { havenInLittle } from '../props/haven-in-little';
import { theLoaf } from '../props/the-loaf';

const PARCHMENT = '#f8e8bc';
const SEPIA = '#40202c';
const RED = '#c83028';
const NAVY = '#1c3468';
const GOLD = '#f0b838';
const SEA = ramp('#d0f4d8 #70d8c8 #30b0b8 #1880b0 #18549c');
const PASTURE = ramp('#28744c #58a840 #a0cc48 #e0e478');
const MOORS = [
  ramp('#582060 #a83c88 #e078b0 #fcc8d0'),
  ramp('#60302c #a86030 #e0a040 #f8dc88'),
  ramp('#482468 #8848a0 #c880c8 #f4c8e8'),
];
const VIOLET = ramp('#241c60 #4c3498 #8860c4 #c8a0e4 #ffe0d8');
const SANDSTONE = ramp('#38204c #84385c #c86458 #f4b078');
const BORDER = 48;

const ULLASAY = rough(
  shape(
    '206 690,232 712,256 716,272 704!,528 704!,546 724,574 716,596 686,602 650,578 610,590 562,640 526,652 478,598 440,566 404,616 366,626 302,592 270,590 208,524 186,490 148,478 104,420 94,370 126,360 184,324 208,268 200,230 256,232 322,194 380,230 436,208 502,250 560,242 606,208 636',
  ),
  5,
  20,
);
const HEAD = rough(shape('164 700,150 676,112 666,76 680,72 712,64 742,88 746,112 730,146 724'), 3, 14);
const [offUllasay, offHead] = [fromEdge(ULLASAY), fromEdge(HEAD)];
const offshore: Field = (x, y) => min(offUllasay(x, y - 10), offHead(x, y - 10), hypot(x - 300, (y - 846) * 1.6) - 36);

function label(b: Brush, text: string, x: number, y: number, angle = 0) {
  const half = text.length * 3.5 + 6;
  b.at(x, y, 1, angle, () => {
    for (const side of [-1, 1])
      b.at(0, 0, side, 0, () => b.flat(move(poly('-4 -4,10 -4,5 3,10 11,-4 11'), half, 0), '#dc9c60'));
    b.flat(
      ribbon(
        [
          [-half, 1],
          [0, -1],
          [half, 1],
        ],
        16,
      ),
      PARCHMENT,
    );
    write(b, text, 0, 4, 12, { font: 'italic', align: 'centre', colour: SEPIA, fit: half * 2 - 6 });
  });
}

function spout(b: Brush, x: number, y: number) {
  times(11, (_, t) => {
    const splay = t * 2 - 1;
    b.flick(x, y, -PI / 2 + splay * 0.15, 54 - abs(splay) * 12, 3.4, '#f8fff4', splay * 0.6);
    b.dot(...polar(x, y, -PI / 2 + splay * 0.9, 60 - abs(splay) * 14), 2.2, '#f8fff4');
  });
}

/** A whale as old charts have them, facing right with its flukes up, 190 long. */
function whale(b: Brush, tones: Ramp, { killer = false } = {}) {
  const body = shape(
    '88 4,80 -22,44 -36,0 -28,-36 -14,-54 -20,-58 -38!,-42 -48,-34 -70!,-54 -64,-65 -53!,-78 -62,-98 -62!,-88 -44,-72 -36!,-74 -12,-62 12,-36 28,20 34,68 26',
  );
  if (killer) b.solid('-10 -22!,-6 -46,-10 -68!,12 -50,24 -28!', tones);
  spout(b, 50, -34);
  b.solid(body, tones);
  b.clip(body, () => {
    b.paint('92 0!,60 8,36 4,0 16,-44 18!,-30 44!,90 44!', '#f4ecd8');
    if (killer) b.fill(oval(38, -15, 13, 6), '#f4ecd8');
    else {
      times(4, (i) => b.cut(move(curve('88 6,56 14,20 15,-30 22'), 0, i * 5), 1.3, tones(0.4)));
      for (const at of b.scatter(oval(14, -16, 54, 11), 10, 7)) b.dot(...at, b.random(0.8, 2), tones(1));
    }
  });
  b.line('88 1,62 8,44 4,40 -1', 1.6);
  b.solid('26 12,20 34,-6 48!,0 28,8 12', tones);
  b.flat(oval(56, -7, 4), '#fff8e0');
  b.dot(57, -7, 2.2);
  surf(b, curve('-74 20,-30 34,30 38,92 24'), 5);
}

function baskingSeal(b: Brush, colour: Colour) {
  b.solid('26 -16!,20 -24,10 -22,2 -13,-14 -9,-24 -12,-32 -19!,-29 -10!,-35 -6!,-22 -2,-6 4,12 2,19 -10', colour);
  for (const at of b.scatter(oval(-2, -5, 13, 4), 5)) b.dot(...at, 0.9, b.lit(colour, -0.7));
  b.dot(18, -19, 1.4);
  b.dot(25.5, -16.5, 1.3);
  b.flick(8, -3, 2.3, 11, 4, b.lit(colour, -0.6));
}

const SHORE_BIRDS = [
  { back: '#202038', head: '#202038', bill: '#f05820', reach: 13, legs: 9 },
  { back: '#98acc4', head: '#fffaf0', bill: '#f0b020', reach: 7, legs: 7 },
  { back: '#a06c38', head: '#c89860', bill: '#40282c', reach: 13, legs: 10 },
  { back: '#18544c', head: '#18544c', bill: '#e8b030', reach: 9, legs: 4 },
  { back: '#c85c28', head: '#286848', bill: '#e03028', reach: 7, legs: 5 },
] as const;

function shoreBird(b: Brush, { back, head, bill, reach, legs }: (typeof SHORE_BIRDS)[number]) {
  for (const x of [-4, 1])
    b.line(
      points([
        [x, 6],
        [x, 8 + legs],
      ]),
      1.3,
      '#e06030',
    );
  b.flat('-20 -1!,-6 -6,4 -9,10 -3,5 7,-6 8', '#fffaf0');
  b.flick(8, -12, 0.1, reach + 2, 2.8, bill, reach / 50);
  b.flat('0 -5,1 -14,7 -16,10 -11,9 -3', head);
  b.solid('-20 -2!,-6 -7,3 -4,-3 3', back);
  b.flat(oval(6, -12, 1.2), '#fffaf0', 0.8);
}

function borderTile(b: Brush, x: number, y: number, index: number) {
  const isBird = index % 2 === 1;
  b.paint(
    rect(x - 24, y - 24, 48, 48),
    isBird
      ? nth([PARCHMENT, '#f8d088', '#d8e8c8'], index / 2)
      : nth([NAVY, '#a82c34', '#14686c', '#583070'], index / 2),
    { vary: 0.08 },
  );
  if (isBird) b.at(x, y, b.pick([-1, 1]), 0, () => shoreBird(b, nth(SHORE_BIRDS, index / 2)));
  else {
    const [kind, colour] = nth(
      [
        ['scallop', '#fcc0a0'],
        ['starfish', '#f89838'],
        ['winkle', '#f8cc50'],
        ['limpet', '#f4e4c0'],
        ['mussel', '#88a8e0'],
        ['scallop', '#fff0d8'],
        ['winkle', '#f8a8a0'],
      ] as const,
      index / 2,
    );
    b.at(x, y, 1, b.jitter(0.5), () => shell(b, kind, 0, 0, 17, colour));
  }
}

function pointingHand(b: Brush) {
  const skin = ramp('#b86858 #f0b088 #ffe4c0');
  b.solid('-28 -14,-8 -22,14 -19,56 -18,64 -13,56 -8,24 -7!,20 18,-4 20,-28 12', skin);
  times(3, (i) => b.solid(move('2 -4,22 -5,28 0,22 5,4 5', 4 - i * 3, i * 8.5 - 2), skin));
  b.solid('-16 -10,2 -12,18 -6,19 1,6 0,-10 4', skin);
  b.flat(oval(56, -14.5, 4, 2.2), '#fff0e0', 0.5);
  b.solid(poly('-66 -21,-34 -18,-34 18,-66 23'), '#e04028');
  b.flat(poly('-36 -19,-26 -17,-26 16,-36 19'), '#fffaf0');
  for (const x of [-56, -45]) b.flat(oval(x, 11, 3), GOLD);
}

/** A hill sign: a hump hachured on its shaded side, whose foot melts into the ground. */
function hillock(b: Brush, hump: Shape, tones: Ramp) {
  const { x, y, width, height } = bounds(hump);
  const east: Field = (u, v) => (u - x) / width + 0.2 * noise(u, v, 16, 40) + (0.25 * (v - y)) / height;
  const flow = rays(x + width * 0.45, y - height * 0.3);
  const body = [...hump, ...arc(x + width / 2, y + height, width / 2, height * 0.16, 0, PI)];
  b.paint(body, (u, v) => tones(1.02 - east(u, v) * 0.75), { flow, length: 9, edge: 0, drift: 1 });
  b.carve(body, { flow, gap: 3.6, length: 18, width: (u, v) => east(u, v) * 0.7 - 0.3, colour: tones(0) });
  b.cut(hump, 1.8, tones(0));
  const tussock = (at: Point, colour: Colour) => times(3, (i) => b.flick(...at, i * 0.5 - 2.07, 6.5, 1.5, colour));
  for (const at of b.scatter(body, 14, 10).filter(([, v]) => v > y + 8))
    tussock(at, tones(east(...at) > 0.6 ? 0.8 : 0.25));
  for (const at of arc(x + width / 2, y + height + 3, width / 2, height * 0.16, 0, PI, width / 5))
    tussock(at, b.pick([tones(0.3), tones(0.6), PASTURE(0.1)]));
}

export default scene(
  { colour: '#fff0b8', shade: '#383878', ink: '#241830', from: -2.6 },
  {
    sea(b) {
      const depth: Field = (x, y) => floor(sqrt(max(0, offshore(x, y))) * 0.5) / 5.2 + 0.08 * noise(x, y, 90);
      b.paint(SHEET, (x, y) => SEA(depth(x, y)), { flow: contours(offshore), edge: 0, vary: 0.06, drift: 1 });
      b.carve(SHEET, {
        flow: contours(offshore),
        gap: 6,
        length: 50,
        width: (x, y) => 0.26 * step(60, 0, offshore(x, y)),
        colour: '#f4fff0',
      });
      times(32, (i) =>
        b.line([[636, 138], polar(636, 138, (i * TAU) / 32, 1000)], 0.7, i % 2 ? PARCHMENT : NAVY, 0.45),
      );
      for (const [x, y] of b.scatter(SHEET, 40, 24))
        if (offshore(x, y) > 36)
          times(3, (i) => {
            b.cut(arc(x + i * 10 - 10, y + 2, 5.5, 5, 0, PI), 2.2, NAVY, 0.5);
            b.cut(arc(x + i * 10 - 10, y, 5.5, 5, 0, PI), 1.8, '#e0fcf0');
          });
    },
    wade(b) {
      const road = curve('154 704,174 698,194 706,216 696');
      b.paint(ribbon(road, 30), '#e8c060', { edge: 0, loose: true, length: 6 });
      b.paint(ribbon(road, 10), '#c85840', { length: 4, vary: 0.4 });
    },
    land(b) {
      for (const coast of [ULLASAY, HEAD]) {
        const foot = coast.map(([x, y]): Point => [
          x - 7 * step(330, 220, x) * step(640, 560, y),
          y + (x > 180 ? lerp(24, 9, step(520, 640, y)) : 22),
        ]);
        b.key(rough(foot, 2, 5), 6, '#fffff0');
        crag(b, foot, SANDSTONE, { block: [7, 20] });
        b.paint(coast, (x, y) => PASTURE(0.55 + floor(3 * noise(x, y, 60, 26)) * 0.13), {
          flow: -1.4,
          length: 7,
          vary: 0.18,
          drift: 1,
          edge: 1.3,
        });
      }
      for (const [x, y] of b.scatter(ULLASAY, 15, 12).filter((at) => offUllasay(...at) < -6)) {
        if (b.chance(0.6)) times(3, (i) => b.flick(x, y, i * 0.5 - 2.07, 7, 1.4, PASTURE(0.05)));
        else flower(b, x, y, 3, [b.pick(['#fffaf0', '#f8a0c0', '#fce040']), '#e08020'], { edge: 0 });
      }
      times(12, (_, t) => {
        b.flat(rect(160 + t * 48, 708 + 3 * sin(t * TAU + 2.6), 2, 8), '#fffaf0', 0.4);
        b.dot(161 + t * 48, 708 + 3 * sin(t * TAU + 2.6), 1.3);
      });
    },
    moor(b) {
      for (const [x, y] of b.scatter(
        '300 250,390 206,480 210,520 290,590 320,540 390,560 450,440 470,280 486,250 390',
        44,
        23,
        0.3,
      )) {
        const [half, rise] = [b.random(28, 38), b.random(17, 27)];
        hillock(
          b,
          curve([
            [x - half, y + 8],
            [x - half * 0.5, y + 8 - rise * 0.75],
            [x, y + 8 - rise],
            [x + half * 0.55, y + 8 - rise * 0.65],
            [x + half, y + 8],
          ]),
          hypot(x - 392, y - 262) < 72 ? nth(MOORS, 1) : b.pick(MOORS),
        );
      }
    },
    fields(b) {
      const infield = shape('268 540,330 506,400 540,500 520,556 540,552 620,500 640,400 610,290 636,270 600');
      for (const { at, corners } of b.cells(infield, 40, 27, 0.2)) {
        if (!inside(infield, ...at)) continue;
        const crop = b.pick(['#f0c040', '#e09838', '#88b838', '#3c8c48', '#a86038', '#f4dc80']);
        b.paint(corners, crop, { edge: 0 });
        b.carve(corners, {
          flow: b.pick([0.2, 1.2, -0.7]),
          gap: 4.5,
          length: 70,
          width: 0.36,
          colour: b.lit(crop, -0.45),
        });
        const wall = [...corners, nth(corners, 0), nth(corners, 0)];
        times(lengthOf(wall) / 3.6, (_, t) =>
          b.flat(oval(...along(wall, t), 2.2, 1.8), b.pick(['#d8c8c8', '#a090a8']), 0.5),
        );
      }
    },
    longSand(b) {
      b.paint(
        rough('600 676,574 644,560 604,574 560,626 534,630 548,608 576,604 616,612 650', 2, 9),
        (x, y) => mix('#fffae4', '#ecc878', step(-8, 8, offUllasay(x, y))),
        { flow: contours(offUllasay), edge: 0.7, drift: 1 },
      );
      surf(b, curve('632 550,610 578,606 616,614 650,602 680'), 3);
      for (const [x, y, scale, colour] of [
        [590, 580, 0.75, '#8888a8'],
        [590, 622, -0.7, '#c09870'],
      ] as const)
        b.at(x, y, scale, 0, () => baskingSeal(b, colour));
    },
    tracks(b) {
      for (const track of [
        '212 694,250 698,290 700,528 699',
        '520 698,534 660,480 600,400 560,378 510,420 462,510 420,530 350,492 270,470 200,430 150',
      ]) {
        b.line(track, 7.5, '#7c4838');
        b.line(track, 5.5, '#f8dca0');
      }
    },
    ward(b) {
      for (const hump of [
        '290 372,316 326,350 286,392 270,436 286,468 326,500 372',
        '276 396,304 358,338 342,372 362,404 396',
        '376 404,410 368,446 352,480 372,506 404',
      ])
        hillock(b, curve(hump), VIOLET);
      times(5, (row) =>
        times(5 - row, (i) =>
          b.solid(b.blob(378 + row * 3.6 + i * 7.4, 274 - row * 6, 5, 3.8), b.pick(['#d8c8c0', '#a898b0'])),
        ),
      );
      figure(
        b,
        { ...islander('shepherd', 'man'), coat: { cut: 'jacket', cloth: NAVY } },
        { at: [418, 292], size: 92, pose: 'sit-on-ground', facing: 50 },
      );
      figure(b, CAST.ida, { at: [368, 300], size: 96, pose: 'sit-on-ground', facing: -55 });
    },
    peatBanks(b) {
      for (const bank of ['262 452,290 440,322 436', '292 474,330 458,372 454']) {
        b.paint(ribbon(move(curve(bank), 0, -8), 13), '#c8b050', { edge: 0, loose: true, length: 6 });
        b.paint(rough(ribbon(bank, 9), 1.5, 6), '#58301c', { flow: PI / 2, vary: 0.4 });
      }
      for (const at of points('282 436,306 430,336 450,360 446'))
        peatStack(b, view({ at, scale: 2.9, yaw: 24, pitch: 16 }));
      presently(b, {
        at: [478, 446],
        size: 54,
        pose: 'walk',
        facing: 80,
        inCart: ({ seat }) => b.solid(b.blob(seat[0] + 4, seat[1] + 2, 15, 8), '#58301c'),
      });
    },
    millLoch(b) {
      const loch = rough('404 502,424 484,456 486,486 474,520 484,506 500,482 504,462 516,432 510', 2, 10);
      b.line('510 488,530 500,548 512,572 504,590 520,604 522,616 538', 4, SEA(0.75));
      b.key(loch, 4, PASTURE(0));
      b.paint(loch, (_, y) => SEA(1 - (y - 478) / 60), { vary: 0.25 });
      for (const [x, y] of points('446 496,476 502')) standingGull(b, x, y, 15, { afloat: true });
    },
    kirn(b) {
      const hole = b.blob(542, 244, 31, 21, 0.1);
      crag(b, hole, SANDSTONE, { block: [6, 16] });
      b.clip(hole, () => b.paint(oval(542, 254, 31, 20), '#140c28'));
      b.key(oval(542, 241, 38, 27), 0.9);
      times(18, (_, t) => b.flat(rect(541 + cos(t * TAU) * 38, 238 + sin(t * TAU) * 27, 2.2, 8), '#f0d8a8', 0.5));
      b.at(556, 286, 1, -0.08, () => {
        b.flat(rect(-2, 0, 4, 22), '#784428');
        b.flat(rect(-31, -9, 62, 18), '#fffaf0', 1.2);
        write(b, 'DANGER', 0, 5, 13, { font: 'sign', align: 'centre', colour: RED, fit: 56 });
      });
    },
    pews(b) {
      const brink = curve('300 206,284 226,264 250,262 296,256 330,226 352');
      const cliff = rough([...brink, ...curve('208 362,216 322,212 262,234 220,264 198')], 3, 10);
      b.key(cliff, 3, '#fffff0');
      crag(b, cliff, SANDSTONE, { block: [10, 34] });
      b.paint(ribbon(brink, 9), PASTURE(0.5), { edge: 0, loose: true, length: 7, flow: 2.4 });
      for (const [x, y] of points('262 224,240 254,236 284,238 314,230 342')) {
        b.cut(segment(x - 22, y + 2, x + 20, y - 1), 3.5, SANDSTONE(0));
        for (const aside of [-10, 8]) standingGull(b, x + aside + b.jitter(2), y, b.pick([-17, -17, 17]));
      }
      for (const [x, y] of points('200 204,96 214,150 240'))
        flyingBird(b, 'gannet', x, y, 48, { pose: b.pick(['up', 'glide', 'down']) });
    },
    stacksAndReef(b) {
      for (const stack of [
        '96 510!,100 460,108 424,118 428,124 470,128 510!',
        '128 526!,130 494,146 478,162 492,168 526!',
        '166 500!,172 470,186 442,195 448,190 476,190 502!',
      ]) {
        const { x, y, width, height } = bounds(stack);
        crag(b, rough(stack, 2, 8), SANDSTONE, { block: [9, 18] });
        surf(b, segment(x - 4, y + height, x + width + 2, y + height), 4);
      }
      standingGull(b, 112, 424, 18);
      times(3, (row) => {
        const teeth = times(15, (i, t): Point => [
          66 + row * 9 + t * 98 + b.jitter(2),
          832 + row * 21 + t * 12 - (i % 2 ? b.random(10, 27) : 7 * sin(t * PI)),
        ]);
        crag(b, teeth, ramp('#14142c #383858 #9088a8'), { block: [7, 14] });
        surf(b, segment(62 + row * 9, 832 + row * 21, 168 + row * 9, 845 + row * 21), 3.4);
      });
      theLoaf(b, 300, 852, 88);
    },
    flocks(b) {
      for (const [x, y] of points(
        '250 392,250 512,560 470,596 492,616 478,578 340,560 372,330 240,400 200,458 128,300 822,570 676',
      ))
        sheep(b, x, y, b.pick([-21, 21]), { pose: b.pick(['grazing', 'standing']) });
    },
    buildings(b) {
      for (const [of, x, y] of [
        ['northEnd', 414, 148],
        ['shepherd', 352, 504],
        ['halcrows', 228, 664],
      ] as const)
        house(b, view({ at: [x, y], scale: 1.3, yaw: 14, pitch: 14, stretch: 1.15 }), { of, smoke: true });
      havenInLittle(b, [416, 690], 1.02);
      pier(b, view({ at: [520, 704], scale: 0.72, pitch: 32 }), { tide: 0.7 });
      times(24, (i) =>
        b.flick(...polar(102, 590, (i * TAU) / 24, 12), (i * TAU) / 24, i % 2 ? 26 : 42, 4.5, '#ffe878'),
      );
      cottage(b, view({ at: [130, 708], scale: 1.3, yaw: 10, pitch: 12 }));
      tower(b, view({ at: [102, 708], scale: 2, yaw: 10, pitch: 8 }), { lantern: 'lit', beam: 0 });
      b.flat(oval(80, 734, 6, 4), b.ink);
      b.at(78, 734, 0.5, -0.2, () => spout(b, 0, 0));
    },
    shipping(b) {
      steamer(b, view({ at: [636, 786], scale: 1.15, yaw: 172, pitch: 8, stretch: 1.15 }), { smoke: true });
      boat(b, 330, 768, 42, { colour: GUNN_PAINT.erland, trim: PARCHMENT, sail: '#c86030' });
      boat(b, 400, 776, -42, { colour: GUNN_PAINT.fergus, sail: '#c86030' });
    },
    seaLife(b) {
      b.at(134, 334, 0.78, -0.1, () => whale(b, ramp('#242058 #54509c #9890cc #e0d8f0')));
      b.at(664, 664, -0.5, 0.1, () => whale(b, ramp('#0c0c24 #202444 #586490'), { killer: true }));
      for (const [x, y] of b.scatter(oval(672, 400, 38, 52), 27, 15)) fish(b, x, y, 27, -0.5 + b.jitter(0.15));
      b.at(530, 104, 0.4, 0.1, () => whale(b, ramp('#283c60 #587898 #a8c0d0')));
      boat(b, 676, 304, -46, { colour: '#f0e0b0', sail: '#b83828' });
      for (const [x, y] of b.scatter(oval(410, 866, 40, 28), 28, 15))
        fish(b, x, y, 28, 0.2, ramp('#a82828 #f08038 #ffe0a0'));
    },
    names(b) {
      for (const [name, x, y, angle] of [
        ['North End', 428, 170, 0],
        ['The Kirn', 540, 204, 0.1],
        ['The Pews', 276, 184, -0.05],
        ['The Ward', 392, 332, 0],
        ['Mill Loch', 466, 528, 0],
        ['Peat Banks', 286, 482, 0],
        ['The Aunts', 178, 544, 0],
        ['Long Sand', 660, 560, -0.2],
        ['The Haven', 396, 724, 0],
        ['The Wade', 204, 742, 0],
        ['The Head', 110, 780, 0],
        ['The Harrows', 132, 896, 0],
        ['The Loaf', 298, 878, 0],
      ] as const)
        label(b, name, x, y, angle);
    },
    compassRose(b) {
      b.at(636, 138, 1, 0, () => {
        b.paint(oval(0, 0, 56), PARCHMENT, { vary: 0.05 });
        times(32, (i) =>
          b.flat(ribbon(arc(0, 0, 52, 52, (i * TAU) / 32, ((i + 1) * TAU) / 32, 5), 7), i % 2 ? RED : PARCHMENT, 0.6),
        );
        for (const [count, turn, reach, dark, light] of [
          [8, PI / 8, 42, '#188070', '#a8e0c0'],
          [4, PI / 4, 58, RED, '#fcb090'],
          [4, 0, 72, NAVY, GOLD],
        ] as const)
          times(count, (i) => {
            const bearing = turn + (i * TAU) / count;
            for (const side of [-1, 1])
              b.flat(
                [[0, 0], polar(0, 0, bearing, reach), polar(0, 0, bearing + side * 0.75, 17)],
                side > 0 ? dark : light,
              );
          });
        b.flat(oval(0, 0, 6), RED);
        b.flat(oval(0, -73, 11), PARCHMENT);
        write(b, 'N', 0, -68, 15, { font: 'sign', align: 'centre', colour: RED });
      });
    },
    cartouche(b) {
      const banner = ribbon('78 124,140 106,260 106,326 122', 62);
      for (const tail of ['100 104,56 112,70 140,58 170,112 158', '304 102,348 110,334 138,346 168,292 156'])
        b.paint(poly(tail), RED);
      b.shadow(move(banner, 3, 6), 0.5);
      b.paint(banner, (x) => mix(PARCHMENT, '#e0a860', (abs(x - 202) / 150) ** 3), { vary: 0.04, edge: 1.4 });
      for (const drop of [-25, 25]) b.line(move(curve('84 122,140 106,260 106,320 120'), 0, drop), 1.4, RED);
      writeAlong(b, 'ULLASAY', '86 136,144 120,258 120,318 134', 40, { font: 'sign', colour: NAVY, shadow: GOLD });
    },
    cradwell(b) {
      b.at(604, 858, 1, 0, () => {
        paper(b, 216, 94, { colour: PARCHMENT });
        b.key(rect(-103, -42, 206, 84), 1.4, RED);
        write(b, 'CRADWELL', -97, 14, 18, { font: 'sign', colour: NAVY, fit: 108 });
        write(b, '412 MILES', -97, 34, 18, { font: 'sign', colour: RED, fit: 108 });
        b.at(44, -10, 0.95, 0.5, () => pointingHand(b));
        for (const [x, height] of points('-80 24,-60 31,-40 22')) {
          b.solid(
            [
              [x - 10, -6],
              [x - 3, -6 - height],
              [x + 3, -6 - height],
              [x + 10, -6],
            ],
            '#c86038',
          );
          b.flick(x, -7 - height, -0.5, 16, 4, '#9888a8', 0.5);
        }
        b.detail('cradwell-arrow', rect(-110, -62, 222, 112));
      });
    },
    border(b) {
      const [across, down] = [WIDTH / BORDER - 1, HEIGHT / BORDER - 1];
      const tiles = [
        ...times(across, (i): Point => [i, 0]),
        ...times(down, (i): Point => [across, i]),
        ...times(across, (i): Point => [across - i, down]),
        ...times(down, (i): Point => [0, down - i]),
      ];
      tiles.forEach(([column, row], i) => borderTile(b, (column + 0.5) * BORDER, (row + 0.5) * BORDER, i));
      const frame = points('48 48,720 48,720 912,48 912');
      frame.forEach((corner, i) => rope(b, segment(...corner, ...nth(frame, i + 1)), 5, GOLD));
    },
  },
);
