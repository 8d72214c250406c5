import { noise } from '../../medium/chance';
import { mix, ramp, type Colour } from '../../medium/colour';
import { clamp, lerp, nth, TAU, times } from '../../medium/maths';
import { bounds, oval, ribbon } from '../../medium/shapes';
import { leaf } from '../../motifs/foliage';
import { plume } from './airs';
import { building } from './building';
import { brickwork, GOLD, GREEN, IRON, masonry, plain, RED, slates, snowOn, WHITE, type Material } from './materials';
import { door, glass, sash } from './openings';
import { corners } from './outlines';
import { level, type Panel } from './panel';
import { lampPost } from './pier';
import { place, type Guests, type Part, type Site } from './site';
import { around, block, hoop, pole, prism, ring, stacked, turned, wallParts } from './solids';

const [PLUM, ORANGE] = ['#98485c', '#d8703c'];
const BOTTLE_GREEN = '#14603c';
const FRONTAGE = 18;
const LEAVES = { blossom: '#84b454', summer: '#3c8c48', autumn: '#e09430', bare: '#000' };
const SOOT = ramp('#48406c #84688c #c8a0a4 #f4dcc0');

type Season = keyof typeof LEAVES;

/** A tree about 22 feet high. With `pears` it fruits in summer and autumn. */
export const tree = place(
  (s, { season = s.weather.snow ? 'bare' : 'summer', pears }: { season?: Season; pears?: boolean }) => {
    const { b } = s;
    if (!s.shows([0, 0, 12], 20)) return;
    const foot = s.view.scaleAt();
    const boughs = times(34, (i, t) =>
      around(7.5 * Math.sin(0.7 + t * 2.3) * b.random(0.6, 1.1), lerp(9, 22, t), i * 0.382),
    ).sort((a, c) => s.view.depth(c) - s.view.depth(a));
    if (season !== 'bare') s.shadow([...ring(7, 9, 9), [0, 0, 20]]);
    b.solid(
      ribbon(
        s.path([
          [0, 0, 0],
          [0.4, 0, 7],
          [-0.2, 0, 19],
        ]),
        (t) => foot * lerp(1.6, 0.2, t),
      ),
      '#6c4c44',
    );
    for (const tip of boughs) {
      b.fill(
        ribbon(
          s.path([[0, 0, tip[2] * 0.55], [tip[0] * 0.7, tip[1] * 0.7, tip[2] * 0.76], tip]),
          (t) => foot * lerp(0.5, 0.1, t),
        ),
        '#503844',
      );
      times(5, () => b.flick(...s.point(tip), b.random(-3, 0), foot * 2.2, foot * 0.1, '#503844', b.jitter(0.6)));
    }
    for (const tip of season === 'bare' ? [] : boughs) {
      const [x, y] = s.point(tip);
      const colour = s.tint(LEAVES[season], [tip[0] / 9, tip[1] / 9, (tip[2] - 10) / 12]);
      b.fill(b.blob(x, y, foot * 2, foot * 1.7), b.lit(colour, -0.4));
      times(clamp(foot * 9, 14, 70), () => {
        const [dx, dy] = [b.jitter(2.1), b.jitter(1.8)];
        leaf(
          b,
          x + dx * foot,
          y + dy * foot,
          b.random(TAU),
          Math.max(3.5, foot * 0.9),
          b.lit(colour, b.jitter(0.2) - dy * 0.14),
          { width: 0.6 },
        );
        if (season === 'blossom')
          b.dot(x + dy * foot, y + dx * foot, foot * b.random(0.14, 0.28), b.pick([WHITE, '#fcd8dc']));
      });
      if (pears && season !== 'blossom')
        b.at(x + b.jitter(foot), y, foot * 0.09, b.jitter(0.3), () => b.flat('0 0,2 3,4 8,0 11,-4 8,-2 3', '#ecc848'));
    }
  },
);

/** One of the glassworks' brick cones, 85 feet high. */
export const glassCone = place((s) => {
  const girth = (t: number) => lerp(27, 6, t ** 0.9) + 3 * Math.sin(t * Math.PI);
  plume(s, [0, 0, 84], 70, SOOT);
  turned(
    s,
    times(9, (_, t) => [girth(t), t * 85]),
    (u, v) => mix(mix(ORANGE, PLUM, v + 0.4 * noise(u * 14, v * 12)), IRON, (v - 0.75) * 2),
    IRON,
  );
  times(s.size() > 1 ? 30 : 0, (i, t) => hoop(s, girth(t), t * 85, i % 7 ? 0.07 : 0.5, '#58304c'));
});

/** A painted narrowboat, 50 feet long, about the middle of her waterline. */
export const narrowboat = place((s, { colour = GREEN }: { colour?: Colour }) => {
  const panelled: Material = (p, shape) => {
    p.paint(shape, RED);
    times(bounds(shape).width / 5.4, (i) => {
      p.board(0.4 + i * 5.5, 0.4, 4.7, 2.8, GOLD);
      p.board(0.7 + i * 5.5, 0.7, 4.1, 2.2, colour);
      if (i % 2) glass(p, oval(2.75 + i * 5.5, 1.8, 0.7));
      else
        [WHITE, '#f06878', GOLD].forEach((rose, k) => p.dot(1.8 + i * 5.5 + k * 0.95, 1.6 + (k % 2) * 0.4, 0.42, rose));
    });
  };
  prism(
    s,
    [
      [-25, -1.5],
      [-22, -3.5],
      [18, -3.5],
      [25, 0],
      [18, 3.5],
      [-22, 3.5],
      [-25, 1.5],
    ],
    0,
    2.2,
    plain(IRON),
    plain('#c08850'),
  );
  block(s, [-6, 0, 2.2], [27.6, 5.6, 3.6], panelled, plain(colour));
  pole(s, [-14, 0, 5.8], [-14, 0, 8.4], 0.6, IRON);
  s.line(
    [
      [-25, 0, 2],
      [-25, 0, 5],
      [-21.5, 0, 5.6],
    ],
    0.35,
    RED,
  );
  return { tiller: s.anchor([-22, 0, 2.2]) };
});

