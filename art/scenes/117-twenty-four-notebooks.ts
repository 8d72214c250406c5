import type { Brush } from '../medium/brush';
import { mix, ramp, type Colour } from '../medium/colour';
import { near } from '../medium/fields';
import { cos, floor, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  heading,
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
  type Point,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cumulus, streak } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { crag } from '../motifs/rock';
import { dulse, wrack } from '../motifs/seaweed';
import { fish, shell } from '../motifs/shore-life';
import { aurora, stars } from '../motifs/sky';
import { CLOUDS, METALS, ROCKS, SNOW } from '../motifs/tones';
import { metalPlate, metalRod } from '../motifs/turned';
import { wildFlower } from '../motifs/wild-flowers';
import { notebook } from '../places/indoors/records';
import { kirnApple } from '../props/kirn-apple';
import { roostingBird } from '../props/roosting-birds';

const [CREAM, BLUE_INK, RED_INK, VIOLET, GOLD] = ['#fcf0d0', '#243868', '#d03830', '#8848b8', '#f4bc40'];
const GREENS = ['#2c8c50', '#3c9c58', '#247848'];
const WAVE = ramp('#141c58 #184890 #1880ac #38b8b8 #b0ecd8');
const EIDER = ramp('#401c20 #844420 #c88034 #f4c878');

/** A notebook open about 0, 0, each page 140 by 190. `draw` fills both pages. */
function spread(b: Brush, [x, y]: Point, scale: number, turn: number, draw: () => void) {
  b.at(x, y, scale, turn, () => {
    const cover = rough(rect(-153, -102, 306, 208), 0.8, 30);
    const leaves = shape(
      '0 -91!,30 -97,80 -96,140 -94!,140 95!,80 93,30 92,0 98!,-30 92,-80 93,-140 95!,-140 -94!,-80 -96,-30 -97',
    );
    for (const fall of [-3, 4, 9, 15, 22]) b.shadow(move(cover, ...polar(0, 0, 0.9 - turn, fall)), 0.3);
    b.solid(cover, b.pick(GREENS), { depth: 5 });
    b.flat(rect(-9, -102, 18, 208), '#18503c');
    b.flat(rect(b.random(-120, -40), 80, 15, 42), VIOLET);
    for (const fan of [1.045, 1.03, 1.015]) b.at(0, (fan - 1) * 90, [fan, 1], 0, () => b.flat(leaves, '#e8d0a4', 0.4));
    b.paint(leaves, mix(CREAM, '#f4d8a0', b.random(0.4)), { vary: 0.04, edge: 0 });
    b.clip(leaves, () => {
      times(14, (row) => b.line(segment(-140, row * 13 - 80, 140, row * 13 - 80), 0.5, '#68a0c8', 0.6));
      draw();
      b.shade(rect(-30, -100, 60, 200), (u) => (u < 0 ? 0.5 * step(-28, 0, u) : 0.3 * step(10, 0, u)), {
        flow: PI / 2,
      });
      b.line(segment(0, -92, 0, 98), 0.7);
      for (const stitch of [-60, 25]) b.line(segment(0, stitch, 0, stitch + 35), 1.1, CREAM);
    });
    b.key(leaves, b.hairline * 0.8);
  });
}

function jot(b: Brush, text: string, x: number, y: number, size = 15, colour: Colour = BLUE_INK) {
  for (const pressure of [0, size / 40])
    write(b, text, x + pressure, y, size, { font: 'hand', align: 'centre', fit: 124, colour });
}

/** Hour, wind and barometer, in columns 120 wide from x, y. */
function readings(b: Brush, x: number, y: number, rows: number) {
  for (const rule of [24, 68]) b.line(segment(x + rule, y - 11, x + rule, y + rows * 13 - 10), 0.7, RED_INK);
  times(rows, (row) => {
    jot(b, String(((row * 3) % 12) + 3), x + 11, y + row * 13, 11);
    jot(b, `${b.pick(['SW', 'W', 'NW', 'S'])} ${floor(b.random(2, 9))}`, x + 46, y + row * 13, 11);
    jot(b, b.random(29, 30.4).toFixed(2), x + 94, y + row * 13, 11, b.chance(0.2) ? RED_INK : BLUE_INK);
  });
}

