import { checks, hoops } from '../figure/cloths';
import { knot, Model, type Cloth, type Finish } from '../figure/model';
import type { Belonging } from '../figure/person';
import { place, shifted, turned, UPRIGHT, type Frame, type Knot, type Vec } from '../figure/space';
import { Stage, type Viewpoint } from '../figure/stage';
import type { Brush } from '../medium/brush';
import { abs, atan2, cos, hypot, max, PI, sin, TAU, times } from '../medium/maths';
import type { Box, Point } from '../medium/shapes';

export const BRASS = '#d9a036';
const [ASH, IRON, OXBLOOD, GOLD] = ['#b98a55', '#77808f', '#741f2a', '#f0c050'];

const PAPER = '#f8f0dc';
const WRITING: Cloth = (across, along) =>
  abs(across) < 3 && abs(along) < 4.2 && sin(along * 4.4) > 0.7 && sin(across * 3 + along * 5) > -0.7
    ? '#6a6488'
    : PAPER;

export const made = (piece: string, cloth: Cloth, texture?: Finish['texture']): Finish => ({ piece, cloth, texture });
export const knotsIn = (frame: Frame, ...knots: readonly Knot[]): Knot[] =>
  knots.map(([x, y, z, radius]) => knot(place(frame, [x, y, z]), radius));

/** The point on the ground below a grasp, or as far down as a thing `length` long reaches. */
const grounded = (grasp: Frame, length: number, aside = 0): Vec =>
  place(grasp, [aside, max(-length, -grasp.origin[1]), 1]);

/** The Commissioners' crest: a tower with three rays each side, in a ring. */
const crested: Cloth = (across, along) => {
  const [x, y] = [abs(across) / 5.4, along / 5.4];
  const ring = abs(hypot(x, y) - 0.94) < 0.07;
  const tower = y > -0.7 && y < 0.2 && x < 0.15 - y * 0.14;
  const lantern = y > 0.25 && x < 0.14 && y < 0.66 - x * 1.3;
  const bearing = abs(atan2(y - 0.34, x));
  const ray = x > 0.23 && hypot(x, y) < 0.8 && (bearing < 0.09 || abs(bearing - 0.46) < 0.09);
  return ring || tower || lantern || ray ? GOLD : OXBLOOD;
};

/** A lamp on braced iron legs: no door and no stair. */
const lampPlan: Cloth = (across, along) => {
  const x = abs(across);
  const legs = along > -7 && along < 2 && abs(x - 1.8 - (2 - along) * 0.22) < 0.25;
  const rules = (abs(along - 2) < 0.25 && x < 2.8) || (abs(along + 7) < 0.2 && x < 5.4);
  const lens = abs(hypot(x, along - 3.8) - 1.4) < 0.25;
  const cowl = along > 5.3 && along < 7 - x * 0.8;
  const braces = along > -7 && along < 2 && x < 1.8 + (2 - along) * 0.22 && abs(x - abs(along + 2) * 0.7) < 0.22;
  const rays = x > 2.6 && x < 5.8 && abs(abs(along - 3.8) - x * 0.2) < 0.16;
  return legs || rules || lens || cowl || braces || rays ? '#f4f4ec' : '#2c5ca8';
};

