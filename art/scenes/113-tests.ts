import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { near, rays } from '../medium/fields';
import { abs, cos, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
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
  shape,
  type Point,
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { cumulus, streak } from '../motifs/clouds';
import { kettle, plate } from '../motifs/crockery';
import { featherOutline } from '../motifs/feather-outline';
import { flower, leaf } from '../motifs/foliage';
import { halo, oilLamp } from '../motifs/lamps';
import { scribble, write } from '../motifs/lettering';
import { stonework } from '../motifs/masonry';
import { tartan } from '../motifs/patterns';
import { fish } from '../motifs/shore-life';
import { glint } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { CLOUDS, METALS } from '../motifs/tones';
import { glass, metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { pocketWatch } from '../places/indoors/clocks';
import { INDIGO_CLOTH } from '../places/indoors/kitchen';
import { luggageLabel } from '../places/indoors/records';
import { brassNut, SCARLET } from '../props/unwatched-lamp';

const FLAME: Point = [96, 424];
const SILK = ramp('#180c38 #3c1c78 #7040b0 #b078d8 #fcd0e0');
const ICE = ramp('#20589c #48a0d0 #98dcec #dcf8f8 #ffffff');
const CANE = ramp('#401820 #98481c #e09838 #ffe0a0');
const LAMPBLACK = ramp('#08081c #14142c #20203c #586480');
const GREENS = ['#2c8048', '#207050', '#409048', '#186040', '#388858'];
const [CREAM, CHART_BLUE, RED_INK, GOLD] = ['#fcf0d0', '#2060b0', '#d83028', '#f0c050'];
const TABLE_EDGE = 572;

/** A sheet pinned to the wall. `draw` works about its middle. */
function pinned(b: Brush, [x, y]: Point, [width, height]: Point, turn: number, colour: Colour, draw: () => void) {
  b.at(x, y, 1, turn, () => {
    const sheet = rough(rect(-width / 2, -height / 2, width, height), 0.8, 20);
    b.shadow(move(sheet, 5, 4), 0.5);
    b.paint(sheet, colour, { vary: 0.06 });
    b.clip(rect(5 - width / 2, 5 - height / 2, width - 10, height - 10), draw);
    for (const side of [-1, 1]) b.solid(oval(side * (width / 2 - 8), 7 - height / 2, 4), METALS.brass);
  });
}

function tideCurve(b: Brush, rule: Colour, water: Colour, crest: Colour) {
  const tide = times(200, (_, t): Point => [lerp(-130, 130, t), sin(t * 62) * (20 + 13 * cos(t * 9)) + 10]);
  b.fill([...tide, [130, 70], [-130, 70]], water);
  times(27, (i) => b.line(segment(i * 10 - 130, -70, i * 10 - 130, 70), 0.5, rule, 0.6));
  times(13, (i) => b.line(segment(-130, i * 10 - 60, 130, i * 10 - 60), 0.5, rule, 0.6));
  b.line(tide, 1.8, crest);
  times(6, (i) => {
    b.dot(i * 36 - 90, -36, 6.5, GOLD);
    b.clip(oval(i * 36 - 90, -36, 6), () => b.dot(i * 39 - 90, -36, 6, '#14285c'));
  });
}

function windRose(b: Brush, colours: readonly Colour[]) {
  for (const radius of [18, 32, 46]) b.key(oval(0, 0, radius), 0.7, CHART_BLUE);
  times(16, (i) => {
    const turn = (i / 16) * TAU;
    const reach = 42 + 14 * cos(turn - 2.4) + b.jitter(6);
    b.flat(
      poly([
        [0, 0],
        polar(0, 0, turn - 0.19, reach * 0.7),
        polar(0, 0, turn, reach),
        polar(0, 0, turn + 0.19, reach * 0.7),
      ]),
      nth(colours, i),
      0.6,
    );
  });
  b.flat(oval(0, 0, 5), CREAM);
}

function feather(b: Brush, root: Point, angle: number, length: number, ground: Colour, bar: Colour, bars: number) {
  const { shaft, vane } = featherOutline(polar(...root, angle, 14), angle, length, 22, 0.16);
  b.shadow(move(vane, 4, 3), 0.4);
  b.paint(vane, ground, { flow: angle + 0.7 });
  b.clip(vane, () =>
    times(bars, (i) => {
      const at = along(shaft, 0.92 - i * 0.14);
      b.line([polar(...at, angle - 1.1, 16), at, polar(...at, angle + 1.3, 16)], 34 / bars, bar);
    }),
  );
  b.clip(vane, () =>
    times(26, (_, t) => {
      for (const side of [-0.6, 0.6]) b.flick(...along(shaft, t), angle + side, 22, 0.7, b.lit(ground, -0.5));
    }),
  );
  b.cut([root, ...shaft], 2.2, '#fff8e0');
}

function screw(b: Brush, x: number, y: number) {
  b.at(x, y, 1, b.random(TAU), () => {
    metalRod(b, segment(0, 0, 20, 0), 4.6);
    times(5, (i) => b.line(segment(6 + i * 3, -3, 7 + i * 3, 3), 0.8));
    metalRod(b, segment(0, -6, 0, 6), 4.6);
  });
}

/** Blown inside out: the crown is at 0, 0, the ribs flare upwards and the handle is below. */
function umbrella(b: Brush) {
  const nearTips = points('-196 -150,-140 -126,-52 -112,50 -116,138 -134,190 -176');
  const farTips = points('-196 -150,-150 -226,-56 -250,48 -256,140 -232,190 -176');
  const rib = ([x, y]: Point) =>
    curve([
      [0, 50],
      [x * 0.42, 22 + y * 0.14],
      [x * 0.78, y * 0.5],
      [x, y],
    ]);
  const panels = (tips: readonly Point[], tone: (x: number, y: number) => number) =>
    times(tips.length - 1, (i) => {
      const [left, right] = [nth(tips, i), nth(tips, i + 1)];
      const hem = curve([left, between(between(left, right, 0.5), [0, 50], 0.11), right]);
      const panel = [...rib(left), ...hem, ...[...rib(right)].reverse()];
      const form = b.form(panel, { from: PI });
      b.paint(panel, (x, y) => SILK(tone(x, y) + 0.26 * form.tone(x, y) + 0.08 * sin(rays(0, 70)(x, y) * 60)), {
        flow: rays(0, 70),
        length: 40,
      });
      b.clip(panel, () => {
        b.line(move(hem, 0, 12), 7, '#d8b8f0', 0.85);
        b.line(move(hem, 0, 22), 2, '#d8b8f0', 0.85);
      });
    });
  panels(farTips, (x, y) => 0.08 + 0.34 * step(-110, -250, y) + x / 1100);
  metalRod(b, segment(0, -96, 0, -176), 8, CANE);
  metalRod(b, segment(0, -174, 0, -200), 7);
  panels(nearTips, (x, y) => 0.54 - x / 900 - y / 1500);
  for (const tip of [...farTips, ...nearTips]) {
    const end = between([0, 50], tip, 1.06);
    metalRod(b, [tip, end], 2.6, METALS.tin);
    b.flat(oval(...end, 3.6), CREAM);
  }
  b.flat(poly('-20 -96,6 -78,24 -92,18 -52,4 -28,-4 -58'), SILK(0));
  b.solid('18 -52!,34 -34,32 -4!,18 -22,4 -28!', (tone: number) => SILK(tone + 0.3));
  for (const [x, y] of b.scatter(poly('-130 -96,130 -100,0 20'), 26))
    b.cut(segment(x, y, x + 1, y + 9), 3, '#f0f0ff', 0.8);
  metalRod(b, segment(0, 44, 0, 350), 10, CANE);
  for (const tip of nearTips) {
    metalRod(b, rib(tip), 3, METALS.tin);
    metalRod(b, [along(rib(tip), 0.56), [0, 128]], 2.4, METALS.tin);
  }
  metalRod(
    b,
    [
      [0, 128],
      [84, 70],
    ],
    2.4,
    METALS.tin,
  );
  metalRod(
    b,
    [
      [84, 70],
      [122, 104],
    ],
    2.4,
    METALS.tin,
  );
  metalRod(b, segment(0, 120, 0, 148), 15);
  b.solid(ribbon('0 326,0 390,-6 424,-32 436,-54 418,-55 386', 19), CANE);
  metalRod(b, segment(0, 318, 0, 334), 21, METALS.tin);
}

/** The block that the valve was packed in, which has kept its shape. */
function iceBlock(b: Brush) {
  b.shadow(oval(330, 712, 130, 32), 0.55);
  plate(b, 300, 698, 118, { tilt: 0.34, accent: CHART_BLUE, border: 'band', middle: 'plain' });
  b.fill(b.blob(304, 698, 100, 28, 0.08), ICE(0.5), 0.8);
  for (const [corners, tone] of [
    ['222 566,290 536,392 552,334 588', 0.7],
    ['222 566,334 588,332 716,220 688', 0.4],
    ['334 588,392 552,394 676,332 716', 0.14],
  ] as const) {
    const face = rough(poly(corners), 2.2, 22);
    b.paint(face, (x, y) => ICE(tone + 0.3 * noise(x + y * 0.5, y, 22, 80)), { flow: 2, vary: 0.06, edge: 0 });
    b.clip(face, () => {
      for (const { corners: facet } of b.cells(face, 40, 54, 0.4)) {
        b.fill(facet, ICE(tone + b.jitter(0.3)), 0.4);
        b.cut(facet.slice(0, 2), 1.6, '#ffffff', 0.8);
      }
      for (const bubble of b.scatter(face, 19)) b.key(oval(...bubble, b.random(0.8, 2.6)), 0.7, '#ffffff');
    });
    b.key(face, 3.4, ICE(0.1));
    b.key(face, 2.2, ICE(0.95));
  }
  const hollow = shape(
    '242 684!,242 670!,248 670!,248 626,258 606,271 602!,269 592,277 588,284 595,281 604!,296 614,306 640,306 684!,312 686!,312 701!',
  );
  b.solid(hollow, (tone: number) => ICE(tone * 0.6 - 0.08), { from: 0.5, edge: 0, vary: 0.05 });
  b.key(hollow, 2.4, ICE(1));
  b.at(334, 562, 1, 0.24, () => {
    b.fill(oval(0, 0, 20, 7), ICE(0.2));
    wood(b, '-13 0!,-13 -92,0 -104,13 -92,13 0!', CREAM, { angle: PI / 2, knots: 0 });
    times(10, (i) => b.line(segment(-8, -10 - i * 8, 8, -10 - i * 8), 1));
    b.flat(rect(-2.5, -90, 5, 88), ICE(0.8));
    b.fill(rect(-2.5, -32, 5, 31), RED_INK);
  });
  glint(b, 224, 568, 18, '#ffffff');
  glint(b, 333, 592, 13, '#ffffff');
}

function currantBun(b: Brush, x: number, y: number) {
  b.at(x, y, 1, b.jitter(0.15), () => {
    b.shadow(oval(6, 20, 40, 12), 0.5);
    b.solid('-38 6,-28 -18,0 -28,28 -18,38 6,28 22,0 27,-28 22', (u, v) =>
      CANE(0.48 + 0.5 * step(4, 26, v + (u * u) / 110)),
    );
    for (const [u, v] of b.scatter(oval(0, -2, 30, 16), 15)) b.fill(b.blob(u, v, 3.4, 2.4), '#381828');
    b.cut('-28 -6,-18 -18,0 -22', 4, '#fff4d0', 0.8);
    for (const [u, v] of b.scatter(oval(0, -12, 20, 10), 7)) b.fill(b.blob(u, v, 1.8, 1.4), '#fffaf0');
  });
}

export default scene(
  { colour: '#ffe098', shade: '#48306c', ink: '#20142c', from: FLAME },
  {
    towerFlank: (b) =>
      stonework(b, plane('-8 -8,660 -8,660 590,-8 590'), 8, 14, ramp('#887080 #c8b098 #e4d4b8 #f4e8d0')),
    ochreWall(b) {
      const wall = poly('620 -8,776 -8,776 590,640 590');
      b.paint(wall, '#b03c24', { flow: PI / 2 });
      b.clip(wall, () =>
        times(36, (i) => {
          const row = Math.floor(i / 3);
          const [x, y] = [648 + (i % 3) * 54 + (row % 2) * 27, row * 52 + 10];
          for (const angle of [0.8, 2.3]) leaf(b, x, y + 8, angle, 16, '#d88040');
          flower(b, x, y, b.random(9, 12), ['#eca848', '#882820'], { edge: 0 });
        }),
      );
      b.shade(rect(440, -8, 230, 600), (x) => 0.5 * step(440, 630, x) * step(670, 630, x));
    },
    notebooks(b) {
      b.shade(rect(-8, -8, 640, 208), (_, y) => 0.85 * step(200, 140, y));
      times(24, (i) => {
        const height = 122 + b.jitter(7);
        b.at(24 + i * 25, 148, 1, b.jitter(0.012), () => {
          if (b.chance(0.5))
            b.flat(
              rect(b.random(4, 12), -height - b.random(9, 18), 8, 24),
              b.pick([CREAM, RED_INK, '#68b0e0', '#f09840']),
            );
          const green = b.lit(nth(GREENS, i), b.jitter(0.15));
          b.paint(rect(0, -height, 24.4, height), (x) => b.lit(green, 0.25 - abs(x - 8) / 22), { flow: PI / 2 });
          const label = -84 + b.jitter(5);
          b.flat(rect(3, label, 18.4, 27), CREAM);
          write(b, String(i + 1), 12.2, label + 19, 16, { font: 'sign', align: 'centre', fit: 15 });
          for (const y of [8 - height, 13 - height, -22, -12]) b.line(segment(1, y, 23, y), 1.8, GOLD);
        });
      });
      for (const x of [40, 590]) wood(b, move(poly('0 0,16 0,16 30,8 44,0 30'), x, 160), '#985828', { angle: PI / 2 });
      wood(b, rect(12, 147, 626, 18), '#c88440');
      b.detail('notebooks', rect(14, 10, 622, 156));
    },
    weatherGlass(b) {
      const banjo =
        '706 8!,722 18,720 60,726 88,756 116,752 168,722 192,706 210!,690 192,660 168,656 116,686 88,692 60,690 18';
      b.shadow(move(shape(banjo), 9, -2), 0.5);
      b.solid(banjo, (tone: number) => CANE(tone - 0.3));
      b.flat(rect(699, 24, 14, 60), CREAM);
      b.line(segment(706, 46, 706, 76), 2.6, RED_INK);
      b.dot(706, 77, 4, RED_INK);
      metalPlate(b, oval(706, 142, 43));
      b.flat(oval(706, 142, 36), CREAM);
      [CHART_BLUE, '#68c0b8', GOLD].forEach((colour, i) =>
        b.line(arc(706, 142, 22, 22, 2.4 + i * 1.55, 3.9 + i * 1.55), 8, colour),
      );
      times(30, (_, t) => b.line([polar(706, 142, 2.4 + t * 4.6, 29), polar(706, 142, 2.4 + t * 4.6, 34)], 0.8));
      b.flick(716, 150, -2.45, 44, 3.6);
      b.solid(oval(706, 142, 4), METALS.brass);
      luggageLabel(b, 692, 22, 66, ['Tap', 'twice.'], { angle: 0.6 });
    },
    tideCharts(b) {
      pinned(b, [102, 400], [176, 196], 0.03, '#1c2460', () => {
        for (const radius of [28, 54, 78]) b.key(oval(0, 0, radius), 1, '#88b8e8');
        times(12, (i) => b.line([[0, 0], polar(0, 0, (i / 12) * TAU, 78)], 0.6, '#88b8e8'));
        for (const star of b.scatter(rect(-80, -90, 160, 180), 22)) glint(b, ...star, b.random(3, 7), GOLD);
      });
      pinned(b, [140, 238], [236, 116], -0.03, '#184898', () => tideCurve(b, '#a8d8f0', '#38a0d0', CREAM));
      pinned(b, [508, 238], [176, 108], -0.04, CREAM, () => tideCurve(b, CHART_BLUE, '#68c0b8', RED_INK));
    },
    windRoses(b) {
      pinned(b, [268, 366], [120, 124], 0.06, CREAM, () => windRose(b, [RED_INK, GOLD, CHART_BLUE, '#38a078']));
      pinned(b, [392, 354], [104, 112], -0.07, '#a8d8d8', () => windRose(b, [CHART_BLUE, CREAM]));
    },
    cloudSketches(b) {
      pinned(b, [334, 232], [122, 100], 0.05, CREAM, () => {
        b.paint(rect(-60, -50, 120, 80), '#48a0d8');
        cumulus(b, 0, 18, 100, 54, CLOUDS.day);
        scribble(b, -48, 41, 90, 7, b.ink);
      });
      pinned(b, [406, 474], [112, 108], -0.08, CREAM, () => {
        const dusk = ramp('#584898 #e86858 #ffd060');
        b.paint(rect(-60, -54, 120, 86), (_, y) => dusk((y + 54) / 86));
        times(4, (i) => streak(b, b.jitter(24), i * 17 - 34, 76, 7, '#78387c', '#ffe0a0'));
        scribble(b, -44, 44, 80, 7, b.ink);
      });
      pinned(b, [500, 356], [92, 96], 0.06, CREAM, () => {
        b.paint(rect(-50, -48, 100, 76), '#88b0b0');
        times(14, (i) => b.flick(i * 5 - 30, -6, 1.9, 32, 1.4, '#28346c'));
        cumulus(b, 0, -2, 84, 38, CLOUDS.storm);
      });
    },
    feathers(b) {
      feather(b, [724, 356], -2.1, 100, '#fffaf0', '#202038', 1);
      feather(b, [720, 356], -1.36, 104, '#a8b8d0', '#fffaf0', 2);
      feather(b, [722, 358], -1.74, 122, '#f0c888', '#683820', 6);
      b.solid(oval(722, 348, 5), METALS.brass);
      feather(b, [24, 566], -1.65, 90, '#e08840', '#402028', 5);
      b.solid(oval(23, 558, 4), METALS.brass);
    },
    table(b) {
      b.shade(rect(-8, 520, 784, 56), (_, y) => 0.5 * step(530, 576, y));
      b.clip(rect(-8, TABLE_EDGE, 784, 400), () =>
        b.at(0, TABLE_EDGE, 1.9, 0, () =>
          cloth(b, plane('-10 -2,416 -2,490 214,-84 214'), INDIGO_CLOTH, { folds: 3, depth: 0.2 }),
        ),
      );
      b.shade(rect(-8, TABLE_EDGE, 784, 400), (x, y) => 0.2 + 0.6 * step(700, 570, y) * step(100, 500, x));
    },
    teaCloth(b) {
      b.shadow(poly('196 762,566 748,610 946,170 972'), 0.5);
      cloth(
        b,
        plane('192 754,558 740,598 936,160 962'),
        tartan([
          [CREAM, 40],
          ['#e08068', 4],
          [CREAM, 4],
          ['#e08068', 2],
        ]),
        { folds: 3, depth: 0.3 },
      );
    },
    kettle(b) {
      b.shadow(oval(300, 614, 80, 16), 0.5);
      kettle(b, 280, 612, 166);
      steam(b, 177, 506, 64);
    },
    umbrella(b) {
      b.shadow('500 560,570 400,640 320,720 390,790 480,790 580', 0.45);
      b.shadow('420 640,560 590,776 574,776 640,600 664', 0.6);
      b.shadow(ribbon('116 742,260 712,450 640', 13), 0.6);
      b.at(496, 556, 0.98, 1.13, () => umbrella(b));
      b.detail('umbrella', rect(80, 294, 686, 448));
      b.line('196 690,204 712,222 722', 2, SILK(0.8));
      times(14, (_, t) => b.flick(222, 722, t * 0.7 - 0.2, 32, 3, SILK(b.random(0.55, 0.95))));
      b.solid(oval(223, 722, 6), SILK(0.75));
    },
    herring(b) {
      b.shadow(oval(458, 708, 80, 24), 0.5);
      plate(b, 448, 700, 76, { tilt: 0.36, accent: RED_INK, border: 'band', middle: 'plain' });
      fish(b, 452, 690, 116, -0.1);
      fish(b, 444, 706, 124, 0.04);
    },
    ice: (b) => b.at(414, 226, 0.8, 0, () => iceBlock(b)),
    valve(b) {
      b.shadow(oval(262, 862, 52, 14), 0.3);
      b.at(244, 856, 1, 0, () => {
        turnedMetal(b, '44 0,44 9!,40 10', METALS.brass, { tilt: 0.4 });
        b.at(0, -9, 1, 0, () => glass(b, '37 0,37 30,37 56,28 78,8 88', { tint: '#68c8c0', density: 0.35, tilt: 0.4 }));
        b.solid(oval(0, -101, 9), METALS.brass);
      });
      b.shadow(ribbon(segment(464, 836, 560, 778), 11), 0.4);
      metalRod(b, segment(456, 832, 562, 768), 4, METALS.tin);
      metalRod(b, segment(462, 828, 556, 772), 10);
      b.shadow('340 890,400 866,500 880,470 916,390 922', 0.4);
      b.at(384, 894, 1, 0, () => {
        turnedMetal(b, '52 0,52 10!,44 12,44 26!,50 28,50 36', METALS.brass, { tilt: 0.42 });
        b.flat(oval(22, -24, 7, 3.4), METALS.brass(0.05));
        for (const [x, y, width, tones] of [
          [26, -44, 10, METALS.brass],
          [-2, -36, 20, LAMPBLACK],
          [-31, -32, 10, METALS.brass],
        ] as const) {
          b.flat(oval(x, y, width * 0.75, width * 0.32), METALS.brass(0.2));
          metalRod(b, segment(x, y - 90, x, y - 112), 4, METALS.tin);
          metalRod(b, segment(x, y, x, y - 102), width, tones);
        }
        glint(b, 23, -25, 11, '#ffffff');
      });
      metalRod(
        b,
        times(140, (_, t): Point => [206 + t * 84 + 6 * cos(t * TAU * 8), 908 - t * 10 + 14 * sin(t * TAU * 8)]),
        3,
        METALS.copper,
      );
      b.shadow(oval(524, 898, 40, 22), 0.45);
      times(4, (i) => b.solid(oval(516, 894 - i * 7, 36, 17), '#a85028'));
      metalPlate(b, oval(516, 871, 18, 8));
      for (const [x, y] of points('312 880,466 922,216 940')) brassNut(b, x, y, 11);
      for (const [x, y] of points('276 938,310 932,560 912,486 780,196 868')) screw(b, x, y);
    },
    testSheet(b) {
      b.at(92, 838, [1, 0.84], -0.14, () => {
        const sheet = rough(rect(-76, -104, 152, 208), 0.8, 20);
        b.shadow(move(sheet, 4, 7), 0.5);
        b.paint(sheet, (x, y) => b.lit('#d0e8e0', 0.15 - (x + y) / 500), { vary: 0.05 });
        b.line(segment(22, -102, 22, 102), 1, RED_INK);
        ['Cold', 'Wet', 'Dirt', 'Vibration', 'Deceit'].forEach((trial, i) => {
          const y = i * 36 - 64;
          b.line(segment(-74, y + 6, 74, y + 6), 0.8, CHART_BLUE);
          write(b, trial, -68, y, 24, { font: 'hand', fit: 84 });
          write(b, 'Lit.', 29, y, 23, { font: 'italic', colour: '#b81820', fit: 42 });
        });
      });
    },
    screwdriver(b) {
      b.at(30, 946, 1, -0.1, () => {
        b.shadow(oval(70, 11, 84, 8), 0.5);
        metalRod(b, segment(60, 0, 142, 0), 6, METALS.tin);
        metalPlate(b, poly('132 -3,142 -6,156 -4,156 4,142 6,132 3'), METALS.tin);
        b.solid('-16 0,-6 -14,26 -14,52 -7,62 -9!,62 9!,52 7,26 14,-6 14', SCARLET);
        metalRod(b, segment(62, 0, 74, 0), 15);
      });
    },
    watchAndBun(b) {
      plate(b, 726, 838, 74, { tilt: 0.55, border: 'sprigs' });
      for (const [x, y] of points('748 808,708 826')) currantBun(b, x, y);
      pocketWatch(b, 650, 908, 104, { angle: -0.5, tilt: 0.85, time: [12, 7] });
    },
    lamp(b) {
      const work = near(440, 720, 380);
      b.lamplight(...FLAME, 520, { colour: '#ff9830', spare: (x, y) => 0.44 + 0.7 * work(x, y) });
      halo(b, ...FLAME, 130);
      const flame = oilLamp(b, 96, 650, 320);
      b.glow(...flame, 80, '#fff0b0', 0.7);
    },
  },
);
