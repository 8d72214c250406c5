import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromPath, near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
  lengthOf,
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
  SHEET,
  type Point,
  type Shape,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { cloth, patterned } from '../motifs/cloth';
import { streak } from '../motifs/clouds';
import { plate, pot, teacup, teapot } from '../motifs/crockery';
import { drapery } from '../motifs/drapery';
import { featherOutline } from '../motifs/feather-outline';
import { flower, leaf } from '../motifs/foliage';
import { flame } from '../motifs/lamps';
import { scribble, write, writeAlong } from '../motifs/lettering';
import { paper } from '../motifs/papers';
import { floral, knit, stripes, tartan } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { calm } from '../motifs/sea';
import { sky, sun } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { bottle, glass, metalRod, turnedMetal } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { house } from '../places/outdoors/households';
import { view } from '../places/view';

const MAGENTA = ramp('#2c0830 #701858 #c02882 #ec5ca4 #ffb0c8');
const PINK = ramp('#88204c #dc5878 #f898a4 #ffe0d0');
const CRIMSON = ramp('#480c30 #9c1840 #dc3858 #fc9090');
const WHITE = ramp('#484478 #8c88b0 #d0c8d4 #f8f0e0 #fffef4');
const SKIN = ramp('#884050 #d48c78 #f4c4a0 #ffe4c0');
const GREEN = ramp('#0c2c34 #185c4c #389064 #88c488 #d8f0b8');
const { brass: BRASS, copper: COPPER, tin: TIN, iron: IRON } = METALS;
const POLISHED = ramp('#200c20 #501820 #983c28 #f8b070');
const MAHOGANY = '#782c20';
const PINK_CHALK = '#ffa0bc';
const HAIR = '#7a5a44';

const BED = loft('176 566,390 548,606 566', '-40 1000,390 1010,830 1000');
/** How far her knees and feet lift the quilt. */
const underQuilt = (u: number, v: number) =>
  34 * near(0.5, 0.2, 0.24, 0.2)(u, v) +
  26 * near(0.47, 0.74, 0.16, 0.14)(u, v) -
  70 * step(0.36, 0.62, abs(u - 0.5)) +
  5 * noise(u * 5, v * 5);
const quilted: Surface = (u, v) => {
  const [x, y] = BED(u, v);
  return [x, y - underQuilt(u, v)];
};

function rose(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  b.at(x, y, radius / 20, b.random(TAU), () => {
    for (const [count, out, size] of [
      [7, 13, 8.5],
      [5, 8, 7],
      [3, 3.4, 5],
    ] as const)
      times(count, (i) => {
        const angle = (i * TAU) / count + out;
        const [u, v] = polar(0, 0, angle, out);
        b.dot(u, v, size + 0.7, tones(0.1));
        b.dot(u, v, size, tones(0.8 + b.jitter(0.15)));
        b.dot(...polar(u, v, angle, -2), size - 1, tones(0.34 + out / 60));
      });
    b.line(
      times(20, (_, t) => polar(0, 0, t * 10, t * 4.4)),
      1,
      tones(0),
    );
  });
}

/** Rounds a patterned shape with light and shade. */
function model(b: Brush, outline: ShapeLike) {
  const { tone, flow } = b.form(outline);
  b.shade(outline, (x, y) => 0.08 - tone(x, y) * 0.7, { flow });
  b.shine(outline, (x, y) => tone(x, y) * 0.5);
  b.key(outline, 1.1);
}

function lace(b: Brush, hem: Shape, size: number) {
  times(lengthOf(hem) / (size * 1.6), (_, t) => {
    const [x, y] = along(hem, t);
    b.dot(x, y, size + 0.7, WHITE(0.15));
    b.dot(x, y, size, WHITE(b.random(0.7, 1)));
    times(8, (i) => b.dot(...polar(x, y, (i * TAU) / 8, size * 0.64), size * 0.14, '#a86890'));
  });
}

function snowdrop(b: Brush, root: Point, tip: Point, size: number) {
  const side = tip[0] < root[0] ? -1 : 1;
  b.flat(
    ribbon([root, [lerp(root[0], tip[0], 0.35), lerp(root[1], tip[1], 0.55)], tip], size * 0.07),
    GREEN(0.62),
    0.4,
  );
  b.at(...tip, (side * size) / 40, b.jitter(0.25), () => {
    b.flick(0, 2, -1.2, 15, 3.4, GREEN(0.75), 0.5);
    b.line('0 1,6 -6,13 -5,15 2', 1.5, GREEN(0.3));
    b.flat('11 9,19 9,21 25!,15 23!,9 25!', WHITE(0.6), 0.5);
    b.cut('10 22,15 19,20 22', 3.4, GREEN(0.5));
    for (const angle of b.chance(0.6) ? [2.1, 1.04] : [1.95, 1.2, 1.6]) {
      const { vane, shaft } = featherOutline([15, 8], angle, 29, 11.5, (PI / 2 - angle) * 0.3);
      b.fill(vane, WHITE(1));
      b.cut(move(shaft, side * 2.6, 0), 4, WHITE(0.55));
      b.key(vane, 0.9, GREEN(0.1));
    }
    b.flat(oval(15, 5, 4, 5), GREEN(0.6), 0.6);
  });
}