/** A graded wash with a brushed edge, and what is painted inside it. */
function vignette(b: Brush, [x, y]: Point, [width, height]: Point, colours: string, draw?: () => void) {
  const [area, tones] = [rough(rect(x, y, width, height), 1.6, 12), ramp(colours)];
  b.paint(area, (_, v) => tones((v - y) / height), { edge: 0, vary: 0.1 });
  if (draw) b.clip(area, draw);
}

function puffin(b: Brush, withEels: boolean) {
  for (const x of [-7, 7]) {
    b.line(segment(x, -16, x, -2), 3.6, '#f06820');
    b.flat(move(poly('-3 -4,14 -2,9 1,11 4,-3 2'), x, 0), '#f87828');
  }
  b.solid('-36 -14!,-26 -40,-15 -66,-14 -86,2 -99,18 -92,21 -74,24 -52,20 -26,2 -12,-18 -14', '#28284c');
  b.solid('6 -63,20 -62,25 -46,20 -25,3 -12,-12 -15!,1 -36', '#fffaf0', { edge: 0.4 });
  b.flat('-6 -82,3 -92,17 -90,19 -74,8 -69,-2 -73', '#f4f0ec', 0.4);
  const bill = shape('17 -93!,30 -88,38 -76!,28 -71,17 -70!,15 -81');
  b.flat(bill, '#f04820');
  b.clip(bill, () => {
    b.fill(oval(14, -81, 11, 15), GOLD);
    b.fill(oval(14, -81, 8.6, 14), '#58709c');
  });
  b.line('15 -78,26 -78,37 -76', 0.7);
  b.fill(poly('3 -81,8 -88,11 -81'), '#687090');
  b.dot(8, -82.5, 2);
  times(4, (i) => b.flick(-6 - i * 3, -56 + i * 3, 1.95, 30, 1.1, '#7880b8'));
  if (withEels)
    times(4, (i) =>
      b.flat(
        ribbon(move(curve('0 0,-1 9,2 20'), 22 + i * 3.4, -77), (t) => 3.4 - t * 2.4),
        '#d8ecf0',
        0.4,
      ),
    );
}

function eiderDuck(b: Brush) {
  const body = shape('-62 -26!,-36 -36,0 -42,24 -38,26 -56,38 -70,54 -66,60 -54,52 -44,54 -26,46 -4,0 4,-40 -6');
  b.solid(body, EIDER);
  b.clip(body, () => {
    for (const [x, y] of b.scatter(rect(-62, -40, 120, 44), 8, 6)) {
      b.cut(arc(x, y, 4, 3.6, PI / 2, PI * 1.5, 8), 2, EIDER(0));
      b.cut(arc(x - 2, y, 4, 3.6, PI / 2, PI * 1.5, 8), 1, EIDER(1));
    }
  });
  times(4, (i) => leaf(b, 2 - i * 5, -30 + i * 5, PI + i * 0.06, 42, EIDER(0.2 + i * 0.08), { width: 0.12 }));
  b.flat('51 -62!,64 -55,78 -45!,66 -44,53 -47!,57 -53', '#88a090');
  b.cut('33 -60,42 -65,51 -63', 2, EIDER(1));
  b.dot(45, -59, 2.2);
}

