import { CAST } from '../cast/people';
import { figure } from '../figure/figure';
import { plus, towards } from '../figure/space';
import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, mix, ramp, type Colour } from '../medium/colour';
import { near, type Field } from '../medium/fields';
import { abs, cos, floor, fract, hypot, lerp, max, PI, sin, step, TAU, times } from '../medium/maths';
import { scene } from '../medium/scene';
import { arc, loft, oval, poly, rect, ribbon, segment, SHEET, type Point } from '../medium/shapes';
import { berthed, grained, planking } from '../modelling/boat';
import { Diorama, stance, type Stance, type Touch } from '../modelling/diorama';
import { cumulus } from '../motifs/clouds';
import { rope } from '../motifs/rope';
import { sky } from '../motifs/sky';
import { METALS } from '../motifs/tones';
import { fields } from '../motifs/turf';
import { metalRod } from '../motifs/turned';
import { view, type Spot } from '../places/view';
import { LARCH } from '../props/clinker-boat';
import { GUNN_PAINT } from '../props/gunn-boats';
import { woodenSpoon } from '../props/wooden-spoon';

const { erland: RED, fergus: BLUE } = GUNN_PAINT;
const HALVES = [
  [-1, RED],
  [1, BLUE],
] as const;
const STEEL = ramp('#282c50 #5c6c90 #a0b0c0 #f0ecdc');
const TIMBER = '#b87440';
/** In feet. The white line is at x = 0. */
const [WALL, GABLE, EAVES, RIDGE, SPOON_BEAM] = [9, 11, 11.8, 18, 0.5];
const SUN: Spot = [1, -0.42, 0.8];
const SHED = view({ eye: [5.5, -21, 8], target: [5.5, -1, 8], at: [722, 312], scale: 50 });
const FLOOR = stance([0, 0, 0]);
const ERLAND: Spot = [-4.95, -2.3, 0];
const FERGUS: Spot = [4.55, -2.6, 0];
const KETTLE = stance([0, -11.2, 2.2], 14, 1.05);

/** The sun comes in by three tall windows in the east wall, which is out of the picture. */
function windowLight([x, y, z]: Spot): number {
  const reach = (WALL - x) / SUN[0];
  const [north, up] = [y + SUN[1] * reach, z + SUN[2] * reach];
  const light = (middle: number, half: number) => step(half + 0.08, half - 0.08, abs(north - middle));
  const bars = step(0.02, 0.06, abs(fract(north / 1.9) - 0.5)) * step(0.015, 0.04, abs(fract(up / 2.9) - 0.5));
  return (
    max(light(-15.8, 1.9), light(-9.4, 3.9), light(-1.4, 1.8)) *
    step(2.4, 2.6, up) *
    step(17.6, 17.3, up) *
    lerp(0.62, 1, bars)
  );
}

const gloom = near(380, 620, 520, 520);
const set = new Diorama(SHED, {
  sun: SUN,
  skylight: '#988cb8',
  bounce: '#cc9478',
  sunlight: '#a89458',
  focus: [0, -2, 4],
  reach: 17,
  opening: windowLight,
  overpaint: (colour, { spot: [x, y, z] }) => {
    if (abs(x) > 0.2) return colour;
    const worn = step(0.5, 0.8, noise(x * 22, (y + z) * 3));
    return mix(colour, [300, 310, 310], step(0.125, 0.11, abs(x + 0.012 * noise(y * 2, z * 2))) * (0.95 - 0.4 * worn));
  },
  air: (colour, { x, y }) => mix(colour, '#241848', 0.24 * step(0.7, 0.1, gloom(x, y))),
});
const BOAT = berthed(
  { length: 15.5, beam: 7.2, freeboard: 2.9, colour: '#dc9c54', inside: '#e0a860' },
  { at: [0, -0.4, 1.95], course: -90 },
  set,
);

