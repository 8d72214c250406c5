import { CAST } from '../cast/people';
import { presently } from '../cast/presently';
import { inWinter } from '../cast/variants';
import { figure } from '../figure/figure';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { mix, ramp, type Colour, type Ramp } from '../medium/colour';
import { contours, fromEdge, near, rays } from '../medium/fields';
import { abs, cos, exp, lerp, nth, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import {
  along,
  arc,
  curve,
  grow,
  heading,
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
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { flyingBird } from '../motifs/birds';
import { boat } from '../motifs/boats';
import { cumulus } from '../motifs/clouds';
import { featherOutline } from '../motifs/feather-outline';
import { leaf } from '../motifs/foliage';
import { write } from '../motifs/lettering';
import { crag, pebble } from '../motifs/rock';
import { rope } from '../motifs/rope';
import { swell } from '../motifs/sea';
import { dulse, wrack } from '../motifs/seaweed';
import { sheep } from '../motifs/sheep';
import { fish, shell } from '../motifs/shore-life';
import { glint, sky } from '../motifs/sky';
import { surf } from '../motifs/surf';
import { GRASSES, METALS } from '../motifs/tones';
import { tuft, turf } from '../motifs/turf';
import { metalPlate, metalRod } from '../motifs/turned';
import { wood } from '../motifs/wood';
import { station } from '../places/outdoors/station';
import { view } from '../places/view';

const EARTH = ramp('#24121c #68341f #a86434 #e0a860');
const ROSE = ramp('#601c40 #b84058 #ec7c80 #fcc4b0');
const OCHRE = ramp('#783820 #c87c28 #f0b448 #fce8a0');
const VIOLET = ramp('#201440 #48307c #8060b0 #c8a8dc');
const BRICK = ramp('#48142c #942c2c #d45c38 #f8a068');
const BONE = ramp('#80503c #d0a070 #f8e4b8 #fffcec');
const SLATE = ramp('#101c38 #1c4060 #347888 #88c0b8');
const SEA = ramp('#102860 #106890 #14a8b0 #68dcc8 #e0fce0');
const CLOUD = ramp('#4880b0 #88b8d0 #d0e4e0 #fff4dc #fffef4');
const WINTER_GRASS = ramp('#403040 #7c6040 #b09450 #dcc888 #f8f4e0');
const AIR = '#fffcec';
const CREW = { size: 86, above: 12 };

/** The cut face of the Head. */
const SECTION = rough(
  shape(
    '112 338!,300 342,520 330,790 334!,790 980!,-20 980!,-20 850!,60 832,124 800!,136 700,112 620,128 540,100 470,116 400',
  ),
  4,
  26,
);
const CAVE = rough(
  shape(
    '62 604!,68 562,92 532,130 524,178 528,210 508,220 470,212 420,220 322!,298 322!,304 410,296 480,322 546,378 596,404 680,384 764,320 806,220 812,124 802,60 832!',
  ),
  6,
  30,
);
const LEVELS = [310, 468, 512, 566, 590, 742, 772, 822, 846, 950, 1040];

/** The beds lie level under the turf, and are folded more the deeper they go. */
const folded = (x: number, level: number): Point => [
  x,
  level +
    step(300, 560, level) * (20 * sin(x / 105 + level / 330 + 0.4) - (x - 500) * 0.03) -
    step(420, 120, x) * 70 * near(0, 490, 1, 130)(0, level) +
    3 * noise(x, level, 40),
];
const bed =
  (index: number): Surface =>
  (u, v) =>
    folded(lerp(-20, 790, u), lerp(nth(LEVELS, index), nth(LEVELS, index + 1), v));

function stratum(b: Brush, index: number, tones: Ramp, grain: 'pebbles' | 'blocks' | 'dunes' | 'leaves') {
  const layer = bed(index);
  const outline = patch(layer, 0, 0, 1, 1, 90);
  const thickness = nth(LEVELS, index + 1) - nth(LEVELS, index);
  const flow = contours((x, y) => y - folded(x, nth(LEVELS, index) + thickness / 2)[1]);
  b.paint(outline, (x, y) => tones(0.52 + 0.2 * noise(x, y, 120, 26)), { flow, vary: 0.2, edge: 0 });
  b.clip(outline, () => {
    if (grain === 'pebbles')
      for (const [x, y] of b.scatter(outline, index ? 15 : 30, index ? 11 : 24))
        pebble(
          b,
          x,
          y,
          b.random(3, index ? 10 : 7),
          b.pick([tones, tones, tones, ROSE, BONE, SLATE])(b.random(0.4, 0.85)),
        );
    if (grain === 'blocks') {
      const courses = Math.round(thickness / 24);
      times(courses, (row) => {
        for (let u = -b.random(0.04), du = 0; u < 1; u += du) {
          du = b.random(0.025, 0.08);
          b.solid(rough(patch(layer, u, row / courses, du, 1 / courses), 1.6, 12), tones(b.random(0.4, 0.85)), {
            depth: 5,
            flow,
            edge: 0.7,
          });
        }
      });
    }
    if (grain === 'dunes')
      times(2, (row) =>
        times(120, (_, u) => {
          const lean = 0.03 + 0.03 * noise(u * 7, row * 5);
          b.cut(
            [layer(u, row / 2), layer(u + lean * 0.35, (row + 0.6) / 2), layer(u + lean, (row + 1) / 2)],
            b.random(1, 2.6),
            tones(b.pick([0.2, 0.35, 0.85, 1])),
          );
        }),
      );
    if (grain === 'leaves')
      times(thickness * 1.1, () => {
        const [u, v, du] = [b.random(-0.1, 1), b.random(), b.random(0.06, 0.3)];
        b.cut(
          times(20, (_, t) => layer(u + t * du, v)),
          b.random(1, 5),
          tones(b.random(0.15, 0.75)),
        );
      });
  });
  const top = times(120, (_, u) => layer(u, 0));
  b.line(top, 2, tones(0));
  b.line(move(top, 0, 2.4), 1.6, tones(1));
}

/** One of Ida's arrows of air, which loops the loop half way along `course`, to the left if `loop` is positive. */
function arrow(b: Brush, course: string, width: number, loop: number, colour: Colour = AIR) {
  const line = curve(course);
  const path = times(140, (_, t) => {
    const turn = TAU * step(0.25, 0.75, t);
    const share = t + 0.13 * sin(t * TAU);
    const ahead = heading(line, 0.5);
    return polar(...polar(...along(line, share), ahead, abs(loop) * sin(turn)), ahead - PI / 2, loop * (1 - cos(turn)));
  });
  const girth = (t: number) => width * (0.15 + 0.85 * t ** 0.6);
  b.fill(
    ribbon(path, (t) => girth(t) + 2.2),
    SLATE(0.1),
  );
  b.at(...nth(path, -1), width / 8, heading(path, 0.99), () => b.flat(poly('-2 0,-7 -12,17 0,-7 12'), colour, 1.2));
  b.fill(ribbon(path, girth), colour);
  b.cut(path, width * 0.26, SEA(0.6));
}

function bone(b: Brush, piece: ShapeLike) {
  b.shadow(move(piece, 1.5, 2.5), 0.6);
  b.solid(piece, BONE, { vary: 0.08, edge: 0.7 });
}
const rib = (b: Brush, root: Point, angle: number, length: number, width: number, bend = 0) =>
  bone(b, featherOutline(root, angle, length, width, bend).vane);

function ammonite(b: Brush, x: number, y: number, radius: number, tones: Ramp) {
  b.shadow(oval(x + 2, y + 3, radius * 0.7), 0.5);
  b.at(x, y, radius / 40, b.random(TAU), () => {
    const whorl: Surface = (u, v) => polar(0, 0, u * 19, exp((u - 1) * 2.2) * lerp(21, 45, v));
    times(66, (i) => {
      b.flat(patch(whorl, i / 66, 0, 1 / 66, 1, 4), tones(0.5 + (i % 2) * 0.22 + b.jitter(0.1)), 0.6);
      b.cut(
        [whorl((i + 0.5) / 66, 0.15), whorl((i + 0.5) / 66, 0.5), whorl((i + 0.5) / 66, 0.9)],
        0.6 + i / 26,
        tones(1),
      );
    });
  });
}

function fossilSprat(b: Brush) {
  b.flat('46 0!,26 -16,-6 -17,-30 -5!,-48 -16!,-43 0,-48 16!,-30 5!,-6 17,26 16', ROSE(0.05));
  b.cut(segment(-38, 0, 26, 0), 3, BONE(0.8));
  for (const side of [-1, 1]) {
    times(9, (_, t) => b.flick(18 - t * 42, 0, side * 1.9, 15 - t * t * 10, 2, BONE(0.8)));
    times(3, (i) => b.flick(-31, 0, side * (2.45 + i * 0.26), 18 - i * 3, 2, BONE(0.8)));
  }
  bone(b, '43 0!,32 -10,22 -12!,19 0,22 12!,32 9');
  b.dot(31, -2, 3, ROSE(0));
}

/** The plated skull of the great fossil, with Crake's heavy lid and turned-down mouth. */
function dourSkull(b: Brush) {
  const plate = (piece: string, middle: Point) => {
    bone(b, piece);
    b.carve(piece, { flow: rays(...middle), gap: 4, length: 9, width: 0.22, colour: BONE(0.2) });
  };
  plate('-88 -54,-62 -42,-50 -6,-58 30,-86 48', [-84, -6]);
  b.fill('-154 6!,-120 -2,-92 30!,-140 30', VIOLET(0));
  plate('-152 2!,-144 -20,-122 -42,-94 -54,-78 -50,-70 -16,-74 22,-92 40!,-106 16,-128 4', [-114, -22]);
  times(6, (_, t) => rib(b, along('-154 14,-132 13,-110 25', t), -1.5 + t * 0.5, 15 - t * 6, 5.5));
  plate('-160 9!,-132 11,-110 22,-94 42!,-82 46!,-104 53,-134 44,-154 28', [-92, 46]);
  b.flat(oval(-114, -20, 17, 16), BONE(0.45));
  times(12, (i) => b.flick(...polar(-114, -20, (i * TAU) / 12, 10), (i * TAU) / 12, 7, 1.1, BONE(0)));
  b.flat(oval(-114, -20, 11), BONE(1));
  b.dot(-117, -17, 5.5);
  b.flat('-126 -19!,-123 -30,-108 -32,-102 -23!', BONE(0.35));
  bone(b, '-136 -24!,-120 -39,-94 -40!,-98 -33,-118 -31');
  b.dot(-141, -8, 2, BONE(0));
  for (const suture of ['-100 -52!,-92 -44!,-86 -34!,-88 -22!,-72 -12!', '-102 -2!,-92 4!,-90 14!,-76 20!'])
    b.line(suture, 1, BONE(0));
}

/** A split slab from the cartload, 360 long, and the fish that was found in it. */
function fossilSlab(b: Brush) {
  const slab = rough(poly('-178 6,-156 -56,-84 -78,30 -80,96 -58,172 -68,180 0,170 60,84 62,-30 80,-150 66'), 2.5, 18);
  b.shadow(move(slab, 12, 24), 0.6);
  for (const layer of [3, 2, 1]) b.flat(move(slab, layer * 1.5, layer * 5), VIOLET(0.4 + (layer % 2) * 0.3));
  b.paint(slab, (x, y) => VIOLET(0.2 + 0.12 * noise(x, y, 30)));
  b.key(slab, 2, VIOLET(0.9));
  const spine = curve('-70 -8,0 -10,60 -2,118 0');
  times(11, (_, t) => rib(b, [114, 0], (t - 0.5) * 1.9, 40 + abs(t - 0.5) * 44, 5));
  times(8, (_, t) => rib(b, [-14 + t * 50, -42 + t * 10], -1.2 + t * 0.6, 30 - t * 8, 4));
  times(6, (_, t) => rib(b, [36 + t * 30, 30 - t * 8], 1.1 - t * 0.4, 28 - t * 6, 4));
  times(16, (_, t) => {
    const reach = 46 * sin(PI * (0.36 + t * 0.58));
    rib(b, along(spine, t), -1.45, reach * 0.9, 4.6, 0.36);
    rib(b, along(spine, t), 1.55, reach * 1.25, 4.6, -0.36);
  });
  times(16, (_, t) => bone(b, oval(...along(spine, t), 5.6, 9 - t * 4)));
  times(15, (column) =>
    times(7, (row) => {
      const [x, y] = [112 - column * 7.5, (row - 3 + (column % 2) / 2) * 11];
      if (abs(y - column * 0.3) < 8 + column * 2.4 && noise(x, y, 18) + x / 60 > 0.55)
        b.solid(
          move(shape('-8 0!,0 -6.5,8 0,0 6.5'), x, y),
          mix(SEA(0.6), OCHRE(0.8), step(-24, 34, y + b.jitter(10))),
          { edge: 0.6, depth: 3 },
        );
    }),
  );
  times(6, (_, t) => rib(b, [-66, 30], 0.5 + t * 0.8, 46 - t * 10, 5));
  dourSkull(b);
  return slab;
}

function trilobite(b: Brush, x: number, y: number, size: number, angle: number) {
  b.at(x, y, size / 60, angle, () => {
    times(9, (_, t) => {
      const [level, half] = [28 - t * 38, 7 + 12 * t ** 0.6];
      bone(
        b,
        ribbon(
          [
            [-half, level + 4],
            [0, level],
            [half, level + 4],
          ],
          5,
        ),
      );
      b.flat(oval(0, level, half * 0.34, 2.6), BONE(0.4), 0.6);
    });
    bone(b, '-23 6!,-21 -16,0 -28,21 -16,23 6!,16 -11,-16 -11');
    b.flat(oval(0, -18, 6, 8), BONE(0.4));
    for (const side of [-11, 11]) b.dot(side, -17, 2);
  });
}

function rabbit(b: Brush, x: number, y: number, scale: number, mood: 'alert' | 'asleep' | 'deafened') {
  b.at(x, y, scale, 0, () => {
    const fur = (piece: ShapeLike) =>
      b.coat(piece, (_x, _y, tone) => ramp('#584048 #a88468 #dcc0a0 #fcf0d8')(0.55 + tone * 0.4), {
        length: 6,
        edge: 0.7,
      });
    const head: Point = mood === 'alert' ? [17, -33] : [21, -15];
    const ear = (angle: number) => {
      const { vane, shaft } = featherOutline([head[0] - 5, head[1] - 7], angle, 28, 9, -0.15);
      fur(vane);
      b.cut(shaft, 3.6, ROSE(0.65));
    };
    const lie = { alert: -1.7, asleep: -2.85, deafened: 2.2 }[mood];
    b.flat(b.blob(-26, -8, 7), AIR, 0.5);
    fur(mood === 'alert' ? '-22 0,-23 -18,-8 -30,12 -32,19 -16,16 0' : '-22 0,-24 -16,-8 -27,12 -22,22 -8,16 0');
    b.cut('-12 -17,0 -14,2 -3', 1.4, EARTH(0.3));
    for (const paw of [0, 21]) fur(oval(paw, -1.5, 9, 3.4));
    if (mood !== 'deafened') ear(lie + 0.4);
    fur(move('-11 -2,-4 -10,7 -8,15 2,10 8,-4 9', ...head));
    ear(lie);
    if (mood === 'asleep') b.line(arc(head[0] + 4, head[1] - 2, 3, 2, 0, PI), 1.1);
    else {
      b.dot(head[0] + 4, head[1] - 2, 3.3, AIR);
      b.dot(head[0] + 4.3, head[1] - 2.4, 2.3);
    }
    b.dot(head[0] + 14, head[1] + 2, 1.7, ROSE(0.4));
  });
}

/** The Head as a loaf, with a salt cellar for the tower and the bellows for the sea. */
function loafExperiment(b: Brush) {
  const crust = ramp('#582410 #a85818 #e09838 #fcd888');
  b.shadow(oval(22, 48, 66, 12), 0.5);
  wood(b, oval(18, 42, 64, 13), '#dcb078', { knots: 0 });
  b.solid('-30 40!,-36 18,-24 -6,4 -16,44 -14!,46 44!,6 46', crust);
  for (const x of [-20, -4, 12]) b.cut(move(curve('0 14,5 2,15 -7'), x, -x * 0.15), 5, BONE(0.7));
  const slice = shape('-11 28!,-14 0,-12 -22,0 -30,12 -22,14 0,11 24!');
  for (const [x, y, angle] of [
    [44, 15, 0],
    [78, -18, 0.6],
  ] as const)
    b.at(x, y, 1 - angle * 0.3, angle, () => {
      b.solid(move(slice, angle * 12, 0), crust);
      b.paint(grow(slice, 0.86), BONE(0.85), { edge: 0.4 });
      for (const [u, v] of b.scatter(grow(slice, 0.7), 6)) b.fill(b.blob(u, v, b.random(0.7, 1.7)), BONE(0.35));
    });
  times(14, () => b.dot(b.random(58, 86), b.random(0, 28), b.random(0.7, 1.8), BONE(0.8)));
  b.solid('2 -13!,6 -44!,18 -44!,22 -13!,12 -11', '#d8ecf0');
  b.solid('5 -44!,7 -53,17 -53,19 -44!', METALS.tin);
  for (const x of [9, 12, 15]) b.dot(x, -50, 0.7);
  b.at(-28, 24, 1, 0.12, () => {
    const board = shape('-16 -3!,-30 -13,-46 -16,-57 -4!,-72 -4!,-72 2!,-57 2!,-46 13,-30 11,-16 3!');
    b.at(0, 0, 1, -0.22, () => b.solid(board, EARTH(0.7)));
    b.solid('-16 0!,-58 0!,-56 12,-44 20,-28 15,-16 6!', SEA(0.5));
    b.solid(board, EARTH(0.95), { depth: 4 });
    times(12, (i) => b.dot(...polar(-41, -1.5, (i * TAU) / 12, 9.5), 1.1, EARTH(0.2)));
    b.dot(-41, -1.5, 3, EARTH(0.1));
    metalRod(b, segment(-18, 1, 2, 1), 6);
  });
}

function stoneHeap(b: Brush, x: number, y: number, rows: number, size: number) {
  times(rows, (row) =>
    times(rows - row, (i) =>
      b.solid(
        poly(
          times(5, (k) =>
            polar(
              x + (i - (rows - row - 1) / 2) * size * 1.8,
              y - row * size,
              k * 1.26 + i + b.jitter(0.3),
              size * b.random(0.9, 1.35),
            ),
          ),
        ),
        b.pick(['#b89890', '#a87868', '#8c8498', '#d0b8a0']),
        { edge: 0.8, depth: 4 },
      ),
    ),
  );
}

export default scene(
  { colour: '#fff4d4', shade: '#382868', ink: '#20142c', from: -2.3 },
  {
    sky(b) {
      sky(b, rect(-8, -8, 784, 300), ramp('#2078a8 #38b0c0 #90dcd0 #f8ecc0 #fcc8a0'), { wisps: 0.8 });
      for (const [x, y, width, height] of [
        [430, 128, 290, 96],
        [730, 78, 170, 70],
        [730, 184, 150, 56],
        [20, 236, 150, 50],
        [380, 226, 170, 42],
      ] as const)
        cumulus(b, x, y, width, height, CLOUD);
      flyingBird(b, 'oystercatcher', 388, 158, -40, { pose: 'up' });
      flyingBird(b, 'raven', 540, 40, 46, { pose: 'up', rotation: 0.4 });
      flyingBird(b, 'fulmar', 270, 34, 44, { pose: 'glide' });
    },
    farSea(b) {
      swell(b, rect(-8, 250, 784, 460), SEA, { size: 70, steep: 0.8 });
      crag(b, '130 300!,84 306!,66 380,68 450,44 530,36 592!,70 606!,140 600!', BRICK, { block: [18, 50] });
      boat(b, 40, 290, 44, { colour: '#d83828', sail: '#c8602c' });
      flyingBird(b, 'fulmar', 36, 380, 50, { pose: 'soar', rotation: 0.4 });
      surf(b, '20 588,46 600,72 606', 5);
    },
    top(b) {
      turf(b, '108 344!,80 306!,150 276,320 254,480 222,640 206,790 214!,790 346!', WINTER_GRASS, {
        blade: [3, 7],
        tone: 0.06,
      });
      for (const [x, y, reach] of [
        [116, 306, 24],
        [186, 286, 30],
        [356, 266, 36],
        [440, 250, 30],
        [500, 322, 26],
        [716, 292, 52],
        [690, 322, 26],
      ] as const)
        b.solid(rough(b.blob(x, y, reach, 6, 0.3), 1.6, 7), (tone: number) => CLOUD(tone + 0.3), { edge: 0 });
      b.paint(
        ribbon('600 268,540 296,440 312,320 316', (t) => 8 + 14 * t),
        OCHRE(0.8),
        { edge: 0 },
      );
      station(b, view({ at: [624, 250], scale: 3.2, yaw: 10, pitch: 13 }), {
        lantern: 'curtained',
        smoke: true,
        wind: 0,
      });
      b.paint(rough(oval(258, 334, 96, 42), 5, 16), (x, y) => BRICK(0.6 + 0.3 * noise(x, y, 20, 6)), { edge: 0.6 });
      b.flat(oval(259, 338, 42, 26), VIOLET(0));
    },
    grazing(b) {
      sheep(b, 622, 312, 34, { pose: 'grazing' });
      sheep(b, 668, 304, -30, { pose: 'looking' });
    },
    strata(b) {
      b.clip(SECTION, () => {
        (
          [
            [EARTH, 'pebbles'],
            [OCHRE, 'dunes'],
            [ROSE, 'blocks'],
            [BONE, 'pebbles'],
            [VIOLET, 'leaves'],
            [OCHRE, 'blocks'],
            [ROSE, 'dunes'],
            [SLATE, 'pebbles'],
            [BRICK, 'leaves'],
            [VIOLET, 'blocks'],
          ] as const
        ).forEach(([tones, grain], i) => stratum(b, i, tones, grain));
      });
      b.clip(SECTION, () => b.shade(rect(100, 320, 690, 50), (_, y) => 0.7 * step(368, 336, y), { flow: 0 }));
      b.clipOut(CAVE, () => b.key(SECTION, 2));
      times(130, (_, t) => {
        const [x, y] = along('112 338,300 342,520 330,790 334', t);
        if (abs(x - 258) < 92) return;
        b.flick(x, y, PI / 2 + b.jitter(0.4), b.random(8, 26), 1.1, BONE(0.5), b.jitter(0.8));
        tuft(b, x, y + 3, 11, { blades: 6, tones: WINTER_GRASS });
      });
    },
    cave(b) {
      const inward = fromEdge(CAVE);
      b.clip(poly('0 334,420 334,420 700,200 700,60 604,0 604'), () => {
        crag(b, CAVE, ramp('#0c1030 #14284c #185868 #289890'), { block: [30, 44] });
        b.shade(CAVE, (x, y) => step(-34, 0, inward(x, y)) * 0.8);
        b.shine(CAVE, near(250, 620, 150, 120), '#58f0c0');
        b.key(CAVE, 2.4);
        for (const [x, y] of b.scatter(CAVE, 6))
          if (y > 560 && noise(x, y, 26) + (y - x * 0.16 - 590) / 30 > 0)
            b.flat(b.blob(x, y, b.random(2, 5), 3), mix('#a03878', '#fc98b0', b.random()), 0.4);
      });
    },
    inlet(b) {
      const farShore = '56 604!,130 616,220 636,310 640,394 646!';
      b.clip(`-8 604!,${farShore},404 690!,390 740!,-8 740!`, () =>
        swell(b, rect(-8, 560, 430, 190), SEA, {
          size: 44,
          steep: 0.6,
          horizon: 250,
          tone: (x) => -0.16 * step(40, 200, x),
        }),
      );
      surf(b, farShore, 3);
    },
    water(b) {
      const surface = curve('-10 690,40 668,100 690,170 716,240 708,310 676,360 668,420 690');
      const body = [...surface, [420, 870], [-10, 870]];
      const flood = () => {
        b.paint(body, (x, y) => SEA(0.68 - (y - 670) / 280 + 0.1 * sin((y - 14 * cos(x / 48 - 3.9)) / 7)), {
          flow: (x) => -0.3 * sin(x / 48 - 3.9),
          length: 40,
          edge: 0,
        });
        b.carve(body, {
          flow: (x) => -0.3 * sin(x / 48 - 3.9),
          gap: 7,
          length: 60,
          colour: SEA(0.95),
          width: (x, y) => step(800, 680, y) * (0.2 + 0.3 * noise(x, y, 60, 14)),
        });
        for (const [x, y] of b.scatter(body, 30)) b.key(oval(x, y, b.random(1.4, 4)), 0.8, SEA(1));
        surf(b, surface, 5);
      };
      b.clip(CAVE, () => b.seeded('flood', flood));
      b.clipOut(SECTION, () => b.seeded('flood', flood));
      for (const [x, y] of points('14 846,96 816,350 790')) wrack(b, x, y, 70, -1.4);
      for (const [x, y] of points('56 836,160 808,306 808')) dulse(b, x, y, 40, -1.5);
      for (const [x, y] of points('24 712,60 722,30 738,98 734,68 748,136 748,108 762,174 756,150 774'))
        fish(b, x, y, 28, 0.15);
      shell(b, 'starfish', 206, 802, 15, '#fc8830');
    },
    seal(b) {
      b.at(276, 744, 0.72, -0.3, () => {
        const hide = ramp('#202848 #586888 #a0b0c0 #f0f0e0');
        for (const angle of [2.7, 3.5]) b.solid(featherOutline([-62, 0], angle, 32, 16).vane, hide);
        const body = shape('-68 0,-36 -16,10 -24,44 -22,62 -30,80 -24,90 -14,80 -4,58 6,20 22,-30 16');
        b.solid(body, hide);
        for (const [x, y] of b.scatter(grow(body, 0.75), 9)) b.fill(b.blob(x, y, b.random(1, 3)), hide(0.15), 0.7);
        b.solid(featherOutline([30, 6], 2.2, 34, 15, 0.3).vane, hide);
        b.dot(72, -20, 3.4);
        b.dot(71, -21, 1, AIR);
        b.dot(88, -15, 2.6);
        times(4, (i) => b.flick(82, -11, 1.2 + i * 0.35, 14, 0.8, AIR));
      });
    },
    supposedCrack(b) {
      const crack = points('370 602,392 566,380 548,402 520,390 500,408 476,400 458,408 440');
      b.fill(
        [
          ...crack.map(([x, y], i) => [x - 9 + i * 1.2, y]),
          ...crack.map(([x, y], i) => [x + 9 - i * 1.2, y + 4]).reverse(),
        ],
        SLATE(0.05),
      );
      for (const branch of ['392 566!,414 560!,424 542!,440 540!', '390 500!,372 490!,366 474!'])
        b.cut(branch, 4, SLATE(0.05));
      times(8, (i) => b.flick(408 - (i % 2) * 3, 436 - i * 12.5, -PI / 2 + (i % 2 ? 0.3 : -0.3), 10, 3.4, AIR));
    },
    geode(b) {
      const hollow = b.blob(668, 836, 40, 23, 0.12);
      [OCHRE(0.2), AIR, SEA(0.55), VIOLET(0.05)].forEach((band, i) => b.flat(grow(hollow, 1.16 - i * 0.1), band, 0.5));
      times(34, (_, t) => {
        const root = along(grow(hollow, 0.86), t);
        b.at(...root, b.random(0.7, 1.2), heading([root, [668, 836]], 0.5) + b.jitter(0.3), () => {
          b.flat(poly('0 -4,11 -4,17 0,11 4,0 4'), '#a058d8', 0.5);
          b.fill(poly('0 -4,11 -4,17 0,0 0'), '#e8c0fc');
        });
      });
      glint(b, 656, 830, 10, AIR);
    },
    air(b) {
      arrow(b, '0 654,80 640,140 596,196 580', 10, -17);
      arrow(b, '190 668,256 644,276 592,260 536', 12, 22);
      arrow(b, '296 650,342 640,368 606', 7, 12, '#ffc8a8');
      arrow(b, '104 566,190 552,226 520,236 480', 6, 0, '#ffe890');
      arrow(b, '266 520,274 450,258 380', 9, 18);
      flyingBird(b, 'gannet', 28, 490, 50, { pose: 'up', rotation: 0.3 });
    },
    warren(b) {
      const rooms = points('478 372,446 420,530 412,580 368,612 420,560 452,672 378,690 436,746 404');
      const tunnels = [
        '440 328,448 356,478 376',
        '478 376,470 402,446 424',
        '478 376,510 388,530 416',
        '530 416,558 398,580 372',
        '580 372,628 362,672 382',
        '530 416,536 442,560 456',
        '560 456,594 448,612 424',
        '612 424,650 424,690 440',
        '672 382,646 400,612 424',
        '690 440,726 432,746 408',
        '746 408,738 366,756 330',
      ].map((course) => ribbon(course, 14));
      const hollows = [...tunnels, ...rooms.map((at) => rough(oval(...at, 27, 18), 1.5, 12))];
      b.clip(SECTION, () => {
        for (const hollow of hollows) b.key(hollow, 6, EARTH(0.95));
        for (const hollow of hollows)
          b.paint(hollow, (x, y) => EARTH(0.1 + 0.1 * noise(x, y, 14)), { edge: 0, vary: 0.2 });
      });
      rooms.forEach(([x, y], i) => {
        const bedding = nth([OCHRE, GRASSES.spring], i);
        times(44, () =>
          b.flick(x + b.jitter(17) - 5, y + 13 + b.jitter(3), b.jitter(0.6), 10, 1.3, bedding(b.random(0.5, 1))),
        );
        const mood = nth(['deafened', 'asleep', 'alert', 'alert'] as const, i);
        if (mood === 'asleep') for (const side of [-1, 1]) rabbit(b, x - side * 12, y + 12, side * 0.34, mood);
        else rabbit(b, x, y + 13, i % 3 ? 0.44 : -0.46, mood);
      });
      rabbit(b, 626, 369, 0.3, 'deafened');
      rabbit(b, 734, 328, -0.32, 'alert');
    },
    boatGrave(b) {
      b.at(358, 404, 0.92, -0.14, () => {
        const hull = shape('-42 -24!,-35 -24!,-32 -7!,0 -3,34 -7!,38 -24!,44 -30!,45 -4,32 17!,0 19,-30 17!,-42 -2');
        b.shadow(move(hull, 2, 4), 0.6);
        wood(b, poly('-3 0,3 0,12 -34,8 -30,6 -38'), BONE(0.4), { knots: 0 });
        b.solid(hull, SLATE);
        for (const drop of [0, 5]) b.cut(move(curve('-38 2,0 9,40 2'), 0, drop), 1.2, SLATE(1));
        b.solid('-34 -22!,-32 -34,-29 -41!,-38 -38,-52 -35!,-44 -31!,-50 -27!,-42 -22!', METALS.brass);
        b.dot(-39, -34, 1.3);
        times(6, (i, t) => {
          const at = along('-28 -4,0 0,28 -4', t);
          b.flat(oval(...at, 5.6), nth([BRICK(0.6), AIR, SEA(0.5)], i));
          b.dot(...at, 1.5);
        });
      });
    },
    hoard(b) {
      b.at(148, 386, 0.55, 0.9, () => {
        b.solid('-12 -26!,12 -26!,11 -18,23 -2,14 22!,-14 22!,-23 -2,-11 -18', SEA);
        b.line(poly('-20 0,-13 -7,-7 0,0 -7,7 0,13 -7,20 0'), 1.6, BONE(0.7));
      });
      for (const [x, y] of b.scatter('158 374!,168 380,180 390,194 402!,158 402!,164 390', 4, 3.4))
        b.flat(oval(x, y, 3.4, 2.3), METALS.brass(b.random(0.65, 0.95)), 0.4);
      glint(b, 174, 388, 7, AIR);
      b.at(176, 362, 0.5, 0.1, () => {
        metalPlate(b, poly('-20 -5,40 -4,50 0,40 4,-20 5'), METALS.tin);
        metalRod(b, segment(-40, 0, -20, 0), 6, METALS.copper);
        metalRod(b, '-17 -14,-21 0,-17 14', 5);
        b.solid(oval(-43, 0, 6, 8), METALS.brass);
      });
    },
    seaDragon(b) {
      const spine = curve('232 884,280 872,340 900,410 908,490 892,570 900,640 924,716 916');
      for (const [x, y, angle] of [
        [440, 912, 2.3],
        [560, 916, 0.7],
        [450, 892, -0.7],
        [566, 892, -0.5],
      ] as const)
        times(6, (i) =>
          times(i ? 3 : 1, (k) =>
            b.at(x, y, 1, angle, () =>
              bone(b, i ? oval(20 + i * 8, (k - 1) * (7.5 - i), 3.8, 2.8) : oval(12, 0, 13, 4.4)),
            ),
          ),
        );
      times(14, (_, t) => rib(b, along(spine, 0.42 + t * 0.28), 1.6, 24 + 24 * sin(PI * t), 4.4, -0.4));
      times(54, (_, t) =>
        b.at(...along(spine, t), 0.45 + 0.65 * sin(PI * t ** 1.1), heading(spine, t), () => {
          rib(b, [0, 0], -1.3, 17, 5);
          bone(b, oval(0, 0, 5, 7));
        }),
      );
      times(7, (i) => b.flick(182 + i * 5, 894 - i * 0.6, 1.5, 9, 2.4, AIR));
      bone(b, '236 890,210 902,182 908!,212 909,234 900');
      bone(b, '240 884,226 872,204 878,174 892!,204 894,230 894');
      b.dot(218, 883, 5, BRICK(0));
    },
    smallFossils(b) {
      for (const [x, y, radius, tones] of [
        [70, 912, 44, OCHRE],
        [340, 520, 18, BONE],
        [744, 792, 28, SLATE],
        [424, 764, 22, BONE],
        [340, 942, 18, SLATE],
        [730, 544, 20, BONE],
      ] as const)
        ammonite(b, x, y, radius, tones);
      trilobite(b, 540, 826, 40, 1.2);
      for (const [x, y, scale, angle] of [
        [450, 518, 0.5, 0.25],
        [500, 540, 0.55, 0.15],
        [552, 534, 0.45, 0.1],
        [612, 538, -0.5, 0.05],
        [668, 540, -0.5, 0.1],
        [396, 818, 0.5, -0.1],
        [452, 812, 0.55, 0.1],
        [716, 884, -0.6, 0.2],
        [150, 464, 0.5, 0],
        [182, 490, 0.5, 0.1],
      ] as const)
        b.at(x, y, scale, angle, () => fossilSprat(b));
      trilobite(b, 146, 930, 44, -0.6);
      trilobite(b, 744, 944, 40, 0.7);
      for (const [x, y] of points('338 478,436 590,250 936'))
        b.at(x, y, 1, b.jitter(1), () => shell(b, 'scallop', 0, 0, 13, BONE(0.7)));
    },
    carting(b) {
      presently(b, {
        ...CREW,
        at: [470, 310],
        pose: 'graze',
        facing: 68,
        inCart: ({ seat }) => stoneHeap(b, seat[0] - 5, seat[1] + 2, 3, 6),
      });
      stoneHeap(b, 578, 324, 4, 5.4);
      b.at(590, 320, 0.11, 0.25, () => fossilSlab(b));
      figure(b, CAST.jess, { ...CREW, at: [540, 322], pose: 'hands-on-hips', facing: -64 });
    },
    lid(b) {
      for (const foot of [196, 322])
        wood(b, ribbon(segment(foot, 304, lerp(foot, 260, 1.1), 180), 5.5), '#a87040', { knots: 0 });
      wood(b, ribbon(segment(286, 286, 257, 180), 4.5), '#784828', { knots: 0 });
      const deck = plane('208 300,312 300,322 336,196 336');
      times(9, (i) => {
        const timber = patch(deck, i / 9, b.jitter(0.08), 1 / 9, 1);
        const colour = nth(['#a87848', '#488890', '#dcb078', '#b84838', '#c89860'], i);
        wood(b, timber, colour, { angle: PI / 2, knots: 0 });
        b.flat(rect(196 + i * 14, 333, 14, 11), b.lit(colour, 0.3));
        for (const ring of [1.6, 4]) b.key(oval(203 + i * 14, 338.5, ring), 0.6, EARTH(0.3));
      });
      b.solid('214 304!,262 300,306 304!,314 328!,280 325,244 330,206 326!', BONE(0.9));
      stoneHeap(b, 260, 316, 7, 6.6);
      rope(b, segment(260, 192, 260, 232), 2, EARTH(0.4));
      b.solid(oval(260, 200, 5, 7), EARTH);
      b.solid(poly('244 240,254 230,272 232,278 246,268 256,248 254'), '#a88888', { depth: 6 });
      for (const x of [251, 270])
        rope(
          b,
          [
            [260, 222],
            [x, 236],
            [x, 255],
          ],
          1.6,
          OCHRE(0.8),
        );
    },
    committee(b) {
      figure(b, CAST.lowrie, {
        ...CREW,
        at: [348, 328],
        pose: 'walk',
        facing: -70,
        adjust: { lean: -3 },
        head: { nod: -16 },
        leftHand: [334, 266],
        rightHand: [326, 254],
        between: () => rope(b, '262 196!,326 254!,334 266!,334 300,326 326,342 333', 2.4, EARTH(0.5)),
      });
      figure(b, CAST.nilo, {
        ...CREW,
        at: [128, 316],
        pose: 'wave',
        facing: 48,
        expression: 'talk',
        carry: false,
        adjust: {
          leftHand: { at: [24, 104, 8], grip: 'open', palm: 'forward' },
          rightHand: { at: [-24, 104, 8], grip: 'open', palm: 'forward' },
        },
      });
      figure(b, inWinter(CAST.ida), { ...CREW, at: [168, 332], pose: 'point', facing: 70, head: { nod: -14 } });
    },
    fossilFigure(b) {
      b.at(590, 676, 1, 0, () => {
        const card = oval(0, 0, 168, 120);
        const middle = near(-20, -20, 170, 130);
        b.shadow(move(card, 6, 10), 0.6);
        b.paint(card, (x, y) => OCHRE(0.55 + 0.55 * middle(x, y)), { flow: rays(0, 0), vary: 0.1 });
        b.at(0, -4, 0.82, 0.03, () => b.detail('fossil-fish', fossilSlab(b)));
        write(b, 'Fig. 3', 0, -86, 19, { font: 'italic', align: 'centre', colour: BRICK(0.1) });
        b.at(0, 94, 1, -0.06, () => {
          b.shadow(rect(-58, 0, 116, 8), 0.4);
          wood(b, rect(-62, -4, 112, 8), BRICK(0.55), { knots: 0 });
          metalPlate(b, poly('38 14,52 14,52 -8,45 -22,38 -8'), METALS.tin);
        });
        rope(b, arc(0, 0, 168, 120, 0, 6.3, 100), 7);
      });
    },
    loafFigure(b) {
      b.at(122, 102, 1, 0, () => {
        const card = oval(0, 0, 108, 84);
        b.shadow(move(card, 4, 6), 0.4);
        b.paint(card, (x, y) => BRICK(0.3 + 0.4 * near(0, 0, 90)(x, y)), { flow: rays(0, 0), vary: 0.08 });
        b.clip(card, () => {
          b.paint(rect(-110, 34, 220, 60), '#304888');
          for (const [x, y] of b.scatter(rect(-110, 40, 220, 50), 15)) leaf(b, x, y, b.random(TAU), 8, '#88a8d8');
        });
        loafExperiment(b);
        write(b, 'Fig. 2', -48, -38, 17, { font: 'italic', align: 'centre', colour: AIR });
        rope(b, arc(0, 0, 108, 84, 0, 6.3, 80), 7);
      });
    },
  },
);
