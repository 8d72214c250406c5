import { CAST } from '../cast/people';
import { inWinter, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, lightness, mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { abs, clamp, cos, hypot, lerp, max, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
  lengthOf,
  move,
  oval,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
} from '../medium/shapes';
import { write } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { boulder, crag } from '../motifs/rock';
import { ripples } from '../motifs/sea';
import { glint, sky, stars } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { ROCKS } from '../motifs/tones';
import { tuft } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { beam, snowCap, snowfield } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { chapel } from '../places/outdoors/chapel';
import { house } from '../places/outdoors/households';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';

const CURTAIN = ramp('#ff3888 #f890a0 #70f878 #18e060 #08c070 #089890 #4850c0 #b030b0');
const LIT_SNOW = ramp('#282868 #5058a0 #68a0b8 #a0e4cc #e8fff0');
const BROWN_COAT = ramp('#1c1038 #482438 #80482c #a89858');
const WHITE_COAT = ramp('#484088 #9090c8 #c8dce0 #c8ffd8');
const MANE = ramp('#403868 #9890a8 #d8e0c8 #d8fff0');
const WATERLINE = 468;
const LAND = shape('232 470!,276 444,340 412,420 384,490 348,540 336,600 358,700 380,780 368!,780 470!');
const BANK = curve('-10 735,120 722,260 752,420 770,600 752,780 716');

/** Presently asleep, facing left, with his hooves on y 0. */
const PONY = shape(
  '-200 -132,-206 -152,-196 -190,-186 -232,-164 -262,-120 -274,-70 -258,-28 -232,30 -220,90 -232,138 -216,158 -170,150 -120,144 -88,154 -66,148 -34,154 -10!,114 -10!,120 -36,116 -64,96 -96!,50 -84,-10 -84,-34 -90!,-40 -58,-42 -34,-36 -10!,-78 -10!,-70 -36,-74 -62,-82 -104,-102 -140,-122 -172!,-140 -160,-160 -134,-178 -124',
);

const byAurora = (colour: Colour) => mix(mix(colour, LIT_SNOW(lightness(colour) * 0.85), 0.42), '#202860', 0.2);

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

function locks(b: Brush, roots: string, count: number, angle: number, length: number) {
  const path = curve(roots);
  for (const tone of [0.2, 0.5, 0.8])
    times(count, (_, t) => {
      const [x, y] = along(path, t);
      const fall = angle + 0.25 * noise(x, y, 22) + b.jitter(0.12);
      const reach = length * (1.2 - tone * 0.6) * b.random(0.7, 1.1);
      b.flick(x + b.jitter(3), y - 4, fall, reach, b.random(3, 7), MANE(tone + b.jitter(0.18)), 0.2);
      if (b.chance(0.5)) b.dot(...polar(x, y, fall, reach * b.random(0.6)), b.random(0.7, 1.7), '#ffffff');
    });
}

function parcel(b: Brush, width: number, height: number, colour: Colour, number: number) {
  const [left, right] = [-width / 2, width / 2];
  b.shadow(rect(left - 2, -3, width + 8, 7), 0.6);
  b.paint(
    poly([
      [right, 0],
      [right + 15, -11],
      [right + 15, -height - 11],
      [right, -height],
    ]),
    b.lit(colour, -0.55),
  );
  b.paint(
    poly([
      [left, -height],
      [right, -height],
      [right + 15, -height - 11],
      [left + 15, -height - 11],
    ]),
    b.lit(colour, 0.55),
  );
  b.paint(rect(left, -height, width, height), (x, y) => b.lit(colour, -0.3 - y / height / 3 - x / 300));
  b.line(
    [
      [left, -height],
      [left + 13, -height / 2],
    ],
    0.7,
  );
  b.line(
    [
      [left, 0],
      [left + 13, -height / 2],
    ],
    0.7,
  );
  for (const twine of [
    segment(-10, 0, -10, -height),
    segment(-10, -height, 5, -height - 11),
    segment(left, -height / 2, right, -height / 2),
  ])
    b.line(twine, 1.6, '#fff4d8');
  b.flat(b.blob(-10, -height / 2, 5, 5), '#d02838', 0.5);
  b.flat(rect(3, -height / 2 - 11, 25, 22), '#fff8e4', 0.6);
  write(b, String(number), 15.5, -height / 2 + 6, 17, { font: 'print', align: 'centre' });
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
      auroraCurtain(b, '136 404,180 408,230 400,300 372,380 378,470 326,600 336,700 346,820 320', 125, 0.75);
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
            LIT_SNOW(0.62 - (y - 330) / 380 + 0.3 * step(-0.1, 0.1, fold(x, y)) - 0.15),
            '#f0a0c8',
            0.4 * step(560, 770, x),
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
        chapel(b, plot(610, 416, 1.25), { snow: true, graveyard: false });
        (['yules', 'weaver', 'newlyWeds', 'umphray', 'lobsterman'] as const).forEach((of, i) =>
          house(b, plot(440 + i * 62 + (i > 2 ? 44 : 0), 428 + b.jitter(5), 1.35), { of, snow: true, smoke: false }),
        );
        stonework(b, plane('300 458,776 458,776 470,300 470'), 44, 2, ROCKS.sandstone);
        (
          ['gunns', 'cooper', 'pilot', 'baker', 'sisters', 'smith', 'sevenBoys', 'oldestMan', 'rendall'] as const
        ).forEach((of, i) => house(b, plot(336 + i * 51, 458, 1.6), { of, snow: true, smoke: false }));
      });
    },
    theLight(b) {
      b.recolour(byAurora, () =>
        crag(b, poly('-2 470,8 432,16 420,184 420,194 440,208 470'), ROCKS.sandstone, { block: [13, 24] }),
      );
      snowCap(b, '6 432,20 422,176 422,196 440', 9, LIT_SNOW);
      const v = view({ at: [92, 421], scale: 1.45, yaw: 10, pitch: 4, stretch: 1.2 });
      b.recolour(byAurora, () => station(b, v, { snow: true, lantern: 'lit', beam: 0, smoke: false }));
      const [x, y] = v.point(0, 0, 59);
      b.wash(
        poly([
          [x, y - 4],
          [-8, y - 26],
          [-8, y + 24],
          [x, y + 4],
        ]),
        (u) => fade('#ffd058', 0.6 + u / 240),
      );
      beam(b, x, y, PI, 170, { spread: 0.22, colour: '#fff0b0' });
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
        [736, 646, 1],
        [676, 630, 0.8],
        [262, 660, 0.9],
      ] as const)
        b.at(x, y, size, 0, () => {
          ripples(b, 0, 1, 42, { colour: LIT_SNOW(0.8) });
          b.fill(oval(0, 6, 22, 5), WHITE_COAT(0.6), 0.5);
          b.solid(
            '-22 0!,-25 -10,-20 -22,-19 -34,-27 -36!,-21 -43,-14 -39,-14 -24,-14 -14!,2 -18,18 -14,30 -18!,22 0!',
            (tone) => WHITE_COAT(0.35 + tone * 0.65),
          );
          b.fill(poly('-25 -40,-35 -35,-25 -35'), '#f8c840');
          b.cut('-8 -10,6 -5,20 -11', 1.4, WHITE_COAT(0.1));
        });
    },
    shore(b) {
      const bank = [...BANK, ...points('780 970,-10 970')];
      for (const [x, y, width] of [
        [20, 738, 70],
        [262, 756, 54],
        [318, 768, 36],
        [742, 730, 80],
      ] as const) {
        boulder(b, x, y, width, width * 0.5, { tones: ramp('#201840 #583868 #986888'), crust: 0 });
        snowCap(b, arc(x, y - width * 0.2, width * 0.4, width * 0.28, PI + 0.3, TAU - 0.3), 9, LIT_SNOW);
      }
      b.clip(bank, () => {
        snowfield(b, rect(-8, 700, 784, 270), LIT_SNOW);
        b.wash(bank, (x, y) => fade('#f078b8', 0.45 * step(0, 0.7, noise(x, y, 190, 46))));
      });
      b.shade(bank, (x, y) => 0.5 * step(810, 990, y + 30 * noise(x, y, 160, 50)), { flow: 0 });
      b.cut(BANK, 4, LIT_SNOW(1));
    },
    skyWatchers(b) {
      const gazing = { size: 168, head: { nod: -28 }, carry: false } as const;
      b.haze('#284878', 0.22, () => {
        figure(b, inWinter(CAST.ida, '#40a0b0'), { ...gazing, at: [44, 752], pose: 'hands-clasped', facing: 130 });
        figure(b, inWinter(CAST.jess, '#a83048'), { ...gazing, at: [84, 756], pose: 'arms-folded', facing: 125 });
        figure(b, inWinter(VARIANTS.mossieInSpectacles, '#4868b8'), {
          ...gazing,
          at: [130, 748],
          pose: 'point',
          facing: 100,
          leftHand: { to: [160, 630], grip: 'point' },
        });
      });
    },
    pony(b) {
      b.at(562, 912, 1.1, 0, () => {
        b.shadow(oval(30, 4, 170, 24), 0.6);
        for (const leg of [
          '-40 -110,0 -110,-4 -60,-6 -38,0 -18!,-38 -18!,-32 -42',
          '70 -120,116 -110,108 -66,98 -40,96 -18!,62 -22!,76 -48,76 -72',
        ])
          b.coat(leg, (_, y, tone) => (y > -54 ? WHITE_COAT : BROWN_COAT)(0.25 + tone * 0.2), { flow: PI / 2 });
        for (const [x, y] of points('-57 0,134 0,-19 -9,78 -11'))
          b.at(x, y, 1, 0, () => b.solid('-18 -16!,18 -16!,21 0!,0 3,-23 0!', '#484058'));
        b.solid('-180 -244!,-190 -270,-186 -292!,-168 -274,-162 -254!', BROWN_COAT);
        const patches = [near(-34, -180, 42, 80), near(96, -190, 46, 62), near(-204, -190, 15, 60)];
        const isWhite = (x: number, y: number) =>
          max(...patches.map((field) => field(x, y)), step(-80, -36, y)) +
            0.16 * noise(x, y, 20) +
            0.08 * noise(x, y, 3, 14) >
          0.42;
        b.coat(PONY, (x, y, tone) => (isWhite(x, y) ? WHITE_COAT : BROWN_COAT)(0.52 + tone * 0.45), {
          flow: (x, y) => PI / 2 - 0.6 * step(-120, -230, y) + 0.9 * step(-120, -170, x),
          length: 15,
        });
        b.cut('-28 -232,30 -220,90 -232,138 -216,156 -176', 5, '#c8ffe0');
        times(44, (_, t) =>
          b.flick(
            lerp(-32, 98, t),
            -98 + 7 * sin(t * PI),
            1.5 + b.jitter(0.25),
            b.random(14, 26),
            3.4,
            BROWN_COAT(b.random(0.1, 0.5)),
          ),
        );
        for (const fetlock of ['-72 -30,-42 -30', '120 -30,148 -30', '-34 -36,-4 -36', '66 -38,94 -38'])
          locks(b, fetlock, 8, PI / 2, 26);
        b.clip(PONY, () =>
          b.wash(oval(-188, -134, 40), (x, y) =>
            fade(mix('#d8b8c0', '#806888', step(-155, -120, y)), step(31, 20, hypot(x + 188, y + 134))),
          ),
        );
        b.cut('-198 -150,-191 -147,-193 -139', 4);
        b.cut('-196 -129,-182 -130,-170 -139', 1.8);
        b.cut('-124 -206,-120 -182,-140 -163', 2.4, BROWN_COAT(0.05));
        for (const strap of ['-202 -172,-180 -168,-154 -148', '-168 -160,-146 -200,-140 -250'])
          b.line(strap, 5, '#381c24');
        b.key(oval(-168, -161, 5), 2.2, '#f8d070');
        b.solid(ribbon('-58 -240,-56 -210,-74 -162,-94 -130', 21), ramp('#501030 #b82430 #f06050'));
        for (const [x, y] of points('-59 -200,-67 -180,-77 -160,-89 -142')) b.flat(oval(x, y, 3.2), '#f8d070', 0.6);
        locks(b, '-150 -268,-116 -275,-72 -261,-22 -232', 34, 1.5, 84);
        locks(b, '140 -214,156 -190,162 -150,160 -120', 24, 1.45, 112);
        b.solid('-160 -256!,-160 -282,-146 -302!,-136 -280,-140 -256!', BROWN_COAT);
        b.cut('-149 -260,-149 -276,-146 -292', 6, '#d0a0a0');
        locks(b, '-182 -246,-166 -260,-138 -260', 14, 1.95, 52);
        b.cut('-180 -203,-171 -207,-160 -205', 6, BROWN_COAT(0.9));
        b.cut('-182 -202,-172 -196,-158 -203', 3.2);
        times(5, (i) => b.flick(-178 + i * 4, -197, 1.9 - i * 0.15, 7, 1.2, '#f0fff8'));
        for (const [x, y] of points('-126 -272,-96 -256,-66 -258,-110 -226,-176 -250,-36 -228,96 -232,160 -180'))
          glint(b, x, y, b.random(6, 11), '#ffffff');
        steam(b, -208, -146, 70, { lean: -0.7, colour: '#e0fff0' });
      });
    },
    sledge(b) {
      b.at(196, 926, 1, 0.03, () => {
        const paint = ramp('#381028 #982030 #d84838 #ffb088');
        b.shadow(oval(4, 2, 176, 20), 0.6);
        for (const [dx, dy] of points('20 -14,0 0')) {
          b.cut(segment(-230, dy + 12, -120, dy + 3), 6, LIT_SNOW(0.15));
          for (const x of [-120, -10, 100]) wood(b, rect(x + dx, dy - 30, 12, 30), '#905838');
          metalRod(b, move(curve('-156 0,0 0,130 0,168 -16,174 -46,156 -54,150 -40'), dx, dy), 9, paint);
        }
        wood(b, rect(-154, -40, 300, 14), '#b87848');
        const papers = ['#c89860', '#a87058', '#d8c090', '#7898b8', '#b88878'];
        let number = 0;
        times(4, (tier) =>
          times(4 - tier, (i) =>
            b.at(-114 + tier * 35 + i * 71 + b.jitter(6), -41 - tier * 42, 1, b.jitter(0.1), () =>
              parcel(b, 66, 40, nth(papers, number * 2), ++number),
            ),
          ),
        );
        b.detail('parcels', rect(-158, -224, 320, 228));
      });
    },
    deadGrass(b) {
      for (const [x, y] of points('420 962,752 956,610 972,14 850')) tuft(b, x, y, 46, { tones: MANE });
    },
  },
);
