import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { fromEdge, near, rays } from '../medium/fields';
import { abs, cos, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  inside,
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
  type Surface,
} from '../medium/shapes';
import { cloth } from '../motifs/cloth';
import { stormClouds } from '../motifs/clouds';
import { flower, leaf } from '../motifs/foliage';
import { cobbles, stonework } from '../motifs/masonry';
import { gingham, stripes } from '../motifs/patterns';
import { net } from '../motifs/rope';
import { ripples } from '../motifs/sea';
import { rainbow, sky } from '../motifs/sky';
import { smoke } from '../motifs/smoke';
import { METALS } from '../motifs/tones';
import { tuft } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { rain } from '../motifs/weather';
import { planks, wood } from '../motifs/wood';
import { view } from '../places/view';
import { clinkerBoat, LARCH } from '../props/clinker-boat';
import { GUNN_PAINT, type Brother } from '../props/gunn-boats';
import { NEAR_ENOUGH } from '../props/near-enough';

const [MIDDLE, RIDGE, EAVES, STREET] = [384, 178, 312, 612];
const LIMEWASH = ramp('#84588c #d09478 #f4c884 #ffe8a8');
const SLATE = ramp('#1c2050 #344488 #5c6cb4 #a498cc #fcd8b0');
const STONE = ramp('#302450 #644470 #a06c7c #dca088 #fcdca8');
const LEAF = ramp('#082c34 #10583c #2c8c44 #84c454 #e0f090');
const POPPY = ramp('#580c2c #b81424 #ec3420 #ff7438 #ffc070');
const [TAR, WHITE] = ['#282440', '#fffaf0'];
const HALVES = [
  ['erland', -1],
  ['fergus', 1],
] as const;
const WALL = rect(14, EAVES, 740, STREET - EAVES);
const ROOF = poly(`44 ${RIDGE},724 ${RIDGE},766 ${EAVES},2 ${EAVES}`);
const YARD = rect(-8, STREET, 784, 360);
const PUDDLE = rough(
  shape(
    '220 730,290 722,340 738,430 740,480 722,540 734,500 770,560 810,520 850,530 890,460 924,370 922,280 912,220 890,250 850,170 810,230 776,180 752',
  ),
  5,
  26,
);

function slates(b: Brush, side: number, [width, height]: Point) {
  const sheen = near(300, 200, 330, 90);
  for (let row = Math.ceil((EAVES - RIDGE) / height); row >= 0; row--)
    times(390 / width + 1, (column) => {
      const [x, y] = [MIDDLE + side * (column + (row % 2) / 2) * width, RIDGE + row * height + b.jitter(1)];
      const tone = 0.3 + 0.35 * sheen(x, y) + 0.2 * noise(x + y * 0.4, y, 60, 200) + b.jitter(0.12);
      const colour = mix(SLATE(tone), b.pick(['#3c8c84', '#98588c', '#4c64b0']), b.random(0.35));
      const hem =
        side < 0 ? segment(x + width / 2, y, x - width / 2, y + b.jitter(2)) : arc(x, y - 5, width / 2, 8, 0, PI);
      const slate: Point[] = [[x - width / 2, y - height * 1.4], [x + width / 2, y - height * 1.4], ...hem];
      b.shadow(move(slate, 1, 3), 0.55);
      b.paint(slate, colour, { flow: PI / 2, edge: 0.6 });
      b.cut(move(hem, 0, -2), 1.8, SLATE(tone + 0.45));
      if (noise(x, y, 70, 40) > 0.4)
        times(6, () =>
          b.dot(x + b.jitter(width / 2), y - b.random(7), b.random(1, 2.8), b.pick(['#f0a030', '#a8b840'])),
        );
    });
}