/** `count` boards side by side, running along u. */
const boarded = (colour: (touch: Touch) => Colour, count: number) => (touch: Touch) => {
  const [board, across] = [floor(touch.w * count), fract(touch.w * count)];
  const own = mix(colour(touch), '#402038', 0.16 + 0.18 * noise(board * 3.7, count));
  return mix(grained(own, board)({ u: touch.u * 2, w: across }), '#201428', 0.8 * step(0.44, 0.49, abs(across - 0.5)));
};

/** Each tool is drawn hanging from 0, 0, about 100 long. */
type Tool = (b: Brush, paint: Colour) => void;

const saw: Tool = (b, paint) => {
  const teeth = times(41, (i, t): Point => [lerp(15, 3, t) + (i % 2) * 2.4, lerp(26, 124, t)]);
  b.solid([[-9, 124], [-10, 26], ...teeth], STEEL, { flow: PI / 2 });
  b.solid('-13 -4!,0 1,14 -3!,12 10,17 28,6 37,-11 33!,-9 14', paint);
  b.flat(oval(2, 12, 6.5, 4.5), '#282040');
  for (const x of [-4, 3, 10]) b.dot(x, 27, 1.7, METALS.brass(0.85));
};

const chisel: Tool = (b, paint) => {
  const edge = b.random(2.5, 6);
  b.solid(
    poly([
      [-2, 38],
      [2, 38],
      [edge, 52],
      [edge, 88],
      [-edge, 88],
      [-edge, 52],
    ]),
    STEEL,
  );
  b.solid('0 0,5.5 4,6.5 20,4 36!,-4 36!,-6.5 20,-5.5 4', paint);
  b.flat(rect(-4.4, 35, 8.8, 5), METALS.brass(0.7));
};

const mallet: Tool = (b, paint) => {
  b.solid(rect(-4, 0, 8, 92), LARCH);
  b.solid('-22 58!,22 58!,26 86!,0 89,-26 86!', paint, { depth: 9 });
  for (const x of [-18, 18]) b.line(segment(x, 58, x * 1.14, 87), 3, METALS.brass(0.75));
};

const axe: Tool = (b, paint) => {
  b.solid(ribbon('0 0,2 40,-2 80,3 112', 8), paint);
  b.solid('-9 4!,8 5,32 -4!,36 14,30 36!,18 22,-9 20!', STEEL);
};

const brace: Tool = (b, paint) => {
  metalRod(b, '0 8,0 26,20 32,21 58,0 66,0 82', 5, STEEL);
  b.line(
    times(20, (i, t): Point => [sin(i * 1.6) * 1.6, 82 + t * 28]),
    2.6,
    STEEL(0.8),
  );
  b.solid(oval(0, 5, 12, 7), paint);
  b.solid(oval(22, 45, 7, 12), paint);
};

const square: Tool = (b, paint) => {
  b.solid(rect(-6, 0, 11, 84), STEEL);
  times(12, (i) => b.line(segment(-6, 18 + i * 5.4, i % 2 ? -2 : 1, 18 + i * 5.4), 0.7));
  b.solid(rect(-8, 0, 46, 13), paint);
  for (const x of [-2, 6]) b.dot(x, 6.5, 1.8, METALS.brass(0.85));
};

const cramp: Tool = (b, paint) => {
  metalRod(b, '-8 26,-8 68', 4, STEEL);
  metalRod(b, '-19 68,3 66', 3.4, STEEL);
  b.solid(ribbon('-14 4,8 3,17 12,17 38,8 47,-14 46', 9), paint);
};

/** Hangs a tool on the gable, or on the west wall, over its shadow. */
function hang(
  b: Brush,
  tool: Tool,
  paint: Colour,
  wall: 'gable' | 'west',
  along: number,
  height: number,
  feet: number,
) {
  const face =
    wall === 'gable' ? SHED.wall([0, GABLE - 0.5], [1, GABLE - 0.5]) : SHED.wall([0.5 - WALL, 0], [0.5 - WALL, 1]);
  const [scale, angle] = [feet / 100, b.jitter(0.06)];
  const size: Point = [scale * (wall === 'west' ? 1.6 : 1), scale];
  face.on(b, along, height, () => {
    b.recolour(
      () => '#281430',
      () => b.at(-0.1, 0.08, size, angle, () => tool(b, paint)),
    );
    b.haze('#583050', 0.16, () => b.at(0, 0, size, angle, () => tool(b, paint)));
  });
}

