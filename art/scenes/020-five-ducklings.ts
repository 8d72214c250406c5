import { islander } from '../cast/islanders';
import { CAST } from '../cast/people';
import { figure, type FigureOptions } from '../figure/figure';
import type { Person } from '../figure/person';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Ramp } from '../medium/colour';
import { fromEdge, fromPath, near, rays, rings, type Amount, type Field } from '../medium/fields';
import { abs, atan2, cos, lerp, max, min, nth, PI, round, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asShape,
  bounds,
  centre,
  curve,
  distance,
  grow,
  lengthOf,
  move,
  oval,
  points,
  polar,
  poly,
  rect,
  ribbon,
  segment,
  shape,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { boat } from '../motifs/boats';
import { patterned } from '../motifs/cloth';
import { jug } from '../motifs/crockery';
import { flower, leaf } from '../motifs/foliage';
import { candle } from '../motifs/lamps';
import { write, writeAlong } from '../motifs/lettering';
import { flagstones } from '../motifs/masonry';
import { tartan } from '../motifs/patterns';
import { rope } from '../motifs/rope';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod, turnedMetal } from '../motifs/turned';
import { bloom, wildFlower } from '../motifs/wild-flowers';
import { wood } from '../motifs/wood';
import { block, onFace, panel, slab, WOODS } from '../places/indoors/joinery';
import { star } from '../places/indoors/lantern-room';
import { organ } from '../places/indoors/organ';
import { view, type Face, type Spot } from '../places/view';

const CHESTNUT = ramp('#24122c #58242c #9c4824 #d88434 #f8c470 #fff0c8');
const SOOT = ramp('#1c1424 #40302c #745840 #b89868 #f8e4b0');
const HORN = ramp('#1c2430 #445450 #849068 #d8d8a0');
const STAINED = ['#ffd040', '#48c8f0', '#ff7060', '#90e8a0', '#fff0b0', '#fff8d8'];
const [PEACOCK, GOLD, RED] = ['#0c7898', '#f8c848', '#b82c2c'];

const NAVE = view({ eye: [-0.7, -12, 4.7], target: [-0.7, 14, 4.7], at: [318, 432], scale: 28 });
const FLOOR = NAVE.floor();
const END_WALL = NAVE.face([0, 16, 0]);
/** In feet: from the middle of the aisle to the pew doors, the length and height of a box, and the top of the walls. */
const [AISLE, BOX, PEW_TOP, EAVES] = [2.2, 2.7, 2.75, 13];
const BACK_PEW = 0.6;

/** The ceiling, from the left wall at 0 to the right at 1. */
const vault = (across: number, y: number): Spot => [-10 * cos(across * PI), y, EAVES + 5.4 * sin(across * PI)];

type Manner = Partial<FigureOptions>;

/** The back row first. Each has its distance from the middle of the aisle. */
const CONGREGATION: readonly (readonly (readonly [Person, number, Manner])[])[] = [
  [
    [CAST.jess, -4.9, { facing: 105, expression: 'smile', head: { turn: -34, nod: 12 } }],
    [islander(8, 'woman'), 6.6, { facing: -150, head: { turn: 40 } }],
    [islander('cooper', 'man'), 4.9, { facing: -112, expression: 'smile', head: { turn: 36, nod: 12 } }],
  ],
  [
    [CAST.grannyYule, -6.9, { facing: 160 }],
    [CAST.lowrie, -3.3, { facing: 132, expression: 'smile', head: { turn: -56, nod: 10 } }],
    [CAST.fergus, 7.2, { facing: -150 }],
  ],
  [
    [CAST.erland, -5.4, { facing: 150, head: { turn: -50 } }],
    [islander('pilot', 'man'), 5.8, { facing: -160 }],
  ],
];

function frieze(b: Brush, wall: Face, from: number, length: number) {
  slab(b, wall, rect(from, EAVES - 1, length, 1), RED);
  times(length, (i) =>
    onFace(b, wall, from + 0.5 + i, EAVES - 0.5, () => flower(b, 0, 0, 38, [GOLD, PEACOCK], { petals: 4 })),
  );
  times(length / 0.8, (i) => slab(b, wall, rect(from + i * 0.8, 0, 0.8, 4.4), '#2c8088', { tone: b.jitter(0.12) }));
}

