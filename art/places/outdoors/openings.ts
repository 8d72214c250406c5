import { mix, type Colour } from '../../medium/colour';
import { max, PI, times } from '../../medium/maths';
import { arc, bounds, move, type Point, type Shape } from '../../medium/shapes';
import { flower, leaf } from '../../motifs/foliage';
import { GOLD, IRON, planks, SNOW_WHITE, WHITE } from './materials';
import { corners } from './outlines';
import type { Panel } from './panel';

const DRESSING = '#e4bc98';
const DEPTH = 0.4;

/** Cuts an opening into a wall, and hands over the panel at the back of it. */
export function recess(p: Panel, shape: Shape, inside: (back: Panel) => void) {
  const { b } = p.s;
  if (p.size() < 3) return inside(p);
  p.fill(shape, DRESSING, -0.25);
  p.within(shape, () => {
    const back = p.moved(0, 0, -DEPTH);
    inside(back);
    if (!p.s.weather.night)
      b.clipOut(back.outline(move(shape, p.fall[0] * DEPTH * 0.7, p.fall[1] * DEPTH)), () =>
        b.shadow(p.outline(shape), 0.45),
      );
  });
  b.key(p.outline(shape), p.s.edge(p.face.origin) * 0.8);
}

/** Glass: dark with a streak of sky by day, and lamplit by night. */
export function glass(p: Panel, shape: Shape) {
  const { b, weather } = p.s;
  const { x, y, width, height } = bounds(shape);
  const outline = p.outline(shape);
  if (outline.length < 3) return;
  const box = bounds(outline);
  const [top, foot] = weather.night ? ['#ff9c2c', '#fff0a0'] : ['#3c6498', '#1c2448'];
  p.s.shining(() => b.fill(outline, (_, down) => mix(top, foot, (down - box.y) / (box.height || 1))));
  if (weather.night || p.size() < 4) return;
  for (const up of [0.25, 0.45])
    p.cut(
      [
        [x + width * 0.1, y + height * up],
        [x + width * 0.9, y + height * (up + 0.35)],
      ],
      up * 0.5,
      '#b4e0ec',
      0.2,
      0.55,
    );
}

export interface WindowStyle {
  readonly size?: Point;
  readonly surround?: Colour;
  readonly shutters?: Colour;
  readonly curtains?: Colour;
  /** The colour of the flowers in a window box. */
  readonly flowers?: Colour;
  readonly panes?: Point;
}

function windowBox(p: Panel, width: number, petals: Colour) {
  const { b } = p.s;
  const foot = p.size() / b.scale;
  p.board(-width / 2, -0.5, width, 0.7, b.lit(petals, -0.5));
  times(width * 7, () =>
    leaf(
      b,
      ...p.point(b.jitter(width / 2), 0.2),
      b.random(-PI - 0.6, 0.6),
      foot * 0.65,
      p.tint('#4c9448', b.jitter(0.3)),
    ),
  );
  times(width * 3.5, (_, t) =>
    flower(b, ...p.point((t - 0.5) * width, b.random(0.2, 1)), foot * 0.26, [b.lit(petals, b.jitter(0.25)), GOLD], {
      petals: 5,
    }),
  );
}