function bowlOfSnowdrops(b: Brush, x: number, y: number, scale: number, glaze: Colour, sprig: Colour) {
  b.at(x, y, scale, 0, () => {
    b.shadow(oval(22, 0, 78, 16), 0.55);
    pot(b, '38 0,38 7!,62 22,76 46,76 64!,81 68', glaze, {
      tilt: 0.24,
      within: GREEN(0.1),
      decorate({ band, around }) {
        for (const v of [0.04, 0.86]) band(v, 0.06, sprig);
        around(5, 0.56, () => {
          for (const angle of [-0.5, 0.6, 2.6, 3.7]) leaf(b, 0, 0, angle, 25, sprig);
          flower(b, 0, 0, 12, [sprig, glaze, BRASS(0.7)]);
        });
      },
    });
    times(64, (_, t) => {
      const across = b.jitter(1);
      leaf(
        b,
        across * 54,
        -72 + t * 14,
        -PI / 2 + across * 0.3,
        b.random(80, 150) * (1 - t * 0.45),
        GREEN(0.16 + t * 0.3 + b.jitter(0.1)),
        { width: 0.1, edge: 0.5, bend: across * 0.3 },
      );
    });
    for (const tip of b.scatter('-84 -124,-70 -190,0 -226,70 -190,84 -124,0 -104', 33, 31))
      snowdrop(b, [tip[0] * 0.5, -60], tip, b.random(36, 44));
    for (const [u, v] of b.scatter(oval(0, -58, 60, 7), 6, 4))
      b.fill(b.blob(u, v, 5, 4), mix(GREEN(b.random(0.3, 0.8)), '#a0b030', 0.4));
  });
}

function music(b: Brush, x: number, y: number, scale: Point, angle: number) {
  b.at(x, y, scale, 0, () =>
    b.at(0, 0, 1, angle, () => {
      paper(b, 104, 132);
      scribble(b, -26, -53, 56, 10);
      times(5, (row) => {
        const top = -44 + row * 22;
        times(5, (i) => b.line(segment(-45, top + i * 2.8, 45, top + i * 2.8), 0.45));
        b.line(move(curve('-42 15,-39 14,-41 -4,-38 -2,-44 7,-40 11,-37 7,-41 6'), 0, top), 0.9);
        times(8, (i) => {
          const [u, v] = [-29 + i * 9.8, top + 6 + 6 * sin(i * 0.9 + row * 2 + x)];
          b.fill(oval(u, v, 2.3, 1.7), b.ink);
          b.line(
            poly([
              [u + 2, v],
              [u + 2, v - 9],
              [u + (i % 3 ? 2.1 : 6), v - 5],
            ]),
            0.7,
          );
        });
      });
    }),
  );
}

/** The swellings and hollows of half a frowning face: distance from its midline, level, radii and height. */
const FEATURES = (
  [
    [14, -28, 17, 14, 4],
    [8, -10, 8, 4.5, 5],
    [20, -14, 10, 4.5, 5],
    [0, -16, 2, 9, -2],
    [15, -3, 12, 7, -6],
    [16, -2, 6.5, 3.6, 4.4],
    [0, 4, 4.4, 13, 7],
    [0, 16, 6, 6, 9],
    [8, 19, 4, 3.6, 4],
    [23, 12, 11, 9, 4.5],
    [21, 32, 6, 12, 2.6],
    [0, 30, 11, 3.4, 4],
    [0, 37, 9, 2.8, 4.6],
    [6, 49, 10, 6.5, 6],
  ] as const
).map(([x, y, rx, ry, height]) => ({ swelling: near(x, y, rx, ry), height }));

/** A face in relief, turned a little to the left and lit from the window. */
function plasterFace(b: Brush) {
  const outline = shape('-2 -54,30 -44,41 -12,38 22,25 47,-4 59,-26 48,-37 20,-39 -16,-30 -44');
  const relief: Field = (x, y) =>
    FEATURES.reduce(
      (sum, { swelling, height }) => sum + height * swelling(hypot(x + 5, 1), y),
      -(x * x) / 75 - (y * y) / 330,
    );
  const tone: Field = (x, y) => {
    const [across, down] = [relief(x + 0.5, y) - relief(x - 0.5, y), relief(x, y + 0.5) - relief(x, y - 0.5)];
    return 0.14 + (0.78 * (0.5 * across + 0.55 * down + 0.67)) / hypot(across, down, 1);
  };
  b.shadow(move(outline, 5, 7), 0.35);
  b.wash(outline, (x, y) => WHITE(tone(x, y)), 0.5);
  b.carve(outline, {
    flow: 1,
    gap: 2.2,
    length: 7,
    colour: WHITE(0.1),
    alpha: 0.5,
    width: (x, y) => 0.55 - tone(x, y),
  });
  b.key(outline, b.hairline, WHITE(0));
  for (const side of [-1, 1])
    b.at(-5, 0, [side, 1], 0, () => {
      b.cut('8 -1,15 -5,25 -2', 1.6, WHITE(0));
      b.cut('9 0,16 2,24 -1', 0.9, WHITE(0.15));
      b.cut('2 22,6 21,11 21', 1.8, WHITE(0));
      b.line('0 33,7 33.4,14 36', 1.2, WHITE(0));
    });
}

