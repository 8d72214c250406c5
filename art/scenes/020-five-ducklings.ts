import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromPath, near, rays, type Amount, type Field } from '../medium/fields';
import { abs, atan2, cos, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asShape,
  centre,
  curve,
  grow,
  lengthOf,
  move,
  oval,
  plane,
  points,
  poly,
  rect,
  ribbon,
  rough,
  segment,
  shape,
  SHEET,
  type Point,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { patterned } from '../motifs/cloth';
import { flower, leaf } from '../motifs/foliage';
import { candle } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { knit } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { metalRod, turnedMetal } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { chapelInterior } from '../places/indoors/chapel';
import { knob, onFace } from '../places/indoors/joinery';
import { view, type Spot } from '../places/view';

const CHESTNUT = ramp('#28142c #5c2824 #9c4c24 #d88838 #f8c878 #fff0c0');
const SOOT = ramp('#1c1424 #40302c #745840 #b89868 #f8e4b0');
const HONEY = ramp('#381828 #7c3c20 #c07c28 #ecb448 #fce8a0');
const HORN = ramp('#1c2430 #445450 #849068 #d8d8a0');
const STAINED = ['#ffd040', '#30c0e8', '#ff6880', '#70e890', '#fff0b0'];
const [PEACOCK, GOLD] = ['#0c7898', '#f8c848'];

const NAVE = view({ eye: [0, -6, 2.2], target: [0, 14, 2.2], at: [384, 530], scale: 30 });
/** Feet from the middle of the aisle to the pew doors, and the length of each. */
const [AISLE, PEW] = [2.18, 3.2];
const DUCK = shape(
  '-150 -150!,-108 -142,-60 -158,0 -164,46 -166,90 -160,112 -122,100 -76,56 -44,-10 -36,-74 -58,-120 -104',
);

type Manner = Partial<Parameters<typeof figure>[2]>;

/** Someone in a pew, of whom only what is above the doors shows. */
function worshipper(b: Brush, person: Person, spot: Spot, manner: Manner) {
  const side = Math.sign(spot[0]);
  const aboveDoors = [
    NAVE.point(side * AISLE, -3.4, 3),
    NAVE.point(side * AISLE, 7.2, 3),
    [384, 480],
    [384, 0],
    [384 + side * 520, 0],
  ] as const;
  b.clip(aboveDoors, () =>
    figure(b, person, {
      at: NAVE.point(...spot),
      size: 5 * NAVE.scaleAt(spot),
      pose: 'hands-clasped',
      facing: -side * 50,
      above: -6,
      shadow: false,
      carry: false,
      head: { nod: 16, turn: side * 14 },
      ...manner,
    }),
  );
}

/** A panelled pew door with its family's name, on the left (-1) or right (1) of the aisle. */
function pewDoor(b: Brush, side: number, from: number, family: string) {
  const face = NAVE.face([side * AISLE, side < 0 ? from : from + PEW, 0], [0, -side, 0]);
  const tone = side < 0 ? 0.66 : 0.46;
  const grained = (area: ShapeLike, lift: number, flow: Amount = PI / 2) => {
    const outline = face.map(area);
    b.paint(outline, (x, y) => HONEY(tone + lift + 0.1 * noise(x, y, 9, 120) - (y - 520) / 1500), { flow, length: 44 });
    b.carve(outline, {
      flow,
      gap: 5,
      length: 60,
      width: (x, y) => 0.2 * noise(x, y, 14, 80),
      colour: HONEY(tone + lift - 0.35),
    });
  };
  grained(rect(0, 0, PEW, 3.1), 0);
  for (const u of [0.35, 1.75]) {
    const arch = move(shape('0 0.4!,1.1 0.4!,1.1 1.6!,0.92 2,0.55 2.25!,0.18 2,0 1.6!'), u, 0);
    grained(arch, -0.34);
    grained(grow(arch, 0.82), 0.08);
    onFace(b, face, u + 0.55, 1.5, () => {
      b.line('0 0,3 40,0 84', 3, PEACOCK);
      for (const angle of [-0.8, 0.8 - PI]) for (const level of [52, 78]) leaf(b, 1, level, angle, 36, PEACOCK);
      flower(b, 0, 0, 28, ['#c82c28', GOLD, PEACOCK], { petals: 6 });
    });
  }
  grained(rect(0, 2.92, PEW, 0.22), 0.2, rays(384, 530));
  grained(rect(0, 0, PEW, 0.22), -0.25, rays(384, 530));
  b.shadow(face.rect(0, 2.84, PEW, 0.08), 0.5);
  b.flat(face.rect(0.5, 2.38, 2.2, 0.38), PEACOCK);
  [...family].forEach((letter, i) =>
    onFace(b, face, 1.6 + (i - (family.length - 1) / 2) * 0.29, 2.47, () =>
      write(b, letter, 0, 0, 29, { font: 'sign', align: 'centre', colour: GOLD }),
    ),
  );
  b.line([face.point(0.03, 0), face.point(0.03, 3.1)], 2.4, HONEY(0));
  knob(b, face, side < 0 ? 3 : 0.2, 2.1);
}

/** A leg from the hip down to a webbed foot that points to the right. */
function webbedLeg(b: Brush, hip: Point, heel: Point, size: number, angle: number) {
  b.solid(ribbon([hip, heel], size * 0.22), HORN);
  b.at(...heel, size / 50, angle, () => {
    b.solid('-6 -3!,20 -8,44 -10!,41 -3,52 3!,38 7,32 16!,10 8', HORN, { depth: 4 });
    for (const toe of points('44 -10,52 3,32 16')) b.line([[-2, -1], toe], 2, HORN(0.85));
  });
}

function barredFeather(b: Brush, at: Point, angle: number, length: number, tone: number) {
  b.at(...at, length / 40, angle, () => {
    const vane = shape('0 -7,20 -11,35 -7,40 0,35 7,20 11,0 7');
    b.shadow(move(vane, 3, 0), 0.4);
    b.fill(vane, CHESTNUT(tone + 0.26));
    b.fill(move(grow(vane, 0.86), -1, 0), CHESTNUT(tone));
    for (const [u, half] of [
      [12, 9],
      [21, 9],
      [30, 7],
    ] as const)
      b.cut(
        [
          [u - 1, -half],
          [u + 4, 0],
          [u - 1, half],
        ],
        4.2,
        CHESTNUT(0.02),
      );
  });
}

/** The eider in full stride, standing on 0, 0. */
function duck(b: Brush) {
  b.shadow(oval(-24, 2, 124, 20), 0.55);
  webbedLeg(b, [-20, -50], [-52, -14], 54, 0.45);
  webbedLeg(b, [20, -50], [40, -6], 58, -0.22);
  const { tone } = b.solid(DUCK, CHESTNUT, { edge: 4 });
  times(6, (_, t) => leaf(b, -104, -122, -2.45 - t * 0.5, 66, CHESTNUT(0.2 + t * 0.2), { edge: 0.7, width: 0.2 }));
  const lie: Field = (x, y) =>
    PI - 1.35 * step(10, 105, x) * step(-40, -110, y) + 0.6 * step(0, -110, x) - 0.3 * step(0, 70, x);
  for (const [x, y] of b
    .scatter(move(grow(DUCK, 0.9), 8, -4), 11, 9)
    .sort((one, other) => one[0] - one[1] * 0.5 - other[0] + other[1] * 0.5))
    barredFeather(b, [x, y], lie(x, y), lerp(30, 18, step(-20, 90, x)), 0.5 + tone(x, y) * 0.34);
  times(6, (i) =>
    leaf(b, -40, -108 - i * 4, PI + 0.42 - i * 0.02, 100 - i * 7, CHESTNUT(0.14 + i * 0.03), {
      edge: 0.8,
      width: 0.14,
    }),
  );
  for (const [x, y] of b
    .scatter('-50 -146,0 -158,52 -146,56 -116,10 -98,-40 -112', 17, 12)
    .sort((one, other) => one[0] - other[0]))
    barredFeather(b, [x, y], PI + 0.05 - x / 260, 42, 0.4 - (y + 100) / 210);
  const head = shape(
    '44 -156,52 -192,46 -226,58 -256,86 -266,112 -256,146 -232!,138 -214!,110 -206,100 -190,104 -150,76 -140',
  );
  const brow = fromPath(curve('62 -236,84 -252,112 -246'));
  const grain: Field = (_, y) => lerp(0.2, PI / 2, step(-232, -196, y));
  b.clipOut(rect(30, -166, 90, 40), () => b.key(head, 4));
  b.coat(
    head,
    (x, y, light) =>
      CHESTNUT(0.6 + light * 0.2 * step(-150, -190, y) + 0.3 * step(6, 1, brow(x, y)) - 0.2 * step(-252, -262, y)),
    { flow: grain, length: 8, edge: 0 },
  );
  b.carve(head, { flow: grain, gap: 3.6, length: 5, width: 0.3, colour: CHESTNUT(0.1) });
  for (const at of b.scatter(poly('46 -172,104 -172,106 -142,44 -146'), 7, 6).reverse())
    barredFeather(b, at, 1.7 + (80 - at[0]) / 90, 14, 0.58);
  b.solid('128 -218!,170 -213!,160 -207,126 -211!', HORN);
  b.solid('110 -254!,134 -242,158 -226,174 -219,175 -211!,156 -214,122 -215!,136 -226!', HORN);
  b.flat('166 -223,175 -219,176 -210!,168 -214', HORN(1), 0.5);
  b.flick(144, -229, 0.5, 8, 2.4);
  b.dot(96, -239, 7.4, CHESTNUT(0.95));
  b.dot(96, -239, 5.8);
  b.dot(98, -241, 1.8, '#fffcf0');
}

interface Gait {
  /** How far the head is tipped back, in radians. */
  readonly gaze?: number;
  readonly wing?: number;
  readonly stride?: number;
  readonly cheeping?: boolean;
}

/** A duckling about 100 high, facing right on 0, 0. Without a stride it is sitting. */
function duckling(b: Brush, { gaze = 0, wing = 0, stride, cheeping = false }: Gait) {
  const down = (outline: ShapeLike, pale: Field, flow: Amount) => {
    const rim = asShape(outline);
    const [x, y] = centre(rim);
    times(lengthOf(rim) * 2.2, (_, t) => {
      const [u, v] = along(rim, t);
      b.flick(
        lerp(u, x, 0.08),
        lerp(v, y, 0.08),
        atan2(v - y, u - x) + b.jitter(0.5),
        b.random(3.5, 8),
        0.7,
        SOOT(v < y ? b.random(0.5, 1) : b.random(0.1, 0.6)),
      );
    });
    b.coat(rim, (u, v, tone) => SOOT(0.34 + tone * 0.22 + pale(u, v) * 0.5), { flow, edge: 0, length: 6 });
  };
  if (stride !== undefined) {
    b.shadow(oval(-10, 1, 46, 9), 0.55);
    webbedLeg(b, [-8, -20], [-10 - stride, -7], 24, 0.4);
    webbedLeg(b, [4, -20], [4 + stride, -3], 26, -stride / 36);
  }
  down('-50 -56!,-30 -58,-4 -64,24 -60,35 -40,22 -19,-8 -14,-36 -28', near(22, -24, 34, 20), rays(40, -70));
  b.at(2, -48, 1, wing, () => down('4 -4,-10 -8,-28 2!,-12 9,2 6', near(-26, 4, 14), 0));
  b.at(22, -74, 1, -gaze, () => {
    if (cheeping) b.flat('16 0!,34 2!,26 6!,33 13!,14 9!', '#e86868', 0.5);
    b.solid(cheeping ? '14 7!,35 13!,28 16,13 12!' : '16 5!,37 7!,30 11,15 10!', HORN);
    down(
      '-20 0,-14 -17,2 -22,16 -14,23 0,16 14,-2 18,-15 13',
      (x, y) => near(5, -12, 16, 3.4)(x, y) * 1.2 + near(8, 14, 18, 8)(x, y),
      rays(30, 2),
    );
    b.solid('17 -8!,28 -2,39 2,40 7!,28 6,16 6!,20 0', HORN);
    b.dot(38, 4, 2, '#e8c898');
    b.dot(26, 0, 0.9);
    b.dot(8, -4, 5, SOOT(0.8));
    b.dot(8, -4, 4);
    b.dot(9.4, -5.4, 1.4, '#fffcf0');
  });
}

function coin(b: Brush, x: number, y: number, tones: Ramp) {
  b.shadow(oval(x - 3, y + 4, 15, 8), 0.5);
  b.flat(oval(x, y + 2.4, 14, 7.5), tones(0.3));
  b.flat(oval(x, y, 14, 7.5), tones(0.75));
  b.key(oval(x, y, 10.5, 5.2), 0.7, tones(0.3));
  b.fill(b.blob(x, y, 4.5, 2.8), tones(0.4));
}

/** The diamond panes of a window, thrown by the sun on to a floor or a door. */
function windowLight(b: Brush, surface: Surface, columns: number, rows: number) {
  times(rows * 2 - 1, (row) =>
    times(columns - (row % 2), (column) => {
      const pane = poly('0 -0.44,0.44 0,0 0.44,-0.44 0').map(([u, v]) =>
        surface((column + 0.5 + (row % 2) / 2 + u) / columns, (row / 2 + 0.5 + v) / rows),
      );
      const colour = b.pick(STAINED);
      b.shine(pane, 0.8, colour);
      b.carve(pane, { flow: -0.6, gap: 2.4, length: 12, width: 0.7, colour, alpha: 0.5 });
    }),
  );
}

export default scene(
  { colour: '#ffe8a8', shade: '#34307c', ink: '#1c142c', from: -0.7 },
  {
    chapel(b) {
      const { gap } = chapelInterior(b, NAVE);
      b.detail('organ-gap', gap);
      b.blend('multiply', () =>
        b.wash(SHEET, (x, y) => fade('#ffc078', 0.5 * step(140, 200, y) * step(60, 220, abs(x - 384)))),
      );
    },
    boatCords(b) {
      for (const cord of [segment(100, 86, 92, -4), segment(225, 86, 232, -4)]) rope(b, cord, 2.4, GOLD);
    },
    endWall(b) {
      b.at(156, 202, 0.9, 0, () => {
        const board = shape('-34 14!,0 -8!,34 14!,34 104!,-34 104!');
        b.shadow(move(board, -5, 4), 0.4);
        wood(b, board, '#7c3424', { angle: PI / 2 });
        ['HYMNS', '370', '24', '165'].forEach((line, i) =>
          write(b, line, 0, 28 + i * 23, i ? 21 : 13, { font: 'sign', align: 'centre', colour: i ? '#fcf0d0' : GOLD }),
        );
      });
      for (const [text, course] of [
        ['ALL CREATURES', '204 272,256 224,340 202'],
        ['GREAT AND SMALL', '446 204,550 216,634 270'],
      ] as const) {
        b.paint(ribbon(course, 25), '#fcf0d0');
        writeAlong(b, text, move(curve(course), 0, 5), 15, { font: 'sign', colour: '#b82828' });
      }
    },
    sunbeams(b) {
      STAINED.forEach((colour, i) => {
        const shaft = ribbon(segment(712, 180 + i * 24, 400 + i * 44, 500 + i * 16), (t) => 12 + t * 34);
        b.shine(shaft, (_, y) => 0.45 * step(540, 300, y), colour);
        b.carve(shaft, {
          flow: rays(860, 10),
          gap: 5,
          length: 70,
          width: 0.16,
          colour: mix(colour, '#fff8dc', 0.6),
          alpha: 0.4,
        });
      });
    },
    chandelier(b) {
      b.at(590, 128, 1, 0, () => {
        metalRod(b, segment(0, -140, 0, -60), 3);
        for (const reach of [-40, 40, -78, 78]) {
          const lift = abs(reach) < 50 ? -12 : 0;
          metalRod(
            b,
            curve(
              `0 -16,${reach * 0.3} -26,${reach * 0.6} ${lift + 2},${reach * 0.95} ${lift - 4},${reach} ${lift - 26}`,
            ),
            4,
          );
          candle(b, reach, lift - 24, 44, { lit: false });
        }
        b.at(0, 26, 1, 0, () => turnedMetal(b, '2 0,15 8,18 20,6 34,12 44,5 54,9 70,3 88'));
      });
    },
    tiles(b) {
      for (const x of [-2.2, 1.32])
        times(26, (row) =>
          times(2, (column) =>
            b.paint(
              NAVE.floor().rect(x + column * 0.44, 7.6 - row * 0.44, 0.44, 0.44),
              (row + column) % 2 ? '#e8c898' : '#c88470',
              { edge: 0.6 },
            ),
          ),
        );
    },
    organist(b) {
      figure(b, CAST.umphray, {
        at: NAVE.point(-1.35, 11, 0),
        size: 190,
        pose: 'sit-at-table',
        seat: 'stool',
        facing: 160,
        above: 0,
        head: { turn: -60 },
        expression: 'surprised',
      });
    },
    ida(b) {
      figure(b, CAST.ida, {
        at: NAVE.point(0.95, 4.4, 0),
        size: 320,
        pose: 'hands-clasped',
        facing: -84,
        above: 0,
        head: { turn: 48, nod: 20 },
        expression: 'worried',
      });
    },
    leftPews(b) {
      worshipper(b, CAST.erland, [-2.7, 6.2, 0], { expression: 'surprised' });
      worshipper(b, CAST.lowrie, [-2.8, 3.2, -0.3], { expression: 'smile' });
      worshipper(b, CAST.jess, [-3.6, 0.2, 0.2], { expression: 'smile', pose: 'think' });
      worshipper(b, CAST.mossie, [-2.9, 0.1, 1.25], { expression: 'squint', pose: 'lean-on-rail' });
      ['GUNN', 'YULE', 'HALCROW', 'BAKER'].forEach((family, i) => pewDoor(b, -1, 4 - i * PEW, family));
    },
    rightPews(b) {
      worshipper(b, CAST.rendall, [2.6, 5.4, 0.3], { expression: 'stern' });
      worshipper(b, CAST.fergus, [2.85, 2.8, 0.8], { expression: 'surprised' });
      worshipper(b, islander(8, 'woman'), [3.65, 0.2, 0.4], { expression: 'surprised' });
      worshipper(b, islander(12, 'boy'), [2.9, 0.1, 1.1], { expression: 'smile', pose: 'lean-on-rail' });
      ['RENDALL', 'GUNN', 'COOPER', 'PILOT'].forEach((family, i) => pewDoor(b, 1, 4 - i * PEW, family));
    },
    colouredLight(b) {
      b.shade(NAVE.floor().rect(1.6, -3.4, 0.6, 10.6), 0.4);
      b.shade(SHEET, (x, y) => 1.05 * near(296, 660, 150, 100)(x, y) + 0.6 * near(790, 800, 170, 220)(x, y), {
        flow: -0.7,
        colour: '#28306c',
      });
      b.shine(SHEET, (x, y) => 0.55 * near(110, 850, 130, 110)(x, y));
      b.shine(SHEET, (x, y) => 0.5 * near(320, 900, 150, 80)(x, y), '#ffb060');
      windowLight(b, plane('330 740,490 740,520 980,170 970'), 5, 5);
      windowLight(b, plane('-10 560,150 530,140 740,-20 820'), 4, 4);
    },
    hassock(b) {
      b.shadow(oval(516, 746, 60, 10), 0.5);
      for (const [side, shade] of [
        ['524 722,612 724,614 764,522 762', 0.35],
        ['512 700,584 700,612 724,524 722', 0],
        ['512 700,524 722,522 762,510 734', 0.55],
      ] as const) {
        const panel = rough(move(poly(side), -44, -16), 1.4, 20);
        patterned(b, panel, knit([PEACOCK, GOLD, '#d83830'], 3.4));
        b.shade(panel, shade);
        b.key(panel, 2, '#a82828');
      }
    },
    umbrella(b) {
      b.shadow('720 888!,700 780,700 690,716 664,730 700', 0.35);
      b.at(722, 888, 1, 0.07, () => {
        const silk = ramp('#0c2038 #0c5858 #28987c #a0e0b0');
        metalRod(b, segment(0, 0, 0, -270), 5);
        b.solid(ribbon('0 -246,0 -290,-8 -312,-28 -312,-34 -290', 9), (tone: number) => CHESTNUT(tone - 0.25));
        for (const rib of [-22, 22, -10, 11, 0])
          b.solid(
            ribbon(curve(`0 -24,${rib * 0.6} -110,${rib * 0.6} -170,${rib} -226`), (t) => 6 + 12 * sin(t * 2.8)),
            silk,
            { flow: PI / 2 },
          );
        b.line('-20 -168,0 -163,20 -166', 6, '#c82c28');
        b.solid(oval(2, -163, 4), METALS.brass);
      });
    },
    duck: (b) => b.at(318, 812, 0.92, -0.06, () => duck(b)),
    ducklings(b) {
      b.at(166, 812, 0.8, -0.1, () => duckling(b, { stride: 10, gaze: 0.3 }));
      b.at(72, 878, 0.98, 0, () => duckling(b, { stride: 4, gaze: 0.1 }));
      b.at(196, 946, -1.15, -0.1, () => duckling(b, { stride: 16, gaze: 0.4, wing: 0.9, cheeping: true }));
      b.at(350, 944, -1.2, 0, () => duckling(b, { stride: 12, gaze: -0.3, wing: 0.3 }));
    },
    collectionPlate(b) {
      const brass = (shine: number) => (x: number, y: number) =>
        METALS.brass(0.62 + shine * cos(3 * atan2((y - 884) * 2.6, x - 580)));
      b.shadow(oval(562, 906, 146, 50), 0.6);
      b.paint(oval(580, 892, 140, 54), METALS.brass(0.3));
      b.paint(oval(580, 884, 142, 54), brass(0.28));
      for (const bead of arc(580, 884, 130, 48, 0, TAU, 56)) b.flat(oval(...bead, 2.8, 2), METALS.brass(0.95), 0.5);
      b.paint(oval(580, 884, 116, 41), brass(-0.3));
      b.paint(oval(580, 891, 100, 32), PEACOCK, { vary: 0.2 });
      b.shadow(oval(566, 892, 70, 18), 0.6);
      b.at(584, 922, -1.6, 0, () => duckling(b, { gaze: 0.45, wing: 1, cheeping: true }));
      points('506 894,530 908,640 906,660 888,590 914,446 942,742 934').forEach(([x, y], i) =>
        coin(b, x, y, i % 3 ? METALS.copper : METALS.tin),
      );
      b.detail('last-duckling', rect(436, 756, 290, 194));
    },
  },
);