/** A ribbon of larch, wound up at one end as it left the plane. */
function shaving(b: Brush, at: Spot, radius: number) {
  const lying = stance(at, b.random(360), radius);
  const [turns, drift, breadth, tail] = [b.random(1.2, 2.6), b.jitter(2.4), b.random(0.7, 1.2), b.random(1, 5)];
  const curl = (u: number, w: number) => {
    const wound = max(0, u - 0.2) / 0.8;
    const [angle, reach, loose] = [wound * turns * TAU, 1 - wound * 0.55, max(0, 0.2 - u) * 5];
    return lying(
      reach * sin(angle) - loose * tail,
      w * breadth + wound * drift + loose * loose,
      1.1 - reach * cos(angle) + 0.5 * sin(loose * 3) ** 2,
    );
  };
  set.surface(curl, [40, 1], mix('#ffe8b0', '#e8a050', b.random()), { sheer: 0.8, edge: 0.4 });
}

function jackPlane(at: Stance, paint: Colour) {
  set.box(at, [-0.7, -0.15, 0], [0.7, 0.15, 0.26], grained(paint));
  set.panel(at(0.2, -0.1, 0.26), at(-0.08, -0.1, 0.66), at(0.2, 0.1, 0.26), STEEL(0.7));
  set.tube([at(0.26, 0, 0.24), at(0.08, 0, 0.52)], 0.14, TIMBER);
  set.tube((t) => at(-0.42 + 0.17 * cos(t * PI) + 0.08 * sin(t * PI), 0, 0.24 + 0.32 * sin(t * PI)), 0.1, TIMBER);
}

function trestle(at: Stance, height: number, paint: Colour) {
  set.box(at, [-1.1, -0.18, height - 0.3], [1.1, 0.18, height], grained(paint));
  for (const x of [-0.85, 0.85])
    for (const side of [-1, 1]) {
      const splayed: Stance = (u, v, z) => at(x + u, v + side * lerp(0.65, 0.16, z / height), z);
      set.box(splayed, [-0.12, -0.07, 0], [0.12, 0.07, height - 0.05], paint);
    }
}

function teaMug(at: Stance, paint: Colour) {
  set.turned(at, '0.17 0,0.2 0.2,0.2 0.42', ({ w, front }) => (front && w < 0.88 ? paint : '#fff4e0'), { gloss: 0.6 });
  set.turned(at, '0.2 0.34,0 0.34', '#884420');
  set.tube((t) => at(0.19 + 0.15 * sin(t * PI), 0, 0.22 + 0.12 * cos(t * PI)), 0.05, paint);
}

