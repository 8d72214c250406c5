import { bareLimb, CORNFLOWER, dotsHead, dotsNeck, healedBurn, lacedBoot, LINEN } from '../cast/dot-likeness';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  heading,
  inside,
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
  SHEET,
} from '../medium/shapes';
import { drapery } from '../motifs/drapery';
import { flower, leaf } from '../motifs/foliage';
import { heapedCloud } from '../motifs/heaped-cloud';
import { sky } from '../motifs/sky';
import { tuft, turf } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { japannedTray } from '../places/indoors/cradwell';
import { dahlia, ORANGE_DAHLIA, sweetPea } from '../props/garden-flowers';
import { seedRoundBicycle } from '../props/seed-round-bicycle';

const LEAVES = ramp('#0c3438 #1c6040 #4c9840 #b8d858');
const LAWN = ramp('#246048 #58a040 #a0c848 #e4e878');
const CORAL = ramp('#701438 #d02c38 #f86048 #ffb890');
const AMBER = ramp('#a03818 #f08018 #ffb030 #fff0a0');
const PINKS = ['#f8609c', '#ffa0c4', '#e03c84', '#ffd0dc', '#c078dc'];
const [CREAM, BEECH] = ['#fff4dc', '#d8a060'];
const CRIMSON = ramp('#380c30 #881444 #d03060 #ff90a0');
const HAZE = '#fcd890';
const SUN = [640, 96] as const;
const CLEARING = shape(
  '-20 330!,250 322,300 370,420 470,560 560,690 660,690 800,560 980!,150 980!,70 760,60 560,70 400,-20 380!',
);

function dahliaPlant(b: Brush, x: number, y: number, radius: number): void {
  b.line(
    [
      [x, y],
      [x + 3, y + radius],
      [x + b.jitter(8), y + radius * 2.2],
    ],
    radius / 10,
    LEAVES(0.6),
  );
  times(5, () =>
    leaf(b, x, y + radius * b.random(0.7, 1.7), b.random(-0.5, 3.6), radius * 1.3, LEAVES(b.random(0.2, 0.85)), {
      width: 0.5,
      edge: 0.4,
    }),
  );
  const variety = noise(x, y, 130) + b.jitter(0.25);
  if (radius < 40 && b.chance(0.4)) {
    const bud = polar(x, y, b.random(-2.6, -0.5), radius * 1.4);
    b.line([[x, y], bud], radius / 14, LEAVES(0.7));
    b.solid(oval(...bud, radius / 6), LEAVES(0.8), { edge: 0.5 });
  }
  dahlia(b, x, y, radius, variety > 0.35 ? AMBER : variety < -0.4 ? CORAL : ORANGE_DAHLIA);
}

function sweetPeaWigwam(b: Brush, x: number, y: number, height: number): void {
  const spread = height * 0.27;
  const growth = move(poly(`0 ${-height * 0.9},${spread} 0,${-spread} 0`), x, y);
  b.shadow(oval(x - 24, y, spread * 1.3, 14), 0.4);
  b.fill(growth, LEAVES(0.15));
  times(5, (_, t) =>
    b.flat(ribbon(segment(x + (t - 0.5) * 2 * spread, y, x - (t - 0.5) * 22, y - height * 1.06), 3.4), '#e8c880', 0.5),
  );
  for (const at of b.scatter(growth, 11)) leaf(b, ...at, b.random(TAU), height / 12, LEAVES(b.random(0.3, 0.9)));
  for (const at of b.scatter(growth, height / 14)) sweetPea(b, ...at, height / 24, b.pick(PINKS));
}

/** Each kind's wings, wing tips and eye spots. */
const BUTTERFLIES = {
  peacock: ['#b82830', '#482030', '#78b0f8'],
  white: [CREAM, '#484858', '#484858'],
  blue: ['#68a8f8', '#3058b8', '#c8e0ff'],
  brimstone: ['#f8f080', '#e0d850', '#f08030'],
  admiral: ['#302038', '#f05028', CREAM],
} satisfies Record<string, [Colour, Colour, Colour]>;