/** A sash window with the middle of its sill at u, v. */
export function sash(
  wall: Panel,
  u: number,
  v: number,
  {
    size: [width, height] = [2.7, 3.5],
    surround = DRESSING,
    shutters,
    curtains,
    flowers,
    panes = [2, 3],
  }: WindowStyle = {},
) {
  const p = wall.moved(u, v);
  const { s } = p;
  if (!p.shows(0, 0, width + height)) return;
  const half = width / 2;
  const opening = corners(-half, 0, width, height);
  p.paint(corners(-half - 0.4, -0.2, width + 0.8, height + 0.7), surround, [0, 1], 0.4);
  recess(p, opening, (back) => {
    const bars = s.weather.night ? '#8c4420' : WHITE;
    glass(back, opening);
    for (const side of curtains && p.size() > 4 ? [-half, half] : []) {
      const drape: Shape = [
        [side, 0],
        [side * 0.62, 0],
        [side * 0.76, height * 0.34],
        [side * 0.36, height * 0.62],
        [side * 0.12, height],
        [side, height],
      ];
      s.shining(() => back.fill(drape, mix(curtains ?? WHITE, '#f07828', s.weather.night ? 0.6 : 0)));
      for (const fold of [0.35, 0.6, 0.82])
        back.cut(
          [
            [side * fold, height],
            [side * 0.88, height * 0.34],
          ],
          0.08,
          WHITE,
          0,
          0.6,
        );
    }
    const [columns, rows] = p.size() < 3 ? [2, 2] : panes;
    times(columns - 1, (i) =>
      back.line(
        [
          [-half + (width * (i + 1)) / columns, 0],
          [-half + (width * (i + 1)) / columns, height],
        ],
        0.11,
        bars,
      ),
    );
    times(rows - 1, (i) =>
      back.line(
        [
          [-half, (height * (i + 1)) / rows],
          [half, (height * (i + 1)) / rows],
        ],
        0.11,
        bars,
      ),
    );
    if (p.size() > 3) back.line([...opening, [-half, 0]], 0.3, bars);
  });
  for (const left of shutters ? [-width - 0.1, half + 0.1] : []) {
    const leafShape = corners(left, 0, half, height);
    p.shadow(leafShape, 0.2);
    planks(shutters ?? WHITE, 0.45)(p.moved(0, 0, 0.1), leafShape);
    if (p.size() > 6)
      for (const up of [0.2, 0.8])
        p.line(
          [
            [left, height * up],
            [left + half, height * up],
          ],
          0.1,
          IRON,
        );
  }
  p.shadow(corners(-half - 0.5, -0.4, width + 1, 0.4), 0.35);
  p.moved(0, 0, 0.2).board(-half - 0.5, -0.35, width + 1, 0.35, s.weather.snow ? SNOW_WHITE : DRESSING);
  if (flowers && !s.weather.snow && p.size() > 2.5) windowBox(p.moved(0, 0, 0.6), width + 0.4, flowers);
  if (s.weather.night) s.glow(p.face.spot(0, height / 2), max(width, height) * 1.7, 0.6);
}

/** A boarded door with the middle of its threshold at u, v. */
export function door(
  wall: Panel,
  u: number,
  colour: Colour,
  { v = 0, size: [width, height] = [3.2, 6.3] as Point, open = false } = {},
) {
  const p = wall.moved(u, v);
  if (!p.shows(0, 0, width + height)) return;
  const half = width / 2;
  const opening = corners(-half, 0, width, height);
  p.paint(corners(-half - 0.45, 0, width + 0.9, height + 0.6), DRESSING, [0, 1], 0.5);
  if (p.size() > 5)
    times(5, (_, t) =>
      p.line(
        [
          [-half - 0.45, height * (0.2 + t * 0.8)],
          [half + 0.45, height * (0.2 + t * 0.8)],
        ],
        0.05,
        DRESSING,
        -0.6,
      ),
    );
  recess(p, opening, (back) => {
    if (open) glass(back, opening);
    planks(colour, 0.6)(back, open ? corners(-half, 0, width * 0.3, height) : opening);
    if (p.size() < 4 || open) return;
    for (const up of [0.18, 0.8]) {
      back.cut(
        [
          [-half - 0.6, height * up],
          [half * 0.4, height * up],
        ],
        0.2,
        IRON,
      );
      if (p.size() > 14) times(4, (i) => back.dot(-half + 0.2 + i * width * 0.13, height * up, 0.035, '#a8b0c0'));
    }
    back.dot(half - 0.5, height * 0.47, 0.17, IRON);
    back.dot(half - 0.52, height * 0.475, 0.12, GOLD, 0.2);
  });
  p.moved(0, 0, 0.5).board(-half - 0.5, -0.15, width + 1, 0.45, p.s.weather.snow ? SNOW_WHITE : '#b8a0a0');
  if (open && p.s.weather.night) p.s.glow(p.face.spot(0, 2), 9);
}

/** A pointed arch standing on u, v. */
export function lancet(u: number, v: number, width: number, height: number): Shape {
  const spring = v + height - width * 0.866;
  return [
    [u - width / 2, v],
    [u + width / 2, v],
    ...arc(u - width / 2, spring, width, width, 0, PI / 3, 7),
    ...arc(u + width / 2, spring, width, width, (2 * PI) / 3, PI, 7),
  ];
}

export function signboard(
  wall: Panel,
  text: string,
  u: number,
  v: number,
  [width, height]: Point,
  ground: Colour,
  letters: Colour = GOLD,
) {
  const p = wall.moved(u, v, 0.2);
  wall.shadow(corners(u - width / 2, v, width, height), 0.3);
  p.board(-width / 2, 0, width, height, ground);
  p.write(text, 0, height * 0.24, Math.min(height * 0.72, (width * 1.2) / text.length), letters);
}
