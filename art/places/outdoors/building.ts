import { plus } from '../../figure/space';
import { noise } from '../../medium/chance';
import { mix, type Colour } from '../../medium/colour';
import { abs, clamp, hypot, max, nth, times } from '../../medium/maths';
import { distance, type Point, type Shape } from '../../medium/shapes';
import { tuft } from '../../motifs/turf';
import type { Spot } from '../view';
import { plume } from './airs';
import { GOLD, masonry, plain, SNOW_WHITE, snowOn, WHITE, type Material } from './materials';
import { corners } from './outlines';
import { Panel, upright } from './panel';
import { UP, type Site } from './site';
import { block, turned } from './solids';

/** Adds doors and windows to a wall whose origin is the middle of its foot. */
type Dress = (wall: Panel) => unknown;

/** A gabled building about the origin, with its ridge running east and west and its front to the south. */
export interface Building {
  /** Length, depth and height to the eaves. */
  readonly size: Spot;
  readonly rise: number;
  readonly walls: Material;
  readonly roof: Material;
  /** Where chimneys stand along the ridge, from -1 to 1. */
  readonly chimneys?: readonly number[];
  readonly stack?: Material;
  readonly smoke?: boolean;
  readonly sag?: number;
  /** The colour of the copings up the gables and along the ridge. */
  readonly coping?: Colour;
  /** Leaves out the grass at the foot of the walls. */
  readonly paved?: boolean;
  readonly south?: Dress;
  readonly east?: Dress;
  readonly north?: Dress;
  readonly west?: Dress;
  /** The front slope of the roof, from the middle of its eaves. */
  readonly slope?: Dress;
}

const OVERHANG = 0.7;

/** Grass and flowers, or a drift, to bed a wall into the ground. */
export function footing(wall: Panel, length: number) {
  const { b, weather } = wall.s;
  const p = wall.moved(0, 0, 0.4);
  if (weather.snow) {
    const drift = times(24, (_, t): Point => [t * length, 0.6 + 0.5 * noise(t * length, length, 5)]);
    return p.paint([[length + 1, -0.4], [-1, -0.4], ...drift], SNOW_WHITE, [1, 0], 0);
  }
  if (p.size() < 2) return;
  times(length * clamp(p.size() / 5, 0.8, 3), (_, t) => {
    const u = t * length;
    const growth = 0.6 + noise(u, length, 4);
    if (growth < 0.3 || !p.shows(u, 0, 2)) return;
    tuft(b, ...p.point(u, -b.random(0.3)), (growth * b.random(0.6, 1.2) * p.size(u, 0)) / b.scale, {
      blades: clamp(p.size(), 3, 8),
    });
    if (growth > 0.8)
      times(2, () =>
        p.dot(u + b.jitter(0.4), growth * b.random(0.4, 1), 0.11, nth([GOLD, '#f484ac', WHITE], u / 5), 0.2),
      );
  });
}

function walls(s: Site, plan: Building) {
  const [length, depth, eaves] = plan.size;
  const feet = corners(-length / 2, -depth / 2, length, depth);
  [plan.south, plan.east, plan.north, plan.west].forEach((dress, side) => {
    const wall = upright(s, nth(feet, side), nth(feet, side + 1));
    if (!wall.face.visible) return;
    const width = distance(nth(feet, side), nth(feet, side + 1));
    const shape: Shape = [
      [-0.2, 0],
      [width + 0.2, 0],
      [width, eaves],
      [width / 2, eaves + (side % 2) * plan.rise],
      [0, eaves],
    ];
    plan.walls(wall, shape);
    if (!plan.paved || s.weather.snow) footing(wall, width);
    dress?.(wall.moved(width / 2, 0));
    const drop = 0.6 - wall.fall[1] * 0.6;
    if (side % 2 === 0) s.b.shadow(wall.outline(corners(0, eaves - drop, width, drop)), 0.42);
  });
}