/** `spread` is 1 with the wings flat, and under 0 with both on one side of the body. */
function butterfly(b: Brush, kind: keyof typeof BUTTERFLIES, spread: number): void {
  const [ground, tip, spot] = BUTTERFLIES[kind];
  for (const side of [1, -spread])
    b.at(0, 0, [side, 1], side > 0 && side < 1 ? 0.35 : 0, () => {
      for (const wing of ['0 0!,17 1,19 13,8 19', '0 0!,8 -15,25 -20,23 -5,16 2']) {
        b.fill(wing, ground);
        b.clip(wing, () => b.key(oval(0, 0, 27, 22), 7, tip));
        b.key(wing, 0.8);
      }
      times(5, (i) => b.flick(1, 0, -0.9 + i * 0.5, 17, 0.5));
      for (const [x, y] of points('16 -10,11 9')) b.flat(oval(x, y, kind === 'peacock' ? 3.8 : 1.8), spot, 0.6);
      b.line('0 -6,1 -14,4 -20', 0.7);
    });
  b.fill(oval(0, 2, 2, 10), b.ink);
}

function snail(b: Brush): void {
  b.cut('-70 14,-50 2,-24 2', 5, '#d8f0f8', 0.7);
  b.solid('-32 2!,-10 -8,16 -9,24 -20,33 -19,33 -6,22 4', '#e8d0a0');
  for (const [x, y] of points('26 -35,41 -31')) {
    b.line(segment(29, -18, x, y), 2, '#e8d0a0');
    b.flat(oval(x, y, 2.2), CREAM);
  }
  b.solid(oval(-3, -20, 21, 19), AMBER);
  b.line(
    times(60, (_, t) => polar(-3, -20, t * 15, 1 + t * 17)),
    2.4,
    '#682c20',
  );
}

function spar(b: Brush, ends: string): void {
  wood(b, ribbon(ends, 14), BEECH, { angle: heading(ends, 0.5) });
}

const atHerHead = (b: Brush, draw: () => void) => b.at(232, 412, 0.98, -0.56, draw);