/** The first sea that she saw, with its foot from 0 to 140 along y 95. It is too tall for the page. */
function greatWave(b: Brush) {
  vignette(b, [4, -182], [134, 272], '#f0a060 #fcd080 #fce8b0 #88ccd8 #68b8d0');
  b.solid(oval(30, -152, 15), '#e84830', { edge: 0 });
  for (const [x, y] of points('40 -142,104 -170,30 -14,56 4')) streak(b, x, y, 76, 7, '#f09878', '#fffcf0');
  flyingBird(b, 'gull', 66, -36, 34, { pose: 'up' });
  const back = curve('190 96,176 -20,150 -110,104 -156,56 -146,28 -108,34 -78');
  const hollow = curve('-30 60,44 54,88 10,96 -44,78 -82,54 -88,36 -76');
  const water = loft(hollow, back);
  b.paint(rect(0, 50, 142, 46), WAVE(0.3), { edge: 0 });
  times(16, (band) => {
    b.fill(patch(water, 0, band / 16, 1, 1.1 / 16, 50), WAVE(0.06 + band / 22 + (band % 2) * 0.14));
    times(3, () => {
      const start = b.random(0.7);
      b.cut(
        times(20, (_, t) => water(start + t * 0.3, band / 16)),
        1.1,
        WAVE(1),
      );
    });
  });
  const crest = back.slice(floor(back.length * 0.3));
  for (const [colour, swell] of [
    [WAVE(0.15), 1],
    ['#fffcf0', 0],
  ] as const)
    b.seeded('crest', () =>
      times(60, (_, t) => {
        const [x, y] = along(crest, t);
        b.dot(x + b.jitter(4), y + b.jitter(4) + 3, b.random(4, 8) + swell, colour);
        b.flick(
          x,
          y + 3,
          heading(crest, t) - b.random(0.3, 1.1),
          b.random(16, 30) + swell,
          4.4 + swell * 1.6,
          colour,
          -0.8,
        );
      }),
    );
  times(46, (_, t) => {
    const [x, y] = along(crest, t);
    b.cut(arc(x + b.jitter(4), y + 4 + b.jitter(5), 4, 4, 2.6, 5.6, 8), 1.3, WAVE(0.7));
  });
  for (const [x, y] of b.scatter(oval(36, -56, 24, 26), 9)) b.flat(oval(x, y, b.random(0.8, 2.4)), '#fffcf0', 0.3);
  b.at(44, 47, 1, -0.36, () => {
    for (const x of [-16, 19]) b.line(segment(x, -4, x - 1, -30), 0.9);
    times(4, (i) => b.dot(-4 - i * 5, -30 - i * 3, 2.4 + i, '#8880a0', 0.7));
    b.flat(rect(-4, -25, 6, 16), RED_INK);
    b.fill(rect(-4, -27, 6, 4), b.ink);
    b.flat(rect(-12, -12, 22, 8), '#fffcf0');
    b.flat(poly('-27 -6,14 -5,29 -9,24 4,-24 4'), '#20203c');
    b.line(segment(-24, 3, 24, 3), 2, RED_INK);
    times(5, (i) => b.dot(i * 4 - 9, -8.6, 1));
    times(8, (i) => b.dot(i * 5.4 - 19, -2, 0.9, GOLD));
  });
  times(3, (row) =>
    times(6, (i) =>
      b.at(i * 28 + (row % 2) * 14, 72 + row * 12 - i * (2 - row) * 2, 1, 0, () => {
        b.solid('-18 14!,-10 0,-8 -10!,6 -6,20 14!', WAVE(0.55 - row * 0.17 + b.jitter(0.08)), { edge: 0 });
        for (const drop of [5, 10]) b.flick(-7, drop - 9, 0.2, 18, 0.9, WAVE(0.9), 0.6);
        b.cut('-14 -5,-7 -11,6 -6,15 5', 3, '#fffcf0');
      }),
    ),
  );
}

