import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rings } from '../medium/fields';
import { abs, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  grow,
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
  rough,
  segment,
  SHEET,
  type Surface,
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { jug, teacup, teapot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { floral, gingham, stripes } from '../motifs/patterns';
import { sky } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { bottle, metalRod, turnedMetal } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { japannedTray } from '../places/indoors/cradwell';
import { gearWheel } from '../places/indoors/station-things';
import { glassCone } from '../places/outdoors/cradwell';
import { view } from '../places/view';
import { brickCourses } from '../props/brick-courses';
import { wristBurn } from '../props/cradwell-folk';

const [WHITE, SKIN, RED] = ['#fff8ea', '#f8c8a2', '#c8382c'];
const DRESS = ramp('#28387c #4068c4 #6090e4 #a8ccf8');
const LINEN = ramp('#8890c4 #d4d4e8 #fcf4e4 #fffcf0');
const HAIR = ramp('#601c1c #a8441c #dc7428 #ffc068');
const FLESH = ramp('#c0706c #eca888 #fcd0ac #ffe8c8');
const IRON = ramp('#0c2028 #144840 #287c58 #90c888');
const COAL = ramp('#100c20 #30304c #8088b8');
const FLOOR = plane('-60 640,828 640,1150 990,-382 990');

function pail(b: Brush, x: number, y: number, size: number, tones: Ramp, load: 'water' | 'coal' | 'none'): void {
  b.at(x, y, size / 100, 0, () => {
    b.shadow(oval(14, 4, 52, 13), 0.5);
    turnedMetal(b, load === 'coal' ? '36 0,26 12!,50 34,56 64,52 88' : '36 0,35 8!,49 84,52 88', tones, {
      tilt: 0.3,
      open: true,
    });
    if (load === 'water') {
      b.paint(oval(0, -85, 45, 11), '#58a8d0');
      times(22, () => b.flat(oval(b.random(-40, 8), -87 + b.jitter(7), b.random(3, 8)), LINEN(b.random(0.4, 1)), 0.3));
    }
    if (load === 'coal') {
      for (const [u, v] of b.scatter('-44 -88,-18 -114,16 -116,48 -90,0 -78', 14, 10)) {
        b.flat(
          times(5, (i) => polar(u, v, i * 1.26 + b.jitter(0.4), 12)),
          COAL(b.random(0.4)),
        );
        b.fill(move(poly('0 0,-10 -2,-4 -10,4 -8'), u, v), COAL(b.random(0.6, 1)));
      }
      metalRod(b, arc(0, -84, 54, -62, 0, PI), 5);
    } else metalRod(b, arc(0, -80, 50, 52, 0, PI), 3.4, METALS.iron);
  });
}

function hamper(b: Brush, x: number, y: number, width: number, height: number, colour: Colour): void {
  b.shadow(rect(x + 6, y + 8, width + 6, height), 0.45);
  b.flat(rect(x, y, width, height), b.lit(colour, -0.8));
  b.clip(rect(x, y, width, height), () =>
    times(height / 5, (row) =>
      times(width / 18 + 2, (i) =>
        b.flick(
          x + i * 18 - (row % 2) * 9 - 4,
          y + row * 5 + 3,
          0,
          20,
          5.6,
          b.lit(colour, 0.3 - i * 0.07 + b.jitter(0.15)),
          0,
        ),
      ),
    ),
  );
  b.solid(rect(x - 4, y - 3, width + 8, 12), colour);
  for (const share of [0.2, 0.72]) {
    b.paint(rect(x + width * share, y - 4, 10, height * 0.7), '#6c2c24');
    b.key(rect(x + width * share - 2, y + height * 0.35, 14, 11), 2.4, '#f8d068');
  }
}

/** Her head, about 100 high on 0, 0: one eyebrow up, a chipped tooth, and the hair being blown out of her eyes. */
function dotsHead(b: Brush): void {
  const tress = (outline: string, flow: number) => {
    b.solid(outline, HAIR, { flow, edge: 0.5 });
    b.carve(outline, { flow: rings(0, 6), gap: 3.4, length: 30, width: 0.25, colour: HAIR(0.2) });
  };
  tress('22 14,48 8,60 30,50 52,28 50', 0.9);
  tress('-44 14,-48 -24,-28 -54,4 -60,36 -48,49 -18,44 20,0 30', 1.4);
  for (const side of [-1, 1]) b.solid(oval(side * 38, 6, 6, 10), FLESH);
  const face = '0 -44,28 -34,37 -6,36 18,24 39,2 49,-22 40,-35 19,-37 -6,-28 -34';
  b.wash(face, (x, y) => FLESH(0.78 - 0.42 * step(8, 40, x) - 0.15 * step(30, 52, y)), 0.5);
  b.key(face, 0.9, '#8c4840');
  for (const side of [-1, 1]) {
    const blush = near(side * 22, 17, 11);
    b.wash(face, (x, y) => fade('#ec6460', 0.55 * blush(x, y)), 0.5);
    b.at(side * 16, -2, [side, 1], 0, () => {
      const eye = '-8 1!,-3 -4,4 -4,9 0!,3 4,-3 4';
      b.fill(eye, WHITE);
      b.clip(eye, () => {
        b.dot(0, -0.5, 4.6, '#48784c');
        b.dot(0, -0.5, 2.4);
      });
      b.dot(-side * 1.6, -1.8, 1.1, WHITE);
      b.cut('-9 1.5,-3 -4,4 -4,11 0', 2.3, '#40202c');
      b.cut('-6 6,1 7.5,8 4', 0.9, FLESH(0.15));
    });
    times(7, () => b.dot(side * b.random(7, 25), b.random(8, 15), 0.65, '#c87848'));
  }
  b.cut('-27 -11,-17 -12.5,-6 -9', 3.2, HAIR(0.15));
  b.cut('7 -14,17 -22,28 -15', 3.2, HAIR(0.15));
  b.cut('3 -2,4 7,7 14', 2.6, FLESH(0.3));
  b.cut('-6 15,-3 18,1 19,7 15', 1.8, '#a85850');
  b.fill('-11 29!,-3 26,1 26.6,5 25,14 24!,10 32,1 35', '#d85858');
  b.fill('-8 29!,2 28,12 25.4!,8 30,1 31.6', WHITE);
  b.cut('-12 29,2 28,15 23.5', 1.1, '#802838');
  b.fill(poly('2.4 31.8,3 29.4,5.2 31.4'), '#802838');
  b.cut('-2 40,4 41,10 38', 1.2, FLESH(0.2));
  tress('-6 -48!,-14 -30,-30 -18,-38 4!,-45 -20,-30 -48', 2.2);
  tress('-8 -50!,4 -35,26 -28,38 0!,46 -20,32 -48', 0.6);
  for (const lock of [
    '-6 -40,4 -28,22 -30,42 -44,60 -42',
    '-6 -42,12 -38,30 -54,48 -62',
    '-36 -12,-44 16,-38 38,-46 62',
    '-38 -4,-37 24,-30 48',
    '48 40,58 62,50 82,58 104',
    '42 46,46 66,42 90',
  ]) {
    b.cut(lock, 5.4, HAIR(0.2));
    b.cut(lock, 3, HAIR(0.8));
  }
}

function hand(b: Brush, x: number, y: number, angle: number): void {
  b.at(x, y, 1, angle, () => {
    for (const finger of [
      '12 9,26 12,35 11',
      '14 3,30 5,41 4',
      '14 -3,31 -2,43 -3',
      '14 -8,29 -9,39 -10',
      '4 -6,13 -17,23 -20',
    ])
      b.solid(
        ribbon(finger, (t) => 8.5 - 4 * t ** 4),
        SKIN,
        { edge: 0.6 },
      );
    b.paint('-8 -9,8 -11,21 -9,22 2,19 12,6 11,-8 9', SKIN, { edge: 0, vary: 0.04 });
  });
}

export default scene(
  { colour: '#fff0c8', shade: '#303878', ink: '#201830', from: -2.6 },
  {
    wall(b) {
      b.fill(SHEET, '#183848');
      brickCourses(b, plane('-8 -8,776 -8,776 330,-8 330'), [15, 16], ({ at }) =>
        mix('#38948c', '#1c5468', at[0] / 900 + b.random(0.3)),
      );
      times(17, (column) =>
        times(7, (row) =>
          b.at(column * 48, 352 + row * 48, 1, 0, () => {
            b.paint(rect(-23.5, -23.5, 47, 47), b.lit(row ? '#f0e4c4' : '#b84830', b.jitter(0.14)), { edge: 0.4 });
            times(4, (i) =>
              leaf(b, 0, 0, ((i + ((row + column) % 2) / 2) * PI) / 2, 22, row ? '#3c8c88' : '#fcd898', { bend: 0 }),
            );
            b.dot(0, 0, 4, '#e88838');
          }),
        ),
      );
    },
    floor(b) {
      times(14, (column) =>
        times(8, (row) =>
          b.paint(
            patch(FLOOR, column / 14, row / 8, 1 / 14, 1 / 8),
            b.lit((row + column) % 2 ? '#d05438' : '#383050', b.jitter(0.16)),
            { vary: 0.2 },
          ),
        ),
      );
      b.shade(rect(-8, 500, 784, 230), (_, y) => 0.6 * step(500, 640, y) * step(730, 640, y));
      b.shine(poly('190 700,470 690,660 930,260 960'), 0.55, '#ffc070');
      b.shadow('290 850,420 820,560 870,660 950,500 950', 0.55);
    },
    window(b) {
      wood(b, rect(14, 92, 196, 262), '#f0e0c0', { angle: PI / 2 });
      b.clip(rect(28, 106, 168, 232), () => {
        sky(b, rect(20, 100, 190, 240), ramp('#3898d0 #88ccdc #ffd890'), { sun: [60, 160] });
        glassCone(b, view({ at: [150, 310], scale: 1.7 }), {});
        brickCourses(b, plane('20 286,200 286,200 340,20 340'), [8, 6], () => '#e07848');
        const bough = curve('20 200,70 150,190 118');
        b.line(bough, 4, '#684038');
        times(40, (_, t) => leaf(b, ...along(bough, t), b.random(TAU), 26, b.pick(['#78b040', '#b8d050', '#408848'])));
      });
      for (const x of [82, 138]) b.flat(rect(x, 106, 5, 232), WHITE);
      for (const y of [180, 258]) b.flat(rect(28, y, 168, 6), WHITE);
      wood(b, rect(4, 346, 218, 14), '#d8a868');
      bottle(b, 186, 347, 58, { tint: '#2858d0' });
    },
    copper(b) {
      b.flat(rect(-8, 530, 222, 200), '#583038');
      brickCourses(b, plane('-8 530,214 530,214 730,-8 730'), [5, 11], () => mix('#d86838', '#903840', b.random()));
      b.paint(poly('-8 492,196 492,222 528,222 540,-8 540'), '#b8a8b0');
      b.at(104, 516, 1, 0, () => turnedMetal(b, '78 0,92 24,90 58,98 68', METALS.copper, { tilt: 0.22, open: true }));
      b.paint(oval(104, 449, 88, 17), '#b0d4e4');
      wood(b, ribbon(segment(110, 450, 190, 372), 10), '#e0b878');
      for (const [x, y] of b.scatter('20 446,70 424,140 428,190 446,150 462,136 492,120 466,60 462', 6, 5))
        b.flat(oval(x, y, 2 + 8 * b.random() ** 3), LINEN(b.random(0.4, 1)), 0.2);
      b.solid('56 690!,56 610,106 580,156 610,156 690!', COAL);
      b.flat('68 680!,68 616,106 594,144 616,144 680!', '#d83818');
      ['#f88020', '#ffd860'].forEach((colour, layer) =>
        times(7, (_, t) => b.flick(76 + t * 60, 682, -PI / 2, b.random(56, 80) - layer * 24, 13, colour)),
      );
      times(5, (i) => b.line(segment(76 + i * 15, 644, 76 + i * 15, 684), 4));
      b.glow(106, 690, 110, '#ff6020', 0.35);
    },
    mangle(b) {
      b.shadow(oval(650, 728, 130, 18), 0.5);
      for (const x of [540, 716]) {
        for (const side of [-1, 1])
          metalRod(b, move(curve(`0 560,${side * 16} 620,${side * 8} 680,${side * 28} 726`), x, 0), 13, IRON);
        b.solid(rect(x - 12, 384, 24, 196), IRON);
      }
      b.solid('524 400!,560 364,628 346,696 364,732 400!,628 392', IRON);
      b.cut('548 386,628 360,708 386', 3, '#f8d068');
      flower(b, 628, 376, 11, [RED, '#f8d068']);
      metalRod(b, segment(628, 350, 628, 318), 9);
      metalRod(b, segment(602, 318, 654, 318), 8);
      for (const y of [412, 456])
        b.paint(rect(552, y, 152, 42), (_x, down) => mix('#f4cc88', '#703824', step(0, 30, abs(down - y - 12))), {
          flow: 0,
        });
      wood(b, poly('530 530,726 530,740 556,516 556'), '#c89050');
      cloth(
        b,
        loft('570 455,630 455,684 455', '556 640,620 660,690 630'),
        stripes([
          [WHITE, 16],
          ['#e06068', 5],
        ]),
        { folds: 4 },
      );
      gearWheel(b, 722, 430, 25, { tones: METALS.brass });
      times(6, (i) =>
        b.at(730, 500, 1, (i * TAU) / 6, () => metalRod(b, '0 0,22 -9,42 4,62 0', 7, ramp('#581020 #d03428 #ff9870'))),
      );
      b.key(oval(730, 500, 63), 13);
      b.key(oval(730, 500, 63), 9, RED);
      b.solid(oval(730, 500, 12), METALS.brass);
    },
    airer(b) {
      for (const x of [250, 700]) b.line(segment(x, -8, x, 50), 3, '#e8c890');
      b.shadow(poly('260 60,776 50,776 290,560 310,280 170'), 0.35);
      wood(b, ribbon(segment(120, 44, 776, 30), 10), '#d8a060');
      cloth(b, loft('520 30,600 29,690 27', '530 300,600 284,700 306'), WHITE, { folds: 5, depth: 1 });
      cloth(b, loft('664 26,720 25,780 24', '660 226,720 244,780 230'), floral('#d84858', [WHITE, '#fcb060'], 26), {
        folds: 3,
      });
      cloth(b, loft('430 32,490 31,552 30', '440 136,500 156,560 170'), gingham('#e06830', 11), { folds: 3 });
      cloth(
        b,
        loft('236 36,330 34,420 32', '240 150,320 106,420 104'),
        stripes([
          [WHITE, 20],
          ['#4878d0', 6],
          [WHITE, 4],
          ['#4878d0', 2],
        ]),
        { folds: 5, fringe: 8 },
      );
      for (const x of [150, 190])
        b.at(x, 36, 1, 0.05, () => b.solid('0 0!,20 0!,19 50,18 72,-8 84,-14 74,1 58', x < 160 ? RED : '#8c5ca0'));
    },
    morningLight(b) {
      const pool = near(300, 440, 460, 560);
      b.relight((x, y) => 0.45 + 0.8 * pool(x, y));
      b.glow(384, 290, 230, '#b8f0d8', 0.6);
      beam(b, 20, 130, 0.72, 760, { spread: 0.17, alpha: 0.3, colour: '#ffe0b0' });
    },
    steam(b) {
      for (const [x, y] of points('60 446,120 440,176 456')) {
        const cloud = near(x + 30, y - 110, 46, 110);
        b.wash(oval(x + 30, y - 110, 130, 260), (u, v) =>
          fade('#fff8f0', 0.26 * step(0.3, 0.55, cloud(u, v) * (1 + 0.9 * noise(u, v, 30)))),
        );
        steam(b, x, y, 190, { lean: 0.4 });
      }
    },
    loadsBehind(b) {
      b.shadow(oval(390, 862, 100, 15), 0.55);
      hamper(b, 160, 690, 130, 76, '#c88c48');
      times(3, (i) => pail(b, 222 + i * 2, 688 - i * 22, 78, METALS.tin, 'none'));
      hamper(b, 590, 770, 190, 110, '#c8803c');
      hamper(b, 616, 700, 150, 68, '#e8b868');
      times(4, (i) => japannedTray(b, 684 + b.jitter(8), 692 - i * 10, 170, { tilt: 0.3 }));
      teapot(b, 710, 664, 62, { pattern: 'flowers' });
      times(3, (i) => teacup(b, 636 + i * 2, 668 - i * 17, 26, { pattern: 'bands' }));
      pail(b, 536, 800, 84, METALS.iron, 'coal');
    },
    skirt(b) {
      for (const boot of [
        '340 800!,370 800!,370 850,348 866,314 866,318 852,338 838',
        '404 800!,434 800!,436 838,456 854,452 868,420 866,404 850',
      ])
        b.solid(boot, '#5c3430');
      for (const x of [340, 418])
        times(4, (i) => b.flick(x + (x < 384 ? -i : i) * 3, 832 + i * 5, x < 384 ? 0.4 : -0.4, 15, 1.8, '#e0b880'));
      const skirt = loft('330 462,384 470,446 460', '268 800,384 826,500 796');
      const full =
        (surface: Surface, swell: number): Surface =>
        (u, v) => {
          const [x, y] = surface(u, v);
          return [x + (u - 0.42) * swell * sin(PI * abs(v) ** 0.55), y];
        };
      const folded = cloth(b, full(skirt, 60), '#5a86dc', { folds: 7, depth: 1 });
      for (const v of [0.92, 0.95])
        b.line(
          times(80, (_, u) => folded(u, v)),
          2.4,
          DRESS(1),
        );
      cloth(b, full(loft('344 466,384 472,430 466', '316 706,380 726,452 708'), 34), WHITE, { folds: 4, depth: 0.7 });
      for (const x of [344, 356, 367]) wood(b, ribbon(segment(x, 580, x + b.jitter(7), 542), 7), '#d8a060');
      b.solid('332 566!,380 568!,378 606,354 616,332 604', LINEN, { depth: 5 });
    },
    bodice(b) {
      b.solid('366 280!,402 280!,406 326!,384 340,362 326!', FLESH);
      b.shadow('366 296!,404 290!,404 312,384 316', 0.25);
      b.solid('360 318!,384 332,408 316!,448 330,456 390,444 466!,384 474,330 466!,316 396,318 338', DRESS);
      for (const strap of ['338 324,344 350,350 376', '430 322,426 350,420 376']) b.solid(ribbon(strap, 13), LINEN);
      b.solid('342 368!,384 372,428 366!,434 406,424 466!,346 466!,336 408', LINEN, { depth: 14 });
      for (const wing of ['362 312!,384 336!,366 348!,350 324!', '406 310!,384 336!,404 347!,418 322!'])
        b.flat(wing, WHITE);
      for (const y of [346, 360]) b.flat(oval(384, y, 2.6), WHITE);
      b.key(grow('342 368!,384 372,428 366!,434 406,424 466!,346 466!,336 408', 0.88), 1, DRESS(0.6));
      for (const x of [358, 372, 398, 412]) b.flick(x, 462, -PI / 2 + (x - 385) / 130, 42, 3, LINEN(0.15));
      times(5, (i) => flower(b, 358 + i * 13.5, 388, 5, [DRESS(0.5), '#f88828'], { petals: 6 }));
      b.solid(ribbon('328 460,384 468,446 458', 15), LINEN);
      b.at(382, 256, 1.2, -0.08, () => dotsHead(b));
    },
    armAkimbo(b) {
      b.solid('270 400,298 408,288 432,322 462!,310 480!,268 452,256 430', FLESH);
      hand(b, 314, 470, 0.55);
      b.solid('330 328,334 366,304 414!,264 396!,292 348', DRESS);
      for (const crease of ['318 346,306 368,290 388', '326 362,316 382,304 396']) b.cut(crease, 2.6, DRESS(0.25));
      b.solid('266 386,308 404,304 422,280 418,258 402', DRESS);
    },
    basketOnHip(b) {
      b.at(492, 548, 1, 0.14, () =>
        b.clip([[-140, -160], [140, -160], [74, -30], ...arc(0, 0, 58, 20, 0, PI), [-74, -30]], () =>
          basket(b, 0, 0, 150, {
            contents() {
              b.solid(rough('-46 4,-36 -18,-6 -22,6 8', 3, 9), LINEN);
              cloth(b, loft('-4 -18,20 -28,40 -16', '-6 12,22 12,48 2'), gingham('#d84858', 5), { folds: 3 });
              cloth(b, loft('-34 -14,-14 -22,8 -10', '-46 6,-10 16,26 12'), WHITE, { folds: 4, depth: 1 });
            },
          }),
        ),
      );
      b.solid('484 400,514 390,542 432,540 466,522 522!,502 516!,506 448', FLESH);
      hand(b, 511, 520, 2.05);
      wristBurn(b, [517, 503], 19, 0.5);
      b.solid('434 324,470 336,518 388!,486 414!,446 378', DRESS);
      for (const crease of ['452 344,474 362,496 384', '448 362,462 382,482 396']) b.cut(crease, 2.6, DRESS(0.15));
      b.solid('476 404,512 376,526 390,510 410,488 420', DRESS);
      b.detail('dot', rect(250, 176, 330, 696));
    },
    loadsInFront(b) {
      pail(b, 60, 836, 112, METALS.iron, 'coal');
      pail(b, 150, 940, 140, METALS.copper, 'coal');
      jug(b, 26, 968, 116, { pattern: 'bands' });
      pail(b, 580, 944, 124, METALS.tin, 'water');
      basket(b, 716, 968, 150, {
        handle: true,
        contents() {
          b.solid(oval(20, -10, 24, 20), '#dc9440');
          times(7, (_, t) =>
            leaf(b, -18, 12, -2.6 + t * 1.7, 44, mix('#287848', '#a8d060', b.random()), { width: 0.6, edge: 0.6 }),
          );
          for (const [x, y] of points('6 4,24 6,38 0')) b.solid(oval(x, y, 10), RED);
        },
      });
      for (const [x, y] of points('290 914,360 936,440 910'))
        b.at(x, y, 1, b.jitter(1), () =>
          b.solid('-22 -5,-14 -3,22 -6!,22 -2!,-2 0!,22 2!,22 6!,-14 3,-22 5', '#f0c888'),
        );
    },
    coolCorners(b) {
      const lit = near(330, 450, 430, 560);
      b.blend('multiply', () => b.wash(SHEET, (x, y) => fade('#4850a8', 0.5 * step(0.7, 0.15, lit(x, y)))));
    },
    sunOnDot: (b) =>
      b.shine(oval(290, 430, 130, 260), (x, y) => 0.18 * step(130, 20, distance([x, y / 2], [290, 215])), '#ffb090'),
    bubbles(b) {
      for (const [x, y] of points('330 146,404 140,246 250,274 200,236 330,486 230,506 290,60 40')) {
        const radius = b.random(8, 15);
        b.fill(oval(x, y, radius), fade('#e0f8ff', 0.25));
        b.key(oval(x, y, radius), 1, '#e0f8ff');
        b.cut(arc(x, y, radius * 0.7, radius * 0.7, 3.3, 4.6), 2.6, WHITE);
        b.cut(arc(x, y, radius * 0.8, radius * 0.8, 0, 1.6), 2.2, '#ffa0d0');
      }
    },
  },
);
