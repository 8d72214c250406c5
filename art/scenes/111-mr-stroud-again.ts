import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { atan2, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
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
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cumulus, mackerel } from '../motifs/clouds';
import { leaf } from '../motifs/foliage';
import { crate } from '../motifs/gear';
import { write } from '../motifs/lettering';
import { flagstones, stonework } from '../motifs/masonry';
import { swell } from '../motifs/sea';
import { glint } from '../motifs/sky';
import { GRASSES, METALS, SEAS } from '../motifs/tones';
import { fields, tuft, turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { cottage } from '../places/outdoors/station';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { featherOutline } from '../props/feather-outline';
import { certifiedLowrie } from '../props/keepers-jersey';
import { brassNut, gasBottle, pressureGauge, smallLens, unwatchedLamp } from '../props/unwatched-lamp';

const SKY = ramp('#143c98 #1c68c4 #48a4dc #a4dce4 #fcf0c8');
const STRAW = ramp('#6c3820 #b87424 #e8b040 #fce080 #fff8d0');
const RAVEN = ramp('#08081c #141434 #28245c #4850a0 #98b0e8');
const CLOUD = ramp('#5870bc #8ca0dc #d0d4ec #fcf0d4 #fffef4');
const DEAL = '#e8a450';
const SUNWARD: Point = [-140, -60];
const SHADOW_FALL: Point = [0.75, 0.16];

function straw(b: Brush, heap: ShapeLike, length: number) {
  b.solid(heap, (tone: number) => STRAW(tone * 0.6), { edge: 0 });
  for (const [gap, tone] of [
    [5, 0.4],
    [6, 0.7],
  ] as const)
    for (const [x, y] of b.scatter(heap, gap)) {
      const angle = 2.2 * noise(x, y, 46) + b.jitter(0.5);
      b.flick(
        ...polar(x, y, angle, -length / 2),
        angle,
        length * b.random(0.6, 1.4),
        length / 17,
        STRAW(tone + b.jitter(0.25) + 0.2 * noise(x, y, 24)),
        b.jitter(0.5),
      );
    }
}

function coltsfoot(b: Brush, x: number, y: number, height: number, lean: number) {
  const [headX, headY] = [x + lean * height, y - height];
  const stem = curve([
    [x, y],
    [x + lean * height * 0.25, y - height * 0.5],
    [headX, headY],
  ]);
  const radius = 4 + height * 0.22;
  b.line(stem, radius * 0.3, '#30402c');
  b.line(stem, radius * 0.2, '#c0d098');
  times(7, (i, t) =>
    leaf(b, ...along(stem, t * 0.8), -PI / 2 + lean + (i % 2 ? 0.35 : -0.35), radius * 0.7, '#a8485c'),
  );
  b.at(headX, headY, [1, b.random(0.5, 0.9)], lean * 2 + b.jitter(0.3), () => {
    b.dot(1, 2, radius * 0.98, '#6c3818', 0.75);
    for (const [reach, colours] of [
      [1.12, ['#f8b010', '#ffd020']],
      [0.85, ['#ffe040', '#fff080']],
    ] as const)
      times(36, (i) =>
        b.flick(0, 0, (i / 36) * TAU + reach, radius * reach * b.random(0.9, 1.1), radius * 0.11, b.pick(colours)),
      );
    b.dot(0, 0, radius * 0.34, '#c86810');
    for (const floret of b.scatter(oval(0, 0, radius * 0.3), radius * 0.15))
      b.dot(...floret, radius * 0.055, '#ffd040');
  });
}

function wing(b: Brush, edge: string, [inner, outer]: Point, tone: number, whiteFeather = -1) {
  const arm = curve(edge);
  for (const reach of [1, 0.56, 0.3])
    times(15, (i, t) => {
      const { shaft, vane } = featherOutline(
        along(arm, t ** 0.75),
        lerp(inner, outer, t ** 1.7),
        reach * lerp(58, 98, t ** 2),
        13,
        0.12,
      );
      const white = reach === 1 && i === whiteFeather;
      b.flat(vane, white ? '#fffaec' : RAVEN(tone + (1 - reach) * 0.3 + b.jitter(0.1)));
      b.cut(shaft, 1.4, RAVEN(tone + 0.5));
    });
  b.cut(arm, 11, RAVEN(tone + 0.15));
  b.cut(move(arm, 1, -2), 2.5, RAVEN(0.95));
}

function timber(b: Brush, from: Point, to: Point, width: number, shade = 0) {
  wood(b, ribbon([from, to], width), b.lit(DEAL, shade), { angle: atan2(to[1] - from[1], to[0] - from[0]), knots: 0 });
}

export default scene(
  { colour: '#fff0b8', shade: '#343c94', ink: '#1c1430', from: -2.6 },
  {
    sky(b) {
      const air = rect(-8, -8, 784, 530);
      const shaft = (x: number, y: number) => sin(atan2(y - SUNWARD[1], x - SUNWARD[0]) * 34);
      const depth = (x: number, y: number) => y / 620 + 0.3 * near(100, 0, 420)(x, y) + 0.08 + 0.05 * shaft(x, y);
      b.paint(air, (x, y) => SKY(depth(x, y)), { flow: rays(...SUNWARD), length: 50, vary: 0.08, edge: 0 });
      b.carve(air, {
        flow: rays(...SUNWARD),
        gap: 6,
        length: 90,
        width: (x, y) => 0.3 * shaft(x, y),
        colour: (x, y) => SKY(depth(x, y) + 0.25),
      });
    },
    clouds(b) {
      mackerel(b, '120 -30,560 -40,800 -20,800 110,520 130,300 170,120 200', CLOUD, { size: 13 });
      cumulus(b, 660, 456, 400, 140, CLOUD);
      cumulus(b, 190, 380, 280, 130, CLOUD);
    },
    sea(b) {
      const ward = '500 502!,570 484,640 462,690 440,730 444,776 466!,776 502!';
      b.solid(ward, ramp('#403c88 #7860a8 #d0a0b8'), { edge: 0 });
      b.carve(ward, { flow: (x) => (x - 705) / 160, gap: 4, length: 16, width: 0.35, colour: '#484088', alpha: 0.6 });
      fields(b, loft('490 504,600 488,700 478,790 480', '480 508,600 508,700 508,790 508'), 9, 2, [
        '#8cb860',
        '#c8c868',
        '#609860',
        '#b08868',
      ]);
      swell(b, rect(-8, 504, 784, 90), SEAS.day, { whitecaps: 0.5 });
      flyingBird(b, 'gull', 730, 318, 50, { pose: 'glide' });
      flyingBird(b, 'gull', 540, 334, 38, { pose: 'soar', rotation: -0.5 });
    },
    green: (b) =>
      turf(b, poly('-8 556,500 560,776 572,776 968,-8 968'), GRASSES.spring, { blade: [4, 20], flowers: ['#ffd830'] }),
    station(b) {
      stonework(b, plane('440 552,776 566,776 606,440 582'), 16, 3, ramp('#8888c0 #e0d8d8 #fcf4e0'));
      const yard = view({ at: [20, 580], scale: 11, yaw: 8, pitch: 2, distance: 200 });
      tower(b, yard);
      cottage(b, view({ at: [290, 588], scale: 11, yaw: -14, pitch: 2, distance: 200 }), { smoke: false });
      flyingBird(b, 'gull', 84, 130, 70, { pose: 'up' });
      flyingBird(b, 'gull', 72, 380, 52, { pose: 'glide', rotation: -0.3 });
      flyingBird(b, 'gull', 176, 214, 58, { pose: 'down' });
      flyingBird(b, 'gull', 480, 146, 40, { pose: 'up' });
    },
    paving(b) {
      const yard = rough(
        '-20 690,120 650,250 596,330 596,440 640,620 650,790 680,800 900,620 930,420 985,-20 985',
        8,
        30,
      );
      b.clip(yard, () =>
        flagstones(b, plane('-20 588,790 588,1900 990,-1130 990'), 30, 14, ramp('#48407c #b07888 #f0c094 #fff4c8')),
      );
      for (const [x, y] of b.scatter(rect(0, 650, 768, 280), 70, 44)) tuft(b, x, y, (y - 540) / 16);
    },
    crates(b) {
      b.shadow(poly('-8 752,110 748,230 772,60 780'), 0.45);
      crate(b, 36, 756, 110, 74, { colour: DEAL, label: 'No. 4' });
      crate(b, 28, 682, 84, 58, { colour: '#c88850', label: 'No. 7' });
      straw(b, '-8 624,20 604,60 606,82 620,40 628', 22);
    },
    lowrie(b) {
      b.shadow('504 668,530 662,660 690,640 698', 0.4);
      certifiedLowrie(b, {
        at: [522, 668],
        size: 176,
        pose: 'stand',
        facing: -48,
        head: { nod: -24 },
        expression: 'worried',
        carry: 'left',
      });
    },
    steps(b) {
      b.cast(
        792,
        SHADOW_FALL,
        () => {
          for (const [x, y] of points('344 771,282 763,252 803')) b.shadow(oval(x, y, 16, 4), 0.5);
          timber(b, [296, 392], [338, 770], 10, -0.45);
          timber(b, [250, 392], [276, 762], 10, -0.45);
          b.line('264 640,292 642,322 622', 2.4, '#684028');
          const rails = [
            [
              [228, 392],
              [150, 790],
            ],
            [
              [292, 396],
              [246, 802],
            ],
          ] as const;
          times(8, (i) => {
            const t = 0.12 + i * 0.112;
            timber(b, between(rails[0][0], rails[0][1], t), between(rails[1][0], rails[1][1], t), 10, 0.15);
          });
          for (const [top, foot] of rails) timber(b, top, foot, 12);
          timber(b, [204, 389], [312, 391], 15, 0.2);
        },
        0.4,
      );
    },
    stroud(b) {
      b.cast(
        788,
        SHADOW_FALL,
        () =>
          figure(b, CAST.stroud, {
            at: [138, 788],
            size: 290,
            pose: 'stand',
            facing: 80,
            head: { nod: -24 },
            expression: 'calm',
            rightHand: [181, 632],
            leftHand: [193, 574],
            carry: false,
            shadow: false,
          }),
        0.4,
      );
    },
    bottles(b) {
      b.shadow(poly('560 770,776 780,776 880,700 860'), 0.45);
      timber(b, [572, 668], [776, 690], 13, -0.3);
      const main = curve('776 552,690 552,600 552,578 558,570 580,570 640,564 716,530 730,450 730');
      metalRod(b, main, 10, METALS.copper);
      times(4, (i) => {
        b.shadow(oval(594 + i * 44 + i * i * 3, 770 + i * 26, 34 + i * 4, 10), 0.6);
        const [x, y] = gasBottle(b, 586 + i * 44 + i * i * 3, 768 + i * 26, 156 + i * 24);
        const pigtail = times(60, (_, t): Point => [
          x + 13 * sin(t * TAU * 2) * sin(t * PI) ** 0.5,
          lerp(y, 554, t) + 8 * sin(t * TAU * 2 + PI / 2) * sin(t * PI),
        ]);
        metalRod(b, pigtail, 4.6, METALS.copper);
        metalPlate(b, rect(x - 7, 544, 14, 17));
      });
      metalRod(b, segment(668, 548, 668, 520), 6);
      pressureGauge(b, 668, 510, 21);
      metalPlate(b, rect(468, 718, 14, 24));
    },
    lamp(b) {
      b.shade(poly('380 856,490 812,776 872,776 930'), 0.85, { flow: 0.2 });
      b.at(404, 828, 1.01, 0, () => unwatchedLamp(b, { eye: 330 }));
      glint(b, 380, 66, 17, '#fffbe0');
    },
    ida(b) {
      figure(b, CAST.ida, {
        at: [262, 386],
        size: 296,
        pose: 'lean-on-rail',
        facing: 62,
        above: -8,
        head: { nod: -20 },
        expression: 'smile',
        rightHand: [322, 196],
        leftHand: [338, 150],
        leftFoot: [268, 384],
        rightFoot: [240, 385],
        wind: -0.35,
        shadow: false,
        behind: () => {
          metalRod(b, segment(337, 156, 346, 122), 4, METALS.iron);
          b.dot(349, 108, 14, '#e0f8f8', 0.7);
          b.key(oval(349, 108, 14), 4.6);
          b.key(oval(349, 108, 14), 3, METALS.brass(0.75));
        },
      });
    },
    raven(b) {
      b.at(616, 214, 0.96, -0.14, () => {
        wing(b, '22 -8,46 -54,42 -106', [-2.9, -1.15], 0.16, 10);
        times(7, (_, t) => {
          const { shaft, vane } = featherOutline([-44, 14], lerp(2.5, 3.2, t), 66 + 18 * sin(t * PI), 15);
          b.flat(vane, RAVEN(b.random(0.2, 0.45)));
          b.cut(shaft, 1.3, RAVEN(0.8));
        });
        for (const x of [-14, 2]) {
          b.line(
            [
              [x, 26],
              [x - 6, 48],
              [x - 18, 56],
            ],
            4,
          );
          times(3, (i) => b.flick(x - 15, 54, 1.7 + i * 0.6, 15, 3, b.ink, -0.6));
        }
        b.coat(
          '-62 16,-24 -10,24 -18,50 -30,74 -30,86 -16,80 2,60 20,24 36,-22 34',
          (_x, _y, tone) => RAVEN(0.36 + tone * 0.4),
          { flow: -0.3 },
        );
        times(16, () =>
          b.flick(b.random(52, 76), b.random(0, 10), 2.2 + b.jitter(0.2), 24, 4, RAVEN(b.random(0.1, 0.7))),
        );
        wing(b, '14 -2,-4 -52,-38 -92', [-3.6, -1.95], 0.3);
        b.solid('80 -6!,100 -2,118 4!,98 7,76 3!', RAVEN);
        brassNut(b, 122, -2, 17);
        b.solid('78 -27!,102 -24,118 -14,123 -3!,104 -10,80 -9!', RAVEN);
        b.cut('84 -24,102 -21,117 -11', 2, RAVEN(1));
        b.dot(68.5, -17, 4.2, RAVEN(1));
        b.dot(68, -17, 3.2);
        b.dot(67, -18, 1, '#ffffff');
        glint(b, 133, -14, 12, '#fffbe0');
        b.detail('raven-inspects', rect(-102, -192, 246, 258));
      });
    },
    litter(b) {
      straw(b, '250 842,290 816,330 836,390 858,330 868', 26);
      for (const [x, y] of b.scatter(rect(240, 866, 340, 100), 30, 20))
        b.flick(x, y, b.jitter(0.9), b.random(14, 34), 1.7, STRAW(b.random(0.5, 1)), b.jitter(0.5));
      b.at(392, 908, [1, 0.75], -0.2, () => {
        const spanner = poly('-62 -6,34 -6,42 -19,62 -21,74 -10,52 -9,49 0,52 9,74 10,62 21,42 19,34 6,-62 6,-68 0');
        b.shadow(move(spanner, 5, 6), 0.5);
        metalPlate(b, spanner, METALS.tin);
      });
      for (const [x, y] of points('372 942,486 868,506 880')) {
        b.shadow(oval(x + 6, y + 5, 12, 6), 0.5);
        b.at(x, y, [1, 0.75], 0, () => brassNut(b, 0, 0, 10));
      }
    },
    openCrate(b) {
      b.shade(poly('200 968,286 912,350 930,340 968'), 0.5);
      const front = plane('-20 862,206 884,204 990,-20 980');
      const end = plane('206 884,286 826,282 930,204 990');
      b.flat(poly('-20 862,50 812,286 826,206 884'), '#583028');
      planks(b, front, 3, DEAL, { nails: true });
      planks(b, end, 3, DEAL, { nails: true });
      b.shade(patch(end), 0.6);
      timber(b, [196, 884], [194, 980], 20, 0.2);
      b.at(92, 938, 1, 0.08, () => write(b, 'GLASS', 0, 0, 38, { font: 'sign', colour: '#b82424', align: 'centre' }));
      straw(b, '-16 850,20 812,90 800,180 806,266 822,214 868,100 866', 34);
      times(4, (i) => metalRod(b, arc(206 + i * 2, 836 - i * 6, 42, 20, 0, TAU), 7, METALS.copper));
      b.at(52, 822, 0.72, -0.3, () => {
        smallLens(b, 0.2);
        metalPlate(b, oval(0, -62, 42, 11));
        b.flat(oval(0, -62, 30, 6), '#0c3850');
      });
      straw(b, '-10 850,110 856,190 856,214 866,186 886,150 874,70 880,-10 866', 30);
    },
    coltsfoot(b) {
      const bank = '456 975,500 930,590 900,690 884,790 866,790 975';
      turf(b, bank, GRASSES.spring, { blade: [20, 30], tone: () => -0.25 });
      b.shade(bank, (_, y) => 0.5 * step(890, 960, y));
      for (const [x, y] of points('524 800,300 770')) {
        tuft(b, x + 6, y + 2, 20);
        times(5, (_, t) => coltsfoot(b, x + t * 12, y, b.random(8, (y - 600) / 8), t - 0.5));
      }
      for (const [x, y] of b.scatter(bank, 26, 22)) coltsfoot(b, x, y + 10, b.random(24, 48), b.jitter(0.4));
      for (const [x, y, height, lean] of [
        [742, 950, 128, 0.02],
        [700, 956, 112, -0.2],
        [640, 960, 96, -0.24],
        [574, 966, 76, -0.2],
        [716, 980, 96, 0.08],
        [660, 990, 84, 0],
        [520, 976, 52, -0.3],
        [756, 1000, 70, 0],
        [600, 1000, 62, 0],
        [700, 1008, 60, 0.05],
      ] as const)
        coltsfoot(b, x, y, height, lean);
    },
  },
);