/** A plaster composer, 300 high, who frowns to the left. */
function composer(b: Brush, hair: 'mane' | 'wig' | 'beard') {
  const plaster = (piece: ShapeLike, edge = 0.9) => {
    b.solid(piece, (tone: number) => WHITE(0.16 + tone * 0.95), { vary: 0.05, edge: 0 });
    b.key(piece, edge * b.hairline, WHITE(0));
  };
  const lock = (x: number, y: number, angle: number, length: number) => {
    const droop = cos(angle) * 0.9;
    const strand = times(24, (_, t) => polar(x, y, angle + droop * t + 0.26 * sin(t * 7), length * t));
    plaster(
      ribbon(strand, (t) => 23 * sin(PI * lerp(0.16, 0.99, t)) ** 0.8),
      0.6,
    );
    for (const off of [-4.5, 0, 4.5]) b.cut(move(strand, ...polar(0, 0, angle + droop + PI / 2, off)), 1.2, WHITE(0.2));
  };
  b.shadow(oval(24, 0, 70, 14), 0.6);
  pot(b, '48 0,48 10!,36 16,24 30,28 42!,36 46,36 54', '#283838', {
    tilt: 0.2,
    decorate: ({ band }) => band(0.08, 0.06, BRASS(0.7)),
  });
  plaster('-40 -46!,-74 -84,-96 -136!,-70 -158,-28 -176,30 -178,72 -160,98 -138!,76 -84,40 -46!,0 -40');
  if (hair === 'mane') {
    plaster(b.blob(0, -244, 58, 56, 0.1, 16));
    for (const side of [-1, 1])
      times(8, (_, t) =>
        lock(
          side * (38 - 34 * t ** 2.4),
          -220 - t * 66,
          -PI / 2 + side * (1.9 - t * 1.2 + b.jitter(0.2)),
          b.random(40, 52),
        ),
      );
  }
  for (const side of [-1, 1])
    b.at(0, 0, [side, 1], 0, () => plaster('26 -196!,46 -184,58 -156!,44 -150!,54 -138!,8 -86!,20 -140'));
  plaster('-28 -192!,28 -194!,26 -164,0 -152,-26 -164');
  b.at(-2, -228, 1, 0, () => plasterFace(b));
  if (hair === 'mane')
    for (const side of [-1, 1])
      times(3, (_, t) => lock(side * (32 - t * 32) - 3, -254 - t * 20, -PI / 2 + side * (1.8 - t * 0.85), 44));
  if (hair === 'beard')
    times(14, (i, t) =>
      lock(-6 + (i % 2 ? 1 : -1) * (1 - t) * 32, -204 + sin(t * PI) * 12, PI / 2 + (i % 2 ? -0.2 : 0.2), 40 + t * 26),
    );
  if (hair === 'wig')
    times(8, (_, t) => {
      for (const side of [-1, 1]) {
        const [x, y] = along('52 -172,50 -230,38 -268,12 -282', t);
        plaster(oval(x * side, y, 19, 12));
        b.line(arc(x * side + side * 8, y, 5, 5, 0, 5), 1.6, WHITE(0.1));
      }
    });
}

/** A slim finger that follows `course` to a rounded tip. */
function finger(b: Brush, course: string, width = 7.4) {
  const tip = width * 0.34;
  const parts = [ribbon(course, (t) => lerp(width, tip * 2, t)), oval(...along(course, 1), tip)];
  for (const part of parts) b.key(part, 1.3, SKIN(0));
  for (const part of parts) b.fill(part, SKIN(0.78));
  b.cut(move(curve(course), 0.4, 1.8), 2.2, SKIN(0.42));
  b.at(...along(course, 0.96), 1, heading(course, 0.96), () => b.fill(oval(0, -0.3, 2.5, 1.6), PINK(0.62)));
}

/** A fingerless lace mitten that points left from a wrist at 0, 0. */
function mitten(b: Brush) {
  const back = shape('4 -9!,-8 -9,-18 -14!,-29 -12!,-32 0,-26 15!,-12 12,4 9!');
  b.solid(back, '#583068');
  for (const [x, y] of b.scatter(grow(back, 0.86), 4.2, 4.2, 0.1)) b.dot(x, y, 1, SKIN(0.6));
  lace(b, curve('5 -12,2 0,5 13'), 4);
}

/** Ida's question, corrected. */
function slate(b: Brush) {
  b.shadow(rect(-80, -54, 184, 128), 0.5);
  wood(b, rect(-90, -64, 180, 128), '#dca860', { knots: 0 });
  b.paint(rect(-79, -53, 158, 106), (x, y) => mix('#1c243c', '#485868', 0.3 + 0.4 * noise(x, y, 40, 16)), {
    flow: -0.4,
  });
  for (const [words, y] of [
    ['Who do you have', 12],
    ['to look after you?', 39],
  ] as const)
    write(b, words, -66, y, 19, { font: 'italic', align: 'left', colour: WHITE(1), fit: 136 });
  b.cut('-70 11,-48 6,-26 1', 2.8, PINK_CHALK);
  write(b, 'WHOM', -62, -20, 29, { font: 'sign', align: 'left', colour: PINK_CHALK, fit: 108 });
  for (const y of [-14, -10]) b.cut(segment(-62, y, 50, y - 1), 2, PINK_CHALK);
}

/** Three parts turned to the left, with the brows up and the lids down, pronouncing the word. */
function face(b: Brush) {
  const hair = (piece: ShapeLike, flow: Field) => {
    b.solid(piece, HAIR, { flow, vary: 0.3, edge: 0.7 });
    b.carve(piece, { flow, gap: 3, length: 26, width: 0.25, colour: '#c09868' });
  };
  hair(oval(48, 20, 17, 19), rings(48, 20));
  hair('-34 -40,-48 -20,-47 4,-36 20,30 30,50 8,52 -20,40 -42', rings(0, -6));
  const outline = shape(
    '-30 -42!,-36 -22,-36 -8,-36 0,-39 15,-36 31,-28 44,-21 54,-6 59,14 54,30 40,37 18,38 -10,32 -42!',
  );
  const [nearCheek, farCheek, tip] = [near(11, 21, 15, 12), near(-35, 19, 8, 10), near(-21, 16, 9, 8)];
  const [lids, besideNose, jaw] = [near(2, -4, 13, 6), near(-9, 9, 4, 12), fromPath('-20 52,-4 52,16 44,30 26')];
  b.wash(
    outline,
    (x, y) => {
      const hollows = 0.2 * lids(x, y) + 0.2 * besideNose(x, y) + 0.12 * step(6, 0, jaw(x, y));
      const tone = 0.9 - 0.42 * step(-10, 42, x) - hollows - 0.34 * step(-12, -28, y);
      return mix(SKIN(tone), '#ec5860', 0.5 * nearCheek(x, y) + 0.4 * farCheek(x, y) + 0.75 * tip(x, y));
    },
    0.5,
  );
  b.carve(outline, { flow: rings(-8, 14), gap: 3, colour: SKIN(0.3), alpha: 0.4, width: (x) => 0.3 * step(4, 36, x) });
  b.key(outline, 1.1, SKIN(0));
  for (const [lashes, fan] of [
    ['-6 0,3 4,14 0', 1.2],
    ['-33 0,-27 3.4,-20 1', 2],
  ] as const) {
    b.cut(lashes, 2.1);
    times(5, (_, t) => b.flick(...along(lashes, 0.2 + t * 0.65), fan + 0.3 - t * 0.6, 3.8, 0.9));
  }
  for (const brow of ['-7 -12,3 -17,17 -10', '-34 -11,-28 -16,-20 -12']) b.cut(brow, 2.1, b.lit(HAIR, -0.4));
  b.cut('-16 -6,-19 5,-26 15,-24 20,-17 22', 1.6, SKIN(0));
  b.cut('-17 21,-12 20,-8 20,-8 14', 1.4, CRIMSON(0.3));
  b.fill('-23 35!,-20 30,-16 30.6!,-12 29.6,-6 35!,-10 40.6,-19 41', CRIMSON(0.62));
  b.fill(oval(-15, 35.2, 3.6, 2.7), CRIMSON(0));
  b.cut('-20 51,-10 53,2 50', 1, SKIN(0.2));
  hair('-14 -40!,2 -27,20 -17,29 2,33 12!,46 4,48 -20,38 -44!', rings(-10, 16));
  hair('-12 -40!,-26 -26,-36 -14,-38 0!,-45 -14,-38 -40!', rings(10, 10));
  b.solid('32 8,38 1,44 5,43 17,37 25,32 21', SKIN(0.6), { edge: 0.5, vary: 0.03 });
  b.coat(b.blob(37, 12, 5, 6), (_x, _y, lit) => WHITE(0.9 + lit * 0.3), { flow: rays(37, 12), edge: 0, length: 5 });
  b.solid(oval(37, 30, 3, 4.6), BRASS, { edge: 0.5 });
}

