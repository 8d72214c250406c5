import { noise } from '../../medium/chance';
import { clamp, lerp, nth, times } from '../../medium/maths';
import { distance, oval, type Point, type Shape } from '../../medium/shapes';
import { coil } from '../../motifs/rope';
import { surf } from '../../motifs/surf';
import type { Spot } from '../view';
import { QUAY_LEVEL, seaLevel } from './map';
import { GOLD, GREEN, masonry, plain, RED, SANDSTONE, snowOn, WOOD } from './materials';
import { corners } from './outlines';
import { level, Panel, upright } from './panel';
import { place, type Guests, type Part, type Site } from './site';
import { around, block, pole, turned } from './solids';
import { barrels, creels } from './yards';

const PLAN: Shape = [
  [-10, 0],
  [-10, -122],
  [-70, -122],
  [-76, -127],
  [-76, -137],
  [-70, -142],
  [-2, -142],
  [10, -130],
  [10, 0],
];
const KERB = '#e0a888';

/** A paved platform at level 0 whose walls go down to the sea. Its plan runs anticlockwise. */
export function quay(s: Site, plan: Shape, sea: number) {
  const { b } = s;
  const sides = plan.map((left, i) => ({ left, right: nth(plan, i + 1), length: distance(left, nth(plan, i + 1)) }));
  s.inOrder(
    sides.map(({ left, right, length }): Part => ({
      at: [(left[0] + right[0]) / 2, (left[1] + right[1]) / 2, 0],
      reach: [Math.abs(left[0] - right[0]) / 2, Math.abs(left[1] - right[1]) / 2],
      draw: () => {
        const wall = upright(s, left, right);
        if (!wall.face.visible) return;
        masonry(SANDSTONE, [3.6, 1.6])(wall, corners(0, sea, length, -sea));
        const weed = times(length / 1.5 + 2, (_, t): Point => [
          t * length,
          Math.max(sea + 1.2, -7.5) + 0.7 * noise(t * length, 0, 4),
        ]);
        wall.fill([[length, sea], [0, sea], ...weed], '#30482c', 0, 0.62);
        for (const [u, v] of weed.filter((root) => wall.shows(...root, 4))) {
          times(Math.min(22, wall.size(u)), () => {
            const [across, top] = [u + b.jitter(0.9), b.random(sea + 0.8, v + 0.5)];
            const foot = Math.max(sea, top - b.random(0.7, 1.9));
            wall.cut(
              times(6, (_, t) => [across + b.jitter(0.09), lerp(top, foot, t)]),
              0.2,
              b.pick(['#b08c28', '#6c8834', '#283828', '#5c4824']),
            );
          });
        }
        times(length / 17, (i) =>
          pole(s, wall.face.spot(8 + i * 17, sea, 0.4), wall.face.spot(8 + i * 17, -0.3, 0.4), 0.8, '#6c4c40'),
        );
        times(
          length / 6,
          (i) =>
            wall.shows(i * 6, sea, 3) &&
            wall.shows(i * 6 + 6, sea, 9) &&
            surf(b, [wall.point(i * 6, sea), wall.point(i * 6 + 6, sea)], clamp(wall.size(i * 6) * 0.6, 1, 4)),
        );
      },
    })),
  );
  const deck = level(s);
  if (!deck.face.visible) return;
  masonry('#d8b8a0', [2.6, 2.1], 0.3)(deck, plan);
  snowOn(deck, plan);
  for (const { left, right, length } of sides)
    masonry(
      KERB,
      [4, 2.4],
      0.08,
    )(
      new Panel(
        s,
        s.view.face(
          [...left, 0],
          [right[0] - left[0], right[1] - left[1], 0],
          [left[1] - right[1], right[0] - left[0], 0],
        ),
      ),
      corners(0, 0, length, 1.8),
    );
}

export const lampPost = place((s) => {
  const lamp = () =>
    turned(
      s,
      [
        [0.45, 10],
        [0.9, 12],
      ],
      s.weather.night ? '#fff0a0' : '#c8e8e4',
    );
  s.shadow([
    [-0.3, 0, 0],
    [0.3, 0.3, 0],
    [0, 0, 13],
  ]);
  turned(
    s,
    [
      [0.6, 0],
      [0.5, 1.2],
      [0.28, 2.6],
    ],
    GREEN,
  );
  pole(s, [0, 0, 2.4], [0, 0, 10], 0.32, GREEN);
  pole(s, [-1.1, 0, 9.2], [1.1, 0, 9.2], 0.14, GREEN);
  s.shining(lamp);
  turned(
    s,
    [
      [1.1, 12],
      [0.3, 12.9],
      [0.08, 13.7],
    ],
    GREEN,
  );
  if (s.weather.night) s.glow([0, 0, 11], 10, 0.9);
});

