import type { Brush } from '../medium/brush';
import { mix, ramp, type Ramp } from '../medium/colour';
import { near, rings, type Field } from '../medium/fields';
import { abs, atan2, cos, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  arc,
  asShape,
  curve,
  grow,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  poly,
  rect,
  ribbon,
  rotate,
  rough,
  segment,
  shape,
  type Point,
  type Shape,
  type ShapeLike,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { jug, plate, pot, teacup, teapot } from '../motifs/crockery';
import { leaf } from '../motifs/foliage';
import { candle } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { flagstones } from '../motifs/masonry';
import { paper } from '../motifs/papers';
import { floral } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { glint } from '../motifs/sky';
import { steam } from '../motifs/smoke';
import { METALS, ROCKS } from '../motifs/tones';
import { bottle, lathe, metalPlate, metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { rushChair } from '../places/indoors/chairs';
import { dresser } from '../places/indoors/dresser';
import { luggageLabel, tideTable } from '../places/indoors/records';
import { crest, dispatchCase, duster, fretsaw, gearWheel, HANGING } from '../places/indoors/station-things';
import { limewash, OCHRE_STENCIL } from '../places/indoors/surfaces';
import { view } from '../places/view';

const BRASS = ramp('#381c20 #80481c #c88c28 #f4c850 #fff8c8');
const STEEL = ramp('#181c38 #444c74 #8c98b4 #d0dce0 #fffcf0');
const PASTRY = ramp('#582820 #a85c28 #e4a450 #fcdc98 #fff8d8');
const RHUBARB = ramp('#580c34 #a81c48 #e8486c #fc94a0 #ffe0d0');
const SCARLET = ramp('#600c20 #b81820 #ec3020 #fc7850 #ffd0a8');
const BOXWOOD = ramp('#401c20 #8c4420 #d08840 #f8d898');
const LINEN = ramp('#686ca4 #b8b4cc #f4ecdc #fffcf0');

const TABLE_EDGE = '-10 352,200 366,420 398,600 440,780 500';
const TABLE: Shape = [...curve(TABLE_EDGE), [780, 970], [-10, 970]];
const CLOCK: Point = [388, 664];
/** How much a circle lying on the table is squashed. */
const TILT = 0.86;
const NUMERALS = 'XII I II III IIII V VI VII VIII IX X XI'.split(' ');
const TIN_HAND = rough(poly('-6 34,-8 -84,-19 -90,0 -146,19 -90,8 -84,6 34'), 0.9, 6);

/** The long shadow of something standing on the table. */
function longShadow(b: Brush, x: number, y: number, width: number, length: number) {
  b.shadow(rotate(oval(x + length * 0.45, y + length * 0.14, length * 0.7, width * 0.36), 0.3), 0.5);
}

/** A turned brass moulding about 0, 0. A negative `shine` makes it hollow. */
function moulding(b: Brush, radius: number, shine: number) {
  b.paint(oval(0, 0, radius), (x, y) => BRASS(0.6 + shine * cos(2 * atan2(y, x) - 1.2) + 0.1 * sin(7 * atan2(y, x))), {
    flow: rings(0, 0),
    length: 40,
    vary: 0.08,
    edge: 0.8,
  });
}

function dial(b: Brush) {
  const face = oval(0, 0, 150);
  b.paint(face, (x, y) => mix('#fff8dc', '#f0d098', step(40, 170, hypot(x, y))), { flow: rings(0, 0), vary: 0.05 });
  for (const radius of [144, 133, 92]) b.key(oval(0, 0, radius), 1.2);
  times(36, (i) => b.key(oval(...polar(0, 0, (i / 36) * TAU, 52), 37), 0.7, '#c8903c', 0.8));
  times(60, (i) =>
    b.at(0, 0, 1, (i / 60) * TAU, () =>
      b.fill(i % 5 ? rect(-0.6, -144, 1.2, 11) : poly('0 -146,4 -138,0 -131,-4 -138'), b.ink),
    ),
  );
  NUMERALS.forEach((numeral, i) =>
    b.at(0, 0, 1, (i / 12) * TAU, () =>
      write(b, numeral, 0, -99, 38, { font: 'print', align: 'centre', fit: 8 + numeral.length * 10, colour: b.ink }),
    ),
  );
  b.recolour(
    () => '#28387c',
    () => crest(b, -46, 28, 48),
  );
  b.solid(oval(44, -30, 11), BRASS);
  b.dot(44, -30, 7.5);
  b.fill(rect(41, -33, 6, 6), STEEL(0.7));
  b.clip(face, () => b.clipOut(oval(15, 11, 152), () => b.shadow(face, 0.35)));
}

function pointer(b: Brush, outline: ShapeLike, minutes: number, lift: number, tones: Ramp) {
  const turned = rotate(asShape(outline), (minutes / 60) * TAU, [0, 0]);
  b.shadow(move(turned, lift, lift * 0.8), 0.4);
  b.solid(turned, tones, { depth: 3 });
  return turned;
}

/** Lays a tool on the cloth over its own shadow. */
function lying(b: Brush, x: number, y: number, angle: number, draw: () => void) {
  b.recolour(
    () => '#141440',
    () => b.at(x + 5, y + 4, 1, angle, draw),
  );
  b.at(x, y, 1, angle, draw);
}

function looseWheel(b: Brush, x: number, y: number, radius: number, tones = BRASS) {
  lying(b, x, y, 0, () => b.seeded(x, () => gearWheel(b, 0, 0, radius, { teeth: radius - 4, tones })));
}

function handle(b: Brush) {
  b.solid('0 -7!,-20 -8,-50 -13,-72 -10,-77 0,-72 10,-50 13,-20 8,0 7!', BOXWOOD);
  b.solid(rect(-4, -7.5, 14, 15), BRASS);
}

/** A latticed rhubarb tart of radius 100 about 0, 0. */
function tart(b: Brush) {
  b.fill(oval(0, 0, 96), RHUBARB(0.15));
  for (const [x, y] of b.scatter(oval(0, 0, 88), 15))
    b.at(x, y, 1, b.random(PI), () => {
      b.flat(rect(-11, -5, 22, 10), b.chance(0.1) ? '#d0c870' : RHUBARB(b.random(0.35, 0.75)), 0.3);
      b.cut('-9 -2,0 -2.5,9 -2', 1.8, RHUBARB(0.95));
    });
  b.clip(oval(0, 0, 92), () => {
    for (const angle of [0.5, 2.07])
      times(5, (i) => {
        const strip = rotate(rough(rect(-100, i * 38 - 81, 200, 11), 1.2, 8), angle, [0, 0]);
        b.shadow(move(strip, 2, 3), 0.45);
        b.solid(strip, (tone: number) => PASTRY(tone + 0.1), { edge: 0.4 });
      });
  });
  times(34, (i) =>
    b.solid(rotate(oval(...polar(0, 0, (i / 34) * TAU, 95), 12, 8), (i / 34) * TAU + 0.7), PASTRY, { edge: 0.5 }),
  );
  for (const grain of b.scatter(oval(0, 0, 96), 9)) b.dot(...grain, 0.7, '#fffcf0');
}

function marigold(b: Brush, x: number, y: number, radius: number) {
  const petals = b.pick([ramp('#a82c10 #f06c10 #fca828'), ramp('#c85810 #fca418 #ffe060')]);
  b.at(x, y, [radius / 30, (radius / 30) * b.random(0.72, 1)], b.jitter(0.7), () => {
    b.shadow(oval(5, 6, 30), 0.35);
    for (const [reach, tone] of [
      [31, 0.5],
      [23, 0.72],
      [15, 0.9],
    ] as const)
      times(reach * 0.7, (_, t) =>
        b.at(0, 0, reach / 30, t * TAU + b.jitter(0.08), () => {
          const petal = shape('4 0!,18 -4,28 -3.6,31 0,28 3.6,18 4');
          b.fill(petal, petals(tone - 0.2 * cos(t * TAU) + b.jitter(0.1)));
          b.key(petal, 0.7, petals(0));
        }),
      );
    b.solid(oval(0, 0, 6.5), BOXWOOD, { edge: 0.4 });
  });
}

export default scene(
  { colour: '#ffe4a0', shade: '#302c78', ink: '#18142c', from: -2.7 },
  {
    walls(b) {
      const wall = view({ at: [384, 520], scale: 74 }).face([0, 0, 0]);
      OCHRE_STENCIL(b, wall, { x: -5.4, y: 0, width: 7.2, height: 7.3 });
      b.withLight({ shade: '#a8709c' }, () => limewash('#fce8c4')(b, wall, { x: 1.6, y: 0, width: 3.9, height: 7.3 }));
      b.shade(
        rect(502, -8, 276, 420),
        (x, y) => 0.5 * step(560, 500, x) + 0.45 * step(0, 12, abs(y - x * 0.45 + 150) - 120),
      );
      flagstones(b, plane('400 372,790 372,850 520,360 520'), 5, 3, ROCKS.slate);
    },
    dresser: (b) => dresser(b, view({ at: [176, 566], scale: 84, yaw: -8, pitch: 10 })),
    shelf(b) {
      b.shadow(poly('530 140,776 140,776 186,560 170'), 0.35);
      b.shadow(poly('560 132,580 52,664 66,680 132'), 0.3);
      for (const x of [552, 730]) wood(b, move(shape('0 0!,12 0!,12 18,6 36,0 42!'), x, 142), '#8c5430');
      wood(b, rect(524, 130, 252, 14), '#d09850');
      ['#2c8c50', '#3c9c58', '#247848'].forEach((green, i) =>
        b.at(552 + i * 25 + (i === 2 ? 20 : 0), 130, 1, i === 2 ? -0.22 : 0, () => {
          b.solid(rect(0, -90, 24, 90), green, { depth: 7, flow: PI / 2 });
          b.flat(rect(4, -66, 16, 24), '#fcf0d0');
          write(b, String(i + 1), 12, -48, 17, { font: 'sign', align: 'centre', colour: b.ink });
          for (const level of [-80, -14]) b.fill(rect(1, level, 22, 3), BRASS(0.75));
        }),
      );
      b.detail('notebooks', rect(540, 30, 116, 114));
      bottle(b, 690, 130, 70, { tint: '#3868b8' });
      candle(b, 738, 130, 96, { lit: false });
      luggageLabel(b, 740, 142, 66, ['Not', 'level.']);
      tideTable(b, 536, 262, 84, { angle: -0.06 });
      b.solid(oval(534, 224, 3), BRASS);
      fretsaw(b, 452, 130, 104, { angle: HANGING });
      b.solid(oval(474, 82, 3.4), BRASS);
    },
    chair(b) {
      const { seat } = rushChair(b, view({ at: [640, 562], scale: 108, yaw: 10, pitch: 20 }));
      dispatchCase(b, seat.x, seat.y - 50, 156);
      b.at(seat.x + 4, seat.y - 108, 1, 0.08, () => {
        b.solid('-42 -22!,42 -22!,41 2!,0 9,-41 2!', '#202850');
        b.solid('-44 0!,0 5,36 2!,16 18,-24 22,-52 14', ramp('#0c0c20 #202440 #8890b0'));
        b.solid('-58 -28,-36 -44,6 -49,46 -41,58 -26,36 -17,0 -15,-38 -17', (tone: number) => LINEN(tone + 0.2));
        rope(b, '-41 -2,-4 4,40 -1', 3, BRASS(0.75));
        b.solid(oval(-10, -9, 7, 6), BRASS);
      });
      b.detail('dispatch-case', rect(seat.x - 84, seat.y - 162, 168, 178));
    },
    tablecloth(b) {
      patterned(b, TABLE, floral('#283888', ['#f8e4b8', '#f0a060', '#e8c050', '#e88878'], 52, '#6c9ca0'), 0.25);
      const sunlit: Field = (x, y) => {
        const [down, across] = [y - x * 0.32, x + y * 0.35];
        return (
          step(330, 342, down) * step(730, 716, down) * step(7, 13, abs(down - 540)) * step(7, 13, abs(across - 400))
        );
      };
      b.shade(TABLE, (x, y) => 0.55 * (1 - sunlit(x, y)), { flow: 0.3 });
      b.shine(TABLE, (x, y) => 0.34 * sunlit(x, y), '#ffd8c0');
      b.line(TABLE_EDGE, 2.4, '#8ca4e0');
    },
    teapot(b) {
      longShadow(b, 400, 440, 110, 130);
      teapot(b, 400, 446, -142, { tilt: 0.42 });
      steam(b, 508, 336, 80, { lean: -0.2 });
    },
    marigolds(b) {
      const heads = points('120 196,62 226,178 222,22 282,226 270,112 256,166 286,66 300,122 322,206 330,26 346');
      longShadow(b, 116, 500, 110, 170);
      jug(b, 116, 506, -160, { pattern: 'bands', accent: '#1c8c94', tilt: 0.42 });
      for (const [x, y] of heads)
        b.line(
          [
            [116, 352],
            [lerp(116, x, 0.6), lerp(352, y, 0.7)],
            [x, y],
          ],
          3.5,
          '#4c9040',
        );
      times(44, (_, t) =>
        leaf(
          b,
          ...polar(118, 304, -3.6 + t * 3.9, b.random(30, 100)),
          -3.5 + t * 3.9 + b.jitter(0.4),
          56,
          b.pick(['#2c7440', '#58a040', '#8cbc48']),
          { edge: 0.6 },
        ),
      );
      times(7, (_, t) => leaf(b, 100 + t * 36, 366, -2.3 + t * 1.5, 50, '#3c8c40', { edge: 0.6 }));
      for (const [x, y] of heads) marigold(b, x, y, b.random(29, 38));
    },
    tart(b) {
      plate(b, 660, 552, 128, { tilt: 0.72, border: 'sprigs' });
      b.at(660, 540, [1.04, 0.76], 0, () => {
        const eaten = poly('0 0,130 50,120 130,20 140');
        b.fill('4 14,60 40,50 54,34 50,30 76,12 80', RHUBARB(0.32), 0.9);
        b.cut('22 50,22 62,18 72', 2.4, RHUBARB(0.9));
        times(12, () => b.flat(b.blob(b.random(24, 74), b.random(56, 96), b.random(1.4, 3.4)), PASTRY(0.55), 0.4));
        b.clipOut(move(eaten, 0, 18), () => b.paint(oval(0, 18, 100), PASTRY(0.3)));
        b.paint(poly('0 0,98 38,92 56,0 20'), PASTRY(0.6));
        times(8, (_, t) => b.solid(b.blob(7 + t * 76, 9 + t * 29, 7, 6), RHUBARB, { edge: 0.4 }));
        b.clipOut(eaten, () => tart(b));
      });
    },
    helping(b) {
      plate(b, 256, 478, 70, { tilt: 0.62, border: 'band' });
      b.at(262, 440, [0.72, 0.52], 0, () => {
        const slice: Shape = [[0, 0], ...arc(0, 0, 106, 106, 1.2, 2.3)];
        b.shadow(move(slice, 12, 26), 0.45);
        for (const drop of [20, 10])
          b.paint(move(slice, 0, drop), drop > 10 ? PASTRY(0.35) : PASTRY(0.5), { edge: 0.5 });
        b.clip(slice, () => tart(b));
      });
      lying(b, 268, 512, -0.5, () => {
        metalRod(b, segment(-66, 0, 12, 0), 5, STEEL);
        for (const tine of [-5, 0, 5])
          metalRod(
            b,
            [
              [8, 0],
              [18, tine],
              [42, tine],
            ],
            2.2,
            STEEL,
          );
      });
    },
    spareParts(b) {
      duster(b, 96, 664, 170, { angle: 0.3, tilt: 0.9 });
      lying(b, 70, 640, 0, () =>
        b.line(
          times(200, (_, t) => polar(0, 0, t * 40, 4 + 36 * t ** 1.4)),
          2.2,
          '#3858a8',
        ),
      );
      for (const [x, y, radius] of [
        [132, 684, 33],
        [78, 706, 20],
        [138, 626, 16],
      ] as const)
        looseWheel(b, x, y, radius, METALS.copper);
    },
    letter(b) {
      b.at(104, 894, 1, 0.06, () => paper(b, 200, 160, { lines: 6 }));
      b.at(110, 890, 1, -0.12, () =>
        paper(b, 204, 160, {
          lines: [
            'Murderers,',
            'I have the honour to',
            'draw your attention to',
            'your table, which is',
            'twenty minutes',
          ],
          font: 'hand',
        }),
      );
    },
    openGlass(b) {
      b.at(104, 668, [0.66, TILT], 0.04, () => {
        const pane = oval(0, 0, 150);
        b.clipOut(oval(18, 22, 150), () => b.shadow(oval(18, 22, 168), 0.5));
        b.fill(pane, '#e0f4f4', 0.14);
        b.clip(pane, () => {
          for (const [x, width] of [
            [-50, 44],
            [4, 12],
            [84, 22],
          ] as const)
            b.fill(ribbon(segment(x + 70, -150, x - 70, 150), width), '#f0fcff', 0.3);
        });
        b.clipOut(pane, () => {
          moulding(b, 170, 0.3);
          moulding(b, 158, -0.3);
        });
        b.key(pane);
      });
    },
    clock(b) {
      b.at(...CLOCK, [1, TILT], 0, () => {
        b.shadow(oval(36, 56, 190, 180), 0.6);
        b.paint(
          [...arc(0, 0, 178, 178, PI, 0), ...arc(0, 46, 178, 178, 0, PI)],
          (x) => BRASS(0.42 - x / 900 + 0.24 * sin(x / 24) * cos(x / 61)),
          { flow: PI / 2 },
        );
        metalRod(b, arc(0, 44, 175, 178, 0.08, PI - 0.08), 7, BRASS);
        moulding(b, 180, 0.3);
        moulding(b, 168, -0.28);
        times(90, (i) => b.flat(oval(...polar(0, 0, (i / 90) * TAU, 163), 3.4), BRASS(0.85), 0.5));
        moulding(b, 157, 0.3);
        dial(b);
        metalRod(b, segment(-178, -26, -178, 30), 15, BRASS);
      });
    },
    hands(b) {
      const blued = ramp('#0c0c20 #181c38 #485888');
      b.at(...CLOCK, [1, TILT], 0, () => {
        pointer(b, '-4 18!,-3.5 -48!,-14 -58,-8 -72,0 -92!,8 -72,14 -58,3.5 -48!,4 18!', 30, 3, blued);
        pointer(b, '-4 24!,-7 -60,0 -140!,7 -60,4 24!', 0, 4, blued);
        const red = pointer(b, TIN_HAND, 20, 7, SCARLET);
        b.solid(oval(...polar(0, 0, PI / 6, -34), 9), STEEL);
        b.solid(oval(0, 0, 12), BRASS);
        b.line('-6 -3,6 3', 2);
        glint(b, ...polar(0, 0, PI / 6 - 0.14, 100), 9, '#fffcf0');
        for (const [x, y] of points('-142 -102,-62 -164,148 92')) glint(b, x, y, 14, '#fffcf0');
        b.detail('red-hand', grow(red, 1.2));
      });
    },
    cocoaTin(b) {
      longShadow(b, 664, 780, 110, 110);
      b.at(664, 784, 1, 0, () => {
        const lettering = { font: 'sign', colour: '#fcf0c8' } as const;
        const { outline, surface, mouth } = lathe('56 0,56 40,56 80,56 120', 0.45);
        const girdle = (v: number) => times(20, (_, t) => surface(0.14 + t * 0.72, v));
        const slot = rough(poly('20 25,58 24,57 15,84 30,57 44,58 35,20 34'), 0.9, 3).map(([u, v]) =>
          surface(u / 100, v / 100),
        );
        b.paint(outline, (x) => b.lit('#188c94', 0.25 - abs(x + 24) / 90), { flow: PI / 2, vary: 0.06 });
        for (const v of [0, 0.92]) b.fill(patch(surface, 0, v, 1, 0.08, 30), BRASS(0.7));
        writeAlong(b, 'COCOA', girdle(0.68), 21, lettering);
        writeAlong(b, 'PURE AND', girdle(0.5), 13, lettering);
        b.fill(slot, '#48201c');
        b.key(slot, 2.4, STEEL(0.8));
        b.shade(outline, (x) => 0.5 * step(14, 56, x), { flow: PI / 2 });
        b.paint(mouth, (x) => STEEL(0.4 + x / 160), { flow: PI / 2 });
        b.solid('-26 -12!,-8 -10!,-4 14,18 32,-14 42,-52 34,-28 14', '#8c4828', { edge: 0, loose: true, length: 5 });
        times(70, () => b.dot(b.jitter(46) - 16, 36 + b.jitter(11), b.random(0.5, 1.5), '#b06838'));
        b.solid('-46 -110,-20 -126,6 -134,34 -120,44 -108,0 -97', '#8c4828', { edge: 0, length: 5, vary: 0.3 });
        metalRod(b, arc(0, -120, 56, 25, 0, TAU), 3.5, STEEL);
      });
    },
    wheels(b) {
      for (const [x, y, radius] of [
        [520, 500, 22],
        [280, 866, 26],
        [278, 930, 19],
        [746, 790, 20],
        [572, 810, 17],
      ] as const)
        looseWheel(b, x, y, radius);
      for (const [x, y] of points('512 852,526 846,528 860,322 872'))
        lying(b, x, y, 0, () => b.solid(oval(0, 0, 5), STEEL));
      for (const [x, y] of points('30 470,44 500,196 430,20 520,206 404'))
        leaf(b, x, y, b.random(TAU), 20, '#fc9418', { width: 0.35 });
    },
    tools(b) {
      lying(b, 420, 912, -0.12, () => {
        for (const side of [-1, 1])
          b.at(0, 0, [1, side], 0, () => {
            metalRod(b, '0 0,-30 14,-76 28,-112 22,-118 8', 9, SCARLET);
            metalPlate(b, shape('-18 10!,-8 -10,30 -22,78 -20!,14 6'), STEEL);
          });
        b.solid(oval(0, 0, 6), BRASS);
      });
      lying(b, 228, 892, -1.75, () => {
        metalRod(b, segment(0, 0, 66, 0), 5, STEEL);
        metalPlate(b, poly('60 -2.5,70 -5,82 -3,82 3,70 5,60 2.5'), STEEL);
        handle(b);
      });
    },
    paint(b) {
      longShadow(b, 548, 924, 60, 60);
      b.at(548, 926, 1, 0, () => {
        pot(b, '30 0,31 20,31 46', '#f0e4c8', { tilt: 0.5, within: SCARLET(0.5) });
        b.flat('-20 -35!,4 -30!,2 -16,-3 -20,-8 0,-13 -4,-14 -22', SCARLET(0.5), 0.4);
        metalRod(b, segment(6, -46, 50, -110), 6, BOXWOOD);
        metalRod(b, segment(2, -40, 14, -58), 8, SCARLET);
      });
    },
    butterfly(b) {
      b.at(312, 250, 1, -0.6, () => {
        for (const side of [-1, 1])
          b.at(0, 0, [side, 1], 0, () => {
            b.solid('1 0!,20 2,24 14,14 24,3 16', '#e85820');
            b.solid('1 -2!,14 -20,34 -24!,30 -10,26 2', '#f88428');
            for (const [x, y] of points('12 -13,21 -17,18 -4')) b.fill(oval(x, y, 2.4, 3.6), b.ink);
            b.line('33 -22,29 -9,25 2,23 14,14 23', 4);
            for (const [x, y] of points('31 -17,28 -7,23 10,19 19')) b.dot(x, y, 1.3, '#b0e0fc');
            b.flick(0, -8, -1.4, 16, 1, '#fcf0c8', 0.4);
          });
        b.solid(oval(0, 3, 3, 13), BOXWOOD);
      });
    },
    teacup(b) {
      teacup(b, 690, 918, 72, { tilt: 0.55 });
      b.cut(arc(690, 858, 40, 20, 3.3, 4.7), 3, PASTRY(0.8), 0.8);
      for (const [x, y] of points('722 868,716 873,727 862')) b.key(oval(x, y, 2.4), 0.8, PASTRY(0.8));
      metalRod(b, '634 930,670 948,720 954', 5, BRASS);
      b.solid(rotate(oval(626, 922, 15, 9), 0.8), BRASS);
    },
    afternoonSun(b) {
      const [onTable, onFlowers, onWall] = [near(380, 620, 470, 330), near(110, 280, 170), near(640, 200, 170, 220)];
      b.relight((x, y) => 0.5 + 0.72 * max(onTable(x, y - (x - 380) * 0.3), onFlowers(x, y), onWall(x, y)), {
        dark: '#6c4c90',
      });
    },
  },
);
