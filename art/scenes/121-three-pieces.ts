import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { ramp, type Colour } from '../medium/colour';
import { fromPath, near, rays } from '../medium/fields';
import { nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  curve,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type Shape,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { plate } from '../motifs/crockery';
import { flower } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { metalRod } from '../motifs/turned';
import { INDIGO_CLOTH } from '../places/indoors/kitchen';
import { notebook } from '../places/indoors/records';
import { abelsPiece, PARCELS } from '../props/abels-jigsaw';

const PAPER = ramp('#5c3028 #9c6038 #cc9858 #f4d498');
const CRUST = ramp('#501c14 #a04818 #d8842c #f8c468');
const PETAL = ramp('#c88418 #f8d030 #fff4a0');
const PINE = ramp('#8c5028 #d8a060 #fce8b4');
const EGG = shape('0 -40,22 -24,30 8,20 32,0 39,-20 32,-30 8,-22 -24');
const [PENNANT, STERN, BOW] = PARCELS[0];

function bun(b: Brush, x: number, y: number): void {
  const dome = b.blob(x, y, 53, 51, 0.05);
  b.shadow(move(dome, 9, 13), 0.5);
  b.solid(dome, CRUST);
  for (const at of b.scatter(oval(x, y, 44), 19)) b.solid(b.blob(...at, 4.4, 3.2), '#48182c', { edge: 0 });
  b.at(x, y, 1, b.random(PI), () => {
    for (const bar of ['-50 3,0 -4,50 3', '3 -49,-4 0,3 49'])
      b.paint(rough(ribbon(bar, 10), 1.5, 9), '#fce8bc', { edge: 0 });
  });
  b.cut(arc(x, y, 38, 37, 3.5, 4.4), 4, '#fff8e0', 0.8);
}

function egg(b: Brush, x: number, y: number, dye: Colour): void {
  const angle = b.random(TAU);
  const shell = rotate(move(EGG, x, y), angle, [x, y]);
  b.shadow(move(shell, 8, 11), 0.55);
  b.solid(shell, dye);
  b.clip(shell, () =>
    b.at(x, y, 1, angle, () => {
      if (b.chance(0.5)) for (const at of b.scatter(rect(-30, -13, 60, 30), 11, 10, 0.1)) b.dot(...at, 2.8, '#ffe490');
      else flower(b, 0, 2, 14, ['#fff0d4', '#f0b030'], { petals: b.pick([5, 6, 8]), edge: 0 });
      for (const level of [-21, 24])
        b.line(
          times(30, (i) => [i * 2 - 30, level + 2.5 * sin(i * 1.2)]),
          1.8,
          '#fff0d4',
        );
    }),
  );
  b.glow(x - 11, y - 13, 20, '#fff8e0', 0.6);
}

function daffodil(b: Brush, x: number, y: number, pale: boolean): void {
  const turn = b.random(TAU);
  const petals = times(6, (i) =>
    rotate(move('0 0!,18 -17,40 -16,60 0!,40 16,18 17', x, y), turn + (i * TAU) / 3 + (i > 2 ? PI : 0), [x, y]),
  );
  for (const petal of petals) b.shadow(move(petal, 10, 14), 0.35);
  for (const petal of petals) b.solid(petal, pale ? '#fff4d4' : PETAL, { flow: rays(x, y), edge: 0.7 });
  const mouth = polar(x, y, b.random(-2.4, 0.4), 12);
  b.solid(oval(x, y, 19), '#e89818');
  const frill = times(90, (_, t) => polar(...mouth, t * TAU, 22 + 1.8 * sin(t * TAU * 13)));
  b.solid(frill, pale ? '#f07820' : '#f8b018', { flow: rays(...mouth), from: 0.8, vary: 0.3 });
  b.dot(...mouth, 9, '#a85010');
  times(5, (i) => b.dot(...polar(...mouth, i * 1.26, 4.5), 2, '#fff0a0'));
}

/** A piece over a second, deeper shadow, without which pine is lost against brown paper. */
function laidPiece(b: Brush, piece: number, x: number, y: number, size: number, angle: number): Shape {
  b.shade(move(abelsPiece(b, piece, x, y, size, angle), 14, 25), 0.9);
  return abelsPiece(b, piece, x, y, size, angle);
}

/** The sawn edge as the glass enlarges it: a stair of seventeen nicks. */
function enlargedEdge(b: Brush): void {
  const nicks = times(17, (_, t): Point => [-100 + t * 200 + b.jitter(3), -14 + 20 * sin(t * 6) + b.jitter(4)]);
  const edge: Point[] = [
    [-130, -24],
    ...nicks.flatMap(([x, y], i): Point[] => [
      [x - 3, y],
      [x + 1, y - (i < 12 ? b.random(10, 20) : 6)],
      [x + 2, y + 4],
    ]),
    [130, -16],
  ];
  b.paint(oval(0, 0, 125), (x, y) => PAPER(0.6 + 0.35 * noise(x, y, 40)), { gap: 5 });
  b.shadow([...move(edge, 8, 72), [130, -60], [-130, -60]], 0.6);
  b.paint([...move(edge, 5, 50), [130, -60], [-130, -60]], (x, y) => PINE(0.65 + 0.5 * noise(x, y, 5, 80)), {
    flow: 1.47,
  });
  for (const [x, y] of nicks) b.flick(x, y - 12, 1.47, 60, 3, '#68301c');
  const face: Point[] = [...edge, [130, -130], [-130, -130]];
  b.paint(face, (x, y) => b.lit('#2c68bc', 0.3 * noise(x, y, 60, 12)), { gap: 6, length: 50 });
  b.line(edge, 2, PINE(1));
  for (const x of [-105, 0, 105]) b.line(arc(x, -88, 53, 28, 0, PI), 7, '#fbf3e0');
}

export default scene(
  { colour: '#fff0b8', shade: '#34307c', ink: '#1c1830', from: -2.2 },
  {
    cloth(b) {
      b.at(0, 0, 1.9, 0, () => patterned(b, rect(-8, -8, 424, 524), INDIGO_CLOTH, 0.3));
      b.shade(SHEET, (x, y) => 0.25 + 0.35 * noise(x + y * 0.5, y, 50, 300));
    },
    brownPaper(b) {
      const sheet = rough(
        poly(
          '36 150,230 96,300 122,470 110,560 250,730 300,704 480,738 690,520 760,400 742,190 790,120 590,30 480,62 320',
        ),
        4,
        14,
      );
      b.shadow(move(sheet, 13, 18), 0.65);
      b.clip(sheet, () => {
        for (const { at, corners } of b.cells(sheet, 58, 84, 0.4)) {
          const tone = b.random(0.42, 0.72);
          b.paint(corners, (x, y) => PAPER(tone - (x - at[0] + y - at[1]) / 300), {
            flow: b.random(PI),
            vary: 0.13,
            edge: 0,
          });
          b.key(corners, 0.8, PAPER(0.9), 0.5);
        }
      });
      b.key(sheet);
      for (const flap of ['40 176!,62 320!,70 262,88 214!', '738 690!,520 760!,600 700,676 636!']) {
        b.shadow(move(flap, 7, 10), 0.4);
        b.solid(flap, PAPER(0.9));
      }
    },
    address(b) {
      b.at(152, 520, 0.94, -0.1, () => {
        write(b, 'Miss I. Pask', 10, 0, 27, { font: 'hand', align: 'centre' });
        write(b, 'Ullasay Light', 24, 32, 25, { font: 'hand', align: 'centre' });
      });
      points('418 190,468 226').forEach(([x, y], i) =>
        b.at(x, y, 1, 0.5, () => {
          b.flat(rough(rect(-25, -30, 50, 60), 1.4, 2), '#fff4dc');
          b.paint(rect(-20, -25, 40, 50), i ? '#28886c' : '#c83038');
          b.key(oval(0, 0, 16, 20), 1.4, '#fff4dc');
          flower(b, 0, 0, 12, ['#fff4dc', '#e8b040']);
        }),
      );
      b.key(oval(432, 232, 30), 1.8, b.ink, 0.6);
    },
    string(b) {
      const twine = curve(
        '250 -10,300 60,380 80,390 30,335 40,350 170,420 300,410 430,330 520,420 800,520 850,500 910,440 880,470 970',
      );
      b.shadow(move(ribbon(twine, 6), 4, 6), 0.45);
      rope(b, twine, 5.5, '#f8e8c0');
    },
    pieces(b) {
      b.detail('pennant-piece', laidPiece(b, PENNANT, 228, 322, 222, -1.8));
      laidPiece(b, BOW, 566, 430, 200, 1.95);
      laidPiece(b, STERN, 372, 610, 200, -0.5);
    },
    thumbMark(b) {
      b.at(590, 446, 1, 0.5, () =>
        times(7, (i) => b.cut(arc(0, 0, 2 + i * 2.8, 3 + i * 3.8, i, i + 5.9), 2, '#7c3820', 0.85)),
      );
    },
    sealingWax(b) {
      for (const [x, y] of points('410 400,80 446')) {
        const wax = b.blob(x, y, 24, 23, 0.16, 11);
        b.shadow(move(wax, 4, 6), 0.5);
        b.solid(wax, '#c02830');
        b.solid(oval(x, y, 14), '#a01c2c', { from: 0.9 });
        write(b, 'P', x, y + 7, 20, { font: 'print', align: 'centre', colour: '#f89070' });
      }
    },
    glass(b) {
      const handle = ribbon(segment(556, 776, 720, 930), (t) => 24 + 16 * sin(t * 2.6));
      notebook(b, 690, 850, 210, 'April', { angle: 0.3 });
      b.shadow(move(handle, 12, 20), 0.55);
      b.shadow(ribbon(arc(484, 716, 118, 118, 0, TAU, 90), 16), 0.5);
      b.solid(handle, ramp('#38101c #a02c24 #f08048'));
      b.cut(segment(600, 806, 716, 916), 6, '#ffc8a0', 0.8);
      metalRod(b, segment(710, 921, 726, 936), 35, METALS.brass);
      metalRod(b, segment(550, 770, 586, 804), 28, METALS.brass);
      b.at(470, 695, 1, -0.5, () => b.clip(oval(0, 0, 114), () => enlargedEdge(b)));
      metalRod(b, arc(470, 695, 118, 118, 0.75, TAU + 0.8, 120), 14, METALS.brass);
      b.cut(arc(470, 695, 98, 98, 3.3, 4.3), 9, '#fff', 0.6);
      b.detail('fresh-starts', oval(470, 695, 124));
    },
    buns(b) {
      b.shadow(oval(668, 122, 166), 0.6);
      plate(b, 654, 102, 164, { tilt: 1, border: 'sprigs', middle: 'plain' });
      for (const [x, y] of points('672 36,592 104,700 146')) bun(b, x, y);
    },
    eggs(b) {
      b.shadow(oval(104, 68, 132), 0.6);
      b.paint(oval(90, 50, 126), '#68381c');
      times(420, () => {
        const angle = b.random(TAU);
        b.flick(
          ...polar(90, 50, angle, b.random(60, 126)),
          angle + 1.6 + b.jitter(0.3),
          50,
          3,
          PAPER(b.random(1)),
          0.25,
        );
      });
      points('40 20,116 6,92 72,28 104,162 66,706 600,574 906,706 322,650 626').forEach(([x, y], i) =>
        egg(b, x, y, nth(['#d03038', '#28a098', '#e878a0', '#e88828', '#8858c0', '#2c68bc'], i)),
      );
    },
    daffodils(b) {
      const heads = points('44 600,160 668,52 736,262 790,150 810,340 896,224 920');
      times(15, (_, t) => {
        const angle = -1.6 + t * 1.45;
        const blade = ribbon(
          [[-10, 980], polar(-10, 980, angle, 170), polar(-10, 980, angle + b.jitter(0.15), b.random(320, 430))],
          (s) => 20 * (1 - s ** 4),
        );
        b.shadow(move(blade, 7, 10), 0.35);
        b.solid(blade, b.pick(['#3c8c5c', '#68ac68', '#287060']), { flow: angle });
      });
      for (const [x, y] of heads)
        b.solid(
          ribbon(
            [
              [0, 975],
              [x * 0.4, (975 + y) / 2],
              [x, y],
            ],
            8,
          ),
          '#98c458',
        );
      heads.forEach(([x, y], i) => daffodil(b, x, y, i % 3 === 2));
    },
    morningSun(b) {
      for (const frame of ['-8 -8,330 -8,-8 190', '776 610,776 968,150 968']) b.shade(poly(frame), 0.3);
      const pool = near(300, 380, 760, 860);
      const fromBar = fromPath('-20 660,790 220');
      b.relight((x, y) => 0.52 + 0.8 * pool(x, y) - 0.55 * step(26, 12, fromBar(x, y)), { colour: '#ffd880' });
    },
  },
);
