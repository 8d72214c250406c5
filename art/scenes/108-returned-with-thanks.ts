import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { contours, fromPath, near, rings } from '../medium/fields';
import { abs, atan2, cos, min, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  between,
  curve,
  distance,
  grow,
  heading,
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
  type ShapeLike,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { rope } from '../motifs/rope';
import { glint } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod } from '../motifs/turned';
import { bloom } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { jigsawPiece } from '../places/indoors/jigsaw-pieces';
import { crest } from '../places/indoors/station-things';
import { calico } from '../props/wreck-prints';

const STEEL = ramp('#141c48 #284c88 #5890c0 #b0d8ec #fcfff8');
const BOXWOOD = ramp('#784020 #c88c44 #f0cc80 #fce8b4 #fffce4');
const WAX = ramp('#400818 #98101c #dc2820 #f87050 #ffd8c0');
const TWINE = ramp('#784020 #d09040 #fcd488 #fff4d4');
const [LARCH_WOOD, FERGUS_BLUE, BAIZE] = ['#e8a858', '#58b0e0', '#187860'];

/** Draws in the case's own frame: the tray runs from -255 to 255 each way, and the lid lies open above it. */
const inCase = (b: Brush, draw: () => unknown) => b.at(312, 440, 1, -0.08, draw);

/** The noon shadow of a thing `height` above what it lies on. */
function lift(b: Brush, outline: ShapeLike, height: number) {
  for (const share of [0.55, 1]) b.shadow(move(outline, height * share * 0.8, height * share), 0.36);
}

function screw(b: Brush, x: number, y: number, radius = 4) {
  const slot = b.random(PI);
  b.solid(oval(x, y, radius), METALS.brass, { edge: 0.7 });
  b.line([polar(x, y, slot, radius * 0.8), polar(x, y, slot, -radius * 0.8)], radius * 0.24);
}

function wingNut(b: Brush, x: number, y: number, scale: number, angle: number) {
  b.at(x, y, scale, angle, () => {
    const wings = shape('0 -7!,-8 -17,-20 -25,-29 -17,-24 -7,-14 0!,-24 7,-29 17,-20 25,-8 17,0 7!');
    lift(b, wings, 6);
    metalRod(b, segment(-27, 0, 0, 0), 6, STEEL);
    b.solid(wings, METALS.brass);
    b.solid(rect(-8, -9, 9, 18), METALS.brass);
  });
}

/** A dovetailed rim of larch round a well, which the rim shades on two sides. */
function rim(b: Brush, x: number, y: number, width: number, height: number) {
  const wall = 17;
  b.shade(rect(x, y, width, height), (u, v) => 0.85 * step(wall + 26, wall + 6, min(u - x, v - y)));
  for (const left of [x, x + width - wall]) wood(b, rect(left, y, wall, height), LARCH_WOOD, { angle: PI / 2 });
  for (const top of [y, y + height - wall]) {
    wood(b, rect(x, top, width, wall), LARCH_WOOD);
    b.cut(segment(x, top + 2.5, x + width, top + 2.5), 2.4, '#fff0c0');
    for (const left of [x, x + width - wall]) b.paint(move(poly('0 2,17 5,17 12,0 15'), left, top), '#a85c2c');
  }
}

function turnButton(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, 1, angle, () => {
    const chock = rect(-22, -11, 44, 22);
    b.shadow(grow(chock, 1.2), 0.4);
    wood(b, chock, LARCH_WOOD, { knots: 0 });
    b.solid('-7 2,-5 -18,0 -33,5 -18,7 2,0 9', METALS.brass);
    screw(b, 0, 0);
  });
}