function bollard(s: Site) {
  s.shadow([around(0.7, 0, 0.2), around(0.7, 0, 0.7), [0.5, 0, 2.2], [-0.5, 0, 2.2]]);
  turned(
    s,
    [
      [0.75, 0],
      [0.5, 1.4],
      [0.85, 1.8],
      [0.6, 2.2],
      [0.05, 2.3],
    ],
    '#3c4464',
  );
}

function handCrane(s: Site) {
  const tip: Spot = [-11, 0, 15];
  block(s, [0, 0, 0], [4, 4, 1], plain(KERB));
  pole(s, [0, 0, 1], [0, 0, 11], 0.9, '#3c4464');
  pole(s, [0, 0, 2], tip, 0.7, WOOD);
  s.line([[0, 0, 11], tip], 0.16);
  s.line([[0, 0, 4], tip], 0.09);
  s.line([tip, [-11, 0, 7.5], [-11.5, 0, 7], [-11, 0, 6.4], [-10.5, 0, 6.9]], 0.16);
  s.dot(tip, 0.6, RED);
  const wheel = upright(s, [0, -0.7], [1, -0.7], 4);
  const rim = oval(0, 0, 1.7);
  rim.forEach((tooth, i) => (i % 4 ? wheel.dot(...tooth, 0.24, RED) : wheel.line([[0, 0], tooth], 0.2, RED)));
  wheel.line([...rim, nth(rim, 0)], 0.3, RED);
  wheel.dot(0, 0, 0.35, GOLD);
}

function ropeCoil(s: Site) {
  const { x, y, scale } = s.anchor([0, 0, 0]);
  if (s.size() > 3) coil(s.b, x, y, scale * 1.7);
}

const GEAR: readonly (readonly [x: number, y: number, draw: (s: Site) => unknown])[] = [
  [-8, -20, bollard],
  [-8, -62, bollard],
  [-8, -108, bollard],
  [-34, -124, bollard],
  [-60, -124, bollard],
  [-40, -140, bollard],
  [-5, -88, handCrane],
  [-71, -132, (s) => lampPost.on(s, {})],
  [-5, -66, ropeCoil],
  [-56, -127, ropeCoil],
  [6, -16, creels],
  [6, -72, creels],
  [-22, -138, creels],
  [6, -44, barrels],
  [5, -116, barrels],
];

/** The pier, about its root at deck level. It runs 140 feet south and hooks 75 feet west. */
export const pier = place((s, { tide = 0.6, guests = [] }: Guests & { tide?: number }) => {
  const sea = seaLevel(tide) - QUAY_LEVEL;
  const steps = () =>
    s.inOrder(
      times(-sea - 0.2, (i): Part => {
        const at: Spot = [-12, -34 - i * 1.5, sea];
        return { at, reach: [2, 0.75], draw: () => block(s, at, [4, 1.5, -sea - i - 0.6], masonry(), plain(KERB)) };
      }),
    );
  const stonework = () => quay(s, PLAN, sea);
  const gear = () =>
    s.inOrder([
      ...GEAR.map(([x, y, draw]): Part => ({
        at: [x, y, 0],
        draw: () => s.size([x, y, 0]) > 0.6 && draw(s.moved([x, y, 0])),
      })),
      ...guests,
    ]);
  const structure = s.eye[0] < -10 ? [stonework, steps] : [steps, stonework];
  for (const draw of s.eye[2] > 0 ? [...structure, gear] : [gear, ...structure]) draw();
  return {
    deck: s.anchor([0, -70, 0]),
    end: s.anchor([-64, -132, 0]),
    steps: s.anchor([-12, -34, -0.6]),
    hook: s.anchor([-16, -88, 6.4]),
    lamp: s.anchor([-71, -132, 11]),
    berth: s.anchor([-30, -155, sea]),
  };
});
