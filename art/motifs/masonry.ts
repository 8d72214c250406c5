import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import type { Ramp } from '../medium/colour';
import { cos, lerp, max, min, nth, sin, times } from '../medium/maths';
import {
  along,
  asPath,
  between,
  bounds,
  centre,
  lengthOf,
  move,
  patch,
  shape,
  type Point,
  type Shape,
  type ShapeLike,
  type Surface,
} from '../medium/shapes';
import { lichen, stained } from './rock';
import { ROCKS } from './tones';

/** A dressed or gathered stone. `worn` (0..0.3) rounds its corners and `relief` is how far it stands proud. */
function stone(b: Brush, corners: Shape, tones: Ramp, worn: number, relief: number): Shape {
  const outline = shape(
    corners.flatMap((corner, i) =>
      [worn * b.random(0.5, 1.3), 0.5, 1 - worn * b.random(0.5, 1.3)].map((t) =>
        between(corner, nth(corners, i + 1), t),
      ),
    ),
  );
  const { width, height } = bounds(outline);
  const [x, y] = centre(outline);
  const size = min(width, height);
  const own = stained(b, tones);
  const tone = 0.62 + 0.12 * noise(x, y, 150, 90) + b.jitter(0.18);
  const from = b.lightAngle(x, y);
  const [dx, dy] = [cos(from) * size * relief, min(-0.5, sin(from)) * size * relief];
  b.fill(outline, own(tone - 0.28));
  b.clip(outline, () =>
    b.clip(move(outline, dx, dy), () => {
      const face = move(outline, -dx * 0.5, -dy * 0.5);
      b.fill(outline, own(tone + 0.22));
      if (size * b.scale < 8) b.fill(face, own(tone));
      else
        b.paint(face, (u, v) => own(tone + 0.1 * Math.round(1.5 * noise(u + x * 9, v, size * 1.4, size * 0.6))), {
          flow: b.jitter(0.3),
          vary: 0.1,
          edge: 0,
        });
    }),
  );
  return outline;
}

/** Lays rows of stones of uneven length over a surface, on a bed of dark mortar. */
function lay(
  b: Brush,
  surface: Surface,
  [columns, rows]: Point,
  tones: Ramp,
  joint: number,
  each: (corners: Shape) => void,
) {
  const levels = times(Math.round(rows) + 1, (_, t) => (t > 0 && t < 1 ? t + b.jitter(0.2 / rows) : t));
  b.fill(patch(surface, 0, 0, 1, 1, 40), tones(0.1));
  levels.slice(1).forEach((foot, row) => {
    const top = nth(levels, row);
    for (let left = 0; left < 1;) {
      const reach = left + b.random(left === 0 ? 0.4 : 0.65, 1.45) / columns;
      const right = reach > 1 - 0.35 / columns ? 1 : reach;
      const inset = (count: number) => (joint * b.random(-0.2, 1.2)) / count;
      each([
        surface(left + inset(columns), top + inset(rows)),
        surface(right - inset(columns), top + inset(rows)),
        surface(right - inset(columns), foot - inset(rows)),
        surface(left + inset(columns), foot - inset(rows)),
      ]);
      left = right;
    }
  });
}

/** Coursed, mortared stone: a quay, a gable or a hearth. */
export function stonework(b: Brush, surface: Surface, columns: number, rows: number, tones = ROCKS.sandstone) {
  lay(b, surface, [columns, rows], tones, 0.06, (corners) => stone(b, corners, tones, 0.1, 0.12));
}

export function cobbles(b: Brush, surface: Surface, columns: number, rows: number, tones = ROCKS.flag) {
  lay(
    b,
    surface,
    [columns, rows],
    (tone) => tones(tone + 0.1),
    0.07,
    (corners) => stone(b, corners, tones, 0.26, 0.2),
  );
}

export function flagstones(b: Brush, surface: Surface, columns: number, rows: number, tones = ROCKS.flag) {
  lay(b, surface, [columns, rows], tones, 0.03, (corners) => {
    const outline = stone(b, corners, tones, 0.06, 0.045);
    if (!b.chance(0.3)) return;
    const [start, end] = [b.pick(outline), centre(outline)];
    const crack = times(7, (_, t) => between(start, end, t * 1.2).map((value) => value + b.jitter(2)));
    b.clip(outline, () => b.cut(crack, 1.1, tones(0.15)));
  });
}

/** A dry-stone wall standing on the path `foot`. `height` may be a pair, for its two ends. */
export function drystoneWall(b: Brush, foot: ShapeLike, height: number | Point, tones = ROCKS.granite) {
  const path = asPath(foot);
  const [first, last] = typeof height === 'number' ? [height, height] : height;
  // Equal steps of u cover less ground where the wall is lower, so that its stones shrink with it.
  const share = (u: number) => (first === last ? u : (first * (last / first) ** u - first) / (last - first));
  const columns = max(2, (lengthOf(path) / (first + last)) * 6.4);
  const face: Surface = (u, v) => {
    const [x, y] = along(path, share(u));
    return [x, y - lerp(first, last, share(u)) * (0.78 * (1 - v) + 0.045 * noise(u * columns * 0.6, v * 3))];
  };
  lay(b, face, [columns, max(first, last) * b.scale < 24 ? 3 : 5], tones, 0.1, (corners) => {
    const outline = stone(b, corners, tones, 0.2, 0.18);
    const size = bounds(outline).height;
    if (size > 9 && b.chance(0.16))
      lichen(b, ...between(centre(outline), b.pick(outline), 0.4), size * 0.3, b.pick(['#f0a828', '#c4d4b0']));
  });
  const copes = Math.round(columns * 2.4);
  times(copes, (i) => {
    const [top, lean] = [b.random(-0.36, -0.2), b.random(0.1, 0.5)];
    const corners = [
      face((i + lean) / copes, top),
      face((i + 1 + lean) / copes, top),
      face((i + 1) / copes, 0.04),
      face(i / copes, 0.04),
    ];
    b.key(stone(b, corners, tones, 0.2, 0.2), 0.7, tones(0.05));
  });
}