export default scene(
  { colour: '#fff0c0', shade: '#38407c', ink: '#1c1c34', from: -2.3 },
  {
    shutNotebooks(b) {
      b.paint(SHEET, '#183c40');
      b.shuffle(b.scatter(rect(-60, -60, 890, 1080), 150, 190)).forEach(([x, y], i) =>
        notebook(b, x, y, 220, `No. ${(i % 23) + 2}`, { angle: b.jitter(0.9) }),
      );
    },
    clouds: (b) =>
      spread(b, [390, 62], 0.95, 0.1, () => {
        vignette(b, [-132, -70], [124, 76], '#2870c0 #a0d8e8', () => cumulus(b, -66, -6, 100, 54, CLOUDS.day));
        vignette(b, [-132, 12], [124, 74], '#688898 #d8d8a8', () => {
          times(16, (i) => b.flick(i * 5 - 100, 50, 1.9, 34, 1.4, BLUE_INK));
          cumulus(b, -66, 56, 100, 40, CLOUDS.storm);
        });
        vignette(b, [8, -70], [124, 100], '#584898 #e86858 #ffd060', () =>
          times(5, (i) => streak(b, 66 + b.jitter(30), i * 18 - 56, 86, 8, '#78387c', '#ffe0a0')),
        );
        readings(b, 10, 48, 4);
      }),
    tides: (b) =>
      spread(b, [118, 326], 1, 0.16, () => {
        const tide = times(240, (_, t): Point => [lerp(-140, 140, t), sin(t * 70) * (22 + 14 * cos(t * 10)) - 8]);
        b.paint([...tide, [140, 96], [-140, 96]], (_, y) => WAVE(0.85 - (y + 40) / 170), { edge: 0 });
        times(22, (i) => b.line(segment(i * 13 - 137, -96, i * 13 - 137, 96), 0.5, '#68a0c8', 0.6));
        b.line(tide, 1.8, RED_INK);
        times(8, (i) => {
          b.flat(oval(i * 34 - 116, -64, 9), GOLD);
          b.clip(oval(i * 34 - 116, -64, 9), () => b.dot(i * 38.6 - 132, -64, 9, BLUE_INK));
        });
        shell(b, 'starfish', -76, 60, 28, '#f07838');
      }),
    geese: (b) =>
      spread(b, [650, 356], 1, -0.2, () => {
        readings(b, -130, -68, 12);
        vignette(b, [4, -88], [132, 176], '#9858a0 #f07860 #fcb858 #ffe8a0', () => {
          b.paint('0 90!,0 64,40 44,90 58,140 48!,140 90!', '#684888', { edge: 0 });
          points('88 20,62 -16,36 30,32 -50,98 -46').forEach(([x, y], i) =>
            flyingBird(b, 'goose', x, y, 72 - i * 6, { pose: 'up' }),
          );
        });
      }),
    windRose: (b) =>
      spread(b, [384, 252], 0.92, -0.12, () => {
        times(16, (i) => {
          const turn = (i / 16) * TAU;
          const reach = 50 + 12 * cos(turn - 2.4) + (i % 2 ? -10 : 4);
          b.flat(
            poly([
              [-68, -8],
              polar(-68, -8, turn - 0.2, reach * 0.66),
              polar(-68, -8, turn, reach),
              polar(-68, -8, turn + 0.2, reach * 0.66),
            ]),
            nth([RED_INK, GOLD, '#2060b0', '#38a078'], i),
            0.6,
          );
        });
        b.flat(oval(-68, -8, 6), CREAM);
        readings(b, -128, 66, 2);
        wildFlower(b, 'poppy', 44, 30, 104, { stems: 3 });
        wildFlower(b, 'harebell', 104, 20, 92, { stems: 4 });
      }),
    puffins: (b) =>
      spread(b, [132, 116], 1.06, -0.17, () => {
        readings(b, -124, -62, 4);
        vignette(b, [-138, -12], [140, 84], '#c8ecf0 #58b8d0 #186898', () =>
          crag(b, poly('-140 64,-138 0,-116 -4,-104 14,-98 40,-88 64'), ROCKS.sandstone, { block: [12, 18] }),
        );
        vignette(b, [2, -90], [136, 180], '#58a8e0 #c8ecf0 #2888b0 #186090');
        b.paint('-138 92!,-138 66,-60 58,30 64,138 56!,138 92!', '#68ac48', { edge: 0, flow: -1.3 });
        b.at(-62, 78, 0.84, 0, () => puffin(b, false));
        b.at(76, 74, [-1.5, 1.5], 0, () => puffin(b, true));
        for (const x of [-106, -20, 24, 124]) wildFlower(b, 'thrift', x, 90, 42, { stems: 4 });
      }),
    northernLights: (b) =>
      spread(b, [650, 128], 1.04, 0.24, () =>
        vignette(b, [-134, -88], [268, 174], '#141450 #203080 #2868a0', () => {
          stars(b, rect(-134, -88, 268, 150), { gap: 16 });
          aurora(b, '-140 -20,-80 -40,-10 -20,60 -44,140 -24', 64, ramp('#ffc0d8 #f060a8 #7038a8'));
          aurora(b, '-140 30,-80 4,-20 26,50 0,140 22', 70);
          b.solid('-140 90!,-140 58,-80 42,-20 60,50 48,140 64!,140 90!', SNOW, { edge: 0 });
          for (const [x, y] of points('-96 68,-64 74,34 72,66 68,96 76')) {
            b.flat(move(poly('-10 0,-10 -9,0 -17,10 -9,10 0'), x, y), '#484078');
            b.fill(rect(x - 2, y - 7, 4, 7), b.pick([RED_INK, '#38a078', '#68a0c8']));
            b.fill(rect(x + 4, y - 19, 3, 6), '#484078');
            b.line(move(poly('-11 -9,0 -18,11 -9,0 -18'), x, y), 2, '#ffffff');
          }
        }),
      ),
    seaweeds: (b) =>
      spread(b, [56, 548], 0.96, -1.42, () => {
        dulse(b, -24, -30, 116, 2.5);
        wrack(b, 20, -36, 124, 0.8);
        for (const x of [-36, 30]) b.fill(rect(x - 12, -30, 26, 8), '#d8b070', 0.9);
        shell(b, 'scallop', 108, -26, 20, '#f08880');
      }),
    apple: (b) =>
      spread(b, [668, 580], 0.98, 1.4, () => {
        b.at(-68, -28, 1, -PI / 2, () => {
          b.paint(b.blob(0, 0, 62, 60, 0.06), '#a8d8c8', { edge: 0 });
          leaf(b, 2, -36, -0.5, 54, '#489048');
          kirnApple(b, 0, 6, 45, 0.1);
        });
        b.at(68, -22, 1, -PI / 2, () => {
          jot(b, 'Apple, one. How?', 0, -42, 16);
          readings(b, -60, -26, 2);
          b.line('-58 52,-10 28,56 16', 4, '#684030');
          for (const [x, y] of points('-38 36,-4 16,38 24,12 48')) {
            leaf(b, x, y, b.random(TAU), 36, '#58a050');
            flower(b, x, y, 17, ['#f488a8', '#ffe8e8', GOLD], { petals: 5 });
          }
        });
      }),
    herring: (b) =>
      spread(b, [400, 716], 1, 0.1, () =>
        vignette(b, [-134, -88], [268, 174], '#48c0b8 #1880a0 #183878', () => {
          for (const [x, y] of points('-84 -40,40 -44,-20 -14,92 -8,-90 16,30 22,-44 52,84 54'))
            fish(b, x, y, b.random(88, 104), -0.14 + b.jitter(0.12));
        }),
      ),
    flowers: (b) =>
      spread(b, [372, 916], 0.96, -0.14, () => {
        wildFlower(b, 'iris', -56, 56, 136, { stems: 3 });
        wildFlower(b, 'orchid', 36, 56, 120, { stems: 3 });
        wildFlower(b, 'marigold', 92, 50, 110, { stems: 4 });
      }),
    duck: (b) =>
      spread(b, [136, 822], 1.08, 0.24, () => {
        jot(b, 'Still sitting.', -66, -66, 17);
        readings(b, -124, -42, 3);
        for (const [x, y] of points('-92 18,-58 14,-26 24,-76 54,-40 60')) b.solid(oval(x, y, 13, 18), '#98cca8');
        vignette(b, [4, -88], [132, 176], '#287048 #58a050 #b8d070', () => {
          times(5, (i) => b.line(segment(12 + i * 28, -90, 12 + i * 28, 20), 1.2, '#184838'));
          b.coat(oval(68, 46, 62, 22), (_, __, tone) => b.lit('#c0a8c0', tone * 0.5), { edge: 0 });
          for (const x of [18, 70, 120]) wildFlower(b, 'thrift', x, 96, 38, { stems: 4 });
        });
        b.at(74, 44, [-1.02, 1.2], 0, () => eiderDuck(b));
      }),
    perches: (b) =>
      spread(b, [640, 858], 1.06, -0.22, () =>
        vignette(b, [-134, -88], [268, 174], '#ffd868 #f09838 #a04858 #402860', () => {
          times(9, (i) =>
            [-60, 60].forEach((slant) =>
              b.line(segment(i * 44 - 170, -90, i * 44 - 170 + slant, 0), 1.4, '#a85820', 0.6),
            ),
          );
          (
            [
              ['redwing', 'goldcrest', 'fieldfare', 'robin'],
              ['chaffinch', 'siskin', 'thrush', 'brambling'],
            ] as const
          ).forEach((row, level) => {
            const y = level * 80 - 12;
            b.flat(rect(-136, y - 2, 272, 8), level ? '#78b8e0' : RED_INK);
            row.forEach((species, i) => {
              const size = species === 'goldcrest' ? 0.46 : b.random(0.6, 0.68);
              b.at(i * 64 - 96, y, [i % 3 === level ? size : -size, size], 0, () =>
                roostingBird(b, species, nth(['sunk', 'upright', 'nodding'] as const, i + level)),
              );
            });
          });
        }),
      ),
    firstPage(b) {
      const [middle, scale, turn] = [[362, 508] as const, 1.46, -0.06];
      spread(b, middle, scale, turn, () => {
        b.line(segment(-131, -96, -131, 96), 0.8, RED_INK);
        jot(b, 'No. 1', -70, -69, 15, RED_INK);
        flyingBird(b, 'gull', -114, -46, 36, { pose: 'up' });
        flyingBird(b, 'gull', -24, -58, 32, { pose: 'down' });
        b.line('-100 -63,-70 -64,-40 -62', 0.9, RED_INK);
        ['Sea:', 'larger than', 'expected.'].forEach((line, i) => jot(b, line, -72, i * 27 - 30, 27));
        b.fill(b.blob(-34, 70, 6, 5, 0.4, 12), BLUE_INK);
        for (const [x, y] of points('-23 62,-44 79,-22 76')) b.dot(x, y, 1.3, BLUE_INK);
        b.line(arc(-100, 68, 22, 22, 0.4, 6), 2.6, '#b87838', 0.5);
      });
      b.at(...middle, scale, turn, () => {
        const flap = poly('2 -186,141 -186,141 -92,2 -92');
        for (const fall of [3, 8]) b.shadow(move(flap, fall, fall * 0.3), 0.4);
        b.paint(flap, CREAM);
        b.clip(rough(rect(5, -182, 132, 272), 1, 12), () => greatWave(b));
        b.shade(flap, (_, y) => 0.3 * step(-120, -92, y));
        b.line(segment(2, -92, 141, -92), 0.7, CREAM);
        for (const x of [-4, 128]) b.flat(rough(rect(x, -104, 17, 24), 0.7, 3), '#e8c488', 0.4);
        b.detail('first-page', rect(-150, -188, 300, 292));
      });
    },
    pencil(b) {
      b.at(150, 668, 1, 0.2, () => {
        b.shadow(rect(-60, 2, 170, 12), 0.5);
        ['#f87050', RED_INK, '#882030'].forEach((colour, i) => b.fill(rect(-70, i * 4 - 6, 156, 4), colour));
        b.key(rect(-70, -6, 156, 12));
        b.flat(poly('86 -6,112 0,86 6'), '#f4d098');
        b.fill(poly('103 -2.2,113 0,103 2.2'), b.ink);
      });
    },
    spectacles(b) {
      b.at(262, 616, 1, -0.2, () => {
        for (const side of [-1, 1]) {
          b.shadow(ribbon(arc(side * 29 + 4, 6, 22, 22, 0, TAU), 3), 0.4);
          b.fill(oval(side * 29, 0, 22), '#b8e8f0', 0.4);
          metalRod(
            b,
            curve([
              [side * 51, 0],
              [side * 20, 22],
              [-side * 30, 36],
              [-side * 44, 28],
            ]),
            2.2,
          );
          metalRod(b, arc(side * 29, 0, 22, 22, 0, TAU), 3.4);
          b.cut(arc(side * 29, 0, 16, 16, 3.4, 4.6), 3, '#ffffff');
        }
        metalRod(b, '-8 -4,0 -10,8 -4', 3);
      });
    },
    sixpences(b) {
      for (const [x, y] of points('300 342,326 356,566 716,36 676')) {
        b.shadow(oval(x + 3, y + 3, 15), 0.5);
        metalPlate(b, oval(x, y, 15), METALS.tin);
        times(22, (i) => b.dot(...polar(x, y, (i / 22) * TAU, 12), 0.7, METALS.tin(0.2)));
        write(b, '6d', x, y + 4.5, 13, { font: 'sign', align: 'centre', colour: METALS.tin(0.15) });
      }
    },
    morning(b) {
      const sunlit = near(330, 440, 520, 640);
      b.relight((x, y) => 0.5 + 0.74 * sunlit(x, y), { colour: '#ffd080' });
    },
  },
);