function handle(b: Brush) {
  const outline = shape(
    '-17 0!,17 0!,22 8,17 20,20 44,31 90,37 136,33 172,20 192,0 198,-20 192,-33 172,-37 136,-31 90,-20 44,-17 20,-22 8',
  );
  lift(b, outline, 13);
  b.solid(outline, BOXWOOD, { flow: PI / 2, vary: 0.08, edge: 1.4 });
  b.clip(outline, () => {
    b.carve(outline, {
      flow: (x, y) => PI / 2 - (x / 130) * cos(y / 80),
      gap: 6,
      length: 90,
      width: 0.12,
      colour: BOXWOOD(0.2),
      alpha: 0.6,
    });
    for (const level of [14, 152, 159]) {
      b.line(arc(0, level, 38, 8, 0, PI), 1.8, BOXWOOD(0.05));
      b.line(arc(0, level + 2, 38, 8, 0, PI), 1.2, BOXWOOD(1));
    }
    const handled = near(2, 88, 30, 42);
    b.wash(outline, (x, y) => fade('#b86420', handled(x, y) * 0.8));
    b.at(1, 88, 1, 0.2, () => {
      const hollow = shape('0 -29,13 -19,17 4,11 24,0 29,-12 23,-17 3,-13 -19');
      b.paint(hollow, (x, y) => BOXWOOD(0.3 + x / 52 + y / 130), { flow: rings(0, 2), edge: 0, vary: 0.07, drift: 1 });
      b.cut(arc(0, 0, 18, 30, -0.9, 2), 2.6, BOXWOOD(1));
    });
    b.cut('-21 104,-25 128,-23 148', 5, BOXWOOD(1));
  });
  b.dot(-1, 188, 1.7, '#484450');
  b.paint(rect(-18, -26, 36, 28), (x) => METALS.brass(0.95 - abs(x + 6) / 30), { flow: PI / 2 });
  b.detail('worn-handle', rect(-76, -30, 152, 236));
}

function abelsFretsaw(b: Brush) {
  const frame = curve('-170 -198,0 -202,120 -198,188 -168,208 -108,184 -48,116 -20,0 -18,-170 -18');
  lift(b, ribbon(frame, 21), 11);
  b.paint(ribbon(frame, 21), (x, y) => STEEL(0.56 + 0.2 * sin(x / 44 + y / 36)), {
    flow: contours(fromPath(frame)),
    length: 50,
    edge: 1.5,
  });
  b.line(move(frame, 4, 5.5), 4, STEEL(0.2), 0.8);
  b.line(move(frame, -3, -4.5), 3.2, STEEL(1));
  lift(b, rect(-166, -196, 4, 176), 9);
  b.flat(
    [[-161, -196], [-161, -20], ...times(58, (i): Point => [i % 2 ? -165.5 : -169.5, -22 - i * 3])],
    STEEL(0.88),
    0.7,
  );
  b.at(-164, 26, 1, 0, () => handle(b));
  for (const level of [-198, -18]) {
    wingNut(b, -180, level, 1.15, 0);
    b.solid(rect(-180, level - 17, 34, 34), (tone: number) => STEEL(tone + 0.1), { depth: 7 });
    screw(b, -163, level, 6);
  }
}

/** A dozen new blades in a paper band. */
function blades(b: Brush, x: number, y: number, angle: number, band: Colour) {
  b.at(x, y, 1, angle, () => {
    times(12, (_, t) =>
      b.at(b.jitter(4), (t - 0.5) * 68, 1, b.jitter(0.025), () => {
        b.shadow(rect(-64, 2, 132, 2.6), 0.5);
        b.flat(
          [[-66, 1.4], [66, 1.4], ...times(54, (i): Point => [66 - i * 2.5, i % 2 && i > 4 && i < 49 ? -3.4 : -1])],
          STEEL(b.random(0.7, 0.98)),
          0.35,
        );
      }),
    );
    lift(b, rect(-14, -41, 28, 82), 3);
    b.paint(rect(-14, -41, 28, 82), band);
    b.flat(oval(0, 0, 10.5), '#fff8e4');
    write(b, '12', 0, 4, 12, { font: 'sign', align: 'centre', colour: b.ink });
  });
}

function scissors(b: Brush) {
  for (const side of [-1, 1])
    b.at(0, 0, [1, side], side * 0.1, () => {
      const blade = shape('-22 -9!,0 -4,50 0,96 3!,50 10,0 8,-24 -2!');
      b.shadow(move(blade, 4, side * 5), 0.45);
      b.solid(blade, (tone: number) => STEEL(tone + 0.2));
      metalRod(b, '-20 -6,-40 -8,-66 -10,-78 -20,-66 -31,-48 -26,-40 -9', 6);
    });
  screw(b, 0, 0);
}