/** Stands on 0, 0 and looks to the right. */
function weathercock(b: Brush, colour: Colour) {
  metalRod(b, segment(0, 4, 0, -52), 3, METALS.iron);
  b.line('-26 -24,26 -24', 2.2);
  b.flat(poly('24 -30,38 -24,24 -18'), METALS.brass(0.7));
  b.flat(poly('-20 -24,-28 -31,-38 -31,-32 -24,-38 -17,-28 -17'), METALS.brass(0.7));
  b.solid(oval(0, -36, 5), METALS.brass);
  times(5, (i, t) =>
    b.flat(
      ribbon(
        [
          [-8, -64],
          [-20 - t * 4, -98 + t * 28],
          [-38 - t * 2, -100 + t * 36],
          [-50 + t * 12, -82 + t * 34],
        ],
        (s) => 8 * sin(PI * lerp(0.2, 1, s)),
      ),
      i % 2 ? METALS.brass(0.8) : colour,
    ),
  );
  b.flat('13 -98!,11 -108!,17 -105!,20 -112!,23 -105!,29 -107!,26 -97!', METALS.brass(0.8));
  b.flat(poly('26 -97,36 -94,26 -90,28 -82,22 -86'), METALS.brass(0.8));
  b.solid('-18 -72!,0 -72,10 -82,14 -98,24 -99,26 -88,26 -68,14 -53,0 -48!,-12 -56', colour);
  b.solid('14 -68,0 -68,-12 -66!,-2 -57,10 -58', METALS.brass);
  b.dot(21, -94, 1.5);
}

/** About the middle of its threshold. The knocker is still swinging. */
function slammedDoor(b: Brush, owner: Brother, side: number) {
  const colour = GUNN_PAINT[owner];
  times(8, (i) =>
    b.paint(rough(rect(i % 2 ? -57 : -63, -28 * (i + 1), i % 2 ? 114 : 126, 28), 1.2, 14), STONE(b.random(0.6, 0.85)), {
      edge: 0.7,
    }),
  );
  b.paint(rough(rect(-68, -246, 136, 26), 1.5, 14), STONE(0.8));
  planks(b, plane('-48 -220,-48 0,48 0,48 -220'), side < 0 ? 3 : 7, colour, { joints: false, worn: 0.1 });
  b.shade(poly('-48 -220,48 -220,48 -208,-37 -208,-37 0,-48 0'), 0.6);
  for (const y of [-186, -36])
    b.at(side * 48, y, -side, 0, () => {
      b.flat('0 -5!,50 -2!,58 -8,72 0!,58 8,50 2!,0 5!', TAR);
      for (const x of [8, 28, 58]) b.dot(x, 0, 1.4, '#d8c0c8');
    });
  b.solid(oval(side * 12, -132, 8), METALS.brass);
  metalRod(b, arc(side * 20, -120, 12, 13, 0, TAU), 4);
  b.solid(oval(-side * 33, -100, 6.5), METALS.brass);
  b.at(0, -236, 1, side * 2.3, () => metalRod(b, arc(0, 0, 9, 11, -0.7, PI + 0.7), 4.4, METALS.iron));
  b.shadow(rect(-60, 4, 140, 22), 0.6);
  b.paint(poly('-56 -3,56 -3,66 8,-66 8'), STONE(0.92));
  b.paint(rect(-66, 8, 132, 11), b.lit(colour, -0.25));
}

/** About the middle of the glass. */
function watchedWindow(b: Brush, owner: Brother, side: number) {
  const colour = GUNN_PAINT[owner];
  const glass = rect(-54, -66, 108, 132);
  b.shadow(rect(-76, -66, 170, 146), 0.5);
  for (const x of [-86, 58]) {
    wood(b, rect(x, -70, 28, 140), colour, { angle: PI / 2, knots: 0 });
    for (const y of [-54, 46]) b.flat(rect(x, y, 28, 8), b.lit(colour, -0.35));
    b.fill(move(poly('0 -13,7 0,0 13,-7 0'), x + 14, -10), TAR);
  }
  b.flat(rect(-60, -72, 120, 144), WHITE);
  b.clip(glass, () => {
    const lamp = near(0, 30, 70);
    b.paint(glass, (x, y) => mix('#180c28', '#582030', lamp(x, y)), { flow: PI / 2 });
    figure(b, CAST[owner], {
      at: side < 0 ? [6, 330] : [-12, 324],
      size: side < 0 ? 346 : 430,
      facing: -side * 10,
      pose: 'hands-behind',
      expression: 'cross',
      head: { nod: 4 },
      shadow: false,
    });
    b.at(0, 0, -side, 0, () => {
      const pattern =
        side < 0
          ? gingham(colour, 7, WHITE)
          : stripes([
              ['#3c84cc', 4],
              [WHITE, 5],
            ]);
      const drawn = loft('-58 -68,-58 0,-58 70', '26 -68,12 -24,-14 10,-30 36,-30 70');
      b.shadow(move(patch(drawn), 5, 3), 0.5);
      cloth(b, (u, v) => drawn(v, u), pattern, { folds: 5 });
      cloth(b, loft('40 -68,50 -68,58 -68', '48 70,53 70,58 70'), pattern, { folds: 1 });
      times(4, (i) => b.flat(oval(-20 - i * 3.4, 13 + i * 5, 7, 2.9), '#f0b088'));
    });
    b.fill(poly('-54 20,20 -66,36 -66,-54 40'), WHITE, 0.16);
  });
  b.key(glass, 1.4);
}

