import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromEdge, fromPath, near, rays, rings } from '../medium/fields';
import { abs, atan2, cos, floor, hypot, lerp, min, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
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
  SHEET,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { flower } from '../motifs/foliage';
import { write, writeAlong } from '../motifs/lettering';
import { calm } from '../motifs/sea';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { planks } from '../motifs/wood';
import { pocketWatch } from '../places/indoors/clocks';
import { jigsawPiece } from '../places/indoors/jigsaw-pieces';
import { logbook } from '../places/indoors/records';
import { crest, duster, fretsaw, GOLD } from '../places/indoors/station-things';

const LAMP: Point = [490, 96];
const INK = '#18245c';
const WAX = '#c8281c';
const CREAM = '#fcf0d0';
const GINGER = ramp('#581c20 #b04e1c #e8892f #f8b858 #ffe4a0');
const BIB = ramp('#8878a0 #dcc4b0 #fbf1dc #fffcf0');
const SOUNDINGS = ['#d8ecc8', '#a0d8c8', '#68b8c0', '#4090b4', '#306ca4'];
const PIGMENTS = [
  '#d83020',
  '#f07c1c',
  '#f8c828',
  '#88b838',
  '#148860',
  '#28a8b8',
  '#2850b0',
  '#7040a0',
  '#e8709c',
  '#8c4824',
  '#fff8e8',
  '#282438',
];

/** The shadow of a thing that stands `height` off the desk, thrown away from the lamp. */
function lampShadow(b: Brush, outline: ShapeLike, height: number) {
  const away = b.lightAngle(...along(outline, 0)) + PI;
  for (const reach of [0.5, 1]) b.shadow(move(outline, ...polar(0, 0, away, height * reach)), 0.42);
}

/** A turned brass disc about 0, 0. */
function brassDisc(b: Brush, radius: number, twist: number) {
  const sheen = (x: number, y: number) =>
    METALS.brass(0.58 + 0.28 * cos(2 * atan2(y, x) + twist) + 0.1 * sin(hypot(x, y) / 1.6));
  b.paint(oval(0, 0, radius), sheen, { flow: rings(0, 0) });
}

function compassRose(b: Brush) {
  b.flat(oval(0, 0, 44), CREAM);
  b.key(oval(0, 0, 37), 0.8);
  times(32, (i) => b.line([polar(0, 0, (i / 32) * TAU, 37), polar(0, 0, (i / 32) * TAU, 44)], 0.9));
  for (const point of [1, 3, 5, 7, 0, 2, 4, 6])
    b.at(0, 0, point % 2 ? 0.68 : 1, (point / 8) * TAU, () => {
      b.flat(poly('0 0,10 -10,56 0'), point % 2 ? INK : WAX);
      b.flat(poly('0 0,10 10,56 0'), GOLD);
    });
}

function pawPrint(b: Brush, x: number, y: number, angle: number, wetness: number) {
  b.at(x, y, 1.15, angle, () => {
    b.fill(rough('0 -3,7 1,12 10,7 15,0 13,-7 15,-12 10,-7 1', 0.7, 3), INK, wetness);
    for (const toe of points('-15 -5,-6 -14,6 -14,15 -5')) b.fill(b.blob(...toe, 4.4, 6, 0.12), INK, wetness);
    times(4, () => b.dot(b.jitter(22), b.jitter(22), b.random(0.5, 1.4), INK, wetness));
  });
}

function catFace(b: Brush) {
  const [chin, nose] = [near(0, 50, 44, 32), near(0, 14, 9, 26)];
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      b.coat('22 -62,50 -94,76 -112!,86 -76,80 -30', (_x, _y, tone) => GINGER(0.48 + tone * 0.3));
      b.paint('40 -62,56 -84,72 -98!,77 -72,72 -44', (_x, y) => mix('#f4a890', '#a84850', (y + 98) / 60), {
        edge: 0,
        flow: -1.1,
      });
      times(8, (i) => b.flick(42 + i * 3.4, -60 + i * 2.4, -1.1 + b.jitter(0.2), 22, 1.5, BIB(0.8), 0.3));
    });
  b.coat(
    '0 -72,46 -64,78 -34,92 8,88 36,56 66,0 80,-56 66,-88 36,-92 8,-78 -34,-46 -64',
    (x, y, tone) =>
      mix(GINGER(0.56 + tone * 0.3), BIB(0.7 + tone * 0.3), step(0.35, 0.55, chin(x, y) + nose(x, y) * 0.6)),
    { flow: rays(0, 22), edge: 0.5 },
  );
  for (const side of [-1, 1])
    b.at(0, 0, side, 0, () => {
      for (const stripe of [
        '0 -70,1 -50,0 -26',
        '20 -68,17 -48,10 -26',
        '42 -62,34 -48,28 -36',
        '58 -4,74 -6,90 2',
        '54 18,72 18,88 28',
        '56 -28,68 -34,76 -32',
        '52 36,64 42,72 52',
      ]) {
        b.cut(stripe, 8, GINGER(0.24), 0.9);
        b.carve(ribbon(stripe, 8), {
          flow: rays(0, 22),
          gap: 1.6,
          length: 9,
          width: 0.6,
          colour: GINGER(0.2),
          loose: true,
        });
      }
      const eye = '17 6!,24 -12,40 -18,57 -10!,50 5,34 11';
      b.fill(grow(eye, 1.3), GINGER(0.95));
      b.paint(eye, (_x, y) => mix('#38782c', '#c8e858', step(-18, 8, y)), { flow: rays(37, -4), edge: 2.2 });
      b.fill(oval(36 - side * 2, -4, 6, 12.5), b.ink);
      b.cut('14 9,23 -12,40 -18,62 -10', 4.4);
      b.dot(36 - side * 7, -9, 3.2, '#fffcf0');
      b.cut('0 36,1 45,13 52,28 45', 2.4, '#68303c');
      for (const root of points('16 36,24 34,20 42,29 39')) b.dot(...root, 1.1, GINGER(0.2));
      times(5, (i) => b.flick(28, 35 + i * 2.4, -0.25 + i * 0.14, 92 - i * 5, 1.5, '#fffcf0', 0.2));
    });
  b.solid('-12 22,0 20,12 22,8 31,0 38!,-8 31', '#e07878');
}