/** Scraps of earlier pictures, each painted within 70 of 0, 0. */
const SCRAPS = {
  tower(b: Brush) {
    b.paint(rect(-80, -80, 160, 160), (_, y) => mix('#182868', '#3878b8', (y + 50) / 110), { edge: 0 });
    for (const at of b.scatter(rect(-70, -70, 140, 140), 20)) glint(b, ...at, b.random(1.5, 3.5), '#fff4c8');
    for (const side of [-1, 1])
      b.paint(
        [
          [0, -20],
          [side * 80, -38],
          [side * 80, -4],
        ],
        '#fce088',
        { edge: 0 },
      );
    times(5, (i) =>
      b.solid(
        poly([
          [-11 - i, i * 15 - 8],
          [11 + i, i * 15 - 8],
          [12 + i, i * 15 + 7],
          [-12 - i, i * 15 + 7],
        ]),
        i % 2 ? '#d83428' : '#fcf4e0',
      ),
    );
    b.flat(rect(-8, -28, 16, 18), '#fff8c0');
    b.line('-8 -28,8 -10!,8 -28!,-8 -10', 0.7);
    b.solid('-10 -28!,-7 -36,0 -41!,7 -36,10 -28!', '#48b098');
    b.key(rect(-15, -15, 30, 7), 1.4);
  },
  puffin(b: Brush) {
    b.paint(rect(-80, -80, 160, 160), (_, y) => mix('#b0dc60', '#388c48', (y + 50) / 110), {
      flow: 1.3,
      vary: 0.3,
      edge: 0,
    });
    for (const at of points('38 34,22 50,44 -36,-48 -30')) bloom(b, 'thrift', ...at, 9);
    b.solid('-44 70,-34 16,-32 -16,-10 -34,14 -22,16 10,12 30,16 70', '#242848');
    b.solid('-14 70,-12 34,10 26,16 70', '#fcf8ec');
    b.solid('-22 -8,-8 -24,12 -20,14 8,-6 12', '#fcf8ec');
    b.solid('11 -23!,32 -15,44 2!,30 10,11 11!', '#f05020');
    b.flat('11 -23!,20 -20!,23 -5,20 11!,11 11!', '#6880a8');
    b.cut('11 -24,13 -6,11 12', 3.4, '#fcc838');
    b.cut('10 -1,28 -1,44 2', 1.2);
    b.dot(-2, -10, 3.8, '#e04028');
    b.dot(-2, -10, 2.4);
  },
  steamer(b: Brush) {
    b.paint(rect(-80, -80, 160, 100), (_, y) => mix('#f08858', '#fce8a0', (y + 50) / 60), { edge: 0 });
    b.paint(rect(-80, 16, 160, 70), (x, y) => mix('#106888', '#58c8b8', 0.5 + 0.6 * noise(x, y, 18, 4)), { edge: 0 });
    b.cut('0 -22,-16 -36,-58 -38', 10, '#886898');
    for (const mast of [-26, 28]) b.line(segment(mast, 12, mast - 2, -28), 1.4);
    b.flat(rect(-5, -22, 10, 24), '#d83428');
    b.fill(rect(-5, -24, 10, 6), b.ink);
    b.flat(rect(-20, 0, 40, 12), '#fcf4e0');
    b.flat(poly('-42 10,46 7,40 24,-37 24'), '#242848');
    times(6, (i) => b.dot(i * 6 - 15, 5, 1.3));
    b.cut('-50 25,0 26,52 24', 4, '#fffcf0');
  },
  apple(b: Brush) {
    b.paint(rect(-80, -80, 160, 160), '#98d8d0', { edge: 0 });
    for (const at of b.scatter(rect(-70, -70, 140, 140), 27))
      leaf(b, ...at, b.random(TAU), 32, b.pick(['#287848', '#58a848']));
    const fruit = shape('0 -17!,14 -23,27 -6,20 19,6 26,0 24,-8 26,-22 16,-27 -8,-14 -23');
    b.solid(fruit, '#f8c038');
    b.carve(fruit, { flow: (x, y) => PI / 2 + (x * y) / 700, colour: '#d02830', width: (x) => 0.4 + x / 50 });
    b.cut('0 -14,1 -24,7 -33', 3, '#583020');
  },
};

/** A piece of painted tea-chest board, with its plies showing at the edge. */
function offcut(b: Brush, outline: string, scrap: keyof typeof SCRAPS) {
  lift(b, move(outline, 1, 3), 6);
  b.flat(move(outline, 2, 4), '#e4bc78');
  b.fill(move(outline, 1, 2), '#8c5c34');
  b.clip(outline, () => SCRAPS[scrap](b));
  b.key(outline);
}

