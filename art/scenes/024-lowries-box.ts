import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromEdge, near, type Field } from '../medium/fields';
import { clamp, cos, exp, max, min, nth, PI, round, sin, sqrt, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  inside,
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
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { flock } from '../motifs/birds';
import { openBook } from '../motifs/books';
import { cloth, patterned } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { write, writeAlong } from '../motifs/lettering';
import { floral, gingham, knit, stripes, tartan, type Pattern } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';

const BOTTLE_GLASS = ramp('#04242c #08503c #149050 #68d060 #d8f890 #fffce0');
const TIN = ramp('#242440 #686c84 #b8b4b0 #f4e4c4 #fffcec');
const LINEN = '#fcf4e0';
const SHIRTING = stripes([
  [LINEN, 8],
  ['#88a4d0', 2],
]);
const INDIGO = '#283c7c';
const MADDER = '#b43438';
const CREAM = '#f6e8c8';
const CHEST_BLUE = '#24607c';
const MANILA = '#f8c070';
const DEAL = '#c88c50';

const MODEL: Point = [408, 606];
/** The chest lies a little askew on the bed. */
const onChest = (b: Brush, draw: () => void) => b.at(384, 380, 1, -0.075, draw);

function stitches(b: Brush, path: Shape, colour: Colour) {
  times(lengthOf(path) / 9, (_, t) => b.flick(...along(path, t), heading(path, t), 5.5, 1.4, colour));
}

function paintedShip(b: Brush) {
  for (const [x, height] of points('-72 150,0 178,72 160')) {
    for (const foot of [-34, -26, 30]) b.line(segment(x, -height + 14, x + foot, -8), 0.7);
    b.line(segment(x, 0, x, -height - 12), 3, '#5c2c20');
    b.flat(move('0 0!,-14 -3,-32 3!,-14 5,0 8!', x, -height - 13), MADDER);
    times(4, (i) =>
      b.at(
        x + 2,
        -height * nth([0.4, 0.64, 0.83, 0.98], i),
        [1 - i * 0.18, (height / 170) * (1 - i * 0.17)],
        -0.04,
        () => {
          b.solid('-32 0!,32 0!,40 22,35 45!,4 38,-30 45!,-26 22', ramp('#b8906c #f4e0b8 #fffcec'), { flow: 1.5 });
          b.line('-36 0,36 0', 2.4, '#5c2c20');
        },
      ),
    );
  }
  for (const jib of [
    '84 -150!,150 -70,186 -36!,136 -44!',
    '98 -104!,134 -56,152 -28!,112 -28!',
    '-104 -84!,-140 -100!,-156 -28!,-104 -24!',
  ])
    b.solid(jib, CREAM);
  b.line('116 -14,192 -36', 3, '#5c2c20');
  const hull = shape('-136 -20!,-60 -10,50 -10,140 -24!,122 6,104 24!,-116 24!,-128 4');
  b.paint(hull, '#1c2038');
  b.clip(hull, () => {
    b.line('-136 -8,-60 1,50 1,140 -12', 8, CREAM);
    b.line('-136 19,0 21,140 17', 9, MADDER);
    times(13, (_, t) => b.fill(move(rect(-2.5, -2.5, 5, 5), ...along('-120 -6,-60 1,50 1,118 -8', t)), b.ink));
  });
}

function foldedJersey(b: Brush, outline: string, pattern: Pattern, [x, y]: Point, rib: Colour) {
  const form = b.form(outline, { depth: 30 });
  b.shadow(move(grow(outline, 1.03), -6, 9), 0.7);
  patterned(b, outline, pattern);
  b.shade(outline, (u, v) => -form.tone(u, v) * 0.8);
  b.key(outline, 1.4);
  b.clip(outline, () => {
    b.shadow(oval(x - 3, y + 6, 52, 38), 0.5);
    b.flat(oval(x, y, 50, 36), b.lit(rib, -0.4));
    times(44, (_, t) =>
      b.cut(
        [
          [x + cos(t * TAU) * 30, y + sin(t * TAU) * 17],
          [x + cos(t * TAU) * 51, y + sin(t * TAU) * 37],
        ],
        4,
        b.lit(rib, 0.2),
      ),
    );
    b.solid(oval(x, y, 32, 19), b.lit(rib, -0.6), { from: 2 });
  });
}

function sleeve(b: Brush, seams: readonly [string, string]) {
  const arm = loft(...seams);
  b.shadow(move(patch(arm), -7, 8), 0.55);
  cloth(b, (u, v) => arm(v, u), SHIRTING, { folds: 2, depth: 0.55 });
  const cuff = patch(arm, 0.84, -0.04, 0.18, 1.08);
  b.solid(cuff, LINEN, { depth: 5, vary: 0.04 });
  stitches(b, grow(cuff, 0.8), INDIGO);
  b.flat(oval(...arm(0.93, 0.3), 4), '#d8b890');
}

function copybook(b: Brush, x: number, y: number, angle: number, colour: Colour, number: number) {
  b.at(x, y, 1, angle, () => {
    const cover = rect(-52, -68, 104, 136);
    b.shadow(move(cover, -5, 6), 0.55);
    b.flat(move(cover, 3, 3), CREAM);
    b.paint(cover, colour);
    b.carve(cover, {
      flow: (u, v) => 1.1 * sin(u / 6) + noise(u, v, 20),
      gap: 5,
      width: 0.35,
      colour: () => b.lit(colour, b.pick([-0.5, 0.55])),
    });
    b.flat(rect(-52, -68, 11, 136), '#302440');
    b.flat(rect(-33, -44, 76, 44), CREAM);
    write(b, 'Regulations', 5, -26, 15, { align: 'centre', fit: 68 });
    write(b, `L. Yule  ${number}`, 5, -8, 13, { align: 'centre' });
  });
}

function blownEgg(b: Brush, x: number, y: number, length: number, colour: Colour) {
  b.shadow(oval(x - length * 0.16, y + length * 0.16, length * 0.5, length * 0.42), 0.6);
  b.at(x, y, length / 40, b.random(TAU), () => {
    const eggshell = shape('-20 0,-12 -13,4 -13,20 -3,20 3,4 13,-12 13');
    b.solid(eggshell, colour, { vary: 0.05 });
    for (const at of b.scatter(grow(eggshell, 0.85), 5))
      if (b.chance(0.55)) b.fill(b.blob(...at, b.random(0.4, at[0] < 0 ? 2.4 : 1.1)), '#54302c', 0.8);
  });
  b.dot(x + length * 0.12, y - length * 0.14, length * 0.06, '#fffcec', 0.9);
}

/** One bevelled ring of the model, seen from a little above. */
function glassRing(b: Brush, y: number, upper: number, lower: number, depth: number) {
  const [top, foot] = [arc(0, y, upper, upper * 0.22, 0, PI), arc(0, y + depth, lower, lower * 0.22, PI, 0)];
  const bulge = max(upper, lower) + 4;
  const band: Shape = [...top, [-bulge, y + depth * 0.65], ...foot, [bulge, y + depth * 0.65]];
  const fire = near(-8, 14, 50, 84);
  const tone: Field = (u, v) => {
    const down = (v - y - 0.22 * sqrt(max(0, upper * upper - u * u))) / depth;
    const across = u / bulge;
    return (
      0.08 +
      0.44 * (depth > 30 ? sin(down * PI) : down ** 2) +
      0.36 * fire(u, v) +
      0.3 * exp(-(((across + 0.8) / 0.08) ** 2)) +
      0.3 * exp(-(((across - 0.62) / 0.12) ** 2)) +
      0.12 * round(sin(across * 11 + y + sin(down * 3) * 2))
    );
  };
  const bottleTint = b.pick(['#10b0a0', '#88b820', '#18a058']);
  b.wash(band, (u, v) => mix(BOTTLE_GLASS(tone(u, v)), bottleTint, 0.16), 0.5);
  const flash = b.random(0.6, 2.2);
  ['#ff7840', '#ffe048', '#58e0f0'].forEach((colour, i) =>
    b.cut(arc(0, y + depth * 0.5, bulge - 3, bulge * 0.21, flash + i * 0.12, flash + i * 0.12 + 0.2), 4, colour),
  );
  b.key(band, 1.3, BOTTLE_GLASS(0.04));
  b.cut(arc(0, y + depth * 0.66, bulge - 2, bulge * 0.21, 0.25, 1.5), 2.2, BOTTLE_GLASS(1));
  b.cut(arc(0, y + depth * 0.66, bulge - 2, bulge * 0.21, 2, 2.9), 1.5, BOTTLE_GLASS(0.72));
}

function spareRing(b: Brush, x: number, y: number, radius: number) {
  b.line(arc(x - 5, y + 6, radius, radius, 0, TAU), 7, BOTTLE_GLASS(0.3), 0.5);
  metalRod(b, arc(x, y, radius, radius, 0, TAU + 0.2), 8, BOTTLE_GLASS);
  glint(b, x + radius * 0.7, y - radius * 0.7, 9);
}

/** A flat mat of one cord, laid over and under itself. */
function turksHead(b: Brush, x: number, y: number, radius: number, colour: Colour) {
  const lay = (turn: number, strand: number) =>
    polar(x, y, turn * 2, radius * (0.68 + 0.3 * cos(turn * 5)) + strand * radius * 0.13);
  b.shadow(oval(x - 4, y + 5, radius), 0.4);
  for (const over of [0, 1])
    times(5, (bight) => {
      for (const strand of [-0.5, 0.5])
        rope(
          b,
          times(20, (_, t) => lay(((bight * 2 + over + t * 1.06) * PI) / 5, strand * 1.3)),
          radius * 0.14,
          colour,
        );
    });
}

export default scene(
  { colour: '#ffdca0', shade: '#302870', ink: '#1a142c', from: -0.8 },
  {
    patchwork(b) {
      const quilt = (column: number, row: number): Point => {
        const [x, y] = [column * 96 - row * 17 - 10, row * 96 + column * 17 - 170];
        return [x + 9 * noise(x, y, 170), y + 9 * noise(y, x, 170)];
      };
      const darks = [
        floral(MADDER, [CREAM, '#f4a878'], 30),
        floral(INDIGO, [CREAM, '#e88878'], 32),
        tartan([
          ['#1c5848', 14],
          [INDIGO, 9],
          ['#d8b068', 2],
        ]),
        floral('#6c2850', ['#f4b8a0'], 26),
        stripes([
          [MADDER, 9],
          ['#701c34', 5],
        ]),
      ];
      const lights = [
        floral(CREAM, [MADDER, '#4868b0'], 28),
        gingham('#4868b0', 7),
        stripes([
          [CREAM, 7],
          [MADDER, 3],
        ]),
        floral('#e8a070', [CREAM, MADDER], 24),
        gingham('#c85050', 9),
        floral('#88b4a4', [CREAM], 26, '#2c6454'),
      ];
      times(12, (row) =>
        times(11, (column) => {
          const corners = [
            quilt(column, row),
            quilt(column + 1, row),
            quilt(column + 1, row + 1),
            quilt(column, row + 1),
          ];
          if (!corners.some((corner) => inside(SHEET, ...corner))) return;
          const turn = nth([0, 1, 3, 2], (column % 2) + (row % 2) * 2);
          [darks, lights].forEach((rags, half) => {
            const piece = poly(times(3, (i) => nth(corners, turn + half * 2 + i)));
            const puff = b.form(piece, { depth: 13 });
            patterned(b, piece, b.pick(rags), 0.17);
            b.shade(piece, (x, y) => -puff.tone(x, y) * 0.6);
            b.key(piece, 1.1);
            stitches(b, grow(piece, 0.84), half ? MADDER : CREAM);
          });
        }),
      );
    },
    chestShadow: (b) =>
      onChest(b, () => b.shade(poly('-300 -322,300 -322,306 400,270 446,-352 446,-352 40,-326 10,-334 -296'), 0.85)),
    lid: (b) =>
      onChest(b, () => {
        wood(b, poly('-312 -326,312 -326,298 -4,-298 -4'), CHEST_BLUE, { worn: 0.6 });
        planks(b, plane('-296 -311,296 -311,284 -18,-284 -18'), 3, '#a02c30');
        for (const side of [-1, 1])
          for (const y of [-276, -52]) {
            times(6, (i) => leaf(b, side * 252, y, i * 1.05, 38, '#4c9860', { edge: 0.6 }));
            flower(b, side * 252, y, 21, [CREAM, '#f09888', '#e8a830'], { edge: 0.7 });
          }
      }),
    lidPicture: (b) =>
      onChest(b, () => {
        const frame = shape(
          '0 -304,170 -292,250 -230,266 -164,246 -96,166 -38,0 -26,-166 -38,-246 -96,-266 -164,-250 -230,-170 -292',
        );
        const air = ramp('#2c6ca4 #68b0c0 #f4d8a0 #f4a060');
        b.clip(frame, () => {
          b.paint(frame, (_, y) => air((y + 304) / 200));
          times(16, (_, t) => b.flick(-206, -146, t * TAU, 44, 6, '#f88830'));
          b.flat(oval(-206, -146, 20), '#fcd040');
          flock(b, rect(110, -206, 110, 40), { gap: 30, span: 14, colour: '#283c7c' });
          cumulus(b, -170, -216, 110, 44);
          cumulus(b, 176, -226, 120, 46);
          b.solid(
            '176 -100,180 -128,204 -134,226 -118,238 -130!,230 -146!,243 -139!,256 -146!,246 -126,236 -100',
            '#404c80',
          );
          b.dot(190, -120, 2, CREAM);
          for (const lean of [-0.7, -0.25, 0.25, 0.7]) b.flick(196, -134, -PI / 2, 34, 3.4, '#fffcec', lean);
          times(5, (row) => {
            if (row === 2) b.at(-14, -98, 1, -0.03, () => paintedShip(b));
            times(15, (i) =>
              b.at(-290 + i * 42 + (row % 2) * 21, -106 + row * 17, 1, 0, () => {
                b.flat('-24 6!,-8 -2,6 -12,17 -9!,11 -3,22 6!,22 30!,-24 30!', (_, y) =>
                  mix(row % 2 ? '#38a0a4' : '#3478b4', '#14285c', clamp((y + 8) / 34)),
                );
                b.cut('-20 5,-7 -2,6 -11,17 -8', 3.2, CREAM);
              }),
            );
          });
        });
        rope(b, [...frame, nth(frame, 0)], 7, '#e8b860');
        b.paint(ribbon('-110 -44,0 -34,110 -44', 26), CREAM);
        writeAlong(b, 'L. YULE  HIS BOX', '-110 -38,0 -28,110 -38', 18, { font: 'sign', colour: '#8c2028' });
      }),
    box: (b) =>
      onChest(b, () => {
        for (const side of [-1, 1])
          b.at(side * 300, 200, side, 0, () => {
            rope(b, '6 -44,40 -46,60 0,40 46,6 44', 13, '#e0bc80');
            wood(b, rect(0, -62, 18, 124), '#7c4028', { angle: PI / 2 });
            times(3, (i) => rope(b, segment(50, i * 7 - 9, 70, i * 7 - 5), 7, MADDER));
          });
        wood(b, rect(-302, 0, 604, 404), CHEST_BLUE, { worn: 0.7 });
        b.key(rect(-299, 3, 598, 398), 1.6, '#88c4c4');
        wood(b, rect(-284, 18, 568, 368), '#4c2830');
        wood(b, poly('-284 18,284 18,262 46,-262 46'), b.lit(DEAL, -0.45));
        wood(b, poly('284 18,284 386,262 372,262 46'), b.lit(DEAL, -0.6), { angle: PI / 2 });
        wood(b, poly('-284 18,-262 46,-262 372,-284 386'), DEAL, { angle: PI / 2 });
        wood(b, poly('-284 386,-262 372,262 372,284 386'), DEAL);
        for (const x of [-186, 186]) {
          metalPlate(b, rect(x - 26, -18, 52, 34));
          metalRod(b, segment(x - 28, -1, x + 28, -1), 7);
          for (const [dx, y] of points('-17 -11,17 -11,-17 10,17 10')) b.dot(x + dx, y, 2.2);
        }
        metalPlate(b, rect(-36, 387, 72, 16));
        b.fill(rect(-12, 392, 24, 6), b.ink);
      }),
    jerseys: (b) =>
      onChest(b, () => {
        const yoke = ['0000', '0000', '1010', '0000', '0100', '1110', '0100', '0000', '2222', '0000'];
        foldedJersey(
          b,
          '-262 48,-160 40,-50 48,-40 130,-48 220,-160 228,-264 220,-272 130',
          knit([INDIGO, CREAM, '#6c94c8'], 6.5, yoke),
          [-168, 62],
          INDIGO,
        );
        foldedJersey(
          b,
          '-264 214,-160 200,-40 210,-26 290,-36 372,-160 378,-266 372,-274 290',
          knit([CREAM, MADDER, '#2c6c54'], 6.5),
          [-176, 220],
          '#dcc8a0',
        );
      }),
    copybooks(b) {
      ['#3c5ca4', '#b85838', '#2c7868', '#8c3060'].forEach((colour, i) =>
        copybook(b, 622 - i * 2, 664 - i * 2 + (i % 2) * 8, -0.2 + i * 0.1, colour, i + 1),
      );
    },
    till: (b) =>
      onChest(b, () => {
        b.shadow(rect(120, 22, 164, 196), 0.6);
        wood(b, rect(132, 18, 152, 188), DEAL, { angle: PI / 2 });
        b.paint(rect(141, 27, 134, 170), '#5c2038');
        turksHead(b, 222, 76, 46, '#f0d8a0');
        b.at(218, 158, 1, 0.2, () => {
          b.shadow(oval(-3, 6, 50, 30), 0.5);
          b.solid(ribbon(arc(0, -4, 42, 22, PI - 0.2, TAU + 0.2), 13), '#d8d0d0');
          for (const side of [-1, 1])
            b.at(0, 0, side, 0, () => b.solid('48 -8!,30 6,1 10!,18 34!,38 24,49 10', '#fffcec', { vary: 0.04 }));
          b.flat(oval(0, 12, 4.5), METALS.brass(0.7));
        });
      }),
    cleanShirt(b) {
      const front = loft('306 446,384 424,470 430,522 462', '240 748,340 768,440 760,530 750');
      b.shadow(move(patch(front), -9, 10), 0.65);
      cloth(b, front, SHIRTING, { folds: 5, depth: 0.5 });
      sleeve(b, ['308 445,262 492,226 560,150 590', '300 530,278 570,240 608,164 632']);
      sleeve(b, ['500 560,512 660,508 770,456 850', '522 462,562 620,568 780,494 878']);
      b.at(430, 434, 1, 0.12, () => {
        b.flat(rect(-8, 14, 16, 60), LINEN);
        b.solid(oval(0, 0, 40, 21), LINEN);
        b.solid(oval(0, -2, 30, 12), '#8884b4', { from: 2 });
        b.flat(oval(0, 17, 4), '#d8b890');
      });
    },
    takenOut(b) {
      copybook(b, 52, 850, -0.4, '#2c7868', 5);
      copybook(b, 330, 900, 0.3, '#3c5ca4', 6);
      b.at(180, 880, 1, -0.14, () => {
        b.shadow(rect(-122, -62, 230, 146), 0.6);
        openBook(b, 224, 142, {
          colour: MADDER,
          left: { ruled: true, lines: ['Rule 1.', 'The lamp shall', 'be lit at sunset', 'and kept bright.'] },
          right: { ruled: true, lines: ['Rule 2.', 'The Assistant', 'shall be a person', 'of good character.'] },
        });
      });
    },
    sockOfEggs(b) {
      const sock = shape('634 838!,690 790,700 750,716 716,752 716,762 760,760 820,730 850,680 892!');
      const form = b.form(sock);
      b.shadow(move(sock, -8, 9), 0.6);
      b.shade(oval(620, 900, 92, 58), (x, y) => near(620, 900, 76, 48)(x, y));
      patterned(b, sock, knit(['#8c8c98', CREAM, INDIGO], 5.5, ['0', '0', '0', '1', '2', '2', '1']), 0.8);
      b.shade(sock, (x, y) => -form.tone(x, y) * 0.8);
      b.key(sock, 1.4);
      b.at(656, 865, 1, 0.86, () => {
        b.fill(oval(0, 0, 36, 14), '#241c38');
        rope(b, arc(0, 0, 36, 14, 0, TAU), 8, MADDER);
      });
      blownEgg(b, 644, 876, 52, '#58c8b8');
      blownEgg(b, 586, 872, 48, '#f0dcb0');
      blownEgg(b, 612, 924, 44, '#98c8f0');
      blownEgg(b, 670, 928, 38, '#e0a068');
      blownEgg(b, 558, 922, 34, '#c4d088');
    },
    knottedCord(b) {
      const course = '716 150,740 230,712 320,744 400,730 450,756 486';
      b.shadow(move(ribbon(course, 9), -5, 6), 0.5);
      rope(b, course, 8, MANILA);
      for (const t of [0.22, 0.48, 0.72, 0.96])
        b.at(...along(course, t), 1, heading(course, t), () =>
          times(3, (i) => rope(b, segment(i * 7 - 10, -9, i * 7 - 5, 9), 7, MANILA)),
        );
      times(12, (_, t) => b.flick(...along(course, 0), -2.3 + t * 1.1, 36, 3, b.lit(MANILA, b.jitter(0.4))));
    },
    tools(b) {
      b.at(420, 930, 1, -0.3, () => {
        b.shadow(rect(-34, 0, 120, 12), 0.5);
        metalRod(b, arc(-20, 0, 16, 14, 0, TAU + 0.2), 7);
        metalPlate(b, poly('56 0,80 0,80 22,72 22,72 14,64 14,64 22,56 22'));
        metalRod(b, segment(-4, 0, 86, 0), 8);
      });
      b.at(30, 700, 1, 1.4, () => {
        b.shadow(rect(-70, -2, 150, 18), 0.5);
        metalPlate(b, poly('-74 -4,20 -8,20 8,-74 4'), TIN);
        times(22, (i) => b.line(segment(-70 + i * 4, -5, -67 + i * 4, 5), 0.7));
        b.solid('20 -7!,50 -11,78 -8,78 8,50 11,20 7!', '#e09848');
      });
      spareRing(b, 586, 800, 17);
      spareRing(b, 622, 786, 12);
    },
    eveningLight(b) {
      const panes = ['300 60,800 -60,800 250,140 344', '124 376,800 282,800 520,660 940,60 990,-20 660'].map((pane) =>
        fromEdge(poly(pane)),
      );
      const pool = near(...MODEL, 380);
      const sunlit: Field = (x, y) => step(9, -9, min(...panes.map((pane) => pane(x, y))));
      b.relight((x, y) => 0.38 + sunlit(x, y) * (0.76 + 0.3 * pool(x, y)), { colour: '#ff9c38', dark: '#44409c' });
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#ffd088', 0.2 * sunlit(x, y))));
      onChest(b, () =>
        b.clipOut(poly('-312 -326,312 -326,300 0,302 404,-302 404,-300 0'), () =>
          b.wash(rect(-480, -440, 960, 880), (_, y) => fade('#241858', 0.2 * step(430, 330, y))),
        ),
      );
    },
    greenLight(b) {
      b.at(...MODEL, 0.96, 0.2, () => {
        b.blend('multiply', () => b.fill('-40 -120,-104 -50,-126 60,-96 140,0 156,70 130,0 0', '#38a880', 0.9));
        times(5, (ring) =>
          times(5, (i) => {
            const from = 1.55 + i * 0.4 + b.jitter(0.12);
            b.cut(
              arc(-6, 20, 86 + ring * 10, 104 + ring * 8, from, from + b.random(0.2, 0.42)),
              6.5 - ring * 0.6,
              BOTTLE_GLASS(b.random(0.55, 0.9)),
              0.9,
            );
          }),
        );
      });
    },
    model(b) {
      b.at(...MODEL, 1.02, 0.2, () => {
        b.shadow(oval(-12, 14, 88, 128), 0.6);
        const profile = points('38 -118,52 -103,63 -87,72 -70,79 -52,84 -34,84 22,82 40,78 58,72 75,65 91');
        b.at(0, 116, 1, 0, () => turnedMetal(b, '76 0,76 5!,70 7!,70 26', TIN, { tilt: 0.22 }));
        b.fill(ribbon(arc(0, 102, 69, 15, 0.25, PI - 0.25), 14), MADDER);
        writeAlong(b, 'FINEST HERRI', arc(0, 106, 69, 15, PI, 0), 11, { font: 'sign', colour: CREAM, spacing: 0.1 });
        times(profile.length - 1, (i) => {
          const [[upper, y], [lower, foot]] = [nth(profile, -2 - i), nth(profile, -1 - i)];
          glassRing(b, y, upper, lower, foot - y);
        });
        b.flat(oval(0, -118, 38, 9), BOTTLE_GLASS(0.75));
        b.flat(oval(0, -118, 29, 5.5), BOTTLE_GLASS(0.15));
        b.glow(-4, 14, 64, '#f8d840', 0.7);
        const atBearing = (bearing: number, [radius, y]: Point): Point => [
          sin(bearing) * (radius + 4),
          y + cos(bearing) * radius * 0.22,
        ];
        for (const bearing of [-1.2, -0.5, 0.4, 1.2]) {
          const rib = profile.map((ring) => atBearing(bearing, ring));
          metalRod(b, curve(rib), 3.4, TIN);
          for (const i of [0, 5, 6, 10]) b.flat(oval(...nth(rib, i), 3.4), TIN(0.8));
        }
        for (const y of [-34, 22]) metalRod(b, arc(0, y, 87, 19, 0, PI), 3.6, TIN);
        metalRod(b, '42 -10!,72 -17!,72 25!,42 32!,42 -10', 3, TIN);
        b.flat(oval(49, 11, 3.6), METALS.brass(0.7));
        b.dot(-10, -45, 6, BOTTLE_GLASS(0.2));
        b.dot(-10, -45, 4.8, BOTTLE_GLASS(0.85));
        b.dot(-8.5, -46.5, 1.8, '#fff');
        b.glow(46, -72, 70, '#ffb040', 0.6);
        glint(b, 46, -72, 30, '#fffce0');
        glint(b, -6, 14, 24, '#fffce0');
        b.detail('model-lens', oval(0, 2, 104, 140));
      });
      b.shadow(oval(496, 734, 28, 20), 0.5);
      b.at(504, 732, 1, -0.4, () => turnedMetal(b, '28 0,26 8,16 20,4 26!,6 32,1 37', TIN, { tilt: 0.4 }));
    },
  },
);
