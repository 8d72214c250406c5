import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { inWinter, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, clamp, cos, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  lengthOf,
  move,
  oval,
  patch,
  plane,
  points,
  poly,
  rect,
  ribbon,
  segment,
  rough,
  shape,
} from '../medium/shapes';
import { flame } from '../motifs/lamps';
import { write } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { boulder, crag } from '../motifs/rock';
import { ripples } from '../motifs/sea';
import { glint, sky, stars } from '../motifs/sky';
import { smoke, steam } from '../motifs/smoke';
import { ROCKS } from '../motifs/tones';
import { tuft } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { beam, snowCap, snowfield } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { station } from '../places/outdoors/station';
import { view, type View } from '../places/view';

const CURTAIN = ramp('#ff3888 #f890a0 #70f878 #18e060 #08c070 #089890 #4850c0 #b030b0');
const LIT_SNOW = ramp('#282868 #5058a0 #68a0b8 #a0e4cc #e8fff0');
const PEAT_GLOW = ramp('#481430 #a82c20 #f07020 #ffc058');
const SWANSDOWN = ramp('#484088 #9090c8 #c8dce0 #c8ffd8');
const RIME = ramp('#403868 #9890a8 #d8e0c8 #d8fff0');
const WATERLINE = 468;
const LAND = shape('232 470!,276 444,340 412,420 384,490 348,540 336,600 358,700 380,780 368!,780 470!');
const BANK = curve('-10 716,120 706,280 716,420 690,520 640,600 600,780 580');
const SLEDGE = view({ at: [158, 912], scale: 70, yaw: 24, pitch: 22, distance: 20 });

const byAurora = (colour: Colour) => mix(mix(colour, LIT_SNOW(lightness(colour) ** 2 * 0.7), 0.62), '#181c58', 0.36);

/** Draws a thing in the dimness of the night, over its shadow and with the sky's green along its upper edge. */
function underTheSky(b: Brush, ground: number, draw: () => unknown): void {
  b.at(-1.2, -1.8, 1, 0, () => b.recolour(() => '#b0ffd8', draw));
  b.cast(ground, [0.1, 0.3], () => b.haze('#203078', 0.24, draw), 0.45);
}

/** A curtain hung from a looping hem, whose rays lean to a point overhead. Folds brighten where they overlap. */
function auroraCurtain(b: Brush, course: string, height: number, strength: number) {
  const hem = curve(course);
  const length = lengthOf(hem);
  b.blend('screen', () =>
    times(length / 1.6, (i, t) => {
      const [x, level] = along(hem, t);
      const pleat = noise(t * length, height, 26, 1);
      const isRay = i % 3 === 0;
      const y = level + b.jitter(isRay ? 5 : 1.5);
      const reach = height * (0.85 + 0.25 * pleat + b.jitter(0.15));
      const alpha =
        strength *
        (0.4 + 0.6 * abs(cos(heading(hem, t)))) *
        step(0, 0.06, t) *
        step(1, 0.92, t) *
        (isRay ? 0.7 : 0.26 + 0.16 * pleat);
      const half = isRay ? 1.2 : 4.5;
      const ray = poly([
        [x, y],
        [x - half, y - 7],
        [x + (430 - x) * reach * 0.0009, y - reach],
        [x + half, y - 7],
      ]);
      b.wash(ray, (_, v) => fade(CURTAIN(((y - v) / reach) * 1.15 - 0.05), alpha * clamp(1.3 - (y - v) / reach)), 2);
    }),
  );
}