function chimney(s: Site, plan: Building, x: number, slopes: readonly Panel[]) {
  const [length, depth, eaves] = plan.size;
  const ridge = eaves + plan.rise;
  const drop = (plan.rise * 3.2) / depth;
  const feet = corners(x - 1.1, -1.6, 2.2, 3.2);
  const cap = () => block(s, [x, 0, ridge + 2.7], [2.6, 3.6, 0.45], plain('#c8a890'));
  const pots = () => {
    for (const y of s.eye[1] < 0 ? [0.8, -0.8] : [-0.8, 0.8])
      turned(
        s.moved([x, y, ridge + 3]),
        [
          [0.5, 0],
          [0.38, 1.4],
          [0.5, 1.7],
        ],
        '#d86c38',
        '#30203c',
      );
  };
  const above = s.eye[2] > ridge + 2.7;
  if (!above) for (const draw of [pots, cap]) draw();
  feet.forEach((left, side) => {
    const right = nth(feet, side + 1);
    const wall = upright(s, left, right, ridge);
    if (!wall.face.visible) return;
    const width = distance(left, right);
    const onGable = side % 2 === 1 && abs(left[0]) > length / 2 - 0.1;
    // Beyond the ridge the roof hides the foot of the stack.
    const foot = ([, y]: Point) => (onGable || nth(slopes, y < 0 ? 0 : 1).face.visible ? -drop : -drop * 0.15);
    (plan.stack ?? plan.walls)(wall.moved(0, -5), [
      [0, 5 + foot(left)],
      [width / 2, side % 2 ? 5 : 5 + foot(left)],
      [width, 5 + foot(right)],
      [width, 7.8],
      [0, 7.8],
    ]);
  });
  if (above) for (const draw of [cap, pots]) draw();
  if (plan.smoke && x <= 0) plume(s, [x, -0.8, ridge + 4.8], 16);
}

export function building(site: Site, plan: Building) {
  const s = site.moved([0, 0, 0], 0, 1, plan.sag ?? 0.25);
  const [length, depth, eaves] = plan.size;
  const { rise, coping } = plan;
  const [half, ridge, slant] = [length / 2, eaves + rise, hypot(depth / 2, rise)];
  const slopes = [1, -1].map(
    (side) => new Panel(s, s.view.face([0, (-side * depth) / 2, eaves], [side, 0, 0], [0, (side * depth) / 2, rise])),
  );
  const stacks = (plan.chimneys ?? []).map((share): Spot => [share * (half - 1.1), 0, ridge]);
  const chimneys = () => s.inOrder(stacks.map((at) => ({ at, draw: () => chimney(s, plan, at[0], slopes) })));
  const sheet = corners(-half - 0.3, -OVERHANG, length + 0.6, slant + OVERHANG);
  const fromBelow = !slopes.some((slope) => slope.face.visible);

  s.shadow(
    [
      ...corners(-half, -depth / 2, length, depth).flatMap((at): Spot[] => [
        [...at, 0],
        [...at, eaves],
      ]),
      [-half, 0, ridge],
      [half, 0, ridge],
    ],
    0,
    true,
  );
  if (fromBelow) chimneys();
  for (const slope of slopes)
    if (!slope.face.visible) s.b.flat(slope.outline(sheet), s.b.lit('#6c5060', -0.5), s.edge() * 1.6);
  walls(s, plan);
  slopes.forEach((slope, back) => {
    if (!slope.face.visible) return;
    plan.roof(slope, sheet);
    if (coping) {
      const dressed = masonry(coping, [1.8, 1.8], 0.06);
      dressed(slope.moved(0, 0, 0.1), corners(-half, slant - 0.55, length, 0.6));
      for (const u of [-half - 0.35, half - 0.65])
        dressed(slope.moved(0, 0, 0.2), corners(u, -OVERHANG, 1, slant + OVERHANG));
    }
    if (!back) plan.slope?.(slope);
    snowOn(slope, sheet);
    slope.within(sheet, () => {
      const [du, dv] = slope.fall;
      for (const [x] of stacks) {
        const u = back ? -x : x;
        s.b.shadow(
          slope.outline([
            [u, slant],
            [u, slant - 2.4],
            [u + du * 3.4, slant - max(0.5, 2 - dv)],
            [u + du * 4.2, slant],
          ]),
          0.4,
        );
      }
    });
    if (s.weather.snow && s.size() > 4) {
      times(length, () => {
        const root = slope.face.spot(s.b.jitter(half), -OVERHANG);
        s.b.fill(
          s.outline([root, plus(root, [0.12, 0, -s.b.random(0.4, 1.6)]), plus(root, [0.26, 0, 0])]),
          mix(SNOW_WHITE, '#a0d0f0', s.b.random(0.6)),
        );
      });
    }
  });
  if (!fromBelow) chimneys();
  return { ridge: s.anchor([0, 0, ridge]), chimney: s.anchor(plus(stacks[0] ?? [0, 0, ridge], UP, 4.8)) };
}
