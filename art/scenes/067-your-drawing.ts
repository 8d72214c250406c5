import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { fromEdge, near, rays, rings, type Field } from '../medium/fields';
import { abs, cos, lerp, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  asPath,
  between,
  curve,
  heading,
  lengthOf,
  loft,
  move,
  oval,
  patch,
  plane,
  points,
  polar,
  rect,
  ribbon,
  rotate,
  rough,
  SHEET,
  type Point,
  type ShapeLike,
} from '../medium/shapes';
import { flower, leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { envelope } from '../motifs/papers';
import { METALS } from '../motifs/tones';
import { metalPlate, metalRod } from '../motifs/turned';
import { planks, wood } from '../motifs/wood';
import { jigsawPiece } from '../places/indoors/jigsaw-pieces';
import { galleryLadder } from '../props/gallery-ladder';
import { perchedMigrant } from '../props/migrant-perched';
import type { Migrant } from '../props/migrant-plumage';

const LARCH = ramp('#6c3020 #c07030 #f0b458 #fce098 #fff8d8');
const STEEL = ramp('#20243c #4c5878 #98acc8 #f4f8f8');
const WOOL = ramp('#480c24 #a01820 #e43428 #fc7c50');
const ROSEWOOD = ramp('#28101c #64241c #a84c24 #e88c48');
const GRAPHITE = '#383448';
const RED = '#9c2428';
const SKY_BLUE = '#3480bc';

/** Lays a thing on the bench, over the shadow that its outline throws from `height` above it. */
function lay(b: Brush, x: number, y: number, angle: number, outline: ShapeLike, height: number, draw: () => void) {
  for (const share of [1, 0.66, 0.33])
    b.shadow(move(rotate(outline, angle, [0, 0]), x + height * share, y + height * share * 0.9), 0.3);
  b.at(x, y, 1, angle, draw);
}

/** Abel's left-handed line: it shakes, is gone over twice, and runs a little past the corner. */
function pencil(b: Brush, course: ShapeLike, weight = 2.2) {
  const path = asPath(course);
  const run = [
    ...times(lengthOf(path) / 2 + 5, (_, t) => along(path, t)),
    polar(...along(path, 1), heading(path, 0.98), 5),
  ];
  for (const [share, alpha] of [
    [1, 0.88],
    [0.45, 0.5],
  ] as const) {
    const offset = b.random(900);
    b.line(
      run.map(([x, y]) => [
        x + 1.3 * noise(x + offset, y, 6) + 1.6 * noise(x, y + offset, 30),
        y + 1.3 * noise(x, y + offset, 6) + 1.6 * noise(x + offset, y, 30),
      ]),
      weight * share,
      GRAPHITE,
      alpha,
    );
  }
}

function arrow(b: Brush, tail: Point, tip: Point) {
  pencil(b, [tail, between(tail, tip, 0.85)], 2.4);
  for (const side of [-0.45, 0.45]) b.line([polar(...tip, heading([tip, tail], 0.5) + side, 14), tip], 2.8, GRAPHITE);
}

function hatch(b: Brush, area: ShapeLike, flow: number, gap = 6) {
  b.carve(area, {
    flow: (x, y) => flow + 0.25 * noise(x, y, 7),
    gap,
    length: 40,
    width: 1.3 / gap,
    colour: GRAPHITE,
    alpha: 0.75,
  });
}

/** Half the gallery in plan, with its ribs and the perches between them. */
function design(b: Brush) {
  const hub: Point = [0, 96];
  const ribAngle = (i: number) => -PI + 0.04 + (i * (PI - 0.08)) / 6;
  const onRib = (i: number, reach: number) => polar(...hub, ribAngle(i), reach);
  b.line(rough(arc(8, 92, 176, 190, -2.9, -0.3, 90), 3, 12), 5, GRAPHITE, 0.1);
  for (const radius of [44, 62, 68]) pencil(b, arc(...hub, radius, radius, -PI, 0));
  hatch(b, arc(...hub, 44, 44, -PI, 0), -0.8, 4.5);
  times(7, (i) => {
    for (const side of [-4, 4])
      pencil(
        b,
        [62, 238].map((reach) => polar(...onRib(i, reach), ribAngle(i) + PI / 2, side)),
        2,
      );
    hatch(b, ribbon([onRib(i, 66), onRib(i, 238)], 8), ribAngle(i) + 0.9, 4);
    for (const reach of [118, 220]) {
      if (i < 6)
        for (const thickness of [0, 5]) pencil(b, [onRib(i, reach + thickness), onRib(i + 1, reach + thickness)], 1.8);
      for (const turn of [0.8, -0.8])
        pencil(
          b,
          [-10, 6].map((run) => polar(...onRib(i, reach + 2), ribAngle(i) + turn, run)),
          2.6,
        );
    }
  });
  pencil(b, '-76 97,76 97');
  for (const dash of ['0 60,0 120', '0 132,0 136', '0 146,0 172,-10 186,-28 182,-34 166']) pencil(b, dash, 2);
  arrow(b, onRib(3.5, 143), onRib(3.5, 120));
  arrow(b, onRib(3.5, 188), onRib(3.5, 211));
  b.at(...onRib(3.5, 166), 1, 0.1, () => {
    b.line(rough(curve('11 -9,4 0,-6 0,-12 -8,-8 -18,3 -20,11 -12,11 3,5 15,-8 17'), 0.8, 5), 3.8, GRAPHITE);
    b.detail('dimension', rect(-40, -52, 80, 104));
  });
  b.at(-172, 146, 0.9, 0, () => {
    for (const line of ['-70 -9,66 -9', '-70 9,66 9', '-10 -36,-10 34', '10 -36,10 34', '14 12,34 26,52 22,70 32'])
      pencil(b, line);
    times(4, (i) =>
      [1, -1].map((way) =>
        pencil(
          b,
          [
            [way * (-20 + i * 4), -10 - i * 3],
            [way * (8 + i * 4), 18 - i * 3],
          ],
          2,
        ),
      ),
    );
    hatch(b, rect(-70, -9, 136, 18), 0.1, 4.5);
  });
  b.at(110, 178, 1, 0, () => {
    for (const line of [
      '-56 0,10 0',
      '-56 8,10 8',
      '0 4,0 -58',
      '-44 0,-44 -58',
      '-56 -54,6 -54',
      '-56 -28,6 -28',
      '0 -2,116 -38',
      '0 6,116 -31',
    ])
      pencil(b, line, 2);
    hatch(b, rect(-56, 0, 66, 9), -0.8, 3.5);
    for (const [x, y] of points('52 -25,102 -41')) pencil(b, arc(x, y, 6, 6, 0, TAU), 2.4);
  });
}

function thumbprint(b: Brush, x: number, y: number) {
  b.carve(oval(x, y, 15, 20), {
    flow: rings(x, y + 3),
    gap: 2.2,
    length: 7,
    width: 0.6,
    colour: GRAPHITE,
    alpha: 0.55,
  });
}

/** A ribbon of larch wound into a corkscrew along a path. */
function shaving(b: Brush, course: string, radius: number) {
  const axis = curve(course);
  const turns = lengthOf(axis) / radius / 1.5;
  const at = (turn: number, across: number): Point => {
    const t = (turn / turns) ** 0.85;
    const [reach, angle] = [radius * (1.1 - 0.5 * t), heading(axis, t)];
    return polar(
      ...polar(...along(axis, t), angle, reach * (0.6 * sin(turn * TAU) + across)),
      angle + PI / 2,
      reach * cos(turn * TAU),
    );
  };
  const halves = times(turns * 2, (i) => {
    const grain = (across: number) => times(14, (_, t) => at((i + t) / 2, across));
    return {
      grain,
      band: [...grain(0), ...grain(1).reverse()],
      crown: near(...at((i + 0.5) / 2, 0.5), radius * 0.8),
      outer: i % 2 === 1,
    };
  });
  for (const { band } of halves) b.shadow(move(band, radius * 0.5, radius * 0.5), 0.55);
  for (const { grain, band, crown, outer } of halves.sort((p, q) => Number(p.outer) - Number(q.outer))) {
    b.fill(band, (x, y) => LARCH(outer ? 0.45 + 0.5 * crown(x, y) : 0.55 - 0.32 * crown(x, y)));
    for (const across of [0.25, 0.45, 0.75]) b.line(grain(across), 0.7, LARCH(0.25), 0.7);
    b.key(band, 0.8, LARCH(0));
  }
}

/** A shaving that has rolled up like a watch spring and stands on its edge. */
function scroll(b: Brush, x: number, y: number, radius: number) {
  const start = b.random(TAU);
  const spiral = times(90, (_, t) => polar(x, y, start + t * 12, radius * (0.25 + 0.55 * t + 0.7 * t ** 12)));
  b.shadow(move(ribbon(spiral, 7), 7, 8), 0.55);
  times(16, (i) =>
    b.line(move(spiral, (15 - i) * 0.3, (15 - i) * 0.8), 1.3, (u) =>
      LARCH(i ? 0.56 + (x - u) / radius / 4 - (i % 4 ? 0 : 0.16) : 0),
    ),
  );
  b.line(spiral, 1, LARCH(0));
}

function copperNail(b: Brush, x: number, y: number, angle: number) {
  const shank = '-20 -2.6!,14 -2!,23 0!,14 2!,-20 2.6!';
  lay(b, x, y, angle, shank, 3, () => {
    b.flat(shank, METALS.copper(b.random(0.45, 0.7)));
    b.cut('-19 -0.8,18 -0.6', 1.6, '#ffe0c0');
    b.flat(oval(-21, 0, 2.2, 6.5), METALS.copper(0.75));
  });
}

/** A plane on its side, as a good workman leaves it. It is about 300 long, and its toe is to the right. */
function benchPlane(b: Brush, x: number, y: number, scale: number, angle: number, cheekTones: Ramp) {
  const part = (outline: string, height: number, draw: (outline: string) => unknown) =>
    lay(b, 0, 0, angle, outline, height, () => draw(outline));
  const rosewood = (outline: string) => b.solid(outline, ROSEWOOD, { vary: 0.28, length: 30, edge: 1.5 });
  b.at(x, y, scale, 0, () => {
    part(
      '-136 14!,-126 -10,-124 -40,-108 -68,-128 -82!,-104 -94,-70 -90,-66 -78!,-80 -64,-90 -36,-84 -8,-56 14!',
      14,
      rosewood,
    );
    part('98 14!,106 -6,104 -18,90 -36,98 -58,116 -63,134 -58,142 -36,128 -18,126 -6,134 14!', 14, rosewood);
    part('-58 -40!,-44 -46!,-30 -10!,-44 -4!', 10, (wheel) => b.solid(wheel, METALS.brass, { flow: -0.4, vary: 0.5 }));
    part('40 10!,-52 -96!,-44 -103!,50 4!', 14, (iron) => metalPlate(b, iron, STEEL));
    part('-12 -76!,-2 -86!,-9 -94!,-2 -101!,21 -77!,14 -70!,7 -77!,-3 -67!', 12, (screw) =>
      b.solid(screw, METALS.brass),
    );
    part('50 0!,-20 -72!,-8 -78,22 -58,50 -30,64 -2!', 14, (cap) => b.solid(cap, METALS.brass));
    part('-152 32!,-152 14!,-84 10,-52 -2,-24 -32,8 -38,32 -18,58 -10,88 8,152 14!,154 32!', 20, (cheek) => {
      b.solid(cheek, (u, v) => cheekTones(0.6 + 0.22 * sin((u + v) / 22)), { depth: 7, flow: 0, edge: 1.6 });
      b.cut('-70 16,-44 4,-20 -24,6 -30,28 -11,56 -3,80 13', 2, cheekTones(1));
      metalPlate(b, rect(-152, 26, 306, 7), STEEL);
      write(b, 'GUNN & SON', 4, 18, 14, { font: 'sign', align: 'centre', colour: cheekTones(0) });
      rivet(b, -4, -14, 7);
      for (const gleam of ['-114 -20,-112 -44,-98 -68', '98 -38,104 -52,118 -56']) b.cut(gleam, 4, '#ffd0a0', 0.8);
    });
  });
}

function mugOfTea(b: Brush, x: number, y: number) {
  lay(b, x, y, 0.7, rect(40, -9, 38, 18), 20, () => b.solid('40 -9!,74 -9,80 0,74 9,40 9!', '#fff4e0'));
  lay(b, x, y, 0, oval(0, 0, 50), 30, () => {
    b.solid(oval(0, 0, 50), '#e03828', { depth: 12 });
    times(14, (i) => b.dot(...polar(0, 0, (i * TAU) / 14, 45.5), 2.6, '#fff4e0'));
    b.solid(oval(0, 0, 41), '#fff4e0', { from: 0.7, depth: 14 });
    b.paint(oval(1, 1, 32), (u, v) => mix('#582818', '#c87c38', step(-34, 10, u + v)), { flow: rings(0, 0) });
    b.cut(arc(1, 1, 25, 25, 0.1, 1.4), 3.4, '#fff0d0');
  });
}

function ruleLeg(b: Brush, x: number, y: number, angle: number, firstInch: number) {
  const leg = rect(0, -13, 252, 26);
  lay(b, x, y, angle, leg, 6, () => {
    wood(b, leg, '#f4c460', { knots: 0 });
    times(48, (i) =>
      b.line(
        [
          [12 + i * 5, -13],
          [12 + i * 5, i % 8 ? (i % 4 ? -8 : -5) : 0],
        ],
        0.9,
      ),
    );
    times(5, (i) => write(b, String(firstInch + i), 52 + i * 40, 10, 12, { font: 'print', align: 'centre' }));
    metalPlate(b, rect(240, -13, 13, 26), METALS.brass);
    metalPlate(b, rect(0, -13, 30, 26), METALS.brass);
  });
}

function rivet(b: Brush, x: number, y: number, radius: number) {
  b.solid(oval(x, y, radius), METALS.brass);
  b.solid(oval(x, y, radius * 0.4), STEEL);
}

function seedList(b: Brush) {
  b.paint(rect(-125, -150, 250, 300), '#1c6c50');
  b.paint(rect(-114, -139, 228, 278), (x, y) => mix('#fff0c4', '#88d0c8', near(0, 20, 110)(x, y)), {
    flow: rays(0, 30),
    vary: 0.05,
  });
  b.flat('-108 -130!,0 -136,108 -130!,100 -110!,108 -90!,0 -96,-108 -90!,-100 -110!', '#d02c30');
  write(b, 'TESTED SEEDS', 0, -105, 25, { font: 'sign', align: 'centre', colour: '#fff4d0', fit: 184 });
  write(b, 'Autumn List', 0, -74, 17, { font: 'italic', align: 'centre', colour: '#1c5040' });
  times(22, (_, t) =>
    leaf(b, 0, 34, lerp(-3.4, 0.26, t), b.random(84, 108), b.pick(['#2c8848', '#58a840', '#1c6c50']), {
      width: 0.26,
      edge: 0.7,
    }),
  );
  for (const [x, y, radius, colour] of [
    [-70, -18, 25, '#e84890'],
    [68, -20, 25, '#7858d0'],
    [-26, -38, 24, '#f88820'],
    [26, -40, 23, '#fff4e0'],
    [0, -2, 28, '#e82830'],
    [-46, 18, 19, '#5890e8'],
    [48, 18, 20, '#f8a0b8'],
  ] as const)
    flower(b, x, y, radius, [colour, b.lit(colour, 0.35), '#f8c020'], { petals: 12, edge: 0.6 });
  for (const turn of [0.9, 0.6, 0.3])
    b.at(-44 - turn * 20, 46, 1, turn, () => {
      b.solid('-10 0,0 -5,10 0,7 36,0 76!,-7 36', '#f87818');
      times(5, (i) =>
        b.cut(
          [
            [-6, 8 + i * 10],
            [3, 9 + i * 10],
          ],
          1.2,
          '#a03c18',
        ),
      );
    });
  b.solid('0 38,24 48,26 76,6 94,0 116!,-6 94,-26 76,-24 48', '#a02060');
  for (const turn of [-0.9, -0.4])
    b.at(42, 44, 1, turn, () => {
      b.solid('0 0!,12 24,11 56,0 80!,-10 54,-10 24', '#388c38');
      times(5, (i) => b.solid(oval(0.5, 18 + i * 11, 6), '#b8e060'));
    });
}

function ladderPiece(
  b: Brush,
  x: number,
  y: number,
  angle: number,
  sides: readonly number[],
  [above, below]: readonly [Colour, Colour],
  birds: readonly Migrant[],
) {
  b.shade(oval(x + 10, y + 16, 160), near(x + 10, y + 16, 72));
  jigsawPiece(b, x, y, 172, {
    angle,
    sides,
    picture() {
      b.paint(rect(-52, -52, 104, 104), (u, v) => mix(above, below, step(-36, 20, v + u * 0.3)), {
        flow: -0.4,
        vary: 0.2,
        edge: 0,
      });
      galleryLadder(b, [-54, 10], [56, 10], [-3, 14], 8, 4.4);
      birds.forEach((kind, i) => perchedMigrant(b, kind, [18 - i * 27, 11], 45, { fluffed: true }));
    },
  });
}

function stockingCap(b: Brush) {
  const cap = loft('556 150,620 190,690 190,712 220,700 270', '596 10,690 34,756 110,756 210,708 274');
  const outline = patch(cap, 0, 0, 1, 1, 40);
  lay(b, 0, 0, 0, outline, 16, () => {
    const form = b.form(outline);
    b.flat(outline, WOOL(0.1), 2);
    times(40, (course) =>
      times(22, (wale) => {
        const [u, v] = [1 - course / 40, (wale + 0.5) / 22];
        const [x, y] = cap(u, v);
        const tone =
          0.6 +
          0.3 * form.tone(x, y) +
          0.22 * sin(v * 13 + u * 7) * step(0.2, 0.5, u) +
          b.jitter(0.06) -
          0.4 * near(0.27, 0, 0.025, 1)(u, 0);
        for (const side of [-0.4, 0.4])
          b.flick(
            x,
            y,
            heading([cap(u, v), cap(u - 0.02, v)], 0.5) + side,
            10,
            3.2,
            WOOL(tone + side * 0.14 + (u < 0.25 ? (wale % 2 ? -0.3 : 0.2) : 0)),
          );
      }),
    );
  });
  b.shadow(oval(708, 292, 26), 0.6);
  times(190, (_, t) => b.flick(698, 280, b.random(TAU), lerp(30, 12, t), 3, WOOL(0.3 + t * 0.6 + b.jitter(0.15))));
}

export default scene(
  { colour: '#fff0c0', shade: '#44307c', ink: '#24162c', from: -2.4 },
  {
    bench(b) {
      planks(b, plane('-30 -20,-30 980,372 980,412 -20'), 4, RED, { worn: 0.5 });
      planks(b, plane('412 -20,372 980,790 980,800 -20'), 4, SKY_BLUE, { worn: 0.5 });
      b.paint(
        rough(
          ribbon(
            times(80, (_, t) => between([412, -20], [372, 980], t)),
            24,
          ),
          1.5,
          12,
        ),
        '#fff4e0',
        { flow: 1.6, edge: 0 },
      );
      times(70, () =>
        b.flick(b.random(768), b.random(960), b.random(TAU), b.random(14, 50), 1.6, b.pick([LARCH(0.6), LARCH(0)])),
      );
      for (const [x, y] of b.scatter(SHEET, 6))
        if (noise(x, y, 110) > b.random(0.1, 1.2)) b.dot(x, y, b.random(0.6, 1.6), LARCH(b.random(0.6, 1)));
    },
    larchPlank(b) {
      const plank = rect(-300, -56, 560, 112);
      lay(b, 130, 884, 0.2, plank, 14, () => wood(b, plank, '#e8a850', { knots: 4 }));
    },
    envelope: (b) =>
      lay(b, 404, 150, 0.2, rect(-105, -66, 210, 132), 5, () =>
        envelope(b, 210, ['Miss I. Pask', 'The Light', 'Ullasay'], { colour: '#e8d0a8' }),
      ),
    seedList: (b) => lay(b, 146, 156, -0.14, rect(-125, -150, 250, 300), 7, () => seedList(b)),
    cap: stockingCap,
    drawing(b) {
      const sheet = rough(patch(plane('-256 -170,256 -170,256 204,-256 204'), 0, 0, 1, 1, 60), 1.2, 14);
      const depth = fromEdge(sheet);
      const folds: Field = (x, y) => 0.12 * (((x + 256) / 171) % 1) + (y > 17 ? 0.1 * step(110, 17, y) : 0);
      lay(b, 378, 436, -0.06, sheet, 8, () => {
        b.paint(
          sheet,
          (x, y) =>
            b.lit(mix('#fff6dc', '#e8bc78', 0.6 * step(-26, 0, depth(x, y)) + 0.14 * noise(x, y, 60)), -folds(x, y)),
          { vary: 0.03, drift: 1 },
        );
        b.cut(rough(arc(-196, -108, 40, 40, 0.4, 6.4, 60), 1, 9), 6, '#b87030', 0.6);
        b.cut(arc(-186, -112, 40, 40, 2, 5.4), 3, '#b87030', 0.4);
        ['Three nights.', 'Held the paper.'].forEach((words, i) =>
          write(b, words, 178, -140 + i * 22, 19, { font: 'hand', align: 'centre', colour: '#2848a8' }),
        );
        thumbprint(b, 228, -66);
        thumbprint(b, -112, -140);
        design(b);
        for (const [x, y] of points('-242 -156,244 -158,-242 190,243 190')) {
          b.shadow(oval(x + 4, y + 4, 10), 0.6);
          b.solid(oval(x, y, 9.5), METALS.copper);
        }
      });
    },
    carpentersPencil(b) {
      lay(b, 310, 584, -0.42, '-66 -9!,50 -9!,80 0!,50 9!,-66 9!', 7, () => {
        b.flat('48 -9!,80 -1.5!,80 1.5!,48 9!', LARCH(0.65));
        b.flat('70 -4!,82 -1.5!,82 1.5!,70 4!', GRAPHITE);
        b.solid('-66 -9!,52 -9!,47 -4,52 0!,47 4,52 9!,-66 9!', '#d83028', { flow: 0 });
        b.cut('-62 -4,44 -4', 2, '#ffc0a0');
      });
    },
    threePieces(b) {
      ladderPiece(b, 204, 718, -0.2, [1, 1, 1, -1], ['#f8b838', '#242c90'], ['fieldfare', 'redwing']);
      ladderPiece(b, 386, 726, 0.08, [1, 1, -1, 1], ['#c8d858', '#7868b8'], ['robin', 'starling']);
      ladderPiece(b, 552, 706, -0.16, [1, 1, 1, 0], ['#fcd050', '#d82850'], ['redwing', 'blackbird']);
    },
    rule(b) {
      ruleLeg(b, 40, 610, -1.3, 1);
      ruleLeg(b, 40, 610, -1.62, 7);
      rivet(b, 40, 610, 18);
    },
    dividers(b) {
      for (const angle of [0.26, -0.14]) {
        const leg = '-8 0!,8 0!,7 110!,4 120!,0 230!,-4 120!,-7 110!';
        lay(b, 704, 350, angle, leg, 10, () => {
          b.solid(leg, STEEL);
          b.solid('-9 0!,9 0!,8 104!,0 116!,-8 104!', METALS.brass);
        });
      }
      metalRod(b, arc(704, 350, 84, 84, 1.1, 1.9), 7, METALS.brass);
      rivet(b, 704, 350, 21);
      rivet(b, 716, 433, 10);
    },
    planes(b) {
      benchPlane(b, 166, 904, 1.02, 0.12, STEEL);
      benchPlane(b, 660, 900, 0.68, -0.3, METALS.brass);
    },
    tea: (b) => mugOfTea(b, 50, 716),
    nails(b) {
      lay(b, 712, 730, 0, oval(0, 0, 66), 18, () => {
        b.solid(oval(0, 0, 66), STEEL, { depth: 10 });
        b.flat(oval(0, 0, 58), '#40202c');
        b.clip(oval(0, 0, 58), () => times(80, () => copperNail(b, b.jitter(52), b.jitter(52), b.random(TAU))));
      });
      for (const [x, y] of points(
        '620 790,590 812,644 812,738 826,730 944,540 800,680 630,530 40,310 30,560 220,744 630,716 646',
      ))
        copperNail(b, x, y, b.random(TAU));
    },
    shavings(b) {
      for (const [x, y] of points('400 934,524 934,346 40,590 214,20 800')) scroll(b, x, y, b.random(20, 30));
      for (const [course, radius] of [
        ['340 850,420 860,470 910,480 970', 22],
        ['430 800,500 850,560 850', 15],
        ['380 14,450 20,540 70,550 120', 15],
        ['290 250,350 236,420 256', 13],
        ['770 320,748 380,764 450', 14],
        ['250 810,300 800,350 826', 13],
      ] as const)
        shaving(b, course, radius);
    },
    windowLight(b) {
      const pool = near(340, 440, 520, 560);
      const bar: Field = (x, y) => step(20, 12, abs(y - x * 0.8 - 130)) + step(20, 12, abs(y - x * 0.8 + 170));
      const pieces = near(370, 720, 300, 100);
      b.relight((x, y) => 0.58 + 0.7 * pool(x, y) + 0.2 * pieces(x, y) - 0.56 * bar(x, y));
    },
  },
);