function nasturtiumLeaf(b: Brush, x: number, y: number, radius: number, tone: number) {
  b.at(x, y, [radius / 20, (radius / 20) * b.random(0.7, 1)], b.jitter(0.7), () => {
    const pad = b.blob(0, 0, 20, 20, 0.09, 11);
    b.shadow(move(pad, 3, 4), 0.5);
    b.paint(pad, (u, v) => LEAF(tone - (u + v) / 170), { flow: rays(0, -3), edge: b.hairline * 0.6 });
    times(8, (i) => b.flick(0, -3, (i / 8) * TAU, 17, 1.1, LEAF(tone + 0.4)));
    if (radius > 16) raindrop(b, b.jitter(9), b.random(2, 9), 2.4);
  });
}

function raindrop(b: Brush, x: number, y: number, radius: number) {
  b.dot(x + radius * 0.3, y + radius * 0.4, radius, LEAF(0.1), 0.7);
  b.dot(x, y, radius, '#c8ecdc');
  b.dot(x - radius * 0.3, y - radius * 0.3, radius * 0.4, WHITE);
}

function nasturtiums(b: Brush, area: string, radius: number) {
  for (const at of b.scatter(area, radius * 1.3)) nasturtiumLeaf(b, ...at, radius, b.random(0.15, 0.35));
  for (const at of b.scatter(area, radius * 1.7))
    nasturtiumLeaf(b, ...at, radius * b.random(0.7, 1.15), b.random(0.45, 0.75));
  for (const at of b.scatter(area, radius * 2.3))
    flower(b, ...at, radius * b.random(0.8, 1.05), [b.pick(['#ff8820', '#ffb428', '#fc6820']), '#b82820'], {
      petals: 5,
      edge: 0.7,
      tilt: b.random(0.7, 1),
    });
}

function poppy(b: Brush, x: number, y: number, radius: number) {
  b.at(x, y, [radius / 40, (radius / 40) * b.random(0.72, 0.95)], b.jitter(0.6), () => {
    for (const angle of [0, PI, -PI / 2, PI / 2]) {
      const petal = rough(
        b.blob(...polar(0, 0, angle, 19), 22 + 9 * abs(sin(angle)), 22 + 6 * abs(cos(angle)), 0.08),
        1.6,
        7,
      );
      const lift = b.jitter(0.1) - 0.1 * sin(angle);
      b.paint(petal, (u, v) => POPPY(0.15 + Math.hypot(u, v) / 75 + lift - u / 300), { flow: rays(0, 0), edge: 0 });
      b.key(petal, b.hairline * 0.8, POPPY(0));
    }
    b.fill(b.blob(0, 0, 13), '#281030');
    if (radius > 16) times(22, (i) => b.dot(...polar(0, 0, i * 2.4, b.random(9, 15)), 1, '#d8b8d8'));
    b.dot(0, 0, 5.5, LEAF(0.8));
    times(7, (i) => b.flick(0, 0, (i / 7) * TAU, 5.5, 1, LEAF(0.1)));
  });
}

function poppyLeaves(b: Brush, area: string, length: number) {
  for (const at of b.scatter(area, length * 0.24))
    leaf(
      b,
      ...at,
      -PI / 2 + b.jitter(1.1),
      length * b.random(0.6, 1.1),
      mix(LEAF(b.random(0.15, 0.8)), '#48a090', 0.25),
      { width: 0.24, edge: 0.5 },
    );
}

