import { mix, type Colour } from '../../medium/colour';
import { cos, nth, PI, sin, times } from '../../medium/maths';
import { distance, oval, type Shape } from '../../medium/shapes';
import { creel } from '../../motifs/gear';
import { net } from '../../motifs/rope';
import { fish } from '../../motifs/shore-life';
import type { Spot } from '../view';
import { footing } from './building';
import { GREEN, IRON, masonry, plain, WOOD } from './materials';
import { door } from './openings';
import { corners } from './outlines';
import { Panel, upright } from './panel';
import { place, type Part, type Site } from './site';
import { block, blockShadow, cask, skin, turned } from './solids';

export const peatStack = place((s) => {
  const [foot, top] = [corners(-3.4, -2, 6.8, 4), corners(-2.2, -0.5, 4.4, 1)];
  blockShadow(s, [0, 0, 0], [6, 3.4, 3.4]);
  foot.forEach((left, i) => {
    const right = nth(foot, i + 1);
    const [long, short] = [distance(left, right), distance(nth(top, i), nth(top, i + 1))];
    const across: Spot = [(right[0] - left[0]) / long, (right[1] - left[1]) / long, 0];
    const side = new Panel(s, s.view.face([...left, 0], across, [-across[1] * 1.35, across[0] * 1.35, 4]));
    const shape: Shape = [
      [0, 0],
      [long, 0],
      [(long + short) / 2, 4.25],
      [(long - short) / 2, 4.25],
    ];
    if (side.face.visible) masonry('#70442c', [0.9, 0.45])(side, shape);
  });
  block(s, [0, 0, 3.9], [4.5, 1.4, 0.3], plain('#84883c'));
});

export function creels(s: Site) {
  for (const spot of [
    [-1.5, 0, 0],
    [1.5, 0, 0],
    [0, 0, 1.6],
  ] as const) {
    const { x, y, scale } = s.anchor(spot);
    if (s.size(spot) > 1.5 && s.shows(spot, 4)) creel(s.b, x, y, scale * 2.9);
  }
}

export function barrels(s: Site) {
  s.inOrder([-1.25, 1.25].map((x) => ({ at: [x, 0, 0], draw: () => cask(s.moved([x, 0, 0])) })));
  cask(s.moved([0, 0, 3], 0, 0.85), '#dca860');
}

export function anvil(s: Site) {
  turned(
    s,
    [
      [1, 0],
      [0.9, 1.6],
    ],
    WOOD,
    '#e0b878',
  );
  new Panel(s, s.view.face([0, 0, 1.6], s.right)).paint(
    [
      [-0.7, 0],
      [0.7, 0],
      [0.3, 0.5],
      [1, 0.8],
      [1, 1.1],
      [-1.7, 1.1],
      [-0.3, 0.5],
    ],
    IRON,
  );
}

export function bench(s: Site, colour: Colour = GREEN) {
  for (const x of [-2, 2]) block(s, [x, 0, 0], [0.3, 1.1, 1.4], plain(colour));
  block(s, [0, 0, 1.4], [5, 1.3, 0.25], plain(colour));
}

export function dryingFish(wall: Panel, u: number, v: number) {
  wall.line(
    [
      [u - 2.4, v],
      [u + 2.4, v],
    ],
    0.06,
    IRON,
  );
  if (wall.size() > 2)
    times(6, (_, t) =>
      fish(wall.s.b, ...wall.point(u - 2 + t * 4, v - 0.9), (wall.size() * 1.8) / wall.s.b.scale, PI / 2),
    );
}

export function hangingNet(wall: Panel, u: number, colour: Colour) {
  if (wall.size() > 2)
    net(wall.s.b, wall.face.surface(u - 1.3, 2, 2.6, 5.5), 6, 11, {
      colour,
      width: wall.s.edge() * 0.7,
      corks: wall.size() * 0.18,
    });
}

export function lifebelt(wall: Panel, u: number, v: number) {
  const band = oval(u, v, 1);
  wall.line([...band, nth(band, 0)], 0.62, IRON);
  times(8, (i) =>
    wall.line(
      times(4, (k) => nth(band, i * 3 + k)),
      0.5,
      i % 2 ? '#d83c2c' : '#fcf4e2',
    ),
  );
}

/** A herring shed with its roof gone. */
export const ruin = place((s) => {
  const feet = corners(-13, -7, 26, 14);
  blockShadow(s, [0, 0, 0], [26, 14, 7]);
  s.inOrder(
    feet.map((start, side): Part => {
      const end = nth(feet, side + 1);
      const draw = () => {
        const wall = upright(s, start, end).face.visible ? upright(s, start, end) : upright(s, end, start);
        const shape: Shape =
          side % 2
            ? [
                [0, 0],
                [14, 0],
                [14, 8],
                [7.6, 14.5],
                [6, 13.8],
                [5.6, 12],
                [3, 11],
                [0, 8],
              ]
            : [
                [0, 0],
                [10, 0],
                [10, 6],
                [14, 6],
                [14, 0],
                [26, 0],
                [26, 8],
                [23, 7.6],
                [22, 5],
                [19, 4.4],
                [17, 7.2],
                [7, 7.8],
                [5, 6.4],
                [0, 8],
              ];
        wall.moved(0, 0, -1.4).paint(shape, '#d8a878');
        masonry()(wall, shape);
        footing(wall, distance(start, end));
      };
      return { at: [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2, 0], reach: side % 2 ? [0, 7] : [13, 0], draw };
    }),
  );
});

/** A shed roofed with an upturned boat. */
export const boatShed = place((s, { colour = '#3c4460' }: { colour?: Colour }) => {
  const beam = (u: number) => 5.4 * Math.abs(sin(PI * u)) ** 0.6;
  const hull =
    (side: number) =>
    (u: number, v: number): Spot => [
      side * (u - 0.5) * (23 - v * 3),
      -side * beam(u) * cos((v * PI) / 2),
      4.6 + 4.2 * sin((v * PI) / 2),
    ];
  blockShadow(s, [0, 0, 0], [18, 8, 7]);
  block(s, [0, 0, 0], [16, 7.4, 4.8], masonry());
  const front = upright(s, [0, -3.7], [1, -3.7]);
  if (front.face.visible) door(front, 0, '#3c9ca0', { size: [2.6, 4] });
  for (const side of s.eye[1] < 0 ? [-1, 1] : [1, -1]) {
    skin(s, hull(side), [20, 7], (_, v) =>
      v < 1 / 7 ? '#d85c3c' : mix(colour, '#90a0b0', (Math.floor(v * 7) % 2) * 0.16),
    );
    if (side * s.eye[1] < 0)
      times(7, (i) =>
        s.line(
          times(16, (_, u) => hull(side)(u, i / 7)),
          0.08,
        ),
      );
  }
  return { door: s.anchor([0, -4.5, 0]) };
});
