import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Paint } from '../medium/colour';
import { near, rays, rings, type Amount } from '../medium/fields';
import { abs, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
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
  shape,
  SHEET,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { galleryLadder } from '../props/gallery-ladder';

const SUN: Point = [170, 410];
const SUNRISE = ramp('#fff8a0 #ffe040 #ff9820 #f04820 #d01834 #a01040 #681450');
const WATER = ramp('#204890 #3888b0 #e87898 #ff9838 #fff070');
const VERDIGRIS = ramp('#103c4c #1c7474 #38b098 #98e4b8 #f8fcc0');
const FLOOR = ramp('#181c48 #303c78 #586098 #c06878 #f8a868');
const TAN = ramp('#582818 #a86028 #e0a050 #f8d898');
const JACKET = ramp('#801438 #c82428 #ec4428 #ff8838');
const LINEN = '#fff6e0';
const SKIN = '#f8b898';
const PANES = loft('392 150,470 186,620 200,790 180', '404 530,480 566,620 584,790 570');

/** A shape laid in with the big brush, and outlined by a hand that does not follow it. */
function daub(b: Brush, outline: ShapeLike, paint: Paint, flow: Amount = 0, edge = 4) {
  const laid = rough(outline, 3, 50);
  b.paint(laid, paint, { flow, gap: 7, length: 36, drift: 12, vary: 0.22, edge: 0 });
  b.carve(laid, {
    flow,
    gap: 15,
    length: 30,
    width: 0.3,
    colour: (x, y) => b.lit(typeof paint === 'function' ? paint(x, y) : paint, b.pick([-0.35, 0.45])),
  });
  b.key(rough(move(outline, 1, -1), 3.5, 42), edge);
}

function stroke(b: Brush, path: ShapeLike, width: number, colour: Paint, edge = 3) {
  const shaky = rough(curve(path), 3, 44);
  b.flat(
    ribbon(shaky, (_, x, y) => width * (1 + 0.2 * noise(x, y, 30))),
    colour,
    edge / 2,
  );
}

/** Diamond mesh over a surface, with the strands in `tear` broken. */
function tornNet(b: Brush, drape: Surface, columns: number, rows: number, tear: string) {
  const hole = shape(tear);
  const knot = (column: number, row: number): Point => {
    const [x, y] = drape(column / columns, row / rows);
    return [x + 4 * noise(x, y, 30), y + 4 * noise(y, x, 30)];
  };
  b.clipOut(hole, () => b.fill(patch(drape), TAN(0.35), 0.3));
  times(columns + 1, (column) =>
    times(rows, (row) => {
      if ((column + row) % 2) return;
      const from = knot(column, row);
      if (inside(hole, ...from)) return;
      for (const next of [column - 1, column + 1].filter((each) => each >= 0 && each <= columns)) {
        const to = knot(next, row + 1);
        const strand: Point[] = inside(hole, ...to)
          ? [from, [from[0] + b.jitter(8), from[1] + 10], [from[0] + b.jitter(12), from[1] + 22]]
          : [from, to];
        b.line(strand, 4.2, TAN(0));
        b.line(strand, 2.4, TAN(b.random(0.6, 1)));
      }
      b.dot(...from, 2.6, TAN(0.9));
    }),
  );
  stroke(
    b,
    times(14, (_, t) => drape(t, 1)),
    6,
    TAN(0.65),
  );
}

function glassFloat(b: Brush, [x, y]: Point, radius: number) {
  const gleam = near(x + radius * 0.25, y + radius * 0.35, radius * 0.8);
  const ball = b.blob(x, y, radius, radius, 0.04);
  b.paint(ball, (u, v) => mix('#04503c', '#40e890', gleam(u, v)), { flow: rings(x, y), gap: 4, edge: 3.4 });
  b.clip(ball, () =>
    times(4, (i) =>
      b.flick(...polar(x, y, (i * PI) / 2 + 1.2, radius * 1.2), (i * PI) / 2 + 3.95, radius * 2.3, 2.6, TAN(0.75)),
    ),
  );
  b.cut(arc(x, y, radius * 0.68, radius * 0.68, 3.3, 4.5), radius * 0.26, '#ffffe0');
}

/** Diamond panes: the sunrise is in those on the left, and the lens shows through the rest. */
function glazing(b: Brush) {
  const corner = (column: number, row: number): Point => [
    384 + column * 30 + column ** 2 * 3.4,
    150 + row * 88 + 26 * sin(column * 0.3),
  ];
  times(9, (column) =>
    times(6, (row) => {
      if ((column + row) % 2 === 0) return;
      const pane = poly([
        corner(column, row - 1),
        corner(column + 1, row),
        corner(column, row + 1),
        corner(column - 1, row),
      ]);
      const tone = b.jitter(0.14);
      const glass = (x: number, y: number) =>
        column < 3
          ? SUNRISE(0.12 + abs(y - SUN[1]) / 420 + column * 0.12 + tone)
          : VERDIGRIS(column < 5 ? 0.24 + tone : 0.6 + tone + 0.28 * sin(hypot(x - 720, y - 380) / 6));
      daub(b, pane, glass, column < 5 ? -1 : rings(720, 380), 6);
    }),
  );
}

function starredPane(b: Brush, x: number, y: number) {
  const pane = move(poly('0 -104,76 0,4 100,-66 0'), x, y);
  const cracks = times(13, (i) => {
    const angle = (i / 13) * TAU + b.jitter(0.18);
    return times(6, (_, t) => polar(x, y, angle + b.jitter(0.13), t * 112));
  });
  daub(b, pane, '#68b8d8', -1, 0);
  b.clip(pane, () => {
    cracks.forEach((crack, i) => {
      const reach = b.pick([3, 3, 4, 5]);
      b.flat(
        [
          ...crack.slice(0, reach),
          ...nth(cracks, i + 1)
            .slice(0, reach - 1)
            .reverse(),
        ],
        b.pick(['#ffffff', '#fff8b0', '#d0f4f0']),
        1,
      );
    });
    for (const crack of cracks) b.line(crack, 2.2);
  });
  b.key(rough(pane, 3, 42), 6);
  b.fill(move('-17 -5!,-3 -9!,6 -20!,10 -4!,19 8!,2 9!,-9 18!', x, y), '#181838');
}

/** It has five of something, and Mossie took it for a glove. */
function badGull(b: Brush) {
  for (const leg of ['-6 30,-12 58,-24 60', '14 30,24 48,20 66,34 66']) stroke(b, leg, 3.4, '#ffb020');
  daub(b, '-62 -4!,-92 8!,-58 12!', '#ffd020', 0, 3);
  daub(
    b,
    '-30 4!,-42 -12,-58 -12,-64 4,-48 24,-20 38,20 36,46 28!,68 34!,62 4!,42 6!,58 -32,50 -42,28 -12!,34 -56,22 -62,10 -16!,4 -64,-9 -62,-8 -14!,-22 -52,-34 -46',
    LINEN,
    -1.3,
    3.6,
  );
  for (const [x, y] of points('52 -35,27 -54,-2 -57,-27 -45')) b.fill(b.blob(x, y, 6, 7, 0.3), '#585878');
  b.dot(-52, -1, 3.6);
  b.key(oval(-40, 8, 5), 1.8);
  b.dot(-39, 9, 2);
}

function spiltRed(b: Brush) {
  b.paint(b.blob(78, 74, 84, 76, 0.35, 21), '#ff4828', { flow: rays(70, 70), gap: 6, vary: 0.1, edge: 0 });
  times(16, () => b.dot(...polar(70, 70, b.random(-0.4, 2), b.random(90, 150)), b.random(2, 7), '#ff4028'));
  b.at(80, 76, 0.95, 0.7, () => {
    const sole = shape('0 -62,20 -44,23 -14,14 14!,-14 14!,-21 -16,-17 -46');
    for (const part of [sole, shape('-15 26!,15 26!,16 48,0 58,-16 48')]) {
      b.paint(part, '#680c2c', { gap: 4, edge: 0 });
      times(13, (i) => b.dot(...between(along(part, i / 13), [0, part === sole ? -20 : 40], 0.25), 1.9, '#ff7048'));
    }
  });
}

function boot(b: Brush) {
  daub(b, '-12 -90!,15 -90!,12 -20!,-10 -20!', '#c8b8d0', PI / 2, 3.4);
  times(4, (i) => b.flick(-11, -58 + i * 9, 0.1, 24, 3.4, '#585088'));
  daub(b, '-14 -26!,15 -26!,15 0,19 24!,2 24!,0 17!,-20 23,-47 22!,-44 7,-17 -4', '#382c48', 0.3);
  b.cut('-40 11,-28 6,-18 5', 4, '#f8a868');
  times(3, (i) => b.flick(-14 - i, -19 + i * 7, 0.3, 15, 2.6, TAN(0.9)));
}

function idasSkirt(b: Brush) {
  const sunlit = near(500, 620, 90);
  const skirt = '610 622,562 600,522 598,494 634,456 684!,484 700,508 728,550 752,620 760,684 748,702 700,682 640!';
  stroke(b, '456 690,482 706,504 734,546 757,590 762', 11, LINEN, 6);
  daub(b, skirt, (x, y) => mix('#1c3078', '#4878c8', sunlit(x, y)), rays(540, 570), 5);
  for (const band of [
    '468 672,496 688,520 715,556 737,620 745,690 730',
    '477 660,504 676,528 702,560 724,620 732,694 715',
  ])
    stroke(b, band, 4, '#80b0e8', 0);
  for (const fold of ['532 616,520 654,500 692', '556 628,560 680,546 736', '574 636,612 690,664 706'])
    b.cut(rough(curve(fold), 3, 40), 5);
  b.cut('548 607,522 608,498 642', 6, '#f89878');
}

function idasJacket(b: Brush) {
  daub(b, '600 534,566 556,540 526!,512 548!,544 588,570 596,606 578', JACKET(0.8), 0.6);
  daub(
    b,
    '604 524!,642 520!,676 538,690 590,698 662!,652 678,604 656!,588 600,586 548',
    (x, _y) => JACKET(1 - (x - 570) / 150),
    1.4,
    5,
  );
  daub(b, '602 516!,640 514!,636 536,612 566!,602 540', LINEN, 1.4, 3.4);
  for (const button of points('601 574,624 578,603 596,624 600')) b.flat(b.blob(...button, 5.5), '#ffd040', 2.2);
  daub(b, '582 608!,560 596,540 598,526 616,534 622,544 626,560 630,578 632!', SKIN, 0, 3.4);
  for (const finger of ['548 606,535 621', '555 613,545 626']) b.line(finger, 2.2);
  daub(b, '650 548,674 544,686 580,674 630,640 644,576 636!,582 604!,634 606!,640 578', JACKET(0.55), rings(620, 590));
  stroke(b, '592 608,587 635', 4, '#ffd040', 0);
}

/** A face in a few strokes, with the cap slipping. */
function idasHead(b: Brush) {
  const hair = '#6c3820';
  daub(b, b.blob(46, 12, 19), hair, rings(46, 12));
  daub(b, '-34 -30,0 -44,36 -30,42 4,26 30,-10 20,-38 0', hair, 1.2);
  const face = '-31 -24!,-6 -26!,8 -10,22 0!,30 -3,32 9,23 16!,12 36,-12 45,-28 30,-35 2';
  b.paint(face, (x, _y) => mix('#ffe0a0', SKIN, step(-30, -6, x)), { flow: 1.3, gap: 7, vary: 0.1, edge: 3.6 });
  b.fill(b.blob(7, 17, 9, 8, 0.2), '#f47868');
  b.fill(b.blob(-27, 17, 4, 6, 0.2), '#f89070');
  b.line('-30 -11,-22 -14,-16 -8,-21 15!,-12 17', 2.8);
  b.line('-8 -15,0 -13,7 -8', 2.8);
  for (const eyelid of ['-8 -1,0 4,9 1', '-31 -1,-26 3,-21 0']) b.line(eyelid, 3.2);
  b.cut('-21 28,-12 28.5,-2 28', 5.4, '#c82838');
  stroke(b, '24 -12,38 16,32 36,40 52', 3, hair, 0);
  daub(b, '-34 -26!,-46 -54,-6 -68,44 -54,38 -20!,0 -30', '#203478', 0);
  daub(b, '-34 -32!,8 -30!,-20 -19,-58 -15!', '#302858', 0, 3);
  b.cut('-38 -53,-14 -61,14 -60', 5, '#80b0e8');
  b.flat(b.blob(-18, -44, 8), '#ffd040', 2.2);
}

function bandage(b: Brush) {
  daub(b, '12 16,22 -8,44 -22,53 -8,30 20', LINEN, -0.9, 3.6);
  const wrapping = shape('-17 44!,-17 22,-27 -4,-26 -40,0 -58,24 -42,26 0,18 22,18 44!');
  daub(b, wrapping, LINEN, -0.2, 4.4);
  b.clip(wrapping, () => times(8, (i) => b.flick(-30, -38 + i * 11, i % 3 ? -0.25 : 0.3, 62, 2.8, '#8870a0', 0.1)));
  for (const end of ['-16 32!,-42 20,-42 36', '-16 32!,-38 54,-22 58']) b.flat(end, LINEN, 3);
}

interface Daubing {
  readonly head: Colour;
  readonly breast: Colour;
  readonly belly: Colour;
  readonly wing: Colour;
  readonly spots?: Colour;
  readonly stripe?: Colour;
}

const FIELDFARE: Daubing = { head: '#98b8e0', breast: '#ffb838', belly: LINEN, wing: '#b05828', spots: '#482030' };
const ROBIN: Daubing = { head: '#b87c40', breast: '#ff5820', belly: LINEN, wing: '#8c5430' };
const REDWING: Daubing = {
  head: '#a86834',
  breast: LINEN,
  belly: '#f04020',
  wing: '#80482c',
  spots: '#582818',
  stripe: LINEN,
};
const GOLDCREST: Daubing = { head: '#a8c850', breast: '#f8f0a8', belly: LINEN, wing: '#589040', stripe: '#ffa010' };
const STARLING: Daubing = { head: '#9858c0', breast: '#20a080', belly: '#187068', wing: '#583c98', spots: LINEN };
const BRAMBLING: Daubing = { head: '#7878a0', breast: '#ff9828', belly: LINEN, wing: '#403858' };

function daubedBody(b: Brush, body: string, { head, breast, belly, spots }: Daubing) {
  b.paint(body, belly, { flow: 0.9, gap: 7, vary: 0.16, edge: 0 });
  b.clip(body, () => {
    b.paint(b.blob(6, -76, 46, 30, 0.1), head, { flow: 0.6, gap: 6, vary: 0.25, edge: 0 });
    b.paint(b.blob(-26, -42, 24, 21, 0.15), breast, { flow: 1.3, gap: 6, vary: 0.2, edge: 0 });
    if (spots)
      for (const spot of points('-29 -46,-18 -50,-22 -36,-31 -32,-12 -38,-18 -23,-6 -20'))
        b.flick(...spot, 1.3 + b.jitter(0.5), 8, 4.4, spots);
  });
  b.key(rough(move(body, 1, -1), 2.4, 26), 4);
}

function daubedFace(b: Brush, { stripe }: Daubing, asleep = false) {
  b.flat(move('-29 -75!,-48 -67!,-30 -62!', 0, b.jitter(2)), '#ffd020', 2.8);
  if (stripe) b.cut('-26 -78,-14 -82,2 -73', 6.5, stripe);
  if (asleep) return b.line('-23 -70,-17 -65,-10 -69', 3.2);
  b.dot(-17, -69, 6.6, LINEN);
  b.dot(-18 + b.jitter(1.4), -69 + b.jitter(1.4), 4.2);
}

/** Fluffed up and facing left, with its feet on 0, 0. */
function sittingBird(b: Brush, bird: Daubing, asleep: boolean) {
  b.at(26, -26, 1, b.random(-0.9, 0), () => daub(b, '-4 -9!,34 -8!,29 1!,34 10!,-4 8!', bird.wing, 0, 3.4));
  for (const x of [-10, 7]) for (const toe of [-6, 0, 6]) b.line(`${x} -10,${x} 1!,${x + toe} 10`, 3.2);
  daubedBody(b, '-32 -60,-28 -80,-10 -88,8 -78,18 -62,34 -44,34 -20,12 -5,-16 -7,-36 -28', bird);
  daub(b, '-4 -48,12 -57,30 -44,42 -18!,16 -21,0 -32', bird.wing, 0.7, 3.2);
  times(3, (i) => b.flick(4 + i * 6, -38 - i * 5, 0.65 + b.jitter(0.15), 22, 3.4, TAN(0.9)));
  daubedFace(b, bird, asleep);
}

function risingBird(b: Brush, bird: Daubing) {
  daub(b, '-18 -40!,-48 -30,-70 8!,-52 2!,-48 14!,-34 2!,-26 10!,-4 -16!', bird.wing, 2.2, 3.4);
  daub(b, '22 -24!,62 -2!,50 3!,48 16!,16 -10!', bird.wing, 0.7, 3.4);
  daubedBody(b, '-32 -60,-28 -80,-10 -87,6 -74,18 -50,32 -16,8 -10,-20 -22,-33 -42', bird);
  daub(b, '0 -54!,18 -90,70 -116!,62 -96!,78 -92!,62 -76!,72 -68!,52 -58!,56 -46!,16 -32!', bird.belly, -0.7, 3.6);
  times(3, (i) => b.flick(14 + i * 3, -60 + i * 8, -0.8 + i * 0.22, 50 - i * 9, 5, bird.wing));
  daubedFace(b, bird);
}

function feather(b: Brush) {
  const tip = b.pick(['#e85820', '#8c5430', '#f8a030']);
  b.flat(
    '6 1!,12 -9,24 -14!,25 -8!,31 -15!,48 -17,64 -16!,56 -4,44 4!,38 0!,37 7!,20 9',
    (x, _y) => mix(LINEN, tip, step(26, 56, x)),
    2.2,
  );
  b.line('-8 4,28 -2,58 -13', 2);
  times(5, (i) => [-1, 0.5].map((angle) => b.flick(12 + i * 8, 1 - i * 2, angle, 11, 1.2)));
}

function scissors(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [1, side], 0, () => {
      b.flat('-18 9!,4 -8,50 -17!,6 3', '#e0e8f0', 2.4);
      b.key(oval(-28, 13, 12, 8), 7);
      b.key(oval(-28, 13, 12, 8), 3.4, '#ffd040');
    });
  b.dot(0, 0, 2.4);
}

