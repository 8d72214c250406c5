import { noise } from '../../medium/chance';
import { mix, type Colour } from '../../medium/colour';
import { clamp, max, min, nth, PI, round, times } from '../../medium/maths';
import { arc, between, bounds, centre, type Point, type Shape } from '../../medium/shapes';
import { tuft } from '../../motifs/turf';
import { corners } from './outlines';
import type { Panel } from './panel';

/** Paints a shape on a panel as one kind of stuff. */
export type Material = (p: Panel, shape: Shape) => void;

export const WHITE = '#fcf4e2';
export const RED = '#cc3a28';
export const GREEN = '#23845c';
export const SKY_BLUE = '#5cb0e4';
export const IRON = '#262a44';
export const GOLD = '#f4bc3c';
export const WOOD = '#b07c48';
export const SANDSTONE = '#c47462';
export const SNOW_WHITE = '#f4f8ff';
const STAINS = ['#e0a058', '#6c9c98', '#8c64a4', '#f0d8a8', '#b85048'];

/** Calls `lay` for each block that shows, from the foot up. Blocks too small to print are merged into larger ones. */
function courses(
  p: Panel,
  shape: Shape,
  block: Point,
  uneven: number,
  lay: (u: number, v: number, width: number, height: number) => void,
) {
  const { b } = p.s;
  const box = bounds(shape);
  const merged = max(1, 2.8 / (block[1] * p.size(...centre(shape))));
  const [width, height] = [block[0] * merged, block[1] * merged];
  for (let v = box.y, row = 0; v < box.y + box.height; row++) {
    const tall = height * (1 + b.jitter(uneven * 0.6));
    for (let u = box.x - width * ((row % 2) / 2 + b.random(uneven)); u < box.x + box.width;) {
      const wide = width * (1 + b.jitter(uneven));
      if (p.shows(u, v, wide * 2)) lay(u, v, wide, tall);
      u += wide;
    }
    v += tall;
  }
}

/** One worn stone, with a lit top and a dark foot once it is large enough. */
export function stone(p: Panel, u: number, v: number, width: number, height: number, colour: Colour, worn = 0.18) {
  const { b } = p.s;
  const joint = height * 0.06;
  const own = mix(colour, b.pick(STAINS), b.random() ** 2 * 0.42);
  const lift = b.jitter(0.15) + 0.1 * noise(u, v, 9, 5);
  const quad = corners(u + joint, v + joint, width - joint * 2, height - joint * 2).map(([x, y]): Point => [
    x + b.jitter(height * worn * 0.4),
    y + b.jitter(height * worn * 0.3),
  ]);
  if (height * p.size(u, v) < 5) return p.fill(quad, own, lift);
  const rim = quad.flatMap((corner, i) =>
    [b.random(0.3, 1) * worn, 1 - b.random(0.3, 1) * worn].map((t) => between(corner, nth(quad, i + 1), t)),
  );
  const outline = p.outline(rim);
  const box = bounds(outline);
  const seen = min(box.width, box.height);
  const mottled = (x: number, y: number) =>
    p.tint(
      own,
      lift + 0.14 - (0.36 * (y - box.y)) / box.height + 0.1 * round(1.6 * noise(x + u * 99, y, seen * 0.9, seen * 0.4)),
    );
  if (seen * b.scale < 15) b.fill(outline, p.tint(own, lift));
  else b.paint(outline, mottled, { flow: b.jitter(0.6), length: 10 / b.scale, vary: 0.2, edge: 0.7 / b.scale });
  // Paving is mostly seen at a slant, which narrows its bevels.
  const bevel = height * (p.face.normal[2] > 0.9 ? 0.045 : 0.11);
  p.cut(rim.slice(3, 7), bevel, own, lift + 0.36);
  p.cut([nth(rim, -1), ...rim.slice(0, 3)], bevel, own, -0.6);
}