function logEnd(b: Brush, x: number, y: number, radius: number) {
  b.flat(b.blob(x, y, radius, radius, 0.05), '#583030');
  b.paint(b.blob(x - 1, y, radius * 0.86, radius * 0.86, 0.05), b.lit(LARCH, b.jitter(0.3)), { edge: 0 });
  times(radius / 5, (i) => b.key(b.blob(x - 1, y, 2 + i * 4.2, 2 + i * 4.2, 0.07), 0.7, '#a05c30'));
  b.flick(x, y, b.random(TAU), radius * 0.85, 2, '#583030');
}

/** About the top of its stick. */
function umbrella(b: Brush) {
  const tips = points('-104 52,-84 62,-36 68,24 68,78 62,104 50');
  const rib = ([x, y]: Point) =>
    curve([
      [0, 0],
      [x * 0.5, y * 0.14],
      [x * 0.86, y * 0.55],
      [x, y],
    ]);
  times(5, (i, t) => {
    const [left, right] = [nth(tips, i), nth(tips, i + 1)];
    const hem = curve([left, [(left[0] + right[0]) / 2, (left[1] + right[1]) / 2 - 7], right]);
    b.paint(
      [...rib(left), ...hem, ...rib(right).reverse()],
      (x, y) => mix(LEAF(0.85 - t * 0.42 - y / 260 - (x - left[0]) / 400), '#009c84', 0.3),
      { flow: rays(0, -10), edge: 1.2 },
    );
  });
  b.cut('-74 26,-52 11,-22 5', 3.4, WHITE, 0.8);
  metalRod(b, segment(0, 1, 0, -15), 3.4);
  for (const [x, y] of tips) times(3, (i) => b.flick(x, y + 3 + i * 15 + b.random(6), PI / 2 + 0.14, 7, 2.4, WHITE));
}

/** Faces right with her bill in the air, standing on 0, 0. */
function offendedDuck(b: Brush) {
  b.shadow(oval(4, 1, 26, 5), 0.5);
  for (const x of [-4, 6]) b.flat(move(poly('-1 -14,2 -14,2 -3,11 1,-2 2'), x, 0), '#f89020');
  b.flat('21 -64!,37 -73,38 -68,25 -57!', '#f89020');
  b.solid('-34 -38!,-16 -34,4 -37,9 -46,8 -60,16 -67,25 -61,21 -50,26 -32,18 -15,-4 -10,-24 -19', WHITE);
  times(4, (i) => b.flick(10 - i * 2, -28 + i * 3.4, PI - 0.3, 30 - i * 4, 1.4, '#9080b0', 0.45));
  b.cut('14 -61,17 -59,20 -62', 1.3);
}

