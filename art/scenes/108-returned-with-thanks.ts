import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, fromPath, near, rings } from '../medium/fields';
import { abs, cos, min, PI, sin, step, TAU, times } from '../medium/maths';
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
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { patterned } from '../motifs/cloth';
import { cumulus } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { moon, sky, stars } from '../motifs/sky';
import { CLOUDS, GRASSES, METALS, SEAS, SKIES } from '../motifs/tones';
import { turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { bloom } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { jigsawPiece } from '../places/indoors/jigsaw-pieces';
import { crest } from '../places/indoors/station-things';
import { steamer } from '../places/outdoors/steamer';
import { tower } from '../places/outdoors/tower';
import { view } from '../places/view';
import { eiderDuck } from '../props/eider-duck';
import { kirnApple } from '../props/kirn-apple';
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

/** A new blade, long enough to span the saw's jaws, running right from 0, 0. */
function spareBlade(b: Brush) {
  const teeth = times(30, (i) => move(points('0 -1.6,0 -4.4,-5 -1.6'), 182 - i * 5, 0)).flat();
  b.shadow(rect(1, 1, 208, 4.4), 0.5);
  b.flat([...points('0 -1.6,0 2,208 2,208 -1.6'), ...teeth], (x) => STEEL(0.34 + 0.14 * sin(x / 30)), 0.4);
  b.cut(segment(2, 0.4, 206, 0.4), 1.1, STEEL(0.9));
}

/** Two dozen: one still in its sleeve, and one fanned out on its wrapper. */
function blades(b: Brush) {
  const wrapper = rough(poly('-68 58,160 55,164 156,-66 154'), 0.8, 20);
  lift(b, wrapper, 2);
  b.paint(wrapper, '#ecd8b0', { vary: 0.08 });
  b.key(grow(wrapper, 0.93), 1.6, WAX(0.45));
  times(12, (i) => b.at(-58, 92, 1, i < 5 ? i * 0.055 - 0.13 : 0.11 + i * 0.005, () => spareBlade(b)));
  times(6, (i) => metalRod(b, segment(-42 + i * 3.4, 86, -44 + i * 3.4, 99), 2.2, METALS.copper));
  b.at(22, 140, 1, -0.05, () => {
    times(6, (i) => b.at(b.jitter(3), i * 3.6 - 9, 1, 0, () => metalRod(b, segment(0, 0, 208, 0), 2.6, STEEL)));
    lift(b, rect(34, -17, 140, 34), 4);
    b.solid(rect(34, -17, 140, 34), '#e89830', { depth: 5 });
    b.key(rect(38, -13, 132, 26), 1.4, WAX(0.3));
    write(b, '12 FRET BLADES', 104, 5, 14, { font: 'sign', align: 'centre', colour: WAX(0.1), fit: 122 });
  });
  wingNut(b, 212, 86, 0.9, -0.5);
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

const SCRAP = rect(-100, -100, 200, 200);

/** Scraps of earlier pictures, each painted within 100 of 0, 0. */
const SCRAPS = {
  lantern(b: Brush) {
    sky(b, SCRAP, ramp('#281860 #7040a0 #f08878'));
    stars(b, SCRAP, { gap: 16 });
    moon(b, 40, -42, 9);
    for (const side of [-1, 1])
      b.at(0, -6, [side, 1], 0, () =>
        b.paint(poly('0 0,100 -24,100 22'), (x) => mix('#fff8c8', '#f8b048', x / 100), { edge: 0 }),
      );
    tower(b, view({ at: [-4, -6], target: [0, 0, 59], scale: 3.7, yaw: 20, pitch: 6 }), { lantern: 'lit', beam: 0 });
  },
  eider(b: Brush) {
    swell(b, rect(-100, -110, 200, 130), SEAS.day, { size: 40, tone: 0.25 });
    turf(b, '-100 6!,0 14,100 -4!,100 100!,-100 100!', GRASSES.spring, { blade: [5, 10] });
    b.at(-4, 50, 0.21, 0, () => eiderDuck(b, { sitting: true }));
    for (const at of b.scatter(rect(-100, 36, 200, 64), 17)) bloom(b, 'thrift', ...at, b.random(5, 8));
  },
  steamer(b: Brush) {
    sky(b, rect(-100, -100, 200, 116), SKIES.golden);
    cumulus(b, 40, -30, 70, 26, CLOUDS.golden);
    swell(b, rect(-100, 10, 200, 90), SEAS.day, { size: 30 });
    steamer(b, view({ at: [0, 32], scale: 1.08, yaw: 30, pitch: 8, stretch: 1.25 }), { smoke: true, dressed: true });
  },
  apple(b: Brush) {
    b.paint(SCRAP, '#98d8d0', { edge: 0 });
    for (const at of b.scatter(SCRAP, 26))
      leaf(b, ...at, b.random(TAU), 40, b.pick(['#185840', '#287848', '#58a848']), { width: 0.4 });
    kirnApple(b, 0, 2, 34, 0.2);
  },
  regatta(b: Brush) {
    sky(b, rect(-100, -100, 200, 110), SKIES.day);
    swell(b, rect(-100, 0, 200, 100), SEAS.day, { size: 40 });
    boat(b, -42, 46, 84, { colour: '#d83828', sail: '#e07030' });
    flyingBird(b, 'gull', 54, -40, 44);
  },
};

function offcut(b: Brush, at: Point, angle: number, sides: readonly number[], scrap: keyof typeof SCRAPS) {
  jigsawPiece(b, ...at, 186, { angle, sides, picture: () => b.at(0, 0, 0.54, 0, () => SCRAPS[scrap](b)) });
}

/** A level disc seen slantwise, with its top at `y`. Returns that face. */
function disc(b: Brush, y: number, radius: number, thickness: number, tones: Ramp) {
  const edge = [...arc(0, y + thickness, radius, radius * 0.42, 0, PI), ...arc(0, y, radius, radius * 0.42, PI, 0)];
  b.paint(edge, (x) => tones(0.82 - abs(x / radius + 0.35) * 0.5), { flow: PI / 2 });
  b.flat(oval(0, y, radius, radius * 0.42), tones(0.7));
  return oval(0, y, radius, radius * 0.42);
}

/** Fergus's clamp: a bench screw below, a table that turns on a collar, and a sprung pad under a hip lever. */
function oneHandedClamp(b: Brush) {
  const body = shape(
    '118 -140!,136 -152,156 -140!,162 0,160 104,132 128!,10 128!,4 116,10 102!,112 102,124 88,112 54!,-70 54!,-80 40,-70 22!,104 22,122 0',
  );
  const lever = ribbon('144 -128,70 -126,0 -120,-110 -108,-190 -84', (t) => 24 - t * 7);
  const cushion = shape('-186 -120,-176 -88,-170 -50,-192 -38,-212 -52,-220 -84,-224 -116,-206 -130');
  for (const part of [body, lever, cushion, oval(0, 0, 108, 56)]) lift(b, part, 16);
  b.flat(move(body, 6, 7), b.lit(FERGUS_BLUE, -0.55));
  b.solid(body, FERGUS_BLUE, { depth: 8, edge: 1.5 });
  b.line('140 -104,143 0,142 96,126 115,64 115', 2, '#fff4d0');
  for (const y of [-70, 38]) screw(b, 141, y, 6);

  metalRod(b, segment(36, 76, 36, 152), 15, STEEL);
  times(12, (i) => b.line(segment(27, 84 + i * 5.4, 45, 80 + i * 5.4), 1.8, STEEL(0)));
  b.solid('14 68!,58 68!,52 78,36 82,20 78', METALS.brass);
  b.solid(rect(17, 99, 38, 32), FERGUS_BLUE, { depth: 9, edge: 1.3 });
  b.solid('36 140!,14 136,-8 130,-16 148,-4 162,18 156,36 156!,54 156,76 162,88 148,80 130,58 136', METALS.brass);
  b.solid(rect(26, 137, 20, 22), METALS.brass);

  disc(b, 2, 88, 10, METALS.brass);
  times(15, (_, t) => b.solid(oval(82 * cos(t * PI), 35 * sin(t * PI) - 3, 6), STEEL, { edge: 0.5 }));
  wood(b, disc(b, -30, 108, 11, BOXWOOD), '#c87038', { angle: 0.2 });
  b.skewed([0, -34], [0.86, 0.05], [-0.2, 0.42], () => {
    const board = shape('-84 -76!,84 -76!,84 70!,44 70!,48 44,30 30,14 44,18 70!,-84 70!');
    b.shadow(move(board, 10, 20), 0.5);
    b.flat(move(board, 3, 12), '#f0d090');
    b.clip(board, () => SCRAPS.regatta(b));
    b.key(board, 1.8);
  });
  b.shadow(oval(8, -32, 30, 12), 0.5);
  disc(b, -44, 25, 6, WAX);
  disc(b, -50, 25, 6, METALS.brass);
  metalRod(b, segment(0, -50, 0, -120), 9, STEEL);
  times(7, (i) => metalRod(b, move(curve('-12 0,0 2,12 -5'), 0, -56 - i * 7.4), 3.6, METALS.copper));

  b.solid(lever, FERGUS_BLUE, { flow: -0.1, edge: 1.4 });
  screw(b, 0, -120, 7);
  b.solid(oval(138, -128, 15), STEEL);
  screw(b, 138, -128, 8);
  b.solid(cushion, ramp('#301018 #782c1c #b85c2c #f0a868'));
  const seam = grow(cushion, 0.82);
  times(34, (_, t) => b.flick(...along(seam, t), heading(seam, t), 4.5, 1.5, TWINE(1)));
  for (const at of points('-203 -108,-198 -84,-192 -60')) screw(b, ...at, 3.4);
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
        write(b, 'Magnet?', -38, -36, 25, { font: 'hand', colour: WAX(0.35), fit: 100 });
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
        blades(b);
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
      offcut(b, [76, 776], -0.2, [0, 1, -1, 0], 'lantern');
      offcut(b, [256, 776], 0.12, [0, 1, -1, 0], 'eider');
      offcut(b, [152, 898], -0.05, [1, 1, 0, 1], 'steamer');
      offcut(b, [338, 894], 0.3, [0, 1, -1, 1], 'apple');
    },
    clamp: (b) => b.at(592, 812, 0.9, -0.08, () => oneHandedClamp(b)),
    shavings(b) {
      b.at(492, 900, [-0.9, 0.9], 0.55, () => scissors(b));
      jigsawPiece(b, 30, 610, 52, { angle: -0.4, colour: '#38a0a4' });
      shaving(b, 8, 654, 0.7);
      b.at(30, 916, 1, -0.3, () => stamp(b, 0, 0, '#d04030'));
      shaving(b, 408, 826, -0.2);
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
      const shaft = (x: number, y: number) => step(250, 215, abs(x - 0.5 * y - 60));
      b.relight((x, y) => 0.6 + 0.26 * sunlit(x, y) + 0.36 * shaft(x, y), { colour: '#ffd890' });
    },
  },
);