function hat(b: Brush) {
  const edge = '-116 -26!,-84 -22,-40 -29,10 -29,64 -18,98 -18,116 -30!';
  const brim = shape(`${edge},88 -54,0 -68,-82 -54`);
  b.solid(brim, (tone: number) => MAGENTA(0.25 + tone * 0.6), { vary: 0.16 });
  for (const share of [0.72, 0.86]) b.key(grow(brim, share, [0, -48]), 0.9, MAGENTA(0.2));
  b.cut(edge, 4, MAGENTA(0.88));
  b.shadow('-30 -44,40 -60,92 -44,80 -30,30 -36', 0.4);
  b.solid('-47 -48!,-44 -86,0 -99,44 -88,50 -46!,0 -39', MAGENTA);
  b.solid('-48 -46!,-48 -64!,0 -57,50 -63!,51 -44!,0 -37', MAGENTA(0.22));
  const quill = curve('-24 -60,-4 -110,42 -140,104 -134');
  times(150, (i, t) =>
    b.flick(
      ...along(quill, t),
      heading(quill, t) + (i % 2 ? 0.6 : -0.6),
      30 * sin(PI * (0.1 + t * 0.8)),
      3.2,
      WHITE(i % 2 ? 1 : b.random(0.4, 0.8)),
    ),
  );
  b.cut(quill, 2, WHITE(0.2));
  for (const angle of [2.7, 3.5, 0.3]) leaf(b, -28, -54, angle, 34, GREEN(0.55), { width: 0.4 });
  rose(b, -30, -56, 15, PINK);
}