const lancetOutline = (u: number) => move('-1.7 5.2!,1.7 5.2!,1.7 9.4!,1.2 10.7,0 11.8!,-1.2 10.7,-1.7 9.4!', u, 0);

function lancet(b: Brush, wall: Face, u: number) {
  const opening = wall.map(lancetOutline(u));
  b.key(opening, 9, '#f8d090');
  b.clip(opening, () =>
    times(14, (row) =>
      times(6, (column) =>
        b.flat(
          wall.map(move(poly('0 -0.55,0.4 0,0 0.55,-0.4 0'), u - 2 + (column + (row % 2) / 2) * 0.8, 5 + row * 0.55)),
          b.pick(STAINED),
        ),
      ),
    ),
  );
  b.key(opening, 1.4);
  b.glow(...centre(opening), 130, '#ffb860', 0.4);
}

/** A panelled length of pew, with a flower painted on each panel. */
function panelling(b: Brush, face: Face, length: number, tone: number) {
  const honey = b.lit(WOODS.honey, tone);
  slab(b, face, rect(0, 0, length, PEW_TOP), honey);
  times(round(length / 1.35), (i) => {
    panel(b, face, 0.2 + i * 1.3, 0.4, 1, 1.95, honey);
    onFace(b, face, 0.7 + i * 1.3, 1.75, () => {
      b.line('0 0,3 50,0 104', 3, PEACOCK);
      for (const angle of [-0.9, 0.9 - PI]) for (const level of [62, 94]) leaf(b, 1, level, angle, 38, PEACOCK);
      flower(b, 0, 0, 27, [RED, GOLD, PEACOCK], { petals: 6 });
    });
  });
  slab(b, face, rect(0, PEW_TOP - 0.12, length, 0.2), WOODS.elm);
  b.line([face.point(0, PEW_TOP + 0.06), face.point(length, PEW_TOP + 0.06)], 2, '#fce0a0');
}

function person(b: Brush, who: Person, spot: Spot, manner: Manner) {
  return figure(b, who, {
    at: NAVE.point(...spot),
    size: 5.5 * NAVE.scaleAt(spot),
    above: 4,
    shadow: false,
    carry: false,
    ...manner,
  });
}