/** Tooling and lichen over a finished surface, then its key-line. */
function weathered(p: Panel, shape: Shape, crust: number) {
  const { b } = p.s;
  const outline = p.outline(shape);
  const middle = centre(shape);
  if (outline.length < 3) return;
  if (p.size(...middle) > 5) {
    b.carve(outline, {
      flow: (x, y) => -0.5 + noise(x, y, 40),
      gap: 3.4 / b.scale,
      length: 10 / b.scale,
      width: 0.3,
      alpha: 0.15,
      colour: () => b.pick([b.light.colour, b.light.shade]),
    });
    b.clip(outline, () => {
      for (const [u, v] of p.face.normal[2] > 0.95 ? [] : b.scatter(shape, 1.1)) {
        if (!p.shows(u, v, 1) || !b.chance(crust * (noise(u + 40, v, 7, 5) - 0.35))) continue;
        const [radius, colour] = [b.random(0.12, 0.42), b.pick(['#f0a828', '#e88c28', '#c8d4a0'])];
        times(min(40, p.size(u, v)), (_, t) =>
          p.fill(
            b.blob(
              u + b.jitter(radius * 3 * t),
              v + b.jitter(radius * 1.8 * t),
              radius * (0.5 - t * 0.38),
              undefined,
              0.4,
              5,
            ),
            colour,
            b.jitter(0.15),
            0.72,
          ),
        );
      }
    });
  }
  b.key(outline, p.s.edge(p.face.spot(...middle)));
}

export const plain =
  (colour: Colour): Material =>
  (p, shape) =>
    p.paint(shape, colour);

export const masonry =
  (colour: Colour = SANDSTONE, block: Point = [1.9, 0.95], worn = 0.2): Material =>
  (p, shape) => {
    p.fill(shape, colour, -0.55);
    p.within(shape, () => courses(p, shape, block, 0.42, (...where) => stone(p, ...where, colour, worn)));
    weathered(p, shape, 1);
  };

export const brickwork =
  (colour: Colour): Material =>
  (p, shape) => {
    const { b } = p.s;
    p.fill(shape, mix(colour, '#e8c8a0', 0.45), -0.1);
    p.within(shape, () =>
      courses(p, shape, [1.1, 0.42], 0.05, (u, v, width, height) =>
        p.fill(
          corners(u, v + b.jitter(0.02), width * 0.93, height * 0.82),
          mix(colour, b.pick(['#5c3054', '#e88840', colour]), b.random(0.45)),
          0.12 * noise(u, v, 6) - 0.04,
        ),
      ),
    );
    weathered(p, shape, 0);
  };

/** Limewash over rubble: the stones show as ridges, and bare where it has flaked. */
export const limewash =
  (colour: Colour = WHITE): Material =>
  (p, shape) => {
    const { b } = p.s;
    const offset = b.random(99);
    p.paint(shape, colour);
    if (p.size(...centre(shape)) < 2.2) return;
    p.within(shape, () =>
      courses(p, shape, [1.5, 0.8], 0.45, (u, v, width, height) => {
        const wear = noise(u + offset, v, 6, 4) + 0.55 * clamp(1 - v / 2.2);
        if (wear > b.random(0.72, 1.1))
          return stone(p, u, v, width, height, mix(colour, SANDSTONE, b.random(0.3, 0.75)), 0.28);
        if (!b.chance(0.42 + wear * 0.4)) return;
        const bulge = b.blob(u + width / 2, v + height / 2, width * 0.5, height * 0.46, 0.16, 6);
        if (p.size(u, v) > 8) p.fill(bulge, colour, b.random(-0.12, 0.26), 0.4);
        p.cut(bulge.slice(18, b.random(32, 42)), 0.08, colour, -0.32, 0.8);
        p.cut(bulge.slice(4, 17), 0.1, colour, 0.34, 0.7);
      }),
    );
  };

/** Boards that run up the panel, or with `lying` along it. */
export const planks =
  (colour: Colour, breadth = 0.8, lying = false): Material =>
  (p, shape) => {
    const { b } = p.s;
    const { x, y, width, height } = bounds(shape);
    const count = max(1, round((lying ? height : width) / max(breadth, 2.6 / p.size(...centre(shape)))));
    p.paint(shape, colour, lying ? [1, 0] : [0, 1]);
    p.within(shape, () =>
      times(count, (i) => {
        const board = lying
          ? corners(x, y + (height * i) / count, width, height / count)
          : corners(x + (width * i) / count, y, width / count, height);
        p.fill(board, mix(colour, b.pick(STAINS), 0.14), b.jitter(0.3), 0.4);
        p.line([nth(board, 0), nth(board, lying ? 1 : 3)], 0.05, colour, -0.7, 0.8);
      }),
    );
  };