/** A jigsaw in paper and string, lying on the origin of its view. */
function parcel(b: Brush, place: View, paper: Colour, number: number): void {
  const [wide, deep, high] = [0.96, 1.2, 0.44];
  const front = place.wall([-wide / 2, -deep / 2], [wide / 2, -deep / 2]);
  const end = place.wall([wide / 2, -deep / 2], [wide / 2, deep / 2]);
  const top = place.floor(high).moved(-wide / 2, -deep / 2);
  b.shadow(place.floor().rect(-0.52, -0.72, 1.12, 1.3), 0.65);
  for (const [face, across, up, tone] of [
    [end, deep, high, 0],
    [front, wide, high, -0.3],
    [top, wide, deep, 0.3],
  ] as const) {
    b.solid(rough(face.rect(0, 0, across, up), 1.3, 18), b.lit(paper, tone), { depth: 6, edge: 0.8 });
    b.line([face.point(across * 0.3, 0), face.point(across * 0.3, up)], 1.5, '#fff4d8');
  }
  b.line([top.point(0, deep * 0.3), top.point(wide, deep * 0.3)], 1.4, '#fff4d8');
  b.key(end.map(poly('0 0.44,0.4 0.1,0.8 0.1,1.2 0.44')), 0.7, b.lit(paper, -0.7));
  b.at(...top.point(wide * 0.3, deep * 0.3), 1, b.jitter(0.3), () =>
    b.line('-12 5,0 0,9 -7,12 -2,0 0,-10 -7,-12 -2,0 0,10 6', 1.2, '#fff4d8'),
  );
  b.flat(b.blob(...front.point(wide * 0.3, 0.22), 4.4), '#d02838', 0.5);
  b.at(...front.point(0.66, 0.22), 1, 0.16 + b.jitter(0.12), () => {
    b.flat(rect(-12, -9, 24, 18), '#f0f0e4', 0.5);
    write(b, String(number), 0, 5.5, 16, { font: 'print', align: 'centre' });
  });
}