function bayWindow(s: Site, brick: Colour) {
  const light: Material = (p, shape) => {
    const { width } = bounds(shape);
    brickwork(brick)(p, shape);
    sash(p, width / 2, 3, { size: [width - 1.1, 5], panes: [2, 2], surround: WHITE, curtains: '#f0e0c0' });
  };
  stacked(
    s,
    9,
    () =>
      prism(
        s,
        [
          [-1.4, -13],
          [0.8, -15.6],
          [5.2, -15.6],
          [7.4, -13],
        ],
        0,
        9,
        (p, shape) => p.face.normal[1] < 0.9 && light(p, shape),
        plain(WHITE),
      ),
    () =>
      prism(
        s,
        [
          [-1.9, -13],
          [0.6, -16],
          [5.4, -16],
          [7.9, -13],
        ],
        9,
        0.7,
        plain(WHITE),
        plain('#68749c'),
      ),
  );
}

function terraceHouse(s: Site, number: number, colour: Colour) {
  const brick = number % 4 === 1 ? mix(PLUM, ORANGE, 0.25) : mix(PLUM, ORANGE, 0.75);
  const upstairs = (wall: Panel) =>
    [-5, 3].map((u) => sash(wall, u, 12.2, { size: [3, 4.8], panes: [2, 2], curtains: s.b.lit(colour, 0.6) }));
  const front = (wall: Panel) => {
    brickwork('#f0b060')(wall, corners(-9, 10.2, FRONTAGE, 0.85));
    door(wall, -5, colour, { size: [3.2, 7] });
    sash(wall, -5, 7.7, { size: [3, 1.2], panes: [3, 1] });
    wall.write(String(number), -5, 4.4, 1.1, GOLD);
    upstairs(wall);
  };
  const walls = () =>
    building(s, {
      size: [FRONTAGE, 26, 19.5],
      rise: 8.5,
      sag: 0.1,
      walls: brickwork(brick),
      roof: slates(),
      chimneys: [-1],
      smoke: number % 4 === 1,
      paved: true,
      south: front,
      north: (wall) => [door(wall, 5, colour), sash(wall, -3, 3.4), upstairs(wall)],
    });
  s.inOrder([
    { at: [0, 0, 0], reach: [9, 13], draw: walls },
    { at: [3, -14.5, 0], reach: [4, 1.5], draw: () => bayWindow(s, brick) },
  ]);
}

/** Foundry Terrace, about the floor of number 9, which is its east end. The street is to the south. */
export const foundryTerrace = place(
  (
    s,
    { houses = 5, street = true, season, guests = [] }: Guests & { houses?: number; street?: boolean; season?: Season },
  ) => {
    const west = -FRONTAGE * houses;
    const paving = [
      [corners(-9, 13, 24, 44), '#b88878', 1.5],
      ...(street
        ? ([
            [corners(west - 10, -48, 50 - west, 25), '#9c8ca4', 0.9],
            [corners(west - 10, -23, 50 - west, 10), '#dcbc98', 2.5],
          ] as const)
        : []),
    ] as const;
    for (const [area, colour, size] of s.eye[2] > 0 ? paving : []) {
      masonry(colour, [size * 1.4, size], 0.3 / size)(level(s), area);
      snowOn(level(s), area);
    }
    const workshop = () =>
      building(s.moved([3, 51, 0]), {
        size: [22, 12, 9],
        rise: 5,
        walls: brickwork(ORANGE),
        roof: slates(),
        chimneys: [1],
        south: (wall) => [door(wall, -7.5, BOTTLE_GREEN), sash(wall, 2.5, 3.2, { size: [12, 4.2], panes: [9, 3] })],
      });
    s.inOrder([
      ...times(houses, (i): Part => ({
        at: [-i * FRONTAGE, 0, 0],
        reach: [9, 13],
        draw: () =>
          terraceHouse(
            s.moved([-i * FRONTAGE, 0, 0]),
            9 - i,
            nth([BOTTLE_GREEN, '#b83030', '#284c94', '#d89c30', '#68386c'], i),
          ),
      })),
      ...wallParts(
        s,
        [
          [15, 13],
          [15, 45],
        ],
        5,
        brickwork(PLUM),
        '#8c84a0',
      ),
      ...wallParts(
        s,
        [
          [-9, 13],
          [-9, 45],
        ],
        5,
        brickwork(PLUM),
        '#8c84a0',
      ),
      { at: [3, 51, 0], reach: [11, 6], draw: workshop },
      { at: [9, 30, 0], draw: () => tree.on(s.moved([9, 30, 0]), { season, pears: true }) },
      ...(street ? [{ at: [13, -21, 0] as const, draw: () => lampPost.on(s.moved([13, -21, 0]), {}) }] : []),
      ...guests,
    ]);
    return {
      door: s.anchor([-5, -14, 0]),
      bay: s.anchor([3, -15.6, 5.5]),
      pearTree: s.anchor([9, 30, 0]),
      workshop: s.anchor([-4.5, 44, 0]),
      street: s.anchor([0, -34, 0]),
    };
  },
);
