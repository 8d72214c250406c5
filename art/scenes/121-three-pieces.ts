import { type Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { near, rays, type Field } from '../medium/fields';
import { abs, atan2, floor, hypot, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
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
  type Point,
  type Shape,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth, patterned } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { plate, pot } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { floral, gingham } from '../motifs/patterns';
import { pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { calm, glitter } from '../motifs/sea';
import { shell } from '../motifs/shore-life';
import { glint, sky, sun } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { surf } from '../motifs/surf';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { bottle, metalRod, turnedMetal } from '../motifs/turned';
import { beam } from '../motifs/weather';
import { wood } from '../motifs/wood';
import { INDIGO_CLOTH } from '../places/indoors/kitchen';
import { notebook } from '../places/indoors/records';
import { abelsPiece, PARCELS } from '../props/abels-jigsaw';

const SUN: Point = [452, 96];
const GLASS = rect(150, -8, 500, 318);
const TABLE = rect(-8, 372, 784, 600);
const PAPER = ramp('#48243c #8c5038 #c88c50 #f8d898');
const CRUST = ramp('#401418 #8c3814 #cc7424 #f8bc58');
const PETAL = ramp('#b06c18 #f0b820 #ffe448 #fffab8');
const PALE_PETAL = ramp('#8884b0 #e0d4b8 #fff4d4 #fffff4');
const TRUMPET = ramp('#883010 #e07410 #fcac18 #ffe060');
const LEAF = ramp('#103848 #24705c #60a858 #d0e878');
const PINE = ramp('#68341c #c08848 #f0cc88 #fff0c4');
const CHINA = ramp('#5058a0 #b0b4d4 #fcf0dc #fffef4');
const COBALT = '#2448a8';
const EGG = shape('0 -40,22 -24,30 8,20 32,0 39,-20 32,-30 8,-22 -24');
const [PENNANT, STERN, BOW] = PARCELS[0];
/** How much the table foreshortens what lies on it. */
const SQUASH = 0.76;
const LENS: Point = [514, 782];

/** The long shadow of something standing on x, y. */
function morningShadow(b: Brush, x: number, y: number, width: number, length: number): void {
  b.at(x, y, 1, atan2(y + 200, x - SUN[0]), () => {
    b.shadow(oval(length * 0.4, 0, length * 0.62, width / 2), 0.45);
    b.shadow(oval(0, 0, width * 0.2, width * 0.45), 0.4);
  });
}

function bun(b: Brush, x: number, y: number, tip: number): void {
  b.at(x, y, 1, tip, () => {
    const dome = rough('-47 6,-38 -20,0 -34,38 -20,47 6,36 27,0 35,-36 27', 1.6, 22);
    b.shadow(move(dome, 3, 10), 0.5);
    b.solid(dome, (u, v) => mix(CRUST(0.6 - v / 110), '#f4d090', step(17, 30, v + (u * u) / 130)));
    for (const at of b.scatter(oval(0, 0, 41, 27), 16)) b.fill(b.blob(...at, 3.8, 2.6), '#48182c');
    for (const bar of ['-38 15,-20 -6,6 -19,30 -24', '-30 -24,-4 -18,20 -3,33 20']) {
      const paste = rough(ribbon(bar, 7.5), 1.2, 9);
      b.shadow(move(paste, 0, 2.4), 0.4);
      b.paint(paste, '#fce8bc', { edge: 0 });
    }
    for (const glaze of ['-13 -27,0 -30,13 -28', '22 -13,32 -12,38 -4']) b.cut(glaze, 3.6, '#fff8e0', 0.85);
  });
}

function egg(b: Brush, x: number, y: number, scale: number, angle: number, dye: Colour): void {
  b.at(x, y, scale, angle, () => {
    b.paint(EGG, dye, { edge: 0 });
    b.clip(EGG, () => {
      if (b.chance(0.4)) times(12, (i) => b.flick(-26 + floor(i / 2) * 9, 4, i % 2 ? 0.9 : -0.9, 16, 5, '#ffe490'));
      else flower(b, 0, 4, 14, ['#fff0d4', '#f0b030'], { petals: b.pick([5, 6, 8]), edge: 0 });
      for (const level of [-17, 25]) {
        b.line(arc(0, level - 8, 32, 8, 0, PI), 2, '#fff0d4');
        for (const at of arc(0, level * 1.26 - 8, 30, 8, 0, PI, 12)) b.dot(...at, 1.8, '#ffe490');
      }
    });
    const form = b.form(EGG);
    b.shade(EGG, (u, v) => 0.12 - 0.6 * form.tone(u, v));
    b.key(EGG);
  });
  b.glow(x, y - 17 * scale, 20 * scale, '#fff8e0', 0.7);
}

/** A flower turned three-quarters, with its trumpet towards `gaze`. */
function daffodil(b: Brush, x: number, y: number, scale: number, gaze: number, petals: Ramp): void {
  const trumpet: Ramp = petals === PETAL ? TRUMPET : (tone) => mix(TRUMPET(tone), '#e84818', 0.4);
  b.at(x, y, scale, gaze, () => {
    b.solid('-4 -8,-30 -6,-42 0,-30 6,-4 8', LEAF);
    const [turn, open] = [b.random(TAU), b.random(0.62, 0.9)];
    b.at(0, 0, [open, 1], 0, () =>
      times(6, (i) =>
        b.at(0, 0, b.random(0.92, 1.06), turn + (i * TAU) / 3 + (i > 2 ? PI : 0), () => {
          const petal = shape(`0 0!,16 -16,38 -16,58 ${b.jitter(7)}!,38 16,16 16`);
          b.paint(petal, (u, v) => petals((i > 2 ? 0.42 : 0.24) + u / 130 + (v > 0 ? 0.13 : 0)), {
            flow: rays(-10, 0),
            vary: 0.08,
            edge: 0,
          });
          b.key(petal, 0.9, b.lit(petals(0), -0.4));
        }),
      ),
    );
    const reach = lerp(62, 16, open) * (petals === PETAL ? 1.1 : 0.7);
    b.solid(`-4 -11,${reach * 0.6} -15,${reach} -20!,${reach} 20!,${reach * 0.6} 15,-4 11`, trumpet, {
      flow: 0,
      edge: 0.7,
    });
    const frill = times(90, (_, t): Point => {
      const [u, v] = polar(0, 0, t * TAU, 21 + 1.8 * sin(t * TAU * 13));
      return [reach + u * open * 0.8, v];
    });
    b.paint(frill, (u, v) => trumpet(hypot((u - reach + 4) / open, v) / 24), { flow: rays(reach - 4, 0), edge: 0.6 });
    times(4, (_, t) => b.flick(reach - 8, 0, t - 0.5, 13, 2.6, '#fff0a0'));
  });
}

function thumbMark(b: Brush): void {
  b.fill(b.blob(0, 0, 16, 27, 0.1), '#9c5030', 0.3);
  times(7, (i) =>
    b.cut(arc(0, 0, 2 + i * 2.3, 5 + i * 4, 2 + b.jitter(0.5), 7.4 + b.jitter(0.5)), 1.6, '#7c3820', 0.85),
  );
}

function laidPiece(b: Brush, piece: number, x: number, y: number, size: number, angle: number): void {
  b.at(x, y, [1, SQUASH], 0, () => {
    const face = abelsPiece(b, piece, 0, 0, size, angle);
    for (const reach of [0.6, 1]) b.shadow(move(face, ((x - SUN[0]) / 14) * reach, 58 * reach), 0.42);
    b.key(move(face, 7, 30), 2.4, PINE(0));
    times(16, (_, t) =>
      b.wash(move(face, 7 * (1 - t), 30 * (1 - t)), (u) => PINE(0.42 + t * 0.3 + 0.26 * noise(u, piece, 4)), 1),
    );
    b.clip(face, () => abelsPiece(b, piece, 0, 0, size, angle));
    if (piece === PENNANT) b.detail('pennant-piece', face);
    if (piece === BOW) b.at(24, 16, 1, 0.5, () => thumbMark(b));
  });
}

/** The sawn edge as the glass enlarges it: seventeen fresh starts, of which the last five are slight. */
function enlargedEdge(b: Brush): void {
  const starts = times(17, (_, t): Point => [-88 + t * 178 + b.jitter(2), 4 + 13 * sin(t * 5.4)]);
  const edge: Point[] = [
    [-130, -4],
    ...starts.flatMap(([x, y], i): Point[] => [
      [x, y - (i < 12 ? b.random(2, 6) : 1)],
      [x + 1, y + (i < 12 ? 3 : 1)],
    ]),
    [130, -8],
  ];
  const above = (drop: number): Shape => [...move(edge, drop * 0.1, drop), [130, -130], [-130, -130]];
  b.paint(oval(0, 0, 125), (x, y) => PAPER(0.75 + 0.25 * noise(x, y, 40)), { gap: 5 });
  b.shadow(above(76), 0.6);
  b.paint(above(52), (x, y) => PINE(0.7 + 0.16 * sin((y - 13 * sin(((x + 88) / 178) * 5.4)) / 2.2)), { flow: 1.47 });
  b.paint(above(0), (x, y) => b.lit('#2c68bc', 0.3 * noise(x, y, 60, 12)), { gap: 6, length: 50 });
  b.line(edge, 2.4, PINE(1));
  for (const x of [-96, 0, 96]) b.line(arc(x, -72, 48, 26, 0, PI), 7, '#fbf3e0');
  starts.forEach(([x, y], i) => {
    b.line(segment(x, y, x + 5, y + 52), i < 12 ? 2.4 : 1, PINE(0));
    if (i >= 12) return;
    const overrun: Shape = [[x, y + 2], polar(x, y, -1.4 + b.jitter(0.5), b.random(8, 22))];
    b.line(overrun, 4, PINE(1));
    b.line(overrun, 1.8, '#381c18');
  });
}

export default scene(
  { colour: '#fff0b8', shade: '#34307c', ink: '#1c1830', from: SUN },
  {
    wall(b) {
      patterned(b, rect(-8, -8, 784, 400), floral('#a03828', ['#e8a040'], 34, '#d08038'));
    },
    morning(b) {
      b.clip(GLASS, () => {
        sky(b, rect(140, -8, 520, 220), ramp('#3880c8 #78c4dc #d8e8c8 #ffe090'), { sun: SUN });
        sun(b, ...SUN, 20, { reach: 6 });
        streak(b, 560, 46, 150, 10, '#fcf0d8');
        b.solid('150 200!,230 130,320 104,390 140,470 176,560 200!', ramp('#6858a8 #a080b8 #e8b8b0'), { edge: 0 });
        calm(b, rect(140, 196, 520, 120), ramp('#145880 #2898a8 #78d4c0 #fff8d0'));
        glitter(b, rect(140, 196, 520, 120), SUN[0], { width: 30 });
        const land = loft('140 166,340 172,500 176,660 196', '140 244,340 232,500 242,660 250');
        fields(b, land, 9, 3);
        b.line(
          times(12, (_, u) => land(u, 1)),
          6,
          '#f0d0a0',
        );
        surf(
          b,
          times(12, (_, u) => land(u, 1.07)),
          2,
        );
        points('566 210,608 214,420 214,454 221,492 222,530 232,574 234,620 240').forEach(([x, y], i) =>
          b.at(x, y, 0.8 + (y - 200) / 110, 0, () => {
            b.flat(rect(-13, -11, 26, 11), nth(['#fff4dc', '#f8c0b8', '#c0dcf0'], i), 0.6);
            b.flat(poly('-15 -11,-11 -20,7 -20,7 -24,11 -24,11 -20,15 -11'), i % 2 ? '#d05838' : '#585c98', 0.6);
            for (const u of [-9, -1.5, 6]) b.fill(rect(u, -8, 3.4, u === -1.5 ? 8 : 4), '#304070');
          }),
        );
        b.flat(rect(524, 184, 26, 12), '#e0c0b8');
        b.flat(poly('524 175,546 175,551 184,524 184'), '#585c98');
        b.flat(rect(512, 164, 13, 32), '#d0a8a8');
        b.flat(poly('510 164,518.5 142,527 164'), '#289890');
        b.dot(518.5, 173, 3.6, COBALT);
        const wade = curve('384 230,386 250,410 276,396 320');
        b.paint(
          rough(
            ribbon(wade, (t) => lerp(22, 90, t)),
            6,
            7,
          ),
          '#c8a040',
          { length: 4, vary: 0.5, edge: 0 },
        );
        b.paint(
          ribbon(wade, (t) => lerp(8, 46, t)),
          '#d07858',
          { length: 4, vary: 0.4, edge: 0 },
        );
        times(7, (_, t) =>
          b.at(...along(wade, t), lerp(0.4, 1.2, t), 0, () => {
            b.flat(rect(16, -18, 4, 18), '#fff8e8');
            b.fill(rect(16, -20, 4, 5), b.ink);
          }),
        );
        for (const [x, y] of points('556 88,366 40')) flyingBird(b, 'gull', x, y, 44);
      });
    },
    window(b) {
      for (const bar of [rect(312, -8, 9, 320), rect(482, -8, 9, 320), rect(150, 132, 500, 8), rect(150, 298, 500, 16)])
        b.solid(bar, (tone) => CHINA(tone * 0.7));
      const sill = poly('130 314,670 314,720 350,80 350');
      b.paint(sill, (x) => mix('#fff0c0', '#d8a078', abs(x - SUN[0]) / 300), { length: 50 });
      for (const bar of ['312 314,321 314,304 350,290 350', '482 314,491 314,500 350,486 350'])
        b.shadow(poly(bar), 0.45);
      wood(b, rect(80, 350, 640, 12), '#287068', { knots: 0 });
      b.shade(rect(-8, 362, 784, 14), 0.7);
    },
    onTheSill(b) {
      b.fill(oval(350, 344, 15, 6), '#58c090', 0.6);
      bottle(b, 354, 336, 82);
      shell(b, 'scallop', 452, 322, 20, '#f09880');
      pebble(b, 398, 334, 15, '#8078a8');
    },
    curtains(b) {
      const check = gingham('#3060b8', 9);
      cloth(b, loft('36 -8,110 -8,196 -8', '40 340,90 346,150 338'), check, { folds: 4, depth: 0.9 });
      cloth(b, loft('616 -8,680 -8,744 -8', '660 338,700 346,740 340'), check, { folds: 3.5, depth: 0.9 });
      b.shade(rect(-8, -8, 210, 380), (x) => 0.6 * step(210, 60, x));
    },
    tablecloth(b) {
      b.clip(TABLE, () => {
        const top = plane('-20 368,790 368,1060 990,-300 990');
        b.paint(TABLE, INDIGO_CLOTH.ground, { edge: 0 });
        INDIGO_CLOTH.print(
          b,
          (flat, colour, alpha) =>
            b.fill(
              flat.map(([x, y]) => top(x / 620, y / 480)),
              colour,
              alpha,
            ),
          620,
          480,
        );
        const sunPatch = poly('250 372,600 372,800 968,60 968');
        b.clipOut(sunPatch, () => b.shade(TABLE, 0.42));
        b.shade(TABLE, (_, y) => 0.5 * step(420, 372, y));
        b.shine(sunPatch, 0.22, '#c8dcff');
      });
    },
    brownPaper(b) {
      const flatSheet = plane('58 574,610 474,770 810,150 938');
      const wrapper: Surface = (u, v) =>
        polar(...flatSheet(u, v), PI / 2, 13 * (abs(sin(u * PI * 3)) - abs(sin(v * PI * 2))));
      const sheet = rough(patch(wrapper, 0, 0, 1, 1, 40), 2, 14);
      b.shadow(move(sheet, -4, 20), 0.7);
      const crumple: Field = (x, y) => abs(noise(x + y * 0.5, y, 190, 130)) + 0.4 * abs(noise(x - y, y, 90, 60));
      b.paint(sheet, (x, y) => PAPER(0.55 + 2.6 * (crumple(x, y + 2) - crumple(x, y))), {
        flow: -0.2,
        vary: 0.07,
        drift: 1,
      });
      b.clip(sheet, () =>
        times(6, (i) => {
          const panel = patch(wrapper, (i % 3) / 3, floor(i / 3) / 2, 1 / 3, 1 / 2);
          if (i % 2) b.shine(panel, 0.3);
          else b.shade(panel, 0.14, { colour: '#6c3048' });
          b.key(move(panel, 1.5, 1.5), 1.4, PAPER(0.2), 0.7);
          b.key(panel, 1.4, PAPER(1), 0.8);
        }),
      );
    },
    address(b) {
      b.at(222, 790, [1, SQUASH], 0.1, () => {
        write(b, 'Miss I. Pask', -8, 0, 28, { font: 'hand', align: 'centre' });
        write(b, 'Ullasay Light', 26, 34, 24, { font: 'hand', align: 'centre' });
      });
      points('650 722,692 756').forEach(([x, y], i) =>
        b.at(x, y, [0.9, 0.72], 0.3 - i * 0.4, () => {
          b.flat(rough(rect(-25, -30, 50, 60), 1.4, 2), '#fff4dc');
          b.paint(rect(-20, -25, 40, 50), i ? '#28886c' : '#c83038');
          b.key(oval(0, 0, 16, 20), 1.4, '#fff4dc');
          b.fill(poly('-9 8,-12 -8,-5 0,0 -12,5 0,12 -8,9 8'), '#fff4dc');
        }),
      );
      b.key(oval(654, 740, 26, 20), 1.6, b.ink, 0.6);
    },
    string(b) {
      const twine = curve(
        '400 400,350 430,390 500,384 600,376 680,290 742,130 746,70 770,110 826,250 866,330 890,380 940,330 948,350 900,440 916,470 970',
      );
      b.shadow(move(ribbon(twine, 6), -1, 6), 0.45);
      rope(b, twine, 5, '#f8e8c0');
      b.at(388, 628, [1, SQUASH], 0, () => {
        const wax = b.blob(0, 0, 24, 24, 0.16, 11);
        b.shadow(move(wax, 0, 8), 0.5);
        b.solid(wax, '#c02830');
        b.solid(oval(0, 0, 14), '#a01c2c', { from: 1.5 });
        write(b, 'P', 0, 7, 20, { font: 'print', align: 'centre', colour: '#f89070' });
      });
    },
    buns(b) {
      morningShadow(b, 630, 470, 250, 70);
      b.at(626, 474, 1, 0, () => pot(b, '52 0,46 6,18 18,15 40,40 56', '#38988c', { tilt: 0.42 }));
      plate(b, 626, 404, 136, { tilt: 0.42, border: 'sprigs', middle: 'plain' });
      for (const [x, y, tip] of [
        [596, 356, -0.1],
        [684, 362, 0.15],
        [552, 392, -0.15],
        [644, 402, 0.05],
        [630, 326, 0.1],
      ] as const)
        bun(b, x, y, tip);
      steam(b, 610, 300, 100, { lean: -0.1 });
    },
    daffodils(b) {
      const heads = [
        [150, 62, 0.82, -2.2],
        [256, 74, 0.8, -0.7],
        [58, 132, 0.86, -2.9],
        [330, 166, 0.84, -0.1],
        [190, 156, 0.98, 0.5],
        [88, 232, 0.98, 2.6],
        [268, 248, 0.92, 0.7],
        [176, 268, 0.8, 1.8],
        [22, 320, 0.76, 2.2],
      ] as const;
      times(17, (_, t) => {
        const angle = -2.45 + t * 1.75;
        const blade = curve([
          [140 + t * 40, 350],
          polar(160, 340, lerp(angle, -PI / 2, 0.35), 140),
          polar(160, 340, angle, b.random(220, 310)),
        ]);
        b.solid(
          ribbon(blade, (s) => 15 * (1 - s ** 5)),
          LEAF(b.random(0.3, 0.75)),
          { flow: angle, edge: 0.6 },
        );
      });
      for (const [x, y] of heads)
        b.solid(
          ribbon(
            [
              [160, 360],
              [lerp(160, x, 0.45), lerp(340, y, 0.7)],
              [x, y],
            ],
            6,
          ),
          LEAF(0.8),
          { edge: 0.6 },
        );
      heads.forEach(([x, y, scale, gaze], i) =>
        daffodil(b, x, y, scale, gaze, i % 3 === 1 && i !== 4 ? PALE_PETAL : PETAL),
      );
    },
    jug(b) {
      morningShadow(b, 156, 510, 150, 110);
      b.solid(ribbon('112 362,66 352,46 392,60 440,92 466', 15), CHINA);
      b.line('104 358,66 352,46 392,60 440,86 462', 3.4, COBALT);
      const body = shape(
        '108 336!,156 350,200 342,228 326!,208 368,226 410,234 452,218 494,200 514!,158 524,116 514!,96 492,82 450,92 408,112 370',
      );
      b.paint(body, CHINA(0.75), { vary: 0.04 });
      b.clip(body, () => {
        for (const [y, width] of points('346 8,360 2,490 2,502 9')) b.line(arc(158, y, 80, 16, 0, PI), width, COBALT);
        for (const at of arc(158, 372, 66, 16, 0, PI, 15)) b.flick(...at, PI / 2, 14, 6, COBALT);
        times(12, (i) =>
          leaf(b, ...polar(160, 448, (i * TAU) / 12, 22), (i * TAU) / 12 + 0.4, i % 2 ? 24 : 34, '#4878c8', {
            edge: 0,
          }),
        );
        for (const [x, y, radius] of [
          [160, 448, 27],
          [96, 440, 15],
          [222, 440, 15],
        ] as const)
          flower(b, x, y, radius, [COBALT, '#88b0e8', '#fff4dc'], { petals: 8, edge: 0 });
      });
      const form = b.form(body);
      b.shade(body, (x, y) => 0.2 - 0.4 * form.tone(x, y) + 0.35 * step(170, 80, x), { flow: form.flow, gap: 1.6 });
      b.cut('204 390,220 424,222 462', 7, '#fffef4', 0.9);
      b.key(body);
    },
    eggCup(b) {
      morningShadow(b, 300, 462, 56, 60);
      morningShadow(b, 446, 450, 58, 44);
      b.at(300, 462, 1, 0, () => turnedMetal(b, '21 0,18 4,6 10,6 18,19 28,23 46', METALS.brass, { tilt: 0.4 }));
      b.clip([[260, 350], [340, 350], ...arc(300, 415, 24, 9, 0, PI)], () => egg(b, 300, 404, 0.76, 0, '#d03038'));
      egg(b, 446, 432, 0.76, 1.2, '#28a098');
    },
    pieces(b) {
      laidPiece(b, BOW, 540, 584, 176, 1.95);
      laidPiece(b, PENNANT, 226, 622, 190, -1.8);
      laidPiece(b, STERN, 412, 750, 184, -0.4);
    },
    glass(b) {
      const handle = ribbon(segment(600, 834, 750, 930), (t) => 22 + 16 * sin(t * 2.6));
      notebook(b, 640, 950, 230, 'April', { angle: -0.25, tilt: SQUASH });
      b.shadow(move(handle, 4, 24), 0.55);
      b.shadow(ribbon(arc(LENS[0] + 4, LENS[1] + 34, 104, 90, 0, TAU, 90), 15), 0.5);
      b.solid(handle, ramp('#38101c #a02c24 #f08048'));
      b.cut(segment(640, 851, 744, 918), 6, '#ffc8a0', 0.8);
      metalRod(b, segment(742, 925, 758, 935), 33);
      metalRod(b, segment(596, 831, 630, 853), 26);
      b.clip(oval(...LENS, 102, 92), () => b.at(...LENS, 1, -0.32, () => enlargedEdge(b)));
      for (const drop of [7, 0]) metalRod(b, arc(LENS[0], LENS[1] + drop, 105, 95, 0.6, TAU + 0.65, 120), 11);
      b.cut(arc(...LENS, 88, 78, 4.5, 5.6), 8, '#fff', 0.55);
      glint(b, LENS[0] - 24, LENS[1] - 93, 22);
      b.detail('fresh-starts', oval(...LENS, 114, 106));
    },
    nest(b) {
      const straw = (from: number, to: number) =>
        times(300, () => {
          const [angle, reach] = [b.random(from, to), b.random(from < 0 ? 72 : 90, 132)];
          b.cut(
            arc(84, 906, reach, reach * 0.68, angle, angle + 0.5, 8).map(([x, y], i) => [
              x,
              y + i * noise(angle * 40, reach),
            ]),
            3,
            mix(PAPER(b.random(1)), '#e8b840', 0.35),
          );
        });
      b.shadow(oval(86, 922, 142, 98), 0.6);
      b.paint(oval(84, 906, 126, 86), '#583020', { edge: 0 });
      straw(2.8, TAU);
      for (const [x, y, angle, dye] of [
        [84, 856, 0.4, '#8858c0'],
        [22, 880, -0.6, '#e88828'],
        [146, 892, 0.9, '#e868a0'],
        [74, 922, -1.1, '#28a098'],
      ] as const)
        egg(b, x, y, 1.12, angle, dye);
      straw(-0.3, 2.8);
      morningShadow(b, 730, 622, 66, 50);
      egg(b, 728, 598, 0.9, -1, '#e88828');
    },
    morningSun(b) {
      const pool = near(430, 480, 520, 760);
      b.relight((x, y) => 0.5 + 0.68 * pool(x, y), { colour: '#ffd880' });
      for (const angle of [1.5, 1.95, 2.35])
        beam(b, ...SUN, angle, 620, { spread: 0.1, colour: '#ffe8b0', alpha: 0.14 });
      b.glow(...SUN, 130, '#ffd890', 0.4);
    },
  },
);