export const slates =
  (colour: Colour = '#506ca8'): Material =>
  (p, shape) => {
    const { b } = p.s;
    const { height: slope } = bounds(shape);
    p.fill(shape, colour, -0.85);
    p.within(shape, () =>
      courses(p, shape, [1.15, 0.85], 0.16, (u, v, width, height) => {
        const own = mix(colour, b.pick(['#9470a8', '#4c949c', '#c8a898']), b.random() ** 2 * 0.55);
        const lift = b.jitter(0.14) + 0.14 * noise(u, v, 8, 4) + (v / slope - 0.5) * 0.22;
        const foot = v + height * b.random(0.1, 0.22);
        p.fill(corners(u, foot, width * 0.93, v + height - foot), own, lift);
        if (p.size(u, v) > 6)
          p.cut(
            [
              [u, foot + 0.05],
              [u + width * 0.9, foot + 0.05],
            ],
            0.09,
            own,
            lift + 0.36,
          );
      }),
    );
    weathered(p, shape, 1.1);
  };

export const pantiles =
  (colour: Colour = '#d85c34'): Material =>
  (p, shape) => {
    const { b } = p.s;
    const box = bounds(shape);
    const width = max(0.95, 2.8 / p.size(...centre(shape)));
    p.fill(shape, colour, -0.58);
    p.within(shape, () => {
      for (let v = box.y; v < box.y + box.height; v += width * 1.2) {
        for (let u = box.x; u < box.x + box.width + width; u += width) {
          if (!p.shows(u, v, 3)) continue;
          const own = mix(colour, b.pick(['#f4a850', '#8c3848', '#e88058']), b.random(0.5));
          const lip = arc(u + b.jitter(0.04), v + width * 0.3, width * 0.43, width * 0.28, PI, 2 * PI, 5);
          p.fill(
            [...lip, [u + width * 0.36, v + width * 1.4], [u - width * 0.36, v + width * 1.4]],
            own,
            0.16 * noise(u, v, 7, 4),
          );
          if (p.size(u, v) < 4) continue;
          p.cut(lip, 0.14, own, -0.7);
          p.cut(
            [
              [u - 0.1, v + 0.2],
              [u - 0.1, v + width * 1.2],
            ],
            0.2,
            own,
            0.34,
          );
        }
      }
    });
    weathered(p, shape, 0.6);
  };

/** Living turf, held down by ropes weighted with stones. */
export const ropedTurf =
  (colour: Colour = '#a08434'): Material =>
  (p, shape) => {
    const { b } = p.s;
    const { x, y, width, height } = bounds(shape);
    const size = p.size(...centre(shape));
    p.paint(shape, colour, [0, 1]);
    for (const [u, v] of b.scatter(shape, max(0.6, 3.4 / size)).reverse()) {
      if (!p.shows(u, v, 1)) continue;
      const patch = noise(u, v, 6, 3);
      const own = mix(colour, patch > 0 ? '#e8b048' : '#2c7050', Math.abs(patch));
      tuft(b, ...p.point(u, v), max(3, p.size(u, v) * 0.8) / b.scale, {
        tones: (t) => p.tint(own, t - 0.62),
        blades: size > 8 ? 6 : 2,
      });
      if (size > 4 && b.chance(patch * 0.4)) p.dot(u, v + 0.6, 0.13, b.pick([WHITE, '#f490b0', GOLD]));
    }
    times(width / 2.7, (_, t) => {
      const u = x + 0.9 + t * (width - 1.8);
      const rope = times(6, (__, up): Point => [u + b.jitter(0.1), y + up * height]);
      p.line(
        rope.map(([across, up]) => [across + 0.1, up]),
        0.16,
        colour,
        -0.8,
        0.7,
      );
      p.line(rope, 0.12, '#ecd090');
      stone(p.moved(0, 0, 0.2), u - 0.5, y - 0.3 + b.random(0.4), 1, 1.1, '#a898a4', 0.34);
    });
  };

/** Snow lying on a roof or a top, slipped a little from its lower edge. */
export function snowOn(p: Panel, shape: Shape) {
  if (!p.s.weather.snow) return;
  if (p.face.normal[2] > 0.95) return p.paint(shape, SNOW_WHITE, [1, 0], 0.4);
  const { x, y, width, height } = bounds(shape);
  const hem = times(30, (_, t): Point => [
    x + t * width,
    y + height * max(-0.02, 0.08 + 0.16 * noise(t * width, height, 5)),
  ]);
  const blanket: Shape = [...hem, [x + width, y + height + 0.2], [x, y + height + 0.2]];
  p.shadow(blanket, 0.2);
  p.moved(0, 0, 0.35).paint(blanket, SNOW_WHITE, [1, -0.3], 0.4);
}