export default scene(
  { colour: '#ffdc98', shade: '#40348c', ink: '#1c1434', from: -2.8 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 640), ramp('#484090 #d8809c #ffc078 #ffe4a0 #ffe4a0 #ffe4a0 #ffe4a0 #ffe4a0'));
      stormClouds(b, poly('200 -30,776 -30,776 110,560 70,300 20'), ramp('#282868 #54489c #a068a8 #f8a890'), {
        size: 110,
        slant: 0.12,
      });
      rainbow(b, 420, 400, 350, { width: 44, alpha: 0.75 });
    },
    chimneys(b) {
      for (const [owner, side] of HALVES) {
        const x = MIDDLE + side * 304;
        smoke(
          b,
          [
            [x, 84],
            [x + side * 8, 56],
            [x + side * 44, 36],
            [x + side * 96, 28],
          ],
          36,
          ramp('#8870a8 #e0c0d0 #fff0dc'),
        );
        b.solid(move(poly('-13 0,-10 -30,-14 -32,-14 -38,14 -38,14 -32,10 -30,13 0'), x, 120), GUNN_PAINT[owner]);
        stonework(b, plane(`${x - 34} 124,${x + 34} 124,${x + 34} 194,${x - 34} 194`), 3, 5, LIMEWASH);
        b.shade(rect(x + 14, 124, 20, 70), 0.5);
        b.paint(rect(x - 40, 114, 80, 12), LIMEWASH(0.95));
        b.at(MIDDLE + side * 128, RIDGE - 4, side * (side < 0 ? 1.25 : 1.15), 0, () =>
          weathercock(b, GUNN_PAINT[owner]),
        );
      }
    },
    wall(b) {
      b.paint(rect(-8, 380, 784, 240), (x, y) => LEAF(0.3 + 0.3 * noise(x, y, 30)));
      b.paint(WALL, (x, y) => LIMEWASH(0.62 + 0.24 * noise(x, y, 20, 140) + 0.1 * noise(x, y, 50)), { flow: PI / 2 });
      for (const [x, y] of b.scatter(WALL, 30, 19)) {
        b.cut(arc(x, y, b.random(9, 15), 6, -0.4, 2.4), 1.5, LIMEWASH(0.25), 0.55);
        b.cut(arc(x, y, 11, 6, 3, 4.8), 1.6, LIMEWASH(1));
      }
      b.paint(rough(rect(14, 566, 740, 50), 2, 20), (x, y) => b.lit(TAR, 0.1 + 0.2 * noise(x, y, 16, 8)));
      b.shade(rect(14, EAVES, 740, 34), (_, y) => 0.8 * step(EAVES + 36, EAVES + 16, y));
    },
    roof(b) {
      b.clip(ROOF, () => {
        b.fill(ROOF, SLATE(0.1));
        slates(b, -1, [38, 23]);
        b.clip(rect(MIDDLE, 0, 400, 400), () => slates(b, 1, [19, 14]));
      });
      for (const [owner, side] of HALVES)
        b.at(MIDDLE, 0, side, 0, () => {
          b.paint(poly(`330 ${RIDGE},344 ${RIDGE},388 ${EAVES},370 ${EAVES}`), LIMEWASH(0.9));
          times(10, (i) => b.solid(rect(i * 34, RIDGE - 7, 34, 13), STONE(b.random(0.5, 0.8))));
          b.solid(rect(0, EAVES - 3, 384, 12), GUNN_PAINT[owner]);
          b.solid(ribbon(curve('366 318,364 336,356 352,356 380,356 540'), 10), GUNN_PAINT[owner]);
        });
    },
    nets(b) {
      for (const [top, hem, colour, float, mesh] of [
        ['96 172,130 170,170 172', '44 256,70 296,112 280,160 304,200 270,244 262', '#f08850', '#f8c870', 13],
        ['596 172,630 170,664 172', '520 240,556 288,600 272,644 302,686 276,724 284', '#98e8dc', '#30b890', 17],
      ] as const) {
        const spread = loft(top, hem);
        const draped: Surface = (u, v) => [spread(u, v ** 1.7)[0] + 5 * v * sin(u * 26), spread(u, v)[1]];
        b.shadow(move(patch(draped), 5, 4), 0.6);
        b.fill(patch(draped), b.lit(colour, -0.7), 0.6);
        times(6, (_, u) =>
          b.cut(
            times(14, (_, v) => draped(u, v)),
            8,
            b.lit(colour, -0.2),
          ),
        );
        net(b, draped, mesh, mesh * 0.6, { colour, width: 1.2 });
        b.line(hem, 3, '#f0d098');
        times(7, (_, t) => {
          const [x, y] = along(curve(hem), t);
          b.solid(oval(x, y, 8.5, 7.5), float);
          b.dot(x - 3, y - 3, 2, WHITE);
        });
      }
    },
    doors(b) {
      for (const [owner, side] of HALVES) b.at(MIDDLE + side * 88, STREET - 6, 1, 0, () => slammedDoor(b, owner, side));
    },
    windows(b) {
      for (const [owner, side] of HALVES) b.at(MIDDLE + side * 250, 424, 1.04, 0, () => watchedWindow(b, owner, side));
      b.detail('two-curtains', rect(70, 346, 628, 156));
    },
    lowSun(b) {
      b.shine(WALL, (x) => 0.3 * step(700, 0, x), '#ffa848');
      b.shade(WALL, (x, y) => 0.36 * step(500, 580, y + x * 0.06) + 0.16 * step(400, 760, x), { flow: 1.7 });
    },
    yard(b) {
      b.fill(rect(-8, STREET + 12, 784, 360), STONE(0.1));
      b.clipOut(rect(230, 590, 308, 35), () =>
        cobbles(b, plane(`-20 ${STREET},788 ${STREET},1180 970,-412 970`), 34, 21, STONE),
      );
      b.shade(YARD, (x, y) => 0.36 + 0.3 * noise(x - y * 2, y, 400, 90));
    },
    whiteLine(b) {
      b.paint(
        rough(poly(`379 ${RIDGE - 8},389 ${RIDGE - 8},390 ${STREET},399 970,369 970,378 ${STREET}`), 1, 12),
        WHITE,
        { flow: PI / 2, edge: 0.5 },
      );
    },
    woodpiles(b) {
      b.shadow(oval(136, 636, 116, 12), 0.7);
      b.shadow(oval(650, 634, 116, 12), 0.7);
      for (const at of points('24 612,74 614,124 613,174 614,48 570,99 572,149 571,208 622,194 580'))
        logEnd(b, ...at, at[0] > 190 ? 15 : 26);
      b.fill(rect(548, 556, 176, 74), TAR);
      times(6, (row) => times(12 - (row % 2), (i) => logEnd(b, 555 + i * 14.6 + (row % 2) * 7, 625 - row * 12.6, 7.4)));
      for (const bar of [rect(540, 550, 7, 84), rect(724, 550, 7, 84), rect(536, 547, 198, 7)])
        b.solid(bar, GUNN_PAINT.fergus);
    },
    windowBoxes(b) {
      for (const [owner, side] of HALVES) {
        const box = move(poly('-78 0,78 0,72 30,-72 30'), MIDDLE + side * 250, 506);
        b.shadow(move(box, 9, 8), 0.55);
        wood(b, box, GUNN_PAINT[owner], { knots: 0 });
      }
      poppyLeaves(b, '56 504!,212 504!,212 518!,56 518!', 26);
      for (const at of points('56 474,76 494,100 502,126 506,152 503,176 498,200 478,212 502,54 506'))
        poppy(b, ...at, b.random(12, 15));
      nasturtiums(
        b,
        '552 494!,716 492,726 420,730 340,758 330,762 480,764 610,736 600,712 540,690 514,610 512,560 524',
        10,
      );
    },
    puddles(b) {
      const above = b.snapshot();
      const mirrored = (x: number, y: number) =>
        above(x + (2 + (y - STREET) / 50) * noise(x, y, 60, 5), STREET - (y - STREET) * 1.05 + 20);
      b.wash(rect(-8, 640, 784, 330), (x, y) => fade(mirrored(x, y), 0.3 * step(-0.1, 0.4, noise(x, y, 30, 5))), 0.5);
      const pool = (outline: Point[], reflected: (x: number, y: number) => Colour) => {
        const shore = fromEdge(outline);
        b.key(outline, 6, STONE(0), 0.9);
        b.wash(
          outline,
          (x, y) =>
            mix(
              reflected(x, y),
              '#ffe8c0',
              0.7 * step(-4, 0, shore(x, y)) + 0.3 * step(0.36, 0.46, noise(x, y, 70, 5)),
            ),
          0.5,
        );
        b.clip(outline, () => {
          for (const [x, y] of b.scatter(outline, 52, 30))
            ripples(b, x, y, b.random(10, 14) + (y - STREET) / 22, { tilt: 0.3 });
        });
      };
      pool(PUDDLE, (x, y) => mix(mirrored(x, y), '#403888', 0.1));
      for (const [x, y] of points('140 668,610 662'))
        pool(b.blob(x, y, 66, 14, 0.3, 12), (u, v) =>
          mix('#8468c0', '#ffc088', step(y - 14, y + 14, v + 8 * noise(u, v, 40, 4))),
        );
      for (const [x, y] of b.scatter(rect(-8, 640, 784, 320), 9, 7))
        if (noise(x, y, 70, 26) > 0.3 && abs(x - MIDDLE) > 30 && !inside(PUDDLE, x, y))
          tuft(b, x, y, (y - 500) / 16, { tones: LEAF, blades: 6 });
      for (const at of points('228 634,540 636,14 646,110 644,740 642,204 700')) tuft(b, ...at, 24, { tones: LEAF });
    },
    ida(b) {
      const ida = () => {
        figure(b, CAST.ida, {
          at: [MIDDLE, 730],
          size: 262,
          pose: 'hands-on-hips',
          facing: 14,
          head: { turn: -42, tilt: 6 },
          expression: 'surprised',
          rightHand: { to: [374, 550], grip: 'grip', nearer: 14, elbow: [0.3, -1, 0] },
          behind: () => b.at(398, 410, 1, 0.17, () => umbrella(b)),
          between: () => b.line('380 520!,368 584,372 594,380 588', 3.4, '#583020'),
        });
      };
      b.clip(PUDDLE, () => {
        b.at(0, 730 * 1.58, [1, -0.58], 0, () => b.haze('#584890', 0.1, ida));
        const still = b.snapshot();
        b.wash(
          rect(280, 740, 240, 230),
          (x, y) => mix(still(x + 4 * noise(x, y, 60, 6), y), '#f8d0d0', 0.3 * step(0.3, 0.5, noise(x, y, 70, 5))),
          0.5,
        );
        for (const at of points('360 790,420 840,350 900,440 930')) ripples(b, ...at, 24, { tilt: 0.3 });
      });
      b.shadow('350 730,420 716,600 690,610 700,430 738', 0.45);
      ida();
    },
    boat(b) {
      const stocks = view({ at: [690, 796], scale: 39, pitch: 24, distance: 40, stretch: 1.2 }).moved([0, 0, 0], 212);
      b.shadow('500 856,620 790,790 760,790 850,600 890', 0.75);
      for (const ahead of [-2, 3.2])
        wood(
          b,
          ribbon(
            stocks.path([
              [ahead, -1.4, -0.6],
              [ahead, 1.9, -0.6],
            ]),
            20,
          ),
          '#7c4430',
        );
      const { plank } = clinkerBoat(
        b,
        stocks,
        { ...NEAR_ENOUGH, colour: '#fcc468', starboard: LARCH, inside: '#d08c48' },
        { dry: true, planked: 5 },
      );
      for (const [owner, side] of HALVES) {
        const ribband = stocks.path(times(30, (_, u) => plank(-side, u, 1)));
        b.solid(ribbon(ribband, 6.5), GUNN_PAINT[owner]);
      }
    },
    ducks(b) {
      b.at(284, 706, -0.92, 0, () => offendedDuck(b));
      b.at(484, 690, 0.84, 0, () => offendedDuck(b));
    },
    evening(b) {
      const gleam = near(MIDDLE, 860, 260, 260);
      const sunbeam = near(300, 470, 460, 380);
      b.relight((x, y) => Math.max(0.38 + 0.76 * sunbeam(x, y), step(200, 120, y), 1.05 * gleam(x, y)), {
        dark: '#484098',
      });
    },
    poppies(b) {
      const heads = [
        [40, 716, 30],
        [124, 742, 33],
        [62, 796, 42],
        [176, 818, 37],
        [14, 872, 36],
        [112, 884, 48],
        [226, 912, 38],
        [40, 946, 36],
      ] as const;
      poppyLeaves(b, '-8 780,80 800,180 870,270 950,270 1000!,-8 1000!', 74);
      for (const [x, y] of points('84 690,12 676,176 752,240 840')) {
        b.line(
          [
            [x - 24, y + 170],
            [x - 20, y + 30],
            [x - 8, y - 10],
            [x + 4, y + 2],
          ],
          3,
          LEAF(0.85),
        );
        b.solid(oval(x + 6, y + 12, 7, 12), LEAF(0.7));
        b.flick(x + 6, y + 6, PI / 2, 19, 5, POPPY(0.55));
      }
      for (const [x, y] of heads)
        b.line(
          [
            [x, y],
            [x - 10, y + 80],
            [x - 6, y + 200],
          ],
          3,
          LEAF(0.7),
        );
      for (const [x, y, radius] of heads) poppy(b, x, y, radius);
    },
    nasturtiums: (b) => nasturtiums(b, '490 970!,530 910,610 880,690 850,740 790,780 780!,780 970!', 24),
    rain(b) {
      const shower = () => rain(b, SHEET, { slant: 0.16, gap: 18, length: 46, colour: '#fff0d0', alpha: 0.66 });
      b.clipOut(poly('300 446,490 480,460 730,300 730'), () =>
        b.clipOut(oval(146, 430, 40, 54), () => b.clipOut(oval(616, 426, 36, 50), shower)),
      );
    },
  },
);
