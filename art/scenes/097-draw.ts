import { inWinter, VARIANTS } from '../cast/variants';
import { figure } from '../figure/figure';
import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays, rings } from '../medium/fields';
import { abs, cos, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  distance,
  heading,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  rough,
  segment,
  SHEET,
  type Point,
  type Surface,
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { flame } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { snowCap, snowfall, snowfield } from '../motifs/weather';
import { glassCone } from '../places/outdoors/cradwell';
import { view } from '../places/view';
import { brickCourses } from '../props/brick-courses';
import { ABEL_IN_HEALTH, IDA_AT_HOME } from '../props/cradwell-folk';

const SCARLET = ramp('#400c30 #901428 #dc2420 #f85830 #ffb070');
const DRIFT = ramp('#34449c #6c84d0 #b8c8f0 #fff8f0');
const IRON = ramp('#0c1428 #183c48 #387068 #e0c080');
const GASLIGHT = ramp('#c85020 #f8a038 #ffe088 #fffce0');
const GOLD = '#f8c858';
const LAMP: Point = [232, 150];
const SHOPS = plane('250 110,790 -70,790 700,250 620');

function holly(b: Brush, x: number, y: number, size: number): void {
  times(3, (i) =>
    b.at(x, y, size / 40, i * 2.1 + x, () => {
      b.flat(
        '0 0!,6 -4,8 -11!,14 -7,20 -13!,25 -7,32 -9!,34 -3,42 0!,34 3,32 9!,25 7,20 13!,14 7,8 11!,6 4',
        b.pick(['#145c40', '#28804c', '#489850']),
        0.8,
      );
      b.flick(2, 0, 0, 36, 1.6, '#b8dc90', 0);
    }),
  );
  times(3, (i) => b.solid(oval(...polar(x, y, i * 2.1, size * 0.12), size * 0.12), SCARLET, { edge: 0.4 }));
}

function shopWindow(
  b: Brush,
  u: number,
  width: number,
  colour: Colour,
  ware: (at: Point, shelf: number) => void,
): void {
  const pane: Surface = (s, t) => SHOPS(u + 0.025 + s * (width - 0.05), 0.55 + t * 0.33);
  b.paint(patch(SHOPS, u, 0.44, width, 0.56), colour);
  b.paint(patch(pane), (x, y) => GASLIGHT(0.6 + 0.35 * noise(x, y, 60)));
  times(3, (shelf) => {
    times(6, (i) => ware(pane((i + 0.5) / 6, (shelf + 1) / 3 - 0.01), shelf));
    b.line([pane(0, (shelf + 1) / 3), pane(1, (shelf + 1) / 3)], 4, b.lit(colour, -0.3));
    b.line([pane(shelf / 3, 0), pane(shelf / 3, 1)], 3, colour);
    b.key(patch(SHOPS, u + 0.02 + (shelf * (width - 0.02)) / 3, 0.905, width / 3 - 0.03, 0.07), 1.6, GOLD);
  });
  times(10, (_, t) => holly(b, ...pane(t, 0.07 * abs(sin(t * TAU))), 17));
  b.key(patch(SHOPS, u + 0.015, 0.455, width - 0.03, 0.07), 1.6, GOLD);
  snowCap(b, [SHOPS(u, 0.44), SHOPS(u + width, 0.44)], 12, DRIFT);
}

function litWindow(b: Brush, pane: Surface): void {
  b.paint(patch(pane), GASLIGHT(b.random(0.35, 0.75)));
  const curtain = b.pick(['#c83838', '#d86030', '#489070', '#a83868']);
  for (const side of [0, 1])
    cloth(b, (u, v) => pane(abs(side - u * (0.46 - 0.34 * step(0, 0.7, v) + 0.08 * step(0.7, 1, v))), v), curtain, {
      folds: 3,
    });
  b.line([pane(0.5, 1), pane(0.5, 0.78)], distance(pane(0, 1), pane(0.09, 1)), '#fffce0');
  b.key(patch(pane), distance(pane(0, 0), pane(0.07, 0)), '#d0c0d0');
  snowCap(b, [pane(-0.12, -0.03), pane(1.12, -0.03)], 5, DRIFT);
  b.line([pane(0, 0.5), pane(1, 0.5)], 1.8);
  holly(b, ...pane(0.5, 0.92), distance(pane(0, 1), pane(0.26, 1)));
  snowCap(b, [pane(-0.15, 1.04), pane(1.15, 1.04)], 6, DRIFT);
}

/** The pillar box, 540 high, standing on 0, 0. */
function pillarBox(b: Brush): void {
  const drum = (radius: number, top: number, foot: number, tones: Ramp) =>
    b.paint(
      [...arc(0, top, radius, 12, PI, 0), ...arc(0, foot, radius, 14, 0, PI)],
      (x) =>
        tones(0.42 - (0.3 * x) / radius + 0.3 * step(0.3, 0, abs(x / radius + 0.55)) + 0.2 * step(0.8, 1, x / radius)),
      { flow: PI / 2, vary: 0.14 },
    );
  drum(112, -84, 0, IRON);
  drum(100, -450, -86, SCARLET);
  drum(108, -98, -80, SCARLET);
  drum(106, -410, -400, SCARLET);
  b.solid('-116 -474!,-70 -512,0 -526,70 -512,116 -474!,0 -456', SCARLET);
  drum(120, -478, -450, SCARLET);
  times(19, (_, t) =>
    b.solid(oval(-cos(0.2 + t * 2.74) * 117, -464 + sin(0.2 + t * 2.74) * 13, 4, 8), SCARLET, { edge: 0.5 }),
  );
  writeAlong(b, 'POST OFFICE', '-84 -414,0 -405,84 -414', 21, { font: 'sign', colour: GOLD });
  b.solid('-88 -378!,-30 -370,36 -372!,36 -338!,-30 -336,-88 -344!', SCARLET);
  b.fill('-82 -368!,-30 -361,28 -363!,28 -346!,-30 -344,-82 -351!', '#200c24');
  snowCap(b, '-90 -378,-30 -371,38 -373', 7, DRIFT);
  b.key('-80 -322!,-16 -315,54 -319!,54 -104!,-16 -100,-80 -107!', 2.4, SCARLET(0.08));
  b.solid(rect(-56, -302, 80, 88), METALS.brass);
  b.paint(rect(-51, -297, 70, 78), '#fff4dc');
  ['COLLECTIONS', '8.30 a.m.', '12 noon', '5.15 p.m.'].forEach((line, i) =>
    write(b, line, -16, -281 + i * 18, 12, { font: 'print', align: 'centre', fit: 62 }),
  );
  b.solid('-40 -160!,-50 -190!,-30 -178!,-16 -200!,-2 -178!,18 -190!,8 -160!', METALS.brass);
  for (const [x, y] of points('-50 -192,-16 -202,18 -192,42 -220')) b.solid(oval(x, y, 4.5), METALS.brass);
  write(b, 'LETTERS', -16, -126, 21, { font: 'sign', colour: GOLD, align: 'centre', fit: 104 });
  b.paint(
    rough(
      '-126 -476,-100 -516,-50 -540,10 -546,80 -526,124 -482,108 -470,70 -476,40 -464,0 -474,-40 -464,-84 -476',
      2.4,
      14,
    ),
    (x, y) => DRIFT(0.74 - x / 380 - (y + 490) / 170),
    { edge: 0.4, flow: rings(0, -380) },
  );
  const garland = curve('104 -10,70 -90,86 -170,68 -250,84 -330,70 -390');
  b.line(garland, 2.4, '#40282c');
  times(9, (i, t) => holly(b, ...along(garland, t), 20 + ((i * 7) % 5) * 4));
  for (const x of [-112, -98, 62, 84, 98, 112])
    b.fill(move(poly(`-3 0,3 0,0 ${b.random(16, 36)}`), x, -444), DRIFT(0.8));
}

export default scene(
  { colour: '#ffdc98', shade: '#283080', ink: '#181430', from: LAMP },
  {
    dusk(b) {
      sky(b, rect(-8, -8, 784, 580), ramp('#18246c #2c50a8 #7078c8 #f0a0a0'), { swirl: 0.6 });
      b.haze('#5058a8', 0.5, () => {
        glassCone(b, view({ at: [196, 500], scale: 3 }), { snow: true });
        glassCone(b, view({ at: [70, 470], scale: 3.6 }), { snow: true });
      });
    },
    coneCourses(b) {
      for (const [x, top] of points('70 164,196 246'))
        times(22, (row) =>
          times(4 + row / 2, (_, t) =>
            b.flick(
              x - 6 + (t - 0.5) * (22 + row * 6.4),
              top + 8 + row * 9,
              0,
              13,
              4.4,
              mix('#484080', '#b87880', t * b.random(0.5, 1)),
              0,
            ),
          ),
        );
    },
    terrace(b) {
      const front = plane('-8 350,260 450,260 570,-8 610');
      b.fill(patch(front), '#302858');
      brickCourses(b, front, [24, 30], () => mix('#784070', '#484080', b.random()));
      times(5, (i) => {
        const [x, y] = front(i / 5 + 0.08, -0.15);
        b.paint(rect(x, y - 34 + i * 3, 22 - i * 2, 40), '#604070');
        snowCap(b, segment(x - 2, y - 34 + i * 3, x + 24 - i * 2, y - 34 + i * 3), 6, DRIFT);
        litWindow(b, (u, v) => front(i / 5 + 0.04 + u * 0.09, 0.12 + v * 0.24));
        litWindow(b, (u, v) => front(i / 5 + 0.02 + u * 0.08, 0.55 + v * 0.26));
        b.flat(patch(front, i / 5 + 0.125, 0.55, 0.055, 0.45), nth(['#185850', '#882838', '#284888'], i));
        b.flat(patch(front, i / 5 + 0.125, 0.49, 0.055, 0.07), GASLIGHT(0.6));
        b.key(oval(...front(i / 5 + 0.152, 0.68), 3.4, 5), 2.4, '#68a858');
        b.dot(...front(i / 5 + 0.17, 0.8), 1.4, GOLD);
      });
      b.paint(poly('-8 300,260 428,260 452,-8 356'), DRIFT(0.6), { flow: 0.4, vary: 0.25 });
    },
    snow(b) {
      snowfield(b, poly('-8 604,260 564,776 600,776 968,-8 968'), DRIFT);
    },
    shops(b) {
      b.fill(patch(SHOPS), '#402848');
      const lit = near(...LAMP, 260);
      brickCourses(b, SHOPS, [24, 56], ({ at, row }) =>
        mix(row % 11 === 2 ? '#b08890' : '#68345c', '#f09048', lit(...at) * 0.9),
      );
      b.paint(poly('238 112,300 40,460 -8,620 -8'), DRIFT(0.55), { flow: -0.3, vary: 0.3 });
      snowCap(b, segment(236, 116, 630, -14), 14, DRIFT);
      for (const left of [0.3, 0.56, 0.82]) litWindow(b, (u, v) => SHOPS(left + u * 0.13, 0.13 + v * 0.21));
      shopWindow(b, 0, 0.52, '#14605c', ([x, y], shelf) => {
        for (const [u, v] of points('-9 -6,3 -6,14 -6,-3 -16,9 -16,3 -26'))
          b.solid(oval(x + u, y + v, 6), nth(['#f07818', '#78a830', '#d03030'], shelf));
      });
      shopWindow(b, 0.66, 0.35, '#1c5078', ([x, y]) => {
        const sweets = b.pick(['#e02848', '#289868', '#8848b0', '#f06818']);
        b.flat(rect(x - 13, y - 46, 26, 44), '#fff4d0');
        for (const at of b.scatter(rect(x - 10, y - 38, 20, 34), 6)) b.dot(...at, 3.4, b.lit(sweets, b.jitter(0.4)));
        b.solid(rect(x - 10, y - 53, 20, 8), METALS.brass);
      });
      b.at(...SHOPS(0.24, 0.51), 1, -0.08, () =>
        write(b, 'FRUITERER', 0, 0, 24, { font: 'sign', colour: GOLD, align: 'centre', fit: 150 }),
      );
      b.at(...SHOPS(0.88, 0.51), 1, -0.08, () =>
        write(b, 'SWEETS', 0, 0, 30, { font: 'sign', colour: GOLD, align: 'centre', fit: 118 }),
      );
      snowCap(b, segment(240, 626, 790, 708), 18, DRIFT);
    },
    lightOnSnow(b) {
      const pool = near(270, 790, 220, 110);
      const street = poly('-8 604,250 566,250 630,776 706,776 968,-8 968');
      b.shade(street, (x, y) => 0.72 - 0.9 * pool(x, y) + 0.15 * noise(x, y, 90, 24), { flow: 0.1, colour: '#4860d0' });
      b.wash(street, (x, y) => fade('#ffdc98', 0.85 * pool(x, y)));
      times(3, (i) =>
        b.wash(move(poly('610 712,662 720,720 830,650 820'), i * 64, i * 9), (_x, y) =>
          fade('#ffd898', 0.85 * step(840, 720, y)),
        ),
      );
      b.shadow(poly('410 890,620 860,776 940,776 968,500 968'), 0.45);
    },
    footprints(b) {
      for (const walk of [
        '170 610,160 700,230 780,290 860',
        '250 880,130 850,60 780,120 740,230 810',
        '280 900,200 940,90 920,20 860',
        '330 900,380 940,470 950',
      ])
        times(13, (i, t) => {
          const path = curve(walk);
          const [x, y] = along(path, t);
          b.at(x, y, [(y - 420) / 420, (y - 420) / 620], 0, () =>
            b.at(0, 0, 1, heading(path, t), () => {
              const side = i % 2 ? 9 : -9;
              b.fill(oval(1, side + 2, 13, 7), DRIFT(1));
              b.fill(oval(4, side, 8, 5.4), DRIFT(0.2));
              b.fill(oval(-9, side, 3.6, 4.4), DRIFT(0.12));
            }),
          );
        });
    },
    father(b) {
      b.glow(92, 580, 120, '#ffb070', 0.55);
      b.shadow('110 698,70 688,-10 706,-10 730,70 708', 0.55);
      const father = {
        ...ABEL_IN_HEALTH,
        build: { ...ABEL_IN_HEALTH.build, stoop: 26 },
        hat: VARIANTS.abelOutdoors.hat,
      };
      figure(
        b,
        { ...inWinter(father, '#c83830'), coat: { cut: 'long', cloth: '#484458' } },
        { at: [84, 700], size: 205, pose: 'hands-behind', facing: 64, adjust: { lean: 7 } },
      );
      b.detail('man-at-corner', rect(40, 478, 108, 230));
    },
    gasLamp(b) {
      b.glow(...LAMP, 230, '#ff9040', 0.8);
      const glare = near(...LAMP, 120);
      b.carve(oval(...LAMP, 190), {
        flow: rings(...LAMP),
        gap: 7,
        length: 22,
        width: (x, y) => glare(x, y) * 0.6 - 0.06,
        colour: '#ffe0a0',
      });
      b.at(LAMP[0], 720, 1, 0, () =>
        turnedMetal(b, '24 0,22 20,16 28,15 110,20 118,10 132,7 440,14 448,7 458,7 490,16 500', IRON),
      );
      b.at(...LAMP, 1, 0, () => {
        metalRod(b, segment(-52, 112, 52, 112), 7, IRON);
        snowCap(b, segment(-54, 108, 54, 108), 6, DRIFT);
        const panes = poly('-52 -48,52 -48,30 62,-30 62');
        b.paint(panes, (x, y) => GASLIGHT(1.1 - Math.hypot(x, y) / 110), { flow: rays(0, 0) });
        b.key(panes, 5, IRON(0.2));
        for (const side of [-1, 1]) b.line(segment(side * 28, -48, side * 16, 62), 2.6, IRON(0.4));
        flame(b, 0, 30, 50);
        b.solid(poly('-62 -46,-18 -88,-8 -112,8 -112,18 -88,62 -46'), IRON);
        snowCap(b, '-62 -52,-24 -84,24 -84,62 -52', 14, DRIFT);
        b.solid(rect(-34, 60, 68, 12), IRON);
      });
    },
    pillarBox(b) {
      b.at(516, 880, 1, 0, () => pillarBox(b));
      snowCap(b, '392 884,450 900,540 904,644 884', 20, DRIFT);
    },
    ida(b) {
      b.shadow('270 880,350 870,400 968,270 968', 0.35);
      figure(
        b,
        { ...inWinter(IDA_AT_HOME), coat: { cut: 'long', cloth: '#94582c', buttons: '#40241c' } },
        {
          at: [312, 884],
          size: 430,
          pose: 'stand',
          facing: 68,
          adjust: { lean: 5 },
          expression: 'intent',
          wind: -0.4,
          leftHand: { to: [414, 536], grip: 'pinch' },
        },
      );
      b.at(440, 527, 1, -0.1, () => {
        b.flat(poly('-24 -8,26 -6,22 18,-26 18'), '#fff8e4');
        b.flat(rect(11, -3, 8, 9), '#3870c0', 0.4);
        for (const y of [5, 11]) b.flick(-16, y, 0, 24, 1.2);
      });
    },
    hollyBough(b) {
      for (const bough of ['-10 20,60 50,150 40', '-10 70,30 130,50 200', '780 850,730 900,670 950']) {
        b.line(bough, 5, '#40282c');
        times(4, (_, t) => {
          const [x, y] = along(curve(bough), t);
          holly(b, x, y, 46);
          b.fill(b.blob(x - 6, y - 17, 13, 5, 0.35), DRIFT(0.9));
        });
      }
    },
    snowfall(b) {
      snowCap(b, '200 722,232 728,264 722', 10, DRIFT);
      b.clipOut(oval(340, 505, 36), () =>
        b.clipOut(oval(90, 580, 40, 104), () => snowfall(b, SHEET, { gap: 24, size: 3.3, wind: -0.3 })),
      );
    },
  },
);