/** Fergus's clamp: a table that turns on a brass collar, under a pad on a hip lever. */
function oneHandedClamp(b: Brush) {
  const bed = shape('-40 -66!,150 -56!,176 -36,176 36,150 56!,-40 66!');
  lift(b, bed, 10);
  wood(b, bed, FERGUS_BLUE, { knots: 0 });
  for (const side of [-1, 1]) screw(b, 152, side * 38, 8);
  lift(b, oval(0, 0, 128), 16);
  b.paint(oval(0, 0, 128), (x, y) => METALS.brass(0.62 + 0.3 * cos(2 * atan2(y, x) - 2.6)), {
    flow: rings(0, 0),
    edge: 1.5,
  });
  times(72, (i) => b.line([polar(0, 0, (i * TAU) / 72, 127), polar(0, 0, (i * TAU) / 72, i % 6 ? 121 : 114)], 1));
  b.flat(oval(0, 0, 111), '#402838');
  times(44, (i) => b.solid(oval(...polar(0, 0, (i * TAU) / 44, 104), 6), STEEL, { edge: 0.4 }));
  wood(b, oval(0, 0, 97), '#b86838', { angle: 1 });
  b.at(-4, -6, 1.12, 0.5, () => {
    offcut(
      b,
      '-56 -58!,52 -58!,52 -16!,42 -20,32 -10,42 0,52 -4!,52 58!,6 58!,10 46,0 38,-10 46,-6 58!,-56 58!',
      'apple',
    );
    b.line('-56 -24,-44 -26,-38 -40,-26 -42,-24 -30', 1.6);
  });
  const lever = ribbon('150 0,60 26,-20 40,-130 36,-240 20', (t) => 32 - t * 8);
  lift(b, lever, 20);
  b.solid(oval(0, 36, 30), BAIZE);
  wood(b, lever, FERGUS_BLUE, { knots: 0, worn: 0.3, edge: 1.4 });
  b.cut('146 -10,58 16,-20 30,-130 27,-230 13', 3.4, '#e0f8ff');
  b.solid(oval(0, 37, 12), METALS.brass);
  screw(b, 0, 37, 7);
  for (const cheek of [-28, 18]) b.solid(rect(124, cheek, 44, 12), STEEL, { depth: 4 });
  metalRod(b, segment(146, -34, 146, 36), 7);
  const cushion = shape('-222 -22,-218 20,-228 62,-254 72,-268 56,-258 18,-260 -22,-244 -36');
  lift(b, cushion, 16);
  b.solid(cushion, ramp('#301018 #782c1c #b85c2c #f0a868'));
  const seam = grow(cushion, 0.82);
  times(34, (_, t) => b.flick(...along(seam, t), heading(seam, t), 4.5, 1.5, TWINE(1)));
  for (const at of points('-241 -10,-239 18,-245 48')) screw(b, ...at, 3.4);
}

function stamp(b: Brush, x: number, y: number, colour: Colour) {
  b.at(x, y, 1, 0, () => {
    const border = poly('-22 -27,22 -27,22 27,-22 27,-22 -27');
    b.flat(
      times(97, (i, t) => between([0, 0], along(border, t), i % 2 ? 0.94 : 1.01)),
      '#fff8e4',
      0.4,
    );
    b.paint(rect(-17, -22, 34, 44), colour, { edge: 0 });
    b.fill(oval(0, -3, 13, 15), mix(colour, '#fff8e4', 0.8));
    b.fill(poly('-8 4,-10 -9,-4.5 -3,0 -12,4.5 -3,10 -9,8 4'), colour);
    for (const at of points('-10 -9,0 -13,10 -9')) b.dot(...at, 1.7, colour);
    write(b, '2d', 0, 20, 8, { font: 'sign', align: 'centre', colour: '#fff8e4' });
  });
}

function shaving(b: Brush, x: number, y: number, angle: number) {
  b.at(x, y, 1, angle, () => {
    const curl = (t: number): Point => [t * 46 + 6 * sin(t * TAU * 3), (13 - t * 4) * cos(t * TAU * 3)];
    b.shadow(oval(32, 5, 34, 13), 0.35);
    for (const half of [1, 3, 5, 0, 2, 4]) {
      const edge = times(12, (_, t) => curl((half + t) / 6));
      b.paint([...edge, ...move(edge, 11, 0).reverse()], (_, v) => BOXWOOD((half % 2 ? 0.3 : 0.85) - abs(v) / 40), {
        flow: PI / 2,
        edge: 0.6,
      });
    }
  });
}

