import { PI, times } from '../../medium/maths';
import type { Point } from '../../medium/shapes';
import { leaf } from '../../motifs/foliage';
import type { Spot } from '../view';
import { pennant } from './airs';
import { building } from './building';
import { GREEN, IRON, limewash, masonry, RED, SANDSTONE, slates, stone, WHITE } from './materials';
import { door, sash } from './openings';
import { level, type Panel } from './panel';
import { place, type Part, type Site } from './site';
import { block, cask, pole, turned, wallParts } from './solids';
import { tower, towerAnchors, type TowerOptions } from './tower';
import { washingLine, type Garment } from './washing';

const OIL_BLUE = '#2c64c0';
const COTTAGE: Spot = [25.5, 0, 0];
const OIL_STORE: Spot = [-32, 12, 0];
const LINE: Spot = [-12, -25, 0];

/** The keeper's cottage alone, about the middle of its floor. */
export const cottage = place((s, { open, smoke = true }: { open?: boolean; smoke?: boolean }) => {
  const window = (wall: Panel, u: number) => sash(wall, u, 3, { shutters: GREEN, curtains: '#78a4dc' });
  const anchors = building(s, {
    size: [34, 17, 9],
    rise: 7.5,
    walls: limewash(),
    roof: slates(),
    coping: WHITE,
    chimneys: [-0.62, 1],
    stack: limewash('#e8a83c'),
    smoke,
    south: (wall) => [door(wall, 0, GREEN, { open }), window(wall, -9), window(wall, 9)],
    east: (wall) => window(wall, 0),
    north: (wall) => window(wall, -8),
  });
  return { ...anchors, door: s.anchor([0, -9.5, 0]) };
});

/** The oil store, with the outside stair to Lowrie's loft on its east gable. */
export const oilStore = place((s) => {
  const stair = () => {
    s.inOrder(
      times(10, (i): Part => {
        const [y, tread] = i < 9 ? [-10.5 + i, 1] : [0, 4];
        return {
          at: [11.6, y, 0],
          reach: [1.6, tread / 2],
          draw: () => block(s, [11.6, y, 0], [3.2, tread, 0.8 * (i + 1)], masonry(), masonry('#e0b090', [4, 4])),
        };
      }),
    );
    for (const [y, z] of [
      [-10.5, 0.8],
      [-6.2, 4],
      [-2, 8],
      [1.8, 8],
    ] as const)
      pole(s, [13, y, z], [13, y, z + 3], 0.14, IRON);
    s.line(
      [
        [13, -10.5, 3.8],
        [13, -2, 11],
        [13, 1.8, 11],
      ],
      0.18,
      IRON,
    );
  };
  const store = () =>
    building(s, {
      size: [20, 15, 12],
      rise: 6.5,
      walls: masonry(),
      roof: slates('#686090'),
      coping: '#e0b090',
      south: (wall) => [door(wall, -2, RED, { size: [5, 7] }), sash(wall, 5.5, 4, { size: [1.8, 2.2], panes: [2, 2] })],
      east: (wall) => door(wall, 0, RED, { v: 8, size: [2.8, 5.6] }),
      west: (wall) => sash(wall, 0, 10.5, { size: [2, 2.6] }),
    });
  const casks = [-8.6, -6.2, 3.4].map((x): Part => ({
    at: [x, -9.4, 0],
    draw: () => cask(s.moved([x, -9.4, 0]), OIL_BLUE),
  }));
  s.inOrder([
    { at: [0, 0, 0], reach: [10, 7.5], draw: store },
    { at: [11.6, -4.5, 0], reach: [1.6, 6.5], draw: stair },
    ...casks,
  ]);
  return { door: s.anchor([-2, -8.5, 0]), loft: s.anchor([11.6, 0, 8]) };
});

function rhubarb(s: Site) {
  if (s.weather.snow) return;
  const { b } = s;
  level(s).paint(b.blob(0, 0, 5.5, 3.4), '#6c4040', [1, 0], 0);
  times(30, (_, t) => {
    const root: Spot = [b.jitter(4), 2 - t * 4, 0];
    const tip: Spot = [root[0] + b.jitter(1.2), root[1], b.random(1.2, 2)];
    s.line([root, tip], 0.18, '#e0405c');
    leaf(b, ...s.point(tip), b.random(-PI, 0), s.view.scaleAt(tip) * 1.9, b.lit('#3c8c48', b.jitter(0.3)), {
      width: 0.85,
      edge: s.edge() * 0.5,
    });
  });
}

/** A paling gate across the origin, running east and west. */
export function gate(s: Site, width: number, colour: string) {
  for (const [from, to] of [
    [1, 1],
    [3, 3],
    [1, 3],
  ] as const)
    pole(s, [-width / 2, 0, from], [width / 2, 0, to], 0.22, colour);
  times(width * 1.4, (_, t) =>
    pole(s, [(t - 0.5) * width, 0, 0.3], [(t - 0.5) * width, 0, 3.6 + Math.sin(t * PI) * 0.6], 0.26, colour),
  );
}

/** The whole walled station, about the foot of the tower. */
export const station = place(
  (
    s,
    {
      guests = [],
      washing = s.weather.night || s.weather.snow ? [] : undefined,
      open,
      smoke,
      ...light
    }: TowerOptions & { washing?: readonly Garment[]; open?: boolean; smoke?: boolean },
  ) => {
    const part = (at: Spot, draw: (there: Site) => unknown, reach: Point = [1, 1]): Part => ({
      at,
      reach,
      draw: () => draw(s.moved(at)),
    });
    if (!s.weather.snow && s.eye[2] > 0)
      times(23, (i) => [-15, -12.8].map((y) => stone(level(s), -3 + i * 2.7 + y / 9, y, 2.7, 2.2, '#d0a890')));
    s.inOrder([
      part([0, 0, 0], () => tower.on(s, { ...light, guests: guests.filter(({ at }) => at[2] > 40) }), [8.5, 10]),
      part(COTTAGE, (there) => cottage.on(there, { open, smoke }), [17, 8.5]),
      part(OIL_STORE, (there) => oilStore.on(there, {}), [13, 10]),
      part([44.4, -6, 0], (there) => cask(there.moved([0, 0, 0], 0, 1.35), '#7c5c48')),
      part([34, -26, 0], rhubarb, [5, 3]),
      part([14, -27, 0], (there) =>
        turned(
          there,
          [
            [0.45, 0],
            [0.45, 1.3],
            [0.7, 1.9],
          ],
          '#d87840',
          IRON,
        ),
      ),
      part([-42, -24, 0], (there) => [
        pole(there, [0, 0, 0], [0, 0, 30], 0.4, WHITE),
        pennant(there, [0, 0, 29.5], 8, OIL_BLUE),
      ]),
      part([58, -12.5, 0], (there) => gate(there.moved([0, 0, 0], 90), 7, GREEN), [0.7, 3]),
      ...(washing?.length === 0 ? [] : [part(LINE, (there) => washingLine.on(there, { washing }), [8, 1])]),
      ...wallParts(
        s,
        [
          [58, -9],
          [58, 28],
          [-50, 28],
          [-50, -34],
          [58, -34],
          [58, -16],
        ],
        3.4,
        limewash(),
        s.b.lit(SANDSTONE, 0.5),
      ),
      ...guests.filter(({ at }) => at[2] <= 40),
    ]);
    return {
      ...towerAnchors(s),
      cottageDoor: s.anchor([COTTAGE[0], -9.5, 0]),
      gate: s.anchor([58, -12.5, 0]),
      washing: s.anchor(LINE),
      loft: s.anchor([-20.4, 12, 8]),
    };
  },
);