export default scene(
  { colour: '#ffeca8', shade: '#243c78', ink: '#201828', from: -0.75 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 220), ramp('#48a0c0 #b0dcc8 #fce8a0 #ffc870'), { sun: SUN });
      heapedCloud(
        b,
        [
          [440, 104, 30],
          [484, 126, 22],
          [750, 130, 26],
        ],
        ramp('#a8c0c8 #fcecc0 #fffbe8'),
      );
      b.glow(...SUN, 150, '#ffc060', 0.9);
      b.dot(...SUN, 26, '#fffbe0');
      b.paint('200 210!,200 160!,400 150,560 172,776 152!,776 210!', '#88a8b0', { edge: 0 });
      for (const [x, y] of points('380 180,420 186,530 184,690 178,730 172,764 182'))
        heapedCloud(b, [[x, y, 200 - y]], ramp('#487878 #78a070 #d8d880'), { spread: 1 });
      b.flat(poly('556 204,556 184,570 172,640 172,654 184,654 204'), '#d8f0e0', 0.5);
      times(11, (i) => b.line(`${570 + i * 7} 172,${558 + i * 9.4} 184!,${558 + i * 9.4} 204`, 0.8, '#608888'));
    },
    nurseryRows(b) {
      b.paint(rect(-8, 200, 784, 770), (_, y) => LEAVES(0.6 - 0.52 * step(200, 440, y)), { edge: 0 });
      times(44, (_, t) => {
        const drop = lerp(44, 300, t ** 2);
        b.haze(HAZE, 0.5 * step(190, 30, drop), () =>
          times(34, (row) =>
            times(3, () => {
              const [x, y] = [600 + ((row - 24 + b.jitter(0.3)) * drop) / 2.4, 160 + drop + b.jitter(drop / 30)];
              if (x < 200 || x > 790) return;
              times(3, () =>
                leaf(b, x + b.jitter(drop / 10), y + 2, b.random(PI), drop / 11, LEAVES(b.random(0.2, 0.8))),
              );
              if (b.chance(1 - t * 0.5))
                dahlia(b, x, y, drop / 20, nth([ORANGE_DAHLIA, CRIMSON, AMBER, ORANGE_DAHLIA, CORAL], row + 1));
            }),
          ),
        );
      });
    },
    grass(b) {
      turf(b, CLEARING, LAWN, { blade: [10, 26], flowers: [CREAM] });
      b.shade(rough('-10 800!,60 690,300 640,520 690,640 730,520 770,400 800,200 826', 7, 12), 0.6, { flow: -1.3 });
      b.shade(rough('-10 320!,290 320!,270 380,120 400,-10 470!', 7, 12), 0.45, { flow: -1.3 });
      b.shade(rough(ribbon('300 380,420 490,560 580,690 680', 60), 9, 14), 0.45, { flow: -1.3 });
    },
    hedge(b) {
      const hedge = shape('-20 330!,-20 -20!,330 -20!,350 30,280 80,290 140,330 200,310 270,280 324!');
      b.fill(move(hedge, -16, 0), LEAVES(0.05));
      for (const [x, y] of b.shuffle(b.scatter(hedge, 10)))
        leaf(
          b,
          x,
          y,
          b.random(TAU),
          22,
          LEAVES(
            0.22 +
              0.55 * step(190, 340, x) +
              (0.16 + 0.5 * (noise(x, y, 50) - noise(x + 12, y - 12, 50)) + b.jitter(0.14)) * step(220, 130, y),
          ),
          { width: 0.6 },
        );
      for (const spray of ['300 40,420 14,560 22,660 10,760 40', '470 14,530 44,566 96', '660 12,700 44,712 92']) {
        b.fill(
          ribbon(spray, (t) => 4.4 - 3 * t),
          '#584028',
        );
        times(lengthOf(spray) / 6, (_, t) =>
          leaf(b, ...along(spray, t), b.random(TAU), 24, LEAVES(b.random(0.3, 0.9)), { width: 0.55 }),
        );
        times(lengthOf(spray) / 44, (_, t) =>
          flower(b, ...polar(...along(spray, t), b.random(PI), 12), b.random(10, 14), ['#ff90b0', '#f8c030'], {
            petals: 5,
            notched: true,
            edge: 0.3,
          }),
        );
      }
      for (const briar of ['-10 70,80 30,190 50,260 120', '0 160,60 110,150 112', '170 6,250 10,320 44'])
        times(11, (_, t) =>
          flower(
            b,
            ...polar(...along(briar, t), b.random(TAU), 15),
            b.random(8, 13),
            [b.pick([CREAM, '#ffa8c0']), '#f8c030'],
            { petals: 5, notched: true },
          ),
        );
    },
    bicycle(b) {
      b.at(140, 284, 0.52, -0.02, () => seedRoundBicycle(b));
      for (const x of [20, 56, 100, 190, 236]) tuft(b, x, 338, 22, { tones: LAWN });
    },
    sweetPeas(b) {
      b.haze(HAZE, 0.14, () => sweetPeaWigwam(b, 372, 400, 190));
      sweetPeaWigwam(b, 724, 560, 310);
    },
    dahliaBeds(b) {
      for (const [x, y] of b.scatter(rect(-10, 450, 790, 520), 15))
        if (!inside(CLEARING, x, y) && (x < 630 || y > 560))
          leaf(b, x, y, b.random(TAU), 28, LEAVES(b.random(0.05, 0.4)), { width: 0.3 });
      for (const border of ['296 360,420 466,560 556,690 656', '-10 384,66 402,60 560,70 760'])
        times(110, (_, t) => leaf(b, ...along(border, t), b.random(TAU), 26, LEAVES(b.random(0.15, 0.7))));
      for (const [x, y] of b.scatter(rect(-10, 390, 790, 400), 42, 36))
        if (!inside(CLEARING, x, y + 26) && (x < 640 || y > 540))
          dahliaPlant(b, x, y, (y / 17 - 6) * b.random(0.8, 1.15));
    },
    afternoonSun(b) {
      const [warmth, bearing, air] = [near(520, 460, 460, 480), rays(...SUN), near(...SUN, 420)];
      b.relight((x, y) => 0.5 + 0.75 * warmth(x, y));
      b.blend('screen', () =>
        b.wash(SHEET, (x, y) =>
          fade('#ffa840', air(x, y) * step(120, 220, y) * (0.22 + 0.16 * sin(bearing(x, y) * 19))),
        ),
      );
    },
    deckchair(b) {
      const canvas = loft('112 372,170 510,250 636,330 676,412 662', '256 326,310 460,380 584,460 624,532 620');
      for (const ends of [
        '322 430,256 700',
        '236 700,540 620',
        '254 312,500 726',
        '104 746,246 700',
        '100 374,264 322',
      ])
        spar(b, ends);
      times(11, (i) =>
        b.paint(patch(canvas, 0, i / 11, 1, 1 / 11, 30), i % 2 ? CREAM : i % 4 ? '#188880' : '#106068', {
          flow: 1.15,
          edge: 0.3,
        }),
      );
      b.clip(patch(canvas), () => b.shadow('160 400,220 390,330 520,420 700,200 700,150 480', 0.4));
      spar(b, '408 666,540 620');
    },
    legs(b) {
      bareLimb(
        b,
        '500 600!,534 600,572 636,606 664,620 660,634 640,642 626,650 622,655 630,657 642,650 666,640 690,626 700,610 692,570 672,520 650!',
        ['655 630,649 634,646 640', '657 639,652 642,649 647', '655 648,651 650,648 654'],
        -0.06,
      );
      bareLimb(
        b,
        '476 630!,520 622,550 664,578 700,592 700,610 686,622 673,631 671,634 680,633 692,620 712,604 734,589 740,576 728,534 700,490 676!',
        ['634 679,627 682,622 688', '634 688,628 690,624 695', '630 697,625 698,621 702', '625 705,621 705,618 708'],
      );
    },
    dot(b) {
      drapery(b, '470 600!,546 600!,560 622,546 632,544 650,526 658,520 678,500 682,488 700,460 690!', LINEN, {
        folds: ['500 610,524 636,544 660', '484 630,502 660,516 690'],
        breadth: 5,
      });
      drapery(
        b,
        '252 586!,340 540!,390 556,450 552,496 556,526 580,550 612!,534 628,526 648,506 660,496 682,470 692,446 708!,420 676,370 676,310 668,270 636',
        CORNFLOWER,
        {
          folds: [
            '470 690,440 640,400 606',
            '510 680,488 620,450 586',
            '544 640,516 596,480 570',
            '430 664,340 650,262 590',
            '400 630,340 622,280 584',
          ],
          breadth: 10,
          flow: 0.4,
        },
      );
      drapery(b, '282 574!,340 540!,390 554,450 550,490 555!,478 580,474 604,450 622,436 646!,380 630,322 614', LINEN, {
        folds: ['490 586,410 584,330 548', '460 626,384 606,306 562', '430 650,360 622,290 578'],
        breadth: 9,
        flow: 0.3,
        tone: 0.12,
      });
      atHerHead(b, () => dotsNeck(b));
      drapery(
        b,
        '234 476!,252 484,276 478!,286 450!,308 452,330 468,372 508!,346 538!,344 546!,256 594!,226 556,204 520,212 492',
        CORNFLOWER,
        { folds: ['304 462,326 496,350 530', '330 476,344 494,358 516', '244 530,258 560,276 586'] },
      );
      for (const strap of ['230 482,250 500,268 518', '288 452,304 468,318 486'])
        drapery(b, ribbon(strap, 9), LINEN, { tone: 0.15 });
      drapery(b, '260 518!,292 504,320 482!,336 502,338 522,342 544!,284 574!,270 548', LINEN, {
        folds: ['286 536,296 552,304 572', '314 520,320 538,326 558'],
        breadth: 5,
        tone: 0.16,
      });
      drapery(b, ribbon('254 592,302 570,345 543', 12), LINEN, { tone: 0.16 });
      for (const collar of [
        '233 472!,252 478,274 476!,266 494,246 494,228 483!',
        '280 446!,281 462,274 476!,292 475,295 462,289 449!',
      ])
        drapery(b, collar, LINEN, { tone: 0.2 });
      const armInLap =
        '352 532!,374 510!,394 530,408 554,420 564,430 582,431 594,426 594!,422 603,416 599!,411 604,406 597!,400 598,395 584!,387 588,384 584,389 570,374 554';
      b.shadow(move(armInLap, -4, 4), 0.25);
      bareLimb(b, armInLap, ['418 574,423 584,426 594', '410 578,414 588,416 599', '402 580,405 589,406 597']);
      healedBurn(b, 397, 556, 11);
      drapery(b, '342 532,356 516,372 502,381 512,368 528,352 543', CORNFLOWER, { tone: 0.2 });
      atHerHead(b, () =>
        dotsHead(b, {
          mood: 'asleep',
          fallen: ['-52 26,-68 42,-72 62,-90 80', '-44 32,-54 52,-56 70,-72 92', '-58 16,-76 30,-84 50'],
        }),
      );
    },
    nearSideOfTheChair(b) {
      for (const ends of ['160 476,118 756', '92 762,420 664', '98 358,380 790']) spar(b, ends);
      for (const [x, y] of points('166 464,318 694')) b.solid(oval(x, y, 4), AMBER);
    },
    danglingArm(b) {
      bareLimb(
        b,
        '198 586!,234 588!,236 616,234 650,232 676,240 690,248 708,244 712,234 701!,238 720,236 732,231 730!,227 738,222 733!,216 735,213 728!,208 726,206 702,210 676,202 634',
        ['228 706,231 718,231 730', '220 708,222 720,222 733', '213 708,213 718,213 728'],
      );
      drapery(b, '204 510,214 491,228 485!,242 512,242 550,238 586!,194 586!,196 546', CORNFLOWER, {
        folds: ['216 510,210 546,208 586', '232 530,226 560,224 588'],
        breadth: 6,
      });
      drapery(b, '191 578,216 579,241 578,241 595,216 599,191 595', CORNFLOWER, { tone: 0.16 });
      for (const [x, y] of points('104 772,384 798,504 736,130 768,596 750')) tuft(b, x, y, 22, { tones: LAWN });
    },
    boots(b) {
      b.shadow(oval(500, 822, 76, 12), 0.45);
      b.at(462, 778, 1, 0.04, () => {
        lacedBoot(b);
        b.flat(oval(-0.5, -14, 13.5, 4), '#301820');
        b.line('10 -10,24 -8,26 10,40 14', 1.2, CREAM);
      });
      b.at(564, 812, [-1, 1], 1.3, () => lacedBoot(b));
    },
    tray(b) {
      japannedTray(b, 330, 868, 190, { tilt: 0.6, angle: -0.1 });
      b.detail('tray-put-down', rect(210, 806, 240, 120));
      b.at(330, 868, 1, -0.1, () => {
        for (const side of [-1, 1]) metalRod(b, arc(side * 94, 0, side * 18, 18, -PI / 2, PI / 2), 5);
      });
      b.at(338, 874, 0.62, -0.1, () => snail(b));
      for (const [x, y] of points('256 928,320 926,400 916,436 896')) tuft(b, x, y, 26, { tones: LAWN });
    },
    nearDahlias(b) {
      for (const [x, y, radius] of [
        [20, 800, 46],
        [744, 790, 52],
        [112, 872, 54],
        [668, 866, 56],
        [20, 916, 66],
        [760, 930, 70],
        [560, 940, 54],
        [160, 966, 52],
      ] as const)
        dahliaPlant(b, x, y, radius);
    },
    butterflies(b) {
      for (const [kind, x, y, size, spread] of [
        ['peacock', 486, 548, 0.8, 0.8],
        ['blue', 650, 610, 0.6, -0.6],
        ['white', 470, 400, 0.7, 0.5],
        ['white', 520, 350, 0.56, -0.7],
        ['brimstone', 66, 470, 0.8, -0.6],
        ['admiral', 556, 916, 0.9, 0.9],
        ['blue', 96, 826, 0.9, 0.7],
        ['brimstone', 216, 150, 0.6, 0.6],
      ] as const)
        b.at(x, y, size, b.jitter(0.7) - (spread < 0 ? 1 : 0), () => butterfly(b, kind, spread));
    },
  },
);
