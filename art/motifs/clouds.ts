import type { Brush } from '../medium/brush';
import { noise } from '../medium/chance';
import { fade, type Colour, type Ramp } from '../medium/colour';
import { fromEdge, type Field } from '../medium/fields';
import { abs, atan2, clamp, cos, lerp, max, min, PI, sin, sqrt, step, TAU, times } from '../medium/maths';
import { bounds, move, ribbon, type Point, type ShapeLike } from '../medium/shapes';
import { CLOUDS } from './tones';

/** One scalloped swelling, bright on the side towards `from` and melting into the cloud's `body` on the other. */
function billow(b: Brush, [x, y]: Point, [rx, ry]: Point, tones: Ramp, body: Field, from: number) {
  const outline: Point[] = [];
  const lobe = clamp(3.4 / sqrt(rx * b.scale), 0.3, 0.9);
  for (let start = 0; start < TAU;) {
    const span = min(TAU - start + 0.01, lobe * b.random(0.5, 1.5));
    const rise = span * b.random(0.16, 0.3);
    times(9, (_, t) => {
      const reach = 0.92 + rise * abs(sin(PI * t)) ** 0.75;
      outline.push([x + cos(start + span * t) * rx * reach, y + sin(start + span * t) * ry * reach]);
    });
    start += span;
  }
  const [lightX, lightY] = [cos(from), sin(from)];
  const tone: Field = (u, v) => {
    const across = (u - x) / rx;
    const down = (v - y) / ry;
    return body(u, v) + 0.27 * step(-0.1, 1.1, across * lightX + down * lightY);
  };
  const flow: Field = (u, v) => atan2(((u - x + lightX * rx * 0.6) * ry) / rx, ((y - v - lightY * ry * 1.2) * rx) / ry);
  b.wash(outline, (u, v) => tones(tone(u, v)), 2);
  b.carve(outline, { flow, gap: 2.8 / b.scale, width: 0.55, colour: (u, v) => tones(tone(u, v) + b.jitter(0.13)) });
  const rim = ribbon(outline, (_, u, v) => (tone(u, v) - body(u, v) - 0.14) * 13);
  b.fill(rim, tones(body(x, y) + 0.46));
}

/** A heaped cloud whose flat base is centred on x, y. */
export function cumulus(b: Brush, x: number, y: number, width: number, height: number, tones = CLOUDS.day) {
  const side = cos(b.lightAngle(x, y));
  const summit = b.jitter(0.35);
  const offset = b.random(99);
  const top = (u: number) =>
    height *
    (0.14 + 0.86 * step(1.05, 0, abs(u - summit) / (u > summit ? 1 - summit : 1 + summit))) *
    (0.88 + 0.14 * noise(u * 2.2, offset));
  const body: Field = (u, v) =>
    0.24 +
    0.34 * step(0, height * 0.7, y - v) +
    (0.4 * side * (u - x)) / width +
    0.1 * noise(u, v, width * 0.3, height * 0.5);
  const base = times(40, (_, t): Point => [x + (t - 0.5) * width * 1.4, y + height * 0.035 * noise(t * 7, offset)]);
  b.clip([...base, [x + width, y - height * 2], [x - width, y - height * 2]], () => {
    for (const level of [1, 0.8, 0.56, 0.28]) {
      for (let u = -0.9 + b.random(0.15); u < 0.92;) {
        const ry = (top(u) * 0.18 + height * 0.06) * b.random(0.65, 1.3);
        const rx = max(ry * lerp(1.9, 1.15, level), width * 0.06);
        billow(
          b,
          [x + (u * width) / 2, y - top(u) * (level + b.jitter(0.08)) + ry * 0.8],
          [rx, ry],
          tones,
          body,
          -PI / 2 + side * 0.7,
        );
        u += (rx / width) * b.random(1.9, 2.7);
      }
    }
  });
  streak(b, x, y - height * 0.02, width * 0.8, height * 0.06 + 1, tones(0.3), tones(0.62));
}