export default scene(
  { colour: '#ffe8a8', shade: '#58346c', ink: '#281428', from: -0.7 },
  {
    outlook(b) {
      sky(b, rect(-8, -8, 784, 500), ramp('#58a8e0 #88d0ec #fff8d0 #fff8d0'));
      b.paint(rect(-8, SHED.horizon, 60, 200), (_, y) => mix('#2880c0', '#58d0c0', step(320, 460, y)), {
        edge: 0,
        vary: 0.4,
      });
      cumulus(b, 600, 290, 170, 60, ramp('#90b8e0 #e0ecf0 #fffcec'));
      b.solid('400 350!,420 296,490 272,560 296,700 316!,700 350!', '#a890d0', { edge: 0 });
      b.haze('#fff8c0', 0.2, () =>
        fields(b, loft('400 318,540 312,700 324', '360 410,540 410,740 410'), 6, 3, [
          '#78bc48',
          '#b8d458',
          '#48a058',
          '#e8d070',
        ]),
      );
    },
    walls() {
      const tar = ({ spot }: Touch) => (spot[0] < 0 ? '#80303c' : '#246098');
      set.panel(
        [-WALL, -15, 0],
        [-WALL, GABLE, 0],
        [WALL, -15, 0],
        boarded(() => '#b87c50', 22),
      );
      for (const [from, to, foot, top] of [
        [-0.4, GABLE, 0, EAVES],
        [-8, -0.4, 0, 5],
        [-8, -0.4, 9.4, EAVES],
      ] as const)
        set.panel([-WALL, from, foot], [-WALL, from, top], [-WALL, to, foot], boarded(tar, to - from));
      for (const z of [4.8, 7.2, 9.3]) set.box(stance([-WALL, 0, z], 90), [-6, -0.25, 0], [-0.3, 0, 0.18], RED);
      set.box(FLOOR, [-WALL, -0.5, 4.8], [0.2 - WALL, -0.25, 9.4], RED);
      for (const [left, right, foot, top] of [
        [-WALL, -3.6, 0, RIDGE],
        [3.6, WALL, 0, RIDGE],
        [-3.6, 3.6, 0, 5.4],
        [-3.6, 3.6, 10.4, RIDGE],
      ] as const)
        set.panel([left, GABLE, foot], [left, GABLE, top], [right, GABLE, foot], boarded(tar, (right - left) / 0.9));
      const skylight = ({ x, y }: Touch) =>
        mix('#68b8ec', '#fffcec', step(20, 34, y - 14 * abs(noise(x, y, 70)) + x * 0.1 - 20));
      const onRoof = (x: number, y: number): Spot => [x, y, lerp(RIDGE, EAVES, -x / WALL) - 0.05];
      for (const x of [-7.6, -6.1, -4.6]) set.tube([onRoof(x, -2.7), onRoof(x, -0.1)], 0.15, RED);
      for (const y of [-2.7, -0.1]) set.tube([onRoof(-7.6, y), onRoof(-4.6, y)], 0.15, RED);
      for (const [side, paint] of HALVES) {
        const tiles = ({ u, w }: Touch) => {
          const tile = mix('#f08848', '#a84448', 0.5 + 0.6 * noise(floor(u * 22) * 5, floor(w * 11) * 5));
          return mix(tile, '#401c30', 0.7 * step(0.7, 1, fract(w * 11)) + 0.4 * step(0.5, 1, fract(u * 22)));
        };
        set.panel(
          [side * WALL, -8, EAVES],
          [side * WALL, GABLE, EAVES],
          [0, -8, RIDGE],
          (touch) =>
            side < 0 && abs(touch.spot[1] + 1.4) < 1.3 && abs(touch.spot[0] + 6.1) < 1.5
              ? skylight(touch)
              : mix(tiles(touch), '#381c48', 0.15),
          { kind: 'window' },
        );
        for (const z of [5.2, 7.8, 10.3])
          set.box(FLOOR, [0, GABLE - (z < 6 ? 0.7 : 0.2), z], [side * 3.8, GABLE, z + (z === 7.8 ? 0.12 : 0.3)], paint);
        for (const x of [0, 1.75, 3.5])
          set.box(FLOOR, [side * x, GABLE - 0.22, 5.4], [side * (x + (x === 1.75 ? 0.12 : 0.3)), GABLE, 10.4], paint);
        set.box(FLOOR, [side * 4.2, GABLE - 0.15, 9], [side * 8.8, GABLE, 9.3], grained(TIMBER));
      }
      for (const z of [6.3, 9.4]) set.box(stance([-WALL, 0, z], 90), [0.5, -0.15, 0], [GABLE, 0, 0.3], grained(TIMBER));
    },
    roofTimbers() {
      for (const y of [SPOON_BEAM, 5.6, GABLE - 0.4]) {
        if (y !== 5.6) set.box(FLOOR, [-WALL, y, EAVES], [WALL, y + 0.5, EAVES + 0.75], grained(TIMBER, y));
        set.box((x, v, z) => [z - WALL, y + v, x], [0, 0, 0], [EAVES, 0.5, 0.4], grained(TIMBER, y));
        for (const [side] of HALVES) {
          const rafter: Stance = (x, v, z) => [side * x, y + v, lerp(RIDGE, EAVES, x / WALL) + z];
          set.box(rafter, [0, 0, -0.7], [WALL, 0.4, 0], grained(TIMBER, y + side));
        }
      }
      set.box((x, y, z) => [z, SPOON_BEAM + y, x], [EAVES + 0.75, 0, -0.4], [RIDGE, 0.5, 0.4], grained(TIMBER));
      for (const [side] of HALVES)
        set.box(
          (x, y, z) => [side * x, SPOON_BEAM + y, 12.6 + x * 0.7 + z],
          [0.4, 0.05, 0],
          [3.7, 0.4, 0.5],
          grained(TIMBER, side),
        );
    },
    loft(b) {
      const top = EAVES + 0.75;
      for (const [from, to, canvas] of [
        [-5.2, -1.2, '#e04028'],
        [1.6, 6, '#60b0e8'],
      ] as const) {
        const lacing = ({ u, w }: Touch) => step(0.09, 0.05, abs(fract(u * 7 + w) - 0.5));
        set.tube(
          [
            [from - 0.7, 0.4, top + 0.24],
            [to + 0.7, 0.4, top + 0.24],
          ],
          0.17,
          '#fcd890',
        );
        set.tube(
          [
            [from, 0.4, top + 0.24],
            [to, 0.4, top + 0.24],
          ],
          (u) => 0.2 + 0.4 * sin(u ** 0.6 * PI) + 0.06 * noise(u * 9, from),
          (touch) => mix(mix(canvas, '#583028', 0.5 * sin(touch.w * 44 + touch.u * 9)), '#fff0c8', lacing(touch)),
        );
      }
      for (const [x, drop, glass] of [
        [-7.3, 1.3, '#40d0a0'],
        [-7.7, 2.1, '#ffb840'],
        [-7.1, 2.5, '#30a8a0'],
      ] as const) {
        const float: Spot = [x, SPOON_BEAM - 0.4, top - drop];
        set.tube([[-7.35, SPOON_BEAM - 0.05, top - 0.3], float], 0.04, '#f0d8a0', { edge: 0.3 });
        const netted = ({ u, w }: Touch) =>
          mix(glass, '#fff0c0', step(0.22, 0.1, abs(sin((u * 8 + w * 4) * PI) * sin((u * 8 - w * 4) * PI))));
        set.turned(stance(float, b.random(90)), '0 -0.74,0.26 -0.63,0.37 -0.37,0.26 -0.11,0 0', netted, {
          gloss: 2.5,
          sheer: 2,
        });
      }
    },
    oars() {
      for (const north of [5, 6.1, 7.4]) {
        const shaft = (t: number) => towards([-7.4, north - 1, 0], [-8.3, north - 0.6 - (north % 1), 8.6], t);
        set.tube(shaft, 0.18, '#fcd890');
        set.surface(
          (u, w) => plus(shaft(0.66 + u * 0.35), [(w - 0.5) * (0.16 + 0.3 * step(0, 0.5, u)), -0.11, 0]),
          [10, 1],
          ({ u }) => (abs(u - 0.72) < 0.14 ? RED : '#fff4dc'),
        );
      }
    },
    boatOnTheStocks() {
      planking(set, BOAT);
      for (const y of [-5.2, -0.6, 4]) {
        set.box(FLOOR, [-1.5, y - 0.4, 0], [1.5, y + 0.4, 0.45], grained('#94583c', y));
        set.box(FLOOR, [-0.8, y - 0.3, 0.45], [0.8, y + 0.3, 0.9], grained(TIMBER, y));
      }
      for (const [side, paint] of HALVES) {
        set.tube((u) => BOAT.plank(side, u, 1), 0.14, '#fcd890');
        for (const u of [0.3, 0.6]) {
          const head = BOAT.plank(side, u, 0.7);
          set.tube([[head[0] + side * 0.7, head[1] - 0.3, 0], head], 0.24, grained(paint));
        }
        for (const u of [0.3, 0.45, 0.58, 0.7, 0.8, 0.9]) {
          const jaw = stance(BOAT.plank(side, u, 1), side > 0 ? -20 : 200);
          set.tube(
            (t) => jaw(0.2 - 0.4 * step(0.3, 0.7, t), 0, 0.46 * step(0.5, 0.14, abs(t - 0.5)) - 0.34),
            0.1,
            paint,
            { gloss: 0.5 },
          );
          set.tube([jaw(0, 0, -0.3), jaw(0.45, 0, -0.3)], 0.05, STEEL(0.4));
          set.tube([jaw(0.45, 0, -0.44), jaw(0.45, 0, -0.16)], 0.05, STEEL(0.4));
        }
      }
      for (const from of [0.28, 0.48, 0.68])
        set.surface((u, w) => BOAT.plank(lerp(-0.98, 0.98, u), from + w * 0.05, 0.9), [1, 4], grained('#fcd890', from));
    },
    erlandsBench(b) {
      const bench = stance([-7.7, 0, 0], 90);
      set.box(bench, [-5, -1.3, 2.85], [7, 1.3, 3.2], grained('#d09050'));
      for (const x of [-4.4, 1, 6.4]) set.box(bench, [x, -1.2, 0], [x + 0.45, -0.8, 2.85], RED);
      set.box(bench, [-5, -1.25, 2.2], [7, -1.1, 2.85], grained(RED));
      set.box(bench, [-5.5, -1.15, 3.2], [4, -0.3, 3.36], grained('#fcd890'));
      jackPlane(stance([-6.85, -3.1, 3.36], 235, 1.1), RED);
      times(16, () => shaving(b, [b.random(-8.4, -6.8), b.random(-2, 5), 3.3], 0.14));
      times(5, (i) =>
        set.box(
          (x, y, z) => [-8.4 + i * 0.62 + z, GABLE - 2 + x * 0.19 + y, x],
          [0, 0, 0],
          [6 + 1.2 * sin(i * 2.4), 0.1, 0.54],
          grained('#f0bc70', i),
        ),
      );
      set.tube([ERLAND, plus(ERLAND, [0, 0, 5.8])], 1.5, RED, { kind: 'shadow' });
    },
    fergussCorner(b) {
      set.tube([FERGUS, plus(FERGUS, [0, 0, 4.4])], 0.9, BLUE, { kind: 'shadow' });
      set.box(FLOOR, [3.9, GABLE - 2, 2.7], [WALL, GABLE, 3], grained('#d09050'));
      times(6, (i) => {
        const drawer = stance([4.1 + (i % 2) * 1.5, GABLE - 1.9, 0.1 + floor(i / 2) * 0.87]);
        set.box(drawer, [0, 0, 0], [1.42, 1.8, 0.8], grained(BLUE, i));
        set.tube([drawer(0.5, -0.08, 0.4), drawer(0.9, -0.08, 0.4)], 0.14, '#ffd060');
      });
      ['#f8ecd0', BLUE, '#58a078', BLUE].forEach((paint, i) =>
        set.turned(
          stance([4.5 + i * 0.72, GABLE - 1.3, 3], 0, b.random(0.7, 1.15)),
          '0.32 0!,0.32 0.8!,0 0.8',
          ({ w }) => (abs(w - 0.35) < 0.2 ? paint : STEEL(0.7)),
        ),
      );
      const plank = stance([4.3, -8.9, 0], 24);
      for (const x of [-1.1, 1.5]) trestle(stance(plank(x, 0, 0), 114, 0.8), 2.1, BLUE);
      set.box(plank, [-2.2, -0.5, 1.68], [3.5, 0.5, 1.82], grained('#f4c070', 3));
      jackPlane(stance(plank(0.2, 0, 1.82), 200), BLUE);
      for (const x of [-1.6, -1, 1.4]) shaving(b, plank(x, b.jitter(0.2), 1.82), 0.14);
    },
    teaChest() {
      const chest = stance([0, -11.2, 0]);
      const halved = (touch: Touch) => grained(touch.spot[0] < 0 ? '#b82c28' : '#3c88c0')(touch);
      set.box(chest, [-1.4, -0.7, 0], [1.4, 0.7, 2.05], halved);
      times(3, (i) => set.box(chest, [-1.5, i * 0.54 - 0.8, 2.05], [1.5, i * 0.54 - 0.28, 2.2], halved));
      teaMug(stance([-0.85, -11.75, 2.2], 190, 0.95), RED);
      set.turned(stance([1, -10.8, 2.2]), '0.2 0,0.33 0.05', '#fff4e0');
      set.turned(stance([1, -10.8, 2.22]), '0.24 0,0.23 0.1,0 0.15', ({ u, w }) =>
        mix('#d08838', '#fff0c8', step(0.1, 0.04, abs(sin(u * TAU * 2)) * (1 - w))),
      );
      teaMug(stance([1.1, -11.5, 2.2], 0, 0.8), BLUE);
    },
    kettle() {
      const copper = ({ normal, u, w }: Touch) =>
        METALS.copper(0.56 + 0.2 * sin(normal[0] * 6 + normal[2] * 4) + 0.07 * noise(u * 50, w * 22));
      const metal = { gloss: 0.9 };
      set.turned(
        KETTLE,
        '0.52 0!,0.56 0.06!,0.53 0.32,0.45 0.57,0.26 0.7',
        (touch) => mix(copper(touch), '#281828', 0.8 * step(0.34, 0.06, touch.w + 0.06 * noise(touch.u * 20, 0))),
        metal,
      );
      set.turned(KETTLE, '0.29 0.69!,0.2 0.78,0.04 0.82!,0.07 0.9,0 0.94', copper, metal);
      set.tube(
        (t) => KETTLE(0.44 + 0.5 * t + 0.06 * sin(t * TAU), 0, 0.2 + 0.56 * step(0, 1, t)),
        (t) => lerp(0.24, 0.09, t),
        (touch) => (touch.u > 0.74 ? BLUE : copper(touch)),
        metal,
      );
      set.tube(
        (t) =>
          KETTLE(-0.42 + 0.08 * cos(t * PI) - 0.44 * sin(t * PI), 0, 0.42 + 0.24 * cos(t * PI) + 0.16 * sin(t * PI)),
        0.11,
        RED,
        metal,
      );
    },
    shavings(b) {
      for (const [x, y, reach, count] of [
        [-4.4, -4.6, 1.7, 120],
        [2.5, -7, 1.2, 50],
        [5.2, -8.4, 1.3, 70],
        [5.9, 1, 1.4, 60],
        [-4.6, 1.4, 1.3, 40],
        [-2.2, -6.6, 1.3, 40],
        [2.6, -3.4, 2, 24],
      ] as const)
        times(count, () => {
          const [out, angle] = [b.random() ** 0.7, b.random(TAU)];
          shaving(
            b,
            [x + cos(angle) * out * reach, y + sin(angle) * out * reach, (1 - out) * b.random(count / 170)],
            b.random(0.07, 0.15),
          );
        });
    },
    shed: (b) => set.paint(b),
    tools(b) {
      for (const [tool, north] of [
        [saw, 0.1],
        [axe, 1.5],
        [brace, 3.2],
      ] as const)
        hang(b, tool, RED, 'west', north, 9.5, 2.1);
      times(6, (i) => hang(b, chisel, RED, 'west', 1.4 + i * 0.55, 6.9, b.random(1.1, 1.5)));
      set.inset(b, [0, 8, 0], rect(280, 240, 488, 240), () => {
        [square, mallet, cramp].forEach((tool, i) => hang(b, tool, RED, 'gable', -8 + i * 1.5, 9.2, 2));
        [brace, saw].forEach((tool, i) => hang(b, tool, BLUE, 'gable', 4.4 + i * 1.1, 9.2, 2.3));
        times(3, (i) => hang(b, chisel, BLUE, 'gable', 6.2 + i * 0.35, 9.3, 1.7 + i * 0.2));
      });
      times(5, (i) => rope(b, arc(696 + b.jitter(3), 408 + i, 11 + i, 20 + i * 2, -PI / 2, PI * 1.5), 3, '#c89860'));
      b.solid(oval(696, 388, 4), BLUE);
    },
    spoons(b) {
      for (const [side, paint] of HALVES)
        times(10, (i) =>
          woodenSpoon(
            b,
            ...SHED.point(side * (0.62 + i * 0.6), SPOON_BEAM, EAVES + 0.35),
            b.random(84, 95),
            paint,
            b.jitter(0.05),
          ),
        );
    },
    sunbeams(b) {
      const { eye } = SHED;
      const dust: Field = (x, y) => {
        const end = set.spotAt(x, y);
        if (!end) return 0;
        const sheets = [-3.4, 1.6]
          .filter((north) => north < end[1])
          .map((north) => towards(eye, end, (north - eye[1]) / (end[1] - eye[1])));
        const shafts = sheets.map(
          ([east, north, up]) =>
            step(-0.1, 0.5, noise((up - east * SUN[2]) * 0.7, north)) *
            step(5.5, 1.5, abs(up - east * SUN[2] - 6)) *
            step(-7, 5, east),
        );
        return hypot(...shafts);
      };
      b.blend('screen', () => b.wash(SHEET, (x, y) => fade('#f8a850', dust(x, y) * 0.36), 1));
      b.carve(SHEET, {
        flow: -Math.atan(SUN[2]),
        gap: 5,
        length: 60,
        colour: '#ffe0a0',
        alpha: 0.35,
        width: (x, y) => dust(x, y) * 0.22,
      });
      for (const [x, y] of b.scatter(SHEET, 13))
        if (b.chance(dust(x, y) * 0.4)) b.dot(x, y, b.random(0.5, 1.2), '#fff4c8');
    },
    erland(b) {
      figure(b, CAST.erland, {
        at: SHED.point(...ERLAND),
        size: SHED.scaleAt(ERLAND) * 5.9,
        pose: 'work-at-bench',
        facing: -68,
        above: 12,
        expression: 'calm',
        head: { nod: 6 },
        leftHand: SHED.point(-6.6, -2.75, 3.9),
        rightHand: SHED.point(-7.15, -3.5, 3.75),
      });
    },
    fergus(b) {
      figure(b, CAST.fergus, {
        at: SHED.point(...FERGUS),
        size: SHED.scaleAt(FERGUS) * 5.7,
        pose: 'talk',
        facing: 52,
        above: 14,
        head: { nod: -6 },
        rightHand: { at: [-15, 45, 3], grip: 'grip', palm: 'in', elbow: [0.4, -1, -0.3] },
        carry: 'right',
      });
    },
    teatime(b) {
      b.at(...SHED.point(...KETTLE(0.96, 0, 0.8)), 1, 0, () =>
        times(14, (i) =>
          b.cut(
            times(20, (_, t): Point => [t * (10 * sin(t * 7) + 9 * sin(i * 5) - 4), -t * (50 + i * 4)]),
            b.random(2, 9),
            '#fff4e8',
            0.12,
          ),
        ),
      );
      const [x, y] = SHED.point(...KETTLE(0, 0, 0));
      b.detail('divided-kettle', rect(x - 116, y - 120, 250, 165));
    },
  },
);