export default scene(
  { colour: '#ffdc98', shade: '#282868', ink: '#16142c', from: LAMP },
  {
    desk(b) {
      planks(b, plane('-8 -8,776 -8,776 968,-8 968'), 7, '#94301e', { nails: false });
      const leather = rect(30, 40, 708, 880);
      const hide = ramp('#101c48 #1c3c70 #2c6090');
      b.paint(leather, (x, y) => hide(0.55 + 0.3 * noise(x, y, 70)), { flow: rings(...LAMP), vary: 0.2 });
      for (const inset of [8, 30]) b.key(rect(30 + inset, 40 + inset, 708 - inset * 2, 880 - inset * 2), 1.6, GOLD);
      times(19 * 24, (i) => {
        const [column, row] = [i % 19, floor(i / 19)];
        if ((column + row) % 2 === 0 || column % 18 === 0 || row % 23 === 0)
          flower(b, 49 + column * 37.2, 59 + row * 36.6, 8, ['#e0a040', WAX], { petals: 6 });
      });
    },
    chart(b) {
      b.at(186, 132, 1, -0.08, () => {
        const [margin, water] = [rect(-204, -150, 420, 310), rect(-176, -118, 378, 264)];
        const head = rough('60 -130!,50 -84,84 -46,130 -56,160 -84,210 -76!,210 -130!', 6, 16);
        const reef = curve('-70 -30,-20 10,50 40');
        const [fromLand, fromReef] = [fromEdge(head), fromPath(reef)];
        const depth = (x: number, y: number) => min(fromLand(x, y), fromReef(x, y) - 16) / 22 + 0.6 * noise(x, y, 40);
        lampShadow(b, margin, 6);
        b.paint(margin, CREAM, { vary: 0.05 });
        b.clip(water, () => {
          b.wash(water, (x, y) => nth(SOUNDINGS, min(4, abs(depth(x, y)))), 0.5);
          times(16, (i) => b.line([[-116, 50], polar(-116, 50, (i / 16) * TAU, 420)], 0.6, INK, 0.5));
          for (const [x, y] of b.scatter(water, 40, 30, 0.25).filter((at) => fromReef(...at) > 62))
            write(b, String(floor(2 + abs(depth(x, y)) * 5)), x, y, 9, { font: 'italic', colour: INK });
          b.paint(head, (x, y) => mix('#d88858', '#98b850', step(0, -16, fromLand(x, y))));
          for (const row of [-14, 0, 14])
            times(9, (_, t) =>
              b.at(...along(move(reef, -row + b.jitter(5), row + b.jitter(3)), t), b.random(0.6, 1.3), 0, () => {
                b.solid(poly('-9 4,-5 -6,-2 -3,2 -11,6 -2,10 4'), '#584068', { edge: 0.5 });
                b.cut('-13 3,-5 7,2 4,12 5', 2.6, '#fffcf0');
              }),
            );
          for (const side of [-1, 1])
            b.fill(
              poly([
                [104, -100],
                [104 + side * 56, -112],
                [104 + side * 56, -90],
              ]),
              '#fff4b0',
            );
          b.flat(poly('99 -96,109 -96,113 -60,95 -60'), CREAM);
          for (const y of [-88, -74]) b.fill(rect(97.5, y, 13, 7), WAX);
          b.flat(rect(99, -104, 10, 8), GOLD);
          b.flat(poly('97 -104,104 -112,111 -104'), '#28a098');
          writeAlong(b, 'THE HARROWS', '-66 -74,4 -32,104 4', 16, { font: 'sign', colour: '#8c1c20', spacing: 0.1 });
          b.at(-116, 50, 0.9, 0, () => compassRose(b));
          boat(b, -126, -52, 54, { sail: '#c8582c', colour: CREAM });
        });
        b.key(water, 3, INK);
      });
    },
    lampOnLeather(b) {
      const warmth = near(490, 130, 120, 150);
      const glare = ramp('#1c3c70 #8c4048 #e07828 #ffc858');
      b.carve(poly('396 -8,680 -8,680 340,424 340'), {
        flow: rays(...LAMP),
        gap: 3.4,
        length: 44,
        width: (x, y) => 1.3 * warmth(x, y),
        colour: (x, y) => glare(0.25 + warmth(x, y) * 0.75),
      });
    },
    barometer(b) {
      b.at(680, 92, 1, 0.2, () => {
        lampShadow(b, oval(0, 0, 102), 16);
        b.solid(oval(0, 0, 102), ramp('#281420 #68301c #b06c34'), { depth: 14 });
        times(44, (i) => b.flick(...polar(0, 0, (i / 44) * TAU, 89), (i / 44) * TAU + 0.9, 19, 4, '#d89850'));
        brassDisc(b, 88, 1);
        b.paint(oval(0, 0, 76), CREAM, { flow: rings(0, 0), vary: 0.05 });
        ['STORMY', 'RAIN', 'CHANGE', 'FAIR', 'DRY'].forEach((word, i) => {
          const from = 2.2 + i;
          writeAlong(b, word, arc(0, 0, 53, 53, from, from + 1), 11, { font: 'sign', colour: i % 2 ? WAX : INK });
          b.line(arc(0, 0, 43, 43, from, from + 1), 8, nth([INK, '#4090b4', '#78b070', GOLD, WAX], i));
        });
        times(51, (i) => b.line([polar(0, 0, 2.2 + i / 10, i % 5 ? 70 : 65), polar(0, 0, 2.2 + i / 10, 75)], 0.9));
        brassDisc(b, 22, 2);
        b.at(0, 0, 1, -2.08, () => b.flat(poly('-34 -6,-22 -2,48 -2,46 -6,68 0,46 6,48 2,-22 2,-34 6'), INK));
        b.solid(oval(0, 0, 6), METALS.brass);
      });
    },
    duster(b) {
      duster(b, 496, 368, 160, { angle: 0.5 });
    },
    log(b) {
      logbook(b, 204, 404, 430, {
        angle: -0.1,
        left: [...times(6, (i) => `${17 + i} Apr. Lit, all well.`), '23 Apr.'],
        right: ['Wind SW, fresh.', 'Gannets passing north.', '', '', '', '', ''],
      });
    },
    marginSketch(b) {
      b.at(308, 400, 1, -0.1, () => {
        const wash = b.blob(0, 0, 86, 46, 0.1, 14);
        b.paint(wash, (_x, y) => mix('#78b8d0', '#f8dca8', step(-40, 14, y)), { edge: 0 });
        b.clip(wash, () => calm(b, rect(-100, 14, 200, 44)));
        flyingBird(b, 'gannet', -22, -6, 78, { pose: 'glide' });
        flyingBird(b, 'gannet', 44, -8, 46, { pose: 'up' });
      });
    },
    sealingWax(b) {
      b.at(84, 790, 1, -0.03, () => {
        const stick = '-44 -8!,30 -8,42 -10,48 0,42 10,30 8,-44 8!';
        lampShadow(b, stick, 8);
        b.solid(stick, WAX);
        b.cut('-40 -4,0 -5,30 -4', 2, '#fcb088');
        b.fill(b.blob(42, 0, 6, 8), '#481420');
      });
    },
    blotter(b) {
      b.at(128, 676, 1, 0.1, () => {
        const pad = rect(-126, -104, 252, 208);
        lampShadow(b, pad, 8);
        b.paint(pad, '#1c5450');
        b.paint(rect(-118, -96, 236, 192), (x, y) => mix('#f8c4b4', '#e8989c', 0.5 + 0.5 * noise(x, y, 60)), {
          vary: 0.06,
        });
        for (const corner of points('1 1,1 -1,-1 1,-1 -1'))
          b.at(0, 0, corner, 0, () => {
            b.paint(poly('126 104,78 104,126 56'), '#1c5450');
            b.line('88 101,123 66', 1.4, GOLD);
          });
        points('-84 -56,8 -58,-104 -18,-6 -14,-74 28,-70 74').forEach((at, i) =>
          b.at(...at, 1, b.jitter(0.2), () =>
            write(b, '2 April', 0, 0, 26 + (i % 3) * 2, { font: i % 2 ? 'copperplate' : 'hand', colour: INK }),
          ),
        );
        for (const blot of points('-98 48,30 16,-20 -40')) b.fill(b.blob(...blot, 8, 7, 0.5, 14), INK, 0.85);
      });
    },
    form(b) {
      b.at(412, 650, 1, -0.07, () => {
        const page = rough(rect(-152, -190, 304, 384), 0.8, 30);
        const printed = { font: 'sign', align: 'centre', colour: INK } as const;
        lampShadow(b, page, 10);
        b.paint(page, (_x, y) => mix('#fff8e0', '#e8c898', 0.6 * (((y + 190) / 128) % 1) ** 3), {
          vary: 0.03,
          drift: 0.5,
        });
        b.key(rect(-141, -179, 282, 362), 3, WAX);
        b.key(rect(-136, -174, 272, 352), 0.8, WAX);
        b.flat(oval(-98, -134, 31), INK);
        crest(b, -98, -133, 50);
        write(b, 'FORM NINE', 34, -132, 30, { ...printed, fit: 186, colour: WAX });
        write(b, 'DECEASE OF A KEEPER', 34, -110, 13, { ...printed, fit: 186 });
        (
          [
            ['1. Station', 'Ullasay Light'],
            ['2. Date of death', '14 March'],
            ['3. By whom was the light kept?', 'Please see over'],
            ['4. Signed', 'Ida Pask'],
            ['5. Witness', ''],
          ] as const
        ).forEach(([question, answer], i) => {
          const y = i * 50 - 82;
          write(b, question, -126, y, 12.5, { font: 'print', colour: b.ink });
          if (answer) write(b, answer, -112, y + 26, 25, { colour: '#203c94', fit: i === 1 ? 62 : undefined });
          times(50, (_, t) => b.dot(lerp(-126, 126, t), y + 30, 0.7));
        });
        for (const tail of ['-104 160,-122 222,-108 216,-98 226,-88 160', '-100 160,-74 224,-66 212,-52 214,-84 156'])
          b.paint(poly(tail), '#28509c');
        b.solid(b.blob(-94, 166, 27, 26, 0.1, 14), WAX, { depth: 8 });
        b.recolour(
          () => '#f88860',
          () => crest(b, -94, 166, 36),
        );
      });
    },
    watch(b) {
      times(22, (i, t) =>
        b.key(oval(...along('236 668,244 630,226 596,190 580', t), 3.2), 2, i % 2 ? GOLD : '#a86420'),
      );
      pocketWatch(b, 214, 744, 100, { time: [4, 0], angle: 0.3, metal: METALS.brass });
    },
    envelope(b) {
      b.at(680, 716, 1, -0.16, () => {
        const cover = rect(-106, -66, 216, 132);
        lampShadow(b, cover, 7);
        b.paint(cover, '#ecc888', { vary: 0.07 });
        write(b, 'The Commissioners', -72, 40, 19, { colour: INK, fit: 146 });
      });
    },
    ink(b) {
      const spill = '636 660,690 680,690 720,660 732,628 730,592 752,560 746,566 724,596 706,602 676';
      b.solid(spill, ramp('#0c1038 #18245c #3858b0'), { depth: 8 });
      for (const drop of points('712 716,588 684,548 730,736 704')) b.fill(b.blob(...drop, 5), INK);
      b.cut('574 730,602 714,610 686', 3, '#b8d0f8');
      b.at(690, 650, 1, 0.4, () => {
        const well = poly('-36 -50,36 -50,50 -36,50 36,36 50,-36 50,-50 36,-50 -36');
        const crystal = ramp('#183c68 #3888a0 #98dcd0 #f8fce8');
        lampShadow(b, well, 24);
        const corners = points('-36 -50,36 -50,50 -36,50 36,36 50,-36 50,-50 36,-50 -36');
        corners.forEach((corner, i) =>
          b.paint(
            poly([[0, 0], corner, nth(corners, i + 1)]),
            crystal(0.5 + 0.35 * cos(i * 0.8 + 0.8) + (i % 2) * 0.15),
          ),
        );
        b.paint(grow(well, 0.72), '#203c84');
        brassDisc(b, 28, 0);
        b.flat(oval(0, 0, 19), '#0c1038');
        b.cut(arc(0, 0, 13, 13, 3, 4.6), 3.4, '#b8d0f8');
      });
    },
    pawPrints(b) {
      pawPrint(b, 536, 776, -1.7, 1);
      pawPrint(b, 476, 800, -1.4, 0.95);
      pawPrint(b, 418, 786, -1.2, 0.9);
      pawPrint(b, 486, 738, -0.9, 0.85);
      pawPrint(b, 468, 634, -1.9, 0.8);
      pawPrint(b, 498, 564, -1.2, 0.45);
      b.detail('paw-print', rect(388, 708, 178, 122));
    },
    printOverTheDate(b) {
      b.fill(b.blob(331, 643, 33, 11, 0.1), '#a8b0cc');
      times(9, (_, t) => b.flick(b.random(296, 312), 636 + t * 15, -0.06, b.random(66, 104), 3.4, '#203c94', 0, 0.22));
      b.at(330, 644, [1.1, 0.82], -0.06, () => pawPrint(b, 0, 0, -1.57, 1));
    },
    lamp(b) {
      b.shadow(oval(490, 226, 86, 74), 0.55);
      b.at(490, 220, [1, 0.84], 0, () => {
        times(20, (i) => b.solid(oval(...polar(0, 0, (i / 20) * TAU, 62), 11), METALS.brass));
        brassDisc(b, 63, 0);
        brassDisc(b, 36, 1);
      });
      b.solid('470 226,480 206,478 180!,502 180!,500 206,510 226,490 236', METALS.brass);
      b.solid(oval(490, 152, 60, 50), ramp('#08383c #147858 #48b868 #d8f890'));
      times(7, (_, t) =>
        flower(b, 490 + 47 * cos(0.2 + t * 2.74), 150 + 35 * sin(0.2 + t * 2.74), 8, ['#fcd8d0', GOLD], { petals: 5 }),
      );
      b.at(490, 130, [1, 0.76], 0, () => {
        brassDisc(b, 34, 2);
        times(18, (i) => b.dot(...polar(0, 0, (i / 18) * TAU, 28), 2.2, '#7c4018'));
      });
    },
    wickScissors(b) {
      b.at(500, 374, 1, -0.75, () => {
        for (const side of [-1, 1])
          b.at(0, 0, [1, side], 0, () => {
            const blade = '-14 6!,0 -8,40 -17,76 -20!,42 -5,4 7';
            for (const part of [blade, ribbon(arc(-58, 22, 18, 14, 0, TAU), 6)]) lampShadow(b, part, 6);
            metalRod(b, '0 0,-22 8,-42 16', 8, METALS.iron);
            metalRod(b, arc(-58, 22, 18, 14, 0, TAU), 6.5, METALS.iron);
            b.solid(blade, METALS.tin);
          });
        b.solid(oval(0, 0, 5), METALS.brass);
      });
    },
    paintbox(b) {
      b.at(150, 880, 1, -0.12, () => {
        const tin = rect(-140, -72, 284, 160);
        lampShadow(b, tin, 14);
        b.solid(tin, '#242c54', { depth: 6 });
        b.key(grow(tin, 0.975), 1.2, GOLD);
        PIGMENTS.forEach((pigment, i) => {
          const [x, y] = [(i % 6) * 45 - 131, floor(i / 6) * 42 - 64];
          b.flat(rect(x, y, 41, 38), CREAM);
          b.solid(rect(x + 3, y + 3, 35, 32), pigment, { depth: 5 });
          b.fill(b.blob(x + 20, y + 19, 11, 9), b.lit(pigment, -0.3));
          b.cut(arc(x + 20, y + 19, 10, 8, 0.8, 3), 2.4, b.lit(pigment, 0.7));
        });
        times(4, (i) => {
          b.solid(rect(i * 67.5 - 131, 24, 63, 56), CREAM, { depth: 6 });
          for (const shift of [0, 1])
            b.fill(
              b.blob(i * 67.5 - 108 + shift * 16, 46 + shift * 10, 17, 13, 0.3),
              nth(PIGMENTS, i * 2 + shift),
              0.75,
            );
        });
      });
    },
    pen(b) {
      b.at(318, 930, 1, -0.36, () => {
        const holder = '0 0!,60 -5,130 -7,160 -5!,160 5!,130 7,60 5';
        lampShadow(b, holder, 8);
        b.solid(holder, '#28a098');
        b.solid(rect(150, -6, 18, 12), METALS.brass);
        b.solid('168 -5!,180 -7,204 0!,180 7,168 5!', METALS.tin);
        b.fill(poly('188 -5,205 0,188 5'), INK);
        b.line(segment(176, 0, 200, 0), 1);
      });
    },
    fretwork(b) {
      b.at(670, 890, 1, 0.14, () => {
        const board = rect(-110, -84, 230, 170);
        lampShadow(b, board, 8);
        planks(b, plane('-110 -84,120 -84,120 86,-110 86'), 1, '#dcb070', { nails: false });
      });
      fretsaw(b, 650, 872, 210, { angle: 0.12 });
      (
        [
          [446, 930, '#58b8d0'],
          [512, 902, '#f0a030'],
          [660, 920, '#28509c'],
          [730, 926, WAX],
          [660, 830, '#148860'],
        ] as const
      ).forEach(([x, y, colour]) => jigsawPiece(b, x, y, 58, { colour, angle: b.jitter(1) }));
    },
    cat(b) {
      const body =
        '800 196!,800 580!,742 574,690 566,640 582,590 612,560 638,524 642,502 622,504 594,532 574,570 552,600 516,606 470,626 400,650 320,680 250,730 208';
      const [sock, bib, underChin] = [near(520, 616, 62), near(640, 506, 50, 44), near(668, 440, 106, 100)];
      const spine = fromPath('716 350,748 280,790 230');
      const [shoulder, elbow] = [near(738, 510, 46, 40), fromPath('790 430,782 500,752 566')];
      const offLeg = fromPath('520 614,600 566,690 530');
      const tabby = (x: number, y: number) => {
        const wobble = 1.3 * noise(x, y, 30);
        return step(
          0.1,
          0.7,
          y > 470 ? sin((y * 0.45 - x * 0.9) / 4.8 + wobble) : sin((y + ((x - 760) / 16) ** 2) / 5.6 + wobble),
        );
      };
      lampShadow(b, body, 22);
      b.coat(
        body,
        (x, y, tone) => {
          const level =
            tone * 0.3 +
            0.16 * shoulder(x, y) -
            0.3 * underChin(x, y) -
            0.2 * step(20, 0, min(elbow(x, y), spine(x, y)));
          return mix(
            GINGER(0.58 + level - 0.32 * tabby(x, y)),
            BIB(0.72 + level),
            step(0.36, 0.5, sock(x, y) + bib(x, y)),
          );
        },
        { flow: (x, y) => lerp(1.9, 2.6, step(90, 30, offLeg(x, y))), depth: 50 },
      );
      for (const toe of ['503 604,514 598,526 596', '510 630,520 618,533 611', '536 642,542 631,552 622'])
        b.cut(toe, 2.6, BIB(0));
      for (const tip of points('505 618,522 638,550 639')) b.fill(b.blob(...tip, 7, 5, 0.3), INK, 0.85);
    },
    catHead(b) {
      b.at(676, 412, 0.88, 0.3, () => {
        b.shade(
          ribbon('-56 -74,10 -82,78 -48,100 10,88 58', (t) => 46 * sin(t * PI)),
          (x, y) => 0.8 * step(122, 84, hypot(x, y * 1.15)),
          { colour: '#6c2028', flow: rays(0, 22) },
        );
        b.solid(ribbon('-70 56,-42 88,0 98,44 88,76 54', 11), '#1c8c90');
        b.solid(oval(0, 108, 7), METALS.brass);
        catFace(b);
      });
    },
    lamplight(b) {
      const [pool, page, paints] = [near(...LAMP, 280), near(460, 560, 340, 340), near(140, 860, 160, 100)];
      b.relight((x, y) => 0.36 + 0.8 * pool(x, y) + 0.62 * page(x, y) + 0.3 * paints(x, y), { dark: '#30348c' });
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#ffc868', 0.3 * page(x, y) + 0.3 * pool(x, y))));
    },
    flame(b) {
      const chimney = '470 128,456 100,468 62,468 26!,512 26!,512 62,524 100,510 128,490 136';
      const core = near(...LAMP, 34, 56);
      b.glow(...LAMP, 150, '#ff7c18', 0.6);
      b.wash(chimney, (x, y) => fade('#fff0a8', 0.45 + 0.55 * core(x, y)));
      b.key(chimney, 1.4, '#8c4418');
      b.flat(oval(490, 26, 22, 14), '#ffe8a0');
      b.key(oval(490, 26, 17, 10), 1.4, '#c87828');
      b.cut('474 46,473 68,464 98,472 120', 4, '#fffce8');
      b.wash('493 50!,500 84,506 110,490 126,475 110,482 80', (_x, y) => mix('#f87818', '#ffc838', (y - 50) / 70));
      b.fill('491 70!,497 94,500 110,490 122,481 110,485 90', '#fffef4');
      b.cut('478 120,490 127,502 120', 4, '#5888d8');
    },
    moth(b) {
      b.at(418, 84, 0.85, 1.3, () => {
        for (const side of [-1, 1])
          b.at(0, 0, side, 0, () => {
            b.solid('0 0!,20 12,16 24,4 20', '#e8a060');
            b.solid('0 -8!,20 -7,36 2!,24 14,2 4!', '#e8d0a0');
            for (const band of ['12 -7,13 0,9 6', '22 -6,23 3,17 11', '30 -1,28 6,24 13']) b.cut(band, 3, '#7c4830');
            b.flick(0, -9, -1.2, 14, 1.4, b.ink, 0.5);
          });
        b.solid(oval(0, 3, 4, 14), '#7c4018');
      });
    },
    prism(b) {
      const chart = b.snapshot();
      const glass = ramp('#14505c #38a098 #a8e8d0 #fffff0');
      ['#e83830', '#f88c28', '#fce048', '#58c058', '#3888e0', '#8048c0'].forEach((hue, i) =>
        b.wash(
          poly([
            [330, 168 + i * 4],
            [330, 172 + i * 4],
            [170, 196 + i * 11],
            [170, 185 + i * 11],
          ]),
          (x) => fade(hue, 0.85 * step(170, 270, x)),
        ),
      );
      b.wash(poly('456 112,456 128,370 176,367 168'), (x) => fade('#fff8d8', 0.85 * step(456, 400, x)));
      b.shadow(poly('312 140,330 228,314 238,298 152'), 0.35);
      for (const [facet, tone, shift] of [
        ['312 136,334 112,352 196,330 226', 0.3, 22],
        ['334 112,362 128,380 218,352 196', 0.8, -26],
        ['330 226,352 196,380 218', 0.12, 8],
      ] as const) {
        b.wash(
          poly(facet),
          (x, y) => mix(chart(x + shift, y + 6), glass(tone + 0.16 * sin((x - y * 0.2) / 4)), 0.66),
          0.5,
        );
        b.key(poly(facet), 1.4, glass(0));
      }
      for (const ridge of ['334 113,352 196', '352 197,378 217', '352 197,332 224']) b.cut(ridge, 2.6, glass(1));
      glint(b, 335, 116, 15);
    },
    label(b) {
      b.line('668 190,684 196,676 206,664 208', 1.6, CREAM);
      b.at(616, 218, 1, -0.22, () => {
        const card = poly('-56 -20,42 -20,58 -9,58 9,42 20,-56 20');
        lampShadow(b, card, 5);
        b.paint(card, '#f0cc84', { vary: 0.06 });
        b.flat(oval(49, 0, 4.4), WAX);
        write(b, 'Exaggerates.', -51, 5, 19, { colour: INK, fit: 92 });
      });
    },
  },
);
