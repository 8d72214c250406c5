import { bareLimb, CORNFLOWER, dotsHead, dotsNeck, healedBurn, lacedBoot, LINEN } from '../cast/dot-likeness';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp } from '../medium/colour';
import { fromPath, near, rays } from '../medium/fields';
import { abs, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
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
  polar,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
} from '../medium/shapes';
import { brickCourses } from '../motifs/brick-courses';
import { cloth } from '../motifs/cloth';
import { jug, teacup, teapot } from '../motifs/crockery';
import { drapery } from '../motifs/drapery';
import { flower, leaf } from '../motifs/foliage';
import { basket } from '../motifs/gear';
import { flagstones } from '../motifs/masonry';
import { floral, gingham, stripes } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { bottle, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { japannedTray } from '../places/indoors/cradwell';

const LEAVES = ramp('#0c3838 #1c6040 #58a040 #d0e468');
const ENAMEL = ramp('#08242c #105040 #288858 #a0d890');
const RED = ramp('#48101c #a01c24 #e04830 #ffb078');
const COAL = ramp('#0c0a18 #201c34 #484868 #b0b8d8');
const [DELFT, GLAZE, SUN, WICKER] = ['#2850a8', '#eef0ea', '#ffd070', '#dca050'];
const archOf = (half: number): Point[] => [
  ...segment(384 - half, 656, 384 - half, 204),
  ...arc(384, 200, half, half - 20, PI, TAU, 60),
  ...segment(384 + half, 204, 384 + half, 656),
];
const DOORWAY = archOf(138);
const HORIZON = 370;

/** A place on the floor, in feet to the right of the middle and in front of the back wall. */
function onFloor(across: number, forward: number): Point {
  const foot = 1066 / (14 - forward);
  return [384 + across * foot, HORIZON + 3.76 * foot];
}

/** A tile 40 square about 0, 0, with a ship, a windmill, a tulip, a bird or a rosette. */
function delftTile(b: Brush): void {
  const blue = b.lit(DELFT, b.jitter(0.25));
  b.fill(rect(-19.3, -19.3, 38.6, 38.6), mix(GLAZE, '#b8d0e8', b.random(0.5)));
  times(4, (i) =>
    b.at(0, 0, 1, (i * PI) / 2, () => {
      b.fill('19.3 19.3!,10 19.3!,13 13,19.3 10!', blue);
      b.flick(14, 14, -2.36, 6, 2.4, blue);
    }),
  );
  b.pick([
    () => ['-10 4!,11 3!,6 9!,-7 9!', '0 -12!,9 1!,0 2!', '-2 -8!,-2 2!,-9 2!'].forEach((part) => b.fill(part, blue)),
    () => {
      b.fill(poly('-5 11,-2 -3,2 -3,5 11'), blue);
      times(4, (i) => b.flick(0, -3, 0.6 + (i * PI) / 2, 12, 3, blue));
    },
    () => {
      b.fill('-6 -11!,-2 -7!,0 -12!,2 -7!,6 -11!,4 -1,-4 -1', blue);
      for (const angle of [-2.4, -1.57, -0.74]) b.flick(0, 12, angle, 14, 2.6, blue);
    },
    () => b.fill('-13 -4!,-4 -1,-3 -10!,3 -3,7 -6,13 -4!,8 -1,3 6,-5 4', blue),
    () => flower(b, 0, 0, 11, [blue, GLAZE]),
  ])();
  b.cut(segment(-16, -17, 6, -17), 1.4, '#ffffff', 0.8);
}

function coalLump(b: Brush, x: number, y: number, size: number): void {
  const start = b.random(TAU);
  const corners = times(6, (i) => polar(x, y, start + i * 1.05 + b.jitter(0.3), size * b.random(0.7, 1.25)));
  const peak: Point = [x + b.jitter(size / 2), y + b.jitter(size / 3)];
  b.flat(corners, COAL(0.1));
  corners.forEach((corner, i) =>
    b.fill([peak, corner, nth(corners, i + 1)], COAL(0.3 + (0.3 * (y - corner[1])) / size + b.jitter(0.14))),
  );
  b.flick(...peak, b.random(-2, 0), size * 0.8, 1.2, COAL(1));
}

/** A helmet scuttle, heaped, with its lip to the right. */
function scuttle(b: Brush, tones = METALS.copper): void {
  const body = shape('-62 -92!,-30 -74,20 -76,86 -112!,70 -66,40 -26,0 -14,-42 -26,-62 -58');
  const [form, gleam, bounce] = [b.form(body), fromPath('62 -84,44 -54,20 -36'), fromPath('-52 -74,-44 -46,-24 -30')];
  b.shadow(oval(-10, 4, 66, 16), 0.6);
  turnedMetal(b, '42 0,34 8,24 22', tones);
  b.flat('-62 -92!,-30 -112,30 -120,86 -112!,20 -66,-30 -66', tones(0.15));
  for (const [x, y] of b.scatter('-52 -88,-26 -120,14 -132,66 -112,20 -74', 15)) coalLump(b, x, y, b.random(9, 16));
  b.paint(
    body,
    (x, y) =>
      tones(
        0.3 +
          0.2 * form.tone(x, y) +
          0.14 * sin(x / 9 + y / 22) +
          0.65 * step(15, 2, gleam(x, y)) +
          0.4 * step(9, 0, bounce(x, y)),
      ),
    { flow: form.flow, vary: 0.08, drift: 2 },
  );
  metalRod(b, '-62 -92,-30 -74,20 -76,86 -112', 5, tones);
  metalRod(b, '-4 -62,-22 -116,-18 -160,4 -158,14 -128', 6);
  b.solid(oval(-4, -60, 7), METALS.brass);
}

function bubble(b: Brush, x: number, y: number, radius: number): void {
  b.dot(x, y, radius, '#e0f0ff', 0.22);
  ['#ffb0d8', '#90f0e0', '#fff0a0'].forEach((hue, i) =>
    b.cut(arc(x, y, radius, radius, i * 2.1, i * 2.1 + 2.9), 1.7, hue),
  );
  b.cut(arc(x, y, radius * 0.66, radius * 0.66, -1.5, -0.4), radius * 0.24, '#ffffff');
}

/** A full zinc pail, 92 high. */
function pail(b: Brush): void {
  turnedMetal(b, '38 0,45 46,52 92', METALS.tin, { tilt: 0.28, open: true });
  b.paint(oval(0, -89, 47, 11), (x, _) => mix('#3888b0', '#fff0b8', step(-30, 40, x)), { edge: 0.5 });
  for (const radius of [14, 26, 38]) b.cut(arc(0, -89, radius, radius * 0.22, radius, radius + 4), 1.2, GLAZE);
  for (const x of [-52, 52]) b.solid(oval(x, -90, 4, 6), METALS.tin);
}

function wickerwork(b: Brush, corners: string, [columns, rows]: Point, tone: number): void {
  const side = plane(corners);
  b.flat(patch(side), b.lit(WICKER, -0.85));
  b.clip(patch(side), () =>
    times(rows, (row) =>
      times(columns + 1, (i) => {
        const [u, v] = [i - (row % 2) / 2, (row + 0.5) / rows];
        b.cut([side(u / columns, v), side((u + 1) / columns, v)], 7, b.lit(WICKER, tone + b.jitter(0.18)));
      }),
    ),
  );
  rope(b, [side(0, 0), side(1, 0)], 7, b.lit(WICKER, tone));
}

const atHerHead = (b: Brush, draw: () => void) => b.at(378, 236, 1.06, -0.05, draw);

export default scene(
  { colour: '#ffecb8', shade: '#242c6c', ink: '#1c1630', from: -0.7 },
  {
    yard(b) {
      b.clip(DOORWAY, () => {
        b.paint(DOORWAY, (_, y) => mix('#f8e890', '#f8c050', step(120, 380, y)), { edge: 0 });
        brickCourses(b, plane('240 380,530 380,530 570,240 570'), [12, 22], () =>
          b.pick(['#f8a858', '#f09050', '#ffc878']),
        );
        flagstones(b, plane('220 566,550 566,640 660,130 660'), 6, 4, ramp('#c88860 #f8d090 #fff4c8'));
        for (const [x, y] of b.scatter(rect(240, 520, 290, 56), 8))
          leaf(b, x, y, b.random(-2.6, -0.5), 20, LEAVES(b.random(0.45, 1)));
        for (const [x, y] of b.scatter(rect(240, 496, 290, 60), 17))
          flower(b, x, y, 6, [b.pick(['#f04838', GLAZE]), SUN]);
        const crown = shape('230 90,384 50,470 110,486 220,500 300,440 370,300 380,226 340');
        const deep = near(376, 250, 130, 130);
        b.fill('270 190,370 130,460 190,466 310,380 370,280 330', LEAVES(0.1));
        for (const [x, y] of b.shuffle(b.scatter(crown, 8.5)))
          if (noise(x, y, 26) + deep(x, y) > -0.1)
            leaf(b, x, y, b.random(0.5, 2.6), 19, LEAVES(1 - 0.95 * deep(x, y) + b.jitter(0.14)), { width: 0.55 });
        for (const [x, y] of points('280 180,318 136,268 268,430 124,478 176,300 222,372 112'))
          b.at(x, y, 1.8, b.jitter(0.2), () =>
            b.solid('0 0,1.8 1.4,2.4 4.4,4.2 8,0 11.4,-4.2 8,-2.4 4.4,-1.8 1.4', '#f8d048', { edge: 0.3 }),
          );
      });
    },
    tiledWall(b) {
      b.clipOut(DOORWAY, () => {
        b.fill(rect(-8, -8, 784, 666), '#7888b0');
        times(17, (row) => times(20, (column) => b.at(4 + column * 40, 636 - row * 40, 1, 0, () => delftTile(b))));
      });
      const jamb = archOf(152);
      b.flat(ribbon(jamb, 32), '#583040');
      times(86, (i, t) => {
        const brick = ribbon([along(jamb, t - 0.005), along(jamb, t + 0.005)], i % 2 ? 30 : 38);
        b.paint(brick, b.pick(['#b84c38', '#d06c40', '#98404c']), { edge: 0.6 });
      });
      b.line(archOf(135), 6, SUN);
    },
    quarryTiles(b) {
      const floor = rect(-8, 656, 784, 312);
      b.fill(floor, '#382030');
      b.clip(floor, () =>
        times(18, (row) =>
          times(13, (column) => {
            const [x, y] = [column - 6 + (row % 2) / 2, row / 2];
            const tile = [onFloor(x - 0.485, y), onFloor(x, y - 0.485), onFloor(x + 0.485, y), onFloor(x, y + 0.485)];
            if (abs(onFloor(x, y)[0] - 384) < 480)
              b.paint(poly(tile), b.lit(row % 2 ? '#c84830' : '#443450', b.jitter(0.14)), { edge: 0 });
          }),
        ),
      );
      const sunlit = poly('246 656,522 656,690 968,110 968');
      const herShadow = shape('330 858,440 862,470 900,500 980!,210 980!,270 900');
      b.clipOut(herShadow, () => b.shine(sunlit, 0.95, '#ffc060'));
      b.clipOut(herShadow, () =>
        b.blend('screen', () => b.wash(sunlit, (_, y) => fade('#ffb848', 0.55 * step(1060, 620, y)))),
      );
      b.shade(herShadow, 0.35, { flow: 0 });
      b.shadow(oval(386, 866, 96, 15), 0.55);
    },
    shelf(b) {
      b.shadow(rect(566, 344, 210, 24), 0.4);
      wood(b, rect(566, 334, 210, 11), '#a06030');
      jug(b, 604, 334, 58, { colour: '#f0c860', accent: '#a84820', pattern: 'bands' });
      bottle(b, 658, 334, 64);
      bottle(b, 684, 334, 46, { tint: '#c86018' });
      for (const [x, y] of points('706 318,740 318,722 302')) b.solid(rect(x, y, 31, 16), '#f07868', { depth: 4 });
    },
    copper(b) {
      const [front, side] = [plane('-8 560,176 560,176 770,-8 770'), plane('176 560,222 520,222 680,176 770')];
      b.shadow(poly('-8 760,176 760,226 676,214 790,-8 810'), 0.5);
      for (const wall of [front, side]) b.flat(patch(wall), '#482434');
      brickCourses(b, front, [4, 12], () => b.pick(['#a84038', '#c05c38', '#883448']));
      brickCourses(b, side, [3, 12], () => b.pick(['#f09050', '#e07840']));
      b.paint(poly('-8 516,224 516,180 562,-8 562'), '#d8c0a8');
      b.at(92, 540, 1, 0, () => turnedMetal(b, '72 0,84 26,84 56,92 66', METALS.copper, { tilt: 0.2, open: true }));
    },
    mangle(b) {
      b.shadow(oval(660, 738, 120, 20), 0.55);
      metalRod(b, segment(580, 690, 730, 690), 8, ENAMEL);
      for (const x of [580, 724]) {
        for (const splay of [-1, 1])
          metalRod(
            b,
            `${x} 580,${x + splay * 16} 630,${x + splay * 8} 690,${x + splay * 24} ${732 + splay * 8}`,
            11,
            ENAMEL,
          );
        b.solid(rect(x - 11, 430, 22, 160), ENAMEL);
      }
      metalRod(b, segment(652, 372, 652, 410), 8);
      metalRod(b, '624 368,652 374,680 368', 7);
      b.solid('562 446!,576 420,614 412,652 394,690 412,728 420,742 446!,652 440', ENAMEL);
      b.line('582 432,616 424,652 406,688 424,722 432', 1.6, SUN);
      flower(b, 652, 424, 11, [RED(0.65), SUN]);
      for (const y of [458, 498]) b.solid(rect(591, y, 122, 38), ramp('#6c3820 #d09850 #ffe8b0'), { flow: 0 });
      cloth(
        b,
        loft('602 496,704 496', '596 664,650 676,706 660'),
        stripes([
          [GLAZE, 12],
          ['#d84040', 5],
        ]),
        { folds: 3 },
      );
      times(6, (i) =>
        metalRod(
          b,
          times(9, (_, t) => polar(738, 520, i * 1.047 + 0.5 * sin(t * 3), t * 66)),
          7,
          RED,
        ),
      );
      metalRod(b, arc(738, 520, 68, 68, 0, TAU + 0.1, 70), 11, RED);
      b.solid(oval(738, 520, 12), METALS.brass);
      b.solid(ribbon(segment(700, 576, 674, 592), 13), WICKER);
    },
    shadeIndoors(b) {
      const pools = [near(400, 760, 400, 250), near(70, 630, 150, 170), near(660, 440, 150, 190)];
      const spill = near(384, 420, 420, 300);
      b.clipOut(DOORWAY, () =>
        b.relight((x, y) => 0.08 + max(0.3 * spill(x, y), ...pools.map((pool) => 0.95 * pool(x, y))), {
          dark: '#2c4c9c',
          colour: '#ffd8a0',
        }),
      );
    },
    fireAndSuds(b) {
      const firehole = shape('30 700!,30 640,76 610,122 640,122 700!');
      b.glow(76, 690, 170, '#ff7020', 0.7);
      b.key(firehole, 16, COAL(0.3));
      b.paint(firehole, (_, y) => mix('#401020', '#e04818', step(610, 690, y)));
      b.clip(firehole, () => {
        ['#e84818', '#ff9828', '#ffe070'].forEach((heat, layer) =>
          times(8, (i) =>
            b.flick(
              36 + i * 11.5,
              712,
              -1.57 + b.jitter(0.2),
              b.random(64, 100) - layer * 20,
              14 - layer * 3,
              heat,
              b.jitter(0.3),
            ),
          ),
        );
        for (const [x, y] of b.scatter(rect(30, 688, 92, 16), 10))
          b.solid(b.blob(x, y, 7), RED(b.random(0.5)), { edge: 0.4 });
      });
      wood(b, ribbon(segment(76, 476, 22, 392), 10), '#e8c890', { angle: 1 });
      const suds = rough(
        '10 474,30 458,70 452,110 446,150 456,176 472,150 488,140 494,136 516,126 496,90 492,58 492,52 504,42 488',
        3,
        7,
      );
      drapery(b, suds, LINEN, { tone: 0.2 });
      for (const [x, y] of b.scatter(suds, 7)) b.key(oval(x, y, b.random(1.5, 4.5)), 0.6, LINEN(0.25));
    },
    airingRacks(b) {
      for (const [x, y] of points('60 22,232 64,540 62,720 20')) rope(b, segment(x, -8, x, y), 3.4, '#d8b880');
      cloth(b, loft('150 44,246 68', '150 232,236 214'), gingham('#e06030', 9, GLAZE), { folds: 3 });
      drapery(b, '-12 2!,166 46!,168 130,150 226,160 290!,120 286,84 330,44 332,-12 384!', LINEN, {
        folds: ['30 -80,28 180,4 390', '74 -80,72 180,52 360', '112 -90,114 170,94 340', '146 -60,142 160,128 310'],
        breadth: 15,
        flow: 1.62,
        tone: (x) => x / 800 - 0.14,
      });
      for (const drop of [0, 7])
        b.line(move(curve('-12 354,42 306,82 302,118 262,153 262'), 0, drop), 3 - drop / 5, RED(0.55), 0.85);
      cloth(b, loft('524 66,604 48', '540 196,606 212'), floral('#a82840', [SUN, GLAZE], 14, '#58a060'), { folds: 3 });
      drapery(
        b,
        '596 48!,730 16!,736 150,756 250!,730 258!,708 184!,690 206,640 208,624 194!,612 266!,588 260!,598 160',
        LINEN,
        {
          folds: [
            '620 -20,626 120,622 210',
            '686 -50,696 110,708 200',
            '650 36,644 110,650 190',
            '724 150,734 200,744 256',
          ],
          breadth: 10,
          flow: 1.55,
        },
      );
      b.line('666 100,666 204', 1, LINEN(0.1));
      times(4, (i) => b.flat(oval(671, 116 + i * 24, 2.4), SUN, 0.5));
      for (const cuff of [
        '588 248!,614 254!,611 272!,585 266!',
        '727 246!,754 238!,758 256!,732 264!',
        '642 204!,666 208,690 202!,686 220!,666 224,646 221!',
      ])
        drapery(b, cuff, LINEN);
      drapery(b, '738 14!,776 6!,778 130,760 170,738 176,734 162,746 128', RED, { folds: ['756 14,760 80,758 140'] });
      for (const rail of [segment(-10, 3, 262, 70), segment(778, 5, 510, 68)])
        wood(
          b,
          ribbon(rail, (t) => 13 - 5 * t),
          '#c88848',
        );
    },
    steam(b) {
      const rise = curve('90 462,120 416,176 378,208 320,214 250,250 180');
      const offCourse = fromPath(rise);
      const body = (x: number, y: number) =>
        step(74, 14, offCourse(x, y)) * lerp(0.1, 0.92, step(170, 400, y)) * step(474, 432, y);
      b.wash(rect(0, 100, 340, 380), (x, y) => fade('#c0c4ec', 0.9 * body(x, y)));
      times(30, (i, t) => {
        const [x, y] = polar(...along(rise, 1 - t * 0.94), i * 2.4, 24);
        const radius = b.random(20, 32);
        const billow = rough(oval(x, y, radius), 3.4, 11);
        const form = b.form(billow);
        b.wash(billow, (u, v) => fade('#fff4dc', step(-0.3, 0.7, form.tone(u, v)) * (0.08 + body(u, v))), 0.7);
      });
      for (const x of [40, 66, 96, 126, 152]) b.cut(`${x} 462,${x - 7} 442,${x + 6} 420,${x + 4} 394`, 5, GLAZE, 0.55);
    },
    sunInTheDoor(b) {
      const [bearing, reach] = [rays(540, 110), near(500, 170, 330, 480)];
      const shaft = (x: number, y: number) =>
        step(-0.2, 0.7, sin(bearing(x, y) * 21)) *
        step(1.5, 1.7, bearing(x, y)) *
        step(2.75, 2.5, bearing(x, y)) *
        reach(x, y);
      b.blend('screen', () => b.wash(SHEET, (x, y) => fade('#ffb050', 0.36 * shaft(x, y))));
      b.glow(506, 190, 130, '#ffb040', 0.7);
    },
    skirt(b) {
      b.at(350, 826, [-0.86, 1.05], 0.14, () => lacedBoot(b));
      b.at(420, 824, 1.02, 0.08, () => lacedBoot(b));
      drapery(b, '290 780!,486 780!,488 816,456 822,430 830,396 826,366 832,334 824,292 818', LINEN, { tone: -0.1 });
      drapery(
        b,
        '334 432!,442 430!,476 484,490 580,496 700,504 800!,478 812,452 808,424 820,390 814,356 822,326 812,298 812,270 798!,282 690,290 570,304 486',
        CORNFLOWER,
        {
          folds: [
            '334 450,312 620,294 840',
            '330 600,322 720,322 850',
            '362 660,358 760,360 860',
            '400 680,402 760,398 850',
            '444 640,450 740,448 850',
            '456 480,470 660,482 840',
          ],
          breadth: 12,
          flow: rays(386, 100),
        },
      );
      for (const rise of [0, 8])
        b.line(
          move(curve('274 778,300 791,326 791,356 801,390 793,424 799,452 787,478 791,500 780'), 0, -rise),
          1.6,
          CORNFLOWER(0.12),
          0.7,
        );
      const apron = shape(
        '346 438!,434 436!,458 500,466 610,472 728!,440 742,412 738,380 750,350 740,318 738!,322 620,328 510',
      );
      b.shadow(move(apron, -6, 8), 0.35);
      drapery(b, apron, LINEN, {
        folds: [
          '356 440,342 580,340 780',
          '376 444,372 600,376 790',
          '402 444,408 560,410 780',
          '424 440,442 580,446 840',
          '426 540,426 640,430 760',
        ],
        breadth: 10,
        flow: rays(386, 100),
        tone: (x, y) => 0.12 - 0.3 * near(456, 560, 40, 60)(x, y),
      });
      for (const x of [366, 376, 388]) b.solid(ribbon(segment(x, 580, x + b.jitter(7), 546), 6), WICKER, { edge: 0.7 });
      drapery(b, '354 566!,378 571,402 566!,402 604,380 618,356 606', LINEN, {
        folds: ['372 572,374 594,384 612'],
        breadth: 5,
        tone: 0.06,
      });
    },
    bodice(b) {
      atHerHead(b, () => dotsNeck(b));
      drapery(
        b,
        '352 296!,384 318!,404 296!,432 304,454 318,478 354,502 384!,470 414!,454 394!,449 410,441 442!,334 444!,327 410,324 394!,320 424!,276 412!,288 366,300 328,322 308',
        CORNFLOWER,
        {
          folds: [
            '326 326,331 360,327 410',
            '440 322,443 356,449 400',
            '312 340,304 376,292 410',
            '322 376,308 396,296 404',
            '452 340,468 372,484 396',
            '340 390,344 420,350 446',
          ],
          breadth: 8,
        },
      );
      for (const strap of ['334 304!,346 299!,364 352!,351 354!', '412 298!,423 301!,433 348!,422 350!'])
        drapery(b, strap, LINEN, { tone: 0.1 });
      drapery(b, '350 350!,392 352,434 345!,448 376,443 404,434 438!,354 440!,348 408,344 380', LINEN, {
        folds: ['362 392,368 416,370 446', '424 392,416 416,412 446', '394 396,394 420,392 446'],
        breadth: 6,
        tone: (_, y) => 0.16 - 0.24 * step(380, 402, y),
      });
      drapery(b, '338 436!,318 428,306 440,320 448,336 444!,318 480,312 520!,324 514!,330 476', LINEN);
      drapery(b, '332 432!,388 436,443 428!,446 442!,388 450,330 446!', LINEN, { tone: 0.1 });
      for (const y of [328, 341]) b.flat(oval(387, y, 2.4), GLAZE, 0.5);
      for (const collar of [
        '352 291!,366 306,385 317!,368 330,352 320,343 301!',
        '401 292!,397 306,385 317!,402 326,412 314,411 299!',
      ])
        drapery(b, collar, LINEN, { tone: 0.16 });
    },
    head(b) {
      atHerHead(b, () =>
        dotsHead(b, {
          mood: 'exasperated',
          fallen: ['-52 28,-60 48,-52 66,-58 86,-50 98', '-42 30,-46 52,-38 68,-42 84'],
        }),
      );
    },
    basketOnHerHip(b) {
      b.at(506, 560, 1, 0.13, () =>
        b.clip('-100 -200!,100 -200!,84 -80!,77 -34,60 2,0 18,-60 2,-77 -34,-84 -80!', () =>
          basket(b, 0, 0, 158, {
            colour: WICKER,
            depth: 0.52,
            contents: () =>
              b.at(0, 0, 1 / 1.58, 0, () => {
                drapery(b, '-74 10,-72 -18,-56 -30!,-44 -52,-14 -50!,10 -60,40 -50!,64 -36,74 8,0 28', LINEN, {
                  folds: [
                    '-66 -34,-20 -30,20 -6',
                    '0 -54,44 -34,62 0',
                    '-74 -14,-30 -14,10 14',
                    '-50 -56,-10 -42,20 -20',
                  ],
                  tone: -0.04,
                });
                drapery(b, '-72 10,-60 -8,-38 -6!,-18 -14,10 2,24 26,-30 26', ramp('#482868 #9068b8 #e0c8f0'), {
                  folds: ['-56 -10,-26 2,-4 26', '-70 2,-44 10,-30 26', '-24 -14,0 4,14 26'],
                  breadth: 5,
                });
              }),
          }),
        ),
      );
      cloth(b, loft('464 490,488 498,514 502', '462 574,484 590,510 566'), gingham('#209080', 7, GLAZE), {
        folds: 2,
        fringe: 6,
      });
      const arm =
        '474 404!,498 384!,516 404,540 436,562 464,574 474,584 490,585 508,580 514,577 509!,574 520,568 518!,564 523,558 518!,553 520,549 512,548 496!,540 502,534 499,540 486,542 476,520 458,492 434';
      b.shadow(move(arm, -4, 6), 0.3);
      bareLimb(b, arm, ['573 490,577 500,577 511', '565 493,568 505,568 519', '556 496,558 507,558 519']);
      healedBurn(b, 547, 463, 15);
      drapery(b, '462 404,480 386,500 374,509 388,494 404,474 420', CORNFLOWER, {
        folds: ['504 380,486 396,466 412'],
        breadth: 4,
        tone: 0.16,
      });
    },
    pailInHerHand(b) {
      b.shadow('290 620,326 640,322 730,288 750', 0.35);
      b.at(266, 722, 1, 0.03, () => pail(b));
      metalRod(b, '217 630,228 586,268 562,308 588,321 633', 3.6, METALS.iron);
      bareLimb(
        b,
        '280 416!,316 424!,312 452,299 490,285 526,287 540,291 556,286 564,282 560!,279 573,272 572!,267 576,262 572!,256 573,253 568!,248 564,250 548,260 524,266 484,272 446',
        ['272 556,273 565,272 573', '263 555,262 564,262 573', '256 553,254 561,253 569', '280 544,281 552,282 562'],
      );
      drapery(b, '274 404,298 408,323 416,320 434,294 430,270 421', CORNFLOWER, {
        folds: ['272 411,296 419,323 424'],
        breadth: 4,
        tone: 0.14,
      });
      b.detail('dot', rect(204, 168, 400, 712));
    },
    scuttles(b) {
      b.at(52, 846, 0.82, 0, () => scuttle(b, METALS.iron));
      b.at(186, 872, 0.74, 0, () => scuttle(b, METALS.brass));
      b.at(84, 986, 1.22, 0, () => scuttle(b));
      for (const [x, y] of points('206 930,232 946,190 952')) {
        b.shadow(oval(x - 3, y + 9, 13, 5), 0.5);
        coalLump(b, x, y, 11);
      }
    },
    hamperAndTrays(b) {
      b.shadow(poly('560 900,600 860,600 968,540 968'), 0.4);
      wickerwork(b, '572 776,612 846,612 1000,572 916', [3, 18], 0.3);
      wickerwork(b, '572 776,780 776,780 846,612 846', [7, 10], 0.1);
      wickerwork(b, '612 846,790 846,790 990,612 990', [6, 18], -0.3);
      b.solid(rect(676, 842, 22, 130), '#803424', { depth: 4 });
      metalRod(b, [...rect(672, 890, 30, 24), [672, 890]], 4);
      times(3, (i) =>
        b.solid(oval(686 + b.jitter(8), 812 - i * 9, 104, 30), nth([METALS.brass, RED, METALS.tin], i), { depth: 6 }),
      );
      japannedTray(b, 686, 780, 196, { tilt: 0.36 });
      teapot(b, 716, 782, -84, { pattern: 'flowers' });
      times(3, (i) => teacup(b, 630 + b.jitter(3), 792 - i * 17, 27, { accent: '#d04048', pattern: 'bands' }));
    },
    pegsAndBubbles(b) {
      for (const [x, y] of points('300 924,472 910,410 944'))
        b.at(x, y, 1, b.jitter(0.8), () => {
          const peg = '-20 -4,-14 -3!,20 -4!,20 -1.4!,-2 0!,20 1.4!,20 4!,-14 3!,-20 4,-23 0';
          b.shadow(move(peg, -2, 4), 0.5);
          b.solid(peg, '#f0cc88', { edge: 0.7 });
        });
      for (const [x, y] of points('110 366,180 282,276 36,470 34,204 486,566 250')) bubble(b, x, y, b.random(7, 14));
    },
  },
);