export default scene(
  { colour: '#fff0c8', shade: '#48286c', ink: '#281030', from: -2.75 },
  {
    wallpaper(b) {
      patterned(
        b,
        SHEET,
        stripes([
          ['#f8d8c4', 62],
          ['#e8909c', 3],
          ['#fcecd8', 5],
          ['#78a888', 6],
          ['#fcecd8', 5],
          ['#e8909c', 3],
        ]),
      );
      times(10, (column) =>
        times(10, (row) => {
          const [x, y] = [23 + column * 84, row * 76 + (column % 2) * 38];
          b.line(move(curve('0 -40,10 -24,0 0,-10 24,0 40'), x, y), 1.4, GREEN(0.35));
          times(6, (i) =>
            leaf(b, ...polar(x, y, i * 1.05 + row, 13), i * 1.05 + row + b.jitter(0.4), 21, GREEN(b.random(0.3, 0.7)), {
              width: 0.55,
            }),
          );
          rose(b, x, y, 19, (row + column) % 2 ? PINK : CRIMSON);
          rose(b, x + 14, y + 38, 6.5, CRIMSON);
        }),
      );
      planks(b, plane('-8 640,-200 970,970 970,776 640'), 14, '#884828');
      planks(b, plane('-8 530,-8 650,776 650,776 530'), 22, '#287860', { nails: false });
      wood(b, rect(-8, 522, 784, 12), '#489874');
    },
    window(b) {
      const panes = rect(-8, 30, 142, 420);
      wood(b, rect(-8, 16, 156, 440), WHITE(0.7), { angle: PI / 2, knots: 0 });
      b.clip(panes, () => {
        sky(b, rect(-8, 30, 142, 320), ramp('#2878b8 #48a8c8 #98d8d0 #fce8a8'));
        streak(b, 50, 70, 170, 12, '#fce0d0');
        sun(b, 14, 310, 13, { reach: 4 });
        calm(b, rect(-8, 346, 142, 110));
        flyingBird(b, 'gull', 24, 176, 34, { pose: 'glide' });
        house(b, view({ at: [20, 466], scale: 3.6, yaw: 160, pitch: 22 }), { of: 'pilot' });
        house(b, view({ at: [112, 476], scale: 3.6, yaw: 160, pitch: 22 }), { of: 'sisters' });
      });
      for (const bar of [rect(52, 30, 6, 420), rect(-8, 130, 142, 6), rect(-8, 236, 142, 9), rect(-8, 340, 142, 6)])
        b.flat(bar, WHITE(0.6));
      wood(b, rect(-8, 448, 168, 15), WHITE(0.8), { knots: 0 });
    },
    bracket(b) {
      for (const x of [622, 754])
        wood(b, move('-7 0!,7 0!,8 14,3 24,0 36!,-3 24,-8 14', x, 172), MAHOGANY, { knots: 0 });
      wood(b, rect(590, 162, 190, 12), MAHOGANY);
      lace(b, segment(600, 175, 776, 175), 7);
      for (const [x, hair] of [
        [728, 'beard'],
        [646, 'wig'],
      ] as const)
        b.cast(164, [0.12, -0.94], () => b.at(x, 162, 0.47, 0, () => composer(b, hair)), 0.7);
    },
    tester(b) {
      cloth(b, plane('220 20,560 20,570 580,210 580'), '#145c50', { folds: 13, depth: 0.9 });
      times(13, (i, t) => {
        const [x, top] = [246 + i * 24, 250 - 130 * sin(PI * t)];
        metalRod(b, segment(x, top, x, 520), 7);
        b.at(x, top, 1, 0, () => turnedMetal(b, '4 0,8 4,3 9,9 17,7 24,1 30'));
        b.solid(oval(x, top + 40, 7, 9), WHITE);
      });
      metalRod(
        b,
        times(40, (_, t) => [246 + t * 288, 264 - 130 * sin(PI * t)]),
        6,
      );
      const chintz = floral('#2c8860', ['#fcf0d8', '#c8e8a8'], 26, '#88c488');
      for (const side of [-1, 1])
        b.at(390, 0, [side, 1], 0, () => {
          b.shadow('180 20!,204 20!,222 380,240 620!,180 620!', side > 0 ? 0.5 : 0.15);
          cloth(b, (u, v) => loft('178 372,166 480,160 640', '206 372,222 480,232 640')(v, u), chintz, {
            folds: 3,
            depth: 1,
          });
          const swept = cloth(
            b,
            (u, v) => loft('70 20,108 170,150 290,178 376', '190 20,198 170,206 290,206 376')(v, u),
            chintz,
            { folds: 5, depth: 1 },
          );
          times(24, (_, v) => b.solid(oval(swept(0, v)[0] - 4, swept(0, v)[1], 4.6), PINK, { edge: 0.5 }));
          rope(b, '174 370,192 380,210 372', 7, BRASS(0.7));
        });
      times(4, (i) => {
        const swag = loft(
          segment(190 + i * 100, -8, 290 + i * 100, -8),
          move(curve('0 34,50 76,100 34'), 190 + i * 100, 0),
        );
        cloth(b, (u, v) => swag(v, u), MAGENTA(0.42), { folds: 4, depth: 0.9 });
        times(36, (_, u) => b.flick(...swag(u, 0.98), PI / 2, 14, 2.6, BRASS(b.random(0.5, 0.9))));
      });
      times(5, (i) => rose(b, 190 + i * 100, 22, 17, BRASS));
    },
    chevalFrame(b) {
      b.at(686, 668, [0.64, 0.96], 0, () => {
        const moulding = curve('0 -100!,-84 -100!,-84 -370!,-58 -418,0 -438,58 -418,84 -370!,84 -100!,0 -100!');
        b.shadow(ribbon(move(moulding, 22, 4), 24), 0.45);
        b.line('-84 -352,0 -340,84 -354', 1.8, GREEN(0.1));
        for (const x of [-34, 30]) {
          const bedSock = move('-17 0!,19 0!,18 50,14 92,16 116,-6 130,-34 138,-38 124,-14 104,-16 56', x, -344);
          b.shadow(move(bedSock, 16, 8), 0.4);
          patterned(
            b,
            bedSock,
            stripes([
              ['#2850a8', 10],
              [WHITE(0.85), 6],
            ]),
            PI / 2,
          );
          model(b, bedSock);
          wood(b, rect(x - 3, -354, 8, 22), '#dca860', { knots: 0 });
        }
        metalRod(b, segment(-112, -40, 112, -40), 13, POLISHED);
        for (const side of [-1, 1])
          b.at(side * 116, 0, 1, 0, () => {
            metalRod(b, '-34 14,-22 -10,0 -24,22 -18,34 4', 14, POLISHED);
            metalRod(b, segment(-side * 30, -256, side * 18, -256), 8);
            b.at(0, -20, 1.08, 0, () =>
              turnedMetal(b, '12 0,9 90,16 110,8 124,13 170,8 196,13 206,13 226,5 234,12 246,2 262', POLISHED),
            );
          });
        metalRod(
          b,
          times(300, (_, t) => along(moulding, t)),
          23,
          POLISHED,
        );
        times(56, (_, t) =>
          b.at(...along(moulding, t), 1, heading(moulding, t), () => b.fill(poly('-6 0,0 -3.5,6 0,0 3.5'), '#f8d890')),
        );
        for (const side of [-1, 1])
          b.at(0, -454, [side * 1.7, 1.2], 0, () => {
            times(3, (i) => leaf(b, 4 + i * 9, 2, -1 + i * 0.42, 26, BRASS(0.75 - i * 0.1), { edge: 0.8, bend: 0.4 }));
            metalRod(b, '2 6,20 9,36 5,40 -5,32 -9,28 -2', 4.5);
          });
        b.at(0, -454, [1.5, 1], 0, () => rose(b, 0, 0, 14, BRASS));
      });
    },
    pillows(b) {
      for (const pillow of [
        '214 420!,300 404,400 420!,400 580!,196 574!,214 500',
        '380 420!,480 404,568 420!,566 500,586 574!,380 580!',
        '262 318!,390 322,520 314!,514 400,530 500!,250 500!,268 400',
      ]) {
        lace(b, shape(pillow), 10);
        const { tone, flow } = b.solid(pillow, (level: number) => WHITE(level * 0.85 + 0.14), { vary: 0.1 });
        b.carve(pillow, { flow, gap: 5, length: 40, colour: WHITE(0.25), width: (x, y) => 0.14 - tone(x, y) * 0.3 });
        const border = grow(pillow, 0.84);
        times(20, (i, t) => {
          for (const angle of [i, i + 3]) leaf(b, ...along(border, t), angle, 12, GREEN(0.55));
          flower(b, ...along(border, t), 5.5, [i % 2 ? '#8858c0' : PINK(0.4), BRASS(0.8)], { petals: 5, edge: 0 });
        });
      }
    },
    bedJacket(b) {
      const bodice = shape('396 340,470 366,500 440,510 530,504 590!,284 590!,274 520,284 440,326 366');
      b.shadow(move(bodice, 26, 4), 0.5);
      b.solid(bodice, (tone: number) => MAGENTA(tone * 0.7));
    },
    quilt(b) {
      const outline = patch(quilted, 0, 0, 1, 1, 40);
      b.shadow(move(outline, 20, 20), 0.6);
      b.paint(outline, WHITE(0.8), { vary: 0.06 });
      times(6, (row) =>
        times(7, (column) => {
          const block: Surface = (u, v) => quilted((column + u) / 7, ((row + v) / 6) ** 1.2);
          const lay = (flat: Shape) => poly(flat.map(([u, v]) => block(0.5 + u, 0.5 + v)));
          const dark = (row + column) % 2 === 0;
          const tones = dark ? b.pick([PINK, WHITE]) : b.pick([MAGENTA, CRIMSON, GREEN]);
          b.paint(
            patch(block),
            dark ? b.pick([GREEN(0.3), MAGENTA(0.3), GREEN(0.45)]) : b.pick([WHITE(0.8), PINK(0.85)]),
            { edge: 0.5 },
          );
          times(40, () => b.dot(...block(b.random(), b.random()), 1, dark ? PINK(0.8) : PINK(0.3)));
          times(8, (i) => {
            const angle = ((i + 0.5) * TAU) / 8;
            b.paint(
              lay([
                [0, 0],
                polar(0, 0, angle - PI / 8, 0.29),
                polar(0, 0, angle, 0.53),
                polar(0, 0, angle + PI / 8, 0.29),
              ]),
              tones((dark ? 0.55 : 0.36) + (i % 2) * 0.3),
              { edge: 0.4, flow: angle },
            );
          });
          model(b, patch(block));
        }),
      );
      b.shade(outline, (x, y) => 0.75 * near(450, 720, 170, 44)(x, y) + step(520, 680, x) * 0.5, { flow: 0.2 });
      const hem = times(40, (_, u) => quilted(u, 0.115));
      lace(b, hem, 9);
      b.solid(patch(quilted, 0, 0, 1, 0.11, 40), (tone: number) => WHITE(tone * 0.8 + 0.32), { vary: 0.1 });
    },
    upperArms(b) {
      drapery(b, '290 420!,330 450!,290 530,266 584,230 590,212 566,226 520,254 470', MAGENTA, {
        folds: ['280 490,256 520,240 548'],
      });
      drapery(b, '460 420!,516 420!,544 490,556 546,540 574,488 582!,484 552!,502 536!,480 490', MAGENTA, {
        folds: ['500 534,522 538,546 560', '500 540,510 558,508 578', '496 520,520 516,548 526'],
        breadth: 5,
      });
    },
    shawls(b) {
      for (const [wrap, hem, stuff, fringe] of [
        [
          '400 336,478 356,524 420,548 484!,470 500,410 510,346 548!,296 500,244 486!,276 424,322 364',
          '244 486,296 500,346 548!,410 510,470 500,548 484',
          tartan([
            ['#1c6c58', 16],
            ['#202858', 11],
            ['#f0d8a0', 2],
            ['#202858', 5],
            ['#d83858', 3],
          ]),
          GREEN(0.5),
        ],
        [
          '400 330,472 348,508 386,524 422!,470 438,410 448,348 480!,308 444,272 428!,292 394,326 358',
          '272 428,308 444,348 480!,410 448,470 438,524 422',
          knit([MAGENTA(0.55), '#fce8d8', '#f8a0b0', MAGENTA(0.2)], 5),
          MAGENTA(0.7),
        ],
      ] as const) {
        b.shadow(move(wrap, 3, 16), 0.5);
        times(120, (_, t) =>
          b.flick(...along(curve(hem), t), PI / 2 + b.jitter(0.2), 19, 2.6, b.lit(fringe, b.jitter(0.4))),
        );
        for (const side of [-1, 1])
          b.clip(rect(side < 0 ? 138 : 348, 300, 210, 300), () => patterned(b, wrap, stuff, 0.18 - side * 0.48));
        model(b, wrap);
        b.clip(wrap, () => {
          for (const side of [-1, 1])
            times(4, (i) =>
              b.at(348, 366 + i * 30, [side + 0.3, 1], 0, () => b.cut('136 -14,84 28,10 66', 7, b.light.shade, 0.3)),
            );
        });
      }
      const shetland = shape('400 324,456 336,490 364!,450 382,404 394,356 428!,332 394,310 376!,340 346');
      b.shadow(move(shetland, 4, 16), 0.45);
      lace(b, curve('310 376,332 396,356 428!,404 396,450 384,488 364'), 9);
      b.solid(shetland, WHITE(0.8), { vary: 0.05, edge: 0.4 });
      for (const [x, y] of b.scatter(grow(shetland, 0.92), 10, 9, 0.1))
        times(4, (i) => b.dot(...polar(x, y, (i * PI) / 2, 2.4), 1, MAGENTA(0.5)));
      b.solid(oval(364, 390, 11.5, 16), BRASS);
      b.flat(oval(363, 390, 8, 12), PINK(0.35));
      b.fill('359 399!,361 393,358 389,361 382,367 384,367 392,369 399!', WHITE(1));
    },
    flannel(b) {
      drapery(b, '348 326,390 320,430 306,442 330,426 356,380 372,350 358', CRIMSON, {
        folds: ['346 342,384 356,438 322', '356 358,392 364,434 340'],
        breadth: 5,
      });
    },
    head(b) {
      b.at(386, 278, 1.14, 0.07, () => {
        const underBrim = shape('-116 -26!,-60 -50,60 -50,116 -30!,96 -8,50 2,-40 -2,-92 -10');
        b.shadow(move(underBrim, 14, 16), 0.5);
        b.paint(underBrim, MAGENTA(0.2), { flow: rays(0, -30), vary: 0.25 });
        face(b);
        hat(b);
      });
    },
    correction(b) {
      b.at(346, 574, 1, -0.08, () => {
        b.at(-110, -10, [-1.15, 1.25], -0.2, () => mitten(b));
        slate(b);
        for (const course of [
          '-95 12,-86 13,-79 17',
          '-96 3,-84 3,-74 8',
          '-96 -6,-83 -7,-72 -2',
          '-95 -15,-84 -17,-74 -12',
        ])
          finger(b, course, 9);
      });
      b.at(484, 567, 1.2, -0.12, () => {
        b.shadow('0 14,-30 -4,-62 -2,-54 22,-30 26', 0.4);
        finger(b, '-14 -8,-30 -18,-50 -18', 9);
        b.flat(ribbon(segment(-44, -13, -72, -18), 5.4), PINK_CHALK, 0.6);
        for (const course of [
          '-22 11,-33 18,-43 21',
          '-26 5,-42 7,-52 6',
          '-28 -1,-45 -1,-57 -4',
          '-26 -8,-43 -8,-57 -12',
        ])
          finger(b, course);
        mitten(b);
      });
    },
    onTheQuilt(b) {
      b.at(306, 856, 1, 0, () => {
        b.shadow(oval(10, 6, 40, 22), 0.6);
        turnedMetal(b, '34 0,34 14', TIN, { tilt: 0.6, open: true });
        for (const [x, y] of b.scatter(oval(0, -13, 26, 13), 12, 8))
          b.solid(oval(x, y, 7.5, 5.5), b.pick(['#f8a028', '#e86828']), { edge: 0.6 });
      });
      for (const part of ['478 826,424 844,420 852,428 856,484 840', '420 852,400 858,384 863']) {
        b.shadow(ribbon(move(curve(part), 4, 5), 6), 0.6);
        metalRod(b, part, 5, BRASS);
      }
      music(b, 520, 654, [0.8, 0.56], -0.4);
      music(b, 272, 724, [0.95, 0.68], 0.45);
      music(b, 450, 930, [1.1, 0.9], 0.4);
      music(b, 400, 940, [1.1, 0.9], -0.15);
    },
    teaTray(b) {
      b.shadow(oval(444, 782, 98, 42), 0.6);
      plate(b, 434, 770, 96, { tilt: 0.42, accent: '#2850a8', border: 'lattice', middle: 'plain' });
      teapot(b, 464, 768, 76, { colour: '#3060b8', accent: WHITE(0.9), pattern: 'spots', tilt: 0.3 });
      teacup(b, 398, 788, 38, { accent: CRIMSON(0.6), pattern: 'flowers', tilt: 0.4 });
    },
    canary(b) {
      b.line(segment(104, -8, 104, 120), 2.4, BRASS(0.3));
      b.at(104, 318, 1, 0, () => {
        const wire = (angle: number, width: number) =>
          metalRod(
            b,
            curve(
              points('64 0,64 -60,63 -116,44 -160,0 -182').map(([x, y]) => [x * cos(angle), y + x * sin(angle) * 0.14]),
            ),
            width,
          );
        times(7, (_, t) => wire(PI + 0.2 + t * 2.7, 0.6));
        b.at(0, 22, 1, 0, () => turnedMetal(b, '70 0,66 5,66 20,69 24', BRASS, { tilt: 0.14 }));
        b.paint(oval(0, -2, 65, 8), '#e8d0a0', { edge: 0.4 });
        for (const [x, y] of b.scatter(oval(0, -2, 60, 6), 6, 3)) b.dot(x, y, 0.8, MAHOGANY);
        b.at(24, 2, 1, 0, () => pot(b, '14 0,21 8,23 18', '#4878c8', { within: '#b8e8f0' }));
        wood(b, rect(-63, -46, 126, 5), MAHOGANY, { knots: 0 });
        const plumage = ramp('#a06010 #e8a818 #fcdc30 #fff8a0');
        times(3, (i) => b.solid(featherOutline([-14, -58], 2.3 + i * 0.13, 48, 8).vane, plumage));
        for (const x of [0, 9]) b.line(segment(x - 2, -56, x, -43), 1.8, '#c86858');
        b.coat(
          '-22 -56,-16 -82,0 -100,6 -116,20 -121,31 -110,30 -94,28 -72,10 -55',
          (_x, _y, tone) => plumage(0.65 + tone * 0.4),
          { length: 7 },
        );
        times(5, (i) =>
          b.solid(featherOutline([8 - i * 2, -86 - i], 2.15 + i * 0.06, 46 - i * 5, 9).vane, plumage, { edge: 0.5 }),
        );
        b.flat(poly('29 -115,41 -117,32 -110,40 -105,30 -105'), '#f89868');
        b.dot(21, -111, 2.4);
        times(8, (_, t) => wire(t * PI, 1.1));
        metalRod(b, arc(0, -128, 60, 8, 0, PI), 2.4);
        b.at(0, -178, 1, 0, () => turnedMetal(b, '20 0,12 8,4 12,7 18,2 25'));
      });
    },
    kettle(b) {
      cloth(b, loft(arc(66, 606, 124, 34, PI, 0), arc(66, 760, 134, 40, PI, 0)), MAGENTA(0.24), { folds: 7, depth: 1 });
      lace(b, arc(66, 610, 124, 36, 0, PI), 10);
      b.paint(oval(66, 604, 124, 35), WHITE(0.75), { vary: 0.1 });
      b.shadow(oval(84, 610, 64, 13), 0.5);
      for (const x of [26, 94]) metalRod(b, segment(x, 612, lerp(x, 60, 0.2), 578), 4, IRON);
      b.at(60, 612, 1, 0, () => turnedMetal(b, '16 0,19 6,6 13'));
      flame(b, 60, 600, 18);
      metalRod(b, '80 520,130 462,178 424', 11, COPPER);
      b.at(176, 426, 1, 0.9, () => turnedMetal(b, '6 0,8 10,15 22', BRASS, { open: true }));
      metalRod(b, '34 506,6 500,-2 530,12 556', 6, IRON);
      b.at(60, 572, 1, 0, () =>
        turnedMetal(b, '48 0,52 6,50 34,38 60,22 70!,22 74,6 82,4 86,8 92,2 97', COPPER, { tilt: 0.18 }),
      );
      b.solid('-2 626!,8 616,26 616,38 626!,26 636,8 636', ramp('#a87810 #f0c828 #fff490'));
      bottle(b, 134, 606, 78, { tint: '#2858c0' });
      metalRod(b, segment(160, 612, 176, 562), 2.6, TIN);
      b.at(164, 618, 1, 0, () => glass(b, '10 0,14 36', { liquid: '#d82848' }));
    },
    mustardPlaster(b) {
      wood(b, oval(676, 950, 150, 56), MAHOGANY, { knots: 2 });
      lace(b, oval(668, 940, 88, 24), 9);
      b.fill(oval(668, 940, 88, 24), WHITE(0.7));
      b.at(664, 936, 1.12, 0, () => {
        composer(b, 'mane');
        b.at(0, -104, 1, 0.1, () => {
          const backing = rough(rect(-48, -42, 96, 86), 2, 20);
          b.shadow(move(backing, 4, 4), 0.5);
          b.paint(backing, '#f8e8c8');
          b.key(grow(backing, 0.93), 1.6, '#4870b8');
          const mustard = rough(shape('-30 -26,0 -30,30 -26,35 0,30 28,0 31,-30 27,-35 0'), 3, 9);
          b.solid(mustard, '#d8a414', { flow: -0.5, gap: 6, length: 30, vary: 0.3, depth: 5, edge: 0 });
          for (const [x, y] of b.scatter(mustard, 9)) b.dot(x, y, b.random(0.5, 1.1), '#885010');
          for (const side of [-1, 1])
            for (const y of [-34, 38])
              b.at(side * 46, y, 1, side * y * 0.02, () => b.paint(rect(-14, -5, 28, 10), '#f4b8a0', { edge: 0.6 }));
        });
        for (const turn of [
          ribbon('-36 -176,-10 -159,16 -160,40 -180', 20),
          ribbon('34 -170,62 -146,70 -96', (t) => 16 + t * 12),
        ]) {
          patterned(
            b,
            turn,
            stripes([
              [CRIMSON(0.55), 9],
              [WHITE(0.8), 3],
            ]),
            1,
          );
          model(b, turn);
        }
        times(9, (i) => b.flick(57 + i * 3.2, -97, 1.5, 15, 2.6, CRIMSON(0.5)));
        b.solid('24 -178!,42 -184!,50 -168,44 -156!,28 -154!,27 -166', CRIMSON(0.55), { vary: 0.3 });
        b.detail('muffled-bust', rect(-100, -322, 192, 294));
      });
    },
    mustardPot(b) {
      b.at(570, 952, 1, 0, () => {
        b.shadow(oval(14, 0, 40, 9), 0.6);
        pot(b, '28 0,33 8,33 44,27 54!,29 60', '#f8f0e0', {
          within: '#d8a820',
          decorate: ({ band }) => [0.1, 0.74].forEach((v) => band(v, 0.09, CRIMSON(0.55))),
        });
        writeAlong(b, 'MUSTARD', '-29 -19,0 -14,29 -19', 12, { font: 'sign', colour: CRIMSON(0.2) });
        metalRod(b, segment(-4, -56, -26, -100), 5, TIN);
      });
    },
    afternoon(b) {
      const shaft = (x: number, y: number) => step(270, 140, abs(y - 170 - x * 0.62));
      const aloft = near(580, 110, 260, 110);
      const atFoot = near(420, 860, 300, 240);
      const atWindow = near(40, 240, 130, 300);
      b.relight(
        (x, y) =>
          0.36 + max(1.02 * shaft(x, y) - x / 3000, 0.88 * atWindow(x, y), 0.54 * aloft(x, y), 0.56 * atFoot(x, y)),
        {
          colour: '#ffc870',
          dark: '#68408c',
        },
      );
      for (const pane of ['220 664,320 656,400 730,270 746', '336 656,430 650,540 716,418 728'])
        b.shine(poly(pane), 0.4, '#ffd080');
    },
    steam(b) {
      const drift = curve('192 412,216 380,214 330,236 280,222 220,240 170');
      times(60, (_, t) => {
        const [x, y] = polar(...along(drift, t), b.random(TAU), t * 16);
        b.fill(b.blob(x, y, 7 + t * 22), WHITE(b.random(0.7, 1)), 0.42 * (1 - t) + 0.07);
      });
      times(7, (i) => {
        const [t, side] = [0.12 + i * 0.12, i % 2 ? 1 : -1];
        const [x, y] = along(drift, t);
        b.cut(
          times(30, (_, k) =>
            polar(x + side * t * 18, y, PI / 2 + side * (0.6 + k * 6.5), (7 + t * 16) * (1 - k * 0.8)),
          ),
          2,
          WHITE(1),
          0.85,
        );
      });
    },
    snowdrops(b) {
      wood(b, oval(90, 960, 160, 50), MAHOGANY, { knots: 2 });
      bowlOfSnowdrops(b, 112, 944, 1.22, '#f8f0e0', '#2850a8');
      bowlOfSnowdrops(b, 40, 450, 0.42, MAGENTA(0.55), WHITE(0.9));
    },
  },
);