function snowdrop(b: Brush, stem: string) {
  const [x, y] = along(stem, 1);
  lift(b, ribbon(stem, 3), 4);
  b.flat(ribbon(stem, 3.2), '#68b858', 0.5);
  b.at(x, y, 1, heading(stem, 1), () => {
    b.flat('4 -5,20 -6!,18 0!,20 6!,4 5', '#b8e498');
    for (const fan of [-0.52, 0.52, 0.1]) {
      const petal = rotate('4 0!,16 -6,29 -5,34 0,29 5,16 6', fan, [2, 0]);
      lift(b, petal, 2);
      b.solid(petal, '#fffcf0', { edge: 0.6 });
    }
    b.solid(oval(1, 0, 6, 4.4), '#58a848');
  });
}

export default scene(
  { colour: '#fff4d0', shade: '#282868', ink: '#1c1430', from: -2.25 },
  {
    tablecloth(b) {
      b.paint(SHEET, (x, y) => mix('#182468', '#3454a8', 0.5 + 0.4 * noise(x + y, y, 90, 300)), { flow: 1.2, edge: 0 });
      for (const [x, y] of b.scatter(SHEET, 52, 48, 0.25)) {
        const turn = b.random(TAU);
        times(3, (i) => leaf(b, x, y, turn + i * 2.1, 27, b.pick(['#6898c8', '#58a8a0']), { edge: 0 }));
        flower(
          b,
          x,
          y,
          b.random(8, 14),
          b.pick([
            ['#f4e8d0', '#e89838'],
            ['#98c0e8', '#f4e8d0'],
            ['#f0a868', '#b83830'],
          ]),
          { edge: 0 },
        );
      }
    },
    brownPaper(b) {
      const wrapping = rough(poly('-20 380,560 300,640 770,-20 812'), 2, 20);
      lift(b, wrapping, 6);
      b.clip(wrapping, () => {
        for (const { corners } of b.cells(wrapping, 70, 44, 0.5))
          b.paint(corners, b.lit('#b88450', b.jitter(0.22)), { edge: 0, vary: 0.07 });
      });
      b.key(wrapping);
    },
    tracing(b) {
      b.at(664, 268, 1, 0.16, () => {
        paper(b, 210, 230, { lines: [], colour: '#f8f0dc' });
        for (const line of [
          ribbon('-50 -78,20 -80,66 -70,80 -42,64 -14,20 -6,-50 -6', 14),
          shape('-48 6!,-32 6!,-26 50,-27 80,-40 90,-53 80,-54 50'),
        ])
          for (const wobble of [11, 17]) b.key(rough(line, 1.6, wobble), 1.1, '#484460', 0.8);
        b.cut(arc(52, 70, 34, 34, 0.4, 6.2), 3.4, '#b87838', 0.7);
        b.at(-14, 96, 1, -0.75, () => {
          lift(b, rect(8, -6, 122, 12), 6);
          b.flat(poly('0 0,24 -7,24 7'), BOXWOOD(0.55));
          b.fill(poly('0 0,9 -2.6,9 2.6'), b.ink);
          times(3, (i) => b.paint(rect(24, i * 4.7 - 7, 106, 4.7), b.lit(BAIZE, 0.45 - i * 0.4), { edge: 0.5 }));
        });
      });
    },
    lid: (b) =>
      inCase(b, () => {
        lift(b, rect(-255, -520, 510, 775), 22);
        patterned(b, rect(-255, -520, 510, 260), calico('roses', 150));
        for (const slope of [-1, 1])
          b.clip(rect(-250, -520, 500, 255), () =>
            times(5, (i) => {
              const tape = ribbon(segment(i * 160 - 320 - slope * 160, -520, i * 160 - 320 + slope * 100, -260), 8);
              lift(b, tape, 3);
              b.paint(tape, BAIZE, { edge: 0.5 });
            }),
          );
        for (const x of [-160, 160]) b.solid(oval(x, -360, 8), METALS.brass);
        lift(b, oval(0, -360, 62, 36), 5);
        metalPlate(b, oval(0, -360, 62, 36), METALS.brass);
        b.key(oval(0, -360, 55, 30), 1, '#784018');
        write(b, 'A.P.', 0, -348, 34, { font: 'italic', align: 'centre', colour: '#482018' });
        rim(b, -255, -520, 510, 260);
      }),
    tray: (b) =>
      inCase(b, () => {
        patterned(b, rect(-255, -255, 510, 510), calico('rosesOnRed', 112));
        const socket = [
          ribbon('-216 -198,0 -202,120 -198,188 -168,208 -108,184 -48,116 -20,0 -18,-216 -18', 46),
          rect(-182, -200, 36, 200),
          shape('-194 0!,-134 0!,-122 110,-118 190,-164 232,-210 190,-206 110'),
        ];
        for (const part of socket) b.key(part, 5, '#f89080');
        for (const part of socket) b.paint(part, '#701028', { edge: 0 });
        const pad = ribbon('-136 -109,0 -110,168 -109', (t) => 100 * (1 - abs(t * 2 - 1) ** 5) ** 0.5);
        lift(b, pad, 4);
        b.solid(pad, '#243478', { depth: 16 });
        b.key(pad, 2.2, '#f8d078');
        for (const [x, y, width, height, colour] of [
          [-78, 50, 318, 112, BAIZE],
          [-78, 168, 150, 72, '#a85c2c'],
          [78, 168, 162, 72, '#28448c'],
        ] as const) {
          b.paint(rect(x, y, width, height), colour, { length: 6 });
          b.shade(rect(x, y, width, height), (u, v) => 0.8 * step(22, 6, min(u - x, v - y)));
        }
        for (const x of [-88, 68])
          wood(b, x < 0 ? rect(x, 40, 12, 200) : rect(x, 160, 12, 80), LARCH_WOOD, { angle: PI / 2, knots: 0 });
        for (const y of [40, 158]) wood(b, rect(-76, y, 316, 12), LARCH_WOOD, { knots: 0 });
        rim(b, -255, -255, 510, 510);
        for (const x of [-160, 160]) {
          metalPlate(b, rect(x - 32, -275, 64, 35), METALS.brass);
          metalRod(b, segment(x - 34, -257, x + 34, -257), 7);
          for (const at of points('-22 -268,22 -268,-22 -247,22 -247')) screw(b, x + at[0], at[1], 3.2);
        }
        b.solid('-30 240!,30 240!,26 256,10 262,0 278!,-10 262,-26 256', METALS.brass);
        screw(b, 0, 254, 5);
      }),
    fittings: (b) =>
      inCase(b, () => {
        blades(b, 4, 107, 0.06, '#e89830');
        blades(b, 160, 105, -0.07, '#c83040');
        const beeswax = poly(times(6, (i) => polar(-34, 205, (i * TAU) / 6, 30)));
        lift(b, beeswax, 6);
        b.solid(beeswax, '#f0a820', { depth: 7 });
        for (const side of [-1, 1]) b.flat(oval(-34 + side * 10, 201, 9, 4.5), '#fce8a0');
        b.flat(oval(-34, 206, 5.5, 12), '#c87818');
        times(3, (i) => b.line(segment(-39, 203 + i * 4.5, -29, 203 + i * 4.5), 1.6));
        wingNut(b, 50, 204, 0.9, 0.3);
        metalRod(b, segment(150, 204, 228, 196), 4, STEEL);
        const bradawl = shape('150 198!,130 192,104 192,94 208,106 222,132 218,152 210!');
        lift(b, bradawl, 6);
        b.solid(bradawl, BOXWOOD);
        b.solid(rect(148, 197, 13, 14), METALS.brass);
      }),
    saw: (b) =>
      inCase(b, () => {
        abelsFretsaw(b);
        turnButton(b, -30, -178, 0);
        turnButton(b, 60, -41, PI);
        turnButton(b, 184, -108, PI / 2);
      }),
    twine(b) {
      rope(b, '680 90,604 120,596 60,640 14,720 -10', 4, TWINE(0.75));
      const tail = curve('716 110,752 170,754 240,790 290');
      lift(b, ribbon(tail, 4), 4);
      rope(b, tail, 4.4, TWINE(0.7));
      const ball = oval(684, 88, 58);
      lift(b, ball, 20);
      b.flat(ball, TWINE(0.2));
      b.clip(ball, () => {
        for (const [angle, turns] of [
          [0.2, 24],
          [1.5, 13],
          [2.5, 8],
        ] as const)
          b.at(684, 88, 1, angle, () => {
            b.shadow(oval(0, 0, 70, turns * 2.6 + 6), 0.3);
            times(turns, (i) =>
              rope(
                b,
                [
                  [-60, (i - turns / 2) * 3],
                  [0, (i - turns / 2) * 5.2],
                  [60, (i - turns / 2) * 3],
                ],
                4.6,
                TWINE(0.82),
              ),
            );
          });
        b.shade(ball, (x, y) => step(40, 96, distance([x, y], [664, 66])) * 0.8);
      });
    },
    stamps(b) {
      b.at(648, 420, 1, -0.2, () => {
        lift(b, rect(-22, -27, 88, 108), 4);
        for (const at of points('0 0,44 0,0 54,44 54')) stamp(b, ...at, '#188868');
      });
      b.at(738, 384, 1, 0.4, () => stamp(b, 0, 0, '#8848a8'));
    },
    sealingWax(b) {
      b.at(632, 566, 1, -0.36, () => {
        const stick = shape('0 -11!,134 -10!,134 10!,0 11!,-12 13,-18 2,-12 -10');
        lift(b, stick, 9);
        b.solid(stick, WAX, { flow: 0, depth: 4 });
        write(b, 'BEST WAX', 66, 5, 12, { font: 'sign', align: 'centre', colour: '#fcd878' });
        b.fill(b.blob(-9, 1, 7, 9), '#301020', 0.7);
      });
      const seal = b.blob(706, 596, 29, 27, 0.12, 11);
      lift(b, seal, 5);
      b.solid(seal, WAX, { depth: 8 });
      b.solid(oval(706, 596, 19), WAX, { from: 0.9, depth: 4 });
      b.recolour(
        (colour) => mix(colour, WAX(0.8), 0.6),
        () => crest(b, 706, 596, 30),
      );
    },
    offcuts(b) {
      b.at(80, 782, 1.2, -0.22, () =>
        offcut(
          b,
          '-58 -52!,54 -52!,54 -14!,66 -18,76 -6,66 6,54 2!,54 54!,12 54!,16 64,4 70,-8 64,-4 54!,-58 54!',
          'tower',
        ),
      );
      b.at(262, 818, 1.1, 0.16, () =>
        offcut(
          b,
          '-52 -46!,58 -46!,58 14!,48 10,40 20,48 30,58 26!,58 50!,-52 50!,-52 10!,-64 14,-72 2,-64 -10,-52 -6!',
          'puffin',
        ),
      );
      b.at(150, 914, 1.2, -0.06, () =>
        offcut(
          b,
          '-60 -44!,14 -44!,10 -54,22 -62,34 -54,30 -44!,62 -44!,62 42!,-60 42!,-60 4!,-50 8,-44 -2,-50 -12,-60 -8!',
          'steamer',
        ),
      );
      jigsawPiece(b, 284, 922, 64, { angle: 0.5, colour: '#f0b040' });
      jigsawPiece(b, 30, 610, 52, { angle: -0.4, colour: '#38a0a4' });
    },
    clamp: (b) => b.at(584, 790, 1, -0.34, () => oneHandedClamp(b)),
    shavings(b) {
      b.at(366, 734, 1, -0.06, () => scissors(b));
      shaving(b, 186, 722, 0.1);
      shaving(b, 8, 664, 0.7);
      b.at(36, 916, 1, -0.3, () => stamp(b, 0, 0, '#d04030'));
      shaving(b, 690, 934, -0.4);
      shaving(b, 24, 430, 1.3);
    },
    snowdrops(b) {
      b.at(184, 340, 1.3, 0, () => {
        for (const blade of ['0 14,60 -4,130 8', '0 12,50 -20,100 -40'])
          b.paint(
            ribbon(blade, (t) => 9 * sin(PI * (0.1 + t * 0.89)) ** 0.5),
            '#70c090',
          );
        for (const stem of ['0 10,60 -20,110 -38,132 -36', '0 16,70 -10,140 -24,172 -20', '-2 13,50 -4,86 -12,108 -6'])
          snowdrop(b, stem);
        rope(b, '26 -8,32 12', 4, TWINE(0.8));
      });
    },
    windowLight(b) {
      const sunlit = near(280, 420, 420, 460);
      b.relight((x, y) => 0.62 + 0.52 * sunlit(x, y), { colour: '#ffe0a0' });
    },
  },
);