/** The two boxes of one row, with their families. `standing` paints anyone who is on their feet inside. */
function pewRow(b: Brush, row: number, standing?: (y: number) => void) {
  const y = BACK_PEW + row * BOX;
  b.clip(rect(-8, 0, 784, NAVE.point(0, y, PEW_TOP)[1]), () => {
    for (const [who, x, manner] of nth(CONGREGATION, row))
      person(b, who, [x, y + 0.9, 0.25], { pose: 'sit', ...manner });
  });
  standing?.(y);
  for (const side of [-1, 1]) {
    panelling(b, NAVE.face([side * AISLE, side < 0 ? y : y + BOX, 0], [0, -side, 0]), BOX, side < 0 ? 0.2 : -0.2);
    panelling(b, NAVE.face([side < 0 ? -10.1 : AISLE, y, 0]), 7.9, -0.08);
    const foot = NAVE.scaleAt([0, y, 0]);
    b.solid(oval(...NAVE.point(side * (AISLE + 0.08), y, PEW_TOP + 0.2), foot * 0.15), WOODS.honey);
  }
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

/** The eider from behind her left shoulder, striding away from 0, 0. */
function duck(b: Brush) {
  b.shadow(oval(-16, -14, 112, 26), 0.55);
  b.at(0, 0, -1, 0, () => {
    webbedLeg(b, [24, -70], [36, -20], 56, -0.45);
    webbedLeg(b, [-26, -60], [-34, 0], 62, -0.3);
  });
  const head = shape(
    '-34 -170,-44 -206,-38 -242,-50 -272,-78 -282,-102 -274,-130 -256!,-124 -236!,-100 -224,-94 -204,-104 -160,-70 -150',
  );
  const brow = fromPath(curve('-54 -252,-76 -268,-104 -264'));
  const grain: Field = (_, y) => lerp(0.1, PI / 2, step(-250, -214, y));
  b.coat(
    head,
    (x, y, light) => CHESTNUT(0.6 + light * 0.24 + 0.25 * step(6, 1, brow(x, y)) - 0.25 * step(-268, -280, y)),
    { flow: grain, length: 8, edge: 1.5 },
  );
  b.carve(head, { flow: grain, gap: 4, length: 6, width: 0.3, colour: CHESTNUT(0.1) });
  b.solid('-102 -273!,-124 -265,-146 -254,-162 -250,-163 -241!,-144 -240,-112 -236!,-126 -249!', HORN);
  b.cut('-160 -245,-136 -243,-112 -239', 1.6);
  b.dot(-88, -256, 7.4, CHESTNUT(0.95));
  b.dot(-88, -256, 5.6);
  b.dot(-86, -258, 1.8, '#fffcf0');
  const body = shape('-100 -172,-50 -190,10 -180,70 -152,110 -116,104 -76,56 -42,-10 -40,-76 -70,-110 -120');
  const { tone } = b.solid(body, CHESTNUT, { edge: 0 });
  const tail: Point = [150, -96];
  times(7, (_, t) => leaf(b, 84, -96, -0.6 + t * 0.8, 70, CHESTNUT(0.74 - t * 0.24), { edge: 0.8, width: 0.22 }));
  const tailFirst = (area: ShapeLike, gap: number) =>
    b.scatter(area, gap, gap * 0.8).sort((one, other) => distance(one, tail) - distance(other, tail));
  const lie: Field = (x, y) => atan2(tail[1] - y, tail[0] - x) + 0.9 * step(-10, -110, x);
  for (const [x, y] of tailFirst(move(grow(body, 0.94), -8, -5), 12))
    barredFeather(b, [x, y], lie(x, y), lerp(20, 34, step(-100, 20, x)), 0.56 + tone(x, y) * 0.3);
  times(5, (i) =>
    leaf(b, 20, -108 - i * 8, -0.12 + i * 0.06, 104 - i * 5, CHESTNUT(0.14 + i * 0.04), { edge: 0.8, width: 0.15 }),
  );
  b.cut('34 -98,46 -116,48 -140', 5, CHESTNUT(1));
  for (const root of tailFirst('-60 -160,-20 -172,16 -156,6 -116,-30 -116,-62 -134', 17))
    barredFeather(b, root, 0.35, 42, 0.52 - (root[1] + 120) / 240);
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

export default scene(
  { colour: '#ffe8a8', shade: '#34307c', ink: '#1c142c', from: -0.7 },
  {
    ceiling(b) {
      const bright = near(480, 130, 300, 160);
      b.paint(rect(-8, -8, 784, 300), (x, y) => mix('#182c80', '#2c78c8', bright(x, y) + 0.15 * noise(x, y, 70)), {
        flow: rings(336, 330),
        edge: 0,
      });
      times(9, (row) =>
        times(21, (i) => {
          const spot = vault((i + (row % 2) / 2) / 21, 15.2 - row * 1.25);
          b.fill(move(star(NAVE.scaleAt(spot) * b.random(0.15, 0.27), 8), ...NAVE.point(...spot)), GOLD);
        }),
      );
    },
    walls(b) {
      const limewash = (x: number, y: number) => b.lit('#f4c488', 0.1 * noise(x, y, 50));
      b.paint(NAVE.outline([[-10, 16, 0], ...times(40, (_, t) => vault(t, 16)), [10, 16, 0]]), limewash);
      for (const [u, v] of b.scatter(rect(-9.6, 4.8, 19.2, 7), 1.1, 1.1, 0))
        onFace(b, END_WALL, u, v, () => flower(b, 0, 0, 20, ['#d07850', GOLD], { petals: 4, edge: 0 }));
      const lunette = NAVE.outline(times(40, (_, t) => vault(t, 16)));
      const hub = END_WALL.point(0, EAVES - 1);
      b.clip(lunette, () =>
        times(25, (_, t) =>
          b.paint(poly([hub, polar(...hub, -PI * t - 0.032, 300), polar(...hub, -PI * t + 0.032, 300)]), '#e08c38', {
            flow: rays(...hub),
            edge: 0,
          }),
        ),
      );
      frieze(b, END_WALL, -10, 20);
      for (const wall of [NAVE.wall([-10, 0], [-10, 16]), NAVE.wall([10, 16], [10, 0])]) {
        slab(b, wall, rect(0, 0, 16, EAVES), '#c08870', { grain: false });
        frieze(b, wall, 0, 16);
      }
      for (const y of [16, 10.5, 6]) {
        const rib = times(50, (_, t) => NAVE.point(...vault(t, y)));
        const width = NAVE.scaleAt([0, y, 0]) * 0.42;
        b.line(move(rib, 0, width * 0.5), width, '#54282c');
        b.paint(ribbon(rib, width), WOODS.honey, { flow: rings(336, 330) });
        times(50, (i, t) => b.dot(...along(rib, t), width * 0.24, i % 2 ? RED : PEACOCK));
      }
      const scroll = END_WALL.map(arc(0, 11.6, 8, 5, PI - 0.5, 0.5));
      b.paint(ribbon(scroll, 24), PEACOCK);
      writeAlong(b, 'ALL CREATURES GREAT AND SMALL', move(scroll, 0, 5.5), 16, { font: 'sign', colour: '#ffe490' });
    },
    hymnBoard(b) {
      b.at(...END_WALL.point(8.3, 10), 0.8, 0, () => {
        const board = shape('-34 14!,0 -8!,34 14!,34 94!,-34 94!');
        b.shadow(move(board, -5, 4), 0.4);
        wood(b, board, '#7c3424', { angle: PI / 2 });
        ['370', '24', '165'].forEach((hymn, i) =>
          write(b, hymn, 0, 36 + i * 24, 21, { font: 'sign', align: 'centre', colour: '#fcf0d0' }),
        );
      });
    },
    floor(b) {
      flagstones(b, FLOOR.surface(-7, -6, 14, 22), 11, 18, ramp('#40304c #8c5c60 #c08468 #e4b080 #f8dca8'));
      for (const [half, colour] of [
        [1.45, RED],
        [1.38, GOLD],
        [1.32, PEACOCK],
        [1.08, GOLD],
        [1.03, '#c8382c'],
      ] as const)
        b.paint(FLOOR.rect(-half, -6, half * 2, 17), colour, { length: 6, vary: 0.16, edge: 0 });
      times(36, (i) => {
        for (const x of [-1.2, 1.2])
          b.fill(FLOOR.map(move(poly('0 -0.13,0.08 0,0 0.13,-0.08 0'), x, i * 0.36 - 6)), '#fcecc0');
        if (i % 3 === 0)
          onFace(b, FLOOR, 0, i * 0.45 - 5.4, () =>
            flower(b, 0, 0, 52, ['#a02430', '#d85030', '#a02430'], { petals: 8, edge: 0 }),
          );
      });
    },
    organ(b) {
      const { x, y, width, height } = bounds(organ(b, NAVE.moved([0, 16, 0])).gap);
      b.detail('organ-gap', rect(x - 8, y, width + 16, height));
      person(b, CAST.umphray, [-1.1, 11.6, 0.3], {
        pose: 'sit-at-table',
        seat: 'stool',
        facing: 165,
        head: { nod: -6 },
      });
      metalPlate(b, oval(...NAVE.point(-2.3, 13.4, 4.3), 10, 8));
      b.flat(oval(...NAVE.point(-2.3, 13.4, 4.3), 7.5, 5.5), '#f0bf98');
      b.flat(oval(...NAVE.point(-2.3, 13.4, 4.3), 4.6, 2.6), '#fff8e8', 0.6);
      b.dot(...NAVE.point(-2.26, 13.4, 4.3), 2.4);
    },
    frontPews(b) {
      for (const x of [-10.1, AISLE]) panelling(b, NAVE.face([x, BACK_PEW + 3 * BOX, 0]), 7.9, -0.2);
      pewRow(b, 2, (y) =>
        person(b, CAST.rendall, [3.3, y + 1, 0], {
          pose: 'hands-clasped',
          facing: -62,
          expression: 'stern',
          head: { nod: 10 },
          leftHand: { at: [6, 76, 22], grip: 'grip' },
          inFront: 'hands',
          between: ({ leftHand }) =>
            b.at(...leftHand, 1, 0.1, () => {
              b.line('0 12,0 -10,-4 -16,-9 -11', 2.6, CHESTNUT(0.4));
              b.solid('-6 8!,0 11!,6 8!,5 40,0 84!,-5 40', '#28987c');
            }),
        }),
      );
    },
    middlePews: (b) => pewRow(b, 1),
    ida(b) {
      person(b, CAST.ida, [0.8, 4, 0], {
        pose: 'walk',
        facing: -138,
        shadow: true,
        head: { turn: 70, nod: 20 },
        expression: 'worried',
      });
    },
    backPews(b) {
      pewRow(b, 0, (y) => {
        person(b, CAST.mossie, [-3.6, y + 0.7, 0.62], {
          pose: 'lean-on-rail',
          facing: 38,
          expression: 'squint',
          head: { nod: 22 },
        });
        person(b, islander(12, 'boy'), [3.3, y + 0.7, 0.62], {
          pose: 'lean-on-rail',
          facing: -42,
          expression: 'smile',
          head: { nod: 24 },
        });
      });
    },
    hangings(b) {
      for (const cord of [segment(34, 146, 52, -4), segment(152, 150, 132, -4)]) rope(b, cord, 2, GOLD);
      boat(b, 94, 164, 140, { sail: '#d06030', colour: '#f0e0b8', beached: true, tilt: 0.05 });
      b.at(590, 150, 1, 0, () => {
        metalRod(b, segment(0, -160, 0, -60), 3);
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
    daylight(b) {
      const doorway = fromEdge(FLOOR.map('-1.6 -6.5!,3.6 -6.5!,2.3 -2.6!,1.2 -0.6,-0.6 1.4!,-1.9 -0.6,-2.1 -2.6!'));
      const pools = [
        near(370, 380, 170, 220),
        near(580, 480, 150, 70),
        near(150, 480, 130, 70),
        near(590, 130, 100, 70),
        near(94, 110, 80),
        near(340, 120, 150, 60),
      ];
      b.relight((x, y) => max(0.24 + 0.9 * max(...pools.map((pool) => pool(x, y))), 1.3 * step(7, -7, doorway(x, y))), {
        colour: '#ffd070',
        dark: '#40389c',
      });
    },
    windows(b) {
      const wall = NAVE.wall([10, 16], [10, 0]);
      lancet(b, NAVE.wall([-10, 0], [-10, 16]), 12.6);
      for (const u of [3.4, 8.6]) {
        lancet(b, wall, u);
        times(6, (i) => {
          const from = wall.point(u, 11 - i);
          const shaft = ribbon([from, polar(...from, 2.56 - i * 0.012, 460)], (t) => 18 + t * 16);
          const strength: Field = (x, y) => step(460, 40, distance(from, [x, y])) * step(0, 30, distance(from, [x, y]));
          const colour = nth(['#ffd070', '#ffa080', '#fff0b0'], i);
          b.blend('screen', () => b.wash(shaft, (x, y) => fade(colour, 0.26 * strength(x, y))));
          b.carve(shaft, {
            flow: 2.54,
            gap: 5,
            length: 80,
            width: (x, y) => 0.2 * strength(x, y) * step(450, 380, y),
            colour: '#fff0c0',
            alpha: 0.35,
          });
        });
      }
    },
    stainedLight(b) {
      times(9, (row) =>
        times(5, (column) => {
          const [x, y] = FLOOR.point(2.9 + (column + (row % 2) / 2) * 0.56 + row * 0.05, -3.3 + row * 0.36);
          const pane = near(x, y, 17, 9);
          b.shine(oval(x, y, 34, 18), (u, v) => min(1, 1.3 * pane(u, v)), b.pick(STAINED));
        }),
      );
    },
    hassocks(b) {
      b.shadow(FLOOR.rect(5.1, -0.7, 1.9, 1.2), 0.5);
      [PEACOCK, RED].forEach((wool, i) =>
        b.at(...NAVE.point(6.1 + i * 0.1, -0.4, i * 0.56), 1, i * -0.05, () => {
          b.solid('-46 -2,-48 -32,-40 -44,30 -44,46 -32,46 -2,0 2', wool, { depth: 12 });
          b.line('-47 -31,0 -28,46 -31', 2, GOLD);
          for (const x of [-28, 0, 28]) flower(b, x, -14, 10, [GOLD, '#fcf0d0'], { petals: 4, edge: 0 });
        }),
      );
      const shawl = shape('84 538!,164 538!,150 580,126 622!,100 584');
      times(30, (_, t) =>
        b.flick(...along(curve('86 544,100 584,126 622!,150 580,162 544'), t), PI / 2, 12, 1.6, '#c8b090'),
      );
      patterned(
        b,
        shawl,
        tartan([
          ['#2c5848', 9],
          ['#c8b090', 2],
          ['#283860', 7],
        ]),
        0.7,
      );
      b.shade(shawl, (x, y) => 0.2 + 0.25 * noise(x, y, 9, 90));
      b.key(shawl);
    },
    flowerCrock(b) {
      b.shadow(oval(56, 934, 76, 16), 0.55);
      for (const [kind, x, height] of [
        ['angelica', 30, 230],
        ['iris', 74, 210],
        ['redCampion', 30, 150],
        ['daisy', 92, 120],
        ['marigold', 56, 90],
      ] as const)
        wildFlower(b, kind, x, 818, height * 0.9, { spread: 0.5 });
      jug(b, 60, 938, -122, { pattern: 'flowers', within: '#14402c' });
      times(11, (_, t) =>
        leaf(b, 38 + t * 44, 821, -2.9 + t * 2.6, b.random(30, 46), b.pick(['#2c7848', '#58a048']), { edge: 0.6 }),
      );
      for (const at of points('34 808,62 800,88 812,186 872')) bloom(b, 'marigold', ...at, 13);
    },
    hymnBooks(b) {
      b.shadow(FLOOR.rect(-3.25, -2.2, 1.1, 0.8), 0.5);
      [PEACOCK, RED, '#284088', RED].forEach((binding, i) =>
        block(
          b,
          NAVE.moved([-2.65, -1.8, i * 0.17], b.jitter(16)),
          [
            [-0.42, 0.42],
            [-0.3, 0.3],
            [0, 0.17],
          ],
          binding,
          { front: (face) => b.fill(face.rect(0.04, 0.04, 0.8, 0.09), '#d8b060') },
        ).draw(),
      );
    },
    duck: (b) => b.at(332, 786, 0.62, 0, () => duck(b)),
    ducklings(b) {
      for (const [x, y, size, gait] of [
        [446, 812, 0.58, { stride: 10, gaze: 0.4 }],
        [384, 862, 0.66, { stride: 4, gaze: 0.6, wing: 0.3 }],
        [304, 906, 0.78, { stride: 14, gaze: 0.25 }],
        [402, 954, 0.86, { stride: 16, gaze: 0.55, wing: 0.9, cheeping: true }],
      ] as const)
        b.at(x, y, [-size * 0.92, size], 0.14, () => duckling(b, gait));
    },
    collectionPlate(b) {
      b.at(596, 904, 0.84, 0, () => {
        const brass = (shine: number) => (x: number, y: number) =>
          METALS.brass(0.62 + shine * cos(3 * atan2(y * 2.6, x)));
        b.shadow(oval(-12, 14, 146, 52), 0.6);
        b.paint(oval(0, 8, 140, 54), METALS.brass(0.3));
        b.paint(oval(0, 0, 142, 54), brass(0.28));
        for (const bead of arc(0, 0, 130, 48, 0, TAU, 56)) b.flat(oval(...bead, 2.8, 2), METALS.brass(0.95), 0.5);
        b.paint(oval(0, 0, 116, 41), brass(-0.3));
        b.paint(oval(0, 7, 100, 32), PEACOCK, { vary: 0.2 });
        b.shadow(oval(0, 8, 66, 16), 0.6);
        b.at(0, 34, -1.36, 0, () => duckling(b, { gaze: 0.45, wing: 1, cheeping: true }));
        points('-74 10,-50 24,60 22,80 4,10 30,150 48').forEach(([x, y], i) =>
          coin(b, x, y, i % 3 ? METALS.copper : METALS.tin),
        );
        b.detail('last-duckling', rect(-146, -116, 292, 180));
      });
    },
  },
);