export default scene(
  { colour: '#ffe890', shade: '#482878', ink: '#28102c', from: SUN },
  {
    sunrise(b) {
      const glow = (x: number, y: number) => {
        const reach = hypot(x - SUN[0], y - SUN[1]) + 16 * noise(x, y, 70);
        return SUNRISE((reach / 470) ** 0.8 + 0.1 * sin(reach / 11));
      };
      b.paint(rect(-8, -8, 784, 480), glow, {
        flow: rings(...SUN),
        gap: 9,
        length: 56,
        drift: 22,
        vary: 0.12,
        edge: 0,
      });
      b.carve(rect(-8, -8, 560, 480), {
        flow: rings(...SUN),
        gap: 17,
        length: 54,
        width: 0.42,
        colour: (x, y) => mix(glow(x, y + b.pick([-70, 90])), '#ff90a0', b.pick([0, 0, 0.4])),
      });
      times(11, (i, t) => {
        const angle = lerp(-3.05, -0.1, t);
        b.cut(
          rough(curve([polar(...SUN, angle, 76), polar(...SUN, angle + b.jitter(0.08), i % 2 ? 124 : 156)]), 6, 50),
          11,
          '#ffec58',
        );
      });
      daub(b, b.blob(...SUN, 62, 60, 0.06), '#fff470', rings(...SUN), 3);
      stroke(
        b,
        times(40, (_, t) => polar(...SUN, t * 15, 4 + t * 46)),
        5,
        '#ffb828',
        0,
      );
    },
    spiltRed,
    sea(b) {
      daub(b, rect(-12, 446, 500, 300), (x, y) =>
        WATER(0.3 + 0.26 * noise(x, y, 70, 9) + 0.65 * step(90, 10, abs(x - SUN[0] + 24 * noise(x, y, 90, 8)))),
      );
      daub(
        b,
        '-12 372!,24 380,70 424,124 452!,90 480,40 510,-12 540!',
        (_x, y) => mix('#58308c', '#287858', step(410, 480, y)),
        0.5,
      );
      b.flat('22 440!,22 412!,30 390!,38 412!,38 440!', (_x, y) => (y < 413 ? VERDIGRIS(0.6) : '#e8c0c0'), 2.2);
      for (const [x, y] of points('14 462,46 452,74 462,26 492')) {
        b.flat(rough(rect(x - 11, y - 8, 22, 15), 1.5, 8), LINEN, 2);
        b.flat(move('-14 -7!,0 -19!,14 -7!', x, y), '#d84028', 2);
      }
    },
    floor(b) {
      const sunlit = near(170, 720, 260, 130);
      daub(
        b,
        '-12 716!,140 664,400 630,780 630!,780 972!,-12 972!',
        (x, y) => FLOOR(0.34 + 0.62 * sunlit(x, y) + 0.2 * noise(x, y, 60, 30)),
        rings(700, 520),
        6,
      );
      for (const seam of [
        '420 690,200 700,-10 760',
        '440 730,240 820,60 970',
        '540 770,450 870,400 970',
        '680 780,690 880,720 970',
      ]) {
        stroke(b, seam, 3.4, b.ink, 0);
        times(10, (_, t) => b.flat(move(oval(...along(seam, t), 3.4), 8, 8), '#f8b888', 1.4));
      }
    },
    rail(b) {
      for (const [x, y] of points('30 702,160 662,290 642')) {
        b.shadow(
          ribbon(
            [
              [x, y],
              [x + (x - 120) * 0.6, y + 170],
            ],
            13,
          ),
          0.45,
        );
        stroke(
          b,
          [
            [x, y],
            [x + b.jitter(8), y - 142],
          ],
          8,
          '#302858',
        );
        b.flat(b.blob(x, y - 148, 10), '#302858', 3);
      }
      for (const [drop, width] of [
        [0, 8],
        [48, 3],
        [94, 3],
      ] as const)
        stroke(b, move(curve('-12 580,150 524,300 502,410 498'), 0, drop), width, '#302858');
    },
    lantern(b) {
      daub(
        b,
        '404 526!,790 540!,790 730!,620 742,480 716,402 664!',
        (x, y) => mix('#fff0b8', '#a890c8', step(400, 720, x) + 0.2 * noise(x, y, 30)),
        PI / 2,
        5,
      );
      const glass = patch(PANES);
      b.clip(glass, () => glazing(b));
      stroke(
        b,
        times(8, (_, t) => PANES(t, 1)),
        12,
        '#302858',
      );
      stroke(b, [PANES(0, 0), PANES(0, 1)], 7, '#302858');
      for (const t of [0.04, 0.14, 0.74, 0.84, 0.94])
        for (const drop of [30, 120]) b.flat(move(oval(...PANES(t, 1), 4), 0, drop), '#8c6898', 1.6);
    },
    dome(b) {
      daub(
        b,
        '380 136!,420 50,500 -14!,790 -14!,790 170!,620 188,470 174',
        (x, y) => VERDIGRIS(0.9 - step(380, 760, x) * 0.66 + 0.18 * noise(x, y, 30, 80)),
        rays(680, -120),
        5,
      );
      for (const rib of [
        '540 -10,480 70,456 166',
        '600 -10,560 80,548 180',
        '670 -10,656 90,654 184',
        '730 -10,750 80,756 174',
      ]) {
        stroke(b, rib, 4, VERDIGRIS(0.1), 0);
        times(7, (_, t) => b.flat(move(oval(...along(rib, t), 3.6), 11, 0), '#fff8b0', 1.6));
      }
      stroke(b, '370 134,460 174,620 190,790 170', 18, VERDIGRIS(0.35), 7);
    },
    starredPane: (b) => starredPane(b, 504, 346),
    net(b) {
      stroke(b, '420 170,330 110,236 34', 12, TAN(0.6), 6);
      stroke(b, '700 130,640 220,556 306', 12, TAN(0.6), 6);
      b.flat(move('578 282!,548 312!,568 299!,562 311!,586 291!', -14, 14), TAN(1), 2.4);
      const swags = [
        [
          loft('240 40,330 112,420 172,520 192', '240 46,280 230,380 310,520 200'),
          16,
          9,
          '320 190,370 200,380 250,330 250',
        ],
        [loft('540 194,660 196,790 176', '546 200,660 330,790 300'), 14, 7, '690 230,740 230,730 280,690 280'],
        [
          loft('396 280,392 400,404 520,420 690', '380 300,330 450,262 540,220 700'),
          22,
          8,
          '330 520,380 500,380 590,320 600',
        ],
        [loft('790 420,780 600,790 860', '770 400,716 600,660 850'), 22, 6, '740 640,780 640,770 720,730 700'],
      ] as const;
      for (const [drape, columns, rows, tear] of swags) {
        tornNet(b, drape, columns, rows, tear);
        for (const t of [0.34, 0.58, 0.82]) glassFloat(b, drape(t + b.jitter(0.04), 1.04), b.random(18, 25));
      }
    },
    ida(b) {
      b.paint(b.blob(424, 752, 104, 56, 0.1), FLOOR(0.86), {
        flow: 0.2,
        gap: 7,
        length: 36,
        drift: 12,
        vary: 0.25,
        edge: 0,
      });
      b.shadow(b.blob(610, 764, 120, 26), 0.5);
      b.at(424, 730, 0.95, 0.95, () => boot(b));
      b.at(478, 768, 1, 0.85, () => boot(b));
      idasSkirt(b);
      idasJacket(b);
      b.at(618, 474, 1.1, -0.12, () => idasHead(b));
      b.at(504, 506, 0.95, -0.62, () => bandage(b));
    },
    leavings(b) {
      b.at(576, 906, 1.3, -0.4, () => scissors(b));
      glassFloat(b, [716, 912], 34);
    },
    ladder(b) {
      const [foot, top]: [Point, Point] = [
        [-14, 790],
        [500, 884],
      ];
      galleryLadder(b, foot, top, [-26, 76], 8, 19);
      const sitters = [
        [FIELDFARE, 0.14, 1.08],
        [ROBIN, 0.315, -0.82],
        [REDWING, 0.48, 1],
        [GOLDCREST, 0.635, 0.64],
        [STARLING, 0.78, 0.94],
        [BRAMBLING, 0.945, -0.78],
      ] as const;
      for (const [bird, place, size] of sitters) {
        const [x, y] = between(foot, top, place);
        b.at(x, y - 7, size, b.jitter(0.14), () => sittingBird(b, bird, bird === REDWING));
      }
      b.detail('ladder-birds', rect(2, 690, 520, 266));
    },
    takingOff(b) {
      b.at(84, 664, 0.9, 0.1, () => risingBird(b, FIELDFARE));
      b.at(268, 432, 0.66, 0.15, () => risingBird(b, REDWING));
      for (const at of points('60 336,30 280,100 296,250 320'))
        b.at(...at, 1, b.jitter(0.5), () => stroke(b, '-19 -2,-9 -9,0 4!,9 -11,20 -6', 4.6, b.ink, 0));
    },
    feathers(b) {
      for (const [x, y] of points('320 50,20 214,250 712,580 820,590 90,690 50,470 60'))
        b.at(x, y, b.random(0.9, 1.15), b.random(-0.8, 0.3), () => feather(b));
    },
    gull(b) {
      b.at(170, 196, 0.95, -0.15, () => badGull(b));
      b.detail('left-handed-gull', rect(76, 124, 174, 144));
    },
    unsteadyHand(b) {
      const meant = b.snapshot();
      b.wash(SHEET, (x, y) => meant(x + 5 * noise(x, y, 110), y + 5 * noise(y + 300, x, 110)), 0.5);
    },
  },
);