export default scene(
  { colour: '#c8ffd8', shade: '#302c78', ink: '#141230', from: -1.9 },
  {
    night(b) {
      sky(b, rect(-8, -8, 784, WATERLINE + 10), ramp('#1c1048 #241c68 #183070 #186078'), { wisps: 0 });
      b.wash(rect(-8, -8, 784, WATERLINE + 10), (x, y) =>
        fade(
          y > 330 ? '#28c898' : '#9038a8',
          0.55 * step(0, 40, abs(y - 330)) * step(-0.3, 0.7, noise(x + (x - 430) * (330 - y) * 0.0009, y, 26, 220)),
        ),
      );
      stars(b, rect(0, 0, 768, 430), { gap: 20 });
    },
    aurora(b) {
      auroraCurtain(
        b,
        '-60 350,30 338,110 352,170 398,230 400,300 372,380 378,470 326,600 336,700 346,820 320',
        125,
        0.75,
      );
      auroraCurtain(b, '-50 90,60 130,150 104,130 72,230 60,330 84,420 40', 150, 0.75);
      auroraCurtain(
        b,
        '-60 230,60 262,190 290,290 262,250 216,340 186,460 232,570 240,620 196,570 150,660 118,830 170',
        230,
        1,
      );
    },
    shootingStar(b) {
      b.wash(poly('776 180,683 219,686 225'), (x) => fade('#fff0c0', step(790, 690, x)), 0.5);
      glint(b, 684, 222, 16, '#fff8d8');
    },
    island(b) {
      const fold = (x: number, y: number) => noise(x + (y - 330) * (x < 540 ? 1.4 : -1.4), y, 44, 120);
      b.paint(
        LAND,
        (x, y) =>
          mix(
            LIT_SNOW(0.56 - (y - 330) / 300 + 0.3 * step(-0.1, 0.1, fold(x, y)) - 0.15),
            '#f0a0c8',
            0.2 * step(560, 770, x),
          ),
        { flow: (x) => (x - 540) / 600 },
      );
      for (const wall of [
        '320 428,400 410,520 404,640 396,776 404',
        '424 384,400 410,370 440',
        '690 380,716 400,730 430',
      ])
        b.line(wall, 2, '#303068');
      b.line('200 466,226 464,254 466', 5, '#584878');
    },
    unlitVillage(b) {
      const plot = (x: number, y: number, scale: number) =>
        view({ at: [x, y], scale, yaw: b.random(5, 28), pitch: 8, stretch: 1.2 });
      b.recolour(byAurora, () => {
        chapel(b, plot(520, 424, 1.05), { snow: true, graveyard: false });
        (['yules', 'weaver', 'newlyWeds', 'umphray', 'lobsterman'] as const).forEach((of, i) =>
          house(b, plot(390 + i * 42 + (i > 2 ? 54 : 0), 436 - i * 2 + b.jitter(5), 1), {
            of,
            snow: true,
            smoke: false,
          }),
        );
        stonework(b, plane('280 462,776 462,776 470,280 470'), 44, 2, ROCKS.sandstone);
        (
          ['gunns', 'cooper', 'pilot', 'baker', 'sisters', 'smith', 'sevenBoys', 'oldestMan', 'rendall'] as const
        ).forEach((of, i) => house(b, plot(310 + i * 39, 462, 1.2), { of, snow: true, smoke: false }));
      });
    },
    theLight(b) {
      b.recolour(byAurora, () =>
        crag(b, poly('20 470,34 450,42 438,150 438,166 450,186 458,208 470'), ROCKS.sandstone, { block: [10, 16] }),
      );
      snowCap(b, '34 450,46 440,146 440,170 452,200 466', 6, (tone) => LIT_SNOW(tone * 0.6));
      const v = view({ at: [92, 439], scale: 0.95, yaw: 10, pitch: 4, stretch: 1.2 });
      b.haze('#203070', 0.4, () => station(b, v, { snow: true, lantern: 'lit', beam: 0, smoke: false }));
      const [x, y] = v.point(0, 0, 59);
      b.wash(
        poly([
          [x, y - 4],
          [-8, y - 18],
          [-8, y + 16],
          [x, y + 4],
        ]),
        (u) => fade('#ffd058', 0.6 + u / 240),
      );
      beam(b, x, y, PI, 170, { spread: 0.16, colour: '#fff0b0' });
      b.glow(x, y, 24, '#ffb030', 1);
      glint(b, x, y, 14, '#fff8d0');
    },
    bay(b) {
      const above = b.snapshot();
      const water = rect(-8, WATERLINE, 784, 320);
      const doubled = (x: number, y: number) => {
        const down = y - WATERLINE;
        return mix(
          above(
            clamp(x + (1 + down / 60) * noise(x, y, 70, 8), 1, 766),
            max(2, WATERLINE - 1 - down * (1.25 + 0.3 * step(40, 140, down))),
          ),
          '#104868',
          0.14,
        );
      };
      b.wash(water, doubled, 0.5);
      b.carve(water, {
        gap: 6,
        length: 44,
        width: 0.22,
        colour: (x, y) => b.lit(doubled(x, y), 0.3 * noise(x, y, 50, 4)),
      });
      b.cut(segment(10, WATERLINE + 1, 790, WATERLINE + 1), 2, LIT_SNOW(0.85));
    },
    swans(b) {
      for (const [x, y, size] of [
        [126, 640, 0.7],
        [62, 662, -0.8],
      ] as const)
        b.at(x, y, size, 0, () => {
          ripples(b, 0, 1, 42, { colour: LIT_SNOW(0.8) });
          b.fill(oval(0, 6, 22, 5), SWANSDOWN(0.6), 0.5);
          b.solid(
            '-22 0!,-25 -10,-20 -22,-19 -34,-27 -36!,-21 -43,-14 -39,-14 -24,-14 -14!,2 -18,18 -14,30 -18!,22 0!',
            (tone) => SWANSDOWN(0.35 + tone * 0.65),
          );
          b.fill(poly('-25 -40,-35 -35,-25 -35'), '#f8c840');
          b.cut('-8 -10,6 -5,20 -11', 1.4, SWANSDOWN(0.1));
        });
    },
    shore(b) {
      const bank = [...BANK, ...points('780 970,-10 970')];
      for (const [x, y, width] of [
        [20, 722, 70],
        [170, 714, 44],
        [566, 620, 40],
        [520, 646, 52],
      ] as const) {
        boulder(b, x, y, width, width * 0.5, { tones: ramp('#201840 #583868 #986888'), crust: 0 });
        snowCap(b, arc(x, y - width * 0.2, width * 0.4, width * 0.28, PI + 0.3, TAU - 0.3), 9, LIT_SNOW);
      }
      b.clip(bank, () => {
        snowfield(b, rect(-8, 570, 784, 400), LIT_SNOW);
        b.wash(bank, (x, y) => fade('#f078b8', 0.45 * step(0, 0.7, noise(x, y, 190, 46))));
      });
      b.shade(bank, (x, y) => 0.1 + 0.45 * step(780, 990, y + 30 * noise(x, y, 160, 50)), { flow: 0 });
      b.cut(BANK, 4, LIT_SNOW(1));
    },
    jessHouse(b) {
      const front = plane('596 472,780 440,780 760,596 712');
      b.shade('570 716,600 704,780 750,780 790,660 760', 0.5, { flow: 0.2 });
      stonework(b, front, 7, 15, ramp('#282860 #484888 #7078a8 #98a8c0'));
      b.shade(patch(front), (_, y) => 0.7 * step(540, 450, y));
      const doorway = patch(front, 0.42, 0.2, 0.42, 0.8);
      const hearth = near(690, 650, 60, 100);
      b.paint(doorway, (x, y) => PEAT_GLOW(0.04 + 0.7 * hearth(x, y)), { flow: PI / 2 });
      b.clip(doorway, () => {
        b.flat('670 668!,670 622,690 606,710 622,710 668!', PEAT_GLOW(0.06));
        b.paint(rect(650, 668, 100, 90), (_, y) => PEAT_GLOW(1 - (y - 668) / 200));
        for (const [x, height] of points('681 26,699 30,690 44')) flame(b, x, 664, height);
        b.flat(rect(678, 657, 24, 11), '#381820');
        b.flat(rect(680, 576, 19, 19), '#f8d8a8');
        b.line(segment(689.5, 586, 689.5, 594), 1.4, '#387048');
        b.fill('685 579!,687.5 582!,689.5 578!,691.5 582!,694 579!,693 586,686 586', '#d02828');
        b.line(segment(660, 597, 720, 597), 4, '#481c24');
      });
      const door = plane('716 520,744 508,744 750,716 724');
      times(3, (i) => wood(b, patch(door, i / 3, 0, 1 / 3, 1), '#d85c18', { angle: PI / 2 }));
      b.line([door(0.05, 0.5), door(0.5, 0.5)], 3);
      b.key(doorway, 6, '#38203c');
      b.glow(700, 640, 130, '#f86020', 0.35);
      b.line('604 520,630 524,660 512', 1.2, RIME(0.5));
      for (const [x, y] of points('612 522,630 524,648 518'))
        b.at(x, y, 1, b.jitter(0.08), () => b.solid('-5 0!,5 0!,1.5 8!,6 24,0 44!,-6 24,-1.5 8!', '#a89078'));
    },
    turfRoof(b) {
      smoke(b, '684 340,690 312,724 292,790 276', 36, ramp('#383878 #7880b0 #b8e0d0'));
      stonework(b, plane('664 340,704 336,704 396,664 396'), 3, 4, ramp('#201c48 #484078 #7078a0'));
      snowCap(b, '660 341,684 338,708 337', 9, LIT_SNOW);
      const eaves = curve('578 478,640 476,710 466,780 444');
      times(110, (_, t) =>
        b.flick(...along(eaves, t), 1.7 + b.jitter(0.3), b.random(8, 18), 3, b.pick(['#302040', '#584038', '#786040'])),
      );
      times(17, (_, t) =>
        b.fill(
          move(poly(`-2.4 0,2.4 0,0 ${b.random(14, 40)}`), ...along(eaves, t + b.jitter(0.02))),
          LIT_SNOW(b.random(0.6, 0.95)),
        ),
      );
      const snow = rough('574 478,584 452,620 410,650 384,690 386,736 384,784 358!,784 446!,710 469,640 479', 2, 18);
      b.solid(snow, (tone) => LIT_SNOW(0.1 + tone * 0.85), { depth: 36, edge: 0.7 });
      b.wash(snow, (x, y) => fade('#f078b8', 0.5 * step(-0.2, 0.7, noise(x + y * 0.8, y, 110, 70))));
    },
    lightOnTheSnow(b) {
      const fromDoor = near(700, 750, 260, 190);
      b.wash(rough(poly('668 732,744 752,776 800,776 968,470 968'), 3, 24), (x, y) =>
        fade('#ffa868', 1.1 * fromDoor(x, y)),
      );
      snowCap(b, '586 712,630 724,672 736', 12, (tone) => LIT_SNOW(tone * 0.6));
      const trodden = curve('690 760,600 776,500 800,390 806');
      times(16, (i, t) => b.fill(move(oval(...along(trodden, t), 7, 2.8), 0, i % 2 ? 5 : -5), LIT_SNOW(0.22)));
    },
    skyWatchers(b) {
      const gazing = { size: 276, carry: false, shadow: false } as const;
      underTheSky(b, 775, () =>
        figure(b, inWinter(VARIANTS.mossieInSpectacles, '#4868b8'), {
          ...gazing,
          at: [402, 778],
          pose: 'point',
          facing: 118,
          head: { nod: -34 },
          leftHand: { to: [440, 578], grip: 'point' },
        }),
      );
      underTheSky(b, 784, () =>
        figure(b, inWinter(CAST.ida, '#40a0b0'), {
          ...gazing,
          at: [262, 788],
          pose: 'hands-behind',
          facing: 150,
          head: { nod: -30, turn: -48 },
        }),
      );
      underTheSky(b, 792, () =>
        figure(b, inWinter(CAST.jess, '#a83048'), {
          ...gazing,
          at: [338, 796],
          pose: 'arms-folded',
          facing: -138,
          head: { nod: -24, turn: 46 },
          expression: 'smile',
        }),
      );
    },
    pony(b) {
      b.shade(
        ribbon('516 930,600 916,712 898', (t) => 30 * abs(sin(t * PI)) ** 0.4),
        0.5,
        { flow: -0.15 },
      );
      underTheSky(b, 905, () => presently(b, { at: [604, 912], size: 330, facing: -48, above: 12 }));
    },
    frost(b) {
      snowCap(b, '616 706,646 701,672 709', 6, LIT_SNOW);
      snowCap(b, '673 713,686 711,706 717', 11, LIT_SNOW);
      for (const at of b.scatter('506 660,530 660,560 680,560 716,520 700', 5, 5, 1))
        b.dot(...at, b.random(0.3, 1), '#ffffff');
      for (const [x, y] of points('520 658,550 672,530 694,474 672,650 700'))
        glint(b, x, y, b.random(6, 10), '#ffffff');
      steam(b, 446, 756, 44, { lean: -0.5, colour: '#e0fff0' });
    },
    sledge(b) {
      const paint = ramp('#381028 #982030 #d84838 #ffb088');
      b.shade(rough(SLEDGE.floor().rect(-1.8, -1.4, 4.2, 2.1), 4, 30), 0.6, { flow: 0.16 });
      for (const y of [0.62, -0.62]) {
        const side = SLEDGE.face([0, y, 0]);
        b.cut([side.point(-4, 0), side.point(-1, 0)], 7, LIT_SNOW(0.12));
        for (const x of [-1.4, -0.1, 1.2]) wood(b, side.rect(x, 0, 0.16, 0.45), '#704430');
        metalRod(b, side.map(curve('-1.8 0,0 0,1.6 0,2.15 0.25,2.25 0.7,2 0.82,1.9 0.62')), 7, paint);
      }
      wood(b, SLEDGE.floor(0.5).rect(-1.75, -0.78, 3.5, 1.56), '#a87048');
      wood(b, SLEDGE.face([0, -0.78, 0]).rect(-1.75, 0.36, 3.5, 0.14), '#784430');
      const papers = ['#c89860', '#a87058', '#d8c090', '#6890c0', '#c07880'];
      const stack = points('-1.08 0,0 0,1.08 0,-1.02 1,0.02 1,1.06 1,-0.62 2,0.5 2,-0.2 3,-0.1 4');
      stack.forEach(([x, tier], i) =>
        parcel(b, SLEDGE.moved([x, tier * 0.07, 0.5 + tier * 0.44], b.jitter(4 + tier * 4)), nth(papers, i * 2), i + 1),
      );
      b.line(
        curve([
          SLEDGE.point(2.25, -0.62, 0.7),
          [316, 944],
          [380, 946],
          [404, 926],
          [350, 916],
          SLEDGE.point(2.25, 0.62, 0.7),
        ]),
        2.6,
        '#e8d0a0',
      );
      b.detail('parcels', rect(16, 702, 320, 252));
    },
    deadGrass(b) {
      for (const [x, y] of points('450 968,752 956,10 800')) tuft(b, x, y, 46, { tones: RIME });
    },
  },
);