/** A few long, thin clouds with lit undersides. */
export function streak(
  b: Brush,
  x: number,
  y: number,
  width: number,
  thickness: number,
  colour: Colour,
  rim = b.light.colour,
) {
  times(4, () => {
    const [middle, level] = [x + b.jitter(width * 0.3), y + b.jitter(thickness)];
    const reach = width * b.random(0.25, 0.5);
    const depth = thickness * b.random(0.5, 1);
    const spine = times(50, (_, t): Point => {
      const u = middle + (t * 2 - 1) * reach;
      return [u, level - (t - 0.5) * reach * 0.06 + noise(u, level, 60) * 1.5];
    });
    const outline = ribbon(spine, (t, u) => depth * sin(PI * t) * (1 + 0.4 * noise(u, level, 24)));
    b.fill(move(outline, -1, 0.8 + depth * 0.14), rim);
    b.paint(outline, b.lit(colour, b.jitter(0.12)), { flow: -0.03, length: 40, vary: 0.1, edge: 0 });
  });
}

/** Ribs of small cloudlets, thinning towards the edge of `area` and shrinking towards its foot. */
export function mackerel(b: Brush, area: ShapeLike, tones = CLOUDS.day, { size = 11, slant = -0.35 } = {}) {
  const box = bounds(area);
  const edge = fromEdge(area);
  for (let y = box.y + box.height; y > box.y;) {
    const unit = size * lerp(1, 0.3, (y - box.y) / box.height);
    for (let x = box.x + b.random(unit); x < box.x + box.width; x += unit * b.random(1.2, 2)) {
      const rib = sin(((y - (x - box.x - box.width / 2) * slant + 26 * noise(x, y, 170)) / size) * 2);
      const radius = unit * step(0, -size * 3, edge(x, y)) * (0.4 + 0.34 * rib + 0.3 * noise(x, y, 130, 60));
      if (radius < unit * 0.36) continue;
      b.at(x, y + b.jitter(unit * 0.3), 1, slant * 0.6, () => {
        const puff = b.blob(0, 0, radius * 1.35, radius * 0.36, 0.18, 6);
        b.cut(
          [
            [-radius * 3, radius * 0.2],
            [radius * 3, 0],
          ],
          radius * 1.1,
          tones(0.66),
          0.35,
        );
        b.fill(puff, tones(0.82 + 0.15 * rib + b.jitter(0.06)), 0.9);
      });
    }
    y -= unit * 0.62;
  }
}

/** A ceiling of rolling cloud lit from beneath. It hangs down to about the foot of `area`'s bounds. */
export function stormClouds(b: Brush, area: ShapeLike, tones = CLOUDS.storm, { size = 56, slant = 0.1 } = {}) {
  const box = bounds(area);
  const body: Field = (x, y) => 0.22 + (0.26 * (y - box.y)) / box.height + 0.2 * noise(x, y, 260, 110);
  for (let y = box.y + box.height - size * 0.3; y > box.y - size;) {
    const ry = size * lerp(1, 0.26, clamp((y - box.y) / box.height));
    for (const x of b.shuffle(times(box.width / (size * 1.3) + 2, (_, t) => box.x + t * box.width))) {
      const level = y + (x - box.x - box.width / 2) * slant + ry * (0.7 * noise(x, y, 220, 60) + b.jitter(0.2));
      const radii: Point = [size * b.random(1.2, 1.9), ry * b.random(0.85, 1.2)];
      billow(b, [x + b.jitter(size * 0.4), level], radii, tones, body, PI / 2 - cos(b.lightAngle(x, y)) * 0.6);
    }
    y -= ry * 0.95;
  }
}

/** Drifting fog over whatever is there, fading out towards the edge of `area`. */
export function mist(b: Brush, area: ShapeLike, colour: Colour = '#e8ecdc', strength = 0.8) {
  const edge = fromEdge(area);
  const feather = min(60, bounds(area).height / 2.4);
  const density: Field = (x, y) => strength * step(0, -feather, edge(x, y)) * (0.72 + 0.36 * noise(x, y, 190, 22));
  b.wash(area, (x, y) => fade(colour, density(x, y) * 0.85));
  b.carve(area, {
    flow: (x, y) => 0.12 * noise(x, y, 150, 60),
    gap: 3.4,
    length: 80,
    colour,
    alpha: 0.55,
    width: (x, y) => density(x, y) * 0.7,
  });
}