export const BELONGINGS = {
  notebook: (model, grasp) =>
    model.box(made('book', '#2f9450'), turned(grasp, 0, 0, 12), [0, -3, 0], [3, 4.2, 0.6], '#f3e8cc'),
  stick: (model, grasp) => {
    model.rod(made('stick', '#6b4028', 'gloss'), grasp.origin, grounded(grasp, 54, 3), 0.8);
    model.tube(
      made('stick', '#6b4028'),
      knotsIn(grasp, [0, -1, 0, 0.8], [-0.6, 1.6, 0, 0.85], [-3, 2, 0, 0.85], [-4.6, 0, 0, 0.8]),
    );
  },
  basket: (model, grasp) => {
    const wicker = made('basket', checks('#d0a05c', '#8f6030', 1.6));
    model.lathe(wicker, grasp, [
      [-9, 8.4, 6, 2],
      [-13, 8, 5.6, 2],
      [-17, 6, 4.2, 2],
      [-17.2, 0, 0, 2],
    ]);
    model.tube(
      { ...wicker, piece: 'handle' },
      knotsIn(grasp, [-8, -9, 2, 0.6], [-5.6, -2.4, 1, 0.6], [0, 0, 0, 0.6], [5.6, -2.4, 1, 0.6], [8, -9, 2, 0.6]),
    );
    model.ball(made('linen', checks('#f6eedc', '#d0503c', 2.4)), grasp, [0, -9.4, 2], [7.4, 3, 5.2]);
  },
  pottedPlant: (model, grasp) => {
    model.lathe(made('pot', '#c5623a'), grasp, [
      [2, 3.8, 3.8, 3],
      [0.6, 3.8, 3.8, 3],
      [0.3, 3.3, 3.3, 3],
      [-4.5, 2.4, 2.4, 3],
    ]);
    times(11, (i) =>
      model.ball(
        made(`leaf${i}`, i % 2 ? '#2f7a48' : '#1f5f44'),
        grasp,
        [4 * sin(i * 2.4), 3.4 + i * 0.45, 4 + 2.4 * cos(i * 2.4)],
        [2, 1.5, 1.2],
      ),
    );
    times(3, (i) =>
      model.ball(made(`bloom${i}`, '#e23c3c', 'fur'), grasp, [i * 3.2 - 3.2, 10.5 + (i % 2) * 2, 5], [1.9, 1.7, 1.9]),
    );
  },
  oilCan: (model, grasp) => {
    const brass = made('can', BRASS, 'gloss');
    model.lathe(brass, grasp, [
      [-4, 0, 0, 1],
      [-4.4, 1.8, 1.8, 1],
      [-7.5, 4, 4, 1],
      [-14, 4.5, 4.5, 1],
      [-14.6, 4.6, 4.6, 1],
      [-14.6, 0, 0, 1],
    ]);
    model.tube(brass, knotsIn(grasp, [3.6, -12, 1, 1.1], [7, -8.5, 1, 0.8], [8.6, -4.4, 1, 0.55], [11, -3.4, 1, 0.35]));
    model.tube(
      brass,
      knotsIn(grasp, [-3.8, -7.5, 1, 0.4], [-3.2, -2, 0, 0.4], [0, 0, 0, 0.5], [3.2, -2, 0, 0.4], [3.8, -7.5, 1, 0.4]),
    );
  },
  rope: (model, grasp) =>
    void times(4, (i) =>
      model.tube(
        made(`coil${i}`, hoops('#d2b078', '#96703f', 1.3)),
        times(11, (_, t) =>
          knot(
            place(grasp, [
              (4 + i * 0.8) * sin(t * TAU) * (0.6 + 0.4 * sin(t * PI)),
              (7 + i) * (cos(t * TAU) - 1),
              (i % 2) + 2 * sin(t * PI),
            ]),
            0.7,
          ),
        ),
      ),
    ),
  tin: (model, grasp) => {
    model.box(made('tin', '#2f74c8', 'gloss'), grasp, [0, -3.4, 1], [4, 2, 2]);
    model.box(made('lid', '#5c9be0', 'gloss'), grasp, [0, -1.2, 1], [4.2, 0.55, 2.2]);
  },
  mallet: (model, grasp) => {
    model.rod(made('haft', ASH), place(grasp, [-0.6, 3, 0]), place(grasp, [2, -12, 1]), 0.8);
    model.rod(made('mallet', '#c89a5c'), place(grasp, [-3, -13.9, 1]), place(grasp, [7.4, -12, 1]), 2.9);
  },
  handsaw: (model, grasp) => {
    model.ball(made('grip', '#a85a30'), grasp, [0, -1.4, 0], [3.6, 3.6, 0.7]);
    model.surface(
      made('blade', '#b4c0cc', 'gloss'),
      (share, t) =>
        place(grasp, [t * 4 + share * (3.4 - t * 2) + max(0, share) * 0.35 * cos(t * 40 * PI), -3 - t * 26, 0]),
      { columns: 3, rows: 41 },
    );
  },
  dispatchCase: (model, grasp) => {
    model.box(made('case', crested, 'gloss'), grasp, [0, -10.4, 3], [9.6, 7, 1.8], OXBLOOD);
    model.tube(
      made('handle', '#4a1820'),
      knotsIn(grasp, [-3, -3.6, 3, 0.55], [-2.4, -0.6, 1, 0.55], [2.4, -0.6, 1, 0.55], [3, -3.6, 3, 0.55]),
    );
    for (const x of [-7.4, 7.4]) model.box(made('clasp', GOLD), grasp, [x, -4.6, 3], [0.7, 1.1, 2]);
    model.clue = place(grasp, [0, -10.4, 4.8]);
  },
  spade: (model, grasp) => {
    const tip = { ...grasp, origin: grounded(grasp, 52, 3) };
    model.rod(made('haft', ASH), grasp.origin, place(tip, [0, 12, 0]), 0.85);
    model.rod(made('haft', ASH), place(grasp, [-3.4, 0, 0]), place(grasp, [3.4, 0, 0]), 0.85);
    model.box(made('blade', IRON, 'gloss'), tip, [0, 6.5, 0], [4.4, 6.5, 0.3]);
  },
  music: (model, grasp) => {
    model.rod(
      made('roll', hoops('#f8f0dc', '#8a8494', 1.2, 0.2)),
      place(grasp, [-4, 5, 2]),
      place(grasp, [6, -8, 0]),
      1.5,
    );
  },
  knitting: (model, grasp) => {
    for (const turn of [-1, 1])
      model.rod(made('needle', '#c9ccd4'), place(grasp, [turn * 7, 3.5, 2]), place(grasp, [-turn * 4, -2, 2]), 0.25);
    model.tube(
      made('stocking', hoops('#4a6fa8', '#efe4c8', 2.6)),
      knotsIn(grasp, [0, -1, 2, 3], [0, -6, 3, 2.8], [0.6, -11, 4, 2.3], [4, -13, 4, 1.5]),
      { flat: 0.35, front: grasp.ahead },
    );
  },
  knottedCord: (model, grasp) => {
    const cord = times(6, (i, t): Vec => [1.6 * sin(t * 5), -i * 3.8, 1.5]);
    model.tube(
      made('cord', '#c9a468'),
      cord.map((at) => knot(place(grasp, at), 0.42)),
    );
    for (const at of cord) model.ball(made('knot', '#a87c44'), grasp, at, [0.95, 0.95, 0.95]);
  },
  measuringRod: (model, grasp) => {
    const foot = { ...grasp, origin: grounded(grasp, 60) };
    model.rod(made('rod', hoops('#f8f0dc', '#d5382c', 20, 0.5)), foot.origin, place(foot, [0, 100, 0]), 0.95);
  },
  shrimpingNet: (model, grasp) => {
    const pole = turned(grasp, 0, 8, grasp.origin[0] * grasp.left[0] > 0 ? 12 : -12);
    const hoop = shifted(pole, [0, 52, 0]);
    model.rod(made('pole', ASH), place(pole, [0, -38, 0]), place(pole, [0, 44, 0]), 0.7);
    model.tube(
      made('hoop', ASH),
      times(13, (_, t) => knot(place(hoop, [8 * sin(t * TAU), 8 * cos(t * TAU), 0]), 0.55)),
      { front: hoop.ahead },
    );
    model.surface(made('net', checks('#d9d6bc', '#c4c8b0', 1.7, '#5c5a48')), (around, t) =>
      place(hoop, [8 * sin(around * PI) * (1 - t * t), 8 * cos(around * PI) * (1 - t * t) - 15 * t * t, -7 * t]),
    );
  },
  telescope: (model, grasp) =>
    void times(3, (i) =>
      model.rod(
        made(`draw${i}`, i === 1 ? '#b47a28' : BRASS, 'gloss'),
        place(grasp, [i * 4 - 5, 6 - i * 6, 2]),
        place(grasp, [i * 4 - 1, -i * 6, 2]),
        1 + i * 0.4,
      ),
    ),
  rolledPlan: (model, grasp) => {
    model.rod(made('roll', PAPER), place(grasp, [-9, 0, 1]), place(grasp, [9, 0, 1]), 1.5);
    model.box(made('plan', lampPlan, 'skin'), grasp, [0, -9.4, 2.4], [7.6, 8.6, 0.1]);
    model.clue = place(grasp, [0, -9, 2.4]);
  },
  book: (model, grasp) => {
    for (const turn of [-1, 1]) {
      const leaf = turned(turned(grasp, 0, 42), turn * 20);
      model.box(made('cover', '#2f9450'), leaf, [turn * 3.7, 2.5, 1.6], [3.8, 5.2, 0.2]);
      model.box(made('pages', WRITING, 'skin'), leaf, [turn * 3.4, 2.5, 1], [3.5, 4.8, 0.4], PAPER);
    }
  },
  letter: (model, grasp) =>
    model.box(made('letter', WRITING, 'skin'), turned(grasp, 0, 30), [0, 3.4, 0.6], [5, 6.4, 0.1], PAPER),
  cup: (model, grasp) =>
    model.lathe(made('cup', hoops(PAPER, '#3c6cb8', 2), 'gloss'), grasp, [
      [2.6, 2.5, 2.5, 2],
      [0, 2.3, 2.3, 2],
      [-1.8, 1.4, 1.4, 2],
    ]),
  pen: (model, grasp) => model.rod(made('pen', '#6b4028'), place(grasp, [-2, 6, 1]), place(grasp, [1, -2.6, 1]), 0.3),
  lantern: (model, grasp) => {
    const tin = made('lantern', '#3c4658', 'gloss');
    model.tube(
      tin,
      knotsIn(grasp, [-3.8, -15, 0, 0.4], [-4, -5, 0, 0.4], [0, 0, 0, 0.3], [4, -5, 0, 0.4], [3.8, -15, 0, 0.4]),
    );
    model.lathe(tin, grasp, [
      [-3.6, 0.4, 0.4, 0],
      [-5, 1.8, 1.8, 0],
      [-6.8, 3, 3, 0],
    ]);
    model.rod(tin, place(grasp, [0, -14, 0]), place(grasp, [0, -16.4, 0]), 3.7);
    model.ball(made('globe', '#ffd070', 'skin'), grasp, [0, -10.4, 0], [3.1, 4.4, 3.1]);
    model.line([place(grasp, [0, -7.6, 3]), place(grasp, [0, -13.4, 3])], 2.6, '#fffbe4');
  },
  pail: (model, grasp) => {
    model.lathe(made('pail', hoops('#9aa6b4', IRON, 5, 0.15), 'gloss'), grasp, [
      [-7, 5.8, 5.8, 0],
      [-12, 5.1, 5.1, 0],
      [-17.5, 4.3, 4.3, 0],
    ]);
    model.tube(
      made('bail', IRON),
      knotsIn(grasp, [-5.8, -7, 0, 0.3], [-4, -2, 0, 0.3], [0, 0, 0, 0.3], [4, -2, 0, 0.3], [5.8, -7, 0, 0.3]),
    );
  },
} as const satisfies Record<string, Belonging>;

/** Paints a carried thing on its own. `at` is where a hand would hold it, and `size` is Ida's height there. */
export function belonging(
  brush: Brush,
  name: keyof typeof BELONGINGS,
  options: Viewpoint & { readonly at: Point; readonly size: number },
): Box {
  const grasp = shifted(UPRIGHT, [0, 50, 0]);
  const model = new Model();
  BELONGINGS[name](model, grasp);
  const { bounds, print } = new Stage(options.at, grasp.origin, options.size / 100, { facing: 14, ...options }).cut(
    brush,
    model,
  );
  print();
  return bounds;
}
